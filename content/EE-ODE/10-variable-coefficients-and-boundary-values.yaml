skill: Variable coefficients and boundary values
problems:
  - stem: >-
      For x > 0, the Cauchy-Euler equation x^2^y″ + {a}xy′ − {b}y = 0 has
      solutions of the form x^m^. What is the positive value of m?
    cases:
      1001: { a: 3, b: 7 }
      1002: { a: 4, b: 9 }
      1003: { a: 5, b: 15 }
    work:
      p: a - 1
      d: p^2 + 4 * b
      answer: (sqrt(d) - p) / 2
    explain: |
      Substituting y = x^m^ turns x^2^y″ into m(m − 1)x^m^ and xy′ into mx^m^.
      m(m − 1) + {a}m − {b} = m^2^ + {p}m − {b} = 0
      Discriminant = {p}^2^ + 4 × {b} = {d}
      m = (−{p} + √{d}) / 2 = {answer}
    wrong:
      (sqrt(a^2 + 4 * b) - a) / 2: 'That uses m^2^ in place of m(m − 1), as for constant coefficients.'
      (sqrt((a + 1)^2 + 4 * b) - a - 1) / 2: 'That uses m(m + 1) in place of m(m − 1).'
      (sqrt(d) + p) / 2: 'That is the size of the negative root, from a sign slip in the quadratic formula.'

  - id: 1004
    stem: >-
      Which function is a solution of x^2^y″ − 5xy′ + 9y = 0 for x > 0, in
      addition to y = x^3^?
    answer: 'y = x^3^ ln x'
    explain: |
      The auxiliary equation m(m − 1) − 5m + 9 = 0 has the double root m = 3.
      Putting x = e^t^ gives constant coefficients, with the solutions e^3t^ and te^3t^. Then t = ln x.
    wrong:
      'y = x^4^': 'Multiplying by x is the rule for a double root with constant coefficients.'
      'y = xe^3x^': 'That solves y″ − 6y′ + 9y = 0, which has constant coefficients.'
      'y = x^−3^': 'That needs the roots ±3, but here both roots are +3.'

  - id: 1005
    stem: >-
      One solution of xy″ − (x + 2)y′ + 2y = 0 is e^x^. Which second,
      independent solution does reduction of order give?
    answer: 'x^2^ + 2x + 2'
    explain: |
      Put y = ue^x^. With P = −1 − 2/x from the standard form, u′ = e^−∫Pdx^/e^2x^ = x^2^e^−x^.
      Integration by parts gives u = −(x^2^ + 2x + 2)e^−x^.
      Multiply by e^x^, and drop the constant factor −1.
    wrong:
      '(x^2^ + 2x + 2)e^−x^': 'Apart from its sign, that is the multiplier u; it must still be multiplied by e^x^.'
      '(x^2^ − 2x + 2)e^2x^': 'That forgets to divide by the square of the known solution before integrating.'
      'x^2^ − 2x + 2': 'That integrates e^−x^ as +e^−x^ at each step of the integration by parts.'

  - stem: >-
      The equation yy″ + {n}(y′)^2^ = 0 does not contain x. If y(0) = {y0} and
      y′(0) = {v}, what is y({x})?
    cases:
      1006: { n: 2, y0: 3, v: 4, x: 2 }
      1007: { n: 3, y0: 4, v: 2, x: 3 }
      1008: { n: 2, y0: 4, v: 3, x: 5 }
    work:
      m: n + 1
      C: y0^n * v
      answer: (y0^m + m * C * x)^(1 / m)
    explain: |
      With x missing, put y′ = p and y″ = p dp/dy. Then dp/p = −{n} dy/y, so y^{n}^y′ is a constant C.
      C = {y0}^{n}^ × {v} = {C}
      A second integration gives y^{m}^ = {y0}^{m}^ + {m}Cx.
      y = ({y0}^{m}^ + {m} × {C} × {x})^1/{m}^ = {answer}
    wrong:
      (y0^m + C * x)^(1 / m): 'That integrates y^{n}^ without dividing by {m}.'
      (y0^m + m * v * x)^(1 / m): 'That takes the first constant as y′(0), without the factor y^{n}^.'
      (m * C * x)^(1 / m): 'That leaves out the second constant of integration.'

  - stem: >-
      What is the smallest λ for which y″ + λy = 0, with y(0) = 0 and y′({L}) = 0,
      has a solution other than y = 0?
    cases:
      1009: { L: 2 }
      1010: { L: 3 }
      1011: { L: 2.5 }
    work:
      k: pi / (2 * L) | 6sf
      answer: k^2
    explain: |
      Only a positive λ = k^2^ can meet both conditions, and y(0) = 0 leaves y = C sin kx.
      The slope at the far end, x = L, is zero when cos kL = 0, which first happens at kL = π/2.
      k = π / (2L) = π / (2 × {L}) = {k}
      λ = k^2^ = {k}^2^ = {answer}
    wrong:
      (pi / L)^2: 'That makes y itself zero at x = {L}, instead of its slope.'
      k: 'That is √λ; it must still be squared.'
      (3 * pi / (2 * L))^2: 'That is the second eigenvalue, from starting (2n + 1)π/2 at n = 1.'

  - id: 1012
    stem: >-
      How many solutions does the boundary-value problem y″ + 9y = 0, y(0) = 2,
      y(π) = −2 have?
    answer: 'Infinitely many'
    explain: |
      The general solution is y = A cos 3x + B sin 3x, and y(0) = 2 fixes A = 2.
      Since sin 3π = 0, y(π) = −2 holds for every B. Boundary conditions need not fix both constants.
    wrong:
      'Exactly one': 'Two conditions guarantee one solution when they give y and y′ at the same point.'
      'Exactly two': 'The order gives the number of constants, not the number of solutions.'
      'No solution': 'That would be so for any value of y(π) other than −2.'

  - stem: >-
      The DC voltage along a leaky line obeys d^2^V/dx^2^ = aV, where a = {a}
      per km². The line is {L} km long and is fed with {V0}. Its far end is
      open, so dV/dx = 0 there. What is the far-end voltage?
    cases:
      1013: { a: 0.04, L: 6, V0: 48 V }
      1014: { a: 0.09, L: 5, V0: 24 V }
      1015: { a: 0.0625, L: 3, V0: 12 V }
    work:
      k: sqrt(a)
      x: k * L
      answer: V0 / cosh(x) | V
    explain: |
      Of the combinations of e^kx^ and e^−kx^, the one with zero slope at x = L is V = V~L~ cosh k(L − x).
      k = √{a} = {k} per km
      kL = {k} × {L} = {x}
      V~L~ = V(0) / cosh kL = {V0} / cosh {x} = {answer}
    wrong:
      V0 * exp(-x): 'That keeps only the decaying exponential, as on an endless line.'
      V0 / (2 * cosh(x)): 'That takes cosh kL as e^kL^ + e^−kL^, without halving.'
      V0 / cosh(a * L): 'That uses {a} as k, without taking its square root.'

  - id: 1016
    stem: >-
      Before a series solution of x^2^(x − 3)y″ + y′ + xy = 0 is tried, its
      singular points x = 0 and x = 3 are classified. What is the result?
    answer: 'x = 0 is irregular; x = 3 is regular'
    explain: |
      In y″ + Py′ + Qy = 0, a singular point a is regular if (x − a)P and (x − a)^2^Q are analytic there.
      Here P = 1/[x^2^(x − 3)] and Q = 1/[x(x − 3)].
      Both tests pass at x = 3, but xP is unbounded at x = 0.
    wrong:
      'x = 0 is regular; x = 3 is irregular': 'That is reversed: the denominator of P holds x squared, and x − 3 only once.'
      'Both are regular singular points': 'Q may have a squared factor in its denominator, but P may not.'
      'Both are irregular singular points': 'At x = 3, multiplying by x − 3 removes the singularity from both P and Q.'

  - stem: >-
      A power series about x = 0 is used to solve y″ = {k}xy′ + {m}y, with y(0) =
      {y0} and y′(0) = 0. What is the coefficient of x^4^?
    cases:
      1017: { k: 3, m: 4, y0: 9 }
      1018: { k: 5, m: 6, y0: 3 }
      1019: { k: 2, m: 10, y0: 6 }
    work:
      a2: m * y0 / 2
      answer: (2 * k + m) * a2 / 12
    explain: |
      Substituting y = Σa~n~x^n^ and matching powers gives (n + 2)(n + 1)a~n+2~ = ({k}n + {m})a~n~, with a~0~ = {y0}.
      For n = 0: a~2~ = {m} × {y0} / 2 = {a2}
      For n = 2: a~4~ = ({k} × 2 + {m}) × {a2} / 12 = {answer}
    wrong:
      (2 * k + m) * m * y0: 'That is the fourth derivative at x = 0; the coefficient is this divided by 4!.'
      (4 * k + m) * a2 / 12: 'That puts n = 4 into the factor {k}n + {m}, but a~4~ comes from n = 2.'
      (2 * k + m) * m * y0 / 12: 'That takes a~2~ as y″(0), without dividing by 2.'
