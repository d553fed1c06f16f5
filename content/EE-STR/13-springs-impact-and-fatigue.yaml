skill: Springs, impact and fatigue
problems:
  - stem: >-
      A helical spring with an outside diameter of {Do} is wound from wire {d}
      in diameter. Its Wahl factor, which covers curvature and direct shear, is
      {K}. What peak shear stress does an axial load of {P} cause?
    cases:
      1301: { Do: 70 mm, d: 10 mm, K: 1.25, P: 2200 N }
      1302: { Do: 48 mm, d: 6 mm, K: 1.21, P: 650 N }
      1303: { Do: 96 mm, d: 16 mm, K: 1.31, P: 5800 N }
    work:
      D: Do - d | mm
      T: P * D / 2 | N·mm
      answer: K * 16 * T / (pi * d^3) | MPa
    explain: |
      The load twists the wire, with the mean radius of the coil as its lever arm.
      D = outside diameter − d = {Do} − {d} = {D}
      T = PD / 2 = {P} × {D} / 2 = {T}
      τ = K × 16T / (πd³) = {K} × 16 × {T} / (π × {d}³) = {answer}
    wrong:
      K * 8 * P * Do / (pi * d^3): 'That uses the outside diameter of the coil instead of the mean.'
      16 * T / (pi * d^3): 'That is the plain torsional stress, without the Wahl factor.'
      K * 8 * P * (Do - 2 * d) / (pi * d^3): 'That subtracts two wire diameters, which gives the inside diameter of the coil.'

  - stem: >-
      A circuit breaker's close-coiled spring has {n} active coils with a mean
      diameter of {D}. Its wire is {d} in diameter, with E = {E} and G = {G}.
      How far does an axial force of {P} compress it?
    const: { E: 207 GPa, G: 79 GPa }
    cases:
      1304: { n: 9, D: 84 mm, d: 12 mm, P: 2600 N }
      1305: { n: 12, D: 60 mm, d: 8 mm, P: 1150 N }
      1306: { n: 7, D: 110 mm, d: 14 mm, P: 3400 N }
    work:
      Gm: G | MPa
      k: Gm * d^4 / (8 * D^3 * n) | N/mm | 6sf
      answer: P / k | mm | 1dp
    explain: |
      The wire of a helical spring works in torsion, so its rate depends on the shear modulus.
      G = {G} = {Gm}
      k = Gd⁴ / (8D³n) = {Gm} × {d}⁴ / (8 × {D}³ × {n}) = {k}
      δ = P / k = {P} / {k} = {answer}
    wrong:
      P / k * G / E: 'That uses E, but the wire is twisted rather than stretched.'
      P / (8 * k): 'That puts the mean radius in place of D in 8D³n.'
      P / (n * k): 'That is the deflection of one coil.'

  - stem: >-
      A load resting on a light, elastic beam deflects it {x} and causes a
      bending stress of {S}. The same load is now dropped onto that point from
      {h} above the beam. With no energy lost, what does the bending stress
      reach?
    cases:
      1307: { x: 1.8 mm, S: 24 MPa, h: 25 mm }
      1308: { x: 2.6 mm, S: 31 MPa, h: 18 mm }
      1309: { x: 0.9 mm, S: 16.5 MPa, h: 40 mm }
    work:
      k: 1 + sqrt(1 + 2 * h / x) | 5sf
      answer: k * S | MPa | 0dp
    explain: |
      The work of the falling weight becomes strain energy, which multiplies the static stress by an impact factor k.
      k = 1 + √(1 + 2h / δ~st~) = 1 + √(1 + 2 × {h} / {x}) = {k}
      σ = kσ~st~ = {k} × {S} = {answer}
    wrong:
      S * sqrt(2 * h / x): 'That ignores the further work that the weight does as the beam deflects.'
      2 * S: 'That is for a load released suddenly with no drop.'
      S * (1 + sqrt(1 + h / x)): 'That leaves the 2 out of 2h / δ~st~.'

  - stem: >-
      The strap shown is b = {b} wide and {t} thick, with a hole of diameter d =
      {d}. Its stress concentration factor, based on the net section, is {K}.
      What pull P brings the stress at the edge of the hole to {S}?
    figure: strap-with-hole
    cases:
      1310: { b: 75 mm, t: 8 mm, d: 22 mm, K: 2.36, S: 135 MPa }
      1311: { b: 65 mm, t: 6 mm, d: 14 mm, K: 2.48, S: 124 MPa }
      1312: { b: 90 mm, t: 12 mm, d: 33 mm, K: 2.27, S: 142 MPa }
    work:
      A: (b - d) * t | mm²
      P: S * A / K | N | 6sf
      answer: P | kN
    explain: |
      The stress at the edge of the hole is K times the average stress on the net section.
      A = (b − d)t = ({b} − {d}) × {t} = {A}
      P = σA / K = {S} × {A} / {K} = {P} = {answer}
    wrong:
      S * b * t / K: 'That uses the full width, but the factor is based on the net section.'
      S * A: 'That spreads the stress evenly over the net section, with no concentration.'
      S * A * K: 'That multiplies the load by the factor instead of dividing.'

  - stem: >-
      The tensile stress in a link cycles between {lo} and {hi}. Its ultimate
      strength is {Su}, and its fully corrected endurance limit is {Se}. What is
      its factor of safety in fatigue by the Goodman line?
    cases:
      1313: { lo: 40 MPa, hi: 170 MPa, Su: 620 MPa, Se: 210 MPa }
      1314: { lo: 30 MPa, hi: 120 MPa, Su: 480 MPa, Se: 165 MPa }
      1315: { lo: 70 MPa, hi: 260 MPa, Su: 830 MPa, Se: 275 MPa }
    work:
      Sm: (hi + lo) / 2 | MPa
      Sa: (hi - lo) / 2 | MPa
      answer: 1 / (Sa / Se + Sm / Su) | 2dp
    explain: |
      Goodman's line weighs the alternating stress against the endurance limit, and the mean stress against the ultimate strength.
      σ~a~ = (σ~max~ − σ~min~) / 2 = ({hi} − {lo}) / 2 = {Sa}
      σ~m~ = (σ~max~ + σ~min~) / 2 = ({hi} + {lo}) / 2 = {Sm}
      FS = 1 / (σ~a~/S~e~ + σ~m~/S~u~) = 1 / ({Sa} / {Se} + {Sm} / {Su}) = {answer}
    wrong:
      Se / Sa: 'That ignores the mean stress.'
      1 / (2 * Sa / Se + Sm / Su): 'That uses the whole stress range as the amplitude.'
      1 / (Sm / Se + Sa / Su): 'That swaps the mean and the alternating stresses.'

  - id: 1316
    stem: >-
      A close-coiled helical spring is cut in half, and one half carries the
      original axial load. Compared with the whole spring, what are its
      stiffness and the shear stress in its wire?
    answer: 'Twice the stiffness and the same stress'
    explain: |
      Every coil carries the same torque PD/2, so the stress does not depend on the number of coils.
      Half as many coils give half the deflection, which doubles the stiffness.
    wrong:
      'Half the stiffness and the same stress': 'Coils act in series, so removing some makes the spring stiffer.'
      'Twice the stiffness and twice the stress': 'The stress would double at the same deflection, not at the same load.'
      'Half the stiffness and twice the stress': 'That treats the coils as sharing the load, but each carries all of it.'

  - id: 1317
    stem: >-
      A long bolt keeps breaking at its threads under axial shock loads. Why
      does it help to turn its plain shank down to the root diameter of the
      threads?
    answer: 'The shank stretches more and absorbs more energy'
    explain: |
      A shock delivers a set amount of energy, which the bolt must store as strain energy.
      A more flexible bolt stores it at a lower peak force, so the stress at the threads falls.
    wrong:
      'The bolt gets stiffer and stops the load sooner': 'A thinner shank is less stiff, and a quicker stop would raise the force.'
      'The static strength at the threads is raised': 'The threaded section is unchanged, and so is its static strength.'
      'The shank carries less force than the threads': 'Shank and threads are in series and carry the same force.'

  - id: 1319
    stem: >-
      A motor shaft turns at constant speed and delivers a constant torque
      through a belt whose pull is fixed in size and direction. How do the
      bending and torsional stresses at one spot on the shaft's surface behave
      as it turns?
    answer: 'Bending stress reverses; torsional stress is steady'
    explain: |
      The belt bends the shaft in a fixed plane, so each turn carries the spot from the stretched side to the compressed side and back.
      The torque twists the whole surface equally, at every angle of rotation.
      The reversing bending stress is why a steadily loaded shaft can fail by fatigue.
    wrong:
      'Bending stress is steady; torsional stress is steady': 'That holds for a shaft at rest, where the spot stays on one side of the neutral axis.'
      'Bending stress is steady; torsional stress reverses': 'The moment is steady, but the spot crosses the neutral axis, and the torque never changes direction.'
      'Bending stress reverses; torsional stress reverses': 'Torsional stress reverses only when the torque does.'
