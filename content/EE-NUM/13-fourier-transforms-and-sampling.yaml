skill: Fourier transforms and sampling
problems:
  - stem: >-
      A signal is x(t) = {A}e^−{a}t^ for t > 0 and zero before, with t in
      seconds. With X(ω) = ∫ x(t)e^−jωt^ dt, what is the magnitude of its Fourier
      transform at a frequency of {f} Hz?
    cases:
      1301: { A: 150, a: 250, f: 60 }
      1302: { A: 80, a: 40, f: 12 }
      1303: { A: 340, a: 200, f: 25 }
    work:
      w: 2 * pi * f | 5sf
      answer: A / sqrt(a^2 + w^2) | 3dp
    explain: |
      Integrating Ae^−(a+jω)t^ from zero to infinity gives X(ω) = A / (a + jω).
      ω = 2πf = 2 × π × {f} = {w} rad/s
      |X| = A / √(a² + ω²) = {A} / √({a}² + {w}²) = {answer}
    wrong:
      A / sqrt(a^2 + f^2): 'That uses the frequency in hertz as ω.'
      A / (a + w): 'That adds a and ω directly, though they are at right angles.'
      A * a / (a^2 + w^2): 'That is the real part of the transform, not its magnitude.'

  - stem: >-
      A recorder with no anti-aliasing filter samples at {fs}. Its input contains
      harmonic number {n} of a {f0} supply. At what frequency does that harmonic
      appear in the recorded spectrum?
    const: { f0: 60 Hz }
    cases:
      1304: { n: 13, fs: 960 Hz }
      1305: { n: 11, fs: 900 Hz }
      1306: { n: 13, fs: 1200 Hz }
    work:
      f: n * f0 | Hz
      fN: fs / 2 | Hz
      answer: fs - f | Hz
    explain: |
      A component between half the sampling rate and the full rate folds back to f~s~ − f.
      f = {n} × {f0} = {f}
      f~s~ / 2 = {fs} / 2 = {fN}, which f exceeds
      Alias = f~s~ − f = {fs} − {f} = {answer}
    wrong:
      f - fN: 'That is how far the harmonic lies above {fN}; the alias lies that far below it.'
      f: 'That is the true frequency, which is too high for this sampling rate to show.'
      fN: 'That is the folding frequency; higher components are mirrored about it, not held at it.'

  - stem: >-
      The four samples x[0] to x[3] are {x0}, {x1}, {x2} and {x3}. With
      X[k] = Σ x[n]e^−j2πkn/4^, what is the DFT value X[1]?
    cases:
      1307: { x0: 7, x1: 5, x2: 2, x3: 3 }
      1308: { x0: 9, x1: 2, x2: 6, x3: 8 }
      1309: { x0: 8, x1: 11, x2: 5, x3: 4 }
    work:
      R: x0 - x2
      I: x3 - x1
      answer: R + j * I | rect
    explain: |
      For k = 1, the exponential takes the values 1, −j, −1 and +j in turn.
      Real part = x[0] − x[2] = {x0} − {x2} = {R}
      Imaginary part = x[3] − x[1] = {x3} − {x1} = {I}
      X[1] = {answer}
    wrong:
      R - j * I: 'That uses a positive exponent, as in the inverse transform.'
      x0 + x2 + j * I: 'That takes the factor of x[2], (−j)², as +1.'
      x0 + x2 - j * I: 'That uses a positive exponent and also takes j² as +1.'

  - stem: >-
      A vibration signal is sampled every {dt}, and {N} samples are transformed
      by a DFT. A peak appears at index k = {k}, where k = 0 is the DC term. What
      frequency does it represent?
    cases:
      1310: { dt: 0.4 ms, N: 256, k: 12 }
      1311: { dt: 0.25 ms, N: 512, k: 23 }
      1312: { dt: 0.8 ms, N: 1024, k: 24 }
    work:
      ds: dt | s
      T: N * ds | s
      answer: k / T | Hz | 1dp
    explain: |
      Index k stands for k whole cycles in the length of the record.
      Δt = {dt} = {ds}
      T = NΔt = {N} × {ds} = {T}
      f = k / T = {k} / {T} = {answer}
    wrong:
      k / (2 * T): 'That spreads all {N} indexes over half the sampling rate instead of the full rate.'
      (k - 1) / T: 'That counts the DC term as index 1.'
      2 * pi * k / T: 'That is the angular frequency, in radians per second.'

  - stem: >-
      A record of {M} samples is padded with zeros to the next length that a
      radix-2 FFT accepts. How many two-point butterflies does the full transform
      contain?
    cases:
      1313: { M: 200 }
      1314: { M: 750 }
      1315: { M: 90 }
    work:
      s: ceil(log2(M))
      N: 2^s
      answer: N / 2 * s
    explain: |
      A radix-2 FFT of length N has log~2~ N stages, and each butterfly in a stage handles two points.
      The next power of two above {M} is N = 2^{s}^ = {N}, so there are {s} stages.
      Butterflies = (N / 2) log~2~ N = ({N} / 2) × {s} = {answer}
    wrong:
      N * s: 'That is the number of complex additions, two for each butterfly.'
      N / 2: 'That counts the butterflies of one stage.'
      N / 4 * (s - 1): 'That cuts the record to the power of two below {M} instead of padding it.'

  - id: 1316
    stem: >-
      A rectangular pulse is made half as long, with the same height. What happens
      to the main lobe of its Fourier transform?
    answer: 'It becomes twice as wide and half as tall'
    explain: |
      By the scaling property, x(2t) transforms to X(ω/2) / 2.
      For a pulse of length τ, the first null lies at f = 1/τ, or ω = 2π/τ, and the value at zero frequency is the area of the pulse.
    wrong:
      'It becomes half as wide and twice as tall': 'That is the effect of doubling the length of the pulse.'
      'It becomes half as wide and half as tall': 'Compressing a signal in time spreads its spectrum.'
      'It becomes twice as wide and twice as tall': 'The height of the lobe is the area of the pulse, which has fallen.'

  - id: 1317
    stem: >-
      A pure 60 Hz sine wave is sampled at 3840 Hz for exactly 4.5 cycles. Its
      DFT shows a spread of lines around 60 Hz instead of one. Which change
      removes the spread?
    answer: 'Recording a whole number of cycles'
    explain: |
      The DFT treats the record as one period, and 4.5 cycles do not join smoothly end to end.
      The tone falls between two lines and leaks into the rest. With whole cycles it lands exactly on one line.
    wrong:
      'Sampling the record twice as fast': 'The line spacing depends on the record length, so the tone still falls between lines.'
      'Padding the record with zeros': 'Padding draws the same spread spectrum at more points.'
      'Adding an anti-aliasing filter': 'Nothing here lies above half the sampling rate, so there is no aliasing.'

  - id: 1318
    stem: >-
      Sequences of 40 and 18 samples are padded to N points, their DFTs are
      multiplied, and the product is transformed back. What is the least N for
      which the result is their complete linear convolution?
    answer: 'N = 57'
    explain: |
      Multiplying DFTs gives a circular convolution, in which anything past N points wraps around.
      The linear convolution has 40 + 18 − 1 samples, so N must be at least that.
    wrong:
      'N = 40': 'Matching the longer sequence lets the last 17 samples wrap onto the first.'
      'N = 58': 'That works, but the convolution is one sample shorter than the sum of the lengths.'
      'N = 80': 'Twice the longer sequence works, but is more than is needed.'
