skill: Iterative solvers and eigenvalues
problems:
  - stem: >-
      The Jacobi method is applied to {a}x + {b}y = {p} and {c}x + {d}y = {q},
      in that order, starting from x = y = 0. What is x after the second
      iteration?
    cases:
      501: { a: 5, b: 2, p: 17, c: 3, d: 8, q: 29 }
      502: { a: 7, b: 3, p: 26, c: 2, d: 5, q: 19 }
      503: { a: 9, b: 4, p: 38, c: 3, d: 10, q: 47 }
    work:
      x1: p / a | 5sf
      y1: q / d | 5sf
      answer: (p - b * y1) / a | 3dp
    explain: |
      Jacobi's method computes every new value from the values of the previous iteration.
      x~1~ = ({p} − {b} × 0) / {a} = {x1}
      y~1~ = ({q} − {c} × 0) / {d} = {y1}
      x~2~ = ({p} − {b} × {y1}) / {a} = {answer}
    wrong:
      (p - b * (q - c * x1) / d) / a: 'That uses the new x at once in finding y, which is the Gauss-Seidel method.'
      x1: 'That is x after the first iteration.'
      (p + b * y1) / a: 'That moves the y term to the right side without changing its sign.'

  - stem: |
      One Gauss-Seidel sweep is made through these equations in order, from x = y = z = 0. What is z after it?
      {a}x − {b}y − {c}z = {p}
      −{b}x + {d}y − {f}z = {q}
      −{c}x − {f}y + {g}z = {r}
    cases:
      504: { a: 8, b: 3, c: 2, d: 10, f: 4, g: 9, p: 28, q: 15, r: 11 }
      505: { a: 10, b: 4, c: 3, d: 8, f: 2, g: 7, p: 46, q: 12, r: 9 }
      506: { a: 12, b: 5, c: 4, d: 10, f: 3, g: 11, p: 30, q: 19, r: 14 }
    work:
      x: p / a
      y: (q + b * x) / d
      answer: (r + c * x + f * y) / g | 3dp
    explain: |
      Gauss-Seidel uses each new value as soon as it has been found.
      x = ({p} + {b} × 0 + {c} × 0) / {a} = {x}
      y = ({q} + {b} × {x} + {f} × 0) / {d} = {y}
      z = ({r} + {c} × {x} + {f} × {y}) / {g} = {answer}
    wrong:
      r / g: 'That keeps the starting zeros for x and y, which is the Jacobi method.'
      (r + c * x + f * q / d) / g: 'That finds y from the old x = 0 instead of the new x = {x}.'
      (r - c * x - f * (q - b * x) / d) / g: 'That moves the other terms to the right side without changing their signs.'

  - stem: >-
      A system is being solved by successive over-relaxation with ω = {w}. Its
      first equation is {a}x − {b}y = {c}, and the present estimates are x = {x}
      and y = {y}. What is the next value of x?
    cases:
      507: { w: 1.2, a: 8, b: 3, c: 19, x: 2.6, y: 3.4 }
      508: { w: 1.4, a: 5, b: 2, c: 14, x: 3.1, y: 2.7 }
      509: { w: 1.3, a: 10, b: 4, c: 33, x: 4.2, y: 5.3 }
    work:
      g: (c + b * y) / a
      answer: x + w * (g - x) | 3dp
    explain: |
      Over-relaxation finds the Gauss-Seidel value, then multiplies the change from the old value by ω.
      x~GS~ = ({c} + {b} × {y}) / {a} = {g}
      New x = x + ω(x~GS~ − x) = {x} + {w} × ({g} − {x}) = {answer}
    wrong:
      g: 'That is the plain Gauss-Seidel value, with no relaxation.'
      w * g: 'That multiplies the whole Gauss-Seidel value by ω instead of just the change.'
      g + w * (g - x): 'That adds the enlarged change to the Gauss-Seidel value instead of to the old value.'

  - stem: >-
      The power method is applied to the matrix with rows ({a}, {b}) and
      ({c}, {d}), starting from the column vector (1, 1). Each product is divided
      by its largest component, which estimates the dominant eigenvalue. What is
      the second estimate?
    cases:
      510: { a: 7, b: 4, c: 2, d: 3 }
      511: { a: 8, b: 5, c: 2, d: 4 }
      512: { a: 9, b: 5, c: 3, d: 2 }
    work:
      L1: a + b
      s: c + d
      v: s / L1 | 5sf
      low: c + d * v | 2dp
      answer: a + b * v | 2dp
    explain: |
      Repeated multiplication turns the vector toward the dominant eigenvector, and the scale factor tends to its eigenvalue.
      First product = ({a} + {b}, {c} + {d}) = ({L1}, {s})
      Scaled vector = (1, {s} / {L1}) = (1, {v})
      Second product = ({a} + {b} × {v}, {c} + {d} × {v}) = ({answer}, {low})
      The estimate is the larger component, {answer}
    wrong:
      L1: 'That is the first estimate, from one multiplication.'
      low: 'That is the smaller component of the second product.'
      a * L1 + b * s: 'That multiplies again without first scaling the vector.'

  - stem: >-
      A symmetric matrix has rows ({a}, −{p}, −{q}), (−{p}, {b}, −{r}) and
      (−{q}, −{r}, {c}). What upper bound on its eigenvalues is given by
      Gershgorin's circle theorem?
    cases:
      513: { a: 14, b: 12, c: 9, p: 3, q: 2, r: 6 }
      514: { a: 11, b: 17, c: 15, p: 2, q: 7, r: 4 }
      515: { a: 16, b: 13, c: 19, p: 8, q: 3, r: 2 }
    work:
      s1: a + p + q
      s2: b + p + r
      s3: c + q + r
      answer: max(s1, s2, s3)
    explain: |
      Every eigenvalue lies in a disk centered on a diagonal entry, with radius equal to the sum of the sizes of the other entries in that row.
      Row 1 reaches {a} + {p} + {q} = {s1}
      Row 2 reaches {b} + {p} + {r} = {s2}
      Row 3 reaches {c} + {q} + {r} = {s3}
      The bound is the largest of these, {answer}
    wrong:
      'a > max(b, c) ? s1 : b > c ? s2 : s3': 'That checks just the disk of the largest diagonal entry, but another disk reaches farther.'
      max(a, b, c): 'That is the largest center, with no radius added.'
      max(a - p - q, b - p - r, c - q - r): 'That adds the off-diagonal entries with their signs instead of their absolute values.'

  - id: 516
    stem: >-
      Gauss-Seidel iteration diverges when 2x + 9y = 20 is solved for x and
      7x + 3y = 13 is solved for y. Which change makes it converge?
    answer: 'Solve the second for x and the first for y'
    explain: |
      Convergence is guaranteed when each diagonal coefficient is larger in size than the rest of its row together.
      Exchanging the equations puts 7 and 9 on the diagonal, against 3 and 2.
    wrong:
      'Start from a guess nearer the solution': 'Any error in y is multiplied by 10.5 at each sweep, however small it starts.'
      'Divide both of the equations by ten': 'Scaling an equation leaves its iteration formula unchanged.'
      "Use Jacobi updates in the same formulas": 'The small diagonal coefficients make the Jacobi iteration diverge as well.'

  - id: 517
    stem: >-
      Four matrices have the eigenvalues listed. For which one does the power
      method converge most slowly?
    answer: '10, −9 and 2'
    explain: |
      At each step the error shrinks by the ratio of the second largest eigenvalue to the largest, both in absolute value.
      A ratio of 9/10 removes just a tenth of the error per step.
    wrong:
      '3, 2 and 1': 'The eigenvalues differ by little, but what counts is their ratio, 2/3.'
      '50, 20 and 19': 'The two smaller ones being close does no harm; the ratio that counts is 20/50.'
      '−8, 4 and 3': 'The dominant eigenvalue is −8, so the error is halved at each step.'

  - id: 518
    stem: >-
      Matrix A has eigenvalues 1, 4, 7 and 12. The power method is applied to the
      inverse of A − 5I, from a general starting vector. The iterates line up
      with the eigenvector of which eigenvalue of A?
    answer: 'λ = 4'
    explain: |
      The inverse has the same eigenvectors, with eigenvalues 1/(λ − 5): −1/4, −1, 1/2 and 1/7.
      The largest in size is −1, so shifted inverse iteration finds the eigenvalue nearest the shift.
    wrong:
      'λ = 1': 'That is the eigenvalue nearest zero, which inverse iteration finds when no shift is used.'
      'λ = 7': 'That gives the largest positive value, 1/2, but dominance goes by absolute value.'
      'λ = 12': 'That is what the power method finds when it is applied to A itself.'
