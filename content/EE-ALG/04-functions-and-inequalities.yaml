skill: Functions and inequalities
problems:
  - stem: >-
      A function satisfies f({a}x + {b}) = x² + {c}x for every real x. What is
      f({k})?
    cases:
      401: { a: 2, b: 3, c: 5, k: 11 }
      402: { a: 3, b: 6, c: 2, k: 21 }
      403: { a: 4, b: 2, c: 7, k: 14 }
    work:
      x: (k - b) / a
      answer: x^2 + c * x
    explain: |
      The input of f is {a}x + {b}, so first find the x that makes this input {k}.
      x = ({k} − {b}) / {a} = {x}
      f({k}) = {x}² + {c} × {x} = {answer}
    wrong:
      k^2 + c * k: 'That puts x = {k}, but it is {a}x + {b} that must equal {k}.'
      ((k + b) / a)^2 + c * (k + b) / a: 'That adds {b} instead of subtracting it when solving for x.'
      (k - b)^2 + c * (k - b): 'That subtracts {b} but does not divide by {a} when solving for x.'

  - stem: >-
      The function f(x) = ({a}x + {b}) / (x − {c}) has the inverse function
      f^−1^. What is f^−1^({k})?
    cases:
      404: { a: 2, b: 5, c: 3, k: 7 }
      405: { a: 3, b: 2, c: 4, k: 9 }
      406: { a: 4, b: 3, c: 2, k: 7 }
    work:
      answer: (b + c * k) / (k - a) | fraction
    explain: |
      The inverse function returns the x for which f(x) = {k}.
      {a}x + {b} = {k}(x − {c})
      x = ({b} + {k} × {c}) / ({k} − {a}) = {answer}
    wrong:
      (k - c) / (a * k + b): 'That is the reciprocal 1/f({k}), which is not the inverse function.'
      (a * k + b) / (k - c): 'That is f({k}), with {k} as the input instead of the output.'
      (b - c * k) / (k - a): 'That moves {k} × {c} across the equation without changing its sign.'

  - stem: >-
      How many integers x satisfy |{a}x − {b}| < {c}?
    cases:
      407: { a: 5, b: 10, c: 40 }
      408: { a: 3, b: 6, c: 21 }
      409: { a: 4, b: 6, c: 18 }
    work:
      lo: (b - c) / a
      hi: (b + c) / a
      answer: hi - lo - 1
    explain: |
      The inequality means −{c} < {a}x − {b} < {c}, with both ends excluded.
      Lower end = ({b} − {c}) / {a} = {lo}
      Upper end = ({b} + {c}) / {a} = {hi}
      Integers strictly between = {hi} − {lo} − 1 = {answer}
    wrong:
      hi - lo + 1: 'That counts {lo} and {hi}, where the two sides are equal.'
      hi - lo: 'That is the length of the interval, which counts one of its ends.'
      hi - 1: 'That counts the positive integers and misses zero and the negative ones.'

  - stem: >-
      What is the greatest value of P = {p}x + {q}y subject to x + y ≤ {m},
      x + 3y ≤ {n}, x ≥ 0 and y ≥ 0?
    cases:
      410: { p: 4, q: 7, m: 10, n: 18 }
      411: { p: 5, q: 8, m: 14, n: 24 }
      412: { p: 3, q: 5, m: 11, n: 27 }
    work:
      y: (n - m) / 2
      x: m - y
      y0: n / 3
      P1: p * m
      P2: q * y0
      answer: p * x + q * y
    explain: |
      A linear function is greatest at a corner of the feasible region, so compare the corners.
      The two slanted boundaries cross at y = ({n} − {m}) / 2 = {y} and x = {m} − {y} = {x}.
      At ({m}, 0): P = {p} × {m} = {P1}
      At (0, {y0}): P = {q} × {y0} = {P2}
      At ({x}, {y}): P = {p} × {x} + {q} × {y} = {answer}, the greatest.
    wrong:
      q * m: 'That is P at (0, {m}), a point that breaks x + 3y ≤ {n}.'
      P2: 'That makes y as large as possible, but the corner where the slanted boundaries cross gives more.'
      P1: 'That is P at the corner on the x-axis, which is feasible but not the best.'

  - id: 413
    stem: >-
      What is the domain of the real function f(x) = √(x + 3) / √(5 − x)?
    answer: '−3 ≤ x < 5'
    explain: |
      A square root needs a radicand of zero or more, and a denominator must not be zero.
      So x + 3 may equal zero, but 5 − x must stay positive.
    wrong:
      '−3 ≤ x ≤ 5': 'At x = 5 the denominator is zero.'
      '−3 < x < 5': 'That leaves out x = −3, where the function is defined and equals zero.'
      '−3 < x ≤ 5': 'That bars a zero numerator and allows a zero denominator, the reverse of the rule.'

  - id: 414
    stem: >-
      What is the complete solution of the inequality (x + 4) / (x − 2) > 3?
    answer: '2 < x < 5'
    explain: |
      The sign of x − 2 is unknown, so subtract 3 instead of multiplying across: (10 − 2x) / (x − 2) > 0.
      The numerator and denominator have the same sign only between their zeros.
    wrong:
      'x < 5': 'That multiplies across by x − 2 as if it were positive for every x.'
      'x > 5': 'That multiplies across, then divides −2x > −10 by −2 without reversing the sign.'
      'x < 2 or x > 5': 'Those are the values for which the fraction is less than 3.'

  - id: 415
    stem: >-
      The function f is even and the function g is odd, both defined for all
      real x. Which of these must be an odd function?
    answer: 'f(x) × g(x)'
    explain: |
      Replacing x by −x leaves an even function unchanged and reverses the sign of an odd one.
      In the product exactly one factor changes sign, so the whole product does.
    wrong:
      'f(x) + g(x)': 'Only one term changes sign, so the sum is in general neither even nor odd.'
      'f(g(x))': 'The even outer function absorbs the change of sign, so this is even.'
      'g(f(x))': 'The inner function does not change when x becomes −x, so this is even.'

  - id: 416
    stem: >-
      The graph of y = f(x) has its highest point at (1, 4). Where is the highest
      point of the graph of y = 2f(x + 3) − 1?
    answer: '(−2, 7)'
    explain: |
      A change inside the function acts on x in reverse: the peak is now where x + 3 = 1.
      Changes outside act on y in the order written: 2 × 4 − 1 = 7.
    wrong:
      '(4, 7)': 'That shifts the graph to the right, but x + 3 shifts it to the left.'
      '(−2, 6)': 'That subtracts 1 before doubling the height.'
      '(4, 6)': 'That shifts the graph the wrong way and also subtracts 1 before doubling.'
