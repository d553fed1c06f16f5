skill: Panelboards and switchboards
problems:
  - id: 301
    stem: >-
      A panelboard with 125 A busbars has main lugs and no main breaker. Its
      load is 90 A. Its feeder has 200 A wires and a 200 A breaker. What must be
      done?
    answer: 'Protect the panelboard at 125 A or less'
    explain: |
      A panelboard needs an overcurrent device rated no higher than the panelboard itself.
      The device may be inside it or on its supply side. Otherwise added loads could overheat the busbars without a trip.
    wrong:
      'Nothing, since the load is below 125 A': 'Loads grow, and the 200 A breaker would not protect the busbars.'
      'Change the feeder wires to a 125 A size': 'The 200 A breaker would then protect neither the wires nor the busbars.'
      'Add a 150 A main breaker to the panelboard': 'That is still above the rating of the busbars.'
    source: 'Based on NEC Article 408'

  - id: 302
    stem: >-
      You stand behind a new three-phase switchboard with the standard phase
      arrangement. Its three vertical busbars are side by side. From your left
      to your right, in what order are the phases?
    answer: 'C, B, A'
    explain: |
      The standard order is A, B, C from left to right, as seen from the front.
      From behind, left and right are swapped. One fixed order prevents crossed phases between boards.
    wrong:
      'A, B, C': 'That is the order seen from the front.'
      'A, C, B': 'Phase B is the middle bar from either side.'
      'C, A, B': 'Phase A is an outer bar from either side.'
    source: 'Based on NEC Article 408'

  - stem: >-
      A panelboard is fed from the four-wire delta supply shown. The voltage
      between any two of the lines A, B and C is {V}. What should a voltmeter
      read from busbar B to the neutral N?
    figure: four-wire-delta
    cases:
      303: { V: 230 V }
      304: { V: 240 V }
      305: { V: 220 V }
    work:
      H: V / 2 | V
      answer: sqrt(3) * H | V | 0dp
    explain: |
      N is the midpoint of the winding from A to C, so B, the high leg, is farther from N than A or C.
      V~AN~ = V ÷ 2 = {V} ÷ 2 = {H}
      V~BN~ = √3 × V~AN~ = √3 × {H} = {answer}
      The high leg is marked so that nobody connects a {H} load to it.
    wrong:
      H: 'That is the reading from A or from C to the neutral.'
      V / sqrt(3): 'Dividing by √3 gives the line-to-neutral voltage of a wye supply.'
      V: 'That is the reading from B to another line.'

  - id: 306
    stem: 'Which entry is acceptable in the circuit directory of an office panelboard?'
    answer: 'Outlets, Room 204 east wall'
    explain: |
      Each entry must set its circuit apart from all the others.
      It must also stay true when people and tenants change, so that a stranger can find the right breaker.
    wrong:
      'Outlets, desk of Mrs. Reyes': 'That stops being true when she moves or leaves.'
      'Outlets and lights, general use': 'That does not tell this circuit from the others.'
      'Outlets, room of the new tenant': 'That depends on who is renting at the time.'
    source: 'Based on NEC Article 408'

  - id: 307
    stem: >-
      A subpanel is supplied by a feeder from the main panel. Its neutral bar is
      full, and you have one more branch neutral to connect. What should you do?
    answer: 'Add an approved neutral bar to get a free terminal'
    explain: |
      Each neutral needs a terminal of its own.
      If two share a screw, loosening it to work on one circuit also opens the neutral of a circuit that is still live.
    wrong:
      'Put it under one screw with a neutral of the same size': 'Equal size does not help. Removing one wire disturbs the other circuit.'
      'Put it on a free terminal of the equipment grounding bar': 'That sends load current through the grounding wires and the cabinet.'
      'Fasten it to the cabinet with a lug and a bolt': 'The cabinet must not carry load current.'
    source: 'Based on NEC Article 408'

  - id: 308
    stem: >-
      A breaker is removed from a panelboard for good. It leaves an open slot in
      the inner cover. What should be done with the slot?
    answer: 'Close it with a matching filler plate'
    explain: |
      An open slot lets fingers, tools and pests reach the live busbars, and lets sparks out.
      The closure must protect about as well as the cover itself.
    wrong:
      'Cover it with layers of electrical tape': 'Tape peels off, and a finger or an arc goes through it.'
      'Leave it open to help cool the busbars': 'The panelboard needs no such vent, and live parts would be exposed.'
      'Leave it open and mark it as a spare space': 'A label does not guard the live busbar behind the slot.'
    source: 'Based on NEC Article 408'

  - id: 309
    stem: 'The plans call for a dead-front panelboard. What must be true of the one you buy?'
    answer: 'No live part is exposed on the operating side'
    explain: |
      An inner cover hides the busbars and terminals and leaves just the handles in reach.
      An untrained person can then reset a breaker safely. The parts behind the cover are still live.
    wrong:
      'The busbars go dead when the door is opened': 'That describes a door interlock, which is a different feature.'
      'The front cover is insulated from ground': 'A metal cover is grounded together with the cabinet.'
      'No breaker handle can be reached from the front': 'The handles are in reach. The live parts are not.'
    source: 'Based on NEC Article 408'

  - id: 310
    stem: >-
      The supply wires of a panelboard are connected to a plug-in breaker, which
      back-feeds the busbars as the main. What extra item does this breaker
      need?
    answer: 'A fastener that holds it to the panel'
    explain: |
      A plug-in breaker normally comes off with a pull, and is then dead.
      A back-fed main would come off with its jaws still live, so it must be fastened in place.
    wrong:
      'A fuse in series with each pole': 'The breaker gives overcurrent protection whichever way the power flows.'
      'A handle tie to the next breaker': 'The main must work apart from the branch breakers.'
      'A lock that holds its handle ON': 'The danger is the breaker coming loose, not its being turned off.'
    source: 'Based on NEC Article 408'

  - id: 311
    stem: >-
      A steel panelboard cabinet is wired with PVC conduits. Twelve equipment
      grounding wires enter it. Where should they end?
    answer: 'On a terminal bar bonded to the cabinet'
    explain: |
      PVC gives no grounding path, so these wires carry all the fault current.
      A bar bonded to the cabinet gives each one a sound terminal and grounds the cabinet too.
    wrong:
      'On a terminal bar insulated from the cabinet': 'That leaves the steel cabinet itself ungrounded.'
      'Under the screws that hold the front cover': 'The connection would open each time the cover is removed.'
      'In one taped splice inside the gutter': 'That joins the wires to each other but not to the cabinet.'
    source: 'Based on NEC Article 408'

  - stem: >-
      A {VL}/{V} four-wire panelboard has line-to-neutral loads of {SA} on phase
      A, {SB} on B and {SC} on C. It also feeds a balanced three-phase load of
      {S3}. All loads have the same power factor. What current flows in the most
      heavily loaded busbar?
    const: { VL: 400 V, V: 230 V }
    cases:
      312: { SA: 5200 VA, SB: 8400 VA, SC: 4300 VA, S3: 12000 VA }
      313: { SA: 9600 VA, SB: 6100 VA, SC: 5500 VA, S3: 18000 VA }
      314: { SA: 3800 VA, SB: 4700 VA, SC: 7300 VA, S3: 10500 VA }
    work:
      M: max(SA, SB, SC) | VA
      S: M + S3 / 3 | VA
      answer: S / V | A
    explain: |
      Each busbar carries its own single-phase load plus a third of the three-phase load.
      S = heaviest phase + three-phase load ÷ 3 = {M} + {S3} ÷ 3 = {S}
      I = S ÷ V = {S} ÷ {V} = {answer}
    wrong:
      (SA + SB + SC + S3) / (3 * V): 'That is the average of the three busbars, as if the loads were balanced.'
      M / V: 'That leaves out the share of the three-phase load.'
      S / VL: 'That divides the load of one phase by {VL} instead of {V}.'
