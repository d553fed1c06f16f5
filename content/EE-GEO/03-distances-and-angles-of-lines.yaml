skill: Distances and angles of lines
problems:
  - stem: >-
      On a site plan marked in meters, a buried cable follows the line
      {a}x − {b}y + {c} = 0. A well is to be drilled at ({x}, {y}). How far is
      the well from the cable route?
    cases:
      301: { a: 2, b: 5, c: 20, x: 15, y: 22 }
      302: { a: 3, b: 2, c: 12, x: 8, y: 31 }
      303: { a: 4, b: 7, c: 35, x: 12, y: 30 }
    work:
      N: a * x - b * y + c
      R: hypot(a, b) | 6sf
      answer: abs(N) / R
    choice: '{answer} m'
    explain: |
      The perpendicular distance from a point to Ax + By + C = 0 is |Ax + By + C| / √(A² + B²).
      Ax + By + C = {a} × {x} − {b} × {y} + {c} = {N}
      √(A² + B²) = √({a}² + {b}²) = {R}
      d = |{N}| / {R} = {answer} m
    wrong:
      (a * x + b * y + c) / R: 'That takes B as +{b}, losing the minus sign of the y term.'
      abs(a * x - b * y) / R: 'That leaves the constant {c} out of the numerator.'
      abs(N) / b: 'That is the gap measured parallel to the y-axis, not at right angles to the route.'

  - stem: >-
      How far apart are the parallel lines {a}x + {b}y − {c1} = 0 and
      {a2}x + {b2}y + {c2} = 0?
    cases:
      304: { a: 2, b: 3, c1: 9, a2: 4, b2: 6, c2: 10 }
      305: { a: 5, b: 3, c1: 7, a2: 15, b2: 9, c2: 12 }
      306: { a: 4, b: 7, c1: 15, a2: 8, b2: 14, c2: 18 }
    work:
      n: a2 / a
      C: c2 / n
      answer: (C + c1) / hypot(a, b)
    explain: |
      Once both lines have the same A and B, their distance is |C~2~ − C~1~| / √(A² + B²).
      Divide the second equation by {a2} / {a} = {n}, so C~2~ = {c2} / {n} = {C}
      d = |{C} − (−{c1})| / √({a}² + {b}²) = {answer}
    wrong:
      (c1 + c2) / hypot(a, b): 'That compares the constants without first dividing the second equation by {n}.'
      abs(C - c1) / hypot(a, b): 'That takes C~1~ as +{c1}, although the two constants have opposite signs.'
      (C + c1) / b: 'That is the gap between the y-intercepts, which is not perpendicular to the lines.'

  - stem: >-
      At what acute angle does the line y = {m1}x − {k} cross the line
      {a}x + {b}y = {c}?
    cases:
      307: { m1: 3, k: 7, a: 5, b: 4, c: 20 }
      308: { m1: 2, k: 9, a: 4, b: 5, c: 12 }
      309: { m1: 4, k: 5, a: 3, b: 2, c: 18 }
    work:
      m2: -a / b
      T: abs((m1 - m2) / (1 + m1 * m2)) | 6sf
      answer: atan(T) | °
    explain: |
      The angle between two lines is the difference of their inclinations, so it follows from their slopes.
      m~1~ = {m1} and m~2~ = −A / B = −{a} / {b} = {m2}
      tan θ = |(m~1~ − m~2~) / (1 + m~1~m~2~)| = |({m1} − {m2}) / (1 + {m1} × {m2})| = {T}
      θ = tan^−1^ {T} = {answer}
    wrong:
      atan(abs((m1 + m2) / (1 - m1 * m2))): 'That takes the second slope as +{a}/{b}, losing its minus sign.'
      atan(abs((m1 - m2) / (1 - m1 * m2))): 'That puts 1 − m~1~m~2~ in the denominator instead of 1 + m~1~m~2~.'
      atan(1 / T): 'That turns the fraction for tan θ upside down, which gives the complement.'

  - stem: >-
      A mirror lies along the line {a}x + {b}y = {c}. Where is the image of the
      point P({x}, {y})?
    cases:
      310: { a: 2, b: 3, c: 13, x: 17, y: 6 }
      311: { a: 3, b: 4, c: 25, x: 5, y: 15 }
      312: { a: 5, b: 2, c: 29, x: -14, y: 6 }
    work:
      t: (a * x + b * y - c) / (a^2 + b^2)
      u: (a * x + b * y + c) / (a^2 + b^2)
      xi: x - 2 * t * a
      yi: y - 2 * t * b
      answer: '[xi, yi]'
    choice: '({answer})'
    explain: |
      The direction (A, B) is perpendicular to Ax + By = C. A move of −t(A, B) takes P to the mirror, and twice that move reaches the image.
      t = (Ax + By − C) / (A² + B²) = ({a} × {x} + {b} × {y} − {c}) / ({a}² + {b}²) = {t}
      x′ = x − 2tA = {x} − 2 × {t} × {a} = {xi}
      y′ = y − 2tB = {y} − 2 × {t} × {b} = {yi}
      The image is ({answer}).
    wrong:
      '[x - t * a, y - t * b]': 'That is the foot of the perpendicular, on the mirror and halfway to the image.'
      '[x + 2 * t * a, y + 2 * t * b]': 'That moves the right distance, but away from the mirror instead of through it.'
      '[x - 2 * u * a, y - 2 * u * b]': 'That brings {c} to the left side without changing its sign.'

  - id: 313
    stem: >-
      Which line bisects the acute angle between the lines y = x and y = 7x?
    answer: 'y = 2x'
    explain: |
      A point on a bisector is equally far from both lines: |x − y| / √2 = |7x − y| / √50.
      So 5(x − y) = ±(7x − y), which gives y = −x/2 and y = 2x.
      The bisector of the acute angle is the one whose slope lies between 1 and 7.
    wrong:
      'y = 4x': 'That averages the slopes, but a bisector averages the angles of inclination.'
      'y = −x/2': 'That bisects the obtuse angle between the lines.'
      'y = 3x/4': 'The value 3/4 is the tangent of the angle between the lines, not the slope of a bisector.'

  - id: 314
    stem: >-
      The perpendicular from the origin to a line is 4 units long and points
      30° counterclockwise from the positive x-axis. What is the equation of
      the line?
    answer: 'x√3 + y = 8'
    explain: |
      In normal form a line is x cos ω + y sin ω = p, where p and ω are the length and direction of that perpendicular.
      Here (√3/2)x + (1/2)y = 4, and doubling both sides clears the fractions.
    wrong:
      'x + y√3 = 8': 'That swaps the sine and cosine, which points the perpendicular at 60°.'
      'x√3 + y = 4': 'That doubles the left side but not the right, leaving the line 2 units from the origin.'
      'x + y√3 = 4': 'The perpendicular to that line is 2 units long and points at 60°.'

  - id: 315
    stem: >-
      Which condition guarantees that the lines Ax + By = C and Dx + Ey = F are
      perpendicular?
    answer: 'AD + BE = 0'
    explain: |
      The slopes are −A/B and −D/E, and perpendicular slopes multiply to −1, so AD = −BE.
      Written without fractions, the test also covers a vertical line, which has no slope.
    wrong:
      'AE − BD = 0': 'That makes the slopes equal, so the lines are parallel or coincide.'
      'AD − BE = 0': 'That makes the slopes reciprocals, with a product of +1 instead of −1.'
      'AE + BD = 0': 'That makes the slopes equal and opposite, such as 2 and −2.'
