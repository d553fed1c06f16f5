skill: Quality and procurement
problems:
  - id: 901
    stem: >-
      Which activity on a cabling project is quality assurance rather than
      quality control?
    answer: 'Auditing how crews follow the splicing procedure'
    explain: |
      Quality assurance examines the process, to give confidence that it will produce good work.
      Quality control examines the product, to find whether a given item meets its specification.
    wrong:
      'Testing the insulation of each completed feeder': 'That measures a finished product, which is control.'
      'Checking the torque on a sample of terminations': 'Sampling the output is still inspection of the product.'
      'Inspecting delivered cable reels for damage': 'Receiving inspection accepts or rejects items, which is control.'

  - id: 902
    stem: >-
      A panel builder's final test finds a miswired switchboard, which is rewired
      before it ships. Under which cost of quality does the rewiring fall?
    answer: 'Internal failure cost'
    explain: |
      Prevention and appraisal are spent to secure quality; failure costs arise when it is missed.
      Scrap and rework are internal failures as long as the product has not reached the customer.
    wrong:
      'External failure cost': 'That arises after delivery, as with warranty repairs.'
      'Quality appraisal cost': 'The test is appraisal, but correcting what it finds is not.'
      'Defect prevention cost': 'Prevention, such as training, acts before a defect is made.'

  - id: 903
    stem: >-
      Following the plan-do-check-act cycle, a team devised a new crimping method
      and tried it with one crew. The data have been studied and confirm far
      fewer bad joints. What comes next?
    answer: 'Make the method standard for all the crews'
    explain: |
      The team has planned a change, tried it on a small scale and checked the result.
      The act step locks in a proven gain through procedures and training, before the next cycle begins.
    wrong:
      'Compare the trial results with the target': 'That is the check step, which has just been done.'
      'Look for the root cause of the bad joints': 'That belongs to the plan step, which produced the new method.'
      'Choose another problem for the next cycle': 'Moving on without the act step leaves the gain with one crew.'

  - id: 904
    stem: >-
      A basic multimeter has few functions, and every unit meets its
      specification. A costly model has many functions, but often drifts outside
      its stated accuracy. How does the basic meter compare with the costly one?
    answer: 'Lower in grade and higher in quality'
    explain: |
      Grade is the category of features that a product is designed to have. Quality is how well it meets its requirements.
      Low grade can be a sound choice, but low quality is a defect at any grade.
    wrong:
      'Lower in grade and lower in quality': 'Having few functions is not poor quality when the specification is met.'
      'Higher in grade and lower in quality': 'That swaps the terms: features set grade, and conformance sets quality.'
      'Higher in grade and higher in quality': 'Meeting its specification does not put it in a richer class of features.'

  - id: 905
    stem: >-
      A supplier of cable lugs states that it is certified to ISO 9001. What does
      the certificate tell a buyer?
    answer: 'Its quality management system has passed an audit'
    explain: |
      ISO 9001 sets requirements for how an organization controls and improves its processes.
      It certifies no product, so the buyer must still ask for test reports to the product standard.
    wrong:
      'Its products have passed independent type tests': 'That is product certification, made against a product standard.'
      'Its environmental management has passed an audit': 'That is the subject of ISO 14001.'
      'Its testing laboratory is accredited as competent': 'That is the subject of ISO/IEC 17025.'

  - id: 906
    stem: >-
      A utility is ready to buy an outage management system. It knows its needs
      but wants vendors to offer their own solutions, to be judged on merit as
      well as price. Which document should it issue?
    answer: 'A request for proposals'
    explain: |
      The document follows how well the buyer can specify the purchase.
      When the problem is known but the solution is open, sellers are asked to put forward an approach and a price.
    wrong:
      'A request for quotations': 'That seeks prices for an item that is already fully specified.'
      'A request for information': 'That surveys the market and does not call for offers to be awarded.'
      'A notice to proceed': 'That tells a contractor already chosen to start the work.'

  - stem: >-
      A project uses {Q} lengths of conduit evenly over {n} working days. An order
      takes {L} working days to arrive, and the site keeps a safety stock equal
      to {s} days of use. At what stock level should a new order be placed?
    cases:
      907: { Q: 5400, n: 120, L: 8, s: 3 }
      908: { Q: 5760, n: 90, L: 7, s: 2 }
      909: { Q: 4200, n: 150, L: 12, s: 5 }
    work:
      d: Q / n
      answer: d * L + d * s
    choice: '{answer} lengths'
    explain: |
      The reorder point covers use during the lead time and leaves the safety stock untouched.
      Daily use = {Q} / {n} = {d} lengths
      Reorder point = lead-time use + safety stock = {d} × {L} + {d} × {s} = {answer} lengths
    wrong:
      d * L: 'That covers the lead time but leaves no safety stock.'
      d * s: 'That waits until only the safety stock is left, which runs out before the delivery.'
      d * (L - s): 'That subtracts the safety stock instead of adding it.'
