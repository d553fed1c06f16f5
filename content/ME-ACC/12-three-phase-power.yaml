skill: Three-phase power
problems:
  - stem: >-
      A balanced three-phase load draws {I} in each line at {V} between lines. Its
      power factor is {pf}. What real power does it take?
    cases:
      1201: { I: 42 A, V: 230 V, pf: 0.84 }
      1202: { I: 65 A, V: 400 V, pf: 0.78 }
      1203: { I: 28 A, V: 440 V, pf: 0.82 }
    work:
      S: 1.732 * V * I | kVA | 5sf
      answer: S * pf | kW | 1dp
    explain: |
      With line values, the same formula serves both wye and delta loads.
      S = √3 × V × I ÷ 1000 = 1.732 × {V} × {I} ÷ 1000 = {S}
      P = S × pf = {S} × {pf} = {answer}
    wrong:
      V * I * pf: 'That is the single-phase formula; it leaves out √3.'
      S: 'That is the apparent power in kVA; it leaves out the power factor.'
      3 * V * I * pf: 'The factor 3 goes with phase values; line values take √3.'

  - stem: >-
      A chiller runs at a steady, balanced three-phase load. Its meter records {W}
      in {t}. It draws {I} in each line at {V} between lines. What is its power
      factor?
    cases:
      1207: { W: 131 kWh, t: 4 h, I: 60 A, V: 400 V }
      1208: { W: 129 kWh, t: 5 h, I: 85 A, V: 230 V }
      1209: { W: 216 kWh, t: 8 h, I: 48 A, V: 440 V }
    work:
      P: W / t | kW
      S: 1.732 * V * I | kVA
      answer: P / S | 2dp
    explain: |
      The energy meter gives the real power, and the volts and amperes give the apparent power.
      P = energy ÷ time = {W} ÷ {t} = {P}
      S = √3 × V × I ÷ 1000 = 1.732 × {V} × {I} ÷ 1000 = {S}
      pf = P ÷ S = {P} ÷ {S} = {answer}
    wrong:
      P / (V * I): 'That leaves √3 out of the kVA; a power factor cannot be more than 1.'
      P / (3 * V * I): 'That uses 3 in place of √3 for the kVA.'
      P / (1.414 * V * I): 'That uses 1.414, which is √2, in place of 1.732.'

  - stem: >-
      Two wattmeters measure a lightly loaded three-phase motor. One reads {W1}.
      The other pushes below zero, and reads {W2} after its voltage leads are
      reversed. What power does the motor take?
    cases:
      1210: { W1: 2650 W, W2: 820 W }
      1211: { W1: 1840 W, W2: 460 W }
      1212: { W1: 4270 W, W2: 1530 W }
    work:
      P: W1 - W2 | W
      answer: P | kW | 2dp
    explain: |
      The total power is the sum of the two readings, with their signs.
      A meter that had to be reversed counts as negative. This happens when the power factor is below 0.5.
      P = W~1~ − W~2~ = {W1} − {W2} = {P} = {answer}
    wrong:
      W1 + W2: 'That counts the reversed reading as positive.'
      1.732 * P: 'That multiplies by √3, but the two meters already give the power of all three phases.'
      W1: 'That drops the negative reading, which is part of the total.'

  - id: 1216
    stem: >-
      A balanced wye load is on a four-wire supply. One wattmeter has its current
      coil in line A and its voltage coil from line A to the neutral. How do you
      get the total power from its reading?
    answer: 'Multiply it by 3'
    explain: |
      The meter sees the voltage and current of one phase, so it reads the real power of that phase.
      The three phases of a balanced load take equal power, and real powers add directly.
    wrong:
      'Multiply it by 1.732': 'The factor √3 goes with the line-to-line voltage, which this meter does not see.'
      'Multiply it by 3 and by the power factor': 'A wattmeter reading already includes the power factor.'
      'Multiply it by 1.732 and by the power factor': 'That is for line volts times line amperes, not for a wattmeter reading.'
