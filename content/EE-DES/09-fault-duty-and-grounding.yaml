skill: Fault duty and grounding
problems:
  - stem: >-
      A {S} three-phase transformer of {Z} impedance feeds a {V} switchboard
      from an infinite bus. Running motors on the board total {Im} at full load
      and contribute {k} times that to a fault. What symmetrical current must
      a lighting feeder's breaker on this board be able to interrupt?
    cases:
      901: { S: 750 kVA, Z: 5.75%, V: 400 V, Im: 720 A, k: 4 }
      902: { S: 500 kVA, Z: 5%, V: 230 V, Im: 850 A, k: 5 }
      903: { S: 1500 kVA, Z: 6%, V: 460 V, Im: 1400 A, k: 4 }
    work:
      Sv: S | VA
      I: Sv / (sqrt(3) * V) | A | 6sf
      It: I / Z | A | 0dp
      Ia: It + k * Im | A | 0dp
      answer: Ia | kA
    explain: |
      For the first few cycles, spinning motors act as generators and add to the transformer's fault current.
      Rated current = S / (√3 V) = {Sv} / (√3 × {V}) = {I}
      From the transformer: rated current / Z = {I} / {Z} = {It}
      Total = {It} + {k} × {Im} = {Ia} = {answer}
    wrong:
      It: 'That leaves out the current that the motors feed back.'
      It + Im: 'That adds the running current of the motors instead of {k} times it.'
      Sv / (V * Z) + k * Im: 'That leaves out √3 in the rated current of the transformer.'

  - stem: >-
      A {V} three-phase switchboard has {Isc} available from a purely reactive
      source. A feeder with R = {R} and X = {X} per conductor runs to a panel.
      With no motor contribution, what three-phase fault current must the
      panel's breakers be rated for?
    cases:
      904: { V: 400 V, Isc: 25 kA, R: 11 mΩ, X: 6.5 mΩ }
      905: { V: 230 V, Isc: 22 kA, R: 8.6 mΩ, X: 3.0 mΩ }
      906: { V: 460 V, Isc: 35 kA, R: 7.2 mΩ, X: 10.4 mΩ }
    work:
      Vp: V / sqrt(3) | V | 5sf
      Xs: Vp / Isc | mΩ | 5sf
      Z: sqrt(R^2 + (Xs + X)^2) | mΩ | 5sf
      answer: Vp / Z | kA
    explain: |
      Work per phase, with the source and feeder impedances in series. Volts over milliohms give kiloamperes.
      V~ph~ = V / √3 = {V} / √3 = {Vp}
      X~s~ = V~ph~ / I~sc~ = {Vp} / {Isc} = {Xs}
      Z = √(R² + (X~s~ + X)²) = √({R}² + ({Xs} + {X})²) = {Z}
      I = V~ph~ / Z = {Vp} / {Z} = {answer}
    wrong:
      Vp / sqrt(R^2 + X^2): 'That counts the feeder alone and leaves out the source impedance.'
      Vp / (Xs + X): 'That neglects the resistance, which matters in low-voltage cables.'
      V / Z: 'That drives the impedance of one phase with the line-to-line voltage.'

  - stem: >-
      To cut voltage drop, the phase conductors of a feeder on a {B} breaker
      are enlarged from the required {s1} to {s2}. The table's equipment
      grounding conductor for that breaker is {g}. By the usual rule for
      enlarged feeders, what least area must the grounding wire have, before
      rounding to a standard size?
    cases:
      907: { B: 100 A, s1: 30 mm², s2: 50 mm² }
      908: { B: 60 A, s1: 14 mm², s2: 22 mm² }
      909: { B: 150 A, s1: 60 mm², s2: 100 mm² }
    work:
      g: equipmentGround(B) | mm² | size
      k: s2 / s1 | 6sf
      answer: g * k | mm²
    explain: |
      A run long enough to need larger phase wires also has a long fault return path. The grounding wire grows in the same proportion, so that a fault still trips the breaker quickly.
      Ratio of areas = {s2} / {s1} = {k}
      Grounding wire = {g} × {k} = {answer}
    wrong:
      g: 'That is the table size, which holds when the phase conductors are not enlarged.'
      g * sqrt(k): 'That scales by the ratio of the diameters instead of the areas.'
      g + s2 - s1: 'That adds the same number of square millimeters instead of the same proportion.'
    source: 'Based on NEC Article 250'

  - stem: |-
      A service has {n} parallel {s} copper conductors per phase. What is the smallest copper grounding electrode conductor to its underground metal water main?
      Table in mm², by service size: over 80 to 175, use 30; to 325, use 50; to 500, use 60; above that, use 80.
    const: { rod: 14 mm² }
    cases:
      910: { n: 2, s: 125 mm² }
      911: { n: 2, s: 200 mm² }
      912: { n: 3, s: 250 mm² }
    work:
      A: n * s | mm²
      answer: electrodeConductor(A) | mm² | size
    explain: |
      The electrode conductor is scaled to the size of the service, and parallel conductors act as one of their combined area.
      Equivalent area per phase = {n} × {s} = {A}
      The row that holds {A} gives {answer}.
    wrong:
      electrodeConductor(s): 'That enters the table with one conductor instead of the area of the whole phase.'
      n * electrodeConductor(s): 'That looks up one conductor and multiplies the result by {n}.'
      rod: 'That size is enough for a driven rod, but a water main takes the full table size.'
    source: 'Based on NEC Article 250'

  - id: 913
    stem: >-
      A steel lamp post on a lightly loaded 20 A circuit, 230 V to ground, has
      its own 25 Ω ground rod but no equipment grounding conductor. The source's
      ground resistance is negligible. The live wire touches the post. What
      happens?
    answer: 'The breaker holds, and the post stays dangerously live'
    explain: |
      The rod passes about 230 V / 25 Ω = 9.2 A, too little to trip the breaker, and nearly all the voltage appears between the post and the soil around it.
      The earth is not a fault-clearing path. A metallic conductor back to the source is needed.
    wrong:
      'The breaker holds, and the rod keeps the post near 0 V': 'The fault current through 25 Ω raises the post to nearly the full supply voltage.'
      'The breaker trips at once on its magnetic element': 'That takes many times 20 A, and the rod passes about 9 A.'
      'The breaker trips within seconds on its thermal element': 'About 9 A is well below the rating of the breaker.'
    source: 'Based on NEC Article 250'

  - id: 914
    stem: >-
      In the system shown, a short circuit at motor M~2~ trips both B~2~ and
      feeder breaker F, stopping all three motors. Within the equipment's
      ratings, which change makes the protection selective?
    figure: motor-feeder
    answer: 'Give F a short-time delay instead of an instantaneous trip'
    explain: |
      The same fault current passes through both breakers, and both unlatch if it exceeds their instantaneous pickups.
      A brief delay upstream lets the breaker nearest the fault clear it alone.
    wrong:
      'Give B~2~ a short-time delay instead of an instantaneous trip': 'F would then trip first and still stop every motor.'
      'Replace F with a breaker that has a higher interrupting rating': 'The interrupting rating says what it can clear safely, not when it trips.'
      'Lower the instantaneous pickup of F to match the pickup of B~2~': 'F would then trip for even more of the branch faults.'

  - id: 915
    stem: >-
      A subpanel in the same building as the service is fed by a four-wire
      feeder in steel conduit. Its neutral bar has been bonded to its enclosure.
      What is the effect in normal operation?
    answer: 'Part of the neutral current returns on the conduit'
    explain: |
      The neutral is already bonded at the service. A second bond puts the conduit in parallel with the feeder neutral.
      Load current then flows through fittings and enclosures, so the neutral bar of a subpanel must be insulated.
    wrong:
      'The thermal element of the feeder breaker trips': 'The line currents are unchanged, so it sees nothing wrong.'
      'The enclosure rises to the full phase voltage': 'It rises by no more than the small drop along the neutral.'
      'The phase currents become more evenly balanced': 'The loads set the phase currents; the bond changes just the return path.'
    source: 'Based on NEC Article 250'

  - id: 916
    stem: >-
      A building's 500 kVA, 5% transformer is replaced by a 500 kVA, 3% unit of
      the same voltages. The load is unchanged. Which rating of the existing
      switchboard must be checked again?
    answer: 'The interrupting rating of its breakers'
    explain: |
      Available fault current varies inversely with impedance, so it rises by up to 5/3.
      A breaker asked to open more than its interrupting rating can fail violently.
    wrong:
      'The continuous current rating of its bus': 'The load and the rated current of the transformer are the same as before.'
      'The voltage rating of its bus insulators': 'The nominal voltage has not changed.'
      'The overload trip rating of its main breaker': 'That follows the kVA and the conductors, which are the same.'
    source: 'Based on NEC Article 110'

  - id: 917
    stem: >-
      A study finds the arc-flash energy at a motor control center too high.
      With the arcing current unchanged, which measure lowers that energy?
    answer: 'Shortening the delay of the upstream breaker'
    explain: |
      Incident energy is roughly proportional to how long the arc lasts.
      Faster clearing, by a maintenance setting, zone interlocking or an arc-sensing relay, cuts it directly.
    wrong:
      'Raising the kAIC rating of the upstream breaker': 'A higher interrupting rating does not make the breaker open sooner.'
      'Lowering the resistance of the ground rods': 'The arc is fed through the circuit conductors, not through the earth.'
      'Lowering the settings of the overload relays': 'They are downstream of the bus and take seconds to act.'
