skill: Compound interest
problems:
  - stem: >-
      A cooperative invests {P} at {r} compounded quarterly. How much interest
      does it earn in {t} years?
    cases:
      301: { P: ₱185000, r: 7%, t: 5 }
      302: { P: ₱64500, r: 9%, t: 7 }
      303: { P: ₱327000, r: 8%, t: 6 }
    work:
      rd: r
      i: r / 4
      n: 4 * t
      F: P * (1 + i)^n | ₱
      answer: F - P | ₱
    explain: |
      Compound growth uses the rate per period and the number of periods. The interest is the growth above the principal.
      i = r / 4 = {rd} / 4 = {i} and n = 4 × {t} = {n}
      F = P(1 + i)^n^ = {P} × (1 + {i})^{n}^ = {F}
      I = F − P = {F} − {P} = {answer}
    wrong:
      P * ((1 + r)^t - 1): 'That compounds once a year instead of every quarter.'
      P * r * t: 'That is simple interest, with no interest earned on interest.'
      P * ((1 + i)^t - 1): 'That uses the quarterly rate for {t} periods instead of {n}.'

  - stem: >-
      A reserve of {P} earns {r} compounded quarterly. In how many years will it
      grow to {F}?
    choice: '{answer} years'
    cases:
      304: { P: ₱200000, r: 8%, F: ₱520000 }
      305: { P: ₱350000, r: 10%, F: ₱600000 }
      306: { P: ₱90000, r: 9%, F: ₱280000 }
    work:
      rd: r
      i: r / 4
      n: ln(F / P) / ln(1 + i) | 5sf
      answer: n / 4 | 2dp
    explain: |
      Taking logarithms of F = P(1 + i)^n^ gives the number of interest periods, here quarters.
      i = r / 4 = {rd} / 4 = {i}
      n = ln(F / P) / ln(1 + i) = ln({F} / {P}) / ln(1 + {i}) = {n}
      t = n / 4 = {n} / 4 = {answer} years
    wrong:
      ln(F / P) / ln(1 + r): 'That compounds once a year instead of every quarter.'
      (F / P - 1) / r: 'That is the time needed at simple interest.'
      n: 'That is the number of quarters, not of years.'

  - stem: >-
      A loan of {P} is repaid with a single payment of {F} after {t} years. What
      nominal annual rate, compounded semiannually, was charged?
    cases:
      307: { P: ₱150000, F: ₱265000, t: 5 }
      308: { P: ₱80000, F: ₱124000, t: 3 }
      309: { P: ₱420000, F: ₱900000, t: 6 }
    work:
      n: 2 * t
      i: (F / P)^(1 / n) - 1 | % | 5sf
      answer: 2 * i | % | 2dp
    explain: |
      Solve F = P(1 + i)^n^ for the rate per half-year. The nominal rate is that rate times the periods in a year.
      n = 2 × {t} = {n}
      i = (F / P)^1/n^ − 1 = ({F} / {P})^1/{n}^ − 1 = {i}
      r = 2i = 2 × {i} = {answer}
    wrong:
      (F / P)^(1 / t) - 1: 'That is the effective annual rate, not the nominal rate.'
      (F / P - 1) / t: 'That is the rate at simple interest.'
      i: 'That is the rate for half a year.'

  - stem: >-
      A deposit of {P} earns {r1} compounded semiannually for {t1} years. The
      whole balance then earns {r2} compounded monthly for {t2} more years. What
      is the final balance?
    cases:
      310: { P: ₱75000, r1: 5%, t1: 4, r2: 9%, t2: 3 }
      311: { P: ₱140000, r1: 4%, t1: 3, r2: 6%, t2: 5 }
      312: { P: ₱58000, r1: 8%, t1: 5, r2: 4.5%, t2: 4 }
    work:
      i1: r1 / 2
      i2: r2 / 12
      n1: 2 * t1
      n2: 12 * t2
      F1: P * (1 + i1)^n1 | ₱ | 2dp
      answer: F1 * (1 + i2)^n2 | ₱
    explain: |
      When the rate changes, the balance at that date becomes the principal of the next stage.
      i~1~ = {r1} / 2 = {i1} and n~1~ = 2 × {t1} = {n1}
      F~1~ = P(1 + i)^n^ = {P} × (1 + {i1})^{n1}^ = {F1}
      i~2~ = {r2} / 12 = {i2} and n~2~ = 12 × {t2} = {n2}
      F~2~ = F~1~(1 + i)^n^ = {F1} × (1 + {i2})^{n2}^ = {answer}
    wrong:
      F1 + P * ((1 + i2)^n2 - 1): 'That figures the interest of the second stage on the original deposit alone.'
      P * (1 + i1)^t1 * (1 + i2)^t2: 'That uses years as the exponents instead of half-years and months.'
      F1 + P * (1 + i2)^n2: 'That grows the deposit separately in each stage and adds the two, counting it twice.'

  - stem: >-
      A contractor owes D₁ = {D1} at the end of year 1 and D₂ = {D2} at the end of
      year 2. The lender accepts instead two equal payments X, at the ends of
      years 4 and 6, as shown. At {i} compounded annually, what is X?
    figure: rescheduled-debts
    cases:
      313: { D1: ₱85000, D2: ₱140000, i: 9% }
      314: { D1: ₱260000, D2: ₱115000, i: 12% }
      315: { D1: ₱48000, D2: ₱175000, i: 7% }
    work:
      q: 1 + i
      V: D1 * q^5 + D2 * q^4 | ₱ | 2dp
      answer: V / (q^2 + 1) | ₱
    explain: |
      Debts and payments must have equal worth at one focal date. Take year 6, with 1 + i = {q}.
      Debts: V = D~1~(1 + i)^5^ + D~2~(1 + i)^4^ = {D1} × {q}^5^ + {D2} × {q}^4^ = {V}
      Payments: V = X(1 + i)^2^ + X
      X = {V} / ({q}^2^ + 1) = {answer}
    wrong:
      V / 2: 'That halves the worth of the debts at year 6, as if both payments were made then.'
      (D1 / q + D2 / q^2) / 2: 'That halves the present worth of the debts, as if both payments were made today.'
      (D1 + D2) / (q^-4 + q^-6): 'That discounts the payments but treats both debts as due today.'

  - stem: >-
      A battery bank will be replaced in {t} years at a cost of {F}. What single
      deposit now will provide this sum at {r} a year, compounded continuously?
    cases:
      316: { t: 10, F: ₱650000, r: 8% }
      317: { t: 8, F: ₱420000, r: 9% }
      318: { t: 12, F: ₱880000, r: 7% }
    work:
      d: r
      x: d * t
      answer: F * exp(-x) | ₱
    explain: |
      Under continuous compounding a sum grows by e^rt^, so a future sum is discounted by e^−rt^.
      rt = {d} × {t} = {x}
      P = Fe^−rt^ = {F} × e^−{x}^ = {answer}
    wrong:
      F / (1 + r)^t: 'That compounds once a year instead of continuously.'
      F / (1 + x): 'That discounts at simple interest.'
      F * exp(-r): 'That leaves the time out of the exponent, which discounts for one year.'

  - id: 320
    stem: >-
      At a fixed rate of compound interest, a fund doubles in 9 years. How long
      after the start will it reach eight times its original size?
    answer: '27 years'
    explain: |
      Compound growth multiplies a fund by the same factor in equal times, whatever its size.
      Since 8 = 2³, the fund needs three doublings of 9 years each.
    wrong:
      '36 years': 'That takes eight times as four doublings, which would give sixteen times.'
      '63 years': 'That is simple interest, which adds one original sum every 9 years.'
      '18 years': 'That counts the two further doublings and leaves out the first.'
