skill: Coupled circuits
problems:
  - stem: >-
      Two coupled coils in series measure {La}. With the leads of one coil
      reversed, they measure {Lo}. One coil alone measures {L1}. What is the
      coefficient of coupling?
    cases:
      901: { La: 190 mH, Lo: 90 mH, L1: 45 mH }
      902: { La: 640 mH, Lo: 360 mH, L1: 90 mH }
      903: { La: 78 mH, Lo: 42 mH, L1: 19 mH }
    work:
      M: (La - Lo) / 4 | mH
      L2: (La + Lo) / 2 - L1 | mH
      answer: M / sqrt(L1 * L2)
    explain: |
      The two readings are L~1~ + L~2~ + 2M and L~1~ + L~2~ − 2M.
      M = ({La} − {Lo}) / 4 = {M}
      L~2~ = ({La} + {Lo}) / 2 − {L1} = {L2}
      k = M / √(L~1~L~2~) = {M} / √({L1} × {L2}) = {answer}
    wrong:
      2 * M / sqrt(L1 * L2): 'That takes the difference of the readings as 2M instead of 4M.'
      M / ((L1 + L2) / 2): 'That divides M by the arithmetic mean of the inductances instead of the geometric mean.'
      M / sqrt(L1 * (La - L1)): 'That finds L~2~ by subtracting L~1~ from the aiding reading, which still contains 2M.'

  - stem: >-
      In the circuit shown, V = {V} at {f}, R = {R}, L~1~ = {L1}, L~2~ = {L2} and
      M = {M}. What current flows?
    figure: series-coupled
    cases:
      904: { V: 120 V, f: 60 Hz, R: 15 Ω, L1: 80 mH, L2: 50 mH, M: 30 mH }
      905: { V: 230 V, f: 60 Hz, R: 40 Ω, L1: 200 mH, L2: 120 mH, M: 90 mH }
      906: { V: 48 V, f: 60 Hz, R: 6 Ω, L1: 25 mH, L2: 40 mH, M: 18 mH }
    work:
      L: L1 + L2 - 2 * M | mH
      X: 2 * pi * f * L | Ω | 5sf
      answer: V / hypot(R, X) | A
    explain: |
      The current enters one coil at its dot and leaves the other at its dot, so their fluxes oppose.
      L = L~1~ + L~2~ − 2M = {L1} + {L2} − 2 × {M} = {L}
      X = 2πfL = 2π × {f} × {L} = {X}
      I = V / √(R² + X²) = {V} / √({R}² + {X}²) = {answer}
    wrong:
      V / hypot(R, 2 * pi * f * (L1 + L2 + 2 * M)): 'That takes the coils as aiding, which needs the current to enter both dots.'
      V / hypot(R, 2 * pi * f * (L1 + L2 - M)): 'That subtracts M once, but a mutual voltage appears in each coil.'
      V / hypot(R, 2 * pi * f * (L1 + L2)): 'That ignores the coupling between the coils.'

  - stem: >-
      Coils of {L1} and {L2}, with a mutual inductance of {M} and negligible
      resistance, are connected in parallel with their dotted ends joined. What
      is the equivalent inductance?
    cases:
      907: { L1: 60 mH, L2: 110 mH, M: 40 mH }
      908: { L1: 25 mH, L2: 40 mH, M: 12 mH }
      909: { L1: 200 mH, L2: 150 mH, M: 90 mH }
    work:
      N: L1 * L2 - M^2 | mH²
      D: L1 + L2 - 2 * M | mH
      answer: N / D | mH
    explain: |
      With the dots joined the fluxes aid, and L = (L~1~L~2~ − M²) / (L~1~ + L~2~ − 2M).
      L~1~L~2~ − M² = {L1} × {L2} − {M}² = {N}
      L~1~ + L~2~ − 2M = {L1} + {L2} − 2 × {M} = {D}
      L = {N} / {D} = {answer}
    wrong:
      N / (L1 + L2 + 2 * M): 'That uses +2M in the denominator, which belongs to the opposing parallel connection.'
      parallel(L1, L2): 'That ignores the mutual inductance.'
      L1 * L2 / D: 'That leaves M² out of the numerator.'

  - stem: >-
      The coils shown have L~1~ = {L1}, L~2~ = {L2} and a coupling coefficient of
      {k}. What energy is stored at the instant when i~1~ = {I1} and i~2~ = {I2}?
    figure: coupled-coils
    cases:
      910: { L1: 0.4 H, L2: 0.9 H, k: 0.6, I1: 5 A, I2: 3 A }
      911: { L1: 0.8 H, L2: 0.2 H, k: 0.75, I1: 4 A, I2: 6 A }
      912: { L1: 0.5 H, L2: 4.5 H, k: 0.4, I1: 8 A, I2: 3 A }
    work:
      M: k * sqrt(L1 * L2) | H
      Ws: L1 * I1^2 / 2 + L2 * I2^2 / 2 | J
      answer: Ws - M * I1 * I2 | J
    explain: |
      One current enters a dotted end and the other an undotted end, so the mutual energy is subtracted.
      M = k√(L~1~L~2~) = {k} × √({L1} × {L2}) = {M}
      W~self~ = (L~1~i~1~² + L~2~i~2~²) / 2 = ({L1} × {I1}² + {L2} × {I2}²) / 2 = {Ws}
      W = W~self~ − Mi~1~i~2~ = {Ws} − {M} × {I1} × {I2} = {answer}
    wrong:
      Ws + M * I1 * I2: 'That adds the mutual energy, as though both currents entered dotted ends.'
      Ws: 'That leaves out the mutual energy.'
      Ws - M * I1 * I2 / 2: 'That halves the mutual term, but only the self-inductance terms are halved.'

  - stem: >-
      The lossless coils shown have self-reactances X~1~ = {X1} and X~2~ = {X2}
      and a mutual reactance X~M~ = {XM}. With R = {R}, what is the impedance at
      terminals a and b?
    figure: coupled-load
    cases:
      913: { X1: 25 Ω, X2: 40 Ω, XM: 20 Ω, R: 30 Ω }
      914: { X1: 18 Ω, X2: 20 Ω, XM: 12 Ω, R: 10 Ω }
      915: { X1: 50 Ω, X2: 30 Ω, XM: 24 Ω, R: 60 Ω }
    work:
      Zr: XM^2 / (R + j * X2) | Ω | rect
      answer: j * X1 + Zr | Ω | rect
    explain: |
      The secondary loop appears in the primary as X~M~² divided by the whole impedance of that loop.
      Z~r~ = X~M~² / (R + jX~2~) = {XM}² / ({R} + j{X2}) = {Zr}
      Z = jX~1~ + Z~r~ = j{X1} + {Zr} = {answer}
    wrong:
      j * X1 + conj(Zr): 'That reflects the secondary reactance as inductive, but dividing by it reverses its sign.'
      j * X1 + XM^2 / R: 'That leaves X~2~ out of the impedance of the secondary loop.'
      j * X1 + XM^2 / hypot(R, X2): 'That divides by the magnitude of the secondary impedance and loses its angle.'

  - stem: >-
      A coil of {R} and {L1} is connected to {V}, {f}. A second coil of {L2} is
      coupled to it with k = {k} and left open. What voltage appears across the
      second coil?
    cases:
      916: { R: 20 Ω, L1: 80 mH, V: 120 V, f: 60 Hz, L2: 300 mH, k: 0.6 }
      917: { R: 45 Ω, L1: 200 mH, V: 230 V, f: 60 Hz, L2: 70 mH, k: 0.4 }
      918: { R: 12 Ω, L1: 30 mH, V: 24 V, f: 60 Hz, L2: 160 mH, k: 0.5 }
    work:
      I: V / hypot(R, 2 * pi * f * L1) | A | 5sf
      M: k * sqrt(L1 * L2) | mH | 5sf
      answer: 2 * pi * f * M * I | V
    explain: |
      An open secondary does not affect the primary current, and its voltage is ωM times that current.
      I~1~ = V / √(R² + (2πfL~1~)²) = {V} / √({R}² + (2π × {f} × {L1})²) = {I}
      M = k√(L~1~L~2~) = {k} × √({L1} × {L2}) = {M}
      V~2~ = 2πfMI~1~ = 2π × {f} × {M} × {I} = {answer}
    wrong:
      V * M / L1: 'That ignores the resistance of the first coil when finding its current.'
      2 * pi * f * sqrt(L1 * L2) * I: 'That leaves out k, as though all the flux linked both coils.'
      f * M * I: 'That takes the mutual reactance as fM, without the 2π.'

  - id: 922
    stem: >-
      Current flows into the dotted end of one of two coupled coils. The other
      coil is open. When is the dotted end of the open coil positive with respect
      to its other end?
    answer: 'While the current is increasing'
    explain: |
      The voltage from dot to plain end of the open coil is M di/dt, with i entering the dot of the first coil.
      Its sign follows the slope of the current, not its direction.
    wrong:
      'While the current is dying away': 'A falling current has a negative slope, which makes the dotted end negative.'
      'While the current holds steady': 'A constant flux induces no voltage.'
      'When the current is at its peak': 'At the peak the slope is zero, and so is the induced voltage.'

  - id: 923
    stem: >-
      Two air-core coils are rewound, each with twice as many turns, keeping the
      same size and position. What happens to their mutual inductance M and
      coupling coefficient k?
    answer: 'M quadruples; k is unchanged'
    explain: |
      M is proportional to N~1~N~2~, and each self-inductance to the square of its own turns.
      The turns cancel in k = M/√(L~1~L~2~), which depends on geometry.
    wrong:
      'M doubles; k is unchanged': 'That is the result of doubling the turns of just one coil.'
      'M quadruples; k is doubled': 'The share of flux that links both coils does not depend on the turns.'
      'M doubles; k is halved': 'Twice the flux links twice the turns, so M keeps pace with the self-inductances.'

  - id: 924
    stem: >-
      A report lists two coils of 40 mH and 90 mH with a mutual inductance of
      64 mH. Why must the report be wrong?
    answer: 'M cannot exceed their geometric mean'
    explain: |
      At best, all the flux of one coil links the other, which is k = 1.
      M = k√(L~1~L~2~) is then 60 mH, so 64 mH is impossible.
    wrong:
      'M cannot exceed the smaller inductance': 'It can: with tight coupling, M lies between the two self-inductances.'
      'M cannot be below their arithmetic mean': 'M is never above that mean, and loose coupling takes it toward zero.'
      'M cannot exceed their difference': 'Two equal coils have no difference, yet they can be tightly coupled.'
