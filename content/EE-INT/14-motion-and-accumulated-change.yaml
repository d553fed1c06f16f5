skill: Motion and accumulated change
problems:
  - stem: >-
      A car passes a marker at {v} m/s. From then on its acceleration is
      a = {p} − {k}t, in m/s² with t in seconds. How far is it from the marker
      at t = {T} s?
    cases:
      1401: { v: 8, p: 3, k: 0.4, T: 5 }
      1402: { v: 12, p: 2, k: 0.2, T: 8 }
      1403: { v: 5, p: 2.5, k: 0.25, T: 7 }
    work:
      S: p * T^2 / 2 - k * T^3 / 6 | 6sf
      answer: v * T + S
    choice: '{answer} m'
    explain: |
      A varying acceleration is integrated twice, with the starting speed as the first constant.
      v = {v} + {p}t − {k}t²/2
      The last two terms integrate to {p} × {T}²/2 − {k} × {T}³/6 = {S} m.
      s = ∫ v dt = {v} × {T} + {S} = {answer} m
    wrong:
      v * T + (p - k * T) * T^2 / 2: 'That puts the final acceleration into the formula for constant acceleration.'
      S: 'That drops the constant of integration, as if the car started from rest.'
      v * T + p * T^2 / 2: 'That holds the acceleration at its starting value.'

  - stem: >-
      A tank holds {V} L at t = 0. Water enters at ({a} − {b}t²) L/min, with t
      in minutes, until that flow stops. A pump draws a steady {c} L/min
      throughout. What is the greatest volume that the tank comes to hold?
    cases:
      1404: { V: 500, a: 120, b: 0.5, c: 70 }
      1405: { V: 800, a: 200, b: 0.2, c: 120 }
      1406: { V: 350, a: 228, b: 2, c: 100 }
    work:
      n: a - c
      T: sqrt(n / b)
      G: n * T - b * T^3 / 3 | 6sf
      answer: V + G
      Z: sqrt(a / b)
    choice: '{answer} L'
    explain: |
      The volume is its starting value plus the integral of the net flow, and it peaks when that flow is zero.
      Net flow: q = {a} − {c} − {b}t² = {n} − {b}t²
      q is zero at t = √({n} / {b}) = {T} min.
      ΔV = ∫ q dt = {n} × {T} − {b} × {T}³/3 = {G} L
      V = {V} + {G} = {answer} L
    wrong:
      V + n * Z - b * Z^3 / 3: 'That is the volume when the inflow stops, after the level has begun to fall.'
      G: 'That is the gain alone, without the {V} L already in the tank.'
      V + a * T - b * T^3 / 3: 'That counts the inflow up to the peak but not the water pumped out.'

  - stem: >-
      A solar array delivers p = P sin(πt/T), where t is the time since sunrise,
      P = {P} and T = {T}. How much energy does it deliver in the first {t}?
    cases:
      1407: { P: 50 kW, T: 12 h, t: 3.5 h }
      1408: { P: 8 kW, T: 11.5 h, t: 4 h }
      1409: { P: 120 kW, T: 12.5 h, t: 4.5 h }
    work:
      th: pi * t / T | 6sf
      answer: P * T / pi * (1 - cos(th)) | kWh
    explain: |
      Energy is the integral of power over time.
      θ = πt/T = π × {t} / {T} = {th} rad
      W = (PT/π)(1 − cos θ) = ({P} × {T} / π) × (1 − cos({th} rad)) = {answer}
    wrong:
      2 / pi * P * t: 'That applies the whole-day average, 2P/π, to the weaker early hours.'
      P * sin(th) * t: 'That holds the power at the value that it reaches after {t}.'
      P * sin(th) * t / 2: 'That treats the rise in power as a straight line.'

  - stem: >-
      A slider passes x = 0 at {v} m/s in the positive direction. Its
      acceleration depends on its position: a = {k}x, in m/s² with x in meters.
      What is its speed at x = {s} m?
    cases:
      1410: { v: 3, k: 5, s: 1.4 }
      1411: { v: 2, k: 6, s: 1.2 }
      1412: { v: 4, k: 3, s: 1.8 }
    work:
      J: k * s^2 / 2 | 6sf
      answer: sqrt(v^2 + 2 * J)
    choice: '{answer} m/s'
    explain: |
      When acceleration is given by position, write a = v dv/dx and integrate v dv = a dx.
      ∫ a dx = {k} × {s}²/2 = {J} m²/s², which equals (v² − v~0~²)/2.
      v = √({v}² + 2 × {J}) = {answer} m/s
    wrong:
      v + J: 'That takes ∫ a dx as the gain in speed, as if x were the time.'
      sqrt(v^2 + 2 * k * s * s): 'That applies the final acceleration over the whole distance.'
      v + sqrt(2 * J): 'That adds the starting speed to the speed gained from rest, but it is their squares that add.'

  - id: 1413
    stem: >-
      Cars A and B start together from rest on a straight road, with the speeds
      shown. What is true at time T, where the two graphs cross?
    figure: two-speeds
    answer: 'A leads by the widest gap so far'
    explain: |
      Distance is the area under a speed graph, so the gap is the area between the two graphs.
      That area grows as long as A is the faster car, and starts to shrink after T.
    wrong:
      'B has just drawn level with A again': 'The speeds are equal at T, but the areas under the graphs are not.'
      'B has passed A and is pulling away': 'B has the greater acceleration at T, but it has been slower all the way.'
      'A leads by less than it did at T/2': 'A is still the faster car between T/2 and T, so its lead keeps growing.'

  - id: 1414
    stem: >-
      An elevator has a velocity v(t), positive upward. Over one minute,
      ∫ v dt = −12 m and ∫ |v| dt = 48 m. How far did it travel upward in that
      minute?
    answer: '18 m'
    explain: |
      The integral of velocity is the displacement, up minus down. The integral of speed is the distance, up plus down.
      Adding the two gives twice the upward travel: −12 m + 48 m = 36 m.
      Upward travel = 36 m / 2 = 18 m
    wrong:
      '30 m': 'That is the downward travel, which is the larger since the displacement is negative.'
      '36 m': 'That is the sum of the two integrals, which counts the upward travel twice.'
      '24 m': 'Half the distance would be right if the elevator ended where it began.'
