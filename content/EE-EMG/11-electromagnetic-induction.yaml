skill: Electromagnetic induction
problems:
  - stem: >-
      The flux through each turn of a {N}-turn coil is Φ = {a}t² + {b}t + {c}
      milliwebers, with t in seconds. What is the magnitude of the induced emf at
      t = {t} s?
    cases:
      1101: { N: 250, a: 15, b: 7, c: 2, t: 0.4 }
      1102: { N: 420, a: 12, b: 5, c: 3, t: 0.3 }
      1103: { N: 180, a: 8, b: 9, c: 4, t: 0.6 }
    work:
      a2: 2 * a
      r: bare(a2 * t + b) | mWb/s
      rw: r | Wb/s
      answer: N * rw | V | 2dp
    explain: |
      By Faraday's law, the emf is N times the rate of change of flux at that instant.
      dΦ/dt = {a2}t + {b} = {a2} × {t} + {b} = {r} = {rw}
      e = N dΦ/dt = {N} × {rw} = {answer}
    wrong:
      bare(N * (a * t + b) / 1000): 'That uses the average rate of change since t = 0 instead of the rate at this instant.'
      bare(N * (a * t^2 + b * t + c) / 1000): 'That is the value of the flux linkage NΦ, not its rate of change.'
      bare(N * a2 * t / 1000): 'That drops the term {b}t along with the constant, but its derivative is not zero.'

  - stem: >-
      The bar shown slides on frictionless rails ℓ = {l} apart, in a uniform
      field of {B}. The resistor is R = {R}, the bar has a resistance of r =
      {r}, and the rails have none. What force keeps the bar moving at a steady
      v = {v}?
    figure: sliding-bar
    cases:
      1104: { l: 0.4 m, B: 0.8 T, r: 0.05 Ω, R: 0.18 Ω, v: 3 m/s }
      1105: { l: 0.6 m, B: 0.45 T, r: 0.08 Ω, R: 0.27 Ω, v: 4 m/s }
      1106: { l: 0.35 m, B: 1.2 T, r: 0.04 Ω, R: 0.15 Ω, v: 5 m/s }
    work:
      E: B * l * v | V
      I: E / (R + r) | A | 6sf
      answer: B * I * l | N
    explain: |
      The motional emf drives a current, and the applied force must balance the magnetic drag on that current.
      e = Bℓv = {B} × {l} × {v} = {E}
      I = e / (R + r) = {E} / ({R} + {r}) = {I}
      F = BIℓ = {B} × {I} × {l} = {answer}
    wrong:
      B * E / R * l: 'That leaves out the resistance of the bar, which is in series with R.'
      bare(E * I): 'That is the mechanical power in watts, not yet divided by the speed.'
      B * E / parallel(R, r) * l: 'That puts the bar in parallel with R, but the bar is the source and the same current passes through both.'

  - stem: >-
      A coil of {N} turns, each enclosing {A}, spins at {n} about an axis in its
      own plane. The axis is perpendicular to a uniform field of {B}. What is the
      rms emf?
    cases:
      1107: { N: 80, A: 0.015 m², n: 1800 rpm, B: 0.35 T }
      1108: { N: 45, A: 0.024 m², n: 3600 rpm, B: 0.6 T }
      1109: { N: 150, A: 0.008 m², n: 1200 rpm, B: 0.45 T }
    work:
      w: 2 * pi * n | rad/s | 6sf
      Em: N * B * A * w | V | 6sf
      answer: Em / sqrt(2) | V
    explain: |
      The flux linkage is NBA cos ωt, so the emf is a sine wave with a peak of NBAω.
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      E~m~ = {N} × {B} × {A} × {w} = {Em}
      E = E~m~ / √2 = {Em} / √2 = {answer}
    wrong:
      Em: 'That is the peak emf.'
      2 * Em / pi: 'That is the average over a half cycle, not the rms value.'
      N * B * A * n / sqrt(2): 'That uses revolutions per second in place of radians per second.'

  - stem: >-
      A copper disk of radius {b} spins at {n} in a uniform {B} field parallel to
      its axis. One brush touches the rim, and the other touches the disk {a}
      from the axis. What is the open-circuit voltage between the brushes?
    cases:
      1110: { b: 0.25 m, n: 3000 rpm, B: 0.8 T, a: 0.06 m }
      1111: { b: 0.18 m, n: 3600 rpm, B: 1.15 T, a: 0.05 m }
      1112: { b: 0.4 m, n: 1800 rpm, B: 0.65 T, a: 0.12 m }
    work:
      w: 2 * pi * n | rad/s | 6sf
      answer: B * w * (b^2 - a^2) / 2 | V
    explain: |
      Each element of a radius moves at ωr, so the emf is the integral of Bωr dr between the brushes.
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      e = ½Bω(b² − a²) = 0.5 × {B} × {w} × ({b}² − {a}²) = {answer}
    wrong:
      B * w * b * (b - a): 'That uses Bℓv with the speed of the rim, but the inner parts move more slowly.'
      B * w * (b - a)^2 / 2: 'That squares the difference of the radii instead of taking the difference of their squares.'
      B * n * (b^2 - a^2) / 2: 'That uses revolutions per second in place of radians per second.'

  - stem: >-
      A search coil of {N} turns, area {A} and resistance {Rc} is connected to a
      charge meter of {Rm}. The coil faces a uniform field squarely and is then
      flipped through 180°. The meter records {Q}. What is the flux density?
    cases:
      1113: { N: 120, A: 4 cm², Rc: 18 Ω, Rm: 50 Ω, Q: 0.65 mC }
      1114: { N: 70, A: 2.5 cm², Rc: 12 Ω, Rm: 40 Ω, Q: 0.48 mC }
      1115: { N: 220, A: 3 cm², Rc: 35 Ω, Rm: 80 Ω, Q: 0.32 mC }
    work:
      Am: A | m²
      q: Q | C
      dl: q * (Rc + Rm) | Wb
      answer: dl / (2 * N * Am) | T
    explain: |
      The charge is the change in flux linkage over the total resistance. A flip takes the linkage from +NBA to −NBA.
      Δλ = QR = {q} × ({Rc} + {Rm}) = {dl}
      B = Δλ / (2NA) = {dl} / (2 × {N} × {Am}) = {answer}
    wrong:
      dl / (N * Am): 'That takes the change as NBA, as if the coil were only pulled out of the field.'
      q * Rm / (2 * N * Am): 'That leaves out the resistance of the coil.'
      q * Rc / (2 * N * Am): 'That leaves out the resistance of the meter.'

  - stem: >-
      The flux density inside a very long solenoid of radius {a} rises at a
      steady {k}. What is the induced electric field outside the solenoid, {r}
      from its axis?
    cases:
      1116: { a: 0.05 m, k: 27 T/s, r: 0.08 m }
      1117: { a: 0.07 m, k: 46 T/s, r: 0.12 m }
      1118: { a: 0.04 m, k: 68 T/s, r: 0.07 m }
    work:
      emf: pi * a^2 * k | V | 6sf
      answer: emf / (2 * pi * r) | V/m
    explain: |
      Around a circle of radius r, E × 2πr equals the rate of change of the enclosed flux, which fills only the solenoid.
      dΦ/dt = πa² dB/dt = π × {a}² × {k} = {emf}
      E = {emf} / (2π × {r}) = {answer}
    wrong:
      r * k / 2: 'That fills the whole circle of radius {r} with flux, but there is none outside the solenoid.'
      a * k / 2: 'That is the field at the winding, and it weakens as 1/r beyond there.'
      emf / (2 * pi * (r - a)): 'That measures the radius of the path from the winding instead of from the axis.'

  - id: 1119
    stem: >-
      The upward current I in the long wire shown is increasing. The closed
      copper loop has negligible self-inductance. Which way does the induced
      current flow, and which way is the loop pushed?
    figure: wire-and-loop
    answer: 'Counterclockwise; away from the wire'
    explain: |
      The flux through the loop points into the screen and is growing, so by Lenz's law the induced current makes flux out of the screen.
      That current runs downward in the near side, opposite to I, and opposite currents repel.
    wrong:
      'Clockwise; toward the wire': 'That is the response to a decreasing current in the wire.'
      'Counterclockwise; toward the wire': 'Moving closer would increase the flux further, which Lenz’s law rules out.'
      'Clockwise; away from the wire': 'A clockwise current would add to the growing flux instead of opposing it.'

  - id: 1120
    stem: >-
      A small closed loop moves at constant velocity into, across and out of a
      wide region of uniform, steady magnetic field. Its plane stays
      perpendicular to the field. When does a current flow in it?
    answer: 'On entering and leaving, in opposite directions'
    explain: |
      A net emf needs a change in the flux through the loop, which rises on entry and falls on exit.
      In between, the leading and trailing sides have equal emfs that cancel around the loop.
    wrong:
      'On entering and leaving, in the same direction': 'The flux rises in one case and falls in the other, so the emf reverses.'
      'Throughout the crossing, in a single direction': 'Both sides do cut flux inside the region, but their emfs oppose each other.'
      'Throughout the crossing, reversing midway': 'The flux through the loop is constant while the whole loop is in the field.'

  - id: 1121
    stem: >-
      A strong magnet falls through a long vertical copper pipe at a slow, steady
      speed. The pipe is replaced by an aluminum one of the same dimensions. How
      does the magnet fall now?
    answer: 'At a higher steady speed'
    explain: |
      Eddy currents give a drag proportional to both the speed and the conductivity of the wall.
      Aluminum conducts less well than copper, so the magnet must move faster before the drag equals its weight.
    wrong:
      'At a lower steady speed': 'More resistance means smaller eddy currents and less braking, not more.'
      'At the same steady speed': 'The induced emf is the same at a given speed, but the current it drives depends on the metal.'
      'Freely, with no braking': 'Aluminum is nonmagnetic, but eddy-current braking needs only a conductor.'
