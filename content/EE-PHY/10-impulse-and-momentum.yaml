skill: Impulse and momentum
problems:
  - stem: >-
      A {m} ball reaches a bat horizontally at {v1} and leaves in the opposite
      direction at {v2}. The contact lasts {t}. What average force does the bat
      exert?
    cases:
      1001: { m: 0.145 kg, v1: 32 m/s, v2: 43 m/s, t: 1.4 ms }
      1002: { m: 0.19 kg, v1: 22 m/s, v2: 31 m/s, t: 1.8 ms }
      1003: { m: 0.16 kg, v1: 26 m/s, v2: 38 m/s, t: 1.3 ms }
    work:
      J: m * (v2 + v1) | N·s | 6sf
      ts: t | s
      answer: J / ts | N
    explain: |
      Impulse equals the change in momentum. The velocity reverses, so the two speeds add.
      Δp = m(v~2~ + v~1~) = {m} × ({v2} + {v1}) = {J}
      t = {t} = {ts}
      F = Δp / t = {J} / {ts} = {answer}
    wrong:
      m * (v2 - v1) / ts: 'That subtracts the speeds, as if the ball kept its direction.'
      m * v2 / ts: 'That launches the ball from rest, leaving out the impulse that stops it.'
      m * v1 / ts: 'That only stops the ball, without sending it back.'

  - stem: >-
      A {m} dart flying horizontally sticks in a {M} block that hangs at rest on
      long cords. The block swings up through a height of {h}. How fast was the
      dart moving? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      1004: { m: 45 g, M: 600 g, h: 0.12 m }
      1005: { m: 30 g, M: 520 g, h: 0.07 m }
      1006: { m: 65 g, M: 750 g, h: 0.18 m }
    work:
      V: sqrt(2 * g * h) | m/s | 6sf
      answer: (m + M) * V / m | m/s
    explain: |
      Mechanical energy is conserved in the swing, but only momentum is conserved in the impact.
      After impact: V = √(2gh) = √(2 × {g} × {h}) = {V}
      v = (m + M)V / m = ({m} + {M}) × {V} / {m} = {answer}
    wrong:
      V * sqrt((m + M) / m): 'That conserves kinetic energy in the impact, where most of it is lost.'
      M * V / m: 'That leaves the dart out of the mass that swings.'
      (m + M) * sqrt(g * h) / m: 'That drops the 2 from V = √(2gh).'

  - stem: >-
      A {m1} rail car rolling at {v1} catches up with a {m2} car rolling the
      same way at {v2}, and they couple. How much kinetic energy is lost in the
      coupling?
    cases:
      1007: { m1: 24000 kg, v1: 2.5 m/s, m2: 35000 kg, v2: 0.8 m/s }
      1008: { m1: 42000 kg, v1: 2.2 m/s, m2: 26000 kg, v2: 0.5 m/s }
      1009: { m1: 30000 kg, v1: 2.8 m/s, m2: 53000 kg, v2: 0.6 m/s }
    work:
      v: (m1 * v1 + m2 * v2) / (m1 + m2) | m/s | 7sf
      K1: (m1 * v1^2 + m2 * v2^2) / 2 | J | 0dp
      K2: (m1 + m2) * v^2 / 2 | J | 0dp
      answer: K1 - K2 | kJ
    explain: |
      Momentum is conserved and gives the common speed; kinetic energy is not conserved.
      v = (m~1~v~1~ + m~2~v~2~) / (m~1~ + m~2~) = ({m1} × {v1} + {m2} × {v2}) / ({m1} + {m2}) = {v}
      Before: K~1~ = ½m~1~v~1~² + ½m~2~v~2~² = ½ × {m1} × {v1}² + ½ × {m2} × {v2}² = {K1}
      After: K~2~ = ½(m~1~ + m~2~)v² = ½ × ({m1} + {m2}) × {v}² = {K2}
      Loss = K~1~ − K~2~ = ({K1} − {K2}) ÷ 1000 = {answer}
    wrong:
      m1 * (v1^2 - v^2) / 2: 'That is what the faster car loses, but part of it passes to the slower car.'
      m1 * (v1 - v2)^2 / 2: 'That uses the closing speed as if the impact could not change the speed of the slower car.'
      K2: 'That is the kinetic energy that remains after the coupling.'

  - stem: >-
      A {mA} ball moving at {uA} hits a {mB} ball head-on as it comes the other
      way at {uB}. The coefficient of restitution is {k}. What is the speed of
      the {mB} ball just after the impact?
    cases:
      1010: { mA: 5 kg, uA: 7 m/s, mB: 3.5 kg, uB: 2 m/s, k: 0.55 }
      1011: { mA: 4 kg, uA: 6 m/s, mB: 1.5 kg, uB: 2.5 m/s, k: 0.70 }
      1012: { mA: 2.5 kg, uA: 9 m/s, mB: 4 kg, uB: 1.5 m/s, k: 0.60 }
    work:
      p: mA * uA - mB * uB | kg·m/s
      s: k * (uA + uB) | m/s
      answer: (p + mA * s) / (mA + mB) | m/s
    explain: |
      Momentum is conserved, and the balls separate at e times their closing speed. Take the first ball's direction as positive.
      p = m~1~u~1~ − m~2~u~2~ = {mA} × {uA} − {mB} × {uB} = {p}
      Separation: s = v~2~ − v~1~ = e(u~1~ + u~2~) = {k} × ({uA} + {uB}) = {s}
      v~2~ = (p + m~1~s) / (m~1~ + m~2~) = ({p} + {mA} × {s}) / ({mA} + {mB}) = {answer}
    wrong:
      (p + mA * (uA + uB)) / (mA + mB): 'That treats the impact as perfectly elastic.'
      p / (mA + mB): 'That is the common speed if the balls stuck together.'
      (mA * uA + mB * uB + mA * s) / (mA + mB): 'That adds the two momenta, though the balls move in opposite directions.'

  - stem: >-
      A {m1} car heading east at {v1} collides with a {m2} van heading north at
      {v2}. They lock together. What is their speed just after the impact?
    cases:
      1013: { m1: 1200 kg, v1: 19 m/s, m2: 1900 kg, v2: 10 m/s }
      1014: { m1: 1000 kg, v1: 16 m/s, m2: 2300 kg, v2: 9 m/s }
      1015: { m1: 1400 kg, v1: 22 m/s, m2: 2100 kg, v2: 8.5 m/s }
    work:
      px: m1 * v1 | kg·m/s
      py: m2 * v2 | kg·m/s
      p: sqrt(px^2 + py^2) | kg·m/s | 6sf
      answer: p / (m1 + m2) | m/s
    explain: |
      Momentum is a vector, and its eastward and northward parts are each conserved.
      p~x~ = m~1~v~1~ = {m1} × {v1} = {px}
      p~y~ = m~2~v~2~ = {m2} × {v2} = {py}
      p = √(p~x~² + p~y~²) = √({px}² + {py}²) = {p}
      v = p / (m~1~ + m~2~) = {p} / ({m1} + {m2}) = {answer}
    wrong:
      (px + py) / (m1 + m2): 'That adds the momenta as if both vehicles were heading the same way.'
      sqrt(v1^2 + v2^2): 'That adds the velocities as vectors, without weighting them by mass.'
      sqrt((m1 * v1^2 + m2 * v2^2) / (m1 + m2)): 'That conserves kinetic energy, some of which is lost when bodies lock together.'

  - stem: >-
      A {m} fisherman stands in a {M} banca at rest on still water. He walks {L}
      toward the bow, measured along the boat. Neglecting water resistance, how
      far does the banca move?
    cases:
      1016: { m: 65 kg, M: 110 kg, L: 3 m }
      1017: { m: 72 kg, M: 190 kg, L: 4.5 m }
      1018: { m: 58 kg, M: 95 kg, L: 2.4 m }
    work:
      T: m + M | kg
      answer: m * L / T | m
    explain: |
      With no outside horizontal force, the center of mass stays put. If the boat moves back x, the man advances L − x, so Mx = m(L − x).
      m + M = {m} + {M} = {T}
      x = mL / (m + M) = {m} × {L} / {T} = {answer}
    wrong:
      m * L / M: 'That takes {L} as his movement over the water, but the boat slides back under him.'
      M * L / T: 'That is how far the fisherman moves relative to the water.'
      L / 2: 'That shares the movement equally, which needs equal masses.'

  - id: 1019
    stem: >-
      A lineman's shock-absorbing lanyard tears open gradually as it stops a
      fall. Why is the force on the lineman lower than with a stiff lanyard?
    answer: 'The same momentum is lost over a longer time'
    explain: |
      The average net force is the change in momentum divided by the time taken.
      The fall fixes the momentum to be removed, so lengthening the stop is what lowers the force.
    wrong:
      'The same momentum is lost over a shorter time': 'A quicker stop would raise the force.'
      'Less momentum is lost, over a longer time': 'The lineman goes from the same speed to rest with either lanyard.'
      'Less momentum is lost, over a shorter time': 'The change in momentum is the same, and the tearing makes the stop last longer.'

  - id: 1020
    stem: >-
      A compressed spring pushes apart two carts that start at rest on a
      frictionless track. One cart has three times the mass of the other. What
      share of the released energy goes to the lighter cart?
    answer: '75%'
    explain: |
      The total momentum stays zero, so the carts get momenta of equal size.
      Since K = p² / (2m), the energy divides inversely as the masses, 3 parts to 1.
    wrong:
      '50%': 'It is the momenta that are equal in size, not the kinetic energies.'
      '25%': 'That is the share of the heavier cart.'
      '90%': 'That compares the squares of the speeds, 9 to 1, and leaves out the masses.'

  - id: 1021
    stem: >-
      A glider on a frictionless air track hits an identical glider that is at
      rest. The collision is perfectly elastic. What does the first glider do
      afterward?
    answer: 'It comes to a standstill'
    explain: |
      An elastic collision conserves both momentum and kinetic energy.
      Equal masses on one line satisfy both by exchanging velocities, so the second glider takes all the motion.
    wrong:
      'It continues at half speed': 'That happens when the gliders stick together, which loses half the kinetic energy.'
      'It rebounds at full speed': 'That happens against a fixed wall or a far heavier body.'
      'It rebounds at half speed': 'That happens when the second glider has three times the mass.'

  - id: 1022
    stem: >-
      A fireworks shell bursts in mid-flight. Comparing the instants just before
      and just after the burst, what happens to the total momentum and the total
      kinetic energy of all its parts?
    answer: 'Momentum is unchanged; kinetic energy rises'
    explain: |
      The forces of the burst are internal and cancel in pairs, so the vector sum of the momenta does not change.
      Those forces still do work, turning chemical energy into kinetic energy.
    wrong:
      'Momentum is unchanged; kinetic energy is unchanged': 'The total energy is conserved, but chemical energy has become kinetic energy.'
      'Momentum rises; kinetic energy rises too': 'The added momenta of the fragments point every way and sum to zero.'
      'Momentum rises; kinetic energy is the same': 'Internal forces can change the kinetic energy but not the total momentum.'
