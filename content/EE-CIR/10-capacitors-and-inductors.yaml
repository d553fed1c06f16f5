skill: Capacitors and inductors
problems:
  - stem: >-
      The capacitors shown, C~1~ = {C1}, C~2~ = {C2} and C~3~ = {C3}, were
      uncharged before the {E} source was connected. What is the voltage across
      C~1~?
    figure: three-capacitors
    cases:
      1001: { E: 120 V, C1: 4 μF, C2: 6 μF, C3: 10 μF }
      1002: { E: 48 V, C1: 10 μF, C2: 22 μF, C3: 15 μF }
      1003: { E: 250 V, C1: 3 μF, C2: 5 μF, C3: 4 μF }
    work:
      Cp: C2 + C3 | μF
      answer: E * Cp / (C1 + Cp) | V
    explain: |
      Capacitances in series hold equal charges, so the smaller one takes the larger share of the voltage.
      C~p~ = C~2~ + C~3~ = {C2} + {C3} = {Cp}
      V~1~ = EC~p~ / (C~1~ + C~p~) = {E} × {Cp} / ({C1} + {Cp}) = {answer}
    wrong:
      E * C1 / (C1 + Cp): 'That shares the voltage in proportion to capacitance, which gives the voltage across C~2~ and C~3~.'
      E * parallel(C2, C3) / (C1 + parallel(C2, C3)): 'That combines C~2~ and C~3~ by product over sum, but parallel capacitances add.'
      E * C2 / (C1 + C2): 'That leaves out C~3~, which also draws its charge through C~1~.'

  - stem: >-
      A {C1} capacitor is charged to {V} and removed from the supply. It is then
      connected through a resistor across an uncharged {C2} capacitor. How much
      energy has the resistor dissipated once the current stops?
    cases:
      1004: { C1: 100 μF, C2: 300 μF, V: 200 V }
      1005: { C1: 220 μF, C2: 330 μF, V: 300 V }
      1006: { C1: 500 μF, C2: 2000 μF, V: 120 V }
    work:
      F1: C1 | F
      Ft: C1 + C2 | F
      Vf: V * C1 / (C1 + C2) | V
      W1: F1 * V^2 / 2 | J
      W2: Ft * Vf^2 / 2 | J
      answer: W1 - W2 | J
    explain: |
      The charge is conserved, and the resistor takes the difference in stored energy.
      C~1~ = {F1} and C~1~ + C~2~ = {C1} + {C2} = {Ft}
      V~f~ = C~1~V / (C~1~ + C~2~) = {F1} × {V} / {Ft} = {Vf}
      Before: ½C~1~V² = 0.5 × {F1} × {V}² = {W1}
      After: ½(C~1~ + C~2~)V~f~² = 0.5 × {Ft} × {Vf}² = {W2}
      Heat = {W1} − {W2} = {answer}
    wrong:
      W1 / 2: 'Exactly half is lost only when the two capacitances are equal.'
      W2: 'That is the energy still stored in the two capacitors.'
      W1 - F1 * Vf^2 / 2: 'That is all the energy that leaves the first capacitor, part of which the second one stores.'

  - stem: >-
      A {C} capacitor starts at {V0}. A charging current then rises uniformly
      from zero to {I} in {t}. What is the capacitor voltage at the end of this
      time?
    cases:
      1007: { C: 500 μF, V0: 5 V, I: 0.3 A, t: 40 ms }
      1008: { C: 2000 μF, V0: 12 V, I: 1.5 A, t: 80 ms }
      1009: { C: 250 μF, V0: 8 V, I: 0.4 A, t: 25 ms }
    work:
      F: C | F
      ts: t | s
      Q: I * ts / 2 | C
      answer: V0 + Q / F | V
    explain: |
      The voltage rises by the added charge over C, and that charge is the area under the current ramp.
      C = {C} = {F} and t = {t} = {ts}
      ΔQ = ½It = 0.5 × {I} × {ts} = {Q}
      v = V~0~ + ΔQ / C = {V0} + {Q} / {F} = {answer}
    wrong:
      V0 + 2 * Q / F: 'That holds the current at its peak for the whole time, but its average is half the peak.'
      Q / F: 'That is the rise in voltage, without the initial {V0}.'
      Q / F - V0: 'That subtracts the initial voltage, although the current adds to the existing charge.'

  - stem: >-
      The current in a coil of {R} and {L} is raised uniformly from {I1} to {I2}
      in {t}. What is the voltage across the coil just before the ramp ends?
    cases:
      1010: { R: 4 Ω, L: 0.5 H, I1: 2 A, I2: 8 A, t: 0.06 s }
      1011: { R: 12 Ω, L: 2 H, I1: 1 A, I2: 5 A, t: 0.25 s }
      1012: { R: 1.5 Ω, L: 0.2 H, I1: 5 A, I2: 20 A, t: 0.04 s }
    work:
      vL: L * (I2 - I1) / t | V
      vR: I2 * R | V
      answer: vL + vR | V
    explain: |
      A real coil needs v = iR + L di/dt, with i taken at the instant in question.
      L di/dt = {L} × ({I2} − {I1}) / {t} = {vL}
      iR = {I2} × {R} = {vR}
      v = {vR} + {vL} = {answer}
    wrong:
      vL: 'That is the inductive voltage, without the drop in the resistance.'
      vR: 'That is the voltage after the current has become steady.'
      vL + (I1 + I2) / 2 * R: 'That uses the average current, which gives the voltage halfway through the ramp.'

  - stem: >-
      The circuit shown has reached its DC steady state, with E = {E}, R~1~ =
      {R1}, R~2~ = {R2}, L = {L} and C = {C}. What total energy is stored?
    figure: steady-state
    cases:
      1013: { E: 120 V, R1: 10 Ω, R2: 20 Ω, L: 0.5 H, C: 500 μF }
      1014: { E: 48 V, R1: 4 Ω, R2: 12 Ω, L: 0.2 H, C: 2000 μF }
      1015: { E: 250 V, R1: 20 Ω, R2: 30 Ω, L: 0.8 H, C: 400 μF }
    work:
      F: C | F
      I: E / (R1 + R2) | A
      V: I * R2 | V
      answer: L * I^2 / 2 + F * V^2 / 2 | J
    explain: |
      In the DC steady state the inductor acts as a short circuit and the capacitor as an open circuit.
      I = E / (R~1~ + R~2~) = {E} / ({R1} + {R2}) = {I}
      V~C~ = IR~2~ = {I} × {R2} = {V}
      C = {C} = {F}
      W = ½LI² + ½CV~C~² = 0.5 × {L} × {I}² + 0.5 × {F} × {V}² = {answer}
    wrong:
      L * I^2 / 2 + F * E^2 / 2: 'That charges the capacitor to E, but R~1~ drops part of the source voltage.'
      L * I^2 / 2: 'That leaves out the capacitor, which stores energy even though it carries no current.'
      F * V^2 / 2: 'That leaves out the inductor, which stores energy even though it has no voltage.'

  - stem: >-
      A {C} supercapacitor bank charged to {V1} feeds a converter that draws a
      constant {P}. The converter shuts down when its input falls to {V2}. How
      long does it run?
    cases:
      1016: { C: 58 F, V1: 16 V, V2: 10 V, P: 60 W }
      1017: { C: 165 F, V1: 48 V, V2: 32 V, P: 2000 W }
      1018: { C: 10 F, V1: 24 V, V2: 18 V, P: 45 W }
    work:
      W: C * (V1^2 - V2^2) / 2 | J
      answer: W / P | s
    explain: |
      At constant power, the running time is the energy released between the two voltages divided by the power.
      W = ½C(V~1~² − V~2~²) = 0.5 × {C} × ({V1}² − {V2}²) = {W}
      t = W / P = {W} / {P} = {answer}
    wrong:
      C * (V1 - V2)^2 / (2 * P): 'That squares the difference of the voltages instead of subtracting their squares.'
      C * V1^2 / (2 * P): 'That uses all the stored energy, but some remains at {V2}.'
      C * (V1 - V2) * V1 / P: 'That holds the current at its starting value, but it rises as the voltage falls.'

  - stem: >-
      An inductor L~1~ = {L1} is in series with a parallel pair, L~2~ = {L2} and
      L~3~ = {L3}. All are ideal, uncoupled and without initial current. A
      constant {V} is applied to the combination. What is the current in L~2~
      after {t}?
    cases:
      1019: { L1: 0.4 H, L2: 0.3 H, L3: 0.6 H, V: 24 V, t: 0.15 s }
      1020: { L1: 0.3 H, L2: 2 H, L3: 3 H, V: 48 V, t: 0.25 s }
      1021: { L1: 0.25 H, L2: 0.2 H, L3: 0.6 H, V: 12 V, t: 0.08 s }
    work:
      L: L1 + parallel(L2, L3) | H
      I: V * t / L | A
      answer: I * L3 / (L2 + L3) | A
    explain: |
      Uncoupled inductors combine and share current as resistors do, and a constant voltage ramps the current.
      L = L~1~ + L~2~L~3~ / (L~2~ + L~3~) = {L1} + {L2} × {L3} / ({L2} + {L3}) = {L}
      i = Vt / L = {V} × {t} / {L} = {I}
      i~2~ = iL~3~ / (L~2~ + L~3~) = {I} × {L3} / ({L2} + {L3}) = {answer}
    wrong:
      I * L2 / (L2 + L3): 'That is the current in L~3~; the smaller inductance takes the larger share.'
      I: 'That is the total current, which flows in L~1~.'
      V * t / L2: 'That puts the whole {V} across L~2~, although L~1~ takes part of it.'

  - id: 1022
    stem: >-
      A switch operates in a circuit of resistors, inductors and capacitors. All
      voltages and currents stay finite. Which two quantities must be the same
      just after the switching as just before it?
    answer: 'Capacitor voltage and inductor current'
    explain: |
      Since i = C dv/dt, a jump in capacitor voltage would take an infinite current.
      Since v = L di/dt, a jump in inductor current would take an infinite voltage.
    wrong:
      'Capacitor current and inductor voltage': 'Both of these can jump, since neither fixes the stored energy.'
      'Capacitor charge and inductor voltage': 'The charge is continuous, but the inductor voltage jumps when the slope of its current changes.'
      'Capacitor current and inductor flux': 'The flux is continuous, but the capacitor current jumps when the slope of its voltage changes.'

  - id: 1023
    stem: >-
      Two real capacitors of equal capacitance are left in series on a DC bus
      for a very long time. One ends up with most of the voltage. Which one?
    answer: 'The one with the higher leakage resistance'
    explain: |
      Once charging has ended, the same small leakage current flows through both capacitors.
      The voltage then divides as the leakage resistances do, which is why balancing resistors are fitted across series capacitors.
    wrong:
      'The one with the lower leakage resistance': 'The leakier capacitor loses charge faster and ends with less voltage.'
      'The one with the higher series resistance': 'The tiny steady current drops almost nothing in the series resistance.'
      'The one nearer the positive terminal': 'Position in a series circuit does not affect the share of voltage.'

  - id: 1024
    stem: >-
      The voltage across an ideal capacitor rises at a steady rate, holds
      constant for a while, then falls at a steady rate. What is the current
      into its positive plate in these three intervals?
    answer: 'Constant positive, zero, constant negative'
    explain: |
      Capacitor current is i = C dv/dt, so it follows the slope of the voltage.
      A straight ramp has a constant slope, and a level voltage has none.
    wrong:
      'Steadily rising, constant, steadily falling': 'That is the current of a resistor, which follows the voltage itself.'
      'Constant positive, zero, constant positive': 'A falling voltage means that charge is leaving, so the current reverses.'
      'Decaying positive, zero, decaying negative': 'Decaying pulses come from voltage steps applied through a resistor.'
