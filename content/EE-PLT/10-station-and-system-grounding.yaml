skill: Station and system grounding
problems:
  - stem: >-
      A substation site is surveyed with four short, equally spaced probes, as
      shown. The outer probes are {L} apart. With {I} flowing between them, the
      voltmeter reads {V}. What is the apparent resistivity of the soil?
    figure: four-probe-test
    cases:
      1001: { L: 12 m, I: 0.25 A, V: 1.35 V }
      1002: { L: 18 m, I: 0.20 A, V: 0.46 V }
      1003: { L: 7.5 m, I: 0.05 A, V: 0.92 V }
    work:
      a: L / 3 | m
      R: V / I | Ω
      answer: 2 * pi * a * R | Ω·m | 1dp
    explain: |
      In the Wenner method, ρ = 2πaR, where a is the distance between neighboring probes.
      a = {L} / 3 = {a}
      R = V / I = {V} / {I} = {R}
      ρ = 2πaR = 2π × {a} × {R} = {answer}
    wrong:
      2 * pi * L * R: 'That uses the distance between the outer probes as the spacing.'
      2 * pi * L / 4 * R: 'That divides the span by the four probes instead of by the three gaps.'
      a * R: 'That leaves out the factor 2π.'

  - stem: >-
      A station is grounded by {n} rods, each {L} long and {d} in diameter, in
      soil of {rho}. One rod alone has R = ρ(ln(8L/d) − 1) / (2πL). The
      multiplying factor for interference among the rods is {F}. What is the
      resistance of the group?
    cases:
      1004: { n: 4, L: 3 m, d: 16 mm, rho: 120 Ω·m, F: 1.36 }
      1005: { n: 3, L: 2.4 m, d: 16 mm, rho: 85 Ω·m, F: 1.29 }
      1006: { n: 8, L: 3 m, d: 19 mm, rho: 210 Ω·m, F: 1.68 }
    work:
      dm: d | m
      k: ln(8 * L / dm) - 1 | 5sf
      R1: rho * k / (2 * pi * L) | Ω | 5sf
      answer: F * R1 / n | Ω | 1dp
    explain: |
      Neighboring rods share the same soil, so a group has more resistance than ideal parallel resistors would.
      ln(8L/d) − 1 = ln(8 × {L} / {dm}) − 1 = {k}
      R~1~ = {rho} × {k} / (2π × {L}) = {R1}
      R = F × R~1~ / n = {F} × {R1} / {n} = {answer}
    wrong:
      R1 / n: 'That treats the rods as independent resistors in parallel.'
      R1 / (n * F): 'That lets interference lower the resistance, but it raises it.'
      F * rho * (log10(8 * L / dm) - 1) / (2 * pi * L) / n: 'That uses the common logarithm instead of the natural one.'

  - stem: >-
      A worker's body has a resistance of {Rb} and tolerates 0.116/√t amperes
      for t seconds. The ground resistance of each foot, in ohms, is three times
      the surface resistivity, which is {rho}. What is the tolerable touch
      voltage for a fault lasting {t}?
    const: { Rb: 1000 Ω }
    cases:
      1007: { rho: 2200 Ω·m, t: 0.5 s }
      1008: { rho: 1500 Ω·m, t: 0.3 s }
      1009: { rho: 400 Ω·m, t: 0.2 s }
    work:
      Ib: bare(0.116 / sqrt(t)) | A | 5sf
      Rf: bare(3 * rho) | Ω
      answer: Ib * (Rb + Rf / 2) | V | 0dp
    explain: |
      In a touch contact, current enters by a hand and leaves by both feet in parallel.
      I = 0.116 / √({t}) = {Ib}
      One foot: R~f~ = 3ρ = 3 × {rho} = {Rf}
      E~touch~ = I(R~b~ + R~f~ / 2) = {Ib} × ({Rb} + {Rf} / 2) = {answer}
    wrong:
      Ib * (Rb + 2 * Rf): 'That puts the feet in series, which gives the tolerable step voltage.'
      Ib * Rb: 'That leaves out the resistance under the feet.'
      Ib * Rf / 2: 'That leaves out the resistance of the body.'

  - stem: >-
      A ground grid covers {A} with {L} of conductor in soil of {rho}. Its
      resistance is ρ/(4r) + ρ/L, where r is the radius of a circle of equal
      area. Shield wires carry away {k} of a remotely fed ground fault of {I}.
      What is the ground potential rise?
    cases:
      1010: { A: 4800 m², L: 1400 m, rho: 110 Ω·m, k: 35%, I: 7500 A }
      1011: { A: 2500 m², L: 750 m, rho: 80 Ω·m, k: 30%, I: 5200 A }
      1012: { A: 9600 m², L: 2300 m, rho: 65 Ω·m, k: 38%, I: 14000 A }
    work:
      r: sqrt(A / pi) | m | 5sf
      R: rho / (4 * r) + rho / L | Ω | 5sf
      Ig: I * (1 - k) | A
      answer: Ig * R | V | 0dp
    explain: |
      The potential of the grid is raised by just the current that passes from it into the earth.
      r = √(A / π) = √({A} / π) = {r}
      R~g~ = {rho} / (4 × {r}) + {rho} / {L} = {R}
      I~g~ = {I} × (1 − {k}) = {Ig}
      Potential rise = I~g~R~g~ = {Ig} × {R} = {answer}
    wrong:
      I * R: 'That sends the whole fault current into the earth through the grid.'
      I * k * R: 'That uses the share of the current that the shield wires carry.'
      Ig * rho / (4 * r): 'That leaves out the term ρ/L, treating the grid as a solid plate.'

  - stem: >-
      A {f} three-phase network has {len} of line, with a capacitance from each
      phase to ground of {c}. What inductance, connected from the neutral to
      ground, cancels the capacitive current in a single line-to-ground fault?
    const: { f: 60 Hz }
    cases:
      1013: { len: 180 km, c: 5.2 nF/km }
      1014: { len: 260 km, c: 4.8 nF/km }
      1015: { len: 95 km, c: 5.6 nF/km }
    work:
      C: len * c | F
      w: 2 * pi * f | rad/s | 5sf
      answer: 1 / (3 * w^2 * C) | H | 2dp
    explain: |
      In the fault, phase voltage V appears across the arc-suppression coil. Its current V/(ωL) must equal the capacitive current 3ωCV.
      C = {len} × {c} = {C}
      ω = 2πf = 2π × {f} = {w}
      L = 1 / (3ω²C) = 1 / (3 × {w}² × {C}) = {answer}
    wrong:
      1 / (w^2 * C): 'That tunes the coil to the capacitance of one phase.'
      1 / (sqrt(3) * w^2 * C): 'That cancels the current of just one healthy phase, √3ωCV.'
      1 / (2 * w^2 * C): 'That adds the normal charging currents of two phases, ignoring the shift in their voltages.'

  - id: 1016
    stem: >-
      How does a layer of crushed rock over the soil of a switchyard make the
      yard safer during a ground fault?
    answer: 'It adds resistance in series with a person’s feet'
    explain: |
      Crushed rock has a far higher resistivity than soil, even when wet.
      The same step or touch voltage then drives less current through the body.
    wrong:
      'It lowers the resistance of the grid to remote earth': 'The grid lies in the soil below, whose resistivity sets that resistance.'
      'It holds the whole surface at a single potential': 'That takes a conducting mat; rock is a poor conductor.'
      'It limits the fault current that enters the grid': 'Fault current reaches the grid through metal conductors, not through the rock.'

  - id: 1017
    stem: >-
      An insulated pilot wire is bonded to a substation's ground grid and runs
      to a distant building. During a ground fault at the substation, about what
      voltage can a person standing at that building receive from the wire?
    answer: 'The full potential rise of the grid'
    explain: |
      The wire carries the potential of the grid to a place where the earth is still at zero.
      This transferred potential far exceeds the touch voltages in the yard, so such circuits use isolating transformers or optical fiber.
    wrong:
      'The mesh voltage of the grid': 'Mesh voltage applies inside the yard, where the soil rises along with the grid.'
      'The step voltage at the station fence': 'Step voltage lies between two feet on the soil, not between the grid and remote earth.'
      'The voltage drop along the pilot wire': 'The wire carries almost no current, so it delivers the grid potential with almost no drop.'

  - id: 1018
    stem: >-
      A square ground grid has evenly spaced conductors in uniform soil. Within
      the grid, where is the touch voltage greatest during a ground fault?
    answer: 'Near the center of a corner mesh'
    explain: |
      Touch voltage is the potential of the grid minus that of the soil underfoot.
      The soil potential dips between conductors, and most in the corner meshes, which have the fewest conductors around them.
    wrong:
      'Near the center of the middle mesh': 'Conductors on every side hold the soil there close to the grid potential.'
      'Above a crossing near the middle': 'The soil there is closest to the grid potential, so the touch voltage is least.'
      'Above a conductor near one side': 'Soil directly over a conductor is nearer the grid potential than soil inside a corner mesh.'

  - id: 1019
    stem: >-
      A process plant's three-wire 480 V system must keep running with one
      ground fault present, yet be free of the overvoltages that arcing grounds
      cause. How should its neutral be treated?
    answer: 'Grounded through a high resistance'
    explain: |
      A resistor that passes slightly more than the system's charging current holds a ground fault to a few amperes, so an alarm is enough.
      It also drains the trapped charge that would let a restriking arc build up voltage.
    wrong:
      'Grounded through a low reactance': 'The fault current would be large, and the circuit would have to trip.'
      'Grounded solidly at the source': 'That stops the overvoltages, but the first ground fault trips the circuit.'
      'Left fully isolated from ground': 'The plant could keep running, but an arcing ground could build up severe overvoltages.'

  - id: 1020
    stem: >-
      In a fall-of-potential test of a large ground grid, the readings climb
      steadily as the potential probe is moved toward the current probe, with no
      flat part. What should the tester do?
    answer: 'Move the current probe farther out and retest'
    explain: |
      The flat part appears where the potential probe is outside the influence of both the grid and the current probe.
      Its absence means that the two zones overlap, so the current probe is too close.
    wrong:
      'Raise the test current and repeat the readings': 'Voltage rises in step with current, so the curve keeps its shape.'
      'Take the lowest reading as the grid resistance': 'A reading near the grid includes just part of its resistance.'
      'Drive the potential probe deeper and test again': 'That improves its contact but does not separate the overlapping zones.'
