skill: Digital communications
problems:
  - stem: >-
      A link must carry {C} with a signal-to-noise ratio of {S} in its channel.
      By the Shannon limit, what is the least bandwidth that can do this?
    cases:
      1301: { C: 64 kbps, S: 24 dB }
      1302: { C: 256 kbps, S: 27 dB }
      1303: { C: 28.8 kbps, S: 33 dB }
    work:
      r: 10^(S / 10) | 6sf
      n: log2(1 + r) | 6sf
      answer: C / n | kHz
    explain: |
      Each hertz can carry at most n = log~2~(1 + S/N) bits per second, with S/N as a ratio of powers.
      S/N = antilog({S} / 10) = {r}
      n = log(1 + S/N) / log 2 = log(1 + {r}) / log 2 = {n}
      B = C / n = {C} / {n} = {answer}
    wrong:
      C / log2(1 + S): 'That uses the decibel figure as the power ratio.'
      C / log10(1 + r): 'That takes the logarithm to base 10 instead of base 2.'
      C / ln(1 + r): 'That takes the natural logarithm instead of the logarithm to base 2.'

  - stem: >-
      A PCM system time-multiplexes {N} channels, each limited to {f}. Every
      channel is sampled at {k} times its Nyquist rate and quantized to {L}
      levels. With no framing bits, what is the line bit rate?
    cases:
      1304: { N: 6, f: 3.2 kHz, k: 1.25, L: 128 }
      1305: { N: 10, f: 3.5 kHz, k: 1.2, L: 64 }
      1306: { N: 5, f: 15 kHz, k: 1.4, L: 256 }
    work:
      fs: k * 2 * f | kHz
      n: log2(L)
      answer: N * n * fs | kbps
    explain: |
      The Nyquist rate is twice the highest frequency, and every sample of every channel becomes one binary word.
      f~s~ = k × 2f~max~ = {k} × 2 × {f} = {fs}
      Bits per sample: n = log L / log 2 = log {L} / log 2 = {n}
      R~b~ = Nnf~s~ = {N} × {n} × {fs} = {answer}
    wrong:
      N * n * k * f: 'That takes the Nyquist rate as {f} instead of twice that.'
      N * n * 2 * f: 'That samples at exactly the Nyquist rate, without the factor of {k}.'
      N * L * fs: 'That uses the number of levels as the number of bits in a sample.'

  - stem: >-
      A radio sends {M}-QAM with raised-cosine shaping of roll-off factor {a}.
      Its whole spectrum must fit in an RF channel {B} wide. What is the
      highest gross bit rate?
    cases:
      1310: { M: 16, a: 0.25, B: 7 MHz }
      1311: { M: 64, a: 0.4, B: 3.5 MHz }
      1312: { M: 32, a: 0.2, B: 1.5 MHz }
    work:
      Rs: B / (1 + a) | MHz
      n: log2(M)
      answer: n * Rs | Mbps
    explain: |
      A modulated carrier occupies 1 + α times its symbol rate, and each symbol carries log~2~ M bits.
      R~s~ = B / (1 + α) = {B} / (1 + {a}) = {Rs}
      n = log M / log 2 = log {M} / log 2 = {n}
      R~b~ = nR~s~ = {n} × {Rs} = {answer}
    wrong:
      n * B: 'That ignores the extra bandwidth taken by the roll-off.'
      Rs: 'That is the symbol rate, and each symbol carries {n} bits.'
      2 * n * Rs: 'That uses the baseband formula, but a modulated carrier needs twice the bandwidth.'

  - id: 1313
    stem: >-
      Telephone PCM uses fine quantizing steps near zero and coarse ones near
      full scale. Compared with uniform steps and the same number of bits, what
      does this achieve?
    answer: 'Less quantizing noise on quiet speech'
    explain: |
      Quantizing error depends on the step size, so uniform steps treat weak signals worst.
      Companding keeps the error roughly proportional to the signal, giving a nearly constant signal-to-noise ratio.
    wrong:
      'Less quantizing noise on the loudest peaks': 'The steps there are coarser, so their error is larger.'
      'Less aliasing of high-pitched sounds': 'Aliasing depends on the sampling rate and the input filter, not on the step size.'
      'Fewer bit errors along the line': 'The line carries the same kind of pulses, whatever levels they stand for.'

  - id: 1314
    stem: >-
      During heavy rain, a microwave radio changes from 256-QAM to QPSK at the
      same symbol rate and average power. Why does this keep the link working?
    answer: 'The signal states lie farther apart'
    explain: |
      Rain weakens the signal, so noise more easily pushes a symbol into the region of its neighbor.
      Four widely spaced states tolerate far more noise than 256, at the cost of sending 2 bits per symbol instead of 8.
    wrong:
      'The signal occupies a narrower band': 'Bandwidth follows the symbol rate, which has not changed.'
      'The raindrops absorb less of the signal': 'Absorption depends on the carrier frequency, not on the modulation.'
      'Each symbol carries more bits': 'Each symbol carries fewer bits, 2 instead of 8.'

  - id: 1315
    stem: >-
      The staircase output of a delta modulator cannot keep up with the steep
      parts of its input. Which change corrects this without increasing the
      granular noise?
    answer: 'Raising the sampling rate'
    explain: |
      The steepest slope that the staircase can follow is the step size times the sampling rate.
      Granular noise grows with the step size, so the cure for slope overload that avoids it is a faster clock.
    wrong:
      'Enlarging the step size': 'That cures the overload, but the output then hunts more widely on flat parts.'
      'Reducing the step size': 'That lowers the granular noise but makes the overload worse.'
      'Amplifying the input signal': 'A larger input has steeper slopes, so the overload gets worse.'
