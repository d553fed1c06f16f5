skill: Delta loads
problems:
  - stem: >-
      Three heating elements of {R} each are connected in delta to a three-phase
      supply of {V} between lines. What current flows in each supply line?
    cases:
      1101: { R: 18 Ω, V: 230 V }
      1102: { R: 48 Ω, V: 400 V }
      1103: { R: 35 Ω, V: 440 V }
    work:
      Ip: V / R | A
      answer: 1.732 * Ip | A | 1dp
    explain: |
      A delta element gets the full line voltage. Each line feeds two elements, and carries √3 times the current of one.
      I~ph~ = V ÷ R = {V} ÷ {R} = {Ip}
      I~L~ = √3 × I~ph~ = 1.732 × {Ip} = {answer}
    wrong:
      Ip: 'That is the current in one element, not in the line.'
      Ip / 1.732: 'That divides by √3, which gives the current for a wye.'
      2 * Ip: 'That adds the two element currents directly, but they are not in phase.'

  - stem: >-
      A three-phase capacitor bank is rated {Q} at {V}. Its three equal capacitors
      are in delta. At rated voltage, what current flows in each capacitor?
    cases:
      1104: { Q: 25 kVAR, V: 400 V }
      1105: { Q: 15 kVAR, V: 230 V }
      1106: { Q: 50 kVAR, V: 440 V }
    work:
      Qp: Q / 3 | VAR | 0dp
      answer: Qp / V | A | 1dp
    explain: |
      Each capacitor gives a third of the rating, and in delta it has the full line voltage.
      Q~each~ = Q × 1000 ÷ 3 = {Q} × 1000 ÷ 3 = {Qp}
      I~ph~ = Q~each~ ÷ V = {Qp} ÷ {V} = {answer}
    wrong:
      Q / (1.732 * V): 'That is the line current, which is √3 times the current in one capacitor.'
      Q / V: 'That treats the whole bank as one single-phase capacitor.'
      Qp / (1.732 * V): 'That divides by √3 again after sharing the rating among the three capacitors.'

  - stem: >-
      The heater shown has three equal elements. It is disconnected, locked out and
      tested for voltage. The ohmmeter reads {Rm}. What is the resistance of one
      element?
    figure: delta-heater
    cases:
      1107: { Rm: 12 Ω }
      1108: { Rm: 24 Ω }
      1109: { Rm: 36 Ω }
    work:
      answer: 1.5 * Rm | Ω
    explain: |
      The meter sees one element, R, in parallel with the other two in series, 2R.
      By product over sum, that is two-thirds of R.
      R = reading × 3 ÷ 2 = {Rm} × 3 ÷ 2 = {answer}
    wrong:
      Rm: 'That forgets the second path, through the other two elements.'
      Rm / 2: 'That takes two elements in series, which is right for a wye.'
      Rm * 2 / 3: 'That multiplies the reading by two-thirds instead of dividing by it.'

  - stem: >-
      A dryer takes {P} with its three equal elements in delta. A switch
      reconnects them in wye on the same supply. Their resistance stays the same.
      What power does it take now?
    cases:
      1110: { P: 14 kW }
      1111: { P: 25 kW }
      1112: { P: 40 kW }
    work:
      answer: P / 3 | kW | 1dp
    explain: |
      In wye, each element gets the line voltage divided by √3.
      Power follows the square of the voltage, so it is divided by √3 × √3, or 3.
      P~wye~ = P~delta~ ÷ 3 = {P} ÷ 3 = {answer}
    wrong:
      P / 1.732: 'That divides by √3 once, but both the voltage and the current of each element fall.'
      3 * P: 'The power triples in the opposite change, from wye to delta.'
      P: 'The supply is the same, but each element now gets less of its voltage.'

  - id: 1113
    stem: >-
      The three elements of a heater are wired as shown to a supply of 400 V between
      lines. What is the connection, and what voltage does each element get?
    figure: heater-links
    answer: 'Delta, with 400 V on each'
    explain: |
      The elements are joined end to end in a closed loop, with a line at each joint. That is a delta.
      Trace any element: its two ends go to two different lines, so it has the full line voltage.
    wrong:
      'Delta, with 231 V on each': 'In a delta it is the current, not the voltage, that is divided by √3.'
      'Wye, with 231 V on each': 'A wye would have one end of all three elements joined at a single point.'
      'Wye, with 400 V on each': 'There is no common star point here, and a wye element would get 231 V.'

  - id: 1114
    stem: >-
      A 12 kW delta heater has three equal elements. One fuse in its three-phase
      supply blows, but all three elements are good. What do the elements do now?
    answer: 'One gives full heat and two give low heat'
    explain: |
      The element between the two live lines still has full voltage and gives 4 kW.
      The other two are in series across the same lines. At half voltage, each gives a quarter of its heat, or 1 kW.
    wrong:
      'Two give full heat and one gives no heat': 'That is the result of one open element, with all three lines live.'
      'One gives full heat and two give no heat': 'The other two still form a series path between the two live lines.'
      'Two give full heat and one gives low heat': 'The dead line fed two of the elements, so two lose their full voltage.'
