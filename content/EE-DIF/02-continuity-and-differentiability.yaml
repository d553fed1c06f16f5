skill: Continuity and differentiability
problems:
  - stem: >-
      A function equals kx² − {a} for x ≤ {c} and {b}x + k for x > {c}. What
      value of k makes it continuous?
    cases:
      201: { a: 4, b: 5, c: 3 }
      202: { a: 3, b: 7, c: 2 }
      203: { a: 5, b: 6, c: 4 }
    work:
      s: c^2
      r: b * c
      answer: (r + a) / (s - 1) | fraction
    explain: |
      The two pieces must reach the same value where they meet.
      Left: k × {c}² − {a} = {s}k − {a}
      Right: {b} × {c} + k = {r} + k
      k = ({r} + {a}) / ({s} − 1) = {answer}
    wrong:
      b / (2 * c): 'That matches the slopes of the pieces instead of their values.'
      (r - a) / (s - 1): 'That moves −{a} across the equation without changing its sign.'
      (r + a) / (s + 1): 'That moves k across the equation without changing its sign.'

  - stem: >-
      Let f(x) = mx + k for x < {c} and f(x) = {a}/x for x ≥ {c}. If f is
      differentiable at x = {c}, what is k?
    cases:
      204: { a: 36, c: 3 }
      205: { a: 80, c: 4 }
      206: { a: 75, c: 5 }
    work:
      m: -a / c^2
      y: a / c
      answer: y - m * c
    explain: |
      A differentiable join needs equal slopes and equal values.
      Slopes: m = −{a}/x² = −{a} / {c}² = {m}
      Values: f({c}) = {a} / {c} = {y}
      k = f({c}) − {c}m = {y} − {c} × {m} = {answer}
    wrong:
      y + m * c: 'That loses the minus sign in the derivative of {a}/x.'
      y: 'That is the value of f at the join, not the intercept of the line.'
      m: 'That is the slope m of the line, not its intercept.'

  - stem: >-
      If f′(c) = {d}, what is the limit of (f(c + {p}h) − f(c − {q}h)) / ({r}h)
      as h → 0?
    cases:
      207: { d: 12, p: 5, q: 2, r: 4 }
      208: { d: 6, p: 7, q: 3, r: 3 }
      209: { d: 8, p: 4, q: 3, r: 2 }
    work:
      n: p + q
      answer: n * d / r
    explain: |
      By the definition of the derivative, a small change in f near c is very nearly f′(c) times the change in x.
      Change in x: {p}h − (−{q}h) = {n}h
      Limit = {n}h × f′(c) / ({r}h) = {n} × {d} / {r} = {answer}
    wrong:
      d: 'The quotient would tend to f′(c) only if its denominator were the full step, {n}h.'
      (p - q) * d / r: 'That takes the step as {p}h − {q}h, but the points lie on opposite sides of c.'
      n * d: 'That leaves out the factor {r} in the denominator.'

  - id: 210
    stem: >-
      What discontinuities does f(x) = (x − 2) / (x² − 7x + 10) have?
    answer: 'Removable at x = 2, infinite at x = 5'
    explain: |
      The denominator is (x − 2)(x − 5), so f(x) = 1/(x − 5) wherever it is defined.
      A factor that cancels out of the denominator leaves a hole. One that remains gives a vertical asymptote.
    wrong:
      'Infinite at x = 2, removable at x = 5': 'The factor that cancels is x − 2, so the hole is at 2.'
      'Infinite at x = 2, infinite at x = 5': 'The limit at 2 is finite, −1/3, because the numerator is also zero there.'
      'Removable at x = 2, removable at x = 5': 'At 5 the numerator is 3 while the denominator is zero, so f is unbounded.'

  - id: 211
    stem: >-
      A function f is known to be continuous at x = a, and nothing more. Which
      conclusion follows?
    answer: 'Its left and right limits at a both equal f(a)'
    explain: |
      Continuity is a statement about values, not slopes.
      Differentiability implies continuity, but the converse fails: |x| is continuous at 0 and has a corner there.
    wrong:
      'Its left and right derivatives at a are equal': 'The function |x| is continuous at 0, with slopes −1 and +1 on the two sides.'
      'Its graph has a single tangent line at x = a': 'A continuous graph may have a corner, where there is no tangent line.'
      'Its difference quotient stays bounded close to a': 'The cube root of x is continuous at 0, where its difference quotient is unbounded.'

  - id: 212
    stem: >-
      A function is continuous for 1 ≤ x ≤ 4, with f(1) = 2 and f(4) = 9. What
      must be true on this interval?
    answer: 'f(x) = 6 at least once'
    explain: |
      By the intermediate value theorem, a continuous function takes every value between its end values.
      The theorem does not say how often, and it does not forbid values outside that range.
    wrong:
      'f(x) = 5 exactly once': 'The graph may rise and fall, crossing that level several times.'
      'f(x) stays between 2 and 9': 'The graph may overshoot either end value and come back.'
      'f(x) = 0 at least once': 'A zero is guaranteed when the end values have opposite signs, and these do not.'

  - id: 213
    stem: >-
      Why does y = ∛(x²) have no derivative at x = 0?
    answer: 'Its slope tends to −∞ on the left and +∞ on the right'
    explain: |
      For x ≠ 0, y′ = 2 / (3∛x), which is unbounded near 0 and has the sign of x.
      The graph is continuous, but it comes to a sharp point called a cusp.
    wrong:
      'Its slope tends to −1 on the left and +1 on the right': 'That describes the corner of |x|; here the slopes are unbounded.'
      'Its values are not real to the left of the origin': 'For negative x, x² is positive and has a real cube root.'
      'Its values tend to different limits on the two sides': 'Both sides tend to 0, so the function is continuous.'

  - id: 214
    stem: >-
      For exactly which real x is f(x) = ln(x − 1) / √(5 − x) defined and
      continuous?
    answer: '1 < x < 5'
    explain: |
      A quotient of continuous functions is continuous wherever both are defined and the denominator is not zero.
      The logarithm needs x − 1 > 0. The radical is in the denominator, so it needs 5 − x > 0.
    wrong:
      '1 < x ≤ 5': 'At x = 5 the radical is defined, but it makes the denominator zero.'
      '1 ≤ x < 5': 'At x = 1 the numerator is ln 0, which is undefined.'
      '1 ≤ x ≤ 5': 'One end needs ln 0 and the other a division by zero.'

  - id: 215
    stem: >-
      The derivative of f(x) = 1/x is to be found from the definition. What does
      (f(x + h) − f(x)) / h simplify to, before h tends to zero?
    answer: '−1 / (x² + xh)'
    explain: |
      Over a common denominator, 1/(x + h) − 1/x = (x − (x + h)) / (x(x + h)).
      The numerator is −h, which cancels the divisor h. Letting h → 0 then gives the derivative, −1/x².
    wrong:
      '1 / (x² + xh)': 'That subtracts in the wrong order: x − (x + h) is −h.'
      '−h / (x² + xh)': 'That is the change in f, not yet divided by h.'
      'h / (x² + xh)': 'That subtracts in the wrong order and omits the division by h.'
