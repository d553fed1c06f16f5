skill: Newton's laws
problems:
  - stem: >-
      A {m} elevator car descending at {v} is brought uniformly to rest in {s}.
      What is the total tension in its hoist ropes while it slows? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      701: { m: 1200 kg, v: 2.5 m/s, s: 2.8 m }
      702: { m: 1650 kg, v: 3.5 m/s, s: 4.6 m }
      703: { m: 1400 kg, v: 1.75 m/s, s: 1.9 m }
    work:
      a: v^2 / (2 * s) | m/s² | 5sf
      T: m * (g + a) | N | 6sf
      answer: T | kN
    explain: |
      A descending car that slows is accelerating upward, so the ropes pull with more than its weight.
      a = v² / (2s) = {v}² / (2 × {s}) = {a}
      T = m(g + a) = {m} × ({g} + {a}) = {T} = {answer}
    wrong:
      m * (g - a): 'That points the acceleration downward, with the motion, but the car is slowing.'
      m * g: 'That is the tension at rest or at constant speed.'
      m * a: 'That is the net force; the ropes must also carry the weight.'

  - stem: >-
      Block A, of mass {mA}, slides on a level table as block B, of mass {mB},
      descends. The coefficient of kinetic friction is {mu}, and the cord and
      pulley shown are ideal. What is the acceleration of the blocks? Use
      g = {g}.
    figure: table-and-pulley
    const: { g: 9.81 m/s² }
    cases:
      704: { mA: 12 kg, mB: 7 kg, mu: 0.25 }
      705: { mA: 20 kg, mB: 9 kg, mu: 0.18 }
      706: { mA: 8 kg, mB: 6.5 kg, mu: 0.30 }
    work:
      f: mu * mA * g | N | 6sf
      W: mB * g | N | 6sf
      answer: (W - f) / (mA + mB) | m/s²
    explain: |
      Treat the blocks as one system: the weight of B drives it, friction on A resists, and both masses accelerate.
      W~B~ = m~B~g = {mB} × {g} = {W}
      f = μm~A~g = {mu} × {mA} × {g} = {f}
      a = (W~B~ − f) / (m~A~ + m~B~) = ({W} − {f}) / ({mA} + {mB}) = {answer}
    wrong:
      (W - f) / mA: 'That takes the cord tension as the whole weight of B, but B accelerates too.'
      W / (mA + mB): 'That leaves out the friction on A.'
      (W + f) / (mA + mB): 'That adds friction to the driving force instead of subtracting it.'

  - stem: >-
      Masses of {m1} and {m2} hang from the ends of a light cord that passes
      over a light, frictionless pulley. What is the tension in the cord once
      they are released? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      707: { m1: 9 kg, m2: 4 kg }
      708: { m1: 14 kg, m2: 8 kg }
      709: { m1: 6.5 kg, m2: 2.5 kg }
    work:
      a: (m1 - m2) * g / (m1 + m2) | m/s² | 5sf
      answer: m2 * (g + a) | N
    explain: |
      The difference in weight accelerates both masses, and the cord must lift and accelerate the lighter one.
      a = (m~1~ − m~2~)g / (m~1~ + m~2~) = ({m1} − {m2}) × {g} / ({m1} + {m2}) = {a}
      T = m~2~(g + a) = {m2} × ({g} + {a}) = {answer}
    wrong:
      (m1 + m2) * g / 2: 'That averages the two weights, which is right only for equal masses.'
      m1 * g: 'That is the weight of the heavier mass, which could not then accelerate downward.'
      m2 * g: 'That is the weight of the lighter mass, which could not then accelerate upward.'

  - stem: >-
      A carton starts from rest and slides {L} down a chute inclined {th} to the
      horizontal. The coefficient of kinetic friction is {mu}. How long does the
      slide take? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      710: { L: 6 m, th: 35°, mu: 0.30 }
      711: { L: 9 m, th: 28°, mu: 0.35 }
      712: { L: 4.5 m, th: 40°, mu: 0.45 }
    work:
      a: g * (sin(th) - mu * cos(th)) | m/s² | 5sf
      answer: sqrt(2 * L / a) | s
    explain: |
      Along the chute, mg sin θ drives the carton and friction μmg cos θ resists, so the mass cancels.
      a = g(sin θ − μ cos θ) = {g} × (sin {th} − {mu} × cos {th}) = {a}
      t = √(2L / a) = √(2 × {L} / {a}) = {answer}
    wrong:
      sqrt(2 * L / (g * sin(th))): 'That is the time on a frictionless chute.'
      sqrt(2 * L / (g * (sin(th) - mu))): 'That takes the whole weight as the normal force instead of mg cos θ.'
      sqrt(2 * L / (g * (sin(th) + mu * cos(th)))): 'That has friction acting down the chute, but it opposes the sliding.'

  - stem: >-
      A {M} tractor tows a {m1} trailer, with a {m2} trailer behind that, on a
      level road. The road pushes the tractor forward with {F}. Neglecting
      resistance, what is the force in the hitch between the tractor and the
      first trailer?
    cases:
      713: { M: 2600 kg, m1: 1200 kg, m2: 750 kg, F: 4250 N }
      714: { M: 3400 kg, m1: 1700 kg, m2: 1250 kg, F: 5230 N }
      715: { M: 1900 kg, m1: 950 kg, m2: 1500 kg, F: 2860 N }
    work:
      a: F / (M + m1 + m2) | m/s² | 5sf
      answer: (m1 + m2) * a | N
    explain: |
      The driving force accelerates all three vehicles, and each hitch accelerates everything behind it.
      a = F / (M + m~1~ + m~2~) = {F} / ({M} + {m1} + {m2}) = {a}
      T = (m~1~ + m~2~)a = ({m1} + {m2}) × {a} = {answer}
    wrong:
      m1 * a: 'That accelerates the first trailer alone, but this hitch pulls both.'
      m2 * a: 'That is the force in the hitch between the two trailers.'
      F: 'That passes the whole driving force to the trailers, leaving none to accelerate the tractor.'

  - id: 716
    stem: >-
      A motor hangs at rest from a chain hoist. By Newton's third law, which
      force is the reaction to the force of gravity on the motor?
    answer: 'The pull of the motor on the Earth'
    explain: |
      An action and its reaction are the same kind of force, exchanged by the same two bodies: here, the Earth and the motor.
      They act on different bodies, so two forces that balance on one body are not such a pair.
    wrong:
      'The pull of the chain on the motor': 'It balances the weight, but it acts on the same body and is a contact force.'
      'The pull of the motor on the chain': 'That is the reaction to the pull of the chain on the motor.'
      'The pull of the Earth on the chain': 'That is the weight of the chain, whose reaction is the pull of the chain on the Earth.'

  - id: 717
    stem: >-
      A loaded truck collides head-on with a small car. During the impact, how
      do the contact force on the car and the car's acceleration compare in size
      with the truck's?
    answer: 'Equal force and greater acceleration'
    explain: |
      By Newton's third law, the two vehicles push on each other equally at every instant.
      Since a = F/m, that same force gives the lighter vehicle the greater acceleration.
    wrong:
      'More force and greater acceleration': 'The two contact forces are an action and its reaction, so they are equal.'
      'Equal force and equal acceleration': 'Equal forces give equal accelerations only to equal masses.'
      'More force and equal acceleration': 'It is the forces that are equal; the accelerations differ with the masses.'

  - id: 718
    stem: >-
      A strap hangs from the ceiling of a jeepney that is moving forward on a
      straight, level road. Sheltered from wind, the strap leans steadily with
      its lower end toward the front. What is the jeepney doing?
    answer: 'Losing speed steadily'
    explain: |
      With the lower end forward, the tension in the strap pulls that end up and toward the rear.
      That unbalanced rearward component means a rearward acceleration, a = g tan θ, so the jeepney is slowing.
    wrong:
      'Gaining speed steadily': 'A forward acceleration leaves the lower end trailing toward the rear.'
      'Holding a steady high speed': 'At any constant velocity the strap hangs straight down.'
      'Braking harder and harder': 'The lean would keep growing, since tan θ = a/g.'

  - id: 719
    stem: >-
      A skydiver falling at terminal speed opens a parachute. What are the
      directions of the skydiver's velocity and acceleration just after it
      opens?
    answer: 'Velocity downward, acceleration upward'
    explain: |
      At terminal speed drag equals weight. The open canopy makes the drag larger, so the net force is upward.
      A net force sets the direction of the acceleration, not of the motion: the fall slows to a new, lower terminal speed.
    wrong:
      'Velocity and acceleration both upward': 'Drag slows the fall but cannot reverse it.'
      'Velocity and acceleration both downward': 'Drag now exceeds the weight, so the net force is upward.'
      'Velocity upward, acceleration downward': 'The skydiver seems to rise only when filmed by someone who is still falling fast.'
