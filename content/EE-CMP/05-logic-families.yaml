skill: Logic families
problems:
  - stem: >-
      A logic family guarantees outputs of at least {VOH} when high and at most
      {VOL} when low. Its inputs accept {VIH} or more as high and {VIL} or less
      as low. What is its worst-case DC noise margin?
    cases:
      501: { VOH: 2.7 V, VOL: 0.5 V, VIH: 2.0 V, VIL: 0.8 V }
      502: { VOH: 3.84 V, VOL: 0.33 V, VIH: 3.15 V, VIL: 1.35 V }
      503: { VOH: 2.4 V, VOL: 0.45 V, VIH: 2.0 V, VIL: 0.8 V }
    work:
      NH: VOH - VIH | V
      NL: VIL - VOL | V
      answer: min(NH, NL) | V
    explain: |
      A noise margin is the gap between what an output guarantees and what an input needs in the same state.
      NM~H~ = V~OH~ − V~IH~ = {VOH} − {VIH} = {NH}
      NM~L~ = V~IL~ − V~OL~ = {VIL} − {VOL} = {NL}
      The worst case is the smaller, {answer}.
    wrong:
      max(NH, NL): 'That is the larger margin, and noise of that size would upset the other state.'
      VIH - VIL: 'That is the width of the undefined input band.'
      VOH - VOL: 'That is the swing between the two output levels.'

  - stem: >-
      A TTL output can source {IOH} when high and sink {IOL} when low. Each
      input that it drives takes {IIH} when high and returns {IIL} when low. How
      many such inputs can it drive reliably?
    cases:
      504: { IOH: 0.4 mA, IOL: 8 mA, IIH: 0.04 mA, IIL: 1.6 mA }
      505: { IOH: 0.4 mA, IOL: 16 mA, IIH: 0.02 mA, IIL: 0.4 mA }
      506: { IOH: 0.4 mA, IOL: 8 mA, IIH: 0.05 mA, IIL: 2 mA }
    work:
      NH: IOH / IIH
      NL: IOL / IIL
      answer: min(NH, NL)
    explain: |
      The output must carry the current of all its loads in both states, so the weaker state sets the fan-out.
      N~H~ = I~OH~ / I~IH~ = {IOH} / {IIH} = {NH}
      N~L~ = I~OL~ / I~IL~ = {IOL} / {IIL} = {NL}
      The fan-out is the smaller, {answer}.
    wrong:
      max(NH, NL): 'That is the limit in the stronger state, and it overloads the output in the other.'
      NH + NL: 'That adds the two limits, but the same inputs load the output in both states.'
      IOL / IIH: 'That divides the low-state output current by the high-state input current.'

  - stem: >-
      A CMOS chip dissipates {P1} of dynamic power on a supply of {V1} when clocked
      at {f1}. With the same switched capacitance, what is its dynamic power on
      {V2} at {f2}?
    cases:
      507: { P1: 85 mW, V1: 5 V, f1: 8 MHz, V2: 3.3 V, f2: 10 MHz }
      508: { P1: 140 mW, V1: 3.3 V, f1: 48 MHz, V2: 1.8 V, f2: 16 MHz }
      509: { P1: 35 mW, V1: 1.8 V, f1: 20 MHz, V2: 2.5 V, f2: 50 MHz }
    work:
      kV: (V2 / V1) ^ 2 | 6sf
      kf: f2 / f1 | 6sf
      answer: P1 * kV * kf | mW
    explain: |
      CMOS draws power mainly to charge capacitance at each transition, so P = CV²f.
      Voltage factor = (V~2~ / V~1~)² = ({V2} / {V1})² = {kV}
      Clock factor = f~2~ / f~1~ = {f2} / {f1} = {kf}
      P~2~ = {P1} × {kV} × {kf} = {answer}
    wrong:
      P1 * V2 / V1 * kf: 'That scales with the voltage instead of with its square.'
      P1 * kV: 'That leaves out the change in clock frequency.'
      P1 * kf: 'That leaves out the change in supply voltage.'

  - id: 510
    stem: >-
      A three-input CMOS NOR gate is to serve as a two-input NOR gate. What
      should be done with the spare input?
    answer: 'Connect it to ground'
    explain: |
      A spare input must be held at the level that leaves the other inputs in control.
      That level is 0 for OR and NOR gates, and 1 for AND and NAND gates.
    wrong:
      'Connect it to the supply': 'A 1 on any input of a NOR gate holds the output at 0.'
      'Leave it open': 'An open CMOS input drifts, which gives false outputs and extra supply current.'
      'Connect it to the output': 'That feeds the inverted output back, so the gate cannot hold a valid high.'

  - id: 511
    stem: >-
      The two inverters shown have open-collector outputs, which share one
      pull-up resistor R. In positive logic, what is Y?
    figure: open-collector
    answer: '(A + B)′'
    explain: |
      An open-collector output can pull the line low but cannot drive it high.
      The resistor raises Y only when both outputs are off, so the joint acts as a wired AND.
      Y = A′B′, which is the NOR of A and B.
    wrong:
      '(AB)′': 'That treats the joint as an OR of A′ and B′, but one low output pulls the whole line low.'
      'AB': 'That ANDs the inputs themselves and leaves out the inverters.'
      '(A ⊕ B)′': 'With both inputs at 1, both transistors conduct and Y is 0.'

  - id: 512
    stem: >-
      A slowly rising, slightly noisy sensor signal makes a counter advance
      several times on each rise. Why does a Schmitt-trigger buffer cure this?
    answer: 'Its rising and falling thresholds differ'
    explain: |
      With a single threshold, noise carries a slow signal back and forth across it many times.
      A Schmitt trigger has hysteresis: once it switches, the input must fall to a lower level to switch it back.
    wrong:
      'Its output pulse has a fixed, timed width': 'That describes a monostable. A Schmitt output stays high as long as the input does.'
      'Its input is sampled once per clock period': 'A Schmitt trigger has no clock.'
      'Its input averages the signal over time': 'That describes a low-pass filter. A Schmitt trigger responds to levels.'

  - id: 513
    stem: >-
      Several registers share one data bus through three-state buffers. While
      one register drives the bus, what must the buffer outputs of the others
      do?
    answer: 'Go to high impedance'
    explain: |
      A disabled three-state output turns off both its pull-up and its pull-down transistor, so it leaves the bus alone.
      Two enabled outputs at opposite levels would draw a large current and corrupt the data, which is bus contention.
    wrong:
      'Hold a steady logic 0': 'They would fight every 1 that the active register sends.'
      'Hold a steady logic 1': 'They would fight every 0 that the active register sends.'
      'Drive their last data': 'They would fight the active register wherever the bits differ.'
