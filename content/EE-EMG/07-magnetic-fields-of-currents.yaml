skill: Magnetic fields of currents
problems:
  - stem: >-
      The two long parallel conductors shown end-on are d = {d} apart and carry
      {I} in opposite directions. What is the magnetic field intensity at P,
      which is h = {h} above their midpoint?
    figure: two-conductors
    cases:
      701: { d: 0.6 m, I: 250 A, h: 0.9 m }
      702: { d: 0.4 m, I: 600 A, h: 0.7 m }
      703: { d: 0.5 m, I: 160 A, h: 0.6 m }
    work:
      a: d / 2 | m
      R: hypot(a, h) | m | 6sf
      H1: I / (2 * pi * R) | A/m | 6sf
      answer: 2 * H1 * a / R | A/m
    explain: |
      Each field is at right angles to the line from its conductor. The horizontal parts cancel, and each vertical part is the fraction (d/2) / R.
      R = √((d/2)² + h²) = √({a}² + {h}²) = {R}
      H~1~ = I / (2πR) = {I} / (2π × {R}) = {H1}
      H = 2H~1~(d/2) / R = 2 × {H1} × {a} / {R} = {answer}
    wrong:
      2 * H1: 'That adds the two magnitudes, although the fields point in different directions.'
      2 * H1 * h / R: 'That adds the horizontal components, as for currents in the same direction.'
      H1: 'That is the field of one conductor alone.'

  - stem: >-
      A flat circular coil of {N} turns and radius {a} carries {I} in air. What
      is the magnetic field intensity on its axis, {z} from its center?
    cases:
      704: { N: 50, a: 0.12 m, I: 4 A, z: 0.18 m }
      705: { N: 120, a: 0.2 m, I: 2.5 A, z: 0.25 m }
      706: { N: 80, a: 0.15 m, I: 3 A, z: 0.11 m }
    work:
      R: hypot(a, z) | m | 6sf
      answer: N * I * a^2 / (2 * R^3) | A/m
    explain: |
      By the Biot–Savart law each element gives I dL / (4πR²), and only the axial fraction a / R survives the sum.
      R = √(a² + z²) = √({a}² + {z}²) = {R}
      H = NIa² / (2R³) = {N} × {I} × {a}² / (2 × {R}³) = {answer}
    wrong:
      N * I / (2 * a): 'That is the field at the center of the coil.'
      N * I * a / (2 * R^2): 'That adds the contributions as magnitudes, without taking their axial components.'
      N * I / (2 * R): 'That puts the slant distance R into the formula for the center of the coil.'

  - stem: >-
      A flat square coil of {N} turns measures {s} on each side and carries {I}.
      What is the magnetic field intensity at its center?
    cases:
      707: { N: 20, s: 0.3 m, I: 5 A }
      708: { N: 35, s: 0.5 m, I: 8 A }
      709: { N: 14, s: 0.24 m, I: 3 A }
    work:
      h: s / 2 | m
      H1: N * I * 2 * sin(45 * deg) / (4 * pi * h) | A/m | 6sf
      answer: 4 * H1 | A/m
    explain: |
      A straight segment at distance h gives H = NI(sin α~1~ + sin α~2~) / (4πh). From the center, each end of a side is 45° off the perpendicular.
      h = {s} / 2 = {h}
      H~1~ = {N} × {I} × 2 sin 45° / (4π × {h}) = {H1}
      The four sides aid one another: H = 4 × {H1} = {answer}
    wrong:
      4 * N * I / (2 * pi * h): 'That treats each side as an infinitely long wire.'
      H1: 'That is the field of one side only.'
      N * I / (2 * h): 'That treats the square as a circular coil whose diameter equals the side.'

  - stem: >-
      A long tubular bus has an inner radius of {a} and an outer radius of {b}.
      It carries {I} DC, spread uniformly, and its return is far away. What is
      the magnetic field intensity inside the metal, {r} from the axis?
    cases:
      710: { a: 12 mm, b: 20 mm, I: 1200 A, r: 15 mm }
      711: { a: 20 mm, b: 30 mm, I: 2000 A, r: 24 mm }
      712: { a: 15 mm, b: 25 mm, I: 1600 A, r: 21 mm }
    work:
      Ie: I * (r^2 - a^2) / (b^2 - a^2) | A | 6sf
      rm: r | m
      answer: Ie / (2 * pi * rm) | A/m
    explain: |
      By Ampère's law, H × 2πr equals the current in the metal that lies inside radius r.
      I~enc~ = I(r² − a²) / (b² − a²) = {I} × ({r}² − {a}²) / ({b}² − {a}²) = {Ie}
      H = I~enc~ / (2πr) = {Ie} / (2π × {rm}) = {answer}
    wrong:
      I / (2 * pi * r): 'That uses the whole current, part of which flows outside the path.'
      I * r / (2 * pi * b^2): 'That is the formula for a solid conductor, which counts current in the hollow.'
      I * (r - a) / (b - a) / (2 * pi * r): 'That shares the current by wall thickness instead of by area.'

  - stem: >-
      A long air-core solenoid has {m} layers of closely wound wire, {d} in
      diameter over its enamel. What current gives {B} at the middle of the
      solenoid? Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      713: { m: 3, d: 1.25 mm, B: 8 mT }
      714: { m: 5, d: 0.8 mm, B: 9 mT }
      715: { m: 6, d: 1.6 mm, B: 18 mT }
    work:
      dm: d | m
      Bt: B | T
      n: m / dm | turns/m
      answer: Bt / (mu0 * n) | A
    explain: |
      Inside a long solenoid B = μ~0~nI, where n counts the turns of all the layers in one meter.
      n = layers / d = {m} / {dm} = {n}
      I = B / (μ~0~n) = {Bt} / (4π × 10^−7^ H/m × {n}) = {answer}
    wrong:
      Bt * dm / mu0: 'That counts the turns of one layer only.'
      2 * Bt / (mu0 * n): 'That uses B = ½μ~0~nI, which holds at the end of a solenoid.'
      Bt * (dm / 2) / (mu0 * m): 'That spaces the turns by the radius of the wire instead of its diameter.'

  - id: 716
    stem: >-
      A long coaxial cable carries a direct current out on its center conductor
      and all of it back on its copper shield. Why is there no magnetic field
      outside the cable?
    answer: 'A circle around the cable encloses no net current'
    explain: |
      By symmetry H is the same all around such a circle, so Ampère's law gives H × 2πr = I − I = 0.
      If part of the return current took another path, a field would appear outside.
    wrong:
      'The copper shield is too permeable to let flux out': 'Copper is nonmagnetic, and a steady field passes through it freely.'
      'Eddy currents in the shield cancel the escaping flux': 'A steady current induces no eddy currents.'
      'The shield holds its outer surface at zero potential': 'A steady magnetic field depends on the currents, not on the potential of the shield.'

  - id: 717
    stem: >-
      Two very wide, closely spaced parallel plates carry equal and opposite
      currents of K amperes per meter of width. Away from the edges, what is the
      magnetic field intensity?
    answer: 'K between the plates, zero outside'
    explain: |
      One current sheet gives H = K/2 on each side, in opposite directions, whatever the distance.
      For opposite currents the two fields add between the sheets and cancel beyond them.
    wrong:
      'Zero between the plates, K outside': 'That is the pattern for currents in the same direction.'
      'K/2 between the plates, zero outside': 'K/2 is the field of one sheet, and the other sheet adds as much again.'
      'Zero between the plates, K/2 outside': 'That lets each plate act only on its outer side, but both act everywhere.'

  - id: 718
    stem: >-
      In which region can a steady magnetic field intensity H not be derived
      from a scalar magnetic potential?
    answer: 'Inside a bus bar carrying direct current'
    explain: |
      The curl of any gradient is zero, while Ampère's law requires ∇ × H = J.
      A scalar potential therefore serves only where J = 0. Inside a current, the vector potential is needed.
    wrong:
      'Inside the air gap of an electromagnet': 'No current flows in the gap, so H has no curl there.'
      'Inside the bore of a long solenoid': 'The current is in the winding around the bore, not in the bore itself.'
      'Inside the body of a permanent magnet': 'A magnet carries no free current, so H has no curl within it.'
