skill: Resistance and DC null methods
problems:
  - stem: >-
      In the Murray loop test shown, a cable {L} long has one grounded core,
      looped at the far end to an identical sound core. The bridge balances with
      P = {P} and Q = {Q}. How far is the fault from the test end?
    figure: murray-loop
    cases:
      401: { L: 1800 m, P: 100 Ω, Q: 27 Ω }
      402: { L: 2500 m, P: 1000 Ω, Q: 185 Ω }
      403: { L: 640 m, P: 100 Ω, Q: 43 Ω }
    work:
      Lp: 2 * L | m
      answer: Lp * Q / (P + Q) | m
    explain: |
      The fault splits the loop into two bridge arms with resistances proportional to length, so Q/P = x/(2L − x).
      Loop length = 2L = 2 × {L} = {Lp}
      x = 2LQ / (P + Q) = {Lp} × {Q} / ({P} + {Q}) = {answer}
    wrong:
      L * Q / (P + Q): 'That uses the length of the cable instead of the loop, out and back.'
      Lp * Q / P: 'That sets Q/P equal to x/2L, but the other arm is 2L − x.'
      L * (P - Q) / (P + Q): 'That is the distance from the far end.'

  - stem: >-
      The Varley loop test shown is made on a pilot cable {L} long. Each core has
      a resistance of {r}. The bridge balances with A = {A}, B = {B} and R = {R}.
      How far is the ground fault from the test end?
    figure: varley-loop
    cases:
      404: { L: 12 km, r: 7.4 Ω/km, A: 100 Ω, B: 1000 Ω, R: 1025 Ω }
      405: { L: 8 km, r: 12.1 Ω/km, A: 250 Ω, B: 1000 Ω, R: 482 Ω }
      406: { L: 15 km, r: 4.6 Ω/km, A: 100 Ω, B: 900 Ω, R: 716 Ω }
    work:
      RL: 2 * L * r | Ω
      Rx: (B * RL - A * R) / (A + B) | Ω | 6sf
      answer: Rx / r | km
    explain: |
      With R~x~ the resistance of the faulty core up to the fault, balance gives A/B = (R~L~ − R~x~)/(R + R~x~).
      Loop resistance R~L~ = 2 × {L} × {r} = {RL}
      R~x~ = (BR~L~ − AR) / (A + B) = ({B} × {RL} − {A} × {R}) / ({A} + {B}) = {Rx}
      x = R~x~ / r = {Rx} / ({r}) = {answer}
    wrong:
      Rx / (2 * r): 'That divides by the resistance of both cores, but R~x~ lies in one.'
      L - Rx / r: 'That is the distance from the far end.'
      (RL - A * R / B) / r: 'That leaves R~x~ out of the arm that holds R.'

  - stem: >-
      A slide-wire potentiometer balances a {Es} standard cell at {l1}. An unknown
      voltage is applied across {R1} and {R2} in series, and the drop across the
      {R2} resistor balances at {l2}. What is the unknown voltage?
    const: { Es: 1.0186 V }
    cases:
      407: { l1: 58.4 cm, l2: 72.5 cm, R1: 9500 Ω, R2: 500 Ω }
      408: { l1: 62.0 cm, l2: 81.3 cm, R1: 1800 Ω, R2: 200 Ω }
      409: { l1: 45.2 cm, l2: 86.4 cm, R1: 9600 Ω, R2: 400 Ω }
    work:
      V2: Es * l2 / l1 | V | 6sf
      answer: V2 * (R1 + R2) / R2 | V
    explain: |
      Balanced voltages are proportional to the lengths of wire. No current is drawn at balance, so the divider is unloaded.
      V~2~ = E~s~l~2~ / l~1~ = {Es} × {l2} / {l1} = {V2}
      V = V~2~(R~1~ + R~2~) / R~2~ = {V2} × ({R1} + {R2}) / {R2} = {answer}
    wrong:
      V2 * R1 / R2: 'That is the drop across the {R1} resistor alone.'
      Es * l1 / l2 * (R1 + R2) / R2: 'That inverts the ratio of the lengths.'
      V2: 'That is the voltage at the tap, before the divider ratio is applied.'

  - stem: >-
      A {Rv} voltmeter directly across an unknown resistor reads {V}. A {Ra}
      milliammeter in the line feeding both reads {I}. What is the true
      resistance?
    cases:
      410: { Rv: 20 kΩ, V: 46 V, Ra: 50 Ω, I: 12.4 mA }
      411: { Rv: 10 kΩ, V: 8.6 V, Ra: 40 Ω, I: 4.7 mA }
      412: { Rv: 30 kΩ, V: 27 V, Ra: 75 Ω, I: 4.6 mA }
    work:
      Iv: V / Rv | mA
      answer: V / (I - Iv) | kΩ
    explain: |
      In this connection the voltage is right, but the ammeter also carries the voltmeter's current.
      I~V~ = V / R~V~ = {V} / {Rv} = {Iv}
      R = V / (I − I~V~) = {V} / ({I} − {Iv}) = {answer}
    wrong:
      V / I: 'That is the resistor and the voltmeter in parallel.'
      V / I - Ra: 'That correction applies when the voltmeter spans the ammeter as well.'
      V / (I + Iv): 'That adds the voltmeter current, which the ammeter reading already includes.'

  - stem: >-
      A ground rod X and two test rods Y and Z are far apart. The resistance
      through the earth measures {Rxy} from X to Y, {Rxz} from X to Z and {Ryz}
      from Y to Z. What is the ground resistance of X?
    cases:
      413: { Rxy: 34 Ω, Rxz: 40 Ω, Ryz: 52 Ω }
      414: { Rxy: 22 Ω, Rxz: 26 Ω, Ryz: 30 Ω }
      415: { Rxy: 47 Ω, Rxz: 55 Ω, Ryz: 66 Ω }
    work:
      answer: (Rxy + Rxz - Ryz) / 2 | Ω
    explain: |
      Each reading is two rod resistances in series. Adding the two that contain X and subtracting the third leaves X twice.
      R~X~ = (R~XY~ + R~XZ~ − R~YZ~) / 2 = ({Rxy} + {Rxz} − {Ryz}) / 2 = {answer}
    wrong:
      Rxy + Rxz - Ryz: 'That is 2R~X~, since X appears in both of the readings added.'
      (Rxy + Rxz) / 2: 'That averages two readings without removing the test rods.'
      (Rxy + Rxz + Ryz) / 6: 'That is the mean resistance of the three rods.'

  - id: 416
    stem: >-
      A Kelvin double bridge measures a 200 μΩ shunt. Why is its second pair of
      ratio arms set to the same ratio as the main pair?
    answer: 'To cancel the resistance of the link between unknown and standard'
    explain: |
      The heavy link joining the two low resistances can have as much resistance as the unknown.
      The inner arms split its drop in the bridge ratio, so it vanishes from the balance equation.
    wrong:
      'To cancel the thermal emfs at the terminals of the unknown': 'Those are removed by reversing the current and averaging.'
      'To cancel the internal resistance of the high-current supply': 'The supply resistance does not enter the balance of any bridge.'
      'To cancel the change of the standard with temperature': 'Ratio arms cannot do that; the standard is made of a stable alloy.'

  - id: 417
    stem: >-
      In an insulation test from the core of a cable to its sheath, a bare wire
      wrapped around the exposed insulation is connected to the tester's guard
      terminal. What does this do?
    answer: 'Surface leakage bypasses the meter, so the resistance reads higher'
    explain: |
      The guard is held near the potential of the core and supplies the current that creeps over dirt and moisture.
      That current is not measured, which leaves just the current through the body of the insulation.
    wrong:
      'Surface leakage bypasses the meter, so the resistance reads lower': 'Less measured current at the same voltage means more resistance.'
      'Internal leakage bypasses the meter, so the resistance reads higher': 'Current through the body of the insulation is what the test is meant to measure.'
      'Internal leakage bypasses the meter, so the resistance reads lower': 'A wire on the surface cannot intercept current inside the insulation.'

  - id: 418
    stem: >-
      A precise Wheatstone bridge measurement is repeated with the battery
      reversed, and the two results are averaged. Which error does this remove?
    answer: 'Thermoelectric emfs'
    explain: |
      Junctions of unlike metals at different temperatures add small DC voltages whose polarity is independent of the battery.
      They shift the two balances in opposite directions and cancel in the mean.
    wrong:
      'Resistance of the leads': 'The leads add the same resistance for either direction of current.'
      'Self-heating of the arms': 'I²R heating is the same for both polarities.'
      'Ratio-arm tolerance': 'A wrong ratio scales both results alike.'

  - id: 419
    stem: >-
      Why is the reading of a hand-cranked, crossed-coil megohmmeter on a fixed
      resistor nearly independent of the generated voltage?
    answer: 'Its pointer follows the ratio of two currents from one source'
    explain: |
      One coil carries a current set by the voltage, and the other the current through the unknown. There is no control spring.
      A change of voltage scales both opposing torques alike, so they balance at the same angle.
    wrong:
      'Its control spring stiffens as the generated voltage rises': 'The movement has no control spring, which is why the idle pointer rests anywhere.'
      'Its iron core saturates well below the rated test voltage': 'The field comes from a permanent magnet, and each torque stays proportional to its current.'
      'Its series resistor holds the test current at a constant value': 'The test current varies with both the voltage and the unknown.'
