skill: Magnetic circuits
problems:
  - stem: >-
      The core shown has a mean iron path of {l}, a relative permeability of {mr}
      and a gap g = {g}. With N = {N} turns, what current gives {B} in the gap?
      Ignore leakage and fringing, and take μ~0~ = 4π × 10^−7^ H/m.
    figure: gapped-core
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1001: { l: 0.6 m, mr: 1500, g: 1.5 mm, N: 500, B: 0.9 T }
      1002: { l: 0.45 m, mr: 1800, g: 0.8 mm, N: 350, B: 1.1 T }
      1003: { l: 0.8 m, mr: 1200, g: 2.5 mm, N: 800, B: 0.75 T }
    work:
      gm: g | m
      Fg: B * gm / mu0 | At | 6sf
      Fi: B * l / (mr * mu0) | At | 5sf
      answer: (Fg + Fi) / N | A
    explain: |
      The iron and the gap carry the same flux in series, so their mmfs add.
      Gap: Bg / μ~0~ = {B} × {gm} / (4π × 10^−7^ H/m) = {Fg}
      Iron: Bℓ / (μ~r~μ~0~) = {B} × {l} / ({mr} × 4π × 10^−7^ H/m) = {Fi}
      I = total mmf / N = ({Fg} + {Fi}) / {N} = {answer}
    wrong:
      Fg / N: 'That supplies the gap only, as if the iron had no reluctance.'
      Fi / N: 'That supplies the iron only, although the short gap needs most of the mmf.'
      parallel(Fg, Fi) / N: 'That combines the two reluctances in parallel, but the flux passes through one after the other.'

  - stem: >-
      In the core shown, the center leg has a reluctance of {Rc}. The outer paths
      A and B, yokes included, have {Ra} and {Rb}. The coil has {N} turns and
      carries {I}. Ignoring leakage, what flux passes through path B?
    figure: three-leg-core
    cases:
      1004: { Rc: 80 At/mWb, Ra: 240 At/mWb, Rb: 560 At/mWb, N: 300, I: 1.5 A }
      1005: { Rc: 50 At/mWb, Ra: 180 At/mWb, Rb: 720 At/mWb, N: 250, I: 1.8 A }
      1006: { Rc: 120 At/mWb, Ra: 350 At/mWb, Rb: 900 At/mWb, N: 600, I: 0.8 A }
    work:
      Rt: Rc + parallel(Ra, Rb) | At/mWb
      F: N * I / Rt | mWb | 6sf
      answer: F * Ra / (Ra + Rb) | mWb
    explain: |
      The center leg is in series with the two outer paths in parallel, and flux divides as current does.
      R~T~ = R~C~ + R~A~R~B~ / (R~A~ + R~B~) = {Rc} + {Ra} × {Rb} / ({Ra} + {Rb}) = {Rt}
      Φ = NI / R~T~ = {N} × {I} / {Rt} = {F}
      Φ~B~ = ΦR~A~ / (R~A~ + R~B~) = {F} × {Ra} / ({Ra} + {Rb}) = {answer}
    wrong:
      F * Rb / (Ra + Rb): 'That is the flux in path A, which takes the larger share because its reluctance is lower.'
      F / 2: 'That splits the flux equally, which needs equal reluctances in the two paths.'
      N * I / (Rc + Rb): 'That ignores path A, whose flux also uses up mmf in the center leg.'

  - stem: >-
      A U-shaped lifting magnet holds a steel plate across both of its poles.
      Each pole face has an area of {A} and a flux of {F}. What is the greatest
      mass that it can hold? Take g = {g} and μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m, g: 9.81 m/s² }
    cases:
      1007: { A: 20 cm², F: 1.6 mWb }
      1008: { A: 12 cm², F: 0.9 mWb }
      1009: { A: 40 cm², F: 3.4 mWb }
    work:
      Am: A | m²
      Fw: F | Wb
      B: Fw / Am | T
      P: B^2 * Am / (2 * mu0) | N | 6sf
      answer: 2 * P / g | kg
    explain: |
      Each pole face pulls with B²A / (2μ~0~), and a U-shaped magnet has two faces.
      B = Φ / A = {Fw} / {Am} = {B}
      F~1~ = {B}² × {Am} / (2 × 4π × 10^−7^ H/m) = {P}
      m = 2F~1~ / g = 2 × {P} / {g} = {answer}
    wrong:
      P / g: 'That counts the pull of only one pole face.'
      2 * B^2 * Am / (mu0 * g): 'That leaves the 2 out of B²A / (2μ~0~) for each face.'
      bare(B * Am / (mu0 * g)): 'That does not square the flux density.'

  - stem: >-
      An electromagnet needs {B} in a {g} gap. Its iron path is {l} long, has the
      same area as the gap, and carries {k} times the gap flux because of
      leakage. The iron needs {H1} at {B} and {H2} at {Bi}. What mmf is required?
      Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1010: { B: 1.2 T, g: 2 mm, l: 0.7 m, k: 1.25, H1: 1100 At/m, H2: 2900 At/m }
      1011: { B: 1.1 T, g: 1.5 mm, l: 0.55 m, k: 1.2, H1: 900 At/m, H2: 1560 At/m }
      1012: { B: 1.25 T, g: 2.5 mm, l: 0.9 m, k: 1.16, H1: 1250 At/m, H2: 2400 At/m }
    work:
      gm: g | m
      Bi: k * B | T
      Fg: B * gm / mu0 | At | 6sf
      Fi: H2 * l | At
      answer: Fg + Fi | At
    explain: |
      Leakage flux passes through the iron but misses the gap, so each part is worked at its own flux density.
      B~iron~ = {k} × {B} = {Bi}, which needs {H2}
      Iron: Hℓ = {H2} × {l} = {Fi}
      Gap: Bg / μ~0~ = {B} × {gm} / (4π × 10^−7^ H/m) = {Fg}
      Total mmf = {Fi} + {Fg} = {answer}
    wrong:
      Fg + H1 * l: 'That works the iron at the gap flux density, which ignores the leakage.'
      k * Fg + Fi: 'That sends the leakage flux across the gap as well as through the iron.'
      Fg + k * H1 * l: 'That scales H in proportion to the flux, but the iron is not linear.'

  - stem: >-
      A laminated core has a gross cross section of {a} by {b} and a stacking
      factor of {s}. The steel works at {B}. What is the flux density in a {g}
      gap in this core? Allow for fringing by adding the gap length to each
      gross dimension.
    cases:
      1013: { a: 40 mm, b: 50 mm, s: 0.95, B: 1.3 T, g: 3 mm }
      1014: { a: 25 mm, b: 32 mm, s: 0.92, B: 1.2 T, g: 2 mm }
      1015: { a: 60 mm, b: 75 mm, s: 0.96, B: 1.4 T, g: 4 mm }
    work:
      As: s * a * b | mm²
      Ag: (a + g) * (b + g) | mm²
      answer: B * As / Ag | T
    explain: |
      The same flux passes through the net steel area and then through the larger, fringed area of the gap.
      A~s~ = {s} × {a} × {b} = {As}
      A~g~ = ({a} + {g}) × ({b} + {g}) = {Ag}
      B~g~ = B~s~A~s~ / A~g~ = {B} × {As} / {Ag} = {answer}
    wrong:
      B * a * b / Ag: 'That ignores the stacking factor, counting the insulation between sheets as steel.'
      B * s: 'That ignores fringing, which spreads the flux over a larger area.'
      B * Ag / As: 'That inverts the area ratio, but the same flux is less dense in the larger area.'

  - stem: >-
      A permanent magnet {lm} long drives flux through ideal iron and a {g} air
      gap of the same area as the magnet. Its demagnetization line is B = B~r~ +
      μ~r~μ~0~H, with B~r~ = {Br} and μ~r~ = {mr}. Ignoring leakage and fringing,
      what is the gap flux density?
    cases:
      1016: { lm: 8 mm, g: 3 mm, Br: 1.2 T, mr: 1.05 }
      1017: { lm: 15 mm, g: 4 mm, Br: 0.4 T, mr: 1.1 }
      1018: { lm: 6 mm, g: 2.5 mm, Br: 1.1 T, mr: 1.06 }
    work:
      x: mr * g / lm | 6sf
      answer: Br / (1 + x) | T
    explain: |
      With no coil, the mmfs around the circuit add to zero, so μ~0~H = −Bg / ℓ~m~ in the magnet. Then B = B~r~ − xB.
      x = μ~r~g / ℓ~m~ = {mr} × {g} / {lm} = {x}
      B = B~r~ / (1 + x) = {Br} / (1 + {x}) = {answer}
    wrong:
      Br / (1 + mr * lm / g): 'That interchanges the lengths of the magnet and the gap.'
      Br / (1 - x): 'That takes H in the magnet as positive, but the gap demagnetizes it.'
      Br * (1 - x): 'That finds the gap mmf from B~r~ instead of from the actual flux density.'

  - id: 1019
    stem: >-
      A reactor core has a 500 mm iron path with a relative permeability of 4000,
      in series with a 2 mm air gap of the same area. Where is most of the
      magnetic energy stored, and why?
    answer: 'In the gap, where H is far greater'
    explain: |
      The energy density is ½BH, and B is the same in both parts.
      H is 4000 times as great in the gap, while the iron is only 250 times as long, so the gap holds 16 times the energy.
    wrong:
      'In the gap, where B is far greater': 'The same flux crosses the same area in both parts, so B is equal.'
      'In the iron, whose volume is greater': 'The iron has 250 times the volume but only 1/4000 of the energy density.'
      'In the iron, where μ is far greater': 'At a given B the energy density is B² / (2μ), so a high permeability stores less.'

  - id: 1020
    stem: >-
      An iron-core coil of negligible resistance is on a fixed AC voltage and
      frequency. A small air gap in its core is made longer. Ignoring leakage,
      what happens to the peak flux and to the current?
    answer: 'The flux is unchanged and the current rises'
    explain: |
      The induced emf must still match the supply, so V = 4.44fNΦ fixes the flux.
      Driving that flux through a greater reluctance takes more ampere-turns. This is why an AC contactor coil overheats if its armature sticks open.
    wrong:
      'The flux falls and the current is unchanged': 'That is the behavior on DC, where resistance sets the current.'
      'The flux falls and the current rises': 'A smaller flux could not induce an emf equal to the supply voltage.'
      'The flux and the current are both unchanged': 'The same flux cannot cross a longer gap without more mmf.'

  - id: 1021
    stem: >-
      Every linear dimension of an unsaturated iron core is doubled, while the
      material and the ampere-turns stay the same. What happens to the flux and
      to the flux density?
    answer: 'The flux doubles; its density halves'
    explain: |
      Reluctance is ℓ / (μA). Twice the length and four times the area halve it, so the same mmf drives twice the flux.
      That flux spreads over four times the area.
    wrong:
      'The flux quadruples; its density is the same': 'That allows for the larger area but not for the longer path, which halves H.'
      'The flux doubles; its density is the same': 'The area is four times as great, not twice, so the density must fall.'
      'The flux quadruples; its density halves': 'Half the density over four times the area gives only twice the flux.'
