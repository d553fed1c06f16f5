skill: AC in cables and conduits
problems:
  - stem: >-
      A three-phase feeder is {L} long and supplies a balanced heater load of {I}
      per line. Each wire has a resistance of {r}. Ignore reactance. By how much
      does the line-to-line voltage drop?
    cases:
      1401: { L: 85 m, I: 48 A, r: 0.95 Ω/km }
      1402: { L: 60 m, I: 36 A, r: 1.5 Ω/km }
      1403: { L: 120 m, I: 75 A, r: 0.55 Ω/km }
    work:
      R: r * L | Ω
      answer: 1.732 * I * R | V | 1dp
    explain: |
      The drops in two wires are 120° apart, so the line-to-line drop is √3 times the drop in one wire.
      R = {r} × {L} ÷ 1000 = {R}
      Drop = √3 × I × R = 1.732 × {I} × {R} = {answer}
    wrong:
      2 * I * R: 'The factor 2 is for a single-phase, two-wire circuit.'
      I * R: 'That is the drop along one wire, not between lines.'
      I * R / 1.732: 'That divides by √3 instead of multiplying by it.'

  - stem: >-
      A single-phase line carries {I} to a lagging load with cos θ = {pf} and
      sin θ = {s}. Its two wires together have R = {R} and X = {X}. By about how
      much is the load voltage lower than the supply voltage?
    cases:
      1404: { I: 45 A, pf: 0.80, s: 0.60, R: 0.18 Ω, X: 0.03 Ω }
      1405: { I: 32 A, pf: 0.65, s: 0.76, R: 0.22 Ω, X: 0.06 Ω }
      1406: { I: 58 A, pf: 0.60, s: 0.80, R: 0.16 Ω, X: 0.04 Ω }
    work:
      Ze: R * pf + X * s | Ω
      answer: I * Ze | V | 1dp
    explain: |
      The load voltage falls by the parts of the IR and IX drops that are in phase with it.
      R cos θ + X sin θ = {R} × {pf} + {X} × {s} = {Ze}
      Drop = I × (R cos θ + X sin θ) = {I} × {Ze} = {answer}
    wrong:
      I * (R + X): 'That adds R and X directly and ignores the power factor.'
      2 * I * Ze: 'That doubles the drop, but R and X already include both wires.'
      I * R: 'That is the drop for a load with a power factor of 1.'

  - id: 1407
    stem: >-
      A very large copper cable has more resistance on 60 Hz AC than on DC at the
      same temperature. Why?
    answer: 'AC crowds toward the surface of the copper'
    explain: |
      The changing flux inside the conductor opposes the current most at the center. This is skin effect.
      Less of the copper is fully used, so the resistance rises. The effect grows with conductor size and with frequency.
    wrong:
      'AC crowds toward the center of the copper': 'The center is where the opposition to AC is greatest.'
      'AC leaks out through the cable insulation': 'The small charging current does not change the resistance of the copper.'
      'AC causes hysteresis loss in the copper': 'Hysteresis occurs in magnetic metals such as steel, not in copper.'

  - id: 1408
    stem: >-
      The single-core cables of a long AC feeder were tied close together. They are
      laid again, far apart, with the same length and the same lagging load. Ignore
      any change in resistance. What happens to the feeder's reactance and voltage
      drop?
    answer: 'More reactance and more drop'
    explain: |
      Close together, the magnetic fields of the outgoing and returning currents mostly cancel.
      Wider spacing leaves more flux between the cables, so the inductance rises, and with it the drop.
    wrong:
      'Less reactance and less drop': 'Spacing helps the cables to cool, but it raises their inductance.'
      'More reactance and less drop': 'With a lagging load, more reactance adds to the voltage drop.'
      'Less reactance and more drop': 'The drop does rise, but that is because the reactance rises.'
