skill: Field of practice and the seal
problems:
  - id: 101
    stem: >-
      Which of these services counts as the practice of electrical engineering
      under RA 7920?
    answer: 'Appraising a used substation for a bank'
    explain: |
      Practice is wider than design and construction.
      It includes consultation, investigation and valuation whenever they call for electrical engineering knowledge.
    wrong:
      'Teaching calculus to electrical engineering students': 'The act covers the teaching of professional electrical subjects, and calculus is not one.'
      'Managing the accounts of an electric cooperative': 'Management counts when it needs electrical engineering knowledge, which bookkeeping does not.'
      'Selling packaged lamps and outlets at retail': 'Sales count when they need engineering calculations or the use of engineering data.'
    source: 'RA 7920, Section 2'

  - id: 102
    stem: >-
      A registered electrical engineer is offered four jobs. Which one lies
      outside her field of practice under RA 7920?
    answer: 'Issuing house wiring plans on her own authority'
    explain: |
      Her field is operation and maintenance, manufacture and repair, teaching, and technical sales.
      Plans, however small the job, are prepared by or under a professional electrical engineer, who signs and seals them.
    wrong:
      'Supervising the rewinding of transformers': 'Supervising the manufacture and repair of equipment is within her field.'
      'Taking charge of operating a 300 MW plant': 'The act sets no capacity or voltage limit on the plants that she may operate.'
      'Heading the technical sales of switchgear': 'Sales that need engineering calculations are within her field.'
    source: 'RA 7920, Sections 31 and 34'

  - id: 103
    stem: >-
      A professional electrical engineer files 14 sheets of plans and a set of
      specifications with the city. Where does RA 7920 require the seal?
    answer: 'On each sheet of the plans and of the specifications'
    explain: |
      Plans, specifications and reports are stamped on every sheet when filed with the government or used professionally.
      A sheet that is separated from its set then still shows who answers for it.
    wrong:
      'On each plan sheet and on the cover of the specifications': 'Specifications fall under the same every-sheet rule as plans.'
      'On the first plan sheet and each sheet of the specifications': 'A seal on the first sheet does not cover the other 13.'
      'On the first sheet of the plans and of the specifications': 'One seal for each document is not enough, since the rule applies sheet by sheet.'
    source: 'RA 7920, Section 26'

  - id: 104
    stem: >-
      The professional license of a professional electrical engineer expired
      last month, but his certificate of registration has not been revoked.
      Under RA 7920, when may he next seal plans?
    answer: 'Once a new license has been issued to him'
    explain: |
      The right to seal depends on a valid professional license as well as on registration.
      Using the seal after the license expires is unlawful until he holds a new one.
    wrong:
      'Once he has filed his application for renewal': 'A pending application is not a valid license.'
      'At once, since his certificate is in force': 'The certificate proves registration, but sealing also needs an unexpired license.'
      'At once, for jobs begun before the expiry': 'What matters is the date of sealing, not the date on which the job began.'
    source: 'RA 7920, Section 26'

  - id: 105
    stem: >-
      A professional electrical engineer did not personally draw any of these
      four sets of plans. Which set may she sign and seal under RA 7920?
    answer: 'One drawn by unlicensed staff under her immediate supervision'
    explain: |
      The seal declares that the work is her own or was done under her immediate supervision.
      Sealing any other work is a ground for revocation, even if the design is sound.
    wrong:
      'One drawn independently by a registered electrical engineer': 'The license of its author does not make it work done under her supervision.'
      'One drawn by a contractor who assumes all liability in writing': 'A private waiver cannot replace the supervision that the seal declares.'
      'One drawn abroad and already sealed by a foreign engineer': 'A foreign seal does not make the design her work.'
    source: 'RA 7920, Sections 26 and 29'

  - id: 106
    stem: >-
      A professional electrical engineer is abroad when his finished design
      falls due. He asks his assistant, a registered electrical engineer, to
      sign it for him. Does RA 7920 allow this?
    answer: 'No, he must sign the design himself'
    explain: |
      The act forbids anyone to sign a design, plan, specification or valuation on behalf of a professional electrical engineer.
      The signature is a personal acceptance of responsibility, so it cannot be delegated.
    wrong:
      'No, unless the Board is told beforehand': 'The prohibition has no exception for notice to the Board.'
      'Yes, under a special power of attorney': 'A power of attorney cannot authorize an act that the law forbids.'
      'Yes, if the assistant helped to prepare it': 'Helping with the design gives no right to sign in his place.'
    source: 'RA 7920, Section 32'

  - id: 107
    stem: >-
      A warehouse owner has electrical plans signed and sealed by a professional
      electrical engineer, and a licensed supervisor for the work. What else
      does RA 7920 require before installation starts?
    answer: 'A permit for the construction'
    explain: |
      A lawful installation needs sealed plans, a construction permit secured first, and licensed supervision.
      The work itself must then follow the Philippine Electrical Code.
    wrong:
      'Approval of the plans by the Board': 'The Board regulates practitioners and does not approve the plans of each project.'
      'A certificate of final inspection': 'Final inspection follows the work and cannot come before it.'
      'A service contract with the utility': 'That concerns the supply of power, and the act does not make it a condition for starting.'
    source: 'RA 7920, Section 34'

  - id: 108
    stem: >-
      A Filipino-owned corporation employs five professional electrical
      engineers. It applies to be licensed in its own name to practice
      electrical engineering. What is the result under RA 7920?
    answer: 'Refused, because a license rests on personal qualifications'
    explain: |
      Admission to practice is individual, so no firm or corporation can be registered or licensed.
      Professional electrical engineers may still serve clients together as a partnership or association.
    wrong:
      'Refused, until most of its directors are licensed engineers': 'No makeup of the board of directors makes a corporation eligible.'
      'Granted, because it has licensed engineers on its staff': 'Their licenses are personal and do not pass to their employer.'
      'Granted, once it names one engineer as responsible': 'That engineer would practice on a personal license, and the corporation would still have none.'
    source: 'RA 7920, Section 35'

  - id: 109
    stem: >-
      Three professional electrical engineers practice as a partnership. One of
      them, working alone, prepares and seals a grossly negligent design. Under
      RA 7920, who bears the professional responsibility?
    answer: 'The partner who sealed it'
    explain: |
      Professional electrical engineers may render service collectively.
      Each member remains professionally responsible for his or her own acts.
    wrong:
      'The managing partner': 'Running the office does not transfer responsibility for the professional acts of another.'
      'The three partners equally': 'Partners may share profits, but the act ties professional responsibility to the one who acted.'
      'The partnership as the licensee': 'A partnership cannot hold a license.'
    source: 'RA 7920, Section 35'

  - id: 110
    stem: >-
      A registered electrical engineer signs a transformer maintenance report.
      What does RA 7920 require her to show on it?
    answer: 'Her license number, registration date and expiry date'
    explain: |
      Every grade of practitioner gives these details on documents signed in the course of practice.
      A reader can then tell that the signer was licensed at the time.
    wrong:
      'Her personal seal, with her name and certificate number': 'The seal belongs to the grade of professional electrical engineer.'
      'The countersignature of a professional electrical engineer': 'Maintenance is within her own field, so she needs no countersignature.'
      'Her membership number and chapter in the national association': 'The act asks for details of her license, not of her membership.'
    source: 'RA 7920, Section 27'
