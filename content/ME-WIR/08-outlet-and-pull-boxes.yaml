skill: Outlet and pull boxes
problems:
  - id: 801
    stem: >-
      You are cutting wires to length at a switch box. Measured from where they
      leave the conduit, what is the least free length that the PEC requires?
    answer: '150 mm'
    explain: |
      Free wire lets a splice or a device be worked on outside the box.
      It also leaves enough to cut back a damaged end later, without pulling a new wire.
    wrong:
      '75 mm': 'From the back of a box, that barely reaches the opening.'
      '100 mm': 'That is below the minimum, and too short to rework safely.'
      '300 mm': 'That is allowed, but it is twice the minimum.'
    source: 'PEC, Article 3.0'

  - id: 802
    stem: >-
      A renovation will hide a covered junction box that holds splices. Behind
      which finish may the box remain?
    answer: 'Lift-out ceiling tiles'
    explain: |
      Splices are where most faults start, so they must be reachable for repair.
      A box may be out of sight, as long as no part of the building has to be damaged to open it.
    wrong:
      'A thin coat of plaster': 'Even thin plaster must be broken to open the box.'
      'Taped gypsum board': 'A taped board is a permanent finish that would have to be cut.'
      'Grouted ceramic wall tiles': 'The tiles would have to be broken to reach the splices.'
    source: 'Based on NEC Article 314'

  - id: 803
    stem: >-
      New plywood paneling leaves a receptacle box 5 mm behind the wall
      surface. What should be done?
    answer: 'Fit a box extender out to the surface'
    explain: |
      A box holds in the sparks and heat of a bad connection.
      In a wall that can burn, the box or its extender must reach the surface, so that no bare wood faces the wiring.
    wrong:
      'Mount the receptacle on longer screws': 'That brings the device forward but leaves the wood exposed to sparks.'
      'Hide the gap with a larger metal plate': 'The plate covers the front, but the wood edge still faces the terminals.'
      'Leave it, because the gap is so small': 'A small setback is accepted in concrete or tile, but not in wood.'
    source: 'Based on NEC Article 314'

  - id: 804
    stem: >-
      A customer wants a ceiling fan in place of a light of the same weight. The
      outlet box alone will hold the fan. What does the box need?
    answer: 'To be listed for fan support'
    explain: |
      A running fan shakes and twists its mounting, which can work the screws out of an ordinary box.
      Use a box tested and marked for fans, or hang the fan from the building structure.
    wrong:
      'To be steel instead of plastic': 'An ordinary steel box is not tested for a moving load either.'
      'To have longer screws for the fan': 'Longer screws still pull on the same weak ears of the box.'
      'To be rated for a light of that weight': 'A weight rating for lights does not cover the vibration of a fan.'
    source: 'Based on NEC Article 314'

  - id: 805
    stem: >-
      Two steel conduits enter a plastic junction box. What must this box have
      that it would not need with PVC conduits?
    answer: 'A bond between the two conduits'
    explain: |
      A metal box joins its conduits electrically, but a plastic box separates them.
      Without a bond, a fault could leave the far conduit live with no path to trip the breaker.
    wrong:
      'A steel cover with a rubber gasket': 'A cover does not touch the conduits, so they stay separated.'
      'A ground rod for the far conduit': 'The earth passes too little current to trip a breaker.'
      'A barrier between the two entries': 'The conduits need to be connected, not kept apart.'
    source: 'Based on NEC Article 314'

  - id: 806
    stem: >-
      A nonmetallic-sheathed (NM) cable enters a steel outlet box. Where should
      its outer sheath end?
    answer: 'Inside the box, past the clamp'
    explain: |
      The sheath protects the wires from the edge of the hole and from the clamp.
      It must run into the box, so that the clamp grips sheath and no pull reaches the terminals.
    wrong:
      'Outside the box, at the last staple': 'That leaves single wires with no protection outside the box.'
      'At the outer edge of the knockout': 'The steel edge could then cut into the wire insulation.'
      'Halfway under the jaw of the clamp': 'The clamp could pinch the wires, and the sheath could slip out.'
    source: 'Based on NEC Article 314'

  - id: 807
    stem: >-
      A small cast junction box with threaded hubs holds splices but no devices.
      It cannot be fixed to the building, so well-strapped raceway must hold it.
      Which support is acceptable?
    answer: 'Two rigid steel conduits, threaded in'
    explain: |
      A box on one conduit can twist loose, and set-screw fittings can slip.
      Two or more conduits, threaded wrench-tight into the hubs and strapped nearby, hold it firmly.
    wrong:
      'One rigid steel conduit, threaded in': 'The box could turn on the single thread and twist its wires.'
      'Two EMT runs, held by set screws': 'EMT may hold a conduit body of its own size, but not a box.'
      'One EMT run, held by a set screw': 'The box could both turn and slip off the tubing.'
    source: 'Based on NEC Article 314'

  - stem: >-
      Conduits of trade sizes {D1}, {D2} and {D3} enter one end of a pull box
      and leave straight from the opposite end. All hold large 400 V feeder
      wires, with no splices. Using these trade sizes, what is the least box
      length under the PEC?
    cases:
      810: { D1: 80 mm, D2: 50 mm, D3: 40 mm }
      811: { D1: 65 mm, D2: 50 mm, D3: 40 mm }
      812: { D1: 90 mm, D2: 80 mm, D3: 50 mm }
    work:
      answer: 8 * D1 | mm
    explain: |
      Large wires need room to loop out of the box and back in without kinking.
      For a straight pull, the largest conduit alone sets the length.
      Length = 8 × largest trade size = 8 × {D1} = {answer}
    wrong:
      6 * D1 + D2 + D3: 'That is the method for an angle pull: six times the largest, plus the others.'
      8 * D1 + D2 + D3: 'That adds the smaller conduits, which a straight pull does not need.'
      6 * D1: 'That uses six times the largest conduit. A straight pull needs eight.'
    source: 'PEC, Article 3.14'

  - stem: >-
      In the pull box shown, conduits P are {D1}, Q are {D2} and R are {D3}.
      Assume that an angle pull needs six times the largest conduit, plus the
      others in the same wall. What is the least distance X?
    figure: angle-pull-box
    cases:
      813: { D1: 50 mm, D2: 80 mm, D3: 40 mm }
      814: { D1: 40 mm, D2: 65 mm, D3: 32 mm }
      815: { D1: 65 mm, D2: 90 mm, D3: 50 mm }
    work:
      base: 6 * D2 | mm
      answer: base + D1 + D3 | mm
    explain: |
      Wires need room to turn before they reach the opposite wall. X is set by the conduits in the left wall.
      Largest conduit: 6 × {D2} = {base}
      X = {base} + {D1} + {D3} = {answer}
    wrong:
      base + D1 + D2 + D3: 'That adds the largest conduit again with the others.'
      6 * (D1 + D2 + D3): 'That multiplies all three conduits by six.'
      base + 2 * D1 + D2 + 2 * D3: 'That also adds the conduits in the bottom wall, which set the height instead.'
