skill: Energy, heat and cost
problems:
  - stem: >-
      A store runs {n} lamps of {P} each for {t} every day. Energy costs {c}. What
      do the lamps cost to run for {d} days?
    const: { d: 30 }
    cases:
      1101: { n: 20, P: 18 W, t: 10 h, c: ₱12.00/kWh }
      1102: { n: 15, P: 40 W, t: 12 h, c: ₱11.50/kWh }
      1103: { n: 8, P: 50 W, t: 9 h, c: ₱13.00/kWh }
    work:
      PT: n * P | kW
      W: PT * t * d | kWh
      answer: W * c | ₱
    explain: |
      The bill is for energy: kilowatts times hours of use.
      P = {n} × {P} ÷ 1000 = {PT}
      Energy = P × t = {PT} × {t} × {d} = {W}
      Cost = energy × rate = {W} × {c} = {answer}
    wrong:
      PT * t * c: 'That is the cost for one day.'
      P * t * d * c: 'That is the cost for one lamp.'
      bare(PT * 24 * d * c): 'That runs the lamps 24 hours a day instead of {t}.'

  - stem: >-
      A tenant's kilowatt-hour meter read {W1} last month. Exactly {d} days later
      it reads {W2}. What was the tenant's average load over that time?
    const: { d: 30, day: 24 h }
    cases:
      1104: { W1: 4210 kWh, W2: 4570 kWh }
      1105: { W1: 1865 kWh, W2: 2045 kWh }
      1106: { W1: 7320 kWh, W2: 8184 kWh }
    work:
      W: W2 - W1 | kWh
      t: d * day | h
      answer: W / t | kW
    explain: |
      The meter keeps a running total of energy. Average power is the energy used divided by the hours.
      Energy = {W2} − {W1} = {W}
      t = {d} × {day} = {t}
      P = energy ÷ t = {W} ÷ {t} = {answer}
    wrong:
      bare(W / d): 'That is kilowatt-hours per day; divide by hours to get kilowatts.'
      W2 / t: 'That uses the new reading without subtracting the old one.'
      W / day: 'That spreads the whole month of energy over a single day.'

  - stem: >-
      A {P1} yard light is replaced by a {P2} LED light that costs {C}. The light
      is on for {t} each night, and energy costs {c}. After about how many nights
      do the energy savings equal the cost of the LED light?
    cases:
      1107: { P1: 250 W, P2: 100 W, C: ₱2700, t: 10 h, c: ₱12.00/kWh }
      1108: { P1: 400 W, P2: 150 W, C: ₱3960, t: 12 h, c: ₱11.00/kWh }
      1109: { P1: 150 W, P2: 50 W, C: ₱1800, t: 8 h, c: ₱12.50/kWh }
    work:
      dP: P1 - P2 | kW
      S: dP * t * c | ₱
      answer: C / S | 0dp
    choice: '{answer} nights'
    explain: |
      The saving comes from the difference in power between the old light and the new one.
      Power saved = ({P1} − {P2}) ÷ 1000 = {dP}
      Saving each night = {dP} × {t} × {c} = {S}
      Nights = cost ÷ saving = {C} ÷ {S} = {answer}
    wrong:
      C / (P1 * t * c): 'That counts all of the old power as saved, but the LED light uses some.'
      C / (P2 * t * c): 'That divides by the running cost of the LED light instead of the saving.'
      bare(C / (dP * 24 * c)): 'That keeps the light on 24 hours a day instead of {t}.'

  - stem: >-
      A {P} heater warms {m} of water from {T1} to {T2}. Of the energy it takes,
      {eff} goes into the water. The specific heat of water is {c}. How long
      does the heating take?
    const: { c: 4.186 kJ/(kg·°C) }
    cases:
      1110: { P: 3 kW, m: 50 kg, T1: 25 °C, T2: 60 °C, eff: 90% }
      1111: { P: 1.5 kW, m: 20 kg, T1: 28 °C, T2: 68 °C, eff: 85% }
      1112: { P: 2 kW, m: 10 kg, T1: 30 °C, T2: 90 °C, eff: 80% }
    work:
      Q: m * c * (T2 - T1) | kJ
      ed: eff
      W: Q / ed | kJ
      ts: W / P | s
      answer: ts | min | 1dp
    explain: |
      Find the heat the water needs, then allow for losses. One kilowatt is one kilojoule per second.
      Heat = m × c × ΔT = {m} × {c} × ({T2} − {T1}) = {Q}
      Input = heat ÷ efficiency = {Q} ÷ {ed} = {W}
      t = input ÷ P = {W} ÷ {P} = {ts}
      In minutes, t = {ts} ÷ 60 = {answer}
    wrong:
      Q / P: 'That assumes no heat is lost.'
      Q * eff / P: 'That multiplies by the efficiency, but losses make the heating take longer.'
      m * c * T2 / eff / P: 'That uses the final temperature instead of the rise.'

  - stem: >-
      A prepaid meter has {C} of credit left, and energy costs {c}. A steady {P1}
      of lights and {P2} of fans are the whole load. How long will the credit
      last?
    cases:
      1113: { C: ₱300, c: ₱12.00/kWh, P1: 100 W, P2: 150 W }
      1114: { C: ₱150, c: ₱12.50/kWh, P1: 80 W, P2: 120 W }
      1115: { C: ₱198, c: ₱11.00/kWh, P1: 160 W, P2: 240 W }
    work:
      W: C / c | kWh
      P: P1 + P2 | kW
      answer: W / P | h
    explain: |
      The credit buys a fixed amount of energy. Time is that energy divided by the total power.
      Energy = credit ÷ rate = {C} ÷ {c} = {W}
      P = ({P1} + {P2}) ÷ 1000 = {P}
      t = energy ÷ P = {W} ÷ {P} = {answer}
    wrong:
      bare(W): 'That is the number of kilowatt-hours bought, not the hours of use.'
      W / P1: 'That counts the lights and leaves out the fans.'
      W / P2: 'That counts the fans and leaves out the lights.'

  - stem: 'A resistor bank of {R} carries {I} for {t}. How much heat does it give off?'
    cases:
      1116: { R: 12 Ω, I: 10 A, t: 5 min }
      1117: { R: 8 Ω, I: 15 A, t: 4 min }
      1118: { R: 25 Ω, I: 8 A, t: 10 min }
    work:
      P: I^2 * R | W
      ts: t | s
      answer: P * ts | kJ
    explain: |
      By Joule's law, the heat in joules is I^2^ × R × t, with the time in seconds.
      P = I^2^ × R = {I}^2^ × {R} = {P}
      t = {t} × 60 s/min = {ts}
      In kilojoules, heat = P × t ÷ 1000 = {P} × {ts} ÷ 1000 = {answer}
    wrong:
      bare(P * t / 1000): 'That leaves the time in minutes instead of seconds.'
      bare(I * R * ts / 1000): 'That forgets to square the current.'
      bare(2 * I * R * ts / 1000): 'That doubles the current instead of squaring it.'

  - stem: >-
      An oven element draws {I} at {V}. During a shift of {t}, the thermostat
      keeps the element on for {k} of the time. How much energy does it use in
      the shift?
    cases:
      1119: { I: 20 A, V: 230 V, t: 8 h, k: 40% }
      1120: { I: 15 A, V: 240 V, t: 10 h, k: 35% }
      1121: { I: 25 A, V: 220 V, t: 12 h, k: 30% }
    work:
      P: V * I | kW
      kd: k
      ton: kd * t | h
      answer: P * ton | kWh
    explain: |
      The element uses energy only while the thermostat is closed.
      P = V × I ÷ 1000 = {V} × {I} ÷ 1000 = {P}
      t~on~ = {k} of {t} = {kd} × {t} = {ton}
      Energy = P × t~on~ = {P} × {ton} = {answer}
    wrong:
      P * t: 'That keeps the element on for the whole shift.'
      P * t * (1 - k): 'That uses the time that the element is off.'
      P * t / k: 'That divides by {k} instead of multiplying by it.'

  - id: 1122
    stem: 'Each of these loads runs steadily at its rated power. Which adds the most to the electric bill?'
    answer: 'A 75 W fan for 12 hours'
    explain: |
      The bill depends on energy, which is power times time, and not on power alone.
      The fan uses 75 W × 12 h = 900 Wh. A small load left on can cost more than a large one used briefly.
    wrong:
      'A 3000 W heater for 10 minutes': 'It has the most power, but uses just 500 Wh.'
      'A 1000 W iron for 45 minutes': 'That is 1000 W × 0.75 h = 750 Wh.'
      'A 20 W lamp for 24 hours': 'It runs the longest, but uses just 480 Wh.'

  - id: 1123
    stem: 'The element of a toaster glows red, but its cord stays cool. Why?'
    answer: 'The element has far more resistance than the cord'
    explain: |
      The cord and the element are in series, so they carry the same current.
      Heat is I²R, so nearly all of it appears in the part with the high resistance.
    wrong:
      'The element carries far more current than the cord': 'All of the current in the element also passes through the cord.'
      'The element has far less resistance than the cord': 'If that were so, the cord would make more heat than the element.'
      'The element drops far less voltage than the cord': 'Nearly the whole supply voltage is across the element.'

  - id: 1124
    stem: >-
      A 1000 W kettle and a 2000 W kettle each bring one liter of tap water to the
      boil. Ignore heat losses. How does the 2000 W kettle compare?
    answer: 'Half the time and the same energy'
    explain: |
      The water needs a fixed amount of heat, whichever kettle supplies it.
      Energy = power × time, so twice the power delivers that heat in half the time.
    wrong:
      'Half the time and twice the energy': 'Twice the power for half the time is the same energy.'
      'Half the time and half the energy': 'It runs for half as long, but at twice the power.'
      'The same time and twice the energy': 'It heats faster, so the water boils sooner.'

  - id: 1125
    stem: >-
      A customer compares a 1500 W, 115 V heater with a 1500 W, 230 V heater. Each
      runs for one hour at its rated voltage. What is true of the 230 V heater?
    answer: 'It draws half the current and uses the same energy'
    explain: |
      I = P ÷ V, so twice the voltage needs half the current for the same power.
      The meter records kilowatt-hours, not amperes. Both heaters use 1.5 kWh.
    wrong:
      'It draws half the current and uses half the energy': 'Half the current at twice the voltage is the same power.'
      'It draws equal current and uses twice the energy': 'Equal current at 230 V would make it a 3000 W heater.'
      'It draws equal current and uses the same energy': 'The 115 V heater draws about 13 A and the 230 V heater about 6.5 A.'
