skill: First law for open systems
problems:
  - stem: >-
      Steam enters an insulated, horizontal nozzle at {v1} with an enthalpy of
      {h1}, and leaves with an enthalpy of {h2}. What is its exit velocity?
    cases:
      501: { v1: 130 m/s, h1: 3052 kJ/kg, h2: 2946 kJ/kg }
      502: { v1: 110 m/s, h1: 3248 kJ/kg, h2: 3175 kJ/kg }
      503: { v1: 150 m/s, h1: 2943 kJ/kg, h2: 2798 kJ/kg }
    work:
      dh: h1 - h2 | kJ/kg
      dJ: dh | J/kg
      answer: sqrt(v1^2 + 2 * dJ) | m/s
    explain: |
      A nozzle turns enthalpy into kinetic energy, and 1 J/kg is 1 m²/s².
      Δh = h~1~ − h~2~ = {h1} − {h2} = {dh} = {dJ}
      v~2~ = √(v~1~² + 2Δh) = √({v1}² + 2 × {dJ}) = {answer}
    wrong:
      sqrt(2 * dJ): 'That neglects the kinetic energy that the steam has at the inlet.'
      bare(sqrt(v1^2 + 2 * dh)): 'That leaves the enthalpy drop in kJ/kg instead of J/kg.'
      sqrt(v1^2 + dJ): 'That takes the kinetic energy per kilogram as v² instead of v²/2.'

  - stem: >-
      A turbine takes {m} of steam at an enthalpy of {h1} and negligible
      velocity. The steam leaves at {h2} and {v}, and the casing loses {Q} of
      heat. What power does the turbine deliver?
    cases:
      504: { m: 2.4 kg/s, h1: 3138 kJ/kg, h2: 2690 kJ/kg, v: 180 m/s, Q: 27 kW }
      505: { m: 1.6 kg/s, h1: 3024 kJ/kg, h2: 2655 kJ/kg, v: 140 m/s, Q: 22 kW }
      506: { m: 4.2 kg/s, h1: 3232 kJ/kg, h2: 2560 kJ/kg, v: 220 m/s, Q: 65 kW }
    work:
      dh: h1 - h2 | kJ/kg
      kJ: v^2 / 2 | J/kg
      ke: kJ | kJ/kg
      answer: m * (dh - ke) - Q | kW | 4sf
    explain: |
      The drop in enthalpy supplies the shaft work, the kinetic energy of the exhaust and the heat loss.
      Δh = h~1~ − h~2~ = {h1} − {h2} = {dh}
      ke = v² / 2 = {v}² / 2 = {kJ} = {ke}
      P = ṁ(Δh − ke) − Q~loss~ = {m} × ({dh} − {ke}) − {Q} = {answer}
    wrong:
      m * (dh - ke) + Q: 'That adds the heat loss to the output instead of subtracting it.'
      m * dh - Q: 'That neglects the kinetic energy carried off by the exhaust.'
      m * (dh + ke) - Q: 'That counts the kinetic energy of the exhaust as a gain.'

  - stem: >-
      Steam enters an insulated desuperheater at {m} with an enthalpy of {h1}.
      Water with an enthalpy of {hw} is sprayed into it, and the mixed stream
      leaves at {h3}. What flow of spray water is needed?
    cases:
      507: { m: 12 kg/s, h1: 3248 kJ/kg, hw: 505 kJ/kg, h3: 3024 kJ/kg }
      508: { m: 45 kg/s, h1: 3446 kJ/kg, hw: 640 kJ/kg, h3: 3331 kJ/kg }
      509: { m: 7.5 kg/s, h1: 3052 kJ/kg, hw: 420 kJ/kg, h3: 2828 kJ/kg }
    work:
      ds: h1 - h3 | kJ/kg
      dw: h3 - hw | kJ/kg
      answer: m * ds / dw | kg/s
    explain: |
      Both streams end at the outlet enthalpy, and the energy that the steam gives up is what the water gains.
      Δh~s~ = h~steam~ − h~out~ = {h1} − {h3} = {ds}
      Δh~w~ = h~out~ − h~water~ = {h3} − {hw} = {dw}
      ṁ~w~ = ṁ~s~Δh~s~ / Δh~w~ = {m} × {ds} / ({dw}) = {answer}
    wrong:
      m * ds / (h1 - hw): 'That takes {m} as the flow leaving, but it is the steam entering.'
      m * ds / h3: 'That ignores the enthalpy that the water brings in.'
      m * ds / hw: 'That divides by the enthalpy of the water instead of by its gain in enthalpy.'

  - stem: >-
      Ventilating air must carry {P} of losses out of a transformer room. It
      enters at {t1} with a density of {rho} and leaves at {t2}. With
      c~p~ = {cp}, what volume flow must enter?
    const: { cp: 1.005 kJ/(kg·K) }
    cases:
      510: { P: 18 kW, t1: 32 °C, t2: 44 °C, rho: 1.16 kg/m³ }
      511: { P: 27 kW, t1: 30 °C, t2: 41 °C, rho: 1.17 kg/m³ }
      512: { P: 7.8 kW, t1: 34 °C, t2: 43 °C, rho: 1.15 kg/m³ }
    work:
      dT: t2 - t1 | K
      m: P / (cp * dT) | kg/s | 5sf
      answer: m / rho | m³/s
    explain: |
      In steady flow the heat picked up equals the mass flow times the rise in enthalpy, c~p~ΔT.
      ΔT = {t2} − {t1} = {dT}
      ṁ = P / (c~p~ΔT) = {P} / ({cp} × {dT}) = {m}
      Volume flow = ṁ / ρ = {m} / ({rho}) = {answer}
    wrong:
      bare(m): 'That is the mass flow in kg/s, not yet divided by the density.'
      bare(m * rho): 'That multiplies the mass flow by the density instead of dividing.'
      P / (cp * t2 * rho): 'That uses the outlet temperature in place of the temperature rise.'

  - stem: >-
      A pipe must carry {m} of steam with a specific volume of {v} at a mean
      velocity of {c}. What inside diameter does it need?
    cases:
      513: { m: 3.5 kg/s, v: 0.240 m³/kg, c: 30 m/s }
      514: { m: 1.8 kg/s, v: 0.462 m³/kg, c: 25 m/s }
      515: { m: 6.5 kg/s, v: 0.316 m³/kg, c: 35 m/s }
    work:
      q: m * v | m³/s | 5sf
      A: q / c | m² | 5sf
      d: sqrt(4 * A / pi) | m
      answer: d | mm
    explain: |
      By continuity, the volume flow ṁv equals the flow area times the velocity.
      Volume flow = ṁv = {m} × {v} = {q}
      A = volume flow / velocity = {q} / ({c}) = {A}
      d = √(4A / π) = √(4 × {A} / π) = {d} = {answer}
    wrong:
      sqrt(A / pi): 'That is the radius of the pipe.'
      bare(1000 * sqrt(4 * m / (v * c * pi))): 'That divides the mass flow by the specific volume, as if it were a density.'
      sqrt(A): 'That takes the area as d², without the factor π/4.'

  - id: 516
    stem: >-
      An ideal gas flows steadily through an insulated, partly open valve and
      loses half of its pressure. The change in kinetic energy is negligible.
      What happens to its temperature and its entropy?
    answer: 'Temperature is unchanged; entropy rises'
    explain: |
      Throttling involves no heat and no shaft work, so the enthalpy, and with it the temperature of an ideal gas, is unchanged.
      The pressure is lost to friction, which is irreversible: Δs = R ln(p~1~ / p~2~).
    wrong:
      'Temperature falls; entropy is constant': 'That is expansion in an ideal turbine, where the gas gives up enthalpy as work.'
      'Temperature falls; entropy rises': 'Many real fluids cool in a valve, but an ideal gas at constant enthalpy does not.'
      'Temperature is unchanged; entropy is constant': 'An adiabatic process keeps its entropy only if it is reversible, and throttling is not.'

  - id: 517
    stem: >-
      Subsonic air flows steadily through an insulated diffuser, a duct that
      widens gradually and slows the air. What happens to its static pressure
      and its temperature?
    answer: 'Both of them rise'
    explain: |
      With no heat or work, h + v²/2 is constant, so the kinetic energy lost becomes enthalpy and the air warms.
      The air slows because it moves against a rising pressure; recovering pressure is the purpose of a diffuser.
    wrong:
      'Both of them decrease': 'That is what happens in a nozzle, where the air speeds up.'
      'Pressure rises; temperature falls': 'The kinetic energy lost must appear as enthalpy, so the air cannot cool.'
      'Pressure falls; temperature rises': 'A wider passage does not expand subsonic air; slowing it compresses it.'

  - id: 518
    stem: >-
      Air from a main at constant pressure and 30 °C fills an evacuated,
      insulated, rigid bottle until the flow stops. What is the temperature of
      the air in the bottle at that moment, and why?
    answer: 'Above 30 °C, since flow work becomes internal energy'
    explain: |
      Each kilogram is pushed in by the air behind it, so it brings its enthalpy u + pv, not just u.
      At rest in the bottle all of this is internal energy: c~v~T = c~p~T~main~, so the absolute temperature is k times that of the main.
    wrong:
      'Below 30 °C, since the air expands into a vacuum': 'Expansion cools an ideal gas only when it does work; here work is done on it.'
      'At 30 °C, since the valve merely throttles the air': 'That holds for steady flow, but here the air collects and is compressed by what follows.'
      'Below 30 °C, since the valve lowers its enthalpy': 'A valve supplies no heat or work, so the enthalpy is unchanged across it.'
