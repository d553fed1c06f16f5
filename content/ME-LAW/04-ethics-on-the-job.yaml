skill: Ethics on the job
problems:
  - id: 401
    stem: >-
      You are hired to add one outlet in a boarding house. Above the ceiling you see scorched,
      bare splices on another circuit. They are not part of your job. What is the ethical
      thing to do?
    answer: 'Warn the owner now, and put the warning in writing'
    explain: |
      The safety of life and property comes before the limits of a job order.
      The owner cannot act on a danger that he does not know about. Tell him promptly, and advise keeping that circuit off until it is repaired.
    wrong:
      'Repair them without asking, and add the cost to the bill': 'The owner must know of extra work and agree to it before he is charged.'
      'Take photos, to prove later that the work was not yours': 'That protects you but leaves the boarders in danger.'
      'Finish the outlet, and offer a rewiring job next month': 'Scorched splices can start a fire before then.'
    source: 'General principle of professional ethics'

  - id: 402
    stem: >-
      A customer pays you to choose and buy the best materials for her house. A store offers
      you a private 10% commission on all that you buy there for her. When may you ethically
      accept it?
    answer: 'When she knows of it and agrees'
    explain: |
      She pays for your honest choice. Money from the seller gives you a reason to choose against her interest.
      Payment from two sides for one service needs the knowledge and consent of both.
    wrong:
      'When the store has the lowest prices': 'A good price does not remove a conflict of interest that is hidden from her.'
      'When it is paid after the job ends': 'A promised payment sways your choice just as much.'
      'When it is the local custom': 'A common practice is still a secret payment.'
    source: 'General principle of professional ethics'

  - id: 403
    stem: >-
      A 20 A breaker keeps tripping from overload. The customer tells you to fit a 40 A
      breaker on the same 3.5 mm² outlet wiring. He offers to sign a paper taking all the
      blame. What should you do?
    answer: 'Refuse, and offer to add another circuit'
    explain: |
      A customer may decide on cost and looks, but may not order work that endangers people.
      The larger breaker would let the wires overheat. His signature would not protect his family or his neighbors.
    wrong:
      'Agree, once the paper is notarized': 'No waiver makes unsafe work ethical, and it does not stop a fire.'
      'Refuse, and fit a 30 A breaker as a compromise': 'That is still too large. Outlet wiring of 3.5 mm² copper takes 20 A at the most.'
      'Agree, and put a warning on the panel': 'A label does not stop the wires from overheating.'
    source: 'General principle of professional ethics'

  - id: 404
    stem: >-
      You have tested the insulation of 18 of the 24 circuits in a building, and all 18
      passed. The report is due now. Your boss wants it signed. Which report may you
      ethically sign?
    answer: 'One that shows 18 readings and marks 6 circuits as not tested'
    explain: |
      Your signature tells others that the report is true, and they will energize the wiring on that trust.
      Report just what you measured, and say plainly what is still to be done.
    wrong:
      'One that gives the other 6 circuits the lowest reading found': 'A cautious number is still invented, and it can hide a damaged wire.'
      'One that passes all 24, if you test the other 6 next week': 'The report would be false when signed, and the circuits may be live by then.'
      'One that gives no readings and says that no fault was found': 'Those words would lead the reader to think that all 24 were tested.'
    source: 'General principle of professional ethics'

  - id: 405
    stem: >-
      A regular customer asks you to repair a large lithium battery system. Its size and
      voltage are within your license, but you have no training on such systems. What is the
      ethical course?
    answer: 'Tell him so, and bring in a trained person'
    explain: |
      A license sets the most that the law lets you do. It does not make you skilled in every job within that limit.
      Be open about your limits, and refer the work or do it with someone who is competent.
    wrong:
      'Accept, since your license covers the rating': 'Being allowed to do a job is not the same as being able to do it safely.'
      'Accept, and charge less while you learn on it': 'A discount does not lower the risk to him or to you.'
      'Tell him so, and do it alone with no warranty': 'That is honest, but the danger of untrained work remains.'
    source: 'General principle of professional ethics'

  - id: 406
    stem: >-
      Your wiring job meets every rule. The inspector hints that he will sign it sooner for
      ₱2,000, with no receipt. Your customer is in a hurry. What should you do?
    answer: 'Decline, and raise the matter with his office'
    explain: |
      A private payment to an official for doing his duty is a bribe, even when the work is sound.
      It destroys the value of inspection for everyone. Pay only the official fees, and report his request to his superiors.
    wrong:
      'Pay, and list it openly on the final bill': 'Telling the customer does not make the payment lawful.'
      'Decline, and let the customer hand it over': 'Arranging for someone else to pay is still taking part in the bribe.'
      'Pay, but after he has signed the papers': 'A promised reward is a bribe just as an advance payment is.'
    source: 'General principle of professional ethics'

  - id: 407
    stem: >-
      An owner asks you to check wiring done by a rival electrician. It is safe and meets the
      Code, though you would have routed it differently. You would like to win this customer.
      What should you report?
    answer: 'That the work is safe and needs no change'
    explain: |
      An opinion on the work of a colleague must be honest and must rest on facts.
      Keep real defects apart from personal taste. Creating doubt to win a job wrongs both the colleague and the owner.
    wrong:
      'That it should be rerouted to be safe': 'That passes off your own taste as a safety need.'
      'That it passes, but he is known to be careless': 'That harms his name with a remark that your check does not support.'
      'That you may not judge the work of a colleague': 'A fair review at the request of the owner is proper.'
    source: 'General principle of professional ethics'
