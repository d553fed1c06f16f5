skill: Parallel AC circuits
problems:
  - stem: >-
      A resistance of {R}, an inductive reactance of {XL} and a capacitive
      reactance of {XC} are each connected across the same {V} supply. What is
      the total current?
    cases:
      401: { R: 35 Ω, XL: 18 Ω, XC: 48 Ω, V: 230 V }
      402: { R: 22 Ω, XL: 45 Ω, XC: 16 Ω, V: 120 V }
      403: { R: 28 Ω, XL: 15 Ω, XC: 24 Ω, V: 400 V }
    work:
      IR: V / R | A | 5sf
      IL: V / XL | A | 5sf
      IC: V / XC | A | 5sf
      answer: hypot(IR, IL - IC) | A
    explain: |
      The two reactive currents oppose each other, and both are at right angles to the resistor current.
      I~R~ = V / R = {V} / {R} = {IR}
      I~L~ = V / X~L~ = {V} / {XL} = {IL}
      I~C~ = V / X~C~ = {V} / {XC} = {IC}
      I = √(I~R~² + (I~L~ − I~C~)²) = √({IR}² + ({IL} − {IC})²) = {answer}
    wrong:
      IR + IL + IC: 'That adds the three branch currents as though they were in phase.'
      hypot(IR, IL + IC): 'That adds the inductor and capacitor currents, which are 180° apart.'
      IR + abs(IL - IC): 'That adds the net reactive current to I~R~ directly instead of at right angles.'

  - stem: >-
      A coil has a series resistance of {R} and a reactance of {X}. It is to be
      modeled at the same frequency by a resistor in parallel with an ideal
      inductor. What is the resistance of that resistor?
    cases:
      404: { R: 6 Ω, X: 14 Ω }
      405: { R: 9 Ω, X: 25 Ω }
      406: { R: 14 Ω, X: 22 Ω }
    work:
      G: R / (R^2 + X^2) | mS | 5sf
      answer: 1 / G | Ω
    explain: |
      Equivalent circuits have the same admittance, and its real part belongs to the parallel resistor.
      G = R / (R² + X²) = {R} / ({R}² + {X}²) = {G}
      R~p~ = 1 / G = 1 / {G} = {answer}
    wrong:
      (R^2 + X^2) / X: 'That is the reactance of the parallel inductor.'
      X^2 / R: 'That is the shortcut X²/R, which needs a reactance many times the resistance.'
      hypot(R, X): 'That is the reciprocal of the whole admittance, not of its real part.'

  - stem: >-
      In the circuit shown, R~1~ = {R1}, X~L~ = {XL}, R~2~ = {R2} and X~C~ =
      {XC}. What is the impedance between terminals a and b?
    figure: series-parallel
    cases:
      407: { R1: 4 Ω, XL: 14 Ω, R2: 30 Ω, XC: 10 Ω }
      408: { R1: 5 Ω, XL: 12 Ω, R2: 15 Ω, XC: 20 Ω }
      409: { R1: 8 Ω, XL: 6 Ω, R2: 40 Ω, XC: 30 Ω }
    work:
      Zp: parallel(R2, -j * XC) | Ω | rect
      answer: R1 + j * XL + Zp | Ω | rect
    explain: |
      Reduce the parallel pair with complex numbers, taking the capacitor as −jX~C~, then add the series parts.
      Z~p~ = R~2~(−jX~C~) / (R~2~ − jX~C~) = {R2} × (−j{XC}) / ({R2} − j{XC}) = {Zp}
      Z = R~1~ + jX~L~ + Z~p~ = {R1} + j{XL} + {Zp} = {answer}
    wrong:
      R1 + j * XL + conj(Zp): 'That takes the capacitor as +jX~C~, which makes it an inductor.'
      R1 + R2 + j * (XL - XC): 'That puts R~2~ and the capacitor in series.'
      R1 + j * XL + parallel(R2, XC): 'That combines R~2~ and X~C~ like two parallel resistors.'

  - stem: >-
      A total current of {I} divides between two parallel branches, Z~1~ = {Z1}
      and Z~2~ = {Z2}. What is the magnitude of the current in Z~1~?
    cases:
      410: { I: 20 A, Z1: 4 + j7 Ω, Z2: 9 - j5 Ω }
      411: { I: 15 A, Z1: 8 + j6 Ω, Z2: 7 - j11 Ω }
      412: { I: 32 A, Z1: 6 - j4 Ω, Z2: 5 + j10 Ω }
    work:
      m2: abs(Z2) | Ω | 5sf
      ms: abs(Z1 + Z2) | Ω | 5sf
      answer: I * m2 / ms | A
    explain: |
      The current divider uses the other branch over the complex sum of both.
      |Z~2~| = |{Z2}| = {m2}
      |Z~1~ + Z~2~| = |{Z1} + {Z2}| = {ms}
      I~1~ = I × |Z~2~| / |Z~1~ + Z~2~| = {I} × {m2} / {ms} = {answer}
    wrong:
      I * m2 / (abs(Z1) + m2): 'That adds the magnitudes of the impedances instead of adding them as complex numbers.'
      I * abs(Z1) / ms: 'That is the current in Z~2~.'
      I * re(Z2) / re(Z1 + Z2): 'That divides the current by the resistances alone.'

  - stem: >-
      Two impedances, Z~1~ = {Z1} and Z~2~ = {Z2}, are in parallel on an AC
      supply. If Z~1~ dissipates {P1}, what power does Z~2~ dissipate?
    cases:
      413: { Z1: 8 + j15 Ω, Z2: 11 - j5 Ω, P1: 1200 W }
      414: { Z1: 6 + j17 Ω, Z2: 13 + j4 Ω, P1: 270 W }
      415: { Z1: 12 + j30 Ω, Z2: 17 - j10 Ω, P1: 600 W }
    work:
      R1: re(Z1) | Ω
      R2: re(Z2) | Ω
      I1: sqrt(P1 / R1) | A | 6sf
      V: I1 * abs(Z1) | V | 6sf
      I2: V / abs(Z2) | A | 6sf
      answer: I2^2 * R2 | W
    explain: |
      Only the resistance of a branch takes power, and parallel branches share one voltage.
      I~1~ = √(P~1~ / R~1~) = √({P1} / {R1}) = {I1}
      V = I~1~|Z~1~| = {I1} × |{Z1}| = {V}
      I~2~ = V / |Z~2~| = {V} / |{Z2}| = {I2}
      P~2~ = I~2~²R~2~ = {I2}² × {R2} = {answer}
    wrong:
      V^2 / R2: 'That puts the whole supply voltage across the resistance of Z~2~.'
      V * I2: 'That is the apparent power of Z~2~.'
      P1 * R2 / R1: 'That gives both branches the same current, as in a series circuit.'

  - stem: >-
      A resistor of {R} and a capacitor of {C} are in parallel on a {f} supply.
      What is the power factor of the combination?
    cases:
      416: { R: 50 Ω, C: 30 μF, f: 60 Hz }
      417: { R: 120 Ω, C: 40 μF, f: 60 Hz }
      418: { R: 75 Ω, C: 15 μF, f: 60 Hz }
    work:
      X: 1 / (2 * pi * f * C) | Ω | 5sf
      th: atan(R / X) | ° | 5sf
      answer: -th | pf
    explain: |
      In parallel the currents form the triangle, so tan θ = I~C~/I~R~ = R/X~C~. The capacitor makes the total current lead.
      X~C~ = 1 / (2πfC) = 1 / (2π × {f} × {C}) = {X}
      θ = tan^−1^(R / X~C~) = tan^−1^({R} / {X}) = {th}
      pf = cos {th} = {answer}
    wrong:
      -atan(X / R): 'That uses tan θ = X~C~/R, which belongs to a series circuit.'
      th: 'The size is right, but a capacitive circuit draws a leading current.'
      atan(X / R): 'That uses the series triangle and also takes the capacitor current as lagging.'

  - stem: >-
      Two parallel loads draw a total of {I} from a source of {V}. One of them is
      a resistor of {R}. What is the impedance of the other?
    cases:
      419: { I: 18∠-35° A, V: 230∠0° V, R: 25 Ω }
      420: { I: 10∠40° A, V: 120∠0° V, R: 24 Ω }
      421: { I: 25∠-28° A, V: 240∠0° V, R: 16 Ω }
    work:
      I1: V / R | A
      I2: I - I1 | A | rect | 5sf
      answer: V / I2 | Ω | polar
    explain: |
      By Kirchhoff’s current law, the unknown load carries the phasor difference of the two known currents.
      I~1~ = V / R = {V} / {R} = {I1}
      I~2~ = I − I~1~ = {I} − {I1} = {I2}
      Z~2~ = V / I~2~ = {V} / {I2} = {answer}
    wrong:
      V / polar(abs(I) - I1, arg(I)): 'That subtracts the magnitudes of the currents and keeps the angle of the total.'
      conj(V / I2): 'That gives the impedance the angle of its current, but dividing reverses the sign.'
      V / (I + I1): 'That adds the resistor current to the total instead of subtracting it.'

  - id: 422
    stem: >-
      At one frequency a load has the admittance Y = (0.04 + j0.02) S. Which
      parallel pair does this describe?
    answer: '25 Ω of resistance and 50 Ω of capacitive reactance'
    explain: |
      Parallel admittances add, so each part is inverted by itself: R = 1/G and X = 1/B in size.
      Since I = YV, a positive susceptance makes the current lead, as a capacitor does.
    wrong:
      '25 Ω of resistance and 50 Ω of inductive reactance': 'A positive j part is inductive in an impedance, but capacitive in an admittance.'
      '20 Ω of resistance and 10 Ω of capacitive reactance': 'Those are the parts of 1/Y, which describe the series equivalent.'
      '20 Ω of resistance and 10 Ω of inductive reactance': 'Those are the series values, and a positive susceptance is not inductive.'

  - id: 423
    stem: >-
      A resistor and an ideal inductor are in parallel on a source of constant
      rms voltage. The frequency is raised. What happens to the line current and
      the power factor?
    answer: 'The current falls; the power factor improves'
    explain: |
      The resistor current is fixed, while the inductor current falls as its reactance grows.
      The total becomes smaller and swings toward the voltage.
    wrong:
      'The current falls; the power factor worsens': 'That is true in series, where the larger reactance dominates.'
      'The current increases; the power factor improves': 'Neither branch takes more current at the higher frequency.'
      'The current increases; the power factor worsens': 'That describes a resistor in parallel with a capacitor.'

  - id: 424
    stem: >-
      Two parallel branches on a sinusoidal supply each carry 10 A. The current
      in their common line is also 10 A. How far apart in phase are the branch
      currents?
    answer: '120°'
    explain: |
      Two equal phasors I that are θ apart add to 2I cos(θ/2).
      The sum equals I when cos(θ/2) = 0.5, so θ/2 = 60° and θ = 120°.
      With passive branches, one current must lag the voltage and the other must lead it.
    wrong:
      '60°': 'That is the inside angle of the phasor triangle; currents 60° apart add to 17.3 A.'
      '90°': 'Equal currents in quadrature add to 14.1 A.'
      '180°': 'Equal and opposite currents cancel, leaving no line current.'
