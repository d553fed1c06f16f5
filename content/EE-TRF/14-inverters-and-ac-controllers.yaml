skill: Inverters and AC controllers
problems:
  - stem: >-
      In the inverter shown, S~1~ and S~2~ close for one half cycle and S~3~ and
      S~4~ for the other, at {f}. If V~s~ = {V}, R = {R} and L = {L}, what is the
      rms value of the fundamental load current?
    figure: bridge-inverter
    const: { f: 60 Hz }
    cases:
      1401: { V: 220 V, R: 10 Ω, L: 20 mH }
      1402: { V: 125 V, R: 6 Ω, L: 25 mH }
      1403: { V: 48 V, R: 4 Ω, L: 6 mH }
    work:
      V1: 4 * V / (pi * sqrt(2)) | V | 5sf
      Lh: L | H | 3dp
      X: 2 * pi * f * Lh | Ω | 5sf
      Z: hypot(R, X) | Ω | 5sf
      answer: V1 / Z | A | 3sf
    explain: |
      The load sees a square wave of ±V~s~, whose fundamental has a peak of 4V~s~/π.
      V~1~ = 4V~s~ / (π√2) = 4 × {V} / (π × √2) = {V1}
      X = 2πfL = 2π × {f} × {Lh} = {X}
      Z = √(R² + X²) = √({R}^2^ + {X}^2^) = {Z}
      I~1~ = V~1~ / Z = {V1} / {Z} = {answer}
    wrong:
      V / Z: 'That uses the rms value of the whole square wave, harmonics included.'
      4 * V / (pi * Z): 'That is the peak of the fundamental current.'
      V1 / (2 * Z): 'That is for a half bridge, whose load sees half the DC voltage.'

  - stem: >-
      A three-phase two-level inverter on a {V} DC bus uses sinusoidal PWM. The
      reference waves peak at {Vr} and the triangular carrier at {Vc}. What is
      the rms fundamental line-to-line output voltage?
    cases:
      1404: { V: 650 V, Vr: 4.5 V, Vc: 5 V }
      1405: { V: 560 V, Vr: 6 V, Vc: 8 V }
      1406: { V: 325 V, Vr: 3.4 V, Vc: 4 V }
    work:
      m: Vr / Vc | 2dp
      Vp: m * V / 2 | V | 6sf
      answer: sqrt(3) * Vp / sqrt(2) | V | 0dp
    explain: |
      Each leg swings about the midpoint of the bus, so its fundamental peaks at the modulation index times half the bus voltage.
      m = V~ref~ / V~carrier~ = {Vr} / {Vc} = {m}
      V~peak~ = mV~dc~ / 2 = {m} × {V} / 2 = {Vp}
      V~L~ = √3 V~peak~ / √2 = √3 × {Vp} / √2 = {answer}
    wrong:
      sqrt(3) * Vp: 'That is the peak of the line voltage.'
      Vp / sqrt(2): 'That is the rms voltage from line to neutral.'
      m * V / sqrt(2): 'That is the output of a single-phase full bridge, whose legs are 180° apart instead of 120°.'

  - stem: >-
      A three-phase bridge inverter with 180° conduction feeds a balanced wye of
      {R} resistors, with the neutral isolated, from a {V} DC source. What total
      power does the load take?
    cases:
      1407: { R: 14 Ω, V: 220 V }
      1408: { R: 22 Ω, V: 500 V }
      1409: { R: 6.5 Ω, V: 125 V }
    work:
      Re: R + R / 2 | Ω
      answer: V^2 / Re | W | 0dp
    explain: |
      Three switches conduct at every instant, so the source always sees one phase in series with the other two in parallel.
      R~eq~ = R + R / 2 = {R} + {R} / 2 = {Re}
      P = V² / R~eq~ = {V}^2^ / {Re} = {answer}
    wrong:
      V^2 / (2 * R): 'That is for 120° conduction, where two phases are in series and the third is idle.'
      6 * V^2 / (pi^2 * R): 'That is the fundamental power, but the harmonics heat the resistors too.'
      2 * V^2 / (9 * R): 'That is the power in one phase.'

  - stem: >-
      A heater takes {P} when connected directly to an AC supply. What power
      does it take through a triac fired {a} after each voltage zero? Assume
      that its resistance is constant.
    cases:
      1410: { P: 2000 W, a: 65° }
      1411: { P: 3500 W, a: 50° }
      1412: { P: 1500 W, a: 70° }
    work:
      a2: 2 * a | °
      k: 1 - a / pi + sin(a2) / (2 * pi) | 5sf
      answer: k * P | W | 0dp
    explain: |
      Power follows the mean of v², so integrate sin²θ from α to 180° to find the fraction k of full power.
      k = 1 − α / 180° + (sin 2α) / (2π) = 1 − {a} / 180° + (sin {a2}) / (2π) = {k}
      P = kP~full~ = {k} × {P} = {answer}
    wrong:
      P * (1 - a / pi): 'That makes the power proportional to the conduction angle.'
      P * ((1 + cos(a)) / 2)^2: 'That squares the ratio of the average voltages instead of the rms voltages.'
      P * k / 2: 'That is for one SCR, but a triac conducts in both half cycles.'

  - stem: >-
      An integral-cycle controller connects a furnace element of {R} to a {V}
      supply for {n} cycles, then blocks for {m} cycles. Over the whole pattern,
      what apparent power does the supply deliver?
    cases:
      1413: { R: 8 Ω, V: 230 V, n: 9, m: 16 }
      1414: { R: 22 Ω, V: 400 V, n: 21, m: 9 }
      1415: { R: 26 Ω, V: 460 V, n: 18, m: 22 }
    work:
      k: n / (n + m) | 2dp
      I: V / R * sqrt(k) | A | 5sf
      answer: V * I | VA | 0dp
    explain: |
      The supply keeps its full voltage while the rms current falls as √k, so the power factor is √k even with a resistive load.
      k = on cycles / all cycles = {n} / ({n} + {m}) = {k}
      I~rms~ = (V / R)√k = ({V} / {R}) × √{k} = {I}
      S = VI~rms~ = {V} × {I} = {answer}
    wrong:
      k * V^2 / R: 'That is the real power, which assumes unity power factor at the supply.'
      V^2 / R: 'That is the apparent power during the on cycles.'
      (k * V)^2 / R: 'That scales both the voltage and the current by the on fraction.'

  - id: 1416
    stem: >-
      Why does an inverter controller leave a short dead time between turning
      off one transistor of a leg and turning on the other?
    answer: 'To avoid shorting the DC bus'
    explain: |
      A transistor goes on conducting briefly after its gate drive is removed.
      The two devices of a leg are in series across the bus, so any overlap lets a destructive shoot-through current flow.
    wrong:
      'To let the load current reach zero': 'An inductive load current keeps flowing, through a diode, during the dead time.'
      'To reduce low-order harmonics': 'Dead time distorts the output and adds such harmonics.'
      'To let the bus capacitor recharge': 'The source recharges it whatever the state of the leg.'

  - id: 1417
    stem: >-
      In a voltage-source inverter that feeds an inductive load, what do the
      diodes connected in antiparallel with the transistors do?
    answer: 'Carry the lagging current after the voltage reverses'
    explain: |
      The current in an inductive load cannot reverse at the instant when the switches change over.
      Until it does, it flows through the diodes and returns stored energy to the DC bus.
    wrong:
      'Block reverse current from flowing into the DC bus': 'They are the very path by which current returns to the bus.'
      'Share the forward current with their transistors': 'They point the other way and cannot conduct in that direction.'
      'Filter the carrier ripple from the output voltage': 'Diodes store no energy; the load inductance smooths the current.'

  - id: 1418
    stem: >-
      A gearless ore mill needs several megawatts at 0 to 6 Hz from a 60 Hz
      supply. Which converter provides this with line-commutated thyristors and
      no DC link?
    answer: 'A three-phase cycloconverter'
    explain: |
      A cycloconverter pieces each output wave together from segments of the supply voltages.
      The waveform is good up to about a third of the supply frequency, which suits large, slow drives.
    wrong:
      'An AC voltage controller': 'It has no DC link, but its phase control varies the voltage at the supply frequency.'
      'A current-source inverter': 'It is fed by a rectifier through a DC link inductor.'
      'A nine-switch matrix converter': 'It has no DC link, but it needs switches that can be turned off by their gates.'

  - id: 1419
    stem: >-
      Why does a double-conversion UPS have no transfer time when the utility
      supply fails?
    answer: 'Its inverter is already carrying the load'
    explain: |
      In normal service the power passes through a rectifier and then an inverter, with the battery on the DC link between them.
      When the rectifier stops, the battery holds up the link and nothing on the output side is switched.
    wrong:
      'Its static bypass switch operates instantly': 'The bypass moves the load to the utility if the inverter fails or is overloaded.'
      'Its inverter starts at the next voltage zero': 'An inverter that must start belongs to a standby UPS, which has a short break.'
      'Its transformer stores a few cycles of energy': 'That ride-through belongs to a ferroresonant UPS.'
