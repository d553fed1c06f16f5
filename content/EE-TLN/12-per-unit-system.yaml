skill: Per-unit system
problems:
  - stem: >-
      A generator rated {S1}, {V1} has a reactance of {X} on its own rating.
      What is this reactance on a base of {S2} and {V2}?
    cases:
      1201: { S1: 60 MVA, V1: 13.8 kV, X: 0.18 pu, S2: 100 MVA, V2: 13.2 kV }
      1202: { S1: 150 MVA, V1: 18 kV, X: 0.22 pu, S2: 250 MVA, V2: 16.5 kV }
      1203: { S1: 35 MVA, V1: 11.5 kV, X: 0.15 pu, S2: 50 MVA, V2: 11 kV }
    work:
      answer: X * S2 / S1 * (V1 / V2)^2 | pu
    explain: |
      The ohms do not change, so the per-unit value varies inversely as the base impedance V²/S.
      X~new~ = X~old~(S~new~/S~old~)(V~old~/V~new~)² = {X} × ({S2} / {S1}) × ({V1} / {V2})² = {answer}
    wrong:
      X * S2 / S1 * (V2 / V1)^2: 'That inverts the voltage ratio.'
      X * S2 / S1 * V1 / V2: 'That does not square the voltage ratio.'
      X * S1 / S2 * (V1 / V2)^2: 'That inverts the ratio of the MVA bases.'

  - stem: >-
      In the system shown, the base is {S} and {Vb} at the generator.
      Transformer T~1~ is rated {Va} to {Vh}, and the line has a reactance of
      {X} per phase. What is the per-unit reactance of the line?
    figure: radial-system
    cases:
      1204: { S: 100 MVA, Vb: 13.8 kV, Va: 13.2 kV, Vh: 115 kV, X: 42 Ω }
      1205: { S: 200 MVA, Vb: 18 kV, Va: 17.1 kV, Vh: 230 kV, X: 65 Ω }
      1206: { S: 50 MVA, Vb: 11.5 kV, Va: 11 kV, Vh: 69 kV, X: 18 Ω }
    work:
      V2: Vb * Vh / Va | kV | 6sf
      Zb: V2^2 / S | Ω | 6sf
      answer: X / Zb | pu
    explain: |
      The MVA base is the same everywhere, and the voltage base passes through each transformer in its rated ratio.
      V~base~ on the line = {Vb} × {Vh} / {Va} = {V2}
      Z~base~ = V~base~²/S~base~ = {V2}² / {S} = {Zb}
      X~pu~ = X/Z~base~ = {X} / {Zb} = {answer}
    wrong:
      X * S / Vh^2: 'That takes the rated {Vh} as the base, although the generator base is not {Va}.'
      X * S / (Vh * Va / Vb)^2: 'That scales {Vh} by {Va} over {Vb}, the wrong way around.'
      3 * X / Zb: 'That combines the base voltage to neutral with the three-phase MVA.'

  - stem: >-
      A load-flow study on a base of {S} and {V} shows {Sp} entering a
      three-phase line at a bus whose voltage is {v}. What is the line current
      there, in amperes?
    cases:
      1207: { S: 100 MVA, V: 230 kV, Sp: 1.6 + j0.7 pu, v: 0.96 pu }
      1208: { S: 100 MVA, V: 138 kV, Sp: 0.75 + j0.4 pu, v: 0.95 pu }
      1209: { S: 50 MVA, V: 69 kV, Sp: 0.62 + j0.3 pu, v: 0.97 pu }
    work:
      i: abs(Sp) / v | pu | 6sf
      Ik: S / (sqrt(3) * V) | kA | 6sf
      Ib: Ik | A | 6sf
      answer: i * Ib | A
    explain: |
      In per unit, |S| = VI with no √3. The √3 appears once, in the base current.
      I~pu~ = |S|/V = |{Sp}| / {v} = {i}
      I~base~ = S~base~ / (√3 V~base~) = {S} / (√3 × {V}) = {Ik} = {Ib}
      I = I~pu~I~base~ = {i} × {Ib} = {answer}
    wrong:
      i * Ib / sqrt(3): 'That divides by √3 in the per-unit current as well as in the base.'
      abs(Sp) * Ib: 'That takes the bus voltage as 1.0 pu.'
      re(Sp) / v * Ib: 'That leaves out the reactive power.'

  - stem: >-
      A balanced load draws {S} at {pf} lagging power factor from a bus at {V}.
      It is modeled as a resistance and a reactance in series. What is the
      resistance, in per unit on a base of {Sb} and {Vb}?
    cases:
      1210: { S: 40 MVA, pf: 0.85, V: 66 kV, Sb: 100 MVA, Vb: 69 kV }
      1211: { S: 75 MVA, pf: 0.90, V: 133 kV, Sb: 100 MVA, Vb: 138 kV }
      1212: { S: 18 MVA, pf: 0.80, V: 13.2 kV, Sb: 50 MVA, Vb: 13.8 kV }
    work:
      v: V / Vb | pu | 6sf
      s: S / Sb | pu
      Z: v^2 / s | pu | 6sf
      answer: Z * pf | pu
    explain: |
      A series model has the magnitude V²/S and the power-factor angle of the load.
      V = {V} / {Vb} = {v}, and S = {S} / {Sb} = {s}
      |Z| = V²/S = {v}² / {s} = {Z}
      R = |Z| cos θ = {Z} × {pf} = {answer}
    wrong:
      Z / pf: 'That is V²/P, the resistance of the parallel model.'
      pf / s: 'That takes the bus voltage as 1.0 pu.'
      Z: 'That is the magnitude of the whole impedance.'

  - stem: >-
      In the system shown, T~1~ has {x1} reactance on {S1}, T~2~ has {x2} on
      {S2}, and the line has {xl} on the {Sb} system base. Voltage bases match
      the transformer ratings. The load has I = {I} and V = 1.0∠0° pu. Neglecting
      resistance, what is the generator terminal voltage?
    figure: radial-system
    close: true
    const: { Sb: 100 MVA }
    cases:
      1213: { x1: 0.10 pu, S1: 60 MVA, x2: 0.08 pu, S2: 50 MVA, xl: 0.12 pu, I: 0.36 - j0.18 pu }
      1214: { x1: 0.09 pu, S1: 40 MVA, x2: 0.075 pu, S2: 30 MVA, xl: 0.21 pu, I: 0.24 - j0.10 pu }
      1215: { x1: 0.12 pu, S1: 75 MVA, x2: 0.09 pu, S2: 60 MVA, xl: 0.07 pu, I: 0.48 - j0.15 pu }
    work:
      X: x1 * Sb / S1 + xl + x2 * Sb / S2 | pu | 5sf
      answer: abs(1 + j * X * I) | pu | 3dp
    explain: |
      On one common base the ideal transformers vanish, and the reactances simply add in series.
      X = {x1} × {Sb} / {S1} + {xl} + {x2} × {Sb} / {S2} = {X}
      V~G~ = |V + jXI| = |1 + j{X} × {I}| = {answer}
    wrong:
      abs(1 + j * (x1 + xl + x2) * I): 'That adds the transformer reactances without changing them to the system base.'
      abs(1 + j * (x1 * S1 / Sb + xl + x2 * S2 / Sb) * I): 'That inverts the MVA ratios in the change of base.'
      abs(1 + j * X * conj(I)): 'That uses the conjugate of the current, which turns the lagging load into a leading one.'

  - id: 1216
    stem: >-
      A 138 kV to 13.8 kV transformer has a leakage reactance of 0.09 pu when
      referred to its high-voltage side. With its ratings as the bases, what is
      the reactance referred to its low-voltage side?
    answer: 'The same in per unit, and 1/100 as many ohms'
    explain: |
      Ohms transfer across a transformer as the square of the voltage ratio, and so does the base impedance V²/S.
      Their quotient is unchanged, which is why ideal transformers drop out of a per-unit diagram.
    wrong:
      'The same in per unit, and 1/10 as many ohms': 'Impedance transfers as the square of the voltage ratio.'
      '1/100 as much, both in per unit and in ohms': 'The base impedance is also 1/100 as large on the low-voltage side.'
      '1/10 as much, both in per unit and in ohms': 'Ohms follow the square of the ratio, and the base impedance follows them.'

  - id: 1217
    stem: >-
      Three single-phase transformers, each rated 20 MVA, 79.7 kV to 13.8 kV
      with 0.09 pu reactance, form a wye-delta bank with the high-voltage
      windings in wye. On which three-phase base, on the high-voltage side, is
      the reactance of the bank also 0.09 pu?
    answer: '60 MVA and 138 kV between lines'
    explain: |
      A three-phase base uses the total MVA and the line-to-line voltage.
      Tripling the MVA and multiplying the voltage by √3 leaves V²/S, the base impedance of each wye winding, unchanged.
    wrong:
      '34.6 MVA and 138 kV between lines': 'That multiplies the power by √3 instead of 3 and gives 0.052 pu.'
      '60 MVA and 79.7 kV between lines': 'That divides the base impedance by 3 and gives 0.27 pu.'
      '34.6 MVA and 79.7 kV between lines': 'That applies the √3 to the power instead of the voltage and gives 0.156 pu.'
