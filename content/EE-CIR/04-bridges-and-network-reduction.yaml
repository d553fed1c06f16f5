skill: Bridges and network reduction
problems:
  - stem: >-
      The delta shown has R~AB~ = {Rab}, R~BC~ = {Rbc} and R~CA~ = {Rca}. What
      is R~A~ in the equivalent wye?
    figure: delta-wye
    cases:
      401: { Rab: 20 Ω, Rbc: 50 Ω, Rca: 30 Ω }
      402: { Rab: 40 Ω, Rbc: 16 Ω, Rca: 24 Ω }
      403: { Rab: 15 Ω, Rbc: 25 Ω, Rca: 60 Ω }
    work:
      S: Rab + Rbc + Rca | Ω
      answer: Rab * Rca / S | Ω
    explain: |
      A wye arm is the product of the two delta sides that meet at its terminal, over the sum of all three.
      ΣR = {Rab} + {Rbc} + {Rca} = {S}
      R~A~ = R~AB~R~CA~ / ΣR = {Rab} × {Rca} / {S} = {answer}
    wrong:
      Rab * Rca / (Rab + Rca): 'That leaves R~BC~ out of the sum in the denominator.'
      Rab * Rbc / S: 'That is R~B~, from the two sides that meet at B.'
      Rbc * Rca / S: 'That is R~C~, from the two sides that meet at C.'

  - stem: >-
      The wye shown has R~A~ = {Ra}, R~B~ = {Rb} and R~C~ = {Rc}. It is to be
      replaced by a delta that behaves the same at all three terminals. What
      resistance goes between A and B?
    figure: delta-wye
    cases:
      404: { Ra: 10 Ω, Rb: 20 Ω, Rc: 5 Ω }
      405: { Ra: 12 Ω, Rb: 6 Ω, Rc: 3 Ω }
      406: { Ra: 15 Ω, Rb: 25 Ω, Rc: 10 Ω }
    work:
      N: Ra * Rb + Rb * Rc + Rc * Ra | Ω²
      answer: N / Rc | Ω
    explain: |
      A delta side is the sum of the products of the wye arms in pairs, divided by the opposite arm.
      N = R~A~R~B~ + R~B~R~C~ + R~C~R~A~ = {Ra} × {Rb} + {Rb} × {Rc} + {Rc} × {Ra} = {N}
      R~AB~ = N / R~C~ = {N} / {Rc} = {answer}
    wrong:
      Ra + Rb: 'That is the resistance measured from A to B, to which all three delta sides contribute.'
      N / Ra: 'That divides by R~A~, which gives the side between B and C.'
      N / (Ra + Rb + Rc): 'That divides by the sum of the arms instead of by the opposite arm.'

  - stem: >-
      In the bridge shown, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3}, R~4~ = {R4}
      and R~5~ = {R5}. What resistance does the source see?
    figure: bridge
    cases:
      407: { R1: 10 Ω, R2: 50 Ω, R3: 40 Ω, R4: 10 Ω, R5: 40 Ω }
      408: { R1: 24 Ω, R2: 6 Ω, R3: 4 Ω, R4: 30 Ω, R5: 10 Ω }
      409: { R1: 5 Ω, R2: 30 Ω, R3: 36 Ω, R4: 8 Ω, R5: 15 Ω }
    work:
      S: R1 + R2 + R5 | Ω
      Rt: R1 * R2 / S | Ω
      Rl: R1 * R5 / S + R3 | Ω
      Rr: R2 * R5 / S + R4 | Ω
      answer: Rt + parallel(Rl, Rr) | Ω
    explain: |
      The bridge is unbalanced, so change the delta of R~1~, R~2~ and R~5~ into a wye.
      ΣR = {R1} + {R2} + {R5} = {S}
      Top arm = R~1~R~2~ / ΣR = {R1} × {R2} / {S} = {Rt}
      Left path = R~1~R~5~ / ΣR + R~3~ = {R1} × {R5} / {S} + {R3} = {Rl}
      Right path = R~2~R~5~ / ΣR + R~4~ = {R2} × {R5} / {S} + {R4} = {Rr}
      R = top arm + paths in parallel = {Rt} + {Rl} × {Rr} / ({Rl} + {Rr}) = {answer}
    wrong:
      parallel(R1 + R3, R2 + R4): 'That removes R~5~, which is allowed only in a balanced bridge.'
      parallel(R1, R2) + parallel(R3, R4): 'That treats R~5~ as a short circuit between a and b.'
      parallel(Rl, Rr): 'That leaves out the top arm of the equivalent wye.'

  - stem: >-
      In the bridge shown, E = {E}, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      R~5~ = {R5}. R~4~ is adjusted until R~5~ carries no current. What current
      does the source then supply?
    figure: bridge
    cases:
      410: { E: 12 V, R1: 10 Ω, R2: 25 Ω, R3: 30 Ω, R5: 50 Ω }
      411: { E: 24 V, R1: 20 Ω, R2: 60 Ω, R3: 40 Ω, R5: 75 Ω }
      412: { E: 9 V, R1: 8 Ω, R2: 12 Ω, R3: 32 Ω, R5: 40 Ω }
    work:
      R4: R2 * R3 / R1 | Ω
      answer: E / (R1 + R3) + E / (R2 + R4) | A
    explain: |
      At balance R~1~/R~3~ = R~2~/R~4~, and R~5~ can be removed, leaving two series paths in parallel.
      R~4~ = R~2~R~3~ / R~1~ = {R2} × {R3} / {R1} = {R4}
      I = E / (R~1~ + R~3~) + E / (R~2~ + R~4~) = {E} / ({R1} + {R3}) + {E} / ({R2} + {R4}) = {answer}
    wrong:
      E / (R1 + R3) + E / (R2 + R2 * R1 / R3): 'That inverts the balance ratio, taking R~4~ as R~1~R~2~/R~3~.'
      E / (R1 + R3): 'That is the current in the left path alone.'
      E / (parallel(R1 + R3, R2 + R4) + R5): 'That puts R~5~ in series with the bridge, although it carries no current.'

  - stem: >-
      Twelve {R} resistors form the edges of a cube. A {V} source is connected
      between two corners at opposite ends of a diagonal through the center of
      the cube. What current does it supply?
    cases:
      413: { R: 30 Ω, V: 36 V }
      414: { R: 15 Ω, V: 12 V }
      415: { R: 33 Ω, V: 48 V }
    work:
      Rt: R / 3 + R / 6 + R / 3 | Ω
      answer: V / Rt | A
    explain: |
      By symmetry, corners equally far from a terminal share one potential and may be joined.
      The cube becomes groups of 3, 6 and 3 parallel edges, in series.
      R~T~ = R/3 + R/6 + R/3 = {R} / 3 + {R} / 6 + {R} / 3 = {Rt}
      I = V / R~T~ = {V} / {Rt} = {answer}
    wrong:
      V / R: 'That counts three separate paths of three edges each, leaving three edges unused.'
      V / (3 * R / 4): 'That uses 3R/4, the resistance across the diagonal of one face.'
      V / (7 * R / 12): 'That uses 7R/12, the resistance between the ends of one edge.'

  - stem: >-
      The ladder shown repeats without end, with R~1~ = {R1} and R~2~ = {R2} in
      every section. What is the resistance between a and b?
    figure: endless-ladder
    cases:
      416: { R1: 2 Ω, R2: 15 Ω }
      417: { R1: 5 Ω, R2: 20 Ω }
      418: { R1: 10 Ω, R2: 47 Ω }
    work:
      D: sqrt(R1^2 + 4 * R1 * R2) | Ω | 5sf
      answer: (R1 + D) / 2 | Ω
    explain: |
      Removing one section leaves the same endless ladder, so R = R~1~ + R~2~R / (R~2~ + R).
      This gives R² − R~1~R − R~1~R~2~ = 0, whose positive root is the resistance.
      D = √(R~1~² + 4R~1~R~2~) = √({R1}² + 4 × {R1} × {R2}) = {D}
      R = (R~1~ + D) / 2 = ({R1} + {D}) / 2 = {answer}
    wrong:
      R1 + parallel(R2, R1 + R2): 'That stops after two sections, but each further section lowers the resistance.'
      (D - R1) / 2: 'That is the resistance beyond the first R~1~, which must still be added.'
      R1 + parallel(R1, R2): 'That replaces everything beyond the first section with a single R~1~.'

  - stem: >-
      A uniform resistance wire of {R} is bent into a circle and its ends are
      joined. What is the resistance between two points on the ring that are
      {th} apart?
    cases:
      419: { R: 24 Ω, th: 120° }
      420: { R: 36 Ω, th: 60° }
      421: { R: 40 Ω, th: 72° }
    work:
      Ra: R * th / (2 * pi) | Ω
      Rb: R - Ra | Ω
      answer: parallel(Ra, Rb) | Ω
    explain: |
      The two arcs are in parallel, and each has a resistance proportional to its angle.
      R~1~ = Rθ / 360° = {R} × {th} / 360° = {Ra}
      R~2~ = R − R~1~ = {R} − {Ra} = {Rb}
      R~T~ = R~1~R~2~ / (R~1~ + R~2~) = {Ra} × {Rb} / ({Ra} + {Rb}) = {answer}
    wrong:
      Ra: 'That is the short arc alone, but the long arc also carries current.'
      R / 4: 'That is the value across a diameter, where the two arcs are equal.'
      Ra / 2: 'That halves the short arc, as if the two parallel paths were equal.'

  - id: 422
    stem: >-
      Three equal resistors R and two wires of negligible resistance are
      connected as shown. Which arrangement do they form between a and b?
    figure: jumpers
    answer: 'All three in parallel, giving R/3'
    explain: |
      Points joined by a plain wire are one node, so this circuit has just two nodes, a and b.
      Every resistor has one end on a and the other on b.
    wrong:
      'All three in series, giving 3R': 'Series parts carry one current, but the wires branch off at both junctions.'
      'The outer two shorted, giving R': 'A resistor is shorted when both its ends are on one node, and none is here.'
      'The middle one shorted, giving R/2': 'The middle resistor has its left end on b and its right end on a, so it carries current.'

  - id: 423
    stem: >-
      The bridge shown is balanced, and its four arms all have different
      resistances. Which change upsets the balance?
    figure: bridge
    answer: 'Exchanging R~1~ and R~3~'
    explain: |
      Balance requires equal products of opposite arms: R~1~R~4~ = R~2~R~3~.
      Exchanging two unequal adjacent arms raises one product and lowers the other.
    wrong:
      'Exchanging R~1~ and R~4~': 'These are opposite arms, so their product is unchanged.'
      'Exchanging E and R~5~': 'The balance condition is the same whichever diagonal holds the source.'
      'Doubling R~1~ and R~2~': 'That doubles both products, so they stay equal.'

  - id: 424
    stem: >-
      Three equal resistors in wye are reconnected in delta. How does an
      ohmmeter reading between two terminals change, with the third terminal
      left open?
    answer: 'It falls to one-third'
    explain: |
      In wye, the meter sees two resistors in series, or 2R.
      In delta, it sees R in parallel with 2R, or 2R/3.
    wrong:
      'It falls to one-half': 'That takes the delta reading as R, without the path through the other two resistors.'
      'It falls to two-thirds': 'The delta reading is two-thirds of one resistor, but the wye reading was two resistors.'
      'It rises to three times': 'Three times is the size of resistor that a delta would need to match the wye.'
