skill: Switchgear and line apparatus
problems:
  - stem: >-
      Two long parallel busbars, {d} apart, are supported every {L}. A fault
      sends {I} symmetrical rms out along one and back along the other, with a
      first peak of {k} times that value. Treating the bars as thin wires, what
      is the peak force on one span?
    const: { c: 2e-7 N/A² }
    cases:
      1001: { d: 0.15 m, L: 0.8 m, I: 25 kA, k: 2.6 }
      1002: { d: 0.11 m, L: 0.5 m, I: 42 kA, k: 2.2 }
      1003: { d: 0.26 m, L: 1.2 m, I: 31.5 kA, k: 2.6 }
    work:
      ip: k * I | A
      F: c * ip^2 * L / d | N | 0dp
      answer: F | kN | 3sf
    explain: |
      The force follows the square of the instantaneous current, so the first, offset peak sets the bracing that is needed.
      i~p~ = {k} × {I} = {ip}
      F = (μ~0~/2π)i~p~²L / d = {c} × {ip}^2^ × {L} / {d} = {F} = {answer}
    wrong:
      c * I^2 * L / d: 'That uses the rms current instead of the first peak.'
      2 * c * I^2 * L / d: 'That uses a peak of √2 times the rms value, which leaves out the DC offset.'
      k * c * I^2 * L / d: 'That applies the peak factor once, but the current in both bars has it.'

  - stem: >-
      A capacitor bank on a {V}, {f} bus has series reactors that tune it to
      {fr}. With no harmonics present, what line voltage appears at the
      capacitor terminals?
    const: { f: 60 Hz }
    cases:
      1004: { V: 480 V, fr: 227 Hz }
      1005: { V: 400 V, fr: 162 Hz }
      1006: { V: 4160 V, fr: 252 Hz }
    work:
      p: (f / fr)^2
      answer: V / (1 - p) | V | 0dp
    explain: |
      The reactor voltage opposes the capacitor voltage, so the capacitors see more than the bus voltage and must be rated for it.
      p = X~L~ / X~C~ = (f / f~r~)² = ({f} / {fr})² = {p}
      V~C~ = V / (1 − p) = {V} / (1 − {p}) = {answer}
    wrong:
      V * (1 - p): 'That takes the reactor voltage as a drop, but a leading current makes it a rise.'
      V / (1 - f / fr): 'That does not square the frequency ratio.'
      V: 'That assumes the reactors have no effect at the fundamental frequency.'

  - stem: >-
      A switchgear assembly has a short-time withstand rating of {Ik} for {tk}.
      It is installed on a {V} bus whose three-phase fault level is {S}. On the
      basis of equal heating, how long can it carry that fault?
    cases:
      1007: { Ik: 25 kA, tk: 2 s, V: 13.8 kV, S: 500 MVA }
      1008: { Ik: 40 kA, tk: 2 s, V: 4.16 kV, S: 250 MVA }
      1009: { Ik: 65 kA, tk: 0.5 s, V: 0.48 kV, S: 36 MVA }
    work:
      I: S / (sqrt(3) * V) | kA | 5sf
      answer: tk * (Ik / I)^2 | s | 3sf
    explain: |
      A fault is too brief for heat to escape, so the conductors can take a fixed I²t.
      I = S / (√3 V) = {S} / (√3 × {V}) = {I}
      t = t~k~(I~k~ / I)² = {tk} × ({Ik} / {I})² = {answer}
    wrong:
      tk * Ik / I: 'That scales the time by the current ratio instead of its square.'
      tk * (Ik * V / S)^2: 'That omits √3 in finding the fault current.'
      tk * (I / Ik)^2: 'That inverts the ratio, but a smaller current can be carried longer.'

  - stem: >-
      Three single-phase step-voltage regulators, connected in wye, must give
      ±{r} regulation on a {V} four-wire feeder that carries a balanced {S}. What
      is the least rating of each regulator?
    cases:
      1010: { r: 10%, V: 13.2 kV, S: 5000 kVA }
      1011: { r: 10%, V: 34.5 kV, S: 11500 kVA }
      1012: { r: 7.5%, V: 13.8 kV, S: 6500 kVA }
    work:
      I: S / (sqrt(3) * V) | A | 5sf
      Vs: r * V / sqrt(3) | kV | 5sf
      answer: Vs * I | kVA
    explain: |
      A step regulator is an autotransformer, rated by the voltage of its series winding times the line current.
      I = S / (√3 V) = {S} / (√3 × {V}) = {I}
      V~series~ = range × V / √3 = {r} × {V} / √3 = {Vs}
      S~reg~ = V~series~I = {Vs} × {I} = {answer}
    wrong:
      r * V * I: 'That uses the line voltage, but each regulator works from line to neutral.'
      2 * Vs * I: 'That adds the raise and lower ranges, but a reversing switch uses one winding for both.'
      S / 3: 'That is the whole load of one phase, most of which is conducted straight through.'

  - id: 1013
    stem: >-
      Why is a substation disconnect switch interlocked so that it cannot be
      opened until its circuit breaker is open?
    answer: 'It has no means of quenching a load arc'
    explain: |
      A disconnect switch is built to carry current and to provide an isolating gap, not to interrupt.
      Opened under load, it draws a long arc that can flash over to other phases or to ground.
    wrong:
      'It cannot carry load current for long': 'When closed, it carries full load continuously.'
      'Its open gap cannot hold the line voltage': 'Holding the voltage across an open gap is its very purpose.'
      'It feeds the trip coil of the circuit breaker': 'The trip coil is fed from the station battery.'

  - id: 1014
    stem: >-
      How does a current-limiting fuse hold a heavy fault current below its
      prospective first peak?
    answer: 'It builds an arc voltage above the supply voltage'
    explain: |
      The element melts at many notches early in the first half cycle, and the sand filler cools the arcs intensely.
      Their combined voltage opposes the source and forces the current down before it can reach its peak.
    wrong:
      'It expels gas to clear at a natural current zero': 'That is an expulsion fuse, which lets the whole first peak through.'
      'It adds the reactance of its coiled element': 'The inductance of the element is negligible.'
      'It diverts the excess current to ground': 'A fuse is a series device with no connection to ground.'

  - id: 1015
    stem: >-
      A power circuit breaker closes onto a fault and trips while the operator
      is still holding the control switch at CLOSE. Which feature keeps it from
      closing again?
    answer: 'The anti-pump relay'
    explain: |
      A sustained close signal would otherwise make the breaker close and trip over and over.
      The anti-pump relay blocks the closing coil after one stroke until the signal is removed.
    wrong:
      'The trip-free linkage': 'That lets a trip override a closing stroke, but does not block the next stroke.'
      'The shunt-trip coil': 'That opens the breaker and has no control over closing.'
      'The racking interlock': 'That prevents a closed breaker from being moved into or out of its cell.'

  - id: 1017
    stem: >-
      Why must a contactor be derated when its squirrel-cage motor is used for
      frequent jogging instead of ordinary starting and stopping?
    answer: 'It must break the starting current'
    explain: |
      In ordinary duty, category AC-3, the contacts open after the motor has reached speed and its current has fallen.
      In jogging, category AC-4, they open on about six times rated current, which erodes them much faster.
    wrong:
      'It must close on the starting current': 'It does that at every ordinary start as well.'
      'It must break short-circuit current': 'That is the job of the fuse or breaker in either duty.'
      'It must hold in at a higher coil voltage': 'The coil has the same control voltage in either duty.'
