skill: Distribution reliability and system loss
problems:
  - stem: >-
      A feeder serves {N} customers. In one year it has three interruptions:
      {n1} customers for {t1}, {n2} for {t2}, and {n3} for {t3}. Interruptions of
      5 minutes or less are classed as momentary. What is its customer average
      interruption duration index (CAIDI)?
    cases:
      1401: { N: 6400, n1: 2600, t1: 145 min, n2: 850, t2: 40 min, n3: 1900, t3: 2 min }
      1402: { N: 9200, n1: 4100, t1: 210 min, n2: 1500, t2: 65 min, n3: 2300, t3: 3 min }
      1403: { N: 3800, n1: 1750, t1: 95 min, n2: 620, t2: 30 min, n3: 2700, t3: 2 min }
    work:
      M: n1 * t1 + n2 * t2 | min
      n: n1 + n2
      answer: M / n | min | 1dp
    explain: |
      CAIDI is the average length of a sustained interruption for the customers who had one. Momentary events are left out.
      Customer-minutes = {n1} × {t1} + {n2} × {t2} = {M}
      Customers interrupted = {n1} + {n2} = {n}
      CAIDI = {M} / {n} = {answer}
    wrong:
      M / N: 'That divides by all the customers served, which gives SAIDI.'
      (M + n3 * t3) / (n + n3): 'That includes the momentary interruption.'
      (t1 + t2) / 2: 'That averages the two durations without weighting them by customers.'

  - stem: >-
      On the feeder shown, sections 1 and 2 are {L1} and {L2} long, and each
      kilometer has {f} permanent faults a year. Any fault trips the breaker. A
      repair takes {r}, but opening switch S and reclosing the breaker takes
      {s}. For how long a year is load A expected to be without supply?
    figure: sectionalized-feeder
    cases:
      1404: { L1: 4 km, L2: 9 km, f: 0.15, r: 5 h, s: 0.8 h }
      1405: { L1: 6 km, L2: 14 km, f: 0.12, r: 4 h, s: 0.5 h }
      1406: { L1: 3.5 km, L2: 8 km, f: 0.22, r: 6 h, s: 1.5 h }
    work:
      f1: bare(f * L1)
      f2: bare(f * L2)
      answer: f1 * r + f2 * s | h | 2dp
    explain: |
      Load A waits for the repair of a fault in section 1, but just for switching after a fault in section 2.
      λ~1~ = {f} per km × {L1} = {f1} faults a year
      λ~2~ = {f} per km × {L2} = {f2} faults a year
      Outage time = {f1} × {r} + {f2} × {s} = {answer}
    wrong:
      (f1 + f2) * r: 'That makes load A wait for every repair, as if there were no switch.'
      f1 * r: 'That ignores faults in section 2, which interrupt load A until the switch is opened.'
      (f1 + f2) * s: 'That restores load A by switching even when the fault is in its own section.'

  - stem: >-
      In one month, an electric cooperative receives {Ein}, bills {Eb} to its
      customers and meters {Eo} for its own substations and offices. Studies put
      its line losses at {El} and its transformer losses at {Et}. What is its
      nontechnical loss, as a share of the energy received?
    cases:
      1407: { Ein: 18400 MWh, Eb: 16150 MWh, Eo: 65 MWh, El: 980 MWh, Et: 470 MWh }
      1408: { Ein: 7600 MWh, Eb: 6720 MWh, Eo: 34 MWh, El: 415 MWh, Et: 205 MWh }
      1409: { Ein: 32500 MWh, Eb: 29300 MWh, Eo: 110 MWh, El: 1540 MWh, Et: 790 MWh }
    work:
      L: Ein - Eb - Eo | MWh
      Ln: L - El - Et | MWh
      answer: Ln / Ein | % | 2dp
    explain: |
      Nontechnical loss, from pilferage and errors in metering or billing, is what remains after all known uses and physical losses.
      Total loss = {Ein} − {Eb} − {Eo} = {L}
      Nontechnical loss = {L} − {El} − {Et} = {Ln}
      Share = {Ln} / {Ein} = {answer}
    wrong:
      L / Ein: 'That is the total loss, technical and nontechnical together.'
      (L - El) / Ein: 'That counts the transformer losses as nontechnical.'
      (Ln + Eo) / Ein: 'That counts the metered use of the cooperative itself as unexplained.'

  - id: 1410
    stem: >-
      A utility fits faulted-circuit indicators along a feeder so that crews
      find faults sooner. Its protection is unchanged. What happens to the
      system average interruption frequency and duration indices, SAIFI and
      SAIDI?
    answer: 'SAIFI stays the same; SAIDI falls'
    explain: |
      The same faults still interrupt the same customers, so the number of interruptions does not change.
      Each one ends sooner, so the customer-minutes lost go down.
    wrong:
      'SAIFI falls; SAIDI stays the same': 'Indicators prevent no interruptions; they shorten them.'
      'Both SAIFI and SAIDI fall': 'SAIFI falls when faults are prevented or reach fewer customers.'
      'Neither SAIFI nor SAIDI changes': 'The time spent finding a fault is part of the duration that SAIDI counts.'

  - id: 1411
    stem: >-
      A healthy residential feeder is reenergized after a four-hour outage on a
      hot day. For the next 20 minutes it draws far more than its usual peak
      current. What is the main cause?
    answer: 'Thermostat-controlled loads are all running at once'
    explain: |
      Refrigerators and air conditioners normally cycle at different times. After a long outage, every one of them calls for cooling.
      This loss of diversity, called cold load pickup, is why a feeder may have to be restored in sections.
    wrong:
      'The transformers are still drawing magnetizing inrush': 'That inrush dies away within seconds.'
      'The motors are still accelerating to their full speed': 'Household motors reach speed in about a second.'
      'The capacitor banks are recharging after the outage': 'The inrush of a capacitor bank lasts a few cycles at most.'

  - id: 1412
    stem: >-
      A rural utility has many oversized distribution transformers. Which part
      of its technical loss stays about the same, in kilowatts, from the evening
      peak to the lightest hour of the night?
    answer: 'The loss in the transformer cores'
    explain: |
      Core loss depends on voltage and frequency, so it goes on at full value for as long as a transformer is energized.
      On a lightly loaded system it is a large share of the energy lost, and smaller units reduce it.
    wrong:
      'The loss in the transformer windings': 'Winding loss varies as the square of the load current.'
      'The loss in the primary conductors': 'The feeder current, and with it the I²R loss, falls at night.'
      'The loss in the secondary service drops': 'Those carry just the load current of the customers.'
