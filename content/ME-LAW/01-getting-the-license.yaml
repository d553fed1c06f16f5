skill: Getting the license
problems:
  - id: 101
    stem: >-
      A helper finished high school but took no electrical course. He then became an
      apprentice in wiring and maintenance. Under RA 7920, how long must he serve, at
      least, before he may take the master electrician examination?
    answer: '5 years'
    explain: |
      The act trades schooling for time on the job: the less school, the more practice.
      A high school graduate with no electrical course needs a record of at least 5 years of apprenticeship.
    wrong:
      '2 years': 'That is enough after a two-year course for electricians.'
      '3 years': 'That is enough after a one-year course for electricians.'
      '4 years': 'Four years is the practice needed to become a professional electrical engineer.'
    source: 'RA 7920, Section 18'

  - id: 102
    stem: >-
      A man served 12 months as an electrical apprentice. He then finished a two-year
      electrician's course at a recognized trade school. Since graduating, he has served
      6 more months. Under RA 7920, what is the least further apprenticeship he needs for
      the master electrician examination?
    answer: '18 months'
    explain: |
      A graduate of a two-year course needs 2 years of apprenticeship, served after the course.
      The time before the course does not count toward this.
      Time left = 24 months − 6 months = 18 months
    wrong:
      '6 months': 'That counts the 12 months served before the course.'
      '30 months': 'That uses the 3 years needed after a one-year course.'
      '42 months': 'That uses the 5 years needed by a high school graduate with no course.'
    source: 'RA 7920, Section 18'

  - id: 103
    stem: >-
      Four people of good reputation have the schooling and practice needed for the master
      electrician examination. Under RA 7920, which one is still NOT qualified to take it?
    answer: 'A Filipino finally convicted of a crime of moral turpitude'
    explain: |
      An applicant must be a Filipino citizen, at least 18 years old and of good reputation.
      He must have no final conviction for an offense of moral turpitude. That means a dishonest or depraved act, such as theft or fraud.
    wrong:
      'A Filipino who will be 19 years old on the examination day': 'The least age is 18. The age of 21 is for registered electrical engineers.'
      'A Filipino who was born a foreigner and was later naturalized': 'Any citizen may apply. It is Board members who must be natural-born.'
      'A Filipino who has already failed the examination three times': 'The act sets no limit on the number of tries.'
    source: 'RA 7920, Sections 18 and 21'

  - id: 104
    stem: >-
      Four people took the master electrician examination. Each has one rating in Technical
      Subjects and one in the Philippine Electrical Code. Under RA 7920, which result is a pass?
    answer: 'Technical 56%, Code 86%'
    explain: |
      The two subjects have equal weight. The average must reach 70%, and neither rating may be below 50%.
      Average = (56% + 86%) ÷ 2 = 71%, and the lower rating is above 50%.
    wrong:
      'Technical 48%, Code 96%': 'The average is 72%, but one rating is below 50%.'
      'Technical 74%, Code 64%': 'Both ratings are above 50%, but the average is 69%.'
      'Technical 65%, Code 71%': 'Reaching 70% in the Code is not enough, because the average is 68%.'
    source: 'RA 7920, Section 19'

  - id: 105
    stem: >-
      In the master electrician examination, you get 82% in Technical Subjects and 44% in
      the Philippine Electrical Code. Under RA 7920, what is the least you must do to pass?
    answer: 'Retake the Code subject and get 70%'
    explain: |
      You may retake just the subject in which you got less than 50%, any number of times.
      You pass when you reach 70% in what you repeat. The old rating in the other subject is not averaged in.
    wrong:
      'Retake the Code subject and get 58%': 'That averages the retake with the old 82%. The repeated subject must reach 70% itself.'
      'Retake both subjects and average 70%': 'The act lets you repeat just the subject that was below 50%.'
      'Retake both subjects and average 75%': 'Technical Subjects need not be repeated, and the passing mark is 70%.'
    source: 'RA 7920, Section 21'

  - id: 106
    stem: >-
      Your name is on the list of those who passed the master electrician examination. A
      customer wants you to take charge of a job. Besides getting your certificate and
      license, what does RA 7920 require before you practice?
    answer: 'Taking the professional oath'
    explain: |
      Passing the examination does not yet give the right to practice.
      Each passer first swears the oath before the Board of Electrical Engineering, or before an official who is authorized to administer oaths.
    wrong:
      'Buying an official seal': 'The seal belongs to the grade of professional electrical engineer.'
      'Serving a year under an engineer': 'The required practice comes before the examination, not after it.'
      'Passing a test given by the city': 'The act repealed local ordinances on examinations for electricians.'
    source: 'RA 7920, Sections 22, 26 and 43'

  - id: 107
    stem: >-
      A new master electrician receives a certificate of registration and a professional
      license (the PRC card). Under RA 7920, how long does each last if he breaks no rule?
    answer: 'Certificate, no time limit; license, 3 years'
    explain: |
      The certificate shows that he is registered. It stays in force unless it is withdrawn, suspended or revoked.
      The license shows that he may practice now. It is issued against 3 years of fees and must then be renewed.
    wrong:
      'Certificate, no time limit; license, 5 years': 'The license is issued against 3 years of fees, not 5.'
      'Certificate, 10 years; license, 3 years': 'The certificate does not expire.'
      'Certificate, 10 years; license, 5 years': 'The certificate does not expire, and the license covers 3 years.'
    source: 'RA 7920, Section 23'

  - id: 108
    stem: >-
      The PRC card of a master electrician will expire next year. Under RA 10912, what
      should he be collecting now in order to renew it?
    answer: 'Credit units for continued learning'
    explain: |
      RA 10912 makes continuing professional development (CPD) a condition for renewing the card.
      It covers every profession under the PRC, so that skills keep up with new methods and rules.
    wrong:
      'Permits for the jobs he has finished': 'Permits show that jobs were lawful. They are not a condition for renewal.'
      'Endorsements from three engineers': 'Three certifications are asked of applicants for professional electrical engineer.'
      'Ratings from a new examination': 'The licensure examination is not repeated at renewal.'
    source: 'RA 10912, Section 10'
