skill: Gases and vapors
problems:
  - stem: >-
      A {V} sampling cylinder holds {m} of a pure gas at {t} and a gauge pressure of
      {pg}. The atmosphere is at {pa}. Treating the gas as ideal, with R = {R}, what
      is its molar mass?
    const: { pa: 101.3 kPa, R: 8.314 kPa·L/(mol·K), T0: 273 K, Vm: 22.4 L/mol }
    cases:
      601: { V: 2.5 L, m: 32.1 g, t: 30 °C, pg: 120 kPa }
      602: { V: 4.0 L, m: 17.7 g, t: 28 °C, pg: 150 kPa }
      603: { V: 6.0 L, m: 27.2 g, t: 25 °C, pg: 180 kPa }
    work:
      p: pg + pa | kPa
      T: t + T0 | K
      n: p * V / (R * T) | mol | 5sf
      answer: m / n | g/mol | 1dp
    explain: |
      The ideal gas law counts the moles, and molar mass is the mass of one mole.
      p = {pg} + {pa} = {p} and T = {t} + 273 = {T}
      n = pV / (RT) = {p} × {V} / ({R} × {T}) = {n}
      M = m / n = {m} / {n} = {answer}
    wrong:
      m * R * T / (pg * V): 'That uses the gauge pressure instead of the absolute pressure.'
      m * R * t / (p * V): 'That leaves the temperature in degrees Celsius.'
      m / V * Vm: 'That uses 22.4 L/mol, which is the molar volume at 0 °C and 1 atm.'

  - stem: >-
      A cell gives off {V} of hydrogen, collected over water at {t} and a total
      pressure of {p}. The vapor pressure of the water is {pw}. What volume would
      the dry hydrogen occupy at {T0} and {p0}?
    const: { T0: 273 K, p0: 101.3 kPa }
    cases:
      604: { V: 250 mL, t: 30 °C, p: 100.4 kPa, pw: 4.25 kPa }
      605: { V: 420 mL, t: 28 °C, p: 98.6 kPa, pw: 3.78 kPa }
      606: { V: 180 mL, t: 35 °C, p: 99.5 kPa, pw: 5.63 kPa }
    work:
      p1: p - pw | kPa
      T: t + T0 | K
      answer: V * (p1 / p0) * (T0 / T) | mL | 1dp
    explain: |
      Gas collected over water is mixed with water vapor, which supplies part of the total pressure.
      p~1~ = p~total~ − p~water~ = {p} − {pw} = {p1}
      T~1~ = {t} + 273 = {T}
      V~2~ = V~1~(p~1~ / p~2~)(T~2~ / T~1~) = {V} × ({p1} / {p0}) × ({T0} / {T}) = {answer}
    wrong:
      V * (p / p0) * (T0 / T): 'That counts the water vapor as hydrogen.'
      V * ((p + pw) / p0) * (T0 / T): 'That adds the vapor pressure, which the total already includes.'
      V * (p1 / p0) * (T / T0): 'That inverts the temperature ratio, but a gas shrinks as it cools.'

  - stem: >-
      A sample of helium ({M1}) effuses through a pinhole into a vacuum in {t}. How
      long does the same number of moles of {gas} ({M2}) take under the same
      conditions?
    const: { M1: 4.003 g/mol }
    cases:
      607: { gas: sulfur hexafluoride, M2: 146.1 g/mol, t: 85 s }
      608: { gas: nitrogen, M2: 28.01 g/mol, t: 48 s }
      609: { gas: carbon dioxide, M2: 44.01 g/mol, t: 72 s }
    work:
      k: sqrt(M2 / M1) | 5sf
      answer: t * k | s | 1dp
    explain: |
      By Graham's law, the rate of effusion varies inversely as the square root of the molar mass, so a heavier gas takes longer.
      t~2~ / t~1~ = √(M~2~ / M~1~) = √({M2} / {M1}) = {k}
      t~2~ = {k} × {t} = {answer}
    wrong:
      t * M2 / M1: 'That uses the ratio of the molar masses without taking its square root.'
      t / k: 'That scales the time by the ratio of the rates, but a slower gas takes more time.'
      t: 'Equal moles fill equal volumes, but heavier molecules reach the hole less often.'

  - stem: >-
      A gas-insulated line is filled with {m1} of SF₆ ({M1}) and {m2} of nitrogen
      ({M2}), at a total absolute pressure of {p}. Treating the gases as ideal, what
      is the partial pressure of the SF₆?
    const: { M1: 146.1 kg/kmol, M2: 28.01 kg/kmol }
    cases:
      610: { m1: 24 kg, m2: 19 kg, p: 700 kPa }
      611: { m1: 35 kg, m2: 16 kg, p: 620 kPa }
      612: { m1: 42 kg, m2: 37 kg, p: 800 kPa }
    work:
      n1: m1 / M1 | kmol | 5sf
      n2: m2 / M2 | kmol | 5sf
      answer: p * n1 / (n1 + n2) | kPa | 1dp
    explain: |
      By Dalton's law, each gas supplies a share of the pressure equal to its mole fraction.
      SF₆: n~1~ = m~1~ / M~1~ = {m1} / {M1} = {n1}
      N₂: n~2~ = m~2~ / M~2~ = {m2} / {M2} = {n2}
      p~1~ = pn~1~ / (n~1~ + n~2~) = {p} × {n1} / ({n1} + {n2}) = {answer}
    wrong:
      p * m1 / (m1 + m2): 'That shares the pressure by mass instead of by moles.'
      p * n2 / (n1 + n2): 'That is the partial pressure of the nitrogen.'
      p * n1 / n2: 'That divides by the moles of nitrogen instead of the total moles.'

  - id: 613
    stem: >-
      A generator being purged holds a mixture of hydrogen and carbon dioxide at one
      temperature. On average, how do the hydrogen molecules compare with the carbon
      dioxide molecules in speed and in translational kinetic energy?
    answer: 'Higher speed and the same energy'
    explain: |
      The average translational kinetic energy of a gas molecule depends on the absolute temperature alone.
      With ½mv² the same for both gases, the lighter molecules must move faster.
    wrong:
      'Higher speed and greater energy': 'Their smaller mass exactly offsets their greater speed.'
      'The same speed and less energy': 'Collisions even out the average energy of the molecules, not their speed.'
      'The same speed and the same energy': 'Molecules of different mass cannot match in both speed and kinetic energy.'

  - id: 614
    stem: >-
      The van der Waals equation for one mole of a real gas is (p + a/V²)(V − b) = RT.
      What does the term a/V² allow for?
    answer: 'The attraction between the molecules'
    explain: |
      A molecule about to strike the wall is pulled back by its neighbors, which lowers the measured pressure.
      Adding a/V² restores the ideal value. The term matters most when the gas is dense.
    wrong:
      'The volume that the molecules take up': 'That is the constant b, which is subtracted from the volume.'
      'The energy lost in molecular collisions': 'A gas in equilibrium loses no energy through its collisions.'
      'The spread in the speeds of the molecules': 'An ideal gas has the same spread of speeds, so it needs no correction.'

  - id: 615
    stem: >-
      At the same temperature and total pressure, how does the density of humid air
      compare with that of dry air, and why?
    answer: 'Lower, since water molecules replace heavier ones'
    explain: |
      By Avogadro's law, equal volumes at the same temperature and pressure hold equal numbers of molecules.
      Each H₂O (18 g/mol) takes the place of an N₂ (28 g/mol) or an O₂ (32 g/mol), so the mass falls.
    wrong:
      'Lower, since each liter holds fewer molecules': 'Temperature and pressure fix the number of molecules in a liter.'
      'Higher, since each liter holds more molecules': 'At the same total pressure, the vapor displaces other molecules instead of adding to them.'
      'Higher, since water molecules replace lighter ones': 'Water, at 18 g/mol, is lighter than both nitrogen and oxygen.'

  - id: 616
    stem: >-
      A cylinder holds liquid propane and its vapor. Half of the liquid is used, and
      the cylinder then returns to its original temperature. How does the absolute
      pressure compare with its original value?
    answer: 'It is the same, since liquid is still present'
    explain: |
      The vapor pressure of a pure liquid depends on its temperature, not on the amount of liquid or the space above it.
      Liquid evaporates until that pressure is restored, so a pressure gauge cannot show how much is left.
    wrong:
      'It is about half, since half the liquid is gone': 'That would hold for a cylinder of gas alone, but here liquid evaporates to restore the pressure.'
      'It is lower, since the vapor has more space to fill': 'More liquid evaporates to fill the added space at the same pressure.'
      'It is higher, since more of the propane is vapor': 'There is more vapor, but it fills a larger space at the same density.'
