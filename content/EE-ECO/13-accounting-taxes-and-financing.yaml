skill: Accounting, taxes and financing
problems:
  - stem: >-
      In one year a testing laboratory has cash revenue of {R}, cash expenses of
      {E} and depreciation of {D}. Income tax is {t} of taxable income. What is
      its after-tax cash flow for the year?
    cases:
      1301: { R: ₱4800000, E: ₱2900000, D: ₱640000, t: 25% }
      1302: { R: ₱2650000, E: ₱1400000, D: ₱350000, t: 20% }
      1303: { R: ₱9200000, E: ₱5700000, D: ₱1160000, t: 25% }
    work:
      N: R - E - D | ₱
      T: t * N | ₱
      answer: R - E - T | ₱
    explain: |
      Depreciation lowers the taxable income, but it is not itself a payment of cash.
      Taxable income = {R} − {E} − {D} = {N}
      Tax = {t} × {N} = {T}
      Cash flow = revenue − cash expenses − tax = {R} − {E} − {T} = {answer}
    wrong:
      N - T: 'That is the net income, to which depreciation must be added back.'
      (R - E) * (1 - t): 'That figures the tax without deducting depreciation.'
      (R - E) * (1 - t) + D: 'That adds back depreciation that was not deducted in the first place.'

  - stem: >-
      A power project is financed by {D} of loans at {kd} and {E} of equity on
      which the owners require {ke}. Interest is fully deductible, and the income
      tax rate is {t}. What is the after-tax weighted average cost of capital?
    cases:
      1304: { D: ₱65000000, kd: 8%, E: ₱32000000, ke: 15.5%, t: 25% }
      1305: { D: ₱42000000, kd: 9%, E: ₱23000000, ke: 16.5%, t: 20% }
      1306: { D: ₱125000000, kd: 7%, E: ₱55000000, ke: 14%, t: 25% }
    work:
      k: kd * (1 - t) | %
      w: D / (D + E) | 5sf
      answer: w * k + (1 - w) * ke | % | 2dp
    explain: |
      Each source is weighted by its share of the capital. Interest saves tax, while the return to owners does not.
      After-tax cost of debt = {kd} × (100% − {t}) = {k}
      Share of debt = {D} / ({D} + {E}) = {w}
      Average = {w} × {k} + (1 − {w}) × {ke} = {answer}
    wrong:
      w * kd + (1 - w) * ke: 'That leaves out the tax saved on the interest.'
      (k + ke) / 2: 'That weights debt and equity equally, though their amounts differ.'
      (1 - w) * k + w * ke: 'That swaps the weights of debt and equity.'

  - stem: >-
      An electrical supplier has cash of {C}, receivables of {R}, inventory of {I}
      and equipment of {E}. It owes {L} within the year and {B} in long-term
      loans. What is its acid-test (quick) ratio?
    cases:
      1307: { C: ₱420000, R: ₱780000, I: ₱950000, E: ₱1600000, L: ₱860000, B: ₱1200000 }
      1308: { C: ₱260000, R: ₱540000, I: ₱1100000, E: ₱750000, L: ₱930000, B: ₱600000 }
      1309: { C: ₱910000, R: ₱1450000, I: ₱1700000, E: ₱2800000, L: ₱1380000, B: ₱2000000 }
    work:
      Q: C + R | ₱
      answer: Q / L | 2dp
    explain: |
      The acid test asks whether current debts can be met without selling inventory or fixed assets.
      Quick assets = cash + receivables = {C} + {R} = {Q}
      Ratio = quick assets / current liabilities = {Q} / {L} = {answer}
    wrong:
      (Q + I) / L: 'That is the current ratio, which includes the inventory.'
      C / L: 'That is the cash ratio, which leaves out the receivables.'
      Q / (L + B): 'That includes the long-term loans, which are not current liabilities.'

  - stem: >-
      During a year, a contracting firm's total assets rose by {A} and its total
      liabilities rose by {L}. The owners put in {N} of new capital and were paid
      {D} in dividends. Nothing else but profit changed their equity. What was the
      net income?
    cases:
      1310: { A: ₱2400000, L: ₱850000, N: ₱500000, D: ₱320000 }
      1311: { A: ₱1750000, L: ₱290000, N: ₱600000, D: ₱180000 }
      1312: { A: ₱5200000, L: ₱1900000, N: ₱1200000, D: ₱450000 }
    work:
      E: A - L | ₱
      answer: E - N + D | ₱
    explain: |
      Equity is assets less liabilities. It rises with net income and new capital, and falls with dividends.
      Rise in equity = {A} − {L} = {E}
      Net income = rise in equity − new capital + dividends = {E} − {N} + {D} = {answer}
    wrong:
      E: 'That is the rise in equity, before allowing for new capital and dividends.'
      E + N - D: 'That adds the new capital and deducts the dividends, the reverse of what is needed.'
      A - N + D: 'That treats the whole rise in assets as equity, though part of it is owed.'

  - stem: >-
      A company has total assets of {A} and total liabilities of {L}. For the year
      it earns {O} before interest and tax, pays {I} of deductible interest, and
      is taxed at {t}. What is its return on equity?
    cases:
      1313: { A: ₱48000000, L: ₱19000000, O: ₱7300000, I: ₱1350000, t: 25% }
      1314: { A: ₱22000000, L: ₱9000000, O: ₱2900000, I: ₱750000, t: 20% }
      1315: { A: ₱135000000, L: ₱74000000, O: ₱19500000, I: ₱5600000, t: 25% }
    work:
      N: (O - I) * (1 - t) | ₱
      E: A - L | ₱
      answer: N / E | % | 2dp
    explain: |
      Return on equity sets the profit left after lenders and tax against the owners' own stake.
      Net income = ({O} − {I}) × (100% − {t}) = {N}
      Equity = assets − liabilities = {A} − {L} = {E}
      Return = net income / equity = {N} / {E} = {answer}
    wrong:
      N / A: 'That is the return on total assets, part of which creditors supplied.'
      (O - I) / E: 'That uses the income before tax.'
      O / E: 'That uses the income before both interest and tax.'

  - stem: >-
      A dealer with no opening stock buys {n1} rolls of wire at {c1} each and
      later {n2} rolls at {c2} each. It then sells {s} rolls. Under first-in,
      first-out costing, what is the cost of the goods sold?
    cases:
      1316: { n1: 120, c1: ₱2800, n2: 180, c2: ₱3400, s: 170 }
      1317: { n1: 80, c1: ₱4100, n2: 120, c2: ₱4900, s: 115 }
      1318: { n1: 150, c1: ₱1900, n2: 250, c2: ₱2300, s: 220 }
    work:
      r: s - n1
      answer: n1 * c1 + r * c2 | ₱
    explain: |
      First-in, first-out charges the oldest costs to sales and leaves the newest in inventory.
      Rolls taken from the second lot = {s} − {n1} = {r}
      Cost = {n1} × {c1} + {r} × {c2} = {answer}
    wrong:
      s * (n1 * c1 + n2 * c2) / (n1 + n2): 'That uses the weighted average cost of the two lots.'
      s * c2: 'That charges the newest rolls first, which is last-in, first-out.'
      n1 * c1 + n2 * c2: 'That is the cost of all the rolls bought, including those still in stock.'

  - stem: >-
      A panel shop budgets {O} of overhead and {H} direct labor hours for the
      year, and applies overhead by labor hours. A job takes {M} of materials and
      {h} labor hours at {w} an hour. What is the job's total manufacturing cost?
    cases:
      1319: { O: ₱3600000, H: 20000, M: ₱148000, h: 240, w: ₱125 }
      1320: { O: ₱2400000, H: 15000, M: ₱86000, h: 180, w: ₱110 }
      1321: { O: ₱6300000, H: 30000, M: ₱325000, h: 420, w: ₱140 }
    work:
      r: O / H | ₱
      P: M + h * w | ₱
      answer: P + h * r | ₱
    explain: |
      Manufacturing cost is the prime cost, materials plus direct labor, together with the job's share of overhead.
      Overhead rate = {O} / {H} = {r} an hour
      Prime cost = {M} + {h} × {w} = {P}
      Total = {P} + {h} × {r} = {answer}
    wrong:
      P: 'That is the prime cost, with no overhead.'
      h * (w + r): 'That is the conversion cost, which leaves out the materials.'
      M + h * r: 'That treats the overhead rate as covering the wages too.'

  - id: 1322
    stem: >-
      A firm buys a ₱500,000 generator, paying ₱200,000 in cash and signing a note
      for the rest. What is the immediate effect on its total assets and its
      owners' equity?
    answer: 'Assets rise ₱300,000; equity is unchanged'
    explain: |
      Assets always equal liabilities plus equity.
      Equipment rises by ₱500,000 and cash falls by ₱200,000, and the new ₱300,000 liability matches that net rise.
    wrong:
      'Assets rise ₱500,000; equity is unchanged': 'That forgets the cash paid out, which was also an asset.'
      'Assets rise ₱300,000; equity rises ₱200,000': 'Trading cash for equipment earns the owners nothing.'
      'Assets rise ₱500,000; equity rises ₱200,000': 'That would hold if the owners had put in the cash as new capital.'

  - id: 1323
    stem: >-
      A bank wants to know what a contractor owned and what it owed on December
      31. Which financial statement shows this?
    answer: 'The balance sheet'
    explain: |
      The balance sheet, or statement of financial position, lists assets, liabilities and equity at one date.
      The other statements report what changed over a period.
    wrong:
      'The income statement': 'It reports revenues and expenses over a period.'
      'The cash flow statement': 'It reports where cash came from and went during a period.'
      'The statement of changes in equity': 'It traces the stake of the owners, and lists neither assets nor debts.'

  - id: 1324
    stem: >-
      A profitable firm pays income tax at a constant rate. What is the effect of
      using accelerated instead of straight-line depreciation for tax, over the
      same life and to the same salvage value?
    answer: 'It pays the same total tax, but pays it later'
    explain: |
      Both methods deduct the same total, the cost less salvage.
      Larger early deductions move tax from the early years to the later ones, which lowers its present worth.
    wrong:
      'It pays a smaller total tax, and pays it later': 'The tax does come later, but the total deduction and the rate are the same, so the total tax is too.'
      'It pays the same total tax, but pays it sooner': 'It is the deductions that come sooner, and they lower the tax of the early years.'
      'It pays a smaller total tax, but pays it sooner': 'The total deduction is unchanged, and taking it sooner puts the tax off.'

  - id: 1325
    stem: >-
      A corporation has issued common stock, bonds, and stock that is preferred as
      to assets. It is wound up and its assets are sold. In what order are the
      holders paid?
    answer: 'Bondholders, preferred, common'
    explain: |
      Bondholders are creditors, and debts are settled before the owners receive anything.
      Among the owners, common stockholders take what is left, bearing the most risk in return for the gains of growth.
    wrong:
      'Preferred, bondholders, common': 'Preferred stock ranks ahead of common stock, but it is still ownership and follows debt.'
      'Bondholders, common, preferred': 'Voting control gives common stockholders no earlier claim on the assets.'
      'Preferred, common, bondholders': 'That pays the owners ahead of the creditors.'

  - id: 1326
    stem: >-
      A contractor that keeps its books on the accrual basis reports a good profit
      for the year, yet its cash has fallen. Which of these could explain the gap?
    answer: 'Clients have yet to pay for much finished work'
    explain: |
      Accrual accounting records revenue when it is earned, not when it is collected.
      Growing receivables therefore count toward profit while the cash spent on the work has already gone out.
    wrong:
      'Suppliers have yet to be paid for much material': 'Unpaid bills keep cash in the firm.'
      'Depreciation on its equipment was unusually large': 'Depreciation lowers profit without using cash, the opposite of this gap.'
      'Clients have paid in advance for future work': 'Advances bring in cash before any profit is recorded.'
