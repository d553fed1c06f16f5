skill: Three-phase banks
problems:
  - id: 601
    stem: >-
      Trace the wiring of the three transformers shown. Wires that cross without
      a dot are not joined. How is the bank connected?
    figure: three-tank-bank
    answer: 'Wye primary and delta secondary'
    explain: |
      In a wye, one end of each winding goes to a common point. Here the three H2 terminals are joined.
      In a delta, the windings are joined end to end in a ring. Here X2 of each unit meets X1 of the next.
    wrong:
      'Delta primary and wye secondary': 'That swaps the sides; the common point joins the H terminals.'
      'Wye primary and wye secondary': 'No wire joins all three secondaries, so they have no common point.'
      'Delta primary and delta secondary': 'Each primary goes from one line to a common wire, not between two lines.'

  - stem: >-
      A bank of three single-phase transformers gives {V} between lines with its
      secondaries in delta. The secondaries are reconnected in wye, and the
      primaries are not changed. What is the new voltage between lines?
    cases:
      602: { V: 230 V }
      603: { V: 120 V }
      604: { V: 240 V }
    work:
      answer: sqrt(3) * V | V | 0dp
    explain: |
      In delta, each winding is directly between two lines, so each winding gives {V}.
      In wye, two windings lie between two lines, and their voltages are 120° apart.
      V~line~ = √3 × V~winding~ = √3 × {V} = {answer}
    wrong:
      V / sqrt(3): 'That divides by √3, but the line voltage of a wye is higher than its winding voltage.'
      2 * V: 'That adds two winding voltages as if they were in phase.'
      V: 'That is now the voltage from each line to the neutral.'

  - stem: >-
      Three single-phase transformers, each rated {S}, have their {V}
      secondaries connected as shown. What is the largest balanced current that
      each line can carry without overloading them?
    figure: delta-secondary
    cases:
      605: { S: 25 kVA, V: 240 V }
      606: { S: 50 kVA, V: 230 V }
      607: { S: 75 kVA, V: 460 V }
    work:
      Iw: S / V | A | 5sf
      answer: sqrt(3) * Iw | A
    explain: |
      The secondaries are in delta, so two windings feed each line. Their currents are out of phase and add to √3 times one of them.
      I~winding~ = {S} × 1000 ÷ {V} = {Iw}
      I~line~ = √3 × {Iw} = {answer}
    wrong:
      S / V: 'That is the current of one winding, which equals the line current in a wye.'
      3 * S / V: 'That divides the kVA of the whole bank by the voltage and leaves out √3.'
      S / (sqrt(3) * V): 'That treats {S} as the rating of the whole bank.'

  - stem: >-
      A delta-wye transformer steps {V1} down to {V2}, both measured between
      lines. Each secondary line carries {I2}. Ignore the losses and the
      exciting current. What current flows inside each primary winding?
    cases:
      608: { V1: 4160 V, V2: 400 V, I2: 350 A }
      609: { V1: 480 V, V2: 208 V, I2: 125 A }
      610: { V1: 13800 V, V2: 480 V, I2: 900 A }
    work:
      I1: I2 * V2 / V1 | A | 5sf
      answer: I1 / sqrt(3) | A
    explain: |
      Both sides carry the same kVA, which gives the primary line current. A delta winding carries that current divided by √3.
      I~line~ = I~2~ × V~2~ ÷ V~1~ = {I2} × {V2} ÷ {V1} = {I1}
      I~winding~ = {I1} ÷ √3 = {answer}
    wrong:
      I1: 'That is the current in each primary line, outside the delta.'
      I1 * sqrt(3): 'That multiplies by √3, but a delta winding carries less than its line.'
      I1 / 2: 'That splits the line current in half, as if the two winding currents were in phase.'

  - id: 611
    stem: >-
      A mall has a three-wire primary supply. A bank of three transformers must
      feed 400 V motors and 230 V lights, with the lights spread over all three
      phases. Which connection (primary first) suits this job?
    answer: 'Delta-wye'
    explain: |
      A wye secondary gives 400 V between lines and 400 ÷ √3, about 230 V, from each line to the neutral.
      A delta primary needs just three wires and keeps those voltages steady when the lights are unbalanced.
    wrong:
      'Delta-delta': 'A 400 V delta secondary has no point that is 230 V from all three lines.'
      'Wye-delta': 'That puts the neutral point on the primary side, where the lights cannot use it.'
      'Wye-wye': 'With no primary neutral wire, unbalanced lights make the line-to-neutral voltages shift.'

  - id: 612
    stem: >-
      You have three single-phase transformers with 7,620 V primaries. The
      four-wire supply has 13,200 V between lines. How do you connect the
      primaries?
    answer: 'In wye, each from a line to the neutral'
    explain: |
      Connect each winding where it gets its rated voltage.
      From line to neutral, this supply gives 13,200 V ÷ √3, or about 7,620 V.
    wrong:
      'In delta, each from one line to another': 'Each 7,620 V winding would get the full 13,200 V.'
      'In series, all three between two of the lines': 'Each would get 4,400 V, and the output would be single-phase.'
      'In parallel, all three between two lines': 'Each would get 13,200 V, and the output would be single-phase.'

  - id: 613
    stem: >-
      You test the wye secondary of a new bank with no load. Lines a, b and c
      each read 230 V to the neutral. Between lines, a–b reads 400 V, but b–c
      and c–a each read 230 V. What is wrong?
    answer: 'Winding c is connected in reverse'
    explain: |
      A reversed winding still gives its full voltage to the neutral, but it lies 60° from the others instead of 120°.
      Both readings that include it fall to the winding voltage. Line c is in both of the low readings.
    wrong:
      'Winding a is connected in reverse': 'Then a–b would be low, and b–c would read 400 V.'
      'Winding c has a blown primary fuse': 'A winding that has lost its supply would not read a full 230 V to the neutral.'
      'Winding a has a blown primary fuse': 'Line a reads normally both to the neutral and to line b.'

  - id: 614
    stem: >-
      After a delta-wye transformer is replaced, all the secondary voltages
      are normal, but every three-phase motor in the plant runs backward. With
      the unit locked out and tested dead, what do you change?
    answer: 'Swap any two of the secondary line leads'
    explain: |
      The leads were put back in a different order, which reversed the phase sequence. A voltmeter cannot show this.
      Swapping two lines restores it. Check with a phase-sequence meter before the motors are started.
    wrong:
      'Move all three line leads over by one terminal': 'Changing a-b-c to b-c-a keeps the same sequence.'
      'Swap one secondary line lead with the neutral': 'That puts line-to-line voltage on line-to-neutral loads and does not restore the sequence.'
      'Reverse the ends of all three secondary windings': 'That shifts all three voltages by 180° and leaves their order the same.'

  - id: 615
    stem: >-
      A pole-mounted bank has a wye primary and a closed-delta secondary. Why is
      the common point of its primaries usually left floating, not tied to the
      grounded neutral of the line?
    answer: 'Tied in, the bank would feed line faults and could burn out'
    explain: |
      A grounded wye with a closed delta tries to hold all three line-to-neutral voltages in balance.
      If one line phase is grounded or lost, the bank feeds current into it through the delta and is badly overloaded.
    wrong:
      'Tied in, each primary would get the line-to-line voltage': 'Each winding of a wye gets the line-to-neutral voltage either way.'
      'Tied in, the secondary would reverse its phase sequence': 'The sequence depends on the order of the line leads, not on the neutral.'
      'Tied in, the secondary voltage would fall to 57.7% of normal': 'On a balanced supply, the winding voltages are the same either way.'
