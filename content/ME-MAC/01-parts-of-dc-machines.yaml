skill: Parts of DC machines
problems:
  - stem: >-
      A DC generator has {n} brushes in all. Half are positive and half are
      negative. Each brush face measures {a} by {b} and may carry {J}. What is
      the largest armature current that the brushes allow?
    cases:
      101: { n: 8, a: 1.6 cm, b: 3.2 cm, J: 10 A/cm² }
      102: { n: 12, a: 2.5 cm, b: 3.2 cm, J: 9 A/cm² }
      103: { n: 16, a: 1.6 cm, b: 2.5 cm, J: 11 A/cm² }
    work:
      A: a * b | cm²
      Ib: J * A | A
      answer: Ib * n / 2 | A
    explain: |
      The same current passes through the positive brushes and the negative brushes, so each half must carry all of it.
      Face area = {a} × {b} = {A}
      Current per brush = {J} × {A} = {Ib}
      I = current per brush × half of the brushes = {Ib} × {n} ÷ 2 = {answer}
    wrong:
      Ib * n: 'That adds the positive and negative brushes, but they carry the same current in turn.'
      Ib: 'That is the limit of one brush; brushes of the same polarity share the current.'
      bare(J * n / 2): 'That takes {J} as the current per brush and leaves out the face area.'

  - id: 104
    stem: >-
      A DC motor is already fed with direct current. Why does it still need a
      commutator?
    answer: 'To reverse the current in each armature coil'
    explain: |
      Each side of a coil passes under a north pole and then under a south pole.
      Its current must reverse between the poles, so that the torque keeps the same direction.
    wrong:
      'To reverse the current in each field coil': 'The main field coils stand still and keep one polarity.'
      'To limit the armature current at starting': 'A starting resistor or a drive does that; the commutator has almost no resistance.'
      'To smooth the ripple in the supply voltage': 'A commutator is a rotating switch, not a filter.'

  - id: 105
    stem: >-
      Copper conducts far better than carbon. Why are the brushes of a DC motor
      still made of carbon?
    answer: 'Carbon gives less sparking and wear'
    explain: |
      The graphite in a brush lubricates the commutator, so the cheap brush wears instead of the costly bars.
      Its contact resistance also limits the current in the coil that the brush shorts, which reduces sparking.
    wrong:
      'Carbon gives a lower contact voltage drop': 'The drop is higher with carbon, about 1 V at each brush.'
      'Carbon strengthens the magnetic field': 'Carbon is not a magnetic material.'
      'Carbon carries more current for its size': 'A metal brush of the same size can carry more current.'

  - id: 106
    stem: >-
      You open a DC motor and find narrow poles halfway between the main poles.
      They are wound with a few turns of heavy wire. What is their job?
    answer: 'To reduce sparking at the brushes'
    explain: |
      These are interpoles, also called commutating poles. They carry the armature current.
      They help the current in each coil to reverse before its bar leaves the brush.
    wrong:
      'To give the motor a second speed': 'A DC motor changes speed by armature voltage or field strength, not by extra poles.'
      'To add torque while the motor starts': 'That is the job of a series field, which is wound on the main poles.'
      'To hold magnetism while the motor is off': 'Interpoles work only while armature current flows.'

  - id: 107
    stem: >-
      The field poles of a DC machine are bolted inside a thick steel frame, or
      yoke. Why would an equally strong aluminum yoke not work?
    answer: 'The yoke carries the flux from pole to pole'
    explain: |
      The flux goes through one pole, the armature and the next pole, then returns through the yoke.
      Aluminum carries flux no better than air, so the field would be very weak.
    wrong:
      'The yoke carries the field current': 'The field coils are insulated from the frame, which is grounded.'
      'The yoke must block eddy currents': 'The flux in the yoke is steady, so eddy currents are not the problem.'
      'The yoke must conduct heat to the air': 'Aluminum conducts heat better than steel does.'

  - id: 108
    stem: >-
      A DC motor that ran without sparking is isolated, locked out and tested for
      voltage before routine maintenance. Its commutator is smooth and has an even,
      glossy brown color. What should you do with this surface?
    answer: 'Wipe off the dust and keep the film'
    explain: |
      A healthy commutator grows a thin brown film of copper oxide and graphite.
      The film lowers friction. Bright bare copper wears the brushes faster until the film grows again.
    wrong:
      'Sand it until the copper is bright': 'That removes the film that protects the bars and the brushes.'
      'Coat it with light machine oil': 'Oil holds carbon dust and damages the insulation between the bars.'
      'Have it turned down on a lathe': 'Turning is for a commutator that is grooved, burned or out of round.'

  - id: 109
    stem: >-
      A DC motor is isolated, locked out and tested for voltage. You must shape
      its new brushes to the curve of the commutator. What should you use?
    answer: 'Fine sandpaper, rough side toward the brush'
    explain: |
      Lay the strip around the commutator with its grit facing out, and draw it under the brush.
      Do not use emery. Its grit can conduct, and it lodges in the brushes and between the bars.
    wrong:
      'Fine emery cloth, rough side toward the brush': 'Emery grit can short the bars and keeps scratching them.'
      'Fine sandpaper, rough side toward the copper': 'That scratches the commutator and leaves the brush flat.'
      'Fine emery cloth, rough side toward the copper': 'That leaves emery between the bars and does not shape the brush.'

  - id: 110
    stem: >-
      The flexible copper pigtail of a carbon brush has broken off. The brush
      still presses on the commutator. What is likely if the motor keeps running?
    answer: 'The brush spring carries current and overheats'
    explain: |
      The pigtail gives the current a low-resistance path to the brush.
      Without it, current passes through the spring and the holder. The hot spring loses its tension.
    wrong:
      'The brush moves away from the neutral position': 'The holder and its rocker ring fix the position, not the pigtail.'
      'The shunt field opens and the motor overspeeds': 'The shunt field current does not pass through the brushes of a motor.'
      'The motor frame loses its connection to ground': 'A pigtail is a live part, not a grounding conductor.'

  - id: 111
    stem: >-
      The brushes of a DC motor spark and bounce at normal load. The commutator
      is clean and round, and the brushes are set on neutral. What should be
      checked next?
    answer: 'The pressure of the brush springs'
    explain: |
      A brush needs steady pressure to stay on the moving bars.
      Weak springs, or brushes worn too short, let the contact open and arc.
    wrong:
      'The polarity of the supply leads': 'Either polarity gives the same contact at the brushes.'
      'The resistance of the frame ground': 'The frame ground carries no working current.'
      'The size of the starting resistor': 'The starting resistor is out of the circuit once the motor is running.'
