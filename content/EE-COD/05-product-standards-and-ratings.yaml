skill: Product standards and ratings
problems:
  - id: 501
    stem: >-
      The IEC publishes a new standard for switchgear. What would make it
      binding on a private project in the Philippines?
    answer: 'Its adoption in a regulation or in the contract'
    explain: |
      A standards body has no power to compel anyone, so its standards are voluntary in themselves.
      They bind when a law or regulation adopts them, or when the parties write them into a contract.
    wrong:
      'Its approval by a majority of the IEC members': 'That vote makes it a standard, but imposes it on no one.'
      'Its endorsement by an engineering society': 'A society can recommend a standard but cannot give it legal force.'
      'Its use by most of the switchgear makers': 'Wide use makes it common practice, not an obligation.'

  - id: 502
    stem: >-
      Imported building wire is under mandatory product certification in the
      Philippines. Which marking shows the receiving engineer that a delivery
      has been cleared for sale here?
    answer: 'A PS mark or an ICC sticker'
    explain: |
      The Bureau of Philippine Standards, under the DTI, certifies such products against the Philippine National Standards.
      They must bear its Philippine Standard (PS) mark or its Import Commodity Clearance (ICC) sticker before they are sold.
    source: 'Bureau of Philippine Standards, product certification schemes'
    wrong:
      'A CE mark or a UKCA mark': 'These declare conformity for the European and British markets.'
      'A UL label or a CSA monogram': 'A North American listing does not replace Philippine certification.'
      'An ISO 9001 or ISO 14001 logo': 'These certify the management system of a company, not its product.'

  - id: 503
    stem: >-
      A control box in a cement plant must be dust-tight and must withstand
      water jets from a hose. Which IEC ingress protection rating assures both?
    answer: 'IP65'
    explain: |
      The first digit is for solids: 5 is dust-protected and 6 is dust-tight.
      The second is for water: 4 is splashing, 5 is jets and 6 is powerful jets.
    wrong:
      'IP56': 'That withstands jets, but a first digit of 5 lets some dust in.'
      'IP64': 'That is dust-tight, but a second digit of 4 covers splashing alone.'
      'IP55': 'That withstands jets, but it is dust-protected rather than dust-tight.'

  - id: 504
    stem: >-
      A starter on a fish port pier is hosed down daily and exposed to salt
      spray. There is no flammable gas. Which NEMA enclosure type should be
      specified?
    answer: 'Type 4X'
    explain: |
      NEMA type numbers name kinds of service, so a higher number is not a better enclosure.
      Type 4 keeps out hose-directed water, and the X adds resistance to corrosion.
    wrong:
      'Type 3R': 'That sheds falling rain but not the stream from a hose.'
      'Type 12': 'That is an indoor enclosure for dust and dripping liquid.'
      'Type 13': 'That is an indoor enclosure for dust and sprayed oil or coolant.'

  - id: 505
    stem: >-
      A buyer orders twenty identical switchgear panels built to an IEC
      standard. Which test is done on a sample of the design, rather than on
      every panel delivered?
    answer: 'The short-circuit withstand test'
    explain: |
      Type tests prove a design once. They are costly and may damage the sample.
      Routine tests look for faults of material and assembly, so every unit gets them.
    wrong:
      'The power-frequency voltage test': 'Every panel gets this, to reveal insulation damaged in assembly.'
      'The mechanical operation test': 'Every panel gets this, since a mechanism or interlock may bind in any one.'
      'The control wiring function test': 'Every panel gets this, since any one may be miswired.'

  - id: 506
    stem: >-
      An IEC molded-case breaker is marked I~cu~ = 50 kA and I~cs~ = 25 kA at
      the system voltage. What should be expected if it meets a 40 kA fault?
    answer: 'It clears the fault but may be unfit for further service'
    explain: |
      The ultimate breaking capacity, I~cu~, is the most that the breaker can interrupt safely.
      The service breaking capacity, I~cs~, is the most after which it is proved fit to stay in use.
    wrong:
      'It clears the fault and is proved fit for further service': 'That is proved only up to the service capacity of 25 kA.'
      'It cannot clear the fault without a backup fuse': 'The fault is within its ultimate capacity of 50 kA.'
      'It holds the fault to 25 kA and stays closed': 'The 25 kA is a breaking capacity, not a current limit.'

  - id: 510
    stem: >-
      A contactor was chosen by its IEC AC-3 rating for a cage motor. The motor
      is now inched and plugged all day, and the contacts wear out quickly. Why
      does that rating not cover this duty?
    answer: 'It assumes that the contacts break running current'
    explain: |
      Category AC-3 is for starting a cage motor and switching it off once it is up to speed.
      Inching and plugging break the starting current, about six times the running current, so the contactor must be chosen by its lower AC-4 rating.
    wrong:
      'It assumes that the contacts break starting current': 'That is AC-4, the category that this duty needs.'
      'It assumes that the contacts switch a resistive load': 'That is AC-1, the category for heaters.'
      'It assumes that the contacts close with no current': 'An AC-3 contactor is rated to close on the full starting current.'

  - id: 511
    stem: >-
      Two multimeters are marked CAT II 600 V and CAT IV 600 V. Why is the
      second one the right choice at a 400 V service entrance?
    answer: 'It withstands larger, more energetic transients'
    explain: |
      The measurement category tells how near the origin of the supply an instrument may be used.
      Surges and fault currents are greatest at the service, where a flashover inside a meter can grow into an arc flash.
    wrong:
      'It withstands a higher steady working voltage': 'Both are rated for the same 600 V.'
      'It reads distorted waveforms more accurately': 'That is true-rms response, which the category does not describe.'
      'It keeps out wind-driven rain and dust better': 'That is shown by an IP rating.'

  - id: 512
    stem: >-
      A supply neutral is grounded at the transformer. The customer's equipment
      frames go to a local electrode, with no metallic path back to that
      neutral. In IEC terms, which system is this, and what normally has to
      clear its ground faults?
    answer: 'TT; a residual-current device'
    explain: |
      The first T means that the source is grounded. A second T means that the frames have their own electrode, while N means that they are wired to the source ground.
      A fault loop through the soil passes too little current for an ordinary breaker, so TT systems rely on residual-current devices.
    wrong:
      'TT; an overcurrent device': 'The two electrodes in series usually hold the fault current below its trip level.'
      'TN-S; a residual-current device': 'A TN-S system has a protective conductor all the way back to the source.'
      'TN-S; an overcurrent device': 'That works where there is a metallic return path, which this system lacks.'
