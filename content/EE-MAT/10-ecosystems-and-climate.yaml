skill: Ecosystems and climate
problems:
  - stem: >-
      A substation holds {m} of SF₆ and leaks {x} of it each year. It also uses
      {E} of electricity a year, at {ef} of CO₂. Taking the global warming
      potential of SF₆ as {G}, what is its yearly footprint in metric tons of
      CO₂ equivalent?
    const: { G: 23500 }
    cases:
      1001: { m: 840 kg, x: 1.2%, E: 185 MWh, ef: 0.68 t/MWh }
      1002: { m: 1260 kg, x: 0.7%, E: 235 MWh, ef: 0.71 t/MWh }
      1003: { m: 460 kg, x: 1.5%, E: 128 MWh, ef: 0.64 t/MWh }
    work:
      xd: x
      ml: m * xd | kg
      mt: ml | t
      Cs: mt * G | t | 6sf
      Ce: E * ef | t | 6sf
      answer: Cs + Ce | t
    explain: |
      The CO₂ equivalent of a gas is the mass released times its global warming potential.
      SF₆ leaked = {xd} × {m} = {ml} = {mt}
      From the leak: mass × GWP = {mt} × {G} = {Cs}
      From electricity: energy × factor = {E} × {ef} = {Ce}
      Total = {Cs} + {Ce} = {answer}
    wrong:
      Cs: 'That counts the leak but leaves out the electricity.'
      mt + Ce: 'That adds the leaked mass without multiplying by its warming potential.'
      m * G + Ce: 'That counts all the gas in the equipment, not just the part that leaks.'

  - stem: >-
      A mineral reserve holds {R} million tons. It is now mined at {P} million
      tons a year, and that rate grows exponentially at a continuous {k} a year.
      How long will the reserve last?
    cases:
      1004: { R: 870, P: 21, k: 3% }
      1005: { R: 95, P: 2.7, k: 5% }
      1006: { R: 460, P: 7.5, k: 4% }
    work:
      kd: k
      x: kd * R / P | 6sf
      answer: bare(ln(1 + x) / kd) | years | 1dp
    explain: |
      The amount mined by time T is the integral of the growing rate, P(e^kT^ − 1)/k. Set it equal to the reserve R.
      e^kT^ − 1 = kR / P = {kd} × {R} / {P} = {x}
      T = ln(1 + kR/P) / k = ln(1 + {x}) / {kd} = {answer}
    wrong:
      bare(R / P): 'That holds the rate of mining at its present value.'
      bare(ln(R / P) / kd): 'That finds when a single year of mining would equal the whole reserve.'
      bare(log10(1 + x) / kd): 'That uses the common logarithm instead of the natural one.'

  - id: 1007
    stem: >-
      Methylmercury has been present at a very low level in the water of a bay
      for many years. Which organisms will hold the highest concentration of it
      in their tissues?
    answer: 'Old predatory fish'
    explain: |
      Methylmercury is absorbed from food much faster than it is excreted.
      Each animal keeps much of what its prey held, so the concentration grows with age and multiplies up the food chain. This is biomagnification.
    wrong:
      'Floating microalgae': 'They take it from the water, but they are just the first step of the buildup.'
      'Filter-feeding mussels': 'They filter much water, but they feed low on the food chain.'
      'Plankton-eating sardines': 'They hold more than their food does, but less than the fish that eat them.'

  - id: 1008
    stem: >-
      A hectare of land can feed far more people with grain than with meat from
      animals raised on that grain. Why?
    answer: 'Most food energy is lost at each trophic level'
    explain: |
      An animal spends most of its food on respiration, releasing heat, and passes some out as waste.
      Roughly a tenth becomes tissue that the next consumer can eat.
    wrong:
      'Most nutrient atoms are destroyed at each trophic level': 'Atoms are conserved, and nutrients cycle back through decomposers.'
      'Meat protein holds far less energy per gram than starch': 'Protein and starch both yield about 17 kJ per gram.'
      'People can digest just a small part of the meat they eat': 'Meat is highly digestible; the loss occurs in the living animal.'

  - id: 1009
    stem: >-
      Fertilizer runoff feeds a dense bloom of nontoxic algae in a lake. A few
      days after the bloom dies off, there is a fish kill. What is the most
      likely direct cause?
    answer: 'Decay has used up the oxygen'
    explain: |
      Extra nitrogen and phosphorus let algae multiply, a process called eutrophication.
      Bacteria that decompose the dead algae take dissolved oxygen faster than the air can replace it.
    wrong:
      'Phosphate has poisoned the fish': 'Phosphate at such levels is a nutrient, not a poison.'
      'The fish have run out of food': 'Fish can go much longer than a few days without food.'
      'Oxygen has supersaturated the water': 'Living algae can do that in sunlight, but dead algae release no oxygen.'

  - id: 1010
    stem: >-
      By what mechanism does added carbon dioxide in the atmosphere warm the
      surface of the Earth?
    answer: 'It absorbs outgoing infrared radiation'
    explain: |
      Sunlight arrives mostly at short wavelengths, which carbon dioxide lets through.
      The surface sheds that energy as long-wave infrared, which the gas absorbs and partly radiates back down.
    wrong:
      'It absorbs incoming ultraviolet radiation': 'That is done by oxygen and ozone, high in the atmosphere.'
      'It breaks down the stratospheric ozone layer': 'Ozone depletion is a separate problem, caused mainly by chlorine and bromine.'
      'It reflects visible light back to the ground': 'Carbon dioxide is transparent to visible light.'

  - id: 1011
    stem: >-
      An old chiller's CFC refrigerant is replaced by the hydrofluorocarbon
      R-134a. If the new refrigerant leaks, how does it affect the ozone layer,
      and how strong a greenhouse gas is it?
    answer: 'It spares ozone and is a strong greenhouse gas'
    explain: |
      CFCs destroy ozone by releasing chlorine in the stratosphere, and a hydrofluorocarbon has no chlorine.
      Its carbon-fluorine bonds still absorb infrared, so a kilogram warms over a thousand times as much as a kilogram of CO₂.
    wrong:
      'It spares ozone and is a negligible greenhouse gas': 'Its global warming potential is well over 1000.'
      'It depletes ozone and is a strong greenhouse gas': 'That describes the CFC that was removed.'
      'It depletes ozone and is a negligible greenhouse gas': 'It has no chlorine or bromine, and it absorbs infrared strongly.'

  - id: 1012
    stem: >-
      A bare, worked-out quarry is replanted first with legumes, which enrich
      the soil in nitrogen without fertilizer. What do the bacteria in their
      root nodules do?
    answer: 'Turn nitrogen gas into ammonia'
    explain: |
      Air is mostly nitrogen, but plants cannot break the triple bond of N₂.
      Nitrogen-fixing bacteria can, so they bring new nitrogen into the soil instead of recycling what is there.
    wrong:
      'Turn soil nitrate into nitrogen gas': 'That is denitrification, which takes nitrogen out of the soil.'
      'Turn ammonia into nitrate': 'That is nitrification, which changes the form of soil nitrogen but adds none.'
      'Turn dead plant tissue into ammonia': 'That is ammonification, by which decomposers recycle existing nitrogen.'
