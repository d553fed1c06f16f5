skill: Access and guarding
problems:
  - id: 701
    stem: 'A disconnect switch must be "readily accessible". Which place meets this?'
    answer: 'In a locked room, where its operators hold keys'
    explain: |
      Readily accessible means that those who need the switch can reach it quickly.
      They must not need tools or a portable ladder, or have to move things out of the way. Using a key is allowed.
    wrong:
      'High on a wall, with a stepladder kept close by': 'Needing a portable ladder makes it accessible, but not readily accessible.'
      'At eye level, behind a screwed-on access panel': 'Needing a tool makes it accessible, but not readily accessible.'
      'At eye level, behind a shelf that can be rolled away': 'The shelf is an obstacle that must be moved first.'
    source: 'Based on NEC Article 100'

  - id: 702
    stem: 'None of these cable runs can be seen from the room. Which one is still classed as "exposed" wiring, not "concealed"?'
    answer: 'Above a ceiling of lift-out panels'
    explain: |
      Wiring is exposed when it is on a surface, or behind panels that are made to give access.
      It is concealed when the structure or finish of the building must be damaged to reach it.
    wrong:
      'Above a nailed ceiling with no hatch': 'The ceiling would have to be broken open, so the wiring is concealed.'
      'Inside a finished hollow partition': 'The wall finish closes it in, so it is concealed.'
      'Under the plaster of a block wall': 'The plaster would have to be chipped off, so the wiring is concealed.'
    source: 'Based on NEC Article 100'

  - id: 703
    stem: 'A switchgear room is for "qualified persons" in the code sense. What makes a licensed worker qualified for this room?'
    answer: 'Knowing this gear, and being trained in its hazards'
    explain: |
      A qualified person knows how the equipment is built and operated, and has safety training to recognize and avoid its hazards.
      Someone may be qualified for house wiring and not for switchgear.
    wrong:
      'Holding a key, and having permission to enter': 'That makes him authorized. It gives him no knowledge of the hazards.'
      'Wearing rubber gloves, and using insulated tools': 'Protective gear does not replace skill and training.'
      'Having long service, and a clean accident record': 'Years on other work do not prove that he knows this equipment.'
    source: 'Based on NEC Article 100'

  - id: 704
    stem: >-
      An old 230 V switchboard has bare live parts at chest height, on an open
      factory floor. Untrained workers pass close by. Which measure guards these
      parts properly?
    answer: 'A tall wire-mesh partition with a locked gate'
    explain: |
      Live parts must be enclosed, or placed where unqualified people cannot reach them.
      A permanent screen or partition does this if its openings keep hands and long objects away from the parts. Its entrance also needs a warning sign.
    wrong:
      'A waist-high steel rail, 300 mm from the parts': 'A person can easily reach over the rail and touch the parts.'
      'A tested rubber mat along the whole front': 'Anyone could still reach the parts, and a mat does not help a person who touches two of them.'
      'A plastic chain on movable posts, with danger signs': 'A guard must be permanent and substantial. A chain is easily passed or moved.'
    source: 'Based on NEC Article 110'

  - id: 705
    stem: >-
      A room holds exposed live parts at 13.8 kV. Its door has a danger sign.
      When may this door be left unlocked?
    answer: 'While a qualified person keeps watch on it'
    explain: |
      High voltage can flash over to a person who merely comes close.
      The entrance must be kept locked, unless a qualified person has it under watch the whole time.
    wrong:
      'While a qualified person is somewhere on site': 'He cannot stop someone from entering a door that he does not see.'
      'While a security camera keeps a record of it': 'A recording shows later who went in. It keeps nobody out.'
      'While the room needs more air for cooling': 'Cooling must come from proper vents, not from an unguarded door.'
    source: 'Based on NEC Article 110'

  - id: 707
    stem: >-
      You are wiring the lights over the working space of an indoor switchboard.
      Which way of controlling all of these lights is NOT allowed?
    answer: 'A motion sensor with no manual override'
    explain: |
      The working space must be lit, and its light must not depend on automatic control alone.
      A sensor could turn the lights off while someone stands still with his hands in live equipment.
    wrong:
      'A single wall switch just inside the door': 'This is manual control, so the lights stay on until someone turns them off.'
      'A three-way switch at each of two doors': 'These are manual controls, and they are allowed.'
      'A contactor worked by a hand switch': 'A person still decides when the lights go off, so this is manual control.'
    source: 'Based on NEC Article 110'
