skill: Interpolation and curve fitting
problems:
  - stem: >-
      A thermocouple table lists {v1} at {T1} and {v2} at {T2}. By linear
      interpolation, what temperature gives a reading of {v}?
    cases:
      601: { T1: 100 °C, v1: 4.096 mV, T2: 150 °C, v2: 6.138 mV, v: 5.650 mV }
      602: { T1: 200 °C, v1: 9.288 mV, T2: 300 °C, v2: 14.862 mV, v: 13.100 mV }
      603: { T1: 400 °C, v1: 3.259 mV, T2: 600 °C, v2: 5.239 mV, v: 4.520 mV }
    work:
      s: (v - v1) / (v2 - v1) | 5sf
      answer: T1 + s * (T2 - T1) | °C | 1dp
    explain: |
      On a straight line, the temperature lies the same fraction of the way through its interval as the reading does.
      s = (v − v~1~) / (v~2~ − v~1~) = ({v} − {v1}) / ({v2} − {v1}) = {s}
      T = T~1~ + s(T~2~ − T~1~) = {T1} + {s} × ({T2} − {T1}) = {answer}
    wrong:
      T2 - s * (T2 - T1): 'That measures the fraction from the lower entry but applies it from the upper one.'
      s * (T2 - T1): 'That is the rise above {T1}, which must still be added to it.'
      T1 + (v - v1) / v2 * (T2 - T1): 'That divides by the upper table voltage instead of by the difference of the two.'

  - stem: >-
      A second-degree Lagrange polynomial passes through ({x0}, {y0}),
      ({x1}, {y1}) and ({x2}, {y2}). What is its value at x = {x}?
    cases:
      604: { x0: 2, y0: 3, x1: 4, y1: 8, x2: 7, y2: 29, x: 6 }
      605: { x0: 1, y0: 6, x1: 3, y1: 7, x2: 8, y2: 34, x: 7 }
      606: { x0: 2, y0: 6, x1: 5, y1: 11, x2: 9, y2: 38, x: 8 }
    work:
      L0: (x - x1) * (x - x2) / ((x0 - x1) * (x0 - x2)) | 5sf
      L1: (x - x0) * (x - x2) / ((x1 - x0) * (x1 - x2)) | 5sf
      L2: (x - x0) * (x - x1) / ((x2 - x0) * (x2 - x1)) | 5sf
      answer: y0 * L0 + y1 * L1 + y2 * L2 | 2dp
    explain: |
      Each y is weighted by a polynomial that equals 1 at its own x and 0 at the other two.
      L~0~ = ({x} − {x1})({x} − {x2}) / (({x0} − {x1})({x0} − {x2})) = {L0}
      L~1~ = ({x} − {x0})({x} − {x2}) / (({x1} − {x0})({x1} − {x2})) = {L1}
      L~2~ = ({x} − {x0})({x} − {x1}) / (({x2} − {x0})({x2} − {x1})) = {L2}
      P = y~0~L~0~ + y~1~L~1~ + y~2~L~2~ = {y0} × {L0} + {y1} × {L1} + {y2} × {L2} = {answer}
    wrong:
      y1 + (y2 - y1) * (x - x1) / (x2 - x1): 'That interpolates along a straight line between the last two points.'
      y1 * L1 + y2 * L2 - y0 * L0: 'That drops the minus sign of the weight L~0~.'
      y0 + (y2 - y0) * (x - x0) / (x2 - x0): 'That joins the outer points by a straight line and ignores the middle one.'

  - stem: >-
      A table gives f({x0}) = {y0}, f({x1}) = {y1} and f({x2}) = {y2}. What is
      the second divided difference f[{x0}, {x1}, {x2}]?
    cases:
      607: { x0: 2, y0: 7, x1: 4, y1: 12, x2: 7, y2: 39 }
      608: { x0: 1, y0: 4, x1: 5, y1: 14, x2: 8, y2: 53 }
      609: { x0: 3, y0: 8, x1: 5, y1: 15, x2: 10, y2: 71 }
    work:
      d1: (y1 - y0) / (x1 - x0)
      d2: (y2 - y1) / (x2 - x1)
      answer: (d2 - d1) / (x2 - x0) | 2dp
    explain: |
      A second divided difference is the change in the first ones, divided by the whole span of the three points.
      f[{x0}, {x1}] = ({y1} − {y0}) / ({x1} − {x0}) = {d1}
      f[{x1}, {x2}] = ({y2} − {y1}) / ({x2} − {x1}) = {d2}
      f[{x0}, {x1}, {x2}] = ({d2} − {d1}) / ({x2} − {x0}) = {answer}
    wrong:
      (d2 - d1) / (x2 - x1): 'That divides by the last interval instead of by the whole span.'
      d2 - d1: 'That subtracts the first divided differences but does not divide by the span.'
      (d2 - d1) / (2 * (x2 - x0)): 'That divides by 2! as well, a factor that belongs to the formula with ordinary differences.'

  - stem: >-
      A table gives y = {y0}, {y1} and {y2} at x = {x0}, {x1} and {x2}. What does
      the Newton-Gregory forward formula, carried to the second difference, give
      for y at x = {x}?
    cases:
      610: { x0: 10, x1: 20, x2: 30, y0: 12, y1: 25, y2: 56, x: 14 }
      611: { x0: 15, x1: 20, x2: 25, y0: 8, y1: 19, y2: 43, x: 18 }
      612: { x0: 40, x1: 60, x2: 80, y0: 15, y1: 32, y2: 71, x: 46 }
    work:
      s: (x - x0) / (x1 - x0)
      d1: y1 - y0
      d2: y2 - 2 * y1 + y0
      answer: y0 + s * d1 + s * (s - 1) / 2 * d2 | 2dp
    explain: |
      With equal spacing h, the formula is y = y~0~ + sΔy~0~ + s(s − 1)Δ²y~0~ / 2!.
      s = (x − x~0~) / h = ({x} − {x0}) / ({x1} − {x0}) = {s}
      Δy~0~ = y~1~ − y~0~ = {y1} − {y0} = {d1}
      Δ²y~0~ = y~2~ − 2y~1~ + y~0~ = {y2} − 2 × {y1} + {y0} = {d2}
      y = {y0} + {s} × {d1} + {s} × ({s} − 1) × {d2} / 2 = {answer}
    wrong:
      y0 + s * d1: 'That stops at the first difference, which is linear interpolation.'
      y0 + s * d1 + s * (s - 1) * d2: 'That leaves out the 2! under the second difference.'
      y0 + s * d1 + s * (s + 1) / 2 * d2: 'That uses s(s + 1), which belongs to the backward formula.'

  - stem: >-
      A cubic polynomial is tabulated at five equally spaced values of x. The
      first two entries are {y0} and {y1}, the last two are {y3} and {y4}, and
      the middle one is unreadable. What is it?
    cases:
      613: { y0: 4, y1: 7, y3: 49, y4: 100 }
      614: { y0: 5, y1: 9, y3: 83, y4: 177 }
      615: { y0: 3, y1: 11, y3: 81, y4: 155 }
    work:
      A: 4 * (y1 + y3)
      B: y0 + y4
      answer: (A - B) / 6
    explain: |
      The fourth difference of a cubic is zero: y~0~ − 4y~1~ + 6y~2~ − 4y~3~ + y~4~ = 0.
      4(y~1~ + y~3~) = 4 × ({y1} + {y3}) = {A}
      y~0~ + y~4~ = {y0} + {y4} = {B}
      y~2~ = ({A} − {B}) / 6 = {answer}
    wrong:
      (y1 + y3) / 2: 'That averages the two neighbors, which is exact for a straight line.'
      (y3 + 3 * y1 - y0) / 3: 'That sets the third difference of the first four entries to zero, as for a quadratic.'
      (y0 + y1 + y3 + y4) / 4: 'That averages the four known entries, ignoring the curvature.'

  - stem: >-
      A table of ln x runs from x = {a} to x = {b} in steps of {h}. What bound
      does the standard error formula put on linear interpolation anywhere in
      this table?
    cases:
      616: { a: 3, b: 7, h: 0.5 }
      617: { a: 2.5, b: 6, h: 0.25 }
      618: { a: 6, b: 14, h: 0.8 }
    work:
      M: 1 / a^2 | 5sf
      answer: h^2 * M / 8 | 3sf
    explain: |
      The error of linear interpolation is at most h²M/8, where M is the largest |f″| in the table.
      |f″| = 1/x² is largest at the lower end: M = 1 / {a}² = {M}
      Bound = h²M / 8 = {h}² × {M} / 8 = {answer}
    wrong:
      h^2 / (8 * b^2): 'That takes |f″| at x = {b}, where it is smallest.'
      h^2 / (8 * a): 'That uses the first derivative, 1/x, instead of the second.'
      h^2 * M / 2: 'That bounds |(x − x~0~)(x − x~1~)| by h², but its greatest value is h²/4.'

  - stem: >-
      The curve y = kx² is fitted to the points ({x1}, {y1}), ({x2}, {y2}) and
      ({x3}, {y3}) so that the sum of the squared errors in y is least. What is
      k?
    cases:
      619: { x1: 2, y1: 14, x2: 3, y2: 25, x3: 5, y3: 58 }
      620: { x1: 2, y1: 9, x2: 4, y2: 27, x3: 6, y3: 50 }
      621: { x1: 3, y1: 37, x2: 4, y2: 59, x3: 7, y3: 152 }
    work:
      A: x1^2 * y1 + x2^2 * y2 + x3^2 * y3
      B: x1^4 + x2^4 + x3^4
      answer: A / B | 2dp
    explain: |
      Setting the derivative of Σ(y − kx²)² with respect to k to zero gives k = Σx²y / Σx⁴.
      Σx²y = {x1}² × {y1} + {x2}² × {y2} + {x3}² × {y3} = {A}
      Σx⁴ = {x1}⁴ + {x2}⁴ + {x3}⁴ = {B}
      k = {A} / {B} = {answer}
    wrong:
      (y1 + y2 + y3) / (x1^2 + x2^2 + x3^2): 'That is Σy / Σx², which makes the errors sum to zero but does not minimize their squares.'
      (y1 / x1^2 + y2 / x2^2 + y3 / x3^2) / 3: 'That averages the three values of y/x², which overweights the points at small x.'
      (x1 * y1 + x2 * y2 + x3 * y3) / (x1^2 + x2^2 + x3^2): 'That is Σxy / Σx², the fit of the straight line y = kx.'

  - id: 622
    stem: >-
      One polynomial through 15 equally spaced points of 1/(1 + x²) on [−5, 5]
      fits well near the center but swings wildly near the ends. Which change
      cures this?
    answer: 'Crowding the points toward the two ends'
    explain: |
      This is Runge's phenomenon: with equal spacing, the product of the distances to the points is largest near the ends.
      Chebyshev spacing, which is denser at the ends, evens it out. A piecewise spline also avoids the swings.
    wrong:
      'Crowding the points toward the center': 'That leaves the ends with even less support, and the swings grow.'
      'Adding more points at equal spacing': 'For this function, a higher degree with equal spacing makes the swings larger.'
      'Computing with more significant digits': 'The swings belong to the exact polynomial and are not round-off.'

  - id: 623
    stem: >-
      A cubic spline needs two more conditions after its pieces have been matched
      at the interior knots. Which two make it a natural spline?
    answer: 'Zero second derivative at each end'
    explain: |
      A natural spline imitates a flexible strip that is left free beyond its end points.
      With no bending moment there, the strip has no curvature at the ends.
    wrong:
      'Zero first derivative at each end': 'Prescribing the end slopes makes a clamped spline.'
      'Zero third derivative at each end': 'That turns the two end pieces into parabolas, which still have curvature.'
      'Equal slope and curvature at the two ends': 'Matching one end to the other makes a periodic spline.'

  - id: 624
    stem: >-
      Five points are to be interpolated by one polynomial. What advantage has
      Newton's divided-difference form over Lagrange's form?
    answer: 'A new point just adds one more term'
    explain: |
      Just one polynomial of degree four or less passes through five points, so both forms give the same curve.
      In Newton's form the earlier coefficients survive a new point, while every Lagrange basis polynomial changes.
    wrong:
      'Its error between the points is smaller': 'The two forms are the same polynomial, so their interpolation errors are equal.'
      'It can use unequally spaced points': "Lagrange's form accepts any spacing too."
      'It gives a polynomial of lower degree': 'The interpolating polynomial is unique, so the degree is the same.'

  - id: 625
    stem: >-
      Magnetization data are to be fitted by B = aH / (b + H), where a and b are
      constants. Which plot turns this model into a straight line?
    answer: '1/B against 1/H'
    explain: |
      Inverting both sides gives 1/B = 1/a + (b/a)(1/H).
      The intercept of the fitted line is 1/a and its slope is b/a.
    wrong:
      'ln B against H': 'That straightens an exponential, B = ae^bH^.'
      'ln B against ln H': 'That straightens a power law, B = aH^b^.'
      'B against 1/H': 'That straightens B = a + b/H, which does not pass through the origin.'
