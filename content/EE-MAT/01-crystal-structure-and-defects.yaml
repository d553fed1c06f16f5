skill: Crystal structure and defects
problems:
  - stem: >-
      A face-centered cubic metal has an atomic radius of {r} and a molar mass
      of {M}. What is its theoretical density? Take Avogadro's number as {NA}
      per mole.
    const: { NA: 6.022e23 }
    cases:
      101: { r: 0.128 nm, M: 63.55 g/mol }
      102: { r: 0.143 nm, M: 26.98 g/mol }
      103: { r: 0.144 nm, M: 107.87 g/mol }
    work:
      rc: r | cm
      a: 2 * sqrt(2) * rc | cm | 6sf
      answer: bare(4 * M / (NA * a^3)) | g/cm³
    explain: |
      A face-centered cubic cell holds 4 atoms, which touch along the diagonal of a face.
      r = {r} = {rc}
      a = 2√2 r = 2√2 × {rc} = {a}
      ρ = nM / (N~A~a³) = 4 × {M} / ({NA} × {a}³) = {answer}
    wrong:
      bare(2 * M / (NA * (4 * rc / sqrt(3))^3)): 'That uses the body-centered cell, with 2 atoms and an edge of 4r/√3.'
      bare(M / (NA * (2 * rc)^3)): 'That uses the simple cubic cell, with one atom and an edge of 2r.'
      bare(3 * M / (NA * a^3)): 'That counts the six half atoms on the faces but leaves out the corners.'

  - stem: >-
      X-rays of wavelength {lam} give a first-order peak from the ({h}{k}{l})
      planes of a cubic metal at a diffraction angle 2θ of {tt}. What is the
      edge length of the unit cell?
    const: { lam: 0.1542 nm }
    cases:
      104: { h: 3, k: 1, l: 1, tt: 78.3° }
      105: { h: 2, k: 1, l: 1, tt: 82.4° }
      106: { h: 2, k: 2, l: 0, tt: 74.2° }
    work:
      th: tt / 2 | °
      d: lam / (2 * sin(th)) | nm | 6sf
      answer: d * sqrt(h^2 + k^2 + l^2) | nm
    explain: |
      Bragg's law gives the spacing of the planes, and the Miller indices relate that spacing to the cell edge.
      θ = {tt} / 2 = {th}
      d = λ / (2 sin θ) = {lam} / (2 × sin {th}) = {d}
      a = d√(h² + k² + l²) = {d} × √({h}² + {k}² + {l}²) = {answer}
    wrong:
      lam / (2 * sin(tt)) * sqrt(h^2 + k^2 + l^2): 'That takes the sine of the whole angle 2θ instead of θ.'
      d: 'That is the spacing of the planes, not the edge of the cell.'
      lam / sin(th) * sqrt(h^2 + k^2 + l^2): 'That drops the 2 from λ = 2d sin θ.'

  - stem: >-
      Carburizing a gear for {t1} gives a case {x1} deep. The furnace is then
      run hotter, making the diffusion coefficient {k} times as large. With the
      same steel and surface carbon content, how long does a new gear need for
      a case {x2} deep?
    cases:
      107: { t1: 3.5 h, x1: 0.7 mm, k: 1.5, x2: 1.3 mm }
      108: { t1: 2.5 h, x1: 0.6 mm, k: 1.4, x2: 1.1 mm }
      109: { t1: 5.5 h, x1: 0.9 mm, k: 2.2, x2: 1.6 mm }
    work:
      ts: t1 * (x2 / x1)^2 | h | 6sf
      answer: ts / k | h
    explain: |
      Diffusion depth grows as √(Dt), so the time varies as the square of the depth and inversely as D.
      At the old temperature, t = t~1~(x~2~ / x~1~)² = {t1} × ({x2} / {x1})² = {ts}
      At the new temperature, t~2~ = t / (D~2~ / D~1~) = {ts} / {k} = {answer}
    wrong:
      t1 * (x2 / x1) / k: 'That makes the time proportional to the depth instead of its square.'
      ts: 'That is the time needed at the old furnace temperature.'
      ts / sqrt(k): 'That divides by the square root of {k}, but it is the product Dt that fixes the depth.'

  - id: 110
    stem: >-
      The plane shown cuts the x, y and z axes of a cubic cell of edge a at the
      marked distances from the origin. What are its Miller indices?
    figure: crystal-plane
    answer: '(423)'
    explain: |
      Miller indices are the reciprocals of the intercepts, in the order x, y, z, cleared of fractions.
      The intercepts 1/2, 1 and 2/3 have the reciprocals 2, 1 and 3/2.
      Multiplying each by 2 gives (423).
    wrong:
      '(364)': 'That clears the fractions of the intercepts without taking their reciprocals.'
      '(243)': 'That takes the reciprocals but lists y before x.'
      '(634)': 'That lists y before x and does not take the reciprocals.'

  - id: 111
    stem: >-
      A bar of pure iron is heated slowly through 912 °C, where its cubic
      crystal structure changes. What does the structure become, and what does
      the change do to the bar?
    answer: 'Face-centered, and the bar shrinks'
    explain: |
      At 912 °C, body-centered ferrite turns into face-centered austenite.
      The packing factor rises from 0.68 to 0.74, so the bar contracts a little although it is being heated.
    wrong:
      'Face-centered, and the bar swells': 'The face-centered structure is the more closely packed, so it takes less room.'
      'Body-centered, and the bar shrinks': 'Iron is already body-centered below 912 °C.'
      'Body-centered, and the bar swells': 'That is what happens on cooling through 912 °C.'

  - id: 112
    stem: >-
      A crystal of pure copper yields at a tiny fraction of the shear stress
      calculated for sliding one whole plane of atoms over the next. What
      explains this?
    answer: 'Dislocations move, breaking a few bonds at a time'
    explain: |
      A dislocation is a line defect that travels along a slip plane like a wrinkle pushed across a rug.
      One row of bonds is remade at each step, which takes far less stress than shearing the whole plane at once.
    wrong:
      'Vacancies remove much of the area that carries load': 'Even near melting, only about one site in ten thousand is vacant.'
      'Free electrons carry the bonding energy out of the plane': 'The free electrons are what bonds the metal, and the calculation already includes that bond.'
      'Impurity atoms act as a lubricant between the planes': 'Impurity atoms obstruct slip and raise the yield stress.'

  - id: 113
    stem: >-
      At room temperature, aluminum sheet (face-centered cubic) takes a sharp
      bend that cracks magnesium sheet (hexagonal close-packed). What gives
      aluminum this advantage?
    answer: 'More active slip systems'
    explain: |
      A grain changes shape by slip on close-packed planes along close-packed directions.
      A face-centered cubic crystal has 12 such systems. Cold magnesium slips easily on just 3, too few for its grains to deform together.
    wrong:
      'A higher atomic packing factor': 'Both structures have a packing factor of 0.74.'
      'More nearest neighbors per atom': 'Each atom has 12 nearest neighbors in both structures.'
      'More strongly directional bonds': 'Both are metallically bonded, and directional bonds make a solid brittle.'

  - id: 114
    stem: >-
      At the same temperature, carbon diffuses through solid iron many
      thousands of times as fast as nickel does. Why?
    answer: 'Carbon hops between the gaps among the iron atoms'
    explain: |
      The small carbon atom sits in an interstitial site, and nearly all the neighboring sites are empty.
      Nickel replaces an iron atom on the lattice, so it must wait for a rare vacancy before it can move.
    wrong:
      'Carbon trades places with vacant lattice sites': 'That is the slow mechanism by which nickel moves.'
      'Carbon travels as a gas through fine pores': 'Carbon moves as single dissolved atoms, even through iron with no pores.'
      'Carbon has the higher activation energy': 'Its activation energy is lower; a higher one would slow diffusion.'
