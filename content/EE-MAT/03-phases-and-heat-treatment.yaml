skill: Phases and heat treatment
problems:
  - stem: >-
      In the phase diagram shown, {m} of an alloy with C~0~ = {C0} of metal B
      by mass is held at point P. The tie line ends at C~L~ = {CL} and
      C~S~ = {CS}. What mass is solid at equilibrium?
    figure: tie-line
    cases:
      301: { m: 12.6 kg, C0: 46%, CL: 30%, CS: 52% }
      302: { m: 18.4 kg, C0: 38%, CL: 23%, CS: 44% }
      303: { m: 7.3 kg, C0: 51%, CL: 35%, CS: 58% }
    work:
      W: (C0 - CL) / (CS - CL) | 5sf
      answer: W * m | kg
    explain: |
      By the lever rule, the fraction of a phase is the opposite arm of the tie line over its whole length.
      W~S~ = (C~0~ − C~L~) / (C~S~ − C~L~) = ({C0} − {CL}) / ({CS} − {CL}) = {W}
      m~S~ = W~S~m = {W} × {m} = {answer}
    wrong:
      m * (CS - C0) / (CS - CL): 'That uses the arm next to the solid, which gives the mass of liquid.'
      m * CS: 'That treats the composition of the solid as the fraction that is solid.'
      m * C0: 'That is the mass of metal B in both phases together.'

  - stem: >-
      A copper wire must finish at a diameter of {d} with {cw} cold work,
      measured as reduction in area. At what diameter should it get its last
      full anneal before the final drawing?
    cases:
      304: { d: 2.05 mm, cw: 37% }
      305: { d: 3.26 mm, cw: 29% }
      306: { d: 1.63 mm, cw: 44% }
    work:
      c: cw
      k: 1 - c
      answer: d / sqrt(k) | mm
    explain: |
      Cold work is the area lost since the last anneal, as a fraction of the annealed area. Area varies as diameter squared.
      A~f~ / A~0~ = 1 − CW = 1 − {c} = {k}
      d~0~ = d~f~ / √(A~f~ / A~0~) = {d} / √{k} = {answer}
    wrong:
      d / k: 'That applies the reduction to the diameter instead of the area.'
      d * (1 + c): 'That simply adds {cw} to the final diameter.'
      d / sqrt(c): 'That takes {cw} as the area that remains instead of the area lost.'

  - stem: >-
      A steel with a mean grain diameter of {d1} yields at {S1}. The friction
      stress σ~0~ in its Hall-Petch relation is {S0}. What is its yield
      strength after the grains are refined to {d2}?
    cases:
      307: { d1: 45 μm, S1: 180 MPa, S0: 70 MPa, d2: 14 μm }
      308: { d1: 32 μm, S1: 215 MPa, S0: 95 MPa, d2: 11 μm }
      309: { d1: 25 μm, S1: 230 MPa, S0: 85 MPa, d2: 9 μm }
    work:
      g1: S1 - S0 | MPa
      g2: g1 * sqrt(d1 / d2) | MPa | 5sf
      answer: S0 + g2 | MPa
    explain: |
      Grain boundaries block dislocations, so σ~y~ = σ~0~ + k/√d. Only the second term changes with grain size.
      k/√d~1~ = σ~y1~ − σ~0~ = {S1} − {S0} = {g1}
      k/√d~2~ = (k/√d~1~) × √(d~1~ / d~2~) = {g1} × √({d1} / {d2}) = {g2}
      σ~y2~ = σ~0~ + k/√d~2~ = {S0} + {g2} = {answer}
    wrong:
      S1 * sqrt(d1 / d2): 'That scales the whole yield strength, but the friction stress does not depend on grain size.'
      S0 + g1 * d1 / d2: 'That uses 1/d instead of 1/√d.'
      g2: 'That is the grain-boundary term without the friction stress.'

  - id: 310
    stem: >-
      A tin-lead solder has exactly the eutectic composition. How does it
      freeze when it is cooled slowly from the liquid?
    answer: 'At one temperature, into two solid phases'
    explain: |
      At the eutectic point, the liquid turns directly into a fine mixture of a tin-rich and a lead-rich solid.
      Three phases coexist, so the temperature stays at 183 °C until freezing ends. There is no pasty range.
    wrong:
      'At one temperature, into one solid phase': 'A pure metal does that, but solid tin and lead dissolve too little of each other.'
      'Over a pasty range, into two solid phases': 'That describes a solder to either side of the eutectic composition.'
      'Over a pasty range, into a single solid phase': 'That describes a solid-solution alloy such as copper-nickel.'

  - id: 311
    stem: >-
      A high-carbon steel chisel is quenched to martensite and then reheated to
      400 °C for an hour. What is the reheating meant to do?
    answer: 'Gain toughness at some cost in hardness'
    explain: |
      Fresh martensite holds trapped carbon and is very hard, highly stressed and brittle.
      Tempering lets that carbon form fine carbides and relieves the stress, so the tool can take a blow.
    wrong:
      'Gain hardness at some cost in ductility': 'A plain carbon steel is softer after tempering at 400 °C than as quenched.'
      'Turn the martensite back into austenite': 'Austenite does not form below about 727 °C.'
      'Raise the elastic modulus of the cutting edge': 'Heat treatment hardly changes the elastic modulus of a steel.'

  - id: 312
    stem: >-
      In Jominy end-quench tests, steels X and Y both read 56 HRC at the
      quenched end. At 25 mm from that end, X reads 50 HRC and Y reads 24 HRC.
      What does this show about X?
    answer: 'It forms martensite at slower cooling rates'
    explain: |
      The cooling rate falls with distance from the quenched end.
      A steel that stays hard far from that end has high hardenability, so thick parts of it harden right through.
    wrong:
      'It has about twice the carbon content of Y': 'Carbon sets the hardness at the quenched end, and there the two are equal.'
      'It needs a more severe quench to harden': 'It hardens even where cooling is slow, so a milder quench will do.'
      'It conducts heat much faster than Y does': 'Such steels cool at nearly the same rates; they differ in how they transform.'

  - id: 313
    stem: >-
      A bus bar of aluminum-magnesium-silicon alloy was aged to its peak
      strength. After months of running far too hot, it is much weaker even
      when cold. What has happened inside it?
    answer: 'Its fine precipitates have grown coarse'
    explain: |
      Age hardening relies on a dense scatter of tiny particles that obstruct dislocations.
      Continued heating overages the alloy: the particles become fewer, larger and farther apart.
    wrong:
      'Its martensite has been tempered': 'Aluminum alloys harden by precipitation and form no martensite.'
      'Its grains have split into finer ones': 'Heat makes grains grow, and finer grains would strengthen it.'
      'Its dislocations have greatly multiplied': 'That is work hardening, which raises strength.'
