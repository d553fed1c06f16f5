skill: Hand tools and wire pulling
problems:
  - stem: >-
      The label of a lug calls for a torque of {T} pound-inches. Your torque wrench is
      marked in newton-meters. One pound-foot is {k} N·m. What setting do you use?
    const: { k: 1.356 }
    choice: '{answer} N·m'
    cases:
      801: { T: 275 }
      802: { T: 150 }
      803: { T: 375 }
    work:
      F: T / 12
      answer: F * k | 1dp
    explain: |
      Change pound-inches to pound-feet first. There are 12 inches in a foot.
      Torque = {T} ÷ 12 = {F} pound-feet
      Setting = {F} × {k} = {answer} N·m
    wrong:
      T * k: 'That treats pound-inches as pound-feet, which gives 12 times the right torque.'
      F: 'That is the torque in pound-feet, not yet in newton-meters.'
      F / k: 'That divides by {k} instead of multiplying.'

  - id: 804
    stem: >-
      A metric micrometer is closed on a bare solid wire. One turn of its thimble is
      0.5 mm, in 50 divisions. What diameter does it show?
    figure: micrometer
    answer: '1.63 mm'
    explain: |
      Add what the sleeve shows to the thimble mark that meets the long line.
      The sleeve shows 1 mm above the line and one more half-millimeter mark below it. The thimble adds 13 hundredths.
      Diameter = 1 + 0.5 + 0.13 = 1.63 mm
    wrong:
      '1.13 mm': 'That misses the half-millimeter mark that shows after the 1 mm mark.'
      '1.67 mm': 'That counts two divisions on from 15, but the line is two divisions before 15.'
      '1.17 mm': 'That misses the half-millimeter mark and also reads the thimble as 17.'

  - id: 805
    stem: >-
      You are fitting a hand hacksaw to cut thin-wall steel tubing (EMT). Which blade do
      you choose, and which way do its teeth point?
    answer: '32 teeth per inch, away from the handle'
    explain: |
      A thin wall needs fine teeth, so that it cannot drop between two teeth and strip them.
      A hacksaw cuts on the push stroke, so the teeth point forward.
    wrong:
      '14 teeth per inch, away from the handle': 'The direction is right, but coarse teeth catch on the thin wall and break.'
      '32 teeth per inch, back toward the handle': 'The blade is right, but it would rub instead of cut on the push stroke.'
      '14 teeth per inch, back toward the handle': 'Coarse teeth are for thick, soft stock, and the saw should cut on the push.'

  - id: 806
    stem: >-
      You have just cut rigid steel conduit with a wheel-type pipe cutter. Which tool must
      be used on the cut end to protect the wires?
    answer: 'A reamer'
    explain: |
      The cutter wheel pushes a sharp ridge of steel into the bore.
      The ridge would slice the insulation during the pull, so it is reamed until the inside edge is smooth.
    wrong:
      'A pipe die': 'A die cuts the outside thread and leaves the inside ridge in place.'
      'A hickey': 'A hickey bends conduit.'
      'A tap': 'A tap cuts inside threads, which would add more sharp edges.'

  - id: 807
    stem: >-
      A steel panel cabinet has no opening where a 50 mm conduit must enter. You have
      drilled a small pilot hole there. Which tool makes a clean, round hole of the
      right size?
    answer: 'A knockout punch'
    explain: |
      A draw bolt through the pilot hole pulls a punch through the sheet and into a die.
      It shears a hole sized for the conduit, with few chips, and leaves the metal flat for the locknut.
    wrong:
      'A center punch': 'It makes a small dent for starting a drill.'
      'A star drill': 'It is struck with a hammer to make holes in masonry.'
      'A cold chisel': 'It leaves a ragged, bent edge on which a locknut cannot seat.'

  - id: 808
    stem: >-
      You must strip a solid copper wire with a knife. Why should you cut at a slant, as
      in sharpening a pencil, instead of straight around the wire?
    answer: 'A ring cut can nick the wire, which then breaks'
    explain: |
      A blade held square to the wire cuts a groove in the soft copper.
      Bending and vibration are concentrated at the groove until the wire snaps. If you nick a wire, cut it off and strip it again.
    wrong:
      'A ring cut lets the insulation shrink back later': 'A proper stripping tool also leaves a square end, and that does no harm.'
      'A slanted end of insulation stands a higher voltage': 'At building voltages the shape of the end makes no difference.'
      'A slanted cut hardens the copper for the terminal': 'The blade should slide along the copper without working it at all.'

  - id: 809
    stem: >-
      You are buying pliers that must protect you if they touch a live 400 V part. What
      shows that their handles are made and tested for this?
    answer: 'A double triangle with "1000 V"'
    explain: |
      Insulated tools are tested to a standard and carry this mark. Ordinary plastic grips are just for comfort.
      Check the insulation for cuts before each use. Such tools are a backup to lockout and testing, not a substitute.
    wrong:
      'A thick red and yellow plastic grip': 'Any maker can use these colors; they prove no test.'
      'A "Cr-V" stamp near the joint': 'That names the steel, chrome vanadium.'
      'An "ESD safe" mark on the grip': 'Those grips conduct slightly on purpose, to drain static charge.'

  - id: 810
    stem: >-
      You must loosen a tight nut with an adjustable wrench. Which way of using it is
      correct?
    answer: 'Pull it, with the load on the fixed jaw'
    explain: |
      The fixed jaw is part of the handle and is much stronger than the sliding one.
      Pulling keeps you in control. If you push and the nut lets go, your hand strikes whatever is ahead.
    wrong:
      'Pull it, with the load on the sliding jaw': 'The sliding jaw can spread under load and round the nut.'
      'Push it, with the load on the fixed jaw': 'The jaw is right, but a slip throws your hand into the equipment.'
      'Push it, with the load on the sliding jaw': 'The jaw can spread, and a slip throws your hand into the equipment.'

  - id: 811
    stem: >-
      The struck end of a cold chisel has spread out and curled over, like a mushroom.
      What should be done before it is used again?
    answer: 'Grind the curled edge off the end'
    explain: |
      The curled edge is cracked, and a hammer blow can send pieces of it flying.
      File or grind it off and leave a small bevel, or replace the chisel. Wear eye protection for chisel work.
    wrong:
      'Heat the end and harden it in water': 'The head is left softer on purpose; a hardened one can shatter.'
      'Wrap the end in electrical tape': 'Tape hides the cracks and cannot hold back steel chips.'
      'Hammer the curled edge flat again': 'That is just the kind of blow that breaks pieces off.'

  - id: 812
    stem: >-
      You need a lubricant for a long pull of PVC-insulated wires into conduit. Which
      kind suits the job?
    answer: 'Water-based polymer gel'
    explain: |
      A pulling lubricant must cut friction without attacking the insulation.
      Use a compound made and listed for wire pulling, which is tested for this. Most are water-based polymer gels or waxes.
    wrong:
      'Lithium-based grease': 'Its petroleum oil can harm insulation, and it stays in the conduit for good.'
      'Light mineral machine oil': 'It is not tested for use on insulation, and it leaves a film that can burn.'
      'Thick detergent paste': 'Detergents can harm insulation and dry into a cake that locks the wires in.'

  - id: 813
    stem: >-
      A rope must be attached to a large jacketed cable for a pull through a duct. Why is
      a woven basket grip a good way to do it?
    answer: 'It tightens with the pull and spreads the force'
    explain: |
      The mesh gets narrower as it is stretched, so it holds harder as the pull grows.
      It grips a long length of jacket instead of crushing one spot. Cut off the gripped end afterward.
    wrong:
      'It lets go before the cable can be overstressed': 'It does not limit the tension; that takes a breakaway link or a tension meter.'
      'It seals the cable end against water in the duct': 'The mesh is open, so the end needs its own cap.'
      'It keeps the twist of the rope from reaching the cable': 'That is the job of a swivel between the rope and the grip.'

  - id: 814
    stem: >-
      An empty, airtight PVC conduit runs 90 m underground. Your fish tape is 30 m long.
      What is the practical way to get a pull line through?
    answer: 'Draw a foam plug and string through with a vacuum'
    explain: |
      A foam plug, or "mouse", fits the bore like a piston, so air pressure carries it round the bends.
      Its light string then pulls in a rope that is strong enough for the wires.
    wrong:
      'Push fish tapes in from both ends and hook them': 'Two tapes of this length would still be 30 m apart.'
      'Tie a small weight to a string and let it slide through': 'A weight works in a vertical drop, not along a level run.'
      'Coat a nylon rope with lubricant and push it through': 'A rope buckles in the conduit after a few meters.'

  - id: 815
    stem: >-
      You are threading rigid steel conduit with a sharp hand die of the right size. The
      threads come out torn and rough, and the die gets very hot. What is the likely cause?
    answer: 'Too little cutting oil'
    explain: |
      Cutting oil cools the die and keeps chips from welding to its teeth.
      Without it the teeth tear the steel and soon go dull. Apply it at the start and often during the cut.
    wrong:
      'Turning the die too slowly': 'A slow cut makes less heat, not more.'
      'An unreamed conduit end': 'The burr is inside the conduit, where the die does not cut.'
      'Too short a thread': 'A short thread makes a weak joint, but it is not torn.'
