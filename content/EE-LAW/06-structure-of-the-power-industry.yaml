skill: Structure of the power industry
problems:
  - id: 601
    stem: >-
      The Electric Power Industry Reform Act (EPIRA, RA 9136) divides the
      industry into four sectors. Which two does it open to competition?
    answer: 'Generation and supply'
    explain: |
      Many firms can produce and sell electricity, but duplicating the wires would be wasteful.
      Transmission and distribution therefore remain regulated common carriers, with rates set by the ERC.
    wrong:
      'Generation and transmission': 'Transmission is a regulated common carrier business.'
      'Distribution and supply': 'Distribution is a regulated business with an exclusive franchise area.'
      'Transmission and distribution': 'These are the two regulated sectors.'
    source: 'RA 9136, Sections 6, 7, 22 and 29'

  - id: 602
    stem: >-
      A new generation company has built a power plant and holds its health,
      safety and environmental clearances. What else does EPIRA (RA 9136)
      require before it operates?
    answer: 'A certificate of compliance from the ERC'
    explain: |
      Generation is not a public utility operation, so it needs no franchise.
      The Energy Regulatory Commission instead certifies that the company meets the standards of the act.
    wrong:
      'A national franchise granted by Congress': 'Franchises are for transmission and distribution.'
      'A certificate of public convenience': 'That is for franchised utilities, and a generator is not a public utility.'
      'A power purchase contract with the NPC': 'A generator may sell to other buyers or in the spot market, and needs no NPC contract.'
    source: 'RA 9136, Section 6'

  - id: 603
    stem: >-
      A company wants a franchise to distribute electricity in a city. Under
      EPIRA (RA 9136), who can grant it?
    answer: 'The Congress of the Philippines'
    explain: |
      Distribution is a regulated common carrier business that needs a national franchise.
      The power to franchise transmission and distribution belongs exclusively to Congress.
    wrong:
      'The Energy Regulatory Commission': 'It regulates the rates and service of a franchise holder but cannot grant the franchise.'
      'The Department of Energy': 'It sets policy and plans, and grants no franchises.'
      'The council of that city': 'The franchise is national, even when the area is a single city.'
    source: 'RA 9136, Sections 22 and 27'

  - id: 604
    stem: >-
      A firm that owns no wires plans to sell electricity to contestable
      customers. Under EPIRA (RA 9136), what does it need from the Energy
      Regulatory Commission?
    answer: 'A license, but no approval of its prices'
    explain: |
      A supplier is licensed on its technical capability, finances and creditworthiness.
      Its prices are left to competition, because its customers can switch supplier.
    wrong:
      'Approval of its prices, but no license': 'That reverses the rule: entry is licensed and prices are free.'
      'Both a license and approval of its prices': 'Regulated retail rates are for the captive market.'
      'Neither a license nor approval of its prices': 'It needs no franchise, but it does need a license.'
    source: 'RA 9136, Section 29'

  - id: 605
    stem: >-
      Under EPIRA (RA 9136), which task belongs to the Department of Energy
      rather than to the Energy Regulatory Commission?
    answer: 'Formulating the spot market rules with the industry'
    explain: |
      The DOE makes policy and plans, and writes the spot market rules jointly with industry participants.
      The ERC is the independent regulator: it enforces those rules, sets rates and decides disputes.
    wrong:
      'Promulgating the Grid and Distribution Codes': 'The ERC promulgates and enforces both codes.'
      'Approving the wheeling rates of a utility': 'Setting rates is a function of the ERC.'
      'Penalizing a generator for abuse of market power': 'The ERC monitors and penalizes anti-competitive behavior.'
    source: 'RA 9136, Sections 37 and 43'

  - id: 606
    stem: >-
      Under EPIRA (RA 9136), which entity took over the generating assets and
      debts of the National Power Corporation, in order to sell the one and pay
      off the other?
    answer: 'PSALM'
    explain: |
      The Power Sector Assets and Liabilities Management Corporation was created to privatize NPC plants and contracts.
      The proceeds go to settle the financial obligations of the NPC.
    wrong:
      'TRANSCO': 'The National Transmission Corporation received the transmission assets, not the plants or the debts.'
      'NEA': 'The National Electrification Administration works to strengthen electric cooperatives.'
      'PEMC': 'The Philippine Electricity Market Corporation is concerned with the spot market.'
    source: 'RA 9136, Sections 49 and 50'

  - id: 607
    stem: >-
      EPIRA (RA 9136) ordered most assets of the National Power Corporation
      privatized. Which function did it leave with that corporation?
    answer: 'Generating power for areas that are off the grid'
    explain: |
      The NPC continues missionary electrification through its Small Power Utilities Group.
      This is funded from sales in those areas and from the universal charge.
    wrong:
      'Operating the high-voltage backbone of the main grids': 'The transmission function went to TRANSCO.'
      'Supervising the finances of rural electric cooperatives': 'Electric cooperatives are the concern of the National Electrification Administration.'
      'Buying all generated power for resale to the utilities': 'There is no single buyer. Utilities contract for power or buy it in the spot market.'
    source: 'RA 9136, Section 70'

  - id: 608
    stem: >-
      Under EPIRA (RA 9136), who prepares the dispatch schedule of generators on
      the grid, and who carries out the central dispatch?
    answer: 'The market operator schedules, and the grid operator dispatches'
    explain: |
      The spot market yields a merit order and a dispatch schedule for each period.
      The grid operator instructs the plants according to that schedule, subject to technical constraints.
    wrong:
      'The grid operator schedules, and the market operator dispatches': 'That reverses the roles: the market operator does not control the plants.'
      'The market operator schedules, and also dispatches the plants': 'Dispatch instructions come from the grid operator, who answers for system security.'
      'The grid operator schedules, and also dispatches the plants': 'The grid operator works from a schedule that the market operator submits.'
    source: 'RA 9136, Sections 9 and 30'

  - id: 609
    stem: >-
      A generation company wants to build and own a 12 km line, used by its
      plant alone, to reach the nearest grid substation. Does EPIRA (RA 9136)
      allow this?
    answer: 'Yes, with prior authorization from the ERC'
    explain: |
      A generator may own a dedicated point-to-point line that just connects it to the grid and fits the Transmission Development Plan.
      If the line is later needed for competitive purposes, it passes to TRANSCO at a fair market price.
    wrong:
      'Yes, with a transmission franchise of its own': 'A dedicated connection serves no one else and needs no franchise.'
      'No, TRANSCO must own the line from the start': 'Dedicated point-to-point lines are an express exception to TRANSCO ownership.'
      'No, the local distribution utility must own it': 'The act does not reserve the grid connection of a plant to the local utility.'
    source: 'RA 9136, Section 9'

  - id: 610
    stem: >-
      A small generation company is considering four investments. Which one does
      EPIRA (RA 9136) forbid outright?
    answer: 'A 5% stake in the transmission concessionaire'
    explain: |
      The grid must serve all competitors without favor.
      Generators and distribution utilities may therefore hold no interest, direct or indirect, in TRANSCO or its concessionaire.
    wrong:
      'A 20% stake in a private distribution utility': 'This is allowed. The act limits how much power a utility buys from an associated generator.'
      'A 60% stake in a licensed retail electricity supplier': 'The act does not bar a generator from owning a supplier.'
      'A 100% stake in another small generation company': 'Generators may combine as long as they stay under the market share caps.'
    source: 'RA 9136, Section 45'
