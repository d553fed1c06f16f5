skill: Starting induction motors
problems:
  - stem: >-
      Connected in delta with its rotor locked, a {V} motor draws a line current
      of {It} at {Vt} and rated frequency. Neglecting saturation, what line
      current does it draw at the first instant of a wye-delta start on rated
      voltage?
    cases:
      1101: { V: 460 V, It: 58 A, Vt: 85 V }
      1102: { V: 400 V, It: 105 A, Vt: 68 V }
      1103: { V: 230 V, It: 76 A, Vt: 42 V }
    work:
      Id: It * V / Vt | A | 5sf
      answer: Id / 3 | A | 0dp
    explain: |
      Locked-rotor current is proportional to voltage. In wye each phase gets 1/√3 of the voltage, and the line no longer carries √3 times the phase current.
      I~delta~ = {It} × {V} / {Vt} = {Id}
      I~wye~ = I~delta~ / 3 = {Id} / 3 = {answer}
    wrong:
      Id / sqrt(3): 'That allows for the lower phase voltage but not for the change from delta to wye line current.'
      Id: 'That is the current for a direct start in delta.'
      It * (V / Vt)^2 / 3: 'That scales the current with the square of the voltage, as for torque.'

  - stem: >-
      A motor with a full-load current of {I} draws {k} times as much when started
      directly. It is started instead from the {x} tap of an autotransformer, one
      phase of which is shown. Neglecting magnetizing current, what starting
      current I~L~ does the supply deliver?
    figure: autotransformer-starter
    cases:
      1104: { I: 124 A, k: 6, x: 65% }
      1105: { I: 77 A, k: 6.5, x: 80% }
      1106: { I: 182 A, k: 5.8, x: 50% }
    work:
      Im: x * k * I | A | 5sf
      answer: x * Im | A | 0dp
    explain: |
      The tap x lowers the motor current, and transformer action lowers the supply current by x again.
      I~M~ = xI~direct~ = {x} × {k} × {I} = {Im}
      I~L~ = xI~M~ = {x} × {Im} = {answer}
    wrong:
      Im: 'That is the current in the motor, on the low-voltage side.'
      x^2 * I: 'That applies the tap to the full-load current instead of the direct starting current.'
      x * Im / sqrt(3): 'That divides by √3, but the given current is already a line current.'

  - stem: >-
      Started directly, a motor draws {k} times full-load current and gives {T} of
      full-load torque. An ideal autotransformer starter is set to hold the supply
      current to {m} times full-load current. What is the starting torque now, as
      a percentage of full-load torque?
    cases:
      1107: { k: 6, T: 160%, m: 2.5 }
      1108: { k: 5.5, T: 145%, m: 3.5 }
      1109: { k: 7, T: 190%, m: 3 }
    work:
      x2: m / k
      answer: x2 * T | % | 1dp
    explain: |
      With a tap x, both the supply current and the torque fall to x² of their direct-start values.
      x² = {m} / {k} = {x2}
      T~st~ = x²T~direct~ = {x2} × {T} = {answer}
    wrong:
      x2^2 * T: 'That squares the ratio of supply currents, as for a series resistor or reactor.'
      x2: 'That is the torque as a share of the direct starting torque, not of full-load torque.'
      T / 3: 'That takes one third of the direct starting torque, as for a wye-delta starter.'

  - stem: >-
      The code letter on a {P}, {V}, three-phase motor stands for {a} to {b}
      locked-rotor kVA per horsepower. What is the highest line current to expect
      with the rotor locked on full voltage?
    cases:
      1110: { P: 40 hp, V: 460 V, a: 5.6, b: 6.3 }
      1111: { P: 10 hp, V: 230 V, a: 6.3, b: 7.1 }
      1112: { P: 75 hp, V: 400 V, a: 5.0, b: 5.6 }
    work:
      S: bare(P * b) | kVA
      answer: S / (sqrt(3) * V) | A | 0dp
    explain: |
      The code letter gives the apparent power at standstill, and the top of its range is the worst case.
      S = {P} × {b} kVA/hp = {S}
      I = S / (√3V) = {S} × 1000 / (√3 × {V}) = {answer}
    wrong:
      S * 0.746 / (sqrt(3) * V): 'That converts the rating to kilowatts, but the code letter is already per horsepower.'
      S * a / b / (sqrt(3) * V): 'That uses the bottom of the range, which gives the lowest current.'
      S / (3 * V): 'That divides by 3 with the line voltage, where √3 belongs.'

  - stem: >-
      A {VL}, wye-connected induction motor has a locked-rotor impedance of {Z}
      per phase. What resistance in each supply line limits its starting current
      to {I}?
    cases:
      1113: { VL: 460 V, Z: 0.5 + j1.2 Ω, I: 130 A }
      1114: { VL: 230 V, Z: 0.32 + j0.7 Ω, I: 110 A }
      1115: { VL: 400 V, Z: 0.2 + j0.55 Ω, I: 260 A }
    work:
      R: re(Z) | Ω
      X: im(Z) | Ω
      Zt: VL / (sqrt(3) * I) | Ω | 5sf
      Rt: sqrt(Zt^2 - X^2) | Ω | 5sf
      answer: Rt - R | Ω | 2dp
    explain: |
      The resistor adds to the resistive part of the impedance and leaves the reactance unchanged.
      Z = V~L~ / (√3I) = {VL} / (√3 × {I}) = {Zt}
      R~total~ = √(Z² − X²) = √({Zt}² − {X}²) = {Rt}
      R~ext~ = {Rt} − {R} = {answer}
    wrong:
      Zt - hypot(R, X): 'That subtracts the impedance magnitudes, although their angles differ.'
      Rt: 'That is the total resistance, including the {R} of the motor.'
      Zt - X - R: 'That subtracts both the resistance and the reactance arithmetically.'

  - stem: >-
      A motor and its load have a combined moment of inertia of {J}. During
      starting, take the motor torque as a constant {Tm} and the load torque as a
      constant {TL}. How long does the drive take to reach {N} from rest?
    cases:
      1116: { J: 6.5 kg·m², Tm: 320 N·m, TL: 110 N·m, N: 1750 rpm }
      1117: { J: 28 kg·m², Tm: 720 N·m, TL: 290 N·m, N: 1170 rpm }
      1118: { J: 0.9 kg·m², Tm: 130 N·m, TL: 40 N·m, N: 3520 rpm }
    work:
      w: 2 * pi * N | rad/s | 5sf
      Ta: Tm - TL | N·m
      answer: J * w / Ta | s | 2dp
    explain: |
      The torque left over after the load is served accelerates the inertia.
      ω = 2πN / 60 = 2π × {N} / 60 = {w}
      T~a~ = {Tm} − {TL} = {Ta}
      t = Jω / T~a~ = {J} × {w} / {Ta} = {answer}
    wrong:
      J * w / Tm: 'That uses the whole motor torque for acceleration.'
      J * w / (Tm + TL): 'That adds the load torque, which opposes the motor.'
      J * (w * 60 / (2 * pi)) / Ta: 'That uses the speed in rpm instead of rad/s.'

  - id: 1119
    stem: >-
      A six-lead motor is marked 230 V delta, 400 V wye. How can it be used with a
      wye-delta starter?
    answer: 'On a 230 V line, starting in wye'
    explain: |
      Each winding is built for 230 V, and a wye-delta starter leaves the motor running in delta.
      The line must therefore match the delta rating. The wye step then gives each winding about 133 V.
    wrong:
      'On a 400 V line, starting in wye': 'The change to delta would put 400 V across windings built for 230 V.'
      'On a 230 V line, starting in delta': 'That is a full-voltage start, followed by running at 58% of winding voltage.'
      'On a 400 V line, starting in delta': 'That starts the motor at 1.73 times its rated winding voltage.'

  - id: 1120
    stem: >-
      A four-pole, 60 Hz squirrel-cage motor starts under load but settles at
      about 260 rpm and will not accelerate further. What is the likely cause?
    answer: 'A seventh space harmonic in the air-gap field'
    explain: |
      The seventh harmonic field turns forward at 1800 / 7 = 257 rpm.
      Just above that speed it brakes the rotor, making a dip in the torque curve where the motor can be caught. This is called crawling.
    wrong:
      'A fifth space harmonic in the air-gap field': 'The fifth turns backward at 360 rpm, so its dip lies at a reverse speed.'
      'Equal numbers of stator and rotor slots': 'That causes cogging, in which the rotor locks and does not start at all.'
      'A reversed phase sequence at the terminals': 'The motor would then run up to full speed in the other direction.'

  - id: 1121
    stem: >-
      An open-transition wye-delta starter causes a sharp current surge at
      changeover, even with the motor near full speed. Why?
    answer: 'The residual emf of the motor is out of phase with the line'
    explain: |
      Rotor currents keep the flux alive while the motor is disconnected, so it generates a voltage that drifts in phase.
      Reconnection is then like closing out of synchronism. Closed transition keeps the motor on the line through resistors.
    wrong:
      'The rotating field reverses when the windings are put in delta': 'The phase sequence, and so the direction of the field, stays the same.'
      'The slip returns to 100% as soon as the stator circuit is opened': 'Inertia keeps the rotor near full speed during the brief interruption.'
      'The synchronous speed is higher in delta than in wye': 'The connection changes neither the poles nor the frequency.'

  - id: 1122
    stem: >-
      A moderate resistance is put in the rotor circuit of a wound-rotor motor for
      starting. The current falls, yet the starting torque rises. Why?
    answer: 'The rotor current is more nearly in phase with its emf'
    explain: |
      Torque is proportional to flux, rotor current and rotor power factor.
      At standstill the shorted rotor is mostly reactive, so added resistance improves the power factor by more than it cuts the current.
    wrong:
      'The rotor frequency at standstill is made lower': 'At standstill the rotor frequency equals the line frequency, whatever the resistance.'
      'The breakdown torque of the motor is made higher': 'Resistance moves the peak of the torque curve but does not raise it.'
      'The resistance cancels part of the leakage reactance': 'The reactance is unchanged; resistance adds to it in quadrature.'
