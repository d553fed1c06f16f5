skill: Potential and energy
problems:
  - stem: >-
      The potential in a region is V = {a}x²y − {b}z volts, with x, y and z in
      meters. What is the magnitude of the electric field at ({x}, {y}, {z})?
    cases:
      401: { a: 5, b: 38, x: 3, y: 2, z: 4 }
      402: { a: 4, b: 70, x: 3, y: 5, z: 2 }
      403: { a: 3, b: 55, x: 4, y: 3, z: 5 }
    work:
      Gx: bare(2 * a * x * y) | V/m
      Gy: bare(a * x^2) | V/m
      Gz: bare(b) | V/m
      answer: hypot(Gx, Gy, Gz) | V/m
    explain: |
      The field is the negative gradient of the potential, E = −∇V.
      E~x~ = −∂V/∂x = −2 × {a} × {x} × {y} = −{Gx}
      E~y~ = −∂V/∂y = −{a} × {x}² = −{Gy}
      E~z~ = −∂V/∂z = {Gz}
      |E| = √({Gx}² + {Gy}² + {Gz}²) = {answer}
    wrong:
      abs(Gz - Gx - Gy): 'That adds the three components algebraically, although they are at right angles.'
      hypot(Gx, Gy): 'That leaves out E~z~, which is constant but not zero.'
      hypot(Gx / 2, Gy, Gz): 'That differentiates x² as x instead of 2x.'

  - stem: >-
      A long straight wire, far from other objects in air, carries {rho}. What is
      the potential difference between points {r1} and {r2} from its axis? Take
      ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      404: { rho: 20 nC/m, r1: 0.3 m, r2: 1.2 m }
      405: { rho: 45 nC/m, r1: 0.5 m, r2: 1.6 m }
      406: { rho: 8 nC/m, r1: 0.15 m, r2: 0.75 m }
    work:
      q: rho | C/m
      K: q / (2 * pi * e0) | V | 6sf
      answer: K * ln(r2 / r1) | V
    explain: |
      The field of a line charge is K / r, and integrating it along a radius gives a natural logarithm.
      K = ρ~L~ / (2πε~0~) = {q} / (2π × {e0}) = {K}
      V = K ln(r~2~ / r~1~) = {K} × ln({r2} / {r1}) = {answer}
    wrong:
      K * log10(r2 / r1): 'That uses the common logarithm in place of the natural one.'
      K * (r2 - r1) / r1: 'That holds the field at its value at {r1} over the whole distance.'
      q / (4 * pi * e0) * ln(r2 / r1): 'That uses 4πε~0~, as for a point charge, instead of 2πε~0~.'

  - stem: >-
      Positive point charges of {Q1}, {Q2} and {Q3} are brought from far apart to
      the corners of an equilateral triangle of side {d} in air. How much work
      does this take? Take k = {k}.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      407: { Q1: 5 μC, Q2: 3 μC, Q3: 4 μC, d: 0.3 m }
      408: { Q1: 6 μC, Q2: 7 μC, Q3: 2 μC, d: 0.45 m }
      409: { Q1: 8 μC, Q2: 4 μC, Q3: 5 μC, d: 0.6 m }
    work:
      q1: Q1 | C
      q2: Q2 | C
      q3: Q3 | C
      W2: k * q1 * q2 / d | J | 5sf
      W3: k * (q1 + q2) * q3 / d | J | 5sf
      answer: W2 + W3 | J
    explain: |
      The first charge costs no work. Each later one costs its charge times the potential due to those already in place.
      W~2~ = kQ~1~Q~2~ / d = {k} × {q1} × {q2} / {d} = {W2}
      W~3~ = k(Q~1~ + Q~2~)Q~3~ / d = {k} × ({q1} + {q2}) × {q3} / {d} = {W3}
      W = W~2~ + W~3~ = {W2} + {W3} = {answer}
    wrong:
      2 * (W2 + W3): 'That sums QV over all three charges without the factor ½, which counts each pair twice.'
      W3: 'That is the work to bring in the {Q3} charge alone, with the other two already in place.'
      (W2 + W3) / 2: 'That applies a factor ½ to a sum in which each pair is counted only once.'

  - stem: >-
      Through what potential difference must an electron be accelerated in a
      vacuum to raise its speed from {v1} to {v2}? Its charge-to-mass ratio has a
      magnitude of {em}. Ignore relativity.
    const: { em: 1.759e11 C/kg }
    cases:
      410: { v1: 5e6 m/s, v2: 1.2e7 m/s }
      411: { v1: 3e6 m/s, v2: 8e6 m/s }
      412: { v1: 9e6 m/s, v2: 1.6e7 m/s }
    work:
      dv: v2^2 - v1^2 | m²/s²
      answer: dv / (2 * em) | V
    explain: |
      The work done by the field, eV, equals the gain in kinetic energy, ½m(v~2~² − v~1~²).
      v~2~² − v~1~² = {v2}² − {v1}² = {dv}
      V = (v~2~² − v~1~²) / (2e/m) = {dv} / (2 × {em}) = {answer}
    wrong:
      (v2 - v1)^2 / (2 * em): 'That squares the change in speed instead of taking the change in the squares.'
      v2^2 / (2 * em): 'That starts the electron from rest.'
      dv / em: 'That leaves the factor ½ out of the kinetic energy.'

  - stem: >-
      Two isolated metal spheres are far apart in air. One has a radius of {a}
      and is at +{V1}; the other has a radius of {b} and is at +{V2}. What is
      their potential after a long, fine wire joins them?
    cases:
      413: { a: 5 cm, V1: 18 kV, b: 12 cm, V2: 4 kV }
      414: { a: 8 cm, V1: 25 kV, b: 15 cm, V2: 6 kV }
      415: { a: 4 cm, V1: 32 kV, b: 18 cm, V2: 9 kV }
    work:
      s: a * V1 + b * V2 | kV·cm
      answer: s / (a + b) | kV
    explain: |
      The total charge is conserved. A sphere holds Q = 4πε~0~rV, so the sum of rV stays the same.
      ΣrV = {a} × {V1} + {b} × {V2} = {s}
      V = ΣrV / (r~1~ + r~2~) = {s} / ({a} + {b}) = {answer}
    wrong:
      (V1 + V2) / 2: 'The plain average holds only for spheres of equal radius.'
      V1 + V2: 'That adds the potentials, but it is the charges that add.'
      (b * V1 + a * V2) / (a + b): 'That takes the capacitance of a sphere as inversely proportional to its radius.'

  - stem: >-
      Charges of +{Q} and −{Q} are {d} apart in air. What is the potential {r}
      from their midpoint, in a direction {th} from the dipole moment? Take k =
      {k} and zero potential at infinity.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      416: { Q: 40 nC, d: 25 mm, r: 1.5 m, th: 55° }
      417: { Q: 75 nC, d: 40 mm, r: 1.8 m, th: 65° }
      418: { Q: 60 nC, d: 30 mm, r: 1.4 m, th: 70° }
    work:
      q: Q | C
      dm: d | m
      p: q * dm | C·m
      answer: k * p * cos(th) / r^2 | V
    explain: |
      Far from a dipole the potentials of its two charges nearly cancel, and the remainder falls as 1/r².
      p = Qd = {q} × {dm} = {p}
      V = kp cos θ / r² = {k} × {p} × cos {th} / {r}² = {answer}
    wrong:
      k * p / r^2: 'That leaves out cos θ, which gives the potential on the dipole axis.'
      k * p * sin(th) / r^2: 'That uses sin θ, but the potential is zero at right angles to the dipole, not along it.'
      bare(k * p * cos(th * deg) / r): 'That lets the potential fall as 1/r, as for a single charge.'

  - id: 419
    stem: >-
      Two point charges, +Q and −Q, are fixed a short distance apart. With zero
      potential at infinity, what holds at the point midway between them?
    answer: 'Zero potential and a nonzero field'
    explain: |
      Potentials add as signed numbers, so the two equal and opposite contributions cancel.
      Fields add as vectors, and at the midpoint both point toward the negative charge.
    wrong:
      'Zero potential and a zero field': 'The field is the slope of the potential, which can be steep where the potential itself is zero.'
      'Nonzero potential and a zero field': 'That describes the midpoint between two equal charges of the same sign.'
      'Nonzero potential and a nonzero field': 'The point is equally far from both charges, so kQ/r and −kQ/r cancel.'

  - id: 420
    stem: >-
      Two large parallel plates are both grounded, and the air between them holds
      a uniform positive space charge. How does the potential vary from one plate
      to the other?
    answer: 'As a parabola, highest midway'
    explain: |
      Poisson's equation in one dimension is d²V/dx² = −ρ~v~ / ε.
      A constant negative second derivative gives a parabola that opens downward, and the plates fix both of its ends at zero.
    wrong:
      'As a parabola, lowest midway': 'That drops the minus sign in Poisson’s equation; positive charge raises the potential.'
      'As two straight lines, highest midway': 'That would need all the charge to lie in one sheet at the middle.'
      'As two straight lines, lowest midway': 'Straight lines solve Laplace’s equation, which applies where there is no space charge.'

  - id: 421
    stem: >-
      A 2 μC charge is carried slowly along a semicircle centered on a fixed
      point charge. The potential due to the fixed charge is 500 V at the start
      of the path. How much work is done against the field?
    answer: '0 mJ'
    explain: |
      The work is the moved charge times the change in potential between the ends of the path.
      Every point of the semicircle is equally far from the fixed charge, so the path is an equipotential and the force is always normal to it.
    wrong:
      '1 mJ': 'That is QV, the work to bring the charge from infinity to the path.'
      '2 mJ': 'That takes the potential on the far side as opposite in sign, but potential has no direction.'
      'π mJ': 'That multiplies the force by the arc length, but the force is at right angles to the arc.'
