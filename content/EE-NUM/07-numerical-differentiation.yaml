skill: Numerical differentiation
problems:
  - stem: >-
      The current in a {L} inductor is sampled every {h}, and three successive
      samples are {i0}, {i1} and {i2}. Using a central difference for di/dt, what
      is the inductor voltage at the middle sample?
    cases:
      701: { L: 35 mH, h: 4 ms, i0: 2.1 A, i1: 3.4 A, i2: 5.6 A }
      702: { L: 68 mH, h: 5 ms, i0: 1.5 A, i1: 4.2 A, i2: 5.8 A }
      703: { L: 22 mH, h: 2.5 ms, i0: 6.3 A, i1: 7.4 A, i2: 9.2 A }
    work:
      hs: h | s
      LH: L | H
      d: (i2 - i0) / (2 * hs) | A/s
      answer: LH * d | V | 2dp
    explain: |
      A central difference uses the samples on either side, which are two steps apart.
      h = {h} = {hs} and L = {L} = {LH}
      di/dt = (i~2~ − i~0~) / (2h) = ({i2} − {i0}) / (2 × {hs}) = {d}
      v = L di/dt = {LH} × {d} = {answer}
    wrong:
      L * (i2 - i0) / h: 'That divides by one step, though the outer samples are two steps apart.'
      L * (i2 - i1) / h: 'That uses the forward difference, from the middle sample to the last.'
      L * (i1 - i0) / h: 'That uses the backward difference, from the first sample to the middle one.'

  - stem: >-
      The height of an elevator car is logged every {h}. Three successive
      readings are {y0}, {y1} and {y2}. What is the central-difference estimate
      of its acceleration at the middle reading?
    cases:
      704: { h: 0.4 s, y0: 3.20 m, y1: 3.65 m, y2: 4.28 m }
      705: { h: 0.3 s, y0: 7.14 m, y1: 7.50 m, y2: 7.93 m }
      706: { h: 0.6 s, y0: 1.85 m, y1: 2.42 m, y2: 3.33 m }
    work:
      d: y2 - 2 * y1 + y0 | m
      answer: d / h^2 | m/s² | 3dp
    explain: |
      The second derivative is the second difference divided by the square of the step.
      Second difference = y~2~ − 2y~1~ + y~0~ = {y2} − 2 × {y1} + {y0} = {d}
      a = second difference / h² = {d} / {h}² = {answer}
    wrong:
      bare(d / h): 'That divides by h instead of h², which gives the change in velocity.'
      d / (2 * h)^2: 'That takes the step as the whole time between the outer readings.'
      d / (2 * h^2): 'That divides by 2h², carrying over the 2 from the first-derivative formula.'

  - stem: >-
      A winding is at {T0} when a heat run starts, and the next two readings,
      taken at intervals of {h}, are {T1} and {T2}. What initial rate of rise
      does the three-point forward-difference formula give?
    cases:
      707: { h: 5 min, T0: 30.0 °C, T1: 41.5 °C, T2: 49.8 °C }
      708: { h: 4 min, T0: 28.0 °C, T1: 35.4 °C, T2: 41.1 °C }
      709: { h: 10 min, T0: 32.0 °C, T1: 46.3 °C, T2: 56.2 °C }
    work:
      S: 4 * T1 - 3 * T0 - T2 | °C
      answer: S / (2 * h) | °C/min | 2dp
    explain: |
      The formula is the slope, at the first point, of the parabola through all three.
      S = −3T~0~ + 4T~1~ − T~2~ = −3 × {T0} + 4 × {T1} − {T2} = {S}
      dT/dt = S / (2h) = {S} / (2 × {h}) = {answer}
    wrong:
      (T1 - T0) / h: 'That is the two-point forward difference, which ignores the third reading.'
      (T2 - T0) / (2 * h): 'That is the central difference, which gives the rate at the middle reading.'
      (3 * T2 - 4 * T1 + T0) / (2 * h): 'That is the three-point backward formula, which gives the rate at the last reading.'

  - stem: >-
      The forward difference (f(x + h) − f(x)) / h gives {D1} for a derivative
      with one step size and {D2} with half that step. What improved value does
      Richardson extrapolation give?
    cases:
      710: { D1: 3.342, D2: 3.009 }
      711: { D1: 9.587, D2: 8.395 }
      712: { D1: 15.960, D2: 13.890 }
    work:
      E: D1 - D2
      answer: D2 - E | 3dp
    explain: |
      The leading error of a forward difference is proportional to h. Halving the step halves it, so the error left is about equal to the change between the two estimates.
      Error left ≈ D(h) − D(h/2) = {D1} − {D2} = {E}
      Improved value = D(h/2) − error left = {D2} − {E} = {answer}
    wrong:
      (4 * D2 - D1) / 3: 'That uses the weights 4/3 and −1/3, which suit a central difference with error proportional to h².'
      (D1 + D2) / 2: 'That averages the estimates, though both err in the same direction.'
      2 * D1 - D2: 'That doubles the coarse estimate instead of the fine one.'

  - id: 713
    stem: >-
      The graph shows the total error of a finite-difference derivative on a
      computer against the step size h. Which kind of error dominates on each
      branch?
    figure: error-against-step
    answer: 'Round-off on A, truncation on B'
    explain: |
      Truncation error comes from the neglected Taylor terms and grows with h.
      Round-off in the two nearly equal function values is divided by h, so it grows as h shrinks.
      The best step lies near the bottom of the V.
    wrong:
      'Truncation on A, round-off on B': 'That is reversed: the neglected terms shrink with h, while cancellation worsens.'
      'Truncation on A, truncation on B': 'Truncation error alone would keep falling as h shrinks.'
      'Round-off on A, round-off on B': 'Round-off error alone would keep falling as h grows.'

  - id: 714
    stem: >-
      For a smooth function and the same small step h, why is the central
      difference for f′ usually more accurate than the forward difference?
    answer: 'The f″ terms of its two Taylor series cancel'
    explain: |
      Subtracting the series for f(x − h) from that for f(x + h) removes every even power of h.
      After division by 2h, the leading error is proportional to h² instead of h.
    wrong:
      'The f′ terms of its two Taylor series cancel': 'Those terms add, and they supply the derivative being sought.'
      'It uses one more value of the function': 'Both formulas use two function values.'
      'It avoids subtracting two nearly equal numbers': 'Both formulas subtract nearly equal function values.'
