skill: Generator circuits
problems:
  - stem: >-
      A shunt generator supplies a load of {IL} at {VL} through a feeder whose
      two wires total {Rl}. The armature has {Ra} and the field circuit {Rf}.
      The total brush drop is {Vb}. What emf is generated?
    const: { Vb: 2 V }
    cases:
      301: { IL: 120 A, VL: 230 V, Rl: 0.07 Ω, Ra: 0.09 Ω, Rf: 60 Ω }
      302: { IL: 85 A, VL: 115 V, Rl: 0.05 Ω, Ra: 0.08 Ω, Rf: 35 Ω }
      303: { IL: 160 A, VL: 440 V, Rl: 0.09 Ω, Ra: 0.12 Ω, Rf: 110 Ω }
    work:
      V: VL + IL * Rl | V | 5sf
      If: V / Rf | A
      Ia: IL + If | A | 6sf
      answer: V + Ia * Ra + Vb | V
    explain: |
      Work back from the load. The emf covers every drop, and the armature supplies both load and field.
      V~t~ = V~L~ + I~L~R~line~ = {VL} + {IL} × {Rl} = {V}
      I~f~ = V~t~ / R~f~ = {V} / {Rf} = {If}
      I~a~ = I~L~ + I~f~ = {IL} + {If} = {Ia}
      E = V~t~ + I~a~R~a~ + V~brush~ = {V} + {Ia} × {Ra} + {Vb} = {answer}
    wrong:
      VL + (IL + VL / Rf) * Ra + Vb: 'That leaves out the feeder, taking the load voltage as the terminal voltage.'
      V - Ia * Ra - Vb: 'That subtracts the armature and brush drops, as for a motor.'
      V: 'That is the terminal voltage, without the drops inside the machine.'

  - stem: >-
      The long-shunt compound generator shown delivers {Po} at {V}. It has R~a~ =
      {Ra}, R~s~ = {Rs} and R~f~ = {Rf}. Neglecting brush drop, what electrical
      power is generated in the armature?
    figure: long-shunt
    cases:
      304: { Po: 25 kW, V: 250 V, Ra: 0.1 Ω, Rs: 0.04 Ω, Rf: 62.5 Ω }
      305: { Po: 12 kW, V: 240 V, Ra: 0.25 Ω, Rs: 0.08 Ω, Rf: 120 Ω }
      306: { Po: 55 kW, V: 440 V, Ra: 0.13 Ω, Rs: 0.05 Ω, Rf: 125 Ω }
    work:
      Pw: Po | W
      IL: Pw / V | A
      If: V / Rf | A
      Ia: IL + If | A | 5sf
      E: V + Ia * (Ra + Rs) | V | 6sf
      answer: E * Ia | kW
    explain: |
      In a long shunt, the shunt field has the terminal voltage and the series field carries the armature current.
      I~a~ = P / V + V / R~f~ = {Pw} / {V} + {V} / {Rf} = {Ia}
      E = V + I~a~(R~a~ + R~s~) = {V} + {Ia} × ({Ra} + {Rs}) = {E}
      P~g~ = EI~a~ / 1000 = {E} × {Ia} / 1000 = {answer}
    wrong:
      (V + IL * (Ra + Rs)) * IL: 'That leaves the shunt field current out of the armature current.'
      V * Ia: 'That multiplies the armature current by the terminal voltage instead of the emf.'
      (V - Ia * (Ra + Rs)) * Ia: 'That subtracts the resistance drops from the terminal voltage, as for a motor.'

  - stem: >-
      The short-shunt compound generator shown delivers {IL} to a load at {V}.
      It has R~a~ = {Ra}, R~s~ = {Rs} and R~f~ = {Rf}. What power is lost in the
      shunt field circuit?
    figure: short-shunt
    cases:
      307: { IL: 80 A, V: 230 V, Ra: 0.12 Ω, Rs: 0.05 Ω, Rf: 95 Ω }
      308: { IL: 60 A, V: 120 V, Ra: 0.1 Ω, Rs: 0.04 Ω, Rf: 55 Ω }
      309: { IL: 150 A, V: 250 V, Ra: 0.07 Ω, Rs: 0.03 Ω, Rf: 70 Ω }
    work:
      Vf: V + IL * Rs | V
      E: Vf + (IL + Vf / Rf) * Ra | V
      answer: Vf^2 / Rf | W
    explain: |
      A short shunt lies across the brushes, so it has the load voltage plus the series field drop.
      V~f~ = V + I~L~R~s~ = {V} + {IL} × {Rs} = {Vf}
      P~f~ = V~f~^2^ / R~f~ = {Vf}^2^ / {Rf} = {answer}
    wrong:
      V^2 / Rf: 'That puts the shunt field across the load, as in a long shunt.'
      (V - IL * Rs)^2 / Rf: 'That subtracts the series field drop, as for a motor.'
      E^2 / Rf: 'That gives the field the whole emf, but the armature drop is lost before the brushes.'

  - stem: >-
      At {N1}, a separately excited generator with an armature circuit of {Ra}
      feeds {I1} into a DC bus held at {V}. The speed sags to {N2} with the flux
      unchanged. What current does it now deliver?
    cases:
      310: { N1: 1200 rpm, N2: 1170 rpm, Ra: 0.06 Ω, I1: 200 A, V: 250 V }
      311: { N1: 1800 rpm, N2: 1740 rpm, Ra: 0.1 Ω, I1: 80 A, V: 125 V }
      312: { N1: 900 rpm, N2: 885 rpm, Ra: 0.07 Ω, I1: 350 A, V: 600 V }
    work:
      E1: V + I1 * Ra | V
      E2: E1 * N2 / N1 | V | 6sf
      answer: (E2 - V) / Ra | A
    explain: |
      The emf follows the speed, but the current follows the small difference between the emf and the bus voltage.
      E~1~ = V + I~1~R~a~ = {V} + {I1} × {Ra} = {E1}
      E~2~ = E~1~N~2~ / N~1~ = {E1} × {N2} / {N1} = {E2}
      I~2~ = (E~2~ − V) / R~a~ = ({E2} − {V}) / {Ra} = {answer}
    wrong:
      I1 * N2 / N1: 'That scales the current with speed, which holds for a resistor load, not a fixed bus.'
      I1 * N1 / N2: 'That holds the generated power constant, so that current rises as emf falls.'
      (E1 * N1 / N2 - V) / Ra: 'That inverts the speed ratio, raising the emf as the machine slows.'

  - stem: >-
      A series generator boosts a DC feeder of {R} total resistance, fed from a
      {V} bus. The booster's terminal voltage is proportional to its current and
      is {Vb} at {Ib}. What is the voltage at the far end when the load is {I}?
    cases:
      313: { R: 0.3 Ω, V: 600 V, Vb: 75 V, Ib: 300 A, I: 180 A }
      314: { R: 0.25 Ω, V: 250 V, Vb: 40 V, Ib: 200 A, I: 140 A }
      315: { R: 0.2 Ω, V: 750 V, Vb: 90 V, Ib: 600 A, I: 360 A }
    work:
      up: Vb * I / Ib | V
      drop: I * R | V
      answer: V + up - drop | V
    explain: |
      A series booster adds a voltage that grows with the load, just as the feeder drop does.
      V~boost~ = {Vb} × {I} / {Ib} = {up}
      V~drop~ = IR = {I} × {R} = {drop}
      V~end~ = V + V~boost~ − V~drop~ = {V} + {up} − {drop} = {answer}
    wrong:
      V + Vb - drop: 'That uses the boost at {Ib}, but the boost falls with the current.'
      V + up: 'That is the voltage just after the booster, before the feeder drop.'
      V - drop: 'That is the voltage with no booster.'

  - stem: >-
      A loaded shunt generator has an emf of {E} and a terminal voltage of {V}.
      The armature has {Ra} and the field circuit {Rf}, and the total brush drop
      is {Vb}. What current goes to the load?
    const: { Vb: 2 V }
    cases:
      316: { E: 243 V, V: 230 V, Ra: 0.15 Ω, Rf: 85 Ω }
      317: { E: 134 V, V: 125 V, Ra: 0.12 Ω, Rf: 48 Ω }
      318: { E: 265 V, V: 250 V, Ra: 0.35 Ω, Rf: 140 Ω }
    work:
      Ia: (E - V - Vb) / Ra | A | 5sf
      If: V / Rf | A
      answer: Ia - If | A
    explain: |
      The voltage lost in the armature resistance gives the armature current, part of which feeds the field.
      I~a~ = (E − V − V~brush~) / R~a~ = ({E} − {V} − {Vb}) / {Ra} = {Ia}
      I~f~ = V / R~f~ = {V} / {Rf} = {If}
      I~L~ = I~a~ − I~f~ = {Ia} − {If} = {answer}
    wrong:
      Ia: 'That is the armature current, which includes the field current.'
      Ia + If: 'That adds the field current, as for the line current of a motor.'
      (E - V) / Ra - If: 'That leaves out the brush drop.'

  - id: 319
    stem: >-
      The field leads of a 25 kW, 250 V compound generator have lost their tags.
      One pair measures 90 Ω. Which winding is it, and how is it wound?
    answer: 'The shunt field, with many turns of fine wire'
    explain: |
      A shunt field lies across the full voltage, so it gets its ampere-turns from a few amperes in many turns.
      A series field carries the load current in a few heavy turns and measures a small fraction of an ohm.
    wrong:
      'The shunt field, with few turns of heavy wire': 'A few heavy turns would measure almost nothing and short-circuit the armature.'
      'The series field, with many turns of fine wire': 'A winding of 90 Ω could not pass the 100 A of full load.'
      'The series field, with few turns of heavy wire': 'A series field is so wound, and therefore measures a few hundredths of an ohm.'

  - id: 320
    stem: >-
      A three-wire DC generator supplies 120/240 V from one armature. A reactor
      is connected across the armature winding through slip rings. Where is the
      neutral wire connected?
    answer: 'To the center tap of the reactor'
    explain: |
      The slip rings put an alternating voltage across the reactor, whose midpoint stays halfway between the brush potentials.
      Its high reactance limits the alternating current, while its low resistance passes the unbalanced direct current.
    wrong:
      'To one of the two slip rings': 'Each ring swings between the potentials of the two main brushes.'
      'To the midpoint of the shunt field': 'The field has far too much resistance to carry the unbalanced current.'
      'To the negative main brush': 'That brush feeds an outer wire, 240 V from the positive one.'
