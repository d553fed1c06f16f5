skill: Voltage drop
problems:
  - stem: >-
      A {V} three-phase feeder {L} long carries {I} at {pf} lagging power
      factor. Each conductor has a resistance of {r} and a reactance of {x}.
      What is the approximate percent voltage drop?
    cases:
      501: { V: 400 V, L: 120 m, I: 180 A, pf: 0.85, r: 0.22 Ω/km, x: 0.14 Ω/km }
      502: { V: 230 V, L: 65 m, I: 110 A, pf: 0.80, r: 0.43 Ω/km, x: 0.15 Ω/km }
      503: { V: 460 V, L: 140 m, I: 290 A, pf: 0.88, r: 0.09 Ω/km, x: 0.13 Ω/km }
    work:
      Lk: L | km
      sn: sin(acos(pf)) | 5sf
      z: r * pf + x * sn | Ω/km | 5sf
      dV: sqrt(3) * I * Lk * z | V | 5sf
      answer: dV / V | %
    explain: |
      The drop is the part of IZ in phase with the voltage, and the line-to-line drop is √3 times that of one conductor.
      sin θ = sin(cos^−1^ {pf}) = {sn}, and L = {L} = {Lk}
      z = R cos θ + X sin θ = {r} × {pf} + {x} × {sn} = {z}
      ΔV = √3 ILz = √3 × {I} × {Lk} × {z} = {dV}
      Drop = ΔV / V = {dV} / {V} = {answer}
    wrong:
      I * Lk * z / V: 'That compares the drop in one conductor with the line-to-line voltage.'
      2 * I * Lk * z / V: 'That uses the single-phase factor 2 instead of √3.'
      sqrt(3) * I * Lk * r * pf / V: 'That leaves out the drop in the reactance.'

  - stem: >-
      A design allows a drop of {pb} in a branch circuit and {pt} in the feeder
      and branch together. The feeder already drops {pd}. How far from the panel
      can a {I} heater be on a {V} two-wire branch whose wires each have {r}?
    const: { pb: 3%, pt: 5%, V: 230 V }
    cases:
      504: { pd: 2.8%, I: 14 A, r: 6.1 Ω/km }
      505: { pd: 2.3%, I: 22 A, r: 3.9 Ω/km }
      506: { pd: 2.9%, I: 31 A, r: 2.7 Ω/km }
    work:
      p: min(pb, pt - pd) | %
      dV: p * V | V
      Lk: dV / (2 * I * r) | km
      answer: Lk | m
    explain: |
      The branch must meet both limits, so it gets whichever is smaller: its own, or what the feeder leaves.
      Left for the branch = {pt} − {pd} = {p}, which is below {pb}
      ΔV = {p} × {V} = {dV}
      L = ΔV / (2Ir) = {dV} / (2 × {I} × {r}) = {Lk} = {answer}
    wrong:
      pb * V / (2 * I * r): 'That gives the branch its full {pb}, which takes the total past {pt}.'
      dV / (I * r): 'That counts one wire and forgets the return.'
      pt * V / (2 * I * r): 'That gives the branch the whole {pt}, as if the feeder dropped nothing.'

  - stem: >-
      A balanced {P}, {V} three-phase resistance furnace is {L} from the
      switchboard. What conductor area holds the drop to {p} at rated current?
      Take the resistivity as {rho} and neglect reactance.
    const: { rho: 0.021 Ω·mm²/m }
    cases:
      507: { P: 45 kW, V: 400 V, L: 160 m, p: 2% }
      508: { P: 24 kW, V: 230 V, L: 110 m, p: 3% }
      509: { P: 75 kW, V: 460 V, L: 190 m, p: 2.5% }
    work:
      Pw: P | W
      I: Pw / (sqrt(3) * V) | A | 6sf
      dV: p * V | V
      answer: sqrt(3) * rho * L * I / dV | mm²
    explain: |
      On a long run the drop, not the heating, sets the size. For three phases ΔV = √3 IρL / A.
      I = P / (√3 V) = {Pw} / (√3 × {V}) = {I}
      ΔV = {p} × {V} = {dV}
      A = √3 ρLI / ΔV = √3 × {rho} × {L} × {I} / {dV} = {answer}
    wrong:
      2 * rho * L * I / dV: 'That uses the single-phase factor 2 instead of √3.'
      rho * L * I / dV: 'That lets each conductor drop the whole line-to-line allowance.'
      sqrt(3) * rho * L * (P / V) / dV: 'That finds the current as P / V, without √3.'

  - stem: >-
      An unloaded {St} transformer of {Z} impedance, on a very stiff supply,
      starts a {P} motor across the line. At rated voltage the locked motor
      takes {c}. Treating both as constant reactances, what is the voltage dip
      at the secondary?
    cases:
      513: { St: 300 kVA, Z: 4.75%, P: 100 hp, c: 5.6 kVA/hp }
      514: { St: 225 kVA, Z: 4.25%, P: 60 hp, c: 6.3 kVA/hp }
      515: { St: 500 kVA, Z: 5.75%, P: 200 hp, c: 5.3 kVA/hp }
    work:
      Sm: c * P | kVA
      Zt: Z | pu
      Zm: St / Sm | pu | 5sf
      answer: Zt / (Zt + Zm) | % | 3sf
    explain: |
      The transformer and the locked motor form a voltage divider, and the dip is the transformer's share.
      Starting kVA = {c} × {P} = {Sm}
      On the transformer's base, Z~m~ = {St} / {Sm} = {Zm}
      Dip = Z~t~ / (Z~t~ + Z~m~) = {Zt} / ({Zt} + {Zm}) = {answer}
    wrong:
      Z: 'That is the drop at rated current, and the starting current is larger.'
      bare(100 * Zt / (Zt + St / P)): 'That takes 1 kVA per horsepower, which is about the running load.'
      Zt / (Zt + Sm / St): 'That inverts the change of base: a larger starting kVA means a smaller impedance.'

  - id: 516
    stem: >-
      A three-phase feeder is redesigned for 400 V instead of 230 V. The load
      kVA, power factor, length and conductors stay the same. About what does
      its percent voltage drop become?
    answer: 'It falls to 33% of the old value'
    explain: |
      The current, and so the drop in volts, falls by the ratio 230/400. That drop is then a fraction of a larger voltage.
      Percent drop therefore varies as 1/V²: (230/400)² = 0.33.
    wrong:
      'It falls to 58% of the old value': 'That is the change of the drop in volts, before dividing by the higher voltage.'
      'It rises to 174% of the old value': 'That treats the load as a fixed impedance and compares volts, but the kVA is fixed.'
      'It remains at the old value': 'That would hold for a fixed load impedance, not for a fixed kVA.'

  - id: 517
    stem: >-
      A long 250 mm² feeder at 0.75 lagging power factor has twice the voltage
      drop allowed. Why does a second 250 mm² set, in its own conduit, help more
      than changing to one 500 mm² set?
    answer: 'It halves the reactance as well as the resistance'
    explain: |
      In large conductors the reactance exceeds the resistance, and it depends on the ratio of spacing to diameter, which hardly changes with size.
      A thicker cable cuts mainly R. A second set in parallel halves both R and X.
    wrong:
      'It puts more copper area in each of the phases': 'Both arrangements have 500 mm² per phase.'
      'It raises the power factor that the load draws': 'The load sets its own power factor, whatever the wiring.'
      'It cuts the resistance to a quarter, not a half': 'Two equal conductors in parallel have half the resistance of one.'

  - id: 518
    stem: >-
      A long feeder runs from a main switchboard to a motor control center with
      a low power factor. Where does a capacitor bank do most to cut the drop
      along that feeder?
    answer: 'At the motor control center'
    explain: |
      A capacitor removes reactive current from the circuit between itself and the source.
      At the load end it relieves the whole feeder, and the IX sin θ part of the drop shrinks.
    wrong:
      'At the main switchboard bus': 'That relieves the supply, but the feeder still carries all the reactive current.'
      'At the midpoint of the feeder': 'That relieves just the half nearer the source.'
      'At the transformer primary': 'That relieves the utility line and leaves the feeder current as it was.'
