skill: Polar coordinates
problems:
  - stem: >-
      What are the polar coordinates (r, θ) of the point whose rectangular
      coordinates are ({x}, {y})?
    cases:
      1001: { x: -4, y: -7 }
      1002: { x: -3, y: -8 }
      1003: { x: -9, y: -5 }
    work:
      r: hypot(x, y)
      al: atan(y / x) | ° | 1dp
      answer: pi + al | ° | 1dp
    choice: '({r}, {answer})'
    explain: |
      The inverse tangent gives a reference angle α, and the signs of x and y fix the quadrant.
      r = √(x² + y²) = √[{x}² + {y}²] = {r}
      α = tan^−1^|y / x| = tan^−1^|{y} / {x}| = {al}
      Both coordinates are negative, so θ = 180° + α = 180° + {al} = {answer}
    wrong:
      al: 'That is the calculator’s tan^−1^(y/x), which points into quadrant I, the opposite way.'
      pi - al: 'That subtracts the reference angle from 180°, which lands where y is positive.'
      2 * pi - al: 'That subtracts the reference angle from 360°, which lands where x is positive.'

  - stem: >-
      A radar at the origin shows two boats at the polar positions ({r1}, {t1})
      and ({r2}, {t2}). What is the distance between the boats?
    cases:
      1004: { r1: 5 km, t1: 35°, r2: 8 km, t2: 85° }
      1005: { r1: 12 km, t1: 50°, r2: 7 km, t2: 115° }
      1006: { r1: 9 km, t1: 15°, r2: 14 km, t2: 55° }
    work:
      dt: t2 - t1 | °
      d2: r1^2 + r2^2 - 2 * r1 * r2 * cos(dt) | km² | 6sf
      answer: sqrt(d2) | km
    explain: |
      The two radii and the distance form a triangle, so the law of cosines applies.
      Δθ = θ~2~ − θ~1~ = {t2} − {t1} = {dt}
      d² = r~1~² + r~2~² − 2r~1~r~2~ cos Δθ = {r1}² + {r2}² − 2 × {r1} × {r2} × cos {dt} = {d2}
      d = √({d2}) = {answer}
    wrong:
      sqrt(r1^2 + r2^2 + 2 * r1 * r2 * cos(dt)): 'That adds the cosine term, which gives the length of the sum of the two position vectors.'
      sqrt(r1^2 + r2^2 - 2 * r1 * r2 * cos(t1 + t2)): 'That adds the polar angles, but the angle between the radii is their difference.'
      hypot(r1, r2): 'That treats the two radii as perpendicular.'

  - stem: >-
      The polar equation r = {a} cos θ − {b} sin θ describes a circle. What are
      the rectangular coordinates of its center?
    cases:
      1007: { a: 6, b: 10 }
      1008: { a: 14, b: 8 }
      1009: { a: 12, b: 18 }
    work:
      h: a / 2
      k: -b / 2
      answer: '[h, k]'
    choice: '({answer})'
    explain: |
      Multiply by r, then use r² = x² + y², r cos θ = x and r sin θ = y.
      This gives x² − {a}x + y² + {b}y = 0.
      Completing the squares, h = {a} / 2 = {h} and k = −{b} / 2 = {k}
      The center is ({answer}).
    wrong:
      '[a, -b]': 'That does not halve the coefficients; it is the far end of the diameter from the pole.'
      '[-h, -k]': 'That moves the x and y terms to the left side without changing their signs.'
      '[-a, b]': 'That copies the coefficients of x and y from the general form without halving or negating them.'

  - stem: >-
      How long is the major axis of the ellipse r = {N} / ({p} − {q} cos θ)?
    cases:
      1010: { N: 32, p: 5, q: 3 }
      1011: { N: 99, p: 7, q: 4 }
      1012: { N: 105, p: 5, q: 2 }
    work:
      r1: N / (p - q)
      r2: N / (p + q)
      answer: r1 + r2
    explain: |
      The pole is a focus, and the two vertices lie on opposite sides of it, at θ = 0° and θ = 180°.
      At 0°, r~1~ = {N} / ({p} − {q}) = {r1}
      At 180°, r~2~ = {N} / ({p} + {q}) = {r2}
      2a = r~1~ + r~2~ = {r1} + {r2} = {answer}
    wrong:
      2 * r1: 'That doubles the greatest r, as if the pole were the center.'
      (r1 + r2) / 2: 'That is a, the semi-major axis.'
      r1 - r2: 'That subtracts the two radii, which gives the distance between the foci.'

  - stem: >-
      Apart from the pole, the cardioid r = {a}(1 + cos θ) and the circle
      r = {c} cos θ meet at two points. How long is the segment joining those
      points?
    cases:
      1013: { a: 3, c: 10 }
      1014: { a: 4, c: 11 }
      1015: { a: 5, c: 18 }
    work:
      u: a / (c - a) | 6sf
      r: c * u | 6sf
      answer: 2 * r * sqrt(1 - u^2)
    explain: |
      Equate the two values of r. The points are mirror images in the polar axis, each r sin θ away from it.
      {a}(1 + cos θ) = {c} cos θ gives cos θ = {a} / ({c} − {a}) = {u}
      r = {c} cos θ = {c} × {u} = {r}
      d = 2r sin θ = 2 × {r} × √(1 − {u}²) = {answer}
    wrong:
      2 * r: 'That adds the two radii, but the points are not in line with the pole.'
      r * sqrt(1 - u^2): 'That is the distance from one of the points to the polar axis.'
      2 * r * u: 'That doubles r cos θ, which is measured along the polar axis instead of across it.'

  - id: 1016
    stem: >-
      Which pair of polar coordinates names the same point as (4, 50°)?
    answer: '(−4, 230°)'
    explain: |
      A negative r is measured backward through the pole, which is the same as a half turn.
      Changing the sign of r and adding 180° to θ therefore cancel each other.
    wrong:
      '(−4, 130°)': 'That is the point (4, 310°), the mirror image in the polar axis.'
      '(4, −230°)': 'That is the point (4, 130°), in quadrant II.'
      '(4, −130°)': 'That makes a half turn without changing the sign of r, so it lies opposite the point.'

  - id: 1017
    stem: >-
      How many petals do the roses r = 3 sin 4θ and r = 2 cos 5θ have, in that
      order?
    answer: 'Eight and five'
    explain: |
      In one full turn, r = a sin nθ or r = a cos nθ sweeps out 2n loops.
      For even n they are all different. For odd n the second half turn retraces the first, leaving n petals.
    wrong:
      'Four and five': 'That counts n petals for both, missing the separate petals that negative r draws when n is even.'
      'Eight and ten': 'That counts 2n petals for both, but with odd n each petal is drawn twice.'
      'Four and ten': 'That reverses the rule, doubling the odd n instead of the even one.'

  - id: 1018
    stem: >-
      Which equation could describe the polar curve shown, with θ measured
      counterclockwise from the positive x-axis?
    figure: limacon
    answer: 'r = 2 + 4 sin θ'
    explain: |
      A limaçon r = a + b sin θ has an inner loop when b > a > 0, because r then turns negative for some angles.
      Since sin(180° − θ) = sin θ, the curve is symmetric about the y-axis. It reaches farthest at θ = 90°, straight up.
    wrong:
      'r = 4 + 2 sin θ': 'Here r is never less than 2, so the curve misses the pole and has no inner loop.'
      'r = 2 + 4 cos θ': 'That has an inner loop, but it lies along the x-axis.'
      'r = 4 + 2 cos θ': 'That has no inner loop and is symmetric about the x-axis.'

  - id: 1019
    stem: >-
      What is the rectangular equation of the lemniscate r² = 9 sin 2θ?
    answer: '(x² + y²)² = 18xy'
    explain: |
      Write sin 2θ as 2 sin θ cos θ, then multiply both sides by r²: r⁴ = 18(r cos θ)(r sin θ).
      Now r² = x² + y², r cos θ = x and r sin θ = y.
    wrong:
      '(x² + y²)² = 9xy': 'That loses the factor 2 in sin 2θ = 2 sin θ cos θ.'
      'x² + y² = 18xy': 'That replaces cos θ and sin θ by x and y instead of by x/r and y/r.'
      'x² + y² = 9xy': 'That replaces sin 2θ by xy, although it equals 2xy/r².'
