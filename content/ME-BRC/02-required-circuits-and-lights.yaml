skill: Required circuits and lights
problems:
  - id: 201
    stem: >-
      A large house has a small-appliance circuit for the kitchen receptacles and
      a circuit for the laundry receptacle. What ratings does the PEC require
      for them?
    answer: 'Kitchen 20 A, laundry 20 A'
    explain: |
      Small-appliance, laundry and bathroom receptacle circuits are all rated 20 A.
      They serve heavy plug-in loads, such as rice cookers, flat irons and hair dryers.
    wrong:
      'Kitchen 20 A, laundry 15 A': 'The laundry circuit must also be 20 A, for a washer and a flat iron.'
      'Kitchen 15 A, laundry 20 A': 'The kitchen circuit must also be 20 A, for its cooking appliances.'
      'Kitchen 15 A, laundry 15 A': 'A 15 A circuit suits lighting, but not these two uses.'
    source: 'PEC 2017, Article 2.10'

  - id: 202
    stem: >-
      The PEC lets a small dwelling with a light load have just one 20 A branch
      circuit. Which of these dwellings qualifies?
    answer: '45 m² with a load of 3,400 VA'
    explain: |
      Both limits must be met: a floor area of at most 50 m² and a load of at most 3,680 VA.
      That load is 80% of what the circuit can supply: 0.8 × 20 A × 230 V = 3,680 VA.
    wrong:
      '45 m² with a load of 4,400 VA': 'The area is small enough, but the load is over 3,680 VA.'
      '65 m² with a load of 3,400 VA': 'The load is small enough, but the area is over 50 m².'
      '65 m² with a load of 4,400 VA': 'The area is over 50 m², and the load is over 3,680 VA.'
    source: 'PEC 2017, Chapter 2'

  - id: 203
    stem: >-
      A required small-appliance circuit feeds the kitchen counter receptacles of
      a house. Which of these may be added to that circuit?
    answer: 'A dining room receptacle'
    explain: |
      Small-appliance circuits serve the receptacles of the kitchen, pantry and dining areas.
      Lights and other rooms stay off them, which saves their capacity for cooking appliances.
    wrong:
      'A light over the kitchen sink': 'Room lighting belongs on a general circuit, even in the kitchen.'
      'A receptacle in the garage': 'The garage is not a place where food is prepared or served.'
      'A hard-wired kitchen exhaust fan': 'The circuit is for receptacles, not for permanently wired equipment.'
    source: 'Based on NEC Article 210'

  - id: 204
    stem: >-
      The required laundry circuit of a house feeds the receptacle for the
      washing machine. What else may this circuit supply?
    answer: 'An ironing receptacle in the laundry area'
    explain: |
      The laundry circuit is kept for the receptacles that serve laundry equipment.
      A washer and a flat iron can use much of its capacity, so it has no other outlets.
    wrong:
      'The ceiling light in the laundry area': 'The light goes on a lighting circuit, so it stays on if the washer trips its breaker.'
      'A receptacle in the bathroom next door': 'Bathroom receptacles need a circuit of their own.'
      'A hard-wired water pump in the laundry area': 'A pump is not a laundry receptacle, wherever it stands.'
    source: 'Based on NEC Article 210'

  - id: 205
    stem: >-
      In a house, you want the circuit for a bathroom receptacle to feed the
      light and small exhaust fan of that bathroom too. When is this allowed?
    answer: 'When the circuit serves that one bathroom'
    explain: |
      A bathroom circuit may feed the receptacles of several bathrooms and nothing else.
      Or it may feed one bathroom, with its light and fan. Either way, capacity is left for a hair dryer.
    wrong:
      'When the whole circuit has GFCI protection': 'A GFCI guards against shock; it does not change which loads are allowed.'
      'When the fan has a wall switch of its own': 'A separate switch does not take the fan off the circuit.'
      'When the circuit is run in the next larger wire': 'Larger wire does not change the circuit rating or its allowed outlets.'
    source: 'Based on NEC Article 210'

  - id: 206
    stem: >-
      A building has four apartments, each with its own panel. The tenants share
      the stairway lights and a water pump. From where should these shared loads
      be supplied?
    answer: 'A separate panel for the common areas'
    explain: |
      Circuits for common areas may not come from the equipment of any one tenant.
      Otherwise everyone loses the stair lights when that tenant switches off or is disconnected.
    wrong:
      'The panel of the nearest apartment': 'That tenant could switch off loads that the others depend on.'
      'Any apartment panel, through a submeter': 'A submeter shares the bill, but the loads still depend on one tenant.'
      'The apartment panel with the least load': 'Spare capacity does not make a private panel fit for shared loads.'
    source: 'Based on NEC Article 210'

  - id: 207
    stem: >-
      A hotel is upgrading its guest suites. Which addition means that a suite
      must have the same branch circuits as a dwelling unit?
    answer: 'A built-in electric cooktop'
    explain: |
      A suite with permanent means of cooking is used like an apartment.
      It has the same kitchen loads, so it needs the same circuits.
    wrong:
      'A portable microwave oven': 'A portable appliance is not a permanent means of cooking.'
      'A fixed shower heater': 'The heater needs a suitable circuit, but does not make the suite a dwelling.'
      'A split-type air conditioner': 'Cooling adds load, but does not change the kind of occupancy.'
    source: 'Based on NEC Article 210'

  - id: 208
    stem: >-
      A homeowner wants no fixed light in one room. A wall switch will control a
      receptacle for a plug-in lamp instead. In which room is this not allowed?
    answer: 'The kitchen'
    explain: |
      In most rooms, a switched receptacle may take the place of the lighting outlet.
      Kitchens and bathrooms need a fixed light, because water, heat and cords are a bad mix.
    wrong:
      'The bedroom': 'A switched receptacle for a bedside lamp is accepted.'
      'The dining room': 'It shares the kitchen receptacle circuits, but may use a switched receptacle for light.'
      'The study': 'A study is an ordinary living space, so a switched receptacle is accepted.'
    source: 'Based on NEC Article 210'

  - id: 209
    stem: >-
      An indoor stairway of 16 steps joins two floors of a house. A bedroom door
      opens onto its middle landing. The stair light has no automatic control.
      Where are wall switches needed?
    answer: 'At both floors and at the landing'
    explain: |
      A person must be able to light the stairs before stepping onto them.
      So a switch goes at each floor, and at each landing where someone can enter the stairway.
    wrong:
      'At the two floors, not the landing': 'A person leaving the bedroom would have to use the stairs in the dark.'
      'At the lower floor and at the landing': 'A person on the upper floor would have to start down in the dark.'
      'At the upper floor and at the landing': 'A person on the lower floor would have to start up in the dark.'
    source: 'Based on NEC Article 210'

  - id: 210
    stem: >-
      A house with an attached garage has four outside doors at ground level.
      Which one does not need a switched light on its outer side?
    answer: 'The vehicle door of the garage'
    explain: |
      Each outdoor entrance for people needs a light, so that they can see the step and the lock.
      A door for vehicles is not counted as such an entrance.
    wrong:
      'The side door of the garage': 'People walk through this door, so it needs a light.'
      'The back door of the kitchen': 'The rule covers every outdoor entrance, not just the front one.'
      'The sliding door to the garden': 'A sliding door is still an entrance for people.'
    source: 'Based on NEC Article 210'

  - id: 211
    stem: >-
      The attic of a house is not used for storage, but it holds an air handler
      that needs regular service. What lighting does the attic need?
    answer: 'A light near the unit, switched at the attic entry'
    explain: |
      An attic needs a lighting outlet if it is used for storage or holds equipment that is serviced.
      The control is at the entry so nobody crosses the joists in the dark. The light is where the work is done.
    wrong:
      'A light near the unit, switched at the unit': 'The worker would have to cross the dark attic to reach the switch.'
      'A light in the room below, aimed at the hatch': 'That lights the way up, but not the equipment.'
      'No fixed light, if there is a receptacle nearby': 'A receptacle for a work lamp does not replace the lighting outlet.'
    source: 'Based on NEC Article 210'
