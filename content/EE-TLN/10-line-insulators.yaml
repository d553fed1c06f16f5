skill: Line insulators
problems:
  - stem: >-
      In the three-disc string shown, each disc has capacitance C, and each
      joint has capacitance kC to the tower, with k = {k}. What is the string
      efficiency?
    figure: insulator-string
    cases:
      1001: { k: 0.12 }
      1002: { k: 0.16 }
      1003: { k: 0.22 }
    work:
      v2: 1 + k
      v3: 1 + 3 * k + k^2 | 5sf
      answer: (1 + v2 + v3) / (3 * v3) | %
    explain: |
      Each disc carries the current of the disc above it plus the current from their joint to the tower, so the line-end disc takes the most voltage.
      V~2~/V~1~ = 1 + k = 1 + {k} = {v2}
      V~3~/V~1~ = 1 + 3k + k² = 1 + 3 × {k} + {k}² = {v3}
      η = (V~1~ + V~2~ + V~3~) / (3V~3~) = (1 + {v2} + {v3}) / (3 × {v3}) × 100% = {answer}
    wrong:
      (1 + v2 + v2^2) / (3 * v2^2): 'That puts just V~2~ across the lower stray capacitance, which really sees V~1~ + V~2~.'
      1 / v3: 'That is the ratio of the lowest disc voltage to the highest.'
      v3 / (1 + v2 + v3): 'That is the share of the string voltage taken by the line-end disc.'

  - stem: >-
      Each conductor of a three-phase line hangs from three identical discs,
      whose joints have equal capacitances to the tower. The top disc has {V1}
      across it and the middle disc {V2}. Neglecting capacitance to the
      conductor, what is the line-to-line voltage?
    cases:
      1004: { V1: 5.6 kV, V2: 6.3 kV }
      1005: { V1: 3.6 kV, V2: 4.3 kV }
      1006: { V1: 5.7 kV, V2: 6.6 kV }
    work:
      k: V2 / V1 - 1 | 5sf
      V3: V2 + k * (V1 + V2) | kV | 6sf
      answer: sqrt(3) * (V1 + V2 + V3) | kV
    explain: |
      The first two voltages give the ratio k of stray to disc capacitance. The whole string holds the voltage to ground.
      k = V~2~/V~1~ − 1 = {V2} / {V1} − 1 = {k}
      V~3~ = V~2~ + k(V~1~ + V~2~) = {V2} + {k} × ({V1} + {V2}) = {V3}
      V~L~ = √3(V~1~ + V~2~ + V~3~) = √3 × ({V1} + {V2} + {V3}) = {answer}
    wrong:
      V1 + V2 + V3: 'That is the voltage across the string, from line to ground.'
      sqrt(3) * 3 * V2: 'That assumes that the disc voltages rise in equal steps.'
      3 * V2: 'That takes the middle disc as the average and also omits the √3.'

  - stem: >-
      A string of {n} discs is to be graded so that every disc has the same
      voltage. Each joint has {Cs} to the tower, and the top disc has {C1}.
      Neglecting capacitance to the conductor, what capacitance must the
      line-end disc have?
    cases:
      1007: { n: 5, Cs: 6 pF, C1: 44 pF }
      1008: { n: 4, Cs: 5 pF, C1: 38 pF }
      1009: { n: 6, Cs: 4 pF, C1: 35 pF }
    work:
      s: n * (n - 1) / 2
      answer: C1 + s * Cs | pF
    explain: |
      With a voltage V on each disc, the joints stand at V, 2V, 3V and so on. The line-end disc carries the current of the top disc plus all their stray currents.
      Sum of the joint voltages, in units of V: n(n − 1)/2 = {n} × ({n} − 1) / 2 = {s}
      C~n~ = C~1~ + {s}C~s~ = {C1} + {s} × {Cs} = {answer}
    wrong:
      C1 + (n - 1) * Cs: 'That gives every joint the same stray current, although the lower joints are at higher voltages.'
      C1 + n * (n + 1) / 2 * Cs: 'That counts the conductor as one more joint, but its stray current passes through no disc.'
      C1 + n * (n - 1) * Cs: 'That puts the full voltage of the conductor on every joint.'

  - stem: >-
      A coastal {Vn} line needs a creepage distance of {c} of its highest
      line-to-line voltage, which is {Vm}. Each disc has {cd} of creepage. What
      is the least number of discs per string?
    choice: '{answer} discs'
    cases:
      1010: { Vn: 230 kV, Vm: 245 kV, c: 25 mm/kV, cd: 320 mm }
      1011: { Vn: 500 kV, Vm: 525 kV, c: 25 mm/kV, cd: 432 mm }
      1012: { Vn: 230 kV, Vm: 245 kV, c: 31 mm/kV, cd: 420 mm }
    work:
      Lc: c * Vm | mm
      q: Lc / cd
      answer: ceil(q)
    explain: |
      In polluted air the length of the leakage path, not the dry arcing distance, sets the number of discs.
      Creepage needed = {c} × {Vm} = {Lc}
      n = {Lc} / {cd} = {q}, which rounds up to {answer}
    wrong:
      ceil(q / sqrt(3)): 'That uses the voltage to ground, but this requirement is stated per kilovolt between lines.'
      ceil(c * Vn / cd): 'That uses the nominal voltage instead of the highest voltage.'
      ceil(q * sqrt(2)): 'That uses the crest voltage, but creepage is specified per rms kilovolt.'

  - stem: >-
      A suspension string {l} long carries a conductor that weighs {w} and takes
      a wind load of {ww}. The tower has a wind span of {Lw} and a weight span
      of {Lv}. Neglecting the loads on the string itself, how far sideways does
      its lower end swing?
    cases:
      1013: { l: 2.4 m, w: 16 N/m, ww: 11 N/m, Lw: 340 m, Lv: 280 m }
      1014: { l: 1.6 m, w: 9.6 N/m, ww: 7.5 N/m, Lw: 270 m, Lv: 230 m }
      1015: { l: 4.3 m, w: 15 N/m, ww: 9 N/m, Lw: 420 m, Lv: 330 m }
    work:
      H: ww * Lw | N
      W: w * Lv | N
      th: atan(H / W) | ° | 5sf
      answer: l * sin(th) | m | 2dp
    explain: |
      The string lines up with the resultant of the wind on the wind span and the weight of the weight span.
      H = {ww} × {Lw} = {H}, and W = {w} × {Lv} = {W}
      θ = tan^−1^(H/W) = tan^−1^({H} / {W}) = {th}
      Swing = l sin θ = {l} × sin {th} = {answer}
    wrong:
      l * sin(atan(ww / w)): 'That applies both loads over the same span.'
      l * sin(atan(ww * Lv / (w * Lw))): 'That swaps the wind span and the weight span.'
      l * tan(th): 'That uses l tan θ, but the string is the hypotenuse.'

  - id: 1016
    stem: >-
      How does a metal grading ring, bonded to the conductor at the bottom of a
      suspension string, even out the voltages on the discs?
    answer: 'It adds capacitance from the line to the lower joints'
    explain: |
      Stray capacitance draws current from each joint to the tower, and the line-end discs must carry all of it.
      The ring feeds the joints directly through the air, so the discs carry more nearly equal currents.
    wrong:
      'It adds capacitance from the lower joints to the tower': 'That capacitance is the cause of the uneven voltages.'
      'It adds inductance in series with the lower discs': 'The ring is a field electrode; its inductance plays no part at 60 Hz.'
      'It adds a leakage path across the lower discs': 'The ring touches no joint, so it makes no conducting path.'

  - id: 1017
    stem: >-
      A porcelain line insulator is designed so that its flashover voltage is
      well below its puncture voltage. Why?
    answer: 'A flashover usually leaves the insulator fit for service'
    explain: |
      Air regains its strength once the arc is cleared, so the line can be reclosed after a flashover.
      A puncture passes through the porcelain and ruins the unit for good.
    wrong:
      'A flashover usually draws too little current to trip the line': 'A flashover is normally followed by full fault current.'
      'A low flashover voltage usually means less leakage current': 'Leakage depends on the length and state of the surface, and a shorter path tends to leak more.'
      'A flashover usually clears the surface of salt deposits': 'Arcs scorch the glaze; cleaning is left to rain and washing.'

  - id: 1018
    stem: >-
      After a long dry season, porcelain strings near the sea flash over at
      normal voltage on misty mornings. Why do silicone rubber insulators do
      better there?
    answer: 'Their surface keeps moisture in separate beads'
    explain: |
      Damp salt forms a conducting film on porcelain. Leakage current dries bands in it, and arcs across those bands grow into a flashover.
      Silicone repels water, even through a layer of dirt, so no continuous film forms.
    wrong:
      'Their surface spreads moisture into an even film': 'A continuous wet film is the leakage path that starts the flashover.'
      'Their core has a higher puncture strength': 'Pollution flashover runs along the outside, not through the core.'
      'Their capacitance evens out the voltage': 'A long rod has very little capacitance, and on a wet, dirty surface leakage sets the voltages.'

  - id: 1019
    stem: >-
      A 138 kV line turns through 60° at one tower. How are the conductors
      normally insulated from that tower?
    answer: 'By strain strings in line with each span'
    explain: |
      At a sharp angle or a dead end, the pulls of the two spans do not cancel.
      Each span is ended on a nearly horizontal string that takes its full tension, and a jumper carries the current past.
    wrong:
      'By suspension strings hanging vertically': 'The sideways pull of the two spans would drag the strings far from the vertical.'
      'By pin insulators on the crossarm': 'Pin insulators suit neither this voltage nor this sideways load.'
      'By shackle insulators on the tower leg': 'Shackle insulators serve at the angles of low-voltage lines.'
