skill: Safety enforcement and liability
problems:
  - id: 1201
    stem: >-
      A subcontractor's crew works in breach of safety standards, supervised by
      the general contractor's engineer. The subcontract puts all safety duties
      on the subcontractor. Under RA 11058, who is liable for compliance?
    answer: 'The project owner, both firms and the engineer, solidarily'
    explain: |
      The employer, project owner, contractors and anyone who manages, controls or supervises the work are jointly and solidarily liable.
      Each can be held to the whole obligation, so handing work down does not hand off the duty.
    source: 'RA 11058, Section 21'
    wrong:
      'The project owner, both firms and the engineer, a quarter each': 'The liability is solidary, so any of them can be held to all of it.'
      'The subcontractor alone, as the subcontract provides': 'A private agreement cannot remove a liability that the act imposes.'
      'The two firms solidarily, but not the owner or the engineer': 'The act also names the project owner and whoever supervises the work.'

  - stem: >-
      A contractor willfully leaves live parts unguarded for {a} days before it
      is notified of the violation, and for {b} days more. It also knowingly
      files one false report to conceal this. Under RA 11058, the daily fine is
      set at {F}, and the false report draws the maximum of {X}. What is the
      total fine?
    const: { X: ₱100000 }
    cases:
      1202: { a: 9, b: 6, F: ₱40000 }
      1203: { a: 14, b: 7, F: ₱30000 }
      1204: { a: 5, b: 11, F: ₱50000 }
    work:
      D: b * F | ₱
      answer: D + X | ₱
    explain: |
      The daily fine runs from notice of the violation until it is corrected. Misrepresentation to conceal it draws a separate fine.
      Daily fines = days after notice × rate = {b} × {F} = {D}
      Total = daily fines + separate fine = {D} + {X} = {answer}
    source: 'RA 11058, Section 28'
    wrong:
      (a + b) * F + X: 'That counts from the start of the violation instead of from the notice.'
      D: 'That absorbs the fine for the false report into the daily fine, but the two are separate.'
      (a + b) * F: 'That counts the days before the notice and leaves out the separate fine.'

  - id: 1205
    stem: >-
      RA 11058 allows a fine of up to ₱100,000 a day for willful failure to
      comply with safety standards. What must be true before that maximum is
      imposed?
    answer: 'Workers were put at risk of death or serious harm'
    explain: |
      The amount depends on how frequent and how grave the violation is, and on the damage done.
      The maximum is reserved for one that exposes workers to a risk of death, serious injury or serious illness.
    source: 'RA 11058, Section 28'
    wrong:
      'A worker was actually killed or seriously harmed': 'Exposure to the risk is enough. No one need have been hurt.'
      'The employer was fined before for the same act': 'Frequency affects the amount, but the maximum depends on the risk to workers.'
      'A court has convicted the employer of negligence': 'The fine is administrative and does not wait for a court case.'

  - id: 1206
    stem: >-
      Work in a plant is stopped for six days because of an imminent danger
      caused by the employer's own violation. Under RA 11058, what are the
      workers concerned owed for those days?
    answer: 'Their wages, paid by the employer'
    explain: |
      When a stoppage for imminent danger results from the violation or fault of the employer, wages continue throughout it.
      Workers then have no reason to hide a danger for fear of losing pay.
    source: 'RA 11058, Section 23'
    wrong:
      'Half their wages, paid by the employer': 'The act makes no reduction in the wages.'
      'A benefit, paid by the state insurance fund': 'That fund compensates injury, sickness and death, not a stoppage.'
      'Nothing, since no work was performed': 'The rule of no work, no pay gives way when the employer is at fault.'

  - id: 1207
    stem: >-
      An authorized labor inspector shows identification at a plant at 11 p.m.,
      during the night shift. The engineer in charge offers a recent safety
      self-assessment instead of entry. Under RA 11058, what may the inspector
      do?
    answer: 'Enter and inspect the plant right away'
    explain: |
      Inspectors may enter at any time of day or night where work is being performed.
      No kind of self-assessment takes the place of their inspection.
    source: 'RA 11058, Section 22'
    wrong:
      'Enter when the office opens the next day': 'The power of entry is not limited to office hours.'
      'Enter after obtaining a court warrant': 'The act itself gives the power of entry.'
      'Enter if the self-assessment shows a defect': 'The right to inspect does not depend on what a self-assessment says.'

  - id: 1208
    stem: >-
      A lineworker is disabled at work and files a claim for employees'
      compensation. A separate case on whether the employer was negligent is
      still pending. Under RA 11058, how is the claim handled?
    answer: 'It proceeds regardless of any finding of fault'
    explain: |
      Compensation depends on the disability being related to work, not on who was to blame.
      The claim is processed independently of any case on the fault, gross negligence or bad faith of the employer.
    source: 'RA 11058, Section 26'
    wrong:
      'It is held until the negligence case is decided': 'The act makes the two proceedings independent.'
      'It is paid if gross negligence is proved': 'The benefit does not depend on proof of negligence.'
      'It is merged into the negligence case': 'The claim is processed by itself, apart from that case.'
