skill: Corona
problems:
  - stem: >-
      A three-phase line has conductors {d} in diameter at an equilateral
      spacing of {D}. The surface factor is {m} and the relative air density is
      {de}. Standard air breaks down at {g} rms. What is the disruptive critical
      voltage, line to line?
    const: { g: 21.1 kV/cm }
    cases:
      901: { d: 2.18 cm, D: 450 cm, m: 0.85, de: 0.95 }
      902: { d: 2.82 cm, D: 700 cm, m: 0.87, de: 0.96 }
      903: { d: 1.84 cm, D: 360 cm, m: 0.82, de: 0.92 }
    work:
      r: d / 2 | cm
      Vc: g * m * de * r * ln(D / r) | kV | 6sf
      answer: sqrt(3) * Vc | kV
    explain: |
      Air starts to ionize when the surface gradient, V / (r ln(D/r)) with V taken to neutral, reaches its breakdown strength.
      r = {d} / 2 = {r}
      V~c~ = g~0~mδr ln(D/r) = {g} × {m} × {de} × {r} × ln({D} / {r}) = {Vc}
      Line to line: √3 × {Vc} = {answer}
    wrong:
      Vc: 'That is the critical voltage to neutral.'
      sqrt(3) * g * m * de * d * ln(D / d): 'That uses the diameter as the radius.'
      sqrt(3) * Vc / m: 'That leaves out the surface factor, as for a polished wire.'

  - stem: >-
      A line design has a disruptive critical voltage of {V} in air at {b0} and
      {t0}. By Peek’s formula, what does this become on a mountain section where
      the air is at {b} and {t}?
    const: { b0: 760 mmHg, t0: 25 °C, K0: 273 K }
    cases:
      904: { V: 262 kV, b: 635 mmHg, t: 17 °C }
      905: { V: 174 kV, b: 600 mmHg, t: 14 °C }
      906: { V: 148 kV, b: 655 mmHg, t: 16 °C }
    work:
      de: b / b0 * (K0 + t0) / (K0 + t) | 5sf
      answer: V * de | kV
    explain: |
      The disruptive critical voltage is proportional to air density, which varies as pressure over absolute temperature.
      δ = ({b} / {b0}) × (273 + {t0}) / (273 + {t}) = {de}
      V~c~ = δV~c0~ = {de} × {V} = {answer}
    wrong:
      V * b / b0: 'That corrects for the pressure but not for the cooler air.'
      V / de: 'That divides by the relative density, but thinner air breaks down sooner.'
      V * b / b0 * (K0 + t) / (K0 + t0): 'That inverts the temperature ratio, but cooler air is denser.'

  - stem: >-
      A line has a corona loss of {P1} at {V1} and {P2} at {V2}. By Peek’s law,
      with the weather and frequency unchanged, what is its corona loss at {V3}?
    cases:
      907: { P1: 42 kW, V1: 124 kV, P2: 130 kW, V2: 132 kV, V3: 145 kV }
      908: { P1: 95 kW, V1: 215 kV, P2: 260 kW, V2: 225 kV, V3: 242 kV }
      909: { P1: 28 kW, V1: 104 kV, P2: 85 kW, V2: 110 kV, V3: 121 kV }
    work:
      k: sqrt(P2 / P1) | 6sf
      Vc: (k * V1 - V2) / (k - 1) | kV | 6sf
      answer: P2 * ((V3 - Vc) / (V2 - Vc))^2 | kW | 0dp
    explain: |
      Corona loss varies as (V − V~c~)², so two readings fix the critical voltage.
      k = √(P~2~/P~1~) = √({P2} / {P1}) = {k}
      V~c~ = (kV~1~ − V~2~) / (k − 1) = ({k} × {V1} − {V2}) / ({k} − 1) = {Vc}
      P~3~ = P~2~[(V~3~ − V~c~) / (V~2~ − V~c~)]² = {P2} × [({V3} − {Vc}) / ({V2} − {Vc})]² = {answer}
    wrong:
      P2 * (V3 / V2)^2: 'That scales with the square of the whole voltage instead of its excess over the critical voltage.'
      P2 + (P2 - P1) * (V3 - V2) / (V2 - V1): 'That extends the two readings along a straight line.'
      P2 * ((V3 - V1) / (V2 - V1))^2: 'That takes {V1} as the critical voltage, although there is already a loss at that voltage.'

  - stem: >-
      A {V} three-phase line has one smooth conductor of radius {r} per phase,
      at an equilateral spacing of {D}. Neglecting the earth, what is the peak
      electric field at the conductor surface?
    cases:
      910: { V: 230 kV, r: 1.52 cm, D: 720 cm }
      911: { V: 138 kV, r: 1.18 cm, D: 480 cm }
      912: { V: 115 kV, r: 0.86 cm, D: 380 cm }
    work:
      Vm: sqrt(2) * V / sqrt(3) | kV | 6sf
      answer: Vm / (r * ln(D / r)) | kV/cm
    explain: |
      The field is strongest at the conductor surface, at the crest of the voltage to neutral.
      V~m~ = √2 V/√3 = √2 × {V} / √3 = {Vm}
      E = V~m~ / (r ln(D/r)) = {Vm} / ({r} × ln({D} / {r})) = {answer}
    wrong:
      Vm / sqrt(2) / (r * ln(D / r)): 'That is the rms value of the field.'
      sqrt(2) * V / (r * ln(D / r)): 'That uses the crest of the line-to-line voltage.'
      sqrt(2) * V / 2 / (r * ln(D / r)): 'That divides the line-to-line voltage by 2, as on a single-phase line, instead of by √3.'

  - id: 913
    stem: >-
      A 230 kV line that is quiet in dry weather hisses and crackles in rain.
      What is the main reason?
    answer: 'Drops on the conductor concentrate the electric field'
    explain: |
      Corona starts wherever the local field exceeds the strength of air.
      Water drops act as sharp points, so they bring the onset voltage below the operating voltage.
    wrong:
      'Cooling by the rain makes the surrounding air denser': 'Denser air has a higher breakdown strength and would reduce corona.'
      'Wet soil greatly increases the charging current': 'The earth already acts as a conducting plane when it is dry.'
      'A film of water carries part of the load current': 'Rainwater conducts far too poorly to share current with aluminum.'

  - id: 914
    stem: >-
      A proposed line would have too much corona. Which single change lowers the
      electric field at the conductor surface the most?
    answer: 'A 20% larger conductor diameter'
    explain: |
      The surface field is V / (r ln(D/r)).
      The radius divides it almost directly, whereas the spacing acts only through a logarithm.
    wrong:
      'A 20% wider spacing between phases': 'Spacing sits inside the logarithm, so this gains about 3%.'
      'A 20% greater height above ground': 'The earth has very little effect on the field at the conductor surface.'
      'A 20% smaller current at peak load': 'The electric field is set by the voltage, not by the current.'

  - id: 915
    stem: >-
      Corona wastes power and causes radio noise. In what way does it help a
      transmission line?
    answer: 'It weakens steep voltage surges as they travel'
    explain: |
      A lightning surge far exceeds the corona onset voltage and spends energy ionizing the air.
      Its crest is lowered and its front is sloped before it reaches the substation.
    wrong:
      'It removes harmonics from the charging current': 'Corona current is not sinusoidal, so it adds harmonics.'
      'It lowers the series inductance of the line': 'The load current stays in the metal, so the magnetic field is unchanged.'
      'It protects the fittings against corrosion': 'It makes ozone and oxides of nitrogen, which attack fittings.'
