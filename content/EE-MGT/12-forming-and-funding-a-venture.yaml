skill: Forming and funding a venture
problems:
  - id: 1201
    stem: >-
      A venture fails, owing its suppliers more than its assets are worth. There
      was no fraud, and nobody gave a personal guarantee. Which owner stands to
      lose no more than what she invested?
    answer: 'A corporate stockholder whose shares are fully paid'
    explain: |
      A corporation is a legal person that answers for its own debts, so its stockholders risk only their investment.
      Sole proprietors and general partners answer for business debts with their personal property.
    wrong:
      'A sole proprietor who registered her business name': 'Registering a name creates no separate person, so the debts are her own.'
      'A general partner who took no part in management': 'A general partner is personally liable whether or not she manages.'
      'A general partner in a registered limited partnership': 'In that form the limited partners are protected, but the general partner is not.'

  - id: 1202
    stem: >-
      Two founders have a prototype but no sales or collateral. They seek ₱2
      million and advice from someone who will risk personal money in exchange
      for shares. Which source fits?
    answer: 'An angel investor'
    explain: |
      Angels are individuals who put their own funds into very young firms, and often mentor them.
      They fill the gap between the savings of founders and the larger rounds of institutional investors.
    wrong:
      'A venture capital fund': 'Its managers invest money pooled from others, usually in larger rounds.'
      'A commercial bank': 'A bank lends against cash flow or collateral and expects repayment.'
      'A research grant agency': 'A grant is institutional money and takes no shares.'

  - stem: >-
      A startup has {C} in the bank and must at once pay {X} of it for tooling.
      Each month it collects {R} from customers and pays out {E}. If these rates
      hold, how long is its runway?
    cases:
      1203: { C: ₱4800000, X: ₱700000, R: ₱190000, E: ₱520000 }
      1204: { C: ₱2500000, X: ₱450000, R: ₱140000, E: ₱380000 }
      1205: { C: ₱9000000, X: ₱1600000, R: ₱460000, E: ₱870000 }
    work:
      burn: E - R | ₱
      answer: (C - X) / burn | 1dp
    choice: '{answer} months'
    explain: |
      Runway is the time until the cash runs out: cash available divided by the net burn rate.
      Net burn = payments − collections = {E} − {R} = {burn} a month
      Runway = ({C} − {X}) / {burn} = {answer} months
    wrong:
      (C - X) / E: 'That uses the gross burn and ignores the cash from customers.'
      C / burn: 'That leaves out the payment for tooling.'
      (C - X) / (E + R): 'That adds the collections to the payments instead of subtracting them.'

  - stem: >-
      A founder owns {f} of a startup. An investor pays ₱{I} million for newly
      issued shares, at a pre-money valuation of ₱{V} million. What share of the
      company does the founder own afterward?
    cases:
      1206: { f: 60%, I: 12, V: 35 }
      1207: { f: 45%, I: 20, V: 65 }
      1208: { f: 70%, I: 8, V: 22 }
    work:
      post: V + I
      s: I / post | % | 5sf
      answer: f * (1 - s) | % | 1dp
    explain: |
      New shares dilute every existing holder in the same proportion, set by the post-money valuation.
      Post-money = pre-money + investment = {V} + {I} = ₱{post} million
      Share of the investor = {I} / {post} = {s}
      Share of the founder = {f} × (1 − {s}) = {answer}
    wrong:
      f * (1 - I / V): 'That treats the pre-money valuation as if it included the new money.'
      f - s: 'That takes the whole stake of the investor from this one founder.'
      s: 'That is the share of the investor.'

  - stem: >-
      A venture fund will invest ₱{I} million and requires {r} a year, compounded.
      It expects the startup to be sold in {n} years for {k} times its yearly net
      income, which should then be ₱{E} million. With no later dilution, what
      share of the company must the fund get?
    cases:
      1209: { I: 20, r: 40%, n: 5, k: 12, E: 35 }
      1210: { I: 15, r: 50%, n: 4, k: 10, E: 24 }
      1211: { I: 30, r: 35%, n: 6, k: 14, E: 60 }
    work:
      F: I * (1 + r)^n | 5sf
      X: k * E
      answer: F / X | % | 1dp
    explain: |
      In the venture capital method, the share of the fund at exit must be worth its investment grown at the required rate.
      Required value = I(1 + r)^n^ = {I} × (1 + {r})^{n}^ = ₱{F} million
      Exit value = multiple × income = {k} × {E} = ₱{X} million
      Share = {F} / {X} = {answer}
    wrong:
      I * (1 + r * n) / X: 'That grows the investment at simple interest.'
      I / X: 'That just returns the investment, with no gain.'
      I * (1 + r) / X: 'That applies the required return once instead of for {n} years.'

  - stem: >-
      An investor holds a convertible note for {P} that earns {i} simple interest
      a year. After {m} months, principal and interest convert into shares at a
      discount of {d} from the {p} a share that new investors pay. To the
      nearest share, how many does she receive?
    cases:
      1212: { P: ₱1500000, i: 8%, m: 18, d: 20%, p: ₱52 }
      1213: { P: ₱2400000, i: 6%, m: 30, d: 25%, p: ₱85 }
      1214: { P: ₱850000, i: 8%, m: 15, d: 15%, p: ₱27 }
    work:
      F: P * (1 + i * m / 12) | ₱
      c: p * (1 - d) | ₱ | 2dp
      answer: F / c | 0dp
    explain: |
      A convertible note is a loan repaid in shares, priced below the next round to reward the earlier risk.
      Amount = P(1 + it) = {P} × (1 + {i} × {m} / 12) = {F}
      Conversion price = {p} × (1 − {d}) = {c}
      Shares = amount / price = {F} / {c} = {answer}
    wrong:
      P / c: 'That converts the principal and leaves out the interest.'
      F / p: 'That uses the full price paid by the new investors.'
      F * (1 + d) / p: 'That adds {d} to the number of shares instead of taking it off the price.'

  - id: 1215
    stem: >-
      Three founders split the shares of their startup equally. They worry that
      one might quit after a few months and still keep a third of the company.
      Which term in their agreement deals with this?
    answer: 'A vesting schedule'
    explain: |
      Under vesting, shares are earned by staying, commonly over several years and with none before a first "cliff" date.
      The company can take back the unvested shares of a founder who leaves.
    wrong:
      'A preemptive right': 'That lets holders buy into new issues to keep their percentage.'
      'A liquidation preference': 'That decides who is paid first when the company is sold or wound up.'
      'A noncompete clause': 'That limits where a leaver may work, but leaves the shares in place.'

  - id: 1216
    stem: >-
      An engineer decides to bootstrap her instrument business instead of seeking
      venture capital. Which trade-off is she most likely accepting?
    answer: 'She keeps control, but growth is limited by cash'
    explain: |
      Bootstrapping funds a firm from the savings of its founder and from its own sales.
      No shares are sold, so the firm can expand only as fast as it generates money.
    wrong:
      'She grows quickly, but gives up seats on the board': 'That is the bargain made with equity investors.'
      'She keeps control, but must service a large bank loan': 'That is debt financing, which relies on outside money.'
      'She risks no savings, but must report to a grant agency': 'That is grant funding; a bootstrapper does risk her own money.'
