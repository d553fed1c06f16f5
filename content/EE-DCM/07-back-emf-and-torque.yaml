skill: Back emf and torque
problems:
  - stem: >-
      A {V} shunt motor takes {IL} from the line. Its armature circuit has {Ra}
      and its field circuit {Rf}. How much power does the armature convert to
      mechanical form?
    cases:
      701: { V: 230 V, IL: 42 A, Ra: 0.35 Ω, Rf: 115 Ω }
      702: { V: 440 V, IL: 58 A, Ra: 0.4 Ω, Rf: 176 Ω }
      703: { V: 120 V, IL: 38 A, Ra: 0.22 Ω, Rf: 80 Ω }
      704: { V: 250 V, IL: 85 A, Ra: 0.15 Ω, Rf: 100 Ω }
    work:
      Ia: IL - V / Rf | A
      E: V - Ia * Ra | V | 6sf
      answer: E * Ia | kW
    explain: |
      The power converted is the back emf times the armature current.
      I~a~ = I~L~ − V / R~f~ = {IL} − {V} / {Rf} = {Ia}
      E = V − I~a~R~a~ = {V} − {Ia} × {Ra} = {E}
      P~d~ = EI~a~ / 1000 = {E} × {Ia} / 1000 = {answer}
    wrong:
      (V - IL * Ra) * IL: 'That passes the whole line current through the armature.'
      V * Ia: 'That is the armature input, which includes its copper loss.'
      (V + Ia * Ra) * Ia: 'That adds the armature drop to the supply voltage, as for a generator.'

  - stem: >-
      A DC motor with {P} poles has a simplex wave winding of {Z} conductors and
      a flux of {phi} per pole. What torque does it develop with an armature
      current of {Ia}?
    cases:
      705: { P: 6, Z: 488, phi: 18 mWb, Ia: 75 A }
      706: { P: 6, Z: 376, phi: 24 mWb, Ia: 140 A }
      707: { P: 8, Z: 378, phi: 32 mWb, Ia: 210 A }
    work:
      f: phi | Wb
      answer: P * f * Z * Ia / (2 * pi * 2) | N·m
    explain: |
      Equating Tω to EI~a~ gives a torque that depends on flux and current. A simplex wave winding has a = 2.
      Φ = {phi} = {f}
      T = PΦZI~a~ / (2πa) = {P} × {f} × {Z} × {Ia} / (2π × 2) = {answer}
    wrong:
      f * Z * Ia / (2 * pi): 'That uses {P} paths, as in a lap winding.'
      P * f * Z * Ia / 2: 'That leaves out the 2π radians in a revolution.'
      P * f * (Z / 2) * Ia / (2 * pi * 2): 'That uses the number of turns for Z, but both sides of a turn produce torque.'

  - stem: >-
      A {V} series motor takes {I} at {N}. Its armature and field total {R}, and
      its core, friction and windage losses total {Pr}. What torque is available
      at the shaft?
    cases:
      708: { V: 230 V, I: 40 A, N: 900 rpm, R: 0.45 Ω, Pr: 520 W }
      709: { V: 550 V, I: 80 A, N: 750 rpm, R: 0.4 Ω, Pr: 1900 W }
      710: { V: 120 V, I: 30 A, N: 1400 rpm, R: 0.35 Ω, Pr: 240 W }
    work:
      E: V - I * R | V
      Po: E * I - Pr | W
      w: 2 * pi * N | rad/s | 6sf
      answer: Po / w | N·m
    explain: |
      The shaft gets the converted power less the rotational losses.
      E = V − IR = {V} − {I} × {R} = {E}
      P~out~ = EI − P~rot~ = {E} × {I} − {Pr} = {Po}
      ω = 2πN / 60 = 2π × {N} / 60 = {w}
      T = P~out~ / ω = {Po} / {w} = {answer}
    wrong:
      E * I / w: 'That is the developed torque, before the rotational losses.'
      (V * I - Pr) / w: 'That leaves out the copper loss.'
      bare(Po / N): 'That divides by the speed in rpm instead of rad/s.'

  - stem: >-
      A permanent-magnet DC motor with an armature resistance of {Ra} runs at
      {N0} on {V} at no load, where its current is negligible. At what speed
      does it run on the same supply when it develops {T}?
    cases:
      711: { Ra: 0.4 Ω, N0: 3000 rpm, V: 24 V, T: 0.55 N·m }
      712: { Ra: 1.5 Ω, N0: 2000 rpm, V: 90 V, T: 2.8 N·m }
      713: { Ra: 0.25 Ω, N0: 3600 rpm, V: 48 V, T: 2.4 N·m }
    work:
      w: 2 * pi * N0 | rad/s | 6sf
      k: V / w | N·m/A | 5sf
      Ia: T / k | A | 5sf
      answer: N0 * (V - Ia * Ra) / V | rpm
    explain: |
      In SI units one constant serves for both emf and torque: E = kω and T = kI~a~. At no load E = V.
      ω~0~ = 2πN~0~ / 60 = 2π × {N0} / 60 = {w}
      k = V / ω~0~ = {V} / {w} = {k}
      I~a~ = T / k = {T} / ({k}) = {Ia}
      N = N~0~(V − I~a~R~a~) / V = {N0} × ({V} − {Ia} × {Ra}) / {V} = {answer}
    wrong:
      N0 * Ia * Ra / V: 'That is the fall in speed, not the speed.'
      N0 * (V + Ia * Ra) / V: 'That adds the armature drop, as for a generator.'
      N0: 'Constant flux does not mean constant speed, since the armature drop lowers the back emf.'

  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} has an armature current
      of {I1}. Its flux is suddenly cut by {x}. Neglecting inductance, what is
      the armature current before the speed has had time to change?
    cases:
      714: { V: 230 V, Ra: 0.3 Ω, I1: 40 A, x: 8% }
      715: { V: 440 V, Ra: 0.5 Ω, I1: 36 A, x: 6% }
      716: { V: 250 V, Ra: 0.2 Ω, I1: 55 A, x: 7% }
    work:
      E1: V - I1 * Ra | V
      E2: E1 * (1 - x) | V | 6sf
      answer: (V - E2) / Ra | A
    explain: |
      Inertia holds the speed for a moment, so the back emf falls in step with the flux.
      E~1~ = V − I~1~R~a~ = {V} − {I1} × {Ra} = {E1}
      E~2~ = E~1~Φ~2~ / Φ~1~ = {E1} × (1 − {x}) = {E2}
      I~2~ = (V − E~2~) / R~a~ = ({V} − {E2}) / {Ra} = {answer}
    wrong:
      I1 / (1 - x): 'That is the final current for the same torque, after the motor has sped up.'
      (E1 - E2) / Ra: 'That is the jump in current, without the {I1} already flowing.'
      I1 * (1 - x): 'That scales the current down with the flux, but less back emf lets more current in.'

  - stem: >-
      A separately excited motor has {V} across an armature circuit of {Ra}. What
      armature current does it take in normal operation when it develops {Pd} of
      mechanical power?
    cases:
      717: { V: 240 V, Ra: 0.4 Ω, Pd: 9 kW }
      718: { V: 500 V, Ra: 0.35 Ω, Pd: 40 kW }
      719: { V: 120 V, Ra: 0.45 Ω, Pd: 2.5 kW }
    work:
      Pw: Pd | W
      rt: sqrt(V^2 - 4 * Ra * Pw) | V | 7sf
      answer: (V - rt) / (2 * Ra) | A
    explain: |
      The developed power is P = VI − I^2^R~a~, a quadratic in I. The smaller root is the working point.
      √(V^2^ − 4R~a~P) = √({V}^2^ − 4 × {Ra} × {Pw}) = {rt}
      I = (V − √(V^2^ − 4R~a~P)) / (2R~a~) = ({V} − {rt}) / (2 × {Ra}) = {answer}
    wrong:
      Pw / V: 'That divides by the supply voltage instead of the back emf.'
      (V + rt) / (2 * Ra): 'That is the larger root, a near stall with most of the input lost as heat.'
      (sqrt(V^2 + 4 * Ra * Pw) - V) / (2 * Ra): 'That takes the emf as V + IR~a~, as for a generator.'

  - id: 720
    stem: >-
      In the DC machine shown, current flows into the page in the conductor
      marked with a cross and out of it in the one marked with a dot. The
      armature is turning clockwise. Which way does the electromagnetic torque
      act, and what is the machine doing?
    figure: two-pole
    answer: 'Counterclockwise; it is generating'
    explain: |
      The field runs from N to S, left to right. The force IL × B is downward on the left conductor and upward on the right one.
      That torque is counterclockwise. It opposes the rotation, so the machine is absorbing mechanical power.
    wrong:
      'Clockwise; it is motoring': 'The force on the left conductor is downward, not upward.'
      'Counterclockwise; it is motoring': 'A motor develops its torque in the direction of rotation.'
      'Clockwise; it is generating': 'The torque of a generator opposes its rotation.'

  - id: 721
    stem: >-
      More load is put on the shaft of a shunt motor fed at constant voltage.
      What makes the armature draw the extra current?
    answer: 'A slight fall in speed lowers the back emf'
    explain: |
      The armature current is (V − E) / R~a~, and E is proportional to speed.
      Since R~a~ is small, a drop of a few percent in speed admits enough current to balance the new torque.
    wrong:
      'A slight fall in speed lowers the armature reactance': 'Reactance does not limit a steady direct current.'
      'A rise in field current strengthens the flux': 'The shunt field has a constant voltage across it, so its current is unchanged.'
      'A rise in back emf drives more current': 'The back emf opposes the supply, so a rise would cut the current.'

  - id: 722
    stem: >-
      A DC shunt motor with a fixed supply and constant flux develops its
      greatest mechanical power when its back emf is half the supply voltage. Why
      are industrial shunt motors not rated at that point?
    answer: 'Half the armature input would become heat'
    explain: |
      With E = V / 2, the other half of the voltage is dropped in the armature resistance.
      The current is then half the locked-rotor value, far more than the winding can carry, and the efficiency is below 50%.
    wrong:
      'The speed would be twice its no-load value': 'Half the back emf means half the no-load speed.'
      'The torque would fall below its rated value': 'The current, and with it the torque, would be several times rated.'
      'The core loss would exceed the shaft output': 'Core loss falls at the lower speed; the copper loss is what soars.'
