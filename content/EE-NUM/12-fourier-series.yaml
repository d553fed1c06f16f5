skill: Fourier series
problems:
  - stem: >-
      The periodic voltage shown has V~m~ = {V}, t~1~ = {t1}, t~2~ = {t2} and
      T = {T}. What is the constant (DC) term of its Fourier series?
    figure: ramp-and-hold-wave
    cases:
      1201: { V: 24 V, t1: 8 ms, t2: 13 ms, T: 20 ms }
      1202: { V: 15 V, t1: 3 ms, t2: 7 ms, T: 10 ms }
      1203: { V: 48 V, t1: 10 ms, t2: 16 ms, T: 25 ms }
    work:
      A1: V * t1 / 2 | V·ms
      A2: V * (t2 - t1) | V·ms
      answer: (A1 + A2) / T | V | 2dp
    explain: |
      The constant term is the mean value: the area under one cycle divided by the period.
      Ramp: V~m~t~1~ / 2 = {V} × {t1} / 2 = {A1}
      Flat top: V~m~(t~2~ − t~1~) = {V} × ({t2} − {t1}) = {A2}
      Mean = ({A1} + {A2}) / {T} = {answer}
    wrong:
      2 * (A1 + A2) / T: 'That uses the factor 2/T of the harmonic coefficients, which gives twice the mean.'
      V * t2 / T: 'That counts the ramp as a full rectangle.'
      (A1 + A2) / t2: 'That averages over the pulse alone, leaving out the time spent at zero.'

  - stem: >-
      A {f0} square wave switches between 0 V and {V}, spending equal times at
      each. What is the rms value of its Fourier component at {f}?
    cases:
      1204: { f0: 60 Hz, V: 48 V, f: 180 Hz }
      1205: { f0: 400 Hz, V: 270 V, f: 2000 Hz }
      1206: { f0: 60 Hz, V: 325 V, f: 420 Hz }
    work:
      n: f / f0
      A: V / 2 | V
      b: 4 * A / (n * pi) | V | 6sf
      answer: b / sqrt(2) | V | 2dp
    explain: |
      A square wave that swings by A on each side of its mean has odd harmonics of peak value 4A / (nπ).
      n = {f} / {f0} = {n} and A = {V} / 2 = {A}
      Peak = 4A / (nπ) = 4 × {A} / ({n} × π) = {b}
      V~rms~ = {b} / √2 = {answer}
    wrong:
      4 * V / (n * pi * sqrt(2)): 'That treats the wave as swinging between −{V} and +{V}.'
      b: 'That is the peak value of the harmonic.'
      4 * A / (pi * sqrt(2)): 'That is the rms value of the fundamental, not yet divided by n.'
      4 * A / (n^2 * pi * sqrt(2)): 'That divides by n², the rate at which the harmonics of a triangular wave fall.'

  - stem: >-
      A sawtooth is f(x) = {k}x for −{L} < x < {L}, repeated with period {P}.
      What is the coefficient of sin({n}πx/{L}) in its Fourier series?
    cases:
      1207: { k: 4, L: 5, n: 3 }
      1208: { k: 6, L: 7, n: 4 }
      1209: { k: 3, L: 8, n: 5 }
    work:
      P: 2 * L
      c: (-1)^n
      answer: -2 * k * L * c / (n * pi) | 2dp
    explain: |
      For the odd function kx, b~n~ = (2/L) ∫ kx sin(nπx/L) dx from 0 to L.
      Integration by parts gives b~n~ = −2kL cos(nπ) / (nπ).
      cos {n}π = {c}
      b~{n}~ = −2 × {k} × {L} × {c} / ({n} × π) = {answer}
    wrong:
      2 * k * L * c / (n * pi): 'That integrates the sine to a positive cosine, which reverses the sign.'
      -k * L * c / (n * pi): 'That integrates over half the period with the factor 1/L instead of 2/L.'
      -2 * k * L^2 * c / (n * pi): 'That is the integral over one period, not yet divided by L.'

  - stem: >-
      A real periodic current has complex Fourier coefficients c~0~ = {c0},
      |c~1~| = {c1} and |c~3~| = {c3}, and contains no other harmonics. By
      Parseval's theorem, what average power does it deliver to {R}?
    cases:
      1210: { c0: 3 A, c1: 5 A, c3: 2 A, R: 8 Ω }
      1211: { c0: 4 A, c1: 6 A, c3: 1.5 A, R: 16 Ω }
      1212: { c0: 5 A, c1: 7 A, c3: 3 A, R: 6 Ω }
    work:
      S: c0^2 + 2 * (c1^2 + c3^2) | A²
      answer: S * R | W
    explain: |
      The mean square is the sum of |c~n~|² over all n, and a real signal has |c~−n~| = |c~n~|.
      I² = c~0~² + 2(|c~1~|² + |c~3~|²) = {c0}² + 2 × ({c1}² + {c3}²) = {S}
      P = I²R = {S} × {R} = {answer}
    wrong:
      (c0^2 + c1^2 + c3^2) * R: 'That leaves out the coefficients at n = −1 and n = −3.'
      (c0^2 + (c1^2 + c3^2) / 2) * R: 'That treats |c~n~| as the peak of a harmonic, but the peak is 2|c~n~|.'
      2 * (c0^2 + c1^2 + c3^2) * R: 'That doubles the DC term too, though it has no partner at negative n.'

  - stem: >-
      A function equals x² + {k} for 0 < x < {L} and repeats with period {L}. To
      what value does its Fourier series converge at x = {L}?
    cases:
      1213: { k: 3, L: 4 }
      1214: { k: 5, L: 6 }
      1215: { k: 7, L: 8 }
    work:
      left: L^2 + k
      answer: (left + k) / 2
    explain: |
      At a jump, a Fourier series converges to the mean of the limits from the two sides.
      From the left: {L}² + {k} = {left}
      From the right, where the next period begins: 0² + {k} = {k}
      Sum of the series = ({left} + {k}) / 2 = {answer}
    wrong:
      left: 'That is the limit from the left alone.'
      k: 'That is the limit from the right alone, at the start of the next period.'
      (left - k) / 2: 'That is half the height of the jump, not the level of its midpoint.'

  - id: 1216
    stem: >-
      Which terms appear in the Fourier series of the triangular wave shown?
    figure: triangular-wave
    answer: 'Cosines of odd harmonics'
    explain: |
      The wave is even, f(−t) = f(t), so it has no sine terms.
      Each half cycle is the negative of the one before, and this half-wave symmetry removes the DC term and the even harmonics.
    wrong:
      'Sines of odd harmonics': 'That would hold if the wave passed through zero at t = 0.'
      'Cosines of even harmonics': 'An even function has cosine terms, but that does not make their orders even.'
      'Sines of even harmonics': 'Sines need an odd part, and even harmonics need a lack of half-wave symmetry.'

  - id: 1217
    stem: >-
      A partial sum of the Fourier series of a square wave overshoots beside each
      jump. What happens to the overshoot as more and more terms are added?
    answer: 'It narrows but keeps about the same height'
    explain: |
      This is the Gibbs phenomenon: the overshoot tends to about 9% of the jump.
      The ripples crowd toward the jump, so the series still converges at every fixed point.
    wrong:
      'It narrows and its height falls toward zero': 'That would be uniform convergence, which continuous terms cannot give at a jump.'
      'It keeps about the same width and height': 'The width follows the period of the highest harmonic, so it shrinks.'
      'It keeps its width but its height falls toward zero': 'That is reversed: the width tends to zero and the height does not.'

  - id: 1218
    stem: >-
      Which of these periodic waveforms has Fourier coefficients that fall off as
      1/n² rather than as 1/n?
    answer: 'A full-wave rectified sine wave'
    explain: |
      Smoothness sets the rate of decay. A jump in the wave gives coefficients that fall as 1/n.
      A wave that is continuous but has corners, which are jumps in slope, gives 1/n².
    wrong:
      'A sine wave chopped by a dimmer firing at 90°': 'It jumps from zero to the peak in each half cycle, which gives 1/n.'
      'A sawtooth with instant flyback': 'The ramp is smooth, but the flyback is a jump, which gives 1/n.'
      'A rectangular pulse train': 'Both edges of each pulse are jumps, which gives 1/n.'

  - id: 1219
    stem: >-
      A train of rectangular pulses is on for 2 ms in every 10 ms. Which harmonics
      are missing from its spectrum?
    answer: 'Orders 5, 10, 15 and so on'
    explain: |
      With duty ratio D, the nth harmonic is proportional to sin(nπD) / n.
      It vanishes when nD is a whole number, and here D = 2/10.
    wrong:
      'Orders 2, 4, 6 and so on': 'All the even harmonics vanish at a duty ratio of one half.'
      'Orders 4, 8, 12 and so on': 'That uses the ratio of on time to off time, 2/8, as the duty ratio.'
      'Orders 3, 6, 9 and so on': 'Those vanish when the pulse lasts a third of the period.'
