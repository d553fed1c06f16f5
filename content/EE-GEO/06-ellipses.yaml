skill: Ellipses
problems:
  - stem: >-
      What is the eccentricity of the ellipse {A}x² + {B}y² = {C}?
    cases:
      601: { A: 5, B: 8, C: 120 }
      602: { A: 16, B: 9, C: 576 }
      603: { A: 7, B: 10, C: 140 }
    work:
      small: min(A, B)
      large: max(A, B)
      a2: C / small
      b2: C / large
      c: sqrt(a2 - b2) | 6sf
      answer: c / sqrt(a2)
    explain: |
      Divide by the constant to reach standard form. The larger denominator is a², and e = c/a.
      a² = {C} / {small} = {a2} and b² = {C} / {large} = {b2}
      c = √(a² − b²) = √({a2} − {b2}) = {c}
      e = c / a = {c} / √{a2} = {answer}
    wrong:
      sqrt(b2 / a2): 'That is b/a, the ratio of the axes.'
      c / sqrt(b2): 'That divides c by the semi-minor axis instead of the semi-major axis.'
      (a2 - b2) / a2: 'That is c²/a², the square of the eccentricity.'

  - stem: >-
      What area, in square units, is enclosed by the curve
      {A}x² + {B}y² − {D}x + {E}y = {F}?
    cases:
      604: { A: 4, B: 9, D: 16, E: 54, F: 47 }
      605: { A: 9, B: 16, D: 54, E: 64, F: 431 }
      606: { A: 4, B: 25, D: 24, E: 100, F: 264 }
    work:
      h: D / (2 * A)
      k: -E / (2 * B)
      R: F + A * h^2 + B * k^2
      a: sqrt(R / A)
      b: sqrt(R / B)
      answer: pi * a * b
    explain: |
      Complete the squares to reach {A}(x − h)² + {B}(y − k)² = R, an ellipse whose area is πab.
      h = {D} / (2 × {A}) = {h} and k = −{E} / (2 × {B}) = {k}
      R = {F} + {A} × {h}² + {B} × {k}² = {R}
      a = √({R} / {A}) = {a} and b = √({R} / {B}) = {b}
      Area = πab = π × {a} × {b} = {answer}
    wrong:
      pi * (F + h^2 + k^2) / sqrt(A * B): 'That adds h² and k² to the right side without their factors {A} and {B}.'
      pi * F / sqrt(A * B): 'That keeps {F} on the right side, adding nothing for the completed squares.'
      pi * (2 * a) * (2 * b): 'That multiplies π by the full axes instead of the semi-axes.'

  - stem: >-
      The semi-elliptical arch shown has a span L = {L} and a center height
      H = {H}. A level lighting truss is fitted across it at a height h = {h}.
      How long is the truss, w?
    figure: arch
    cases:
      607: { L: 24 m, H: 10 m, h: 4.5 m }
      608: { L: 20 m, H: 7 m, h: 4 m }
      609: { L: 18 m, H: 8 m, h: 4.2 m }
    work:
      a: L / 2 | m
      x: a * sqrt(1 - (h / H)^2) | m | 5sf
      answer: 2 * x | m
    explain: |
      With the origin at the middle of the span, the arch is x²/a² + y²/b² = 1 with b = H. The truss runs from −x to x at y = h.
      a = L / 2 = {L} / 2 = {a}
      x = a√[1 − (h / H)²] = {a} × √[1 − ({h} / {H})²] = {x}
      w = 2x = 2 × {x} = {answer}
    wrong:
      x: 'That reaches from the center line to one side of the arch.'
      L * sqrt(1 - h / H): 'That leaves h/H unsquared, which describes a parabolic arch.'
      L * (1 - (h / H)^2): 'That omits the square root of 1 − (h/H)².'

  - stem: >-
      A satellite’s elliptical orbit has an eccentricity of {ec}, with Earth’s
      center at one focus. Its lowest altitude is {hp}. Taking Earth’s radius as
      {R}, what is its highest altitude?
    const: { R: 6400 km }
    cases:
      610: { ec: 0.2, hp: 800 km }
      611: { ec: 0.25, hp: 1400 km }
      612: { ec: 0.12, hp: 640 km }
    work:
      rp: R + hp | km
      a: rp / (1 - ec) | km
      ra: a * (1 + ec) | km
      answer: ra - R | km
    explain: |
      The nearest and farthest points of an ellipse are a(1 − e) and a(1 + e) from a focus, here Earth’s center.
      r~min~ = R + h~min~ = {R} + {hp} = {rp}
      a = r~min~ / (1 − e) = {rp} / (1 − {ec}) = {a}
      r~max~ = a(1 + e) = {a} × (1 + {ec}) = {ra}
      h~max~ = r~max~ − R = {ra} − {R} = {answer}
    wrong:
      ra: 'That is the greatest distance from Earth’s center, not from its surface.'
      hp * (1 + ec) / (1 - ec): 'That treats the altitudes as distances from the focus, leaving out Earth’s radius.'
      rp * (1 + ec) - R: 'That uses the least distance, {rp}, as the semi-major axis.'

  - stem: >-
      The major and minor axes of an ellipse are {M} and {N} units long. How far
      apart are its two directrices?
    cases:
      613: { M: 14, N: 8 }
      614: { M: 18, N: 14 }
      615: { M: 24, N: 10 }
    work:
      a: M / 2
      b: N / 2
      c: sqrt(a^2 - b^2) | 6sf
      answer: 2 * a^2 / c
    explain: |
      Each directrix lies outside the ellipse, at a/e = a²/c from the center.
      a = {M} / 2 = {a} and b = {N} / 2 = {b}
      c = √(a² − b²) = √({a}² − {b}²) = {c}
      Distance = 2a² / c = 2 × {a}² / {c} = {answer}
    wrong:
      a^2 / c: 'That is the distance from the center to one directrix.'
      2 * c: 'That is 2ae, the distance between the foci, instead of 2a/e.'
      2 * M^2 / sqrt(M^2 - N^2): 'That uses the full axes as a and b instead of halving them.'

  - stem: >-
      A point moves so that its distances from (−{c}, 0) and ({c}, 0) add up to
      {S}. How long is a latus rectum of the curve it traces?
    cases:
      616: { c: 3, S: 10 }
      617: { c: 5, S: 16 }
      618: { c: 7, S: 20 }
    work:
      a: S / 2
      b2: a^2 - c^2
      answer: 2 * b2 / a
    explain: |
      A constant sum of distances defines an ellipse: the two points are its foci and the sum is 2a.
      a = {S} / 2 = {a}
      b² = a² − c² = {a}² − {c}² = {b2}
      Latus rectum = 2b² / a = 2 × {b2} / {a} = {answer}
    wrong:
      2 * (S^2 - c^2) / S: 'That takes the sum {S} as a, although it is 2a.'
      2 * (a^2 + c^2) / a: 'That takes b² as a² + c², which would make b longer than a.'
      b2 / a: 'That is b²/a, which reaches from the focus to one side of the curve.'

  - id: 619
    stem: >-
      An ellipse is drawn with a taut string whose ends are tied to two pins.
      The pins are moved closer together and the same string is used again. How
      do the axes change?
    answer: 'The major is unchanged and the minor lengthens'
    explain: |
      The pins are the foci and the string is the constant sum 2a, so the major axis cannot change.
      Since b² = a² − c², a smaller c gives a larger b: the ellipse becomes more nearly a circle.
    wrong:
      'The major is unchanged and the minor shortens': 'The ellipse flattens when the pins are moved apart, not together.'
      'The major shortens and the minor lengthens': 'The major axis equals the length of the string, wherever the pins are.'
      'The major shortens and the minor shortens': 'Shrinking the whole figure would need a shorter string as well.'

  - id: 620
    stem: >-
      Where are the foci of the ellipse (x − 1)²/9 + (y + 2)²/25 = 1?
    answer: '(1, 2) and (1, −6)'
    explain: |
      The foci lie on the major axis, which is vertical because the larger denominator is under the y term.
      They are c = √(25 − 9) = 4 units above and below the center (1, −2).
    wrong:
      '(5, −2) and (−3, −2)': 'That lays off c horizontally, in the direction of the minor axis.'
      '(1, 3) and (1, −7)': 'Those are the vertices, a = 5 units from the center.'
      '(4, −2) and (−2, −2)': 'Those are the ends of the minor axis, b = 3 units from the center.'

  - id: 621
    stem: >-
      A small lamp sits at one focus of a reflector whose section is an ellipse.
      What do its rays do after one reflection?
    answer: 'They converge on the other focus'
    explain: |
      At any point of an ellipse, the lines to the two foci make equal angles with the tangent.
      A ray that arrives along one of those lines therefore leaves along the other.
    wrong:
      'They run parallel to the major axis': 'A parallel beam comes from a lamp at the focus of a parabola.'
      'They converge on the center': 'The center lies between the foci, and only the rays along the major axis cross it.'
      'They return straight to the lamp': 'That happens with a lamp at the center of a circle, where every ray strikes squarely.'
