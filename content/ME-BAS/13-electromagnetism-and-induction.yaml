skill: Electromagnetism and induction
problems:
  - stem: >-
      One side of a coil has {N} wires, each carrying {I}. A length of {l} of this
      side lies at right angles to a {B} field. What is the force on this side of
      the coil?
    cases:
      1301: { N: 20, I: 5 A, l: 25 cm, B: 0.7 T }
      1302: { N: 12, I: 15 A, l: 30 cm, B: 0.6 T }
      1303: { N: 30, I: 4 A, l: 15 cm, B: 0.5 T }
    work:
      lm: l | m
      F1: B * I * lm | N
      answer: N * F1 | N
    explain: |
      A wire that carries current across a magnetic field feels a force. The forces on all the wires add.
      L = {l} ÷ 100 = {lm}
      F~wire~ = B × I × L = {B} × {I} × {lm} = {F1}
      F = wires × F~wire~ = {N} × {F1} = {answer}
    wrong:
      F1: 'That is the force on one wire.'
      bare(N * B * I * l): 'That leaves the length in centimeters instead of meters.'
      bare(N * I * lm / B): 'That divides by the flux density instead of multiplying.'

  - stem: >-
      The flux through a coil of {N} turns falls steadily from {F1} to {F2} in
      {t}. What voltage is induced in the coil?
    cases:
      1304: { N: 400, F1: 8 mWb, F2: 2 mWb, t: 0.05 s }
      1305: { N: 250, F1: 5 mWb, F2: 1 mWb, t: 0.04 s }
      1306: { N: 600, F1: 12 mWb, F2: 3 mWb, t: 0.2 s }
    work:
      dF: F1 - F2 | Wb
      answer: N * dF / t | V
    explain: |
      By Faraday's law, the induced voltage is the turns times the change of flux per second.
      ΔΦ = ({F1} − {F2}) ÷ 1000 = {dF}
      E = N × ΔΦ ÷ t = {N} × {dF} ÷ {t} = {answer}
    wrong:
      N * F1 / t: 'That uses the starting flux instead of the change in flux.'
      N * (F1 + F2) / t: 'That adds the two values of flux instead of subtracting them.'
      bare(N * dF): 'That never divides by the time taken.'

  - stem: >-
      A straight conductor {l} long moves at right angles through a {B} field. How
      fast must it move to generate {E}?
    cases:
      1307: { l: 40 cm, B: 0.8 T, E: 4.8 V }
      1308: { l: 25 cm, B: 0.6 T, E: 3 V }
      1309: { l: 50 cm, B: 0.9 T, E: 5.4 V }
    work:
      lm: l | m
      answer: E / (B * lm) | m/s
    explain: |
      A conductor cutting flux generates E = B × L × v, with its length in meters.
      L = {l} ÷ 100 = {lm}
      v = E ÷ (B × L) = {E} ÷ ({B} × {lm}) = {answer}
    wrong:
      bare(E / (B * l)): 'That leaves the length in centimeters.'
      bare(E * B * lm): 'That multiplies the voltage by B × L instead of dividing.'
      bare(E / B * lm): 'That keys in E ÷ B × L without the brackets, which multiplies by the length.'

  - id: 1310
    stem: >-
      The figure shows the end of a straight wire. Conventional current flows out
      of the screen, toward you. Which way does its magnetic field point at P?
    figure: wire-end-view
    answer: 'To the left'
    explain: |
      Point your right thumb along the conventional current. Your fingers curl the way the field circles the wire.
      With the current toward you the field runs counterclockwise, so above the wire it points left.
    wrong:
      'To the right': 'That is the direction at P for a current flowing away from you.'
      'Toward the wire': 'The field circles the wire; it does not point into it.'
      'Away from the wire': 'The field forms rings around the wire, not spokes.'

  - id: 1311
    stem: >-
      A wire lies between two magnet poles as shown. Conventional current flows
      into the screen, away from you. Which way is the wire pushed?
    figure: wire-between-poles
    answer: 'Toward the bottom of the figure'
    explain: |
      The field runs from N to S, left to right. The wire's own field circles it clockwise.
      The two fields add above the wire and oppose below it. The wire is pushed toward the weaker side, as Fleming's left-hand rule also shows.
    wrong:
      'Toward the top of the figure': 'That is the direction for a current flowing toward you.'
      'Toward the north pole on the left': 'The force is at right angles to the field, not against it.'
      'Toward the south pole on the right': 'That is the direction of the field, and the force is at right angles to it.'

  - id: 1312
    stem: 'Which change swaps the north and south poles of a DC electromagnet with a soft iron core?'
    answer: 'Exchanging the two supply leads'
    explain: |
      The poles depend on which way the current circles the core.
      Curl your right fingers along the conventional current, and your thumb points to the north end.
    wrong:
      'Turning the core end for end in the coil': 'Soft iron takes its poles from the coil, whichever way it is put in.'
      'Adding a resistor in series': 'Less current weakens the poles but does not swap them.'
      'Removing half of the turns': 'The current still circles the core in the same direction.'

  - id: 1313
    stem: >-
      The positive and negative cables of a DC feeder lie side by side. A short
      circuit at the far end sends a very large current through them. What does
      the magnetic force do to the cables?
    answer: 'It pushes them apart'
    explain: |
      Currents in opposite directions repel, and currents in the same direction attract.
      The force grows with the square of the current, so cables and busbars are braced for faults.
    wrong:
      'It pulls them together': 'Conductors attract when their currents flow in the same direction.'
      'It cancels out to zero': 'The fields cancel far away, but each cable still lies in the field of the other.'
      'It drags them lengthwise': 'The force is at right angles to the current, not along it.'

  - id: 1314
    stem: >-
      A coil is connected to a sensitive center-zero meter. A magnet is pushed
      into the coil and then held still. What does the pointer do?
    answer: 'It swings one way, then returns to zero'
    explain: |
      A voltage is induced only while the flux through the coil is changing.
      A magnet at rest gives a steady flux and no voltage, however strong it is.
    wrong:
      'It swings one way, then stays there': 'A lasting reading would need the flux to keep changing.'
      'It waits, then rises once the magnet stops': 'The voltage appears during the motion, not after it.'
      'It stays at zero the whole time': 'The moving magnet induces a voltage, with no battery needed.'

  - id: 1315
    stem: >-
      The north pole of a magnet is moved toward one end of a short-circuited
      coil. What does that end of the coil become while the magnet approaches?
    answer: 'A north pole that repels the magnet'
    explain: |
      By Lenz's law, an induced current opposes the change that causes it.
      The coil pushes back on the magnet, and the work of moving the magnet becomes electrical energy.
    wrong:
      'A south pole that attracts the magnet': 'That happens when the north pole is pulled away.'
      'A north pole that attracts the magnet': 'Two north poles repel each other.'
      'A south pole that repels the magnet': 'A south pole would attract the approaching north pole.'

  - id: 1316
    stem: >-
      A switch arcs badly when it turns off a large DC magnet coil. It hardly arcs
      with a heater of the same current. Why does the coil cause the arc?
    answer: 'Its collapsing field induces a high voltage'
    explain: |
      Opening the switch makes the flux of the coil fall very fast.
      This self-induction gives a voltage, often many times the supply, that keeps current flowing across the gap.
    wrong:
      'Its resistance drops as the switch opens': 'The resistance of the winding does not change at that moment.'
      'Its core releases a stored static charge': 'The coil stores its energy in a magnetic field, not as charge on the core.'
      'Its current jumps far above normal': 'The current falls from its normal value; it is the voltage that jumps.'

  - id: 1317
    stem: >-
      An aluminum disk spins freely. It slows quickly when a strong magnet is held
      near its edge, without touching. What brakes the disk?
    answer: 'Eddy currents induced in the disk'
    explain: |
      The moving metal cuts flux, so currents circulate inside it.
      Their field opposes the motion. The brake magnet in a disk-type kilowatt-hour meter works this way.
    wrong:
      'Hysteresis loss in the disk': 'Hysteresis needs a magnetic material such as iron.'
      'Static charge on the disk': 'Nothing rubs on the disk, and a magnet does not attract static charge.'
      'Residual magnetism in the disk': 'Aluminum does not keep any magnetism.'

  - id: 1318
    stem: >-
      Two separate coils are wound on one iron core. The first is switched onto a
      battery, left on for a minute, then switched off. When is a voltage induced
      in the second coil?
    answer: 'At switch-on and again at switch-off'
    explain: |
      In mutual induction, a changing current in one coil changes the flux through another.
      The flux grows at switch-on and falls at switch-off, giving two pulses of opposite polarity.
    wrong:
      'For the whole minute that it is on': 'Once the current is steady, the flux is steady and induces nothing.'
      'At switch-on but not at switch-off': 'A falling flux induces a voltage just as a rising one does.'
      'At switch-off but not at switch-on': 'The flux also changes while it is building up.'
