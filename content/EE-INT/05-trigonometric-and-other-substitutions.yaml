skill: Trigonometric and other substitutions
problems:
  - stem: >-
      Evaluate ∫ dx / ({A} + {K}x²) from x = 0 to x = {b}.
    cases:
      501: { A: 9, K: 4, b: 5 }
      502: { A: 25, K: 9, b: 2 }
      503: { A: 4, K: 25, b: 3 }
    work:
      a: sqrt(A)
      k: sqrt(K)
      th: atan(k * b / a) | 6sf
      answer: th / (a * k)
    explain: |
      A sum of squares calls for u = a tan θ, which turns ∫ du / (a² + u²) into θ/a.
      Here a = {a} and u = {k}x, so dx = du/{k}.
      θ runs from 0 to tan^−1^({k} × {b} / {a}) = {th} rad
      I = {th} / ({a} × {k}) = {answer}
    wrong:
      th / a: 'That replaces dx by du instead of by du/{k}.'
      th / k: 'That omits the factor 1/{a} in front of the inverse tangent.'
      th: 'That is the angle alone, without the factors 1/{a} and 1/{k}.'

  - stem: >-
      Evaluate ∫ dx / √({c} + {p}x − x²) from x = 0 to x = {b}.
    cases:
      504: { c: 5, p: 4, b: 3 }
      505: { c: 16, p: 6, b: 5 }
      506: { c: 33, p: 8, b: 9 }
    work:
      h: p / 2
      a: sqrt(c + h^2)
      t2: asin((b - h) / a) | 6sf
      t1: asin(-h / a) | 6sf
      answer: t2 - t1
    explain: |
      Complete the square to reach ∫ du / √(a² − u²) = sin^−1^(u/a).
      Here u = x − {h}, and a = √({c} + {h}²) = {a}.
      θ~2~ = sin^−1^(({b} − {h}) / {a}) = {t2} rad
      θ~1~ = sin^−1^(−{h}/{a}) = {t1} rad
      I = θ~2~ − θ~1~ = {t2} − {t1} = {answer}
    wrong:
      (t2 - t1) / a: 'That adds a factor 1/a, which belongs to the inverse tangent formula.'
      t2: 'That takes the lower limit to give nothing, but u is −{h} there.'
      asin((b - h) / a^2) + asin(h / a^2): 'That divides u by a² instead of by a.'

  - stem: >-
      Evaluate ∫ √({A} − x²) dx from x = 0 to x = {b}.
    cases:
      507: { A: 16, b: 3 }
      508: { A: 49, b: 5 }
      509: { A: 36, b: 5 }
    work:
      a: sqrt(A)
      th: asin(b / a) | 6sf
      c: cos(th) | 6sf
      answer: A / 2 * (th + b / a * c)
    explain: |
      The substitution x = a sin θ turns the root into a cos θ, and dx into a cos θ dθ.
      ∫ a² cos² θ dθ = (a²/2)(θ + sin θ cos θ), with a = {a}
      θ runs from 0 to sin^−1^({b}/{a}) = {th} rad, where cos θ = {c}.
      I = ({A}/2) × ({th} + ({b}/{a}) × {c}) = {answer}
    wrong:
      A / 2 * th: 'That keeps the θ term and loses the term in sin θ cos θ.'
      A / 2 * (th - b / a * c): 'That uses the integral of sin² θ for that of cos² θ.'
      pi * A / 4: 'That is the whole quarter circle, out to x = {a}.'

  - stem: >-
      The field of a straight wire leads to ∫ dx / (x² + {A})^3/2^. What is its
      value from x = 0 to x = {b}?
    cases:
      510: { A: 4, b: 3 }
      511: { A: 9, b: 5 }
      512: { A: 16, b: 7 }
    work:
      a: sqrt(A)
      s: b / sqrt(b^2 + A) | 6sf
      answer: s / A
    explain: |
      Substitute x = a tan θ, then read the result off a right triangle with legs x and a.
      With a = {a}: ∫ a sec² θ dθ / (a³ sec³ θ) = (1/a²) ∫ cos θ dθ = (sin θ)/a²
      sin θ = x / √(x² + a²) = {b} / √({b}² + {A}) = {s}
      I = {s} / {A} = {answer}
    wrong:
      s / a^3: 'That writes dx as sec² θ dθ, without the factor {a}.'
      a / sqrt(b^2 + A) / A: 'That reads sin θ as the adjacent leg over the hypotenuse.'
      (s - s^3 / 3) / a^3: 'That replaces dx by dθ, which leaves cos³ θ to be integrated.'

  - stem: >-
      Evaluate ∫ dx / ({a} + √x) from x = 0 to x = {b}.
    cases:
      513: { a: 2, b: 25 }
      514: { a: 3, b: 16 }
      515: { a: 5, b: 64 }
    work:
      U: sqrt(b)
      L: ln((a + U) / a) | 6sf
      answer: 2 * (U - a * L)
    explain: |
      Remove the radical with x = u² and dx = 2u du, then divide.
      2u / ({a} + u) = 2[1 − {a} / ({a} + u)], and u runs from 0 to √{b} = {U}.
      ∫ du / ({a} + u) = ln(({a} + {U}) / {a}) = {L}
      I = 2 × ({U} − {a} × {L}) = {answer}
    wrong:
      L: 'That takes the logarithm of the denominator, although dx is not its differential.'
      U - a * L: 'That writes dx as u du instead of 2u du.'
      2 * (U + a * L): 'That gives the remainder of the division a plus sign.'

  - id: 516
    stem: >-
      Which substitution turns √(4x² − 9) into a multiple of a single
      trigonometric function?
    answer: 'x = (3/2) sec θ'
    explain: |
      The form √(u² − a²) calls for u = a sec θ, since sec² θ − 1 = tan² θ.
      Here u = 2x and a = 3, so for acute θ the root becomes 3 tan θ.
    wrong:
      'x = (2/3) sec θ': 'The ratio is inverted, so 4x² does not become 9 sec² θ.'
      'x = (3/2) tan θ': 'The tangent suits the sum 4x² + 9.'
      'x = (2/3) tan θ': 'That suits √(9x² + 4), a sum with the constants exchanged.'

  - id: 517
    stem: >-
      What does ∫ dx / (2 + cos x) become under the substitution z = tan(x/2)?
    answer: '∫ 2 dz / (3 + z²)'
    explain: |
      The half-angle substitution gives cos x = (1 − z²) / (1 + z²) and dx = 2 dz / (1 + z²).
      Multiplying above and below by 1 + z² leaves 2 dz over 2(1 + z²) + 1 − z².
    wrong:
      '∫ dz / (3 + z²)': 'Since x = 2 tan^−1^ z, dx carries a factor 2.'
      '∫ 2 dz / (1 + 3z²)': 'That takes the numerator of cos x as z² − 1.'
      '∫ dz / (1 + 3z²)': 'That reverses the sign of cos x and loses the factor 2 in dx.'

  - id: 518
    stem: >-
      In terms of an inverse hyperbolic function, what is ∫ dx / √(x² + 9)?
    answer: 'sinh^−1^(x/3) + C'
    explain: |
      Since sinh² u + 1 = cosh² u, the substitution x = 3 sinh u turns the root into 3 cosh u.
      That cancels dx = 3 cosh u du completely and leaves ∫ du.
    wrong:
      'cosh^−1^(x/3) + C': 'That belongs to the difference under the root, √(x² − 9).'
      '⅓ sinh^−1^(x/3) + C': 'The 3 from dx cancels the 3 from the root, so no factor remains.'
      '⅓ cosh^−1^(x/3) + C': 'Its derivative is 1 / (3√(x² − 9)), with the wrong sign and an extra factor.'
