skill: Branch-circuit ratings
problems:
  - id: 101
    stem: >-
      A long branch circuit has wire that is good for 30 A. It is on a 20 A
      breaker, feeds several 15 A receptacles and carries 12 A. What is the
      rating of this branch circuit?
    answer: '20 A, set by the breaker'
    explain: |
      A branch circuit takes its rating from its fuse or breaker, because that device limits the current.
      Larger wire, used here to cut voltage drop, does not change the rating.
    wrong:
      '30 A, set by the wire': 'The breaker does not let the circuit use all the ampacity of this wire.'
      '15 A, set by the receptacles': 'Receptacles are chosen to suit the circuit rating; they do not set it.'
      '12 A, set by the actual load': 'The load changes through the day, but the rating is fixed.'
    source: 'Based on NEC Article 210'

  - id: 102
    stem: >-
      A branch circuit in a shop will supply several outlets. Each of these is a
      standard breaker size. Which one is not a PEC rating for a circuit with
      more than one outlet?
    answer: '25 A'
    explain: |
      Circuits with several outlets are rated 15, 20, 30, 40 or 50 A. The rules for receptacles and lampholders are matched to these five ratings.
      A size in between is for an individual circuit, which feeds one piece of equipment.
    wrong:
      '15 A': 'This rating is allowed, and is common for lighting.'
      '40 A': 'This rating is allowed, for loads such as fixed cooking appliances.'
      '50 A': 'This is the largest of the five ordinary ratings.'
    source: 'PEC, Article 2.10'

  - id: 103
    stem: >-
      You are sizing the branch circuits of a convenience store that never
      closes. Which load must you treat as a continuous load?
    answer: 'The lights over the sales floor'
    explain: |
      A load is continuous when its maximum current is expected to last for three hours or more.
      Such a load brings the breaker and terminals to their highest temperature, so its circuit needs an extra margin.
    wrong:
      'The hand dryer in the restroom': 'It is wired in permanently, but runs for seconds at a time.'
      'The microwave oven at the counter': 'It is used all day, but each use lasts a few minutes.'
      'The electric kettle in the staff room': 'It draws a high current, but stops as soon as the water boils.'
    source: 'Based on NEC Article 100'

  - id: 104
    stem: >-
      An ordinary breaker in a panelboard must be rated at least 125% of its
      continuous load. What is this margin for?
    answer: 'Heat that builds up in the enclosure'
    explain: |
      A breaker senses overload by heat. After hours of load inside a closed panel, it and its terminals run hotter than in open air.
      The margin prevents overheating and needless tripping.
    wrong:
      'Inrush current when the load is started': 'Inrush lasts a moment, and the time delay of the breaker lets it pass.'
      'Loads that the owner may add in the future': 'The margin is not spare capacity; new loads need their own allowance.'
      'Voltage drop along the wires of the circuit': 'Voltage drop depends on the wires and the load, not on the breaker rating.'

  - id: 105
    stem: >-
      A designer wants a breaker to carry a continuous load equal to its full
      rating, with no 125% margin. When is this allowed?
    answer: 'When the breaker and its assembly are listed for 100% duty'
    explain: |
      The margin allows for heat trapped around the breaker.
      It may be left out where the breaker and its enclosure have been tested together at full continuous current.
    wrong:
      'When the circuit wires have insulation rated for 90 °C': 'Better wire insulation does not keep the breaker cooler.'
      'When the load is a heater with a power factor of 100%': 'The breaker is heated by the current, whatever the power factor.'
      'When the breaker supplies a single piece of equipment': 'An individual circuit needs the same margin for a continuous load.'
    source: 'Based on NEC Article 210'

  - id: 106
    stem: >-
      An individual branch circuit ends in one single receptacle for a plug-in
      oven. The ampere rating of this receptacle must be at least equal to what?
    answer: 'The full rating of the circuit'
    explain: |
      A lone receptacle carries all the current of its circuit.
      It must be able to carry whatever the breaker lets through, even if a larger appliance is plugged in later.
    wrong:
      '80% of the rating of the circuit': 'The breaker would then allow more current than the receptacle can carry.'
      'The nameplate current of the oven': 'That is not enough where the circuit rating is higher than the oven current.'
      'The ampacity of the circuit wires': 'Wires may be oversized for voltage drop without needing a larger receptacle.'
    source: 'Based on NEC Article 210'

  - id: 108
    stem: >-
      The fixed ceiling lights of a dry warehouse will share one 30 A branch
      circuit. The wire and the breaker are large enough for the load. What else
      does a lighting circuit of this rating require?
    answer: 'A heavy-duty lampholder in each light'
    explain: |
      The branch breaker also protects the lampholders. A fault could burn an ordinary one before a large breaker trips.
      So ordinary lampholders stay on 15 A and 20 A circuits, and larger circuits need the heavy-duty type.
    wrong:
      'A separate wall switch for each light': 'A switch gives no protection in a fault, and one switch may control many lights.'
      'Ground-fault protection for the circuit': 'That need does not come from the 30 A rating, and it would not make an ordinary lampholder acceptable.'
      'Rigid steel conduit for the whole run': 'The wiring method depends on the location, not on the 30 A rating.'
    source: 'Based on NEC Article 210'

  - stem: |-
      A {V} single-phase drying oven takes {P} and has no motor. It is a continuous load, counted at 125%, on its own circuit. What is the smallest ordinary breaker allowed?
      Standard ratings: 30, 35, 40, 45, 50, 60, 70 A.
    const: { V: 230 V }
    cases:
      109: { P: 7700 W }
      110: { P: 8600 W }
      111: { P: 9800 W }
    work:
      I: P / V | A
      Im: 1.25 * I | A
      answer: breaker(Im) | A
    explain: |
      A breaker heats up under hours of load, so its rating must be at least 125% of a continuous current.
      I = P ÷ V = {P} ÷ {V} = {I}
      Least rating = 1.25 × {I} = {Im}
      The first standard rating not below {Im} is {answer}.
    wrong:
      breaker(I): 'That covers the load current of {I}, but not 125% of it.'
      breakerBelow(Im): 'That rounds {Im} down, but a minimum must be rounded up.'
      breaker(0.8 * I): 'That takes 80% of the load current instead of 125%.'
    source: 'PEC 2017, Article 2.10'

  - stem: >-
      A {B}, {V} branch circuit in a store has an ordinary breaker. It supplies
      {Sc} of continuous lighting, which counts at 125%. At most, how much
      noncontinuous lighting may be added?
    const: { V: 230 V }
    cases:
      112: { B: 20 A, Sc: 1800 VA }
      113: { B: 15 A, Sc: 1360 VA }
      114: { B: 20 A, Sc: 2520 VA }
    work:
      S: B * V | VA
      Su: 1.25 * Sc | VA
      answer: S - Su | VA
    explain: |
      The circuit must cover 125% of the continuous load, as a margin for heat, plus 100% of the other load.
      Capacity = I × V = {B} × {V} = {S}
      Already used = 1.25 × {Sc} = {Su}
      Left = {S} − {Su} = {answer}
    wrong:
      S - Sc: 'That counts the continuous lighting at 100%.'
      (S - Su) / 1.25: 'That treats the added lighting as continuous too.'
      S - 0.8 * Sc: 'That divides the continuous load by 1.25 instead of multiplying.'
    source: 'PEC 2017, Article 2.10'
