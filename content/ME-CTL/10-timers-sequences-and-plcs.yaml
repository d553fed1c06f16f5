skill: Timers, sequences and PLCs
problems:
  - id: 1001
    stem: >-
      An ordinary, nonretentive on-delay timer is set to 10 s. Its coil is
      energized for 7 s, switched off for 2 s, and then energized again and left
      on. How long after the second energizing does its timed contact close?
    answer: '10 s'
    explain: |
      An on-delay timer must be energized without a break for its whole set time.
      Losing power resets it to zero, so the first 7 s count for nothing.
    wrong:
      '3 s': 'That keeps the first 7 s, as a retentive timer would.'
      '1 s': 'That has the timer go on counting while its coil is off.'
      '8 s': 'That starts the new count when the coil goes off, not when it is energized again.'

  - id: 1002
    stem: >-
      Coil M runs an exhaust fan through the timed contact shown, drawn with its
      NEMA symbol. Switch S is closed for ten minutes and then opened. TR is set
      to one minute. What does the fan do?
    figure: timed-fan-circuit
    answer: 'It starts at once and stops a minute late'
    explain: |
      The arrowhead on a timed contact points the way in which the movement is delayed.
      Here it points down, the way that the arm opens. This is an off-delay contact: normally open, timed to open.
    wrong:
      'It starts a minute late and stops at once': 'That is an on-delay contact, whose arrowhead points up.'
      'It starts a minute late and stops a minute late': 'A single arrowhead means a delay in one direction.'
      'It starts at once and runs for one minute': 'That is an interval timer; this one does not begin timing until S opens.'

  - stem: >-
      The circuit shown has three on-delay timers. TR~1~ is set to {t1}, TR~2~
      to {t2} and TR~3~ to {t3}. How long after switch S is closed does coil
      M~2~ pull in?
    figure: three-timer-circuit
    cases:
      1003: { t1: 8 s, t2: 5 s, t3: 20 s }
      1004: { t1: 15 s, t2: 10 s, t3: 45 s }
      1005: { t1: 12 s, t2: 7 s, t3: 25 s }
    work:
      answer: t1 + t3 | s
    explain: |
      Each timer starts counting when its own coil is energized.
      The contact of TR~1~ starts TR~2~ and TR~3~ together, and M~2~ waits only for TR~3~.
      Delay = TR~1~ + TR~3~ = {t1} + {t3} = {answer}
    wrong:
      t1 + t2 + t3: 'That has TR~3~ wait for TR~2~, but their coils are in parallel.'
      t3: 'TR~3~ does not begin counting until TR~1~ has timed out.'
      t1 + t2: 'That is when M~1~ pulls in.'

  - id: 1006
    stem: >-
      In the circuit shown, coil P runs an oil pump and coil M runs a mill. Both
      are running when overload contact OL~1~ opens. What happens?
    figure: pump-and-mill-circuit
    answer: 'The pump stops, and the mill stops'
    explain: |
      OL~1~ drops out coil P, and contact P then opens the rung of coil M.
      This sequence interlock keeps the mill from starting or running without its oil pump.
    wrong:
      'The pump stops, and the mill runs on': 'Holding contact M bridges START but not contact P.'
      'The pump runs on, and the mill stops': 'That is what happens when OL~2~ opens.'
      'The pump runs on, and the mill runs on': 'OL~1~ is in series with coil P, so the closed switch cannot keep it in.'

  - id: 1007
    stem: >-
      Conveyor A drops gravel onto B, and B drops it onto C. To avoid pile-ups,
      in what order should the controls start them, and later stop them?
    answer: 'Start C, B, A; stop A, B, C'
    explain: |
      A belt must never feed one that is standing still.
      So the last belt starts first, and the feeding belt stops first, which also lets the others run empty.
    wrong:
      'Start A, B, C; stop C, B, A': 'Gravel would fall on a still belt both at starting and at stopping.'
      'Start A, B, C; stop A, B, C': 'At starting, A would unload onto B before B moves.'
      'Start C, B, A; stop C, B, A': 'At stopping, B would keep unloading onto C after C has stopped.'

  - id: 1008
    stem: >-
      A normally closed STOP button and a normally open START button are wired
      to two inputs of a programmable controller (PLC). Which contact
      instructions represent them in the usual seal-in rung of the program?
    answer: 'STOP normally open, START normally open'
    explain: |
      A normally open instruction is true while its input has voltage.
      The closed STOP button keeps its input on until it is pressed, so this instruction keeps the rung ready. Pressing STOP, or a broken wire, makes it false.
      The START input is on only while that button is pressed.
    wrong:
      'STOP normally closed, START normally open': 'That copies the relay diagram; the rung would be false until STOP was held down.'
      'STOP normally open, START normally closed': 'The motor would start with no button pressed.'
      'STOP normally closed, START normally closed': 'The motor would run whenever STOP was held down.'
