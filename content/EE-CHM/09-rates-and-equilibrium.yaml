skill: Rates and equilibrium
problems:
  - stem: >-
      The reaction that ages a paper insulation follows the Arrhenius equation, with an
      activation energy of {Ea}. By what factor is its rate multiplied when the
      temperature rises from {t1} to {t2}? Use R = {R} and 0 °C = {T0}.
    const: { R: 8.314 J/(mol·K), T0: 273 K }
    cases:
      901: { Ea: 111 kJ/mol, t1: 90 °C, t2: 108 °C }
      902: { Ea: 125 kJ/mol, t1: 110 °C, t2: 125 °C }
      903: { Ea: 98 kJ/mol, t1: 75 °C, t2: 100 °C }
    work:
      E: Ea | J/mol
      T1: t1 + T0 | K
      T2: t2 + T0 | K
      x: E / R * (1 / T1 - 1 / T2) | 5sf
      answer: exp(x) | 2dp
    explain: |
      The rate constant is proportional to e^−E/(RT)^, so ln(k~2~ / k~1~) = (E / R)(1/T~1~ − 1/T~2~).
      E = {Ea} = {E}, T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      ln(k~2~ / k~1~) = ({E} / {R}) × (1 / {T1} − 1 / {T2}) = {x}
      k~2~ / k~1~ = e^{x}^ = {answer}
    wrong:
      x: 'That is the natural logarithm of the factor, not the factor itself.'
      t2 / t1: 'That takes the rate as proportional to the Celsius temperature.'
      10^x: 'That undoes a natural logarithm with a power of 10 instead of a power of e.'

  - stem: >-
      An empty {V} vessel is charged with {n0} of N₂O₄ and held at a steady
      temperature. When the gas reaction N₂O₄ ⇌ 2NO₂ reaches equilibrium, there is
      {n} of NO₂. What is K~c~, with concentrations in mol/L?
    cases:
      904: { V: 5.0 L, n0: 0.85 mol, n: 0.48 mol }
      905: { V: 4.0 L, n0: 0.62 mol, n: 0.46 mol }
      906: { V: 2.5 L, n0: 0.94 mol, n: 0.34 mol }
    work:
      a: bare(n / V)
      b: bare((n0 - n / 2) / V)
      answer: a^2 / b | 3sf
    explain: |
      K~c~ uses the concentrations at equilibrium, and one N₂O₄ is used up for every two NO₂ formed.
      [NO₂] = {n} / {V} = {a} mol/L
      [N₂O₄] = ({n0} − {n} / 2) / {V} = {b} mol/L
      K~c~ = [NO₂]² / [N₂O₄] = {a}² / {b} = {answer}
    wrong:
      bare(n^2 / (n0 - n / 2)): 'That uses the numbers of moles without dividing by the volume.'
      a / b: 'That does not square the concentration of NO₂.'
      bare(a^2 / ((n0 - n) / V)): 'That uses up one N₂O₄ for each NO₂ formed, instead of one for every two.'

  - stem: >-
      A mineral decomposes with ΔH° = +{H} and ΔS° = +{S}. Taking both as independent
      of temperature, what is the standard Gibbs free energy change at {t}?
    const: { T0: 273 K, Ts: 298 K }
    cases:
      907: { H: 178 kJ/mol, S: 161 J/(mol·K), t: 600 °C }
      908: { H: 101 kJ/mol, S: 175 J/(mol·K), t: 220 °C }
      909: { H: 109 kJ/mol, S: 144 J/(mol·K), t: 360 °C }
    work:
      T: t + T0 | K
      Sk: S | kJ/(mol·K)
      answer: H - T * Sk | kJ/mol | 1dp
    explain: |
      Free energy weighs the heat absorbed against the entropy gained, at the absolute temperature.
      T = {t} + 273 = {T} and ΔS° = {S} = {Sk}
      ΔG° = ΔH° − TΔS° = {H} − {T} × {Sk} = {answer}
      ΔG° is positive, so at standard pressure the mineral must be hotter still to decompose.
    wrong:
      H - t * Sk: 'That leaves the temperature in degrees Celsius.'
      H + T * Sk: 'That adds TΔS°, but a gain in entropy lowers the free energy.'
      H - Ts * Sk: 'That is the value at 25 °C, not at {t}.'

  - stem: >-
      The solubility product of {salt} is {K}. Assuming that its ions undergo no other
      reaction, what is its molar solubility in pure water?
    cases:
      910: { salt: CaF₂, K: 3.9e-11 }
      911: { salt: PbI₂, K: 9.8e-9 }
      912: { salt: PbF₂, K: 3.3e-8 }
    work:
      s: bare(cbrt(K / 4)) | mol/L | 4sf
      answer: s | mmol/L
    explain: |
      Dissolving s mol/L of {salt} gives s of the metal ion and 2s of the negative ion.
      K~sp~ = s(2s)² = 4s³
      s = (K~sp~ / 4)^1/3^ = ({K} / 4)^1/3^ = {s} = {answer}
    wrong:
      bare(1000 * sqrt(K)): 'That uses K~sp~ = s², which holds for a salt with one ion of each kind.'
      bare(1000 * cbrt(K)): 'That uses K~sp~ = s³, forgetting that the negative ion is at 2s.'
      bare(1000 * cbrt(K / 2)): 'That takes (2s)² as 2s², leaving the 2 unsquared.'

  - id: 913
    stem: >-
      For a reaction A + B → products, tripling the concentration of A alone makes the
      initial rate nine times as great. Doubling the concentration of B alone leaves
      it unchanged. What is the rate law?
    answer: 'Rate = k[A]²'
    explain: |
      The order in each reactant comes from experiment, not from the balanced equation.
      Since 3² = 9, the order in A is 2. Since 2⁰ = 1, the order in B is 0, and B drops out.
    wrong:
      'Rate = k[A][B]': 'That copies the coefficients of the equation, and it fits neither test.'
      'Rate = k[A]²[B]': 'With that law, doubling B would double the rate.'
      'Rate = k[A]³': 'That divides 9 by 3 to get the order, but it would make the rate 27 times as great.'

  - id: 914
    stem: >-
      A catalyst is added to a reversible reaction at constant temperature. What happens
      to the rate constant of the reverse reaction and to the equilibrium yield of
      product?
    answer: 'The constant rises, and the yield is unchanged'
    explain: |
      A catalyst offers a path with a lower energy barrier, and the path serves both directions.
      Both rates rise by the same factor, so the same equilibrium is reached sooner.
    wrong:
      'The constant rises, and the yield rises': 'The yield depends on the free energies of reactants and products, which a catalyst does not alter.'
      'The constant is unchanged, and the yield rises': 'A catalyst cannot lower the barrier in the forward direction alone.'
      'The constant is unchanged, and the yield is unchanged': 'If the forward reaction alone were faster, the yield could not stay the same.'

  - id: 915
    stem: >-
      Hydrogen is made by the endothermic gas reaction CH₄ + H₂O ⇌ CO + 3H₂. Which
      conditions convert the largest share of the methane at equilibrium?
    answer: 'High temperature and low pressure'
    explain: |
      By Le Chatelier's principle, an equilibrium shifts so as to oppose a change.
      Heating favors the direction that absorbs heat. Lowering the pressure favors the side with more gas: four moles of products against two of reactants.
    wrong:
      'High temperature and high pressure': 'High pressure favors the side with fewer moles of gas, here the reactants.'
      'Low temperature and low pressure': 'Cooling favors the direction that releases heat, here the reverse reaction.'
      'Low temperature and high pressure': 'That suits an exothermic reaction that reduces the moles of gas, such as making ammonia.'

  - id: 916
    stem: >-
      A lump of coal burns slowly, but the same coal ground to dust burns in a second
      or two in a furnace at the same temperature. Why?
    answer: 'More of its surface is exposed to oxygen'
    explain: |
      A solid reacts with a gas only where the two meet.
      Grinding multiplies the area of each kilogram, so far more oxygen molecules strike the coal each second.
    wrong:
      'Its activation energy is much lower': 'The reaction is the same, so its energy barrier is the same.'
      'Its heat of combustion is much higher': 'The heat from each kilogram depends on composition, not on particle size.'
      'Its equilibrium constant is much larger': 'That constant is fixed by the temperature, and it says nothing about speed.'

  - id: 917
    stem: >-
      The gas reaction CO + H₂O ⇌ CO₂ + H₂ has K~c~ = 4 at a certain temperature. A
      mixture at that temperature has 0.1 mol/L of each reactant and 0.3 mol/L of
      each product. Which way does it shift, judged by its reaction quotient Q?
    answer: 'Toward the reactants, since Q is above K~c~'
    explain: |
      Q has the same form as K~c~ but uses the present concentrations, and a mixture reacts so as to bring Q to K~c~.
      Q = (0.3 × 0.3) / (0.1 × 0.1) = 9, which exceeds 4, so there is too much product.
    wrong:
      'Toward the products, since Q is above K~c~': 'Making more product would raise Q still further above K~c~.'
      'Toward the products, since Q is below K~c~': 'Adding the concentrations gives 3, but they must be multiplied, which gives 9.'
      'Toward the reactants, since Q is below K~c~': 'Q is 9, and a value below K~c~ would drive the reaction forward.'
