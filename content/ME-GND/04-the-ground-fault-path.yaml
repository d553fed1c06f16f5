skill: The ground-fault path
problems:
  - id: 401
    stem: >-
      The neutral of a 230 V service is connected to a ground rod. What is the
      main job of this connection to the earth?
    answer: 'To limit and steady the voltage to earth'
    explain: |
      The electrode holds the system near earth voltage, and drains lightning and other surges.
      It is not the path that trips breakers. Metal bonding paths do that.
    wrong:
      'To carry fault current so that breakers trip': 'Soil has too much resistance to pass a tripping current at 230 V.'
      'To return the load current to the transformer': 'Load current returns on the neutral wire.'
      'To cut the voltage drop in the service wires': 'The rod carries too little current to change the voltage drop.'
    source: 'Based on NEC Article 250'

  - id: 402
    stem: >-
      A line wire touches the frame of a properly grounded motor. The fault
      current follows the grounding wire back to the service panel of a grounded
      system. How does most of it get from there to the utility transformer?
    answer: 'Through the main bonding jumper and the neutral'
    explain: |
      Fault current returns to its source, the transformer winding.
      An all-metal path has very low impedance, so the current is large enough to trip the breaker quickly.
    wrong:
      'Through the ground rod and the soil around it': 'The soil path has many ohms, so it takes only a small share.'
      'Through the other line wire of the service': 'The other line is insulated from the grounding system.'
      'Through the building steel and its footings': 'That path also ends in the soil, which passes little current.'
    source: 'Based on NEC Article 250'

  - stem: >-
      A machine is {L} from a supply of {V} to ground. The line wire has {r1},
      and the smaller grounding wire has {r2}. The line touches the frame solidly.
      Counting only these two wires, what is the fault current?
    cases:
      403: { L: 60 m, V: 230 V, r1: 2.3 Ω/km, r2: 3.3 Ω/km }
      404: { L: 45 m, V: 230 V, r1: 1.4 Ω/km, r2: 3.3 Ω/km }
      405: { L: 85 m, V: 230 V, r1: 0.62 Ω/km, r2: 2.3 Ω/km }
    work:
      Lk: L | km
      R: Lk * (r1 + r2) | Ω
      answer: V / R | A | 0dp
    explain: |
      The fault current goes out on the line wire and back on the grounding wire, so the two are in series.
      Length = {L} ÷ 1000 = {Lk}
      R~loop~ = length × (r~line~ + r~ground~) = {Lk} × ({r1} + {r2}) = {R}
      I = V ÷ R~loop~ = {V} ÷ {R} = {answer}
    wrong:
      V / (L * r1): 'That counts the line wire and leaves out the return path.'
      V / (2 * L * r1): 'That doubles the line wire, but the grounding wire is smaller and has more resistance.'
      V / (L * r2): 'That counts the grounding wire and leaves out the line wire.'

  - stem: >-
      On a supply of {V} to ground, a fault sends {If} through the {Rg}
      grounding wire of a machine. A worker is touching the frame and a pipe
      bonded at the supply panel. His body has {Rb}. What current passes through
      him until the breaker opens?
    cases:
      406: { V: 230 V, If: 820 A, Rg: 0.17 Ω, Rb: 1200 Ω }
      407: { V: 230 V, If: 640 A, Rg: 0.23 Ω, Rb: 1500 Ω }
      408: { V: 230 V, If: 1150 A, Rg: 0.14 Ω, Rb: 1800 Ω }
    work:
      Vt: If * Rg | V
      Ib: Vt / Rb | A
      answer: Ib | mA
    explain: |
      The worker bridges the two ends of the grounding wire, so he gets its voltage drop.
      V~touch~ = I~fault~ × R~wire~ = {If} × {Rg} = {Vt}
      I~body~ = V~touch~ ÷ R~body~ = {Vt} ÷ {Rb} = {Ib} = {answer}
      Such a current can kill if it lasts, so the breaker must open fast.
    wrong:
      V / Rb: 'That uses the full {V}, but part of it is lost on the way to the fault.'
      (V - Vt) / Rb: 'That uses the drop in the rest of the loop, not in the grounding wire.'
      V / 2 / Rb: 'That takes half the supply voltage, which holds only if the paths out and back are equal.'

  - stem: >-
      A {B} breaker trips instantly at {n} times its rating. The supply is {V}
      to ground. The line wire and the grounding wire each have {r}. Counting only
      these wires, what is the longest run on which a solid ground fault at the far
      end trips it instantly?
    cases:
      409: { B: 20 A, n: 10, V: 230 V, r: 5.2 Ω/km }
      410: { B: 30 A, n: 12, V: 230 V, r: 3.3 Ω/km }
      411: { B: 15 A, n: 14, V: 230 V, r: 8.9 Ω/km }
    work:
      It: n * B | A
      R: V / It | Ω | 5sf
      Lk: R / (2 * r) | km
      answer: Lk | m
    explain: |
      A longer run has more resistance, so its fault current may be too small for an instant trip.
      I~trip~ = multiple × rating = {n} × {B} = {It}
      Largest loop resistance R = V ÷ I~trip~ = {V} ÷ {It} = {R}
      Run = R ÷ (2 × r) = {R} ÷ (2 × {r}) = {Lk} = {answer}
    wrong:
      R / r: 'That is the length of both wires together. The run is half of it.'
      V / B / (2 * r): 'That uses the {B} rating, but an instant trip needs {It}.'
      R / (r / 2): 'That treats the two wires as parallel. The fault current passes through them in series.'

  - stem: >-
      The pump shown has its own ground rod but no grounding wire. The source is
      {V}. The source rod has R~1~ = {R1} to earth, and the pump rod has R~2~ =
      {R2}. The line touches the pump frame. What is the voltage from the frame to
      distant earth?
    figure: earth-return
    cases:
      412: { V: 230 V, R1: 8 Ω, R2: 27 Ω }
      413: { V: 230 V, R1: 12 Ω, R2: 22 Ω }
      414: { V: 230 V, R1: 6 Ω, R2: 35 Ω }
    work:
      I: V / (R1 + R2) | A
      answer: I * R2 | V | 0dp
    explain: |
      The fault current must cross both rods in series. The frame rises by the drop across its own rod.
      I = V ÷ (R~1~ + R~2~) = {V} ÷ ({R1} + {R2}) = {I}
      V~frame~ = I × R~2~ = {I} × {R2} = {answer}
      So small a current will not trip an ordinary breaker. The pump needs a grounding wire.
    wrong:
      I * R1: 'That is the drop across the source rod, not the pump rod.'
      0 * V: 'That assumes a rod holds the frame at earth voltage, but current through the rod raises it.'
      V / 2: 'The voltage splits equally only if the two rods have the same resistance.'

  - id: 415
    stem: >-
      To save wire, a helper wants to run the grounding wire of a new AC feeder
      by a shortcut, far from the conduit that holds the phase wires. Why is this
      wrong?
    answer: 'The fault loop would have more reactance'
    explain: |
      When the outgoing and return wires lie close together, their magnetic fields nearly cancel.
      Far apart they form a wide loop. Its impedance cuts the fault current and slows the breaker.
    wrong:
      'The phase wires would have less ampacity': 'Ampacity does not depend on where the grounding wire runs.'
      'The fault current would become too large': 'The wide loop makes the fault current smaller, not larger.'
      'The grounding wire would carry load current': 'Load current gets onto it through a wrong neutral bond, not through its route.'
    source: 'Based on NEC Article 250'

  - id: 416
    stem: >-
      Someone has joined the grounding terminal G of a receptacle to its neutral
      terminal, as shown. A metal-cased heater is plugged in and switched on. The
      neutral then breaks at X. What happens?
    figure: false-ground
    answer: 'The heater stops, and its case is live'
    explain: |
      With the return path broken, no current flows and the element drops no voltage.
      Line voltage passes through the element and the jumper to the case. So never use the neutral to ground a receptacle.
    wrong:
      'The heater stops, and its case stays safe': 'The case is tied to the line through the jumper and the element.'
      'The heater runs, and its case is live': 'The case is live, but the load current has no path back.'
      'The heater runs, and its case stays safe': 'The jumper leads only to the broken neutral, so it is no second return path.'
