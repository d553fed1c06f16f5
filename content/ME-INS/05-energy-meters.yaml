skill: Energy meters
problems:
  - id: 501
    stem: >-
      What is the reading of the dial-type kilowatt-hour meter shown?
    figure: meter-dials
    answer: '4,783 kWh'
    explain: |
      Read the dials from left to right. Neighboring dials turn in opposite directions.
      When a pointer is between two digits, take the one that it has already passed, even if it is nearer to the next.
    wrong:
      '5,883 kWh': 'That takes the nearest digit, but the first two pointers have not yet reached 5 and 8.'
      '4,883 kWh': 'The second pointer will reach 8 when the third dial comes round to 0.'
      '5,783 kWh': 'The first dial counts counterclockwise, and its pointer has not yet reached 5.'

  - stem: >-
      A house meter is marked K~h~ = {K}. You test it with a {P} heater as the only load.
      If the meter is correct, how many seconds will its disk take to make {n} revolutions?
    cases:
      505: { K: 1.8 Wh/rev, P: 1500 W, n: 12 }
      506: { K: 3.6 Wh/rev, P: 1400 W, n: 5 }
      507: { K: 7.2 Wh/rev, P: 2200 W, n: 4 }
    work:
      W: K * n | Wh
      answer: W / P | s | 3sf
    explain: |
      K~h~ is the energy for one turn of the disk. Time is energy divided by power, and one hour is 3600 seconds.
      Energy = K~h~ × revolutions = {K} × {n} = {W}
      t = 3600 × energy ÷ P = 3600 × {W} ÷ {P} = {answer}
    wrong:
      K / P: 'That is the time for one revolution, not for {n}.'
      bare(3600 * n / (K * P)): 'That divides by K~h~, as if it were revolutions per watt-hour.'
      bare(3600 * n / P): 'That leaves out K~h~ and counts each revolution as one watt-hour.'

  - stem: >-
      A demand meter works in {T} intervals. In one interval, a shop draws {P1} for {t1}
      and {P2} for the rest of the time. What demand does the meter record for this
      interval?
    const: { T: 15 min }
    cases:
      508: { P1: 100 kW, t1: 3 min, P2: 40 kW }
      509: { P1: 140 kW, t1: 5 min, P2: 50 kW }
      510: { P1: 75 kW, t1: 6 min, P2: 30 kW }
    work:
      t2: T - t1 | min
      W: P1 * t1 + P2 * t2 | kW·min
      answer: W / T | kW
    explain: |
      Demand is the average power over the whole interval, so a short peak counts for little.
      Rest of the interval = {T} − {t1} = {t2}
      Energy = {P1} × {t1} + {P2} × {t2} = {W}
      Demand = energy ÷ time = {W} ÷ {T} = {answer}
    wrong:
      P1: 'That is the peak, but the meter averages over the interval.'
      (P1 + P2) / 2: 'That averages the two loads as if they lasted equally long.'
      bare(W / 60): 'That divides by 60 minutes, which gives the kilowatt-hours used.'

  - id: 511
    stem: >-
      Every lamp in a house is off and every appliance is unplugged, yet the meter disk
      keeps turning. It stops when you open one branch breaker. Which fault can cause this?
    answer: 'Leakage to ground on that branch'
    explain: |
      The disk stops with that breaker, so real power is flowing into that branch.
      First rule out a forgotten load or a tap. Then lock out the branch, test for voltage, and test its insulation.
    wrong:
      'Creep in a badly adjusted meter': 'Creep comes from the voltage coil and would go on with the breaker open.'
      'Leakage to ground ahead of the panel': 'That part is ahead of the branch breaker, so opening it would change nothing.'
      'A loose splice on that branch': 'A loose splice wastes power when a load draws current through it, not with everything off.'

  - id: 512
    stem: >-
      A direct-connected kilowatt-hour meter is marked "230 V, 10(60) A". What does the
      60 tell you?
    answer: 'The most current that it can meter continuously'
    explain: |
      The first number is the basic current, on which the accuracy tests of the meter are based.
      The number in brackets is the maximum current, up to which it stays accurate and does not overheat.
    wrong:
      'The most current that it can carry for a few seconds': 'It can carry 60 A all day; its short-time rating is much higher.'
      'The current at which it disconnects the load': 'The marking is not a trip setting; the service needs its own breaker or fuses.'
      'The primary current of the CT that it must use': 'A direct-connected meter carries the load current itself, with no CT.'
