skill: Curvature
problems:
  - stem: >-
      What is the radius of curvature of y = x³/{a} at x = {x}?
    cases:
      1301: { a: 18, x: 4 }
      1302: { a: 20, x: 3 }
      1303: { a: 50, x: 5 }
    work:
      m: 3 * x^2 / a | 6sf
      n: 6 * x / a | 6sf
      answer: (1 + m^2)^1.5 / n
    explain: |
      The radius of curvature depends on both derivatives: R = (1 + (y′)²)^3/2^ / |y″|.
      y′ = 3x²/{a} = 3 × {x}² / {a} = {m}
      y″ = 6x/{a} = 6 × {x} / {a} = {n}
      R = (1 + {m}²)^3/2^ / {n} = {answer}
    wrong:
      n / (1 + m^2)^1.5: 'That is the curvature, the reciprocal of the radius.'
      (1 + m)^1.5 / n: 'That does not square the slope.'
      (1 + m^2) / n: 'That omits the exponent 3/2.'

  - stem: >-
      An elliptical cam has the outline x = {a} cos t, y = {b} sin t, in
      centimeters. What is its radius of curvature at t = {t}?
    cases:
      1304: { a: 7, b: 4, t: 30° }
      1305: { a: 9, b: 5, t: 25° }
      1306: { a: 5, b: 3, t: 35° }
    work:
      q: (a * sin(t))^2 + (b * cos(t))^2 | 6sf
      d: a * b
      answer: bare(q^1.5 / d) | cm
    explain: |
      For a parametric curve, R = ((x′)² + (y′)²)^3/2^ / |x′y″ − y′x″|, with derivatives taken in t.
      (x′)² + (y′)² = (−{a} sin {t})² + ({b} cos {t})² = {q}
      x′y″ − y′x″ = {a} × {b} × (sin² t + cos² t) = {d}
      R = {q}^3/2^ / {d} = {answer}
    wrong:
      bare(hypot(a * cos(t * deg), b * sin(t * deg))): 'That is the distance of the point from the center of the ellipse.'
      bare(hypot(a * cos(t * deg), b * sin(t * deg))^3 / d): 'That puts x and y in the numerator in place of their derivatives.'
      bare(q^1.5 / (d * cos(2 * t * deg))): 'That adds the two products in the denominator instead of subtracting them.'

  - stem: >-
      What is the y-coordinate of the center of curvature of the hyperbola
      xy = {c} at the point ({x}, {y})?
    cases:
      1307: { x: 3, y: 7 }
      1308: { x: 6, y: 13 }
      1309: { x: 3, y: 11 }
    work:
      c: x * y
      m: -c / x^2 | 6sf
      n: 2 * c / x^3 | 6sf
      answer: y + (1 + m^2) / n
    explain: |
      The center of curvature lies on the normal, on the concave side, at the height y + (1 + (y′)²)/y″.
      y′ = −{c}/x² = −{c} / {x}² = {m}
      y″ = 2 × {c}/x³ = 2 × {c} / {x}³ = {n}
      y~c~ = {y} + (1 + {m}²) / {n} = {answer}
    wrong:
      y + (1 + m^2)^1.5 / n: 'That adds the whole radius of curvature, as though the normal were vertical.'
      (1 + m^2) / n: 'That is the height of the center above the point, not above the x-axis.'
      x - m * (1 + m^2) / n: 'That is the x-coordinate of the center of curvature.'

  - stem: >-
      For the cardioid r = {a}(1 + cos θ), what is the radius of curvature where
      θ = {th}?
    cases:
      1310: { a: 4, th: 50° }
      1311: { a: 6, th: 70° }
      1312: { a: 5, th: 40° }
    work:
      r: a * (1 + cos(th)) | 6sf
      p: -a * sin(th) | 6sf
      q: -a * cos(th) | 6sf
      d: r^2 + 2 * p^2 - r * q | 6sf
      answer: (r^2 + p^2)^1.5 / d
    explain: |
      In polar form, R = (r² + (r′)²)^3/2^ / |r² + 2(r′)² − rr″|.
      r = {a} × (1 + cos {th}) = {r}
      r′ = −{a} sin {th} = {p}
      r″ = −{a} cos {th} = {q}
      Denominator = {r}² + 2 × {p}² − {r} × {q} = {d}
      R = ({r}² + {p}²)^3/2^ / {d} = {answer}
    wrong:
      r: 'That is the distance of the point from the pole.'
      (r^2 + p^2)^1.5 / (r^2 + 2 * p^2 + r * q): 'That loses the minus sign of r″.'
      (1 + p^2)^1.5 / abs(q): 'That puts r′ and r″ into the formula for rectangular coordinates.'

  - id: 1313
    stem: >-
      A point moves along the graph of a cubic polynomial toward its point of
      inflection. What happens to the radius of curvature as it gets very close?
    answer: 'It grows without bound'
    explain: |
      The radius of curvature has |y″| in its denominator, and its numerator is at least 1.
      At the inflection y″ = 0, so the curve is momentarily straight and its curvature is zero.
    wrong:
      'It shrinks toward zero': 'It is the curvature, the reciprocal of the radius, that tends to zero.'
      'It tends to exactly 1': 'The numerator may tend to 1, but the denominator tends to zero.'
      'It nears its minimum': 'The radius is least where the curve bends most sharply, not where it straightens.'

  - id: 1314
    stem: >-
      In the study of beams and taut wires, the curvature of y(x) is usually
      replaced by |y″|. What justifies this?
    answer: 'The slope is much less than 1 in size'
    explain: |
      The exact curvature is |y″| / (1 + (y′)²)^3/2^.
      On a nearly level curve (y′)² is negligible, so the denominator is almost exactly 1.
    wrong:
      'The slope is nearly the same at all points': 'A nearly constant slope of 1 would still make the denominator about 2.8.'
      'The second derivative is nearly constant': 'A parabola has a constant y″, yet its curvature falls as it steepens.'
      'The curve is free of points of inflection': 'The error depends on steepness, not on whether the concavity changes.'

  - id: 1315
    stem: >-
      At what value of x does the curve y = ln x have its greatest curvature?
    answer: '1/√2'
    explain: |
      With y′ = 1/x and y″ = −1/x², the curvature |y″| / (1 + (y′)²)^3/2^ reduces to x / (1 + x²)^3/2^.
      Its derivative is (1 − 2x²) / (1 + x²)^5/2^, which changes from positive to negative where x² = 1/2.
    wrong:
      '1/2': 'That is the value of x², before the square root is taken.'
      '√2': 'That solves 2x² = 1 as x² = 2.'
      '1': 'That is where the curve crosses the x-axis; its curvature is already falling there.'
