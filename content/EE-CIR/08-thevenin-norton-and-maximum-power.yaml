skill: Thévenin, Norton and maximum power
problems:
  - stem: >-
      In the circuit shown, both sources are ideal, R~1~ = {R1}, R~2~ = {R2} and
      R~3~ = {R3}. What is the Thévenin resistance at terminals a and b?
    figure: open-terminals
    cases:
      801: { R1: 12 Ω, R2: 6 Ω, R3: 5 Ω }
      802: { R1: 20 Ω, R2: 30 Ω, R3: 7 Ω }
      803: { R1: 10 Ω, R2: 40 Ω, R3: 15 Ω }
    work:
      Rp: parallel(R1, R2) | Ω
      answer: Rp + R3 | Ω
    explain: |
      Short the voltage source and open the current source, then look in from the terminals.
      R~p~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rp}
      R~Th~ = R~p~ + R~3~ = {Rp} + {R3} = {answer}
    wrong:
      R2 + R3: 'That opens the voltage source, which should be shorted.'
      R3: 'That shorts the current source, which should be opened.'
      Rp: 'That leaves out R~3~, through which any load current must pass.'

  - stem: >-
      In the circuit shown, E = {E}, I~s~ = {I}, R~1~ = {R1}, R~2~ = {R2} and
      R~3~ = {R3}. What source voltage belongs in its Thévenin equivalent?
    figure: open-terminals
    cases:
      804: { E: 36 V, I: 2 A, R1: 6 Ω, R2: 12 Ω, R3: 5 Ω }
      805: { E: 60 V, I: 1.5 A, R1: 20 Ω, R2: 30 Ω, R3: 8 Ω }
      806: { E: 48 V, I: 3 A, R1: 4 Ω, R2: 6 Ω, R3: 7 Ω }
    work:
      Rp: parallel(R1, R2) | Ω
      answer: (E / R1 + I) * Rp | V
    explain: |
      With the terminals open, R~3~ carries no current, so V~Th~ is the voltage across R~2~.
      R~p~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rp}
      By KCL at the top of R~2~: V~Th~ = (E/R~1~ + I~s~)R~p~ = ({E} / {R1} + {I}) × {Rp} = {answer}
    wrong:
      E / R1 * Rp: 'That turns off the current source, but every source stays on when finding V~Th~.'
      (E / R1 - I) * Rp: 'That takes I~s~ as leaving the node, although its arrow points into it.'
      (E / R1 + I) * Rp + I * R3: 'That adds a voltage I~s~R~3~, but no current flows in R~3~ with the terminals open.'

  - stem: >-
      The network shown has E = {E}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      What is the current of its Norton equivalent at terminals a and b?
    figure: tee
    cases:
      807: { E: 48 V, R1: 8 Ω, R2: 12 Ω, R3: 6 Ω }
      808: { E: 24 V, R1: 5 Ω, R2: 4 Ω, R3: 12 Ω }
      809: { E: 120 V, R1: 18 Ω, R2: 30 Ω, R3: 20 Ω }
    work:
      Rp: parallel(R2, R3) | Ω
      I: E / (R1 + Rp) | A
      answer: I * R2 / (R2 + R3) | A
    explain: |
      The Norton current flows in a short circuit across the terminals, which puts R~3~ in parallel with R~2~.
      R~p~ = R~2~R~3~ / (R~2~ + R~3~) = {R2} × {R3} / ({R2} + {R3}) = {Rp}
      I = E / (R~1~ + R~p~) = {E} / ({R1} + {Rp}) = {I}
      I~N~ = IR~2~ / (R~2~ + R~3~) = {I} × {R2} / ({R2} + {R3}) = {answer}
    wrong:
      I: 'That is the source current, part of which passes through R~2~ instead of the short.'
      E / (R1 + R3): 'That assumes that the short bypasses R~2~, but R~3~ lies between them.'
      E / (R3 + parallel(R1, R2)): 'That divides E, instead of the open-circuit voltage, by the Thévenin resistance.'

  - stem: >-
      A linear DC supply gives {V1} across a {R1} load and {V2} across a {R2}
      load. What current will it send through a {R3} load?
    cases:
      810: { V1: 21 V, R1: 14 Ω, V2: 16 V, R2: 4 Ω, R3: 3 Ω }
      811: { V1: 42 V, R1: 28 Ω, V2: 28.8 V, R2: 6 Ω, R3: 2 Ω }
      812: { V1: 10 V, R1: 25 Ω, V2: 9 V, R2: 15 Ω, R3: 6 Ω }
    work:
      I1: V1 / R1 | A
      I2: V2 / R2 | A
      Rt: (V1 - V2) / (I2 - I1) | Ω
      Vt: V1 + I1 * Rt | V
      answer: Vt / (Rt + R3) | A
    explain: |
      Two load points fix the line V = V~Th~ − IR~Th~.
      I~1~ = {V1} / {R1} = {I1} and I~2~ = {V2} / {R2} = {I2}
      R~Th~ = (V~1~ − V~2~) / (I~2~ − I~1~) = ({V1} − {V2}) / ({I2} − {I1}) = {Rt}
      V~Th~ = V~1~ + I~1~R~Th~ = {V1} + {I1} × {Rt} = {Vt}
      I = V~Th~ / (R~Th~ + R~L~) = {Vt} / ({Rt} + {R3}) = {answer}
    wrong:
      V1 / (Rt + R3): 'That takes {V1} as the open-circuit voltage, but it was measured under load.'
      V2 / R3: 'That holds the terminals at {V2}, although a heavier load pulls them lower.'
      Vt / R3: 'That leaves out the internal resistance of the supply.'

  - stem: >-
      The unbalanced bridge shown has E = {E}, R~1~ = {R1}, R~2~ = {R2}, R~3~ =
      {R3} and R~4~ = {R4}. What current flows from a to b through R~5~ = {R5}?
    figure: bridge
    cases:
      813: { E: 24 V, R1: 10 Ω, R2: 30 Ω, R3: 40 Ω, R4: 20 Ω, R5: 12 Ω }
      814: { E: 36 V, R1: 4 Ω, R2: 12 Ω, R3: 12 Ω, R4: 6 Ω, R5: 5 Ω }
      815: { E: 48 V, R1: 20 Ω, R2: 60 Ω, R3: 30 Ω, R4: 15 Ω, R5: 16 Ω }
    work:
      Va: E * R3 / (R1 + R3) | V
      Vb: E * R4 / (R2 + R4) | V
      Rt: parallel(R1, R3) + parallel(R2, R4) | Ω
      answer: (Va - Vb) / (Rt + R5) | A
    explain: |
      Remove R~5~ and find the Thévenin equivalent between a and b.
      V~a~ = ER~3~ / (R~1~ + R~3~) = {E} × {R3} / ({R1} + {R3}) = {Va}
      V~b~ = ER~4~ / (R~2~ + R~4~) = {E} × {R4} / ({R2} + {R4}) = {Vb}
      With E shorted, R~1~ is in parallel with R~3~, and R~2~ with R~4~.
      R~Th~ = {R1} × {R3} / ({R1} + {R3}) + {R2} × {R4} / ({R2} + {R4}) = {Rt}
      I = (V~a~ − V~b~) / (R~Th~ + R~5~) = ({Va} − {Vb}) / ({Rt} + {R5}) = {answer}
    wrong:
      (Va - Vb) / R5: 'That keeps the open-circuit voltage across R~5~, ignoring the resistance of the bridge.'
      (Va - Vb) / (parallel(R1 + R2, R3 + R4) + R5): 'That finds R~Th~ with the source opened instead of shorted.'
      (Va - Vb) / Rt: 'That is the current in a short circuit from a to b, without R~5~.'

  - stem: >-
      What Thévenin resistance does the circuit shown present at terminals a and
      b, if R~1~ = {R1}, R~2~ = {R2} and the dependent source has β = {b}?
    figure: dependent-node
    const: { Vt: 1 V }
    cases:
      816: { R1: 20 Ω, R2: 10 Ω, b: 3 }
      817: { R1: 50 Ω, R2: 40 Ω, b: 5 }
      818: { R1: 100 Ω, R2: 25 Ω, b: 2 }
    work:
      It: Vt / R2 + (1 + b) * Vt / R1 | A
      answer: Vt / It | Ω
    explain: |
      Short E, keep the dependent source, and apply a test voltage V~t~ = {Vt} at the terminals.
      Then I~x~ = −V~t~/R~1~, so R~1~ and the dependent source both draw current from a.
      I~t~ = V~t~/R~2~ + (1 + β)V~t~/R~1~ = {Vt} / {R2} + (1 + {b}) × {Vt} / {R1} = {It}
      R~Th~ = V~t~ / I~t~ = {Vt} / {It} = {answer}
    wrong:
      parallel(R1, R2): 'That turns off the dependent source, which must stay active.'
      1 / (1 / R2 + b / R1): 'That counts the dependent source but not the current in R~1~ itself.'
      R2: 'That opens E, which stops I~x~, instead of shorting it.'

  - stem: >-
      An adjustable load is connected to terminals a and b of the network shown,
      where E = {E}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}. What is the
      greatest power that the load can receive?
    figure: tee
    cases:
      819: { E: 36 V, R1: 6 Ω, R2: 12 Ω, R3: 5 Ω }
      820: { E: 60 V, R1: 10 Ω, R2: 15 Ω, R3: 4 Ω }
      821: { E: 120 V, R1: 30 Ω, R2: 20 Ω, R3: 9 Ω }
    work:
      Vt: E * R2 / (R1 + R2) | V
      Rt: R3 + parallel(R1, R2) | Ω
      answer: Vt^2 / (4 * Rt) | W
    explain: |
      The load takes the most power when it equals R~Th~, and it then has half of V~Th~ across it.
      V~Th~ = ER~2~ / (R~1~ + R~2~) = {E} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~3~ + R~1~R~2~ / (R~1~ + R~2~) = {R3} + {R1} × {R2} / ({R1} + {R2}) = {Rt}
      P~max~ = V~Th~² / (4R~Th~) = {Vt}² / (4 × {Rt}) = {answer}
    wrong:
      Vt^2 / (2 * Rt): 'That is the power in the load and R~Th~ together.'
      Vt^2 / Rt: 'That puts the whole of V~Th~ across the matched load.'
      Vt^2 / (4 * (R2 + R3)): 'That finds R~Th~ with the source opened instead of shorted.'

  - stem: >-
      A source has an emf of {E} behind an internal resistance of {r}. Its load
      is chosen so that {eff} of the generated power reaches the load. What
      power does the load receive?
    cases:
      822: { E: 48 V, r: 1.2 Ω, eff: 85% }
      823: { E: 120 V, r: 1.5 Ω, eff: 90% }
      824: { E: 24 V, r: 0.8 Ω, eff: 75% }
    work:
      k: eff
      RL: r * k / (1 - k) | Ω
      I: E / (r + RL) | A
      answer: I^2 * RL | W
    explain: |
      One current flows in both resistances, so the efficiency is η = R~L~ / (R~L~ + r).
      R~L~ = rη / (1 − η) = {r} × {k} / (1 − {k}) = {RL}
      I = E / (r + R~L~) = {E} / ({r} + {RL}) = {I}
      P = I²R~L~ = {I}² × {RL} = {answer}
    wrong:
      E^2 / (4 * r): 'That is the power into a matched load, where the efficiency is 50%.'
      E^2 / RL: 'That puts the whole emf across the load, with no internal drop.'
      I^2 * r: 'That is the power lost inside the source.'

  - id: 825
    stem: >-
      A source of fixed emf feeds a fixed 8 Ω load. Its internal resistance can
      be set anywhere from 2 Ω to 16 Ω. Which setting gives the load the most
      power?
    answer: '2 Ω, the lowest available'
    explain: |
      With the load fixed, its power I²R~L~ is greatest when the current is greatest.
      Matching applies when the load is adjusted to a fixed source resistance, not the other way around.
    wrong:
      '8 Ω, matched to the load': 'That gives the load half the emf, while 2 Ω gives it 80%.'
      '4 Ω, half of the load value': 'That gives the load two-thirds of the emf, and a lower setting gives more.'
      '16 Ω, the highest available': 'That gives the least current, and so the least load power.'

  - id: 826
    stem: >-
      A network is modeled first by its Thévenin equivalent and then by its
      Norton equivalent. With the same load on each, which quantity can differ
      between the two models?
    answer: 'The power lost in the internal resistance'
    explain: |
      The two models are equivalent only as seen from the terminals.
      On open circuit, for example, the Thévenin resistor carries nothing while the Norton resistor carries the whole source current.
    wrong:
      'The power delivered to the load resistor': 'Both models give the load the same voltage and current.'
      'The value of the internal resistance': 'The Norton resistance equals the Thévenin resistance.'
      'The voltage across the output terminals': 'Equal terminal behavior is what makes the models equivalent.'

  - id: 827
    stem: >-
      A DC generator that supplies bulk power is not operated with its load
      resistance matched to its internal resistance. Why not?
    answer: 'Half of the generated power would heat the generator'
    explain: |
      Matching gives the greatest load power, but at an efficiency of just 50% and at half the no-load voltage.
      Power equipment works into a load far above its internal resistance, to keep losses and voltage drop small.
    wrong:
      'The load current would drop to its lowest value': 'A matched load draws half the short-circuit current, far above the rating.'
      'The terminal voltage would rise to twice the emf': 'A matched load pulls the terminal voltage down to half the emf.'
      'The load would get one-fourth of the generated power': 'The 4 in E²/4r comes from halving the voltage; the load still gets half the power.'

  - id: 828
    stem: >-
      A two-terminal linear network holds resistors and dependent sources but no
      independent source. What form does its Thévenin equivalent take?
    answer: 'A resistance alone, which may be negative'
    explain: |
      With no independent source to drive it, the open-circuit voltage is zero.
      A test source gives R~Th~ = V/I, and dependent sources that supply power can make this ratio negative.
    wrong:
      'A resistance alone, which must be positive': 'That holds for plain resistors, but a dependent source can deliver power.'
      'A voltage source alone, with zero resistance': 'Dependent sources produce no voltage until something excites the network.'
      'A nonzero voltage source behind a resistance': 'A nonzero open-circuit voltage needs an independent source.'
