skill: Impedance and series circuits
problems:
  - stem: >-
      In the circuit shown, R = {R}, X~L~ = {XL} and X~C~ = {XC}. What is the
      impedance of the circuit?
    figure: series-rlc
    cases:
      501: { R: 13 Ω, XL: 25 Ω, XC: 9 Ω }
      502: { R: 20 Ω, XL: 42 Ω, XC: 18 Ω }
      503: { R: 9 Ω, XL: 30 Ω, XC: 16 Ω }
    work:
      X: XL - XC | Ω
      answer: hypot(R, X) | Ω | 1dp
    explain: |
      The two reactances oppose each other. What is left adds to the resistance at right angles.
      X = X~L~ − X~C~ = {XL} − {XC} = {X}
      Z = √(R² + X²) = √({R}^2^ + {X}^2^) = {answer}
    wrong:
      R + XL + XC: 'That adds all three like resistors in a DC circuit.'
      hypot(R, XL + XC): 'That adds the two reactances, but in series they subtract.'
      R + X: 'That adds the net reactance straight to R; they add at right angles.'

  - stem: >-
      The coil of an AC magnet has a resistance of {R} and a reactance of {X}.
      What current does it draw from {V}?
    cases:
      504: { R: 18 Ω, X: 45 Ω, V: 230 V }
      505: { R: 26 Ω, X: 70 Ω, V: 220 V }
      506: { R: 14 Ω, X: 38 Ω, V: 240 V }
    work:
      Z: hypot(R, X) | Ω
      answer: V / Z | A | 2dp
    explain: |
      On AC, Ohm's law uses the impedance, which combines resistance and reactance at right angles.
      Z = √(R² + X²) = √({R}^2^ + {X}^2^) = {Z}
      I = V ÷ Z = {V} ÷ {Z} = {answer}
    wrong:
      V / (R + X): 'That adds resistance and reactance directly.'
      V / R: 'That uses the resistance alone, which gives the current on DC.'
      V / X: 'That uses the reactance alone and leaves out the resistance.'

  - stem: >-
      In the circuit shown, V~1~ reads {V1} and V~2~ reads {V2}. The coil has
      almost no resistance. What is the voltage of the adjustable AC source?
    figure: two-voltmeters
    cases:
      507: { V1: 140 V, V2: 95 V }
      508: { V1: 76 V, V2: 42 V }
      509: { V1: 165 V, V2: 112 V }
    work:
      answer: hypot(V1, V2) | V | 0dp
    explain: |
      The coil voltage is 90° ahead of the resistor voltage, so the two readings add at right angles.
      V = √(V~1~² + V~2~²) = √({V1}^2^ + {V2}^2^) = {answer}
    wrong:
      V1 + V2: 'That adds the readings directly, but the two voltages do not peak at the same time.'
      V1 - V2: 'Voltages subtract when they are 180° apart, as for a coil and a capacitor.'
      sqrt(V1^2 - V2^2): 'That subtracts the squares, but the supply is the longest side of the triangle.'

  - stem: >-
      A heater and a capacitor are in series across {V} AC. You measure {VR}
      across the heater and a current of {I}. What is the reactance of the
      capacitor?
    cases:
      510: { V: 230 V, VR: 140 V, I: 0.9 A }
      511: { V: 220 V, VR: 125 V, I: 1.3 A }
      512: { V: 240 V, VR: 150 V, I: 0.7 A }
    work:
      VC: sqrt(V^2 - VR^2) | V
      answer: VC / I | Ω | 0dp
    explain: |
      The heater and capacitor voltages are 90° apart, and the same current flows in both.
      V~C~ = √(V² − V~R~²) = √({V}^2^ − {VR}^2^) = {VC}
      X~C~ = V~C~ ÷ I = {VC} ÷ {I} = {answer}
    wrong:
      (V - VR) / I: 'That subtracts the voltages directly, as if the capacitor were a resistor.'
      V / I: 'That is the impedance of the whole circuit.'
      VR / I: 'That is the resistance of the heater.'

  - stem: >-
      A resistor of {R} and a capacitor with a reactance of {X} are in series
      across {V} AC. What does a wattmeter in the supply read?
    cases:
      513: { R: 40 Ω, X: 55 Ω, V: 230 V }
      514: { R: 60 Ω, X: 35 Ω, V: 220 V }
      515: { R: 35 Ω, X: 50 Ω, V: 240 V }
    work:
      Z: hypot(R, X) | Ω | 5sf
      I: V / Z | A | 5sf
      answer: I^2 * R | W | 0dp
    explain: |
      Both parts limit the current, but only the resistor takes real power.
      Z = √(R² + X²) = √({R}^2^ + {X}^2^) = {Z}
      I = V ÷ Z = {V} ÷ {Z} = {I}
      P = I²R = {I}^2^ × {R} = {answer}
    wrong:
      V * I: 'That is volts times amperes, the apparent power.'
      V^2 / R: 'That puts the whole supply voltage across the resistor.'
      (V / (R + X))^2 * R: 'That finds the current from R + X; they add at right angles.'

  - stem: >-
      A coil has a resistance of {R} and a reactance of {X}. A series resistor
      must limit its current to {I} on a {V} AC supply. What resistance must the
      added resistor have?
    cases:
      516: { R: 15 Ω, X: 70 Ω, I: 2.1 A, V: 230 V }
      517: { R: 12 Ω, X: 45 Ω, I: 3 A, V: 220 V }
      518: { R: 16 Ω, X: 90 Ω, I: 1.4 A, V: 240 V }
    work:
      Z: V / I | Ω | 5sf
      RT: sqrt(Z^2 - X^2) | Ω | 2dp
      answer: RT - R | Ω | 1dp
    explain: |
      Find the impedance needed, then the total resistance in it. The coil already supplies part of that.
      Z = V ÷ I = {V} ÷ {I} = {Z}
      R~T~ = √(Z² − X²) = √({Z}^2^ − {X}^2^) = {RT}
      R~added~ = R~T~ − R = {RT} − {R} = {answer}
    wrong:
      Z - hypot(R, X): 'That subtracts the impedance of the coil directly, as if it were all resistance.'
      Z - R: 'That leaves out the reactance of the coil.'
      RT: 'That is the total resistance; the coil already has {R} of it.'

  - stem: >-
      Two coils are in series, far enough apart to share no flux. The first has
      R = {R1} and X = {X1}. The second has R = {R2} and X = {X2}. What is the
      power factor of the circuit?
    cases:
      519: { R1: 7 Ω, X1: 3 Ω, R2: 4 Ω, X2: 19 Ω }
      520: { R1: 12 Ω, X1: 4 Ω, R2: 5 Ω, X2: 34 Ω }
      521: { R1: 8 Ω, X1: 5 Ω, R2: 6 Ω, X2: 31 Ω }
    work:
      R: R1 + R2 | Ω
      X: X1 + X2 | Ω
      Z: hypot(R, X) | Ω
      answer: R / Z | 2dp
    explain: |
      Add resistance to resistance and reactance to reactance. In series, the power factor is R ÷ Z.
      R = {R1} + {R2} = {R}
      X = {X1} + {X2} = {X}
      Z = √(R² + X²) = √({R}^2^ + {X}^2^) = {Z}
      pf = R ÷ Z = {R} ÷ {Z} = {answer}
    wrong:
      R / X: 'That divides by the reactance instead of the impedance.'
      X / Z: 'That is X ÷ Z, the sine of the phase angle; power factor is the cosine.'
      (R1 / hypot(R1, X1) + R2 / hypot(R2, X2)) / 2: 'That averages the power factors of the two coils.'

  - id: 522
    stem: >-
      A resistor, a coil and a capacitor of different ohmic values are in series
      on AC. Which quantity is the same for all three?
    answer: 'The current through each'
    explain: |
      A series circuit has one path, so one current flows in every part at every instant.
      That is why the current is the reference when the voltages of a series circuit are drawn.
    wrong:
      'The voltage across each': 'That is true in parallel. In series, each voltage depends on the ohms of that part.'
      'The real power of each': 'The resistor takes nearly all the real power.'
      'The power factor of each': 'It is 1 for the resistor and near zero for the other two.'

  - id: 523
    stem: >-
      A rheostat is in series with a choke on a steady AC supply. You turn the
      rheostat to a higher resistance. What happens to the current and its angle
      of lag?
    answer: 'The current falls and lags less'
    explain: |
      More resistance means more impedance, so the current falls.
      The reactance is now a smaller share of the impedance, so the circuit acts more like a plain resistor.
    wrong:
      'The current falls and lags more': 'The lag grows when reactance is added, not resistance.'
      'The current rises and lags less': 'The power factor improves, but the impedance has still gone up.'
      'The current rises and lags more': 'That is what a lower resistance would do.'

  - id: 524
    stem: >-
      A series circuit has 30 Ω of resistance, 20 Ω of inductive reactance and
      50 Ω of capacitive reactance. How is its current related to the supply
      voltage?
    answer: 'It leads by 45°'
    explain: |
      In series the larger reactance wins: 50 Ω − 20 Ω leaves 30 Ω capacitive, so the current leads.
      That net reactance equals the resistance, and a right triangle with equal sides has an angle of 45°.
    wrong:
      'It lags by 45°': 'The current would lag if the inductive reactance were the larger one.'
      'It leads by 90°': 'A full 90° needs a circuit with no resistance.'
      'It lags by 90°': 'That describes a coil alone, with no resistance or capacitor.'

  - id: 525
    stem: >-
      A 230 V AC relay coil measures 2000 Ω on an ohmmeter, so an apprentice expects
      115 mA. In service it works well but draws 30 mA. What does 230 V ÷ 30 mA
      give?
    answer: 'The impedance of the coil'
    explain: |
      AC volts divided by AC amperes is the impedance, the combined effect of resistance and reactance.
      An ohmmeter tests with DC, so it sees just the resistance. The lower current is normal.
    wrong:
      'The reactance of the coil': 'Reactance is the larger part of the result, but the resistance is in it too.'
      'The hot resistance of the coil': 'Normal warming cannot make a copper coil nearly four times as resistive.'
      'The inductance of the coil': 'Inductance is in henries; volts divided by amperes gives ohms.'
