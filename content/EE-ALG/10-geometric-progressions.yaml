skill: Geometric progressions
problems:
  - stem: >-
      The second term of a real geometric progression is {A} and the fifth term
      is {B}. What is the sum of its first {n} terms?
    cases:
      1001: { A: 12, B: 324, n: 7 }
      1002: { A: 20, B: 1280, n: 6 }
      1003: { A: 21, B: 567, n: 8 }
    work:
      r: cbrt(B / A)
      a: A / r
      answer: a * (r^n - 1) / (r - 1)
    explain: |
      Three steps of the common ratio lead from the second term to the fifth.
      r = ∛({B} / {A}) = {r}
      a~1~ = {A} / {r} = {a}
      S = a~1~(r^n^ − 1) / (r − 1) = {a} × ({r}^{n}^ − 1) / ({r} − 1) = {answer}
    wrong:
      A * (r^n - 1) / (r - 1): 'That takes {A} as the first term.'
      a * (r^n - 1): 'That leaves out the divisor r − 1.'
      a * r^(n - 1): 'That is the {n}th term alone, not the sum.'

  - stem: >-
      A ball is dropped from a height of {h}. After every fall it rebounds to {r}
      of the height from which it fell. What total distance does it travel before
      it comes to rest?
    cases:
      1004: { h: 12 m, r: 3/5 }
      1005: { h: 9 m, r: 3/4 }
      1006: { h: 15 m, r: 2/3 }
    work:
      h1: h * r | m
      up: h1 / (1 - r) | m
      answer: h + 2 * up | m
    explain: |
      The first drop is traveled once. The rebounds form an infinite geometric series, traveled both up and down.
      First rebound = {h} × {r} = {h1}
      Sum of rebounds = {h1} / (1 − {r}) = {up}
      Distance = {h} + 2 × {up} = {answer}
    wrong:
      h / (1 - r): 'That sums the falls and leaves out the rises.'
      2 * h / (1 - r): 'That counts the first drop twice, but the ball never rose to that height.'
      2 * up: 'That leaves out the first drop.'

  - stem: >-
      A drum is full with {V} of pure solvent. A worker draws off {x}, refills
      the drum with water and mixes it well. This is done {n} times in all. How
      much solvent has been removed from the drum? Assume that volumes add.
    cases:
      1007: { V: 200 L, x: 25 L, n: 4 }
      1008: { V: 120 L, x: 10 L, n: 5 }
      1009: { V: 160 L, x: 24 L, n: 3 }
    work:
      r: 1 - x / V | fraction
      left: V * r^n | L | 2dp
      answer: V - left | L | 2dp
    explain: |
      Each exchange leaves the same fraction of the solvent, so the amounts left form a geometric progression.
      r = 1 − {x} / {V} = {r}
      Solvent left = Vr^n^ = {V} × {r}^{n}^ = {left}
      Solvent removed = {V} − {left} = {answer}
    wrong:
      n * x: 'That treats every draw as pure solvent, but the later ones are diluted.'
      left: 'That is the solvent still in the drum.'
      V - V * r^(n + 1): 'That applies the ratio {n} more times after the first draw, one exchange too many.'

  - stem: >-
      The same number is added to each of {a}, {b} and {c}, and the three results
      form a geometric progression in that order. What is its common ratio?
    cases:
      1010: { a: 3, b: 7, c: 13 }
      1011: { a: 2, b: 8, c: 18 }
      1012: { a: 5, b: 11, c: 19 }
    work:
      x: (b^2 - a * c) / (a + c - 2 * b)
      answer: (b + x) / (a + x) | fraction
    explain: |
      The middle term of a geometric progression is the mean proportional of its neighbors: ({b} + x)² = ({a} + x)({c} + x).
      The x² terms cancel, so x = ({b}² − {a} × {c}) / ({a} + {c} − 2 × {b}) = {x}
      r = ({b} + {x}) / ({a} + {x}) = {answer}
    wrong:
      x: 'That is the number added, not the ratio.'
      b / a: 'That is the ratio of the first two numbers before anything is added.'
      (c + x) / (a + x): 'That is the third term over the first, which is the square of the ratio.'

  - stem: >-
      In the decimal 0.{a}{b}{b}{b}…, the block {b} repeats without end after the
      first digit. Which fraction equals it exactly?
    cases:
      1013: { a: 4, b: 27 }
      1014: { a: 2, b: 36 }
      1015: { a: 3, b: 81 }
    close: true
    work:
      tail: b / 990 | fraction
      answer: a / 10 + tail | fraction
    explain: |
      The repeating part is an infinite geometric series with first term {b}/1000 and ratio 1/100.
      Its sum = ({b}/1000) / (1 − 1/100) = {tail}
      Whole decimal = {a}/10 + {tail} = {answer}
    wrong:
      (100 * a + b) / 999: 'That repeats all three digits {a}{b}, not just the block {b}.'
      a / 10 + b / 99: 'That starts the repeating block in the first decimal place instead of the second.'
      (100 * a + b) / 990: 'That divides {a}{b} by 990 without first subtracting the digit that does not repeat.'

  - id: 1016
    stem: >-
      For exactly which real x does the infinite series
      1 + (2x − 3) + (2x − 3)² + (2x − 3)³ + … converge?
    answer: '1 < x < 2'
    explain: |
      The geometric series 1 + r + r² + … converges exactly when its ratio r lies strictly between −1 and 1.
      Add 3 throughout −1 < 2x − 3 < 1, then divide by 2.
    wrong:
      '−1 < x < 1': 'That puts the limits on x itself instead of on the ratio 2x − 3.'
      '3/2 < x < 2': 'That keeps the ratio positive, but a ratio between −1 and 0 also gives a sum.'
      '1 ≤ x ≤ 2': 'At the two ends the ratio is −1 or 1, so the terms do not shrink.'

  - id: 1017
    stem: >-
      A set of resistor values forms a geometric progression with common ratio
      r > 1. What kind of progression do the logarithms of the values form?
    answer: 'Arithmetic, with difference log r'
    explain: |
      Each value is r times the one before, and a logarithm turns that product into a sum.
      This is why such values are evenly spaced on a logarithmic scale.
    wrong:
      'Geometric, with ratio log r': 'The logarithm of ar is log a + log r, not log a × log r.'
      'Arithmetic, with difference r': 'The step between neighbors is log ar − log a, which is not r.'
      'Geometric, with the same ratio r': 'Multiplying a logarithm by r would raise the value to the power r.'
