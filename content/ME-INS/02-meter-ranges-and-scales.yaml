skill: Meter ranges and scales
problems:
  - stem: >-
      The 0 to {S} scale of an analog multimeter has {D} equal divisions. The pointer
      rests {n} divisions above the {m} mark. The range switch is set to {Rg}. What is
      the voltage?
    cases:
      201: { S: 250, D: 50, n: 3, m: 100, Rg: 1000 V }
      202: { S: 250, D: 50, n: 2, m: 50, Rg: 1000 V }
      203: { S: 120, D: 60, n: 3, m: 80, Rg: 600 V }
    work:
      d: S / D
      x: m + n * d
      answer: x * Rg / S | V
    explain: |
      Read the scale first. The range switch tells you what the end of that scale is worth.
      One division = {S} ÷ {D} = {d}
      Scale reading = {m} + {n} × {d} = {x}
      V = reading × range ÷ scale end = {x} × {Rg} ÷ {S} = {answer}
    wrong:
      bare(x): 'That is the number on the scale, before the range is applied.'
      (m + n) * Rg / S: 'That counts each division as 1, but each is worth {d}.'
      m * Rg / S: 'That reads the numbered mark and leaves out the small divisions.'

  - stem: >-
      A meter movement has a resistance of {Rm} and reads full scale at {Im}. What
      shunt resistance makes it read full scale at {I}?
    cases:
      204: { Rm: 24 Ω, Im: 5 mA, I: 50 mA }
      205: { Rm: 70 Ω, Im: 2 mA, I: 25 mA }
      206: { Rm: 8 Ω, Im: 10 mA, I: 150 mA }
    work:
      Vm: Im * Rm | mV
      Is: I - Im | mA
      answer: Vm / Is | Ω | 3sf
    explain: |
      A shunt is in parallel with the movement. It has the same voltage and carries the rest of the current.
      V~m~ = I~m~ × R~m~ = {Im} × {Rm} = {Vm}
      I~sh~ = I − I~m~ = {I} − {Im} = {Is}
      R~sh~ = V~m~ ÷ I~sh~ = {Vm} ÷ {Is} = {answer}
    wrong:
      Vm / I: 'That sends the whole current through the shunt, but the movement takes {Im} of it.'
      Rm * Is / Im: 'That turns the current ratio upside down; the larger current needs the smaller resistance.'
      Vm / (I + Im): 'That adds the current of the movement instead of subtracting it.'

  - stem: >-
      A DC voltmeter has a range of {V1} and a sensitivity of {S}. What resistance must
      you add in series so that it reads full scale at {V2}?
    cases:
      207: { V1: 150 V, S: 2 kΩ/V, V2: 600 V }
      208: { V1: 50 V, S: 2 kΩ/V, V2: 300 V }
      209: { V1: 30 V, S: 5 kΩ/V, V2: 150 V }
    work:
      Rm: S * V1 | kΩ
      Rt: S * V2 | kΩ
      answer: Rt - Rm | kΩ
    explain: |
      The resistance of a voltmeter is its sensitivity times its range. The series resistor, or multiplier, supplies what is missing.
      R~m~ = {S} × {V1} = {Rm}
      R~total~ = {S} × {V2} = {Rt}
      R~series~ = R~total~ − R~m~ = {Rt} − {Rm} = {answer}
    wrong:
      Rt: 'That is the total needed, and the meter already has {Rm} of it.'
      Rm: 'That is the resistance of the meter itself; adding as much again just doubles the range.'
      Rt + Rm: 'That adds the resistance of the meter instead of subtracting it.'

  - stem: >-
      The panel ammeter of a battery charger is broken. Its shunt is stamped {Ir},
      {Vr}. Your multimeter reads {v} across the shunt. What is the charging current?
    cases:
      210: { Ir: 300 A, Vr: 50 mV, v: 18.4 mV }
      211: { Ir: 150 A, Vr: 60 mV, v: 41.4 mV }
      212: { Ir: 300 A, Vr: 75 mV, v: 32.6 mV }
    work:
      k: Ir / Vr | A/mV
      answer: k * v | A
    explain: |
      A shunt is a fixed resistance, so its current is in proportion to its voltage drop.
      Amperes per millivolt = {Ir} ÷ {Vr} = {k}
      I = {k} × {v} = {answer}
    wrong:
      Ir * Vr / v: 'That turns the ratio upside down; a drop below {Vr} means a current below {Ir}.'
      bare(Ir * v / 100): 'That takes the reading as a percent of {Ir}, which suits a 100 mV shunt.'
      bare(v): 'That reads each millivolt as one ampere.'

  - stem: >-
      An analog voltmeter is accurate to ±{c} of full scale. On its {FS} range it reads
      {V}. What is the lowest that the true voltage can be?
    cases:
      213: { c: 2.5%, FS: 500 V, V: 116 V }
      214: { c: 3%, FS: 750 V, V: 228 V }
      215: { c: 2.5%, FS: 750 V, V: 235 V }
    work:
      cd: c
      E: cd * FS | V
      answer: V - E | V | 5sf
    explain: |
      The possible error is a share of the range, and it is the same number of volts all along the scale. A reading low on the scale is therefore the least exact.
      Error = {c} of {FS} = {cd} × {FS} = {E}
      Lowest voltage = {V} − {E} = {answer}
    wrong:
      V - c * V: 'That takes {c} of the reading instead of {c} of full scale.'
      V - E / 2: 'That splits the error in two, but the whole {E} can lie on either side.'
      V + E: 'That is the highest that the true voltage can be.'

  - stem: >-
      A portable wattmeter is set to its {Vr} and {Ir} ranges. These values at unity
      power factor give its full scale of {D} divisions. On a motor that takes {I} at
      {V}, it shows {d} divisions. What is the power?
    cases:
      219: { Vr: 240 V, Ir: 5 A, D: 150, I: 4 A, V: 225 V, d: 85 }
      220: { Vr: 300 V, Ir: 10 A, D: 150, I: 7.5 A, V: 220 V, d: 60 }
      221: { Vr: 240 V, Ir: 25 A, D: 120, I: 18 A, V: 230 V, d: 66 }
    work:
      F: Vr * Ir | W
      k: F / D | W
      answer: d * k | W
    explain: |
      The ranges in use decide what each division of a wattmeter is worth.
      Full scale = {Vr} × {Ir} = {F}
      One division = {F} ÷ {D} = {k}
      P = {d} × {k} = {answer}
    wrong:
      V * I: 'That is the volt-amperes of the motor; the wattmeter also takes in its power factor.'
      V * I * d / D: 'That finds full scale from the volts and amperes of the motor instead of from the ranges.'
      F: 'That is the power at full scale, but the pointer is at {d} divisions.'
