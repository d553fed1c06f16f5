skill: Trusses, cables and centroids
problems:
  - stem: >-
      The pin-jointed truss shown carries P = {P} at joint C. Its dimensions
      are a = {a}, b = {b} and h = {h}. What is the tension in member AB?
    figure: triangular-truss
    cases:
      301: { P: 20 kN, a: 2 m, b: 5 m, h: 2.7 m }
      302: { P: 35 kN, a: 2.5 m, b: 4 m, h: 3.3 m }
      303: { P: 14 kN, a: 1.6 m, b: 3.5 m, h: 2.4 m }
    work:
      R: P * b / (a + b) | kN | 6sf
      answer: R * a / h | kN
    explain: |
      Find the reaction at A, then isolate joint A: AC balances the reaction, and AB balances the horizontal thrust of AC.
      R~A~ = Pb / (a + b) = {P} × {b} / ({a} + {b}) = {R}
      F~AB~ = R~A~ × a / h = {R} × {a} / {h} = {answer}
    wrong:
      P / 2 * a / h: 'That takes the reaction at A as half the load, but the load is not at midspan.'
      R * h / a: 'That inverts the slope of AC, using h/a for a/h.'
      R * sqrt(a^2 + h^2) / h: 'That is the compression in member AC.'

  - stem: >-
      The pin-jointed truss shown has four panels of width a = {a} and a height
      h = {h}. It carries P~1~ = {P1} at B and P~2~ = {P2} at C. What is the
      tension in diagonal FC?
    figure: pratt-truss
    cases:
      304: { a: 3 m, h: 3.5 m, P1: 12 kN, P2: 40 kN }
      305: { a: 2.5 m, h: 3 m, P1: 18 kN, P2: 52 kN }
      306: { a: 2 m, h: 2.8 m, P1: 10 kN, P2: 36 kN }
    work:
      R: (3 * P1 + 2 * P2) / 4 | kN
      V: R - P1 | kN
      d: sqrt(a^2 + h^2) | m | 6sf
      answer: V * d / h | kN
    explain: |
      Cut through FG, FC and BC. The chords are horizontal, so the diagonal alone carries the shear in that panel.
      Moments about E: R~A~ = (3P~1~ + 2P~2~) / 4 = (3 × {P1} + 2 × {P2}) / 4 = {R}
      V = R~A~ − P~1~ = {R} − {P1} = {V}
      Length of FC: d = √(a² + h²) = √({a}² + {h}²) = {d}
      T = Vd / h = {V} × {d} / {h} = {answer}
    wrong:
      R * d / h: 'That takes the whole reaction at A as the shear, leaving out P~1~.'
      V * d / a: 'That sets the horizontal component of the diagonal force equal to the shear.'
      V: 'That is the shear in the panel, only the vertical component of the diagonal force.'

  - stem: >-
      A cable hangs between supports at the same level, {L} apart, with a sag
      of {d}. It carries a pipeline weighing {w}, spread evenly along the
      horizontal. Neglecting the cable's own weight, what is its greatest
      tension?
    cases:
      307: { L: 40 m, d: 5.5 m, w: 1.3 kN/m }
      308: { L: 65 m, d: 7 m, w: 0.85 kN/m }
      309: { L: 28 m, d: 3.2 m, w: 1.6 kN/m }
    work:
      H: w * L^2 / (8 * d) | kN | 5sf
      V: w * L / 2 | kN | 5sf
      answer: sqrt(H^2 + V^2) | kN
    explain: |
      The horizontal pull is the same all along the cable, so the tension is greatest at the supports, where the vertical pull peaks.
      H = wL² / (8d) = {w} × {L}² / (8 × {d}) = {H}
      V = wL / 2 = {w} × {L} / 2 = {V}
      T = √(H² + V²) = √({H}² + {V}²) = {answer}
    wrong:
      H: 'That is the tension at the lowest point, the least in the cable.'
      H + V: 'That adds the horizontal and vertical components as plain numbers.'
      sqrt(H^2 + (w * L)^2): 'That puts the whole load on one support instead of half.'

  - stem: >-
      A uniform disk of radius R = {R} has a hole of radius r = {r}, centered
      d = {d} from the disk's center O, as shown. How far from O is the center
      of gravity of the remaining plate?
    figure: disk-with-hole
    cases:
      310: { R: 30 cm, r: 11 cm, d: 14 cm }
      311: { R: 45 cm, r: 16 cm, d: 24 cm }
      312: { R: 24 cm, r: 10 cm, d: 11 cm }
    work:
      A1: pi * R^2 | cm² | 6sf
      A2: pi * r^2 | cm² | 6sf
      answer: A2 * d / (A1 - A2) | cm
    explain: |
      Treat the hole as a negative area and take moments about O; the center of gravity shifts away from the hole.
      A~1~ = πR² = π × {R}² = {A1}
      A~2~ = πr² = π × {r}² = {A2}
      x = A~2~d / (A~1~ − A~2~) = {A2} × {d} / ({A1} − {A2}) = {answer}
    wrong:
      A2 * d / A1: 'That divides by the area of the full disk instead of the area that remains.'
      A2 * d / (A1 + A2): 'That adds the area of the hole instead of subtracting it.'
      r * d / (R - r): 'That weights the two circles by their radii instead of their areas.'

  - id: 316
    stem: >-
      The pin-jointed truss shown carries loads at joints B and C only.
      Neglecting the weight of the truss, which of these members carries no
      force?
    figure: pratt-truss
    answer: 'Member DH'
    explain: |
      If three members meet at an unloaded joint and two of them are in line, the third carries no force.
      At D, members CD and DE are horizontal, so nothing could balance a vertical force from DH.
    wrong:
      'Member BF': 'Joint B is loaded, so BF carries P~1~ in tension.'
      'Member CH': 'It carries the shear in its panel, which equals the reaction at E.'
      'Member DE': 'It balances the horizontal thrust of HE at the roller.'

  - id: 317
    stem: >-
      A stable plane truss has 9 pin joints and 16 members. It rests on one pin
      support and one roller. How is it classified?
    answer: 'Indeterminate to the first degree'
    explain: |
      Each joint gives two equations, so there are 2 × 9 = 18.
      The unknowns are 16 member forces and 3 reactions, 19 in all, which is one more than statics can find.
    wrong:
      'Statically determinate in all members': 'A determinate truss with 9 joints and 3 reactions has 15 members.'
      'Indeterminate to the second degree': 'That counts two reactions at the roller, which gives only one.'
      'Indeterminate to the third degree': 'That counts all three reactions as redundant, but the truss needs them to stay in place.'

  - id: 318
    stem: >-
      A uniform, perfectly flexible chain hangs with a deep sag between two
      hooks and carries nothing but its own weight. What curve does it form?
    answer: 'A catenary'
    explain: |
      The shape of a flexible cable depends on how its load is spread.
      A load that is uniform along the cable's own length gives y = c cosh(x/c), the catenary.
    wrong:
      'A parabola': 'That needs a load uniform along the horizontal; it approximates a hanging chain only at small sag.'
      'A hyperbola': 'The curve is a hyperbolic cosine, which is not a hyperbola.'
      'A cycloid': 'That is the path of a point on the rim of a rolling wheel.'

  - id: 319
    stem: >-
      A horizontal cantilever truss projects from a tower and carries a
      conductor's weight at its free end. What forces do its chords carry next
      to the tower?
    answer: 'Top in tension, bottom in compression'
    explain: |
      The load tends to swing the arm downward about its root.
      The chords resist with a couple: the top chord pulls the arm toward the tower and the bottom chord pushes it away.
    wrong:
      'Top in compression, bottom in tension': 'That is the pattern in a truss supported at both ends.'
      'Top and bottom both in tension': 'Two pulls toward the tower would leave the horizontal forces on the arm unbalanced.'
      'Top and bottom both in compression': 'Two pushes away from the tower would leave the horizontal forces on the arm unbalanced.'
