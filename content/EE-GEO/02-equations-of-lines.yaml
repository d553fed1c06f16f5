skill: Equations of lines
problems:
  - stem: >-
      For what value of k are the points A({x1}, {y1}), B({x2}, {y2}) and
      C(k, {y3}) collinear?
    cases:
      201: { x1: 3, y1: 2, x2: 7, y2: 12, y3: 20 }
      202: { x1: 4, y1: -5, x2: 9, y2: -3, y3: 6 }
      203: { x1: -5, y1: 2, x2: 3, y2: 12, y3: 19 }
    work:
      m: (y2 - y1) / (x2 - x1)
      answer: x1 + (y3 - y1) / m
    explain: |
      Three points lie on one line when AC has the same slope as AB.
      m = (y~B~ − y~A~) / (x~B~ − x~A~) = ({y2} − {y1}) / ({x2} − {x1}) = {m}
      k = x~A~ + (y~C~ − y~A~) / m = {x1} + ({y3} − {y1}) / {m} = {answer}
    wrong:
      x1 + (y3 - y1) * m: 'That multiplies the rise from A to C by the slope; the run is the rise divided by the slope.'
      (y3 - y1) / m: 'That is the run from A to C, not yet added to the x-coordinate of A.'
      y3 / m: 'That uses y = mx, but this line does not pass through the origin.'

  - stem: >-
      What is the y-intercept of the perpendicular bisector of the segment
      joining A({x1}, {y1}) and B({x2}, {y2})?
    cases:
      204: { x1: 2, y1: 3, x2: 12, y2: 7 }
      205: { x1: -2, y1: 3, x2: 8, y2: 11 }
      206: { x1: 4, y1: 12, x2: 8, y2: 2 }
    work:
      xm: (x1 + x2) / 2
      ym: (y1 + y2) / 2
      m: (y2 - y1) / (x2 - x1)
      mp: -1 / m
      answer: ym - mp * xm
    explain: |
      The bisector passes through the midpoint M, and its slope is the negative reciprocal of the slope of AB.
      M = (({x1} + {x2}) / 2, ({y1} + {y2}) / 2) = ({xm}, {ym})
      m~AB~ = Δy / Δx = ({y2} − {y1}) / ({x2} − {x1}) = {m}
      m = −1 / m~AB~ = −1 / {m} = {mp}
      b = y~M~ − mx~M~ = {ym} − {mp} × {xm} = {answer}
    wrong:
      ym - xm / m: 'That inverts the slope of AB without changing its sign.'
      ym + m * xm: 'That changes the sign of the slope of AB without inverting it.'
      y1 - mp * x1: 'That draws the perpendicular through A instead of through the midpoint.'

  - stem: >-
      What is the angle of inclination of the line {a}x + {b}y = {c}, measured
      counterclockwise from the positive x-axis?
    cases:
      207: { a: 3, b: 5, c: 30 }
      208: { a: 7, b: 4, c: 12 }
      209: { a: 2, b: 9, c: 15 }
    work:
      m: -a / b | fraction
      answer: pi + atan(m) | ° | 1dp
    explain: |
      The slope is the tangent of the inclination, and a negative slope means an angle between 90° and 180°.
      For Ax + By = C, m = −A/B = {m}
      θ = 180° + tan^−1^ m = 180° + tan^−1^({m}) = {answer}
    wrong:
      atan(a / b): 'That loses the minus sign of the slope; this line falls to the right.'
      pi - atan(b / a): 'That takes the slope as −{b}/{a}, which is run over rise.'
      atan(b / a): 'That uses the slope {b}/{a}, which belongs to a perpendicular line.'

  - stem: >-
      A line is drawn through ({p}, {q}) parallel to {a}x + {b}y = {c}. What
      area, in square units, does the new line enclose with the coordinate
      axes?
    cases:
      210: { p: 6, q: 2, a: 2, b: 3, c: 12 }
      211: { p: 4, q: 9, a: 3, b: 4, c: 60 }
      212: { p: 2, q: 15, a: 5, b: 2, c: 50 }
    work:
      C: a * p + b * q
      X: C / a
      Y: C / b
      answer: X * Y / 2
    explain: |
      A parallel line keeps the coefficients of x and y and changes the constant. Its intercepts are the legs of a right triangle.
      C = {a} × {p} + {b} × {q} = {C}, so the line is {a}x + {b}y = {C}.
      x-intercept = {C} / {a} = {X}
      y-intercept = {C} / {b} = {Y}
      Area = base × height / 2 = {X} × {Y} / 2 = {answer}
    wrong:
      X * Y: 'That is the rectangle on the two intercepts; the triangle is half of it.'
      c^2 / (2 * a * b): 'That is the area cut off by the given line, not by the new one.'
      p * q / 2: 'That uses the coordinates of the point as the intercepts.'

  - stem: >-
      The lines x + {a}y = {c1}, {b}x − y = {c2} and kx + {d}y = {c3} all pass
      through one point. What is k?
    cases:
      213: { a: 2, c1: 8, b: 3, c2: 10, d: 5, c3: 38 }
      214: { a: 3, c1: 15, b: 2, c2: 9, d: 4, c3: 42 }
      215: { a: 4, c1: 11, b: 5, c2: 13, d: 6, c3: 36 }
    work:
      x: (c1 + a * c2) / (1 + a * b)
      y: b * x - c2
      answer: (c3 - d * y) / x
    explain: |
      Find where the two known lines meet; that point must also satisfy the third equation.
      Putting y = {b}x − {c2} into the first line, x = ({c1} + {a} × {c2}) / (1 + {a} × {b}) = {x}
      y = {b} × {x} − {c2} = {y}
      k = ({c3} − {d}y) / x = ({c3} − {d} × {y}) / {x} = {answer}
    wrong:
      (c3 + d * y) / x: 'That moves {d}y to the other side without changing its sign.'
      (c3 - d * x) / y: 'That substitutes the common point as ({y}, {x}), with its coordinates swapped.'
      c3 - d * y: 'That is the product kx, which must still be divided by x = {x}.'

  - id: 216
    stem: >-
      In the equation Ax + By + C = 0, A and C are positive and B is negative.
      Which quadrant does the line miss?
    answer: 'Quadrant IV'
    explain: |
      Solving for y gives the slope −A/B and the y-intercept −C/B, and both are positive here.
      A rising line that crosses the y-axis above the origin has y > 0 wherever x > 0.
    wrong:
      'Quadrant I': 'That is missed by a falling line with a negative y-intercept, as when A, B and C share a sign.'
      'Quadrant II': 'That is missed by a rising line with a negative y-intercept, but −C/B is positive.'
      'Quadrant III': 'That is missed by a falling line with a positive y-intercept, but the slope −A/B is positive.'

  - id: 217
    stem: >-
      Which line cannot be written in the intercept form x/a + y/b = 1?
    answer: 'y − 6 = 3(x − 2)'
    explain: |
      The intercept form divides by both intercepts, so each must exist and be nonzero.
      y − 6 = 3(x − 2) reduces to y = 3x, which passes through the origin: both its intercepts are zero.
    wrong:
      'y + 6 = 3(x − 2)': 'This is y = 3x − 12, with intercepts a = 4 and b = −12.'
      'y − 3 = 2(x − 6)': 'This is y = 2x − 9, with intercepts a = 4.5 and b = −9.'
      'y + 3 = 2(x − 6)': 'This is y = 2x − 15, with intercepts a = 7.5 and b = −15.'

  - id: 218
    stem: >-
      Each value of k makes (2x + y − 7) + k(x − y − 2) = 0 a different line.
      What do all these lines have in common?
    answer: 'They pass through the point (3, 1)'
    explain: |
      A point that makes both brackets zero satisfies the equation whatever k is.
      So this is a family of lines through the intersection of 2x + y = 7 and x − y = 2, where x = 3 and y = 1.
    wrong:
      'They pass through the point (2, 3)': 'That point makes the first bracket zero but not the second, so it fits k = 0 alone.'
      'They are parallel to 2x + y = 7': 'The slope is (k + 2)/(k − 1), which changes with k.'
      'They are perpendicular to x − y = 2': 'That needs a slope of −1, which occurs for k = −1/2 alone.'
