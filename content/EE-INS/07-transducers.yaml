skill: Transducers
problems:
  - stem: >-
      One strain gauge with a gauge factor of {GF} lies along a tie rod whose
      modulus is {E}. It is the only active arm of an equal-arm bridge excited at
      {Vs}. Loading the rod changes the open-circuit output from zero to {Vo}.
      What is the stress?
    cases:
      701: { GF: 2.1, E: 200 GPa, Vs: 5 V, Vo: 1.4 mV }
      702: { GF: 2.05, E: 70 GPa, Vs: 10 V, Vo: 3.6 mV }
      703: { GF: 2.12, E: 200 GPa, Vs: 6 V, Vo: 1.1 mV }
    work:
      eps: 4 * Vo / (GF * Vs) | 5sf
      answer: E * eps | MPa | 3sf
    explain: |
      A quarter bridge gives V~o~ ≈ (V~s~/4)(ΔR/R), and ΔR/R is the gauge factor times the strain.
      ε = 4V~o~ / (GF × V~s~) = 4 × {Vo} / ({GF} × {Vs}) = {eps}
      σ = Eε = {E} × {eps} = {answer}
    wrong:
      E * Vo / (GF * Vs): 'That uses the output of a full bridge, with four active gauges.'
      E * 2 * Vo / (GF * Vs): 'That uses the output of a half bridge, with two active gauges.'
      E * 4 * Vo / Vs: 'That takes ΔR/R as the strain, leaving out the gauge factor.'

  - stem: >-
      A platinum RTD has {R0} at 0 °C and a constant α of {al} per °C. It is
      connected by two leads of {Rl} each, and {Rm} is measured at the panel. What
      is the temperature of the sensor?
    const: { R0: 100 Ω, al: 0.00385 }
    cases:
      704: { Rl: 1.8 Ω, Rm: 134.2 Ω }
      705: { Rl: 2.5 Ω, Rm: 149.6 Ω }
      706: { Rl: 1.2 Ω, Rm: 123.9 Ω }
    work:
      Rt: Rm - 2 * Rl | Ω
      answer: bare((Rt - R0) / (al * R0)) | °C
    explain: |
      In a two-wire connection both leads add to the sensor, whose resistance is R~0~(1 + αT).
      R~T~ = {Rm} − 2 × {Rl} = {Rt}
      T = (R~T~ − R~0~) / (αR~0~) = ({Rt} − {R0}) / ({al} × {R0}) = {answer}
    wrong:
      bare((Rm - R0) / (al * R0)): 'That counts the resistance of the leads as part of the sensor.'
      bare((Rm - Rl - R0) / (al * R0)): 'That removes one lead, but the current passes through both.'
      bare(Rt / (al * R0)): 'That divides the whole resistance, not its rise above R~0~.'

  - stem: >-
      A thermocouple with a constant sensitivity of {S} produces {V} at a terminal
      block that is at {Tr}. Copper leads run from the block to a voltmeter with no
      cold-junction compensation, in a room at {room}. What is the temperature of
      the hot junction?
    cases:
      707: { S: 0.041 mV/°C, V: 9.37 mV, Tr: 38 °C }
      708: { S: 0.054 mV/°C, V: 7.62 mV, Tr: 42 °C }
      709: { S: 0.068 mV/°C, V: 5.48 mV, Tr: 34 °C }
    const: { room: 25 °C }
    work:
      dT: V / S | °C | 6sf
      answer: dT + Tr | °C
    explain: |
      A thermocouple's emf measures the difference between its hot junction and its reference junction, here the block where its wires meet copper.
      ΔT = V / S = {V} / ({S}) = {dT}
      T = ΔT + T~ref~ = {dT} + {Tr} = {answer}
    wrong:
      V / S: 'That would be right with the reference junction at 0 °C.'
      V / S - Tr: 'That subtracts the reference temperature instead of adding it.'
      V / S + room: 'That takes the room as the reference, but the thermocouple wires end at the block.'

  - stem: >-
      A 4 to 20 mA transmitter is linear in the differential pressure across an
      orifice plate. It gives 4 mA at no flow and 20 mA at {Qm}. What flow does
      {I} represent?
    cases:
      710: { Qm: 250 m³/h, I: 10.7 mA }
      711: { Qm: 85 m³/h, I: 13.3 mA }
      712: { Qm: 640 m³/h, I: 8.9 mA }
    const: { lo: 4 mA, span: 16 mA, hi: 20 mA }
    work:
      x: (I - lo) / span | 5sf
      answer: Qm * sqrt(x) | m³/h
    explain: |
      The signal above 4 mA gives the fraction of full differential pressure, and flow varies as its square root.
      Δp / Δp~max~ = ({I} − {lo}) / {span} = {x}
      Q = Q~max~√(Δp / Δp~max~) = {Qm} × √{x} = {answer}
    wrong:
      Qm * x: 'That takes flow as proportional to the differential pressure.'
      Qm * I / hi: 'That ignores both the 4 mA zero and the square root.'
      Qm * x^2: 'That squares the pressure fraction instead of taking its root.'

  - stem: >-
      An incremental shaft encoder has {N} lines per revolution and two channels
      in quadrature. Its counter registers every rising and falling edge of both
      channels, and collects {c} counts in {t}. What is the shaft speed?
    cases:
      713: { N: 500, c: 587, t: 0.02 s }
      714: { N: 1024, c: 3950, t: 0.05 s }
      715: { N: 360, c: 1675, t: 0.04 s }
    const: { minute: 60 s/min }
    work:
      n: c / (4 * N * t) | rev/s | 6sf
      answer: n | rpm
    explain: |
      Two edges on each of two channels give four counts for every line.
      n = counts / (4Nt) = {c} / (4 × {N} × {t}) = {n}
      In rpm, n = {n} × {minute} = {answer}
    wrong:
      c / (N * t): 'That allows one count per line instead of four.'
      c / (2 * N * t): 'That allows for the edges of one channel alone.'
      bare(n): 'That is the speed in revolutions per second.'

  - id: 716
    stem: >-
      The core of an LVDT moves from 2 mm on one side of its null to 2 mm on the
      other. How does the AC output of its series-opposed secondaries compare with
      what it was?
    answer: 'Same amplitude, opposite phase'
    explain: |
      The output is the difference of the two secondary voltages. Its size follows the distance from the null.
      Past the null the other secondary dominates, so a phase-sensitive detector is needed to tell direction.
    wrong:
      'Same amplitude, unchanged phase': 'The difference changes sign when the other secondary becomes the stronger.'
      'Double amplitude, opposite phase': 'The amplitude follows the 2 mm from the null, not the 4 mm traveled.'
      'Double amplitude, unchanged phase': 'That is the result of moving to 4 mm on the same side.'

  - id: 717
    stem: >-
      A second, identical strain gauge is to cancel the effect of temperature on
      the one active gauge of a bridge. Where should it be mounted and wired?
    answer: 'On unstressed metal nearby, in an adjacent arm'
    explain: |
      Equal resistance changes in adjacent arms cancel, while those in opposite arms add.
      The dummy gauge must share the temperature and the material of the active one, but not its strain.
    wrong:
      'On unstressed metal nearby, in the opposite arm': 'Changes in opposite arms add, so the temperature error would double.'
      'On equally strained metal, in an adjacent arm': 'That cancels the strain signal along with the temperature error.'
      'On equally strained metal, in the opposite arm': 'That doubles both the strain signal and the temperature error.'

  - id: 718
    stem: >-
      A weight is placed on a piezoelectric force sensor connected to a voltage
      amplifier, and is left there. What does the output do?
    answer: 'It jumps and then decays toward zero'
    explain: |
      The crystal releases a fixed charge when the force changes. That charge leaks away through the insulation and the amplifier.
      Such sensors therefore suit vibration and impact rather than static loads.
    wrong:
      'It jumps and then holds its new value': 'Holding the charge would need infinite leakage resistance.'
      'It climbs for as long as the weight stays': 'A steady force gives a fixed charge, not a steady current.'
      'It rises slowly to a steady value': 'The charge appears at once, and nothing replaces it as it leaks.'

  - id: 719
    stem: >-
      Which sensor can measure the steady DC current in a battery cable without
      the circuit being opened?
    answer: 'A Hall element in a gapped core'
    explain: |
      A Hall voltage is proportional to the flux density itself, so a constant field gives a constant output.
      Sensors that work by induction respond just to a changing flux.
    wrong:
      'A Rogowski coil with an integrator': 'The coil senses di/dt, which is zero for a steady current.'
      'A split-core current transformer': 'A constant flux induces nothing in its secondary.'
      'A four-terminal manganin shunt': 'It measures DC, but the circuit must be opened to insert it.'
