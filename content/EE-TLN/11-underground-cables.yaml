skill: Underground cables
problems:
  - stem: >-
      A single-core cable {len} long has a conductor {d} in diameter, covered by
      insulation {t} thick with a resistivity of {rho}. What is its insulation
      resistance?
    cases:
      1101: { len: 2500 m, d: 18 mm, t: 5.5 mm, rho: 6e12 Ω·m }
      1102: { len: 1800 m, d: 24 mm, t: 9 mm, rho: 8e12 Ω·m }
      1103: { len: 4200 m, d: 14 mm, t: 4.5 mm, rho: 5e12 Ω·m }
    work:
      r: d / 2 | mm
      R: r + t | mm
      Ro: rho * ln(R / r) / (2 * pi * len) | Ω | 4sf
      answer: rho * ln(R / r) / (2 * pi * len) | MΩ
    explain: |
      Leakage current flows radially through ever larger cylinders, so the resistance follows ln(R/r) and falls with length.
      r = {d} / 2 = {r}, and R = r + t = {r} + {t} = {R}
      R~ins~ = ρ ln(R/r) / (2πl) = {rho} × ln({R} / {r}) / (2π × {len}) = {Ro} = {answer}
    wrong:
      rho * ln((d + t) / d) / (2 * pi * len): 'That adds the thickness to the diameter once, although it lies on both sides.'
      rho * log10(R / r) / (2 * pi * len): 'That uses the common logarithm instead of the natural one.'
      rho * t / (2 * pi * R * len): 'That treats the insulation as a flat slab with the area of its outer surface.'

  - stem: >-
      Three single-core cables with grounded sheaths form a {V} three-phase
      circuit. The stress in their uniform insulation may not exceed {g} rms. If
      the conductor diameter can be chosen freely, what is the smallest possible
      inside diameter of the sheath?
    cases:
      1104: { V: 138 kV, g: 6.5 kV/mm }
      1105: { V: 69 kV, g: 4.2 kV/mm }
      1106: { V: 230 kV, g: 9 kV/mm }
    work:
      Vp: V / sqrt(3) | kV | 6sf
      d: 2 * Vp / g | mm | 6sf
      answer: e * d | mm
    explain: |
      For a given sheath, the stress at the conductor, 2V / (d ln(D/d)), is least when D/d = e, which makes the logarithm 1.
      V = {V} / √3 = {Vp}
      d = 2V/g = 2 × {Vp} / {g} = {d}
      D = ed = 2.71828 × {d} = {answer}
    wrong:
      e * 2 * V / g: 'That puts the line-to-line voltage across the insulation.'
      d: 'That is the diameter of the conductor.'
      e * d * sqrt(2): 'That compares the crest voltage with an rms stress limit.'

  - stem: >-
      On a three-core belted cable, {C} is measured between two cores with the
      third core left free. What charging current flows in each core on a
      balanced {V}, {f} supply?
    const: { f: 60 Hz }
    cases:
      1107: { C: 1.4 μF, V: 13.8 kV }
      1108: { C: 0.85 μF, V: 6.6 kV }
      1109: { C: 2.3 μF, V: 13.2 kV }
    work:
      Cn: 2 * C | μF
      CF: Cn | F
      Vv: V | V
      Vp: V / sqrt(3) | V | 6sf
      answer: 2 * pi * f * Cn * Vp | A
    explain: |
      A measurement between two cores sees two of the three equal capacitances to neutral in series.
      C~n~ = 2 × {C} = {Cn} = {CF}
      V~p~ = {Vv} / √3 = {Vp}
      I = 2πfC~n~V~p~ = 2π × {f} × {CF} × {Vp} = {answer}
    wrong:
      2 * pi * f * C * Vp: 'That takes the measured value as the capacitance to neutral.'
      2 * pi * f * Cn * V: 'That applies the line voltage to the capacitance to neutral.'
      2 * pi * f * 3 * C * Vp: 'That treats the reading as one branch of a delta, but it includes the other paths too.'

  - stem: >-
      A {V}, {f} three-phase circuit has three single-core cables, each {len}
      long with a capacitance of {c}. The insulation has tan δ = {td}. What is
      the total dielectric loss?
    const: { f: 60 Hz }
    cases:
      1110: { V: 138 kV, len: 18 km, c: 0.31 μF/km, td: 0.0033 }
      1111: { V: 230 kV, len: 12 km, c: 0.19 μF/km, td: 0.0008 }
      1112: { V: 115 kV, len: 7 km, c: 0.24 μF/km, td: 0.004 }
    work:
      cF: c | F/km
      B: 2 * pi * f * cF * len | S | 6sf
      Q: V^2 * B | MVAR | 6sf
      Qk: Q | kVAR | 6sf
      answer: Qk * td | kW
    explain: |
      The dielectric loss is the fraction tan δ of the charging power, and it is present even with no load.
      B = 2πfCl = 2π × {f} × {cF} × {len} = {B}
      Q = 3(V/√3)²B = V²B = {V}² × {B} = {Q} = {Qk}
      P = Q tan δ = {Qk} × {td} = {answer}
    wrong:
      Q * td / 3: 'That is the loss in one of the three cables.'
      3 * Q * td: 'That puts the line-to-line voltage across the insulation of each cable.'
      (sqrt(2) * V)^2 * B * td: 'That uses the crest voltage, but average power follows the rms value.'

  - stem: >-
      In the graded cable shown, r = {r}, r~1~ = {r1} and R = {R}. The inner
      layer may be stressed to {g1} and the outer to {g2}, both peak values. The
      permittivities let both reach their limits together. What rms voltage may
      be applied from conductor to sheath?
    figure: graded-cable
    cases:
      1113: { r: 9 mm, r1: 15 mm, R: 24 mm, g1: 6 kV/mm, g2: 5 kV/mm }
      1114: { r: 12 mm, r1: 19 mm, R: 31 mm, g1: 8 kV/mm, g2: 7 kV/mm }
      1115: { r: 7 mm, r1: 12 mm, R: 19 mm, g1: 5.5 kV/mm, g2: 4.5 kV/mm }
    work:
      V1: g1 * r * ln(r1 / r) | kV | 6sf
      V2: g2 * r1 * ln(R / r1) | kV | 6sf
      answer: (V1 + V2) / sqrt(2) | kV
    explain: |
      In each layer the stress is greatest at its inner surface and falls inversely with the radius.
      V~1~ = g~1~r ln(r~1~/r) = {g1} × {r} × ln({r1} / {r}) = {V1}
      V~2~ = g~2~r~1~ ln(R/r~1~) = {g2} × {r1} × ln({R} / {r1}) = {V2}
      V~rms~ = (V~1~ + V~2~) / √2 = ({V1} + {V2}) / √2 = {answer}
    wrong:
      V1 + V2: 'That is the peak voltage.'
      (g1 * (r1 - r) + g2 * (R - r1)) / sqrt(2): 'That takes the stress as uniform through each layer.'
      (g1 * r1 * ln(r1 / r) + g2 * R * ln(R / r1)) / sqrt(2): 'That applies each limit at the outer surface of its layer, where the stress is least.'

  - stem: >-
      A {V}, {f} three-phase cable circuit {len} long has {c} per phase and is
      rated {I}. It feeds a load of unity power factor, and all the charging
      current comes from the sending end. Neglecting series impedance, what is
      the greatest power it can deliver?
    const: { f: 60 Hz }
    cases:
      1116: { V: 230 kV, len: 45 km, c: 0.19 μF/km, I: 820 A }
      1117: { V: 138 kV, len: 34 km, c: 0.28 μF/km, I: 540 A }
      1118: { V: 115 kV, len: 55 km, c: 0.21 μF/km, I: 620 A }
    work:
      cF: c | F/km
      Vv: V | V
      Ic: 2 * pi * f * cF * len * Vv / sqrt(3) | A | 6sf
      IL: sqrt(I^2 - Ic^2) | A | 6sf
      Ik: IL | kA | 6sf
      answer: sqrt(3) * V * Ik | MW
    explain: |
      The sending end carries the load current and the charging current in quadrature, and their resultant must stay within the rating.
      I~C~ = 2πfClV/√3 = 2π × {f} × {cF} × {len} × {Vv} / √3 = {Ic}
      I~load~ = √(I² − I~C~²) = √({I}² − {Ic}²) = {IL} = {Ik}
      P = √3 VI~load~ = √3 × {V} × {Ik} = {answer}
    wrong:
      sqrt(3) * V * (I - Ic): 'That subtracts the charging current arithmetically, although it is 90° from the load current.'
      sqrt(3) * V * I: 'That leaves no room for the charging current.'
      sqrt(3) * V * sqrt(I^2 - (Ic / 2)^2): 'That holds if each end supplies half of the charging current.'

  - id: 1119
    stem: >-
      On a long circuit of three single-core cables, the metal sheaths are cut
      into sections and cross-bonded at the joints. What is the purpose?
    answer: 'To suppress circulating currents in the sheaths'
    explain: |
      Load current induces a voltage along each sheath, which drives a current if both ends are simply grounded.
      Cross-bonding puts sections from the three phases in series, so their voltages, 120° apart, nearly cancel and the ampacity rises.
    wrong:
      'To cancel the charging currents of the three cores': 'Each core still faces a grounded sheath and draws the same charging current.'
      'To let the sheaths share the load current': 'Sheath current delivers no power; it just heats the cable.'
      'To keep ground-fault current out of the sheaths': 'The cross-bonded sheaths remain a continuous return path for fault current.'

  - id: 1120
    stem: >-
      A small gas-filled void is left inside the XLPE insulation of an AC cable.
      How do the electric field and the dielectric strength in the void compare
      with those of the XLPE around it?
    answer: 'Higher field and lower strength'
    explain: |
      Electric flux crosses from solid to gas, and the lower permittivity of the gas makes its field higher.
      Gas is also the weaker insulator, so partial discharges start there and slowly erode the solid.
    wrong:
      'Lower field and lower strength': 'The material of lower permittivity takes the higher field.'
      'Lower field and higher strength': 'That would make voids harmless, yet they are where discharges begin.'
      'Higher field and higher strength': 'Gas at ordinary pressure is much weaker than XLPE.'

  - id: 1121
    stem: >-
      In a medium-voltage XLPE cable, a semiconducting layer is extruded directly
      over the stranded conductor. What is its job?
    answer: 'To give the insulation a smooth electrode'
    explain: |
      Bare strands would concentrate the field at their ridges and leave air in their grooves.
      The screen is at conductor potential and bonded to the insulation, so the field is radial and the air gaps are unstressed.
    wrong:
      'To give fault current a return path to ground': 'The metallic screen outside the insulation does that.'
      'To confine the magnetic field of the load current': 'The layer is nonmagnetic and does not affect the magnetic field.'
      'To reduce the skin effect in the outer strands': 'It carries practically no load current and does not change its distribution.'

  - id: 1122
    stem: >-
      A directly buried cable keeps carrying the same current while a drought
      dries out the soil around it. What happens to its conductor temperature,
      and why?
    answer: 'It rises, because the soil conducts heat less well'
    explain: |
      All the heat of a buried cable must flow out through the soil, often the largest thermal resistance in its path.
      Air replaces water between the grains as the soil dries, so the same loss needs a greater temperature rise.
    wrong:
      'It rises, because the soil conducts current less well': 'The load current flows in the conductors, not through the soil.'
      'It falls, because less current leaks into the soil': 'Leakage through sound insulation is negligible, wet or dry.'
      'It falls, because air in the soil carries heat away': 'Air trapped between the grains is a thermal insulator.'
