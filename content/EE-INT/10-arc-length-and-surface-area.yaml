skill: Arc length and surface area
problems:
  - stem: >-
      What is the length of the curve y = {a}x^3/2^ from x = 0 to x = {b}?
    cases:
      1001: { a: 2, b: 3 }
      1002: { a: 1.2, b: 5 }
      1003: { a: 1.6, b: 2 }
    work:
      k: (1.5 * a)^2
      U: 1 + k * b
      answer: 2 * (U^1.5 - 1) / (3 * k)
    explain: |
      An element of arc is the hypotenuse of dx and dy, so L = ∫ √(1 + (y′)²) dx.
      (y′)² = (1.5 × {a})² x = {k}x
      With u = 1 + {k}x, dx = du/{k}, and u runs from 1 to 1 + {k} × {b} = {U}.
      L = (2/3) × ({U}^3/2^ − 1) / {k} = {answer}
    wrong:
      b + k * b^2 / 2: 'That integrates 1 + (y′)² without taking the square root.'
      2 * (U^1.5 - 1) / 3: 'That replaces dx by du instead of by du/{k}.'
      (U^1.5 - 1) / k: 'That integrates √u as u^3/2^, without the factor 2/3.'

  - stem: >-
      A slack cable hangs in the catenary y = c cosh(x/c), with c = {c}, between
      level supports {S} apart. How long is the cable?
    cases:
      1004: { c: 20 m, S: 30 m }
      1005: { c: 15 m, S: 24 m }
      1006: { c: 40 m, S: 52 m }
    work:
      u: S / (2 * c)
      answer: 2 * c * sinh(u) | m
    explain: |
      The slope is sinh(x/c), and 1 + sinh² = cosh², so the arc element is cosh(x/c) dx.
      Integrate from the lowest point to one support, half the span away, and double.
      x/c = {S} / (2 × {c}) = {u}
      L = 2c sinh(x/c) = 2 × {c} × sinh {u} = {answer}
    wrong:
      c * sinh(u): 'That is the length from the lowest point to one support.'
      c * sinh(2 * u): 'That integrates from 0 to the full span, but x = 0 is at midspan.'
      2 * c * cosh(u): 'That leaves cosh unchanged on integrating, and so gives twice the value of y at a support.'

  - stem: >-
      What is the total length of the astroid x = {a} cos³ t, y = {a} sin³ t?
    cases:
      1007: { a: 4.2 }
      1008: { a: 7.4 }
      1009: { a: 2.6 }
    work:
      k: 3 * a
      Q: k / 2
      answer: 4 * Q
    explain: |
      For a parametric curve, ds = √((dx/dt)² + (dy/dt)²) dt. Find one quadrant and use symmetry.
      dx/dt = −{k} cos² t sin t and dy/dt = {k} sin² t cos t
      From 0 to π/2: s = ∫ {k} sin t cos t dt = {k} × ½ = {Q}
      L = 4s = 4 × {Q} = {answer}
    wrong:
      Q: 'That is the arc in one quadrant, out of four.'
      2 * a: 'That loses the factor 3 when the cubes are differentiated.'
      4 * sqrt(2) * a: 'That joins the four cusps with straight lines.'

  - stem: >-
      How long is the spiral r = {a}e^{k}θ^ from θ = 0 to θ = π?
    cases:
      1010: { a: 3, k: 0.5 }
      1011: { a: 5, k: 0.4 }
      1012: { a: 2, k: 0.7 }
    work:
      J: a * (exp(k * pi) - 1) / k | 6sf
      answer: sqrt(1 + k^2) * J
    explain: |
      In polar form, ds = √(r² + (dr/dθ)²) dθ.
      Here dr/dθ = {k}r, so ds = √(1 + {k}²) r dθ.
      ∫ r dθ = {a} × (e^{k}π^ − 1) / {k} = {J}
      L = √(1 + {k}²) × {J} = {answer}
    wrong:
      J: 'That integrates r dθ, which ignores the outward part of each step.'
      k * J: 'That is the growth of the radius, which ignores the travel around the pole.'
      (1 + k) * J: 'That adds r dθ and dr directly, although they are at right angles.'

  - stem: >-
      A floodlight reflector is a paraboloid of revolution with a rim radius of
      {R} cm and a depth of {d} cm. What is the area of its reflecting surface?
    cases:
      1013: { R: 20, d: 16 }
      1014: { R: 10, d: 9 }
      1015: { R: 25, d: 15 }
    work:
      k: 2 * d / R^2
      U: 1 + (k * R)^2
      answer: 2 * pi * (U^1.5 - 1) / (3 * k^2)
    choice: '{answer} cm²'
    explain: |
      Each element of arc sweeps a band of area 2πx ds about the axis.
      The profile is y = kx²/2, so y′ = kx, with k = 2 × {d} / {R}² = {k} per cm.
      S = ∫ 2πx√(1 + k²x²) dx. Let u = 1 + k²x².
      u runs from 1 to 1 + ({k} × {R})² = {U}
      S = 2π × ({U}^3/2^ − 1) / (3 × {k}²) = {answer} cm²
    wrong:
      pi * R^2: 'That uses dx for ds, which gives the flat area of the opening.'
      pi * R * sqrt(R^2 + d^2): 'That is the surface of a cone with the same rim and depth.'
      pi * (U^1.5 - 1) / (3 * k^2): 'That takes the circumference of each band as πx instead of 2πx.'

  - id: 1017
    stem: >-
      Between any two values of x, the length of a certain curve is
      ∫ √(1 + 9x⁴) dx, taken between those values. Which could be the curve?
    answer: 'y = x³ + 5'
    explain: |
      The term added to 1 under the root is the square of the slope.
      So y′ = ±3x², and y = ±x³ + C. A vertical shift does not change a length.
    wrong:
      'y = 3x² + 5': 'The expression 3x² is the slope, which must still be integrated.'
      'y = 9x⁴ + 5': 'The expression 9x⁴ is the square of the slope, not the height of the curve.'
      'y = 3x³ + 5': 'Its slope is 9x², whose square is 81x⁴.'

  - id: 1018
    stem: >-
      The curve y = 1/x, from x = 1 to infinity, is revolved about the x-axis to
      form a horn. What is true of its volume and its surface area?
    answer: 'Finite volume, infinite area'
    explain: |
      The volume is π ∫ dx/x², which converges to π.
      The surface is 2π ∫ y ds, and ds is at least dx, so it exceeds 2π ∫ dx/x, which diverges.
    wrong:
      'Finite volume, finite area': 'The circumference falls off as 1/x, too slowly for a finite surface.'
      'Infinite volume, infinite area': 'The cross section falls off as 1/x², fast enough for a finite volume.'
      'Infinite volume, finite area': 'It is the volume that holds y², and so converges.'
