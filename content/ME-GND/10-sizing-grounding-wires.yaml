skill: Sizing equipment grounding wires
problems:
  - id: 1001
    stem: >-
      A range circuit in PVC conduit has 8.0 mm² copper wires and a 40 A breaker.
      What is the smallest copper equipment grounding wire that the PEC allows?
    answer: '5.5 mm²'
    explain: |
      A grounding wire carries current only until the breaker opens, so it is sized from the breaker rating.
      The table gives 2.0 mm² up to 15 A, 3.5 mm² up to 20 A, 5.5 mm² up to 60 A and 8.0 mm² up to 100 A.
    wrong:
      '3.5 mm²': 'That size serves breakers up to 20 A. Between rows, use the higher row.'
      '2.0 mm²': 'That size serves a 15 A breaker.'
      '8.0 mm²': 'That is allowed, but here the grounding wire need not match the circuit wires.'
    source: 'PEC 2017, Article 2.50'

  - stem: >-
      A {P}, {V} three-phase heater has the smallest standard breaker that covers
      125% of its current. What is the smallest copper equipment grounding wire?
      Table, by breaker rating: up to 60 A, 5.5 mm²; 100 A, 8.0 mm²; 200 A, 14 mm²;
      300 A, 22 mm²; 400 A, 30 mm².
    cases:
      1002: { P: 22 kW, V: 230 V }
      1003: { P: 38 kW, V: 230 V }
      1004: { P: 120 kW, V: 400 V }
    work:
      Pw: P | W
      I: Pw / (sqrt(3) * V) | A
      need: 1.25 * I | A | 1dp
      B: breaker(need) | A
      answer: equipmentGround(B) | mm² | size
    explain: |
      The grounding wire must last until the breaker opens, so find the breaker rating first.
      I = P ÷ (√3 × V) = {Pw} ÷ (√3 × {V}) = {I}
      Least rating = 1.25 × {I} = {need}, so the breaker is {B}.
      Table row: the first one that covers {B} gives {answer}.
    wrong:
      equipmentGround(I): 'That enters the table with the {I} load instead of the breaker rating.'
      equipmentGround(breaker(1.25 * P / V)): 'That leaves out √3, as if the heater were single-phase.'
      conductor(need, 75): 'That is the size of a THW phase wire for this load. The grounding wire may be smaller.'
    source: 'PEC 2017, Article 2.50'

  - stem: >-
      Three circuits, on {b1}, {b2} and {b3} breakers, share one PVC conduit. The
      largest circuit wire is {s}. What is the smallest single copper grounding
      wire for all three? Table: up to 20 A, 3.5 mm²; 60 A, 5.5 mm²; 100 A,
      8.0 mm²; 200 A, 14 mm²; 300 A, 22 mm².
    cases:
      1005: { b1: 20 A, b2: 30 A, b3: 50 A, s: 14 mm² }
      1006: { b1: 30 A, b2: 60 A, b3: 90 A, s: 30 mm² }
      1007: { b1: 40 A, b2: 70 A, b3: 150 A, s: 60 mm² }
    work:
      answer: equipmentGround(max(b1, b2, b3)) | mm² | size
    explain: |
      A shared grounding wire carries one fault at a time, so it is sized for the largest breaker.
      Table row: the first one that covers {b3} gives {answer}.
    wrong:
      equipmentGround(b1 + b2 + b3): 'That adds the three ratings, but only the largest one counts.'
      equipmentGround(b1): 'That suits the {b1} breaker, but is too small for a fault on the {b3} circuit.'
      s: 'That matches the largest circuit wire, which is more than the table asks.'
    source: 'PEC 2017, Article 2.50 (table); rule based on NEC Article 250'

  - id: 1008
    stem: >-
      A 400 A feeder runs as two parallel sets of wires in two PVC conduits. The
      table lists a 14 mm² grounding wire for 200 A and a 30 mm² one for 400 A.
      What is the least that must be installed?
    answer: 'A 30 mm² wire in each conduit'
    explain: |
      A fault inside one conduit can send most of its current along the grounding wire in that conduit.
      So each conduit gets a wire sized for the full rating of the feeder breaker.
    wrong:
      'A 14 mm² wire in each conduit': 'Phase wires share the load, but grounding wires may not be divided in this way.'
      'A 30 mm² wire in one conduit': 'The other set would have no grounding wire running with it.'
      'A 14 mm² wire in one conduit': 'That is too small for 400 A, and it leaves one set without a grounding wire.'
    source: 'Based on NEC Article 250'

  - id: 1009
    stem: >-
      A motor circuit has an inverse-time breaker and a starter with an overload
      relay. Which value do you look up in the table to size its equipment
      grounding wire?
    answer: 'The ampere rating of the breaker'
    explain: |
      The grounding wire must carry a ground fault until it is cleared.
      In a motor circuit that is the job of the branch breaker, even though it is rated far above the running current.
    wrong:
      'The setting of the overload relay': 'The relay handles overloads. It is not meant to clear ground faults.'
      'The full-load current of the motor': 'That sizes the circuit wires. The grounding wire carries no load.'
      'The starting current of the motor': 'Starting current flows in the phase wires, not in the grounding wire.'
    source: 'Based on NEC Article 250'

  - stem: >-
      A {s} tap, good for {A}, leaves a feeder protected at {B}. It ends in a {b}
      breaker. What is the smallest copper grounding wire to run with the tap?
      Table: up to 60 A, 5.5 mm²; 100 A, 8.0 mm²; 200 A, 14 mm²; 300 A, 22 mm²;
      400 A, 30 mm².
    cases:
      1010: { s: 50 mm², B: 400 A, b: 100 A }
      1011: { s: 38 mm², B: 250 A, b: 90 A }
      1012: { s: 22 mm², B: 175 A, b: 60 A }
    work:
      A: ampacity(s, 75) | A
      answer: equipmentGround(B) | mm² | size
    explain: |
      A ground fault along the tap is cleared by the feeder breaker ahead of it, so that rating sizes the grounding wire.
      Table row: the first one that covers {B} gives {answer}.
    wrong:
      equipmentGround(b): 'That uses the {b} breaker, which cannot sense a fault on the tap ahead of it.'
      equipmentGround(A): 'That uses the {A} ampacity of the tap, but the table goes by breaker rating.'
      s: 'That matches the tap wires, which is more than the table asks here.'
    source: 'PEC 2017, Article 2.50 (table); rule based on NEC Article 250'
