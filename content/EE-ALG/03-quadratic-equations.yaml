skill: Quadratic equations
problems:
  - stem: >-
      For what positive value of k does {a}x² + (k − {p})x + {c} = 0 have two
      equal roots?
    cases:
      301: { a: 2, c: 18, p: 5 }
      302: { a: 3, c: 27, p: 4 }
      303: { a: 4, c: 25, p: 7 }
    work:
      b: sqrt(4 * a * c)
      answer: p + b
    explain: |
      The roots are equal when the discriminant b² − 4ac is zero. Here b = k − {p}.
      |b| = √(4ac) = √(4 × {a} × {c}) = {b}
      Of the two values {p} ± {b}, the positive one is k = {p} + {b} = {answer}
    wrong:
      b: 'That is the whole coefficient k − {p}, not k.'
      b - p: 'That moves the {p} across the equation without changing its sign.'
      p + sqrt(a * c): 'That leaves the 4 out of b² − 4ac.'

  - stem: >-
      One root of {a}x² − {b}x + k = 0 is {n} times the other. What is k?
    cases:
      304: { a: 2, b: 48, n: 3 }
      305: { a: 3, b: 120, n: 4 }
      306: { a: 5, b: 90, n: 2 }
    work:
      S: b / a
      r: S / (n + 1)
      s: n * r
      answer: a * r * s
    explain: |
      In ax² + bx + c = 0, the roots have the sum −b/a and the product c/a.
      Sum = {b} / {a} = {S}
      Smaller root = {S} / (1 + {n}) = {r}
      Larger root = {n} × {r} = {s}
      k = a × product = {a} × {r} × {s} = {answer}
    wrong:
      r * s: 'That is the product of the roots, which equals k/{a}.'
      n * (b / (n + 1))^2: 'That ignores the leading coefficient, taking the sum as {b} and the product as k.'
      a * (S / n) * S: 'That divides the sum by {n} instead of by 1 + {n} to get the smaller root.'

  - stem: >-
      The expression {a}x² − {b}x + {c} is rewritten as {a}(x − h)² + k by
      completing the square. What is k?
    cases:
      307: { a: 2, b: 12, c: 25 }
      308: { a: 3, b: 24, c: 59 }
      309: { a: 4, b: 40, c: 113 }
    work:
      h: b / (2 * a)
      answer: c - a * h^2
    explain: |
      Expanding a(x − h)² + k gives ax² − 2ahx + ah² + k. Match the x term, then the constant.
      h = {b} / (2 × {a}) = {h}
      k = {c} − ah² = {c} − {a} × {h}² = {answer}
    wrong:
      c - h^2: 'That takes away h² without the factor {a} that multiplies the square.'
      c + a * h^2: 'That adds ah² to the constant instead of taking it away.'
      h: 'That is h, the value of x at which the expression is least.'

  - stem: >-
      A rectangular transformer pad measures {L} by {W}. A gravel strip of
      uniform width, with square corners, surrounds it and covers {A}. How wide
      is the strip?
    cases:
      310: { L: 5 m, W: 3.5 m, A: 40 m² }
      311: { L: 8 m, W: 5 m, A: 75 m² }
      312: { L: 4 m, W: 3 m, A: 24 m² }
    work:
      P: 2 * (L + W) | m
      D: P^2 + 16 * A | m²
      answer: (sqrt(D) - P) / 8 | m
    explain: |
      A strip of width x covers the perimeter P times x, plus four corner squares, so 4x² + Px − A = 0.
      P = 2 × ({L} + {W}) = {P}
      Discriminant = P² + 16A = {P}² + 16 × {A} = {D}
      x = (√({D}) − {P}) / 8 = {answer}
    wrong:
      A / P: 'That leaves out the four corner squares.'
      (sqrt((L + W)^2 + 4 * A) - L - W) / 2: 'That adds the width once to each dimension, but the strip lies on both sides.'
      (sqrt(D) + P) / 8: 'That is the size of the negative root, which has no meaning here.'

  - stem: >-
      What real value of x satisfies x − {a}√x − {b} = 0?
    cases:
      313: { a: 3, b: 28 }
      314: { a: 2, b: 15 }
      315: { a: 5, b: 24 }
    work:
      D: a^2 + 4 * b
      u: (a + sqrt(D)) / 2
      v: (a - sqrt(D)) / 2
      answer: u^2
    explain: |
      With u = √x the equation is the quadratic u² − {a}u − {b} = 0, and u cannot be negative.
      Discriminant = {a}² + 4 × {b} = {D}
      u = ({a} + √{D}) / 2 = {u}, and the other root, {v}, is rejected.
      x = u² = {u}² = {answer}
    wrong:
      u: 'That is √x, which must still be squared.'
      v^2: 'That squares the root {v}, but √x cannot be negative.'
      (a + sqrt(D))^2: 'That leaves out the divisor 2 in the quadratic formula.'

  - id: 316
    stem: >-
      In ax² + bx + c = 0 the coefficients are real, a is positive and c is
      negative. What must be true of the two roots?
    answer: 'They are real and of opposite signs'
    explain: |
      With ac negative, b² − 4ac is positive whatever b is, so the roots are real and distinct.
      Their product c/a is negative, so one lies on each side of zero.
    wrong:
      'They are real and both negative': 'Two negative roots have a positive product, but c/a is negative.'
      'They are real and both positive': 'Two positive roots would give c the same sign as a.'
      'They are a nonreal conjugate pair': 'That needs a negative discriminant, but −4ac is positive here.'

  - id: 317
    stem: >-
      Which equation has roots that are the reciprocals of the roots of
      3x² − 8x + 2 = 0?
    answer: '2x² − 8x + 3 = 0'
    explain: |
      Replace x by 1/x to get 3/x² − 8/x + 2 = 0, then multiply through by x².
      The coefficients come out in reverse order with their signs unchanged.
    wrong:
      '2x² + 8x + 3 = 0': 'Its roots are the negatives of the reciprocals.'
      '3x² + 8x + 2 = 0': 'Its roots are the negatives of the original roots.'
      '8x² − 3x + 12 = 0': 'That inverts each coefficient and clears the fractions, which does not invert the roots.'

  - id: 318
    stem: >-
      A student solves (x − 4)(x + 1) = 3(x − 4) by dividing both sides by
      x − 4, and reports x = 2 as the whole solution. What has the division done?
    answer: 'It has lost the root x = 4'
    explain: |
      Dividing by an expression assumes that it is not zero, and discards any root that makes it zero.
      Factoring instead gives (x − 4)(x − 2) = 0, which keeps both roots.
    wrong:
      'It has lost the root x = −1': 'At x = −1 the left side is 0 and the right is −15, so that is no root.'
      'It has made a false root, x = 2': 'At x = 2 both sides equal −6, so that root is true.'
      'It has kept all the true roots': 'The original equation is a quadratic, and a second value makes both its sides zero.'
