skill: Leading teams
problems:
  - id: 301
    stem: >-
      The engineers of a design office have no complaints, but show little drive.
      By the two-factor theory of Herzberg, which step is most likely to motivate
      them?
    answer: 'Giving each one charge of a whole design'
    explain: |
      Hygiene factors, such as pay, policies and working conditions, can remove dissatisfaction but do not create drive.
      Motivation comes from the work itself: responsibility, achievement, recognition and growth.
    wrong:
      'Giving each one a larger meal allowance': 'Pay and benefits are hygiene factors.'
      'Moving them to a quieter, cooler office': 'Working conditions are a hygiene factor.'
      'Assuring them all of long-term job security': 'Security is a hygiene factor: it prevents discontent.'

  - id: 302
    stem: >-
      A technician is well paid, has a secure and safe job, and feels accepted by
      her crew. In the hierarchy of Maslow, which offer meets the very next level
      of need?
    answer: 'A senior title that recognizes her skill'
    explain: |
      The levels run: physiological, safety, social, esteem, self-actualization.
      Her first three are met, so status and recognition, which serve esteem, come next.
    wrong:
      'A larger pension and health plan': 'That serves safety, which is already met.'
      'A place in the company sports club': 'That serves the social need, which is already met.'
      'Free time to pursue self-fulfillment': 'That serves self-actualization, which comes after esteem.'

  - id: 303
    stem: >-
      Which practice shows that a supervisor holds the assumptions that McGregor
      called Theory Y?
    answer: 'Letting the crew plan and check its own work'
    explain: |
      Theory Y assumes that people direct themselves toward goals that they accept, and seek responsibility.
      Theory X assumes that they avoid work, and so must be directed, watched and pressed.
    wrong:
      'Spelling out each step so that nobody must decide': 'That assumes people prefer direction to responsibility, which is Theory X.'
      'Making surprise visits to keep up the pace of work': 'That assumes people slacken when unwatched, which is Theory X.'
      'Relying on bonuses and fines to secure effort': 'That assumes effort must be bought or forced, which is Theory X.'

  - id: 304
    stem: >-
      A crew wants the bonus offered for finishing by June and trusts the company
      to pay it. It makes no extra effort, believing that no amount of work can
      meet that date. In the motivation theory of Vroom, what is lacking?
    answer: 'Expectancy'
    explain: |
      Motivation is the product of expectancy, instrumentality and valence, so it vanishes if any one is zero.
      Here the broken link is the belief that effort will produce the required performance.
    wrong:
      'Instrumentality': 'That is the belief that performance brings the reward, and the crew trusts the company.'
      'Valence': 'That is the value put on the reward, and the crew wants the bonus.'
      'Equity': 'That is fairness compared with others, which belongs to the theory of Adams.'

  - id: 305
    stem: >-
      After a polite first week, the members of a new project team begin to argue
      over roles and challenge the leader. If the team develops as in the Tuckman
      model, which stage follows the present one?
    answer: 'Norming'
    explain: |
      Teams pass through forming, storming, norming, performing and adjourning.
      Open conflict over roles marks storming, which ends as the members agree on how to work together.
    wrong:
      'Storming': 'That is the stage that the team is in now.'
      'Performing': 'Smooth, self-directed work comes after the team has settled its rules.'
      'Forming': 'That was the polite first week.'

  - id: 306
    stem: >-
      Two foremen each need the one boom truck for all of Friday. Without looking
      into other options, they agree to take half a day each, and both jobs slip
      a little. Which way of handling conflict is this?
    answer: 'Compromising'
    explain: |
      Splitting the difference is quick, and each side gives up part of what it needs.
      It suits parties of equal standing who are short of time, but leaves neither fully satisfied.
    wrong:
      'Collaborating': 'That would search for a plan that meets both needs in full.'
      'Accommodating': 'That would have one foreman give way to the other.'
      'Withdrawing': 'That would leave the question unsettled.'

  - id: 307
    stem: >-
      A junior engineer controls no budget, supervises nobody and is not
      especially well liked. Yet the whole team follows her advice on relay
      settings, because it has proved right many times. Which base of power does
      she hold?
    answer: 'Expert power'
    explain: |
      Legitimate, reward and coercive power come with a position; expert and referent power belong to the person.
      Proven knowledge that others need gives influence without rank.
    wrong:
      'Referent power': 'That rests on being liked and admired as a person.'
      'Legitimate power': 'That rests on a formal position, which she lacks.'
      'Reward power': 'That rests on control of pay, assignments or other benefits.'

  - stem: >-
      A project team of {n} people, counting its manager, takes on {k} more. Any
      two people may need to talk directly. How many two-way communication
      channels are added?
    cases:
      308: { n: 8, k: 5 }
      309: { n: 12, k: 4 }
      310: { n: 14, k: 5 }
    work:
      m: n + k
      C1: n * (n - 1) / 2
      C2: m * (m - 1) / 2
      answer: C2 - C1
    explain: |
      Each pair of people is one channel, so n people have n(n − 1) / 2 channels.
      C~before~ = {n} × ({n} − 1) / 2 = {C1}
      New size = {n} + {k} = {m}
      C~after~ = {m} × ({m} − 1) / 2 = {C2}
      Added = C~after~ − C~before~ = {C2} − {C1} = {answer}
    wrong:
      C2: 'That is the new total, including the channels that already existed.'
      n * k: 'That links newcomers to old members but not to one another.'
      k * (k - 1) / 2: 'That counts only the channels among the newcomers.'
