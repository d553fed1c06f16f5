skill: Meters, orifices and weirs
problems:
  - stem: >-
      The water venturi shown has bores D~1~ = {D1} and D~2~ = {D2} and a
      discharge coefficient of {C}. Its manometer holds mercury of specific
      gravity {S} and reads h = {h}. With g = {g}, what is the discharge?
    figure: venturi
    const: { g: 9.81 m/s², S: 13.6 }
    cases:
      1101: { D1: 0.15 m, D2: 0.10 m, C: 0.97, h: 0.18 m }
      1102: { D1: 0.25 m, D2: 0.15 m, C: 0.98, h: 0.24 m }
      1103: { D1: 0.08 m, D2: 0.05 m, C: 0.97, h: 0.32 m }
    work:
      H: (S - 1) * h | m
      A: pi * D2^2 / 4 | m² | 6sf
      k: 1 - (D2 / D1)^4 | 6sf
      Q: C * A * sqrt(2 * g * H / k) | m³/s | 4dp
      answer: Q | L/s | 1dp
    explain: |
      The fall in pressure head equals the gain in velocity head. The factor k allows for the inlet velocity.
      H = (S − 1)h = ({S} − 1) × {h} = {H} of water
      A~2~ = πD~2~² / 4 = π × {D2}² / 4 = {A}
      k = 1 − (D~2~ / D~1~)⁴ = 1 − ({D2} / {D1})⁴ = {k}
      Q = CA~2~√(2gH / k) = {C} × {A} × √(2 × {g} × {H} / {k}) = {Q} = {answer}
    wrong:
      C * A * sqrt(2 * g * S * h / k): 'That uses S instead of S − 1, ignoring the water above the mercury.'
      C * A * sqrt(2 * g * H): 'That ignores the velocity of the water at the inlet.'
      C * A * sqrt(2 * g * h / k): 'That uses the mercury reading as if it were a head of water.'

  - stem: >-
      In a duct carrying air of {rho}, a tube facing upstream reads {ht} of
      water, and a wall tap beside it reads {hs}. Both are above atmospheric
      pressure. With water weighing {w}, what is the air velocity at the tube?
    const: { w: 9810 N/m³ }
    cases:
      1104: { rho: 1.18 kg/m³, ht: 32 mm, hs: 21 mm }
      1105: { rho: 1.15 kg/m³, ht: 45 mm, hs: 28 mm }
      1106: { rho: 1.20 kg/m³, ht: 19 mm, hs: 13 mm }
    work:
      hv: ht - hs | m
      pv: w * hv | Pa | 5sf
      answer: sqrt(2 * pv / rho) | m/s | 1dp
    explain: |
      The facing tube senses total pressure and the wall tap static pressure. Their difference is the velocity pressure ρv²/2.
      h = total − static = {ht} − {hs} = {hv}
      Δp = γh = {w} × {hv} = {pv}
      v = √(2Δp / ρ) = √(2 × {pv} / {rho}) = {answer}
    wrong:
      sqrt(2 * w * ht / rho): 'That uses the total pressure without subtracting the static pressure.'
      sqrt(2 * w * hs / rho): 'That uses the static pressure as the velocity pressure.'
      sqrt(2 * w * (ht + hs) / rho): 'That adds the readings, as if the static pressure were below atmospheric.'

  - stem: >-
      An orifice under a head of {H} has a discharge coefficient of {Cd}. Its
      jet leaves horizontally and falls {y} in traveling {x} horizontally from
      the vena contracta. What is its coefficient of contraction?
    cases:
      1107: { H: 2.4 m, Cd: 0.61, y: 0.45 m, x: 2.00 m }
      1108: { H: 1.5 m, Cd: 0.60, y: 0.32 m, x: 1.34 m }
      1109: { H: 3.6 m, Cd: 0.62, y: 0.55 m, x: 2.72 m }
    work:
      Cv: x / sqrt(4 * y * H) | 5sf
      answer: Cd / Cv | 3dp
    explain: |
      The jet falls like a projectile, so its speed is x√(g/(2y)). Dividing by the ideal √(2gH) gives C~v~, and C~d~ = C~c~C~v~.
      C~v~ = x / √(4yH) = {x} / √(4 × {y} × {H}) = {Cv}
      C~c~ = C~d~ / C~v~ = {Cd} / {Cv} = {answer}
    wrong:
      Cd * Cv: 'That multiplies by the velocity coefficient instead of dividing by it.'
      Cv: 'That is the coefficient of velocity.'
      Cd / (x^2 / (4 * y * H)): 'That takes the velocity coefficient as x²/(4yH), forgetting the square root.'

  - stem: >-
      An open upright tank {D} in diameter drains freely through an orifice {d}
      in diameter, whose discharge coefficient is {C}. With g = {g}, how long
      does the head on the orifice take to fall from {h1} to {h2}?
    const: { g: 9.81 m/s² }
    cases:
      1110: { D: 2.4 m, d: 0.050 m, C: 0.61, h1: 3.5 m, h2: 1.2 m }
      1111: { D: 3.6 m, d: 0.080 m, C: 0.62, h1: 5.0 m, h2: 1.5 m }
      1112: { D: 1.8 m, d: 0.025 m, C: 0.60, h1: 2.6 m, h2: 0.7 m }
    work:
      k: (D / d)^2
      t: 2 * k * (sqrt(h1) - sqrt(h2)) / (C * sqrt(2 * g)) | s | 5sf
      answer: t | min | 1dp
    explain: |
      The outflow Ca√(2gh) slows as the head falls, so the time comes from integrating A dh / Q.
      A / a = (D / d)² = ({D} / {d})² = {k}
      t = 2(A / a)(√h~1~ − √h~2~) / (C√(2g)) = 2 × {k} × (√({h1}) − √({h2})) / ({C} × √(2 × {g})) = {t} = {answer}
    wrong:
      k * (h1 - h2) / (C * sqrt(2 * g * h1)): 'That keeps the outflow at its starting rate throughout.'
      t * C: 'That leaves out the discharge coefficient.'
      k * (sqrt(h1) - sqrt(h2)) / (C * sqrt(2 * g)): 'That integrates 1/√h as √h instead of 2√h.'

  - stem: >-
      A sharp-crested rectangular weir {L} long is centered in a much wider
      channel. Its crest is {P} above the bed, and the water upstream is {y}
      deep. By the Francis formula, with a coefficient of {C} in SI units and no
      approach velocity, what is the discharge?
    const: { C: 1.84 }
    cases:
      1113: { L: 1.5 m, P: 0.95 m, y: 1.37 m }
      1114: { L: 2.4 m, P: 1.50 m, y: 2.18 m }
      1115: { L: 1.8 m, P: 1.20 m, y: 1.75 m }
    work:
      H: y - P | m
      Le: L - 0.2 * H | m
      answer: bare(C * Le * H^1.5) | m³/s | 3dp
    explain: |
      The head is measured above the crest, and each of the two end contractions shortens the crest by 0.1H.
      H = depth − crest height = {y} − {P} = {H}
      L~eff~ = L − 0.2H = {L} − 0.2 × {H} = {Le}
      Q = CL~eff~H^1.5^ = {C} × {Le} × {H}^1.5^ = {answer}
    wrong:
      bare(C * L * H^1.5): 'That ignores the end contractions, as if the weir spanned the whole channel.'
      bare(C * (L - 0.1 * H) * H^1.5): 'That allows for one end contraction, but this weir has two.'
      bare(C * (L - 0.2 * y) * y^1.5): 'That uses the whole depth of the channel as the head.'

  - stem: >-
      A V-notch weir that monitors seepage from a dam passes {Q1} under a head
      of {H1}. With the discharge coefficient unchanged, what head shows that
      the seepage has reached {Q2}?
    cases:
      1116: { Q1: 12 L/s, H1: 150 mm, Q2: 32 L/s }
      1117: { Q1: 7 L/s, H1: 120 mm, Q2: 24 L/s }
      1118: { Q1: 19 L/s, H1: 180 mm, Q2: 45 L/s }
    work:
      k: Q2 / Q1 | 5sf
      answer: H1 * k^0.4 | mm | 0dp
    explain: |
      In a V-notch the flow area grows as H² and the velocity as √H, so Q varies as H^5/2^.
      Q~2~ / Q~1~ = {Q2} / {Q1} = {k}
      H~2~ = H~1~(Q~2~ / Q~1~)^2/5^ = {H1} × {k}^0.4^ = {answer}
    wrong:
      H1 * k^(2 / 3): 'That makes the flow vary as H^3/2^, as over a rectangular weir.'
      H1 * k: 'That makes the flow proportional to the head.'
      H1 * sqrt(k): 'That allows for the larger flow area but not for the higher velocity.'

  - id: 1119
    stem: >-
      An orifice plate and a venturi are sized to give the same differential
      pressure at the same flow. Why does the orifice plate cost more in pumping
      energy?
    answer: 'Its jet spreads abruptly into eddies'
    explain: |
      Both meters turn pressure into velocity with little loss. They differ in how the stream slows again.
      A venturi's long cone recovers most of the pressure, while behind a plate much of it is lost in turbulence.
    wrong:
      'Its wetted surface adds more friction': 'A thin plate has far less wetted surface than a venturi.'
      'Its jet must reach a far higher speed': 'Equal differential pressures mean about equal peak speeds.'
      'Its pressure taps bleed off more flow': 'No water flows through the taps of either meter at a steady reading.'

  - id: 1120
    stem: >-
      The flow through a rotameter is increased, and its float settles higher in
      the tapered tube. Which quantity is nearly the same as before?
    answer: 'The pressure drop across the float'
    explain: |
      At rest the float is held up by a drag equal to its submerged weight, which does not change.
      It therefore rises until the wider gap passes the new flow with the old pressure difference.
    wrong:
      'The open area around the float': 'The gap widens as the float climbs the taper.'
      'The velocity in the inlet pipe': 'The inlet has a fixed area, so its velocity rises with the flow.'
      'The mass flow past the float': 'All of the increased flow has to pass the float.'

  - id: 1121
    stem: >-
      An electromagnetic flowmeter works well on a cooling-water line but gives
      no useful reading on a transformer-oil line. Which property of the oil is
      the cause?
    answer: 'Its low electrical conductivity'
    explain: |
      The liquid acts as a conductor moving through a magnetic field, generating a voltage BDv between two electrodes.
      An insulating liquid cannot deliver that signal to the electrodes.
    wrong:
      'Its low magnetic permeability': 'Oil and water both have a relative permeability of almost exactly 1.'
      'Its high kinematic viscosity': 'These meters handle thick liquids and slurries, provided that they conduct.'
      'Its low specific gravity': 'The induced voltage depends on velocity, not on density.'
