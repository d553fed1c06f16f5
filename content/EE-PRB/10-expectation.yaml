skill: Expectation
problems:
  - stem: >-
      A crew gets 0, 1, 2 or 3 emergency calls in a night. The probabilities of
      0, 1 and 2 calls are {a}, {b} and {c}, respectively. What is the expected
      number of calls in a night?
    cases:
      1001: { a: 0.18, b: 0.42, c: 0.27 }
      1002: { a: 0.35, b: 0.32, c: 0.21 }
      1003: { a: 0.26, b: 0.38, c: 0.22 }
    work:
      d: 1 - a - b - c
      answer: b + 2 * c + 3 * d | 2dp
    explain: |
      The expected value weights each value by its probability, and the probabilities add to 1.
      P(3) = 1 − {a} − {b} − {c} = {d}
      E(X) = Σ x P(x) = 0 × {a} + 1 × {b} + 2 × {c} + 3 × {d} = {answer}
    wrong:
      b + 2 * c: 'That leaves out the nights with 3 calls.'
      (0 + 1 + 2 + 3) / 4: 'That treats the four values as equally likely.'
      answer / 4: 'That divides by the four values, but the probabilities have already done the averaging.'

  - stem: >-
      A repair takes {x1} days with probability {a}, {x2} days with probability
      {b} and {x3} days with probability {c}. What is the standard deviation of
      the repair time?
    cases:
      1004: { x1: 2, x2: 4, x3: 9, a: 0.5, b: 0.3, c: 0.2 }
      1005: { x1: 3, x2: 5, x3: 10, a: 0.3, b: 0.6, c: 0.1 }
      1006: { x1: 4, x2: 7, x3: 14, a: 0.6, b: 0.3, c: 0.1 }
    choice: '{answer} days'
    work:
      m: a * x1 + b * x2 + c * x3
      Q: a * x1^2 + b * x2^2 + c * x3^2
      answer: sqrt(Q - m^2) | 2dp
    explain: |
      The variance is the mean of the square minus the square of the mean.
      μ = Σ x P(x) = {x1} × {a} + {x2} × {b} + {x3} × {c} = {m}
      E(X²) = {x1}² × {a} + {x2}² × {b} + {x3}² × {c} = {Q}
      σ = √(E(X²) − μ²) = √({Q} − {m}²) = {answer} days
    wrong:
      Q - m^2: 'That is the variance; its square root is still to be taken.'
      sqrt(Q - m): 'That subtracts the mean instead of its square.'
      sqrt(Q): 'That is the root mean square, with the square of the mean not removed.'

  - stem: >-
      Preparing a bid costs a contractor {C}, win or lose. The bid wins with
      probability {p}. Before the bid cost, the job then earns {G} with
      probability {q} and otherwise loses {L}. What is the expected net gain
      from bidding?
    cases:
      1007: { C: ₱27000, p: 0.30, G: ₱480000, q: 0.80, L: ₱170000 }
      1008: { C: ₱40000, p: 0.25, G: ₱920000, q: 0.70, L: ₱240000 }
      1009: { C: ₱18000, p: 0.40, G: ₱350000, q: 0.75, L: ₱130000 }
    work:
      J: q * G - (1 - q) * L | ₱
      answer: p * J - C | ₱
    explain: |
      Weight each gain or loss by its probability. The bid cost is certain, so it counts in full.
      E(job | win) = {q} × {G} − (1 − {q}) × {L} = {J}
      E(net) = P(win) E(job | win) − bid cost = {p} × {J} − {C} = {answer}
    wrong:
      p * (J - C): 'That charges the bid cost only when the bid wins.'
      p * J: 'That leaves out the cost of the bid.'
      p * q * G - C: 'That leaves out the chance that the job loses money.'

  - stem: >-
      The current in a {R} resistor varies at random, with a mean of {m} and a
      standard deviation of {s}. What is the expected power in the resistor?
    cases:
      1010: { R: 6 Ω, m: 7 A, s: 2 A }
      1011: { R: 4 Ω, m: 12 A, s: 5 A }
      1012: { R: 12 Ω, m: 8 A, s: 3 A }
    work:
      Q: m^2 + s^2 | A²
      answer: Q * R | W
    explain: |
      Expected power depends on the mean of the squared current, which exceeds the squared mean by the variance.
      E(I²) = μ² + σ² = {m}² + {s}² = {Q}
      E(P) = E(I²) R = {Q} × {R} = {answer}
    wrong:
      m^2 * R: 'That squares the mean current, and misses the heating by the fluctuations.'
      (m^2 - s^2) * R: 'That subtracts the variance from the squared mean instead of adding it.'
      s^2 * R: 'That takes the variance as E(I²), which holds only when the mean is zero.'

  - stem: >-
      A dealer stocks 3 resin splice kits at {C} each and sells them at {S}
      each. Unsold kits expire and are worthless. Demand before they expire is
      1, 2, 3 or 4 kits, with probabilities {a}, {b}, {c} and {d}. With no
      restocking, what is the expected profit?
    cases:
      1013: { C: ₱1800, S: ₱3200, a: 0.10, b: 0.35, c: 0.40, d: 0.15 }
      1014: { C: ₱2400, S: ₱4600, a: 0.20, b: 0.30, c: 0.35, d: 0.15 }
      1015: { C: ₱1500, S: ₱2800, a: 0.15, b: 0.25, c: 0.40, d: 0.20 }
    work:
      U: a + 2 * b + 3 * (c + d)
      answer: U * S - 3 * C | ₱
    explain: |
      Sales are the lesser of demand and stock, while all 3 kits are paid for.
      E(sales) = 1 × {a} + 2 × {b} + 3 × ({c} + {d}) = {U}
      E(profit) = E(sales) × price − cost of stock = {U} × {S} − 3 × {C} = {answer}
    wrong:
      (U + d) * S - 3 * C: 'That uses the expected demand, but a fourth kit cannot be sold.'
      U * (S - C): 'That leaves out the cost of the kits that expire.'
      (U - 3 * d) * S - 3 * C: 'That counts no sales when the demand is 4, though all 3 kits are then sold.'

  - stem: >-
      Oil samples from {n} transformers are mixed and tested once for a
      contaminant. If the mix is positive, all {n} are then tested singly. Each
      is contaminated independently with probability {p}, and the test makes no
      errors. What is the expected number of tests?
    cases:
      1016: { n: 8, p: 0.05 }
      1017: { n: 10, p: 0.04 }
      1018: { n: 6, p: 0.07 }
    work:
      P: 1 - (1 - p)^n | 5sf
      answer: 1 + n * P | 2dp
    explain: |
      The first test is certain. The other {n} are needed only if at least one sample is contaminated.
      P(positive mix) = 1 − (1 − p)^n^ = 1 − (1 − {p})^{n}^ = {P}
      E(tests) = 1 + n × P(positive mix) = 1 + {n} × {P} = {answer}
    wrong:
      (1 - P) + n * P: 'That counts {n} tests in all when the mix is positive, forgetting the test of the mix.'
      n * P: 'That counts the single tests alone.'
      1 + n * p: 'That takes the chance of a positive mix to be {p}, the chance for one sample.'

  - stem: >-
      A random variable X has the probability density f(x) = kx for {a} ≤ x ≤
      {b}, and zero elsewhere, where k is a constant. What is the expected
      value of X?
    cases:
      1019: { a: 2, b: 7 }
      1020: { a: 3, b: 8 }
      1021: { a: 4, b: 10 }
    work:
      k: 2 / (b^2 - a^2) | fraction
      answer: k * (b^3 - a^3) / 3 | 2dp
    explain: |
      The area under a density is 1, which fixes k. The expected value is then the integral of x f(x).
      ∫ kx dx = k({b}² − {a}²)/2 = 1, so k = {k}
      E(X) = ∫ kx² dx = ({k})({b}³ − {a}³)/3 = {answer}
    wrong:
      (a + b) / 2: 'That is the midpoint, which would be the mean of a uniform density.'
      sqrt((a^2 + b^2) / 2): 'That is the median, which splits the area in half.'
      2 * b / 3: 'That starts both integrals at 0 instead of at {a}.'

  - id: 1025
    stem: >-
      The number of transformers that a cooperative replaces in a month has an
      expected value of 2.4. What must be true of a long record of independent
      months?
    answer: 'The monthly average approaches 2.4'
    explain: |
      An expected value is the probability-weighted mean, which the average of many observations approaches.
      It need not be a possible value, the most likely value or the middle value.
    wrong:
      'The most frequent monthly count is 2': 'The mean does not fix the mode; most months could have none, with a few bad ones.'
      'Half of the monthly counts are above 2.4': 'That describes a median, which can be far from the mean.'
      'Most of the monthly counts are 2 or 3': 'The mean says nothing about how widely the counts are spread.'

  - id: 1026
    stem: >-
      X and Y are the demands of two feeders that tend to be high on the same
      hot days, so they are positively correlated. Which relation still holds?
    answer: 'E(X + Y) = E(X) + E(Y)'
    explain: |
      Expectation is a weighted sum, so it splits over a sum however the variables are related.
      The simple rules for products and variances leave out a covariance term, which is not zero here.
    wrong:
      'E(XY) = E(X) × E(Y)': 'E(XY) exceeds this product by the covariance.'
      'Var(X + Y) = Var(X) + Var(Y)': 'Demands that rise together add twice their covariance to the variance of the sum.'
      'Var(X − Y) = Var(X) + Var(Y)': 'Demands that rise together take twice their covariance off the variance of the difference.'
