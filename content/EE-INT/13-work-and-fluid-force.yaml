skill: Work and fluid force
problems:
  - stem: >-
      The conical tank shown has R = {R} and H = {H}, and is full of water
      weighing {w}. How much work lifts all the water to an outlet d = {d} above
      the rim?
    figure: conical-tank
    const: { w: 9.81 kN/m³ }
    cases:
      1304: { R: 1.5 m, H: 4 m, d: 2.5 m }
      1305: { R: 2 m, H: 5 m, d: 3 m }
      1306: { R: 1.2 m, H: 3.2 m, d: 1.5 m }
    work:
      T: H + d | m
      J: T * H^3 / 3 - H^4 / 4 | m⁴ | 6sf
      answer: w * pi * (R / H)^2 * J | kJ
      G: w * pi * R^2 * H / 3 | kN
    explain: |
      Add up the weight of each thin layer times the height through which it is lifted.
      The outlet is at T = H + d = {H} + {d} = {T} above the vertex.
      A layer y above the vertex weighs γπ(Ry/H)² dy and rises T − y.
      From 0 to H: ∫ y²(T − y) dy = {T} × {H}³/3 − {H}⁴/4 = {J}
      W = {w} × π × ({R} / {H})² × {J} = {answer}
    wrong:
      G * (d + H / 2): 'That lifts the water from mid-depth, but most of it lies nearer the rim.'
      G * T: 'That lifts all the water from the vertex.'
      G * (d + 3 * H / 4): 'That takes the lift as d + y, with y still measured up from the vertex.'

  - stem: >-
      A load of {P} hangs from a winch on {L} of cable that weighs {w}. How much
      work does the winch do in slowly winding in the first {d}?
    cases:
      1307: { P: 900 N, L: 50 m, w: 12 N/m, d: 30 m }
      1308: { P: 1500 N, L: 80 m, w: 15 N/m, d: 35 m }
      1309: { P: 650 N, L: 70 m, w: 8 N/m, d: 40 m }
    work:
      F0: P + w * L | N
      W: F0 * d - w * d^2 / 2 | J | 6sf
      answer: W | kJ
    explain: |
      The pull falls as cable is wound in, so integrate it over the distance x.
      At the start, F~0~ = P + wL = {P} + {w} × {L} = {F0}.
      W = ∫ (F~0~ − wx) dx = {F0} × {d} − {w} × {d}²/2 = {W} = {answer}
    wrong:
      F0 * d: 'That keeps the starting pull all the way, although less and less cable hangs.'
      P * d + w * d^2 / 2: 'That forgets that the cable still hanging at the end has also risen {d}.'
      P * d: 'That lifts the load but ignores the weight of the cable.'

  - stem: >-
      A probe weighs {w} at the surface of the earth, {R} from the center, and
      its weight varies inversely as the square of that distance. How much work
      is done against gravity in raising it to an altitude of {h}?
    const: { R: 6370 km }
    cases:
      1310: { w: 5 kN, h: 2000 km }
      1311: { w: 12 kN, h: 3500 km }
      1312: { w: 8 kN, h: 5000 km }
    work:
      r: R + h | km
      W: w * R^2 * (1 / R - 1 / r) | MJ | 6sf
      answer: W | GJ
    explain: |
      Integrate the force wR²/r² over the distance r from the center of the earth.
      r~2~ = R + h = {R} + {h} = {r}
      W = wR²(1/R − 1/r~2~) = wRh / r~2~, and 1 kN·km is 1 MJ.
      W = {w} × {R} × {h} / {r} = {W} = {answer}
    wrong:
      w * h: 'That keeps the surface weight all the way up.'
      w * (R / r)^2 * h: 'That uses the weight at the final altitude all the way up.'
      w * (1 + (R / r)^2) / 2 * h: 'That averages the first and last weights, as if the force fell along a straight line.'

  - stem: >-
      The vertical gate shown is a parabolic segment, b = {b} wide at the top
      and h = {h} deep. Water weighing {w} stands level with its top on one
      side. What force does the water exert on it?
    figure: parabolic-gate
    const: { w: 9.81 kN/m³ }
    cases:
      1313: { b: 4 m, h: 3 m }
      1314: { b: 3 m, h: 1.8 m }
      1315: { b: 5 m, h: 3.6 m }
    work:
      J: 4 * b * h^2 / 15 | m³ | 6sf
      answer: w * J | kN
    explain: |
      Add up pressure times area over horizontal strips, each of which lies at one depth.
      A strip y above the vertex is b√(y/h) wide and h − y deep.
      ∫ (h − y) b√(y/h) dy = (2/3 − 2/5)bh² = (4/15) × {b} × {h}² = {J}
      F = γ × {J} = {w} × {J} = {answer}
    wrong:
      2 * w * b * h^2 / 5: 'That uses the height above the vertex as the depth of each strip.'
      w * b * h^2 / 3: 'That applies the pressure at mid-depth to the whole area, most of which lies higher.'
      w * b * h^2 / 2: 'That gives every strip the full top width, as in a rectangle.'

  - stem: >-
      A rubber buffer pushes back with F = {k}x² kilonewtons when it is
      compressed x meters. How far is it compressed in stopping a crane trolley
      that has {E} kJ of kinetic energy?
    cases:
      1316: { k: 900, E: 2 }
      1317: { k: 4000, E: 3 }
      1318: { k: 1500, E: 5 }
    work:
      c: 3 * E / k | 6sf
      answer: cbrt(c)
    choice: '{answer} m'
    explain: |
      The trolley stops when the work done on the buffer equals its kinetic energy.
      W = ∫ {k}x² dx = {k}x³/3, in kilojoules
      x³ = 3 × {E} / {k} = {c}
      x = ∛{c} = {answer} m
    wrong:
      cbrt(E / k): 'That takes the work as the final force times the distance.'
      cbrt(2 * E / k): 'That takes the mean force as half the final one, which suits a linear spring.'
      sqrt(E / k): 'That sets the force itself equal to the energy.'

  - id: 1319
    stem: >-
      A full, upright cylindrical tank is emptied by lifting its water just over
      the rim. What share of the total work has been done when half of the water
      is out?
    answer: 'One quarter'
    explain: |
      Every layer weighs the same, but its lift equals its depth y below the rim.
      The work so far is proportional to ∫ y dy = y²/2, so it grows as the square of the depth emptied.
    wrong:
      'One half': 'That gives every layer the same lift, but the upper layers are nearer the rim.'
      'One third': 'That compares the upper half with the lower half, not with the total.'
      'One eighth': 'That makes the work grow as the cube of the depth, but the layers are all of one size.'

  - id: 1320
    stem: >-
      When the force of still water on a vertical plate is set up as a single
      integral of p dA, why are the strips taken horizontal?
    answer: 'The pressure is uniform along each strip'
    explain: |
      Force equals pressure times area only where the pressure has a single value.
      In still water p = γh depends on depth alone, and a thin horizontal strip lies at one depth.
    wrong:
      'The pressure acts parallel to each strip': 'Pressure acts at right angles to the plate, however the strips are drawn.'
      'The force is the same on every strip': 'The force on a strip changes with its depth and its width.'
      'The area is the same for every strip': 'The width can change with depth, as it does on a triangle.'
