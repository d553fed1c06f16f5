skill: Continuity and flow patterns
problems:
  - stem: >-
      Water flows at {v1} in a main with a bore of {D1}, which divides into two
      branches. One branch has a bore of {D2} and a velocity of {v2}. What is
      the velocity in the other, whose bore is {D3}?
    cases:
      601: { v1: 1.6 m/s, D1: 0.30 m, D2: 0.15 m, v2: 2.2 m/s, D3: 0.20 m }
      602: { v1: 1.3 m/s, D1: 0.40 m, D2: 0.20 m, v2: 1.7 m/s, D3: 0.30 m }
      603: { v1: 1.1 m/s, D1: 0.25 m, D2: 0.10 m, v2: 1.9 m/s, D3: 0.15 m }
    work:
      Q1: pi * D1^2 / 4 * v1 | m³/s | 5sf
      Q2: pi * D2^2 / 4 * v2 | m³/s | 5sf
      A3: pi * D3^2 / 4 | m² | 5sf
      answer: (Q1 - Q2) / A3 | m/s | 2dp
    explain: |
      The flow into a junction equals the sum of the flows out of it.
      Q~1~ = πD~1~²v~1~ / 4 = π × {D1}² × {v1} / 4 = {Q1}
      Q~2~ = πD~2~²v~2~ / 4 = π × {D2}² × {v2} / 4 = {Q2}
      A~3~ = πD~3~² / 4 = π × {D3}² / 4 = {A3}
      v~3~ = (Q~1~ − Q~2~) / A~3~ = ({Q1} − {Q2}) / {A3} = {answer}
    wrong:
      (v1 * D1 - v2 * D2) / D3: 'That weights the velocities by the diameters instead of by the areas.'
      Q1 / A3: 'That sends the whole flow of the main through this one branch.'
      (Q1 + Q2) / A3: 'That counts the flow of the first branch as entering the junction.'

  - stem: >-
      A compressor draws {Q} of air at {pa} absolute and {t1}. It delivers the
      air at {pg} gauge and {t2} through a pipe with a bore of {D}. What is the
      mean velocity in the pipe?
    const: { pa: 101 kPa, T0: 273 K }
    cases:
      604: { Q: 0.12 m³/s, t1: 30 °C, pg: 620 kPa, t2: 45 °C, D: 0.050 m }
      605: { Q: 0.25 m³/s, t1: 27 °C, pg: 690 kPa, t2: 48 °C, D: 0.080 m }
      606: { Q: 0.36 m³/s, t1: 32 °C, pg: 550 kPa, t2: 50 °C, D: 0.10 m }
    work:
      p2: pg + pa | kPa
      T1: t1 + T0 | K
      T2: t2 + T0 | K
      Q2: Q * pa / p2 * T2 / T1 | m³/s | 5sf
      answer: 4 * Q2 / (pi * D^2) | m/s | 1dp
    explain: |
      For a gas it is the mass flow ρQ that is constant, and density varies as absolute pressure over absolute temperature.
      p~2~ = {pg} + {pa} = {p2}
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      Q~2~ = Q~1~(p~1~ / p~2~)(T~2~ / T~1~) = {Q} × ({pa} / {p2}) × ({T2} / {T1}) = {Q2}
      v = 4Q~2~ / (πD²) = 4 × {Q2} / (π × {D}²) = {answer}
    wrong:
      4 * Q * pa / pg * T2 / T1 / (pi * D^2): 'That uses the gauge pressure in the gas law instead of the absolute pressure.'
      4 * Q * pa / p2 * t2 / t1 / (pi * D^2): 'That uses Celsius temperatures in the gas law instead of kelvins.'
      4 * Q / (pi * D^2): 'That keeps the volume flow constant, as if air were incompressible.'

  - stem: >-
      Water pours into an upright cylindrical tank, {D} in diameter, at {Qi}.
      Meanwhile a pump draws water out at a steady {v} through a pipe with a
      bore of {d}. How long does the level take to rise {h}?
    cases:
      607: { D: 4.0 m, Qi: 0.025 m³/s, v: 1.9 m/s, d: 0.10 m, h: 1.5 m }
      608: { D: 6.0 m, Qi: 0.060 m³/s, v: 2.1 m/s, d: 0.15 m, h: 2.2 m }
      609: { D: 2.5 m, Qi: 0.014 m³/s, v: 1.6 m/s, d: 0.08 m, h: 1.8 m }
    work:
      Qo: pi * d^2 / 4 * v | m³/s | 5sf
      V: pi * D^2 / 4 * h | m³ | 5sf
      t: V / (Qi - Qo) | s | 5sf
      answer: t | min | 1dp
    explain: |
      The stored volume grows at the inflow minus the outflow.
      Q~out~ = πd²v / 4 = π × {d}² × {v} / 4 = {Qo}
      V = πD²h / 4 = π × {D}² × {h} / 4 = {V}
      t = V / (Q~in~ − Q~out~) = {V} / ({Qi} − {Qo}) = {t} = {answer}
    wrong:
      V / Qi: 'That ignores the water drawn out by the pump.'
      V / (Qi + Qo): 'That adds the outflow to the inflow instead of subtracting it.'
      V / Qo: 'That is the time the pump alone would take to lower the level by {h}.'

  - stem: >-
      In steady flow along a nozzle {L} long, the water velocity rises linearly
      with distance, from {v1} at the inlet to {v2} at the outlet. What is the
      acceleration of the water {x} from the inlet?
    cases:
      610: { L: 0.50 m, v1: 3 m/s, v2: 16 m/s, x: 0.15 m }
      611: { L: 0.25 m, v1: 2 m/s, v2: 11 m/s, x: 0.08 m }
      612: { L: 0.75 m, v1: 4 m/s, v2: 22 m/s, x: 0.24 m }
    work:
      k: (v2 - v1) / L | s⁻¹
      v: v1 + k * x | m/s
      answer: v * k | m/s² | 0dp
    explain: |
      Even in steady flow a particle accelerates as it moves into a faster region. This convective acceleration is v(dv/dx).
      dv/dx = (v~2~ − v~1~) / L = ({v2} − {v1}) / {L} = {k}
      v = v~1~ + x(dv/dx) = {v1} + {x} × {k} = {v}
      a = v(dv/dx) = {v} × {k} = {answer}
    wrong:
      (v2^2 - v1^2) / (2 * L): 'That assumes constant acceleration, but here the acceleration grows along the nozzle.'
      v1 * k: 'That uses the inlet velocity instead of the local velocity.'
      v2 * k: 'That uses the outlet velocity instead of the local velocity.'

  - id: 613
    stem: >-
      A valve is slowly being closed at the end of a long, rigid pipe of
      constant bore that runs full of water. How is the flow along the pipe
      classified while the valve moves?
    answer: 'Unsteady and uniform'
    explain: |
      Steady means unchanging with time at a point. Uniform means unchanging along the flow at an instant.
      Here the velocity falls with time, but continuity keeps it equal at every section.
    wrong:
      'Steady and nonuniform': 'That describes a constant discharge through a tapering pipe.'
      'Steady and uniform': 'That holds while the valve is left in one position.'
      'Unsteady and nonuniform': 'With a constant bore, every section has the same velocity at a given instant.'

  - id: 614
    stem: >-
      Dye is fed continuously from a fixed needle into a flow whose direction
      at each point keeps changing with time. What does the thread of dye in a
      single snapshot show?
    answer: 'A streakline'
    explain: |
      The thread joins all the particles that passed the needle at earlier times.
      It coincides with a streamline and a pathline when the flow is steady, but in general not when the direction changes with time.
    wrong:
      'A streamline': 'A streamline is tangent to the velocities at one instant, while the dye records their history.'
      'A pathline': 'A pathline is the track of one particle, seen in a long exposure.'
      'A timeline': 'A timeline is a row of particles that were all marked at the same moment.'

  - id: 615
    stem: >-
      In a two-dimensional flow, u and v are the velocity components along x and
      y. Which field is possible for an incompressible fluid?
    answer: 'u = 3x², v = −6xy'
    explain: |
      An incompressible flow must satisfy ∂u/∂x + ∂v/∂y = 0 at every point.
      Here ∂(3x²)/∂x = 6x and ∂(−6xy)/∂y = −6x, which cancel.
    wrong:
      'u = 3x², v = −3y²': 'Here ∂u/∂x + ∂v/∂y = 6x − 6y, which is not zero everywhere.'
      'u = 6xy, v = −6xy': 'Here ∂u/∂x + ∂v/∂y = 6y − 6x. The derivatives must cancel, not the components.'
      'u = 6xy, v = 3x²': 'This field is irrotational, but ∂u/∂x + ∂v/∂y = 6y.'
