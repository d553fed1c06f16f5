skill: Placing receptacles
problems:
  - id: 301
    stem: >-
      A long, unbroken wall in a living room starts at the edge of a doorway.
      Under the PEC, how far along this wall may the first receptacle be, at
      most?
    answer: '1,800 mm'
    explain: |
      No point along a wall may be more than 1,800 mm from a receptacle, and the wall starts at the doorway.
      A lamp placed anywhere can then be plugged in with no extension cord and no cord across the door.
    wrong:
      '3,600 mm': 'That is the greatest gap between two receptacles, each covering half of it.'
      '1,200 mm': 'A receptacle may be this near, but the rule allows more.'
      '2,400 mm': 'The wall beside the doorway would be more than 1,800 mm from a receptacle.'
    source: 'PEC, Article 2.10'

  - stem: >-
      The bedroom shown has L = {L} and W = {W}. Its one doorway has D = {D}. No
      point along the walls may be more than {r} from a receptacle. What is the
      least number of receptacles?
    figure: room-with-doorway
    const: { r: 1.8 m }
    cases:
      302: { L: 5.2 m, W: 4.1 m, D: 0.9 m }
      303: { L: 6.5 m, W: 4.8 m, D: 1.6 m }
      304: { L: 4.2 m, W: 3.3 m, D: 0.9 m }
    work:
      P: 2 * (L + W) - D | m
      s: 2 * r | m
      x: P / s | 2dp
      answer: ceil(x)
    explain: |
      A cord can follow the wall around a corner, so the wall is measured as one line, from one side of the doorway to the other.
      Wall line = 2 × ({L} + {W}) − {D} = {P}
      Each receptacle covers both sides: 2 × {r} = {s}
      Number = {P} ÷ {s} = {x}, rounded up to {answer}
    wrong:
      ceil(P / r): 'That puts one every {r}, but each receptacle covers {r} on both sides.'
      ceil(2 * (L + W) / s): 'That counts the doorway as wall space.'
      2 * ceil(L / s) + 2 * ceil(W / s): 'That takes each side of the room by itself, but the measurement runs around corners.'
    source: 'Based on NEC Article 210'

  - stem: >-
      The kitchen shown has counter spaces A = {A}, B = {B} and C = {C}. Assume
      that no point on the wall behind a counter may be more than {r} from a
      receptacle in the same space. What is the least number of receptacles?
    figure: kitchen-counter
    const: { r: 0.6 m }
    cases:
      305: { A: 1.5 m, B: 2.6 m, C: 0.5 m }
      306: { A: 1.4 m, B: 1.7 m, C: 0.7 m }
      307: { A: 1.6 m, B: 2.7 m, C: 1.3 m }
    work:
      s: 2 * r | m
      xa: A / s | 2dp
      xb: B / s | 2dp
      xc: C / s | 2dp
      na: ceil(xa)
      nb: ceil(xb)
      nc: ceil(xc)
      answer: na + nb + nc
    explain: |
      Cords must not cross the sink or the range, so each counter space is counted by itself.
      Each receptacle covers 2 × {r} = {s}
      A: {A} ÷ {s} = {xa}, rounded up to {na}
      B: {B} ÷ {s} = {xb}, rounded up to {nb}
      C: {C} ÷ {s} = {xc}, rounded up to {nc}
      Total = {na} + {nb} + {nc} = {answer}
    wrong:
      ceil((A + B + C) / s): 'That joins the three spaces into one, but the sink and the range separate them.'
      ceil(A / r) + ceil(B / r) + ceil(C / r): 'That puts one every {r}, but each receptacle covers {r} on both sides.'
      floor(xa) + floor(xb) + floor(xc): 'That rounds each space down, which leaves part of it out of reach.'

  - id: 308
    stem: >-
      You are measuring the walls of a living room to space its receptacles.
      Which of these must be counted as wall space?
    answer: 'A wide fixed glass panel in an outer wall'
    explain: |
      Wall space is any stretch where furniture and a lamp could stand.
      A fixed panel counts even if it is glass. A floor receptacle close to it can serve it.
    wrong:
      'The sliding panel of a glass patio door': 'The sliding part is a way in and out, so it is left out.'
      'A wide open archway into the dining room': 'An opening breaks the wall line, with or without a door.'
      'A fixed floor-to-ceiling storage cabinet': 'A fixed cabinet with no countertop breaks the wall line.'
    source: 'Based on NEC Article 210'

  - id: 309
    stem: >-
      An inspector checks the spacing of the wall receptacles in a bedroom. Which
      of these counts as one of the required receptacles?
    answer: 'One low on the wall, behind the bed'
    explain: |
      The spacing rule takes no account of furniture, which can be moved at any time.
      Receptacles in cabinets, in luminaires or high on the wall are extras, since they cannot serve a floor lamp well.
    wrong:
      'One low inside a built-in cabinet': 'A cord from it would have to pass through the cabinet door.'
      'One built into a wall light, by the bed': 'A receptacle that is part of a luminaire is not counted.'
      'One just below the ceiling, for a wall fan': 'It is too high to serve things that stand along the wall.'
    source: 'Based on NEC Article 210'

  - id: 310
    stem: >-
      The links of a duplex receptacle are broken off, and its two halves are fed
      by two different branch circuits. What must be provided?
    answer: 'A way to switch off both circuits together at the panel'
    explain: |
      A worker may find one half dead and think that the whole device is safe.
      So all circuits on one mounting strap must be opened together, at the place where they start.
    wrong:
      'A wall switch for each half, next to the receptacle': 'Separate switches still let one half stay live.'
      'A label on the cover plate that names both of the circuits': 'A label helps, but one circuit could still be left on.'
      'A barrier between the two circuits inside the box': 'A barrier does not make the second circuit dead.'
    source: 'Based on NEC Article 210'

  - id: 311
    stem: >-
      A receptacle for service tools is installed beside a rooftop air
      conditioner. Why must it not be fed from the load side of the disconnect
      of that unit?
    answer: 'It would be dead while the unit is serviced'
    explain: |
      The technician opens and locks the disconnect, tests for voltage, and then needs power for a vacuum pump or a lamp.
      A receptacle that goes off with the unit would tempt him to work with the unit live.
    wrong:
      'It would stay live when the unit is locked out': 'The load side goes dead when the disconnect is opened.'
      'It would lose its ground when the switch opens': 'A disconnect does not open the grounding wire.'
      'It could not be given any GFCI protection there': 'A GFCI could be fitted; the trouble is the loss of supply.'
    source: 'Based on NEC Article 210'

  - id: 312
    stem: >-
      In a hotel guest room, a receptacle will be on the wall behind the bed.
      What is required for it?
    answer: 'A position or guard that keeps the bed off the plugs'
    explain: |
      Hotel beds are pushed against the wall every day.
      A crushed plug or cord next to bedding can start a fire, so the bed must not be able to touch it.
    wrong:
      'A wall switch that turns it off from the doorway': 'A switch does not stop the bed from crushing a plug.'
      'A locking type that keeps the plugs from falling out': 'A locked plug can still be crushed, and guests have ordinary plugs.'
      'A branch circuit that supplies no other outlet': 'The danger is damage to the plug, not overload.'
    source: 'Based on NEC Article 210'

  - id: 313
    stem: >-
      You are marking the receptacles that need ground-fault circuit interrupter
      (GFCI) protection on a house plan. In which group do all three places
      need it?
    answer: 'Bathroom, garage, outdoors'
    explain: |
      GFCIs are required where people are likely to be wet or in good contact with the earth.
      Wet skin, soil and bare concrete let a dangerous current pass through the body.
    wrong:
      'Bathroom, bedroom, garage': 'A bedroom is a dry place and is not on the list.'
      'Kitchen counter, hallway, outdoors': 'A hallway is a dry place and is not on the list.'
      'Kitchen counter, bathroom, stairway': 'An indoor stairway is a dry place and is not on the list.'
    source: 'Based on NEC Article 210'
