skill: Temperature and heat
problems:
  - stem: >-
      An aluminum bus tube {L} long is clamped at one end. At {T0}, its free end
      is {gap} from a stop. Its coefficient of linear expansion is {al} per °C.
      At what temperature does it touch the stop?
    const: { al: 23e-6 }
    cases:
      1401: { L: 9 m, T0: 22 °C, gap: 12 mm }
      1402: { L: 6 m, T0: 24 °C, gap: 7 mm }
      1403: { L: 12 m, T0: 32 °C, gap: 14.5 mm }
    work:
      dL: gap | m
      dT: bare(dL / (al * L)) | °C | 6sf
      answer: T0 + dT | °C
    explain: |
      The tube grows by ΔL = αLΔT, and it touches when that growth equals the gap.
      ΔL = {gap} = {dL}
      ΔT = ΔL / (αL) = {dL} / ({al} × {L}) = {dT}
      T = T~0~ + ΔT = {T0} + {dT} = {answer}
    wrong:
      dT: 'That is the temperature rise, not the final temperature.'
      T0 + dT / 3: 'That uses the coefficient of volume expansion, 3α, for a length.'
      T0 + dT / 2: 'That uses the coefficient of area expansion, 2α, for a length.'

  - stem: >-
      A steel tank is filled to the brim with {V} of oil at {T1}. The oil's
      coefficient of volume expansion is {be} per °C, and the steel's
      coefficient of linear expansion is {al} per °C. How much oil overflows
      when both reach {T2}?
    const: { al: 1.2e-5 }
    cases:
      1404: { V: 850 L, T1: 25 °C, T2: 78 °C, be: 7.2e-4 }
      1405: { V: 2400 L, T1: 30 °C, T2: 85 °C, be: 7.5e-4 }
      1406: { V: 320 L, T1: 22 °C, T2: 65 °C, be: 7.0e-4 }
    work:
      dT: T2 - T1 | °C
      net: be - 3 * al
      answer: bare(V * net * dT) | L
    explain: |
      The tank's capacity grows too, with a volume coefficient of 3α, so only the difference spills.
      ΔT = T~2~ − T~1~ = {T2} − {T1} = {dT}
      β − 3α = {be} − 3 × {al} = {net} per °C
      ΔV = V(β − 3α)ΔT = {V} × {net} × {dT} = {answer}
    wrong:
      bare(V * be * dT): 'That is the whole expansion of the oil, with no allowance for the tank.'
      bare(V * (be - al) * dT): 'That uses the linear coefficient of steel for the volume of the tank.'
      bare(V * net * T2): 'That uses the final temperature instead of the temperature rise.'

  - stem: >-
      A {m} metal sample at {Tm} is dropped into {mw} of water in a calorimeter
      cup, both at {Tw}. All settle at {Tf}. The cup's heat capacity is {C}, and
      water's specific heat is {cw}. With no heat lost, what is the metal's
      specific heat?
    const: { cw: 4186 J/(kg·°C) }
    cases:
      1407: { m: 0.5 kg, Tm: 98 °C, mw: 0.3 kg, Tw: 24 °C, Tf: 33 °C, C: 130 J/°C }
      1408: { m: 0.25 kg, Tm: 95 °C, mw: 0.4 kg, Tw: 22 °C, Tf: 30 °C, C: 160 J/°C }
      1409: { m: 0.35 kg, Tm: 100 °C, mw: 0.2 kg, Tw: 25 °C, Tf: 36 °C, C: 90 J/°C }
    work:
      Q: (mw * cw + C) * (Tf - Tw) | J | 6sf
      answer: Q / (m * (Tm - Tf)) | J/(kg·°C)
    explain: |
      The heat that the metal gives up equals the heat gained by the water and the cup.
      Q = (m~w~c~w~ + C)(T~f~ − T~w~) = ({mw} × {cw} + {C}) × ({Tf} − {Tw}) = {Q}
      c = Q / (m(T~m~ − T~f~)) = {Q} / ({m} × ({Tm} − {Tf})) = {answer}
    wrong:
      mw * cw * (Tf - Tw) / (m * (Tm - Tf)): 'That leaves out the heat taken by the cup.'
      Q / (m * (Tm - Tw)): 'That cools the metal to {Tw}, but it stops at {Tf}.'
      Q / (m * Tm): 'That uses the starting temperature of the metal instead of its drop in temperature.'

  - stem: >-
      In an insulated jug, {mi} of ice at −{Ti} is added to {mw} of water at
      {Tw}. Specific heats are {ci} for ice and {cw} for water, and the heat of
      fusion is {Lf}. What is the final temperature?
    const: { ci: 2.1 kJ/(kg·°C), cw: 4.186 kJ/(kg·°C), Lf: 334 kJ/kg }
    cases:
      1410: { mi: 0.25 kg, Ti: 12 °C, mw: 1.5 kg, Tw: 32 °C }
      1411: { mi: 0.6 kg, Ti: 18 °C, mw: 2.8 kg, Tw: 30 °C }
      1412: { mi: 0.3 kg, Ti: 15 °C, mw: 1.1 kg, Tw: 45 °C }
    work:
      Q1: mw * cw * Tw | kJ | 6sf
      Q2: mi * (ci * Ti + Lf) | kJ | 6sf
      answer: (Q1 - Q2) / ((mw + mi) * cw) | °C
    explain: |
      Find the heat that the water can give in cooling to 0 °C. What is left after warming and melting the ice warms all the liquid.
      Q~1~ = m~w~c~w~T~w~ = {mw} × {cw} × {Tw} = {Q1}
      Q~2~ = m~i~(c~i~ΔT + L) = {mi} × ({ci} × {Ti} + {Lf}) = {Q2}
      T = (Q~1~ − Q~2~) / ((m~w~ + m~i~)c~w~) = ({Q1} − {Q2}) / (({mw} + {mi}) × {cw}) = {answer}
    wrong:
      (Q1 - Q2) / (mw * cw): 'That forgets that the melted ice must also be warmed from 0 °C.'
      (Q1 - mi * Lf) / ((mw + mi) * cw): 'That starts the ice at 0 °C, leaving out the heat that warms it to its melting point.'
      (Q1 - mi * ci * Ti) / ((mw + mi) * cw): 'That leaves out the heat of fusion.'

  - stem: >-
      Steam at 100 °C is bubbled into {mw} of water at {T1} and condenses in it.
      Water's specific heat is {cw}, and its heat of vaporization is {Lv}. With
      no heat lost, what mass of steam brings the water to {T2}?
    const: { cw: 4.186 kJ/(kg·°C), Lv: 2257 kJ/kg, Tb: 100 °C }
    cases:
      1413: { mw: 40 kg, T1: 26 °C, T2: 60 °C }
      1414: { mw: 150 kg, T1: 28 °C, T2: 55 °C }
      1415: { mw: 65 kg, T1: 22 °C, T2: 70 °C }
    work:
      Q: mw * cw * (T2 - T1) | kJ | 6sf
      q: Lv + cw * (Tb - T2) | kJ/kg | 6sf
      answer: Q / q | kg
    explain: |
      Each kilogram of steam gives up its latent heat, then more heat as the condensate cools to the final temperature.
      Q = m~w~c(T~2~ − T~1~) = {mw} × {cw} × ({T2} − {T1}) = {Q}
      q = L + c(100 °C − T~2~) = {Lv} + {cw} × ({Tb} − {T2}) = {q}
      m = Q / q = {Q} / ({q}) = {answer}
    wrong:
      Q / Lv: 'That leaves out the heat given up as the condensate cools.'
      Q / (Lv + cw * (Tb - T1)): 'That cools the condensate to {T1}, but it stops at {T2}.'
      mw * cw * T2 / q: 'That heats the water from 0 °C instead of from {T1}.'

  - stem: >-
      A {M} vehicle brakes from {v1} to {v2} on a level road. Its four brake
      disks, each of {m}, share all the lost kinetic energy equally. Their
      specific heat is {c}. By how much does their temperature rise?
    const: { c: 460 J/(kg·°C) }
    cases:
      1416: { M: 1400 kg, v1: 28 m/s, v2: 10 m/s, m: 6 kg }
      1417: { M: 2200 kg, v1: 25 m/s, v2: 12 m/s, m: 8.5 kg }
      1418: { M: 1050 kg, v1: 22 m/s, v2: 6 m/s, m: 4.5 kg }
    work:
      Q: M * (v1^2 - v2^2) / 2 | J
      answer: Q / (4 * m * c) | °C
    explain: |
      Friction turns the lost kinetic energy into heat in the disks.
      Q = ½M(v~1~² − v~2~²) = ½ × {M} × ({v1}² − {v2}²) = {Q}
      ΔT = Q / (4mc) = {Q} / (4 × {m} × {c}) = {answer}
    wrong:
      M * (v1 - v2)^2 / (8 * m * c): 'That squares the change in speed instead of subtracting the squares.'
      Q / (m * c): 'That puts all the heat into one disk.'
      M * v1^2 / (8 * m * c): 'That brings the vehicle to a full stop.'

  - id: 1419
    stem: >-
      A steel bearing ring is heated evenly before it is fitted to a motor
      shaft. What happens to its bore and to its wall thickness as it warms?
    answer: 'The bore widens and the wall thickens'
    explain: |
      Even heating enlarges every dimension in the same proportion, like a photographic enlargement.
      A hole grows just as a plug of the same metal would, which lets the hot ring slip onto the shaft.
    wrong:
      'The bore narrows and the wall thickens': 'The metal does not swell into the hole; the inner circumference lengthens too.'
      'The bore widens and the wall thins': 'That is what stretching does; heat expands the metal in every direction.'
      'The bore narrows and the wall thins': 'That is what happens when the ring is cooled.'

  - id: 1420
    stem: >-
      A straight thermostat strip is made of brass bonded to steel. Brass has
      the larger coefficient of expansion. Toward which side does the strip curl
      when it is heated, and when it is cooled below its starting temperature?
    answer: 'Steel when heated, brass when cooled'
    explain: |
      The longer layer takes the outside of the curve, so the strip curls toward the shorter one.
      Brass changes length more in both directions: it is the longer layer when hot and the shorter when cold.
    wrong:
      'Brass when heated, steel when cooled': 'The layer that grows more lies on the outside of the curve, not the inside.'
      'Steel when heated, steel when cooled': 'Brass also contracts more, so cooling reverses the curl.'
      'Brass when heated, brass when cooled': 'Heating makes the brass the longer layer, which bends the strip away from it.'

  - id: 1421
    stem: >-
      The temperature of a motor winding rises by 45 °C during a load test. What
      is this rise in kelvins and in degrees Fahrenheit?
    answer: '45 K and 81 °F'
    explain: |
      The offsets 273 and 32 cancel when one temperature is subtracted from another.
      A kelvin is the same size as a Celsius degree, and each equals 1.8 Fahrenheit degrees.
    wrong:
      '45 K and 113 °F': 'That adds 32, which belongs to a temperature reading, not to a difference.'
      '318 K and 81 °F': 'That adds 273, which belongs to a temperature reading, not to a difference.'
      '318 K and 113 °F': 'That converts a temperature of 45 °C, not a rise of 45 °C.'

  - id: 1422
    stem: >-
      A pure solid absorbs heat at a steady rate until it has all boiled away. On
      the graph shown, AB is steeper than CD, and DE is longer than BC. Which
      phase has the larger specific heat, and which change has the larger latent
      heat?
    figure: heating-curve
    answer: 'The liquid phase; boiling'
    explain: |
      At a steady heat input, time measures heat. The liquid, CD, warms more slowly, so it needs more heat for each degree.
      The level parts are changes of phase, and boiling, DE, takes more heat than melting, BC.
    wrong:
      'The solid phase; boiling': 'A steeper line means less heat for each degree, so a smaller specific heat.'
      'The liquid phase; melting': 'Melting is the first level part, BC, which takes less time and so less heat.'
      'The solid phase; melting': 'The solid warms faster and melts in less time, so both of these values are the smaller ones.'
