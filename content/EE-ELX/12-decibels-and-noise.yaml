skill: Decibels and noise
problems:
  - stem: >-
      A {R} resistor at {T} is across the input of a noiseless, high-impedance
      amplifier with a voltage gain of {A} and a noise bandwidth of {B}. What
      is the rms output noise? Take k = {k}.
    const: { k: 1.38e-23 J/K, T0: 273 K }
    cases:
      1201: { R: 47 kΩ, T: 30 °C, A: 50, B: 20 kHz }
      1202: { R: 10 kΩ, T: 45 °C, A: 40, B: 200 kHz }
      1203: { R: 220 kΩ, T: 35 °C, A: 25, B: 15 kHz }
    work:
      K: T + T0 | K
      Ro: R | Ω
      Bh: B | Hz
      Vv: sqrt(4 * k * K * Bh * Ro) | V | 5sf
      Vn: Vv | μV | 5sf
      answer: A * Vn | μV
    explain: |
      The mean-square thermal noise voltage is proportional to absolute temperature, bandwidth and resistance.
      T = {T} + 273 = {K}
      B = {B} = {Bh}, and R = {R} = {Ro}
      V~n~ = √(4kTBR) = √(4 × {k} × {K} × {Bh} × {Ro}) = {Vv} = {Vn}
      V~o~ = AV~n~ = {A} × {Vn} = {answer}
    wrong:
      A * sqrt(4 * k * T * B * R): 'That uses the Celsius temperature instead of kelvins.'
      A * sqrt(k * K * B * R): 'That leaves out the 4, as if the amplifier were a matched load.'
      sqrt(A) * Vn: 'That treats the gain of {A} as a power gain.'

  - stem: >-
      A preamplifier with a {N1} noise figure and {G} of gain feeds a receiver
      whose noise figure is {N2}. Impedances are matched. What is the overall
      noise figure?
    cases:
      1204: { N1: 2 dB, G: 15 dB, N2: 9 dB }
      1205: { N1: 1.5 dB, G: 18 dB, N2: 12 dB }
      1206: { N1: 3 dB, G: 16 dB, N2: 14 dB }
    work:
      F1: 10^(N1 / 10) | 5sf
      F2: 10^(N2 / 10) | 5sf
      G1: 10^(G / 10) | 5sf
      F: F1 + (F2 - 1) / G1 | 5sf
      answer: 10 * log10(F) | dB | 2dp
    explain: |
      The noise added by the second stage is divided by the gain of the first. Friis’s formula needs ratios, not decibels.
      F~1~ = antilog({N1} / 10) = {F1}
      F~2~ = antilog({N2} / 10) = {F2}
      G~1~ = antilog({G} / 10) = {G1}
      F = F~1~ + (F~2~ − 1) / G~1~ = {F1} + ({F2} − 1) / {G1} = {F}
      NF = 10 log F = 10 log {F} = {answer}
    wrong:
      N1 + N2: 'That adds the noise figures as if they were gains.'
      10 * log10(F1 + F2 - 1): 'That does not divide the added noise of the receiver by the preamplifier gain.'
      10 * log10(F1 + (F2 - 1) / 10^(G / 20)): 'That converts the gain to a voltage ratio, but the formula needs the power ratio.'

  - stem: >-
      A {P} source drives an amplifier with {G} of gain, followed by {l} of
      matched cable that loses {a}. What is the power level at the far end?
    const: { P0: 1 mW }
    cases:
      1207: { P: 25 mW, G: 17 dB, l: 45 m, a: 0.14 dB/m }
      1208: { P: 40 mW, G: 13 dB, l: 30 m, a: 0.18 dB/m }
      1209: { P: 16 mW, G: 22 dB, l: 70 m, a: 0.12 dB/m }
    work:
      L1: 10 * log10(P / P0) | dBm
      A: a * l | dB
      answer: L1 + G - A | dBm | 1dp
    explain: |
      Once power is a level in decibels above 1 mW, gains add to it and losses subtract from it.
      L~in~ = 10 log(P / {P0}) = 10 log({P} / {P0}) = {L1}
      Cable loss = {a} × {l} = {A}
      L~out~ = L~in~ + gain − loss = {L1} + {G} − {A} = {answer}
    wrong:
      20 * log10(P / P0) + G - A: 'That converts the source power with 20 log, which is for voltage ratios.'
      P / P0 + G - A: 'That uses the number of milliwatts as a level in dBm.'
      L1 + G: 'That is the level at the amplifier output, ahead of the cable.'

  - stem: >-
      A receiver has a noise bandwidth of {B} and a noise figure of {N}. It
      needs a signal-to-noise ratio of {S} at its detector. Taking thermal
      noise as −174 dBm in each hertz, what is the weakest usable input signal?
    const: { B0: 1 Hz }
    cases:
      1210: { B: 12.5 kHz, N: 7 dB, S: 12 dB }
      1211: { B: 180 kHz, N: 9 dB, S: 15 dB }
      1212: { B: 2.7 kHz, N: 6 dB, S: 10 dB }
    work:
      Bh: B | Hz
      Pn: -174 + 10 * log10(Bh / B0) | dBm | 1dp
      answer: Pn + N + S | dBm | 1dp
    explain: |
      The signal must exceed the thermal noise in the passband by the noise figure plus the required signal-to-noise ratio.
      B = {B} = {Bh}
      P~n~ = −174 dBm + 10 log(B / {B0}) = −174 dBm + 10 log({Bh} / {B0}) = {Pn}
      P~min~ = P~n~ + NF + SNR = {Pn} + {N} + {S} = {answer}
    wrong:
      Pn + N: 'That is the noise floor of the receiver, where the signal merely equals the noise.'
      Pn + S: 'That leaves out the noise figure, as if the receiver added no noise.'
      -174 + 10 * log10(Bh / B0 / 1000) + N + S: 'That enters the bandwidth in kilohertz instead of hertz.'

  - id: 1213
    stem: >-
      The noise power per hertz of a DC amplifier is flat above 1 kHz, but
      climbs smoothly as the frequency falls toward 1 Hz. Which kind of noise
      causes the climb?
    answer: 'Flicker noise'
    explain: |
      Carriers that are trapped and released at defects give noise whose power density varies about as 1/f.
      It dominates below a corner frequency, which is why precise DC amplifiers chop the signal up to a higher one.
    wrong:
      'Shot noise': 'Carriers crossing a junction at random give a flat spectrum.'
      'Thermal agitation noise': 'It has the same power in every hertz at these frequencies.'
      'Transit-time noise': 'It grows at very high frequencies, not at low ones.'

  - id: 1214
    stem: >-
      Strong signals at 150.0 MHz and 150.2 MHz overload the RF amplifier of a
      receiver. On which nearby frequencies do third-order intermodulation
      products appear?
    answer: '149.8 and 150.4 MHz'
    explain: |
      A cubic term in the response of the amplifier creates 2f~1~ − f~2~ and 2f~2~ − f~1~.
      These lie one signal spacing, 0.2 MHz, outside the pair, too close for the RF filter to remove.
    wrong:
      '149.9 and 150.3 MHz': 'The products lie a whole signal spacing outside the pair, not half of one.'
      '149.6 and 150.6 MHz': 'Those are the fifth-order products, 3f~1~ − 2f~2~ and 3f~2~ − 2f~1~.'
      '149.4 and 150.8 MHz': 'Products three spacings outside the pair are of the seventh order.'

  - id: 1215
    stem: >-
      An amplifier with a 10 kΩ input resistance takes 1 V rms and delivers 1 V
      rms to a 100 Ω load. What are its voltage gain and its power gain, in
      that order?
    answer: '0 dB and 20 dB'
    explain: |
      The voltage ratio is 1, or 0 dB. The power V^2^/R rises from 0.1 mW to 10 mW, and 10 log 100 is 20 dB.
      Voltage and power gains in decibels agree only when the two resistances are equal.
    wrong:
      '0 dB and 0 dB': 'Equal voltages give equal powers only in equal resistances.'
      '20 dB and 20 dB': 'The power rises 100 times, but the voltage does not rise at all.'
      '20 dB and 0 dB': 'That exchanges the two: it is the voltage that is unchanged.'
