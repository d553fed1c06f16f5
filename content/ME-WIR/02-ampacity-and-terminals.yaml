skill: Ampacity and terminals
problems:
  - id: 201
    stem: >-
      Three loaded 30 mm² THW copper wires (75 °C) run in a conduit at 30 °C.
      What ampacity does the PEC 2017 table give each wire?
    answer: '100 A'
    explain: |
      The PEC row for 30 mm² copper reads 85 A at 60 °C, 100 A at 75 °C and 115 A at 90 °C.
      Some charts show 115 A at 75 °C. That is the US value for No. 2 AWG, a larger wire.
    wrong:
      '115 A': 'That is the US NEC value for No. 2 AWG at 75 °C. The PEC gives it to 30 mm² at 90 °C.'
      '85 A': 'That is the 60 °C column, for TW wire.'
      '130 A': 'That is the US NEC value for No. 2 AWG at 90 °C.'
    source: 'PEC 2017, Article 3.10'

  - id: 203
    stem: >-
      The PEC ampacity table for wires in a raceway is based on one ambient
      temperature and a limit on loaded wires. What are they?
    answer: '30 °C, up to three wires'
    explain: |
      Ampacity depends on how fast a wire can lose its heat, so the table fixes the surroundings.
      In air above 30 °C, or with more than three loaded wires, the table value must be reduced.
    wrong:
      '40 °C, up to three wires': 'At 40 °C the table value already needs a correction factor.'
      '30 °C, up to four wires': 'A fourth loaded wire already cuts the ampacity to 80%.'
      '40 °C, up to four wires': 'Both 40 °C and a fourth loaded wire call for a reduction.'
    source: 'PEC 2017, Article 3.10'

  - id: 204
    stem: >-
      A TW wire and a THHN wire have the same size of copper. Why does the
      table give the THHN wire a higher ampacity?
    answer: 'Its insulation can safely run hotter'
    explain: |
      Current heats a wire, and the insulation fails long before the copper does.
      Ampacity is the steady current that keeps the insulation within its rated temperature.
    wrong:
      'Its copper has a much lower resistance': 'The same size of copper has the same resistance under either insulation.'
      'Its insulation stands a higher voltage': 'Both are commonly 600 V wires, and the voltage rating does not set ampacity.'
      'Its copper has a higher melting point': 'The copper is the same, and it works far below its melting point.'
    source: 'PEC 2017, Article 3.10'

  - id: 205
    stem: >-
      THHN wires feed two heaters, one from a 60 A breaker and one from a 200 A
      breaker. No terminal has a temperature marking. Under the PEC, which
      ampacity columns limit the wires?
    answer: '60 °C for 60 A; 75 °C for 200 A'
    explain: |
      A hot wire heats its terminal, so the terminal rating limits the wire.
      Unmarked terminals are taken as 60 °C on circuits up to 100 A, and as 75 °C above that.
    wrong:
      '75 °C for 60 A; 75 °C for 200 A': 'The 60 A circuit could use 75 °C if its terminals were marked for it, but they are not.'
      '60 °C for 60 A; 90 °C for 200 A': 'The wire is rated 90 °C, but unmarked terminals above 100 A are taken as 75 °C.'
      '75 °C for 60 A; 90 °C for 200 A': 'Each of these is one column too high for unmarked terminals.'
    source: 'PEC 2017, Article 1.10'

  - id: 206
    stem: >-
      A farm pump is 250 m from its panel. Its wires were picked from the
      ampacity table and stay cool, but the pump starts poorly. What does that
      table leave out?
    answer: 'The voltage drop along the run'
    explain: |
      The ampacity table guards against overheating, which does not depend on length.
      Resistance grows with length, so a long run may need larger wires to deliver enough voltage.
    wrong:
      'The heat made by the load current': 'That heat is the basis of the table, and these wires stay cool.'
      'The metal used for the conductor': 'Copper and aluminum have their own ampacity values.'
      'The heat rating of the insulation': 'The table has a column for each temperature rating.'
    source: 'Based on NEC Article 310'

  - id: 207
    stem: >-
      An old house has a feeder of two 8.0 mm² TW copper wires in conduit. The
      owner wants to add load. Before any derating, what is the PEC 2017
      ampacity of this feeder?
    answer: '40 A'
    explain: |
      TW insulation is rated 60 °C, so it takes the lowest column of the table.
      The row for 8.0 mm² copper reads 40 A at 60 °C, 50 A at 75 °C and 55 A at 90 °C.
    wrong:
      '50 A': 'That is for 75 °C wire such as THW. It would overheat TW.'
      '55 A': 'That is for 90 °C wire such as THHN.'
      '30 A': 'That is the value for 5.5 mm² TW, one size smaller.'
    source: 'PEC 2017, Article 3.10'

  - stem: >-
      A feeder of {s} THHN copper ends on 75 °C terminals. The table gives
      {A75} at 75 °C and {A90} at 90 °C. No derating applies. A continuous load
      counts at 125%. What is the largest continuous load for these wires?
    cases:
      210: { s: 22 mm² }
      211: { s: 50 mm² }
      212: { s: 30 mm² }
    work:
      A75: ampacity(s, 75) | A
      A90: ampacity(s, 90) | A
      answer: A75 / 1.25 | A
    explain: |
      The wire must not run hotter than its terminals, so the 75 °C column applies.
      Table row: {s} at 75 °C carries {A75}.
      Load = ampacity ÷ 1.25 = {A75} ÷ 1.25 = {answer}
    wrong:
      A90 / 1.25: 'That uses the 90 °C column, which is too hot for these terminals.'
      A75: 'That is the limit for a noncontinuous load. It leaves out the 125%.'
      A90: 'That ignores both the terminal rating and the 125%.'
    source: 'PEC 2017, Articles 1.10 and 3.10'

  - stem: |
      A three-phase oven takes {P} at {V}, unity power factor. Its wires end on 75 °C terminals and must carry 125% of its current. What is the smallest THW copper size that will do?
      Ampacity: {s1}, {a1}; {s2}, {a2}; {s3}, {a3}; {s4}, {a4}.
    cases:
      213: { P: 24 kW, V: 230 V, s1: 8.0 mm², s2: 14 mm², s3: 22 mm², s4: 50 mm² }
      214: { P: 52 kW, V: 400 V, s1: 14 mm², s2: 22 mm², s3: 30 mm², s4: 80 mm² }
      215: { P: 36 kW, V: 230 V, s1: 22 mm², s2: 30 mm², s3: 38 mm², s4: 100 mm² }
    work:
      a1: ampacity(s1, 75) | A
      a2: ampacity(s2, 75) | A
      a3: ampacity(s3, 75) | A
      a4: ampacity(s4, 75) | A
      Pw: P | W
      I: Pw / (sqrt(3) * V) | A
      need: 1.25 * I | A
      row: ampacity(conductor(need, 75), 75) | A
      answer: conductor(need, 75) | mm² | size
    explain: |
      Find the line current, add the margin, then take the first size that carries it.
      I = P ÷ (√3 × V) = {Pw} ÷ (√3 × {V}) = {I}
      Ampacity needed = 1.25 × {I} = {need}
      Table row: {answer} carries {row}, which is enough.
    wrong:
      conductor(I, 75): 'That size carries the {I} load, but not 125% of it.'
      conductor(1.25 * P / V, 75): 'That leaves out √3, as if the oven were single-phase.'
      conductor(1.25 * P / (3 * V), 75): 'That divides by 3 instead of √3.'
    source: 'PEC 2017, Article 3.10'
