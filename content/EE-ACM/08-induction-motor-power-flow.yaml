skill: Induction motor power flow
problems:
  - stem: >-
      A {f}, {p}-pole, three-phase induction motor delivers {P} at {N}. Friction
      and windage take {Pf}. Neglecting stray loss, what is the rotor copper
      loss?
    cases:
      804: { p: 4, f: 60 Hz, P: 20 hp, N: 1725 rpm, Pf: 450 W }
      805: { p: 6, f: 60 Hz, P: 10 hp, N: 1140 rpm, Pf: 260 W }
      806: { p: 8, f: 60 Hz, P: 40 hp, N: 864 rpm, Pf: 800 W }
    work:
      Ns: 2 * f / p | rpm
      s: (Ns - N) / Ns | 5sf
      Pd: P + Pf | W
      answer: Pd * s / (1 - s) | W | 0dp
    explain: |
      Air-gap power divides into rotor copper loss and developed power in the ratio s : (1 − s).
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s = ({Ns} − {N}) / {Ns} = {s}
      P~d~ = P~out~ + P~fw~ = {P} × 746 + {Pf} = {Pd}
      P~cu~ = P~d~s / (1 − s) = {Pd} × {s} / (1 − {s}) = {answer}
    wrong:
      Pd * s: 'That applies the slip to the developed power instead of the air-gap power.'
      P * s / (1 - s): 'That takes the shaft output as the developed power, ignoring friction and windage.'
      P * s: 'That applies the slip directly to the shaft output.'

  - stem: >-
      The figure shows the power flow of an induction motor that takes {Pi} at a
      slip of {s}. The stator copper and core losses total {Ps}, and friction and
      windage take {Pf}. What is the efficiency?
    figure: power-flow
    close: true
    cases:
      807: { Pi: 42 kW, s: 3.5%, Ps: 2.1 kW, Pf: 0.9 kW }
      808: { Pi: 18 kW, s: 4.2%, Ps: 1.15 kW, Pf: 0.45 kW }
      809: { Pi: 8.8 kW, s: 4.8%, Ps: 0.68 kW, Pf: 0.24 kW }
    work:
      Pg: Pi - Ps | kW
      Pd: (1 - s) * Pg | kW | 5sf
      answer: (Pd - Pf) / Pi | % | 1dp
    explain: |
      What the stator does not lose crosses the air gap, and the rotor copper takes the fraction s of that.
      P~g~ = {Pi} − {Ps} = {Pg}
      P~d~ = (1 − s)P~g~ = (1 − {s}) × {Pg} = {Pd}
      η = (P~d~ − P~fw~) / P~in~ = ({Pd} − {Pf}) / {Pi} = {answer}
    wrong:
      (Pg - Pf) / Pi: 'That leaves out the rotor copper loss.'
      Pd / Pi: 'That takes the developed power as the output, before friction and windage.'
      1 - s: 'That is 1 − s, which allows for the rotor copper loss alone.'

  - stem: >-
      A {f}, {p}-pole, three-phase wound-rotor motor transfers {Pg} across its air
      gap. Each rotor phase has a resistance of {R} and carries {I}. At what speed
      is the motor running?
    close: true
    cases:
      810: { p: 6, f: 60 Hz, Pg: 32 kW, R: 0.11 Ω, I: 68 A }
      811: { p: 4, f: 60 Hz, Pg: 17 kW, R: 0.14 Ω, I: 42 A }
      812: { p: 8, f: 60 Hz, Pg: 60 kW, R: 0.07 Ω, I: 105 A }
    work:
      Pc: 3 * I^2 * R | kW
      s: Pc / Pg
      Ns: 2 * f / p | rpm
      answer: Ns * (1 - s) | rpm | 0dp
    explain: |
      Slip is the fraction of the air-gap power that is lost in the rotor resistance.
      P~cu~ = 3I²R = 3 × {I}² × {R} / 1000 = {Pc}
      s = P~cu~ / P~g~ = {Pc} / {Pg} = {s}
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      N = N~s~(1 − s) = {Ns} × (1 − {s}) = {answer}
    wrong:
      Ns * (1 - s / 3): 'That counts the copper loss of one rotor phase.'
      Ns * (1 - s / sqrt(3)): 'That multiplies the loss of one phase by √3 instead of 3.'
      Ns * (1 + s): 'That adds the slip speed to the synchronous speed.'

  - stem: >-
      A {f}, {p}-pole, three-phase induction motor draws {I} from a {V} line at
      {pf} power factor while running at {N}. Its stator copper and core losses
      total {Ps}. What electromagnetic torque does it develop?
    cases:
      813: { p: 4, f: 60 Hz, I: 34 A, V: 460 V, pf: 0.85, N: 1730 rpm, Ps: 1400 W }
      814: { p: 6, f: 60 Hz, I: 54 A, V: 230 V, pf: 0.83, N: 1150 rpm, Ps: 1150 W }
      815: { p: 8, f: 60 Hz, I: 75 A, V: 400 V, pf: 0.82, N: 868 rpm, Ps: 2300 W }
    work:
      Pg: sqrt(3) * V * I * pf - Ps | W | 6sf
      w: 4 * pi * f / p | rad/s | 6sf
      answer: Pg / w | N·m | 1dp
    explain: |
      Electromagnetic torque is the air-gap power over the synchronous speed.
      P~g~ = √3VI cos θ − P~stator~ = √3 × {V} × {I} × {pf} − {Ps} = {Pg}
      ω~s~ = 4πf / p = 4π × {f} / {p} = {w}
      T = P~g~ / ω~s~ = {Pg} / {w} = {answer}
    wrong:
      Pg / (2 * pi * N): 'That divides the air-gap power by the rotor speed, which goes with developed power.'
      Pg * (N * p / (2 * f)) / w: 'That divides the developed power by the synchronous speed, which goes with air-gap power.'
      (V * I * pf - Ps) / w: 'That leaves √3 out of the three-phase input.'

  - stem: >-
      A {f}, {p}-pole induction motor delivers {P} to its load while the frequency
      of its rotor currents is {fr}. What is the shaft torque?
    cases:
      816: { p: 4, f: 60 Hz, P: 25 hp, fr: 2.1 Hz }
      817: { p: 6, f: 60 Hz, P: 15 hp, fr: 2.7 Hz }
      818: { p: 8, f: 60 Hz, P: 60 hp, fr: 1.8 Hz }
    work:
      s: fr / f
      N: 2 * f / p * (1 - s) | rpm
      answer: P / (2 * pi * N) | N·m | 1dp
    explain: |
      Shaft torque is the output power over the actual speed, which the rotor frequency reveals.
      s = f~r~ / f = {fr} / {f} = {s}
      N = (120f / p)(1 − s) = (120 × {f} / {p}) × (1 − {s}) = {N}
      T = P / (2πN / 60) = {P} × 746 / (2π × {N} / 60) = {answer}
    wrong:
      P / (4 * pi * f / p): 'That divides the shaft output by the synchronous speed.'
      P / (2 * pi * f * (1 - s)): 'That uses the rotor speed in electrical radians per second, ignoring the poles.'
      P / (4 * pi * f / p * (1 + s)): 'That adds the slip to the synchronous speed.'

  - id: 819
    stem: >-
      Why is the iron loss in the rotor of an induction motor negligible at
      normal running speed?
    answer: 'The rotor flux alternates at a very low frequency'
    explain: |
      Hysteresis loss varies with frequency and eddy-current loss with its square.
      The rotor iron sees slip frequency, typically 1 to 3 Hz, while the stator iron sees the full line frequency.
    wrong:
      'The rotor carries a small part of the stator flux': 'Nearly all the stator flux crosses the gap and passes through the rotor.'
      'The rotor bars shield the core from the flux': 'The working flux passes between the bars and through the core.'
      'The rotor has much thinner laminations': 'Rotor and stator are usually punched from the same sheet.'

  - id: 820
    stem: >-
      An oversized induction motor runs at one quarter of its rated load. Why is
      its power factor much lower than the nameplate value?
    answer: 'Its magnetizing current stays nearly the same'
    explain: |
      The voltage fixes the flux, so the reactive current that sets it up hardly depends on load.
      At light load the in-phase current is small, and the total current lags by a large angle.
    wrong:
      'Its magnetizing current rises sharply as load is removed': 'Magnetizing current follows the voltage and barely changes with load.'
      'Its rotor reactance rises as the slip becomes smaller': 'Rotor reactance is sX~2~, which falls with the slip.'
      'Its air-gap flux falls in proportion to the shaft load': 'Flux is set by voltage and frequency, not by load.'

  - id: 821
    stem: >-
      One supply fuse opens while a three-phase induction motor is running at
      half load. What does the motor do until its protection acts?
    answer: 'It keeps running, with more current in the other lines'
    explain: |
      A motor that is already turning develops torque from a single-phase supply.
      Two lines must now carry all the power, and the backward field adds rotor heating. Once stopped, it cannot restart.
    wrong:
      'It keeps running, with reduced current in the other lines': 'The load needs the same power, so the remaining lines carry more.'
      'It stalls at once, with locked-rotor current in the other lines': 'Single-phase torque is zero at rest, but at speed it can carry half load.'
      'It reverses, with a surge of current in the other lines': 'Reversal needs two lines interchanged, not one opened.'
