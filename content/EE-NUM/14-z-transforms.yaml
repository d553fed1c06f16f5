skill: The z transform
problems:
  - stem: >-
      A causal sequence has the z transform X(z) = {k}z / ((z − {a})(z − {b})).
      What is x[{n}]?
    cases:
      1401: { k: 3, a: 0.8, b: 0.3, n: 4 }
      1402: { k: 6, a: 0.6, b: 0.2, n: 3 }
      1403: { k: 6, a: 0.9, b: 0.6, n: 5 }
    work:
      A: k / (a - b)
      answer: A * (a^n - b^n) | 3dp
    explain: |
      Expand X(z)/z in partial fractions, then use the pair z / (z − p) for the sequence p^n^.
      At z = {a}: A = {k} / ({a} − {b}) = {A}, and at z = {b} the constant is −{A}
      X(z) = {A}z / (z − {a}) − {A}z / (z − {b})
      x[{n}] = {A} × ({a}^{n}^ − {b}^{n}^) = {answer}
    wrong:
      k * (a^n - b^n): 'That leaves out the division by the difference of the poles.'
      A * (a^n + b^n): 'That gives both partial fractions the same sign.'
      A * (a^(n + 1) - b^(n + 1)): 'That starts counting at the first nonzero sample, but x[0] is zero here.'

  - stem: >-
      A stable digital filter obeys y[n] = {a}y[n − 1] − {b}y[n − 2] + {c}x[n].
      Its input is a step of height {A}. At what value does the output settle?
    cases:
      1404: { a: 0.9, b: 0.2, c: 0.7, A: 5 }
      1405: { a: 1.1, b: 0.28, c: 0.4, A: 3 }
      1406: { a: 0.8, b: 0.15, c: 1.5, A: 4 }
    work:
      H: c / (1 - a + b) | 5sf
      answer: A * H | 2dp
    explain: |
      By the final value theorem, a step response settles at the step height times H(z) at z = 1.
      H(z) = {c} / (1 − {a}z^−1^ + {b}z^−2^)
      H(1) = {c} / (1 − {a} + {b}) = {H}
      Final value = {A} × {H} = {answer}
    wrong:
      A * c / (1 + a - b): 'That moves the delayed terms to the left side without changing their signs.'
      A * c: 'That is the first output from rest, which the initial value theorem gives.'
      H: 'That is the DC gain, the final value for a step of height 1.'

  - stem: >-
      The signal e^−{a}t^ cos {w}t, with t in seconds, is sampled every {T} s
      starting at t = 0. Where is the pole of its z transform in the upper half
      of the z-plane?
    cases:
      1407: { a: 50, w: 377, T: 0.002 }
      1408: { a: 120, w: 754, T: 0.0025 }
      1409: { a: 90, w: 320, T: 0.004 }
    work:
      r: exp(-a * T)
      rad: w * T
      th: rad | ° | 2dp
      answer: polar(r, th) | polar
    explain: |
      Sampling maps a pole at s = −a + jω to z = e^sT^, of radius e^−aT^ and angle ωT.
      Radius = exp(−{a} × {T}) = {r}
      Angle = {w} × {T} = {rad} rad, and {rad} × 180° / π = {th}
      z = {answer}
    wrong:
      polar(exp(a * T), th): 'That drops the minus sign of the exponent; a decaying signal has its poles inside the unit circle.'
      polar(r, rad * deg): 'That reads ωT, which is in radians, as degrees.'
      polar(exp(a * T), rad * deg): 'That drops the minus sign of the exponent and reads ωT as degrees.'

  - stem: >-
      A filter with H(z) = {h0} + {h1}z^−1^ + {h2}z^−2^ starts at rest. Its input
      samples are x[0] = {x0}, x[1] = {x1} and x[2] = {x2}. What is the output
      y[2]?
    cases:
      1410: { h0: 5, h1: 3, h2: 2, x0: 9, x1: 8, x2: 4 }
      1411: { h0: 2, h1: 4, h2: 7, x0: 3, x1: 6, x2: 5 }
      1412: { h0: 6, h1: 5, h2: 3, x0: 4, x1: 2, x2: 9 }
    work:
      answer: h0 * x2 + h1 * x1 + h2 * x0
    explain: |
      Each factor z^−1^ delays the input by one sample, so multiplying transforms convolves the sequences.
      y[n] = {h0}x[n] + {h1}x[n − 1] + {h2}x[n − 2]
      y[2] = {h0} × {x2} + {h1} × {x1} + {h2} × {x0} = {answer}
    wrong:
      h0 * x0 + h1 * x1 + h2 * x2: 'That pairs the two sequences in the same order, without reversing one.'
      h0 * x1 + h1 * x0: 'That is y[1], the second output sample.'
      h2 * x2: 'That multiplies the two samples at n = 2 instead of convolving the sequences.'

  - id: 1413
    stem: >-
      Each of four causal discrete-time systems has the two poles listed. Which
      system is stable, giving a bounded output for every bounded input?
    answer: 'z = 0.6 ± j0.7'
    explain: |
      A pole p contributes a term in p^n^, which dies away if |p| < 1.
      Every pole must therefore lie inside the unit circle, and √(0.6² + 0.7²) = 0.92.
    wrong:
      'z = −0.8 ± j0.7': 'A negative real part is the test in the s-plane; these poles have radius 1.06.'
      'z = 0.8 ± j0.6': 'These lie on the unit circle, so an input at their frequency makes the output grow without bound.'
      'z = −1.1 ± j0.2': 'These have radius 1.12, so the response grows while it oscillates.'

  - id: 1414
    stem: >-
      A sequence equals 0.5^n^ for n ≥ 0 and 3^n^ for n < 0. What is the region of
      convergence of its two-sided z transform?
    answer: 'The ring 0.5 < |z| < 3'
    explain: |
      The right-sided part is a geometric series in 0.5/z, and the left-sided part is one in z/3.
      Both ratios must be smaller than 1 in size, so the region is the overlap of the two conditions.
    wrong:
      'The exterior region |z| > 3': 'A region outside the outermost pole belongs to a right-sided sequence.'
      'The disk |z| < 0.5': 'A region inside the innermost pole belongs to a left-sided sequence.'
      'The exterior region |z| > 0.5': 'That suits the part for n ≥ 0, but the other part diverges for |z| ≥ 3.'

  - id: 1415
    stem: >-
      A difference equation is being solved with the one-sided z transform, and
      y[0] = 4. What is the transform of the term y[n + 1]?
    answer: 'zY(z) − 4z'
    explain: |
      Advancing a sequence pushes its first sample out of the one-sided sum.
      That sample is removed first and the rest is multiplied by z, which gives z(Y(z) − y[0]).
    wrong:
      'zY(z) − 4': 'That copies the Laplace rule for a derivative; here the initial value is multiplied by z too.'
      'Y(z)/z + 4': 'Dividing by z is a delay, and the value added would then be y[−1].'
      'Y(z)/z + 4/z': 'That treats the advance as a delay and adds the first sample instead of removing it.'

  - id: 1416
    stem: >-
      The sequence a^n^, for n ≥ 0, has the z transform z / (z − a). What is the
      z transform of na^n^?
    answer: 'az / (z − a)²'
    explain: |
      Multiplying a sequence by n turns X(z) into −z dX/dz.
      The derivative of z / (z − a) is −a / (z − a)², which is then multiplied by −z.
    wrong:
      'z / (z − a)²': 'That lacks the factor a, and is the transform of na^n−1^.'
      'a / (z − a)²': 'That is −dX/dz, the Laplace rule, without the factor z.'
      'z² / (z − a)²': 'Squaring the transform convolves the sequence with itself, which gives (n + 1)a^n^.'
