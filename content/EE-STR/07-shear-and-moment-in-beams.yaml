skill: Shear and moment in beams
problems:
  - stem: >-
      The beam shown spans L = {L}. It carries w = {w}, including its own
      weight, and P = {P} at a = {a}. What is the shear force at a section {x}
      from A?
    figure: beam-mixed-loads
    cases:
      701: { L: 8 m, w: 6.5 kN/m, P: 14 kN, a: 1.2 m, x: 2.4 m }
      702: { L: 10 m, w: 4.8 kN/m, P: 18 kN, a: 1.5 m, x: 2.5 m }
      703: { L: 6 m, w: 12 kN/m, P: 9 kN, a: 0.8 m, x: 1.8 m }
    work:
      R: w * L / 2 + P * (L - a) / L | kN | 5sf
      answer: R - P - w * x | kN
    explain: |
      The shear at a section is the net vertical force on one side of it. Here P lies between A and the section.
      R~A~ = wL/2 + P(L − a) / L = {w} × {L} / 2 + {P} × ({L} − {a}) / {L} = {R}
      V = R~A~ − P − wx = {R} − {P} − {w} × {x} = {answer}
    wrong:
      R - w * x: 'That leaves out the point load to the left of the section.'
      R - P: 'That leaves out the uniform load to the left of the section.'
      (w * L + P) / 2 - P - w * x: 'That gives support A half the total load, although P is nearer to A.'

  - stem: >-
      The light beam shown spans L = {L} and carries w = {w} over a length a =
      {a}. What is its maximum bending moment?
    figure: beam-part-load
    cases:
      704: { L: 7 m, a: 4.8 m, w: 13 kN/m }
      705: { L: 5.5 m, a: 3.6 m, w: 9 kN/m }
      706: { L: 9 m, a: 5.2 m, w: 7.5 kN/m }
    work:
      R: w * a * (L - a / 2) / L | kN | 6sf
      x: R / w | m | 6sf
      answer: R * x / 2 | kN·m
    explain: |
      The moment peaks where the shear is zero, and equals the area of the shear diagram up to there.
      R~A~ = wa(L − a/2) / L = {w} × {a} × ({L} − {a} / 2) / {L} = {R}
      x = R~A~ / w = {R} / {w} = {x}
      M = R~A~x / 2 = {R} × {x} / 2 = {answer}
    wrong:
      R * a / 2: 'That replaces the load by its resultant, which is valid for the reactions but not for the moment under it.'
      R * a - w * a^2 / 2: 'That is the moment where the load ends, past the point of zero shear.'
      w * L^2 / 8: 'That uses wL²/8, which needs the whole span to be loaded.'

  - stem: >-
      The light beam shown has L = {L} and c = {c}. It carries w = {w} between
      the supports and P = {P} at the tip. How far from A is the point of
      contraflexure?
    figure: beam-overhang
    cases:
      707: { L: 6.3 m, c: 1.6 m, w: 9 kN/m, P: 22 kN }
      708: { L: 7 m, c: 2.2 m, w: 6 kN/m, P: 13 kN }
      709: { L: 4.5 m, c: 1.3 m, w: 14 kN/m, P: 19 kN }
    work:
      R: w * L / 2 - P * c / L | kN | 6sf
      answer: 2 * R / w | m
    explain: |
      At a point of contraflexure the bending moment passes through zero.
      Moments about B: R~A~ = wL/2 − Pc/L = {w} × {L} / 2 − {P} × {c} / {L} = {R}
      Between the supports, M = R~A~x − wx²/2 = 0.
      x = 2R~A~ / w = 2 × {R} / {w} = {answer}
    wrong:
      R / w: 'That is where the shear is zero and the sagging moment peaks.'
      L - 2 * R / w: 'That is the distance of the point from B.'
      3 * L / 4: 'That is the 3L/4 of a propped cantilever, but this beam is not fixed at B.'

  - stem: >-
      The light cantilever shown is L = {L} long. Its distributed load falls
      evenly from w = {w} at the wall to zero at the tip, where P = {P} acts.
      What is the magnitude of the bending moment at the wall?
    figure: cantilever-triangle
    cases:
      710: { L: 2.6 m, w: 11 kN/m, P: 4.5 kN }
      711: { L: 3.4 m, w: 8 kN/m, P: 2.8 kN }
      712: { L: 1.7 m, w: 19 kN/m, P: 6.5 kN }
    work:
      W: w * L / 2 | kN
      answer: W * L / 3 + P * L | kN·m
    explain: |
      A triangular load acts like its area placed at its centroid, one third of the way from the heavy end.
      W = wL / 2 = {w} × {L} / 2 = {W}
      M = WL/3 + PL = {W} × {L} / 3 + {P} × {L} = {answer}
    wrong:
      W * 2 * L / 3 + P * L: 'That puts the resultant one third of the way from the tip instead of from the wall.'
      W * L / 2 + P * L: 'That puts the resultant of the triangle at mid-length.'
      w * L^2 / 2 + P * L: 'That spreads the full intensity w over the whole length.'

  - stem: >-
      A crane trolley has wheel loads of {P1} and {P2}, spaced {d} apart. It
      rolls across a simply supported girder of span {L}. What is the absolute
      maximum bending moment that the wheels cause?
    cases:
      713: { P1: 46 kN, P2: 35 kN, d: 3.2 m, L: 8.5 m }
      714: { P1: 29 kN, P2: 22 kN, d: 2.6 m, L: 6.5 m }
      715: { P1: 73 kN, P2: 58 kN, d: 3.6 m, L: 9.4 m }
    work:
      R: P1 + P2 | kN
      c: P2 * d / R | m | 5sf
      x: (L - c) / 2 | m | 6sf
      M1: P1 * L / 4 | kN·m
      answer: R * x^2 / L | kN·m
    explain: |
      The moment peaks under the heavier wheel when midspan lies halfway between that wheel and the resultant.
      R = P~1~ + P~2~ = {P1} + {P2} = {R}
      From the heavier wheel to R: e = P~2~d / R = {P2} × {d} / {R} = {c}
      From that wheel to the nearer support: x = (L − e) / 2 = ({L} − {c}) / 2 = {x}
      That support carries Rx/L, so M = Rx² / L = {R} × {x}² / {L} = {answer}
      The heavier wheel alone gives less: P~1~L/4 = {P1} × {L} / 4 = {M1}
    wrong:
      P1 * L / 4 + P2 * (L / 2 - d) / 2: 'That puts the heavier wheel at midspan, which is not quite the worst position.'
      R * L / 4: 'That lumps both wheel loads at midspan.'
      R * (L - d + c)^2 / (4 * L): 'That is the peak moment under the lighter wheel.'

  - stem: >-
      The figure shows the shear diagram of a beam simply supported at A and B,
      with no applied couples. V~1~ = {V1}, V~2~ = {V2}, a = {a} and b = {b}.
      What is the bending moment at D?
    figure: shear-diagram
    cases:
      716: { V1: 34 kN, V2: 13 kN, a: 2.4 m, b: 1.6 m }
      717: { V1: 22 kN, V2: 9 kN, a: 3.2 m, b: 2.1 m }
      718: { V1: 47 kN, V2: 18 kN, a: 1.8 m, b: 1.4 m }
    work:
      M1: (V1 + V2) * a / 2 | kN·m
      M2: V2 * b | kN·m
      answer: M1 + M2 | kN·m
    explain: |
      The moment is zero at A and grows by the area under the shear diagram.
      A to C: (V~1~ + V~2~)a / 2 = ({V1} + {V2}) × {a} / 2 = {M1}
      C to D: V~2~b = {V2} × {b} = {M2}
      M~D~ = {M1} + {M2} = {answer}
    wrong:
      (V1 - V2) * a / 2 + M2: 'That counts the triangle between A and C but not the rectangle under it.'
      M1: 'That is the moment at C.'
      V2 * (a + b): 'That multiplies the shear just left of D by the whole distance from A.'

  - id: 719
    stem: >-
      A bracket applies a pure couple to a simply supported beam at one point in
      its span. Which of the beam's diagrams has a sudden jump at that point?
    answer: 'The moment diagram, but not the shear diagram'
    explain: |
      A couple has no net force, so the sum of the vertical forces is the same on either side of it.
      The sum of the moments changes at once, by the size of the couple.
    wrong:
      'The shear diagram, but not the moment diagram': 'That is the effect of a concentrated force.'
      'Both the shear and the moment diagrams': 'A jump in shear needs a concentrated transverse force.'
      'Neither the shear nor the moment diagram': 'A couple alters the reactions, and also adds its moment where it acts.'

  - id: 720
    stem: >-
      Along part of a beam, the load per meter increases in a straight line.
      What shapes do the shear and moment diagrams have there?
    answer: 'Parabolic shear, cubic moment'
    explain: |
      The load is the slope of the shear diagram, and the shear is the slope of the moment diagram.
      Each integration raises the degree by one, starting from the first-degree load.
    wrong:
      'Linear shear, parabolic moment': 'Those shapes belong to a uniform load.'
      'Constant shear, straight-line moment': 'Those shapes belong to a length with no load on it.'
      'Cubic shear, parabolic moment': 'The moment is the integral of the shear, so it has the higher degree.'

  - id: 721
    stem: >-
      The light beam shown carries two equal loads P, each a distance a from a
      support. What are the shear and the bending moment between C and D?
    figure: beam-twin-loads
    answer: 'Zero shear and a moment of Pa'
    explain: |
      Each reaction is P, so the forces to the left of any section in CD cancel.
      They form a couple Pa, the same at every such section. This state is called pure bending.
    wrong:
      'Zero shear and a moment of zero': 'Zero shear means that the moment is not changing, not that it is zero.'
      'A shear of P and a moment of Pa': 'The shear is P only between a support and the nearer load.'
      'A shear of P and a moment of zero': 'That describes the section just beside support A.'
