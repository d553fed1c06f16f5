skill: Loans and bonds
problems:
  - stem: >-
      A service truck priced at {C} is bought with {dp} down. The balance is
      amortized by {n} equal month-end payments at {r} compounded monthly. How
      much interest is paid in all?
    cases:
      701: { C: ₱1235000, dp: 20%, n: 48, r: 9% }
      702: { C: ₱968000, dp: 30%, n: 36, r: 10.5% }
      703: { C: ₱1647000, dp: 25%, n: 60, r: 8.4% }
    work:
      P: C * (1 - dp) | ₱
      i: r / 12
      A: P * i / (1 - (1 + i)^-n) | ₱ | 2dp
      answer: n * A - P | ₱
    explain: |
      The payments return the loan with its interest, so the interest is whatever they total beyond the loan.
      P = {C} × (100% − {dp}) = {P} and i = {r} / 12 = {i}
      A = Pi / [1 − (1 + i)^−n^] = {P} × {i} / [1 − (1 + {i})^−{n}^] = {A}
      Interest = nA − P = {n} × {A} − {P} = {answer}
    wrong:
      P * i * n: 'That charges interest on the whole loan every month, though the balance keeps falling.'
      (n * A - P) / (1 - dp): 'That finances the full price and ignores the down payment.'
      P * ((1 + i)^n - 1): 'That is the interest if nothing were repaid until the last month.'

  - stem: >-
      A loan of {P} at {i} compounded annually is amortized by {n} equal year-end
      payments. What balance remains just after payment number {k}?
    cases:
      704: { P: ₱800000, i: 9%, n: 10, k: 4 }
      705: { P: ₱1500000, i: 8%, n: 15, k: 5 }
      706: { P: ₱450000, i: 12%, n: 8, k: 3 }
    work:
      d: i
      q: 1 + i
      A: P * d / (1 - q^-n) | ₱ | 2dp
      m: n - k
      answer: A * (1 - q^-m) / d | ₱
    explain: |
      The balance of a loan is the present worth of the payments still to be made, here {m} of them.
      A = Pi / [1 − (1 + i)^−n^] = {P} × {d} / (1 − {q}^−{n}^) = {A}
      Balance = A[1 − (1 + i)^−{m}^] / i = {A} × (1 − {q}^−{m}^) / {d} = {answer}
    wrong:
      P - k * A: 'That credits each whole payment to the principal, though part of it is interest.'
      P * m / n: 'That repays the principal in equal parts, but the early payments repay less of it.'
      P - A * (1 - q^-k) / d: 'That values the remaining payments at the start of the loan instead of at year {k}.'

  - stem: >-
      A housing loan of {P} at {r} compounded monthly is repaid at {A} at the end
      of each month. How much of payment number {k} goes to principal?
    cases:
      707: { P: ₱1500000, r: 9%, A: ₱15214, k: 25 }
      708: { P: ₱800000, r: 7.5%, A: ₱9496, k: 40 }
      709: { P: ₱2000000, r: 7.2%, A: ₱15747, k: 61 }
    work:
      i: r / 12
      m: k - 1
      g: (1 + i)^m | 7sf
      B: P * g - A * (g - 1) / i | ₱
      answer: A - B * i | ₱
    explain: |
      Each payment first covers a month of interest on the balance B, here the balance after {m} payments.
      i = {r} / 12 = {i} and (1 + {i})^{m}^ = {g}
      B = P(1 + i)^n^ − A[(1 + i)^n^ − 1] / i = {P} × {g} − {A} × ({g} − 1) / {i} = {B}
      Principal = A − Bi = {A} − {B} × {i} = {answer}
    wrong:
      A - P * i: 'That is the principal in the first payment, before the balance has fallen.'
      B * i: 'That is the interest part of the payment.'
      A - (P - m * A) * i: 'That lowers the balance by the whole of each earlier payment, interest included.'

  - stem: >-
      A lender offers {P} at {a} a month add-on: interest on the full principal
      for all {n} months is added, and the total is repaid in {n} equal month-end
      payments. What is the effective annual rate?
    cases:
      710: { P: ₱90000, a: 1.25%, n: 18 }
      711: { P: ₱120000, a: 1.15%, n: 24 }
      712: { P: ₱180000, a: 0.99%, n: 36 }
    work:
      d: a
      A: P * (1 + d * n) / n | ₱
      im: bare(root(fn(x) = A * (1 - (1 + x)^-n) / x - P, 0.001, 0.2)) | 6sf
      answer: (1 + im)^12 - 1 | % | 2dp
    explain: |
      Add-on interest is charged even on money already repaid, so the true rate must be found from the payments.
      A = P(1 + add-on rate × n) / n = {P} × (1 + {d} × {n}) / {n} = {A}
      Solving {P} = {A} × [1 − (1 + i)^−{n}^] / i by trial gives i = {im} a month.
      i~e~ = (1 + i)^12^ − 1 = (1 + {im})^12^ − 1 = {answer}
    wrong:
      (1 + a)^12 - 1: 'That compounds the quoted rate as if it were charged on the falling balance.'
      12 * a: 'That is just the quoted add-on rate for twelve months.'
      12 * im: 'That is the true nominal rate, before monthly compounding is counted.'

  - stem: >-
      A bond with a face value of {F} has a coupon rate of {c} a year, paid
      semiannually. It will be redeemed at par in {t} years, and a coupon has just
      been paid. What price yields {r} compounded semiannually?
    cases:
      713: { F: ₱100000, c: 7%, t: 8, r: 9% }
      714: { F: ₱50000, c: 8.5%, t: 6, r: 6% }
      715: { F: ₱200000, c: 6.5%, t: 10, r: 8% }
    work:
      I: F * c / 2 | ₱
      i: r / 2
      n: 2 * t
      Pc: I * (1 - (1 + i)^-n) / i | ₱ | 2dp
      Pf: F * (1 + i)^-n | ₱ | 2dp
      answer: Pc + Pf | ₱
    explain: |
      A bond is worth its coupons plus its redemption value, both discounted at the buyer's yield.
      Coupon I = {F} × {c} / 2 = {I}, with i = {r} / 2 = {i} and n = 2 × {t} = {n}
      Coupons: I[1 − (1 + i)^−n^] / i = {I} × [1 − (1 + {i})^−{n}^] / {i} = {Pc}
      Redemption: F(1 + i)^−n^ = {F} × (1 + {i})^−{n}^ = {Pf}
      Price = {Pc} + {Pf} = {answer}
    wrong:
      2 * Pc + Pf: 'That pays the coupon for a full year every six months.'
      Pc + F: 'That discounts the coupons but not the redemption value.'
      Pc: 'That is the worth of the coupons alone, without the redemption value.'

  - stem: >-
      A bond with a face value of {F} pays {c} of its face at the end of each year
      and will be redeemed at par in {n} years. It is bought today for {P}. What
      is its yield to maturity?
    cases:
      716: { F: ₱100000, c: 6.25%, n: 5, P: ₱88000 }
      717: { F: ₱50000, c: 7.75%, n: 12, P: ₱46200 }
      718: { F: ₱20000, c: 5.25%, n: 6, P: ₱17300 }
    work:
      I: F * c | ₱
      answer: bare(100 * root(fn(x) = I * (1 - (1 + x)^-n) / x + F * (1 + x)^-n - P, 0.001, 0.5)) | % | 2dp
    explain: |
      The yield to maturity is the rate at which the coupons and the redemption are together worth the price paid.
      Coupon = {F} × {c} = {I}
      {P} = {I} × [1 − (1 + i)^−{n}^] / i + {F} × (1 + i)^−{n}^
      Solving by trial gives i = {answer}.
    wrong:
      I / P: 'That is the current yield, which leaves out the gain at redemption.'
      c: 'That is the coupon rate, which is the yield of a bond bought at par.'
      ((F + n * I) / P)^(1 / n) - 1: 'That treats all the coupons as received together at maturity.'

  - stem: >-
      A utility issues {F} of {n}-year bonds that pay {c} at each year-end. It will
      retire them at par from a sinking fund that earns {i} a year on equal
      year-end deposits. What is its total yearly outlay for the bonds?
    cases:
      719: { F: ₱20000000, n: 10, c: 9%, i: 5% }
      720: { F: ₱35000000, n: 15, c: 8%, i: 4% }
      721: { F: ₱12000000, n: 12, c: 10%, i: 6% }
    work:
      d: i
      q: 1 + i
      I: F * c | ₱
      A: F * d / (q^n - 1) | ₱
      answer: I + A | ₱
    explain: |
      The issuer pays interest on the whole issue each year, and also saves toward its redemption at the fund's own rate.
      Interest = {F} × {c} = {I}
      Deposit = Fi / [(1 + i)^n^ − 1] = {F} × {d} / ({q}^{n}^ − 1) = {A}
      Outlay = {I} + {A} = {answer}
    wrong:
      I + F * c / ((1 + c)^n - 1): 'That lets the sinking fund earn the bond rate instead of {i}.'
      A: 'That is the sinking fund deposit alone, without the bond interest.'
      F * i + A: 'That figures the bond interest at the rate of the fund instead of {c}.'

  - id: 722
    stem: >-
      An investor holds a fixed-rate bond bought at par. Market interest rates
      then rise. What happens to the bond's market price and to its coupon
      payment?
    answer: 'The price falls and the coupon is unchanged'
    explain: |
      The coupon is set by contract as a share of the face value.
      A new buyer can earn the higher market yield from those fixed payments only by paying less for them.
    wrong:
      'The price increases and the coupon is unchanged': 'Fixed payments discounted at a higher rate are worth less, not more.'
      'The price falls and the coupon increases': 'The price does fall, but the coupon of a fixed-rate bond does not follow the market.'
      'The price increases and the coupon increases': 'The coupon is fixed, and newer bonds that pay more make this one less attractive.'

  - id: 723
    stem: >-
      A company wants to issue bonds backed by its general credit alone, without
      pledging any particular asset. Which kind should it issue?
    answer: 'Debenture bonds'
    explain: |
      Bonds are classed by what the holders can claim if the issuer defaults.
      Holders of debentures have no lien on specific property and rank as general creditors, so they tend to ask a higher yield.
    wrong:
      'Mortgage bonds': 'These give the holders a lien on land, buildings or plant.'
      'Collateral trust bonds': 'These pledge stocks or bonds that the issuer owns.'
      'Equipment trust bonds': 'These are secured by the equipment that they finance.'

  - id: 724
    stem: >-
      A utility has fixed-rate bonds outstanding that it may call, or redeem
      early, at a set price. Which event makes calling them most attractive?
    answer: 'Market interest rates drop below the coupon rate'
    explain: |
      A call lets the issuer replace old debt with new debt.
      That pays when new bonds can be sold at a rate low enough to save more than the cost of the call.
    wrong:
      'Market interest rates climb above the coupon rate': 'The old bonds are then cheaper than any new borrowing.'
      'The credit rating of the utility is downgraded': 'A weaker rating makes replacement debt more costly.'
      'The market price of the bonds sinks below par': 'It could then buy the bonds on the market for less than the call price.'
