skill: Acids and bases
problems:
  - stem: >-
      A water treatment operator dissolves {m} of Ca(OH)₂ ({M}) to make {V} of solution
      at 25 °C. Assuming complete dissociation, what is the pH?
    const: { M: 74.09 g/mol }
    cases:
      1001: { m: 0.85 g, V: 5.0 L }
      1002: { m: 0.60 g, V: 20 L }
      1003: { m: 1.30 g, V: 12 L }
    work:
      c: m / (M * V) | mol/L
      oh: bare(2 * c)
      pOH: -log10(oh) | 2dp
      answer: 14 - pOH | 2dp
    explain: |
      Each Ca(OH)₂ releases two hydroxide ions, and pH + pOH = 14 at 25 °C.
      c = m / (MV) = {m} / ({M} × {V}) = {c}
      [OH⁻] = 2c = 2 × {c} = {oh} mol/L
      pOH = −log [OH⁻] = −log {oh} = {pOH}
      pH = 14 − pOH = 14 − {pOH} = {answer}
    wrong:
      bare(14 + log10(c)): 'That counts one hydroxide ion for each Ca(OH)₂.'
      pOH: 'That is the pOH; a basic solution has a pH above 7.'
      bare(14 + log10(2 * m / M)): 'That uses the moles of hydroxide without dividing by the volume.'

  - stem: >-
      What is the pH of a {c} mol/L solution of {acid} acid, a monoprotic acid with
      K~a~ = {Ka}? Assume that the fraction ionized is small.
    cases:
      1004: { acid: acetic, c: 0.25, Ka: 1.8e-5 }
      1005: { acid: formic, c: 0.45, Ka: 1.8e-4 }
      1006: { acid: hypochlorous, c: 0.040, Ka: 3.0e-8 }
    work:
      h: sqrt(Ka * c)
      answer: -log10(h) | 2dp
    explain: |
      A weak acid gives equal amounts of H⁺ and its anion while staying near its starting concentration c, so K~a~ = [H⁺]² / c.
      [H⁺] = √(K~a~c) = √({Ka} × {c}) = {h} mol/L
      pH = −log [H⁺] = −log({h}) = {answer}
    wrong:
      -log10(c): 'That treats the acid as strong and fully ionized.'
      -log10(Ka): 'That is the pK~a~, which equals the pH when half of the acid has been neutralized.'
      -log10(Ka * c): 'That leaves out the square root, using [H⁺]² in place of [H⁺].'

  - stem: >-
      A {Va} sample of wash water from a battery room holds sulfuric acid, H₂SO₄, and no
      other acid. Neutralizing it completely takes {Vb} of NaOH solution at {cb}. What
      is the concentration of the acid?
    cases:
      1007: { Va: 25.0 mL, Vb: 14.6 mL, cb: 0.150 mol/L }
      1008: { Va: 50.0 mL, Vb: 31.4 mL, cb: 0.120 mol/L }
      1009: { Va: 40.0 mL, Vb: 33.7 mL, cb: 0.250 mol/L }
    work:
      nb: cb * Vb | mmol | 5sf
      na: nb / 2 | mmol | 5sf
      answer: na / Va | mol/L | 4dp
    explain: |
      Each mole of the acid neutralizes two of the base: H₂SO₄ + 2NaOH → Na₂SO₄ + 2H₂O.
      n~base~ = c~base~V~base~ = {cb} × {Vb} = {nb}
      n~acid~ = n~base~ / 2 = {nb} / 2 = {na}
      c~acid~ = n~acid~ / V~acid~ = {na} / {Va} = {answer}
    wrong:
      nb / Va: 'That pairs acid and base mole for mole, but H₂SO₄ supplies two H⁺.'
      2 * nb / Va: 'That doubles the moles of base instead of halving them.'
      cb * Va / (2 * Vb): 'That interchanges the volumes of the acid and the base.'

  - stem: >-
      One liter of a buffer holds {a} of acetic acid (pK~a~ = {pK}) and {b} of sodium
      acetate. What is its pH after {x} of solid NaOH is dissolved in it?
    const: { pK: 4.74 }
    cases:
      1010: { a: 0.20 mol, b: 0.32 mol, x: 0.08 mol }
      1011: { a: 0.15 mol, b: 0.25 mol, x: 0.09 mol }
      1012: { a: 0.30 mol, b: 0.38 mol, x: 0.11 mol }
    work:
      a2: a - x | mol
      b2: b + x | mol
      answer: pK + log10(b2 / a2) | 2dp
    explain: |
      Added hydroxide turns an equal amount of the weak acid into its conjugate base, and their new ratio sets the pH.
      Acid left = {a} − {x} = {a2}
      Acetate = {b} + {x} = {b2}
      pH = pK~a~ + log(acetate / acid) = {pK} + log({b2} / {a2}) = {answer}
    wrong:
      pK + log10(b / a): 'That is the pH before the addition; a buffer limits the change but does not prevent it.'
      pK + log10(a2 / b2): 'That inverts the ratio, putting the acid over the acetate.'
      pK + log10((b - x) / (a + x)): 'That turns acetate into acid, as adding a strong acid would.'

  - id: 1013
    stem: >-
      Ammonia is dosed into boiler feedwater, where NH₃ + H₂O ⇌ NH₄⁺ + OH⁻. Counting
      both directions, which two species act as Brønsted-Lowry acids?
    answer: 'H₂O and NH₄⁺'
    explain: |
      A Brønsted-Lowry acid gives up a proton, and a base accepts one.
      Going forward, water gives a proton to ammonia. Going back, the ammonium ion gives one to hydroxide.
    wrong:
      'NH₃ and NH₄⁺': 'These are a conjugate pair, in which NH₃ accepts the proton and is the base.'
      'H₂O and OH⁻': 'These are a conjugate pair, in which OH⁻ accepts the proton and is the base.'
      'NH₃ and OH⁻': 'These are the two bases, since each accepts a proton.'

  - id: 1014
    stem: >-
      Four salts are each dissolved in pure water at 25 °C. Which one gives a solution
      with a pH well above 7?
    answer: 'Sodium carbonate, Na₂CO₃'
    explain: |
      The salt of a strong base and a weak acid is basic, because its anion takes protons from water.
      CO₃²⁻ + H₂O ⇌ HCO₃⁻ + OH⁻
    wrong:
      'Ammonium chloride, NH₄Cl': 'The ammonium ion is a weak acid, so the pH falls below 7.'
      'Potassium nitrate, KNO₃': 'It comes from a strong base and a strong acid, so its solution is neutral.'
      'Copper sulfate, CuSO₄': 'The hydrated copper ion releases protons, so the solution is acidic.'

  - id: 1015
    stem: >-
      Two flasks hold equal volumes of 0.1 mol/L acid, one hydrochloric and one acetic.
      How does the acetic acid compare in its pH, and in the amount of NaOH needed to
      reach the equivalence point?
    answer: 'Higher pH, and the same amount of NaOH'
    explain: |
      A weak acid is only slightly ionized, so it has fewer free H⁺ ions at any moment.
      As base removes them, more of the acid ionizes, until every molecule has given up its acidic proton.
    wrong:
      'Higher pH, and a smaller amount of NaOH': 'The base reacts with all of the acid, not just the part ionized at the start.'
      'Equal pH, and the same amount of NaOH': 'Equal concentrations of acid do not give equal concentrations of H⁺.'
      'Equal pH, and a smaller amount of NaOH': 'Acid strength affects the pH, while the moles of acid set the base needed.'

  - id: 1016
    stem: >-
      The pH of the water in a cooling system falls from 9.0 to 6.0 at constant
      temperature. What happens to its hydrogen ion concentration?
    answer: 'It rises by a factor of 1000'
    explain: |
      Since pH = −log [H⁺], each fall of one unit multiplies [H⁺] by 10.
      Here it goes from 10⁻⁹ mol/L to 10⁻⁶ mol/L, which is three such steps.
    wrong:
      'It falls by a factor of 1000': 'That is what happens to the hydroxide ion concentration.'
      'It rises by a factor of 1.5': 'That is the ratio of the two readings, but the scale is logarithmic.'
      'It falls by a factor of 1.5': 'That takes the concentration as proportional to the pH.'
