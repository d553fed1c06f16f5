skill: Conductor and raceway sizing
problems:
  - stem: >-
      One long conduit at {T} holds two three-phase, four-wire feeders to
      computer loads, plus a grounding wire for each. The feeders are {s} THHN,
      with a table ampacity of {It} and an ambient factor of {ka}. Adjustment
      factors are {k6} for 4 to 6 conductors, {kb} for 7 to 9 and {k10} for 10
      to 20. What is their ampacity?
    cases:
      401: { T: 38 °C, s: 22 mm² }
      402: { T: 34 °C, s: 38 mm² }
      403: { T: 47 °C, s: 60 mm² }
    work:
      It: ampacity(s, 90) | A
      ka: ambientFactor(T, 90) | 2dp
      k6: bundleFactor(6) | 2dp
      kb: bundleFactor(8) | 2dp
      k10: bundleFactor(10) | 2dp
      answer: It * ka * kb | A
    explain: |
      Every wire that carries current heats the others. Neutrals of nonlinear loads carry harmonics and count; grounding wires do not.
      Current-carrying conductors = 2 × 4 = 8, so the factor is {kb}
      Ampacity = table value × ambient factor × adjustment = {It} × {ka} × {kb} = {answer}
    wrong:
      It * ka * k6: 'That counts only the six phase wires, but these neutrals carry harmonic current.'
      It * ka * k10: 'That counts the two grounding wires, which carry no load current.'
      It * kb: 'That leaves out the correction for the ambient temperature.'
    source: 'Based on NEC Article 310'

  - stem: |-
      A THHN feeder carries a noncontinuous {I}. Its conduit is at {T} (factor {ka}) and holds {n} current-carrying wires (factor {kb}). What is the smallest size, if the terminals do not limit it?
      {rows}.
    const: { T: 43 °C, n: 9 }
    cases:
      404:
        I: 118 A
        rows: 'Sizes in mm², with table ampacities: 38 (130 A), 50 (150 A), 60 (170 A), 80 (205 A), 100 (240 A)'
      405:
        I: 140 A
        rows: 'Sizes in mm², with table ampacities: 50 (150 A), 60 (170 A), 80 (205 A), 100 (240 A), 125 (285 A)'
      406:
        I: 102 A
        rows: 'Sizes in mm², with table ampacities: 30 (115 A), 38 (130 A), 50 (150 A), 60 (170 A), 80 (205 A)'
    work:
      ka: ambientFactor(T, 90) | 2dp
      kb: bundleFactor(n) | 2dp
      need: I / (ka * kb) | A
      answer: conductor(need, 90) | mm² | size
      It: ampacity(answer, 90) | A
    explain: |
      Hot air and neighboring wires both slow the escape of heat, so the table ampacity must cover the load after both factors.
      Table ampacity needed = I / (ambient factor × adjustment) = {I} / ({ka} × {kb}) = {need}
      The first size that reaches it is {answer}, listed at {It}.
    wrong:
      conductor(I / kb, 90): 'That allows for the number of wires but not for the ambient temperature.'
      conductor(I / ka, 90): 'That allows for the ambient temperature but not for the number of wires.'
      conductor(I, 90): 'That reads the table directly, which holds for three wires at 30 °C.'
    source: 'PEC 2017, Article 3.10'

  - stem: >-
      Three {s} THHN conductors run in a conduit at {T}, where the ambient
      factor is {ka}. Their table ampacities are {I75} at 75 °C and {I90} at
      90 °C. The terminals are rated 75 °C, and the breaker is not 100%-rated.
      What is the largest continuous load that they may supply?
    cases:
      407: { s: 50 mm², T: 38 °C }
      408: { s: 100 mm², T: 43 °C }
      409: { s: 125 mm², T: 39 °C }
    work:
      ka: ambientFactor(T, 90) | 2dp
      I75: ampacity(s, 75) | A
      I90: ampacity(s, 90) | A
      Ia: I75 / 1.25 | A
      Ib: I90 * ka | A
      answer: min(Ia, Ib) | A
    explain: |
      The terminals and the run are checked separately. The terminals must stay within 75 °C at 125% of the load, and the insulation within 90 °C at the actual load.
      Terminal limit = {I75} / 1.25 = {Ia}
      Limit in the conduit = {I90} × {ka} = {Ib}
      The smaller governs: {answer}.
    wrong:
      Ib: 'That checks the insulation in the conduit but not the terminals.'
      I90 / 1.25: 'That uses the 90 °C column at terminals rated 75 °C.'
      Ia * ka: 'That applies the ambient factor to the terminal limit, but the two checks are separate.'
    source: 'Based on NEC Articles 110 and 215'

  - stem: >-
      A {D} PVC conduit has a usable area of {Au} at 40% fill. It holds {n1}
      THHN wires of {s1}, each occupying {a1}. By fill alone, how many {s2}
      THHN wires, each occupying {a2}, may be added?
    cases:
      410: { D: 32 mm, n1: 4, s1: 22 mm², s2: 5.5 mm² }
      411: { D: 25 mm, n1: 4, s1: 14 mm², s2: 3.5 mm² }
      412: { D: 40 mm, n1: 4, s1: 30 mm², s2: 8.0 mm² }
    work:
      Au: conduitArea(D, "PVC40") | mm²
      a1: wireArea(s1, "THHN") | mm²
      a2: wireArea(s2, "THHN") | mm²
      Af: Au - n1 * a1 | mm²
      x: Af / a2
      answer: floor(x)
    choice: '{answer} wires'
    explain: |
      Fill is limited so that wires can be pulled without damage, and it counts each wire over its insulation.
      Area left = usable area − area taken = {Au} − {n1} × {a1} = {Af}
      N = {Af} / {a2} = {x}, rounded down to {answer}
      The ampacity of every wire must then be adjusted for the new count.
    wrong:
      floor((Au - n1 * s1) / a2): 'That counts the existing wires by their copper area, without insulation.'
      floor(Au / a2): 'That ignores the wires already in the conduit.'
      ceil(x): 'That rounds up, which takes the fill past 40%.'
    source: 'PEC 2017, Chapter 10'

  - stem: >-
      A fault of {I} rms flows in a cable for {n} cycles at {f} before the
      breaker clears it. The insulation survives if I²t ≤ k²S², with S in mm²,
      t in seconds and k = {k}. What is the least conductor area S?
    const: { f: 60 Hz }
    cases:
      413: { I: 18000 A, n: 6, k: 115 }
      414: { I: 25000 A, n: 18, k: 143 }
      415: { I: 12000 A, n: 3, k: 115 }
    work:
      t: n / f | s
      answer: bare(I * sqrt(t) / k) | mm²
    explain: |
      A fault is too brief for heat to escape, so the conductor needs enough metal to absorb all of it.
      t = cycles / f = {n} / {f} = {t}
      S = I√t / k = {I} × √({t}) / {k} = {answer}
    wrong:
      bare(I * t / k): 'That uses the time instead of its square root.'
      bare(I * sqrt(n) / k): 'That leaves the time in cycles instead of seconds.'
      bare(I / sqrt(2) * sqrt(t) / k): 'That divides the current by √2, but it is already an rms value.'

  - stem: >-
      One phase of a feeder has two cables in parallel, with the same impedance
      per meter. Poor routing makes one {L1} long and the other {L2}. When the
      phase carries {I}, what flows in the shorter cable?
    cases:
      416: { L1: 19 m, L2: 27 m, I: 486 A }
      420: { L1: 12 m, L2: 17 m, I: 374 A }
      421: { L1: 8 m, L2: 13 m, I: 692 A }
    work:
      answer: I * L2 / (L1 + L2) | A | 0dp
    explain: |
      Parallel cables share current inversely with impedance, and so with length.
      I~1~ = IL~2~ / (L~1~ + L~2~) = {I} × {L2} / ({L1} + {L2}) ≈ {answer}
      The breaker sees just the total and cannot tell that one cable is overheating, so paralleled conductors must match in length, size and material.
    wrong:
      I / 2: 'That shares the current equally, which needs equal lengths.'
      I * L1 / (L1 + L2): 'That is the current in the longer cable.'
      I * L2^2 / (L1^2 + L2^2): 'That shares the current by the inverse square of length.'

  - id: 417
    stem: >-
      A three-wire AC feeder has three cables per phase in three steel
      conduits. All the phase A cables are pulled into one conduit, B into the
      second and C into the third. What happens under load?
    answer: 'The conduits heat up, and the reactance rises'
    explain: |
      With one phase in a conduit, no opposing current cancels its field. The steel carries a strong alternating flux, with hysteresis and eddy losses and a high inductance.
      Each conduit should hold one cable of every phase.
    wrong:
      'The conduits heat up, and the reactance falls': 'More flux around each phase means more inductance, not less.'
      'The conduits stay cool, and the reactance rises': 'The flux that raises the reactance also heats the steel.'
      'The conduits stay cool, and the reactance falls': 'That is the result of putting all three phases in each conduit.'
    source: 'Based on NEC Article 300'

  - id: 418
    stem: >-
      Feeder X has an ampacity of 570 A on a 600 A breaker. Feeder Y has an
      ampacity of 1125 A on a 1200 A breaker. Each breaker is the next standard
      rating up, and each load is noncontinuous and within the ampacity. Which
      is properly protected under the PEC?
    answer: 'Feeder X, but not feeder Y'
    explain: |
      An ampacity between standard ratings may be protected at the next rating up, as far as 800 A.
      Beyond that the steps between ratings are hundreds of amperes, so the ampacity must at least equal the rating.
    wrong:
      'Feeder Y, but not feeder X': 'Rounding up is permitted for the smaller ratings, not for the larger.'
      'Both feeder X and feeder Y': 'Permission to round up ends at 800 A.'
      'Neither feeder X nor feeder Y': 'Feeder X may round up, since 600 A is within the 800 A limit.'
    source: 'PEC 2017, Article 2.40'

  - id: 419
    stem: >-
      All the loads are resistance heaters connected from line to neutral. In
      which feeder must the neutral be counted as a current-carrying conductor
      when ampacity is adjusted?
    answer: 'Two phases and the neutral of a wye system'
    explain: |
      A neutral that carries just the unbalance adds no heat overall, since the lines carry less whenever it carries more.
      Two equal currents 120° apart do not cancel: their sum is as large as either, so that neutral is as hot as a line.
    wrong:
      'A four-wire wye feeder with equal phase loads': 'Balanced linear loads leave no current in the neutral.'
      'Two lines and the midpoint of one winding': 'The line currents are 180° apart, so the neutral carries their difference.'
      'A four-wire wye feeder with unequal phase loads': 'What unbalance adds to the neutral, it has taken from the lighter phases.'
    source: 'Based on NEC Article 310'
