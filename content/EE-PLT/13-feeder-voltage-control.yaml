skill: Feeder voltage control
problems:
  - stem: >-
      A three-phase capacitor bank of {Q} is switched on {len} from the
      substation on a {V} feeder. The line has a resistance of {r} and a
      reactance of {x}. With the substation voltage held constant, about how
      much does the voltage at the bank rise?
    cases:
      1301: { Q: 1200 kVAR, len: 7.5 km, V: 13.2 kV, r: 0.27 Ω/km, x: 0.42 Ω/km }
      1302: { Q: 900 kVAR, len: 12 km, V: 13.8 kV, r: 0.34 Ω/km, x: 0.44 Ω/km }
      1303: { Q: 3600 kVAR, len: 15 km, V: 34.5 kV, r: 0.19 Ω/km, x: 0.39 Ω/km }
    work:
      X: x * len | Ω
      I: Q / (sqrt(3) * V) | A | 5sf
      Vp: V / sqrt(3) | V | 5sf
      answer: I * X / Vp | % | 2dp
    explain: |
      The leading current of the bank raises the voltage as it flows through the reactance of the line.
      I~C~ = Q / (√3V) = {Q} / (√3 × {V}) = {I}
      X = {x} × {len} = {X}
      V~ph~ = {V} / √3 = {Vp}
      Rise = I~C~X / V~ph~ = {I} × {X} / {Vp} = {answer}
    wrong:
      I * X / V: 'That compares the rise per phase with the line-to-line voltage.'
      I * r * len / Vp: 'That uses the resistance, in which a leading current mainly shifts the angle.'
      Q / 3 * X / V^2: 'That uses the kVAR of one phase with the line-to-line voltage.'

  - stem: >-
      A regulator on one phase of a balanced wye feeder has a {Np}:1 voltage
      transformer and a {Cp} to {Cs} current transformer. It must hold the
      voltage at a load center {len} away, over a line with a reactance of {x}.
      What is the X setting of its line-drop compensator, in volts?
    const: { Cs: 5 A }
    cases:
      1304: { Np: 63.5, Cp: 250 A, len: 4.5 km, x: 0.42 Ω/km }
      1305: { Np: 66.4, Cp: 200 A, len: 6.5 km, x: 0.45 Ω/km }
      1306: { Np: 166, Cp: 400 A, len: 7 km, x: 0.39 Ω/km }
    work:
      X: x * len | Ω
      U: Cp * X | V | 5sf
      answer: U / Np | V | 1dp
    explain: |
      The setting is the drop per phase at the rated primary current of the CT, as seen through the voltage transformer.
      X = {x} × {len} = {X}
      Drop at rated CT current = {Cp} × {X} = {U}
      Setting = {U} / {Np} = {answer}
    wrong:
      2 * U / Np: 'That adds a return conductor, but a balanced feeder has no neutral current.'
      sqrt(3) * U / Np: 'That uses the line-to-line drop, but the regulator senses phase to neutral.'
      bare(X * Cp / Cs / Np): 'That is the compensator reactance in ohms; it must be multiplied by {Cs} to give volts.'

  - stem: >-
      A 32-step feeder regulator has a range of ±10% of its input voltage. Its
      input is {Vi}, and its control senses the output through a {N}:1 voltage
      transformer. With no line-drop compensation, which tap brings the sensed
      voltage closest to {Vt}?
    choice: '{answer} steps raise'
    const: { s: 0.625% }
    cases:
      1307: { Vi: 7290 V, N: 63.5, Vt: 122 V }
      1308: { Vi: 7585 V, N: 66.4, Vt: 123 V }
      1309: { Vi: 19600 V, N: 166, Vt: 124 V }
    work:
      Vo: Vt * N | V | 5sf
      b: (Vo - Vi) / Vi | %
      x: b / s | 2dp
      answer: round(x)
    explain: |
      The 32 steps are 16 raise and 16 lower, so each is 10% / 16 = {s}.
      Output wanted = {Vt} × {N} = {Vo}
      Boost = ({Vo} − {Vi}) / {Vi} = {b}
      Steps = {b} / {s} = {x}, so the nearest tap is {answer}
    wrong:
      round(b / (2 * s)): 'That spreads the whole 20% range over 16 steps.'
      bare(round(Vt - Vi / N)): 'That takes each step as one volt at the control.'
      round(b / (s / 2)): 'That spreads 10% over all 32 steps, but just 16 of them raise the voltage.'

  - stem: >-
      A three-phase feeder with {R} per conductor supplies {P} at {pf} lagging
      power factor at its far end. A capacitor bank of {Qc} is added at the
      load. Taking the load voltage as {V} throughout, by how much does the
      feeder loss fall?
    cases:
      1310: { R: 2.4 Ω, P: 3.6 MW, pf: 0.82, Qc: 1.5 MVAR, V: 13.2 kV }
      1311: { R: 1.8 Ω, P: 4.5 MW, pf: 0.85, Qc: 1.8 MVAR, V: 13.8 kV }
      1312: { R: 3.2 Ω, P: 12 MW, pf: 0.80, Qc: 5.4 MVAR, V: 34.5 kV }
    work:
      Q1: P * tan(acos(pf)) | MVAR | 5sf
      Q2: Q1 - Qc | MVAR | 5sf
      d: R * (Q1^2 - Q2^2) / V^2 | MW | 5sf
      answer: d | kW | 1dp
    explain: |
      The loss is R(P² + Q²) / V², and the bank changes just the part due to Q.
      Q~1~ = P tan θ = {P} × tan(cos^−1^ {pf}) = {Q1}
      Q~2~ = {Q1} − {Qc} = {Q2}
      Saving = R(Q~1~² − Q~2~²) / V² = {R} × [{Q1}² − {Q2}²] / {V}² = {d} = {answer}
    wrong:
      R * Qc^2 / V^2: 'That squares the change in Q instead of taking the change in Q².'
      R * Q2^2 / V^2: 'That is the loss that the remaining reactive power still causes.'
      d / 3: 'That is the saving in one conductor.'

  - id: 1313
    stem: >-
      A feeder of uniform conductor has a steady reactive load spread evenly
      along it. One capacitor bank is to cut the loss as far as possible. What
      share of the reactive load should it supply, and how far along the feeder
      should it be?
    answer: 'Two-thirds of it, two-thirds of the way out'
    explain: |
      At that point, half of the bank's output flows outward to the last third of the feeder and half flows back to the middle third.
      The substation supplies the first third. No reactive current travels far, and its loss falls by eight-ninths.
    wrong:
      'Two-thirds of it, one-half of the way out': 'The whole outer half is then fed from the midpoint, which leaves more loss.'
      'The whole of it, two-thirds of the way out': 'Too much reactive current then flows back toward the substation.'
      'The whole of it, one-half of the way out': 'That removes three-quarters of the reactive loss, short of the best result.'

  - id: 1314
    stem: >-
      Fixed capacitor banks correct a feeder to unity power factor at its
      daytime peak. What is likely at night, when the load falls to a third of
      the peak?
    answer: 'High voltage and a leading power factor'
    explain: |
      Fixed banks give the same reactive power at any load, so at night the surplus flows back and raises the voltage.
      Fixed banks are therefore sized for the lightest load, and the rest are switched.
    wrong:
      'High voltage and a lagging power factor': 'The banks now supply more reactive power than the load takes, so the current leads.'
      'Reduced voltage and a leading power factor': 'A leading current through the line reactance raises the voltage.'
      'Reduced voltage and a lagging power factor': 'That describes a heavy load with too little correction.'

  - id: 1315
    stem: >-
      A solar farm at the end of a long feeder exports at unity power factor,
      and at noon the voltage there exceeds its limit. Which change lowers that
      voltage without reducing the real power exported?
    answer: 'Setting the inverters to absorb reactive power'
    explain: |
      Power sent back through the resistance of the line raises the voltage at the far end by about PR/V.
      Drawing reactive power through the line reactance causes a drop of about QX/V, which offsets the rise.
    wrong:
      'Setting the inverters to supply reactive power': 'Exported reactive power adds to the voltage rise.'
      'Switching on a capacitor bank beside the solar farm': 'A shunt capacitor raises the voltage further.'
      'Moving nearby daytime loads to another feeder': 'With less local load, more power flows back and the voltage rises further.'
