skill: Capacitance
problems:
  - stem: >-
      A capacitor is a stack of {n} plates, with alternate plates joined to the
      same terminal. Adjacent plates overlap by {A} and are separated by {t} of
      mica of relative permittivity {er}. What is the capacitance? Take ε~0~ =
      {e0}.
    const: { e0: 8.854 pF/m }
    cases:
      601: { n: 9, A: 12 cm², t: 0.2 mm, er: 5.5 }
      602: { n: 13, A: 8 cm², t: 0.15 mm, er: 6.2 }
      603: { n: 7, A: 25 cm², t: 0.3 mm, er: 6.8 }
    work:
      Am: A | m²
      tm: t | m
      C1: er * e0 * Am / tm | pF | 6sf
      answer: (n - 1) * C1 | pF
    explain: |
      A stack of n plates has n − 1 gaps, and the gaps are all in parallel.
      C~1~ = ε~r~ε~0~A / t = {er} × {e0} × {Am} / {tm} = {C1}
      C = (n − 1)C~1~ = ({n} − 1) × {C1} = {answer}
    wrong:
      n * C1: 'That counts the plates instead of the gaps between them.'
      C1: 'That is the capacitance of a single gap.'
      (n - 1) * C1 / er: 'That leaves out the relative permittivity of the mica.'

  - stem: >-
      The plates shown have {V} AC across them. The glass has a thickness t~1~ =
      {tg} and a relative permittivity of {er}, and the air layer has t~2~ =
      {ta}. What is the electric stress in the air?
    figure: layered-dielectric
    cases:
      604: { V: 6.6 kV, tg: 8 mm, er: 6, ta: 3 mm }
      605: { V: 4.16 kV, tg: 5 mm, er: 7, ta: 2 mm }
      606: { V: 7.62 kV, tg: 10 mm, er: 5.5, ta: 4 mm }
    work:
      te: ta + tg / er | mm | 6sf
      answer: V / te | kV/mm
    explain: |
      D is the same in both layers, so the stress in the glass is E~air~ / ε~r~, and V = E~air~(t~2~ + t~1~ / ε~r~).
      t~eq~ = t~2~ + t~1~ / ε~r~ = {ta} + {tg} / {er} = {te}
      E~air~ = V / t~eq~ = {V} / {te} = {answer}
    wrong:
      V / (ta + tg): 'That is the average stress, which would hold if both layers had the same permittivity.'
      V / te / er: 'That is the stress in the glass.'
      V / (ta + tg * er): 'That multiplies the glass thickness by ε~r~, which wrongly gives the glass the higher stress.'

  - stem: >-
      Two concentric metal spheres have radii of {a} and {b}. Oil of relative
      permittivity {er} fills the space between them. What is the capacitance
      between the spheres? Take ε~0~ = {e0}.
    const: { e0: 8.854 pF/m }
    cases:
      607: { a: 0.12 m, b: 0.15 m, er: 2.3 }
      608: { a: 0.2 m, b: 0.28 m, er: 2.2 }
      609: { a: 0.08 m, b: 0.11 m, er: 3.1 }
    work:
      G: a * b / (b - a) | m | 6sf
      answer: 4 * pi * er * e0 * G | pF
    explain: |
      Integrating E = Q / (4πεr²) from a to b gives V, and so C = 4πεab / (b − a).
      ab / (b − a) = {a} × {b} / ({b} − {a}) = {G}
      C = 4π × {er} × {e0} × {G} = {answer}
    wrong:
      4 * pi * er * e0 * a: 'That is the inner sphere alone in oil, with the outer one infinitely far away.'
      4 * pi * e0 * G: 'That is the capacitance with air between the spheres.'
      4 * pi * er * e0 * b^2 / (b - a): 'That uses the parallel-plate formula with the area of the outer sphere.'

  - stem: >-
      A level probe is made of two vertical coaxial tubes. It measures {C0} in
      air, and {C} when oil of relative permittivity {er} rises partway between
      the tubes. What share of its length is immersed? Ignore fringing.
    cases:
      610: { C0: 120 pF, C: 165 pF, er: 2.3 }
      611: { C0: 85 pF, C: 118 pF, er: 2.2 }
      612: { C0: 210 pF, C: 335 pF, er: 3.1 }
    work:
      dC: C - C0 | pF
      dF: (er - 1) * C0 | pF
      answer: dC / dF | %
    explain: |
      The wet and dry lengths have the same voltage, so they are in parallel and C rises in proportion to the level.
      Rise measured = {C} − {C0} = {dC}
      Rise when full = (ε~r~ − 1)C~0~ = ({er} − 1) × {C0} = {dF}
      Share immersed = {dC} / {dF} = {answer}
    wrong:
      C / (er * C0): 'That divides the reading by the full reading, as if an empty probe had no capacitance.'
      (1 - C0 / C) / (1 - 1 / er): 'That treats the wet and dry lengths as capacitors in series.'
      1 - dC / dF: 'That is the share of the length that is still in air.'

  - stem: >-
      Two round parallel plates, each {D} in diameter, are {d} apart in air with
      {V} DC between them. With what force do they attract each other? Ignore
      fringing and take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      613: { D: 0.2 m, d: 5 mm, V: 6000 V }
      614: { D: 0.15 m, d: 2.5 mm, V: 3500 V }
      615: { D: 0.3 m, d: 8 mm, V: 12000 V }
    work:
      dm: d | m
      A: pi * D^2 / 4 | m² | 6sf
      E: V / dm | V/m
      answer: e0 * E^2 * A / 2 | N
    explain: |
      The pull on each unit of area equals the energy density of the field, ½ε~0~E².
      A = πD² / 4 = π × {D}² / 4 = {A}
      E = V / d = {V} / {dm} = {E}
      F = ½ε~0~E²A = 0.5 × {e0} × {E}² × {A} = {answer}
    wrong:
      e0 * E^2 * A: 'That is QE, but a plate feels only the half of the field that the other plate makes.'
      e0 * E^2 * pi * D^2 / 2: 'That uses the diameter of the plates as their radius.'
      e0 * E^2 * D^2 / 2: 'That takes D² as the area, without the factor π/4.'

  - stem: >-
      A coaxial signal cable {l} long has an inner conductor {d} in diameter. The
      insulation between it and the shield is {t} thick, with a relative
      permittivity of {er}. What is the capacitance of the cable? Take ε~0~ =
      {e0}.
    const: { e0: 8.854 pF/m }
    cases:
      616: { l: 30 m, d: 0.9 mm, t: 1.05 mm, er: 2.3 }
      617: { l: 45 m, d: 0.6 mm, t: 1.55 mm, er: 2.25 }
      618: { l: 18 m, d: 2.2 mm, t: 2.5 mm, er: 2.1 }
    work:
      D: d + 2 * t | mm
      G: ln(D / d) | 6sf
      answer: 2 * pi * er * e0 * l / G | pF
    explain: |
      The field between coaxial cylinders falls as 1/r, which gives C = 2πεℓ / ln(D / d).
      D = d + 2t = {d} + 2 × {t} = {D}
      ln(D / d) = ln({D} / {d}) = {G}
      C = 2π × {er} × {e0} × {l} / {G} = {answer}
    wrong:
      2 * pi * er * e0 * l / ln((d + t) / d): 'That adds the insulation thickness to the diameter once instead of twice.'
      2 * pi * er * e0 * l / log10(D / d): 'That uses the common logarithm in place of the natural one.'
      4 * pi * er * e0 * l / G: 'That uses the 4π of a sphere where a cylinder has 2π.'

  - id: 619
    stem: >-
      An air-filled parallel-plate capacitor is charged and then disconnected.
      Its plates are pulled to twice their spacing, with negligible fringing.
      What happens to the field between them and to the stored energy?
    answer: 'The field is unchanged; the energy doubles'
    explain: |
      The charge is trapped, so E = Q / (ε~0~A) does not depend on the spacing.
      The same field now fills twice the volume. The extra energy is the work done in pulling the plates apart.
    wrong:
      'The field is halved; the energy is halved': 'That is the result with the source still connected, holding the voltage fixed.'
      'The field is unchanged; the energy is halved': 'That halves C in ½CV² but overlooks that the voltage doubles.'
      'The field is halved; the energy doubles': 'That doubles d in E = V / d, but V doubles with it.'

  - id: 620
    stem: >-
      A parallel-plate air capacitor stays connected to a battery while
      insulating oil fills the gap. Once it settles, how have E and D between the
      plates changed?
    answer: 'E is the same and D is greater'
    explain: |
      The battery fixes the voltage, so E = V / d cannot change.
      D = ε~r~ε~0~E then rises by the factor ε~r~, and the battery supplies the extra charge on the plates.
    wrong:
      'E is smaller and D is the same': 'That is what happens if the capacitor is disconnected first, so that its charge is fixed.'
      'E is smaller and D is greater': 'Polarization would weaken E, but the battery adds charge until V / d is restored.'
      'E is the same and D is the same': 'Both cannot stay fixed, because their ratio is the permittivity, which has risen.'

  - id: 621
    stem: >-
      An air capacitor has parallel plates a distance d apart and a capacitance
      C. An uncharged metal slab of the same area and of thickness d/3 is slid in
      parallel to the plates, touching neither. What is the new capacitance?
    answer: '3C/2'
    explain: |
      There is no field inside the metal, so the voltage appears across air gaps that total 2d/3.
      Capacitance is inversely proportional to that total, wherever the slab sits.
    wrong:
      '3C': 'That counts one air gap of d/3, but the air on both sides of the slab is in series.'
      '2C/3': 'That makes the capacitance proportional to the remaining gap instead of inversely so.'
      '6C': 'That puts two gaps of d/3 in parallel, but the slab is not joined to either terminal.'

  - stem: >-
      The dielectric of a DC capacitor is {A} of film {t} thick, with a relative
      permittivity of {er} and a dielectric strength of {Eb}. How much energy can
      it store with a safety factor of {n} on the voltage? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      622: { A: 45 m², t: 8 μm, er: 2.2, Eb: 600 kV/mm, n: 3 }
      623: { A: 28 m², t: 12 μm, er: 3.2, Eb: 300 kV/mm, n: 2.5 }
      624: { A: 120 m², t: 6 μm, er: 2.2, Eb: 630 kV/mm, n: 3.5 }
    work:
      tm: t | m
      Ek: Eb / n | kV/mm
      E: Ek | V/m
      w: er * e0 * E^2 / 2 | J/m³ | 6sf
      answer: w * A * tm | J
    explain: |
      An electric field stores ½εE² in each unit of volume, so the working stress limits the energy.
      E = {Eb} / {n} = {Ek} = {E}
      w = ½ε~r~ε~0~E² = 0.5 × {er} × {e0} × {E}² = {w}
      W = wAt = {w} × {A} × {tm} = {answer}
    wrong:
      er * e0 * Eb^2 / 2 * A * tm / n: 'That applies the safety factor to the energy, but energy goes as the square of the voltage.'
      er * e0 * E^2 * A * tm: 'That leaves the factor ½ out of the energy density.'
      e0 * E^2 / 2 * A * tm: 'That leaves out the relative permittivity of the film.'
