skill: Management and organization
problems:
  - id: 201
    stem: >-
      A maintenance manager compares last month's outage hours with the target,
      traces the excess to late inspections and corrects the cause. Which
      function of management is she performing?
    answer: 'Controlling'
    explain: |
      Control is a feedback loop: measure performance, compare it with a standard and correct the deviation.
      Planning supplies the standard that the loop works to.
    wrong:
      'Planning': 'Planning set the target; she is now checking results against it.'
      'Organizing': 'Organizing divides the work and assigns authority and resources.'
      'Directing': 'Directing guides and motivates people as they do the work.'

  - id: 202
    stem: >-
      A protection engineer in a matrix organization gets conflicting
      instructions from her department head and from a project manager. Which
      classical principle does this structure give up by design?
    answer: 'Unity of command'
    explain: |
      Fayol held that each person should take orders from one superior.
      A matrix accepts two so that projects can share specialists, and its managers must agree on priorities.
    wrong:
      'Division of work': 'People still specialize, in their home departments.'
      'Stability of tenure': 'Staff keep their department posts as projects come and go.'
      'Fair remuneration': 'Having two reporting lines says nothing about whether pay is fair.'

  - id: 203
    stem: >-
      A contractor replaces its functional departments with self-contained teams,
      each working full time under one project manager. Which drawback should it
      expect?
    answer: 'Specialists and equipment are duplicated'
    explain: |
      A pure project (projectized) organization gives each project its own resources.
      It gains speed and focus, but resources are no longer shared, and staff have no home when a project ends.
    wrong:
      'Project managers have too little authority': 'That is the weakness of the functional form; here their authority is greatest.'
      'Replies to each client become slower': 'A dedicated team with one head usually responds faster.'
      'Staff put department work ahead of projects': 'There are no longer departments to compete for their time.'

  - id: 204
    stem: >-
      A plant's energy adviser holds staff authority, with no line or functional
      authority over production. He finds that rescheduling the furnaces would
      cut the demand charge. What does his position entitle him to do?
    answer: 'Recommend the change to the production manager'
    explain: |
      Line authority is the right to give orders along the chain of command.
      Staff specialists study and advise, and the line manager decides and answers for the result.
    wrong:
      'Order the furnace operators to adopt the change': 'Giving orders to the operators takes line authority.'
      'Issue a scheduling rule that binds all departments': 'A binding rule in a specialty, across departments, takes functional authority.'
      'Veto any production plan that omits the change': 'A veto is a power to decide, which an adviser does not hold.'

  - id: 205
    stem: >-
      A project manager delegates the purchase of cable to a junior engineer.
      What passes to the junior, and who answers to the sponsor for the result?
    answer: 'The task and the authority; the manager answers'
    explain: |
      Delegation assigns a duty together with enough authority to carry it out.
      The junior answers to the manager, but the accountability of the manager to those above cannot be handed down.
    wrong:
      'The task and the authority; the junior answers': 'Delegating does not relieve the manager of accountability to the sponsor.'
      'The task without authority; the manager answers': 'A duty without matching authority cannot be carried out.'
      'The task without authority; the junior answers': 'That holds the junior to account for what he has no power to do.'

  - stem: >-
      A utility has {N} field workers. Every manager, from the foremen up to the
      single head, has {a} direct reports. How many management posts are saved if
      the span of control is widened to {b} at every level?
    cases:
      206: { N: 256, a: 4, b: 16 }
      207: { N: 729, a: 3, b: 9 }
      208: { N: 4096, a: 4, b: 8 }
    work:
      M1: (N - 1) / (a - 1)
      M2: (N - 1) / (b - 1)
      answer: M1 - M2
    explain: |
      With a span s, the levels hold N/s, N/s² and so on down to one manager, a series whose sum is (N − 1) / (s − 1).
      M~before~ = ({N} − 1) / ({a} − 1) = {M1}
      M~after~ = ({N} − 1) / ({b} − 1) = {M2}
      Posts saved = M~before~ − M~after~ = {M1} − {M2} = {answer}
    wrong:
      N / a - N / b: 'That counts the foremen saved and misses the levels above them.'
      M2: 'That is the number of managers who remain.'
      M1: 'That is the number of managers before the change.'

  - id: 209
    stem: >-
      A RACI chart marks who is responsible, accountable, consulted and informed
      for each task. Which entry for the task "Set the relays" must be corrected?
    answer: 'Two people are marked accountable'
    explain: |
      Each task needs exactly one owner who approves it and answers for it.
      With two, either can assume that the other has made sure of the result.
    wrong:
      'Three people are marked responsible': 'Several people may share the doing of a task.'
      'Nobody is marked as consulted': 'A task need not have anyone whose advice is required.'
      'One person is responsible and accountable': 'The owner of a task may also be the one who does it.'

  - id: 210
    stem: >-
      An engineer rises from crew supervisor to president of a utility. In the
      Katz model of management skills, how does the mix that she needs change?
    answer: 'More conceptual skill and less technical skill'
    explain: |
      Supervisors deal with methods and equipment, while top managers must see the whole enterprise and its setting.
      Human skill matters about equally at every level.
    wrong:
      'More conceptual skill and less interpersonal skill': 'Top managers work through people as much as supervisors do.'
      'More technical skill and less interpersonal skill': 'Technical detail passes to subordinates, and the need to work with people stays.'
      'More technical skill and less conceptual skill': 'That describes a move down toward first-line supervision.'
