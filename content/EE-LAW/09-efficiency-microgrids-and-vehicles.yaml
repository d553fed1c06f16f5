skill: Efficiency, microgrids and vehicles
problems:
  - id: 901
    stem: >-
      A factory used an average of 450,000 kWh of energy a month last year. By
      the thresholds written in the Energy Efficiency and Conservation Act (RA
      11285), what is its class, and whom must it employ?
    answer: 'Type 2, with a certified energy manager'
    explain: |
      The class goes by yearly consumption, here 12 × 450,000 kWh = 5,400,000 kWh.
      Type 1 runs from 500,000 to 4,000,000 kWh and needs a certified energy conservation officer.
      Type 2 lies above that and needs a certified energy manager. The DOE may adjust these thresholds.
    wrong:
      'Type 2, with a certified conservation officer': 'The class is right, but a conservation officer serves a Type 1 establishment.'
      'Type 1, with a certified energy manager': 'The yearly total is above the 4,000,000 kWh limit of Type 1.'
      'Type 1, with a certified conservation officer': 'That pairing fits a yearly total of 500,000 to 4,000,000 kWh.'
    source: 'RA 11285, Sections 19 and 20'

  - id: 902
    stem: >-
      A hospital is a designated establishment under the Energy Efficiency and
      Conservation Act (RA 11285). How often must it report its energy
      consumption to the DOE, and how often have an energy audit?
    answer: 'Report yearly, and audit every three years'
    explain: |
      A designated establishment keeps monthly records and submits one consumption and conservation report a year.
      Once every three years it engages a certified energy auditor or an accredited energy service company.
    wrong:
      'Report yearly, and audit every five years': 'The report is yearly, but audits are three years apart.'
      'Report monthly, and audit every three years': 'Records are kept monthly, but the report is yearly.'
      'Report monthly, and audit every five years': 'The report is yearly, and audits are three years apart.'
    source: 'RA 11285, Section 20'

  - id: 903
    stem: >-
      A model of air conditioner falls short of the minimum energy performance
      set under the Energy Efficiency and Conservation Act (RA 11285). May a
      dealer sell it?
    answer: 'No, even if its label shows the true rating'
    explain: |
      A product must both meet the minimum energy performance and carry the energy label.
      The minimum keeps wasteful models off the market, and the label helps buyers to compare the rest.
    wrong:
      'No, but the dealer may lease it out': 'Leasing and importing are prohibited along with selling.'
      'Yes, if its label shows the true rating': 'An honest label does not excuse failure to meet the minimum.'
      'Yes, if the buyer is an industrial user': 'The ban does not depend on who buys.'
    source: 'RA 11285, Sections 14 and 30'

  - id: 904
    stem: >-
      Which measure by a distribution utility is demand side management in the
      sense of the Energy Efficiency and Conservation Act (RA 11285)?
    answer: 'Encouraging ice plants to run at off-peak hours'
    explain: |
      Demand side management changes how customers use power, by cutting demand or moving it off the peak.
      The existing plants and lines are then used more fully.
    wrong:
      'Contracting a diesel plant to cover the peak': 'That adds supply and leaves demand as it was.'
      'Reconductoring a feeder to cut its peak losses': 'That improves the network without changing the load of any customer.'
      'Adding a transformer to meet growing demand': 'That builds for the demand instead of managing it.'
    source: 'RA 11285, Section 24'

  - id: 905
    stem: >-
      A company wins the selection to generate and distribute power on an
      unserved island within a cooperative's franchise. Under the Microgrid
      Systems Act (RA 11646), what must it secure before it starts service?
    answer: 'An authority to operate from the ERC'
    explain: |
      A microgrid in an unserved or underserved area is not a public utility operation.
      Its provider is licensed by the ERC for generation and distribution together.
    wrong:
      'A distribution franchise from Congress': 'The act expressly frees microgrid providers from needing a franchise.'
      'A signed waiver from the cooperative': 'Once the area is awarded, the waiver is deemed given by law.'
      'A retail supplier license from the ERC': 'That license is for selling to contestable customers over the wires of another.'
    source: 'RA 11646, Sections 6 and 7'

  - id: 906
    stem: >-
      Which of these places does the Microgrid Systems Act (RA 11646) class as
      an underserved area?
    answer: 'A town supplied eight hours a day because approved works stalled'
    explain: |
      An underserved area has electricity, but for less than 24 hours a day, for reasons such as unbuilt approved projects.
      An area with no access at all is unserved. Both may be opened to microgrid providers.
    wrong:
      'A village with no distribution lines and no home power systems': 'A place with no access at all is unserved.'
      'A town supplied all day at rates far above the national average': 'The test is hours of supply, not price.'
      'An island supplied all day by diesel sets with no link to the grid': 'Being off the grid does not make a fully supplied place underserved.'
    source: 'RA 11646, Section 4'

  - id: 907
    stem: >-
      A new mall will have 360 parking slots. By the minimum written in the
      Electric Vehicle Industry Act (RA 11697), how many must be dedicated to
      electric vehicles?
    answer: '18 slots'
    explain: |
      A building with 20 or more parking slots dedicates at least 5% of them to electric vehicles, or gets no construction permit.
      Dedicated slots = 5% × 360 = 18
    wrong:
      '20 slots': 'Twenty is the size of parking area at which the percentage starts to apply.'
      '17 slots': 'That takes 5% of the slots beyond the first 20, but the share is of the total.'
      '36 slots': 'That takes 10%, but the act sets 5%.'
    source: 'RA 11697, Section 17'

  - id: 908
    stem: >-
      The owner of an own-use charging station wants to collect fees from other
      drivers. What does the Electric Vehicle Industry Act (RA 11697) require?
    answer: 'Running it as a commercial-use station, with unbundled fees'
    explain: |
      An own-use station may not collect charging fees.
      A commercial-use station may, but must show the components of its fee and submit that breakdown to the DOE.
    wrong:
      'Running it as a commercial-use station, with one all-in fee': 'The fee must be unbundled into its components.'
      'Keeping it as an own-use station, with unbundled fees': 'An own-use station may collect no fee, itemized or not.'
      'Keeping it as an own-use station, with one all-in fee': 'An own-use station may not charge, and commercial fees must be unbundled.'
    source: 'RA 11697, Sections 20 and 22'
