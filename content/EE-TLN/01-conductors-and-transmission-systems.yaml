skill: Conductors and transmission systems
problems:
  - stem: >-
      A {len} line has one {A} stranded aluminum conductor per phase. At 20 °C,
      ρ = {rho} and α = {al}. Spiraling of the strands adds 2% to the
      resistance, and the skin-effect ratio when hot is {ks}. What is the AC
      resistance per phase at {T}?
    const: { rho: 0.0283 Ω·mm²/m, al: 0.00403 °C⁻¹, T0: 20 °C }
    cases:
      101: { len: 90 km, A: 600 mm², ks: 1.035, T: 75 °C }
      102: { len: 120 km, A: 710 mm², ks: 1.05, T: 65 °C }
      103: { len: 65 km, A: 800 mm², ks: 1.06, T: 70 °C }
    work:
      lm: len | m
      R0: 1.02 * rho * lm / A | Ω | 6sf
      Rt: R0 * (1 + al * (T - T0)) | Ω | 6sf
      answer: ks * Rt | Ω
    explain: |
      Stranding, heat and skin effect each raise the resistance above the plain value ρl/A.
      l = {len} = {lm}
      R~20~ = 1.02ρl/A = 1.02 × {rho} × {lm} / {A} = {R0}
      R~dc~ = R~20~(1 + αΔT) = {R0} × [1 + {al} × ({T} − {T0})] = {Rt}
      R~ac~ = kR~dc~ = {ks} × {Rt} = {answer}
    wrong:
      ks * R0: 'That is the AC resistance at 20 °C, with no correction for temperature.'
      Rt: 'That is the hot DC resistance, before skin effect.'
      Rt / ks: 'That divides by the skin-effect ratio, which is AC resistance over DC resistance.'

  - stem: >-
      A three-phase line {len} long is to deliver {P} at {V} and {pf} lagging
      power factor. Its loss may be {k} of the delivered power. With ρ = {rho},
      what cross-section does each conductor need?
    const: { rho: 0.032 Ω·mm²/m }
    cases:
      104: { len: 40 km, P: 25 MW, V: 69 kV, pf: 0.85, k: 4% }
      105: { len: 75 km, P: 60 MW, V: 138 kV, pf: 0.90, k: 3% }
      106: { len: 18 km, P: 9 MW, V: 34.5 kV, pf: 0.80, k: 5% }
    work:
      I: P / (sqrt(3) * V * pf) | kA | 6sf
      PL: k * P | MW
      R: PL / (3 * I^2) | Ω | 6sf
      lm: len | m
      answer: rho * lm / R | mm²
    explain: |
      The allowed loss fixes the resistance of each of the three conductors, and the resistance fixes the area.
      I = P / (√3 V cos θ) = {P} / (√3 × {V} × {pf}) = {I}
      P~loss~ = {k} × {P} = {PL}
      R = P~loss~ / (3I²) = {PL} / (3 × {I}²) = {R}
      With l = {len} = {lm}: A = ρl/R = {rho} × {lm} / {R} = {answer}
    wrong:
      rho * lm * 3 * (I * pf)^2 / PL: 'That leaves the power factor out of the current.'
      rho * lm * 3 * (P / (V * pf))^2 / PL: 'That finds the current as P / (V cos θ), without the √3.'
      rho * 2 * lm / R: 'That doubles the length for a return wire, which a balanced three-phase line does not need.'

  - stem: >-
      One kilometer of three-phase line costs {F} plus {c} for each mm² of
      conductor size a. Annual charges are {i} of the cost. Each conductor has
      {r}/a ohms per kilometer and carries {I} for all 8760 hours. Energy costs
      {ce}. What size does Kelvin’s law give?
    const: { r: 30 }
    cases:
      107: { F: ₱2500000, c: ₱9000, i: 12%, I: 150 A, ce: ₱5.00/kWh }
      108: { F: ₱4000000, c: ₱11000, i: 14%, I: 240 A, ce: ₱5.50/kWh }
      109: { F: ₱1800000, c: ₱8000, i: 11%, I: 90 A, ce: ₱4.50/kWh }
    work:
      k1: i * c | ₱
      k2: bare(3 * I^2 * r * 8760 * ce / 1000) | ₱
      answer: bare(sqrt(k2 / k1)) | mm²
    explain: |
      The yearly total is least when the annual charge that grows with size, k~1~a, equals the yearly cost of the loss, k~2~/a.
      k~1~ = {i} × {c} = {k1}
      Dividing by 1000 for kilowatts: k~2~ = 3 × {I}² × {r} × 8760 h × {ce} / 1000 = {k2}
      a = √(k~2~/k~1~) = √({k2} / {k1}) = {answer}
    wrong:
      bare(sqrt(k2 / c)): 'That balances one year of losses against the capital cost instead of its annual charge.'
      bare(sqrt(k2 / 3 / k1)): 'That counts the loss in one conductor against the cost of all three.'
      bare((sqrt((i / 100 * F)^2 + 4 * k1 * k2) - i / 100 * F) / (2 * k1)): 'That puts the charge on the fixed {F} into the balance, although it does not depend on size.'

  - stem: >-
      A bipolar HVDC link runs at ±{Vr} at the rectifier and ±{Vi} at the
      inverter. Each pole conductor has a resistance of {R}. What total power
      reaches the inverter?
    cases:
      110: { Vr: 350 kV, Vi: 341 kV, R: 13 Ω }
      111: { Vr: 500 kV, Vi: 482 kV, R: 11.5 Ω }
      112: { Vr: 250 kV, Vi: 243 kV, R: 8.5 Ω }
    work:
      I: (Vr - Vi) / R | kA | 6sf
      answer: 2 * Vi * I | MW
    explain: |
      On DC, resistance alone relates the current to the voltage difference, and each pole carries half the power.
      I = (V~r~ − V~i~) / R = ({Vr} − {Vi}) / {R} = {I}
      P = 2V~i~I = 2 × {Vi} × {I} = {answer}
    wrong:
      Vi * I: 'That is the power of one pole.'
      2 * Vr * I: 'That is the power leaving the rectifier, before the line loss.'
      2 * Vi * 2 * (Vr - Vi) / R: 'That divides the fall in pole-to-pole voltage by the resistance of just one conductor.'

  - stem: >-
      A line loses {L1} while delivering {P1} at {V1}. It is reinsulated for
      {V2} with the same conductors, and the load grows to {P2} at the same
      power factor. What is the new I²R loss?
    cases:
      113: { L1: 1450 kW, P1: 30 MW, V1: 69 kV, V2: 115 kV, P2: 38 MW }
      114: { L1: 260 kW, P1: 3.5 MW, V1: 13.8 kV, V2: 34.5 kV, P2: 6.2 MW }
      115: { L1: 480 kW, P1: 8.5 MW, V1: 23 kV, V2: 34.5 kV, P2: 9.6 MW }
    work:
      k: P2 / P1 * V1 / V2 | 6sf
      answer: L1 * k^2 | kW
    explain: |
      At a fixed power factor the current varies as P/V, and the loss as the square of the current.
      I~2~/I~1~ = (P~2~/P~1~)(V~1~/V~2~) = ({P2} / {P1}) × ({V1} / {V2}) = {k}
      New loss = old loss × (I~2~/I~1~)² = {L1} × {k}² = {answer}
    wrong:
      L1 * k: 'That scales the loss with the current instead of its square.'
      L1 * (P2 / P1)^2 * V1 / V2: 'That squares the load ratio but not the voltage ratio.'
      L1 * (P2 / P1)^2: 'That allows for the larger load but not for the higher voltage.'

  - id: 116
    stem: >-
      For a long river crossing, why is ACSR chosen over an all-aluminum
      conductor with the same area of aluminum?
    answer: 'It can be pulled tighter, so it sags less'
    explain: |
      In ACSR the aluminum strands carry nearly all the current, while the steel core adds tensile strength.
      Sag varies as weight over tension, and the core raises the strength by more than it raises the weight.
    wrong:
      'It weighs less per meter, so it sags less': 'The steel core adds weight to the same amount of aluminum.'
      'Its core carries much of the current, so it runs cooler': 'Steel conducts poorly and carries only a few percent of the current.'
      'It resists corrosion better, so it lasts longer': 'Steel in contact with aluminum adds a risk of galvanic corrosion.'

  - id: 117
    stem: >-
      Why does alternating current crowd toward the surface of a large, isolated
      solid conductor?
    answer: 'The inner filaments link more flux and have more reactance'
    explain: |
      Flux inside the metal encircles the central filaments but not the outer ones.
      The larger back emf at the center pushes the current outward, so the AC resistance exceeds the DC resistance.
    wrong:
      'The inner filaments run hotter and have more resistance': 'The metal is at nearly one temperature, and heating would affect DC equally.'
      'The moving charges repel one another toward the surface': 'The interior stays electrically neutral, and DC spreads evenly through it.'
      'The outer filaments link more flux and gain more emf': 'The outer filaments link the least flux, and the induced emf opposes the current.'

  - id: 118
    stem: >-
      The single conductor of each phase of a line is replaced by a
      two-conductor bundle of the same total area. The phase spacing is
      unchanged. What happens to the series inductance and shunt capacitance?
    answer: 'Inductance falls and capacitance rises'
    explain: |
      A bundle acts like one conductor of much larger radius, so ln(GMD/radius) is smaller.
      Inductance is proportional to that logarithm, and capacitance is inversely proportional to it.
    wrong:
      'Inductance rises and capacitance falls': 'That is the effect of a smaller effective radius or a wider phase spacing.'
      'Inductance falls and capacitance falls': 'The larger effective radius holds more charge per volt, so capacitance rises.'
      'Inductance rises and capacitance rises': 'The larger geometric mean radius lowers the flux linkage per ampere.'

  - id: 119
    stem: >-
      Two island grids, both at 60 Hz, are to exchange 450 MW through 200 km of
      submarine cable. What is the chief technical reason to choose HVDC?
    answer: 'On AC, charging current would use up the ampacity'
    explain: |
      A cable has many times the capacitance of an overhead line, and its AC charging current grows with length.
      On DC the cable charges once, so its whole current rating is left for the load.
    wrong:
      'On AC, corona would waste much of the power': 'A screened cable has no air in its electric field, so it has no corona loss.'
      'On AC, series reactance would far exceed that of overhead lines': 'Closely spaced cable conductors have less series reactance than an overhead line.'
      'On AC, terminal stations would have higher losses': 'Converter stations lose more than AC substations do.'

  - id: 120
    stem: >-
      The rating of a short overhead line is set by its highest allowed
      conductor temperature. In which weather is that rating lowest?
    answer: 'Hot, still air under a clear sky'
    explain: |
      The conductor settles where I²R heat plus solar heat equals the heat lost by convection and radiation.
      Sunshine adds heat and calm air removes little, which leaves the least room for I²R.
    wrong:
      'Hot, windy air under a clear sky': 'Even a light wind greatly increases convective cooling.'
      'Hot, still air under thick cloud': 'Cloud cuts the solar heating, which leaves more room for current.'
      'Hot, windy air under thick cloud': 'Wind and shade both raise the current that the conductor can carry.'
