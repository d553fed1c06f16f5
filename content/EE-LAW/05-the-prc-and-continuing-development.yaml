skill: The PRC and continuing development
problems:
  - id: 501
    stem: >-
      The PRC Modernization Act (RA 8981) divides the work of a licensure
      examination between the Commission and the regulatory board. Which task
      belongs to the board?
    answer: 'Preparing the syllabus and the questions'
    explain: |
      The board supplies the professional judgment: the syllabus, the questions and the rating of papers.
      The Commission administers the examination and approves its results.
    wrong:
      'Fixing the examination dates and places': 'Scheduling is part of the administration done by the Commission.'
      'Approving the results and their release': 'The board submits the ratings, and the Commission approves and releases them.'
      'Appointing the room watchers': 'The Commission trains and appoints the examination staff.'
    source: 'RA 8981, Sections 7 and 9'

  - id: 502
    stem: >-
      A college needs an instructor for Electrical Machines, a licensure
      subject. Besides meeting CHED requirements, what must the instructor have
      under the PRC Modernization Act (RA 8981)?
    answer: 'Valid registration and license in electrical engineering'
    explain: |
      Subjects of a licensure examination must be taught by registered and licensed members of that profession.
      Academic credentials add to the license and do not replace it.
    wrong:
      'Valid registration and license as a professional teacher': 'The license must be in the profession whose subject is taught.'
      'Valid accreditation as a provider of continuing development': 'That concerns programs for licensed professionals, not degree courses.'
      'A certificate of specialty in electrical machines': 'A specialty certificate is an optional recognition and is not a condition for teaching.'
    source: 'RA 8981, Section 11'

  - id: 503
    stem: >-
      An engineer registered in the Philippines later became a foreign citizen
      and has not reacquired Philippine citizenship. She wants to practice
      during a long visit. What does RA 8981 require first?
    answer: 'A special permit and an updated identification card'
    explain: |
      Former citizens who were registered before their naturalization may practice while in the country.
      They first obtain a special permit and an updated professional identification card, and pay the fees.
    wrong:
      'A fresh pass in the current licensure examination': 'Her earlier registration is recognized, so she is not examined again.'
      'A registered Filipino understudy for her whole stay': 'Understudies go with unregistered foreign specialists, and she is already registered.'
      'Nothing beyond her original certificate of registration': 'Having lost her citizenship, she also needs a special permit.'
    source: 'RA 8981, Section 7'

  - id: 504
    stem: >-
      A company hires a foreign engineer and lets him practice without
      registration or a special permit. What do its responsible officers face
      under the PRC Modernization Act (RA 8981)?
    answer: 'A criminal complaint filed by the PRC'
    explain: |
      Securing the special permit is the duty of whoever hires the foreign professional.
      Officers who allow practice without it can be fined, imprisoned or both.
    wrong:
      'A surcharge on the unpaid permit fee': 'The act treats this as an offense, not as a late payment.'
      'A written warning for a first offense': 'The act provides no warning stage before prosecution.'
      'Nothing, as the permit was his concern': 'The act puts the duty to secure the permit on the employer.'
    source: 'RA 8981, Sections 7 and 16'

  - id: 505
    stem: >-
      For what does RA 10912 make continuing professional development (CPD) a
      mandatory requirement?
    answer: 'Renewing the professional identification card'
    explain: |
      CPD is learning after licensure, meant to keep competence current.
      The act enforces it at each renewal of the card, in every profession that the PRC regulates.
    wrong:
      'Obtaining the first certificate of registration': 'CPD begins after licensure, so it cannot be a condition for it.'
      'Staying in the accredited professional organization': 'Membership follows from registration, not from CPD units.'
      'Retaking the licensure examination after a failure': 'CPD applies to those already licensed, not to examinees.'
    source: 'RA 10912, Section 10'

  - id: 506
    stem: >-
      An engineer completes a relay course run by her employer. The course had
      no CPD accreditation. Under the CPD Act (RA 10912), can it earn her credit
      units?
    answer: 'Yes, if she has it credited as self-directed learning'
    explain: |
      Self-directed learning covers seminars, online courses and company training that were not accredited.
      The CPD Council of the profession may award units for it on application.
    wrong:
      'Yes, if her employer assigns units to the course': 'An employer cannot award units. The CPD Council does.'
      'No, because it was not accredited beforehand': 'Unaccredited training can be credited afterward.'
      'No, because in-house training is excluded': 'The act expressly includes company-sponsored training.'
    source: 'RA 10912, Section 3'

  - id: 507
    stem: >-
      A training company wants its seminars to carry credit units for electrical
      engineers. Under the CPD Act (RA 10912), which body acts on its
      application for accreditation?
    answer: 'The council for the profession, under its regulatory board'
    explain: |
      Each regulated profession has a CPD Council, supervised by its regulatory board.
      The council accredits providers and their programs, and monitors how the programs are run.
    wrong:
      'The accredited integrated organization of the profession': 'It has one seat on the CPD Council but does not accredit providers itself.'
      'The Technical Education and Skills Development Authority': 'It oversees technical-vocational training, not CPD for licensed professions.'
      'The engineering panel of the Commission on Higher Education': 'That commission oversees degree programs, not CPD.'
    source: 'RA 10912, Sections 7 and 8'
