skill: Terms for circuits and equipment
problems:
  - id: 301
    stem: 'You are counting the outlets on a branch circuit. Which of these boxes is an outlet?'
    answer: 'A box that feeds a fixed ceiling fan'
    explain: |
      An outlet is any point where current leaves the wiring to supply equipment that uses it.
      It need not have a receptacle. Points for lights and for permanently wired appliances are outlets too.
    wrong:
      'A box where the circuit is spliced to branch': 'That is a junction. The current passes on, and no load is supplied there.'
      'A box that wires are pulled straight through': 'A pull box helps with the pulling. It supplies nothing.'
      'A box that holds the breaker of the circuit': 'The circuit starts there. Its outlets are where the loads connect.'
    source: 'Based on NEC Article 100'

  - id: 302
    stem: >-
      A bill of materials lists "devices" and "fittings" separately, in the
      code sense of the words. Which pair is one device and one fitting?
    answer: 'A snap switch and a locknut'
    explain: |
      The main job of a device is to carry or control electric energy, as a switch or a receptacle does.
      The main job of a fitting is mechanical, as with a locknut, a bushing or a coupling.
    wrong:
      'A snap switch and a receptacle': 'Both carry or control current, so both are devices.'
      'A bushing and a locknut': 'Both do a mechanical job, so both are fittings.'
      'A water heater and a bushing': 'A heater uses the energy, so it is utilization equipment and not a device.'
    source: 'Based on NEC Article 100'

  - id: 303
    stem: 'Each of these events causes an overcurrent in a motor circuit. Which one is classed as an overload?'
    answer: 'A worn bearing drags on the motor shaft'
    explain: |
      Overcurrent has three causes: overload, short circuit and ground fault.
      In an overload the current stays in its normal path, and the harm comes from heat that builds up over time.
      A dragging bearing makes the motor work harder, so more current flows through its undamaged windings.
    wrong:
      'Insulation fails between two phase windings': 'That is a short circuit: the current bypasses part of the windings.'
      'A bare lead touches the grounded frame': 'That is a ground fault: the current leaves its normal path.'
      'A loose washer bridges two line terminals': 'That is a short circuit. A fault is not classed as an overload.'
    source: 'Based on NEC Article 100'

  - id: 304
    stem: >-
      A clearance table is arranged by "voltage to ground". The equipment is on
      a 460 V three-phase delta system with no grounded point. Which voltage do
      you look up?
    answer: '460 V'
    explain: |
      On an ungrounded system, voltage to ground is taken as the highest voltage from that wire to any other wire.
      If one line faults to ground, the other two rise to the full line voltage above ground.
    wrong:
      '266 V': 'That is 460 V ÷ √3, which applies to a wye system with a grounded neutral.'
      '230 V': 'That is half the line voltage, as if a winding were grounded at its center.'
      '0 V': 'Having no grounded point does not make the lines safe to touch.'
    source: 'Based on NEC Article 100'

  - id: 305
    stem: >-
      A plan note calls for extra care with neutrals that supply "nonlinear
      loads". Which of these is such a load?
    answer: 'A bank of LED lights with electronic drivers'
    explain: |
      A load is nonlinear when its current does not have the same wave shape as the voltage.
      Electronic power supplies distort the current. The harmonics that result can add up in a shared neutral.
    wrong:
      'A water heater that cycles on a thermostat': 'It goes on and off, but while it is on its current is a sine wave.'
      'A string of incandescent lamps of mixed sizes': 'Hot filaments act as resistors, so the current follows the voltage.'
      'A three-phase oven with unequal heating elements': 'That load is unbalanced, but each current is still a sine wave.'
    source: 'Based on NEC Article 100'

  - id: 306
    stem: >-
      An overhead wire has a black plastic coat. Its data sheet calls it a
      "covered" conductor. What does this tell you about the coat?
    answer: 'It does not count as insulation'
    explain: |
      Conductors are bare, covered or insulated. The coat of a covered wire is not of a material or thickness recognized as insulation.
      Treat the wire as bare when you judge the danger of touching it.
    wrong:
      'It is insulation for low voltage': 'A wire with recognized insulation is called insulated, whatever its voltage.'
      'It is a jacket over the insulation': 'A covered wire has no recognized insulation under its coat.'
      'It is insulation for wet places': 'The coat may resist weather, but it has no rating as insulation.'
    source: 'Based on NEC Article 100'

  - id: 307
    stem: >-
      A floodgate motor is built to run at a steady load for one stated period
      of 15 minutes. It is then left off and cools completely. Which kind of
      duty is this?
    answer: 'Short-time duty'
    explain: |
      Short-time duty is a nearly constant load for a short, stated time.
      The motor is stopped before it reaches its final temperature. It would overheat if it ran on at that load.
    wrong:
      'Continuous duty': 'That is a steady load with no limit on the running time.'
      'Varying duty': 'In varying duty, both the load and the running time change widely.'
      'Periodic duty': 'That is a cycle of load and rest that repeats regularly.'
    source: 'Based on NEC Article 100'

  - id: 308
    stem: >-
      A specification says that certain wires must be "in a raceway". Which of
      these does NOT meet it?
    answer: 'A ladder-type cable tray'
    explain: |
      A raceway is an enclosed channel made to hold wires, cables or busbars. It may be metal or plastic, rigid or flexible.
      A cable tray is a support for cables. It does not enclose them.
    wrong:
      'A wireway with a hinged cover': 'With its cover closed it is an enclosed channel, so it is a raceway.'
      'A flexible metal conduit': 'A raceway need not be rigid.'
      'A rigid PVC conduit': 'A raceway need not be metal.'
    source: 'Based on NEC Article 100'

  - id: 309
    stem: 'A site plan marks one spot on the incoming supply as the "service point". What changes at that spot?'
    answer: 'Utility wiring ends and premises wiring begins'
    explain: |
      The service point is where the facilities of the utility connect to the wiring of the customer.
      It matters because the rules for premises wiring apply from there on.
    wrong:
      'Service wires end and the main feeder begins': 'That happens at the service disconnect.'
      'The feeder ends and the branch circuits begin': 'That happens at the last overcurrent devices, in a panelboard.'
      'High voltage ends and low voltage begins': 'That happens in a transformer, which may be on either side of the service point.'
    source: 'Based on NEC Article 100'
