skill: Substations and bus schemes
problems:
  - stem: >-
      A switchyard will connect {a} lines and {b} transformers. How many more
      circuit breakers does a breaker-and-a-half scheme need than a
      main-and-transfer bus scheme with its usual bus-tie breaker?
    choice: '{answer} more'
    cases:
      901: { a: 6, b: 2 }
      902: { a: 8, b: 4 }
      903: { a: 7, b: 3 }
    work:
      n: a + b
      n1: 3 * n / 2
      n2: n + 1
      answer: n1 - n2
    explain: |
      Breaker-and-a-half uses three breakers for every two circuits. Main-and-transfer uses one for each circuit, plus the tie.
      Circuits = {a} + {b} = {n}
      Breaker-and-a-half: 3 × {n} / 2 = {n1}
      Main-and-transfer: {n} + 1 = {n2}
      Difference = {n1} − {n2} = {answer}
    wrong:
      n1 - n: 'That leaves out the bus-tie breaker of the main-and-transfer scheme.'
      2 * n - n2: 'That gives every circuit two breakers, as in a double-breaker scheme.'
      n1: 'That is the whole count for the breaker-and-a-half scheme, not the difference.'

  - stem: >-
      A substation has transformers of {S1}, {S2} and {S3}, which share load in
      proportion to their ratings. In an emergency, each may carry {k} of its
      rating. What peak load, at {pf} power factor, can the station still serve
      whichever one transformer fails?
    cases:
      904: { S1: 50 MVA, S2: 33 MVA, S3: 25 MVA, k: 125%, pf: 0.92 }
      905: { S1: 30 MVA, S2: 20 MVA, S3: 15 MVA, k: 130%, pf: 0.86 }
      906: { S1: 100 MVA, S2: 83 MVA, S3: 50 MVA, k: 120%, pf: 0.95 }
    work:
      S: (S2 + S3) * k | MVA
      answer: S * pf | MW | 1dp
    explain: |
      Firm capacity is what remains after the worst single outage, the loss of the largest unit.
      S = ({S2} + {S3}) × {k} = {S}
      P = S × pf = {S} × {pf} = {answer}
    wrong:
      (S1 + S2) * k * pf: 'That removes the smallest transformer instead of the largest.'
      (S1 + S2 + S3) * k * pf: 'That keeps all three transformers in service.'
      S: 'That is the firm capacity in MVA, before the power factor is applied.'

  - stem: >-
      A substation's DC equipment accepts {Vn} to {Vx}. Its lead-acid battery
      has as many cells as the upper limit allows at an equalizing charge of
      {Ve} per cell. On discharge, the cables drop {Vd}. What is the lowest
      voltage to which each cell may fall?
    cases:
      907: { Vn: 105 V, Vx: 140 V, Ve: 2.33 V, Vd: 4 V }
      908: { Vn: 210 V, Vx: 280 V, Ve: 2.40 V, Vd: 6 V }
      909: { Vn: 42 V, Vx: 58 V, Ve: 2.38 V, Vd: 2 V }
    work:
      x: Vx / Ve
      n: floor(x)
      answer: (Vn + Vd) / n | V | 2dp
    explain: |
      The upper limit fixes the number of cells. At the end of discharge, they must still supply the lower limit plus the cable drop.
      Cells = {Vx} / {Ve} = {x}, which rounds down to {n}
      End voltage per cell = ({Vn} + {Vd}) / {n} = {answer}
    wrong:
      Vn / n: 'That leaves out the cable drop, so the equipment would get less than {Vn}.'
      (Vn - Vd) / n: 'That subtracts the cable drop, which the battery must supply in addition.'
      bare((Vn + Vd) / (Vx / 2)): 'That counts the cells at their nominal 2 V instead of at the equalizing voltage.'

  - id: 910
    stem: >-
      All the breakers in the switchyard shown are closed when a fault occurs on
      line L~1~. Breaker 2 opens, but breaker 1 fails, and its breaker-failure
      protection operates. Which of lines L~2~ and L~3~ is cut off?
    figure: breaker-and-a-half
    answer: 'Neither L~2~ nor L~3~'
    explain: |
      The stuck breaker leaves the fault connected to bus A, so breaker 4, the other breaker on that bus, must open.
      L~2~ and L~4~ stay on bus B, and L~3~ reaches it through breakers 5 and 6. No healthy line is lost.
    wrong:
      'L~3~, but not L~2~': 'L~3~ loses bus A but is still connected through breaker 5.'
      'L~2~, but not L~3~': 'L~2~ would be lost if the middle breaker, 2, had failed.'
      'Both line L~2~ and line L~3~': 'Breakers 3 and 5 are not next to the failed breaker and stay closed.'

  - id: 911
    stem: >-
      In the ring bus shown, breaker 1 is open for maintenance and the others
      are closed. A fault on the line from source S~2~ is then cleared normally.
      What happens to loads A and B?
    figure: ring-bus
    answer: 'A is cut off, and B stays supplied'
    explain: |
      A circuit on a ring bus is cleared by the two breakers beside it, here 2 and 3.
      With breaker 1 already open, A has no path left. B is still fed from S~1~ through breaker 4.
    wrong:
      'A stays supplied, and B is cut off': 'That would follow if breaker 4, not breaker 1, were the one out of service.'
      'Both A and B stay supplied': 'That is true when the ring is complete before the fault.'
      'Both A and B are cut off': 'Breaker 4 does not trip, so B keeps its path to S~1~.'

  - id: 912
    stem: >-
      In a main-and-transfer bus substation, a line stays in service from the
      transfer bus while its own breaker is isolated for overhaul. Which device
      at the substation is meant to clear a fault on that line?
    answer: 'The bus-tie circuit breaker'
    explain: |
      The line is fed from the main bus through the tie breaker and the transfer bus.
      The tie breaker takes over the line's protection, which is why one line at a time is transferred.
    wrong:
      'The line’s transfer disconnect switch': 'A disconnect switch cannot interrupt fault current.'
      'The breakers of all the other lines': 'That would clear the whole main bus, which is a backup action.'
      'The main transformer’s breaker': 'That would drop every line, which the scheme is built to avoid.'

  - id: 913
    stem: >-
      Two transformers each feed one section of a 13.8 kV bus. What is gained by
      running with the breaker between the two sections normally open instead of
      closed?
    answer: 'A lower fault current on the feeders'
    explain: |
      With the tie open, a fault is fed through one transformer instead of two in parallel.
      The switchgear can have a lower interrupting rating. The price is a short outage of one section when its transformer trips.
    wrong:
      'A more even loading of the transformers': 'They share the total load when the tie is closed.'
      'An unbroken supply if a transformer trips': 'Its section goes dead until the tie is closed.'
      'A higher voltage at a starting motor': 'One transformer has more impedance than two in parallel, so the dip at the motor is deeper.'

  - id: 914
    stem: >-
      One circuit of a double-circuit line is isolated at both ends, locked out
      and tested for voltage, while the other stays loaded. Its trapped charge
      has been drained. Apart from accidental energizing, why must it stay
      grounded during the work?
    answer: 'The live circuit keeps inducing voltage on it'
    explain: |
      The electric and magnetic fields of the neighboring circuit couple to the isolated one for as long as that circuit is live.
      Grounding switches and grounds at the work site hold the conductors near the potential of the workers.
    wrong:
      'The live circuit needs it as a neutral return': 'A three-phase line needs no return through another circuit.'
      'Its surge arresters give back stored energy': 'Arresters turn surge energy into heat and do not return it.'
      'Its relays need a ground path to stay reset': 'The grounds protect people; the relays do not depend on them.'

  - id: 915
    stem: >-
      A utility chooses gas-insulated switchgear instead of an air-insulated
      yard for a 230 kV substation in a coastal city. Which drawback must it
      accept?
    answer: 'Longer repairs after an internal fault'
    explain: |
      Sealing the live parts in compressed gas makes the station compact and shields it from the weather.
      But it costs more, and a repair means recovering the gas, opening the enclosure, and then refilling and testing it.
    wrong:
      'More frequent washing of insulators': 'The enclosed insulation is not exposed to salt or dirt.'
      'Wider clearances between the phases': 'Compressed gas insulates far better than air, so clearances shrink.'
      'More faults from birds and debris': 'The grounded enclosure keeps them away from the live parts.'
