skill: Lines and planes in space
problems:
  - stem: >-
      A line through the origin makes {al} with the x-axis and {be} with the
      y-axis. What acute angle does it make with the z-axis?
    cases:
      1301: { al: 52°, be: 80° }
      1302: { al: 64°, be: 78° }
      1303: { al: 40°, be: 72° }
    work:
      n2: 1 - cos(al)^2 - cos(be)^2 | 5sf
      answer: acos(sqrt(n2)) | ° | 1dp
    explain: |
      The direction cosines of a line are the components of a unit vector, so their squares add up to 1.
      cos² γ = 1 − cos² α − cos² β = 1 − cos² {al} − cos² {be} = {n2}
      γ = cos^−1^ √{n2} = {answer}
    wrong:
      pi - al - be: 'That makes the three direction angles add up to 180°, as if they were in a triangle.'
      acos(n2): 'That takes the inverse cosine of cos² γ without first taking its square root.'
      asin(sqrt(n2)): 'That is the angle with the xy-plane, the complement of the angle with the z-axis.'

  - stem: >-
      A sloping roof lies in the plane {a}x − {b}y + {c}z = {d}, in meters. An
      insulator is at ({x}, {y}, {z}). What is its shortest distance from that
      plane?
    cases:
      1304: { a: 2, b: 3, c: 6, d: 18, x: 5, y: 4, z: 9 }
      1305: { a: 3, b: 4, c: 12, d: 48, x: 6, y: 3, z: 8 }
      1306: { a: 6, b: 2, c: 9, d: 45, x: 3, y: 7, z: 11 }
    work:
      N: a * x - b * y + c * z - d
      R: hypot(a, b, c)
      answer: N / R
    choice: '{answer} m'
    explain: |
      The shortest path to the plane Ax + By + Cz = D runs along its normal, n = (A, B, C).
      Ax + By + Cz − D = {a} × {x} − {b} × {y} + {c} × {z} − {d} = {N}
      |n| = √({a}² + {b}² + {c}²) = {R}
      d = |Ax + By + Cz − D| / |n| = {N} / {R} = {answer} m
    wrong:
      (a * x - b * y + c * z + d) / R: 'That brings {d} to the left side without changing its sign.'
      (a * x + b * y + c * z - d) / R: 'That loses the minus sign of the y term.'
      N / c: 'That is the vertical height above the roof, which is longer than the perpendicular.'

  - stem: >-
      What acute angle does the line x/{u} = y/{v} = z/{w} make with the plane
      {a}x − {b}y + {c}z = {d}?
    cases:
      1307: { u: 2, v: 3, w: 6, a: 4, b: 5, c: 3, d: 10 }
      1308: { u: 4, v: 7, w: 4, a: 6, b: 2, c: 3, d: 15 }
      1309: { u: 6, v: 2, w: 9, a: 5, b: 2, c: 4, d: 20 }
    work:
      P: u * a - v * b + w * c
      V: hypot(u, v, w)
      N: hypot(a, b, c) | 6sf
      answer: asin(P / (V * N)) | ° | 1dp
    explain: |
      The line runs along v = ({u}, {v}, {w}) and the normal is n = ({a}, −{b}, {c}). The angle with the plane is the complement of that with n, so use the sine.
      v · n = {u} × {a} − {v} × {b} + {w} × {c} = {P}
      |v| = √({u}² + {v}² + {w}²) = {V}
      |n| = √({a}² + {b}² + {c}²) = {N}
      θ = sin^−1^[v · n / (|v||n|)] = sin^−1^[{P} / ({V} × {N})] = {answer}
    wrong:
      acos(P / (V * N)): 'That is the angle between the line and the normal to the plane.'
      asin((u * a + v * b + w * c) / (V * N)): 'That takes the y-component of the normal as +{b}.'
      acos((u * a + v * b + w * c) / (V * N)): 'That loses the minus sign in the normal and also uses the cosine in place of the sine.'

  - stem: >-
      Where does the line x = {x0} + {u}t, y = {y0} − {v}t, z = {z0} + {w}t
      pierce the plane {a}x + {b}y + {c}z = {d}?
    cases:
      1310: { x0: 4, y0: 2, z0: 2, u: 2, v: 3, w: 4, a: 2, b: 3, c: 4, d: 55 }
      1311: { x0: 2, y0: 7, z0: 7, u: 3, v: 2, w: 2, a: 4, b: 5, c: 3, d: 80 }
      1312: { x0: 5, y0: 8, z0: 4, u: 4, v: 5, w: 3, a: 3, b: 2, c: 5, d: 17 }
    work:
      S: a * x0 + b * y0 + c * z0
      M: a * u - b * v + c * w
      t: (d - S) / M
      t2: d / M
      answer: '[x0 + u * t, y0 - v * t, z0 + w * t]'
    choice: '({answer})'
    explain: |
      Substitute the line into the plane, solve for t, then put t back into the line.
      Constant terms: {a} × {x0} + {b} × {y0} + {c} × {z0} = {S}
      Coefficient of t: {a} × {u} − {b} × {v} + {c} × {w} = {M}
      t = ({d} − {S}) / {M} = {t}
      Point = ({x0} + {u} × {t}, {y0} − {v} × {t}, {z0} + {w} × {t}) = ({answer})
    wrong:
      '[x0 - u * t, y0 + v * t, z0 - w * t]': 'That subtracts in the wrong order, {S} − {d}, which reverses the sign of t.'
      '[x0 + u * t2, y0 - v * t2, z0 + w * t2]': 'That takes t as {d}/{M}, leaving out the constant terms.'
      '[u * t, -v * t, w * t]': 'That is the move along the line, not yet added to the starting point.'

  - stem: >-
      A laser beam leaves the origin along the vector {u}i + {v}j + {w}k. How
      close does it pass to the point P({x}, {y}, {z})?
    cases:
      1313: { u: 2, v: 3, w: 6, x: 7, y: 2, z: 5 }
      1314: { u: 4, v: 4, w: 7, x: 3, y: 9, z: 5 }
      1315: { u: 6, v: 2, w: 9, x: 5, y: -6, z: 3 }
    work:
      V: hypot(u, v, w)
      s: (x * u + y * v + z * w) / V | 6sf
      P2: x^2 + y^2 + z^2
      answer: sqrt(P2 - s^2)
    explain: |
      OP is the hypotenuse of a right triangle. One leg is its projection s on the beam, and the other is the distance sought.
      |v| = √({u}² + {v}² + {w}²) = {V}
      s = OP · v / |v| = [{x} × {u} + {y} × {v} + {z} × {w}] / {V} = {s}
      OP² = {x}² + {y}² + {z}² = {P2}
      d = √(OP² − s²) = √({P2} − {s}²) = {answer}
    wrong:
      s: 'That is how far along the beam the nearest point lies.'
      sqrt(P2): 'That is the distance from P to the origin, which is not the nearest point of the beam.'
      sqrt(P2) - s: 'That subtracts the lengths OP and s instead of their squares.'

  - stem: >-
      One straight conductor passes through the origin along
      u = ({u1}, {u2}, {u3}). Another passes through P({x}, {y}, {z}), in
      meters, along v = ({v1}, {v2}, {v3}). What is the least clearance between
      these two skew lines?
    cases:
      1316: { u1: 7, u2: 2, u3: 2, v1: 3, v2: 6, v3: 2, x: 4, y: 3, z: 6 }
      1317: { u1: 8, u2: 3, u3: 2, v1: 2, v2: 9, v3: 3, x: 5, y: 2, z: 4 }
      1318: { u1: 9, u2: 2, u3: 3, v1: 5, v2: 8, v3: 2, x: 3, y: 7, z: 5 }
    work:
      n1: u2 * v3 - u3 * v2
      n2: u3 * v1 - u1 * v3
      n3: u1 * v2 - u2 * v1
      N: hypot(n1, n2, n3) | 6sf
      T: x * n1 + y * n2 + z * n3
      answer: T / N
    choice: '{answer} m'
    explain: |
      The shortest link is perpendicular to both lines, along n = u × v. Project on n any vector that joins the lines, such as OP.
      n = ({u2} × {v3} − {u3} × {v2}, {u3} × {v1} − {u1} × {v3}, {u1} × {v2} − {u2} × {v1}) = ({n1}, {n2}, {n3})
      |n| = √[{n1}² + {n2}² + {n3}²] = {N}
      OP · n = {x} × {n1} + {y} × {n2} + {z} × {n3} = {T}
      d = |OP · n| / |n| = {T} / {N} = {answer} m
    wrong:
      norm(cross([x, y, z], [u1, u2, u3])) / hypot(u1, u2, u3): 'That is the distance from P to the first conductor, but the second one comes closer elsewhere.'
      (x * n1 - y * n2 + z * n3) / N: 'That reverses the sign of the middle component of the cross product.'
      T / (hypot(u1, u2, u3) * hypot(v1, v2, v3)): 'That divides by |u||v|, which equals |u × v| only for perpendicular lines.'

  - id: 1319
    stem: >-
      In three dimensions, what is the graph of 2x + 3y = 6?
    answer: 'A plane parallel to the z-axis'
    explain: |
      One linear equation in space is a plane, and a missing variable is free to take any value.
      The line 2x + 3y = 6 in the xy-plane is thus swept straight up and down, like a wall.
    wrong:
      'A plane normal to the z-axis': 'Such a plane is z = constant, with x and y missing instead.'
      'A line parallel to the z-axis': 'That needs both x and y to be fixed, which takes two equations.'
      'A line lying in the xy-plane': 'That is the trace of the graph, and it needs the second equation z = 0.'

  - id: 1320
    stem: >-
      Which vector is parallel to the line where the planes x + y − z = 4 and
      x + 2y + 3z = 9 meet?
    answer: '5i − 4j + k'
    explain: |
      The line lies in both planes, so it is perpendicular to both normals, (1, 1, −1) and (1, 2, 3).
      Their cross product is (3 + 2, −1 − 3, 2 − 1). As a check, its dot product with each normal is zero.
    wrong:
      '5i + 4j + k': 'That misses the minus sign before the j term when the cross product is expanded.'
      '2i + 3j + 2k': 'That adds the normals, which gives a vector perpendicular to the line.'
      'i + 2j − 3k': 'That multiplies like components of the normals, which is not a cross product.'
