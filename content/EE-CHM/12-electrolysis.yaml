skill: Electrolysis
problems:
  - stem: >-
      A part with a surface area of {A} is to get a {d} coat of nickel ({M}, {rho})
      from a Ni²⁺ bath. The current is {I}, and the current efficiency is {eta}. How
      long does the plating take? Use F = {F}.
    const: { M: 58.69 g/mol, rho: 8.90 g/cm³, F: 96485 C/mol }
    cases:
      1201: { A: 350 cm², d: 25 μm, I: 12 A, eta: 92% }
      1202: { A: 800 cm², d: 15 μm, I: 30 A, eta: 94% }
      1203: { A: 220 cm², d: 40 μm, I: 9 A, eta: 90% }
    work:
      dc: d | cm
      m: rho * A * dc | g | 5sf
      Q: 2 * F * m / M | C | 5sf
      t: Q / (eta * I) | s | 5sf
      answer: t | min | 1dp
    explain: |
      Each Ni²⁺ ion takes two electrons, and only part of the current deposits metal.
      d = {d} = {dc}
      m = ρAd = {rho} × {A} × {dc} = {m}
      Q = 2Fm / M = 2 × {F} × {m} / {M} = {Q}
      t = Q / (ηI) = {Q} / ({eta} × {I}) = {t} = {answer}
    wrong:
      Q / I: 'That assumes that all of the current deposits nickel.'
      F * m / M / (eta * I): 'That allows one electron for each nickel ion instead of two.'
      Q * eta / I: 'That multiplies by the efficiency, but wasted current makes the job longer.'

  - stem: >-
      Two plating cells are in series, both at 100% current efficiency. While the first
      deposits {m} of silver ({MA}) from Ag⁺, what mass of {metal} ({M}) does the
      second deposit from ions of charge +{z}?
    const: { MA: 107.87 g/mol }
    cases:
      1204: { m: 8.45 g, metal: copper, M: 63.55 g/mol, z: 2 }
      1205: { m: 5.26 g, metal: gold, M: 196.97 g/mol, z: 3 }
      1206: { m: 12.64 g, metal: zinc, M: 65.38 g/mol, z: 2 }
    work:
      n: m / MA | mol | 5sf
      answer: n * M / z | g | 2dp
    explain: |
      Cells in series pass the same charge, and each silver atom deposited counts one electron.
      Moles of electrons: n = m~Ag~ / M~Ag~ = {m} / {MA} = {n}
      m = nM / z = {n} × {M} / {z} = {answer}
    wrong:
      n * M: 'That deposits equal moles of the two metals, but each {metal} ion needs {z} electrons.'
      m: 'Equal charges deposit equal numbers of equivalents, not equal masses.'
      n * M * z: 'That multiplies by the charge of the ion instead of dividing by it.'

  - stem: >-
      A smelting cell makes aluminum ({M}) from dissolved Al₂O₃. It runs at {V} with a
      current efficiency of {eta}. How much electrical energy does it use for each
      kilogram of aluminum? Use F = {F}.
    const: { M: 26.98 g/mol, F: 96485 C/mol, m: 1000 g }
    cases:
      1207: { V: 4.2 V, eta: 93% }
      1208: { V: 4.6 V, eta: 88% }
      1209: { V: 4.4 V, eta: 91% }
    work:
      n: m / M | mol | 5sf
      Q: 3 * n * F / eta | MC | 5sf
      W: V * Q | MJ | 5sf
      answer: W | kWh | 1dp
    explain: |
      Each Al³⁺ ion takes three electrons, and the energy is the cell voltage times all the charge passed.
      n = m / M = {m} / {M} = {n}
      Q = 3nF / η = 3 × {n} × {F} / {eta} = {Q}
      W = VQ = {V} × {Q} = {W}
      In kilowatt-hours, W = {W} / (3.6 MJ/kWh) = {answer}
    wrong:
      V * 3 * n * F: 'That assumes that all of the current yields aluminum.'
      V * n * F / eta: 'That allows one electron for each aluminum ion instead of three.'
      V * 6 * n * F / eta: 'Six electrons reduce one Al₂O₃, but that yields two aluminum atoms, not one.'

  - stem: >-
      A fully charged, vented battery of {N} cells in series is overcharged at {I} for
      {t}. All of the current splits water. What volume of hydrogen is released, at
      {Vm}? Use F = {F}.
    const: { Vm: 24.5 L/mol, F: 96485 C/mol }
    cases:
      1210: { N: 60, I: 5 A, t: 3 h }
      1211: { N: 24, I: 8 A, t: 6 h }
      1212: { N: 12, I: 7 A, t: 9 h }
    work:
      ts: t | s
      ne: I * ts / F | mol | 5sf
      n: N * ne / 2 | mol | 6sf
      answer: n * Vm | L | 0dp
    explain: |
      The same charge passes through every cell, and each cell makes one H₂ for every two electrons.
      t = {t} = {ts}
      Electrons through each cell: n~e~ = It / F = {I} × {ts} / {F} = {ne}
      Hydrogen: n = Nn~e~ / 2 = {N} × {ne} / 2 = {n}
      V = nV~m~ = {n} × {Vm} = {answer}
    wrong:
      ne / 2 * Vm: 'That is the hydrogen from one cell, but all {N} cells give off gas.'
      N * ne * Vm: 'That makes one H₂ molecule from each electron, but it takes two.'
      N * ne / 4 * Vm: 'That is the volume of the oxygen, at four electrons for each molecule.'

  - id: 1213
    stem: >-
      Electrolysis of molten NaCl gives sodium at a steel cathode, but electrolysis of
      NaCl dissolved in water gives hydrogen there. Why?
    answer: 'Water is reduced more easily than Na⁺ is'
    explain: |
      When several species reach a cathode, the one that is easiest to reduce reacts.
      Water is reduced to H₂ and OH⁻ at a standard potential of −0.83 V, long before Na⁺ at −2.71 V.
    wrong:
      'Water is oxidized more easily than Na⁺ is': 'Oxidation takes place at the anode, and oxidizing water gives oxygen.'
      'Dissolved Na⁺ moves toward the anode instead': 'Positive ions move toward the cathode in a solution, just as in a melt.'
      'Dissolved NaCl does not separate into ions': 'It is a strong electrolyte, which is why brine conducts well.'

  - id: 1214
    stem: >-
      Copper for wire is refined by electrolysis, using an impure anode that holds a
      little zinc and gold. Where do these two impurities end up?
    answer: 'Zinc in the solution, and gold in the sludge'
    explain: |
      Metals more active than copper dissolve with it at the anode, but are too hard to reduce to plate out.
      Metals less active than copper are not oxidized, and drop off as the anode wears away.
    wrong:
      'Zinc in the sludge, and gold in the solution': 'That reverses them: zinc is oxidized more easily than copper, and gold less easily.'
      'Zinc in the solution, and gold in the solution': 'The anode potential that dissolves copper is too low to oxidize gold.'
      'Zinc in the sludge, and gold in the sludge': 'Zinc is more active than copper, so it dissolves from the anode.'

  - id: 1215
    stem: >-
      A copper bus bar is to be silver-plated in a bath fed by a DC supply. Which
      electrode must the bar be, and to which terminal of the supply is it wired?
    answer: 'The cathode, wired to the negative terminal'
    explain: |
      Plating is reduction of metal ions, and the electrode where reduction takes place is the cathode.
      The electrons that it needs come from the negative terminal of the supply.
    wrong:
      'The cathode, wired to the positive terminal': 'The cathode is positive in a cell that delivers power, but negative in one that is driven.'
      'The anode, wired to the positive terminal': 'The bar would be oxidized there instead of being coated.'
      'The anode, wired to the negative terminal': 'The terminal is right, but an electrode where ions are reduced is a cathode.'
