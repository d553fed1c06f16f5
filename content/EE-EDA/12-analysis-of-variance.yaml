skill: Analysis of variance
problems:
  - stem: >-
      A completely randomized experiment compares {a} varnishes, with {n} coils
      for each. The treatment sum of squares is {SA}, and the total sum of
      squares is {ST}. What is the F statistic?
    cases:
      1201: { a: 4, n: 6, SA: 186, ST: 470 }
      1202: { a: 3, n: 7, SA: 94, ST: 251 }
      1203: { a: 5, n: 4, SA: 312, ST: 705 }
    work:
      SE: ST - SA
      df: a * (n - 1)
      MA: SA / (a - 1) | 5sf
      ME: SE / df | 5sf
      answer: MA / ME | 2dp
    explain: |
      F compares the mean square between the k treatments with the mean square within them.
      Error SS = {ST} − {SA} = {SE}
      Error df = k(n − 1) = {a} × ({n} − 1) = {df}
      Treatment MS = SS / (k − 1) = {SA} / ({a} − 1) = {MA}
      Error MS = {SE} / {df} = {ME}
      F = {MA} / {ME} = {answer}
    wrong:
      SA / SE: 'That divides the sums of squares without their degrees of freedom.'
      MA / (ST / (a * n - 1)): 'That divides by the total mean square instead of the error mean square.'
      SA / a / ME: 'That gives the treatments {a} degrees of freedom instead of one fewer.'

  - stem: >-
      Three brands of lug are tested, {n} of each. Their mean temperature rises
      are {m1}, {m2} and {m3}, in °C. In a one-way analysis of variance, what is
      the mean square between brands?
    cases:
      1204: { n: 5, m1: 31, m2: 34, m3: 40 }
      1205: { n: 7, m1: 42, m2: 45, m3: 54 }
      1206: { n: 8, m1: 25, m2: 31, m3: 34 }
    work:
      g: (m1 + m2 + m3) / 3
      Q: (m1 - g)^2 + (m2 - g)^2 + (m3 - g)^2
      S: n * Q
      answer: S / 2
    explain: |
      The squared deviation of each brand mean from the grand mean counts once for every lug of that brand.
      Grand mean = ({m1} + {m2} + {m3}) / 3 = {g}
      SS = {n} × (({m1} − {g})² + ({m2} − {g})² + ({m3} − {g})²) = {S}
      MS = SS / (k − 1) = {S} / (3 − 1) = {answer}
    wrong:
      Q / 2: 'That is the variance of the three means, not yet multiplied by the {n} lugs in each.'
      S: 'That is the sum of squares, before division by its degrees of freedom.'
      S / 3: 'That divides by the 3 brands instead of by 2 degrees of freedom.'

  - stem: >-
      In a randomized complete block design, each of {a} grounding compounds is
      tried once at each of {b} sites. The sums of squares are {SA} for
      compounds, {SB} for sites and {ST} in total. What is the error mean square?
    cases:
      1207: { a: 4, b: 5, SA: 138, SB: 215, ST: 430 }
      1208: { a: 3, b: 7, SA: 96, SB: 310, ST: 465 }
      1209: { a: 4, b: 6, SA: 245, SB: 180, ST: 552 }
    work:
      SE: ST - SA - SB
      df: (a - 1) * (b - 1)
      answer: SE / df | 2dp
    explain: |
      Blocking takes both the variation between sites and its degrees of freedom out of the error.
      Error SS = {ST} − {SA} − {SB} = {SE}
      Error df = (k − 1)(b − 1) = ({a} − 1) × ({b} − 1) = {df}
      Error MS = {SE} / {df} = {answer}
    wrong:
      (ST - SA) / (a * (b - 1)): 'That ignores the blocks, leaving the site differences in the error.'
      SE / (a * (b - 1)): 'That removes the sum of squares for sites but not their degrees of freedom.'
      ST / (a * b - 1): 'That is the total mean square, which includes compounds and sites.'

  - stem: >-
      A one-way analysis of {a} treatments, with {n} runs each, has a significant
      F and an error mean square of {M}. What is Fisher's least significant
      difference between two means, two-sided at α = 0.05? By upper-tail area
      and degrees of freedom: t~0.025,{d1}~ = {t1}, t~0.025,{df}~ = {t}.
    cases:
      1210: { a: 4, n: 5, M: 8.4 }
      1211: { a: 3, n: 6, M: 14.5 }
      1212: { a: 5, n: 7, M: 5.6 }
    work:
      d1: n - 1
      df: a * (n - 1)
      t1: round(tInv(0.975, d1), 3) | 3dp
      t: round(tInv(0.975, df), 3) | 3dp
      answer: t * sqrt(2 * M / n) | 2dp
    explain: |
      Two means differ significantly when they are more than t standard errors apart, with the error pooled over all treatments.
      Error df = k(n − 1) = {a} × ({n} − 1) = {df}, so t = {t}
      LSD = t√(2 MSE / n) = {t} × √(2 × {M} / {n}) = {answer}
    wrong:
      t * sqrt(M / n): 'That uses the standard error of one mean instead of a difference of two.'
      t1 * sqrt(2 * M / n): 'That uses the degrees of freedom of one treatment instead of those of the pooled error.'
      t * M * sqrt(2 / n): 'That treats the error mean square as a standard deviation.'

  - id: 1213
    stem: >-
      A one-way analysis of variance on the lives of four brands of lamp gives
      P = 0.002. What does this result show about the brands?
    answer: 'At least two of the means differ'
    explain: |
      The null hypothesis is that all four population means are equal, and one exception is enough to make it false.
      A multiple comparison, such as Tukey's, is needed to find which brands differ.
    wrong:
      'All four of the means differ': 'One unusual brand can give a large F while the other three are alike.'
      'At least two of the variances differ': 'The method uses variances to compare means, and assumes the brand variances equal.'
      'All four of the variances differ': 'Despite its name, the test does not compare the spreads of the brands.'

  - id: 1214
    stem: >-
      In a one-way analysis of variance with many observations, all the treatments
      really have the same mean and variance. Near what value does the F
      statistic lie on average?
    answer: 'One'
    explain: |
      With no treatment effect, the mean squares between and within treatments both estimate the same σ².
      Real differences inflate the numerator alone, which is why the test uses the upper tail.
    wrong:
      'Zero': 'Sample means differ by chance, so the mean square between them is not zero.'
      'The critical value': 'When H₀ is true, F exceeds that with a probability of just α.'
      'The number of treatments': 'Each sum of squares is divided by its degrees of freedom, which removes that dependence.'

  - id: 1215
    stem: >-
      Five conductor types are to be compared. Why is one analysis of variance
      preferred to ten separate t tests on the pairs, each at α = 0.05?
    answer: 'It holds the overall Type I risk at 0.05'
    explain: |
      Every extra test is another chance of a false alarm.
      If all five means are equal, ten such t tests find at least one "difference" far more than 5% of the time.
    wrong:
      'It works without assuming normal errors': 'The F test assumes normal errors, just as the t test does.'
      'It identifies which pairs of types differ': 'A significant F does not say where the difference lies.'
      'It allows the five variances to be unequal': 'The usual analysis pools the variances, assuming them equal.'
