skill: Synchronous motor excitation
problems:
  - stem: >-
      A factory takes {P} at {pf} lagging power factor. A synchronous motor that
      draws {Pm} at {pfm} leading is added. What is the new lagging power factor
      of the factory?
    cases:
      601: { P: 800 kW, pf: 0.7, Pm: 200 kW, pfm: 0.8 }
      602: { P: 1500 kW, pf: 0.65, Pm: 350 kW, pfm: 0.85 }
      603: { P: 450 kW, pf: 0.76, Pm: 130 kW, pfm: 0.8 }
    work:
      Q: P * tan(acos(pf)) | kVAR | 5sf
      Qm: Pm * tan(acos(pfm)) | kVAR | 5sf
      Pt: P + Pm | kW
      Qt: Q - Qm | kVAR | 5sf
      answer: Pt / hypot(Pt, Qt) | 3dp
    explain: |
      The motor adds real power, and its leading reactive power cancels part of the lagging reactive power.
      Q~L~ = {P} × tan(cos^−1^ {pf}) = {Q}
      Q~m~ = {Pm} × tan(cos^−1^ {pfm}) = {Qm}
      P = {P} + {Pm} = {Pt}
      Q = {Q} − {Qm} = {Qt}
      pf = P / √(P² + Q²) = {Pt} / √({Pt}² + {Qt}²) = {answer}
    wrong:
      Pt / hypot(Pt, Q + Qm): 'That adds the reactive power of the motor as if it were lagging.'
      P / hypot(P, Qt): 'That leaves the real power of the motor out of the total.'
      Pt / hypot(Pt, Q): 'That ignores the reactive power of the motor, as if it ran at unity power factor.'

  - stem: >-
      A plant takes {P} at {pf1} lagging power factor. A new synchronous motor
      will draw {Pm} to drive a compressor and must also raise the overall power
      factor to {pf2} lagging. What apparent power must the motor be rated for?
    cases:
      604: { P: 1200 kW, pf1: 0.72, Pm: 400 kW, pf2: 0.92 }
      605: { P: 600 kW, pf1: 0.7, Pm: 190 kW, pf2: 0.9 }
      606: { P: 2000 kW, pf1: 0.78, Pm: 650 kW, pf2: 0.95 }
    work:
      Q1: P * tan(acos(pf1)) | kVAR | 6sf
      Q2: (P + Pm) * tan(acos(pf2)) | kVAR | 6sf
      Qm: Q1 - Q2 | kVAR | 5sf
      answer: hypot(Pm, Qm) | kVA | 0dp
    explain: |
      The motor carries its own real power and supplies the reactive power that the line may no longer deliver.
      Q~1~ = {P} × tan(cos^−1^ {pf1}) = {Q1}
      Q~2~ = ({P} + {Pm}) × tan(cos^−1^ {pf2}) = {Q2}
      Q~m~ = Q~1~ − Q~2~ = {Q1} − {Q2} = {Qm}
      S~m~ = √(P~m~² + Q~m~²) = √({Pm}² + {Qm}²) = {answer}
    wrong:
      Qm: 'That is the reactive part alone; the motor also carries {Pm}.'
      hypot(Pm, Q1 - P * tan(acos(pf2))): 'That finds the final reactive power without adding the motor to the real power.'
      Pm + Qm: 'That adds the real and reactive powers of the motor arithmetically.'

  - stem: >-
      A {VL}, wye-connected synchronous motor with X~s~ = {Xs} per phase draws
      {P}. On open circuit at rated speed, a field current of {F} gives rated
      voltage. Neglecting resistance and saturation, what field current makes the
      armature current least at this load?
    cases:
      607: { VL: 460 V, Xs: 2.6 Ω, P: 60 kW, F: 6.5 A }
      608: { VL: 2300 V, Xs: 11 Ω, P: 400 kW, F: 24 A }
      609: { VL: 400 V, Xs: 2.4 Ω, P: 45 kW, F: 4.2 A }
    work:
      V: VL / sqrt(3) | V | 5sf
      I: P / (sqrt(3) * VL) | A | 5sf
      E: hypot(V, I * Xs) | V | 5sf
      answer: F * E / V | A | 3sf
    explain: |
      The armature current is least at unity power factor, where IX~s~ is at right angles to V.
      V = {VL} / √3 = {V}
      I = P / (√3V~L~) = {P} × 1000 / (√3 × {VL}) = {I}
      E = √(V² + (IX~s~)²) = √({V}² + ({I} × {Xs})²) = {E}
      I~f~ = I~f0~E / V = {F} × {E} / {V} = {answer}
    wrong:
      F * (V + I * Xs) / V: 'That adds the reactance drop to the voltage arithmetically.'
      F * E / VL: 'That compares the phase emf with the rated line voltage.'
      F * hypot(V, P / VL * Xs) / V: 'That finds the current as P/V~L~, without the √3.'

  - stem: >-
      A wye-connected synchronous condenser on a {V} bus has a synchronous
      reactance of {Xs} per phase. Its excitation emf is {E} line to line.
      Neglecting losses, what reactive power does it deliver to the bus?
    cases:
      610: { V: 13.8 kV, Xs: 12 Ω, E: 21 kV }
      611: { V: 6.6 kV, Xs: 9.5 Ω, E: 9.9 kV }
      612: { V: 4.16 kV, Xs: 5.5 Ω, E: 5.9 kV }
    work:
      I: (E - V) / (sqrt(3) * Xs) | kA | 5sf
      answer: sqrt(3) * V * I | MVAR | 3sf
    explain: |
      With no real power, E is in phase with V, and their difference drives a purely reactive current.
      I = (E~L~ − V~L~) / (√3X~s~) = ({E} − {V}) / (√3 × {Xs}) = {I}
      Q = √3V~L~I = √3 × {V} × {I} = {answer}
    wrong:
      sqrt(3) * V * (E - V) / Xs: 'That finds the current from line voltages, without dividing by √3.'
      sqrt(3) * E * I: 'That uses the emf in place of the bus voltage, so it includes what X~s~ absorbs.'
      V * I: 'That leaves √3 out of the three-phase power.'

  - id: 613
    stem: >-
      A synchronous motor runs at point X on the constant-load V curve shown. Its
      field current is then reduced slightly. What happens?
    figure: v-curve
    answer: 'The current falls and the power factor becomes less leading'
    explain: |
      The bottom of a V curve is unity power factor. To its right the motor is overexcited and its current leads.
      Less field moves X toward the bottom, which removes reactive current while the real power stays the same.
    wrong:
      'The current falls and the power factor becomes less lagging': 'A motor lags on the left branch, where it is underexcited.'
      'The current rises and the power factor becomes more leading': 'That happens when the field current is increased from X.'
      'The current rises and the power factor becomes more lagging': 'That happens only after the field is reduced past the bottom of the curve.'

  - id: 614
    stem: >-
      Late at night, the voltage at the end of a long, lightly loaded line rises
      too high. How should a synchronous condenser there be operated?
    answer: 'Underexcited, to absorb reactive power'
    explain: |
      At light load the capacitance of the line gives surplus reactive power, which lifts the voltage.
      With its emf below the bus voltage, the condenser acts as a shunt reactor and takes up that surplus.
    wrong:
      'Overexcited, to absorb reactive power': 'An overexcited machine supplies reactive power, as a capacitor does.'
      'Underexcited, to deliver reactive power': 'An underexcited machine draws reactive power, and delivering more would raise the voltage.'
      'Overexcited, to deliver reactive power': 'That suits heavy load, when the voltage sags.'

  - id: 615
    stem: >-
      A cylindrical-rotor synchronous motor runs at unity power factor. Its shaft
      load is increased, within its pull-out limit, with voltage and field
      current unchanged. What is its new steady state?
    answer: 'Same speed, lagging power factor'
    explain: |
      The supply frequency fixes the speed, so the motor meets the load by widening its torque angle.
      With E fixed, E cos δ drops below V, and the motor is now underexcited for its load.
    wrong:
      'Same speed, leading power factor': 'A leading current would follow a decrease in load or an increase in field.'
      'Lower speed, lagging power factor': 'The rotor drops back in angle but does not settle at a lower speed.'
      'Lower speed, leading power factor': 'The speed stays synchronous, and a wider angle makes the current lag.'
