skill: Bracketing methods
problems:
  - stem: >-
      The bisection method is applied to f(x) = x³ − {p}x − {q}, starting with
      the interval [{a}, {b}]. What is the third midpoint?
    cases:
      201: { p: 3, q: 7, a: 2, b: 3 }
      202: { p: 2, q: 3, a: 1, b: 2 }
      203: { p: 5, q: 16, a: 3, b: 4 }
    close: true
    work:
      fa: a^3 - p * a - q
      fb: b^3 - p * b - q
      m1: (a + b) / 2
      f1: m1^3 - p * m1 - q
      a1: 'f1 < 0 ? m1 : a'
      b1: 'f1 < 0 ? b : m1'
      m2: (a1 + b1) / 2
      f2: m2^3 - p * m2 - q
      a2: 'f2 < 0 ? m2 : a1'
      b2: 'f2 < 0 ? b1 : m2'
      answer: (a2 + b2) / 2 | 5sf
      far: 'answer^3 - p * answer - q < 0 ? b2 : a2'
    explain: |
      Each step keeps the half in which f changes sign. Here f({a}) = {fa} and f({b}) = {fb}.
      m~1~ = ({a} + {b}) / 2 = {m1}
      f(m~1~) = {m1}³ − {p} × {m1} − {q} = {f1}, so keep [{a1}, {b1}]
      m~2~ = ({a1} + {b1}) / 2 = {m2}
      f(m~2~) = {m2}³ − {p} × {m2} − {q} = {f2}, so keep [{a2}, {b2}]
      m~3~ = ({a2} + {b2}) / 2 = {answer}
    wrong:
      2 * m2 - answer: 'After the second midpoint, that keeps the half in which f does not change sign.'
      m2: 'That is the second midpoint, so one more halving is needed.'
      (answer + far) / 2: 'That is the fourth midpoint; {m1} already counts as the first.'

  - stem: >-
      A root is bracketed between x = {a} and x = {b}. What is the least number
      of bisections that leaves a bracket no wider than {tol}?
    cases:
      204: { a: 2, b: 7, tol: 0.001 }
      205: { a: 3, b: 9, tol: 0.0001 }
      206: { a: 10, b: 35, tol: 0.01 }
    work:
      r: (b - a) / tol
      x: ln(r) / ln(2)
      answer: ceil(x)
    explain: |
      Each bisection halves the bracket, so n of them divide its width by 2^n^.
      2^n^ ≥ (b − a) / tolerance = ({b} − {a}) / {tol} = {r}
      n ≥ ln {r} / ln 2 = {x}
      Rounding up, n = {answer}
    wrong:
      floor(x): 'That rounds {x} down, which leaves the bracket wider than {tol}.'
      ceil(ln(r)): 'That takes the natural logarithm of the ratio without dividing by ln 2.'
      ceil(log2(1 / tol)): 'That takes the starting bracket to be one unit wide.'

  - stem: >-
      The method of false position is applied to f(x) = x³ − {N} with the
      starting bracket [{a}, {b}]. What is its second estimate of the root?
    cases:
      207: { N: 20, a: 2, b: 5 }
      208: { N: 70, a: 3, b: 7 }
      209: { N: 45, a: 2, b: 6 }
    work:
      fa: a^3 - N
      fb: b^3 - N
      x1: b - fb * (b - a) / (fb - fa) | 6sf
      f1: x1^3 - N | 5sf
      answer: b - fb * (b - x1) / (fb - f1) | 3dp
    explain: |
      Each estimate is where the chord cuts the axis: x = b − f(b)(b − a) / (f(b) − f(a)).
      f(a) = {a}³ − {N} = {fa} and f(b) = {b}³ − {N} = {fb}
      x~1~ = {b} − {fb} × ({b} − {a}) / ({fb} − {fa}) = {x1}
      f(x~1~) = {x1}³ − {N} = {f1}, which has the sign of f(a), so x~1~ replaces a
      x~2~ = {b} − {fb} × ({b} − {x1}) / ({fb} − {f1}) = {answer}
    wrong:
      x1: 'That is the first estimate, so a second chord is still to be drawn.'
      x1 - f1 * (x1 - a) / (f1 - fa): 'That replaces the end at {b}, leaving two points that do not bracket the root.'
      (3 * a + b) / 4: 'That is the second midpoint of bisection, which ignores the sizes of the function values.'

  - stem: >-
      A golden-section search looks for the single minimum of a loss function
      between x = {a} and x = {b}. How wide is the interval known to hold the
      minimum after the function has been evaluated at {N} interior points?
    cases:
      210: { a: 20, b: 95, N: 6 }
      211: { a: 5, b: 40, N: 5 }
      212: { a: 50, b: 300, N: 8 }
    work:
      R: (sqrt(5) - 1) / 2 | 6sf
      k: N - 1
      answer: (b - a) * R^k | 2dp
    explain: |
      The first cut needs two interior points. Each later cut reuses one and needs just one new point.
      Cuts: k = {N} − 1 = {k}
      Share kept at each cut: R = (√5 − 1) / 2 = {R}
      Width = (b − a)R^k^ = ({b} − {a}) × {R}^{k}^ = {answer}
    wrong:
      (b - a) * R^N: 'That counts a cut for every point, but the first cut needs two points.'
      (b - a) * 0.5^k: 'That halves the interval at each cut, as bisection does for a root.'
      (b - a) * R^floor(N / 2): 'That spends two new points on every cut, though one point is reused each time.'

  - id: 213
    stem: >-
      Each function has a root at x = 2. For which one can bisection not be
      started from the interval [1, 4]?
    answer: 'f(x) = x² − 4x + 4'
    explain: |
      Bisection needs function values of opposite sign at the two ends.
      At a root of even multiplicity, as in (x − 2)², the curve touches the axis without crossing: f(1) = 1 and f(4) = 4.
    wrong:
      'f(x) = x² + x − 6': 'Here f(1) = −4 and f(4) = 14, so the root is bracketed.'
      'f(x) = (x − 2)³': 'A triple root still crosses the axis: f(1) = −1 and f(4) = 8.'
      'f(x) = x² − 7x + 10': 'Here f(1) = 4 and f(4) = −2; the other root, 5, lies outside the interval.'

  - id: 214
    stem: >-
      A bisection routine that tests only signs and bracket width is run on
      f(x) = tan x over [1, 2], in radians. What happens?
    answer: 'It closes in on π/2, which is not a root'
    explain: |
      A sign change guarantees a root only if the function is continuous over the bracket.
      The tangent jumps from large positive to large negative values at π/2, and the routine traps that jump.
      Checking that |f| is small at the end exposes the false root.
    wrong:
      'It closes in on π/2, which is a true root': 'The tangent is unbounded at π/2; its zeros are the multiples of π.'
      'It moves out to π, which is the nearest root': 'Every midpoint lies inside the starting bracket, so π cannot be reached.'
      'It stops at once, finding no change of sign': 'The signs do differ: tan 1 is positive and tan 2 is negative.'

  - id: 215
    stem: >-
      The method of false position is started from the bracket [a, b] on the
      curve shown, which is concave up throughout. How do the ends of the bracket
      behave in later iterations?
    figure: false-position
    answer: 'The right end stays put while the left creeps up to the root'
    explain: |
      A chord of a concave-up curve lies above the curve, so f is negative wherever a chord cuts the axis.
      Each estimate therefore replaces the end where f is negative. This one-sided approach can be slower than bisection.
    wrong:
      'The left end stays put while the right creeps down to the root': 'That would need estimates at which f is positive, and these chords give none.'
      'The two ends move in by turns, each drawing closer to the root': 'Every estimate falls on the same side of the root while the concavity is unchanged.'
      'The left end jumps beyond the root, so that the bracket is lost': 'The sign test keeps the root between the two ends at every step.'
