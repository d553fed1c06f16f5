skill: Resistance and temperature
problems:
  - stem: >-
      A load {l} from its source is fed by two solid copper wires, each {d} in
      diameter. What is the total resistance of the line? Take the resistivity
      as {rho}.
    const: { rho: 1.72e-8 Ω·m }
    cases:
      201: { l: 45 m, d: 1.6 mm }
      202: { l: 80 m, d: 2.0 mm }
      203: { l: 150 m, d: 3.2 mm }
    work:
      dm: d | m
      A: pi * dm^2 / 4 | m²
      answer: rho * 2 * l / A | Ω
    explain: |
      Resistance is ρ times length over area, and the current travels out and back.
      d = {d} = {dm}
      A = πd² / 4 = π × {dm}² / 4 = {A}
      R = ρ(2ℓ) / A = {rho} × 2 × {l} / {A} = {answer}
    wrong:
      rho * l / A: 'That is one wire, without the return.'
      rho * 2 * l / (pi * dm^2): 'That uses the diameter as the radius in πr².'
      rho * 2 * l / dm^2: 'That takes d² as the area, without the factor π/4.'

  - stem: >-
      A copper bus bar is {w} wide, {th} thick and {l} long. What is its
      resistance from end to end? Take the resistivity as {rho}.
    const: { rho: 10.37 Ω·cmil/ft }
    cases:
      204: { w: 2 in, th: 0.25 in, l: 40 ft }
      205: { w: 4 in, th: 0.5 in, l: 120 ft }
      206: { w: 3 in, th: 0.25 in, l: 90 ft }
    work:
      wm: w | mil
      tm: th | mil
      A: wm * tm | cmil | 0dp
      R: rho * l / A | Ω
      answer: R | μΩ
    explain: |
      A circular mil is π/4 of a square mil, so an area in square mils is multiplied by 4/π.
      w = {w} = {wm} and t = {th} = {tm}
      A = (4/π)wt = (4/π) × {wm} × {tm} = {A}
      R = ρℓ / A = {rho} × {l} / {A} = {R} = {answer}
    wrong:
      bare(rho * l / (wm * tm) * 1e6): 'That uses the area in square mils as if it were in circular mils.'
      bare(rho * l / (wm * tm * pi / 4) * 1e6): 'That multiplies the square mils by π/4 instead of by 4/π.'
      bare(rho * l * 12 / A * 1e6): 'That puts the length in inches, but this resistivity is per foot.'

  - stem: >-
      A wire {d1} in diameter has a resistance of {R}. All of it is drawn down
      to a diameter of {d2}, with no change in volume or resistivity. What is
      its new resistance?
    cases:
      207: { d1: 3.2 mm, d2: 2.0 mm, R: 0.45 Ω }
      208: { d1: 2.0 mm, d2: 1.6 mm, R: 1.2 Ω }
      209: { d1: 2.4 mm, d2: 0.8 mm, R: 0.35 Ω }
    work:
      k: (d1 / d2)^2 | 5sf
      answer: R * k^2 | Ω
    explain: |
      At constant volume the length grows by the same factor k by which the area shrinks, so R = ρℓ/A grows by k².
      k = (d~1~ / d~2~)² = ({d1} / {d2})² = {k}
      R~2~ = R~1~k² = {R} × {k}² = {answer}
    wrong:
      R * k: 'That allows for the smaller area but not for the greater length.'
      R * d1 / d2: 'That makes resistance inversely proportional to the diameter alone.'
      R * k * d1 / d2: 'That stretches the length by the ratio of the diameters instead of the ratio of the areas.'

  - stem: >-
      A line contains {m} of copper. What mass of aluminum gives a line of the
      same length and resistance? Copper has a resistivity of {rc} and a density
      of {dc}; aluminum has {ra} and {da}.
    const: { rc: 1.72e-8 Ω·m, ra: 2.83e-8 Ω·m, dc: 8890 kg/m³, da: 2700 kg/m³ }
    cases:
      210: { m: 450 kg }
      211: { m: 1200 kg }
      212: { m: 760 kg }
    work:
      ka: ra / rc
      kd: da / dc
      answer: m * ka * kd | kg
    explain: |
      For equal length and resistance, area is proportional to resistivity, and mass to area times density.
      Area ratio = ρ~Al~ / ρ~Cu~ = {ra} / {rc} = {ka}
      Density ratio = {da} / {dc} = {kd}
      m~Al~ = m~Cu~ × area ratio × density ratio = {m} × {ka} × {kd} = {answer}
    wrong:
      m * kd: 'That keeps the same cross section, which would give the aluminum line more resistance.'
      m * ka: 'That allows for the larger area but not for the lower density.'
      m / (ka * kd): 'That turns both ratios upside down, as if copper were replacing aluminum.'

  - stem: >-
      A copper coil measures {R1} at {T1}. What is its resistance at {T2}? The
      temperature coefficient of copper is {a} per °C at {Tr}.
    const: { a: 0.00393, Tr: 20 °C }
    cases:
      213: { R1: 48 Ω, T1: 60 °C, T2: 120 °C }
      214: { R1: 125 Ω, T1: 55 °C, T2: 115 °C }
      215: { R1: 7.5 Ω, T1: 65 °C, T2: 130 °C }
    work:
      R20: bare(R1 / (1 + a * (T1 - Tr))) | Ω
      answer: bare(R20 * (1 + a * (T2 - Tr))) | Ω
    explain: |
      A temperature coefficient applies to the resistance at its own reference temperature, so find that first.
      R~20~ = R~1~ / (1 + α(T~1~ − {Tr})) = {R1} / (1 + {a} × ({T1} − {Tr})) = {R20}
      R~2~ = R~20~(1 + α(T~2~ − {Tr})) = {R20} × (1 + {a} × ({T2} − {Tr})) = {answer}
    wrong:
      bare(R1 * (1 + a * (T2 - T1))): 'That applies the {Tr} coefficient at {T1}, where the coefficient is smaller.'
      bare(R1 * (1 + a * (T2 - Tr))): 'That treats {R1} as the resistance at {Tr}.'
      bare(R20 * (1 + a * T2)): 'That multiplies the coefficient by {T2} instead of by the rise above {Tr}.'

  - stem: >-
      A copper field winding measures {R1} at the room temperature of {T1}.
      After a long run in the same room it measures {R2}. What is its
      temperature rise? Take the inferred zero-resistance temperature of copper
      as −{T0}.
    const: { T0: 234.5 °C }
    cases:
      216: { R1: 80 Ω, R2: 96 Ω, T1: 30 °C }
      217: { R1: 52 Ω, R2: 65 Ω, T1: 28 °C }
      218: { R1: 140 Ω, R2: 162 Ω, T1: 33 °C }
    work:
      T2: R2 / R1 * (T0 + T1) - T0 | °C
      answer: T2 - T1 | °C
    explain: |
      The resistance of copper is proportional to its temperature measured from −{T0}.
      T~2~ = (R~2~ / R~1~)({T0} + T~1~) − {T0} = ({R2} / {R1}) × ({T0} + {T1}) − {T0} = {T2}
      Rise = T~2~ − T~1~ = {T2} − {T1} = {answer}
    wrong:
      T2: 'That is the hot temperature, not the rise above the room.'
      bare((R2 / R1 - 1) * (273 + T1)): 'That measures from absolute zero, −273 °C, instead of from the inferred zero of copper.'
      (R2 / R1 - 1) * T0: 'That uses the coefficient for 0 °C, although the cold reading was taken at {T1}.'

  - stem: >-
      A copper conductor of {Ac} and an aluminum conductor of {Aa} have the same
      length. In a test they are joined in parallel and carry {I} in total. What
      current flows in the copper? Aluminum has {k} times the resistivity of
      copper.
    const: { k: 1.64 }
    cases:
      222: { Ac: 30 mm², Aa: 60 mm², I: 180 A }
      223: { Ac: 38 mm², Aa: 50 mm², I: 200 A }
      224: { Ac: 60 mm², Aa: 125 mm², I: 320 A }
    work:
      Ae: Aa / k | mm²
      answer: I * Ac / (Ac + Ae) | A
    explain: |
      Parallel conductors of one length share current in proportion to area divided by resistivity.
      Copper area equivalent to the aluminum: A~e~ = A~Al~ / {k} = {Aa} / {k} = {Ae}
      I~Cu~ = IA~Cu~ / (A~Cu~ + A~e~) = {I} × {Ac} / ({Ac} + {Ae}) = {answer}
    wrong:
      I * Ac / (Ac + Aa): 'That shares the current by area alone, as if the metals were alike.'
      I * Ac / (Ac + Aa * k): 'That makes aluminum the better conductor by the factor {k}.'
      I * k / (1 + k): 'That shares the current by resistivity alone, as if the areas were equal.'

  - stem: >-
      At 20 °C a copper coil of {R1} has a temperature coefficient of {a1} per
      °C. It is in series with an alloy resistor of {R2} whose coefficient is
      {a2} per °C. What is the temperature coefficient of the combination at
      20 °C?
    const: { a1: 0.00393 }
    choice: '{answer} per °C'
    cases:
      225: { R1: 20 Ω, R2: 80 Ω, a2: 0.0004 }
      226: { R1: 45 Ω, R2: 105 Ω, a2: 0.00017 }
      227: { R1: 12 Ω, R2: 63 Ω, a2: 0.00013 }
    work:
      s: R1 * a1 + R2 * a2 | Ω
      answer: s / (R1 + R2)
    explain: |
      In series the changes in ohms add, so each coefficient counts in proportion to its resistance.
      Change per degree: ΔR = R~1~α~1~ + R~2~α~2~ = {R1} × {a1} + {R2} × {a2} = {s}
      α = ΔR / (R~1~ + R~2~) = {s} / ({R1} + {R2}) = {answer} per °C
    wrong:
      (a1 + a2) / 2: 'That is the plain average, which holds only for equal resistances.'
      a1 + a2: 'That adds the coefficients, but it is the changes in ohms that add.'
      (R2 * a1 + R1 * a2) / (R1 + R2): 'That weights each coefficient by the other resistance, as for a parallel pair.'

  - id: 228
    stem: >-
      An accurate ohmmeter reads about 40 Ω across a good 230 V, 100 W tungsten
      lamp, although V²/P gives 529 Ω. What explains the difference?
    answer: 'The filament resistance rises steeply as it heats'
    explain: |
      Tungsten has a positive temperature coefficient and works at about 2500 °C.
      The ohmmeter measures the cold filament, while the rating describes the hot one.
      This is also why such a lamp takes a large inrush current.
    wrong:
      'The coiled filament adds reactance in service': 'The reactance of so small a coil is negligible at 60 Hz.'
      'The filling gas shunts the filament while it is cold': 'The cold gas is an insulator and carries no current.'
      'The rating counts the light but not the heat': 'The wattage is the whole electrical input, heat included.'

  - id: 229
    stem: >-
      A uniform sheathed cable is cut into two equal lengths. Compared with the
      whole cable, what are the conductor resistance and the insulation
      resistance of one piece?
    answer: 'Conductor halved, insulation doubled'
    explain: |
      Load current runs along the cable, so conductor resistance is proportional to length.
      Leakage runs outward through the insulation, and half the length has half the leakage area.
    wrong:
      'Conductor halved, insulation halved': 'Leakage paths along a cable are in parallel, so removing some raises the resistance.'
      'Conductor halved, insulation unchanged': 'The thickness is unchanged, but the area open to leakage is halved.'
      'Conductor unchanged, insulation doubled': 'The resistivity is unchanged, but the conductor resistance follows the length.'

  - id: 230
    stem: >-
      A poorly cooled thermistor with a negative temperature coefficient warms
      itself noticeably. Which supply can drive it into thermal runaway, and
      why?
    answer: 'Constant voltage, because its power rises as it warms'
    explain: |
      The resistance of this thermistor falls as its temperature rises.
      At a fixed voltage, P = V²/R then grows and heats it further.
      At a fixed current, P = I²R falls and the temperature settles.
    wrong:
      'Constant current, because its voltage rises as it warms': 'At a fixed current the voltage falls with the resistance.'
      'Constant voltage, because its resistance rises as it warms': 'A rising resistance means a positive coefficient, and it would cut the power.'
      'Constant current, because its resistance falls as it warms': 'At a fixed current a falling resistance lowers the power, which steadies the temperature.'
