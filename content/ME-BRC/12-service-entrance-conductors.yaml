skill: Service-entrance conductors
problems:
  - id: 1201
    stem: >-
      A building normally has just one service. Which of these is an accepted
      reason to add a second service to a small factory?
    answer: 'To supply an electric fire pump'
    explain: |
      With one service, firefighters can cut all power at one place.
      Extra services are kept for special needs. A fire pump is one, since it must run when the rest is off.
    wrong:
      'To shorten the run to a new machine': 'Convenience is not a reason; run a feeder from the existing service.'
      'To avoid enlarging a full 100 A service': 'A service this small is simply replaced with a larger one.'
      'To gain spaces for more branch breakers': 'A subpanel gives more spaces with no second service.'
    source: 'Based on NEC Article 230'

  - id: 1202
    stem: >-
      A building is allowed two services, at 230 V and 460 V. Their disconnects
      are at opposite ends of the building. What is required at each disconnect?
    answer: 'A permanent sign that identifies the other service'
    explain: |
      A firefighter who opens one disconnect may think that the whole building is dead.
      A plaque at each location shows the other supply and the area that each one serves.
    wrong:
      'A push button that trips the other service': 'No remote trip is required; each service has its own disconnect.'
      'An interlock that keeps one of the services off': 'The two services feed different loads and are meant to be on together.'
      'A tie switch that joins it to the other service': 'Services of different voltages must not be joined.'
    source: 'Based on NEC Article 230'

  - id: 1203
    stem: >-
      A new house stands behind an older one and will have its own service. Which
      route for its service conductors is not allowed?
    answer: 'In steel conduit through the attic of the older house'
    explain: |
      The service conductors of one building may not pass through the inside of another.
      The older house would hold live wires that its own main switch cannot turn off.
    wrong:
      'In steel conduit along the outside of a boundary wall': 'These conductors stay outside both houses.'
      'In PVC conduit buried beside the older house': 'Buried conductors beside a house are outside it.'
      'Overhead, high above the roof of the older house': 'Passing over a roof is allowed with the required clearance.'
    source: 'Based on NEC Article 230'

  - id: 1204
    stem: >-
      The conduit between a meter and the main breaker has spare room. Which of
      these may share it with the service conductors?
    answer: 'A grounding electrode conductor'
    explain: |
      Service conductors have no breaker of the building ahead of them. A fault could pass their current into any circuit beside them.
      So feeders and branch circuits stay out. Grounding and bonding conductors of the service are allowed.
    wrong:
      'A branch circuit for a gate light': 'A fault in the conduit could feed this circuit with no breaker in the way.'
      'A feeder of the same voltage and size': 'Matching voltage and size do not make a feeder a service conductor.'
      'A doorbell wire with 600 V insulation': 'Better insulation does not allow another circuit in a service raceway.'
    source: 'Based on NEC Article 230'

  - id: 1205
    stem: >-
      The main switch room is in the middle of a building. The service conductors
      must count as outside the building until they reach that room. Which way of
      running them does this?
    answer: 'In conduit encased in thick concrete'
    explain: |
      A fault in service conductors can burn for a long time, because no breaker of the building is ahead of them.
      Enough concrete around the raceway contains such a fault, so the run is treated as outside.
    wrong:
      'In rigid steel conduit above a ceiling': 'An arc can burn through steel conduit, so this run is inside the building.'
      'In a locked and labeled metal wireway': 'A lock keeps people out, but does not contain a burning fault.'
      'In armored cable inside a hollow wall': 'Hidden wiring is still inside the building.'
    source: 'Based on NEC Article 230'

  - id: 1206
    stem: >-
      A 230 V four-wire delta service has the midpoint of one winding grounded.
      You must mark one of its conductors orange, or in another clear way. Which
      one?
    answer: 'The line with the highest voltage to ground'
    explain: |
      Two lines are at 115 V to ground, but the third, the high leg, is at about 200 V.
      It is marked so that nobody connects a 115 V load between it and the neutral.
    wrong:
      'The line that carries the highest load current': 'Currents change with the load; the mark warns of a voltage.'
      'The conductor from the grounded midpoint': 'That is the neutral, which is white or gray.'
      'The line that feeds most of the 115 V lighting': 'The marked line is the one that must feed no 115 V loads.'
    source: 'Based on NEC Article 230'

  - id: 1207
    stem: >-
      You are connecting copper service conductors to the main switch. Each of
      these lugs is the right size for the wire. Which kind is not allowed there?
    answer: 'A lug that holds the wire with solder'
    explain: |
      Service conductors are joined to the disconnect by pressure connectors or clamps. The joint may not depend on solder.
      Solder melts at a far lower temperature than copper, so a heavy current could free a live wire inside the box.
    wrong:
      'A lug that holds the wire with a set screw': 'That is a pressure connector, and it is allowed when tightened to the right torque.'
      'A lug that is crimped onto the wire': 'A crimp made with the right tool is an accepted pressure connection.'
      'A lug with a bolted wire clamp': 'A clamp holds by pressure and has nothing that melts easily.'
    source: 'Based on NEC Article 230'

  - stem: >-
      A market has a {B}, {V}/{Vn} three-phase, four-wire service. Each stall is a
      noncontinuous load of {S}, connected from one line to the neutral. With no
      demand factor and no other load, how many stalls can the service supply?
    const: { V: 400 V, Vn: 230 V }
    cases:
      1208: { B: 100 A, S: 2400 VA }
      1209: { B: 150 A, S: 2750 VA }
      1210: { B: 125 A, S: 1850 VA }
    work:
      C: B * Vn | VA
      x: C / S | 2dp
      k: floor(x)
      answer: 3 * k
    explain: |
      No line may be overloaded, and a stall cannot be split between lines. Find what one line can supply, then take three lines.
      One line = {B} × {Vn} = {C}
      Stalls on a line = {C} ÷ {S} = {x}, rounded down to {k}
      Total = 3 × {k} = {answer}
    wrong:
      floor(3 * x): 'That divides the capacity of the whole service, which puts one stall too many on a line.'
      k: 'That is the number of stalls on one line.'
      floor(B * V / S): 'That treats the service as single-phase at {V}.'
