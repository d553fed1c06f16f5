skill: Axial and shear deformation
problems:
  - stem: >-
      A steel rod {L1} long and {A1} in section is joined end to end to an
      aluminum rod {L2} long and {A2} in section. How much does the pair stretch
      under a pull of {P}? Take E as {E1} for steel and {E2} for aluminum.
    const: { E1: 200 GPa, E2: 70 GPa }
    cases:
      301: { L1: 1200 mm, A1: 201 mm², L2: 900 mm, A2: 314 mm², P: 22 kN }
      302: { L1: 1500 mm, A1: 113 mm², L2: 650 mm, A2: 254 mm², P: 14 kN }
      303: { L1: 850 mm, A1: 314 mm², L2: 1400 mm, A2: 491 mm², P: 38 kN }
    work:
      x1: P * L1 / (A1 * E1) | mm | 5sf
      x2: P * L2 / (A2 * E2) | mm | 5sf
      answer: x1 + x2 | mm
    explain: |
      Rods in series each carry the whole pull, and their stretches add. Note that 1 GPa is 1 kN/mm².
      δ~s~ = PL / (AE) = {P} × {L1} / ({A1} × {E1}) = {x1}
      δ~a~ = PL / (AE) = {P} × {L2} / ({A2} × {E2}) = {x2}
      δ = δ~s~ + δ~a~ = {x1} + {x2} = {answer}
    wrong:
      (x1 + x2) / 2: 'That gives each rod half the pull, but each carries all of it.'
      x1 + P * L2 / (A2 * E1): 'That uses the modulus of steel for both rods.'
      P / (A1 * E1 / L1 + A2 * E2 / L2): 'That adds the stiffnesses, as if the rods were side by side.'

  - stem: >-
      A steel pump rod {L} long and {A} in section hangs in a dry well. It
      weighs {W} and carries {P} at its lower end. What is its total elongation?
      Take E = {E}.
    const: { E: 200 GPa }
    cases:
      304: { L: 240 m, A: 285 mm², W: 5.3 kN, P: 12 kN }
      305: { L: 320 m, A: 388 mm², W: 9.6 kN, P: 15 kN }
      306: { L: 180 m, A: 198 mm², W: 2.7 kN, P: 6.5 kN }
    work:
      Lm: L | mm
      F: P + W / 2 | kN
      answer: F * Lm / (A * E) | mm
    explain: |
      The tension rises evenly from P at the bottom to P + W at the top, so its average sets the stretch.
      F = P + W/2 = {P} + {W} / 2 = {F}
      L = {L} = {Lm}, and 1 GPa is 1 kN/mm².
      δ = FL / (AE) = {F} × {Lm} / ({A} × {E}) = {answer}
    wrong:
      (P + W) * Lm / (A * E): 'That hangs the whole weight of the rod at its lower end.'
      P * Lm / (A * E): 'That leaves out the stretch due to the weight of the rod.'
      (P + W) * Lm / (2 * A * E): 'That halves the end load as well as the weight of the rod.'

  - stem: >-
      A round steel operating rod {L} long must carry a pull of {P}. Its stress
      may not exceed {S}, and its stretch may not exceed {x}. What diameter just
      satisfies both limits? Take E = {E}.
    const: { E: 200 GPa }
    cases:
      307: { L: 6 m, P: 14 kN, S: 140 MPa, x: 2.5 mm }
      308: { L: 2.5 m, P: 22 kN, S: 110 MPa, x: 2.4 mm }
      309: { L: 7.5 m, P: 9 kN, S: 150 MPa, x: 3.5 mm }
    work:
      Pn: P | N
      Lm: L | mm
      Em: E | MPa
      A1: Pn / S | mm² | 5sf
      A2: Pn * Lm / (Em * x) | mm² | 6sf
      A: max(A1, A2) | mm² | 6sf
      answer: sqrt(4 * A / pi) | mm
    explain: |
      Find the area that each limit needs, and use the larger.
      In N and mm: P = {Pn}, L = {Lm} and E = {Em}.
      For stress: A = P / σ = {Pn} / {S} = {A1}
      For stretch: A = PL / (Eδ) = {Pn} × {Lm} / ({Em} × {x}) = {A2}
      d = √(4A / π) = √(4 × {A} / π) = {answer}
    wrong:
      sqrt(4 * min(A1, A2) / pi): 'That uses the smaller area, which meets one limit but breaks the other.'
      sqrt(A / pi): 'That is the radius of the rod.'
      sqrt(4 * (A1 + A2) / pi): 'That adds the two areas, but the larger one alone meets both limits.'

  - stem: >-
      The light, rigid bar shown is hinged at A, with a = {a} and L = {L}. The
      steel hanger at B is {h} long and {A} in section, with E = {E}. How far
      does end C drop under P = {P}?
    figure: hung-bar
    const: { E: 200 GPa }
    cases:
      310: { a: 1.5 m, L: 2.4 m, h: 1800 mm, A: 201 mm², P: 16 kN }
      311: { a: 2.0 m, L: 3.5 m, h: 2200 mm, A: 314 mm², P: 24 kN }
      312: { a: 1.2 m, L: 1.8 m, h: 1400 mm, A: 113 mm², P: 9 kN }
    work:
      T: P * L / a | kN
      x: T * h / (A * E) | mm | 6sf
      answer: x * L / a | mm
    explain: |
      Moments about A give the hanger force. The bar stays straight, so each point drops in proportion to its distance from A.
      T = PL / a = {P} × {L} / {a} = {T}
      With 1 GPa = 1 kN/mm², δ~B~ = Th / (AE) = {T} × {h} / ({A} × {E}) = {x}
      δ~C~ = δ~B~L / a = {x} × {L} / {a} = {answer}
    wrong:
      x: 'That is the stretch of the hanger, which is the drop at B.'
      P * h / (A * E): 'That hangs P directly on the hanger and ignores the lever.'
      x * (L - a) / a: 'That is how much farther C drops than B.'

  - stem: >-
      A generator skid is bonded to {n} rubber pads fixed to the floor. Each is
      {a} long, {b} wide and {t} thick, with a shear modulus of {G}. How far
      does a lengthwise horizontal force of {P} shift the skid?
    cases:
      313: { n: 4, a: 150 mm, b: 90 mm, t: 32 mm, G: 0.9 MPa, P: 3500 N }
      314: { n: 6, a: 140 mm, b: 110 mm, t: 40 mm, G: 1.2 MPa, P: 5200 N }
      315: { n: 4, a: 120 mm, b: 85 mm, t: 25 mm, G: 0.7 MPa, P: 1800 N }
    work:
      S: P / (n * a * b) | MPa | 5sf
      g: S / G | 5sf
      answer: g * t | mm
    explain: |
      The pads share the force over their bonded faces, and each skews through its thickness.
      τ = P / (nab) = {P} / ({n} × {a} × {b}) = {S}
      γ = τ / G = {S} / {G} = {g}
      δ = γt = {g} × {t} = {answer}
    wrong:
      P * t / (a * b * G): 'That puts the whole force on one pad.'
      g * a: 'That multiplies the shear strain by the length of a pad instead of its thickness.'
      P * t / (n * a * t * G): 'That takes the long side of a pad as the sheared area instead of its bonded face.'

  - id: 316
    stem: >-
      A copper wire and a steel wire of the same diameter are spliced end to end
      and pulled within their elastic limits. How do their stresses and strains
      compare?
    answer: 'Equal stresses and unequal strains'
    explain: |
      Members in series carry the same force, so equal areas have the same stress.
      Strain is σ/E, so the copper, with the lower modulus, strains more.
    wrong:
      'Unequal stresses and equal strains': 'That holds for wires side by side that are forced to stretch together.'
      'Equal stresses and equal strains': 'One stress gives one strain only if the moduli are equal.'
      'Unequal stresses and unequal strains': 'Stress is force over area, whatever the material.'
