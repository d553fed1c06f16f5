skill: Single-phase induction motors
problems:
  - stem: >-
      A {p}-pole, {f}, single-phase induction motor runs at {N} on its main
      winding. What is the frequency of the rotor currents induced by the
      backward-rotating field?
    cases:
      1301: { p: 4, f: 60 Hz, N: 1725 rpm }
      1302: { p: 6, f: 60 Hz, N: 1128 rpm }
      1303: { p: 2, f: 60 Hz, N: 3432 rpm }
    work:
      Ns: 2 * f / p | rpm
      s: (Ns - N) / Ns
      answer: (2 - s) * f | Hz | 1dp
    explain: |
      A pulsating field is two fields turning in opposite directions. A slip of s from one is a slip of 2 − s from the other.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s = ({Ns} − {N}) / {Ns} = {s}
      f~b~ = (2 − s)f = (2 − {s}) × {f} = {answer}
    wrong:
      s * f: 'That is the frequency induced by the forward field.'
      (1 - s) * f: 'That takes the backward slip as 1 − s, as if that field stood still.'
      2 * (1 - s) * f: 'That doubles the rotor speed instead of adding it to the synchronous speed.'

  - stem: >-
      At standstill, the main winding of a split-phase motor has an impedance of
      {Zm} and the auxiliary winding {Za}. By what angle does the auxiliary
      current lead the main current at starting?
    cases:
      1304: { Zm: 4.2 + j7.5 Ω, Za: 14 + j7.8 Ω }
      1305: { Zm: 6.5 + j9.4 Ω, Za: 21 + j10.6 Ω }
      1306: { Zm: 5.8 + j7.2 Ω, Za: 17 + j8.1 Ω }
    work:
      Rm: re(Zm) | Ω
      Xm: im(Zm) | Ω
      Ra: re(Za) | Ω
      Xa: im(Za) | Ω
      tm: atan(Xm / Rm) | ° | 5sf
      ta: atan(Xa / Ra) | ° | 5sf
      answer: tm - ta | ° | 1dp
    explain: |
      Both windings have the same voltage, and each current lags it by the angle of its own impedance.
      θ~m~ = tan^−1^({Xm} / {Rm}) = {tm}
      θ~a~ = tan^−1^({Xa} / {Ra}) = {ta}
      α = θ~m~ − θ~a~ = {tm} − {ta} = {answer}
    wrong:
      tm + ta: 'That adds the angles, but without a capacitor both currents lag the voltage.'
      tm: 'That is the lag of the main current behind the voltage.'
      atan((Xm + Xa) / (Rm + Ra)): 'That is the angle of the two impedances added in series.'

  - stem: >-
      At standstill, the {f} capacitor-start motor shown has a main winding of
      {Zm} and an auxiliary winding of {Za}. What capacitance C puts the two
      winding currents 90° apart at starting?
    figure: capacitor-start
    cases:
      1307: { f: 60 Hz, Zm: 5.2 + j6.4 Ω, Za: 12 + j5.5 Ω }
      1308: { f: 60 Hz, Zm: 3.1 + j4.6 Ω, Za: 9.2 + j4.1 Ω }
      1309: { f: 60 Hz, Zm: 7.4 + j9.8 Ω, Za: 18 + j8.2 Ω }
    work:
      Rm: re(Zm) | Ω
      Xm: im(Zm) | Ω
      Ra: re(Za) | Ω
      Xa: im(Za) | Ω
      ta: pi / 2 - atan(Xm / Rm) | ° | 5sf
      Xc: Xa + Ra * tan(ta) | Ω | 5sf
      answer: 1 / (2 * pi * f * Xc) | μF | 0dp
    explain: |
      The main current lags the voltage by θ~m~, so the auxiliary current must lead it by 90° − θ~m~.
      θ~a~ = 90° − tan^−1^({Xm} / {Rm}) = {ta}
      X~C~ = X~a~ + R~a~ tan θ~a~ = {Xa} + {Ra} × tan {ta} = {Xc}
      C = 1 / (2πfX~C~) = 10^6^ / (2π × {f} × {Xc}) = {answer}
    wrong:
      1 / (2 * pi * f * Ra * tan(ta)): 'That forgets that the capacitor must also cancel the reactance of the auxiliary winding.'
      1 / (2 * pi * f * Xa): 'That just brings the auxiliary current into phase with the voltage.'
      1 / (2 * pi * f * (Xa + Ra * Xm / Rm)): 'That makes the auxiliary current lead by θ~m~ instead of 90° − θ~m~.'

  - stem: >-
      At starting, the main winding of a capacitor-start motor takes {Im} lagging
      the supply voltage by {a}. The auxiliary circuit takes {Ia} leading the
      voltage by {b}. What is the line current?
    cases:
      1310: { Im: 22 A, a: 48°, Ia: 9.5 A, b: 28° }
      1311: { Im: 15 A, a: 54°, Ia: 7.2 A, b: 26° }
      1312: { Im: 34 A, a: 52°, Ia: 16 A, b: 22° }
    work:
      d: a + b | °
      answer: sqrt(Im^2 + Ia^2 + 2 * Im * Ia * cos(d)) | A | 1dp
    explain: |
      The two circuits are in parallel, so the line carries the phasor sum of their currents.
      α = {a} + {b} = {d}
      I = √(I~m~² + I~a~² + 2I~m~I~a~ cos α) = √({Im}² + {Ia}² + 2 × {Im} × {Ia} × cos {d}) = {answer}
    wrong:
      Im + Ia: 'That adds the currents arithmetically, as if they were in phase.'
      hypot(Im, Ia): 'That takes the currents as exactly 90° apart.'
      sqrt(Im^2 + Ia^2 + 2 * Im * Ia * cos(a - b)): 'That subtracts the angles, as if both currents lagged.'

  - stem: >-
      A single-phase induction motor takes {I} in its main winding at {s} slip.
      In its double-revolving-field circuit, this current meets effective series
      resistances of {Rf} for the forward field and {Rb} for the backward field.
      Rotational losses are {Pr}. What is the shaft output?
    cases:
      1313: { I: 4.2 A, s: 5%, Rf: 27 Ω, Rb: 1.1 Ω, Pr: 45 W }
      1314: { I: 6.8 A, s: 4.5%, Rf: 19 Ω, Rb: 0.7 Ω, Pr: 70 W }
      1315: { I: 2.7 A, s: 5.5%, Rf: 42 Ω, Rb: 1.9 Ω, Pr: 32 W }
    work:
      Pg: I^2 * (Rf - Rb) | W | 5sf
      Pd: (1 - s) * Pg | W | 5sf
      answer: Pd - Pr | W | 0dp
    explain: |
      The backward field brakes the rotor, so its air-gap power is subtracted from that of the forward field.
      P~gf~ − P~gb~ = I²(R~f~ − R~b~) = {I}² × ({Rf} − {Rb}) = {Pg}
      P~d~ = (1 − s)(P~gf~ − P~gb~) = (1 − {s}) × {Pg} = {Pd}
      P~out~ = {Pd} − {Pr} = {answer}
    wrong:
      (1 - s) * I^2 * (Rf + Rb) - Pr: 'That adds the backward power, but its torque opposes the rotation.'
      (1 - s) * I^2 * Rf - Pr: 'That ignores the backward field.'
      (1 - s) * I^2 * Rf - (2 - s) * I^2 * Rb - Pr: 'That subtracts the backward copper loss, (2 − s)P~gb~, instead of the braking power, (1 − s)P~gb~.'

  - id: 1316
    stem: >-
      On the test bench, a split-phase motor hums but does not start. If its
      shaft is already spinning in either direction when power is applied, it
      runs up and holds its speed in that direction. What is the likely fault?
    answer: 'An open in the auxiliary circuit'
    explain: |
      The main winding alone gives a pulsating field, whose forward and backward torques cancel at rest.
      Once the rotor turns, the field that turns with it prevails, whichever way that is.
    wrong:
      'An open in the main winding': 'The motor would lose all torque each time the starting switch opened.'
      'A starting switch stuck closed': 'The motor would start normally and then overheat its auxiliary winding.'
      'Reversed auxiliary winding leads': 'The motor would start by itself, in the opposite direction.'

  - id: 1317
    stem: >-
      The figure shows one pole of a shaded-pole motor. How does the flux through
      the copper ring compare in time with the rest of the pole flux, and which
      way does the rotor surface under this pole move?
    figure: shaded-pole
    answer: 'It lags, and the surface moves to the right'
    explain: |
      Current induced in the ring opposes changes of flux, so the shaded part reaches its peak later.
      The field sweeps from the unshaded part toward the shaded part and drags the rotor with it.
    wrong:
      'It lags, and the surface moves to the left': 'The field moves toward the part that peaks later, which is on the right.'
      'It leads, and the surface moves to the right': 'The current in the ring delays the flux through it.'
      'It leads, and the surface moves to the left': 'The ring delays its flux, so the field sweeps toward the ring.'

  - id: 1318
    stem: >-
      A capacitor-start motor turns the wrong way for its load. Which change of
      connections makes it start in the other direction?
    answer: 'Interchanging the leads of the auxiliary circuit'
    explain: |
      The starting field turns from the axis of the winding whose current leads toward that of the other.
      Reversing one winding relative to the other reverses that rotation.
    wrong:
      'Interchanging the two supply conductors': 'That reverses both currents together, so their relation is unchanged.'
      'Interchanging the leads of both windings': 'Two reversals cancel, and the field turns as before.'
      'Interchanging the two capacitor terminals': 'An AC capacitor has no polarity, so nothing changes.'

  - id: 1319
    stem: >-
      A two-value capacitor motor has a 200 μF capacitor and a 20 μF capacitor.
      Which one stays in the circuit at running speed, and of what type is it?
    answer: 'The 20 μF unit, a film or oil type'
    explain: |
      The auxiliary winding has a much higher impedance at speed than at rest, so a small capacitance balances the motor when running.
      That capacitor must be a low-loss, continuous-duty type. The large electrolytic is switched out after starting.
    wrong:
      'The 20 μF unit, an electrolytic type': 'An AC electrolytic is rated for a few seconds of duty and would overheat.'
      'The 200 μF unit, a film or oil type': 'So much capacitance at speed would overload the auxiliary winding.'
      'The 200 μF unit, an electrolytic type': 'That is the starting capacitor, which the switch disconnects.'

  - id: 1320
    stem: >-
      A 60 Hz split-phase motor vibrates more than a three-phase motor of the same
      size, even when its rotor is perfectly balanced. Why?
    answer: 'Its torque pulsates at twice line frequency'
    explain: |
      Single-phase power pulsates at 120 Hz, while balanced three-phase power is constant.
      In the motor, the forward and backward fields pass each other at twice synchronous speed and give a torque ripple with no average value.
    wrong:
      'Its torque pulsates at the line frequency': 'Power peaks in both halves of each cycle, so the ripple is at 120 Hz.'
      'Its starting switch recloses in each revolution': 'The switch stays open as long as the motor is near full speed.'
      'Its idle auxiliary winding drags on the rotor': 'That winding is open when running and carries no current.'
