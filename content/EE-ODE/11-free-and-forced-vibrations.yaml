skill: Free and forced vibrations
problems:
  - stem: >-
      A {m} mass on a spring of stiffness {k} is started {x0} from equilibrium
      with a speed of {v0}. There is no damping. What is the amplitude of the
      motion?
    cases:
      1101: { m: 2 kg, k: 200 N/m, x0: 0.08 m, v0: 0.5 m/s }
      1102: { m: 4 kg, k: 256 N/m, x0: 0.1 m, v0: 1.2 m/s }
      1103: { m: 3 kg, k: 432 N/m, x0: 0.05 m, v0: 0.9 m/s }
    work:
      w: sqrt(k / m) | rad/s | 6sf
      B: v0 / w | m | 6sf
      answer: sqrt(x0^2 + B^2) | m | 3dp
    explain: |
      The solution of mx″ + kx = 0 is x~0~ cos ωt + (v~0~/ω) sin ωt, two sinusoids 90° apart.
      ω = √(k / m) = √[({k}) / {m}] = {w}
      v~0~/ω = ({v0}) / ({w}) = {B}
      Amplitude = √[{x0}^2^ + {B}^2^] = {answer}
    wrong:
      x0 + B: 'That adds the two parts directly, although they peak a quarter cycle apart.'
      bare(sqrt(x0^2 + v0^2)): 'That uses the speed as the sine coefficient, without dividing it by ω.'
      sqrt(x0^2 + (2 * pi * B)^2): 'That divides the speed by the frequency in hertz instead of by ω.'

  - stem: >-
      A {m} machine stands on mounts with a stiffness of {k} and a viscous
      damping of {c}. A sinusoidal force of amplitude {F} acts on it at {w}. What
      is the steady-state amplitude of its displacement?
    cases:
      1104: { m: 40 kg, k: 50000 N/m, c: 900 N·s/m, F: 60 N, w: 25 rad/s }
      1105: { m: 25 kg, k: 36000 N/m, c: 600 N·s/m, F: 35 N, w: 30 rad/s }
      1106: { m: 120 kg, k: 90000 N/m, c: 1600 N·s/m, F: 110 N, w: 20 rad/s }
    work:
      p: k - m * w^2 | N/m
      q: c * w | N/m
      X: F / sqrt(p^2 + q^2) | m
      answer: X | mm
    explain: |
      In mx″ + cx′ + kx = F cos ωt, inertia opposes the spring, and the damping force is 90° from both.
      k − mω^2^ = {k} − {m} × {w}^2^ = {p}
      cω = {c} × {w} = {q}
      X = {F} / √[{p}^2^ + {q}^2^] = {X} = {answer}
    wrong:
      F / k: 'That is the static deflection, with no inertia or damping.'
      F / (p + q): 'That adds k − mω^2^ and cω directly, although they are 90° apart.'
      F / sqrt(k^2 + q^2): 'That leaves out the inertia term mω^2^.'

  - stem: >-
      A structure obeys {m}x″ + {c}x′ + {k}x = F cos ωt in SI units, with F
      fixed. At what driving frequency ω is the steady-state amplitude of x
      greatest?
    cases:
      1107: { m: 2, c: 12, k: 110 }
      1108: { m: 3, c: 24, k: 210 }
      1109: { m: 5, c: 50, k: 700 }
    work:
      n: k / m
      a: c / (2 * m)
      answer: sqrt(n - 2 * a^2)
    choice: '{answer} rad/s'
    explain: |
      The amplitude peaks where (k − mω^2^)^2^ + (cω)^2^ is least, which is at ω^2^ = ω~n~^2^ − 2α^2^.
      ω~n~^2^ = k / m = {k} / {m} = {n}
      α = c / (2m) = {c} / (2 × {m}) = {a}
      ω = √({n} − 2 × {a}^2^) = {answer} rad/s
    wrong:
      sqrt(n): 'That is the undamped natural frequency, where the velocity peaks.'
      sqrt(n - a^2): 'That is the frequency of the free, damped vibration.'
      sqrt(n + 2 * a^2): 'That adds the damping term, but damping moves the displacement peak lower.'

  - stem: >-
      An undamped system starts from rest and obeys x″ + {b}x = F cos {w}t, with
      t in seconds. Its vibration swells and fades in beats. How long is it from
      one moment of zero envelope to the next?
    cases:
      1110: { b: 400, w: 18.5 }
      1111: { b: 900, w: 27 }
      1112: { b: 144, w: 11.2 }
    work:
      n: sqrt(b)
      d: n - w
      answer: 2 * pi / d
    choice: '{answer} s'
    explain: |
      The solution is proportional to cos ωt − cos ω~n~t, whose envelope is sin(Δω t/2). Its zeros are 2π/Δω apart.
      ω~n~ = √{b} = {n} rad/s
      Δω = {n} − {w} = {d} rad/s
      T = 2π / Δω = 2π / {d} = {answer} s
    wrong:
      4 * pi / (n + w): 'That is the period of the fast vibration inside the envelope.'
      pi / d: 'That is the time from a zero of the envelope to its peak.'
      1 / d: 'That treats the difference in rad/s as if it were in hertz.'

  - stem: >-
      A lossless series circuit of {L} and {C}, with no stored energy, is driven
      by v = V~m~ sin ωt at its natural frequency, with V~m~ = {V}. How long does
      the envelope of the current take to reach {I}?
    cases:
      1113: { L: 0.4 H, C: 10 μF, V: 12 V, I: 7 A }
      1114: { L: 0.25 H, C: 16 μF, V: 18 V, I: 5 A }
      1115: { L: 0.8 H, C: 20 μF, V: 36 V, I: 8 A }
    work:
      r: V / (2 * L) | A/s
      answer: I / r | s
    explain: |
      At resonance, Li″ + i/C = ωV~m~ cos ωt has the solution i = [V~m~/(2L)]t sin ωt. The envelope grows linearly, at a rate that does not involve C.
      Rate = V~m~ / (2L) = {V} / (2 × {L}) = {r}
      t = {I} / ({r}) = {answer}
    wrong:
      I * L / V: 'That uses the rate V~m~/L, as for a DC voltage across the inductor alone.'
      2 * sqrt(2) * I * L / V: 'That uses the rms voltage, but the envelope follows the peaks.'
      2 * pi * sqrt(L * C): 'That is one natural period, but the current builds up over many cycles.'

  - id: 1116
    stem: >-
      A system starts from rest and responds as shown. Which equation could
      govern it?
    figure: response
    answer: 'y″ + y′ + 9y = 18'
    explain: |
      Shrinking oscillations need complex roots with a negative real part, as m^2^ + m + 9 = 0 has.
      Once the derivatives die out, 9y = 18, which gives the final value 2.
    wrong:
      'y″ + 10y′ + 9y = 18': 'That settles at 2, but its roots −1 and −9 are real, so it does not oscillate.'
      'y″ + 2y′ + 36y = 2': 'That oscillates, but it settles at 2/36, not at the value on its right side.'
      'y″ + 13y′ + 36y = 2': 'That has the real roots −4 and −9, and it settles at 2/36.'

  - id: 1117
    stem: >-
      A mass, spring and damper are modeled by a series RLC circuit that has the
      same equation, with charge standing for displacement and voltage for
      force. Which change to the circuit represents a stiffer spring?
    answer: 'Less capacitance'
    explain: |
      Compare mx″ + cx′ + kx = F with Lq″ + Rq′ + q/C = v, term by term.
      Mass matches L, damping matches R, and stiffness matches the reciprocal 1/C.
    wrong:
      'More capacitance': 'Capacitance matches 1/k, so more of it represents a softer spring.'
      'Less inductance': 'That also raises the natural frequency, but it represents a lighter mass.'
      'More inductance': 'Inductance multiplies the second derivative, so that represents a heavier mass.'

  - id: 1118
    stem: >-
      An overdamped mass on a spring is displaced and may be given any initial
      velocity. No other force drives it. At most how many times can it pass
      through its equilibrium position?
    answer: 'Once'
    explain: |
      The motion is x = Ae^−at^ + Be^−bt^, which is zero only where e^(b−a)t^ = −B/A.
      An exponential never takes the same value twice. A hard enough push toward equilibrium produces that single crossing.
    wrong:
      'Never': 'That holds for a release from rest, but a hard push can carry the mass past.'
      'Twice': 'Two real roots give two exponentials, not two crossings.'
      'Without limit': 'Repeated crossings need complex roots, that is, underdamping.'

  - id: 1119
    stem: >-
      A lightly damped mass on a spring is driven by a sinusoidal force at ten
      times its natural frequency. How does its steady-state displacement compare
      in size with the static deflection F/k, and in phase with the force?
    answer: 'Much smaller, and nearly opposite in phase'
    explain: |
      With little damping and far from resonance, the amplitude is close to F/(k − mω^2^).
      At ten times the natural frequency, mω^2^ = 100k, so this is −F/(99k). Inertia controls the motion, and the minus sign is a lag of 180°.
    wrong:
      'Much smaller, and nearly equal in phase': 'Displacement follows the force only below the natural frequency.'
      'Much larger, and nearly opposite in phase': 'That describes a drive just above the natural frequency.'
      'Much larger, and nearly equal in phase': 'That describes a drive just below the natural frequency.'
