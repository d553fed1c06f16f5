skill: Parallel conductors and induction
problems:
  - id: 501
    stem: >-
      A new 60 Hz power feeder will use two wires per phase, joined at both
      ends. What is the smallest wire size that the PEC allows for this?
    answer: '50 mm²'
    explain: |
      Paralleling is meant for large feeders, where a single wire would be too hard to handle.
      It starts at 50 mm². For a smaller load, one larger wire avoids the risk of uneven sharing.
    wrong:
      '30 mm²': 'This is two sizes below the smallest that may be paralleled.'
      '38 mm²': 'This size matches No. 1 AWG. Paralleling starts at the match for 1/0 AWG.'
      '22 mm²': 'This size matches No. 4 AWG, well below the minimum. Use one larger wire instead.'
    source: 'PEC 2017, Article 3.10'

  - id: 502
    stem: >-
      A new power feeder has two wires in parallel on each phase. You check
      phases A and B. Which of these findings is acceptable?
    answer: 'Both A wires are 30 m; both B wires are 32 m'
    explain: |
      Parallel wires share current by their impedance, so a mismatch can overload one of them.
      The wires of one phase must match in length, metal, size, insulation and terminals. Different phases need not match.
    wrong:
      'One A wire is 30 m long; the other A wire is 32 m': 'The shorter wire would take more than half of the current.'
      'One A wire is copper; the other is aluminum': 'The two metals differ in resistance, so the wires of one phase may not mix them.'
      'Both A wires are 22 mm²; both B wires are 22 mm²': 'They match, but they are too small. Paralleling starts at 50 mm².'
    source: 'Based on NEC Article 310'

  - id: 503
    stem: >-
      A three-phase feeder has three wires per phase. They are pulled into
      steel conduits as shown, where the letters mark the phases. What happens
      under heavy load?
    figure: one-phase-per-conduit
    answer: 'The conduits heat up by induction'
    explain: |
      With one phase in each conduit, nothing cancels its alternating magnetic field.
      The field heats the steel by eddy currents and hysteresis. Each conduit should hold one A, one B and one C wire.
    wrong:
      'The wires run cooler than they normally do': 'Hot steel around the wires makes them run hotter.'
      'The voltage drop is less than normal': 'Separating the phases raises the reactance, and so the drop.'
      'The main breaker trips on a short circuit': 'No wires touch, so there is no short circuit for the breaker to see.'
    source: 'Based on NEC Article 300'

  - id: 504
    stem: >-
      Three single-core AC cables enter a steel cabinet through separate holes,
      as shown. The steel around the holes gets hot under load. Which change
      removes the cause?
    figure: cables-through-steel-plate
    answer: 'Cut slots that join the three holes'
    explain: |
      Each hole is a closed ring of steel around one current, so magnetic flux circles it and heats it.
      Slots break those rings. The steel then surrounds all three currents together, and they cancel.
    wrong:
      'Bond the plate with a larger wire': 'Bonding gives a path for fault current. It does not stop flux in the steel.'
      'Fit a plastic bushing in each hole': 'A magnetic field passes straight through plastic.'
      'Move the three holes farther apart': 'Each cable would still have its own ring of steel.'
    source: 'Based on NEC Article 300'

  - id: 505
    stem: >-
      At 75 °C, one 250 mm² copper wire carries 375 A. Two 125 mm² wires, in
      separate conduits, carry 510 A together. Why does the same amount of
      copper carry more as two wires?
    answer: 'They have more surface to shed heat'
    explain: |
      Heat is made all through a wire, but it leaves through the surface.
      Doubling the area adds only about 41% to the surface, so ampacity grows more slowly than size.
    wrong:
      'They have half the total resistance': 'The total area is the same, so the resistance is about the same.'
      'They each take half of the line voltage': 'Parallel wires share the current. Both have the full voltage.'
      'They are allowed to run much hotter': 'Both figures come from the same 75 °C column.'

  - stem: |
      A three-phase, three-wire feeder has {k} parallel {s} THW wires per phase, all in one conduit at 30 °C. Each has a table ampacity of {A}. What is the ampacity of the feeder?
      Factors: 4 to 6 wires, 0.8; 7 to 9, 0.7.
    cases:
      506: { k: 2, s: 80 mm² }
      507: { k: 3, s: 50 mm² }
      508: { k: 2, s: 125 mm² }
    work:
      A: ampacity(s, 75) | A
      n: 3 * k
      f: bundleFactor(n)
      answer: k * A * f | A
    explain: |
      Each parallel wire makes its own heat, so each one counts for derating.
      Wires in the conduit = 3 × {k} = {n}, so the factor is {f}.
      Ampacity = wires per phase × table value × factor = {k} × {A} × {f} = {answer}
    wrong:
      k * A: 'That counts each phase as one wire, and so applies no factor.'
      n * A * f: 'That adds all three phases. The ampacity of a feeder is that of one phase.'
      A * f: 'That is one wire. Each phase has {k} of them.'
    source: 'Based on NEC Article 310'

  - stem: |
      A three-phase, three-wire feeder needs an ampacity of {I} at 30 °C. It runs in {k} spaced conduits, each with one THW copper wire per phase. What is the smallest wire size that will do?
      Ampacity: {s1}, {a1}; {s2}, {a2}; {s3}, {a3}; {s4}, {a4}.
    cases:
      509: { I: 510 A, k: 3, s1: 30 mm², s2: 80 mm², s3: 125 mm², s4: 500 mm² }
      510: { I: 470 A, k: 2, s1: 50 mm², s2: 125 mm², s3: 175 mm², s4: 375 mm² }
      511: { I: 420 A, k: 2, s1: 50 mm², s2: 100 mm², s3: 150 mm², s4: 325 mm² }
    work:
      a1: ampacity(s1, 75) | A
      a2: ampacity(s2, 75) | A
      a3: ampacity(s3, 75) | A
      a4: ampacity(s4, 75) | A
      n: 3 * k
      each: I / k | A
      row: ampacity(conductor(each, 75), 75) | A
      answer: conductor(each, 75) | mm² | size
    explain: |
      Matched parallel wires share the line current equally. With three wires in each conduit, no factor applies.
      Current per wire = line current ÷ conduits = {I} ÷ {k} = {each}
      Table row: {answer} carries {row}, which is enough.
    wrong:
      conductor(each / bundleFactor(n), 75): 'That derates for {n} wires, but each conduit holds just three.'
      conductor(I, 75): 'That sizes each wire for the whole line current.'
      conductor(each / sqrt(3), 75): 'That also divides by √3, but {I} is already the line current.'
    source: 'PEC 2017, Article 3.10'
