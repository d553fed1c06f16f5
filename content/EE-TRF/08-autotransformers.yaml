skill: Autotransformers
problems:
  - stem: >-
      The ideal autotransformer shown has V~1~ = {V1} and V~2~ = {V2}. The load
      takes {P} at {pf} power factor. What current flows in the section of
      winding between b and c?
    figure: autotransformer
    cases:
      801: { V1: 400 V, V2: 230 V, P: 9 kW, pf: 0.85 }
      802: { V1: 600 V, V2: 480 V, P: 35 kW, pf: 0.8 }
      803: { V1: 277 V, V2: 208 V, P: 6 kW, pf: 0.9 }
    work:
      Pw: P | W
      I2: Pw / (V2 * pf) | A | 5sf
      I1: I2 * V2 / V1 | A | 5sf
      answer: I2 - I1 | A | 3sf
    explain: |
      The common section carries the difference between the load current and the supply current.
      I~2~ = P / (V~2~ cos θ) = {Pw} / ({V2} × {pf}) = {I2}
      I~1~ = I~2~V~2~ / V~1~ = {I2} × {V2} / {V1} = {I1}
      I~bc~ = I~2~ − I~1~ = {I2} − {I1} = {answer}
    wrong:
      I2: 'That is the load current, part of which comes straight from the supply.'
      I1: 'That is the current in the series section, between a and b.'
      I1 + I2: 'That adds the two currents, but they oppose in the common section.'

  - stem: >-
      A {S}, {VH} to {VL} two-winding transformer is reconnected as an
      autotransformer to raise {VH} to {Vo}. Its insulation is adequate. What
      load can it supply without overloading either winding?
    cases:
      804: { S: 25 kVA, VH: 2400 V, VL: 240 V }
      805: { S: 12 kVA, VH: 480 V, VL: 120 V }
      806: { S: 50 kVA, VH: 2400 V, VL: 480 V }
    work:
      Vo: VH + VL | V
      Sv: S | VA
      I: Sv / VL | A | 5sf
      Vk: Vo | kV | 2dp
      answer: Vk * I | kVA | 3sf
    explain: |
      The low-voltage winding is in series with the output, so its rated current is the most that the load may draw.
      I = S / V~series~ = {Sv} / {VL} = {I}
      S~auto~ = V~out~I = {Vk} × {I} = {answer}
    wrong:
      VH * I: 'That multiplies the output current by the input voltage, which gives just the conducted part.'
      S * Vo / VH: 'That limits the output to the rated current of the {VH} winding.'
      S: 'That is the part transferred by induction; the rest is conducted directly.'

  - stem: >-
      An ideal autotransformer steps {V1} up to {V2} for a heater of {R}. How
      much of the power reaches the heater by direct conduction rather than by
      transformer action?
    cases:
      807: { V1: 208 V, V2: 240 V, R: 11 Ω }
      808: { V1: 230 V, V2: 380 V, R: 18 Ω }
      809: { V1: 400 V, V2: 480 V, R: 26 Ω }
    work:
      I2: V2 / R | A | 5sf
      answer: V1 * I2 | W | 0dp
    explain: |
      The series section adds (V~2~ − V~1~)I~2~ by transformer action. The rest of the load power, V~1~I~2~, is conducted straight from the supply.
      I~2~ = V~2~ / R = {V2} / {R} = {I2}
      P~conducted~ = V~1~I~2~ = {V1} × {I2} = {answer}
    wrong:
      (V2 - V1) * I2: 'That is the part transferred by transformer action.'
      V2 * I2: 'That is the whole power of the heater.'
      V1^2 / R: 'That is what the heater would take if it were connected straight to the supply.'

  - stem: >-
      A {S}, {VH} to {VL} transformer is {eff} efficient at full load and unity
      power factor. It is reconnected as a {Vo} to {VH} autotransformer. What is
      its efficiency at its new full load and unity power factor?
    close: true
    cases:
      810: { S: 10 kVA, VH: 480 V, VL: 120 V, eff: 96.5% }
      811: { S: 3 kVA, VH: 480 V, VL: 120 V, eff: 95.6% }
      812: { S: 25 kVA, VH: 2400 V, VL: 480 V, eff: 97.2% }
    work:
      Vo: VH + VL | V
      P: S | kW
      n: eff | 3dp
      loss: P * (1 / n - 1) | kW
      Pa: P * Vo / VL | kW
      answer: Pa / (Pa + loss) | % | 2dp
    explain: |
      Each winding keeps its rated voltage and current, so the same losses now go with a larger output.
      Losses = P(1/η − 1) = {P} × (1/{n} − 1) = {loss}
      P~auto~ = PV~high~ / V~series~ = {P} × {Vo} / {VL} = {Pa}
      η~auto~ = P~auto~ / (P~auto~ + losses) = {Pa} / ({Pa} + {loss}) × 100% = {answer}
    wrong:
      eff: 'That keeps the efficiency unchanged, but it is the losses that stay the same.'
      P * Vo / VH / (P * Vo / VH + loss): 'That finds the new rating with the {VH} winding as the series winding.'
      (Pa - P) / (Pa - P + loss): 'That counts just the conducted power as the output.'

  - stem: >-
      A {VH} to {VL} transformer of {z} impedance is reconnected as a {Vo} to
      {VH} autotransformer on a stiff supply. A short circuit at its output
      draws how many times its new rated current?
    choice: '{answer} times'
    cases:
      813: { VH: 480 V, VL: 120 V, z: 5.2% }
      814: { VH: 7200 V, VL: 2400 V, z: 6.5% }
      815: { VH: 2400 V, VL: 480 V, z: 5.7% }
    work:
      Vo: VH + VL | V
      za: z * VL / Vo | %
      zp: za | pu
      answer: 1 / zp | 3sf
    explain: |
      The per-unit impedance shrinks by the same factor by which the rating grows, so an autotransformer lets through a much heavier fault.
      Z~auto~ = ZV~series~ / V~high~ = {z} × {VL} / {Vo} = {za} = {zp}
      I~sc~ / I~rated~ = 1 / Z~auto~ = 1 / {zp} = {answer}
    wrong:
      1 / z: 'That keeps the percent impedance of the two-winding connection.'
      Vo / (z * VH): 'That scales the impedance by the share of the common winding instead of the series winding.'
      (Vo / VL)^2 / z: 'That squares the factor {VL} / {Vo}, but the percent impedance takes it just once.'

  - id: 816
    stem: >-
      An energized 480 V to 120 V autotransformer has nothing but a
      high-impedance voltmeter across its output. Its common section breaks
      open, while the series section stays intact. What does the meter read?
    answer: 'About 480 V'
    explain: |
      The output is left across the supply in series with the remaining turns, which drop little voltage at a tiny current.
      This lack of isolation is why autotransformers are avoided for large ratios.
    wrong:
      'About 360 V': 'That is the normal voltage of the series section, which depends on the common section being whole.'
      'About 120 V': 'That is the normal output, which needs an unbroken winding across the supply to divide the voltage.'
      'Nearly zero': 'That follows an open secondary in a two-winding transformer, but here a metallic path remains.'

  - id: 817
    stem: >-
      Compared with a two-winding transformer of the same output, in which duty
      does an autotransformer save the largest fraction of the copper?
    answer: '13.8 kV to 13.2 kV'
    explain: |
      The fraction of copper saved equals the low voltage divided by the high voltage.
      The closer the ratio is to 1, the more power is conducted and the less the windings must transform.
    wrong:
      '34.5 kV to 13.8 kV': 'That saves 40%: the size of the voltage step does not decide it.'
      '13.8 kV to 4.16 kV': 'That saves about 30%, since most of the power must still be transformed.'
      '4.16 kV to 0.48 kV': 'That saves about 12%: the largest ratio gives the smallest saving.'
