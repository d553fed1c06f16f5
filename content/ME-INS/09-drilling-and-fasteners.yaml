skill: Drilling and fasteners
problems:
  - stem: >-
      You will tap a hole in a steel mounting plate for an M{D} × {p} machine screw. By
      the usual rule for metric threads, what size of hole do you drill first?
    choice: '{answer} mm'
    cases:
      901: { D: 5, p: 0.8 }
      902: { D: 10, p: 1.5 }
      903: { D: 4, p: 0.7 }
    work:
      answer: D - p | 1dp
    explain: |
      The first number is the outside diameter of the screw and the second is its pitch, both in millimeters. The hole must leave metal for the tap to cut.
      Tap drill = diameter − pitch = {D} − {p} = {answer} mm
    wrong:
      D: 'That is the outside diameter of the screw, which leaves no metal for the threads.'
      D - 2 * p: 'That takes off the pitch on both sides; the tap would jam and break.'
      D + p: 'That adds the pitch, which gives a clearance hole that the screw drops through.'

  - stem: >-
      A loaded cable tray weighs {w}. Each hanger is held by two anchors that share its
      load equally. One anchor pulls out at {F}. With a safety factor of {k}, what is the
      greatest hanger spacing that the anchors allow?
    cases:
      904: { w: 80 kg/m, F: 320 kg, k: 5 }
      905: { w: 100 kg/m, F: 540 kg, k: 6 }
      906: { w: 75 kg/m, F: 450 kg, k: 5 }
    work:
      S: F / k | kg
      H: 2 * S | kg
      answer: H / w | m
    explain: |
      The safe load is the pull-out load divided by the safety factor. Each hanger carries one span of tray.
      Safe load per anchor = {F} ÷ {k} = {S}
      Safe load per hanger = 2 × {S} = {H}
      Spacing = {H} ÷ {w} = {answer}
    wrong:
      2 * F / w: 'That leaves out the safety factor and loads the anchors until they pull out.'
      S / w: 'That counts one anchor for each hanger instead of two.'
      F / w: 'That uses the pull-out load of one anchor as the safe load of the hanger.'

  - id: 907
    stem: >-
      You must mount an emergency light on a hollow gypsum-board wall, between the studs.
      Which fastener holds best?
    answer: 'A toggle bolt'
    explain: |
      Gypsum crumbles under threads and under the pressure of an expanding anchor.
      The wings of a toggle open behind the board and spread the load over its back face.
    wrong:
      'A wedge anchor': 'It needs solid concrete to expand against.'
      'A lag screw': 'Its threads need solid wood and would strip out of gypsum.'
      'A concrete nail': 'It holds by friction in masonry and has no grip in thin board.'

  - id: 908
    stem: >-
      You need forty 12 mm anchor holes in a poured concrete wall. Which tool and bit suit
      the job?
    answer: 'A rotary hammer with a carbide-tipped bit'
    explain: |
      Concrete is drilled by crushing it with rapid blows, while the turning bit clears the dust.
      A tungsten carbide tip stands up to the blows and to the hard stones in the mix.
    wrong:
      'A rotary hammer with a tool-steel twist bit': 'The tool is right, but sand and stone dull a steel edge in seconds.'
      'A plain drill with a carbide-tipped bit': 'With no hammer action, the bit rubs and overheats on the stones.'
      'A plain drill with a tool-steel twist bit': 'That pair is for metal or wood and hardly marks concrete.'

  - id: 909
    stem: >-
      A drawing puts a wedge anchor very close to the edge of a concrete pad. What is the
      main risk when its nut is tightened?
    answer: 'The concrete may split off'
    explain: |
      A wedge anchor holds by pressing outward very hard on the sides of its hole.
      Near an edge, there is too little concrete to resist this. Keep the edge distance and spacing that the maker gives.
    wrong:
      'The threads may strip off': 'The strength of the threads does not depend on where the anchor is.'
      'The anchor bolt may snap': 'The thin concrete gives way long before the steel does.'
      'The nut may seize up': 'Seizing comes from damaged or galled threads, not from a nearby edge.'

  - id: 910
    stem: >-
      You drill a 6 mm pilot hole in a steel enclosure. You then change to a 60 mm hole
      saw. How should you run the hole saw?
    answer: 'Slower than the drill, with cutting oil'
    explain: |
      At the same rpm, teeth on a circle ten times as wide move ten times as fast.
      Too much speed overheats and dulls them. Lower the speed as the size goes up, and oil the cut in steel.
    wrong:
      'Faster than the drill, with cutting oil': 'Oil cannot save teeth that move many times too fast.'
      'As fast as the drill, with more pressure': 'The teeth would move ten times as fast as the edge of the drill, and burn.'
      'Slower than the drill, with hammer action': 'Hammer action is for masonry and breaks the teeth of a hole saw.'

  - id: 911
    stem: >-
      A bolted joint in aluminum busbars uses steel bolts with cone-shaped (Belleville)
      washers. What is the job of these washers?
    answer: 'To hold the pressure as the joint heats and cools'
    explain: |
      Aluminum expands more than the steel bolt and slowly flows under pressure, so a rigid joint works loose.
      The cone is a stiff spring that takes up this movement.
    wrong:
      'To bite through the oxide film on the aluminum': 'They sit on flat washers, away from the faces that carry the current.'
      'To carry the current from the bars into the bolt': 'The current passes directly between the faces of the bars.'
      'To insulate the steel bolt from the aluminum bars': 'They are made of spring steel, which conducts.'

  - id: 913
    stem: >-
      You have drilled holes in concrete for studs that will be set in epoxy. What must be
      done to each hole before the epoxy goes in?
    answer: 'Brush and blow out the dust'
    explain: |
      An adhesive anchor holds by its bond to the wall of the hole.
      If drilling dust is left there, the epoxy sticks to the dust, and the stud can pull out at a small part of its rated load.
    wrong:
      'Wipe the sides with light oil': 'Oil keeps the epoxy from bonding.'
      'Fill it with clean water': 'Standing water weakens the bond of most epoxies.'
      'Widen the mouth into a cone': 'That removes concrete that the anchor needs, and adds no grip.'

  - id: 914
    stem: >-
      You press a powder-actuated fastening tool against a concrete wall and pull the
      trigger. It does not fire. What do you do first?
    answer: 'Keep it pressed to the wall for 30 seconds'
    explain: |
      A faulty powder load can still go off after a delay.
      Held against the work, the tool then drives the pin safely. After the wait, follow the maker's steps for a misfire.
    wrong:
      'Open it and drop the powder load in water': 'The wait comes first, because the load could fire while the tool is open in your hands.'
      'Lift it off and aim it down for 30 seconds': 'The wait is right, but a late shot could send out a loose pin that bounces off the floor.'
      'Lay it on the floor and clear the area': 'The tool could still fire while it lies there, with nothing to stop the pin.'
