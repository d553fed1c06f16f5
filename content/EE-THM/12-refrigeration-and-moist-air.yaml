skill: Refrigeration and moist air
problems:
  - stem: >-
      The plant shown carries a load of {TR} tons of refrigeration, at {ton} per
      ton. The enthalpies of the refrigerant are h~1~ = {h1}, h~2~ = {h2} and
      h~3~ = {h3}. What power does the adiabatic compressor put into the
      refrigerant?
    figure: refrigeration-loop
    const: { ton: 3.517 kW }
    cases:
      1201: { TR: 15, h1: 393 kJ/kg, h2: 427 kJ/kg, h3: 256 kJ/kg }
      1202: { TR: 40, h1: 399 kJ/kg, h2: 428 kJ/kg, h3: 264 kJ/kg }
      1203: { TR: 8, h1: 387 kJ/kg, h2: 427 kJ/kg, h3: 249 kJ/kg }
    work:
      Q: TR * ton | kW | 5sf
      m: Q / (h1 - h3) | kg/s | 5sf
      answer: m * (h2 - h1) | kW
    explain: |
      The evaporator load sets the refrigerant flow, and throttling in the valve makes h~4~ equal to h~3~.
      Q~L~ = {TR} × {ton} = {Q}
      ṁ = Q~L~ / (h~1~ − h~4~) = {Q} / ({h1} − {h3}) = {m}
      P = ṁ(h~2~ − h~1~) = {m} × ({h2} − {h1}) = {answer}
    wrong:
      Q / (h2 - h3) * (h2 - h1): 'That finds the flow from the enthalpy change in the condenser instead of the evaporator.'
      m * (h2 - h3): 'That is the heat rejected in the condenser.'
      bare(TR * (h2 - h1) / (h1 - h3)): 'That uses the load in tons as if it were in kilowatts.'

  - stem: >-
      A chiller cools {m} of water from {t1} to {t2} with a coefficient of
      performance of {cop}. The specific heat of water is {c}. If all the
      compressor work goes into the refrigerant, at what rate does the condenser
      reject heat?
    const: { c: 4.19 kJ/(kg·K) }
    cases:
      1204: { m: 14 kg/s, t1: 12 °C, t2: 7 °C, cop: 4.2 }
      1205: { m: 6.5 kg/s, t1: 13 °C, t2: 7 °C, cop: 3.1 }
      1206: { m: 22 kg/s, t1: 14 °C, t2: 6 °C, cop: 5.4 }
    work:
      Q: m * c * (t1 - t2) | kW | 5sf
      P: Q / cop | kW | 5sf
      answer: Q + P | kW
    explain: |
      The condenser must reject both the heat taken from the water and the work of the compressor.
      Q~L~ = ṁcΔT = {m} × {c} × ({t1} − {t2}) = {Q}
      P = Q~L~ / COP = {Q} / {cop} = {P}
      Q~H~ = Q~L~ + P = {Q} + {P} = {answer}
    wrong:
      Q: 'That is the cooling load alone, without the work of the compressor.'
      Q - P: 'That subtracts the compressor work, but this work enters the refrigerant.'
      P: 'That is the power of the compressor.'

  - stem: >-
      A plant turns {m} of water at {t1} into ice at −{t2} every 24 hours. The
      specific heats are {cw} for water and {ci} for ice, and the heat of fusion
      is {L}. At {ton} per ton of refrigeration (TR), what is this load?
    const: { cw: 4.19 kJ/(kg·K), ci: 2.1 kJ/(kg·K), L: 335 kJ/kg, ton: 3.517 kW, ts: 86400 s }
    choice: '{answer} TR'
    cases:
      1207: { m: 12000 kg, t1: 28 °C, t2: 8 °C }
      1208: { m: 5000 kg, t1: 30 °C, t2: 12 °C }
      1209: { m: 30000 kg, t1: 25 °C, t2: 10 °C }
    work:
      q: cw * t1 + L + ci * t2 | kJ/kg | 5sf
      Q: m * q / ts | kW | 5sf
      answer: Q / ton
    explain: |
      The plant must cool the water to 0 °C, freeze it, and then cool the ice, all in 24 hours, or {ts}.
      q = c~w~ΔT~w~ + L + c~i~ΔT~i~ = {cw} × {t1} + {L} + {ci} × {t2} = {q}
      Q = mq / t = {m} × {q} / {ts} = {Q}
      Load = {Q} / {ton} = {answer} TR
    wrong:
      m * L / (ts * ton): 'That counts the freezing alone, without the cooling of the water and the ice.'
      m * (cw * t1 + L) / (ts * ton): 'That stops with ice at 0 °C.'
      m * (cw * (t1 + t2) + L) / (ts * ton): 'That uses the specific heat of water for the ice too.'

  - stem: >-
      A hotel's heat pump warms {m} of water a day from {t1} to {t2}, with a
      heating coefficient of performance of {cop}. The specific heat of water is
      {c}. How much electrical energy does it use in a day?
    const: { c: 4.19 kJ/(kg·K) }
    cases:
      1210: { m: 2500 kg, t1: 26 °C, t2: 55 °C, cop: 3.6 }
      1211: { m: 800 kg, t1: 28 °C, t2: 60 °C, cop: 3.2 }
      1212: { m: 4200 kg, t1: 25 °C, t2: 50 °C, cop: 4.1 }
    work:
      Q: m * c * (t2 - t1) | kJ
      Qh: Q | kWh | 6sf
      answer: Qh / cop | kWh
    explain: |
      The heating COP is the heat delivered per unit of work; the rest of that heat comes from the outside air.
      Q~H~ = mcΔT = {m} × {c} × ({t2} − {t1}) = {Q}
      Q~H~ = {Q} / (3600 kJ/kWh) = {Qh}
      W = Q~H~ / COP = {Qh} / {cop} = {answer}
    wrong:
      Qh: 'That is the heat delivered, which is what a resistance heater would use.'
      Qh / (cop - 1): 'That divides by the cooling COP, which is smaller by 1.'
      Qh - Qh / cop: 'That is the heat drawn from the surroundings.'

  - stem: >-
      Air at {t} and {p} has a relative humidity of {rh}. The saturation
      pressure of water at this temperature is {ps}. What is the humidity ratio,
      in grams of vapor per kilogram of dry air? The molar mass of water is
      0.622 times that of dry air.
    const: { p: 101.3 kPa }
    cases:
      1213: { t: 32 °C, rh: 70%, ps: 4.760 kPa }
      1214: { t: 28 °C, rh: 82%, ps: 3.783 kPa }
      1215: { t: 35 °C, rh: 65%, ps: 5.629 kPa }
    work:
      pv: rh * ps | kPa | 6sf
      w: 0.622 * pv / (p - pv) | kg/kg
      answer: w | g/kg
    explain: |
      The masses of vapor and dry air are in the ratio of their partial pressures times 0.622, the ratio of their molar masses.
      p~v~ = RH × p~sat~ = {rh} × {ps} = {pv}
      ω = 0.622p~v~ / (p − p~v~) = 0.622 × {pv} / ({p} − {pv}) = {w} = {answer}
    wrong:
      0.622 * ps / (p - ps): 'That is the humidity ratio of saturated air at {t}.'
      pv / (p - pv): 'That leaves out 0.622, so it is a ratio of moles, not of masses.'
      0.622 * pv / p: 'That divides by the total pressure instead of the partial pressure of the dry air.'

  - id: 1216
    stem: >-
      The plant shown follows the ideal vapor-compression cycle. What is the
      state of the refrigerant at point 4?
    figure: refrigeration-loop
    answer: 'A low-pressure wet mixture'
    explain: |
      Saturated liquid from the condenser is throttled to the evaporator pressure at constant enthalpy.
      Part of it flashes to vapor, and the latent heat for this cools the rest to the evaporator temperature.
    wrong:
      'A low-pressure saturated liquid': 'The liquid has too much enthalpy to stay wholly liquid at the lower pressure.'
      'A high-pressure wet mixture': 'That is found inside the condenser; the valve drops the pressure.'
      'A high-pressure saturated liquid': 'That is the state at point 3, before the valve.'

  - id: 1217
    stem: >-
      In a vapor-compression cycle, the liquid leaving the condenser is cooled
      further by cold water. Both pressures and the compressor inlet state stay
      the same. Per kilogram of refrigerant, what happens to the cooling effect
      and the compressor work?
    answer: 'More cooling for the same work'
    explain: |
      Subcooled liquid reaches the valve with less enthalpy, so less of it flashes to vapor and each kilogram can absorb more heat in the evaporator.
      The compressor still works between the same two states, so the coefficient of performance rises.
    wrong:
      'More cooling for less work': 'The work per kilogram is set by the inlet state and the pressures, which are unchanged.'
      'The same cooling for less work': 'A fixed load needs less flow and less power, but the work per kilogram does not change.'
      'The same cooling for the same work': 'The valve keeps enthalpy constant, so the refrigerant enters the evaporator with less enthalpy and absorbs more heat.'

  - id: 1218
    stem: >-
      A space heater warms the air in an idle switchgear cubicle by 8 °C at
      constant pressure. No moisture is added or removed. What happens to the
      relative humidity and the dew point of the air?
    answer: 'Relative humidity falls; dew point holds'
    explain: |
      The dew point depends only on the vapor pressure, which heating leaves unchanged.
      The saturation pressure rises with temperature, so the air is farther from saturation and condensation is less likely.
    wrong:
      'Relative humidity falls; dew point rises': 'The dew point rises only if the vapor pressure does, and no moisture was added.'
      'Relative humidity holds; dew point rises': 'It is the humidity ratio that holds; the same relative humidity would need added moisture.'
      'Relative humidity holds; dew point holds': 'Relative humidity compares the vapor pressure with a saturation pressure that has risen.'

  - id: 1219
    stem: >-
      An absorption chiller is driven by waste heat and uses very little
      electricity. Which parts take the place of the compressor of an ordinary
      chiller?
    answer: 'An absorber, a pump and a heated generator'
    explain: |
      The low-pressure vapor dissolves in a liquid, which takes little work to pump to the high pressure.
      Heat then boils the refrigerant out of the solution and sends it to the condenser.
    wrong:
      'An absorber, a throttle and a cooled condenser': 'A throttle lowers pressure, and the condenser keeps the same job as in an ordinary chiller.'
      'A steam nozzle, a mixing tube and a diffuser': 'Those make up the ejector of a steam-jet system.'
      'A blower, an expander and a rotary regenerator': 'Moving and expanding a gas belongs to the air-cycle refrigerator, which needs much shaft work.'

  - id: 1220
    stem: >-
      Unsaturated air passes through an insulated evaporative cooler whose water
      is recirculated. Which property of the air stays nearly constant?
    answer: 'Wet-bulb temperature'
    explain: |
      The heat that evaporates the water comes from the air itself, so sensible heat is traded for latent heat.
      The air cools toward its wet-bulb temperature, which is why such coolers do little in humid weather.
    wrong:
      'Dry-bulb temperature': 'It falls, as the air gives up heat to evaporate the water.'
      'Dew-point temperature': 'It rises, since the air takes up moisture.'
      'Partial pressure of vapor': 'It rises with the added moisture; it is the total pressure that holds.'
