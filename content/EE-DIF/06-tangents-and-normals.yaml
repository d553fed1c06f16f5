skill: Tangents and normals
problems:
  - stem: >-
      What is the y-intercept of the tangent to y = x³ − {a}x + {b} at x = {x}?
    cases:
      601: { a: 5, b: 7, x: 2 }
      602: { a: 8, b: 10, x: 3 }
      603: { a: 3, b: 4, x: 2 }
    work:
      y: x^3 - a * x + b
      m: 3 * x^2 - a
      answer: y - m * x
    explain: |
      The tangent passes through the point of contact with the slope of the curve there.
      y~1~ = {x}³ − {a} × {x} + {b} = {y}
      m = 3x² − {a} = 3 × {x}² − {a} = {m}
      Intercept = y~1~ − mx~1~ = {y} − {m} × {x} = {answer}
    wrong:
      y + m * x: 'That writes the line with x + {x} in place of x − {x}.'
      y: 'That is the height of the point of contact.'
      y - m: 'That subtracts the slope without multiplying it by the run, {x}.'

  - stem: >-
      The normal to y = x² − {a}x + {b} is drawn at the point where x = {x}. At
      what value of x does it cross the x-axis?
    cases:
      604: { a: 2, b: 5, x: 3 }
      605: { a: 5, b: 13, x: 4 }
      606: { a: 7, b: 19, x: 5 }
    work:
      y: x^2 - a * x + b
      m: 2 * x - a
      answer: x + m * y
    explain: |
      The normal is perpendicular to the tangent, so its slope is −1/m, where m = dy/dx.
      y~1~ = {x}² − {a} × {x} + {b} = {y}
      m = 2x − {a} = 2 × {x} − {a} = {m}
      Put y = 0 in y − y~1~ = −(x − x~1~)/m.
      x = x~1~ + my~1~ = {x} + {m} × {y} = {answer}
    wrong:
      x - y / m: 'That is where the tangent crosses the axis.'
      x - m * y: 'That inverts the slope of the tangent but does not change its sign.'
      x + y / m: 'That changes the sign of the slope of the tangent but does not invert it.'

  - stem: >-
      At what acute angle do the curves x² = {a}y and xy = {c} intersect?
    cases:
      607: { a: 16, c: 4 }
      608: { a: 25, c: 40 }
      609: { a: 20, c: 10.8 }
    work:
      x: cbrt(a * c)
      m1: 2 * x / a
      m2: -c / x^2
      T: (m1 - m2) / (1 + m1 * m2) | 5sf
      answer: atan(T) | °
    explain: |
      The angle between two curves is the angle between their tangents at the common point.
      Eliminating y gives x = ∛({a} × {c}) = {x}
      Parabola: m~1~ = 2x/{a} = 2 × {x} / {a} = {m1}
      Hyperbola: m~2~ = −{c}/x² = −{c} / {x}² = {m2}
      tan φ = (m~1~ − m~2~) / (1 + m~1~m~2~) = ({m1} − {m2}) / (1 + {m1} × {m2}) = {T}
      φ = tan^−1^ {T} = {answer}
    wrong:
      atan((m1 + m2) / (1 - m1 * m2)): 'That takes the slope of the hyperbola as positive.'
      atan((m1 - m2) / (1 - m1 * m2)): 'That uses 1 − m~1~m~2~ in the denominator.'
      atan(m1): 'That is the angle between the parabola and the horizontal.'

  - stem: >-
      For what value of k is the line y = {m}x + k tangent to the curve
      y = {a} ln x?
    cases:
      610: { a: 10, m: 3 }
      611: { a: 11, m: 3 }
      612: { a: 20, m: 7 }
    work:
      x: a / m | 7sf
      y: a * ln(x) | 6sf
      answer: y - m * x
    explain: |
      At the point of contact the line and the curve share both slope and height.
      Slopes: {a}/x = {m}, so x = {a} / {m} = {x}
      Height: y = {a} × ln {x} = {y}
      k = y − {m}x = {y} − {m} × {x} = {answer}
    wrong:
      y: 'That is the y-coordinate of the point of contact.'
      y + m * x: 'That adds {m}x to the height instead of subtracting it.'
      x: 'That is the x-coordinate of the point of contact.'

  - stem: >-
      A line through the origin is tangent to y = {a}x² + {b}x + {c} at a point
      in the first quadrant. What is its slope?
    cases:
      613: { a: 2, b: 5, c: 18 }
      614: { a: 3, b: 7, c: 48 }
      615: { a: 4, b: 2, c: 36 }
    work:
      d: 2 * a
      x: sqrt(c / a)
      answer: d * x + b
    explain: |
      At the point of contact, the slope y/x of the line from the origin equals dy/dx.
      {a}x² + {b}x + {c} = x({d}x + {b}), so {a}x² = {c}
      x = √({c} / {a}) = {x}
      m = {d}x + {b} = {d} × {x} + {b} = {answer}
    wrong:
      b: 'That is the slope of the curve at x = 0, but the origin is not on the curve.'
      a * x + b: 'That takes the derivative of {a}x² as {a}x when finding the final slope.'
      a * x^2 + b * x + c: 'That is the height of the point of contact, not yet divided by x.'

  - stem: >-
      How long is the subtangent of the curve y² = x³ + {a} at the point
      ({x}, {y})?
    cases:
      616: { x: 2, y: 5 }
      617: { x: 3, y: 7 }
      618: { x: 4, y: 11 }
    work:
      a: y^2 - x^3
      m: 3 * x^2 / (2 * y) | 6sf
      answer: y / m
    explain: |
      The subtangent is the projection on the x-axis of the tangent between the curve and that axis.
      2yy′ = 3x², so y′ = 3 × {x}² / (2 × {y}) = {m}
      Subtangent = y / y′ = {y} / {m} = {answer}
    wrong:
      y * m: 'That is the subnormal, yy′.'
      hypot(y, y / m): 'That is the sloping length of the tangent down to the x-axis, not its projection.'
      hypot(y, y * m): 'That is the length of the normal from the curve to the x-axis.'

  - id: 619
    stem: >-
      For which values of t does the curve x = t³ − 12t, y = t³ − 27t have a
      vertical tangent?
    answer: 't = ±2'
    explain: |
      The slope is (dy/dt) / (dx/dt), so the tangent is vertical where dx/dt is zero and dy/dt is not.
      Here dx/dt = 3t² − 12 is zero when t² = 4, and then dy/dt = −15.
    wrong:
      't = ±3': 'There dy/dt = 0, so the tangent is horizontal.'
      't = ±2√3': 'There x itself is zero, so the curve crosses the y-axis.'
      't = ±3√3': 'There y itself is zero, so the curve crosses the x-axis.'
