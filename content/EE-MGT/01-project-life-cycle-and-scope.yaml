skill: Project life cycle and scope
problems:
  - id: 101
    stem: >-
      An electric cooperative budgets for the four jobs below. Which one should
      it manage as a project rather than as operations?
    answer: 'Moving all accounts to a new billing system'
    explain: |
      A project is temporary and produces a unique result, so it ends when that result is delivered.
      Operations repeat with no planned end, however large or technical they are.
    wrong:
      'Reading all customer meters each month': 'The same cycle repeats with no planned end.'
      'Patrolling all feeders on a fixed rotation': 'Routine upkeep sustains the service and creates nothing unique.'
      'Connecting new houses as applications come in': 'Each house is new, but the work is a standing, repeated process.'

  - id: 102
    stem: >-
      An engineer has just been named to manage a new substation project. A
      department head questions her right to use company staff and funds for it.
      Which document grants that authority?
    answer: 'The project charter'
    explain: |
      The sponsor issues the charter at initiation, before detailed planning.
      It authorizes the project, names its manager and lets her apply the resources of the organization.
    wrong:
      'The scope statement': 'It describes deliverables and exclusions, and is written after the project is authorized.'
      'The business case': 'It argues that the investment is worthwhile, but appoints nobody.'
      'The resource calendar': 'It shows when people and equipment are available, not who may commit them.'

  - id: 103
    stem: >-
      A power plant project moves from concept through design into construction.
      What happens to the owner's ability to influence the final cost, and to the
      cost of making a change?
    answer: 'Influence falls, and the cost of a change rises'
    explain: |
      Early choices exist on paper and can be altered cheaply.
      Each order placed and each foundation poured locks in cost, and a later change must undo that work.
    wrong:
      'Influence rises, and the cost of a change rises': 'Spending rises during construction, but earlier decisions have already committed it.'
      'Influence falls, and the cost of a change falls': 'A late change adds rework and canceled orders, so it costs more.'
      'Influence rises, and the cost of a change falls': 'That reverses both trends: it is uncertainty that falls as work proceeds.'

  - stem: >-
      A firm screens projects by a weighted score: return {w1}, strategic fit
      {w2} and technical readiness {w3}. A proposal is rated {s1} for return and
      {s2} for fit. What readiness rating would bring it exactly to the cutoff
      score of {S}?
    cases:
      104: { w1: 45%, w2: 25%, w3: 30%, s1: 63, s2: 79, S: 74 }
      105: { w1: 50%, w2: 15%, w3: 35%, s1: 77, s2: 68, S: 80 }
      106: { w1: 40%, w2: 25%, w3: 35%, s1: 68, s2: 55, S: 70 }
    work:
      have: w1 * s1 + w2 * s2 | 2dp
      answer: (S - have) / w3 | 1dp
    explain: |
      A weighted score is the sum of each rating times its weight.
      Points so far = w~1~s~1~ + w~2~s~2~ = {w1} × {s1} + {w2} × {s2} = {have}
      s~3~ = (cutoff − points so far) / w~3~ = ({S} − {have}) / {w3} = {answer}
    wrong:
      3 * S - s1 - s2: 'That ignores the weights and makes the plain average of the three ratings {S}.'
      S - have: 'That is the weighted points still needed, not yet divided by the weight of readiness.'
      have / (w1 + w2): 'That is the weighted average of the two known ratings, which falls short of the cutoff.'

  - id: 107
    stem: >-
      A team is checking the work breakdown structure of a substation project
      against the 100% rule. Which finding breaks that rule?
    answer: 'Required testing appears in no work package'
    explain: |
      The elements under any parent must add up to all of its work, with nothing missing and nothing extra.
      Work left out of the structure gets no budget, no time and no owner.
    wrong:
      'Some branches have more levels than others': 'Each branch is divided only as far as is needed to estimate and control it.'
      'Work packages are not listed in time order': 'The structure shows scope; sequence belongs to the schedule network.'
      'Subcontracted work is shown with in-house work': 'All the scope belongs in the structure, whoever performs it.'

  - id: 108
    stem: >-
      After the scope, schedule and budget of a project are baselined, the
      client's supervisor asks for six more floodlights. The project manager logs
      the request. What should she do next?
    answer: 'Assess its effect on cost, time and risk'
    explain: |
      Change control runs in order: record, assess, approve or reject, update the baselines, then do the work.
      Small additions that skip these steps accumulate as scope creep.
    wrong:
      'Revise the baselines to include the work': 'Baselines change after a request is approved, not before.'
      'Install them from the contingency reserve': 'That reserve is for identified risks, and the added scope is not yet approved.'
      'Reject it because the scope is frozen': 'A baseline can be changed, provided the change is assessed and approved.'

  - id: 109
    stem: >-
      A city official could halt a cable-laying project but takes little interest
      in its progress. On the power-interest grid, which strategy suits this
      stakeholder?
    answer: 'Keep satisfied'
    explain: |
      The grid matches the effort spent on a stakeholder to power and interest.
      Someone with high power and low interest needs his concerns met, without a flood of detail.
    wrong:
      'Manage closely': 'That is for those high in both power and interest, such as the sponsor.'
      'Keep informed': 'That is for those with high interest but little power.'
      'Monitor lightly': 'That is for those low in both, and this official can stop the work.'

  - id: 110
    stem: >-
      Which conditions most favor an agile (adaptive) life cycle over a
      predictive (waterfall) one?
    answer: 'Uncertain requirements and a product that is cheap to revise'
    explain: |
      Agile work delivers small increments and lets feedback from users reshape the next one.
      That pays when there is much to learn and acting on it costs little, as with software screens.
    wrong:
      'Uncertain requirements and a product that is costly to revise': 'Repeated rebuilding would be too expensive, so studies should settle the requirements first.'
      'Settled requirements and a product that is cheap to revise': 'With little to discover, repeated feedback adds little over one plan.'
      'Settled requirements and a product that is costly to revise': 'That is the best case for a predictive plan, as with a transmission line.'

  - id: 111
    stem: >-
      A sponsor permanently cancels a plant automation project when it is 40%
      complete. What should the project manager do about the closing process?
    answer: 'Carry it out now, for the work done so far'
    explain: |
      Every project is formally closed, whether it is completed or terminated.
      Closing ends obligations to suppliers, records the state of the work and why it stopped, and releases the team.
    wrong:
      'Skip it, since there is no deliverable to accept': 'Open contracts, accounts and records remain even without a finished product.'
      'Defer it until the completion date in the schedule': 'That date no longer applies, and open commitments would keep costing money.'
      'Limit it to releasing the team to other work': 'Contracts must also be settled, and the records and lessons kept.'
