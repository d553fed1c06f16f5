skill: Sampling distributions and estimators
problems:
  - stem: >-
      The breaking load of a guy wire is normal with mean {mu} and standard
      deviation {s}. What is the probability that the mean of {n} random
      specimens is below {x}? Areas to the left of z: Φ({z0}) = {F0},
      Φ({u}) = {F}.
    cases:
      601: { mu: 50 kN, s: 2.4 kN, n: 16, x: 49.04 kN }
      602: { mu: 70 kN, s: 3 kN, n: 25, x: 69.1 kN }
      603: { mu: 32 kN, s: 1.5 kN, n: 9, x: 31.4 kN }
    work:
      se: s / sqrt(n) | kN
      z: (x - mu) / se | 2dp
      u: -z | 2dp
      z0: round((mu - x) / s, 2) | 2dp
      F0: round(normalCdf(z0), 4) | 4dp
      F: round(normalCdf(u), 4) | 4dp
      answer: 1 - F | 4dp
    explain: |
      A sample mean varies less than one specimen does: its standard error is σ/√n.
      SE = σ / √n = {s} / √{n} = {se}
      z = (x̄ − μ) / SE = ({x} − {mu}) / {se} = {z}
      P = 1 − Φ({u}) = 1 − {F} = {answer}
    wrong:
      1 - F0: 'That is the chance for a single specimen, using σ instead of σ/√n.'
      F: 'That is the chance that the sample mean is above {x}.'
      F - 0.5: 'That is the chance that the sample mean lies between {x} and {mu}.'

  - stem: >-
      The daily consumptions of the {N} houses in a subdivision have a standard
      deviation of {s}. A random sample of {n} houses is drawn without
      replacement. What is the standard error of the sample mean?
    cases:
      604: { N: 200, s: 4.5 kWh, n: 60 }
      605: { N: 150, s: 3.2 kWh, n: 40 }
      606: { N: 120, s: 5.4 kWh, n: 45 }
    work:
      f: sqrt((N - n) / (N - 1)) | 5sf
      answer: f * s / sqrt(n) | kWh | 3dp
    explain: |
      The sample is well over 5% of the population, so σ/√n needs the finite population correction f.
      f = √((N − n) / (N − 1)) = √(({N} − {n}) / ({N} − 1)) = {f}
      SE = fσ / √n = {f} × {s} / √{n} = {answer}
    wrong:
      s / sqrt(n): 'That omits the finite population correction.'
      f^2 * s / sqrt(n): 'That applies (N − n)/(N − 1) without its square root.'
      s / sqrt(N): 'That divides σ by the root of the population size.'

  - stem: >-
      A voltmeter reads {b} too high on average, and its readings scatter
      independently with a standard deviation of {s}. The mean of {n} readings
      is used to estimate a fixed voltage. What is the root mean square error of
      this estimator?
    cases:
      607: { b: 2.5 mV, s: 7 mV, n: 5 }
      608: { b: 1.5 mV, s: 6 mV, n: 8 }
      609: { b: 3.2 mV, s: 9 mV, n: 10 }
    work:
      v: s^2 / n | mV²
      M: v + b^2 | mV²
      answer: sqrt(M) | mV | 2dp
    explain: |
      Mean square error is variance plus bias squared. Averaging reduces the variance but not the bias.
      Variance = σ² / n = {s}² / {n} = {v}
      MSE = variance + bias² = {v} + {b}² = {M}
      RMS error = √({M}) = {answer}
    wrong:
      sqrt(v): 'That is the standard error alone, without the bias.'
      sqrt((s^2 + b^2) / n): 'That lets averaging reduce the bias too, but every reading shares it.'
      hypot(b, s / n): 'That takes the standard error as σ/n instead of σ/√n.'

  - stem: >-
      A life test of {n} power supplies is stopped at {T}. Three fail, at {t1},
      {t2} and {t3}, and are not replaced. If life is exponential, what is the
      maximum likelihood estimate of the mean life?
    cases:
      610: { n: 8, T: 1000 h, t1: 220 h, t2: 510 h, t3: 840 h }
      611: { n: 10, T: 2000 h, t1: 350 h, t2: 900 h, t3: 1630 h }
      612: { n: 7, T: 2500 h, t1: 480 h, t2: 1150 h, t3: 2060 h }
    work:
      m: n - 3
      S: t1 + t2 + t3 | h
      U: S + m * T | h
      answer: U / 3 | h | 0dp
    explain: |
      For exponential life, the estimate is the total time run by all units, failed or not, divided by the number of failures.
      Time run by the failed units = {t1} + {t2} + {t3} = {S}
      Total with the {m} survivors = {S} + {m} × {T} = {U}
      Mean life = {U} / 3 = {answer}
    wrong:
      S / 3: 'That averages the three shortest lives and ignores the survivors.'
      U / n: 'That divides by all {n} units, as if the survivors had failed at {T}.'
      n * T / 3: 'That credits the failed units with the full {T}, as if they had been replaced.'

  - id: 613
    stem: >-
      Outage durations are strongly skewed to the right, with a finite variance.
      By the central limit theorem, what becomes nearly normal as the size of a
      random sample grows?
    answer: 'The distribution of the mean over repeated samples'
    explain: |
      Sums and means of many independent values tend toward a normal distribution, whatever the shape of the population.
      This is why large-sample z methods for a mean work on skewed data.
    wrong:
      'The histogram of the durations within one sample': 'A larger sample looks more like the population, which is skewed.'
      'The distribution of durations in the population': 'Sampling does not change the population.'
      'The distribution of the largest sampled duration': 'The theorem covers sums and means; extremes follow other, skewed, laws.'

  - id: 614
    stem: >-
      Why is the sum of squared deviations from the sample mean divided by n − 1,
      rather than by n, when a population variance is estimated?
    answer: 'It makes s² an unbiased estimator of σ²'
    explain: |
      The data lie closer to their own mean than to the true mean, so the sum of squares averages (n − 1)σ².
      Dividing by n would underestimate the variance in the long run.
    wrong:
      'It makes s an unbiased estimator of σ': 'The square root brings back a bias: s still runs slightly low.'
      'It gives s² a smaller sampling variance': 'A smaller divisor makes the estimate vary more, not less.'
      'It makes s² less sensitive to an outlier': 'The squared deviation of an outlier stays in the sum with either divisor.'

  - id: 615
    stem: >-
      For large random samples from a normal population, why is the sample mean
      preferred to the sample median as an estimator of μ?
    answer: 'It has a smaller variance'
    explain: |
      Of two unbiased estimators, the one that varies less from sample to sample is the more efficient.
      For normal data the median needs about 57% more observations to match the precision of the mean.
    wrong:
      'It has a smaller bias': 'Both are unbiased for the center of a normal population.'
      'It is less affected by outliers': 'That is the advantage of the median.'
      'It alone converges to μ': 'Both are consistent: each closes in on μ as the sample grows.'

  - id: 616
    stem: >-
      For a sample of 6 from a normal population, σ in (x̄ − μ)/(σ/√n) is replaced
      by the sample value s. How does the distribution of the result compare
      with the standard normal?
    answer: 'Symmetric, with heavier tails'
    explain: |
      The ratio follows Student's t with 5 degrees of freedom. The chance variation of s makes extreme values more common.
      Critical t values therefore exceed z, and approach it as n grows.
    wrong:
      'Symmetric, with lighter tails': 'Estimating σ adds uncertainty, so the spread grows.'
      'Right-skewed, with heavier tails': 'The distribution of s² is skewed, but the ratio is as likely to be negative as positive.'
      'Right-skewed, with lighter tails': 'The ratio is symmetric about zero, and it spreads more than z does.'

  - id: 617
    stem: >-
      A random sample of cable diameters is enlarged from 50 to 200 readings from
      the same stable process. What is expected of the sample standard deviation
      s and the standard error of the mean, SE?
    answer: 's stays about the same; SE falls to one half'
    explain: |
      The value of s estimates the spread of the process, which does not depend on how many readings are taken.
      The standard error is s/√n, so four times the readings halve it.
    wrong:
      's stays about the same; SE falls to one quarter': 'The standard error varies as 1/√n, not as 1/n.'
      's falls to one half; SE falls to one half': 'More readings do not make the cables more alike.'
      's falls to one half; SE falls to one quarter': 'That applies the factor √4 twice; the sum of squares in s grows along with its divisor.'
