skill: Solutions and water
problems:
  - stem: >-
      The electrolyte of a lead-acid cell is {w} H₂SO₄ ({M}) by mass, and its density
      is {rho}. What is the molarity of the acid?
    const: { M: 98.08 g/mol, Vml: 1000 mL, V: 1 L }
    cases:
      701: { w: 37%, rho: 1.27 g/mL }
      702: { w: 30%, rho: 1.22 g/mL }
      703: { w: 24%, rho: 1.17 g/mL }
    work:
      m: w * rho * Vml | g
      n: m / M | mol
      f: w
      answer: n / V | mol/L | 2dp
    explain: |
      Molarity is moles of solute per liter of solution, so work with one liter.
      m~acid~ = mass fraction × ρV = {w} × {rho} × {Vml} = {m}
      n = m~acid~ / M = {m} / {M} = {n}
      c = n / V = {n} / {V} = {answer}
    wrong:
      bare(1000 * f / M): 'That takes a liter of the electrolyte as 1000 g, ignoring its density.'
      bare(1000 * f / (1 - f) / M): 'That is the molality, the moles of acid per kilogram of water.'
      2 * n / V: 'That is the normality, which counts two equivalents for each mole of H₂SO₄.'

  - stem: >-
      A plating shop has {V1} of copper sulfate solution at {c1}. How much water must
      be added to bring it down to {c2}? Assume that the volumes add.
    cases:
      704: { V1: 14 L, c1: 1.15 mol/L, c2: 0.30 mol/L }
      705: { V1: 25 L, c1: 0.95 mol/L, c2: 0.35 mol/L }
      706: { V1: 38 L, c1: 1.10 mol/L, c2: 0.45 mol/L }
    work:
      V2: c1 * V1 / c2 | L
      answer: V2 - V1 | L | 1dp
    explain: |
      Dilution leaves the moles of solute unchanged, so c~1~V~1~ = c~2~V~2~.
      V~2~ = c~1~V~1~ / c~2~ = {c1} × {V1} / {c2} = {V2}
      Water added = V~2~ − V~1~ = {V2} − {V1} = {answer}
    wrong:
      V2: 'That is the final volume, which includes the {V1} already there.'
      V1 * (c1 - c2) / c1: 'That divides the drop in concentration by the starting value instead of the final one.'
      V2 + V1: 'That adds the starting volume to the final volume instead of subtracting it.'

  - stem: >-
      A chiller brine is made by dissolving {m} of CaCl₂ ({M}) in {mw} of water, for
      which K~f~ = {Kf}. Assuming an ideal solution and complete dissociation, how
      far below 0 °C does it start to freeze?
    const: { M: 111.0 g/mol, Kf: 1.86 °C·kg/mol }
    cases:
      707: { m: 340 g, mw: 2.5 kg }
      708: { m: 480 g, mw: 4.5 kg }
      709: { m: 150 g, mw: 1.8 kg }
    work:
      n: m / M | mol | 5sf
      b: n / mw | mol/kg | 5sf
      answer: 3 * Kf * b | °C | 2dp
    explain: |
      The freezing point falls in proportion to the dissolved particles. Each CaCl₂ gives one Ca²⁺ and two Cl⁻, so i = 3.
      n = m / M = {m} / {M} = {n}
      Molality b = n / m~water~ = {n} / {mw} = {b}
      ΔT = iK~f~b = 3 × {Kf} × {b} = {answer}
    wrong:
      Kf * b: 'That treats the salt as if it did not split into ions.'
      2 * Kf * b: 'That counts two ions, as for NaCl, but CaCl₂ gives three.'
      3 * Kf * n / (mw + m): 'That divides by the mass of the solution, but molality uses the solvent alone.'

  - stem: >-
      The makeup water for a boiler holds {ca} of Ca²⁺ ({MCa}) and {mg} of Mg²⁺
      ({MMg}). What is its total hardness, expressed as CaCO₃ ({MC})?
    const: { MCa: 40.08 g/mol, MMg: 24.31 g/mol, MC: 100.09 g/mol }
    cases:
      710: { ca: 52 mg/L, mg: 19 mg/L }
      711: { ca: 86 mg/L, mg: 27 mg/L }
      712: { ca: 34 mg/L, mg: 14 mg/L }
    work:
      c1: ca / MCa | mmol/L
      c2: mg / MMg | mmol/L
      answer: (c1 + c2) * MC | mg/L | 0dp
    explain: |
      Each mole of calcium or magnesium ions counts as one mole of CaCO₃.
      c~Ca~ = {ca} / {MCa} = {c1}
      c~Mg~ = {mg} / {MMg} = {c2}
      Hardness = (c~Ca~ + c~Mg~)M = ({c1} + {c2}) × {MC} = {answer}
    wrong:
      ca + mg: 'That adds the masses of the ions without converting them to CaCO₃.'
      c1 * MC: 'That is the calcium hardness alone, but magnesium also makes water hard.'
      (ca + mg) / MCa * MC: 'That converts the magnesium with the molar mass of calcium.'

  - id: 713
    stem: >-
      Water stands in contact with air until no more oxygen dissolves. Under which
      conditions does it hold the least dissolved oxygen?
    answer: 'Warm water under low air pressure'
    explain: |
      By Henry's law, the amount of a gas that dissolves is proportional to its partial pressure above the liquid.
      Dissolving oxygen releases heat, so warming the water drives the gas out.
    wrong:
      'Cold water under low air pressure': 'Unlike most solids, oxygen is more soluble in cold water than in warm.'
      'Warm water under high air pressure': 'Raising the pressure of the air forces more oxygen into the water.'
      'Cold water under high air pressure': 'Those are the conditions under which the most oxygen dissolves.'

  - id: 714
    stem: >-
      One small crystal of a salt is dropped into a clear solution of the same salt.
      A large mass of crystals quickly grows from it. What was the solution before,
      and what is the liquid once the growth has stopped?
    answer: 'Supersaturated before, and saturated after'
    explain: |
      A supersaturated solution holds more solute than its solubility allows, and a seed crystal lets the excess come out.
      Growth stops when the liquid is in equilibrium with the solid, which is what saturated means.
    wrong:
      'Supersaturated before, and unsaturated after': 'An unsaturated liquid would dissolve the crystals again.'
      'Saturated before, and unsaturated after': 'A saturated solution has no excess to deposit, and crystals cannot last in an unsaturated one.'
      'Saturated before, and saturated after': 'In a solution that is just saturated, a crystal neither gains nor loses mass.'

  - id: 715
    stem: >-
      Hard water passes through an ion-exchange softener that is regenerated with
      common salt. What does the resin do to the water?
    answer: 'It replaces Ca²⁺ and Mg²⁺ with Na⁺'
    explain: |
      The resin holds doubly charged ions more tightly than sodium, and releases two Na⁺ for each one that it takes.
      Sodium salts are very soluble and form no scale, but the water is not freed of dissolved solids.
    wrong:
      'It replaces Ca²⁺ and Mg²⁺ with H⁺': 'That is the cation bed of a demineralizer, which is regenerated with acid.'
      'It precipitates Ca²⁺ and Mg²⁺ as chlorides': 'Both chlorides are very soluble, which is why brine can flush these ions from the resin.'
      'It strains out particles of CaCO₃ and MgCO₃': 'Hardness is due to dissolved ions, which pass through an ordinary filter.'

  - id: 716
    stem: >-
      Seawater and fresh water are separated by a membrane that passes water but not
      salt. What must be done to make water flow from the seawater to the fresh side?
    answer: 'Apply more than the osmotic pressure to the seawater'
    explain: |
      Left alone, water moves by osmosis from the dilute side to the concentrated side.
      An excess pressure equal to the osmotic pressure stops that flow, and a greater one reverses it. This is reverse osmosis.
    wrong:
      'Apply more than the osmotic pressure to the fresh water': 'That speeds up the natural flow of water into the seawater.'
      'Apply half of the osmotic pressure to the seawater': 'That slows the flow of water into the seawater, but does not reverse it.'
      'Apply half of the osmotic pressure to the fresh water': 'Any excess pressure on the fresh side pushes more water into the seawater.'

  - id: 717
    stem: >-
      A technician in full protective gear must dilute concentrated sulfuric acid to
      make battery electrolyte. Which method is right, and why?
    answer: 'Add acid slowly to water, since mixing releases heat'
    explain: |
      Diluting sulfuric acid releases a great deal of heat, which a large, stirred body of water can absorb.
      Water poured onto the denser acid stays on top, where it can boil and throw acid out.
    wrong:
      'Add water slowly to acid, since mixing releases heat': 'The first water to land on the acid can boil at once and spatter it.'
      'Add acid slowly to water, since mixing absorbs heat': 'The order is right, but the mixture gets hot, not cold.'
      'Add water slowly to acid, since mixing absorbs heat': 'Mixing releases heat, and this order can throw hot acid out of the vessel.'
