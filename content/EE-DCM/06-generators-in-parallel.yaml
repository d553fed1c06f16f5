skill: Generators in parallel
problems:
  - stem: >-
      The two separately excited generators shown share a load of {I}. Their emfs
      are E~1~ = {E1} and E~2~ = {E2}, and their armature resistances are R~1~ =
      {R1} and R~2~ = {R2}. What current does generator 1 supply?
    figure: parallel-generators
    cases:
      601: { I: 410 A, E1: 254 V, E2: 250 V, R1: 0.05 Ω, R2: 0.07 Ω }
      602: { I: 235 A, E1: 131 V, E2: 128 V, R1: 0.06 Ω, R2: 0.08 Ω }
      603: { I: 875 A, E1: 622 V, E2: 616 V, R1: 0.04 Ω, R2: 0.05 Ω }
    work:
      dE: E1 - E2 | V
      answer: (dE + I * R2) / (R1 + R2) | A
    explain: |
      Both machines have the same terminal voltage, so E~1~ − I~1~R~1~ = E~2~ − (I − I~1~)R~2~.
      ΔE = E~1~ − E~2~ = {E1} − {E2} = {dE}
      I~1~ = (ΔE + IR~2~) / (R~1~ + R~2~) = ({dE} + {I} × {R2}) / ({R1} + {R2}) = {answer}
    wrong:
      I * R2 / (R1 + R2): 'That divides the load by resistance alone, as if the emfs were equal.'
      I * E1 / (E1 + E2): 'That divides the load in proportion to the emfs.'
      (I * R1 - dE) / (R1 + R2): 'That is the current of generator 2.'

  - stem: >-
      DC generators A ({Pa}) and B ({Pb}) run in parallel. Each gives {V0} at no
      load, and its voltage falls linearly with output, to {Va} for A and {Vb}
      for B at rated power. What is the greatest total load that overloads
      neither?
    cases:
      604: { Pa: 100 kW, Pb: 150 kW, V0: 250 V, Va: 242 V, Vb: 230 V }
      605: { Pa: 200 kW, Pb: 240 kW, V0: 260 V, Va: 250 V, Vb: 244 V }
      606: { Pa: 300 kW, Pb: 350 kW, V0: 630 V, Va: 612 V, Vb: 600 V }
    work:
      da: V0 - Va | V
      db: V0 - Vb | V
      P2: Pb * da / db | kW
      answer: Pa + P2 | kW
    explain: |
      The machine with the smaller droop reaches its rating first, and the bus voltage may fall no further.
      Droop of A = {V0} − {Va} = {da}
      Droop of B = {V0} − {Vb} = {db}
      With the bus at {Va}: P~B~ = {Pb} × {da} / {db} = {P2}
      P = P~A~ + P~B~ = {Pa} + {P2} = {answer}
    wrong:
      Pa + Pb: 'The ratings add when both machines reach full load at the same voltage, and these do not.'
      Pb + Pa * db / da: 'That brings B to its rating, by which time A is overloaded.'
      2 * Pa: 'That assumes equal shares up to the rating of A, but the droops set the shares.'

  - stem: >-
      The voltage of DC generator A falls linearly from {Va0} at no load to {Va1}
      at {Ia}. That of generator B falls from {Vb0} to {Vb1} at {Ib}. In
      parallel, at what total load do they carry equal currents?
    cases:
      613: { Va0: 256 V, Va1: 236 V, Ia: 200 A, Vb0: 250 V, Vb1: 235 V, Ib: 250 A }
      614: { Va0: 132 V, Va1: 120 V, Ia: 100 A, Vb0: 128 V, Vb1: 121 V, Ib: 140 A }
      615: { Va0: 630 V, Va1: 590 V, Ia: 500 A, Vb0: 620 V, Vb1: 600 V, Ib: 400 A }
    work:
      ka: (Va0 - Va1) / Ia | V/A
      kb: (Vb0 - Vb1) / Ib | V/A
      I: (Va0 - Vb0) / (ka - kb) | A | 5sf
      answer: 2 * I | A
    explain: |
      Equal currents at one bus voltage occur where the two characteristics cross.
      Slope of A = ({Va0} − {Va1}) / {Ia} = {ka}
      Slope of B = ({Vb0} − {Vb1}) / {Ib} = {kb}
      Each machine: I = ({Va0} − {Vb0}) / ({ka} − {kb}) = {I}
      Total = 2I = 2 × {I} = {answer}
    wrong:
      I: 'That is the current of each machine, not the total load.'
      2 * (Va0 - Vb0) / (ka + kb): 'That adds the slopes, but both voltages fall, so the gap closes at their difference.'
      (Va0 - Vb0) / ka: 'That is the load at which B just begins to deliver current.'

  - id: 616
    stem: >-
      Two overcompounded generators run in parallel with the equalizer switch
      left open. One of them speeds up slightly. What follows?
    answer: 'It takes ever more load and motors the other'
    explain: |
      More current strengthens that machine's series field, which raises its emf and its current again. The other machine weakens in step.
      An equalizer parallels the series fields, so that extra current strengthens both machines.
    wrong:
      'It takes a little more load and settles there': 'That is how drooping machines behave, such as shunt generators.'
      'It sheds its load and is motored by the other': 'Higher speed raises its emf, so it gains load.'
      'It pulls the other machine up to the same speed': 'DC generators have no synchronizing torque and need not run at one speed.'

  - id: 617
    stem: >-
      Shunt generator B has just been paralleled with loaded generator A and is
      floating on the bus. How is load moved to B with no change in bus voltage?
    answer: 'Strengthen the field of B and weaken that of A'
    explain: |
      Each machine delivers (E − V) / R~a~, so its share follows its emf.
      Raising one emf alone would lift the bus voltage. Lowering the other at the same time holds it steady.
    wrong:
      'Weaken the field of B and strengthen that of A': 'The emf of B would fall below the bus voltage, and B would motor.'
      'Strengthen the fields of both B and A': 'Raising both emfs raises the bus voltage.'
      'Weaken the fields of both B and A': 'Lowering both emfs lowers the bus voltage.'
