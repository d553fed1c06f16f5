skill: Parabolas
problems:
  - stem: >-
      Which line is the directrix of the parabola y² − {A}x − {B}y + {C} = 0?
    cases:
      501: { A: 8, B: 6, C: 65 }
      502: { A: 12, B: 4, C: 124 }
      503: { A: 20, B: 8, C: 56 }
    work:
      k: B / 2
      h: (C - k^2) / A
      a: A / 4
      answer: h - a
    choice: 'x = {answer}'
    explain: |
      Complete the square to reach (y − k)² = 4a(x − h). This curve opens to the right, so its directrix lies a units left of the vertex.
      k = {B} / 2 = {k}
      h = ({C} − k²) / {A} = ({C} − {k}²) / {A} = {h}
      (y − {k})² = {A}(x − {h}), so a = {A} / 4 = {a}
      x = h − a = {h} − {a} = {answer}
    wrong:
      h + a: 'That line passes through the focus; the directrix is on the other side of the vertex.'
      h - A: 'That moves 4a = {A} units from the vertex instead of a = {a}.'
      h: 'That line is the tangent at the vertex.'

  - stem: >-
      A parabola with a vertical axis has its vertex at ({h}, {k}) and passes
      through ({x}, {y}). How long is its latus rectum?
    cases:
      504: { h: -2, k: 3, x: 5, y: 7 }
      505: { h: -3, k: 2, x: 6, y: 9 }
      506: { h: -5, k: -2, x: 6, y: 5 }
    work:
      dx: x - h
      dy: y - k
      answer: dx^2 / dy
    explain: |
      With a vertical axis the equation is (x − h)² = 4a(y − k), and the latus rectum is the coefficient 4a.
      x − h = {x} − {h} = {dx}
      y − k = {y} − {k} = {dy}
      4a = (x − h)² / (y − k) = {dx}² / {dy} = {answer}
    wrong:
      dx^2 / (4 * dy): 'That is a, the distance from the vertex to the focus.'
      dy^2 / dx: 'That squares y − k, which fits a parabola with a horizontal axis.'
      x^2 / y: 'That uses x² = 4ay, as if the vertex were at the origin.'

  - stem: >-
      The parabolic dish shown has a rim diameter D = {D} and a depth d = {d}.
      How far from the vertex V is the focus, where the receiver goes?
    figure: dish
    cases:
      507: { D: 120 cm, d: 17 cm }
      508: { D: 90 cm, d: 11 cm }
      509: { D: 180 cm, d: 26 cm }
    work:
      R: D / 2 | cm
      answer: R^2 / (4 * d) | cm
    explain: |
      With the vertex at the origin the section is x² = 4ay, where a is the focal length. A point on the rim has x = D/2 and y = d.
      x = D / 2 = {D} / 2 = {R}
      a = x² / (4y) = {R}² / (4 × {d}) = {answer}
    wrong:
      R^2 / d: 'That is x²/y = 4a, the latus rectum, which is four times the focal length.'
      R^2 / (2 * d): 'That is 2a, the distance from the focus to the directrix.'
      d^2 / (4 * R): 'That swaps the coordinates of the rim, squaring the depth instead of the radius.'

  - stem: >-
      The conductor shown hangs as a parabola over level ground, between
      supports of height H = {H} that are L = {L} apart. Its sag at midspan is
      s = {s}. What is its height h at d = {d} from one support?
    figure: span
    cases:
      510: { H: 18 m, L: 240 m, s: 8 m, d: 50 m }
      511: { H: 22 m, L: 300 m, s: 11 m, d: 55 m }
      512: { H: 15 m, L: 180 m, s: 6 m, d: 35 m }
    work:
      half: L / 2 | m
      x: half - d | m
      y: s * (x / half)^2 | m | 5sf
      answer: H - s + y | m
    explain: |
      The vertex is at midspan, and the rise above it grows as the square of the distance from midspan.
      L / 2 = {L} / 2 = {half}
      x = L / 2 − d = {half} − {d} = {x}
      y = s[x / (L / 2)]² = {s} × ({x} / {half})² = {y}
      h = H − s + y = {H} − {s} + {y} = {answer}
    wrong:
      H - s + s * (d / half)^2: 'That measures the {d} from midspan instead of from the support.'
      H - s + s * x / half: 'That omits the square, as if the conductor ran straight to its lowest point.'
      H - y: 'That subtracts y from the support height, but y is a rise above the lowest point.'

  - stem: >-
      A chord of the parabola y² = {A}x passes through the focus. One end of the
      chord has x = {x1}. How long is the chord?
    cases:
      513: { A: 12, x1: 7.5 }
      514: { A: 6, x1: 9 }
      515: { A: 24, x1: 30 }
    work:
      a: A / 4
      x2: a^2 / x1
      answer: x1 + x2 + 2 * a
    explain: |
      A point of y² = 4ax is as far from the focus as from the directrix, namely x + a. The ends of a focal chord obey x~1~x~2~ = a².
      a = {A} / 4 = {a}
      x~2~ = a² / x~1~ = {a}² / {x1} = {x2}
      Length = (x~1~ + a) + (x~2~ + a) = ({x1} + {a}) + ({x2} + {a}) = {answer}
    wrong:
      x1 + a: 'That is the part from the given end to the focus.'
      A: 'That is the latus rectum, the focal chord perpendicular to the axis.'
      x1 + x2: 'That measures each end from the y-axis instead of from the directrix.'

  - stem: >-
      For what value of c is the line y = {m}x + c tangent to the parabola
      y² = {A}x?
    cases:
      516: { m: 3, A: 24 }
      517: { m: 5, A: 60 }
      518: { m: 2.5, A: 14 }
    work:
      a: A / 4
      answer: a / m
    explain: |
      A tangent meets the curve at a double root, so the discriminant of (mx + c)² = 4ax must be zero.
      (2mc − 4a)² − 4m²c² = 0 reduces to c = a / m.
      a = {A} / 4 = {a}
      c = a / m = {a} / {m} = {answer}
    wrong:
      A / m: 'That uses the whole coefficient {A} as a, although it is 4a.'
      a * m: 'That multiplies a by the slope instead of dividing by it.'
      2 * a / m: 'That is 2a/m, the y-coordinate of the point of contact, not the intercept.'

  - id: 519
    stem: >-
      A point moves so that it stays equally far from the point (4, 1) and the
      line y = 5. What is the equation of its path?
    answer: '(x − 4)² = −8(y − 3)'
    explain: |
      The path is a parabola whose vertex, (4, 3), lies midway between the focus and the directrix, so a = 2.
      It opens toward the focus, which is downward here: (x − h)² = −4a(y − k).
    wrong:
      '(x − 4)² = 8(y − 3)': 'That opens upward and would cross the directrix.'
      '(x − 4)² = −16(y − 3)': 'That takes a as 4, the whole distance from the focus to the directrix.'
      '(x − 4)² = 16(y − 3)': 'That opens toward the directrix and also takes a as 4 instead of 2.'

  - id: 520
    stem: >-
      The distance between the focus and the directrix of a parabola is doubled.
      What happens to its latus rectum and its eccentricity?
    answer: 'Latus rectum doubles; eccentricity is unchanged'
    explain: |
      The focus is 2a from the directrix and the latus rectum is 4a, so the two grow in proportion.
      Every parabola has an eccentricity of 1: the new curve is an enlarged copy of the old one.
    wrong:
      'Latus rectum doubles; eccentricity is halved': 'Each point is still as far from the focus as from the directrix, so that ratio stays 1.'
      'Latus rectum is halved; eccentricity is unchanged': 'It is the coefficient in y = x²/(4a) that is halved; the chord 4a grows.'
      'Latus rectum is halved; eccentricity is halved': 'The chord 4a grows with a, and an eccentricity of 1/2 would make an ellipse.'
