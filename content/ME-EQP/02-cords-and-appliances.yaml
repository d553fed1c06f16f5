skill: Cords, receptacles and appliances
problems:
  - id: 201
    stem: >-
      A broken two-slot receptacle is in an old box that has no means of
      grounding. The owner wants a three-slot type, with no new wires. Which
      replacement is acceptable?
    answer: 'A GFCI type, labeled as having no equipment ground'
    explain: |
      A GFCI compares the currents in the two circuit wires, so it protects people without a grounding wire.
      The label warns users that the third slot is not connected.
    wrong:
      'A plain type, with its ground screw tied to the neutral': 'An open neutral would then make the case of the appliance live.'
      'A plain type, with its ground screw tied to the box': 'The box is not grounded, so the third slot would give false safety.'
      'A surge-protective type, labeled as ungrounded': 'A surge protector limits voltage spikes and does not prevent shock.'
    source: 'Based on NEC Article 406'

  - id: 202
    stem: >-
      A food cart gets its power from a wall receptacle through a detachable cord.
      Which fittings belong on the cart and on the cart end of the cord?
    answer: 'Prongs on the cart, slots on the cord'
    explain: |
      The side that can be live while unplugged must have its contacts hidden in slots.
      The cord brings the power, so it ends in a connector. The cart has an inlet with prongs.
    wrong:
      'Slots on the cart, prongs on the cord': 'The bare prongs would be live whenever the other end was plugged in.'
      'Slots on both, with a two-plug adapter': 'The adapter would have bare live prongs when pulled from the cart.'
      'Prongs on both, with a coupler': 'The prongs of the cord would be live if the coupler came off.'
    source: 'Based on NEC Article 406'

  - id: 203
    stem: >-
      A shop has both 115 V and 230 V receptacles. What is required so that a
      tool is not plugged into the wrong voltage?
    answer: 'A different slot pattern for each voltage'
    explain: |
      Plugs for different voltages on the same premises must not be interchangeable.
      A plug that does not fit protects the tool even when the user does not look.
    wrong:
      'A different plate color for each voltage': 'A color helps, but the wrong plug would still fit.'
      'A different mounting height for each voltage': 'A cord can reach either height, and the wrong plug would still fit.'
      'A voltage label on each cover plate': 'A label can be missed or lost, and the wrong plug would still fit.'
    source: 'Based on NEC Article 406'

  - id: 204
    stem: >-
      A 20 A, 250 V receptacle is on a garden wall, open to the rain. A pump
      stays plugged into it. Which cover does it need?
    answer: 'One that is weatherproof with the plug in or out'
    explain: |
      A place open to the rain is a wet location.
      An in-use hood closes over the plug, so water is kept out while the pump runs.
    wrong:
      'One that is weatherproof when the plug is removed': 'That suits a damp place under a roof. Its flap stays open while the plug is in.'
      'An indoor plate, if the circuit has a GFCI': 'A GFCI protects people, but it does not keep water out.'
      'A stainless steel plate with a gasket behind it': 'The gasket seals the box edge, but rain still reaches the slots.'
    source: 'Based on NEC Article 406'

  - id: 205
    stem: >-
      A receptacle at a cashier's counter has an orange triangle on its face.
      What does the mark tell you?
    answer: 'Its grounding terminal is insulated from its yoke'
    explain: |
      The triangle marks an isolated-ground receptacle, used to reduce electrical noise.
      It needs its own insulated grounding wire, run with the circuit wires.
    wrong:
      'It is supplied from the emergency generator': 'The triangle says nothing about the source of power.'
      'It trips on a small leakage current to ground': 'That is a GFCI receptacle, which has test and reset buttons.'
      'It is supplied by an isolating transformer': 'The grounding terminal is what is isolated, not the supply.'
    source: 'Based on NEC Article 406'

  - id: 206
    stem: >-
      A garment shop uses an electric pressing iron that has no built-in
      temperature limiter. What must be provided with it, to guard against fire?
    answer: 'A signal, such as a pilot light, showing it is on'
    explain: |
      An iron that is forgotten keeps heating at its normal current, so no breaker trips.
      Outside homes, a heated appliance used on material that can burn needs a signal or a temperature limiter.
    wrong:
      'A fuse, such as a time-delay type, in its plug': 'An overheating iron draws its normal current, so the fuse holds.'
      'A GFCI, either in the outlet or in the panel': 'A GFCI senses leakage to ground, not heat.'
      'A cord one size larger than its current needs': 'A larger cord runs cooler, but the iron gets just as hot.'
    source: 'Based on NEC Article 422'

  - id: 207
    stem: >-
      The built-in switch of a permanently wired oven will serve as its
      disconnecting means. The branch breaker is also accessible. What must the
      built-in switch do?
    answer: 'Open all ungrounded wires and have a marked OFF position'
    explain: |
      A disconnect must cut off every live wire and show clearly that it has done so.
      A switch that just stops the heating can leave the elements live.
    wrong:
      'Open one ungrounded wire and have a marked OFF position': 'A second ungrounded wire would keep the elements live.'
      'Open all ungrounded wires and reclose when the oven cools': 'A device that closes by itself is a thermostat, not a disconnect.'
      'Open one ungrounded wire and reclose when the oven cools': 'That is a simple thermostat, which isolates nothing.'
    source: 'Based on NEC Article 422'

  - id: 208
    stem: >-
      An electric heater is installed inside an air duct. How must its control
      be interlocked with the duct fan?
    answer: 'The fan circuit is on whenever the heater is on'
    explain: |
      Moving air carries the heat away from the elements.
      In still air they overheat and can start a fire in the duct.
    wrong:
      'The heater circuit is on whenever the fan is on': 'The fan may safely run alone. The heater may not.'
      'The fan circuit is off whenever the heater is on': 'That leaves the elements with no cooling air.'
      'The heater drops to half power whenever the fan is off': 'Even half power can overheat a duct with no airflow.'
    source: 'Based on NEC Article 424'

  - stem: >-
      A {V} storage water heater will have its own {B} branch circuit, with an
      ordinary breaker. Treat the heater as a continuous load. What is the
      largest heater rating that the circuit may supply?
    const: { V: 230 V, k: 125% }
    cases:
      209: { B: 15 A }
      210: { B: 20 A }
      211: { B: 30 A }
    work:
      I: B / k | A
      answer: V * I | W
    explain: |
      A long, steady load heats the breaker, so the circuit must be rated at least {k} of the heater current.
      I = circuit rating ÷ {k} = {B} ÷ {k} = {I}
      P = V × I = {V} × {I} = {answer}
    wrong:
      V * B: 'That loads the circuit fully, with no margin for a continuous load.'
      V * B * k: 'That multiplies the circuit rating by {k} instead of dividing.'
      V * B / 1.15: 'That uses a margin of 115%. A continuous load needs {k}.'
    source: 'PEC 2017, Article 2.10'

  - stem: >-
      A {P}, {V} single-phase sterilizer has no motor and no marked breaker
      size. Assume that its breaker may be {k} of the rated current, raised to
      the next standard rating. Standard ratings: 20, 25, 30, 35, 40, 45, 50,
      60, 70, 80 A. What is the largest breaker allowed?
    const: { V: 230 V, k: 150% }
    cases:
      212: { P: 4400 W }
      213: { P: 5600 W }
      214: { P: 7200 W }
    work:
      I: P / V | A
      L: k * I | A
      answer: breaker(L) | A
    explain: |
      The breaker of a single appliance is kept near its current, so that a fault inside it is cleared early.
      I = P ÷ V = {P} ÷ {V} = {I}
      Limit = {k} × I = {k} × {I} = {L}
      Next standard rating = {answer}
    wrong:
      breakerBelow(L): 'That rounds {L} down, although the next higher rating is allowed.'
      breaker(I): 'That is the first rating above {I}, without the {k}.'
      breaker(2.5 * I): 'That uses 250%, the figure for a motor breaker.'

  - stem: >-
      A {P}, {V} three-phase resistance heater is being wired. Assume that its
      elements must be split into balanced three-phase groups that draw at most
      {G} each. What is the least number of groups?
    const: { V: 230 V, G: 48 A }
    cases:
      215: { P: 62 kW }
      216: { P: 90 kW }
      217: { P: 105 kW }
    work:
      W: P | W
      I: W / (sqrt(3) * V) | A
      n: I / G
      answer: ceil(n)
    choice: '{answer} groups'
    explain: |
      A large heater is split so that each part can have a small fuse, which clears an element fault quickly.
      P = {P} × 1,000 W/kW = {W}
      I = P ÷ (√3 × V) = {W} ÷ (√3 × {V}) = {I}
      Groups = I ÷ limit = {I} ÷ {G} = {n}, rounded up to {answer}
    wrong:
      floor(n): 'That rounds down, so each group would draw more than {G}.'
      ceil(W / V / G): 'That leaves out √3, as if the heater were single-phase.'
      ceil(W / (3 * V) / G): 'That divides by 3 instead of √3 to find the line current.'
