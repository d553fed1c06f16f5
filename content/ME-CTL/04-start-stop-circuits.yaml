skill: Start-stop circuits
problems:
  - id: 401
    stem: >-
      In the circuit shown, the motor runs while START is held down. It stops
      as soon as the button is released. Which fault explains this?
    figure: start-stop-circuit
    answer: 'Contact M does not close'
    explain: |
      Contact M is the holding, or seal-in, contact. It gives the coil a path around START.
      The motor does run, so the path through STOP, START, the coil and OL is complete. It is the holding path that is missing.
    wrong:
      'Contact OL is stuck open': 'Then the coil could not pull in, even with START held.'
      'Contact M is welded shut': 'Then the motor would run without START being pressed.'
      'The STOP button is shorted': 'Then the motor would keep running and STOP would do nothing.'

  - id: 402
    stem: >-
      A pump has two-wire control by a float switch. A saw has three-wire
      control by push buttons. Both are running on magnetic starters when the
      power fails. The float switch stays closed. What happens when the power
      returns?
    answer: 'The pump restarts, and the saw stays off'
    explain: |
      Both contactors drop out when the voltage is lost.
      The closed float switch feeds its coil again at once. This is low-voltage release.
      The holding contact of the saw has opened, so someone must press START. This is low-voltage protection.
    wrong:
      'The pump stays off, and the saw restarts': 'That is backward: it is the maintained contact that restarts a motor.'
      'The pump restarts, and the saw restarts': 'The START button and the holding contact of the saw are both open.'
      'The pump stays off, and the saw stays off': 'Nothing is open in the coil circuit of the pump.'

  - id: 403
    stem: >-
      A conveyor has one start-stop station. You add a second one, so that
      either station can start or stop it. How are the buttons connected?
    answer: 'Starts in parallel, stops in series'
    explain: |
      START buttons are normally open. In parallel, any one of them can complete the coil circuit.
      STOP buttons are normally closed. In series, any one of them can break it.
    wrong:
      'Starts in series, stops in parallel': 'Two people would have to press together, both to start and to stop.'
      'Starts in parallel, stops in parallel': 'One STOP button would keep the coil fed while the other was pressed.'
      'Starts in series, stops in series': 'Both START buttons would have to be pressed together.'

  - id: 404
    stem: >-
      A helper has wired a starter as shown. How will the motor behave?
    figure: start-stop-helper-wiring
    answer: 'It starts normally, but STOP cannot stop it'
    explain: |
      Here the holding contact bridges STOP as well as START. Once it closes, it feeds the coil straight from L1.
      Its left wire belongs between the two buttons, so that STOP can break the holding path.
    wrong:
      'It starts by itself when the power comes on': 'START and contact M are both open until someone presses the button.'
      'It runs only while START is held down': 'Contact M closes and keeps the coil fed.'
      'It stops with STOP, but restarts on release': 'The coil never drops out, because its current does not pass through STOP.'

  - id: 405
    stem: >-
      Selector switch S has been added to this start-stop circuit. Why would an
      operator set it to the open position?
    figure: start-stop-with-selector
    answer: 'To jog the machine in small steps'
    explain: |
      With S open, the coil cannot seal in. The motor runs only as long as START is held.
      This is jogging, or inching. It is used to bring a machine to an exact position.
    wrong:
      'To keep anyone from starting the motor': 'START still feeds the coil, because S is only in the holding branch.'
      'To run the motor steadily at low speed': 'The motor gets full voltage whenever the contactor closes.'
      'To let the motor restart after an outage': 'That needs a contact that stays closed around START.'

  - id: 406
    stem: >-
      The selector of this pump starter is turned to HAND. Which of the devices
      FS and OL can still stop the pump?
    figure: hand-off-auto
    answer: 'OL can, but FS cannot'
    explain: |
      HAND feeds the coil around the float switch, so the pump runs at any water level and must be watched.
      The overload contact is in the part of the rung that both paths share, so it acts in HAND and in AUTO.
    wrong:
      'FS can, but OL cannot': 'The HAND wire goes around the float switch, not around the overload contact.'
      'Either FS or OL can': 'That is true in AUTO, where the coil current passes through both.'
      'Neither FS nor OL can': 'The coil current must still pass through OL to reach L2.'

  - id: 407
    stem: >-
      The motor in this circuit is running when its overload relay trips. What
      do the two pilot lights show after the trip?
    figure: starter-with-pilot-lights
    answer: 'R is off, and G is on'
    explain: |
      The trip drops out coil M, so every M contact returns to the state in which it is drawn.
      The normally open one turns R off, and the normally closed one turns G on.
    wrong:
      'R is on, and G is off': 'That is what they show while coil M is energized.'
      'R is off, and G is off': 'OL opens only the coil rung; the lamp rungs still have their supply.'
      'R is on, and G is on': 'One lamp contact is normally open and the other normally closed, so one lamp is dark.'

  - id: 408
    stem: >-
      By mistake, a normally closed auxiliary contact of the contactor is wired
      across START as the holding contact. What happens when the control power
      is turned on?
    answer: 'The contactor chatters in and out by itself'
    explain: |
      The closed contact feeds the coil at once. As the contactor pulls in, that contact opens and cuts off the coil.
      The contactor drops back, the contact closes, and the cycle repeats like a buzzer.
    wrong:
      'The contactor pulls in and stays closed': 'Pulling in opens the very contact that feeds the coil.'
      'The contactor waits until START is pressed': 'The closed contact already bridges START.'
      'The control fuse blows from a dead short': 'The coil is still in the rung, so there is no short circuit.'

  - id: 409
    stem: >-
      Stop circuits are built so that opening a contact stops the machine,
      rather than closing one. What is the safety reason?
    answer: 'A break in the control wire stops the machine'
    explain: |
      A normally closed stop circuit carries current the whole time that the machine runs.
      A break acts like a press of STOP and is noticed at once. With a normally open button, the break would stay hidden until STOP was needed.
    wrong:
      'A shorted button stops the machine': 'A short across a normally closed button defeats it, and the machine keeps running.'
      'The button is dead while the motor runs': 'The button is live and carries the coil current.'
      'The button isolates the motor': 'A control device isolates nothing; that takes a locked disconnect and a test for voltage.'
