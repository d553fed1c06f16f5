skill: The Board and discipline
problems:
  - id: 401
    stem: >-
      Under RA 7920, how is a member of the Board of Electrical Engineering
      chosen?
    answer: 'The President appoints from names that the PRC recommends'
    explain: |
      The professional associations nominate, the PRC recommends from their nominees, and the President of the Philippines appoints.
      The Board has a chairman and two members.
    wrong:
      'The PRC appoints from names that the associations submit': 'The PRC recommends from those names but does not appoint.'
      'The accredited association elects one at its national convention': 'The association nominates candidates and cannot seat them.'
      'The Energy Secretary appoints from names that the Board submits': 'The Board is under the PRC, and the Department of Energy has no part in choosing it.'
    source: 'RA 7920, Section 3'

  - id: 402
    stem: >-
      Four natural-born, resident professional electrical engineers are
      nominated to the Board of Electrical Engineering. Which one does RA 7920
      disqualify?
    answer: 'One who left the faculty of a BSEE school last year'
    explain: |
      An examiner must be independent of the schools whose graduates are examined.
      A member must have had no office, faculty post or financial interest in a BSEE school for three years before appointment.
    wrong:
      'One who turned 37 years old earlier this year': 'The minimum age is 35.'
      'One who has practiced for a total of 12 years': 'Ten years of practice is enough.'
      'One who has just ended a first term on the Board': 'A member may be reappointed for a second three-year term.'
    source: 'RA 7920, Sections 5 and 6'

  - id: 403
    stem: >-
      A member of the Board of Electrical Engineering resigns exactly one year
      into a regular term. Under RA 7920, for how long is the replacement
      appointed?
    answer: 'Two years'
    explain: |
      A regular term on the Board is three years.
      A vacancy is filled for just the unexpired part of the term.
    wrong:
      'Three years': 'That is a fresh full term, but a replacement serves the remainder of the old one.'
      'One year': 'That is the part of the term already served, not the part that remains.'
      'Five years': 'That takes the term as six years, which is the length of two terms.'
    source: 'RA 7920, Section 6'

  - id: 404
    stem: >-
      RA 7920 gives the Board of Electrical Engineering administrative,
      quasi-legislative and quasi-judicial powers. Which act is
      quasi-legislative?
    answer: 'Promulgating a code of ethics'
    explain: |
      Quasi-legislative power is the making of rules that bind all practitioners.
      Deciding a particular case is quasi-judicial, and running examinations and the register is administrative.
    wrong:
      'Hearing a charge of negligence': 'Investigating and deciding a case is quasi-judicial.'
      'Issuing a subpoena for records': 'A subpoena serves an investigation, so it is quasi-judicial.'
      'Registering new engineers': 'That applies existing rules, so it is administrative.'
    source: 'RA 7920, Section 4'

  - id: 405
    stem: >-
      An engineer receives a decision of the Board of Electrical Engineering
      suspending her. Under RA 7920, which appeal keeps it from becoming final?
    answer: 'One to the PRC within 15 days'
    explain: |
      A Board decision is final unless appealed to the Professional Regulation Commission within 15 days of receipt.
      The decision of the Commission can then be taken to the Court of Appeals.
    wrong:
      'One to the PRC within 30 days': 'The forum is right, but the decision becomes final after 15 days.'
      'One to the DOJ within 15 days': 'The Secretary of Justice is legal adviser to the Board and hears no appeals from it.'
      'One to the DOJ within 30 days': 'The appeal goes to the PRC, and the period is 15 days.'
    source: 'RA 7920, Sections 4 and 29'

  - id: 406
    stem: >-
      News reports suggest that an engineer's gross negligence caused a
      substation fire, but nobody files a complaint. What may the Board do under
      RA 7920?
    answer: 'Open an investigation on its own initiative'
    explain: |
      The Board may act motu proprio, that is, without a complainant.
      Any sanction still needs notice and a hearing at which the engineer can confront the witnesses.
    wrong:
      'Revoke his certificate, then hear him': 'Notice and hearing must come before revocation.'
      'Nothing until a sworn charge is filed': 'A sworn charge is one way to start a case, but the Board can start one itself.'
      'Nothing until a court has convicted him': 'Gross negligence is a ground in itself and needs no conviction.'
    source: 'RA 7920, Section 29'

  - id: 407
    stem: >-
      For a monthly fee, a licensed engineer signs as supervisor of operation of
      a power plant in which he takes no part. The plant runs safely. What
      follows under RA 7920?
    answer: 'His certificate may be revoked for the false claim'
    explain: |
      Claiming to have supervised work without actually doing so is unprofessional conduct.
      It is a sufficient ground for revocation and suspension, whether or not harm results.
    wrong:
      'He may be reprimanded at most, as no harm resulted': 'The act makes the false claim itself a sufficient ground for revocation.'
      'The owner is liable in his place, for having hired him': 'Any liability of the owner does not excuse what the engineer himself signed.'
      'Nothing, as long as his license remains valid': 'A valid license lets him supervise. It does not let him pretend to.'
    source: 'RA 7920, Section 29'

  - id: 408
    stem: >-
      An engineer's certificate of registration has been revoked. Under RA 7920,
      when may the Board first entertain his application for a new one, and must
      he be examined again?
    answer: 'After one year, and the examination may be waived'
    explain: |
      Revocation need not be permanent.
      After one year the Board may, with PRC approval, consider a new application and exempt the applicant from examination.
    wrong:
      'After one year, and the examination must be retaken': 'The Board may exempt him from it.'
      'After three years, and the examination may be waived': 'Three years is the period of a license. The wait after revocation is one year.'
      'After three years, and the examination must be retaken': 'The wait is one year, and the Board may exempt him from examination.'
    source: 'RA 7920, Section 30'

  - id: 409
    stem: >-
      An unlicensed man is convicted under RA 7920 of advertising himself as a
      registered electrical engineer. Which sentence lies within the limits of
      the act?
    answer: 'A ₱40,000 fine and three years in prison'
    explain: |
      Using a protected title without a valid license violates the act.
      The court may impose a fine of ₱10,000 to ₱50,000, imprisonment of six months to five years, or both.
    wrong:
      'A ₱40,000 fine and six years in prison': 'The fine is within range, but imprisonment cannot exceed five years.'
      'A ₱75,000 fine and three years in prison': 'The term is within range, but the fine cannot exceed ₱50,000.'
      'A ₱75,000 fine and six years in prison': 'Both exceed the limits of ₱50,000 and five years.'
    source: 'RA 7920, Sections 32 and 40'
