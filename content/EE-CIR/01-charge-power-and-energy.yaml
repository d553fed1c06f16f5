skill: Charge, power and energy
problems:
  - stem: >-
      A steady {I} flows in a relay coil for {t}. How many electrons pass one
      point of the wire in that time? The charge of an electron has a magnitude
      of {qe}.
    const: { qe: 1.602e-19 C }
    cases:
      101: { I: 40 mA, t: 5 min }
      102: { I: 75 mA, t: 12 min }
      103: { I: 120 mA, t: 3 min }
    work:
      Ia: I | A
      ts: t | s
      Q: Ia * ts | C
      answer: Q / qe
    explain: |
      Current is charge per second, and each electron carries the same charge.
      I = {I} = {Ia} and t = {t} = {ts}
      Q = It = {Ia} × {ts} = {Q}
      N = Q / e = {Q} / {qe} = {answer}
    wrong:
      bare(Ia * t / qe): 'That leaves the time in minutes, but an ampere is a coulomb per second.'
      bare(I * ts / qe): 'That treats the milliamperes as amperes.'
      bare(Ia / qe): 'That is the number of electrons that pass in one second.'

  - stem: >-
      The current entering an element is i = {a}t² + {b}t amperes, with t in
      seconds. How much charge enters between t = {t1} s and t = {t2} s?
    cases:
      104: { a: 6, b: 4, t1: 1, t2: 3 }
      105: { a: 3, b: 2, t1: 2, t2: 5 }
      106: { a: 9, b: 8, t1: 2, t2: 6 }
    work:
      q2: bare(a * t2^3 / 3 + b * t2^2 / 2) | C
      q1: bare(a * t1^3 / 3 + b * t1^2 / 2) | C
      answer: q2 - q1 | C
    explain: |
      Charge is the integral of current over time, here q = {a}t³/3 + {b}t²/2.
      q({t2}) = {a} × {t2}³ / 3 + {b} × {t2}² / 2 = {q2}
      q({t1}) = {a} × {t1}³ / 3 + {b} × {t1}² / 2 = {q1}
      Q = q({t2}) − q({t1}) = {q2} − {q1} = {answer}
    wrong:
      bare((a * t2^2 + b * t2) * (t2 - t1)): 'That holds the current at its final value for the whole interval.'
      q2: 'That integrates from zero instead of from {t1} s.'
      bare((a * t2^2 + b * t2 + a * t1^2 + b * t1) / 2 * (t2 - t1)): 'That averages the two end currents, as if the current rose in a straight line.'

  - stem: >-
      Each conductor of a two-wire DC feeder has a resistance of {R}. Every day
      the feeder carries {I1} for {t1} and {I2} for the other {t2}. At {rate},
      what does its heat loss cost in {n} days?
    const: { n: 30, whole: 24 h }
    cases:
      107: { R: 0.05 Ω, I1: 120 A, t1: 8 h, I2: 40 A, rate: ₱11.50/kWh }
      108: { R: 0.03 Ω, I1: 200 A, t1: 10 h, I2: 50 A, rate: ₱10.80/kWh }
      109: { R: 0.08 Ω, I1: 75 A, t1: 6 h, I2: 30 A, rate: ₱12.20/kWh }
    work:
      t2: whole - t1 | h
      Wd: 2 * R * (I1^2 * t1 + I2^2 * t2) | Wh
      Wk: Wd | kWh
      answer: n * Wk * rate | ₱
    explain: |
      Loss follows the square of the current, so each period is worked separately, for both conductors.
      Daily loss = 2R(I~1~²t~1~ + I~2~²t~2~) = 2 × {R} × ({I1}² × {t1} + {I2}² × {t2}) = {Wd} = {Wk}
      Cost = days × daily loss × rate = {n} × {Wk} × {rate} = {answer}
    wrong:
      n * 2 * R * ((I1 * t1 + I2 * t2) / whole)^2 * whole * rate: 'That squares the average current, which understates the loss of a varying load.'
      n * R * (I1^2 * t1 + I2^2 * t2) * rate: 'That counts one conductor, but the return conductor heats as well.'
      n * 2 * R * I1^2 * t1 * rate: 'That leaves out the loss during the {t2} of light load.'

  - stem: >-
      A {V} DC motor drives a hoist that lifts {m} at a steady {v}. The hoist
      gearing is {eg} efficient and the motor is {em} efficient. What current
      does the motor draw? Take g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      110: { V: 230 V, m: 800 kg, v: 0.5 m/s, eg: 75%, em: 86% }
      111: { V: 250 V, m: 2000 kg, v: 0.4 m/s, eg: 80%, em: 88% }
      112: { V: 440 V, m: 3500 kg, v: 0.6 m/s, eg: 78%, em: 90% }
    work:
      Po: m * g * v | W
      Pin: Po / (eg * em) | W
      dg: eg
      dm: em
      answer: Pin / V | A
    explain: |
      The supply provides the lifting power plus the losses of both the gearing and the motor.
      P~out~ = mgv = {m} × {g} × {v} = {Po}
      P~in~ = P~out~ / (η~g~η~m~) = {Po} / ({dg} × {dm}) = {Pin}
      I = P~in~ / V = {Pin} / {V} = {answer}
    wrong:
      Po * eg * em / V: 'That multiplies by the efficiencies, making the input less than the output.'
      Po / (em * V): 'That allows for the motor losses but not for the gearing.'
      Po / V: 'That treats both the motor and the gearing as lossless.'

  - stem: >-
      A heater is rated {P} at {V1}. A repair removes {cut} of the length of its
      element, and the heater is then run on {V2}. What power does it take?
      Ignore the change of resistivity with temperature.
    cases:
      113: { P: 1500 W, V1: 230 V, cut: 15%, V2: 220 V }
      114: { P: 2000 W, V1: 240 V, cut: 10%, V2: 220 V }
      115: { P: 1000 W, V1: 240 V, cut: 12%, V2: 230 V }
    work:
      R1: V1^2 / P | Ω
      k: cut
      R2: R1 * (1 - k) | Ω
      answer: V2^2 / R2 | W
    explain: |
      The rating fixes the original resistance, which then falls in proportion to the length.
      R~1~ = V~1~² / P~1~ = {V1}² / {P} = {R1}
      R~2~ = R~1~(1 − fraction removed) = {R1} × (1 − {k}) = {R2}
      P~2~ = V~2~² / R~2~ = {V2}² / {R2} = {answer}
    wrong:
      V2^2 / R1 * (1 - k): 'That lowers the power with the length, but a shorter element has less resistance and takes more.'
      V2^2 / R1: 'That allows for the new voltage but not for the shorter element.'
      V1^2 / R2: 'That allows for the shorter element but keeps the rated voltage.'

  - stem: >-
      A {R} immersion heater on a {V} supply warms {m} of water from {T1} to
      {T2}. If {eff} of the heat stays in the water, how long does this take?
      The specific heat of water is {c}.
    const: { c: 4186 J/(kg·K), T0: 273 K }
    cases:
      116: { R: 23 Ω, V: 230 V, m: 10 kg, T1: 27 °C, T2: 85 °C, eff: 85% }
      117: { R: 16 Ω, V: 220 V, m: 25 kg, T1: 25 °C, T2: 60 °C, eff: 90% }
      118: { R: 40 Ω, V: 240 V, m: 3 kg, T1: 28 °C, T2: 95 °C, eff: 80% }
    work:
      dT: T2 - T1 | K
      Q: m * c * dT | J
      k: eff
      P: k * V^2 / R | W
      ts: Q / P | s
      answer: ts | min
    explain: |
      The time is the heat that the water needs divided by the power that stays in it.
      ΔT = {T2} − {T1} = {dT}
      Q = mcΔT = {m} × {c} × {dT} = {Q}
      P = ηV² / R = {k} × {V}² / {R} = {P}
      t = Q / P = {Q} / {P} = {ts}
      t = {ts} / (60 s/min) = {answer}
    wrong:
      Q * R / V^2: 'That assumes that all the heat stays in the water.'
      m * c * T2 / P: 'That uses the final temperature instead of the temperature rise.'
      m * c * (dT + T0) / P: 'That adds 273 to the rise, but a temperature difference is the same in kelvins and °C.'

  - stem: >-
      A network holds two ideal sources and several resistors. A current of {Ia}
      leaves the positive terminal of the {Va} source, and {Ib} enters the
      positive terminal of the {Vb} source. What total power do the resistors
      dissipate?
    cases:
      119: { Va: 48 V, Ia: 5 A, Vb: 12 V, Ib: 3 A }
      120: { Va: 125 V, Ia: 8 A, Vb: 48 V, Ib: 2.5 A }
      121: { Va: 24 V, Ia: 6 A, Vb: 9 V, Ib: 4 A }
    work:
      Pa: Va * Ia | W
      Pb: Vb * Ib | W
      answer: Pa - Pb | W
    explain: |
      Power delivered equals power absorbed, and a source absorbs when current enters its positive terminal.
      Delivered: P~1~ = V~1~I~1~ = {Va} × {Ia} = {Pa}
      Absorbed: P~2~ = V~2~I~2~ = {Vb} × {Ib} = {Pb}
      P~R~ = P~1~ − P~2~ = {Pa} − {Pb} = {answer}
    wrong:
      Pa + Pb: 'That has both sources delivering, but the {Vb} source is absorbing power.'
      Pa: 'That is all the power delivered, part of which goes into the {Vb} source.'
      Pb: 'That is the power absorbed by the {Vb} source.'

  - id: 122
    stem: >-
      A copper DC line is redesigned to deliver the same power over the same
      distance at twice the load voltage, with the same loss in watts. Compared
      with the old line, how much copper does it need?
    answer: 'One-fourth as much'
    explain: |
      Twice the voltage halves the current for the same power.
      For the same I²R loss, the resistance may then be four times as large.
      Over a fixed length, four times the resistance means one-fourth of the area.
    wrong:
      'One-half as much': 'That keeps the current density the same, which would also halve the loss.'
      'One-sixteenth as much': 'That cuts the diameter to one-fourth, when it is the area that falls so far.'
      'Four times as much': 'The permitted resistance is four times as large, and that takes less metal.'

  - id: 123
    stem: >-
      An ideal current source feeds one resistor. A second, equal resistor is
      then connected in parallel with the first. What happens to the power that
      the source delivers?
    answer: 'It falls to one-half'
    explain: |
      An ideal current source fixes the current and lets the load set the voltage.
      The load resistance halves, so the voltage and the power I²R both halve.
    wrong:
      'It rises to twice as much': 'That is true of an ideal voltage source, for which P = V²/R.'
      'It falls to one-fourth': 'That is the power in each resistor, and there are two of them.'
      'It stays at the same value': 'The source holds its current constant, not its power.'

  - id: 124
    stem: >-
      Electrons drift along a lamp's copper supply wires at less than a
      millimeter per second. Why does current start in the distant lamp almost
      as soon as the switch closes?
    answer: 'The electric field spreads along the wires at nearly light speed'
    explain: |
      The wires and the lamp are already full of free electrons.
      Closing the switch sends a field along the circuit that sets them all drifting almost together.
    wrong:
      'The first electrons cross the whole wire before collisions begin': 'An electron in copper collides after only some tens of nanometers.'
      'Positive copper ions carry the current until electrons arrive': 'The ions are fixed in the metal and carry no current.'
      'The inductance of the wires drives the first surge of current': 'Inductance opposes a rise of current and slightly delays it.'
