skill: Graphs and inverse functions
problems:
  - stem: >-
      The depth of water at a pier varies sinusoidally with time. It is {lo} at
      low tide and {hi} at the next high tide, {T} later. What is the depth {t}
      after low tide?
    cases:
      301: { lo: 3.2 m, hi: 5.0 m, T: 6.2 h, t: 1.5 h }
      302: { lo: 2.1 m, hi: 4.3 m, T: 6.1 h, t: 1.8 h }
      303: { lo: 4.4 m, hi: 6.0 m, T: 6.3 h, t: 1.2 h }
    work:
      M: (hi + lo) / 2 | m
      A: (hi - lo) / 2 | m
      th: 180 * deg * t / T | ° | 5sf
      answer: M - A * cos(th) | m
    explain: |
      Starting from a minimum, a sinusoid is d = M − A cos θ, and it reaches its maximum after half a cycle, or 180°.
      M = ({hi} + {lo}) / 2 = {M}
      A = ({hi} − {lo}) / 2 = {A}
      θ = 180° × {t} / {T} = {th}
      d = M − A cos θ = {M} − {A} × cos {th} = {answer}
    wrong:
      M - A * cos(2 * th): 'That takes {T} as a whole period, but low tide to high tide is half of one.'
      lo + (hi - lo) * t / T: 'That lets the water rise at a steady rate instead of along a sinusoid.'
      M + A * sin(th): 'That uses M + A sin θ, which starts at the mean level instead of at low tide.'

  - stem: >-
      With x in degrees, what is the fundamental period of y = sin {a}x + tan
      {b}x?
    cases:
      307: { a: 8, b: 6 }
      308: { a: 12, b: 9 }
      309: { a: 10, b: 3 }
    work:
      T1: 360 / a
      T2: 180 / b
      answer: lcm(T1, T2) * deg | °
    explain: |
      A sum repeats when both of its terms do. The sine repeats every 360° of its argument, and the tangent every 180°.
      T~1~ = 360° / {a} = {T1}°
      T~2~ = 180° / {b} = {T2}°
      T = least common multiple of {T1}° and {T2}° = {answer}
    wrong:
      lcm(T1, 2 * T2) * deg: 'That gives the tangent a period of 360°/{b}; the sum repeats twice in this interval.'
      (T1 + T2) * deg: 'That adds the two periods instead of finding their least common multiple.'
      max(T1, T2) * deg: 'That is the longer of the two periods, after which the other term is in mid-cycle.'

  - stem: >-
      Using principal values, what is sin^−1^(sin {th}) + cos^−1^(cos {th})?
    cases:
      310: { th: 205° }
      311: { th: 220° }
      312: { th: 250° }
    work:
      A: 180 * deg - th | °
      B: 360 * deg - th | °
      answer: A + B | °
    explain: |
      The inverse sine returns an angle from −90° to 90°, and the inverse cosine one from 0° to 180°.
      The angle in range with the same sine is 180° − {th} = {A}
      The angle in range with the same cosine is 360° − {th} = {B}
      Sum = {A} + {B} = {answer}
    wrong:
      2 * th: 'That cancels each function with its inverse, but {th} lies outside both principal ranges.'
      B - A: 'That takes the inverse sine as positive, although sin {th} is negative.'
      2 * (th - 180 * deg): 'That uses the reference angle for both terms, as if the sine and cosine were positive.'

  - id: 313
    stem: >-
      How must the graph of y = sin 3x be moved to give the graph of y = sin(3x
      − 45°)?
    answer: '15° to the right'
    explain: |
      Factor out the coefficient of x: sin(3x − 45°) = sin 3(x − 15°).
      Replacing x by x − h makes every feature of a graph occur h later.
    wrong:
      '15° to the left': 'That gives y = sin(3x + 45°).'
      '45° to the right': 'That gives y = sin(3x − 135°), because the shift is multiplied by 3.'
      '45° to the left': 'That gives y = sin(3x + 135°).'

  - id: 314
    stem: >-
      The graph of y = 10 sin²x is a sinusoid about a raised midline. What are
      its amplitude and period?
    answer: 'Amplitude 5, period π'
    explain: |
      Since sin²x = (1 − cos 2x)/2, the curve is y = 5 − 5 cos 2x.
      It swings from 0 to 10 about the midline y = 5, at twice the frequency of sin x.
    wrong:
      'Amplitude 5, period 2π': 'Squaring makes the negative half-cycle a copy of the positive one, which halves the period.'
      'Amplitude 10, period π': 'The whole swing is 10; the amplitude is measured from the midline.'
      'Amplitude 10, period 2π': 'Those belong to y = 10 sin x, without the square.'

  - id: 315
    stem: >-
      What is the domain of the real function y = sin^−1^(2x − 5)?
    answer: '2 ≤ x ≤ 3'
    explain: |
      The inverse sine accepts just the values that a sine can take, so −1 ≤ 2x − 5 ≤ 1.
      Adding 5 gives 4 ≤ 2x ≤ 6, which is then halved.
    wrong:
      '4 ≤ x ≤ 6': 'Those are the limits of 2x, not of x.'
      '−1 ≤ x ≤ 1': 'Those limits apply to the whole argument, 2x − 5.'
      '−3 ≤ x ≤ −2': 'That subtracts 5 from the limits instead of adding it.'

  - id: 316
    stem: >-
      For x between 0 and 1, which algebraic expression equals tan(cos^−1^ x)?
    answer: '√(1 − x²) / x'
    explain: |
      Draw a right triangle whose angle has cosine x: adjacent side x and hypotenuse 1.
      The opposite side is √(1 − x²), and the tangent is opposite over adjacent.
    wrong:
      'x / √(1 − x²)': 'That is tan(sin^−1^ x), with x as the opposite side.'
      '√(1 + x²) / x': 'That adds the squares, although 1 is the hypotenuse.'
      'x / √(1 + x²)': 'That is sin(tan^−1^ x), from a triangle with legs x and 1.'
