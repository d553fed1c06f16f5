skill: Work, energy and power
problems:
  - stem: >-
      A truck weighing {W} climbs a {th} slope at a steady {V}. Rolling and air
      resistance total {R}, and the drivetrain is {eta} efficient. What power
      must the engine deliver?
    cases:
      901: { W: 80 kN, th: 4°, V: 45 km/h, R: 1.5 kN, eta: 85% }
      902: { W: 35 kN, th: 5°, V: 54 km/h, R: 1.1 kN, eta: 88% }
      903: { W: 150 kN, th: 3°, V: 63 km/h, R: 2.6 kN, eta: 86% }
    work:
      F: W * sin(th) + R | kN | 6sf
      v: V | m/s
      answer: F * v / eta | kW
    explain: |
      At steady speed the wheels must balance the resistance plus the part of the weight that acts down the slope.
      F = W sin θ + R = {W} × sin {th} + {R} = {F}
      v = {V} ÷ 3.6 = {v}
      P = Fv / η = {F} × {v} / {eta} = {answer}
    wrong:
      F * v: 'That is the power at the wheels, without the drivetrain loss.'
      F * v * eta: 'That multiplies by the efficiency instead of dividing by it.'
      W * sin(th) * v / eta: 'That leaves out the rolling and air resistance.'

  - stem: >-
      A {m} block is dropped from rest {h} above the top of a light vertical
      spring of stiffness {k}. Neglecting losses, what is the greatest
      compression of the spring? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      904: { m: 9 kg, h: 0.5 m, k: 2500 N/m }
      905: { m: 15 kg, h: 0.35 m, k: 6200 N/m }
      906: { m: 4 kg, h: 0.7 m, k: 1200 N/m }
    work:
      d: m * g / k | m | 5sf
      x: d + sqrt(d^2 + 2 * d * h) | m
      answer: x | mm
    explain: |
      The block falls through h + x before it stops, and the spring stores all of that energy: mg(h + x) = ½kx².
      Static deflection: δ = mg / k = {m} × {g} / {k} = {d}
      x = δ + √(δ² + 2δh) = {d} + √({d}² + 2 × {d} × {h}) = {x} = {answer}
    wrong:
      sqrt(2 * d * h): 'That leaves out the further fall of the block while it compresses the spring.'
      d: 'That is the compression with the block resting on the spring.'
      sqrt(d^2 + 2 * d * h): 'That is measured from the resting position of the block, so it leaves out the static deflection.'

  - stem: >-
      A force of {F} holds a spring stretched {x1} beyond its free length. How
      much more work is needed to bring the total stretch to {x2}?
    cases:
      907: { F: 260 N, x1: 0.08 m, x2: 0.22 m }
      908: { F: 450 N, x1: 0.06 m, x2: 0.16 m }
      909: { F: 180 N, x1: 0.12 m, x2: 0.26 m }
    work:
      k: F / x1 | N/m
      answer: k * (x2^2 - x1^2) / 2 | J
    explain: |
      The work equals the rise in the stored energy ½kx², with x measured from the free length.
      k = F / x~1~ = {F} / {x1} = {k}
      W = ½k(x~2~² − x~1~²) = ½ × {k} × ({x2}² − {x1}²) = {answer}
    wrong:
      k * (x2 - x1)^2 / 2: 'That squares the added stretch, as if the spring started from its free length.'
      k * x2^2 / 2: 'That is the whole stored energy, including what the spring already held.'
      k * x2 * (x2 - x1): 'That applies the final force over the whole added stretch.'

  - stem: >-
      A {m} cart passes the top of a slope at {v1}. It coasts {s} along the
      track, dropping {h}, and reaches the bottom at {v2}. What average
      resisting force acts on it? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      910: { m: 250 kg, v1: 3 m/s, s: 70 m, h: 8 m, v2: 10 m/s }
      911: { m: 420 kg, v1: 4 m/s, s: 110 m, h: 6 m, v2: 9 m/s }
      912: { m: 160 kg, v1: 5 m/s, s: 85 m, h: 12 m, v2: 13 m/s }
    work:
      U: m * g * h | J | 6sf
      K: m * (v2^2 - v1^2) / 2 | J | 6sf
      answer: (U - K) / s | N
    explain: |
      The potential energy that does not become kinetic energy is the work done against resistance.
      Potential energy lost: U = mgh = {m} × {g} × {h} = {U}
      ΔK = ½m(v~2~² − v~1~²) = ½ × {m} × ({v2}² − {v1}²) = {K}
      F = (U − ΔK) / s = ({U} − {K}) / {s} = {answer}
    wrong:
      (U - m * v2^2 / 2) / s: 'That starts the cart from rest, leaving out its kinetic energy at the top.'
      (U - m * (v2 - v1)^2 / 2) / s: 'That squares the change in speed instead of subtracting the squares.'
      U / s: 'That is the force that would hold the cart at constant speed.'

  - stem: >-
      The two upper sheaves of a differential chain hoist have diameters of {D}
      and {d}. The hoist is {eta} efficient. What pull on the hand chain raises
      a {W} load?
    cases:
      913: { D: 260 mm, d: 240 mm, eta: 35%, W: 3000 N }
      914: { D: 210 mm, d: 190 mm, eta: 38%, W: 2400 N }
      915: { D: 310 mm, d: 295 mm, eta: 32%, W: 4800 N }
    work:
      VR: 2 * D / (D - d) | 6sf
      answer: W / (eta * VR) | N
    explain: |
      In one turn the hand chain moves πD, while the load, hanging in a loop, rises half of π(D − d).
      Velocity ratio: VR = 2D / (D − d) = 2 × {D} / ({D} − {d}) = {VR}
      F = W / (η × VR) = {W} / ({eta} × {VR}) = {answer}
    wrong:
      W / VR: 'That is the pull for a frictionless hoist.'
      W * (D - d) / (eta * D): 'That uses D / (D − d) as the ratio, forgetting that the movable pulley halves the rise.'
      W * eta / VR: 'That multiplies by the efficiency, as if friction helped to lift the load.'

  - stem: >-
      A {m} trolley starts from rest on a level, frictionless track. As the
      graph shows, the force on it is F = {F} up to x~1~ = {x1}, then falls
      uniformly to zero at x~2~ = {x2}. What is its speed at x~2~?
    figure: force-distance
    cases:
      916: { m: 45 kg, F: 120 N, x1: 3 m, x2: 7 m }
      917: { m: 70 kg, F: 250 N, x1: 4 m, x2: 6.5 m }
      918: { m: 28 kg, F: 60 N, x1: 2.5 m, x2: 6 m }
    work:
      W: F * x1 + F * (x2 - x1) / 2 | J | 6sf
      answer: sqrt(2 * W / m) | m/s
    explain: |
      Work is the area under the force-distance graph, and here all of it becomes kinetic energy.
      W = Fx~1~ + ½F(x~2~ − x~1~) = {F} × {x1} + ½ × {F} × ({x2} − {x1}) = {W}
      v = √(2W / m) = √(2 × {W} / {m}) = {answer}
    wrong:
      sqrt(2 * F * x2 / m): 'That keeps the full force acting all the way to x~2~.'
      sqrt(2 * F * x1 / m): 'That is the speed at x~1~; a falling force still adds speed.'
      sqrt(W / m): 'That drops the ½ from the kinetic energy ½mv².'

  - id: 919
    stem: 'In which of these cases does the named force do no work on the moving body?'
    answer: 'Cord tension on a swinging pendulum bob'
    explain: |
      Work is Fs cos θ, so a force that stays perpendicular to the motion does none.
      The cord pulls along the radius, while the bob moves along the arc.
    wrong:
      'Rope tension on a load rising steadily': 'The net work is zero, but the rope itself does positive work.'
      'Gravity on a crate sliding down a ramp': 'The crate loses height, so gravity does positive work.'
      'Friction on a box skidding to a stop': 'Friction does negative work, which removes the kinetic energy.'

  - id: 920
    stem: >-
      Three stones leave one rooftop at 15 m/s: one at 30° above the horizontal,
      one level and one at 30° below the horizontal. With no air resistance, how
      do their speeds compare as they reach the level ground?
    answer: 'All three throws are equally fast'
    explain: |
      Energy conservation gives v² = v~0~² + 2gh, which does not contain the launch angle.
      The angle changes the time of flight and the landing point, not the landing speed.
    wrong:
      'The upward throw is the fastest': 'It comes back to roof level with just the speed that it started with.'
      'The downward throw is the fastest': 'It lands first, but it gains the same kinetic energy for each kilogram.'
      'Both angled throws beat the level one': 'They land with more vertical speed than the level throw, but with less horizontal speed.'

  - id: 921
    stem: >-
      A car speeds up from rest to 30 km/h, and then from 30 km/h to 90 km/h.
      The net work on it in the second stage is how many times that in the
      first?
    answer: '8 times'
    explain: |
      Net work equals the change in kinetic energy, which grows with the square of the speed.
      The ratio is (90² − 30²) / 30² = 8.
    wrong:
      '2 times': 'That makes the work proportional to the gain in speed.'
      '4 times': 'That squares the gain in speed instead of subtracting the squares.'
      '9 times': 'That is the total work from rest, including the first stage.'

  - id: 922
    stem: >-
      A potential energy can be defined for gravity and for an ideal spring, but
      not for sliding friction. Why not?
    answer: 'Its work depends on the path taken'
    explain: |
      Potential energy belongs to a position, so the work between two positions must be the same on every route.
      Friction takes more energy on a longer route and returns none on the way back: it is not conservative.
    wrong:
      'Its work on the body is negative': 'Gravity also does negative work, on a rising body.'
      'Its size does not vary with position': 'Weight near the ground is constant too, yet it has the potential energy mgh.'
      'Its action needs contact with the body': 'A spring also acts by contact, yet it has a potential energy.'
