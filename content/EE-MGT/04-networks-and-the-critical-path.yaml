skill: Networks and the critical path
problems:
  - stem: >-
      In the activity-on-node network shown, all links are finish-to-start. The
      durations in days are A = {A}, B = {B}, C = {C}, D = {D}, E = {E} and
      F = {F}. What is the shortest time in which the project can be finished?
    figure: six-activities
    cases:
      401: { A: 4, B: 5, C: 8, D: 9, E: 7, F: 3 }
      402: { A: 3, B: 6, C: 9, D: 12, E: 5, F: 4 }
      403: { A: 5, B: 7, C: 12, D: 10, E: 8, F: 6 }
      404: { A: 6, B: 8, C: 11, D: 14, E: 9, F: 4 }
    work:
      P1: A + B + D + F
      P2: A + B + E + F
      P3: A + C + E + F
      answer: max(P1, P2, P3)
    choice: '{answer} days'
    explain: |
      Every path must be completed, so the longest one, the critical path, sets the duration.
      A-B-D-F = {A} + {B} + {D} + {F} = {P1} days
      A-B-E-F = {A} + {B} + {E} + {F} = {P2} days
      A-C-E-F = {A} + {C} + {E} + {F} = {P3} days
      T = max({P1}, {P2}, {P3}) = {answer} days
    wrong:
      min(P1, P2, P3): 'That is the shortest path, and work on the other paths would be unfinished.'
      A + B + C + D + E + F: 'That adds all six durations, as if nothing ran in parallel.'
      A + C + D + F: 'That takes the longer activity of each parallel pair, but D does not follow C.'

  - stem: >-
      In the activity-on-node network shown, the durations in days are A = {A},
      B = {B}, C = {C}, D = {D} and E = {E}. The project is to finish as early as
      possible. What is the total float of B?
    figure: shared-predecessor
    cases:
      405: { A: 7, B: 4, C: 17, D: 10, E: 5 }
      406: { A: 9, B: 5, C: 19, D: 13, E: 6 }
      407: { A: 7, B: 3, C: 18, D: 14, E: 8 }
    work:
      T: max(A + D, B + D, B + E, C + E)
      LF: min(T - D, T - E)
      answer: LF - B
    choice: '{answer} days'
    explain: |
      Total float is latest finish minus earliest finish, and the latest finish must suit every successor.
      T = longest path = max({A} + {D}, {B} + {D}, {B} + {E}, {C} + {E}) = {T} days
      LF~B~ = min(T − D, T − E) = min({T} − {D}, {T} − {E}) = {LF}
      TF~B~ = LF~B~ − EF~B~ = {LF} − {B} = {answer} days
    wrong:
      T - E - B: 'That uses the latest start of E, but D must start sooner.'
      LF: 'That is the latest finish of B, before its earliest finish is subtracted.'
      T - B: 'That lets B run to the end of the project, leaving no time for its successors.'

  - stem: >-
      In the activity-on-node network shown, the durations in days are A = {A},
      B = {B}, C = {C}, D = {D} and E = {E}. What is the free float of C?
    figure: three-branches
    cases:
      408: { A: 5, B: 6, C: 8, D: 4, E: 22 }
      409: { A: 7, B: 4, C: 6, D: 3, E: 23 }
      410: { A: 6, B: 9, C: 11, D: 5, E: 28 }
    work:
      ES: max(A + B, C)
      answer: ES - C
    choice: '{answer} days'
    explain: |
      Free float is how long an activity can slip without delaying the earliest start of its successor.
      C starts at time zero, so EF~C~ = {C}
      ES~D~ = max(A + B, C) = max({A} + {B}, {C}) = {ES}
      FF~C~ = ES~D~ − EF~C~ = {ES} − {C} = {answer} days
    wrong:
      E - D - C: 'That is the total float of C, and using all of it would delay the start of D.'
      E - D - ES: 'That is the interfering float, the part of the total float that C shares with D.'
      E - C: 'That measures to the end of the project instead of to the earliest start of D.'

  - id: 411
    stem: >-
      In the activity-on-arrow network shown, the dashed arrows are dummies.
      Which is the full list of activities that must be finished before E can
      start?
    figure: two-dummies
    answer: 'A and B'
    explain: |
      A dummy uses no time or resources, but carries a dependency in the direction of its arrow.
      E leaves event 3, which is reached by B and, through the dummy from event 2, by A.
    wrong:
      'B alone': 'That ignores the dummy that enters event 3.'
      'B and C': 'The lower dummy leaves event 3, so it makes F wait, not E.'
      'A, B and C': 'C ends at event 4, and no arrow leads from there to event 3.'

  - stem: >-
      In the activity-on-arrow network shown, the dashed arrow is a dummy. The
      durations in days are A = {A}, B = {B}, C = {C}, D = {D}, E = {E} and
      F = {F}. Work may start at day 0, and event 6 must be reached by day {T}.
      What is the latest allowable time of event 2?
    figure: arrow-network
    cases:
      412: { A: 5, B: 7, C: 6, D: 11, E: 4, F: 6, T: 30 }
      413: { A: 9, B: 6, C: 8, D: 12, E: 7, F: 9, T: 36 }
      414: { A: 7, B: 12, C: 13, D: 10, E: 6, F: 17, T: 45 }
    work:
      L4: T - E
      L5: T - F
      L3: L5 - D
      answer: min(L4 - C, L3)
    choice: 'Day {answer}'
    explain: |
      The backward pass takes the smallest result over all arrows that leave an event, dummies included.
      L~4~ = L~6~ − E = {T} − {E} = {L4}
      L~5~ = L~6~ − F = {T} − {F} = {L5}
      L~3~ = L~5~ − D = {L5} − {D} = {L3}
      L~2~ = min(L~4~ − C, L~3~) = min({L4} − {C}, {L3}) = {answer}
    wrong:
      L4 - C: 'That ignores the dummy, through which D also waits for event 2.'
      A: 'That is the earliest time of event 2, from the forward pass.'
      L3 - A: 'That is the latest start of A, but event 2 marks its finish.'

  - stem: >-
      The precedence diagram has start-to-start (SS), finish-to-finish (FF) and
      finish-to-start (FS) links, with lags of x = {x}, y = {y} and z = {z} days.
      The durations in days are A = {A}, B = {B}, C = {C} and D = {D}. What is
      the least project duration?
    figure: lagged-links
    cases:
      415: { A: 9, B: 12, C: 7, D: 6, x: 3, y: 2, z: 4 }
      416: { A: 14, B: 18, C: 10, D: 6, x: 5, y: 3, z: 2 }
      417: { A: 16, B: 20, C: 12, D: 5, x: 4, y: 2, z: 7 }
    work:
      EB: x + B
      EC: EB + y
      answer: EC + z + D
    choice: '{answer} days'
    explain: |
      Each lag runs between the two ends that its link names, so SS and FF links let activities overlap.
      EF~B~ = ES~A~ + x + B = 0 + {x} + {B} = {EB}
      EF~C~ = EF~B~ + y = {EB} + {y} = {EC}
      A and C are short enough to fit within this time.
      T = EF~C~ + z + D = {EC} + {z} + {D} = {answer} days
    wrong:
      A + B + C + D + x + y + z: 'That treats all three links as finish-to-start.'
      x + B + y + C + z + D: 'That starts C after the lag y, but the link governs the finish of C.'
      A + x + B + y + z + D: 'That counts the lag x from the finish of A instead of from its start.'

  - stem: >-
      A project has two separate paths: a critical one of {T} days and another of
      {P} days. Trenching and cable laying both lie on the shorter path.
      Trenching overruns by {a} days and cable laying by {b} days. How long does
      the project now take?
    cases:
      418: { T: 42, P: 34, a: 5, b: 7 }
      419: { T: 56, P: 45, a: 9, b: 8 }
      420: { T: 35, P: 26, a: 4, b: 8 }
    work:
      TF: T - P
      P2: P + a + b
      answer: max(T, P2)
    choice: '{answer} days'
    explain: |
      Total float is shared along a path: what one activity uses is lost to the next.
      Float of the shorter path = {T} − {P} = {TF} days
      Its new length = {P} + {a} + {b} = {P2} days
      T = longest path = max({T}, {P2}) = {answer} days
    wrong:
      T: 'That gives each activity its own {TF} days of float, but the two share them.'
      T + a + b: 'That adds both overruns to the critical path, ignoring the float.'
      T + max(a, b): 'That delays the project by the larger overrun, but the two add up and the float absorbs part of their sum.'

  - id: 421
    stem: >-
      A schedule is updated, with the backward pass starting from the contract
      completion date. The critical path now shows a total float of −6 days. What
      does this mean?
    answer: 'The path must be cut by 6 days to meet the contract date'
    explain: |
      Total float is the latest allowable date minus the earliest achievable date.
      It turns negative when the remaining work cannot fit before an imposed deadline.
    wrong:
      'The path can slip by 6 days and still meet the contract date': 'That would be a float of +6 days.'
      'Each activity on the path must be shortened by 6 days': 'Float belongs to the whole path, so 6 days in all must be recovered.'
      'The path is 6 days shorter than the next longest path': 'The critical path is the longest, and its float is measured against the deadline.'

  - id: 422
    stem: >-
      A planner who wants to overlap work looks for discretionary dependencies in
      a schedule. Which of these links is one?
    answer: 'Wiring the second floor before wiring the third'
    explain: |
      A discretionary dependency is a preferred order, which the team is free to change.
      Mandatory dependencies come from the physical nature of the work, or from law or contract.
    wrong:
      'Curing the pad before setting the transformer on it': 'The concrete must gain strength first, so the link is mandatory.'
      'Digging the trench before laying the duct bank in it': 'The work cannot physically be done in another order.'
      'Getting the permit before excavating a public road': 'That is imposed from outside, and the team cannot waive it.'

  - id: 423
    stem: >-
      A switchgear delivery will be a week late. Why is a plain Gantt (bar)
      chart, unlike a network diagram, a poor tool for finding the effect on the
      completion date?
    answer: 'It does not show which activities depend on others'
    explain: |
      A plain bar chart places each activity against a calendar, which makes it easy to read.
      Tracing a delay takes the logical links between activities, from which float and the critical path follow.
    wrong:
      'It does not show how long each activity will take': 'The length of each bar is its duration.'
      'It does not show which activities run concurrently': 'Bars that cover the same dates show concurrent work.'
      'It does not show when each activity should start': 'The left end of each bar is its planned start.'
