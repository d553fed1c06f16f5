skill: Present worth and annual cost
problems:
  - stem: >-
      A heat recovery unit costs P = {P} and saves A = {A} at the end of each year
      for 6 years. It needs an overhaul H = {H} at year 3 and is sold for S = {S}
      at year 6, as shown. At {i} a year, what is its net present worth?
    figure: project-with-overhaul
    cases:
      901: { P: ₱720000, A: ₱215000, H: ₱90000, S: ₱110000, i: 12% }
      902: { P: ₱1150000, A: ₱325000, H: ₱160000, S: ₱140000, i: 10% }
      903: { P: ₱480000, A: ₱162000, H: ₱75000, S: ₱60000, i: 15% }
    work:
      d: i
      q: 1 + i
      PA: A * (1 - q^-6) / d | ₱ | 2dp
      PS: S / q^6 | ₱ | 2dp
      PH: H / q^3 | ₱ | 2dp
      answer: PA + PS - PH - P | ₱
    explain: |
      Discount every cash flow to year 0, then subtract the costs from the receipts.
      Savings: A[1 − (1 + i)^−6^] / i = {A} × (1 − {q}^−6^) / {d} = {PA}
      Salvage: S / (1 + i)^6^ = {S} / {q}^6^ = {PS}
      Overhaul: H / (1 + i)^3^ = {H} / {q}^3^ = {PH}
      Net present worth = {PA} + {PS} − {PH} − {P} = {answer}
    wrong:
      PA + S - PH - P: 'That adds the salvage value without discounting it.'
      PA + PS - P: 'That leaves out the overhaul.'
      PA - PS - PH - P: 'That counts the salvage value as a cost instead of a receipt.'

  - stem: >-
      A pumping set costs {C}, takes {M} a year to run, and has a salvage value of
      {S} after {n} years. At {i} a year, what is its equivalent uniform annual
      cost?
    cases:
      904: { C: ₱680000, M: ₱95000, S: ₱85000, n: 9, i: 12% }
      905: { C: ₱1250000, M: ₱168000, S: ₱190000, n: 12, i: 10% }
      906: { C: ₱395000, M: ₱72000, S: ₱50000, n: 7, i: 14% }
    work:
      d: i
      q: 1 + i
      f: d / (1 - q^-n) | 7sf
      R: (C - S) * f + S * d | ₱
      answer: R + M | ₱
    explain: |
      Annual cost is running cost plus capital recovery, which covers the loss in value and the interest on all the money tied up.
      (A/P) = i / [1 − (1 + i)^−n^] = {d} / (1 − {q}^−{n}^) = {f}
      Capital recovery = (C − S)(A/P) + Si = ({C} − {S}) × {f} + {S} × {d} = {R}
      Annual cost = {R} + {M} = {answer}
    wrong:
      (C - S) * f + M: 'That deducts the salvage value as if it were received today.'
      (C - S) / n + M: 'That uses straight-line depreciation and charges no interest.'
      R: 'That is the capital recovery alone, without the running cost.'

  - stem: >-
      An installed wood pole costs {C} and lasts {n1} years. A concrete pole lasts
      {n2} years. Neither has salvage value or upkeep, and the line is permanent.
      At {i} a year, what installed cost makes the concrete pole equally
      economical?
    cases:
      907: { C: ₱18500, n1: 12, n2: 35, i: 8% }
      908: { C: ₱22000, n1: 15, n2: 40, i: 7% }
      909: { C: ₱16400, n1: 14, n2: 30, i: 10% }
    work:
      d: i
      q: 1 + i
      A: C * d / (1 - q^-n1) | ₱ | 2dp
      answer: A * (1 - q^-n2) / d | ₱
    explain: |
      Assets with different lives are equally economical when their equivalent annual costs match.
      Wood: A = Ci / [1 − (1 + i)^−n^] = {C} × {d} / (1 − {q}^−{n1}^) = {A}
      Concrete: C = A[1 − (1 + i)^−n^] / i = {A} × (1 − {q}^−{n2}^) / {d} = {answer}
    wrong:
      C * n2 / n1: 'That scales the cost with the life and ignores interest.'
      C * (1 - q^-n1) / (1 - q^-n2): 'That swaps the two lives, and so values the longer-lived pole at less.'
      A * n2: 'That adds up {n2} years of annual cost without discounting them.'

  - stem: >-
      A penstock costs {C} to build and {M} a year to maintain. It also needs
      relining for {R} at the end of every {n} years, forever. At {i} a year, what
      is its capitalized cost?
    cases:
      910: { C: ₱6500000, M: ₱125000, R: ₱1400000, n: 10, i: 7% }
      911: { C: ₱4200000, M: ₱95000, R: ₱900000, n: 8, i: 6% }
      912: { C: ₱8800000, M: ₱210000, R: ₱2300000, n: 12, i: 9% }
    work:
      d: i
      q: 1 + i
      PM: M / d | ₱ | 2dp
      PR: R / (q^n - 1) | ₱ | 2dp
      answer: C + PM + PR | ₱
    explain: |
      Capitalized cost is the first cost plus the funds whose interest would pay every later cost forever.
      Maintenance: M / i = {M} / {d} = {PM}
      Relining: R / [(1 + i)^n^ − 1] = {R} / ({q}^{n}^ − 1) = {PR}
      Capitalized cost = {C} + {PM} + {PR} = {answer}
    wrong:
      C + PM + R / q^n: 'That provides for the first relining and none after it.'
      C + PM + R / n / i: 'That spreads each relining evenly over {n} years, with no interest.'
      C + PM + PR + R: 'That adds a relining today, when the penstock is new.'

  - stem: >-
      A motor will deliver {P} for {t} a year over {n} years. Energy costs {c},
      paid at each year-end, and interest is {i} a year. How much more is it worth
      paying for an efficiency of {e2} instead of {e1}? Take 1 hp = 746 W.
    cases:
      913: { P: 50 hp, t: 4000 h, n: 10, c: ₱10.50/kWh, i: 12%, e2: 94%, e1: 91% }
      914: { P: 25 hp, t: 5000 h, n: 8, c: ₱11.20/kWh, i: 10%, e2: 93%, e1: 89% }
      915: { P: 75 hp, t: 3500 h, n: 12, c: ₱9.80/kWh, i: 14%, e2: 95%, e1: 92.5% }
    work:
      d: i
      q: 1 + i
      Pk: P | kW
      A: Pk * (1 / e1 - 1 / e2) * t * c | ₱ | 2dp
      f: (1 - q^-n) / d
      answer: A * f | ₱
    explain: |
      The justified extra price is the present worth of the input energy saved, where input is output over efficiency.
      Output = {P} × 0.746 kW/hp = {Pk}
      Yearly saving: A = {Pk} × (1 / {e1} − 1 / {e2}) × {t} × {c} = {A}
      P = A[1 − (1 + i)^−n^] / i = {A} × (1 − {q}^−{n}^) / {d} = {answer}
    wrong:
      Pk * (e2 - e1) * t * c * f: 'That multiplies the output by each efficiency instead of dividing by it.'
      A * n: 'That adds up the yearly savings without discounting them.'
      A * f / 0.746: 'That treats the horsepower as kilowatts.'

  - stem: >-
      A battery bank costs {C}, lasts {n} years and has no salvage value. It is
      bought now and replaced at the same price as needed, to give exactly {N}
      years of service. At {i} a year, what is the present worth of the
      purchases?
    cases:
      916: { C: ₱346500, n: 5, i: 10% }
      917: { C: ₱218400, n: 4, i: 12% }
      918: { C: ₱572800, n: 6, i: 8% }
    work:
      N: 3 * n
      m: 2 * n
      q: 1 + i
      f: 1 + q^-n + q^-m | 8sf
      answer: C * f | ₱
    explain: |
      Each bank is paid for at the start of its life, so the purchases fall at years 0, {n} and {m}.
      Sum of factors = 1 + (1 + i)^−{n}^ + (1 + i)^−{m}^ = 1 + {q}^−{n}^ + {q}^−{m}^ = {f}
      P = {C} × {f} = {answer}
    wrong:
      C * (f + q^-N): 'That buys a fourth bank at year {N}, when the service has ended.'
      3 * C: 'That adds the three purchases without discounting the later two.'
      C * f / q^n: 'That pays for each bank at the end of its life instead of at the start.'

  - stem: >-
      A leasing firm buys a forklift for {C} and expects to sell it for {S} after
      {n} years. The customer pays all running costs. What rent, paid at the
      beginning of each year, earns the firm exactly {i} a year?
    cases:
      919: { C: ₱1350000, S: ₱380000, n: 6, i: 12% }
      920: { C: ₱980000, S: ₱310000, n: 5, i: 14% }
      921: { C: ₱1720000, S: ₱480000, n: 8, i: 10% }
    work:
      d: i
      q: 1 + i
      P: C - S / q^n | ₱ | 2dp
      f: q * (1 - q^-n) / d | 8sf
      answer: P / f | ₱
    explain: |
      The rents form an annuity due, and must recover the price less the present worth of the resale.
      P = C − S / (1 + i)^n^ = {C} − {S} / {q}^{n}^ = {P}
      Factor = (1 + i)[1 − (1 + i)^−n^] / i = {q} × (1 − {q}^−{n}^) / {d} = {f}
      Rent = P / factor = {P} / {f} = {answer}
    wrong:
      P * q / f: 'That is the rent if it were paid at the end of each year.'
      C / f: 'That recovers the whole price from the rents and ignores the resale.'
      (C + S / q^n) / f: 'That counts the resale as a cost instead of a receipt.'

  - id: 922
    stem: >-
      Two machines do the same job, which is needed indefinitely. One lasts 4
      years and the other 6, and each can be replaced at the same costs. Which
      comparison of their costs is valid?
    answer: 'Annual worth, each over its own life'
    explain: |
      Alternatives must be compared over equal service.
      Repeating a life cycle leaves its annual worth unchanged, so one cycle of each is enough. Present worth would need 12 years of both.
    wrong:
      'Present worth, each over its own life': 'That sets 4 years of service against 6, which favors the shorter life.'
      'Future worth, each over its own life': 'Those sums fall on different dates and buy different lengths of service.'
      'Undiscounted total, each over 12 years': 'The period is fair, but a plain total ignores when the money is spent.'

  - id: 923
    stem: >-
      Transformer X costs more than transformer Y but has lower losses at every
      load. They have equal lives, no salvage value, and equal present worths of
      cost. Which change makes Y the better buy?
    answer: 'A higher interest rate'
    explain: |
      X trades extra money now for savings later, and at present the two just balance.
      Anything that shrinks the present worth of those savings, such as heavier discounting, favors the cheaper unit.
    wrong:
      'A higher energy price': 'That makes the losses saved by X worth more.'
      'A longer life for both': 'That gives X more years of savings for the same extra price.'
      'More hours in service a year': 'X loses less in every hour of service, so more hours add to its savings.'

  - id: 924
    stem: >-
      A project with one outlay followed by yearly receipts has a net present
      worth of exactly zero at a minimum attractive rate of return of 12%. What
      does this show?
    answer: 'It recovers its outlay and earns exactly 12%'
    explain: |
      Discounting at 12% already charges the project 12% a year on the money still invested in it.
      A result of zero means that it meets this charge and returns the capital, with nothing over.
    wrong:
      'It recovers its outlay but earns no return': 'That would be so if the undiscounted cash flows summed to zero.'
      'It earns 12% but does not recover its outlay': 'A project that failed to return its capital as well would have a negative present worth.'
      'It neither recovers its outlay nor earns a return': 'Its receipts equal the outlay even after discounting, so their plain total exceeds it.'
