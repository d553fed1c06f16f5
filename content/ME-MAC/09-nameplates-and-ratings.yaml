skill: Nameplates and ratings
problems:
  - stem: >-
      A {P} motor is marked SF {sf}. At rated voltage and ambient temperature, it
      now delivers {L} at its shaft. Take 1 hp as 0.746 kW. How much more shaft
      load would bring it to the limit of its service factor?
    cases:
      901: { P: 20 hp, sf: 1.15, L: 12.5 kW }
      902: { P: 10 hp, sf: 1.25, L: 5.2 kW }
      903: { P: 40 hp, sf: 1.15, L: 24 kW }
    work:
      Pk: P | kW
      Pm: Pk * sf | kW | 5sf
      answer: Pm - L | kW | 1dp
    explain: |
      Rated output times the service factor is the most load the motor may carry. It runs hotter there and ages faster.
      Rated output = {P} × 0.746 = {Pk}
      Limit = rated output × SF = {Pk} × {sf} = {Pm}
      Spare = {Pm} − {L} = {answer}
    wrong:
      Pk - L: 'That stops at the rated output and leaves out the service factor.'
      bare(P * sf - L): 'That subtracts kilowatts from horsepower without converting.'
      L * (sf - 1): 'That applies the service factor to the present load instead of the rating.'

  - stem: >-
      An IEC three-phase motor is marked {P}, {V}, {I}, cos φ {pf}. At full load,
      how much power does the motor itself lose as heat?
    cases:
      907: { P: 7.5 kW, V: 400 V, I: 14.8 A, pf: 0.83 }
      908: { P: 11 kW, V: 230 V, I: 36.5 A, pf: 0.85 }
      909: { P: 22 kW, V: 460 V, I: 35.4 A, pf: 0.86 }
    work:
      Pi: sqrt(3) * V * I * pf | kW | 2dp
      answer: Pi - P | kW | 2dp
    explain: |
      The kW on a motor nameplate is the shaft output. The volts, amperes and power factor (cos φ) describe the input.
      Input = √3 × V × I × pf ÷ 1000 = √3 × {V} × {I} × {pf} ÷ 1000 = {Pi}
      Loss = input − output = {Pi} − {P} = {answer}
    wrong:
      sqrt(3) * V * I - P: 'That leaves out the power factor and treats the input kVA as kW.'
      P * (1 - pf): 'That takes the power factor as the share of the rating that is not lost.'
      Pi: 'That is the whole input, and most of it leaves through the shaft.'

  - id: 910
    stem: >-
      A three-phase motor is marked 230/460 V, 26/13 A. It is moved from a 230 V
      plant and correctly reconnected for a 460 V plant. What are its full-load
      current and horsepower now?
    answer: '13 A, with the same horsepower'
    explain: |
      The figures pair up in order: 26 A at 230 V, and 13 A at 460 V.
      Each coil gets the same voltage and current in both connections, so the power and speed do not change.
    wrong:
      '26 A, with the same horsepower': 'The larger current belongs to the lower voltage.'
      '26 A, with twice the horsepower': 'The coils are now in series, and 26 A would be twice their rated current.'
      '13 A, with twice the horsepower': 'Twice the voltage at half the current is the same power.'

  - id: 911
    stem: >-
      A motor will drive a rock crusher. The air is full of stone dust, which does
      not burn. Which motor enclosure suits this place?
    answer: 'Totally enclosed, fan-cooled'
    explain: |
      A totally enclosed, fan-cooled (TEFC) motor blows air over the outside of its frame.
      No outside air passes over the windings, so grit cannot wear them or block the inside.
    wrong:
      'Open drip-proof, with screens': 'That stops falling drops and large objects, but dusty air passes through.'
      'Splash-proof, self-ventilated': 'That keeps out splashes, but still draws dusty air over the windings.'
      'Weather-protected, Type I': 'That is an open motor, so fine dust still reaches the windings.'

  - id: 912
    stem: >-
      One motor is marked IP54 and another IP56. Against what does the second
      motor have better protection?
    answer: 'Entry of water'
    explain: |
      In an IP code, the first digit is for solid objects and dust, and the second is for water.
      A second digit of 4 means splashes, and 6 means powerful water jets.
    wrong:
      'Entry of dust': 'Dust is covered by the first digit, which is 5 on both motors.'
      'Explosive gas': 'Motors for explosive gas need a separate marking; an IP code does not cover it.'
      'Hard blows': 'Impact strength is shown by an IK code.'

  - id: 913
    stem: >-
      The duty of a gate motor is marked "S2 30 min" (short-time duty). How may it
      be run at its rated load?
    answer: 'For 30 minutes, then rested until it is cold'
    explain: |
      A short-time motor starts cold and reaches its temperature limit at the end of the marked time.
      It must then cool back to room temperature. A motor for continuous duty is marked S1.
    wrong:
      'For 30 minutes, then again after a short pause': 'It would begin the second run hot and pass its temperature limit.'
      'All day, with starts at least 30 minutes apart': 'The marked time limits the run, not the gap between starts.'
      'All day, with overloads of up to 30 minutes': 'Even its rated load is allowed for just 30 minutes.'

  - id: 914
    stem: >-
      Two foot-mounted motors from different makers are both marked NEMA frame
      215T. What is sure to be the same on both?
    answer: 'Shaft height and bolt-hole spacing'
    explain: |
      A frame number fixes the mounting dimensions and the size of the shaft, so either motor fits the same base.
      It does not fix the electrical ratings, which must be checked separately.
    wrong:
      'Horsepower and full-load speed': 'One frame is used for several ratings at different speeds.'
      'Voltage and full-load current': 'The same frame can be wound for many voltages.'
      'Overall length and total weight': 'These differ with the maker and the enclosure.'

  - id: 915
    stem: >-
      Two NEMA motors have the same horsepower and voltage. One nameplate shows
      "Code F" and the other "Code K". What is different about the Code K motor?
    answer: 'It draws more current at starting'
    explain: |
      The code letter gives the locked-rotor kVA per horsepower.
      A letter later in the alphabet means more kVA, and so a larger starting current.
    wrong:
      'It draws less current at starting': 'The lowest starting kVA goes with the first letters of the alphabet.'
      'Its insulation can stand more heat': 'That is shown by the insulation class, a separate letter.'
      'It can carry a larger steady overload': 'That is shown by the service factor.'

  - id: 916
    stem: >-
      A standard motor is rated for a 40 °C ambient at up to 1000 m above sea
      level. It will work in a 40 °C room at a mine 2000 m up. Why must its load be
      reduced?
    answer: 'Thin air carries away less heat'
    explain: |
      A motor rating is the load at which the winding stays within its temperature limit.
      Air is less dense high up, so the same fan cools less well and the same load makes the winding hotter.
    wrong:
      'Thin air weakens the flux': 'Flux crosses thin air just as well as dense air.'
      'Thin air lets the rotor overspeed': 'The supply frequency and the poles still limit the speed.'
      'Thin air adds drag on the fan': 'A fan meets less drag in thin air, not more.'
