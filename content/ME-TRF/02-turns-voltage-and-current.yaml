skill: Turns, voltage and current
problems:
  - stem: >-
      A control transformer has {N1} on its primary and {N2} on its secondary.
      The primary is connected to {V1}. What is the secondary voltage at no
      load?
    cases:
      201: { N1: 850 turns, N2: 95 turns, V1: 230 V }
      202: { N1: 1150 turns, N2: 310 turns, V1: 440 V }
      203: { N1: 760 turns, N2: 130 turns, V1: 220 V }
    work:
      answer: V1 * N2 / N1 | V
    explain: |
      Every turn on the core has the same voltage, so the voltages are in the same ratio as the turns.
      V~2~ = V~1~ × N~2~ ÷ N~1~ = {V1} × {N2} ÷ {N1} = {answer}
    wrong:
      V1 * N1 / N2: 'That turns the ratio upside down; fewer secondary turns give a lower voltage.'
      bare(N1 / N2): 'That is the turns ratio; the primary voltage must still be divided by it.'
      V1 * N2 / (N1 + N2): 'That spreads the supply over both windings, but it is across the primary alone.'

  - stem: >-
      You are winding a new {V2} secondary. With the primary at rated voltage,
      a test coil of {n} on the same core reads {v}. You will add {k} more turns
      to make up for the drop under load. How many turns do you wind?
    cases:
      204: { V2: 24 V, n: 10 turns, v: 4 V, k: 5% }
      205: { V2: 36 V, n: 20 turns, v: 6 V, k: 5% }
      206: { V2: 48 V, n: 15 turns, v: 9 V, k: 10% }
    work:
      vt: v / n | V
      N: V2 / vt | turns
      m: 1 + k
      answer: N * m | turns | 0dp
    explain: |
      Every winding on one core has the same volts per turn, and the test coil measures it.
      Volts per turn = {v} ÷ {n} = {vt}
      N = {V2} ÷ {vt} = {N}
      With {k} more: {N} × {m} = {answer}
    wrong:
      N: 'That gives {V2} at no load and leaves out the extra turns.'
      N * (1 - k): 'That takes {k} off, but making up for a drop needs more turns.'
      bare(V2 * vt * m): 'That multiplies by the volts per turn instead of dividing.'

  - stem: >-
      The transformer shown steps V~1~ = {V1} down to V~2~ = {V2} for a heater
      of R = {R}. Ignore the losses and the exciting current. What does the
      ammeter read?
    figure: heater-on-secondary
    cases:
      207: { V1: 230 V, V2: 24 V, R: 3.5 Ω }
      208: { V1: 460 V, V2: 115 V, R: 18 Ω }
      209: { V1: 220 V, V2: 36 V, R: 7 Ω }
    work:
      I2: V2 / R | A | 5sf
      answer: I2 * V2 / V1 | A
    explain: |
      The ammeter is in the primary. Volt-amperes in equal volt-amperes out, so the high-voltage side has the smaller current.
      I~2~ = V~2~ ÷ R = {V2} ÷ {R} = {I2}
      I~1~ = I~2~ × V~2~ ÷ V~1~ = {I2} × {V2} ÷ {V1} = {answer}
    wrong:
      V2 / R: 'That is the current in the heater, on the secondary side.'
      V1 / R: 'That puts the heater straight across the primary voltage.'
      (V1 - V2) / R: 'That treats the transformer as a resistor that drops the difference in voltage.'

  - stem: >-
      The secondary shown has terminal a marked 0 V, tap b marked {Vb} and
      terminal c marked {Vc}. A resistor of R = {R} is connected from b to c.
      What current flows in it?
    figure: tapped-secondary
    cases:
      210: { Vb: 12 V, Vc: 32 V, R: 8 Ω }
      211: { Vb: 24 V, Vc: 110 V, R: 50 Ω }
      212: { Vb: 9 V, Vc: 24 V, R: 20 Ω }
    work:
      V: Vc - Vb | V
      answer: V / R | A
    explain: |
      Each mark is measured from the 0 V end, so the voltage between two marks is their difference.
      V = {Vc} − {Vb} = {V}
      I = V ÷ R = {V} ÷ {R} = {answer}
    wrong:
      (Vb + Vc) / R: 'That adds the two marks, but the {Vc} already includes the {Vb} section.'
      Vc / R: 'That is the current with the resistor from a to c.'
      Vb / R: 'That is the current with the resistor from a to b.'

  - stem: >-
      A single-phase pole transformer is rated {Vp} to {Vs} and is on its rated
      tap. With no load, you measure {V} at the secondary. What voltage is
      across the primary?
    cases:
      213: { Vp: 7620 V, Vs: 240 V, V: 225 V }
      214: { Vp: 13200 V, Vs: 240 V, V: 223 V }
      215: { Vp: 13800 V, Vs: 240 V, V: 226 V }
    work:
      a: Vp / Vs
      answer: a * V | V | 0dp
    explain: |
      The ratio is fixed by the turns, so a low secondary voltage at no load shows a low primary voltage.
      Ratio = {Vp} ÷ {Vs} = {a}
      V~1~ = ratio × V~2~ = {a} × {V} = {answer}
    wrong:
      Vp - (Vs - V): 'That takes the same few volts off the primary; each secondary volt stands for {a} primary volts.'
      Vp * Vs / V: 'That swaps the rated and measured secondary voltages.'
      sqrt(3) * a * V: 'That multiplies by √3, which has no place in the ratio of a single-phase unit.'

  - id: 217
    stem: >-
      More lamps are switched on at the secondary of a transformer, and the
      primary current rises by itself. What makes it rise?
    answer: 'The secondary current opposes the core flux'
    explain: |
      By Lenz's law, the ampere-turns of the secondary act against the flux that induces them.
      The primary draws just enough extra current to cancel them, so the flux stays nearly constant.
    wrong:
      'The secondary current adds to the core flux': 'An induced current acts against the flux that causes it.'
      'The resistance of the primary wire falls': 'The wire gets warmer under load, so its resistance rises a little.'
      'The turns ratio changes with the load': 'The ratio is fixed by the number of turns in use.'
