skill: Duties to clients and colleagues
problems:
  - id: 1501
    stem: >-
      A consultant is asked to evaluate bids for a client's generators. She owns
      a large share of one bidder, but is sure that she can be fair. What must
      she do first?
    answer: 'Disclose her interest to the client before evaluating'
    explain: |
      A conflict of interest exists as soon as a private stake could sway professional judgment.
      The client must know of it in time to decide whether she should continue.
    wrong:
      'Evaluate, then disclose her interest if that bidder wins': 'By then the client has lost the chance to choose an independent evaluator.'
      'Score the bids with the names of the bidders hidden': 'A safeguard of her own choosing does not replace disclosure.'
      'Quietly leave that bidder out of the evaluation': 'That conceals the conflict and may cost the client its best offer.'
    source: 'General principles of engineering ethics'

  - id: 1502
    stem: >-
      A buyer hires an engineer to test a used generator. The buyer's bank
      offers to pay him as well for the same report. When may he ethically take
      both fees?
    answer: 'When buyer and bank both know and agree'
    explain: |
      Payment from a second party can divide the loyalty of an engineer.
      Pay from more than one source for the same service needs the informed consent of all concerned.
    wrong:
      'When the two fees together are reasonable': 'The concern is undisclosed loyalty, not the amount.'
      'When the findings given to both are the same': 'An honest report does not cure a second payment hidden from the client.'
      'When he issues an official receipt for each fee': 'Receipts satisfy the tax rules, not the duty to the client.'
    source: 'General principles of engineering ethics'

  - id: 1503
    stem: >-
      A professional electrical engineer who has designed nothing but building
      wiring is asked by a client for a 230 kV protection study. Which course
      is ethical?
    answer: 'Accept, and have the client bring in a specialist'
    explain: |
      A license sets what an engineer may legally do, and competence sets what he should undertake.
      For work beyond his experience he tells the client and works with a qualified expert.
    wrong:
      'Accept, since his license covers every voltage': 'Legal authority is not the same as competence.'
      'Accept, and adapt the approved settings of a similar station': 'Settings depend on the particular system, and he could not judge the copy.'
      'Accept, and seal a study that a specialist prepares alone': 'He may seal only work that he prepared or immediately supervised.'
    source: 'General principles of engineering ethics'

  - id: 1504
    stem: >-
      An engineer moves from one transformer maker to a rival. She signed no
      confidentiality agreement, and knows a winding process that her former
      employer owns and keeps secret. When may she ethically use it in her new
      job?
    answer: 'When her former employer consents to its use'
    explain: |
      Skill and general knowledge belong to the engineer.
      Confidential technical and business information stays with the former employer, with or without a signed agreement.
    wrong:
      'When she works from memory, with no copied papers': 'A secret is confidential whether it is carried on paper or in the head.'
      'When she helped to develop it in her former job': 'Helping to develop the process did not make it hers to disclose.'
      'When a full year has passed since she left': 'The duty lasts as long as the process remains secret.'
    source: 'General principles of engineering ethics'

  - id: 1505
    stem: >-
      To save money, a client rejects the spare transformer that its engineer
      recommends. The design remains safe and lawful, but outages will last
      longer. What should the engineer do?
    answer: 'Explain the consequences in writing, then proceed'
    explain: |
      An engineer must make clear what will follow when advice is overruled.
      Where safety and law are not at stake, the balance of cost and reliability is for the client to decide.
    wrong:
      'Withhold the plans until the client gives way': 'Refusal is for unsafe or unlawful work, not for a business choice.'
      'Report the decision to the building official': 'There is no hazard or violation to report.'
      'Drop the spare without any further comment': 'The client is owed a clear account of the risk that it is taking.'
    source: 'General principles of engineering ethics'

  - id: 1507
    stem: >-
      A junior engineer devises a new way to locate cable faults. Her chief,
      whose sole part was to approve the budget, will present it at a convention
      with company consent. How should he credit it?
    answer: 'As her work, giving her name'
    explain: |
      Credit for engineering work goes to those who actually did it, by name where possible.
      Neither rank nor ownership of the result makes a person its author.
    wrong:
      'As joint work by him and her': 'Approving a budget is not a technical contribution.'
      'As company work, naming nobody': 'The company may own the method, but she is still owed the credit.'
      'As his work, with her help': 'Responsibility for a department does not make its ideas his own.'
    source: 'General principles of engineering ethics'

  - id: 1508
    stem: >-
      An engineer has firm evidence that a competitor sells his seal for plans
      that he has not even read. What is the proper course?
    answer: 'File a sworn written charge with the Board'
    explain: |
      Engineers protect the public by bringing misconduct to the body that can judge it fairly.
      Under RA 7920 any person may file a charge with the Board of Electrical Engineering, in writing and under oath.
    wrong:
      "Warn the competitor's clients in private": 'That harms a reputation without a hearing, and serves the one who warns.'
      'Expose him in an online group of engineers': 'A public accusation gives no due process and cannot stop the practice.'
      'Leave any complaint to an injured client': 'Anyone may file a charge, and waiting for an injury leaves the public at risk.'
    source: 'RA 7920, Section 29'
