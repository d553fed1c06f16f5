skill: Duties and discipline
problems:
  - id: 301
    stem: >-
      A hotel hires you as its master electrician. Under RA 7920, what must the manager do
      with your certificate of registration?
    answer: 'Post it in a frame where it is easily seen'
    explain: |
      The owner or manager must display the certificate in a conspicuous place in the establishment, behind glass or the like.
      Anyone can then see that the person in charge is registered.
    wrong:
      'Keep it locked in the personnel files': 'A filed certificate cannot be seen. The act requires it to be displayed.'
      'Deposit it with the city building official': 'The certificate stays in the establishment where you work.'
      'Send it to the local electric utility': 'The utility has no part in this. The certificate is shown at the workplace.'
    source: 'RA 7920, Section 36'

  - id: 302
    stem: >-
      For a fee, a master electrician signs as the person in charge of wiring jobs that he
      never visits. The jobs all pass inspection. What does he risk under RA 7920?
    answer: 'Revocation of his certificate'
    explain: |
      Claiming to have supervised work without really doing so is unprofessional conduct.
      The false claim alone is enough ground to revoke the certificate. No fire or defect has to follow.
    wrong:
      'A written warning at the most': 'The act names this very conduct as enough for revocation.'
      'A refund of the fees at the most': 'The matter is not just one of money. His right to practice is at stake.'
      'Nothing, unless a defect appears': 'The offense is the false claim, whether or not the work is sound.'
    source: 'RA 7920, Section 29'

  - id: 303
    stem: >-
      The license of a master electrician expired last month. His certificate of
      registration was never suspended. A customer asks him to sign as the person in charge
      of a new job. Under RA 7920, when may he sign?
    answer: 'After he has renewed his license'
    explain: |
      Practice needs two valid papers: the certificate of registration and the professional license.
      Even trying to use an expired license is a prohibited act.
    wrong:
      'Now, since his certificate is valid': 'The certificate alone is not enough. The license must be valid too.'
      'Now, within a 90-day grace period': 'The act gives no grace period for using an expired license.'
      'After he passes the examination again': 'He is still registered, so he needs no new examination.'
    source: 'RA 7920, Sections 11, 23 and 32'

  - id: 304
    stem: >-
      A man with no license uses the master electrician license of his brother as his own.
      A court convicts him under RA 7920. In what range is the fine that the act sets?
    answer: '₱10,000 to ₱50,000'
    explain: |
      Using the certificate or license of another person is prohibited.
      Any violation of the act carries a fine of ₱10,000 to ₱50,000, or 6 months to 5 years in prison, or both.
    wrong:
      '₱1,000 to ₱5,000': 'That is below the least fine in the act.'
      '₱10,000 to ₱20,000': 'That is the fine in RA 7832 for the illegal use of electricity.'
      '₱50,000 to ₱100,000': 'That is the fine in RA 7832 for stealing transmission line materials.'
    source: 'RA 7920, Sections 32 and 40'

  - id: 305
    stem: >-
      A homeowner believes that a master electrician was grossly negligent. She wants him
      suspended from practice. Under RA 7920, where does she file her sworn, written charge?
    answer: 'With the Board of Electrical Engineering'
    explain: |
      The Board, which is under the PRC, registers master electricians and also disciplines them.
      Any person may file a charge. After notice and a hearing, the Board may reprimand, suspend or revoke.
    wrong:
      'With the Office of the Building Official': 'That office handles permits and inspections. It cannot suspend a license.'
      'With the Energy Regulatory Commission': 'That body regulates the power industry, not the licenses of electricians.'
      'With the Department of Labor and Employment': 'That department enforces labor and work safety laws, not this act.'
    source: 'RA 7920, Sections 4 and 29'

  - id: 306
    stem: >-
      You receive a decision of the Board of Electrical Engineering that suspends you as a
      master electrician. You believe it is wrong. Under RA 7920, where do you appeal first,
      and how soon?
    answer: 'To the PRC, within 15 days'
    explain: |
      The Board works under the Professional Regulation Commission (PRC), which reviews its decisions on appeal.
      The 15 days run from the day you receive the decision. With no appeal, it becomes final.
    wrong:
      'To the PRC, within 30 days': 'The decision becomes final after 15 days.'
      'To the DOE, within 15 days': 'The Department of Energy does not review the decisions of the Board.'
      'To the DOE, within 30 days': 'The appeal goes to the PRC, and the period is 15 days.'
    source: 'RA 7920, Sections 4 and 29'

  - id: 307
    stem: >-
      The certificate of a master electrician was revoked for gross negligence. He has since
      retrained and wants to return to the trade. Under RA 7920, how long after the
      revocation may the Board first consider his application?
    answer: '1 year'
    explain: |
      Revocation need not be for life. After 1 year the Board may consider an application for a new certificate.
      It is not a right: the Board must find good reason, and the PRC must approve.
    wrong:
      '6 months': 'Six months is the shortest prison term in the act, not this waiting time.'
      '3 years': 'Three years is the period that a license covers.'
      '5 years': 'Five years is the longest prison term in the act, not this waiting time.'
    source: 'RA 7920, Section 30'

  - id: 308
    stem: >-
      A newly registered master electrician has never applied to the accredited national
      association of the electrical profession, and has paid it no dues. What is his standing
      under RA 7920?
    answer: 'He is a member, but gets its benefits after paying dues'
    explain: |
      One national association covers both grades of engineer and the master electricians.
      Registration makes a person a member automatically. The benefits and privileges start when the fees and dues are paid.
    wrong:
      'He is a member, and gets its benefits free of dues': 'The benefits depend on paying the fees and dues.'
      'He is not a member until its officers accept him': 'Membership comes with registration. No application is needed.'
      'He is not a member, since it is for engineers': 'The association includes registered master electricians.'
    source: 'RA 7920, Section 25'
