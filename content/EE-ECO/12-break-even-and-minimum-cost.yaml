skill: Break-even and minimum cost
problems:
  - stem: >-
      A shop sells meter enclosures at {p} each. Each takes {m} of material and {w}
      of labor, and the salesperson gets {c} of the price. Fixed costs are {F} a
      month. How many must be sold each month to avoid a loss?
    choice: '{answer} units'
    cases:
      1201: { p: ₱1400, m: ₱560, w: ₱240, c: 5%, F: ₱185000 }
      1202: { p: ₱2250, m: ₱980, w: ₱410, c: 4%, F: ₱320000 }
      1203: { p: ₱950, m: ₱370, w: ₱165, c: 6%, F: ₱96000 }
    work:
      v: m + w + c * p | ₱
      x: F / (p - v) | 1dp
      answer: ceil(x)
    explain: |
      Each sale contributes its price less all its variable costs, and at break-even these contributions cover the fixed cost.
      v = {m} + {w} + {c} × {p} = {v}
      N = fixed cost / (p − v) = {F} / ({p} − {v}) = {x}, rounded up to {answer} units
    wrong:
      ceil(F / (p - m - w)): 'That leaves out the commission, which is also a variable cost.'
      ceil(F / p): 'That puts the whole price toward the fixed costs.'
      ceil(F / (p - m - c * p)): 'That leaves the labor out of the variable cost.'

  - stem: >-
      Last year a supplier had sales of {R}, variable costs of {V} and fixed costs
      of {F}. If prices, unit costs and fixed costs stay the same, what sales will
      give a profit of {T} before tax?
    cases:
      1204: { R: ₱8000000, V: ₱4800000, F: ₱2100000, T: ₱1800000 }
      1205: { R: ₱12000000, V: ₱9000000, F: ₱2260000, T: ₱1450000 }
      1206: { R: ₱5500000, V: ₱3850000, F: ₱1245000, T: ₱870000 }
    work:
      m: (R - V) / R
      answer: (F + T) / m | ₱
    explain: |
      Variable costs take a constant share of sales. The rest, the contribution margin, must cover fixed costs and profit.
      Margin ratio = (sales − variable costs) / sales = ({R} − {V}) / {R} = {m}
      Sales = (fixed costs + profit) / ratio = ({F} + {T}) / {m} = {answer}
    wrong:
      V + F + T: 'That holds the total variable cost unchanged, though it grows with sales.'
      F / m: 'That is the break-even level of sales, with no profit.'
      F / m + T: 'That adds the profit to break-even sales, as if the added sales had no variable cost.'

  - stem: >-
      A contractor can rent a generator for {r} a day, upkeep included, or buy it
      for {C} and pay {v} of upkeep per day of use. It would last {n} years, with
      no salvage value. At {i} a year, how many days of use a year make the two
      options cost the same?
    choice: '{answer} days'
    cases:
      1207: { r: ₱3500, C: ₱850000, v: ₱600, n: 8, i: 12% }
      1208: { r: ₱2200, C: ₱540000, v: ₱450, n: 6, i: 10% }
      1209: { r: ₱5500, C: ₱1600000, v: ₱900, n: 10, i: 14% }
    work:
      d: i
      q: 1 + i
      A: C * d / (1 - q^-n) | ₱
      answer: A / (r - v) | 1dp
    explain: |
      Owning has a fixed annual cost but a lower daily one. The options break even when the daily savings cover that annual cost.
      A = Ci / [1 − (1 + i)^−n^] = {C} × {d} / (1 − {q}^−{n}^) = {A}
      Days = A / (rent − upkeep) = {A} / ({r} − {v}) = {answer}
    wrong:
      C / n / (r - v): 'That spreads the price over the life with no interest.'
      A / r: 'That ignores the upkeep that an owner pays.'
      C / (r - v): 'That recovers the whole price within a single year.'

  - stem: >-
      A utility uses {m} fuse links a month at a steady rate. Each costs {c}, and
      holding stock costs {h} of its value a year. Placing an order costs {S}.
      What is the economic order quantity?
    choice: '{answer} links'
    cases:
      1210: { m: 350, c: ₱180, h: 20%, S: ₱1500 }
      1211: { m: 600, c: ₱140, h: 25%, S: ₱2200 }
      1212: { m: 220, c: ₱250, h: 18%, S: ₱1200 }
    work:
      D: 12 * m
      H: c * h | ₱
      answer: sqrt(2 * D * S / H) | 0dp
    explain: |
      Total cost is least when the yearly ordering cost, DS / Q, equals the yearly cost of holding the average stock, HQ / 2.
      D = 12 × {m} = {D} links a year
      H = {h} × {c} = {H} a link a year
      Q = √(2DS / H) = √(2 × {D} × {S} / {H}) = {answer} links
    wrong:
      sqrt(2 * m * S / H): 'That pairs the monthly demand with a yearly holding cost.'
      sqrt(D * S / H): 'That charges holding cost on the whole order, though the average stock is half of it.'
      sqrt(2 * D * S / c): 'That uses the price of a link as its holding cost.'

  - stem: >-
      A factory can make {N} ceiling fans a year but expects to make and sell just
      {u} of that number. Fixed costs are {F} a year and variable cost is {v} a
      fan. At what selling price does it break even?
    cases:
      1213: { N: 24000, u: 65%, F: ₱9200000, v: ₱1150 }
      1214: { N: 15000, u: 72%, F: ₱7400000, v: ₱1480 }
      1215: { N: 40000, u: 58%, F: ₱12500000, v: ₱860 }
    work:
      Q: N * u
      answer: v + F / Q | ₱
    explain: |
      The break-even price equals the cost per unit, with the fixed costs shared among the units actually sold.
      Q = {u} × {N} = {Q} fans
      p = v + fixed costs / Q = {v} + {F} / {Q} = {answer}
    wrong:
      v + F / N: 'That shares the fixed costs over full capacity.'
      (v * N + F) / Q: 'That pays the variable cost of full capacity, though fewer fans are made.'
      F / Q: 'That covers the fixed costs but not the variable cost.'

  - stem: >-
      A plant makes {N} brackets a year. Each takes {m} of material and {w} of
      labor, and is charged {o} of overhead. Buying them at {p} each would save
      the material, the labor and {a} of that overhead. How much more would buying
      cost each year?
    cases:
      1216: { N: 12000, m: ₱48, w: ₱35, o: ₱40, p: ₱132, a: 30% }
      1217: { N: 8500, m: ₱72, w: ₱44, o: ₱60, p: ₱190, a: 25% }
      1218: { N: 15000, m: ₱36, w: ₱22, o: ₱30, p: ₱95, a: 40% }
    work:
      v: m + w + a * o | ₱
      answer: N * (p - v) | ₱
    explain: |
      A make-or-buy choice compares the price with the costs that buying avoids. Overhead that continues either way drops out.
      Avoidable cost = {m} + {w} + {a} × {o} = {v} a bracket
      Extra cost = N(price − avoidable cost) = {N} × ({p} − {v}) = {answer}
    wrong:
      N * (p - m - w - o): 'That assumes all the overhead ends when the brackets are bought.'
      N * (p - m - w): 'That assumes none of the overhead is saved.'
      N * (p - m - w - (1 - a) * o): 'That credits the overhead that continues instead of the part that is saved.'

  - stem: >-
      A press turns out {r} cable lugs an hour, of which {x} are scrapped and worth
      nothing. Material costs {m} for every lug pressed. The press and its operator
      cost {H} an hour. What is the cost of each good lug?
    cases:
      1219: { r: 120, x: 8%, m: ₱14, H: ₱860 }
      1220: { r: 90, x: 10%, m: ₱22, H: ₱1150 }
      1221: { r: 150, x: 7%, m: ₱9, H: ₱940 }
    work:
      T: r * m + H | ₱
      G: r * (1 - x)
      answer: T / G | ₱ | 2dp
    explain: |
      The good pieces must carry all the cost, including the material and time spent on scrap.
      Cost per hour = {r} × {m} + {H} = {T}
      Good lugs per hour = {r} × (100% − {x}) = {G}
      Cost per good lug = {T} / {G} = {answer}
    wrong:
      T / r: 'That shares the cost among all the lugs pressed, scrap included.'
      m + H / G: 'That leaves out the material lost in the scrapped lugs.'
      r * m / G + H / r: 'That leaves out the press time spent on the scrapped lugs.'

  - id: 1222
    stem: >-
      For a few months a factory can sell its product at just ₱85. Variable cost
      is ₱70 a unit, and unavoidable fixed costs work out to ₱25 a unit. Should it
      keep producing during those months?
    answer: 'Yes, because each sale helps pay the fixed costs'
    explain: |
      Unavoidable costs are the same whether the factory runs or stops, so they do not enter a short-run decision.
      Each unit brings ₱15 more than its variable cost, which makes the loss smaller than under a shutdown.
    wrong:
      'Yes, because each sale earns a net profit of ₱15': 'The ₱15 is a contribution before fixed costs; the factory still makes a loss.'
      'No, because each sale adds ₱10 to the total loss': 'That charges each sale with fixed costs that would be paid anyway.'
      'No, because stopping would bring the loss to zero': 'A stopped factory still pays its fixed costs, with no income to offset them.'

  - id: 1223
    stem: >-
      The break-even chart shows revenue, total cost and fixed cost against
      output. At output Q, what does the vertical distance from point b to point c
      represent?
    figure: break-even-chart
    answer: 'The total variable cost'
    explain: |
      The total cost line starts at the fixed cost and climbs by the variable cost of each unit made.
      Its height above the fixed cost line is therefore the unit variable cost times Q.
    wrong:
      'The profit before tax': 'Profit is revenue less total cost, from a to b.'
      'The contribution margin': 'That is revenue less variable cost: a to b plus the fixed cost.'
      'The margin of safety': 'That is how far sales lie beyond the break-even point.'
