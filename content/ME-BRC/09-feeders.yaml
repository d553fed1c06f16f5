skill: Feeders
problems:
  - id: 901
    stem: >-
      In the one-line diagram shown, the panel holds the last breaker ahead of
      the heater. Which run of wires is sized by the rules for feeders?
    figure: supply-one-line
    answer: 'Run 3'
    explain: |
      A feeder lies between the service equipment and the last overcurrent device of a branch circuit.
      It carries the load of many circuits, so it is sized from their combined demand.
    wrong:
      'Run 1': 'These are service conductors, on the utility side of the meter.'
      'Run 2': 'These are still service conductors, because they are ahead of the service disconnect.'
      'Run 4': 'This is a branch circuit, because it comes after the last breaker.'
    source: 'Based on NEC Article 100'

  - stem: |-
      A {V} single-phase feeder supplies {Sc} of continuous load (counted at 125%) and {Sn} of noncontinuous load. With 75 °C terminals and no derating, what is the smallest THW copper wire?
      Ampacity by size in mm²: 8.0 (50 A), 14 (65 A), 22 (85 A), 30 (100 A), 38 (115 A), 50 (140 A), 60 (155 A).
    const: { V: 230 V }
    cases:
      902: { Sc: 11600 VA, Sn: 10200 VA }
      903: { Sc: 8400 VA, Sn: 10700 VA }
      904: { Sc: 12400 VA, Sn: 13800 VA }
    work:
      S: 1.25 * Sc + Sn | VA
      I: S / V | A
      answer: conductor(I, 75) | mm² | size
      Aw: ampacity(answer, 75) | A
    explain: |
      Hours of load heat the terminals, so a feeder is sized for 125% of its continuous load plus the rest.
      Load = (1.25 × {Sc}) + {Sn} = {S}
      I = {S} ÷ {V} = {I}
      The first size that carries {I} is {answer}, rated {Aw}.
    wrong:
      conductor((Sc + Sn) / V, 75): 'That counts the continuous load at 100%.'
      conductor(1.25 * (Sc + Sn) / V, 75): 'That counts the noncontinuous load at 125% too.'
      conductor(1.25 * Sc / V, 75): 'That leaves out the noncontinuous load.'
    source: 'PEC 2017, Articles 2.15 and 3.10'

  - stem: >-
      A {V}/{Vn} four-wire feeder supplies a balanced three-phase oven of {P3}. It
      also supplies one {P1} heater, connected from line A to the neutral. Both
      have unity power factor. What current flows in line A?
    const: { V: 400 V, Vn: 230 V }
    cases:
      905: { P3: 24000 W, P1: 5000 W }
      906: { P3: 36000 W, P1: 7500 W }
      907: { P3: 15000 W, P1: 3500 W }
    work:
      I3: P3 / (sqrt(3) * V) | A
      I1: P1 / Vn | A
      answer: I3 + I1 | A | 1dp
    explain: |
      A feeder is sized for its busiest line. Line A carries the oven current and all of the heater current.
      Oven = P ÷ (√3 × V) = {P3} ÷ (√3 × {V}) = {I3}
      Heater = {P1} ÷ {Vn} = {I1}
      I~A~ = {I3} + {I1} = {answer}
    wrong:
      (P3 + P1) / (sqrt(3) * V): 'That spreads the heater over three lines, but it is all on line A.'
      I3 + P1 / V: 'That takes the heater at {V}, but it is connected across {Vn}.'
      I3: 'That is the current in line B or line C, which feed the oven alone.'

  - stem: >-
      The {V} three-phase riser shown feeds three panels. Their calculated loads
      are A = {A}, B = {B} and C = {C}, all balanced and at the same power
      factor. What is the load current at point X?
    figure: riser-with-three-panels
    cases:
      908: { V: 230 V, A: 30 kVA, B: 22 kVA, C: 35 kVA }
      909: { V: 400 V, A: 45 kVA, B: 54 kVA, C: 38 kVA }
      910: { V: 230 V, A: 42 kVA, B: 18 kVA, C: 15 kVA }
    work:
      S: B + C | kVA
      Sv: S | VA
      answer: Sv / (sqrt(3) * V) | A | 1dp
    explain: |
      Each part of a riser carries the loads that lie beyond it. Panel A is tapped off before point X.
      Load at X = B + C = {B} + {C} = {S} = {Sv}
      I = S ÷ (√3 × V) = {Sv} ÷ (√3 × {V}) = {answer}
    wrong:
      (A + S) / (sqrt(3) * V): 'That includes panel A, whose current leaves the riser below X.'
      B / (sqrt(3) * V): 'That leaves out panel C, whose current also passes X.'
      S / V: 'That leaves out √3, as if the riser were single-phase.'

  - id: 914
    stem: >-
      A feeder in PVC conduit will supply a 400/230 V subpanel in the same
      building. The subpanel feeds three-phase motors and 230 V lights, all with
      metal cases. Which wires must the feeder have?
    answer: 'Three lines, a neutral and a grounding wire'
    explain: |
      The 230 V lights need the neutral to carry their load current.
      The metal cases need a separate path for fault current, and PVC conduit cannot provide one.
    wrong:
      'Three lines and a neutral bonded to the subpanel': 'The metal cases would become live if that neutral ever opened.'
      'Three lines and a neutral, with a local ground rod': 'The earth has too much resistance to trip a breaker on a fault.'
      'Three lines and a full-size grounding wire': 'The 230 V lights would have no neutral for their current.'
    source: 'Based on NEC Article 215'

  - id: 915
    stem: >-
      A 400 A four-wire feeder supplies mostly three-phase motors. Its neutral
      load is just 10 A. Why must the neutral still be at least as large as the
      equipment grounding wire?
    answer: 'It must survive a line-to-neutral short circuit'
    explain: |
      A short from a line to the neutral sends a very large current through the neutral.
      A wire sized for 10 A could burn open before the 400 A breaker trips.
    wrong:
      'It must carry the starting current of the motors': 'Three-phase motors draw their starting current through the lines.'
      'It must take over the load if one line opens': 'The motors are not connected to the neutral, so it cannot replace a line.'
      'It must share current with the grounding wire': 'The grounding wire carries no current in normal use.'
    source: 'Based on NEC Article 215'
