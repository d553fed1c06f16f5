skill: Exponents and radicals
problems:
  - stem: >-
      For x > 0, the expression (x^{a}^)^{b}^ × ∛(x^{m}^) / x^−{c}^ is reduced
      to a single power x^k^. What is k?
    cases:
      101: { a: 2, b: 3, m: 5, c: 4 }
      102: { a: 4, b: 2, m: 7, c: 3 }
      103: { a: 3, b: 5, m: 8, c: 2 }
    work:
      p: a * b
      answer: p + m / 3 + c | fraction
    explain: |
      A power of a power multiplies exponents, a product adds them and a quotient subtracts them.
      Exponent of the first factor = {a} × {b} = {p}
      Exponent of the cube root = {m}/3
      k = {p} + {m}/3 − (−{c}) = {answer}
    wrong:
      p + m / 3 - c: 'That subtracts {c}, but dividing by x^−{c}^ adds {c} to the exponent.'
      a + b + m / 3 + c: 'That adds {a} and {b}, but a power of a power multiplies them.'
      p + 3 / m + c: 'That turns the cube root into the exponent 3/{m} instead of {m}/3.'

  - stem: >-
      What value of x satisfies √(x + {a}) + √(x − {b}) = {c}?
    cases:
      104: { a: 12, b: 9, c: 7 }
      105: { a: 32, b: 13, c: 9 }
      106: { a: 18, b: 15, c: 11 }
    work:
      s: a + b
      d: s / c
      u: (c + d) / 2
      answer: u^2 - a
    explain: |
      Call the radicals u and v. Their sum is given, and the difference of their squares has no x in it.
      u² − v² = {a} + {b} = {s}
      u − v = (u² − v²) / (u + v) = {s} / {c} = {d}
      u = ({c} + {d}) / 2 = {u}
      x = u² − {a} = {u}² − {a} = {answer}
    wrong:
      (c^2 - a + b) / 2: 'That squares the left side term by term, losing the cross product of the radicals.'
      u^2: 'That is x + {a}, the whole quantity under the first radical.'
      u^2 + a: 'That adds {a} to {u}² in the last step instead of subtracting it.'

  - stem: >-
      What is the value of the endless nested radical
      √({a} + {b}√({a} + {b}√({a} + …)))?
    cases:
      107: { a: 7, b: 2 }
      108: { a: 5, b: 3 }
      109: { a: 11, b: 4 }
    work:
      D: b^2 + 4 * a
      answer: (b + sqrt(D)) / 2
    explain: |
      The radical contains a copy of itself, so its value x is the positive solution of x = √({a} + {b}x).
      Squaring gives x² − {b}x − {a} = 0.
      Discriminant = {b}² + 4 × {a} = {D}
      x = ({b} + √{D}) / 2 = {answer}
    wrong:
      sqrt(a + b * sqrt(a)): 'That stops after two radicals, and every further one raises the value.'
      (sqrt(D) - b) / 2: 'That starts the quadratic formula with −{b} instead of +{b}.'
      b + sqrt(D): 'That leaves out the divisor 2 in the quadratic formula.'

  - stem: >-
      What value of x satisfies {A}^x+{p}^ = {B}^x−{q}^?
    cases:
      110: { A: 8, B: 32, p: 2, q: 3 }
      111: { A: 4, B: 32, p: 7, q: 3 }
      112: { A: 16, B: 128, p: 5, q: 2 }
    work:
      m: log2(A)
      n: log2(B)
      answer: (m * p + n * q) / (n - m) | fraction
    explain: |
      Write both sides as powers of one base, then equate the exponents.
      {A} = 2^{m}^ and {B} = 2^{n}^
      {m}(x + {p}) = {n}(x − {q})
      x = ({m} × {p} + {n} × {q}) / ({n} − {m}) = {answer}
    wrong:
      (p + q) / (n - m): 'That multiplies only the x of each exponent by {m} or {n}, and not the constant.'
      (m * p - n * q) / (n - m): 'That moves {n} × {q} across the equation without changing its sign.'
      (A * p + B * q) / (B - A): 'That multiplies each exponent by its base instead of by the logarithm of the base.'

  - stem: >-
      If x + x^−1^ = {k}, what is the value of x^3^ + x^−3^?
    cases:
      113: { k: 4 }
      114: { k: 5 }
      115: { k: 6 }
    work:
      answer: k^3 - 3 * k
    explain: |
      Cube the given sum. Its two middle terms make three times the sum itself.
      (x + x^−1^)^3^ = x^3^ + x^−3^ + 3(x + x^−1^)
      x^3^ + x^−3^ = {k}³ − 3 × {k} = {answer}
    wrong:
      k^3: 'That cubes the sum term by term, ignoring the middle terms 3x and 3/x.'
      k^3 + 3 * k: 'That adds the middle terms of the cube instead of taking them away.'
      k * (k^2 - 2): 'That is (x + 1/x)(x² + 1/x²), which still holds an extra x + 1/x.'

  - id: 116
    stem: >-
      If x is a negative real number, what does √(9x²) + x simplify to?
    answer: '−2x'
    explain: |
      A principal square root is never negative, so √(9x²) = 3|x|.
      For negative x, |x| = −x, and the sum is −3x + x = −2x.
    wrong:
      '4x': 'That takes √(9x²) as 3x, which is negative here and cannot be a principal root.'
      '−4x': 'That reverses the sign of the added x as well, though it is outside the radical.'
      '2x': 'That reverses the sign of the added x instead of the sign of 3x.'

  - id: 117
    stem: >-
      Which expression equals 12 / (√7 − √3)?
    answer: '3(√7 + √3)'
    explain: |
      Multiply above and below by the conjugate, √7 + √3, to clear the radicals from the denominator.
      The denominator becomes the difference of squares 7 − 3 = 4, and 12 / 4 = 3.
    wrong:
      '3(√7 − √3)': 'That multiplies the numerator by √7 − √3 but the denominator by its conjugate.'
      '1.2(√7 + √3)': 'That takes the product of the conjugates as 7 + 3 instead of 7 − 3.'
      '1.2(√7 − √3)': 'That multiplies above and below by √7 − √3 and takes its square as 7 + 3.'

  - id: 118
    stem: >-
      Squaring both sides of √(x + 7) = x − 5 leads to x² − 11x + 18 = 0. Which
      real values satisfy the original equation?
    answer: 'x = 9 alone'
    explain: |
      Squaring hides a difference in sign, so each root must be tried in the original equation.
      At x = 9 both sides are 4. At x = 2 the left is 3 and the right is −3, so that root is extraneous.
    wrong:
      'Both x = 2 and x = 9': 'Both satisfy the squared equation, but x = 2 makes the right side negative.'
      'x = 2 alone': 'That is the solution of −√(x + 7) = x − 5.'
      'Neither x = 2 nor x = 9': 'Squaring can add false roots, but x = 9 passes the check: √16 = 9 − 5.'
