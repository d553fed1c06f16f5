skill: Stresses in beams
problems:
  - stem: >-
      A timber beam {b} wide and {h} deep is simply supported over a span of
      {L}. What uniform load, including its own weight, brings its extreme-fiber
      stress at midspan to {S}?
    cases:
      801: { b: 100 mm, h: 250 mm, L: 4.2 m, S: 11 MPa }
      802: { b: 150 mm, h: 250 mm, L: 4.8 m, S: 12.5 MPa }
      803: { b: 75 mm, h: 200 mm, L: 3.4 m, S: 9.5 MPa }
    work:
      Z: b * h^2 / 6 | mm³ | 6sf
      M: S * Z | N·mm | 6sf
      Mk: M | kN·m | 6sf
      answer: 8 * Mk / L^2 | kN/m
    explain: |
      The section resists a moment σS, where S is its section modulus, and the load causes wL²/8.
      S = bh² / 6 = {b} × {h}² / 6 = {Z}
      M = σS = {S} × {Z} = {M} = {Mk}
      w = 8M / L² = 8 × {Mk} / {L}² = {answer}
    wrong:
      4 * Mk / L^2: 'That takes the moment as (wL)L/4, as if the whole load acted at midspan.'
      8 * S * h * b^2 / (6 * L^2): 'That swaps width and depth, as if the beam lay flat.'
      2 * Mk / L^2: 'That takes the moment as wL²/2, which is for a cantilever.'

  - stem: >-
      The T section shown has b = {b}, h = {h} and t = {t}. Its moment of
      inertia about the neutral axis is {I}. What tensile stress does a sagging
      moment of {M} cause at the bottom of the stem?
    figure: tee-section
    cases:
      804: { b: 140 mm, h: 120 mm, t: 20 mm, I: 9.31e6 mm⁴, M: 9.5 kN·m }
      805: { b: 100 mm, h: 90 mm, t: 12 mm, I: 2.22e6 mm⁴, M: 3.5 kN·m }
      806: { b: 180 mm, h: 150 mm, t: 16 mm, I: 13.58e6 mm⁴, M: 14.5 kN·m }
    work:
      A1: b * t | mm²
      y1: h + t / 2 | mm
      A2: h * t | mm²
      y2: h / 2 | mm
      c: (A1 * y1 + A2 * y2) / (A1 + A2) | mm | 6sf
      Mm: M | N·mm
      answer: Mm * c / I | MPa
    explain: |
      The neutral axis passes through the centroid. Measure heights from the bottom of the stem.
      Flange: A = {b} × {t} = {A1}, at y = {h} + {t} / 2 = {y1}
      Stem: A = {h} × {t} = {A2}, at y = {h} / 2 = {y2}
      c = ΣAy / ΣA = ({A1} × {y1} + {A2} × {y2}) / ({A1} + {A2}) = {c}
      M = {M} = {Mm}
      σ = Mc / I = {Mm} × {c} / {I} = {answer}
    wrong:
      Mm * (h + t) / (2 * I): 'That puts the neutral axis at mid-depth instead of at the centroid.'
      Mm * (h + t - c) / I: 'That is the compressive stress at the top of the flange.'
      Mm * (h + t) / I: 'That uses the whole depth as the distance c.'

  - stem: >-
      The I section shown has B = {B} and H = {H}. Its web and flanges are all
      t = {t} thick. What bending moment about the x axis stresses its outermost
      fibers to {S}?
    figure: i-section
    cases:
      807: { B: 150 mm, H: 250 mm, t: 12 mm, S: 150 MPa }
      808: { B: 100 mm, H: 180 mm, t: 8 mm, S: 145 MPa }
      809: { B: 200 mm, H: 320 mm, t: 14 mm, S: 165 MPa }
    work:
      b: B - t | mm
      h: H - 2 * t | mm
      I: (B * H^3 - b * h^3) / 12 | mm⁴ | 6sf
      M: 2 * S * I / H | N·mm | 6sf
      answer: M | kN·m
    explain: |
      Take the enclosing rectangle, less the two spaces beside the web. Then M = σI/c, with c = H/2.
      Spaces: b = {B} − {t} = {b} in all, and h = {H} − 2 × {t} = {h}
      I = (BH³ − bh³) / 12 = ({B} × {H}³ − {b} × {h}³) / 12 = {I}
      M = 2σI / H = 2 × {S} × {I} / {H} = {M} = {answer}
    wrong:
      S * I / H: 'That uses the whole depth as the distance c.'
      S * (B * H^3 - b * h^3 / 2) / (6 * H): 'That removes the space on one side of the web only.'
      S * B * H^2 / 6: 'That treats the section as a solid rectangle.'

  - stem: >-
      An unguyed round wood pole takes a horizontal conductor pull of {P} at {h}
      above the ground. The wood breaks in bending at {Su}. What diameter at the
      ground line gives a factor of safety of {N}?
    cases:
      810: { P: 3.2 kN, h: 9.5 m, Su: 55 MPa, N: 4 }
      811: { P: 2.4 kN, h: 8.2 m, Su: 51 MPa, N: 3 }
      812: { P: 4.5 kN, h: 11 m, Su: 56 MPa, N: 3.5 }
    work:
      M: P * h | kN·m
      Mm: M | N·mm
      S: Su / N | MPa
      answer: cbrt(32 * Mm / (pi * S)) | mm
    explain: |
      The pole is a cantilever, and a round section in bending has σ = 32M / (πd³).
      M = Ph = {P} × {h} = {M} = {Mm}
      σ = σ~u~ / FS = {Su} / {N} = {S}
      d = (32M / (πσ))^1/3^ = (32 × {Mm} / (π × {S}))^1/3^ = {answer}
    wrong:
      cbrt(16 * Mm / (pi * S)): 'That uses πd³/16, the section modulus for torsion.'
      cbrt(32 * Mm / (pi * Su)): 'That works the wood at its breaking stress, with no factor of safety.'
      cbrt(6 * Mm / S): 'That uses d³/6, the section modulus of a square post.'

  - stem: >-
      A light rectangular beam, {b} wide and {h} deep, is simply supported over
      {L}. It carries a load of {P} at {a} from one support. What is the maximum
      horizontal shear stress in it?
    cases:
      813: { b: 150 mm, h: 250 mm, L: 3.4 m, a: 0.9 m, P: 23 kN }
      814: { b: 100 mm, h: 200 mm, L: 2.7 m, a: 0.6 m, P: 13 kN }
      815: { b: 200 mm, h: 300 mm, L: 4.2 m, a: 0.8 m, P: 44 kN }
    work:
      V: P * (L - a) / L | kN | 6sf
      Vn: V | N | 6sf
      answer: 1.5 * Vn / (b * h) | MPa | 3dp
    explain: |
      In a rectangle, shear stress peaks at the neutral axis at 1.5 times its average. The largest shear force is the nearer reaction.
      V = P(L − a) / L = {P} × ({L} − {a}) / {L} = {V} = {Vn}
      τ = 1.5V / (bh) = 1.5 × {Vn} / ({b} × {h}) = {answer}
    wrong:
      Vn / (b * h): 'That is the average shear stress over the section.'
      1.5 * P / (b * h): 'That uses the whole load as the shear force.'
      1.5 * P / (2 * b * h): 'That takes the shear force as P/2, as if the load were at midspan.'

  - stem: >-
      Two planks, each {b} wide and {t} thick, are stacked flat and joined by
      one row of screws to act as a single beam. The vertical shear is {V}. What
      spacing along the beam loads each screw to {F} in shear?
    cases:
      816: { b: 150 mm, t: 50 mm, V: 1300 N, F: 1650 N }
      817: { b: 200 mm, t: 75 mm, V: 2300 N, F: 2800 N }
      818: { b: 120 mm, t: 40 mm, V: 700 N, F: 1250 N }
    work:
      I: b * (2 * t)^3 / 12 | mm⁴ | 6sf
      Q: b * t^2 / 2 | mm³
      q: V * Q / I | N/mm | 6sf
      answer: F / q | mm
    explain: |
      Each screw carries the shear flow q = VQ/I over one spacing. Q is one plank's area times its centroid's distance from the joint.
      I = b(2t)³ / 12 = {b} × (2 × {t})³ / 12 = {I}
      Q = bt² / 2 = {b} × {t}² / 2 = {Q}
      q = VQ / I = {V} × {Q} / {I} = {q}
      s = F / q = {F} / {q} = {answer}
    wrong:
      F * 2 * t / V: 'That uses the average shear stress V/A at the joint, where the stress is 1.5 times that.'
      F * I / (V * b * t^2): 'That measures the arm in Q to the outer face of the plank instead of to its centroid.'
      F * (2 * b * t^3 / 12) / (V * Q): 'That adds the moments of inertia of two loose planks instead of using the joined section.'

  - id: 819
    stem: >-
      A crossarm of 50 mm by 150 mm section is turned from lying flat to
      standing on edge. Under vertical loads, by what factors do its bending
      strength and its bending stiffness increase?
    answer: 'Strength by 3, stiffness by 9'
    explain: |
      Strength follows S = bh²/6 = Ah/6, and stiffness follows I = bh³/12 = Ah²/12.
      The area A is unchanged while the depth h triples.
    wrong:
      'Strength by 9, stiffness by 27': 'That triples the depth but forgets that the width falls to one third.'
      'Strength by 9, stiffness by 9': 'Strength follows I/c, and the distance c to the outer fiber triples too.'
      'Strength by 3, stiffness by 27': 'That cubes the depth in I without reducing the width.'

  - id: 820
    stem: >-
      A concrete beam projects from a wall as a cantilever and carries a
      transformer at its free end. Where is its main reinforcing steel needed
      most?
    answer: 'Near the top face, at the wall'
    explain: |
      Concrete is weak in tension, so the steel goes where bending stretches the beam most.
      A loaded cantilever hogs, which stretches its top, and its moment is greatest at the support.
    wrong:
      'Near the bottom face, at the wall': 'The bottom of a cantilever is in compression, which concrete carries well.'
      'Near the top face, under the load': 'The bending moment falls to zero at the free end.'
      'Near the bottom face, under the load': 'That suits a simply supported beam, which sags.'

  - id: 821
    stem: >-
      A small hole for a conduit must pass through the web of a simply
      supported, uniformly loaded steel I beam. Where are the bending and shear
      stresses in the web both lowest?
    answer: 'At mid-depth, in the middle of the span'
    explain: |
      Bending stress is zero at the neutral axis, which lies at mid-depth.
      The web carries most of the shear force, and under a uniform load that force is zero at midspan.
    wrong:
      'At mid-depth, close to a support': 'That is where the shear stress is greatest.'
      'Near a flange, in the middle of the span': 'That is where the bending stress in the web is greatest.'
      'Near a flange, close to a support': 'The shear force is greatest there, and the whole depth of the web carries it.'
