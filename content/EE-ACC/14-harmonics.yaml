skill: Harmonics
problems:
  - stem: >-
      A load has v = {V1} sin ωt + {V3} sin 3ωt volts and i = {I1} sin(ωt − {a}) +
      {I3} sin(3ωt − {b}) + {I5} sin 5ωt amperes. What average power does it take?
    const: { watt: 1 W }
    cases:
      1401: { V1: 320, V3: 80, I1: 12, a: 35°, I3: 5, b: 50°, I5: 2 }
      1402: { V1: 170, V3: 50, I1: 8, a: 25°, I3: 3, b: 55°, I5: 1.5 }
      1403: { V1: 200, V3: 60, I1: 15, a: 40°, I3: 6, b: 65°, I5: 4 }
    work:
      P1: V1 * I1 * watt / 2 * cos(a) | W | 6sf
      P3: V3 * I3 * watt / 2 * cos(b) | W | 5sf
      answer: P1 + P3 | W
    explain: |
      Average power comes from voltage and current of the same frequency, so the fifth-harmonic current adds none.
      P~1~ = (V~m1~I~m1~ / 2) cos θ~1~ = ({V1} V × {I1} A / 2) × cos {a} = {P1}
      P~3~ = (V~m3~I~m3~ / 2) cos θ~3~ = ({V3} V × {I3} A / 2) × cos {b} = {P3}
      P = P~1~ + P~3~ = {P1} + {P3} = {answer}
    wrong:
      2 * (P1 + P3): 'That uses the peak values as though they were rms values.'
      P1: 'That counts the fundamental alone, but the third harmonic is in both waves.'
      (V1 * I1 + V3 * I3) * watt / 2: 'That leaves out the phase angle of each harmonic.'

  - stem: >-
      A voltage with a fundamental of {V1} rms and a third harmonic of {V3} rms is
      applied to a coil. The coil has a resistance of {R}, and a reactance of {X}
      at the fundamental frequency. What is the rms current?
    cases:
      1404: { V1: 120 V, V3: 60 V, R: 12 Ω, X: 5 Ω }
      1405: { V1: 200 V, V3: 90 V, R: 20 Ω, X: 9 Ω }
      1406: { V1: 48 V, V3: 26 V, R: 8 Ω, X: 3 Ω }
    work:
      I1: V1 / hypot(R, X) | A | 5sf
      I3: V3 / hypot(R, 3 * X) | A | 5sf
      answer: hypot(I1, I3) | A
    explain: |
      Each harmonic meets its own impedance, and the rms currents combine by their squares.
      I~1~ = V~1~ / √(R² + X²) = {V1} / √({R}² + {X}²) = {I1}
      I~3~ = V~3~ / √(R² + (3X)²) = {V3} / √({R}² + (3 × {X})²) = {I3}
      I = √(I~1~² + I~3~²) = √({I1}² + {I3}²) = {answer}
    wrong:
      hypot(V1, V3) / hypot(R, X): 'That uses the fundamental reactance for the third harmonic too.'
      I1 + I3: 'That adds rms currents of different frequencies directly.'
      I1: 'That is the fundamental current alone.'

  - stem: >-
      A rectifier on a sinusoidal supply draws a current whose total harmonic
      distortion is {thd} of the fundamental. The fundamental lags the voltage by
      {a}. What is the true power factor?
    cases:
      1407: { thd: 45%, a: 20° }
      1408: { thd: 80%, a: 15° }
      1409: { thd: 31%, a: 35° }
    work:
      h: thd
      d: 1 / sqrt(1 + h^2) | 5sf
      answer: d * cos(a) | 3dp
    explain: |
      Harmonic currents add to the rms current but carry no power from a sinusoidal supply.
      I~1~/I = 1 / √(1 + THD²) = 1 / √(1 + {h}²) = {d}
      pf = (I~1~/I) cos θ~1~ = {d} × cos {a} = {answer}
    wrong:
      cos(a): 'That is the displacement factor, which ignores the harmonics.'
      cos(a) / (1 + h): 'That adds the harmonic current to the fundamental directly instead of by squares.'
      cos(a) / (1 + h^2): 'That leaves out the square root when finding the total rms current.'

  - stem: >-
      A feeder current with no DC component measures {I} true rms. An analyzer
      shows that its fundamental is {I1} rms. What is the total harmonic
      distortion, referred to the fundamental?
    cases:
      1410: { I: 54 A, I1: 48 A }
      1411: { I: 128 A, I1: 120 A }
      1412: { I: 22 A, I1: 18 A }
    work:
      Ih: sqrt(I^2 - I1^2) | A | 5sf
      answer: Ih / I1 | %
    explain: |
      The square of the total rms current is the sum of the squares of the fundamental and the harmonics.
      I~H~ = √(I² − I~1~²) = √({I}² − {I1}²) = {Ih}
      THD = I~H~ / I~1~ = {Ih} / {I1} × 100% = {answer}
    wrong:
      (I - I1) / I1: 'That subtracts the two currents directly instead of subtracting their squares.'
      Ih / I: 'That refers the harmonics to the total current instead of to the fundamental.'
      (I^2 - I1^2) / I1^2: 'That is the ratio of the squares, with the root left out.'

  - stem: >-
      Identical electronic loads on the three phases of a four-wire feeder each
      draw {I} rms. This consists of a fundamental of {I1}, a fifth harmonic of
      {I5} and a third harmonic. What is the rms neutral current?
    cases:
      1413: { I: 50 A, I1: 42 A, I5: 12 A }
      1414: { I: 85 A, I1: 75 A, I5: 18 A }
      1415: { I: 28 A, I1: 21 A, I5: 9 A }
    work:
      I3: sqrt(I^2 - I1^2 - I5^2) | A | 5sf
      answer: 3 * I3 | A
    explain: |
      Balanced fundamentals and fifth harmonics cancel in the neutral, but the three third harmonics are in phase and add.
      I~3~ = √(I² − I~1~² − I~5~²) = √({I}² − {I1}² − {I5}²) = {I3}
      I~N~ = 3I~3~ = 3 × {I3} = {answer}
    wrong:
      sqrt(3) * I3: 'That combines the three third harmonics by squares, but they are in phase and add directly.'
      I3: 'That is the third harmonic of one line, and the neutral carries that of all three.'
      3 * hypot(I3, I5): 'That lets the fifth harmonics add too, but they form a balanced set and cancel.'

  - stem: >-
      Each phase voltage of a balanced wye source has a fundamental of {V1}, a
      third harmonic of {V3} and a fifth harmonic of {V5}, all rms. What is the
      rms line-to-line voltage?
    cases:
      1416: { V1: 230 V, V3: 76 V, V5: 50 V }
      1417: { V1: 120 V, V3: 40 V, V5: 26 V }
      1418: { V1: 265 V, V3: 85 V, V5: 58 V }
    work:
      Vp: hypot(V1, V5) | V | 5sf
      answer: sqrt(3) * Vp | V
    explain: |
      A line voltage is the difference of two phase voltages. Their third harmonics are in phase, so they cancel.
      Without the third harmonic, V = √(V~1~² + V~5~²) = √({V1}² + {V5}²) = {Vp}
      V~L~ = √3 × {Vp} = {answer}
    wrong:
      sqrt(3) * hypot(V1, V3, V5): 'That multiplies the whole phase voltage by √3, keeping the third harmonic.'
      sqrt(3) * V1: 'That drops the fifth harmonic too, but it does not cancel between lines.'
      hypot(V1, V3, V5): 'That is the rms voltage from line to neutral.'

  - stem: >-
      A capacitor draws {I} from a pure sine wave. Fifth and seventh harmonic
      voltages of {a} and {b} of the fundamental then appear, while the
      fundamental stays the same. What rms current does the capacitor now draw?
    cases:
      1419: { I: 60 A, a: 8%, b: 5% }
      1420: { I: 36 A, a: 6%, b: 4% }
      1421: { I: 120 A, a: 7%, b: 6% }
    work:
      I5: 5 * a * I | A
      I7: 7 * b * I | A
      answer: hypot(I, I5, I7) | A
    explain: |
      At harmonic n a capacitor has 1/n of its reactance, so it magnifies that harmonic n times in the current.
      I~5~ = 5 × {a} × {I} = {I5}
      I~7~ = 7 × {b} × {I} = {I7}
      I = √(I~1~² + I~5~² + I~7~²) = √({I}² + {I5}² + {I7}²) = {answer}
    wrong:
      I * sqrt(1 + a^2 + b^2): 'That uses the fundamental reactance for the harmonics too.'
      I + I5 + I7: 'That adds rms currents of different frequencies directly.'
      hypot(I, I5 + I7): 'That adds the two harmonic currents to each other before squaring.'

  - stem: >-
      A filter branch has a capacitor in series with a lossless reactor, tuned to
      resonate at {fr}. With {V} at {f} across the branch, what is the voltage
      across the capacitor?
    cases:
      1422: { fr: 227 Hz, V: 400 V, f: 60 Hz }
      1423: { fr: 282 Hz, V: 277 V, f: 60 Hz }
      1424: { fr: 162 Hz, V: 230 V, f: 60 Hz }
    work:
      p: (f / fr)^2
      answer: V / (1 - p) | V
    explain: |
      The reactor voltage opposes the capacitor voltage, so V = V~C~ − V~L~ and the capacitor has more than the supply.
      V~L~/V~C~ = X~L~/X~C~ = (f / f~r~)² = ({f} / {fr})² = {p}
      V~C~ = V / (1 − X~L~/X~C~) = {V} / (1 − {p}) = {answer}
    wrong:
      V / (1 + p): 'That adds the two reactances, which have opposite signs.'
      V / (1 - f / fr): 'That takes X~L~/X~C~ as the frequency ratio, without squaring it.'
      V * p / (1 - p): 'That is the voltage across the reactor.'

  - id: 1425
    stem: >-
      The negative half-cycle of a distorted current is an exact inverted copy of
      its positive half-cycle. Which terms must be absent from its Fourier series?
    answer: 'The even harmonics'
    explain: |
      This is half-wave symmetry: a shift of half a period reverses the sign of the wave.
      Such a shift reverses every odd harmonic, but leaves a constant or an even harmonic as it was.
    wrong:
      'The odd harmonics': 'Odd harmonics reverse every half-period, just as this wave does.'
      'The cosine components': 'Those vanish for odd symmetry, which depends on where t = 0 is placed.'
      'The sine components': 'Sine terms vanish when the wave is a mirror image about t = 0.'

  - id: 1426
    stem: >-
      A balanced nonlinear load is on a three-phase supply of positive sequence.
      What are the phase sequences of its fifth and seventh harmonic currents?
    answer: 'Fifth negative; seventh positive'
    explain: |
      At harmonic n, the lag from one phase to the next is n × 120°.
      For the fifth this is 600°, the same as a lead of 120°. For the seventh it is 840°, the same as a lag of 120°.
    wrong:
      'Fifth positive; seventh negative': 'Orders just below a multiple of 3 are negative, and those just above are positive.'
      'Fifth negative; seventh zero': 'Zero sequence belongs to multiples of 3, such as the third and ninth.'
      'Fifth positive; seventh zero': 'The fifth turns backward, and 7 × 120° is not a whole number of cycles.'

  - id: 1427
    stem: >-
      A bus that serves many rectifiers is fed through a transformer from an
      undistorted source. After plain power factor capacitors are added, its
      voltage distortion rises sharply. As seen from the rectifiers, what is the
      likely cause?
    answer: 'Parallel resonance near a higher harmonic'
    explain: |
      Rectifiers inject harmonic currents into the bus, where the capacitors and the supply inductance lie in parallel.
      If that pair resonates near one of the harmonics, its high impedance turns a modest current into a large voltage.
    wrong:
      'Series resonance near a higher harmonic': 'That would give the harmonic current a low impedance and reduce its voltage, as a tuned filter does.'
      'Parallel resonance near the fundamental': 'At the fundamental, the reactance of the capacitors is many times that of the supply, so they resonate well above it.'
      'Series resonance near the fundamental': 'The rectifiers see the capacitors and the supply in parallel, and distortion comes from the higher harmonics.'
