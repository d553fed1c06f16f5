skill: Second law and Carnot cycle
problems:
  - stem: >-
      A Carnot engine works between a source at {tH} and a sink at {tL}, and
      delivers {P}. At what rate does it reject heat?
    const: { K0: 273 K }
    cases:
      601: { tH: 480 °C, tL: 35 °C, P: 75 kW }
      602: { tH: 260 °C, tL: 40 °C, P: 45 kW }
      603: { tH: 620 °C, tL: 50 °C, P: 160 kW }
    work:
      TH: tH + K0 | K
      TL: tL + K0 | K
      eta: 1 - TL / TH | 6sf
      QH: P / eta | kW | 6sf
      answer: QH - P | kW
    explain: |
      The absolute temperatures fix the efficiency, and the heat that does not become work is rejected.
      T~H~ = {tH} + 273 = {TH} and T~L~ = {tL} + 273 = {TL}
      η = 1 − T~L~ / T~H~ = 1 − {TL} / {TH} = {eta}
      Q~H~ = P / η = {P} / {eta} = {QH}
      Q~L~ = Q~H~ − P = {QH} − {P} = {answer}
    wrong:
      QH: 'That is the heat taken from the source.'
      P * tL / (tH - tL): 'That finds the efficiency from Celsius temperatures.'
      P * (1 - eta): 'That applies the rejected fraction to the output instead of to the heat supplied.'

  - stem: >-
      A Carnot engine with its sink at {tL} is {e1} efficient. With the sink
      unchanged, by how much must the source temperature rise to make it {e2}
      efficient?
    const: { K0: 273 K }
    cases:
      604: { tL: 32 °C, e1: 48%, e2: 62% }
      605: { tL: 40 °C, e1: 53%, e2: 59% }
      606: { tL: 28 °C, e1: 55%, e2: 64% }
    work:
      TL: tL + K0 | K
      Ta: TL / (1 - e1) | K | 6sf
      Tb: TL / (1 - e2) | K | 6sf
      answer: Tb - Ta | K
    explain: |
      Solving η = 1 − T~L~ / T~H~ for the source temperature gives T~H~ = T~L~ / (1 − η).
      T~L~ = {tL} + 273 = {TL}
      T~H1~ = {TL} / (1 − {e1}) = {Ta}
      T~H2~ = {TL} / (1 − {e2}) = {Tb}
      ΔT = T~H2~ − T~H1~ = {Tb} − {Ta} = {answer}
    wrong:
      tL / (1 - e2) - tL / (1 - e1): 'That leaves the sink temperature in degrees Celsius.'
      Ta * (e2 / e1 - 1): 'That takes the efficiency as proportional to the source temperature.'
      Ta * (e2 - e1): 'That is how far the sink would have to be cooled with the source unchanged.'

  - stem: >-
      Two Carnot engines run in series. The first takes heat at {tH}, and the
      heat that it rejects drives the second, which rejects heat at {tL}. At
      what intermediate temperature are their efficiencies equal?
    const: { K0: 273 K }
    cases:
      607: { tH: 720 °C, tL: 35 °C }
      608: { tH: 540 °C, tL: 27 °C }
      609: { tH: 950 °C, tL: 45 °C }
    work:
      TH: tH + K0 | K
      TL: tL + K0 | K
      T: sqrt(TH * TL) | K
      answer: T - K0 | °C
    explain: |
      Equal efficiencies need equal ratios of absolute temperature: T / T~H~ = T~L~ / T.
      T~H~ = {tH} + 273 = {TH} and T~L~ = {tL} + 273 = {TL}
      T = √(T~H~T~L~) = √({TH} × {TL}) = {T}
      t = T − 273 = {T} − 273 = {answer}
    wrong:
      (tH + tL) / 2: 'That is the arithmetic mean, which gives equal work outputs, not equal efficiencies.'
      sqrt(tH * tL): 'That takes the geometric mean of the Celsius temperatures.'
      T: 'That is the value in kelvins, not yet converted back to Celsius.'

  - stem: >-
      Heat leaks at {Q} into a cold store that is held at {tL}. The surroundings
      are at {tH}. What is the least power that any refrigerating machine could
      use to hold this temperature?
    const: { K0: 273 K }
    cases:
      610: { Q: 24 kW, tL: -18 °C, tH: 34 °C }
      611: { Q: 9.5 kW, tL: -12 °C, tH: 32 °C }
      612: { Q: 55 kW, tL: -23 °C, tH: 36 °C }
    work:
      TH: tH + K0 | K
      TL: tL + K0 | K
      cop: TL / (TH - TL) | 5sf
      answer: Q / cop | kW
    explain: |
      No refrigerator can beat the coefficient of performance (COP) of a reversed Carnot cycle.
      T~L~ = {tL} + 273 = {TL} and T~H~ = {tH} + 273 = {TH}
      COP = T~L~ / (T~H~ − T~L~) = {TL} / ({TH} − {TL}) = {cop}
      P = Q~L~ / COP = {Q} / {cop} = {answer}
    wrong:
      Q * (TH - TL) / TH: 'That uses the COP of a heat pump, which counts the heat delivered, not the heat removed.'
      Q + Q / cop: 'That is the rate at which heat is rejected to the surroundings.'
      Q * (TH - (K0 - tL)) / (K0 - tL): 'That drops the minus sign of the store temperature.'

  - stem: >-
      A heat engine takes {Q} of heat from a source at {tH} and delivers {P}. It
      rejects heat to surroundings at {tL}. What is its second-law efficiency?
    const: { K0: 273 K }
    cases:
      613: { Q: 850 kW, P: 365 kW, tH: 520 °C, tL: 30 °C }
      614: { Q: 620 kW, P: 190 kW, tH: 300 °C, tL: 28 °C }
      615: { Q: 940 kW, P: 135 kW, tH: 170 °C, tL: 32 °C }
    work:
      TH: tH + K0 | K
      TL: tL + K0 | K
      eta: P / Q | 5sf
      ec: 1 - TL / TH | 5sf
      answer: eta / ec | % | 1dp
    explain: |
      Second-law efficiency compares an engine with a reversible one between the same temperatures.
      η = P / Q~H~ = {P} / {Q} = {eta}
      T~H~ = {tH} + 273 = {TH} and T~L~ = {tL} + 273 = {TL}
      η~Carnot~ = 1 − T~L~ / T~H~ = 1 − {TL} / {TH} = {ec}
      η~II~ = η / η~Carnot~ = {eta} / {ec} = {answer}
    wrong:
      eta: 'That is the ordinary thermal, or first-law, efficiency.'
      ec: 'That is the Carnot efficiency, the standard with which the engine is compared.'
      eta / (1 - tL / tH): 'That finds the Carnot efficiency from Celsius temperatures.'

  - id: 616
    stem: >-
      An inventor claims that in each cycle an engine takes 100 kJ from a source
      at 500 K, delivers 45 kJ of work and rejects 55 kJ to a sink at 300 K.
      Which laws of thermodynamics does the claim violate?
    answer: 'The second law but not the first'
    explain: |
      The energy balances, since 45 kJ + 55 kJ = 100 kJ.
      But no engine between these reservoirs can exceed 1 − 300 / 500 = 40%, and the claim is 45%.
    wrong:
      'The first law but not the second': 'Work plus rejected heat equals the heat supplied, so energy is conserved.'
      'Both the first law and the second': 'The efficiency is too high, but the energy does balance.'
      'Neither the first law nor the second': 'The limit is 1 − T~L~ / T~H~ = 40%, not T~L~ / T~H~ = 60%.'

  - id: 617
    stem: >-
      A Carnot engine works between 800 K and 320 K. Which of these changes
      raises its efficiency the most?
    answer: 'Lowering the sink temperature by 20 K'
    explain: |
      Efficiency depends on the ratio T~L~ / T~H~, and 20 K is a larger share of the sink temperature than of the source temperature.
      The colder sink takes it from 1 − 320 / 800 = 60% to 1 − 300 / 800 = 62.5%.
    wrong:
      'Raising the source temperature by 20 K': 'That gives 1 − 320 / 820, or 61.0%.'
      'Lowering both temperatures by 20 K': 'That gives 1 − 300 / 780, or 61.5%.'
      'Raising both temperatures by 20 K': 'That lowers the efficiency, to 1 − 340 / 820, or 58.5%.'

  - id: 618
    stem: >-
      A proposed ship engine would run in a cycle, drawing heat from seawater at
      one uniform temperature and turning all of it into work. Why is it
      impossible?
    answer: 'It needs a colder body to take part of the heat'
    explain: |
      By the Kelvin–Planck statement of the second law, no cycle can deliver net work while exchanging heat with a single reservoir.
      Such a device would be a perpetual-motion machine of the second kind.
    wrong:
      'It would deliver more energy than it takes in': 'Its work would equal the heat taken, so energy would be conserved.'
      'Friction would use up all the work it produced': 'It would be impossible even with no friction at all.'
      'Seawater holds too little internal energy to use': 'The sea holds a vast amount; what is missing is a temperature difference.'

  - id: 619
    stem: >-
      Which of these idealized processes can be reversed so that both the system
      and its surroundings return to their first states?
    answer: 'Slow, frictionless compression of an insulated gas'
    explain: |
      A process is reversible if it passes through equilibrium states with no friction and no finite driving difference.
      The gas can then expand along the same path and give back all the work that it received.
    wrong:
      'Slow conduction of heat across a 50 K difference': 'However slow the flow, work would be needed to move the heat back to the hotter side.'
      'Expansion of an insulated ideal gas into a vacuum': 'The expansion gives no work, but pushing the gas back takes some.'
      'Slow, frictionless diffusion of helium into nitrogen': 'Different gases mix by themselves, and separating them again takes work.'
