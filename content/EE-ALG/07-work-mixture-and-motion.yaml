skill: Work, mixture and motion
problems:
  - stem: >-
      Crew A can string a line alone in {a} days, and crew B alone in {b} days.
      They work together for {t} days, and then crew A leaves. How many more days
      does crew B need to finish?
    cases:
      701: { a: 20, b: 15, t: 4 }
      702: { a: 36, b: 24, t: 6 }
      703: { a: 30, b: 18, t: 5 }
    work:
      done: t * (1 / a + 1 / b) | fraction
      left: 1 - done | fraction
      answer: left * b
    choice: '{answer} days'
    explain: |
      Each crew does a fixed fraction of the job a day, and the fractions add while both work.
      Done together = {t} × (1/{a} + 1/{b}) = {done}
      Left = 1 − {done} = {left}
      Time for B = {left} × {b} = {answer} days
    wrong:
      left * b + t: 'That is the whole time crew B works, including the first {t} days.'
      b - t: 'That gives no credit for the work crew A did.'
      left * a: 'That finishes the job at the rate of crew A, which has left.'

  - stem: >-
      Two pumps running together fill a tank in {T} hours. Running alone, the
      smaller pump takes {d} hours longer than the larger one. How long does the
      smaller pump take alone?
    cases:
      704: { T: 6, d: 5 }
      705: { T: 4, d: 15 }
      706: { T: 15, d: 16 }
    work:
      B: 2 * T + d
      C: T * d
      answer: (B + sqrt(B^2 - 4 * C)) / 2
    choice: '{answer} h'
    explain: |
      Rates add. If the smaller pump takes x hours, 1/x + 1/(x − {d}) = 1/{T}.
      Clearing fractions gives {T}(2x − {d}) = x(x − {d}), or x² − {B}x + {C} = 0.
      Only the larger root exceeds {d}: x = [{B} + √({B}² − 4 × {C})] / 2 = {answer} h
    wrong:
      answer - d: 'That is the time of the larger pump.'
      T + d: 'That adds {d} hours to the joint time instead of to the time of the larger pump.'
      B - answer: 'That is the other root, which would give the larger pump a negative time.'

  - stem: >-
      A crew of {N} workers can wire a building in {D} days. After {t} days,
      {k} more workers join. If all work at the same rate, how many days does the
      whole job take from its start?
    cases:
      707: { N: 12, D: 40, t: 10, k: 3 }
      708: { N: 18, D: 48, t: 12, k: 6 }
      709: { N: 10, D: 35, t: 7, k: 4 }
    work:
      W: N * (D - t)
      more: W / (N + k)
      answer: t + more
    choice: '{answer} days'
    explain: |
      The job holds a fixed number of worker-days, however many workers share them.
      Work left = {N} × ({D} − {t}) = {W} worker-days
      Time to finish = {W} / ({N} + {k}) = {more} days
      Whole job = {t} + {more} = {answer} days
    wrong:
      more: 'That leaves out the {t} days before the extra workers joined.'
      N * D / (N + k): 'That has the larger crew working from the first day.'
      D - answer: 'That is the number of days saved.'

  - stem: >-
      The cooling system of a generator is full, with {V} of coolant that is {c1}
      glycol by volume. How much must be drained and replaced with a {c2} glycol
      mix to bring the system to {c3} glycol?
    cases:
      710: { V: 64 L, c1: 25%, c2: 90%, c3: 40% }
      711: { V: 125 L, c1: 20%, c2: 75%, c3: 35% }
      712: { V: 86 L, c1: 30%, c2: 95%, c3: 50% }
    work:
      need: V * (c3 - c1) | L
      gain: c2 - c1 | %
      answer: need / gain | L
    explain: |
      The total volume stays the same, so each liter exchanged gains only the difference between the two strengths.
      Glycol to gain = {V} × ({c3} − {c1}) = {need}
      Gain on the volume exchanged = {c2} − {c1} = {gain}
      Volume exchanged = {need} / {gain} = {answer}
    wrong:
      need / (c2 - c3): 'That is the amount to add with nothing drained, which would overfill the system.'
      V * c3 / c2: 'That ignores the glycol in the coolant that stays in the system.'
      V - answer: 'That is the amount of old coolant that stays in the system.'

  - stem: >-
      A biomass plant receives {m} of wood chips, of which {w1} by mass is water.
      The chips are dried until water is {w2} of their new mass. How much water
      is removed?
    cases:
      713: { m: 2400 kg, w1: 45%, w2: 20% }
      714: { m: 3500 kg, w1: 40%, w2: 15% }
      715: { m: 4600 kg, w1: 55%, w2: 25% }
    work:
      dry: m * (1 - w1) | kg
      m2: dry / (1 - w2) | kg
      answer: m - m2 | kg
    explain: |
      Drying changes the total mass but not the mass of dry wood, so follow the dry wood.
      Dry wood = {m} × (1 − {w1}) = {dry}
      New mass = {dry} / (1 − {w2}) = {m2}
      Water removed = {m} − {m2} = {answer}
    wrong:
      m * (w1 - w2): 'That subtracts the percentages, but they refer to different total masses.'
      m * w1: 'That removes all the water and leaves the chips bone dry.'
      m - dry * (1 + w2): 'That takes the remaining water as {w2} of the dry wood instead of the new mass.'

  - stem: >-
      A service boat runs {d} downstream in {t1} and makes the return trip
      upstream in {t2}, at the same speed through the water. What is the speed of
      the current?
    cases:
      716: { d: 36 km, t1: 1.5 h, t2: 2.25 h }
      717: { d: 42 km, t1: 2 h, t2: 3.5 h }
      718: { d: 45 km, t1: 2.25 h, t2: 3 h }
    work:
      down: d / t1 | km/h
      up: d / t2 | km/h
      answer: (down - up) / 2 | km/h
    explain: |
      The current adds to the boat's speed one way and subtracts the other, so the two speeds differ by twice the current.
      Downstream = {d} / {t1} = {down}
      Upstream = {d} / {t2} = {up}
      Current = ({down} − {up}) / 2 = {answer}
    wrong:
      (down + up) / 2: 'That is the speed of the boat in still water.'
      down - up: 'That difference holds the current twice, once from each trip.'
      up: 'That is the upstream speed, the speed of the boat less the current.'

  - stem: >-
      A pole truck leaves a depot at a steady {v1}. A pickup leaves the same
      depot {t} later and follows it at a steady {v2}. How far from the depot
      does the pickup catch up?
    cases:
      719: { v1: 40 km/h, v2: 65 km/h, t: 35 min }
      720: { v1: 35 km/h, v2: 60 km/h, t: 42 min }
      721: { v1: 45 km/h, v2: 70 km/h, t: 25 min }
    work:
      lead: v1 * t | km | 5sf
      tc: lead / (v2 - v1) | h | 5sf
      answer: v2 * tc | km | 1dp
    explain: |
      The truck's head start closes at the difference of the two speeds.
      Head start = {v1} × {t} / (60 min/h) = {lead}
      Time to close it = {lead} / ({v2} − {v1}) = {tc}
      Distance of the pickup = {v2} × {tc} = {answer}
    wrong:
      v1 * tc: 'That is how far the truck goes after the pickup starts, without its head start.'
      v2 * lead / (v1 + v2): 'That adds the speeds, as for vehicles that approach each other.'
      lead: 'That is where the truck is when the pickup starts.'

  - id: 722
    stem: >-
      A drone inspects a line out and back at constant airspeed. A steady wind,
      slower than the drone, blows along the line. How does the time of the round
      trip compare with the time in calm air?
    answer: 'Longer, whichever leg has the tailwind'
    explain: |
      The slow leg lasts longer than the fast one, so the headwind costs more time than the tailwind saves.
      For distance d, airspeed v and wind w, the time is 2dv / (v² − w²), which exceeds 2d / v.
    wrong:
      'Equal, since the gain and the loss cancel': 'The changes in speed are equal, but they act for unequal times.'
      'Shorter, whichever leg has the tailwind': 'The tailwind saves less time than the headwind costs.'
      'Shorter, if the first leg has the tailwind': 'The order of the legs does not change the sum of their times.'
