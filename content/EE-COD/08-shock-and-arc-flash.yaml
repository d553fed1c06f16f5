skill: Shock and arc-flash hazards
problems:
  - stem: >-
      A worker could touch {V} rms through a body resistance of {Rb} in series
      with {Rc} of footwear and contact resistance. Assume that the body
      tolerates an rms current of {k}/√t amperes for t seconds without
      fibrillation. What is the longest tolerable clearing time?
    const: { k: 0.116, Rb: 1000 Ω }
    cases:
      801: { V: 230 V, Rc: 350 Ω }
      802: { V: 277 V, Rc: 450 Ω }
      803: { V: 400 V, Rc: 700 Ω }
    work:
      I: V / (Rb + Rc) | A | 5sf
      answer: bare((k / I)^2) | s | 3sf
    explain: |
      The heart tolerates a larger current only for a shorter time, so fast clearing is itself a protection.
      I = V / (R~body~ + R~contact~) = {V} / ({Rb} + {Rc}) = {I}
      t = ({k} / I)² = ({k} / {I})² = {answer}
    wrong:
      bare(k / I): 'That is √t, which must still be squared.'
      bare((k * Rb / V)^2): 'That leaves out the footwear and contact resistance.'
      bare((k / (sqrt(2) * I))^2): 'That uses the peak current, but the limit is an rms value.'

  - stem: >-
      A study gives an incident energy of {E} at a working distance of {D}. For
      this equipment the energy varies inversely as distance to the power {x}.
      Taking {Eb} as the onset of a second-degree burn, how far from the arc is
      the arc-flash boundary?
    const: { Eb: 1.2 cal/cm² }
    cases:
      804: { E: 14 cal/cm², D: 610 mm, x: 1.47 }
      805: { E: 7.5 cal/cm², D: 455 mm, x: 1.64 }
      806: { E: 22 cal/cm², D: 455 mm, x: 1.64 }
    work:
      r: E / Eb | 5sf
      answer: D * r^(1 / x) | mm
    explain: |
      The arc-flash boundary is the distance at which the incident energy has fallen to the burn threshold.
      Energy ratio = {E} / {Eb} = {r}
      D~B~ = D × ratio^1/x^ = {D} × {r}^1/{x}^ = {answer}
    wrong:
      D * sqrt(r): 'That uses the inverse-square law instead of the given exponent.'
      D * r: 'That lets the energy fall in simple inverse proportion to distance.'
      bare(D * E^(1 / x)): 'That omits the division by {Eb}, so it finds where the energy is 1 cal/cm².'

  - stem: >-
      A label shows {E} at {D1}, based on a clearing time of {t1}. The breaker
      has since been reset to clear in {t2}, and a task brings the worker to
      {D2}. Assume the same arcing current and an inverse-square law for
      distance. What incident energy must the clothing be rated for?
    cases:
      807: { E: 4.2 cal/cm², D1: 610 mm, D2: 455 mm, t1: 0.10 s, t2: 0.32 s }
      808: { E: 3.9 cal/cm², D1: 910 mm, D2: 610 mm, t1: 0.12 s, t2: 0.42 s }
      809: { E: 5.6 cal/cm², D1: 610 mm, D2: 500 mm, t1: 0.08 s, t2: 0.18 s }
    work:
      Et: E * t2 / t1 | cal/cm²
      answer: Et * (D1 / D2)^2 | cal/cm² | 3sf
    explain: |
      Incident energy grows in proportion to the duration of the arc, and it rises steeply as the worker moves closer.
      E′ = E × t~2~ / t~1~ = {E} × {t2} / {t1} = {Et}
      E″ = E′ × (D~1~ / D~2~)² = {Et} × ({D1} / {D2})² = {answer}
    wrong:
      Et: 'That corrects for the longer time but not for the shorter distance.'
      Et * D1 / D2: 'That does not square the distance ratio.'
      E * (D1 / D2)^2: 'That corrects for the shorter distance but not for the longer time.'

  - id: 810
    stem: >-
      An arc-flash study finds more incident energy at a panel when the utility
      fault level is at its minimum than at its maximum. What is the usual
      reason?
    answer: 'The smaller current takes much longer to trip the breaker'
    explain: |
      Incident energy depends on both the arcing current and its duration.
      A current just below the instantaneous pickup may flow many times longer, so a study must check the weakest source as well as the strongest.
    wrong:
      'The smaller current makes the arc burn at a higher power': 'The power of an arc falls with its current. It is the time that grows.'
      'The weaker source holds a higher voltage during the fault': 'A weaker source sags more under a fault.'
      'The weaker source shortens the assumed working distance': 'Working distance is set by the equipment and the task.'

  - id: 811
    stem: >-
      A transformer with primary fuses feeds a 480 V switchboard through a
      secondary main breaker. There is no differential or arc-sensing relay.
      Where in the switchboard does an arc usually release the most energy?
    answer: 'On the line side of the main breaker'
    explain: |
      The fault current is nearly the same throughout the board, so the clearing time decides the energy.
      An arc ahead of the main must be cleared by the primary fuses, which respond slowly to a secondary fault.
    wrong:
      'On the load side of the main breaker': 'The main breaker clears that fault sooner than the primary fuses would.'
      'On the line side of a feeder breaker': 'That is the main bus, which the main breaker protects.'
      'On the load side of a feeder breaker': 'The feeder breaker is usually the fastest device of all.'

  - id: 812
    stem: >-
      A faster relay halves the fault clearing time of a 4.16 kV switchgear
      lineup. What happens to its arc-flash boundary and to its shock approach
      boundaries?
    answer: 'The arc-flash boundary alone shrinks'
    explain: |
      The arc-flash boundary depends on incident energy, which falls with the clearing time.
      The limited and restricted approach boundaries guard against shock and are set by the voltage.
    wrong:
      'The shock boundaries alone shrink': 'That is reversed: the voltage is the same, while the arc energy is less.'
      'Both kinds of boundary shrink': 'The shock boundaries follow the voltage, which has not changed.'
      'Neither kind of boundary shrinks': 'A shorter arc releases less energy, so the burn threshold is reached nearer to it.'

  - id: 813
    stem: >-
      Under NFPA 70E practice, an unqualified visitor is briefed, suitably
      protected and escorted by a qualified person near exposed live parts.
      Which shock approach boundaries may the visitor cross?
    answer: 'The limited boundary but not the restricted one'
    explain: |
      The limited approach boundary is the outer one, and an unqualified person may pass it when warned and continuously escorted.
      Inside the restricted boundary one careless move can cause contact or arc-over, so it is for qualified persons alone.
    wrong:
      'The restricted boundary but not the limited one': 'The restricted boundary is the inner one, nearer the live parts.'
      'Both the limited and the restricted boundary': 'No escort or equipment lets an unqualified person inside the restricted boundary.'
      'Neither the limited nor the restricted boundary': 'That is the rule for an unqualified person with no escort.'

  - id: 814
    stem: >-
      A plant allows work on exposed live parts only where shutting down is
      infeasible or adds a greater hazard. Which 480 V job can the engineer
      justify doing live, with qualified staff and full protection?
    answer: 'Measuring voltages to trace a fault in a starter'
    explain: |
      Infeasible means that the task cannot be done on a dead circuit, as with some diagnostic measurements.
      Cost and inconvenience do not count. Repairs wait until the circuit is isolated, locked out and tested for voltage.
    wrong:
      'Tightening a hot lug to avoid losing a day of output': 'Lost production is a cost, not a greater hazard.'
      'Adding a breaker to a panel to meet a handover date': 'A deadline does not make a shutdown infeasible.'
      'Changing a contactor in a job of just two minutes': 'A short job can be done dead, and an arc takes only milliseconds.'
