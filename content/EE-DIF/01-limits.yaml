skill: Limits
problems:
  - stem: >-
      What is the limit of (x³ − {c}) / (x² − {s}) as x → {a}?
    cases:
      101: { a: 4 }
      102: { a: 6 }
      103: { a: 10 }
    work:
      c: a^3
      s: a^2
      top: 3 * s
      answer: top / (2 * a)
    explain: |
      Substitution gives 0/0, so cancel the common factor first.
      x³ − {c} = (x − {a})(x² + {a}x + {s})
      x² − {s} = (x − {a})(x + {a})
      Remaining numerator: {a}² + {a} × {a} + {s} = {top}
      Limit = {top} / ({a} + {a}) = {answer}
    wrong:
      s / (2 * a): 'That uses x² − {a}x + {s}, which is a factor of the sum of two cubes.'
      4 * s / (2 * a): 'That takes the second factor of the numerator as (x + {a})², doubling its middle term.'
      2 * s / (2 * a): 'That takes the second factor of the numerator as x² + {s}, with no middle term.'

  - stem: >-
      What value does (√({b}x + {c}) − {r}) / (x − {a}) approach as x → {a}?
    cases:
      104: { a: 7, b: 3, c: 4 }
      105: { a: 2, b: 5, c: 6 }
      106: { a: 4, b: 7, c: 8 }
    work:
      r: sqrt(b * a + c)
      d: 2 * r
      answer: b / d | fraction
    explain: |
      The form is 0/0, so multiply above and below by the conjugate, √({b}x + {c}) + {r}.
      The numerator becomes {b}x + {c} − {r}² = {b}(x − {a}), and x − {a} cancels.
      Conjugate at x = {a}: √({b} × {a} + {c}) + {r} = {d}
      Limit = {b} ÷ {d} = {answer}
    wrong:
      1 / d: 'That loses the factor {b} when x − {a} is canceled.'
      b / r: 'That keeps only the radical of the conjugate and drops its second term, {r}.'
      '0': 'The numerator tends to zero, but so does the denominator, and 0/0 is not zero.'

  - stem: >-
      What is the limit of ({a}x + {b}) / √({c}x² + {d}) as x → −∞?
    cases:
      107: { a: 5, b: 7, c: 9, d: 2 }
      108: { a: 3, b: 8, c: 16, d: 5 }
      109: { a: 7, b: 2, c: 25, d: 3 }
    work:
      r: sqrt(c)
      answer: -a / r | fraction
    explain: |
      Far from the origin only the highest powers matter, and √(x²) = |x|, which is −x for negative x.
      Denominator ≈ √({c}x²) = {r}|x| = −{r}x
      Limit = {a}x / (−{r}x) = {answer}
    wrong:
      a / r: 'That takes √(x²) as x, which gives the limit as x → +∞.'
      -a / c: 'That brings {c} out of the radical without taking its square root.'
      a / c: 'That divides the leading coefficients, ignoring both the radical and the sign of x.'

  - stem: >-
      What value does √(x² + {a}x) − √(x² − {b}x) approach as x → +∞?
    cases:
      110: { a: 7, b: 3 }
      111: { a: 10, b: 4 }
      112: { a: 11, b: 5 }
    work:
      n: a + b
      answer: n / 2
    explain: |
      The form is ∞ − ∞, so multiply and divide by the sum of the two radicals.
      Numerator: (x² + {a}x) − (x² − {b}x) = {n}x
      Dividing above and below by x gives {n} / (√(1 + {a}/x) + √(1 − {b}/x)).
      Limit = {n} / (1 + 1) = {answer}
    wrong:
      '0': 'That treats ∞ − ∞ as zero, but two growing quantities can keep a finite gap.'
      n: 'That counts only one of the two radicals in the denominator.'
      (a - b) / 2: 'That fails to change the sign of −{b}x when subtracting.'

  - stem: >-
      With x in radians, what is the limit of (1 − cos {a}x) / (x sin {b}x) as
      x → 0?
    cases:
      113: { a: 3, b: 5 }
      114: { a: 5, b: 3 }
      115: { a: 7, b: 4 }
    work:
      s: a^2
      answer: s / (2 * b) | fraction
    explain: |
      As u → 0, sin u behaves like u and 1 − cos u like u²/2.
      1 − cos {a}x ≈ ({a}x)²/2 = {s}x²/2
      x sin {b}x ≈ {b}x²
      Limit = {s} / (2 × {b}) = {answer}
    wrong:
      s / b: 'That takes 1 − cos u as u², without the divisor 2.'
      a / (2 * b): 'That squares x but not its coefficient {a}.'
      s / 2: 'That replaces sin {b}x with x instead of {b}x.'

  - stem: >-
      What value does ((x + {a}) / (x − {b}))^x^ approach as x grows without
      bound?
    cases:
      116: { a: 3, b: 2 }
      117: { a: 1, b: 3 }
      118: { a: 2, b: 4 }
    work:
      n: a + b
      answer: exp(n)
    explain: |
      The form is 1^∞^, and (1 + k/x)^x^ tends to e^k^.
      Dividing above and below by x gives (1 + {a}/x)^x^ / (1 − {b}/x)^x^.
      Exponent of e: {a} − (−{b}) = {n}
      Limit = e^{n}^ = {answer}
    wrong:
      '1': 'That treats 1^∞^ as 1, but the base only approaches 1 while the exponent grows.'
      exp(a - b): 'That loses the minus sign in the limit of the denominator, e^−{b}^.'
      exp(a): 'That takes the denominator, (1 − {b}/x)^x^, as tending to 1.'

  - stem: >-
      The constant k is chosen so that (x² + kx − {c}) / (x − {a}) has a finite
      limit as x → {a}. What is that limit?
    cases:
      119: { a: 3, c: 21 }
      120: { a: 2, c: 14 }
      121: { a: 4, c: 28 }
    work:
      k: (c - a^2) / a
      r: c / a
      answer: a + r
    explain: |
      The denominator tends to zero, so the limit is finite only if the numerator does too.
      k = ({c} − {a}²) / {a} = {k}
      x² + {k}x − {c} = (x − {a})(x + {r})
      Limit = {a} + {r} = {answer}
    wrong:
      '0': 'That is the limit of the numerator alone.'
      k: 'That is the constant k, not the limit.'
      a - r: 'That takes the other factor as x − {r} instead of x + {r}.'

  - id: 122
    stem: >-
      How does |x − 3| / (x − 3) behave as x approaches 3?
    answer: 'It tends to −1 from the left and +1 from the right'
    explain: |
      For x < 3, |x − 3| = −(x − 3), and for x > 3 it equals x − 3.
      The quotient is constant on each side. Because the two constants differ, there is no two-sided limit.
    wrong:
      'It tends to −∞ from the left and +∞ from the right': 'The numerator shrinks as fast as the denominator, so the size stays 1.'
      'It tends to +1 from the left and also from the right': 'On the left the numerator is positive and the denominator negative.'
      'It tends to 0 from the left and also from the right': 'The numerator tends to zero, but the denominator always has the same size.'

  - id: 123
    stem: >-
      Which argument proves that x² sin(1/x) tends to 0 as x → 0?
    answer: 'It lies between −x² and x², which both tend to 0'
    explain: |
      The factor sin(1/x) has no limit at 0, but it stays between −1 and 1.
      By the squeeze theorem, a function held between two others with a common limit shares that limit.
    wrong:
      'Its two factors have limits whose product is 0': 'The factor sin(1/x) oscillates and has no limit, so the product law does not apply.'
      'It behaves like x, since sin(1/x) is nearly 1/x': 'The rule sin u ≈ u needs a small u, and 1/x grows without bound.'
      'It is continuous at 0, so substitution gives 0': 'The expression is undefined at x = 0, so nothing can be substituted.'

  - id: 124
    stem: >-
      In the graph of f, an open circle is a missing point and a solid dot is a
      point of the graph. What are the limit of f(x) as x → 2 and the value
      f(2)?
    figure: graph-with-hole
    answer: 'The limit is 3, and f(2) = 1'
    explain: |
      A limit depends on the values near a point, not on the value at it.
      Both branches head for the open circle, while the solid dot fixes f(2). The two differ, so f is discontinuous there.
    wrong:
      'The limit is 1, and f(2) = 1': 'The limit equals the value only where a function is continuous.'
      'The limit is 3, and f(2) = 3': 'The open circle is not on the graph; the solid dot gives the value.'
      'The limit is 1, and f(2) = 3': 'That exchanges the meanings of the open circle and the solid dot.'

  - id: 125
    stem: >-
      A student estimates the limit of (sin x) / x as x → 0 with a calculator
      left in degree mode. What value do the results approach?
    answer: 'π/180'
    explain: |
      The sine of a small angle is nearly the angle in radians, and x degrees is πx/180 radians.
      The same factor would enter every trigonometric derivative, which is why calculus uses radians.
    wrong:
      '1': 'That is the limit when x is read in radians.'
      '180/π': 'That is the factor from radians to degrees, the reverse of the one needed.'
      '1/360': 'That converts degrees to revolutions instead of radians.'
