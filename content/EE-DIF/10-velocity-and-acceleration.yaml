skill: Velocity and acceleration
problems:
  - stem: >-
      A particle moves on a straight line with s = t³ − {a}t² + {b}t, where s is
      in meters and t in seconds. What is its acceleration at the second instant
      when its velocity is zero?
    cases:
      1001: { a: 18, b: 60 }
      1002: { a: 15, b: 63 }
      1003: { a: 15, b: 48 }
    work:
      a2: 2 * a
      t1: (a - sqrt(a^2 - 3 * b)) / 3
      t2: (a + sqrt(a^2 - 3 * b)) / 3
      answer: bare(6 * t2 - a2) | m/s²
    explain: |
      Velocity is the first derivative of position, and acceleration is the second.
      v = 3t² − {a2}t + {b} = 3(t − {t1})(t − {t2}), so the second stop is at t = {t2} s.
      a = 6t − {a2} = 6 × {t2} − {a2} = {answer}
    wrong:
      bare(0): 'The velocity is zero at that instant, but it is still changing.'
      bare(6 * t1 - a2): 'That is the acceleration at the first stop, t = {t1} s.'
      bare(6 * t2): 'That drops the term −{a2}t when differentiating the velocity.'

  - stem: >-
      The position of a particle on a straight line is s = {a}t − t³, in meters,
      with t in seconds. What total distance does it travel from t = 0 to
      t = {T} s?
    cases:
      1004: { a: 27, T: 5 }
      1005: { a: 48, T: 6 }
      1006: { a: 12, T: 3 }
    work:
      t: sqrt(a / 3)
      s1: bare(a * t - t^3) | m
      s2: bare(a * T - T^3) | m
      answer: s1 + (s1 - s2) | m
    explain: |
      The particle reverses where its velocity changes sign, so add the outward and return legs separately.
      v = {a} − 3t² = 0 at t = √({a} / 3) = {t} s
      s({t}) = {a} × {t} − {t}³ = {s1}
      s({T}) = {a} × {T} − {T}³ = {s2}
      Distance = {s1} + ({s1} − {s2}) = {answer}
    wrong:
      s2: 'That is the displacement, which ignores the reversal.'
      s1: 'That is the outward leg alone.'
      s1 + s2: 'That takes the final position as the length of the return leg.'

  - stem: >-
      A cutting head follows the path y = x²/{a}, with x and y in centimeters.
      Its x-coordinate increases steadily at {vx}. What is its speed where
      x = {x} cm?
    cases:
      1007: { a: 6, x: 5, vx: 4 cm/s }
      1008: { a: 14, x: 9, vx: 3 cm/s }
      1009: { a: 9, x: 4, vx: 5 cm/s }
    work:
      vy: 2 * x / a * vx | cm/s | 6sf
      answer: hypot(vx, vy) | cm/s
    explain: |
      The chain rule gives the y-component of the velocity, and speed is the magnitude of the velocity vector.
      v~y~ = (dy/dx)v~x~ = (2 × {x} / {a}) × {vx} = {vy}
      v = √(v~x~² + v~y~²) = √({vx}² + {vy}²) = {answer}
    wrong:
      vy: 'That is the y-component of the velocity alone.'
      vx + vy: 'That adds perpendicular components as though they were in line.'
      bare(hypot(vx, 2 * x / a)): 'That uses the slope dy/dx in place of the rate dy/dt.'

  - id: 1010
    stem: >-
      At one instant, a particle on the x-axis has dx/dt = −6 m/s and
      d²x/dt² = −2 m/s². How is it moving?
    answer: 'Toward negative x, gaining speed'
    explain: |
      The sign of the velocity gives the direction of travel.
      Speed is the size of the velocity, and it grows whenever velocity and acceleration have the same sign.
    wrong:
      'Toward negative x, losing speed': 'A negative acceleration slows a particle only if its velocity is positive.'
      'Toward positive x, gaining speed': 'That needs both derivatives to be positive.'
      'Toward positive x, losing speed': 'That needs a positive velocity with this negative acceleration.'

  - id: 1011
    stem: >-
      A body moves along a line with velocity v = k√s, where s > 0 is its
      position and k is a positive constant. What is its acceleration?
    answer: 'k²/2'
    explain: |
      When velocity is given in terms of position, the chain rule gives a = (dv/ds)(ds/dt) = v dv/ds.
      Here a = k√s × k/(2√s), so the position cancels and the acceleration is constant.
    wrong:
      'k/(2√s)': 'That is dv/ds, the change of velocity with distance instead of time.'
      'k²': 'That omits the factor 1/2 in the derivative of √s.'
      '1/(2s)': 'That divides dv/ds by v instead of multiplying by it.'
