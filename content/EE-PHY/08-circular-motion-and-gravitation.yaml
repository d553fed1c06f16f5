skill: Circular motion and gravitation
problems:
  - stem: >-
      A highway curve of radius {r} is banked at {th}. The coefficient of static
      friction between tires and road is {mu}. What is the highest speed at
      which a car can round it without skidding? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      801: { r: 120 m, th: 6°, mu: 0.50 }
      802: { r: 75 m, th: 5°, mu: 0.60 }
      803: { r: 180 m, th: 7°, mu: 0.42 }
    work:
      k: (tan(th) + mu) / (1 - mu * tan(th)) | 5sf
      answer: sqrt(k * g * r) | m/s
    explain: |
      At the highest speed, friction acts down the bank and adds to the inward push of the normal force.
      k = v² / (gr) = (tan θ + μ) / (1 − μ tan θ) = (tan {th} + {mu}) / (1 − {mu} × tan {th}) = {k}
      v = √(kgr) = √({k} × {g} × {r}) = {answer}
    wrong:
      sqrt(g * r * tan(th)): 'That is the speed at which no friction is needed.'
      sqrt(mu * g * r): 'That is the limit on a flat curve, with no help from the bank.'
      sqrt(g * r * (tan(th) + mu) / (1 + mu * tan(th))): 'That uses 1 + μ tan θ, as if the vertical part of the friction pointed up.'

  - stem: >-
      A {m} ball on a cord {r} long swings around a vertical circle about a
      fixed pivot. Its speed at the bottom is {v}. Neglecting air resistance,
      what is the tension in the cord at the top? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      804: { m: 0.6 kg, r: 0.8 m, v: 8.5 m/s }
      805: { m: 1.5 kg, r: 1.2 m, v: 9.7 m/s }
      806: { m: 0.35 kg, r: 0.65 m, v: 7.6 m/s }
    work:
      u: v^2 - 4 * g * r | m²/s² | 6sf
      answer: m * (u / r - g) | N
    explain: |
      The ball slows as it rises through 2r. At the top, tension and weight together supply the centripetal force.
      v~t~² = v² − 4gr = {v}² − 4 × {g} × {r} = {u}
      T = m(v~t~² / r − g) = {m} × ({u} / {r} − {g}) = {answer}
    wrong:
      m * (v^2 / r - g): 'That keeps the bottom speed all the way to the top.'
      m * u / r: 'That is the whole centripetal force at the top, part of which the weight supplies.'
      m * (u / r + g): 'That adds the weight, but at the top it acts toward the center and relieves the cord.'

  - stem: >-
      A governor ball hangs on a light arm {L} long, hinged on the axis of a
      vertical shaft. At what steady shaft speed does the arm stand at {th} from
      the vertical? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      807: { L: 0.25 m, th: 35° }
      808: { L: 0.18 m, th: 40° }
      809: { L: 0.32 m, th: 28° }
    work:
      h: L * cos(th) | m | 5sf
      w: sqrt(g / h) | rad/s | 6sf
      answer: w / (2 * pi) | rpm
    explain: |
      The arm holds up the ball and pulls it inward: T cos θ = mg and T sin θ = mω²L sin θ, so ω² = g / (L cos θ).
      h = L cos θ = {L} × cos {th} = {h}
      ω = √(g / h) = √({g} / {h}) = {w}
      n = 60ω / (2π) = 60 × {w} / (2π) = {answer}
    wrong:
      sqrt(g * tan(th) / L) / (2 * pi): 'That takes the arm length as the radius of the circle instead of L sin θ.'
      sqrt(g / L) / (2 * pi): 'That is the speed at which the arm just begins to swing out.'
      sqrt(g / (L * sin(th))) / (2 * pi): 'That uses the radius L sin θ in place of the height L cos θ.'

  - stem: >-
      A satellite is in a circular orbit {h} above the Earth. Take the Earth's
      radius as {R} and g at its surface as {g}. What is the satellite's orbital
      speed?
    const: { g: 9.81 m/s², R: 6370 km }
    cases:
      810: { h: 1200 km }
      811: { h: 8000 km }
      812: { h: 2500 km }
    work:
      r: R + h | km
      rm: r | m
      gh: g * (R / r)^2 | m/s² | 6sf
      answer: sqrt(gh * rm) | m/s
    explain: |
      Gravity weakens with the square of the distance from the Earth's center, and it supplies the centripetal acceleration v²/r.
      r = R + h = {R} + {h} = {r} = {rm}
      g~r~ = g(R / r)² = {g} × ({R} / {r})² = {gh}
      v = √(g~r~r) = √({gh} × {rm}) = {answer}
    wrong:
      sqrt(g * r): 'That uses the surface value of g at the height of the orbit.'
      sqrt(g * R): 'That is the speed for an orbit that skims the surface.'
      sqrt(2 * gh * r): 'That is the escape speed from that height.'

  - stem: >-
      A truck on a level curve of radius {r} is braking at {at}. What is the
      magnitude of its total acceleration at the instant when its speed is {V}?
    cases:
      813: { r: 150 m, at: 1.8 m/s², V: 70 km/h }
      814: { r: 90 m, at: 1.3 m/s², V: 50 km/h }
      815: { r: 240 m, at: 1.6 m/s², V: 85 km/h }
    work:
      v: V | m/s | 6sf
      an: v^2 / r | m/s² | 5sf
      answer: sqrt(an^2 + at^2) | m/s²
    explain: |
      Braking gives an acceleration along the path, and turning gives one toward the center, at right angles to it.
      v = {V} ÷ 3.6 = {v}
      a~n~ = v² / r = {v}² / {r} = {an}
      a = √(a~n~² + a~t~²) = √({an}² + {at}²) = {answer}
    wrong:
      an: 'That is the centripetal component alone.'
      an - at: 'That subtracts the braking as if it acted along the radius.'
      an + at: 'That adds two perpendicular components as plain numbers.'

  - id: 816
    stem: >-
      Why do astronauts float inside a space station that orbits about 400 km
      above the Earth?
    answer: 'They and the station are in free fall together'
    explain: |
      Gravity at that height is still nearly 90% of its surface value, and it is what bends the path into an orbit.
      It gives the station and the crew the same acceleration, so the floor does not need to push on them.
    wrong:
      'Gravity is almost zero at that height': 'The station is only about 6% farther from the center of the Earth than the ground is.'
      'The pull of the Moon cancels that of the Earth': 'So near the Earth, the pull of the Moon is tiny by comparison.'
      'There is no air outside to transmit gravity': 'Gravity needs no medium; it acts through a vacuum.'

  - id: 817
    stem: >-
      A chip breaks off the rim of a spinning grinding wheel. As seen from the
      ground, in which direction does it move at the instant it comes free?
    answer: 'Forward along the tangent to the rim'
    explain: |
      A point in circular motion has its velocity along the tangent, and an inward force keeps turning it.
      When that force ends, the chip simply keeps the velocity that it had.
    wrong:
      'Straight outward along the radius': 'No outward force acts on it, and it has no radial velocity.'
      'Midway between radius and tangent': 'That would need an outward velocity equal to the rim speed, and the chip has none.'
      'Straight inward, toward the wheel center': 'That was the direction of its acceleration on the wheel, not of its velocity.'

  - id: 818
    stem: >-
      Coins of the same metal lie on a level turntable whose speed is raised
      slowly. A 5 g coin is 7 cm from the axis, a 10 g coin 12 cm, a 15 g coin
      10 cm, and a 20 g coin 4 cm. Which one slips first?
    answer: 'The 10 g coin'
    explain: |
      A coin slips when the force it needs, mω²r, exceeds the friction limit μmg.
      The mass cancels, leaving ω² = μg / r, so the coin farthest from the axis slips first.
    wrong:
      'The 5 g coin': 'It has the lowest friction limit, but it needs less force in proportion to its mass.'
      'The 15 g coin': 'It needs the greatest force, but its friction limit is larger in proportion to its mass.'
      'The 20 g coin': 'Weight makes no difference, and the coin nearest the axis slips last.'

  - id: 819
    stem: >-
      Two satellites circle the Earth. The orbit of B has four times the radius
      of the orbit of A. How many times as long as A does B take to complete an
      orbit?
    answer: '8 times'
    explain: |
      By Kepler's third law, the square of the period is proportional to the cube of the radius.
      The ratio of the periods is √(4³) = 8: B goes four times as far at half the speed.
    wrong:
      '2 times': 'That allows for the lower speed of B but not for its longer path.'
      '4 times': 'That allows for the longer path of B but not for its lower speed.'
      '16 times': 'That is the factor by which gravity is weaker at B.'
