skill: Single-phase motors
problems:
  - stem: >-
      A motor is running on a {V}, {f} line. Its run capacitor has {Vc} across it
      and carries {I}. What is the actual capacitance of this capacitor?
    const: { V: 230 V, f: 60 Hz }
    cases:
      1101: { Vc: 340 V, I: 3.8 A }
      1102: { Vc: 315 V, I: 5.1 A }
      1103: { Vc: 365 V, I: 2.6 A }
    work:
      X: Vc / I | Ω
      answer: 1 / (2 * pi * f * X) | μF | 1dp
    explain: |
      Use the voltage across the capacitor itself. In a running motor it is often higher than the line voltage.
      X~C~ = V~C~ ÷ I = {Vc} ÷ {I} = {X}
      C in μF = 1,000,000 ÷ (2 × π × f × X~C~) = 1,000,000 ÷ (2 × π × {f} × {X}) = {answer}
    wrong:
      I / (2 * pi * f * V): 'That uses the line voltage instead of the capacitor voltage.'
      answer * 60 / 50: 'That uses 50 Hz instead of {f}.'
      1 / (pi * f * X): 'That leaves the 2 out of 2 × π × f.'

  - id: 1104
    stem: >-
      You open a resistance-start split-phase motor. Compared with the running
      winding, how can you recognize the starting winding?
    answer: 'Thinner wire and higher resistance'
    explain: |
      Thin wire gives the starting winding a high resistance, so its current lags less than that of the running winding.
      This difference in timing starts the rotor. The thin wire can carry the current for just a few seconds.
    wrong:
      'Thinner wire and lower resistance': 'The thin wire is chosen to raise the resistance.'
      'Thicker wire and higher resistance': 'The thick wire goes in the winding that carries current all the time.'
      'Thicker wire and lower resistance': 'That describes the running winding.'

  - id: 1105
    stem: >-
      A capacitor-start motor can start a much heavier load than a plain
      split-phase motor of the same size. What does the capacitor do?
    answer: 'It puts the two winding currents farther out of phase'
    explain: |
      The capacitor makes the current in the starting winding lead, so the two currents are close to 90° apart instead of about 30°.
      This gives a stronger rotating field and more starting torque.
    wrong:
      'It brings the two winding currents exactly into phase': 'Currents in phase make a field that pulses but does not rotate.'
      'It releases a charge that it has stored since the last run': 'On AC it charges and discharges in every cycle; no stored charge is needed.'
      'It changes the starting current from AC to steady DC': 'A capacitor does not rectify, and it blocks steady DC.'

  - id: 1106
    stem: >-
      In the single-phase motor shown, switch S opens when the rotor nears full
      speed. What type of motor is it?
    figure: motor-with-speed-switch
    answer: 'Capacitor-start, capacitor-run'
    explain: |
      At starting, the two capacitors are in parallel and give a high starting torque.
      Switch S then drops out C~2~. The run capacitor C~1~ keeps the auxiliary winding working.
    wrong:
      'Capacitor-start, induction-run': 'In that motor, the switch disconnects the whole auxiliary winding.'
      'Permanent-split capacitor': 'That motor has one capacitor and no starting switch.'
      'Resistance-start, induction-run': 'That motor has a starting switch but no capacitor.'

  - id: 1107
    stem: >-
      The three terminals of a single-phase compressor have lost their marks. With
      all wires removed, an ohmmeter gives the readings shown. Which terminals are
      common, start and run?
    figure: compressor-terminals
    answer: 'Y common, X start, Z run'
    explain: |
      The highest reading, 7 Ω, is both windings in series. The terminal left out of that reading, Y, is the common.
      From the common, the start winding has the higher resistance, 5 Ω, and the run winding the lower, 2 Ω.
    wrong:
      'Y common, Z start, X run': 'The common is right, but the start winding has the higher resistance.'
      'Z common, X start, Y run': 'Start to run would then read 7 Ω + 2 Ω, not 5 Ω.'
      'Z common, Y start, X run': 'The common cannot be one end of the highest reading.'

  - id: 1108
    stem: >-
      The 115/230 V motor shown is connected for 230 V. Why does its starting
      circuit go to the joint between the two running coils, instead of to L1?
    figure: dual-voltage-single-phase
    answer: 'To give that circuit its rated voltage'
    explain: |
      The starting circuit is built for 115 V. The two running coils in series divide the 230 V, so each has about 115 V across it.
      One starting winding and capacitor can then serve on both supply voltages.
    wrong:
      'To give that circuit its leading current': 'The capacitor makes the current lead, wherever the circuit is connected.'
      'To cut that circuit out near full speed': 'The switch in the starting circuit does that.'
      'To reverse the current in that circuit': 'That takes swapping the two leads of the starting circuit, and it reverses the motor.'

  - id: 1109
    stem: >-
      The washing-machine motor shown has two identical windings, A and B, and one
      capacitor. The motor is stopped, switch S is moved from 1 to 2, and power is
      applied again. What changes?
    figure: two-winding-capacitor-motor
    answer: 'It turns in the opposite direction'
    explain: |
      In position 1, winding A is directly on the line and B is fed through the capacitor. In position 2 they trade places.
      The other winding now has the leading current, so the field rotates the other way.
    wrong:
      'It turns the same way at half speed': 'The number of poles is the same in both positions.'
      'It turns the same way with more torque': 'The windings are identical, so the torque is the same in both positions.'
      'It hums and does not start to turn': 'Both windings still get current, one of them through the capacitor.'

  - id: 1110
    stem: >-
      An ordinary capacitor-start motor on a lathe is running forward at full
      speed. The operator flips its drum switch straight to REVERSE. What does the
      motor do?
    answer: 'It keeps running forward'
    explain: |
      The starting winding sets the direction, but at full speed the centrifugal switch has disconnected it.
      The running winding drives the rotor whichever way it is already turning. Let the motor stop before reversing it.
    wrong:
      'It brakes hard and reverses': 'A three-phase motor does that, because its field reverses at once.'
      'It stalls and hums': 'The running winding still gives torque while the rotor is turning.'
      'It coasts slowly to a stop': 'The running winding is still energized in the REVERSE position.'

  - id: 1111
    stem: >-
      A small AC fan motor has one coil and no capacitor. A thick copper ring
      circles part of each pole face. What happens if these rings are cut open?
    answer: 'It no longer starts by itself'
    explain: |
      This is a shaded-pole motor. Current induced in each ring delays the flux in that part of the pole.
      The field then sweeps across the pole and starts the rotor. With the rings open, the field just pulses.
    wrong:
      'It starts in the other direction': 'That needs closed rings on the opposite side of each pole.'
      'Its coil takes no current': 'The rings are not connected to the coil.'
      'It runs at twice its normal speed': 'The rings do not set the number of poles or the frequency.'

  - id: 1112
    stem: >-
      A 1 hp piston air compressor must start against pressure on a single-phase
      supply. Which type of motor suits it?
    answer: 'Capacitor-start'
    explain: |
      A piston compressor under pressure needs a high torque to begin turning.
      A capacitor-start motor gives about two to three times its full-load torque at standstill.
    wrong:
      'Permanent-split capacitor': 'Its small run capacitor gives a low starting torque, which suits fans.'
      'Split-phase': 'Its modest starting torque suits easy loads, such as grinders.'
      'Shaded-pole': 'It has the weakest start and is made for very small loads.'
