skill: Thermochemistry and fuels
problems:
  - stem: >-
      The standard enthalpies of formation are −{Hf} for {fuel} gas (C~{x}~H~{y}~),
      −{Hc} for CO₂ and −{Hw} for liquid water. How much heat is released per mole of
      {fuel} burned completely to CO₂ and liquid water?
    const: { Hc: 393.5 kJ/mol, Hw: 285.8 kJ/mol }
    cases:
      801: { fuel: propane, x: 3, y: 8, Hf: 103.8 kJ/mol }
      802: { fuel: butane, x: 4, y: 10, Hf: 125.6 kJ/mol }
      803: { fuel: ethane, x: 2, y: 6, Hf: 84.7 kJ/mol }
    work:
      w: y / 2
      Hp: x * Hc + w * Hw | kJ/mol | 5sf
      answer: Hp - Hf | kJ/mol | 0dp
    explain: |
      By Hess's law, ΔH is the enthalpy of formation of the products minus that of the reactants, with zero for O₂.
      One mole of {fuel} gives {x} mol of CO₂ and {w} mol of H₂O.
      H~products~ = −({x} × {Hc} + {w} × {Hw}) = −{Hp}
      ΔH = H~products~ − H~fuel~ = −{Hp} − (−{Hf}) = −{answer}
      The minus sign means that {answer} is released.
    wrong:
      Hp: 'That leaves out the enthalpy of formation of the fuel.'
      Hp + Hf: 'That adds the enthalpy of formation of the fuel to that of the products instead of subtracting it.'
      x * Hc + y * Hw - Hf: 'That forms one H₂O for each hydrogen atom, but each H₂O takes two.'

  - stem: >-
      Burning {m} of {fuel} in a bomb calorimeter warms the apparatus and its {mw} of
      water by {dT}. The apparatus without the water has a heat capacity of {C}, and
      water has c = {c}. What is the heating value of the fuel?
    const: { c: 4.186 kJ/(kg·°C) }
    cases:
      804: { fuel: coal, m: 1.25 g, mw: 2.2 kg, dT: 2.95 °C, C: 1.85 kJ/°C }
      805: { fuel: diesel oil, m: 1.15 g, mw: 2.6 kg, dT: 4.02 °C, C: 2.10 kJ/°C }
      806: { fuel: rice husk, m: 1.40 g, mw: 1.9 kg, dT: 2.18 °C, C: 1.65 kJ/°C }
    work:
      Q: (mw * c + C) * dT | kJ | 5sf
      q: Q / m | kJ/g | 2dp
      answer: q | MJ/kg | 2dp
    explain: |
      The heat from the sample is shared by the water and the apparatus, which warm by the same amount.
      Q = (m~w~c + C)ΔT = ({mw} × {c} + {C}) × {dT} = {Q}
      Heating value = Q / m = {Q} / {m} = {q} = {answer}
    wrong:
      mw * c * dT / m: 'That leaves out the heat absorbed by the apparatus.'
      C * dT / m: 'That leaves out the heat absorbed by the water.'
      bare(Q): 'That is the number of kilojoules from the whole sample, not yet divided by its mass.'

  - stem: >-
      A fuel is {c} carbon and {h} hydrogen by mass. It is burned with {x} excess air,
      and air is {o} oxygen by mass. With C = 12, H = 1 and O = 16, what mass of air
      is supplied for each kilogram of fuel?
    const: { o: 23.2%, m: 1 kg }
    cases:
      807: { c: 86%, h: 14%, x: 25% }
      808: { c: 82%, h: 18%, x: 12% }
      809: { c: 88%, h: 12%, x: 35% }
    work:
      mo: (32 / 12 * c + 8 * h) * m | kg | 5sf
      ma: mo / o | kg | 5sf
      answer: ma * (1 + x) | kg | 1dp
    explain: |
      By C + O₂ → CO₂ and 2H₂ + O₂ → 2H₂O, carbon needs 32/12 of its mass in oxygen, and hydrogen 8 times its mass.
      Oxygen = ((32/12) × {c} + 8 × {h}) × {m} = {mo}
      Theoretical air = oxygen / its share of air = {mo} / {o} = {ma}
      Air supplied = theoretical air × (1 + excess) = {ma} × (1 + {x}) = {answer}
    wrong:
      ma: 'That is the theoretical air, without the excess.'
      mo / 0.21 * (1 + x): 'That uses 21%, which is the share of oxygen in air by volume, not by mass.'
      (32 / 12 * c + 16 * h) * m / o * (1 + x): 'That gives each H₂ a whole O₂ molecule, but it needs only half of one.'

  - stem: >-
      A moisture-free {fuel} is {h} hydrogen by mass and has a higher heating value of
      {HHV}. The latent heat of water is {L}. With H = 1 and O = 16, what is its
      lower heating value?
    const: { L: 2.442 MJ/kg }
    cases:
      810: { fuel: diesel oil, h: 13%, HHV: 45.62 MJ/kg }
      811: { fuel: natural gas, h: 23%, HHV: 52.85 MJ/kg }
      812: { fuel: wood fuel, h: 6%, HHV: 19.74 MJ/kg }
    work:
      w: 9 * h
      q: w * L | MJ/kg
      answer: HHV - q | MJ/kg | 2dp
    explain: |
      The lower heating value leaves out the latent heat of the water formed, which escapes as vapor.
      Water formed: w = (18/2) × {h} = {w} kg per kilogram of fuel
      Latent heat lost: q = wL = {w} × {L} = {q}
      LHV = HHV − q = {HHV} − {q} = {answer}
    wrong:
      HHV - h * L: 'That takes the mass of the water as the mass of the hydrogen, leaving out its oxygen.'
      HHV - 18 * h * L: 'That forms 18 kg of water from each kilogram of hydrogen, but it takes 2 kg to do so.'
      HHV + q: 'That adds the latent heat, which the higher heating value already includes.'

  - id: 813
    stem: >-
      In terms of chemical bonds, why does burning methane in oxygen release heat?
    answer: 'Forming new bonds releases more than breaking old ones absorbs'
    explain: |
      Breaking a bond takes energy, and forming one gives energy out.
      The bonds in CO₂ and H₂O are stronger in total than those in CH₄ and O₂, and the difference appears as heat.
    wrong:
      'Breaking old bonds releases more than forming new ones absorbs': 'That reverses both steps: breaking bonds absorbs energy and forming them releases it.'
      'Breaking old bonds and forming new ones both release energy': 'Bonded atoms attract each other, so pulling them apart takes energy.'
      'The new bonds are weaker in total than the old ones were': 'A change to weaker bonds would absorb heat.'

  - id: 814
    stem: >-
      The flue gas of an oil-fired boiler shows a high level of carbon monoxide and
      almost no oxygen. What is the most likely cause?
    answer: 'Too little air is reaching the burners'
    explain: |
      When oxygen runs short, some carbon burns only as far as CO instead of CO₂.
      That carbon gives less than a third of its full heat, and the gas is poisonous.
    wrong:
      'Too much air is reaching the burners': 'Excess air would leave plenty of unused oxygen in the flue gas.'
      'Air is leaking into the flue gas duct': 'A leak would raise the oxygen reading and dilute the carbon monoxide.'
      'The oil contains too much sulfur': 'Sulfur shows in the flue gas as SO₂, not as CO.'

  - id: 815
    stem: >-
      Gasoline is rated by octane number and diesel fuel by cetane number. What does
      a higher number say about how readily each fuel ignites by itself under
      compression?
    answer: 'Gasoline less readily, and diesel more readily'
    explain: |
      A gasoline engine knocks if its charge ignites by itself, so octane number measures resistance to self-ignition.
      A diesel engine depends on self-ignition, so cetane number measures how short the ignition delay is.
    wrong:
      'Gasoline more readily, and diesel more readily': 'High-octane gasoline resists self-ignition, which is how it avoids knock.'
      'Gasoline less readily, and diesel less readily': 'High-cetane fuel ignites sooner after it is injected, not later.'
      'Gasoline more readily, and diesel less readily': 'That describes low numbers, which make both kinds of engine knock.'

  - id: 816
    stem: >-
      A laboratory reports both a proximate and an ultimate analysis of a coal. Which
      two quantities both come from the proximate analysis?
    answer: 'Fixed carbon and volatile matter'
    explain: |
      A proximate analysis heats the coal in stages to find moisture, volatile matter, fixed carbon and ash.
      An ultimate analysis gives the elements: carbon, hydrogen, oxygen, nitrogen and sulfur.
    wrong:
      'Total carbon and volatile matter': 'A proximate analysis gives fixed carbon, which omits the carbon driven off as vapor.'
      'Fixed carbon and total hydrogen': 'The hydrogen content is found by the ultimate analysis.'
      'Total carbon and total hydrogen': 'Both are reported with the other elements in the ultimate analysis.'

  - id: 817
    stem: >-
      A sample of transformer oil is slowly heated in a test cup. What is seen when it
      just reaches its flash point?
    answer: 'Its vapor ignites briefly at a test flame'
    explain: |
      At the flash point, a liquid gives off just enough vapor to form an ignitable mixture with the air above it.
      It cannot yet replace that vapor fast enough to keep a flame going.
    wrong:
      'Its vapor ignites with no flame or spark near': 'That is the autoignition temperature, which is far higher.'
      'It keeps burning once a test flame has lit it': 'That is the fire point, which is somewhat higher.'
      'Its vapor forms bubbles throughout the liquid': 'That is boiling, which needs a much higher vapor pressure than a flash does.'
