skill: AC bridges
problems:
  - stem: >-
      The Maxwell bridge shown balances at {f} with R~1~ = {R1}, C~1~ = {C1},
      R~2~ = {R2} and R~3~ = {R3}. What is the inductance L~x~?
    figure: maxwell-bridge
    cases:
      501: { f: 1 kHz, R1: 1200 Ω, C1: 0.47 μF, R2: 680 Ω, R3: 330 Ω }
      502: { f: 400 Hz, R1: 2700 Ω, C1: 0.33 μF, R2: 820 Ω, R3: 560 Ω }
      503: { f: 1 kHz, R1: 1800 Ω, C1: 0.22 μF, R2: 470 Ω, R3: 750 Ω }
    work:
      answer: R2 * R3 * C1 | mH
    explain: |
      At balance the products of opposite arms are equal, so Z~x~ = R~2~R~3~Y~1~.
      R~x~ + jωL~x~ = R~2~R~3~(1/R~1~ + jωC~1~), and ω cancels from the imaginary parts.
      L~x~ = R~2~R~3~C~1~ = {R2} × {R3} × {C1} = {answer}
    wrong:
      R1 * R2 * C1: 'That uses R~1~ in place of R~3~, but R~1~ enters the resistance balance alone.'
      R2 * R3 * C1 / (1 + (2 * pi * f * R1 * C1)^2): 'That is the Hay bridge formula, for R~1~ and C~1~ in series.'
      bare(R2 * R3 / R1): 'That is the value of R~x~ in ohms, from the real parts.'

  - stem: >-
      The Hay bridge shown balances at {f} with R~1~ = {R1}, C~1~ = {C1}, R~2~ =
      {R2} and R~3~ = {R3}. What is the series resistance R~x~ of the coil?
    figure: hay-bridge
    cases:
      504: { f: 1000 Hz, R1: 130 Ω, C1: 0.1 μF, R2: 1000 Ω, R3: 470 Ω }
      505: { f: 400 Hz, R1: 160 Ω, C1: 0.22 μF, R2: 1200 Ω, R3: 680 Ω }
      506: { f: 60 Hz, R1: 110 Ω, C1: 2.2 μF, R2: 820 Ω, R3: 750 Ω }
    work:
      X: 1 / (2 * pi * f * C1) | Ω | 6sf
      answer: R1 * R2 * R3 / (R1^2 + X^2) | Ω
    explain: |
      At balance Z~x~ = R~2~R~3~ / (R~1~ − jX~1~), and R~x~ is its real part.
      X~1~ = 1 / (2πfC~1~) = 1 / (2π × {f} × {C1}) = {X}
      R~x~ = R~1~R~2~R~3~ / (R~1~² + X~1~²) = {R1} × {R2} × {R3} / ({R1}² + {X}²) = {answer}
    wrong:
      R2 * R3 / R1: 'That is the Maxwell bridge result, for R~1~ and C~1~ in parallel.'
      X * R2 * R3 / (R1^2 + X^2): 'That is the imaginary part, the reactance of the coil.'
      R1 * R2 * R3 / (R1^2 + (1 / (f * C1))^2): 'That leaves 2π out of the reactance of C~1~.'

  - stem: >-
      A bushing, modeled as C~x~ and R~x~, is tested at {V} and {f} in the Schering
      bridge shown. Balance needs C~2~ = {C2}, R~3~ = {R3}, R~4~ = {R4} and C~4~ =
      {C4}. Practically all the voltage lies across the bushing. What is its
      dielectric loss?
    figure: schering-bridge
    const: { f: 60 Hz }
    cases:
      507: { V: 10 kV, C2: 100 pF, R3: 280 Ω, R4: 1000 Ω, C4: 12 nF }
      508: { V: 12 kV, C2: 50 pF, R3: 95 Ω, R4: 500 Ω, C4: 33 nF }
      509: { V: 8 kV, C2: 100 pF, R3: 190 Ω, R4: 800 Ω, C4: 18 nF }
    work:
      w: 2 * pi * f | rad/s | 6sf
      Cx: C2 * R4 / R3 | pF | 6sf
      D: w * R4 * C4 | 6sf
      answer: V^2 * w * Cx * D | mW
    explain: |
      The balance gives the capacitance and the dissipation factor. For a small δ, the loss is the reactive power times tan δ.
      ω = 2πf = 2π × {f} = {w}
      C~x~ = C~2~R~4~ / R~3~ = {C2} × {R4} / {R3} = {Cx}
      tan δ = ωR~4~C~4~ = {w} × {R4} × {C4} = {D}
      P = V²ωC~x~ tan δ = {V}² × {w} × {Cx} × {D} = {answer}
    wrong:
      V^2 * w * C2 * R3 / R4 * D: 'That inverts the ratio, taking C~x~ as C~2~R~3~/R~4~.'
      V^2 * w * Cx * w * R3 * C4: 'That takes tan δ as ωR~3~C~4~, but C~4~ is across R~4~.'
      V^2 * w * Cx * f * R4 * C4: 'That uses f instead of ω in the dissipation factor.'

  - stem: >-
      One arm of a Wien bridge has R~1~ = {R1} in series with C~1~ = {C1}. The
      adjacent arm has R~2~ = {R2} in parallel with C~2~ = {C2}. With the two
      resistive arms correctly set, at what frequency does it balance?
    cases:
      510: { R1: 3.3 kΩ, C1: 47 nF, R2: 10 kΩ, C2: 68 nF }
      511: { R1: 4.7 kΩ, C1: 10 nF, R2: 8.2 kΩ, C2: 22 nF }
      512: { R1: 15 kΩ, C1: 220 nF, R2: 12 kΩ, C2: 150 nF }
    work:
      T1: R1 * C1 | ms
      T2: R2 * C2 | ms
      answer: 1 / (2 * pi * sqrt(T1 * T2)) | Hz
    explain: |
      The two RC arms have the same phase angle at just one frequency, where ω²R~1~C~1~R~2~C~2~ = 1.
      T~1~ = R~1~C~1~ = {R1} × {C1} = {T1}
      T~2~ = R~2~C~2~ = {R2} × {C2} = {T2}
      f = 1 / (2π√(T~1~T~2~)) = 1 / (2π × √({T1} × {T2})) = {answer}
    wrong:
      1 / sqrt(T1 * T2): 'That is ω in rad/s, not yet divided by 2π.'
      1 / (2 * pi * T1): 'That uses the series arm alone, as if both arms had the same RC.'
      1 / (2 * pi * T2): 'That uses the parallel arm alone, as if both arms had the same RC.'

  - id: 513
    stem: >-
      In an AC bridge ABCD, arms AB and BC are pure resistors and arm DA is a
      resistor in series with a capacitor. The source is across A and C, and the
      detector across B and D. What can balance the bridge in arm CD?
    answer: 'A resistor and a capacitor'
    explain: |
      The phase angles of opposite arms must have equal sums: θ~AB~ + θ~CD~ = θ~BC~ + θ~DA~.
      With two adjacent resistors, CD needs the same angle as DA, between 0° and −90°.
    wrong:
      'A resistor and an inductor': 'An inductive arm balances a capacitive arm opposite to it, not next to it.'
      'A loss-free capacitor by itself': 'Its angle of −90° cannot match an arm that includes resistance.'
      'A noninductive resistor by itself': 'It could satisfy the magnitude condition, but not the angle condition.'

  - id: 514
    stem: >-
      A Wagner ground is added to an audio-frequency bridge that measures small
      capacitors. How does it improve the measurement?
    answer: 'It removes the effect of stray capacitance from detector to ground'
    explain: |
      An auxiliary divider across the source, grounded at its tap, is balanced along with the bridge.
      Both detector corners then sit at zero volts without being grounded, and no current leaks from them to ground.
    wrong:
      'It diverts the harmonics of the source away from the detector': 'Harmonics are dealt with by a filter or a tuned detector.'
      'It stops hum by tying both detector terminals solidly to ground': 'That would short the detector, which would then show a null at any setting.'
      'It removes the need to balance the losses of the unknown': 'The loss of the unknown is part of its impedance and must still be balanced.'
