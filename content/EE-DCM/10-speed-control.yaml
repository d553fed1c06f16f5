skill: Speed control
problems:
  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} runs at {N1} with an
      armature current of {Ia}. What resistance in series with the armature
      lowers the speed to {N2} at the same torque and flux?
    cases:
      1001: { V: 230 V, Ra: 0.3 Ω, N1: 1150 rpm, Ia: 45 A, N2: 800 rpm }
      1002: { V: 440 V, Ra: 0.5 Ω, N1: 1750 rpm, Ia: 52 A, N2: 1100 rpm }
      1003: { V: 120 V, Ra: 0.35 Ω, N1: 850 rpm, Ia: 26 A, N2: 650 rpm }
      1004: { V: 250 V, Ra: 0.15 Ω, N1: 1400 rpm, Ia: 84 A, N2: 1000 rpm }
    work:
      E1: V - Ia * Ra | V
      E2: E1 * N2 / N1 | V | 6sf
      answer: (E1 - E2) / Ia | Ω
    explain: |
      The same torque and flux need the same current, so the resistor must drop whatever back emf is lost.
      E~1~ = V − I~a~R~a~ = {V} − {Ia} × {Ra} = {E1}
      E~2~ = E~1~N~2~ / N~1~ = {E1} × {N2} / {N1} = {E2}
      R = (E~1~ − E~2~) / I~a~ = ({E1} − {E2}) / {Ia} = {answer}
    wrong:
      (V - E2) / Ia: 'That is the whole circuit resistance, including the armature.'
      V * (1 - N2 / N1) / Ia: 'That scales the terminal voltage with speed instead of the back emf.'
      E2 / Ia: 'That divides the new back emf, not the resistor drop, by the current.'

  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} runs at {N1} with an
      armature current of {I1}. The field rheostat lowers the flux to {k} of its
      former value, and the load torque stays the same. What is the new steady
      speed?
    cases:
      1005: { V: 230 V, Ra: 0.6 Ω, N1: 1150 rpm, I1: 30 A, k: 72% }
      1006: { V: 120 V, Ra: 0.55 Ω, N1: 850 rpm, I1: 20 A, k: 75% }
      1007: { V: 440 V, Ra: 1.2 Ω, N1: 1200 rpm, I1: 25 A, k: 70% }
    work:
      I2: I1 / k | A | 5sf
      E1: V - I1 * Ra | V
      E2: V - I2 * Ra | V | 5sf
      answer: N1 * E2 / E1 / k | rpm
    explain: |
      Less flux needs more current for the same torque. The speed then follows E / Φ.
      I~2~ = I~1~ / (Φ~2~ / Φ~1~) = {I1} / {k} = {I2}
      E~1~ = V − I~1~R~a~ = {V} − {I1} × {Ra} = {E1}
      E~2~ = V − I~2~R~a~ = {V} − {I2} × {Ra} = {E2}
      N~2~ = N~1~(E~2~ / E~1~) / (Φ~2~ / Φ~1~) = {N1} × ({E2} / {E1}) / {k} = {answer}
    wrong:
      N1 / k: 'That keeps the armature current and the back emf unchanged.'
      N1 * E2 / E1 * k: 'That multiplies by the flux ratio, but weaker flux raises the speed.'
      N1 * E2 / E1: 'That allows for the lower back emf but leaves the flux out of the speed ratio.'

  - stem: >-
      A separately excited motor with an armature circuit of {Ra} drives a fan at
      {N1}, taking {I1} at {V}. The fan torque varies as the square of the speed.
      At the same flux, what armature voltage gives {N2}?
    cases:
      1008: { Ra: 0.6 Ω, N1: 1750 rpm, I1: 38 A, V: 240 V, N2: 1000 rpm }
      1009: { Ra: 0.8 Ω, N1: 1150 rpm, I1: 48 A, V: 500 V, N2: 700 rpm }
      1010: { Ra: 1.3 Ω, N1: 1450 rpm, I1: 14 A, V: 180 V, N2: 950 rpm }
    work:
      E1: V - I1 * Ra | V
      E2: E1 * N2 / N1 | V | 6sf
      I2: I1 * (N2 / N1)^2 | A | 5sf
      answer: E2 + I2 * Ra | V
    explain: |
      At constant flux the back emf follows the speed, and the current follows the torque.
      E~1~ = V~1~ − I~1~R~a~ = {V} − {I1} × {Ra} = {E1}
      E~2~ = E~1~N~2~ / N~1~ = {E1} × {N2} / {N1} = {E2}
      I~2~ = I~1~(N~2~ / N~1~)^2^ = {I1} × ({N2} / {N1})^2^ = {I2}
      V~2~ = E~2~ + I~2~R~a~ = {E2} + {I2} × {Ra} = {answer}
    wrong:
      E2 + I1 * Ra: 'That keeps the current unchanged, as for a constant-torque load.'
      V * N2 / N1: 'That scales the terminal voltage with speed, but the armature drop falls faster than the speed.'
      E2: 'That is the back emf, without the armature drop.'

  - stem: >-
      The unsaturated series motor shown takes {I1} with switch S open. Its field
      has R~s~ = {Rs}, and the diverter has R~d~ = {Rd}. If the load torque stays
      the same, what steady armature current flows with S closed?
    figure: diverter
    cases:
      1011: { I1: 40 A, Rs: 0.12 Ω, Rd: 0.28 Ω }
      1012: { I1: 85 A, Rs: 0.08 Ω, Rd: 0.17 Ω }
      1013: { I1: 26 A, Rs: 0.2 Ω, Rd: 0.55 Ω }
    work:
      k: Rd / (Rs + Rd) | 5sf
      answer: I1 / sqrt(k) | A
    explain: |
      Torque varies as field current times armature current, and the field now gets a fraction k of the current.
      k = R~d~ / (R~s~ + R~d~) = {Rd} / ({Rs} + {Rd}) = {k}
      Equal torques mean that I~1~^2^ = kI~2~^2^.
      I~2~ = I~1~ / √k = {I1} / √{k} = {answer}
    wrong:
      I1 / k: 'That takes the flux as {k} of its old value, forgetting that it grows again with the current.'
      I1 / sqrt(1 - k): 'That gives the field the share of the current that goes through the diverter.'
      I1 * sqrt(k): 'That is the new current in the field winding.'

  - stem: >-
      Two identical series motors, each of {R} total resistance, drive a railcar
      from a {V} line. In parallel, each takes {I} and runs at {N1}. How fast do
      they run when connected in series and carrying {I}?
    cases:
      1014: { R: 0.35 Ω, V: 600 V, I: 120 A, N1: 1150 rpm }
      1015: { R: 0.2 Ω, V: 750 V, I: 230 A, N1: 1450 rpm }
      1016: { R: 0.5 Ω, V: 1500 V, I: 170 A, N1: 1270 rpm }
    work:
      E1: V - I * R | V
      E2: V / 2 - I * R | V
      answer: N1 * E2 / E1 | rpm
    explain: |
      The same current gives the same flux, so speed follows back emf. In series each motor gets half the line voltage.
      Parallel: E~1~ = V − IR = {V} − {I} × {R} = {E1}
      Series: E~2~ = V / 2 − IR = {V} / 2 − {I} × {R} = {E2}
      N~2~ = N~1~E~2~ / E~1~ = {N1} × {E2} / {E1} = {answer}
    wrong:
      N1 / 2: 'That halves the speed with the voltage, but the resistance drop does not halve.'
      N1 * (V / 2 - 2 * I * R) / E1: 'That charges each motor with the resistance drop of both.'
      N1 * (V - 2 * I * R) / E1: 'That credits one motor with the back emf of both.'

  - stem: >-
      A separately excited motor is rated {Po} at its base speed of {Nb}. Its
      field is weakened to give {N} at rated armature voltage. Neglecting any
      change in losses, what shaft torque can it deliver there at rated armature
      current?
    cases:
      1017: { Po: 25 hp, Nb: 1150 rpm, N: 2000 rpm }
      1018: { Po: 60 hp, Nb: 850 rpm, N: 1800 rpm }
      1019: { Po: 10 hp, Nb: 1750 rpm, N: 2400 rpm }
    work:
      Pw: Po | W
      w: 2 * pi * N | rad/s | 6sf
      answer: Pw / w | N·m
    explain: |
      Rated voltage and current give rated power at any speed, so field weakening trades torque for speed.
      P = {Po} × 746 W/hp = {Pw}
      ω = 2πN / 60 = 2π × {N} / 60 = {w}
      T = P / ω = {Pw} / {w} = {answer}
    wrong:
      Pw / (2 * pi * Nb): 'That is the torque at full flux, available up to base speed.'
      Pw / (2 * pi * Nb) * (Nb / N)^2: 'That cuts the torque by the square of the speed ratio, as if the current fell along with the flux.'
      bare(Pw / N): 'That divides by the speed in rpm instead of rad/s.'

  - stem: >-
      The constant-flux motor shown has R~a~ = {Ra} and generates {E1} at {N1}.
      For slow running it is fed from V = {V} through R~1~ = {R1}, with R~2~ =
      {R2} across the armature. What is its speed when the armature current is
      {Ia}?
    figure: shunted-armature
    cases:
      1020: { Ra: 0.4 Ω, E1: 215 V, N1: 1150 rpm, V: 230 V, R1: 3 Ω, R2: 5 Ω, Ia: 24 A }
      1021: { Ra: 0.5 Ω, E1: 415 V, N1: 1750 rpm, V: 440 V, R1: 4 Ω, R2: 6 Ω, Ia: 35 A }
      1022: { Ra: 0.3 Ω, E1: 112 V, N1: 850 rpm, V: 120 V, R1: 2.5 Ω, R2: 1.5 Ω, Ia: 16 A }
    work:
      Vt: V * R2 / (R1 + R2) | V | 5sf
      Rt: parallel(R1, R2) | Ω
      E: Vt - Ia * (Rt + Ra) | V | 5sf
      answer: N1 * E / E1 | rpm
    explain: |
      Replace the supply and the two resistors by their Thevenin equivalent. Speed is proportional to back emf.
      V~Th~ = VR~2~ / (R~1~ + R~2~) = {V} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rt}
      E = V~Th~ − I~a~(R~Th~ + R~a~) = {Vt} − {Ia} × ({Rt} + {Ra}) = {E}
      N = N~1~E / E~1~ = {N1} × {E} / {E1} = {answer}
    wrong:
      N1 * (V - Ia * (R1 + Ra)) / E1: 'That ignores R~2~, whose current adds to the drop in R~1~.'
      N1 * (Vt - Ia * Ra) / E1: 'That treats the divider as unloaded by the armature current.'
      N1 * (Vt - Ia * Rt) / E1: 'That uses the voltage at the armature terminals as the back emf.'

  - id: 1023
    stem: >-
      In a Ward Leonard hoist, an AC motor drives a DC generator whose armature
      feeds the DC hoist motor. What does the operator vary to go smoothly from
      raising at base speed, through rest, to lowering at base speed?
    answer: 'The field current of the generator'
    explain: |
      Below base speed the hoist motor keeps full flux, and its speed follows its armature voltage.
      The small generator field current sets both the size and the polarity of that voltage, with no resistors in the main loop.
    wrong:
      'The field current of the hoist motor': 'Weakening that field raises the speed above base instead of bringing it to zero.'
      'The speed of the AC driving motor': 'The motor-generator set runs one way at a nearly constant speed.'
      'The resistance of the armature loop': 'A resistor cannot reverse the voltage, and the system exists to avoid its losses.'

  - id: 1024
    stem: >-
      A resistor in series with its armature holds a fully loaded shunt motor at
      half its rated speed. The load is then removed, with the resistor left in
      place. Where does the speed settle?
    answer: 'Near the normal no-load speed'
    explain: |
      The resistor lowers the speed through its voltage drop, which is proportional to armature current.
      At no load that drop almost vanishes. This poor speed regulation is a main weakness of the method.
    wrong:
      'Near half the rated speed': 'That needs a lower supply voltage, which would not depend on the current.'
      'Near a quarter of the rated speed': 'Less current means less drop in the resistor, so the speed rises.'
      'Near twice the rated speed': 'At full flux the back emf, and so the speed, is capped by the supply voltage.'

  - id: 1025
    stem: >-
      A shunt motor built for a wide range of field weakening has a few
      cumulative series turns on its main poles, called a stabilizing winding.
      What do they prevent?
    answer: 'A rise in speed with load, caused by armature reaction'
    explain: |
      When the main field is weak, armature reaction removes a large share of the flux.
      The motor then speeds up under load and draws still more current. The series turns restore the lost flux.
    wrong:
      'A fall in speed with load, caused by armature resistance': 'Cumulative turns add flux with load, so they make the speed fall more.'
      'Sparking at the brushes, caused by coil inductance': 'Interpoles deal with the reactance voltage.'
      'A surge of current at starting, caused by low back emf': 'A few heavy turns add too little resistance to replace a starter.'
