skill: Points and segments
problems:
  - stem: >-
      The point (k, {y1}) lies {d} units from the point ({x2}, {y2}). What is
      the positive value of k?
    cases:
      101: { y1: 7, d: 9, x2: -3, y2: 2 }
      102: { y1: -2, d: 12, x2: -4, y2: 6 }
      103: { y1: 6, d: 8, x2: -2, y2: 3 }
    work:
      dy: y1 - y2
      dx: sqrt(d^2 - dy^2)
      answer: x2 + dx
    explain: |
      The distance is the hypotenuse of the horizontal and vertical separations: d² = Δx² + Δy².
      Δy = {y1} − {y2} = {dy}
      Δx = √(d² − Δy²) = √({d}² − {dy}²) = {dx}
      The positive k lies Δx to the right of the known point: k = {x2} + {dx} = {answer}
    wrong:
      dx - x2: 'That subtracts the known x-coordinate, {x2}, from Δx instead of adding it.'
      x2 + sqrt(d^2 + dy^2): 'That adds Δy² to d², although d is the hypotenuse.'
      dx: 'That is the horizontal separation of the points, not the coordinate k.'

  - stem: >-
      Point P lies on the segment from A({x1}, {y1}) to B({x2}, {y2}), with
      AP : PB = {m} : {n}. Where is P?
    cases:
      104: { x1: -4, y1: 7, x2: 11, y2: -23, m: 2, n: 3 }
      105: { x1: -7, y1: 2, x2: 13, y2: -8, m: 3, n: 2 }
      106: { x1: -8, y1: -5, x2: 6, y2: 23, m: 5, n: 2 }
    work:
      t: m / (m + n) | fraction
      x: x1 + t * (x2 - x1)
      y: y1 + t * (y2 - y1)
      answer: '[x, y]'
    choice: '({answer})'
    explain: |
      Start at A and go the fraction t = AP/AB of the way to B.
      t = {m} / ({m} + {n}) = {t}
      x = x~A~ + t(x~B~ − x~A~) = {x1} + ({t}) × ({x2} − {x1}) = {x}
      y = y~A~ + t(y~B~ − y~A~) = {y1} + ({t}) × ({y2} − {y1}) = {y}
      P = ({answer})
    wrong:
      '[x2 + t * (x1 - x2), y2 + t * (y1 - y2)]': 'That measures from B, which makes AP : PB = {n} : {m}.'
      '[x1 + m / n * (x2 - x1), y1 + m / n * (y2 - y1)]': 'That takes AP as {m}/{n} of AB, but the ratio compares AP with PB.'
      '[t * (x2 - x1), t * (y2 - y1)]': 'That is the move from A to P, not yet added to the coordinates of A.'

  - stem: >-
      The corners of a switchyard lot, in order and in meters, are
      A({x1}, {y1}), B({x2}, {y2}), C({x3}, {y3}) and D({x4}, {y4}). What is
      the area of the lot?
    cases:
      110: { x1: 10, y1: 4, x2: 50, y2: 12, x3: 42, y3: 40, x4: 6, y4: 30 }
      111: { x1: 12, y1: 6, x2: 64, y2: 10, x3: 56, y3: 48, x4: 20, y4: 36 }
      112: { x1: 14, y1: 2, x2: 40, y2: 8, x3: 46, y3: 34, x4: 4, y4: 26 }
    work:
      S1: x1 * y2 + x2 * y3 + x3 * y4 + x4 * y1
      S2: y1 * x2 + y2 * x3 + y3 * x4 + y4 * x1
      answer: (S1 - S2) / 2
    choice: '{answer} m²'
    explain: |
      By the shoelace rule, multiply each x by the next y and each y by the next x, returning to A. The area is half the difference of the sums.
      S~1~ = {x1} × {y2} + {x2} × {y3} + {x3} × {y4} + {x4} × {y1} = {S1}
      S~2~ = {y1} × {x2} + {y2} × {x3} + {y3} × {x4} + {y4} × {x1} = {S2}
      Area = |S~1~ − S~2~| / 2 = |{S1} − {S2}| / 2 = {answer} m²
    wrong:
      S1 - S2: 'That is the difference of the two sums, which must still be halved.'
      (S1 - S2 - x4 * y1 + y4 * x1) / 2: 'That stops at D and omits the two products that close the figure back to A.'
      (x1 * y2 + x2 * y3 + x3 * y1 - y1 * x2 - y2 * x3 - y3 * x1) / 2: 'That is triangle ABC alone, without triangle ACD.'

  - stem: >-
      A triangle has two vertices at A({x1}, {y1}) and B({x2}, {y2}). Its
      medians meet at G({xg}, {yg}). Where is the third vertex C?
    cases:
      113: { x1: -3, y1: 2, x2: 7, y2: 6, xg: 5, yg: -2 }
      114: { x1: 3, y1: -5, x2: 7, y2: 3, xg: 2, yg: 5 }
      115: { x1: -6, y1: 5, x2: 2, y2: 9, xg: 4, yg: -2 }
    work:
      x: 3 * xg - x1 - x2
      y: 3 * yg - y1 - y2
      answer: '[x, y]'
    choice: '({answer})'
    explain: |
      The medians meet at the centroid, whose coordinates are the averages of those of the three vertices.
      x~C~ = 3x~G~ − x~A~ − x~B~ = 3 × {xg} − {x1} − {x2} = {x}
      y~C~ = 3y~G~ − y~A~ − y~B~ = 3 × {yg} − {y1} − {y2} = {y}
      C = ({answer})
    wrong:
      '[(x1 + x2 + xg) / 3, (y1 + y2 + yg) / 3]': 'That averages A, B and G, as if G were the third vertex.'
      '[2 * xg - (x1 + x2) / 2, 2 * yg - (y1 + y2) / 2]': 'That puts G halfway along the median from C, instead of two-thirds of the way.'
      '[xg - x1 - x2, yg - y1 - y2]': 'That takes G as the sum of the three vertices instead of their average.'

  - stem: >-
      In the triangle A({x1}, {y1}), B({x2}, {y2}), C({x3}, {y3}), how long is
      the median drawn from A?
    cases:
      116: { x1: -3, y1: -2, x2: 4, y2: 9, x3: 14, y3: 5 }
      117: { x1: -2, y1: 4, x2: 5, y2: -6, x3: 13, y3: -2 }
      118: { x1: 3, y1: -5, x2: -4, y2: 3, x3: -10, y3: 13 }
    work:
      xm: (x2 + x3) / 2
      ym: (y2 + y3) / 2
      answer: hypot(xm - x1, ym - y1)
    explain: |
      A median joins a vertex to the midpoint M of the opposite side.
      x~M~ = (x~B~ + x~C~) / 2 = ({x2} + {x3}) / 2 = {xm}
      y~M~ = (y~B~ + y~C~) / 2 = ({y2} + {y3}) / 2 = {ym}
      AM = √(Δx² + Δy²) = √[({xm} − {x1})² + ({ym} − {y1})²] = {answer}
    wrong:
      hypot((x3 - x2) / 2 - x1, (y3 - y2) / 2 - y1): 'That finds the midpoint of BC by halving the differences of the coordinates instead of their sums.'
      hypot(x3 - x2, y3 - y2) / 2: 'That is half of BC, which equals the median only if the angle at A is 90°.'
      hypot((x1 + x2 + x3) / 3 - x1, (y1 + y2 + y3) / 3 - y1): 'That stops at the centroid, two-thirds of the way along the median.'

  - id: 119
    stem: >-
      What kind of triangle has its vertices at A(−2, 1), B(2, 4) and C(5, 0)?
    answer: 'Right and isosceles'
    explain: |
      Compare the squared sides: AB² = 4² + 3² = 25, BC² = 3² + 4² = 25 and AC² = 7² + 1² = 50.
      Two sides are equal, and AB² + BC² = AC² puts a right angle at B.
    wrong:
      'Right and scalene': 'There is a right angle, but AB and BC are both 5 units long.'
      'Obtuse and isosceles': 'An obtuse angle at B would need AC² to exceed AB² + BC², and both are 50.'
      'Obtuse and scalene': 'AB equals BC, and their slopes, 3/4 and −4/3, make them perpendicular.'

  - id: 120
    stem: >-
      Every point of a figure is reflected in the line y = x, and the image is
      then reflected in the x-axis. Which single move has the same effect?
    answer: 'A 90° clockwise turn about the origin'
    explain: |
      Reflection in y = x swaps the coordinates, so (a, b) becomes (b, a). Reflection in the x-axis then gives (b, −a).
      Thus (1, 0) goes to (0, −1) and (0, 1) goes to (1, 0): each has made a quarter turn clockwise.
    wrong:
      'A 90° counterclockwise turn about the origin': 'That gives (−b, a), the result of the same two reflections in the opposite order.'
      'A 180° turn about the origin': 'That gives (−a, −b), and needs two mirror lines at right angles.'
      'A reflection in the line y = −x': 'That gives (−b, −a); two reflections in crossing lines make a rotation.'
