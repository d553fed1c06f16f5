skill: Working space
problems:
  - id: 801
    stem: >-
      A new panelboard, 230 V to ground, faces a bare concrete wall across an
      aisle. It will be tested while live. Under the PEC, what is the least
      depth of working space?
    answer: '1,000 mm'
    explain: |
      From 151 to 600 V to ground, the depth is 900 mm facing nothing live or grounded, 1,000 mm facing a grounded surface, and 1,200 mm facing live parts.
      Concrete, brick and tile count as grounded, because a worker who backs into them completes a path to earth.
    wrong:
      '900 mm': 'That applies with nothing live or grounded opposite. Concrete counts as grounded.'
      '1,200 mm': 'That is needed with exposed live parts on both sides of the aisle.'
      '2,000 mm': 'That is the height of the working space, not its depth.'
    source: 'PEC, Article 1.10'

  - id: 802
    stem: >-
      The side view shows an enclosed panelboard and the wall opposite. A fixed
      bench stands against that wall. Which distance is the depth of the working
      space?
    figure: working-depth
    answer: 'Distance 3'
    explain: |
      For enclosed equipment, depth is measured from the front of the enclosure.
      It ends at the first obstacle, since the space must be clear from the floor up for a worker to stand and step back.
    wrong:
      'Distance 1': 'That includes the space taken by the panelboard and by the bench.'
      'Distance 2': 'That starts at the right place, but it runs over the bench. The space must be clear to the floor.'
      'Distance 4': 'That starts at the mounting wall, so it includes the depth of the panelboard.'
    source: 'Based on NEC Article 110'

  - stem: >-
      Two new front-access switchboards, 230 V to ground, face each other as
      shown. Both may be open and live together. Their depths are a = {a} and
      b = {b}. What is the least room width W? Working depth: {d1} facing
      nothing, {d2} facing grounded parts, {d3} facing live parts.
    figure: facing-switchboards
    const: { d1: 900 mm, d2: 1000 mm, d3: 1200 mm }
    cases:
      803: { a: 650 mm, b: 500 mm }
      804: { a: 800 mm, b: 650 mm }
      805: { a: 750 mm, b: 550 mm }
    work:
      answer: a + d3 + b | mm
    explain: |
      With live parts on both sides, the aisle needs the largest working depth, {d3}. One aisle serves both boards.
      The aisle is measured between the two fronts, so the depth of each board is added.
      W = a + aisle + b = {a} + {d3} + {b} = {answer}
    wrong:
      a + 2 * d3 + b: 'That gives each board its own {d3}. The two boards share one aisle.'
      a + 2 * d1 + b: 'That adds {d1} for each board. Facing boards need one shared aisle of {d3}.'
      a + d2 + b: 'That treats the opposite board as a grounded surface, but it too may be open and live.'
    source: 'PEC, Article 1.10'

  - id: 806
    stem: >-
      A panelboard in a new store is planned under a stairway. Its top will be
      1,700 mm above the floor. Under the PEC, what is the least clear height of
      the working space in front of it?
    answer: '2,000 mm'
    explain: |
      The working space must be clear from the floor up to 2,000 mm, or to the top of the equipment if that is higher.
      A worker must be able to stand upright and move away without stooping toward live parts.
    wrong:
      '1,700 mm': 'The height of the equipment governs only when it is more than 2,000 mm.'
      '1,800 mm': 'That figure is for the dedicated space above equipment, not for headroom.'
      '3,500 mm': 'That adds the dedicated space above the panelboard, which is a separate rule.'
    source: 'PEC, Article 1.10'

  - id: 807
    stem: >-
      Assume that working space must be at least 750 mm wide. Panel A is 400 mm
      wide. Switchboard B, in another room, is 1,100 mm wide. What least width
      of working space does each need?
    answer: 'A: 750 mm; B: 1,100 mm'
    explain: |
      The width is the stated minimum or the width of the equipment, whichever is greater.
      A worker needs elbow room at a narrow panel, and must be able to stand before every part of a wide one.
    wrong:
      'A: 750 mm; B: 750 mm': 'Part of the switchboard would have no clear space in front of it.'
      'A: 400 mm; B: 1,100 mm': 'A narrow panel still needs the full minimum width.'
      'A: 400 mm; B: 750 mm': 'That takes the smaller value each time. The greater one applies.'
    source: 'PEC, Article 1.10'

  - id: 808
    stem: >-
      A column near a panelboard limits the swing of its hinged door. Under the
      PEC, how far must the door be able to open, at least?
    answer: '90°'
    explain: |
      The working space must let equipment doors and hinged panels open at least to a right angle.
      A door that stops short forces the worker to reach in from the side, with a poor view of live parts.
    wrong:
      '120°': 'A wider swing is convenient, but a right angle is enough.'
      '135°': 'The door need not swing past a right angle.'
      '180°': 'The door need not fold flat against the wall.'
    source: 'PEC, Article 1.10'

  - id: 809
    stem: >-
      A storekeeper asks what he may keep in the required working space in front
      of a panelboard. What is the correct answer?
    answer: 'No stored items of any kind'
    explain: |
      Working space must not be used for storage.
      Someone may have to reach a breaker in seconds, or jump back from an arc. Anything on the floor is in the way.
    wrong:
      'Items that cannot catch fire': 'They block access and escape just as much as items that burn.'
      'Items on a wheeled cart': 'Being easy to move does not make storage there acceptable.'
      'Items stacked lower than the panel': 'The space must be clear all the way down to the floor.'
    source: 'Based on NEC Article 110'

  - id: 810
    stem: >-
      The top of the panelboard shown is 1.7 m above the floor. A suspended
      ceiling of lift-out panels is at 2.7 m, and the concrete slab is at 4.2 m.
      Under the PEC, up to what height above the floor is the space over the
      panelboard reserved for electrical work?
    figure: dedicated-space
    answer: '3.5 m'
    explain: |
      The dedicated space reaches 1.8 m above the equipment, or to the structural ceiling if that is lower. A suspended ceiling is not structural.
      Height = 1.7 m + 1.8 m = 3.5 m, which is below the slab.
      Keeping pipes and ducts out of it leaves room for conduits and keeps leaks away.
    wrong:
      '2.7 m': 'A suspended ceiling is not a structural ceiling, so the space goes on above it.'
      '4.2 m': 'The slab is the limit only when it is less than 1.8 m above the equipment.'
      '3.7 m': 'That adds 2.0 m, which is the headroom figure for the working space in front.'
    source: 'PEC, Article 1.10'

  - id: 811
    stem: >-
      The plan shows a new 2,000 A switchboard, 4 m wide. Its aisle has just the
      minimum working depth. A worker at X must pass along the board to get out.
      Which change makes the room acceptable?
    figure: switchboard-room
    answer: 'A second door, at the end near X'
    explain: |
      Large equipment needs an entrance at each end of its working space, so that an arc cannot trap a worker.
      One entrance can be enough where a worker can walk away without passing along the board, or where the working depth is doubled. Neither is true here.
    wrong:
      'A second door, beside the first one': 'An arc in the middle of the board would still cut X off from both doors.'
      'A wider door, in place of the first one': 'The worker would still have to pass the fault to reach it.'
      'An extinguisher, at the end near X': 'An extinguisher gives no way out past an arcing fault.'
    source: 'Based on NEC Article 110'

  - id: 812
    stem: >-
      A dead-front switchboard has no rear vents. It will stand in a dry room
      with its back to a concrete wall. When may the working space behind it be
      left out?
    answer: 'When all its connections and parts are reached from the front'
    explain: |
      Working space is needed on each side from which someone must reach connections or replace parts.
      If nothing is serviced from the back, nobody has to stand there.
    wrong:
      'When its rear connections are behind bolted covers': 'The covers must come off to reach those connections, so space is needed there.'
      'When the working space at its front is made twice as deep': 'More room in front does not help a worker reach parts at the back.'
      'When its room is kept locked against unqualified people': 'Working space is for the qualified people who do go in.'
    source: 'Based on NEC Article 110'
