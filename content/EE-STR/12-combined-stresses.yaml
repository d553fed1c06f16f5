skill: Combined stresses
problems:
  - stem: >-
      The element shown carries tensile stresses σ~x~ = {sx} and σ~y~ = {sy},
      with a shear stress τ = {t}. What is the major principal stress, σ~1~?
    figure: stress-element
    cases:
      1201: { sx: 85 MPa, sy: 25 MPa, t: 36 MPa }
      1202: { sx: 120 MPa, sy: 46 MPa, t: 28 MPa }
      1203: { sx: 64 MPa, sy: 18 MPa, t: 33 MPa }
    work:
      c: (sx + sy) / 2 | MPa
      h: (sx - sy) / 2 | MPa
      R: sqrt(h^2 + t^2) | MPa | 5sf
      answer: c + R | MPa | 1dp
    explain: |
      On Mohr's circle, σ~1~ lies one radius beyond the center.
      Center: C = (σ~x~ + σ~y~) / 2 = ({sx} + {sy}) / 2 = {c}
      a = (σ~x~ − σ~y~) / 2 = ({sx} − {sy}) / 2 = {h}
      Radius: R = √(a² + τ²) = √({h}² + {t}²) = {R}
      σ~1~ = C + R = {c} + {R} = {answer}
    wrong:
      c + sqrt((sx - sy)^2 + t^2): 'That does not halve the difference of the normal stresses in the radius.'
      R: 'That is the radius of the circle, which is the peak in-plane shear stress.'
      c + sqrt(c^2 + t^2): 'That uses the sum of the normal stresses in the radius instead of their difference.'

  - stem: >-
      A point in a plate carries a tension of {sx} along x, a compression of
      {sy} along y, and a shear stress of {t} on those faces. What acute angle
      does the tensile principal stress make with the x axis?
    cases:
      1204: { sx: 70 MPa, sy: 32 MPa, t: 38 MPa }
      1205: { sx: 95 MPa, sy: 54 MPa, t: 31 MPa }
      1206: { sx: 48 MPa, sy: 26 MPa, t: 42 MPa }
    work:
      s: sx + sy | MPa
      a: atan(2 * t / s) | ° | 3dp
      answer: a / 2 | ° | 1dp
    explain: |
      The principal direction has tan 2θ = 2τ / (σ~x~ − σ~y~), with compression counted as negative.
      σ~x~ − σ~y~ = {sx} + {sy} = {s}
      2θ = tan^−1^(2 × {t} / {s}) = {a}
      θ = {a} / 2 = {answer}
    wrong:
      a: "That is the angle on Mohr's circle, which is twice the angle in the plate."
      atan(2 * t / (sx - sy)) / 2: 'That counts the compression as a positive stress.'
      90 * deg - a / 2: 'That is the angle of the compressive principal stress with the x axis.'

  - stem: >-
      The short post shown has sides b = {b} and h = {h}. It carries P = {P} at
      an eccentricity e = {x}. What is the compressive stress at the face toward
      which the load is offset?
    figure: eccentric-post
    cases:
      1207: { b: 180 mm, h: 300 mm, P: 160 kN, x: 70 mm }
      1208: { b: 150 mm, h: 260 mm, P: 95 kN, x: 65 mm }
      1209: { b: 240 mm, h: 380 mm, P: 310 kN, x: 85 mm }
    work:
      Pn: P | N
      S1: Pn / (b * h) | MPa | 4dp
      S2: 6 * Pn * x / (b * h^2) | MPa | 4dp
      answer: S1 + S2 | MPa | 2dp
    explain: |
      An eccentric load acts as a central load plus a moment Pe, and on the loaded side their stresses add.
      P = {P} = {Pn}
      Direct: P / (bh) = {Pn} / ({b} × {h}) = {S1}
      Bending: 6Pe / (bh²) = 6 × {Pn} × {x} / ({b} × {h}²) = {S2}
      σ = {S1} + {S2} = {answer}
    wrong:
      S2: 'That is the bending stress alone, without the direct stress.'
      S1: 'That is the direct stress alone, as if the load were central.'
      S1 + 6 * Pn * x / (h * b^2): 'That takes the section modulus about the wrong axis, as hb²/6.'

  - stem: >-
      A solid shaft {d} in diameter carries a bending moment of {M} and a torque
      of {T} at the same section. What is the maximum shear stress there?
    cases:
      1210: { d: 50 mm, M: 720 N·m, T: 1050 N·m }
      1211: { d: 65 mm, M: 1900 N·m, T: 1350 N·m }
      1212: { d: 38 mm, M: 260 N·m, T: 410 N·m }
    work:
      Te: sqrt(M^2 + T^2) | N·m | 6sf
      Tm: Te | N·mm | 6sf
      answer: 16 * Tm / (pi * d^3) | MPa
    explain: |
      By Mohr's circle, bending and torsion together give the same peak shear as an equivalent torque T~e~ alone.
      T~e~ = √(M² + T²) = √({M}² + {T}²) = {Te} = {Tm}
      τ = 16T~e~ / (πd³) = 16 × {Tm} / (π × {d}³) = {answer}
    wrong:
      16 * T / (pi * d^3): 'That is the shear stress from the torque alone.'
      16 * (M + T) / (pi * d^3): 'That adds the moment and the torque directly instead of by their squares.'
      16 * (M + Te) / (pi * d^3): 'That is the maximum normal stress.'

  - stem: >-
      At a point in plane stress, a steel bracket has principal stresses of {s1}
      in tension and {s2} in compression. The steel yields at {Sy}. What is the
      factor of safety by the distortion-energy (von Mises) theory?
    cases:
      1213: { s1: 95 MPa, s2: 55 MPa, Sy: 250 MPa }
      1214: { s1: 130 MPa, s2: 48 MPa, Sy: 345 MPa }
      1215: { s1: 78 MPa, s2: 52 MPa, Sy: 275 MPa }
    work:
      S: sqrt(s1^2 + s1 * s2 + s2^2) | MPa | 5sf
      answer: Sy / S | 2dp
    explain: |
      Yield begins when σ~e~ = √(σ~1~² − σ~1~σ~2~ + σ~2~²) reaches the yield stress. Here σ~2~ is negative, so the middle term adds.
      σ~e~ = √({s1}² + {s1} × {s2} + {s2}²) = {S}
      FS = yield stress / σ~e~ = {Sy} / {S} = {answer}
    wrong:
      Sy / sqrt(s1^2 - s1 * s2 + s2^2): 'That counts the compression as a positive stress.'
      Sy / s1: 'That uses the tension alone, as the maximum-normal-stress theory does.'
      Sy / sqrt(s1^2 + s2^2): 'That leaves out the product of the two stresses.'

  - id: 1216
    stem: >-
      At a point in plane stress, the principal stresses are 90 MPa and 30 MPa,
      both tensile. What acts on the planes of greatest in-plane shear?
    answer: '30 MPa of shear with 60 MPa of tension'
    explain: |
      Those planes lie at the top and bottom of Mohr's circle.
      The shear there is the radius, (90 − 30) / 2, and the normal stress is the center, (90 + 30) / 2.
    wrong:
      '30 MPa of shear with no normal stress': 'Principal planes have no shear, but planes of greatest shear do carry normal stress here.'
      '60 MPa of shear with 60 MPa of tension': 'The difference of the principal stresses is the diameter of the circle, not its radius.'
      '60 MPa of shear with no normal stress': 'That would need principal stresses of 60 MPa in tension and 60 MPa in compression.'

  - id: 1217
    stem: >-
      An element in plane stress is redrawn with its axes turned through some
      angle in the same plane. Which quantity has the same value at every
      angle?
    answer: 'The sum of the two normal stresses'
    explain: |
      Two perpendicular faces plot at opposite ends of a diameter of Mohr's circle.
      Their normal stresses therefore average to the center of the circle, however the diameter is turned.
    wrong:
      'The difference of the two normal stresses': 'It is greatest on the principal planes and zero at 45° to them.'
      'The product of the two normal stresses': 'The product is constant only after the square of the shear stress is subtracted.'
      'The shear stress on the faces': 'It runs from zero on the principal planes to the radius of the circle.'

  - id: 1218
    stem: >-
      A short, solid, round pier of plain concrete must have no tension anywhere
      in it. Neglecting its weight, how far from its center may a vertical load
      act?
    answer: 'One eighth of the diameter'
    explain: |
      Tension begins when the bending stress Pe/S cancels the direct stress P/A, at e = S/A.
      For a circle, S/A = (πd³/32) / (πd²/4) = d/8. The zone inside this radius is the kern.
    wrong:
      'One sixth of the diameter': 'That is the middle-third rule, which is for a rectangle.'
      'One fourth of the diameter': 'That is the whole width of the kern, not its radius.'
      'One third of the diameter': 'That is the whole width of the safe zone of a rectangle.'
