skill: Demand factors
problems:
  - id: 701
    stem: >-
      The branch breakers in a house panel add up to 220 A, but the main breaker
      and the feeder are rated 100 A. The owner is worried. What decides whether
      the feeder is large enough?
    answer: 'The calculated load, after demand factors'
    explain: |
      A branch breaker shows what its wire may carry, not what the circuit really draws.
      The circuits are never all fully loaded at once, so a feeder is sized from the loads and their demand factors.
    wrong:
      'The sum of the branch breakers, times 80%': 'Breaker ratings are not loads, and 80% is not a demand factor for them.'
      'The largest branch breaker, times 125%': 'That leaves out the load on all the other circuits.'
      'The sum of the branch wire ampacities': 'Ampacity is what the wires could carry, not what the loads draw.'
    source: 'Based on NEC Article 220'

  - id: 702
    stem: >-
      The PEC lets some occupancies reduce a large general lighting load by
      demand factors. In which of these must the feeder be sized for all of the
      lighting load?
    answer: 'A department store'
    explain: |
      Lighting demand factors are for places where many rooms or aisles are dark at any one time.
      A store has all its lights on together. Like other occupancies not in the table, it stays at 100%.
    wrong:
      'A storage warehouse': 'Warehouse lighting beyond the first 12,500 VA counts at 50%.'
      'A hotel guest wing': 'Many guest rooms are empty or dark at any time, so factors apply.'
      'A hospital ward block': 'Patient rooms are not all lit at once, so factors apply.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A workshop has a connected load of {S}. At its busiest time, its balanced
      {V} three-phase feeder carries {I} in each line. What is the demand factor?
    cases:
      703: { S: 60 kVA, V: 230 V, I: 108 A }
      704: { S: 125 kVA, V: 400 V, I: 140 A }
      705: { S: 45 kVA, V: 230 V, I: 78 A }
    work:
      Dv: sqrt(3) * V * I | VA | 0dp
      D: Dv | kVA | 5sf
      answer: D / S | % | 1dp
    explain: |
      The demand factor is the maximum demand divided by the connected load.
      Demand = √3 × V × I = √3 × {V} × {I} = {Dv} = {D}
      Demand factor = {D} ÷ {S} × 100% = {answer}
    wrong:
      V * I / S: 'That leaves out √3, as if the feeder were single-phase.'
      S / D: 'That divides the connected load by the demand, which is upside down.'
      1 - D / S: 'That is the share of the connected load that is not in use.'

  - stem: >-
      The wards of a hospital cover {A}, with general lighting at {u}. The demand
      factors are 40% for the first {S1} and 20% for the rest. They apply to
      this whole area. What is the lighting demand on the feeder?
    const: { S1: 50000 VA }
    cases:
      706: { A: 4200 m² }
      707: { A: 5600 m² }
      708: { A: 7300 m² }
    work:
      u: lightingLoad("hospital") | VA/m²
      S: u * A | VA
      D1: 0.4 * S1 | VA
      D2: 0.2 * (S - S1) | VA
      answer: D1 + D2 | VA
    explain: |
      Ward lights are never all on together. Split the load into blocks, and give each block its own factor.
      Connected load = {u} × {A} = {S}
      First block = 0.4 × {S1} = {D1}
      Rest = 0.2 × ({S} − {S1}) = {D2}
      Demand = {D1} + {D2} = {answer}
    wrong:
      0.4 * S: 'That takes the whole load at 40%.'
      D1 + 0.2 * S: 'That takes 20% of the whole load, so the first block is counted twice.'
      S1 + D2: 'That takes the first block at 100%, as for a dwelling or a warehouse.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A hotel feeder supplies {G} of guest room lighting. It also supplies {B} of
      ballroom lighting, which is all on at once. The hotel lighting demand
      factors are 50% for the first {S1} and 40% for the next 80 kVA. What is
      the least demand, before any continuous-load factor?
    const: { S1: 20 kVA }
    cases:
      709: { G: 64 kVA, B: 14 kVA }
      710: { G: 48 kVA, B: 9 kVA }
      711: { G: 77 kVA, B: 16 kVA }
    work:
      D: 0.5 * S1 + 0.4 * (G - S1) | kVA
      answer: D + B | kVA
    explain: |
      Demand factors allow for rooms that are dark. They do not apply to an area where all the lights are used together.
      Guest rooms = (0.5 × {S1}) + 0.4 × ({G} − {S1}) = {D}
      Demand = guest rooms + ballroom = {D} + {B} = {answer}
    wrong:
      D + 0.4 * B: 'That reduces the ballroom lighting too, although it is all on at once.'
      0.4 * G + B: 'That takes all the guest room lighting at 40%, including the first {S1}.'
      D: 'That leaves out the ballroom.'
    source: 'Based on NEC Article 220'

  - stem: >-
      A school feeder supplies nothing but general receptacles, at {Sr} each.
      Their demand factors are 100% for the first {S1} and 50% for the rest. The
      feeder can carry a demand of {D}. At most, how many receptacles may it
      supply?
    const: { Sr: 180 VA, S1: 10000 VA }
    cases:
      712: { D: 13800 VA }
      713: { D: 16100 VA }
      714: { D: 20700 VA }
    work:
      R: (D - S1) / 0.5 | VA
      S: S1 + R | VA
      x: S / Sr | 1dp
      answer: floor(x)
    explain: |
      Few receptacles are in use at once. Beyond the first block, each VA of feeder capacity serves 2 VA of receptacles.
      Load beyond the first block = ({D} − {S1}) ÷ 0.5 = {R}
      Connected load = {S1} + {R} = {S}
      Number = {S} ÷ {Sr} = {x}, rounded down to {answer}
    wrong:
      floor(D / Sr): 'That counts every receptacle in full, with no demand factor.'
      floor(D / (0.5 * Sr)): 'That counts every receptacle at 50%, including the first {S1}.'
      floor((S1 + 0.5 * (D - S1)) / Sr): 'That applies the demand factors to the feeder capacity instead of to the load.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A restaurant feeder supplies five kitchen appliances: {P1}, {P2}, {P3}, {P4}
      and {P5}. Assume a demand factor of 70%, but the feeder load may not be
      less than the two largest appliances together. What is the least feeder
      load?
    cases:
      715: { P1: 18.5 kW, P2: 14.2 kW, P3: 3 kW, P4: 2.2 kW, P5: 1.5 kW }
      716: { P1: 12.5 kW, P2: 9.2 kW, P3: 8 kW, P4: 7.5 kW, P5: 6 kW }
      717: { P1: 24 kW, P2: 15.5 kW, P3: 3.6 kW, P4: 2.5 kW, P5: 1.8 kW }
    work:
      T: P1 + P2 + P3 + P4 + P5 | kW
      D: 0.7 * T | kW | 1dp
      M: P1 + P2 | kW
      answer: max(D, M) | kW | 1dp
    explain: |
      Thermostats keep the appliances from all heating at once, but the two largest may well be on together.
      Total = {P1} + {P2} + {P3} + {P4} + {P5} = {T}
      By demand factor = 0.7 × {T} = {D}
      Two largest = {P1} + {P2} = {M}
      Feeder load = the larger result = {answer}
    wrong:
      min(D, M): 'That is the smaller of the two results, but the feeder must meet both rules.'
      T: 'That is the connected load, with no demand factor.'
      M + 0.7 * (T - M): 'That adds 70% of the others to the two largest, but the two rules are separate checks.'

  - stem: >-
      The bills of a factory show a highest demand of {P} in the past year, at
      {pf} power factor. A new load of {N} is planned. Assume that the service
      must cover 125% of the existing peak kVA, plus the new load. What capacity
      must it have?
    cases:
      718: { P: 96 kW, pf: 0.92, N: 35 kVA }
      719: { P: 142 kW, pf: 0.88, N: 45 kVA }
      720: { P: 58 kW, pf: 0.90, N: 24 kVA }
    work:
      S: P / pf | kVA | 2dp
      answer: 1.25 * S + N | kVA | 1dp
    explain: |
      A recorded peak shows what the old loads really draw together. Change it to kVA, then add a margin and the new load.
      Existing peak = P ÷ pf = {P} ÷ {pf} = {S}
      Capacity = (1.25 × {S}) + {N} = {answer}
    wrong:
      1.25 * P + N: 'That treats the kilowatts as kVA and ignores the power factor.'
      S + N: 'That leaves out the 125% on the existing peak.'
      S + 1.25 * N: 'That puts the 125% on the new load instead of on the existing peak.'

  - stem: >-
      A building has {n} apartments, each with a connected load of {S}. Assume a
      demand factor of {df} for this number of apartments. The shared pumps and
      corridor lights have a calculated load of {H}, which is not part of any
      apartment. What is the service load?
    cases:
      721: { n: 8, S: 18 kVA, df: 43%, H: 12 kVA }
      722: { n: 12, S: 16 kVA, df: 41%, H: 15 kVA }
      723: { n: 6, S: 21 kVA, df: 44%, H: 9 kVA }
    work:
      k: df
      T: n * S | kVA
      D: k * T | kVA
      answer: D + H | kVA | 1dp
    explain: |
      Families use their loads at different times, so the apartments share a demand factor. The common loads are added after it.
      Connected load = {n} × {S} = {T}
      Apartment demand = {k} × {T} = {D}
      Service load = {D} + {H} = {answer}
    wrong:
      k * (T + H): 'That applies the apartment factor to the shared loads too.'
      T + H: 'That leaves out the demand factor.'
      (1 - k) * T + H: 'That takes {df} off the load, but a demand factor is the share that is kept.'
