skill: Pipe systems and minor losses
problems:
  - stem: >-
      A pipe {L} long, with a bore of {D} and a Darcy friction factor of {f},
      joins two open tanks whose levels differ by {H}. Both ends are submerged.
      The entrance and a valve have loss coefficients of {Ke} and {Kv}. Counting
      every loss, with g = {g}, what is the velocity in the pipe?
    const: { g: 9.81 m/s², Ke: 0.5 }
    cases:
      1001: { L: 45 m, D: 0.15 m, f: 0.022, H: 4.2 m, Kv: 2.4 }
      1002: { L: 30 m, D: 0.10 m, f: 0.024, H: 2.8 m, Kv: 4.5 }
      1003: { L: 80 m, D: 0.25 m, f: 0.018, H: 5.5 m, Kv: 1.8 }
    work:
      Kf: f * L / D
      K: Kf + Ke + Kv + 1
      answer: sqrt(2 * g * H / K) | m/s | 2dp
    explain: |
      The difference in level equals the sum of the losses, including one whole velocity head at the submerged exit.
      K~pipe~ = fL / D = {f} × {L} / {D} = {Kf}
      ΣK = pipe + entrance + valve + exit = {Kf} + {Ke} + {Kv} + 1 = {K}
      v = √(2gH / ΣK) = √(2 × {g} × {H} / {K}) = {answer}
    wrong:
      sqrt(2 * g * H / (K - 1)): 'That leaves out the velocity head lost at the exit.'
      sqrt(2 * g * H / Kf): 'That counts pipe friction alone, but minor losses matter in so short a pipe.'
      sqrt(2 * g * H / (K - Kf)): 'That counts the minor losses but not the friction of the pipe.'

  - stem: >-
      Water of {rho} flows at {v1} in a level pipe whose bore then enlarges
      abruptly from {D1} to {D2}. Allowing for the expansion loss, by how much
      does the pressure rise across the enlargement?
    const: { rho: 1000 kg/m³ }
    cases:
      1004: { v1: 4.3 m/s, D1: 100 mm, D2: 150 mm }
      1005: { v1: 3.7 m/s, D1: 150 mm, D2: 250 mm }
      1006: { v1: 3.4 m/s, D1: 250 mm, D2: 400 mm }
    work:
      v2: v1 * (D1 / D2)^2 | m/s | 5sf
      pi0: rho * (v1^2 - v2^2) / 2 | Pa | 6sf
      pl: rho * (v1 - v2)^2 / 2 | Pa | 6sf
      answer: pi0 - pl | Pa | 0dp
    explain: |
      Slowing the water raises its pressure, but eddies waste the velocity head of the difference v~1~ − v~2~.
      v~2~ = v~1~(D~1~ / D~2~)² = {v1} × ({D1} / {D2})² = {v2}
      Ideal rise = ρ(v~1~² − v~2~²) / 2 = {rho} × ({v1}² − {v2}²) / 2 = {pi0}
      Loss = ρ(v~1~ − v~2~)² / 2 = {rho} × ({v1} − {v2})² / 2 = {pl}
      Δp = ideal rise − loss = {pi0} − {pl} = {answer}
    wrong:
      pi0: 'That is the rise with no loss, as in a perfect diffuser.'
      pl: 'That is the pressure lost to eddies, not the net rise.'
      pi0 + pl: 'That adds the loss to the ideal rise instead of subtracting it.'

  - stem: >-
      Two pipes in parallel share {Q} of water and have the same friction
      factor. Pipe A is {LA} long with a bore of {DA}, and pipe B is {LB} long
      with a bore of {DB}. Neglecting minor losses, what does pipe B carry?
    cases:
      1007: { Q: 140 L/s, LA: 900 m, DA: 250 mm, LB: 400 m, DB: 150 mm }
      1008: { Q: 210 L/s, LA: 1100 m, DA: 300 mm, LB: 500 m, DB: 200 mm }
      1009: { Q: 85 L/s, LA: 600 m, DA: 200 mm, LB: 340 m, DB: 150 mm }
    work:
      k: sqrt((DA / DB)^5 * LB / LA) | 5sf
      answer: Q / (1 + k) | L/s | 1dp
    explain: |
      Parallel pipes lose the same head, so LQ²/D^5^ is equal for both. Let k = Q~A~ / Q~B~.
      k = √((D~A~ / D~B~)^5^ × L~B~ / L~A~) = √(({DA} / {DB})^5^ × {LB} / {LA}) = {k}
      Q~B~ = Q / (1 + k) = {Q} / (1 + {k}) = {answer}
    wrong:
      Q / (1 + (DA / DB)^2): 'That shares the flow by area, as if the two velocities were equal.'
      Q / (1 + (DA / DB)^2.5): 'That ignores the difference in length.'
      Q / (1 + k^2): 'That omits the square root, dividing the flow like current between two resistors.'

  - stem: >-
      A water line is {L1} of pipe with a bore of {D1} in series with {L2} of
      pipe with a bore of {D2}. With one friction factor throughout and no minor
      losses, what length of the larger pipe alone would lose the same head at
      the same flow?
    cases:
      1010: { L1: 500 m, D1: 300 mm, L2: 220 m, D2: 200 mm }
      1011: { L1: 340 m, D1: 200 mm, L2: 120 m, D2: 150 mm }
      1012: { L1: 800 m, D1: 250 mm, L2: 450 m, D2: 200 mm }
    work:
      Le: L2 * (D1 / D2)^5 | m | 5sf
      answer: L1 + Le | m | 0dp
    explain: |
      Pipes in series carry the same flow and their losses add. At a given flow, each loss varies as L/D^5^.
      Equivalent of the smaller pipe = L~2~(D~1~ / D~2~)^5^ = {L2} × ({D1} / {D2})^5^ = {Le}
      L = L~1~ + equivalent = {L1} + {Le} = {answer}
    wrong:
      L1 + L2 * (D1 / D2)^4: 'That scales the velocity head, by the fourth power, but forgets the D in L/D.'
      L1 + L2 * (D1 / D2)^2: 'That scales the length by the ratio of the areas, as for an electrical conductor.'
      Le: 'That replaces the smaller pipe but leaves out the larger pipe already there.'

  - id: 1013
    stem: >-
      A pipe draws water from the side of a large tank. For the same bore and
      flow, which form of entrance loses the most head?
    answer: 'A pipe end jutting into the tank'
    explain: |
      Entrance loss arises as the stream contracts just inside the pipe and then expands again.
      Water must turn back around a projecting lip, so it contracts the most, giving K of about 0.8 to 1.
    wrong:
      'A square edge flush with the wall': 'The wall guides the approach, so K is about 0.5.'
      'A smoothly rounded bell mouth': 'This nearly removes the contraction, so K is about 0.04.'
      'An opening with its edge beveled off': 'A bevel eases the turn, so it loses less than a square edge.'

  - id: 1014
    stem: >-
      In a Hardy Cross analysis of a water network, the trial flows already
      balance at every junction. What do the repeated corrections drive toward
      zero?
    answer: 'The net head loss around each loop'
    explain: |
      A junction can have just one head, so the signed losses around a closed loop must cancel.
      This mirrors Kirchhoff's voltage law. Iteration is needed because loss is not proportional to flow.
    wrong:
      'The sum of the flows around each loop': 'Flows balance at junctions, and they need not cancel around a loop.'
      'The velocity differences within each loop': 'Pipes in one loop can have quite different velocities.'
      'The head difference between junctions': 'Without such differences, no water would flow.'

  - id: 1015
    stem: >-
      Pipes from three open reservoirs meet at one junction. The water levels
      are 90 m in A, 70 m in B and 40 m in C. The junction is at elevation 50 m
      and has a pressure head of 26 m. Neglecting velocity heads, how does the
      water flow?
    answer: 'A feeds both B and C'
    explain: |
      Water flows toward the lower hydraulic grade, which is elevation plus pressure head.
      At the junction that is 50 m + 26 m = 76 m: below the level of A but above those of B and C.
    wrong:
      'A and B both feed C': 'That compares the levels with the 50 m elevation, leaving out the pressure head.'
      'A feeds C while B is idle': 'That needs the grade at the junction to be exactly 70 m.'
      'A feeds B while C is idle': 'The grade at the junction is 36 m above C, so water must flow to C.'
