skill: Special resistors and solar cells
problems:
  - stem: >-
      A platinum temperature sensor has {R0} at 0 °C and gains {k} for each degree
      Celsius. Through its two-wire cable it measures {R}. Each wire has {Rw}.
      What is the temperature of the sensor?
    const: { R0: 100 Ω, k: 0.385 Ω }
    cases:
      801: { R: 134 Ω, Rw: 1.5 Ω }
      802: { R: 127 Ω, Rw: 1.2 Ω }
      803: { R: 142 Ω, Rw: 2.5 Ω }
    work:
      Rs: R - 2 * Rw | Ω
      dR: Rs - R0 | Ω
      answer: bare(dR / k) | °C | 1dp
    explain: |
      The meter reads the sensor and both wires in series. The gain of the sensor alone shows its temperature.
      R~sensor~ = R − 2 × R~wire~ = {R} − 2 × {Rw} = {Rs}
      ΔR = R~sensor~ − R~0~ = {Rs} − {R0} = {dR}
      T = ΔR ÷ gain per degree = {dR} ÷ {k} per °C = {answer}
    wrong:
      bare((R - R0) / k): 'That counts the resistance of both wires as part of the sensor.'
      bare((R - Rw - R0) / k): 'That subtracts one wire, but the current passes through two.'
      bare(dR * k): 'That multiplies by the gain per degree instead of dividing.'

  - id: 804
    stem: >-
      An NTC thermistor is in series with the AC input of a power supply. How does
      it act after the supply is switched on from cold?
    answer: 'It starts high in resistance, then falls'
    explain: |
      NTC means negative temperature coefficient: the resistance falls as the part warms.
      Cold, it limits the inrush to the filter capacitors. Warm, it wastes little power.
    wrong:
      'It starts low in resistance, then rises': 'That is a PTC thermistor, as used in refrigerator starting relays.'
      'It stays open until a voltage surge comes': 'That is a varistor, which goes across the line, not in series.'
      'It opens and closes as it heats and cools': 'That is a bimetal thermostat. A thermistor has no contacts.'

  - id: 805
    stem: >-
      A helper fits a metal-oxide varistor rated 150 V AC across the 230 V input
      of a control board. He says that a lower rating gives better surge
      protection. What will happen?
    answer: 'It will conduct at every peak and soon burn up'
    explain: |
      A varistor should stay off at normal voltage and conduct just during short surges.
      Its AC rating must be above the highest normal line voltage, or it overheats.
    wrong:
      'It will hold the board at a steady 150 V': 'It cannot pull the supply down; it is destroyed in trying.'
      'It will stay cool until a large surge comes': 'The normal 325 V peak of this line is already enough to turn it on.'
      'It will block the current to the board': 'It is across the input, not in series with the board.'

  - id: 806
    stem: >-
      The divider shown has a fixed resistor R and a light-dependent resistor
      (LDR). As night falls, what happens to the resistance of the LDR and to the
      output voltage?
    figure: light-sensor
    answer: 'The resistance rises, and the output rises'
    explain: |
      Light frees charge carriers in an LDR, so its resistance is low by day and high in the dark.
      The output is taken across the LDR, which then gets a larger share of the supply.
    wrong:
      'The resistance rises, and the output falls': 'It is the voltage across R that falls, and the output is across the LDR.'
      'The resistance falls, and the output falls': 'That is what happens at dawn, when more light reaches the LDR.'
      'The resistance falls, and the output rises': 'Darkness raises the resistance, and a lower resistance would get less voltage.'

  - id: 807
    stem: >-
      A cloud cuts the sunlight on a silicon solar module to half. The module
      temperature stays the same. What happens to its short-circuit current and
      its open-circuit voltage?
    answer: 'The current halves; the voltage changes little'
    explain: |
      The current of a solar cell is in proportion to the light that reaches it.
      Its voltage depends mostly on the material and the temperature. A normal voltage does not prove full output.
    wrong:
      'The voltage halves; the current changes little': 'It is the current that follows the amount of light.'
      'The current and the voltage both fall to half': 'The voltage falls by just a few percent.'
      'The current and the voltage both change little': 'Half the light frees half as many charge carriers, so the current halves.'

  - id: 808
    stem: >-
      The junction box of a solar module holds three diodes. Each is connected
      across one group of cells. What are these diodes for?
    answer: 'To carry current around shaded cells'
    explain: |
      A shaded cell holds back the current of the whole string and can get very hot.
      The bypass diode gives the string current a path around that group.
    wrong:
      'To stop battery discharge at night': 'That takes a blocking diode in series, not diodes across the cells.'
      'To change the output from AC to DC': 'Solar cells make DC directly.'
      'To hold the output voltage constant': 'They do not regulate; in even sunlight they carry no current.'
