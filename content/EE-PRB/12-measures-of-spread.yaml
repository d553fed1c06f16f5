skill: Measures of spread
problems:
  - stem: >-
      A sample of five relays has operating times of {xs} ms. What is the
      sample standard deviation?
    cases:
      1201: { xs: [28, 31, 33, 36, 42] }
      1202: { xs: [45, 52, 47, 58, 63] }
      1203: { xs: [19, 26, 21, 17, 27] }
    choice: '{answer} ms'
    work:
      S: sum(xs)
      m: S / 5
      ds: xs - m
      Q: dot(ds, ds)
      answer: sqrt(Q / 4) | 2dp
    explain: |
      A sample variance divides the sum of squared deviations from the mean by n − 1.
      x̄ = Σx/n = {S}/5 = {m}
      Deviations: {ds}
      Σ(x − x̄)² = {Q}
      s = √(Σ(x − x̄)²/(n − 1)) = √({Q}/4) = {answer} ms
    wrong:
      sqrt(Q / 5): 'That divides by n, as for a whole population.'
      sqrt(Q): 'That takes the root of the sum of squares without dividing by n − 1.'
      sqrt(Q) / 4: 'That divides by n − 1 after taking the root instead of before.'

  - stem: >-
      Six feeders carry {xs} A. What is the mean absolute deviation of these
      currents about their mean?
    cases:
      1204: { xs: [42, 47, 50, 53, 66, 78] }
      1205: { xs: [81, 85, 88, 92, 111, 131] }
      1206: { xs: [23, 26, 28, 31, 43, 53] }
    choice: '{answer} A'
    work:
      S: sum(xs)
      m: S / 6
      ds: abs(xs - m)
      D: sum(ds)
      answer: D / 6 | 1dp
    explain: |
      The mean absolute deviation averages the distances from the mean, with their signs ignored.
      x̄ = Σx/n = {S}/6 = {m}
      Distances from the mean: {ds}
      Mean deviation = Σ|x − x̄|/n = {D}/6 = {answer} A
    wrong:
      sqrt(dot(ds, ds) / 6): 'That is the population standard deviation, which squares the deviations.'
      D / 5: 'That divides by n − 1, which belongs to the sample variance.'
      sum(abs(xs - median(xs))) / 6: 'That measures the distances from the median instead of the mean.'

  - stem: >-
      A set of resistance readings has a mean of {m} and a coefficient of
      variation of {cv}. A constant lead resistance of {r} is then subtracted
      from every reading. What is the new coefficient of variation?
    cases:
      1207: { m: 250 mΩ, cv: 6.4%, r: 70 mΩ }
      1208: { m: 400 mΩ, cv: 4.5%, r: 90 mΩ }
      1209: { m: 180 mΩ, cv: 7.5%, r: 50 mΩ }
    work:
      s: cv * m | mΩ
      M: m - r | mΩ
      answer: s / M | % | 1dp
    explain: |
      Subtracting a constant lowers the mean but leaves the standard deviation unchanged.
      s = CV × mean = {cv} × {m} = {s}
      New mean = {m} − {r} = {M}
      New CV = s/mean = {s}/{M} = {answer}
    wrong:
      cv: 'The standard deviation is unchanged, but it is now divided by a smaller mean.'
      cv * M / m: 'That scales the coefficient in proportion to the mean, but it varies inversely with the mean.'
      s / (m + r): 'That adds the lead resistance to the mean instead of subtracting it.'

  - stem: >-
      A lot of {n1} resistors has a mean of {m1} and a standard deviation of
      {s1}. Another lot of {n2} has a mean of {m2} and a standard deviation of
      {s2}. Using population formulas throughout, what is the standard
      deviation of the two lots mixed together?
    cases:
      1210: { n1: 60, m1: 97 Ω, s1: 2 Ω, n2: 40, m2: 102 Ω, s2: 4 Ω }
      1211: { n1: 150, m1: 216 Ω, s1: 3 Ω, n2: 50, m2: 228 Ω, s2: 7 Ω }
      1212: { n1: 80, m1: 462 Ω, s1: 4 Ω, n2: 120, m2: 477 Ω, s2: 9 Ω }
    work:
      w1: n1 / (n1 + n2)
      w2: 1 - w1
      m: w1 * m1 + w2 * m2 | Ω
      W: w1 * s1^2 + w2 * s2^2 | Ω²
      B: w1 * (m1 - m)^2 + w2 * (m2 - m)^2 | Ω²
      answer: sqrt(W + B) | Ω | 2dp
    explain: |
      The variance of a mixture is the variance within the lots plus the variance between their means.
      Weights: {n1}/({n1} + {n2}) = {w1}, and 1 − {w1} = {w2}
      μ = {w1} × {m1} + {w2} × {m2} = {m}
      Within = {w1} × {s1}² + {w2} × {s2}² = {W}
      Between = {w1} × ({m1} − {m})² + {w2} × ({m2} − {m})² = {B}
      σ = √({W} + {B}) = {answer}
    wrong:
      sqrt(W): 'That pools the two variances but ignores the gap between the lot means.'
      w1 * s1 + w2 * s2: 'That is a weighted mean of the standard deviations, which do not combine that way.'
      sqrt(B): 'That counts the gap between the lot means but not the spread within each lot.'

  - stem: >-
      A bus voltage has a mean of {m} and a standard deviation of {s}, and the
      shape of its distribution is unknown. By Chebyshev's theorem, what is the
      least possible share of readings from {L} to {U}?
    cases:
      1213: { L: 220 V, U: 240 V, s: 3 V }
      1214: { L: 382 V, U: 418 V, s: 8 V }
      1215: { L: 446 V, U: 474 V, s: 5 V }
    work:
      m: (L + U) / 2 | V
      k: (U - m) / s
      answer: 1 - 1 / k^2 | % | 1dp
    explain: |
      In any distribution, at least 1 − 1/k² of the values lie within k standard deviations of the mean.
      k = (limit − μ)/σ = ({U} − {m})/{s} = {k}
      Share = 1 − 1/k² = 1 − 1/{k}² = {answer}
    wrong:
      1 - 1 / k: 'That forgets to square k.'
      1 / k^2: 'That is the greatest share that can lie outside the limits.'
      1 - 1 / (2 * k)^2: 'That finds k from the whole width of the interval instead of half of it.'

  - stem: >-
      A data logger stores only running totals. For a sample of {n} readings,
      Σx = {S} and Σx² = {Q}. What is the sample variance?
    cases:
      1216: { n: 8, S: 98, Q: 1290 }
      1217: { n: 10, S: 153, Q: 2475 }
      1218: { n: 12, S: 105, Q: 987 }
    work:
      C: S^2 / n | 6sf
      D: Q - C | 6sf
      answer: D / (n - 1) | 1dp
    explain: |
      The sum of squared deviations equals Σx² − (Σx)²/n, and a sample variance divides it by n − 1.
      (Σx)²/n = {S}²/{n} = {C}
      Σ(x − x̄)² = {Q} − {C} = {D}
      s² = {D}/({n} − 1) = {answer}
    wrong:
      D / n: 'That divides by n, which gives the population variance.'
      sqrt(D / (n - 1)): 'That is the sample standard deviation.'
      D: 'That is the sum of squared deviations, not yet divided by n − 1.'

  - id: 1219
    stem: >-
      A set of winding temperatures has a standard deviation of 5 °C. Every
      reading is converted by F = 1.8C + 32. What is the standard deviation of
      the converted readings?
    answer: '9 °F'
    explain: |
      Multiplying every value by a constant stretches each deviation from the mean by that factor: 1.8 × 5 = 9.
      Adding 32 moves the readings and their mean alike, so the deviations do not change.
    wrong:
      '41 °F': 'That converts 5 °C as a temperature, but the added 32 does not affect a spread.'
      '16.2 °F': 'That multiplies by 1.8², the factor for the variance.'
      '5 °F': 'A shift leaves the spread unchanged, but a change of scale does not.'

  - id: 1220
    stem: >-
      Cable lengths from one machine have a mean of 150 m and a standard
      deviation of 3 m. Coil masses from another have a mean of 8 kg and a
      standard deviation of 0.4 kg. Which output is relatively more variable,
      and by what measure?
    answer: 'The masses, by the coefficient of variation'
    explain: |
      Spreads in different units are compared by the coefficient of variation, s/x̄, which has no unit.
      It is 3/150 = 2% for the lengths and 0.4/8 = 5% for the masses.
    wrong:
      'The lengths, by the coefficient of variation': 'The lengths come out larger only if the ratio is inverted to x̄/s.'
      'The lengths, by the standard deviation': '3 is more than 0.4, but meters cannot be compared with kilograms.'
      'The masses, by the standard deviation': 'A standard deviation has a unit and takes no account of the size of the mean.'

  - id: 1221
    stem: >-
      Ten voltage readings, not all equal, have a mean of 230 V. An eleventh
      reading of exactly 230 V is added. What happens to the standard deviation
      and the range?
    answer: 'The standard deviation falls, and the range is unchanged'
    explain: |
      A reading at the mean adds nothing to the sum of squared deviations, but it raises the divisor.
      It lies between the highest and lowest readings, so their difference stays the same.
    wrong:
      'The standard deviation and the range are both unchanged': 'The sum of squares is unchanged, but it is now shared among more readings.'
      'The standard deviation and the range both fall': 'An added reading cannot bring the two extremes closer together.'
      'The range falls, and the standard deviation is unchanged': 'The range rests on the extremes alone, while the standard deviation uses every reading.'

  - id: 1222
    stem: >-
      A faulty logger puts a few wildly high values among several hundred good
      load readings. Which measure of spread is least distorted by them?
    answer: 'The interquartile range'
    explain: |
      The quartiles depend on the order of the readings, not on how far out the extreme ones lie.
      The span of the middle half therefore barely moves when a few values go wild.
    wrong:
      'The standard deviation': 'It squares each deviation, which gives wild values extra weight.'
      'The mean deviation': 'It avoids squaring, but still grows with the size of each wild value.'
      'The range': 'It is set directly by the highest of the wild values.'
