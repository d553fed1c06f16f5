skill: System grounding
problems:
  - id: 501
    stem: >-
      The 230 V delta secondary shown supplies three-phase motors. It also
      supplies 115 V loads from the center tap of one winding. Which wire must be
      grounded?
    figure: four-wire-delta
    answer: 'Wire 3'
    explain: |
      When the midpoint of one winding serves as a neutral, that neutral is the wire to ground.
      Wires 2 and 4 are then 115 V to ground, and wire 1 is the high leg.
    wrong:
      'Wire 1': 'That is the high leg. Grounding it would put the neutral near 200 V to ground.'
      'Wire 2': 'A corner is grounded on a three-wire delta, not on one with a neutral.'
      'Wire 4': 'Grounding this end of the winding would put the neutral at 115 V to ground.'
    source: 'Based on NEC Article 250'

  - id: 502
    stem: >-
      You measure from each of the three lines to ground on a healthy 230 V
      corner-grounded delta system. Which readings should you get?
    answer: '230 V, 230 V and 0 V'
    explain: |
      On a corner-grounded delta, one phase wire is itself connected to ground.
      Measuring to ground is then the same as measuring to that phase.
    wrong:
      '133 V, 133 V and 133 V': 'Equal readings of 230 V ÷ √3 belong to a wye with its neutral grounded.'
      '115 V, 115 V and 199 V': 'Those belong to a delta grounded at the midpoint of one winding.'
      '115 V, 115 V and 0 V': 'Those belong to a single-phase, three-wire system.'

  - id: 503
    stem: >-
      Three equal 230 V lamps form the ground detector shown, on an ungrounded 230 V
      system. All three normally glow dimly. Now lamp 2 is dark, and lamps 1 and 3
      are at full brightness. What has happened?
    figure: ground-lamps
    answer: 'Line 2 has faulted to ground'
    explain: |
      A ground on one line puts both ends of its lamp at the same voltage, so that lamp goes out.
      The other two lamps rise from about 133 V to the full 230 V.
    wrong:
      'Lamp 2 has burned out': 'The other two would then share 230 V in series and get a little dimmer.'
      'Lines 1 and 3 have faulted to ground': 'That would be a short circuit, and it would put out their own lamps.'
      'The ground wire of the lamps is open': 'Three equal lamps would then go on glowing equally.'

  - id: 504
    stem: >-
      One phase of an ungrounded 460 V system has faulted to ground. No breaker
      has tripped, and all the motors still run. Why must the fault be found soon?
    answer: 'A ground on another phase would make a short circuit'
    explain: |
      The first ground passes very little current, because it has no metal path back to the source.
      A second ground, on a different phase, completes a phase-to-phase fault through conduits and frames.
    wrong:
      'The motors are now running on a single phase': 'All three line-to-line voltages are still present.'
      'The voltage between the phases has risen by 73%': 'It is the voltage to ground of the healthy phases that rises.'
      'The full load current is now flowing through the ground rod': 'Only a small charging current flows in the first fault.'
    source: 'Based on NEC Article 250'

  - id: 505
    stem: >-
      Which of these is a separately derived system?
    answer: 'The secondary of a two-winding transformer in a factory'
    explain: |
      A separately derived system has no circuit wire in common with another source, apart from grounding and bonding.
      Power crosses a two-winding transformer by magnetism, so the grounding of its secondary is a separate job.
    wrong:
      'The output of an autotransformer in a workshop': 'Its input and output share a winding, so they are directly connected.'
      'A generator whose neutral stays joined to the service neutral': 'The solid neutral makes it part of the service system.'
      'A subpanel in a separate building with its own ground rod': 'A rod does not make a new source. The feeder wires still come from the service.'
    source: 'Based on NEC Article 250'

  - id: 506
    stem: >-
      An indoor delta-wye transformer feeds the main breaker of a lighting panel
      through steel conduit. Where is the secondary neutral bonded to the metal
      enclosures?
    answer: 'At the transformer or at that panel, but not both'
    explain: |
      One system bonding jumper gives ground-fault current a way back to the secondary winding.
      It goes at a single point, anywhere from the transformer to the first disconnect.
    wrong:
      'At the transformer, and again at that panel': 'Two bonds would put the conduit in parallel with the neutral.'
      'At the service panel that feeds the primary winding': 'The bond at the service does nothing for the isolated secondary.'
      'Nowhere, provided that the neutral has a ground rod': 'Fault current would have to cross the soil, and no breaker would trip.'
    source: 'Based on NEC Article 250'

  - id: 507
    stem: >-
      A portable generator feeds hand tools from its own receptacles and nothing
      else. No ground rod is used. What must the grounding terminals of those
      receptacles be connected to?
    answer: 'The generator frame'
    explain: |
      The frame, bonded to the winding, gives fault current a metal path back to its source.
      That is why a generator used in this way needs no rod.
    wrong:
      'The nearest metal water pipe': 'A pipe gives fault current no metal path back to the generator winding.'
      'The neutral of the utility service': 'The utility is not the source, so fault current does not return there.'
      'An insulated, unbonded terminal': 'The grounding wires of the tools would then lead nowhere.'
    source: 'Based on NEC Article 250'

  - stem: >-
      A {V} three-phase wye system has a resistor between its neutral point and
      ground. The resistor must pass {I} when one line faults solidly to ground.
      What resistance is needed?
    cases:
      508: { V: 480 V, I: 7 A }
      509: { V: 480 V, I: 4.5 A }
      510: { V: 600 V, I: 7.5 A }
    work:
      Vn: V / sqrt(3) | V | 5sf
      answer: Vn / I | Ω | 1dp
    explain: |
      With one line grounded, the resistor has the voltage of one winding across it.
      V~winding~ = V~line~ ÷ √3 = {V} ÷ √3 = {Vn}
      R = V~winding~ ÷ I = {Vn} ÷ {I} = {answer}
    wrong:
      V / I: 'That uses the line-to-line voltage. The resistor gets the line-to-neutral voltage.'
      V * sqrt(3) / I: 'That multiplies by √3 instead of dividing.'
      V / 2 / I: 'That halves the voltage, as on a single-phase, three-wire system.'
