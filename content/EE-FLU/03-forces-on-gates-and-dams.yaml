skill: Forces on gates and dams
problems:
  - stem: >-
      A circular gate {D} in diameter lies in a dam face that slopes at {th} to
      the horizontal. Its highest point is {h} vertically below the water
      surface, and its back is dry. With water weighing {w}, what is the force
      of the water on the gate?
    const: { w: 9.81 kN/m³ }
    cases:
      301: { D: 1.8 m, th: 55°, h: 2.4 m }
      302: { D: 2.4 m, th: 60°, h: 1.5 m }
      303: { D: 1.5 m, th: 58°, h: 1.9 m }
    work:
      r: D / 2 | m
      hc: h + r * sin(th) | m | 6sf
      A: pi * r^2 | m² | 6sf
      answer: w * hc * A | kN | 1dp
    explain: |
      The force on a plane surface is the pressure at its centroid times its area.
      r = D / 2 = {D} / 2 = {r}
      h~c~ = h + r sin θ = {h} + {r} × sin {th} = {hc}
      A = πr² = π × {r}² = {A}
      F = γh~c~A = {w} × {hc} × {A} = {answer}
    wrong:
      w * (h + r) * A: 'That puts the center a full radius below the top, as if the gate were vertical.'
      w * h * A: 'That uses the pressure at the highest point instead of at the centroid.'
      w * (h + r * cos(th)) * A: 'That uses cos θ for the vertical drop, but the slope is measured from the horizontal.'

  - stem: >-
      A vertical triangular gate is {a} tall, with its apex pointing down. Its
      horizontal top edge is {d} below the surface of the water on one side. How
      far below the surface is the center of pressure?
    cases:
      304: { a: 2.5 m, d: 0.6 m }
      305: { a: 3.2 m, d: 0.9 m }
      306: { a: 1.7 m, d: 0.4 m }
    work:
      hc: d + a / 3 | m | 5sf
      ec: a^2 / (18 * hc) | m
      answer: hc + ec | m | 2dp
    explain: |
      The center of pressure lies e = I~c~ / (Ah~c~) below the centroid. For a triangle of height a, I~c~ = ba³/36 and A = ba/2.
      h~c~ = d + a / 3 = {d} + {a} / 3 = {hc}
      e = a² / (18h~c~) = {a}² / (18 × {hc}) = {ec}
      h~p~ = h~c~ + e = {hc} + {ec} = {answer}
    wrong:
      hc: 'That is the depth of the centroid, but the resultant acts lower because pressure grows with depth.'
      hc + a^2 / (6 * hc): 'That uses ba³/12, the second moment about the top edge instead of the centroid.'
      d + 2 * a / 3 + a^2 / (18 * (d + 2 * a / 3)): 'That puts the centroid two thirds of the way down, as for a triangle with its apex up.'

  - stem: >-
      The vertical rectangular gate shown is {b} wide and hinged along its top
      edge, with d = {d} and a = {a}. Water weighs {w}. What horizontal force P
      at the bottom edge just keeps the gate closed?
    figure: hinged-gate
    const: { w: 9.81 kN/m³ }
    cases:
      307: { b: 1.5 m, d: 1.4 m, a: 2.2 m }
      308: { b: 2.5 m, d: 2.1 m, a: 3.0 m }
      309: { b: 1.2 m, d: 1.3 m, a: 1.6 m }
    work:
      hc: d + a / 2 | m
      F: w * hc * a * b | kN | 6sf
      s: a / 2 + a^2 / (12 * hc) | m | 6sf
      answer: F * s / a | kN | 1dp
    explain: |
      About the hinge, the moment of P balances that of the water force F, which acts at the center of pressure, s below the hinge.
      h~c~ = d + a / 2 = {d} + {a} / 2 = {hc}
      F = γh~c~ab = {w} × {hc} × {a} × {b} = {F}
      s = a / 2 + a² / (12h~c~) = {a} / 2 + {a}² / (12 × {hc}) = {s}
      P = Fs / a = {F} × {s} / {a} = {answer}
    wrong:
      F / 2: 'That places the water force at the centroid instead of the center of pressure.'
      F * 2 / 3: 'That places the water force two thirds down the gate, which needs the hinge to be at the surface.'
      F * (d + s) / a: 'That measures the arm of the water force from the surface instead of from the hinge.'

  - stem: >-
      The corner AB of the open water tank shown is a quarter circle of radius
      R = {R}, and d = {d}. The tank extends {b} at right angles to the drawing.
      With water weighing {w}, what is the resultant force of the water on AB?
    figure: curved-corner
    const: { w: 9.81 kN/m³ }
    cases:
      310: { R: 1.2 m, d: 1.8 m, b: 3.0 m }
      311: { R: 1.5 m, d: 2.2 m, b: 4.0 m }
      312: { R: 0.8 m, d: 1.4 m, b: 2.5 m }
    work:
      FH: w * (d + R / 2) * R * b | kN | 6sf
      FV: w * (R * d + pi * R^2 / 4) * b | kN | 6sf
      answer: hypot(FH, FV) | kN | 1dp
    explain: |
      The horizontal component is the force on the vertical projection of the curve. The vertical component is the weight of the water above it.
      F~H~ = γ(d + R/2)Rb = {w} × ({d} + {R} / 2) × {R} × {b} = {FH}
      F~V~ = γ(Rd + πR²/4)b = {w} × ({R} × {d} + π × {R}² / 4) × {b} = {FV}
      F = √(F~H~² + F~V~²) = √({FH}² + {FV}²) = {answer}
    wrong:
      FH + FV: 'That adds the two components directly, although they are at right angles.'
      FV: 'That is the vertical component alone.'
      hypot(FH, w * pi * R^2 / 4 * b): 'That weighs the water in the quarter circle but not the water above the level of A.'

  - stem: >-
      A concrete dam of rectangular section, {H} high and {B} thick, holds back
      water {h} deep. Concrete weighs {wc} and water {w}. With no uplift or
      tailwater, what is the factor of safety against overturning about the toe?
    const: { w: 9.81 kN/m³, wc: 23.5 kN/m³, b: 1 m }
    cases:
      313: { H: 6.0 m, B: 3.2 m, h: 5.2 m }
      314: { H: 4.5 m, B: 2.6 m, h: 3.8 m }
      315: { H: 8.0 m, B: 4.4 m, h: 7.1 m }
    work:
      W: wc * B * H * b | kN | 6sf
      F: w * h^2 * b / 2 | kN | 5sf
      MR: W * B / 2 | kN·m | 5sf
      MO: F * h / 3 | kN·m | 5sf
      answer: MR / MO | 2dp
    explain: |
      Compare the moments about the toe for a length b = {b} of dam. The water thrust acts a third of the depth above the base.
      W = γ~c~BHb = {wc} × {B} × {H} × {b} = {W}
      F = γh²b / 2 = {w} × {h}² × {b} / 2 = {F}
      Righting moment = WB / 2 = {W} × {B} / 2 = {MR}
      Overturning moment = Fh / 3 = {F} × {h} / 3 = {MO}
      Factor of safety = {MR} / {MO} = {answer}
    wrong:
      MR / (F * h / 2): 'That places the water thrust at half the depth.'
      MR / (F * 2 * h / 3): 'That uses 2h/3 as the arm, which is the distance from the surface, not from the base.'
      MR / (F * H / 3): 'That takes the arm of the thrust as a third of the height of the dam instead of the water.'

  - id: 316
    stem: >-
      A vertical intake gate, dry on its downstream side, is already fully
      submerged. As the reservoir rises further, how does the center of pressure
      move on the gate?
    answer: 'Up, toward the centroid'
    explain: |
      The center of pressure lies I~c~ / (Ah~c~) below the centroid.
      Extra depth adds a uniform pressure, so the load becomes more even and that offset shrinks toward zero.
    wrong:
      'Down, away from the centroid': 'Its depth below the surface grows, but its offset from the centroid shrinks.'
      'Up, away from the centroid': 'It cannot pass the centroid, since the pressure is still greatest at the bottom.'
      'Down, toward the centroid': 'It starts below the centroid, not above it.'

  - id: 317
    stem: >-
      The face of a radial spillway gate is a circular arc centered on its
      pivot. Why can a fairly small hoist raise it against a large water load?
    answer: 'The water force has no moment about the pivot'
    explain: |
      Pressure acts at right angles to a surface, and every normal to a circular arc passes through its center.
      The pivot takes the water load, leaving the hoist to overcome the gate's weight and friction.
    wrong:
      'The curved face cancels the horizontal water force': 'The horizontal force equals that on a flat gate of the same vertical projection.'
      'The water force has no vertical component': 'A curved face generally has one; what matters is the line of the resultant.'
      'The curved face lowers the pressure of the water': 'Static pressure depends on depth, not on the shape of the surface.'

  - id: 318
    stem: >-
      A row of drain holes is drilled into the foundation of a concrete gravity
      dam, just downstream of its grout curtain. How do the drains make the dam
      more stable?
    answer: 'They lower the uplift pressure on its base'
    explain: |
      Water seeping under a dam presses up on the base and cancels part of the dam's weight.
      Drains relieve that pressure, so more of the weight resists sliding and overturning.
    wrong:
      'They lower the thrust on its upstream face': 'That thrust is set by the depth of the reservoir.'
      'They lower the rate of seepage into the rock': 'Drains shorten the seepage path, so they tend to draw more flow, not less.'
      'They lower the silt pressure against its heel': 'Silt settles in the reservoir, out of reach of the foundation drains.'
