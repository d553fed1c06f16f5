skill: Circles, sectors and segments
problems:
  - stem: >-
      A horizontal cylindrical fuel tank has an inside diameter D = {D}. The
      fuel in it is h = {h} deep, as shown. What is the cross-sectional area of
      the fuel?
    figure: tank-segment
    cases:
      1301: { D: 2.4 m, h: 0.7 m }
      1302: { D: 1.6 m, h: 0.5 m }
      1303: { D: 3 m, h: 0.6 m }
    work:
      r: D / 2 | m
      th: 2 * acos((r - h) / r) | ° | 6sf
      S: pi * r^2 * th / (360 * deg) | m² | 6sf
      T: r^2 * sin(th) / 2 | m² | 5sf
      answer: S - T | m²
    explain: |
      The fuel fills a segment: the sector of central angle θ, less the triangle between the center and the surface.
      r = {D} / 2 = {r}
      θ = 2 cos^−1^[(r − h) / r] = 2 cos^−1^[({r} − {h}) / {r}] = {th}
      Sector = πr²θ / 360° = π × {r}^2^ × {th} / 360° = {S}
      Triangle = (r² sin θ) / 2 = ({r}^2^ × sin {th}) / 2 = {T}
      A = {S} − {T} = {answer}
    wrong:
      S: 'That is the whole sector, including the empty triangle above the fuel.'
      pi * r^2 * h / D: 'That takes the area as proportional to the depth, but the tank narrows toward the bottom.'
      S + T: 'That adds the triangle, which is done when the tank is more than half full.'

  - stem: >-
      An open belt runs taut around two pulleys of radii R = {R} and r = {r},
      whose centers are C = {C} apart. How long is the belt?
    figure: open-belt
    cases:
      1304: { R: 40 cm, r: 12 cm, C: 75 cm }
      1305: { R: 30 cm, r: 8 cm, C: 55 cm }
      1306: { R: 25 cm, r: 6 cm, C: 50 cm }
    work:
      al: asin((R - r) / C) | rad | 5sf
      t: sqrt(C^2 - (R - r)^2) | cm | 5sf
      s: R * (pi + 2 * al) + r * (pi - 2 * al) | cm | 5sf
      answer: 2 * t + s | cm
    explain: |
      The belt is two tangents and two arcs. Each tangent tilts by α, so the belt wraps π + 2α on the large pulley and π − 2α on the small one.
      α = sin^−1^[(R − r) / C] = sin^−1^[({R} − {r}) / {C}] = {al}
      t = √[C² − (R − r)²] = √[{C}^2^ − ({R} − {r})²] = {t}
      Arcs = {R} × (π + 2 × {al}) + {r} × (π − 2 × {al}) = {s}
      L = 2t + arcs = 2 × {t} + {s} = {answer}
    wrong:
      2 * C + pi * (R + r): 'That uses two half circles and two runs of length C, which suits equal pulleys.'
      2 * t + pi * (R + r): 'That has the right tangents, but wraps exactly half of each pulley.'
      2 * t + R * (pi - 2 * al) + r * (pi + 2 * al): 'That gives the larger angle of wrap to the smaller pulley.'

  - stem: >-
      To find the radius of a circular bend, a fitter lays a straightedge {c}
      long across it as a chord. The gap from the middle of the straightedge to
      the arc is {h}. What is the radius?
    cases:
      1307: { c: 60 cm, h: 11 cm }
      1308: { c: 100 cm, h: 17 cm }
      1309: { c: 80 cm, h: 13 cm }
    work:
      a: c / 2 | cm
      answer: (a^2 + h^2) / (2 * h) | cm
    explain: |
      The radius is the hypotenuse of a right triangle whose legs are half the chord, a, and R − h.
      a = {c} / 2 = {a}
      R² = a² + (R − h)², so 2Rh = a² + h²
      R = (a² + h²) / (2h) = ({a}^2^ + {h}^2^) / (2 × {h}) = {answer}
    wrong:
      (a^2 + h^2) / h: 'That is the diameter of the bend.'
      a^2 / (2 * h): 'That drops h², which is too large here to neglect.'
      (a^2 - h^2) / (2 * h): 'That is R − h, the distance from the center to the chord.'

  - stem: >-
      Three round cables, each of diameter d = {d}, are bundled so that each
      touches the other two. What is the inside diameter of the smallest round
      clamp that encloses them?
    figure: three-cables
    cases:
      1310: { d: 28 mm }
      1311: { d: 35 mm }
      1312: { d: 42 mm }
    work:
      x: d / 2 / cos(30 * deg) | mm | 5sf
      answer: 2 * x + d | mm
    explain: |
      The cable centers form an equilateral triangle of side d. The clamp's radius is the distance x from its centroid to a corner, plus one cable radius.
      x = (d/2) / cos 30° = ({d} / 2) / cos 30° = {x}
      D = 2x + d = 2 × {x} + {d} = {answer}
    wrong:
      2 * d: 'That spans two cables side by side, but leaves too little room for the third.'
      d + 2 * d * sin(60 * deg): 'That takes the whole altitude of the triangle of centers as x, instead of two thirds of it.'
      3 * d: 'That adds the three diameters, as if the cables lay in a row.'

  - stem: >-
      From a point P outside a circle, a tangent is {t} long. A secant from P
      meets the circle first at A and then at B, and the chord AB is {c} long.
      How long is PA?
    cases:
      1313: { t: 14 cm, c: 10 cm }
      1314: { t: 20 cm, c: 18 cm }
      1315: { t: 17 cm, c: 22 cm }
    work:
      answer: (sqrt(c^2 + 4 * t^2) - c) / 2 | cm
    explain: |
      The square of the tangent equals the outer part of the secant times the whole secant.
      With PA = x, t² = x(x + c), so x² + cx − t² = 0
      x = [√(c² + 4t²) − c] / 2 = [√({c}^2^ + 4 × {t}^2^) − {c}] / 2 = {answer}
    wrong:
      t^2 / c: 'That multiplies PA by the chord AB instead of by the whole secant PB.'
      (sqrt(c^2 + 4 * t^2) + c) / 2: 'That is the whole secant, PB.'
      sqrt(c^2 + 4 * t^2) / 2: 'That is the distance from P to the midpoint of the chord.'

  - id: 1316
    stem: >-
      A chord of length L in the outer circle of a flat ring just touches the
      concentric inner circle. What is the area of the ring?
    answer: 'πL²/4'
    explain: |
      The inner radius meets the chord at its midpoint and at a right angle, so R² − r² = (L/2)².
      The ring's area is π(R² − r²), whatever the two radii are.
    wrong:
      'πL²': 'That uses the whole chord as the leg of the right triangle.'
      'πL²/2': 'That squares L but not the 2 in L/2.'
      'πL²/16': 'That halves twice, taking L/2 as the diameter of the equivalent circle.'

  - id: 1317
    stem: >-
      A chord AB subtends 100° at the center of a circle. Point P lies on the
      shorter arc between A and B. What is angle APB?
    answer: '130°'
    explain: |
      An inscribed angle is half of the arc that it intercepts, which is the arc not containing its vertex.
      Here that is the longer arc, 360° − 100° = 260°.
    wrong:
      '50°': 'That is the angle at a point on the longer arc.'
      '100°': 'That is the central angle; an inscribed angle is half of its arc.'
      '80°': 'That is the angle between the tangents at A and B.'
