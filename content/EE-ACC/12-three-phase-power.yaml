skill: Three-phase power
problems:
  - stem: >-
      Each branch of a delta load has a resistance of {R} in series with a
      reactance of {X}. What total real power does it take from a three-phase
      supply of {V} line to line?
    cases:
      1201: { R: 16 Ω, X: 11 Ω, V: 400 V }
      1202: { R: 9 Ω, X: 7 Ω, V: 230 V }
      1203: { R: 30 Ω, X: 14 Ω, V: 460 V }
    work:
      I: V / hypot(R, X) | A | 5sf
      answer: 3 * I^2 * R | kW
    explain: |
      Each delta branch has the full line voltage across it, and only its resistance takes real power.
      I~ph~ = V~L~ / √(R² + X²) = {V} / √({R}² + {X}²) = {I}
      P = 3I~ph~²R = 3 × {I}² × {R} = {answer}
    wrong:
      sqrt(3) * I^2 * R: 'That uses the phase current in √3V~L~I~L~ cos θ, which needs the line current.'
      I^2 * R: 'That is the power of one branch.'
      3 * I^2 * X: 'That uses the reactance, which gives the reactive power.'

  - stem: >-
      A delta-connected three-phase motor delivers {Po} on a {V} supply, with an
      efficiency of {eff} and a power factor of {pf}. What current flows in each
      phase winding? Use 1 hp = 746 W.
    const: { k: 746 W/hp }
    cases:
      1204: { Po: 25 hp, V: 460 V, eff: 90%, pf: 0.84 }
      1205: { Po: 10 hp, V: 230 V, eff: 87%, pf: 0.80 }
      1206: { Po: 50 hp, V: 400 V, eff: 92%, pf: 0.86 }
    work:
      P: Po * k / eff | W | 5sf
      IL: P / (sqrt(3) * V * pf) | A | 5sf
      answer: IL / sqrt(3) | A
    explain: |
      The electrical input sets the line current, and a delta winding carries 1/√3 of it.
      P = P~out~ / η = {Po} × {k} / {eff} = {P}
      I~L~ = P / (√3V~L~ cos θ) = {P} / (√3 × {V} × {pf}) = {IL}
      I~ph~ = I~L~ / √3 = {IL} / √3 = {answer}
    wrong:
      IL: 'That is the line current, which feeds two windings.'
      Po / (3 * V * pf): 'That uses the shaft output as the input, leaving out the efficiency.'
      P / (3 * V): 'That leaves out the power factor.'

  - stem: >-
      Two wattmeters measure the input of a lightly loaded, balanced three-phase
      motor. One reads {W1}.
      The other deflects backward, and reads {W2} after its voltage coil is
      reversed. What is the power factor?
    cases:
      1207: { W1: 6.4 kW, W2: 1.5 kW }
      1208: { W1: 12 kW, W2: 4.4 kW }
      1209: { W1: 3.8 kW, W2: 0.6 kW }
    work:
      P: W1 - W2 | kW
      Q: sqrt(3) * (W1 + W2) | kVAR | 5sf
      answer: P / hypot(P, Q) | 3dp
    explain: |
      A reading taken with a coil reversed counts as negative, so W~2~ = −{W2}.
      P = W~1~ + W~2~ = {W1} − {W2} = {P}
      Q = √3(W~1~ − W~2~) = √3 × ({W1} + {W2}) = {Q}
      pf = P / √(P² + Q²) = {P} / √({P}² + {Q}²) = {answer}
    wrong:
      cos(atan(sqrt(3) * (W1 - W2) / (W1 + W2))): 'That counts the reversed reading as positive.'
      P / hypot(P, W1 + W2): 'That leaves the factor √3 out of the reactive power.'
      Q / hypot(P, Q): 'That is sin θ, the reactive factor.'

  - stem: >-
      The balanced load shown draws {I} per line at {pf} lagging power factor.
      The supply is {V} line to line, with sequence abc. What does W~1~ read?
    figure: two-wattmeters
    cases:
      1210: { I: 30 A, pf: 0.80, V: 400 V }
      1211: { I: 45 A, pf: 0.72, V: 230 V }
      1212: { I: 62 A, pf: 0.90, V: 460 V }
    work:
      th: acos(pf) | ° | 5sf
      answer: V * I * cos(30 * deg + th) | kW
    explain: |
      W~1~ responds to I~a~ and V~ab~. In sequence abc, V~ab~ leads V~an~ by 30°, and I~a~ lags V~an~ by θ.
      θ = cos^−1^ {pf} = {th}
      W~1~ = V~L~I~L~ cos(30° + θ) = {V} × {I} × cos(30° + {th}) = {answer}
    wrong:
      V * I * cos(30 * deg - th): 'That uses 30° − θ, which gives the reading of W~2~.'
      V * I * pf: 'That leaves out the 30° between the line voltage and the phase voltage.'
      sqrt(3) * V * I * pf / 2: 'That is half the total power, but the meters share it equally only at unity power factor.'

  - stem: >-
      On a balanced three-phase load that takes {P}, a wattmeter has its current
      coil in one line and its voltage coil across the other two. It reads {W}.
      What is the apparent power of the load?
    cases:
      1213: { P: 18 kW, W: 7 kW }
      1214: { P: 42 kW, W: 20 kW }
      1215: { P: 9.5 kW, W: 3.6 kW }
    work:
      Q: sqrt(3) * W | kVAR | 5sf
      answer: hypot(P, Q) | kVA
    explain: |
      The voltage across the other two lines is 90° from the phase voltage, so the meter reads V~L~I~L~ sin θ.
      Q = √3 × reading = √3 × {W} = {Q}
      S = √(P² + Q²) = √({P}² + {Q}²) = {answer}
    wrong:
      hypot(P, 3 * W): 'That triples the reading, as though it were the reactive power of one phase.'
      hypot(P, W): 'That takes the reading as the total reactive power, without the √3.'
      P + Q: 'That adds real and reactive power directly instead of at right angles.'

  - stem: >-
      A balanced load draws {I} per line at {pf} lagging power factor from a
      three-phase supply of {V} line to line at {f}. Three capacitors in delta are
      to bring the power factor to unity. What is the capacitance of each?
    cases:
      1216: { I: 60 A, pf: 0.78, V: 400 V, f: 60 Hz }
      1217: { I: 40 A, pf: 0.82, V: 230 V, f: 60 Hz }
      1218: { I: 110 A, pf: 0.85, V: 460 V, f: 60 Hz }
    work:
      Q: sqrt(3) * V * I * sin(acos(pf)) | kVAR | 5sf
      answer: Q / (3 * 2 * pi * f * V^2) | μF
    explain: |
      Each capacitor has the line voltage across it and supplies a third of the reactive power.
      Q = √3V~L~I~L~ sin θ = √3 × {V} × {I} × sin(cos^−1^ {pf}) = {Q}
      C = Q / (3 × 2πfV~L~²) = {Q} / (3 × 2π × {f} × {V}²) = {answer}
    wrong:
      Q / (2 * pi * f * V^2): 'That is the capacitance needed in wye, where each unit has the phase voltage.'
      I * sin(acos(pf)) / (2 * pi * f * V): 'That makes each capacitor carry the whole reactive line current.'
      Q / sqrt(3) / (3 * 2 * pi * f * V^2): 'That takes the total reactive power as V~L~I~L~ sin θ, without the √3.'

  - stem: >-
      A balanced three-phase load takes {P} at {pf} power factor and {V} line to
      line. The total heat loss in its three-wire feeder may not exceed {x} of the
      load power. What is the highest resistance allowed for each conductor?
    cases:
      1219: { P: 90 kW, pf: 0.85, V: 400 V, x: 2% }
      1220: { P: 35 kW, pf: 0.80, V: 230 V, x: 3% }
      1221: { P: 150 kW, pf: 0.88, V: 460 V, x: 1.5% }
    work:
      I: P / (sqrt(3) * V * pf) | A | 6sf
      W: x * P | kW
      answer: W / (3 * I^2) | mΩ
    explain: |
      Each of the three conductors carries the line current, so the loss is 3I²R.
      I = P / (√3V~L~ cos θ) = {P} / (√3 × {V} × {pf}) = {I}
      P~loss~ = {x} × {P} = {W}
      R = P~loss~ / (3I²) = {W} / (3 × {I}²) = {answer}
    wrong:
      W / I^2: 'That allows the whole loss in each conductor.'
      W / (3 * (I * pf)^2): 'That leaves the power factor out of the line current.'
      W / (3 * (P / (V * pf))^2): 'That finds the current by the single-phase formula, without the √3.'

  - id: 1222
    stem: >-
      A balanced three-phase load runs at 0.8 lagging power factor on a balanced
      sinusoidal supply. How does its total instantaneous power vary with time?
    answer: 'It stays constant at the real power'
    explain: |
      The power of each phase has a steady part and a double-frequency part.
      The three double-frequency parts are 120° apart and cancel at any power factor, which gives three-phase motors a smooth torque.
    wrong:
      'It stays constant at the apparent power': 'The reactive exchanges of the three phases sum to zero and add nothing to the total.'
      'It pulsates at twice the supply frequency': 'Each phase does so, but the three pulsations cancel.'
      'It pulsates at three times the supply frequency': 'The three phase powers are smooth sinusoids whose swings cancel, leaving no ripple.'

  - id: 1223
    stem: >-
      Two correctly connected wattmeters measure a balanced three-phase load. One
      reads zero and the other reads 8 kW. What does this show?
    answer: 'The power factor is 0.5 and the load takes 8 kW'
    explain: |
      The readings are V~L~I~L~ cos(30° + θ) and V~L~I~L~ cos(30° − θ), so one vanishes when θ is 60°.
      The total power is still the sum of the two readings.
    wrong:
      'The power factor is 0.5 and the load takes 13.9 kW': 'The factor √3 gives the reactive power; real power is the plain sum.'
      'The power factor is 0.866 and the load takes 8 kW': 'At 0.866, one meter reads half as much as the other.'
      'The power factor is 0.866 and the load takes 13.9 kW': 'Those figures are sin θ and the reactive power in kVAR.'

  - id: 1224
    stem: >-
      In the balanced three-phase formula P = √3V~L~I~L~ cos θ, between which two
      quantities is θ measured, whether the load is in wye or in delta? Phase
      values are those of one branch of the load, and line voltage is line to line.
    answer: 'Phase voltage and phase current'
    explain: |
      The formula is 3V~ph~I~ph~ cos θ rewritten with the magnitudes of the line quantities.
      The angle remains that of the impedance in one phase of the load.
    wrong:
      'Line voltage and line current': 'The angle between those differs from θ by 30° in either connection.'
      'Line voltage and phase current': 'That gives θ in delta, but is 30° off in wye.'
      'Phase voltage and line current': 'That gives θ in wye, but is 30° off in delta.'
