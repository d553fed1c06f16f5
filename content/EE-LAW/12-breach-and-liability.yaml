skill: Breach and liability
problems:
  - id: 1201
    stem: >-
      A contractor agrees to wire a building to agreed plans for a fixed price,
      with no escalation clause. Copper then rises by 15%. Under the Civil Code,
      what is the contractor's position?
    answer: 'It must finish the work at the agreed price'
    explain: |
      A stipulated price puts the risk of dearer labor and materials on the contractor.
      While the plans are unchanged, it can neither withdraw nor demand more.
    wrong:
      'It may add the increase shown by its receipts': 'Proof of higher cost gives no right to a higher price.'
      'It may withdraw and be paid for the work done': 'Higher cost is not a ground for withdrawing.'
      'It may charge the owner half of the increase': 'The owner shares the increase if the contract says so, and this one does not.'
    source: 'Civil Code, Article 1724'

  - id: 1202
    stem: >-
      During a fixed-price job, the owner asks for feeders that are not in the
      agreed plans. Under the Civil Code, what must be in writing for the
      contractor to claim extra pay?
    answer: 'Both the authority for the change and the added price'
    explain: |
      The owner must authorize the change in writing, and both parties must fix the added price in writing.
      This is why a signed change order should come before any extra work.
    wrong:
      'The authority for the change, but not the added price': 'The added price must also be agreed in writing.'
      'The added price, but not the authority for the change': 'The owner must also authorize the change in writing.'
      'Neither the authority for the change nor the added price': 'An oral instruction does not support a claim above a stipulated price.'
    source: 'Civil Code, Article 1724'

  - id: 1203
    stem: >-
      Under the Civil Code, an engineer who drew the plans of a building is
      liable if it collapses through a defect in them. Within what period must
      the collapse occur?
    answer: '15 years from completion of the structure'
    explain: |
      The designer answers for a collapse within 15 years of completion, even though the owner accepted the building.
      The owner then has 10 years from the collapse in which to sue.
    wrong:
      '10 years from completion of the structure': 'Ten years is the time allowed for suing after the collapse.'
      '15 years from the sealing of the plans': 'The period starts when the structure is completed.'
      '10 years from the sealing of the plans': 'The period is 15 years, and it starts at completion.'
    source: 'Civil Code, Article 1723'

  - id: 1204
    stem: >-
      A new powerhouse collapses because the contractor used inferior materials.
      The engineer who drew its sound plans also supervised construction. Under
      the Civil Code, how much of the damages may the owner claim from the
      engineer?
    answer: 'All, without first pursuing the contractor'
    explain: |
      An engineer who supervises the construction is solidarily liable with the contractor.
      The owner may collect the whole from either, leaving them to settle their shares between themselves.
    wrong:
      'All, once the contractor proves insolvent': 'That describes subsidiary liability. A solidary debtor can be pursued first.'
      'Half, with the rest due from the contractor': 'That describes joint liability, in which each owes just a share.'
      'None, since the plans themselves were sound': 'That would protect a designer who had not supervised the work.'
    source: 'Civil Code, Article 1723'

  - id: 1205
    stem: >-
      Before acceptance, an owner finds that a contractor installed smaller
      feeders than specified. The contractor refuses a demand to replace them.
      What does the Civil Code allow the owner to do?
    answer: "Have another firm replace them at the contractor's cost"
    explain: |
      Work must have the qualities agreed and be free of defects that lessen its value or fitness.
      If the contractor will not correct it, the owner may have it corrected and charge the contractor.
    wrong:
      'Deduct the difference in wire price, and nothing more': 'The owner is entitled to the work agreed, not just to what the contractor saved.'
      'Have the contractor jailed until the feeders are replaced': 'Breach of contract is a civil matter, and nobody is jailed to compel a service.'
      'Have another firm replace them, with the cost split equally': 'The whole cost of correction falls on the contractor at fault.'
    source: 'Civil Code, Article 1715'

  - id: 1206
    stem: >-
      A contractor is building a switchboard to order from its own materials.
      Before delivery is due, a fire that is nobody's fault destroys it. The
      contract is silent on risk. Under the Civil Code, who bears the loss?
    answer: 'The contractor, for both materials and labor'
    explain: |
      A contractor who furnishes the materials carries the risk of the work until it is delivered.
      The risk shifts earlier if the customer delays in receiving it.
    wrong:
      'The customer, for both materials and labor': 'Placing the order does not pass the risk. Delivery does.'
      'The customer for materials, the contractor for labor': 'That is the result when the customer supplies the materials.'
      'The contractor for materials, the customer for labor': 'The customer pays for a finished result, not for effort spent.'
    source: 'Civil Code, Article 1717'

  - id: 1207
    stem: >-
      A contractor misses a completion date, and the contract does not list
      excusable delays. Under the Civil Code, which cause frees it from
      liability as a fortuitous event?
    answer: 'An earthquake that cut off all access to the site'
    explain: |
      A fortuitous event is unforeseeable or unavoidable, and makes normal performance impossible.
      The party who invokes it must be free of fault and not already in delay.
    wrong:
      'Monsoon rains of the usual strength for the season': 'Ordinary seasonal weather is foreseeable and belongs in the schedule.'
      'A crane breakdown caused by skipped maintenance': 'An event to which its own negligence contributed does not excuse it.'
      'A refusal by its bank to extend further credit': 'Lack of funds is a business risk of the contractor.'
    source: 'Civil Code, general principles of obligations'

  - id: 1208
    stem: >-
      A contractor carelessly leaves a cable trench unguarded, and a passerby
      falls in. They have no contract with each other. Under the Civil Code, on
      what ground can the passerby claim damages?
    answer: 'Quasi-delict'
    explain: |
      Whoever injures another by fault or negligence must pay for the damage, even with no contract between them.
      This is a quasi-delict. The claimant shows the negligence, the damage and the causal link.
    wrong:
      'Quasi-contract': 'That restores an unjust gain, and the contractor received nothing from the passerby.'
      'Natural obligation': 'That rests on equity alone and gives no right to sue.'
      'Implied warranty': 'A warranty runs to the buyer of a thing or of work.'
    source: 'Civil Code, general principles of obligations'
