skill: Load flow
problems:
  - stem: >-
      Slack bus 1, at {V1}∠0°, feeds bus 2 through a line of impedance {z} with
      no charging. The load at bus 2 is {S}. All values are in per unit.
      Starting from V~2~ = 1∠0°, what is V~2~ after one Gauss-Seidel iteration?
    close: true
    cases:
      1401: { V1: 1.04, z: 0.02 + j0.08, S: 0.9 + j0.4 }
      1402: { V1: 1.02, z: 0.03 + j0.10, S: 0.7 + j0.3 }
      1403: { V1: 1.05, z: 0.02 + j0.06, S: 1.4 + j0.8 }
    work:
      Sc: conj(S) | rect
      dV: z * Sc | rect
      answer: V1 - dV | pu | rect | 3dp
    explain: |
      The update is V~2~ = [(P~2~ − jQ~2~)/V~2~* − Y~21~V~1~] / Y~22~, in which a load is a negative injection.
      Here Y~22~ = −Y~21~ = 1/z and the old V~2~ is 1, so V~2~ = V~1~ − z(P~load~ − jQ~load~).
      z(P~load~ − jQ~load~) = {z} × {Sc} = {dV}
      V~2~ = {V1} − {dV} = {answer}
    wrong:
      V1 + dV: 'That enters the load as a positive injection, as if it were a generator.'
      V1 - z * S: 'That uses P + jQ where the current needs its conjugate.'
      1 - dV: 'That gives the slack bus the starting value of 1 too, but it stays at {V1}.'

  - stem: >-
      A system has {N} buses. Generators hold the voltage at {G} of them, and
      one of these is the slack bus. The rest are load buses. How many rows has
      the Jacobian of a Newton-Raphson load flow in polar form?
    close: true
    cases:
      1404: { N: 30, G: 6 }
      1405: { N: 57, G: 7 }
      1406: { N: 85, G: 16 }
    work:
      a: N - 1
      b: N - G
      answer: a + b
    explain: |
      There is one row for each unknown: an angle at every bus but the slack, and a magnitude at every load bus.
      Unknown angles = {N} − 1 = {a}
      Unknown magnitudes = {N} − {G} = {b}
      Rows = {a} + {b} = {answer}
    wrong:
      2 * (N - 1): 'That includes magnitudes at the generator buses, where they are specified.'
      2 * N: 'That counts an angle and a magnitude at every bus, known or not.'
      N + b: 'That includes the angle of the slack bus, which is the fixed reference.'

  - stem: >-
      In the network shown, lines a, b and c have reactances of {xa}, {xb} and
      {xc} pu. The loads are {P2} at bus 2 and {P3} at bus 3. By the DC load-flow
      approximation, what power flows in line a?
    figure: three-bus
    cases:
      1407: { xa: 0.10, xb: 0.25, xc: 0.08, P2: 120 MW, P3: 90 MW }
      1408: { xa: 0.12, xb: 0.20, xc: 0.15, P2: 65 MW, P3: 170 MW }
      1409: { xa: 0.06, xb: 0.16, xc: 0.09, P2: 140 MW, P3: 110 MW }
    work:
      X: xa + xb + xc
      F2: P2 * (xb + xc) / X | MW | 6sf
      F3: P3 * xb / X | MW | 6sf
      answer: F2 + F3 | MW
    explain: |
      The DC model is linear, so take one load at a time. Each divides between its two paths inversely as their reactances.
      Σx = {xa} + {xb} + {xc} = {X}
      For bus 2: P~2~(x~b~ + x~c~) / Σx = {P2} × ({xb} + {xc}) / {X} = {F2}
      For bus 3: P~3~x~b~ / Σx = {P3} × {xb} / {X} = {F3}
      P~a~ = {F2} + {F3} = {answer}
    wrong:
      F2: 'That leaves out the part of the bus 3 load that travels by lines a and c.'
      (P2 + P3) * xb / (xa + xb): 'That puts lines a and b directly in parallel, ignoring the reactance of line c.'
      P2 + F3: 'That sends all of the bus 2 load by line a, although part arrives by lines b and c.'

  - stem: >-
      Bus 2 has scheduled generation P~G~ = {Pg} and load P~D~ = {Pd}. Its one line,
      of reactance {X} and no resistance, goes to bus 1 at {V1}∠0°. The present
      estimate of V~2~ is {V2}∠{d}. With all values in per unit, what is the real-power
      mismatch at bus 2, scheduled minus calculated?
    cases:
      1410: { Pg: 1.5, Pd: 0.4, X: 0.12, V1: 1.02, V2: 1.04, d: 5° }
      1411: { Pg: 2.2, Pd: 0.7, X: 0.09, V1: 1.03, V2: 1.05, d: 6° }
      1412: { Pg: 1.2, Pd: 0.3, X: 0.16, V1: 1.04, V2: 1.02, d: 4° }
    work:
      Ps: Pg - Pd | pu
      Pc: V1 * V2 * sin(d) / X | pu | 5sf
      answer: Ps - Pc | pu | 3dp
    explain: |
      The mismatch compares the net scheduled injection with the power that the estimated voltages send into the network.
      P~sch~ = P~G~ − P~D~ = {Pg} − {Pd} = {Ps}
      P~calc~ = V~2~V~1~ sin δ~2~ / X = {V2} × {V1} × sin {d} / {X} = {Pc}
      ΔP = {Ps} − {Pc} = {answer}
    wrong:
      Pg - Pc: 'That leaves the local load out of the scheduled injection.'
      Ps + Pc: 'That reverses the calculated flow, but bus 2 leads and so sends power out.'
      Ps - sin(d) / X: 'That takes both voltage magnitudes as 1.0 pu.'

  - stem: >-
      A solved load flow on a {Sb} base gives V~1~ = {V1} and V~2~ = {V2}. The
      line between these buses has R = {R} and X = {X}, with no charging. What
      is its real-power loss?
    const: { Sb: 100 MVA }
    cases:
      1413: { V1: 1.03∠0° pu, V2: 0.98∠-6° pu, R: 0.02 pu, X: 0.09 pu }
      1414: { V1: 1.05∠0° pu, V2: 0.99∠-8° pu, R: 0.04 pu, X: 0.15 pu }
      1415: { V1: 1.02∠0° pu, V2: 0.97∠-4° pu, R: 0.03 pu, X: 0.07 pu }
    work:
      dV: abs(V1 - V2) | pu | 6sf
      I: dV / hypot(R, X) | pu | 6sf
      answer: I^2 * R * Sb | MW | 2dp
    explain: |
      The phasor difference of the bus voltages drives the line current. In per unit, I²R is already the three-phase loss.
      |V~1~ − V~2~| = |{V1} − {V2}| = {dV}
      I = |V~1~ − V~2~| / √(R² + X²) = {dV} / √({R}² + {X}²) = {I}
      P~loss~ = I²R × S~base~ = {I}² × {R} × {Sb} = {answer}
    wrong:
      3 * I^2 * R * Sb: 'That multiplies by 3, although the base is already three-phase.'
      (abs(V1) - abs(V2))^2 / (R^2 + X^2) * R * Sb: 'That subtracts the voltage magnitudes and ignores the angle between them.'
      I^2 * X * Sb: 'That is I²X, the reactive power absorbed by the line.'

  - id: 1416
    stem: >-
      Why does a load-flow study leave the real power of one generator bus, the
      slack bus, unspecified?
    answer: 'The losses are unknown until it is solved'
    explain: |
      Generation must equal load plus losses, and the losses depend on the currents that the study has yet to find.
      One bus is left free to make up the balance, and its voltage serves as the angle reference.
    wrong:
      'The frequency is unknown until it is solved': 'An ordinary load flow assumes steady operation at rated frequency.'
      'The loads are unknown until it is solved': 'The loads are input data.'
      'The cheapest unit is unknown until it is solved': 'Costs play no part in an ordinary load flow.'

  - id: 1417
    stem: >-
      During a load-flow solution, a generator would need more than its maximum
      reactive power to hold its scheduled voltage. How is its bus treated in
      the next iteration?
    answer: 'P and Q are held, and |V| may fall'
    explain: |
      A generator bus normally has P and |V| specified, with Q as a result.
      At the limit it can no longer regulate, so it becomes a PQ bus with Q at the maximum and |V| as an unknown.
    wrong:
      'P and |V| are held, and Q may rise further': 'That solution would need reactive power that the generator cannot supply.'
      'Q and |V| are held, and P may be reduced': 'The scheduled real power is kept; it is the voltage that is given up.'
      '|V| and δ are held, and P and Q may vary': 'That makes a second slack bus, with no limit on its reactive power.'

  - id: 1418
    stem: >-
      For the load flow of a large grid, how does the Newton-Raphson method
      compare with the Gauss-Seidel method?
    answer: 'Fewer iterations, with more work in each'
    explain: |
      Newton-Raphson converges quadratically, typically in three to five iterations whatever the size of the grid.
      Each iteration must form a Jacobian and solve a linear system, whereas Gauss-Seidel makes many cheap sweeps.
    wrong:
      'Fewer iterations, with less work in each': 'Forming and factoring the Jacobian costs more than a Gauss-Seidel sweep.'
      'More iterations, with less work in each': 'That describes Gauss-Seidel, which converges linearly.'
      'More iterations, with more work in each': 'The derivatives in the Jacobian cut the number of iterations sharply.'

  - id: 1419
    stem: >-
      A fast decoupled load flow works well on a 230 kV grid but converges
      poorly on a 13.2 kV rural network. Which feature of the rural network is
      the usual cause?
    answer: 'Its high ratio of resistance to reactance'
    explain: |
      The method assumes that real power depends on angles and reactive power on voltage magnitudes.
      That holds when X far exceeds R. With small conductors the neglected cross terms are no longer small.
    wrong:
      'Its high ratio of reactance to resistance': 'That is the condition under which decoupling works best.'
      'Its small angles between adjacent buses': 'Small angle differences are one of the assumptions of the method.'
      'Its small line-charging susceptance': 'The method does not rely on charging, and omits it from the angle equations.'

  - id: 1420
    stem: >-
      A planner screens hundreds of single-line outages with a DC load flow.
      Which problem can this screening not reveal?
    answer: 'Low voltage at a load bus'
    explain: |
      The DC model sets every voltage magnitude to 1.0 pu and drops resistance and reactive power.
      It gives angles and real-power flows quickly, but voltage problems need a full AC solution.
    wrong:
      'Excess real power on a line': 'Real-power flows are the main result of the DC model.'
      'A wide angle across a tie': 'Bus angles are the unknowns that the DC model solves for.'
      'Reversed flow in a branch': 'The sign of the angle difference shows the direction of real power.'
