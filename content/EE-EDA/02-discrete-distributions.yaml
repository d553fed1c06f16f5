skill: Discrete distributions
problems:
  - stem: >-
      Each splice made by a trainee fails a pull test with probability {p},
      independently of the others. What is the probability that exactly {k} of
      {n} splices fail?
    cases:
      201: { p: 0.12, k: 3, n: 10 }
      202: { p: 0.15, k: 2, n: 8 }
      203: { p: 0.08, k: 2, n: 12 }
      204: { p: 0.25, k: 3, n: 7 }
    work:
      q: 1 - p
      m: n - k
      C: combinations(n, k)
      answer: C * p^k * q^m | 4dp
    explain: |
      The number of failures in a fixed number of independent trials is binomial.
      q = 1 − p = 1 − {p} = {q}
      C(n, x) = {n}! / ({k}! × {m}!) = {C}
      P = C(n, x) p^x^q^n−x^ = {C} × {p}^{k}^ × {q}^{m}^ = {answer}
    wrong:
      p^k * q^m: 'That is the chance of one particular order; there are {C} orders.'
      C * p^k: 'That omits the chance that the other {m} splices pass.'
      1 - binomialCdf(k - 1, n, p): 'That is the chance of {k} or more failures.'

  - stem: >-
      An island plant has {n} identical generators, each available with
      probability {p}, independently. The peak load needs at least {k} of them.
      What is the probability that the peak can be carried?
    cases:
      205: { n: 4, p: 0.92 }
      206: { n: 5, p: 0.88 }
      207: { n: 6, p: 0.94 }
    work:
      k: n - 1
      q: 1 - p
      P1: n * p^k * q | 6dp
      P2: p^n | 6dp
      answer: P1 + P2 | 4dp
    explain: |
      The number available is binomial, and "at least {k}" covers both {k} and {n} units.
      P({k}) = np^n−1^(1 − p) = {n} × {p}^{k}^ × {q} = {P1}
      P({n}) = p^n^ = {p}^{n}^ = {P2}
      P = {P1} + {P2} = {answer}
    wrong:
      P1: 'That is exactly {k} units; the load is also carried when all {n} are available.'
      P2: 'That requires all {n} units, although one may be out.'
      p^k: 'That requires {k} particular units, although any {k} will do.'

  - stem: >-
      Salvaged insulators are tested in batches of {n}. They fail independently
      with the same probability, and the mean number of failures is {mu} a
      batch. What is the standard deviation of the number of failures in a batch?
    cases:
      208: { n: 80, mu: 12 }
      209: { n: 150, mu: 33 }
      210: { n: 60, mu: 18 }
    work:
      p: mu / n
      v: n * p * (1 - p)
      answer: sqrt(v) | 2dp
    explain: |
      The count is binomial, with mean np and variance np(1 − p).
      p = μ / n = {mu} / {n} = {p}
      σ² = np(1 − p) = {n} × {p} × (1 − {p}) = {v}
      σ = √{v} = {answer}
    wrong:
      v: 'That is the variance; its square root is the standard deviation.'
      sqrt(mu): 'That is the Poisson value √μ, which drops the factor 1 − p.'
      n * sqrt(p * (1 - p)): 'That leaves n outside the root, adding standard deviations instead of variances.'

  - stem: >-
      Each attempt to read a remote meter over a weak radio link succeeds with
      probability {p}, independently. What is the probability that the first
      success comes on attempt number {k}?
    cases:
      211: { p: 0.35, k: 4 }
      212: { p: 0.40, k: 5 }
      213: { p: 0.28, k: 3 }
    work:
      q: 1 - p
      m: k - 1
      answer: q^m * p | 4dp
    explain: |
      The trial of the first success is geometric: {m} failures must come first, then one success.
      q = 1 − p = 1 − {p} = {q}
      P = q^x−1^p = {q}^{m}^ × {p} = {answer}
    wrong:
      q^k * p: 'That puts {k} failures before the success instead of {m}.'
      k * p * q^m: 'That is the binomial chance of one success anywhere in {k} attempts.'
      p^m * q: 'That swaps the probabilities of success and failure.'

  - stem: >-
      A technician tests used relays one at a time until {r} good ones are found.
      Each is good with probability {p}, independently. What is the probability
      that exactly {x} relays are tested?
    cases:
      214: { r: 3, p: 0.60, x: 7 }
      215: { r: 4, p: 0.70, x: 6 }
      216: { r: 3, p: 0.45, x: 5 }
    work:
      q: 1 - p
      a: x - 1
      b: r - 1
      m: x - r
      C: combinations(a, b)
      answer: C * p^r * q^m | 4dp
    explain: |
      This is negative binomial: the last relay is good, and exactly {b} of the first {a} are good.
      q = 1 − p = 1 − {p} = {q}
      C(x − 1, r − 1) = C({a}, {b}) = {C}
      P = C(x − 1, r − 1) p^r^q^x−r^ = {C} × {p}^{r}^ × {q}^{m}^ = {answer}
    wrong:
      binomialPmf(r, x, p): 'That is the binomial chance of {r} good in {x}, which lets the last relay be bad.'
      C * p^b * q^m: 'That covers the first {a} tests but omits the chance that the last relay is good.'
      1 - binomialCdf(b, x, p): 'That is the chance of needing {x} tests or fewer.'

  - stem: >-
      A box holds {N} breakers, of which {D} are out of calibration. An inspector
      draws {n} at random without replacement. What is the probability that
      exactly {k} of those drawn are out of calibration?
    cases:
      217: { N: 20, D: 6, n: 5, k: 2 }
      218: { N: 15, D: 4, n: 6, k: 2 }
      219: { N: 16, D: 7, n: 5, k: 3 }
    work:
      G: N - D
      m: n - k
      A: combinations(D, k)
      B: combinations(G, m)
      T: combinations(N, n)
      answer: A * B / T | 4dp
    explain: |
      Drawing without replacement from a small lot gives a hypergeometric count.
      Ways to draw the bad units = C({D}, {k}) = {A}
      Ways to draw the good units = C({G}, {m}) = {B}
      Possible samples = C({N}, {n}) = {T}
      P = {A} × {B} / {T} = {answer}
    wrong:
      binomialPmf(k, n, D / N): 'That is the binomial result, which holds when each breaker is put back.'
      A * B / T / combinations(n, k): 'That is the chance of just one order of bad and good draws.'
      A / T: 'That omits the {B} ways of choosing the good breakers.'

  - stem: >-
      Trips of a feeder follow a Poisson process with a mean of {rate} a year.
      What is the probability of exactly {k} trips in a period of {m} months?
    cases:
      220: { rate: 9, k: 3, m: 2 }
      221: { rate: 5, k: 2, m: 3 }
      222: { rate: 7.2, k: 2, m: 4 }
      223: { rate: 8.4, k: 4, m: 2 }
    work:
      mu: rate * m / 12
      answer: exp(-mu) * mu^k / factorial(k) | 4dp
    explain: |
      The Poisson mean must be scaled to the length of the period in question.
      μ = λt = {rate} × {m} / 12 = {mu}
      P = e^−μ^μ^x^ / x! = e^−{mu}^ × {mu}^{k}^ / {k}! = {answer}
    wrong:
      poissonPmf(k, rate): 'That uses the mean for a whole year instead of for {m} months.'
      exp(-mu) * mu^k: 'That omits the {k}! in the denominator.'
      1 - poissonCdf(k - 1, mu): 'That is the chance of {k} or more trips.'

  - stem: >-
      Each of the {n} solder joints on a control board is defective with
      probability {p}, independently. By the Poisson approximation, what is the
      probability that a board has more than 2 defective joints?
    cases:
      224: { n: 1500, p: 0.0012 }
      225: { n: 2000, p: 0.0004 }
      226: { n: 2600, p: 0.0005 }
    work:
      mu: n * p
      F: exp(-mu) * (1 + mu + mu^2 / 2) | 4dp
      answer: 1 - F | 4dp
    explain: |
      With large n and small p, a binomial count is nearly Poisson with mean np.
      μ = np = {n} × {p} = {mu}
      P(X ≤ 2) = e^−μ^(1 + μ + μ²/2) = e^−{mu}^ × (1 + {mu} + {mu}²/2) = {F}
      P(X > 2) = 1 − {F} = {answer}
    wrong:
      1 - poissonCdf(1, mu): 'That is the chance of 2 or more; "more than 2" starts at 3.'
      F: 'That is the chance of at most 2 defective joints.'
      1 - poissonPmf(1, mu) - poissonPmf(2, mu): 'That forgets to subtract the chance of no defective joint.'

  - stem: >-
      Faults on a line are independent. Each is line-to-ground with probability
      {p1}, line-to-line with probability {p2}, and otherwise of some other
      type. What is the probability that the next {n} faults are {a}
      line-to-ground, {b} line-to-line and one other, in any order?
    cases:
      227: { p1: 0.70, p2: 0.20, a: 3, b: 2 }
      228: { p1: 0.65, p2: 0.20, a: 4, b: 2 }
      229: { p1: 0.60, p2: 0.25, a: 4, b: 3 }
    work:
      n: a + b + 1
      p3: 1 - p1 - p2 | 2dp
      M: factorial(n) / (factorial(a) * factorial(b))
      answer: M * p1^a * p2^b * p3 | 4dp
    explain: |
      Independent trials with more than two outcomes follow the multinomial distribution.
      p~3~ = 1 − {p1} − {p2} = {p3}
      Number of orders = {n}! / ({a}! × {b}! × 1!) = {M}
      P = {M} × {p1}^{a}^ × {p2}^{b}^ × {p3} = {answer}
    wrong:
      p1^a * p2^b * p3: 'That is the chance of one particular order; there are {M} orders.'
      combinations(n, a) * p1^a * p2^b * p3: 'That uses C({n}, {a}), which places the line-to-ground faults but not the rest.'
      binomialPmf(a, n, p1) * binomialPmf(b, n, p2) * binomialPmf(1, n, p3): 'That multiplies three binomial probabilities, but counts with a fixed total are not independent.'

  - id: 230
    stem: >-
      Ten identical poles stand in a row, and one that falls in a typhoon tends to
      pull down its neighbors. Which condition of the binomial model does this
      pulling violate for the number of poles that fall?
    answer: 'The trials must be independent'
    explain: |
      A binomial count needs a fixed number of independent trials, each with two outcomes and the same probability.
      Here one fall makes another likelier, so the number that fall varies more than the binomial model predicts.
    wrong:
      'The number of trials must be fixed': 'It is fixed: there are ten poles.'
      'Each trial must have two outcomes': 'Each pole still either stands or falls.'
      'The event counted must be rare': 'The binomial model allows any probability; rarity belongs to its Poisson approximation.'

  - id: 231
    stem: >-
      Four utilities each summarize many months of outage counts. Which summary
      agrees best with a Poisson distribution?
    answer: 'Mean 9, standard deviation 3'
    explain: |
      A Poisson distribution has a variance equal to its mean, so σ = √μ.
      A much larger variance suggests that the events come in clusters, as in storms.
    wrong:
      'Mean 9, standard deviation 9': 'The variance is 81. A standard deviation equal to the mean marks the exponential distribution.'
      'Mean 3, standard deviation 9': 'That makes σ the square of the mean instead of its square root.'
      'Mean 3, standard deviation 3': 'The variance is 9, three times what a Poisson count with this mean has.'

  - id: 232
    stem: >-
      Ten fuses are drawn from a box of 40 that holds 8 blown ones. If they are
      drawn without replacement instead of with replacement, how does the
      distribution of the number of blown fuses drawn change?
    answer: 'Same mean, smaller variance'
    explain: |
      The hypergeometric and binomial counts both have mean np, since each draw is equally likely to be a blown fuse.
      Without replacement the variance is multiplied by (N − n)/(N − 1), which is below 1.
    wrong:
      'Same mean, larger variance': 'Each blown fuse drawn makes another less likely, which holds the count nearer its mean.'
      'Lower mean, smaller variance': 'Good fuses are removed as well as blown ones, so the mean stays at 2.'
      'Lower mean, larger variance': 'The mean stays at 2, and the variance shrinks toward zero as the sample nears the whole box.'
