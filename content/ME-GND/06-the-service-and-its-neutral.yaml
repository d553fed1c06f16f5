skill: The service and its neutral
problems:
  - id: 601
    stem: >-
      The drawing shows the service equipment of a house, with the line wires
      left out. Which conductor is the main bonding jumper?
    figure: service-bonding
    answer: 'Conductor 2'
    explain: |
      The main bonding jumper ties the enclosure and the grounding wires to the service neutral.
      Without it, a ground fault in the house would have no metal path back to the transformer.
    wrong:
      'Conductor 1': 'That is the grounded service conductor, the neutral from the utility.'
      'Conductor 3': 'That is the grounding electrode conductor, which goes to the rod.'
      'Conductor 4': 'That is an equipment grounding conductor, which goes to a load.'
    source: 'Based on NEC Article 250'

  - id: 602
    stem: >-
      A pump house gets a 400/230 V grounded-wye service. All its loads are
      three-phase motors that use no neutral. Must the grounded conductor still be
      run to the service disconnect?
    answer: 'Yes, to carry ground-fault current'
    explain: |
      On a grounded system, the grounded service conductor is the metal path from the service back to the transformer.
      It is needed to trip breakers even when no load uses it.
    wrong:
      'Yes, to carry motor starting current': 'Three-phase motors start on the three phase wires alone.'
      'No, a ground rod can take its place': 'The soil cannot pass enough current to trip a breaker.'
      'No, the three phases are balanced': 'Balance removes load current from the neutral, but not fault current.'
    source: 'Based on NEC Article 250'

  - id: 603
    stem: >-
      A house has a grounded service. The supply passes through the meter, the
      service disconnect and then two subpanels. Where may the grounding electrode
      conductor join the neutral?
    answer: 'In the service disconnect'
    explain: |
      The neutral is connected to the electrode at the service, no farther in than the service disconnect.
      Past that point it stays insulated from ground, so that load current keeps to the neutral wire.
    wrong:
      'In the subpanel nearest the rod': 'A short wire is good, but the neutral may not be grounded past the service disconnect.'
      'Anywhere past the service disconnect': 'That is the wrong side. The connection goes at the disconnect or ahead of it.'
      'In the disconnect and each subpanel': 'That would send neutral current through the grounding paths.'
    source: 'Based on NEC Article 250'

  - id: 604
    stem: >-
      A new feeder, with a neutral and a grounding wire, runs from a house to a
      six-circuit panel in a detached workshop. What does the workshop need?
    answer: 'Its own electrode, with the neutral kept isolated'
    explain: |
      A separate building needs an electrode to hold its metal near the local earth voltage.
      The electrode connects to the grounding bar. The neutral stays isolated, so no load current returns on the grounding wire.
    wrong:
      'Its own electrode, with the neutral bonded to the box': 'That bond would put the grounding wire in parallel with the neutral.'
      'No electrode, with the neutral kept isolated': 'The electrode may be left out for a single branch circuit, but not for a feeder.'
      'No electrode, with the neutral bonded to the box': 'The workshop needs an electrode, and the neutral is bonded only at the service.'
    source: 'Based on NEC Article 250'

  - id: 605
    stem: >-
      All four 60 mm² wires of a new 400/230 V feeder have black insulation. How
      should you identify the one used as the grounded neutral?
    answer: 'Wrap white or gray tape around it at each end'
    explain: |
      White or gray tells the next worker that a wire is the grounded circuit conductor.
      Large wires are often sold only in black, so they may be marked at their terminations when installed.
    wrong:
      'Wrap green or green-yellow tape around it at each end': 'Green is kept for grounding wires, which carry no load current.'
      'Wrap orange or red tape around it at each end': 'Those colors mark ungrounded wires. Orange is used for a high leg.'
      'Strip it bare inside the enclosure at each end': 'That marks a grounding wire. A bare neutral could touch the enclosure.'
    source: 'Based on NEC Article 200'

  - id: 606
    stem: >-
      A house shares a metal water main with its neighbors. A clamp meter shows
      nearly all its return current on the water-pipe bond, and almost none on the
      service neutral. The current stops when the main breaker is opened. What is
      the likely cause?
    answer: 'The service neutral is broken'
    explain: |
      With the neutral open, the current returns through the pipe and the neutrals of the neighbors.
      Do not open the bond or the pipe, since a deadly voltage can appear across the gap. Shut off the main and call the utility.
    wrong:
      'The ground rod has rusted away': 'A rod carries little current, so its loss would not empty the neutral.'
      'The pipe clamp has worked loose': 'A loose clamp would lower the current on the pipe.'
      'The service is overloaded': 'More load would raise the current on a sound neutral too.'

  - id: 607
    stem: >-
      The neutral bar of a service panel is full. A helper moves a branch neutral
      to a grounding bar that is bolted to the cabinet. No wire or busbar joins the
      two bars, just the bonded cabinet. What is wrong?
    answer: 'Load current now flows through the cabinet steel'
    explain: |
      A neutral must reach the neutral bar by wire or busbar, without depending on an enclosure.
      Screws and sheet metal can loosen and heat up under steady current.
    wrong:
      'The branch breaker can no longer sense an overload': 'The breaker is in the line wire and still senses the whole load.'
      'The cabinet steel is now at the full line voltage': 'The bond holds the cabinet near the voltage of the neutral, as long as it stays tight.'
      'The load current must now return by the soil': 'The bonded cabinet leads it to the service neutral.'
    source: 'Based on NEC Article 200'

  - stem: >-
      A three-phase service has {n} parallel {s} copper wires on each phase. For a
      service this large, assume that the main bonding jumper needs {k} of the
      phase conductor area. What is its least area, before a standard size is
      chosen?
    const: { k: 12.5% }
    cases:
      608: { n: 3, s: 250 mm² }
      609: { n: 4, s: 200 mm² }
      610: { n: 6, s: 200 mm² }
    work:
      A: n * s | mm²
      answer: k * A | mm² | 5sf
    explain: |
      The jumper carries the whole ground-fault current, so it grows with the service. The parallel wires of one phase count as one conductor.
      Area of one phase = number × size = {n} × {s} = {A}
      Jumper area = {k} × {A} = {answer}
    wrong:
      k * s: 'That uses one wire instead of all {n} wires of a phase.'
      k * 3 * A: 'That adds all three phases. Only one phase is counted.'
      electrodeConductor(A): 'That is the largest grounding electrode conductor. The bonding jumper does not stop at that size.'
    source: 'Based on NEC Article 250'
