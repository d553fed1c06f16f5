skill: Exact equations
problems:
  - id: 301
    stem: 'Which of these differential equations is exact as it stands?'
    answer: 'y^2^ cos x dx + 2y sin x dy = 0'
    explain: |
      M dx + N dy = 0 is exact when ∂M/∂y = ∂N/∂x.
      With M = y^2^ cos x and N = 2y sin x, both equal 2y cos x. The left side is d(y^2^ sin x).
    wrong:
      'y^2^ sin x dx + 2y cos x dy = 0': 'Here ∂M/∂y = 2y sin x but ∂N/∂x = −2y sin x.'
      '(2x + 3y) dx + (2y − 3x) dy = 0': 'Here ∂M/∂x = ∂N/∂y, which is not the test: ∂M/∂y = 3 but ∂N/∂x = −3.'
      'ye^x^ dx + xe^y^ dy = 0': 'It looks symmetric, but ∂M/∂y = e^x^ while ∂N/∂x = e^y^.'

  - stem: >-
      What value of k makes ({a}x^{m}^y^{n}^ + cos x) dx + (kx^{p}^y^{q}^ + e^y^)
      dy = 0 an exact equation?
    cases:
      302: { a: 24, m: 3, n: 3 }
      303: { a: 60, m: 4, n: 3 }
      304: { a: 30, m: 5, n: 4 }
    work:
      p: m + 1
      q: n - 1
      c: a * n
      answer: c / p
    explain: |
      M dx + N dy = 0 is exact when ∂M/∂y = ∂N/∂x.
      ∂M/∂y = {n} × {a}x^{m}^y^{q}^ = {c}x^{m}^y^{q}^
      ∂N/∂x = {p}kx^{m}^y^{q}^
      k = {c} / {p} = {answer}
    wrong:
      c: 'That forgets the factor {p} that differentiating x^{p}^ brings down.'
      a * p / n: 'That puts the factors {n} and {p} on the wrong sides.'
      c / m: 'That brings down the new exponent {m} instead of {p} in differentiating x^{p}^.'

  - id: 305
    stem: >-
      What is the general solution of the exact equation (2xy^3^ + 4) dx +
      (3x^2^y^2^ − sin y) dy = 0?
    answer: 'x^2^y^3^ + 4x + cos y = C'
    explain: |
      Integrate the dx coefficient with y held constant: F = x^2^y^3^ + 4x + g(y).
      Matching ∂F/∂y to the dy coefficient leaves g′(y) = −sin y, so g = cos y.
      The solution is F = C.
    wrong:
      '2x^2^y^3^ + 4x + cos y = C': 'Adding both integrals in full counts the shared term x^2^y^3^ twice.'
      'x^2^y^3^ + 4x − cos y = C': 'The integral of −sin y is +cos y.'
      '2x^2^y^3^ + 4x − cos y = C': 'That counts x^2^y^3^ twice and integrates −sin y with the wrong sign.'

  - stem: >-
      A solution curve of ({a}x + {b}y) dx + ({b}x + {c}y) dy = 0 passes through
      ({x0}, {y0}). At what height does it cross the positive y-axis?
    cases:
      306: { a: 4, b: 3, c: 6, x0: 2, y0: 3 }
      307: { a: 8, b: 2, c: 6, x0: 4, y0: 2 }
      308: { a: 6, b: 5, c: 14, x0: 3, y0: 2 }
    work:
      C: a * x0^2 / 2 + b * x0 * y0 + c * y0^2 / 2
      answer: sqrt(2 * C / c)
    explain: |
      The equation is exact, since ∂M/∂y = ∂N/∂x = {b}. Its solution is {a}x^2^/2 + {b}xy + {c}y^2^/2 = C.
      C = {a} × {x0}^2^ / 2 + {b} × {x0} × {y0} + {c} × {y0}^2^ / 2 = {C}
      At x = 0, y = √(2C / {c}) = √(2 × {C} / {c}) = {answer}
    wrong:
      sqrt(2 * (C + b * x0 * y0) / c): 'That counts the shared term {b}xy twice, once from each integral.'
      2 * C / c: 'That is y^2^; the square root is still to be taken.'
      sqrt((a * x0^2 + b * x0 * y0 + c * y0^2) / c): 'That integrates x and y as x^2^ and y^2^, without the halves.'

  - stem: >-
      The equation ({a}y^2^ + {b}x) dx + {c}xy dy = 0 has an integrating factor
      of the form x^n^. What is n?
    cases:
      309: { a: 10, b: 3, c: 2 }
      310: { a: 6, b: 7, c: 2 }
      311: { a: 12, b: 5, c: 3 }
    work:
      d: 2 * a - c
      answer: d / c
    explain: |
      If (∂M/∂y − ∂N/∂x)/N is a function of x alone, the exponential of its integral is an integrating factor.
      ∂M/∂y − ∂N/∂x = 2 × {a}y − {c}y = {d}y
      Dividing by N = {c}xy gives n/x, and e^∫(n/x)dx^ = x^n^.
      n = {d} / {c} = {answer}
    wrong:
      (2 * a + c) / c: 'That adds the two partial derivatives instead of subtracting them.'
      (a - c) / c: 'That differentiates y^2^ as y, without the factor 2.'
      2 * a / c: 'That divides ∂M/∂y by N without first subtracting ∂N/∂x.'

  - id: 312
    stem: 'Multiplying by which factor makes xy dx + (2x^2^ + y) dy = 0 exact?'
    answer: 'y^3^'
    explain: |
      If (∂N/∂x − ∂M/∂y)/M depends on y alone, the exponential of its integral is an integrating factor.
      Here it is (4x − x)/(xy) = 3/y, whose integral is 3 ln y.
      After multiplying, both cross derivatives equal 4xy^3^.
    wrong:
      'y^−3^': 'That subtracts in the order used for a factor in x; for a factor in y the order reverses.'
      'x^3^': 'A factor in x needs (∂M/∂y − ∂N/∂x)/N to be free of y, but it is −3x/(2x^2^ + y).'
      'x^−3^': 'The ratio −3x/(2x^2^ + y) does not reduce to −3/x, so no factor in x alone exists.'

  - id: 313
    stem: >-
      By recognizing an integrable combination, solve x dy − y dx = 2x(x^2^ +
      y^2^) dx for x > 0.
    answer: 'tan^−1^(y/x) = x^2^ + C'
    explain: |
      Dividing by x^2^ + y^2^ leaves 2x dx on the right.
      The left side becomes (x dy − y dx)/(x^2^ + y^2^), the differential of the polar angle.
    wrong:
      '½ ln(x^2^ + y^2^) = x^2^ + C': 'That left side comes from (x dx + y dy)/(x^2^ + y^2^).'
      'ln(y/x) = x^2^ + C': 'That left side comes from (x dy − y dx)/(xy).'
      'y/x = x^2^ + C': 'That left side comes from (x dy − y dx)/x^2^.'

  - id: 314
    stem: >-
      M and N are the x and y components of a plane electrostatic field, so M dx
      + N dy = 0 is an exact equation. What are its solution curves?
    answer: 'Lines of constant potential'
    explain: |
      An exact equation says that the total differential of some function is zero.
      The field is the negative gradient of V, so M dx + N dy = −dV, and the solutions are V = C.
    wrong:
      'Lines of electric flux': 'Flux lines obey dy/dx = N/M and cross these curves at right angles.'
      'Lines of constant field strength': 'Those are the curves M^2^ + N^2^ = C, which in general do not solve the equation.'
      'Lines of constant field direction': 'Those are the curves N/M = C, the isoclines of the equation.'
