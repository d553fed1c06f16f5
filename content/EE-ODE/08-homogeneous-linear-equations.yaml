skill: Homogeneous linear equations
problems:
  - stem: >-
      If y″ + {a}y′ − {b}y = 0, with y(0) = {y0} and y′(0) = {v}, what is y({x})?
    cases:
      801: { a: 3, b: 10, y0: 9, v: 4, x: 0.4 }
      802: { a: 2, b: 15, y0: 6, v: 2, x: 0.3 }
      803: { a: 4, b: 21, y0: 11, v: 3, x: 0.2 }
    work:
      p: (sqrt(a^2 + 4 * b) - a) / 2
      q: p + a
      A: (v + q * y0) / (p + q)
      B: y0 - A
      answer: A * exp(p * x) + B * exp(-q * x)
    explain: |
      The auxiliary equation factors as (m − {p})(m + {q}) = 0, so y = Ae^{p}x^ + Be^−{q}x^.
      The initial values give A + B = {y0} and {p}A − {q}B = {v}.
      A = ({v} + {q} × {y0}) / ({p} + {q}) = {A}
      B = {y0} − {A} = {B}
      y({x}) = {A}e^{p}×{x}^ + {B}e^−{q}×{x}^ = {answer}
    wrong:
      ((v + p * y0) * exp(q * x) + (q * y0 - v) * exp(-p * x)) / (p + q): 'That reverses the signs of the roots, using −{p} and {q}.'
      B * exp(p * x) + A * exp(-q * x): 'That attaches each constant to the other exponential.'
      y0 * exp(p * x) + v * exp(-q * x): 'That uses y(0) and y′(0) themselves as the two constants.'

  - stem: >-
      The solution of y″ + {a}y′ + {b}y = 0 starts with y(0) = {y0} and y′(0) =
      {v}. At what time t does it reach its maximum?
    cases:
      804: { a: 4, b: 4, y0: 3, v: 7 }
      805: { a: 6, b: 9, y0: 2, v: 11 }
      806: { a: 8, b: 16, y0: 2, v: 15 }
    work:
      r: sqrt(b)
      B: v + r * y0
      answer: 1 / r - y0 / B | fraction
    explain: |
      The auxiliary equation (m + {r})^2^ = 0 has a double root, so y = ({y0} + Bt)e^−{r}t^.
      B = y′(0) + {r}y(0) = {v} + {r} × {y0} = {B}
      At the maximum y′ = 0, which needs B = {r}({y0} + Bt).
      t = 1/{r} − {y0}/{B} = {answer}
    wrong:
      1 / r: 'That is where te^−{r}t^ peaks, which applies only if y(0) = 0.'
      1 / r - y0 / v: 'That takes B as y′(0), forgetting the slope of the exponential factor.'
      1 / r + y0 / B: 'That moves the term {y0} across the equation without changing its sign.'

  - stem: >-
      The function y = e^−{a}x^ sin {b}x solves y″ + py′ + qy = 0, where p and q
      are real constants. What is q?
    cases:
      807: { a: 2, b: 5 }
      808: { a: 3, b: 7 }
      809: { a: 5, b: 6 }
    work:
      answer: a^2 + b^2
    explain: |
      A damped sinusoid comes from a pair of complex roots, here m = −{a} ± {b}i.
      In m^2^ + pm + q = 0, the constant q is the product of the roots.
      q = (−{a} + {b}i)(−{a} − {b}i) = {a}^2^ + {b}^2^ = {answer}
    wrong:
      b^2: 'That is the square of the frequency, which equals q only when p = 0.'
      a^2 - b^2: 'That multiplies the roots with i^2^ taken as +1.'
      2 * a: 'That is p, the negative of the sum of the roots.'

  - stem: >-
      What is the Wronskian W(y~1~, y~2~) of y~1~ = x^{m}^ and y~2~ = x^{n}^ at x =
      {x}?
    cases:
      810: { m: 3, n: 8, x: 2 }
      811: { m: 4, n: 7, x: 2 }
      812: { m: 3, n: 5, x: 3 }
    work:
      m1: m - 1
      n1: n - 1
      P: x^m * n * x^n1
      Q: x^n * m * x^m1
      answer: P - Q
    explain: |
      The Wronskian is the determinant y~1~y~2~′ − y~2~y~1~′. A nonzero value shows that the functions are independent.
      y~1~y~2~′ = {x}^{m}^ × {n} × {x}^{n1}^ = {P}
      y~2~y~1~′ = {x}^{n}^ × {m} × {x}^{m1}^ = {Q}
      W = {P} − {Q} = {answer}
    wrong:
      P + Q: 'That adds the two products, which gives the derivative of y~1~y~2~.'
      P: 'That is y~1~y~2~′ alone, with nothing subtracted.'
      (n - m) * x^(m + n): 'That brings each exponent down without lowering it by one.'

  - id: 813
    stem: >-
      Which three functions combine to give the general solution of y‴ − 2y″ +
      9y′ − 18y = 0?
    answer: 'e^2x^, cos 3x and sin 3x'
    explain: |
      Group the auxiliary equation: m^2^(m − 2) + 9(m − 2) = (m − 2)(m^2^ + 9) = 0.
      The real root 2 gives an exponential, and the imaginary pair ±3i gives a cosine and a sine.
    wrong:
      'e^−2x^, cos 3x and sin 3x': 'The factor m − 2 gives the root +2, not −2.'
      'e^2x^, e^3x^ and e^−3x^': 'The roots of m^2^ + 9 = 0 are ±3i, not ±3.'
      'e^−2x^, e^3x^ and e^−3x^': 'Those come from (m + 2)(m^2^ − 9), with the sign wrong in both factors.'

  - id: 814
    stem: 'With D = d/dx, which function is a solution of (D^2^ + 4)^2^y = 0?'
    answer: 'y = x sin 2x'
    explain: |
      The roots ±2i each occur twice.
      The first pair gives cos 2x and sin 2x, and the repeat gives the same two functions multiplied by x.
    wrong:
      'y = x^2^ cos 2x': 'A factor x^2^ needs the roots to occur three times.'
      'y = x cos 4x': 'The frequency is √4 = 2, not 4.'
      'y = xe^−2x^': 'That needs the repeated real root of (D + 2)^2^.'

  - id: 815
    stem: >-
      With D = d/dx, which operator annihilates x^2^ + 5e^−3x^, that is, turns it
      into zero?
    answer: 'D^3^(D + 3)'
    explain: |
      A polynomial of degree n needs D^n+1^, and e^ax^ needs D − a.
      The product of these operators removes the sum of the two functions.
    wrong:
      'D^2^(D + 3)': 'Two differentiations reduce x^2^ to a constant, not to zero.'
      'D^3^(D − 3)': 'The factor D − 3 removes e^3x^, not e^−3x^.'
      'D^2^(D − 3)': 'That removes 1, x and e^3x^, and neither of the given terms.'

  - id: 816
    stem: >-
      Which set of functions is linearly dependent, and so cannot be a
      fundamental set of solutions of a third-order linear equation?
    answer: '1, sin^2^ x, cos 2x'
    explain: |
      A set is dependent when one member is a combination of the others with constant coefficients.
      The identity cos 2x = 1 − 2 sin^2^ x is such a combination.
    wrong:
      '1, sin 2x, cos 2x': 'The identity that links these uses their squares, so it is not a linear relation.'
      'e^x^, xe^x^, x^2^e^x^': 'Their ratios are powers of x, and no constant multiples of them cancel.'
      'x, sinh 2x, cosh 2x': 'The hyperbolic pair combines into e^2x^ and e^−2x^, neither of which can cancel x.'

  - id: 817
    stem: 'For which equation does every solution tend to zero as t → ∞?'
    answer: 'y″ + 2y′ + 7y = 0'
    explain: |
      Every solution dies out only if every root of the auxiliary equation has a negative real part.
      For m^2^ + pm + q = 0, that happens exactly when p and q are both positive.
    wrong:
      'y″ + 6y′ − 7y = 0': 'Its roots are −7 and +1, and the positive root gives a growing term.'
      'y″ − 7y′ + 10y = 0': 'Its roots are +2 and +5, so its solutions grow.'
      'y″ + 7y′ = 0': 'Its roots are −7 and 0, and the zero root leaves a constant.'
