skill: Polynomials and partial fractions
problems:
  - stem: >-
      What is the remainder when {a}x⁴ − {b}x² + {c}x − {d} is divided by
      x + {r}?
    cases:
      201: { a: 2, b: 5, c: 7, d: 4, r: 3 }
      202: { a: 3, b: 4, c: 5, d: 7, r: 2 }
      203: { a: 2, b: 9, c: 6, d: 5, r: 4 }
    work:
      x: -r
      answer: a * x^4 - b * x^2 + c * x - d
    explain: |
      By the remainder theorem, the remainder is the value of the polynomial where the divisor is zero.
      x + {r} = 0 gives x = {x}.
      R = P({x}) = {a} × {x}⁴ − {b} × {x}² + {c} × {x} − {d} = {answer}
    wrong:
      a * r^4 - b * r^2 + c * r - d: 'That is P({r}), the remainder for the divisor x − {r}.'
      a * x^3 - b * x^2 + c * x - d: 'That does the synthetic division without a zero for the missing x³ term.'
      -a * r^4 + b * r^2 + c * x - d: 'That takes the even powers of {x} as negative.'

  - stem: >-
      Both x − {p} and x + {q} are factors of x³ + mx² + nx + {c}. What is m?
    cases:
      204: { p: 2, q: 5, c: 70 }
      205: { p: 4, q: 3, c: 60 }
      206: { p: 2, q: 9, c: 72 }
    work:
      t: c / (p * q)
      answer: -(p - q + t)
    explain: |
      The factors give the roots {p} and −{q}. The three roots of this cubic have the product −{c} and the sum −m.
      Third root = −{c} / ({p} × (−{q})) = {t}
      m = −({p} − {q} + {t}) = {answer}
    wrong:
      p - q + t: 'That is the sum of the roots, which equals −m.'
      -(p - q - t): 'That takes the product of the roots as +{c}, so the third root gets the wrong sign.'
      -(q - p + t): 'That reads the two known roots as −{p} and +{q}.'

  - stem: >-
      What is the sum of the squares of the three roots of
      {a}x³ − {b}x² − {c}x + {d} = 0?
    cases:
      207: { a: 2, b: 10, c: 6, d: 7 }
      208: { a: 3, b: 12, c: 15, d: 8 }
      209: { a: 2, b: 12, c: 14, d: 5 }
    work:
      S1: b / a
      S2: -c / a
      answer: S1^2 - 2 * S2
    explain: |
      The coefficients give the sum of the roots, S~1~, and the sum of their products in pairs, S~2~, without solving.
      S~1~ = −(−{b}) / {a} = {S1}
      S~2~ = −{c} / {a} = {S2}
      Sum of squares = S~1~² − 2S~2~ = {S1}² − 2 × {S2} = {answer}
    wrong:
      S1^2: 'That is the square of the sum, which also holds the products of the roots in pairs.'
      S1^2 + 2 * S2: 'That loses the minus sign of the x coefficient.'
      b^2 + 2 * c: 'That does not divide the coefficients by the leading coefficient, {a}.'

  - stem: >-
      The fraction ({a}x + {b}) / [x(x − {p})(x + {q})] is resolved into
      A/x + B/(x − {p}) + C/(x + {q}). What is B?
    cases:
      210: { a: 6, b: 1, p: 2, q: 5 }
      211: { a: 4, b: 7, p: 3, q: 5 }
      212: { a: 3, b: 5, p: 4, q: 7 }
    work:
      top: a * p + b
      rest: p * (p + q)
      answer: top / rest | fraction
    explain: |
      To find the constant over a simple linear factor, cover that factor and evaluate the rest at its root, here x = {p}.
      Numerator = {a} × {p} + {b} = {top}
      Other factors = {p} × ({p} + {q}) = {rest}
      B = numerator / other factors = {answer}
    wrong:
      top / (p + q): 'That leaves the factor x out of the denominator.'
      (b - a * p) / (-p * (q - p)): 'That substitutes x = −{p}, but x − {p} is zero at x = {p}.'
      (b - a * q) / (q * (p + q)): 'That is C, the constant found at x = −{q}.'

  - id: 213
    stem: >-
      A polynomial leaves the remainder 7 when divided by x − 2, and −3 when
      divided by x + 3. What is its remainder when divided by (x − 2)(x + 3)?
    answer: '3 + 2x'
    explain: |
      A quadratic divisor leaves a remainder a + bx, which equals the polynomial wherever the divisor is zero.
      P(2) = a + 2b = 7 and P(−3) = a − 3b = −3, so b = 2 and a = 3.
    wrong:
      '3 − 2x': 'That uses x = −2 and x = 3, but the divisors are zero at 2 and −3.'
      '1 − 2x': 'That pairs each remainder with the other divisor.'
      '1 + 2x': 'That gives 7 at x = 3 and −3 at x = −2, which are not the zeros of the divisors.'

  - id: 214
    stem: >-
      How many negative real roots does Descartes' rule of signs allow for
      x^5^ − 3x^4^ + 2x^3^ + x^2^ − 4x − 6 = 0?
    answer: 'Two or none'
    explain: |
      The negative roots number the sign changes of P(−x), or fewer by an even number.
      Replacing x by −x gives the signs −, −, −, +, +, −, which change twice.
    wrong:
      'Three or one': 'That counts the sign changes of P(x), which limit the positive roots.'
      'Two or one': 'The count falls in steps of two, because nonreal roots come in pairs.'
      'Exactly two': 'The sign changes set an upper limit; a nonreal pair may take the place of two real roots.'

  - id: 215
    stem: >-
      In 6x³ + px² + qx − 10 = 0, the coefficients p and q are integers. Which
      number cannot be a root, whatever p and q are?
    answer: '3/5'
    explain: |
      A rational root in lowest terms has a numerator that divides the constant term and a denominator that divides the leading coefficient.
      Here 3 does not divide 10, and 5 does not divide 6.
    wrong:
      '5/3': 'It is possible, since 5 divides 10 and 3 divides 6.'
      '−1/2': 'It is possible, since 1 divides 10, 2 divides 6 and either sign is allowed.'
      '−5': 'It is possible, since a whole-number root need only divide the constant term.'

  - id: 216
    stem: >-
      Which form resolves (2x + 7) / [(x − 1)²(x² + 4)] into partial fractions
      with real constants?
    answer: 'A/(x − 1) + B/(x − 1)² + (Cx + D)/(x² + 4)'
    explain: |
      A repeated linear factor needs one term for each of its powers.
      A quadratic factor with no real root needs a linear numerator.
      The constants then number four, the degree of the denominator.
    wrong:
      'A/(x − 1) + B/(x − 1)² + C/(x² + 4)': 'A constant over x² + 4 is not enough; the numerator needs an x term too.'
      'A/(x − 1) + B/(x + 1) + (Cx + D)/(x² + 4)': 'That factors (x − 1)² as if it were x² − 1.'
      'A/(x − 1) + B/(x − 1)² + C/(x + 2) + D/(x − 2)': 'That factors x² + 4 as if it were x² − 4.'

  - id: 217
    stem: >-
      For x ≠ −3/2, what does (8x³ + 27) / (2x + 3) simplify to?
    answer: '4x² − 6x + 9'
    explain: |
      A sum of cubes factors as a³ + b³ = (a + b)(a² − ab + b²).
      With a = 2x and b = 3, the first factor cancels the denominator.
    wrong:
      '4x² + 6x + 9': 'That is the quadratic factor of the difference of cubes, 8x³ − 27.'
      '4x² − 12x + 9': 'That doubles the middle term, as in the perfect square (2x − 3)².'
      '4x² + 12x + 9': 'That treats 8x³ + 27 as the cube (2x + 3)³.'
