skill: Distribution systems
problems:
  - id: 1201
    stem: >-
      Power leaves a distribution substation on its way to a house. In what
      order does it pass through these parts?
    answer: 'Primary feeder, pole transformer, secondary line, service drop'
    explain: |
      The primary feeder carries thousands of volts, which keeps its current and its losses low.
      Near the houses, a transformer steps this down for the secondary line. A service drop runs from there to each house.
    wrong:
      'Pole transformer, primary feeder, secondary line, service drop': 'The primary feeder starts at the substation and supplies the pole transformers.'
      'Primary feeder, secondary line, pole transformer, service drop': 'The secondary line is at low voltage, so it comes after the transformer.'
      'Primary feeder, pole transformer, service drop, secondary line': 'The service drop is the last span, from the pole to the house.'

  - id: 1202
    stem: >-
      A factory compound has four transformers along one radial feeder. The
      owner pays to extend the far end back to the source, with switches at
      each transformer, making a loop. What is the main gain?
    answer: 'Loads can stay on while one section is repaired'
    explain: |
      A radial feeder is the cheapest layout, but it has one path. A fault cuts off everything beyond it until the repair is done.
      In a loop, the bad section is switched out and the rest is fed from the two ends.
    wrong:
      'The fault current at each transformer is lower': 'A second path does not lower the fault current; a closed loop raises it.'
      'Smaller transformers can carry the same loads': 'Each transformer still carries all of its own load.'
      'The feeder needs fewer protective devices': 'A loop needs more switching and protection, since it has two ends.'

  - stem: >-
      A three-phase feeder delivers a balanced {S} at {V} between lines. Each of
      its three wires has a resistance of {R}. How much power is lost in the
      feeder?
    cases:
      1203: { S: 1500 kVA, V: 13200 V, R: 2.5 Ω }
      1204: { S: 600 kVA, V: 4160 V, R: 0.8 Ω }
      1205: { S: 2500 kVA, V: 13800 V, R: 1.6 Ω }
    work:
      I: S / (sqrt(3) * V) | A | 5sf
      answer: 3 * I^2 * R | kW | 1dp
    explain: |
      Each wire loses I²R, and there are three wires.
      I = {S} × 1000 ÷ (√3 × {V}) = {I}
      Loss = 3 × I^2^ × R ÷ 1000 = 3 × {I}^2^ × {R} ÷ 1000 = {answer}
    wrong:
      I^2 * R: 'That is the loss in one of the three wires.'
      sqrt(3) * I^2 * R: 'That multiplies by √3, but the losses of three wires simply add.'
      3 * (S / V)^2 * R: 'That leaves out √3 when finding the line current.'

  - stem: >-
      One transformer will feed the three buildings shown. A takes {SA}, B takes
      {SB} and C takes {SC}. The distances are d~1~ = {d1} and d~2~ = {d2}. How
      far from A is the load center, where the transformer should stand?
    figure: three-buildings
    cases:
      1206: { SA: 10 kVA, SB: 15 kVA, SC: 35 kVA, d1: 40 m, d2: 55 m }
      1207: { SA: 20 kVA, SB: 12 kVA, SC: 40 kVA, d1: 30 m, d2: 80 m }
      1208: { SA: 8 kVA, SB: 14 kVA, SC: 25 kVA, d1: 50 m, d2: 76 m }
    work:
      dC: d1 + d2 | m
      St: SA + SB + SC | kVA
      answer: (SB * d1 + SC * dC) / St | m | 0dp
    explain: |
      Standing nearer the heavy loads keeps the large currents on short wires. Multiply each load by its distance from A, add, and divide by the total load.
      Distance to C = {d1} + {d2} = {dC}
      Total load = {SA} + {SB} + {SC} = {St}
      Load center = ({SB} × {d1} + {SC} × {dC}) ÷ {St} = {answer}
    wrong:
      dC / 2: 'That is the middle of the line and ignores the sizes of the loads.'
      (SB * d1 + SC * d2) / St: 'That measures the distance to C from B instead of from A.'
      (SB * d1 + SC * dC) / (SB + SC): 'That leaves building A out of the total load.'

  - id: 1209
    stem: >-
      In a storm, a branch brushes an overhead primary line and falls clear.
      The lights of the whole town go out for two seconds, then come back by
      themselves. Which device cleared the fault and restored the power?
    answer: 'A circuit recloser'
    explain: |
      Most faults on overhead lines are brief. A recloser opens, waits for the arc to die, and closes again.
      If the fault is still there after a few tries, it stays open.
    wrong:
      'A fuse cutout': 'A blown fuse stays open until a line worker replaces its link.'
      'A line sectionalizer': 'It opens while the line is dead and cannot interrupt fault current.'
      'A voltage regulator': 'It changes taps to correct the voltage and clears no faults.'

  - id: 1210
    stem: >-
      The houses on one pole transformer have no power, but the rest of the
      street does. The tube of the cutout above this transformer hangs down
      from its lower hinge. Nobody has worked on the pole. What has happened?
    answer: 'The primary fuse link has melted'
    explain: |
      The fuse link holds the tube latched. When it melts, the tube drops open and leaves a gap that can be seen from the ground.
      The top contact is still live. The utility must find the cause before fitting a new link.
    wrong:
      'The surge arrester has discharged': 'An arrester is a separate device with no hinged tube.'
      'The secondary breaker has tripped': 'Where one is fitted, it is inside the tank and does not move the cutout.'
      'The feeder breaker has opened': 'That would black out the whole street and leave the cutout closed.'

  - id: 1211
    stem: >-
      A pole transformer on a multigrounded wye line has just one high-voltage
      bushing, which is fed from a phase wire. Where is the other end of its
      primary winding connected?
    answer: 'To the tank and the system neutral'
    explain: |
      The primary works from line to neutral, so its grounded end needs no insulated bushing.
      The lead from the tank to the neutral carries primary current. If the tank loses its neutral and ground leads, it can rise to the primary voltage.
    wrong:
      'To a second phase wire of the line': 'A line-to-line primary needs two high-voltage bushings.'
      'To the top of the surge arrester': 'That point is on the same phase wire, so the winding would get no voltage.'
      'To one of the live secondary terminals': 'That would put primary current into the house wiring.'

  - id: 1212
    stem: >-
      A new subdivision will have underground distribution cables instead of
      overhead lines. Which drawback should the owner expect?
    answer: 'Faults take much longer to find and repair'
    explain: |
      Buried cables are safe from wind and trees, so they fail less often.
      But they cost more, and a fault cannot be seen. It must be located with instruments and then dug up or pulled out.
    wrong:
      'Typhoon winds cause more outages': 'Wind and falling trees do not reach buried cables.'
      'Lightning strikes the lines more often': 'Overhead wires are far more exposed to lightning.'
      'Line reactance causes more voltage drop': 'Cable conductors lie close together, so their inductive reactance is lower.'
