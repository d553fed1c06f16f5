skill: Load curves and factors
problems:
  - stem: >-
      A station with {C} of installed capacity follows the daily load curve
      shown, where P~1~ = {P1}, P~2~ = {P2} and P~3~ = {P3}. What is its daily
      load factor?
    figure: daily-load-curve
    const: { t1: 8 h, t2: 12 h, t3: 4 h, T: 24 h }
    cases:
      101: { C: 85 MW, P1: 22 MW, P2: 45 MW, P3: 70 MW }
      102: { C: 140 MW, P1: 48 MW, P2: 95 MW, P3: 125 MW }
      103: { C: 22 MW, P1: 5 MW, P2: 11 MW, P3: 19 MW }
    work:
      E: P1 * t1 + P2 * t2 + P3 * t3 | MWh
      Pav: E / T | MW | 5sf
      answer: Pav / P3 | % | 1dp
    explain: |
      Load factor is average load over peak load, and the area under the curve is the energy.
      P~1~ lasts from hour 0 to 6 and from 22 to 24, or {t1} in all.
      E = ΣPt = {P1} × {t1} + {P2} × {t2} + {P3} × {t3} = {E}
      P~av~ = E / T = {E} / {T} = {Pav}
      Load factor = P~av~ / P~3~ = {Pav} / {P3} = {answer}
    wrong:
      Pav / C: 'That divides by the installed capacity, which gives the capacity factor.'
      (P1 + P2 + P3) / 3 / P3: 'That averages the three levels without weighting them by their hours.'
      P3 / C: 'That is peak load over installed capacity, the utilization factor.'

  - stem: >-
      A feeder serves homes with {C1} of connected load at a demand factor of
      {d1}, and shops with {C2} at a demand factor of {d2}. The diversity factor
      between the two groups is {F}. What is the maximum demand on the feeder?
    cases:
      104: { C1: 1450 kW, d1: 0.45, C2: 820 kW, d2: 0.70, F: 1.30 }
      105: { C1: 2350 kW, d1: 0.42, C2: 1280 kW, d2: 0.65, F: 1.22 }
      106: { C1: 760 kW, d1: 0.48, C2: 430 kW, d2: 0.75, F: 1.35 }
    work:
      S: C1 * d1 + C2 * d2 | kW | 5sf
      answer: S / F | kW | 0dp
    explain: |
      Demand factors give the peak of each group. The peaks come at different times, so their sum is divided by the diversity factor.
      Sum of peaks = {C1} × {d1} + {C2} × {d2} = {S}
      Feeder peak = sum of peaks / diversity factor = {S} / {F} = {answer}
    wrong:
      S * F: 'That multiplies by the diversity factor, but a combined peak cannot exceed the sum of the peaks.'
      S: 'That assumes that both groups peak at the same moment.'
      (C1 + C2) / F: 'That applies diversity to the connected loads and skips the demand factors.'

  - stem: >-
      A station has a peak load of {P}, an annual load factor of {LF} and an
      annual capacity factor of {CF}. How much reserve capacity does it have
      above the peak?
    cases:
      107: { P: 85 MW, LF: 62%, CF: 48% }
      108: { P: 240 MW, LF: 68%, CF: 57% }
      109: { P: 36 MW, LF: 55%, CF: 42% }
    work:
      Pav: P * LF | MW
      C: Pav / CF | MW | 5sf
      answer: C - P | MW | 1dp
    explain: |
      Both factors rest on the same average load: one compares it with the peak, the other with the installed capacity.
      P~av~ = peak × load factor = {P} × {LF} = {Pav}
      Capacity = P~av~ / capacity factor = {Pav} / {CF} = {C}
      Reserve = capacity − peak = {C} − {P} = {answer}
    wrong:
      C - Pav: 'That measures the reserve from the average load instead of the peak.'
      P * (LF - CF): 'That multiplies the peak by the difference of the factors without dividing by the capacity factor.'
      P - Pav: 'That is the gap between the peak and the average load.'

  - stem: >-
      In a year of {T}, a station generates {E}. Its {P1} unit runs for {t1},
      and its {P2} unit for {t2}. What is the plant use factor, based on the
      time for which each unit is actually in service?
    const: { T: 8760 h }
    cases:
      110: { E: 152000 MWh, P1: 20 MW, t1: 7500 h, P2: 12 MW, t2: 2800 h }
      111: { E: 365000 MWh, P1: 50 MW, t1: 7800 h, P2: 30 MW, t2: 3200 h }
      112: { E: 44500 MWh, P1: 6 MW, t1: 7200 h, P2: 4 MW, t2: 2100 h }
    work:
      Em: P1 * t1 + P2 * t2 | MWh
      answer: E / Em | % | 1dp
    explain: |
      The use factor compares the energy generated with what the units could have generated while they ran.
      E~max~ = P~1~t~1~ + P~2~t~2~ = {P1} × {t1} + {P2} × {t2} = {Em}
      Use factor = E / E~max~ = {E} / {Em} = {answer}
    wrong:
      E / ((P1 + P2) * T): 'That counts every hour of the year, which gives the capacity factor.'
      E / ((P1 + P2) * t1): 'That treats both units as running for {t1}.'
      E / ((P1 + P2) * (t1 + t2)): 'That multiplies the total capacity by the sum of the running hours.'

  - stem: >-
      The annual load-duration curve shown falls in a straight line from P~max~
      = {Pm} to P~min~ = {Pn}. Base-load plants carry all demand up to P~b~ =
      {Pb}. How much energy must the peaking plants supply in the year?
    figure: load-duration-curve
    const: { T: 8760 h }
    cases:
      113: { Pm: 480 MW, Pn: 170 MW, Pb: 360 MW }
      114: { Pm: 215 MW, Pn: 80 MW, Pb: 165 MW }
      115: { Pm: 900 MW, Pn: 380 MW, Pb: 740 MW }
    work:
      Pp: Pm - Pb | MW
      t: T * Pp / (Pm - Pn) | h | 6sf
      E: Pp * t / 2 | MWh | 5sf
      answer: E | GWh | 1dp
    explain: |
      Energy is area under the load-duration curve, so the peaking plants supply the triangle above P~b~.
      Height = P~max~ − P~b~ = {Pm} − {Pb} = {Pp}
      Base, by similar triangles = {T} × {Pp} / ({Pm} − {Pn}) = {t}
      E = height × base / 2 = {Pp} × {t} / 2 = {E} = {answer}
    wrong:
      Pp * T / 2: 'That stretches the triangle over the whole year, but the load exceeds {Pb} for just part of it.'
      Pp * t: 'That holds the peaking plants at full output whenever they run.'
      Pp * (T * Pp / Pm) / 2: 'That lets the curve fall to zero instead of to {Pn}.'

  - id: 116
    stem: >-
      A factory moves its water pumping from its afternoon peak to the lightly
      loaded hours after midnight. Its daily energy use and connected load stay
      the same. What happens to its load factor and its demand factor?
    answer: 'Load factor rises; demand factor falls'
    explain: |
      The shift lowers the maximum demand and leaves the average load unchanged.
      Load factor is average over maximum, so it rises. Demand factor is maximum over connected load, so it falls.
    wrong:
      'Load factor rises; demand factor rises': 'Demand factor has the maximum demand on top, and that has dropped.'
      'Load factor falls; demand factor falls': 'The same average load over a smaller peak is a higher load factor.'
      'Load factor falls; demand factor rises': 'That would follow from moving load onto the peak.'

  - id: 117
    stem: >-
      A planner compares transformers that serve 3, 10, 30 and 100 similar
      homes. As the number of homes grows, what happens to the transformer's
      peak demand per home?
    answer: 'It falls quickly, then levels off'
    explain: |
      Homes switch their large appliances on at different moments, so the group peak is less than the sum of the individual peaks.
      The coincidence factor drops steeply over the first few homes and then approaches a steady value.
    wrong:
      'It rises quickly, then levels off': 'The total peak rises, but the share of each home falls.'
      'It falls in inverse proportion to the number': 'The total peak would then be the same for 100 homes as for 3.'
      'It stays equal to the peak of a single home': 'That needs every home to peak at the same moment.'

  - id: 118
    stem: >-
      A plant's meter records demand over 15-minute intervals. Once a day, a
      large motor draws several times its running power for 5 seconds while
      starting. Why does this hardly change the recorded maximum demand?
    answer: 'Demand is the power averaged over the whole interval'
    explain: |
      A demand meter divides the energy of each interval by the length of the interval.
      Five seconds is 1/180 of 15 minutes, so even a large surge adds little to that average.
    wrong:
      'Demand is sampled once, at the end of each interval': 'The meter accumulates energy throughout the interval.'
      'Demand is the lowest power held in each interval': 'The meter records the mean power of the interval, not its minimum.'
      'Demand is capped at the plant’s connected load': 'The meter knows nothing of nameplate ratings; it measures what flows.'
