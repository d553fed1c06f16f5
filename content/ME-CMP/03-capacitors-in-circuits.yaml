skill: Capacitors in circuits
problems:
  - stem: >-
      In the network shown, C~1~ = {C1}, C~2~ = {C2} and C~3~ = {C3}. What does a
      capacitance meter read between A and B?
    figure: capacitor-network
    cases:
      301: { C1: 10 μF, C2: 15 μF, C3: 20 μF }
      302: { C1: 25 μF, C2: 12 μF, C3: 18 μF }
      303: { C1: 40 μF, C2: 20 μF, C3: 35 μF }
    work:
      Cp: C2 + C3 | μF
      answer: C1 * Cp / (C1 + Cp) | μF | 1dp
    explain: |
      Capacitors in parallel add. Two in series combine by product over sum. This is the opposite of resistors.
      C~P~ = C~2~ + C~3~ = {C2} + {C3} = {Cp}
      C~T~ = C~1~ × C~P~ ÷ (C~1~ + C~P~) = {C1} × {Cp} ÷ ({C1} + {Cp}) = {answer}
    wrong:
      C1 + C2 * C3 / (C2 + C3): 'That uses the rules for resistors, which are the other way around.'
      C1 + C2 + C3: 'That adds all three, as if C~1~ were in parallel too.'
      1 / (1 / C1 + 1 / C2 + 1 / C3): 'That treats all three as if they were in series.'

  - stem: >-
      A DC filter has {n} capacitors of {C} each, all in parallel across {V}. How
      much charge do they hold together, in millicoulombs?
    cases:
      304: { n: 3, C: 470 μF, V: 24 V }
      305: { n: 4, C: 220 μF, V: 48 V }
      306: { n: 3, C: 680 μF, V: 12 V }
    work:
      CT: n * C | μF
      Q: CT * V | μC
      answer: Q | mC
    explain: |
      Charge is capacitance times voltage. Microfarads times volts gives microcoulombs.
      C~T~ = n × C = {n} × {C} = {CT}
      Q = C~T~ × V = {CT} × {V} = {Q}
      In millicoulombs, Q = {Q} ÷ 1000 = {answer}
    wrong:
      C * V: 'That is the charge on just one of the {n} capacitors.'
      C / n * V: 'That divides the capacitance by {n}, which is the rule for series.'
      CT * V / 2: 'That takes half, which belongs in the formula for energy, not for charge.'

  - stem: >-
      The {C} capacitor in an inverter welder is charged to {V} DC. How much
      energy does it store?
    cases:
      307: { C: 1500 μF, V: 320 V }
      308: { C: 2200 μF, V: 310 V }
      309: { C: 820 μF, V: 560 V }
    work:
      F: C | F
      answer: F * V^2 / 2 | J
    explain: |
      The stored energy grows with the square of the voltage. It can still be there after the power is off.
      In farads, C = {C} ÷ 1,000,000 = {F}
      W = C × V^2^ ÷ 2 = {F} × {V}^2^ ÷ 2 = {answer}
    wrong:
      F * V^2: 'That leaves out the division by 2.'
      bare(F * V / 2): 'That does not square the voltage.'
      F * (V / 2)^2: 'That halves the voltage before squaring it, instead of halving the result.'

  - stem: >-
      A {C} capacitor has a {R} bleeder resistor across it. The supply is removed.
      By the usual time-constant rule, when is the capacitor counted as
      discharged, with less than 1% of its voltage left?
    cases:
      310: { C: 470 μF, R: 100 kΩ }
      311: { C: 1200 μF, R: 15 kΩ }
      312: { C: 220 μF, R: 150 kΩ }
    work:
      Ro: R | Ω
      F: C | F
      tau: Ro * F | s
      answer: 5 * tau | s
    choice: 'After {answer}'
    explain: |
      In each time constant the voltage falls to 37% of what it was. The rule allows five, which leave about 0.7%.
      In ohms and farads, R = {Ro} and C = {F}.
      τ = R × C = {Ro} × {F} = {tau}
      t = 5 × τ = 5 × {tau} = {answer}
      A bleeder can fail open, so still test for voltage before you touch the terminals.
    wrong:
      tau: 'That is one time constant, when 37% of the voltage is still left.'
      2 * tau: 'That is two time constants, when about 14% of the voltage is still left.'
      3 * tau: 'That is three time constants, when about 5% of the voltage is still left.'

  - stem: >-
      Motor-run capacitors of {C1} and {C2} are connected in series. Each is rated
      {V} AC. What is the highest AC voltage that the pair can take with neither
      one over its rating?
    cases:
      313: { C1: 10 μF, C2: 25 μF, V: 250 V }
      314: { C1: 15 μF, C2: 20 μF, V: 440 V }
      315: { C1: 20 μF, C2: 30 μF, V: 450 V }
    work:
      V2: V * C1 / C2 | V
      answer: V + V2 | V
    explain: |
      Series capacitors hold the same charge, so the smaller one gets more voltage and reaches its rating first.
      The {C1} capacitor may have V~1~ = {V}.
      V~2~ = V~1~ × C~1~ ÷ C~2~ = {V} × {C1} ÷ {C2} = {V2}
      V~T~ = V~1~ + V~2~ = {V} + {V2} = {answer}
    wrong:
      2 * V: 'That adds the ratings, but unequal capacitors do not share the voltage equally.'
      V + V * C2 / C1: 'That puts {V} on the larger capacitor, which overloads the smaller one.'
      V: 'That is the limit in parallel, where each one gets the whole voltage.'

  - id: 316
    stem: >-
      In the circuit shown, the large capacitor C is uncharged. The small filament
      lamp is rated for the battery voltage. What does the lamp do when switch S
      is closed and left closed?
    figure: lamp-and-capacitor
    answer: 'It lights at first, then fades out'
    explain: |
      Current flows while the capacitor charges.
      When the capacitor voltage equals the battery voltage, the current stops. A capacitor blocks steady DC.
    wrong:
      'It starts dim, then grows bright': 'A large coil in series would do that, because its current builds up slowly.'
      'It keeps flashing on and off': 'Nothing discharges the capacitor, so it charges just once.'
      'It stays dark the whole time': 'The charging current passes through the lamp for a moment.'

  - id: 317
    stem: >-
      A small capacitor in series with a resistor is wired across the relay
      contact that switches a solenoid. What is this pair for?
    answer: 'To reduce arcing when the contact opens'
    explain: |
      This pair is a snubber. As the contact opens, the coil current flows into the capacitor instead of jumping the gap.
      The resistor limits the discharge current when the contact closes again.
    wrong:
      'To raise the power factor of the coil': 'The closed contact bypasses the pair while the coil is working.'
      'To limit the inrush current of the coil': 'The coil current goes through the closed contact, not through the pair.'
      'To help the solenoid pull in faster': 'The coil gets the same supply voltage with or without the pair.'
