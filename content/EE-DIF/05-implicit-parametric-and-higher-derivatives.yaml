skill: Implicit, parametric and higher derivatives
problems:
  - stem: >-
      What is dy/dx on the curve x² + {a}xy + y³ = {c} at the point ({x}, {y})?
    cases:
      501: { a: 3, x: 4, y: 2 }
      502: { a: 4, x: 2, y: 3 }
      503: { a: 5, x: 3, y: 2 }
    work:
      c: x^2 + a * x * y + y^3
      p: 2 * x + a * y
      q: a * x + 3 * y^2
      answer: -p / q | fraction
    explain: |
      Differentiate every term with y as a function of x, then collect the terms in y′.
      2x + {a}y + ({a}x + 3y²)y′ = 0
      2x + {a}y = 2 × {x} + {a} × {y} = {p}
      {a}x + 3y² = {a} × {x} + 3 × {y}² = {q}
      y′ = −{p} ÷ {q} = {answer}
    wrong:
      p / q: 'That loses the minus sign when 2x + {a}y crosses the equation.'
      -p / (3 * y^2): 'That differentiates {a}xy as {a}y alone, missing the term {a}xy′.'
      -2 * x / q: 'That differentiates {a}xy as {a}xy′ alone, missing the term {a}y.'

  - stem: >-
      What is d²y/dx² at the point ({x}, {y}) of the ellipse x² + {a}y² = {c}?
    cases:
      504: { a: 2, x: 4, y: 3 }
      505: { a: 3, x: 5, y: 2 }
      506: { a: 4, x: 5, y: 3 }
    work:
      c: x^2 + a * y^2
      m: -x / (a * y) | 6sf
      answer: -(1 + a * m^2) / (a * y)
    explain: |
      Differentiate implicitly twice, remembering that both y and y′ depend on x.
      Once: x + {a}yy′ = 0, so y′ = −{x} / ({a} × {y}) = {m}
      Again: 1 + {a}(y′)² + {a}yy″ = 0
      y″ = −(1 + {a} × {m}²) / ({a} × {y}) = {answer}
    wrong:
      -1 / (a * y): 'That treats y as a constant when differentiating y′ = −x/({a}y).'
      -(1 - a * m^2) / (a * y): 'That takes the square of the negative slope as negative.'
      -(1 + a * m) / (a * y): 'That differentiates yy′ as y′ + yy″, without squaring y′.'

  - stem: >-
      A curve is given by x = {a}t² and y = t³ + {b}t. What is d²y/dx² at
      t = {t}?
    cases:
      507: { a: 3, b: 5, t: 2 }
      508: { a: 2, b: 4, t: 3 }
      509: { a: 4, b: 7, t: 3 }
    work:
      dx: 2 * a * t
      ddx: 2 * a
      dy: 3 * t^2 + b
      ddy: 6 * t
      dm: (dx * ddy - dy * ddx) / dx^2 | 6sf
      answer: dm / dx
    explain: |
      The slope m = (dy/dt) / (dx/dt) is a function of t, so its derivative must be divided by dx/dt again.
      dx/dt = 2 × {a} × {t} = {dx}, and d²x/dt² = 2 × {a} = {ddx}
      dy/dt = 3 × {t}² + {b} = {dy}, and d²y/dt² = 6 × {t} = {ddy}
      By the quotient rule, dm/dt = ({dx} × {ddy} − {dy} × {ddx}) / {dx}² = {dm}
      d²y/dx² = (dm/dt) / (dx/dt) = {dm} / {dx} = {answer}
    wrong:
      dm: 'That is the derivative of the slope with respect to t, not yet divided by dx/dt.'
      ddy / ddx: 'That divides d²y/dt² by d²x/dt², a shortcut that holds only for first derivatives.'
      dy / dx: 'That is the first derivative, dy/dx.'

  - stem: >-
      What is the slope dy/dx of the polar curve r = {a} + {b} cos θ at
      θ = {th}?
    cases:
      510: { a: 3, b: 2, th: 40° }
      511: { a: 5, b: 4, th: 35° }
      512: { a: 4, b: 3, th: 50° }
    work:
      r: a + b * cos(th) | 6sf
      dr: -b * sin(th) | 6sf
      dy: dr * sin(th) + r * cos(th) | 6sf
      dx: dr * cos(th) - r * sin(th) | 6sf
      answer: dy / dx
    explain: |
      Treat θ as a parameter, with x = r cos θ and y = r sin θ.
      r = {a} + {b} cos {th} = {r}
      r′ = −{b} sin {th} = {dr}
      dy/dθ = r′ sin θ + r cos θ = {dr} sin {th} + {r} cos {th} = {dy}
      dx/dθ = r′ cos θ − r sin θ = {dr} cos {th} − {r} sin {th} = {dx}
      dy/dx = {dy} / {dx} = {answer}
    wrong:
      dr: 'That is dr/dθ, which is not the slope in the xy-plane.'
      r / dr: 'That is r/r′, the tangent of the angle between the radius vector and the curve.'
      -cot(th): 'That treats r as a constant, which gives the slope of a circle about the pole.'

  - stem: >-
      What is the value of the {n}th derivative of x²e^{a}x^ at x = 0?
    cases:
      513: { n: 6, a: 3 }
      514: { n: 5, a: 6 }
      515: { n: 4, a: 5 }
    work:
      k: n - 2
      C: combinations(n, 2)
      p: a^k
      answer: C * 2 * p
    explain: |
      Leibniz's rule expands a higher derivative of a product with binomial coefficients.
      At x = 0, only the term in which x² is differentiated exactly twice, giving 2, survives.
      Its coefficient: C({n}, 2) = {n} × ({n} − 1) / 2 = {C}
      The other {k} derivatives fall on e^{a}x^ and give {a}^{k}^ = {p}
      Value = {C} × 2 × {p} = {answer}
    wrong:
      C * p: 'That takes the second derivative of x² as 1 instead of 2.'
      2 * p: 'That omits the binomial coefficient, {C}.'
      C * 2 * a^n: 'That differentiates the exponential {n} times, although two derivatives went to x².'

  - id: 516
    stem: >-
      If cos x is differentiated 75 times in succession, what is the result?
    answer: 'sin x'
    explain: |
      The derivatives of cos x repeat in a cycle of four: −sin x, −cos x, sin x, cos x.
      Since 75 = 4 × 18 + 3, the result is the third of the cycle.
    wrong:
      '−sin x': 'That follows when the order leaves a remainder of 1 on division by 4.'
      '−cos x': 'That follows when the order leaves a remainder of 2 on division by 4.'
      'cos x': 'That follows when the order is a multiple of 4.'

  - id: 517
    stem: >-
      Which formula gives the nth derivative of ln x for every positive integer
      n?
    answer: '(−1)^n−1^ (n − 1)! / x^n^'
    explain: |
      The first four derivatives are 1/x, −1/x², 2/x³ and −6/x⁴.
      The signs alternate, starting with plus, and the coefficients are 0!, 1!, 2! and 3!.
    wrong:
      '(−1)^n^ (n − 1)! / x^n^': 'With n = 1 this gives −1/x, so every sign is reversed.'
      '(−1)^n^ n! / x^n+1^': 'That is the nth derivative of 1/x, one order further on.'
      '(−1)^n−1^ n! / x^n+1^': 'With n = 1 this gives 1/x², so the power is one too high.'

  - id: 518
    stem: >-
      If y = f(u) and u is a function of x, which expression is d²y/dx²?
    answer: 'f″(u)(u′)² + f′(u)u″'
    explain: |
      The first derivative, f′(u)u′, is a product of two functions of x.
      The product rule gives two terms, and the chain rule on f′(u) brings in u′ a second time.
    wrong:
      'f″(u)u′ + f′(u)u″': 'That omits the chain rule when differentiating f′(u).'
      'f″(u)u″ + f′(u)u′': 'That pairs derivatives of equal order, which neither rule does.'
      'f″(u)(u′)² + 2f′(u)u″': 'The factor 2 belongs to the second derivative of a product, not of a composition.'

  - id: 519
    stem: >-
      The equation e^y^ = xy defines y implicitly. Which expression is dy/dx?
    answer: 'y / (e^y^ − x)'
    explain: |
      Use the chain rule on the left and the product rule on the right: e^y^y′ = y + xy′.
      Collecting the terms in y′ gives (e^y^ − x)y′ = y.
    wrong:
      'y / (e^y^ + x)': 'That moves xy′ across the equation without changing its sign.'
      '(e^y^ − y) / x': 'That differentiates e^y^ without the factor y′.'
      '(e^y^ − x) / y': 'That is dx/dy, the reciprocal of the derivative asked for.'
