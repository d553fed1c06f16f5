skill: Renewable energy
problems:
  - id: 801
    stem: >-
      A distribution utility buys Renewable Energy Certificates in the Renewable
      Energy Market. Which obligation under the Renewable Energy Act (RA 9513)
      are they meant to satisfy?
    answer: 'Sourcing a set share of its energy from renewables'
    explain: |
      The Renewable Portfolio Standard requires a set portion of supply to come from eligible renewable resources.
      Each certificate stands for renewable energy generated, so a utility that falls short can buy the difference.
    wrong:
      'Keeping its carbon emissions below a yearly allowance': 'The certificates count renewable energy, not emissions.'
      'Paying a fixed tariff for energy from renewables': 'The feed-in tariff is paid in money for energy, not in certificates.'
      'Holding enough reserve to back up its renewable sources': 'A certificate records past generation and provides no reserve.'
    source: 'RA 9513, Sections 6 and 8'

  - id: 802
    stem: >-
      The Renewable Energy Act (RA 9513) mandates a feed-in tariff for emerging
      resources. Which renewable plant is outside that system?
    answer: 'A geothermal steam plant'
    explain: |
      The feed-in tariff gives a fixed price and priority connection to technologies that still need support.
      The act lists wind, solar, ocean, run-of-river hydro and biomass.
    wrong:
      'A run-of-river hydro plant': 'Run-of-river hydro is listed, although hydro with large storage is not.'
      'A plant fired by rice hulls': 'Rice hulls are biomass, which is listed.'
      'A plant driven by tidal currents': 'Tidal current is ocean energy, which is listed.'
    source: 'RA 9513, Section 7'

  - id: 803
    stem: >-
      A qualified customer with a 15 kW rooftop solar array meets every
      technical requirement and asks for net metering. What does the Renewable
      Energy Act (RA 9513) require of the distribution utility?
    answer: 'To sign an agreement and credit the energy exported'
    explain: |
      Net metering is a two-way connection: the customer pays for net use and is credited for what goes to the grid.
      The utility must grant it on request to qualified users, and willful refusal is a prohibited act.
    wrong:
      'To sign an agreement and pay the feed-in tariff on exports': 'Net metering has its own pricing method, set by the ERC, apart from the feed-in tariff.'
      'To refer the customer to a licensed retail supplier': 'The duty to enter into the agreement lies on the distribution utility itself.'
      'Nothing, since offering net metering is voluntary': 'The act makes it mandatory once a qualified user asks.'
    source: 'RA 9513, Sections 4, 10 and 35'

  - id: 804
    stem: >-
      Under the Renewable Energy Act (RA 9513), developers pay the government a
      share of their gross income for using natural resources. Which commercial
      20 MW plant owes no such share?
    answer: 'A plant that burns sugarcane bagasse'
    explain: |
      The share is charged on naturally occurring resources, and the act excludes biomass.
      It is 1.5% of gross income for geothermal energy and 1% for the other resources.
    wrong:
      'A plant that taps geothermal steam': 'Geothermal energy pays the highest share, at 1.5%.'
      'A solar farm on private land': 'The share is for the resource, whoever owns the land.'
      'A run-of-river hydro plant': 'Hydro pays 1%. The waiver is for communal, noncommercial projects of up to 100 kW.'
    source: 'RA 9513, Sections 4 and 13'

  - id: 805
    stem: >-
      An office tower has no room for generation of its own but wants to
      contract its electricity from renewable plants, delivered over the local
      utility's lines. Which mechanism of RA 9513 provides for this?
    answer: 'The Green Energy Option'
    explain: |
      This program lets end-users choose renewable resources as their source of energy.
      Their monthly bill shows how much of their consumption came from renewable facilities.
    wrong:
      'The net-metering program': 'Net metering needs a renewable system on the premises of the customer.'
      'The feed-in tariff': 'That is a guaranteed price for generators, not a choice for consumers.'
      'The Renewable Portfolio Standard': 'That is an obligation on suppliers, not a choice for consumers.'
    source: 'RA 9513, Section 9'

  - id: 806
    stem: >-
      A qualified, registered wind farm has energy available, and the grid can
      take it safely. How does the Renewable Energy Act (RA 9513) require it to
      be dispatched?
    answer: 'With priority, in peak and off-peak hours alike'
    explain: |
      Wind, solar, run-of-river and ocean resources are variable and cannot be controlled.
      The act gives such intermittent plants must-dispatch status, so their energy is not wasted.
    wrong:
      'With priority, but during peak hours alone': 'The priority depends on the availability of the resource, not on the time of day.'
      'In merit order, if its price offer clears': 'That applies to conventional plants, and must-dispatch units go ahead of them.'
      'As reserve, after the baseload plants are full': 'Must-dispatch energy is taken first, not held back until other plants are loaded.'
    source: 'RA 9513, Section 20'

  - id: 807
    stem: >-
      A registered developer starts commercial operation of a solar farm. What
      income tax treatment does the Renewable Energy Act (RA 9513) give it?
    answer: 'A seven-year holiday, then a 10% corporate rate'
    explain: |
      The developer pays no national income tax for its first seven years of commercial operation.
      It then pays 10% of net taxable income, and must pass the saving on as lower power rates.
    wrong:
      'A seven-year holiday, then the regular corporate rate': 'A reduced rate of 10% follows the holiday.'
      'A ten-year holiday, then a 10% corporate rate': 'Ten years is the period for duty-free importation of equipment.'
      'A ten-year holiday, then the regular corporate rate': 'The holiday is seven years, and a reduced rate follows it.'
    source: 'RA 9513, Section 15'

  - id: 808
    stem: >-
      A registered developer builds a hybrid plant in which solar supplies 40%
      of the energy and diesel the rest. How far do the incentives of the
      Renewable Energy Act (RA 9513) reach?
    answer: 'To the solar equipment, but not the diesel sets'
    explain: |
      Hybrid systems qualify in proportion to, and to the extent of, their renewable component.
      The exemptions attach to the equipment that uses the renewable resource.
    wrong:
      'To the whole plant, as it is one registered facility': 'Conventional equipment gains nothing by sharing a site with renewable equipment.'
      'To none of it, as solar gives under half the energy': 'A hybrid qualifies with 10 MW or 10% of its yearly output from renewables.'
      'To none of it, as the plant burns a fossil fuel': 'The act expressly covers hybrids that use conventional fuel.'
    source: 'RA 9513, Sections 4, 15 and 19'
