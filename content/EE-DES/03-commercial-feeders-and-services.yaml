skill: Commercial feeders and services
problems:
  - stem: >-
      An office of {A} has {Sa} of continuous lighting and {n} general
      receptacles. The Code lists {u} for office lighting and, for office
      receptacles, {Sr} each and {ur}. Treat the calculated lighting load as
      continuous, with no exception or demand factor. For what load must the
      feeder be sized?
    const: { Sr: 180 VA, ur: 11 VA/m² }
    cases:
      301: { A: 610 m², Sa: 7400 VA, n: 26 }
      302: { A: 420 m², Sa: 5200 VA, n: 48 }
      303: { A: 780 m², Sa: 9400 VA, n: 36 }
    work:
      u: lightingLoad("office") | VA/m²
      SL: max(u * A, Sa) | VA
      R1: n * Sr | VA
      R2: ur * A | VA
      R: max(R1, R2) | VA
      answer: 1.25 * SL + R | VA
    explain: |
      Unit loads are minimums that allow for later tenants, so the larger figure governs for both lighting and receptacles.
      Lighting = {u} × {A} = {SL}, which exceeds the installed {Sa}
      Receptacles by count = {n} × {Sr} = {R1}
      Receptacles by area = {ur} × {A} = {R2}
      S = 1.25 × lighting + larger receptacle load = 1.25 × {SL} + {R} = {answer}
    wrong:
      SL + R: 'That leaves out the 125% for the continuous lighting.'
      1.25 * Sa + R: 'That uses the installed lighting, which is below the minimum by floor area.'
      1.25 * SL + min(R1, R2): 'That takes the smaller of the two receptacle figures.'
    source: 'PEC 2017, Articles 2.15 and 2.20'

  - stem: >-
      A {V} three-phase feeder in a school serves {n} general receptacles,
      shared equally among the phases. Each counts as {Sr}. The Code's demand
      factors are 100% for the first {S1} and 50% for the rest. What is the
      demand current in each line?
    const: { Sr: 180 VA, S1: 10000 VA }
    cases:
      304: { V: 230 V, n: 150 }
      305: { V: 230 V, n: 96 }
      306: { V: 400 V, n: 213 }
    work:
      S: n * Sr | VA
      D: S1 + 0.5 * (S - S1) | VA
      answer: D / (sqrt(3) * V) | A
    explain: |
      Few of a large group of receptacles are in use at once, so the load beyond the first block is halved.
      Connected load = {n} × {Sr} = {S}
      S = {S1} + 0.5 × ({S} − {S1}) = {D}
      I = S / (√3 V) = {D} / (√3 × {V}) = {answer}
    wrong:
      S / (sqrt(3) * V): 'That is the current of the connected load, with no demand factor.'
      D / V: 'That leaves out √3, as if the feeder were single-phase.'
      (S1 + 0.5 * S) / (sqrt(3) * V): 'That adds half of the whole load, so the first {S1} is counted twice.'
    source: 'PEC 2017, Article 2.20'

  - stem: |-
      A {V} three-phase feeder supplies {Sc} of continuous load and {Sn} of noncontinuous load, at one power factor and with no motors. What is the smallest breaker allowed, if it is not 100%-rated?
      Standard ratings: 125, 150, 175, 200, 225, 250, 300, 350 and 400 A.
    const: { V: 400 V }
    cases:
      310: { Sc: 87 kVA, Sn: 26 kVA }
      311: { Sc: 100 kVA, Sn: 28 kVA }
      312: { Sc: 79 kVA, Sn: 19 kVA }
    work:
      S: 1.25 * Sc + Sn | kVA | 5sf
      Sv: S | VA
      I: Sv / (sqrt(3) * V) | A
      answer: breaker(I) | A
    explain: |
      An enclosed breaker heats up under hours of load, so its rating must cover 125% of the continuous load plus the rest.
      S = 1.25 × {Sc} + {Sn} = {S} = {Sv}
      I = S / (√3 V) = {Sv} / (√3 × {V}) = {I}
      The first standard rating not below {I} is {answer}.
    wrong:
      breaker((Sc + Sn) / (sqrt(3) * V)): 'That takes the continuous load at only 100%.'
      breaker(1.25 * (Sc + Sn) / (sqrt(3) * V)): 'That applies 125% to the noncontinuous load as well.'
      breaker(S / V): 'That leaves out √3, as if the feeder were single-phase.'
    source: 'PEC 2017, Article 2.15'

  - stem: >-
      The heaviest phase of a four-wire wye feeder has line-to-neutral loads of
      {IL} in resistance heaters and {IN} in computers and LED drivers. Assume
      that, for the neutral, linear load beyond its first {I0} counts at 70%
      and all other load at 100%. What is the calculated neutral load?
    const: { I0: 200 A }
    cases:
      313: { IL: 460 A, IN: 130 A }
      314: { IL: 380 A, IN: 290 A }
      315: { IL: 620 A, IN: 310 A }
    work:
      Id: I0 + 0.7 * (IL - I0) | A
      answer: Id + IN | A
    explain: |
      A large linear load is unlikely to be wholly unbalanced, so part of it is discounted. Electronic loads are not, because their third harmonics add in the neutral.
      Linear part = {I0} + 0.7 × ({IL} − {I0}) = {Id}
      I~N~ = linear part + nonlinear part = {Id} + {IN} = {answer}
    wrong:
      I0 + 0.7 * (IL + IN - I0): 'That reduces the computers and drivers too, but they are nonlinear.'
      0.7 * IL + IN: 'That takes all the heater load at 70%, including its first {I0}.'
      0.7 * (IL + IN): 'That takes the whole load at 70%.'

  - id: 316
    stem: >-
      A machine shop's feeder supplies a 30 kW heat-treating furnace and an
      18 kW standby furnace through a changeover switch, so that they cannot be
      on together. Before any continuous-load allowance, what is the least load
      that may be entered for the pair?
    answer: 'The larger rating, 30 kW'
    explain: |
      A feeder is sized for the greatest load that it can carry at one time.
      Of loads that are noncoincident, just the largest is counted.
    wrong:
      'The sum of the ratings, 48 kW': 'The switch makes that total impossible, so it need not be provided for.'
      'The mean rating, 24 kW': 'The feeder would be overloaded whenever the main furnace ran.'
      '75% of the sum, 36 kW': 'That factor is for four or more fixed appliances in a dwelling.'
    source: 'Based on NEC Article 220'

  - id: 317
    stem: >-
      The 2000 A main breaker of a solidly grounded 480/277 V service already
      has overload and instantaneous trips. Why is ground-fault protection
      added to it?
    answer: 'An arcing fault can burn on below its trip settings'
    explain: |
      At this voltage an arc to ground sustains itself, and its resistance can hold the current near the normal load of a large main.
      The phase trips then act slowly or not at all while the arc destroys the switchboard. A ground-fault element is set far lower.
    wrong:
      'People touching a live part need protection from shock': 'It picks up at hundreds of amperes; protecting people takes milliamperes.'
      'A bolted ground fault can exceed its interrupting rating': 'The same contacts still open the fault, so the interrupting rating is no higher.'
      'Lightning surges must be diverted before they reach the bus': 'That is the work of a surge protective device.'

  - id: 318
    stem: >-
      A short run of 150 A conductors is tapped from a feeder protected at
      400 A, with no device at the tap. It runs in conduit and ends in a single
      150 A breaker. What protects the tap conductors?
    answer: 'The 150 A breaker for overload, the 400 A device for faults'
    explain: |
      All load current passes through the breaker at the end, which therefore limits overload.
      A short circuit along the tap is upstream of that breaker and must trip the feeder device, which is why taps are kept short and enclosed.
    wrong:
      'The 400 A device for overload, the 150 A breaker for faults': 'The roles are reversed: 400 A would overheat the tap, and a fault on it bypasses the end breaker.'
      'The 150 A breaker, both for overload and for faults on the tap': 'Current into a fault along the tap does not pass through the breaker at its end.'
      'The 400 A device, both for overload and for faults on the tap': 'It would let the tap carry well over twice its ampacity indefinitely.'
    source: 'Based on NEC Article 240'
