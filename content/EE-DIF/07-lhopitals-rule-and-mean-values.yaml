skill: L'Hôpital's rule and the mean value theorem
problems:
  - stem: >-
      As x → 0, with x in radians, what value does ({a}x − sin {a}x) / ({b}x³)
      approach?
    cases:
      701: { a: 5, b: 2 }
      702: { a: 4, b: 5 }
      703: { a: 3, b: 4 }
    work:
      s: a^2
      c: a^3
      b3: 3 * b
      b6: 6 * b
      answer: c / b6 | fraction
    explain: |
      By L'Hôpital's rule, differentiate numerator and denominator separately for as long as the form is 0/0.
      Once: ({a} − {a} cos {a}x) / ({b3}x²)
      Twice: ({s} sin {a}x) / ({b6}x)
      Three times: ({c} cos {a}x) / {b6}
      Limit = ({c} × cos 0) / {b6} = {answer}
    wrong:
      '0': 'That replaces sin {a}x with {a}x, discarding the cubic term that decides the limit.'
      s / b6: 'That takes the limit of (sin {a}x)/x as 1 after the second differentiation.'
      -c / b6: 'That takes the derivative of the cosine as the positive sine.'

  - stem: >-
      What is the limit of ({a}^x^ − {b}^x^) / tan {c}x as x → 0? The angle is
      in radians.
    cases:
      704: { a: 8, b: 3, c: 2 }
      705: { a: 9, b: 2, c: 4 }
      706: { a: 7, b: 4, c: 5 }
    work:
      n: ln(a) - ln(b) | 6sf
      answer: n / c
    explain: |
      The form is 0/0, so L'Hôpital's rule applies. The derivative of a^x^ is a^x^ ln a.
      Derivative of the numerator at 0: ln {a} − ln {b} = {n}
      Derivative of the denominator at 0: {c} sec² 0 = {c}
      Limit = {n} / {c} = {answer}
    wrong:
      n: 'That omits the factor {c} in the derivative of tan {c}x.'
      ln(a - b) / c: 'That takes ln {a} − ln {b} as the logarithm of the difference.'
      (a - b) / c: 'That multiplies each exponential by its base instead of by the logarithm of its base.'

  - stem: >-
      What value does the difference 1/x − {a}/(e^{a}x^ − 1) approach as x → 0?
    cases:
      707: { a: 6 }
      708: { a: 10 }
      709: { a: 8 }
    work:
      s: a^2
      d: 2 * a
      answer: s / d
    explain: |
      Combine the form ∞ − ∞ into one fraction of the form 0/0, then use L'Hôpital's rule twice.
      The fraction is (e^{a}x^ − 1 − {a}x) / (x(e^{a}x^ − 1)).
      Once: ({a}e^{a}x^ − {a}) / (e^{a}x^ − 1 + {a}xe^{a}x^)
      Twice: {s}e^{a}x^ / ({d}e^{a}x^ + {s}xe^{a}x^)
      Limit = {s} / {d} = {answer}
    wrong:
      '0': 'That treats ∞ − ∞ as zero, but the form is indeterminate.'
      s / a: 'That loses one of the two terms {a}e^{a}x^ in the second derivative of the denominator.'
      s / 2: 'That replaces e^{a}x^ − 1 in the denominator with x instead of {a}x.'

  - stem: >-
      For f(x) = x³ − {k}x on {a} ≤ x ≤ {b}, what number c satisfies the
      conclusion of the mean value theorem for derivatives?
    cases:
      710: { k: 5, a: 1, b: 4 }
      711: { k: 14, a: 2, b: 7 }
      712: { k: 8, a: 1, b: 6 }
    work:
      fa: a^3 - k * a
      fb: b^3 - k * b
      m: (fb - fa) / (b - a)
      answer: sqrt((m + k) / 3)
    explain: |
      At some c inside the interval, the tangent is parallel to the chord joining the ends.
      f({a}) = {a}³ − {k} × {a} = {fa}
      f({b}) = {b}³ − {k} × {b} = {fb}
      Slope of the chord = ({fb} − {fa}) / ({b} − {a}) = {m}
      3c² − {k} = {m}, so c = √(({m} + {k}) / 3) = {answer}
    wrong:
      (a + b) / 2: 'That is the midpoint of the interval, which works for a quadratic but not for this cubic.'
      sqrt(k / 3): 'That sets f′(c) = 0, which applies only when the end values are equal.'
      sqrt((fb - fa + k) / 3): 'That equates f′(c) to the rise of the chord without dividing by its run.'

  - stem: >-
      A differentiable function has f({a}) = {v}, and {lo} ≤ f′(x) ≤ {hi} for
      all x. What is the least possible value of f({b})?
    cases:
      713: { a: 2, b: 7, v: 9, lo: 3, hi: 6 }
      714: { a: 3, b: 9, v: 11, lo: 2, hi: 5 }
      715: { a: 4, b: 7, v: 6, lo: 5, hi: 8 }
    work:
      d: lo * (b - a)
      answer: v + d
    explain: |
      By the mean value theorem, the change in f equals the change in x times the slope at some point between.
      Least change = {lo} × ({b} − {a}) = {d}
      Least f({b}) = {v} + {d} = {answer}
    wrong:
      d: 'That is the least change in f, without the starting value.'
      v + hi * (b - a): 'That uses the steepest slope, which gives the greatest possible value.'
      v + lo * b: 'That measures the run from x = 0 instead of from x = {a}.'

  - id: 716
    stem: >-
      In each of these limit forms, 0 stands for a positive quantity tending to
      zero. Which form is indeterminate?
    answer: '0 × ∞'
    explain: |
      A form is indeterminate when its two parts pull in opposite directions, so that their rates decide the result.
      As x → 0 from the right, x × (1/x) stays at 1, x² × (1/x) tends to 0, and x × (1/x²) grows without bound.
    wrong:
      '0 ÷ ∞': 'A shrinking numerator and a growing denominator both drive the quotient to 0.'
      '∞ ÷ 0': 'A growing numerator and a shrinking denominator both make the quotient grow.'
      '0^∞^': 'A small base raised to a growing power tends to 0.'

  - id: 717
    stem: >-
      To find the limit of (x² + 3x − 4) / (x² − x) as x → 1, a student uses
      L'Hôpital's rule to get (2x + 3) / (2x − 1), uses it again to get 2/2, and
      answers 1. What went wrong?
    answer: 'The second use was on a form that is not 0/0'
    explain: |
      L'Hôpital's rule is meant for the forms 0/0 and ∞/∞, so the form must be checked before every use.
      After the first use, substitution gives 5/1, and the limit is 5.
    wrong:
      'The first use was on a form that is not 0/0': 'At x = 1 the original numerator and denominator are both zero.'
      'Each use should have followed the quotient rule': 'The rule differentiates numerator and denominator separately.'
      'The rule needs x to tend to zero or to infinity': 'The rule sets no condition on the value that x approaches, so x → 1 is allowed.'

  - id: 718
    stem: >-
      What is the limit of x^2x^ as x approaches 0 from the right?
    answer: '1'
    explain: |
      The form 0^0^ is indeterminate, so take logarithms: ln y = 2x ln x = (2 ln x) / (1/x).
      L'Hôpital's rule turns this into −2x, which tends to 0. So y tends to e^0^.
    wrong:
      '0': 'That is the limit of the logarithm of the function.'
      'e²': 'That takes the limit of x ln x as 1 instead of 0.'
      '∞': 'The factor ln x is unbounded, but x shrinks fast enough to bring the product to 0.'

  - id: 719
    stem: >-
      For f(x) = tan x, f(0) = f(π) = 0, yet f′(x) is nowhere zero. Why does
      this not contradict Rolle's theorem?
    answer: 'The function is discontinuous inside the interval'
    explain: |
      Rolle's theorem needs equal end values, continuity on the closed interval and a derivative throughout its interior.
      The tangent function is unbounded near π/2, so it can return to 0 without ever turning.
    wrong:
      'The function has no derivative at the two ends': 'The derivative, sec² x, equals 1 at both ends.'
      'The theorem needs end values of opposite sign': 'That is the test for a root; this theorem needs equal end values.'
      'The theorem is limited to algebraic functions': 'It holds for any function that meets its conditions, such as sin x on this interval.'

  - id: 720
    stem: >-
      Which of these functions exceeds the other three for all sufficiently
      large x?
    answer: 'e^0.01x^'
    explain: |
      Repeated use of L'Hôpital's rule wears any polynomial down to a constant, while an exponential stays exponential.
      So a growing exponential overtakes every power of x, and every positive power overtakes ln x.
    wrong:
      'x^100^': 'It leads for a long way, but any growing exponential overtakes a fixed power.'
      'x^50^ ln x': 'Since ln x grows more slowly than x, this stays below x^51^.'
      'e^√x^': 'Its exponent, √x, falls behind 0.01x once x passes 10,000.'
