skill: Loci and curve sketching
problems:
  - stem: >-
      A point moves so that it is always {n} times as far from the origin as
      from the point ({d}, 0). Its path is a circle. What is the radius?
    cases:
      901: { n: 3, d: 11 }
      902: { n: 4, d: 7 }
      903: { n: 2.5, d: 8 }
    work:
      M: n^2 - 1
      h: n^2 * d / M | 7sf
      F: n^2 * d^2 / M | 7sf
      answer: sqrt(h^2 - F)
    explain: |
      Square the condition, with ratio n and fixed point (d, 0): x² + y² = n²[(x − d)² + y²].
      Collect terms and divide by n² − 1 = {n}² − 1 = {M} to get x² + y² − 2hx + F = 0.
      h = n²d / (n² − 1) = {n}² × {d} / {M} = {h}
      F = n²d² / (n² − 1) = {n}² × {d}² / {M} = {F}
      r = √(h² − F) = √({h}² − {F}) = {answer}
    wrong:
      sqrt(n) * d / (n - 1): 'That squares both distances but leaves the ratio {n} unsquared.'
      h: 'That is the x-coordinate of the center.'
      sqrt(h^2 + F): 'That moves F to the right side without changing its sign.'

  - stem: >-
      The line y = {m}x + {b} meets the curve xy = {c} at two points. How far
      apart are they?
    cases:
      904: { m: 2, b: 5, c: 12 }
      905: { m: 3, b: 7, c: 20 }
      906: { m: 1.5, b: 4, c: 14 }
    work:
      D: b^2 + 4 * m * c
      dx: sqrt(D) / m | 6sf
      dy: m * dx | 5sf
      answer: hypot(dx, dy)
    explain: |
      The common points satisfy both equations, so substitute the line into the curve: {m}x² + {b}x − {c} = 0.
      Discriminant = {b}² + 4 × {m} × {c} = {D}
      The roots differ by Δx = √{D} / {m} = {dx}
      Along the line, Δy = mΔx = {m} × {dx} = {dy}
      d = √(Δx² + Δy²) = √({dx}² + {dy}²) = {answer}
    wrong:
      dx: 'That is the difference of the x-coordinates alone.'
      sqrt(dy^2 - dx^2): 'That subtracts the squares of Δx and Δy in the distance formula instead of adding them.'
      hypot(dx / 2, dy / 2): 'That takes the ± term of the quadratic formula as Δx, but the roots differ by twice that term.'

  - id: 907
    stem: >-
      A ladder slides with its top against a vertical wall and its foot on a
      level floor. What path is traced by a mark one-third of the way up the
      ladder?
    answer: 'An arc of an ellipse'
    explain: |
      For a ladder of length L at angle θ to the floor, the mark is at x = (2L/3) cos θ and y = (L/3) sin θ.
      Eliminating θ gives x²/(2L/3)² + y²/(L/3)² = 1, centered where the wall meets the floor.
    wrong:
      'A quarter of a circle': 'That is the path of the midpoint, which stays L/2 from the corner.'
      'An arc of a hyperbola': 'The squares of cos θ and sin θ add to 1; a hyperbola needs a difference of squares.'
      'A sloping straight line': 'The two ends of the ladder move in straight lines, but the points between them do not.'

  - id: 908
    stem: >-
      About which of these is the curve x³y + y² = 5 symmetric?
    answer: 'The origin'
    explain: |
      A curve has a symmetry when the matching substitution leaves its equation unchanged.
      Changing the signs of both x and y gives (−x)³(−y) + (−y)² = x³y + y², so each point (x, y) has a partner (−x, −y).
    wrong:
      'The x-axis': 'Replacing y by −y gives −x³y + y² = 5, a different curve.'
      'The y-axis': 'Replacing x by −x reverses the sign of x³y, so the equation changes.'
      'The line y = x': 'Swapping x and y gives xy³ + x² = 5, a different curve.'

  - id: 909
    stem: >-
      Over what values of x does the curve y²(4 − x) = x³ have real points?
    answer: '0 ≤ x < 4'
    explain: |
      The extent of a curve is where its equation gives real values, so y² = x³/(4 − x) must not be negative.
      The numerator and denominator share a sign between 0 and 4. At x = 0, y is 0, while x = 4 is a vertical asymptote.
    wrong:
      'x ≤ 0 or x > 4': 'For negative x, and beyond 4, the numerator and denominator of y² have opposite signs.'
      '−4 < x < 4': 'A negative x makes x³ negative while 4 − x stays positive, so y² would be negative.'
      'x ≥ 0 with x ≠ 4': 'Beyond x = 4 the factor 4 − x is negative, so y² would be negative.'

  - id: 910
    stem: >-
      A point moves so that its distance from (1, 0) is half its distance from
      the line x = 4. What is its locus?
    answer: 'An ellipse with a focus at (1, 0)'
    explain: |
      A fixed ratio of the distances from a point and a line defines a conic, with that point as a focus and that ratio as its eccentricity.
      Here e = 1/2, below 1. Squaring the condition gives x²/4 + y²/3 = 1.
    wrong:
      'An ellipse centered at (1, 0)': 'The curve crosses the x-axis at x = ±2, so its center is the origin.'
      'A hyperbola with a focus at (1, 0)': 'That needs the moving point to be farther from the fixed point than from the line.'
      'A hyperbola centered at (1, 0)': 'A ratio below 1 gives a closed curve, and the fixed point is not its center.'
