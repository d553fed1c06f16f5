skill: Kirchhoff's laws
problems:
  - stem: >-
      Four wires are spliced in a DC junction box as shown. I~1~ = {I1},
      I~2~ = {I2} and I~3~ = {I3}. How much current flows in wire X?
    figure: four-wire-junction
    cases:
      701: { I1: 20 A, I2: 5 A, I3: 9 A }
      702: { I1: 25 A, I2: 8 A, I3: 12 A }
      703: { I1: 14 A, I2: 6 A, I3: 4.5 A }
    work:
      Iin: I1 + I2 | A
      answer: Iin - I3 | A
    explain: |
      By Kirchhoff's current law, the current leaving a junction equals the current entering it.
      I~in~ = I~1~ + I~2~ = {I1} + {I2} = {Iin}
      I~X~ = I~in~ − I~3~ = {Iin} − {I3} = {answer}, flowing away from the junction.
    wrong:
      I1 + I2 + I3: 'That counts I~3~ as entering, but its arrow points away from the junction.'
      I1 - I2 - I3: 'That counts I~2~ as leaving, but its arrow points toward the junction.'
      I1 - I3: 'That follows the straight wire and leaves out I~2~.'

  - stem: >-
      In the circuit shown, V~1~ = {V1}, V~2~ = {V2}, R~1~ = {R1} and
      R~2~ = {R2}. What current flows around the loop?
    figure: two-source-loop
    cases:
      704: { V1: 36 V, V2: 12 V, R1: 5 Ω, R2: 3 Ω }
      705: { V1: 48 V, V2: 12 V, R1: 4 Ω, R2: 11 Ω }
      706: { V1: 120 V, V2: 48 V, R1: 10 Ω, R2: 6 Ω }
    work:
      Vn: V1 - V2 | V
      answer: Vn / (R1 + R2) | A
    explain: |
      The positive terminals face each other through R~1~, so the two sources push in opposite directions.
      V~net~ = V~1~ − V~2~ = {V1} − {V2} = {Vn}
      I = V~net~ ÷ (R~1~ + R~2~) = {Vn} ÷ ({R1} + {R2}) = {answer}
    wrong:
      (V1 + V2) / (R1 + R2): 'That adds the sources, which is right when they are joined + to −.'
      V1 / (R1 + R2): 'That ignores V~2~, which pushes against V~1~.'
      Vn / R1: 'That leaves out R~2~, though the same current returns through it.'

  - stem: >-
      A three-wire DC feeder has {V} from each outer wire to the neutral, and
      {VL} between the outer wires. One side has {P1} of lamps and the other side
      has {P2}. What current flows in the neutral?
    cases:
      707: { V: 115 V, P1: 3450 W, P2: 920 W }
      708: { V: 120 V, P1: 4800 W, P2: 1800 W }
      709: { V: 110 V, P1: 2750 W, P2: 1100 W }
    work:
      VL: 2 * V | V
      I1: P1 / V | A
      I2: P2 / V | A
      answer: I1 - I2 | A
    explain: |
      The two sides send current through the neutral in opposite directions, so it carries the difference.
      I~1~ = P~1~ ÷ V = {P1} ÷ {V} = {I1}
      I~2~ = P~2~ ÷ V = {P2} ÷ {V} = {I2}
      I~N~ = I~1~ − I~2~ = {I1} − {I2} = {answer}
    wrong:
      I1 + I2: 'That adds the two currents, but they oppose each other in the neutral.'
      (P1 - P2) / VL: 'That divides by {VL}, but each group of lamps works at {V}.'
      I2: 'That is the current in the outer wire of the lighter side.'

  - stem: >-
      In the three-wire circuit shown, each source gives {V}. The loads are
      R~1~ = {R1} and R~2~ = {R2}. The neutral has broken at X. What is the
      voltage across R~2~?
    figure: three-wire-circuit
    cases:
      710: { V: 115 V, R1: 10 Ω, R2: 40 Ω }
      711: { V: 120 V, R1: 12 Ω, R2: 36 Ω }
      712: { V: 110 V, R1: 15 Ω, R2: 25 Ω }
    work:
      I: 2 * V / (R1 + R2) | A
      answer: I * R2 | V
    explain: |
      With the neutral open, the two loads are in series across both sources.
      I = 2 × V ÷ (R~1~ + R~2~) = 2 × {V} ÷ ({R1} + {R2}) = {I}
      V~2~ = I × R~2~ = {I} × {R2} = {answer}
      The lighter load has more resistance, so it gets too much voltage and may burn out.
    wrong:
      V: 'Each load is held at {V} only while the neutral is connected.'
      I * R1: 'That is the voltage across R~1~, the lower resistance.'
      V * R2 / (R1 + R2): 'That shares out one source, but the loop now holds both.'

  - stem: >-
      A {V} DC supply feeds a valve coil through a worn contact and two long
      wires. The contact drops {Vc}, and each wire drops {Vw}. What voltage
      reaches the coil?
    cases:
      713: { V: 24 V, Vc: 1.5 V, Vw: 0.9 V }
      714: { V: 12 V, Vc: 0.8 V, Vw: 0.5 V }
      715: { V: 48 V, Vc: 2.2 V, Vw: 1.4 V }
    work:
      Vd: Vc + 2 * Vw | V
      answer: V - Vd | V
    explain: |
      By Kirchhoff's voltage law, all the drops around a loop add up to the supply voltage.
      V~lost~ = V~contact~ + 2 × V~wire~ = {Vc} + 2 × {Vw} = {Vd}
      V~coil~ = V − V~lost~ = {V} − {Vd} = {answer}
    wrong:
      V - Vc - Vw: 'That counts one wire, but the return wire drops voltage too.'
      V - Vc: 'That lets the two wire drops cancel, but both take voltage from the coil.'
      V - 2 * (Vc + Vw): 'That doubles the contact drop as well, but there is just one contact.'

  - id: 716
    stem: >-
      A two-wire DC circuit feeds a heater. Accurate meters show 8.0 A going out
      on one wire and 7.6 A coming back on the other. What explains the
      difference?
    answer: 'Some current returns by a leakage path'
    explain: |
      By Kirchhoff's current law, all the current that leaves a source must return to it.
      The missing 0.4 A has found another way back, such as through damaged insulation to ground.
    wrong:
      'The heater turns some current into heat': 'The heater uses energy, but the current leaving it equals the current entering it.'
      'The return wire has a higher resistance': 'More resistance would lower the current equally in both wires.'
      'Part of the heater element is shorted out': 'That would raise the current equally in both wires.'

  - id: 717
    stem: >-
      In a DC control panel, terminal A is at +24 V to ground and terminal B is
      at −12 V to ground. How does A compare with B?
    answer: 'A is 36 V above B'
    explain: |
      The voltage between two points is the difference of their voltages to ground, with the signs kept.
      V~AB~ = 24 V − (−12 V) = 36 V
    wrong:
      'A is 12 V above B': 'That ignores the minus sign; B is below ground, not above it.'
      'A is 36 V below B': 'The size is right, but A is the more positive point.'
      'A is 12 V below B': 'That drops the minus sign and also subtracts in the wrong order.'

  - id: 718
    stem: >-
      A resistor joins points X and Y in a DC circuit. You draw its current arrow
      from X to Y and apply Kirchhoff's laws correctly. The result is −2 A. What
      is the conventional current in the resistor?
    answer: '2 A, flowing from Y to X'
    explain: |
      The arrow you draw just sets which direction counts as positive.
      A negative result has the right size, and the real current runs against the arrow.
    wrong:
      '2 A, flowing from X to Y': 'That ignores the minus sign; a current along the arrow would come out as +2 A.'
      'Zero, as the branch is blocked': 'A resistor conducts both ways. The minus sign shows direction, not a lack of current.'
      'Unknown until solved again': 'There is no need to start again; a reversed arrow just gives +2 A.'

  - id: 719
    stem: >-
      A 115/230 V three-wire DC feeder has one heater from each outer wire to the
      neutral. The two heaters are exactly alike. The neutral comes loose at the
      source. What voltage does each heater get now?
    answer: '115 V'
    explain: |
      With equal loads the neutral carries no current, so losing it changes nothing at first.
      The heaters share 230 V equally in series. The fault shows as soon as the loads become unequal.
    wrong:
      '230 V': 'The heaters are in series across 230 V, so they must share it.'
      '0 V': 'There is still a path from one outer wire to the other through both heaters.'
      '57.5 V': 'That shares 115 V between them, but the outer wires are 230 V apart.'
