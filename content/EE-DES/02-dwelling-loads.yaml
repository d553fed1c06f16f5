skill: Dwelling loads
problems:
  - stem: >-
      A house of {A} has {n} small-appliance circuits and one laundry circuit,
      each counted at {Sc}. General lighting is {u}. The Code's lighting demand
      factors are 100% for the first {S1} and 35% for the rest. What is the
      least feeder demand for all these loads?
    const: { Sc: 1500 VA, S1: 3000 VA }
    cases:
      201: { A: 135 m², n: 2 }
      202: { A: 145 m², n: 3 }
      203: { A: 140 m², n: 4 }
    work:
      u: lightingLoad("dwelling") | VA/m²
      SL: u * A | VA
      S: SL + (n + 1) * Sc | VA
      answer: S1 + 0.35 * (S - S1) | VA
    explain: |
      The small-appliance and laundry circuits join the lighting before the demand factors apply, since a household does not use them all at once.
      Lighting = unit load × area = {u} × {A} = {SL}
      Connected load = {SL} + ({n} + 1) × {Sc} = {S}
      Demand = {S1} + 0.35 × ({S} − {S1}) = {answer}
    wrong:
      S1 + 0.35 * (SL - S1) + (n + 1) * Sc: 'That reduces the lighting alone and adds the other circuits in full.'
      S1 + 0.35 * S: 'That takes 35% of the whole load, so the first {S1} is counted twice.'
      S1 + 0.35 * (S - Sc - S1): 'That leaves out the laundry circuit.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A house on a {V} two-wire service has a general load of {S0} after demand
      factors. It also has one range of {R} (table demand {D}) and four fixed
      water heaters totaling {F}. Take kW as kVA,
      with no motor or continuous-load allowance. What is the calculated load
      current by the Code's standard method, with every demand factor?
    const: { V: 230 V }
    cases:
      204: { S0: 4.6 kVA, R: 11 kW, F: 9.4 kVA }
      205: { S0: 5.2 kVA, R: 12 kW, F: 11.6 kVA }
      206: { S0: 4.4 kVA, R: 10.5 kW, F: 7.0 kVA }
    work:
      D: rangeDemand(1) | kW
      Fd: 0.75 * F | kVA
      S: S0 + D + Fd | kVA
      Sv: S | VA
      answer: Sv / V | A
    explain: |
      In a dwelling, four or more fixed appliances may count at 75%, since they seldom run together.
      Ranges, dryers, space heaters and air conditioners are left out of that rule. The range counts at its table demand.
      Appliances = 0.75 × {F} = {Fd}
      S = general + range + appliances = {S0} + {D} + {Fd} = {S} = {Sv}
      I = S / V = {Sv} / {V} = {answer}
    wrong:
      (S0 + D + F) / V: 'That takes the four fixed appliances in full instead of at 75%.'
      (S0 + R + Fd) / V: 'That takes the range at its nameplate rating instead of its table demand.'
      (S0 + R + F) / V: 'That takes both the range and the fixed appliances at their nameplate ratings.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A feeder serves {n1} household ranges of {P1} and {n2} of {P2}. The Code
      table gives a demand of {D} for {n} ranges of up to {P0}. It rises 5% for
      each kilowatt by which the average rating exceeds {P0}, smaller ranges
      counting as {P0}. What is the feeder demand?
    const: { P0: 12 kW }
    cases:
      207: { n1: 2, P1: 9 kW, n2: 3, P2: 17 kW }
      208: { n1: 4, P1: 10 kW, n2: 4, P2: 18 kW }
      209: { n1: 3, P1: 9 kW, n2: 6, P2: 18 kW }
    work:
      n: n1 + n2
      D: rangeDemand(n) | kW
      Pav: (n1 * P0 + n2 * P2) / n | kW
      k: bare(Pav - P0)
      answer: D * (1 + 0.05 * k) | kW
    explain: |
      Thermostats and differing mealtimes keep range demand far below the nameplate total, so the table value is only scaled up for larger ranges.
      Average rating = ({n1} × {P0} + {n2} × {P2}) / {n} = {Pav}
      Excess = {Pav} − {P0} = {k} kW
      Demand = {D} × (1 + 0.05 × {k}) = {answer}
    wrong:
      bare(D * (1 + 0.05 * ((n1 * P1 + n2 * P2) / n - P0))): 'That averages the smaller ranges at {P1} instead of at {P0}.'
      bare(D * (1 + 0.05 * (P2 - P0))): 'That bases the increase on the largest range instead of on the average.'
      D * 1.05: 'That adds 5% once instead of once for each kilowatt of excess.'
    source: 'PEC 2017, Article 2.20'

  - stem: >-
      A {V} single-phase feeder serves {n} apartments, each with a household
      clothes dryer whose nameplate reads {P}. The Code's demand factor for {n}
      dryers is {df}. What current do the dryers add to the calculated feeder
      load?
    const: { V: 230 V, Smin: 5000 VA }
    cases:
      210: { n: 6, P: 4200 VA }
      211: { n: 8, P: 4500 VA }
      212: { n: 5, P: 4700 VA }
    work:
      df: dryerDemand(n) | %
      S1: max(P, Smin) | VA
      S: n * S1 * df | VA
      answer: S / V | A
    explain: |
      Each dryer counts at its nameplate or {Smin}, whichever is larger, since a later occupant may install a bigger one.
      Each dryer = the larger of {P} and {Smin} = {S1}
      S = number × load × demand factor = {n} × {S1} × {df} = {S}
      I = S / V = {S} / {V} = {answer}
    wrong:
      n * P * df / V: 'That uses the nameplate, which is below the minimum of {Smin} a dryer.'
      n * S1 / V: 'That leaves out the demand factor.'
      n * P / V: 'That is the nameplate total, with neither the {Smin} minimum nor the demand factor.'
    source: 'PEC 2017, Article 2.20'

  - id: 213
    stem: >-
      The load of a house has been calculated from its floor area. The owner
      then asks for six more general-use receptacles in the bedrooms. How does
      the calculated service load change?
    answer: 'It stays as it was first calculated'
    explain: |
      In a dwelling, general-use receptacles are already included in the unit load per square meter.
      More outlets spare the family extension cords; they do not make it use more appliances.
    wrong:
      'It rises by 180 VA per receptacle': 'The allowance per receptacle is for occupancies other than dwellings.'
      'It rises by 35% of 180 VA for each': 'No load is added for these outlets, so there is nothing to apply a demand factor to.'
      'It rises by 1500 VA for the group': 'That allowance is for a small-appliance or laundry circuit.'
    source: 'Based on NEC Article 220'

  - id: 214
    stem: >-
      A designer has applied the lighting demand factors to the general
      lighting load of a small apartment building. For which task must the
      unreduced load be used instead?
    answer: 'Counting the lighting branch circuits'
    explain: |
      Demand factors rest on diversity: many circuits are not all fully loaded at once.
      Any one branch circuit can have everything on it switched on, so circuits are counted from the full load.
    wrong:
      'Sizing the feeder to each apartment': 'A feeder carries several circuits, so their diversity may be counted.'
      'Sizing the service-entrance conductors': 'The service has the most diversity of all, and the factors apply to it.'
      'Rating the main service disconnect': 'The disconnect is rated for the calculated load, after demand factors.'
    source: 'Based on NEC Article 220'

  - id: 215
    stem: >-
      A two-story house has an open porch. Which floor area is multiplied by
      the unit load to find its general lighting load?
    answer: 'Outside dimensions of both floors, porch excluded'
    explain: |
      The unit load is an average over the whole enclosed building, so each floor is measured to the outside of its walls.
      An open porch is not living space and is left out.
    wrong:
      'Outside dimensions of both floors, porch included': 'Open porches are not part of the calculated floor area of a dwelling.'
      'Inside dimensions of each room, porch excluded': 'Room-by-room measurement omits the walls and understates the area.'
      'Inside dimensions of each room, porch included': 'The area is measured outside the walls, and an open porch is left out.'
    source: 'Based on NEC Article 220'
