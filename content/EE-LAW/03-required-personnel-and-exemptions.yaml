skill: Required personnel and exemptions
problems:
  - id: 301
    stem: >-
      A factory with a connected load of 6,500 kVA at 4.16 kV runs one attended
      shift. Which is the least staffing that meets the minimum complement in RA
      7920?
    answer: 'One registered electrical engineer'
    explain: |
      One registered or one professional electrical engineer meets the minimum at any load and any standard voltage.
      More qualified people must be added where safe operation needs them.
    wrong:
      'One registered master electrician': 'A master electrician suffices up to 500 kVA and 600 V, and this plant exceeds both.'
      'Two registered master electricians': 'Adding electricians does not replace the engineer required above 500 kVA or 600 V.'
      'One engineer of each of the two grades': 'The act asks for an engineer of either grade, not one of each.'
    source: 'RA 7920, Section 33'

  - id: 302
    stem: >-
      A 20 MW diesel plant is run by operators in three shifts. Its one licensed
      engineer works days and is on call at night. Does this satisfy RA 7920?
    answer: 'No, each shift needs its own licensed engineer'
    explain: |
      When operation takes more than one shift in 24 hours, the minimum complement applies to each shift.
      At this size that means a professional or registered electrical engineer on all three.
    wrong:
      'No, but master electricians may cover the other shifts': 'A master electrician meets the complement up to 500 kVA and 600 V, far below this plant.'
      'Yes, one licensed engineer is enough for each plant': 'The complement is counted by shift, not by plant.'
      'Yes, if the engineer can arrive within an hour': 'The act has no provision for covering a shift on call.'
    source: 'RA 7920, Section 33'

  - id: 303
    stem: >-
      A 750 kVA pumping station is designed to run automatically and safely with
      no resident personnel. What does RA 7920 still require of it?
    answer: 'Upkeep under registered personnel and a yearly inspection'
    explain: |
      Automatic, unattended installations are exempt from the resident complement at any size.
      Registered personnel must still take charge of maintenance and repair, and certify the site safe each year.
    wrong:
      'A resident engineer, because its load is above 500 kVA': 'The exemption for automatic installations has no limit of size.'
      'A resident master electrician during the day shift': 'An exempt installation needs no resident practitioner on any shift.'
      'A special permit from the Board, renewed twice a year': 'Six-month special permits are for foreign specialists, not for installations.'
    source: 'RA 7920, Section 33'

  - id: 304
    stem: >-
      The personnel that RA 7920 requires in a shopping mall depend on its size
      in kVA. Which figure does the act use for that size?
    answer: 'Its total connected load'
    explain: |
      For factories, commercial establishments and institutional buildings, kVA means the connected load.
      Installed capacity is the measure for electric plants and supply equipment.
    wrong:
      'Its highest metered demand': 'Demand varies with use, and the act counts what is connected.'
      'Its transformer rating': 'Installed capacity measures supply equipment, not a commercial establishment.'
      'Its contracted capacity': 'The contract with the utility plays no part in the definition.'
    source: 'RA 7920, Sections 2 and 33'

  - id: 305
    stem: >-
      The certificates of registration of a cement plant's electrical engineers
      are kept in its personnel files. What does RA 7920 require instead?
    answer: 'Management must post them conspicuously in the plant'
    explain: |
      The owner, manager or person in charge must display the certificates, framed, in a conspicuous place.
      Anyone inspecting the plant can then see that it employs registered personnel.
    wrong:
      'Management must deposit them with the building official': 'The certificates stay in the plant, where they can be seen.'
      'The engineers must carry them while they are on duty': 'The duty is to display them, and it falls on whoever is in charge of the plant.'
      'The engineers must file them with the local utility': 'The act gives the utility no custody of certificates.'
    source: 'RA 7920, Section 36'

  - id: 306
    stem: >-
      A BSEE graduate who is not yet registered tests motors as a trainee under
      a licensed electrical engineer. Is this lawful under RA 7920?
    answer: 'Yes, because she works under a licensed person'
    explain: |
      Students, apprentices, trainees and subordinates need no registration while they work under a validly licensed person.
      The exemption ends when they take on work of their own.
    wrong:
      'Yes, because she already holds the degree': 'A degree admits her to the examination and gives no right to practice.'
      'No, because she has no special permit': 'Special permits are for foreign practitioners.'
      'No, because she has not passed the examination': 'Trainees under a licensed person are exempt from registration.'
    source: 'RA 7920, Section 14'

  - id: 307
    stem: >-
      A private firm brings in three foreign commissioning engineers on special
      permits under RA 7920. Whom must it employ alongside them, at the least?
    answer: 'Three Filipino understudies, registered under the act'
    explain: |
      The firm employs one registered Filipino understudy for each foreign professional, for at least as long as that expert stays.
      The skill is then passed to local practitioners.
    wrong:
      'Three Filipino understudies, registered or not': 'The number is right, but each understudy must be registered.'
      'One Filipino understudy, registered under the act': 'The rule is one for each foreign professional, not one for each project.'
      'One Filipino understudy, registered or not': 'Each foreign professional needs an understudy, and each understudy must be registered.'
    source: 'RA 7920, Section 14'

  - id: 308
    stem: >-
      A foreign engineer exempted from registration under RA 7920 is starting a
      turbine-generator erection job that will last ten months. How can the
      exemption cover the whole job?
    answer: 'By one six-month renewal, if the Board agrees'
    explain: |
      The exemption is good for six months, and the Board may renew it for another six.
      It covers just the contracted work and allows no private practice.
    wrong:
      'By one six-month renewal, granted as of right': 'Renewal is at the discretion of the Board.'
      'Without renewal, since it runs for a full year': 'A year is the total reached with a renewal. The first grant is for six months.'
      'Without renewal, since it runs until the job ends': 'The contract limits the scope of the work, but the act fixes the period.'
    source: 'RA 7920, Section 14'

  - id: 309
    stem: >-
      A foreign engineer asks to be registered to practice in the Philippines.
      What condition does RA 7920 set for admitting him?
    answer: 'Equal rights of practice for Filipinos in his country'
    explain: |
      This is the rule of foreign reciprocity.
      His country must specifically let Filipino engineers practice there on the same basis as its own citizens.
    wrong:
      'Five consecutive years of residence in the Philippines': 'Five years of residence is a qualification for Board members.'
      'A partnership with a Filipino professional electrical engineer': 'A local partner is not required and does not make up for a lack of reciprocity.'
      'A standing offer of employment from a Filipino-owned firm': 'Employment bears on a special permit for a project, not on registration.'
    source: 'RA 7920, Section 38'
