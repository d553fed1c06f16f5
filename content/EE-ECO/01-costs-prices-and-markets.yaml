skill: Costs, prices and markets
problems:
  - stem: >-
      A maker of emergency lights can sell D units a month at a price of
      p = {a} − {b}D pesos. Fixed cost is {F} a month and variable cost is {v} a
      unit. What is the greatest monthly profit it can earn?
    cases:
      101: { a: 900, b: 0.25, F: ₱150000, v: ₱240 }
      102: { a: 1500, b: 0.4, F: ₱210000, v: ₱440 }
      103: { a: 640, b: 0.2, F: ₱96000, v: ₱180 }
    work:
      D: bare((a - v) / (2 * b))
      p: bare(a - b * D) | ₱
      answer: (p - v) * D - F | ₱
    explain: |
      Profit peaks where marginal revenue, a − 2bD for a price a − bD, equals the variable cost v.
      D = (a − v) / (2b) = ({a} − {v}) / (2 × {b}) = {D} units
      p = a − bD = {a} − {b} × {D} = {p}
      Profit = (p − v)D − fixed cost = ({p} − {v}) × {D} − {F} = {answer}
    wrong:
      bare((a / 2 - v) * a / (2 * b) - F): 'That is the profit at the volume that gives the most revenue, a/(2b).'
      (p - v) * D: 'That leaves out the fixed cost.'
      p * D - F: 'That deducts the fixed cost from revenue but not the variable cost.'

  - stem: >-
      A {S1} transformer cost {C} when the equipment cost index was {I1}. The
      index is now {I2}. With a cost-capacity exponent of {x}, what is the
      estimated cost today of a similar {S2} unit?
    cases:
      104: { S1: 100 kVA, C: ₱210000, I1: 124, I2: 161, x: 0.65, S2: 250 kVA }
      105: { S1: 50 kVA, C: ₱118000, I1: 140, I2: 196, x: 0.7, S2: 167 kVA }
      106: { S1: 150 kVA, C: ₱295000, I1: 112, I2: 153, x: 0.6, S2: 500 kVA }
    work:
      C1: C * I2 / I1 | ₱ | 2dp
      answer: C1 * (S2 / S1)^x | ₱
    explain: |
      Cost follows the index in direct proportion, and follows size raised to the cost-capacity exponent.
      Old size today: C~1~ = C × I~2~ / I~1~ = {C} × {I2} / {I1} = {C1}
      C~2~ = C~1~(S~2~ / S~1~)^x^ = {C1} × ({S2} / {S1})^{x}^ = {answer}
    wrong:
      C1 * (S2 / S1): 'That scales cost in direct proportion to size, with no economy of scale.'
      C * (S2 / S1)^x: 'That is the larger unit at the old price level.'
      C * (I2 / I1 * (S2 / S1))^x: 'That applies the exponent to the index ratio as well as to the size ratio.'

  - stem: >-
      A crew wires its first control panel in {T}. The time for each panel
      follows a learning curve of {s}. How long will panel number {n} take?
    cases:
      107: { T: 40 h, s: 85%, n: 6 }
      108: { T: 64 h, s: 90%, n: 7 }
      109: { T: 28 h, s: 80%, n: 5 }
    work:
      d: s
      b: log10(d) / log10(2) | 5sf
      answer: T * n^b | h | 1dp
    explain: |
      On a learning curve, the time for one unit falls to {s} of its value whenever the unit number doubles.
      b = log s / log 2 = log {d} / log 2 = {b}
      T~n~ = T~1~n^b^ = {T} × {n}^{b}^ = {answer}
    wrong:
      T * s^(n - 1): 'That applies the learning rate at every panel instead of at every doubling.'
      T * s: 'That applies the learning rate once, which gives the second panel.'
      T * n^log10(s): 'That takes the exponent as log {d} without dividing by log 2.'

  - stem: >-
      When the price of an LED lamp rises from {p1} to {p2}, monthly sales fall
      from {Q1} to {Q2} lamps. By the midpoint method, what is the magnitude of
      the price elasticity of demand?
    cases:
      110: { p1: ₱200, p2: ₱250, Q1: 5000, Q2: 3400 }
      111: { p1: ₱120, p2: ₱160, Q1: 8200, Q2: 7000 }
      112: { p1: ₱280, p2: ₱350, Q1: 2600, Q2: 2280 }
    work:
      Qm: (Q1 + Q2) / 2
      pm: (p1 + p2) / 2 | ₱
      dQ: (Q1 - Q2) / Qm | 5sf
      dp: (p2 - p1) / pm | 5sf
      answer: dQ / dp | 2dp
    explain: |
      Elasticity is the relative change in quantity over the relative change in price. The midpoint method bases each on its average, here {Qm} lamps and {pm}.
      ΔQ / Q = ({Q1} − {Q2}) / {Qm} = {dQ}
      Δp / p = ({p2} − {p1}) / {pm} = {dp}
      E = (ΔQ / Q) / (Δp / p) = {dQ} / {dp} = {answer}
    wrong:
      ((Q1 - Q2) / Q1) / ((p2 - p1) / p1): 'That bases both changes on the starting values instead of the averages.'
      dp / dQ: 'That puts the relative change in price over the relative change in quantity.'
      ((Q1 - Q2) / Q2) / ((p2 - p1) / p2): 'That bases both changes on the final values instead of the averages.'

  - id: 113
    stem: >-
      A firm will store project materials in a warehouse that it owns and could
      otherwise lease out. What should an economy study charge the project for
      the space?
    answer: 'The rent that the firm gives up'
    explain: |
      Using a resource one way forgoes its best other use, and that lost benefit is its opportunity cost.
      It belongs in the study although no cash is paid and the books never record it.
    wrong:
      'The yearly depreciation of the building': 'Depreciation spreads a past outlay, and is the same whoever uses the space.'
      'Nothing, since no cash is paid out': 'The firm still loses income that it would have had without the project.'
      'A share of the original construction cost': 'That cost is sunk: no choice made now can change it.'

  - id: 114
    stem: >-
      Many small hydro plants on an island can sell their energy to just one
      utility, which therefore has power over the price. What market structure
      do the plants face?
    answer: 'Monopsony'
    explain: |
      Markets are classed by the number of sellers and buyers.
      With many sellers and a single buyer, the sellers have nowhere else to go, so the buyer can hold the price down.
    wrong:
      'Monopoly': 'A monopoly has one seller, but here the sellers are many.'
      'Oligopsony': 'An oligopsony has a few buyers, not just one.'
      'Bilateral monopoly': 'A bilateral monopoly has one seller facing one buyer.'

  - id: 115
    stem: >-
      Why do economists call the distribution of electricity in a town a natural
      monopoly?
    answer: 'One network serves the town more cheaply than two could'
    explain: |
      Poles, lines and substations are a large fixed cost, while one more customer adds little.
      Average cost keeps falling as customers are added, so splitting them between rival networks raises the cost to all.
    wrong:
      'One firm owns the natural resources that are used': 'Control of a resource is a different source of monopoly; the word natural refers to costs.'
      'One firm holds a legal franchise for the whole town': 'A franchise makes a legal monopoly; a natural one arises from costs even without it.'
      'Demand in the town hardly falls when prices rise': 'That is inelastic demand, which competitive markets can have too.'

  - id: 116
    stem: >-
      A rewinding shop with a fixed set of machines hires equally skilled workers
      one at a time. Weekly output goes from 20 motors to 28, then 33, then 35.
      Which principle does this show?
    answer: 'Diminishing marginal returns'
    explain: |
      The added workers bring 8, then 5, then 2 more motors.
      When one input grows while another stays fixed, each added unit has less of the fixed input to work with.
    wrong:
      'Decreasing returns to scale': 'Returns to scale concern raising all inputs together, but the machines are fixed.'
      'Diminishing marginal utility': 'Utility concerns the satisfaction of a consumer, not the output of a worker.'
      'The learning-curve effect': 'Learning raises output per worker with practice; here each new worker adds less.'

  - id: 117
    stem: >-
      A jump in the cost of copper makes building wire more expensive to produce,
      while the demand curve stays the same. In a competitive market, what
      happens to the equilibrium price and quantity of wire?
    answer: 'Price rises and quantity falls'
    explain: |
      A costlier input shifts the supply curve to the left: less is offered at every price.
      The equilibrium moves up along the unchanged, downward-sloping demand curve.
    wrong:
      'Price rises and quantity rises': 'That follows a rise in demand, not a fall in supply.'
      'Price falls and quantity falls': 'That follows a fall in demand, not a fall in supply.'
      'Price falls and quantity rises': 'That follows a rise in supply, as when copper gets cheaper.'
