skill: Clamp meters and testers
problems:
  - stem: >-
      A current is too small for your clamp meter to read well. You coil the wire so that
      it passes through the jaws {N} times, all in the same direction. The meter reads
      {I}. What is the current in the wire?
    cases:
      401: { N: 5, I: 2.4 A }
      402: { N: 6, I: 2.1 A }
      403: { N: 4, I: 1.8 A }
    work:
      answer: I / N | A
    explain: |
      A clamp meter adds up all the current that passes through its jaws, so each pass counts once.
      I = reading ÷ passes = {I} ÷ {N} = {answer}
    wrong:
      I * N: 'That multiplies by {N}, but the coil has already multiplied the current.'
      I: 'That is the sum of all {N} passes, not the current in one.'
      I / (N - 1): 'That counts the loops outside the jaws, which are one fewer than the passes.'

  - id: 404
    stem: >-
      A heater draws 8 A through a sound two-wire cord. A helper closes a clamp meter
      around the whole cord. What does it read?
    answer: 'About 0 A'
    explain: |
      A clamp meter senses the magnetic field of the net current through its jaws.
      The 8 A going out and the 8 A coming back cancel. To read the load, clamp one wire alone.
    wrong:
      'About 8 A': 'That is the reading around one wire alone.'
      'About 16 A': 'The two currents flow in opposite directions, so they subtract instead of adding.'
      'About 4 A': 'The wires do not share the current; each carries all 8 A, in opposite directions.'

  - id: 405
    stem: >-
      A healthy three-phase motor draws 20 A in each of its three lines. A clamp meter
      is closed around two of the lines, as shown. What does it read?
    figure: clamp-two-lines
    answer: 'About 20 A'
    explain: |
      At every instant, the currents in the three lines add up to zero.
      Any two together are therefore equal and opposite to the third, so the meter shows the current of the line left outside.
    wrong:
      'About 40 A': 'The two currents do not peak together, so they cannot be added directly.'
      'About 35 A': 'That is √3 × 20 A, the reading if one of the two wires went through backward.'
      'About 0 A': 'The fields cancel when all three lines are inside the jaws.'

  - id: 406
    stem: >-
      A transformer-type clamp meter works well on motor feeders. On one cable of a
      battery that is delivering a steady 40 A, it reads zero. Why?
    answer: 'A steady magnetic field induces nothing in its coil'
    explain: |
      The jaws are the core of a current transformer, which needs a changing field.
      For DC, use a clamp meter with a Hall-effect sensor, and zero it before each reading.
    wrong:
      'A direct current makes no magnetic field': 'Every current makes a magnetic field; with DC the field is steady.'
      'The battery voltage is too low for the jaws to sense': 'The jaws respond to the current, whatever the voltage.'
      'The jaws were put on the cable facing the wrong way': 'On a DC clamp that just changes the sign; this meter reads zero either way.'

  - id: 407
    stem: >-
      A noncontact voltage tester lights at a known live outlet. Held against a grounded
      metal-clad cable, it stays dark. What have you learned about the cable?
    answer: 'Nothing, because the armor shields the tester'
    explain: |
      This tester senses the electric field around a live wire, and grounded metal blocks that field.
      To prove a circuit dead, isolate and lock it out, then test the wires with a contact tester proved before and after.
    wrong:
      'It is dead, because the tester was proved first': 'A good tester still cannot sense a live wire through grounded armor.'
      'It has no load, because the tester senses current': 'The tester responds to voltage and needs no load current.'
      'Its neutral is open, because the field has no return': 'A live wire has an electric field whether or not its neutral is connected.'

  - id: 408
    stem: >-
      The lamp of a neon test screwdriver glows when its tip is on a live wire and a
      finger is on its cap. What keeps the current through the user small?
    answer: 'A high resistance in series with the lamp'
    explain: |
      The lamp current returns to earth through the body, and one resistor holds it below about a milliampere.
      Water or a crack can bypass that resistor, so a wet or damaged tester can give a full shock.
    wrong:
      'A low resistance in parallel with the lamp': 'That would bypass the lamp and raise the current through the user.'
      'A small fuse in series with the metal tip': 'A fuse does not reduce a current; it opens after the current is already too large.'
      'A step-down transformer inside the handle': 'The handle holds just a resistor, a neon lamp and a spring.'

  - id: 409
    stem: >-
      A three-light plug-in tester shows "correct" at a grounding outlet on a
      line-to-neutral supply. Which fault could the outlet still have?
    answer: 'Neutral and ground swapped'
    explain: |
      Each light just shows whether there is voltage between two of the three contacts.
      Neutral and ground are at nearly the same voltage, so the tester cannot tell one from the other.
    wrong:
      'Line and neutral swapped': 'That puts voltage between the neutral and ground contacts, which the tester shows.'
      'Ground contact not connected': 'The light between line and ground would stay dark.'
      'Neutral contact not connected': 'The light between line and neutral would stay dark.'

  - id: 410
    stem: >-
      A three-phase pump would be damaged by even a moment of reverse running. Its
      terminals are marked for the correct direction. Which instrument do you use on the
      new supply before connecting it?
    answer: 'A phase-sequence indicator'
    explain: |
      A three-phase motor turns in the order in which the three line voltages reach their peaks.
      The indicator shows this order, so you can match the lines to the marked terminals with no trial start.
    wrong:
      'A power-factor meter': 'It compares voltage with load current, and no load is connected yet.'
      'A true-rms voltmeter': 'The three line voltages read the same in either sequence.'
      'A frequency meter': 'The frequency is 60 Hz in either sequence.'

  - id: 411
    stem: >-
      An office panel has no labels. You must find which breaker feeds one outlet, but
      you may not switch off any circuit. Which instrument is made for this job?
    answer: 'A circuit tracer'
    explain: |
      Its transmitter plugs into the live outlet and puts a signal on that circuit.
      You pass the receiver along the breakers, and it responds most strongly at the one that carries the signal.
    wrong:
      'A continuity tester': 'It has its own battery and is for dead circuits.'
      'A megohmmeter': 'It tests insulation, and the circuit must be dead for that.'
      'A noncontact tester': 'It lights at every live breaker and cannot tell them apart.'

  - id: 412
    stem: >-
      A shaft has one chalk mark. A stroboscope shows two still marks at 3,480 flashes per
      minute. It shows one still mark at 1,740, at 870 and at 580 flashes per minute.
      What is the shaft speed?
    answer: '1,740 rpm'
    explain: |
      The true speed is the highest flash rate that shows a single still mark.
      At twice that rate the mark is lit every half turn and appears in two places. At a half or a third of it, whole turns pass unseen.
    wrong:
      '3,480 rpm': 'Two marks mean two flashes in each turn, so this rate is twice the speed.'
      '870 rpm': 'At this rate the shaft makes two full turns between flashes.'
      '580 rpm': 'At this rate the shaft makes three full turns between flashes.'
