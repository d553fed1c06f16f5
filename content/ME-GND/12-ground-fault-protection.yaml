skill: Ground-fault protection
problems:
  - id: 1201
    stem: >-
      A 230 V line-to-neutral circuit has a working ground-fault circuit
      interrupter (GFCI). A worker in dry, insulating boots touches two things at
      once. In which case will the GFCI NOT protect him?
    answer: 'The line wire and the neutral wire'
    explain: |
      A GFCI trips when some of the current that goes out does not come back through it.
      A body between line and neutral looks like any other load, because the two currents stay equal.
    wrong:
      'The line wire and the grounding wire': 'Current on the grounding wire bypasses the sensor, so the GFCI trips.'
      'The line wire and a buried metal pipe': 'The current leaves by the pipe, so the GFCI senses the loss.'
      'The line wire and a wet concrete wall': 'The current leaks to earth, so the GFCI senses the loss.'

  - id: 1202
    stem: >-
      You fit a GFCI breaker and connect its white pigtail to the neutral bar. The
      neutral of the circuit is also left on that bar. The breaker holds with no
      load, but trips when any load is switched on. What is the cure?
    answer: 'Move the circuit neutral to the breaker'
    explain: |
      Both the outgoing and the returning current must pass through the sensor in the breaker.
      If the return goes straight to the bar, the whole load looks like leakage.
    wrong:
      'Move the pigtail to the grounding bar': 'The pigtail belongs on the neutral bar, and the return would still miss the sensor.'
      'Move the circuit neutral to the grounding bar': 'The return current would still miss the sensor.'
      'Change to a breaker of more amperes': 'It trips on unbalance, not on overload.'

  - stem: >-
      An office circuit has a {T} earth-leakage breaker. To avoid false trips, the
      normal leakage must not exceed {k} of that rating. The wiring leaks {w}, and
      each computer leaks {c}. How many computers may the circuit supply?
    cases:
      1204: { T: 30 mA, k: 30%, w: 2 mA, c: 0.8 mA }
      1205: { T: 30 mA, k: 30%, w: 2.2 mA, c: 1.2 mA }
      1206: { T: 30 mA, k: 25%, w: 1.4 mA, c: 0.9 mA }
    work:
      lim: k * T | mA
      left: lim - w | mA
      x: left / c | 3sf
      answer: floor(x)
    choice: '{answer} computers'
    explain: |
      Small leakage currents add up, and the breaker senses their total.
      Limit = {k} × {T} = {lim}
      Left for computers = {lim} − {w} = {left}
      Number = {left} ÷ {c} = {x}, rounded down to {answer}
    wrong:
      floor(lim / c): 'That leaves out the {w} that the wiring leaks.'
      floor((T - w) / c): 'That uses the full {T} instead of {k} of it.'
      ceil(x): 'That rounds up, which puts the leakage over the limit.'

  - id: 1207
    stem: >-
      The 1600 A main breaker of a mall has ground-fault protection of equipment.
      The manager says that GFCIs are therefore not needed at wet-area outlets. Why
      is he wrong?
    answer: 'The main needs far more current to trip than a person can survive'
    explain: |
      Equipment protection is usually set at hundreds of amperes, to limit the damage from arcing faults.
      A small fraction of one ampere can kill, so people need a device that trips on milliamperes.
    wrong:
      'The main senses faults between phases, not faults to ground': 'It does sense faults to ground, but only large ones.'
      'The main senses faults on its supply side, not on its load side': 'It senses ground faults on its load side.'
      'The main sounds an alarm for a ground fault but does not open': 'It does open, once the fault is above its setting.'

  - id: 1208
    stem: >-
      A ground-fault relay uses one ring-shaped sensor on a three-phase, four-wire
      feeder with line-to-neutral loads. Which wires must pass through the ring?
    answer: 'The three phases and the neutral'
    explain: |
      The currents in all the circuit wires add up to zero while there is no ground fault.
      Fault current returns outside the ring, and the relay senses what is missing.
    wrong:
      'The three phases and no other wire': 'Normal neutral current would then look like a ground fault.'
      'The three phases and the grounding wire': 'Neutral current would trip it, while a real fault would cancel out.'
      'The phases, neutral and grounding wire': 'Fault current returning through the ring would cancel and go unseen.'

  - id: 1209
    stem: >-
      A damaged lamp cord sputters and sparks between its two wires. The bursts
      are too brief to trip the 20 A breaker, and nothing leaks to ground. Which
      device is made to detect this?
    answer: 'An arc-fault circuit interrupter'
    explain: |
      An arc can start a fire without drawing a lasting overcurrent.
      An AFCI recognizes the ragged current pattern of arcing and opens the circuit.
    wrong:
      'A ground-fault circuit interrupter': 'With no leakage to ground, the two wire currents stay equal.'
      'A surge protective device': 'That limits brief overvoltages. It does not open for arcing.'
      'A thermal overload relay': 'That needs a lasting overcurrent to heat it.'
