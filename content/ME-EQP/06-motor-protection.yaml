skill: Motor overload and fault protection
problems:
  - stem: >-
      A continuous-duty {P}, {V} three-phase motor has a nameplate current of
      {N} and a service factor of 1.15. Its table current is {I}. It starts and
      runs normally. What is the highest trip current allowed for its separate
      overload relay?
    const: { V: 230 V, k: 125% }
    cases:
      601: { P: 10 hp, N: 26 A }
      602: { P: 15 hp, N: 39.6 A }
      603: { P: 5 hp, N: 13.2 A }
    work:
      I: motorCurrent(P, "3ph230") | A
      answer: k * N | A
    explain: |
      The relay protects this one motor, so it is set from the nameplate current.
      A service factor of 1.15 or more allows {k}.
      Trip current = {k} × nameplate current = {k} × {N} = {answer}
    wrong:
      k * I: 'That uses the table current, which is for the wires and the breaker.'
      1.15 * N: 'That multiplies by the service factor itself.'
      1.4 * N: 'That uses 140%, which is for a motor that trips the normal setting.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      The nameplate of a continuous-duty {P}, {V} three-phase motor shows {N},
      service factor 1.0 and a 60 °C rise. The table current is {I}. There is no
      starting trouble. At most, at what current may its separate overload relay
      trip?
    const: { V: 400 V, k: 115% }
    cases:
      604: { P: 20 hp, N: 29 A }
      605: { P: 30 hp, N: 43 A }
      606: { P: 10 hp, N: 15 A }
    work:
      I: motorCurrent(P, "3ph400") | A
      answer: k * N | A
    explain: |
      With a service factor below 1.15 and a rise above 40 °C, a motor has little heat to spare. Its limit is {k}.
      Trip current = {k} × nameplate current = {k} × {N} = {answer}
    wrong:
      1.25 * N: 'That uses 125%, which needs a service factor of at least 1.15 or a rise of at most 40 °C.'
      k * I: 'That uses the table current instead of the nameplate current.'
      1.25 * I: 'That is the ampacity of the wires, 125% of the table current.'
    source: 'PEC 2017, Article 4.30'

  - stem: >-
      A sound {P}, {V} three-phase motor cannot start its load without tripping
      a separate overload relay of the normal size. Its nameplate shows {N} and
      a service factor of 1.15. The table current is {I}. What is the highest
      trip current to which the relay may be raised?
    const: { V: 230 V, k: 140% }
    cases:
      607: { P: 20 hp, N: 49 A }
      608: { P: 25 hp, N: 62 A }
      609: { P: 7.5 hp, N: 19 A }
    work:
      I: motorCurrent(P, "3ph230") | A
      answer: k * N | A
    explain: |
      A relay that will not let the motor start may be raised, up to a ceiling that still protects the winding.
      For a service factor of 1.15 or more, the ceiling is {k}.
      Trip current = {k} × nameplate current = {k} × {N} = {answer}
    wrong:
      1.25 * N: 'That is the normal limit of 125%, which has proved too low.'
      1.3 * N: 'That uses 130%, the ceiling for motors whose normal limit is 115%.'
      k * I: 'That uses the table current instead of the nameplate current.'
    source: 'PEC, Article 4.30'

  - stem: |
      A {P}, {V} three-phase squirrel-cage motor has a table current of {I} and starts easily. Rounding up as the Code permits, what is its largest inverse-time branch breaker?
      Standard ratings: 60, 70, 80, 90, 100, 110, 125, 150, 175, 200 A.
    const: { V: 230 V, k: 250% }
    cases:
      610: { P: 15 hp }
      611: { P: 20 hp }
      612: { P: 25 hp }
    work:
      I: motorCurrent(P, "3ph230") | A
      L: k * I | A
      answer: breaker(L) | A
    explain: |
      An inverse-time breaker may be {k} of the table current, so that it passes the starting current.
      Limit = {k} × I = {k} × {I} = {L}
      Next standard rating = {answer}
    wrong:
      breaker(1.25 * I): 'That uses 125%, the figure for the conductors.'
      breaker(1.75 * I): 'That uses 175%, the figure for a time-delay fuse.'
      breakerBelow(L): 'That rounds {L} down, although the next higher rating is allowed.'
    source: 'PEC 2017, Article 4.30'

  - stem: |
      Dual-element time-delay fuses protect the branch circuit of a {P}, {V} three-phase squirrel-cage motor. It starts easily, and its table current is {I}. Rounding up as the Code permits, what is the largest fuse?
      Standard ratings: 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110 A.
    const: { V: 400 V, k: 175% }
    cases:
      613: { P: 10 hp }
      614: { P: 15 hp }
      615: { P: 20 hp }
    work:
      I: motorCurrent(P, "3ph400") | A
      L: k * I | A
      answer: breaker(L) | A
    explain: |
      A time-delay fuse rides through the starting current, so it is held to {k} of the table current.
      Limit = {k} × I = {k} × {I} = {L}
      Next standard rating = {answer}
    wrong:
      breaker(3 * I): 'That uses 300%, the figure for a fuse with no time delay.'
      breaker(2.5 * I): 'That uses 250%, the figure for an inverse-time breaker.'
      breaker(1.25 * I): 'That uses 125%, the figure for the conductors.'
    source: 'PEC, Article 4.30'

  - stem: >-
      A {P}, {V} single-phase motor has a table current of {I} and starts
      easily. Its safety switch takes ordinary fuses with no time delay. What is
      the calculated maximum fuse rating, before a standard size is chosen?
    const: { V: 230 V, k: 300% }
    cases:
      616: { P: 2 hp }
      617: { P: 3 hp }
      618: { P: 5 hp }
    work:
      I: motorCurrent(P, "1ph230") | A
      answer: k * I | A
    explain: |
      An ordinary fuse melts quickly, so it may be {k} of the table current to survive starting.
      Table row: {P} at {V}, I = {I}
      Limit = {k} × I = {k} × {I} = {answer}
    wrong:
      1.75 * I: 'That uses 175%, the figure for a time-delay fuse.'
      2.5 * I: 'That uses 250%, the figure for an inverse-time breaker.'
      8 * I: 'That uses 800%, the figure for an instantaneous-trip breaker.'
    source: 'PEC, Article 4.30'

  - stem: |
      A sound {P}, {V} squirrel-cage motor has a table current of {I}. An inverse-time breaker of the normal maximum size trips while it starts. What is the largest breaker that may now be used?
      Standard ratings: 150, 175, 200, 225, 250, 300, 350 A.
    const: { V: 230 V, k: 400% }
    cases:
      619: { P: 20 hp }
      620: { P: 25 hp }
      621: { P: 30 hp }
    work:
      I: motorCurrent(P, "3ph230") | A
      L: k * I | A
      answer: breakerBelow(L) | A
    explain: |
      To let a motor of 100 A or less start, the breaker may be raised, but it must not pass {k}.
      Ceiling = {k} × I = {k} × {I} = {L}
      Largest standard rating within the ceiling = {answer}
    wrong:
      breaker(L): 'That rounds up, past the ceiling of {L}.'
      breaker(2.5 * I): 'That is the normal size, from 250%, which already trips.'
      breaker(3 * I): 'That rounds up from 300%, the ceiling for motors above 100 A.'
    source: 'PEC 2017, Article 4.30'

  - stem: |
      In the figure, M₁, M₂ and M₃ have table currents of {I1}, {I2} and {I3}. Their inverse-time breakers are the largest normally allowed: {B1}, {B2} and {B3}. The feeder wire is of minimum size. What is the largest feeder breaker?
      Standard ratings: 100, 110, 125, 150, 175, 200, 225, 250, 300, 350 A.
    figure: motor-feeder
    cases:
      622: { I1: 68 A, I2: 28 A, I3: 15.2 A }
      623: { I1: 54 A, I2: 22 A, I3: 9.6 A }
      624: { I1: 80 A, I2: 28 A, I3: 9.6 A }
    work:
      B1: breaker(2.5 * I1) | A
      B2: breaker(2.5 * I2) | A
      B3: breaker(2.5 * I3) | A
      L: B1 + I2 + I3 | A
      answer: breakerBelow(L) | A
    explain: |
      The feeder breaker must let the largest motor start while the others run, and may not exceed that sum.
      Limit = largest branch breaker + I~2~ + I~3~ = {B1} + {I2} + {I3} = {L}
      Largest standard rating within the limit = {answer}
    wrong:
      breaker(L): 'That rounds up. A motor feeder breaker must stay within {L}.'
      breaker(B1 + B2 + B3): 'That adds the three branch breakers and rounds up.'
      breaker(1.25 * I1 + I2 + I3): 'That uses the rule for the feeder wire: 125% of the largest motor plus the rest.'
    source: 'Based on NEC Article 430'

  - stem: >-
      A {P}, {V} three-phase wound-rotor motor starts normally on its rotor
      resistors. Its table current is {I}. What is the calculated maximum for
      its inverse-time branch breaker, before a standard size is chosen?
    const: { V: 230 V, k: 150% }
    cases:
      625: { P: 40 hp }
      626: { P: 25 hp }
      627: { P: 75 hp }
    work:
      I: motorCurrent(P, "3ph230") | A
      answer: k * I | A
    explain: |
      Rotor resistors keep the starting current low, so the breaker is held to {k} of the table current.
      Table row: {P} at {V}, I = {I}
      Limit = {k} × I = {k} × {I} = {answer}
    wrong:
      2.5 * I: 'That uses 250%, the breaker figure for a squirrel-cage motor.'
      1.75 * I: 'That uses 175%, the time-delay fuse figure for a squirrel-cage motor.'
      3 * I: 'That uses 300%, the ordinary fuse figure for a squirrel-cage motor.'
    source: 'PEC 2017, Article 4.30'

  - id: 628
    stem: >-
      An adjustable instantaneous-trip breaker has no thermal element. Where may
      it be used to protect a motor branch circuit?
    answer: 'In a listed combination starter with overload relays'
    explain: |
      This breaker acts on a heavy fault current and ignores an overload.
      It must be part of a tested assembly whose overload relays cover the lower currents.
    wrong:
      'In any panelboard that is within sight of the motor': 'Its location does not match it to an overload device.'
      'In its own enclosure, in place of the overload relays': 'It cannot sense an overload, so the motor could burn out.'
      'In any circuit whose wires are sized for its trip setting': 'Larger wires do not protect the starter or the motor.'
    source: 'Based on NEC Article 430'

  - id: 629
    stem: >-
      The overload relay of a table saw can be set to manual or automatic reset.
      The saw is run by a switch that stays in the ON position. Which setting is
      required, and why?
    answer: 'Manual, so that the blade cannot restart by itself'
    explain: |
      With the switch still ON, an automatic relay restarts the motor as soon as it cools.
      Automatic reset is not allowed where a surprise start could injure someone.
    wrong:
      'Manual, so that the relay trips at a lower current': 'The reset mode does not change the trip current.'
      'Automatic, so that nobody has to open the starter': 'The blade could start while the operator is clearing a jam.'
      'Automatic, so that the motor gets time to cool down': 'The motor cools in either mode, and automatic reset restarts it without warning.'
    source: 'Based on NEC Article 430'

  - id: 630
    stem: >-
      A new three-phase motor circuit is drawn as shown. The motor has no
      built-in thermal protector. What must be corrected?
    figure: three-phase-starter
    answer: 'Line L₂ needs an overload unit too'
    explain: |
      A three-phase motor needs an overload unit in each of its three lines.
      An unbalanced supply can overload one line alone, and it may be the line with no unit.
    wrong:
      'The fuses must come after the contactor': 'The fuses belong ahead of the contactor, where they protect it too.'
      'The motor needs a neutral wire': 'A three-phase motor is a balanced load and uses no neutral.'
      'The overload units must come before the fuses': 'Overload units cannot clear a short circuit, so they need the fuses ahead of them.'
    source: 'Based on NEC Article 430'

  - stem: >-
      A listed combination starter has an instantaneous-trip breaker. Its {P}, {V}
      squirrel-cage motor is not an energy-efficient design, and starts easily.
      The nameplate shows {N} and the table lists {I}. What is the highest trip
      setting normally allowed?
    const: { V: 400 V, k: 800% }
    cases:
      631: { P: 10 hp, N: 15.5 A }
      632: { P: 20 hp, N: 29 A }
      633: { P: 40 hp, N: 57 A }
    work:
      I: motorCurrent(P, "3ph400") | A
      answer: k * I | A
    explain: |
      This breaker has no delay, so it must be set above the starting current. The limit is {k} of the table current.
      Table row: {P} at {V}, I = {I}
      Setting = {k} × I = {k} × {I} = {answer}
    wrong:
      2.5 * I: 'That uses 250%, the figure for an inverse-time breaker.'
      k * N: 'That uses the nameplate current instead of the table current.'
      4 * I: 'That uses 400%, the ceiling for an inverse-time breaker.'
    source: 'PEC, Article 4.30'
