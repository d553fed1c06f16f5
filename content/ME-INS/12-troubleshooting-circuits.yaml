skill: Troubleshooting circuits
problems:
  - stem: >-
      The two wires of a locked-out, dead cable are solidly shorted somewhere. From one
      end, a low-range ohmmeter reads {R} between them. Its leads alone read {Rl}. Each
      wire has {r}. How far away is the short?
    cases:
      1201: { R: 1.24 Ω, Rl: 0.20 Ω, r: 9.2 Ω/km }
      1202: { R: 0.93 Ω, Rl: 0.15 Ω, r: 5.2 Ω/km }
      1203: { R: 0.74 Ω, Rl: 0.12 Ω, r: 3.3 Ω/km }
    work:
      Rc: R - Rl | Ω
      Rw: Rc / 2 | Ω
      answer: Rw / r | m | 1dp
    explain: |
      The test current goes out to the short on one wire and comes back on the other. The meter also reads its own leads.
      Loop = {R} − {Rl} = {Rc}
      One wire = {Rc} ÷ 2 = {Rw}
      Distance = {Rw} ÷ {r} × 1000 = {answer}
    wrong:
      Rc / r: 'That is the length of wire out and back, twice the distance.'
      R / (2 * r): 'That counts the test leads as part of the cable.'
      R / r: 'That keeps the test leads in and also forgets the return wire.'

  - id: 1204
    stem: >-
      The filament lamp shown is on a 230 V line-to-neutral supply. It stays dark with
      switch S turned on. Points 1, 2 and 3 each read 230 V to ground. What is the fault?
    figure: dark-lamp
    answer: 'The neutral wire is open'
    explain: |
      With no current there is no voltage drop, so every point up to a break stays at line voltage.
      Point 3 should be near 0 V. It is live through the filament, so the break lies beyond it, and that part of the neutral can give a shock.
    wrong:
      'The lamp filament is open': 'Point 3 would then be at 0 V, held there by the neutral.'
      'The switch contacts are open': 'Points 2 and 3 would then be at 0 V.'
      'The fuse has blown': 'All three points would then be at 0 V.'

  - id: 1205
    stem: >-
      One cable runs from a panel to sixteen lamp posts, one after another. One of its
      sixteen sections has a ground fault. The circuit is locked out and tested dead. Where
      do you first separate the cable and test, to be sure of finding that section in the
      fewest tests?
    answer: 'At the eighth post'
    explain: |
      The eighth post has eight sections on each side. One test there clears half of the run, whatever its result.
      Split the faulty half again each time. Sixteen sections then take just four tests: 8, 4, 2 and 1 are left in turn.
    wrong:
      'At the first post': 'Working outward post by post can take up to fifteen tests.'
      'At the fifteenth post': 'Working back from the far end can take up to fifteen tests.'
      'At the fourth post': 'The fault may lie in the twelve sections beyond it, which can need four more tests.'

  - id: 1206
    stem: >-
      A repair bench has a 230 V, 100 W filament lamp in series with its 230 V test outlet.
      You plug in a 20 W appliance, and the lamp lights at full brightness. What does this
      show about the appliance?
    answer: 'It has a short circuit'
    explain: |
      A series test lamp is fully bright when it gets the whole supply voltage, so the appliance has almost no resistance.
      The lamp also limits the fault current to its own normal current.
    wrong:
      'It has an open circuit': 'No current would flow, and the lamp would be dark.'
      'It is working normally': 'A good 20 W load would take most of the voltage and leave the lamp dark or very dim.'
      'It has a loose connection': 'Added resistance would dim the lamp or make it flicker.'

  - id: 1207
    stem: >-
      A stair light has the two three-way switches shown. With S~1~ up, S~2~ turns the lamp
      on and off. With S~1~ down, the lamp stays off in both positions of S~2~. Which wire
      is open?
    figure: three-way-fault
    answer: 'Wire Y'
    explain: |
      The lamp lights when both switches select the same traveler.
      It works through the upper traveler, so the feed, the lamp and that traveler are good. The path that fails is the lower traveler.
    wrong:
      'Wire X': 'The lamp lights with S~1~ up, and that current passes through X.'
      'Wire W': 'With the feed open, the lamp would not light in any position.'
      'Wire Z': 'With the wire to the lamp open, it would not light in any position.'

  - id: 1208
    stem: >-
      Six outlets are wired in a chain, with number 1 nearest the panel. Outlets 1 to 3
      work, but 4 to 6 are dead. After you lock out the circuit and test for voltage, which
      two boxes should you open first?
    answer: 'Boxes 3 and 4'
    explain: |
      The break lies between the last point that works and the first that does not.
      Wires seldom break in mid-run. Look at the outgoing connections of the last good outlet and the incoming ones of the first dead outlet.
    wrong:
      'Boxes 4 and 5': 'A break in box 5 would leave outlet 4 working, and this misses the outgoing wires in box 3.'
      'Boxes 2 and 3': 'A break in box 2 would make outlet 3 dead too.'
      'Boxes 5 and 6': 'A break in either one would leave outlet 4 working.'

  - id: 1209
    stem: >-
      A house has a 115/230 V three-wire supply. Half of its 115 V lights are dead. They
      glow dimly whenever the 230 V water heater is switched on, but the water stays cold.
      The other lights are normal. What is the fault?
    answer: 'One line of the supply is open'
    explain: |
      The 230 V heater joins the two lines. When it is on, the good line feeds the dead one through the element.
      The dead lights are then in series with the heater, and neither gets its proper voltage. This is called backfeed.
    wrong:
      'The neutral of the supply is open': 'The heater needs no neutral and would still heat normally.'
      'The element of the heater is open': 'Then switching the heater on could not affect any lights.'
      'The wire to the ground rod is open': 'That wire carries no load current, so the lights and heater would still work.'

  - id: 1210
    stem: >-
      A breaker trips the instant it is closed. With the circuit locked out and tested dead,
      you unplug every load and remove every lamp. An ohmmeter still reads 0.4 Ω between
      the two circuit wires, lifted at the panel. What is the fault?
    answer: 'A short circuit in the fixed wiring'
    explain: |
      With all loads removed, there should be no path between the two wires.
      A fraction of an ohm is just the resistance of the wire out to a short and back. Do not close the breaker again until the short is found.
    wrong:
      'A weak trip unit in the breaker': 'The wires are off the breaker, so it cannot cause this reading.'
      'A short circuit in an appliance': 'The appliances are unplugged, and the low reading is still there.'
      'An open splice in the fixed wiring': 'An open gives a very high reading and does not trip a breaker.'
