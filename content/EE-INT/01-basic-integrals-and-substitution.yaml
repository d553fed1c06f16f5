skill: Basic integrals and substitution
problems:
  - stem: >-
      Evaluate ∫ ({a}x + {b}) dx / √x from x = {p} to x = {q}.
    cases:
      101: { a: 5, b: 6, p: 2, q: 7 }
      102: { a: 4, b: 7, p: 3, q: 8 }
      103: { a: 7, b: 3, p: 2, q: 5 }
    work:
      Fq: 2 / 3 * a * q^1.5 + 2 * b * sqrt(q) | 6sf
      Fp: 2 / 3 * a * p^1.5 + 2 * b * sqrt(p) | 6sf
      answer: Fq - Fp
    explain: |
      Divide term by term, then raise each exponent by 1 and divide by the new exponent.
      F(x) = ∫ ({a}x^1/2^ + {b}x^−1/2^) dx = (2/3) × {a}x^3/2^ + 2 × {b}√x
      F({q}) = (2/3) × {a} × {q}^3/2^ + 2 × {b} × √{q} = {Fq}
      F({p}) = (2/3) × {a} × {p}^3/2^ + 2 × {b} × √{p} = {Fp}
      I = F({q}) − F({p}) = {Fq} − {Fp} = {answer}
    wrong:
      a * (q^1.5 - p^1.5) + b * (sqrt(q) - sqrt(p)): 'That raises each exponent but does not divide by the new exponent.'
      1.5 * a * (q^1.5 - p^1.5) + 0.5 * b * (sqrt(q) - sqrt(p)): 'That multiplies by the new exponents, 3/2 and 1/2, instead of dividing.'
      Fq: 'That is the antiderivative at {q}; its value at {p} must be subtracted.'

  - stem: >-
      A curve has y″ = {a}x at every point, and it passes through ({p}, {q})
      with a slope of {m}. What is y at x = {r}?
    cases:
      104: { a: 6, p: 2, q: 9, m: 7, r: 4 }
      105: { a: 12, p: 2, q: 11, m: 15, r: 4 }
      106: { a: 6, p: 3, q: 4, m: 10, r: 5 }
    work:
      C1: m - a * p^2 / 2
      C2: q - a * p^3 / 6 - C1 * p
      answer: a * r^3 / 6 + C1 * r + C2
    explain: |
      Each integration brings a constant: the slope fixes the first and the point fixes the second.
      y′ = {a}x²/2 + C~1~, so C~1~ = {m} − {a} × {p}²/2 = {C1}
      y = {a}x³/6 + C~1~x + C~2~, so C~2~ = {q} − {a} × {p}³/6 − {C1} × {p} = {C2}
      y({r}) = {a} × {r}³/6 + {C1} × {r} + {C2} = {answer}
    wrong:
      a * r^3 / 6 + m * r + q: 'That takes the slope and height as the constants, which works only for a point at x = 0.'
      a * r^3 / 6 + C1 * r: 'That leaves out the constant of the second integration.'
      a * (r^3 - p^3) / 6 + q: 'That leaves out the constant of the first integration, so the slope is never used.'

  - stem: >-
      Evaluate ∫ x√(x² + {a}) dx from x = 0 to x = {b}.
    cases:
      107: { a: 5, b: 3 }
      108: { a: 7, b: 2 }
      109: { a: 10, b: 5 }
    work:
      U: b^2 + a
      answer: (U^1.5 - a^1.5) / 3
    explain: |
      Substitute for the inner function, and change the limits along with the variable.
      With u = x² + {a}, x dx = du/2, and u runs from {a} to {b}² + {a} = {U}.
      ½ ∫ √u du = u^3/2^ / 3
      I = ({U}^3/2^ − {a}^3/2^) / 3 = {answer}
    wrong:
      2 * (U^1.5 - a^1.5) / 3: 'That replaces x dx by du instead of by du/2.'
      b^1.5 / 3: 'That keeps the x-limits, 0 and {b}, after changing to u.'
      U^1.5 / 3: 'That starts u at 0, but u is {a} when x is 0.'

  - stem: >-
      Evaluate ∫ {a}^{k}x^ dx from x = 0 to x = {b}.
    cases:
      110: { a: 5, k: 2, b: 0.8 }
      111: { a: 7, k: 3, b: 0.4 }
      112: { a: 4, k: 3, b: 0.7 }
    work:
      u: k * b
      answer: (a^u - 1) / (k * ln(a))
    explain: |
      An exponential with base a integrates to itself divided by ln a.
      With u = {k}x, dx = du/{k}, and u runs from 0 to {k} × {b} = {u}.
      I = (1/{k}) ∫ {a}^u^ du = ({a}^{u}^ − 1) / ({k} × ln {a}) = {answer}
    wrong:
      (a^u - 1) / k: 'That omits the divisor ln {a}, as if the base were e.'
      (a^u - 1) * ln(a) / k: 'That multiplies by ln {a}, as in differentiation.'
      (a^u - 1) / ln(a): 'That omits the divisor {k}, which comes from the exponent.'

  - stem: >-
      Evaluate ∫ x dx / √(x + {a}) from x = 0 to x = {b}.
    cases:
      113: { a: 2, b: 11 }
      114: { a: 3, b: 14 }
      115: { a: 5, b: 24 }
    work:
      U: b + a
      P: 2 / 3 * (U^1.5 - a^1.5) | 6sf
      Q: 2 * a * (sqrt(U) - sqrt(a)) | 6sf
      answer: P - Q
    explain: |
      When a substitution leaves an x behind, write that x in terms of u too.
      With u = x + {a}, the integrand is (u − {a}) / √u, and u runs from {a} to {U}.
      ∫ √u du = (2/3) × ({U}^3/2^ − {a}^3/2^) = {P}
      ∫ {a} du / √u = 2 × {a} × (√{U} − √{a}) = {Q}
      I = {P} − {Q} = {answer}
    wrong:
      P: 'That replaces the x in the numerator by u instead of by u − {a}.'
      P + Q: 'That solves u = x + {a} as x = u + {a}.'
      2 / 3 * b^1.5 - 2 * a * sqrt(b): 'That runs u from 0 to {b}, which are the limits of x.'

  - id: 116
    stem: >-
      For x > 1, what is ∫ dx / (x ln x)?
    answer: 'ln(ln x) + C'
    explain: |
      Look for a function whose derivative is also a factor of the integrand.
      With u = ln x, du = dx/x, so the integral is ∫ du/u = ln u + C.
    wrong:
      '½(ln x)² + C': 'That integrates u du, but ln x is in the denominator.'
      '−1/(ln x) + C': 'That integrates du/u², but ln x appears only to the first power.'
      'ln(x ln x) + C': 'That needs the derivative of the whole denominator, 1 + ln x, in the numerator.'

  - id: 117
    stem: >-
      For ∫ 2 sin x cos x dx, Ana gets sin² x + C and Ben gets −cos² x + C.
      Which verdict is correct?
    answer: 'Both are right, as the functions differ by a constant'
    explain: |
      Functions with the same derivative on an interval need not be equal, but their difference is fixed.
      Here sin² x − (−cos² x) = 1, which the arbitrary C absorbs.
    wrong:
      'Both are right, as the functions are equal at every x': 'At x = 0, sin² x is 0 while −cos² x is −1.'
      'Ana alone is right, as Ben has a stray negative sign': 'The derivative of −cos² x is −2(cos x)(−sin x), which is the integrand.'
      'Ben alone is right, as Ana has dropped a constant factor': 'The derivative of sin² x is 2 sin x cos x, with no factor missing.'

  - id: 118
    stem: >-
      Which integral cannot be written with a finite number of elementary
      functions?
    answer: '∫ x² e^−x²^ dx'
    explain: |
      When e^−x²^ is multiplied by a positive odd power of x, that power supplies the x dx that the substitution u = x² needs.
      When it is multiplied by an even power, integration by parts leaves ∫ e^−x²^ dx, which has no elementary form and defines the error function.
    wrong:
      '∫ x e^−x²^ dx': 'The substitution u = x² gives −½e^−x²^ + C.'
      '∫ x³ e^−x²^ dx': 'The substitution u = x², then parts, gives −½(x² + 1)e^−x²^ + C.'
      '∫ x⁴ e^−2x^ dx': 'The exponent is linear, so four integrations by parts finish it.'

  - id: 119
    stem: >-
      What is ∫ dx / (1 + e^x^)?
    answer: 'x − ln(1 + e^x^) + C'
    explain: |
      Add and subtract e^x^ in the numerator, so that the derivative of the denominator appears there.
      1 / (1 + e^x^) = 1 − e^x^ / (1 + e^x^), and the last term has the form du/u.
    wrong:
      'ln(1 + e^x^) + C': 'Its derivative has e^x^ in the numerator.'
      'e^−x^ ln(1 + e^x^) + C': 'That divides by the inner derivative, which is allowed only when it is a constant.'
      'x − e^−x^ + C': 'That splits the denominator, as if 1 / (1 + e^x^) were 1 + 1/e^x^.'
