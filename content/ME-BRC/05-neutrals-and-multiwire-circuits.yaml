skill: Neutrals and multiwire circuits
problems:
  - id: 501
    stem: >-
      You are pulling 3.5 mm² wires for a line-to-neutral branch circuit and have
      run out of white wire. Which insulation color may you use for the grounded
      neutral?
    answer: 'Gray'
    explain: |
      White and gray are kept for the grounded circuit wire.
      The next electrician depends on this color to keep switches and fuses in the live wire.
    wrong:
      'Green': 'Green is kept for equipment grounding wires, which carry no load current.'
      'Black': 'Black is taken to be an ungrounded wire.'
      'Red': 'Red is taken to be an ungrounded wire.'
    source: 'Based on NEC Article 200'

  - id: 503
    stem: >-
      A polarized receptacle for a line-to-neutral circuit has a brass screw, a
      silver screw and a green screw. How are the wires connected?
    answer: 'Line to brass, neutral to silver, ground to green'
    explain: |
      The terminal for the grounded neutral is white or silver, to match the white wire.
      Correct polarity keeps the switch of a plugged-in appliance in the live wire.
    wrong:
      'Line to silver, neutral to brass, ground to green': 'That reverses the polarity, so an appliance stays live inside when switched off.'
      'Line to brass, neutral to green, ground to silver': 'That sends the load current through the grounding wire.'
      'Line to silver, neutral to green, ground to brass': 'That reverses the polarity and puts load current on the grounding wire.'
    source: 'Based on NEC Article 200'

  - id: 505
    stem: >-
      Two line wires on different phases share one neutral in a multiwire branch
      circuit. Why must their breakers be switched off together?
    answer: 'The neutral carries current while either line is on'
    explain: |
      With one breaker off, the other line still sends its load current through the shared neutral.
      A worker who opens that neutral can get the full voltage. Open both lines, lock out and test first.
    wrong:
      'The loads on the other line would get twice the voltage': 'With the neutral whole, those loads keep their normal voltage.'
      'The neutral is overloaded when one line works alone': 'It then carries the same current as that line, which it is sized for.'
      'The other breaker would have to carry both of the loads': 'Each breaker carries just the load on its own line.'
    source: 'Based on NEC Article 210'

  - id: 506
    stem: >-
      One conduit brings three line-to-neutral circuits into a junction box,
      where they are spliced. Each circuit has its own white neutral. What
      should be done with the neutrals?
    answer: 'Keep them apart, each tagged or tied to its line'
    explain: |
      Each neutral must carry the current of its own circuit and no other.
      Mixed neutrals can be overloaded, and can carry current when their own breaker is off.
    wrong:
      'Join all of them together under one large connector': 'The neutral of a dead circuit would then carry current from the others.'
      'Keep them apart, each bonded to the metal box': 'That puts load current on the box and the conduit.'
      'Splice them in any pairs, as all are grounded': 'Crossed neutrals carry the current of a different breaker.'
    source: 'Based on NEC Article 200'

  - id: 507
    stem: >-
      A new factory has branch circuits from both a 230 V system and a 460 V
      system. At terminations and splices, what must the color or tag of each
      ungrounded wire show?
    answer: 'Its phase and its voltage system'
    explain: |
      With two systems in one building, a wrong connection can put 460 V on 230 V equipment.
      Each line wire is marked by phase and by system, and the marking scheme is posted or kept on hand.
    wrong:
      'Its phase and its breaker rating': 'That does not tell a 230 V wire from a 460 V wire.'
      'Its load and its voltage system': 'The phase must be shown; the load is listed in the panel directory.'
      'Its load and its breaker rating': 'These are found at the panel, and show neither the phase nor the system.'
    source: 'Based on NEC Article 210'

  - stem: >-
      The single-phase, three-wire feeder shown has {Vn} from each line to the
      neutral and {V} between lines. The loads are heaters: A = {A}, B = {B} and
      C = {C}. What current flows in line L1?
    figure: three-wire-feeder
    const: { Vn: 115 V, V: 230 V }
    cases:
      508: { A: 2800 W, B: 1500 W, C: 4200 W }
      509: { A: 3400 W, B: 1900 W, C: 6000 W }
      510: { A: 1900 W, B: 800 W, C: 3500 W }
    work:
      IA: A / Vn | A
      IC: C / V | A
      answer: IA + IC | A | 1dp
    explain: |
      Line L1 feeds load A and load C. Find each current at the voltage across that load.
      I~A~ = {A} ÷ {Vn} = {IA}
      I~C~ = {C} ÷ {V} = {IC}
      I~L1~ = {IA} + {IC} = {answer}
    wrong:
      (A + B + C) / V: 'That is the average of the two lines, but the loads are not balanced.'
      (A + C) / V: 'That takes load A at {V}, but it is connected across {Vn}.'
      (A - B) / Vn: 'That is the current in the neutral.'

  - stem: >-
      A {Vn}/{V} single-phase, three-wire feeder has {A} of load from line 1 to
      neutral, {B} from line 2 to neutral and {C} from line to line. Any load
      may be off. With no demand factor, what is the greatest current that the
      neutral must carry?
    const: { Vn: 115 V, V: 230 V }
    cases:
      511: { A: 5200 VA, B: 3700 VA, C: 6000 VA }
      512: { A: 4100 VA, B: 6400 VA, C: 4500 VA }
      513: { A: 7300 VA, B: 4800 VA, C: 12000 VA }
    work:
      S: max(A, B) | VA
      answer: S / Vn | A | 1dp
    explain: |
      A neutral is sized for the worst unbalance: the heavier side fully on and the other side off.
      The line-to-line load sends no current through the neutral.
      Heavier side = the larger of {A} and {B} = {S}
      I~N~ = {S} ÷ {Vn} = {answer}
    wrong:
      abs(A - B) / Vn: 'That is the neutral current with everything on; it rises when the lighter side is off.'
      (A + B) / Vn: 'That adds the two sides, but their currents oppose each other in the neutral.'
      S / Vn + C / V: 'That includes the line-to-line load, which does not use the neutral.'
    source: 'Based on NEC Article 220'

  - stem: >-
      A {Vn}/{V} single-phase, three-wire panel feeds line-to-neutral lighting,
      all at one power factor. Line 1 carries {I1} and line 2 carries {I2}. How
      much load should be moved from line 1 to line 2 to balance the panel?
    const: { Vn: 115 V, V: 230 V }
    cases:
      514: { I1: 58 A, I2: 30 A }
      515: { I1: 47 A, I2: 29 A }
      516: { I1: 76 A, I2: 52 A }
    work:
      d: (I1 - I2) / 2 | A
      answer: d * Vn | VA
    explain: |
      Each ampere that is moved lowers one line and raises the other, so move half of the difference.
      Current to move = ({I1} − {I2}) ÷ 2 = {d}
      Load = I × V = {d} × {Vn} = {answer}
    wrong:
      (I1 - I2) * Vn: 'That moves the whole difference, which just makes line 2 the heavy one.'
      (I1 + I2) / 2 * Vn: 'That is the load on each line after balancing.'
      (I1 - I2) * V: 'That moves the whole difference and takes the lights at {V}.'

  - id: 517
    stem: >-
      A house has a 230 V supply with one line and a grounded neutral. A
      center-tapped autotransformer across this supply will feed a 115 V
      receptacle circuit. Between which points must that circuit be connected?
    answer: 'The center tap and the neutral end'
    explain: |
      An autotransformer does not isolate its output, so the new circuit must share the grounded neutral of the supply.
      Its white wire is then at ground potential, and its line wire is 115 V above ground.
    wrong:
      'The center tap and the line end': 'That gives 115 V too, but both wires are live, and one is 230 V above ground.'
      'The center tap and the ground wire': 'That sends the load current through the equipment grounding wire.'
      'The line end and the neutral end': 'That puts the full 230 V on the 115 V receptacles.'
    source: 'Based on NEC Article 210'
