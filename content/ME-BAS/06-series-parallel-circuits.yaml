skill: Series-parallel circuits
problems:
  - stem: >-
      In the circuit shown, V = {V}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      What current flows in R~3~?
    figure: resistor-feeding-pair
    cases:
      601: { V: 24 V, R1: 6 Ω, R2: 5 Ω, R3: 20 Ω }
      602: { V: 48 V, R1: 4 Ω, R2: 20 Ω, R3: 30 Ω }
      603: { V: 120 V, R1: 7 Ω, R2: 10 Ω, R3: 40 Ω }
    work:
      Rp: parallel(R2, R3) | Ω
      I: V / (R1 + Rp) | A
      Vp: I * Rp | V
      answer: Vp / R3 | A
    explain: |
      Reduce the circuit to find the supply current, then work back to the branch.
      R~p~ = R~2~ × R~3~ ÷ (R~2~ + R~3~) = {R2} × {R3} ÷ ({R2} + {R3}) = {Rp}
      I = V ÷ (R~1~ + R~p~) = {V} ÷ ({R1} + {Rp}) = {I}
      V~p~ = I × R~p~ = {I} × {Rp} = {Vp}
      I~3~ = V~p~ ÷ R~3~ = {Vp} ÷ {R3} = {answer}
    wrong:
      V / R3: 'That puts the full supply voltage on R~3~ and forgets the drop in R~1~.'
      I: 'That is the supply current, before it divides between the two branches.'
      Vp / R2: 'That is the current in the other branch, R~2~.'

  - stem: >-
      Three heating elements are joined in a closed ring as shown, with the supply
      wires removed. R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}. What is the
      resistance between terminals A and B?
    figure: resistor-ring
    cases:
      604: { R1: 30 Ω, R2: 25 Ω, R3: 35 Ω }
      605: { R1: 40 Ω, R2: 28 Ω, R3: 32 Ω }
      606: { R1: 20 Ω, R2: 50 Ω, R3: 30 Ω }
    work:
      Rs: R2 + R3 | Ω
      answer: parallel(R1, Rs) | Ω
    explain: |
      There are two paths from A to B: R~1~ alone, and R~2~ in series with R~3~. The paths are in parallel.
      R~s~ = R~2~ + R~3~ = {R2} + {R3} = {Rs}
      R~AB~ = R~1~ × R~s~ ÷ (R~1~ + R~s~) = {R1} × {Rs} ÷ ({R1} + {Rs}) = {answer}
    wrong:
      R1: 'That is R~1~ alone and misses the second path through R~2~ and R~3~.'
      R1 + Rs: 'That adds all three as if the ring were cut open.'
      parallel(R1, R2, R3): 'That puts all three in parallel, but R~2~ and R~3~ are in series with each other.'

  - stem: >-
      In the circuit shown, V = {V}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      What current does the source supply after switch S is closed?
    figure: switch-across-resistor
    cases:
      607: { V: 24 V, R1: 2 Ω, R2: 12 Ω, R3: 6 Ω }
      608: { V: 48 V, R1: 4 Ω, R2: 20 Ω, R3: 8 Ω }
      609: { V: 120 V, R1: 5 Ω, R2: 30 Ω, R3: 15 Ω }
    work:
      RT: R1 + R3 | Ω
      answer: V / RT | A
    explain: |
      A closed switch has almost no resistance, so it shorts out the resistor across it. R~2~ drops out.
      R~T~ = R~1~ + R~3~ = {R1} + {R3} = {RT}
      I = V ÷ R~T~ = {V} ÷ {RT} = {answer}
    wrong:
      V / (R1 + R2 + R3): 'That is the current while the switch is still open.'
      V / R2: 'That uses R~2~ alone, the one resistor that the switch bypasses.'
      V / (R1 + R2): 'That drops R~3~ from the circuit, but the switch is across R~2~.'

  - stem: >-
      In the network shown, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      R~4~ = {R4}. What is the resistance between terminals A and B?
    figure: resistor-ladder
    cases:
      610: { R1: 5 Ω, R2: 30 Ω, R3: 6 Ω, R4: 14 Ω }
      611: { R1: 8 Ω, R2: 60 Ω, R3: 12 Ω, R4: 18 Ω }
      612: { R1: 3 Ω, R2: 12 Ω, R3: 6 Ω, R4: 18 Ω }
    work:
      Rs: R3 + R4 | Ω
      Rp: parallel(R2, Rs) | Ω
      answer: R1 + Rp | Ω
    explain: |
      Start at the end farthest from the terminals and combine one step at a time.
      R~s~ = R~3~ + R~4~ = {R3} + {R4} = {Rs}
      R~p~ = R~2~ × R~s~ ÷ (R~2~ + R~s~) = {R2} × {Rs} ÷ ({R2} + {Rs}) = {Rp}
      R~AB~ = R~1~ + R~p~ = {R1} + {Rp} = {answer}
    wrong:
      R1 + R2 + R3 + R4: 'That adds all four as if there were a single path.'
      R1 + R2: 'That misses the path through R~3~ and R~4~.'
      R1 + R3 + parallel(R2, R4): 'That puts R~2~ in parallel with R~4~ alone, but R~3~ lies between them.'

  - stem: >-
      In the bridge shown, V = {V}, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      R~4~ = {R4}. Nothing is connected between A and B. What is the voltage
      between A and B?
    figure: open-bridge
    cases:
      613: { V: 24 V, R1: 100 Ω, R2: 300 Ω, R3: 280 Ω, R4: 200 Ω }
      614: { V: 12 V, R1: 100 Ω, R2: 400 Ω, R3: 350 Ω, R4: 250 Ω }
      615: { V: 48 V, R1: 200 Ω, R2: 1000 Ω, R3: 300 Ω, R4: 500 Ω }
    work:
      VA: V * R2 / (R1 + R2) | V
      VB: V * R4 / (R3 + R4) | V
      answer: VA - VB | V
    explain: |
      Each side is a voltage divider. Find each point's voltage above the negative wire, then subtract.
      V~A~ = V × R~2~ ÷ (R~1~ + R~2~) = {V} × {R2} ÷ ({R1} + {R2}) = {VA}
      V~B~ = V × R~4~ ÷ (R~3~ + R~4~) = {V} × {R4} ÷ ({R3} + {R4}) = {VB}
      V~AB~ = V~A~ − V~B~ = {VA} − {VB} = {answer}
    wrong:
      VA: 'That is the voltage from A to the negative wire, not to B.'
      VB: 'That is the voltage from B to the negative wire, not to A.'
      VA + VB: 'That adds the voltages of the two points instead of taking their difference.'

  - stem: >-
      A voltage divider has {R1} and {R2} in series across {V} DC. A {RL} load is
      then connected across the {R2} resistor. What voltage does the load get?
    cases:
      616: { R1: 400 Ω, R2: 300 Ω, V: 24 V, RL: 150 Ω }
      617: { R1: 560 Ω, R2: 600 Ω, V: 48 V, RL: 400 Ω }
      618: { R1: 80 Ω, R2: 400 Ω, V: 12 V, RL: 600 Ω }
    work:
      Rp: parallel(R2, RL) | Ω
      answer: V * Rp / (R1 + Rp) | V
    explain: |
      The load is in parallel with one resistor. That part now has less resistance and takes less voltage.
      R~p~ = R~2~ × R~L~ ÷ (R~2~ + R~L~) = {R2} × {RL} ÷ ({R2} + {RL}) = {Rp}
      V~L~ = V × R~p~ ÷ (R~1~ + R~p~) = {V} × {Rp} ÷ ({R1} + {Rp}) = {answer}
    wrong:
      V * R2 / (R1 + R2): 'That is the output before the load is connected.'
      V * R1 / (R1 + Rp): 'That is the drop across the {R1} resistor.'
      V * (R2 + RL) / (R1 + R2 + RL): 'That adds the load in series with the {R2} resistor instead of in parallel.'

  - id: 619
    stem: >-
      The three filament lamps shown are alike, and the supply voltage is steady.
      What happens to L~1~ and L~2~ when switch S is closed?
    figure: three-lamps
    answer: 'L~1~ gets brighter and L~2~ gets dimmer'
    explain: |
      Closing S puts L~3~ in parallel with L~2~, so the total resistance falls and the supply current rises.
      All of that current passes through L~1~. It drops more voltage and leaves less for L~2~.
    wrong:
      'L~1~ gets dimmer and L~2~ gets brighter': 'That is what happens when the switch is opened again.'
      'L~1~ gets brighter and L~2~ stays the same': 'L~2~ is not straight across the supply; it loses the extra voltage that L~1~ drops.'
      'L~1~ gets dimmer and L~2~ gets dimmer': 'Both would dim if the third lamp were added in series.'

  - id: 620
    stem: 'You have three 30 Ω resistors and need 45 Ω. How should you connect them?'
    answer: 'Two in parallel, with the third in series'
    explain: |
      Two equal resistors in parallel give half the value of one: 30 Ω ÷ 2 = 15 Ω.
      A resistor in series with that pair adds to it: 15 Ω + 30 Ω = 45 Ω.
    wrong:
      'Two in series, with the third across both': 'That is 60 Ω in parallel with 30 Ω, which gives 20 Ω.'
      'All three in parallel with each other': 'That gives 30 Ω ÷ 3 = 10 Ω.'
      'All three in series with each other': 'That gives 3 × 30 Ω = 90 Ω.'

  - id: 621
    stem: >-
      In the circuit shown, V is a steady 24 V and each resistor is 100 Ω. The
      voltage across R~2~ should be 8 V, but it measures 12 V. Which single fault
      explains this?
    figure: resistor-feeding-pair
    answer: 'R~3~ is open'
    explain: |
      Normally R~2~ and R~3~ together are 50 Ω and take one third of the supply.
      A reading of half the supply means that this part now equals R~1~, 100 Ω. So one branch has been lost.
    wrong:
      'R~3~ is shorted': 'A short across the pair would bring the reading to 0 V.'
      'R~1~ is open': 'No current would flow, so R~2~ would read 0 V.'
      'R~1~ is shorted': 'R~2~ would then have the full 24 V.'
