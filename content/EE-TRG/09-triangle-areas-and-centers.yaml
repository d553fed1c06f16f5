skill: Triangle areas and centers
problems:
  - stem: >-
      A triangular lot has sides of {a}, {b} and {c}. The longest side fronts a
      straight road. How far is the opposite corner from that side?
    cases:
      901: { a: 26 m, b: 35 m, c: 51 m }
      902: { a: 42 m, b: 55 m, c: 83 m }
      903: { a: 31 m, b: 48 m, c: 67 m }
    work:
      s: (a + b + c) / 2 | m
      K: sqrt(s * (s - a) * (s - b) * (s - c)) | m² | 6sf
      answer: 2 * K / c | m
    explain: |
      Heron's formula gives the area from the three sides, and the area gives the altitude to any side.
      s = ({a} + {b} + {c}) / 2 = {s}
      K = √[s(s − a)(s − b)(s − c)] = √[{s} × ({s} − {a}) × ({s} − {b}) × ({s} − {c})] = {K}
      h = 2K / c = 2 × {K} / {c} = {answer}
    wrong:
      a * b / c: 'That takes the area as ab/2, which needs a right angle at the corner.'
      2 * K / a: 'That is the altitude to the shortest side.'
      sqrt(2 * a^2 + 2 * b^2 - c^2) / 2: 'That is the distance to the midpoint of the frontage, not the perpendicular distance.'

  - stem: >-
      Two edges of a triangular steel plate measure {a} and {b}, and meet at
      {C}. What is the radius of the largest disk that can be cut from the
      plate?
    cases:
      904: { a: 40 cm, b: 55 cm, C: 68° }
      905: { a: 30 cm, b: 48 cm, C: 52° }
      906: { a: 65 cm, b: 80 cm, C: 74° }
    work:
      K: a * b * sin(C) / 2 | cm² | 6sf
      c: sqrt(a^2 + b^2 - 2 * a * b * cos(C)) | cm | 5sf
      s: (a + b + c) / 2 | cm | 6sf
      answer: K / s | cm
    explain: |
      The largest disk is the inscribed circle, whose radius is the area divided by half the perimeter.
      K = (ab sin C) / 2 = ({a} × {b} × sin {C}) / 2 = {K}
      c = √({a}^2^ + {b}^2^ − 2 × {a} × {b} × cos {C}) = {c}
      s = ({a} + {b} + {c}) / 2 = {s}
      r = K / s = {K} / {s} = {answer}
    wrong:
      a * b * c / (4 * K): 'That is the radius of the circle through the three corners.'
      (a + b - c) / 2: 'That uses (a + b − c)/2, which needs a right angle between the two edges.'
      2 * K / s: 'That is the diameter of the disk.'

  - stem: >-
      A triangle with two angles of {A} and {B} is inscribed in a circle of
      radius {R}. What is the area of the triangle?
    cases:
      907: { A: 58°, B: 74°, R: 12 cm }
      908: { A: 63°, B: 81°, R: 15 cm }
      909: { A: 37°, B: 102°, R: 20 cm }
    work:
      a: 2 * R * sin(A) | cm | 6sf
      b: 2 * R * sin(B) | cm | 6sf
      C: 180 * deg - A - B | °
      answer: a * b * sin(C) / 2 | cm²
    explain: |
      Each side of an inscribed triangle is the diameter times the sine of the opposite angle.
      a = 2R sin A = 2 × {R} × sin {A} = {a}
      b = 2R sin B = 2 × {R} × sin {B} = {b}
      C = 180° − {A} − {B} = {C}
      K = (ab sin C) / 2 = ({a} × {b} × sin {C}) / 2 = {answer}
    wrong:
      R^2 * sin(A) * sin(B) * sin(C) / 2: 'That takes a / sin A as the radius, but it is the diameter.'
      a * b * sin(C): 'That is ab sin C, the area of a parallelogram on the two sides.'
      a * b / 2: 'That leaves out sin C, as if the two sides were perpendicular.'

  - stem: >-
      A triangle has sides of {a}, {b} and {c}. How far is its centroid from the
      vertex opposite the side of {c}?
    cases:
      910: { a: 14 cm, b: 19 cm, c: 21 cm }
      911: { a: 25 cm, b: 32 cm, c: 18 cm }
      912: { a: 20 cm, b: 34 cm, c: 28 cm }
    work:
      m: sqrt(2 * a^2 + 2 * b^2 - c^2) / 2 | cm | 6sf
      answer: 2 * m / 3 | cm
    explain: |
      The centroid lies on each median, two thirds of the way from the vertex to the opposite side.
      m = √(2a² + 2b² − c²) / 2 = √(2 × {a}^2^ + 2 × {b}^2^ − {c}^2^) / 2 = {m}
      d = 2m / 3 = 2 × {m} / 3 = {answer}
    wrong:
      m: 'That is the whole median.'
      m / 3: 'That is the distance from the centroid to the midpoint of the side.'
      m / 2: 'That puts the centroid at the middle of the median.'

  - stem: >-
      Two sides of a triangular field, {a} and {b} long, meet at {C}. A fence
      bisects this angle and runs to the third side. How long is the fence?
    cases:
      913: { a: 40 m, b: 90 m, C: 70° }
      914: { a: 55 m, b: 120 m, C: 48° }
      915: { a: 75 m, b: 130 m, C: 64° }
    work:
      K: a * b * sin(C) / 2 | m² | 6sf
      th: C / 2 | °
      answer: 2 * K / ((a + b) * sin(th)) | m
    explain: |
      The fence t splits the field into two triangles, whose areas add up to t(a + b) sin(C/2) / 2.
      K = (ab sin C) / 2 = ({a} × {b} × sin {C}) / 2 = {K}
      t = 2K / [(a + b) sin(C/2)] = 2 × {K} / [({a} + {b}) × sin {th}] = {answer}
    wrong:
      sqrt(a^2 + b^2 + 2 * a * b * cos(C)) / 2: 'That is the median, which bisects the third side instead of the angle.'
      2 * K / sqrt(a^2 + b^2 - 2 * a * b * cos(C)): 'That is the altitude, but the bisector is not perpendicular to the third side.'
      2 * K / ((a + b) * sin(C)): 'That gives each of the two parts the whole angle instead of half of it.'

  - id: 916
    stem: >-
      Three houses stand at the corners of a scalene triangle. A transformer is
      to be equally far from all three. Which lines of the triangle meet at
      that point?
    answer: 'The perpendicular bisectors of the sides'
    explain: |
      Points equally far from two corners lie on the perpendicular bisector of the side that joins them.
      Two such lines cross at the circumcenter, the center of the circle through all three corners.
    wrong:
      'The bisectors of the interior angles': 'They meet at the incenter, which is equally far from the three sides.'
      'The medians drawn to the three sides': 'They meet at the centroid, the balance point of the area.'
      'The altitudes from the three corners': 'They meet at the orthocenter, whose distances from these corners differ.'

  - id: 917
    stem: >-
      Which two centers of a triangle lie outside it when one of its angles is
      obtuse?
    answer: 'Circumcenter and orthocenter'
    explain: |
      An obtuse triangle fits within less than half of its circumscribed circle, so that center lies beyond the longest side.
      Two of the altitudes fall on extensions of the sides, so they meet outside too.
    wrong:
      'Circumcenter and centroid': 'The medians run inside every triangle, so the centroid does not leave it.'
      'Incenter and orthocenter': 'The inscribed circle lies inside every triangle, and so does its center.'
      'Incenter and centroid': 'Those are the two that stay inside a triangle of any shape.'
