skill: Parametric curves
problems:
  - stem: >-
      The parameter t is eliminated from x = {a} + {p}t and y = {c} − {q}t to
      give y = mx + b. What is b?
    cases:
      1101: { a: 12, p: 4, c: 5, q: 6 }
      1102: { a: 10, p: 2, c: 7, q: 4 }
      1103: { a: 20, p: 5, c: 9, q: 2 }
    work:
      t: -a / p
      answer: c - q * t
    explain: |
      The intercept b is the value of y where x = 0, so first find the t that makes x zero.
      t = −{a} / {p} = {t}
      b = {c} − {q}t = {c} − {q} × {t} = {answer}
    wrong:
      c: 'That is y at t = 0, where x is {a} rather than zero.'
      c + q * t: 'That loses the minus sign of t when solving x = 0.'
      c + a * p / q: 'That takes the slope as −{p}/{q}, the change in x over the change in y.'

  - stem: >-
      A weighted pilot line shot from a tower follows x = {u}t and
      y = {h} + {w}t − {g}t², in meters, with t in seconds. At what x does it
      reach the ground, y = 0?
    const: { g: 4.9 }
    cases:
      1104: { u: 18, w: 12, h: 25 }
      1105: { u: 24, w: 16, h: 30 }
      1106: { u: 15, w: 20, h: 18 }
    work:
      D: w^2 + 4 * g * h | 6sf
      t: (w + sqrt(D)) / (2 * g) | 6sf
      answer: u * t
    choice: '{answer} m'
    explain: |
      The parameter links the two coordinates: find t from the condition on y, then put it into x.
      For {g}t² − {w}t − {h} = 0, the discriminant is {w}² + 4 × {g} × {h} = {D}
      The positive root is t = ({w} + √{D}) / (2 × {g}) = {t} s
      x = {u}t = {u} × {t} = {answer} m
    wrong:
      u * w / g: 'That ignores the {h} m starting height and stops where the weight returns to launch level.'
      u * sqrt(h / g): 'That drops the {w}t term, as if the shot were horizontal.'
      u * (sqrt(D) - w) / (2 * g): 'That gives {w} the wrong sign in the quadratic formula, as if the shot were aimed downward.'

  - stem: >-
      A cable reel of radius a = {a} rolls without slipping on a level floor, as
      shown. A mark P on its rim starts at the floor and traces a cycloid. How
      high is P after the reel has rolled s = {s}?
    figure: cycloid
    cases:
      1107: { a: 50 cm, s: 110 cm }
      1108: { a: 40 cm, s: 100 cm }
      1109: { a: 60 cm, s: 138 cm }
    work:
      th: s / a | rad
      answer: a * (1 - cos(th)) | cm
    explain: |
      A cycloid is x = a(θ − sin θ), y = a(1 − cos θ), where θ is the angle turned, in radians.
      θ = s / a = {s} / {a} = {th}
      y = a(1 − cos θ) = {a} × [1 − cos({th})] = {answer}
    wrong:
      a * (1 + cos(th)): 'That uses 1 + cos θ, which starts the mark at the top of the reel.'
      a * (1 - cos(s / (2 * a))): 'That divides the distance rolled by the diameter to get θ.'
      a * (th - sin(th)): 'That is x, how far the mark has moved along the floor.'

  - stem: >-
      A boat’s position in kilometers is x = {a} + {u}t, y = {v}t, with t in
      hours from its start. A radio station at the origin has a range of {R} km.
      When does the boat pass out of range?
    cases:
      1110: { a: 20, u: 8, v: 12, R: 55 }
      1111: { a: 15, u: 9, v: 16, R: 40 }
      1112: { a: 25, u: 6, v: 10, R: 60 }
    work:
      A: u^2 + v^2
      B: 2 * a * u
      C: a^2 - R^2
      answer: (-B + sqrt(B^2 - 4 * A * C)) / (2 * A)
    choice: '{answer} h'
    explain: |
      Put the parametric equations into the circle x² + y² = {R}² and solve the result, At² + Bt + C = 0, for its positive root.
      A = {u}² + {v}² = {A} and B = 2 × {a} × {u} = {B}
      C = {a}² − {R}² = {C}
      t = [−B + √(B² − 4AC)] / (2A) = [−{B} + √({B}² − 4 × {A} × {C})] / (2 × {A}) = {answer} h
    wrong:
      (R - a) / u: 'That waits for x alone to reach {R} km, ignoring the travel in y.'
      sqrt(-C / A): 'That squares {a} + {u}t without its middle term.'
      R / sqrt(A): 'That divides the range by the speed, as if the boat started at the station.'

  - id: 1113
    stem: >-
      As t takes every real value, what does the point x = sin t, y = cos 2t
      trace?
    answer: 'An arc of a parabola'
    explain: |
      The identity cos 2t = 1 − 2 sin² t eliminates the parameter: y = 1 − 2x².
      The parameter also limits the curve. Since x = sin t, the point moves back and forth between x = −1 and x = 1.
    wrong:
      'A complete parabola': 'The equation y = 1 − 2x² allows any x, but sin t stays between −1 and 1.'
      'An arc of an ellipse': 'Eliminating t leaves y to the first power, and an ellipse needs both x² and y².'
      'A complete ellipse': 'An ellipse needs two sinusoids of the same frequency, but y has twice the frequency of x.'

  - id: 1114
    stem: >-
      A cutting tool must start at (0, 3) when t = 0 and move clockwise around
      x² + y² = 9 as t increases. Which equations do this?
    answer: 'x = 3 sin t, y = 3 cos t'
    explain: |
      One curve has many parametric forms, which differ in starting point and direction.
      Starting at the top needs y = 3 cos t. Clockwise from the top is toward the right, so x must first grow positive.
    wrong:
      'x = 3 cos t, y = 3 sin t': 'That starts at (3, 0) and runs counterclockwise.'
      'x = −3 sin t, y = 3 cos t': 'That starts at (0, 3) but moves left, which is counterclockwise.'
      'x = 3 cos t, y = −3 sin t': 'That runs clockwise but starts at (3, 0).'
