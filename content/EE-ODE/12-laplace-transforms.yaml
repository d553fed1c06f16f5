skill: Laplace transforms
problems:
  - stem: >-
      F(s) is the Laplace transform of f(t) = (t + {a})^2^. What is its value at s
      = {s}?
    cases:
      1201: { a: 2, s: 3 }
      1202: { a: 3, s: 2.2 }
      1203: { a: 4, s: 1.8 }
    work:
      b: 2 * a
      c: a^2
      answer: 2 / s^3 + b / s^2 + c / s
    explain: |
      The transform is linear, so expand first and use ℒ[t^n^] = n!/s^n+1^ on each term.
      f(t) = t^2^ + {b}t + {c}
      F(s) = 2/s^3^ + {b}/s^2^ + {c}/s
      F({s}) = 2/{s}^3^ + {b}/{s}^2^ + {c}/{s} = {answer}
    wrong:
      (1 / s^2 + a / s)^2: 'That squares the transform of t + {a}, but transforms do not multiply that way.'
      2 / s^3 + c / s: 'That leaves the middle term {b}t out of the square.'
      2 / s^3 + b / s^2: 'That drops the constant {c}, as in differentiating, but its transform is {c}/s.'

  - id: 1204
    stem: 'What is the Laplace transform of the damped wave e^−2t^ cos 5t?'
    answer: '(s + 2)/(s^2^ + 4s + 29)'
    explain: |
      Multiplying by e^−at^ replaces every s in the transform with s + a.
      The transform of cos 5t is s/(s^2^ + 25), so the result is (s + 2)/[(s + 2)^2^ + 25].
    wrong:
      '(s − 2)/(s^2^ − 4s + 29)': 'That shifts the wrong way and belongs to e^2t^ cos 5t.'
      's/(s^2^ + 4s + 29)': 'That shifts the denominator but not the s in the numerator.'
      's/(s^2^ − 4s + 29)': 'That shifts only the denominator, and in the wrong direction.'

  - id: 1205
    stem: >-
      A function is zero before t = 3 and equals t from then on. What is its
      Laplace transform?
    answer: 'e^−3s^(1/s^2^ + 3/s)'
    explain: |
      The delay rule ℒ[g(t − a)u(t − a)] = e^−as^G(s), where u is the unit step, needs the function written in terms of t − a.
      Since t = (t − 3) + 3, g(t) = t + 3 and G(s) = 1/s^2^ + 3/s.
    wrong:
      'e^−3s^/s^2^': 'That is the delayed ramp t − 3, which starts from 0 instead of from 3.'
      'e^−3s^(1/s^2^ − 3/s)': 'That transforms t − 3 inside the bracket, where t + 3 is needed.'
      '1/(s + 3)^2^': 'That shifts s instead of t and belongs to te^−3t^.'

  - id: 1206
    stem: >-
      The signal shown stays at its final level indefinitely. What is its Laplace
      transform?
    figure: ramp-and-hold
    answer: '3(1 − e^−2s^)/s^2^'
    explain: |
      Build the signal from ramps: a slope of 6/2 = 3 starts at t = 0, and a slope of −3 starting at t = 2 cancels it.
      Each ramp gives its slope times 1/s^2^, and the delay of the second adds the factor e^−2s^.
    wrong:
      '6(1 − e^−2s^)/s^2^': 'That uses the height 6 as the slope, and would level off at 12.'
      '3(1 − e^−2s^)/s': 'That is a rectangular pulse of height 3, the derivative of this signal.'
      '6(1 − e^−2s^)/s': 'That is a rectangular pulse of height 6 that ends at t = 2.'

  - stem: >-
      Use a Laplace transform to evaluate the integral of te^−{s}t^ sin {b}t from
      t = 0 to ∞.
    cases:
      1207: { s: 3, b: 2 }
      1208: { s: 4, b: 3 }
      1209: { s: 5, b: 2 }
    work:
      d: s^2 + b^2
      answer: 2 * b * s / d^2 | fraction
    explain: |
      The integral is ℒ[t sin {b}t] at s = {s}, and multiplying by t turns F(s) into −F′(s).
      For sin bt, F = b/(s^2^ + b^2^), so −F′ = 2bs/(s^2^ + b^2^)^2^.
      s^2^ + b^2^ = {s}^2^ + {b}^2^ = {d}
      Integral = 2 × {b} × {s} / {d}^2^ = {answer}
    wrong:
      b / d: 'That is the transform of sin {b}t alone, with the factor t ignored.'
      b / d^2: 'That leaves out the chain-rule factor 2s in differentiating F(s).'
      (s^2 - b^2) / d^2: 'That uses the transform of t cos {b}t.'

  - stem: >-
      What is the Laplace transform of (e^−{a}t^ − e^−{b}t^)/t, evaluated at s =
      {s}?
    cases:
      1210: { a: 2, b: 9, s: 4 }
      1211: { a: 3, b: 13, s: 4 }
      1212: { a: 5, b: 10, s: 2 }
    work:
      p: s + a
      q: s + b
      answer: ln(q / p)
    explain: |
      Dividing by t corresponds to integrating the transform from s to ∞.
      The integral of 1/(s + {a}) − 1/(s + {b}) over that range is ln[(s + {b})/(s + {a})].
      At s = {s}, this is ln({q}/{p}) = {answer}
    wrong:
      1 / p - 1 / q: 'That is the transform of the numerator, with the division by t ignored.'
      ln(b / a): 'That integrates the transform from 0 instead of from s.'
      log10(q / p): 'That uses the common logarithm instead of the natural one.'

  - id: 1213
    stem: >-
      A pulse train equals 5 for 0 < t < 1 and 0 for 1 < t < 4, and repeats with
      period 4. What is its Laplace transform?
    answer: '5(1 − e^−s^)/[s(1 − e^−4s^)]'
    explain: |
      The first pulse alone has the transform 5(1 − e^−s^)/s.
      Each repeat adds another factor e^−4s^, and this geometric series sums to 1/(1 − e^−4s^).
    wrong:
      '5(1 − e^−s^)/[s(1 − e^−3s^)]': 'That uses the off time 3 as the period.'
      '5(1 − e^−s^)/[s(1 + e^−4s^)]': 'The plus sign makes successive pulses alternate in polarity.'
      '5(1 − e^−s^)/[s(1 + e^−3s^)]': 'That describes pulses of alternating polarity that start 3 apart.'

  - id: 1214
    stem: >-
      Which function of t has no Laplace transform, because the defining integral
      diverges for every s?
    answer: 'e^t²^'
    explain: |
      The factor e^−st^ can overcome any function that grows no faster than some exponential e^at^.
      Here the integrand is e^t(t−s)^, which grows without bound once t exceeds s, however large s is.
    wrong:
      'e^100t^': 'Its integral converges for s > 100, to 1/(s − 100).'
      't^9^e^t^': 'Its integral converges for s > 1, to 9!/(s − 1)^10^.'
      '1/√t': 'It is unbounded at t = 0, but its integral still converges, to √(π/s).'

  - id: 1215
    stem: >-
      A recorded signal f(t) has the Laplace transform F(s). It is played back
      three times as fast, as f(3t). What is the new transform?
    answer: 'F(s/3)/3'
    explain: |
      Put τ = 3t in the defining integral. The kernel becomes e^−(s/3)τ^, and dt becomes dτ/3.
      Compressing a signal in time stretches its transform along s and shrinks its area.
    wrong:
      '3F(s/3)': 'That replaces dt with 3 dτ instead of dτ/3.'
      'F(3s)/3': 'Time and s scale in opposite ways, so s is divided by 3.'
      '3F(3s)': 'That belongs to the slowed signal f(t/3).'
