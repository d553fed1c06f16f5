skill: Errors and machine arithmetic
problems:
  - stem: >-
      The value of e^{x}^ is estimated from the first three terms of the
      Maclaurin series of e^x^. What is the true percent relative error of the
      estimate?
    cases:
      101: { x: 0.6 }
      102: { x: 0.8 }
      103: { x: 1.2 }
    work:
      est: 1 + x + x^2 / 2
      exact: exp(x) | 7sf
      answer: (exact - est) / exact | % | 2dp
    explain: |
      The true relative error is the error divided by the true value.
      Estimate = 1 + x + x²/2 = 1 + {x} + {x}² / 2 = {est}
      True value = e^{x}^ = {exact}
      ε~t~ = (true − estimate) / true × 100% = ({exact} − {est}) / {exact} × 100% = {answer}
    wrong:
      (exact - est) / est: 'That divides the error by the estimate instead of by the true value.'
      exact - est: 'That writes the absolute error as a percent without dividing by the true value.'
      (exact - 1 - x) / exact: 'That keeps just two terms of the series, 1 + x.'
      x^2 / 2 / est: 'That is the approximate error, which compares the last term with the estimate.'

  - stem: >-
      The values x = {a} and y = {b} have each been rounded to two decimal
      places. What is the largest possible error in x − y, as a percent of the
      computed difference?
    cases:
      104: { a: 8.46, b: 8.29 }
      105: { a: 3.75, b: 3.52 }
      106: { a: 5.18, b: 5.11 }
    work:
      d: a - b
      answer: 0.01 / d | % | 2dp
    explain: |
      In a difference the absolute error bounds add, and each is half a unit in the last place kept.
      E = E~x~ + E~y~ = 0.005 + 0.005 = 0.01
      d = x − y = {a} − {b} = {d}
      Relative bound = E / d × 100% = 0.01 / {d} × 100% = {answer}
    wrong:
      0.005 / d: 'That counts the rounding error of one value, but both can be off, in opposite directions.'
      0.005 / a + 0.005 / b: 'That adds the relative errors, which is the rule for a product or a quotient.'
      0.02 / d: 'That allows each value an error of 0.01, but rounding errs by at most 0.005.'

  - stem: >-
      A program evaluates f(x) = ln x at x = {x}, where x carries a relative
      error of {p}. From the condition number of f, what relative error is
      expected in the result?
    cases:
      107: { x: 1.2, p: 0.45% }
      108: { x: 1.15, p: 0.85% }
      109: { x: 1.3, p: 0.35% }
    work:
      K: 1 / ln(x) | 5sf
      answer: K * p | % | 2dp
    explain: |
      The condition number K = |x f′(x) / f(x)| multiplies the relative error of the input.
      K = x(1/x) / ln x = 1 / ln {x} = {K}
      ε~f~ = K ε~x~ = {K} × {p} = {answer}
    wrong:
      p / x: 'That multiplies by the derivative 1/x, which relates absolute errors, not relative ones.'
      p / (x * ln(x)): 'That takes the condition number as f′/f, leaving out the factor x.'
      p * ln(x): 'That divides by the condition number instead of multiplying by it.'
      p: 'That passes the error through unchanged, as if the condition number were 1.'

  - stem: >-
      A decimal machine chops the result of every operation to three significant
      digits. It computes x² − y² by squaring each number and then subtracting.
      What does it return for x = {a} and y = {b}?
    cases:
      110: { a: 4.73, b: 4.65 }
      111: { a: 6.24, b: 6.17 }
      112: { a: 7.16, b: 7.13 }
    work:
      A: a^2 | 4dp
      B: b^2 | 4dp
      Ac: floor(10 * A) / 10 | 1dp
      Bc: floor(10 * B) / 10 | 1dp
      answer: Ac - Bc | 3dp
    explain: |
      Chopping discards the extra digits of each intermediate result without rounding up.
      x² = {a}² = {A}, stored as {Ac}
      y² = {b}² = {B}, stored as {Bc}
      x² − y² = {Ac} − {Bc} = {answer}
    wrong:
      round(A, 1) - round(B, 1): 'That rounds each square to three digits instead of chopping it.'
      floor(1000 * (A - B)) / 1000: 'That keeps both squares exact and chops just the final result.'
      floor(1000 * (Ac - B)) / 1000: 'That chops x² but subtracts y² with all its digits.'

  - stem: >-
      A {N}-bit binary floating-point format has one sign bit and {k} exponent
      bits. The other bits hold the fraction that follows a hidden leading 1.
      What is the gap between adjacent machine numbers near {x}?
    cases:
      113: { N: 16, k: 5, x: 230 }
      114: { N: 32, k: 8, x: 13800 }
      115: { N: 16, k: 8, x: 60 }
    work:
      f: N - 1 - k
      E: floor(log2(x))
      E1: E + 1
      answer: 2^(E - f)
    explain: |
      The gap is the weight of the last fraction bit, scaled by the power of two just below the number.
      Fraction bits: f = {N} − 1 − {k} = {f}
      2^{E}^ ≤ {x} < 2^{E1}^, so the exponent is E = {E}
      Gap = 2^E−f^ = 2^{E}−{f}^ = {answer}
    wrong:
      2^(-f): 'That is the machine epsilon, the gap just above 1; the gap grows with the number.'
      2^(E - f - 1): 'That is half the gap, the largest error made in rounding to the nearest number.'
      2^(E1 - f): 'That scales by 2^{E1}^, the power of two above {x} instead of the one below.'

  - id: 116
    stem: >-
      Which of these errors would remain even on a computer that stored every
      number exactly?
    answer: 'The error of replacing a derivative by a difference quotient'
    explain: |
      Truncation error comes from replacing a limit or an infinite process by a finite formula.
      It belongs to the method, while round-off error comes from the finite length of stored numbers.
    wrong:
      'The error of subtracting two numbers that are very nearly equal': 'Cancellation exposes earlier round-off, and exact storage would leave none.'
      'The error of adding a very small number to a very large total': 'The small number is lost because the total has too few digits, a round-off effect.'
      'The error of converting a decimal fraction to binary': 'That is round-off, caused by cutting a repeating binary fraction short.'

  - id: 117
    stem: >-
      For large x, a program loses most of its significant digits in computing
      √(x + 4) − √x. Which expression has the same exact value and avoids the
      loss?
    answer: '4 / (√(x + 4) + √x)'
    explain: |
      Subtracting nearly equal numbers cancels their leading digits and leaves mostly round-off.
      Multiplying and dividing by the sum of the roots turns the numerator into (x + 4) − x = 4, so no subtraction is left.
    wrong:
      '√x (√(1 + 4/x) − 1)': 'The value is the same, but it still subtracts two nearly equal numbers.'
      '2 / (√(x + 4) + √x)': 'The numerator is the difference of the squares, 4, and not its square root.'
      '(x + 4) / √(x + 4) − x / √x': 'Each quotient is just one of the original roots, so the cancellation remains.'

  - id: 118
    stem: >-
      A loop in binary floating point starts at t = 0, adds 0.1 on each pass, and
      is to stop when t equals 1 exactly. It runs past 1 without stopping. Why?
    answer: '0.1 has no finite binary form'
    explain: |
      A fraction terminates in binary only if its reduced denominator is a power of two, so 1/10 is stored slightly off.
      The rounded sum narrowly misses 1. Count the passes with an integer, or compare within a tolerance.
    wrong:
      '1 has no exact floating-point form': 'Small whole numbers, 1 included, are stored exactly.'
      '0.1 is below the machine epsilon': 'Machine epsilon is about 10^−7^ in single precision, far below 0.1.'
      '0.1 underflows when it is stored': 'Underflow affects numbers too tiny for the exponent range, and 0.1 is well inside it.'

  - id: 119
    stem: >-
      A million positive terms of widely different sizes are added one at a time
      to a single-precision total. Which order generally gives the least
      round-off error?
    answer: 'From the smallest term up to the largest'
    explain: |
      Each addition makes an error roughly in proportion to the size of the running total.
      Keeping the total small for as long as possible lets the small terms build up before they meet the large ones.
    wrong:
      'From the largest term down to the smallest': 'The total is large at once, so the low digits of every small term are lost.'
      'Large and small terms taken alternately': 'Each small term then meets a total that is already large.'
      'Any order, since addition is associative': 'Floating-point addition is not associative, because every partial sum is rounded.'
