skill: Inductive reactance
problems:
  - stem: 'A choke coil is marked {L}. What is its reactance on a {f} supply?'
    const: { f: 60 Hz }
    cases:
      301: { L: 120 mH }
      302: { L: 85 mH }
      303: { L: 470 mH }
    work:
      Lh: L | H
      answer: 2 * pi * f * Lh | Ω | 3sf
    explain: |
      Inductive reactance grows with both frequency and inductance. Change millihenries to henries first.
      L = {L} = {Lh}
      X~L~ = 2πfL = 2 × 3.1416 × {f} × {Lh} = {answer}
    wrong:
      f * Lh: 'That multiplies f by L and leaves out 2π.'
      pi * f * Lh: 'That uses π in place of 2π.'
      bare(1 / (2 * pi * f * Lh)): 'That divides 1 by 2πfL; the reciprocal belongs to the capacitor formula.'

  - stem: >-
      A lamp ballast has {V} across it while it carries {I} at {f}. Ignore its
      resistance. What is its inductance?
    const: { f: 60 Hz }
    cases:
      304: { V: 190 V, I: 0.43 A }
      305: { V: 170 V, I: 2.1 A }
      306: { V: 180 V, I: 1.15 A }
    work:
      X: V / I | Ω
      answer: X / (2 * pi * f) | H | 3sf
    explain: |
      With no resistance, volts divided by amperes is the reactance. At {f}, 2πf is 377.
      X~L~ = V ÷ I = {V} ÷ {I} = {X}
      L = X~L~ ÷ (2πf) = {X} ÷ 377 = {answer}
    wrong:
      X / f: 'That divides the reactance by f and leaves out 2π.'
      bare(X): 'That is the reactance in ohms; it must still be divided by 2πf.'
      X / (pi * f): 'That divides by πf in place of 2πf.'

  - stem: >-
      A reactor has a reactance of {X} at {f1}. It is in the output of a drive
      that now runs at {f2}. Ignore its resistance and any harmonics. What is the
      voltage across the reactor at {I}?
    const: { f1: 60 Hz }
    cases:
      307: { X: 0.45 Ω, f2: 40 Hz, I: 18 A }
      308: { X: 0.24 Ω, f2: 45 Hz, I: 32 A }
      309: { X: 0.6 Ω, f2: 35 Hz, I: 12 A }
    work:
      X2: X * f2 / f1 | Ω
      answer: I * X2 | V | 2dp
    explain: |
      The reactance of a coil is in direct proportion to the frequency.
      X~new~ = X × f~new~ ÷ f = {X} × {f2} ÷ {f1} = {X2}
      V = I × X~new~ = {I} × {X2} = {answer}
    wrong:
      I * X: 'That keeps the {f1} reactance, but reactance changes with frequency.'
      I * X * f1 / f2: 'That raises the reactance as the frequency falls, which is what a capacitor does.'
      bare(I^2 * X2): 'That is I²X, the reactive power in VAR, not the voltage.'

  - stem: >-
      Two reactors of {L1} and {L2} are in series across {V}, {f}. They are
      mounted far apart, and their resistance is very small. What current flows?
    const: { f: 60 Hz }
    cases:
      310: { L1: 0.05 H, L2: 0.08 H, V: 230 V }
      311: { L1: 0.04 H, L2: 0.06 H, V: 240 V }
      312: { L1: 0.09 H, L2: 0.15 H, V: 220 V }
    work:
      L: L1 + L2 | H
      X: 2 * pi * f * L | Ω
      answer: V / X | A | 2dp
    explain: |
      Series coils that share no flux add like series resistors. At {f}, 2πf is 377.
      L = L~1~ + L~2~ = {L1} + {L2} = {L}
      X~L~ = 2πfL = 377 × {L} = {X}
      I = V ÷ X~L~ = {V} ÷ {X} = {answer}
    wrong:
      V / (2 * pi * f * parallel(L1, L2)): 'That uses product over sum, which is for coils in parallel.'
      V / (f * L): 'That leaves 2π out of the reactance.'
      V / (2 * pi * f * hypot(L1, L2)): 'That combines the two reactances at right angles, but like reactances add directly.'

  - id: 313
    stem: >-
      A 24 V AC solenoid valve is wired to 24 V DC by mistake. Its coil soon burns
      out. Why?
    answer: 'On DC there is no reactance to limit the current'
    explain: |
      On AC, the changing flux induces a counter voltage in the coil. This reactance does much of the current limiting.
      Steady DC meets just the low resistance of the wire, so the current is far above the rating.
    wrong:
      'On DC the eddy currents in the core are larger': 'Eddy currents need a changing flux, so steady DC makes none.'
      'On DC the wire has a much higher resistance': 'The resistance is about the same, and more of it would lower the current.'
      'On DC the insulation gets a higher peak voltage': '24 V AC peaks at 34 V, which is above the DC voltage.'

  - id: 314
    stem: >-
      A coil with almost no resistance is on a sine-wave supply. When does its
      current reach the positive peak?
    answer: 'A quarter cycle after the voltage does'
    explain: |
      A coil opposes any change in its current, so the current falls behind the voltage.
      In a pure inductance the lag is 90°, which is one quarter of the 360° cycle.
    wrong:
      'A quarter cycle before the voltage does': 'A current that leads by 90° belongs to a capacitor.'
      'At the same moment that the voltage does': 'Current and voltage peak together in a resistor.'
      'A half cycle after the voltage does': 'That is 180°, and a coil cannot delay its current by more than 90°.'

  - id: 316
    stem: >-
      Either a choke or a resistor could limit the current of an AC arc welder.
      Why is the choke the better choice?
    answer: 'It wastes far less power as heat'
    explain: |
      A reactance stores energy for part of each cycle and then returns it to the supply.
      A resistor that drops the same voltage turns all the energy it takes into heat.
    wrong:
      'It gives a higher power factor': 'A choke makes the current lag, so it lowers the power factor.'
      'It turns the arc current into DC': 'That takes a rectifier; the current in a choke still alternates.'
      'It lowers the frequency at the arc': 'A choke shifts the current in time but cannot change its frequency.'
