skill: The Fire Code
problems:
  - id: 1301
    stem: >-
      An engineer surveys a private mall built in 1995, a city hall built in
      1980 and a private hotel built in 2020. To which does the Revised Fire
      Code of 2008 (RA 9514) apply?
    answer: 'The hotel, the mall and the city hall'
    explain: |
      A fire endangers occupants whatever the age or ownership of the building.
      The act applies to all private and public buildings, whether erected before or after it took effect.
    source: 'RA 9514, Section 4'
    wrong:
      'The hotel and the mall, as private buildings': 'Public buildings are covered too.'
      'The hotel alone, as the one built after 2008': 'The act expressly reaches buildings erected before it.'
      'The hotel and the city hall, but not the mall': 'An older private building has no exemption.'

  - id: 1302
    stem: >-
      A new factory has passed its final electrical inspection. Under RA 9514,
      what must the owner also secure before an occupancy permit may be issued?
    answer: 'A fire safety inspection certificate from the fire bureau'
    explain: |
      The Bureau of Fire Protection inspects the building, including its fire safety equipment and its electrical system.
      No occupancy permit, business permit or permit to operate may be issued without its certificate.
    source: 'RA 9514, Sections 5 and 7'
    wrong:
      'A fire safety affidavit sealed by the design engineer': 'A statement by the designer does not replace the official inspection.'
      'A fire insurance policy from a licensed insurance company': 'The act does not make insurance a condition of occupancy.'
      'A fire brigade training certificate from the labor office': 'The act is enforced by the fire bureau, and the condition is its inspection.'

  - id: 1303
    stem: >-
      A plant engineer is planning for fire safety inspections of an occupied
      factory. How often does RA 9514 call for them?
    answer: 'At least yearly, and at each business permit renewal'
    explain: |
      Hazards build up as a building is used and altered, so one inspection is not enough.
      Every building is inspected at least once a year, and whenever its business permit or permit to operate is renewed.
    source: 'RA 9514, Section 5'
    wrong:
      'At least every three years, and at each change of owner': 'The interval may not exceed a year.'
      'At least quarterly, and at each fire insurance renewal': 'The act sets a yearly minimum and ties it to permits, not to insurance.'
      'At first occupancy, and after each fire or complaint': 'Inspections recur even when nothing has gone wrong.'

  - id: 1304
    stem: >-
      The Fire Code (RA 9514) prohibits the use of jumpers. Which of these is a
      jumper as that act defines it?
    answer: 'A wire bridging the clips of a blown fuse'
    explain: |
      In the Fire Code, a jumper is a piece of metal or a conductor used to bypass a safety device in an electrical system.
      It is banned, along with overloading and tampering with wiring, because it lets conductors overheat unchecked.
    source: 'RA 9514, Sections 3 and 8'
    wrong:
      'A wire bonding the pipes at a water meter': 'A bonding jumper completes a safety path and bypasses no safety device.'
      'A wire joining two spans at a dead-end pole': 'Lineworkers call that a jumper, but it bypasses no safety device.'
      'A wire linking the service neutral to ground': 'That connection is required so that protective devices can work.'

  - id: 1306
    stem: >-
      The fire alarm wiring on one floor of a tower under construction departs
      from the approved plans. The Bureau of Fire Protection issues a written
      stop-work notice. Under RA 9514, what is the effect of the notice?
    answer: 'That portion stops until the violation is corrected'
    explain: |
      The bureau may stop any portion of the work that lacks or violates approved plans, and its notice states the violation.
      Work on that portion resumes only after correction, so that the defect is not built in.
    source: 'RA 9514, Section 5'
    wrong:
      'That portion stops until the contractor posts a bond': 'The act requires correction, and a bond is no substitute.'
      'The whole site stops until the violation is corrected': 'The notice applies to the portion of the work that is in violation.'
      'The whole site stops until the contractor posts a bond': 'The notice covers one portion, and correction is what lifts it.'

  - id: 1307
    stem: >-
      An owner receives a notice to comply under RA 9514 for overloaded wiring,
      and lets its period lapse without acting. Which step does the act direct
      the Bureau of Fire Protection to take next?
    answer: 'Post a sign that the building is a fire hazard'
    explain: |
      Enforcement rises by steps: a notice to comply within 10 to 15 days, then a public warning sign.
      An order of abatement follows, and the building is closed if that too is ignored.
    source: 'RA 9514, Section 9'
    wrong:
      'Have the utility remove the electric meter': 'Disconnection by the utility is not among the steps that the act lays down.'
      'Rewire the building and bill the owner': 'Summary abatement is for a building declared a public nuisance.'
      'Offer the building for sale at public auction': 'An auction comes only when the cost of a summary abatement goes unpaid.'

  - id: 1308
    stem: >-
      The Chief of the Bureau of Fire Protection orders a plant closed under
      RA 9514, and the owner appeals. Who decides the appeal, and does filing it
      suspend the closure?
    answer: 'The Interior Secretary; filing does not suspend it'
    explain: |
      The bureau is under the Department of the Interior and Local Government, whose Secretary decides the appeal.
      The hazard remains during an appeal, so the order stays in force unless the Secretary directs otherwise.
    source: 'RA 9514, Section 11'
    wrong:
      'The Interior Secretary; filing suspends it at once': 'The order is stayed only if the Secretary so orders.'
      'The Labor Secretary; filing does not suspend it': 'The Labor Secretary enforces the work safety law, not the Fire Code.'
      'The Labor Secretary; filing suspends it at once': 'The appeal goes to the Interior Secretary and does not stay the order by itself.'

  - id: 1309
    stem: >-
      A corporation pays an administrative fine under RA 9514 for hazardous
      wiring, then willfully leaves the wiring as it is. No fire has occurred.
      What further liability can arise?
    answer: 'Its responsible officials can be fined and imprisoned'
    explain: |
      Paying the fine does not excuse a violator from correcting the hazard.
      Willful failure to correct it is a crime, and for a corporation the penalty falls on the officials responsible.
    source: 'RA 9514, Section 11'
    wrong:
      'All of its stockholders can be fined and imprisoned': 'The penalty reaches the officials responsible, not owners of shares as such.'
      'None, unless a fire later causes injury or damage': 'The willful failure is itself punishable. Injury or damage brings in the Revised Penal Code.'
      'None, because paying the fine has settled the violation': 'The act says that payment does not absolve the violator from correcting it.'

  - id: 1310
    stem: >-
      A firetrap is declared a public nuisance under RA 9514. Its owner, who
      occupies it, ignores the order, so the government repairs it by summary
      abatement. How is the cost met?
    answer: 'By the owner, with a prior lien on the property'
    explain: |
      The public does not pay for removing a private hazard.
      The cost is a prior lien, and the building is sold at public auction if it is not repaid within 90 days.
    source: 'RA 9514, Sections 9 and 10'
    wrong:
      'By the owner, as an ordinary unsecured debt': 'The act secures the cost on the property itself.'
      'By the city, from its share of fire code fees': 'That share is for running and maintaining the local fire station.'
      'By the fire bureau, from its modernization fund': 'The government may advance the cost, but it does not bear it.'
