skill: Vector fields
problems:
  - stem: >-
      What is the scalar component of the field E = {Ex}a~x~ + {Ey}a~y~ −
      {Ez}a~z~ V/m in the direction of the vector A = {a}a~x~ + {b}a~y~ +
      {c}a~z~?
    cases:
      101: { Ex: 40, Ey: 25, Ez: 12, a: 2, b: 3, c: 4 }
      102: { Ex: 18, Ey: 52, Ez: 21, a: 5, b: 2, c: 3 }
      103: { Ex: 65, Ey: 14, Ez: 33, a: 3, b: 4, c: 2 }
    work:
      p: bare(Ex * a + Ey * b - Ez * c) | V/m
      A: sqrt(a^2 + b^2 + c^2) | 6sf
      answer: p / A | V/m
    explain: |
      The component along a direction is the dot product with the unit vector of that direction.
      E · A = {Ex} × {a} + {Ey} × {b} − {Ez} × {c} = {p}
      |A| = √({a}² + {b}² + {c}²) = {A}
      E~A~ = E · A / |A| = {p} / {A} = {answer}
    wrong:
      p: 'That is the dot product with A itself, which is not a unit vector.'
      bare((Ex * a + Ey * b + Ez * c) / A): 'That drops the minus sign of the z component of E.'
      bare(sqrt(Ex^2 + Ey^2 + Ez^2)): 'That is the whole magnitude of E, only part of which lies along A.'

  - stem: >-
      In cylindrical coordinates (ρ, φ, z), two point charges lie at ({r1},
      {p1}, {z1}) and ({r2}, {p2}, {z2}). How far apart are they?
    cases:
      104: { r1: 3 m, p1: 20°, z1: 2 m, r2: 5 m, p2: 95°, z2: 6 m }
      105: { r1: 4 m, p1: 35°, z1: 3 m, r2: 7 m, p2: 100°, z2: 8 m }
      106: { r1: 2 m, p1: 15°, z1: 4 m, r2: 6 m, p2: 140°, z2: 7 m }
    work:
      dp: p2 - p1 | °
      dz: z2 - z1 | m
      s2: r1^2 + r2^2 - 2 * r1 * r2 * cos(dp) | m² | 5sf
      answer: sqrt(s2 + dz^2) | m
    explain: |
      The law of cosines gives the separation s seen along the z axis, and Δz is at right angles to it.
      Δφ = {p2} − {p1} = {dp} and Δz = {z2} − {z1} = {dz}
      s² = ρ~1~² + ρ~2~² − 2ρ~1~ρ~2~ cos Δφ = {r1}² + {r2}² − 2 × {r1} × {r2} × cos {dp} = {s2}
      d = √(s² + Δz²) = √({s2} + {dz}²) = {answer}
    wrong:
      hypot(r2 - r1, dz): 'That subtracts the radii as if both points lay at the same angle φ.'
      sqrt(s2): 'That is the separation projected on the xy plane, without the difference in z.'
      sqrt(r1^2 + r2^2 + 2 * r1 * r2 * cos(dp) + dz^2): 'That adds the cosine term, which the law of cosines subtracts.'

  - stem: >-
      A flux density is D = {a}x²a~x~ + {b}ya~y~ − {c}za~z~ nC/m², with x, y and
      z in meters. What net flux leaves the cube in which x, y and z each run
      from 0 to {L} m?
    cases:
      107: { a: 4, b: 7, c: 2, L: 3 }
      108: { a: 2, b: 9, c: 3, L: 4 }
      109: { a: 5, b: 11, c: 4, L: 3 }
    work:
      a2: 2 * a
      k: b - c
      avg: bare(a2 * L / 2 + k) | nC/m³
      answer: bare(avg * L^3) | nC
    explain: |
      By the divergence theorem, the net outward flux is the volume integral of ∇ · D.
      ∇ · D = ∂D~x~/∂x + ∂D~y~/∂y + ∂D~z~/∂z = {a2}x + {b} − {c} = {a2}x + {k}
      This is linear in x, so its mean is its value at the center: {a2} × {L} / 2 + {k} = {avg}
      Ψ = mean divergence × volume = {avg} × ({L} m)³ = {answer}
    wrong:
      bare((a2 * L + k) * L^3): 'That takes the divergence at x = {L} m as if it held throughout the cube.'
      bare((a * L + b + c) * L^3): 'That drops the minus sign of the z component, whose flux enters the cube.'
      bare(k * L^3): 'That takes the divergence at the origin as if it held throughout the cube.'

  - stem: >-
      A field is H = −{a}ya~x~ + {b}xa~y~ A/m, with x and y in meters. What is
      its circulation around a circle of radius {r} in the xy plane, taken
      counterclockwise as seen from +z?
    cases:
      110: { a: 3, b: 8, r: 3.5 m }
      111: { a: 4, b: 7, r: 5 m }
      112: { a: 5, b: 9, r: 2.5 m }
    work:
      J: bare(a + b) | A/m²
      S: pi * r^2 | m² | 6sf
      answer: J * S | A
    explain: |
      By Stokes's theorem, the circulation equals the flux of the curl through the circle.
      (∇ × H)~z~ = ∂H~y~/∂x − ∂H~x~/∂y = {b} − (−{a}) = {J}
      S = πr² = π × {r}² = {S}
      ∮H · dL = (∇ × H)~z~S = {J} × {S} = {answer}
    wrong:
      bare((b - a) * S): 'That adds the two partial derivatives, but the curl subtracts ∂H~x~/∂y, which is negative.'
      bare(J * 2 * pi * r): 'That multiplies the curl by the circumference instead of the enclosed area.'
      bare(b * S): 'That keeps ∂H~y~/∂x and leaves out the other term of the curl.'

  - stem: >-
      On a sphere of radius {r} centered at the origin, the flux density is {D},
      directed radially outward. What flux crosses the band between the polar
      angles θ = {t1} and θ = {t2}, measured from the +z axis?
    cases:
      113: { r: 0.6 m, D: 50 nC/m², t1: 20°, t2: 50° }
      114: { r: 0.4 m, D: 120 nC/m², t1: 15°, t2: 60° }
      115: { r: 0.75 m, D: 80 nC/m², t1: 10°, t2: 45° }
    work:
      S: 2 * pi * r^2 * (cos(t1) - cos(t2)) | m² | 6sf
      answer: D * S | nC
    explain: |
      The surface element of a sphere is dS = r² sin θ dθ dφ, and φ runs through 2π around the band.
      S = 2πr²(cos θ~1~ − cos θ~2~) = 2π × {r}² × (cos {t1} − cos {t2}) = {S}
      Ψ = DS = {D} × {S} = {answer}
    wrong:
      D * 2 * pi * r^2 * (t2 - t1): 'That leaves sin θ out of the surface element.'
      D * 2 * pi * r^2 * (sin(t2) - sin(t1)): 'That measures the angles from the equator instead of from the z axis.'
      D * 2 * pi * r^2 * (1 - cos(t2)): 'That integrates from θ = 0, which adds the cap above the band.'

  - id: 116
    stem: >-
      In each of these fields, k is a nonzero constant. Which one could be an
      electrostatic field?
    answer: 'E = k(ya~x~ + xa~y~)'
    explain: |
      An electrostatic field is conservative, so its curl is zero: in the xy plane, ∂E~y~/∂x must equal ∂E~x~/∂y.
      Here both derivatives equal k, and the field is −∇V for V = −kxy.
    wrong:
      'E = k(ya~x~ − xa~y~)': 'Its divergence is zero, but its curl is −2ka~z~, so it circulates.'
      'E = k(xya~x~ + xya~y~)': 'Its curl is k(y − x)a~z~, which vanishes only on one plane.'
      'E = k(y²a~x~ + x²a~y~)': 'Its curl is 2k(x − y)a~z~, so the work done depends on the path.'

  - id: 117
    stem: >-
      The field shown points along +x everywhere. Its strength grows steadily
      with y and does not depend on x or z. What are its divergence and its curl?
    figure: sheared-field
    answer: 'Zero divergence and nonzero curl'
    explain: |
      The field F has only an x component, so its divergence is ∂F~x~/∂x, which is zero here.
      Its curl is −(∂F~x~/∂y)a~z~, which is not zero. A paddle wheel in such a flow would turn, although the lines are straight.
    wrong:
      'Zero divergence and zero curl': 'Straight field lines still have curl when the strength changes across them.'
      'Nonzero divergence and zero curl': 'That would describe a field along x whose strength grows with x.'
      'Nonzero divergence and nonzero curl': 'As much flux leaves any small box as enters it, so there is no divergence.'

  - id: 118
    stem: >-
      V is a smooth scalar field and A is a smooth vector field. Which quantity
      is zero everywhere, whatever the fields are?
    answer: 'The divergence of the curl of A'
    explain: |
      In ∇ · (∇ × A), every mixed second derivative appears twice, with opposite signs.
      This is why writing B = ∇ × A, with A the vector magnetic potential, satisfies ∇ · B = 0 automatically.
    wrong:
      'The divergence of the gradient of V': 'That is the Laplacian, which vanishes only for fields that obey Laplace’s equation.'
      'The curl of the curl of A': 'That equals ∇(∇ · A) − ∇²A, which is not zero in general.'
      'The gradient of the divergence of A': 'That vanishes only if the divergence is the same at every point.'

  - id: 119
    stem: >-
      A point lies on a surface over which a scalar field V is constant. The
      gradient of V is not zero there. Which way does the gradient point?
    answer: 'Normal to the surface, toward higher V'
    explain: |
      For a small step dL, the change in V is ∇V · dL.
      This is zero for every step along the surface, so ∇V has no tangential part. It points the way V rises fastest.
    wrong:
      'Normal to the surface, toward lower V': 'That is the direction of −∇V, which is the electric field when V is a potential.'
      'Along the surface, where it curves most': 'V does not change along the surface, however sharply the surface bends.'
      'Along the surface, where it is flattest': 'A gradient along the surface would mean that V changes on it.'
