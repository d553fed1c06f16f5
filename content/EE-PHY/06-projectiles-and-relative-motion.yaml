skill: Projectiles and relative motion
problems:
  - stem: >-
      Coal leaves a horizontal conveyor and must land in a hopper {h} lower and
      {x} farther out. Neglecting air resistance, at what speed must it leave
      the belt? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      601: { h: 2.5 m, x: 2.2 m }
      602: { h: 1.8 m, x: 2.1 m }
      603: { h: 3.2 m, x: 2.7 m }
    work:
      t: sqrt(2 * h / g) | s | 6sf
      answer: x / t | m/s
    explain: |
      The drop alone sets the time of flight, and the horizontal speed stays constant throughout.
      t = √(2h / g) = √(2 × {h} / {g}) = {t}
      v = x / t = {x} / {t} = {answer}
    wrong:
      x / sqrt(h / g): 'That drops the ½ from h = ½gt², which shortens the time of flight.'
      sqrt(2 * g * h): 'That is the vertical speed on landing.'
      sqrt(x^2 + h^2) / t: 'That divides the slant distance by the time, but the belt supplies only the horizontal motion.'

  - stem: >-
      A line-throwing gun fires a weight at v = {v} and θ = {th}, as shown.
      Neglecting air resistance and the line, how high above the muzzle is the
      weight after moving x = {x} horizontally? Use g = {g}.
    figure: projectile
    const: { g: 9.81 m/s² }
    cases:
      604: { v: 25 m/s, th: 50°, x: 44 m }
      605: { v: 30 m/s, th: 40°, x: 62 m }
      606: { v: 22 m/s, th: 55°, x: 33 m }
    work:
      t: x / (v * cos(th)) | s | 6sf
      vy: v * sin(th) | m/s | 6sf
      answer: vy * t - g * t^2 / 2 | m
    explain: |
      The steady horizontal motion gives the time, and the vertical motion gives the height at that time.
      t = x / (v cos θ) = {x} / ({v} × cos {th}) = {t}
      v~y~ = v sin θ = {v} × sin {th} = {vy}
      y = v~y~t − ½gt² = {vy} × {t} − ½ × {g} × {t}² = {answer}
    wrong:
      vy^2 / (2 * g): 'That is the height of the peak, which the weight has already passed.'
      x * tan(th): 'That follows the line of aim and leaves out the drop due to gravity.'
      x * tan(th) - g * x^2 / (2 * v^2): 'That finds the drop from the time x/v, using the full speed as the horizontal speed.'

  - stem: >-
      A projectile launched at {v} must land {R} away at the same level.
      Neglecting air resistance, what is the smallest launch angle above the
      horizontal that does this? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      607: { v: 28 m/s, R: 62 m }
      608: { v: 40 m/s, R: 110 m }
      609: { v: 18 m/s, R: 27 m }
    work:
      k: g * R / v^2 | 6sf
      answer: asin(k) / 2 | °
    explain: |
      On level ground the range is R = v² sin 2θ / g.
      sin 2θ = gR / v² = {g} × {R} / {v}² = {k}
      θ = ½ sin^−1^ {k} = {answer}
    wrong:
      asin(k): 'That is 2θ, which must still be halved.'
      asin(k / 2): 'That treats sin 2θ as 2 sin θ.'
      pi / 2 - asin(k) / 2: 'That gives the same range, but it is the larger of the two angles.'

  - stem: >-
      A boat makes {vb} in still water. It heads partly upstream so as to travel
      straight across a river {w} wide that flows at {vc}. How long does the
      crossing take?
    cases:
      610: { vb: 3.5 m/s, w: 240 m, vc: 1.8 m/s }
      611: { vb: 2.8 m/s, w: 150 m, vc: 1.1 m/s }
      612: { vb: 4.6 m/s, w: 380 m, vc: 2.2 m/s }
    work:
      v: sqrt(vb^2 - vc^2) | m/s | 6sf
      answer: w / v | s
    explain: |
      The boat's velocity through the water is the hypotenuse: one component cancels the current and the other carries it across.
      v = √(v~b~² − v~c~²) = √({vb}² − {vc}²) = {v}
      t = w / v = {w} / {v} = {answer}
    wrong:
      w / vb: 'That is the time when the boat points straight across and drifts downstream.'
      w / sqrt(vb^2 + vc^2): 'That adds the squares, but the speed through the water is the hypotenuse here.'
      w / (vb - vc): 'That subtracts the speeds as if the boat were heading straight upstream.'

  - id: 613
    stem: >-
      A plane in level flight at constant velocity releases a relief package.
      Neglecting air resistance, how does the package move as seen from the
      plane?
    answer: 'Straight down, with increasing speed'
    explain: |
      No horizontal force acts on the package, so it keeps the forward velocity of the plane.
      Relative to the plane only the free fall remains, and the package stays directly below it.
    wrong:
      'Straight down, with constant speed': 'Gravity accelerates the package as seen from the plane too.'
      'Down and backward, with increasing speed': 'It would fall behind only if air resistance slowed it.'
      'Down and backward, with constant speed': 'It keeps pace with the plane, and gravity keeps adding to its downward speed.'

  - id: 614
    stem: >-
      Two balls are launched at the same speed, one at 35° and the other at 55°
      above the horizontal. Each lands at its launch height. With no air
      resistance, how does the 55° shot compare with the other?
    answer: 'Same range and a longer flight time'
    explain: |
      Range depends on sin 2θ, and sin 70° equals sin 110°, so complementary angles give equal ranges.
      Flight time depends on the vertical component v sin θ, which is greater for the steeper shot.
    wrong:
      'Same range and the same flight time': 'The steeper shot has more vertical speed, so it stays up longer.'
      'Less range and a longer flight time': 'Its longer flight exactly makes up for its lower horizontal speed.'
      'Less range and the same flight time': 'The steeper shot stays up longer, which lets it cover the same ground.'

  - id: 615
    stem: >-
      Ship A sails due north and ship B sails due east at the same speed. In
      which direction does A move as seen from B?
    answer: 'Northwest'
    explain: |
      The velocity of A relative to B is v~A~ − v~B~.
      Subtracting an eastward velocity adds an equal westward one to the northward velocity of A.
    wrong:
      'Northeast': 'That adds the two velocities instead of subtracting them.'
      'Southeast': 'That is the direction in which B moves as seen from A.'
      'Southwest': 'That reverses both velocities, but only that of the observer is reversed.'
