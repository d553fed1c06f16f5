skill: Rate of return, payback and benefit-cost
problems:
  - stem: >-
      A contractor spends {P} on tools for a two-year job. The tools bring in {A}
      at the end of year 1 and {B} at the end of year 2, and are then worthless.
      What is the internal rate of return?
    cases:
      1001: { P: ₱210000, A: ₱110000, B: ₱160000 }
      1002: { P: ₱340000, A: ₱250000, B: ₱175000 }
      1003: { P: ₱145000, A: ₱70000, B: ₱108000 }
    work:
      x: bare((A + sqrt(A^2 + 4 * P * B)) / (2 * P)) | 6sf
      answer: x - 1 | % | 2dp
    explain: |
      The internal rate of return makes the net present worth zero. With x = 1 + i, that gives Px² − A~1~x − A~2~ = 0.
      x = [A~1~ + √(A~1~² + 4PA~2~)] / (2P) = [{A} + √({A}² + 4 × {P} × {B})] / (2 × {P}) = {x}
      i = x − 1 = {x} − 1 = {answer}
    wrong:
      ((A + B) / P - 1) / 2: 'That averages the gain over two years, as if the whole outlay stayed invested.'
      (A + B) / P - 1: 'That is the total gain on the outlay, not a yearly rate.'
      sqrt((A + B) / P) - 1: 'That treats both receipts as arriving at the end of year 2.'

  - stem: >-
      A project has a net present worth of +{a} at {i1} and −{b} at {i2}. By
      linear interpolation, what is its internal rate of return?
    cases:
      1004: { a: ₱18400, i1: 12%, b: ₱47900, i2: 15% }
      1005: { a: ₱26500, i1: 15%, b: ₱58200, i2: 20% }
      1006: { a: ₱9700, i1: 8%, b: ₱33600, i2: 10% }
    work:
      f: a / (a + b) | 5sf
      answer: i1 + f * (i2 - i1) | % | 2dp
    explain: |
      The rate of return lies where the line between the two trial points crosses zero.
      Fraction of the interval = {a} / ({a} + {b}) = {f}
      i = i~1~ + fraction × (i~2~ − i~1~) = {i1} + {f} × ({i2} − {i1}) = {answer}
    wrong:
      i2 - f * (i2 - i1): 'That measures the fraction down from the higher rate instead of up from the lower.'
      i1 + a / (a - b) * (i2 - i1): 'That drops the minus sign of the second present worth, and lands outside the interval.'
      (i1 + i2) / 2: 'That is the midpoint, which holds when the two present worths are equal in size.'

  - stem: >-
      Drive X costs {C1} and saves {A1} a year. Drive Y costs {C2} and saves {A2}
      a year. Each lasts {n} years, with no salvage value. What is the internal
      rate of return on the extra investment in Y?
    cases:
      1007: { C1: ₱400000, A1: ₱115000, C2: ₱590000, A2: ₱152000, n: 8 }
      1008: { C1: ₱250000, A1: ₱78000, C2: ₱380000, A2: ₱105000, n: 10 }
      1009: { C1: ₱620000, A1: ₱198000, C2: ₱850000, A2: ₱249000, n: 6 }
    work:
      dC: C2 - C1 | ₱
      dA: A2 - A1 | ₱
      answer: bare(100 * root(fn(x) = dA * (1 - (1 + x)^-n) / x - dC, 0.001, 1)) | % | 2dp
    explain: |
      The extra investment is judged by the difference between the two cash flows.
      Extra cost = {C2} − {C1} = {dC}
      Extra yearly saving = {A2} − {A1} = {dA}
      Solving {dC} = {dA} × [1 − (1 + i)^−{n}^] / i by trial gives i = {answer}.
    wrong:
      dA / dC: 'That divides extra saving by extra cost, as if the savings went on forever.'
      bare(100 * root(fn(x) = A2 * (1 - (1 + x)^-n) / x - C2, 0.001, 1)): 'That is the return on the whole of Y, not on its extra cost.'
      bare(100 * root(fn(x) = A1 * (1 - (1 + x)^-n) / x - C1, 0.001, 1)): 'That is the return on X, which says nothing about the extra cost of Y.'

  - stem: >-
      A project costs {P} now and returns {A} at the end of each year for {n}
      years. The receipts are reinvested at {r} a year until the project ends.
      What is its external (modified) rate of return?
    cases:
      1010: { P: ₱500000, A: ₱175000, n: 5, r: 10% }
      1011: { P: ₱840000, A: ₱230000, n: 8, r: 8% }
      1012: { P: ₱360000, A: ₱128000, n: 6, r: 12% }
    work:
      d: r
      q: 1 + r
      F: A * (q^n - 1) / d | ₱
      answer: (F / P)^(1 / n) - 1 | % | 2dp
    explain: |
      Carry the receipts to the end at the reinvestment rate r, then find the rate that grows the outlay to that sum.
      F = A[(1 + r)^n^ − 1] / r = {A} × ({q}^{n}^ − 1) / {d} = {F}
      i = (F / P)^1/n^ − 1 = ({F} / {P})^1/{n}^ − 1 = {answer}
    wrong:
      bare(100 * root(fn(x) = A * (1 - (1 + x)^-n) / x - P, 0.001, 1)): 'That is the internal rate of return, which takes no account of reinvestment at {r}.'
      (n * A / P)^(1 / n) - 1: 'That lets the receipts lie idle instead of earning {r}.'
      (F / P - 1) / n: 'That turns the total growth into a simple rate instead of a compound one.'

  - stem: >-
      A rooftop solar array costs {C}. It yields {E} a year, all of which replaces
      energy bought at {c}, and its upkeep is {M} a year. It lasts 20 years, with
      no salvage value. What is its simple payback period?
    choice: '{answer} years'
    cases:
      1013: { C: ₱1150000, E: 27000 kWh, c: ₱10.50/kWh, M: ₱24000 }
      1014: { C: ₱340000, E: 6800 kWh, c: ₱11.50/kWh, M: ₱9000 }
      1015: { C: ₱2700000, E: 66000 kWh, c: ₱8.80/kWh, M: ₱65000 }
    work:
      G: E * c | ₱
      N: G - M | ₱
      answer: C / N | 2dp
    explain: |
      Simple payback is the time that net cash inflows take to return the first cost. What comes after that does not count.
      Net yearly saving = {E} × {c} − {M} = {N}
      Payback = first cost / net saving = {C} / {N} = {answer} years
    wrong:
      C / G: 'That leaves out the upkeep.'
      C / (N - C / 20): 'That also deducts straight-line depreciation from the saving, though it is not a payment of cash.'
      C / (G + M): 'That adds the upkeep to the saving instead of deducting it.'

  - stem: >-
      A controls upgrade costs P = {P}. It saves A₁ = {A1}, A₂ = {A2}, A₃ = {A3}
      and A₄ = {A4} at the year-ends shown. At {i} a year, what is its discounted
      payback period? Interpolate within the last year.
    figure: uneven-savings
    choice: '{answer} years'
    cases:
      1016: { P: ₱420000, A1: ₱120000, A2: ₱140000, A3: ₱170000, A4: ₱190000, i: 12% }
      1017: { P: ₱650000, A1: ₱180000, A2: ₱230000, A3: ₱255000, A4: ₱310000, i: 15% }
      1018: { P: ₱270000, A1: ₱75000, A2: ₱95000, A3: ₱125000, A4: ₱140000, i: 11% }
    work:
      q: 1 + i
      V: A1 / q + A2 / q^2 + A3 / q^3 | ₱
      W: A4 / q^4 | ₱
      answer: 3 + (P - V) / W | 2dp
    explain: |
      Discounted payback is reached when the present worths of the savings add up to the first cost.
      Years 1 to 3: {A1} / {q} + {A2} / {q}^2^ + {A3} / {q}^3^ = {V}, still short of the cost
      Year 4: {A4} / {q}^4^ = {W}
      Payback = 3 + ({P} − {V}) / {W} = {answer} years
    wrong:
      2 + (P - A1 - A2) / A3: 'That is the simple payback, with no discounting.'
      3 + (P - V) / A4: 'That does not discount the saving of year 4.'
      3 + (V + W - P) / W: 'That interpolates with the surplus at the end of year 4 instead of the shortfall at its start.'

  - stem: >-
      A town's flood pumping station costs {C}, lasts {n} years with no salvage
      value, and takes {M} a year to run. It prevents {B} of damage a year but
      costs fishers {D} a year. At {i}, what is the conventional benefit-cost
      ratio, with disbenefits deducted from benefits?
    cases:
      1019: { C: ₱24000000, n: 25, M: ₱850000, B: ₱5200000, D: ₱600000, i: 10% }
      1020: { C: ₱15000000, n: 20, M: ₱620000, B: ₱3900000, D: ₱350000, i: 8% }
      1021: { C: ₱38000000, n: 30, M: ₱1400000, B: ₱8500000, D: ₱650000, i: 9% }
    work:
      d: i
      q: 1 + i
      R: C * d / (1 - q^-n) | ₱
      answer: (B - D) / (R + M) | 2dp
    explain: |
      The conventional ratio sets the public's net yearly benefit against all the sponsor's yearly costs, capital and running.
      Capital recovery = Ci / [1 − (1 + i)^−n^] = {C} × {d} / (1 − {q}^−{n}^) = {R}
      B/C = ({B} − {D}) / ({R} + {M}) = {answer}
    wrong:
      B / (R + M): 'That leaves out the loss to the fishers.'
      (B - D - M) / R: 'That is the modified ratio, which deducts the running cost from the benefits.'
      (B - D) / (C / n + M): 'That spreads the first cost over the life with no interest.'

  - stem: >-
      A quarry will net {A} at the end of each year for {n} years, then be
      worthless. A buyer wants {r} a year on the full price throughout, and will
      recover that price through a sinking fund earning {i} a year. What is the
      most she should pay?
    cases:
      1022: { A: ₱1850000, n: 12, r: 15%, i: 5% }
      1023: { A: ₱960000, n: 15, r: 14%, i: 6% }
      1024: { A: ₱2600000, n: 10, r: 18%, i: 4% }
    work:
      d: i
      h: r
      q: 1 + i
      f: d / (q^n - 1) | 8sf
      answer: A / (h + f) | ₱
    explain: |
      Each year's income must cover the return on the price and the deposit that restores it: A = Pr + P(A/F). This is Hoskold's formula.
      (A/F) = i / [(1 + i)^n^ − 1] = {d} / ({q}^{n}^ − 1) = {f}
      P = A / [r + (A/F)] = {A} / ({h} + {f}) = {answer}
    wrong:
      A * (1 - (1 + r)^-n) / r: 'That assumes the sinking fund also earns {r}.'
      A / r: 'That treats the income as perpetual and sets nothing aside to recover the price.'
      A * (1 - q^-n) / i: 'That discounts at the rate of the fund, so the buyer would earn just {i}.'

  - id: 1025
    stem: >-
      Which pattern of net cash flows can have more than one positive internal
      rate of return?
    answer: 'An outlay, years of income, then a large cleanup cost'
    explain: |
      Net present worth is a polynomial in 1 / (1 + i), with the cash flows as its coefficients.
      By Descartes' rule of signs, it can have as many positive roots as the flows have changes of sign: here two.
    wrong:
      'An outlay, years of income, then a large salvage value': 'Salvage is another receipt, so the sign changes once.'
      'Three years of outlays, then years of rising income': 'Several outlays in a row still make a single change of sign.'
      'An outlay, several idle years, then one large receipt': 'Years with no cash flow add no change of sign.'

  - id: 1026
    stem: >-
      Designs X and Y are mutually exclusive and have equal lives. X returns 24%.
      Y costs more and returns 20%, and its extra cost over X returns 15%. The
      minimum attractive rate of return (MARR) is 12%. Which should be chosen, and
      why?
    answer: 'Y, because its extra cost earns more than the MARR'
    explain: |
      Money not put into Y is assumed to earn the MARR elsewhere.
      X is acceptable, and the step up to Y earns 15% against that 12%, so Y has the greater present worth.
    wrong:
      'Y, because the costliest acceptable design is best': 'A design can pass the MARR as a whole while its extra cost fails it; the increment decides.'
      'X, because its overall return is the higher one': 'A higher rate on a smaller sum need not give the greater worth.'
      'X, because the extra cost earns less than X does': 'The extra cost must beat the MARR, not the return of the cheaper design.'

  - id: 1027
    stem: >-
      Two projects have the same first cost and the same yearly saving, and both
      pay back in 3 years. One lasts 5 years and the other 12. Why does the
      payback method fail to show that the second is better?
    answer: 'It ignores cash flows after the cost is recovered'
    explain: |
      Payback measures how fast the money comes back, not how much is gained in all.
      The seven further years of savings lie beyond the payback date, so a measure such as present worth is needed to count them.
    wrong:
      'It ignores interest on the unrecovered cost': 'Simple payback does, but over the 3 years of recovery that interest is the same for both.'
      'It ignores the rise of prices during recovery': 'Inflation in the first 3 years affects both projects alike.'
      'It ignores the scale of the first investment': 'The two first costs are equal, so scale cannot separate them.'

  - id: 1028
    stem: >-
      A firm's capital costs 9%. It has four independent projects of equal size
      and risk, returning 22%, 18%, 14% and 11%, and funds for just two. What is
      the opportunity cost of its capital once it has chosen the best two?
    answer: '14%'
    explain: |
      When capital is rationed, projects are funded in order of return until the money runs out.
      The opportunity cost is the return of the best project left unfunded, and the minimum attractive rate should be no lower.
    wrong:
      '9%': 'That is what the funds cost to raise, not what their next best use would earn.'
      '11%': 'That is the poorest rejected project, but the best one forgone sets the cost.'
      '20%': 'That is the average return of the projects accepted, not of one forgone.'
