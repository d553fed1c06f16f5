skill: Partial fractions
problems:
  - stem: >-
      Evaluate ∫ ({p}x + {q}) dx / (x² + {s}x + {t}) from x = 0 to x = {c}.
    cases:
      601: { p: 7, q: 23, s: 7, t: 10, c: 4 }
      602: { p: 7, q: 29, s: 10, t: 21, c: 6 }
      603: { p: 8, q: 28, s: 8, t: 12, c: 5 }
    work:
      a: (s - sqrt(s^2 - 4 * t)) / 2
      b: s - a
      A: (q - p * a) / (b - a)
      B: (q - p * b) / (a - b)
      answer: A * ln((c + a) / a) + B * ln((c + b) / b)
    explain: |
      Each distinct linear factor of the denominator gives one fraction, and so one logarithm.
      Write the integrand as A/(x + {a}) + B/(x + {b}).
      At x = −{a}: A = ({q} − {p} × {a}) / ({b} − {a}) = {A}
      At x = −{b}: B = ({q} − {p} × {b}) / ({a} − {b}) = {B}
      I = {A} × ln(({c} + {a}) / {a}) + {B} × ln(({c} + {b}) / {b}) = {answer}
    wrong:
      B * ln((c + a) / a) + A * ln((c + b) / b): 'That puts each constant over the other factor.'
      A * ln(c + a) + B * ln(c + b): 'That ignores the lower limit, where the logarithms are not zero.'
      ln((c^2 + s * c + t) / t): 'That takes the logarithm of the denominator, but the numerator is not its derivative.'

  - stem: >-
      Evaluate ∫ x² dx / (x + {a}) from x = 0 to x = {b}.
    cases:
      604: { a: 3, b: 10 }
      605: { a: 5, b: 18 }
      606: { a: 4, b: 15 }
    work:
      r: a^2
      P: b^2 / 2 - a * b
      L: ln((b + a) / a) | 6sf
      answer: P + r * L
    explain: |
      When the degree of the numerator is not below that of the denominator, divide first.
      x² / (x + {a}) = x − {a} + {r}/(x + {a})
      ∫ (x − {a}) dx = {b}²/2 − {a} × {b} = {P}
      ∫ dx / (x + {a}) = ln(({b} + {a}) / {a}) = {L}
      I = {P} + {r} × {L} = {answer}
    wrong:
      P - r * L: 'That takes the remainder of the division as −{r}.'
      P: 'That integrates the quotient and drops the remainder.'
      r * L: 'That finds the partial fraction without dividing, so the quotient is lost.'

  - stem: >-
      Evaluate ∫ {k} dx / [x²(x + {a})] from x = {p} to x = {q}.
    cases:
      607: { k: 18, a: 3, p: 2, q: 5 }
      608: { k: 48, a: 4, p: 2, q: 7 }
      609: { k: 100, a: 5, p: 3, q: 8 }
    work:
      B: k / a
      C: k / a^2
      P: B * (1 / p - 1 / q) | 6sf
      Q: C * (ln((q + a) / (p + a)) - ln(q / p)) | 6sf
      answer: P + Q
    explain: |
      A repeated factor needs a fraction for each power: A/x + B/x² + C/(x + {a}).
      At x = 0: B = {k}/{a} = {B}. At x = −{a}: C = {k}/{a}² = {C}.
      The x² terms must cancel, so A = −C = −{C}.
      ∫ B dx/x² = {B} × (1/{p} − 1/{q}) = {P}
      The other two give {C} × [ln(({q} + {a}) / ({p} + {a})) − ln({q}/{p})] = {Q}
      I = {P} + {Q} = {answer}
    wrong:
      P + C * ln((q + a) / (p + a)): 'That leaves the fraction A/x out of the decomposition.'
      P - Q: 'That exchanges the signs of A and C.'
      P: 'That cancels the logarithms because A = −C, but their arguments differ.'

  - stem: >-
      Before it is integrated, ({p}x + {q}) / [(x − {a})(x² + {c})] is written
      as A/(x − {a}) + (Bx + C)/(x² + {c}). What is C?
    cases:
      610: { p: 11, q: 17, a: 2, c: 9 }
      611: { p: 10, q: 2, a: 3, c: 7 }
      612: { p: 15, q: 6, a: 2, c: 5 }
    work:
      A: (p * a + q) / (a^2 + c)
      B: -A
      answer: p + a * B
    explain: |
      Clear the fractions, use the real root to find A, then match coefficients for the rest.
      {p}x + {q} = A(x² + {c}) + (Bx + C)(x − {a})
      At x = {a}: A = ({p} × {a} + {q}) / ({a}² + {c}) = {A}
      The x² terms give 0 = A + B, so B = {B}.
      The x terms give {p} = C − {a}B, so C = {p} + {a} × {B} = {answer}
    wrong:
      p + a * A: 'That takes B as equal to A, but the x² terms make it −A.'
      p: 'That matches the x terms without the product of Bx and −{a}.'
      (q - A * c) / a: 'That matches the constant terms with +{a}C in place of −{a}C.'

  - id: 614
    stem: >-
      Which integral gives an inverse tangent, tan^−1^, of a real linear
      function of x?
    answer: '∫ dx / (x² + 6x + 13)'
    explain: |
      The discriminant decides: two real roots give logarithms, a double root a power, and no real root an inverse tangent.
      Here 6² − 4 × 13 is negative, and the denominator is the sum of squares (x + 3)² + 2².
    wrong:
      '∫ dx / (x² + 6x + 9)': 'The denominator is (x + 3)², so the result is −1/(x + 3) + C.'
      '∫ dx / (x² + 6x + 5)': 'The denominator is (x + 1)(x + 5), which gives two logarithms.'
      '∫ dx / (x² + 8x + 13)': 'The roots are irrational but real, so the result is still logarithmic.'

  - id: 615
    stem: >-
      What is ∫ (x + 6) dx / (x² + 9)?
    answer: '½ ln(x² + 9) + 2 tan^−1^(x/3) + C'
    explain: |
      Over an irreducible quadratic, split the numerator into a multiple of the derivative and a constant.
      The x is half the derivative of x² + 9, giving a logarithm. The 6 gives (6/3) tan^−1^(x/3).
    wrong:
      '½ ln(x² + 9) + 6 tan^−1^(x/3) + C': 'That omits the factor 1/3 of the inverse tangent formula.'
      'ln(x² + 9) + 2 tan^−1^(x/3) + C': 'The numerator holds x, not 2x, so the logarithm needs a factor ½.'
      'ln(x² + 9) + 6 tan^−1^(x/3) + C': 'That omits both the ½ of the logarithm and the 1/3 of the inverse tangent.'
