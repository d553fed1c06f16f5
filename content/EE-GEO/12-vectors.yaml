skill: Vectors
problems:
  - stem: >-
      What is the angle between the vectors A = {a1}i + {a2}j − {a3}k and
      B = {b1}i − {b2}j + {b3}k?
    cases:
      1201: { a1: 6, a2: 2, a3: 3, b1: 7, b2: 4, b3: 2 }
      1202: { a1: 2, a2: 5, a3: 4, b1: 3, b2: 2, b3: 6 }
      1203: { a1: 4, a2: 3, a3: 2, b1: 8, b2: 2, b3: 5 }
    work:
      P: a1 * b1 - a2 * b2 - a3 * b3
      A: hypot(a1, a2, a3) | 6sf
      B: hypot(b1, b2, b3) | 6sf
      answer: acos(P / (A * B)) | ° | 1dp
    explain: |
      The dot product is both the sum of the products of like components and |A||B| cos θ.
      A · B = {a1} × {b1} + {a2} × (−{b2}) + (−{a3}) × {b3} = {P}
      |A| = √({a1}² + {a2}² + {a3}²) = {A}
      |B| = √({b1}² + {b2}² + {b3}²) = {B}
      θ = cos^−1^[A · B / (|A||B|)] = cos^−1^[{P} / ({A} × {B})] = {answer}
    wrong:
      acos((a1 * b1 + a2 * b2 + a3 * b3) / (A * B)): 'That drops the minus signs of the components in the dot product.'
      asin(abs(P) / (A * B)): 'That treats the size of the dot product as |A||B| sin θ; the sine belongs to the cross product.'
      acos(P / (A^2 * B^2)): 'That omits the square roots when finding the two magnitudes.'

  - stem: >-
      A triangular canopy has its corners at O(0, 0, 0), A({a1}, {a2}, {a3}) and
      B({b1}, {b2}, {b3}), in meters. What is its area?
    cases:
      1207: { a1: 6, a2: 2, a3: 3, b1: 2, b2: 7, b3: 4 }
      1208: { a1: 8, a2: 3, a3: 2, b1: 4, b2: 6, b3: 5 }
      1209: { a1: 5, a2: -2, a3: 3, b1: 4, b2: 5, b3: 2 }
    work:
      n1: a2 * b3 - a3 * b2
      n2: a3 * b1 - a1 * b3
      n3: a1 * b2 - a2 * b1
      answer: hypot(n1, n2, n3) / 2
    choice: '{answer} m²'
    explain: |
      The magnitude of N = OA × OB is the area of the parallelogram on those two sides, and the triangle is half of it.
      N~x~ = A~y~B~z~ − A~z~B~y~ = {a2} × {b3} − {a3} × {b2} = {n1}
      N~y~ = A~z~B~x~ − A~x~B~z~ = {a3} × {b1} − {a1} × {b3} = {n2}
      N~z~ = A~x~B~y~ − A~y~B~x~ = {a1} × {b2} − {a2} × {b1} = {n3}
      Area = |N| / 2 = √[{n1}² + {n2}² + {n3}²] / 2 = {answer} m²
    wrong:
      hypot(n1, n2, n3): 'That is the whole parallelogram on OA and OB.'
      hypot(a1, a2, a3) * hypot(b1, b2, b3) / 2: 'That uses OA and OB as base and height, but they are not perpendicular.'
      hypot(a2 * b3 + a3 * b2, a3 * b1 + a1 * b3, a1 * b2 + a2 * b1) / 2: 'That adds the two products in each component of the cross product instead of subtracting them.'

  - stem: >-
      Three edges from one corner of a tetrahedron are the vectors
      A = ({a1}, {a2}, {a3}), B = ({b1}, {b2}, {b3}) and C = ({c1}, {c2}, {c3}).
      What is its volume, in cubic units?
    cases:
      1210: { a1: 6, a2: 2, a3: 4, b1: 2, b2: 5, b3: 3, c1: 3, c2: 2, c3: 7 }
      1211: { a1: 4, a2: -2, a3: 3, b1: 3, b2: 6, b3: 2, c1: 2, c2: 3, c3: 5 }
      1212: { a1: 7, a2: 3, a3: 2, b1: -2, b2: 4, b3: 3, c1: 4, c2: 2, c3: 6 }
    work:
      n1: b2 * c3 - b3 * c2
      n2: b3 * c1 - b1 * c3
      n3: b1 * c2 - b2 * c1
      T: a1 * n1 + a2 * n2 + a3 * n3
      answer: T / 6
    explain: |
      The triple product A · (B × C) gives the volume of the parallelepiped on the three edges. The tetrahedron is one-sixth of it.
      B × C = ({b2} × {c3} − {b3} × {c2}, {b3} × {c1} − {b1} × {c3}, {b1} × {c2} − {b2} × {c1}) = ({n1}, {n2}, {n3})
      A · (B × C) = {a1} × {n1} + {a2} × {n2} + {a3} × {n3} = {T}
      V = |A · (B × C)| / 6 = {T} / 6 = {answer}
    wrong:
      T: 'That is the volume of the whole parallelepiped.'
      T / 3: 'That is a pyramid on the parallelogram of B and C, but the base here is a triangle.'
      T / 2: 'That is the triangular prism on these edges, without the 1/3 for a pyramid.'

  - stem: >-
      Two vectors have magnitudes |A| = {A} and |B| = {B}, and their sum has a
      magnitude of {S}. What is |A − B|?
    cases:
      1213: { A: 7, B: 4, S: 10 }
      1214: { A: 9, B: 6, S: 13 }
      1215: { A: 11, B: 5, S: 8 }
    work:
      P: (S^2 - A^2 - B^2) / 2
      answer: sqrt(A^2 + B^2 - 2 * P)
    explain: |
      Since |A ± B|² = |A|² + |B|² ± 2A · B, the sum reveals the dot product.
      A · B = (|A + B|² − |A|² − |B|²) / 2 = ({S}² − {A}² − {B}²) / 2 = {P}
      |A − B| = √(|A|² + |B|² − 2A · B) = √[{A}² + {B}² − 2 × {P}] = {answer}
    wrong:
      A - B: 'That subtracts the magnitudes, which is right only for vectors that point the same way.'
      hypot(A, B): 'That omits the dot product, as if the vectors were perpendicular.'
      sqrt(A^2 + B^2 - P): 'That subtracts A · B once instead of twice.'

  - id: 1216
    stem: >-
      A is a nonzero vector, B and C are different vectors, and A · B = A · C.
      What must be true?
    answer: 'A is perpendicular to B − C'
    explain: |
      A vector cannot be canceled from a dot product. The equation says just that B and C have equal components along A.
      Subtracting gives A · (B − C) = 0, and neither of those two vectors is zero.
    wrong:
      'A is parallel to B − C': 'That follows from equal cross products, A × B = A × C.'
      'A is perpendicular to B + C': 'That follows from dot products that are equal and opposite, A · B = −A · C.'
      'A is parallel to B + C': 'Try A = i, B = i + j and C = i + k: the dot products match, but B + C is not along i.'

  - id: 1217
    stem: >-
      On level ground, vector A points east and vector B points north. Which way
      does (A × B) × B point?
    answer: 'Toward the west'
    explain: |
      Work out the bracket first, by the right-hand rule, with east as i, north as j and up as k.
      A × B lies along i × j = k. Then k × j = −i, because it runs against the cyclic order i, j, k.
    wrong:
      'Toward the east': 'That is B × (A × B); reversing the order of a cross product reverses its direction.'
      'Vertically upward': 'That is A × B, before it is crossed with B.'
      'Vertically downward': 'That is B × A; the final product must be perpendicular to the vertical vector A × B.'
