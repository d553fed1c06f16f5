skill: Troubleshooting starters
problems:
  - id: 1401
    stem: >-
      The contactor in this 230 V circuit will not pull in. With START held
      down, you measure from L2 to each numbered point. Points 1, 2 and 3 all
      read 230 V. Which part is open?
    figure: start-stop-test-points
    answer: 'The overload contact'
    explain: |
      In an open rung no current flows, so the sound parts, even the coil, drop no voltage.
      The whole supply appears across the break. Here that is between point 3 and L2.
    wrong:
      'The contactor coil': 'Point 3 would then read 0 V, being joined to L2 through OL.'
      'The START button': 'Points 2 and 3 would then read 0 V.'
      'The STOP button': 'All three points would then read 0 V.'

  - id: 1402
    stem: >-
      A motor keeps running at full speed after STOP is pressed. You measure 0 V
      across the contactor coil. What is the likely fault?
    answer: 'The main contacts are welded'
    explain: |
      With no voltage on the coil, the control circuit has done its job. The power contacts have failed to part.
      Stop the motor at its disconnect, lock out and test for voltage. Replace the contactor and find out why it welded.
    wrong:
      'The STOP button is shorted out': 'The coil would then still have its full voltage.'
      'The coil has an open winding': 'An open coil lets the contactor drop out.'
      'The overload contact is stuck': 'That contact is closed in normal running and cannot keep the motor on.'

  - id: 1403
    stem: >-
      A motor runs with equal currents in its three lines. Across the closed
      poles of its contactor, from line to load, you read 0.03 V, 1.8 V and
      0.04 V. What do the readings show?
    answer: 'The middle pole has a bad contact'
    explain: |
      A sound closed contact has almost no resistance, so it drops only millivolts.
      At the same current, a much larger drop means a much larger resistance. That pole is heating and will fail.
    wrong:
      'The two outer poles have bad contacts': 'A drop near zero is what a good closed contact gives.'
      'The middle pole is completely open': 'An open pole would carry no current, but the three currents are equal.'
      'The middle line has a higher voltage': 'A reading across one pole shows its own drop, not the supply voltage.'

  - id: 1404
    stem: >-
      The control fuse of a three-wire starter holds while the motor is off. It
      blows the instant that START is pressed, even with the motor leads
      removed. What is the likely fault?
    answer: 'A shorted contactor coil'
    explain: |
      The coil is the load that limits the current in the control rung.
      The fuse holds until START closes, so the short lies after that button, in the coil or its wiring.
    wrong:
      'A shorted motor winding': 'The motor is disconnected, and its current does not pass through the control fuse.'
      'A shorted STOP button': 'That button is normally closed, so a short across it adds no current.'
      'A shorted holding contact': 'That would pull the contactor in by itself, at normal coil current.'

  - id: 1405
    stem: >-
      A pump at the end of a long feeder is started by a float switch. Its
      contactor slams in and drops out, over and over. With the motor leads
      removed, it closes and holds quietly. What is the likely cause?
    answer: 'The voltage sags under the starting current'
    explain: |
      The starting current drops so much voltage in the feeder that the coil lets go. The voltage then recovers, and the coil pulls in again.
      This soon burns or welds the contacts. Look for undersized wires or a bad joint.
    wrong:
      'The shading ring on the magnet is cracked': 'It would then buzz with the motor disconnected too.'
      'The pole faces of the magnet are rusty': 'Rust would make it noisy with or without the motor.'
      'The overload heaters are a size too large': 'Oversized heaters trip late; they do not drop out the coil.'

  - stem: >-
      A {V} contactor coil needs {k} of its rated voltage to pull in. Take its
      current as {Ii} inrush and {Is} sealed. The supply is {V}, and each of the
      two control wires has {r}. Subtracting the wire drop directly, how long may
      the cable to a remote switch be?
    const: { k: 85% }
    cases:
      1406: { V: 24 V, Ii: 3 A, Is: 0.4 A, r: 0.009 Ω/m }
      1407: { V: 48 V, Ii: 3.5 A, Is: 0.5 A, r: 0.012 Ω/m }
      1408: { V: 24 V, Ii: 6.5 A, Is: 0.8 A, r: 0.0075 Ω/m }
    work:
      kd: k
      Vd: (1 - kd) * V | V
      R: Vd / Ii | Ω
      answer: R / (2 * r) | m | 3sf
    explain: |
      The coil must get enough voltage while it draws its inrush current, which flows out and back through the cable.
      Allowed drop = (1 − {kd}) × {V} = {Vd}
      R = drop ÷ I~inrush~ = {Vd} ÷ {Ii} = {R}
      Length = R ÷ (2 × r) = {R} ÷ (2 × {r}) = {answer}
    wrong:
      R / r: 'That is the length of both wires together; the cable is half as long.'
      Vd / Is / (2 * r): 'That uses the sealed current, but the coil must first pull in.'
      kd * V / Ii / (2 * r): 'That lets the wires drop {k} of the voltage, which is the share that the coil needs.'
