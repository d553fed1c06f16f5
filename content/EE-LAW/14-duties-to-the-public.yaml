skill: Duties to the public
problems:
  - id: 1401
    stem: >-
      An engineer has warned a mall owner in writing, up to its top management,
      that damaged switchgear endangers shoppers. The owner refuses to act and
      cites their confidentiality agreement. What does professional ethics
      require next?
    answer: 'Reporting the hazard to the authorities'
    explain: |
      The safety of the public comes before loyalty and confidentiality.
      When the client will not remove a serious danger, the engineer tells an authority that can compel it.
    wrong:
      'Withdrawing from the job and keeping silent': 'Leaving protects the engineer, but the shoppers remain in danger.'
      'Obtaining a signed waiver of liability from the owner': 'An owner cannot waive the safety of other people.'
      'Posting the findings on social media as a warning': 'Disclosure should go first to a body with power to order the repair.'
    source: 'General principles of engineering ethics'

  - id: 1402
    stem: >-
      After a plant is energized, its designer finds that an error of her own
      left the main breaker with too low an interrupting rating. Nobody else has
      noticed. What does professional ethics require?
    answer: 'Telling the client now and proposing a remedy'
    explain: |
      An engineer admits errors and acts promptly to limit their effects.
      The client cannot protect its people from a danger that it does not know about.
    wrong:
      'Suggesting a larger breaker as a routine upgrade': 'That hides both the error and its urgency.'
      'Raising it at the next scheduled shutdown': 'A fault could destroy the breaker before then.'
      'Correcting the calculation in her own files': 'A corrected record leaves the unsafe breaker in service.'
    source: 'General principles of engineering ethics'

  - id: 1404
    stem: >-
      A reporter asks a professional electrical engineer whether faulty wiring
      caused a market fire. What must he have before he may ethically give a
      professional opinion on it in public?
    answer: 'Adequate knowledge of the facts of that fire'
    explain: |
      The public gives weight to what an engineer says.
      A professional opinion must rest on adequate knowledge of the facts and on honest conviction.
    wrong:
      'A certificate of specialty in fire investigation': 'A specialty certificate is optional, and no credential shows what happened in this fire.'
      'A seat on the official team investigating that fire': 'An engineer who knows the facts needs no official appointment to give an opinion.'
      'Clearance from the Board to speak to the press': 'The Board does not clear the statements of engineers beforehand.'
    source: 'General principles of engineering ethics'

  - id: 1405
    stem: >-
      An engineer opens a consulting office. What does the Code of Ethics for
      Electrical Engineers say about advertising her work?
    answer: 'She may advertise in a simple, dignified way'
    explain: |
      The public may be told plainly who an engineer is and what she does.
      The Code objects to promotion that discredits the profession or injures its dignity.
    wrong:
      'She may not advertise in any form or medium': 'The Code limits the manner of advertising and does not ban it.'
      'She may advertise once the Board clears the text': 'The Code calls for no prior approval.'
      'She may advertise in any way that is lawful': 'The Code asks more than legality: the manner must suit the dignity of the profession.'
    source: 'Code of Ethics for Electrical Engineers, Article I'

  - id: 1406
    stem: >-
      An insurer asks an engineer to testify as an expert on why a transformer
      failed. Which term of the engagement must she refuse on ethical grounds?
    answer: 'A fee that rises if the insurer wins the case'
    explain: |
      An expert owes the court an objective opinion, whoever pays for it.
      A fee that depends on the outcome gives her a stake in one conclusion.
    wrong:
      'A fee that is paid by the insurer alone': 'Experts are normally paid by the side that engages them.'
      'A meeting with its lawyer before the trial': 'Explaining her findings to counsel does not compromise them.'
      'A higher hourly rate for days spent in court': 'Pay for time does not depend on what she concludes.'
    source: 'General principles of engineering ethics'
