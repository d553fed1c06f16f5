skill: Ohm's law
problems:
  - stem: >-
      A DC relay coil measures {R}. What steady current does it draw from a {V}
      supply?
    cases:
      301: { R: 1.6 kΩ, V: 24 V }
      302: { R: 2.5 kΩ, V: 48 V }
      303: { R: 8.8 kΩ, V: 110 V }
    work:
      Ro: R | Ω
      I: V / Ro | A
      answer: I | mA
    explain: |
      By Ohm's law, the current in amperes is the volts divided by the ohms.
      R = {R} × 1000 = {Ro}
      I = V ÷ R = {V} ÷ {Ro} = {I}
      In milliamperes, I = {I} × 1000 = {answer}
    wrong:
      bare(V * R): 'That multiplies the volts by the kilohms instead of dividing.'
      bare(Ro / V): 'That divides the ohms by the volts, which is upside down.'
      bare(V / (R * 100) * 1000): 'That takes one kilohm as 100 Ω instead of 1000 Ω.'

  - stem: >-
      A bolted busbar joint carries {I} DC. The voltage across the joint is {V}.
      What is the resistance of the joint in microhms?
    cases:
      304: { I: 200 A, V: 9 mV }
      305: { I: 150 A, V: 12 mV }
      306: { I: 250 A, V: 15 mV }
    work:
      R: V / I | mΩ
      answer: R | μΩ
    explain: |
      The resistance of any part is the voltage across it divided by the current through it.
      Millivolts divided by amperes gives milliohms: R = V ÷ I = {V} ÷ {I} = {R}
      In microhms, R = {R} × 1000 = {answer}
    wrong:
      bare(V / I): 'That is the number of milliohms, not yet changed to microhms.'
      bare(I / V): 'That divides the amperes by the millivolts, which is upside down.'
      bare(V * I): 'That multiplies the two, which gives the heat in milliwatts.'

  - stem: >-
      A pressure transmitter sends {I} DC through a {R} resistor at a controller
      input. What voltage is across the resistor?
    cases:
      307: { I: 12 mA, R: 250 Ω }
      308: { I: 16 mA, R: 500 Ω }
      309: { I: 18 mA, R: 250 Ω }
    work:
      Ia: I | A
      answer: Ia * R | V
    explain: |
      By Ohm's law, the voltage is the current in amperes times the resistance in ohms.
      I = {I} ÷ 1000 = {Ia}
      V = I × R = {Ia} × {R} = {answer}
    wrong:
      bare(R / I): 'That divides the ohms by the milliamperes instead of multiplying.'
      bare(I / 100 * R): 'That divides the milliamperes by 100 instead of by 1000.'
      bare(Ia^2 * R): 'That is I²R, the power in watts.'

  - stem: >-
      A heating element draws {I1} at {V1}. The supply falls to {V2}. If the
      resistance stays the same, what current flows now?
    cases:
      310: { I1: 10 A, V1: 230 V, V2: 207 V }
      311: { I1: 8 A, V1: 240 V, V2: 210 V }
      312: { I1: 5.5 A, V1: 220 V, V2: 190 V }
    work:
      R: V1 / I1 | Ω
      answer: V2 / R | A
    explain: |
      With a fixed resistance, the current rises and falls in step with the voltage.
      R = V~1~ ÷ I~1~ = {V1} ÷ {I1} = {R}
      I~2~ = V~2~ ÷ R = {V2} ÷ {R} = {answer}
    wrong:
      I1 * V1 / V2: 'That keeps the power the same, but it is the resistance that stays fixed.'
      I1 * (V2 / V1)^2: 'That squares the voltage ratio, which is the rule for power.'
      I1: 'That is the old current; a lower voltage pushes less current through the same resistance.'

  - stem: >-
      A worker with wet hands touches a wire at {V} to ground. The current passes
      through the hand contact ({Rh}), then the body ({Rb}), then wet shoes to
      ground ({Rs}). What current flows through the worker?
    cases:
      313: { V: 230 V, Rh: 1000 Ω, Rb: 500 Ω, Rs: 3500 Ω }
      314: { V: 230 V, Rh: 800 Ω, Rb: 500 Ω, Rs: 1200 Ω }
      315: { V: 240 V, Rh: 1400 Ω, Rb: 600 Ω, Rs: 2000 Ω }
    work:
      R: Rh + Rb + Rs | Ω
      I: V / R | A
      answer: I | mA
    explain: |
      The voltage drives current through the whole path, so use the resistance of the whole path.
      R = {Rh} + {Rb} + {Rs} = {R}
      I = V ÷ R = {V} ÷ {R} = {I}
      In milliamperes, I = {I} × 1000 = {answer}
      A current of this size through the chest can kill.
    wrong:
      V / Rb: 'That uses the body alone and leaves out the hand contact and the shoes.'
      V / (Rh + Rb): 'That leaves out the shoes, which are part of the same path.'
      V / parallel(Rh, Rb, Rs): 'That treats the three resistances as parallel paths.'

  - stem: >-
      A DC brake coil runs on a fixed voltage. It draws {I1} when cold. After an
      hour, its resistance is {k} higher. What current does it draw then?
    cases:
      316: { I1: 2.2 A, k: 25% }
      317: { I1: 1.6 A, k: 20% }
      318: { I1: 3.4 A, k: 30% }
    work:
      f: 1 + k
      kd: k
      answer: I1 / f | A | 2dp
    explain: |
      At a fixed voltage, current is inversely proportional to resistance.
      R~hot~ ÷ R~cold~ = 1 + {kd} = {f}
      I~hot~ = I~cold~ ÷ {f} = {I1} ÷ {f} = {answer}
    wrong:
      I1 * (1 - k): 'That takes {k} off the current; it must be divided by {f} instead.'
      I1 * f: 'That raises the current, but more resistance means less current.'
      I1: 'A fixed voltage does not keep the current fixed when the resistance changes.'

  - id: 319
    stem: >-
      The voltage on a load bank is doubled, and its resistance is switched to
      half the old value. What happens to the current?
    answer: 'It becomes four times as large'
    explain: |
      I = V ÷ R. Doubling the voltage doubles the current.
      Halving the resistance doubles it again, and 2 × 2 = 4.
    wrong:
      'It stays the same as before': 'The changes would cancel only if the resistance were doubled too.'
      'It becomes twice as large': 'That counts just one of the two changes.'
      'It becomes eight times as large': 'That is the change in power, V² ÷ R.'

  - id: 320
    stem: >-
      The voltage across a wire-wound resistor is raised from 12 V to 24 V. Its
      temperature does not change. What happens to its resistance?
    answer: 'It stays the same'
    explain: |
      Resistance is set by the material, length, area and temperature of the wire.
      Twice the voltage drives twice the current, so V ÷ I gives the same value.
    wrong:
      'It rises to double': 'It is the current that doubles.'
      'It falls to one half': 'The current rises because of the higher voltage, not because resistance falls.'
      'It rises to four times': 'It is the power that becomes four times as large.'

  - id: 321
    stem: >-
      The graph shows current against voltage for two heating elements, A and B.
      What does it tell you about their resistances?
    figure: current-voltage-graph
    answer: 'Each is constant, and B is higher'
    explain: |
      A straight line through zero means that V ÷ I is the same at every point.
      At any one voltage B passes less current than A, so B has more resistance.
    wrong:
      'Each is constant, and A is higher': 'The steeper line shows more current per volt, which means less resistance.'
      'Each rises with voltage, and B is higher': 'A rising resistance would make the lines bend toward the voltage axis.'
      'Each rises with voltage, and A is higher': 'That reads the height of each line as resistance, but the height is current.'

  - id: 322
    stem: >-
      A bird stands with both feet on one bare live wire and touches nothing
      else. Why is it not harmed?
    answer: 'There is almost no voltage between its feet'
    explain: |
      Current through a body depends on the voltage across it.
      A few centimeters of wire drop almost no voltage. Touching a second wire or a grounded part would put a high voltage across the bird.
    wrong:
      'The skin of its feet can block the full line voltage': 'Birds are killed when they bridge two wires, so their skin does not protect them.'
      'The wire has almost no voltage to the ground': 'The wire is at full voltage to ground; the bird just has no path to ground.'
      'Its body has much less resistance than the wire': 'Its body has far more resistance than the short piece of wire between its feet.'
