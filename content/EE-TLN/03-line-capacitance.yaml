skill: Line capacitance
problems:
  - stem: >-
      The two wires of a {len} single-phase overhead line are {d} in diameter
      and {D} apart. With ε~0~ = {eps} and the earth neglected, what is the total
      capacitance between the wires?
    const: { eps: 8.854 nF/km }
    cases:
      301: { len: 25 km, d: 12 mm, D: 1.4 m }
      302: { len: 40 km, d: 15 mm, D: 2.5 m }
      303: { len: 16 km, d: 9 mm, D: 1.1 m }
    work:
      r: d / 2 | mm
      Dm: D | mm
      answer: pi * eps * len / ln(Dm / r) | nF
    explain: |
      Between the wires, the two capacitances to neutral, each 2πε~0~ / ln(D/r) per unit length, are in series.
      r = d/2 = {d} / 2 = {r}, and D = {D} = {Dm}
      C = πε~0~l / ln(D/r) = π × {eps} × {len} / ln({Dm} / {r}) = {answer}
    wrong:
      2 * pi * eps * len / ln(Dm / r): 'That is the capacitance from one wire to neutral.'
      pi * eps * len / ln(Dm / d): 'That puts the diameter in place of the radius.'
      pi * eps * len / log10(Dm / r): 'That uses the common logarithm in a formula written for the natural one.'

  - stem: >-
      The transposed {V}, {f} line shown is {len} long, with D~1~ = {D1}, D~2~ =
      {D2} and D~3~ = {D3}. The conductor radius is {r}. With ε~0~ = {eps} and
      the earth neglected, what is the charging current per phase?
    figure: triangular-spacing
    const: { eps: 8.854 nF/km, f: 60 Hz }
    cases:
      304: { V: 138 kV, len: 90 km, D1: 4 m, D2: 5 m, D3: 6.5 m, r: 10.9 mm }
      305: { V: 230 kV, len: 150 km, D1: 6 m, D2: 7.5 m, D3: 10 m, r: 14.1 mm }
      306: { V: 115 kV, len: 70 km, D1: 3.2 m, D2: 4.2 m, D3: 5.5 m, r: 9.2 mm }
    work:
      Dq: cbrt(D1 * D2 * D3) | m | 5sf
      rm: r | m
      C: 2 * pi * eps * len / ln(Dq / rm) | nF | 6sf
      CF: C | F | 6sf
      Vp: V / sqrt(3) | V | 6sf
      Vv: V | V
      answer: 2 * pi * f * CF * Vp | A
    explain: |
      The charging current is driven through the capacitance to neutral by the voltage to neutral.
      GMD = (D~1~D~2~D~3~)^1/3^ = ({D1} × {D2} × {D3})^1/3^ = {Dq}, and r = {r} = {rm}
      C~n~ = 2πε~0~l / ln(GMD/r) = 2π × {eps} × {len} / ln({Dq} / {rm}) = {C} = {CF}
      V~n~ = {Vv} / √3 = {Vp}
      I = 2πfC~n~V~n~ = 2π × {f} × {CF} × {Vp} = {answer}
    wrong:
      2 * pi * f * C * V: 'That applies the line-to-line voltage to the capacitance to neutral.'
      pi * f * C * V / sqrt(3): 'That uses πε~0~, which gives the capacitance between two wires instead of that to neutral.'
      f * C * V / sqrt(3): 'That takes the susceptance as fC instead of 2πfC.'

  - stem: >-
      A {V} three-phase line {len} long has a shunt capacitive reactance to
      neutral of {xc}. What total reactive power does its capacitance generate
      at rated voltage?
    cases:
      307: { V: 230 kV, len: 160 km, xc: 0.305 MΩ·km }
      308: { V: 500 kV, len: 210 km, xc: 0.195 MΩ·km }
      309: { V: 138 kV, len: 95 km, xc: 0.298 MΩ·km }
    work:
      xo: xc | Ω·km
      X: xo / len | Ω | 6sf
      answer: V^2 / X | MVAR
    explain: |
      The capacitances of successive kilometers are in parallel, so the shunt reactance is divided by the length.
      x~C~ = {xc} = {xo}
      X~C~ = x~C~/l = {xo} / {len} = {X}
      Q = 3(V/√3)²/X~C~ = V²/X~C~ = {V}² / {X} = {answer}
    wrong:
      3 * V^2 / X: 'That puts the line-to-line voltage across each of the three reactances to neutral.'
      V^2 / (3 * X): 'That is the reactive power of one phase.'
      V^2 / (sqrt(3) * X): 'That multiplies the line voltage by the charging current without the √3.'

  - stem: >-
      Each phase of a transposed line is a bundle of two conductors of radius
      {r}, set {d} apart. The GMD between phases is {D}. With ε~0~ = {eps} and
      the earth neglected, what is the capacitance to neutral?
    const: { eps: 8.854 nF/km }
    cases:
      310: { r: 1.41 cm, d: 45 cm, D: 9.5 m }
      311: { r: 1.09 cm, d: 30 cm, D: 8.2 m }
      312: { r: 1.76 cm, d: 40 cm, D: 11 m }
    work:
      rb: sqrt(r * d) | cm | 5sf
      Dc: D | cm
      answer: 2 * pi * eps / ln(Dc / rb) | nF/km
    explain: |
      A two-conductor bundle holds charge like one conductor whose radius is the geometric mean of r and d.
      r~b~ = √(rd) = √({r} × {d}) = {rb}, and GMD = {D} = {Dc}
      C~n~ = 2πε~0~ / ln(GMD/r~b~) = 2π × {eps} / ln({Dc} / {rb}) = {answer}
    wrong:
      4 * pi * eps / ln(Dc / r): 'That doubles the capacitance of one conductor, as if the two did not affect each other.'
      2 * pi * eps / ln(Dc / cbrt(r * d^2)): 'That uses the equivalent radius of a bundle of three.'
      2 * pi * eps / ln(Dc / (d / 2)): 'That treats the bundle as a solid conductor of diameter {d}.'

  - id: 313
    stem: >-
      A conductor table lists both an outside radius and a GMR. Which belongs in
      the formula for line capacitance, and why?
    answer: 'The outside radius, because charge lies on the surface'
    explain: |
      There is practically no electric field inside a conductor, so the field that sets capacitance starts at its surface.
      The GMR exists to account for magnetic flux inside the metal, and belongs to inductance.
    wrong:
      'The outside radius, because skin effect empties the core': 'Skin effect concerns current; the same radius applies on DC, with no skin effect.'
      'The GMR, because charge spreads through the strands': 'Excess charge moves to the outer surface of the whole conductor.'
      'The GMR, because some flux lies inside the metal': 'That is true of magnetic flux, which sets inductance.'

  - id: 314
    stem: >-
      The capacitance of an overhead line is recalculated with the earth
      included, by the method of images. What charge is each image given, and
      how does the capacitance change?
    answer: 'Opposite sign; the capacitance rises slightly'
    explain: |
      An equal and opposite charge mirrored below the surface makes the ground plane an equipotential.
      That nearby opposite charge lowers the voltage needed for a given charge, so capacitance rises, though little on a high line.
    wrong:
      'Opposite sign; the capacitance falls slightly': 'An opposite charge nearby lowers the voltage per coulomb, which means more capacitance.'
      'The same sign; the capacitance rises slightly': 'Like charges would not make the surface of the earth an equipotential.'
      'The same sign; the capacitance falls slightly': 'The earth is a conductor, so the charge induced on it is opposite to that above it.'

  - id: 315
    stem: >-
      Of the four distributed constants of an overhead line, the shunt
      conductance is usually neglected. Which losses does it represent?
    answer: 'Insulator leakage and corona'
    explain: |
      Shunt conductance stands for real power lost because of voltage, even with no load current.
      On an overhead line this loss is small and changes with the weather, so most studies omit it.
    wrong:
      'Skin effect and proximity effect': 'These depend on the line current and raise the series resistance.'
      'Hysteresis in the steel core': 'The line current magnetizes the core, so this loss is part of the series resistance.'
      'Heating by the charging current': 'That is an I²R loss in the series resistance.'
