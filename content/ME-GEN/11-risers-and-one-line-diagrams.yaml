skill: Risers and one-line diagrams
problems:
  - id: 1101
    stem: >-
      In the service riser shown, run X goes underground from the utility line
      to the service point at a terminal box. What is this run called?
    figure: underground-service
    answer: 'The service lateral'
    explain: |
      The utility reaches a building by a service drop if overhead, or by a service lateral if underground.
      Service-entrance conductors go on from there to the main disconnect. Feeders start after it.
    wrong:
      'The service drop': 'A drop does the same job, but it runs overhead.'
      'The underground feeder': 'A feeder is on the load side of the service disconnect.'
      'The main branch circuit': 'A branch circuit runs from the last breaker to the outlets.'
    source: 'Based on NEC Article 100'

  - id: 1102
    stem: >-
      In the riser diagram shown, the breaker for feeder F2 is opened at the main
      distribution panel, MDP. Which panels lose power?
    figure: building-riser
    answer: 'Panels B and D'
    explain: |
      A riser diagram shows which panel feeds which, floor by floor. Follow the lines, not the floors.
      F2 supplies panel B, and panel D is fed from B. Panels A and C have their own feeders.
    wrong:
      'Panels B and C': 'Panel C is on the same floor as B, but it has its own feeder, F3.'
      'Panels B, C and D': 'Panel C is fed by F3, straight from the MDP.'
      'Panel B alone': 'Panel D gets its supply through panel B, so it goes off too.'

  - id: 1103
    stem: >-
      In the one-line diagram shown, ATS is an automatic transfer switch. The
      utility supply fails, the generator starts and the ATS transfers. Which
      panels now have power?
    figure: transfer-one-line
    answer: 'Panel P2 alone'
    explain: |
      A transfer switch connects its load to one source at a time, and it keeps the two sources apart.
      The generator therefore feeds just what is on the load side of the ATS.
    wrong:
      'Panels P1 and P2': 'P1 is fed from the MDP, which the generator cannot reach.'
      'Panels MDP and P2': 'The ATS has opened its connection to the MDP, so no power flows back to it.'
      'Panels MDP, P1 and P2': 'That would need the transfer switch to be ahead of the MDP.'

  - id: 1104
    stem: >-
      The one-line diagram shows the transformer that supplies a building. What
      do the two small marks beside it say about its windings?
    figure: transformer-marks
    answer: 'Delta primary; wye secondary with a grounded neutral'
    explain: |
      A triangle means a delta winding, and a Y means a wye winding. Each mark is drawn on the side that it describes.
      The ground symbol joined to the center of the Y shows that the neutral point is grounded.
    wrong:
      'Delta primary; wye secondary with a floating neutral': 'The stack of short lines joined to the center of the Y is a ground.'
      'Wye primary with a grounded neutral; delta secondary': 'The triangle is on the utility side, so the delta is the primary.'
      'Wye primary with a floating neutral; delta secondary': 'The Y is on the load side, and its center is joined to ground.'

  - id: 1105
    stem: 'The one-line diagram shows the supply to a factory. What are the parts marked X and Y?'
    figure: primary-one-line
    answer: 'X: surge arrester; Y: current transformer'
    explain: |
      An arrester is drawn as a gap from the line to ground. It carries no load current.
      A current transformer is drawn as loops on the line itself. It gives the ammeter a small copy of the line current.
    wrong:
      'X: surge arrester; Y: voltage transformer': 'A voltage transformer is connected across the supply, and it would not feed an ammeter.'
      'X: power capacitor; Y: current transformer': 'A capacitor is drawn as two plates, not as two dots with a gap.'
      'X: power capacitor; Y: voltage transformer': 'A capacitor is drawn as two plates, and a voltage transformer would not feed an ammeter.'

  - id: 1106
    stem: 'A breaker on a one-line diagram is labeled "70 AT / 100 AF, 3P". What do the two ampere figures mean?'
    answer: 'It has a 70 A trip rating, in a 100 A frame'
    explain: |
      AT is ampere trip: the rating that protects the wires. AF is ampere frame: the size of the breaker body.
      One frame size takes several trip ratings, so order the breaker by both figures.
    wrong:
      'It has a 70 A trip rating, with a 100 A fuse': 'AF stands for ampere frame. No fuse is called for.'
      'It has a 70 A test load, and a 100 A full load': 'The rating of this breaker is 70 A. It would trip on a lasting load of 100 A.'
      'It trips at 70 A, and clears faults up to 100 A': 'The interrupting rating is a separate figure, in thousands of amperes.'

  - stem: >-
      A feeder on a riser diagram is labeled "{k} sets of (3–{s} THHN + 1–{g}
      G)". Each wire will be cut {L} long. How much {s} wire is needed?
    cases:
      1107: { k: 2, s: 125 mm², g: 30 mm², L: 34 m }
      1108: { k: 4, s: 200 mm², g: 80 mm², L: 23 m }
      1109: { k: 2, s: 200 mm², g: 38 mm², L: 47 m }
    work:
      n: k * 3
      answer: n * L | m
    explain: |
      The label describes one set: three phase wires and one smaller grounding wire (G). The sets run in parallel.
      Phase wires = sets × 3 = {k} × 3 = {n}
      Length = wires × cut length = {n} × {L} = {answer}
    wrong:
      3 * L: 'That is enough for one set, but the label calls for {k} sets.'
      k * 4 * L: 'That counts the grounding wires too, but they are of a smaller size.'
      k * L: 'That allows one wire for each set. Each set has three phase wires.'

  - id: 1110
    stem: >-
      You need the length of a feeder from the ground floor to a panel on the
      fourth floor. A helper starts to measure it on the riser diagram, which is
      marked "NTS". What should he do instead?
    answer: 'Work it out from the floor plans and floor heights'
    explain: |
      NTS means not to scale. A riser diagram shows what is connected to what, not true routes or distances.
      The floor plans give the level parts of the run, and the building sections give the rise.
    wrong:
      'Measure the diagram with the floor plan scale': 'The diagram is not drawn to that scale, or to any other.'
      'Measure the diagram and add 10% for the bends': 'An allowance cannot correct a measurement that means nothing.'
      'Take the floor heights alone as the whole length': 'That leaves out the level runs to and from the riser shaft.'
