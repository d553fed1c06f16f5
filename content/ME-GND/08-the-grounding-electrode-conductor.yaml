skill: The grounding electrode conductor
problems:
  - stem: >-
      A {B} service has {s} copper phase wires and a {sn} neutral. What is the
      smallest copper grounding electrode conductor to its buried metal water pipe?
      Table, in mm²: service conductor up to 30, use 8.0; to 50, use 14; to 80, use
      22; to 175, use 30; to 325, use 50; to 500, use 60.
    const: { rod: 14 mm², misread: 1 mm²/A }
    cases:
      801: { B: 175 A, s: 80 mm², sn: 30 mm² }
      802: { B: 250 A, s: 125 mm², sn: 60 mm² }
      803: { B: 350 A, s: 250 mm², sn: 125 mm² }
    work:
      answer: electrodeConductor(s) | mm² | size
    explain: |
      Service wires have no breaker ahead of them, so this table goes by the largest phase wire, not by amperes.
      Table row: a service conductor of {s} takes {answer}.
    wrong:
      electrodeConductor(sn): 'That enters the table with the neutral instead of the phase wire.'
      electrodeConductor(B * misread): 'That enters the table with the {B} rating, but its rows are wire sizes.'
      rod: 'That size is enough for a rod, but a water pipe needs the full table size.'
    source: 'PEC 2017, Article 2.50'

  - id: 804
    stem: >-
      For a large service, the table calls for a 50 mm² copper grounding electrode
      conductor. One such conductor goes to a driven rod and to nothing else. What
      is the smallest size that the PEC allows for it?
    answer: '14 mm²'
    explain: |
      The soil around a rod limits the current that the rod can pass.
      A larger wire would gain nothing, so a wire that serves only a driven rod need not be larger than 14 mm² copper.
    wrong:
      '50 mm²': 'The full table size is for electrodes such as a buried metal water pipe.'
      '22 mm²': 'That is allowed, but it is larger than a rod needs.'
      '8.0 mm²': 'That size is enough only for the smallest services in the table.'
    source: 'PEC 2017, Article 2.50'

  - id: 805
    stem: >-
      A service panel is moved, and its copper grounding electrode conductor is
      now too short. Which way of splicing on more wire is allowed?
    answer: 'An exothermic weld'
    explain: |
      This wire should be in one piece, so any splice must be as permanent as the wire itself.
      That means a weld, or a listed compression connector that cannot be undone.
    wrong:
      'A split-bolt connector': 'A split bolt can loosen or be taken apart.'
      'A soldered splice': 'Solder can melt under lightning or fault current.'
      'A set-screw connector': 'A set screw can be backed out, so the splice is not permanent.'
    source: 'Based on NEC Article 250'

  - id: 806
    stem: >-
      A grounding electrode conductor runs down a wall inside a length of steel
      conduit, which guards it from damage. How must this conduit be treated?
    answer: 'Bonded to the wire at both ends'
    explain: |
      Steel around a single wire acts as a choke and holds back surge current.
      Joined at each end, the conduit becomes a parallel path and helps to carry the current.
    wrong:
      'Bonded to the wire at the top end': 'With one bond the conduit carries no current, so it still chokes the wire.'
      'Bonded to the wire at the rod end': 'One bond grounds the conduit, but does not remove the choke effect.'
      'Insulated from the wire at both ends': 'An unbonded steel sleeve greatly raises the impedance of the wire.'
    source: 'Based on NEC Article 250'

  - id: 807
    stem: >-
      To stop copper theft, an owner asks for bare aluminum wire, buried and
      clamped to the ground rod. The wire would be large enough. Why must you
      refuse?
    answer: 'Aluminum corrodes quickly in damp soil'
    explain: |
      Wet earth and concrete eat aluminum away, so the connection could vanish unseen.
      Aluminum wire may serve in dry places above ground, but it must not end at or in the soil.
    wrong:
      'Aluminum is not allowed for any grounding wire': 'It is allowed where it is kept from soil and other corrosive conditions.'
      'Aluminum is magnetic and chokes surges': 'Aluminum is not magnetic. The choke effect comes from steel.'
      'A wire to a rod has to be insulated': 'A grounding electrode conductor may be bare, covered or insulated.'
    source: 'Based on NEC Article 250'

  - id: 809
    stem: >-
      A buried metal water pipe is a grounding electrode. The wire from the
      service is clamped on the house side of the water meter, as shown. What is
      jumper J for?
    figure: water-meter
    answer: 'To keep the path whole if the meter is removed'
    explain: |
      The path to the buried pipe must not depend on a meter, a filter or their gaskets.
      The jumper also protects a plumber, who could otherwise bridge the open gap with his hands.
    wrong:
      'To keep stray current from changing the meter reading': 'A water meter is turned by water, not by current in the pipe.'
      'To take the place of a second electrode': 'The jumper touches no soil. The pipe still needs another electrode.'
      'To return the normal load current to the utility': 'Load current returns on the service neutral.'
    source: 'Based on NEC Article 250'
