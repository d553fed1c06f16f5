skill: Heat transfer
problems:
  - stem: >-
      A cold room has {A} of wall made of foam {L} thick, with a conductivity of
      {k}. The film coefficients are {hi} inside and {ho} outside. The air is at
      {ti} inside and {ta} outside. At what rate does heat enter through the
      wall?
    cases:
      1301: { A: 48 m², L: 0.075 m, k: 0.035 W/(m·K), hi: 8 W/(m²·K), ho: 12 W/(m²·K), ti: 3 °C, ta: 32 °C }
      1302: { A: 30 m², L: 0.05 m, k: 0.028 W/(m·K), hi: 9 W/(m²·K), ho: 15 W/(m²·K), ti: 5 °C, ta: 33 °C }
      1303: { A: 85 m², L: 0.06 m, k: 0.038 W/(m·K), hi: 7 W/(m²·K), ho: 18 W/(m²·K), ti: 8 °C, ta: 34 °C }
    work:
      R: 1 / hi + L / k + 1 / ho | m²·K/W | 5sf
      answer: A * (ta - ti) / R | W | 0dp
    explain: |
      The heat crosses two air films and the foam in series, so their resistances per unit area add.
      R = 1 / h~i~ + L / k + 1 / h~o~ = 1 / ({hi}) + {L} / ({k}) + 1 / ({ho}) = {R}
      Q = AΔT / R = {A} × ({ta} − {ti}) / ({R}) = {answer}
    wrong:
      A * (ta - ti) * k / L: 'That leaves out both air films, putting the wall surfaces at the air temperatures.'
      A * (ta - ti) / (L / k + 1 / (hi + ho)): 'That adds the two film coefficients, as if the films were in parallel.'
      A * (ta - ti) / (1 / hi + L / k): 'That leaves out the air film on the outside.'

  - stem: >-
      In the furnace wall shown, the firebrick is L~1~ = {L1} thick with a
      conductivity of {k1}, and the insulation is L~2~ = {L2} thick with a
      conductivity of {k2}. The faces are steady at t~1~ = {t1} and t~3~ = {t3}.
      What is the temperature t~2~ at the joint?
    figure: furnace-wall
    cases:
      1304: { L1: 0.23 m, k1: 1.2 W/(m·K), L2: 0.12 m, k2: 0.14 W/(m·K), t1: 950 °C, t3: 85 °C }
      1305: { L1: 0.20 m, k1: 1.1 W/(m·K), L2: 0.15 m, k2: 0.22 W/(m·K), t1: 780 °C, t3: 90 °C }
      1306: { L1: 0.25 m, k1: 1.4 W/(m·K), L2: 0.11 m, k2: 0.09 W/(m·K), t1: 1050 °C, t3: 75 °C }
    work:
      R1: L1 / k1 | m²·K/W | 5sf
      R2: L2 / k2 | m²·K/W | 5sf
      q: (t1 - t3) / (R1 + R2) | W/m² | 5sf
      answer: t1 - q * R1 | °C | 0dp
    explain: |
      The same heat flux crosses both layers, so they share the temperature drop as series resistors share a voltage.
      R~1~ = L~1~ / k~1~ = {L1} / ({k1}) = {R1}
      R~2~ = L~2~ / k~2~ = {L2} / ({k2}) = {R2}
      q = (t~1~ − t~3~) / (R~1~ + R~2~) = ({t1} − {t3}) / ({R1} + {R2}) = {q}
      t~2~ = t~1~ − qR~1~ = {t1} − {q} × {R1} = {answer}
    wrong:
      t1 - q * R2: 'That gives the firebrick the temperature drop that belongs to the insulation.'
      t1 - (t1 - t3) * L1 / (L1 + L2): 'That shares the drop by thickness alone and ignores the conductivities.'
      q * R2: 'That is the drop across the insulation; the temperature of the cold face must be added.'

  - stem: >-
      A steam pipe {L} long has an outside diameter of {d} and is covered with
      {th} of insulation whose conductivity is {k}. The inner and outer surfaces
      of the insulation are at {t1} and {t2}. What is the rate of heat loss?
    cases:
      1307: { L: 25 m, d: 114 mm, th: 50 mm, k: 0.055 W/(m·K), t1: 180 °C, t2: 42 °C }
      1308: { L: 40 m, d: 60 mm, th: 40 mm, k: 0.045 W/(m·K), t1: 150 °C, t2: 38 °C }
      1309: { L: 18 m, d: 168 mm, th: 65 mm, k: 0.065 W/(m·K), t1: 250 °C, t2: 46 °C }
    work:
      r1: d / 2 | mm
      r2: r1 + th | mm
      dT: t1 - t2 | K
      answer: 2 * pi * k * L * dT / ln(r2 / r1) | W | 0dp
    explain: |
      The area for conduction grows with the radius, so the resistance of a cylinder depends on ln(r~2~ / r~1~).
      r~1~ = {d} / 2 = {r1} and r~2~ = {r1} + {th} = {r2}
      ΔT = {t1} − {t2} = {dT}
      Q = 2πkLΔT / ln(r~2~ / r~1~) = 2π × {k} × {L} × {dT} / ln({r2} / {r1}) = {answer}
    wrong:
      2 * pi * k * L * dT / ln((d + th) / d): 'That adds the thickness to the diameter once, but the insulation lies on both sides.'
      2 * pi * k * L * dT / log10(r2 / r1): 'That uses the common logarithm instead of the natural one.'
      k * pi * d * L * dT / th: 'That treats the insulation as a flat wall with the area of the bare pipe.'

  - stem: >-
      A plain transformer tank has {A} of surface at {t1}, with an emissivity of
      {em}. It stands in a large room whose walls are at {t2}. What is its net
      heat loss by radiation? Use σ = {sg}.
    const: { sg: 5.67e-8 W/(m²·K⁴), K0: 273 K }
    cases:
      1310: { A: 3.5 m², t1: 75 °C, t2: 32 °C, em: 0.90 }
      1311: { A: 1.8 m², t1: 82 °C, t2: 35 °C, em: 0.55 }
      1312: { A: 5.2 m², t1: 68 °C, t2: 30 °C, em: 0.85 }
    work:
      T1: t1 + K0 | K
      T2: t2 + K0 | K
      answer: em * sg * A * (T1^4 - T2^4) | W
    explain: |
      The tank both emits and absorbs radiation, each in proportion to the fourth power of an absolute temperature.
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      Q = εσA(T~1~⁴ − T~2~⁴) = {em} × {sg} × {A} × ({T1}⁴ − {T2}⁴) = {answer}
    wrong:
      em * sg * A * T1^4: 'That is all that the tank emits, without what it absorbs from the walls.'
      sg * A * (T1^4 - T2^4): 'That treats the tank as a black body, with an emissivity of 1.'
      em * sg * A * (t1^4 - t2^4): 'That raises Celsius temperatures to the fourth power.'

  - stem: >-
      A counterflow cooler removes {Q} from oil, which cools from {ha} to {hb}
      while the water warms from {ca} to {cb}. The overall heat transfer
      coefficient is {U}. What surface area is needed?
    cases:
      1313: { Q: 120 kW, ha: 90 °C, hb: 48 °C, ca: 30 °C, cb: 40 °C, U: 320 W/(m²·K) }
      1314: { Q: 65 kW, ha: 80 °C, hb: 42 °C, ca: 28 °C, cb: 36 °C, U: 280 W/(m²·K) }
      1315: { Q: 210 kW, ha: 105 °C, hb: 52 °C, ca: 32 °C, cb: 45 °C, U: 350 W/(m²·K) }
    work:
      d1: ha - cb | K
      d2: hb - ca | K
      dm: (d1 - d2) / ln(d1 / d2) | K | 5sf
      Qw: Q | W
      answer: Qw / (U * dm) | m²
    explain: |
      Use the log mean of the end differences; in counterflow each inlet faces the other fluid's outlet.
      ΔT~1~ = {ha} − {cb} = {d1} and ΔT~2~ = {hb} − {ca} = {d2}
      ΔT~m~ = (ΔT~1~ − ΔT~2~) / ln(ΔT~1~ / ΔT~2~) = ({d1} − {d2}) / ln({d1} / {d2}) = {dm}
      Q = {Q} = {Qw}
      A = Q / (UΔT~m~) = {Qw} / ({U} × {dm}) = {answer}
    wrong:
      Qw * ln((ha - ca) / (hb - cb)) / (U * (ha - ca - hb + cb)): 'That pairs inlet with inlet and outlet with outlet, as in parallel flow.'
      2 * Qw / (U * (d1 + d2)): 'That uses the arithmetic mean of the end differences instead of the log mean.'
      Qw / (U * (ha - ca)): 'That applies the difference between the two inlets to the whole surface.'

  - stem: >-
      A bare wire {d} in diameter has a resistance of {R} at its limit of {ts}.
      The air is at {ta}, and the convection coefficient is {h}. Neglecting
      radiation, what steady current brings the wire to its limit?
    cases:
      1316: { d: 3.2 mm, R: 0.0026 Ω/m, ts: 75 °C, ta: 30 °C, h: 18 W/(m²·K) }
      1317: { d: 5.0 mm, R: 0.0011 Ω/m, ts: 90 °C, ta: 35 °C, h: 15 W/(m²·K) }
      1318: { d: 2.6 mm, R: 0.0039 Ω/m, ts: 70 °C, ta: 40 °C, h: 20 W/(m²·K) }
    work:
      dm: d | m
      q: h * pi * dm * (ts - ta) | W/m | 5sf
      answer: sqrt(q / R) | A | 1dp
    explain: |
      At a steady temperature, the I²R heat of each meter equals what convection removes from its surface, πd per meter.
      d = {d} = {dm}
      q = hπdΔT = {h} × π × {dm} × ({ts} − {ta}) = {q}
      I = √(q / R) = √({q} / ({R})) = {answer}
    wrong:
      sqrt(h * pi * dm * ts / R): 'That uses the wire temperature in place of its rise above the air.'
      sqrt(2 * q / R): 'That uses the diameter as the radius in 2πr.'
      bare(sqrt(h * pi * dm * (ts - ta + 273) / R)): 'That adds 273 to a temperature difference, which is already the same in kelvins.'

  - id: 1319
    stem: >-
      A thin bare wire carries a fixed current in still air. It is given a thin
      plastic coating whose outer radius is below the critical radius of
      insulation. Neglecting radiation, what happens to the temperature of the
      wire, and why?
    answer: 'It falls, since the larger surface outweighs the added layer'
    explain: |
      A coating adds conduction resistance but lowers the convection resistance by enlarging the surface.
      Below the critical radius, k / h, the total resistance falls, so the same heat leaves with a smaller temperature rise.
    wrong:
      'It rises, since the added layer outweighs the larger surface': 'That needs a coating that reaches well beyond the critical radius.'
      'It rises, since plastic conducts heat less well than air': 'Solid plastic conducts several times as well as still air.'
      'It holds, since the same current makes the same heat': 'The temperature also depends on the thermal resistance to the air, which has changed.'

  - id: 1320
    stem: >-
      A cooler has water flowing inside thin copper tubes and air blowing across
      them. Which change raises the rate of heat transfer the most?
    answer: 'Adding fins on the air side'
    explain: |
      The water film, the tube wall and the air film are in series, so the largest resistance controls the flow of heat.
      Air has by far the lowest film coefficient, and more surface on that side lowers its resistance, 1 / (hA).
    wrong:
      'Adding fins on the water side': 'The water film already has a small resistance beside that of the air film.'
      'Halving the tube wall thickness': 'A thin copper wall is a tiny part of the total resistance.'
      'Polishing the outside of the tubes': 'Polish adds no surface for convection and lowers the radiation.'

  - id: 1321
    stem: >-
      A vacuum flask has a double glass wall. The gap is evacuated, and the two
      surfaces that face it are silvered. Which heat transfer does each feature
      chiefly reduce?
    answer: 'Vacuum: conduction and convection; silver: radiation'
    explain: |
      Conduction and convection need matter to carry the energy, but radiation crosses empty space.
      A bright metal surface has a very low emissivity, so it both emits and absorbs little.
    wrong:
      'Vacuum: radiation and convection; silver: conduction': 'Radiation needs no medium, and silver is an excellent conductor.'
      'Vacuum: conduction and radiation; silver: convection': 'Radiation crosses a vacuum freely, and a coating does not stop a gas from circulating.'
      'Vacuum: radiation; silver: conduction and convection': 'That reverses the two: radiation is the one mode that a vacuum cannot stop.'

  - id: 1322
    stem: >-
      A hot metal part cools in air. Its Biot number, hL / k, is 0.01. What does
      this show?
    answer: 'Its temperature is nearly uniform inside'
    explain: |
      The Biot number is the resistance to conduction within a body divided by the resistance to convection at its surface.
      Below about 0.1, heat spreads inside far more easily than it leaves, and the body can be treated as one lump.
    wrong:
      'Its core stays much hotter than its surface': 'That is the mark of a large Biot number.'
      'Its surface is nearly at the air temperature': 'Almost all of the temperature drop lies between the surface and the air.'
      'Its boundary layer of air is nearly all laminar': 'That is judged by the Reynolds or Rayleigh number.'
