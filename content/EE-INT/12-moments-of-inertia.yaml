skill: Moments of inertia
problems:
  - stem: >-
      What is the moment of inertia, about the y-axis, of the first-quadrant
      area under the parabola y = {c} − x²?
    cases:
      1201: { c: 16 }
      1202: { c: 25 }
      1203: { c: 49 }
    work:
      a: sqrt(c)
      answer: c * a^3 / 3 - a^5 / 5
    explain: |
      Use strips parallel to the axis, so that all of a strip lies at one distance x.
      The curve meets the x-axis at x = √{c} = {a}.
      I~y~ = ∫ x²({c} − x²) dx = {c} × {a}³/3 − {a}⁵/5 = {answer}
    wrong:
      2 * a^3 / 3 * (3 * a / 8)^2: 'That puts the whole area at its centroid, which works for first moments but not second.'
      a^4 / 4: 'That is the first moment, with x in place of x².'
      c * a^3 / 12: 'That uses the formula for a triangle with the same base and height.'

  - stem: >-
      A region is bounded by y = {a}√x, the x-axis and the line x = {b}. What is
      its second moment of area about the x-axis?
    cases:
      1204: { a: 2, b: 5 }
      1205: { a: 4, b: 3 }
      1206: { a: 5, b: 2 }
    work:
      J: a^3 * 2 / 5 * b^2.5 | 6sf
      answer: J / 3
    explain: |
      A strip that stands on the axis is a thin rectangle about its base, so dI = y³ dx/3.
      ∫ y³ dx = ∫ {a}³x^3/2^ dx = {a}³ × (2/5) × {b}^5/2^ = {J}
      I~x~ = {J} / 3 = {answer}
    wrong:
      J: 'That puts the whole of each strip at the height y of its top.'
      J / 4: 'That puts the whole of each strip at its mid-height.'
      J / 12: 'That takes each strip about its own center instead of about its base.'

  - stem: >-
      A flat ring has an inner radius of {r} and an outer radius of {R}. What is
      its polar radius of gyration about its center?
    cases:
      1207: { r: 3 cm, R: 8 cm }
      1208: { r: 5 cm, R: 12 cm }
      1209: { r: 4 cm, R: 15 cm }
    work:
      J: pi * (R^4 - r^4) / 2 | cm⁴ | 6sf
      A: pi * (R^2 - r^2) | cm² | 6sf
      answer: sqrt(J / A) | cm
    explain: |
      The radius of gyration is the distance at which the whole area would have the same moment of inertia.
      J = ∫ ρ² × 2πρ dρ = π × ({R}⁴ − {r}⁴) / 2 = {J}
      A = π × ({R}² − {r}²) = {A}
      k = √(J/A) = √({J} / {A}) = {answer}
    wrong:
      (R + r) / 2: 'That is the mean of the two radii, but the outer area counts for more.'
      sqrt(J / (2 * A)): 'That is the radius of gyration about a diameter.'
      sqrt(J / (pi * R^2)): 'That divides by the area of the full disk, hole included.'

  - stem: >-
      A uniform solid cone has a mass of {m} and a base radius of {R}. What is
      its moment of inertia about its axis of symmetry?
    cases:
      1210: { m: 14 kg, R: 0.12 m }
      1211: { m: 35 kg, R: 0.15 m }
      1212: { m: 62 kg, R: 0.22 m }
    work:
      K: m * R^2 | kg·m² | 6sf
      answer: 0.3 * K | kg·m²
    explain: |
      Slice the cone into disks, each with dI = ½r² dm, where r = Rz/H at a distance z from the apex.
      I = ∫ ½ρπr⁴ dz = ρπR⁴H/10, and m = ρπR²H/3, so I = (3/10)mR².
      mR² = {m} × {R}² = {K}
      I = (3/10) × {K} = {answer}
    wrong:
      K / 2: 'That is ½mR², which gives every slice the radius of the base.'
      0.6 * K: 'That uses r² dm for each slice, as if it were a hoop and not a disk.'
      K: 'That puts all the mass at the rim of the base.'

  - stem: >-
      An area of {A} has a moment of inertia of {I1} about an axis {d1} from its
      centroid. What is its moment of inertia about a parallel axis {d2} from
      the centroid, on the same side?
    cases:
      1213: { A: 24 cm², I1: 344 cm⁴, d1: 3 cm, d2: 5 cm }
      1214: { A: 40 cm², I1: 970 cm⁴, d1: 4 cm, d2: 7 cm }
      1215: { A: 60 cm², I1: 2220 cm⁴, d1: 5 cm, d2: 8 cm }
    work:
      Ic: I1 - A * d1^2 | cm⁴
      answer: Ic + A * d2^2 | cm⁴
    explain: |
      The parallel-axis theorem links an axis to the centroidal one, so go by way of the centroid.
      I~0~ = I~1~ − Ad~1~² = {I1} − {A} × {d1}² = {Ic}
      I~2~ = I~0~ + Ad~2~² = {Ic} + {A} × {d2}² = {answer}
    wrong:
      I1 + A * (d2 - d1)^2: 'That transfers directly between the two axes, although neither passes through the centroid.'
      I1 + A * d2^2: 'That takes the given moment as the centroidal one.'
      A * d2^2: 'That is the transfer term alone, without the centroidal moment.'

  - id: 1216
    stem: >-
      Every dimension of a plane section is doubled. By what factor does its
      area moment of inertia about the corresponding centroidal axis grow?
    answer: '16'
    explain: |
      In I = ∫ y² dA, each element of area becomes 4 times as large.
      Its distance doubles too, so y² gives another factor of 4.
    wrong:
      '4': 'That allows for the larger area but not for its greater distance from the axis.'
      '8': 'That is the result of doubling the depth while the width stays the same.'
      '32': 'That is the factor for the mass moment of a solid, whose mass grows 8 times.'

  - id: 1217
    stem: >-
      Which condition guarantees that the product of inertia of a plane area,
      ∫ xy dA, is zero?
    answer: 'The area is symmetric about the y-axis'
    explain: |
      The product of inertia takes the sign of xy, so its elements can cancel.
      A mirror line along either axis pairs every element with one whose xy is equal and opposite.
    wrong:
      'The area is symmetric about the origin': 'The points (x, y) and (−x, −y) have the same xy, so they add, as in a Z-section.'
      'The area has its centroid on the y-axis': 'That makes ∫ x dA zero, which says nothing of ∫ xy dA.'
      'The area has its centroid at the origin': 'A right triangle has a nonzero product about centroidal axes parallel to its legs.'
