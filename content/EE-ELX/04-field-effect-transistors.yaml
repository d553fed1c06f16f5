skill: Field-effect transistors
problems:
  - stem: >-
      An n-channel JFET has I~DSS~ = {Is} and V~GS(off)~ = −{Vp}. Its gate is
      returned to ground. What source resistor self-biases it at a drain
      current of {I} in the constant-current region?
    cases:
      401: { Is: 10 mA, Vp: 4 V, I: 3.5 mA }
      402: { Is: 12 mA, Vp: 5 V, I: 5.5 mA }
      403: { Is: 8 mA, Vp: 3.5 V, I: 1.5 mA }
    work:
      Vg: Vp * (1 - sqrt(I / Is)) | V | 6sf
      Ia: I | A
      answer: Vg / Ia | Ω
    explain: |
      The drop across the source resistor supplies the reverse gate bias that the square law requires.
      |V~GS~| = |V~GS(off)~|(1 − √(I~D~ / I~DSS~)) = {Vp} × (1 − √({I} / {Is})) = {Vg}
      I~D~ = {I} = {Ia}
      R~S~ = |V~GS~| / I~D~ = {Vg} / {Ia} = {answer}
    wrong:
      Vp * (1 - I / Is) / I: 'That leaves out the square root, as if the transfer curve were a straight line.'
      Vp / I: 'That uses the cutoff voltage as the gate bias.'
      Vg / Is: 'That divides the bias by I~DSS~ instead of the actual drain current.'

  - stem: >-
      An enhancement MOSFET with a threshold of {VT} passes {I1} at V~GS~ =
      {V1}. By the square law, what does it pass at V~GS~ = {V2}? It stays in
      saturation.
    cases:
      404: { VT: 2.2 V, I1: 14 mA, V1: 4.5 V, V2: 6.5 V }
      405: { VT: 1.6 V, I1: 8 mA, V1: 3.3 V, V2: 5.6 V }
      406: { VT: 2.8 V, I1: 25 mA, V1: 5.5 V, V2: 7.5 V }
    work:
      k: I1 / (V1 - VT)^2 | mA/V² | 6sf
      answer: k * (V2 - VT)^2 | mA
    explain: |
      In saturation the drain current follows the square of the gate voltage in excess of the threshold.
      k = I~D1~ / (V~GS1~ − V~th~)^2^ = {I1} / ({V1} − {VT})^2^ = {k}
      I~D2~ = k(V~GS2~ − V~th~)^2^ = {k} × ({V2} − {VT})^2^ = {answer}
    wrong:
      I1 * (V2 / V1)^2: 'That squares the ratio of the gate voltages without subtracting the threshold.'
      I1 * (V2 - VT) / (V1 - VT): 'That subtracts the threshold but does not square the ratio.'
      I1 * V2 / V1: 'That makes the current proportional to the gate voltage.'

  - stem: >-
      A common-source JFET stage has I~DSS~ = {Is}, V~GS(off)~ = −{Vp} and a
      bias of V~GS~ = −{Vg}. Its source is bypassed, its drain resistor is
      {RD} and its AC-coupled load is {RL}. Neglecting r~d~, what is the
      magnitude of its midband voltage gain?
    cases:
      407: { Is: 10 mA, Vp: 4 V, Vg: 1.5 V, RD: 2.2 kΩ, RL: 6.8 kΩ }
      408: { Is: 8 mA, Vp: 3 V, Vg: 1.2 V, RD: 3.3 kΩ, RL: 10 kΩ }
      409: { Is: 12 mA, Vp: 5 V, Vg: 2.8 V, RD: 3.9 kΩ, RL: 8.2 kΩ }
    work:
      g0: 2 * Is / Vp | mS | 5sf
      g: g0 * (1 - Vg / Vp) | mS | 5sf
      R: parallel(RD, RL) | kΩ | 5sf
      answer: g * R
    explain: |
      The gain is the transconductance at the bias point times the AC resistance at the drain.
      g~m0~ = 2I~DSS~ / |V~GS(off)~| = 2 × {Is} / {Vp} = {g0}
      g~m~ = g~m0~(1 − V~GS~ / V~GS(off)~) = {g0} × (1 − {Vg} / {Vp}) = {g}
      r = R~D~R~L~ / (R~D~ + R~L~) = {RD} × {RL} / ({RD} + {RL}) = {R}
      |A~v~| = g~m~r = {g} × {R} = {answer}
    wrong:
      g * RD: 'That leaves out the load, which is in parallel with the drain resistor for signals.'
      g0 * R: 'That uses the transconductance at zero gate bias.'
      g0 * (1 - Vg / Vp)^2 * R: 'That squares the bias factor, which is right for drain current but not for transconductance.'

  - id: 410
    stem: >-
      A switch must stay off when its gate-source voltage is zero, and turn on
      when its gate is driven positive with respect to its source. Which device
      behaves this way?
    answer: 'An n-channel enhancement MOSFET'
    explain: |
      An enhancement device has no channel until the gate voltage passes its threshold.
      A positive gate attracts electrons to the surface, so the channel that it forms is n-type.
    wrong:
      'A p-channel enhancement MOSFET': 'It is off at zero bias, but needs a negative gate to turn on.'
      'An n-channel depletion MOSFET': 'Its built-in channel already conducts at zero bias.'
      'A p-channel depletion MOSFET': 'It conducts at zero bias, and a positive gate turns it off.'

  - id: 411
    stem: >-
      The gate of an n-channel JFET is tied to its source. The drain voltage is
      raised past the pinch-off voltage but kept below breakdown. What does the
      drain current do beyond pinch-off?
    answer: 'It stays nearly constant'
    explain: |
      At pinch-off the channel is constricted at its drain end, and further voltage is dropped across that depleted zone.
      The current levels off at I~DSS~, so the device acts as a current source.
    wrong:
      'It falls almost to zero': 'That is cutoff, which needs a negative gate-source voltage.'
      'It rises in proportion to V~DS~': 'The channel acts as a resistor well below pinch-off, not above it.'
      'It rises as the square of V~DS~': 'The square law relates the current to the gate voltage, not the drain voltage.'

  - id: 412
    stem: >-
      An n-channel power MOSFET has its drain on a +24 V rail and a grounded
      load on its source. It needs V~GS~ = 10 V to be fully on. About what gate
      voltage, measured from ground, keeps it fully on?
    answer: '34 V'
    explain: |
      When a high-side switch is fully on, its source rises almost to the rail.
      The gate must be 10 V above that: 24 V + 10 V = 34 V. A charge pump or an isolated driver supplies it.
    wrong:
      '10 V': 'That would do with the source grounded, but here the source rises with the load voltage.'
      '24 V': 'The source would then settle a few volts below the rail, with the device partly on and hot.'
      '14 V': 'A gate 10 V below the rail suits a p-channel device with its source on the rail.'
