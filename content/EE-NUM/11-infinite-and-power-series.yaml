skill: Infinite and power series
problems:
  - stem: >-
      What is the radius of convergence, in x, of the power series whose nth term
      is n({a}x − {b})^n^ / {c}^n^?
    cases:
      1101: { a: 3, b: 2, c: 7 }
      1102: { a: 4, b: 3, c: 9 }
      1103: { a: 5, b: 4, c: 8 }
    work:
      x0: b / a | fraction
      answer: c / a | fraction
    explain: |
      By the ratio test, the series converges where the ratio of successive terms tends to a size below 1.
      Since (n + 1)/n tends to 1, the condition is |{a}x − {b}| / {c} < 1.
      Dividing through by {a} gives |x − {x0}| < {c}/{a}
      R = {answer}
    wrong:
      a / c: 'That is the limiting ratio of the coefficients; the radius is its reciprocal.'
      x0: 'That is the center of the interval of convergence.'
      2 * c / a: 'That is the whole length of the interval of convergence.'
      c: 'That bounds |{a}x − {b}|, and must still be divided by {a}.'

  - stem: >-
      What is the coefficient of x³ in the Maclaurin series of e^{a}x^ sin {b}x?
    cases:
      1104: { a: 3, b: 2 }
      1105: { a: 4, b: 5 }
      1106: { a: 5, b: 4 }
    work:
      A: a^2 * b / 2
      B: b^3 / 6 | fraction
      answer: A - B | fraction
    explain: |
      Multiply e^ax^ = 1 + ax + a²x²/2! + … by sin bx = bx − b³x³/3! + … and collect the terms in x³.
      From a²x²/2! times bx: {a}² × {b} / 2 = {A}
      From 1 times b³x³/3!, to be subtracted: {b}³ / 6 = {B}
      Coefficient = {A} − {B} = {answer}
    wrong:
      A + B: 'That takes the cubic term of the sine as positive, as in sinh.'
      a^2 * b - B: 'That leaves out the 2! in the series of the exponential.'
      A - b / 6: 'That writes the cubic term of the sine as {b}x³/3!, without cubing the {b}.'

  - stem: >-
      The Taylor polynomial of degree two for √x about x = {a} is used to
      estimate √{x}. What does it give?
    cases:
      1107: { a: 9, x: 13 }
      1108: { a: 16, x: 23 }
      1109: { a: 49, x: 68 }
    close: true
    work:
      h: x - a
      r: sqrt(a)
      t1: h / (2 * r) | 6sf
      t2: h^2 / (8 * r^3) | 5sf
      answer: r + t1 - t2 | 3dp
    explain: |
      The polynomial is f(a) + f′(a)h + f″(a)h²/2!, with f′ = 1/(2√x) and f″ = −1/(4(√x)³).
      f(a) = √{a} = {r} and h = {x} − {a} = {h}
      f′(a)h = {h} / (2 × {r}) = {t1}
      f″(a)h²/2! = −({h}² / (8 × {r}³)) = −{t2}
      Estimate = {r} + {t1} − {t2} = {answer}
    wrong:
      r + t1 - 2 * t2: 'That leaves out the 2! under the second-degree term.'
      r + t1: 'That stops at the first-degree term.'
      r + t1 + t2: 'That takes the second derivative as positive.'

  - stem: >-
      What is the sum of the infinite series whose terms are {k} / (n(n + 2)),
      starting from n = {m}?
    cases:
      1110: { k: 5, m: 3 }
      1111: { k: 7, m: 2 }
      1112: { k: 3, m: 4 }
    work:
      m1: m + 1
      S: 1 / m + 1 / m1 | fraction
      answer: k / 2 * S | fraction
    explain: |
      Partial fractions make the series telescope: each term is ({k}/2)(1/n − 1/(n + 2)).
      Every negative part cancels a positive part two terms later, so the first two positive parts remain.
      1/{m} + 1/{m1} = {S}
      Sum = ({k}/2) × {S} = {answer}
    wrong:
      k * S: 'That leaves out the factor 1/2 of the partial fractions.'
      k / (2 * m): 'That keeps just 1/{m}, but 1/{m1} is not canceled either.'
      k / (m * (m + 2)): 'That is the first term of the series alone.'

  - id: 1113
    stem: >-
      Each expression is the nth term of a series summed from n = 2 to infinity.
      Which series converges?
    answer: '√n / (n² + 1)'
    explain: |
      Compare the term for large n with 1/n^p^, whose series converges for p > 1.
      Here it behaves like 1/n^3/2^. Terms that merely tend to zero are not enough.
    wrong:
      'n / (n² + 1)': 'It behaves like 1/n, and the harmonic series diverges.'
      '1 / (n ln n)': 'Its integral, ln(ln n), grows without bound, so the series diverges.'
      '1 / √(n + 1)': 'It behaves like a p-series with p = 1/2, which diverges.'

  - id: 1114
    stem: >-
      For exactly which real x does the series x + x²/2 + x³/3 + x⁴/4 + …
      converge?
    answer: '−1 ≤ x < 1'
    explain: |
      The ratio test gives convergence for |x| < 1 but decides nothing at the two ends.
      At x = 1 the series is harmonic and diverges. At x = −1 it alternates with terms falling to zero, so it converges.
    wrong:
      '−1 < x ≤ 1': 'That is the interval for ln(1 + x), whose series has alternating signs.'
      '−1 < x < 1': 'That misses the conditional convergence at x = −1.'
      '−1 ≤ x ≤ 1': 'That includes x = 1, where the terms tend to zero but their sum is unbounded.'

  - id: 1115
    stem: >-
      The series 1 − 1/4 + 1/9 − 1/16 + … is cut off after its first nine terms.
      What does the alternating series theorem say about this partial sum?
    answer: 'It is too high, by less than 1/100'
    explain: |
      When terms alternate and shrink steadily to zero, the remainder has the sign of the first omitted term and is smaller than it.
      The tenth term is −1/100, so the true sum lies a little below the partial sum.
    wrong:
      'It is too low, by less than 1/100': 'The ninth term is positive, so the partial sum has just overshot.'
      'It is too high, by more than 1/100': 'The later terms partly cancel the tenth, so the error is smaller than that term.'
      'It is too low, by more than 1/100': 'That would hold if every omitted term were positive.'

  - id: 1116
    stem: >-
      Which function has the Maclaurin series 1 − x² + x⁴/2 − x^6^/6 + …?
    answer: 'exp(−x²)'
    explain: |
      A known series gives a new one by substitution.
      Putting u = −x² into e^u^ = 1 + u + u²/2! + u³/3! + … gives even powers with alternating signs over 1, 2 and 6.
    wrong:
      'cos x': 'Its series is 1 − x²/2 + x⁴/24 − …, with the factorials of the powers.'
      '1/(1 + x²)': 'That geometric series is 1 − x² + x⁴ − …, with no factorials.'
      'cos² x': 'Its series starts the same way but continues with x⁴/3.'
