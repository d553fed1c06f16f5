skill: Transient stability
problems:
  - stem: >-
      A generator delivers P~m~ = {Pm} to an infinite bus on the power-angle
      curve shown, whose peak is {Pmax}. A fault cuts its output to zero, and the
      same curve applies after clearing. What is the critical clearing angle?
    figure: equal-area
    cases:
      1401: { Pm: 0.90 pu, Pmax: 1.65 pu }
      1402: { Pm: 0.80 pu, Pmax: 1.75 pu }
      1403: { Pm: 0.95 pu, Pmax: 1.6 pu }
      1404: { Pm: 0.85 pu, Pmax: 1.3 pu }
    work:
      d0: asin(Pm / Pmax) | ° | 6sf
      dr: d0 | rad | 5sf
      c: (pi - 2 * dr) * sin(d0) - cos(d0) | 5sf
      answer: acos(c) | ° | 1dp
    explain: |
      At the critical angle, area A~1~ equals all the area A~2~ available up to δ~max~ = π − δ~0~.
      δ~0~ = sin^−1^(P~m~ / P~max~) = sin^−1^({Pm} / {Pmax}) = {d0} = {dr}
      cos δ~c~ = (π − 2δ~0~) sin δ~0~ − cos δ~0~ = (π − 2 × {dr}) × sin {d0} − cos {d0} = {c}
      δ~c~ = cos^−1^({c}) = {answer}
    wrong:
      pi - d0: 'That is δ~max~, the farthest that the rotor may swing after clearing.'
      acos(-c): 'That subtracts the two terms of cos δ~c~ in the wrong order.'
      answer - d0: 'That is how far the rotor advances during the fault, not the angle that it reaches.'

  - stem: >-
      A {f} generator with H = {H} delivers {Pm} at a rotor angle of {d0}. A
      fault cuts its output to zero. If the critical clearing angle is {dc}, what
      is the critical clearing time?
    const: { f: 60 Hz }
    cases:
      1405: { H: 5 MJ/MVA, Pm: 0.9 pu, d0: 28°, dc: 82.4° }
      1406: { H: 3.5 MJ/MVA, Pm: 0.8 pu, d0: 35°, dc: 73.6° }
      1407: { H: 6.5 MJ/MVA, Pm: 0.85 pu, d0: 24°, dc: 88.7° }
    work:
      al: bare(180 * f * Pm / H) | °/s² | 6sf
      answer: sqrt(2 * (dc - d0) / al) | s | 3dp
    explain: |
      With no output the acceleration is constant, so the angle grows as δ = δ~0~ + ½αt².
      α = 180fP~m~ / H = 180 × {f} × {Pm} / {H} = {al}
      t = √(2(δ~c~ − δ~0~) / α) = √(2 × ({dc} − {d0}) / {al}) = {answer}
    wrong:
      sqrt(2 * dc / al): 'That starts the rotor from zero angle instead of from δ~0~.'
      sqrt((dc - d0) / al): 'That leaves the ½ out of ½αt².'
      bare(2 * (dc - d0) / al): 'That is t², before the square root is taken.'

  - stem: >-
      The power-angle curves shown peak at {P1} before a fault, {P2} during it
      and {P3} after it is cleared. The mechanical input stays at P~m~ = {Pm}.
      What is the critical clearing angle?
    figure: three-curves
    cases:
      1408: { P1: 2.1 pu, P2: 0.5 pu, P3: 1.4 pu, Pm: 0.9 pu }
      1409: { P1: 1.9 pu, P2: 0.55 pu, P3: 1.3 pu, Pm: 0.85 pu }
      1410: { P1: 2.3 pu, P2: 0.6 pu, P3: 1.55 pu, Pm: 0.95 pu }
    work:
      d0: asin(Pm / P1) | ° | 5sf
      dm: pi - asin(Pm / P3) | ° | 6sf
      D: dm - d0 | rad | 6sf
      c: (Pm * D + P3 * cos(dm) - P2 * cos(d0)) / (P3 - P2)
      answer: acos(c) | ° | 1dp
    explain: |
      Equal areas give cos δ~c~ = [P~m~(δ~max~ − δ~0~) + P~after~ cos δ~max~ − P~during~ cos δ~0~] / (P~after~ − P~during~).
      δ~0~ = sin^−1^(P~m~ / P~before~) = sin^−1^({Pm} / {P1}) = {d0}
      δ~max~ = 180° − sin^−1^(P~m~ / P~after~) = 180° − sin^−1^({Pm} / {P3}) = {dm}
      δ~max~ − δ~0~ = ({dm} − {d0}) × π / 180° = {D}
      cos δ~c~ = ({Pm} × {D} + {P3} × cos {dm} − {P2} × cos {d0}) / ({P3} − {P2}) = {c}
      δ~c~ = cos^−1^({c}) = {answer}
    wrong:
      acos((Pm * D + P3 * cos(dm)) / P3): 'That ignores the power still transferred during the fault.'
      asin(Pm / P3): 'That is the angle at which the rotor finally settles after clearing.'
      dm: 'That is δ~max~, the limit of the swing on the curve after clearing.'

  - stem: >-
      A generator emf of {E} lies behind {Xa} from bus F, which is {Xb} from an
      infinite bus at {V}. All impedances are reactances. Seen from F,
      X~2~ = {X2} and X~0~ = {X0}. What is the peak of the power-angle curve
      during a bolted line-to-ground fault at F?
    cases:
      1411: { E: 1.15 pu, Xa: 0.40 pu, Xb: 0.25 pu, V: 1.02 pu, X2: 0.14 pu, X0: 0.09 pu }
      1412: { E: 1.20 pu, Xa: 0.35 pu, Xb: 0.30 pu, V: 0.98 pu, X2: 0.15 pu, X0: 0.10 pu }
      1413: { E: 1.25 pu, Xa: 0.45 pu, Xb: 0.20 pu, V: 1.03 pu, X2: 0.13 pu, X0: 0.07 pu }
    work:
      Xf: X2 + X0 | pu
      X: Xa + Xb + Xa * Xb / Xf | pu | 6sf
      answer: E * V / X | pu
    explain: |
      In the positive-sequence network, the fault is a shunt at F. A wye-delta conversion then gives the transfer reactance.
      X~F~ = X~2~ + X~0~ = {X2} + {X0} = {Xf}
      X = X~a~ + X~b~ + X~a~X~b~ / X~F~ = {Xa} + {Xb} + {Xa} × {Xb} / {Xf} = {X}
      P~max~ = EV / X = {E} × {V} / {X} = {answer}
    wrong:
      E * V / (Xa + Xb + Xa * Xb / parallel(X2, X0)): 'That puts X~2~ and X~0~ in parallel, as for a double line-to-ground fault.'
      E * V / (Xa + Xb + Xa * Xb / X2): 'That uses X~2~ alone as the shunt, as for a line-to-line fault.'
      E * V / (Xa + Xb + Xf): 'That puts the fault reactance in series with the line instead of in shunt.'

  - stem: >-
      A generator on an infinite bus delivers P~0~ = {P0} on the power-angle
      curve shown, whose peak is {Pmax}. Its mechanical input suddenly steps up
      to P~1~, and the undamped rotor swings out to δ~2~ = {d2}. What is P~1~?
    figure: input-step
    cases:
      1414: { P0: 0.25 pu, Pmax: 1.4 pu, d2: 100° }
      1415: { P0: 0.30 pu, Pmax: 1.25 pu, d2: 105° }
      1416: { P0: 0.20 pu, Pmax: 1.5 pu, d2: 96° }
    work:
      d0: asin(P0 / Pmax) | ° | 5sf
      D: d2 - d0 | rad | 6sf
      answer: Pmax * (cos(d0) - cos(d2)) / D | pu
    explain: |
      The rotor stops advancing when A~2~ = A~1~, so P~1~ equals the average height of the curve between δ~0~ and δ~2~.
      δ~0~ = sin^−1^(P~0~ / P~max~) = sin^−1^({P0} / {Pmax}) = {d0}
      δ~2~ − δ~0~ = ({d2} − {d0}) × π / 180° = {D}
      P~1~ = P~max~(cos δ~0~ − cos δ~2~) / (δ~2~ − δ~0~) = {Pmax} × (cos {d0} − cos {d2}) / {D} = {answer}
    wrong:
      Pmax * sin(d2): 'That is the output at the end of the swing, where the rotor has overshot its new balance.'
      (P0 + Pmax * sin(d2)) / 2: 'That averages the outputs at the two ends of the swing, as if the curve were straight.'
      answer - P0: 'That is the size of the step, not the new input.'

  - id: 1417
    stem: >-
      In the equal-area diagram shown, a fault begins at δ~0~ and is cleared at
      δ~c~. The rotor swings on to δ~max~. At which angle is its speed highest?
    figure: equal-area
    answer: 'At δ~c~, where the fault is cleared'
    explain: |
      Area A~1~ stands for the kinetic energy gained while the input exceeds the output.
      The rotor gains speed until clearing lifts the output above P~m~, and gives that energy back over A~2~.
    wrong:
      'At δ~max~, where the swing ends': 'The angle is greatest there, but the speed is back to synchronous.'
      'At 90°, where the output peaks': 'The deceleration is greatest there, and the rotor has been slowing since clearing.'
      'At δ~0~, where the fault begins': 'Acceleration starts there, but inertia keeps the speed from jumping.'

  - id: 1418
    stem: >-
      A stability study shows that the critical clearing time for a fault near a
      generating plant is too short. Which change would lengthen it?
    answer: 'Adding series capacitors to the outgoing lines'
    explain: |
      A lower transfer reactance raises the power-angle curve.
      The rotor then starts from a smaller angle and has more decelerating area after the fault, so it can accelerate for longer.
    wrong:
      'Running the units at a higher megawatt output': 'That raises both the starting angle and the acceleration during the fault.'
      'Running the units with weaker field excitation': 'A lower emf lowers the power-angle curve and shrinks the decelerating area.'
      'Fitting faster breakers to the outgoing lines': 'That shortens the actual clearing time, which helps, but leaves the critical time unchanged.'

  - id: 1419
    stem: >-
      In the classical model for a first-swing stability study, how is each
      generator represented?
    answer: 'Constant emf behind transient reactance, with constant input'
    explain: |
      The first swing lasts about a second or less. The damper currents have died away, but the field flux linkage has barely changed.
      The governor and turbine are too slow to alter the input much in that time.
    wrong:
      'Constant emf behind synchronous reactance, with constant input': 'Synchronous reactance applies in the steady state, after the field transient has ended.'
      'Constant emf behind transient reactance, with input tracking output': 'If the input tracked the output, there would be no accelerating power and no swing.'
      'Constant emf behind synchronous reactance, with input tracking output': 'That describes a slow change of load, as in a steady-state study.'
