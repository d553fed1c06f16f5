skill: Logarithms
problems:
  - stem: >-
      What real value of x satisfies log~{b}~ x + log~{b}~ (x − {a}) = {n}?
    cases:
      501: { b: 2, a: 12, n: 6 }
      502: { b: 6, a: 50, n: 3 }
      503: { b: 10, a: 30, n: 3 }
    work:
      N: b^n
      D: a^2 + 4 * N
      answer: (a + sqrt(D)) / 2
    explain: |
      A sum of logarithms is the logarithm of the product, and each argument must be positive.
      x(x − {a}) = {b}^{n}^ = {N}, so x² − {a}x − {N} = 0.
      Discriminant = {a}² + 4 × {N} = {D}
      The positive root is x = ({a} + √{D}) / 2 = {answer}
    wrong:
      (N + a) / 2: 'That adds the two arguments instead of multiplying them.'
      (a - sqrt(D)) / 2: 'That root of the quadratic makes both arguments negative.'
      a + sqrt(D): 'That leaves out the divisor 2 in the quadratic formula.'

  - stem: >-
      Substation A carries {PA} and its load grows {gA} a year. Substation B
      carries {PB} and its load grows {gB} a year. Both rates compound yearly.
      After how long will the two loads be equal?
    cases:
      504: { PA: 40 MW, gA: 3%, PB: 25 MW, gB: 8% }
      505: { PA: 60 MW, gA: 2%, PB: 42 MW, gB: 7% }
      506: { PA: 18 MW, gA: 2.5%, PB: 11 MW, gB: 9% }
    work:
      rA: 1 + gA
      rB: 1 + gB
      top: ln(PA / PB) | 6sf
      bottom: ln(rB / rA) | 6sf
      answer: top / bottom | 1dp
    choice: '{answer} years'
    explain: |
      Set the loads equal and take logarithms to bring the time down from the exponent.
      {PA} × {rA}^t^ = {PB} × {rB}^t^
      ln({PA} / {PB}) = {top}
      ln({rB} / {rA}) = {bottom}
      t = {top} / {bottom} = {answer} years
    wrong:
      top / ln(rB): 'That is when B reaches {PA}, but A has grown by then.'
      (PA - PB) / (PB * gB - PA * gA): 'That adds the same number of megawatts every year, with no compounding.'
      top / ln(rB * rA): 'That adds the logarithms of the two growth factors instead of subtracting them.'

  - stem: >-
      How many digits does {a}^{n}^ have when it is written out in full in
      base ten?
    cases:
      507: { a: 7, n: 135 }
      508: { a: 3, n: 250 }
      509: { a: 6, n: 175 }
    close: true
    work:
      L: n * log10(a) | 2dp
      c: floor(L)
      answer: c + 1
    explain: |
      A whole number has one digit more than the whole part, or characteristic, of its common logarithm.
      log {a}^{n}^ = {n} × log {a} = {L}
      Digits = {c} + 1 = {answer}
    wrong:
      c: 'That is the characteristic, which is one less than the number of digits.'
      floor(n * ln(a)) + 1: 'That uses the natural logarithm, but decimal digits need base 10.'
      floor(n * ln(a)): 'That uses the natural logarithm and also does not add 1 to its whole part.'

  - stem: >-
      Given log~b~ x = {p} and log~b~ y = {q}, what is log~b~ (bx³ / √y)?
    cases:
      510: { p: 1.42, q: 0.86 }
      511: { p: 0.84, q: 1.38 }
      512: { p: 1.25, q: 1.74 }
    work:
      answer: 1 + 3 * p - q / 2 | 2dp
    explain: |
      Logarithms turn products into sums, quotients into differences and exponents into multipliers.
      log~b~ (bx³ / √y) = log~b~ b + 3 log~b~ x − (log~b~ y) / 2
      Since log~b~ b = 1, the value is 1 + 3 × {p} − {q} / 2 = {answer}
    wrong:
      3 * p - q / 2: 'That takes log~b~ b as 0, but it is 1.'
      1 + 3 * p - 2 * q: 'That doubles log~b~ y, but a square root halves it.'
      p^3 / sqrt(q): 'That applies the cube, the root and the division to the logarithms themselves.'

  - stem: >-
      What value of x satisfies log~{a}~ x + log~{A}~ x = {k}?
    cases:
      513: { a: 2, A: 8, k: 12 }
      514: { a: 5, A: 25, k: 6 }
      515: { a: 2, A: 16, k: 10 }
    work:
      m: logb(A, a)
      L: k / (1 + 1 / m)
      answer: a^L
    explain: |
      Change both logarithms to one base. Since {A} = {a}^{m}^, log~{A}~ x = (log~{a}~ x) / {m}.
      log~{a}~ x = {k} / (1 + 1/{m}) = {L}
      x = {a}^{L}^ = {answer}
    wrong:
      a^(k / (1 + m)): 'That multiplies by {m} in the change of base instead of dividing.'
      L: 'That is log~{a}~ x, not x.'
      a^k: 'That solves log~{a}~ x = {k}, dropping the second logarithm.'

  - id: 516
    stem: >-
      The numbers a, b and c are all greater than 1. What does the product
      (log~a~ b)(log~b~ c) equal?
    answer: 'log~a~ c'
    explain: |
      By the change-of-base rule, the product is (ln b / ln a)(ln c / ln b).
      The factor ln b cancels and leaves ln c / ln a.
    wrong:
      'log~c~ a': 'That is the reciprocal, from writing the change-of-base rule upside down.'
      'log~ab~ bc': 'That multiplies the bases and the arguments, which no law of logarithms allows.'
      'log~a~ (b + c)': 'That reverses the product law; a product of logarithms is not the logarithm of a sum.'

  - id: 517
    stem: >-
      Test data fall on a sloping straight line when log y is plotted against x
      itself. With a and b constant, which kind of law do the data follow?
    answer: 'y = ab^x^'
    explain: |
      Taking logarithms of the exponential law y = ab^x^ gives log y = log a + x log b.
      That is a straight line in x, with slope log b and intercept log a.
    wrong:
      'y = ax^b^': 'A power law is straight when log y is plotted against log x.'
      'y = a + b log x': 'That law is straight when y is plotted against log x.'
      'y = a + bx': 'A linear law is straight on ordinary axes and bends on a logarithmic one.'

  - id: 518
    stem: >-
      What is the complete real solution of log~0.5~ x > 3?
    answer: '0 < x < 1/8'
    explain: |
      A logarithm with a base below 1 falls as x rises, so removing it reverses the inequality: x < 0.5³.
      The argument must also be positive.
    wrong:
      'x > 1/8': 'That keeps the direction of the inequality, which is right only for a base above 1.'
      '0 < x < 8': 'That reverses the inequality but takes 0.5³ as 8.'
      'x > 8': 'That is the solution for base 2, not base 0.5.'
