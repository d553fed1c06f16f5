skill: Slip and rotor quantities
problems:
  - stem: >-
      An alternator with {pg} poles, driven at {Ng}, supplies a three-phase
      induction motor with {pm} poles. The motor runs with a slip of {s}. What is
      its speed?
    cases:
      701: { pg: 10, Ng: 720 rpm, pm: 4, s: 3.5% }
      702: { pg: 14, Ng: 510 rpm, pm: 6, s: 4% }
      703: { pg: 12, Ng: 590 rpm, pm: 8, s: 4.5% }
    work:
      f: pg * Ng / 2 | Hz
      Ns: 2 * f / pm | rpm
      answer: Ns * (1 - s) | rpm | 0dp
    explain: |
      The alternator sets the frequency, and the motor runs below its own synchronous speed by the slip.
      f = p~g~N~g~ / 120 = {pg} × {Ng} / 120 = {f}
      N~s~ = 120f / p~m~ = 120 × {f} / {pm} = {Ns}
      N = N~s~(1 − s) = {Ns} × (1 − {s}) = {answer}
    wrong:
      Ns: 'That is the speed of the rotating field, with no slip.'
      Ns * (1 + s): 'That adds the slip, but a motor runs slower than its field.'
      Ng * (1 - s): 'That applies the slip to the speed of the alternator, which has a different number of poles.'

  - stem: >-
      The nameplate of a three-phase induction motor reads {f}, {N}. What is the
      frequency of its rotor currents at rated load?
    close: true
    cases:
      704: { f: 60 Hz, N: 1730 rpm }
      705: { f: 60 Hz, N: 1145 rpm }
      706: { f: 60 Hz, N: 853 rpm }
    work:
      p: 2 * floor(f / N)
      Ns: 2 * f / p | rpm
      s: (Ns - N) / Ns
      answer: s * f | Hz | 2dp
    explain: |
      Rotor frequency is slip times line frequency. The synchronous speed just above {N} is that of {p} poles.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s = (N~s~ − N) / N~s~ = ({Ns} − {N}) / {Ns} = {s}
      f~r~ = sf = {s} × {f} = {answer}
    wrong:
      (Ns - N) / N * f: 'That divides the slip speed by the rotor speed instead of the synchronous speed.'
      Ns - N: 'That is the slip speed in revolutions per second, not yet multiplied by the pole pairs.'
      (Ns - N) * p: 'That counts one cycle for each pole passed instead of each pair of poles.'

  - stem: >-
      At standstill, the wye-connected rotor of a wound-rotor motor shows {E}
      between open slip rings. Per phase, its resistance is {R} and its
      standstill reactance is {X}. Neglecting stator impedance, what is the rotor
      current at {s} slip with the rings shorted?
    cases:
      707: { E: 220 V, R: 0.12 Ω, X: 0.85 Ω, s: 5% }
      708: { E: 180 V, R: 0.08 Ω, X: 0.6 Ω, s: 4% }
      709: { E: 310 V, R: 0.15 Ω, X: 0.9 Ω, s: 6% }
    work:
      E2: E / sqrt(3) | V | 5sf
      Z: hypot(R, s * X) | Ω | 5sf
      answer: s * E2 / Z | A | 1dp
    explain: |
      When the rotor turns, both its emf and its reactance are the standstill values times the slip.
      E~2~ = {E} / √3 = {E2}
      Z~r~ = √(R~2~² + (sX~2~)²) = √({R}² + ({s} × {X})²) = {Z}
      I~r~ = sE~2~ / Z~r~ = {s} × {E2} / {Z} = {answer}
    wrong:
      s * E / Z: 'That uses the voltage between rings as the phase emf.'
      E2 / hypot(R, X): 'That is the rotor current at standstill.'
      s * E2 / R: 'That leaves out the rotor reactance, sX~2~.'

  - stem: >-
      A {p}-pole wound-rotor induction machine has its stator on a {f} supply.
      Another motor drives its rotor at {N} against the direction of the rotating
      field. What frequency appears at the slip rings?
    cases:
      710: { p: 6, f: 60 Hz, N: 1760 rpm }
      711: { p: 4, f: 60 Hz, N: 1170 rpm }
      712: { p: 10, f: 60 Hz, N: 1164 rpm }
    work:
      Ns: 2 * f / p | rpm
      s: (Ns + N) / Ns | 5sf
      answer: s * f | Hz | 0dp
    explain: |
      Driven against the field, the rotor cuts flux at the sum of the two speeds, so the slip exceeds 1.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s = (N~s~ + N) / N~s~ = ({Ns} + {N}) / {Ns} = {s}
      f~r~ = sf = {s} × {f} = {answer}
    wrong:
      abs(Ns - N) / Ns * f: 'That takes the difference of the speeds, as when the rotor turns with the field.'
      p * N / 2: 'That uses the shaft speed alone, as if the stator field stood still.'
      f: 'The rings give line frequency when the rotor is at rest.'

  - stem: >-
      A wound-rotor motor has a delta-connected stator on a {V} supply and a
      wye-connected rotor. Each stator phase has {a} times the effective turns of
      a rotor phase. Neglecting stator drops, what voltage appears between the
      open slip rings at standstill?
    cases:
      713: { V: 460 V, a: 2.6 }
      714: { V: 400 V, a: 3.4 }
      715: { V: 230 V, a: 2.2 }
    work:
      E: V / a | V | 5sf
      answer: sqrt(3) * E | V | 0dp
    explain: |
      At standstill the motor is a transformer whose turns ratio links phase voltages. A delta phase has the full line voltage.
      E~2~ = V~1~ / a = {V} / {a} = {E}
      V~rings~ = √3E~2~ = √3 × {E} = {answer}
    wrong:
      E: 'That is the emf of one rotor phase, not the voltage between two rings.'
      E / sqrt(3): 'That treats the stator as wye and the rotor as delta.'
      sqrt(3) * V * a: 'That multiplies by the turns ratio, but the rotor has fewer turns.'

  - id: 716
    stem: >-
      A four-pole, 60 Hz induction motor runs at 1740 rpm. How fast does the
      field set up by its rotor currents turn, as seen from the stator?
    answer: '1800 rpm'
    explain: |
      The 2 Hz rotor currents set up a field that moves forward at 60 rpm relative to the rotor.
      Carried along at 1740 rpm, it keeps step with the stator field, which is why the torque is steady at any slip.
    wrong:
      '1740 rpm': 'That is the speed of the rotor iron, which its own field overtakes.'
      '60 rpm': 'That is the speed of the rotor field relative to the rotor.'
      '1680 rpm': 'That subtracts the slip speed, but the rotor field moves forward on the rotor.'

  - id: 717
    stem: >-
      Why can a loaded induction motor not reach synchronous speed?
    answer: 'Its bars would cut no flux and carry no current'
    explain: |
      All rotor current is induced by motion relative to the rotating field.
      The rotor therefore settles at the slip that induces just enough current to match the load torque.
    wrong:
      'Its rotor reactance would be too high to pass current': 'Rotor reactance falls with slip and is zero at synchronous speed.'
      'Its stator field slows down as the shaft load rises': 'The speed of the field depends on the frequency and the poles, not on load.'
      'Its rotor iron loss would absorb all the input power': 'Rotor iron loss falls toward zero with the rotor frequency.'

  - id: 718
    stem: >-
      Why is the air gap of an induction motor made as short as mechanical
      clearance allows?
    answer: 'To lower the magnetizing current'
    explain: |
      The stator draws the mmf for the air gap from the line, as lagging current.
      A longer gap needs more of it, which raises the no-load current and lowers the power factor.
    wrong:
      'To lower the unbalanced magnetic pull': 'The same eccentricity is a larger share of a short gap, so the pull grows.'
      'To lower the magnetic noise': 'A short gap strengthens the slot harmonics and tends to add noise.'
      'To lower the tooth ripple loss': 'Tooth ripple loss grows as the gap is shortened.'

  - id: 719
    stem: >-
      Each phase of a three-phase stator, acting alone, gives a pulsating mmf of
      peak value F. What do the three give together when they carry balanced
      currents?
    answer: 'A rotating wave of amplitude 1.5F'
    explain: |
      Each pulsating mmf is two waves of amplitude F/2 that turn in opposite directions.
      The three backward waves cancel and the three forward waves add.
    wrong:
      'A rotating wave of amplitude 3F': 'That adds three peaks that occur at different times and places.'
      'A pulsating wave of amplitude 1.5F': 'The resultant keeps a constant amplitude and moves around the gap.'
      'A pulsating wave of amplitude 3F': 'That would need three windings on one axis carrying currents in phase.'

  - id: 720
    stem: >-
      What is the main purpose of skewing the bars of a squirrel-cage rotor?
    answer: 'To reduce cogging and magnetic hum'
    explain: |
      With skew, a rotor tooth never lines up with a stator tooth along its whole length.
      The reluctance then varies little with position, so the teeth do not lock and the torque is smoother.
    wrong:
      'To raise the breakdown torque': 'Skew adds leakage reactance, which lowers the breakdown torque slightly.'
      'To drive cooling air along the gap': 'Cooling air is moved by a fan or by blades on the end rings.'
      'To reduce the leakage reactance': 'Skew weakens the coupling with the stator and so increases leakage.'
