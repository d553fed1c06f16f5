skill: Bonding raceways and piping
problems:
  - id: 1101
    stem: >-
      A steel conduit with service-entrance wires enters the service panel through
      a concentric knockout. Some of the rings are still in place. What bonds the
      conduit properly?
    answer: 'A bonding bushing with a jumper'
    explain: |
      No breaker of the building protects the service wires, so a fault here is heavy and slow to clear.
      The thin tabs that hold the rings could burn away. A jumper carries the current around them.
    wrong:
      'A locknut inside and one outside': 'Ordinary locknuts are not enough at a service, and they grip only the rings.'
      'A bonding locknut with a set screw': 'That serves where no rings remain. Here the current would still have to cross their thin tabs.'
      'A plastic bushing, screwed tight': 'A plastic bushing protects the insulation, but bonds nothing.'
    source: 'Based on NEC Article 250'

  - id: 1102
    stem: >-
      You are bolting a plain grounding lug to a painted steel cabinet. What must
      you do to get a sound bond?
    answer: 'Scrape the paint off under the lug'
    explain: |
      Paint is an insulator, and a poor contact arcs or limits the fault current.
      The lug must sit on clean metal, unless the fitting is designed to cut through the coating.
    wrong:
      'Put a wide flat washer under the lug': 'A flat washer sits on the same paint.'
      'Spread joint compound on the paint': 'Compound keeps out air and water, but it does not remove paint.'
      'Use a lug that is one size larger': 'A larger lug on paint still has no metal-to-metal contact.'
    source: 'Based on NEC Article 250'

  - id: 1103
    stem: >-
      A rigid steel conduit is the grounding path of a 230 V feeder. All its
      threads are wrench-tight. Which part of the run needs a bonding jumper, unless
      it has one built in?
    answer: 'A sliding expansion fitting'
    explain: |
      Parts that are made to slide cannot also press tightly together.
      A flexible jumper carries fault current across the joint and still lets it move.
    wrong:
      'A threaded steel coupling': 'Tight threads already make a sound fault path.'
      'A threaded conduit body': 'Its metal body and tight hubs carry the fault current.'
      'A factory-made steel elbow': 'An elbow is just a bent length of the same conduit.'
    source: 'Based on NEC Article 250'

  - id: 1104
    stem: >-
      A house has copper water pipes throughout, but the buried supply pipe is
      plastic. Must the copper piping be bonded to the service grounding?
    answer: 'Yes, because a fault could make it live'
    explain: |
      A damaged wire or a faulty heater could put every faucet at line voltage.
      Bonding gives that fault a path to the source, so the breaker trips.
    wrong:
      'Yes, because it acts as an electrode': 'Piping that is not buried is no electrode. It is bonded for another reason.'
      'No, because it does not touch the soil': 'That means only that it is no electrode. It can still become live.'
      'No, because the water in it grounds it': 'Water conducts far too poorly to trip a breaker.'
    source: 'Based on NEC Article 250'

  - id: 1105
    stem: >-
      A cook can touch a steel sink and the frame of a freezer at the same time.
      How does bonding the two together protect her while a fault lasts?
    answer: 'It keeps both at nearly the same voltage'
    explain: |
      A shock needs a voltage difference across the body.
      A short, heavy bond leaves almost none between the two objects, even if both rise above the earth.
    wrong:
      'It makes the total fault current smaller': 'A bond adds a path, so the fault current is the same or larger.'
      'It holds both at exactly zero volts to earth': 'Bonded metal can rise well above earth voltage during a fault.'
      'It keeps fault current out of the metal parts': 'Fault current does flow in the bonded metal, as it is meant to.'

  - id: 1106
    stem: >-
      A submersible pump hangs on plastic pipe inside a steel well casing. The
      pump motor has an equipment grounding wire. What must be done with the casing?
    answer: 'Bond it to the grounding wire of the pump circuit'
    explain: |
      The pump cable can chafe against the casing and make it live.
      Even a deep casing may not pass enough current through the soil to trip the breaker, so it needs a metal path.
    wrong:
      'Bond it to the neutral wire of the pump circuit': 'That would put load current on the casing.'
      'Bond it to a separate rod beside the well': 'The fault current would still have to return through the soil.'
      'Leave it unbonded, since it is in the earth': 'Contact with the earth is not an effective path for fault current.'
    source: 'Based on NEC Article 250'

  - stem: >-
      A service runs in two parallel steel conduits, each with three {s} phase
      wires. Each conduit gets its own bonding jumper. What is the smallest jumper?
      Assume this table, in mm²: supply conductor over 50 to 80, use 22; to 175, use 30;
      to 325, use 50; to 500, use 60; to 640, use 80.
    cases:
      1107: { s: 80 mm² }
      1108: { s: 125 mm² }
      1109: { s: 200 mm² }
    work:
      answer: electrodeConductor(s) | mm² | size
    explain: |
      A jumper for one service conduit carries a fault from a wire in that conduit. So it is sized from the largest phase wire inside.
      Table row: a supply conductor of {s} takes {answer}.
    wrong:
      electrodeConductor(2 * s): 'That adds the wires of one phase in both conduits, as for a single jumper shared by both.'
      electrodeConductor(3 * s): 'That adds all three phase wires in the conduit. Only one is counted.'
      s: 'That matches the phase wire, which is more than the table asks.'
    source: 'Based on NEC Article 250'
