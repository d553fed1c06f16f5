skill: Line inductance
problems:
  - stem: >-
      A single-phase line {len} long has two solid copper conductors, each {d}
      in diameter, with centers {D} apart. What is its loop inductance,
      including internal flux?
    const: { k: 0.4 mH/km }
    cases:
      201: { len: 12 km, d: 8.2 mm, D: 1.2 m }
      202: { len: 20 km, d: 10.4 mm, D: 1.5 m }
      203: { len: 7 km, d: 6.5 mm, D: 0.8 m }
    work:
      g: 0.7788 * d / 2 | mm | 5sf
      Dm: D | mm
      answer: k * ln(Dm / g) * len | mH
    explain: |
      Each of the two wires adds 0.2 ln(D/r′) mH/km, where the reduced radius r′ allows for internal flux.
      r′ = 0.7788d/2 = 0.7788 × {d} / 2 = {g}, and D = {D} = {Dm}
      L = 0.4 ln(D/r′) × l = {k} × ln({Dm} / {g}) × {len} = {answer}
    wrong:
      k / 2 * ln(Dm / g) * len: 'That is the inductance of one conductor, and the loop has two.'
      k * ln(Dm / (d / 2)) * len: 'That uses the actual radius, which leaves out the internal flux.'
      k * ln(Dm / (0.7788 * d)) * len: 'That takes the diameter as the radius.'

  - stem: >-
      The transposed {f} line shown has flat spacing with D = {D}. Each
      conductor has a GMR of {g}. What is the inductive reactance per phase of
      {len} of line?
    figure: flat-spacing
    const: { k: 0.2 mH/km, f: 60 Hz }
    cases:
      204: { D: 4.5 m, g: 8.8 mm, len: 60 km }
      205: { D: 7 m, g: 11.4 mm, len: 110 km }
      206: { D: 2.4 m, g: 7.4 mm, len: 35 km }
    work:
      Dq: cbrt(2) * D | m | 5sf
      gm: g | m
      L: k * ln(Dq / gm) * len | mH | 6sf
      LH: L | H | 6sf
      answer: 2 * pi * f * LH | Ω
    explain: |
      A transposed line acts as if equally spaced at the geometric mean of its three spacings, here D, D and 2D.
      GMD = (D × D × 2D)^1/3^ = 2^1/3^ × {D} = {Dq}, and GMR = {g} = {gm}
      L = 0.2 ln(GMD/GMR) × l = {k} × ln({Dq} / {gm}) × {len} = {L} = {LH}
      X = 2πfL = 2π × {f} × {LH} = {answer}
    wrong:
      2 * pi * f * k * ln(D / gm) * len: 'That takes D as the GMD, although the outer phases are 2D apart.'
      2 * pi * f * k * ln(Dq / (0.7788 * gm)) * len: 'That multiplies the GMR by 0.7788, although a GMR already allows for internal flux.'
      2 * pi * f * 2 * L: 'That uses 0.4 mH/km, the constant for a two-wire loop.'

  - stem: >-
      Each phase of an EHV line is the square bundle shown, with side d = {d}.
      Each subconductor has a GMR of {g}. What is the GMR of the bundle?
    figure: square-bundle
    cases:
      207: { d: 45 cm, g: 1.14 cm }
      208: { d: 40 cm, g: 0.96 cm }
      209: { d: 50 cm, g: 1.42 cm }
    work:
      q: sqrt(2) * d | cm | 5sf
      answer: sqrt(sqrt(g * d * d * q)) | cm
    explain: |
      The GMR of a bundle is the geometric mean of the GMR of one subconductor and its distances to all the others.
      Diagonal = √2 d = √2 × {d} = {q}
      GMR~b~ = (GMR × d × d × diagonal)^1/4^ = ({g} × {d} × {d} × {q})^1/4^ = {answer}
    wrong:
      sqrt(sqrt(g * d^3)): 'That puts all three neighbors at distance d, but one lies across the diagonal.'
      sqrt(g * d): 'That is the formula for a bundle of two.'
      cbrt(g * d^2): 'That is the formula for a bundle of three.'

  - stem: >-
      The two circuits of the transposed line shown run in parallel, with h =
      {h} and w = {w}. Each conductor has a GMR of {g}. What is the inductance
      per phase of the whole line?
    figure: double-circuit
    const: { k: 0.2 mH/km }
    cases:
      210: { h: 4 m, w: 6 m, g: 0.0088 m }
      211: { h: 6.5 m, w: 9 m, g: 0.0123 m }
      212: { h: 2.5 m, w: 3.5 m, g: 0.0074 m }
    work:
      p: hypot(h, w) | m | 5sf
      q: hypot(2 * h, w) | m | 5sf
      Dab: sqrt(h * p) | m | 5sf
      Dca: sqrt(2 * h * w) | m | 5sf
      Dq: cbrt(Dab^2 * Dca) | m | 5sf
      G: sqrt(g * cbrt(q^2 * w)) | m | 5sf
      answer: k * ln(Dq / G) | mH/km
    explain: |
      Treat the two conductors of each phase as one composite conductor.
      Distance ab′ = √({h}² + {w}²) = {p}, and aa′ = cc′ = √((2 × {h})² + {w}²) = {q}
      D~AB~ = D~BC~ = √(ab × ab′) = √({h} × {p}) = {Dab}
      D~CA~ = √(ac × ac′) = √(2 × {h} × {w}) = {Dca}
      GMD = (D~AB~D~BC~D~CA~)^1/3^ = ({Dab}² × {Dca})^1/3^ = {Dq}
      GMR~eq~ = (GMR³ × aa′ × bb′ × cc′)^1/6^ = ({g}³ × {q} × {w} × {q})^1/6^ = {G}
      L = 0.2 ln(GMD/GMR~eq~) = {k} × ln({Dq} / {G}) = {answer}
    wrong:
      k * ln(cbrt(2) * h / g) / 2: 'That halves the inductance of one circuit, ignoring the coupling between the circuits.'
      k * ln(cbrt(2) * h / g): 'That is the inductance of one circuit standing alone.'
      k * ln(Dq / g): 'That uses the GMR of one conductor instead of that of the pair forming a phase.'

  - stem: >-
      The single-phase {f} line a–b shown carries {I}. An untransposed telephone
      pair c–d runs centered below it for {len}, with D = {D}, s = {s} and h =
      {h}. What voltage is magnetically induced in the telephone loop?
    figure: telephone-pair
    const: { k: 0.4 mH/km, f: 60 Hz }
    cases:
      213: { I: 150 A, len: 6 km, D: 2.4 m, s: 0.6 m, h: 2.0 m }
      214: { I: 90 A, len: 4 km, D: 1.5 m, s: 0.4 m, h: 1.8 m }
      215: { I: 200 A, len: 9 km, D: 2.1 m, s: 0.5 m, h: 2.5 m }
    work:
      D1: hypot(h, (D - s) / 2) | m | 7sf
      D2: hypot(h, (D + s) / 2) | m | 7sf
      M: k * ln(D2 / D1) * len | mH | 5sf
      MH: M | H | 5sf
      answer: 2 * pi * f * MH * I | V
    explain: |
      Each power wire links the telephone loop by 0.2 ln(far distance / near distance) mH/km, and the two linkages add.
      D~ac~ = √(h² + (D − s)²/4) = √({h}² + ({D} − {s})²/4) = {D1}
      D~ad~ = √(h² + (D + s)²/4) = √({h}² + ({D} + {s})²/4) = {D2}
      M = 0.4 ln(D~ad~/D~ac~) × l = {k} × ln({D2} / {D1}) × {len} = {M} = {MH}
      V = 2πfMI = 2π × {f} × {MH} × {I} = {answer}
    wrong:
      pi * f * M * I: 'That counts the flux of one power conductor and omits that of the return.'
      f * M * I: 'That multiplies by f instead of 2πf.'
      2 * pi * f * k * ln(D2 / h) * len * I: 'That takes h as the distance from a to c, but c is not directly below a.'

  - stem: >-
      A {f} three-phase line has a reactance of {x1} per phase at an equivalent
      spacing of {D1}. It is rebuilt as a compact line with the same conductors
      at an equivalent spacing of {D2}. What is its new reactance?
    const: { k: 0.2 mH/km, f: 60 Hz }
    cases:
      216: { x1: 0.492 Ω/km, D1: 6 m, D2: 3.5 m }
      217: { x1: 0.503 Ω/km, D1: 9 m, D2: 5.5 m }
      218: { x1: 0.447 Ω/km, D1: 2.8 m, D2: 1.5 m }
    work:
      kH: k | H/km
      dx: 2 * pi * f * kH * ln(D1 / D2) | Ω/km
      answer: x1 - dx | Ω/km
    explain: |
      Reactance follows ln(GMD/GMR), so a change of spacing adds or removes a term that does not depend on the conductor.
      The inductance per phase falls by k ln(D~1~/D~2~), where k = {k} = {kH}
      Δx = 2πfk ln(D~1~/D~2~) = 2π × {f} × {kH} × ln({D1} / {D2}) = {dx}
      x~2~ = x~1~ − Δx = {x1} − {dx} = {answer}
    wrong:
      x1 * D2 / D1: 'That makes the reactance proportional to the spacing, but it follows a logarithm.'
      x1 + dx: 'That adds the change, but closer phases enclose less flux.'
      x1 - 2 * dx: 'That uses 0.4 mH/km, the loop constant, for a per-phase value.'

  - id: 219
    stem: >-
      On a long line with flat spacing, each phase is made to occupy each of the
      three positions for a third of the route. What does this achieve?
    answer: 'It equalizes the reactances of the three phases'
    explain: |
      With unequal spacings the middle and outer positions link different flux, so balanced currents cause unbalanced drops.
      Transposition gives every phase the same average inductance and capacitance.
    wrong:
      'It cancels the charging current of the line': 'Each phase still has capacitance; the three charging currents merely become equal.'
      'It evens out the current within each conductor': 'Skin effect arises inside a conductor, whatever its position on the tower.'
      'It raises the voltage at which corona starts': 'The surface gradient at each position is the same as before.'

  - id: 220
    stem: >-
      A solid nonmagnetic conductor is replaced by one of twice the radius. With
      uniform current density, what happens to the part of its inductance per
      meter that is due to internal flux?
    answer: 'It stays the same'
    explain: |
      Integrating the partial flux linkages inside a round wire gives L~int~ = μ~0~/(8π) = 0.05 μH/m.
      The radius cancels, so a thicker wire lowers just the external inductance.
    wrong:
      'It falls to one half': 'The field at the surface halves, but it acts over twice the depth.'
      'It falls to one quarter': 'That is how the resistance changes.'
      'It doubles': 'The flux has twice the depth of metal to fill, but at half the density.'

  - id: 221
    stem: >-
      In the inductance formula, a solid round wire of radius r is given a
      radius of 0.7788r. What does this smaller radius represent?
    answer: 'A thin tube with no internal flux but the same inductance'
    explain: |
      Internal flux adds 1/4 to ln(D/r), and 1/4 + ln(D/r) = ln(D/r′) when r′ = re^−1/4^ = 0.7788r.
      A thin tube of that radius links as much flux, all of it external, as the real wire does in total.
    wrong:
      'A solid wire with no skin effect but the same resistance': 'The factor assumes uniform current and says nothing of resistance.'
      'A solid wire with no gaps between strands but the same area': 'The factor belongs to a solid wire; stranded conductors have other factors.'
      'A thin tube with no internal charge but the same capacitance': 'Charge already lies on the surface, so capacitance uses the full radius.'
