skill: Electricity markets and rates
problems:
  - id: 701
    stem: >-
      In one hour a distribution utility draws 90 MWh, of which 70 MWh is
      covered by a bilateral contract. Under EPIRA (RA 9136), what sets the
      price of the other 20 MWh?
    answer: 'The clearing price in the spot market'
    explain: |
      The Wholesale Electricity Spot Market prices the difference between actual and contracted quantities.
      Its rules rank offers in merit order and find a market-clearing price for each period.
    wrong:
      'The price in the bilateral contract': 'The contract price applies to the contracted quantity.'
      'A generation rate fixed by the ERC': 'The ERC approves the pricing method of the market, not the price in each period.'
      'The average NPC generating cost': 'The NPC is not the default seller of uncontracted energy.'
    source: 'RA 9136, Section 30'

  - id: 702
    stem: >-
      A factory wants to know whether it may choose its own electricity supplier
      under EPIRA (RA 9136). Which of its figures is compared with the threshold
      for the contestable market?
    answer: 'Its monthly average peak demand'
    explain: |
      Contestability goes by the monthly average peak demand over the preceding 12 months.
      The act began at 1 MW and directs the ERC to lower the threshold gradually toward household level.
    wrong:
      'Its monthly average energy use': 'The threshold is a demand in kW, not an energy in kWh.'
      'Its total connected load': 'The act counts the demand actually drawn, not the equipment installed.'
      'Its installed transformer capacity': 'Spare transformer capacity does not make a customer contestable.'
    source: 'RA 9136, Section 31'

  - id: 703
    stem: >-
      A contestable customer switches to a retail supplier but stays connected
      to the lines of its local distribution utility. Under EPIRA (RA 9136),
      what must that utility do?
    answer: 'Carry the power for a regulated wheeling charge'
    explain: |
      Open access separates the sale of energy from its delivery.
      The utility must let all users use its wires without discrimination, at rates approved by the ERC.
    wrong:
      'Carry the power for a freely negotiated charge': 'The energy price is negotiated, but the wires are a monopoly with regulated rates.'
      'Carry the power free of any wheeling charge': 'The utility is entitled to be paid for the use of its system.'
      'Sell the service line to the new supplier': 'A supplier uses the wires of the utility and need own none.'
    source: 'RA 9136, Sections 23 and 24'

  - id: 704
    stem: >-
      A business group controls 1,200 MW of the 4,300 MW installed in one grid.
      Nationwide it controls 7,700 MW of 28,600 MW. Which market share caps of
      EPIRA (RA 9136) do these figures exceed?
    answer: 'The national cap, but not the grid cap'
    explain: |
      A related group may control at most 30% of the installed capacity of a grid and 25% of the national total.
      Grid share = 1,200 MW / 4,300 MW = 27.9%, which is within 30%.
      National share = 7,700 MW / 28,600 MW = 26.9%, which exceeds 25%.
    wrong:
      'The grid cap, but not the national cap': 'That swaps the caps: 30% applies to a grid and 25% to the nation.'
      'Both the grid cap and the national cap': 'That applies 25% to the grid too, where the cap is 30%.'
      'Neither the grid cap nor the national cap': 'That applies 30% to the nation too, where the cap is 25%.'
    source: 'RA 9136, Section 45'

  - id: 705
    stem: >-
      A distribution utility and a generation company are under common control.
      Under EPIRA (RA 9136), how much of its total demand may the utility source
      from that generator by new bilateral contracts?
    answer: 'Up to 50% of it'
    explain: |
      A utility could favor its own affiliate and pass a high price to customers who cannot leave.
      The act allows such contracts but limits them to half of total demand.
    wrong:
      'Up to 25% of it': 'That is the cap on a share of national generating capacity.'
      'Up to 30% of it': 'That is the cap on a share of the generating capacity of one grid.'
      'Up to 90% of it': 'That was the limit on all bilateral contracts in the first five years of the spot market.'
    source: 'RA 9136, Section 45'

  - id: 706
    stem: >-
      Which of these does EPIRA (RA 9136) fund from the universal charge on
      electricity bills?
    answer: 'Rehabilitating and managing watersheds'
    explain: |
      The universal charge is collected from all end-users, whoever supplies them.
      Its purposes include missionary electrification and an environmental fund for watersheds.
    wrong:
      'Running the wholesale spot market': 'That cost is recovered by a charge on the members of the market.'
      'Maintaining the transmission grid': 'That is recovered through the transmission charge.'
      'Reading meters and collecting bills': 'That is recovered through the customer service charge.'
    source: 'RA 9136, Section 34'

  - id: 707
    stem: >-
      A distribution utility wants to pass its system loss on to its customers.
      Since EPIRA (RA 9136), what limits the loss that it may recover?
    answer: 'Caps that the ERC sets on technical grounds'
    explain: |
      The ERC sets the caps from load density, sales mix, cost of service and delivery voltage.
      Loss above the cap is borne by the utility, which gives it a reason to cut losses.
    wrong:
      'The fixed percentages written in RA 7832': 'EPIRA replaced those fixed caps with ones that the ERC determines.'
      'Caps that Congress writes into each franchise': 'The act gives the setting of these caps to the regulator.'
      'Its own average loss over the last five years': 'A utility cannot earn a higher allowance by having a poor record.'
    source: 'RA 9136, Section 43'

  - id: 708
    stem: >-
      Four customers each use less electricity than the lifeline threshold. None
      has a utility certification as a marginalized end-user. Under RA 11552,
      which one qualifies for the lifeline rate?
    answer: 'A household listed as a 4Ps beneficiary'
    explain: |
      Low consumption alone does not earn the subsidy, which is meant for the poor.
      The customer must also be a listed Pantawid Pamilya (4Ps) household or be certified as marginalized by the utility.
    wrong:
      'A household headed by a senior citizen': 'Age is not a lifeline criterion.'
      'A household in an off-grid island barangay': 'Location is not a lifeline criterion. Off-grid service has its own subsidy.'
      'A household hosting a transmission tower': 'An owner may be paid for the easement, but that gives no right to the lifeline rate.'
    source: 'RA 11552, Section 1'

  - id: 709
    stem: >-
      How does the Murang Kuryente Act (RA 11371) lower electricity bills?
    answer: 'It pays stranded NPC debts and costs from Malampaya proceeds'
    explain: |
      Consumers were paying the stranded debts and contract costs of the National Power Corporation through the universal charge.
      The act meets them from the government share of the Malampaya gas project instead.
    wrong:
      'It pays for the fuel of gas-fired plants from Malampaya proceeds': 'The money settles old NPC obligations and does not subsidize fuel.'
      'It removes the value-added tax from the system loss charge': 'The act changes no tax.'
      'It caps the generation charge that utilities may pass to households': 'The act works on the universal charge, not the generation charge.'
    source: 'RA 11371, Section 4'
