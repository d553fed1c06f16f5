skill: Centroids and the theorems of Pappus
problems:
  - stem: >-
      A region is bounded by y = {a}x², the x-axis and the line x = {b}. How far
      above the x-axis is its centroid?
    cases:
      1101: { a: 2, b: 4 }
      1102: { a: 0.5, b: 7 }
      1103: { a: 5, b: 3 }
    work:
      A: a * b^3 / 3 | 6sf
      M: a^2 * b^5 / 10 | 6sf
      answer: M / A
    explain: |
      The centroid is the first moment divided by the area. A vertical strip acts at half its height.
      A = ∫ y dx = {a} × {b}³/3 = {A}
      M~x~ = ∫ (y/2) y dx = {a}² × {b}⁵ / (2 × 5) = {M}
      ȳ = M~x~ / A = {M} / {A} = {answer}
    wrong:
      2 * M / A: 'That puts the area of each strip at its top instead of at its middle.'
      a * b^2 / 3: 'That takes a third of the greatest height, the rule for a triangle.'
      a * (0.75 * b)^2: 'That puts the x of the centroid into the equation of the curve, but the centroid lies below the curve.'

  - stem: >-
      A uniform solid hemisphere has a radius of {R}. How far is its centroid
      from the flat face?
    cases:
      1104: { R: 13 cm }
      1105: { R: 21 cm }
      1106: { R: 9 cm }
    work:
      M: pi * R^4 / 4 | cm⁴ | 6sf
      V: 2 * pi * R^3 / 3 | cm³ | 6sf
      answer: M / V | cm
    explain: |
      Slice the solid into disks parallel to the face, and weight each by its distance z.
      M = ∫ zπ(R² − z²) dz = πR⁴/4 = π × {R}⁴/4 = {M}
      V = 2πR³/3 = 2π × {R}³/3 = {V}
      Distance = M / V = {M} / {V} = {answer}, which is 3R/8.
    wrong:
      4 * R / (3 * pi): 'That is 4R/(3π), the centroid of a flat semicircular area.'
      R / 2: 'That is R/2, the centroid of a thin hemispherical shell.'
      5 * R / 8: 'That is the distance from the top of the dome.'

  - stem: >-
      A tapered pole is {L} m long. At x meters from its tip, its mass per meter
      is ({a} + {b}x) kg/m. How far from the tip is its center of mass?
    cases:
      1107: { L: 9, a: 40, b: 6 }
      1108: { L: 12, a: 50, b: 7 }
      1109: { L: 10, a: 18, b: 3 }
    work:
      m: a * L + b * L^2 / 2
      M: a * L^2 / 2 + b * L^3 / 3
      answer: M / m
    choice: '{answer} m'
    explain: |
      With a varying density λ, both the mass and its moment about the tip are integrals.
      m = ∫ λ dx = {a} × {L} + {b} × {L}²/2 = {m} kg
      M = ∫ xλ dx = {a} × {L}²/2 + {b} × {L}³/3 = {M} kg·m
      Distance = M / m = {M} / {m} = {answer} m
    wrong:
      2 * L / 3: 'That ignores the constant {a} kg/m, as if the density started from zero.'
      L / 2: 'That is the midpoint, which suits a uniform pole.'
      L - M / m: 'That is the distance from the heavy end.'

  - stem: >-
      A thin uniform wire is bent into a circular arc of radius {R} that
      subtends {th} at the center. How far is its centroid from that center?
    cases:
      1110: { R: 30 cm, th: 100° }
      1111: { R: 45 cm, th: 140° }
      1112: { R: 25 cm, th: 150° }
    work:
      h: th / 2 | °
      al: h | rad | 6sf
      answer: R * sin(h) / al | cm
    explain: |
      Average x = R cos θ along the arc, with θ measured from its line of symmetry.
      Half-angle: α = {th} / 2 = {h} = {al}
      From −α to α, ∫ x ds = 2R² sin α, and the length is 2Rα.
      Distance = (R sin α)/α = {R} × (sin {h}) / {al} = {answer}
    wrong:
      2 * R * sin(h) / (3 * al): 'That is the centroid of the whole sector, not of its rim.'
      R * sin(th) / th: 'That uses the full angle where the half-angle belongs.'
      R * cos(h): 'That is the distance to the midpoint of the chord.'

  - stem: >-
      The right triangle shown has b = {b} and h = {h}. It makes a full turn
      about an axis in its plane, parallel to side h and d = {d} from it. What
      volume does it sweep?
    figure: triangle-about-axis
    cases:
      1113: { b: 6 cm, h: 8 cm, d: 5 cm }
      1114: { b: 9 cm, h: 5 cm, d: 4 cm }
      1115: { b: 12 cm, h: 7 cm, d: 10 cm }
    work:
      A: b * h / 2 | cm²
      r: d + b / 3 | cm
      answer: 2 * pi * r * A | cm³
    explain: |
      By the theorem of Pappus, the volume is the area times the distance that its centroid travels.
      A = bh/2 = {b} × {h} / 2 = {A}
      r = d + b/3 = {d} + {b} / 3 = {r}
      V = 2πrA = 2π × {r} × {A} = {answer}
    wrong:
      2 * pi * (d + b / 2) * A: 'That puts the centroid halfway along the base.'
      2 * pi * (d + 2 * b / 3) * A: 'That measures the third of the base from the sharp corner instead of from side h.'
      2 * pi * d * A: 'That uses the path of the nearest side instead of the path of the centroid.'

  - stem: >-
      A corona ring is a torus with an overall diameter of {D}, made of round
      tube {d} in outside diameter. What is its surface area?
    cases:
      1116: { D: 40 cm, d: 5 cm }
      1117: { D: 35 cm, d: 4 cm }
      1118: { D: 60 cm, d: 8 cm }
    work:
      s: pi * d | cm | 6sf
      r: (D - d) / 2 | cm
      answer: 2 * pi * r * s | cm²
    explain: |
      By the theorem of Pappus, the surface is the length of the revolved curve times the path of its centroid.
      s = πd = π × {d} = {s}
      r = (D − d)/2 = ({D} − {d}) / 2 = {r}
      S = 2πrs = 2π × {r} × {s} = {answer}
    wrong:
      pi * D * s: 'That follows the outer edge of the ring instead of the center of the tube.'
      pi * (D - 2 * d) * s: 'That follows the inner edge of the ring instead of the center of the tube.'
      2 * pi * r * 2 * pi * d: 'That uses the diameter of the tube as its radius.'

  - id: 1119
    stem: >-
      A plane region is revolved about a line in its plane. In which case does
      the theorem of Pappus fail to give the volume of the solid?
    answer: 'The line crosses the region'
    explain: |
      The theorem adds up rings of volume 2πr dA, with every r measured on the same side of the axis.
      Area on the far side enters the centroid with a negative sign, although it sweeps no negative volume.
    wrong:
      'The line runs along one edge': 'That is allowed: a triangle turned about one leg gives the volume of a cone.'
      'The region has no line of symmetry': 'Symmetry makes the centroid easier to find, but the theorem does not need it.'
      'The region has a hole inside it': 'The theorem still holds, with the net area and its centroid.'

  - id: 1120
    stem: >-
      A straight line is drawn through the centroid of a plane region of any
      shape. What must be equal in size for the parts on its two sides?
    answer: 'Their first moments about the line'
    explain: |
      The centroid is the balance point: about any line through it, ∫ y dA = 0.
      A small area far from the line can therefore offset a larger area close to it.
    wrong:
      'Their second moments about the line': 'Those weight each element by distance squared, which the centroid does not balance.'
      'Their shares of the total area': 'A line through the centroid of a triangle, parallel to the base, splits the area 4 to 5.'
      'Their mean distances from the line': 'The smaller part must lie farther out, on average, to balance the larger.'

  - id: 1121
    stem: >-
      A vertical strip of width dx runs from a lower curve y = g up to an upper
      curve y = f. What is its first moment about the x-axis?
    answer: '½(f² − g²) dx'
    explain: |
      A first moment is an area times the distance of its own centroid from the axis.
      The area of the strip is (f − g) dx, and its midpoint is at a height of ½(f + g).
    wrong:
      '½(f − g)² dx': 'That measures the arm from the lower curve instead of from the x-axis.'
      'x(f − g) dx': 'The arm x gives the moment about the y-axis.'
      '½(f + g)² dx': 'The arm is right, but the length of the strip is f − g.'
