skill: Controllers and process control
problems:
  - stem: >-
      A proportional-only heater controller has an input range of {lo} to {hi} and
      a proportional band of {PB}. Its output is {u0} at zero error. A heavier load
      needs a steady output of {u1}. How far below the set point does the
      temperature settle?
    cases:
      1301: { lo: 100 °C, hi: 300 °C, PB: 25%, u0: 50%, u1: 68% }
      1302: { lo: 50 °C, hi: 200 °C, PB: 40%, u0: 45%, u1: 70% }
      1303: { lo: 200 °C, hi: 600 °C, PB: 20%, u0: 40%, u1: 55% }
    work:
      band: PB * (hi - lo) | °C
      answer: (u1 - u0) * band | °C
    explain: |
      The proportional band is the error that moves the output through 100%. Any lasting change of output needs a lasting offset.
      Band = PB × span = {PB} × ({hi} − {lo}) = {band}
      Offset = change of output × band = ({u1} − {u0}) × {band} = {answer}
    wrong:
      u1 * band: 'That ignores the output already present at zero error.'
      (u1 - u0) * PB * hi: 'That takes the band from the top of the range instead of the span.'
      (u1 - u0) * (hi - lo): 'That assumes a gain of 1, a band of 100%.'

  - stem: >-
      A PI controller, K~c~(1 + 1/(T~i~s)), has K~c~ = {K} and T~i~ = {Ti}. On the
      bench its output is steady at {u0}. A constant error of {E} is then applied,
      in the direction that raises the output. What is the output {t} later?
    cases:
      1304: { K: 2.5, Ti: 40 s, u0: 30%, E: 4%, t: 60 s }
      1305: { K: 3, Ti: 50 s, u0: 20%, E: 5%, t: 120 s }
      1306: { K: 1.5, Ti: 20 s, u0: 25%, E: 8%, t: 70 s }
    work:
      P: K * E | %
      I: P * t / Ti | %
      answer: u0 + P + I | %
    explain: |
      The proportional part jumps at once, and the integral part repeats that jump in every interval T~i~.
      P = K~c~e = {K} × {E} = {P}
      I = K~c~et / T~i~ = {P} × {t} / {Ti} = {I}
      u = u~0~ + P + I = {u0} + {P} + {I} = {answer}
    wrong:
      u0 + P + E * t / Ti: 'That leaves K~c~ out of the integral term.'
      u0 + I: 'That leaves out the proportional jump.'
      P + I: 'That is the change of output, without the starting value.'

  - stem: >-
      Under proportional control, a loop cycles steadily at a gain of {Ku}, making
      {n} cycles in {t}. The Ziegler-Nichols PID settings are K~p~ = 0.6K~u~, T~i~ =
      P~u~/2 and T~d~ = P~u~/8. What is K~i~ in the form K~p~ + K~i~/s + K~d~s?
    cases:
      1307: { Ku: 7, n: 6, t: 60 s }
      1308: { Ku: 15, n: 4, t: 32 s }
      1309: { Ku: 4.5, n: 3, t: 54 s }
    work:
      Pu: t / n | s
      Kp: 0.6 * Ku
      Ti: Pu / 2 | s
      answer: Kp / Ti | s⁻¹
    explain: |
      K~u~ and P~u~ are the gain and the period of the steady cycling. In the parallel form, K~i~ = K~p~/T~i~.
      P~u~ = {t} / {n} = {Pu}
      K~p~ = 0.6 × {Ku} = {Kp}, and T~i~ = {Pu} / 2 = {Ti}
      K~i~ = K~p~ / T~i~ = {Kp} / {Ti} = {answer}
    wrong:
      1 / Ti: 'That is the reset rate 1/T~i~, not yet multiplied by K~p~.'
      Ku / Ti: 'That uses the ultimate gain in place of K~p~.'
      Kp / (t / 2): 'That takes the time for all {n} cycles as the period.'

  - stem: >-
      A lead compensator has G~c~(s) = (s + {z})/(s + {p}). What is the greatest
      phase lead that it gives?
    cases:
      1310: { z: 2, p: 14 }
      1311: { z: 4, p: 20 }
      1312: { z: 3, p: 30 }
    work:
      wm: bare(sqrt(z * p)) | 5sf
      answer: atan(wm / z) - atan(wm / p) | ° | 1dp
    explain: |
      The lead is greatest at the geometric mean of the two corner frequencies.
      ω~m~ = √(zp) = √({z} × {p}) = {wm} rad/s
      φ = tan^−1^(ω~m~/z) − tan^−1^(ω~m~/p) = tan^−1^({wm} / {z}) − tan^−1^({wm} / {p}) = {answer}
      The same angle follows from sin φ = (p − z)/(p + z).
    wrong:
      atan((p - z) / (p + z)): 'That takes (p − z)/(p + z) as the tangent of the angle instead of its sine.'
      atan((p + z) / (2 * z)) - atan((p + z) / (2 * p)): 'That is the lead at the arithmetic mean of the corners, past the peak.'
      atan(wm / z): 'That is the lead of the zero, without the lag of the pole.'

  - id: 1313
    stem: >-
      A PI-controlled oven handles small set-point changes well. From a cold start,
      its heater stays at 100% until well after the temperature has passed the set
      point. Which change addresses the cause?
    answer: 'Halting integration while the output is saturated'
    explain: |
      During the long warm-up the integral keeps growing, although the heater can give no more. This is windup.
      The stored total can be worked off only by an error of the opposite sign, hence the overshoot.
    wrong:
      'Shortening the integral time of the controller': 'The integral would still pile up all through the warm-up.'
      'Filtering the temperature signal more heavily': 'Noise is not the cause, and more lag adds overshoot.'
      'Adding a small dead band around the set point': 'That ignores small errors, but the trouble builds up during a large one.'

  - id: 1314
    stem: >-
      Derivative action is usually switched off in liquid flow loops. Why?
    answer: 'It amplifies the noise in the flow signal'
    explain: |
      The gain of a derivative term rises with frequency, so turbulence in the measurement becomes large, rapid valve movement.
      A flow loop is already fast and has little lag for it to offset.
    wrong:
      'It leaves a steady offset in the flow rate': 'It gives no output for a constant error, so it neither makes nor removes offset.'
      'It adds phase lag at the crossover frequency': 'Derivative action adds phase lead; integral action adds lag.'
      'It winds up whenever the valve is fully open': 'Windup belongs to the integral term, which accumulates error.'

  - id: 1315
    stem: >-
      A type 1 servo has a good transient response, but its ramp error is ten times
      too large. Which cascade compensator corrects the error and leaves its
      dominant poles, at −4 ± j4, nearly unmoved?
    answer: '(s + 0.1) / (s + 0.01)'
    explain: |
      A lag compensator multiplies the error constant by its zero-to-pole ratio, here 10.
      With both close to the origin, their angles and distances to the dominant poles nearly cancel.
    wrong:
      '(s + 0.01) / (s + 0.1)': 'That divides the error constant by 10, making the error worse.'
      '(s + 20) / (s + 2)': 'The ratio is right, but it adds a large lag at the dominant poles.'
      '(s + 2) / (s + 20)': 'That is a lead, which reshapes the locus and lowers the DC gain.'

  - id: 1316
    stem: >-
      A steam water heater has its cold-water flow measured, and the steam valve is
      moved in proportion before the outlet temperature has changed. Which control
      strategy is this?
    answer: 'Feedforward control'
    explain: |
      The disturbance is measured and offset before it causes an error.
      Since this relies on a model of the process, a feedback loop is normally kept to trim what remains.
    wrong:
      'Cascade control': 'In cascade, one feedback controller adjusts the set point of another.'
      'Derivative control': 'That acts on the rate of change of the error, so the temperature must move first.'
      'Split-range control': 'That shares one controller output between two or more valves.'

  - id: 1317
    stem: >-
      A two-wire, 4 to 20 mA level transmitter is ranged for 0 to 5 m of water. The
      loop current is found to be 0 mA. What does this indicate?
    answer: 'The loop is open or unpowered'
    explain: |
      The bottom of the range is a live zero of 4 mA, which also powers the transmitter.
      No valid level gives 0 mA, so a dead circuit cannot be mistaken for a reading.
    wrong:
      'The tank has been drained empty': 'An empty tank gives 4 mA.'
      'The level is above the range': 'That drives the current to 20 mA or slightly more.'
      'The transmitter is short-circuited': 'A short across it raises the current, to a limit set by the supply and the loop resistance.'
