skill: Classifying and forming equations
problems:
  - id: 101
    stem: >-
      What are the order and the degree of the differential equation (y‴)^2^ +
      x(y′)^5^ + y^4^ = 0?
    answer: 'Order 3, degree 2'
    explain: |
      The order is that of the highest derivative present, here y‴.
      The degree is the power of that same derivative. Powers of y and of lower derivatives do not count.
    wrong:
      'Order 3, degree 5': 'The power 5 belongs to y′, which is not the highest derivative.'
      'Order 4, degree 2': 'The term y^4^ is a fourth power, not a fourth derivative.'
      'Order 4, degree 5': 'That reads y^4^ as a derivative and takes the largest power as the degree.'

  - id: 102
    stem: 'Which of these second-order equations for y(x) is linear?'
    answer: 'x^2^y″ + y sin x = e^x^'
    explain: |
      In a linear equation, y and its derivatives appear to the first power, not multiplied together or inside other functions.
      The coefficients and the right side may be any functions of x.
    wrong:
      'y″ + x sin y = e^x^': 'The unknown y is inside a sine, which makes the equation nonlinear.'
      'yy″ + 3y′ = x + 2': 'The product of y and y″ is a nonlinear term.'
      'y″ + (y′)^2^ = 5x': 'The derivative y′ is squared. The equation has degree 1, but it is not linear.'

  - id: 103
    stem: >-
      Eliminating the arbitrary constant from y = Cx^3^ + 2 gives which
      differential equation?
    answer: 'xy′ = 3y − 6'
    explain: |
      One constant needs one differentiation: y′ = 3Cx^2^, so xy′ = 3Cx^3^.
      The original relation gives Cx^3^ = y − 2, so xy′ = 3(y − 2).
    wrong:
      'xy′ = 3y + 6': 'That replaces Cx^3^ with y + 2, and belongs to y = Cx^3^ − 2.'
      '3xy′ = y − 2': 'The factor 3 is on the wrong side; this belongs to y = Cx^1/3^ + 2.'
      '3xy′ = y + 2': 'That misplaces the factor 3 and also replaces Cx^3^ with y + 2.'

  - id: 104
    stem: >-
      Which second-order equation is satisfied by every curve of the
      two-parameter family y^2^ = Ax + B?
    answer: 'yy″ + (y′)^2^ = 0'
    explain: |
      Two constants need two differentiations, done implicitly.
      The first gives 2yy′ = A, which removes B.
      The second, by the product rule, gives 2yy″ + 2(y′)^2^ = 0, which removes A.
    wrong:
      'yy″ − (y′)^2^ = 0': 'The product rule adds its two terms; this equation belongs to y = Ae^Bx^.'
      'yy″ + y′ = 0': 'That takes the derivative of the factor y as 1 instead of y′.'
      '2xy″ + y′ = 0': 'That belongs to y = A√x + B, in which the root was taken term by term.'

  - id: 105
    stem: >-
      All the arbitrary constants A, B, C, D and E are eliminated from y =
      Ae^x+B^ + C sin(2x + D) + E cos 2x. What is the lowest order of the
      differential equation that results?
    answer: 'Order 3'
    explain: |
      The order equals the number of essential constants, those that cannot be merged.
      Ae^x+B^ is one constant times e^x^, and the other terms combine into c~2~ sin 2x + c~3~ cos 2x.
      The family is y = c~1~e^x^ + c~2~ sin 2x + c~3~ cos 2x.
    wrong:
      'Order 5': 'That counts every letter, although some of them merge into one constant.'
      'Order 4': 'That makes only one merger: A and B reduce to one constant, and C, D and E to two.'
      'Order 2': 'The sinusoid alone needs two constants, and the exponential needs another.'

  - id: 106
    stem: >-
      The Clairaut equation y = xy′ − 2(y′)^2^ has the general solution y = Cx −
      2C^2^. What is its singular solution?
    answer: 'y = x^2^/8'
    explain: |
      The singular solution is the envelope of the family, and no fixed value of C gives it.
      Differentiating with respect to C gives 0 = x − 4C, so C = x/4.
      Then y = x^2^/4 − 2(x/4)^2^ = x^2^/8.
    wrong:
      'y = x^2^/4': 'That puts C = x/4 into Cx and drops the term −2C^2^.'
      'y = x − 2': 'That is the member with C = 1, so it is a particular solution.'
      'y = 0': 'That is the member with C = 0, so it is a particular solution.'

  - id: 107
    stem: >-
      With which initial condition does the equation y′ = (y − 2)^1/3^ have more
      than one solution near the starting point?
    answer: 'y(5) = 2'
    explain: |
      The solution of y′ = f(x, y) is unique where f and ∂f/∂y are continuous. Here ∂f/∂y is unbounded at y = 2.
      To the right of the point (5, 2), both y = 2 and y = 2 + [2(x − 5)/3]^3/2^ satisfy the equation.
    wrong:
      'y(2) = 5': 'The trouble lies at y = 2, not at x = 2.'
      'y(0) = 3': 'At y = 3 both f and ∂f/∂y are continuous, so the solution is unique.'
      'y(3) = 0': 'A cube root is real and smooth at −2, so the solution is unique.'

  - stem: >-
      A solution of y′ = {a}x^2^ + y^2^ passes through the point ({x0}, {y0}).
      What is y″ at that point?
    cases:
      108: { a: 3, x0: 2, y0: 4 }
      109: { a: 4, x0: 3, y0: 2 }
      110: { a: 5, x0: 2, y0: 3 }
    work:
      p: a * x0^2 + y0^2
      answer: 2 * a * x0 + 2 * y0 * p
    explain: |
      The equation need not be solved: differentiate it, remembering that y is a function of x.
      y′ = {a}x^2^ + y^2^ = {a} × {x0}^2^ + {y0}^2^ = {p}
      y″ = 2 × {a}x + 2yy′ = 2 × {a} × {x0} + 2 × {y0} × {p} = {answer}
    wrong:
      2 * a * x0 + 2 * y0: 'That differentiates y^2^ as 2y, without the chain-rule factor y′.'
      2 * a * x0: 'That treats y as a constant.'
      p: 'That is the slope y′, before the second differentiation.'
      2 * y0 * p: 'That differentiates the y^2^ term and leaves out the term in x.'

  - stem: >-
      For which positive constant k is y = k/x a solution of the Riccati
      equation y′ + {a}y^2^ = {b}/x^2^?
    cases:
      111: { a: 4, b: 7 }
      112: { a: 4, b: 11 }
      113: { a: 7, b: 20 }
    work:
      d: 1 + 4 * a * b
      answer: (1 + sqrt(d)) / (2 * a)
    explain: |
      A solution must turn the equation into an identity, so substitute y = k/x and y′ = −k/x^2^.
      Multiplying through by x^2^ leaves {a}k^2^ − k − {b} = 0.
      Discriminant = 1 + 4 × {a} × {b} = {d}
      k = (1 + √{d}) / (2 × {a}) = {answer}
    wrong:
      (sqrt(d) - 1) / (2 * a): 'That takes the derivative of k/x as +k/x^2^.'
      b / (a - 1): 'That writes y^2^ as k/x^2^, leaving k unsquared.'
      (1 + sqrt(d)) / a: 'That leaves the 2 out of the denominator of the quadratic formula.'
