skill: Plan symbols
problems:
  - id: 901
    stem: 'The room plan shown uses the usual symbols. How many duplex convenience outlets must you buy for it?'
    figure: room-outlets
    answer: '3'
    explain: |
      A circle crossed by two parallel lines is a duplex convenience outlet. With one line, it is a single outlet.
      The plan has three duplex outlets, two single outlets and one ceiling light.
    wrong:
      '5': 'That includes the two circles with one line, which are single outlets.'
      '6': 'Each symbol with two lines is one duplex device, not two.'
      '8': 'That counts every place for a plug, in the single and duplex outlets together.'

  - id: 902
    stem: 'The symbol shown is on a wall in the power layout of a house. What do you install there?'
    figure: symbol-three-lines
    answer: 'An outlet for a cooking range'
    explain: |
      A circle with three lines and the letter R is the usual symbol for a range outlet.
      It takes a heavy receptacle on its own circuit, so check the load schedule for the wire size.
    wrong:
      'An outlet for a refrigerator': 'A refrigerator uses an ordinary convenience outlet, often marked REF.'
      'An outlet for a recessed light': 'A lighting outlet has no set of parallel lines through it.'
      'An outlet for a radio antenna': 'Three parallel lines through a circle mark a power receptacle, not a signal outlet.'

  - id: 903
    stem: 'The plan of a workshop uses the usual symbols. What does the symbol shown stand for?'
    figure: symbol-triangle-in-circle
    answer: 'A special-purpose outlet'
    explain: |
      A solid triangle in a circle marks a special-purpose outlet, such as one for a welder or an air conditioner.
      The symbol gives no rating. Before you buy the device, see what it serves in the legend, the notes or the load schedule.
    wrong:
      'A wall telephone outlet': 'A wall telephone outlet is a triangle with no circle around it.'
      'A single convenience outlet': 'That is a circle crossed by one line, with no triangle.'
      'An exit light outlet': 'An exit light is usually a circle with an X. This triangle is not an arrow.'

  - id: 904
    stem: >-
      One half of a duplex outlet will be switched, and the other half will stay
      live. Which of the symbols shown is the usual one for this split-wired
      outlet?
    figure: four-receptacles
    answer: 'Symbol 3'
    explain: |
      A duplex symbol that is partly shaded shows that its two halves are wired separately.
      The link between the two line terminals of the receptacle is broken off, so that each half has its own feed.
    wrong:
      'Symbol 1': 'That is an ordinary duplex outlet, with both halves fed together.'
      'Symbol 2': 'A square around the outlet shows that it is set in the floor.'
      'Symbol 4': 'That is a single outlet, which has no second half.'

  - id: 905
    stem: 'The lighting plan shown uses the usual symbols. Which numbered item is a light mounted on a wall?'
    figure: four-lighting-items
    answer: 'Item 2'
    explain: |
      A lighting outlet is drawn as a circle. A short stem that joins the circle to a wall shows a wall bracket.
      Its box is set in the wall at the height that the plans give, not in the ceiling.
    wrong:
      'Item 1': 'A circle with four short rays, clear of the walls, is a ceiling light.'
      'Item 3': 'Two lines that run through the circle make it a duplex convenience outlet.'
      'Item 4': 'A long rectangle with a circle, clear of the walls, is a fluorescent ceiling fixture.'

  - id: 906
    stem: 'The floor plan shown uses the usual symbols. What is at X, and what is at Y?'
    figure: bar-and-circle
    answer: 'X: a panelboard; Y: a junction box'
    explain: |
      A solid bar at a wall is a lighting panelboard, where the branch circuits start.
      A circle with a J is a junction box, where wires are spliced and the run divides.
    wrong:
      'X: a panelboard; Y: a telephone jack': 'A telephone outlet is drawn as a triangle, and it is not on a lighting circuit.'
      'X: a strip light; Y: a junction box': 'A strip light is drawn in outline. The solid bar where the circuit starts is a panelboard.'
      'X: a strip light; Y: a telephone jack': 'A strip light is drawn in outline, and a telephone outlet is a triangle.'

  - id: 907
    stem: 'On a house plan, the symbol shown is drawn beside the front gate. What is installed there?'
    figure: symbol-dot-in-square
    answer: 'A push button'
    explain: |
      A small square with a dot in its center is a push button.
      At a gate it works the bell, buzzer or chime, so a run of signal wiring must be laid to the house.
    wrong:
      'A post light': 'A lighting outlet is drawn as a circle.'
      'A kilowatt-hour meter': 'A meter is usually a circle marked M or kWh.'
      'A ground rod': 'A connection to earth is drawn as a stack of lines that get shorter.'

  - id: 908
    stem: >-
      A power layout uses the usual abbreviations, and its dimensions are in
      millimeters. What do the symbol and note shown call for?
    figure: symbol-with-note
    answer: 'A weatherproof outlet, 450 mm above the finished floor'
    explain: |
      Letters beside a symbol give its type and position. WP means weatherproof, and AFF means above finished floor.
      At rough-in, allow for the topping and tiles that will be laid on the slab.
    wrong:
      'A weatherproof outlet, 450 mm above the bare floor slab': 'AFF is measured from the finished floor, which is higher than the bare slab.'
      'A water pump outlet, 450 mm above the finished floor': 'Beside an outlet symbol, WP is the usual mark for weatherproof.'
      'A water pump outlet, 450 mm above the bare floor slab': 'WP means weatherproof, and AFF is measured from the finished floor.'

  - id: 909
    stem: >-
      The light of a storeroom is controlled from outside its door by the switch
      shown. In the usual plan symbols, which kind of switch is it?
    figure: storeroom-switch
    answer: 'A switch with a pilot lamp'
    explain: |
      A capital letter after the S gives the kind of switch, and P stands for a pilot lamp. Lower-case letters, such as a and b, name the lights that a switch controls.
      The pilot lamp glows while the load is on, which is useful when the load cannot be seen from the switch.
    wrong:
      'A switch with a pull cord': 'A ceiling pull switch is usually drawn as an S inside a circle.'
      'A switch with a photocell': 'A photocell senses daylight for outdoor lights, and it has its own mark, such as PC.'
      'A switch with two poles': 'The number of poles is shown with a numeral, not with the letter P alone.'
