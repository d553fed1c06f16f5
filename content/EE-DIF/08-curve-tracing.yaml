skill: Curve tracing
problems:
  - stem: >-
      By how much does the relative maximum value of y = x³ − {a}x² − {b}x
      exceed its relative minimum value?
    cases:
      801: { a: 3, b: 24 }
      802: { a: 6, b: 36 }
      803: { a: 6, b: 63 }
    work:
      a2: 2 * a
      p: (sqrt(a^2 + 3 * b) - a) / 3
      q: (sqrt(a^2 + 3 * b) + a) / 3
      x1: -p
      y1: x1^3 - a * x1^2 - b * x1
      y2: q^3 - a * q^2 - b * q
      answer: y1 - y2
    explain: |
      The turning points lie where y′ changes sign: plus to minus at a maximum, minus to plus at a minimum.
      y′ = 3x² − {a2}x − {b} = 3(x + {p})(x − {q})
      Maximum: y = {x1}³ − {a} × {x1}² − {b} × {x1} = {y1}
      Minimum: y = {q}³ − {a} × {q}² − {b} × {q} = {y2}
      Difference = {y1} − {y2} = {answer}
    wrong:
      abs(y2) - y1: 'That subtracts the sizes of the two values, although the minimum is negative.'
      q + p: 'That is the horizontal distance between the turning points.'
      y1: 'That is the height of the maximum above the x-axis, not above the minimum.'

  - stem: >-
      What is the slope of y = x³ − {a}x² + {b}x at its point of inflection?
    cases:
      804: { a: 6, b: 5 }
      805: { a: 9, b: 17 }
      806: { a: 12, b: 30 }
    work:
      a2: 2 * a
      x: a2 / 6
      answer: 3 * x^2 - a2 * x + b
    explain: |
      The second derivative locates the point of inflection, and the first gives the slope there.
      y′ = 3x² − {a2}x + {b}
      y″ = 6x − {a2}, which changes sign at x = {a2} / 6 = {x}
      y′ = 3 × {x}² − {a2} × {x} + {b} = {answer}
    wrong:
      '0': 'It is the second derivative, not the slope, that is zero at this point.'
      x^3 - a * x^2 + b * x: 'That is the y-coordinate of the point of inflection.'
      x: 'That is the x-coordinate of the point of inflection.'

  - stem: >-
      From its absolute minimum to its absolute maximum, what range of values
      does f(x) = x³ − {a}x + {k} cover on {p} ≤ x ≤ {q}?
    cases:
      807: { a: 27, k: 60, p: -4, q: 7 }
      808: { a: 48, k: 150, p: -5, q: 9 }
      809: { a: 12, k: 23, p: -3, q: 5 }
    work:
      c: sqrt(a / 3)
      n: -c
      fn: n^3 - a * n + k
      fc: c^3 - a * c + k
      fp: p^3 - a * p + k
      fq: q^3 - a * q + k
      answer: '[min(fn, fc, fp, fq), max(fn, fc, fp, fq)]'
    choice: '[{answer}]'
    explain: |
      On a closed interval, compare the values at the critical points with those at both ends.
      f′ = 3x² − {a} = 0 at x = ±√({a} / 3) = ±{c}
      f({p}) = {p}³ − {a} × {p} + {k} = {fp}
      f({n}) = {n}³ − {a} × {n} + {k} = {fn}
      f({c}) = {c}³ − {a} × {c} + {k} = {fc}
      f({q}) = {q}³ − {a} × {q} + {k} = {fq}
      From the least to the greatest of these, the range is [{answer}].
    wrong:
      '[fc, fn]': 'That checks the critical points but not the ends, and f is higher at x = {q}.'
      '[fp, fq]': 'That checks the ends but not the critical points, and f is lower at x = {c}.'
      '[fp, fn]': 'That stops at the first turning point, missing the values at x = {c} and x = {q}.'

  - stem: >-
      The curve y = x³ + ax² + bx has a point of inflection at x = {p} and a
      horizontal tangent at x = {q}. What is b?
    cases:
      810: { p: 4, q: 3 }
      811: { p: 5, q: 2 }
      812: { p: 3, q: 4 }
    work:
      a: -3 * p
      answer: -3 * q^2 - 2 * a * q
    explain: |
      Each feature gives one equation: y″ = 0 at the inflection, and y′ = 0 at the horizontal tangent.
      y″ = 6x + 2a, so a = −6 × {p} / 2 = {a}
      y′ = 3x² + 2ax + b, so b = −3 × {q}² − 2 × {a} × {q} = {answer}
    wrong:
      -3 * p^2 + 6 * p * q: 'That exchanges the conditions, with y′ = 0 at {p} and y″ = 0 at {q}.'
      -3 * q^2 + 12 * p * q: 'That takes y″ as 6x + a, which doubles a.'
      3 * q^2 - 2 * a * q: 'That moves 3x² across the equation without changing its sign.'

  - id: 813
    stem: >-
      The figure shows the graph of the derivative f′, not of f itself. At which
      marked value of x does f have a relative maximum?
    figure: derivative-graph
    answer: 'x = r'
    explain: |
      A function rises where its derivative is above the axis and falls where it is below.
      It therefore peaks where the graph of f′ crosses the axis going downward.
    wrong:
      'x = q': 'There f′ is greatest, so f is rising most steeply.'
      'x = p': 'There f′ changes from negative to positive, so f has a relative minimum.'
      'x = s': 'There f′ has a negative minimum, so f is falling through a point of inflection.'

  - id: 814
    stem: >-
      At x = c, the first three derivatives of a polynomial are zero and the
      fourth is negative. What does its graph have there?
    answer: 'A relative maximum'
    explain: |
      The second derivative test gives no verdict when f″ is zero, so go on to the first higher derivative that is not zero.
      An odd order means an inflection. An even order means a minimum if that derivative is positive, and a maximum if it is negative.
      Here the order is 4 and the sign is negative, so the graph turns as −x⁴ does at 0.
    wrong:
      'A falling inflection': 'A zero f″ is not enough; it must change sign, and here it is negative on both sides of c.'
      'A rising inflection': 'That needs the first nonzero derivative to be positive and of odd order, as for x³ at 0.'
      'A relative minimum': 'That would follow from a positive fourth derivative, as for x⁴ at 0.'

  - id: 815
    stem: >-
      A function has the derivative f′(x) = (x − 1)²(x − 4). What relative
      extrema does f have?
    answer: 'No extremum at 1, a minimum at 4'
    explain: |
      A zero of f′ is an extremum only if f′ changes sign there.
      The squared factor is never negative, so f′ is negative on both sides of 1 and turns positive after 4.
    wrong:
      'A maximum at 1, a minimum at 4': 'The derivative touches zero at 1 but keeps its sign.'
      'No extremum at 1, a maximum at 4': 'At 4 the function stops falling and starts rising.'
      'A minimum at 1, a maximum at 4': 'The function falls on both sides of 1, and it rises after 4.'

  - id: 817
    stem: >-
      Over which of these intervals is the graph of y = xe^−x^ concave upward
      throughout?
    answer: 'x > 2'
    explain: |
      A graph is concave upward where its second derivative is positive.
      Here y′ = (1 − x)e^−x^ and y″ = (x − 2)e^−x^, and the exponential factor is always positive.
    wrong:
      'x > 1': 'That is where the function decreases; between 1 and 2 it is still concave downward.'
      'x < 2': 'There y″ is negative, so the graph is concave downward.'
      'x < 1': 'That is where y′ is positive, so the function increases.'

  - id: 818
    stem: >-
      Which line does the graph of y = (2x² + 3x) / (x − 2) approach as x grows
      without bound?
    answer: 'y = 2x + 7'
    explain: |
      When the numerator is one degree higher than the denominator, long division gives a slant asymptote.
      Here y = 2x + 7 + 14/(x − 2), and the last term tends to zero.
    wrong:
      'y = 2x + 3': 'That divides by x alone, but the −2 in the divisor changes the constant term.'
      'y = 2x − 1': 'That divides by x + 2 instead of x − 2.'
      'y = 2x': 'The leading terms give the slope of the asymptote but not its intercept.'

  - id: 819
    stem: >-
      What are all the critical numbers of f(x) = (x − 8)∛x?
    answer: '0 and 2'
    explain: |
      A critical number is a point of the domain where f′ is zero or does not exist.
      Here f = x^4/3^ − 8x^1/3^, so f′ = 4(x − 2) / (3x^2/3^). Its numerator vanishes at one point and its denominator at another.
    wrong:
      '2 only': 'That misses the point where f is defined but f′ is not.'
      '0 and 8': 'Those are the zeros of f; at 8 the slope is 2.'
      '0 only': 'That misses the point where f′ is zero.'
