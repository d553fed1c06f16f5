skill: Matrices and determinants
problems:
  - stem: >-
      What is the determinant of the matrix with rows ({a}, {b}, {c}),
      ({d}, {f}, {g}) and ({p}, {q}, {r})?
    cases:
      1201: { a: 2, b: 3, c: 4, d: 5, f: -1, g: 2, p: 3, q: 6, r: 7 }
      1202: { a: 4, b: 2, c: 3, d: -2, f: 5, g: 3, p: 6, q: 1, r: 4 }
      1203: { a: 3, b: 5, c: 2, d: 4, f: 6, g: -3, p: 2, q: 7, r: 5 }
    work:
      M1: f * r - g * q
      M2: d * r - g * p
      M3: d * q - f * p
      answer: a * M1 - b * M2 + c * M3
    explain: |
      Expand along the first row: multiply each entry by its minor, with the signs +, −, +.
      M~11~ = {f} × {r} − {g} × {q} = {M1}
      M~12~ = {d} × {r} − {g} × {p} = {M2}
      M~13~ = {d} × {q} − {f} × {p} = {M3}
      D = {a} × {M1} − {b} × {M2} + {c} × {M3} = {answer}
    wrong:
      a * M1 + b * M2 + c * M3: 'That adds all three terms of the first-row expansion, but the middle one takes a minus sign.'
      -answer: 'That subtracts the downward diagonal products from the upward ones, the reverse of the rule.'
      a * f * r + b * g * p + c * d * q: 'That adds the three downward diagonal products and does not subtract the upward ones.'

  - stem: >-
      Matrix A has rows ({a}, {b}) and ({c}, {d}). Matrix B has rows ({p}, {q})
      and ({r}, {s}). What is the entry in row 2, column 1 of the product AB?
    cases:
      1204: { a: 4, b: 7, c: 2, d: 3, p: 5, q: 6, r: -2, s: 8 }
      1205: { a: 2, b: -3, c: 5, d: 4, p: 6, q: 1, r: 7, s: 3 }
      1206: { a: 3, b: 6, c: 4, d: -2, p: 5, q: 2, r: 7, s: 9 }
    work:
      answer: c * p + d * r
    explain: |
      An entry of AB pairs a row of A with a column of B, multiplies term by term and adds.
      Row 2 of A is ({c}, {d}), and column 1 of B is ({p}, {r}).
      Entry = {c} × {p} + {d} × {r} = {answer}
    wrong:
      c * r: 'That multiplies the two entries in the same position, which is not a matrix product.'
      r * a + s * c: 'That is the entry of BA, and the order of the factors matters.'
      a * q + b * s: 'That is the entry in row 1, column 2.'

  - stem: >-
      Matrix A has rows ({a}, {b}, {c}), ({d}, {f}, {g}) and ({p}, {q}, {r}), and
      its determinant is {D}. What is the entry in row 1, column 2 of A^−1^?
    cases:
      1207: { a: 4, b: 3, c: 2, d: 1, f: 5, g: 3, p: 2, q: 4, r: 7 }
      1208: { a: 3, b: 2, c: 5, d: 4, f: 6, g: 1, p: 2, q: 7, r: 3 }
      1209: { a: 5, b: 4, c: 3, d: 2, f: 3, g: 4, p: 6, q: 1, r: 3 }
    work:
      D: a * (f * r - g * q) - b * (d * r - g * p) + c * (d * q - f * p)
      M: b * r - c * q
      C: -M
      answer: C / D | fraction
    explain: |
      The inverse is the transposed matrix of cofactors over the determinant, so this entry uses the cofactor of row 2, column 1.
      M~21~ = {b} × {r} − {c} × {q} = {M}
      C~21~ = (−1)^2+1^ × {M} = {C}
      Entry = C~21~ / det A = {answer}
    wrong:
      -(d * r - g * p) / D: 'That uses the cofactor of row 1, column 2, without transposing.'
      M / D: 'That uses the minor without the minus sign of its position.'
      (d * r - g * p) / D: 'That uses the minor of row 1, column 2, with neither the sign nor the transpose.'

  - stem: >-
      A and B are {n} × {n} matrices with det A = {a} and det B = {b}. What is
      the determinant of {k}AB^−1^?
    cases:
      1210: { n: 3, a: 35, b: 5, k: 2 }
      1211: { n: 3, a: 10, b: 5, k: 4 }
      1212: { n: 4, a: 14, b: 2, k: 3 }
    work:
      s: k^n
      answer: s * a / b
    explain: |
      Determinants multiply, and det B^−1^ = 1 / det B. A scalar multiplies the determinant once for each row.
      Scalar factor = {k}^{n}^ = {s}
      Determinant = {s} × {a} / {b} = {answer}
    wrong:
      k * a / b: 'That applies the factor {k} once, but it multiplies each of the {n} rows.'
      s * a * b: 'That multiplies by det B, but the inverse has the reciprocal determinant.'
      k * n * a / b: 'That multiplies {k} by the order {n} instead of raising it to that power.'

  - stem: >-
      What is the larger eigenvalue of the matrix with rows ({a}, {b}) and
      ({c}, {d})?
    cases:
      1213: { a: 6, b: 2, c: 14, d: 3 }
      1214: { a: 9, b: 4, c: 3, d: 5 }
      1215: { a: 8, b: 3, c: 10, d: 7 }
    work:
      T: a + d
      D: a * d - b * c
      answer: (T + sqrt(T^2 - 4 * D)) / 2
    explain: |
      The eigenvalues solve det(A − λI) = 0, which for a 2 × 2 matrix is λ² − (trace)λ + determinant = 0.
      Trace = {a} + {d} = {T}
      Determinant = {a} × {d} − {b} × {c} = {D}
      λ = [{T} + √({T}² − 4 × {D})] / 2 = {answer}
    wrong:
      max(a, d): 'That reads the eigenvalue off the diagonal, but this matrix is not triangular.'
      T - answer: 'That is the smaller eigenvalue.'
      (-T + sqrt(T^2 - 4 * D)) / 2: 'That gives the trace a plus sign in the characteristic equation.'

  - stem: >-
      For what value of k does the system x + {a}y + {b}z = 0,
      {c}x + {d}y + z = 0, {p}y + kz = 0 have a solution other than
      x = y = z = 0?
    cases:
      1216: { a: 2, b: 3, c: 4, d: 5, p: 6 }
      1217: { a: 3, b: 4, c: 2, d: 4, p: 8 }
      1218: { a: 4, b: 2, c: 3, d: 8, p: 12 }
    work:
      u: d - a * c
      v: 1 - b * c
      answer: p * v / u | fraction
    explain: |
      A homogeneous system has a nonzero solution only when its determinant is zero. Expand along the third row, (0, {p}, k).
      M~32~ = 1 × 1 − {b} × {c} = {v}
      M~33~ = 1 × {d} − {a} × {c} = {u}
      −{p}M~32~ + kM~33~ = 0, so k = {p} × {v} / {u} = {answer}
    wrong:
      -p * v / u: 'That leaves out the minus sign of the cofactor in row 3, column 2.'
      p * u / v: 'That pairs {p} and k each with the minor of the other.'
      p * (1 + b * c) / (d + a * c): 'That adds the two products in each minor instead of subtracting them.'

  - id: 1219
    stem: >-
      Matrix A is 3 × 2 and matrix B is 3 × 4. Which product is defined and has
      the size stated?
    answer: 'A^T^B, of size 2 × 4'
    explain: |
      A product needs as many columns in its first factor as there are rows in its second.
      Transposing A makes it 2 × 3. The inner sizes then match, and the outer sizes give the result.
    wrong:
      'AB, of size 3 × 4': 'A has 2 columns but B has 3 rows, so AB is not defined.'
      'B^T^A, of size 2 × 4': 'That product is defined, but it has 4 rows and 2 columns.'
      'AB^T^, of size 3 × 3': 'A has 2 columns but the transpose of B has 4 rows.'

  - id: 1220
    stem: >-
      A, B and C are square matrices of the same order, and A and B are
      invertible. If AXB = C, what is X in general?
    answer: 'A^−1^CB^−1^'
    explain: |
      Matrix products do not commute, so each factor must be removed from the side on which it stands.
      Multiply both sides by the inverse of A on the left and by the inverse of B on the right.
    wrong:
      'B^−1^CA^−1^': 'That solves BXA = C, with the factors on the opposite sides.'
      'B^−1^A^−1^C': 'That solves ABX = C, but B stands to the right of X.'
      'CB^−1^A^−1^': 'That solves XAB = C, but A stands to the left of X.'

  - id: 1221
    stem: >-
      A 3 × 3 matrix has a nonzero determinant D. Its first two rows are
      exchanged, and then 4 times the first row is added to the third row. What
      is the determinant now?
    answer: '−D'
    explain: |
      Exchanging two rows reverses the sign of a determinant.
      Adding a multiple of one row to another leaves it unchanged.
    wrong:
      '−4D': 'The factor 4 would appear if a row were itself multiplied by 4.'
      'D': 'That overlooks the change of sign caused by exchanging two rows.'
      '4D': 'That treats the addition as scaling a row and also ignores the exchange.'

  - id: 1222
    stem: >-
      What is the rank of the matrix with rows (1, 2, 0, 3), (2, 4, 1, 7) and
      (3, 6, 1, 10)?
    answer: 'Rank 2'
    explain: |
      The rank is the number of linearly independent rows.
      The third row is the sum of the first two, and neither of those is a multiple of the other.
    wrong:
      'Rank 3': 'That counts every nonzero row, but elimination turns the third into zeros.'
      'Rank 1': 'The first two columns are proportional, but the whole rows are not.'
      'Rank 4': 'That counts the columns, but the rank cannot exceed the number of rows.'

  - id: 1223
    stem: >-
      Cramer's rule is tried on three linear equations in x, y and z. The
      determinant of the coefficients is 0, while the numerator determinant for x
      is 12. What does this show about the system?
    answer: 'It has no solution'
    explain: |
      Any solution must satisfy D × x = D~x~, where D is the determinant of the coefficients.
      No x makes 0 × x equal 12, so the equations are inconsistent.
    wrong:
      'It has infinitely many solutions': 'That would need every numerator determinant to be zero as well.'
      'It has a unique solution': 'A unique solution needs a nonzero determinant of the coefficients.'
      'Its solution has x = 0': 'That inverts the rule; x = 0 needs a zero numerator, not a zero denominator.'
