skill: Running generator sets
problems:
  - stem: >-
      A generator set is rated {S} at {pf} power factor. It runs at {k} of its
      rated kW and burns {c} at this load. How long will {F} of usable fuel last?
    const: { pf: 0.8 }
    cases:
      501: { S: 125 kVA, k: 70%, c: 0.28 L/kWh, F: 300 L }
      502: { S: 50 kVA, k: 60%, c: 0.32 L/kWh, F: 150 L }
      503: { S: 250 kVA, k: 65%, c: 0.27 L/kWh, F: 400 L }
    work:
      P: S * pf * k | kW
      q: P * c | L/h
      answer: F / q | h | 1dp
    explain: |
      An engine burns fuel for the real power that it delivers.
      P = kVA × pf × load = {S} × {pf} × {k} = {P}
      Fuel per hour = {P} × {c} = {q}
      Time = fuel ÷ fuel per hour = {F} ÷ {q} = {answer}
    wrong:
      F / (S * k * c): 'That treats the kVA rating as kW.'
      F / (S * pf * c): 'That is the time at full load, but the set runs at {k}.'
      F / (S * c): 'That uses the full kVA rating, with neither the power factor nor the part load.'

  - stem: >-
      A three-phase, wye-connected generator is rated {S}, with {V} from each line
      to neutral. Heaters between one line and neutral already draw {I}. How much
      more heater load can this same phase take within its rated current?
    const: { V: 230 V }
    cases:
      504: { S: 30 kVA, I: 25 A }
      505: { S: 45 kVA, I: 40 A }
      506: { S: 75 kVA, I: 70 A }
    work:
      Sp: S / 3 | kVA
      S1: V * I | kVA
      answer: Sp - S1 | kVA | 2dp
    explain: |
      Each phase winding can give one third of the rating. It cannot borrow from the other two.
      Rating of one phase = {S} ÷ 3 = {Sp}
      Present load = V × I ÷ 1000 = {V} × {I} ÷ 1000 = {S1}
      Spare = {Sp} − {S1} = {answer}
    wrong:
      S - S1: 'That lets one phase use the rating of all three.'
      S / sqrt(3) - S1: 'That divides the rating by √3, but each phase has one third of it.'
      Sp: 'That is the whole rating of the phase, before the present load is taken off.'

  - id: 507
    stem: >-
      A 60 Hz diesel generator set runs alone at half load. Its meters show the
      correct voltage but a steady 56 Hz. What should be adjusted?
    answer: 'The governor, to raise the speed'
    explain: |
      The frequency of an alternator depends on its speed and its number of poles.
      The governor sets the engine speed, so it sets the frequency. The voltage regulator sets the voltage.
    wrong:
      'The governor, to reduce the speed': 'A slower engine gives an even lower frequency.'
      'The regulator, to strengthen the field': 'That raises the voltage and leaves the frequency low.'
      'The regulator, to weaken the field': 'That lowers the voltage, which is already correct.'

  - id: 508
    stem: >-
      Two three-phase generator sets will run in parallel on one bus. Which of
      these may be different for the two sets?
    answer: 'The shaft speed in rpm'
    explain: |
      The sets must match in voltage, frequency and phase sequence, and be in phase when the breaker closes.
      Their speeds may differ: four poles at 1800 rpm and six poles at 1200 rpm both give 60 Hz.
    wrong:
      'The frequency in hertz': 'Sets at different frequencies cannot stay in step.'
      'The phase sequence': 'Closing with opposite sequences acts like a short circuit.'
      'The terminal voltage': 'Both sets join the same bus, and a mismatch drives current between them.'

  - id: 509
    stem: >-
      Three lamps are wired across the open breaker of an incoming generator, as
      shown. The voltages are equal. The lamps slowly brighten and go dark
      together. When should the breaker be closed?
    figure: synchronizing-lamps
    answer: 'In the middle of the dark period'
    explain: |
      Each lamp shows the voltage across one pole of the breaker. That voltage is zero when the generator is in phase with the bus.
      A lamp looks dark well before its voltage reaches zero, so aim for the middle of the dark period.
    wrong:
      'In the middle of the bright period': 'The generator is then 180° out of phase, the worst moment to close.'
      'Just as the lamps stop glowing': 'A lamp stops glowing while there is still a large voltage across it.'
      'Just as the lamps begin to glow again': 'By then the generator has drifted well out of phase.'

  - id: 510
    stem: >-
      You are bringing a generator onto a live bus. The synchroscope pointer stands
      still at the 6 o'clock position, opposite the top mark. What does this show?
    answer: 'Equal frequencies, but out of phase'
    explain: |
      The pointer turns when the frequencies differ. Its position shows the phase angle between the generator and the bus.
      At 6 o'clock they are 180° apart. Do not close; raise the speed slightly so that the pointer creeps to the top.
    wrong:
      'Equal frequencies, and in phase': 'The voltages are in phase when the pointer is at the top mark.'
      'Generator frequency much too low': 'The pointer would keep turning in the SLOW direction.'
      'Generator frequency much too high': 'The pointer would keep turning in the FAST direction.'

  - id: 511
    stem: >-
      All the three-phase motors in a building run correctly on utility power. On
      a newly installed standby generator, they all run backward. With everything
      isolated, locked out and tested for voltage, where should two lines be swapped?
    answer: 'Between the generator and the transfer switch'
    explain: |
      The generator is connected with a phase sequence opposite to that of the utility.
      Correct it in the wires that carry generator power alone, so that the utility sequence is not disturbed.
    wrong:
      'Between the transfer switch and the main panel': 'The motors would then run backward on utility power.'
      'Between the utility meter and the transfer switch': 'The motors would then run backward on both sources.'
      'Between each motor and its own magnetic starter': 'That reverses each motor on both sources, so they still disagree.'

  - id: 512
    stem: >-
      A 200 kW diesel generator set has run for weeks with a load of about 15 kW.
      Black, oily liquid now drips from its exhaust joints. What is the usual cure?
    answer: 'Run it for some hours at a heavy load'
    explain: |
      A diesel engine on a very light load stays too cool to burn all its fuel. The deposit in the exhaust is called wet stacking.
      A heavy load, such as a load bank, heats the engine and clears the deposit.
    wrong:
      'Run it for some hours with no load': 'The engine would run even cooler and leave more unburned fuel.'
      'Set the governor to a lower speed': 'That lowers the frequency and does not heat the engine.'
      'Fit a larger radiator and cooling fan': 'The engine is running too cool, not too hot.'

  - id: 513
    stem: >-
      A diesel generator set has carried a heavy load for three hours. Utility
      power is now back and steady. What is the correct way to stop the set?
    answer: 'Remove the load, run a few minutes, then stop'
    explain: |
      A few minutes without load let the oil, coolant and fan carry heat out of the engine and alternator.
      The load comes off first, so that it never gets a falling voltage and frequency.
    wrong:
      'Remove the load, then stop the engine at once': 'Oil and coolant stop flowing while the engine parts are still very hot.'
      'Slow to idle with the load still on, then stop': 'The load would get a low frequency and voltage.'
      'Stop the engine first, then open the main breaker': 'The load is dragged down with the engine, and nothing gets time to cool.'

  - id: 514
    stem: >-
      Two equal generator sets run in parallel and show equal kW. Set A shows far
      more amperes than set B, at a low lagging power factor. What evens out the
      currents?
    answer: 'Less field on A and more on B'
    explain: |
      In parallel, the governors share the kW and the field currents share the reactive load.
      Set A is carrying too much lagging reactive current, so it has too much excitation.
    wrong:
      'More field on A and less on B': 'That moves even more reactive current onto set A.'
      'Less fuel to A and more to B': 'That upsets the kW, which is already equal, and leaves the reactive load on A.'
      'More fuel to A and less to B': 'That adds kW to set A and raises its current further.'

  - id: 515
    stem: >-
      A 3 kVA portable generator runs a 2 kW heater well. It nearly stalls, and its
      voltage collapses, when a healthy 1.5 hp air compressor is switched on alone.
      Why?
    answer: 'The motor takes several times its running current to start'
    explain: |
      An induction motor started on full voltage takes about six times its running current.
      A generator must be sized for this starting kVA, not just for the running load.
    wrong:
      'The motor takes several times the running power of the heater': 'A 1.5 hp motor takes about 1.5 kW when running, less than the heater.'
      'The motor takes a leading current that weakens the generator field': 'An induction motor takes a lagging current.'
      'The motor sends its counter emf back against the generator': 'Counter emf lowers the current, and it builds up as the motor gains speed.'
