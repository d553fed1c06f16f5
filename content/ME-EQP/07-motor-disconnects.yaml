skill: Motor disconnects and controllers
problems:
  - stem: >-
      A {P}, {V} three-phase motor has a table full-load current of {I}. Apart
      from horsepower and fuse size, what is the minimum ampere rating of its
      fused disconnect switch?
    const: { V: 230 V, k: 115% }
    cases:
      701: { P: 15 hp }
      702: { P: 20 hp }
      703: { P: 50 hp }
    work:
      I: motorCurrent(P, "3ph230") | A
      answer: k * I | A
    explain: |
      The disconnect carries the motor current for hours, so it must be rated at least {k} of the table value.
      Table row: {P} at {V}, I = {I}
      Rating = {k} × I = {k} × {I} = {answer}
    wrong:
      1.25 * I: 'That uses 125%, the figure for the conductors.'
      2.5 * I: 'That uses 250%, the limit for an inverse-time breaker.'
      1.75 * I: 'That uses 175%, the limit for a time-delay fuse.'
    source: 'PEC, Article 4.30'

  - stem: >-
      A disconnect must be able to open the circuit of a stalled {P}, {V}
      three-phase motor. Assume that the motor's code letter stands for {c} with
      the rotor locked. What is the locked-rotor current?
    cases:
      704: { P: 10 hp, V: 230 V, c: 6.2 kVA/hp }
      705: { P: 25 hp, V: 400 V, c: 5.5 kVA/hp }
      706: { P: 5 hp, V: 230 V, c: 7.9 kVA/hp }
    work:
      S: P * c | kVA
      W: S | VA
      answer: W / (sqrt(3) * V) | A
    explain: |
      The code letter gives the kVA that a stalled motor draws for each horsepower.
      S = hp × kVA per hp = {P} × {c} = {S} = {W}
      I = S ÷ (√3 × V) = {W} ÷ (√3 × {V}) = {answer}
    wrong:
      W / V: 'That leaves out √3, as if the motor were single-phase.'
      W / (3 * V): 'That divides by 3 instead of √3.'
      sqrt(3) * W / V: 'That multiplies by √3 instead of dividing by it.'

  - id: 707
    stem: >-
      The plan shows a pump motor in a small store. A solid wall hides it from
      its starter and disconnect. The disconnect cannot be locked, and there is
      free space in both rooms. What does this installation need?
    figure: pump-room-plan
    answer: 'Another disconnect, in the pump room'
    explain: |
      A person working on a motor must be able to see the switch that isolates it.
      The starter needs a disconnect in sight too, so the first one stays where it is.
    wrong:
      'The disconnect moved to the pump room': 'The starter would then have no disconnect in sight.'
      'A stop button, in the pump room': 'A stop button acts on the control circuit and does not isolate the motor.'
      'A pilot light, in the pump room': 'A light cannot keep someone in the other room from starting the motor.'
    source: 'Based on NEC Article 430'

  - id: 708
    stem: 'Which device may serve as the disconnecting means of a 15 hp three-phase motor?'
    answer: 'A three-pole molded-case circuit breaker'
    explain: |
      A motor disconnect must open all the ungrounded wires together, and must not be able to close by itself.
      A suitably rated breaker or a horsepower-rated switch does this.
    wrong:
      'A three-pole magnetic contactor': 'A control signal or a control fault can close it again.'
      'A set of three single-pole switches': 'One pole could be left closed while the others are open.'
      'A key switch in the coil circuit': 'It opens the control circuit and leaves the power wires connected.'
    source: 'Based on NEC Article 430'

  - id: 709
    stem: >-
      The control circuit shown has a grounded neutral N. The motor is stopped.
      The wire to the remote buttons then touches its grounded metal conduit at
      point X. What happens?
    figure: control-circuit-ground
    answer: 'The motor starts, and Stop cannot stop it'
    explain: |
      Current flows from L through coil M to X, and returns through the conduit. It bypasses both buttons.
      The buttons belong on the ungrounded side of the coil, where the same fault would blow the fuse.
    wrong:
      'The motor starts, and Stop still stops it': 'The fault path does not pass through the Stop button.'
      'The fuse blows, and the motor stays stopped': 'The coil is between L and the fault, so just its normal current flows.'
      'Nothing happens until Start is pressed': 'The fault has already completed the coil circuit through the conduit.'
    source: 'Based on NEC Article 430'

  - id: 710
    stem: >-
      The coil of a 400 V motor starter is fed at 230 V from a separate lighting
      panel in another room. What is required at the starter?
    answer: 'A control disconnect next to the motor disconnect'
    explain: |
      Opening the motor disconnect leaves the separate control supply live inside the starter.
      Both sources need a disconnect, side by side, so that a worker opens and locks both, then tests for voltage.
    wrong:
      'A pilot light that shows when the control supply is on': 'A light gives a warning but no way to remove the voltage.'
      'A fuse in the control wire, inside the starter': 'A fuse protects the wire, but its supply side stays live in the starter.'
      'A stop button that can be locked in the open position': 'The control wires up to the button would stay live.'
    source: 'Based on NEC Article 430'

  - id: 711
    stem: >-
      A spare starter is marked "3-phase: 7.5 hp at 230 V, 15 hp at 460 V" and
      "1-phase: 3 hp at 230 V". With the right overload units, which motor may
      it control?
    answer: '10 hp, 460 V, three-phase'
    explain: |
      The starter's horsepower rating, at the voltage and phase in use, must be at least that of the motor.
      The same horsepower takes more current at a lower voltage or on single phase, which is harder on the contacts.
    wrong:
      '10 hp, 230 V, three-phase': 'At 230 V three-phase, the starter is rated 7.5 hp.'
      '5 hp, 230 V, single-phase': 'On single phase, the starter is rated 3 hp.'
      '20 hp, 460 V, three-phase': 'At 460 V, the starter is rated 15 hp.'
    source: 'Based on NEC Article 430'

  - id: 712
    stem: >-
      A single-pole float switch of ample horsepower rating runs a small pump
      fed by two ungrounded lines. A two-pole disconnect is ahead of it, in
      sight. Is the float switch acceptable as the controller?
    answer: 'Yes, a controller just has to start and stop the motor'
    explain: |
      A controller need not open every wire. One pole is enough to stop a single-phase motor.
      The stopped motor is still live, so open and lock the disconnect and test for voltage before any work.
    wrong:
      'Yes, one open line makes the whole motor safe to work on': 'The other line keeps the winding live to ground.'
      'No, a controller has to open every ungrounded line': 'That is the rule for the disconnect, which is a separate device here.'
      'No, a motor has to be run through a magnetic contactor': 'Any suitably rated switch may be the controller of a small motor.'
    source: 'Based on NEC Article 430'

  - id: 713
    stem: >-
      A compressor motor is started by a pressure switch. Its overload relay
      sometimes trips during starting. The owner wants a plain timer, with no
      speed sensor, to bypass the relay at each start. What is true of such a
      bypass?
    answer: 'It is not allowed on a motor that starts automatically'
    explain: |
      Nobody is there to see an automatic start fail, and a stalled motor has no overload protection during the bypass.
      The exception is for very long starts. It needs listed equipment that senses rotation and shuts down a failed start.
      Find the cause of the hard start, and check the size and trip class of the relay.
    wrong:
      'It is not allowed on any motor, however it is started': 'A motor started by hand may have its relay bypassed during starting, under set conditions.'
      'It is allowed if the branch fuses are the time-delay type': 'Branch fuses sized for short circuits do not protect a stalled motor.'
      'It is allowed if the motor has a service factor of 1.15': 'The service factor changes the relay size and does not permit a bypass.'
    source: 'Based on NEC Article 430'

  - stem: >-
      One fused switch disconnects a whole {V} three-phase dryer. It has a {P1}
      motor (table current {I1}), a {P2} motor ({I2}) and a {H} heater, all on
      together. What is the minimum ampere rating of the switch?
    const: { V: 230 V, k: 115% }
    cases:
      714: { P1: 10 hp, P2: 3 hp, H: 36 A }
      715: { P1: 5 hp, P2: 2 hp, H: 25 A }
      716: { P1: 7.5 hp, P2: 3 hp, H: 45 A }
    work:
      I1: motorCurrent(P1, "3ph230") | A
      I2: motorCurrent(P2, "3ph230") | A
      T: I1 + I2 + H | A
      answer: k * T | A
    explain: |
      The switch carries and breaks all the loads together, so they are treated as one large motor.
      Total = I~1~ + I~2~ + heater = {I1} + {I2} + {H} = {T}
      Rating = {k} × total = {k} × {T} = {answer}
    wrong:
      1.25 * I1 + I2 + H: 'That takes 125% of the largest motor plus the rest, which is a rule for wires.'
      k * I1 + I2 + H: 'That applies {k} to the largest motor alone.'
      T: 'That is the total current, with no margin.'
    source: 'Based on NEC Article 430'
