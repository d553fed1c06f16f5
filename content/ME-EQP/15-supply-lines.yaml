skill: Safety of supply lines and stations
problems:
  - id: 1501
    stem: 'Which job falls under Part 2 of the Philippine Electrical Code rather than Part 1?'
    answer: 'Building a utility distribution line along a road'
    explain: |
      Part 1 covers wiring in and on buildings and other premises.
      Part 2 covers the supply system of a utility: its lines, substations and stations.
    wrong:
      'Wiring the dispensers of a gasoline filling station': 'Hazardous locations on premises are in Part 1.'
      'Running an overhead feeder between two school buildings': 'Outside feeders on private premises are in Part 1.'
      'Installing a standby generator in a private hospital': 'A generator that serves a building is in Part 1.'
    source: 'PEC, scope of Parts 1 and 2'

  - id: 1502
    stem: >-
      One pole carries a 13.2 kV primary, a 230 V secondary and a telephone cable.
      What is the usual order, from the top down?
    answer: 'Primary, secondary, telephone'
    explain: |
      The highest voltage goes farthest from the public.
      Telephone workers can then reach their cable without climbing past any power wire.
    wrong:
      'Primary, telephone, secondary': 'Telephone workers would have to work between two power circuits.'
      'Telephone, primary, secondary': 'Telephone workers would have to climb past both power circuits.'
      'Secondary, primary, telephone': 'Every service drop would have to pass down by the primary.'

  - id: 1503
    stem: >-
      A bare overhead line crosses a road. Under which conditions is its clearance
      above the road the smallest?
    answer: 'Heavy load on a hot, still day'
    explain: |
      A conductor gets longer as it heats, so it sags more.
      Clearance must be enough at the highest conductor temperature, not just on the day it is strung.
    wrong:
      'Heavy load on a cool, windy night': 'Cool moving air carries heat away, so the wire sags less.'
      'Light load on a hot, still day': 'A small current adds little heat to that of the sun.'
      'Light load on a cool, windy night': 'The wire is then at its coolest and tightest.'

  - stem: >-
      A {L} pole is set {D} deep in level ground. The lowest wire is attached {T}
      below the top, and sags {S} at midspan. The next pole is the same. What is
      the least clearance of this wire above the ground?
    cases:
      1504: { L: 10.5 m, D: 1.7 m, T: 1.4 m, S: 0.8 m }
      1505: { L: 12 m, D: 1.8 m, T: 2.2 m, S: 1.1 m }
      1506: { L: 9 m, D: 1.5 m, T: 0.4 m, S: 0.9 m }
    work:
      H: L - D - T | m
      answer: H - S | m
    explain: |
      Clearance is measured at the lowest point of the span, not at the pole.
      Height at the pole = length − depth − distance from top = {L} − {D} − {T} = {H}
      Clearance = height − sag = {H} − {S} = {answer}
    wrong:
      H: 'That is the height at the pole, before the sag is taken off.'
      L - T - S: 'That forgets the part of the pole that is in the ground.'
      L - D - S: 'That puts the wire at the very top of the pole.'

  - id: 1507
    stem: 'Why is a strain insulator placed in an ungrounded guy wire, well above head height?'
    answer: 'To keep the lower part dead if a line touches the top'
    explain: |
      The top of a guy is close to live wires, and its bottom is within reach of the public.
      The insulator carries the pull but blocks the voltage.
    wrong:
      'To let the guy stretch when strong wind pushes the pole': 'The insulator is rigid and does not act as a spring.'
      'To lead a lightning stroke down the guy to the anchor': 'An insulator blocks current. Lightning is led down the pole ground wire.'
      'To break first if a vehicle runs into the guy wire': 'The insulator must be at least as strong as the guy.'

  - id: 1508
    stem: 'How does a layer of crushed rock in a substation yard protect workers during a ground fault?'
    answer: 'It adds resistance between their feet and the soil'
    explain: |
      Fault current in the soil makes a voltage between two feet, or between a hand and the feet.
      Crushed rock conducts poorly, so less current passes through the body.
    wrong:
      'It lowers the resistance of the ground grid': 'The rock lies above the grid and conducts worse than soil.'
      'It makes the breakers trip in a shorter time': 'The rock is not in the path of the fault current.'
      'It spreads the fault current over the yard': 'The buried grid does that.'

  - id: 1509
    stem: >-
      A substation has an air disconnect switch, with no load-break rating, in
      series with a circuit breaker. In what order are they operated to take the
      circuit out, and later to restore it?
    answer: 'Breaker opens first and closes last'
    explain: |
      The breaker is built to make and break current. The disconnect just gives a visible gap.
      The disconnect is therefore moved while the breaker is open. Lock out, test and ground before any work.
    wrong:
      'Breaker opens first and closes first': 'The disconnect would then close onto the load.'
      'Breaker opens last and closes last': 'The disconnect would break the load current and draw a long arc.'
      'Breaker opens last and closes first': 'The disconnect would both break and make the load current.'

  - id: 1510
    stem: >-
      An overhead line has been isolated, locked out and tested dead. How is a
      temporary grounding cable put on, and later taken off?
    answer: 'Ground end on first, and off last'
    explain: |
      A dead line can still carry an induced voltage, or be back-fed.
      The cable must be grounded whenever it touches the line. The line end is handled with a hot stick.
    wrong:
      'Ground end on first, and off first': 'During removal, the worker would hold a cable still joined to the line.'
      'Ground end on last, and off last': 'While it is put on, the worker would hold a cable already joined to the line.'
      'Ground end on last, and off first': 'Both times, the worker could become the path from the line to ground.'

  - id: 1511
    stem: >-
      A neighbor wants to bolt his long metal fence to the grounded fence of a
      substation. What is the electrical danger?
    answer: 'A fault could carry high voltage far along his fence'
    explain: |
      During a ground fault, the whole station grid and its fence rise in voltage.
      A joined fence takes that voltage to people who stand on ordinary soil. An insulating section keeps the two apart.
    wrong:
      'His fence would raise the resistance of the station grid': 'More metal in the soil lowers the resistance a little.'
      'His fence would draw load current from the transformers': 'The fence is not connected to any live conductor.'
      'A fault could no longer be sensed by the station relays': 'The fault current still flows, and the relays still sense it.'
