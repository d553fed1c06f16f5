skill: Alternator tests and regulation
problems:
  - stem: >-
      With a wye-connected alternator at rest, {V} DC applied between two line
      terminals drives {I}. The effective AC resistance is {k} times the DC
      value. What is the effective armature resistance per phase?
    cases:
      201: { V: 6.2 V, I: 23 A, k: 1.3 }
      202: { V: 10 V, I: 27 A, k: 1.25 }
      203: { V: 4.6 V, I: 42 A, k: 1.4 }
    work:
      R: V / (2 * I) | Ω | 5sf
      answer: k * R | Ω | 3sf
    explain: |
      Between two terminals of a wye, the test current passes through two phases in series.
      R~dc~ = V / (2I) = {V} / (2 × {I}) = {R}
      R~a~ = {k} × R~dc~ = {k} × {R} = {answer}
    wrong:
      k * V / I: 'That is the effective resistance of two phases in series.'
      k * 1.5 * V / I: 'That takes 3/2 of the terminal resistance, which applies to a delta winding.'
      R: 'That is the DC resistance per phase, before the factor of {k}.'

  - stem: >-
      At one field current, a small wye-connected alternator gives {Voc} between lines
      on open circuit and {Isc} on a three-phase short circuit. Its effective
      armature resistance is {Ra} per phase. What is its synchronous reactance
      per phase?
    close: true
    cases:
      204: { Voc: 400 V, Isc: 26 A, Ra: 1.3 Ω }
      205: { Voc: 460 V, Isc: 19 A, Ra: 2.2 Ω }
      206: { Voc: 230 V, Isc: 28 A, Ra: 0.75 Ω }
    work:
      Z: Voc / (sqrt(3) * Isc) | Ω | 5sf
      answer: sqrt(Z^2 - Ra^2) | Ω | 2dp
    explain: |
      On short circuit the whole phase emf is dropped across the synchronous impedance.
      Z~s~ = V~oc~ / (√3I~sc~) = {Voc} / (√3 × {Isc}) = {Z}
      X~s~ = √(Z~s~² − R~a~²) = √({Z}² − {Ra}²) = {answer}
    wrong:
      sqrt((Voc / Isc)^2 - Ra^2): 'That divides the line voltage, not the phase voltage, by the current.'
      Z - Ra: 'That subtracts the resistance arithmetically, but it is in quadrature with the reactance.'
      Z: 'That is the synchronous impedance, which still includes the resistance.'

  - stem: >-
      The figure shows one phase of a three-phase, wye-connected alternator rated
      {S}, {VL}, with R~a~ = {Ra} and X~s~ = {Xs}. What is its voltage
      regulation at full load and {pf} power factor?
    figure: alternator-phase
    cases:
      207: { S: 500 kVA, VL: 2400 V, Ra: 0.2 Ω, Xs: 6.5 Ω, pf: 0.8 lagging }
      208: { S: 1500 kVA, VL: 4160 V, Ra: 0.15 Ω, Xs: 8 Ω, pf: 0.85 lagging }
      209: { S: 100 kVA, VL: 480 V, Ra: 0.06 Ω, Xs: 1.4 Ω, pf: 0.9 lagging }
      210: { S: 2500 kVA, VL: 6600 V, Ra: 0.18 Ω, Xs: 8.4 Ω, pf: 0.8 lagging }
    work:
      V: VL / sqrt(3) | V | 6sf
      I: S / (sqrt(3) * VL) | A | 5sf
      sn: sin(pf_angle) | 5sf
      E: hypot(V * pf + I * Ra, V * sn + I * Xs) | V | 6sf
      cs: cos(pf_angle)
      answer: (E - V) / V | % | 1dp
    explain: |
      Regulation is the rise from rated voltage to the internal emf when the load is removed. Here cos θ = {cs} and sin θ = {sn}.
      V = {VL} / √3 = {V}
      I = S / (√3V~L~) = {S} × 1000 / (√3 × {VL}) = {I}
      E = √((V cos θ + IR~a~)² + (V sin θ + IX~s~)²) = √(({V} × {cs} + {I} × {Ra})² + ({V} × {sn} + {I} × {Xs})²) = {E}
      VR = (E − V) / V = ({E} − {V}) / {V} = {answer}
    wrong:
      (E - V) / E: 'That divides the rise by the no-load voltage instead of the rated voltage.'
      (hypot(VL * pf + I * Ra, VL * sn + I * Xs) - VL) / VL: 'That adds the drops of one phase to the line voltage.'
      (hypot(V + I * Ra, I * Xs) - V) / V: 'That is the regulation at unity power factor.'

  - stem: >-
      A single-phase alternator delivers {I} at {V} and {pf} power factor. Its
      armature resistance is {Ra} and its synchronous reactance, taken as
      constant, is {Xs}. What does the terminal voltage become when the load is
      removed at the same speed and field current?
    cases:
      211: { I: 50 A, V: 230 V, pf: 0.8 leading, Ra: 0.15 Ω, Xs: 1.8 Ω }
      212: { I: 100 A, V: 600 V, pf: 0.7 leading, Ra: 0.2 Ω, Xs: 2.4 Ω }
      213: { I: 60 A, V: 460 V, pf: 0.85 leading, Ra: 0.25 Ω, Xs: 3.2 Ω }
    work:
      cs: cos(pf_angle)
      sn: abs(sin(pf_angle)) | 5sf
      a: V * cs + I * Ra | V | 5sf
      b: V * sn - I * Xs | V | 5sf
      answer: hypot(a, b) | V
    explain: |
      The terminals go to the internal emf, which a leading load can make lower than the loaded voltage. Resolve it along and across the current.
      E~x~ = V cos θ + IR~a~ = {V} × {cs} + {I} × {Ra} = {a}
      E~y~ = V sin θ − IX~s~ = {V} × {sn} − {I} × {Xs} = {b}
      E = √(E~x~² + E~y~²) = √({a}² + {b}²) = {answer}
    wrong:
      hypot(a, V * sn + I * Xs): 'That adds IX~s~ to V sin θ, as for a lagging load.'
      hypot(V + I * Ra, I * Xs): 'That treats the current as in phase with the terminal voltage.'
      V + I * hypot(Ra, Xs): 'That adds the impedance drop arithmetically instead of as a phasor.'

  - stem: >-
      A three-phase alternator is rated {S}, {V}. As shown, rated voltage needs a
      field current of a = {Fa} on the air-gap line and b = {Fb} on the
      open-circuit curve. On short circuit, a field current of {Ft} drives
      {Isc}. What is the short-circuit ratio?
    figure: open-circuit-curve
    cases:
      214: { S: 5000 kVA, V: 6600 V, Fa: 84 A, Fb: 102 A, Ft: 90 A, Isc: 270 A }
      215: { S: 750 kVA, V: 480 V, Fa: 21 A, Fb: 25 A, Ft: 28 A, Isc: 600 A }
      216: { S: 12500 kVA, V: 13800 V, Fa: 205 A, Fb: 245 A, Ft: 150 A, Isc: 355 A }
    work:
      I: S / (sqrt(3) * V) | A | 5sf
      Fc: Ft * I / Isc | A | 5sf
      answer: Fb / Fc | 2dp
    explain: |
      The short-circuit ratio is the field current for rated open-circuit voltage over that for rated short-circuit current.
      I~rated~ = S / (√3V) = {S} × 1000 / (√3 × {V}) = {I}
      The short-circuit curve is straight, so I~f,sc~ = {Ft} × {I} / {Isc} = {Fc}
      SCR = b / I~f,sc~ = {Fb} / {Fc} = {answer}
    wrong:
      Fc / Fb: 'That is the reciprocal, the saturated synchronous reactance in per unit.'
      Fa / Fc: 'That reads the air-gap line, but the ratio is defined on the actual open-circuit curve.'
      Fb / Ft: 'That uses the test field current without scaling it to rated armature current.'

  - stem: >-
      An alternator needs a field current of {F1} for rated voltage on open
      circuit and {F2} for rated current on short circuit. Neglect armature
      resistance. By the ampere-turn (mmf) method, what field current is needed
      at full load, rated voltage and {pf} power factor?
    cases:
      217: { F1: 42 A, F2: 28 A, pf: 0.8 lagging }
      218: { F1: 110 A, F2: 95 A, pf: 0.85 lagging }
      219: { F1: 18.5 A, F2: 14 A, pf: 0.9 lagging }
    work:
      cs: cos(pf_angle)
      sn: sin(pf_angle) | 5sf
      a: F1 + F2 * sn | A | 5sf
      b: F2 * cs | A | 5sf
      answer: hypot(a, b) | A
    explain: |
      The two field currents add as phasors that are 90° − θ apart for a lagging load.
      I~x~ = I~f1~ + I~f2~ sin θ = {F1} + {F2} × {sn} = {a}
      I~y~ = I~f2~ cos θ = {F2} × {cs} = {b}
      I~f~ = √(I~x~² + I~y~²) = √({a}² + {b}²) = {answer}
    wrong:
      hypot(F1, F2): 'That adds them at right angles, which holds at unity power factor.'
      hypot(F1 - F2 * sn, b): 'That subtracts I~f2~ sin θ, as for a leading load.'
      a: 'That keeps the demagnetizing part and drops the cross-magnetizing part, I~f2~ cos θ.'

  - stem: >-
      A wye-connected alternator is excited to {E} between lines at no load. Its
      synchronous reactance is a constant {Xs} per phase and its resistance is
      negligible. With field and speed unchanged, what is the line voltage across
      a balanced wye load of {Z} per phase?
    cases:
      220: { E: 480 V, Xs: 1.5 Ω, Z: 5 + j2 Ω }
      221: { E: 2400 V, Xs: 6 Ω, Z: 22 + j12 Ω }
      222: { E: 400 V, Xs: 2.2 Ω, Z: 9 + j4 Ω }
    work:
      R: re(Z) | Ω
      X: im(Z) | Ω
      ZL: hypot(R, X) | Ω | 5sf
      ZT: hypot(R, X + Xs) | Ω | 5sf
      answer: E * ZL / ZT | V
    explain: |
      The synchronous reactance and the load divide the emf, in the same ratio for line and phase values.
      Z~L~ = √(R² + X²) = √({R}² + {X}²) = {ZL}
      Z~T~ = √(R² + (X + X~s~)²) = √({R}² + ({X} + {Xs})²) = {ZT}
      V~L~ = E~L~Z~L~ / Z~T~ = {E} × {ZL} / {ZT} = {answer}
    wrong:
      E * ZL / (ZL + Xs): 'That adds the synchronous reactance to the load impedance arithmetically.'
      E * ZL / ZT / sqrt(3): 'That is the voltage across one phase of the load.'
      E * R / ZT: 'That counts the voltage across the load resistance and omits the load reactance.'

  - stem: >-
      A wye-connected alternator delivers {I} at {VL} between lines. Its
      synchronous reactance is {Xs} per phase and its resistance is negligible.
      At what load power factor is its voltage regulation zero?
    cases:
      223: { I: 120 A, VL: 2400 V, Xs: 8 Ω }
      224: { I: 300 A, VL: 480 V, Xs: 0.75 Ω }
      225: { I: 210 A, VL: 4160 V, Xs: 10.5 Ω }
    work:
      V: VL / sqrt(3) | V | 5sf
      x: I * Xs / (2 * V) | 5sf
      answer: -asin(x) | pf | 3dp
    explain: |
      Zero regulation means E = V. That needs a leading current, for which E² = V² − 2VIX~s~ sin θ + (IX~s~)².
      V = {VL} / √3 = {V}
      sin θ = IX~s~ / (2V) = {I} × {Xs} / (2 × {V}) = {x}
      cos θ = √(1 − {x}²) = {answer}
    wrong:
      asin(x): 'A lagging current demagnetizes the field, so E would exceed V.'
      -acos(x): 'That gives sin θ as the power factor.'
      acos(x): 'That gives sin θ as the power factor, and a lagging load makes E exceed V.'

  - id: 226
    stem: >-
      An alternator energizes a long unloaded cable, so its current leads the
      generated emf by nearly 90°. What does armature reaction do to the main
      field?
    answer: 'Strengthens it, raising the voltage'
    explain: |
      At zero power factor the armature mmf lies along the pole axis.
      It aids the field when the current leads and opposes it when the current lags.
    wrong:
      'Weakens it, lowering the voltage': 'Demagnetizing reaction comes from a lagging current.'
      'Distorts it, leaving the voltage about the same': 'Cross-magnetizing reaction comes from current in phase with the emf.'
      'Makes it pulsate, adding a third harmonic': 'Balanced currents give a steady mmf that turns with the poles.'

  - id: 227
    stem: >-
      Why does the synchronous impedance method usually predict a higher voltage
      regulation than a load test shows?
    answer: 'The impedance is found with the iron unsaturated'
    explain: |
      On short circuit the net flux is small, so the iron is unsaturated and armature reaction has its greatest effect.
      At working flux, saturation lowers the reactance. The method is therefore called pessimistic.
    wrong:
      'The impedance is found with the iron heavily saturated': 'On short circuit, armature reaction cancels most of the field and the flux is low.'
      'The effect of armature reaction is left out entirely': 'Armature reaction is included, as the larger part of the synchronous reactance.'
      'The leakage reactance of the armature is counted twice': 'Leakage reactance is counted once, within the synchronous reactance.'

  - id: 228
    stem: >-
      The Potier triangle ABC is drawn between the open-circuit curve (OCC) and
      the full-load zero-power-factor curve (ZPF) of an alternator, as shown.
      What does the vertical side AB represent?
    figure: potier-triangle
    answer: 'The leakage reactance drop'
    explain: |
      At zero power factor lagging, leakage reactance subtracts directly from the voltage and armature reaction directly from the field.
      The vertical side is therefore IX~L~ in volts, and the horizontal side BC is armature reaction in field amperes.
    wrong:
      'The synchronous reactance drop': 'That includes armature reaction, which the triangle separates out as BC.'
      'The armature reaction mmf': 'An mmf is measured along the field-current axis, as the side BC.'
      'The armature resistance drop': 'At zero power factor that drop is in quadrature with the voltage and is neglected.'

  - id: 229
    stem: >-
      During a sustained short-circuit test at fixed field current, the speed of
      a large alternator sags to 90% of rated. What happens to the armature
      current?
    answer: 'It stays almost at its former value'
    explain: |
      With resistance negligible, the short-circuit current is E/X~s~.
      Both E and X~s~ are proportional to frequency, so their ratio hardly changes until the speed is very low.
    wrong:
      'It falls to about 90% of its value': 'That lowers the emf but forgets that the reactance falls too.'
      'It falls to about 81% of its value': 'That multiplies the changes in emf and reactance instead of dividing them.'
      'It rises by about 11%': 'That lowers the reactance but forgets that the emf falls too.'
