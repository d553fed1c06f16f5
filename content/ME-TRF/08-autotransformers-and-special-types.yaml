skill: Autotransformers and special types
problems:
  - stem: >-
      A buck-boost transformer is rated {Vp} on H1–H2 and {Vs} on X1–X2. It is
      connected as shown, and the dots mark the ends of like polarity. The
      supply measures {V}. What is the output voltage at no load?
    figure: buck-boost
    cases:
      801: { Vp: 240 V, Vs: 32 V, V: 198 V }
      802: { Vp: 240 V, Vs: 48 V, V: 193 V }
      803: { Vp: 120 V, Vs: 16 V, V: 98 V }
    work:
      v: V * Vs / Vp | V | 1dp
      answer: V + v | V | 0dp
    explain: |
      Unlike ends, H1 and X2, are joined, so the secondary voltage adds to the supply. That voltage follows the actual supply, not the nameplate.
      Boost = {V} × {Vs} ÷ {Vp} = {v}
      Output = {V} + {v} = {answer}
    wrong:
      V + Vs: 'That adds the full {Vs}, which appears when the primary gets its full {Vp}.'
      V - v: 'That is the output with X1 and X2 swapped, which bucks the supply.'
      Vp + Vs: 'That adds the two nameplate voltages and ignores the low supply.'

  - stem: >-
      A boost autotransformer raises {V1} to {V2} for a single-phase load of
      {S}. The load current flows through its low-voltage series winding. What
      is the least rating of that winding?
    cases:
      804: { V1: 208 V, V2: 230 V, S: 6.5 kVA }
      805: { V1: 200 V, V2: 227 V, S: 4.2 kVA }
      806: { V1: 192 V, V2: 230 V, S: 12.5 kVA }
    work:
      I: S / V2 | A | 5sf
      d: V2 - V1 | V
      answer: d * I | kVA | 2dp
    explain: |
      The series winding supplies just the added voltage. The rest of the power comes straight from the line, so a small unit can serve a large load.
      I = {S} × 1000 ÷ {V2} = {I}
      Added voltage = {V2} − {V1} = {d}
      Rating = {d} × {I} ÷ 1000 = {answer}
    wrong:
      S: 'That is the whole load, which a two-winding transformer would have to carry.'
      V1 * I: 'That is the part that passes straight from the supply to the load.'
      d * S / V1: 'That uses the supply current, but the series winding carries the load current.'

  - id: 807
    stem: >-
      A plug-in 230 V to 110 V autotransformer is used on a supply with a
      grounded neutral N. Its plug is turned so that it is connected as shown.
      What is the voltage from output terminal b to ground?
    figure: plug-in-autotransformer
    answer: '230 V'
    explain: |
      An autotransformer has one winding, and its input and output share a terminal. It gives no isolation.
      Here that shared terminal is on the live line, so a 110 V appliance has 230 V to ground inside it.
    wrong:
      '110 V': 'That is the voltage between a and b, not from b to ground.'
      '0 V': 'That would be true with the plug turned over, so that b is on the neutral.'
      '120 V': 'That is the voltage from terminal a to ground: 230 V − 110 V.'

  - id: 808
    stem: >-
      A repair bench is fed through a 230 V to 230 V two-winding transformer.
      Its secondary is not grounded. What does this transformer do for the
      technician?
    answer: 'It removes the shock path from one wire to the earth'
    explain: |
      An isolation transformer separates the bench from the grounded supply.
      Current from one secondary wire has no way back through the earth. Touching both wires is as dangerous as ever.
    wrong:
      'It removes the shock path from one wire to the other': 'The full 230 V is still there between the two secondary wires.'
      'It holds the voltage steady when the supply voltage dips': 'Its ratio is fixed, so the output falls with the input.'
      'It cuts off the power when current leaks to the earth': 'A ground-fault interrupter does that; a transformer switches nothing.'

  - id: 809
    stem: >-
      The secondary of a transformer-type stick welder is shorted each time the
      rod touches the work. Which feature of the transformer keeps this current
      within a safe value?
    answer: 'High leakage reactance'
    explain: |
      The coils are set apart, or a magnetic shunt is put between them, so much of the flux misses the secondary.
      The output voltage then falls sharply as the current rises. Moving the shunt sets the welding current.
    wrong:
      'Low leakage reactance': 'Tightly coupled windings would let a very large short-circuit current flow.'
      'High insulation resistance': 'That limits leakage to the frame, not the current in the winding.'
      'Low winding resistance': 'Thick wire reduces the heating, but it does not hold the current down.'

  - id: 810
    stem: >-
      You turn up the knob of a variable autotransformer (variac), and the
      output rises smoothly from zero. What does the knob change inside?
    answer: 'The number of turns across the output'
    explain: |
      The knob slides a carbon brush along a bared track on a single winding.
      The volts per turn stay the same, so the output follows the turns between the brush and the common end.
    wrong:
      'The number of turns across the supply': 'The supply stays on fixed terminals, which keeps the core flux constant.'
      'The resistance in series with the load': 'That is a rheostat, which wastes the unwanted voltage as heat.'
      'The width of an air gap in the core': 'The core is a closed ring with no moving part.'
