skill: Motor circuit conductors
problems:
  - stem: >-
      A {P}, {V} three-phase motor drives a pump continuously. Its nameplate
      shows {N}. The Code table lists {I} for this size. What is the minimum
      ampacity of its branch-circuit conductors?
    const: { V: 230 V, k: 125% }
    cases:
      502: { P: 7.5 hp, N: 19.6 A }
      503: { P: 15 hp, N: 37.6 A }
      504: { P: 20 hp, N: 48.4 A }
    work:
      I: motorCurrent(P, "3ph230") | A
      answer: k * I | A
    explain: |
      Conductors are sized from the table current, so that they also suit a replacement motor.
      Table row: {P} at {V}, I = {I}
      Ampacity = {k} × I = {k} × {I} = {answer}
    wrong:
      k * N: 'That uses the nameplate current, which is for sizing the overload device.'
      I: 'That is the table current with no margin added.'
      1.15 * I: 'That uses 115%, the figure for the disconnect.'
    source: 'PEC 2017, Article 4.30'

  - stem: |
      A continuous-duty {P}, {V} three-phase motor has a table current of {I}. Terminals are rated 75 °C, and no derating applies. What is the smallest THW copper wire for its branch circuit?
      Size in mm² (ampacity): 5.5 (35 A), 8.0 (50 A), 14 (65 A), 22 (85 A), 30 (100 A), 38 (115 A), 50 (140 A), 60 (155 A), 80 (190 A), 100 (220 A).
    const: { V230: 230 V, k: 125% }
    cases:
      505: { P: 15 hp, V: 230 V }
      506: { P: 20 hp, V: 230 V }
      507: { P: 50 hp, V: 400 V }
    work:
      I: 'motorCurrent(P, V > V230 ? "3ph400" : "3ph230") | A'
      A: k * I | A
      answer: conductor(A, 75) | mm² | size
      C: ampacity(answer, 75) | A
    explain: |
      The wire must carry {k} of the table current, to allow for a lasting overload.
      Ampacity needed = {k} × I = {k} × {I} = {A}
      The first row that reaches {A} is {answer}, at {C}.
    wrong:
      conductor(I, 75): 'That wire carries {I}, but not {k} of it.'
      conductor(2.5 * I, 75): 'That sizes the wire at 250%, the figure for the breaker.'
      conductor(1.75 * I, 75): 'That sizes the wire at 175%, the figure for a time-delay fuse.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      The feeder shown supplies three continuous-duty {V} three-phase motors
      that run together. With their table currents, M₁ is {P1} ({I1}), M₂ is
      {P2} ({I2}) and M₃ is {P3} ({I3}). What is the minimum ampacity of the
      feeder?
    figure: motor-feeder
    const: { V: 230 V, k: 125% }
    cases:
      508: { P1: 20 hp, P2: 10 hp, P3: 5 hp }
      509: { P1: 15 hp, P2: 7.5 hp, P3: 3 hp }
      510: { P1: 30 hp, P2: 15 hp, P3: 5 hp }
    work:
      I1: motorCurrent(P1, "3ph230") | A
      I2: motorCurrent(P2, "3ph230") | A
      I3: motorCurrent(P3, "3ph230") | A
      answer: k * I1 + I2 + I3 | A
    explain: |
      The motors are unlikely to be overloaded all at once, so just the largest gets the margin.
      Ampacity = {k} × I~1~ + I~2~ + I~3~ = {k} × {I1} + {I2} + {I3} = {answer}
    wrong:
      k * (I1 + I2 + I3): 'That takes {k} of every motor instead of the largest alone.'
      I1 + I2 + I3: 'That adds the currents with no margin for the largest motor.'
      I1 + I2 + k * I3: 'That puts the margin on the smallest motor instead of the largest.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      A {V} single-phase feeder supplies a continuous-duty {P} motor with a
      table current of {I}. It also supplies {L} of continuous lighting and {R}
      of noncontinuous load. What is the minimum ampacity of the feeder?
    const: { V: 230 V, k: 125% }
    cases:
      511: { P: 3 hp, L: 14 A, R: 10 A }
      512: { P: 5 hp, L: 18 A, R: 11 A }
      513: { P: 2 hp, L: 10 A, R: 7 A }
    work:
      I: motorCurrent(P, "1ph230") | A
      answer: k * I + k * L + R | A
    explain: |
      The motor and the continuous load each get a margin for lasting heat. The noncontinuous load does not.
      Ampacity = {k} × motor + {k} × lighting + other load = {k} × {I} + {k} × {L} + {R} = {answer}
    wrong:
      k * I + L + R: 'That gives no margin to the continuous lighting.'
      k * (I + L + R): 'That also takes {k} of the noncontinuous load.'
      I + L + R: 'That adds the loads with no margin at all.'
    source: 'PEC 2017, Articles 2.15 and 4.30'

  - stem: >-
      A {V} three-phase feeder supplies two {P1} pumps (table current {I1} each)
      and a {P2} fan ({I2}), all continuous duty. An interlock keeps the two
      pumps from running together. What is the minimum ampacity of the feeder?
    const: { V: 400 V, k: 125% }
    cases:
      514: { P1: 20 hp, P2: 5 hp }
      515: { P1: 25 hp, P2: 3 hp }
      516: { P1: 10 hp, P2: 2 hp }
    work:
      I1: motorCurrent(P1, "3ph400") | A
      I2: motorCurrent(P2, "3ph400") | A
      answer: k * I1 + I2 | A
    explain: |
      Size the feeder for the heaviest set of motors that can run together: one pump and the fan.
      Ampacity = {k} × pump + fan = {k} × {I1} + {I2} = {answer}
    wrong:
      k * I1 + I1 + I2: 'That counts the second pump, which the interlock keeps off.'
      k * (I1 + I2): 'That takes {k} of the fan too.'
      2 * I1 + I2: 'That just adds all three motors, ignoring both the interlock and the margin.'
    source: 'Based on NEC Article 430'

  - stem: >-
      A continuous-duty {P}, {V} motor with a table current of {I} has a
      wye-delta starter, as shown. Assume that each of the six motor leads
      carries {f} of the line current when running. Which value is nearest the
      minimum ampacity of each lead?
    figure: wye-delta-leads
    const: { V: 230 V, k: 125%, f: 58% }
    cases:
      517: { P: 25 hp }
      518: { P: 40 hp }
      519: { P: 60 hp }
    work:
      I: motorCurrent(P, "3ph230") | A
      W: f * I | A
      answer: k * W | A | 5sf
    explain: |
      Each lead carries the current of one winding, and still needs the usual motor margin.
      I~lead~ = {f} × I = {f} × {I} = {W}
      Ampacity = {k} × I~lead~ = {k} × {W} = {answer}
      The two factors are often joined and rounded to 72%, which gives nearly the same result.
    wrong:
      k * I: 'That is the ampacity of the three supply wires ahead of the starter.'
      W: 'That is the running current of a lead, with no margin.'
      k * I / 2: 'That halves the line current, as if the leads were parallel pairs.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      A continuous-duty {P}, {V} three-phase motor has a table current of {I}.
      Its three THW wires cross a boiler room at {T}, where the correction
      factor is {f}. What is the least ampacity that the wire must have in the
      30 °C table?
    const: { V: 400 V, k: 125% }
    cases:
      520: { P: 20 hp, T: 45 °C }
      521: { P: 30 hp, T: 40 °C }
      522: { P: 15 hp, T: 43 °C }
    work:
      I: motorCurrent(P, "3ph400") | A
      f: ambientFactor(T, 75)
      A: k * I | A
      answer: A / f | A
    explain: |
      Heat lowers the ampacity of a wire, and what is left must still be {k} of the motor current.
      Ampacity needed = {k} × I = {k} × {I} = {A}
      Table ampacity = ampacity needed ÷ factor = {A} ÷ {f} = {answer}
    wrong:
      A * f: 'That multiplies by the factor, as if heat allowed a smaller wire.'
      A: 'That makes no correction for the hot room.'
      I / f: 'That corrects for heat but leaves out the {k}.'
    source: 'PEC 2017, Articles 3.10 and 4.30'

  - id: 523
    stem: >-
      A two-speed fan motor is marked 18 A at high speed and 8 A at low speed.
      Which current is the basis for the conductors on the supply side of its
      controller?
    answer: 'The high-speed current'
    explain: |
      The supply conductors serve both speeds, but one at a time.
      They are sized from the highest nameplate current, with the usual margin added.
    wrong:
      'The sum of both currents': 'The motor cannot run at both speeds at once.'
      'The average of both currents': 'The wires would overheat during a long run at high speed.'
      'The starting current': 'Starting is too brief to set the size of the wires.'
    source: 'Based on NEC Article 430'

  - id: 524
    stem: >-
      A motor with a table current of 28 A has 35 A wire, a correct overload
      relay and a 70 A inverse-time breaker. A helper says that the breaker is
      too large for the wire. Which reply is right?
    answer: 'It is allowed, since the relay guards the wire from overload'
    explain: |
      A motor circuit divides the protection between two devices.
      The relay stops lasting overloads. The breaker clears short circuits and ground faults, so it may be large enough to pass the starting current.
    wrong:
      'It is allowed, since a motor cannot draw above its table current': 'An overloaded or stalled motor draws far more than its table current.'
      'It is wrong, and the wire must be raised to a 70 A size': 'Motor wire is sized from the motor current, not from the breaker.'
      'It is wrong, and the breaker must be lowered to 35 A': 'A motor breaker may exceed the ampacity of the wire. At 35 A it might trip on starting.'
    source: 'PEC 2017, Article 4.30'
