skill: Torsion
problems:
  - stem: >-
      A solid shaft transmits {P} from a motor at {n}. Considering torsion only,
      what diameter makes the shear stress at its surface {S}? Take 1 hp as
      746 W.
    cases:
      601: { P: 50 hp, n: 1750 rpm, S: 40 MPa }
      602: { P: 125 hp, n: 1170 rpm, S: 45 MPa }
      603: { P: 30 hp, n: 870 rpm, S: 35 MPa }
    work:
      Pw: P | W
      T: Pw / (2 * pi * n) | N·m | 5sf
      Tm: T | N·mm | 5sf
      answer: cbrt(16 * Tm / (pi * S)) | mm
    explain: |
      Power and speed give the torque, and a solid shaft has τ = 16T / (πd³).
      P = {P} × 746 W/hp = {Pw}
      T = 60P / (2πn) = 60 × {Pw} / (2π × {n}) = {T} = {Tm}
      d = (16T / (πτ))^1/3^ = (16 × {Tm} / (π × {S}))^1/3^ = {answer}
    wrong:
      cbrt(32 * Tm / (pi * S)): 'That uses πd³/32, the section modulus for bending.'
      cbrt(16 * Tm * 2 * pi / (pi * S)): 'That divides the power by revolutions per second, without the 2π.'
      cbrt(16 * Tm / 60 / (pi * S)): 'That leaves the speed per minute, without the factor 60.'

  - stem: >-
      A hollow shaft with an outside diameter of {D} and a bore of {d} carries a
      torque of {T}. What is the shear stress at its outer surface?
    cases:
      604: { D: 80 mm, d: 56 mm, T: 3.6 kN·m }
      605: { D: 120 mm, d: 90 mm, T: 12.5 kN·m }
      606: { D: 60 mm, d: 38 mm, T: 1.4 kN·m }
    work:
      Tm: T | N·mm
      J: pi * (D^4 - d^4) / 32 | mm⁴ | 6sf
      answer: Tm * D / (2 * J) | MPa
    explain: |
      Torsional stress is Tr/J, where J is the polar moment of inertia of the ring and r = D/2 at the surface.
      T = {T} = {Tm}
      J = π(D⁴ − d⁴) / 32 = π × ({D}⁴ − {d}⁴) / 32 = {J}
      τ = TD / (2J) = {Tm} × {D} / (2 × {J}) = {answer}
    wrong:
      16 * Tm / (pi * D^3): 'That treats the shaft as solid.'
      Tm * D / J: 'That divides by 64 in J, which gives the moment of inertia for bending.'
      Tm * d / (2 * J): 'That is the stress at the bore.'

  - stem: >-
      A solid shaft ABC, {d} in diameter, is fixed at A. AB is {a} long and BC
      is {b} long. Torques of {T1} at B and {T2} at C act in the same direction.
      Through what angle does end C turn? Take G = {G}.
    const: { G: 80 GPa }
    cases:
      607: { d: 50 mm, a: 1.2 m, b: 0.8 m, T1: 750 N·m, T2: 480 N·m }
      608: { d: 40 mm, a: 0.9 m, b: 1.4 m, T1: 420 N·m, T2: 260 N·m }
      609: { d: 65 mm, a: 1.6 m, b: 1.1 m, T1: 1100 N·m, T2: 1500 N·m }
    work:
      dm: d | m
      Gp: G | Pa
      GJ: Gp * pi * dm^4 / 32 | N·m² | 6sf
      th: ((T1 + T2) * a + T2 * b) / GJ | rad | 6sf
      answer: th | °
    explain: |
      Each part twists by TL / (GJ). AB carries both torques, and BC carries only the one at C.
      d = {dm} and G = {Gp}
      GJ = Gπd⁴ / 32 = {Gp} × π × {dm}⁴ / 32 = {GJ}
      θ = ΣTL / (GJ) = (({T1} + {T2}) × {a} + {T2} × {b}) / {GJ} = {th}
      θ = {th} × 180° / π = {answer}
    wrong:
      (T1 * a + T2 * b) / GJ: 'That forgets that the torque at C also passes through AB.'
      (T1 + T2) * (a + b) / GJ: 'That applies both torques to the whole length.'
      2 * th: 'That uses πd⁴/64, the moment of inertia for bending, as J.'

  - stem: >-
      A two-flange shaft coupling has {n} fitted bolts, each {d} in diameter, on
      a bolt circle {D} in diameter. Neglecting friction, what torque brings the
      shear stress in the bolts to {S}?
    cases:
      610: { n: 6, d: 16 mm, D: 180 mm, S: 45 MPa }
      611: { n: 8, d: 20 mm, D: 260 mm, S: 40 MPa }
      612: { n: 6, d: 12 mm, D: 140 mm, S: 55 MPa }
    work:
      F: S * pi * d^2 / 4 | N | 6sf
      R: D / 2 | mm
      Rm: R | m
      answer: n * F * Rm | N·m | 0dp
    explain: |
      Each bolt is in single shear, and its force acts at the radius of the bolt circle.
      F = τπd² / 4 = {S} × π × {d}² / 4 = {F}
      R = D / 2 = {D} / 2 = {R} = {Rm}
      T = nFR = {n} × {F} × {Rm} = {answer}
    wrong:
      n * F * D: 'That uses the diameter of the bolt circle as the lever arm.'
      F * Rm: 'That is the torque carried by one bolt.'
      n * S * pi * d^2 * Rm: 'That uses the diameter of a bolt as its radius in πr².'

  - stem: >-
      A pulley is keyed to a shaft {d} in diameter that carries {T}. The key is
      {b} wide, {h} high and {L} long, and half its height is sunk in the shaft.
      What is the shear stress in the key?
    cases:
      613: { d: 48 mm, T: 620 N·m, b: 14 mm, h: 9 mm, L: 63 mm }
      614: { d: 38 mm, T: 290 N·m, b: 10 mm, h: 8 mm, L: 45 mm }
      615: { d: 65 mm, T: 1400 N·m, b: 18 mm, h: 11 mm, L: 90 mm }
    work:
      Tm: T | N·mm
      F: 2 * Tm / d | N | 6sf
      answer: F / (b * L) | MPa
    explain: |
      The torque acts as a force at the shaft's surface, which shears the key over its width times its length.
      T = {T} = {Tm}
      F = 2T / d = 2 × {Tm} / {d} = {F}
      τ = F / (bL) = {F} / ({b} × {L}) = {answer}
    wrong:
      Tm / (d * b * L): 'That divides the torque by the diameter instead of the radius.'
      2 * F / (h * L): 'That is the bearing stress on the side of the key.'
      F / (h * L): 'That takes the sheared area as height times length.'

  - id: 616
    stem: >-
      A round bar of brittle gray cast iron is twisted until it breaks. Along
      what surface does it break, and under what stress?
    answer: 'A helical 45° surface, in tension'
    explain: |
      Pure shear is accompanied by an equal tension on planes at 45° to the axis.
      A brittle material is weakest in tension, so it parts along those planes, as chalk does.
    wrong:
      'A flat transverse face, in shear': 'That is how a ductile bar fails, being weakest in shear.'
      'A helical 45° surface, in shear': 'In pure torsion the 45° planes carry no shear stress.'
      'A flat transverse face, in tension': 'In pure torsion a cross section carries no normal stress.'

  - id: 617
    stem: >-
      A solid shaft is replaced by a thick-walled tube of the same steel, length
      and weight. Under the same torque, what happens to the peak shear stress
      and to the angle of twist?
    answer: 'Stress falls and twist falls'
    explain: |
      The tube puts the same area farther from the axis, where it has a longer lever arm.
      Both J and J/r increase, so the twist TL / (GJ) and the stress Tr/J both decrease.
    wrong:
      'Stress rises and twist falls': 'The outer radius grows, but J grows faster.'
      'Stress falls and twist rises': 'The larger J makes the tube stiffer in torsion as well.'
      'Stress rises and twist rises': 'That follows from boring out a shaft without enlarging it, which makes it lighter.'

  - id: 618
    stem: >-
      A hydro generator at 450 rpm and a turbine generator at 3600 rpm take the
      same power through solid shafts, at the same torsional stress. The hydro
      shaft's diameter is how many times the other's?
    answer: 'About 2.0 times'
    explain: |
      At equal power, one eighth of the speed means 8 times the torque.
      Torque capacity grows with d³, so the diameter grows by the cube root of 8.
    wrong:
      'About 2.8 times': 'That makes the torque capacity proportional to the area, d².'
      'About 1.7 times': 'That follows d⁴, which keeps the twist per meter equal instead of the stress.'
      'About 8.0 times': 'That is the ratio of the torques.'

  - id: 619
    stem: >-
      A thin steel pipe serves as the torsion shaft of a disconnect switch. Why
      would a narrow saw cut through its wall, along its whole length, let it
      twist far more?
    answer: 'Shear can no longer flow around a closed loop'
    explain: |
      In a closed tube, the shear flows around the section with the tube's radius as its lever arm.
      Once slit, the flow must double back within the wall, where the lever arm is less than the thickness.
    wrong:
      'The cut removes much of the polar moment of inertia': 'A narrow cut removes almost no area, but TL / (GJ) with the polar moment no longer applies.'
      'The cut edges lower the shear modulus of the steel': 'The modulus belongs to the material and does not depend on shape.'
      'Stress concentrates along the two edges of the cut': 'A local peak in stress cannot explain the loss of stiffness of the whole wall.'
