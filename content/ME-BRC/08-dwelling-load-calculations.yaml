skill: Dwelling load calculations
problems:
  - id: 801
    stem: >-
      You are adding up the feeder load of a house. Nobody knows yet which
      appliances will be plugged in at the kitchen counter. Under the PEC, what
      do you enter for each small-appliance circuit, before demand factors?
    answer: '1,500 VA for the circuit'
    explain: |
      Each small-appliance circuit, and each laundry circuit, is given a fixed 1,500 VA.
      Appliances move from outlet to outlet and run for short times, so the number of receptacles does not matter.
    wrong:
      '180 VA for each receptacle': 'That allowance is for general receptacles outside dwellings.'
      '3,680 VA for the circuit': 'That is 80% of the capacity of a 20 A circuit, not its calculated load.'
      '360 VA for each duplex': 'These circuits are counted whole, not outlet by outlet.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A house of {A} has lighting at {u}, plus {n} small-appliance and laundry
      circuits in all, at {Sc} each. These loads count at 100% for the first {S1}
      and 35% for the rest. Other loads add a calculated {F}, with no reduction.
      What is the current in its {V} two-wire service?
    const: { Sc: 1500 VA, S1: 3000 VA, V: 230 V }
    cases:
      802: { A: 110 m², n: 3, F: 5400 VA }
      803: { A: 85 m², n: 3, F: 3900 VA }
      804: { A: 140 m², n: 4, F: 7600 VA }
    work:
      u: lightingLoad("dwelling") | VA/m²
      G: u * A + n * Sc | VA
      D: S1 + 0.35 * (G - S1) | VA
      S: D + F | VA
      answer: S / V | A | 1dp
    explain: |
      A family does not use all its lights and receptacles at once. Reduce that general load first, then add the other loads.
      General load = ({u} × {A}) + ({n} × {Sc}) = {G}
      Its demand = {S1} + 0.35 × ({G} − {S1}) = {D}
      Total = {D} + {F} = {S}
      I = {S} ÷ {V} = {answer}
    wrong:
      (G + F) / V: 'That leaves out the demand factor.'
      (D + 0.35 * F) / V: 'That takes the other loads at 35% too.'
      (0.35 * G + F) / V: 'That takes all the general load at 35%, including the first {S1}.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      New bedrooms enlarge a house from {A1} to {A2}. Lighting is {u}. The general
      load counts at 100% for the first 3,000 VA and 35% for the rest. With its
      kitchen and laundry circuits, the house was already past 3,000 VA. How much
      does the feeder demand rise?
    cases:
      805: { A1: 95 m², A2: 130 m² }
      806: { A1: 80 m², A2: 125 m² }
      807: { A1: 115 m², A2: 145 m² }
    work:
      u: lightingLoad("dwelling") | VA/m²
      A: A2 - A1 | m²
      S: u * A | VA
      answer: 0.35 * S | VA
    explain: |
      More rooms do not mean that all are in use at once. The 100% block is already used up, so all the new load counts at 35%.
      Added area = {A2} − {A1} = {A}
      Added load = {u} × {A} = {S}
      Added demand = 0.35 × {S} = {answer}
    wrong:
      S: 'That counts the new load at 100%, but the house gets just one 100% block.'
      0.65 * S: 'That takes 35% off the load instead of keeping 35% of it.'
      0.35 * u * A2: 'That uses the whole floor area instead of the added area.'
    source: 'PEC 2017, Article 2.20'

  - id: 808
    stem: >-
      A house has one household electric range with a nameplate rating of 11.5 kW.
      What demand does the PEC range table give for it?
    answer: '8.0 kW'
    explain: |
      The table gives 8 kW for one household range of this size, and for any larger one up to 12 kW.
      Its burners and oven switch on and off by themselves and are seldom all at full heat together.
    wrong:
      '11.5 kW': 'That is the nameplate rating, with every element on at once.'
      '9.2 kW': 'That is 80% of the nameplate, but a range of this size has a fixed table demand.'
      '5.0 kW': 'That is the least load for a clothes dryer.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A house has one {P}, {V} single-phase range. The table demand for one range
      of up to {P0} is {D}. This demand rises 5% for each kilowatt of rating
      above {P0}. What is the demand current of the range?
    const: { V: 230 V, P0: 12 kW }
    cases:
      809: { P: 14 kW }
      810: { P: 15 kW }
      811: { P: 18 kW }
    work:
      D: rangeDemand(1) | kW
      k: bare(P - P0)
      f: 1 + 0.05 * k
      Dk: D * f | kW
      Dw: Dk | W
      answer: Dw / V | A | 1dp
    explain: |
      The elements of a range are seldom all on together, so a larger range raises the table demand just a little.
      Excess = {P} − {P0} = {k} kW
      Multiplier = 1 + (0.05 × {k}) = {f}
      Demand = {D} × {f} = {Dk} = {Dw}
      I = {Dw} ÷ {V} = {answer}
    wrong:
      P / V: 'That is the nameplate current, with no use of the table.'
      (D + P - P0) / V: 'That adds the extra kilowatts in full instead of 5% for each.'
      P0 * f / V: 'That applies the increase to {P0} instead of to the table demand.'
    source: 'PEC 2017, Article 2.20'

  - id: 812
    stem: >-
      In a home kitchen, one branch circuit feeds a 6.5 kW cooktop and a 4.5 kW
      wall oven. How may the load of this circuit be found from the household
      range table?
    answer: 'Add the nameplates and treat them as one range'
    explain: |
      A cooktop and a wall oven in one kitchen are simply a range built in two pieces.
      One cook uses them in the same way, so these two count as one 11 kW range.
    wrong:
      'Take the demand for one range and then double it': 'That counts two whole ranges, but together they make just one.'
      'Look up the cooktop and leave out the smaller oven': 'Both can be on together, so both nameplates count.'
      'Average the nameplates and treat that as one range': 'The circuit feeds both appliances, so their ratings add.'
    source: 'Based on NEC Article 220'

  - stem: >-
      One service feeds two apartments, each with an electric clothes dryer. The
      nameplates read {P1} and {P2}. The PEC sets a minimum of {M} for a dryer,
      and the demand factor for two dryers is {df}. What dryer load goes into
      the service calculation?
    const: { M: 5000 VA }
    cases:
      813: { P1: 4200 VA, P2: 5600 VA }
      814: { P1: 3400 VA, P2: 5800 VA }
      815: { P1: 4500 VA, P2: 6200 VA }
    work:
      df: dryerDemand(2) | %
      S1: max(P1, M) | VA
      S2: max(P2, M) | VA
      answer: (S1 + S2) * df | VA
    explain: |
      A small dryer may be replaced by a larger one. So each dryer counts at its nameplate or the minimum, whichever is larger.
      First dryer = the larger of {P1} and {M} = {S1}
      Second dryer = the larger of {P2} and {M} = {S2}
      Load = ({S1} + {S2}) × {df} = {answer}
    wrong:
      P1 + P2: 'That uses both nameplates, but the smaller dryer must count as {M}.'
      2 * M: 'That uses the minimum for both, but the larger dryer counts at its nameplate.'
      P1 + M: 'That takes the smaller figure for each dryer instead of the larger.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A house has these fixed loads: two water heaters of {H} each, a dishwasher
      of {D}, a pump of {W} and an air conditioner of {C}. Apply the 75% factor
      for four or more fixed appliances to the loads that qualify. With no other
      factor, what is the total demand?
    cases:
      816: { H: 3500 VA, D: 1400 VA, W: 1200 VA, C: 2760 VA }
      817: { H: 3000 VA, D: 1600 VA, W: 1120 VA, C: 1840 VA }
      818: { H: 4500 VA, D: 1800 VA, W: 1840 VA, C: 3680 VA }
    work:
      F: 2 * H + D + W | VA
      Fd: 0.75 * F | VA
      answer: Fd + C | VA
    explain: |
      Water heaters, dishwashers and pumps seldom all run together. Air conditioners, space heaters, ranges and clothes dryers do not get this factor.
      Four appliances = (2 × {H}) + {D} + {W} = {F}
      Their demand = 0.75 × {F} = {Fd}
      Total = {Fd} + {C} = {answer}
    wrong:
      0.75 * (F + C): 'That reduces the air conditioner too, but it must count in full.'
      F + C: 'That leaves out the 75%, although four appliances qualify.'
      Fd: 'That drops the air conditioner; it gets no reduction, but it still counts.'
    source: 'Based on NEC Article 220'

  - stem: >-
      The load schedule of a house on a {V} two-wire service totals {S}. This
      includes the largest motor, which draws {Im}. Assume a demand factor of
      {df} on the total, and then add 25% of the full current of that motor. What
      is the service current?
    const: { V: 230 V }
    cases:
      819: { S: 13400 VA, Im: 17 A, df: 80% }
      820: { S: 18600 VA, Im: 17 A, df: 75% }
      821: { S: 10400 VA, Im: 10 A, df: 85% }
    work:
      k: df
      I: S / V | A
      Id: k * I | A
      answer: Id + 0.25 * Im | A | 1dp
    explain: |
      The largest motor is already in the total, so just its extra 25% is added.
      Total current = {S} ÷ {V} = {I}
      Demand current = {k} × {I} = {Id}
      Service current = {Id} + (0.25 × {Im}) = {answer}
    wrong:
      Id + 1.25 * Im: 'That adds 125% of the motor, which counts the motor twice.'
      I + 0.25 * Im: 'That leaves out the demand factor.'
      1.25 * Id: 'That adds 25% of the whole demand instead of 25% of the motor.'

  - stem: >-
      A {Vn}/{V} single-phase, three-wire feeder supplies {n} household ranges of
      {P} each. Their table demand is {D}. Assume that the neutral load of ranges
      is 70% of their demand current in the lines. What is the neutral load?
    const: { Vn: 115 V, V: 230 V }
    cases:
      822: { n: 3, P: 11 kW }
      823: { n: 4, P: 10 kW }
      824: { n: 5, P: 12 kW }
    work:
      D: rangeDemand(n) | kW
      Dw: D | W
      I: Dw / V | A
      answer: 0.7 * I | A | 1dp
    explain: |
      The large elements of a range are connected from line to line, so the neutral carries less than the lines.
      Table demand for {n} ranges = {D} = {Dw}
      Line current = {Dw} ÷ {V} = {I}
      Neutral load = 0.7 × {I} = {answer}
    wrong:
      I: 'That is the current in the lines, before the 70%.'
      0.7 * Dw / Vn: 'That divides by {Vn}, but the line current of a range is found at {V}.'
      0.7 * n * P / V: 'That starts from the nameplates instead of the table demand.'
