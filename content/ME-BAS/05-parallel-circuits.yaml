skill: Parallel circuits
problems:
  - stem: >-
      An oven has three elements of {R1}, {R2} and {R3} in parallel. What is their
      combined resistance?
    cases:
      501: { R1: 20 Ω, R2: 35 Ω, R3: 60 Ω }
      502: { R1: 40 Ω, R2: 50 Ω, R3: 80 Ω }
      503: { R1: 25 Ω, R2: 40 Ω, R3: 100 Ω }
    work:
      G: 1 / R1 + 1 / R2 + 1 / R3 | S
      answer: 1 / G | Ω | 3sf
    explain: |
      In parallel the reciprocals add. The total is less than the smallest branch.
      1/R~T~ = 1/R~1~ + 1/R~2~ + 1/R~3~ = 1 ÷ {R1} + 1 ÷ {R2} + 1 ÷ {R3} = {G}
      R~T~ = 1 ÷ {G} = {answer}
    wrong:
      bare(G): 'That is the sum of the reciprocals; the last step is to divide 1 by it.'
      R1 + R2 + R3: 'That adds the elements as if they were in series.'
      parallel(R1, R2): 'That combines two elements and leaves out the {R3} one.'

  - stem: >-
      A test load measures {R1}. What resistance must be connected in parallel
      with it to bring the total down to {RT}?
    cases:
      504: { R1: 30 Ω, RT: 20 Ω }
      505: { R1: 60 Ω, RT: 24 Ω }
      506: { R1: 50 Ω, RT: 30 Ω }
    work:
      D: R1 - RT | Ω
      answer: R1 * RT / D | Ω
    explain: |
      Since 1/R~2~ = 1/R~T~ − 1/R~1~, the missing branch is the product over the difference.
      R~1~ − R~T~ = {R1} − {RT} = {D}
      R~2~ = R~1~ × R~T~ ÷ (R~1~ − R~T~) = {R1} × {RT} ÷ {D} = {answer}
    wrong:
      R1 - RT: 'Resistances subtract like that in series, not in parallel.'
      parallel(R1, RT): 'That uses product over sum, as if the wanted total were one of the branches.'
      2 * RT: 'Twice the total is right only when the two branches are equal.'

  - stem: >-
      In the circuit shown, V = {V}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      What does the ammeter read?
    figure: ammeter-between-branches
    cases:
      507: { V: 24 V, R1: 4 Ω, R2: 8 Ω, R3: 12 Ω }
      508: { V: 48 V, R1: 6 Ω, R2: 12 Ω, R3: 24 Ω }
      509: { V: 120 V, R1: 12 Ω, R2: 30 Ω, R3: 40 Ω }
    work:
      I2: V / R2 | A
      I3: V / R3 | A
      answer: I2 + I3 | A
    explain: |
      Each branch has the full voltage. The ammeter carries the current of the two branches beyond it.
      I~2~ = V ÷ R~2~ = {V} ÷ {R2} = {I2}
      I~3~ = V ÷ R~3~ = {V} ÷ {R3} = {I3}
      I = I~2~ + I~3~ = {I2} + {I3} = {answer}
    wrong:
      V / R1 + I2 + I3: 'That is the supply current, but the current of R~1~ does not pass through the ammeter.'
      I2: 'That leaves out the current of R~3~, which also passes through the ammeter.'
      V / R1: 'That is the current of R~1~, the one branch that the ammeter does not feed.'

  - stem: >-
      Two cables in parallel carry {I} DC in total. The shorter cable has a
      resistance of {R1} and the longer one {R2}. What current flows in the
      shorter cable?
    cases:
      510: { I: 200 A, R1: 0.02 Ω, R2: 0.03 Ω }
      511: { I: 360 A, R1: 0.008 Ω, R2: 0.01 Ω }
      512: { I: 280 A, R1: 0.012 Ω, R2: 0.016 Ω }
    work:
      S: R1 + R2 | Ω
      answer: I * R2 / S | A
    explain: |
      The path with less resistance takes more current. Its share is the other path's resistance over the sum.
      R~short~ + R~long~ = {R1} + {R2} = {S}
      I~short~ = I × R~long~ ÷ sum = {I} × {R2} ÷ {S} = {answer}
    wrong:
      I * R1 / S: 'That puts the shorter cable on top of the fraction, which gives the current in the longer one.'
      I / 2: 'Parallel cables share equally only when their resistances are equal.'
      I: 'Current takes every path, not just the path of least resistance.'

  - stem: >-
      A duct heater has {n} equal elements in parallel. With all of them good, it
      measures {RT}. What will it measure when {k} elements have burned open?
    cases:
      513: { n: 6, RT: 8 Ω, k: 2 }
      514: { n: 8, RT: 5 Ω, k: 3 }
      515: { n: 5, RT: 9 Ω, k: 2 }
    work:
      R: n * RT | Ω
      m: n - k
      answer: R / m | Ω
    explain: |
      Equal elements in parallel measure one element's resistance divided by their number.
      R~each~ = n × R~T~ = {n} × {RT} = {R}
      Good elements = {n} − {k} = {m}
      R~new~ = R~each~ ÷ {m} = {R} ÷ {m} = {answer}
    wrong:
      RT * m / n: 'That lowers the resistance, but losing parallel paths raises it.'
      R / k: 'That divides by the number of open elements instead of the good ones.'
      R * m: 'That adds the good elements as if they were in series.'

  - stem: >-
      Two heaters in parallel draw {I} in total from a {V} supply. One heater has
      a resistance of {R1}. What is the resistance of the other?
    cases:
      516: { I: 14 A, V: 230 V, R1: 25 Ω }
      517: { I: 13 A, V: 240 V, R1: 60 Ω }
      518: { I: 17 A, V: 220 V, R1: 20 Ω }
    work:
      I1: V / R1 | A
      I2: I - I1 | A
      answer: V / I2 | Ω | 1dp
    explain: |
      Both heaters have the full voltage, and their currents add up to the total.
      I~1~ = V ÷ R~1~ = {V} ÷ {R1} = {I1}
      I~2~ = I − I~1~ = {I} − {I1} = {I2}
      R~2~ = V ÷ I~2~ = {V} ÷ {I2} = {answer}
    wrong:
      V / I: 'That is the combined resistance of both heaters.'
      R1 - V / I: 'That subtracts the combined resistance from {R1}; in parallel, subtract the currents.'
      V / (I / 2): 'That gives each heater half of the current, which is right only when their resistances are equal.'

  - id: 519
    stem: >-
      One more heater is plugged into a circuit that already feeds two. What
      happens to the total resistance and the total current?
    answer: 'Resistance falls and current rises'
    explain: |
      Outlets are in parallel, so each added load is one more path for current.
      More current at the same voltage means less total resistance. This is how circuits become overloaded.
    wrong:
      'Resistance rises and current falls': 'That is what an added load does in series.'
      'Resistance rises and current rises': 'At a fixed voltage, more current must mean less resistance.'
      'Resistance falls and current falls': 'At a fixed voltage, less resistance draws more current.'

  - id: 520
    stem: >-
      Three lamps are in parallel on a supply that holds its voltage steady. One
      lamp burns open. What happens to the current in each of the other two?
    answer: 'It stays the same'
    explain: |
      The current in a parallel branch depends on the supply voltage and that branch's own resistance.
      Neither has changed. Just the total current from the supply falls.
    wrong:
      'It rises by one half': 'The current of the dead lamp is not passed to the others; the supply just gives less.'
      'It falls by one third': 'It is the total current that falls, not the current in a good branch.'
      'It drops to nothing': 'One open lamp stops the others in series, not in parallel.'

  - id: 521
    stem: 'Why are the lamps and appliances in a house connected in parallel?'
    answer: 'Each load gets the full supply voltage'
    explain: |
      Every parallel branch is connected across the same two supply wires.
      So each load works at its rated voltage and can be switched without stopping the others.
    wrong:
      'Each load carries the same current': 'That describes a series circuit; parallel loads each draw their own current.'
      'The supply wires carry less current': 'The branch currents add, so the supply wires carry more than any one load.'
      'The loads divide the supply voltage': 'Loads divide the voltage in series, and none would get its rated value.'

  - id: 522
    stem: >-
      Three lamps in parallel are fed through one fuse. A loose strand makes a
      dead short across one lampholder. What happens?
    answer: 'The fuse blows and all three lamps go out'
    explain: |
      A short across one parallel branch is a short across all of them, and across the supply.
      The total resistance falls almost to zero, so a very large current opens the fuse.
    wrong:
      'That lamp goes out and the others stay normal': 'That is the result of an open lamp, not a short.'
      'That lamp goes out and the others get brighter': 'That is what a shorted lamp does in a series string.'
      'That lamp gets brighter and the others go out': 'The large current goes through the short, not through the lamp.'

  - id: 523
    stem: >-
      A 10 Ω coil has a 10,000 Ω resistor connected across it. About what is
      their combined resistance?
    answer: 'A little under 10 Ω'
    explain: |
      Adding any parallel path brings the total below the smallest branch.
      The resistor passes just one thousandth as much current as the coil, so the total barely changes: 9.99 Ω.
    wrong:
      'A little over 10 Ω': 'An extra path cannot raise the resistance, however poor that path is.'
      'A little over 5000 Ω': 'That is the average of the two, which is not how branches combine.'
      'A little over 10,000 Ω': 'That is their total in series.'
