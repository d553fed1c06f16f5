skill: Project risk
problems:
  - id: 801
    stem: >-
      A power transformer could be damaged on the rough road to a site. Which
      response transfers this risk?
    answer: 'Insuring the shipment for its full value'
    explain: |
      Transfer shifts the financial effect of a threat to another party, for a price.
      The damage is no less likely or severe, but someone else pays for it.
    wrong:
      'Hauling it slowly on a padded trailer': 'That lowers the probability of damage, which is mitigation.'
      'Moving it by barge instead of by road': 'That removes the exposure to the road, which is avoidance.'
      'Setting money aside for repairs': 'The project still bears the loss, which is active acceptance.'

  - stem: >-
      A risk register lists two threats: rock in a trench, with probability {p1}
      and cost {C1}, and a failed cable test, with probability {p2} and cost
      {C2}. It also lists a possible rebate of {C3}, with probability {p3}. What
      contingency reserve equals the net expected monetary value?
    cases:
      802: { p1: 30%, C1: ₱420000, p2: 15%, C2: ₱680000, p3: 40%, C3: ₱110000 }
      803: { p1: 45%, C1: ₱360000, p2: 10%, C2: ₱950000, p3: 25%, C3: ₱180000 }
      804: { p1: 35%, C1: ₱740000, p2: 20%, C2: ₱530000, p3: 60%, C3: ₱140000 }
    work:
      T: p1 * C1 + p2 * C2 | ₱
      O: p3 * C3 | ₱
      answer: T - O | ₱
    explain: |
      Each risk counts as its probability times its impact, and opportunities offset threats.
      Threats = {p1} × {C1} + {p2} × {C2} = {T}
      Opportunity = {p3} × {C3} = {O}
      Reserve = {T} − {O} = {answer}
    wrong:
      T + O: 'That adds the rebate as if it were another cost.'
      T: 'That covers the threats but leaves out the opportunity.'
      C1 + C2 - C3: 'That uses the full impacts, as if all three events were certain.'

  - stem: >-
      Developing a sensor costs ₱{C} million, and it works with probability {p}.
      The firm can then sell the design for S = ₱{S} million or make it. Making
      returns H = ₱{H} million with probability {q}, and otherwise L = ₱{L}
      million. With the best choice, what is the net expected value of the
      project before development starts?
    figure: decision-tree
    cases:
      805: { C: 2.5, p: 0.7, S: 8, H: 20, q: 0.4, L: 3 }
      806: { C: 1.8, p: 0.6, S: 12, H: 24, q: 0.3, L: 4 }
      807: { C: 3.2, p: 0.8, S: 11, H: 30, q: 0.35, L: 6 }
    work:
      M: q * H + (1 - q) * L
      best: max(M, S)
      answer: p * best - C | 2dp
    choice: '₱{answer} million'
    explain: |
      Roll the tree back from the right: average at a chance node, and take the best branch at a decision node. Amounts are in millions.
      Make = {q} × {H} + (1 − {q}) × {L} = {M}
      Best of making and selling = max({M}, {S}) = {best}
      EMV = P(works) × best − cost = {p} × {best} − {C} = {answer}
    wrong:
      p * min(M, S) - C: 'That follows the poorer branch at the decision node: making is worth ₱{M} million and selling ₱{S} million.'
      p * (best - C): 'That charges the development cost only when the sensor works, but it is paid either way.'
      best - C: 'That assumes the sensor is sure to work.'
      p * H - C: 'That takes the high return as a choice, although chance decides it.'

  - id: 808
    stem: >-
      Excavation uncovers a buried tank that no risk review had foreseen. Its
      removal is needed to finish the agreed scope. In standard project
      budgeting, which fund is meant for this, and where is it held?
    answer: 'Management reserve, outside the cost baseline'
    explain: |
      Contingency reserve covers identified risks and is part of the cost baseline.
      Management reserve covers unforeseen work. It is held above the baseline and is released by approval.
    wrong:
      'Management reserve, included in the cost baseline': 'It enters the baseline after its use is approved, not before.'
      'Contingency reserve, outside the cost baseline': 'Contingency is for identified risks, and it lies inside the baseline.'
      'Contingency reserve, included in the cost baseline': 'That fund is sized for the risks in the register, and this one was not there.'

  - id: 809
    stem: >-
      To deal with the risk of grid outages during commissioning, a team rents a
      diesel generator. Its stored fuel now brings a chance of a spill. How is
      the possible spill classified?
    answer: 'A secondary risk'
    explain: |
      A response can create a risk that did not exist before.
      The new risk is entered in the register, assessed and given an owner like any other.
    wrong:
      'A residual risk': 'That is what remains of the original risk, such as an outage too long for the fuel.'
      'A risk trigger': 'That is a warning sign that a risk is about to occur.'
      'A project issue': 'An issue has already happened, and the spill is still uncertain.'

  - id: 810
    stem: >-
      In a failure mode and effects analysis, a loose busbar joint is rated for
      severity, occurrence and detection. A final inspection is added that
      catches nearly all loose joints, though assembly is unchanged. Which rating
      changes, and how?
    answer: 'The detection rating falls'
    explain: |
      The risk priority number is severity × occurrence × detection, and on each scale a higher number is worse.
      A fault that is almost sure to be caught scores low for detection, so its priority falls.
    wrong:
      'The detection rating increases': 'The scale runs the other way: a high rating means hard to detect.'
      'The occurrence rating falls': 'Joints are left loose as often as before; better assembly would change that.'
      'The severity rating decreases': 'A loose joint that escapes does as much harm as before.'

  - id: 811
    stem: >-
      A manager wants a consensus of ten experts on the risks of a submarine
      cable project. She fears that one famous consultant will sway the rest.
      Which technique is designed to prevent this?
    answer: 'The Delphi method'
    explain: |
      In the Delphi method, experts answer anonymously, see a summary of the replies and revise over several rounds.
      Views converge on the strength of the reasons, since nobody knows whose they are.
    wrong:
      'Open brainstorming': 'Ideas are voiced in the group, where reputation still carries weight.'
      'A focus group': 'A moderated discussion is face to face, so one voice can dominate it.'
      'A SWOT workshop': 'That sorts the risks under headings, but does not hide who raised them.'

  - id: 812
    stem: >-
      A workshop has just listed 80 risks for a solar farm project, far too many
      to study in depth. What is the next step in risk management?
    answer: 'Rank them by rated probability and impact'
    explain: |
      Identification is followed by qualitative analysis, often on a probability-impact matrix.
      This quick screening picks the few risks that deserve numerical study and planned responses.
    wrong:
      'Write a detailed response plan for each one': 'Responses come after ranking, so that effort goes to the risks that matter.'
      'Model all of them in a Monte Carlo simulation': 'Quantitative analysis is costly and follows the screening.'
      'Reserve the sum of their worst-case costs': 'They will not all occur, and reserves are set after analysis.'
