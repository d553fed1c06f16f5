skill: Wireways, busways and trays
problems:
  - id: 1301
    stem: >-
      A metal wireway made of 1,200 mm sections runs horizontally along a wall.
      It is not listed for any special spacing. What is the greatest distance
      that the PEC allows between its supports?
    answer: '1,500 mm'
    explain: |
      A wireway is a thin sheet-metal trough that may hold a heavy load of wires.
      Close supports keep it from sagging, which would open its joints and jam its cover.
    wrong:
      '900 mm': 'That is the distance from a box to the first strap on rigid conduit.'
      '1,800 mm': 'That is the spacing for metal-clad cable.'
      '3,000 mm': 'That is the spacing for rigid metal conduit. Short wireway sections need closer supports.'
    source: 'PEC, Article 3.76'

  - id: 1302
    stem: >-
      An auxiliary gutter runs below a row of meters and safety switches. Which
      of these may not be installed inside it?
    answer: 'A small circuit breaker'
    explain: |
      A gutter gives extra wiring space beside equipment. It is for conductors and their joints.
      Switches and overcurrent devices can arc and must be operated, so they need their own enclosures.
    wrong:
      'A set of copper busbars': 'Gutters may hold busbars that are rigidly supported.'
      'An insulated feeder tap': 'Taps are allowed where the cover gives access to them.'
      'A bare grounding wire': 'A grounding wire runs with its circuit, in a gutter as anywhere else.'
    source: 'Based on NEC Article 366'

  - id: 1303
    stem: >-
      A 30 A branch circuit for a distant machine will start at an 800 A plug-in
      busway feeder. What must its plug-in unit contain?
    answer: 'A circuit breaker or fused switch'
    explain: |
      The 800 A device that protects the busway cannot protect small branch wires.
      They get their own protection in the plug-in unit, with a handle that is worked from outside.
    wrong:
      'An unfused isolating switch': 'That disconnects the branch but leaves its wires on 800 A protection.'
      'A magnetic contactor': 'A contactor switches a load. It does not clear a short circuit.'
      'A surge protective device': 'That limits voltage spikes, not overcurrent.'
    source: 'Based on NEC Article 368'

  - id: 1304
    stem: >-
      A busway must pass through a dry concrete wall between two workshops. What
      is required of the part inside the wall?
    answer: 'It must have no joint'
    explain: |
      The bolted joints of a busway can loosen and overheat, so they must stay within reach.
      An unbroken length may pass through a dry wall, with its joints in the rooms on each side.
    wrong:
      'It must be ventilated': 'Openings inside a wall cool nothing, and they can pass smoke.'
      'It must have larger bars': 'The same rating continues through the wall.'
      'It must have its own fuse': 'Extra protection is needed where the rating drops, not at a wall.'
    source: 'Based on NEC Article 368'

  - id: 1305
    stem: >-
      A shopping mall has an open ladder-type cable tray. Which wiring may be
      laid in it for a 20 A lighting circuit?
    answer: 'Metal-clad (MC) cable'
    explain: |
      A cable tray is a support, not an enclosed raceway.
      Small circuits in it need their own outer protection, such as the armor or jacket of a cable allowed in trays.
    wrong:
      'Loose THHN wires': 'Small single wires need a raceway around them.'
      'THW wires tied in a bundle': 'Ties do not turn single wires into a cable.'
      'Flat two-wire lamp cord': 'Flexible cord may not serve as fixed wiring.'
    source: 'Based on NEC Article 392'

  - id: 1306
    stem: >-
      Large parallel single-core cables lie on a level tray in A-B-C groups. Why
      must each group be bound tightly together?
    answer: 'Fault currents can throw the cables apart'
    explain: |
      Currents in nearby cables push on each other, with a force that grows as the square of the current.
      In a short circuit, loose cables can whip hard enough to tear their insulation and wreck the tray.
    wrong:
      'Cables that touch each other stay cooler': 'Touching cables shed heat less well than spaced ones.'
      'The ties bond the cable jackets to the tray': 'Jackets are insulators, and ties are not bonding jumpers.'
      'Air gaps between the cables cause arcing': 'The cables are fully insulated, and a gap adds to that insulation.'
    source: 'Based on NEC Article 392'

  - id: 1307
    stem: >-
      A floor outlet at the end of an underfloor raceway circuit is being
      removed for good. The circuit is locked out and tested dead. What must be
      done with the wires that fed it?
    answer: 'Pull them out of the raceway'
    explain: |
      A taped end inside a floor duct cannot be inspected, and floor water or a fish tape can reach it.
      The wires of a discontinued outlet are removed, back to a junction box.
    wrong:
      'Tape them and push them inside': 'Reinsulated wires may not be left in an underfloor raceway.'
      'Cap them under a blank plate': 'That is done in a wall box, but not in an underfloor raceway.'
      'Join them to the metal duct': 'That would make a dead short when the power returns.'
    source: 'Based on NEC Article 390'

  - stem: >-
      A square wireway will hold {n1} wires of {s1} THHN ({a1} each overall) and
      {n2} wires of {s2} THHN ({a2} each overall). Assume that they may fill 20%
      of its cross-section. What is the least inside width?
    cases:
      1310: { n1: 6, s1: 100 mm², n2: 8, s2: 30 mm² }
      1311: { n1: 4, s1: 125 mm², n2: 9, s2: 22 mm² }
      1312: { n1: 8, s1: 200 mm², n2: 6, s2: 50 mm² }
    work:
      a1: wireArea(s1, "THHN") | mm²
      a2: wireArea(s2, "THHN") | mm²
      total: n1 * a1 + n2 * a2 | mm² | 5sf
      area: total / 0.2 | mm² | 6sf
      answer: sqrt(area) | mm | 1dp
    explain: |
      A wireway is kept mostly empty, so that wires can be laid in and stay cool.
      Wire area = {n1} × {a1} + {n2} × {a2} = {total}
      Cross-section = {total} ÷ 0.20 = {area}
      Width of a square = √({area}) = {answer}
    wrong:
      sqrt((n1 * s1 + n2 * s2) / 0.2): 'That uses the copper sizes and leaves out the insulation.'
      sqrt(1.2 * total): 'That adds 20% to the wire area. The wires may take just 20% of the space.'
      sqrt(total / 0.4): 'That uses the 40% fill of a conduit.'

  - stem: >-
      A cable tray is {W} wide inside. It will carry one layer of cables, each
      {d} in diameter. For cooling, the plan requires a gap of one diameter
      between cables. The outer cables may touch the side rails. How many cables
      fit?
    cases:
      1313: { W: 300 mm, d: 26 mm }
      1314: { W: 450 mm, d: 34 mm }
      1315: { W: 600 mm, d: 31 mm }
    choice: '{answer} cables'
    work:
      pitch: 2 * d | mm
      q: (W - d) / pitch | 2dp
      more: floor(q)
      answer: more + 1
    explain: |
      The first cable takes one diameter. Each further cable takes a gap and a diameter.
      Each further cable = 2 × {d} = {pitch}
      Further cables = ({W} − {d}) ÷ {pitch} = {q}, so {more} whole ones.
      Total = 1 + {more} = {answer}
    wrong:
      floor(W / pitch): 'That puts a gap after the last cable too, where none is needed.'
      floor(W / d): 'That lays the cables side by side with no gaps.'
      floor(W / (3 * d)): 'That gives each cable its own gap on both sides, but neighbors share one gap.'
