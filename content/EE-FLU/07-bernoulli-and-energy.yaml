skill: Bernoulli and the energy equation
problems:
  - stem: >-
      Water of {rho} enters a reducer at {v1} and {p1} gauge. The bore narrows
      from {D1} to {D2}, and the outlet is {z} higher than the inlet. With g =
      {g} and no losses, what is the gauge pressure at the outlet?
    const: { rho: 1000 kg/m³, g: 9.81 m/s² }
    cases:
      701: { v1: 2.4 m/s, p1: 180 kPa, D1: 250 mm, D2: 150 mm, z: 1.5 m }
      702: { v1: 3.1 m/s, p1: 140 kPa, D1: 300 mm, D2: 200 mm, z: 2.6 m }
      703: { v1: 1.3 m/s, p1: 210 kPa, D1: 200 mm, D2: 80 mm, z: 1.8 m }
    work:
      v2: v1 * (D1 / D2)^2 | m/s | 5sf
      pvP: rho * (v2^2 - v1^2) / 2 | Pa | 0dp
      pv: pvP | kPa | 5sf
      pzP: rho * g * z | Pa | 0dp
      pz: pzP | kPa | 5sf
      answer: p1 - pv - pz | kPa | 0dp
    explain: |
      With no losses, pressure pays for both the gain in speed and the gain in height.
      v~2~ = v~1~(D~1~ / D~2~)² = {v1} × ({D1} / {D2})² = {v2}
      Δp~v~ = ρ(v~2~² − v~1~²) / 2 = {rho} × ({v2}² − {v1}²) / 2 = {pvP} = {pv}
      Δp~z~ = ρgΔz = {rho} × {g} × {z} = {pzP} = {pz}
      p~2~ = p~1~ − Δp~v~ − Δp~z~ = {p1} − {pv} − {pz} = {answer}
    wrong:
      p1 - pv: 'That leaves out the gain in height.'
      p1 - pz: 'That leaves out the gain in speed.'
      p1 + pv - pz: 'That makes the pressure rise as the bore narrows, but faster flow has lower pressure.'

  - stem: >-
      The siphon shown has a uniform bore and discharges freely from a large
      open tank, with a = {a} and b = {b}. The barometer reads {pa}, and water
      weighs {w}. Neglecting losses, what is the absolute pressure at the crest
      C?
    figure: siphon
    const: { w: 9.81 kN/m³, pa: 101.3 kPa }
    cases:
      704: { a: 1.4 m, b: 2.6 m }
      705: { a: 0.9 m, b: 2.3 m }
      706: { a: 1.7 m, b: 2.9 m }
    work:
      hv: b | m
      dp: w * (a + hv) | kPa | 5sf
      answer: pa - dp | kPa | 1dp
    explain: |
      Apply Bernoulli's equation from the tank surface to the outlet, then from the surface to the crest.
      Velocity head throughout the tube: v² / (2g) = b = {hv}
      Vacuum at C = γ(a + v² / (2g)) = {w} × ({a} + {hv}) = {dp}
      p~C~ = p~atm~ − vacuum = {pa} − {dp} = {answer}
    wrong:
      pa - w * a: 'That leaves out the velocity head, as if the outlet were plugged.'
      pa - w * b: 'That allows for the velocity head but not for the climb to the crest.'
      dp: 'That is the vacuum at the crest, not the absolute pressure.'

  - stem: >-
      A large sealed tank holds oil of {rho} under a nitrogen blanket at {p}
      gauge. A small hole opens to the air {h} below the oil surface. With g =
      {g} and no losses, how fast does the oil leave?
    const: { g: 9.81 m/s² }
    cases:
      707: { rho: 880 kg/m³, p: 35 kPa, h: 2.4 m }
      708: { rho: 860 kg/m³, p: 20 kPa, h: 3.1 m }
      709: { rho: 890 kg/m³, p: 48 kPa, h: 1.6 m }
    work:
      pp: p | Pa
      hp: pp / (rho * g) | m | 5sf
      answer: sqrt(2 * g * (h + hp)) | m/s | 1dp
    explain: |
      The gas pressure acts like extra depth of oil, and the whole head becomes velocity head.
      h~p~ = p / (ρg) = {pp} / ({rho} × {g}) = {hp}
      v = √(2g(h + h~p~)) = √(2 × {g} × ({h} + {hp})) = {answer}
    wrong:
      sqrt(2 * g * h): 'That ignores the nitrogen pressure, as if the tank were vented.'
      sqrt(2 * g * hp): 'That uses the nitrogen pressure alone, without the depth of oil.'
      sqrt(2 * g * h) + sqrt(2 * g * hp): 'That adds the velocities due to the two heads, but it is the heads that add.'

  - stem: >-
      Hot water of {rho}, with a vapor pressure of {pv} absolute, enters a level
      constriction at {pg} gauge. The bore narrows from {D1} to {D2}, and the
      barometer reads {pa}. Neglecting losses, at what throat velocity does
      cavitation begin?
    const: { pa: 101 kPa }
    cases:
      710: { rho: 983 kg/m³, pv: 20 kPa, pg: 70 kPa, D1: 80 mm, D2: 50 mm }
      711: { rho: 978 kg/m³, pv: 31 kPa, pg: 55 kPa, D1: 100 mm, D2: 60 mm }
      712: { rho: 972 kg/m³, pv: 47 kPa, pg: 90 kPa, D1: 50 mm, D2: 28 mm }
    work:
      dk: pg + pa - pv | kPa
      dp: dk | Pa
      k: 1 - (D2 / D1)^4 | 5sf
      answer: sqrt(2 * dp / (rho * k)) | m/s | 1dp
    explain: |
      Cavitation begins when the absolute pressure at the throat falls to the vapor pressure. Bernoulli and continuity give Δp = kρv²/2.
      Δp = p~gauge~ + p~atm~ − p~v~ = {pg} + {pa} − {pv} = {dk} = {dp}
      k = 1 − (D~2~ / D~1~)⁴ = 1 − ({D2} / {D1})⁴ = {k}
      v = √(2Δp / (kρ)) = √(2 × {dp} / ({k} × {rho})) = {answer}
    wrong:
      sqrt(2 * (pg - pv) / (rho * k)): 'That subtracts an absolute vapor pressure from a gauge pressure.'
      sqrt(2 * dp / rho): 'That ignores the velocity that the water already has at the inlet.'
      sqrt(2 * (pg + pa) / (rho * k)): 'That lets the throat reach a perfect vacuum, but the water boils before then.'

  - stem: >-
      A nozzle with a velocity coefficient of {Cv} works under a total head of
      {H} and forms a water jet {d} in diameter. With ρ = {rho} and g = {g},
      what power does the jet carry?
    const: { rho: 1000 kg/m³, g: 9.81 m/s² }
    cases:
      713: { Cv: 0.96, H: 120 m, d: 0.075 m }
      714: { Cv: 0.97, H: 210 m, d: 0.060 m }
      715: { Cv: 0.95, H: 65 m, d: 0.050 m }
    work:
      v: Cv * sqrt(2 * g * H) | m/s | 6sf
      m: rho * pi * d^2 / 4 * v | kg/s | 6sf
      P: m * v^2 / 2 | W
      answer: P | kW
    explain: |
      The power of a free jet is the kinetic energy that it carries each second.
      v = C~v~√(2gH) = {Cv} × √(2 × {g} × {H}) = {v}
      Mass flow = ρπd²v / 4 = {rho} × π × {d}² × {v} / 4 = {m}
      P = mass flow × v² / 2 = {m} × {v}² / 2 = {P} = {answer}
    wrong:
      m * g * H: 'That is the power supplied to the nozzle, before its friction loss.'
      m * v^2 / 2 / Cv^3: 'That uses the ideal velocity throughout, without the velocity coefficient.'
      m * v^2: 'That leaves out the ½ in the kinetic energy.'

  - id: 716
    stem: >-
      Water flows through a level, gradually widening pipe with a small friction
      loss. What do the energy grade line (EGL) and the hydraulic grade line
      (HGL) do in the direction of flow?
    answer: 'The EGL falls and the HGL rises'
    explain: |
      The EGL shows total head, which friction lowers. The HGL lies one velocity head below it.
      A good diffuser turns more velocity head into pressure than it loses, so the HGL climbs.
    wrong:
      'The EGL falls and the HGL falls': 'That is so in a pipe of constant bore, where no velocity head is recovered.'
      'The EGL rises and the HGL rises': 'Total head cannot rise unless a pump adds energy.'
      'The EGL rises and the HGL falls': 'The two lines move closer, not apart, as the water slows.'

  - id: 717
    stem: >-
      A gravity pipeline running full crosses a ridge, where it lies 3 m above
      its hydraulic grade line. What happens at a pinhole in the pipe on top of
      the ridge?
    answer: 'Air is drawn into the pipe'
    explain: |
      The height of the hydraulic grade line above a pipe is the gauge pressure head.
      Here that head is −3 m, so the water is below atmospheric pressure.
    wrong:
      'Water spurts about 3 m high': 'That would need the grade line to be 3 m above the pipe.'
      'Water seeps out slowly': 'Any outward leak needs a pressure above atmospheric.'
      'Water boils at the hole': 'Cold water boils under a vacuum of about 10 m of head, not 3 m.'
