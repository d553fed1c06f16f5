skill: Moles and formulas
problems:
  - stem: >-
      How many atoms are in {L} of {A} copper wire? Copper has atomic
      number {Z}, a molar mass of {M} and a density of {rho}. One mole is {NA}
      atoms.
    const: { Z: 29, M: 63.55 g/mol, rho: 8.96 g/cm³, NA: 6.022e23 }
    cases:
      401: { L: 44 cm, A: 3.5 mm² }
      402: { L: 85 cm, A: 5.5 mm² }
      403: { L: 30 cm, A: 8.0 mm² }
    work:
      Ac: A | cm²
      m: rho * Ac * L | g | 5sf
      n: m / M | mol | 5sf
      answer: bare(n * NA) | 3sf
    explain: |
      Volume gives the mass, mass gives the moles, and moles give the number of atoms.
      A = {A} = {Ac}
      m = ρAL = {rho} × {Ac} × {L} = {m}
      n = m / M = {m} / {M} = {n}
      N = nN~A~ = {n} × {NA} per mole = {answer}
    wrong:
      bare(m * NA): 'That treats each gram of copper as one mole.'
      bare(m / Z * NA): 'That divides the mass by the atomic number instead of the molar mass.'
      bare(rho * A / 10 * L / M * NA): 'That takes 1 cm² as 10 mm², but it is 100 mm².'

  - stem: >-
      An ore is {p} chalcocite, Cu₂S, by mass, and the rest holds no copper. What
      mass of copper is in {m} of the ore? Use Cu = {Cu} and S = {S}.
    const: { Cu: 63.55 g/mol, S: 32.06 g/mol }
    cases:
      404: { p: 2.35%, m: 4750 kg }
      405: { p: 1.85%, m: 8250 kg }
      406: { p: 3.15%, m: 2450 kg }
    work:
      mm: p * m | kg | 6sf
      M: 2 * Cu + S | g/mol | 5sf
      answer: mm * 2 * Cu / M | kg | 1dp
    explain: |
      The share of an element in the mass of a compound equals its share of the molar mass.
      Mass of Cu₂S = {p} × {m} = {mm}
      M = 2M~Cu~ + M~S~ = 2 × {Cu} + {S} = {M}
      m~Cu~ = mass of Cu₂S × 2M~Cu~ / M = {mm} × 2 × {Cu} / {M} = {answer}
    wrong:
      mm * Cu / M: 'That counts the mass of just one of the two copper atoms in Cu₂S.'
      mm * 2 / 3: 'Copper is two thirds of the atoms in Cu₂S, but not two thirds of the mass.'
      mm: 'That is the mass of the chalcocite, sulfur included.'

  - stem: >-
      Heating {m1} of the hydrate {salt}·xH₂O drives off all its water and leaves
      {m2} of {salt} ({M}). Water is {Mw}. What is x, to the nearest whole number?
    const: { Mw: 18.02 g/mol }
    cases:
      407: { salt: NiSO₄, M: 154.8 g/mol, m1: 8.40 g, m2: 4.95 g }
      408: { salt: ZnSO₄, M: 161.4 g/mol, m1: 12.50 g, m2: 7.02 g }
      409: { salt: CuSO₄, M: 159.6 g/mol, m1: 9.20 g, m2: 5.88 g }
    work:
      nw: (m1 - m2) / Mw | mol
      ns: m2 / M | mol
      answer: nw / ns | 0dp
    explain: |
      The mass lost is water, and x is the moles of water for each mole of dry salt.
      n~water~ = mass lost / M~water~ = ({m1} − {m2}) / {Mw} = {nw}
      n~salt~ = mass left / M~salt~ = {m2} / {M} = {ns}
      x = n~water~ / n~salt~ = {nw} / {ns} ≈ {answer}
    wrong:
      nw / (m1 / M): 'That finds the moles of dry salt from the mass before heating.'
      (m1 - m2) / m2: 'That rounds the ratio of the masses of water and salt, but a formula counts moles.'
      m1 / Mw / ns: 'That takes the whole mass of the hydrate as water.'

  - stem: >-
      A {m1} sample of a metal X is completely converted to {m2} of its oxide, X₂O₃.
      What is the molar mass of the metal? Use O = {MO}.
    const: { MO: 16.00 g/mol }
    cases:
      410: { m1: 4.19 g, m2: 5.99 g }
      411: { m1: 4.88 g, m2: 6.56 g }
      412: { m1: 6.22 g, m2: 7.52 g }
    work:
      nO: (m2 - m1) / MO | mol | 5sf
      nX: 2 / 3 * nO | mol | 5sf
      answer: m1 / nX | g/mol | 1dp
    explain: |
      The gain in mass is oxygen, and the formula has two metal atoms for every three of oxygen.
      n~O~ = gain / M~O~ = ({m2} − {m1}) / {MO} = {nO}
      n~X~ = (2/3)n~O~ = (2/3) × {nO} = {nX}
      M~X~ = m~X~ / n~X~ = {m1} / {nX} = {answer}
    wrong:
      m1 / nO: 'That takes one metal atom for each oxygen atom, as in XO.'
      m1 / (3 / 2 * nO): 'That inverts the ratio, taking three metal atoms for every two of oxygen.'
      m1 / (2 / 3 * m2 / MO): 'That takes the whole mass of the oxide as oxygen.'

  - id: 413
    stem: >-
      A compound in an engine coolant is 38.7% carbon, 9.7% hydrogen and 51.6% oxygen
      by mass, and its molar mass is 62 g/mol. With C = 12, H = 1 and O = 16, what
      is its molecular formula?
    answer: 'C₂H₆O₂'
    explain: |
      Mole ratios give the empirical formula, and the molar mass shows how many such units make a molecule.
      In 100 g, C : H : O = 38.7/12 : 9.7/1 : 51.6/16, or 1 : 3 : 1.
      The unit CH₃O is 31 g/mol, so a molecule holds 62 / 31 = 2 of them.
    wrong:
      'CH₃O': 'That is the empirical formula, whose mass is only 31 g/mol.'
      'CH₂O₃': 'That is 62 g/mol, but it is only 19% carbon.'
      'C₄HO₅': 'That uses the ratio of the masses without changing them to moles.'

  - id: 414
    stem: >-
      Four cylinders each hold 1 kg of a different gas. With H = 1, He = 4, C = 12,
      N = 14, F = 19 and S = 32, which gas has the most atoms in its cylinder?
    answer: 'Methane, CH₄'
    explain: |
      The moles of atoms equal the mass divided by the molar mass, times the atoms in one molecule.
      Methane has (1000 / 16) × 5 = 312.5 mol of atoms, ahead of helium with 250 mol.
    wrong:
      'Helium, He': 'It has the most moles of gas, 250, but each particle is a single atom.'
      'Sulfur hexafluoride, SF₆': 'It has seven atoms in a molecule, but at 146 g/mol that makes just 48 mol of atoms.'
      'Ammonia, NH₃': 'At 17 g/mol and four atoms in a molecule, it has 235 mol of atoms.'
