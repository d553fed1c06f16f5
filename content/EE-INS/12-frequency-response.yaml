skill: Frequency response
problems:
  - stem: >-
      A first-order temperature sensor with a time constant of {tau} records a
      steady sinusoidal swing with an amplitude of {A} and a period of {T}. Its
      static calibration is exact. What is the true amplitude?
    cases:
      1201: { tau: 12 s, A: 4 °C, T: 50 s }
      1202: { tau: 20 s, A: 2.5 °C, T: 90 s }
      1203: { tau: 8 s, A: 6 °C, T: 30 s }
    work:
      x: 2 * pi * tau / T | 5sf
      answer: A * sqrt(1 + x^2) | °C | 3sf
    explain: |
      A first-order lag divides the amplitude of a sine wave by √(1 + (ωτ)²), so the true swing is larger than the record.
      ωτ = 2πτ / T = 2π × {tau} / {T} = {x}
      True amplitude = {A} × √(1 + {x}²) = {answer}
    wrong:
      A / sqrt(1 + x^2): 'That attenuates the record a second time instead of correcting it.'
      A * sqrt(1 + (tau / T)^2): 'That uses the frequency 1/T in place of ω.'
      A * x: 'That uses the high-frequency asymptote, too rough this near the corner.'

  - stem: >-
      A unity negative feedback loop has G(s) = K/(s(s + {a})(s + {b})). K is set so
      that the gain crossover is at {w}. What is the phase margin?
    cases:
      1204: { a: 4, b: 20, w: 3 rad/s }
      1205: { a: 5, b: 30, w: 6 rad/s }
      1206: { a: 8, b: 25, w: 7 rad/s }
    work:
      wb: bare(w)
      p1: atan(wb / a) | ° | 3dp
      p2: atan(wb / b) | ° | 3dp
      answer: 90 * deg - p1 - p2 | ° | 1dp
    explain: |
      The phase margin is 180° less the total lag at gain crossover. The integrator lags by 90°.
      φ~1~ = tan^−1^({wb} / {a}) = {p1}
      φ~2~ = tan^−1^({wb} / {b}) = {p2}
      PM = 180° − 90° − {p1} − {p2} = {answer}
    wrong:
      180 * deg - p1 - p2: 'That leaves out the 90° lag of the integrator.'
      90 * deg - p1: 'That leaves out the lag of the pole at −{b}.'
      90 * deg + p1 + p2: 'That is the total lag, not its distance from 180°.'

  - stem: >-
      The polar plot shown is for a minimum-phase loop with its gain set to K =
      {K1}. It crosses the real axis at point A, at −{x}. What is the gain margin
      after K is raised to {K2}?
    figure: polar-plot
    cases:
      1207: { K1: 10, x: 0.35, K2: 14 }
      1208: { K1: 40, x: 0.25, K2: 60 }
      1209: { K1: 25, x: 0.4, K2: 35 }
    work:
      x2: x * K2 / K1
      answer: 20 * log10(1 / x2) | dB | 2dp
    explain: |
      Gain scales the plot without changing its phase. The margin is the further factor that would carry A to −1.
      New magnitude at A = {x} × {K2} / {K1} = {x2}
      GM = 20 log(1 / {x2}) = {answer}
    wrong:
      20 * log10(1 / x): 'That is the margin before the gain is raised.'
      10 * log10(1 / x2): 'That uses 10 log, which is for power ratios.'
      20 * log10(K2 / (K1 * x)): 'That adds the rise in gain to the margin instead of subtracting it.'

  - stem: >-
      The straight-line Bode plot shown belongs to G(s) = K/(s(1 + s/ω~1~)). Its
      corner is at ω~1~ = {w1}, and it crosses 0 dB at ω~c~ = {wc}. What is K?
    figure: bode-plot
    cases:
      1210: { w1: 4 rad/s, wc: 12 rad/s }
      1211: { w1: 5 rad/s, wc: 20 rad/s }
      1212: { w1: 2 rad/s, wc: 10 rad/s }
    work:
      M: (wc / w1)^2
      answer: M * w1 | s⁻¹
    explain: |
      At −40 dB per decade the gain varies as 1/ω². Below the corner it equals K/ω.
      Gain at the corner = (ω~c~ / ω~1~)² = ({wc} ÷ {w1})² = {M}
      K = gain × ω~1~ = {M} × {w1} = {answer}
    wrong:
      wc: 'K equals the crossover frequency only when the first slope is the one that crosses 0 dB.'
      bare(M): 'That is the gain at the corner, K/ω~1~.'
      w1 * (wc / w1)^4: 'That converts the height of the corner from decibels with 10 log instead of 20 log.'

  - stem: >-
      A control loop has a phase margin of {pm} at a gain crossover of {w}. A
      communication link is to be added inside the loop. What is the longest delay
      that still leaves a phase margin of {pm2}?
    cases:
      1213: { pm: 55°, w: 8 rad/s, pm2: 35° }
      1214: { pm: 62°, w: 15 rad/s, pm2: 45° }
      1215: { pm: 70°, w: 2.5 rad/s, pm2: 40° }
    work:
      d: pm - pm2 | rad | 5sf
      answer: d / w | ms | 3sf
    explain: |
      A delay T leaves the gain unchanged and adds a lag of ωT radians.
      Spare phase = ({pm} − {pm2}) × π / 180 = {d}
      T = spare phase / ω~c~ = {d} / ({w}) = {answer}
    wrong:
      pm / w: 'That delay uses up the whole margin and leaves the loop oscillating.'
      pm2 / w: 'That spends the margin that was to be kept.'
      bare(1000 * (pm - pm2) / w): 'That divides degrees by rad/s without converting to radians.'

  - stem: >-
      A closed loop has T(s) = {b}/(s² + {a}s + {b}). What is the greatest ratio of
      output to input amplitude as the frequency of a sinusoidal input is varied?
    cases:
      1216: { a: 6, b: 64 }
      1217: { a: 6, b: 100 }
      1218: { a: 10, b: 144 }
    work:
      z: a / (2 * sqrt(b)) | 5sf
      answer: 1 / (2 * z * sqrt(1 - z^2))
    explain: |
      For ζ below 0.707, the magnitude has a resonant peak at ω~n~√(1 − 2ζ²), and its height depends on ζ alone.
      ζ = {a} / (2 × √{b}) = {z}
      M~r~ = 1 / (2ζ√(1 − ζ²)) = 1 / (2 × {z} × √(1 − {z}²)) = {answer}
    wrong:
      1 / (2 * z): 'That is the ratio at ω~n~, which lies past the peak.'
      1 + exp(-pi * z / sqrt(1 - z^2)): 'That is the peak of the unit step response.'
      1 / (2 * z * sqrt(1 - 2 * z^2)): 'The factor √(1 − 2ζ²) belongs to the resonant frequency, not the peak.'

  - id: 1219
    stem: >-
      A minimum-phase transfer function with positive gain has four poles and one
      zero. What do its Bode slope and phase approach at very high frequency?
    answer: '−60 dB per decade and −270°'
    explain: |
      Well above its corner, each pole gives −20 dB per decade and −90°, and each zero the opposite.
      The excess of poles over zeros, here three, sets both limits.
    wrong:
      '−80 dB per decade and −360°': 'That counts the four poles and ignores the zero.'
      '−60 dB per decade and −360°': 'The zero gives back 90° as well as 20 dB per decade.'
      '−80 dB per decade and −270°': 'The zero raises the slope as well as the phase.'

  - id: 1220
    stem: >-
      An open-loop transfer function has one pole in the right half-plane. The
      Nyquist contour is traced clockwise around that half-plane. For a stable
      closed loop, what must the plot of GH do?
    answer: 'Circle −1 once counterclockwise'
    explain: |
      The closed loop has Z = P + N poles in the right half-plane, where N counts clockwise encirclements of −1.
      With P = 1, Z = 0 needs N = −1.
    wrong:
      'Circle −1 once clockwise': 'That gives Z = 2, two unstable closed-loop poles.'
      'Make no net circuit of −1': 'That suffices for a stable open loop, but here it leaves Z = 1.'
      'Circle −1 twice counterclockwise': 'That is the condition for two open-loop poles in the right half-plane.'
