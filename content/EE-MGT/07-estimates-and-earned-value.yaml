skill: Estimates and earned value
problems:
  - id: 701
    stem: >-
      Before any drawings exist, a planner prices a 69 kV line by multiplying its
      length by a cost per kilometer fitted to data from 30 past lines. Which
      estimating method is this?
    answer: 'Parametric'
    explain: |
      A parametric estimate applies a statistical rate to a measurable driver of cost, such as length, area or kVA.
      It is quick, and is as good as the match between the new job and the data behind the rate.
    wrong:
      'Analogous': 'That adjusts the total of a similar past job by judgment, with no fitted rate.'
      'Bottom-up': 'That prices each work package from detailed quantities, which need drawings.'
      'Three-point': 'That combines optimistic, most likely and pessimistic figures.'

  - stem: >-
      A wiring job needs {M} of materials and {L} of labor. Overhead is {o} of
      these direct costs. Ignoring taxes, what bid gives a profit equal to {m} of
      the bid price?
    cases:
      702: { M: ₱845000, L: ₱365000, o: 12%, m: 15% }
      703: { M: ₱1456000, L: ₱637000, o: 14%, m: 17% }
      704: { M: ₱574000, L: ₱253000, o: 11%, m: 18% }
    work:
      C: (M + L) * (1 + o) | ₱
      answer: C / (1 - m) | ₱
    explain: |
      A margin is a share of the price, so the cost makes up the rest of the price.
      Cost = direct cost × (1 + overhead) = ({M} + {L}) × (1 + {o}) = {C}
      Bid = cost / (1 − margin) = {C} / (1 − {m}) = {answer}
    wrong:
      C * (1 + m): 'That is a markup of {m} on cost, which is a smaller share of the price.'
      (M + L) / (1 - o - m): 'That takes the overhead as a share of the bid instead of the direct costs.'
      (M + L) / (1 - m): 'That leaves out the overhead.'

  - stem: >-
      A rewiring project has a total budget of {B}. By today {p} of the work
      should be done. In fact {a} is done, and it has cost {AC}. In earned value
      terms, what is the cost variance?
    cases:
      705: { B: ₱4800000, p: 85%, a: 72%, AC: ₱3890000 }
      706: { B: ₱2600000, p: 70%, a: 82%, AC: ₱2315000 }
      707: { B: ₱7500000, p: 89%, a: 83%, AC: ₱5940000 }
    work:
      EV: a * B | ₱
      answer: EV - AC | ₱
    explain: |
      Cost variance compares the budget for the work actually done with what that work cost. A negative value is an overrun.
      EV = share done × BAC = {a} × {B} = {EV}
      CV = EV − AC = {EV} − {AC} = {answer}
    wrong:
      p * B - AC: 'That compares spending with the work planned instead of the work done.'
      EV - p * B: 'That is the schedule variance, EV − PV.'
      B - AC: 'That is the part of the total budget not yet spent.'

  - stem: >-
      A project has two work packages. Conduit work, budgeted at {B1}, should be
      {p1} done by now and is {a1} done. Cabling, budgeted at {B2}, should be
      {p2} done and is {a2} done. Spending so far is {AC}. What is the schedule
      performance index of the project?
    cases:
      708: { B1: ₱600000, p1: 90%, a1: 80%, B2: ₱1400000, p2: 50%, a2: 30%, AC: ₱1020000 }
      709: { B1: ₱900000, p1: 80%, a1: 75%, B2: ₱2500000, p2: 45%, a2: 35%, AC: ₱1680000 }
      710: { B1: ₱450000, p1: 70%, a1: 75%, B2: ₱1200000, p2: 30%, a2: 40%, AC: ₱760000 }
    work:
      EV: a1 * B1 + a2 * B2 | ₱
      PV: p1 * B1 + p2 * B2 | ₱
      answer: EV / PV | 3dp
    explain: |
      The index is work done over work planned, both valued at budget. Below 1, the project is behind schedule.
      EV = {a1} × {B1} + {a2} × {B2} = {EV}
      PV = {p1} × {B1} + {p2} × {B2} = {PV}
      SPI = EV / PV = {EV} / {PV} = {answer}
    wrong:
      EV / AC: 'That is the cost performance index, EV / AC.'
      PV / EV: 'That inverts the ratio: earned value belongs on top.'
      AC / PV: 'That measures progress by money spent instead of by work done.'

  - stem: >-
      A line project has a budget of {B} for {N} identical pole structures. So
      far {n} are complete, at an actual cost of {AC}. If the cost performance
      index stays as it is, what is the estimate to complete (ETC)?
    cases:
      711: { B: ₱5400000, N: 120, n: 44, AC: ₱2475000 }
      712: { B: ₱7560000, N: 180, n: 65, AC: ₱3250000 }
      713: { B: ₱6300000, N: 150, n: 45, AC: ₱2100000 }
    work:
      EV: B * n / N | ₱
      CPI: EV / AC | 6sf
      answer: (B - EV) / CPI | ₱
    explain: |
      The estimate to complete is the budget for the remaining work, divided by the cost efficiency shown so far.
      EV = BAC × share done = {B} × {n} / {N} = {EV}
      CPI = EV / AC = {EV} / {AC} = {CPI}
      ETC = (BAC − EV) / CPI = ({B} − {EV}) / {CPI} = {answer}
    wrong:
      B / CPI: 'That is the estimate at completion, which includes what is already spent.'
      B - EV: 'That prices the remaining work at the budgeted rate, ignoring the index.'
      B - AC: 'That is the money left in the budget, not what the remaining work will cost.'

  - stem: >-
      A substation project with a budget of ₱{B} million is {a} complete and has
      spent ₱{AC} million. What cost performance index must the remaining work
      achieve for the project to finish exactly on budget?
    cases:
      714: { B: 48, a: 40%, AC: 22.5 }
      715: { B: 75, a: 60%, AC: 49.8 }
      716: { B: 120, a: 35%, AC: 48.5 }
    work:
      EV: a * B
      answer: (B - EV) / (B - AC) | 3dp
    explain: |
      The to-complete performance index is the work remaining divided by the money remaining.
      EV = share done × BAC = {a} × ₱{B} million = ₱{EV} million
      TCPI = (BAC − EV) / (BAC − AC) = ({B} − {EV}) / ({B} − {AC}) = {answer}
    wrong:
      EV / AC: 'That is the index achieved so far, not the one needed from now on.'
      (B - AC) / (B - EV): 'That divides the money remaining by the work remaining.'
      AC / EV: 'That inverts the present index, which ignores how much work is left.'

  - stem: >-
      A project measures progress by the 50/50 rule. Package A, budgeted at {A},
      is finished. B, at {B}, is reported {b} done, and C, at {C}, is reported
      {c} done. D, at {D}, was due to start but has not. What is the earned
      value?
    cases:
      717: { A: ₱180000, B: ₱250000, b: 90%, C: ₱120000, c: 30%, D: ₱210000 }
      718: { A: ₱320000, B: ₱460000, b: 80%, C: ₱150000, c: 25%, D: ₱270000 }
      719: { A: ₱95000, B: ₱340000, b: 85%, C: ₱160000, c: 40%, D: ₱130000 }
    work:
      part: (B + C) / 2 | ₱
      answer: A + part | ₱
    explain: |
      Under the 50/50 rule, a package earns half its budget when it starts and the other half when it is finished.
      Started but unfinished = (B + C) / 2 = ({B} + {C}) / 2 = {part}
      EV = finished + started = {A} + {part} = {answer}
    wrong:
      A + b * B + c * C: 'That uses the reported percentages, which the rule is meant to replace.'
      A + part + D / 2: 'That credits half of D, which earns nothing until it really starts.'
      A + B + C: 'That credits the whole budget of every package that has started.'

  - id: 720
    stem: >-
      The graph shows the planned value (PV), earned value (EV) and actual cost
      (AC) of a project. What is its status today?
    figure: s-curves
    answer: 'Ahead of schedule and over budget'
    explain: |
      Both comparisons start from earned value.
      EV above PV means that more work is done than was planned. AC above EV means that this work cost more than its budget.
    wrong:
      'Ahead of schedule and under budget': 'Being under budget would put AC below EV.'
      'Behind schedule and over budget': 'Being behind schedule would put EV below PV.'
      'Behind schedule and under budget': 'That needs the opposite order, with PV highest and AC lowest.'

  - id: 721
    stem: >-
      A project delivers its full scope four months late and 10% over budget.
      What are its schedule performance index (EV / PV) and its cost performance
      index on the day it finishes?
    answer: 'SPI is equal to 1, and CPI is less than 1'
    explain: |
      At completion all the planned work has been earned, so EV and PV both equal the total budget.
      SPI therefore drifts back to 1 however late the job is, while CPI keeps the record of the overrun.
    wrong:
      'SPI is less than 1, and CPI is less than 1': 'PV stops growing at the planned finish, and EV catches up with it.'
      'SPI is less than 1, and CPI is more than 1': 'EV has caught up with PV, and an overrun puts AC above EV.'
      'SPI is equal to 1, and CPI is more than 1': 'CPI is EV / AC, so an overrun lowers it.'

  - id: 722
    stem: >-
      A report says only this: ₱6 million was planned to be spent by June, and ₱5
      million was actually spent. What else is needed to tell whether the work is
      costing less than its budget?
    answer: 'The budgeted cost of the work performed'
    explain: |
      Low spending may mean cheap work or simply less work.
      Earned value settles it: if the work done was budgeted at ₱4 million, the project is both late and over budget.
    wrong:
      'The budgeted cost of the work scheduled': 'That is the planned value, the ₱6 million already given.'
      'The actual cost of the work performed': 'That is the ₱5 million already given.'
      'The budgeted cost of the project as a whole': 'The total budget does not say how much work has been done.'

  - id: 723
    stem: >-
      A project is over budget because of one flood, which is not expected to
      recur. The remaining work should cost what was planned for it. Which
      formula gives the estimate at completion, where BAC is the total budget?
    answer: 'AC + (BAC − EV)'
    explain: |
      The forecast is the money already spent plus the expected cost of the work that remains.
      When a variance is a one-time event, that work, BAC − EV, is taken at its budget.
    wrong:
      'AC + (BAC − EV) / CPI': 'That assumes the overrun will continue at the same rate.'
      'AC + (BAC − PV)': 'That takes the work scheduled after today, not the work still undone.'
      'EV + (BAC − AC)': 'That swaps the two terms, so an overrun would lower the forecast.'
