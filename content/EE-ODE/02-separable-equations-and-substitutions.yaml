skill: Separable equations and substitutions
problems:
  - id: 201
    stem: >-
      In which equation can the variables x and y be separated by algebra alone,
      with no change of variable?
    answer: 'y′ = xy + 2x − y − 2'
    explain: |
      An equation is separable when y′ is a function of x times a function of y.
      Grouping gives x(y + 2) − (y + 2) = (x − 1)(y + 2), so dy/(y + 2) = (x − 1) dx.
    wrong:
      'y′ = xy + 3x − 2y + 6': 'Grouping gives x(y + 3) − 2(y − 3), which has no common factor.'
      'y′ = ln(xy)': 'This splits into the sum ln x + ln y, not into a product.'
      'y′ = (x + 2y)/(2x − y)': 'This separates only after a change of variable such as y = vx.'

  - id: 202
    stem: 'What is the general solution of dy/dx = 4(1 + y^2^) cos 2x?'
    answer: 'y = tan(2 sin 2x + C)'
    explain: |
      Separate the variables: dy/(1 + y^2^) = 4 cos 2x dx.
      Integration gives tan^−1^ y = 2 sin 2x + C.
      The constant enters at the integration, so it stays inside the tangent.
    wrong:
      'y = tan(2 sin 2x) + C': 'That adds the constant after solving for y instead of at the integration.'
      'y = tan(8 sin 2x + C)': 'Integrating cos 2x divides by 2; this multiplies by 2.'
      'y = tan(8 sin 2x) + C': 'That multiplies by 2 in integrating cos 2x, and adds the constant too late.'

  - stem: 'If dy/dx = {a}x^2^/y and y(0) = {y0}, what is y({x1})?'
    cases:
      203: { a: 6, y0: 5, x1: 2 }
      204: { a: 4, y0: 6, x1: 3 }
      205: { a: 9, y0: 5, x1: 2 }
      206: { a: 5, y0: 4, x1: 3 }
    work:
      G: a * x1^3 / 3
      answer: sqrt(y0^2 + 2 * G)
    explain: |
      Separate the variables as y dy = {a}x^2^ dx, and integrate from the initial point.
      (y^2^ − {y0}^2^)/2 = {a}x^3^/3 = {a} × {x1}^3^ / 3 = {G}
      y = √({y0}^2^ + 2 × {G}) = {answer}
    wrong:
      y0 + sqrt(2 * G): 'That adds the constant after taking the square root.'
      sqrt(y0^2 + G): 'That integrates y dy as y^2^ instead of y^2^/2.'
      sqrt(y0^2 + 6 * G): 'That integrates x^2^ as x^3^, without dividing by 3.'

  - stem: >-
      The solution of y′ = {a}xy^2^ with y(0) = {y0} grows without bound as x
      approaches a certain positive value. What is that value?
    cases:
      207: { a: 3, y0: 0.2 }
      208: { a: 7, y0: 0.1 }
      209: { a: 3, y0: 0.25 }
    work:
      C: 1 / y0
      answer: sqrt(2 * C / a)
    explain: |
      Separating gives dy/y^2^ = {a}x dx, so 1/y = C − {a}x^2^/2. The solution blows up where 1/y reaches zero.
      C = 1 / y(0) = 1 / {y0} = {C}
      x = √(2C / {a}) = √(2 × {C} / {a}) = {answer}
    wrong:
      sqrt(C / a): 'That integrates x as x^2^, without the factor ½.'
      2 * C / a: 'That is x^2^; the square root is still to be taken.'
      sqrt(2 * y0 / a): 'That takes the constant as y(0) instead of 1/y(0).'

  - id: 210
    stem: >-
      Separating the variables in y′ = x(y − 3)^2^ gives the family y = 3 −
      2/(x^2^ + C). Which solution of the equation is missing from this family?
    answer: 'y = 3'
    explain: |
      Dividing by (y − 3)^2^ assumes that this factor is not zero.
      The constant that makes it zero gives 0 on both sides of the equation, yet no finite C produces it.
    wrong:
      'y = 0': 'Its slope is 0 while the right side is 9x, so it is not a solution.'
      'y = 3 − 2/x^2^': 'That is a solution, but the family already holds it, with C = 0.'
      'y = 3 + 2/x^2^': 'Its slope is −4/x^3^ while the right side is +4/x^3^, so it is not a solution.'

  - id: 211
    stem: >-
      Which equation has homogeneous coefficients of the same degree, so that y′
      depends on the ratio y/x alone?
    answer: '(x^2^ + 3xy) dx + y^2^e^y/x^ dy = 0'
    explain: |
      Replace x with tx and y with ty: both coefficients must gain the same power of t.
      The terms x^2^, 3xy and y^2^ each gain t^2^, and e^y/x^ does not change.
    wrong:
      '(x^2^ + 3xy) dx + y^2^e^xy^ dy = 0': 'The exponent xy gains t^2^, which cannot be factored out of the exponential.'
      'y^2^ dx + (xy + 4) dy = 0': 'The constant 4 has degree 0, while the other terms have degree 2.'
      '(x^3^ + y^3^) dx + 3xy dy = 0': 'Each coefficient is homogeneous, but one has degree 3 and the other degree 2.'

  - stem: >-
      A solution of y′ = y/x + {a}x/y has y(1) = {y0}. Using the substitution y
      = vx, what is y({x1})?
    cases:
      212: { a: 3, y0: 2, x1: 4 }
      213: { a: 5, y0: 3, x1: 2 }
      214: { a: 4, y0: 5, x1: 3 }
    work:
      v: sqrt(y0^2 + 2 * a * ln(x1)) | 6sf
      answer: v * x1
    explain: |
      With y = vx, y′ = v + xv′, and the equation separates as v dv = {a} dx/x.
      At x = 1, v = {y0}, so v^2^ = {y0}^2^ + 2 × {a} ln x.
      v = √({y0}^2^ + 2 × {a} × ln {x1}) = {v}
      y = vx = {v} × {x1} = {answer}
    wrong:
      v: 'That is v = y/x; it must still be multiplied by x.'
      x1 * sqrt(y0^2 + a * ln(x1)): 'That integrates v dv as v^2^ instead of v^2^/2.'
      x1 * sqrt(2 * a * ln(x1)): 'That leaves out the constant of integration.'

  - id: 215
    stem: >-
      The substitution u = 2x + 3y is made in dy/dx = √(2x + 3y). Which
      separable equation results?
    answer: 'du/dx = 3√u + 2'
    explain: |
      When y′ depends only on a combination ax + by, that combination makes a good new variable.
      Differentiating it gives du/dx = 2 + 3 dy/dx, and the equation says that dy/dx = √u.
    wrong:
      'du/dx = 3√u − 2': 'From dy/dx = (du/dx − 2)/3, the 2 crosses over with a plus sign.'
      'du/dx = √u + 2': 'That differentiates 3y as dy/dx, without the factor 3.'
      'du/dx = √u − 2': 'That loses the factor 3 and also reverses the sign of the 2.'

  - id: 216
    stem: >-
      Which change of variables turns (x + y − 7) dx + (x − y − 3) dy = 0 into an
      equation with homogeneous coefficients in u and v?
    answer: 'x = u + 5, y = v + 2'
    explain: |
      The constant terms vanish when the origin moves to the point where the two lines meet.
      Solving x + y = 7 and x − y = 3 gives (5, 2).
      The equation becomes (u + v) du + (u − v) dv = 0.
    wrong:
      'x = u − 5, y = v − 2': 'That shifts the wrong way, and the constants become −14 and −6.'
      'x = u + 7, y = v + 3': 'That shifts by the constant terms instead of by the point of intersection.'
      'x = u − 7, y = v − 3': 'That copies the constant terms, which then become −17 and −7.'
