skill: Amplitude modulation
problems:
  - stem: >-
      A full-carrier AM transmitter delivers a total of {P} while one tone
      modulates it to an index of {m}. How much power is in the upper sideband?
    cases:
      1001: { P: 1200 W, m: 0.8 }
      1002: { P: 5600 W, m: 0.6 }
      1003: { P: 750 W, m: 0.9 }
    work:
      Pc: P / (1 + m^2 / 2) | W | 6sf
      answer: m^2 * Pc / 4 | W
    explain: |
      The total is the carrier plus two equal sidebands, each with m^2^/4 of the carrier power.
      P~c~ = P~t~ / (1 + m^2^ / 2) = {P} / (1 + {m}^2^ / 2) = {Pc}
      P~USB~ = m^2^P~c~ / 4 = {m}^2^ × {Pc} / 4 = {answer}
    wrong:
      m^2 * Pc / 2: 'That is the power of both sidebands together.'
      m^2 * P / 4: 'That treats the total of {P} as the carrier power.'
      m * Pc / 4: 'That does not square the modulation index in the sideband term.'

  - stem: >-
      The tone-modulated AM wave shown appears across a {R} load. Measured from
      the zero line, its envelope has V~max~ = {Va} and V~min~ = {Vb}. What
      total average power does the load receive?
    figure: am-envelope
    cases:
      1004: { R: 50 Ω, Va: 145 V, Vb: 28 V }
      1005: { R: 75 Ω, Va: 210 V, Vb: 55 V }
      1006: { R: 50 Ω, Va: 64 V, Vb: 9 V }
    work:
      Vc: (Va + Vb) / 2 | V
      m: (Va - Vb) / (Va + Vb) | 5sf
      Pc: Vc^2 / (2 * R) | W | 6sf
      answer: Pc * (1 + m^2 / 2) | W
    explain: |
      The envelope swings equally about the peak carrier voltage, and the sidebands add m^2^/2 of the carrier power.
      V~c~ = (V~max~ + V~min~) / 2 = ({Va} + {Vb}) / 2 = {Vc}
      m = (V~max~ − V~min~) / (V~max~ + V~min~) = ({Va} − {Vb}) / ({Va} + {Vb}) = {m}
      P~c~ = V~c~^2^ / (2R) = {Vc}^2^ / (2 × {R}) = {Pc}
      P~t~ = P~c~(1 + m^2^ / 2) = {Pc} × (1 + {m}^2^ / 2) = {answer}
    wrong:
      Vc^2 / R * (1 + m^2 / 2): 'That treats the peak carrier voltage as an rms value.'
      Pc: 'That is the carrier power, without the sidebands.'
      Va^2 / (2 * R): 'That is the peak envelope power, reached at the crest of the modulation.'

  - stem: >-
      The rms antenna current of an AM station is {Ic} with no modulation and
      {It} with a steady test tone. What is the percent modulation?
    cases:
      1007: { Ic: 12 A, It: 13.1 A }
      1008: { Ic: 7.5 A, It: 8.7 A }
      1009: { Ic: 20 A, It: 21.5 A }
    work:
      r: (It / Ic)^2 | 6sf
      answer: sqrt(2 * (r - 1)) | % | 1dp
    explain: |
      Power follows the square of the antenna current, and a tone raises the power by the factor 1 + m^2^/2.
      P~t~ / P~c~ = (I~t~ / I~c~)^2^ = ({It} / {Ic})^2^ = {r}
      m = √(2(P~t~ / P~c~ − 1)) = √(2 × ({r} − 1)) = {answer}
    wrong:
      sqrt(2 * (It / Ic - 1)): 'That uses the current ratio as the power ratio, without squaring it.'
      2 * (r - 1): 'That is m^2^, whose square root must still be taken.'
      It / Ic - 1: 'That is the percent rise in the rms current, not the swing of the envelope.'

  - id: 1010
    stem: >-
      The audio drive to an AM transmitter is raised until the carrier is cut
      off during the negative audio peaks. Besides distorting the sound, what
      does this do?
    answer: 'It spreads the signal into adjacent channels'
    explain: |
      Overmodulation flattens the troughs of the envelope, which adds harmonics of the audio.
      Each harmonic makes its own pair of sidebands, farther from the carrier. This is called splatter.
    wrong:
      'It shifts the frequency of the carrier': 'The oscillator fixes the carrier frequency, whatever the depth of modulation.'
      'It cancels the lower of the two sidebands': 'Amplitude modulation keeps the sidebands symmetrical, even when it is distorted.'
      'It narrows the bandwidth of the signal': 'Clipping creates new frequency components, so the band widens.'

  - id: 1011
    stem: >-
      An ideal balanced modulator receives a 500 kHz carrier and a 3 kHz tone.
      Which frequencies appear at its output, before any filter?
    answer: '497 and 503 kHz'
    explain: |
      A balanced modulator multiplies its two inputs, and a product of sinusoids holds just their sum and difference.
      The carrier cancels, leaving a double-sideband suppressed-carrier signal.
    wrong:
      '497, 500 and 503 kHz': 'That is full-carrier AM; the balanced circuit cancels the carrier.'
      '3 and 500 kHz': 'That results from adding the inputs in a linear circuit, which is not modulation.'
      '498.5 and 501.5 kHz': 'Each sideband lies a full 3 kHz from the carrier, so the bandwidth is twice the tone.'

  - id: 1012
    stem: >-
      An upper-sideband transmitter sends tones of 400 Hz and 800 Hz. The
      receiver reinserts the carrier 100 Hz below its correct radio frequency.
      Which tones are heard?
    answer: '500 Hz and 900 Hz'
    explain: |
      Each audio tone is the difference between its sideband frequency and the reinserted carrier.
      A carrier 100 Hz low adds 100 Hz to every tone, which spoils their harmonic relation and makes speech sound unnatural.
    wrong:
      '300 Hz and 700 Hz': 'A lower carrier is farther from the upper sideband, so the tones rise.'
      '500 Hz and 1000 Hz': 'Mistuning adds the same number of hertz to each tone; it does not scale them.'
      '400 Hz and 800 Hz': 'That holds for full-carrier AM, which brings its own carrier to the detector.'
