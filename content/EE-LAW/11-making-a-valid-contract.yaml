skill: Making a valid contract
problems:
  - id: 1101
    stem: >-
      By telephone, a plant owner and an engineer agree on a load survey to be
      done next week for ₱45,000. Nothing is signed or paid. Under the Civil
      Code, when does their contract become binding?
    answer: 'When they agree on the work and the fee'
    explain: |
      A contract needs consent, a definite object and a cause.
      With these present it generally binds in any form, and a short service needs no writing to be enforced.
    wrong:
      'When they sign a written agreement': 'The Civil Code asks that contracts above ₱500 be put in writing, but for a service like this the writing is just a convenience for proof.'
      'When the owner makes a down payment': 'The promise to pay is enough. Payment is performance.'
      'When the engineer starts work at the plant': 'Starting work performs a contract that already exists.'
    source: 'Civil Code, general principles of contracts'

  - id: 1102
    stem: >-
      A supplier offers a transformer for ₱920,000, with delivery in 90 days.
      The buyer replies, "Accepted, provided that you deliver in 45 days." Under
      the Civil Code, what is the effect of this reply?
    answer: 'It is a counter-offer that the supplier may refuse'
    explain: |
      Consent needs an acceptance that matches the offer without qualification.
      A reply that changes a term is a new offer, and no contract exists until the other side accepts it.
    wrong:
      'It forms a contract with delivery due in 45 days': 'The supplier has not consented to 45 days.'
      'It forms a contract with delivery due in 90 days': 'The buyer has not consented to 90 days.'
      'It binds the price and leaves the date for a court to fix': 'The buyer made the date a condition of accepting, so nothing is yet agreed.'
    source: 'Civil Code, general principles of contracts'

  - id: 1103
    stem: >-
      A private developer advertises for bids on a substation, without saying
      how it will award the job. It chooses the second-lowest bid. Under the
      Civil Code, what can the lowest bidder demand?
    answer: 'Nothing, since its bid was just an offer'
    explain: |
      An advertisement for bidders is an invitation to make offers.
      Unless it says otherwise, the advertiser need not accept the lowest bid, or any bid.
    wrong:
      'The award, since its bid accepted an offer': 'The advertisement was not an offer, so the bid could not accept it.'
      'Its lost profit, since its price was the best': 'Lost profit presupposes a contract, and none was formed.'
      'A new bidding, since no reason was given': 'A private owner that promised no rule of award owes no rebidding.'
    source: 'Civil Code, general principles of contracts'

  - id: 1104
    stem: >-
      A seller uses forged factory papers to pass off a rewound generator as
      new. The buyer would not otherwise have bought it. Under the Civil Code,
      what is the status of the sale?
    answer: 'Voidable, so it binds until the buyer has it annulled'
    explain: |
      Consent obtained by serious fraud, mistake, violence, intimidation or undue influence is defective but not absent.
      The injured party may have the contract annulled, or may ratify it.
    wrong:
      'Void, so the buyer could not ratify it even by choice': 'A contract is void when an essential element is missing or unlawful. Here consent exists but is flawed.'
      'Unenforceable, so neither side can sue until it is ratified': 'That class covers defects such as lack of authority or of a required writing.'
      'Rescissible, so it is set aside if no other remedy exists': 'That class covers economic harm, such as fraud on creditors, not flawed consent.'
    source: 'Civil Code, general principles of contracts'

  - id: 1105
    stem: >-
      In a notarized contract, a technician agrees to slow a factory's revenue
      meter for ₱60,000. He does the work and is not paid. Under the Civil Code,
      what can he recover in court?
    answer: 'Nothing, because the contract is void'
    explain: |
      A contract with an unlawful object is void from the start and cannot be ratified.
      Where both sides share in the crime, neither has an action against the other.
    wrong:
      'The full fee, because it was notarized': 'Notarization proves a document and cannot make its object lawful.'
      'His costs, because the factory benefited': 'The law leaves equally guilty parties where it finds them.'
      'Half the fee, because both are at fault': 'Shared guilt bars the claim instead of dividing it.'
    source: 'Civil Code, general principles of contracts'

  - id: 1106
    stem: >-
      A site engineer with no actual or apparent authority orders switchgear in
      the owner's name. Learning of it, the owner knowingly accepts and installs
      the switchgear. Under the Civil Code, is the owner bound to the agreed
      price?
    answer: 'Yes, because using the goods ratified the order'
    explain: |
      A contract made in the name of another without authority is unenforceable against that person.
      It becomes binding once ratified, expressly or by conduct such as knowingly taking its benefits.
    wrong:
      'Yes, because any employee can bind an employer': 'Employment alone gives no authority to contract.'
      'No, because an unauthorized order is void for good': 'It is unenforceable rather than void, so it can be cured.'
      'No, because the owner has confirmed nothing in writing': 'Ratification may be implied from conduct.'
    source: 'Civil Code, general principles of contracts'

  - id: 1107
    stem: >-
      A contractor's own printed form is unclear on whether testing is included
      in the price. Nothing else shows what the parties meant. Under the Civil
      Code, how is the clause read?
    answer: 'Against the contractor, who wrote it'
    explain: |
      Clear terms are applied as written.
      An obscure term is not read in favor of the party who caused the obscurity and could have avoided it.
    wrong:
      'Against the owner, who signed it': 'Signing accepts the terms but does not shift the risk of unclear drafting.'
      'As splitting the cost equally': 'The law has no rule of dividing the cost of an unclear clause.'
      'As making the whole contract void': 'Doubt over an incidental term is settled by interpretation.'
    source: 'Civil Code, general principles of contracts'

  - id: 1108
    stem: >-
      Parties are generally free to set their own terms. Which clause in a
      maintenance contract is nevertheless invalid under the Civil Code?
    answer: 'The contractor may reset the fee at will, binding the owner'
    explain: |
      A contract must bind both sides, and its performance cannot be left to the will of one. This is mutuality.
      A price may vary by an agreed outside standard, but not at the pleasure of a party.
    wrong:
      'The fee is adjusted each year by a published price index': 'The index is an agreed standard that neither party controls.'
      'The contractor answers even for losses caused by typhoons': 'A party may agree to bear the risk of fortuitous events.'
      'The parties must take disputes to an arbitrator instead of a court': 'Arbitration clauses are valid and are encouraged by law.'
    source: 'Civil Code, general principles of contracts'
