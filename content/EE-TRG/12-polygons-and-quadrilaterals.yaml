skill: Polygons and quadrilaterals
problems:
  - stem: >-
      Each interior angle of a regular polygon measures {A}. How many diagonals
      does the polygon have?
    cases:
      1201: { A: 150° }
      1202: { A: 160° }
      1203: { A: 165° }
    work:
      n: round(360 * deg / (180 * deg - A))
      answer: n * (n - 3) / 2
    explain: |
      The exterior angles add up to 360°, which gives the number of sides. Each vertex has n − 3 diagonals, and each diagonal has two ends.
      n = 360° / (180° − {A}) = {n}
      D = n(n − 3) / 2 = {n} × ({n} − 3) / 2 = {answer}
    wrong:
      n * (n - 3): 'That counts each diagonal twice, once from each end.'
      n * (n - 1) / 2: 'That counts every pair of vertices, which includes the {n} sides.'
      n * (n - 2) / 2: 'That uses n − 2, but a vertex has no diagonal to itself or to its two neighbors.'

  - stem: >-
      The base plate of a steel pole is a regular polygon of {n} sides. It
      measures {w} between opposite flat sides. What is its area?
    cases:
      1204: { n: 8, w: 60 cm }
      1205: { n: 6, w: 50 cm }
      1206: { n: 10, w: 84 cm }
    work:
      r: w / 2 | cm
      s: 2 * r * tan(180 * deg / n) | cm | 6sf
      answer: n * s * r / 2 | cm²
    explain: |
      The polygon is n equal triangles, each with a side s as its base and the apothem r as its height.
      r = {w} / 2 = {r}
      s = 2r tan(180° / n) = 2 × {r} × tan(180° / {n}) = {s}
      A = nsr / 2 = {n} × {s} × {r} / 2 = {answer}
    wrong:
      n * r^2 * sin(360 * deg / n) / 2: 'That takes {w} as the distance between opposite corners.'
      pi * r^2: 'That is the area of the inscribed circle.'
      n * s * r: 'That multiplies the perimeter by the apothem without halving.'

  - stem: >-
      A trapezoidal lot has parallel sides of {a} and {b}. Its other two sides
      are {c} and {d}. What is its area?
    cases:
      1207: { a: 20 m, b: 45 m, c: 18 m, d: 22 m }
      1208: { a: 32 m, b: 72 m, c: 25 m, d: 35 m }
      1209: { a: 14 m, b: 34 m, c: 15 m, d: 19 m }
    work:
      k: b - a | m
      x: (k^2 + c^2 - d^2) / (2 * k) | m | 5sf
      h: sqrt(c^2 - x^2) | m | 6sf
      answer: (a + b) * h / 2 | m²
    explain: |
      Slide the two slanting sides together. They form a triangle of the same height, whose base k is the difference of the parallel sides.
      k = {b} − {a} = {k}
      Run of side c: x = (k² + c² − d²) / (2k) = ({k}^2^ + {c}^2^ − {d}^2^) / (2 × {k}) = {x}
      h = √(c² − x²) = √({c}^2^ − {x}^2^) = {h}
      A = (a + b)h / 2 = ({a} + {b}) × {h} / 2 = {answer}
    wrong:
      (a + b) * c / 2: 'That takes the slanting side of {c} as the height.'
      (a + b) * sqrt(c^2 - k^2 / 4) / 2: 'That gives the side of {c} a run of half the difference of the bases, as in an isosceles trapezoid.'
      k * h / 2: 'That is the triangle of the slanting sides, without the parallelogram beside it.'

  - stem: >-
      The four corners of a quadrilateral lie on one circle. Its sides, in
      order, are {a}, {b}, {c} and {d}. What is its area?
    cases:
      1210: { a: 6 cm, b: 9 cm, c: 13 cm, d: 20 cm }
      1211: { a: 8 cm, b: 11 cm, c: 16 cm, d: 23 cm }
      1212: { a: 5 cm, b: 12 cm, c: 18 cm, d: 21 cm }
    work:
      s: (a + b + c + d) / 2 | cm
      answer: sqrt((s - a) * (s - b) * (s - c) * (s - d)) | cm²
    explain: |
      Brahmagupta's formula gives the area of a cyclic quadrilateral from its sides and half its perimeter.
      s = ({a} + {b} + {c} + {d}) / 2 = {s}
      A = √[(s − a)(s − b)(s − c)(s − d)] = √[({s} − {a}) × ({s} − {b}) × ({s} − {c}) × ({s} − {d})] = {answer}
    wrong:
      (a + c) * (b + d) / 4: 'That multiplies the averages of opposite sides, as if the figure were a rectangle.'
      (a * b + c * d) / 2: 'That takes two opposite angles as right angles; they are supplementary but not equal.'
      bare(sqrt(s * (s - a) * (s - b) * (s - c) * (s - d))): 'That keeps the extra factor s from the formula for a triangle.'

  - stem: >-
      A rhombus has an area of {K}, and one of its diagonals is {p} long. What
      is its perimeter?
    cases:
      1213: { K: 154 cm², p: 28 cm }
      1214: { K: 247 cm², p: 38 cm }
      1215: { K: 102 cm², p: 8 cm }
    work:
      q: 2 * K / p | cm
      s: hypot(p / 2, q / 2) | cm | 6sf
      answer: 4 * s | cm
    explain: |
      The diagonals of a rhombus bisect each other at right angles, and its area is half their product.
      q = 2A / p = 2 × {K} / {p} = {q}
      s = √[(p/2)² + (q/2)²] = √[({p} / 2)² + ({q} / 2)²] = {s}
      P = 4s = 4 × {s} = {answer}
    wrong:
      2 * hypot(p, K / p): 'That takes the area as the whole product of the diagonals.'
      4 * sqrt(K): 'That treats the rhombus as a square of the same area.'
      4 * hypot(p, q): 'That uses the whole diagonals as the legs, instead of their halves.'

  - id: 1216
    stem: >-
      An installer has built a flat four-sided frame whose opposite sides are
      equal. Which further check proves that all its corners are right angles?
    answer: 'The diagonals are equal in length'
    explain: |
      Equal opposite sides make a parallelogram, whose diagonals squared are a² + b² ± 2ab cos θ.
      The two agree when cos θ = 0, that is, when the corners are 90°.
    wrong:
      'The diagonals cross at right angles': 'That proves a rhombus, whose corners need not be square.'
      'The diagonals bisect each other': 'That holds in every parallelogram, however much it leans.'
      'The diagonals bisect the corners': 'That proves that all four sides are equal, but the frame may still lean.'

  - id: 1217
    stem: >-
      The midpoints of the sides of an irregular convex quadrilateral are joined
      in order. What figure must result, and with what part of the original
      area?
    answer: 'A parallelogram with half the area'
    explain: |
      Each new side is parallel to a diagonal of the quadrilateral and half as long, so opposite sides match.
      Each pair of opposite corner triangles cut off holds a quarter of the area.
    wrong:
      'A parallelogram with a quarter of the area': 'A quarter is the share of the midpoint figure in a triangle.'
      'A rhombus with half the area': 'Its sides are equal when the original diagonals are equal, which need not be so.'
      'A rhombus with a quarter of the area': 'Its sides need not be equal, and the four corners cut off hold just half the area.'
