skill: Identities
problems:
  - stem: >-
      Angle A is in the second quadrant, with sin A = {sa}. Angle B is in the
      fourth quadrant, with cos B = {cb}. What is cos(A − B)?
    cases:
      401: { sa: 3/5, cb: 5/13 }
      402: { sa: 8/17, cb: 3/5 }
      403: { sa: 12/13, cb: 15/17 }
    work:
      ca: -sqrt(1 - sa^2) | fraction
      sb: -sqrt(1 - cb^2) | fraction
      answer: ca * cb + sa * sb | fraction
    explain: |
      Find each missing function with the sign of its quadrant, then use the difference formula.
      cos A = −√(1 − sin²A) = −√(1 − {sa}^2^) = {ca}
      sin B = −√(1 − cos²B) = −√(1 − {cb}^2^) = {sb}
      cos(A − B) = cos A cos B + sin A sin B = {ca} × {cb} + {sa} × {sb} = {answer}
    wrong:
      ca * cb - sa * sb: 'That subtracts the product of the sines, which gives cos(A + B).'
      abs(ca) * cb + sa * abs(sb): 'That treats both angles as acute.'
      abs(ca) * cb + sa * sb: 'That takes cos A as positive, although A is in the second quadrant.'

  - stem: >-
      An angle θ lies between 180° and 270°, and sin θ = {s}. What is cos(θ/2)?
    cases:
      404: { s: -0.65 }
      405: { s: -0.42 }
      406: { s: -0.91 }
    work:
      c: -sqrt(1 - s^2) | 6sf
      answer: -sqrt((1 + c) / 2)
    explain: |
      The half-angle formula takes its sign from the quadrant of θ/2, which here lies between 90° and 135°.
      cos θ = −√(1 − sin²θ) = −√(1 − {s}^2^) = {c}
      cos(θ/2) = −√[(1 + cos θ) / 2] = −√[(1 + {c}) / 2] = {answer}
    wrong:
      sqrt((1 + c) / 2): 'That takes the positive root, but θ/2 is in the second quadrant.'
      -sqrt((1 - c) / 2): 'That takes cos θ as positive, although θ is in the third quadrant.'
      sqrt((1 - c) / 2): 'That is √[(1 − cos θ)/2], which is sin(θ/2).'

  - stem: >-
      If sin θ + cos θ = {k}, what is the value of tan θ + cot θ?
    cases:
      407: { k: 1.15 }
      408: { k: 1.24 }
      409: { k: 1.32 }
    work:
      p: (k^2 - 1) / 2 | 5sf
      answer: 1 / p
    explain: |
      Squaring the sum gives 1 + 2 sin θ cos θ. Over a common denominator, tan θ + cot θ is 1/(sin θ cos θ).
      sin θ cos θ = ({k}^2^ − 1) / 2 = {p}
      tan θ + cot θ = 1 / {p} = {answer}
    wrong:
      1 / (k^2 - 1): 'That leaves the factor 2 out of the middle term, 2 sin θ cos θ.'
      2 / k^2: 'That sets 2 sin θ cos θ equal to the whole square, leaving out sin²θ + cos²θ.'
      p: 'That is sin θ cos θ, which has yet to be inverted.'

  - stem: >-
      An acute angle satisfies sec θ + tan θ = {k}. What is its tangent?
    cases:
      410: { k: 3.5 }
      411: { k: 1.4 }
      412: { k: 2.6 }
    work:
      m: 1 / k | 5sf
      answer: (k - m) / 2
    explain: |
      Because sec²θ − tan²θ = 1, the sum and the difference of the secant and tangent are reciprocals.
      sec θ − tan θ = 1 / {k} = {m}
      tan θ = (sum − difference) / 2 = ({k} − {m}) / 2 = {answer}
    wrong:
      (k + m) / 2: 'That adds the sum and the difference, which gives sec θ.'
      k - m: 'That is 2 tan θ, the sum less the difference before halving.'
      m: 'That is sec θ − tan θ.'

  - id: 413
    stem: >-
      Wherever it is defined, what does (1 − cos 2x) / sin 2x simplify to?
    answer: 'tan x'
    explain: |
      Use the double-angle forms 1 − cos 2x = 2 sin²x and sin 2x = 2 sin x cos x.
      Canceling 2 sin x leaves sin x / cos x.
    wrong:
      'cot x': 'That takes 1 − cos 2x as 2 cos²x, which is 1 + cos 2x.'
      'sin x': 'That takes sin 2x as 2 sin x, without the cosine.'
      'sin 2x': 'That takes 1 − cos 2x as sin²2x, but the cosine is not squared.'

  - id: 414
    stem: >-
      Which sum or difference is identical to the product 2 sin 5x sin 2x?
    answer: 'cos 3x − cos 7x'
    explain: |
      Subtracting the expansion of cos(A + B) from that of cos(A − B) leaves 2 sin A sin B.
      Here A = 5x and B = 2x, so the difference is 3x and the sum is 7x.
    wrong:
      'cos 3x + cos 7x': 'That is 2 cos 5x cos 2x.'
      'sin 7x − sin 3x': 'That is 2 cos 5x sin 2x.'
      'sin 7x + sin 3x': 'That is 2 sin 5x cos 2x.'

  - id: 415
    stem: >-
      What does sin²θ + sin²(θ − 120°) + sin²(θ + 120°) equal for every angle θ?
    answer: '1.5'
    explain: |
      Write each square as (1 − cos 2u)/2.
      The three double-angle cosines are spaced 120° apart and add up to zero, which leaves three halves.
    wrong:
      '0': 'The three sines add up to zero, but their squares cannot cancel.'
      '3 sin²θ': 'That treats the three terms as equal, but the shifts change their values.'
      '1.5 sin²θ': 'That expands the shifted sines but drops their cosine terms, which add 1.5 cos²θ.'

  - id: 416
    stem: >-
      Which expression gives sin 3x in terms of sin x?
    answer: '3 sin x − 4 sin³x'
    explain: |
      Expand sin(2x + x) as sin 2x cos x + cos 2x sin x.
      In sines alone this is 2 sin x (1 − sin²x) + (1 − 2 sin²x) sin x; then collect terms.
    wrong:
      '4 sin³x − 3 sin x': 'That copies the pattern of cos 3x, and equals −sin 3x.'
      '4 sin x − 3 sin³x': 'That interchanges the coefficients; at x = 90° it gives +1.'
      '3 sin³x − 4 sin x': 'That is negative for a small positive x, where sin 3x is close to 3x.'

  - id: 417
    stem: >-
      A, B and C are the angles of an oblique plane triangle. Which expression
      must equal tan A + tan B + tan C?
    answer: 'tan A tan B tan C'
    explain: |
      Since A + B = 180° − C, tan(A + B) = −tan C.
      The sum formula then gives tan A + tan B = −tan C (1 − tan A tan B). Add tan C to both sides.
    wrong:
      'tan(A + B + C)': 'That is tan 180°, or zero; a sum of tangents is not the tangent of the sum.'
      'cot A cot B cot C': 'That is the reciprocal of the sum of the tangents.'
      '4 sin A sin B sin C': 'In a triangle that equals sin 2A + sin 2B + sin 2C.'
