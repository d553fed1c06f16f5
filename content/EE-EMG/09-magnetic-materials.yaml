skill: Magnetic materials
problems:
  - stem: >-
      A steel test ring has a mean diameter of {D} and a cross section of {A}. A
      current of {I} in its {N} turns sets up {F}. What is the relative
      permeability of the steel at this flux? Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      901: { D: 0.18 m, A: 5 cm², I: 1.3 A, N: 380, F: 0.6 mWb }
      902: { D: 0.12 m, A: 4 cm², I: 0.7 A, N: 260, F: 0.36 mWb }
      903: { D: 0.25 m, A: 8 cm², I: 2.4 A, N: 600, F: 1.12 mWb }
    work:
      Fw: F | Wb
      Am: A | m²
      B: Fw / Am | T
      H: N * I / (pi * D) | A/m | 6sf
      answer: B / (mu0 * H) | 0dp
    explain: |
      Relative permeability compares the flux density in the steel with μ~0~H, which the same winding would give in air.
      B = Φ / A = {Fw} / {Am} = {B}
      H = NI / (πD) = {N} × {I} / (π × {D}) = {H}
      μ~r~ = B / (μ~0~H) = {B} / (4π × 10^−7^ H/m × {H}) = {answer}
    wrong:
      B * D / (mu0 * N * I): 'That uses the diameter as the path length instead of the circumference.'
      B * 2 * pi * D / (mu0 * N * I): 'That takes the path as 2πD, using the diameter as the radius.'
      bare(B / (mu0 * N * I)): 'That uses the ampere-turns as H, without dividing by the path length.'

  - stem: >-
      The hysteresis loop of a core encloses {S} when drawn to scales of {h} and
      {b} per centimeter. The core has a mass of {m} and a density of {rho}. What
      is its hysteresis loss at {f}?
    const: { rho: 7650 kg/m³, f: 60 Hz }
    cases:
      904: { S: 28 cm², h: 50 A/m, b: 0.2 T, m: 40 kg }
      905: { S: 36 cm², h: 25 A/m, b: 0.25 T, m: 120 kg }
      906: { S: 45 cm², h: 40 A/m, b: 0.2 T, m: 18 kg }
    work:
      w: bare(S * h * b) | J/m³
      v: m / rho | m³ | 6sf
      answer: w * v * f | W
    explain: |
      The area of the B–H loop is the energy lost in each cubic meter during one cycle.
      w = {S} × ({h} per cm) × ({b} per cm) = {w}
      Volume = {m} / {rho} = {v}
      P = w × volume × f = {w} × {v} × {f} = {answer}
    wrong:
      w * v * 2 * f: 'That counts one loop for each reversal, but a whole loop takes a full cycle.'
      w * v * 2 * pi * f: 'That multiplies by the angular frequency instead of the cycles per second.'
      w * v * f / 2: 'That borrows the ½ of the stored energy ½BH, but the whole loop area is lost.'

  - stem: >-
      Inside a powder core of relative permeability {mr}, a flux density of {B}
      meets the surface at {th} from the normal. No current flows on the surface.
      What is the flux density in the air just outside?
    cases:
      907: { mr: 14, B: 120 mT, th: 85° }
      908: { mr: 10, B: 80 mT, th: 82° }
      909: { mr: 26, B: 250 mT, th: 87° }
    work:
      Bn: B * cos(th) | mT | 5sf
      Bt: B * sin(th) / mr | mT | 5sf
      answer: hypot(Bn, Bt) | mT
    explain: |
      Normal B is continuous. Tangential H is continuous too, so tangential B falls by the factor μ~r~ in the air.
      B~n~ = B cos θ = {B} × cos {th} = {Bn}
      B~t~ = B sin θ / μ~r~ = {B} × sin {th} / {mr} = {Bt}
      B~air~ = √({Bn}² + {Bt}²) = {answer}
    wrong:
      B / mr: 'That keeps the whole of H continuous, but only its tangential part is.'
      hypot(Bn / mr, B * sin(th)): 'That divides the normal component by μ~r~ and keeps the tangential one, the reverse of the rule.'
      Bn + Bt: 'That adds the two components directly, although they are at right angles.'

  - stem: >-
      A core of {t1} laminations has an eddy-current loss of {P}. It is rebuilt
      with the same volume of {t2} laminations, in a steel with {k} times the
      resistivity. What is the eddy-current loss at the same frequency and peak
      flux density?
    cases:
      910: { t1: 0.5 mm, P: 240 W, t2: 0.35 mm, k: 1.8 }
      911: { t1: 0.65 mm, P: 410 W, t2: 0.5 mm, k: 1.6 }
      912: { t1: 0.35 mm, P: 150 W, t2: 0.23 mm, k: 1.3 }
    work:
      r: (t2 / t1)^2 | 6sf
      answer: P * r / k | W
    explain: |
      The eddy-current loss in a given volume of thin sheets is proportional to t² / ρ.
      (t~2~ / t~1~)² = ({t2} / {t1})² = {r}
      P~2~ = P~1~(t~2~ / t~1~)² / (ρ~2~ / ρ~1~) = {P} × {r} / {k} = {answer}
    wrong:
      P * t2 / t1 / k: 'That takes the loss as proportional to the thickness instead of its square.'
      P * r * k: 'That lets the loss rise with resistance, but the induced voltage is fixed, so the loss goes as V² / R.'
      P * r: 'That allows for the thinner sheets but not for their higher resistivity.'

  - id: 917
    stem: >-
      A steel shaft has become magnetized, and a coil is placed around it. Which
      coil current will leave the shaft demagnetized?
    answer: 'A strong alternating current, reduced slowly to zero'
    explain: |
      Each cycle of a slowly shrinking alternating field takes the steel around a smaller hysteresis loop.
      The loops close in on the origin, where B and H are both zero.
    wrong:
      'A strong alternating current, cut off abruptly': 'The steel keeps the remanence of whichever half cycle came last.'
      'A saturating direct current, reduced slowly to zero': 'That returns the steel to its full remanent flux density.'
      'A saturating direct current, cut off abruptly': 'That leaves the shaft magnetized in the direction of the field of the coil.'
