skill: RL transients
problems:
  - stem: >-
      A coil of {R} and {L} is switched onto a {V} DC supply. What current flows
      {t} after the switch closes?
    cases:
      1201: { R: 20 Ω, L: 4 H, V: 120 V, t: 0.3 s }
      1202: { R: 8 Ω, L: 0.4 H, V: 24 V, t: 0.02 s }
      1203: { R: 50 Ω, L: 12 H, V: 250 V, t: 0.6 s }
      1204: { R: 12 Ω, L: 1.5 H, V: 48 V, t: 0.225 s }
    work:
      If: V / R | A
      tau: L / R | s
      x: t / tau
      answer: If * (1 - exp(-x)) | A
    explain: |
      The current in a coil rises exponentially from zero toward V/R.
      I~f~ = V / R = {V} / {R} = {If}
      τ = L / R = {L} / {R} = {tau}
      t/τ = {t} / {tau} = {x}
      i = I~f~(1 − e^−t/τ^) = {If} × (1 − e^−{x}^) = {answer}
    wrong:
      If * exp(-x): 'That uses the decay formula, but this current is growing.'
      If * (1 - exp(-1 / x)): 'That inverts the exponent, using τ/t for t/τ.'
      If * (1 - exp(-1)): 'That is the current after exactly one time constant, {tau}.'

  - stem: >-
      A relay coil of {R} is switched onto {V} DC. Its current reaches the
      pickup value of {I} after {t}. What is the inductance of the coil, taken
      as constant until pickup?
    cases:
      1205: { R: 200 Ω, V: 24 V, I: 0.09 A, t: 8 ms }
      1206: { R: 400 Ω, V: 48 V, I: 0.1 A, t: 12 ms }
      1207: { R: 80 Ω, V: 12 V, I: 0.12 A, t: 6 ms }
    work:
      If: V / R | A
      ts: t | s
      x: ln(If / (If - I))
      answer: R * ts / x | H
    explain: |
      Solve i = I~f~(1 − e^−t/τ^) for the number n of time constants, then use τ = L/R.
      I~f~ = V / R = {V} / {R} = {If}
      n = ln(I~f~ / (I~f~ − i)) = ln({If} / ({If} − {I})) = {x}
      t = {t} = {ts}
      L = Rt / n = {R} × {ts} / {x} = {answer}
    wrong:
      V * ts / I: 'That keeps the initial rate of rise V/L all the way to pickup.'
      R * ts: 'That takes the pickup time as one time constant.'
      R * ts / ln(If / I): 'That uses the decay formula, i = I~f~e^−t/τ^, for a growing current.'

  - stem: >-
      The field winding shown has R = {R} and L = {L}, with a discharge resistor
      R~d~ = {Rd}. Switch S has long been closed on E = {E}. What is the
      magnitude of the voltage across the winding terminals just after S opens?
    figure: field-discharge
    cases:
      1208: { R: 50 Ω, L: 10 H, Rd: 150 Ω, E: 250 V }
      1209: { R: 25 Ω, L: 6 H, Rd: 100 Ω, E: 125 V }
      1210: { R: 110 Ω, L: 20 H, Rd: 270 Ω, E: 220 V }
    work:
      I: E / R | A
      answer: I * Rd | V
    explain: |
      The winding current cannot jump, so all of it is forced through R~d~, which lies across the terminals.
      I~0~ = E / R = {E} / {R} = {I}
      V = I~0~R~d~ = {I} × {Rd} = {answer}
    wrong:
      I * (R + Rd): 'That is the emf induced in L, part of which is dropped inside the winding.'
      E: 'That keeps the voltage continuous, but it is the current that an inductor holds.'
      E * Rd / (R + Rd): 'That finds the starting current as E/(R + R~d~), but the winding had the full E across it.'

  - stem: >-
      A lifting magnet of {R} and {L} carries {I0} when it is switched from its
      supply to a {Rd} discharge resistor. It drops its load when the current
      falls to {I1}. How long does this take?
    cases:
      1211: { R: 5 Ω, L: 6 H, I0: 46 A, Rd: 15 Ω, I1: 8 A }
      1212: { R: 10 Ω, L: 9 H, I0: 22 A, Rd: 20 Ω, I1: 5 A }
      1213: { R: 4 Ω, L: 7 H, I0: 60 A, Rd: 10 Ω, I1: 12 A }
    work:
      tau: L / (R + Rd) | s
      answer: tau * ln(I0 / I1) | s
    explain: |
      The current decays as I~0~e^−t/τ^ through the coil and the discharge resistor in series.
      τ = L / (R + R~d~) = {L} / ({R} + {Rd}) = {tau}
      t = τ ln(I~0~ / i) = {tau} × ln({I0} / {I1}) = {answer}
    wrong:
      L / Rd * ln(I0 / I1): 'That leaves the resistance of the coil out of the discharge loop.'
      L / parallel(R, Rd) * ln(I0 / I1): 'That puts the two resistances in parallel, but the decaying current passes through them in series.'
      tau * ln(I0 / (I0 - I1)): 'That is the time for the current to fall by {I1}, not to {I1}.'

  - stem: >-
      In the circuit shown, E = {E}, R~1~ = {R1}, R~2~ = {R2} and L = {L}.
      Switch S has long been open. What is the inductor current {t} after S
      closes?
    figure: rl-bypass
    cases:
      1214: { E: 60 V, R1: 10 Ω, R2: 20 Ω, L: 2 H, t: 0.1 s }
      1215: { E: 48 V, R1: 6 Ω, R2: 10 Ω, L: 1.5 H, t: 0.1 s }
      1216: { E: 120 V, R1: 12 Ω, R2: 18 Ω, L: 0.6 H, t: 0.03 s }
    work:
      I0: E / (R1 + R2) | A
      If: E / R1 | A
      x: t * R1 / L
      answer: If + (I0 - If) * exp(-x) | A
    explain: |
      The current moves from its old steady value to its new one, with the time constant of the new circuit.
      I~0~ = E / (R~1~ + R~2~) = {E} / ({R1} + {R2}) = {I0}
      I~f~ = E / R~1~ = {E} / {R1} = {If}
      t/τ = tR~1~ / L = {t} × {R1} / {L} = {x}
      i = I~f~ + (I~0~ − I~f~)e^−t/τ^ = {If} + ({I0} − {If}) × e^−{x}^ = {answer}
    wrong:
      If * (1 - exp(-x)): 'That starts from zero, but {I0} is already flowing.'
      If + (I0 - If) * exp(-t * (R1 + R2) / L): 'That keeps R~2~ in the time constant after the switch has shorted it.'
      I0 + If * (1 - exp(-x)): 'That adds a full rise of {If} to the initial current, which would pass the final value.'

  - stem: >-
      A coil of {R} and {L} is switched onto {V} DC. At what rate is energy
      being stored in its magnetic field at the instant when the current is
      {I}?
    cases:
      1217: { R: 10 Ω, L: 2 H, V: 120 V, I: 8 A }
      1218: { R: 6 Ω, L: 0.5 H, V: 48 V, I: 5 A }
      1219: { R: 40 Ω, L: 8 H, V: 220 V, I: 4 A }
    work:
      vL: V - I * R | V
      answer: vL * I | W
    explain: |
      The field takes energy at the rate v~L~i, where v~L~ is the supply voltage less the resistive drop.
      v~L~ = V − iR = {V} − {I} × {R} = {vL}
      p = v~L~i = {vL} × {I} = {answer}
    wrong:
      V * I: 'That is the whole input power, including the heat in the resistance.'
      I^2 * R: 'That is the rate at which heat is produced.'
      vL * I / 2: 'That keeps the ½ of ½Li², which cancels when the energy is differentiated.'

  - stem: >-
      In the circuit shown, E = {E}, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      L = {L}. No current flows until S closes. What is the voltage across L
      at {t} after closing?
    figure: rl-tee
    cases:
      1220: { E: 36 V, R1: 6 Ω, R2: 12 Ω, R3: 5 Ω, L: 2 H, t: 0.3 s }
      1221: { E: 100 V, R1: 30 Ω, R2: 20 Ω, R3: 8 Ω, L: 4 H, t: 0.1 s }
      1222: { E: 120 V, R1: 10 Ω, R2: 15 Ω, R3: 9 Ω, L: 0.5 H, t: 0.04 s }
    work:
      Vt: E * R2 / (R1 + R2) | V
      Rt: R3 + parallel(R1, R2) | Ω
      x: t * Rt / L
      answer: Vt * exp(-x) | V
    explain: |
      The inductor first acts as an open circuit and takes the Thévenin voltage, which then decays.
      V~Th~ = ER~2~ / (R~1~ + R~2~) = {E} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~3~ + R~1~R~2~ / (R~1~ + R~2~) = {R3} + {R1} × {R2} / ({R1} + {R2}) = {Rt}
      t/τ = tR~Th~ / L = {t} × {Rt} / {L} = {x}
      v~L~ = V~Th~e^−t/τ^ = {Vt} × e^−{x}^ = {answer}
    wrong:
      E * exp(-x): 'That starts from the full {E}, but R~1~ and R~2~ divide it from the first instant.'
      Vt * exp(-t * R3 / L): 'That takes the time constant as L/R~3~, leaving out R~1~ and R~2~.'
      Vt: 'That is the voltage at the instant of closing.'

  - stem: >-
      A winding of {R} and {L} is switched onto a DC supply. How long does its
      stored energy take to reach {f} of the final value?
    cases:
      1223: { R: 20 Ω, L: 8 H, f: 50% }
      1224: { R: 60 Ω, L: 15 H, f: 80% }
      1225: { R: 5 Ω, L: 3 H, f: 36% }
    work:
      d: f
      k: sqrt(d)
      tau: L / R | s
      answer: -tau * ln(1 - k) | s
    explain: |
      Stored energy follows i², so the current must reach the square root of the energy fraction.
      i / I~f~ = √{d} = {k}
      τ = L / R = {L} / {R} = {tau}
      t = τ ln(1 / (1 − i/I~f~)) = {tau} × ln(1 / (1 − {k})) = {answer}
    wrong:
      -tau * ln(1 - d): 'That is when the current, not the energy, reaches {f} of its final value.'
      -tau * ln(1 - d) / 2: 'That takes the square of 1 − e^−t/τ^ to be 1 − e^−2t/τ^.'
      -tau * ln(1 - d^2): 'That squares the energy fraction instead of taking its square root.'

  - id: 1226
    stem: >-
      A freewheeling diode is added across a DC relay coil to protect the
      transistor that switches it. What side effect does the diode have?
    answer: 'The relay takes longer to release'
    explain: |
      At turn-off the diode lets the coil current circulate, with less than a volt across the coil terminals.
      Without a large reverse voltage the current decays slowly, so the armature holds in for longer.
    wrong:
      'The relay takes longer to pull in': 'The diode is reverse-biased while the supply is on and does not affect the rise.'
      'The steady coil current is lower': 'The diode is across the coil, not in series, and drops none of the supply.'
      'The coil current briefly reverses': 'The coil voltage reverses, but its current keeps the same direction as it decays.'

  - id: 1227
    stem: >-
      A resistor equal to the coil resistance is put in series with a DC
      solenoid, and the supply voltage is doubled. How does the current behave
      now, compared with before?
    answer: 'It approaches the same final value twice as fast'
    explain: |
      Doubling both the voltage and the resistance leaves the final current V/R unchanged.
      The time constant L/R is halved, which is the principle of forcing a coil.
    wrong:
      'It approaches the same final value half as fast': 'More resistance slows an RC circuit, but it shortens L/R.'
      'It approaches twice the final value just as fast': 'That is the effect of doubling the voltage without adding the resistor.'
      'It approaches half the final value twice as fast': 'That is the effect of adding the resistor without raising the voltage.'

  - id: 1228
    stem: >-
      A switch arcs far more when it opens a DC electromagnet than when it opens
      a heater of the same voltage and current. Why?
    answer: 'Falling flux induces a voltage that sustains the current'
    explain: |
      An inductor opposes a change in its current with a voltage L di/dt.
      A sudden break raises that voltage until the gap conducts, and the stored energy ½LI² feeds the arc.
    wrong:
      'The coil current jumps to several times its steady value': 'The current cannot jump; it is the voltage that rises sharply.'
      'The coil resistance falls as the core loses its flux': 'The resistance of the wire does not depend on the flux in the core.'
      'The charge stored between the turns empties into the gap': 'The energy in that capacitance is tiny beside the energy in the magnetic field.'
