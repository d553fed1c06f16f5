skill: Normal distribution
problems:
  - stem: >-
      The no-load loss of a transformer model is normal with mean {mu} and
      standard deviation {s}. Of {N} units, about how many are expected to
      exceed {x}? Areas to the left of z: Φ({za}) = {Fa}, Φ({zb}) = {Fb},
      Φ({zc}) = {Fc}.
    cases:
      401: { mu: 180 W, s: 8 W, N: 1500, x: 190 W, za: 0.80, zb: 1.06, zc: 1.25 }
      402: { mu: 250 W, s: 15 W, N: 800, x: 274 W, za: 1.10, zb: 1.60, zc: 2.40 }
      403: { mu: 120 W, s: 5 W, N: 600, x: 124 W, za: 0.80, zb: 1.03, zc: 1.25 }
    work:
      Fa: round(normalCdf(za), 4) | 4dp
      Fb: round(normalCdf(zb), 4) | 4dp
      Fc: round(normalCdf(zc), 4) | 4dp
      z: (x - mu) / s | 2dp
      F: round(normalCdf(z), 4) | 4dp
      P: 1 - F | 4dp
      answer: N * P | 0dp
    choice: '{answer} units'
    explain: |
      Standardize the limit, find the area of the upper tail, and apply it to the number of units.
      z = (x − μ) / σ = ({x} − {mu}) / {s} = {z}
      P = 1 − Φ({z}) = 1 − {F} = {P}
      Expected number = NP = {N} × {P} ≈ {answer}
    wrong:
      N * F: 'That is the number with a loss below {x}.'
      N * (F - 0.5): 'That is the number between the mean and {x}.'
      2 * N * P: 'That counts both tails, but only the upper tail exceeds {x}.'

  - stem: >-
      A service voltage is normal with mean {mu} and standard deviation {s}. What
      is the probability that it lies in the hatched band, from a = {a} to
      b = {b}? Areas to the left of z: Φ({u}) = {Fu}, Φ({z2}) = {F2}.
    figure: normal-band
    cases:
      404: { mu: 230 V, s: 5 V, a: 226 V, b: 237 V }
      405: { mu: 228 V, s: 4 V, a: 225 V, b: 235 V }
      406: { mu: 400 V, s: 8 V, a: 390 V, b: 412 V }
    work:
      z1: (a - mu) / s | 2dp
      z2: (b - mu) / s | 2dp
      u: -z1 | 2dp
      Fu: round(normalCdf(u), 4) | 4dp
      F2: round(normalCdf(z2), 4) | 4dp
      F1: 1 - Fu | 4dp
      answer: F2 - F1 | 4dp
    explain: |
      The band is the area left of b minus the area left of a. By symmetry, Φ(−z) = 1 − Φ(z).
      z~a~ = (a − μ) / σ = ({a} − {mu}) / {s} = {z1}
      z~b~ = (b − μ) / σ = ({b} − {mu}) / {s} = {z2}
      Φ({z1}) = 1 − {Fu} = {F1}
      P = Φ(z~b~) − Φ(z~a~) = {F2} − {F1} = {answer}
    wrong:
      F2 - Fu: 'That drops the minus sign of the lower z, putting both limits above the mean.'
      F2: 'That is the whole area below {b}, including the tail below {a}.'
      2 * Fu - 1: 'That uses the lower z on both sides, but the band is not symmetric about the mean.'

  - stem: >-
      The life of a battery is normal with a mean of {mu} cycles and a standard
      deviation of {s} cycles. What life is exceeded by {C} of the batteries?
      Areas to the left of z: Φ({z}) = {F}, Φ({zh}) = {Fh}.
    cases:
      407: { mu: 1200, s: 150, C: 90% }
      408: { mu: 3000, s: 320, C: 95% }
      409: { mu: 2000, s: 180, C: 99% }
    work:
      F: C | 3dp
      Fh: (1 + C) / 2 | 3dp
      z: round(normalInv(F), 3) | 3dp
      zh: round(normalInv(Fh), 3) | 3dp
      p: 1 - C | %
      answer: mu - z * s | 0dp
    choice: '{answer} cycles'
    explain: |
      A life that {C} exceed has {p} of the area to its left, so it lies below the mean.
      Φ({z}) = {F}, so by symmetry z = −{z}
      x = μ + zσ = {mu} − {z} × {s} ≈ {answer} cycles
    wrong:
      mu + z * s: 'That life is exceeded by just {p} of the batteries.'
      mu - zh * s: 'That splits the {p} between two tails, but all of it lies in the lower tail.'
      mu - F * s: 'That uses the area {F} in place of z.'

  - stem: >-
      The values of {R} resistors are normal and centered on the nominal value.
      What is the largest standard deviation that keeps {C} of them within a
      tolerance of ±{tol}? Areas to the left of z: Φ({z1}) = {F1},
      Φ({z}) = {F}.
    cases:
      410: { R: 470 Ω, C: 99%, tol: 5% }
      411: { R: 680 Ω, C: 95%, tol: 2% }
      412: { R: 330 Ω, C: 98%, tol: 10% }
    work:
      F1: C | 3dp
      F: (1 + C) / 2 | 3dp
      z1: round(normalInv(F1), 3) | 3dp
      z: round(normalInv(F), 3) | 3dp
      d: tol * R | Ω
      answer: d / z | Ω | 2dp
    explain: |
      The rejects are shared equally by the two tails, and each tolerance limit must lie z standard deviations from the mean.
      Allowed deviation d = {tol} × {R} = {d}
      Φ(z) = (1 + {F1}) / 2 = {F}, so z = {z}
      σ = d / z = {d} / {z} = {answer}
    wrong:
      d / z1: 'That puts all the rejects in one tail, but resistors can be too low or too high.'
      2 * d / z: 'That divides the full width of the tolerance band by z, instead of half of it.'
      d * z: 'That multiplies the allowed deviation by z instead of dividing.'

  - stem: >-
      Each of {n} customers pays late with probability {p}, independently. By
      the normal approximation with continuity correction, what is the
      probability that at least {k} pay late? Areas to the left of z:
      Φ({z}) = {F}, Φ({zb}) = {Fb}, Φ({zc}) = {Fc}.
    cases:
      413: { n: 400, p: 0.10, k: 48 }
      414: { n: 625, p: 0.20, k: 140 }
      415: { n: 192, p: 0.25, k: 53 }
    work:
      mu: n * p
      s: sqrt(n * p * (1 - p))
      x: k - 0.5
      z: round((x - mu) / s, 2) | 2dp
      zb: round((k - mu) / s, 2) | 2dp
      zc: round((k + 0.5 - mu) / s, 2) | 2dp
      F: round(normalCdf(z), 4) | 4dp
      Fb: round(normalCdf(zb), 4) | 4dp
      Fc: round(normalCdf(zc), 4) | 4dp
      answer: 1 - F | 4dp
    explain: |
      Each whole count covers half a unit on either side, so "at least {k}" begins at {x}.
      μ = np = {n} × {p} = {mu}
      σ = √(np(1 − p)) = √({mu} × (1 − {p})) = {s}
      z = (x − μ) / σ = ({x} − {mu}) / {s} = {z}
      P = 1 − Φ({z}) = 1 − {F} = {answer}
    wrong:
      1 - Fb: 'That makes no continuity correction.'
      1 - Fc: 'That adds the half unit, which leaves out the count of {k} itself.'
      Fc - F: 'That is the chance that exactly {k} pay late.'

  - stem: >-
      An insulator's flashover voltage is normal with mean {m1} and standard
      deviation {s1}. A surge peak is independently normal with mean {m2} and
      standard deviation {s2}. What is the probability that the surge exceeds
      the flashover voltage? Areas to the left of z: Φ({za}) = {Fa},
      Φ({z}) = {F}, Φ({zc}) = {Fc}, Φ({zd}) = {Fd}.
    cases:
      416: { m1: 550 kV, s1: 30 kV, m2: 480 kV, s2: 40 kV }
      417: { m1: 650 kV, s1: 25 kV, m2: 533 kV, s2: 60 kV }
      418: { m1: 350 kV, s1: 16 kV, m2: 299 kV, s2: 30 kV }
    work:
      d: m1 - m2 | kV
      s: hypot(s1, s2) | kV
      z: round(d / s, 2) | 2dp
      za: round(d / (s1 + s2), 2) | 2dp
      zc: round(d / s2, 2) | 2dp
      zd: bare(round(d / sqrt(s2^2 - s1^2), 2)) | 2dp
      F: round(normalCdf(z), 4) | 4dp
      Fa: round(normalCdf(za), 4) | 4dp
      Fc: round(normalCdf(zc), 4) | 4dp
      Fd: round(normalCdf(zd), 4) | 4dp
      answer: 1 - F | 4dp
    explain: |
      The margin, flashover voltage minus surge, is normal, and the two variances add. Flashover is a margin below zero.
      μ = μ~1~ − μ~2~ = {m1} − {m2} = {d}
      σ = √(σ~1~² + σ~2~²) = √({s1}² + {s2}²) = {s}
      z = μ / σ = {d} / {s} = {z}
      P = 1 − Φ({z}) = 1 − {F} = {answer}
    wrong:
      1 - Fa: 'That adds the standard deviations instead of the variances.'
      1 - Fc: 'That treats the flashover voltage as fixed at its mean.'
      1 - Fd: 'That subtracts the variances, but they add even for a difference.'

  - id: 419
    stem: >-
      The figure is a normal probability plot of 16 repair times, with the
      observed values on the horizontal axis. What does it suggest about their
      distribution?
    figure: probability-plot
    answer: 'It is skewed to the right'
    explain: |
      Normal data plot close to a straight line.
      Here the small values are bunched together while the large ones stretch far out, which shows one long upper tail.
    wrong:
      'It is skewed to the left': 'Then the smallest values would be spread out and the largest bunched together.'
      'It is close to normal': 'Any ordered data rise on this plot; normal data rise along a straight line.'
      'It is close to uniform': 'Uniform values would be evenly spaced across the plot, in an S shape.'

  - id: 420
    stem: >-
      For which binomial distribution is the normal approximation the most
      accurate?
    answer: 'n = 60, p = 0.40'
    explain: |
      The bell shape needs room on both sides of the mean: np and n(1 − p) should each be at least 5.
      Here they are 24 and 36. A large n alone is not enough.
    wrong:
      'n = 200, p = 0.01': 'With np = 2 the distribution is skewed; the Poisson approximation suits it.'
      'n = 6, p = 0.50': 'It is symmetric, but with np = 3 it has too few possible values.'
      'n = 100, p = 0.98': 'Although np is large, n(1 − p) is just 2, so it is skewed to the left.'

  - id: 421
    stem: >-
      Wear doubles the standard deviation of a normally distributed shaft diameter
      without moving its mean. What happens to the peak height of the density
      curve, and to the area within one standard deviation of the mean?
    answer: 'The peak halves, and the area is unchanged'
    explain: |
      The total area stays 1, so a curve twice as wide is half as high: the peak is 1/(σ√(2π)).
      Every normal curve has about 68% of its area within its own μ ± σ.
    wrong:
      'The peak halves, and the area is halved': 'The band μ ± σ widens with the curve, so it still holds about 68%.'
      'The peak stays, and the area is unchanged': 'A wider curve of the same height would have a total area above 1.'
      'The peak stays, and the area is halved': 'That reverses them: the height depends on σ, and the 68% does not.'
