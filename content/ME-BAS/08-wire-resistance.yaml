skill: Wire resistance
problems:
  - stem: >-
      A roll holds {L} of solid copper wire with a bare diameter of {d}. The
      resistivity of copper is {rho}. What is the resistance from end to end?
    const: { rho: 0.0172 Ω·mm²/m }
    cases:
      801: { L: 150 m, d: 1.6 mm }
      802: { L: 120 m, d: 2.6 mm }
      803: { L: 100 m, d: 3.2 mm }
    work:
      A: pi * d^2 / 4 | mm²
      answer: rho * L / A | Ω | 3sf
    explain: |
      Resistance is resistivity times length, divided by the cross-section area.
      A = π × d^2^ ÷ 4 = π × {d}^2^ ÷ 4 = {A}
      R = ρ × L ÷ A = {rho} × {L} ÷ {A} = {answer}
    wrong:
      bare(rho * L / d): 'That divides by the diameter instead of the area.'
      rho * L / (pi * d^2): 'That uses the diameter as the radius, so the area is four times too large.'
      rho * L / d^2: 'That takes d² as the area and leaves out π ÷ 4.'

  - stem: >-
      If {L1} of {A1} copper wire measures {R1}, what will {L2} of {A2}
      copper wire measure at the same temperature?
    cases:
      804: { L1: 100 m, A1: 2.0 mm², R1: 0.86 Ω, L2: 300 m, A2: 8.0 mm² }
      805: { L1: 100 m, A1: 3.5 mm², R1: 0.49 Ω, L2: 240 m, A2: 14 mm² }
      806: { L1: 80 m, A1: 5.5 mm², R1: 0.25 Ω, L2: 160 m, A2: 2.0 mm² }
    work:
      kL: L2 / L1
      kA: A1 / A2
      answer: R1 * kL * kA | Ω
    explain: |
      Resistance is directly proportional to length and inversely proportional to area.
      Length factor = L~2~ ÷ L~1~ = {L2} ÷ {L1} = {kL}
      Area factor = A~1~ ÷ A~2~ = {A1} ÷ {A2} = {kA}
      R~2~ = {R1} × {kL} × {kA} = {answer}
    wrong:
      R1 * kL / kA: 'That turns the area ratio upside down; a thicker wire has less resistance.'
      R1 * kL: 'That allows for the new length but not the new area.'
      R1 * kA: 'That allows for the new area but not the new length.'

  - stem: >-
      A reel holds two-core {A} copper cable. You join the two cores at the far
      end and measure {R} between them at the near end. The resistivity is {rho}.
      How long is the cable?
    const: { rho: 0.0172 Ω·mm²/m }
    cases:
      807: { A: 8.0 mm², R: 0.43 Ω }
      808: { A: 3.5 mm², R: 0.86 Ω }
      809: { A: 5.5 mm², R: 0.75 Ω }
    work:
      Lw: R * A / rho | m
      answer: Lw / 2 | m | 3sf
    explain: |
      The reading covers both cores, out and back, so the cable is half as long as the wire measured.
      L~wire~ = R × A ÷ ρ = {R} × {A} ÷ {rho} = {Lw}
      L~cable~ = L~wire~ ÷ 2 = {Lw} ÷ 2 = {answer}
    wrong:
      Lw: 'That is the length of both cores added together.'
      2 * Lw: 'That doubles the wire length for the two cores instead of halving it.'
      bare(R / rho / 2): 'That leaves out the area, as if each core were 1 mm².'

  - stem: >-
      A copper field coil has a resistance of {R1} at {T1}. The temperature
      coefficient of copper at {T1} is {a} per °C. What is the resistance at {T2}?
    const: { T1: 20 °C, a: 0.00393 }
    cases:
      810: { R1: 50 Ω, T2: 75 °C }
      811: { R1: 120 Ω, T2: 90 °C }
      812: { R1: 35 Ω, T2: 65 °C }
    work:
      dT: T2 - T1 | °C
      answer: bare(R1 * (1 + a * dT)) | Ω
    explain: |
      Copper gains resistance as it warms, by the same amount for each degree of rise.
      ΔT = T~2~ − T~1~ = {T2} − {T1} = {dT}
      R~2~ = R~1~ × (1 + α × ΔT) = {R1} × (1 + {a} × {dT}) = {answer}
    wrong:
      bare(R1 * (1 + a * T2)): 'That uses the final temperature instead of the rise above {T1}.'
      bare(R1 * a * dT): 'That is the increase alone; add it to the cold resistance.'
      bare(R1 * (1 - a * dT)): 'That subtracts the change, but the resistance of copper rises with heat.'

  - stem: >-
      A copper winding measures {R1} at {T1}. Just after a long run it measures
      {R2}. Take the resistance of copper as proportional to ({k} + T), with T in
      °C. What is the hot temperature of the winding?
    const: { k: 234.5 }
    cases:
      813: { R1: 4.0 Ω, T1: 30 °C, R2: 4.8 Ω }
      814: { R1: 12 Ω, T1: 28 °C, R2: 15 Ω }
      815: { R1: 2.5 Ω, T1: 25 °C, R2: 2.9 Ω }
    work:
      f: R2 / R1
      answer: bare(f * (k + T1) - k) | °C | 1dp
    explain: |
      The sum ({k} + T) grows by the same ratio as the resistance.
      Ratio = R~2~ ÷ R~1~ = {R2} ÷ {R1} = {f}
      T~2~ = ratio × ({k} + T~1~) − {k} = {f} × ({k} + {T1}) − {k} = {answer}
    wrong:
      f * T1: 'That scales the Celsius reading alone and leaves out the {k}.'
      answer - T1: 'That is the rise in temperature, not the final temperature.'
      bare(f * k - k): 'That takes the cold reading as made at 0 °C instead of {T1}.'

  - stem: >-
      A {Ac} copper feeder will be replaced by aluminum of the same length and the
      same resistance. The resistivities are {rc} for copper and {ra} for
      aluminum. What aluminum area is needed, before choosing a standard size?
    const: { rc: 0.0172 Ω·mm²/m, ra: 0.0282 Ω·mm²/m }
    cases:
      816: { Ac: 14 mm² }
      817: { Ac: 22 mm² }
      818: { Ac: 38 mm² }
    work:
      f: ra / rc | 5sf
      answer: Ac * f | mm² | 1dp
    explain: |
      For the same length and resistance, the area must grow in proportion to the resistivity.
      Ratio = ρ~Al~ ÷ ρ~Cu~ = {ra} ÷ {rc} = {f}
      A~Al~ = A~Cu~ × ratio = {Ac} × {f} = {answer}
    wrong:
      Ac / f: 'That turns the ratio upside down; the poorer conductor needs more area.'
      Ac * sqrt(f): 'The square root of the ratio applies to the diameter, not to the area.'
      Ac * (f - 1): 'That is the extra area alone, not the whole conductor.'

  - stem: >-
      An unmarked cable has {n} round copper strands. Each strand is {d} in
      diameter. What is the total area of copper?
    cases:
      819: { n: 7, d: 1.2 mm }
      820: { n: 7, d: 1.6 mm }
      821: { n: 19, d: 2.3 mm }
    work:
      a: pi * d^2 / 4 | mm²
      answer: n * a | mm² | 3sf
    explain: |
      The area of a stranded conductor is the area of one strand times the number of strands.
      A~strand~ = π × d^2^ ÷ 4 = π × {d}^2^ ÷ 4 = {a}
      A = n × A~strand~ = {n} × {a} = {answer}
    wrong:
      n * pi * d^2: 'That uses the diameter of a strand as its radius.'
      n * d^2: 'That treats each strand as a square and leaves out π ÷ 4.'
      pi * (n * d)^2 / 4: 'That adds the diameters of the strands instead of their areas.'

  - id: 822
    stem: >-
      Two solid copper wires have the same length. Wire B has twice the diameter
      of wire A. How does the resistance of B compare with that of A?
    answer: 'One fourth as much'
    explain: |
      Area depends on the square of the diameter, so twice the diameter gives four times the area.
      Resistance is inversely proportional to area.
    wrong:
      'One half as much': 'That is the result of twice the area, not twice the diameter.'
      'Two times as much': 'A thicker wire has less resistance, not more.'
      'Four times as much': 'It is the area that is four times as large.'

  - id: 823
    stem: >-
      Four wires have the same length and area but are made of different metals.
      Which list runs from the lowest resistance to the highest?
    answer: 'Silver, copper, aluminum, iron'
    explain: |
      For wires of one size, resistance follows resistivity.
      In Ω·mm²/m, silver is about 0.016, copper 0.017, aluminum 0.028 and iron 0.10.
    wrong:
      'Copper, silver, aluminum, iron': 'Copper is used more because it costs less, but silver conducts a little better.'
      'Silver, aluminum, copper, iron': 'Aluminum has about 1.6 times the resistance of copper of the same size.'
      'Copper, silver, iron, aluminum': 'Silver is ahead of copper, and aluminum is well ahead of iron.'

  - id: 824
    stem: >-
      From its rating, a 100 W, 230 V filament lamp should have 529 Ω. Out of its
      socket, a good one measures about 40 Ω. Why?
    answer: 'Tungsten has far less resistance when cold'
    explain: |
      The rating describes the filament when it is white-hot, and the resistance of tungsten rises greatly with temperature.
      This is also why the lamp draws a surge of current at switch-on.
    wrong:
      'Tungsten has far less resistance on DC than on AC': 'At the same temperature, the filament has practically the same resistance on both.'
      'The gas in the bulb conducts when cold': 'The filling gas is an insulator at the low voltage of a meter.'
      'The filament is much shorter when cold': 'Its length changes very little, far too little to explain the reading.'

  - id: 825
    stem: 'In which material does the resistance go down as the temperature goes up?'
    answer: 'Pure silicon'
    explain: |
      In a pure semiconductor, heat frees more charge carriers, so the resistance falls. This is a negative temperature coefficient.
      Pure metals have a positive coefficient: their resistance rises with heat.
    wrong:
      'Pure copper': 'A hot copper winding measures more than a cold one.'
      'Pure aluminum': 'Aluminum gains about 0.4% in resistance for each °C.'
      'Pure platinum': 'Platinum gains resistance so steadily that it is used to measure temperature.'

  - id: 826
    stem: 'Why is nichrome wire used for heating elements instead of copper?'
    answer: 'It has high resistivity and resists oxidation when hot'
    explain: |
      Nichrome has about 60 times the resistivity of copper, so a short wire gives the resistance needed.
      A thin oxide skin protects it, so it can run red-hot in air without burning away.
    wrong:
      'It has low resistivity and so draws a larger current': 'Its resistivity is far higher than that of copper.'
      'It gives off more heat for each watt that it takes': 'Every resistance wire turns one watt into one joule of heat per second.'
      'It has a low melting point and so heats up more quickly': 'An element needs a high melting point, and nichrome melts hotter than copper.'

  - id: 827
    stem: >-
      An imported machine is wired with No. 10 AWG and No. 14 AWG copper. For
      equal lengths, how does the No. 10 wire compare with the No. 14?
    answer: 'It is thicker and has less resistance'
    explain: |
      In American Wire Gauge, a smaller number means a larger wire.
      No. 10 is about 5.3 mm² and No. 14 about 2.1 mm². More area means less resistance.
    wrong:
      'It is thinner and has more resistance': 'That reads the gauge like mm² sizes, but gauge numbers run the other way.'
      'It is thicker and has more resistance': 'More copper across the wire lowers its resistance.'
      'It is thinner and has less resistance': 'No. 10 is the larger wire, and a thinner wire would have more resistance.'

  - id: 828
    stem: >-
      A copper wire is cut into two equal lengths. Compared with the whole wire,
      what is true of one piece?
    answer: 'Half the resistance, the same resistivity'
    explain: |
      Resistance belongs to one piece of wire and depends on its length and area.
      Resistivity belongs to the material. It changes with temperature, but not with size.
    wrong:
      'Half the resistance, half the resistivity': 'The piece is still copper, so its resistivity has not changed.'
      'The same resistance, half the resistivity': 'That swaps the two; it is resistance that depends on length.'
      'The same resistance, the same resistivity': 'Resistance is proportional to length, so it must fall.'
