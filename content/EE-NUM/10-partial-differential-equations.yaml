skill: Partial differential equations
problems:
  - stem: >-
      Laplace's equation is solved by the five-point formula on the square grid
      shown. The top edge is at {Vt}, the left edge at {Vl}, the right edge at
      {Vr} and the bottom edge at 0 V. What is the converged potential of node A?
    figure: two-node-grid
    cases:
      1001: { Vt: 100 V, Vl: 65 V, Vr: 20 V }
      1002: { Vt: 230 V, Vl: 120 V, Vr: 50 V }
      1003: { Vt: 48 V, Vl: 75 V, Vr: 14 V }
    work:
      SA: Vt + Vl | V
      SB: Vt + Vr | V
      answer: (4 * SA + SB) / 15 | V | 1dp
    explain: |
      Each interior potential is the mean of its four neighbors, which gives one equation per node.
      4V~A~ − V~B~ = V~T~ + V~L~ = {Vt} + {Vl} = {SA}
      4V~B~ − V~A~ = V~T~ + V~R~ = {Vt} + {Vr} = {SB}
      Four times the first equation plus the second removes V~B~.
      V~A~ = (4 × {SA} + {SB}) / 15 = {answer}
    wrong:
      SA / 4: 'That leaves node B at zero, as in a first sweep.'
      (SA + Vr) / 4: 'That averages the four edges, but the right neighbor of A is node B.'
      (4 * SB + SA) / 15: 'That is the potential of node B.'

  - stem: >-
      The heat equation ∂T/∂t = α ∂²T/∂x² for a bar with α = {al} is solved by
      the explicit method with Δx = {dx} and Δt = {dt}. Three adjacent nodes are
      now at {T0}, {T1} and {T2}. What is the middle temperature one step later?
    cases:
      1004: { al: 1.12 cm²/s, dx: 4 cm, dt: 3 s, T0: 95 °C, T1: 48 °C, T2: 32 °C }
      1005: { al: 0.90 cm²/s, dx: 3 cm, dt: 1.5 s, T0: 120 °C, T1: 55 °C, T2: 34 °C }
      1006: { al: 0.35 cm²/s, dx: 2.5 cm, dt: 5 s, T0: 85 °C, T1: 42 °C, T2: 28 °C }
    work:
      r: al * dt / dx^2
      d: T0 - 2 * T1 + T2 | °C
      answer: T1 + r * d | °C | 1dp
    explain: |
      The explicit method uses a forward difference in time and a central second difference in space.
      r = αΔt / (Δx)² = {al} × {dt} / {dx}² = {r}
      Second difference d = {T0} − 2 × {T1} + {T2} = {d}
      New T = T + rd = {T1} + {r} × {d} = {answer}
    wrong:
      bare(T1 + al * dt / dx * d): 'That divides by Δx instead of by its square.'
      T1 + r * (T0 - T1 + T2): 'That subtracts the middle temperature once instead of twice.'
      (T0 + T2) / 2: 'That averages the two neighbors, which is the update when r is exactly 0.5.'

  - stem: >-
      A conductor span {L} m long, fixed at both ends, vibrates according to
      ∂²u/∂t² = {k} ∂²u/∂x², in meters and seconds. What is the frequency of the
      mode that has {n} loops?
    cases:
      1007: { L: 140, k: 14400, n: 3 }
      1008: { L: 220, k: 22500, n: 5 }
      1009: { L: 85, k: 8100, n: 4 }
    work:
      c: sqrt(k)
      lam: 2 * L / n | 5sf
      answer: c / lam | 2dp
    choice: '{answer} Hz'
    explain: |
      Separating variables with fixed ends gives the modes sin(nπx/L), each loop being half a wavelength.
      The coefficient is c², so c = √{k} = {c} m/s
      λ = 2L / n = 2 × {L} / {n} = {lam} m
      f = c / λ = {c} / {lam} = {answer} Hz
    wrong:
      n * pi * c / L: 'That is the angular frequency nπc/L, in radians per second.'
      n * c / L: 'That takes each loop as a whole wavelength.'
      c / (2 * L): 'That is the fundamental, the mode with a single loop.'

  - id: 1010
    stem: >-
      With subscripts denoting partial derivatives, which of these equations is
      elliptic?
    answer: 'u~xx~ + 2u~xy~ + 5u~yy~ = 0'
    explain: |
      For Au~xx~ + Bu~xy~ + Cu~yy~, the sign of B² − 4AC decides: negative is elliptic, zero parabolic and positive hyperbolic.
      Here 2² − 4 × 5 = −16, the same type as Laplace's equation.
    wrong:
      'u~xx~ + 4u~xy~ + 4u~yy~ = 0': 'Here B² − 4AC = 0, so it is parabolic.'
      'u~xx~ + 5u~xy~ + 2u~yy~ = 0': 'Here B² − 4AC = 17, so it is hyperbolic although every sign is positive.'
      'u~xx~ + 3u~xy~ − 4u~yy~ = 0': 'Here B² − 4AC = 25, so it is hyperbolic, like the wave equation.'

  - id: 1011
    stem: >-
      An explicit finite-difference solution of the one-dimensional heat equation
      runs at its largest stable time step. The node spacing is then halved. What
      is the largest stable time step now?
    answer: 'One quarter of the old step'
    explain: |
      The explicit method is stable while αΔt / (Δx)² ≤ 1/2, so the time step goes as the square of the spacing.
      Implicit schemes such as Crank-Nicolson have no such limit.
    wrong:
      'One half of the old step': 'A limit proportional to Δx belongs to the wave equation.'
      'The same as the old step': 'That would raise αΔt / (Δx)² from 1/2 to 2, and errors would grow.'
      'Four times the old step': 'That inverts the relation; a finer grid needs a shorter step.'

  - id: 1012
    stem: >-
      The AC current density inside a solid round wire is found by solving the
      diffusion equation in cylindrical coordinates. Which functions describe its
      variation with radius?
    answer: 'Bessel functions of the first kind'
    explain: |
      The radial equation has the form r²R″ + rR′ + k²r²R = 0, which is Bessel's equation of order zero.
      Of its two solutions, J~0~ is the one that stays finite on the axis of the wire.
    wrong:
      'Bessel functions of the second kind': 'They solve the same equation but are infinite at r = 0, which lies inside a solid wire.'
      'Legendre functions of the first kind': 'They give the variation with polar angle in spherical coordinates.'
      'Legendre functions of the second kind': 'They belong to spherical problems, and are infinite along the polar axis.'
