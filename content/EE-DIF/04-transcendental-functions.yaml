skill: Transcendental functions
problems:
  - stem: >-
      What is the derivative of y = sin³ {k}x at x = {x} rad?
    cases:
      401: { k: 2, x: 0.55 }
      402: { k: 5, x: 0.14 }
      403: { k: 4, x: 0.3 }
    work:
      s: sin(k * x) | 6sf
      c: cos(k * x) | 6sf
      answer: 3 * s^2 * c * k
    explain: |
      The chain rule works inward through three layers: the cube, the sine and the angle {k}x.
      sin({k} × {x} rad) = {s}
      cos({k} × {x} rad) = {c}
      y′ = 3(sin² {k}x)(cos {k}x) × {k} = 3 × {s}² × {c} × {k} = {answer}
    wrong:
      3 * s^2 * c: 'That omits the factor {k}, the derivative of the angle.'
      3 * s^2 * k: 'That omits the factor cos {k}x, the derivative of the sine.'
      k * c^3: 'That changes the sine to a cosine under the cube, skipping the power rule.'

  - stem: >-
      What is the slope of y = log~10~(x² + {a}) at x = {x}?
    cases:
      404: { a: 5, x: 3 }
      405: { a: 7, x: 2 }
      406: { a: 3, x: 4 }
    work:
      u: x^2 + a
      du: 2 * x
      answer: du / (u * ln(10))
    explain: |
      Since log~10~ u = (ln u) / (ln 10), its derivative is u′ / (u ln 10).
      u = {x}² + {a} = {u}
      u′ = 2x = 2 × {x} = {du}
      y′ = {du} / ({u} × ln 10) = {answer}
    wrong:
      du / u: 'That is the slope of the natural logarithm; base 10 needs the divisor ln 10.'
      du * ln(10) / u: 'That multiplies by ln 10 instead of dividing by it.'
      1 / (u * ln(10)): 'That omits the inner derivative, 2x.'

  - stem: >-
      If y = x^x^ for positive x, what is dy/dx at x = {x}?
    cases:
      407: { x: 1.8 }
      408: { x: 3.5 }
      409: { x: 2.4 }
    work:
      y: x^x | 6sf
      answer: y * (ln(x) + 1)
    explain: |
      When base and exponent both vary, take logarithms before differentiating.
      ln y = x ln x, so y′/y = ln x + 1
      y = {x}^{x}^ = {y}
      y′ = y(1 + ln x) = {y} × (1 + ln {x}) = {answer}
    wrong:
      y: 'That applies the power rule, x × x^x−1^, which needs a constant exponent.'
      y * ln(x): 'That applies the rule for a^x^, which needs a constant base.'
      ln(x) + 1: 'That is y′/y; it must still be multiplied by y.'

  - stem: >-
      With y in radians, what is the derivative of y = tan^−1^(x/{a}) at
      x = {x}?
    cases:
      410: { a: 5, x: 2 }
      411: { a: 7, x: 4 }
      412: { a: 3, x: 2 }
    work:
      u: x / a | 6sf
      answer: 1 / (a * (1 + u^2))
    explain: |
      The derivative of tan^−1^ u is u′ / (1 + u²).
      u = {x} / {a} = {u}, and u′ = 1/{a}
      y′ = (1/{a}) / (1 + {u}²) = {answer}
    wrong:
      1 / (1 + u^2): 'That omits the inner derivative, 1/{a}.'
      1 / (a * sqrt(1 - u^2)): 'That divides by √(1 − u²), the rule for the inverse sine.'
      1 / (a * (1 - u^2)): 'That divides by 1 − u², the rule for the inverse hyperbolic tangent.'

  - id: 413
    stem: >-
      For 0 < x < π/2, what does the derivative of ln(sec x + tan x) simplify
      to?
    answer: 'sec x'
    explain: |
      The derivative of ln u is u′/u.
      Here u′ = sec x tan x + sec² x = (sec x)(tan x + sec x), so the whole of u cancels.
    wrong:
      'tan x': 'That is the derivative of ln(sec x) alone.'
      'sec x − tan x': 'That equals 1 / (sec x + tan x), which omits the inner derivative.'
      'sec x tan x + sec² x': 'That is the inner derivative, not yet divided by sec x + tan x.'

  - id: 414
    stem: >-
      Which expression is the derivative of x²e^−3x^?
    answer: '(2x − 3x²)e^−3x^'
    explain: |
      The product rule gives two terms, and the chain rule gives the exponential a factor −3.
      y′ = 2xe^−3x^ + x²(−3e^−3x^), from which the exponential factors out.
    wrong:
      '(2x + x²)e^−3x^': 'That omits the factor −3, the derivative of the exponent.'
      '(2x − x²/3)e^−3x^': 'That divides by −3, as in integration, instead of multiplying by it.'
      '(2x + 3x²)e^−3x^': 'That takes the derivative of the exponent as +3.'

  - id: 415
    stem: >-
      If y = 5^2x^, what is dy/dx?
    answer: '(2 ln 5) × 5^2x^'
    explain: |
      Any exponential can be written with base e: a^u^ = e^ku^, where k = ln a.
      Its derivative is therefore a^u^ × ln a × u′, and here u′ = 2.
    wrong:
      '2x × 5^2x−1^': 'That applies the power rule, which needs a constant exponent.'
      '(ln 5) × 5^2x^': 'That omits the derivative of the exponent.'
      '2 × 5^2x^': 'That omits ln 5, as though the base were e.'

  - id: 416
    stem: >-
      For |x| < 1/3, what is the derivative of cos^−1^ 3x?
    answer: '−3 / √(1 − 9x²)'
    explain: |
      If y = cos^−1^ u, then cos y = u and −(sin y)y′ = u′.
      With sin y = √(1 − u²), this gives y′ = −u′ / √(1 − u²). Here u = 3x.
    wrong:
      '3 / √(1 − 9x²)': 'That is the derivative of sin^−1^ 3x; the inverse cosine decreases.'
      '−1 / √(1 − 9x²)': 'That omits the inner derivative, 3.'
      '1 / √(1 − 9x²)': 'That uses the rule for the inverse sine and omits the inner derivative.'

  - id: 417
    stem: >-
      A hanging conductor follows the catenary y = c cosh(x/c), where c is a
      constant. Which expression gives its slope?
    answer: 'sinh(x/c)'
    explain: |
      Since cosh u = (e^u^ + e^−u^)/2, its derivative is (e^u^ − e^−u^)/2, which is sinh u.
      The inner derivative, 1/c, cancels the leading factor c.
    wrong:
      '−sinh(x/c)': 'The minus sign belongs to the derivative of cos, not of cosh.'
      'c sinh(x/c)': 'That omits the inner derivative, 1/c.'
      '−c sinh(x/c)': 'That borrows the minus sign from cos and omits the inner derivative.'

  - id: 419
    stem: >-
      One student differentiates tan² x and another differentiates sec² x. Both
      get 2 sec² x tan x. Why do the results agree?
    answer: 'The two functions differ by a constant'
    explain: |
      The identity sec² x = 1 + tan² x makes one graph a vertical shift of the other.
      The derivative of a constant is zero, so such a shift changes no slope.
    wrong:
      'The two functions have a constant ratio': 'Their ratio is sin² x, which varies; a constant ratio would scale the derivative.'
      'The two functions have a constant product': 'Their product varies, and a constant product would make one fall as the other rises.'
      'The two functions have a constant sum': 'That is true of sin² x and cos² x, whose derivatives are opposite.'

  - id: 420
    stem: >-
      Wherever it is defined, the derivative of (sin x) / (1 + cos x) reduces to
      which expression?
    answer: '1 / (1 + cos x)'
    explain: |
      The quotient rule gives the numerator (1 + cos x) cos x − (sin x)(−sin x).
      Since cos² x + sin² x = 1, this is 1 + cos x, which cancels one factor of the squared denominator.
    wrong:
      '−1 / (1 + cos x)': 'That reverses the two terms in the numerator of the quotient rule.'
      '1 / (1 + cos x)²': 'That keeps cos² x + sin² x in the numerator but loses the term cos x.'
      '−(cos x) / (sin x)': 'That divides the derivative of the numerator by that of the denominator.'
