skill: Three-phase supplies and wye loads
problems:
  - stem: >-
      A panel is fed from a balanced three-phase, four-wire wye supply. You measure
      {VL} between two lines. What should you read from a line to the neutral?
    cases:
      1001: { VL: 394 V }
      1002: { VL: 472 V }
      1003: { VL: 386 V }
    work:
      answer: VL / 1.732 | V | 0dp
    explain: |
      In a wye, the line voltage is √3, or 1.732, times the voltage from line to neutral.
      V~LN~ = V~L~ ÷ √3 = {VL} ÷ 1.732 = {answer}
    wrong:
      VL / 2: 'Halving is right for a single-phase, three-wire supply, not for a wye.'
      VL / 3: 'That divides by 3 instead of by √3.'
      VL / 1.414: 'That divides by √2, which changes peak to rms; a wye needs √3.'

  - stem: >-
      An oven has three equal elements in wye. It draws {I} in each line from a
      three-phase supply of {VL} between lines. What is the resistance of one
      element?
    cases:
      1004: { I: 13 A, VL: 400 V }
      1005: { I: 18 A, VL: 230 V }
      1006: { I: 21 A, VL: 440 V }
    work:
      Vp: VL / 1.732 | V | 5sf
      answer: Vp / I | Ω | 1dp
    explain: |
      A wye element carries the full line current, but gets just the phase voltage.
      V~ph~ = V~L~ ÷ √3 = {VL} ÷ 1.732 = {Vp}
      R = V~ph~ ÷ I = {Vp} ÷ {I} = {answer}
    wrong:
      VL / I: 'That puts the full line voltage across one element.'
      1.732 * VL / I: 'That divides the current, not the voltage, by √3, as for a delta.'
      VL / (2 * I): 'That treats two elements as a single-phase series pair across the lines.'

  - id: 1007
    stem: >-
      On a wye supply, each line measures 230 V to the neutral. Why do two lines
      measure about 400 V between them, and not 460 V?
    answer: 'The two voltages are 120° apart'
    explain: |
      When one line is at its positive peak, the other is not at its negative peak.
      Voltages a third of a cycle apart combine to √3 times one of them: 1.732 × 230 V = 398 V.
    wrong:
      'The two voltages are 180° apart': 'That would give the full 460 V, as on a center-tapped single-phase winding.'
      'The two voltages are 90° apart': 'That would give 1.414 × 230 V, or 325 V.'
      'The windings drop the other 60 V': 'The reading is about 400 V even with no load, when the windings drop nothing.'

  - id: 1008
    stem: >-
      Lines A, B and C are on terminals 1, 2 and 3 of a machine. After a repair,
      they are put back on those terminals in a new order. Which order keeps the
      same phase sequence?
    answer: 'B, C, A'
    explain: |
      The phases peak in a repeating order: A, B, C, A, B, C. Starting that order from B does not change it.
      Swapping any two lines, with the third left in place, reverses the sequence.
    wrong:
      'C, B, A': 'That swaps A and C, which reverses the sequence.'
      'A, C, B': 'A is still first, but swapping B and C reverses the sequence.'
      'B, A, C': 'That swaps A and B, which reverses the sequence.'

  - id: 1009
    stem: >-
      The heater shown has three equal elements and no neutral. The supply is 400 V
      between lines. The fuse in L3 has blown. What voltage is now across each
      element that still works?
    figure: wye-open-fuse
    answer: '200 V'
    explain: |
      With L3 open, the other two elements are simply in series between L1 and L2. This is a single-phase circuit.
      Equal elements share the voltage equally: 400 V ÷ 2 = 200 V.
    wrong:
      '231 V': 'That is the normal phase voltage. Keeping it would take a neutral at the star point.'
      '400 V': 'That is the voltage across both working elements together.'
      '133 V': 'That shares the voltage among three elements, but the third carries no current.'

  - id: 1010
    stem: >-
      A 30 kW oven can be ordered for 230 V single-phase or for 230 V three-phase.
      What is gained by choosing three-phase?
    answer: 'Each supply wire carries less current'
    explain: |
      Single-phase needs 30,000 W ÷ 230 V = 130 A. Three-phase needs 30,000 W ÷ (1.732 × 230 V) = 75 A.
      So three smaller wires do the work of two large ones, with less copper in all.
    wrong:
      'The oven uses fewer kilowatt-hours': 'A 30 kW oven uses 30 kWh in each hour of heating on either supply.'
      'The elements have a higher power factor': 'Resistance elements have a power factor of 1 on either supply.'
      'The oven reaches its temperature sooner': 'Both versions put in the same 30 kW of heat.'
