skill: Electrical faults in motors
problems:
  - stem: >-
      A three-phase motor runs hot. Its line voltages are {V1}, {V2} and {V3}.
      Voltage unbalance is the largest difference from the average, as a percentage
      of the average. What is the unbalance?
    cases:
      1301: { V1: 236 V, V2: 233 V, V3: 221 V }
      1302: { V1: 408 V, V2: 403 V, V3: 386 V }
      1303: { V1: 467 V, V2: 463 V, V3: 447 V }
    work:
      Va: (V1 + V2 + V3) / 3 | V
      d: Va - V3 | V
      answer: d / Va | % | 2dp
    explain: |
      A small voltage unbalance causes a much larger current unbalance. Above about 1%, a motor should carry less than its full load.
      Average = ({V1} + {V2} + {V3}) ÷ 3 = {Va}
      Largest difference = {Va} − {V3} = {d}
      Unbalance = {d} ÷ {Va} × 100% = {answer}
    wrong:
      (V1 - V3) / Va: 'That uses the gap between the highest and lowest readings.'
      (V1 - Va) / Va: 'That uses the highest reading, but the lowest is farther from the average.'
      (V1 - V3) / 2 / Va: 'That halves the gap between highest and lowest, but the average is not midway between them.'

  - stem: >-
      A motor winding should last {L} when it runs at {T1}. Dirt on the cooling
      fins makes it run at {T2} instead. Assume that each {step} of extra heat
      halves the life of insulation. How long should the winding last?
    const: { step: 10 °C }
    cases:
      1304: { L: 20 years, T1: 110 °C, T2: 140 °C }
      1305: { L: 25 years, T1: 105 °C, T2: 145 °C }
      1306: { L: 16 years, T1: 115 °C, T2: 145 °C }
    work:
      n: (T2 - T1) / step
      answer: L / 2^n | years | 2dp
    explain: |
      Heat ages insulation. Halve the life once for every {step} of extra temperature.
      Number of halvings = ({T2} − {T1}) ÷ {step} = {n}
      Life = {L} ÷ 2^{n}^ = {answer}
    wrong:
      L / (2 * n): 'That divides by 2 × {n} instead of halving {n} times.'
      L / 2: 'That halves the life just once.'
      L / n: 'That divides by the number of halvings instead of halving each time.'

  - id: 1307
    stem: >-
      A three-phase pump motor ran well yesterday. Today it hums and will not
      start, although its shaft is free. A clamp meter shows a heavy current in two
      lines and none in the third. What is the likely cause?
    answer: 'One line fuse has blown'
    explain: |
      With one line open, the motor gets single-phase power. Its field pulses but does not rotate, so there is no starting torque.
      Switch off at once, because the two live lines carry nearly locked-rotor current.
    wrong:
      'Two lines have been swapped': 'The motor would start and run backward, with current in all three lines.'
      'The supply voltage is too low': 'All three lines would still carry current.'
      'One rotor bar has cracked': 'A rotor fault does not stop the current in a supply line.'

  - id: 1308
    stem: >-
      You open a burned-out delta-connected motor. All the coils of one phase are
      evenly blackened. The other two phases look almost new. What most likely
      happened?
    answer: 'It ran with one supply line open'
    explain: |
      With one line open, one delta winding is directly across the two live lines. The other two are in series across them.
      The single winding carries about twice the current of the others and burns first.
    wrong:
      'It ran with too heavy a load': 'An overload on a balanced supply darkens all three phases alike.'
      'It ran with its cooling fan broken': 'Poor cooling overheats the whole winding.'
      'It was started too many times': 'Starting current heats all three phases equally.'

  - id: 1309
    stem: >-
      A motor draws unequal currents, highest in line L1, which feeds lead T1. After
      isolation, lockout and a test for voltage, you move each motor lead to the next
      line, keeping the same rotation. After restarting, L1 is still highest. Where is the
      cause?
    answer: 'In the supply to the motor'
    explain: |
      Moving all three leads one place puts each motor phase on a different line.
      If the high current stays with a line, the supply is unbalanced. If it follows a motor lead, the motor is at fault.
    wrong:
      'In the winding on lead T1': 'The high current would have moved with T1 to its new line.'
      'In the bars of the rotor': 'The turning rotor passes all three phases, so it cannot favor one line.'
      'In the driven machine': 'A heavy load raises all three currents together.'

  - id: 1310
    stem: >-
      A squirrel-cage motor drives a steady load from a steady supply. It has become
      slow to start and runs below its usual speed. Its ammeter swings up and down in
      a regular beat. What is the likely fault?
    answer: 'Broken bars in the rotor'
    explain: |
      Broken bars carry no current, so the motor has less torque and more slip.
      As the damaged part slips past each pole of the field, the line current rises and falls.
    wrong:
      'A grounded stator coil': 'That gives leakage or a trip, not a regular beat.'
      'Moisture in the winding': 'That lowers the insulation resistance but does not reduce the torque.'
      'A reversed phase sequence': 'The motor would run backward, with a steady current.'

  - id: 1311
    stem: >-
      A 230 V induction motor drives a fully loaded conveyor. At the end of a long
      feeder it gets just 200 V. How do its running current and speed compare with
      the nameplate?
    answer: 'Higher current, lower speed'
    explain: |
      The conveyor still needs the same torque, but the lower voltage weakens the field.
      The rotor slips more and the motor draws more current, so it overheats.
    wrong:
      'Lower current, lower speed': 'A heater takes less current on low voltage, but a loaded motor must still deliver its power.'
      'Higher current, higher speed': 'A weak field speeds up a DC shunt motor, not an induction motor.'
      'Lower current, higher speed': 'That is the result of a lighter load, not of a lower voltage.'

  - id: 1312
    stem: >-
      A 5 hp three-phase induction motor has a nameplate current of 13 A.
      Uncoupled, at rated voltage, it runs quietly and still draws 5 A in each
      line. What is most of this current doing?
    answer: 'Setting up the magnetic field'
    explain: |
      An induction motor needs magnetizing current to set up its field, even with no load.
      About one fourth to one half of full-load current is usual and is not a fault. It is mostly reactive and uses little power.
    wrong:
      'Overcoming friction and fan drag': 'Even with perfect bearings and no fan, the motor would draw about this much.'
      'Supplying the losses in the core': 'Core loss takes just a small part of the no-load current.'
      'Leaking through the insulation': 'Good insulation leaks a few milliamperes at most.'

  - id: 1313
    stem: >-
      A split-phase motor starts quickly, but it stays noisy and its current stays
      high, even with no load. Within a minute, its thin-wire winding begins to
      smoke. What is the likely fault?
    answer: 'The centrifugal switch is stuck closed'
    explain: |
      The centrifugal switch should disconnect the starting winding at about three fourths of full speed.
      If its contacts weld together, that winding stays on the line and soon burns.
    wrong:
      'The centrifugal switch is stuck open': 'The motor would hum without starting, and the thin winding would stay cold.'
      'The running winding has an open coil': 'The motor could not start by itself on one winding.'
      'The starting winding leads are reversed': 'The motor would run normally in the other direction.'

  - id: 1314
    stem: >-
      An electric fan has a permanent-split capacitor motor. Over some months it has
      become slow on every speed setting, and it often needs a push. The shaft spins
      freely and the voltage is normal. What is the likely fault?
    answer: 'The run capacitor has lost capacitance'
    explain: |
      The capacitor feeds the auxiliary winding during both starting and running.
      As it ages and loses microfarads, that winding gets less current and the torque falls. Fit a new one of the same rating.
    wrong:
      'The centrifugal switch has worn out': 'This type of motor has no centrifugal switch.'
      'The thermal fuse has blown open': 'The fan would not run at all, even with a push.'
      'The sleeve bearings have dried out': 'Dry bearings also slow a fan, but the shaft would feel stiff.'

  - id: 1315
    stem: >-
      A pump motor runs below its nameplate current on balanced, rated voltage. Its
      pressure tank has lost its air, so the motor now runs for 10 seconds and rests
      for 10 seconds. Why does it overheat?
    answer: 'Each start adds a large burst of heat'
    explain: |
      Starting current is about six times the rated current, so it makes heat about 36 times as fast.
      With frequent starts the heat builds up, and the shaft fan gives no cooling during the rests.
    wrong:
      'Each stop sends a heavy current back to the line': 'The open switch disconnects the motor, so no current flows back.'
      'The winding draws current during the rests': 'The motor is switched off while it rests.'
      'The motor is too lightly loaded': 'A light load makes less heat in the winding, not more.'
