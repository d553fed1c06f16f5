skill: Economic dispatch
problems:
  - stem: >-
      Two units have fuel costs, in pesos per hour, of C~1~ = {b1}P~1~ +
      {c1}P~1~² and C~2~ = {b2}P~2~ + {c2}P~2~², plus fixed terms, with P in MW.
      Neglecting losses and limits, what should unit 1 generate when the demand
      is {D} MW?
    cases:
      1501: { b1: 2400, c1: 2.5, b2: 2750, c2: 3.5, D: 380 }
      1502: { b1: 3100, c1: 1.8, b2: 3500, c2: 2.9, D: 520 }
      1503: { b1: 2800, c1: 4.5, b2: 3200, c2: 6.2, D: 240 }
    work:
      m1: 2 * c1
      m2: 2 * c2
      answer: bare((b2 - b1 + m2 * D) / (m1 + m2)) | MW
    explain: |
      The total cost is least when the units run at equal incremental cost dC/dP.
      dC~1~/dP~1~ = {b1} + {m1}P~1~, and dC~2~/dP~2~ = {b2} + {m2}P~2~
      Equating them, with P~2~ = {D} − P~1~: P~1~ = ({b2} − {b1} + {m2} × {D}) / ({m1} + {m2}) = {answer}
    wrong:
      bare((b2 - b1 + c2 * D) / (c1 + c2)): 'That drops the factor 2 when differentiating P².'
      bare(D - (b2 - b1 + m2 * D) / (m1 + m2)): 'That is the output of unit 2.'
      bare(m2 * D / (m1 + m2)): 'That shares the demand by the squared terms alone, ignoring the cheaper linear term of unit 1.'

  - stem: >-
      Three units have incremental costs of {b1} + {m1}P~1~, {b2} + {m2}P~2~ and
      {b3} + {m3}P~3~, in ₱/MWh with P in MW. Unit 1 cannot exceed {Pm} MW; the
      others have ample range. Neglecting losses, what is the system incremental
      cost at a demand of {D} MW?
    cases:
      1504: { b1: 2000, m1: 4, b2: 2600, m2: 8, b3: 2900, m3: 10, Pm: 200, D: 560 }
      1505: { b1: 2200, m1: 3, b2: 3000, m2: 5, b3: 3300, m3: 8, Pm: 300, D: 780 }
      1506: { b1: 1800, m1: 6, b2: 2700, m2: 12, b3: 3100, m3: 16, Pm: 150, D: 390 }
    work:
      L1: bare(b1 + m1 * Pm) | ₱/MWh | 0dp
      R: D - Pm
      answer: bare((R + b2 / m2 + b3 / m3) / (1 / m2 + 1 / m3)) | ₱/MWh | 0dp
    explain: |
      A unit that is still the cheapest at its maximum stays there, and the units that are free to move set λ.
      Unit 1 at its limit: {b1} + {m1} × {Pm} = {L1}
      The others supply {D} − {Pm} = {R} MW, so (λ − {b2}) / {m2} + (λ − {b3}) / {m3} = {R}
      λ = ({R} + {b2} / {m2} + {b3} / {m3}) / (1/{m2} + 1/{m3}) = {answer}
      This exceeds {L1}, which confirms that unit 1 belongs at its limit.
    wrong:
      bare((D + b1 / m1 + b2 / m2 + b3 / m3) / (1 / m1 + 1 / m2 + 1 / m3)): 'That ignores the limit and loads unit 1 beyond {Pm} MW.'
      L1: 'That is the incremental cost of unit 1, which cannot supply the next megawatt.'
      bare((L1 + 2 * (R + b2 / m2 + b3 / m3) / (1 / m2 + 1 / m3)) / 3): 'That averages the incremental costs of all three units, including the one at its limit.'

  - stem: >-
      In the system shown, the line loss in MW is {B}P~1~², with P~1~ in MW. At
      the economic dispatch, plant 1 generates {P} MW at an incremental cost of
      {IC}, and neither plant is at a limit. What is the incremental cost of
      plant 2?
    figure: two-plants
    cases:
      1507: { B: 0.0004, P: 180, IC: ₱3200/MWh }
      1508: { B: 0.0002, P: 290, IC: ₱2850/MWh }
      1509: { B: 0.0005, P: 130, IC: ₱4100/MWh }
    work:
      dL: 2 * B * P
      L1: 1 / (1 - dL) | 6sf
      answer: IC * L1 | ₱/MWh | 0dp
    explain: |
      With losses, incremental cost times penalty factor is equal for all plants. Plant 2 is at the load, so its factor is 1.
      ∂P~L~/∂P~1~ = 2BP~1~ = 2 × {B} × {P} = {dL}
      L~1~ = 1 / (1 − ∂P~L~/∂P~1~) = 1 / (1 − {dL}) = {L1}
      IC~2~ = L~1~ × IC~1~ = {L1} × {IC} = {answer}
    wrong:
      IC / (1 - B * P): 'That uses the average loss per megawatt, BP~1~, instead of the incremental loss 2BP~1~.'
      IC * (1 - dL): 'That divides by the penalty factor instead of multiplying.'
      IC * (1 - B * P): 'That multiplies the cost by the efficiency of the line.'

  - stem: >-
      Two units with incremental costs of {b1} + {m1}P~1~ and {b2} + {m2}P~2~,
      in ₱/MWh with P in MW, each generate {P} MW. Neglecting losses and limits,
      how much is saved by dispatching the same total economically?
    cases:
      1510: { b1: 2500, m1: 4, b2: 2800, m2: 6, P: 160 }
      1511: { b1: 3000, m1: 3, b2: 3240, m2: 5, P: 220 }
      1512: { b1: 2700, m1: 7, b2: 3100, m2: 9, P: 120 }
    work:
      g: bare(b2 + m2 * P - b1 - m1 * P) | ₱/MWh | 0dp
      dP: bare(g / (m1 + m2)) | MW
      answer: g * dP / 2 | ₱/h | 0dp
    explain: |
      Each megawatt moved to unit 1 saves the gap between the incremental costs, and that gap shrinks steadily to zero.
      Gap at the start = ({b2} + {m2} × {P}) − ({b1} + {m1} × {P}) = {g}
      Shift that closes it: ΔP = {g} / ({m1} + {m2}) = {dP}
      Saving = gap × ΔP / 2 = {g} × {dP} / 2 = {answer}
    wrong:
      g * dP: 'That applies the starting gap to the whole shift, although it narrows to zero.'
      bare((b2 + m2 * (P - dP / 2)) * dP): 'That is the fall in the cost of unit 2, before the rise in the cost of unit 1.'
      bare(g * (g / m1) / 2): 'That closes the gap by the slope of unit 1 alone, although the incremental cost of unit 2 falls too.'

  - stem: >-
      A coal unit has a heat input of H = {a} + {b}P + {c}P², in GJ/h with P in
      MW. Its coal yields {hv} and costs {pr}. What is its incremental fuel cost
      at {P} MW?
    cases:
      1513: { a: 420, b: 7.9, c: 0.0025, hv: 24 GJ/t, pr: ₱6600/t, P: 230 }
      1514: { a: 210, b: 8.4, c: 0.006, hv: 21 GJ/t, pr: ₱5250/t, P: 110 }
      1515: { a: 760, b: 7.5, c: 0.0012, hv: 25 GJ/t, pr: ₱7800/t, P: 480 }
    work:
      F: pr / hv | ₱/GJ | 0dp
      h: bare(b + 2 * c * P) | GJ/MWh
      answer: F * h | ₱/MWh | 0dp
    explain: |
      The incremental cost is the slope of the input-output curve times the price of heat.
      Price of heat = ({pr}) / ({hv}) = {F}
      dH/dP = {b} + 2 × {c} × {P} = {h}
      Incremental cost = {h} × {F} = {answer}
    wrong:
      bare(F * (a / P + b + c * P)): 'That is the average cost, from H/P instead of the slope.'
      bare(F * (b + c * P)): 'That drops the factor 2 when differentiating P².'
      bare(F * b): 'That leaves out the squared term, so it holds at zero output.'

  - id: 1516
    stem: >-
      Two running units are within their limits, and losses are negligible. Unit
      A has an average cost of ₱3.20/kWh and an incremental cost of ₱3.90/kWh.
      For unit B these are ₱4.10/kWh and ₱3.40/kWh. Which action minimizes the
      total cost with both running?
    answer: 'Shift load to B until the incremental costs match'
    explain: |
      A kilowatt-hour taken off A saves ₱3.90, and making it on B costs ₱3.40.
      The saving continues until the incremental costs meet. Average costs include no-load costs that a shift does not alter.
    wrong:
      'Shift load to A until the incremental costs match': 'More load on A raises its incremental cost and widens the gap.'
      'Shift load to A until the average costs match': 'A is cheaper on average, but its next kilowatt-hour is the dearer one.'
      'Shift load to B until the average costs match': 'The direction is right, but the saving ends when the slopes of the cost curves are equal.'

  - id: 1517
    stem: >-
      Which consideration belongs to unit commitment but not to the economic
      dispatch of a single hour?
    answer: 'The start-up cost of each unit'
    explain: |
      Unit commitment decides which units run in each hour, so it weighs start-up costs and minimum up and down times.
      Economic dispatch then shares the load among the units that are already on line.
    wrong:
      'The fuel-cost curve of each unit': 'Dispatch works directly from the slopes of these curves.'
      'The output limits of each unit': 'Dispatch must keep every running unit between its limits.'
      'The losses in the network': 'Dispatch includes them through penalty factors.'

  - id: 1518
    stem: >-
      A cheap area exports to a costly area over one tie, which is now at its
      limit. Demand in the costly area keeps growing. With losses neglected,
      what happens to the marginal cost of energy?
    answer: 'It rises in the importing area alone'
    explain: |
      While the tie has room, one incremental cost serves the whole system.
      Once it is congested, each added megawatt must come from dearer local units, so the two areas have different marginal costs.
    wrong:
      'It rises in the exporting area alone': 'The exporting units can send no more, so their output and incremental cost stay put.'
      'It rises equally in the two areas': 'A common marginal cost needs spare capacity on the tie.'
      'It stays the same in the two areas': 'The added demand moves the local units up their incremental cost curves.'
