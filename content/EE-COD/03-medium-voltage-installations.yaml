skill: Medium-voltage installations
problems:
  - id: 301
    stem: >-
      A 15 kV solid-dielectric feeder cable must have a grounded shield over its
      insulation, while a 600 V cable needs none. What is the main purpose of
      the shield?
    answer: 'To confine the electric field to the insulation'
    explain: |
      A grounded shield makes the stress in the insulation even and radial, and drains off the charging current.
      Without it, the air at the cable surface can break down, and the discharges erode the insulation.
    source: 'Based on NEC Article 315'
    wrong:
      'To confine the magnetic field to the conductor': 'A thin nonmagnetic shield does little to a 60 Hz magnetic field.'
      'To carry the heat away from the insulation': 'A shield adds no useful cooling, and current in it adds heat.'
      'To take the tension while the cable is pulled': 'The conductor takes the pull. A shield is easily damaged by it.'

  - id: 302
    stem: >-
      At the end of a shielded 15 kV cable, the metal and semiconducting shields
      are stripped well back from the lug, but no stress relief is fitted. Where
      is the insulation most likely to fail?
    answer: 'At the cut edge of the shield'
    explain: |
      The electric field crowds together where the grounded shield stops, and discharges start there.
      Every termination of a shielded cable therefore needs a stress cone or a stress-grading layer.
    source: 'Based on NEC Article 305'
    wrong:
      'At the crimped barrel of the lug': 'The lug is far from the grounded shield, so the stress there is lower.'
      'Midway along the bared insulation': 'The field has spread out by that point.'
      'Under the nearest cable clamp': 'The shield is intact there and keeps the field even.'

  - stem: >-
      A capacitor unit of {C} works at {V} rms. Assume that its voltage must
      fall to {Vs} within {t} of disconnection, even if it is switched off at
      the crest of the wave. What is the largest discharge resistance that may
      be built into it?
    const: { Vs: 50 V, t: 300 s }
    cases:
      303: { C: 8.4 μF, V: 7960 V }
      304: { C: 46 μF, V: 2400 V }
      305: { C: 23 μF, V: 4160 V }
    work:
      V0: sqrt(2) * V | V | 5sf
      tau: t / ln(V0 / Vs) | s | 5sf
      answer: tau / C | MΩ
    explain: |
      A disconnected capacitor can hold the peak voltage, which then decays with the time constant τ = RC.
      V~0~ = √2 V = √2 × {V} = {V0}
      τ = t / ln(V~0~ / V~end~) = {t} / ln({V0} / {Vs}) = {tau}
      R = τ / C = {tau} / {C} = {answer}
    wrong:
      t / (C * ln(V / Vs)): 'That starts the decay from the rms voltage instead of the peak.'
      t / C: 'That allows one time constant, after which 37% of the voltage remains.'
      t / (C * log10(V0 / Vs)): 'That uses the common logarithm instead of the natural one.'

  - id: 306
    stem: >-
      A contractor proposes pole-type expulsion fuse cutouts, of adequate
      ratings, for a 13.8 kV transformer in a basement room. Why must the
      engineer reject them?
    answer: 'They blast out hot gas when they clear a fault'
    explain: |
      An expulsion fuse puts out its arc by venting ionized gas and molten metal from its tube.
      In a confined space that endangers people and can cause a flashover, so these cutouts are not used indoors, underground or in metal enclosures.
    source: 'Based on NEC Article 245'
    wrong:
      'They need moving air to carry their rated current': 'Their rating does not depend on wind.'
      'They cannot ride through magnetizing inrush': 'A proper link does so on every pole transformer.'
      'They chop the current and cause high overvoltages': 'An expulsion fuse waits for a natural current zero.'

  - id: 307
    stem: >-
      A medium-voltage circuit breaker must be trip-free. An operator closes
      such a breaker onto a fault and keeps holding the close control. What does
      the breaker do when its relay operates?
    answer: 'It opens although the close command is held'
    explain: |
      In a trip-free mechanism, tripping overrides closing.
      Neither a person nor a stuck control can hold the contacts closed on a fault.
    source: 'Based on NEC Article 245'
    wrong:
      'It opens as soon as the close command is released': 'Waiting for the operator is exactly what a trip-free mechanism prevents.'
      'It stays closed and trips the breaker upstream': 'That is breaker-failure protection, for a breaker that fails to open.'
      'It stays closed and sounds an alarm': 'Trip-free means free to trip, not free from tripping.'

  - id: 308
    stem: >-
      The secondary circuits of the current and voltage transformers in 13.8 kV
      switchgear are each grounded at one point. What is this ground for?
    answer: 'To keep the wiring from floating up toward primary voltage'
    explain: |
      Capacitance to the primary, or failed insulation, can raise an ungrounded secondary to a high voltage above earth.
      One ground holds the meters and relays near earth potential without giving stray current a path through them.
    source: 'Based on NEC Article 250'
    wrong:
      'To make it safe to open a loaded current transformer circuit': 'An open secondary develops a dangerous voltage whether or not it is grounded.'
      'To give the secondary current a return path through earth': 'The secondary current returns through its own wires.'
      'To keep the cores from saturating during a heavy fault': 'Saturation depends on the current, the voltage and the burden, not on this ground.'

  - stem: >-
      A {V} three-phase quarry shovel is fed from a wye source with a neutral
      grounding resistor. The grounding path from the shovel frame back to the
      grounded end of the resistor has {Rg}. Assume that a ground fault may
      raise the frame to at most {Vf}. Neglecting other impedances, what is the
      least resistance of the resistor?
    const: { Vf: 100 V }
    cases:
      309: { V: 4160 V, Rg: 2.5 Ω }
      310: { V: 2400 V, Rg: 1.6 Ω }
      311: { V: 3300 V, Rg: 4 Ω }
    work:
      Vp: V / sqrt(3) | V | 6sf
      I: Vf / Rg | A
      answer: Vp / I - Rg | Ω
    explain: |
      A person beside the machine feels the drop along its grounding path, so the resistor must limit the fault current.
      I = V~frame~ / R~g~ = {Vf} / {Rg} = {I}
      V~phase~ = V / √3 = {V} / √3 = {Vp}
      R = V~phase~ / I − R~g~ = {Vp} / {I} − {Rg} = {answer}
    wrong:
      V / I - Rg: 'That drives the ground fault with the line-to-line voltage.'
      Vp / I: 'That is the resistance of the whole loop, of which the grounding path supplies {Rg}.'
      V / 3 / I - Rg: 'That divides the line voltage by 3 instead of √3.'

  - id: 312
    stem: >-
      The grounding conductor breaks inside the trailing cable of a 4.16 kV
      mobile crusher. The phase conductors and their insulation are sound. What
      must the supply system do?
    answer: 'Detect the break and switch off the cable automatically'
    explain: |
      With that conductor open, the next ground fault would put the frame at phase voltage and might not trip anything.
      Its continuity is therefore monitored all the time, and losing it de-energizes the circuit.
    source: 'Based on NEC Article 250'
    wrong:
      'Sound an alarm and keep running until the shift ends': 'A ground fault during that time could kill anyone touching the machine.'
      'Keep running until the ground-fault relay sees current': 'With the return path open, that current might flow through a person.'
      'Short out the neutral resistor to raise the fault current': 'That restores no return path and removes the limit on frame voltage.'
