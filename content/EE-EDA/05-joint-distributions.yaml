skill: Joint distributions and combined errors
problems:
  - stem: >-
      Two discrete random variables have the joint probability function
      p(x, y) = c(x + y), for whole numbers x from 1 to {a} and y from 1 to {b},
      where c is a constant. What is the marginal probability P(X = {k})?
    cases:
      501: { a: 3, b: 4, k: 3 }
      502: { a: 4, b: 5, k: 4 }
      503: { a: 5, b: 3, k: 2 }
    work:
      Sx: a * (a + 1) / 2
      Sy: b * (b + 1) / 2
      S: b * Sx + a * Sy
      M: b * k + Sy
      answer: M / S | 4dp
    explain: |
      All the joint probabilities add to 1, and a marginal probability adds them over the other variable.
      The values of x add to {Sx}, and the values of y add to {Sy}.
      1/c = Σ(x + y) over all pairs = {b} × {Sx} + {a} × {Sy} = {S}
      Σ({k} + y) over all y = {b} × {k} + {Sy} = {M}
      P(X = {k}) = {M} / {S} = {answer}
    wrong:
      (a * k + Sx) / S: 'That adds over x instead of y, which gives P(Y = {k}).'
      k / Sx: 'That makes the probability proportional to x and drops the y term.'
      1 / a: 'That treats the {a} values of X as equally likely.'

  - stem: >-
      X and Y have the joint density f(x, y) = kxy for 0 ≤ x ≤ {a} and
      0 ≤ y ≤ {b}, and zero elsewhere, where k is a constant. What is the
      probability that X < {c} and Y < {d}?
    cases:
      504: { a: 4, b: 7, c: 3, d: 4 }
      505: { a: 3, b: 8, c: 2, d: 5 }
      506: { a: 6, b: 4, c: 5, d: 3 }
    work:
      T: a^2 * b^2 / 4
      A: c^2 * d^2 / 4
      answer: A / T | 4dp
    explain: |
      Probability is volume under the joint density, and the total volume is 1. From the origin, ∫∫xy dx dy = x²y²/4.
      1/k = {a}² × {b}² / 4 = {T}
      Integral of xy over the region = {c}² × {d}² / 4 = {A}
      P = {A} / {T} = {answer}
    wrong:
      c * d / (a * b): 'That is the ratio of the areas, which holds for a uniform density.'
      (c / a)^2: 'That is P(X < {c}) alone, with no condition on Y.'
      (c / a)^2 + (d / b)^2 - A / T: 'That is the chance that at least one of the two conditions holds.'

  - stem: >-
      X and Y are the weekly numbers of trips on two feeders. E(X) = {mx},
      E(Y) = {my} and E(XY) = {mxy}. The variances of X and Y are {vx} and {vy}.
      What is their correlation coefficient?
    cases:
      507: { mx: 0.8, my: 0.6, mxy: 0.75, vx: 0.76, vy: 0.54 }
      508: { mx: 0.9, my: 0.7, mxy: 0.98, vx: 0.85, vy: 0.65 }
      509: { mx: 0.5, my: 0.8, mxy: 0.58, vx: 0.45, vy: 0.72 }
    work:
      c: mxy - mx * my
      answer: c / sqrt(vx * vy) | 3dp
    explain: |
      Correlation is the covariance divided by the product of the standard deviations.
      Cov = E(XY) − E(X)E(Y) = {mxy} − {mx} × {my} = {c}
      ρ = Cov / √(σ~X~²σ~Y~²) = {c} / √({vx} × {vy}) = {answer}
    wrong:
      c / (vx * vy): 'That divides by the variances instead of the standard deviations.'
      c: 'That is the covariance, which has not been scaled.'
      c^2 / (vx * vy): 'That is the square of the correlation coefficient.'

  - stem: >-
      The noon demand of a mall has a standard deviation of {s1}, and the noon
      output of its solar array has one of {s2}. Their correlation coefficient
      is {r}. What is the standard deviation of the net load, demand minus solar
      output?
    cases:
      510: { s1: 50 kW, s2: 35 kW, r: 0.6 }
      511: { s1: 80 kW, s2: 45 kW, r: 0.4 }
      512: { s1: 65 kW, s2: 55 kW, r: 0.3 }
    work:
      c: r * s1 * s2 | kW² | 6sf
      v: s1^2 + s2^2 - 2 * c | kW² | 6sf
      answer: sqrt(v) | kW | 1dp
    explain: |
      For a difference, the variances add and twice the covariance is subtracted.
      Cov = ρσ~1~σ~2~ = {r} × {s1} × {s2} = {c}
      σ² = σ~1~² + σ~2~² − 2 Cov = {s1}² + {s2}² − 2 × {c} = {v}
      σ = √({v}) = {answer}
    wrong:
      hypot(s1, s2): 'That treats demand and solar output as uncorrelated.'
      sqrt(s1^2 + s2^2 + 2 * c): 'That adds the covariance term, as for a sum.'
      sqrt(s1^2 + s2^2 - c): 'That subtracts the covariance once instead of twice.'

  - stem: >-
      The power of a heater is computed as P = V²/R from the readings {V} and {R}.
      Their errors are independent, with standard deviations of {sV} and {sR}.
      What is the approximate standard deviation of P, as a percentage of P?
    cases:
      513: { V: 230 V, R: 25 Ω, sV: 3 V, sR: 0.4 Ω }
      514: { V: 400 V, R: 40 Ω, sV: 3 V, sR: 0.5 Ω }
      515: { V: 220 V, R: 16 Ω, sV: 2 V, sR: 0.2 Ω }
    work:
      a: sV / V | % | 5sf
      b: sR / R | %
      answer: hypot(2 * a, b) | % | 2dp
    explain: |
      In a product of powers, each relative error is multiplied by its exponent, and independent errors combine as a root sum of squares.
      σ~V~/V = {sV} / {V} = {a}
      σ~R~/R = {sR} / {R} = {b}
      σ~P~/P = √((2σ~V~/V)² + (σ~R~/R)²) = √((2 × {a})² + {b}²) = {answer}
    wrong:
      2 * a + b: 'That adds the terms directly, as for worst-case limits.'
      hypot(a, b): 'That ignores the exponent of V, which doubles its relative error.'
      sqrt(2 * a^2 + b^2): 'That doubles the voltage term after squaring instead of before.'

  - id: 516
    stem: >-
      A noise voltage X is uniformly distributed from −1 V to +1 V, and Y = X².
      Which describes X and Y?
    answer: 'Dependent, with zero covariance'
    explain: |
      By symmetry E(X) = 0 and E(XY) = E(X³) = 0, so the covariance is zero. Yet X fixes Y exactly.
      Covariance measures linear association alone, so a zero value does not prove independence.
    wrong:
      'Independent, with zero covariance': 'Knowing X gives Y exactly, so they cannot be independent.'
      'Dependent, with positive covariance': 'Y rises with X above zero but falls with X below zero, and the halves cancel.'
      'Independent, with positive covariance': 'Independent variables have zero covariance, and here Y is a function of X.'

  - id: 517
    stem: >-
      Each joint density below is zero outside the stated region, and k is the
      constant that makes it valid. For which one are X and Y independent?
    answer: 'kx²y, for 0 < x < 1 and 0 < y < 2'
    explain: |
      Independence means that the joint density is the product of the two marginal densities.
      The formula must factor into g(x)h(y), and the range of one variable must not depend on the other.
    wrong:
      'kx²y, for 0 < x < y and 0 < y < 2': 'The formula factors, but the range of X depends on Y.'
      'k(x + y), for 0 < x < 1 and 0 < y < 2': 'The region is a rectangle, but x + y does not factor into g(x)h(y).'
      'k(x + y), for 0 < x < y and 0 < y < 2': 'The formula does not factor, and the range of X depends on Y.'

  - id: 518
    stem: >-
      Nine resistors are picked independently from a stock with a mean of 100 Ω
      and a standard deviation of 2 Ω, and are joined in series. What is the
      standard deviation of the total resistance?
    answer: '6 Ω'
    explain: |
      Variances of independent parts add, so the total has the variance 9 × 2² = 36 Ω², whose root is 6 Ω.
      High and low parts partly cancel, so the spread of a sum grows as √n.
    wrong:
      '18 Ω': 'That adds the standard deviations, as if all nine erred together.'
      '36 Ω': 'That is the value of the variance, in Ω².'
      '2 Ω': 'That is the spread of one resistor; each added part adds variance.'
