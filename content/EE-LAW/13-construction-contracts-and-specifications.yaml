skill: Construction contracts and specifications
problems:
  - id: 1301
    stem: >-
      A cooperative has standard designs for poles and spans, but cannot tell
      how many of each a line extension will need. It wants competitive rates
      fixed in advance and payment by measured work. Which contract suits it?
    answer: 'A unit-price contract'
    explain: |
      Bidders quote a rate for each item, and payment is that rate times the quantity actually installed.
      The owner carries the risk of quantity, and the contractor the risk of cost per item.
    wrong:
      'A lump-sum contract': 'One total price needs quantities that are known beforehand.'
      'A cost-plus-fee contract': 'That repays actual costs and fixes no rates in advance.'
      'A turnkey contract': 'That buys a complete design and facility, not measured items.'
    source: 'General contracting practice'

  - id: 1302
    stem: >-
      Under which form of contract does the contractor earn more by letting the
      cost of the same work rise?
    answer: 'Cost plus a percentage of cost'
    explain: |
      When costs are repaid and the fee is a share of them, every extra peso spent raises the fee.
      Owners therefore keep this form for urgent, ill-defined work, and audit it closely.
    wrong:
      'Cost plus a fee fixed in advance': 'Costs are repaid, but the fee stays the same however they grow.'
      'Lump sum for the whole of the work': 'Each extra peso of cost comes out of the profit.'
      'Unit prices for measured quantities': 'The rates are fixed, so higher cost for the same quantities cuts the profit.'
    source: 'General contracting practice'

  - id: 1303
    stem: >-
      A contractor signs a substation contract, takes no advance payment, and
      abandons the work halfway. Which security answers for the extra cost of
      finishing it?
    answer: 'The performance bond'
    explain: |
      Each security covers one stage or risk of a project.
      From signing until completion, the surety on the performance bond guarantees that the work will be done as agreed.
    wrong:
      'The bid security': 'That guarantees that the winning bidder will sign, and this one did.'
      'The warranty security': 'That covers defects that appear after the work is accepted.'
      'The labor payment bond': 'That protects unpaid workers, not the cost of completion.'
    source: 'General contracting practice'

  - stem: >-
      On a {C} contract, certified progress rises from {p1} to {p2} in one
      billing period. From the gross value of each billing the owner deducts
      {ret} as retention and {adv} to recover the advance payment. Ignoring
      taxes, what is paid for this period?
    cases:
      1304: { C: ₱8400000, p1: 22%, p2: 39%, ret: 10%, adv: 15% }
      1305: { C: ₱12600000, p1: 18%, p2: 41%, ret: 10%, adv: 20% }
      1306: { C: ₱5800000, p1: 31%, p2: 47%, ret: 10%, adv: 18% }
    work:
      gross: C * (p2 - p1) | ₱
      held: gross * (ret + adv) | ₱
      answer: gross - held | ₱
    explain: |
      A progress payment covers the work of the period, less retention held against defects and a share of the advance already paid.
      Gross billing = price × progress gained = {C} × ({p2} − {p1}) = {gross}
      Deductions = gross × (retention + recovery) = {gross} × ({ret} + {adv}) = {held}
      Payment = gross − deductions = {gross} − {held} = {answer}
    wrong:
      C * p2 * (1 - ret - adv): 'That pays for all progress to date, including work already billed.'
      gross * (1 - ret): 'That holds the retention but recovers none of the advance.'
      held: 'That is the amount deducted, not the amount paid.'
    source: 'General contracting practice'

  - stem: >-
      A {C} contract sets liquidated damages at {r} of the value of the work
      unfinished at the deadline, for each day of delay. The job ends {late}
      days after the original date, but a {ext}-day extension was approved. At
      the extended deadline it was {done} complete. What damages are due?
    cases:
      1307: { C: ₱14500000, r: 0.1%, late: 47, ext: 15, done: 82% }
      1308: { C: ₱6800000, r: 0.1%, late: 58, ext: 21, done: 76% }
      1309: { C: ₱23400000, r: 0.2%, late: 39, ext: 25, done: 91% }
    work:
      unfinished: C * (1 - done) | ₱
      delay: late - ext
      answer: r * unfinished * delay | ₱
    explain: |
      Liquidated damages are agreed in advance, so the owner need not prove its loss. An approved extension moves the deadline.
      Unfinished work = price × share left = {C} × (100% − {done}) = {unfinished}
      Days of delay = overrun − extension = {late} − {ext} = {delay}
      Damages = rate × unfinished work × days = {r} × {unfinished} × {delay} = {answer}
    wrong:
      r * unfinished * late: 'That charges for the days of the approved extension too.'
      r * C * delay: 'That applies the rate to the whole contract price, not to the unfinished work.'
      r * C * late: 'That uses the whole contract price and also ignores the extension.'
    source: 'General contracting practice'

  - id: 1310
    stem: >-
      Which clause for an office lighting system is a performance specification?
    answer: 'Maintain an average of 500 lx on the desks'
    explain: |
      A performance specification states a measurable result and leaves the means to the contractor.
      The contractor then answers for achieving that result.
    wrong:
      'Use housings of 0.6 mm powder-coated steel': 'That is a descriptive specification, which dictates materials and construction.'
      'Supply the brand and model in the schedule': 'That is a proprietary specification, which names a product.'
      'Hang each luminaire level on two steel rods': 'That prescribes a method of installation, not the lighting result.'
    source: 'General contracting practice'

  - id: 1311
    stem: >-
      Two weeks before bids are due, one bidder points out that the drawings and
      specifications give different transformer ratings. How should the owner's
      engineer settle it?
    answer: 'By a written addendum sent to every bidder'
    explain: |
      Bids can be compared fairly when all are based on the same documents.
      An addendum, or bid bulletin, amends those documents before bidding closes and becomes part of the contract.
    wrong:
      'By a written reply to the bidder who asked': 'The others would then be pricing a different job.'
      'By a change order issued after the award': 'That leaves the bids unequal and invites a claim for a fault known beforehand.'
      'By a note on the approved shop drawings': 'Shop drawings come after the award, too late to guide the bids.'
    source: 'General contracting practice'

  - id: 1312
    stem: >-
      A solar plant built under an engineering, procurement and construction
      (EPC) contract misses its guaranteed output. The cause is an error by the
      contractor's design subconsultant, in drawings that the owner had reviewed.
      On the usual terms of such a contract, who answers for the guarantee?
    answer: 'The contractor, for the whole shortfall'
    explain: |
      An EPC or turnkey contract gives the owner one party responsible for design, supply and construction.
      That party answers for those it hires, and may pursue them separately.
    wrong:
      'The subconsultant, for the whole shortfall': 'Its contract is with the contractor, and it gave the owner no guarantee.'
      'The contractor and the subconsultant, for half each': 'Subletting the design does not divide the responsibility of the contractor to the owner.'
      'The contractor and the owner, for half each': 'Review by the owner does not relieve the contractor of responsibility for the design.'
    source: 'General contracting practice'

  - id: 1313
    stem: >-
      An owner and an electrical contractor dispute the final billing for a
      building project in Cebu. Their construction contract has an arbitration
      clause. Under Executive Order 1008, which body has jurisdiction?
    answer: 'The CIAC'
    explain: |
      The Construction Industry Arbitration Commission hears disputes over government or private construction contracts in the Philippines.
      Once the parties have agreed to arbitrate, its jurisdiction is original and exclusive.
    wrong:
      'The PCAB': 'The Philippine Contractors Accreditation Board licenses contractors and does not decide their billings.'
      'The PRC': 'The Professional Regulation Commission disciplines professionals and does not decide contract claims.'
      'The trial court': 'The agreement to arbitrate takes the dispute away from the regular courts.'
    source: 'Executive Order 1008'
