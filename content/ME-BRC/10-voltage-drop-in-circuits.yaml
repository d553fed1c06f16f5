skill: Voltage drop in circuits
problems:
  - id: 1001
    stem: >-
      The PEC advises a limit on the voltage drop in a branch circuit. It advises
      another on the total drop in the feeder and the branch circuit together.
      What are they?
    answer: '3% in the branch, 5% in total'
    explain: |
      The advice is at most 3% in the branch circuit and 5% from the service to the farthest outlet.
      More drop wastes energy, dims lamps and makes loaded motors run hot.
    wrong:
      '3% in the branch, 6% in total': 'The feeder and the branch cannot both use 3%; the total is 5%.'
      '2% in the branch, 5% in total': 'The 2% is what is left for the feeder when the branch uses its full 3%.'
      '2% in the branch, 6% in total': 'The branch may drop 3%, and the total should stay within 5%.'
    source: 'PEC, Article 2.10'

  - stem: >-
      A {V} two-wire branch circuit feeds one {I} heater. Each wire has a resistance of {r}. The
      advised drop is at most 3% in a branch circuit and 5% overall. The feeder
      drops 1%. About how far from the panel may the heater be?
    const: { V: 230 V }
    cases:
      1002: { I: 13 A, r: 6.2 Ω/km }
      1003: { I: 19 A, r: 3.9 Ω/km }
      1004: { I: 26 A, r: 2.7 Ω/km }
    work:
      Vd: 0.03 * V | V
      R: Vd / I | Ω
      answer: R / (2 * r) | m | 1dp
    explain: |
      The branch circuit is held to 3% even when the feeder drops little. Both of its wires add to the drop.
      Allowed drop = 0.03 × {V} = {Vd}
      Allowed resistance = {Vd} ÷ {I} = {R}
      Distance = {R} ÷ (2 × {r}) × 1000 = {answer}
    wrong:
      R / r: 'That is the length of both wires together, not the distance.'
      0.04 * V / (2 * r * I): 'That gives the branch all the 4% left by the feeder, but its own limit is 3%.'
      0.05 * V / (2 * r * I): 'That uses 5%, which is for the feeder and the branch together.'

  - stem: >-
      With the full load on, you measure {V0} at the service, {V1} at a subpanel
      and {V2} at the farthest outlet of that subpanel. What is the total drop in
      the feeder and the branch circuit, as a percent of the service voltage?
    cases:
      1008: { V0: 232 V, V1: 227 V, V2: 219 V }
      1009: { V0: 228 V, V1: 224 V, V2: 218 V }
      1010: { V0: 235 V, V1: 226 V, V2: 220 V }
    work:
      D: V0 - V2 | V
      answer: D / V0 | % | 2dp
    explain: |
      The total drop runs from the service to the farthest outlet, so it needs just the first and last readings.
      Drop = {V0} − {V2} = {D}
      Percent = {D} ÷ {V0} × 100% = {answer}
    wrong:
      (V1 - V2) / V0: 'That is the drop in the branch circuit alone.'
      (V0 - V1) / V0: 'That is the drop in the feeder alone.'
      D / V2: 'That divides by the outlet voltage instead of the service voltage.'

  - stem: >-
      A pump circuit is {L1} long, in {s1} copper, and drops {D}. The pump will be
      moved, making the run {L2} long. The whole run will be rewired in {s2}
      copper. With the same current, about what will the drop be?
    cases:
      1011: { L1: 30 m, s1: 3.5 mm², D: 4.4 V, L2: 85 m, s2: 8.0 mm² }
      1012: { L1: 35 m, s1: 5.5 mm², D: 4.6 V, L2: 110 m, s2: 14 mm² }
      1013: { L1: 45 m, s1: 3.5 mm², D: 5.6 V, L2: 60 m, s2: 5.5 mm² }
    work:
      D1: D * L2 / L1 | V
      answer: D1 * s1 / s2 | V | 1dp
    explain: |
      At the same current, the drop rises with the length and falls as the wire area grows.
      For the new length: {D} × {L2} ÷ {L1} = {D1}
      For the new wire: {D1} × {s1} ÷ {s2} = {answer}
    wrong:
      D1: 'That allows for the longer run, but not for the larger wire.'
      D * s1 / s2: 'That allows for the larger wire, but not for the longer run.'
      D1 * s2 / s1: 'That makes the drop rise with the wire area, but a larger wire drops less.'

  - stem: >-
      The circuit shown has one wire size throughout. Load A draws {IA} at {a}
      from the panel, B draws {IB} at {b} and C draws {IC} at {c}. To find the
      drop at C, you treat them as one load at the load center. How far from the
      panel is it?
    figure: three-loads-on-a-run
    cases:
      1014: { IA: 3 A, a: 12 m, IB: 4 A, b: 26 m, IC: 8 A, c: 45 m }
      1015: { IA: 9 A, a: 15 m, IB: 5 A, b: 38 m, IC: 3 A, c: 47 m }
      1016: { IA: 4 A, a: 18 m, IB: 7 A, b: 30 m, IC: 12 A, c: 55 m }
    work:
      M: IA * a + IB * b + IC * c | A·m
      I: IA + IB + IC | A
      answer: M / I | m | 1dp
    explain: |
      Each load adds drop in proportion to its current times its distance. The whole current, placed at the load center, gives the same drop.
      Sum = ({IA} × {a}) + ({IB} × {b}) + ({IC} × {c}) = {M}
      Total current = {IA} + {IB} + {IC} = {I}
      Distance = {M} ÷ {I} = {answer}
    wrong:
      (a + b + c) / 3: 'That averages the distances, as if the three currents were equal.'
      c / 2: 'That is the middle of the run, which ignores where the loads are.'
      (IA * a + IB * (b - a) + IC * (c - b)) / I: 'That measures each load from the one before it instead of from the panel.'

  - id: 1017
    stem: >-
      The lights of one bedroom dip each time its air conditioner starts. They
      share a long branch circuit with it. The joints are sound, and lights on
      other circuits stay steady. What is the best cure?
    answer: 'Give the air conditioner its own circuit'
    explain: |
      The starting current drops voltage in every wire that it passes through.
      The other lights are steady, so the drop is in the shared branch wires. A separate circuit takes that current out of them.
    wrong:
      'Put a larger breaker on the shared circuit': 'That does not cut the drop, and it leaves the wires unprotected.'
      'Install larger service-entrance wires': 'A drop in the service would dim the lights on the other circuits too.'
      'Drive a ground rod at the air conditioner': 'Grounding carries no load current and has no effect on the drop.'

  - id: 1018
    stem: >-
      In the plan for a long school building, the panel is at one end. Many
      branch circuits to the far rooms have too much voltage drop. Which change
      cuts the drop in all of them?
    answer: 'Run a large feeder to a panel near those rooms'
    explain: |
      Most of the drop occurs in long runs of small wire.
      A panel near the loads keeps the branch circuits short, and one low-resistance feeder covers the distance.
    wrong:
      'Change to 90 °C wire of the same copper size': 'The insulation changes the ampacity, but not the resistance.'
      'Use a panel with larger busbars in the same place': 'Busbars drop almost nothing; the drop is in the long wires.'
      'Join the far rooms onto fewer branch circuits': 'Each circuit would carry more current and drop more voltage.'

  - id: 1019
    stem: >-
      To limit voltage drop, a long 20 A circuit is run in 14 mm² copper. This
      wire is too large for the terminals of the receptacle. The box has plenty
      of room. What should you do?
    answer: 'Splice on short 3.5 mm² leads in the box'
    explain: |
      The large wire is there for the long distance. A very short piece of smaller wire adds almost no drop.
      That piece must still be large enough for the 20 A breaker, and the connector must suit both sizes.
    wrong:
      'Cut off some strands until the wire fits': 'A wire with cut strands makes a poor joint that can overheat.'
      'Splice on short 1.25 mm² leads in the box': 'Wire this small is not protected by a 20 A breaker.'
      'Divide the strands between the two screws': 'A terminal is made to hold a whole wire of a listed size.'
