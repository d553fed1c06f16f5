skill: Coulomb's law and electric field
problems:
  - stem: >-
      Two identical small metal spheres carry +{Q1} and −{Q2}. They are touched
      together and then set {d} apart in air. What force does each exert on the
      other? Take k = {k}.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      201: { Q1: 90 nC, Q2: 20 nC, d: 0.15 m }
      202: { Q1: 64 nC, Q2: 18 nC, d: 0.12 m }
      203: { Q1: 85 nC, Q2: 27 nC, d: 0.18 m }
    work:
      q: (Q1 - Q2) / 2 | nC
      qc: q | C
      F: k * qc^2 / d^2 | N
      answer: F | μN
    explain: |
      Identical spheres share their net charge equally on contact, and then repel by Coulomb's law.
      q = ({Q1} − {Q2}) / 2 = {q} = {qc}
      F = kq² / d² = {k} × {qc}² / {d}² = {F} = {answer}
    wrong:
      k * Q1 * Q2 / d^2: 'That uses the original charges, which change when the spheres touch.'
      k * ((Q1 + Q2) / 2)^2 / d^2: 'That averages the magnitudes, but opposite charges partly cancel.'
      k * (Q1 - Q2)^2 / d^2: 'That gives each sphere the whole net charge instead of half.'

  - stem: >-
      The positive point charges shown in air are Q~1~ = {Q1}, Q~2~ = {Q2} and
      Q~3~ = {Q3}, with a = {a} and b = {b}. What is the magnitude of the net
      force on Q~3~? Take k = {k}.
    figure: three-charges
    const: { k: 8.99e9 N·m²/C² }
    cases:
      204: { Q1: 5 μC, Q2: 6 μC, Q3: 3 μC, a: 0.3 m, b: 0.4 m }
      205: { Q1: 4 μC, Q2: 9 μC, Q3: 7 μC, a: 0.25 m, b: 0.45 m }
      206: { Q1: 2 μC, Q2: 8 μC, Q3: 6 μC, a: 0.2 m, b: 0.3 m }
    work:
      q1: Q1 | C
      q2: Q2 | C
      q3: Q3 | C
      F1: k * q1 * q3 / a^2 | N | 5sf
      F2: k * q2 * q3 / b^2 | N | 5sf
      answer: hypot(F1, F2) | N
    explain: |
      Each charge repels Q~3~ along the line that joins them, and the two forces add as vectors.
      F~1~ = kQ~1~Q~3~ / a² = {k} × {q1} × {q3} / {a}² = {F1}
      F~2~ = kQ~2~Q~3~ / b² = {k} × {q2} × {q3} / {b}² = {F2}
      F = √(F~1~² + F~2~²) = √({F1}² + {F2}²) = {answer}
    wrong:
      F1 + F2: 'That adds the magnitudes of two forces that are at right angles.'
      abs(F1 - F2): 'That subtracts the forces as if Q~3~ lay on a line between the other charges.'
      k * (q1 + q2) * q3 / (a^2 + b^2): 'That lumps Q~1~ and Q~2~ together and uses the hypotenuse as their distance from Q~3~.'

  - stem: >-
      Positive point charges of {Q1} and {Q2} are {d} apart in air. How far from
      the {Q1} charge is the point where the electric field is zero?
    cases:
      207: { Q1: 12 nC, Q2: 5 nC, d: 60 cm }
      208: { Q1: 30 nC, Q2: 4 nC, d: 45 cm }
      209: { Q1: 25 nC, Q2: 8 nC, d: 85 cm }
    work:
      n: sqrt(Q2 / Q1) | 5sf
      answer: d / (1 + n) | cm
    explain: |
      The fields of like charges cancel between them, where Q~1~ / x² = Q~2~ / (d − x)².
      n = (d − x) / x = √(Q~2~ / Q~1~) = √({Q2} / {Q1}) = {n}
      x = d / (1 + n) = {d} / (1 + {n}) = {answer}
    wrong:
      d * Q1 / (Q1 + Q2): 'That divides the distance in the ratio of the charges instead of their square roots.'
      d * n / (1 + n): 'That is the distance from the {Q2} charge.'
      d / (1 - n): 'That point lies beyond the smaller charge, where the fields would cancel if the signs were opposite.'

  - stem: >-
      A thin ring of radius {a} in air carries {Q}, spread uniformly. What is the
      electric field on its axis, {z} from its center? Take k = {k}.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      210: { a: 0.2 m, Q: 15 nC, z: 0.35 m }
      211: { a: 0.15 m, Q: 8 nC, z: 0.25 m }
      212: { a: 0.3 m, Q: 24 nC, z: 0.45 m }
    work:
      q: Q | C
      R: hypot(a, z) | m | 6sf
      answer: k * q * z / R^3 | V/m
    explain: |
      Every part of the ring is at the same distance R. The radial components cancel, leaving the axial fraction z / R of kQ / R².
      R = √(a² + z²) = √({a}² + {z}²) = {R}
      E = kQz / R³ = {k} × {q} × {z} / {R}³ = {answer}
    wrong:
      k * q / R^2: 'That adds the contributions as magnitudes, although their radial parts cancel.'
      k * q / z^2: 'That puts the whole charge at the center of the ring.'
      k * q * a / R^3: 'That keeps the radial fraction a / R, which cancels, instead of the axial one.'

  - stem: >-
      Two long, thin parallel wires {d} apart in air carry +{rho} and −{rho}.
      What is the electric field at a point directly between them, {x} from the
      positive wire? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      213: { d: 1.4 m, rho: 25 nC/m, x: 0.4 m }
      214: { d: 0.8 m, rho: 12 nC/m, x: 0.3 m }
      215: { d: 2.5 m, rho: 60 nC/m, x: 0.9 m }
    work:
      q: rho | C/m
      y: d - x | m
      E1: q / (2 * pi * e0 * x) | V/m | 5sf
      E2: q / (2 * pi * e0 * y) | V/m | 5sf
      answer: E1 + E2 | V/m
    explain: |
      A line charge gives E = ρ~L~ / (2πε~0~r). Between the wires, both fields point toward the negative one.
      r~2~ = {d} − {x} = {y}
      E~1~ = {q} / (2π × {e0} × {x}) = {E1}
      E~2~ = {q} / (2π × {e0} × {y}) = {E2}
      E = E~1~ + E~2~ = {E1} + {E2} = {answer}
    wrong:
      E1 - E2: 'That subtracts the fields, but between opposite charges they point the same way.'
      E1: 'That is the field of the positive wire alone.'
      q / (4 * pi * e0 * x) + q / (4 * pi * e0 * y): 'That uses the 4πε~0~ of a point charge where a line charge has 2πε~0~.'

  - stem: >-
      A {m} ball carrying {Q} hangs from a light insulating thread in a uniform
      horizontal electric field. The thread settles at {th} from the vertical.
      How strong is the field? Take g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      216: { m: 0.5 g, Q: 20 nC, th: 25° }
      217: { m: 1.2 g, Q: 45 nC, th: 32° }
      218: { m: 0.8 g, Q: 35 nC, th: 20° }
    work:
      mk: m | kg
      q: Q | C
      F: mk * g * tan(th) | N | 6sf
      E: F / q | V/m
      answer: E | kV/m
    explain: |
      The thread lines up with the resultant of the weight and the electric force, so tan θ = F / (mg).
      F = mg tan θ = {mk} × {g} × tan {th} = {F}
      E = F / Q = {F} / {q} = {E} = {answer}
    wrong:
      mk * g * sin(th) / q: 'That takes the tension as equal to the weight, which puts sin θ in place of tan θ.'
      mk * g / tan(th) / q: 'That measures the angle from the horizontal.'
      mk * g / q: 'That sets the electric force equal to the weight, which holds only at 45°.'

  - id: 219
    stem: >-
      A small electric dipole is held in a uniform electric field, with its axis
      at 40° to the field. What does the field exert on it?
    answer: 'A torque but no net force'
    explain: |
      The two charges feel equal and opposite forces, which cancel but do not act along one line.
      The couple, T = pE sin θ, turns the dipole toward the field. A net force needs a nonuniform field.
    wrong:
      'A net force but no torque': 'The forces on the two charges cancel, while their moments add.'
      'A torque and a net force': 'A net force arises only if the field differs at the two charges.'
      'No torque and no net force': 'The torque vanishes only when the axis lies along the field.'

  - id: 220
    stem: >-
      A probe reads 800 V/m at 2 m from a static source in free space, and
      100 V/m at 4 m in the same direction. Which source fits these readings?
    answer: 'A small electric dipole'
    explain: |
      Doubling the distance divides this field by 8, so it varies as 1/r³.
      The 1/r² fields of two close, opposite charges nearly cancel, and what is left falls as 1/r³.
    wrong:
      'A small charged sphere': 'Its field falls as 1/r², which would give 200 V/m.'
      'A long charged wire': 'Its field falls as 1/r, which would give 400 V/m.'
      'A very wide charged sheet': 'Its field hardly changes with distance, and would stay near 800 V/m.'

  - id: 221
    stem: >-
      Two small charged bodies repel with a force F in air. They keep their
      charges and are immersed, at half the spacing, in a large tank of oil of
      relative permittivity 2.5. What is the electric force now?
    answer: '1.6F'
    explain: |
      In a uniform dielectric, F = Q~1~Q~2~ / (4πε~0~ε~r~d²).
      Halving d multiplies the force by 4, and the polarized oil divides it by 2.5.
    wrong:
      '10F': 'That multiplies by the permittivity, but a dielectric weakens the force between fixed charges.'
      '0.8F': 'That takes the force as inversely proportional to the distance instead of its square.'
      '0.4F': 'That allows for the oil but not for the closer spacing.'
