skill: Equilibrium
problems:
  - stem: >-
      A {m} floodlight hangs from two cables as shown. Cable AC makes α = {al}
      with the horizontal, and cable BC makes β = {be}. What is the tension in
      AC? Use g = {g}.
    figure: two-cables
    const: { g: 9.81 m/s² }
    cases:
      201: { m: 24 kg, al: 50°, be: 24° }
      202: { m: 35 kg, al: 48°, be: 15° }
      203: { m: 16 kg, al: 42°, be: 22° }
    work:
      W: m * g | N | 6sf
      answer: W * cos(be) / sin(al + be) | N
    explain: |
      At C the horizontal pulls cancel, and the vertical pulls add up to the weight.
      W = mg = {m} × {g} = {W}
      Eliminate T~BC~ between T~AC~ cos α = T~BC~ cos β and T~AC~ sin α + T~BC~ sin β = W.
      T~AC~ = W cos β / sin(α + β) = {W} × cos {be} / sin({al} + {be}) = {answer}
    wrong:
      W / (2 * sin(al)): 'That gives each cable half the weight to lift, which holds only for equal angles.'
      W * cos(al) / sin(al + be): 'That is the tension in the flatter cable, BC.'
      W * sin(al): 'That resolves the weight along AC, which works only when the cables are perpendicular.'

  - stem: >-
      On the beam shown, the distributed load rises uniformly from zero at A to
      w = {w} at B. The span is L = {L}, and P = {P} acts at a = {a} beyond B.
      Neglecting the weight of the beam, what is the reaction at B?
    figure: overhanging-beam
    cases:
      204: { w: 8 kN/m, L: 6 m, P: 15 kN, a: 2 m }
      205: { w: 12 kN/m, L: 5 m, P: 20 kN, a: 1.5 m }
      206: { w: 4.5 kN/m, L: 8 m, P: 16 kN, a: 2.5 m }
    work:
      W: w * L / 2 | kN
      x: 2 * L / 3 | m | 5sf
      answer: (W * x + P * (L + a)) / L | kN
    explain: |
      Replace the triangular load by its area acting at its centroid, then take moments about A.
      W = wL / 2 = {w} × {L} / 2 = {W}
      x = 2L / 3 = 2 × {L} / 3 = {x}
      R~B~ = (Wx + P(L + a)) / L = ({W} × {x} + {P} × ({L} + {a})) / {L} = {answer}
    wrong:
      W / 2 + P * (L + a) / L: 'That puts the triangular load at midspan instead of at its centroid.'
      W / 3 + P * (L + a) / L: 'That puts the centroid a third of the span from A; it is a third from the heavy end.'
      2 * W / 3 + P * a / L: 'That measures the arm of P from B while taking moments about A.'

  - stem: >-
      The uniform horizontal boom shown weighs {W}, is L = {L} long and is
      hinged at A. A tie meets it at d = {d} from A, at θ = {th}. What is the
      tension in the tie when P = {P} hangs from the tip?
    figure: boom-and-tie
    cases:
      207: { W: 600 N, L: 4 m, d: 3 m, th: 35°, P: 1500 N }
      208: { W: 450 N, L: 3 m, d: 2.2 m, th: 40°, P: 800 N }
      209: { W: 900 N, L: 5 m, d: 3.5 m, th: 32°, P: 2200 N }
    work:
      M: W * L / 2 + P * L | N·m
      r: d * sin(th) | m | 6sf
      answer: M / r | N
    explain: |
      Take moments about the hinge, so that its unknown reaction drops out.
      Moment of the loads: M = WL / 2 + PL = {W} × {L} / 2 + {P} × {L} = {M}
      Arm of the tie: r = d sin θ = {d} × sin {th} = {r}
      T = M / r = {M} / {r} = {answer}
    wrong:
      M / d: 'That is only the vertical component of the tension.'
      P * L / r: 'That leaves out the weight of the boom.'
      (W + P) * L / r: 'That puts the weight of the boom at its tip instead of at its middle.'

  - stem: >-
      A cable reel of weight {W} and radius r = {r} rests against a step of
      height h = {h}, as shown. What horizontal pull P at its axle just starts
      it over the step?
    figure: reel-at-step
    cases:
      210: { W: 2400 N, r: 60 cm, h: 10 cm }
      211: { W: 3500 N, r: 75 cm, h: 14 cm }
      212: { W: 1600 N, r: 45 cm, h: 8 cm }
    work:
      y: r - h | cm
      x: sqrt(r^2 - y^2) | cm | 5sf
      answer: W * x / y | N
    explain: |
      As the reel lifts, the floor reaction vanishes, so take moments about the edge of the step.
      Arm of P: y = r − h = {r} − {h} = {y}
      Arm of W: x = √(r² − y²) = √({r}² − {y}²) = {x}
      P = Wx / y = {W} × {x} / {y} = {answer}
    wrong:
      W * x / r: 'That takes the radius as the arm of P, but the axle is only {y} above the edge.'
      W * y / x: 'That swaps the arms of the pull and the weight.'
      W * r / y: 'That is the reaction at the edge of the step.'

  - stem: >-
      A forklift weighs {W}. Its center of gravity is {a} behind the front
      axle, and its axles are {L} apart. It holds a load of {P} centered {b}
      ahead of the front axle. On a level floor, what total force do the rear
      wheels carry?
    cases:
      213: { W: 36 kN, a: 0.95 m, L: 1.7 m, P: 16 kN, b: 0.85 m }
      214: { W: 26 kN, a: 0.8 m, L: 1.4 m, P: 11 kN, b: 0.9 m }
      215: { W: 62 kN, a: 1.2 m, L: 2.1 m, P: 33 kN, b: 1.15 m }
    work:
      M1: W * a | kN·m
      M2: P * b | kN·m
      answer: (M1 - M2) / L | kN
    explain: |
      About the front axle, the forklift's weight presses the rear wheels down and the load tends to lift them.
      M~1~ = Wa = {W} × {a} = {M1}
      M~2~ = Pb = {P} × {b} = {M2}
      R = (M~1~ − M~2~) / L = ({M1} − {M2}) / {L} = {answer}
    wrong:
      (M1 + M2) / L: 'That adds the moments, but the load is on the other side of the front axle.'
      M1 / L: 'That is the force on the rear wheels with no load on the forks.'
      (M1 - M2) / a: 'That gives the rear wheels an arm of {a}, but they are {L} from the front axle.'

  - stem: >-
      A {m} pipe lies in the trough between a smooth vertical wall and a smooth
      plane inclined at {th} to the horizontal. What force does the wall exert
      on the pipe? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      216: { m: 75 kg, th: 35° }
      217: { m: 140 kg, th: 25° }
      218: { m: 55 kg, th: 32° }
    work:
      W: m * g | N | 6sf
      N: W / cos(th) | N | 6sf
      answer: N * sin(th) | N
    explain: |
      A smooth surface pushes along its normal, so the incline alone holds up the pipe and the wall balances its sideways push.
      W = mg = {m} × {g} = {W}
      Incline: R~1~ = W / cos θ = {W} / cos {th} = {N}
      Wall: R~2~ = R~1~ sin θ = {N} × sin {th} = {answer}
    wrong:
      W * sin(th): 'That is the force needed parallel to the incline, but the wall pushes horizontally.'
      N: 'That is the force from the inclined plane.'
      W / tan(th): 'That measures the slope of the plane from the vertical.'

  - id: 219
    stem: >-
      A rigid plate is held in equilibrium by exactly three coplanar forces, no
      two of them parallel. What must be true of their lines of action?
    answer: 'They meet at a single point'
    explain: |
      Take moments about the point where two of the lines cross; those two forces have no moment there.
      The third force can have none either, so its line passes through the same point.
    wrong:
      'They are spaced 120° apart': 'That holds only when the three forces are equal in size.'
      'They pass through the centroid': 'The common point can be anywhere, even outside the plate.'
      'They enclose a right triangle': 'The force vectors close a triangle, but lines of action that enclosed one would leave a net moment.'

  - id: 220
    stem: >-
      A transformer hangs at rest from a symmetrical two-leg sling. It is
      rigged again with shorter legs that lie closer to the horizontal. What
      happens to the tension in each leg and to its vertical component?
    answer: 'Tension rises; the vertical component is unchanged'
    explain: |
      Each leg must still lift half the weight, so T sin θ = W/2, with θ measured from the horizontal.
      A smaller θ needs a larger T: at 30° each leg carries a tension equal to the whole weight.
    wrong:
      'Tension rises; the vertical component is smaller': 'The two vertical components must still add up to the weight.'
      'Tension falls; the vertical component is unchanged': 'A flatter leg needs more tension to give the same lift.'
      'Tension falls; the vertical component is smaller': 'With less vertical pull, the sling could not hold the same weight.'

  - id: 221
    stem: >-
      A solid, evenly tapered pole of uniform density balances level from one
      sling. It is then lowered and cut through at the sling point. How do the
      two pieces compare?
    answer: 'The thick piece is shorter and heavier'
    explain: |
      Balance means equal moments about the sling, not equal weights.
      The center of gravity of the thick piece is nearer the sling, so that piece needs more weight to give the same moment.
    wrong:
      'The thick piece is shorter but equal in weight': 'The moments are equal; the weights differ because their arms differ.'
      'The thick piece is longer and heavier': 'The balance point lies nearer the thick end, so that piece is the shorter one.'
      'The thick piece is longer but equal in weight': 'The balance point lies nearer the thick end, and it equalizes moments, not weights.'
