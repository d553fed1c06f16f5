skill: Columns
problems:
  - stem: >-
      A steel flat bar, {b} by {t} in section and {L} long, is used as a strut.
      Both ends are pinned and can turn in any direction. What is its Euler
      buckling load? Take E = {E}.
    const: { E: 200 GPa }
    cases:
      1001: { b: 50 mm, t: 20 mm, L: 1400 mm }
      1002: { b: 40 mm, t: 25 mm, L: 1800 mm }
      1003: { b: 38 mm, t: 12 mm, L: 900 mm }
    work:
      I: b * t^3 / 12 | mm⁴ | 6sf
      answer: pi^2 * E * I / L^2 | kN
    explain: |
      A strut buckles about the axis of least I, so the thin dimension is cubed. Note that 1 GPa is 1 kN/mm².
      I = bt³ / 12 = {b} × {t}³ / 12 = {I}
      P~cr~ = π²EI / L² = π² × {E} × {I} / {L}² = {answer}
    wrong:
      pi^2 * E * t * b^3 / (12 * L^2): 'That uses the strong axis, but the bar buckles first about the weak one.'
      4 * pi^2 * E * I / L^2: 'That is the buckling load with both ends fixed.'
      pi * E * I / L^2: 'That leaves π unsquared.'

  - stem: >-
      A pipe column {L} long has an outside diameter of {D} and an inside
      diameter of {d}. Both ends are fixed, with no sidesway. Using the
      theoretical effective length, what is its slenderness ratio?
    cases:
      1004: { L: 5.5 m, D: 114 mm, d: 102 mm }
      1005: { L: 4.8 m, D: 89 mm, d: 78 mm }
      1006: { L: 7.2 m, D: 168 mm, d: 154 mm }
    work:
      Le: 0.5 * L | m
      Lm: Le | mm
      r: sqrt(D^2 + d^2) / 4 | mm | 5sf
      answer: Lm / r | 1dp
    explain: |
      The slenderness ratio is the effective length KL over the radius of gyration. Two fixed ends give K = 0.5.
      KL = 0.5 × {L} = {Le} = {Lm}
      r = √(I/A) = √(D² + d²) / 4 = √({D}² + {d}²) / 4 = {r}
      KL / r = {Lm} / {r} = {answer}
    wrong:
      L / r: 'That uses the whole length, as for pinned ends.'
      4 * Lm / D: 'That takes r as D/4, which is for a solid bar.'
      2 * L / r: 'That doubles the length, as for a column with one end free.'

  - stem: >-
      A solid round strut {d} in diameter is pinned at both ends. It has E = {E}
      and a proportional limit of {S}. Below what length does Euler's formula
      cease to apply to it?
    cases:
      1007: { d: 50 mm, E: 200 GPa, S: 230 MPa }
      1008: { d: 38 mm, E: 70 GPa, S: 185 MPa }
      1009: { d: 32 mm, E: 200 GPa, S: 310 MPa }
    work:
      Em: E | MPa
      k: pi * sqrt(Em / S) | 6sf
      r: d / 4 | mm
      answer: k * r | mm
    explain: |
      Euler's formula holds only while its buckling stress, π²E / (L/r)², is within the proportional limit.
      E = {E} = {Em}
      L/r = π√(E / σ) = π × √({Em} / {S}) = {k}
      Radius of gyration: r = d / 4 = {d} / 4 = {r}
      L = (L/r) × r = {k} × {r} = {answer}
    wrong:
      k * d / 2: 'That uses the radius of the bar as its radius of gyration.'
      k * d / sqrt(8): 'That finds the radius of gyration from the polar moment of inertia.'
      k * d / sqrt(12): 'That uses d/√12, the radius of gyration of a square bar.'

  - stem: >-
      A pin-ended steel strut {L} long has an area of {A} and a least radius of
      gyration of {r}. Use the Rankine-Gordon formula, with a crushing stress of
      {S} and a constant of 1/7500. What working load gives a factor of safety
      of {N}?
    const: { S: 320 MPa }
    cases:
      1010: { L: 2800 mm, A: 1440 mm², r: 29.5 mm, N: 3 }
      1011: { L: 3200 mm, A: 2040 mm², r: 38.2 mm, N: 2.5 }
      1012: { L: 4400 mm, A: 3540 mm², r: 57.0 mm, N: 3.5 }
    work:
      k: L / r | 6sf
      P: S * A / (1 + k^2 / 7500) | N | 6sf
      Pk: P | kN | 6sf
      answer: Pk / N | kN
    explain: |
      The Rankine-Gordon formula reduces the crushing load σA by a term that grows with the square of the slenderness.
      L/r = {L} / {r} = {k}
      P~R~ = σA / (1 + (L/r)² / 7500) = {S} × {A} / (1 + {k}² / 7500) = {P} = {Pk}
      P = P~R~ / FS = {Pk} / {N} = {answer}
    wrong:
      Pk: 'That is the failure load, with no factor of safety.'
      S * A / (1 + k / 7500) / N: 'That leaves the slenderness ratio unsquared.'
      S * A / (k^2 / 7500) / N: 'That drops the 1 from the denominator, which ignores crushing.'

  - stem: >-
      A square timber post {L} tall is fixed at its base and free at its top. It
      must carry an axial load of {P} with a factor of safety of {N} against
      Euler buckling. Using the theoretical effective length, what side does it
      need? Take E = {E}.
    cases:
      1013: { L: 3200 mm, P: 35 kN, N: 3, E: 11 GPa }
      1014: { L: 2600 mm, P: 18 kN, N: 2.5, E: 9.5 GPa }
      1015: { L: 4000 mm, P: 60 kN, N: 2.8, E: 13 GPa }
    work:
      Pc: N * P | kN
      I: Pc * (2 * L)^2 / (pi^2 * E) | mm⁴ | 5sf
      answer: sqrt(sqrt(12 * I)) | mm | 0dp
    explain: |
      A fixed-free post buckles like a pinned one of twice its length. Note that 1 GPa is 1 kN/mm².
      P~cr~ = FS × P = {N} × {P} = {Pc}
      I = P~cr~(2L)² / (π²E) = {Pc} × (2 × {L})² / (π² × {E}) = {I}
      A square has I = b⁴/12, so b = (12 × {I})^1/4^ = {answer}
    wrong:
      sqrt(sqrt(12 * I / 4)): 'That uses the actual height as the effective length, as for pinned ends.'
      sqrt(sqrt(12 * I / N)): 'That post buckles at the working load, with no factor of safety.'
      sqrt(sqrt(12 * I / 16)): 'That halves the height instead of doubling it.'

  - id: 1016
    stem: >-
      A very slender tower brace of mild steel buckles elastically when pushed.
      It is replaced by one of the same size in a steel with twice the yield
      strength. What happens to its buckling load and to its yield load in
      tension?
    answer: 'The yield load doubles, but the buckling load is unchanged'
    explain: |
      In tension, the brace yields at σ~y~A, which doubles with the yield strength.
      The Euler load, π²EI / (KL)², depends on stiffness and geometry, and not on strength.
      All structural steels have nearly the same E, about 200 GPa.
    wrong:
      'The yield load doubles, and the buckling load doubles too': 'Yield strength sets the capacity of a short block in compression, not of a slender strut.'
      'The yield load is unchanged, but the buckling load doubles': 'That would follow from doubling E instead of the yield strength.'
      'The yield load is unchanged, and the buckling load is unchanged': 'The size is the same, but each square millimeter now takes twice the pull before it yields.'

  - id: 1017
    stem: >-
      Four slender steel struts have the same length, end conditions and
      cross-sectional area. Local buckling does not occur. Which section has the
      highest buckling load?
    answer: 'A thin-walled round tube'
    explain: |
      The buckling load follows the least moment of inertia of the section.
      A tube puts all its material far from the center, equally in every direction.
    wrong:
      'A solid circular section': 'It is equally stiff in all directions, but its material crowds the center.'
      'A solid square section': 'It beats a solid circle by about 5%, but falls far short of a tube.'
      'A wide, flat rectangle': 'It is stiff about one axis but buckles about the other.'

  - id: 1018
    stem: >-
      A slender column is pinned at both ends. A brace is added that stops its
      midpoint from moving sideways in any direction. If buckling stays elastic,
      what happens to the critical load and to the buckled shape?
    answer: 'The load quadruples, and the shape is an S'
    explain: |
      The brace forces a point of zero deflection at mid-height, so the two halves bow in opposite directions.
      Each half is a pinned column of length L/2, and the Euler load varies as 1/L².
    wrong:
      'The load doubles, and the shape is an S': 'The effective length halves, but it is squared in the formula.'
      'The load quadruples, and the shape is a single bow': 'A single bow has its greatest deflection just where the brace allows none.'
      'The load doubles, and the shape is a single bow': 'The brace rules out the single bow, and halving the length does more than double the load.'

  - id: 1019
    stem: >-
      A slender, elastic column carries a load slightly off its axis. The load
      is doubled but stays below the Euler load. What happens to the column's
      peak stress?
    answer: 'It more than doubles'
    explain: |
      The peak moment is P(e + δ), where e is the offset and δ is the sideways deflection, which itself grows with the load P.
      Stress thus rises faster than load, which is why a column's factor of safety is applied to the load.
    wrong:
      'It very nearly stays the same': 'The direct stress P/A alone doubles.'
      'It rises but less than doubles': 'Deflection lengthens the lever arm of the load instead of shortening it.'
      'It doubles, in exact proportion': 'That needs a fixed lever arm, but a slender column bows away from the line of the load.'
