skill: Generators, emergency power and fire pumps
problems:
  - stem: >-
      A standby generator is rated {S}, {V}, three-phase, at {pf} power factor.
      Nothing in its design prevents overloading. What is the minimum ampacity of
      the conductors from its terminals to the first overcurrent device?
    const: { k: 115%, pf: 0.8 }
    cases:
      1301: { S: 75 kVA, V: 230 V }
      1302: { S: 150 kVA, V: 400 V }
      1303: { S: 40 kVA, V: 230 V }
    work:
      W: S | VA
      I: W / (sqrt(3) * V) | A | 5sf
      answer: k * I | A
    explain: |
      These wires are ahead of any protection, so they are sized at {k} of the rated current.
      S = {S} = {W}
      I = S ÷ (√3 × V) = {W} ÷ (√3 × {V}) = {I}
      Ampacity = {k} × I = {k} × {I} = {answer}
    wrong:
      1.25 * I: 'That uses 125%, the figure for motor conductors.'
      k * W / V: 'That leaves out √3, as if the generator were single-phase.'
      k * I / pf: 'That divides by the power factor, which a rating in kVA does not need.'
    source: 'PEC 2017, Article 4.45'

  - id: 1304
    stem: >-
      In a test, a generator takes over its load 25 seconds after the normal
      supply fails. There is no battery backup. For which systems is that fast
      enough?
    answer: 'Legally required standby, but not emergency'
    explain: |
      Emergency loads, such as exit lighting, must have power within 10 seconds, because darkness causes panic.
      Legally required standby loads may wait up to 60 seconds.
    wrong:
      'Emergency, but not legally required standby': 'That swaps the limits. The emergency system has the shorter one.'
      'Both emergency and legally required standby': 'An emergency system must be supplied within 10 seconds.'
      'Neither emergency nor legally required standby': 'A legally required standby system is allowed 60 seconds.'
    source: 'PEC 2017, Chapter 7'

  - id: 1305
    stem: >-
      A diesel generator supplies the emergency system of an office building. Its
      on-site fuel must last at least how long at full demand?
    answer: '2 hours'
    explain: |
      Fuel cannot be delivered in the middle of a fire or a typhoon.
      The supply on the premises must carry the whole emergency load while the building is cleared.
    wrong:
      '1 hour': 'Clearing a building and fighting a fire can take longer, so twice this is required.'
      '1.5 hours': 'That is the usual running time of battery emergency lights.'
      '8 hours': 'An owner may choose a tank for a full shift, but the minimum is less.'
    source: 'PEC 2017, Article 7.0'

  - id: 1306
    stem: >-
      A homeowner wants a portable generator to feed the house panel during
      outages. Which connection is safe?
    answer: 'An inlet wired through a double-throw transfer switch'
    explain: |
      A transfer switch connects the house to one source at a time, whatever the user does.
      The generator then cannot back-feed the utility line and kill a line worker.
    wrong:
      'A cord with a plug at each end, run to a wall receptacle': 'Its exposed prongs are live, and nothing prevents a back-feed.'
      'A spare breaker with a sign saying to open the main first': 'A sign is not an interlock, and both breakers can be on together.'
      'A fused switch tapped to the load side of the main breaker': 'Fuses do not keep the two sources from being joined.'

  - id: 1307
    stem: >-
      Wires from the emergency panel and from the normal panel both go to lights
      in the same corridor. How should the emergency wires be run?
    answer: 'In their own conduits and boxes'
    explain: |
      A short circuit can burn every wire that shares its conduit or box.
      Emergency wiring is kept apart so that a fault in the normal wiring cannot put out both sets of lights.
    wrong:
      'In the same conduit, with red insulation': 'Color identifies the wires but does not shield them from a fault.'
      'In their own conduits, with shared boxes': 'A fault in a shared box could still destroy both circuits.'
      'In the same conduit, with their own neutral': 'A separate neutral does not shield them from a burning wire beside them.'

  - id: 1308
    stem: >-
      A battery emergency light is installed in a stairway that has one lighting
      circuit. Where should it get its supply?
    answer: 'From the stair lighting circuit, ahead of the switch'
    explain: |
      The unit lights when its own supply fails.
      On the same circuit as the stair lights, it also responds when just that breaker trips.
    wrong:
      'From the stair lighting circuit, after the switch': 'It would light, and drain its battery, each time the lights were switched off.'
      'From the nearest receptacle circuit in the hall': 'It would stay off if the stair lighting breaker tripped.'
      'From its own breaker in another panelboard': 'It would not sense the loss of the stair lighting circuit.'

  - id: 1309
    stem: >-
      A supermarket's generator feeds both an emergency system and an optional
      standby system. Which load belongs on the optional standby system?
    answer: 'The meat display freezers'
    explain: |
      Optional standby serves loads whose loss costs money or comfort, but not lives.
      They are kept off the emergency system, so that they cannot overload it or cause a fault on it.
    wrong:
      'The lighted exit signs': 'People need them to find the way out, so they are emergency loads.'
      'The stairway lights': 'Lighting of the escape route is an emergency load.'
      'The evacuation speakers': 'Lives depend on the announcements, so they are emergency loads.'
    source: 'Based on NEC Article 100'

  - id: 1310
    stem: >-
      A three-phase, four-wire generator feeds a building through a four-pole
      transfer switch, which also switches the neutral. How is the generator
      neutral treated?
    answer: 'Bonded to its frame and to a grounding electrode'
    explain: |
      On generator power, the switched neutral is cut off from the bond at the service.
      The generator is then a separately derived system. It needs its own bond so that fault current can return to it.
    wrong:
      'Insulated from its frame and grounded at the service': 'That suits a transfer switch with a solid, unswitched neutral.'
      'Insulated from its frame and joined to a separate rod': 'Fault current through the earth is too small to trip a breaker.'
      'Bonded to the cabinet of every panel that it feeds': 'More than one bond puts neutral current on the grounding wires.'
    source: 'Based on NEC Article 250'

  - id: 1311
    stem: >-
      The fuses in the supply to an electric fire pump are large enough to carry
      its locked-rotor current without blowing. Why are they so large?
    answer: 'Keeping water flowing matters more than saving the motor'
    explain: |
      In a fire, a struggling pump must keep trying to run, even if it is damaged.
      Its supply fuses are meant to open on a short circuit, not on an overload.
    wrong:
      'A fire pump motor normally runs at its locked-rotor current': 'It draws that current while starting or stalled, like any motor.'
      'Large fuses reduce the starting current of the pump motor': 'A fuse does not change the current that a motor takes to start.'
      'The same fuses must also carry the rest of the building load': 'The fire pump has its own supply, apart from the other loads.'

  - id: 1312
    stem: 'Why is an electric fire pump often supplied from a tap ahead of the main disconnect of the building?'
    answer: 'So it keeps running when firefighters open the main'
    explain: |
      The power to a burning building is often cut on purpose, or lost when a fault trips the main.
      A separate connection keeps water going to the sprinklers and hoses.
    wrong:
      'So it keeps running when the utility has an outage': 'The tap is on the same utility supply. An outage calls for a second source.'
      'So its energy use is not added to the electric bill': 'The tap is made for reliability, and it can still be metered.'
      'So it is exposed to a lower short-circuit current': 'The fault current is no lower on the supply side of the main.'

  - id: 1313
    stem: >-
      Utility power has just returned, but the automatic transfer switch keeps the
      emergency load on the generator for some minutes. What is the main reason
      for this delay?
    answer: 'To be sure that the utility supply is steady'
    explain: |
      Power often comes back briefly and fails again while the utility is clearing a fault.
      Waiting spares the emergency load a second blackout and the engine a second start.
    wrong:
      'To let the engine cool down with no load': 'The cool-down run comes after the load has been transferred back.'
      'To let the two sources share the load for a while': 'During the delay the load is on the generator alone.'
      'To let the motors in the building coast to a stop': 'The motors are still running on generator power during this time.'

  - id: 1314
    stem: >-
      An emergency generator is started by hand each week and idles with no load.
      Which test would best show that the whole emergency system works?
    answer: 'Cut the normal supply and let it pick up the load by itself'
    explain: |
      In a real outage, the system must sense the failure, start, transfer and carry the load.
      A planned test under load proves every one of these steps. Keep a written record of it.
    wrong:
      'Start it by hand and let it idle for a full hour': 'A longer idle proves neither the transfer switch nor the ability to carry load.'
      'Start it by hand and run it on a portable load bank': 'That proves the generator, but not the automatic start or the transfer switch.'
      'Measure its output voltage and frequency with no load': 'Good readings with no load can collapse when the load comes on.'
