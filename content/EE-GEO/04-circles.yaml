skill: Circles
problems:
  - stem: >-
      What is the radius of the circle {a}x² + {a}y² − {D}x + {E}y − {F} = 0?
    cases:
      401: { a: 2, D: 12, E: 20, F: 9 }
      402: { a: 3, D: 24, E: 15, F: 21 }
      403: { a: 4, D: 20, E: 24, F: 14 }
    work:
      h: D / (2 * a)
      k: -E / (2 * a)
      r2: h^2 + k^2 + F / a
      answer: sqrt(r2)
    explain: |
      Divide through by the coefficient of the squares, then complete both squares to reach (x − h)² + (y − k)² = r².
      h = {D} / (2 × {a}) = {h} and k = −{E} / (2 × {a}) = {k}
      r² = h² + k² + {F} / {a} = {h}² + {k}² + {F} / {a} = {r2}
      r = √{r2} = {answer}
    wrong:
      sqrt(D^2 / 4 + E^2 / 4 + F): 'That completes the squares without first dividing the equation by {a}.'
      sqrt(h^2 + k^2 + F): 'That divides every term by {a} except the constant.'
      r2: 'That is r², the right side of the standard form.'

  - stem: >-
      A tangent from P({x}, {y}) touches the circle x² + y² − {D}x + {E}y = {F}
      at T. How long is PT?
    cases:
      404: { x: 9, y: 4, D: 4, E: 6, F: 12 }
      405: { x: -5, y: 3, D: 6, E: 8, F: 11 }
      406: { x: 12, y: 7, D: 10, E: 4, F: 13 }
    work:
      h: D / 2
      k: -E / 2
      r2: h^2 + k^2 + F
      d2: (x - h)^2 + (y - k)^2
      answer: sqrt(d2 - r2)
    explain: |
      A tangent is perpendicular to the radius at T, so the line from P to the center C is a hypotenuse.
      C = ({D} / 2, −{E} / 2) = ({h}, {k})
      r² = {h}² + {k}² + {F} = {r2}
      PC² = ({x} − {h})² + ({y} − {k})² = {d2}
      PT = √(PC² − r²) = √({d2} − {r2}) = {answer}
    wrong:
      sqrt(d2): 'That is the distance from P to the center.'
      sqrt(d2 + r2): 'That makes PT the hypotenuse, but the right angle is at T.'
      sqrt(d2) - sqrt(r2): 'That is PC − r, the distance from P to the nearest point of the circle.'

  - stem: >-
      A circle passes through the origin, ({p}, 0) and ({x}, {y}). What is its
      radius?
    cases:
      407: { p: 6, x: 9, y: 4 }
      408: { p: 4, x: -2, y: 5 }
      409: { p: 10, x: 14, y: 5 }
    work:
      h: p / 2
      k: (x^2 + y^2 - 2 * h * x) / (2 * y)
      answer: hypot(h, k)
    explain: |
      A circle through the origin with center (h, k) is x² + y² = 2hx + 2ky. The other two points fix h and k.
      From ({p}, 0): h = {p} / 2 = {h}
      From ({x}, {y}): k = (x² + y² − 2hx) / (2y) = ({x}² + {y}² − 2 × {h} × {x}) / (2 × {y}) = {k}
      r = √(h² + k²) = √({h}² + {k}²) = {answer}
    wrong:
      max(hypot(x, y), hypot(x - p, y)) / 2: 'That takes the longest of the three chords as a diameter, which needs a right triangle.'
      hypot((p + x) / 3, y / 3): 'That measures from the origin to the centroid of the points, which is not the center.'
      k: 'That is the height of the center above the x-axis, which this circle cuts rather than touches.'

  - stem: >-
      How long is the chord that the circle x² + y² = {R} cuts from the line
      {a}x + {b}y = {c}?
    cases:
      410: { R: 49, a: 3, b: 4, c: 20 }
      411: { R: 64, a: 5, b: 12, c: 39 }
      412: { R: 36, a: 8, b: 6, c: 45 }
    work:
      d: c / hypot(a, b)
      answer: 2 * sqrt(R - d^2)
    explain: |
      The perpendicular from the center bisects a chord, forming a right triangle whose hypotenuse is the radius.
      From the center (0, 0) to the line, d = |C| / √(A² + B²) = {c} / √({a}² + {b}²) = {d}
      Chord = 2√(r² − d²) = 2 × √({R} − {d}²) = {answer}
    wrong:
      sqrt(R - d^2): 'That is the leg of the right triangle, which is half of the chord.'
      2 * sqrt(R + d^2): 'That adds d² to r², which gives a chord longer than the diameter.'
      2 * sqrt(R - (c / (a^2 + b^2))^2): 'That omits the square root of A² + B² when finding the distance to the line.'

  - stem: >-
      A circle centered at C({h}, {k}) passes through P({x}, {y}). At what value
      of x does its tangent at P cross the x-axis?
    cases:
      413: { h: 2, k: -3, x: 6, y: 2 }
      414: { h: -3, k: 5, x: 2, y: 7 }
      415: { h: 3, k: 12, x: 5, y: 7 }
    work:
      mr: (y - k) / (x - h)
      m: -1 / mr
      answer: x - y / m
    explain: |
      The tangent at P is perpendicular to the radius CP.
      m~CP~ = Δy / Δx = ({y} − {k}) / ({x} − {h}) = {mr}
      m = −1 / m~CP~ = −1 / {mr} = {m}
      Setting y = 0 in y − y~P~ = m(x − x~P~) gives x = x~P~ − y~P~ / m = {x} − {y} / {m} = {answer}
    wrong:
      x - y / mr: 'That uses the slope of the radius, so it is where the normal crosses the axis.'
      x - y * mr: 'That inverts the slope of the radius without changing its sign.'
      x + y^2 / x: 'That draws the radius from the origin instead of from C.'

  - stem: >-
      Two different circles touch both coordinate axes and pass through the
      point ({p}, {q}). What is the radius of the smaller one?
    cases:
      416: { p: 3, q: 5 }
      417: { p: 2, q: 7 }
      418: { p: 9, q: 4 }
    work:
      B: 2 * (p + q)
      C: p^2 + q^2
      answer: (B - sqrt(B^2 - 4 * C)) / 2
    explain: |
      A first-quadrant circle that touches both axes has its center at (r, r).
      ({p} − r)² + ({q} − r)² = r², which expands to r² − Br + C = 0.
      B = 2 × ({p} + {q}) = {B} and C = {p}² + {q}² = {C}
      r = [B − √(B² − 4C)] / 2 = [{B} − √({B}² − 4 × {C})] / 2 = {answer}
    wrong:
      (B + sqrt(B^2 - 4 * C)) / 2: 'That is the other root, the radius of the larger circle.'
      sqrt(C): 'That centers the circle at the origin, where it would cut the axes rather than touch them.'
      B - sqrt(B^2 - 4 * C): 'That omits the division by 2 in the quadratic formula.'

  - id: 419
    stem: >-
      How do the circles x² + y² = 49 and (x − 3)² + (y − 4)² = 4 lie in
      relation to each other?
    answer: 'They touch, one inside the other'
    explain: |
      Compare the distance between the centers with the sum and the difference of the radii.
      The centers are √(3² + 4²) = 5 apart. That equals the difference 7 − 2, the mark of internal tangency.
    wrong:
      'They touch, each outside the other': 'That needs the centers to be 7 + 2 = 9 apart.'
      'They cross at two separate points': 'That needs the centers to be more than 5 but less than 9 apart.'
      'They have no point at all in common': 'That needs the centers to be less than 5 or more than 9 apart.'

  - id: 420
    stem: >-
      Two circles of unequal radii cross at two points. Each is written as
      x² + y² + Dx + Ey + F = 0, and one equation is subtracted from the other.
      What does the result represent?
    answer: 'The line along their common chord'
    explain: |
      The squared terms cancel, leaving a straight line called the radical axis.
      Each crossing point satisfies both equations, so it also satisfies their difference: the line passes through both.
    wrong:
      'The line through their centers': 'The line of centers is perpendicular to the line obtained.'
      'A line tangent to both circles': 'The line obtained meets each circle twice, so it is a secant.'
      'The line midway between their centers': 'The line obtained bisects the segment between the centers only when the radii are equal.'

  - id: 421
    stem: >-
      The points (−1, 1) and (5, −7) are the ends of a diameter. What is the
      equation of the circle?
    answer: '(x − 2)² + (y + 3)² = 25'
    explain: |
      The center is the midpoint of the diameter, (2, −3).
      The diameter is √(6² + 8²) = 10, so r = 5 in (x − h)² + (y − k)² = r².
    wrong:
      '(x − 2)² + (y + 3)² = 100': 'That squares the diameter instead of the radius.'
      '(x + 2)² + (y − 3)² = 25': 'That reverses the signs, putting the center at (−2, 3).'
      '(x + 2)² + (y − 3)² = 100': 'That reverses the signs of the center and also uses the diameter as the radius.'
