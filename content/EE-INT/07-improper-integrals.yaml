skill: Improper integrals
problems:
  - stem: >-
      Evaluate ∫ {A} dx / ({k}x + {c})^{n}^ from x = 0 to infinity.
    cases:
      701: { A: 100, k: 4, c: 3, n: 3 }
      702: { A: 70, k: 5, c: 2, n: 4 }
      703: { A: 400, k: 3, c: 7, n: 3 }
    work:
      m: n - 1
      answer: A / (k * m * c^m)
    explain: |
      Integrate to a finite limit, then let that limit grow without bound.
      F(x) = −{A} / [{k} × {m} × ({k}x + {c})^{m}^], which tends to 0 as x → ∞.
      I = 0 − F(0) = {A} / ({k} × {m} × {c}^{m}^) = {answer}
    wrong:
      A / (m * c^m): 'That omits the divisor {k}, the derivative of the inner function.'
      A / (k * (n + 1) * c^(n + 1)): 'That raises the power in the denominator; adding 1 to −{n} gives −{m}.'
      A / (k * n * c^m): 'That divides by the old exponent instead of the new one.'

  - stem: >-
      Use the gamma function to evaluate ∫ x^{n}^ e^−{k}x^ dx from x = 0 to
      infinity.
    cases:
      704: { n: 4, k: 3 }
      705: { n: 5, k: 2 }
      706: { n: 3, k: 5 }
    work:
      m: n + 1
      G: factorial(n)
      answer: G / k^m | fraction
    explain: |
      From 0 to infinity, ∫ u^n^ e^−u^ du = Γ(n + 1), which is n! for a whole number n.
      With u = {k}x, x^{n}^ dx = u^{n}^ du / {k}^{m}^.
      Γ({m}) = {n}! = {G}
      I = {G} / {k}^{m}^ = {answer}
    wrong:
      G / k^n: 'That converts the power of x but replaces dx by du instead of du/{k}.'
      factorial(m) / k^m: 'That takes Γ({m}) as {m}! instead of {n}!.'
      G / k: 'That converts dx but replaces x by u instead of u/{k}.'

  - stem: >-
      The improper integral ∫ dx / ∛((x − {a})²) from x = 0 to x = {b}
      converges. What is its value?
    cases:
      707: { a: 2, b: 12 }
      708: { a: 3, b: 20 }
      709: { a: 4, b: 30 }
    work:
      P: 3 * cbrt(a) | 6sf
      Q: 3 * cbrt(b - a) | 6sf
      answer: P + Q
    explain: |
      Split the integral where the integrand is infinite, and take a limit on each side.
      F(x) = 3 × ∛(x − {a}), which tends to 0 from both sides of x = {a}.
      Left part: 0 − 3 × ∛(−{a}) = {P}
      Right part: 3 × ∛({b} − {a}) − 0 = {Q}
      I = {P} + {Q} = {answer}
    wrong:
      Q - P: 'That takes the cube root of −{a} as positive, so the left part is subtracted.'
      Q: 'That is just the part to the right of x = {a}.'
      (P + Q) / 3: 'That does not divide by the new exponent, 1/3.'

  - stem: >-
      What is the integral of the bell-shaped pulse e^−{a}t²^ over all t, from
      −∞ to ∞?
    cases:
      710: { a: 3 }
      711: { a: 7 }
      712: { a: 6 }
    work:
      k: sqrt(a) | 6sf
      answer: sqrt(pi) / k
    explain: |
      Scale the variable to reach the Gaussian integral: from −∞ to ∞, ∫ e^−u²^ du = √π.
      With u = kt, k = √{a} = {k}, and dt = du/k.
      I = √π / k = √π / {k} = {answer}
    wrong:
      sqrt(pi) / (2 * k): 'That covers positive t alone, which is half the pulse.'
      sqrt(pi) / a: 'That divides by {a}, but the variable is scaled by √{a}.'
      sqrt(pi) * k: 'That multiplies by √{a}, although the scaling makes the pulse narrower.'

  - id: 713
    stem: >-
      Integral A is ∫ dx/√x from 0 to 1, and integral B is ∫ dx/√x from 1 to
      infinity. How do they behave?
    answer: 'A converges and B diverges'
    explain: |
      The integral of 1/x^p^ converges near zero when p < 1, and out to infinity when p > 1.
      Here p = ½: the antiderivative 2√x has a limit at zero but grows without bound as x does.
    wrong:
      'A diverges and B converges': 'That is the behavior for p > 1, as with 1/x².'
      'A converges and B converges': 'The integrand tends to zero at infinity, but too slowly for B to be finite.'
      'A diverges and B diverges': 'That is true of 1/x; here the infinite spike at zero has a finite area of 2.'

  - id: 714
    stem: >-
      A student evaluates ∫ dx/x² from x = −1 to x = 1 by putting the limits
      into −1/x, and gets −2. What is the correct conclusion?
    answer: 'It diverges, since each half is infinite'
    explain: |
      Limits cannot simply be put in across a point where the integrand is infinite.
      Split at x = 0. From ε to 1 the integral is 1/ε − 1, which grows without bound, and the left side does the same.
    wrong:
      'It equals 2, since an area must be positive': 'Changing the sign does not repair an evaluation across the break at x = 0.'
      'It equals 0, since the two halves cancel': 'The integrand is even and positive, so nothing cancels.'
      'It diverges, since one limit is negative': 'A negative limit does no harm: from −2 to −1 the integral is ½.'

  - id: 715
    stem: >-
      A function f is continuous and positive for x ≥ 1. Which fact, true for
      all such x, proves that ∫ f(x) dx from 1 to infinity converges?
    answer: 'f(x) ≤ 1/x²'
    explain: |
      Comparison proves convergence when the function lies under another whose integral is finite.
      From 1 to infinity, 1/x² encloses an area of 1, while the area under 1/x is infinite.
    wrong:
      'f(x) ≤ 1/x': 'Lying under a curve of infinite area proves nothing; f could be 1/x itself.'
      'f(x) ≥ 1/x²': 'Lying above a curve of finite area sets no upper bound.'
      'f(x) ≥ 1/x': 'That proves the opposite, that the integral diverges.'

  - id: 716
    stem: >-
      For every b, ∫ x dx / (1 + x²) from −b to b is zero. What is true of the
      improper integral from −∞ to ∞?
    answer: 'It diverges, since each tail has an infinite area'
    explain: |
      An integral over the whole line converges only if its two halves converge separately.
      From 0 to b this one is ½ ln(1 + b²), which is unbounded. The symmetric limit, 0, is just its principal value.
    wrong:
      'It converges, since the integrand is odd': 'Odd symmetry gives zero only after each half is known to be finite.'
      'It converges, since each tail tends to zero': 'The integrand falls off like 1/x, which is too slow.'
      'It diverges, since the integrand is unbounded': 'The integrand stays between −½ and ½.'
