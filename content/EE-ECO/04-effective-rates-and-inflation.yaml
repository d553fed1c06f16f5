skill: Effective rates and inflation
problems:
  - stem: >-
      A card statement shows one month's interest of {I} on an unpaid balance of
      {P}. Interest is compounded monthly. What is the effective annual rate?
    close: true
    cases:
      401: { I: ₱1260, P: ₱42000 }
      402: { I: ₱715, P: ₱26000 }
      403: { I: ₱1305, P: ₱58000 }
    work:
      i: I / P
      answer: (1 + i)^12 - 1 | % | 2dp
    explain: |
      The effective rate is what one peso gains in a year, interest on interest included.
      i = I / P = {I} / {P} = {i} a month
      i~e~ = (1 + i)^12^ − 1 = (1 + {i})^12^ − 1 = {answer}
    wrong:
      12 * i: 'That is the nominal annual rate, which ignores compounding.'
      exp(12 * i) - 1: 'That compounds continuously instead of monthly.'
      (1 + i / 12)^12 - 1: 'That divides the rate by 12, though it is already the rate for one month.'

  - stem: >-
      A lender charges {r} compounded semiannually and wants to switch to monthly
      compounding without changing what it earns. What nominal annual rate should
      it quote?
    close: true
    cases:
      404: { r: 14% }
      405: { r: 10.5% }
      406: { r: 18% }
    work:
      d: r
      g: (1 + d / 2)^2 | 8sf
      i: g^(1 / 12) - 1 | % | 5sf
      answer: 12 * i | % | 2dp
    explain: |
      Two rates are equivalent when they grow a peso by the same factor g in a year.
      g = (1 + r / 2)^2^ = (1 + {d} / 2)^2^ = {g}
      Monthly rate: i = g^1/12^ − 1 = {g}^1/12^ − 1 = {i}
      Nominal rate = 12i = 12 × {i} = {answer}
    wrong:
      g - 1: 'That is the effective annual rate, not the nominal rate compounded monthly.'
      2 * ((1 + r / 12)^6 - 1): 'That converts the other way, from monthly to semiannual compounding.'
      12 * ((1 + r)^(1 / 12) - 1): 'That takes {r} as the effective annual rate, though it is compounded semiannually.'

  - stem: >-
      An investment of {P} grows to {F} in {n} years, while inflation averages {f}
      a year. What is the exact real rate of return, compounded annually?
    cases:
      407: { P: ₱250000, F: ₱480000, n: 6, f: 5% }
      408: { P: ₱120000, F: ₱205000, n: 4, f: 6% }
      409: { P: ₱600000, F: ₱1350000, n: 8, f: 4% }
    work:
      d: f
      i: (F / P)^(1 / n) - 1 | 5sf
      answer: (1 + i) / (1 + d) - 1 | % | 2dp
    explain: |
      The real rate is the growth in buying power: the growth of the money divided by the growth of prices.
      i = (F / P)^1/n^ − 1 = ({F} / {P})^1/{n}^ − 1 = {i}
      Real rate = (1 + i) / (1 + f) − 1 = (1 + {i}) / (1 + {d}) − 1 = {answer}
    wrong:
      i - f: 'That is the rough estimate i − f, which must still be divided by 1 + f.'
      i: 'That is the growth in pesos, before inflation is removed.'
      (1 + i) * (1 + f) - 1: 'That multiplies by the inflation factor instead of dividing by it.'

  - stem: >-
      A standby generator costs {C} today, and its price rises {f} each year. How
      much must be invested now at {i} compounded annually to buy one in {n}
      years?
    cases:
      410: { C: ₱540000, f: 5%, i: 9%, n: 8 }
      411: { C: ₱320000, f: 6%, i: 10%, n: 7 }
      412: { C: ₱760000, f: 4%, i: 7%, n: 10 }
    work:
      g: 1 + f
      q: 1 + i
      F: C * g^n | ₱ | 2dp
      answer: F / q^n | ₱
    explain: |
      Inflate the price to the year of purchase, then discount that sum at the rate the money earns.
      F = C(1 + f)^n^ = {C} × {g}^{n}^ = {F}
      P = F / (1 + i)^n^ = {F} / {q}^{n}^ = {answer}
    wrong:
      C / q^n: 'That provides for the present price and ignores its rise.'
      C * (1 + f * n) / q^n: 'That adds the same peso increase each year, but price increases compound.'
      C / (g * q)^n: 'That divides the price by the inflation factor instead of multiplying.'

  - stem: >-
      A utility borrows US dollars at {i} compounded annually and repays
      everything in one sum after {n} years. Meanwhile the dollar rises from {x1}
      to {x2}. What effective annual rate has the loan cost in pesos?
    cases:
      413: { i: 5.25%, n: 3, x1: ₱51, x2: ₱58 }
      414: { i: 6.5%, n: 4, x1: ₱48, x2: ₱56 }
      415: { i: 4.75%, n: 5, x1: ₱53, x2: ₱59 }
    work:
      q: 1 + i | 5sf
      g: q^n * (x2 / x1) | 6sf
      answer: g^(1 / n) - 1 | % | 2dp
    explain: |
      The debt grows in dollars, and each dollar repaid also costs more pesos than each dollar borrowed.
      Pesos repaid per peso borrowed: g = (1 + i)^n^ × new rate / old rate = {q}^{n}^ × {x2} / {x1} = {g}
      Peso rate = g^1/n^ − 1 = {g}^1/{n}^ − 1 = {answer}
    wrong:
      q * (x2 / x1) - 1: 'That charges the whole rise of the dollar to a single year.'
      q * (x1 / x2)^(1 / n) - 1: 'That inverts the exchange ratio, as if the peso had strengthened.'
      (g - 1) / n: 'That divides the total growth by the years, which gives a simple rate.'

  - id: 416
    stem: >-
      All the future cash flows of a project are estimated in constant pesos, at
      the buying power of today. Which rate should discount them to present
      worth?
    answer: 'The real interest rate'
    explain: |
      The rate must match the cash flows. Constant pesos have inflation taken out, so the rate must have it taken out too.
      Discounting the actual future pesos at the market rate gives the same present worth.
    wrong:
      'The market interest rate': 'The market rate includes inflation, so inflation would be removed twice.'
      'The general inflation rate': 'That converts actual pesos to constant pesos, and allows nothing for earning power.'
      'The market rate plus inflation': 'The market rate already includes inflation, which these cash flows do not.'

  - id: 417
    stem: >-
      A nominal annual rate is held fixed while compounding goes from yearly to
      monthly, daily and ever more often. What happens to the effective annual
      rate?
    answer: 'It rises toward a finite limit'
    explain: |
      Interest credited sooner starts earning sooner, but each further split adds less.
      As m grows, (1 + r/m)^m^ − 1 approaches e^r^ − 1, the rate under continuous compounding.
    wrong:
      'It rises without any limit': 'The rate per period shrinks as the periods multiply, so the gains die away.'
      'It falls toward the nominal rate': 'It equals the nominal rate at yearly compounding and moves above it from there.'
      'It stays at the nominal rate': 'The two are equal only when interest is compounded once a year.'
