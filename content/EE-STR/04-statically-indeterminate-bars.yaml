skill: Statically indeterminate bars
problems:
  - stem: >-
      A short concrete pedestal, {b} square, contains vertical steel bars
      totaling {As}. The steel's elastic modulus is {n} times the concrete's.
      With both elastic, how much of an axial load of {P} does the steel carry?
    cases:
      401: { b: 300 mm, As: 2512 mm², n: 9, P: 725 kN }
      402: { b: 250 mm, As: 1964 mm², n: 8, P: 550 kN }
      403: { b: 400 mm, As: 4926 mm², n: 10, P: 1250 kN }
    work:
      Ac: b^2 - As | mm²
      At: n * As | mm²
      answer: P * At / (Ac + At) | kN
    explain: |
      Steel and concrete shorten equally, so they share the load in proportion to area times modulus.
      A~c~ = b² − A~s~ = {b}² − {As} = {Ac}
      nA~s~ = {n} × {As} = {At}
      P~s~ = P × nA~s~ / (A~c~ + nA~s~) = {P} × {At} / ({Ac} + {At}) = {answer}
    wrong:
      P * As / b^2: 'That shares the load by area alone, as if both had the same stress.'
      P * At / Ac: 'That multiplies P by the ratio of steel load to concrete load, not to total load.'
      P * n / (n + 1): 'That shares the load by the moduli alone and ignores the areas.'

  - stem: >-
      The stepped steel bar shown is fixed to rigid walls and is unstressed
      until P = {P} is applied. Part AB has length a = {a} and area {A1}; part
      BC has length b = {b} and area {A2}. What is the reaction at A?
    figure: fixed-bar
    cases:
      404: { P: 85 kN, a: 350 mm, b: 550 mm, A1: 800 mm², A2: 420 mm² }
      405: { P: 125 kN, a: 400 mm, b: 700 mm, A1: 1200 mm², A2: 850 mm² }
      406: { P: 64 kN, a: 300 mm, b: 400 mm, A1: 700 mm², A2: 400 mm² }
    work:
      k1: A1 / a | mm | 5sf
      k2: A2 / b | mm | 5sf
      answer: P * k1 / (k1 + k2) | kN
    explain: |
      AB stretches as much as BC shortens, so they share P in proportion to their stiffnesses AE/L. The common E cancels.
      For AB: A / L = {A1} / {a} = {k1}
      For BC: A / L = {A2} / {b} = {k2}
      R~A~ = P × share of AB = {P} × {k1} / ({k1} + {k2}) = {answer}
    wrong:
      P * b / (a + b): 'That shares the load by the lengths alone, as for a bar of uniform area.'
      P * k2 / (k1 + k2): 'That is the reaction at C.'
      P * A1 / (A1 + A2): 'That shares the load by the areas alone and ignores the lengths.'

  - stem: >-
      The light, rigid bar shown is hinged at A and held level by two identical
      elastic hangers, at a = {a} and b = {b}. A load P = {P} acts at L = {L}.
      What is the tension in hanger 1?
    figure: two-hangers
    cases:
      407: { a: 1.1 m, b: 2.5 m, L: 3.4 m, P: 22 kN }
      408: { a: 0.7 m, b: 1.9 m, L: 2.4 m, P: 15 kN }
      409: { a: 1.8 m, b: 3.1 m, L: 4.0 m, P: 32 kN }
    work:
      k: b / a | 6sf
      answer: P * L / (a + k * b) | kN
    explain: |
      The bar turns about A, so the stretch and the force of each hanger are proportional to its distance from A.
      k = T~2~ / T~1~ = b / a = {b} / {a} = {k}
      Moments about A give T~1~a + kT~1~b = PL.
      T~1~ = PL / (a + kb) = {P} × {L} / ({a} + {k} × {b}) = {answer}
    wrong:
      P * L / (a + b): 'That gives the hangers equal tensions, although they stretch unequally.'
      k * P * L / (a + k * b): 'That is the tension in hanger 2.'
      P * L / a: 'That leaves hanger 2 out of the moments about A.'

  - stem: >-
      A steel bolt of area {Ab} passes through an aluminum sleeve of area {As}.
      Both are {L} long between the head and the snug nut. The nut is then
      advanced {x} along the thread. What is the bolt's tension? Take E as {Eb}
      for steel and {Es} for aluminum.
    const: { Eb: 200 GPa, Es: 70 GPa }
    cases:
      410: { Ab: 113 mm², As: 412 mm², L: 380 mm, x: 0.44 mm }
      411: { Ab: 201 mm², As: 452 mm², L: 450 mm, x: 0.65 mm }
      412: { Ab: 314 mm², As: 638 mm², L: 520 mm, x: 0.75 mm }
    work:
      fb: L / (Ab * Eb) | mm/kN | 6sf
      fs: L / (As * Es) | mm/kN | 6sf
      answer: x / (fb + fs) | kN
    explain: |
      One force stretches the bolt and shortens the sleeve, and the two changes add up to the nut's advance. Note that 1 GPa is 1 kN/mm².
      Bolt: f~b~ = L / (AE) = {L} / ({Ab} × {Eb}) = {fb}
      Sleeve: f~s~ = L / (AE) = {L} / ({As} × {Es}) = {fs}
      F = δ / (f~b~ + f~s~) = {x} / ({fb} + {fs}) = {answer}
    wrong:
      x / fb: 'That stretches the bolt by the whole advance, as if the sleeve were rigid.'
      x / fs: 'That shortens the sleeve by the whole advance, as if the bolt were rigid.'
      x / fb + x / fs: 'That deforms both parts by the whole advance and adds their forces.'

  - id: 413
    stem: >-
      A rigid beam hangs from three vertical elastic rods in one plane. The sums
      of forces and of moments give two equations for the three tensions. Where
      does the third equation come from?
    answer: 'The geometry of the stretches'
    explain: |
      Parallel forces in a plane give only two independent equations of equilibrium.
      The beam stays straight, which ties the three elongations together, and δ = PL / (AE) turns that into an equation in the tensions.
    wrong:
      'Moments about a second point': 'That is only a combination of the two equations already written.'
      'The sum of the horizontal forces': 'No force has a horizontal part, so that gives 0 = 0.'
      'The allowable stress of the rods': 'That limits the load but does not say how the rods share it.'

  - id: 414
    stem: >-
      In an ACSR conductor, the aluminum has 6 times the area of the steel core,
      and the steel has 3 times the elastic modulus of the aluminum. As the two
      stretch together elastically, which takes more stress, and which takes more
      force?
    answer: 'Steel takes more stress; aluminum takes more force'
    explain: |
      The strains are equal, so the stress in the steel is 3 times that in the aluminum.
      Force is stress times area, so the aluminum carries 6/3 = 2 times the force of the steel.
    wrong:
      'Steel takes more stress; steel also takes more force': 'Three times the stress on one sixth of the area is only half the force.'
      'Aluminum takes more stress; steel takes more force': 'At equal strain, the metal of lower modulus has the lower stress.'
      'Aluminum takes more stress; aluminum also takes more force': 'The aluminum owes its greater force to its area, not to its stress.'

  - id: 415
    stem: >-
      Two unloaded, pin-jointed steel frames are a triangle and a square with
      both diagonals. In each, one bar is made slightly too short, and every
      joint is then connected. Which frames are left with stress in their bars?
    answer: 'The square, but not the triangle'
    explain: |
      A statically determinate frame absorbs a small error in length by changing its shape a little.
      The square's second diagonal is redundant: five bars already fix the length of the sixth, so a misfit must be forced in.
    wrong:
      'The triangle, but not the square': 'The triangle adjusts its shape freely, while the square has a redundant bar and cannot.'
      'Both the square and the triangle': 'Three bars of slightly different lengths still close into a triangle without force.'
      'Neither of the two frames': 'The doubly braced square cannot change shape without straining its bars.'

  - id: 416
    stem: >-
      A load hangs from three rods of elastic-perfectly plastic steel that meet
      at one joint: one vertical and two equally inclined. The vertical rod is
      the first to yield. What happens to that rod when the load is then raised
      a little?
    answer: 'Its force stays fixed, and the others take all the increase'
    explain: |
      A perfectly plastic rod goes on stretching at its yield force.
      The inclined rods are still elastic and hold the joint, so the load can rise until they yield too.
    wrong:
      'Its force drops to zero, and the others take everything': 'A brittle rod would break and shed its load, but a ductile one keeps it.'
      'Its force keeps rising in the same proportion as before': 'The elastic shares hold only while all three rods are elastic.'
      'It stretches without limit, and the assembly collapses': 'The two elastic rods still limit how far the joint can move.'
