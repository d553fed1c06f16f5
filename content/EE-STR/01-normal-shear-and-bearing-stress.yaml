skill: Normal, shear and bearing stress
problems:
  - stem: >-
      A short pipe post with an outside diameter of {D} carries an axial load of
      {P}. What wall thickness makes its compressive stress {S}?
    cases:
      101: { D: 114 mm, P: 260 kN, S: 95 MPa }
      102: { D: 89 mm, P: 165 kN, S: 85 MPa }
      103: { D: 168 mm, P: 590 kN, S: 110 MPa }
    work:
      Pn: P | N
      A: Pn / S | mm² | 6sf
      d: sqrt(D^2 - 4 * A / pi) | mm | 4dp
      answer: (D - d) / 2 | mm
    explain: |
      The load is carried by the ring of metal, whose area is π(D² − d²)/4.
      P = {P} = {Pn}
      A = P / σ = {Pn} / {S} = {A}
      d = √(D² − 4A/π) = √({D}² − 4 × {A} / π) = {d}
      t = (D − d) / 2 = ({D} − {d}) / 2 = {answer}
    wrong:
      D - d: 'That is the difference of the diameters, which spans two walls.'
      A / (pi * D): 'That spreads the area along the outside circumference instead of the mean one.'
      (D - sqrt(D^2 - A / pi)) / 2: 'That takes the area as π(D² − d²), without dividing by 4.'

  - stem: >-
      The round bar shown is {d} in diameter and is fixed at A. The axial loads
      are P~1~ = {P1}, P~2~ = {P2} and P~3~ = {P3}. What is the tensile stress
      in part AB?
    figure: axial-loads
    cases:
      104: { d: 25 mm, P1: 39 kN, P2: 55 kN, P3: 44 kN }
      105: { d: 32 mm, P1: 70 kN, P2: 85 kN, P3: 52 kN }
      106: { d: 20 mm, P1: 24 kN, P2: 36 kN, P3: 29 kN }
    work:
      F: P1 - P2 + P3 | kN
      Fn: F | N
      A: pi * d^2 / 4 | mm² | 6sf
      answer: Fn / A | MPa
    explain: |
      Cut the bar in AB. The internal force balances all the loads between the cut and the free end.
      F = P~1~ − P~2~ + P~3~ = {P1} − {P2} + {P3} = {F} = {Fn}
      A = πd² / 4 = π × {d}² / 4 = {A}
      σ = F / A = {Fn} / {A} = {answer}
    wrong:
      P1 / A: 'That uses the load at B alone, but AB also carries the loads at C and D.'
      (P1 + P2 + P3) / A: 'That adds all three loads, although the one at C acts toward the wall.'
      P3 / A: 'That is the stress in part CD.'

  - stem: >-
      A bolt hole {d} in diameter is to be punched through a bus bar {t} thick.
      The ultimate shear strength of the metal is {S}. What force must the punch
      exert?
    cases:
      107: { d: 14 mm, t: 6 mm, S: 180 MPa }
      108: { d: 18 mm, t: 10 mm, S: 165 MPa }
      109: { d: 17 mm, t: 3 mm, S: 150 MPa }
    work:
      A: pi * d * t | mm² | 6sf
      F: S * A | N | 6sf
      answer: F | kN
    explain: |
      The punch shears the wall of the hole, an area equal to its circumference times the thickness.
      A = πdt = π × {d} × {t} = {A}
      F = τA = {S} × {A} = {F} = {answer}
    wrong:
      S * pi * d^2 / 4: 'That uses the face of the slug, which is compressed rather than sheared.'
      S * d * t: 'That uses the projected area dt, which belongs to bearing stress.'
      S * 2 * pi * d * t: 'That uses the diameter as the radius in the circumference 2πr.'

  - stem: >-
      The clevis shown holds a conductor tension of P = {P}. Its pin has an
      ultimate shear strength of {Su}. What pin diameter gives a factor of
      safety of {N} in shear?
    figure: clevis
    cases:
      110: { P: 45 kN, Su: 330 MPa, N: 3 }
      111: { P: 70 kN, Su: 360 MPa, N: 2.5 }
      112: { P: 28 kN, Su: 315 MPa, N: 3.5 }
    work:
      S: Su / N | MPa
      V: P / 2 | kN
      Vn: V | N
      answer: sqrt(4 * Vn / (pi * S)) | mm
    explain: |
      The pin is in double shear, so each of two cross sections carries half the load.
      τ = τ~u~ / FS = {Su} / {N} = {S}
      V = P / 2 = {P} / 2 = {V} = {Vn}
      d = √(4V / (πτ)) = √(4 × {Vn} / (π × {S})) = {answer}
    wrong:
      sqrt(4 * P / (pi * S)): 'That puts the whole load on one section, as in single shear.'
      sqrt(4 * Vn / (pi * Su)): 'That works the pin at its ultimate strength, with no factor of safety.'
      sqrt(Vn / (pi * S)): 'That is the radius of the pin.'

  - stem: >-
      Two straps, each {b} wide and {t} thick, are lapped and joined by one row
      of {n} rivets across the width. Rivets and holes are {d} in diameter. The
      allowable stresses are {Ss} in rivet shear, {Sb} in bearing and {St} in
      strap tension. What is the allowable pull on the joint?
    cases:
      113: { b: 185 mm, t: 9 mm, n: 3, d: 19 mm, Ss: 95 MPa, Sb: 225 MPa, St: 124 MPa }
      114: { b: 165 mm, t: 6 mm, n: 3, d: 22 mm, Ss: 105 MPa, Sb: 235 MPa, St: 112 MPa }
      115: { b: 315 mm, t: 5 mm, n: 4, d: 19 mm, Ss: 102 MPa, Sb: 218 MPa, St: 124 MPa }
    work:
      Ps: n * Ss * pi * d^2 / 4 | N | 0dp
      Pb: n * Sb * d * t | N
      Pt: St * (b - n * d) * t | N
      answer: min(Ps, Pb, Pt) | kN
    explain: |
      A joint is only as strong as the weakest of its ways of failing.
      Shear: P = nτπd² / 4 = {n} × {Ss} × π × {d}² / 4 = {Ps}
      Bearing: P = nσ~b~dt = {n} × {Sb} × {d} × {t} = {Pb}
      Tearing: P = σ~t~(b − nd)t = {St} × ({b} − {n} × {d}) × {t} = {Pt}
      The least of the three governs: P = {answer}
    wrong:
      median(Ps, Pb, Pt): 'That misses the weakest of the three checks and takes the next one.'
      max(Ps, Pb, Pt): 'That is the highest of the three limits, which breaks the other two.'
      min(Ps, Pb) / n: 'That is the allowable load on one rivet, but all {n} share the pull.'

  - stem: >-
      The timber bar shown has a cross section of {b} by {h} and carries P =
      {P}. Its glued joint is inclined at θ = {th} to the cross section. What is
      the shear stress in the glue?
    figure: glued-joint
    cases:
      116: { b: 50 mm, h: 100 mm, P: 14 kN, th: 25° }
      117: { b: 75 mm, h: 100 mm, P: 18 kN, th: 35° }
      118: { b: 40 mm, h: 75 mm, P: 10.5 kN, th: 20° }
    work:
      Pn: P | N
      V: Pn * sin(th) | N | 6sf
      A: b * h / cos(th) | mm² | 6sf
      answer: V / A | MPa
    explain: |
      Divide the component of the load along the joint by the inclined area of the joint.
      P = {P} = {Pn}
      V = P sin θ = {Pn} × sin {th} = {V}
      A = bh / cos θ = {b} × {h} / cos {th} = {A}
      τ = V / A = {V} / {A} = {answer}
    wrong:
      V / (b * h): 'That divides by the cross section instead of the larger, inclined area.'
      Pn * cos(th) / A: 'That is the normal stress on the joint.'
      Pn / (b * h): 'That is the axial stress on the cross section, with nothing resolved along the joint.'

  - id: 119
    stem: >-
      In a bolted lap joint, the bolts are crushing the sides of their holes.
      For the same load, which change lowers the bearing stress but leaves the
      shear stress in the bolts as it is?
    answer: 'Using thicker plates'
    explain: |
      Bearing stress is the load on a bolt over the projected area dt of its hole.
      Bolt shear stress is that load over πd²/4, in which the plate thickness t plays no part.
    wrong:
      'Using wider plates': 'Width lowers the tensile stress in the plates, not the bearing stress.'
      'Using larger bolts': 'A larger diameter lowers the shear stress as well.'
      'Using additional bolts': 'Less load on each bolt lowers the shear stress as well.'

  - id: 121
    stem: >-
      A long flat bar is pulled along its axis, first through a pin at its end
      and then, with the same force, through a full-width clamp. By
      Saint-Venant's principle, how do the two stress distributions compare near
      that end and at mid-length?
    answer: 'Different near the end, alike at mid-length'
    explain: |
      Loads with the same resultant differ in effect only close to where they are applied.
      About one bar width away, the stress has spread out to practically P/A in both cases.
    wrong:
      'Alike near the end, different at mid-length': 'The effect of the grip fades with distance instead of growing.'
      'Different near the end, different at mid-length': 'Far from the grip, only the resultant force matters.'
      'Alike near the end, alike at mid-length': 'A pin crowds the stress around its hole, which a wide clamp does not.'

  - id: 122
    stem: >-
      A model of a concrete pedestal carries only its own weight. The real
      pedestal is of the same concrete, with every dimension 5 times as large.
      How does the stress at its base compare with the model's?
    answer: 'It is 5 times as large'
    explain: |
      Weight grows with the cube of the scale, but the area that carries it grows with the square.
      Stress is weight over area, so it grows by 5³ / 5² = 5.
    wrong:
      'It is just as large': 'Equal shapes do not give equal stress, since weight grows faster than area.'
      'It is 25 times as large': 'That is the ratio of the base areas.'
      'It is 125 times as large': 'That is the ratio of the weights, with no allowance for the larger base.'
