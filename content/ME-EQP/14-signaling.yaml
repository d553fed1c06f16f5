skill: Fire alarm and signaling circuits
problems:
  - id: 1401
    stem: >-
      The conventional fire alarm zone shown has three heat detectors and an
      end-of-line resistor R. The wire breaks at point X. What is the result?
    figure: fire-alarm-zone
    answer: 'A trouble signal, and D₁ can still give an alarm'
    explain: |
      The panel watches a small current through R. A break stops it, which the panel reports as trouble.
      D₁ is still connected to the panel by both wires. D₂ and D₃ are cut off until the wire is repaired.
    wrong:
      'A trouble signal, and D₃ can still give an alarm': 'D₃ is beyond the break, so its contact cannot reach the panel.'
      'No signal, and D₁ can still give an alarm': 'The panel notices that the current through R has stopped.'
      'No signal, and D₃ can still give an alarm': 'The panel notices the break, and D₃ is on the far side of it.'

  - id: 1402
    stem: >-
      A helper adds a smoke detector to a conventional fire alarm zone by splicing
      a T-tap into the middle of the run. The detector works when tested. What is
      wrong with this?
    answer: 'A break in the tap would give no trouble signal'
    explain: |
      The panel checks just the wires that lead to the end-of-line resistor.
      The circuit must go in and out of each detector, so that any break opens that path.
    wrong:
      'A break in the tap would sound a false alarm': 'An alarm needs a rise in current, and a break causes none.'
      'The tap halves the voltage at the other detectors': 'The detectors are in parallel, so each gets the same voltage.'
      'The tap shorts out the end-of-line resistor': 'A detector at rest draws almost no current and shorts nothing.'

  - stem: >-
      A fire alarm system draws {Is} on standby and {Ia} in alarm. Assume that its
      battery must supply {ts} of standby and then {ta} of alarm, with {m} added
      to the total for aging. What is the least battery capacity?
    const: { ts: 24 h, m: 20% }
    cases:
      1403: { Is: 0.35 A, Ia: 3.2 A, ta: 15 min }
      1404: { Is: 0.18 A, Ia: 2.4 A, ta: 15 min }
      1405: { Is: 0.42 A, Ia: 4.6 A, ta: 30 min }
    work:
      th: ta | h
      Q: Is * ts + Ia * th | Ah
      answer: Q * (1 + m) | Ah
    explain: |
      Add the ampere-hours of the two periods, then add the allowance for aging.
      Alarm time = {ta} ÷ 60 min/h = {th}
      Q = standby + alarm = {Is} × {ts} + {Ia} × {th} = {Q}
      Capacity = Q × (1 + {m}) = {Q} × (1 + {m}) = {answer}
    wrong:
      Q: 'That leaves out the allowance for aging.'
      Is * ts * (1 + m): 'That leaves out the alarm period.'
      Q * (1 - m): 'That takes {m} off instead of adding it.'

  - id: 1406
    stem: 'How should the 230 V supply to a fire alarm control panel be arranged?'
    answer: 'On its own marked circuit, with no GFCI'
    explain: |
      The panel must not lose power because of another load or a small leakage current.
      Its breaker is marked and secured, so that nobody turns it off by mistake.
    wrong:
      'On its own marked circuit, through a GFCI': 'A nuisance trip would leave the system on its battery until that ran down.'
      'On the hall lighting circuit, with no GFCI': 'A lighting fault or repair would cut the power to the panel.'
      'On the hall lighting circuit, through a GFCI': 'Both a lighting fault and a nuisance trip could cut its power.'

  - id: 1407
    stem: 'What makes a doorbell or thermostat circuit a Class 2 circuit?'
    answer: 'A source that limits both its voltage and its power'
    explain: |
      A Class 2 source cannot deliver enough to start a fire or give a dangerous shock, even in a fault.
      That is why lighter wiring is allowed on its load side.
    wrong:
      'A voltage of 24 V or less, from any source': 'A large battery has a low voltage but can still set a thin wire on fire.'
      'A cable that has two layers of insulation': 'The cable does not limit the energy in the circuit.'
      'A load that draws a very small current': 'A small load does not limit the current in a short circuit.'
    source: 'Based on NEC Article 100'

  - id: 1408
    stem: >-
      A helper wants to pull a 24 V Class 2 door-chime cable into a conduit with
      230 V lighting wires. What is the main safety reason to refuse?
    answer: 'A fault could put 230 V on the chime wiring'
    explain: |
      Chime wires and buttons are lightly insulated, and people treat them as harmless.
      They are kept apart from power wires, so that damaged insulation cannot make them deadly.
    wrong:
      'The chime current could overheat the lighting wires': 'The chime current is small and brief.'
      'A short in the chime cable could start a fire': 'A Class 2 source limits the power in such a short. The danger comes from the lighting wires.'
      'Induction could put a deadly voltage on the button': 'With good insulation, the lighting wires couple far too little energy into the cable to hurt anyone.'

  - id: 1409
    stem: >-
      Network cables are being installed above a suspended ceiling, beside a
      lighting conduit. How should they be supported?
    answer: 'On their own hooks, fixed to the structure'
    explain: |
      A conduit and its straps are made to carry just the conduit and its wires.
      Unrelated cables need their own supports, which also keeps the ceiling panels free to lift.
    wrong:
      'With cable ties, along the lighting conduit': 'A raceway may not be used to support unrelated cables.'
      'In loose bundles, on top of the ceiling tiles': 'They would load the tiles and block access through them.'
      'With steel straps, along a sprinkler pipe': 'Sprinkler pipes must not carry other systems.'
    source: 'Based on NEC Article 300'

  - id: 1410
    stem: >-
      A cable TV installer grounds the cable shield to a new rod of his own. It is
      not connected to the grounding of the electric service. What should be done?
    answer: 'Bond the new rod to the service grounding'
    explain: |
      In a lightning surge, two separate rods can be thousands of volts apart.
      That voltage appears inside the TV, where both systems meet. A bonding wire keeps them together.
    wrong:
      'Move the new rod farther from the service rod': 'More distance can make the voltage between them greater.'
      'Drive the new rod deeper than the service rod': 'A lower resistance does not hold the two systems at one voltage.'
      'Remove the rod and leave the shield ungrounded': 'A surge on the cable would then go to ground through the TV.'
    source: 'Based on NEC Article 250'
