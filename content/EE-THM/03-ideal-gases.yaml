skill: Ideal gases and specific heats
problems:
  - stem: >-
      A {V} receiver holds air at {p1} absolute and {t1}. After some air is
      drawn off, the rest is at {p2} absolute and {t2}. What mass was drawn off?
      Use R = {R}.
    const: { R: 0.287 kJ/(kg·K), K0: 273 K }
    cases:
      301: { V: 2.5 m³, p1: 900 kPa, t1: 45 °C, p2: 620 kPa, t2: 28 °C }
      302: { V: 0.8 m³, p1: 3000 kPa, t1: 50 °C, p2: 1900 kPa, t2: 25 °C }
      303: { V: 1.5 m³, p1: 1200 kPa, t1: 42 °C, p2: 840 kPa, t2: 24 °C }
    work:
      T1: t1 + K0 | K
      T2: t2 + K0 | K
      m1: p1 * V / (R * T1) | kg | 6sf
      m2: p2 * V / (R * T2) | kg | 6sf
      answer: m1 - m2 | kg
    explain: |
      The mass in the tank changes, so apply pV = mRT to each state separately.
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      m~1~ = p~1~V / (RT~1~) = {p1} × {V} / ({R} × {T1}) = {m1}
      m~2~ = p~2~V / (RT~2~) = {p2} × {V} / ({R} × {T2}) = {m2}
      Δm = m~1~ − m~2~ = {m1} − {m2} = {answer}
    wrong:
      (p1 - p2) * V / (R * T1): 'That keeps the air at {t1}, but part of the pressure drop comes from cooling.'
      m2: 'That is the mass left in the receiver.'
      m1: 'That is all the air that the receiver held at first.'

  - stem: >-
      A rigid, sealed switchgear compartment is filled with dry air to a gauge
      pressure of {pg} at {t1}. What does its gauge read when the air warms to
      {t2} in service? The atmosphere is at {pa}.
    const: { pa: 101.3 kPa, K0: 273 K }
    cases:
      304: { pg: 150 kPa, t1: 25 °C, t2: 60 °C }
      305: { pg: 40 kPa, t1: 30 °C, t2: 55 °C }
      306: { pg: 220 kPa, t1: 28 °C, t2: 65 °C }
    work:
      T1: t1 + K0 | K
      T2: t2 + K0 | K
      p1: pg + pa | kPa
      p2: p1 * T2 / T1 | kPa | 6sf
      answer: p2 - pa | kPa
    explain: |
      At constant volume, absolute pressure is proportional to absolute temperature.
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      p~1~ = p~gauge~ + p~atm~ = {pg} + {pa} = {p1}
      p~2~ = p~1~T~2~ / T~1~ = {p1} × {T2} / {T1} = {p2}
      Reading = p~2~ − p~atm~ = {p2} − {pa} = {answer}
    wrong:
      pg * T2 / T1: 'That scales the gauge pressure, but the gas law needs absolute pressure.'
      p2: 'That is the absolute pressure; the gauge reads the excess over the atmosphere.'
      pg * t2 / t1: 'That scales the gauge pressure by Celsius temperatures; both must be absolute.'

  - stem: >-
      An ideal gas has a molar mass of {M} and a specific heat ratio of {k}.
      What is its specific heat at constant pressure? The universal gas constant
      is {Ru}.
    const: { Ru: 8.314 kJ/(kmol·K) }
    cases:
      307: { M: 44 kg/kmol, k: 1.29 }
      308: { M: 40 kg/kmol, k: 1.67 }
      309: { M: 16 kg/kmol, k: 1.31 }
    work:
      R: Ru / M | kJ/(kg·K) | 6sf
      answer: k * R / (k - 1) | kJ/(kg·K)
    explain: |
      For an ideal gas the specific heats differ by R and their ratio is k, and these two facts fix both.
      R = R~u~ / M = {Ru} / ({M}) = {R}
      c~p~ = kR / (k − 1) = {k} × {R} / ({k} − 1) = {answer}
    wrong:
      R / (k - 1): 'That is the specific heat at constant volume.'
      R: 'That is the gas constant, the difference between the two specific heats.'
      k * R: 'That multiplies R by k, but k is the ratio of c~p~ to c~v~, not to R.'

  - stem: >-
      The biogas for an engine is {y} methane ({M1}) by volume, and the rest is
      carbon dioxide ({M2}). What is the gas constant of the mixture? The
      universal gas constant is {Ru}.
    const: { Ru: 8314 J/(kmol·K), M1: 16 kg/kmol, M2: 44 kg/kmol }
    cases:
      310: { y: 60% }
      311: { y: 65% }
      312: { y: 56% }
    work:
      y1: y
      y2: 1 - y
      M: y1 * M1 + y2 * M2 | kg/kmol
      answer: Ru / M | J/(kg·K)
    explain: |
      In an ideal gas mixture, volume fractions are mole fractions, so they weight the molar masses.
      y~1~ = {y} = {y1} and y~2~ = 1 − {y1} = {y2}
      M = y~1~M~1~ + y~2~M~2~ = {y1} × {M1} + {y2} × {M2} = {M}
      R = R~u~ / M = {Ru} / ({M}) = {answer}
    wrong:
      y1 * Ru / M1 + y2 * Ru / M2: 'That weights the two gas constants by volume, but they combine by mass fraction.'
      Ru / ((M1 + M2) / 2): 'That averages the molar masses as if the gases were in equal volumes.'
      Ru / M1: 'That is the gas constant of the methane alone.'

  - id: 313
    stem: >-
      Why does it take more heat to warm a kilogram of an ideal gas by one
      kelvin at constant pressure than at constant volume?
    answer: 'The gas also does work as it expands'
    explain: |
      The rise in internal energy is the same in both cases, since it depends on temperature alone.
      At constant pressure the heat must also supply the work pΔv = RΔT, which is why c~p~ = c~v~ + R.
    wrong:
      'The gas gains more internal energy per kelvin': 'An ideal gas gains c~v~ΔT per kilogram in any process.'
      'The attraction between molecules must be overcome': 'The molecules of an ideal gas do not attract one another.'
      'The gas conducts heat less well as it thins out': 'Conductivity affects how fast heat flows, not how much is needed.'

  - id: 314
    stem: >-
      At the pressure and temperature in a storage cylinder, a gas has a
      compressibility factor of 0.80. How does the true mass in the cylinder
      compare with the mass found from the ideal gas law?
    answer: 'It is 25% greater'
    explain: |
      A real gas obeys pV = ZmRT, so its mass is the ideal value divided by Z.
      Here 1 / 0.80 = 1.25: attraction between the molecules packs more gas in at the same pressure.
    wrong:
      'It is 20% smaller': 'That multiplies the mass by Z; it is the specific volume that is 20% smaller.'
      'It is 20% greater': 'That takes 1 − Z as the gain, but the mass varies as 1 / Z.'
      'It is 25% smaller': 'The size is right, but a factor below 1 means a gas denser than an ideal one.'

  - id: 315
    stem: >-
      A rigid tank of helium and a rigid tank of nitrogen hold equal numbers of
      moles at room temperature. Each gas receives the same heat. Which warms
      more, and why?
    answer: 'Helium, since none of the energy goes into rotation'
    explain: |
      Temperature measures the energy of translation, and a diatomic molecule puts part of its energy into rotation.
      With R~u~ as the universal gas constant, the molar specific heat at constant volume is 3R~u~ / 2 for monatomic helium and about 5R~u~ / 2 for diatomic nitrogen.
    wrong:
      'Helium, since it is the better conductor of heat': 'Conductivity sets how fast the heat spreads, not the final temperature.'
      'Nitrogen, since its c~v~ per kilogram is lower': 'The masses are not equal; per mole, nitrogen has the higher specific heat.'
      'Nitrogen, since its specific heat ratio is lower': 'The molar specific heat at constant volume is R~u~ / (k − 1), so a lower ratio means a smaller rise.'
