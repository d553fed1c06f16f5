skill: Crashing and resources
problems:
  - stem: >-
      A job consists of activity A followed by B. A takes {tA} days for {cA}, or
      {uA} days fully crashed for {kA}. B takes {tB} days for {cB}, or {uB} days
      fully crashed for {kB}. Costs vary linearly between these limits. What is
      the least added cost of saving {n} days?
    cases:
      601: { tA: 12, cA: ₱140000, uA: 9, kA: ₱158000, tB: 15, cB: ₱90000, uB: 11, kB: ₱134000, n: 5 }
      602: { tA: 20, cA: ₱260000, uA: 15, kA: ₱295000, tB: 14, cB: ₱180000, uB: 10, kB: ₱228000, n: 7 }
      603: { tA: 16, cA: ₱210000, uA: 12, kA: ₱242000, tB: 18, cB: ₱150000, uB: 13, kB: ₱215000, n: 6 }
    work:
      sA: (kA - cA) / (tA - uA) | ₱
      sB: (kB - cB) / (tB - uB) | ₱
      dA: tA - uA
      dB: n - dA
      answer: dA * sA + dB * sB | ₱
    explain: |
      Shorten the critical activity with the lowest cost slope (added cost per day saved) first, up to its limit.
      Slope~A~ = ({kA} − {cA}) / ({tA} − {uA}) = {sA} a day
      Slope~B~ = ({kB} − {cB}) / ({tB} − {uB}) = {sB} a day
      A gives {tA} − {uA} = {dA} days, and B the other {n} − {dA} = {dB} days.
      Added cost = {dA} × {sA} + {dB} × {sB} = {answer}
    wrong:
      n * sA: 'That takes all {n} days from A, which can give just {dA}.'
      kB - cB + (n - (tB - uB)) * sA: 'That crashes B fully first, although each day from B costs more.'
      kA - cA + kB - cB: 'That crashes both fully and saves more days than are needed.'

  - stem: >-
      In the network shown, B takes {B} days and C takes {C} days. Each day cut
      costs {sA} for A, {sB} for B and {sC} for C. Each of these can be cut by up
      to {n} days, but D is fixed. What is the least cost of finishing {n} days
      sooner?
    figure: two-paths
    cases:
      604: { B: 18, C: 16, sA: ₱9000, sB: ₱7000, sC: ₱4500, n: 5 }
      605: { B: 24, C: 20, sA: ₱11500, sB: ₱8000, sC: ₱5500, n: 6 }
      606: { B: 28, C: 25, sA: ₱15000, sB: ₱12000, sC: ₱7000, n: 7 }
    work:
      g: B - C
      r: n - g
      both: sB + sC | ₱
      answer: g * sB + r * min(sA, both) | ₱
    explain: |
      Cut the cheapest critical activity until another path becomes critical; after that, both paths must be shortened.
      Days from B alone = B − C = {B} − {C} = {g}
      B and C together then cost {sB} + {sC} = {both} a day, so A at {sA} is cheaper.
      Days from A = {n} − {g} = {r}
      Cost = {g} × {sB} + {r} × {sA} = {answer}
    wrong:
      n * sB: 'That takes every day from B, but after {g} days the path through C governs.'
      n * sC: 'That cuts the cheapest activity, C, which is not on the critical path.'
      g * sB + r * sC: 'That cuts C alone once the paths are equal, leaving the path through B as long as before.'

  - id: 607
    stem: >-
      Site overhead on a project runs at ₱10,000 a day, and there is no bonus or
      penalty. Successive days can be cut from the schedule at added direct costs
      of ₱4,000, ₱7,000, ₱9,000, ₱12,000 and ₱16,000. How many days should be cut
      for the lowest total cost?
    answer: '3 days'
    explain: |
      Crashing raises direct cost and lowers indirect cost, so it pays while a day costs less than the overhead it saves.
      The first three days gain ₱6,000, ₱3,000 and ₱1,000; the fourth would lose ₱2,000.
    wrong:
      '5 days': 'That still beats no crashing, but the last two days lose ₱8,000 between them.'
      '4 days': 'The average cost is below ₱10,000 a day, but the fourth day itself loses money.'
      '2 days': 'That stops too soon, since the third day still saves ₱1,000.'

  - id: 608
    stem: >-
      To recover lost time, a manager starts installing cable trays while their
      layout drawings are still being finished. No crews or overtime are added.
      What is this technique, and what is its usual price?
    answer: 'Fast tracking; a greater risk of rework'
    explain: |
      Fast tracking overlaps activities that were planned in sequence, so work proceeds on information that may change.
      Crashing keeps the sequence and buys time with more resources.
    wrong:
      'Fast tracking; a higher hourly labor cost': 'No overtime or extra shift is used, so labor rates are unchanged.'
      'Schedule crashing; a greater risk of rework': 'Crashing shortens activities by adding resources, and none were added.'
      'Schedule crashing; a higher hourly labor cost': 'That describes buying time with overtime, not overlapping the work.'

  - id: 609
    stem: >-
      An early-start schedule needs 30 electricians in one week and 10 in the
      next. The planner must even out this demand without moving the completion
      date. What should she do?
    answer: 'Delay noncritical activities within their float'
    explain: |
      Resource smoothing moves work out of the peaks and into the troughs.
      An activity can move by as much as its total float before the completion date is affected.
    wrong:
      'Delay critical activities until after the peak': 'Critical activities have no float, so the completion date would move.'
      'Stretch critical activities with smaller crews': 'A longer critical activity makes a longer project.'
      'Start noncritical activities a week earlier': 'In an early-start schedule they already begin as soon as their predecessors allow.'

  - stem: >-
      A contractor must install {N} luminaires in {d} working days of {H} hours.
      Each takes {h} labor-hours of productive work, and {u} of the time on site
      is productive. What is the least number of electricians needed?
    const: { H: 8 }
    cases:
      610: { N: 900, d: 15, h: 1.4, u: 80% }
      611: { N: 1250, d: 18, h: 1.5, u: 75% }
      612: { N: 640, d: 12, h: 1.2, u: 70% }
    work:
      W: N * h
      each: d * H * u
      n: W / each | 2dp
      answer: ceil(n)
    explain: |
      Crew size is the work content divided by the productive hours that one worker supplies.
      Work = {N} × {h} = {W} labor-hours
      Hours per worker = {d} × {H} × {u} = {each}
      Crew = {W} / {each} = {n}, rounded up to {answer}
    wrong:
      ceil(W / (d * H)): 'That counts every hour on site as productive.'
      ceil(W * u / (d * H)): 'That multiplies the work by {u} instead of dividing by it.'
      floor(n): 'That rounds down, which leaves work unfinished at the deadline.'

  - stem: >-
      The bar chart shows the schedule of a wiring job. While in progress, A
      needs {A} electricians, B needs {B}, C needs {C}, D needs {D} and E needs
      {E}. The contractor has {R}. If no activity is moved, how many more are
      needed at the peak?
    figure: bar-chart
    cases:
      613: { A: 4, B: 6, C: 3, D: 12, E: 5, R: 11 }
      614: { A: 5, B: 4, C: 6, D: 13, E: 8, R: 12 }
      615: { A: 6, B: 9, C: 4, D: 14, E: 7, R: 15 }
    work:
      p1: A + B + C
      p2: B + D
      p3: D + E
      answer: max(p1, p2, p3) - R
    explain: |
      Demand at any time is the sum of the crews whose bars overlap. The first and last two weeks need fewer than the weeks beside them.
      From 2 to 4: A + B + C = {A} + {B} + {C} = {p1}
      From 4 to 6: B + D = {B} + {D} = {p2}
      From 6 to 8: D + E = {D} + {E} = {p3}
      Shortage = max({p1}, {p2}, {p3}) − {R} = {answer}
    wrong:
      p1 - R: 'That takes the period with the most bars, which is not the one with the most workers.'
      B + D + E - R: 'That overlaps B with E, but B ends just as E starts.'
      A + B + C + D + E - R: 'That adds all five crews, although workers move on as activities end.'
