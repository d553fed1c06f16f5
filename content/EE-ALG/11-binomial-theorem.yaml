skill: Binomial theorem
problems:
  - stem: >-
      The power ({a}x − {b}y)^{n}^ is expanded in descending powers of x. What is
      the numerical coefficient of the {k}th term?
    cases:
      1101: { a: 2, b: 3, n: 7, k: 4 }
      1102: { a: 3, b: 2, n: 8, k: 6 }
      1103: { a: 3, b: 2, n: 9, k: 8 }
    work:
      r: k - 1
      p: n - r
      C: combinations(n, r)
      answer: C * a^p * (-b)^r
    explain: |
      Term number r + 1 of (A + B)^n^ is C(n, r)A^n−r^B^r^, and B carries its own sign.
      r = {k} − 1 = {r} and n − r = {n} − {r} = {p}
      C({n}, {r}) = {n}! / ({r}! × {p}!) = {C}
      Coefficient = {C} × {a}^{p}^ × (−{b})^{r}^ = {answer}
    wrong:
      combinations(n, k) * a^(n - k) * (-b)^k: 'That uses r = {k}, but r starts at zero, so it gives the following term.'
      C * a^p * b^r: 'That drops the minus sign, which an odd power of −{b} keeps.'
      C * (-b)^r: 'That raises x to its power but leaves out its coefficient, {a}.'

  - stem: >-
      What is the term free of x in the expansion of (x^{p}^ + {a}/x)^{n}^?
    cases:
      1104: { p: 2, a: 3, n: 6 }
      1105: { p: 3, a: 2, n: 8 }
      1106: { p: 2, a: 2, n: 9 }
    work:
      r: p * n / (p + 1)
      C: combinations(n, r)
      answer: C * a^r
    explain: |
      The term with r factors of {a}/x holds x to the power {p}({n} − r) − r, which must be zero.
      r = {p} × {n} / ({p} + 1) = {r}
      Term = C({n}, {r}) × {a}^{r}^ = {C} × {a}^{r}^ = {answer}
    wrong:
      C * a^(n - r): 'That raises {a} to the power {n} − {r}, which belongs to x^{p}^.'
      C: 'That is the binomial coefficient, without the power of {a}.'
      a^r: 'That is the power of {a}, without the binomial coefficient.'

  - stem: >-
      The power ({a}x − {b})^{n}^ is fully expanded. What is the sum of the
      coefficients of all the terms that contain x?
    cases:
      1107: { a: 5, b: 2, n: 6 }
      1108: { a: 7, b: 3, n: 4 }
      1109: { a: 8, b: 3, n: 4 }
    work:
      S: (a - b)^n
      K: (-b)^n
      answer: S - K
    explain: |
      Putting x = 1 adds up every coefficient, and putting x = 0 leaves just the constant term.
      At x = 1: ({a} − {b})^{n}^ = {S}
      At x = 0: (−{b})^{n}^ = {K}
      Sum without the constant = {S} − {K} = {answer}
    wrong:
      S: 'That includes the constant term, which contains no x.'
      S + K: 'That takes the constant term as negative, but an even power of −{b} is positive.'
      a^n: 'That is the coefficient of the leading term alone.'

  - stem: >-
      The expression √(1 + {a}x) is expanded by the binomial theorem for small
      x. What is the coefficient of x³?
    cases:
      1110: { a: 3 }
      1111: { a: 5 }
      1112: { a: 6 }
    work:
      c: (1 / 2) * (-1 / 2) * (-3 / 2) / 6 | fraction
      answer: c * a^3 | fraction
    explain: |
      For any exponent n, the u³ term of (1 + u)^n^ has the factor n(n − 1)(n − 2) / 3!. Here n = 1/2 and u = {a}x.
      Factor = (1/2) × (−1/2) × (−3/2) / 6 = {c}
      Coefficient = ({c}) × {a}³ = {answer}
    wrong:
      c * a: 'That cubes x but not its coefficient, {a}.'
      (-1 / 2) * (-3 / 2) * (-5 / 2) / 6 * a^3: 'That uses n = −1/2, which expands the reciprocal of the square root.'
      (1 / 2) * (-1 / 2) / 2 * a^2: 'That belongs to the third term of the series, which holds x².'

  - id: 1113
    stem: >-
      In the expansion of (1 + x)^n^ in ascending powers of x, the 5th and the
      12th terms have equal, nonzero coefficients. If n is a positive integer,
      what is it?
    answer: 'n = 15'
    explain: |
      Binomial coefficients are symmetric: C(n, r) = C(n, n − r).
      The 5th and 12th terms have r = 4 and r = 11, so n = 4 + 11.
    wrong:
      'n = 17': 'That adds the term numbers, but each r is one less than its term number.'
      'n = 16': 'That is the number of terms, which is one more than the exponent.'
      'n = 7': 'That subtracts the two values of r, but it is their sum that equals n.'

  - id: 1114
    stem: >-
      How many terms remain when (a + b)^10^ + (a − b)^10^ is expanded and like
      terms are collected?
    answer: '6 terms'
    explain: |
      The two expansions differ only in the signs of the odd powers of b, which cancel in the sum.
      The terms with b to the powers 0, 2, 4, 6, 8 and 10 remain, each doubled.
    wrong:
      '5 terms': 'That counts the odd powers of b, which survive in the difference of the expansions.'
      '11 terms': 'That is the length of one expansion, before any terms cancel.'
      '22 terms': 'That counts both expansions without collecting like terms.'
