skill: Induction motor circuit and tests
problems:
  - stem: >-
      The figure shows one phase of a {VL}, wye-connected induction motor with
      R~1~ = {R1}, X~1~ = {X1}, X~m~ = {Xm}, R~2~ = {R2} and X~2~ = {X2}. What
      stator current flows at a slip of {s}?
    figure: induction-circuit
    cases:
      1001: { VL: 460 V, R1: 0.4 Ω, X1: 0.9 Ω, Xm: 22 Ω, R2: 0.3 Ω, X2: 1.1 Ω, s: 3% }
      1002: { VL: 230 V, R1: 0.25 Ω, X1: 0.45 Ω, Xm: 11 Ω, R2: 0.18 Ω, X2: 0.5 Ω, s: 4% }
      1003: { VL: 400 V, R1: 0.15 Ω, X1: 0.35 Ω, Xm: 9 Ω, R2: 0.1 Ω, X2: 0.45 Ω, s: 2.5% }
    work:
      Z2: R2 / s + j * X2 | Ω | rect
      Zf: Z2 * j * Xm / (Z2 + j * Xm) | Ω | rect | 5sf
      Rf: re(Zf) | Ω | 5sf
      Xf: im(Zf) | Ω | 5sf
      Z: hypot(R1 + Rf, X1 + Xf) | Ω | 5sf
      answer: VL / (sqrt(3) * Z) | A | 1dp
    explain: |
      The rotor branch is in parallel with X~m~, and that pair is in series with the stator impedance.
      Z~2~ = R~2~/s + jX~2~ = {R2} / {s} + j{X2} = {Z2}
      Z~f~ = jX~m~Z~2~ / (jX~m~ + Z~2~) = j{Xm} × {Z2} / (j{Xm} + {Z2}) = {Zf}
      Z = √(({R1} + {Rf})² + ({X1} + {Xf})²) = {Z}
      I~1~ = V~L~ / (√3Z) = {VL} / (√3 × {Z}) = {answer}
    wrong:
      VL / sqrt(3) / hypot(R1 + R2 / s, X1 + X2): 'That leaves out the magnetizing branch.'
      VL / Z: 'That applies the line voltage to one phase.'
      VL / sqrt(3) / (R1 + Rf + X1 + Xf): 'That adds the total resistance and reactance arithmetically.'

  - stem: >-
      A {VL}, wye-connected induction motor has R~1~ = {R1}, R~2~ = {R2} and a
      total leakage reactance of {X}, per phase and referred to the stator.
      Neglecting the magnetizing branch, what mechanical power does it develop at
      {s} slip?
    cases:
      1004: { VL: 460 V, R1: 0.3 Ω, R2: 0.26 Ω, X: 1.5 Ω, s: 4% }
      1005: { VL: 230 V, R1: 0.22 Ω, R2: 0.21 Ω, X: 0.95 Ω, s: 5% }
      1006: { VL: 400 V, R1: 0.12 Ω, R2: 0.14 Ω, X: 0.85 Ω, s: 3.5% }
    work:
      Rs: R2 / s | Ω
      Z: hypot(R1 + Rs, X) | Ω | 6sf
      I: VL / (sqrt(3) * Z) | A | 5sf
      answer: 3 * I^2 * (Rs - R2) | kW | 1dp
    explain: |
      The power in R~2~/s crosses the air gap. All of it except the loss in R~2~ becomes mechanical.
      R~2~/s = {R2} / {s} = {Rs}
      Z = √(({R1} + {Rs})² + {X}²) = {Z}
      I = V~L~ / (√3Z) = {VL} / (√3 × {Z}) = {I}
      P~d~ = 3I²(R~2~/s − R~2~) = 3 × {I}² × ({Rs} − {R2}) / 1000 = {answer}
    wrong:
      3 * I^2 * Rs: 'That is the air-gap power, which still includes the rotor copper loss.'
      3 * I^2 * (Rs + R1): 'That is the input power, which includes both copper losses.'
      3 * (VL / Z)^2 * (Rs - R2): 'That applies the line voltage to each phase.'

  - stem: >-
      In a blocked-rotor test, a wye-connected induction motor takes {I} and a
      total of {P}. The resistance measured between two stator terminals is {Rt}.
      Neglecting core loss, skin effect and magnetizing current, what is the rotor
      resistance per phase, referred to the stator?
    cases:
      1007: { I: 28 A, P: 1150 W, Rt: 0.42 Ω }
      1008: { I: 62 A, P: 2900 W, Rt: 0.2 Ω }
      1009: { I: 14 A, P: 720 W, Rt: 1.04 Ω }
    work:
      Re: P / (3 * I^2) | Ω | 6sf
      R1: Rt / 2 | Ω
      answer: Re - R1 | Ω | 3dp
    explain: |
      With the rotor blocked, the input is the copper loss of the stator and rotor together.
      R~1~ + R~2~ = P / (3I²) = {P} / (3 × {I}²) = {Re}
      Two phases lie between terminals, so R~1~ = {Rt} / 2 = {R1}
      R~2~ = {Re} − {R1} = {answer}
    wrong:
      Re: 'That is the stator and rotor resistance together.'
      P / I^2 - R1: 'That charges the power of all three phases to one.'
      P / (sqrt(3) * I^2) - R1: 'That divides the total power by √3 instead of 3.'

  - stem: >-
      A {f}, wye-connected induction motor is tested with its rotor blocked on a
      {ft} supply. It takes {I} and a total of {P} at {V} between lines. What is
      its total leakage reactance per phase at rated frequency?
    cases:
      1010: { f: 60 Hz, ft: 15 Hz, I: 32 A, P: 1250 W, V: 34 V }
      1011: { f: 60 Hz, ft: 15 Hz, I: 64 A, P: 2300 W, V: 31 V }
      1012: { f: 60 Hz, ft: 12 Hz, I: 21 A, P: 900 W, V: 32 V }
    work:
      Z: V / (sqrt(3) * I) | Ω | 5sf
      R: P / (3 * I^2) | Ω | 5sf
      Xt: sqrt(Z^2 - R^2) | Ω | 5sf
      answer: Xt * f / ft | Ω | 2dp
    explain: |
      Find the reactance at the test frequency, then scale it, since reactance is proportional to frequency.
      Z = V / (√3I) = {V} / (√3 × {I}) = {Z}
      R = P / (3I²) = {P} / (3 × {I}²) = {R}
      X~test~ = √({Z}² − {R}²) = {Xt}
      X = {Xt} × {f} / {ft} = {answer}
    wrong:
      Xt: 'That is the reactance at the test frequency of {ft}.'
      Z * f / ft: 'That scales the whole impedance without removing the resistance.'
      (Z - R) * f / ft: 'That subtracts the resistance from the impedance arithmetically.'

  - stem: >-
      Running uncoupled at rated voltage, a wye-connected induction motor takes
      {I}. Two wattmeters on its supply read +{W1} and −{W2}. The stator
      resistance is {R} per phase. What is the sum of its core, friction and
      windage losses?
    cases:
      1013: { I: 9.5 A, W1: 2550 W, W2: 1800 W, R: 0.32 Ω }
      1014: { I: 11 A, W1: 1490 W, W2: 1030 W, R: 0.21 Ω }
      1015: { I: 22 A, W1: 5100 W, W2: 3650 W, R: 0.12 Ω }
    work:
      P0: W1 - W2 | W
      Pc: 3 * I^2 * R | W
      answer: P0 - Pc | W | 0dp
    explain: |
      At no load the power factor is below 0.5, so one wattmeter reads negative. The input covers these losses and the stator copper loss.
      P~0~ = {W1} − {W2} = {P0}
      P~cu~ = 3I²R~1~ = 3 × {I}² × {R} = {Pc}
      P~rot~ = P~0~ − P~cu~ = {P0} − {Pc} = {answer}
    wrong:
      W1 + W2 - Pc: 'That adds the negative reading as if it were positive.'
      P0: 'That is the whole no-load input, including the stator copper loss.'
      P0 - Pc / 3: 'That subtracts the copper loss of one phase instead of three.'

  - stem: >-
      Seen from the rotor, one phase of a {p}-pole, {f}, three-phase induction
      motor reduces to a Thevenin source of {V} behind {Z}. The standstill rotor
      reactance, referred to the stator, is {X2}. What is the breakdown torque?
    cases:
      1016: { p: 4, f: 60 Hz, V: 256 V, Z: 0.38 + j0.85 Ω, X2: 0.95 Ω }
      1017: { p: 6, f: 60 Hz, V: 128 V, Z: 0.2 + j0.42 Ω, X2: 0.48 Ω }
      1018: { p: 4, f: 60 Hz, V: 223 V, Z: 0.13 + j0.34 Ω, X2: 0.44 Ω }
    work:
      R: re(Z) | Ω
      X: im(Z) | Ω
      Zm: hypot(R, X + X2) | Ω | 5sf
      w: 4 * pi * f / p | rad/s | 6sf
      answer: 3 * V^2 / (2 * w * (R + Zm)) | N·m | 0dp
    explain: |
      Air-gap power, and so torque, is greatest when R~2~/s equals the magnitude Z of the rest of the loop.
      Z = √(R~th~² + (X~th~ + X~2~)²) = √({R}² + ({X} + {X2})²) = {Zm}
      ω~s~ = 4πf / p = 4π × {f} / {p} = {w}
      T~max~ = 3V~th~² / (2ω~s~(R~th~ + Z)) = 3 × {V}² / (2 × {w} × ({R} + {Zm})) = {answer}
    wrong:
      3 * V^2 / (2 * w * (X + X2)): 'That neglects the Thevenin resistance.'
      3 * V^2 / (w * (R + Zm)): 'That leaves the 2 out of the denominator.'
      3 * V^2 / (2 * w * (Zm - R)): 'That subtracts R~th~, which gives the peak torque as a generator.'

  - id: 1019
    stem: >-
      In the equivalent circuit of an induction motor, R~2~/s is split into R~2~
      and R~2~(1 − s)/s. What does the power in the second part represent?
    answer: 'Shaft output plus friction and windage'
    explain: |
      The power in R~2~/s is all that crosses the air gap, and R~2~ accounts for the rotor heat.
      The remainder is the gross mechanical power, from which the mechanical losses are still to be paid.
    wrong:
      'Shaft output plus rotor copper loss': 'The rotor copper loss is the power in the first part, R~2~.'
      'Total power crossing the air gap': 'That is the power in the whole of R~2~/s.'
      'Heat produced in the rotor bars': 'That is the power in R~2~ alone.'

  - id: 1020
    stem: >-
      An induction motor is run at no load at several voltages. Its input, less
      stator copper loss, is plotted against voltage squared and extended to zero
      voltage. What does the intercept give?
    answer: 'The friction and windage loss'
    explain: |
      Core loss varies nearly as V² and so vanishes at zero voltage.
      The speed hardly changes during the test, so the mechanical loss is the constant part that remains.
    wrong:
      'The stator hysteresis loss': 'Hysteresis loss depends on flux and vanishes with the voltage.'
      'The eddy-current loss': 'Eddy-current loss varies as V², so it is part of the slope.'
      'The stray load loss': 'Stray load loss appears with load current, which is absent in this test.'

  - id: 1021
    stem: >-
      Why is the blocked-rotor test of a large 60 Hz deep-bar motor made at about
      15 Hz when running performance is to be predicted?
    answer: 'Skin effect at 60 Hz would overstate the rotor resistance'
    explain: |
      With the rotor blocked, the bars see the full supply frequency and the current crowds toward their tops.
      In normal running they see a few hertz, so a low test frequency gives a resistance closer to the running value.
    wrong:
      'Skin effect at 60 Hz would understate the rotor resistance': 'Crowding the current into part of the bar raises its resistance.'
      'Saturation at 60 Hz would overstate the leakage reactance': 'Saturation of the leakage paths depends on current, and it lowers the reactance.'
      'Saturation at 60 Hz would understate the leakage reactance': 'Saturation of the leakage paths depends on current, which is the same at either frequency.'
