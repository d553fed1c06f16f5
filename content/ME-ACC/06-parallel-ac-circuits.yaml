skill: Parallel AC circuits
problems:
  - stem: >-
      In the circuit shown, ammeter A reads {I} and A~1~ reads {I1}. The coil has
      almost no resistance. What does A~2~ read?
    figure: branch-ammeters
    cases:
      601: { I: 12.4 A, I1: 7.6 A }
      602: { I: 9.5 A, I1: 7.2 A }
      603: { I: 16.8 A, I1: 10.5 A }
    work:
      answer: sqrt(I^2 - I1^2) | A | 1dp
    explain: |
      The coil current lags the resistor current by 90°. The line current is the longest side of their right triangle.
      I~L~ = √(I² − I~R~²) = √({I}^2^ − {I1}^2^) = {answer}
    wrong:
      I - I1: 'That subtracts directly, which works only for currents that are in phase.'
      hypot(I, I1): 'That adds the squares, but ammeter A already shows the total.'
      I1: 'Parallel branches share the same voltage, not the same current.'

  - stem: >-
      A heater of {R} is in parallel with a reactor of {X} on an AC supply. The
      reactor has almost no resistance. What is their combined impedance?
    cases:
      604: { R: 20 Ω, X: 35 Ω }
      605: { R: 45 Ω, X: 25 Ω }
      606: { R: 16 Ω, X: 22 Ω }
    work:
      H: hypot(R, X) | Ω
      answer: R * X / H | Ω | 1dp
    explain: |
      Use product over sum, but take the sum at right angles, because the branch currents are 90° apart.
      √(R² + X²) = √({R}^2^ + {X}^2^) = {H}
      Z = R × X ÷ √(R² + X²) = {R} × {X} ÷ {H} = {answer}
    wrong:
      parallel(R, X): 'That is plain product over sum, which treats the reactor as a resistor.'
      H: 'That is the impedance of the two in series.'
      R + X: 'That adds them like two resistors in series.'

  - stem: >-
      One single-phase circuit feeds a heater that draws {Ih} and a motor that
      draws {Im}. The power factor of the motor is {pf} lagging, so sin θ = {s}.
      What is the total current?
    cases:
      607: { Ih: 8.7 A, Im: 12 A, pf: 0.60, s: 0.80 }
      608: { Ih: 13.2 A, Im: 10 A, pf: 0.65, s: 0.76 }
      609: { Ih: 6.5 A, Im: 8 A, pf: 0.80, s: 0.60 }
    work:
      Ia: Ih + Im * pf | A
      Ir: Im * s | A
      answer: hypot(Ia, Ir) | A | 1dp
    explain: |
      Split the motor current into an in-phase part and a reactive part. The heater current is all in phase.
      In-phase current = I~H~ + I~M~ × pf = {Ih} + {Im} × {pf} = {Ia}
      Reactive current = I~M~ × sin θ = {Im} × {s} = {Ir}
      I = √({Ia}^2^ + {Ir}^2^) = {answer}
    wrong:
      Ih + Im: 'That adds the two currents directly, but they are not in phase.'
      Ia: 'That is the in-phase current alone; the wires carry the reactive part too.'
      hypot(Ih, Im): 'That takes the whole motor current as 90° behind the voltage.'

  - stem: >-
      A heater of {R} and a capacitor are in parallel across {V} AC. The line
      current is {I}. What is the power factor of the circuit?
    cases:
      610: { R: 25 Ω, V: 230 V, I: 10.5 A }
      611: { R: 40 Ω, V: 220 V, I: 6.5 A }
      612: { R: 32 Ω, V: 240 V, I: 8.2 A }
    work:
      IR: V / R | A
      k: IR / I | 3dp
      answer: -acos(k) | pf | 3dp
    explain: |
      In parallel, the power factor is the in-phase current divided by the line current.
      I~R~ = V ÷ R = {V} ÷ {R} = {IR}
      pf = I~R~ ÷ I = {IR} ÷ {I} = {k}
      A capacitor makes the line current lead, so the power factor is {answer}.
    wrong:
      acos(k): 'The size is right, but a capacitor makes the current lead.'
      -asin(IR / I): 'That divides the capacitor current, not the heater current, by the line current.'
      asin(IR / I): 'That uses the capacitor current in place of the heater current, and takes it as lagging.'

  - id: 613
    stem: >-
      A reactor and a capacitor, both with almost no loss, are in parallel on AC.
      The reactor draws 12 A and the capacitor draws 5 A. What is the line current?
    answer: '7 A, lagging'
    explain: |
      One current lags the voltage by 90° and the other leads it by 90°, so they flow in opposite directions.
      The line carries the difference, 12 A − 5 A = 7 A. It lags, because the reactor current is the larger.
    wrong:
      '7 A, leading': 'It would lead if the capacitor drew the larger current.'
      '13 A, lagging': 'That adds the currents at right angles, but they are 180° apart.'
      '13 A, leading': 'The currents are 180° apart, not 90°, and the larger one lags.'

  - id: 614
    stem: >-
      A heater runs on a steady AC voltage. A loss-free capacitor is then connected
      in parallel with it. What do the ammeter and the wattmeter in the supply show?
    answer: 'More amperes and the same watts'
    explain: |
      The heater still has the full voltage, so its power is unchanged. The capacitor takes no real power.
      But it draws a leading current, and a heater has no lagging current for that to cancel.
    wrong:
      'Fewer amperes and the same watts': 'A capacitor can lower the current of a lagging load, but a heater is already at unity.'
      'More amperes and more watts': 'The added current is 90° out of phase, so it carries no real power.'
      'Fewer amperes and fewer watts': 'That is what a capacitor in series with the heater would do.'

  - id: 615
    stem: >-
      Two loads are in parallel on one single-phase circuit. Both draw sine-wave
      current. When must the line current equal the sum of their two clamp-meter
      readings?
    answer: 'When both have the same phase angle'
    explain: |
      AC currents add directly when they reach their peaks at the same instant, as with two heaters.
      If one lags more than the other, the line current is less than the sum of the readings.
    wrong:
      'When both draw the same amperes': 'Currents of equal size may still peak at different times.'
      'When both have the same power in watts': 'Loads of equal watts can have very different power factors.'
      'When both have the same rated voltage': 'All parallel loads share one voltage, yet their currents can be out of step.'
