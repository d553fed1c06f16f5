skill: Hydroelectric plants
problems:
  - stem: >-
      A hydro plant passes {Q} between a headwater level of {z1} and a tailwater
      level of {z2} above the sea. The waterways lose {hf} of head. The
      turbine-generator is {eta} efficient, and water weighs {w}. What is the
      electrical output?
    const: { w: 9.81 kN/m³ }
    cases:
      501: { Q: 42 m³/s, z1: 212 m, z2: 68 m, hf: 7 m, eta: 88% }
      502: { Q: 18 m³/s, z1: 135 m, z2: 46 m, hf: 5 m, eta: 86% }
      503: { Q: 65 m³/s, z1: 280 m, z2: 105 m, hf: 9 m, eta: 89% }
    work:
      H: z1 - z2 - hf | m
      P: w * Q * H * eta | kW | 5sf
      answer: P | MW | 2dp
    explain: |
      The turbine works on the net head: the difference in water levels less the losses on the way.
      H = {z1} − {z2} − {hf} = {H}
      P = γQHη = {w} × {Q} × {H} × {eta} = {P} = {answer}
    wrong:
      w * Q * (z1 - z2) * eta: 'That uses the gross head, with no loss in the waterways.'
      w * Q * H: 'That is the water power, before the losses of the turbine-generator.'
      w * Q * (z1 - hf) * eta: 'That measures the head from sea level instead of from the tailwater.'

  - stem: >-
      A reservoir's catchment of {A} gets {r} of rain in a year of {T}.
      Evaporation and seepage take {k} of it. The rest is used under a net head
      of {H} at {eta} overall efficiency. With water weighing {w}, what average
      power can be generated?
    const: { w: 9.81 kN/m³, T: 8760 h }
    cases:
      504: { A: 320 km², r: 2.4 m, k: 35%, H: 85 m, eta: 86% }
      505: { A: 540 km², r: 2.8 m, k: 30%, H: 120 m, eta: 88% }
      506: { A: 175 km², r: 2.2 m, k: 40%, H: 210 m, eta: 85% }
    work:
      Am: A | m²
      Ts: T | s
      Q: Am * r * (1 - k) / Ts | m³/s | 6sf
      P: w * Q * H * eta | kW | 6sf
      answer: P | MW | 2dp
    explain: |
      The runoff of the year, released evenly, sets the average flow and so the average power.
      A = {A} = {Am}, and T = {T} = {Ts}
      Q = runoff / T = {Am} × {r} × (1 − {k}) / {Ts} = {Q}
      P = γQHη = {w} × {Q} × {H} × {eta} = {P} = {answer}
    wrong:
      w * A * r / T * H * eta: 'That sends all of the rain through the turbines.'
      w * A * r * k / T * H * eta: 'That uses the share of the rain that is lost instead of the share that is left.'
      w * Q * H: 'That is the water power, before the losses of the plant.'

  - stem: >-
      A pumped-storage plant under a constant head of {H} is {ep} efficient when
      pumping and {eg} when generating. Water weighs {w}. What usable volume
      must its upper reservoir hold for it to generate {P} for {t}?
    choice: '{answer} million m³'
    const: { w: 9.81 kN/m³ }
    cases:
      507: { H: 280 m, ep: 85%, eg: 89%, P: 350 MW, t: 6 h }
      508: { H: 420 m, ep: 87%, eg: 90%, P: 500 MW, t: 8 h }
      509: { H: 190 m, ep: 84%, eg: 88%, P: 150 MW, t: 5 h }
    work:
      ts: t | s
      Pk: P | kW
      Q: Pk / (w * H * eg) | m³/s | 5sf
      answer: bare(Q * ts / 1000000) | 2dp
    explain: |
      The stored water must cover the output and the generating losses. Pumping losses cost energy from the grid, not water.
      P = {P} = {Pk}, and t = {t} = {ts}
      Q = P / (γHη~g~) = {Pk} / ({w} × {H} × {eg}) = {Q}
      Volume = Qt = {Q} × {ts} = {answer} million m³
    wrong:
      bare(Q * ts / 1000000 / (ep / 100)): 'That uses the round-trip efficiency, but pumping losses use up no stored water.'
      bare(Pk / (w * H) * ts / 1000000): 'That leaves out the generating losses.'
      bare(Pk * eg / 100 / (w * H) * ts / 1000000): 'That multiplies by the generating efficiency instead of dividing by it.'

  - stem: >-
      A run-of-river plant needs {q} of water for each megawatt of output. The
      river brings a steady {Qr}, and the full pond holds {V} of usable water.
      Taking the head as constant, for how long can the plant deliver {P}?
    const: { u: 1 MW }
    cases:
      510: { q: 2.6 m³/s, Qr: 19 m³/s, V: 210000 m³, P: 12 MW }
      511: { q: 1.4 m³/s, Qr: 22 m³/s, V: 175000 m³, P: 25 MW }
      512: { q: 3.8 m³/s, Qr: 15 m³/s, V: 160000 m³, P: 6 MW }
    work:
      n: P / u
      Q: q * n | m³/s
      ts: V / (Q - Qr) | s | 5sf
      answer: ts | h | 2dp
    explain: |
      The river keeps flowing during the peak, so the pond supplies just the shortfall.
      Turbine flow = {n} × {q} = {Q}
      t = volume / shortfall = {V} / ({Q} − {Qr}) = {ts}
      In hours, t = {ts} / (3600 s/h) = {answer}
    wrong:
      V / Q: 'That ignores the water that the river brings while the plant runs.'
      V / (Q + Qr): 'That adds the river flow to the draw on the pond instead of subtracting it.'
      V / Qr: 'That is the time needed to refill the pond with the plant stopped.'

  - stem: >-
      A Pelton wheel under a net head of {H} directly drives a generator at {N}.
      The nozzle's velocity coefficient is {Cv}, and the buckets are to move at
      {k} of the jet speed. With g = {g}, what pitch diameter does the wheel
      need?
    const: { g: 9.81 m/s² }
    cases:
      513: { H: 420 m, N: 450 rpm, Cv: 0.98, k: 46% }
      514: { H: 650 m, N: 600 rpm, Cv: 0.97, k: 47% }
      515: { H: 310 m, N: 300 rpm, Cv: 0.98, k: 45% }
    work:
      v: Cv * sqrt(2 * g * H) | m/s
      u: k * v | m/s
      answer: u / (pi * N) | m | 2dp
    explain: |
      The head fixes the speed of the jet and so of the buckets. The diameter matches that speed to the generator.
      v = C~v~√(2gH) = {Cv} × √(2 × {g} × {H}) = {v}
      Bucket speed u = {k} × {v} = {u}
      D = 60u / (πN) = 60 × {u} / (π × {N}) = {answer}
    wrong:
      v / (pi * N): 'That moves the buckets at the full speed of the jet.'
      u / (2 * pi * N): 'That is the radius of the wheel.'
      k * Cv * sqrt(g * H) / (pi * N): 'That drops the 2 from √(2gH).'

  - id: 516
    stem: >-
      In the high-head hydro plant shown, what is the main purpose of the open
      shaft X?
    figure: hydro-profile
    answer: 'To relieve water hammer when the turbine gates close'
    explain: |
      X is a surge tank. When the load drops, the moving water rises into it instead of being stopped abruptly in the long tunnel.
      When the load rises, it supplies water while the flow in the tunnel speeds up.
    wrong:
      'To settle out sand before it can reach the turbine runner': 'Sand is removed in a wide, slow basin near the intake.'
      'To raise the steady head above the reservoir level': 'In steady flow, its level is below that of the reservoir.'
      'To discharge floods that would otherwise overtop the dam': 'Floods are passed by the spillway at the dam.'

  - id: 517
    stem: >-
      A river site has a head of 14 m and a large flow that varies widely with
      the season. Which turbine keeps the best efficiency over that range?
    answer: 'An adjustable-blade Kaplan turbine'
    explain: |
      A low head with a large flow calls for an axial-flow runner of high specific speed.
      Turning the runner blades along with the wicket gates keeps the flow angles right at part load.
    wrong:
      'A fixed-blade propeller turbine': 'It suits the head, but its efficiency drops sharply away from the design flow.'
      'A vertical multiple-jet Pelton turbine': 'It is good at part load, but it needs a high head.'
      'A low-specific-speed Francis turbine': 'That runner is built for high heads and modest flows.'

  - id: 518
    stem: >-
      Water leaves a Francis runner through a sealed tube that widens gradually
      and ends below the tailwater surface. What does the widening achieve?
    answer: 'It recovers kinetic energy by lowering the runner exit pressure'
    explain: |
      The draft tube slows the water, so its pressure rises toward that of the tailwater.
      The runner therefore discharges into a lower pressure and gains head that would leave as velocity.
    wrong:
      'It prevents cavitation by raising the runner exit pressure': 'The tube lowers that pressure, which makes cavitation more likely.'
      'It adds thrust by speeding up the water that leaves': 'A widening passage slows the water.'
      'It limits overspeed by throttling the flow on a load rejection': 'The governor and the wicket gates control the flow and the speed.'

  - id: 519
    stem: >-
      A Pelton unit at the end of a long penstock suddenly loses its whole
      electrical load. How should its governor respond?
    answer: 'Deflect the jet quickly, and close the needle slowly'
    explain: |
      Turning the jet away from the buckets removes the driving torque at once without changing the flow in the penstock.
      The needle can then reduce the flow gently enough to avoid water hammer.
    wrong:
      'Deflect the jet quickly, and close the needle quickly': 'Stopping the long water column quickly could burst the penstock.'
      'Deflect the jet slowly, and close the needle quickly': 'Cutting the flow quickly would check the speed, but it would cause severe water hammer.'
      'Deflect the jet slowly, and close the needle slowly': 'The unloaded wheel would race toward runaway speed.'

  - id: 520
    stem: >-
      A run-of-river plant with no storage will sell firm power under contract.
      On which river flow should the contracted power be based?
    answer: 'The flow exceeded 95% of the time'
    explain: |
      Firm power must be available nearly all the time, so it is read near the dry end of the flow-duration curve.
      What the plant makes from higher flows is secondary power.
    wrong:
      'The flow exceeded just 5% of the time': 'That is a flood flow, available on about 18 days a year.'
      'The flow averaged over the whole year': 'Without storage, wet-season water cannot make up for the dry months.'
      'The flow exceeded for half of the time': 'The plant would fall short for six months of the year.'
