skill: Frequency modulation and receivers
problems:
  - stem: >-
      An FM modulator with a sensitivity of {k} is driven by a tone of {V}
      peak at {fm}. By Carson’s rule, what bandwidth does the signal occupy?
    cases:
      1101: { k: 15 kHz/V, fm: 11 kHz, V: 4 V }
      1102: { k: 1.5 kHz/V, fm: 2.8 kHz, V: 3.2 V }
      1103: { k: 8 kHz/V, fm: 7 kHz, V: 3 V }
    work:
      d: k * V | kHz
      answer: 2 * (d + fm) | kHz
    explain: |
      The tone amplitude sets the deviation, and the significant sidebands reach about one tone frequency beyond it on each side.
      Δf = k~f~V~m~ = {k} × {V} = {d}
      B = 2(Δf + f~m~) = 2 × ({d} + {fm}) = {answer}
    wrong:
      2 * d: 'That is the carrier swing, and the sidebands extend beyond it.'
      d + fm: 'That covers one side of the carrier.'
      2 * fm: 'That is the bandwidth of AM with the same tone.'

  - stem: >-
      A {f0} carrier is frequency modulated by a tone of {fm}, with a peak
      deviation of {d}. It passes through a ×{n} frequency multiplier and is
      then mixed down to {f2}. What is the modulation index at the output?
    cases:
      1104: { f0: 12 MHz, fm: 7 kHz, d: 2.5 kHz, n: 18, f2: 98 MHz }
      1105: { f0: 9 MHz, fm: 11 kHz, d: 3 kHz, n: 24, f2: 104 MHz }
      1106: { f0: 21 MHz, fm: 2.6 kHz, d: 0.4 kHz, n: 12, f2: 155 MHz }
    work:
      D: n * d | kHz
      answer: D / fm | 2dp
    explain: |
      A multiplier scales the deviation along with the carrier, while a mixer shifts the carrier and leaves the deviation alone. Neither changes the tone.
      Δf = nΔf~1~ = {n} × {d} = {D}
      m~f~ = Δf / f~m~ = {D} / {fm} = {answer}
    wrong:
      d * f2 / f0 / fm: 'That scales the deviation by the overall carrier ratio, as if the mixer divided it.'
      d / fm: 'That is the index ahead of the multiplier.'
      2 * D / fm: 'That uses the peak-to-peak swing instead of the peak deviation.'

  - stem: >-
      A superheterodyne receiver is tuned to a station on {fs}, with its local
      oscillator at {fo}. Its IF is the difference frequency. On what
      frequency would a second station interfere as the image?
    cases:
      1107: { fs: 1134 kHz, fo: 1589 kHz }
      1108: { fs: 1458 kHz, fo: 1908 kHz }
      1109: { fs: 3925 kHz, fo: 4380 kHz }
    work:
      fi: fo - fs | kHz
      answer: fo + fi | kHz
    explain: |
      The mixer gives the same IF for signals equally far below and above the local oscillator.
      f~IF~ = f~LO~ − f~s~ = {fo} − {fs} = {fi}
      f~image~ = f~LO~ + f~IF~ = {fo} + {fi} = {answer}
    wrong:
      fs - 2 * fi: 'That would be the image if the oscillator ran below the station.'
      fs - fi: 'That is one IF away from the station, but the image is one IF away from the oscillator.'
      fs + fo: 'That is the sum frequency at the mixer output, which the IF filter rejects.'

  - id: 1110
    stem: >-
      A test tone is applied to an FM transmitter that was unmodulated, giving
      a modulation index of 1.5. What happens to the total power and to the
      power at the carrier frequency?
    answer: 'The total is unchanged and the carrier falls'
    explain: |
      Frequency modulation leaves the amplitude of the wave constant, so the total power cannot change.
      The power that appears in the sidebands is taken from the carrier component.
    wrong:
      'The total rises and the carrier is unchanged': 'That is AM, where the modulator supplies the sideband power.'
      'The total and the carrier are both unchanged': 'Sidebands appear, and their power must come from somewhere.'
      'The total rises and the carrier falls': 'A wave of constant amplitude has constant total power.'

  - id: 1111
    stem: >-
      Why does FM broadcasting boost the treble before transmission and cut it
      by the same amount in the receiver?
    answer: 'Demodulated noise is strongest in the treble'
    explain: |
      The noise voltage from an FM detector rises with audio frequency, where program energy is weak.
      De-emphasis cuts that hiss, and the matching pre-emphasis keeps the program response flat.
    wrong:
      'Treble sidebands fade faster along the path': 'All the sidebands lie close to the carrier frequency and have the same path loss.'
      'Boosted treble needs less channel bandwidth': 'Boosting raises the deviation, which takes more bandwidth.'
      'The limiter stage removes part of the treble range': 'A limiter removes amplitude changes and leaves the frequency modulation intact.'

  - id: 1112
    stem: >-
      A superheterodyne receiver tuned to 990 kHz also lets through a station
      of similar strength on 999 kHz. Which improvement does the most to
      separate them?
    answer: 'A sharper IF filter'
    explain: |
      The mixer keeps the two stations 9 kHz apart, but moves them to a fixed, lower frequency where steep filters are practical.
      The IF stages therefore provide nearly all of the adjacent-channel selectivity.
    wrong:
      'A higher intermediate frequency': 'That improves image rejection, and makes a narrow passband harder to obtain.'
      'A lower-noise RF amplifier': 'That improves sensitivity and passes both stations alike.'
      'A faster AGC loop': 'AGC changes the gain for both stations together.'

  - id: 1113
    stem: >-
      An AM receiver plays weak stations normally, but strong local stations
      are much louder and are distorted at any volume setting. Which circuit
      has most likely failed?
    answer: 'The automatic gain control'
    explain: |
      AGC uses the average detector output to turn down the RF and IF gain as the carrier gets stronger.
      Without it those stages stay at full gain and overload ahead of the volume control.
    wrong:
      'The local oscillator': 'Without it no station would be converted to the IF.'
      'The audio power amplifier': 'A fault there would affect weak stations too, at the same loudness.'
      'The antenna coupling circuit': 'That would weaken every station, and the weak ones would be lost first.'
