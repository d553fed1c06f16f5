skill: Superposition and related theorems
problems:
  - stem: >-
      The circuit shown is solved by superposition, with I~s~ = {I}, R~1~ =
      {R1}, R~2~ = {R2}, R~3~ = {R3} and R~4~ = {R4}. How much of the downward
      current in R~2~ is due to the current source?
    figure: two-sources
    cases:
      701: { I: 6 A, R1: 6 Ω, R2: 12 Ω, R3: 5 Ω, R4: 15 Ω }
      702: { I: 4 A, R1: 10 Ω, R2: 15 Ω, R3: 7 Ω, R4: 12 Ω }
      703: { I: 5 A, R1: 4 Ω, R2: 12 Ω, R3: 9 Ω, R4: 8 Ω }
    work:
      Rp: parallel(R1, R2) | Ω
      I3: I * R4 / (R4 + R3 + Rp) | A
      answer: I3 * R1 / (R1 + R2) | A
    explain: |
      Replace E by a short circuit, which puts R~1~ in parallel with R~2~, then divide the current twice.
      R~p~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rp}
      I~3~ = I~s~R~4~ / (R~4~ + R~3~ + R~p~) = {I} × {R4} / ({R4} + {R3} + {Rp}) = {I3}
      I~2~ = I~3~R~1~ / (R~1~ + R~2~) = {I3} × {R1} / ({R1} + {R2}) = {answer}
    wrong:
      I * R4 / (R4 + R3 + R2): 'That opens the voltage source, but a source of zero volts is a short circuit.'
      I3: 'That is the current in R~3~, which still divides between R~1~ and R~2~.'
      I3 * R2 / (R1 + R2): 'That is the share that flows in R~1~.'

  - stem: >-
      A {R} resistor in a linear DC network dissipates {P1} when source 1 acts
      alone and {P2} when source 2 acts alone. Both sources send current through
      it in the same direction. What does it dissipate with both acting?
    cases:
      704: { R: 5 Ω, P1: 45 W, P2: 20 W }
      705: { R: 4 Ω, P1: 100 W, P2: 16 W }
      706: { R: 12 Ω, P1: 192 W, P2: 27 W }
    work:
      I1: sqrt(P1 / R) | A
      I2: sqrt(P2 / R) | A
      answer: (I1 + I2)^2 * R | W
    explain: |
      Currents superpose, but powers do not, since power follows the square of the current.
      I~1~ = √(P~1~ / R) = √({P1} / {R}) = {I1}
      I~2~ = √(P~2~ / R) = √({P2} / {R}) = {I2}
      P = (I~1~ + I~2~)²R = ({I1} + {I2})² × {R} = {answer}
    wrong:
      P1 + P2: 'That adds the powers and loses the term 2I~1~I~2~R.'
      (I1 - I2)^2 * R: 'That is the result when the two currents oppose each other.'
      P1 + P2 + I1 * I2 * R: 'That expands (I~1~ + I~2~)² without the 2 in the cross term.'

  - stem: >-
      A resistor network is driven by a voltage source and a current source. Its
      output is {V1} with the sources at {E1} and {I1}, and {V2} when the
      current source alone is turned down to zero. What is the output with the
      sources at {E3} and {I3}?
    cases:
      707: { V1: 10 V, E1: 12 V, I1: 2 A, V2: 3 V, E3: 36 V, I3: 3 A }
      708: { V1: 13 V, E1: 20 V, I1: 4 A, V2: 5 V, E3: 48 V, I3: 5 A }
      709: { V1: 18 V, E1: 10 V, I1: 3 A, V2: 6 V, E3: 25 V, I3: 2 A }
    work:
      a: V2 / E1
      b: (V1 - V2) / I1 | Ω
      answer: a * E3 + b * I3 | V
    explain: |
      In a linear network the output is a weighted sum of the sources: V = aE + bI.
      With the current source at zero: a = {V2} / {E1} = {a}
      The rest is due to the current source: b = ({V1} − {V2}) / {I1} = {b}
      V = aE + bI = {a} × {E3} + {b} × {I3} = {answer}
    wrong:
      a * E3 + V1 / I1 * I3: 'That credits the whole {V1} to the current source, although {V2} of it comes from the voltage source.'
      V1 * E3 / E1: 'That scales the whole output with the voltage source, but the two sources change by different ratios.'
      a * E3: 'That is the contribution of the voltage source alone.'

  - stem: >-
      In the circuit shown, E = {E}, I~s~ = {I}, R~1~ = {R1}, R~2~ = {R2},
      R~3~ = {R3} and R~4~ = {R4}. Use source transformations to find the
      current in R~3~ from a to b.
    figure: two-sources
    cases:
      710: { E: 72 V, I: 2 A, R1: 6 Ω, R2: 12 Ω, R3: 7 Ω, R4: 5 Ω }
      711: { E: 48 V, I: 3 A, R1: 4 Ω, R2: 12 Ω, R3: 9 Ω, R4: 4 Ω }
      712: { E: 120 V, I: 1.5 A, R1: 10 Ω, R2: 15 Ω, R3: 8 Ω, R4: 12 Ω }
    work:
      Rp: parallel(R1, R2) | Ω
      V1: E / R1 * Rp | V
      V2: I * R4 | V
      answer: (V1 - V2) / (Rp + R3 + R4) | A
    explain: |
      A voltage source V with R in series is equivalent to a current source V/R with R in parallel.
      R~p~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rp}
      Left of R~3~: V~1~ = (E / R~1~)R~p~ = ({E} / {R1}) × {Rp} = {V1}
      Right of R~3~: V~2~ = I~s~R~4~ = {I} × {R4} = {V2}
      I = (V~1~ − V~2~) / (R~p~ + R~3~ + R~4~) = ({V1} − {V2}) / ({Rp} + {R3} + {R4}) = {answer}
    wrong:
      (V1 + V2) / (Rp + R3 + R4): 'That reverses the transformed source, whose + terminal belongs at the head of the arrow.'
      (V1 - V2) / (Rp + R3): 'That drops R~4~, which goes in series with the transformed source.'
      (E - V2) / (Rp + R3 + R4): 'That combines R~1~ with R~2~ but keeps the source at its full {E}.'

  - stem: >-
      The branches shown have E~1~ = {E1} with R~1~ = {R1}, E~2~ = {E2} with
      R~2~ = {R2}, and E~3~ = {E3} with R~3~ = {R3}. What is the open-circuit
      voltage V~ab~?
    figure: three-sources
    cases:
      713: { E1: 24 V, R1: 2 Ω, E2: 12 V, R2: 4 Ω, E3: 10 V, R3: 5 Ω }
      714: { E1: 48 V, R1: 4 Ω, E2: 30 V, R2: 10 Ω, E3: 20 V, R3: 8 Ω }
      715: { E1: 36 V, R1: 5 Ω, E2: 18 V, R2: 10 Ω, E3: 24 V, R3: 20 Ω }
    work:
      I: E1 / R1 + E2 / R2 - E3 / R3 | A
      G: 1 / R1 + 1 / R2 + 1 / R3 | S
      answer: I / G | V
    explain: |
      By Millman's theorem, the voltage is the signed sum of the short-circuit currents E/R over the total conductance.
      ΣI = E~1~/R~1~ + E~2~/R~2~ − E~3~/R~3~ = {E1} / {R1} + {E2} / {R2} − {E3} / {R3} = {I}
      ΣG = 1 / {R1} + 1 / {R2} + 1 / {R3} = {G}
      V~ab~ = ΣI / ΣG = {I} / {G} = {answer}
    wrong:
      (E1 / R1 + E2 / R2 + E3 / R3) / G: 'That counts E~3~ as positive, although it faces the other way.'
      (E1 + E2 - E3) / 3: 'That averages the source voltages without weighting them by conductance.'
      (E1 / R1 + E2 / R2) / (1 / R1 + 1 / R2): 'That leaves out the reversed branch, which still carries current.'

  - stem: >-
      In a network of resistors, an ideal {E1} source in branch A produces {I1}
      in branch B. The source is replaced by a wire, and an ideal {E2} source is
      inserted in branch B. What power does the {R} resistor of branch A then
      dissipate?
    cases:
      716: { E1: 12 V, I1: 0.6 A, E2: 30 V, R: 5 Ω }
      717: { E1: 20 V, I1: 0.5 A, E2: 48 V, R: 8 Ω }
      718: { E1: 24 V, I1: 1.2 A, E2: 36 V, R: 4 Ω }
    work:
      Rt: E1 / I1 | Ω
      I: E2 / Rt | A
      answer: I^2 * R | W
    explain: |
      By reciprocity, the ratio of source voltage to response current is the same in both directions.
      R~tr~ = E~A~ / I~B~ = {E1} / {I1} = {Rt}
      I~A~ = E~B~ / R~tr~ = {E2} / {Rt} = {I}
      P = I~A~²R = {I}² × {R} = {answer}
    wrong:
      I1^2 * R: 'That keeps the current at {I1}, which holds only for a source of the same voltage.'
      I1^2 * R * E2 / E1: 'That scales the power with the source voltage instead of with its square.'
      E2^2 / R: 'That puts the whole {E2} across the resistor.'

  - stem: >-
      A {R} branch carries {I}. The rest of the linear network, seen from this
      branch, has a resistance of {Rt}. By how much does the current fall when
      the branch resistance rises by {dR}?
    cases:
      719: { R: 10 Ω, I: 3 A, Rt: 6 Ω, dR: 4 Ω }
      720: { R: 25 Ω, I: 2 A, Rt: 10 Ω, dR: 5 Ω }
      721: { R: 9 Ω, I: 6 A, Rt: 4 Ω, dR: 2 Ω }
    work:
      Vc: I * dR | V
      answer: Vc / (Rt + R + dR) | A
    explain: |
      By the compensation theorem, the change is the current of an opposing source IΔR acting alone in the altered circuit.
      V~c~ = IΔR = {I} × {dR} = {Vc}
      ΔI = V~c~ / (R~Th~ + R + ΔR) = {Vc} / ({Rt} + {R} + {dR}) = {answer}
    wrong:
      Vc / (Rt + R): 'That uses the old branch resistance, but the compensating source acts in the altered circuit.'
      Vc / (R + dR): 'That holds the branch voltage constant, ignoring the resistance of the network.'
      I - answer: 'That is the new current, not the amount by which it falls.'

  - id: 722
    stem: >-
      A linear circuit has two independent sources and one dependent voltage
      source. In the standard superposition method, what is done with the
      dependent source while each independent source acts alone?
    answer: 'It stays active and follows its control variable'
    explain: |
      A dependent source describes how the circuit responds, much as a resistor does.
      Only independent sources are set to zero, and the control variable is worked out afresh in each partial circuit.
    wrong:
      'It is replaced by a short circuit in both steps': 'That is how an independent voltage source is turned off.'
      'It is replaced by an open circuit in both steps': 'That is how an independent current source is turned off.'
      'It stays fixed at its value in the complete circuit': 'Its full effect would then be counted twice when the results are added.'

  - id: 723
    stem: >-
      One resistor of a DC network has 6 V across it and carries 2 A. It is
      replaced by an ideal 6 V source of the same polarity, and the new network
      has a unique solution. What current does this source carry?
    answer: '2 A, entering its positive terminal'
    explain: |
      By the substitution theorem, a branch may be replaced by a source of the same voltage without disturbing the rest.
      The network still pushes the same current into the positive end, so the new source absorbs 12 W.
    wrong:
      '2 A, leaving its positive terminal': 'A source need not deliver power; the network sets the direction of its current.'
      '4 A, leaving its positive terminal': 'The source takes the place of the resistor and adds no current of its own.'
      'Zero, since the voltages cancel': 'The current is zero at the open-circuit voltage, and 6 V is the voltage under load.'

  - id: 724
    stem: >-
      A resistor is connected directly across the ideal voltage source that
      feeds a network. What changes when this resistor is removed?
    answer: 'The current in the source'
    explain: |
      An ideal source holds its voltage whatever is in parallel with it, so the network sees no difference.
      The source merely stops supplying the current V/R that the resistor took.
    wrong:
      'The voltage across the network': 'The ideal source fixes this voltage with or without the resistor.'
      'The current into the network': 'The same voltage on the same network gives the same current.'
      'The power used in the network': 'Neither the voltage nor the current of the network changes.'

  - id: 725
    stem: >-
      Two batteries feed a tungsten lamp through a resistor network. The lamp
      current is measured with each battery acting alone, but the two readings
      do not add up to the current with both acting. Why?
    answer: 'The resistance of the lamp changes with its current'
    explain: |
      Superposition holds only where every element is linear.
      The filament runs at a different temperature in each test, so the three tests are not on the same linear circuit.
    wrong:
      'The two batteries have different terminal voltages': 'Superposition holds for sources of any size.'
      'The partial currents must be added as squares': 'DC currents in one branch add algebraically.'
      'The resistors turn some of the power into heat': 'Losses in linear resistors do not upset superposition.'
