skill: Gauss's law
problems:
  - stem: >-
      A line charge of {rl} lies along the z axis, a sheet of {rs} covers the
      plane z = 0, and a {Q} point charge is {x} from the origin. What net
      electric flux leaves a sphere of radius {R} centered at the origin?
    cases:
      301: { rl: 12 nC/m, rs: 5 nC/m², Q: 40 nC, x: 2.5 m, R: 1.5 m }
      302: { rl: 30 nC/m, rs: 18 nC/m², Q: 25 nC, x: 1.2 m, R: 0.8 m }
      303: { rl: 8 nC/m, rs: 3 nC/m², Q: 60 nC, x: 4 m, R: 3 m }
    work:
      QL: rl * 2 * R | nC
      QS: rs * pi * R^2 | nC | 5sf
      answer: QL + QS | nC
    explain: |
      The net flux equals the charge enclosed: one diameter of the line and one disk of the sheet. The point charge is outside.
      Q~L~ = 2Rρ~L~ = 2 × {R} × {rl} = {QL}
      Q~S~ = πR²ρ~S~ = π × {R}² × {rs} = {QS}
      Ψ = Q~L~ + Q~S~ = {QL} + {QS} = {answer}
    wrong:
      QL + QS + Q: 'That counts the point charge, whose flux enters the sphere and leaves it again.'
      QL + rs * 4 * pi * R^2: 'That uses the area of the sphere, but the enclosed part of the sheet is a flat disk.'
      rl * R + QS: 'That takes one radius of the line charge, but the sphere encloses a whole diameter.'

  - stem: >-
      A charge of {Q} is spread uniformly through a spherical cloud of radius {a}
      in air. What is the electric field {r} from the center? Take k = {k}.
    const: { k: 8.99e9 N·m²/C² }
    cases:
      304: { Q: 40 nC, a: 0.5 m, r: 0.35 m }
      305: { Q: 75 nC, a: 0.8 m, r: 0.6 m }
      306: { Q: 18 nC, a: 0.4 m, r: 0.24 m }
    work:
      q: Q | C
      Qe: q * (r / a)^3 | C | 6sf
      answer: k * Qe / r^2 | V/m
    explain: |
      By Gauss's law and symmetry, only the charge inside radius r sets the field there.
      Q~enc~ = Q(r / a)³ = {q} × ({r} / {a})³ = {Qe}
      E = kQ~enc~ / r² = {k} × {Qe} / {r}² = {answer}
    wrong:
      k * q / r^2: 'That uses the whole charge, but the layers outside the point add no field there.'
      k * q / a^2: 'That is the field at the surface of the cloud.'
      k * Qe / a^2: 'That finds the enclosed charge but then uses the radius of the cloud as the distance.'

  - stem: >-
      In spherical coordinates, D = ({a}r + {b}r²)a~r~ μC/m², with r in meters.
      What is the volume charge density at r = {r} m?
    cases:
      307: { a: 5, b: 8, r: 0.6 }
      308: { a: 7, b: 3, r: 0.7 }
      309: { a: 4, b: 9, r: 0.4 }
    work:
      a3: 3 * a
      b4: 4 * b
      answer: bare(a3 + b4 * r) | μC/m³ | 1dp
    explain: |
      Gauss's law in point form is ρ~v~ = ∇ · D, which for a spherical radial field is (1/r²) d(r²D~r~)/dr.
      d(r²D~r~)/dr = d({a}r³ + {b}r⁴)/dr = {a3}r² + {b4}r³
      ρ~v~ = {a3} + {b4}r = {a3} + {b4} × {r} = {answer}
    wrong:
      bare(a + 2 * b * r): 'That takes dD~r~/dr alone, as if r were a rectangular coordinate.'
      bare(2 * a + 3 * b * r): 'That uses the cylindrical form of the divergence, with r in place of r².'
      bare(a3 * r^2 + b4 * r^3): 'That differentiates r²D~r~ but does not divide by r² afterward.'

  - stem: >-
      Two very large parallel sheets in air carry uniform charges of +{s1} and
      −{s2}. What is the electric field between them? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      310: { s1: 12 nC/m², s2: 30 nC/m² }
      311: { s1: 25 nC/m², s2: 45 nC/m² }
      312: { s1: 8 nC/m², s2: 29 nC/m² }
    work:
      c1: s1 | C/m²
      c2: s2 | C/m²
      E1: c1 / (2 * e0) | V/m | 5sf
      E2: c2 / (2 * e0) | V/m | 5sf
      answer: E1 + E2 | V/m
    explain: |
      A sheet sends half of its flux each way, so E = ρ~S~ / (2ε~0~). Between opposite sheets the two fields add.
      E~1~ = {c1} / (2 × {e0}) = {E1}
      E~2~ = {c2} / (2 × {e0}) = {E2}
      E = E~1~ + E~2~ = {E1} + {E2} = {answer}
    wrong:
      E2 - E1: 'That is the field outside the pair, where the two fields oppose.'
      (c1 + c2) / e0: 'That gives each sheet a field of ρ~S~ / ε~0~, as if all its flux left on one side.'
      c1 / e0: 'That applies the capacitor formula ρ~S~ / ε~0~ to the positive sheet, but the charges are unequal.'

  - stem: >-
      An isolated metal shell of inner radius {a} and outer radius {b} carries a
      net charge of +{Qs}. A point charge of +{Q} sits at the center of its
      spherical cavity. What is the charge density on the outer surface?
    cases:
      313: { a: 0.12 m, b: 0.15 m, Qs: 50 nC, Q: 18 nC }
      314: { a: 0.2 m, b: 0.22 m, Qs: 90 nC, Q: 35 nC }
      315: { a: 0.25 m, b: 0.3 m, Qs: 140 nC, Q: 40 nC }
    work:
      Qo: Qs + Q | nC
      S: 4 * pi * b^2 | m² | 6sf
      answer: Qo / S | nC/m²
    explain: |
      The field in the metal is zero, so the inner surface holds −{Q}. That leaves an extra +{Q} on the outer surface.
      Q~out~ = {Qs} + {Q} = {Qo}
      S = 4πb² = 4π × {b}² = {S}
      ρ~S~ = Q~out~ / S = {Qo} / {S} = {answer}
    wrong:
      Qs / S: 'That leaves out the charge that the central charge induces on the outer surface.'
      (Qs - Q) / S: 'That puts the negative induced charge on the outer surface, but it gathers on the inner one.'
      Qo / (4 * pi * (a^2 + b^2)): 'That spreads the total charge evenly over both surfaces of the shell.'

  - id: 316
    stem: >-
      The net electric flux through a closed surface is found to be zero. What
      must be true?
    answer: 'The charges inside it add up to zero'
    explain: |
      Gauss's law ties the net flux to the algebraic sum of the enclosed charges, and to nothing else.
      Flux may still enter one part of the surface and leave another.
    wrong:
      'The field is zero at each point on it': 'An outside charge gives a field on the surface but no net flux through it.'
      'There are no charges inside it': 'Equal positive and negative charges inside also give zero net flux.'
      'The potential is the same all over it': 'A closed surface in a uniform field has no net flux, yet its potential varies.'

  - id: 317
    stem: >-
      For which uniformly charged body does Gauss's law alone give the field at
      any point outside, with no need to sum the fields of its parts?
    answer: 'A thick spherical shell'
    explain: |
      Gauss's law holds for any closed surface, but it yields the field only where symmetry makes D constant and normal on the parts that flux crosses.
      That takes spherical, infinite cylindrical or infinite plane symmetry. Outside the spherical shell, D = Q / (4πr²).
    wrong:
      'A short circular cylinder': 'The field tilts and changes toward the ends; the method needs an infinitely long cylinder.'
      'A thin circular disk': 'The field fringes at the rim, so a pillbox does not give it.'
      'A thin cubical shell': 'The flux divides equally among six faces, but the field varies over each face.'

  - id: 318
    stem: >-
      A point charge is at the center of an isolated, uncharged spherical metal
      shell. It is moved off center without touching the metal. What happens to
      the static field outside the shell?
    answer: 'It stays the same at every point'
    explain: |
      The charge on the inner surface shifts so as to keep the field in the metal at zero.
      The outer surface keeps the same total charge and feels nothing of the move, so that charge stays uniform.
    wrong:
      'It grows on the side nearer the charge': 'The induced charge crowds toward that side on the inner surface only.'
      'It grows on the side opposite the charge': 'No field passes through the metal to push the outer charge aside.'
      'It remains zero at every point': 'An ungrounded shell does not hide the charge: a surface around it still encloses a net charge.'
