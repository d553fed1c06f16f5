skill: Measurement error
problems:
  - stem: >-
      An ammeter with a range of {FS}, accurate to ±{c} of full scale, reads {I}
      in a resistor whose tolerance is ±{t}. To first order, what is the limiting
      error of the power computed as I²R?
    cases:
      101: { FS: 10 A, c: 1.5%, I: 6.4 A, t: 2% }
      102: { FS: 5 A, c: 1%, I: 2.2 A, t: 0.5% }
      103: { FS: 30 A, c: 0.5%, I: 13 A, t: 1% }
    work:
      eI: c * FS / I | % | 5sf
      answer: 2 * eI + t | % | 1dp
    choice: '±{answer}'
    explain: |
      A full-scale error is a larger share of a smaller reading. In a product, relative errors add, each times its exponent.
      δI = accuracy × range / reading = {c} × {FS} / {I} = {eI}
      δP = 2δI + δR = 2 × {eI} + {t} = {answer}
    wrong:
      2 * c + t: 'That takes the full-scale percentage as a percentage of the reading.'
      eI + t: 'That counts the current error once, although the current is squared.'
      hypot(2 * eI, t): 'That is the root-sum-square estimate, not the worst case.'

  - stem: >-
      In a load test, the input of a motor is measured as {Pi} ±{a} and its
      output as {Po} ±{b}. What is the limiting error of the losses found by
      subtraction?
    cases:
      107: { Pi: 12.5 kW, a: 0.5%, Po: 10.5 kW, b: 1% }
      108: { Pi: 50 kW, a: 0.5%, Po: 45 kW, b: 1.5% }
      109: { Pi: 24 kW, a: 0.2%, Po: 21 kW, b: 1% }
    work:
      dP: Pi * a + Po * b | kW
      PL: Pi - Po | kW
      answer: dP / PL | % | 1dp
    choice: '±{answer}'
    explain: |
      Absolute errors add even in a difference, so a small difference of large readings is poorly known.
      ΔP = {Pi} × {a} + {Po} × {b} = {dP}
      Losses = {Pi} − {Po} = {PL}
      δ = ΔP / losses = {dP} / {PL} = {answer}
    wrong:
      a + b: 'That is the error of the efficiency, a quotient, not of the difference.'
      abs(Pi * a - Po * b) / PL: 'That subtracts the errors, but in the worst case they have opposite signs.'
      hypot(Pi * a, Po * b) / PL: 'That is the root-sum-square estimate, not the limit.'

  - stem: >-
      R~1~ = {R1} and R~2~ = {R2} are in series across an ideal {E} DC source. A
      voltmeter with a sensitivity of {S}, set to its {FS} range, is connected
      across R~2~. What does it read?
    cases:
      110: { R1: 220 kΩ, R2: 100 kΩ, E: 90 V, S: 5 kΩ/V, FS: 50 V }
      111: { R1: 470 kΩ, R2: 150 kΩ, E: 24 V, S: 20 kΩ/V, FS: 10 V }
      112: { R1: 330 kΩ, R2: 180 kΩ, E: 48 V, S: 10 kΩ/V, FS: 30 V }
    const: { volt: 1 V }
    work:
      Rv: S * FS | kΩ
      Rp: parallel(R2, Rv) | kΩ | 5sf
      V0: E * R2 / (R1 + R2) | V
      answer: E * Rp / (R1 + Rp) | V
    explain: |
      The meter's resistance is its sensitivity times its range, and it shunts the part being measured.
      R~V~ = S × range = {S} × {FS} = {Rv}
      R~p~ = R~2~R~V~ / (R~2~ + R~V~) = {R2} × {Rv} / ({R2} + {Rv}) = {Rp}
      V = ER~p~ / (R~1~ + R~p~) = {E} × {Rp} / ({R1} + {Rp}) = {answer}
    wrong:
      V0: 'That is the voltage before the meter loads the circuit.'
      E * parallel(R2, S * V0) / (R1 + parallel(R2, S * V0)): 'That multiplies the sensitivity by the unloaded voltage instead of by the range.'
      E * parallel(R2, S * volt) / (R1 + parallel(R2, S * volt)): 'That takes the ohms-per-volt figure as the whole resistance of the meter.'

  - id: 113
    stem: >-
      A voltmeter specified to ±0.5% reads a 100.00 V standard five times: 103.1,
      103.0, 103.1, 103.2 and 103.1 V. What do the readings show?
    answer: 'Good precision and a large systematic error'
    explain: |
      Precision is the agreement of repeated readings with each other: here within 0.1 V of their mean.
      Their common offset of about 3% from the standard is a systematic error, which calibration can correct.
    wrong:
      'Good precision and a negligible systematic error': 'The mean is 3.1% high, six times the specified limit.'
      'Poor precision and a large systematic error': 'A scatter of 0.1% is small; an offset does not reduce precision.'
      'Poor precision and a negligible systematic error': 'That would be widely scattered readings centered on 100 V.'

  - id: 114
    stem: >-
      An engineer averages 100 readings of a steady voltage, all taken with one
      meter and one connection. Which error does the averaging reduce?
    answer: 'The error from thermal noise in the input stage'
    explain: |
      Random errors vary unpredictably in size and sign, so they partly cancel in a mean.
      A fixed systematic error is the same in every reading and survives any amount of averaging.
    wrong:
      'The error from loading of the circuit': 'The meter lowers the voltage by the same amount every time.'
      'The error from a zero offset in the amplifier': 'A fixed offset appears unchanged in the mean.'
      'The error from an aged range resistor': 'That scales every reading by the same wrong factor.'

  - id: 115
    stem: >-
      At a true 500 kPa, a pressure transmitter indicates 496 kPa whenever the
      pressure has been rising and 504 kPa whenever it has been falling, however
      long one waits. Which error is this?
    answer: 'Hysteresis'
    explain: |
      A settled output that depends on the direction of approach comes from friction or elastic memory in the sensor.
      This is why a calibration is run both upscale and downscale.
    wrong:
      'Zero drift': 'Drift moves the rising and falling readings the same way as time passes.'
      'Nonlinearity': 'A curved characteristic still gives one output for each input.'
      'Dynamic lag': 'A lag dies away once the pressure is held steady.'

  - id: 116
    stem: >-
      A meter shop claims that the readings of its reference standard are
      traceable. What must it be able to show?
    answer: 'An unbroken chain of calibrations up to a national standard'
    explain: |
      Traceability links a result to the SI unit through documented comparisons with successively better standards.
      Each link states its uncertainty, so the uncertainty of the final reading is known.
    wrong:
      'An unbroken record of the custody of the standard since purchase': 'Custody says who held the instrument, not how its readings relate to the unit.'
      'Close agreement with a second standard of the same model': 'Two like instruments can share the same bias.'
      'A resolution ten times finer than that of the meters it tests': 'More digits do not show that the digits are right.'
