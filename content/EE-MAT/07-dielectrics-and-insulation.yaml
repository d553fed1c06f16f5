skill: Dielectrics and insulation
problems:
  - stem: >-
      A flat insulating barrier with a dielectric strength of {E} (peak) must
      withstand a sinusoidal test voltage of {V} rms. Assuming a uniform field,
      what thickness gives a factor of safety of {N} against puncture?
    cases:
      701: { E: 18 kV/mm, V: 38 kV, N: 2.5 }
      702: { E: 14 kV/mm, V: 50 kV, N: 1.8 }
      703: { E: 22 kV/mm, V: 70 kV, N: 2.4 }
    work:
      Vp: sqrt(2) * V | kV | 6sf
      answer: N * Vp / E | mm
    explain: |
      Insulation punctures at the crest of the wave, and the factor of safety multiplies the voltage that it must hold.
      V~p~ = √2 V = √2 × {V} = {Vp}
      t = FS × V~p~ / E = {N} × {Vp} / {E} = {answer}
    wrong:
      N * V / E: 'That uses the rms voltage instead of the peak.'
      Vp / E: 'That leaves out the factor of safety.'
      Vp / (N * E): 'That divides by the factor of safety, making the barrier too thin.'

  - stem: >-
      Two electrodes have a capacitance of {C0} in air. The space between them
      is filled with a resin of relative permittivity {er} and loss tangent
      {td}. What power does the resin dissipate at {V} rms and {f}?
    const: { f: 60 Hz }
    cases:
      704: { C0: 150 pF, er: 3.8, td: 0.015, V: 20 kV }
      705: { C0: 420 pF, er: 4.2, td: 0.025, V: 8 kV }
      706: { C0: 90 pF, er: 3.5, td: 0.008, V: 40 kV }
    work:
      C: er * C0 | pF
      Cf: C | F
      Vv: V | V
      answer: 2 * pi * f * Cf * Vv^2 * td | W
    explain: |
      The loss tangent is the ratio of the power lost in a dielectric to its reactive power.
      C = ε~r~C~0~ = {er} × {C0} = {C} = {Cf}
      P = 2πfCV² tan δ = 2π × {f} × {Cf} × {Vv}² × {td} = {answer}
    wrong:
      2 * pi * f * C0 * V^2 * td: 'That keeps the capacitance in air, leaving out the permittivity of the resin.'
      f * C * V^2 * td: 'That uses f in place of ω = 2πf.'
      pi * f * C * V^2 * td: 'That includes a factor of 1/2, which belongs with the peak voltage, not the rms.'

  - stem: >-
      A winding's insulation lasts {L0} at {T0}, and its life halves for every
      {dT} rise. It spends {x} of its running time at {T1} and the rest at
      {T2}. Aging is cumulative. How many running hours will it last?
    const: { L0: 20000 h, dT: 10 °C }
    cases:
      707: { T0: 155 °C, x: 20%, T1: 170 °C, T2: 135 °C }
      708: { T0: 130 °C, x: 15%, T1: 150 °C, T2: 115 °C }
      709: { T0: 180 °C, x: 25%, T1: 195 °C, T2: 155 °C }
    work:
      x1: x
      x2: 1 - x
      n1: (T1 - T0) / dT
      n2: (T0 - T2) / dT
      L1: L0 / 2^n1 | h | 6sf
      L2: L0 * 2^n2 | h | 6sf
      answer: 1 / (x1 / L1 + x2 / L2) | h | 4sf
    explain: |
      Each hour uses up 1/L of the insulation, so the rates of aging are averaged, not the lives.
      Halvings at {T1} = ({T1} − {T0}) / {dT} = {n1}, so L~1~ = {L0} / 2^{n1}^ = {L1}
      Doublings at {T2} = ({T0} − {T2}) / {dT} = {n2}, so L~2~ = {L0} × 2^{n2}^ = {L2}
      L = 1 / (x~1~/L~1~ + x~2~/L~2~) = 1 / ({x1} / {L1} + {x2} / {L2}) = {answer}
    wrong:
      L0 * 2^((T0 - x1 * T1 - x2 * T2) / dT): 'That uses the average temperature, which hides the fast aging of the hot periods.'
      x1 * L1 + x2 * L2: 'That averages the two lives instead of the two rates of aging.'
      L1 / x1: 'That ignores the aging during the cooler running.'

  - id: 710
    stem: >-
      Water has a relative permittivity near 80 at low frequency, but less than
      a tenth of that at 1000 GHz, just above the microwave band. Which kind of
      polarization has stopped following the field?
    answer: 'Rotation of permanent dipoles'
    explain: |
      Most of the permittivity of a polar liquid comes from whole molecules turning into line with the field.
      Turning takes time, so this part fades in the microwave range. Faster mechanisms last into the infrared and beyond.
    wrong:
      'Shifting of electron clouds': 'Electronic polarization is the fastest kind and follows even visible light.'
      'Stretching of bonds between atoms': 'Bond stretching follows the field well into the infrared.'
      'Switching of ferroelectric domains': 'Liquid water has no ferroelectric domains.'

  - id: 712
    stem: >-
      At the same pressure, sulfur hexafluoride withstands nearly three times
      the electric field that air does. What is the main reason?
    answer: 'Its molecules capture free electrons'
    explain: |
      A gas breaks down when free electrons multiply in an avalanche.
      SF₆ is strongly electronegative: it turns electrons into heavy negative ions, which are too slow to ionize other molecules.
    wrong:
      'Its molecules are strongly polar': 'The SF₆ molecule is symmetrical and has no dipole moment.'
      'Its permittivity is much higher': 'Like other gases, it has a relative permittivity very near 1.'
      'Its electrons have longer free paths': 'Longer paths would let electrons gain more energy and ionize more easily.'

  - id: 713
    stem: >-
      Polymer films have a very high short-time dielectric strength. Why is the
      main insulation of a 13.8 kV stator coil built on mica tape instead?
    answer: 'Mica endures partial discharge'
    explain: |
      Small discharges occur in the voids of a high-voltage winding throughout its life, and they eat through organic films.
      Mica is an inorganic, heat-resistant mineral whose overlapping flakes withstand them for decades.
    wrong:
      'Mica stretches as the copper expands': 'Mica is brittle and needs a backing tape and resin to hold it.'
      'Mica has a much lower permittivity': 'Its relative permittivity of about 7 is higher than that of the films.'
      'Mica reseals itself after a puncture': 'Gases and liquids can recover, but a punctured solid stays punctured.'

  - id: 714
    stem: >-
      In salt fog, a silicone rubber insulator passes much less leakage current
      than a porcelain one with the same creepage distance. Which property of
      the silicone is responsible?
    answer: 'Its surface makes water form beads'
    explain: |
      Pollution conducts when it is wetted into a continuous film, as happens on glazed porcelain.
      Silicone is hydrophobic and passes that property to the dirt on it, so the moisture stays in separate drops.
    wrong:
      'Its surface spreads water thinly': 'A continuous salty film is the very path that leakage current takes.'
      'Its surface is harder than glaze': 'Silicone is far softer than glaze, and hardness does not limit leakage.'
      'Its interior has a higher resistivity': 'The leakage flows over the wet surface, not through the body.'

  - id: 715
    stem: >-
      A poled piezoelectric ceramic in a vibration sensor is heated well above
      its Curie temperature and cooled with no voltage applied. It is not
      cracked, but it now gives almost no signal. What would restore it?
    answer: 'Applying a strong DC electric field'
    explain: |
      A ferroelectric ceramic is piezoelectric only when its domains share a common direction.
      They vanish above the Curie temperature and form again at random on cooling, so the ceramic must be poled again.
    wrong:
      'Applying a strong DC magnetic field': 'Its domains are made of electric dipoles, which a magnet does not align.'
      'Applying a fading AC electric field': 'A fading alternating field leaves the domains with no preferred direction.'
      'Applying a fading AC magnetic field': 'That demagnetizes steel and does nothing to electric dipoles.'
