skill: Lighting and receptacle loads
problems:
  - id: 601
    stem: >-
      You are finding the general lighting load of a house from its floor area.
      Which unit load does the PEC 2017 table give for a dwelling?
    answer: '24 VA/m²'
    explain: |
      A dwelling is counted at 24 VA for each square meter of floor.
      The load goes by area because lamps and plug-in appliances change many times in the life of the wiring.
    wrong:
      '33 VA/m²': 'That figure is from the US code; the Philippine one is lower.'
      '28 VA/m²': 'That is the unit load for offices and banks.'
      '16 VA/m²': 'That is the unit load for hotels and hospitals.'
    source: 'PEC 2017, Article 2.20'

  - id: 602
    stem: >-
      Four buildings have the same floor area. Under the PEC 2017 table of unit
      loads, which one has the largest general lighting load?
    answer: 'An office'
    explain: |
      Offices and banks have the highest unit load, 28 VA/m².
      Desk work needs bright, even light over nearly the whole floor.
    wrong:
      'A hospital': 'A hospital is counted at 16 VA/m².'
      'A school': 'A school is counted at 24 VA/m².'
      'A store': 'A store is counted at 24 VA/m².'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      The ground floor of a two-story house is shown. The outside dimensions are
      L = {L} and W = {W}. The open porch is {a} by {b}. The upper floor is
      enclosed over the full L by W. At {u}, what is the least general lighting
      load, before demand factors?
    figure: house-with-porch
    cases:
      603: { L: 11 m, W: 7 m, a: 4 m, b: 3 m }
      604: { L: 9 m, W: 8 m, a: 4 m, b: 2 m }
      605: { L: 9 m, W: 6 m, a: 3 m, b: 2.5 m }
    work:
      u: lightingLoad("dwelling") | VA/m²
      A2: L * W | m²
      A1: A2 - a * b | m²
      answer: u * (A1 + A2) | VA
    explain: |
      The unit load applies to the living space on every floor. An open porch is not living space.
      Upper floor = {L} × {W} = {A2}
      Ground floor = {A2} − ({a} × {b}) = {A1}
      Load = unit load × area = {u} × ({A2} + {A1}) = {answer}
    wrong:
      u * 2 * A2: 'That counts the open porch as floor area.'
      u * A1: 'That leaves out the upper floor.'
      u * 2 * A1: 'That takes the porch off both floors, but the room above it is enclosed.'
    source: 'Based on NEC Article 220'

  - stem: |-
      One building holds a store of {A1}, an office of {A2} and a warehouse of {A3}. What is its least general lighting load, before any other factor?
      Unit loads: store, {u1}; office, {u2}; warehouse, {u3}.
    cases:
      606: { A1: 160 m², A2: 85 m², A3: 220 m² }
      607: { A1: 240 m², A2: 65 m², A3: 315 m² }
      608: { A1: 135 m², A2: 110 m², A3: 180 m² }
    work:
      u1: lightingLoad("store") | VA/m²
      u2: lightingLoad("office") | VA/m²
      u3: lightingLoad("warehouse") | VA/m²
      S1: u1 * A1 | VA
      S2: u2 * A2 | VA
      S3: u3 * A3 | VA
      answer: S1 + S2 + S3 | VA
    explain: |
      Each use needs a different amount of light, so each area takes its own unit load.
      Store = {u1} × {A1} = {S1}
      Office = {u2} × {A2} = {S2}
      Warehouse = {u3} × {A3} = {S3}
      Total = {S1} + {S2} + {S3} = {answer}
    wrong:
      u2 * (A1 + A2 + A3): 'That uses the highest unit load for the whole building.'
      (u1 + u2 + u3) / 3 * (A1 + A2 + A3): 'That averages the three unit loads, but the areas are not equal.'
      u1 * (A1 + A3) + S2: 'That counts the warehouse as part of the store.'
    source: 'PEC 2017, Article 2.20'

  - id: 609
    stem: >-
      A two-gang box in a repair shop holds two general-use duplex receptacles,
      each on its own mounting strap. What is the least load to count for this
      box?
    answer: '360 VA'
    explain: |
      Nobody knows what will be plugged in, so each strap is given 180 VA, whether it is single or duplex.
      Two straps count as 2 × 180 VA = 360 VA.
    wrong:
      '180 VA': 'That counts the box once, but the load goes by the number of straps.'
      '720 VA': 'That counts 180 VA for each half of each duplex.'
      '450 VA': 'That adds 25%, but general-use receptacles are not taken as a continuous load.'
    source: 'PEC 2017, Article 2.20; counting by strap is based on NEC Article 220'

  - id: 610
    stem: >-
      A screw-base display luminaire in a shop is marked "150 W max". The owner
      fits a 12 W LED bulb that is sold as "equal to 75 W". What load is counted
      for this outlet?
    answer: '150 VA, the rating of the luminaire'
    explain: |
      A luminaire outlet is counted at the largest lamp that the luminaire is rated to take.
      Anyone can change the bulb later, and the circuit must still be large enough.
    wrong:
      '12 VA, the power of the LED bulb': 'The next bulb may be much larger than this one.'
      '75 VA, the equivalent of the bulb': 'That figure compares brightness and is not an electrical load.'
      '180 VA, the same as a receptacle': 'That allowance is for receptacles and for outlets with no rule of their own.'
    source: 'Based on NEC Article 220'

  - stem: >-
      A {B}, {V} branch circuit in a workshop feeds a fixed {S} hand dryer.
      General-use duplex receptacles, at {Sr} for each outlet, will share the
      circuit. No load is continuous, and each counts at 100%. At most, how many
      duplex receptacles does the load calculation allow?
    const: { V: 230 V, Sr: 180 VA }
    cases:
      611: { B: 20 A, S: 1600 VA }
      612: { B: 15 A, S: 1200 VA }
      613: { B: 20 A, S: 2000 VA }
    work:
      C: B * V | VA
      R: C - S | VA
      x: R / Sr | 1dp
      answer: floor(x)
    explain: |
      The hand dryer and the receptacle allowances together must stay within the circuit rating.
      Capacity = I × V = {B} × {V} = {C}
      Left for receptacles = {C} − {S} = {R}
      Number = {R} ÷ {Sr} = {x}, rounded down to {answer}
    wrong:
      floor(C / Sr): 'That leaves out the hand dryer.'
      ceil(x): 'That rounds up, which takes the load over the circuit rating.'
      floor((0.8 * C - S) / Sr): 'That holds the circuit to 80%, which is the limit for continuous loads.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      The general lighting of {occ} space is counted at {u}. It is a continuous
      load, so it may use 80% of a circuit rating. What is the largest floor
      area that one {B}, {V} lighting circuit may serve?
    const: { V: 230 V }
    cases:
      614: { occ: office, B: 20 A }
      615: { occ: school, B: 20 A }
      616: { occ: restaurant, B: 15 A }
    work:
      u: lightingLoad(occ) | VA/m²
      S: 0.8 * B * V | VA
      answer: S / u | m²
    explain: |
      Find the load that the circuit can carry for hours without overheating, then the area that uses up this load.
      Usable load = 0.8 × I × V = 0.8 × {B} × {V} = {S}
      Area = load ÷ unit load = {S} ÷ {u} = {answer}
    wrong:
      B * V / u: 'That loads the circuit to 100% of its rating.'
      B * V / 0.8 / u: 'That divides the circuit capacity by 0.8 instead of multiplying.'
      S / (1.25 * u): 'That uses both 80% of the circuit and 125% of the load, which is the same margin twice.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A show window is {L} long and {H} high. Assume a lighting load of {u} for
      each linear meter of show window. The load is continuous and counts at
      125%. What ampacity does it call for in a {V} single-phase feeder?
    const: { u: 660 VA, V: 230 V }
    cases:
      617: { L: 7.5 m, H: 2.4 m }
      618: { L: 9 m, H: 2.2 m }
      619: { L: 12 m, H: 2.6 m }
    work:
      S: bare(u * L) | VA
      I: S / V | A
      answer: 1.25 * I | A | 1dp
    explain: |
      Display lights are set in a row, so a show window is measured along its base. Its height does not count.
      Load = {L} × {u} per meter = {S}
      I = {S} ÷ {V} = {I}
      Ampacity = 1.25 × {I} = {answer}
    wrong:
      I: 'That leaves out the 125% for a continuous load.'
      bare(1.25 * u * H / V): 'That measures the height of the window instead of its base.'
      I / 1.25: 'That divides by 1.25 instead of multiplying.'

  - stem: >-
      A boutique has {n} separate lighting tracks, each {L} long. For the feeder,
      assume {u} for every {s} of a track, or fraction of that length. Count
      each track by itself. What is the total load of the tracks, before any
      continuous-load factor?
    const: { u: 150 VA, s: 0.6 m }
    cases:
      620: { n: 3, L: 3.2 m }
      621: { n: 6, L: 2.5 m }
      622: { n: 4, L: 4.4 m }
    work:
      x: L / s | 2dp
      k: ceil(x)
      answer: n * k * u | VA
    explain: |
      Lamp heads can be added to a track at any time, so its load goes by length. A part of a section counts as a whole one.
      Sections in a track = {L} ÷ {s} = {x}, rounded up to {k}
      Load = tracks × sections × {u} = {n} × {k} × {u} = {answer}
    wrong:
      n * floor(x) * u: 'That drops the leftover part of each track, which counts as a full section.'
      n * L / s * u: 'That uses the total length, but the leftover part of each track counts as a full section.'
      k * u: 'That is the load of one track.'
