skill: Beam deflection and restraint
problems:
  - stem: >-
      A pulley sits on a solid shaft {d} in diameter, {L} beyond the bearing.
      The belts pull across the shaft with {P}. Treating the overhang as a
      cantilever fixed at the bearing, how far does the pulley deflect? Take E =
      {E}.
    const: { E: 200 GPa }
    cases:
      901: { d: 42 mm, L: 220 mm, P: 1800 N }
      902: { d: 55 mm, L: 300 mm, P: 3200 N }
      903: { d: 28 mm, L: 160 mm, P: 750 N }
    work:
      Em: E | MPa
      I: pi * d^4 / 64 | mm⁴ | 6sf
      answer: P * L^3 / (3 * Em * I) | mm | 3dp
    explain: |
      A cantilever with a load at its end deflects there by PL³ / (3EI).
      E = {E} = {Em}
      I = πd⁴ / 64 = π × {d}⁴ / 64 = {I}
      δ = PL³ / (3EI) = {P} × {L}³ / (3 × {Em} × {I}) = {answer}
    wrong:
      P * L^3 / (6 * Em * I): 'That uses the polar moment πd⁴/32 as I.'
      P * L^3 / (8 * Em * I): 'That spreads the load evenly along the overhang.'
      P * L^3 / (48 * Em * I): 'That uses PL³ / (48EI), which is for a simply supported span.'

  - stem: >-
      A simply supported hoist beam spans {L} and has EI = {EI}. It carries {w}
      over the whole span, including its own weight, and {P} at midspan. What is
      its deflection at midspan?
    cases:
      904: { L: 6 m, EI: 14200 kN·m², w: 3.5 kN/m, P: 24 kN }
      905: { L: 4.5 m, EI: 4700 kN·m², w: 2.8 kN/m, P: 15 kN }
      906: { L: 7.5 m, EI: 27400 kN·m², w: 4.2 kN/m, P: 36 kN }
    work:
      x1: 5 * w * L^4 / (384 * EI) | m | 7dp
      x2: P * L^3 / (48 * EI) | m | 7dp
      x: x1 + x2 | m | 7dp
      answer: x | mm | 2dp
    explain: |
      In an elastic beam, the deflections due to separate loads add.
      δ~w~ = 5wL⁴ / (384EI) = 5 × {w} × {L}⁴ / (384 × {EI}) = {x1}
      δ~P~ = PL³ / (48EI) = {P} × {L}³ / (48 × {EI}) = {x2}
      δ = δ~w~ + δ~P~ = {x1} + {x2} = {x} = {answer}
    wrong:
      (P + w * L) * L^3 / (48 * EI): 'That lumps the uniform load at midspan with the point load.'
      x1 / 5 + x2: 'That leaves the 5 out of 5wL⁴ / (384EI).'
      5 * (P + w * L) * L^3 / (384 * EI): 'That spreads the point load evenly over the span.'

  - stem: >-
      The light cantilever shown has L = {L} and EI = {EI}. A load P = {P} acts
      at a = {a}. How far does the free end C deflect?
    figure: cantilever-inner-load
    cases:
      907: { L: 3.2 m, a: 1.8 m, P: 12 kN, EI: 4600 kN·m² }
      908: { L: 2.8 m, a: 1.7 m, P: 6.5 kN, EI: 1750 kN·m² }
      909: { L: 4.0 m, a: 2.6 m, P: 18 kN, EI: 13400 kN·m² }
    work:
      xb: P * a^3 / (3 * EI) | m | 5sf
      th: P * a^2 / (2 * EI) | rad | 5sf
      x: xb + th * (L - a) | m | 5sf
      answer: x | mm | 2dp
    explain: |
      Part BC carries no moment, so it stays straight and continues at the slope of B.
      δ~B~ = Pa³ / (3EI) = {P} × {a}³ / (3 × {EI}) = {xb}
      θ~B~ = Pa² / (2EI) = {P} × {a}² / (2 × {EI}) = {th}
      δ~C~ = δ~B~ + θ~B~(L − a) = {xb} + {th} × ({L} − {a}) = {x} = {answer}
    wrong:
      xb: 'That is the deflection under the load, without the tilt of part BC.'
      P * L^3 / (3 * EI): 'That moves the load out to the free end.'
      xb + th * L: 'That carries the slope at B over the whole length instead of over BC.'

  - stem: >-
      The uniform bus tube shown runs unbroken over three rigid, level supports,
      with L = {L}. It weighs w = {w}. What load does the middle support B
      carry?
    figure: two-spans
    cases:
      910: { L: 6.5 m, w: 46 N/m }
      911: { L: 7.6 m, w: 73 N/m }
      912: { L: 5.2 m, w: 29 N/m }
    work:
      W: 2 * w * L | N | 6sf
      answer: 5 * W / 8 | N | 1dp
    explain: |
      Without B, the tube would be one simple span S = 2L. The reaction at B must push its middle back to zero deflection.
      R~B~S³ / (48EI) = 5WS³ / (384EI), where W is the total weight.
      W = 2wL = 2 × {w} × {L} = {W}
      R~B~ = 5W / 8 = 5 × {W} / 8 = {answer}
    wrong:
      W / 2: 'That treats the tube as two separate simple spans.'
      W / 3: 'That shares the weight equally among the three supports.'
      3 * W / 16: 'That is the load on each end support.'

  - id: 913
    stem: >-
      A simply supported bus tube sags under its own weight. The same size of
      tube is then used on twice the span, and stays elastic. By what factors do
      its bending stress and its sag grow?
    answer: 'Stress by 4, sag by 16'
    explain: |
      The weight per meter w is unchanged, so the moment wL²/8 and the stress grow with L².
      The sag, 5wL⁴ / (384EI), grows with L⁴.
    wrong:
      'Stress by 2, sag by 8': 'That holds for a fixed total load, but the longer tube also weighs twice as much.'
      'Stress by 4, sag by 8': 'Sag follows L³ only when the total load is unchanged.'
      'Stress by 2, sag by 16': 'Both the weight and its lever arm double, so the moment is 4 times as large.'

  - id: 914
    stem: >-
      The deflection of a cantilever is found by integrating EI d²y/dx² = M
      twice. Which conditions fix the two constants of integration?
    answer: 'Zero slope at the wall, zero deflection at the wall'
    explain: |
      A built-in end can neither move nor turn, so both y and dy/dx vanish there.
      The first constant is set by the slope, and the second by the deflection.
    wrong:
      'Zero slope at the tip, zero deflection at the wall': 'Nothing at the free tip stops it from turning.'
      'Zero slope at the wall, zero deflection at the tip': 'The tip stays level with the wall only if it is propped.'
      'Zero slope at the tip, zero deflection at the tip': 'At an unloaded free end it is the moment and the shear that vanish.'

  - id: 915
    stem: >-
      In the moment-area method, what does the area under the M/EI diagram
      between two points of a beam give?
    answer: 'The change in slope between them'
    explain: |
      M/EI is the curvature, which is the rate at which the slope changes along the beam.
      Its area is thus an angle: the one between the tangents at the two points.
    wrong:
      'The change in deflection between them': 'That is the area under the slope diagram.'
      'The change in shear force between them': 'That is the area under the load diagram.'
      "The offset of one from the other's tangent": 'That is the first moment of the area, not the area itself.'

  - id: 916
    stem: >-
      A uniformly loaded beam on simple supports has its ends rigidly built into
      walls instead. Where is its largest bending moment now, and how does its
      size compare with the largest one before?
    answer: 'At the ends, and smaller than before'
    explain: |
      On simple supports, the largest moment is wL²/8 at midspan.
      Fixing the ends splits this into a hogging wL²/12 at each wall and a sagging wL²/24 at midspan.
    wrong:
      'At the ends, and larger than before': 'The end moment wL²/12 is only two thirds of wL²/8.'
      'At midspan, and smaller than before': 'The midspan moment does fall, but to half of the moment at the walls.'
      'At midspan, and larger than before': 'The walls bend the ends the opposite way, which relieves midspan.'

  - id: 917
    stem: >-
      A uniformly loaded beam is continuous over three supports, with equal
      spans. The middle support settles slightly. What happens to the end
      reactions and to the hogging moment over the middle support?
    answer: 'The reactions rise and the moment falls'
    explain: |
      The beam is statically indeterminate, so its reactions depend on the levels of its supports.
      The sinking support sheds load to the ends, and the beam moves toward being one long sagging span.
    wrong:
      'The reactions rise and the moment rises': 'Larger end reactions add sagging moment, which cancels part of the hogging.'
      'The reactions fall and the moment rises': 'That is the effect of jacking the middle support up.'
      'The reactions fall and the moment falls': 'The total load is unchanged, so the ends must take what the middle gives up.'
