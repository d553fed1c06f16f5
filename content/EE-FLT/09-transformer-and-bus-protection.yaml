skill: Transformer and bus protection
problems:
  - stem: >-
      A {V1} delta to {V2} wye transformer has a differential relay with no ratio
      taps. The high-side CTs are {P}:5, in wye. The low-side CTs also have 5 A
      secondaries and are in delta. What primary rating would they ideally have
      to balance the relay?
    cases:
      901: { V1: 69 kV, V2: 13.2 kV, P: 200 }
      902: { V1: 115 kV, V2: 34.5 kV, P: 250 }
      903: { V1: 34.5 kV, V2: 4.16 kV, P: 150 }
    work:
      Pa: bare(P) | A
      I2: Pa * V1 / V2 | A | 6sf
      answer: sqrt(3) * I2 | A
    explain: |
      Delta-connected CTs send √3 times their secondary current to the relay, so their ratio must be √3 times higher.
      The high-side CTs send 5 A at a line current of I~H~ = {Pa}.
      I~L~ = I~H~V~H~ / V~L~ = {Pa} × {V1} / {V2} = {I2}
      Primary rating = √3 I~L~ = √3 × {I2} = {answer}
    wrong:
      I2: 'That matches the line currents but ignores the delta connection of the CTs.'
      I2 / sqrt(3): 'That divides by √3, but the delta raises the relay current, so the ratio must rise.'
      sqrt(3) * Pa: 'That allows for the delta but not for the voltage ratio of the transformer.'

  - stem: >-
      A differential relay on {P}:{S} CTs trips when the difference of its two
      secondary currents exceeds {Ip} plus {k} of their average. A load of {IL}
      keeps flowing out of the zone. What least internal fault current, in phase
      with the load and fed from the same source, trips it?
    const: { S: 5 }
    cases:
      904: { P: 800, Ip: 0.3 A, k: 25%, IL: 640 A }
      905: { P: 1200, Ip: 0.4 A, k: 30%, IL: 840 A }
      906: { P: 600, Ip: 0.75 A, k: 35%, IL: 540 A }
    work:
      i2: IL * S / P | A
      d: (Ip + k * i2) / (1 - k / 2) | A | 6sf
      answer: d * P / S | A | 0dp
    explain: |
      The entering current is the load plus the fault current i~d~, so the fault adds to the restraint: i~d~ = I~min~ + k(i~L~ + i~d~/2).
      i~L~ = I~L~ / ratio = {IL} × {S} / {P} = {i2}
      i~d~ = (I~min~ + ki~L~) / (1 − k/2) = ({Ip} + {k} × {i2}) / (1 − {k} / 2) = {d}
      I~F~ = i~d~ × ratio = {d} × {P} / {S} = {answer}
    wrong:
      (Ip + k * i2) * P / S: 'That takes the load alone as the restraint, but the fault current raises the average too.'
      Ip * P / S: 'That is the minimum pickup with no restraint at all.'
      k * i2 / (1 - k / 2) * P / S: 'That uses the slope alone and leaves out the fixed {Ip}.'

  - stem: >-
      A transformer differential relay is balanced with the high-voltage winding
      on its {V1} tap. The tap changer moves to the {V2} tap. An external fault
      then draws {I} through the {P}:{S} wye-connected low-side CTs. With ideal
      CTs, what differential current does the relay see?
    const: { S: 5 }
    cases:
      907: { V1: 69 kV, V2: 62.1 kV, I: 8200 A, P: 1200 }
      908: { V1: 115 kV, V2: 103.5 kV, I: 12500 A, P: 2000 }
      909: { V1: 138 kV, V2: 127.65 kV, I: 9400 A, P: 1500 }
    work:
      iL: I * S / P | A | 6sf
      iH: iL * V1 / V2 | A | 6sf
      answer: iH - iL | A
    explain: |
      On a lower-voltage tap the high side carries more current for the same output. The relay's slope must ride over this mismatch.
      i~L~ = I / ratio = {I} × {S} / {P} = {iL}
      i~H~ = i~L~ × V~old~ / V~new~ = {iL} × {V1} / {V2} = {iH}
      i~d~ = i~H~ − i~L~ = {iH} − {iL} = {answer}
    wrong:
      iL * (1 - V2 / V1): 'That makes the high-side current proportional to the tap voltage, but it varies inversely.'
      iL * ((V1 / V2)^2 - 1): 'That squares the tap ratio, as for referring an impedance.'
      (iH + iL) / 2: 'That is the average of the two currents, which restrains the relay.'

  - stem: >-
      A high-impedance bus differential relay of {Rr} picks up at {Ip}. In a {I}
      external fault, one {P}:{S} CT saturates fully. Its winding has {Rs}, and
      its lead loop totals {Rl}. What least series stabilizing resistance keeps
      the relay from operating? Neglect the relay current in finding the voltage.
    const: { S: 5 }
    cases:
      910: { Rr: 20 Ω, Ip: 0.5 A, I: 20000 A, P: 1200, Rs: 0.6 Ω, Rl: 0.8 Ω }
      911: { Rr: 35 Ω, Ip: 0.3 A, I: 31500 A, P: 2000, Rs: 0.9 Ω, Rl: 0.65 Ω }
      912: { Rr: 25 Ω, Ip: 0.4 A, I: 25000 A, P: 1500, Rs: 0.75 Ω, Rl: 0.5 Ω }
    work:
      Is: I * S / P | A | 6sf
      V: Is * (Rs + Rl) | V | 6sf
      answer: V / Ip - Rr | Ω
    explain: |
      A saturated CT acts as a plain resistance. The other CTs drive the fault current through it, and that drop appears across the relay branch.
      I~s~ = I / ratio = {I} × {S} / {P} = {Is}
      V = I~s~(R~CT~ + R~leads~) = {Is} × ({Rs} + {Rl}) = {V}
      R = V / I~pickup~ − R~relay~ = {V} / {Ip} − {Rr} = {answer}
    wrong:
      V / Ip: 'That is the resistance of the whole branch, part of which is the relay itself.'
      Is * (Rs + 2 * Rl) / Ip - Rr: 'That doubles the lead resistance, which is already given for the whole loop.'
      V / Ip + Rr: 'That adds the relay resistance instead of subtracting it.'

  - id: 913
    stem: >-
      Magnetizing inrush enters a transformer without leaving it, like the
      current of an internal fault. Which feature of the inrush does a
      differential relay commonly use to hold back?
    answer: 'Its large second harmonic'
    explain: |
      Inrush saturates the core in one direction, so it flows in one-sided pulses that are rich in even harmonics.
      Fault current is nearly sinusoidal apart from its offset, and has little second harmonic.
    wrong:
      'Its large fifth harmonic': 'The fifth harmonic marks steady overexcitation, in which both half cycles saturate alike.'
      'Its low power factor': 'Fault current also lags by nearly 90°, so this does not tell them apart.'
      'Its high first peak': 'An internal fault can have as high a peak, or a higher one.'

  - id: 914
    stem: >-
      Failed insulation between core laminations makes a hot spot that slowly
      decomposes the oil in a conservator-type transformer. Which device is most
      likely to give the first warning?
    answer: 'The Buchholz relay'
    explain: |
      Gas from a slow, minor fault rises toward the conservator and collects in the relay in the connecting pipe.
      It lowers a float and sounds an alarm long before the terminal currents change noticeably.
    wrong:
      'The differential relay': 'A core hot spot draws far too little extra current to reach its pickup.'
      'The sudden-pressure relay': 'It responds to the rapid pressure rise of an arc and ignores slow changes.'
      'The ground relay': 'Currents between laminations do not flow from a winding to ground.'

  - id: 915
    stem: >-
      During startup, an unloaded generator and its step-up transformer are held
      at rated voltage while running at 80% of rated speed. Which protection is
      meant to act?
    answer: 'The volts-per-hertz relay (24)'
    explain: |
      Core flux is proportional to V/f, so rated voltage at 80% frequency gives 125% of rated flux.
      The cores saturate, and stray flux quickly overheats parts that are not laminated.
    wrong:
      'The overvoltage relay (59)': 'The voltage is at its rated value, so this relay sees nothing wrong.'
      'The loss-of-field relay (40)': 'The field is stronger than normal, not lost.'
      'The negative-sequence relay (46)': 'The three phases stay balanced at low speed.'

  - id: 916
    stem: >-
      Why must the phase differential relay of a delta to grounded-wye
      transformer remove zero-sequence current from its wye-side measurement?
    answer: 'An external ground fault sends it through the wye-side CTs alone'
    explain: |
      Zero-sequence current in the wye lines is balanced by current that circulates inside the delta and misses the line CTs there.
      Left in, it would appear as differential current and trip a healthy transformer.
    wrong:
      'An internal ground fault sends it through both sets of CTs alike': 'No zero-sequence current flows in the lines of the delta side.'
      'The transformer shifts it by 30° between the two sets of CTs': 'The 30° shift affects positive and negative sequence. Zero sequence does not pass at all.'
      'A heavy balanced load produces enough of it to saturate the CTs': 'A balanced load has no zero-sequence current at the fundamental frequency.'
