skill: Transistors and thyristors
problems:
  - stem: >-
      A power transistor in a DC regulator has a current gain β of {b}. Its base
      current is {IB}, and it is not saturated. What is its emitter current?
    cases:
      701: { b: 25, IB: 12.5 mA }
      702: { b: 30, IB: 16.5 mA }
      703: { b: 20, IB: 60 mA }
    work:
      IC: b * IB | mA
      answer: IC + IB | mA
    explain: |
      The base current controls a collector current β times as large. Both currents pass through the emitter.
      I~C~ = β × I~B~ = {b} × {IB} = {IC}
      I~E~ = I~C~ + I~B~ = {IC} + {IB} = {answer}
    wrong:
      IC: 'That is the collector current, without the base current.'
      IC - IB: 'That subtracts the base current instead of adding it.'
      IB / b + IB: 'That divides the base current by β to get the collector current, instead of multiplying.'

  - id: 707
    stem: >-
      In the circuit shown, current keeps flowing in relay coil K even when the
      input is held at 0 V. Which fault explains this?
    figure: transistor-switch
    answer: 'Q is shorted from collector to emitter'
    explain: |
      With no base current, a good NPN transistor is cut off and acts as an open switch.
      If coil current still flows, it has a path that the base no longer controls.
    wrong:
      'Q is open between its base and its emitter': 'Then Q could not turn on, and the coil would stay off.'
      'The base resistor R has burned open': 'With no base current, Q would stay off.'
      'Coil K has several of its turns shorted': 'The coil would still need Q to complete its circuit.'

  - id: 708
    stem: >-
      You test a good bipolar transistor on the diode range of a digital meter.
      With the red (+) lead on pin 2, it reads about 0.65 V to pin 1 and to pin 3.
      All other tests read open. What have you found?
    answer: 'An NPN type, with pin 2 as its base'
    explain: |
      A bipolar transistor tests like two diodes that meet at the base.
      A junction conducts when its P side is positive. So pin 2 is a P-type base between two N regions.
    wrong:
      'A PNP type, with pin 2 as its base': 'A PNP type conducts with the black lead on its base.'
      'An NPN type, with pin 2 as its emitter': 'The emitter has a junction with the base but none with the collector.'
      'A PNP type, with pin 2 as its emitter': 'From a PNP emitter, the red lead would give a reading to the base alone.'

  - id: 709
    stem: >-
      Spare power MOSFETs come with their pins pushed into black conductive foam.
      What does the foam prevent?
    answer: 'Static charge puncturing the gate oxide'
    explain: |
      The gate of a MOSFET is insulated by a very thin oxide layer. Static from a hand can punch through it.
      The foam keeps all the pins at the same voltage.
    wrong:
      'Damp air corroding the tinned pins': 'Open foam does not keep moisture out.'
      'Stray fields magnetizing the chip': 'Silicon is not magnetic, and foam is no magnetic shield.'
      'Stored charge leaking from the gate': 'The foam is there to drain charge away, not to keep it.'

  - id: 710
    stem: >-
      In the DC circuit shown, the lamp current is well above the holding current
      of the SCR. Button PB is pressed and released, and later pressed and released
      again. What does the lamp do?
    figure: scr-lamp
    answer: 'It lights at the first press and stays on'
    explain: |
      A short gate current turns an SCR on. It then latches, and the gate has no more control.
      It stays on until its anode current falls below the holding value.
    wrong:
      'It lights just while the button is held down': 'A transistor would do that, but an SCR latches.'
      'It lights at one press and goes off at the next': 'A second gate pulse cannot turn an SCR off.'
      'It gives one short flash at each press': 'On steady DC the current has no zero point at which the SCR could turn off.'

  - id: 711
    stem: >-
      The symbol shown is on the diagram of an AC heater controller. Terminal G
      receives the control signal. Which pair of parts could do the same job?
    figure: triac-symbol
    answer: 'Two SCRs in parallel, facing opposite ways'
    explain: |
      The symbol is a triac. Once its gate fires it, it conducts in either direction.
      An SCR conducts one way, so one is needed for each half cycle.
    wrong:
      'Two SCRs in series, facing the same way': 'They could pass just one half of each cycle.'
      'Two diodes in parallel, facing opposite ways': 'They pass both half cycles, but they have no gate to control them.'
      'Two diodes in series, facing the same way': 'They act as one half-wave rectifier, with no control.'

  - id: 712
    stem: >-
      A triac wall dimmer is turned down, and its filament lamp gets dimmer. The
      dimmer itself stays fairly cool. How does it cut the power?
    answer: 'It turns on later in each half cycle'
    explain: |
      The triac blocks for the first part of each half cycle, then conducts until the current reaches zero.
      It is either off or fully on, so it wastes little power.
    wrong:
      'It adds more resistance in series': 'A series resistor would get very hot.'
      'It lowers the frequency at the lamp': 'The lamp still gets 120 pulses each second; they are just shorter.'
      'It steps the whole sine wave down': 'A variable transformer does that. A triac cuts pieces out of the wave.'

  - id: 713
    stem: >-
      A good solid-state relay on 230 V AC is off, and its heater is unplugged. A
      digital voltmeter still shows almost 230 V at the heater outlet. What is the
      reason?
    answer: 'The relay leaks a little current when off'
    explain: |
      A solid-state relay has no air gap. Its semiconductor and snubber pass a small current that can still shock.
      Before any work, open the disconnect, lock it out and test for voltage.
    wrong:
      'The contacts inside the relay have welded': 'A solid-state relay has no moving contacts.'
      'The control input feeds the relay output': 'The input is isolated from the output, usually by an optocoupler.'
      'The outlet wires have stored the AC voltage': 'Stored charge gives a fading DC voltage, not a steady AC one.'

  - id: 714
    stem: >-
      Each input of a programmable controller passes through an optocoupler, which
      is an LED facing a phototransistor. What is its main purpose?
    answer: 'To isolate the field wiring from the logic'
    explain: |
      The signal crosses an insulating gap as light, with no electrical connection.
      Surges and ground voltages on the field wires are kept out of the low-voltage circuits.
    wrong:
      'To show the electrician which input is on': 'Its LED is sealed inside. A separate lamp shows the state of the input.'
      'To hold the signal during a power failure': 'It has no memory; its output stops when its LED goes dark.'
      'To supply power to the field sensors': 'It passes a signal, and the sensors need their own supply.'
