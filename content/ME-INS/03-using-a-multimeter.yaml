skill: Using a multimeter
problems:
  - stem: >-
      The circuit shown has no power. A helper puts an ohmmeter across R~1~ without
      disconnecting it. R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}. What does the meter read?
    figure: ohmmeter-in-circuit
    cases:
      301: { R1: 200 Ω, R2: 330 Ω, R3: 470 Ω }
      302: { R1: 600 Ω, R2: 180 Ω, R3: 220 Ω }
      303: { R1: 150 Ω, R2: 270 Ω, R3: 330 Ω }
    work:
      Rb: R2 + R3 | Ω
      answer: R1 * Rb / (R1 + Rb) | Ω
    explain: |
      An ohmmeter reads every path between its probes. To measure one part alone, disconnect one of its ends.
      Other path = R~2~ + R~3~ = {R2} + {R3} = {Rb}
      Reading = product ÷ sum = {R1} × {Rb} ÷ ({R1} + {Rb}) = {answer}
    wrong:
      R1: 'That is the reading with one end of R~1~ disconnected.'
      R1 + Rb: 'That adds all three in series, but the test current splits between two paths.'
      Rb: 'That is the other path alone; R~1~ carries test current too.'

  - id: 304
    stem: >-
      You short the good leads of an analog multimeter on the R × 1 range. The pointer
      swings but stops short of 0 Ω, even with the zero knob turned fully. What is the
      likely cause?
    answer: 'A weak battery'
    explain: |
      An ohmmeter drives its own current, and 0 Ω is the point of full-scale current.
      The R × 1 range draws the most, so a run-down battery shows there first.
    wrong:
      'A blown meter fuse': 'With an open fuse the pointer would not swing at all.'
      'An open meter coil': 'An open coil gives no movement on any range.'
      'Reversed test leads': 'Two leads shorted together act the same either way round.'

  - id: 305
    stem: >-
      A 230 V, 3 kW water heater element is removed for testing. An autoranging ohmmeter
      shows 0.2 Ω with its probes together, and "OL" across the two terminals of the
      element. What is the state of the element?
    answer: 'It has burned open'
    explain: |
      On the ohms function, OL means more resistance than the meter can show.
      A good element of this rating has about 18 Ω, so the path through this one is broken.
    wrong:
      'It is shorted inside': 'A short would read near zero, like the probes held together.'
      'It is in good order': 'A good element reads V² ÷ P, which is about 18 Ω.'
      'It is overloaded': 'OL means that the reading is beyond the range; it says nothing about load current.'

  - id: 306
    stem: >-
      A spare wire is disconnected at both ends and shares a long conduit with live
      wires. A digital meter reads 70 V from it to ground. On the low-impedance (LoZ)
      setting, the meter reads 0 V. What caused the 70 V?
    answer: 'Capacitance to the live wires'
    explain: |
      Wires that lie side by side form a small capacitor, which passes a tiny AC current.
      That is enough to show a "ghost" voltage on a 10 MΩ input. It collapses under the small load of a low-impedance tester.
    wrong:
      'Bare contact with a live wire': 'A real contact would hold its voltage under the load of the LoZ setting.'
      'Voltage drop along the spare wire': 'A voltage drop needs load current, and this wire carries none.'
      'A blown fuse in the meter': 'The fuses protect the current inputs and do not create a voltage reading.'

  - id: 307
    stem: >-
      A feeder supplies computers and LED drivers, which draw current in short pulses.
      Which kind of meter shows the current that decides how hot the wires get?
    answer: 'A true-rms AC meter'
    explain: |
      Heating depends on the rms value of a current, whatever its shape.
      A true-rms meter works this out from the actual wave. Simpler meters assume a sine wave and read low on pulses.
    wrong:
      'An averaging AC meter': 'It is scaled for a sine wave and reads too low on short pulses.'
      'A peak-holding AC meter': 'The peak lasts just an instant and is far above the heating value.'
      'A moving-coil DC meter': 'The positive and negative pulses cancel, so it shows about zero.'

  - id: 308
    stem: >-
      A multimeter reads volts and ohms correctly. You put it in series with a working
      24 V, 20 mA pilot lamp, using the right jack and range. The lamp stays dark and
      the meter shows zero. What is the likely cause?
    answer: 'The fuse in the meter has blown'
    explain: |
      The current jack has its own fuse, which the voltage input does not use.
      With that fuse open, the meter is a break in the circuit. Replace it with the exact type that the maker names.
    wrong:
      'The meter battery is weak': 'The load current passes through the shunt whatever the state of the battery.'
      'The test leads are reversed': 'The lamp would still light; at most, the sign of the reading would change.'
      'The meter shunt is shorted': 'The meter would show zero, but the lamp would light.'

  - id: 309
    stem: >-
      A helper checks a bolted joint in a dead 200 A feeder with the continuity beeper
      of a multimeter. It beeps. Why does this not prove that the joint is good?
    answer: 'The beeper sounds even through several ohms'
    explain: |
      A beeper shows that some path exists, usually anything below a few tens of ohms.
      A power joint needs far less than a thousandth of an ohm. Just 0.01 Ω would make 400 W of heat at 200 A.
    wrong:
      'The beeper sounds even across a small air gap': 'Its few volts cannot cross any air gap.'
      'A joint that passes DC may still block AC': 'A metal joint conducts DC and 60 Hz alike.'
      'A good joint would keep the beeper silent': 'The beeper sounds on low resistance, so a good joint beeps too.'

  - id: 310
    stem: >-
      A helper measures a good 1 MΩ resistor. He presses one metal probe tip to each end
      with his bare fingers. How is the reading affected?
    answer: 'It is low, because his body is in parallel'
    explain: |
      The test current flows from hand to hand as well as through the resistor.
      A second path lowers the reading. The error is large when the part has as much resistance as the body, or more.
    wrong:
      'It is high, because his body is in parallel': 'A parallel path lowers resistance; it cannot raise it.'
      'It is low, because his body is in series': 'The probes touch the resistor directly, so his body is a second path beside it.'
      'It is high, because his body is in series': 'His body would be in series if the current had to cross it to reach the resistor.'

  - id: 311
    stem: >-
      The lights of a shop dim for a second or two, a few times a day. You can leave a
      multimeter safely connected but cannot watch it. Which function will catch how far
      the voltage falls?
    answer: 'MIN/MAX'
    explain: |
      In MIN/MAX mode the meter keeps measuring and stores its lowest and highest readings.
      The stored minimum shows the depth of a dip that happened while you were away.
    wrong:
      'Data HOLD': 'HOLD freezes the reading of the moment when you press it.'
      'Relative (REL)': 'REL subtracts a stored value from the live reading but keeps no record.'
      'Auto RANGE': 'Autoranging picks the range for the present reading and stores nothing.'

  - id: 313
    stem: >-
      An unmarked AC control circuit may be 24 V, 115 V, 230 V or 460 V. Your analog
      meter has 50 V, 250 V and 1000 V ranges. How do you get a good reading without
      harming the meter?
    answer: 'Start on 1000 V, then step down as far as the reading allows'
    explain: |
      The highest range is safe for any of these voltages and gives a rough value.
      Then lift the probes and change to the lowest range above that value, where the meter is most exact.
    wrong:
      'Start on 50 V, then step up if the pointer hits the stop': 'Up to nine times the range could be applied, which can bend the pointer or burn the meter.'
      'Start on 250 V, then step up or down as needed': 'If the circuit is 460 V, the meter is overloaded at the first touch.'
      'Start on 1000 V, then stay there for the best accuracy': 'At 24 V the pointer would barely move, and the error could be as large as the reading.'
