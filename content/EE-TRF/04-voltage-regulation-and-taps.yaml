skill: Voltage regulation and taps
problems:
  - stem: >-
      A {S} single-phase transformer has R = {R} and X = {X}, both referred to
      its secondary. It delivers full load at its rated {V} and {pf} lagging
      power factor. What is its voltage regulation?
    cases:
      401: { S: 25 kVA, R: 0.032 Ω, X: 0.075 Ω, V: 240 V, pf: 0.8 }
      402: { S: 75 kVA, R: 0.04 Ω, X: 0.11 Ω, V: 480 V, pf: 0.85 }
      403: { S: 15 kVA, R: 0.06 Ω, X: 0.14 Ω, V: 230 V, pf: 0.82 }
    work:
      Sv: S | VA
      I: Sv / V | A | 5sf
      s: sin(acos(pf)) | 5sf
      Ep: V * pf + I * R | V | 6sf
      Eq: V * s + I * X | V | 6sf
      E: hypot(Ep, Eq) | V | 6sf
      answer: (E - V) / V | % | 2dp
    explain: |
      The no-load voltage E is the phasor sum of the load voltage and the impedance drop. Take the current as reference.
      I = S / V = {Sv} / {V} = {I}
      sin θ = sin(cos^−1^ {pf}) = {s}
      E~p~ = V cos θ + IR = {V} × {pf} + {I} × {R} = {Ep}
      E~q~ = V sin θ + IX = {V} × {s} + {I} × {X} = {Eq}
      E = √(E~p~² + E~q~²) = √({Ep}^2^ + {Eq}^2^) = {E}
      VR = (E − V) / V = ({E} − {V}) / {V} × 100% = {answer}
    wrong:
      I * hypot(R, X) / V: 'That is the percent impedance, which treats the whole IZ drop as in phase with the voltage.'
      I * (R + X) / V: 'That adds the IR and IX drops directly to the voltage, ignoring their angles.'
      (hypot(V * s + I * R, V * pf + I * X) - V) / V: 'That interchanges sin θ and cos θ.'

  - stem: >-
      A transformer has {r} resistance and {x} reactance. By the usual
      first-order approximation, what is its full-load voltage regulation at
      {pf} leading power factor?
    cases:
      404: { r: 1.2%, x: 4.8%, pf: 0.85 }
      405: { r: 1.5%, x: 5.5%, pf: 0.9 }
      406: { r: 0.9%, x: 6.2%, pf: 0.8 }
    work:
      s: sin(acos(pf))
      answer: r * pf - x * s | % | 2dp
    explain: |
      A leading current makes the reactance drop raise the terminal voltage. A negative regulation means more voltage at full load than at no load.
      sin θ = sin(cos^−1^ {pf}) = {s}
      VR = %R cos θ − %X sin θ = {r} × {pf} − {x} × {s} = {answer}
    wrong:
      r * pf + x * s: 'That adds the reactance term, as for a lagging load.'
      r * s - x * pf: 'That interchanges sin θ and cos θ.'
      x * s - r * pf: 'That has the sign reversed: the voltage rises with this load, so the regulation is negative.'

  - stem: >-
      A transformer has {z} impedance and {r} resistance. By the usual
      first-order approximation, at what load power factor is its voltage
      regulation zero?
    cases:
      407: { z: 3.0%, r: 1.4% }
      408: { z: 2.4%, r: 1.3% }
      409: { z: 4.5%, r: 1.6% }
    work:
      x: sqrt(z^2 - r^2) | % | 5sf
      th: atan(r / x) | °
      answer: -th | pf | 3sf
    explain: |
      Regulation is zero when %R cos θ cancels %X sin θ, which needs a leading current with tan θ = R/X.
      %X = √(%Z² − %R²) = √({z}^2^ − {r}^2^) = {x}
      θ = tan^−1^(%R / %X) = tan^−1^({r} / {x}) = {th}
      pf = cos θ = cos {th} = {answer}
    wrong:
      th: 'With a lagging current the two drops add, so they cannot cancel.'
      acos(r / z): 'That is R/Z lagging, the power factor at which the regulation is greatest.'
      -acos(r / z): 'That uses tan θ = X/R instead of R/X.'

  - stem: >-
      A {Vn} to {Vr} transformer is set on its {T1} primary tap, and its unloaded
      secondary reads {V}. With the supply unchanged, what will the secondary
      read on the {T2} tap?
    cases:
      410: { Vn: 13200 V, Vr: 240 V, T1: 13530 V, V: 223 V, T2: 12870 V }
      411: { Vn: 4160 V, Vr: 480 V, T1: 4368 V, V: 452 V, T2: 4056 V }
      412: { Vn: 13800 V, Vr: 400 V, T1: 13110 V, V: 424 V, T2: 14145 V }
    work:
      Vs: V * T1 / Vr | V | 6sf
      answer: Vs * Vr / T2 | V | 1dp
    explain: |
      Each tap is named for the primary voltage that gives rated secondary voltage, so a lower tap raises the output.
      V~supply~ = V~2~ × tap / V~rated~ = {V} × {T1} / {Vr} = {Vs}
      New V~2~ = V~supply~V~rated~ / new tap = {Vs} × {Vr} / {T2} = {answer}
    wrong:
      V * T2 / T1: 'That moves the voltage the wrong way: more primary turns give less secondary voltage.'
      V * Vn / T2: 'That starts from the nominal tap, but the reading was taken on the {T1} tap.'
      Vr * T1 / T2: 'That assumes a supply of {T1}, but the reading shows it to be {Vs}.'

  - stem: >-
      A {S} transformer has {r} resistance and {x} reactance. By the usual
      first-order approximation, what is the largest load at {pf} lagging power
      factor that keeps its internal voltage drop within {d}?
    cases:
      413: { S: 500 kVA, r: 1.1%, x: 4.9%, pf: 0.85, d: 3% }
      414: { S: 1000 kVA, r: 0.9%, x: 5.7%, pf: 0.8, d: 3.5% }
      415: { S: 300 kVA, r: 1.2%, x: 4.4%, pf: 0.88, d: 2.5% }
    work:
      s: sin(acos(pf)) | 5sf
      vr: r * pf + x * s | % | 5sf
      answer: S * d / vr | kVA
    explain: |
      At a fixed power factor the drop is proportional to the load, so scale from the full-load drop.
      sin θ = sin(cos^−1^ {pf}) = {s}
      VR = %R cos θ + %X sin θ = {r} × {pf} + {x} × {s} = {vr}
      S = S~rated~ × limit / VR = {S} × {d} / {vr} = {answer}
    wrong:
      S * d / hypot(r, x): 'That takes the percent impedance as the full-load drop, whatever the power factor.'
      S * d / (r * s + x * pf): 'That interchanges sin θ and cos θ.'
      S * d / (r + x): 'That adds %R and %X directly, without cos θ and sin θ.'

  - id: 416
    stem: >-
      A transformer of 4% impedance that feeds induction motors is replaced by
      one of the same rating and 6% impedance. What happens on the secondary
      side?
    answer: 'Fault current falls and voltage dips deepen'
    explain: |
      The same series impedance limits a short circuit and drops voltage under load.
      Choosing an impedance therefore trades breaker duty against regulation and motor-starting dips.
    wrong:
      'Fault current falls and voltage dips ease': 'The added impedance drops more voltage at the same starting current.'
      'Fault current increases and voltage dips deepen': 'Fault current varies inversely with the impedance.'
      'Fault current increases and voltage dips ease': 'That is the result of a lower impedance.'

  - id: 417
    stem: >-
      What is the purpose of the transition resistors in an on-load tap changer?
    answer: 'To limit the current circulating between bridged taps'
    explain: |
      The load must not be interrupted, so the new tap is made before the old one is broken.
      For that moment the turns between the two taps form a closed loop, which would otherwise be a short circuit.
    wrong:
      'To drop the surplus voltage between tap changes': 'They are bypassed once a change is complete, and are rated for brief duty.'
      'To limit the current of a fault on the secondary': 'They are out of circuit in normal running; leakage reactance limits faults.'
      'To discharge the winding while the load is cut off': 'An on-load tap changer does not cut off the load.'

  - id: 418
    stem: >-
      Why are the taps of a power transformer usually placed on its high-voltage
      winding?
    answer: 'It has less current to switch and more turns to tap'
    explain: |
      A small current allows light contacts and leads.
      With many turns, a whole number of them can match a small step such as 1.25%.
    wrong:
      'It has fewer volts per turn than the low-voltage winding': 'Both windings link the same flux and have the same volts per turn.'
      'It lies next to the core, where leads are easy to bring out': 'The high-voltage winding is usually the outer one.'
      'It lets the tap switch be built with less insulation': 'A switch on the high-voltage side needs more insulation, not less.'
