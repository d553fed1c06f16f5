skill: Solar, wind and other renewables
problems:
  - stem: >-
      A solar module is rated {P} at {G0} and a cell temperature of {T0}. Its
      power is proportional to irradiance, with a temperature coefficient of
      −{k}. What does it deliver at {G}, when the air is at {Ta} and the cells
      run {dT} hotter than the air?
    const: { G0: 1000 W/m², T0: 25 °C }
    cases:
      701: { P: 550 W, k: 0.35 %/°C, G: 850 W/m², Ta: 34 °C, dT: 27 °C }
      702: { P: 450 W, k: 0.38 %/°C, G: 720 W/m², Ta: 33 °C, dT: 22 °C }
      703: { P: 330 W, k: 0.41 %/°C, G: 920 W/m², Ta: 35 °C, dT: 31 °C }
    work:
      d: Ta + dT - T0 | °C
      F: 1 - k * d
      answer: P * G / G0 * F | W | 0dp
    explain: |
      Output follows the irradiance and falls as the cells, not the air, rise above the rating temperature.
      ΔT = {Ta} + {dT} − {T0} = {d}
      Temperature factor = 1 − {k} × {d} = {F}
      P = {P} × ({G}) / ({G0}) × {F} = {answer}
    wrong:
      P * G / G0 * (1 - k * (Ta - T0)): 'That uses the temperature of the air instead of that of the cells.'
      P * G / G0: 'That corrects for irradiance but not for temperature.'
      P * F: 'That corrects for temperature but not for irradiance.'

  - stem: >-
      A solar farm has {Pdc} of modules and an AC rating of {Pac}. The array
      receives an average of {h} of peak sun a day, and the performance ratio,
      covering all losses, is {PR}. What is the farm's capacity factor on its AC
      rating?
    const: { T: 24 h }
    cases:
      704: { Pdc: 65 MW, Pac: 48 MW, h: 5.1 h, PR: 0.81 }
      705: { Pdc: 132 MW, Pac: 100 MW, h: 4.7 h, PR: 0.82 }
      706: { Pdc: 23 MW, Pac: 20 MW, h: 4.9 h, PR: 0.78 }
    work:
      E: Pdc * h * PR | MWh | 5sf
      answer: E / (Pac * T) | % | 1dp
    explain: |
      The modules set the energy. Capacity factor compares it with running at the plant's rating day and night.
      Daily energy = P~dc~ × peak sun hours × performance ratio = {Pdc} × {h} × {PR} = {E}
      Capacity factor = {E} / ({Pac} × {T}) = {answer}
    wrong:
      E / (Pdc * T): 'That is the capacity factor on the DC rating of the modules.'
      Pdc * h / (Pac * T): 'That leaves out the losses covered by the performance ratio.'
      E / (Pac * T / 2): 'That counts just 12 hours of daylight instead of the whole day.'

  - stem: >-
      Under {G}, a solar module with an area of {A} has an open-circuit voltage
      of {V}, a short-circuit current of {I} and a fill factor of {FF}. What is
      its efficiency at the maximum power point?
    const: { G: 1000 W/m² }
    cases:
      707: { A: 2.58 m², V: 49.6 V, I: 13.9 A, FF: 0.79 }
      708: { A: 1.94 m², V: 45.8 V, I: 9.2 A, FF: 0.76 }
      709: { A: 1.64 m², V: 37.4 V, I: 8.7 A, FF: 0.75 }
    work:
      P: FF * V * I | W
      answer: P / (G * A) | % | 1dp
    explain: |
      The fill factor is the ratio of the maximum power to the product of open-circuit voltage and short-circuit current.
      P~max~ = FF × V~oc~I~sc~ = {FF} × {V} × {I} = {P}
      η = P~max~ / (GA) = {P} / ({G} × {A}) = {answer}
    wrong:
      V * I / (G * A): 'That omits the fill factor, but open-circuit voltage and short-circuit current do not occur together.'
      V * I / FF / (G * A): 'That divides by the fill factor instead of multiplying by it.'
      bare(100 * P / G): 'That divides by the sunlight on one square meter instead of on the whole module.'

  - stem: >-
      A wind turbine with a rotor {D} in diameter has a power coefficient of
      {Cp} in a wind of {v}. Its gearbox and generator together are {eta}
      efficient. With an air density of {rho}, what is its electrical output?
    cases:
      710: { D: 82 m, Cp: 0.44, v: 9 m/s, eta: 93%, rho: 1.18 kg/m³ }
      711: { D: 112 m, Cp: 0.46, v: 8 m/s, eta: 94%, rho: 1.16 kg/m³ }
      712: { D: 52 m, Cp: 0.42, v: 10.5 m/s, eta: 91%, rho: 1.17 kg/m³ }
    work:
      A: pi * D^2 / 4 | m² | 6sf
      W: rho * A * v^3 / 2 | W | 6sf
      Pw: W | kW | 6sf
      answer: Pw * Cp * eta | kW | 0dp
    explain: |
      The rotor captures the fraction C~p~ of the kinetic power that passes through its swept area.
      A = πD² / 4 = π × {D}² / 4 = {A}
      P~wind~ = ρAv³ / 2 = {rho} × {A} × {v}³ / 2 = {W} = {Pw}
      P = P~wind~C~p~η = {Pw} × {Cp} × {eta} = {answer}
    wrong:
      rho * A * v^3 * Cp * eta: 'That drops the factor of one-half from the kinetic energy.'
      Pw * Cp: 'That is the rotor power, before the gearbox and generator.'
      Pw * 16 / 27 * eta: 'That uses the Betz limit instead of the actual power coefficient.'

  - stem: >-
      A mast measures a wind power density of {p1} at a height of {h1}. Wind
      speed at the site follows the power law of height with an exponent of
      {a}. With air density unchanged, what is the power density at a hub height
      of {h2}?
    cases:
      713: { p1: 240 W/m², h1: 30 m, h2: 80 m, a: 0.16 }
      714: { p1: 185 W/m², h1: 40 m, h2: 110 m, a: 0.20 }
      715: { p1: 310 W/m², h1: 25 m, h2: 90 m, a: 0.14 }
    work:
      r: (h2 / h1)^a | 6sf
      answer: p1 * r^3 | W/m² | 0dp
    explain: |
      The power law gives the ratio of the wind speeds, and power density varies as the cube of speed.
      v~2~ / v~1~ = (h~2~ / h~1~)^α^ = ({h2} / {h1})^{a}^ = {r}
      p~2~ = p~1~(v~2~ / v~1~)³ = {p1} × {r}³ = {answer}
    wrong:
      p1 * r: 'That scales the power in direct proportion to the wind speed.'
      p1 * r^2: 'That scales the power with the square of the speed instead of the cube.'
      p1 * h2 / h1: 'That scales the power in direct proportion to the height.'

  - stem: >-
      A tidal basin of {A} with vertical sides fills at high tide. Once every
      {T}, it empties through turbines to the low-tide level, {R} lower. Seawater
      weighs {w}, and the plant converts {eta} of the stored energy. What is its
      average output?
    const: { w: 10.05 kN/m³, T: 12.4 h, Td: 24 h }
    cases:
      716: { A: 22 km², R: 8 m, eta: 35% }
      717: { A: 38 km², R: 5.6 m, eta: 30% }
      718: { A: 14 km², R: 6.5 m, eta: 32% }
    work:
      Am: A | m²
      Ts: T | s
      E: w * Am * R^2 / 2 | kJ | 5sf
      P: eta * E / Ts | kW | 5sf
      answer: P | MW | 1dp
    explain: |
      The trapped water weighs γAR, and its center of gravity falls through half the tidal range.
      A = {A} = {Am}, and T = {T} = {Ts}
      E = γAR² / 2 = {w} × {Am} × {R}² / 2 = {E}
      P = ηE / T = {eta} × {E} / {Ts} = {P} = {answer}
    wrong:
      eta * w * A * R^2 / T: 'That drops all the water through the full range, but the head falls as the basin empties.'
      eta * E / Td: 'That counts one emptying in 24 hours.'
      E / T: 'That converts all of the stored energy.'

  - id: 719
    stem: >-
      In a long string of sunlit solar modules, all the cells are in series, and
      each group of 20 has a bypass diode. Leaves completely shade one cell.
      What happens to the string's current and voltage at its maximum power
      point?
    answer: 'Current is about the same; voltage falls by that of one group'
    explain: |
      A shaded cell cannot pass the current of the others, which would drive it into reverse bias and overheat it.
      The diode conducts as soon as the group's voltage reverses, and carries the current around all 20 cells. The string loses that group's voltage.
    wrong:
      'Current is about the same; voltage falls by that of one cell': 'The diode spans the whole group, so the 19 sunlit cells in it are bypassed too.'
      'Current falls almost to zero; voltage is about the same': 'The shaded cell does not set the current, because the diode gives a path around it.'
      'Current falls by the share of one group; voltage is about the same': 'That would hold for groups in parallel. Groups in series add voltage, not current.'

  - id: 720
    stem: >-
      A modern wind turbine reaches its rated power at 12 m/s and cuts out at 25
      m/s. What does it normally do in a steady wind of 18 m/s?
    answer: 'It pitches its blades to hold rated power'
    explain: |
      Above rated wind speed, the wind offers more power than the generator and drivetrain can take.
      Turning the blades toward feather lowers the power coefficient, so the output stays flat up to cut-out.
    wrong:
      'It speeds up to hold its best tip-speed ratio': 'It tracks that ratio below rated wind; doing so here would overload it.'
      'It drags its shaft brake to hold rated speed': 'The brake is for parking and emergencies, and would soon burn out.'
      'It sends its surplus power to a resistor bank': 'The surplus is left in the wind; capturing it would overload the drivetrain.'

  - id: 721
    stem: >-
      A house has a rooftop solar array with an ordinary grid-tied inverter and
      no battery. The utility feeder trips at noon on a clear day. What is the
      inverter designed to do?
    answer: 'Stop its output until the grid is back and steady'
    explain: |
      Anti-islanding protection shuts the inverter down when the utility supply is lost.
      A live island would endanger line workers and could be reclosed onto the grid out of step.
    wrong:
      'Supply the house alone at a reduced voltage': 'Backup supply needs a grid-forming inverter and a means of isolating the house.'
      'Export full power to hold up the feeder voltage': 'That would backfeed a line that is meant to be dead.'
      'Supply reactive power until the feeder recloses': 'It must stop energizing the line altogether.'

  - id: 722
    stem: >-
      An ocean thermal plant works between tropical surface water and water
      pumped from a depth of 1000 m. Why is its thermal efficiency as low as
      about 3%?
    answer: 'Its source and sink differ by just some 20 °C'
    explain: |
      No heat engine can beat the Carnot efficiency, which is the temperature difference over the absolute source temperature.
      Water at about 300 K and 278 K allows some 7%, and the heat exchangers use up part of that difference.
    wrong:
      'Its pumps must work against a head of 1000 m': 'The sea supports the water in the pipe; the pumps overcome just friction and a small density difference.'
      'Its seawater holds little heat per kilogram': 'Seawater has a high specific heat, and that affects the flow needed, not the efficiency.'
      'Its warm source cools off sharply every night': 'The tropical sea surface stays at nearly the same temperature day and night.'
