skill: Markets and business models
problems:
  - stem: >-
      Nationwide, {N} buildings could use a startup's energy monitoring service,
      priced at {p} a month. Its service area holds {a} of them, and it expects
      to win {s} of those. What is its serviceable obtainable market, in yearly
      revenue?
    cases:
      1101: { N: 24000, p: ₱1500, a: 35%, s: 6% }
      1102: { N: 8500, p: ₱4000, a: 40%, s: 12% }
      1103: { N: 45000, p: ₱800, a: 30%, s: 5% }
    work:
      TAM: N * p * 12 | ₱
      SAM: a * TAM | ₱
      answer: s * SAM | ₱
    explain: |
      The total market (TAM) narrows to the part that the firm can serve (SAM), then to the part that it can win (SOM).
      TAM = buildings × price × 12 months = {N} × {p} × 12 = {TAM}
      SAM = {a} × {TAM} = {SAM}
      SOM = {s} × {SAM} = {answer}
    wrong:
      SAM: 'That is the serviceable available market, as if every building in the area signed up.'
      s * TAM: 'That applies the share won to the whole country instead of the service area.'
      TAM: 'That is the total addressable market.'

  - id: 1104
    stem: >-
      A startup designs solar controllers and sells them online to farmers. An
      outside factory builds them under a long-term alliance. In which block of
      the Business Model Canvas does that factory belong?
    answer: 'Key partners'
    explain: |
      The canvas separates what a firm has and does itself from what it relies on others to supply.
      Outsourcing production moves it from the activities and resources of the firm to its partnerships.
    wrong:
      'Key resources': 'These are assets that the startup holds, such as its designs and engineers.'
      'Channels': 'These are the routes to the customer, here the online store.'
      'Customer segments': 'These are the people served, here the farmers.'

  - id: 1105
    stem: >-
      A founder is writing the value proposition for a refrigeration controller.
      Which statement serves best?
    answer: 'We help grocers cut freezer power bills by a fifth'
    explain: |
      A value proposition names a customer and the benefit that gives that customer a reason to buy.
      Features, ambitions and prices matter, but they do not say what the buyer gains.
    wrong:
      'We use a 32-bit processor and six precision sensors': 'That lists features without a customer or a benefit.'
      'We aim to lead the national market within five years': 'That is a vision for the firm and offers the buyer nothing.'
      'We charge grocers a monthly fee for every freezer': 'That is the revenue model.'

  - id: 1106
    stem: >-
      A rooftop solar installer is preparing a SWOT analysis. Which finding
      belongs under opportunities?
    answer: 'Grid electricity prices in its region are rising'
    explain: |
      Strengths and weaknesses lie inside the firm; opportunities and threats come from outside.
      Costlier grid power is an outside change that makes solar more attractive to customers.
    wrong:
      'Its crews install faster than those of any rival': 'That is favorable but internal, so it is a strength.'
      'A national chain is opening a solar branch nearby': 'That is external but unfavorable, so it is a threat.'
      'Its slow quotation process has room to improve': 'An internal shortcoming is a weakness, even when it can be fixed.'

  - id: 1107
    stem: >-
      By the five forces model of Porter, which change tends to raise the
      long-run profits of the firms already assembling battery packs?
    answer: 'Setting up a new plant becomes far more costly'
    explain: |
      Profit is squeezed by rivals, new entrants, substitutes, strong suppliers and strong buyers.
      A higher barrier to entry weakens one of these forces and shelters the firms already inside.
    wrong:
      'Their cell suppliers merge into two large firms': 'Fewer suppliers have more power to raise the price of cells.'
      'A common standard lets buyers switch brands easily': 'Low switching costs strengthen buyers and sharpen rivalry.'
      'Fuel cells become a cheaper way to do the same job': 'A better substitute limits the price that packs can command.'

  - id: 1108
    stem: >-
      A firm launches a patented cable tester that has no close rival. It can
      build few units at first, and some buyers will pay a great deal to have one
      early. Which pricing strategy fits?
    answer: 'Price skimming'
    explain: |
      Skimming starts high, to earn the most from eager buyers, and lowers the price as capacity and competition grow.
      It works when imitation is hard and early demand is not sensitive to price.
    wrong:
      'Penetration pricing': 'A low entry price builds a volume that this firm cannot supply.'
      'Loss-leader pricing': 'Selling below cost makes sense when it draws sales of other products.'
      'Going-rate pricing': 'With no close rival, there is no market rate to follow.'

  - stem: >-
      A startup spent {S} on sales and marketing to win {n} subscribers. Each
      pays {p} a month at a gross margin of {g}, and {c} of subscribers cancel
      each month. Without discounting, what is the ratio of lifetime gross profit
      per customer to customer acquisition cost?
    cases:
      1109: { S: ₱540000, n: 120, p: ₱800, g: 65%, c: 4% }
      1110: { S: ₱960000, n: 80, p: ₱1500, g: 70%, c: 2.5% }
      1111: { S: ₱420000, n: 150, p: ₱450, g: 60%, c: 2% }
    work:
      CAC: S / n | ₱
      life: 1 / c
      LTV: p * g * life | ₱
      answer: LTV / CAC | 2dp
    explain: |
      The average customer stays for the reciprocal of the churn rate and yields the gross margin each month.
      CAC = spending / customers won = {S} / {n} = {CAC}
      Lifetime = 1 / churn = 1 / {c} = {life} months
      LTV = price × margin × lifetime = {p} × {g} × {life} = {LTV}
      LTV / CAC = {LTV} / {CAC} = {answer}
    wrong:
      p * life / CAC: 'That uses lifetime revenue and ignores the cost of serving the customer.'
      p * g * 12 / CAC: 'That counts one year, but the average customer stays {life} months.'
      p * (1 - g) * life / CAC: 'That uses the share of revenue that goes to costs instead of the margin.'

  - stem: >-
      Of the sales leads of a solar startup, {a} agree to a site survey. Of
      those, {b} ask for a proposal, and {c} of proposals become orders. The
      average order is {p}. How many leads are needed for sales of {R}?
    cases:
      1112: { a: 40%, b: 50%, c: 25%, p: ₱350000, R: ₱12950000 }
      1113: { a: 32%, b: 75%, c: 20%, p: ₱280000, R: ₱10080000 }
      1114: { a: 25%, b: 80%, c: 35%, p: ₱420000, R: ₱17640000 }
    work:
      n: R / p
      y: a * b * c | %
      answer: n / y | 0dp
    choice: '{answer} leads'
    explain: |
      In a sales funnel each stage keeps a share of the one before, so the conversion rates multiply.
      Orders = sales / average order = {R} / {p} = {n}
      Overall conversion = {a} × {b} × {c} = {y}
      Leads = orders / conversion = {n} / {y} = {answer}
    wrong:
      n / c: 'That is the number of proposals needed, which ignores the two earlier stages.'
      n / (b * c): 'That is the number of site surveys needed, and most leads do not agree to one.'
      n / (a * b): 'That assumes every proposal becomes an order.'

  - id: 1115
    stem: >-
      An app links drivers of electric cars with owners of private chargers.
      Which observation shows a network effect?
    answer: 'Each charger added makes the app more useful to drivers'
    explain: |
      A network effect exists when a product gains value for each user as more users join.
      On a two-sided platform each side attracts the other, which makes starting hard and a lead easier to defend.
    wrong:
      'Each driver added lowers the server cost per account': 'That is an economy of scale, which lowers cost without adding value for users.'
      'Each new version takes the team less time to build': 'That is a learning effect within the firm.'
      'Each prepaid top-up makes a driver slower to leave': 'That is a switching cost, which does not depend on other users.'
