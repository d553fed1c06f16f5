skill: Trigonometric functions
problems:
  - stem: >-
      The terminal side of an angle θ in standard position passes through the
      point ({x}, {y}). What is csc θ + cot θ?
    cases:
      201: { x: -4, y: 7 }
      202: { x: -5, y: -3 }
      203: { x: 3, y: -8 }
    work:
      r: hypot(x, y) | 6sf
      answer: r / y + x / y
    explain: |
      For a point (x, y) at distance r from the origin, csc θ = r/y and cot θ = x/y. The coordinates keep their signs.
      r = √(x² + y²) = √({x}^2^ + {y}^2^) = {r}
      csc θ + cot θ = {r} / {y} + {x} / {y} = {answer}
    wrong:
      (r + abs(x)) / abs(y): 'That takes both coordinates as positive, as if θ were in the first quadrant.'
      r / x + x / y: 'That takes csc θ as r/x, which is sec θ.'
      r / y + y / x: 'That takes cot θ as y/x, which is tan θ.'

  - stem: >-
      The versed sine of an acute angle is {v}. What is the exsecant of the
      angle?
    cases:
      204: { v: 0.18 }
      205: { v: 0.35 }
      206: { v: 0.24 }
    work:
      c: 1 - v
      answer: 1 / c - 1
    explain: |
      The versed sine is 1 − cos θ, and the exsecant is sec θ − 1.
      cos θ = 1 − vers θ = 1 − {v} = {c}
      exsec θ = 1 / cos θ − 1 = 1 / {c} − 1 = {answer}
    wrong:
      1 / c: 'That is the secant; the exsecant is 1 less.'
      1 / sqrt(1 - c^2) - 1: 'That takes the versed sine as 1 − sin θ, which is the coversed sine.'
      1 / v - 1: 'That takes {v} as the cosine of the angle.'

  - stem: >-
      If tan θ = {t} and cos θ is negative, what is csc θ?
    cases:
      207: { t: 1.8 }
      208: { t: -0.45 }
      209: { t: -2.6 }
    work:
      s: -sqrt(1 + t^2) | 5sf
      answer: s / t
    explain: |
      The identity sec²θ = 1 + tan²θ gives the size of the secant, and its sign is that of the cosine.
      sec θ = −√(1 + tan²θ) = −√(1 + {t}^2^) = {s}
      csc θ = sec θ / tan θ = {s} / {t} = {answer}
    wrong:
      -s / t: 'That takes the positive root for sec θ, although the cosine is negative.'
      s: 'That is sec θ; the cosecant is the reciprocal of the sine.'
      -s: 'That is √(1 + tan²θ), which is the size of the secant.'

  - id: 210
    stem: >-
      An angle in standard position has a positive secant and a negative
      cotangent. In which quadrant is its terminal side?
    answer: 'The fourth quadrant'
    explain: |
      A function and its reciprocal have the same sign, so the cosine is positive and the tangent negative.
      Then sin θ = tan θ cos θ is negative: the terminal side has x positive and y negative.
    wrong:
      'The first quadrant': 'There all six functions are positive, the cotangent included.'
      'The second quadrant': 'There the cotangent is negative, but so is the secant.'
      'The third quadrant': 'There the secant is negative and the cotangent positive.'

  - id: 211
    stem: >-
      Which expression equals cos(270° + θ) for every angle θ?
    answer: 'sin θ'
    explain: |
      Adding an odd multiple of 90° changes a function into its cofunction.
      For the sign, take θ as acute: 270° + θ is then in the fourth quadrant, where the cosine is positive.
    wrong:
      '−sin θ': 'That is cos(270° − θ), or cos(90° + θ).'
      'cos θ': 'That is cos(360° + θ); a shift of 270° changes the cosine into a sine.'
      '−cos θ': 'That is cos(180° + θ), or sin(270° + θ).'

  - id: 212
    stem: >-
      Four results are reported for four different real angles. Which one must
      be an error?
    answer: 'sec θ = 0.85'
    explain: |
      The sine and cosine of a real angle lie from −1 to 1, so their reciprocals are at least 1 in size.
      The tangent and cotangent can take any real value.
    wrong:
      'csc θ = −1.25': 'That needs sin θ = −0.8, which is possible.'
      'cot θ = −0.35': 'The cotangent takes every real value; this one occurs near 109°.'
      'tan θ = 250': 'The tangent grows without limit; this one occurs near 89.8°.'

  - id: 213
    stem: >-
      Which function has a graph that is symmetric about the y-axis?
    answer: 'y = sin x tan x'
    explain: |
      Symmetry about the y-axis means an even function: f(−x) = f(x).
      The sine and tangent are both odd, so their two changes of sign cancel in a product.
    wrong:
      'y = sin x cos x': 'An odd function times an even one is odd, so this is symmetric about the origin.'
      'y = sin x + tan x': 'The sum of two odd functions is odd, so this is symmetric about the origin.'
      'y = sin x + cos x': 'Replacing x by −x changes the sign of one term, so this is neither even nor odd.'
