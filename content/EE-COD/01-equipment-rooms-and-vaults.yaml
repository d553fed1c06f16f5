skill: Equipment rooms and vaults
problems:
  - stem: >-
      Two switchboards, {A} and {B} deep, face each other between concrete
      walls. Both are tested live from the front, and one also from the rear.
      The other touches its wall. Assume working depths of {d1} facing nothing
      live or grounded, {d2} facing grounded surfaces and {d3} between live
      parts. What is the least distance between the walls?
    const: { d1: 900 mm, d2: 1000 mm, d3: 1200 mm }
    cases:
      101: { A: 1350 mm, B: 600 mm }
      102: { A: 1500 mm, B: 750 mm }
      103: { A: 1100 mm, B: 500 mm }
    work:
      W: d3 + d2 | mm
      answer: A + B + W | mm
    explain: |
      Facing boards share one aisle, sized for live parts on both sides. A concrete wall conducts enough to count as grounded.
      Working space = shared aisle + rear space = {d3} + {d2} = {W}
      Distance = both boards + working space = {A} + {B} + {W} = {answer}
    source: 'Based on NEC Article 110'
    wrong:
      A + B + d3: 'That leaves no working space behind the board that is tested from the rear.'
      A + B + 2 * d3 + d2: 'That gives each board its own front aisle, but the two may share one.'
      A + B + 2 * d1: 'That uses {d1} for both spaces, ignoring the facing live parts and the grounded wall.'

  - id: 104
    stem: >-
      A 2500 A switchboard, 5 m wide, would normally need an entrance at each
      end of its working space. The room can have just one, set well back from
      the board, and a worker at the far end must pass along the board to leave.
      Which change makes the single entrance acceptable?
    answer: 'Doubling the depth of the working space'
    explain: |
      Two entrances keep a worker from being trapped behind an arcing fault.
      With twice the normal depth, and the entrance set well back from the board, there is room to get past the fault.
    source: 'Based on NEC Article 110'
    wrong:
      'Doubling the width of the entrance door': 'A wider door does not help a worker who cannot get past the fault to reach it.'
      'Doubling the headroom over the switchboard': 'Extra height gives no path around a burning section.'
      'Doubling the fire rating of the room walls': 'That protects the rest of the building, not a person inside the room.'

  - id: 105
    stem: >-
      A chilled-water pipe must cross a very tall electrical room directly over
      a switchboard. It will run higher than the top of the dedicated equipment
      space. What does this layout need?
    answer: 'Protection of the board from leaks and condensation'
    explain: |
      The dedicated space is reserved for conduits, busways and other parts of the electrical installation.
      Other systems may pass above that space if a drip pan or similar guard keeps their water off the equipment.
    source: 'Based on NEC Article 110'
    wrong:
      'A bonding jumper from the pipe to the neutral bus': 'The hazard is water entering the board, and bonding does not stop it.'
      'A shutoff valve within reach of the main breaker': 'A valve is closed after the damage is done, and it does not stop condensation.'
      'Ground-fault protection on the main breaker': 'That may limit a fault caused by water, but the rule is to keep the water out.'

  - id: 106
    stem: >-
      A locked room contains exposed 13.8 kV buswork. A designer adds a 230 V
      panelboard there to serve the offices next door. What must be provided?
    answer: 'A partition or screen between the panel and the buswork'
    explain: |
      A person who comes to operate low-voltage equipment should not have to share a space with exposed high-voltage parts.
      The separation is waived only for low-voltage equipment that serves the high-voltage room itself.
    source: 'Based on NEC Article 110'
    wrong:
      'An isolating transformer in the supply to the panel': 'That does nothing to keep a person away from the buswork.'
      'A ground rod for the panel, separate from the room ground': 'Separate grounds in one room can differ dangerously in voltage during a fault.'
      'Insulation rated 15 kV on the wires that leave the panel': 'The person at the panel would still be exposed to the bare bus.'

  - stem: >-
      A naturally ventilated vault holds transformers of {S1} and {S2}, both in
      service. Assume that it needs {k} of net opening to the outdoors. The
      louvers leave {f} of their area open. What is the least total louver
      area?
    const: { k: 1900 mm²/kVA }
    cases:
      107: { S1: 750 kVA, S2: 500 kVA, f: 45% }
      108: { S1: 1000 kVA, S2: 300 kVA, f: 55% }
      109: { S1: 1500 kVA, S2: 750 kVA, f: 42% }
    work:
      An: k * (S1 + S2) | mm²
      Am: An | m²
      answer: Am / f | m²
    explain: |
      The openings carry away the heat of every transformer in service, and the area blocked by louver blades passes no air.
      Net area = {k} × ({S1} + {S2}) = {An} = {Am}
      Louver area = net area / open share = {Am} / {f} = {answer}
    wrong:
      Am: 'That is the net opening, with no allowance for the louver blades.'
      Am * f: 'That multiplies by the open share instead of dividing by it.'
      k * S1 / f: 'That ventilates the larger transformer alone, but both give off heat.'

  - id: 110
    stem: >-
      One ventilation opening of a vault for oil-filled transformers leads into
      an indoor parking level. Besides a grating, what must this opening have?
    answer: 'A damper that closes by itself in a vault fire'
    explain: |
      A vault exists to keep an oil fire away from the rest of the building.
      An opening to the indoors breaks that barrier, so it must shut automatically when there is a fire.
    source: 'Based on NEC Article 450'
    wrong:
      'A damper that opens by itself in a vault fire': 'That would let flame and smoke into the building.'
      'An exhaust fan that starts by itself in a vault fire': 'That would drive the smoke into the parking level.'
      'A shutter that the guard closes in a vault fire': 'The barrier cannot depend on someone reaching it in time.'

  - id: 111
    stem: >-
      A 13.8 kV transformer filled with a listed ester liquid may, under set
      conditions, stand indoors without the vault that mineral oil would need.
      Which property of the liquid earns this relief?
    answer: 'Its high fire point'
    explain: |
      The vault is there to contain burning liquid.
      A less-flammable liquid must be far hotter than mineral oil before it keeps burning, so lesser safeguards, such as confining a spill, can suffice.
    source: 'Based on NEC Article 450'
    wrong:
      'Its high dielectric strength': 'Mineral oil insulates well too. The vault is a fire precaution.'
      'Its rapid breakdown in soil': 'That lessens the harm of a spill, not the risk of a fire.'
      'Its tolerance of moisture': 'That slows the aging of the paper, which has no bearing on the vault.'

  - stem: >-
      An outdoor transformer holds {V} of oil. Its containment pit has a clear
      plan area of {A} and is filled with crushed stone that has {v} voids. The
      voids must hold all the oil plus {r} of rainfall on that area. What is the
      least depth of the pit?
    cases:
      112: { V: 9500 L, A: 32 m², v: 35%, r: 0.15 m }
      113: { V: 14000 L, A: 45 m², v: 38%, r: 0.25 m }
      114: { V: 5200 L, A: 24 m², v: 40%, r: 0.12 m }
    work:
      Vo: V | m³
      Vt: Vo + A * r | m³
      answer: Vt / (A * v) | m
    explain: |
      The pit stops burning oil from spreading and the stone quenches it, but liquid fits only in the voids.
      Oil = {V} = {Vo}
      Liquid = oil + rain = {Vo} + {A} × {r} = {Vt}
      Depth = liquid / (area × void share) = {Vt} / ({A} × {v}) = {answer}
    wrong:
      Vt / A: 'That is the depth of an empty pit, with no stone in it.'
      Vt / (A * (1 - v)): 'That uses the share taken by the stone instead of the share left as voids.'
      Vo / (A * v): 'That holds the oil but leaves no room for the rain.'
