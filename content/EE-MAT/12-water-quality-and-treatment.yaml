skill: Water quality and treatment
problems:
  - stem: >-
      In an unseeded test, {v} of wastewater is diluted to {V}. The dissolved
      oxygen falls from {D1} to {D2} in {t} days. The rate constant is {k} per
      day, to base e. What is the wastewater's ultimate biochemical oxygen
      demand (BOD)?
    const: { V: 300 mL, t: 5 }
    cases:
      1201: { v: 7 mL, D1: 8.6 mg/L, D2: 3.9 mg/L, k: 0.23 }
      1202: { v: 9 mL, D1: 8.4 mg/L, D2: 3.1 mg/L, k: 0.18 }
      1203: { v: 14 mL, D1: 8.2 mg/L, D2: 2.5 mg/L, k: 0.25 }
    work:
      B: (D1 - D2) * V / v | mg/L | 6sf
      f: 1 - exp(-k * t) | 6sf
      answer: B / f | mg/L
    explain: |
      The oxygen used in the bottle is scaled up for the dilution, and then for the demand not yet exerted.
      BOD~5~ = ΔDO × dilution = ({D1} − {D2}) × {V} / {v} = {B}
      Fraction exerted = 1 − e^−kt^ = 1 − e^−{k}×{t}^ = {f}
      Ultimate BOD = BOD~5~ / fraction = {B} / {f} = {answer}
    wrong:
      B: 'That is the five-day BOD, which is only part of the ultimate demand.'
      B * f: 'That multiplies by the fraction exerted instead of dividing.'
      B / (1 - 10^(-k * t)): 'That uses the rate constant with base 10 instead of base e.'

  - stem: >-
      A river flows at {Qr} with {Cr} of chloride. A plant will add {Qw} of
      effluent. What chloride concentration in the effluent would bring the
      fully mixed river to its limit of {Cm}?
    cases:
      1204: { Qr: 4.3 m³/s, Cr: 35 mg/L, Qw: 0.65 m³/s, Cm: 250 mg/L }
      1205: { Qr: 2.6 m³/s, Cr: 48 mg/L, Qw: 0.35 m³/s, Cm: 200 mg/L }
      1206: { Qr: 1.7 m³/s, Cr: 62 mg/L, Qw: 0.45 m³/s, Cm: 350 mg/L }
    work:
      Md: (Qr + Qw) * Cm | g/s | 6sf
      Mu: Qr * Cr | g/s | 6sf
      answer: (Md - Mu) / Qw | mg/L
    explain: |
      Chloride is conserved, so the load downstream is the sum of the two loads that enter. One mg/L is one g/m³.
      Load downstream = (Q~r~ + Q~w~)C~mix~ = ({Qr} + {Qw}) × {Cm} = {Md}
      Load upstream = Q~r~C~r~ = {Qr} × {Cr} = {Mu}
      C~w~ = added load / Q~w~ = ({Md} − {Mu}) / {Qw} = {answer}
    wrong:
      Md / Qw: 'That ignores the chloride that the river already carries.'
      Qr * (Cm - Cr) / Qw: 'That leaves the effluent out of the downstream flow.'
      (Md + Mu) / Qw: 'That adds the upstream load instead of subtracting it.'

  - stem: >-
      An ideal horizontal-flow settling basin is {L} long, {W} wide and {H}
      deep. It treats {Q}. What percentage of the particles that settle at {vs}
      does it remove?
    cases:
      1207: { L: 24 m, W: 6 m, H: 3.5 m, Q: 215 m³/h, vs: 1.1 m/h }
      1208: { L: 30 m, W: 8 m, H: 3.2 m, Q: 310 m³/h, vs: 0.85 m/h }
      1209: { L: 18 m, W: 5 m, H: 3 m, Q: 155 m³/h, vs: 1.4 m/h }
    work:
      v0: Q / (L * W) | m/h | 6sf
      answer: vs / v0 | %
    explain: |
      Particles that settle as fast as the overflow rate are all caught, and slower ones in proportion. Depth does not matter.
      v~0~ = Q / (LW) = {Q} / ({L} × {W}) = {v0}
      Removal = v~s~ / v~0~ = {vs} / {v0} = {answer}
    wrong:
      vs * W * H / Q: 'That divides the flow by the cross section, which gives the forward velocity instead of the overflow rate.'
      1 - vs / v0: 'That is the share of these particles that escapes.'
      vs * L * H / Q: 'That uses length times depth instead of the surface area.'

  - id: 1210
    stem: >-
      A factory effluent has a chemical oxygen demand of 1800 mg/L but a
      five-day biochemical oxygen demand of just 90 mg/L. The test was properly
      seeded, and nothing in the effluent is toxic. What does this show about
      its organic matter?
    answer: 'It is plentiful and hard to biodegrade'
    explain: |
      The chemical test oxidizes nearly all organic matter, while the biochemical test counts what bacteria consume.
      A ratio of 0.05, against about 0.5 for domestic sewage, means that biological treatment alone will do little.
    wrong:
      'It is plentiful and readily biodegraded': 'Then the biochemical demand would be about half of the chemical demand.'
      'It is scarce and difficult to biodegrade': 'The chemical demand is several times that of raw sewage.'
      'It is scarce and readily biodegraded': 'Then both figures would be low and close together.'

  - id: 1211
    stem: >-
      The figure shows the dissolved oxygen along a river below a steady sewage
      outfall at A. What is true at B, the lowest point of the curve?
    figure: oxygen-sag
    answer: 'Reaeration just equals oxygen use'
    explain: |
      Bacteria use oxygen fastest near the outfall, while the air restores it faster as the deficit grows.
      The oxygen level falls until the two rates are equal, and recovers from there on.
    wrong:
      'Oxygen use is at its fastest': 'Use is fastest at A, where the most organic matter remains.'
      'Reaeration is at its slowest': 'Reaeration is fastest at B, where the deficit is greatest.'
      'The organic waste has run out': 'Waste remains at B and keeps decaying farther downstream.'

  - id: 1212
    stem: >-
      River water stays cloudy with fine clay even after standing for days. After
      alum is mixed in and the water is gently stirred, it clears within an
      hour. What does the alum do?
    answer: 'It cancels the charges that keep particles apart'
    explain: |
      Colloidal clay particles carry negative charges and repel one another, so they stay too small to settle.
      Positive aluminum species neutralize them, and slow stirring gathers them into heavy flocs.
    wrong:
      'It dissolves the particles into clear salts': 'The clay is not dissolved; it collects at the bottom as sludge.'
      'It thins the water so particles sink faster': 'A dose of alum has practically no effect on viscosity.'
      'It kills microbes that keep particles afloat': 'Alum is not a disinfectant, and microbes do not hold up the clay.'

  - id: 1213
    stem: >-
      In an activated sludge plant, most of the solids that settle in the
      secondary clarifier are pumped back to the aeration tank. Why?
    answer: 'To keep a large population of microbes at work'
    explain: |
      The settled floc is mostly living organisms that feed on the organic matter in sewage.
      Returning it keeps them in the plant for days, although the water passes through in hours.
    wrong:
      'To carry dissolved oxygen into the tank': 'Settled sludge has almost no oxygen; blowers or aerators supply it.'
      'To give sand a second chance to settle': 'Sand is taken out earlier, in the grit chamber.'
      'To disinfect the sewage as it comes in': 'Sludge is no disinfectant; disinfection is a separate, final step.'

  - id: 1214
    stem: >-
      A waterworks disinfects its filtered water with ultraviolet lamps, which
      work well. Why does it still add a little chlorine before the water enters
      the mains?
    answer: 'To leave lasting protection in the pipes'
    explain: |
      Ultraviolet light acts only while the water passes the lamps.
      A chlorine residual travels with the water and guards against regrowth and against germs that enter through leaks.
    wrong:
      'To kill Cryptosporidium oocysts': 'That parasite resists chlorine; it is the ultraviolet light that inactivates it.'
      'To remove hardness from the water': 'Chlorine does not remove calcium or magnesium.'
      'To keep the iron pipes from rusting': 'Chlorine is an oxidizer and tends to increase corrosion.'

  - id: 1215
    stem: >-
      Most strains of E. coli are harmless. Why is a well declared unsafe to
      drink from when a routine test finds this bacterium in it?
    answer: 'It shows that feces have reached the water'
    explain: |
      Disease organisms are too varied and too scarce to be tested for one by one.
      E. coli is abundant in the gut and easy to detect, so it warns that gut pathogens may have come by the same route.
    wrong:
      'It shows that the water has lost its oxygen': 'E. coli lives with or without oxygen, so it tells nothing about the oxygen level.'
      'It shows that toxic algae are in the water': 'Algae depend on light and nutrients, and are tested for separately.'
      'It shows that pesticides have reached the water': 'Pesticides are found by chemical analysis, not by a bacterial count.'
