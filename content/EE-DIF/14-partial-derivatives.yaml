skill: Partial derivatives
problems:
  - stem: >-
      If z = {a}x³y² + {b}xy³, what is ∂²z/∂x∂y at the point ({x}, {y})?
    cases:
      1401: { a: 2, b: 5, x: 2, y: 3 }
      1402: { a: 3, b: 2, x: 4, y: 5 }
      1403: { a: 4, b: 3, x: 2, y: 5 }
    work:
      a2: 2 * a
      a6: 6 * a
      b3: 3 * b
      answer: a6 * x^2 * y + b3 * y^2
    explain: |
      Differentiate once in each variable, holding the other constant, and substitute last.
      ∂z/∂y = {a2}x³y + {b3}xy²
      ∂²z/∂x∂y = {a6}x²y + {b3}y² = {a6} × {x}² × {y} + {b3} × {y}² = {answer}
    wrong:
      a2 * x^3 * y + b3 * x * y^2: 'That is ∂z/∂y, not yet differentiated with respect to x.'
      3 * a * x^2 * y^2 + b * y^3: 'That is ∂z/∂x, not yet differentiated with respect to y.'
      a6 * x * y^2: 'That differentiates twice with respect to x.'

  - stem: >-
      The heat from a resistor is computed as W = V²t/R. The measurements may be
      in error by ±{v} in V, ±{t} in t and ±{r} in R. By the total differential,
      what is the worst-case error in W?
    cases:
      1404: { v: 1.8%, t: 0.5%, r: 2% }
      1405: { v: 1.2%, t: 0.3%, r: 2.5% }
      1406: { v: 2.5%, t: 0.4%, r: 1.5% }
    work:
      k: 2 * v | %
      answer: k + t + r | %
    choice: '±{answer}'
    explain: |
      The total differential gives dW/W = 2 dV/V + dt/t − dR/R. In the worst case all three terms have the same sign.
      Share of V: 2 × {v} = {k}
      Worst case = {k} + {t} + {r} = {answer}
    wrong:
      k + t - r: 'That subtracts the error in R, but that error may have either sign.'
      v + t + r: 'That counts the error in V once, although V is squared.'
      2 * (v + t) + r: 'That doubles the error in t as well, although only V is squared.'

  - stem: >-
      What is the directional derivative of f(x, y) = x²y + {a}y at ({x}, {y}),
      in the direction of the vector {p}i + {q}j?
    cases:
      1407: { a: 3, x: 2, y: 5, p: 2, q: 3 }
      1408: { a: 5, x: 3, y: 4, p: 2, q: 5 }
      1409: { a: 7, x: 4, y: 2, p: 7, q: 2 }
    work:
      fx: 2 * x * y
      fy: x^2 + a
      n: hypot(p, q) | 6sf
      answer: (fx * p + fy * q) / n
    explain: |
      A directional derivative is the dot product of the gradient with a unit vector in that direction.
      ∂f/∂x = 2xy = 2 × {x} × {y} = {fx}
      ∂f/∂y = x² + {a} = {x}² + {a} = {fy}
      Length of the vector = √({p}² + {q}²) = {n}
      Derivative = ({fx} × {p} + {fy} × {q}) / {n} = {answer}
    wrong:
      fx * p + fy * q: 'That does not reduce the direction to a unit vector.'
      hypot(fx, fy): 'That is the magnitude of the gradient, the rate in the steepest direction.'
      (fx * q + fy * p) / n: 'That pairs each partial derivative with the wrong component.'

  - stem: >-
      The surface x²y + {a}xz + z³ = {c} defines z as a function of x and y.
      What is ∂z/∂x at ({x}, {y}, {z})?
    cases:
      1410: { a: 5, x: 3, y: 4, z: 2 }
      1411: { a: 2, x: 4, y: 5, z: 3 }
      1412: { a: 3, x: 5, y: 4, z: 2 }
    work:
      c: x^2 * y + a * x * z + z^3
      Fx: 2 * x * y + a * z
      Fz: a * x + 3 * z^2
      answer: -Fx / Fz | fraction
    explain: |
      On a surface F(x, y, z) = constant, holding y fixed gives F~x~ + F~z~ ∂z/∂x = 0.
      F~x~ = 2xy + {a}z = 2 × {x} × {y} + {a} × {z} = {Fx}
      F~z~ = {a}x + 3z² = {a} × {x} + 3 × {z}² = {Fz}
      ∂z/∂x = −F~x~ / F~z~ = {answer}
    wrong:
      Fx / Fz: 'That omits the minus sign in −F~x~/F~z~.'
      -Fz / Fx: 'That is ∂x/∂z, the reciprocal.'
      -2 * x * y / Fz: 'That misses the term {a}z in the derivative of the product {a}xz.'

  - stem: >-
      What is the value of f(x, y) = x² + xy + y² − {a}x − {b}y at its only
      stationary point?
    cases:
      1413: { a: 14, b: 16 }
      1414: { a: 10, b: 14 }
      1415: { a: 18, b: 12 }
    work:
      x: (2 * a - b) / 3
      y: a - 2 * x
      answer: x^2 + x * y + y^2 - a * x - b * y
    explain: |
      At a stationary point both first partial derivatives are zero.
      ∂f/∂x = 2x + y − {a} = 0, and ∂f/∂y = x + 2y − {b} = 0
      x = (2 × {a} − {b}) / 3 = {x}
      y = {a} − 2 × {x} = {y}
      f = {x}² + {x} × {y} + {y}² − {a} × {x} − {b} × {y} = {answer}
    wrong:
      (a * b - a^2 - b^2) / 4: 'That ignores the term xy when differentiating, and so evaluates f at the wrong point.'
      x^2 + y^2 - a * x - b * y: 'That finds the right point but leaves xy out of the value.'
      x^2 + x * y + y^2 - a * y - b * x: 'That exchanges the two coordinates of the point.'

  - id: 1416
    stem: >-
      At a stationary point of a smooth function f(x, y), f~xx~ = 2, f~yy~ = 8
      and f~xy~ = 5. What does the second derivative test show?
    answer: 'The point is a saddle point'
    explain: |
      The test uses D = f~xx~f~yy~ − (f~xy~)², here 2 × 8 − 5² = −9.
      A negative D means that the surface curves upward in some directions and downward in others.
    wrong:
      'The point is a local minimum': 'Positive f~xx~ and f~yy~ are not enough; their product must also exceed (f~xy~)².'
      'The point is a local maximum': 'That needs a positive discriminant and a negative f~xx~.'
      'The test is inconclusive': 'The test fails only when the discriminant is zero.'

  - id: 1417
    stem: >-
      If u = (x⁴ + y⁴) / (x + y), what does x ∂u/∂x + y ∂u/∂y equal?
    answer: '3u'
    explain: |
      By Euler's theorem, this sum equals nu for a homogeneous function of degree n.
      Multiplying x and y by k multiplies the numerator by k⁴ and the denominator by k, so n = 4 − 1.
    wrong:
      '4u': 'That uses the degree of the numerator alone.'
      '5u': 'That adds the degrees of numerator and denominator instead of subtracting.'
      '6u': 'That is n(n − 1)u, the result for the sum of second-order terms.'

  - id: 1418
    stem: >-
      A smooth function f(x, y) has a maximum along the curve g(x, y) = 0, at a
      point where the gradient of g is not zero. What must be true of the
      gradient of f there?
    answer: 'It is a scalar multiple of the gradient of g'
    explain: |
      At the maximum, f has zero rate of change along the curve, so its gradient has no component along the tangent.
      The gradient of g is also normal to the curve. The factor between the two is the Lagrange multiplier.
    wrong:
      'It is perpendicular to the gradient of g': 'A nonzero gradient in that direction lies along the curve, so f could still increase.'
      'It is equal in size to the gradient of g': 'Doubling g changes its gradient but leaves the curve and the maximum the same.'
      'It is zero in each of its two components': 'That is required at a free maximum; here f may still increase off the curve.'

  - id: 1419
    stem: >-
      Let z = f(x, y), with x = r cos θ and y = r sin θ. In terms of the partial
      derivatives f~x~ and f~y~, what is ∂z/∂θ?
    answer: 'x f~y~ − y f~x~'
    explain: |
      The chain rule adds one term for each intermediate variable: ∂z/∂θ = f~x~ ∂x/∂θ + f~y~ ∂y/∂θ.
      Here ∂x/∂θ = −r sin θ = −y, and ∂y/∂θ = r cos θ = x.
    wrong:
      'x f~y~ + y f~x~': 'That loses the minus sign in the derivative of cos θ.'
      'x f~x~ + y f~y~': 'That is r times ∂z/∂r.'
      'x f~x~ − y f~y~': 'That pairs each partial derivative of f with the rate of the other variable.'
