skill: Stress-strain relations
problems:
  - stem: >-
      An alloy specimen {d} in diameter is tested in its linear range. As the
      pull rises from {P1} to {P2}, its {L} gauge length grows by {x}. What is
      its modulus of elasticity?
    cases:
      201: { d: 12.5 mm, P1: 5 kN, P2: 17 kN, L: 50 mm, x: 0.068 mm }
      202: { d: 14 mm, P1: 9 kN, P2: 24 kN, L: 70 mm, x: 0.061 mm }
      203: { d: 16 mm, P1: 12 kN, P2: 34 kN, L: 200 mm, x: 0.172 mm }
    work:
      A: pi * d^2 / 4 | mm² | 6sf
      F: P2 - P1 | kN
      answer: F * L / (A * x) | GPa
    explain: |
      The modulus is the change in stress over the change in strain, and 1 kN/mm² is 1 GPa.
      A = πd² / 4 = π × {d}² / 4 = {A}
      ΔP = P~2~ − P~1~ = {P2} − {P1} = {F}
      E = ΔP L / (Aδ) = {F} × {L} / ({A} × {x}) = {answer}
    wrong:
      P2 * L / (A * x): 'That uses the final load, but the stretch was caused by the increase alone.'
      F * L / (pi * d^2 * x): 'That uses the diameter as the radius in πr².'
      F * L / (d^2 * x): 'That takes d² as the area, without the factor π/4.'

  - stem: >-
      A round bar {d} in diameter and {L} long is stretched elastically by a
      pull of {P}. By how much does its diameter shrink? Take E = {E} and
      Poisson's ratio as {nu}.
    cases:
      204: { d: 30 mm, L: 200 mm, P: 95 kN, E: 200 GPa, nu: 0.30 }
      205: { d: 25 mm, L: 150 mm, P: 42 kN, E: 70 GPa, nu: 0.33 }
      206: { d: 40 mm, L: 250 mm, P: 120 kN, E: 105 GPa, nu: 0.34 }
    work:
      A: pi * d^2 / 4 | mm² | 6sf
      eps: P / (A * E) | 6sf
      x: nu * eps * d | mm | 6sf
      answer: x | μm
    explain: |
      The lateral strain is Poisson's ratio ν times the axial strain. Note that 1 GPa is 1 kN/mm².
      A = πd² / 4 = π × {d}² / 4 = {A}
      ε = P / (AE) = {P} / ({A} × {E}) = {eps}
      Δd = νεd = {nu} × {eps} × {d} = {x} = {answer}
    wrong:
      eps * d: "That applies the axial strain to the diameter, without Poisson's ratio."
      nu * eps * L: 'That multiplies the lateral strain by the length instead of the diameter.'
      eps * d / nu: "That divides by Poisson's ratio instead of multiplying."

  - stem: >-
      An isotropic metal has a modulus of elasticity of {E} and a Poisson's
      ratio of {nu}. What elastic shear strain does a shear stress of {S}
      produce in it?
    cases:
      207: { E: 207 GPa, nu: 0.29, S: 85 MPa }
      208: { E: 71 GPa, nu: 0.32, S: 48 MPa }
      209: { E: 193 GPa, nu: 0.27, S: 62 MPa }
    work:
      G: E / (2 * (1 + nu)) | GPa | 5sf
      Gm: G | MPa | 5sf
      g: S / Gm | rad | 5sf
      answer: g | mrad
    explain: |
      Shear strain follows the shear modulus G, which E and Poisson's ratio ν together fix.
      G = E / (2(1 + ν)) = {E} / (2 × (1 + {nu})) = {G} = {Gm}
      γ = τ / G = {S} / {Gm} = {g} = {answer}
    wrong:
      S / E: 'That divides by E, which relates normal stress to normal strain.'
      S * (1 + nu) / E: 'That leaves the 2 out of G = E / (2(1 + ν)).'
      S * 2 * (1 - nu) / E: 'That writes 1 − ν for 1 + ν in the shear modulus.'

  - stem: >-
      A thin plate carries a tensile stress of {sx} along its {L} length and a
      compressive stress of {sy} across its width. By how much does it lengthen?
      Take E = {E} and Poisson's ratio as {nu}.
    cases:
      210: { sx: 115 MPa, sy: 70 MPa, L: 650 mm, E: 207 GPa, nu: 0.30 }
      211: { sx: 65 MPa, sy: 38 MPa, L: 450 mm, E: 70 GPa, nu: 0.33 }
      212: { sx: 82 MPa, sy: 45 MPa, L: 520 mm, E: 105 GPa, nu: 0.34 }
    work:
      Em: E | MPa
      eps: (sx + nu * sy) / Em | 6sf
      answer: eps * L | mm
    explain: |
      Squeezing the width makes the plate longer, so the Poisson strain adds to the direct strain.
      E = {E} = {Em}
      ε = (σ~t~ + νσ~c~) / E = ({sx} + {nu} × {sy}) / {Em} = {eps}
      δ = εL = {eps} × {L} = {answer}
    wrong:
      (sx - nu * sy) / Em * L: 'That treats the stress across the width as tension.'
      sx / Em * L: 'That ignores the Poisson effect of the stress across the width.'
      (sx - sy) / Em * L: 'That subtracts the two stresses as if they acted along the same line.'

  - stem: >-
      A rod {L} long, with a yield stress of {Sy} and E = {E}, is pulled until
      its stress is {S}. It is then {x} longer than at first. What permanent
      elongation remains after the load is removed?
    cases:
      213: { L: 750 mm, Sy: 240 MPa, S: 275 MPa, E: 70 GPa, x: 12.45 mm }
      214: { L: 900 mm, Sy: 415 MPa, S: 510 MPa, E: 207 GPa, x: 14.35 mm }
      215: { L: 650 mm, Sy: 200 MPa, S: 255 MPa, E: 105 GPa, x: 9.65 mm }
    work:
      Em: E | MPa
      xe: S * L / Em | mm
      answer: x - xe | mm | 2dp
    explain: |
      A metal unloads along a line parallel to its elastic line, so it recovers the strain σ/E of the stress it had reached.
      E = {E} = {Em}
      δ~e~ = σL / E = {S} × {L} / {Em} = {xe}
      δ~p~ = δ − δ~e~ = {x} − {xe} = {answer}
    wrong:
      x - Sy * L / Em: 'That finds the recovery from the yield stress instead of the stress actually reached.'
      xe: 'That is the elastic part, which disappears on unloading.'
      x: 'That assumes that a rod which has yielded does not spring back at all.'

  - id: 216
    stem: >-
      The figure shows the engineering stress-strain curve of mild steel. Why
      does the curve fall between points C and D?
    figure: tensile-curve
    answer: 'The bar necks, so its shrinking section carries less load'
    explain: |
      Past the ultimate strength at C, one short length thins quickly, so less load keeps it stretching.
      Engineering stress is that load over the starting area. The true stress in the neck keeps rising.
    wrong:
      'The bar softens, so the true stress in the metal drops': 'The metal keeps hardening, and the true stress rises until fracture.'
      'The bar starts to yield, so it flows under less load': 'Yielding begins much earlier, on the flat part from A to B.'
      'The bar springs back, so its elastic strain is lost': 'The bar is still being stretched, and it springs back only on unloading or fracture.'

  - id: 218
    stem: >-
      A block of solid rubber has a Poisson's ratio of practically 0.5. It is
      compressed slightly along its height, with its sides free. What happens to
      its width and its volume?
    answer: 'The width grows and the volume stays the same'
    explain: |
      Under one axial stress, the volume strain is ε(1 − 2ν), which is zero when ν = 0.5.
      Each lateral dimension grows by half the axial strain, and this just makes up for the lost height.
    wrong:
      'The width grows and the volume decreases': 'That is how a metal behaves, with a ratio near 0.3.'
      'The width stays the same and the volume decreases': 'That is how cork behaves, with a ratio near zero.'
      'The width and the volume both stay the same': 'A shorter block of unchanged width would have less volume.'

  - id: 219
    stem: >-
      A contact spring must store as much energy per unit volume as possible
      without taking a permanent set. Which pair of properties suits it best?
    answer: 'High yield strength and low elastic modulus'
    explain: |
      The energy stored per unit volume up to yield is the modulus of resilience, σ~y~² / (2E).
      It is the triangle under the elastic line, and it grows with both the stress and the strain at yield.
    wrong:
      'High yield strength and high elastic modulus': 'A stiffer metal reaches the same stress at less strain, so it stores less.'
      'Low yield strength and low elastic modulus': 'A low modulus helps, but half the yield strength stores only a quarter of the energy.'
      'Low yield strength and high elastic modulus': 'That pair gives the smallest area under the elastic line.'
