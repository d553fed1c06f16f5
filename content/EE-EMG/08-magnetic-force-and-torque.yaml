skill: Magnetic force and torque
problems:
  - stem: >-
      Two long, round DC bus bars run parallel, {d} between centers. A fault
      sends {I} out on one and back on the other. Each support carries the force
      on one span of one bar and can withstand {F}. What is the longest
      permissible span? Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      801: { d: 0.25 m, I: 42 kA, F: 2000 N }
      802: { d: 0.2 m, I: 65 kA, F: 4000 N }
      803: { d: 0.3 m, I: 36 kA, F: 1500 N }
    work:
      Ia: I | A
      f: mu0 * Ia^2 / (2 * pi * d) | N/m | 6sf
      answer: F / f | m
    explain: |
      Each bar lies in the field μ~0~I / (2πd) of the other, so the force per meter is f = μ~0~I² / (2πd).
      f = 4π × 10^−7^ H/m × {Ia}² / (2π × {d}) = {f}
      Span = F / f = {F} / {f} = {answer}
    wrong:
      F / (2 * f): 'That adds the forces on both bars, but a support holds only one of them.'
      F * d / (mu0 * Ia^2): 'That leaves the 2π out of the field of a long conductor.'
      bare(F * 2 * pi * d^2 / (mu0 * Ia^2)): 'That lets the force fall as 1/d², as between point charges.'

  - stem: >-
      A rectangular coil of {N} turns measures {a} by {b} and carries {I} in a
      uniform field of {B}. The plane of the coil makes {th} with the field. What
      is the torque on the coil?
    cases:
      804: { N: 60, a: 0.15 m, b: 0.08 m, I: 4 A, B: 0.45 T, th: 25° }
      805: { N: 150, a: 0.12 m, b: 0.05 m, I: 2.5 A, B: 0.8 T, th: 35° }
      806: { N: 40, a: 0.25 m, b: 0.18 m, I: 6 A, B: 0.35 T, th: 20° }
    work:
      m: N * I * a * b | A·m²
      al: 90 * deg - th | °
      answer: m * B * sin(al) | N·m
    explain: |
      The torque is mB sin α, where α lies between the field and the normal to the coil.
      m = NIA = {N} × {I} × {a} × {b} = {m}
      α = 90° − {th} = {al}
      T = mB sin α = {m} × {B} × sin {al} = {answer}
    wrong:
      m * B * sin(th): 'That uses the angle to the plane of the coil as if it were the angle to its normal.'
      m * B: 'That is the greatest torque, reached when the plane of the coil lies along the field.'
      N * B * I * a * (b / 2) * sin(al): 'That is the moment of one coil side about the central axis; the opposite side adds as much.'

  - stem: >-
      A proton is accelerated from rest through {V} and enters a uniform {B}
      field at right angles. What is the radius of its path? Its charge-to-mass
      ratio is {qm}.
    const: { qm: 9.579e7 C/kg }
    cases:
      807: { V: 5000 V, B: 0.08 T }
      808: { V: 12000 V, B: 0.15 T }
      809: { V: 30000 V, B: 0.12 T }
    work:
      v: sqrt(2 * qm * V) | m/s | 6sf
      answer: v / (qm * B) | m
    explain: |
      The voltage sets the speed through qV = ½mv², and the magnetic force qvB then supplies mv² / r.
      v = √(2(q/m)V) = √(2 × {qm} × {V}) = {v}
      r = v / ((q/m)B) = {v} / ({qm} × {B}) = {answer}
    wrong:
      sqrt(qm * V) / (qm * B): 'That leaves the factor ½ out of the kinetic energy.'
      2 * v / (qm * B): 'That is the diameter of the path.'
      v / (2 * qm * B): 'That writes the centripetal force as ½mv² / r.'

  - stem: >-
      An n-type Hall strip is {l} long, {w} wide and {t} thick. It carries {I}
      along its length in a {B} field normal to its broad face. What is the Hall
      voltage? The strip has {n} free electrons per cubic meter, and e = {qe}.
    const: { qe: 1.602e-19 C }
    cases:
      810: { l: 12 mm, w: 3 mm, t: 0.5 mm, I: 8 mA, B: 0.4 T, n: 2e21 }
      811: { l: 10 mm, w: 2 mm, t: 0.3 mm, I: 15 mA, B: 0.6 T, n: 5e21 }
      812: { l: 15 mm, w: 4 mm, t: 0.8 mm, I: 20 mA, B: 0.35 T, n: 3e21 }
    work:
      Ia: I | A
      tm: t | m
      rho: bare(n * qe) | C/m³
      V: Ia * B / (rho * tm) | V
      answer: V | mV
    explain: |
      The Hall field balances the magnetic force, so V~H~ = vBw. With v = I / (ne × wt), the width cancels.
      ne = {n} m^−3^ × {qe} = {rho}
      V~H~ = IB / (ne × t) = {Ia} × {B} / ({rho} × {tm}) = {V} = {answer}
    wrong:
      Ia * B / (rho * w): 'That divides by the width, but the dimension that remains is the one along B.'
      Ia * B / (rho * l): 'That divides by the length, which has no part in the Hall voltage.'
      Ia * B * l / (rho * w * t): 'That multiplies the Hall field by the length of the strip, but it acts across the width.'

  - stem: >-
      A particle carrying +{Q} moves along +x at {v}. It is in an electric field
      of {E} along +y and a magnetic field of {B} along +z. What is the magnitude
      of the net force of the fields on it?
    const: { Q: 1.602e-19 C }
    cases:
      813: { v: 2e5 m/s, E: 50 kV/m, B: 0.08 T }
      814: { v: 6e5 m/s, E: 120 kV/m, B: 0.075 T }
      815: { v: 3e5 m/s, E: 85 kV/m, B: 0.12 T }
    work:
      Ev: E | V/m
      Em: v * B | V/m
      answer: Q * (Ev - Em) | N
    explain: |
      The Lorentz force is Q(E + v × B). Since a~x~ × a~z~ = −a~y~, the magnetic part opposes the electric part.
      vB = {v} × {B} = {Em}
      F = Q(E − vB) = {Q} × ({Ev} − {Em}) = {answer}
    wrong:
      Q * (Ev + Em): 'That takes a~x~ × a~z~ as +a~y~, so that the two forces add.'
      Q * hypot(Ev, Em): 'That points the magnetic force along B, at right angles to the electric force.'
      Q * Ev: 'That is the electric force alone.'

  - stem: >-
      Part of a circuit is a wire bent into a {th} arc of radius {R}. It carries
      {I}, and a uniform {B} field is perpendicular to the plane of the arc. What
      is the net magnetic force on the arc?
    cases:
      816: { th: 120°, R: 0.25 m, I: 30 A, B: 0.6 T }
      817: { th: 90°, R: 0.4 m, I: 45 A, B: 0.35 T }
      818: { th: 100°, R: 0.15 m, I: 80 A, B: 0.9 T }
    work:
      c: 2 * R * sin(th / 2) | m | 6sf
      answer: B * I * c | N
    explain: |
      In a uniform field, a bent wire feels the same net force as a straight wire between its ends.
      Chord = 2R sin(θ / 2) = 2 × {R} × sin({th} / 2) = {c}
      F = BI × chord = {B} × {I} × {c} = {answer}
    wrong:
      B * I * R * th: 'That uses the arc length, which adds forces that point in different directions as magnitudes.'
      B * I * 2 * R: 'That uses the diameter, which is the chord only for a semicircle.'
      B * I * R * sin(th / 2): 'That uses R sin(θ / 2), which is only half of the chord.'

  - id: 819
    stem: >-
      An electron enters a steady, uniform magnetic field at 60° to the field
      lines. No other force acts on it. How does it move?
    answer: 'In a helix, at constant speed'
    explain: |
      The velocity across the field is bent into a circle, while the velocity along the field is unaffected.
      The force is always normal to the motion, so it does no work.
    wrong:
      'In a circle, at constant speed': 'A closed circle needs entry at 90°, with no velocity along the field.'
      'In a helix, at increasing speed': 'A force normal to the velocity cannot change the kinetic energy.'
      'In a circle, at increasing speed': 'The electron keeps its drift along the field, and a steady magnetic field gives it no energy.'

  - id: 820
    stem: >-
      The long wire shown carries I~1~ upward. A rigid rectangular loop in the
      same plane carries I~2~ clockwise. Which way is the net magnetic force on
      the loop?
    figure: wire-and-loop-currents
    answer: 'Sideways, toward the wire'
    explain: |
      The near side carries current in the same direction as the wire and is attracted. The far side is repelled, but it lies in a weaker field.
      The forces on the top and bottom sides cancel.
    wrong:
      'Sideways, away from the wire': 'That treats like currents as repelling, the way like charges do.'
      'Upward, along the wire': 'The upward force on the top side is matched by a downward force on the bottom.'
      'Inward, into the screen': 'That is the direction of the field at the loop, and the force is at right angles to it.'

  - id: 821
    stem: >-
      Two protons circle in the same uniform magnetic field, both far below the
      speed of light. One has twice the speed of the other. Compared with the
      slower proton, what does the faster one have?
    answer: 'Twice the radius and the same period'
    explain: |
      From qvB = mv² / r, the radius is r = mv / (qB).
      The period 2πr / v = 2πm / (qB) does not depend on speed, which lets a cyclotron run at a fixed frequency.
    wrong:
      'Twice the radius and half the period': 'The path is twice as long, so twice the speed covers it in the same time.'
      'Half the radius and the same period': 'The magnetic force doubles, but the force needed to hold the old radius is four times as great.'
      'Half the radius and half the period': 'More momentum makes the path harder to bend, so the orbit widens.'
