skill: Multiple integrals
problems:
  - stem: >-
      Evaluate ∬ xy² dA over the triangle bounded by the x-axis, the line
      y = {k}x and the line x = {a}.
    cases:
      1501: { k: 2, a: 3 }
      1502: { k: 4, a: 2 }
      1503: { k: 2, a: 4 }
    work:
      c: k^3
      answer: c * a^5 / 15
    explain: |
      Integrate first across the region, holding x fixed, with limits that follow its boundary.
      From y = 0 to {k}x: ∫ xy² dy = x({k}x)³/3 = {c}x⁴/3
      From x = 0 to {a}: I = {c} × {a}⁵ / (3 × 5) = {answer}
    wrong:
      c * a^5 / 6: 'That uses constant limits for y, which cover the whole enclosing rectangle.'
      c * a^5 / 10: 'That covers the triangle between the sloping line and the y-axis.'
      k * a^5 / 15: 'That cubes the x of the upper limit but not its coefficient, {k}.'

  - stem: >-
      Evaluate ∬ (x² + y²) dA over the ring between the circles x² + y² = {A}
      and x² + y² = {B}.
    cases:
      1504: { A: 4, B: 25 }
      1505: { A: 9, B: 49 }
      1506: { A: 4, B: 36 }
    work:
      a: sqrt(A)
      b: sqrt(B)
      J: (b^4 - a^4) / 4 | 6sf
      answer: 2 * pi * J
    explain: |
      A circular region calls for polar coordinates, where x² + y² = r² and dA = r dr dθ.
      r runs from √{A} = {a} to √{B} = {b}, and θ from 0 to 2π.
      ∫ r³ dr = ({b}⁴ − {a}⁴) / 4 = {J}
      I = 2π × {J} = {answer}
    wrong:
      2 * pi * (b^3 - a^3) / 3: 'That writes dA as dr dθ, without the factor r.'
      pi * J: 'That runs θ from 0 to π, which covers half of the ring.'
      pi * (B - A): 'That is the area of the ring, the integral of 1.'

  - stem: >-
      What is the volume, in cubic units, under the surface z = {c} − x² − y²
      and above the rectangle 0 ≤ x ≤ {a}, 0 ≤ y ≤ {b} in the xy-plane?
    cases:
      1507: { c: 15, a: 2, b: 3 }
      1508: { c: 22, a: 4, b: 2 }
      1509: { c: 32, a: 2, b: 5 }
    work:
      K: c * b - b^3 / 3 | 6sf
      answer: K * a - b * a^3 / 3
    explain: |
      The volume is ∬ z dA. In the inner integral over y, x² is a constant.
      ∫ z dy = {c} × {b} − {b}³/3 − {b}x² = {K} − {b}x²
      V = {K} × {a} − {b} × {a}³/3 = {answer}
    wrong:
      K * a - a^3 / 3: 'That carries x² through the inner integral without multiplying it by the width, {b}.'
      (c - a^2 / 4 - b^2 / 4) * a * b: 'That uses the height over the center of the rectangle as the mean height.'
      K * a: 'That lets x² vanish in the inner integral, as it would in a partial derivative.'

  - stem: >-
      Evaluate ∭ z dV over the tetrahedron bounded by the three coordinate
      planes and the plane x/{a} + y/{b} + z/{c} = 1.
    cases:
      1510: { a: 2, b: 5, c: 7 }
      1511: { a: 4, b: 2, c: 5 }
      1512: { a: 5, b: 4, c: 10 }
    work:
      A: a * b / 2
      J: c^2 / 12 | 6sf
      answer: A * J
    explain: |
      The integrand depends on z alone, so the two inner integrals give the area of the slice at that height.
      The base has A~0~ = {a} × {b} / 2 = {A}, and a slice has A~0~(1 − z/{c})².
      From 0 to {c}: ∫ z(1 − z/{c})² dz = {c}² × (1/2 − 2/3 + 1/4) = {J}
      I = {A} × {J} = {answer}
    wrong:
      A * c / 3: 'That is the volume of the tetrahedron, the integral of 1.'
      A * c^2 / 6: 'That shrinks the area of a slice by 1 − z/{c}, although both of its legs shrink.'
      A * c^2 / 2: 'That gives every slice the area of the base, as in a prism.'

  - stem: >-
      A ball has a radius of {R} cm. At r centimeters from its center, its
      density is {k}r g/cm³. What is its mass?
    cases:
      1513: { R: 5, k: 0.6 }
      1514: { R: 3, k: 1.5 }
      1515: { R: 6, k: 0.4 }
    work:
      J: k * R^4 / 4 | 6sf
      answer: 4 * pi * J
    choice: '{answer} g'
    explain: |
      Mass is the integral of density, and in spherical coordinates dV = r² sin θ dr dθ dφ.
      The angles give ∫ sin θ dθ = 2, from 0 to π, and ∫ dφ = 2π.
      ∫ {k}r × r² dr = {k} × {R}⁴/4 = {J}
      m = 2 × 2π × {J} = {answer} g
    wrong:
      4 / 3 * pi * R^3 * k * R: 'That gives the whole ball the density of its surface.'
      4 / 3 * pi * R^3 * k * R / 2: 'That uses the density at half the radius, but most of the volume lies farther out.'
      2 * pi^2 * J: 'That leaves sin θ out of the volume element.'

  - id: 1516
    stem: >-
      A double integral runs first over y from x² to 4, then over x from 0 to 2.
      What are its limits when the order is reversed?
    answer: 'x from 0 to √y, then y from 0 to 4'
    explain: |
      Reversing the order means describing the same region with strips that run the other way.
      The region lies above the parabola y = x², so a horizontal strip runs from the y-axis to the curve, at any height up to 4.
    wrong:
      'x from √y to 2, then y from 0 to 4': 'That is the region below the parabola.'
      'x from 0 to √y, then y from 0 to 2': 'That keeps the old outer limits, which belong to x.'
      'x from √y to 2, then y from 0 to 2': 'That takes the wrong side of the parabola and keeps the old outer limits.'

  - id: 1517
    stem: >-
      A double integral is transformed by x = 5u + 2v and y = u + 3v. What
      replaces the area element dx dy?
    answer: '13 du dv'
    explain: |
      A change of variables scales area by the absolute value of the Jacobian determinant.
      J = (∂x/∂u)(∂y/∂v) − (∂x/∂v)(∂y/∂u) = 5 × 3 − 2 × 1 = 13
    wrong:
      '15 du dv': 'That keeps the main diagonal of the determinant and ignores the cross terms.'
      '17 du dv': 'That adds the two diagonal products instead of subtracting them.'
      'du dv / 13': 'That uses the Jacobian of u and v with respect to x and y, the reverse change.'

  - id: 1518
    stem: >-
      Over any rectangle with sides parallel to the axes, which integrand lets a
      double integral be written as one integral in x times one integral in y?
    answer: 'e^x+y^'
    explain: |
      With constant limits, a double integral splits when its integrand is a function of x times a function of y.
      The exponential of a sum is such a product, e^x^e^y^.
    wrong:
      'e^xy^': 'A product in the exponent gives (e^x^)^y^, which does not factor.'
      'ln(xy)': 'That is ln x + ln y, a sum and not a product.'
      '√(x + y)': 'The root of a sum is not the product of the roots.'

  - id: 1519
    stem: >-
      In cylindrical coordinates, ∭ r dz dr dθ is taken with z from r to 3, r
      from 0 to 3 and θ from 0 to 2π. What solid do these limits describe?
    answer: 'A cone with its vertex down'
    explain: |
      The innermost limits name the floor and the roof of the solid.
      The floor z = r rises in a straight line from the origin in every direction, and the roof z = 3 is flat.
    wrong:
      'A cone with its vertex up': 'That needs z from 0 to 3 − r.'
      'A paraboloid with its vertex down': 'That needs a floor such as z = r².'
      'A paraboloid with its vertex up': 'That needs a flat floor and a roof such as z = 9 − r².'
