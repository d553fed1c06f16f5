skill: Neutrals, balance and harmonics
problems:
  - stem: >-
      A warehouse has {n} lights of {P} each, at a power factor of 1. They are
      connected line to neutral and shared equally among three phases. The supply
      is {VL} between lines and {V} to neutral. What is the current in each line?
    const: { VL: 400 V, V: 230 V }
    cases:
      1301: { n: 54, P: 200 W }
      1302: { n: 96, P: 150 W }
      1303: { n: 72, P: 100 W }
    work:
      Pp: n * P / 3 | W
      answer: Pp / V | A | 0dp
    explain: |
      Each line feeds a third of the lights, and they work at the line-to-neutral voltage.
      P~ph~ = {n} × {P} ÷ 3 = {Pp}
      I = P~ph~ ÷ V~LN~ = {Pp} ÷ {V} = {answer}, to the nearest ampere.
    wrong:
      n * P / V: 'That puts all the lights on one phase.'
      Pp / VL: 'That uses {VL}, but each light is connected from line to neutral.'
      n * P / (1.732 * V): 'That puts {V} into the √3 formula, which needs the voltage between lines.'

  - id: 1304
    stem: >-
      A four-wire wye feeder supplies three line-to-neutral heaters, one on each
      phase. Each draws 20 A. One heater is switched off. How does the neutral
      current change?
    answer: 'It goes from 0 A to 20 A'
    explain: |
      Three equal currents 120° apart add up to zero, so a balanced load puts nothing in the neutral.
      That means any two of them add up to the same size as the third. With one gone, the neutral carries 20 A.
    wrong:
      'It goes from 0 A to 40 A': 'The two remaining currents are 120° apart, so they do not add directly.'
      'It goes from 60 A to 40 A': 'That adds the currents as if all the heaters were on the same phase.'
      'It goes from 60 A to 20 A': 'With all three heaters on, the currents cancel and the neutral carries nothing.'

  - id: 1305
    stem: >-
      In a building with a 400/230 V supply, some lamps are very bright and others
      are dim. All three line-to-line voltages are normal. The lines read 175 V,
      250 V and 280 V to the neutral bar. What is the likely fault?
    answer: 'An open neutral in the feeder'
    explain: |
      The neutral holds the star point of unequal loads at the center of the three line voltages.
      When it opens, the lightly loaded phases rise and the heavily loaded phase falls. Switch off before equipment is damaged.
    wrong:
      'A blown fuse in one line': 'That would also upset two of the line-to-line readings.'
      'Two lines swapped at the service': 'That reverses the phase sequence but leaves every voltage normal.'
      'A wrong tap on the transformer': 'A wrong tap would change the line-to-line voltages too.'

  - id: 1306
    stem: >-
      Two heater circuits share one neutral wire. Each has a 20 A single-pole
      breaker, and they draw 16 A and 12 A. During panel work, both breakers are put
      on the same phase by mistake. What is the result?
    answer: 'The neutral carries 28 A and neither breaker trips'
    explain: |
      Currents from different phases partly cancel in a shared neutral. From the same phase they add: 16 A + 12 A = 28 A.
      Each breaker still sees its own normal current, so nothing protects the neutral from overheating.
    wrong:
      'The neutral carries 4 A and neither breaker trips': 'The currents would subtract on opposite legs of a single-phase, three-wire supply.'
      'The neutral carries 28 A and both breakers trip': 'Each breaker carries just its own heater current, which is under 20 A.'
      'The neutral carries 4 A and both breakers trip': 'In-phase currents add in the neutral, and each breaker carries less than 20 A.'

  - id: 1308
    stem: >-
      A plant's power analyzer shows large harmonic currents. Which of these loads
      is the most likely source?
    answer: 'Variable-frequency drives'
    explain: |
      Harmonics come from nonlinear loads, whose current does not follow the shape of the voltage.
      The rectifier at the input of a drive takes current in short pulses near the voltage peaks.
    wrong:
      'Contactor-switched ovens': 'A resistance draws a current with the same sine shape as the voltage.'
      'Direct-on-line pump motors': 'Their current lags, but it is still close to a sine wave.'
      'Undimmed halogen floodlights': 'A hot filament acts as a plain resistor and draws a sine wave.'

  - id: 1309
    stem: >-
      The three lines of a four-wire feeder carry 60 A, 20 A and 10 A of heater
      load. You move circuits until each line carries 30 A. What does this reduce?
    answer: 'The heat lost in the feeder'
    explain: |
      Loss follows the square of the current, so one heavy line wastes more than two light lines save.
      Here 60² + 20² + 10² = 4100, but 3 × 30² = 2700. The neutral current also falls to zero.
    wrong:
      'The power used by the heaters': 'The same heaters run at about the same voltage, so they take about the same power.'
      'The kilovars of the load': 'Heaters take no reactive power, whichever phase they are on.'
      'The harmonics in the neutral': 'Heaters draw sine-wave current; the neutral current came from the unbalance.'
