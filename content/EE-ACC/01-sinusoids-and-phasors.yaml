skill: Sinusoids and phasors
problems:
  - stem: >-
      A sinusoidal voltage of {V} rms at {f} passes through zero, going positive,
      at t = 0. What is its instantaneous value at t = {t}?
    cases:
      101: { V: 230 V, f: 60 Hz, t: 3 ms }
      102: { V: 400 V, f: 60 Hz, t: 2.8 ms }
      103: { V: 120 V, f: 60 Hz, t: 3.4 ms }
    work:
      Vm: sqrt(2) * V | V | 5sf
      th: 2 * pi * f * t | °
      answer: Vm * sin(th) | V
    explain: |
      A wave that starts upward from zero is v = V~m~ sin θ, and θ advances 360° in each cycle.
      V~m~ = √2 × V = √2 × {V} = {Vm}
      θ = 360° × ft = 360° × {f} × {t} = {th}
      v = V~m~ sin θ = {Vm} × sin {th} = {answer}
    wrong:
      V * sin(th): 'That uses the rms value as the peak of the wave.'
      Vm * cos(th): 'That uses a cosine, which starts at its peak instead of at zero.'
      Vm * sin(th / 2): 'That takes ω as πf, counting only 180° to a cycle.'

  - stem: >-
      A neon indicator lights when the instantaneous supply voltage rises to
      {V1} and goes out when it falls to {V2}. On a sinusoidal supply of {V} rms
      at {f}, how long is it lit in each half-cycle?
    cases:
      104: { V1: 90 V, V2: 60 V, V: 120 V, f: 60 Hz }
      105: { V1: 135 V, V2: 80 V, V: 230 V, f: 60 Hz }
      106: { V1: 95 V, V2: 70 V, V: 110 V, f: 60 Hz }
    work:
      Vm: sqrt(2) * V | V | 5sf
      a: asin(V1 / Vm) | ° | 3dp
      b: pi - asin(V2 / Vm) | ° | 3dp
      answer: (b - a) / (2 * pi * f) | ms
    explain: |
      The lamp lights on the rising side of the sine wave and goes out on the falling side, past 90°.
      V~m~ = √2 × {V} = {Vm}
      θ~on~ = sin^−1^({V1} / {Vm}) = {a}
      θ~off~ = 180° − sin^−1^({V2} / {Vm}) = {b}
      t = (θ~off~ − θ~on~) / (360° × f) = ({b} − {a}) / (360° × {f}) = {answer}
    wrong:
      (pi - asin(V2 / V) - asin(V1 / V)) / (2 * pi * f): 'That uses the rms voltage as the peak of the wave.'
      (pi - 2 * a) / (2 * pi * f): 'That puts the lamp out at {V1}, but it stays lit down to {V2}.'
      (pi - a) / (2 * pi * f): 'That keeps the lamp lit until the voltage reaches zero.'

  - stem: >-
      A load has v = V~m~ cos(ωt − {a}) and i = I~m~ sin(ωt + {b}). What is the
      phase difference between the voltage and the current?
    cases:
      107: { a: 35°, b: 24° }
      108: { a: 28°, b: 40° }
      109: { a: 42°, b: 10° }
    work:
      c: pi / 2 - a | °
      answer: c - b | °
    explain: |
      Phases can be compared only when both waves use the same function, and cos x = sin(x + 90°).
      As a sine, v has the phase θ~v~ = 90° − {a} = {c}
      θ = θ~v~ − θ~i~ = {c} − {b} = {answer}, with the voltage leading
    wrong:
      a + b: 'That compares the two angles as written, although one wave is a cosine and the other a sine.'
      c + b: 'That converts the cosine correctly but adds the two phases instead of subtracting them.'
      pi / 2 + a - b: 'That loses the minus sign of the voltage angle when converting the cosine.'

  - stem: >-
      Two parallel branches carry sinusoidal currents with peak values of {I1}
      and {I2}. The second lags the first by {a}. What does an rms ammeter in
      their common supply line read?
    cases:
      110: { I1: 12 A, I2: 8 A, a: 60° }
      111: { I1: 25 A, I2: 15 A, a: 75° }
      112: { I1: 9 A, I2: 14 A, a: 50° }
    work:
      Im: sqrt(I1^2 + I2^2 + 2 * I1 * I2 * cos(a)) | A | 5sf
      answer: Im / sqrt(2) | A
    explain: |
      Currents of one frequency add as phasors, and their sum is another sinusoid.
      I~m~ = √(I~1~² + I~2~² + 2I~1~I~2~ cos θ) = √({I1}² + {I2}² + 2 × {I1} × {I2} × cos {a}) = {Im}
      I = I~m~ / √2 = {Im} / √2 = {answer}
    wrong:
      Im: 'That is the peak of the total current, not its rms value.'
      (I1 + I2) / sqrt(2): 'That adds the two rms values as though the currents were in phase.'
      hypot(I1, I2) / sqrt(2): 'That combines the currents at right angles, but they are {a} apart.'

  - stem: >-
      An oscilloscope shows the voltage v and current i of a load as drawn. The
      period is T = {T} and the zero crossings are Δt = {d} apart. What is the
      power factor of the load?
    figure: shifted-waves
    cases:
      113: { T: 16.67 ms, d: 2.2 ms }
      114: { T: 20 ms, d: 3 ms }
      115: { T: 2.5 ms, d: 0.28 ms }
    work:
      th: 2 * pi * d / T | ° | 5sf
      answer: -th | pf
    explain: |
      The wave that crosses zero earlier leads. Here that is the current.
      θ = 360° × Δt / T = 360° × {d} / {T} = {th}
      pf = cos θ = cos {th} = {answer}
    wrong:
      th: 'That takes the wave farther to the right as leading, but farther right means later.'
      -th / 2: 'That counts the period T as 180° instead of 360°.'
      th / 2: 'That counts the period as 180° and also takes the later wave as leading.'

  - id: 116
    stem: >-
      A 60 Hz voltage and a 180 Hz voltage act in series. Why can they not be
      combined by adding their phasors?
    answer: 'The angle between them keeps changing'
    explain: |
      A phasor diagram is a snapshot of arrows that all turn at one speed, so that their angles stay fixed.
      Arrows of different frequencies slide past each other, and their sum is not a sinusoid.
    wrong:
      'Their peak values are generally unequal': 'Phasors of any lengths can be added if they share a frequency.'
      'The voltage law fails at mixed frequencies': 'Kirchhoff’s voltage law holds at every instant for any waveforms.'
      'Their sum does not repeat periodically': 'The sum repeats 60 times a second, although it is not a sinusoid.'

  - id: 117
    stem: >-
      A sinusoidal current of angular frequency ω is represented by a phasor.
      How is the phasor of di/dt obtained from it?
    answer: 'Multiply by ω and advance it by 90°'
    explain: |
      The derivative of I~m~ sin ωt is ωI~m~ cos ωt, or ωI~m~ sin(ωt + 90°).
      Differentiation therefore becomes multiplication by jω, which is why an inductor has the impedance jωL.
    wrong:
      'Multiply by ω and set it back by 90°': 'That is multiplication by −jω, which gives the negative of the derivative.'
      'Divide by ω and advance it by 90°': 'A faster wave has a steeper slope, so the derivative grows with ω.'
      'Divide by ω and set it back by 90°': 'That is division by jω, which represents integration.'

  - id: 118
    stem: >-
      The phasor diagram shows the voltage V across a load and the current I
      into it. The phasors turn counterclockwise. What could the load be?
    figure: load-phasors
    answer: 'A resistor in series with an inductor'
    explain: |
      Only the angle from V to I tells the kind of load; the reference axis is arbitrary.
      Here I is behind V by less than 90°, so the load has both resistance and inductive reactance.
    wrong:
      'A resistor in series with a capacitor': 'I is ahead of the reference axis, but it is behind V, so it lags.'
      'A resistor in parallel with a capacitor': 'Any mix of resistance and capacitance draws a current that leads V.'
      'An ideal inductor and capacitor in series': 'With no resistance, I would be exactly 90° from V.'
