skill: Instrument transformers
problems:
  - id: 901
    stem: >-
      Two instrument transformers, P and Q, are connected to a high-voltage
      line as shown. What is transformer P, and which instrument belongs at M?
    figure: metering-transformers
    answer: 'A current transformer, with an ammeter'
    explain: |
      A current transformer (CT) has its primary in series with one line and gives a small copy of the line current.
      A potential transformer (PT), like Q, goes across the lines and gives a small copy of the voltage.
    wrong:
      'A current transformer, with a voltmeter': 'A voltmeter is almost an open circuit, which is dangerous on a CT.'
      'A potential transformer, with an ammeter': 'A PT goes across the lines, and an ammeter would short it.'
      'A potential transformer, with a voltmeter': 'That describes Q, which is connected across the lines.'

  - stem: >-
      A panel ammeter has a scale made for a {Io} to {Is} current transformer
      (CT). Someone has fitted a {In} to {Is} CT but kept the old meter. The
      meter shows {Ir}. What is the true line current?
    const: { Is: 5 A }
    cases:
      902: { Io: 200 A, In: 300 A, Ir: 120 A }
      903: { Io: 400 A, In: 500 A, Ir: 280 A }
      904: { Io: 150 A, In: 250 A, Ir: 105 A }
    work:
      I2: Ir * Is / Io | A
      answer: I2 * In / Is | A
    explain: |
      The meter responds to the secondary current. Find that from the old ratio, then multiply by the ratio of the CT that is really there.
      I~secondary~ = {Ir} × {Is} ÷ {Io} = {I2}
      I~line~ = {I2} × {In} ÷ {Is} = {answer}
    wrong:
      Ir * Io / In: 'That corrects the wrong way; a larger CT makes the old meter read low.'
      Ir + In - Io: 'That adds the difference between the CT ratings instead of using their ratio.'
      bare(I2 * In): 'That multiplies the secondary current by {In} without dividing by {Is}.'

  - stem: >-
      A window-type current transformer is rated {Ip} to {Is} with one pass of
      the line wire. You loop the wire so that it passes through the window
      {n} times. The line carries {I}. What is the secondary current?
    const: { Is: 5 A }
    cases:
      905: { Ip: 200 A, n: 3, I: 48 A }
      906: { Ip: 300 A, n: 4, I: 42 A }
      907: { Ip: 100 A, n: 4, I: 22 A }
    work:
      Ie: n * I | A
      answer: Ie * Is / Ip | A | 2dp
    explain: |
      Each pass through the window is one primary turn, so the CT senses the line current once for every pass.
      Current sensed = {n} × {I} = {Ie}
      I~secondary~ = {Ie} × {Is} ÷ {Ip} = {answer}
    wrong:
      I * Is / Ip: 'That is the secondary current with one pass.'
      I * Is / Ip / n: 'That divides by the number of passes, but more passes give more output.'
      (n - 1) * I * Is / Ip: 'That counts the loops outside the CT, which are one fewer than the passes through it.'

  - stem: >-
      A factory's meter works through {Ip} to {Is} current transformers and
      {Vp} to {Vs} potential transformers. Its register shows secondary energy
      and advances {E} in a month. How much energy did the factory use?
    const: { Is: 5 A, Vs: 120 V }
    cases:
      908: { Ip: 50 A, Vp: 8400 V, E: 215 kWh }
      909: { Ip: 100 A, Vp: 4200 V, E: 184 kWh }
      910: { Ip: 30 A, Vp: 13200 V, E: 146 kWh }
    work:
      a: Ip / Is
      b: Vp / Vs
      answer: E * a * b | kWh
    explain: |
      Both the current and the voltage are scaled down, so the meter multiplier is the CT ratio times the PT ratio.
      CT ratio = {Ip} ÷ {Is} = {a}
      PT ratio = {Vp} ÷ {Vs} = {b}
      Energy = {E} × {a} × {b} = {answer}
    wrong:
      E * (a + b): 'That adds the two ratios instead of multiplying them.'
      E * a: 'That uses the CT ratio and leaves out the PT ratio.'
      bare(E * Ip * b): 'That uses {Ip} as the CT ratio without dividing by {Is}.'

  - id: 911
    stem: >-
      An ammeter fed by a current transformer (CT) must be taken out for repair
      while the feeder stays loaded. The panel has a test block made for this
      job. What must you do before disconnecting the meter?
    answer: 'Short the CT secondary terminals together'
    explain: |
      With its secondary open, all the line current magnetizes the CT core, and deadly voltage peaks appear at the terminals.
      A short does a CT no harm, because the line current fixes the secondary current.
    wrong:
      'Open both of the CT secondary leads': 'An open secondary is what produces the dangerous voltage.'
      'Ground one of the CT secondary leads': 'One lead is normally grounded already, and that gives the current no path.'
      'Put a voltmeter across the CT secondary': 'A voltmeter has so much resistance that the secondary is as good as open.'

  - id: 912
    stem: >-
      A new three-phase, four-wire energy meter uses three current transformers
      (CTs). On a balanced heater load, it shows the correct amperes on every
      phase, but just one third of the true kilowatts. What is the likely fault?
    answer: 'One CT is installed backward'
    explain: |
      A reversed CT gives the right amount of current in the wrong direction, so its phase counts as negative power.
      Two phases add and one subtracts, leaving one third. Follow the polarity marks when fitting CTs.
    wrong:
      'Two CTs are still shorted': 'That also gives one third of the power, but two phases would show almost no current.'
      'One voltage fuse has blown': 'Losing one of the three voltages leaves two thirds of the power.'
      'All three CTs are backward': 'The meter would show the full power, with a minus sign.'
