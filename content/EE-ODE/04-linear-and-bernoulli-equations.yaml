skill: Linear and Bernoulli equations
problems:
  - id: 401
    stem: >-
      The equation (cos x)y′ + 2y sin x = 1, for 0 < x < π/2, is put in the
      standard form y′ + Py = Q. What is the integrating factor of that form?
    answer: 'sec^2^ x'
    explain: |
      Dividing by cos x gives P = 2 tan x.
      ∫P dx = 2 ln(sec x) = ln(sec^2^ x), and the integrating factor is the exponential of this.
    wrong:
      'cos^2^ x': 'That takes the integral of tan x as ln(cos x), losing a minus sign.'
      '2 sec x': 'A factor 2 before a logarithm becomes an exponent, not a multiplier.'
      '2 cos x': 'That loses the sign in ∫tan x dx and keeps the 2 as a multiplier.'

  - id: 402
    stem: 'Which approach solves dy/dx = y/(y^3^ + 2x) directly?'
    answer: 'Treat it as linear, with x as the unknown'
    explain: |
      An equation that is nonlinear in y may be linear when the variables exchange roles.
      Inverting gives dx/dy − 2x/y = y^2^, with integrating factor y^−2^.
      The solution is x = y^3^ + Cy^2^.
    wrong:
      'Treat it as linear, with y as the unknown': 'The y^3^ in the denominator makes it nonlinear in y.'
      'Treat it as homogeneous, putting y = vx': 'The term y^3^ has degree 3, while y and 2x have degree 1.'
      'Treat it as exact, after clearing the fraction': 'In y dx − (y^3^ + 2x) dy = 0, the cross derivatives are 1 and −2.'

  - stem: 'A signal obeys y′ + {a}y = {b}e^−{c}t^ with y(0) = {y0}. What is y({t})?'
    cases:
      403: { a: 5, b: 12, c: 2, y0: 7, t: 0.3 }
      404: { a: 7, b: 20, c: 3, y0: 8, t: 0.2 }
      405: { a: 6, b: 12, c: 2, y0: 5, t: 0.25 }
    work:
      d: a - c
      A: b / d
      C: y0 - A
      answer: A * exp(-c * t) + C * exp(-a * t)
    explain: |
      The integrating factor e^{a}t^ gives (ye^{a}t^)′ = {b}e^{d}t^, so y = Ae^−{c}t^ + Ce^−{a}t^.
      A = {b} / {d} = {A}
      C = y(0) − A = {y0} − {A} = {C}
      y({t}) = {A}e^−{c}×{t}^ + {C}e^−{a}×{t}^ = {answer}
    wrong:
      A * exp(-c * t) + y0 * exp(-a * t): 'That sets C = y(0), although the forced term is not zero at t = 0.'
      b * exp(-c * t) + (y0 - b) * exp(-a * t): 'That integrates e^{d}t^ without dividing by {d}.'
      A * exp(-c * t) + C: 'That does not divide the constant C by the integrating factor.'

  - stem: >-
      For x > 0, xy′ + {n}y = {a}x^2^ and y(1) = {y0}. What is the value of y at x
      = {x1}?
    cases:
      406: { n: 3, a: 10, y0: 9, x1: 1.5 }
      407: { n: 2, a: 12, y0: 8, x1: 1.4 }
      408: { n: 4, a: 18, y0: 10, x1: 1.2 }
    work:
      p: n + 1
      q: n + 2
      A: a / q
      C: y0 - A
      answer: A * x1^2 + C / x1^n
    explain: |
      In standard form, y′ + ({n}/x)y = {a}x, so the integrating factor is x^{n}^.
      (x^{n}^y)′ = {a}x^{p}^, which gives y = Ax^2^ + C/x^{n}^.
      A = {a} / {q} = {A}
      C = y(1) − A = {y0} − {A} = {C}
      y = {A} × {x1}^2^ + {C} / {x1}^{n}^ = {answer}
    wrong:
      a / (n + 3) * x1^3 + (y0 - a / (n + 3)) / x1^n: 'That divides the left side by x but leaves the right side as {a}x^2^.'
      A * x1^2 + C: 'That does not divide the constant C by the integrating factor.'
      A * x1^2: 'That leaves out the constant of integration, so it misses y(1) = {y0}.'

  - stem: >-
      In y′ + {a}y = f(t), the input f equals {b} from t = 0 to t = {T} and is
      zero afterward. If y(0) = 0 and y is continuous, what is y({t})?
    cases:
      409: { a: 2, b: 10, T: 0.6, t: 0.9 }
      410: { a: 3, b: 24, T: 0.4, t: 0.7 }
      411: { a: 4, b: 36, T: 0.25, t: 0.4 }
    work:
      y1: b / a * (1 - exp(-a * T)) | 6sf
      d: t - T
      answer: y1 * exp(-a * d)
    explain: |
      Solve one interval at a time: the value at the end of the pulse starts a free decay.
      y({T}) = ({b} / {a}) × (1 − e^−{a}×{T}^) = {y1}
      Decay time = {t} − {T} = {d}
      y({t}) = {y1} × e^−{a}×{d}^ = {answer}
    wrong:
      y1 * exp(-a * t): 'That counts the decay from t = 0 instead of from the end of the pulse.'
      b / a * exp(-a * d): 'That assumes y had reached its steady value before the pulse ended.'
      b / a * (1 - exp(-a * t)): 'That leaves the input on for the whole time.'

  - id: 412
    stem: >-
      What is the largest interval on which the existence theorem for linear
      equations guarantees a solution of (x^2^ − 9)y′ + y = ln x with y(2) = 5?
    answer: '0 < x < 3'
    explain: |
      The solution exists as far as P and Q of the standard form stay continuous around the starting x.
      Dividing by x^2^ − 9 puts breaks at x = ±3, and ln x needs x > 0. The start, x = 2, lies between 0 and 3.
    wrong:
      '−3 < x < 3': 'The right side, ln x, is undefined for x ≤ 0.'
      '0 < x < ∞': 'The coefficient of y′ vanishes at x = 3, where P and Q break.'
      '3 < x < ∞': 'The interval must hold the starting x, which is 2; the 5 is a value of y.'

  - id: 413
    stem: >-
      For x > 1, both y = x and y = x^3^ satisfy the same nonhomogeneous linear
      equation y′ + P(x)y = Q(x). What is its general solution?
    answer: 'y = x + C(x^3^ − x)'
    explain: |
      Subtracting the two solutions cancels Q, so their difference solves y′ + Py = 0.
      The general solution is one particular solution plus any multiple of that difference.
    wrong:
      'y = x + C(x^3^ + x)': 'The sum of the two solutions gives 2Q on the right, not zero.'
      'y = C~1~x + C~2~x^3^': 'That gives (C~1~ + C~2~)Q on the right, and a first-order equation has one free constant.'
      'y = C(x^3^ − x)': 'That solves the equation with Q replaced by zero; a particular solution must be added.'

  - id: 414
    stem: >-
      The Bernoulli equation y′ + 2y = xy^4^ is transformed by v = y^−3^. Which
      linear equation results?
    answer: 'v′ − 6v = −3x'
    explain: |
      Divide by y^4^ to get y^−4^y′ + 2y^−3^ = x.
      Since v′ = −3y^−4^y′, this reads −v′/3 + 2v = x.
      Multiply every term by −3.
    wrong:
      'v′ + 6v = 3x': 'That loses the minus sign in the derivative of y^−3^.'
      'v′ + 2v = x': 'That takes v′ as y^−4^y′, without the factor −3.'
      'v′ − 8v = −4x': 'That brings down the new exponent −4 instead of −3.'

  - stem: >-
      The nonlinear equation y′ + {a}y = {b}/y starts from y(0) = {y0}. What does
      its solution equal at x = {x1}?
    cases:
      415: { a: 2, b: 18, y0: 6, x1: 0.3 }
      416: { a: 3, b: 15, y0: 4, x1: 0.2 }
      417: { a: 4, b: 28, y0: 5, x1: 0.1 }
    work:
      k: 2 * a
      r: 2 * b
      vs: r / k
      v: vs + (y0^2 - vs) * exp(-k * x1) | 6sf
      answer: sqrt(v)
    explain: |
      This is a Bernoulli equation with n = −1, so v = y^2^ makes it linear: v′ + {k}v = {r}.
      Steady value of v = {r} / {k} = {vs}
      v = {vs} + ({y0}^2^ − {vs})e^−{k}×{x1}^ = {v}
      y = √v = √{v} = {answer}
    wrong:
      sqrt(vs + (y0^2 - vs) * exp(-a * x1)): 'That takes v′ as yy′ instead of 2yy′.'
      sqrt(vs + (y0 - vs) * exp(-k * x1)): 'That starts v at y(0) instead of at its square.'
      sqrt(vs + y0^2 * exp(-k * x1)): 'That uses v(0) as the constant, without subtracting the steady value.'
