skill: Properties of definite integrals
problems:
  - stem: >-
      G(x) is defined as ∫ √(t² + {a}) dt from t = 0 to t = x². What is
      G′({b})?
    cases:
      201: { a: 5, b: 3 }
      202: { a: 3, b: 1.5 }
      203: { a: 11, b: 4 }
    work:
      u: b^2
      f: sqrt(u^2 + a) | 6sf
      answer: f * 2 * b
    explain: |
      The derivative of an integral is the integrand at the upper limit times the derivative of that limit.
      t = x² = {b}² = {u}
      f(t) = √({u}² + {a}) = {f}
      G′ = f(t) × 2x = {f} × 2 × {b} = {answer}
    wrong:
      f: 'That omits 2x, the derivative of the upper limit.'
      2 * b * sqrt(b^2 + a): 'That evaluates the integrand at t = x instead of at t = x².'
      sqrt(b^2 + a): 'That would be right if the upper limit were x itself.'

  - stem: >-
      The integral of f(x) is {A} over 0 ≤ x ≤ {c} and {B} over 0 ≤ x ≤ {b}.
      What is ∫ [{k}f(x) + {m}] dx from x = {b} to x = {c}?
    cases:
      204: { A: 17, B: 6, c: 7, b: 3, k: 2, m: 5 }
      205: { A: 23, B: 9, c: 8, b: 2, k: 3, m: 4 }
      206: { A: 14, B: 5, c: 9, b: 4, k: 4, m: 3 }
    work:
      D: A - B
      K: m * (c - b)
      answer: k * D + K
    explain: |
      Integrals over adjoining intervals add, and a constant integrates to itself times the width.
      From {b} to {c}, ∫ f dx = {A} − {B} = {D}
      ∫ {m} dx = {m} × ({c} − {b}) = {K}
      I = {k} × {D} + {K} = {answer}
    wrong:
      k * D + m: 'That adds the constant {m} without multiplying it by the width of the interval.'
      k * (A + B) + K: 'That adds the given integrals, but the shorter interval must be removed from the longer.'
      k * D: 'That lets the constant term vanish, as it would in differentiation.'

  - stem: >-
      Evaluate ∫ |x² − {a}| dx from x = 0 to x = {b}.
    cases:
      207: { a: 4, b: 5 }
      208: { a: 9, b: 7 }
      209: { a: 16, b: 10 }
    work:
      r: sqrt(a)
      P: a * r - r^3 / 3 | 6sf
      Q: (b^3 - r^3) / 3 - a * (b - r) | 6sf
      answer: P + Q
    explain: |
      Split the interval where the expression changes sign, and reverse it where it is negative.
      The sign changes at x = √{a} = {r}.
      From 0 to {r}: ∫ ({a} − x²) dx = {a} × {r} − {r}³/3 = {P}
      From {r} to {b}: ∫ (x² − {a}) dx = ({b}³ − {r}³)/3 − {a} × ({b} − {r}) = {Q}
      I = {P} + {Q} = {answer}
    wrong:
      Q - P: 'That ignores the absolute value, so the part before x = {r} is subtracted.'
      Q: 'That drops the part before x = {r} instead of making it positive.'
      b^3 / 3 + a * b: 'That reads |x² − {a}| as x² + {a}.'

  - stem: >-
      What is the average value of y = {k}/x over the interval from x = {a} to
      x = {b}?
    cases:
      210: { k: 12, a: 2, b: 7 }
      211: { k: 20, a: 3, b: 11 }
      212: { k: 50, a: 4, b: 9 }
    work:
      I: k * ln(b / a) | 6sf
      answer: I / (b - a)
    explain: |
      The average value is the height of the rectangle that has the same base and area as the region.
      I = ∫ {k} dx/x = {k} × ln({b}/{a}) = {I}
      y~av~ = I / (b − a) = {I} / ({b} − {a}) = {answer}
    wrong:
      (k / a + k / b) / 2: 'That averages the two end values, as if the graph were straight.'
      I: 'That is the integral, not yet divided by the width of the interval.'
      2 * k / (a + b): 'That is the value of y at the middle of the interval.'

  - stem: >-
      For f(x) = x³ on the interval from x = {a} to x = {b}, what number c
      satisfies the mean value theorem for integrals?
    cases:
      213: { a: 2, b: 8 }
      214: { a: 2, b: 11 }
      215: { a: 3, b: 10 }
    work:
      I: (b^4 - a^4) / 4 | 6sf
      M: I / (b - a) | 6sf
      answer: cbrt(M)
    explain: |
      A continuous function equals its own average value at some point c of the interval.
      I = ∫ x³ dx = ({b}⁴ − {a}⁴) / 4 = {I}
      f(c) = I / (b − a) = {I} / ({b} − {a}) = {M}
      c = ∛{M} = {answer}
    wrong:
      sqrt((b^3 - a^3) / (3 * (b - a))): 'That is where the slope equals its average, the mean value theorem for derivatives.'
      (a + b) / 2: 'That is the midpoint, where a straight-line function would take its average.'
      cbrt((a^3 + b^3) / 2): 'That takes the mean of the two end values as the average of f.'

  - stem: >-
      Evaluate ∫ (x⁵ cos x + {a}x² + {b}) dx from x = −{c} to x = {c}.
    cases:
      216: { a: 6, b: 5, c: 2 }
      217: { a: 2, b: 7, c: 3 }
      218: { a: 9, b: 4, c: 2 }
    work:
      H: a * c^3 / 3 + b * c
      answer: 2 * H
    explain: |
      Between opposite limits, an odd term gives zero and an even term gives twice its integral from 0.
      The term x⁵ cos x is odd, and {a}x² + {b} is even.
      From 0 to {c}: ∫ ({a}x² + {b}) dx = {a} × {c}³/3 + {b} × {c} = {H}
      I = 2 × {H} = {answer}
    wrong:
      H: 'That covers the even terms from 0 to {c} but is not doubled.'
      H - H: 'That cancels every term, but only the odd term cancels.'
      2 * a * c^3 / 3: 'That cancels the constant too, but a constant is an even function.'

  - id: 219
    stem: >-
      The sum of (3/n)√(2 + 3k/n) is taken from k = 1 to k = n. Which integral
      does it approach as n → ∞?
    answer: '∫ √x dx from 2 to 5'
    explain: |
      A Riemann sum adds heights f(x) times a width Δx, here 3/n.
      The sample points x = 2 + 3k/n step from just above 2 up to 5, and each height is √x.
    wrong:
      '∫ √x dx from 2 to 3': 'The 3 is the width of the interval, not its upper limit.'
      '∫ √(2 + x) dx from 2 to 5': 'That applies the shift of 2 twice; this integrand needs limits of 0 and 3.'
      '∫ √(2 + x) dx from 2 to 3': 'With this integrand x is 3k/n, which starts from 0.'

  - id: 220
    stem: >-
      The graph shows y = f(t). If G(x) = ∫ f(t) dt from t = 0 to t = x, which
      upper limit makes G greatest?
    figure: accumulation
    answer: 'x = q'
    explain: |
      By the fundamental theorem G′ = f, so G rises while f is positive and falls while f is negative.
      G therefore peaks where f crosses from above the axis to below it.
    wrong:
      'x = p': 'There f is greatest, so G is rising fastest and has not peaked.'
      'x = r': 'There f is most negative, so G is falling fastest.'
      'x = s': 'By then the whole area below the axis has been subtracted from G.'

  - id: 221
    stem: >-
      A continuous function satisfies 3 ≤ f(x) ≤ 5 for 2 ≤ x ≤ 6. Which could
      be the value of ∫ f(x) dx over that interval?
    answer: '18'
    explain: |
      An integral lies between the least and greatest values of the function, each times the width.
      The width is 4, so the integral lies between 3 × 4 = 12 and 5 × 4 = 20.
    wrong:
      '4': 'That could be the average of f, which must still be multiplied by the width.'
      '8': 'That is the area of the band between y = 3 and y = 5, not the area down to the axis.'
      '24': 'That needs an average height of 6, which f never reaches.'

  - id: 222
    stem: >-
      Let I = ∫ √x dx / (√x + √(10 − x)) from x = 0 to x = 10. What follows
      from replacing x by 10 − x and adding the new integral to the old?
    answer: '2I = 10, so I = 5'
    explain: |
      Reflecting an integrand about the middle of its interval leaves the integral unchanged.
      The two integrands share a denominator and add up to 1, so 2I = ∫ dx from 0 to 10.
    wrong:
      '2I = 0, so I = 0': 'The minus sign from dx is undone by the swapped limits, so nothing cancels.'
      '2I = 1, so I = 1/2': 'The integrands add up to 1, which must still be integrated over the interval.'
      '2I = 20, so I = 10': 'It is the sum of the two integrands that equals 1, not each of them.'
