skill: Fluid properties
problems:
  - stem: >-
      A drum weighs {W0} empty and {W1} when it holds {V} of oil. The dynamic
      viscosity of the oil is {mu}. With g = {g}, what is its kinematic
      viscosity?
    const: { g: 9.81 m/s² }
    cases:
      101: { W0: 180 N, W1: 1890 N, V: 200 L, mu: 0.0185 Pa·s }
      102: { W0: 65 N, W1: 570 N, V: 60 L, mu: 0.0274 Pa·s }
      103: { W0: 95 N, W1: 1130 N, V: 120 L, mu: 0.0412 Pa·s }
    work:
      Vm: V | m³
      rho: (W1 - W0) / (g * Vm) | kg/m³ | 5sf
      nu: mu / rho | m²/s | 3sf
      answer: mu / rho | mm²/s | 1dp
    explain: |
      Kinematic viscosity is dynamic viscosity divided by mass density, which comes from the net weight of the oil.
      V = {V} = {Vm}
      ρ = W / (gV) = ({W1} − {W0}) / ({g} × {Vm}) = {rho}
      ν = μ / ρ = {mu} / {rho} = {nu} = {answer}
    wrong:
      mu * g * Vm / W1: 'That counts the weight of the drum as oil.'
      bare(mu * Vm / (W1 - W0) * 1e6): 'That divides by the specific weight instead of the density.'
      bare(mu / 1000 * 1e6): 'That divides by the density of water, 1000 kg/m³, instead of that of the oil.'

  - stem: >-
      A shaft {D} in diameter turns at {n}, centered in a sleeve {L} long. The
      oil film between them is {c} thick and has a viscosity of {mu}. How much
      power is lost in the film?
    cases:
      104: { D: 80 mm, n: 1800 rpm, L: 110 mm, c: 0.09 mm, mu: 0.035 Pa·s }
      105: { D: 50 mm, n: 3600 rpm, L: 70 mm, c: 0.06 mm, mu: 0.018 Pa·s }
      106: { D: 150 mm, n: 720 rpm, L: 200 mm, c: 0.12 mm, mu: 0.032 Pa·s }
    work:
      Dm: D | m
      Lm: L | m
      cm: c | m
      ns: n | rev/s
      U: pi * Dm * ns | m/s | 6sf
      tau: mu * U / cm | Pa | 6sf
      F: tau * pi * Dm * Lm | N | 6sf
      answer: F * U | W | 0dp
    explain: |
      In a thin film the shear stress is the viscosity times the surface speed over the film thickness c.
      D = {Dm}, L = {Lm}, c = {cm} and n = {n} = {ns}
      v = πDn = π × {Dm} × {ns} = {U}
      τ = μv / c = {mu} × {U} / {cm} = {tau}
      F = τπDL = {tau} × π × {Dm} × {Lm} = {F}
      P = Fv = {F} × {U} = {answer}
    wrong:
      tau * Dm * Lm * U: 'That uses the projected area DL, but the shear acts on the whole surface πDL.'
      mu * (2 * pi * ns * Dm)^2 / cm * pi * Dm * Lm: 'That takes the surface speed as ω times the diameter instead of the radius.'
      mu * (U / 2) / cm * pi * Dm * Lm * U: 'That finds the velocity gradient from the mean oil speed, which is half the surface speed.'

  - stem: >-
      A pipeline {L} long with a bore of {D} is full of water at atmospheric
      pressure. How much more water must be pumped in to test it at {p} gauge?
      Treat the pipe as rigid, and take the bulk modulus of water as {K}.
    const: { K: 2200 MPa, pa: 101.3 kPa }
    cases:
      107: { L: 850 m, D: 0.60 m, p: 2.4 MPa }
      108: { L: 1400 m, D: 0.30 m, p: 1.6 MPa }
      109: { L: 320 m, D: 1.2 m, p: 2.8 MPa }
    work:
      V: pi * D^2 / 4 * L | m³ | 6sf
      dV: V * p / K | m³
      answer: dV | L
    explain: |
      The bulk modulus K is the pressure rise per unit fractional loss of volume. The added water makes up that loss.
      V = πD²L / 4 = π × {D}² × {L} / 4 = {V}
      ΔV = VΔp / K = {V} × {p} / {K} = {dV} = {answer}
    wrong:
      V * (p + pa) / K: 'That uses the final absolute pressure, but the water already started at atmospheric pressure.'
      pi * D^2 * L * p / K: 'That uses the bore as the radius in πr².'
      D^2 * L * p / K: 'That takes D² as the area of the bore, without the factor π/4.'

  - stem: >-
      A liquid with a density of {rho} and a surface tension of {s} meets the
      wall of a tube at a contact angle of {th}. How high does it rise in a
      vertical tube with a bore of {d}? Take g as {g}.
    const: { g: 9.81 m/s² }
    cases:
      110: { rho: 810 kg/m³, s: 0.027 N/m, th: 26°, d: 0.8 mm }
      111: { rho: 880 kg/m³, s: 0.032 N/m, th: 35°, d: 0.5 mm }
      112: { rho: 850 kg/m³, s: 0.029 N/m, th: 22°, d: 1.2 mm }
    work:
      dm: d | m
      h: 4 * s * cos(th) / (rho * g * dm) | m
      answer: h | mm
    explain: |
      The vertical pull of surface tension around the bore, πdσ cos θ, carries the weight of the raised column.
      d = {d} = {dm}
      h = 4σ cos θ / (ρgd) = 4 × {s} × cos {th} / ({rho} × {g} × {dm}) = {h} = {answer}
    wrong:
      4 * s / (rho * g * dm): 'That leaves out cos θ, as if the liquid wetted the wall perfectly.'
      4 * s * cos(th) / (rho * g * dm / 2): 'That puts the radius into the formula written for the diameter.'
      4 * s * sin(th) / (rho * g * dm): 'That uses sin θ, but the contact angle is measured from the vertical wall.'

  - stem: >-
      A leak test on an air line releases a spherical soap bubble {d} in
      diameter. The surface tension of the solution is {s}. By how much does the
      pressure inside the bubble exceed that of the air around it?
    cases:
      113: { d: 14 mm, s: 0.026 N/m }
      114: { d: 22 mm, s: 0.031 N/m }
      115: { d: 9 mm, s: 0.028 N/m }
    work:
      r: d / 2 | m
      answer: 4 * s / r | Pa | 2dp
    explain: |
      A soap film has two surfaces, so on half a bubble Δp × πr² balances 2 × σ × 2πr.
      r = d / 2 = {d} / 2 = {r}
      Δp = 4σ / r = 4 × {s} / {r} = {answer}
    wrong:
      2 * s / r: 'That is 2σ/r, which holds for a droplet with a single surface.'
      s / r: 'That is σ/r, which holds for a cylindrical jet of liquid.'
      8 * s / r: 'That puts the radius into 8σ/d, the form written for the diameter.'

  - id: 116
    stem: >-
      As a transformer takes on load, both its oil and the air passing over its
      radiators get hotter. What happens to their dynamic viscosities?
    answer: 'It falls for the oil and rises for the air'
    explain: |
      A liquid's viscosity comes mainly from cohesion between molecules, which heating overcomes.
      A gas's viscosity comes from molecules carrying momentum between layers, which heating speeds up.
    wrong:
      'It falls for the oil and falls for the air': 'Hot air is less dense, but its faster molecules make it more viscous.'
      'It rises for the oil and falls for the air': 'That reverses both trends: liquids thin when heated, and gases thicken.'
      'It rises for the oil and rises for the air': 'That is right for the air, but oil flows more easily when hot.'

  - id: 117
    stem: >-
      At constant temperature, a coating flows under even the slightest stress.
      Each time its rate of shear is doubled, the shear stress rises by 40%,
      however long the test lasts. What kind of fluid is it?
    answer: 'Pseudoplastic'
    explain: |
      Apparent viscosity is shear stress divided by rate of shear.
      Each doubling multiplies it by 1.4 / 2 = 0.7, so the fluid thins with shear, as many paints do.
    wrong:
      'Dilatant': 'A dilatant fluid thickens with shear, so its stress would more than double.'
      'Newtonian': 'A Newtonian fluid has a constant viscosity, so its stress would double.'
      'Bingham plastic': 'A Bingham plastic does not flow until a yield stress is exceeded.'

  - id: 118
    stem: >-
      A narrow glass tube, open at both ends, is dipped into mercury. Why does
      the mercury stand lower inside the tube than outside?
    answer: 'Its cohesion outweighs its adhesion to glass'
    explain: |
      Mercury attracts itself more than it attracts glass, so its contact angle exceeds 90°.
      Surface tension around the convex meniscus then pulls the column down.
    wrong:
      'Its adhesion to glass outweighs its own cohesion': 'Such a liquid wets the glass and climbs the tube, as water does.'
      'Its density is too great for the tube to lift it': 'Density sets the size of a rise or a depression, not its direction.'
      'Its surface tension is weaker than that of water': 'Its surface tension is several times that of water.'

  - id: 119
    stem: >-
      Equal volumes of two oils of different density take the same time to drain
      under their own weight through the same capillary viscometer. Which
      property must the two oils share?
    answer: 'Kinematic viscosity'
    explain: |
      The flow is driven by the oil's weight, proportional to ρ, and resisted by its viscosity μ.
      The draining time is therefore proportional to the ratio μ/ρ.
    wrong:
      'Dynamic viscosity': 'With equal dynamic viscosities, the denser oil would drain sooner.'
      'Surface tension': 'Surface tension acts at the meniscus and does not set the friction in the tube.'
      'Specific weight': 'Specific weight is ρg, so it differs when the densities differ.'
