skill: Rectifiers and power supplies
problems:
  - stem: >-
      One diode feeds a resistor from a {V} rms sine-wave supply. There is no
      filter. Ignoring the diode drop, what does a DC voltmeter read across the
      resistor?
    cases:
      601: { V: 230 V }
      602: { V: 48 V }
      603: { V: 110 V }
    work:
      Vp: sqrt(2) * V | V | 5sf
      answer: Vp / pi | V | 1dp
    explain: |
      One diode passes half of each cycle. A DC meter reads the average over the whole cycle.
      V~peak~ = √2 × V = √2 × {V} = {Vp}
      V~DC~ = V~peak~ ÷ π = {Vp} ÷ π = {answer}
    wrong:
      2 * Vp / pi: 'That is the average from a full-wave rectifier, which uses both halves.'
      V / 2: 'That halves the rms value, but the meter reads the average.'
      Vp: 'That is the peak, which the output touches just once in each cycle.'

  - stem: >-
      A transformer gives {V} rms to a bridge rectifier with a large filter
      capacitor. Each diode drops {Vd} when it conducts. The load is very light.
      What is the DC output voltage?
    const: { Vd: 0.7 V }
    cases:
      604: { V: 12 V }
      605: { V: 9 V }
      606: { V: 18 V }
    work:
      Vp: sqrt(2) * V | V | 2dp
      answer: Vp - 2 * Vd | V | 1dp
    explain: |
      With a light load, the capacitor stays charged to the peak. In a bridge, the current passes through two diodes.
      V~peak~ = √2 × V = √2 × {V} = {Vp}
      V~DC~ = V~peak~ − 2 × V~D~ = {Vp} − 2 × {Vd} = {answer}
    wrong:
      V - 2 * Vd: 'That uses the rms voltage, but the capacitor charges to the peak.'
      Vp - 4 * Vd: 'That subtracts four diode drops, but just two diodes conduct at a time.'
      Vp - Vd: 'That subtracts one diode drop, but the current passes through two.'

  - stem: >-
      The rectifier shown must give its resistive load an average of {Vdc}. Ignore
      the diode drops. What rms voltage is needed across the whole center-tapped
      secondary, from A to B?
    figure: center-tap-rectifier
    cases:
      607: { Vdc: 12 V }
      608: { Vdc: 24 V }
      609: { Vdc: 110 V }
    work:
      Vh: Vdc / 0.9 | V | 2dp
      answer: 2 * Vh | V | 1dp
    explain: |
      Each half of the winding feeds the load in turn. The full-wave average is 0.9 times the rms voltage of one half.
      V~half~ = V~DC~ ÷ 0.9 = {Vdc} ÷ 0.9 = {Vh}
      V~AB~ = 2 × V~half~ = 2 × {Vh} = {answer}
    wrong:
      Vh: 'That is the voltage of one half, from A to the center tap.'
      2 * Vdc * 0.9: 'That multiplies by 0.9 instead of dividing by it.'
      2 * Vdc / sqrt(2): 'That takes the output as the peak, which needs a filter capacitor.'

  - id: 610
    stem: >-
      In the bridge rectifier shown, which two diodes conduct while AC terminal A
      is positive and B is negative?
    figure: bridge-rectifier
    answer: 'D~1~ and D~4~'
    explain: |
      Current leaves A, goes up through D~1~ and down through the load. It returns to B through D~4~.
      In the next half cycle D~2~ and D~3~ take over, and the load current keeps its direction.
    wrong:
      'D~2~ and D~3~': 'That pair conducts in the other half cycle, when B is positive.'
      'D~1~ and D~2~': 'The anode of D~2~ is at B, which is negative, so D~2~ blocks.'
      'D~3~ and D~4~': 'The cathode of D~3~ is at A, which is positive, so D~3~ blocks.'

  - id: 611
    stem: >-
      A DC supply has a transformer, a bridge rectifier and a filter capacitor. It
      blows its input fuse even with no load. With the bridge disconnected, the
      transformer runs normally. Which fault fits?
    answer: 'A shorted bridge diode'
    explain: |
      On every other half cycle, a shorted diode and a good one make a direct path across the secondary.
      That heavy current flows with or without a load. A shorted filter capacitor would also blow the fuse.
    wrong:
      'An open bridge diode': 'That gives a weak half-wave output, but no heavy current.'
      'An open filter capacitor': 'That gives more ripple, but it draws no extra current.'
      'A shorted primary winding': 'That would still blow the fuse with the bridge disconnected.'

  - id: 612
    stem: >-
      A plating shop uses a six-diode bridge on a three-phase, 60 Hz supply. Its
      output is quite smooth even with no filter. How many ripple pulses does it
      give each second?
    answer: '360'
    explain: |
      The bridge uses both half cycles of all three line voltages, so it gives six pulses in each cycle.
      That is 6 × 60 = 360 each second. The pulses overlap, so the output does not fall to zero.
    wrong:
      '180': 'That is for a three-phase half-wave rectifier, which has three diodes.'
      '120': 'That is for a single-phase bridge, which has four diodes.'
      '720': 'That doubles the six pulses, which already include both half cycles.'

  - id: 613
    stem: >-
      An old unregulated DC supply should give 24 V with little ripple. Under its
      normal load it now gives 17 V with a large 120 Hz ripple. The AC voltage
      into its bridge is normal, at 60 Hz. What is the likely fault?
    answer: 'The filter capacitor has dried out'
    explain: |
      The filter capacitor feeds the load between the peaks of the wave.
      When it loses capacitance, the voltage sags between peaks. The ripple grows and the average falls.
    wrong:
      'The secondary has shorted turns': 'That would lower the AC voltage into the bridge, which is normal.'
      'One diode of the bridge has opened': 'The bridge would then work half-wave, and the ripple would be at 60 Hz.'
      'The bleeder resistor has burned open': 'That removes a small load, so the voltage would not fall.'

  - id: 614
    stem: >-
      The LOW switch of a 60 W AC soldering iron puts one diode in series with the
      element. The resistance of the element stays the same. About what power does
      the iron take on LOW?
    answer: '30 W'
    explain: |
      The diode passes every other half cycle at full voltage and blocks the rest.
      The element heats for half of the time, so it takes half of the power.
    wrong:
      '15 W': 'That would follow from half the voltage all the time, not full voltage half the time.'
      '42 W': 'The rms voltage falls to 0.707 of its value, but power follows the square of that.'
      '59 W': 'That allows for a small diode drop but forgets the blocked half cycles.'

  - id: 615
    stem: >-
      A 24 V switch-mode power supply is far lighter than an old 60 Hz supply of
      the same output. What allows its transformer to be so small?
    answer: 'It works at a high frequency'
    explain: |
      The supply rectifies the line, then chops the DC many thousands of times each second.
      At a higher frequency, a small core with few turns can pass the same power.
    wrong:
      'It works on smooth, steady DC': 'A transformer needs a changing current and cannot pass steady DC.'
      'It is wound with aluminum wire': 'Aluminum wire must be thicker than copper, so it needs more room.'
      'It runs its core in full saturation': 'A saturated core would draw a heavy current and destroy the switch.'
