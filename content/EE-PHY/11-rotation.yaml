skill: Rotation
problems:
  - stem: >-
      After its supply is cut, a motor slows uniformly from {n1} to {n2} in {t}.
      If it keeps slowing at this rate, how many more revolutions does it make
      before it stops?
    cases:
      1101: { n1: 1750 rpm, n2: 1100 rpm, t: 8 s }
      1102: { n1: 3500 rpm, n2: 2200 rpm, t: 14 s }
      1103: { n1: 1160 rpm, n2: 700 rpm, t: 6 s }
    work:
      T: t * n2 / (n1 - n2) | s | 6sf
      answer: n2 * T / 2 | rev
    explain: |
      With uniform slowing, time is proportional to the speed lost, and the average speed down to rest is half the starting speed.
      Time left: t~2~ = t~1~n~2~ / (n~1~ − n~2~) = {t} × {n2} / ({n1} − {n2}) = {T}
      N = ½(n~2~ / 60)t~2~ = ½ × ({n2} / 60) × {T} = {answer}
    wrong:
      n2 * T: 'That holds the speed at {n2} instead of using the average speed.'
      n1 * (T + t) / 2: 'That counts from the moment the supply was cut.'
      (n1 + n2) * t / 2: 'That is the number of revolutions in the first {t}.'

  - stem: >-
      A flywheel is a solid {m} disk, {D} in diameter. Bearing friction exerts
      {Tf}. What constant driving torque brings it from rest to {n} in {t}?
    cases:
      1104: { m: 180 kg, D: 0.8 m, Tf: 6 N·m, n: 900 rpm, t: 20 s }
      1105: { m: 75 kg, D: 0.6 m, Tf: 2.5 N·m, n: 1200 rpm, t: 15 s }
      1106: { m: 420 kg, D: 1.2 m, Tf: 14 N·m, n: 600 rpm, t: 35 s }
    work:
      I: m * (D / 2)^2 / 2 | kg·m²
      w: 2 * pi * n | rad/s | 6sf
      answer: I * w / t + Tf | N·m
    explain: |
      The driving torque must supply Iα and overcome friction as well.
      I = ½mr² = ½ × {m} × ({D} / 2)² = {I}
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      T = Iω / t + T~f~ = {I} × {w} / {t} + {Tf} = {answer}
    wrong:
      2 * I * w / t + Tf: 'That uses I = mr², which is for a thin rim, not a solid disk.'
      4 * I * w / t + Tf: 'That uses the diameter as the radius.'
      I * w / t: 'That is the net torque; the drive must also overcome friction.'

  - stem: >-
      The flywheel of a punch press must give up {E} during each stroke while
      slowing from {n1} to no less than {n2}. What is the least moment of
      inertia that it needs?
    cases:
      1107: { E: 4500 J, n1: 300 rpm, n2: 250 rpm }
      1108: { E: 9000 J, n1: 240 rpm, n2: 195 rpm }
      1109: { E: 2200 J, n1: 420 rpm, n2: 360 rpm }
    work:
      w1: 2 * pi * n1 | rad/s | 6sf
      w2: 2 * pi * n2 | rad/s | 6sf
      answer: 2 * E / (w1^2 - w2^2) | kg·m²
    explain: |
      The energy delivered is the drop in the rotational kinetic energy ½Iω².
      ω~1~ = 2πn~1~ / 60 = 2π × {n1} / 60 = {w1}
      ω~2~ = 2πn~2~ / 60 = 2π × {n2} / 60 = {w2}
      I = 2E / (ω~1~² − ω~2~²) = 2 × {E} / ({w1}² − {w2}²) = {answer}
    wrong:
      2 * E / w1^2: 'That lets the flywheel give up all its energy and stop.'
      E / (w1^2 - w2^2): 'That drops the ½ from the kinetic energy ½Iω².'
      2 * E / ((w1 + w2) / 2)^2: 'That sets the whole energy stored at the mean speed equal to the energy of one stroke.'

  - stem: >-
      A uniform solid cylinder starts from rest and rolls without slipping {L}
      down a ramp inclined {th} to the horizontal. Neglecting losses, how fast
      is its center then moving? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      1110: { L: 5 m, th: 20° }
      1111: { L: 8 m, th: 15° }
      1112: { L: 2.6 m, th: 25° }
    work:
      h: L * sin(th) | m | 6sf
      answer: sqrt(4 * g * h / 3) | m/s
    explain: |
      The lost potential energy becomes ½mv² + ½Iω². With I = ½mr² and ω = v/r, mgh = ¾mv².
      h = L sin θ = {L} × sin {th} = {h}
      v = √(4gh / 3) = √(4 × {g} × {h} / 3) = {answer}
    wrong:
      sqrt(2 * g * h): 'That is for frictionless sliding, with no energy going into rotation.'
      sqrt(4 * g * h): 'That puts all the energy into rotation and none into forward motion.'
      sqrt(10 * g * h / 7): 'That uses the moment of inertia of a solid sphere, 2mr²/5.'

  - stem: >-
      A {m1} rotor with a radius of gyration of {k1} coasts at {n}. A clutch
      couples it to a stationary {m2} rotor with a radius of gyration of {k2}.
      With no outside torque, what common speed do they reach?
    cases:
      1113: { m1: 60 kg, k1: 0.2 m, n: 1200 rpm, m2: 45 kg, k2: 0.3 m }
      1114: { m1: 110 kg, k1: 0.3 m, n: 900 rpm, m2: 80 kg, k2: 0.4 m }
      1115: { m1: 36 kg, k1: 0.15 m, n: 1750 rpm, m2: 20 kg, k2: 0.25 m }
    work:
      I1: m1 * k1^2 | kg·m²
      I2: m2 * k2^2 | kg·m²
      answer: n * I1 / (I1 + I2) | rpm
    explain: |
      The clutch torque is internal, so angular momentum is conserved, though some energy becomes heat.
      I~1~ = m~1~k~1~² = {m1} × {k1}² = {I1}
      I~2~ = m~2~k~2~² = {m2} × {k2}² = {I2}
      n = n~1~I~1~ / (I~1~ + I~2~) = {n} × {I1} / ({I1} + {I2}) = {answer}
    wrong:
      n * sqrt(I1 / (I1 + I2)): 'That conserves kinetic energy, but the slipping clutch turns some into heat.'
      n * m1 / (m1 + m2): 'That uses the masses instead of the moments of inertia.'
      n * m1 * k1 / (m1 * k1 + m2 * k2): 'That leaves the radii of gyration unsquared.'

  - stem: >-
      A {m} load hangs from a light rope wound on a winch drum of radius {r} and
      moment of inertia {I}. The brake fails and the drum turns freely. What is
      the acceleration of the load? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      1116: { m: 50 kg, r: 0.2 m, I: 3.2 kg·m² }
      1117: { m: 95 kg, r: 0.25 m, I: 12 kg·m² }
      1118: { m: 32 kg, r: 0.15 m, I: 1.08 kg·m² }
    work:
      M: I / r^2 | kg
      answer: m * g / (m + M) | m/s²
    explain: |
      For the load mg − T = ma, and for the drum Tr = Ia/r, so the drum acts as an added mass I/r².
      M = I / r² = {I} / {r}² = {M}
      a = mg / (m + M) = {m} × {g} / ({m} + {M}) = {answer}
    wrong:
      m * g / M: 'That takes the rope tension as the full weight, but the load is accelerating.'
      g: 'That is free fall, which ignores the inertia of the drum.'
      bare(m * g / (m + I / r)): 'That divides the moment of inertia by r instead of r².'

  - id: 1119
    stem: >-
      A skater spinning on frictionless ice pulls in her arms. What happens to
      her angular momentum and to her rotational kinetic energy?
    answer: 'Angular momentum is constant; energy rises'
    explain: |
      No outside torque acts, so L = Iω is constant, and ω rises as I falls.
      The kinetic energy L² / (2I) rises, supplied by the work that she does in pulling her arms inward.
    wrong:
      'Angular momentum is constant; energy is constant': 'With L fixed, a smaller I means a larger L² / (2I).'
      'Angular momentum rises; energy rises': 'She spins faster, but her moment of inertia falls in the same ratio.'
      'Angular momentum rises; energy is fixed': 'Changing the angular momentum takes an outside torque, and there is none.'

  - id: 1120
    stem: >-
      Four uniform bodies are released together from rest and roll without
      slipping down the same ramp. Neglecting losses, which one reaches the
      bottom first?
    answer: 'A light solid sphere'
    explain: |
      A rolling body accelerates at g sin θ / (1 + I/(mr²)), so its shape matters, but its mass and size do not.
      The solid sphere has the smallest I/(mr²), 2/5, and puts the least energy into rotation.
    wrong:
      'A heavy solid cylinder': 'Mass cancels, and its I/(mr²) of 1/2 puts it second.'
      'A small thin-walled pipe': 'With all its mass at the rim, I/(mr²) is 1, and it comes last.'
      'A large thin-walled ball': 'Size cancels, and its I/(mr²) of 2/3 puts it third.'

  - id: 1121
    stem: >-
      A cable reel rolls without slipping on level ground, and its axle moves at
      a speed v. How fast do the top and the bottom of its rim move relative to
      the ground?
    answer: 'Top at 2v, bottom at 0'
    explain: |
      Each rim point has the forward speed v of the axle plus a speed ωr = v around it.
      The two add at the top and cancel at the bottom, which is the instantaneous center of rotation.
    wrong:
      'Top at v, bottom also at v': 'Those are the speeds relative to the axle.'
      'Top at 2v, bottom at v': 'A contact point that moved over the ground would be slipping.'
      'Top at v, bottom at 0': 'The top is twice as far from the contact point as the axle is, so it moves twice as fast.'

  - id: 1122
    stem: >-
      A motor drives a conveyor through a lossless 5:1 speed reducer. How do the
      torque and the power at the output shaft compare with those at the motor
      shaft?
    answer: 'Five times the torque and the same power'
    explain: |
      A lossless gear train passes on all the power P = Tω that it receives, and it can add none.
      With ω cut to one fifth, the torque must be five times as great.
    wrong:
      'Five times the torque and five times the power': 'Gears cannot add energy; the gain in torque is paid for in speed.'
      'One fifth of the torque and the same power': 'That describes a drive that steps the speed up five times.'
      'One fifth of the torque and five times the power': 'It is the speed that falls to one fifth, and the output power cannot exceed the input.'
