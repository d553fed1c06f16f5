skill: Oscillations
problems:
  - stem: >-
      A {m} generator set rests on {n} identical springs that share its weight
      equally. Each spring has a stiffness of {k}. What is the natural frequency
      of vertical vibration of the mounted set?
    cases:
      1201: { m: 480 kg, n: 4, k: 90000 N/m }
      1202: { m: 1500 kg, n: 6, k: 120000 N/m }
      1203: { m: 2600 kg, n: 8, k: 350000 N/m }
    work:
      K: n * k | N/m
      w: sqrt(K / m) | rad/s | 6sf
      answer: w / (2 * pi) | Hz
    explain: |
      The springs deflect together, so they are in parallel and their stiffnesses add.
      K = nk = {n} × {k} = {K}
      ω = √(K / m) = √({K} / {m}) = {w}
      f = ω / (2π) = {w} / (2π) = {answer}
    wrong:
      sqrt(k / m) / (2 * pi): 'That puts the whole mass on one spring.'
      sqrt(k / (n * m)) / (2 * pi): 'That combines the springs as if they were in series.'
      sqrt(K / (9.81 * m)) / (2 * pi): 'That uses the weight in newtons in place of the mass.'

  - stem: >-
      A slider moves in simple harmonic motion with an amplitude of {A} and a
      period of {T}. What is its speed when it is {x} from the center of its
      travel?
    cases:
      1204: { A: 0.25 m, T: 0.8 s, x: 0.11 m }
      1205: { A: 0.12 m, T: 0.5 s, x: 0.07 m }
      1206: { A: 0.4 m, T: 1.5 s, x: 0.15 m }
    work:
      w: 2 * pi / T | rad/s | 6sf
      answer: w * sqrt(A^2 - x^2) | m/s
    explain: |
      The kinetic and potential energies have a constant sum, which gives v² = ω²(A² − x²).
      ω = 2π / T = 2π / {T} = {w}
      v = ω√(A² − x²) = {w} × √({A}² − {x}²) = {answer}
    wrong:
      w * A: 'That is the greatest speed, reached at the center.'
      w * (A - x): 'That subtracts the distances instead of their squares.'
      w * x: 'That applies v = ωr to the displacement, but the speed falls as x grows.'

  - stem: >-
      A small plumb bob hung on a light line in an elevator shaft makes {N}
      complete back-and-forth oscillations of small amplitude in {t}. How long
      is the line? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      1207: { N: 12, t: 54 s }
      1208: { N: 15, t: 84 s }
      1209: { N: 20, t: 68 s }
    work:
      T: t / N | s
      answer: g * T^2 / (4 * pi^2) | m
    explain: |
      A simple pendulum has the period T = 2π√(L/g), whatever the mass of its bob.
      T = t / N = {t} / {N} = {T}
      L = gT² / (4π²) = {g} × {T}² / (4π²) = {answer}
    wrong:
      g * T^2 / (2 * pi): 'That squares the period but not the 2π.'
      g * T^2 / (2 * pi^2): 'That squares 2π as 2π² instead of 4π².'
      g * T^2 / pi^2: 'That counts each oscillation as a one-way swing, which doubles the period.'

  - stem: >-
      A motor frame vibrates sinusoidally, once per revolution, at {n}. Its
      peak-to-peak displacement is {d}. What is its peak acceleration?
    cases:
      1210: { n: 1750 rpm, d: 0.08 mm }
      1211: { n: 3500 rpm, d: 0.03 mm }
      1212: { n: 1160 rpm, d: 0.12 mm }
    work:
      A: d / 2 | m
      w: 2 * pi * n | rad/s | 6sf
      answer: w^2 * A | m/s²
    explain: |
      In simple harmonic motion the peak acceleration is ω²A, where A is half the peak-to-peak travel.
      A = ({d} / 2) ÷ 1000 = {A}
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      a = ω²A = {w}² × {A} = {answer}
    wrong:
      w^2 * d: 'That uses the peak-to-peak displacement as the amplitude.'
      w^2 * A / sqrt(2): 'That is the rms acceleration, not the peak.'
      w^2 * d / sqrt(2): 'That divides the peak-to-peak displacement by √2 instead of by 2.'

  - id: 1213
    stem: >-
      A block on a horizontal spring is in simple harmonic motion. What fraction
      of its total energy is kinetic when its displacement is one third of the
      amplitude?
    answer: '8/9'
    explain: |
      The total energy is ½kA², and the spring holds ½kx².
      At x = A/3 the spring holds one ninth of the total, and the rest is kinetic.
    wrong:
      '1/9': 'That is the fraction stored in the spring.'
      '2/3': 'That makes the energy in the spring proportional to x instead of x².'
      '1/3': 'That is the ratio of displacement to amplitude, not a ratio of energies.'

  - id: 1214
    stem: >-
      A simple pendulum and a mass bouncing on a vertical spring are both taken
      to the Moon, where gravity is weaker. Which of their periods become
      longer?
    answer: 'The period of the pendulum alone'
    explain: |
      Gravity is the restoring force of a pendulum, so T = 2π√(L/g) grows as g falls.
      For the spring T = 2π√(m/k); gravity merely shifts the rest position.
    wrong:
      'The period of the spring alone': 'Neither the mass nor the stiffness changes on the Moon.'
      'The periods of both systems': 'The spring sags less, but its period depends on mass, not on weight.'
      'The period of neither of the systems': 'The period of a pendulum is independent of mass, but not of g.'

  - id: 1215
    stem: >-
      A fan on spring mounts shakes hard at one low speed, both while speeding
      up and while coasting down, but runs smoothly at full speed. What is
      special about that low speed?
    answer: 'It is where the rotor turns at a natural frequency'
    explain: |
      Any unbalance shakes the fan once per revolution. When that rate equals a natural frequency, resonance builds a large amplitude.
      Well above resonance the mass cannot follow the force, so the motion is small again.
    wrong:
      'It is where the unbalance force of the rotor is greatest': 'That force grows with the square of the speed, so it is greatest at full speed.'
      'It is where the motor develops its peak torque': 'The motor gives no torque while coasting, yet the shaking returns.'
      'It is where the mounts are critically damped': 'Critical damping suppresses oscillation, and it does not depend on the speed.'
