skill: Straight-line motion
problems:
  - stem: >-
      A driver moving at {V} sees an obstacle and takes {t} to apply the brakes.
      The vehicle then slows uniformly at {a}. How far does it travel from the
      sighting until it stops?
    cases:
      501: { V: 80 km/h, t: 0.9 s, a: 6 m/s² }
      502: { V: 60 km/h, t: 1.3 s, a: 4.5 m/s² }
      503: { V: 100 km/h, t: 0.75 s, a: 6.5 m/s² }
    work:
      v: V | m/s | 6sf
      s1: v * t | m | 5sf
      s2: v^2 / (2 * a) | m | 5sf
      answer: s1 + s2 | m
    explain: |
      The vehicle keeps its full speed during the reaction time, and only then begins to slow.
      v = {V} ÷ 3.6 = {v}
      Reaction: s~1~ = vt = {v} × {t} = {s1}
      Braking: s~2~ = v² / (2a) = {v}² / (2 × {a}) = {s2}
      s = s~1~ + s~2~ = {s1} + {s2} = {answer}
    wrong:
      s2: 'That is the braking distance alone, without the distance covered while reacting.'
      s1 + v^2 / a: 'That drops the 2 from v² = 2as, doubling the braking distance.'
      s1 / 2 + s2: 'That uses the average speed v/2 during the reaction time too, before the brakes act.'

  - stem: >-
      A train runs between stations {D} apart, as the graph shows. It
      accelerates from rest at {a1} to {v}, holds that speed, then brakes to a
      stop at {a2}. How long does the trip take?
    figure: speed-time
    cases:
      504: { D: 1300 m, a1: 0.8 m/s², v: 18 m/s, a2: 1.1 m/s² }
      505: { D: 970 m, a1: 0.7 m/s², v: 15 m/s, a2: 1.2 m/s² }
      506: { D: 2150 m, a1: 0.6 m/s², v: 22 m/s, a2: 0.9 m/s² }
    work:
      tr: v / a1 + v / a2 | s | 6sf
      sr: v * tr / 2 | m | 6sf
      tc: (D - sr) / v | s | 6sf
      answer: tr + tc | s
    explain: |
      Distance is the area under the speed-time graph, and on both slopes the average speed is v/2.
      Slopes: t~1~ = v / a~1~ + v / a~2~ = {v} / {a1} + {v} / {a2} = {tr}
      s~1~ = vt~1~ / 2 = {v} × {tr} / 2 = {sr}
      Full speed: t~2~ = (D − s~1~) / v = ({D} − {sr}) / {v} = {tc}
      t = t~1~ + t~2~ = {tr} + {tc} = {answer}
    wrong:
      D / v + tr: 'That ignores the distance covered while accelerating and braking.'
      D / v: 'That runs the whole distance at full speed.'
      tc: 'That is only the time spent at full speed.'

  - stem: >-
      A ball is thrown straight up at {v} from the edge of a roof, {h} above the
      ground, and just misses the roof on its way down. Neglecting air
      resistance, how long after the throw does it land? Use g = {g}.
    const: { g: 9.81 m/s² }
    cases:
      507: { v: 12 m/s, h: 30 m }
      508: { v: 15 m/s, h: 22 m }
      509: { v: 8 m/s, h: 45 m }
    work:
      t1: v / g | s | 6sf
      H: h + v^2 / (2 * g) | m | 6sf
      t2: sqrt(2 * H / g) | s | 6sf
      answer: t1 + t2 | s
    explain: |
      The ball rises until its speed is zero, then falls freely from that highest point.
      Rise: t~1~ = v / g = {v} / {g} = {t1}
      Peak: H = h + v² / (2g) = {h} + {v}² / (2 × {g}) = {H}
      Fall: t~2~ = √(2H / g) = √(2 × {H} / {g}) = {t2}
      t = t~1~ + t~2~ = {t1} + {t2} = {answer}
    wrong:
      t2 - t1: 'That is the time for a ball thrown downward at the same speed.'
      t2: 'That is only the fall from the highest point.'
      t1 + sqrt(2 * h / g): 'That starts the fall at roof level, leaving out the height gained.'

  - stem: >-
      A truck passes a parked car at a steady {v}. The car sets off after it
      {t0} later, with a constant acceleration of {a}. How long after it sets
      off does the car draw level with the truck?
    cases:
      510: { v: 12 m/s, t0: 5 s, a: 2.3 m/s² }
      511: { v: 10 m/s, t0: 7 s, a: 1.8 m/s² }
      512: { v: 13 m/s, t0: 4 s, a: 2.7 m/s² }
    work:
      s0: v * t0 | m
      answer: (v + sqrt(v^2 + 2 * a * s0)) / a | s
    explain: |
      They are level when the car has covered the truck's head start plus its further travel: ½at² = s~0~ + vt.
      s~0~ = vt~0~ = {v} × {t0} = {s0}
      t = (v + √(v² + 2as~0~)) / a = ({v} + √({v}² + 2 × {a} × {s0})) / {a} = {answer}
    wrong:
      2 * v / a: 'That ignores the head start of {s0}.'
      v / a: 'That is when the speeds are equal, the moment of the widest gap.'
      sqrt(2 * s0 / a): 'That covers the head start alone, as if the truck had stopped.'

  - stem: >-
      A uniformly accelerating train passes three poles spaced {d} apart. Its
      front takes {t1} from the first pole to the second, and {t2} from the
      second to the third. What is its acceleration?
    cases:
      513: { d: 50 m, t1: 6 s, t2: 4.3 s }
      514: { d: 60 m, t1: 5.5 s, t2: 4.2 s }
      515: { d: 45 m, t1: 7 s, t2: 4.1 s }
    work:
      v1: d / t1 | m/s | 6sf
      v2: d / t2 | m/s | 6sf
      dt: (t1 + t2) / 2 | s
      answer: (v2 - v1) / dt | m/s²
    explain: |
      With uniform acceleration, the average speed over an interval is the speed at its middle instant.
      v~1~ = d / t~1~ = {d} / {t1} = {v1}
      v~2~ = d / t~2~ = {d} / {t2} = {v2}
      Between the middle instants: Δt = (t~1~ + t~2~) / 2 = ({t1} + {t2}) / 2 = {dt}
      a = (v~2~ − v~1~) / Δt = ({v2} − {v1}) / {dt} = {answer}
    wrong:
      (v2 - v1) / (t1 + t2): 'That takes the two average speeds as the speeds at the first and third poles.'
      (v2 - v1) / t2: 'That takes the two average speeds as the speeds at the second and third poles.'
      (v2 - v1) / t1: 'That takes the two average speeds as the speeds at the first and second poles.'

  - id: 516
    stem: >-
      A ball is thrown straight up, with no air resistance. What are its
      velocity and its acceleration at the highest point?
    answer: 'Velocity is zero; acceleration is downward'
    explain: |
      Gravity acts throughout the flight, so the acceleration is g downward at every instant.
      At the top the velocity is passing through zero, from upward to downward.
    wrong:
      'Velocity is zero; acceleration is zero': 'With no velocity and no acceleration, the ball would stay there.'
      'Velocity is downward; acceleration is downward': 'That describes the ball after it has passed the highest point.'
      'Velocity is downward; acceleration is zero': 'That describes a fall at terminal speed, which needs air resistance.'

  - id: 517
    stem: >-
      With upward taken as positive, an elevator has a velocity of −2 m/s and an
      acceleration of +0.8 m/s². What is it doing?
    answer: 'Moving down and slowing'
    explain: |
      The sign of the velocity gives the direction of motion.
      A body slows when its acceleration and velocity have opposite signs, whichever of them is positive.
    wrong:
      'Moving down and gaining speed': 'That needs a negative acceleration, in the same direction as the velocity.'
      'Moving up and slowing': 'That needs a positive velocity and a negative acceleration.'
      'Moving up and gaining speed': 'That needs both signs to be positive.'

  - id: 518
    stem: >-
      Two stones are dropped from the same point on a high bridge, one second
      apart. With no air resistance, what happens to the gap between them and to
      the difference in their speeds while both fall?
    answer: 'The gap grows; the speed difference is constant'
    explain: |
      Both gain speed at the same rate, so the first stays faster by g × 1 s, about 9.8 m/s.
      That steady difference in speed widens the gap by about 9.8 m every second.
    wrong:
      'The gap grows; the speed difference grows as well': 'They have the same acceleration, so the difference in speed cannot change.'
      'The gap is constant; the speed difference is constant': 'The first stone is the faster one at every instant, so it keeps pulling away.'
      'The gap is constant; the speed difference increases': 'A constant gap would need equal speeds at every instant.'
