skill: Rights and duties at work
problems:
  - id: 601
    stem: >-
      A contractor hires you for a three-month job that needs insulating gloves and a safety
      harness. Under the work safety law (RA 11058), who pays for this equipment?
    answer: 'The contractor, in full'
    explain: |
      Every employer, contractor or subcontractor must provide the protective equipment that the work needs, free of charge.
      Its cost belongs to the safety program of the job, not to wages.
    wrong:
      'You, by wage deduction': 'A deduction is a charge, and the equipment must be free.'
      'You and the contractor, equally': 'No share of the cost may be passed to the worker.'
      'The Department of Labor': 'That department sets the standards for the equipment. It does not supply it.'
    source: 'RA 11058, Section 8'

  - id: 602
    stem: >-
      A private factory hires a licensed master electrician as an ordinary maintenance worker.
      He has had no safety training. Which training does the text of RA 11058 require for him?
    answer: 'An 8-hour safety and health seminar'
    explain: |
      The act requires a safety and health seminar of 8 hours for all workers.
      A trade license proves electrical knowledge. It does not replace training on the hazards of a workplace.
    wrong:
      'A 40-hour course for safety officers': 'Training for safety officers is for safety and health personnel, not for every worker.'
      'A 16-hour course in basic first aid': 'First-aid training is for those who will serve as first-aiders.'
      'None, because he holds a PRC license': 'The act makes no exception for licensed workers.'
    source: 'RA 11058, Section 16'

  - id: 603
    stem: >-
      The Department of Labor and Employment finds an imminent danger in a flooded switch
      room. Your employer corrects nothing and orders you to work there. What does RA 11058
      allow you to do?
    answer: 'Refuse, with no threat or punishment from the employer'
    explain: |
      An imminent danger is one that can be expected to cause death or serious harm.
      When the department finds one and the employer has not corrected it, a worker may refuse the work without reprisal.
    wrong:
      'Refuse, if you find another worker to take your place': 'The right has no such condition, and the danger would be the same for him.'
      'Refuse, but the employer may suspend you for it': 'A suspension is a reprisal, which the act forbids.'
      'Demand hazard pay, but you must still do the work': 'Extra pay does not remove the danger or your right to refuse.'
    source: 'RA 11058, Sections 3 and 6'

  - id: 604
    stem: >-
      On your way through a plant, you see that the guard is missing from a running conveyor.
      It is not your machine, and nobody has been hurt. What duty does RA 11058 place on you
      as a worker?
    answer: 'To report it to the supervisor'
    explain: |
      Workers have duties under the act too. They must use the safeguards provided and follow safety instructions.
      They must also report any hazard that they discover to the supervisor, so that it is fixed before someone is hurt.
    wrong:
      'To issue a work stoppage order': 'The act gives that power to the safety officer and the Secretary of Labor.'
      'To make and fit a new guard yourself': 'Providing machine guards is the duty of the employer.'
      'To file a case with the labor office': 'A worker has the right to go to the labor office, but no duty to do so.'
    source: 'RA 11058, Sections 4 and 7'

  - id: 605
    stem: >-
      During a labor inspection, an electrician truthfully says that his company refuses to
      cover its live panels. To keep others quiet, the company cuts his pay. How does RA 11058
      treat the pay cut?
    answer: 'As a prohibited act, with a separate fine'
    explain: |
      Inspections depend on workers who can speak freely.
      An employer who hides a willful violation by firing, underpaying or discriminating against such a worker faces a further fine of up to ₱100,000.
    wrong:
      'As part of the panel violation, with no added fine': 'The fine for retaliation is separate from the daily fine for the violation.'
      'As lawful, because he was not dismissed': 'Cutting wages or benefits is retaliation, just as dismissal is.'
      'As lawful, if he broke a company secrecy rule': 'A company rule cannot take away the right to report hazards.'
    source: 'RA 11058, Sections 7 and 28'

  - id: 606
    stem: >-
      Your helpers have had the basic safety seminar for all workers. For which of these tasks
      does RA 11058 expressly require specialized training as well?
    answer: 'Erecting a scaffold for a cable tray run'
    explain: |
      The act names high-risk tasks that need their own instruction and training.
      They include erecting and dismantling scaffolds, excavation, demolition, welding and work in confined spaces.
    wrong:
      'Bending conduit with a hand bender': 'That needs ordinary job instruction, but it is not on the list in the act.'
      'Pulling wires by hand through a wall conduit': 'Wire pulling is not on the list, unless it is done in a confined space.'
      'Fitting outlets on a new, dead circuit': 'That needs trade skill, but the act does not name it for specialized training.'
    source: 'RA 11058, Section 16'

  - id: 608
    stem: >-
      Your company wants you to serve as the certified first-aider of its crew. Under
      RA 11058, which body is named to train and certify you for this?
    answer: 'The Philippine Red Cross'
    explain: |
      A covered workplace must have qualified health personnel, and these include certified first-aiders.
      They are trained and certified by the Philippine Red Cross, or by an organization that the Secretary of Labor authorizes.
    wrong:
      'The Bureau of Fire Protection': 'That bureau enforces the Fire Code. The act does not name it for this.'
      'The Department of Health': 'The act names it for coordination, not for certifying first-aiders.'
      'The company safety committee': 'The committee oversees the safety program. It does not certify first-aiders.'
    source: 'RA 11058, Sections 3 and 15'
