skill: Kirchhoff's laws
problems:
  - stem: >-
      At the node shown, I~1~ = {I1}, I~2~ = {I2} and I~3~ = {I3}, each measured
      in the direction of its arrow. If R = {R}, what is the potential of node
      a?
    figure: node-currents
    cases:
      501: { I1: 9 A, I2: -2 A, I3: 4 A, R: 6 Ω }
      502: { I1: 3 A, I2: -1.5 A, I3: 4 A, R: 8 Ω }
      503: { I1: 6 A, I2: -4 A, I3: 0.5 A, R: 10 Ω }
    work:
      I: I1 + I2 - I3 | A
      answer: I * R | V
    explain: |
      The currents into a node equal the currents out of it, each taken with its own sign.
      Downward in R: I~R~ = I~1~ + I~2~ − I~3~ = {I1} + {I2} − {I3} = {I}
      V~a~ = I~R~R = {I} × {R} = {answer}
    wrong:
      (I1 - I2 - I3) * R: 'That drops the minus sign of I~2~, which really flows away from the node.'
      (I1 + I2 + I3) * R: 'That counts I~3~ as entering, although its arrow points away from the node.'
      -I * R: 'That reverses the polarity, but current flows through a resistor from its higher-potential end.'

  - stem: >-
      In the loop shown, E~1~ = {E1}, E~2~ = {E2}, R~1~ = {R1} and R~2~ = {R2}.
      What is the potential of point a with respect to ground?
    figure: one-loop
    cases:
      504: { E1: 36 V, E2: 12 V, R1: 4 Ω, R2: 12 Ω }
      505: { E1: 48 V, E2: 18 V, R1: 5 Ω, R2: 7 Ω }
      506: { E1: 110 V, E2: 60 V, R1: 8 Ω, R2: 17 Ω }
    work:
      I: (E1 - E2) / (R1 + R2) | A
      answer: E2 + I * R2 | V
    explain: |
      The sources oppose each other around the loop. Find the current, then add the rises from ground to a.
      I = (E~1~ − E~2~) / (R~1~ + R~2~) = ({E1} − {E2}) / ({R1} + {R2}) = {I}
      V~a~ = E~2~ + IR~2~ = {E2} + {I} × {R2} = {answer}
    wrong:
      E1 - (E1 + E2) / (R1 + R2) * R1: 'That adds the two source voltages, although they oppose each other.'
      I * R2: 'That is the drop across R~2~, whose far end is at E~2~, not at ground.'
      E1 * R2 / (R1 + R2): 'That divides E~1~ between the resistors as if E~2~ were zero.'

  - stem: >-
      In the circuit shown, E~1~ = {E1}, E~2~ = {E2}, E~3~ = {E3}, R~1~ = {R1},
      R~2~ = {R2}, R~3~ = {R3} and R~4~ = {R4}. What is V~ab~, the potential of
      a with respect to b?
    figure: linked-loops
    cases:
      507: { E1: 30 V, E2: 12 V, E3: 6 V, R1: 4 Ω, R2: 8 Ω, R3: 7 Ω, R4: 5 Ω }
      508: { E1: 48 V, E2: 20 V, E3: 9 V, R1: 6 Ω, R2: 10 Ω, R3: 6 Ω, R4: 4 Ω }
      509: { E1: 60 V, E2: 24 V, E3: 12 V, R1: 3 Ω, R2: 9 Ω, R3: 5 Ω, R4: 7 Ω }
    work:
      V2: E1 * R2 / (R1 + R2) | V
      V4: E2 * R4 / (R3 + R4) | V
      answer: V2 - E3 - V4 | V
    explain: |
      The single link has no return path and carries no current, so each loop is a plain voltage divider.
      V~2~ = E~1~R~2~ / (R~1~ + R~2~) = {E1} × {R2} / ({R1} + {R2}) = {V2}
      V~4~ = E~2~R~4~ / (R~3~ + R~4~) = {E2} × {R4} / ({R3} + {R4}) = {V4}
      Add the drops from a down R~2~, across E~3~ and up R~4~ to b.
      V~ab~ = V~2~ − E~3~ − V~4~ = {V2} − {E3} − {V4} = {answer}
    wrong:
      V2 - V4: 'That leaves out E~3~, which keeps its voltage even though it carries no current.'
      V2 + E3 - V4: 'That counts E~3~ as a drop, but the path from a to b crosses it from − to +.'
      V2 - E3 + V4: 'That counts the voltage of R~4~ as a drop, but the path climbs R~4~ against its current.'

  - stem: >-
      In the three-wire DC system shown, each source is {E}, each outer wire has
      R = {R}, and the neutral has R~N~ = {Rn}. Load 1 draws {I1} and load 2
      draws {I2}. What is the voltage across load 2?
    figure: three-wire
    cases:
      510: { E: 120 V, R: 0.1 Ω, Rn: 0.2 Ω, I1: 50 A, I2: 30 A }
      511: { E: 115 V, R: 0.08 Ω, Rn: 0.16 Ω, I1: 70 A, I2: 50 A }
      512: { E: 230 V, R: 0.12 Ω, Rn: 0.2 Ω, I1: 80 A, I2: 35 A }
    work:
      In: I1 - I2 | A
      answer: E - I2 * R + In * Rn | V
    explain: |
      The neutral returns the unbalanced current, and its drop adds to the voltage of the lightly loaded side.
      I~N~ = I~1~ − I~2~ = {I1} − {I2} = {In}
      V~2~ = E − I~2~R + I~N~R~N~ = {E} − {I2} × {R} + {In} × {Rn} = {answer}
    wrong:
      E - I2 * R - In * Rn: 'That subtracts the neutral drop, which is right for the heavily loaded side alone.'
      E - I2 * R: 'That ignores the drop in the neutral, as if the loads were balanced.'
      E - I1 * R - In * Rn: 'That is the voltage across load 1.'

  - stem: >-
      A DC railway section {l} long is fed at {Va} from substation A at one end
      and at {Vb} from substation B at the other. The contact wire and rails
      together have {r}. A train {x} from A draws {I}. What current does A
      supply?
    cases:
      513: { l: 3 km, Va: 760 V, Vb: 750 V, r: 0.05 Ω/km, x: 1 km, I: 900 A }
      514: { l: 2.5 km, Va: 765 V, Vb: 750 V, r: 0.06 Ω/km, x: 1 km, I: 1200 A }
      515: { l: 5 km, Va: 1530 V, Vb: 1500 V, r: 0.04 Ω/km, x: 1.5 km, I: 1400 A }
    work:
      Ra: r * x | Ω
      Rb: r * (l - x) | Ω
      answer: (Va - Vb + I * Rb) / (Ra + Rb) | A
    explain: |
      Both routes must give the train the same voltage: V~A~ − I~A~R~A~ = V~B~ − (I − I~A~)R~B~.
      R~A~ = {r} × {x} = {Ra}
      R~B~ = {r} × ({l} − {x}) = {Rb}
      I~A~ = (V~A~ − V~B~ + IR~B~) / (R~A~ + R~B~) = ({Va} − {Vb} + {I} × {Rb}) / ({Ra} + {Rb}) = {answer}
    wrong:
      I * Rb / (Ra + Rb): 'That divides the current as if the two substations had the same voltage.'
      (Vb - Va + I * Rb) / (Ra + Rb): 'That subtracts the voltage difference, but the higher voltage at A increases its share.'
      I - answer: 'That is the current from substation B.'

  - stem: >-
      In the loop shown, I~s~ = {I}, R = {R} and E = {E}. What power does the
      current source deliver?
    figure: mixed-loop
    cases:
      516: { I: 3 A, R: 14 Ω, E: 12 V }
      517: { I: 2 A, R: 40 Ω, E: 24 V }
      518: { I: 5 A, R: 6 Ω, E: 9 V }
    work:
      Vs: I * R - E | V
      answer: Vs * I | W
    explain: |
      A current source takes whatever voltage KVL requires. Here current leaves the + terminal of E, so E helps to drive it.
      V~s~ = I~s~R − E = {I} × {R} − {E} = {Vs}
      P = V~s~I~s~ = {Vs} × {I} = {answer}
    wrong:
      I^2 * R: 'That is the power in R, part of which comes from E.'
      (I * R + E) * I: 'That has E opposing the current, but its polarity aids the current.'
      E * I: 'That is the power delivered by the voltage source.'

  - stem: >-
      In the circuit shown, E~1~ = {E1}, R~1~ = {R1}, R~2~ = {R2} and R~3~ =
      {R3}. What value of E~2~ makes {I3} flow downward through R~3~?
    figure: two-meshes
    cases:
      522: { E1: 30 V, R1: 6 Ω, R2: 4 Ω, R3: 8 Ω, I3: 3 A }
      523: { E1: 48 V, R1: 4 Ω, R2: 5 Ω, R3: 8 Ω, I3: 5 A }
      524: { E1: 24 V, R1: 8 Ω, R2: 6 Ω, R3: 10 Ω, I3: 2 A }
    work:
      Va: I3 * R3 | V
      I1: (E1 - Va) / R1 | A
      I2: I3 - I1 | A
      answer: Va + I2 * R2 | V
    explain: |
      Start from the known branch, then use KCL at node a and KVL around the right loop.
      V~a~ = I~3~R~3~ = {I3} × {R3} = {Va}
      I~1~ = (E~1~ − V~a~) / R~1~ = ({E1} − {Va}) / {R1} = {I1}
      I~2~ = I~3~ − I~1~ = {I3} − {I1} = {I2}
      E~2~ = V~a~ + I~2~R~2~ = {Va} + {I2} × {R2} = {answer}
    wrong:
      Va + I3 * R2: 'That sends the whole {I3} through R~2~, but E~1~ supplies part of it.'
      Va - I2 * R2: 'That subtracts the drop in R~2~, but E~2~ must exceed V~a~ to send current toward a.'
      Va: 'That is the voltage across R~3~, without the drop in R~2~.'

  - id: 525
    stem: >-
      A 120/240 V three-wire DC line feeds a 300 W heater on one side and a
      900 W heater on the other, each rated 120 V. What happens if the neutral
      breaks at the source?
    answer: 'The 300 W heater gets more than its rated voltage'
    explain: |
      Without the neutral, the two heaters are in series across 240 V and carry one current.
      The voltage divides in proportion to resistance, and the 300 W heater has three times as much.
      It gets about 180 V, leaving 60 V for the other.
    wrong:
      'The 900 W heater gets more than its rated voltage': 'The higher wattage means less resistance, and so the smaller share of the voltage.'
      'Both heaters stop, since the return path is lost': 'Current still flows from one outer wire to the other through both heaters.'
      'Both heaters stay at 120 V, since the outers are intact': 'The 240 V would divide evenly if the two resistances were equal, and they are not.'

  - id: 526
    stem: >-
      A connected network has 9 branches and 5 nodes. How many independent
      equations do Kirchhoff's current law (KCL) and voltage law (KVL) provide?
    answer: '4 from KCL and 5 from KVL'
    explain: |
      With n nodes, KCL gives n − 1 independent equations, since the last follows from the others.
      With b branches, there are b − n + 1 independent loops: 9 − 5 + 1 = 5.
    wrong:
      '5 from KCL and 4 from KVL': 'That counts every node, but the equation at one node follows from the rest.'
      '4 from KCL and 4 from KVL': 'That takes the loops as b − n, which is one too few.'
      '5 from KCL and 5 from KVL': 'That makes ten independent equations for nine branches.'

  - id: 527
    stem: >-
      Which connection of ideal sources contradicts one of Kirchhoff's laws,
      whatever load is attached?
    answer: 'A 2 A source in series with a 3 A source'
    explain: |
      Series elements carry one current, so KCL forbids two different ideal current sources in series.
      In the same way, KVL forbids two different ideal voltage sources in parallel.
    wrong:
      'A 2 A source in parallel with a 3 A source': 'Parallel current sources simply combine their currents.'
      'A 6 V source in series with a 12 V source': 'Series voltage sources simply combine their voltages.'
      'A 6 V source in parallel with a 3 A source': 'The voltage source sets the voltage and takes whatever current is left over.'

  - id: 528
    stem: >-
      A DC network of resistors also contains a diode and a varistor. Which of
      Kirchhoff's laws can be applied to the nodes and loops that include these
      nonlinear parts?
    answer: 'Both, since they express conservation of charge and energy'
    explain: |
      KCL says that charge does not pile up at a node, and KVL that a charge gains no net energy around a loop.
      Neither depends on how the voltage of an element is related to its current.
    wrong:
      'KCL alone, since the voltage law depends on linear IR drops': 'KVL adds the element voltages, whatever law produces each one.'
      'KVL alone, since a diode stops current in one direction': 'A blocked branch enters the node equation as zero current.'
      'Neither, since each is derived from the superposition theorem': 'Superposition needs linearity, but the two laws do not rest on it.'
