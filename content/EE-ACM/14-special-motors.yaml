skill: Special motors
problems:
  - stem: >-
      A single-stack, variable-reluctance stepper motor has {m} phases and {Nr}
      rotor teeth. Its driver takes one full step for each pulse. At what speed
      does the shaft turn on {r} pulses per second?
    cases:
      1401: { m: 3, Nr: 8, r: 240 }
      1402: { m: 4, Nr: 6, r: 180 }
      1403: { m: 3, Nr: 16, r: 288 }
    work:
      b: 2 * pi / (m * Nr) | °
      answer: bare(60 * b * r / 360) | rpm
    explain: |
      Exciting each phase once moves the rotor by one tooth pitch.
      β = 360° / (phases × teeth) = 360° / ({m} × {Nr}) = {b}
      N = 60 × pulse rate × β / 360° = 60 × {r} × {b} / 360° = {answer}
    wrong:
      bare(60 * r / Nr): 'That moves the rotor a whole tooth pitch for each pulse.'
      bare(60 * b * r / 720): 'That uses half the step angle, as in half-stepping.'
      bare(b * r): 'That is the speed in degrees per second.'

  - stem: >-
      A stepper motor with a full-step angle of {b} is driven at {m} microsteps
      per full step, one for each pulse. It directly turns a screw that advances a
      table {L} per revolution. How many pulses move the table {d}?
    cases:
      1404: { b: 1.8°, m: 8, L: 5 mm, d: 35 mm }
      1405: { b: 0.9°, m: 4, L: 10 mm, d: 60 mm }
      1406: { b: 1.8°, m: 16, L: 4 mm, d: 22 mm }
    work:
      n: 2 * pi / b * m
      rev: d / L
      answer: n * rev
    explain: |
      Each pulse turns the screw by a fixed angle, so the travel is set by the count of pulses.
      Pulses per revolution = (360° / {b}) × {m} = {n}
      Revolutions = {d} / {L} = {rev}
      Pulses = {n} × {rev} = {answer}
    wrong:
      n * rev / m: 'That counts full steps, each of which takes {m} pulses.'
      n: 'That turns the screw once, which moves the table {L}.'
      bare(n * d): 'That takes one revolution for each millimeter of travel.'

  - stem: >-
      A linear induction motor has a pole pitch of {tp} and is supplied at {f}.
      How fast does the vehicle that it drives move at a slip of {s}?
    cases:
      1407: { tp: 0.18 m, f: 60 Hz, s: 22% }
      1408: { tp: 0.28 m, f: 40 Hz, s: 15% }
      1409: { tp: 0.12 m, f: 60 Hz, s: 27% }
    work:
      vs: 2 * tp * f | m/s
      answer: vs * (1 - s) | m/s | 1dp
    explain: |
      The traveling field advances two pole pitches in each cycle, and the vehicle falls behind it by the slip.
      v~s~ = 2τf = 2 × {tp} × {f} = {vs}
      v = v~s~(1 − s) = {vs} × (1 − {s}) = {answer}
    wrong:
      tp * f * (1 - s): 'That moves the field one pole pitch per cycle instead of two.'
      vs: 'That is the speed of the traveling field.'
      vs * (1 + s): 'That adds the slip, but a motor moves slower than its field.'

  - stem: >-
      A universal motor has a total resistance of {R} and a reactance of {X} at
      60 Hz. On {V} DC it takes {I} and runs at {N}. Neglecting saturation and
      core loss, what is its speed on {V}, 60 Hz at the same rms current?
    cases:
      1410: { R: 18 Ω, X: 75 Ω, V: 230 V, I: 1.5 A, N: 6000 rpm }
      1411: { R: 7 Ω, X: 28 Ω, V: 230 V, I: 3.6 A, N: 9000 rpm }
      1412: { R: 32 Ω, X: 150 Ω, V: 230 V, I: 0.8 A, N: 5000 rpm }
    work:
      Ed: V - I * R | V
      Ea: sqrt(V^2 - (I * X)^2) - I * R | V | 6sf
      answer: N * Ea / Ed | rpm | 3sf
    explain: |
      Equal currents give equal flux, so speed is proportional to back emf. On AC that emf is in phase with the current.
      E~dc~ = V − IR = {V} − {I} × {R} = {Ed}
      E~ac~ = √(V² − (IX)²) − IR = √({V}² − ({I} × {X})²) − {I} × {R} = {Ea}
      N~ac~ = N~dc~E~ac~ / E~dc~ = {N} × {Ea} / {Ed} = {answer}
    wrong:
      N * (V - I * hypot(R, X)) / Ed: 'That subtracts the impedance drop from the voltage arithmetically.'
      N * Ea / V: 'That takes the whole DC supply voltage as the back emf on DC.'
      N * Ea / Ed / sqrt(2): 'That divides the AC emf by √2, but it is already an rms value.'

  - stem: >-
      A {VL}, {f}, {p}-pole, wye-connected synchronous reluctance motor has
      X~d~ = {Xd} and X~q~ = {Xq} per phase. Neglecting losses, what is the
      greatest torque that it can develop in step?
    cases:
      1413: { VL: 400 V, f: 60 Hz, p: 4, Xd: 36 Ω, Xq: 7 Ω }
      1414: { VL: 230 V, f: 60 Hz, p: 6, Xd: 19 Ω, Xq: 4.5 Ω }
      1415: { VL: 460 V, f: 60 Hz, p: 4, Xd: 28 Ω, Xq: 5 Ω }
    work:
      Pm: VL^2 / 2 * (1 / Xq - 1 / Xd) | W | 5sf
      w: 4 * pi * f / p | rad/s | 6sf
      answer: Pm / w | N·m | 1dp
    explain: |
      With no field winding, the three-phase power is (V~L~²/2)(1/X~q~ − 1/X~d~) sin 2δ, which peaks at δ = 45°.
      P~max~ = ({VL}² / 2) × (1 / {Xq} − 1 / {Xd}) = {Pm}
      ω~s~ = 4πf / p = 4π × {f} / {p} = {w}
      T~max~ = P~max~ / ω~s~ = {Pm} / {w} = {answer}
    wrong:
      2 * Pm / w: 'That leaves out the factor of one half.'
      Pm / 3 / w: 'That is the torque from one phase.'
      Pm * sin(pi / 4) / w: 'That uses sin δ at 45°, but the torque varies as sin 2δ.'

  - id: 1416
    stem: >-
      How does the torque of an ideal hysteresis motor vary as it accelerates from
      rest toward synchronous speed?
    answer: 'It stays constant all the way up'
    explain: |
      The magnetization of the hard-steel rotor lags the rotating field by an angle that depends on the material, not on the speed.
      The motor can therefore pull even a large inertia into step, provided that the load torque stays below this constant torque.
    wrong:
      'It falls in proportion to the slip': 'That is how eddy-current torque behaves.'
      'It rises to a peak, then falls': 'That is the curve of a squirrel-cage motor.'
      'It grows steadily from zero': 'Hysteresis torque is fully present at standstill.'

  - id: 1417
    stem: >-
      Why is the rotor of a two-phase AC servomotor given a very high resistance?
    answer: 'To make torque fall steadily as speed rises'
    explain: |
      High resistance moves the torque peak beyond standstill, so the torque-speed curve slopes down throughout.
      That gives damping, and it keeps the motor from running on one phase when the control voltage is zero.
    wrong:
      'To keep it turning with no control voltage': 'A servomotor must stop at zero signal, and high resistance ensures that it does.'
      'To hold its speed steady as the load varies': 'High rotor resistance makes the speed more sensitive to load.'
      'To raise its efficiency at rated speed': 'High rotor resistance increases the slip and the rotor loss.'

  - id: 1418
    stem: >-
      The brushes of a plain repulsion motor are shorted together. How is its
      direction of rotation reversed?
    answer: 'By shifting the brushes to the other side of the field axis'
    explain: |
      The stator induces the armature current, and the brush position decides where the armature poles form.
      Moving the brushes to the other side of the field axis makes the repulsion act the other way.
    wrong:
      'By interchanging the two leads of the stator winding': 'The stator flux and the induced armature current both reverse, so the torque does not.'
      'By interchanging the two leads connected to the brushes': 'The brushes are joined to each other, so exchanging their leads changes nothing.'
      'By setting the brushes exactly in line with the field axis': 'There the armature current is large but the torque is zero.'

  - id: 1419
    stem: >-
      In a permanent-magnet brushless motor, what does the controller do with the
      signals of the three Hall sensors in the stator?
    answer: 'It switches the phases to match rotor position'
    explain: |
      The motor is a synchronous machine whose inverter takes the place of a commutator.
      The sensors show where the magnets are, so the stator field can be kept about 90 electrical degrees ahead of them.
    wrong:
      'It limits the current in each stator phase': 'Current is measured separately; these sensors respond to the rotor magnets.'
      'It adjusts the field current fed to the rotor': 'A permanent-magnet rotor has no field current.'
      'It locks the rotor to the frequency of the mains': 'The inverter runs from DC, and its frequency follows the rotor.'
