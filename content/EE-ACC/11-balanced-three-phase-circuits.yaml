skill: Balanced three-phase circuits
problems:
  - stem: >-
      Three identical coils, each of {R} and {L}, are connected in wye to a
      three-phase supply of {V} line to line at {f}. What is the line current?
    cases:
      1101: { R: 12 Ω, L: 40 mH, V: 400 V, f: 60 Hz }
      1102: { R: 8 Ω, L: 15 mH, V: 230 V, f: 60 Hz }
      1103: { R: 20 Ω, L: 60 mH, V: 460 V, f: 60 Hz }
    work:
      Vp: V / sqrt(3) | V | 5sf
      Z: hypot(R, 2 * pi * f * L) | Ω | 5sf
      answer: Vp / Z | A
    explain: |
      In wye, each coil has the line-to-neutral voltage across it and carries the line current.
      V~ph~ = V~L~ / √3 = {V} / √3 = {Vp}
      Z = √(R² + (2πfL)²) = √({R}² + (2π × {f} × {L})²) = {Z}
      I~L~ = V~ph~ / Z = {Vp} / {Z} = {answer}
    wrong:
      V / Z: 'That puts the full line voltage across each coil.'
      sqrt(3) * V / Z: 'That is the line current with the coils in delta.'
      Vp / R: 'That leaves out the reactance of the coils.'

  - stem: >-
      A balanced delta load of {Z} per phase is on a supply of sequence abc, with
      V~ab~ = {V}. What is the line current I~a~ flowing toward the load?
    cases:
      1104: { Z: 18∠40° Ω, V: 400∠0° V }
      1105: { Z: 12∠-20° Ω, V: 230∠0° V }
      1106: { Z: 35∠50° Ω, V: 460∠15° V }
    work:
      Ip: V / Z | A | polar | 5sf
      answer: Ip * polar(sqrt(3), -30 * deg) | A | polar
    explain: |
      In sequence abc, I~a~ = I~ab~ − I~ca~ is √3 times I~ab~ and lags it by 30°.
      I~ab~ = V~ab~ / Z = ({V}) / ({Z}) = {Ip}
      I~a~ = I~ab~ × √3∠−30° = {Ip} × √3∠−30° = {answer}
    wrong:
      Ip * sqrt(3): 'That applies the factor √3 but leaves out the 30° shift.'
      Ip: 'That is the phase current I~ab~ inside the delta.'
      Ip * polar(1, -30 * deg): 'That applies the 30° shift but leaves out the factor √3.'

  - stem: >-
      A balanced wye source of sequence abc has V~an~ = {V}. What is the line
      voltage V~bc~?
    cases:
      1107: { V: 230∠20° V }
      1108: { V: 120∠-15° V }
      1109: { V: 277∠50° V }
    work:
      Vab: V * polar(sqrt(3), 30 * deg) | V | polar
      answer: Vab * polar(1, -120 * deg) | V | polar
    explain: |
      In sequence abc, V~ab~ is √3 times V~an~ and leads it by 30°. V~bc~ follows 120° behind V~ab~.
      V~ab~ = V~an~ × √3∠30° = {V} × √3∠30° = {Vab}
      V~bc~ = {Vab} × 1∠−120° = {answer}
    wrong:
      V * polar(sqrt(3), -120 * deg): 'That multiplies V~bn~ by √3 but leaves out the 30° shift.'
      V * polar(sqrt(3), -150 * deg): 'That makes the line voltage lag V~bn~ by 30° instead of leading it.'
      V * polar(sqrt(3), 150 * deg): 'That is V~ca~, which is 120° ahead of V~ab~.'

  - stem: >-
      In the circuit shown, each line has Z~L~ = {Zl} and each load branch has Z =
      {Z}. The balanced supply is {V} line to line. What is the voltage across
      each load branch?
    figure: delta-feeder
    cases:
      1110: { Zl: 0.3 + j0.5 Ω, Z: 18 + j12 Ω, V: 400 V }
      1111: { Zl: 0.2 + j0.3 Ω, Z: 12 + j9 Ω, V: 240 V }
      1112: { Zl: 0.4 + j0.7 Ω, Z: 27 + j15 Ω, V: 480 V }
    work:
      Zy: Z / 3 | Ω | rect
      Zt: Zy + Zl | Ω | rect
      answer: V * abs(Zy) / abs(Zt) | V
    explain: |
      Replace the delta by its equivalent wye. Each phase is then a voltage divider, and the line voltages divide in the same ratio.
      Z~Y~ = Z / 3 = {Z} / 3 = {Zy}
      Z~T~ = Z~Y~ + Z~L~ = {Zy} + {Zl} = {Zt}
      V~load~ = V × |Z~Y~| / |Z~T~| = {V} × |{Zy}| / |{Zt}| = {answer}
    wrong:
      V * abs(Z) / abs(Z + Zl): 'That puts Z in series with one line without converting the delta to a wye.'
      V * abs(Zy) / abs(Zt) / sqrt(3): 'That is the phase voltage of the equivalent wye, but a delta branch has the line voltage.'
      V * abs(Z) / abs(Z + 2 * Zl): 'That treats one branch and two lines as a single-phase loop, ignoring the other branches.'

  - stem: >-
      A wye load of {Zy} per phase and a delta load of {Zd} per phase are both on
      a three-phase supply of {V} line to line. What is the total line current?
    cases:
      1113: { Zy: 8 + j6 Ω, Zd: 36 - j15 Ω, V: 400 V }
      1114: { Zy: 5 + j9 Ω, Zd: 24 + j6 Ω, V: 230 V }
      1115: { Zy: 12 + j16 Ω, Zd: 45 - j18 Ω, V: 460 V }
    work:
      Vp: V / sqrt(3) | V | 5sf
      I1: Vp / Zy | A | rect | 5sf
      I2: 3 * Vp / Zd | A | rect | 5sf
      answer: abs(I1 + I2) | A
    explain: |
      Work with one phase, replacing the delta by a wye of one third the impedance, and add the currents as phasors.
      V~ph~ = {V} / √3 = {Vp}
      I~1~ = V~ph~ / Z~Y~ = {Vp} / {Zy} = {I1}
      I~2~ = 3V~ph~ / Z~Δ~ = 3 × {Vp} / {Zd} = {I2}
      I = |I~1~ + I~2~| = |{I1} + {I2}| = {answer}
    wrong:
      abs(I1) + abs(I2): 'That adds the magnitudes of two currents with different power factors.'
      abs(I1 + I2 / 3): 'That treats the delta impedances as a wye without dividing them by 3.'
      abs(I1 + I2 / sqrt(3)): 'That uses the size of the delta phase current in place of its line current.'

  - stem: >-
      A balanced three-phase heater has three terminals. After it is
      disconnected, locked out and tested for absence of voltage, an ohmmeter
      reads {R} between any two terminals. Neglecting any change with
      temperature, what line current will it draw at {V} line to line?
    cases:
      1116: { R: 18 Ω, V: 400 V }
      1117: { R: 7 Ω, V: 230 V }
      1118: { R: 26 Ω, V: 460 V }
    work:
      Ry: R / 2 | Ω
      answer: V / (sqrt(3) * Ry) | A
    explain: |
      Whatever its real connection, a balanced load has an equivalent wye, and the meter reads two arms of it in series.
      R~Y~ = {R} / 2 = {Ry}
      I~L~ = V~L~ / (√3R~Y~) = {V} / (√3 × {Ry}) = {answer}
    wrong:
      V / (sqrt(3) * R): 'That takes the reading as the resistance of one arm of the wye.'
      V / R: 'That is the current with just two of the terminals supplied.'
      V / (1.5 * R): 'That is the current in one element of the equivalent delta, not in a line.'

  - id: 1119
    stem: >-
      The diagram shows the phase voltages of a three-phase supply, turning
      counterclockwise. After V~a~ reaches its positive peak, which voltage is
      next to reach its own positive peak, and how much later?
    figure: sequence-phasors
    answer: 'V~c~, one third of a cycle later'
    explain: |
      With counterclockwise rotation, the phasor that lies clockwise from V~a~ arrives next at any fixed axis.
      V~c~ is 120° behind V~a~, so the sequence is acb.
    wrong:
      'V~b~, one third of a cycle later': 'V~b~ is 120° ahead of V~a~, so it peaked a third of a cycle earlier.'
      'V~c~, one sixth of a cycle later': 'A lag of 120° is a third of the 360° cycle.'
      'V~b~, one sixth of a cycle later': 'At that instant V~b~ is at its negative peak.'

  - id: 1120
    stem: >-
      Three alternator windings, each of emf E, are being connected in delta, but
      one is reversed. What does a voltmeter across the last, still open corner
      read?
    answer: 'Twice E'
    explain: |
      Three balanced emfs sum to zero, so any two of them add up to the negative of the third.
      Reversing the third makes it add to that sum, and closing the corner would drive a very large circulating current.
    wrong:
      'Zero': 'That is the reading when all three windings are connected correctly.'
      'E itself': 'That is the sum of the two correct windings, without the reversed one.'
      '√3 times E': 'That is the voltage across just two windings, one of them reversed.'

  - id: 1121
    stem: >-
      A balanced, linear wye load is fed from a balanced sinusoidal four-wire
      supply. A resistance is inserted in the neutral wire. What happens to the
      load voltages?
    answer: 'They stay as they were'
    explain: |
      Three balanced currents sum to zero, so the neutral carries nothing and drops no voltage.
      That is why a per-phase equivalent circuit leaves out the neutral impedance.
    wrong:
      'They all fall equally': 'That would need a resistance in each line, where current does flow.'
      'They become unequal': 'The star point shifts when the load is unbalanced, and this one is not.'
      'They rise toward line voltage': 'The star point stays at neutral potential even if the wire is removed.'

  - id: 1122
    stem: >-
      Three equal heating resistors in wye are reconnected in delta on the same
      three-phase supply. By what factors are the current in each resistor and
      the line current multiplied?
    answer: 'Resistor current by √3; line current by 3'
    explain: |
      Each resistor goes from the phase voltage to the line voltage, which is √3 times as high.
      Each line now feeds two resistors, which brings in a second factor of √3.
    wrong:
      'Resistor current by √3; line current by √3': 'Line and resistor currents are equal in wye, but not in delta.'
      'Resistor current by 3; line current by 3': 'It is the power of each resistor that triples; its voltage rises by √3.'
      'Resistor current by 3; line current by √3': 'In delta the line current is the larger of the two.'
