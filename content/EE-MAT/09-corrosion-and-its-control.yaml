skill: Corrosion and its control
problems:
  - stem: >-
      A thin steel coupon, {a} by {b}, hangs in cooling water with both faces
      exposed. It loses {m} in {t}. Its density is {rho}. Ignoring the edges,
      what is its average corrosion penetration rate?
    const: { rho: 7.86 g/cm³ }
    cases:
      901: { a: 7.5 cm, b: 2.5 cm, m: 1.35 g, t: 90 days }
      902: { a: 8 cm, b: 3 cm, m: 0.82 g, t: 60 days }
      903: { a: 6 cm, b: 3.5 cm, m: 2.64 g, t: 120 days }
    work:
      A: 2 * a * b | cm²
      x: m / (rho * A) | cm | 5sf
      xm: x | mm | 5sf
      ty: t | yr | 5sf
      answer: xm / ty | mm/yr
    explain: |
      The volume of metal lost, spread over the whole wetted area, gives the depth of attack.
      A = 2ab = 2 × {a} × {b} = {A}
      Depth = m / (ρA) = {m} / ({rho} × {A}) = {x} = {xm}
      At 365 days a year, t = {t} = {ty}
      Rate = depth / t = {xm} / {ty} = {answer}
    wrong:
      m / (rho * a * b * t): 'That counts the area of one face instead of both.'
      bare(xm): 'That is the depth lost during the test, not in a year.'
      bare(10 * m / (A * ty)): 'That leaves out the density, treating each gram as a cubic centimeter.'

  - stem: >-
      A buried tank has {A} of surface, of which {b} is bare steel that needs
      {J} for cathodic protection. Magnesium anodes have a theoretical capacity
      of {c} and a current efficiency of {eta}. What mass of anode is consumed
      in {t}?
    const: { c: 2200 Ah/kg }
    cases:
      904: { A: 140 m², b: 8%, J: 20 mA/m², eta: 45%, t: 15 years }
      905: { A: 95 m², b: 6%, J: 25 mA/m², eta: 48%, t: 20 years }
      906: { A: 210 m², b: 5%, J: 30 mA/m², eta: 52%, t: 12 years }
    work:
      bd: b
      ed: eta
      I: J * A * bd | mA
      Ia: I | A
      th: t | h
      Q: Ia * th | Ah | 6sf
      answer: Q / (c * ed) | kg
    explain: |
      The anodes supply the protective charge, and they also waste part of their metal in their own corrosion.
      I = J × bare area = {J} × {bd} × {A} = {I} = {Ia}
      At 8760 hours a year, Q = It = {Ia} × {th} = {Q}
      m = Q / (capacity × η) = {Q} / ({c} × {ed}) = {answer}
    wrong:
      Q / c: 'That uses the full theoretical capacity, ignoring the efficiency.'
      Q * eta / c: 'That multiplies the mass by the efficiency instead of dividing.'
      J * A * t / (c * eta): 'That supplies current to the whole surface, including the coated part.'

  - id: 907
    stem: >-
      A bare aluminum conductor is clamped directly to a copper one near the
      sea, and salt spray keeps the joint wet. Which metal is eaten away, and in
      what role?
    answer: 'The aluminum, as the anode'
    explain: |
      Two metals in contact under an electrolyte form a galvanic cell, and the more active one gives up electrons and dissolves.
      A bimetallic connector and a sealing compound keep moisture from the junction.
    wrong:
      'The aluminum, as the cathode': 'Metal dissolves by oxidation, which takes place at the anode.'
      'The copper, as the anode': 'Copper is the nobler of the two, so it becomes the cathode.'
      'The copper, as the cathode': 'The copper is the cathode, and that protects it.'

  - id: 908
    stem: >-
      Four riveted joints of the same size are immersed in seawater. In which
      one do the rivets corrode through soonest?
    answer: 'Steel rivets in copper plates'
    explain: |
      Steel is anodic to copper, and a large cathode supports a large galvanic current.
      When that current leaves a small anode, the current density and the depth of attack are very high.
    wrong:
      'Copper rivets in steel plates': 'The rivets are protected, and the attack is spread thinly over the large plates.'
      'Steel rivets in steel plates': 'With no galvanic couple, the rivets rust at about the ordinary rate.'
      'Copper rivets in copper plates': 'There is no galvanic couple, and copper corrodes slowly in seawater.'

  - id: 909
    stem: >-
      A galvanized steel sheet and a tin-plated steel sheet each get a narrow
      scratch down to the steel. Both are left outdoors in the wet. Where does
      the exposed steel soon rust?
    answer: 'On the tin-plated sheet alone'
    explain: |
      Zinc is more active than steel, so it corrodes sacrificially and protects small bare spots.
      In open air tin is nobler than steel. It is just a barrier, and at a break it makes the steel the anode.
    wrong:
      'On the galvanized sheet alone': 'That reverses the two coatings: zinc is the one that is anodic to steel.'
      'On both sheets, about equally': 'Zinc keeps protecting nearby steel even after its barrier is broken.'
      'On neither of the two sheets': 'Tin gives steel no sacrificial protection outdoors.'

  - id: 910
    stem: >-
      A bare steel pipe runs through moist, well-aerated sand and then through
      waterlogged clay. A corrosion cell forms between the two stretches. Which
      stretch loses metal, and why?
    answer: 'The one in clay, which gets less oxygen'
    explain: |
      Oxygen is consumed by the cathode reaction, so the better-aerated steel becomes the cathode.
      The oxygen-starved steel supplies the electrons and dissolves. The same cell acts in crevices and under deposits.
    wrong:
      'The one in sand, which gets more oxygen': 'More oxygen makes that stretch the cathode of the cell.'
      'The one in clay, which acts as the cathode': 'The stretch in clay is the anode, and a cathode loses no metal.'
      'The one in sand, which acts as the anode': 'Oxygen is reduced on the stretch in sand, so it is the cathode.'

  - id: 911
    stem: >-
      Part of the return current of a DC railway strays into a buried steel
      water main, runs along it, and goes back through the soil to the traction
      substation. Where does the main corrode fastest?
    answer: 'Where the current leaves it for the soil'
    explain: |
      Conventional current passes from metal into soil as positive iron ions, so that area is an anode.
      One ampere flowing for a year removes about 9 kg of steel.
    wrong:
      'Where the current enters it from the soil': 'That area is a cathode and is actually protected.'
      'Where the current along it is greatest': 'Current within the metal is carried by electrons and removes nothing.'
      'Where it lies farthest from the rails': 'Little current passes between the pipe and the soil there.'

  - id: 912
    stem: >-
      A rectifier and a bed of buried anodes will give a steel pipeline
      impressed-current cathodic protection. Which terminal goes to the pipe,
      and what does it do there?
    answer: 'The negative, to feed electrons to the steel'
    explain: |
      Iron corrodes by giving up electrons. Supplying them from outside lowers the pipe's potential until that reaction nearly stops.
      Oxidation moves to the anode bed, on the positive terminal.
    wrong:
      'The negative, to draw electrons from the steel': 'The negative terminal of a source supplies electrons.'
      'The positive, to feed electrons to the steel': 'The positive terminal draws electrons away, which would make the pipe an anode.'
      'The positive, to draw electrons from the steel': 'That would make the pipe corrode much faster than with no system.'

  - id: 913
    stem: >-
      A welded tank of type 304 stainless steel corrodes along the grain
      boundaries, in bands a few millimeters from each weld. What did the heat
      of welding do there?
    answer: 'It tied up chromium as carbides'
    explain: |
      Stainless steel needs about 11% of dissolved chromium to keep its passive film.
      Between about 500 °C and 800 °C, carbides form at the grain boundaries and rob the metal beside them. Low-carbon 304L resists this.
    wrong:
      'It boiled the nickel out of the steel': 'Those bands did not even melt, and the passive film depends on chromium.'
      'It turned the steel into martensite': 'Type 304 stays austenitic when it is heated and cooled.'
      'It burned off a plating of chromium': 'The chromium is alloyed throughout the steel, not plated on it.'

  - id: 914
    stem: >-
      Cold-formed brass cable glands in a poultry house, where the damp air
      holds ammonia, split open after some months. They have lost almost no
      metal and are not subject to vibration. What is the cause?
    answer: 'Stress corrosion cracking'
    explain: |
      Steady tension and one particular chemical can together crack an alloy that would withstand either alone.
      For brass the chemical is ammonia, and the stress left by forming is enough. A stress-relief anneal lowers the risk.
    wrong:
      'Selective leaching of zinc': 'Dezincification leaves porous, reddish copper rather than splits in sound metal.'
      'Corrosion fatigue': 'That needs a stress that cycles.'
      'Erosion corrosion': 'That needs a fast-moving fluid and wears metal away.'
