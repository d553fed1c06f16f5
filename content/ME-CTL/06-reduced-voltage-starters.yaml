skill: Reduced-voltage starters
problems:
  - stem: >-
      A delta-connected motor has a full-load current of {I}. Started directly
      across the line, it draws {k} times that current. What line current does
      it draw at the first moment of a wye-delta start?
    cases:
      601: { I: 54 A, k: 6.5 }
      602: { I: 68 A, k: 7 }
      603: { I: 104 A, k: 5.5 }
    work:
      Id: k * I | A
      answer: Id / 3 | A | 0dp
    explain: |
      In wye, each winding gets the line voltage divided by √3, so its current is also divided by √3.
      A line carries √3 times the winding current in delta, but just the winding current in wye. So the line current is divided by √3 × √3 = 3.
      I~direct~ = {k} × {I} = {Id}
      I~wye~ = I~direct~ ÷ 3 = {Id} ÷ 3 = {answer}
    wrong:
      Id / sqrt(3): 'That divides by √3 once, for the voltage, and misses the second √3 for the line current.'
      Id: 'That is the starting current in delta, with no reduction.'
      Id / 2: 'That assumes that wye halves the current because two windings lie between each pair of lines.'

  - stem: >-
      A motor draws {I} when started at full voltage. It is now started on the
      {t} tap of an autotransformer starter. Neglecting magnetizing current,
      what starting current is drawn from the supply line?
    cases:
      604: { I: 430 A, t: 65% }
      605: { I: 580 A, t: 80% }
      606: { I: 725 A, t: 65% }
    work:
      td: t
      Im: td * I | A | 5sf
      answer: td * Im | A | 0dp
    explain: |
      The tap lowers the motor current in proportion to the voltage. Transformer action then lowers the line current by the same ratio again.
      I~motor~ = tap × I = {td} × {I} = {Im}
      I~line~ = tap × I~motor~ = {td} × {Im} = {answer}
    wrong:
      Im: 'That is the current in the motor; the line side of the autotransformer carries less.'
      I / 3: 'One third is the figure for a wye-delta starter.'
      Im / td: 'That divides the motor current by the tap instead of multiplying, which undoes the reduction.'

  - stem: >-
      At its rated {V}, a motor has a starting torque of {T} of full-load
      torque. A primary-resistor starter lowers the motor voltage to {Vm} at
      standstill. What is the starting torque now, as a percent of full-load
      torque?
    cases:
      607: { V: 230 V, Vm: 161 V, T: 180% }
      608: { V: 460 V, Vm: 368 V, T: 140% }
      609: { V: 400 V, Vm: 260 V, T: 220% }
    work:
      r: Vm / V
      answer: T * r^2 | % | 0dp
    explain: |
      The torque of an induction motor changes with the square of its voltage.
      Voltage ratio = {Vm} ÷ {V} = {r}
      Torque = {T} × {r}^2^ = {answer}
    wrong:
      T * r: 'That uses the voltage ratio without squaring it, which is the rule for current.'
      r^2: 'That is the share of the full-voltage starting torque; it must still be multiplied by {T}.'
      T * sqrt(r): 'That takes the square root of the voltage ratio instead of its square.'

  - stem: >-
      A motor gives a starting torque of {T} at its rated {V}. Its load needs
      {TL} to begin turning. What is the lowest voltage from a reduced-voltage
      starter that gives this torque?
    cases:
      610: { T: 250 N·m, TL: 90 N·m, V: 230 V }
      611: { T: 400 N·m, TL: 196 N·m, V: 460 V }
      612: { T: 320 N·m, TL: 140 N·m, V: 400 V }
    work:
      r: TL / T
      s: sqrt(r)
      answer: s * V | V | 0dp
    explain: |
      Torque follows the square of the voltage, so the voltage follows the square root of the torque.
      Torque ratio = {TL} ÷ {T} = {r}
      Voltage ratio = √{r} = {s}
      V~start~ = {s} × {V} = {answer}
    wrong:
      r * V: 'That takes torque to be in direct proportion to voltage.'
      r^2 * V: 'That squares the torque ratio instead of taking its square root.'
      (1 - s) * V: 'That is the voltage that the starter may drop, not the voltage left for the motor.'

  - id: 613
    stem: >-
      The drawing shows a wye-delta starter and the three motor windings. What
      happens at the change from start to run?
    figure: wye-delta-power-circuit
    answer: 'K~3~ opens, and then K~2~ closes'
    explain: |
      K~1~ stays closed throughout. K~3~ joins the three winding ends to form the wye for starting.
      K~2~ takes each of those ends to another line to form the delta. If it closed before K~3~ opened, the lines would be shorted.
    wrong:
      'K~2~ closes, and then K~3~ opens': 'With both closed, all three lines would be shorted at the wye point.'
      'K~2~ opens, and then K~3~ closes': 'That goes from delta to wye, but the motor starts in wye.'
      'K~3~ closes, and then K~2~ opens': 'That goes from delta to wye and shorts the lines on the way.'

  - id: 614
    stem: >-
      A wye-delta starter will work on a 400 V three-phase supply. Which motor
      suits it?
    answer: 'Six leads, 400 V delta and 690 V wye'
    explain: |
      The starter needs both ends of all three windings, and it leaves the motor running in delta.
      The delta rating of the motor must therefore match the supply voltage.
    wrong:
      'Six leads, 230 V delta and 400 V wye': 'In the run step, its 230 V windings would get 400 V and burn out.'
      'Three leads, 400 V, joined inside in delta': 'With just three leads, the starter cannot reconnect the windings.'
      'Three leads, 400 V, joined inside in wye': 'Its wye point cannot be opened to make a delta.'

  - id: 615
    stem: >-
      A breaker sometimes trips instantly just as a correctly timed wye-delta
      starter changes over. A closed-transition starter is advised. How does it
      help?
    answer: 'It feeds the motor through resistors during the change'
    explain: |
      An open-transition starter disconnects the motor for a moment. The spinning motor makes its own voltage, which drifts out of step and causes a surge on reconnection.
      Closed transition keeps the motor on the supply, so that surge is avoided.
    wrong:
      'It disconnects the motor for longer during the change': 'That is still open transition, and the motor would lose more speed.'
      'It bypasses the overload relay during the change': 'The overload relay is not what trips, and the surge would be the same.'
      'It lowers the supply frequency just before the change': 'Contactors cannot change the frequency; that takes a drive.'

  - id: 616
    stem: >-
      A loaded conveyor has a wye-delta starter. In wye, the motor hums but
      does not turn. It then starts with a heavy current in delta. With the
      belt empty, it speeds up well in wye. What is wrong?
    answer: 'The torque in wye is too low for the load'
    explain: |
      In wye, a motor gives about one third of its full-voltage starting torque.
      If it cannot gain speed in that step, the starter saves nothing. Start it unloaded, or use a starter that gives more torque.
    wrong:
      'The timer changes over to delta too soon': 'The motor is not turning in wye, so more time would just heat it.'
      'The wye contactor is failing to pull in': 'Then the motor would not hum in wye, or start in wye with the belt empty.'
      'Two of the supply lines have been swapped': 'That changes the direction, not the size of the torque.'

  - id: 617
    stem: >-
      In the starter shown, M closes first and A should close a few seconds
      later. The coil of A has burned open. What happens when the motor is
      started?
    figure: resistor-starter
    answer: 'It starts, and the resistors overheat'
    explain: |
      The resistors lower the motor voltage during the start. Contactor A then bypasses them.
      If A stays open, they carry the running current too, although they are built for only a short duty.
    wrong:
      'It starts with the full inrush current': 'That happens if A is welded closed, so that the resistors are bypassed from the start.'
      'It gets no current and stays still': 'M completes the circuit through the resistors.'
      'It hums, with one phase missing': 'All three lines still reach the motor through the resistors.'

  - id: 618
    stem: >-
      A chiller motor has a part-winding starter. How does this starter lower
      the starting current?
    answer: 'It energizes one of two parallel windings first'
    explain: |
      The stator has two sets of windings that run in parallel. One set alone has a higher impedance, so it draws less current at full voltage.
      A second contactor adds the other set after a second or so.
    wrong:
      'It puts a reactor in each of the three lines first': 'That is a primary-reactor starter, which lowers the motor voltage.'
      'It feeds the windings from transformer taps first': 'That is an autotransformer starter.'
      'It energizes two of the three lines first': 'That would be single-phasing, which gives no starting torque.'
