skill: Plant operation and reserves
problems:
  - stem: >-
      An isolated plant has three {P} units, each with a forced outage rate of
      {q}. Outages are independent, and the load is a steady {L}. What is the
      probability that the plant cannot carry the whole load?
    cases:
      801: { P: 5 MW, q: 0.04, L: 8 MW }
      802: { P: 12 MW, q: 0.06, L: 21 MW }
      803: { P: 20 MW, q: 0.08, L: 33 MW }
    work:
      p2: 3 * q^2 * (1 - q) | 6sf
      p3: q^3
      answer: p2 + p3 | % | 3sf
    explain: |
      One {P} unit cannot carry {L} but two can, so load is lost when two or three units are out.
      P(two out) = 3q²(1 − q) = 3 × {q}² × (1 − {q}) = {p2}
      P(three out) = q³ = {q}³ = {p3}
      Loss-of-load probability = {p2} + {p3} = {answer}
    wrong:
      1 - (1 - q)^3: 'That counts any outage, but the plant can spare one unit.'
      q^2 * (1 - q) + p3: 'That counts one pair of failed units, but there are three possible pairs.'
      p3: 'That is the probability that all three units are out.'

  - stem: >-
      On an island grid, unit A is rated {Ra} and carries {Pa}, unit B is rated
      {Rb} and carries {Pb}, and unit C is rated {Rc} and carries {Pc}. Unit D,
      rated {Rd}, is on cold standby. If A trips, how much of its output cannot
      be covered by spinning reserve?
    cases:
      804: { Ra: 50 MW, Pa: 44 MW, Rb: 40 MW, Pb: 31 MW, Rc: 25 MW, Pc: 17 MW, Rd: 12 MW }
      805: { Ra: 80 MW, Pa: 72 MW, Rb: 60 MW, Pb: 43 MW, Rc: 35 MW, Pc: 23 MW, Rd: 15 MW }
      806: { Ra: 30 MW, Pa: 27 MW, Rb: 20 MW, Pb: 14 MW, Rc: 12 MW, Pc: 8 MW, Rd: 5 MW }
    work:
      S: Rb - Pb + Rc - Pc | MW
      answer: Pa - S | MW
    explain: |
      Spinning reserve is the unused capacity of the units that are still synchronized.
      Reserve on B and C = ({Rb} − {Pb}) + ({Rc} − {Pc}) = {S}
      Shortfall = lost output − reserve = {Pa} − {S} = {answer}
    wrong:
      Pa - S - (Ra - Pa): 'That counts the unused capacity of A, which is lost along with the unit.'
      Pa - S - Rd: 'That counts unit D, which must first be started and synchronized.'
      S: 'That is the part that the spinning reserve does cover.'

  - stem: >-
      An isolated {f} grid has {S} of units on line, all with {R} governor droop
      and room to pick up load. The damping constant of the load is {D}.
      If {dP} of load is added, by how much does the steady frequency fall
      before any set point is changed?
    const: { f: 60 Hz }
    cases:
      807: { S: 1500 MW, R: 5%, D: 32 MW/Hz, dP: 85 MW }
      808: { S: 840 MW, R: 4%, D: 21 MW/Hz, dP: 65 MW }
      809: { S: 390 MW, R: 5%, D: 9 MW/Hz, dP: 34 MW }
    work:
      K: S / (R * f) | MW/Hz
      answer: dP / (K + D) | Hz | 3dp
    explain: |
      As frequency falls, the governors add generation and the load draws less. Both help to close the gap.
      Governor response K = rating / (droop × f) = {S} / ({R} × {f}) = {K}
      Δf = ΔP / (K + D) = {dP} / ({K} + {D}) = {answer}
    wrong:
      dP / K: 'That ignores the relief that the load gives as frequency falls.'
      dP / (K - D): 'That has the load rising as frequency falls.'
      dP / D: 'That is the fall with no governor action.'

  - stem: >-
      A control area is scheduled to export {Ps} but is exporting {Pa}. The
      frequency is {f} instead of {f0}, and the size of the area's frequency
      bias is {B} per {df}. By how much must its generation rise, according to
      its area control error?
    const: { f0: 60 Hz, df: 0.1 Hz }
    cases:
      810: { Ps: 250 MW, Pa: 184 MW, f: 59.92 Hz, B: 47 MW }
      811: { Ps: 180 MW, Pa: 143 MW, f: 59.85 Hz, B: 31 MW }
      812: { Ps: 400 MW, Pa: 308 MW, f: 59.94 Hz, B: 72 MW }
    work:
      dP: Ps - Pa | MW
      Pf: B * (f0 - f) / df | MW
      answer: dP + Pf | MW | 1dp
    explain: |
      An area must meet its scheduled export and also give its share of support to a low frequency.
      Export shortfall = {Ps} − {Pa} = {dP}
      Bias term = {B} × ({f0} − {f}) / {df} = {Pf}
      Rise needed = {dP} + {Pf} = {answer}
    wrong:
      dP: 'That restores the export but leaves out the frequency bias.'
      dP + Pf / 10: 'That takes the bias as megawatts per hertz instead of per tenth of a hertz.'
      Pf: 'That is the frequency term alone, without the error in the export.'

  - id: 813
    stem: >-
      After a total grid blackout, a storage hydro plant restarts by itself, but
      a large coal-fired unit must wait for power from outside. What does the
      coal unit chiefly need that power for?
    answer: 'To run the motors of its pumps, fans and mills'
    explain: |
      A hydro unit needs just its gates, oil pumps and excitation, which a battery and a small diesel set can supply.
      A coal unit needs megawatts for its pumps, fans and mills, so it waits for power from a black-start plant.
    wrong:
      'To motor its generator up to synchronous speed': 'Steam brings the unit up to speed before it is connected to the grid.'
      'To magnetize its generator through the stator': 'An induction generator needs that. A synchronous generator has its own DC field.'
      'To give its governor a frequency to follow': 'The governor compares the shaft speed with its own set point and needs no grid signal.'

  - id: 814
    stem: >-
      A grid with an evening peak adds a large amount of solar generation and no
      storage. What new duty falls on its other plants on a clear day?
    answer: 'A steeper rise in output around sunset'
    explain: |
      The other plants serve the net load, which is demand minus solar output.
      Solar deepens the midday valley and fades just as demand climbs, so they must ramp up farther and faster.
    wrong:
      'A steeper rise in output after sunrise': 'Solar output grows through the morning, which eases that rise.'
      'A higher steady output around noon': 'Solar displaces them most at noon.'
      'A deeper cut in output near midnight': 'Solar gives nothing at night, so the net load there is unchanged.'

  - id: 815
    stem: >-
      In the generating unit shown, the auxiliaries are tapped between breaker B
      and the main transformer. What does having breaker B make possible?
    figure: unit-connection
    answer: 'Starting the auxiliaries from the grid through the main transformer'
    explain: |
      With B open, the grid can backfeed the main and auxiliary transformers while the generator is at rest.
      The unit is then synchronized across B, with no transfer of the auxiliaries from a separate startup supply.
    wrong:
      'Running the auxiliaries from the generator during a main transformer fault': 'B must open to clear that fault, which also separates the generator from the auxiliaries.'
      'Clearing a main transformer fault without opening breaker A': 'The grid would go on feeding that fault through A.'
      'Exporting power to the grid during a fault in the auxiliary transformer': 'The tap has no breaker of its own, so both A and B must open to clear that fault.'

  - id: 816
    stem: >-
      A large generator is joined to its step-up transformer by isolated-phase
      bus, with each conductor in its own grounded aluminum housing. The
      housings are bonded together at both ends. What do the currents induced in
      them do?
    answer: 'They cancel most of the magnetic field outside'
    explain: |
      Each housing carries a current nearly equal and opposite to that of its conductor.
      Little flux escapes, so the short-circuit forces between phases and the heating of nearby steel are greatly reduced.
    wrong:
      'They carry part of the load to the transformer': 'The housings are insulated from the conductors and deliver no load.'
      'They add reactance that limits the fault current': 'By confining the flux, they lower the reactance.'
      'They return the unbalanced current to the neutral': 'The housings are not a neutral conductor; their currents circulate among themselves.'
