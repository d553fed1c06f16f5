skill: Overload relays and motor protection
problems:
  - id: 301
    stem: >-
      The thermal overload relay of a magnetic starter trips. How does it stop
      the motor?
    answer: 'Its contact opens the circuit of the coil'
    explain: |
      The heaters in the motor lines only sense the current. Their heat trips one small, normally closed contact.
      That contact drops out the contactor, and the contactor breaks the motor current.
    wrong:
      'Its heaters melt and open the lines': 'Heaters are not fuses; they stay whole when the relay trips.'
      'Its contact shorts out the coil': 'That would short-circuit the control supply.'
      'Its lever trips the breaker': 'The branch breaker is a separate device and stays closed.'

  - id: 302
    stem: >-
      A starter has a correctly set thermal overload relay. Why does the
      circuit still need fuses or a breaker?
    answer: 'The relay is too slow for a short circuit'
    explain: |
      An overload relay waits on purpose, so that the motor can start.
      A short circuit would destroy the heaters and wires in that time, and its current is more than the contactor can break.
    wrong:
      'The relay does not sense a stalled rotor': 'A stalled motor draws about six times its rated current, which trips the relay in seconds.'
      'The relay misses small, lasting overloads': 'Those are what the relay is made for; the larger fuses would miss them.'
      'The relay stops sensing once the motor is at speed': 'Its heaters carry the motor current the whole time.'

  - id: 303
    stem: >-
      A large fan takes 12 seconds to start, at about six times full-load
      current. Its motor is built for this. The correctly set Class 10 overload
      relay trips during each start. What is the proper cure?
    answer: 'Fit a Class 20 relay at the same setting'
    explain: |
      The class number is the longest time, in seconds, that the relay takes to trip at about locked-rotor current.
      A higher class allows a longer start and still guards against small, lasting overloads.
    wrong:
      'Fit a Class 5 relay at the same setting': 'A lower class trips even sooner.'
      'Turn the dial up until the relay holds': 'The motor would lose its protection against running overloads.'
      'Fit larger fuses ahead of the starter': 'The fuses are not what opens, and they do not change the relay.'

  - id: 304
    stem: >-
      A melting-alloy overload relay has just tripped. The operator presses
      RESET at once, but it does not latch. Why?
    answer: 'The solder has not hardened yet'
    explain: |
      In this relay, solder holds a ratchet wheel still. An overload melts the solder and lets the wheel turn.
      The relay can latch again only after it cools. Use that time to look for the cause of the trip.
    wrong:
      'The solder must be renewed after a trip': 'The solder stays in its pot and is used again and again.'
      'The heaters have burned open': 'A normal trip does not harm the heaters.'
      'The bimetal strip is still bent over': 'A melting-alloy relay has no bimetal strip.'

  - id: 305
    stem: >-
      A deep-well motor sits in cool water, but its starter is in the sun. The
      bimetal overload relay trips on hot afternoons, although the motor
      current is normal. Which change cures this and keeps the motor protected?
    answer: 'An ambient-compensated relay'
    explain: |
      A plain bimetal strip bends with the heat of the air as well as the heat of the current.
      A compensated relay has an extra strip that cancels the effect of the air, so it trips at nearly the same current all day.
    wrong:
      'Heaters that are two sizes larger': 'The motor would be poorly protected whenever the starter is cool.'
      'A relay with automatic reset': 'It would still trip, and then restart the pump again and again.'
      'A larger branch breaker': 'The breaker is not the device that trips.'

  - id: 306
    stem: >-
      Lint often blocks the cooling fins of a motor. The motor then overheats
      while drawing its normal current. Which device protects it against this?
    answer: 'A thermistor relay with winding sensors'
    explain: |
      Most motor protection judges the temperature from the current, so it cannot notice a loss of cooling.
      Thermistors buried in the winding sense the real temperature, whatever the cause of the heat.
    wrong:
      'A bimetal overload relay in the starter': 'It responds to the line current, which is normal here.'
      'A set of time-delay fuses sized closely': 'Fuses open only on too much current.'
      'A phase-failure relay on the supply': 'It watches the supply, which is healthy here.'

  - stem: >-
      A {V} motor with a nameplate current of {I} has a wye-delta starter. The
      overload relay is inside the delta, in series with the windings. Its dial
      must be set to the current that it carries at full load. What is the
      setting?
    cases:
      307: { V: 230 V, I: 53 A }
      308: { V: 400 V, I: 41 A }
      309: { V: 460 V, I: 88 A }
    work:
      answer: I / sqrt(3) | A | 1dp
    explain: |
      The nameplate gives the line current. In delta, each winding carries the line current divided by √3, or about 58%.
      I~relay~ = I~line~ ÷ √3 = {I} ÷ √3 = {answer}
    wrong:
      I: 'That is the line current, which suits a relay placed ahead of the delta.'
      I / 3: 'One third is the ratio of the starting currents, not of winding current to line current.'
      I * sqrt(3): 'That multiplies by √3, but a delta winding carries less than the line does.'

  - stem: >-
      A large motor has a full-load current of {I}. Its overload relay is fed by
      current transformers rated {Ip} to {Is}, one in each line. What current
      flows in each relay element when the motor draws {k} of its full-load
      current?
    const: { Is: 5 A }
    cases:
      310: { I: 240 A, Ip: 400 A, k: 120% }
      311: { I: 192 A, Ip: 300 A, k: 115% }
      312: { I: 360 A, Ip: 500 A, k: 125% }
    work:
      kd: k
      Im: kd * I | A
      N: Ip / Is
      answer: Im / N | A | 2dp
    explain: |
      Current transformers let a small relay watch a large motor. The relay gets the line current divided by their ratio.
      I~line~ = {k} of {I} = {kd} × {I} = {Im}
      Ratio = {Ip} ÷ {Is} = {N}
      I~relay~ = I~line~ ÷ ratio = {Im} ÷ {N} = {answer}
    wrong:
      I / N: 'That is the relay current at full load, without the overload.'
      k * Is: 'That assumes {Is} at motor full load, but the secondary gives {Is} only at {Ip}.'
      bare(Im / Ip): 'That divides by the primary rating instead of by the ratio of {N}.'

  - id: 313
    stem: >-
      A screw compressor is ruined if it runs backward. Line crews sometimes
      reconnect its three-phase supply after storms. Which device keeps it from
      starting the wrong way?
    answer: 'A phase-sequence relay'
    explain: |
      Swapping any two supply lines reverses a three-phase motor, although the voltages stay normal.
      A phase-sequence relay closes its contact in the coil circuit only when the phases come in the right order.
    wrong:
      'A reverse-power relay': 'A motor that turns backward still takes power from the line in the usual direction.'
      'A thermal overload relay': 'It acts only after a high current has flowed for some time.'
      'An undervoltage relay': 'Swapped lines still have their full voltage.'

  - id: 314
    stem: >-
      An electronic motor relay must stop a centrifugal pump when its well runs
      dry. There is no level sensor. Which function of the relay should you
      turn on?
    answer: 'The underload trip'
    explain: |
      A centrifugal pump with no water to move does little work, so its motor takes less power and current.
      A trip set below the normal load stops the pump before its seals and bearings are damaged.
    wrong:
      'The locked-rotor trip': 'A dry pump spins freely; by the time it seizes, the damage is done.'
      'The ground-fault trip': 'Running dry sends no current to ground while the insulation is sound.'
      'The phase-unbalance trip': 'All three currents fall together, so they stay balanced.'
