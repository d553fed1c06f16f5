skill: Tanks, motion and circuits
problems:
  - stem: >-
      A well-stirred tank holds {V} of brine with {Q0} of salt. Brine with {c}
      of salt enters at {q}, and the mixture leaves at the same rate. How much
      salt is in the tank after {t}?
    cases:
      601: { V: 400 L, Q0: 10 kg, c: 0.2 kg/L, q: 8 L/min, t: 30 min }
      602: { V: 500 L, Q0: 20 kg, c: 0.15 kg/L, q: 10 L/min, t: 40 min }
      603: { V: 1000 L, Q0: 30 kg, c: 0.12 kg/L, q: 25 L/min, t: 28 min }
      604: { V: 600 L, Q0: 45 kg, c: 0.25 kg/L, q: 12 L/min, t: 60 min }
    work:
      Qf: c * V | kg
      x: q * t / V
      answer: Qf - (Qf - Q0) * exp(-x) | kg
    explain: |
      The salt changes at the rate in minus the rate out: dQ/dt = qc − qQ/V.
      Final amount Q~f~ = cV = {c} × {V} = {Qf}
      qt/V = {q} × {t} / {V} = {x}
      Q = Q~f~ − (Q~f~ − Q~0~)e^−qt/V^ = {Qf} − ({Qf} − {Q0}) × e^−{x}^ = {answer}
    wrong:
      Q0 + c * q * t: 'That adds all the incoming salt and lets none leave.'
      Qf * (1 - exp(-x)): 'That starts the tank with fresh water.'
      Q0 + Qf * (1 - exp(-x)): 'That keeps all the original salt in the tank, although it also washes out.'

  - stem: >-
      A large, well-stirred tank starts with {V} of solution holding {Q0} of
      dissolved chemical. Pure water enters at {qi} while the mixture leaves at
      {qo}. The tank does not overflow. How much chemical remains after {t}?
    cases:
      605: { V: 200 L, Q0: 30 kg, qi: 10 L/min, qo: 6 L/min, t: 20 min }
      606: { V: 500 L, Q0: 40 kg, qi: 20 L/min, qo: 15 L/min, t: 30 min }
      607: { V: 300 L, Q0: 25 kg, qi: 14 L/min, qo: 10 L/min, t: 45 min }
    work:
      V1: V + (qi - qo) * t | L
      n: qo / (qi - qo)
      answer: Q0 * (V / V1)^n | kg
    explain: |
      The volume V grows with time, so dQ/dt = −q~out~Q/V integrates to a power law, Q = Q~0~(V~0~/V)^n^.
      V = V~0~ + (q~in~ − q~out~)t = {V} + ({qi} − {qo}) × {t} = {V1}
      n = q~out~ / (q~in~ − q~out~) = {qo} / ({qi} − {qo}) = {n}
      Q = {Q0} × ({V} / {V1})^{n}^ = {answer}
    wrong:
      Q0 * exp(-qo * t / V): 'That holds the volume at {V}, although the tank is filling.'
      Q0 * (V / V1)^(n + 1): 'That carries the chemical out at the inflow rate.'
      Q0 * V / V1: 'That scales the amount by the volume ratio, leaving out the exponent n.'

  - stem: >-
      An upright cylindrical tank drains through a hole in its bottom, at a rate
      proportional to the square root of the depth. The depth falls from {h0} to
      {h1} in {t1}. How much longer does the tank take to empty?
    cases:
      608: { h0: 3 m, h1: 1.7 m, t1: 12 min }
      609: { h0: 2.5 m, h1: 1.8 m, t1: 8 min }
      610: { h0: 5 m, h1: 2.7 m, t1: 20 min }
    work:
      r: sqrt(h1 / h0) | 6sf
      T: t1 / (1 - r) | min | 6sf
      answer: T - t1 | min
    explain: |
      Separating dh/dt = −k√h shows that √h falls at a constant rate.
      √(h~1~ / h~0~) = √({h1} / {h0}) = {r}
      Total time = {t1} / (1 − {r}) = {T}
      Time left = {T} − {t1} = {answer}
    wrong:
      t1 * h1 / (h0 - h1): 'That lets the level fall at a constant rate, although the flow slows.'
      T: 'That is the total time, including the {t1} already past.'
      t1 / ln(h0 / h1): 'That is the time constant of an exponential fall, which needs a flow proportional to h.'

  - id: 611
    stem: >-
      A conical tank, point down, drains through a small hole at the point. The
      outflow is proportional to the square root of the depth h. With k a
      positive constant, which equation governs the depth?
    answer: 'dh/dt = −kh^−3/2^'
    explain: |
      The surface area times the rate of fall equals the outflow: A dh/dt = −c√h.
      In a cone the radius of the surface is proportional to h, so A varies as h^2^.
      Dividing √h by h^2^ shows that the level drops ever faster near the end.
    wrong:
      'dh/dt = −kh^1/2^': 'That holds for a constant cross section, as in an upright cylinder.'
      'dh/dt = −kh^−1/2^': 'That makes the surface area proportional to h instead of h^2^.'
      'dh/dt = −kh^−5/2^': 'That divides the outflow by the volume, which varies as h^3^, instead of by the area.'

  - id: 612
    stem: >-
      Brine of fixed concentration flows through a stirred tank that began full
      of fresh water. The run is repeated with both the inflow and the equal
      outflow doubled. How do the final salt content and the time constant
      compare with before?
    answer: 'Same content, half the time constant'
    explain: |
      The balance is dQ/dt = qc − qQ/V, for flow q, inflow concentration c and volume V.
      Setting dQ/dt = 0 gives Q = cV, in which the flow does not appear. The time constant is V/q.
    wrong:
      'Double content, half the time constant': 'Salt enters twice as fast, but it also leaves twice as fast.'
      'Same content, same time constant': 'The time constant V/q depends on the flow as well as on the tank.'
      'Double content, same time constant': 'That is the effect of doubling the concentration of the inflow.'

  - stem: >-
      A {m} package is dropped from rest. Air resistance is proportional to its
      speed, with a coefficient of {c}. How fast is it falling after {t}? Take g
      = {g}.
    const: { g: 9.81 m/s² }
    cases:
      613: { m: 20 kg, c: 8 N·s/m, t: 3 s }
      614: { m: 50 kg, c: 15 N·s/m, t: 5 s }
      615: { m: 12 kg, c: 7.5 N·s/m, t: 2 s }
    work:
      vt: m * g / c | m/s | 6sf
      x: c * t / m
      answer: vt * (1 - exp(-x)) | m/s
    explain: |
      Newton's second law gives m dv/dt = mg − cv, so the speed rises exponentially toward a terminal value.
      v~T~ = mg / c = {m} × {g} / ({c}) = {vt}
      ct/m = {c} × {t} / {m} = {x}
      v = v~T~(1 − e^−ct/m^) = {vt} × (1 − e^−{x}^) = {answer}
    wrong:
      vt: 'That is the terminal speed, which the package has not yet reached.'
      g * t: 'That is free fall, with no air resistance.'
      vt * tanh(x): 'The tanh law belongs to a resistance proportional to the square of the speed.'

  - stem: >-
      A {m} boat is moving at {v0} when its engine stops. The water resists with
      a force kv^2^, where k = {k}. How far does the boat travel while slowing to
      {v1}?
    cases:
      616: { m: 600 kg, v0: 8 m/s, v1: 3 m/s, k: 14 kg/m }
      617: { m: 1500 kg, v0: 10 m/s, v1: 3 m/s, k: 35 kg/m }
      618: { m: 900 kg, v0: 7 m/s, v1: 2 m/s, k: 24 kg/m }
    work:
      d: m / k | m | 6sf
      answer: d * ln(v0 / v1) | m
    explain: |
      For a distance, write the acceleration as v dv/dx. Then mv dv/dx = −kv^2^, or dv/v = −(k/m) dx.
      m/k = {m} / ({k}) = {d}
      x = (m/k) ln(v~0~ / v~1~) = {d} × ln[({v0}) / ({v1})] = {answer}
    wrong:
      d * (v0^2 - v1^2) / (2 * v0^2): 'That holds the resistance at its starting value.'
      d * (1 - v1 / v0): 'That lets the speed fall linearly with distance, as for a resistance proportional to v.'
      d * log10(v0 / v1): 'That uses the common logarithm instead of the natural one.'

  - stem: >-
      A rotor with a moment of inertia of {J} coasts down from {w}. It is slowed
      by a constant friction torque of {T} plus a viscous torque bω, where b =
      {b}. How long does it take to stop?
    cases:
      619: { J: 2 kg·m², w: 188 rad/s, T: 3 N·m, b: 0.04 N·m·s }
      620: { J: 5 kg·m², w: 125 rad/s, T: 6 N·m, b: 0.09 N·m·s }
      621: { J: 0.8 kg·m², w: 377 rad/s, T: 1.5 N·m, b: 0.012 N·m·s }
    work:
      T0: T + b * w | N·m | 6sf
      answer: J / b * ln(T0 / T) | s
    explain: |
      Separate J dω/dt = −(T~f~ + bω) and integrate from the starting speed down to zero.
      Initial retarding torque T~0~ = T~f~ + bω~0~ = {T} + {b} × {w} = {T0}
      t = (J/b) ln(T~0~ / T~f~) = ({J} / {b}) × ln({T0} / {T}) = {answer}
    wrong:
      J * w / T: 'That ignores the viscous torque.'
      J * w / T0: 'That holds the retarding torque at its starting value.'
      5 * J / b: 'That allows five time constants, but the constant friction stops the rotor sooner.'

  - stem: >-
      A coil of {R} and {L} carries no current until a ramp voltage v = kt is
      applied at t = 0, with k = {k}. What is the current at t = {t}?
    cases:
      622: { R: 4 Ω, L: 2 H, k: 30 V/s, t: 0.6 s }
      623: { R: 10 Ω, L: 2.5 H, k: 120 V/s, t: 0.45 s }
      624: { R: 5 Ω, L: 1.5 H, k: 80 V/s, t: 0.42 s }
    work:
      tau: L / R | s
      x: t / tau
      answer: k / R * (t - tau + tau * exp(-x)) | A | 2dp
    explain: |
      The equation L di/dt + Ri = kt has the forced part (k/R)(t − τ). A transient (k/R)τe^−t/τ^ makes i(0) = 0.
      τ = L / R = {L} / {R} = {tau}
      t/τ = {t} / {tau} = {x}
      i = (k/R)(t − τ + τe^−t/τ^) = ({k} / {R}) × ({t} − {tau} + {tau} × e^−{x}^) = {answer}
    wrong:
      k * t / R * (1 - exp(-x)): 'That uses the step response, as if the present voltage had been applied all along.'
      k * t / R: 'That ignores the inductance.'
      k * t^2 / (2 * L): 'That ignores the resistance.'
