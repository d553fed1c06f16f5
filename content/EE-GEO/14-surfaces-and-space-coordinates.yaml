skill: Surfaces and space coordinates
problems:
  - stem: >-
      The plane z = {z} cuts the sphere x² + y² + z² − {D}x + {E}y − {G}z = {F}
      in a circle. What is the radius of that circle?
    cases:
      1401: { z: 7, D: 4, E: 10, G: 6, F: 26 }
      1402: { z: 8, D: 6, E: 8, G: 4, F: 52 }
      1403: { z: 9, D: 12, E: 4, G: 10, F: 35 }
    work:
      h: D / 2
      k: -E / 2
      l: G / 2
      R2: h^2 + k^2 + l^2 + F
      d: z - l
      answer: sqrt(R2 - d^2)
    explain: |
      The radius R of the sphere is a hypotenuse. The legs are the distance d from the center to the plane and the radius r of the circle.
      Center = ({D} / 2, −{E} / 2, {G} / 2) = ({h}, {k}, {l})
      R² = {h}² + {k}² + {l}² + {F} = {R2}
      d = {z} − {l} = {d}
      r = √(R² − d²) = √({R2} − {d}²) = {answer}
    wrong:
      sqrt(R2 - z^2): 'That measures to the plane from the origin instead of from the center of the sphere.'
      sqrt(R2 + d^2): 'That adds d² to R², which makes the circle larger than the sphere.'
      sqrt(R2) - d: 'That is R − d, the height of the cap that the plane cuts off.'

  - stem: >-
      In spherical coordinates, a point is {r} units from the origin, at {ph}
      from the positive z-axis and at an azimuth of {th} from the positive
      x-axis. What is its x-coordinate?
    cases:
      1404: { r: 12, ph: 55°, th: 25° }
      1405: { r: 8, ph: 65°, th: 40° }
      1406: { r: 15, ph: 50°, th: 35° }
    work:
      s: r * sin(ph) | 6sf
      answer: s * cos(th)
    explain: |
      Project the radius on the xy-plane with the sine of its angle from the z-axis. Then resolve that projection along x.
      Projection = {r} × sin {ph} = {s}
      x = projection × cos(azimuth) = {s} × cos {th} = {answer}
    wrong:
      r * cos(ph) * cos(th): 'That takes {ph} as an elevation above the xy-plane.'
      r * cos(th): 'That resolves the whole radius along x without first projecting it on the xy-plane.'
      s * sin(th): 'That uses the sine of the azimuth, which gives the y-coordinate.'

  - stem: >-
      A tank is the ellipsoid x²/{a2} + y²/{b2} + z²/{c2} = 1, in meters, with z
      vertical. It is filled to the level z = {z}. What is the area of the
      liquid’s surface?
    cases:
      1407: { a2: 36, b2: 16, c2: 9, z: 2 }
      1408: { a2: 49, b2: 25, c2: 16, z: 3 }
      1409: { a2: 25, b2: 9, c2: 4, z: 1.2 }
    work:
      K: 1 - z^2 / c2 | 6sf
      a: sqrt(a2 * K) | 5sf
      b: sqrt(b2 * K) | 5sf
      answer: pi * a * b
    choice: '{answer} m²'
    explain: |
      Fixing z leaves the trace x²/{a2} + y²/{b2} = K, an ellipse. Divide by K to read its semi-axes.
      K = 1 − {z}² / {c2} = {K}
      a = √({a2} × {K}) = {a} m and b = √({b2} × {K}) = {b} m
      Area = πab = π × {a} × {b} = {answer} m²
    wrong:
      pi * sqrt(a2 * b2): 'That is the widest section, at z = 0.'
      pi * sqrt(a2 * b2) * K^2: 'That scales each semi-axis by K instead of by √K.'
      pi * sqrt(a2 * b2) * (1 - z / sqrt(c2)): 'That shrinks the area in proportion to the height above the center, instead of to its square.'

  - id: 1410
    stem: >-
      What surface is z² − x² − 4y² + 16 = 0?
    answer: 'A hyperboloid of one sheet'
    explain: |
      Count the minus signs only after the right side has been made +1: x²/16 + y²/4 − z²/16 = 1.
      With one minus sign, every level z cuts an ellipse, so the surface is a single connected piece.
    wrong:
      'A hyperboloid of two sheets': 'That counts the two minus signs before the equation is put in standard form.'
      'An elliptic cone of two nappes': 'That would be the surface if the constant 16 were zero.'
      'A hyperbolic paraboloid': 'A paraboloid has one variable to the first power, but here all three are squared.'

  - id: 1411
    stem: >-
      A saddle roof has the shape z = x²/4 − y²/9. What curves are cut from it
      by the planes z = 1 and y = 3, in that order?
    answer: 'A hyperbola and a parabola'
    explain: |
      A trace is found by putting the value fixed by the plane into the equation of the surface.
      With z = 1 it is x²/4 − y²/9 = 1, and with y = 3 it is z = x²/4 − 1. Hence the name hyperbolic paraboloid.
    wrong:
      'An ellipse and a parabola': 'A level cut is an ellipse when the two squared terms have the same sign, as in a bowl.'
      'A hyperbola and a straight line': 'Fixing y leaves z depending on x², so the vertical cut is curved.'
      'An ellipse and a straight line': 'The level cut has squares of opposite signs, and the vertical cut still holds x².'

  - id: 1412
    stem: >-
      A reflector is formed by revolving the curve y² = 8x of the xy-plane about
      the x-axis. What is the equation of its surface?
    answer: 'y² + z² = 8x'
    explain: |
      Each point of the curve sweeps a circle around the x-axis, keeping its x and its distance from that axis.
      In space that distance is √(y² + z²), so it takes the place of y.
    wrong:
      'x² + z² = 8y': 'That is a paraboloid of the same shape whose axis is the y-axis.'
      'y² − z² = 8x': 'That is a saddle, whose sections across the x-axis are not circles.'
      'x² − z² = 8y': 'That is a saddle, and its trace in the xy-plane is not the given curve.'

  - id: 1413
    stem: >-
      In spherical coordinates, ρ is the distance from the origin and φ is the
      angle from the positive z-axis. What surface is ρ sin φ = 4?
    answer: 'A cylinder around the z-axis'
    explain: |
      The product ρ sin φ is the distance of a point from the z-axis, the radius r of cylindrical coordinates.
      Holding it at 4 gives x² + y² = 16, with z free.
    wrong:
      'A plane normal to the z-axis': 'That is ρ cos φ = 4, which fixes the height z.'
      'A sphere around the origin': 'That is ρ = 4, with the angle φ left free.'
      'A cone around the z-axis': 'That is φ = constant, with the distance ρ left free.'
