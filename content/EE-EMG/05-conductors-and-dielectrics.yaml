skill: Conductors and dielectrics
problems:
  - stem: >-
      A copper conductor of {N} strands, each {d} in diameter, carries {I} DC.
      What is the drift speed of its electrons? Copper has {n} free electrons per
      cubic meter, and e = {qe}.
    const: { n: 8.5e28, qe: 1.602e-19 C }
    cases:
      501: { N: 7, d: 1.2 mm, I: 40 A }
      502: { N: 19, d: 1.8 mm, I: 135 A }
      503: { N: 7, d: 2.0 mm, I: 80 A }
    work:
      dm: d | m
      A: N * pi * dm^2 / 4 | m² | 6sf
      v: bare(I / (n * qe * A)) | m/s
      answer: v | mm/s
    explain: |
      The current density I / A equals the mobile charge density ne times the drift speed.
      A = Nπd² / 4 = {N} × π × {dm}² / 4 = {A}
      v = I / (neA) = {I} / ({n} m^−3^ × {qe} × {A}) = {v} = {answer}
    wrong:
      bare(1000 * I * N / (n * qe * A)): 'That sends the whole current through a single strand.'
      bare(1000 * I / (n * qe * N * pi * dm^2)): 'That uses the strand diameter as its radius.'
      bare(1000 * I / (n * qe * N * dm^2)): 'That takes d² as the area of a strand, without the factor π/4.'

  - stem: >-
      At the charge-free boundary shown, the relative permittivities are ε~r1~ =
      {k1} and ε~r2~ = {k2}. The field in medium 1 is E~1~ = {E1}, at θ~1~ = {th}
      from the normal. What is the magnitude of the field in medium 2?
    figure: dielectric-boundary
    cases:
      504: { k1: 2.2, k2: 6, E1: 150 kV/m, th: 35° }
      505: { k1: 2.3, k2: 4, E1: 400 kV/m, th: 25° }
      506: { k1: 2.5, k2: 7, E1: 240 kV/m, th: 28° }
    work:
      Et: E1 * sin(th) | kV/m | 5sf
      En: k1 / k2 * E1 * cos(th) | kV/m | 5sf
      answer: hypot(Et, En) | kV/m
    explain: |
      Tangential E and normal D are both continuous across a boundary with no free charge.
      E~t2~ = E~1~ sin θ~1~ = {E1} × sin {th} = {Et}
      E~n2~ = (ε~r1~ / ε~r2~)E~1~ cos θ~1~ = ({k1} / {k2}) × {E1} × cos {th} = {En}
      E~2~ = √({Et}² + {En}²) = {answer}
    wrong:
      E1 * k1 / k2: 'That keeps the whole of D continuous, but only its normal part is.'
      hypot(Et, k2 / k1 * E1 * cos(th)): 'That inverts the permittivity ratio; the normal field is weaker in the higher permittivity.'
      hypot(Et * k1 / k2, E1 * cos(th)): 'That scales the tangential component and keeps the normal one, which is the reverse of the rule.'

  - stem: >-
      A dielectric sheet {t} thick, with a relative permittivity of {er}, fills
      the space between two plates that have {V} across them. What is the
      polarization of the dielectric? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      507: { t: 2.5 mm, er: 4.5, V: 3000 V }
      508: { t: 0.8 mm, er: 3.2, V: 1800 V }
      509: { t: 4 mm, er: 6.5, V: 6000 V }
    work:
      tm: t | m
      E: V / tm | V/m
      chi: er - 1
      P: chi * e0 * E | C/m²
      answer: P | μC/m²
    explain: |
      Polarization is the part of D that the material adds: P = D − ε~0~E = χ~e~ε~0~E.
      E = V / t = {V} / {tm} = {E}
      χ~e~ = ε~r~ − 1 = {er} − 1 = {chi}
      P = {chi} × {e0} × {E} = {P} = {answer}
    wrong:
      er * e0 * E: 'That is the flux density D, which includes the free-space part ε~0~E.'
      e0 * E: 'That is ε~0~E, the flux density that the same field would give in a vacuum.'
      (er + 1) * e0 * E: 'That adds ε~0~E to D instead of subtracting it.'

  - stem: >-
      A thundercloud is modeled as a point charge of magnitude {Q}, {h} above
      flat, perfectly conducting ground. What is the field at ground level, {x}
      from the spot directly beneath the charge? Take k = {k}.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      510: { Q: 20 C, h: 5000 m, x: 2000 m }
      511: { Q: 12 C, h: 3500 m, x: 2500 m }
      512: { Q: 35 C, h: 6000 m, x: 4000 m }
    work:
      R: hypot(h, x) | m | 6sf
      E: 2 * k * Q * h / R^3 | V/m
      answer: E | kV/m
    explain: |
      The ground acts like an opposite image charge at depth h. At the surface the horizontal components cancel and the vertical ones add.
      R = √(h² + x²) = √({h}² + {x}²) = {R}
      E = 2kQh / R³ = 2 × {k} × {Q} × {h} / {R}³ = {E} = {answer}
    wrong:
      k * Q / R^2: 'That is the field of the cloud alone, as if the ground were absent.'
      k * Q * h / R^3: 'That is the vertical component from the cloud, without the equal one from its image.'
      2 * k * Q * x / R^3: 'That adds the horizontal components, which in fact cancel at a conductor.'

  - stem: >-
      Fuel pumped into a grounded metal tank holds a static charge. Its
      conductivity is {sg} and its relative permittivity is {er}. How long does
      the charge density take to fall to {f} of its initial value? Take ε~0~ =
      {e0}.
    const: { e0: 8.854 pF/m }
    cases:
      513: { sg: 3 pS/m, er: 2.1, f: 5% }
      514: { sg: 8 pS/m, er: 1.9, f: 2% }
      515: { sg: 5 pS/m, er: 2.05, f: 3% }
    work:
      tau: er * e0 / sg | s | 6sf
      fr: f
      answer: tau * ln(1 / fr) | s
    explain: |
      Free charge in a conducting medium decays as e^−t/τ^, with the relaxation time τ = ε / σ.
      τ = ε~r~ε~0~ / σ = {er} × {e0} / {sg} = {tau}
      t = τ ln(ρ~0~ / ρ) = {tau} × ln(1 / {fr}) = {answer}
    wrong:
      tau: 'That is one relaxation time, after which about 37% of the charge remains.'
      e0 / sg * ln(1 / fr): 'That uses ε~0~ alone, without the relative permittivity of the fuel.'
      tau * ln(1 / (1 - fr)): 'That is the time to lose {f} of the charge, not to fall to {f}.'

  - id: 516
    stem: >-
      A thin, flat air void lies at right angles to the field inside solid
      insulation of relative permittivity 4. Before any discharge, how does the
      electric field in the void compare with that in the solid?
    answer: 'It is four times as strong'
    explain: |
      Normal D is continuous across the faces of the void, so ε~0~E~void~ = 4ε~0~E~solid~.
      Air also has the lower dielectric strength, which is why partial discharge starts in voids.
    wrong:
      'It is one fourth as strong': 'That takes E as proportional to permittivity, but for equal D it is inversely proportional.'
      'It is equally strong': 'E is continuous only for its component along the boundary.'
      'It is twice as strong': 'That uses the square root of the permittivity, which belongs to wave speed and impedance.'

  - id: 517
    stem: >-
      An isolated, egg-shaped metal electrode carries a static charge. Compared
      with its blunt end, what does its pointed end have?
    answer: 'The same potential and a stronger field'
    explain: |
      Charge moves until the whole conductor is at one potential.
      That takes a denser charge where the surface curves most sharply, and the field just outside is ρ~S~ / ε~0~.
    wrong:
      'A higher potential and a stronger field': 'Any difference in potential would drive a current through the metal until it vanished.'
      'The same potential and a weaker field': 'The pointed end has less area, but more charge on each unit of it.'
      'A higher potential and a weaker field': 'With its charge at rest the electrode is an equipotential, and its field peaks at the pointed end.'

  - id: 518
    stem: >-
      At a certain instant, the divergence of the conduction current density J is
      positive at a point. What does this say about that point?
    answer: 'Its charge density is falling'
    explain: |
      Charge is conserved, which the continuity equation states as ∇ · J = −∂ρ~v~/∂t.
      A positive divergence means that more current leaves a small volume than enters it.
    wrong:
      'Its charge density is increasing': 'That drops the minus sign; a net outflow of current drains the charge.'
      'Its charge density is positive': 'That follows from a positive divergence of D, not of J.'
      'Its charge density is negative': 'The divergence of J gives the rate of change of the charge, whatever its sign.'

  - id: 519
    stem: >-
      Water has a relative permittivity near 80 at low frequencies, but below 2
      at the frequency of visible light. Why does it fall so far?
    answer: 'Its molecules cannot turn fast enough'
    explain: |
      Most of the permittivity of water comes from its permanent dipoles turning into line with the field.
      At optical frequencies only the light electron clouds can follow, and they give far less polarization.
    wrong:
      'Its electron clouds cannot shift fast enough': 'Electronic polarization is the fastest kind, and it is the one that remains.'
      'Its molecules lose their permanent dipoles': 'The dipole moment comes from the shape of the molecule, which light does not change.'
      'Its dissolved ions short-circuit the field': 'Pure water shows the same fall, and ions are too slow to respond to light.'

  - stem: >-
      In a round conductor of radius {a}, the axial current density rises
      linearly with radius, from {J0} on the axis to {J1} at the surface. What is
      the total current?
    cases:
      520: { a: 8 mm, J0: 1.2 A/mm², J1: 2.8 A/mm² }
      521: { a: 12 mm, J0: 0.8 A/mm², J1: 2.1 A/mm² }
      522: { a: 5 mm, J0: 1.5 A/mm², J1: 3.4 A/mm² }
    work:
      Jm: J0 + 2 * (J1 - J0) / 3 | A/mm² | 6sf
      answer: Jm * pi * a^2 | A
    explain: |
      The current is the integral of J × 2πr dr, and over a circular section the mean of r / a is 2/3.
      J~mean~ = J~0~ + 2(J~1~ − J~0~) / 3 = {J0} + 2 × ({J1} − {J0}) / 3 = {Jm}
      I = J~mean~πa² = {Jm} × π × {a}² = {answer}
    wrong:
      (J0 + J1) / 2 * pi * a^2: 'That takes the plain average of the two densities, but the outer rings have more area.'
      J1 * pi * a^2: 'That applies the surface value to the whole cross section.'
      2 * (J1 - J0) / 3 * pi * a^2: 'That integrates the rise with radius but leaves out the uniform {J0} beneath it.'
