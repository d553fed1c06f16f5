skill: Short lines
problems:
  - stem: >-
      The figure shows one phase of a short three-phase line with R = {R} and X
      = {X}. The balanced load takes {P} in all, at {V} line to line and {pf}
      lagging power factor. What is the sending-end line voltage?
    figure: short-line
    cases:
      401: { R: 6.5 Ω, X: 17 Ω, P: 28 MW, V: 66 kV, pf: 0.85 }
      402: { R: 3.2 Ω, X: 7.5 Ω, P: 12 MW, V: 33 kV, pf: 0.80 }
      403: { R: 1.2 Ω, X: 3.4 Ω, P: 4.2 MW, V: 13.2 kV, pf: 0.82 }
    work:
      Vp: V / sqrt(3) | kV | 6sf
      I: P / (sqrt(3) * V * pf) | kA | 5sf
      s: sqrt(1 - pf^2) | 5sf
      Vs: hypot(Vp * pf + I * R, Vp * s + I * X) | kV | 6sf
      answer: sqrt(3) * Vs | kV
    explain: |
      Work per phase, adding IR in phase with the current and IX at right angles to it.
      V~R~ = {V} / √3 = {Vp}, and I = P / (√3 V cos θ) = {P} / (√3 × {V} × {pf}) = {I}
      sin θ = √(1 − {pf}²) = {s}
      V~S~ = √[(V~R~ cos θ + IR)² + (V~R~ sin θ + IX)²] = √[({Vp} × {pf} + {I} × {R})² + ({Vp} × {s} + {I} × {X})²] = {Vs}
      Line voltage = √3 × {Vs} = {answer}
    wrong:
      hypot(V * pf + I * R, V * s + I * X): 'That adds the drop of one phase to the line-to-line voltage.'
      sqrt(3) * hypot(Vp * pf + I * R, Vp * s - I * X): 'That takes the current as leading.'
      sqrt(3) * hypot(Vp + I * R, I * X): 'That puts the current in phase with the load voltage.'

  - stem: >-
      A single-phase line with a loop resistance of {R} and a loop reactance of
      {X} delivers {I} at {V} and {pf} leading power factor. What is its voltage
      regulation?
    cases:
      404: { R: 2.4 Ω, X: 6.5 Ω, I: 90 A, V: 7620 V, pf: 0.80 }
      405: { R: 4.2 Ω, X: 12 Ω, I: 85 A, V: 13200 V, pf: 0.85 }
      406: { R: 0.7 Ω, X: 1.6 Ω, I: 120 A, V: 2400 V, pf: 0.75 }
    work:
      s: sqrt(1 - pf^2) | 6sf
      Vs: hypot(V * pf + I * R, V * s - I * X) | V | 6sf
      answer: (Vs - V) / V | % | 2dp
    explain: |
      A leading current through the line reactance can lift the load voltage above the sending voltage, which is what the load end sees at no load.
      sin θ = √(1 − {pf}²) = {s}
      V~S~ = √[(V~R~ cos θ + IR)² + (V~R~ sin θ − IX)²] = √[({V} × {pf} + {I} × {R})² + ({V} × {s} − {I} × {X})²] = {Vs}
      VR = (V~S~ − V~R~) / V~R~ = ({Vs} − {V}) / {V} × 100% = {answer}
    wrong:
      (hypot(V * pf + I * R, V * s + I * X) - V) / V: 'That is the regulation at a lagging power factor.'
      (V - Vs) / V: 'That subtracts the no-load voltage from the full-load voltage, the wrong way around.'
      (hypot(V * pf, V * s - I * X) - V) / V: 'That leaves out the resistance, whose drop offsets part of the rise.'

  - stem: >-
      A short three-phase line {len} long has {r} per conductor. It delivers {P}
      at {V} and {pf} lagging power factor. What is its efficiency of
      transmission?
    close: true
    cases:
      407: { len: 22 km, r: 0.34 Ω/km, P: 7 MW, V: 34.5 kV, pf: 0.80 }
      408: { len: 55 km, r: 0.24 Ω/km, P: 18 MW, V: 69 kV, pf: 0.85 }
      409: { len: 7 km, r: 0.55 Ω/km, P: 2.4 MW, V: 13.2 kV, pf: 0.78 }
    work:
      R: r * len | Ω
      I: P / (sqrt(3) * V * pf) | kA | 5sf
      L: 3 * I^2 * R | MW | 5sf
      answer: P / (P + L) | %
    explain: |
      Efficiency is the real power delivered over the real power sent, and the difference is the loss in three conductors.
      R = {r} × {len} = {R}
      I = P / (√3 V cos θ) = {P} / (√3 × {V} × {pf}) = {I}
      P~loss~ = 3I²R = 3 × {I}² × {R} = {L}
      η = P / (P + P~loss~) = {P} / ({P} + {L}) × 100% = {answer}
    wrong:
      P / (P + L / 3): 'That counts the loss in one conductor instead of three.'
      P / (P + L * pf^2): 'That finds the current as if the power factor were unity.'
      P / (P + L / sqrt(3)): 'That takes the three-phase loss as √3 I²R instead of 3I²R.'

  - stem: >-
      A short three-phase line has R = {R} and X = {X} per phase. At its
      receiving end, {P} and {Q} lagging are drawn at {V}. What is the power
      factor at the sending end?
    choice: '{answer} lagging'
    close: true
    cases:
      410: { R: 6 Ω, X: 20 Ω, P: 32 MW, Q: 12 MVAR, V: 66 kV }
      411: { R: 2.5 Ω, X: 8 Ω, P: 17 MW, Q: 7 MVAR, V: 33 kV }
      412: { R: 7 Ω, X: 30 Ω, P: 64 MW, Q: 22 MVAR, V: 110 kV }
    work:
      I: hypot(P, Q) / (sqrt(3) * V) | kA | 5sf
      Ps: P + 3 * I^2 * R | MW | 5sf
      Qs: Q + 3 * I^2 * X | MVAR | 5sf
      answer: Ps / hypot(Ps, Qs) | 3dp
    explain: |
      The source supplies the load together with the real and reactive power used in the line.
      I = √(P² + Q²) / (√3 V) = √({P}² + {Q}²) / (√3 × {V}) = {I}
      P~S~ = P + 3I²R = {P} + 3 × {I}² × {R} = {Ps}
      Q~S~ = Q + 3I²X = {Q} + 3 × {I}² × {X} = {Qs}
      cos θ~S~ = P~S~ / √(P~S~² + Q~S~²) = {Ps} / √({Ps}² + {Qs}²) = {answer}
    wrong:
      P / hypot(P, Q): 'That is the power factor of the load.'
      Ps / hypot(Ps, Q): 'That adds the real loss of the line but not the reactive power it absorbs.'
      (P + I^2 * R) / hypot(P + I^2 * R, Q + I^2 * X): 'That adds the I²R and I²X of one phase to the three-phase load.'

  - stem: >-
      A short line with R = {R} and X = {X} is fed at V~S~ = {Vs}. Its load draws a
      constant P = {P} and Q = {Q}, lagging. All values are in per unit. What is
      the exact voltage at the load in normal operation?
    close: true
    cases:
      416: { R: 0.05, X: 0.18, Vs: 1.05, P: 0.9, Q: 0.3 }
      417: { R: 0.05, X: 0.12, Vs: 1.03, P: 0.8, Q: 0.5 }
      418: { R: 0.04, X: 0.15, Vs: 1.04, P: 1.2, Q: 0.35 }
    work:
      b: Vs^2 - 2 * (P * R + Q * X) | 6sf
      c: (P^2 + Q^2) * (R^2 + X^2) | 6sf
      answer: sqrt((b + sqrt(b^2 - 4 * c)) / 2) | pu | 3dp
    explain: |
      The current depends on the unknown voltage V, so V~S~² = [V + (PR + QX)/V]² + [(PX − QR)/V]², or V⁴ − bV² + c = 0.
      b = V~S~² − 2(PR + QX) = {Vs}² − 2 × ({P} × {R} + {Q} × {X}) = {b}
      c = (P² + Q²)(R² + X²) = ({P}² + {Q}²) × ({R}² + {X}²) = {c}
      The higher root is the operating point: V = √[(b + √(b² − 4c)) / 2] = √[({b} + √({b}² − 4 × {c})) / 2] = {answer}
    wrong:
      Vs - (P * R + Q * X) / Vs: 'That estimates the drop as (PR + QX)/V~S~, which omits the quadrature drop and understates the current.'
      sqrt((b - sqrt(b^2 - 4 * c)) / 2): 'That is the lower root, on the unstable side of the P–V curve.'
      sqrt((b + 4 * Q * X + sqrt((b + 4 * Q * X)^2 - 4 * c)) / 2): 'That takes the reactive power of the load as leading.'

  - stem: >-
      A short three-phase line has R = {R} and X = {X} per phase. The load is
      held at {V} and has {pf} lagging power factor. By the approximate
      voltage-drop formula, what real power makes the drop {k} of the load
      voltage?
    cases:
      419: { R: 7 Ω, X: 16 Ω, V: 69 kV, pf: 0.90, k: 6% }
      420: { R: 2.8 Ω, X: 6.2 Ω, V: 34.5 kV, pf: 0.85, k: 5% }
      421: { R: 6.5 Ω, X: 24 Ω, V: 115 kV, pf: 0.95, k: 7% }
    work:
      dV: k * V / sqrt(3) | kV | 6sf
      s: sqrt(1 - pf^2) | 5sf
      I: dV / (R * pf + X * s) | kA | 6sf
      answer: sqrt(3) * V * I * pf | MW
    explain: |
      The drop per phase is nearly I(R cos θ + X sin θ), so the allowed drop fixes the current.
      ΔV = {k} × {V} / √3 = {dV}, and sin θ = √(1 − {pf}²) = {s}
      I = ΔV / (R cos θ + X sin θ) = {dV} / ({R} × {pf} + {X} × {s}) = {I}
      P = √3 VI cos θ = √3 × {V} × {I} × {pf} = {answer}
    wrong:
      3 * V * I * pf: 'That allows each phase a drop of {k} of the line-to-line voltage.'
      sqrt(3) * V * pf * dV / hypot(R, X): 'That takes the whole of IZ as the drop, although it is not in phase with the voltage.'
      sqrt(3) * V * I: 'That is the apparent power, before the power factor is applied.'
