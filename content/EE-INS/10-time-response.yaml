skill: Time response and steady-state error
problems:
  - stem: >-
      A unity negative feedback system has G(s) = {K}/(s(s + {a})). What is the
      percent overshoot of its step response?
    cases:
      1001: { K: 100, a: 8 }
      1002: { K: 50, a: 5 }
      1003: { K: 180, a: 12 }
    work:
      wn: bare(sqrt(K)) | rad/s | 6sf
      z: bare(a / (2 * wn)) | 5sf
      answer: exp(-pi * z / sqrt(1 - z^2)) | % | 3sf
    explain: |
      Overshoot depends on ζ alone. Match the closed-loop denominator s² + {a}s + {K} to s² + 2ζω~n~s + ω~n~².
      ω~n~ = √{K} = {wn}
      ζ = {a} / (2 × {wn}) = {z}
      Overshoot = exp(−πζ / √(1 − ζ²)) = exp(−π × {z} / √(1 − {z}²)) = {answer}
    wrong:
      exp(-pi * z): 'That leaves √(1 − ζ²) out of the exponent.'
      exp(-pi * z / (1 - z^2)): 'That forgets the square root of 1 − ζ².'
      exp(-2 * pi * z / sqrt(1 - z^2)): 'That is the decay ratio between successive peaks, a full cycle apart.'

  - stem: >-
      A second-order system with no zeros has the step response shown, with a peak
      c~p~ = {cp} and a final value c~f~ = {cf}. What is its damping ratio?
    figure: step-response
    cases:
      1004: { cp: 6.8 V, cf: 5 V }
      1005: { cp: 15.6 V, cf: 12 V }
      1006: { cp: 11.6 V, cf: 8 V }
    work:
      M: (cp - cf) / cf
      L: -ln(M) | 5sf
      answer: L / sqrt(pi^2 + L^2) | 3sf
    explain: |
      The overshoot M, as a fraction of the final value, equals exp(−πζ/√(1 − ζ²)). Solve this for ζ.
      M = (c~p~ − c~f~) / c~f~ = ({cp} − {cf}) / {cf} = {M}
      x = −ln M = −ln {M} = {L}
      ζ = x / √(π² + x²) = {L} / √(π² + {L}²) = {answer}
    wrong:
      -ln((cp - cf) / cp) / sqrt(pi^2 + ln((cp - cf) / cp)^2): 'That measures the overshoot against the peak instead of the final value.'
      -log10(M) / sqrt(pi^2 + log10(M)^2): 'That uses the common logarithm instead of the natural one.'
      L / pi: 'That drops √(1 − ζ²), which is fair only for very light damping.'

  - stem: >-
      A system has the transfer function {b}/(s² + {a}s + {b}). How long after a
      step input does its output reach the first peak?
    cases:
      1007: { a: 6, b: 34 }
      1008: { a: 10, b: 169 }
      1009: { a: 4, b: 13 }
    work:
      sg: a / 2
      wd: bare(sqrt(b - sg^2)) | rad/s
      answer: pi / wd | s
    explain: |
      The first peak comes after half a cycle of the damped oscillation.
      ζω~n~ = {a} / 2 = {sg}
      ω~d~ = √(ω~n~² − (ζω~n~)²) = √({b} − {sg}²) = {wd}
      t~p~ = π / ω~d~ = π / ({wd}) = {answer}
    wrong:
      bare(pi / sqrt(b)): 'That uses the undamped natural frequency instead of the damped one.'
      (pi - acos(sg / sqrt(b))) / wd: 'That is the rise time, when the output first crosses its final value.'
      pi / (2 * wd): 'That takes a quarter cycle, but the rise from rest to the peak takes half.'

  - stem: >-
      The position servo shown has K = {K} and a = {a}. What rate-feedback gain
      K~t~ gives a 2% settling time of {ts}? Take that time as four time constants
      of the decay envelope.
    figure: rate-feedback
    cases:
      1010: { K: 125, a: 3, ts: 0.5 s }
      1011: { K: 50, a: 2, ts: 0.8 s }
      1012: { K: 200, a: 4, ts: 0.4 s }
    work:
      sg: 4 / ts | s⁻¹
      answer: bare((2 * sg - a) / K)
    explain: |
      Rate feedback adds damping: the characteristic equation is s² + (a + KK~t~)s + K = 0.
      ζω~n~ = 4 / t~s~ = 4 / {ts} = {sg}
      K~t~ = (2ζω~n~ − a) / K = (2 × {sg} − {a}) / {K} = {answer}
    wrong:
      bare((sg - a) / K): 'That matches the coefficient of s to ζω~n~ instead of 2ζω~n~.'
      bare(2 * sg / K): 'That ignores the damping a that the motor already has.'
      bare((2 * 3 / ts - a) / K): 'That allows three time constants, which is the 5% criterion.'

  - stem: >-
      A unity negative feedback system has G(s) = {K}/((s + {a})(s + {b})). What is
      the steady-state error for a step input of {R}?
    cases:
      1013: { K: 90, a: 3, b: 5, R: 10 V }
      1014: { K: 200, a: 2, b: 12, R: 5 V }
      1015: { K: 150, a: 4, b: 7, R: 12 V }
    work:
      Kp: K / (a * b) | 5sf
      answer: R / (1 + Kp) | V | 3sf
    explain: |
      A type 0 loop needs a standing error to hold its output. The position constant K~p~ is G(0).
      K~p~ = {K} / ({a} × {b}) = {Kp}
      e~ss~ = R / (1 + K~p~) = {R} / (1 + {Kp}) = {answer}
    wrong:
      R / Kp: 'That divides by K~p~ instead of by 1 + K~p~.'
      R / (1 + K): 'That takes the numerator as K~p~, without dividing by the pole factors.'
      R * Kp / (1 + Kp): 'That is the final output, not the error.'

  - stem: >-
      A unity negative feedback tracker has G(s) = K(s + {z})/(s(s + {a})(s + {b})).
      Its input turns at a steady {w}. What K gives a steady-state error of {err}?
    cases:
      1016: { z: 3, a: 5, b: 12, w: 2 rad/s, err: 0.05 rad }
      1017: { z: 4, a: 6, b: 10, w: 1.5 rad/s, err: 0.02 rad }
      1018: { z: 5, a: 2, b: 15, w: 3 rad/s, err: 0.04 rad }
    work:
      Kv: w / err | s⁻¹
      answer: bare(Kv * a * b / z)
    explain: |
      A type 1 loop follows a ramp with an error of rate/K~v~. K~v~ is the limit of sG(s) at s = 0, here K × {z}/({a} × {b}).
      K~v~ = rate / error = {w} / {err} = {Kv}
      K = {Kv} × {a} × {b} / {z} = {answer}
    wrong:
      bare(Kv): 'That is K~v~, which differs from K by the pole and zero factors.'
      bare(a * b / (z * err)): 'That is the gain for a unit ramp, not for {w}.'
      bare(Kv * a * b): 'That leaves the zero out of K~v~.'

  - id: 1019
    stem: >-
      The complex poles of a second-order system move from −2 ± j3 to −2 ± j6. What
      happens to its step response?
    answer: 'More overshoot, about the same settling time'
    explain: |
      The real part sets the decay envelope, so the settling time stays near 4/2 = 2 s.
      A larger imaginary part lowers ζ, here from 0.55 to 0.32, and the response rings more.
    wrong:
      'Less overshoot, about the same settling time': 'The poles are now at a wider angle from the real axis, which means less damping.'
      'More overshoot, about half the settling time': 'It is the peak time that halves; the envelope is unchanged.'
      'Less overshoot, about half the settling time': 'That follows from doubling the real part instead.'

  - id: 1020
    stem: >-
      A stable unity feedback system follows a constant-acceleration input with a
      constant, nonzero error. What is its steady-state error for a ramp input?
    answer: 'It settles to zero'
    explain: |
      A finite error for a parabola means that the loop has two integrators: it is type 2.
      Its velocity constant K~v~ is then infinite, and the ramp error is rate/K~v~.
    wrong:
      'It settles to a nonzero constant': 'That is a type 1 loop, which would fall ever further behind a parabola.'
      'It grows without limit': 'That is a type 0 loop, which has no integrator.'
      'It keeps oscillating': 'The transients of a stable system die away.'

  - id: 1021
    stem: >-
      The gate of a hydraulic turbine is opened by a small step, and the power
      changes as shown. Which feature of the transfer function explains this shape?
    figure: inverse-response
    answer: 'A zero in the right half-plane'
    explain: |
      A response that starts off opposite to its final direction marks a nonminimum-phase system.
      The pressure drops as soon as the gate opens, while the water column takes time to speed up.
    wrong:
      'A pole in the right half-plane': 'The output would then grow without limit instead of settling.'
      'A pair of lightly damped poles': 'Those give repeated swings about the final value.'
      'A pure transport delay': 'A delay holds the output at zero for a time, without reversing it.'

  - id: 1022
    stem: >-
      Which first-order model best approximates the step response of G(s) =
      200/((s + 2)(s + 40))?
    answer: '5 / (s + 2)'
    explain: |
      The pole nearest the imaginary axis dominates, because its term lasts longest.
      Drop the fast pole but keep the DC gain, by setting s = 0 in its factor: 200/40 = 5.
    wrong:
      '200 / (s + 2)': 'That keeps the right pole but makes the final value 40 times too large.'
      '100 / (s + 40)': 'That has the right final value but keeps the fast pole.'
      '2.5 / (s + 2)': 'That puts the DC gain in the numerator, which halves the final value.'
