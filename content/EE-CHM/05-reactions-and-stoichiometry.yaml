skill: Reactions and stoichiometry
problems:
  - stem: >-
      A boiler burns {m} of coal that is {s} sulfur ({MS}). All the sulfur becomes
      SO₂, and a scrubber uses one mole of CaCO₃ ({MC}) for each mole of SO₂. What
      mass of limestone, {p} CaCO₃ by mass, captures it all?
    const: { MS: 32.06 kg/kmol, MC: 100.09 kg/kmol }
    cases:
      501: { m: 12000 kg, s: 1.4%, p: 88% }
      502: { m: 45000 kg, s: 0.8%, p: 92% }
      503: { m: 26000 kg, s: 2.2%, p: 85% }
    work:
      n: m * s / MS | kmol | 5sf
      mc: n * MC | kg | 5sf
      answer: mc / p | kg | 0dp
    explain: |
      Substances react by moles, and each mole of sulfur ends up using one mole of CaCO₃.
      n~S~ = mass of sulfur / M~S~ = {s} × {m} / {MS} = {n}
      Pure CaCO₃ = nM = {n} × {MC} = {mc}
      Limestone = pure CaCO₃ / purity = {mc} / {p} = {answer}
    wrong:
      mc: 'That is the pure CaCO₃, with no allowance for the rest of the stone.'
      mc * p: 'That multiplies by the purity, but impure stone is needed in a larger amount.'
      m * s / p: 'That matches CaCO₃ to sulfur kilogram for kilogram instead of mole for mole.'

  - stem: >-
      An exothermic weld for a ground grid uses the reaction 3CuO + 2Al → 3Cu + Al₂O₃.
      What is the most copper ({MCu}) that can form from {m1} of CuO ({M1}) and
      {m2} of aluminum ({M2})?
    const: { MCu: 63.55 g/mol, M1: 79.55 g/mol, M2: 26.98 g/mol }
    cases:
      504: { m1: 130 g, m2: 37 g }
      505: { m1: 205 g, m2: 38 g }
      506: { m1: 90 g, m2: 26 g }
    work:
      n1: m1 / M1 | mol
      n2: 3 / 2 * m2 / M2 | mol
      n: min(n1, n2) | mol
      lim: 'n1 < n2 ? "CuO" : "aluminum"'
      extra: 'n1 < n2 ? "aluminum" : "CuO"'
      answer: n * MCu | g | 0dp
    explain: |
      The reactant that can make less product runs out first and sets the yield.
      Cu from the CuO = (3/3) × {m1} / {M1} = {n1}
      Cu from the aluminum = (3/2) × {m2} / {M2} = {n2}
      The {lim} is the limiting reactant.
      m~Cu~ = nM = {n} × {MCu} = {answer}
    wrong:
      max(n1, n2) * MCu: 'That works from the {extra}, which is in excess.'
      (n1 + n2) * MCu: 'That adds the yields worked from each reactant, but both go into the same copper.'
      m1 + m2: 'That is the whole mixture, including what ends up as slag or is left over.'

  - stem: >-
      A plant feeds {m1} of hydrogen gas ({M1}) with excess nitrogen to the reaction
      N₂ + 3H₂ → 2NH₃. It recovers {m2} of ammonia ({M2}). What is the percent
      yield?
    const: { M1: 2.016 kg/kmol, M2: 17.03 kg/kmol }
    cases:
      507: { m1: 45 kg, m2: 218 kg }
      508: { m1: 120 kg, m2: 625 kg }
      509: { m1: 75 kg, m2: 332 kg }
    work:
      n: m1 / M1 | kmol | 5sf
      mt: 2 / 3 * n * M2 | kg | 5sf
      answer: m2 / mt | % | 1dp
    explain: |
      Percent yield compares the product recovered with the most that the limiting reactant could make.
      Moles of H₂: n = m / M = {m1} / {M1} = {n}
      Theoretical NH₃ = (2/3)nM~ammonia~ = (2/3) × {n} × {M2} = {mt}
      Yield = actual / theoretical = {m2} / {mt} = {answer}
    wrong:
      m2 / (n * M2): 'That expects one mole of ammonia from each mole of hydrogen.'
      m2 / (3 / 2 * n * M2): 'That inverts the mole ratio, taking 3 NH₃ for every 2 H₂.'
      1 - m2 / mt: 'That is the share of the possible ammonia that was not obtained.'

  - stem: >-
      Excess hydrochloric acid dissolves {m} of aluminum ({M}), forming AlCl₃ and
      hydrogen gas. What volume of hydrogen is released, measured where the molar
      volume of a gas is {Vm}?
    const: { M: 26.98 g/mol, Vm: 22.4 L/mol }
    cases:
      510: { m: 6.4 g }
      511: { m: 11.8 g }
      512: { m: 15.3 g }
    work:
      n: m / M | mol | 5sf
      nH: 3 / 2 * n | mol | 5sf
      answer: nH * Vm | L | 2dp
    explain: |
      The balanced equation gives the mole ratio: 2Al + 6HCl → 2AlCl₃ + 3H₂.
      n~Al~ = m / M = {m} / {M} = {n}
      n~gas~ = (3/2)n~Al~ = (3/2) × {n} = {nH}
      V = n~gas~V~m~ = {nH} × {Vm} = {answer}
    wrong:
      n * Vm: 'That takes one H₂ for each Al, as in the unbalanced equation.'
      3 * n * Vm: 'Each Al frees three hydrogen atoms, but they pair up into H₂ molecules.'
      bare(3 / 2 * m * Vm): 'That applies the mole ratio to the grams of aluminum without changing them to moles.'

  - id: 513
    stem: >-
      Hydrogen sulfide from a geothermal well is burned: H₂S + O₂ → SO₂ + H₂O. When
      the equation is balanced with the smallest whole numbers, what are the four
      coefficients, in the order written?
    answer: '2, 3, 2, 2'
    explain: |
      Each element must have as many atoms after the reaction as before it.
      One H₂S gives one SO₂ and one H₂O, which hold three oxygen atoms, or 3/2 O₂.
      Doubling clears the fraction: 2H₂S + 3O₂ → 2SO₂ + 2H₂O.
    wrong:
      '1, 3, 1, 1': 'That counts oxygen atoms instead of O₂ molecules, giving six on the left and three on the right.'
      '1, 2, 1, 2': 'That balances the oxygen but has two hydrogen atoms on the left and four on the right.'
      '2, 2, 1, 2': 'That balances the hydrogen and oxygen but loses one sulfur atom.'

  - id: 514
    stem: >-
      Barium chloride solution is added to boiler water that contains sodium sulfate,
      and a white precipitate forms. Which ions are spectators, left out of the net
      ionic equation?
    answer: 'Na⁺ and Cl⁻'
    explain: |
      Spectator ions are dissolved both before and after the reaction.
      Sodium chloride is soluble and barium sulfate is not, so the net equation is Ba²⁺ + SO₄²⁻ → BaSO₄(s).
    wrong:
      'Ba²⁺ and SO₄²⁻': 'These are the two ions that react, leaving the solution as the precipitate.'
      'Na⁺ and SO₄²⁻': 'The sulfate does not stay dissolved: it joins barium in the solid.'
      'Ba²⁺ and Cl⁻': 'The barium does not stay dissolved: it joins sulfate in the solid.'

  - id: 515
    stem: >-
      A copper strip is heated in air inside a rigid, sealed flask until it is coated
      with black oxide. After cooling, how have the mass of the coated strip and the
      total mass of the sealed flask changed?
    answer: 'The strip is heavier, and the total is unchanged'
    explain: |
      A reaction rearranges atoms without creating or destroying any.
      Oxygen moves from the trapped air into the coating, so the strip gains exactly what the air loses.
    wrong:
      'The strip is heavier, and the total is greater': 'The oxygen that the strip gained was already inside the flask.'
      'The strip is lighter, and the total is unchanged': 'The oxide is a solid that stays on the strip, adding oxygen to it.'
      'The strip is lighter, and the total is smaller': 'Copper and oxygen form only a solid, and nothing can leave a sealed flask.'

  - id: 516
    stem: >-
      Soldering flux can be made by dropping zinc into hydrochloric acid:
      Zn + 2HCl → ZnCl₂ + H₂. What type of reaction is this?
    answer: 'Single displacement'
    explain: |
      In a single displacement, a free element takes the place of another element in a compound.
      Zinc is above hydrogen in the activity series, so it drives hydrogen out of the acid.
    wrong:
      'Double displacement': 'That is an exchange of ions between two compounds, but zinc is a free element.'
      'Neutralization': 'That needs a base to react with the acid, and it releases no hydrogen gas.'
      'Decomposition': 'That starts from one compound alone, which splits into simpler substances.'
