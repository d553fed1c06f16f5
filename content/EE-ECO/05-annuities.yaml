skill: Annuities and perpetuities
problems:
  - stem: >-
      A cable fault locator is sold for {D} down and {A} at the end of each month
      for {n} months. Interest is {r} compounded monthly. What is the equivalent
      cash price?
    cases:
      501: { D: ₱60000, A: ₱12450, n: 24, r: 15% }
      502: { D: ₱45000, A: ₱8720, n: 36, r: 18% }
      503: { D: ₱90000, A: ₱15380, n: 30, r: 9% }
    work:
      i: r / 12
      f: (1 - (1 + i)^-n) / i | 8sf
      answer: D + A * f | ₱
    explain: |
      The cash price is the down payment plus the present worth of the installments.
      i = r / 12 = {r} / 12 = {i}
      (P/A) = [1 − (1 + i)^−n^] / i = [1 − (1 + {i})^−{n}^] / {i} = {f}
      Price = down payment + A(P/A) = {D} + {A} × {f} = {answer}
    wrong:
      D + A * n: 'That adds up the payments without discounting them.'
      A * f: 'That leaves out the down payment.'
      D + A * ((1 + i)^n - 1) / i: 'That uses the future worth of the installments instead of their present worth.'

  - stem: >-
      A plant needs {F} in {t} years to replace its switchgear. What equal deposit
      at the end of each quarter will provide it, in a fund that earns {r}
      compounded quarterly?
    cases:
      504: { F: ₱2500000, t: 6, r: 8% }
      505: { F: ₱1800000, t: 7, r: 7% }
      506: { F: ₱4200000, t: 9, r: 10% }
    work:
      i: r / 4
      n: 4 * t
      f: ((1 + i)^n - 1) / i | 7sf
      answer: F / f | ₱
    explain: |
      In a sinking fund, the deposits and their interest together must reach the future sum.
      i = r / 4 = {r} / 4 = {i} and n = 4 × {t} = {n}
      (F/A) = [(1 + i)^n^ − 1] / i = [(1 + {i})^{n}^ − 1] / {i} = {f}
      A = F / (F/A) = {F} / {f} = {answer}
    wrong:
      F * i / (1 - (1 + i)^-n): 'That is the payment on a loan of {F} received today.'
      F / n: 'That ignores the interest that the fund earns.'
      F * r / ((1 + r)^t - 1) / 4: 'That finds a yearly deposit at annual compounding and divides it by four.'

  - stem: >-
      An engineer deposits {A} at the beginning of each year for {n} years, at {i}
      compounded annually. How much is in the account at the end of year {n}?
    cases:
      507: { A: ₱36000, n: 10, i: 6% }
      508: { A: ₱52000, n: 8, i: 7% }
      509: { A: ₱24000, n: 15, i: 5% }
    work:
      d: i
      q: 1 + i
      f: (q^n - 1) / d | 8sf
      answer: A * f * q | ₱
    explain: |
      In an annuity due, every deposit earns interest for one period more than in an ordinary annuity.
      (F/A) = [(1 + i)^n^ − 1] / i = ({q}^{n}^ − 1) / {d} = {f}
      F = A(F/A)(1 + i) = {A} × {f} × {q} = {answer}
    wrong:
      A * f: 'That treats the deposits as made at the end of each year.'
      A * f / q: 'That divides by 1 + i, but earlier deposits earn more interest, not less.'
      A * f * q / q^n: 'That is the present worth of the deposits.'

  - stem: >-
      An electric cooperative borrows P = {P} at {i} compounded annually. Interest
      accrues from the start. It repays the loan with five equal yearly payments
      A, the first at the end of year 4, as shown. What is A?
    figure: deferred-payments
    cases:
      510: { P: ₱900000, i: 10% }
      511: { P: ₱1400000, i: 12% }
      512: { P: ₱650000, i: 11% }
    work:
      d: i
      q: 1 + i
      B: P * q^3 | ₱ | 2dp
      f: (1 - q^-5) / d | 8sf
      answer: B / f | ₱
    explain: |
      An ordinary annuity starts one period before its first payment, so carry the debt to year 3 and spread it from there.
      P~3~ = P(1 + i)^3^ = {P} × {q}^3^ = {B}
      (P/A) = [1 − (1 + i)^−5^] / i = (1 − {q}^−5^) / {d} = {f}
      A = P~3~ / (P/A) = {B} / {f} = {answer}
    wrong:
      P * q^4 / f: 'That carries the debt to year 4, which would put the first payment at year 5.'
      P / f: 'That ignores the interest that builds up during the deferral.'
      P * (1 + 3 * i) / f: 'That charges simple interest during the deferral.'

  - stem: >-
      An endowment is to pay a scholarship of {A} at the end of every year
      forever. It earns {r} compounded quarterly. How large must it be today?
    cases:
      513: { A: ₱60000, r: 7% }
      514: { A: ₱85000, r: 9% }
      515: { A: ₱50000, r: 6.5% }
    work:
      d: r
      ie: (1 + d / 4)^4 - 1 | 7sf
      answer: A / ie | ₱
    explain: |
      A perpetuity pays out just the interest earned between payments, so yearly payments need the effective yearly rate.
      i = (1 + r / 4)^4^ − 1 = (1 + {d} / 4)^4^ − 1 = {ie}
      P = A / i = {A} / {ie} = {answer}
    wrong:
      A / r: 'That divides by the nominal rate instead of the effective rate.'
      A / (r / 4): 'That fund would pay the scholarship every quarter.'
      A / ie + A: 'That also provides for a payment today.'

  - stem: >-
      A retired engineer has {P} in a fund that earns {i} compounded annually. She
      withdraws {A} at the end of each year. How many full withdrawals can she
      make?
    cases:
      516: { P: ₱3000000, i: 6%, A: ₱280000 }
      517: { P: ₱4500000, i: 7%, A: ₱420000 }
      518: { P: ₱2400000, i: 5%, A: ₱250000 }
    work:
      d: i
      q: 1 + i
      x: P * d / A | 6sf
      n: -ln(1 - x) / ln(q) | 2dp
      answer: floor(n)
    explain: |
      The fund is the present worth of the withdrawals, so solve P = A[1 − (1 + i)^−n^] / i for n.
      Pi / A = {P} × {d} / {A} = {x}
      n = −ln(1 − Pi / A) / ln(1 + i) = −ln(1 − {x}) / ln {q} = {n}
      That allows {answer} full withdrawals, and a smaller one a year later.
    wrong:
      floor(P / A): 'That ignores the interest that the remaining balance earns.'
      floor(ln(1 + x) / ln(q)): 'That treats the fund as the future worth of the series instead of its present worth.'
      ceil(n): 'That rounds up, but the last of those withdrawals would fall short.'

  - stem: >-
      Parents make equal deposits at the end of each year for {n} years. The fund
      must then pay {W} a year for {m} years of college, starting one year after
      the last deposit. At {i} compounded annually, what is each deposit?
    cases:
      519: { n: 14, W: ₱150000, m: 4, i: 6% }
      520: { n: 12, W: ₱110000, m: 5, i: 7% }
      521: { n: 9, W: ₱190000, m: 4, i: 5% }
    work:
      d: i
      q: 1 + i
      V: W * (1 - q^-m) / d | ₱ | 2dp
      answer: V * d / (q^n - 1) | ₱
    explain: |
      At the date of the last deposit, the future worth of the deposits must equal the present worth V of the withdrawals.
      V = W[1 − (1 + i)^−m^] / i = {W} × (1 − {q}^−{m}^) / {d} = {V}
      A = Vi / [(1 + i)^n^ − 1] = {V} × {d} / ({q}^{n}^ − 1) = {answer}
    wrong:
      W * m * d / (q^n - 1): 'That saves up the plain total of the withdrawals, though the fund still earns during college.'
      W * m / n: 'That ignores interest altogether.'
      V * d / (1 - q^-n): 'That spreads the needed sum with the capital recovery factor, as if it were due today.'

  - stem: >-
      A firm puts {A} into a reserve at the end of each of years 1 to {n}, then
      stops. The reserve keeps earning {i} compounded annually. What is it worth
      at the end of year {t}?
    cases:
      522: { A: ₱45000, n: 6, i: 8%, t: 13 }
      523: { A: ₱72000, n: 5, i: 6%, t: 14 }
      524: { A: ₱28000, n: 9, i: 7%, t: 15 }
    work:
      d: i
      q: 1 + i
      V: A * (q^n - 1) / d | ₱ | 2dp
      m: t - n
      answer: V * q^m | ₱
    explain: |
      The future worth V of an annuity falls on the date of its last deposit. After that it grows as a single sum.
      V = A[(1 + i)^n^ − 1] / i = {A} × ({q}^{n}^ − 1) / {d} = {V}
      m = {t} − {n} = {m} years
      F = V(1 + i)^m^ = {V} × {q}^{m}^ = {answer}
    wrong:
      V: 'That is the balance at the last deposit, with no later growth.'
      A * n * q^m: 'That ignores the interest earned while the deposits were being made.'
      V * (1 + i * m): 'That gives the reserve simple interest after the last deposit.'

  - id: 525
    stem: >-
      A table lists the sinking fund factor (A/F) for a rate i and n periods. How
      is the capital recovery factor (A/P) for the same i and n found from it?
    answer: 'Add i to the factor'
    explain: |
      A borrower can pay the interest Pi each period and save P(A/F) each period to return the principal.
      Together these equal the level payment P(A/P).
    wrong:
      'Subtract i from the factor': 'Repaying a present sum takes more each period than saving for a future one, not less.'
      'Take the reciprocal of the factor': 'The reciprocal of (A/F) is the compound amount factor (F/A).'
      'Multiply the factor by 1 + i': 'That shifts by one period, but P and F lie n periods apart.'

  - id: 526
    stem: >-
      Equal payments fall at the ends of years 5 through 12. To replace them with
      one sum by the factor (P/A, i, n), which n is used, and where does that sum
      fall?
    answer: 'n = 8, at the end of year 4'
    explain: |
      The factor counts payments, and both end years have one: 12 − 5 + 1.
      It is derived for a series whose first payment comes one period after the equivalent sum.
    wrong:
      'n = 8, at the end of year 5': 'The factor places the sum one period before the first payment.'
      'n = 7, at the end of year 4': 'Subtracting 5 from 12 counts the gaps between payments, not the payments.'
      'n = 7, at the end of year 5': 'That covers years 6 through 12 and leaves out the first payment.'
