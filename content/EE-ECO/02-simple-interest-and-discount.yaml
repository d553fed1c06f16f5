skill: Simple interest and discount
problems:
  - stem: >-
      A contractor settles a loan after {n} days with one payment of {F}, which
      includes ordinary simple interest (360-day year) at {i} a year. How much of
      the payment is interest?
    cases:
      201: { n: 200, F: ₱186500, i: 14% }
      202: { n: 250, F: ₱94300, i: 11% }
      203: { n: 140, F: ₱342800, i: 16% }
    work:
      d: i
      P: F / (1 + d * n / 360) | ₱
      answer: F - P | ₱
    explain: |
      Simple interest is charged on the principal, so first recover the principal from F = P(1 + it).
      P = F / (1 + it) = {F} / (1 + {d} × {n} / 360) = {P}
      I = F − P = {F} − {P} = {answer}
    wrong:
      F * i * n / 360: 'That charges the interest on the final payment instead of on the principal.'
      F - F / (1 + i): 'That treats the loan as running for a full year.'
      F * i: 'That applies the rate for a full year to the final payment.'

  - stem: >-
      A loan of {P} runs from January {a} to June {b} of a leap year at {i} a
      year. What is the exact simple interest, based on the actual length of that
      year?
    close: true
    cases:
      204: { P: ₱250000, a: 12, b: 20, i: 13% }
      205: { P: ₱480000, a: 25, b: 8, i: 9% }
      206: { P: ₱175000, a: 6, b: 27, i: 14% }
    work:
      d: i
      n: 31 - a + 29 + 31 + 30 + 31 + b
      answer: P * d * n / 366 | ₱
    explain: |
      Exact interest counts the actual days, leaving out the first and including the last. A leap year has 366 days, with 29 in February.
      Days = (31 − {a}) + 29 + 31 + 30 + 31 + {b} = {n}
      I = Pit = {P} × {d} × {n} / 366 = {answer}
    wrong:
      P * i * n / 360: 'That is ordinary interest, on a 360-day year.'
      P * i * n / 365: 'That divides by 365, but this year has 366 days.'
      P * i * (n + 1) / 366: 'That counts both the first day and the last.'

  - stem: >-
      An engineer signs a note for {F}, due in {m} months. The bank deducts
      interest in advance at a simple discount rate of {r} a year. What simple
      annual interest rate does she pay on the cash that she receives?
    cases:
      207: { F: ₱120000, m: 9, r: 14% }
      208: { F: ₱300000, m: 8, r: 11.5% }
      209: { F: ₱84000, m: 10, r: 16% }
    work:
      d: r
      D: F * d * m / 12 | ₱
      P: F - D | ₱
      answer: D / P * 12 / m | % | 2dp
    explain: |
      A bank discount is figured on the face of the note, but the borrower has the use of the smaller proceeds.
      D = Fdt = {F} × {d} × {m} / 12 = {D}
      P = F − D = {F} − {D} = {P}
      i = D / (Pt) = {D} / ({P} × {m} / 12) = {answer}
    wrong:
      r: 'That is the discount rate, which is based on the face of the note.'
      D / P: 'That is the rate for {m} months, not for a year.'
      r / (1 - r): 'That uses d / (1 − d), which holds for a note due in one year, not in {m} months.'

  - stem: >-
      A cable supplier's invoice is due in {n} days, but {c} may be deducted if it
      is paid within {k} days. What simple annual rate does a buyer in effect pay
      by giving up the discount and paying on the due date? Use a 360-day year.
    cases:
      210: { n: 60, c: 3%, k: 20 }
      211: { n: 45, c: 2.5%, k: 10 }
      212: { n: 90, c: 3.5%, k: 20 }
    work:
      d: c
      x: d / (1 - d) | 6sf
      t: n - k
      answer: x * 360 / t | % | 2dp
    explain: |
      The buyer in effect borrows the discounted price from the last discount day to the due date, and the lost discount is the interest.
      Rate for the period = d / (1 − d) = {d} / (1 − {d}) = {x}
      Period = {n} − {k} = {t} days
      Annual rate = {x} × 360 / {t} = {answer}
    wrong:
      x * 360 / n: 'That spreads the charge over all {n} days, but the first {k} are free.'
      d * 360 / t: 'That bases the rate on the full invoice instead of on the discounted price.'
      x * 360 / k: 'That uses the discount period instead of the {t} extra days of credit.'

  - stem: >-
      A time deposit of {P} pays {N} of simple interest after {m} months, net of a
      {t} tax withheld from the interest. What annual rate does the bank pay
      before tax?
    const: { t: 20% }
    cases:
      213: { P: ₱400000, N: ₱12000, m: 9 }
      214: { P: ₱750000, N: ₱15000, m: 8 }
      215: { P: ₱240000, N: ₱7000, m: 7 }
    work:
      d: t
      I: N / (1 - d) | ₱
      answer: I / P * 12 / m | % | 2dp
    explain: |
      The tax is a share of the gross interest, so restore the gross interest before finding the rate.
      I = net interest / (1 − tax rate) = {N} / (1 − {d}) = {I}
      i = I / (Pt) = {I} / ({P} × {m} / 12) = {answer}
    wrong:
      N / P * 12 / m: 'That is the annual rate after tax.'
      N * (1 + t) / P * 12 / m: 'That adds {t} of the net interest, but the tax was {t} of the gross.'
      I / P: 'That is the rate for {m} months, not for a year.'

  - id: 216
    stem: >-
      Equal sums are lent at the same annual rate, one at simple interest and one
      compounded annually. How does the amount owed on the compound loan compare
      with that on the simple loan?
    answer: 'Equal after one year, larger after two'
    explain: |
      Compounding adds interest on earlier interest, and in the first year there is none: both debts reach P(1 + i).
      After two years, P(1 + i)² exceeds P(1 + 2i) by Pi².
    wrong:
      'Larger after one year, larger after two': 'No interest has been added to the principal until the first year ends.'
      'Equal after one year, equal after two': 'In the second year the compound loan also charges interest on the first interest.'
      'Larger after one year, equal after two': 'The debts start out together, and once the compound debt is ahead the gap keeps growing.'
