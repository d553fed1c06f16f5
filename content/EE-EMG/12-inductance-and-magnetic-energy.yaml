skill: Inductance and magnetic energy
problems:
  - stem: >-
      A thin toroid has a mean diameter of {D} and a round cross section {d} in
      diameter. Its core has a relative permeability of {mr} and carries {N}
      turns. What is its inductance? Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1201: { D: 0.14 m, d: 15 mm, mr: 850, N: 300 }
      1202: { D: 0.22 m, d: 25 mm, mr: 1200, N: 450 }
      1203: { D: 0.11 m, d: 12 mm, mr: 2000, N: 160 }
    work:
      dm: d | m
      A: pi * dm^2 / 4 | m² | 6sf
      l: pi * D | m | 6sf
      answer: mr * mu0 * N^2 * A / l | H
    explain: |
      Inductance is N² over the reluctance of the flux path: L = μ~r~μ~0~N²A / ℓ.
      A = πd² / 4 = π × {dm}² / 4 = {A}
      ℓ = πD = π × {D} = {l}
      L = {mr} × 4π × 10^−7^ H/m × {N}² × {A} / {l} = {answer}
    wrong:
      mr * mu0 * N^2 * pi * dm^2 / l: 'That uses the diameter of the cross section as its radius.'
      mr * mu0 * N^2 * A / D: 'That uses the mean diameter as the length of the flux path.'
      mr * mu0 * N^2 * A / (2 * pi * D): 'That takes the path as 2πD, using the mean diameter as the radius.'

  - stem: >-
      A reactor of {N} turns on a gapped core has an inductance of {L1}. About how
      many turns must be added to raise it to {L2}? The reluctance stays the same.
    cases:
      1204: { N: 240, L1: 45 mH, L2: 70 mH }
      1205: { N: 150, L1: 12 mH, L2: 21 mH }
      1206: { N: 420, L1: 180 mH, L2: 250 mH }
    work:
      N2: N * sqrt(L2 / L1) | turns | 0dp
      answer: N2 - N | turns | 0dp
    explain: |
      With a fixed reluctance, inductance is proportional to the square of the turns.
      N~2~ = N~1~√(L~2~ / L~1~), and the turns to add are N~2~ − N~1~.
      Added = {N} × √({L2} / {L1}) − {N} = {answer}
    wrong:
      N * (L2 / L1 - 1): 'That takes inductance as proportional to the turns instead of their square.'
      N2: 'That is the new total, including the turns already there.'
      N * sqrt((L2 - L1) / L1): 'That sizes the new turns as a separate coil, ignoring their mutual inductance with the old ones.'

  - stem: >-
      A long air-core solenoid has {N1} turns over {l} and a cross section of
      {A1}. A short coil of {N2} turns and area {A2} lies inside it, at the middle
      and on the same axis. What is their mutual inductance? Take μ~0~ = 4π ×
      10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1207: { N1: 900, l: 0.6 m, A1: 20 cm², N2: 80, A2: 7 cm² }
      1208: { N1: 1400, l: 0.7 m, A1: 28 cm², N2: 150, A2: 12 cm² }
      1209: { N1: 500, l: 0.4 m, A1: 9 cm², N2: 70, A2: 4 cm² }
    work:
      n: N1 / l | turns/m
      Am: A2 | m²
      M: mu0 * n * N2 * Am | H
      answer: M | μH
    explain: |
      Each ampere in the solenoid gives B = μ~0~n, and the inner coil links only the flux through its own area.
      n = N~1~ / l = {N1} / {l} = {n}
      M = μ~0~nN~2~A~2~ = 4π × 10^−7^ H/m × {n} × {N2} × {Am} = {M} = {answer}
    wrong:
      mu0 * n * N2 * A1: 'That uses the area of the solenoid, but part of its flux misses the inner coil.'
      bare(mu0 * N1 * N2 * Am * 1e6): 'That uses the total turns of the solenoid instead of its turns per meter.'
      mu0 * n * N2 * Am / 2: 'That uses ½μ~0~n, which applies at the end of the solenoid.'

  - stem: >-
      The single-turn loop shown lies in air, in the same plane as a long straight
      wire, with s = {s}, w = {w} and h = {h}. What is their mutual inductance?
      Take μ~0~ = 4π × 10^−7^ H/m.
    figure: wire-and-loop
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1210: { s: 0.05 m, w: 0.2 m, h: 0.3 m }
      1211: { s: 0.08 m, w: 0.22 m, h: 0.4 m }
      1212: { s: 0.02 m, w: 0.12 m, h: 0.15 m }
    work:
      G: ln((s + w) / s) | 6sf
      M: mu0 * h * G / (2 * pi) | H
      answer: M | nH
    explain: |
      The flux is the integral of μ~0~I / (2πr) over the loop, from r = s to r = s + w, and M = Φ / I.
      G = ln((s + w) / s) = ln(({s} + {w}) / {s}) = {G}
      M = μ~0~hG / (2π) = 4π × 10^−7^ H/m × {h} × {G} / (2π) = {M} = {answer}
    wrong:
      mu0 * h * w / (2 * pi * (s + w / 2)): 'That uses the field at the center of the loop as its average, but the field varies as 1/r.'
      mu0 * h * ln(w / s) / (2 * pi): 'That puts the far side at w from the wire instead of s + w.'
      mu0 * h * log10((s + w) / s) / (2 * pi): 'That uses the common logarithm in place of the natural one.'

  - stem: >-
      A current of {I1} in a coil of {N} turns sets up {F} through every turn.
      The magnetic circuit is linear. How much energy does the coil store at
      {I2}?
    cases:
      1213: { I1: 3 A, N: 450, F: 1.4 mWb, I2: 8 A }
      1214: { I1: 5 A, N: 320, F: 2.2 mWb, I2: 12 A }
      1215: { I1: 2.5 A, N: 800, F: 0.9 mWb, I2: 4 A }
    work:
      Fw: F | Wb
      L: N * Fw / I1 | H
      answer: L * I2^2 / 2 | J | 2dp
    explain: |
      Inductance is flux linkage per ampere, and in a linear circuit it is the same at every current.
      L = NΦ / I~1~ = {N} × {Fw} / {I1} = {L}
      W = ½LI~2~² = 0.5 × {L} × {I2}² = {answer}
    wrong:
      N * Fw * I2 / 2: 'That keeps the flux at {F}, but the flux grows with the current.'
      L * I1^2 / 2: 'That is the energy stored at {I1}.'
      L * (I2^2 - I1^2) / 2: 'That is the energy added as the current rises from {I1}, not the total.'

  - stem: >-
      Coil 1 has {N1} turns and a self-inductance of {L1}. Of the flux that it
      produces, {k} passes through all {N2} turns of coil 2. What emf appears in
      the open coil 2 while the current in coil 1 changes at {r}?
    cases:
      1216: { N1: 400, L1: 0.12 H, k: 65%, N2: 900, r: 150 A/s }
      1217: { N1: 250, L1: 0.045 H, k: 80%, N2: 600, r: 320 A/s }
      1218: { N1: 500, L1: 0.18 H, k: 70%, N2: 1400, r: 90 A/s }
    work:
      kf: k
      p: L1 / N1 | Wb/A
      M: kf * p * N2 | H
      answer: M * r | V | 1dp
    explain: |
      Mutual inductance is the flux linkage of coil 2 for each ampere in coil 1.
      Φ~1~ / I~1~ = L~1~ / N~1~ = {L1} / {N1} = {p}
      M = {N2} × {kf} × {p} = {M}
      e~2~ = M di~1~/dt = {M} × {r} = {answer}
    wrong:
      kf * L1 * r: 'That takes M as {k} of L~1~, which holds only if the coils have equal turns.'
      L1 * r: 'That is the self-induced emf in coil 1.'
      kf * L1 * N1 / N2 * r: 'That inverts the turns ratio.'

  - id: 1219
    stem: >-
      An iron-core filter choke carries a direct current with a small ripple from
      a fixed ripple voltage. The direct current is raised until the core is
      saturated. What happens to the incremental inductance and to the ripple
      current?
    answer: 'The inductance falls and the ripple grows'
    explain: |
      The ripple sees L = N dΦ/di, which follows the slope of the magnetization curve at the working point.
      In saturation that slope is small, so the same ripple voltage drives more ripple current.
    wrong:
      'The inductance rises and the ripple shrinks': 'The flux is at its greatest, but inductance depends on how much more flux each ampere adds.'
      'The inductance falls and the ripple shrinks': 'The ripple current is V / (ωL), so it cannot fall along with L.'
      'The inductance rises and the ripple grows': 'The ripple does grow, but only because the saturated core offers less inductance.'

  - id: 1220
    stem: >-
      A precision resistor is made by folding its wire in half and winding the
      doubled wire on a bobbin. Why does this give it very little inductance?
    answer: 'The mmfs of the two halves cancel each other'
    explain: |
      In this bifilar winding, each turn lies beside one that carries the same current the other way.
      The halves are closely coupled in series opposition, so L = L~1~ + L~2~ − 2M is nearly zero.
    wrong:
      'The two halves share the current in parallel': 'The current goes out along one half and back along the other, so they are in series.'
      'The two halves have no mutual inductance': 'Their coupling is almost perfect, and that is what cancels their self-inductances.'
      'The capacitance of the halves tunes it out': 'Capacitance could offset the reactance at one frequency, but it would not remove the flux.'

  - id: 1221
    stem: >-
      Two fixed air-core coils have 200 and 600 turns. A current changing at
      5000 A/s in the 200-turn coil induces 18 V in the other. What does 5000 A/s in
      the 600-turn coil induce in the open 200-turn coil?
    answer: '18 V'
    explain: |
      In a linear medium, mutual inductance is the same in both directions, whatever the sizes of the coils.
      It is proportional to the product N~1~N~2~: one factor makes the flux and the other links it.
    wrong:
      '6 V': 'That allows for fewer turns linking the flux, but not for more turns making it.'
      '54 V': 'That allows for more turns making the flux, but not for fewer turns linking it.'
      '2 V': 'That divides by the square of the turns ratio, as when referring an impedance.'
