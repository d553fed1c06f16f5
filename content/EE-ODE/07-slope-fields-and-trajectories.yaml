skill: Slope fields and trajectories
problems:
  - id: 701
    stem: 'Which differential equation has the slope field shown?'
    figure: slope-field
    answer: 'y′ = x − y'
    explain: |
      First find where the segments are level: y′ = 0 along the line y = x.
      Then test one side. On the positive x-axis the segments rise, so y′ is positive where x exceeds y.
    wrong:
      'y′ = y − x': 'That is also level along y = x, but it falls on the positive x-axis.'
      'y′ = x + y': 'That rises on the positive x-axis, but it is level along y = −x.'
      'y′ = −x − y': 'That is level along y = −x and falls on the positive x-axis.'

  - id: 702
    stem: >-
      The graph shows dy/dt against y for an autonomous equation. A solution
      starts with y between b and c. What does y do as time goes on?
    figure: rate-curve
    answer: 'It falls toward b'
    explain: |
      Between b and c the graph is below the axis, so dy/dt is negative and y decreases.
      The rate dies away near the next zero, which the solution cannot cross. A zero where the graph slopes downward is a stable equilibrium.
    wrong:
      'It rises toward c': 'Rising needs a positive dy/dt; solutions move away from c.'
      'It falls toward a': 'To get there it would have to cross the equilibrium at b.'
      'It settles midway': 'The bottom of the dip is where y falls fastest, not where it stops.'

  - id: 703
    stem: >-
      How do solutions of dy/dt = (y − 2)^2^(y − 6) behave when they start close
      to the equilibrium y = 2?
    answer: 'Those above approach it; those below move away'
    explain: |
      Near y = 2 the squared factor is positive and y − 6 is negative, so y decreases on both sides.
      Falling brings a higher solution closer and takes a lower one farther off. Such an equilibrium is semistable.
    wrong:
      'Those below approach it; those above move away': 'That needs dy/dt > 0 on both sides, but the factor y − 6 is negative there.'
      'Those above and those below both approach it': 'That needs dy/dt to change sign at y = 2, which the square prevents.'
      'Those above and those below both move away': 'Just above y = 2 the rate is negative, so those solutions come back.'

  - stem: >-
      The fish stock P of a lake, in metric tons, obeys dP/dt = {r}P(1 − P/{K}) −
      {H}, where the last term is a steady harvest. If the stock starts at {K}
      tons, at what level does it settle?
    cases:
      704: { r: 0.5, K: 900, H: 80 }
      705: { r: 0.4, K: 1500, H: 110 }
      706: { r: 0.8, K: 600, H: 85 }
    work:
      c: H * K / r
      d: sqrt(K^2 - 4 * c) | 6sf
      answer: (K + d) / 2 | 0dp
    choice: '{answer} tons'
    explain: |
      Equilibria make dP/dt zero. A stock above both of them falls to the larger one, which is stable.
      The condition is P^2^ − {K}P + c = 0, with c = {H} × {K} / {r} = {c}.
      √({K}^2^ − 4 × {c}) = {d}
      P = ({K} + {d}) / 2 = {answer} tons
    wrong:
      (K - d) / 2: 'That is the unstable equilibrium, below which the stock collapses.'
      K / 2: 'That is where natural growth is fastest, and there it exceeds this harvest.'
      K - H: 'That subtracts the harvest once, although it is a continuing rate.'

  - id: 707
    stem: 'Which family of curves cuts every curve y = Cx^4^ at right angles?'
    answer: 'x^2^ + 4y^2^ = K'
    explain: |
      Eliminate C first: the given curves have slope y′ = 4Cx^3^ = 4y/x.
      Orthogonal trajectories have the negative reciprocal slope, y′ = −x/(4y).
      Integrating x dx + 4y dy = 0 gives a family of ellipses.
    wrong:
      'x^2^ − 4y^2^ = K': 'That takes the reciprocal of the slope without changing its sign.'
      '4x^2^ + y^2^ = K': 'That inverts y/x but leaves the 4 on top, using the slope −4x/y.'
      '4x^2^ − y^2^ = K': 'That uses the slope 4x/y, with the 4 not inverted and the sign unchanged.'

  - id: 708
    stem: >-
      In polar coordinates, what are the orthogonal trajectories of the spirals
      r = Ce^3θ^?
    answer: 'r = Ke^−θ/3^'
    explain: |
      For a polar family, replace (1/r) dr/dθ with its negative reciprocal.
      The given spirals have (1/r) dr/dθ = 3, so the trajectories obey dr/r = −dθ/3.
    wrong:
      'r = Ke^θ/3^': 'That takes the reciprocal without changing the sign.'
      'r = Ke^−3θ^': 'That changes the sign without taking the reciprocal, which only mirrors the spirals.'
      'r = Ke^3(θ+π/2)^': 'Turning the spirals through 90° gives the same family again.'

  - stem: >-
      At every point (x, y) of a curve in the first quadrant, the tangent line
      meets the y-axis at the height {k}y. The curve passes through ({x0}, {y0}).
      What is y at x = {x1}?
    cases:
      709: { k: 0.25, x0: 2, y0: 5, x1: 6 }
      710: { k: 0.4, x0: 2, y0: 3, x1: 8 }
      711: { k: 0.3, x0: 4, y0: 7, x1: 10 }
    work:
      n: 1 - k
      answer: y0 * (x1 / x0)^n
    explain: |
      A tangent has the y-intercept y − xy′, so y − xy′ = {k}y. This separates as dy/y = n dx/x.
      n = 1 − {k} = {n}
      y = y~0~(x / x~0~)^n^ = {y0} × ({x1} / {x0})^{n}^ = {answer}
    wrong:
      y0 * (x1 / x0)^k: 'That sets xy′ itself equal to {k}y, but the intercept is y − xy′.'
      y0 * (x1 / x0)^(-n): 'That takes the intercept as y + xy′.'
      y0 * x1^n: 'That uses {y0} as the constant, as if the curve passed through (1, {y0}).'

  - id: 712
    stem: >-
      In y′ = f(x, y), both f and ∂f/∂y are continuous everywhere. The lines y =
      x and y = x + 4 are solutions. Which value is possible at x = 3 for the
      solution with y(0) = 1?
    answer: 'y = 6'
    explain: |
      Where solutions are unique, two different solution curves can neither cross nor touch.
      This one starts between the two lines and must stay between them, so 3 < y(3) < 7.
    wrong:
      'y = 1': 'To stay that low, the curve would have to cross the solution y = x.'
      'y = 3': 'The curve would touch y = x, giving two solutions through one point.'
      'y = 8': 'To get that high, the curve would have to cross the solution y = x + 4.'
