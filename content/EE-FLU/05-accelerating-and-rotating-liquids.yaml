skill: Accelerating and rotating liquids
problems:
  - stem: >-
      An open rectangular tank {L} long holds water {h} deep at rest. It
      accelerates steadily along its length at {a} on a level road, without
      spilling. With g = {g} and water weighing {w}, what is the gauge pressure
      at the foot of the rear wall?
    const: { g: 9.81 m/s², w: 9.81 kN/m³ }
    cases:
      501: { L: 4.5 m, h: 1.3 m, a: 1.8 m/s² }
      502: { L: 6.0 m, h: 1.6 m, a: 1.5 m/s² }
      503: { L: 3.2 m, h: 0.9 m, a: 2.4 m/s² }
    work:
      t: a / g | 5sf
      hr: h + t * L / 2 | m | 5sf
      answer: w * hr | kPa | 1dp
    explain: |
      The surface tilts about its midpoint, rising at the rear, and pressure still equals γ times the depth below it.
      tan θ = a / g = {a} / {g} = {t}
      h~rear~ = h + (L / 2) tan θ = {h} + ({L} / 2) × {t} = {hr}
      p = γh~rear~ = {w} × {hr} = {answer}
    wrong:
      w * (h + t * L): 'That applies the slope over the whole length, but the surface pivots at the middle.'
      w * (h - t * L / 2): 'That is the pressure at the front wall, where the water is shallowest.'
      w * h: 'That is the pressure with the tank at rest.'

  - stem: >-
      Oil of {rho} stands {h} deep in an open tank that a hoist is lowering.
      Near the ground, the descending tank slows at {a}. With g = {g}, what is
      the gauge pressure at the bottom of the tank while it slows?
    const: { g: 9.81 m/s² }
    cases:
      504: { rho: 880 kg/m³, h: 1.4 m, a: 2.5 m/s² }
      505: { rho: 850 kg/m³, h: 1.8 m, a: 1.6 m/s² }
      506: { rho: 920 kg/m³, h: 0.75 m, a: 3.2 m/s² }
    work:
      ge: g + a | m/s²
      p: rho * ge * h | Pa | 0dp
      answer: p | kPa | 1dp
    explain: |
      Slowing on the way down is an upward acceleration, which makes the liquid press harder on the bottom.
      g~eff~ = g + a = {g} + {a} = {ge}
      p = ρg~eff~h = {rho} × {ge} × {h} = {p} = {answer}
    wrong:
      rho * (g - a) * h: 'That takes the acceleration as downward because the motion is downward.'
      rho * g * h: 'That is the pressure at rest or at a steady speed.'
      rho * a * h: 'That is the extra pressure due to the slowing, without the weight of the oil.'

  - stem: >-
      An open upright cylinder, {D} in diameter and {H} tall, holds water {h}
      deep. With g = {g}, how fast can it spin steadily about its own axis
      without spilling?
    const: { g: 9.81 m/s² }
    cases:
      507: { D: 0.9 m, H: 1.8 m, h: 1.4 m }
      508: { D: 0.6 m, H: 1.2 m, h: 0.85 m }
      509: { D: 1.4 m, H: 2.2 m, h: 1.6 m }
    work:
      r: D / 2 | m
      y: 2 * (H - h) | m
      om: sqrt(2 * g * y) / r | rad/s | 5sf
      answer: om / (2 * pi) | rpm | 1dp
    explain: |
      The surface is a paraboloid of height y = ω²r²/(2g). It rises at the wall as far as it falls at the center.
      r = D / 2 = {D} / 2 = {r}
      y = 2 × freeboard = 2 × ({H} − {h}) = {y}
      ω = √(2gy) / r = √(2 × {g} × {y}) / {r} = {om}
      n = 60ω / (2π) = 60 × {om} / (2π) = {answer}
    wrong:
      sqrt(2 * g * (H - h)) / r / (2 * pi): 'That takes the freeboard as the whole height of the paraboloid, forgetting the fall at the center.'
      sqrt(2 * g * y) / D / (2 * pi): 'That uses the diameter in place of the radius.'
      sqrt(2 * g * H) / r / (2 * pi): 'That is the speed that bares the center of the bottom, long after spilling starts.'

  - id: 510
    stem: >-
      A free vortex forms in a reservoir above an intake. Outside its core, how
      do the swirl speed and the pressure change toward the axis, along a
      horizontal line under water?
    answer: 'The speed rises and the pressure falls'
    explain: |
      With no torque acting, angular momentum is conserved, so speed times radius is constant.
      Total head is also constant, so pressure falls where speed rises. That is why the surface dips into a funnel.
    wrong:
      'The speed falls and the pressure falls': 'That describes a forced vortex, in which the liquid turns like a solid body.'
      'The speed rises and the pressure rises': 'Both could rise only if something added energy to the water.'
      'The speed falls and the pressure rises': 'Pressure must fall toward the axis to keep the water on its circular path.'

  - id: 511
    stem: >-
      A spirit level is fixed lengthwise on the floor of a train, with its
      bubble centered. What does the bubble do while the train gains speed at a
      steady rate on straight, level track?
    answer: 'It stays forward of the center'
    explain: |
      To accelerate the liquid, the pressure must be higher at the rear of the vial than at the front.
      A bubble is lighter than the liquid, so it is pushed toward the lower pressure, just as it rises in still water.
    wrong:
      'It stays behind the center': 'It is the denser liquid that crowds to the rear, displacing the bubble.'
      'It stays right at the center': 'That happens at constant speed, when there is no lengthwise pressure gradient.'
      'It moves back, then recenters': 'The pressure gradient lasts as long as the acceleration, and it pushes the bubble forward.'
