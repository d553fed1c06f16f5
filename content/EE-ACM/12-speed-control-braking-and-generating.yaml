skill: Speed control, braking and generating
problems:
  - stem: >-
      A {p}-pole, {f} wound-rotor motor with a rotor resistance of {R} per phase
      runs at {N1} with its rings shorted. What resistance must be added to each
      rotor phase to lower the speed to {N2} at the same torque?
    cases:
      1201: { p: 6, f: 60 Hz, R: 0.13 Ω, N1: 1155 rpm, N2: 950 rpm }
      1202: { p: 4, f: 60 Hz, R: 0.22 Ω, N1: 1730 rpm, N2: 1400 rpm }
      1203: { p: 10, f: 60 Hz, R: 0.07 Ω, N1: 694 rpm, N2: 560 rpm }
    work:
      Ns: 2 * f / p | rpm
      k: (Ns - N2) / (Ns - N1) | 5sf
      answer: R * (k - 1) | Ω | 3dp
    explain: |
      The same torque needs the same R/s, so the total rotor resistance must rise in proportion to the slip.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s~2~/s~1~ = ({Ns} − {N2}) / ({Ns} − {N1}) = {k}
      R~ext~ = R~2~(s~2~/s~1~ − 1) = {R} × ({k} − 1) = {answer}
    wrong:
      R * k: 'That is the total resistance per phase, including the rotor winding.'
      R * (N1 / N2 - 1): 'That makes the total resistance inversely proportional to speed instead of proportional to slip.'
      R * (k - 1) / 3: 'That shares the result among three phases, but it is already a per-phase value.'

  - stem: >-
      A {p1}-pole wound-rotor motor on a {f} supply is connected in cumulative
      cascade with a {p2}-pole motor on the same shaft. The rotor currents of the
      second motor have a frequency of {f2}. What is the speed of the set?
    cases:
      1204: { p1: 6, p2: 4, f: 60 Hz, f2: 1.8 Hz }
      1205: { p1: 10, p2: 4, f: 60 Hz, f2: 2.2 Hz }
      1206: { p1: 10, p2: 6, f: 60 Hz, f2: 2.4 Hz }
    work:
      Nc: 2 * f / (p1 + p2) | rpm | 5sf
      s: f2 / f
      answer: Nc * (1 - s) | rpm | 0dp
    explain: |
      A cumulative cascade acts as one motor with the sum of the poles, whose slip frequency appears in the second rotor.
      N~sc~ = 120f / (p~1~ + p~2~) = 120 × {f} / ({p1} + {p2}) = {Nc}
      s = {f2} / {f} = {s}
      N = N~sc~(1 − s) = {Nc} × (1 − {s}) = {answer}
    wrong:
      Nc: 'That is the synchronous speed of the set, at which the second rotor would carry no current.'
      2 * f / (p1 - p2) * (1 - s): 'That uses the difference of the poles, as in a differential cascade.'
      2 * f / p1 * (1 - s): 'That uses the poles of the first motor alone.'

  - stem: >-
      A {p}-pole induction motor runs at {N1} on {f1}. The frequency is lowered to
      {f2}, with the voltage adjusted to keep the air-gap flux constant. At what
      speed does the motor carry the same torque?
    close: true
    cases:
      1207: { p: 4, N1: 1735 rpm, f1: 60 Hz, f2: 35 Hz }
      1208: { p: 6, N1: 1152 rpm, f1: 60 Hz, f2: 42 Hz }
      1209: { p: 2, N1: 3495 rpm, f1: 60 Hz, f2: 26 Hz }
    work:
      n: 2 * f1 / p - N1 | rpm
      Ns: 2 * f2 / p | rpm
      answer: Ns - n | rpm | 0dp
    explain: |
      At constant flux, torque depends on the slip speed in rpm, so that speed stays the same.
      Slip speed = 120f~1~ / p − N~1~ = 120 × {f1} / {p} − {N1} = {n}
      N~s2~ = 120f~2~ / p = 120 × {f2} / {p} = {Ns}
      N~2~ = {Ns} − {n} = {answer}
    wrong:
      N1 * f2 / f1: 'That keeps the percent slip constant, which would induce too little rotor current.'
      Ns: 'That is the new synchronous speed, at which there is no torque.'
      Ns + n: 'That adds the slip speed, which would make the machine a generator.'

  - stem: >-
      An unloaded {p}-pole, {f} squirrel-cage motor turns a total inertia of {J}
      at practically synchronous speed. It is plugged to a stop by interchanging
      two supply lines. Neglecting friction, how much heat is produced in the
      rotor?
    cases:
      1210: { p: 4, f: 60 Hz, J: 0.8 kg·m² }
      1211: { p: 6, f: 60 Hz, J: 2.6 kg·m² }
      1212: { p: 2, f: 60 Hz, J: 0.16 kg·m² }
    work:
      w: 4 * pi * f / p | rad/s | 6sf
      W: J * w^2 / 2 | kJ | 5sf
      answer: 3 * W | kJ | 1dp
    explain: |
      Rotor heat is ½Jω~s~²(s~1~² − s~2~²), and plugging takes the slip from 2 to 1.
      ω~s~ = 4πf / p = 4π × {f} / {p} = {w}
      ½Jω~s~² = 0.5 × {J} × {w}² / 1000 = {W}
      Heat = (2² − 1²) × {W} = {answer}
    wrong:
      W: 'That is the kinetic energy alone, but the line also feeds the rotor during plugging.'
      2 * W: 'That is the energy that crosses the air gap, without the kinetic energy.'
      4 * W: 'That is the heat of a full reversal, in which the slip goes from 2 to 0.'

  - stem: >-
      A {p}-pole induction generator on a {f} grid is driven at {N}. After
      friction and windage, the turbine gives the rotor {Pm}. The stator copper
      and core losses total {Ps}. What power reaches the grid?
    cases:
      1213: { p: 4, f: 60 Hz, N: 1863 rpm, Pm: 55 kW, Ps: 2.6 kW }
      1214: { p: 6, f: 60 Hz, N: 1236 rpm, Pm: 90 kW, Ps: 3.8 kW }
      1215: { p: 10, f: 60 Hz, N: 747 rpm, Pm: 38 kW, Ps: 2.1 kW }
    work:
      Ns: 2 * f / p | rpm
      s: (Ns - N) / Ns
      Pg: Pm / (1 - s) | kW | 5sf
      answer: Pg - Ps | kW | 1dp
    explain: |
      Mechanical power is still (1 − s) times the air-gap power, but the slip is negative and power flows from rotor to stator.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s = ({Ns} − {N}) / {Ns} = {s}
      P~g~ = P~m~ / (1 − s) = {Pm} / (1 − {s}) = {Pg}
      P~out~ = {Pg} − {Ps} = {answer}
    wrong:
      Pm - Ps: 'That leaves out the rotor copper loss.'
      Pm / (1 + s) - Ps: 'That takes the slip as positive, so more power would cross the gap than the turbine gives.'
      Pg + Ps: 'That adds the stator losses to the air-gap power, as for the input of a motor.'

  - stem: >-
      An isolated {V}, {f}, three-phase induction generator needs {Qg} for its own
      excitation. It supplies a load of {P} at {pf} lagging power factor. What
      capacitance is needed in each phase of a delta-connected bank?
    cases:
      1216: { V: 460 V, f: 60 Hz, Qg: 14 kVAR, P: 22 kW, pf: 0.9 }
      1217: { V: 230 V, f: 60 Hz, Qg: 5.2 kVAR, P: 7 kW, pf: 0.95 }
      1218: { V: 400 V, f: 60 Hz, Qg: 19 kVAR, P: 30 kW, pf: 0.92 }
    work:
      Q: Qg + P * tan(acos(pf)) | kVAR | 5sf
      Xc: 3 * V^2 / Q | Ω | 5sf
      answer: 1 / (2 * pi * f * Xc) | μF | 0dp
    explain: |
      An induction generator makes no reactive power, so the capacitors must supply both it and the load.
      Q = {Qg} + {P} × tan(cos^−1^ {pf}) = {Q}
      X~C~ = 3V² / Q = 3 × {V}² / ({Q} × 1000) = {Xc}
      C = 1 / (2πfX~C~) = 10^6^ / (2π × {f} × {Xc}) = {answer}
    wrong:
      Qg / (3 * V^2 * 2 * pi * f): 'That excites the generator but leaves out the reactive power of the load.'
      (Q - Qg) / (3 * V^2 * 2 * pi * f): 'That supplies the load but leaves out the excitation of the generator.'
      Q / (V^2 * 2 * pi * f): 'That is the capacitance per phase of a wye-connected bank.'

  - id: 1219
    stem: >-
      The single winding of a consequent-pole motor is reconnected so that all
      coil groups of a phase give the same polarity instead of alternate
      polarities. What is the result?
    answer: 'Twice the poles and half the speed'
    explain: |
      Flux leaving like poles must return through the iron between them, where opposite (consequent) poles form.
      Synchronous speed is 120f/p, and a squirrel cage adapts to any number of poles.
    wrong:
      'Half the poles and twice the speed': 'The like poles do not merge; new opposite poles appear between them.'
      'Twice the poles and twice the speed': 'The poles do double, but synchronous speed varies inversely with their number.'
      'Half the poles and half the speed': 'The poles double instead of halving, and fewer poles would give a higher speed.'

  - id: 1220
    stem: >-
      A 460 V, 60 Hz induction motor is connected to a 460 V, 50 Hz supply. What
      happens to its no-load speed and its magnetizing current?
    answer: 'The speed falls and the current increases'
    explain: |
      Synchronous speed is proportional to frequency, and flux to V/f.
      The flux rises by 20% and saturates the iron. The voltage should be lowered to about 383 V.
    wrong:
      'The speed falls and the current falls too': 'The same voltage at a lower frequency needs more flux, not less.'
      'The speed rises and the current rises too': 'The rotating field is slower at a lower frequency.'
      'The speed rises and the current falls': 'That is what a 50 Hz motor does on 60 Hz at the same voltage.'

  - id: 1221
    stem: >-
      An induction motor is braked by disconnecting the AC supply and passing
      direct current through its stator. Why does a hoist braked this way still
      need a mechanical brake?
    answer: 'The braking torque vanishes at standstill'
    explain: |
      Direct current sets up a stationary field, and the rotor is braked by the currents induced as it turns through that field.
      With no motion nothing is induced, so a hanging load would creep down.
    wrong:
      'The motor runs up in reverse after it stops': 'That is the risk in plugging; a stationary field cannot drive the rotor.'
      'The braking acts above synchronous speed alone': 'That limit belongs to regenerative braking on the AC line.'
      'The stator field dies away as the rotor slows': 'The DC source maintains the field at any speed.'

  - id: 1222
    stem: >-
      A loaded downhill conveyor drives its induction motor above synchronous
      speed while the motor stays on the line. How does power flow at the motor
      terminals?
    answer: 'It delivers real power and draws reactive power'
    explain: |
      Negative slip reverses the in-phase rotor current and the torque, so the machine brakes the load and generates.
      It has no field winding, so its magnetizing current must still come from the line.
    wrong:
      'It delivers real power and delivers reactive power': 'With no excitation of its own, it cannot supply reactive power.'
      'It draws real power and draws reactive power': 'That is motoring, below synchronous speed.'
      'It draws real power and delivers reactive power': 'That describes an overexcited synchronous motor.'
