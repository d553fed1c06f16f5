skill: Safety duties of the employer
problems:
  - id: 1101
    stem: >-
      An engineer advises four workplaces on safety. Which one lies outside the
      coverage of the Occupational Safety and Health law (RA 11058)?
    answer: 'A city engineering office staffed by civil servants'
    explain: |
      The act covers establishments, projects and sites in every branch of economic activity, whatever their size.
      Its one stated exception is the public sector.
    source: 'RA 11058, Section 2'
    wrong:
      'A foreign-owned factory inside a PEZA economic zone': 'The act expressly includes PEZA establishments.'
      'A private motor rewinding shop with eight employees': 'Micro and small enterprises are covered, and must meet core standards.'
      'A temporary job site of a private line contractor': 'Projects and sites are covered as well as permanent establishments.'

  - id: 1102
    stem: >-
      An electrical contractor is drawing up the safety and health program for a
      covered workplace. Under RA 11058, whom must it consult, and where must it
      submit the program?
    answer: 'Its workers; the Department of Labor and Employment'
    explain: |
      The employer prepares and carries out the program in consultation with the workers, who face the hazards.
      The labor department may approve, disapprove or modify it, and it must then be available to everyone in the workplace.
    source: 'RA 11058, Section 12'
    wrong:
      'Its workers; the Office of the Building Official': 'That office issues building permits and has no role under this act.'
      'Its insurer; the Department of Labor and Employment': 'The act requires consultation with the workers and their representatives.'
      'Its insurer; the Office of the Building Official': 'The act gives neither of them a part in the program.'

  - id: 1103
    stem: >-
      A factory is organizing its safety and health committee under RA 11058.
      Who chairs it?
    answer: 'The employer or its representative'
    explain: |
      The chair goes to the party that controls the money and the work, and that answers for compliance.
      The safety officer is the secretary, while health personnel and representatives of the workers are members.
    source: 'RA 11058, Section 13'
    wrong:
      'The safety officer of the company': 'The safety officer serves as secretary.'
      'The elected representative of the workers': 'Representatives of the workers sit as members.'
      'The occupational physician or nurse': 'Health personnel sit as members by virtue of their office.'

  - id: 1104
    stem: >-
      An engineer is pricing a subcontract to build a substation. How does
      RA 11058 require the cost of the safety and health program, including
      protective equipment, to be treated?
    answer: 'As a separate pay item in the contract'
    explain: |
      Safety is part of the cost of operations.
      In construction and in all contracting or subcontracting it is a separate pay item, so that it cannot be quietly cut to win a bid.
    source: 'RA 11058, Sections 8 and 20'
    wrong:
      'As overhead spread over the unit prices': 'That hides the amount, which the act requires to stand by itself.'
      'As a charge shared with the workers': 'Protective equipment must be given to workers free of charge.'
      'As a contingency drawn after an accident': 'The program is a planned cost of preventing accidents.'

  - id: 1105
    stem: >-
      A crew is erecting a scaffold dangerously near a live 34.5 kV line. Which
      of these people does RA 11058 expressly empower to issue a work stoppage
      order?
    answer: 'The safety officer of the project'
    explain: |
      The safety officer oversees the safety program, inspects the work and assists government inspectors.
      The officer may also issue a work stoppage order when necessary, without waiting for an inspector. Anyone who sees the danger should still warn the crew at once.
    source: 'RA 11058, Section 14'
    wrong:
      'The representative of the workers': 'Workers and their representatives may report hazards, but the act does not give them this order.'
      'The occupational health physician': 'The physician provides health services, and the act attaches no such order to that post.'
      'The certified first-aider on duty': 'A first-aider treats the injured, and the act attaches no such order to that post.'

  - id: 1106
    stem: >-
      An electrical subcontractor has crews in three separate areas of
      operations. The general contractor already has its own safety officer.
      What does RA 11058 require of the subcontractor?
    answer: 'A safety officer deployed in each of the three areas'
    explain: |
      A contractor or subcontractor manages the safety program of its own workforce.
      It must deploy a safety officer at each specific area of operations, where the hazards are.
    source: 'RA 11058, Section 14'
    wrong:
      'One safety officer who visits the three areas in turn': 'The act calls for an officer at each area.'
      'Written reliance on the officer already on site': 'The officer of the general contractor does not replace those of the subcontractor.'
      'A first-aider in each area in place of an officer': 'Health personnel are a separate requirement, not a substitute.'

  - id: 1108
    stem: >-
      An electrical contractor and a painting contractor, with no contract
      between them, work in the same room at the same time. One makes sparks and
      the other uses solvents. What does RA 11058 require?
    answer: 'Both must collaborate in applying the safety standards'
    explain: |
      Two jobs that are each safe alone can be deadly together.
      When several undertakings are active in one workplace at once, all have a duty to collaborate, whatever their contracts say.
    source: 'RA 11058, Section 4'
    wrong:
      'Each must apply the safety standards independently': 'Working independently misses the hazard that the two jobs create together.'
      'The first to arrive must set the safety rules for both': 'The act gives no priority by order of arrival.'
      'The one with more workers must take over all safety duties': 'The duty rests on every undertaking, whatever its size.'
