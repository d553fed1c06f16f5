skill: Examination and registration
problems:
  - stem: >-
      A candidate for registered electrical engineer expects {M} in Mathematics
      and {S} in Engineering Sciences and Allied Subjects. Under RA 7920, what
      rating in the Professional Subjects would bring her exactly to the passing
      average?
    cases:
      201: { M: 53%, S: 68% }
      202: { M: 68%, S: 51% }
      203: { M: 87%, S: 72% }
    const: { wM: 0.25, wS: 0.30, wP: 0.45, pass: 70% }
    work:
      earned: wM * M + wS * S | %
      answer: (pass - earned) / wP | %
    explain: |
      Mathematics weighs 25%, Engineering Sciences 30% and Professional Subjects 45%. Passing takes a weighted 70%, with no group below 50%.
      Points earned = {wM} × {M} + {wS} × {S} = {earned}
      Rating needed = (passing average − points earned) / weight = ({pass} − {earned}) / {wP} = {answer}
    wrong:
      (pass - wS * M - wM * S) / wP: 'That gives Mathematics the 30% weight and Engineering Sciences the 25%.'
      3 * pass - M - S: 'That weights the three groups equally.'
      (pass - 0.3 * M - 0.3 * S) / 0.4: 'That uses weights of 30%, 30% and 40% in place of 25%, 30% and 45%.'
    source: 'RA 7920, Section 19'

  - id: 204
    stem: >-
      A candidate for registered electrical engineer scores 46% in Mathematics
      and 84% in each of the other two groups, for a weighted 74.5%. Under RA
      7920, what is the least that he must do to pass?
    answer: 'Retake Mathematics and score 70% in it'
    explain: |
      A grade below 50% in any group prevents a pass, whatever the weighted average.
      The candidate repeats just the subjects below 50%, and passes by averaging 70% in those repeated.
    wrong:
      'Retake Mathematics and score 50% in it': '50% is the floor at the first sitting. A repeated subject needs 70%.'
      'Retake all three groups and average 70%': 'The act lets him repeat just the group that fell below 50%.'
      'Nothing, as his average is over 70%': 'The average is not enough when one group is below 50%.'
    source: 'RA 7920, Sections 19 and 21'

  - id: 205
    stem: >-
      Four Filipino BSEE graduates of good reputation apply for the registered
      electrical engineer examination. Which one does RA 7920 bar from this
      sitting?
    answer: 'One who will be 20 years old on the examination date'
    explain: |
      An applicant must be a citizen, at least 21 years old and a BSEE graduate by the date of the examination.
      The act also requires good reputation and no final conviction involving moral turpitude.
    wrong:
      'One who became a citizen by naturalization': 'Any citizen may apply. Natural-born citizenship is required of Board members.'
      'One who has had no work experience since graduating': 'No experience is required for this grade.'
      'One who has already failed the examination twice': 'The act sets no limit on the number of retakes.'
    source: 'RA 7920, Section 17'

  - id: 206
    stem: >-
      A registered electrical engineer plans to apply for the grade of
      professional electrical engineer. How much active practice does RA 7920
      require of her?
    answer: 'Four years, counted from her registration'
    explain: |
      The higher grade rests on experience gained as a licensed engineer.
      She needs at least four years of active practice, reckoned from her registration as a registered electrical engineer.
    wrong:
      'Four years, counted from her graduation': 'Work done before registration does not count.'
      'Ten years, counted from her registration': 'Ten years of practice is a qualification for a seat on the Board.'
      'Ten years, counted from her graduation': 'Ten years applies to Board members, and the count does not start at graduation.'
    source: 'RA 7920, Section 16'

  - id: 207
    stem: >-
      Under RA 7920, how does the Board test an applicant for the grade of
      professional electrical engineer?
    answer: 'Orally, on an experience record and a technical paper'
    explain: |
      Theory was already tested when the applicant became a registered electrical engineer.
      The interview confirms the experience record and clarifies the technical paper, and both need passing marks.
    wrong:
      'Orally, on the Electrical Code and advanced design subjects': 'The interview covers the documents submitted, not a syllabus of subjects.'
      'In writing, on an experience record and a technical paper': 'The documents are written, but the examination on them is oral.'
      'In writing, on the Electrical Code and advanced design subjects': 'Written examinations by subject belong to the other two grades.'
    source: 'RA 7920, Section 19'

  - id: 208
    stem: >-
      A graduate has just passed the registered electrical engineer examination.
      Besides obtaining her certificate and license, what does RA 7920 require
      before she starts to practice?
    answer: 'Taking the professional oath'
    explain: |
      Passing the examination does not by itself confer the right to practice.
      Every successful candidate first takes an oath before the Board or an official authorized to administer oaths.
    wrong:
      'Serving a year as an understudy': 'Understudies are assigned to foreign experts. New engineers serve no such period.'
      'Registering a personal seal': 'A seal is for professional electrical engineers.'
      'Posting a surety bond': 'The act requires no bond of a practitioner.'
    source: 'RA 7920, Section 22'

  - id: 209
    stem: >-
      A new engineer receives a certificate of registration and a professional
      license under RA 7920. Which of them must be renewed from time to time?
    answer: 'The license, but not the certificate'
    explain: |
      The certificate proves registration and stays in force until withdrawn, suspended or revoked.
      The license is issued against three years of fees, and shows the right to practice until it expires.
    wrong:
      'The certificate, but not the license': 'That reverses them: it is the license that bears an expiry date.'
      'Both the certificate and the license': 'The certificate has no expiry date.'
      'Neither the certificate nor the license': 'Registration is lasting, but the license expires.'
    source: 'RA 7920, Section 23'

  - id: 210
    stem: >-
      Under RA 7920, how does a new engineer join the integrated national
      organization of the profession, and may she belong to other electrical
      engineering associations too?
    answer: 'Automatically on registration, and she may join others'
    explain: |
      All three grades are integrated into one accredited organization, and registration itself confers membership.
      Its benefits depend on paying dues, and membership is no bar to joining other associations.
    wrong:
      'Automatically on registration, and she may not join others': 'There is one accredited organization, but its members are free to join other associations.'
      'By a sponsored application, and she may join others': 'No sponsor is needed, since membership follows from registration.'
      'By a sponsored application, and she may not join others': 'Membership follows from registration and is not exclusive.'
    source: 'RA 7920, Section 25'

  - id: 211
    stem: >-
      A registered electrical engineer has 15 years of recognized work in
      protective relaying. What must he first obtain to be eligible for a
      certificate of specialty under RA 7920?
    answer: 'Registration as a professional electrical engineer'
    explain: |
      The Board issues certificates of specialty to professional electrical engineers with proven expertise in a field.
      The accredited association screens and recommends them.
    wrong:
      'A graduate degree in power system engineering': 'The act asks for knowledge, training and experience, but names no graduate degree.'
      'A pass in a written examination on relaying': 'The act provides for screening by the accredited association, not a written examination.'
      'An endorsement from the Department of Energy': 'The recommendation comes from the accredited association.'
    source: 'RA 7920, Section 37'
