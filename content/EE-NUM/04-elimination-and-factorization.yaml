skill: Elimination and factorization
problems:
  - stem: >-
      A matrix has rows ({a11}, {a12}, {a13}), ({a21}, {a22}, {a23}) and
      ({a31}, {a32}, {a33}). Gaussian elimination makes it upper triangular
      without exchanging or scaling any row. What is the last diagonal entry?
    cases:
      401: { a11: 2, a12: 3, a13: 4, a21: 6, a22: 11, a23: 17, a31: 4, a32: 12, a33: 30 }
      402: { a11: 3, a12: 2, a13: 5, a21: 6, a22: 7, a23: 12, a31: 9, a32: 18, a33: 29 }
      403: { a11: 4, a12: 3, a13: 2, a21: 12, a22: 14, a23: 9, a31: 16, a32: 22, a33: 23 }
    work:
      m21: a21 / a11
      m31: a31 / a11
      b22: a22 - m21 * a12
      b23: a23 - m21 * a13
      b32: a32 - m31 * a12
      b33: a33 - m31 * a13
      m32: b32 / b22
      answer: b33 - m32 * b23
    explain: |
      Each multiplier is the entry to be removed divided by the pivot above it.
      m~21~ = {a21} / {a11} = {m21}, and row 2 − {m21} × row 1 = (0, {b22}, {b23})
      m~31~ = {a31} / {a11} = {m31}, and row 3 − {m31} × row 1 = (0, {b32}, {b33})
      m~32~ = {b32} / {b22} = {m32}
      u~33~ = {b33} − {m32} × {b23} = {answer}
    wrong:
      b33: 'That stops after clearing the first column, with {b32} still below the diagonal.'
      a33 - m32 * b23: 'That leaves {a33} unchanged while the first column is being cleared.'
      b33 + m32 * b23: 'That adds the multiple of row 2 instead of subtracting it.'

  - stem: >-
      A = LU, where L has rows (1, 0) and ({l}, 1), and U has rows
      ({u11}, {u12}) and (0, {u22}). What is x~1~ in the solution of Ax = b for
      b = ({b1}, {b2})?
    cases:
      404: { l: 3, u11: 4, u12: 3, u22: 5, b1: 13, b2: 46 }
      405: { l: 0.5, u11: 5, u12: 3, u22: 4, b1: 22, b2: 18 }
      406: { l: 0.4, u11: 4, u12: 3, u22: 5, b1: 25, b2: 23 }
    work:
      y2: b2 - l * b1
      x2: y2 / u22
      answer: (b1 - u12 * x2) / u11 | 2dp
    explain: |
      Solve Ly = b by forward substitution, then Ux = y by back substitution.
      y~1~ = b~1~ = {b1}
      y~2~ = b~2~ − L~21~y~1~ = {b2} − {l} × {b1} = {y2}
      x~2~ = y~2~ / U~22~ = {y2} / {u22} = {x2}
      x~1~ = (y~1~ − U~12~x~2~) / U~11~ = ({b1} − {u12} × {x2}) / {u11} = {answer}
    wrong:
      (b1 - u12 * b2 / u22) / u11: 'That solves Ux = b, skipping the forward substitution.'
      (b1 - u12 * y2) / u11: 'That back-substitutes y~2~ without first dividing it by {u22}.'
      x2: 'That is x~2~, the first value that back substitution gives.'

  - stem: >-
      A symmetric matrix with rows ({a}, {b}) and ({b}, {c}) is factored by
      Cholesky's method as LL^T^, where L is lower triangular with a positive
      diagonal. What is the entry L~22~?
    cases:
      407: { a: 9, b: 12, c: 23 }
      408: { a: 16, b: 10, c: 12 }
      409: { a: 25, b: 18, c: 17 }
    work:
      l11: sqrt(a)
      l21: b / l11
      answer: sqrt(c - l21^2) | 2dp
    explain: |
      Matching LL^T^ to the matrix entry by entry gives L one column at a time.
      L~11~ = √a~11~ = √{a} = {l11}
      L~21~ = a~21~ / L~11~ = {b} / {l11} = {l21}
      L~22~ = √(a~22~ − L~21~²) = √({c} − {l21}²) = {answer}
    wrong:
      sqrt(c): 'That takes the root of {c} without first subtracting L~21~².'
      c - l21^2: 'That is L~22~², whose square root is still to be taken.'
      sqrt(c - l21): 'That subtracts L~21~ without squaring it.'

  - stem: >-
      Matrix A has rows ({a}, {b}) and ({c}, {d}). What is its condition number
      in the maximum row-sum norm?
    cases:
      410: { a: 1.2, b: 1.5, c: 2.1, d: 2.9 }
      411: { a: 0.8, b: 1.1, c: 1.7, d: 2.7 }
      412: { a: 1.4, b: 0.9, c: 2.7, d: 2.1 }
    work:
      D: a * d - b * c
      nA: max(a + b, c + d)
      nI: max(d + b, c + a) / D | 6sf
      answer: nA * nI | 1dp
    explain: |
      The condition number is the norm of A times the norm of its inverse, each the largest row sum of absolute values.
      Norm of A = {c} + {d} = {nA}
      det A = {a} × {d} − {b} × {c} = {D}
      A^−1^ has rows ({d}, −{b}) and (−{c}, {a}), each divided by {D}
      Norm of A^−1^ = max({d} + {b}, {c} + {a}) / {D} = {nI}
      Condition number = {nA} × {nI} = {answer}
    wrong:
      nA * nI * D: 'That forms the inverse without dividing by the determinant.'
      nI: 'That is the norm of the inverse alone.'
      nA: 'That is the norm of A alone, which says nothing of how nearly singular it is.'

  - stem: >-
      A computer solves a dense system of {n1} linear equations by Gaussian
      elimination in {t}. At the same rate of arithmetic, about how long will it
      take for a dense system of {n2} equations?
    cases:
      413: { n1: 2000, n2: 7000, t: 1.3 s }
      414: { n1: 3000, n2: 8000, t: 2.2 s }
      415: { n1: 5000, n2: 9000, t: 6.7 s }
    work:
      r: n2 / n1 | 6sf
      answer: t * r^3 | s | 1dp
    explain: |
      Elimination takes about 2n³/3 operations, so the time grows as the cube of the number of equations.
      r = n~2~ / n~1~ = {n2} / {n1} = {r}
      t~2~ = t~1~r³ = {t} × {r}³ = {answer}
    wrong:
      t * r^2: 'That scales as n², which is the cost of the back substitution alone.'
      t * r: 'That takes the time to be proportional to the number of equations.'
      2 / 3 * t * r^3: 'That keeps the factor 2/3, which cancels in the ratio of the two times.'

  - id: 416
    stem: >-
      Gaussian elimination with partial pivoting is about to begin on four
      equations. Read from the top, the first column of coefficients is 0.002, 3,
      −8 and 5. Which entry becomes the first pivot?
    answer: '−8, from the third row'
    explain: |
      Partial pivoting exchanges rows to bring up the entry of largest absolute value in the column.
      No multiplier then exceeds 1 in size, which limits the growth of round-off error.
    wrong:
      '5, from the last row': 'That is the largest signed value, but pivots are compared by absolute value.'
      '0.002, from the top row': 'Keeping that tiny pivot gives multipliers in the thousands, which magnify round-off.'
      '3, from the second row': 'The whole column is searched, not just the next row down.'

  - id: 417
    stem: >-
      The large system YV = I must be solved for 500 different current vectors I,
      with the same matrix Y each time. Which plan takes the least arithmetic?
    answer: 'Factor Y into LU once, then substitute for each vector'
    explain: |
      Factoring costs about 2n³/3 operations and does not involve the right side.
      Each new right side then needs a forward and a back substitution, about 2n² operations.
    wrong:
      'Run Gaussian elimination afresh for each vector': 'That repeats the same costly reduction of Y 500 times.'
      'Invert Y once, then multiply it by each vector': 'Inverting costs about three times as much as factoring, and the products are no cheaper.'
      "Apply Cramer's rule to each vector in turn": 'Every unknown of every case would still need a large determinant of its own.'

  - id: 418
    stem: >-
      In the equations of a long ladder network, each node voltage is coupled to
      just the node before it and the node after it. Which method solves the n
      equations exactly, apart from round-off, in a time proportional to n?
    answer: 'The Thomas algorithm'
    explain: |
      The matrix is tridiagonal: its entries lie on the main diagonal and the two beside it.
      Elimination then has one entry to remove in each column, so one sweep down and one back give the solution.
    wrong:
      'Matrix inversion': 'The inverse of this matrix is full, with n² entries to compute.'
      'The Gauss-Seidel method': 'One sweep takes a time proportional to n, but the sweeps only approach the solution.'
      'The Gauss-Jordan method': 'Clearing above each pivot fills in the next column, so the work grows at least as n².'

  - id: 419
    stem: >-
      A computed solution of Ax = b satisfies every equation to six significant
      digits, yet it differs from the true solution in the first digit. What does
      this show about A?
    answer: 'It is ill-conditioned'
    explain: |
      The relative error can be as large as the condition number times the relative residual.
      When the equations are nearly dependent, very different vectors satisfy them almost equally well.
    wrong:
      'It is well-conditioned': 'With a small condition number, a small residual would guarantee a small error.'
      'It is orthogonal': 'An orthogonal matrix keeps lengths, so the error would be as small as the residual.'
      'It is unsymmetric': 'Symmetry does not decide this; a symmetric matrix can behave the same way.'
