skill: Friction
problems:
  - stem: >-
      A {m} crate on a level floor is pulled by a rope at {th} above the
      horizontal. The coefficient of static friction is {mu}. What pull just
      starts the crate sliding? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      401: { m: 65 kg, th: 25°, mu: 0.40 }
      402: { m: 120 kg, th: 35°, mu: 0.55 }
      403: { m: 95 kg, th: 28°, mu: 0.35 }
    work:
      W: m * g | N | 6sf
      answer: mu * W / (cos(th) + mu * sin(th)) | N
    explain: |
      The upward part of the pull lowers the normal force, so at slipping P cos θ = μ(W − P sin θ).
      W = mg = {m} × {g} = {W}
      P = μW / (cos θ + μ sin θ) = {mu} × {W} / (cos {th} + {mu} × sin {th}) = {answer}
    wrong:
      mu * W / cos(th): 'That keeps the normal force equal to the weight, though the rope lifts part of it.'
      mu * W / (cos(th) - mu * sin(th)): 'That is for a push angled down into the floor, which raises the normal force.'
      mu * W: 'That is the pull needed with a horizontal rope.'

  - stem: >-
      A {W} crate is on a ramp inclined {th} to the horizontal, with a
      coefficient of static friction of {mu}. What is the least force, parallel
      to the ramp, that keeps it from sliding down?
    cases:
      404: { W: 750 N, th: 35°, mu: 0.30 }
      405: { W: 1500 N, th: 28°, mu: 0.25 }
      406: { W: 650 N, th: 40°, mu: 0.45 }
    work:
      D: W * sin(th) | N | 6sf
      f: mu * W * cos(th) | N | 6sf
      answer: D - f | N
    explain: |
      The crate is about to slide down, so friction acts up the ramp and helps to hold it.
      Down the ramp: W sin θ = {W} × sin {th} = {D}
      f = μW cos θ = {mu} × {W} × cos {th} = {f}
      P = W sin θ − f = {D} − {f} = {answer}
    wrong:
      D + f: 'That is the force that starts the crate up the ramp, with friction acting downhill.'
      D: 'That leaves out friction, which holds part of the load.'
      D - mu * W: 'That takes the whole weight as the normal force instead of W cos θ.'

  - stem: >-
      A uniform {L} ladder weighing {w} leans on a smooth wall at θ = {th}, as
      shown. The coefficient of static friction at the floor is {mu}. At what
      distance s along the ladder does a {W} climber make it slip?
    figure: ladder
    cases:
      407: { L: 6 m, w: 200 N, th: 63°, mu: 0.35, W: 700 N }
      408: { L: 5 m, w: 160 N, th: 62°, mu: 0.40, W: 650 N }
      409: { L: 8 m, w: 260 N, th: 70°, mu: 0.28, W: 780 N }
    work:
      H: mu * (W + w) | N
      M: H * L * sin(th) | N·m | 6sf
      Mw: w * L / 2 * cos(th) | N·m | 5sf
      answer: (M - Mw) / (W * cos(th)) | m
    explain: |
      At slipping, the push H of the wall equals the greatest friction at the floor. Take moments about the foot.
      H = μ(W + w) = {mu} × ({W} + {w}) = {H}
      Wall: M~1~ = HL sin θ = {H} × {L} × sin {th} = {M}
      Ladder: M~2~ = w(L/2) cos θ = {w} × ({L} / 2) × cos {th} = {Mw}
      s = (M~1~ − M~2~) / (W cos θ) = ({M} − {Mw}) / ({W} × cos {th}) = {answer}
    wrong:
      mu * L * tan(th): 'That treats the ladder as weightless.'
      (M - Mw) * tan(th) / W: 'That is the height of the climber above the floor, not the distance along the ladder.'
      (mu * W * L * sin(th) - Mw) / (W * cos(th)): 'That leaves the weight of the ladder out of the normal force at the floor.'

  - stem: >-
      A rope makes {n} turns around a fixed round post, with a coefficient of
      static friction of {mu}. A load pulls on one end with {T}. What is the
      least pull on the other end that keeps the rope from slipping?
    cases:
      410: { n: 1.5, mu: 0.25, T: 3000 N }
      411: { n: 1.25, mu: 0.22, T: 1800 N }
      412: { n: 2.5, mu: 0.20, T: 6500 N }
    work:
      b: 2 * pi * n | rad | 6sf
      k: exp(mu * b) | 6sf
      answer: T / k | N
    explain: |
      At slipping, the tight-side tension is e^μβ^ times the slack-side tension, with the wrap angle β in radians.
      β = 2πn = 2π × {n} = {b}
      e^μβ^ = exp({mu} × {b}) = {k}
      T~2~ = T~1~ / e^μβ^ = {T} / {k} = {answer}
    wrong:
      T / exp(mu * pi * n): 'That counts π radians for each turn instead of 2π.'
      T / exp(mu * n): 'That puts the number of turns in the exponent instead of the angle in radians.'
      T / (mu * b): 'That takes the tension ratio as μβ instead of e^μβ^.'

  - stem: >-
      A square-threaded screw jack has a mean thread diameter of {d}, a lead of
      {p} and a coefficient of friction of {mu}. Neglecting collar friction,
      what torque raises a {W} load?
    cases:
      413: { d: 50 mm, p: 8 mm, mu: 0.13, W: 19.5 kN }
      414: { d: 36 mm, p: 6 mm, mu: 0.14, W: 12 kN }
      415: { d: 65 mm, p: 10 mm, mu: 0.12, W: 44 kN }
    work:
      la: atan(p / (pi * d)) | ° | 6sf
      ph: atan(mu) | ° | 6sf
      answer: W * d / 2 * tan(ph + la) | N·m
    explain: |
      A thread is an inclined plane, so raising the load means overcoming the lead angle λ plus the friction angle φ.
      λ = tan^−1^(lead / (πd)) = tan^−1^({p} / (π × {d})) = {la}
      φ = tan^−1^ μ = tan^−1^ {mu} = {ph}
      As 1 kN·mm is 1 N·m, T = W(d/2) tan(φ + λ) = {W} × ({d} / 2) × tan({ph} + {la}) = {answer}
    wrong:
      W * d / 2 * tan(ph - la): 'That is the torque needed to lower the load.'
      W * d / 2 * tan(la): 'That is the torque for a frictionless thread.'
      mu * W * d / 2: 'That covers friction alone and leaves out the lead angle.'

  - stem: >-
      Block A, weighing {WA}, rests on block B, weighing {WB}, and is tied to
      the wall as shown. The coefficient of static friction is {m1} between the
      blocks and {m2} at the floor. What force P just starts B moving?
    figure: stacked-blocks
    cases:
      416: { WA: 200 N, WB: 460 N, m1: 0.25, m2: 0.35 }
      417: { WA: 350 N, WB: 600 N, m1: 0.20, m2: 0.42 }
      418: { WA: 120 N, WB: 380 N, m1: 0.40, m2: 0.30 }
    work:
      f1: m1 * WA | N
      f2: m2 * (WA + WB) | N
      answer: f1 + f2 | N
    explain: |
      B must slide on both of its faces, and the floor carries the weight of both blocks.
      Top: f~1~ = μ~1~W~A~ = {m1} × {WA} = {f1}
      Floor: f~2~ = μ~2~(W~A~ + W~B~) = {m2} × ({WA} + {WB}) = {f2}
      P = f~1~ + f~2~ = {f1} + {f2} = {answer}
    wrong:
      f1 + m2 * WB: 'That leaves the weight of A out of the normal force at the floor.'
      f2: 'That lets A ride along with B, but the cord holds A back.'
      f2 - f1: 'That has the friction from A helping P, but both friction forces oppose the motion of B.'

  - id: 419
    stem: >-
      A 500 N crate rests on a level floor, where the coefficients of friction
      are 0.50 static and 0.36 kinetic. Two workers push it horizontally in the
      same direction, with 90 N and 120 N. What friction force acts on the
      crate?
    answer: '210 N'
    explain: |
      Static friction is only as large as equilibrium needs, up to the limit μ~s~N = 0.50 × 500 N = 250 N.
      The total push is 90 N + 120 N = 210 N. That is below the limit, so the crate stays still and friction equals the push.
    wrong:
      '250 N': 'That is the limit of static friction, reached only when the crate is about to slip.'
      '180 N': 'That is the kinetic friction, but the crate never starts to slide.'
      '40 N': 'That is how much more push would bring the crate to the point of slipping.'

  - id: 420
    stem: >-
      A block starts to slide when the dry plank under it is tilted to 24° from
      the horizontal. A second block of the same material has twice the weight
      and the same contact area. What is its coefficient of static friction on
      that plank?
    answer: '0.445'
    explain: |
      Sliding starts when W sin θ = μW cos θ, so μ = tan θ = tan 24° = 0.445.
      The coefficient belongs to the two surfaces, not to the weight, so both blocks slide at the same tilt.
    wrong:
      '0.890': 'That doubles the coefficient, but it is the friction limit μN that doubles with the weight.'
      '0.223': 'That doubles the normal force in μ = f / N but forgets that the friction limit doubles too.'
      '0.407': 'That is sin 24°, which takes the whole weight as the normal force.'

  - id: 421
    stem: >-
      A tall cabinet on a level floor begins to tip, instead of sliding, when it
      is pushed horizontally. Which change can make it slide without tipping?
    answer: 'Pushing it at a lower point'
    explain: |
      Sliding needs a push of μW at any height. With the weight centered on a base of width b, tipping needs Wb / (2h) at height h.
      Lowering h raises the push needed for tipping until sliding comes first.
    wrong:
      'Pushing it at a higher point': 'A longer arm lets an even smaller push tip it.'
      'Standing it on a rougher floor': 'More friction raises the push needed for sliding, so tipping still comes first.'
      'Building up the push more slowly': 'The push still reaches the tipping value before the sliding value.'
