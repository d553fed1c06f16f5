skill: Statistical quality control
problems:
  - stem: >-
      Subgroups of {n} contacts are measured for resistance. The grand mean is
      {m}, and the mean range is {R}. For this subgroup size, d~2~ = {d2}. What
      is the three-sigma upper control limit of the x̄ chart?
    cases:
      1401: { n: 5, m: 48 μΩ, R: 9.2 μΩ, d2: 2.326 }
      1402: { n: 4, m: 65 μΩ, R: 12.5 μΩ, d2: 2.059 }
      1403: { n: 6, m: 36 μΩ, R: 8.4 μΩ, d2: 2.534 }
    work:
      s: R / d2 | μΩ | 5sf
      answer: m + 3 * s / sqrt(n) | μΩ | 2dp
    explain: |
      The chart plots subgroup means, so its limits lie three standard errors from the grand mean.
      σ = mean range / d~2~ = {R} / {d2} = {s}
      UCL = grand mean + 3σ / √n = {m} + 3 × {s} / √{n} = {answer}
    wrong:
      m + 3 * s: 'That is the limit for single contacts, not for means of {n}.'
      m + 3 * R / sqrt(n): 'That uses the mean range as σ, without dividing by d~2~.'
      m + 3 * s / n: 'That divides σ by n instead of by √n.'

  - stem: >-
      A stable process gives {D} defective switches in {m} samples of {n} switches
      each. What is the three-sigma upper control limit of its p chart?
    cases:
      1404: { D: 240, m: 20, n: 150 }
      1405: { D: 225, m: 25, n: 200 }
      1406: { D: 216, m: 30, n: 120 }
    work:
      p: D / (m * n)
      s: sqrt(p * (1 - p) / n) | 5sf
      answer: p + 3 * s | 4dp
    explain: |
      The center line uses all the data, but the limits use the size n of one plotted sample.
      p̄ = {D} / ({m} × {n}) = {p}
      σ~p~ = √(p̄(1 − p̄) / n) = √({p} × (1 − {p}) / {n}) = {s}
      UCL = p̄ + 3σ~p~ = {p} + 3 × {s} = {answer}
    wrong:
      p + 3 * sqrt(p * (1 - p) / (m * n)): 'That uses the total number inspected as the sample size.'
      p + 3 * sqrt(p * (1 - p) / m): 'That uses the number of samples as the sample size.'
      3 * s: 'That is the distance from the center line to the limit.'

  - stem: >-
      Inspectors find {D} pinholes in all on {m} equal reels of magnet wire from a
      stable process. What is the three-sigma upper control limit of the c chart
      for pinholes per reel?
    cases:
      1407: { D: 174, m: 24 }
      1408: { D: 230, m: 20 }
      1409: { D: 135, m: 25 }
    work:
      c: D / m
      answer: c + 3 * sqrt(c) | 1dp
    explain: |
      A count of defects on a fixed amount of product is Poisson, so its standard deviation is the root of its mean.
      Mean count c = {D} / {m} = {c}
      UCL = c + 3√c = {c} + 3 × √{c} = {answer}
    wrong:
      c + 3 * sqrt(c / m): 'That is a limit for the mean of {m} reels, but the chart plots single reels.'
      c + sqrt(3 * c): 'That puts the 3 under the square root.'
      c + 2 * sqrt(c): 'That is the two-sigma warning limit.'

  - stem: >-
      A relay's pickup voltage is specified as {L} to {U}. The stable, normal
      process has a mean of {m} and a standard deviation of {s}. What is its
      capability index C~pk~?
    cases:
      1410: { L: 15 V, U: 19 V, m: 17.6 V, s: 0.42 V }
      1411: { L: 7.5 V, U: 9.5 V, m: 8.2 V, s: 0.27 V }
      1412: { L: 150 V, U: 180 V, m: 169 V, s: 2.6 V }
    work:
      a: (U - m) / (3 * s) | 3dp
      b: (m - L) / (3 * s) | 3dp
      answer: min(a, b) | 3dp
    explain: |
      C~pk~ is the distance from the mean to the nearer specification limit, in units of 3σ.
      Upper side = (USL − μ) / (3σ) = ({U} − {m}) / (3 × {s}) = {a}
      Lower side = (μ − LSL) / (3σ) = ({m} − {L}) / (3 × {s}) = {b}
      C~pk~ is the smaller of the two, {answer}
    wrong:
      (U - L) / (6 * s): 'That is C~p~, which ignores that the process is off center.'
      max(a, b): 'That uses the farther specification limit.'
      min(U - m, m - L) / (6 * s): 'That divides the distance to one limit by 6σ instead of 3σ.'

  - stem: >-
      An x̄ chart has three-sigma limits and subgroups of {n}. The mean of the
      normal process shifts up by {k} process standard deviations. What is the
      average run length (ARL) to a signal above the upper limit? Areas
      to the left of z: Φ({z}) = {F}, Φ({z0}) = {F0}.
    cases:
      1413: { n: 4, k: 0.8 }
      1414: { n: 9, k: 0.6 }
      1415: { n: 4, k: 1.2 }
    work:
      z: 3 - k * sqrt(n) | 2dp
      z0: 3 - k | 2dp
      F: round(normalCdf(z), 4) | 4dp
      F0: round(normalCdf(z0), 4) | 4dp
      p: 1 - F | 4dp
      answer: 1 / p | 1dp
    explain: |
      The average run length is 1/p, where p is the chance that one subgroup signals. A shift of kσ is k√n standard errors.
      Distance left to the limit z = 3 − k√n = 3 − {k} × √{n} = {z}
      p = 1 − Φ({z}) = 1 − {F} = {p}
      ARL = 1 / {p} = {answer}
    wrong:
      1 / (1 - F0): 'That omits √n, as if single readings were plotted.'
      1 / F: 'That inverts the chance of no signal.'
      F / p: 'That counts the subgroups before the signal but not the one that gives it.'

  - stem: >-
      A plan samples {n} fuses from each lot of {N} and accepts the lot if none is
      defective. Rejected lots are fully inspected, and all defectives found are
      replaced. The process is {p} defective. Using the binomial distribution,
      what is the average outgoing quality?
    cases:
      1416: { n: 50, N: 400, p: 2% }
      1417: { n: 20, N: 150, p: 2.5% }
      1418: { n: 32, N: 250, p: 1.5% }
    work:
      q: 1 - p
      Pa: q^n | 5sf
      answer: Pa * p * (N - n) / N | % | 2dp
    explain: |
      Defectives get through only in the uninspected part of the accepted lots.
      P~a~ = (1 − p)^n^ = {q}^{n}^ = {Pa}
      AOQ = P~a~p(N − n) / N = {Pa} × {p} × ({N} − {n}) / {N} = {answer}
    wrong:
      Pa * p: 'That forgets that the {n} sampled fuses leave with no defectives.'
      (1 - Pa) * p * (N - n) / N: 'That uses the chance of rejection, but rejected lots are cleared of defectives.'
      p * (N - n) / N: 'That ignores the full inspection of the rejected lots.'

  - id: 1419
    stem: >-
      The figure is an x̄ chart for the diameter of a drawn wire. With the usual
      run rules in force, what does it indicate?
    figure: control-chart
    answer: 'The process mean has probably shifted up'
    explain: |
      The last nine points all lie above the center line, which chance alone would rarely produce.
      Such a run signals an assignable cause, even with no point beyond a limit.
    wrong:
      'The process is in statistical control': 'Staying inside the limits is not enough; the pattern must also look random.'
      'The process spread has probably grown': 'More spread would scatter the points farther on both sides of the center line.'
      'The wire is now outside its specification': 'The chart shows no specification limits, so it cannot tell.'

  - id: 1420
    stem: >-
      A process with normally distributed output has long been in statistical
      control. Its mean is midway between the specification limits, yet 4% of its
      parts fall outside them. What will reduce the rejects?
    answer: 'Changing the process to cut its inherent variation'
    explain: |
      The process is stable but not capable: its common-cause spread is wider than the specification.
      That calls for better machines, materials or methods.
    wrong:
      'Resetting the machine after each rejected part': 'Adjusting a stable process in response to chance variation increases its spread.'
      'Drawing the control limits closer together': 'That adds false alarms and leaves the parts as they are.'
      'Moving the mean away from the upper limit': 'The process is centered, so a move adds more rejects on one side than it saves on the other.'

  - id: 1421
    stem: >-
      Inspectors count paint flaws on switchboard enclosures whose surface areas
      differ widely. One enclosure may have many flaws. Which control chart suits
      these data?
    answer: 'A u chart'
    explain: |
      Counts of defects follow a Poisson model, whose mean grows with the area inspected.
      This chart plots defects per unit of area, with limits that adjust to the size of each sample.
    wrong:
      'A c chart': 'That plots raw counts, and needs the same area in every sample.'
      'A p chart': 'That plots the fraction of items judged defective, not the number of flaws.'
      'An np chart': 'That counts defective items in samples of a fixed size.'

  - id: 1422
    stem: >-
      The figure is the operating characteristic curve of a lot sampling plan. AQL
      is the acceptable quality level, and LTPD is the lot tolerance percent
      defective. What is the producer's risk?
    figure: oc-curve
    answer: '0.08'
    explain: |
      The producer's risk is the chance that a good lot, one at the AQL, is rejected.
      The curve gives the chance of acceptance, so the risk is 1 − 0.92 = 0.08.
    wrong:
      '0.15': "That is the consumer's risk, the chance of accepting a lot at the LTPD."
      '0.92': 'That is the chance that a good lot is accepted.'
      '0.85': 'That is the chance that a bad lot is correctly rejected.'

  - id: 1423
    stem: >-
      Why does a CUSUM chart usually detect a small, lasting shift in a process
      mean sooner than a Shewhart x̄ chart with three-sigma limits?
    answer: 'It adds up evidence from successive samples'
    explain: |
      A Shewhart limit judges each sample alone, and a small shift seldom carries one point past it.
      A cumulative sum of deviations from the target climbs steadily while the shift lasts.
    wrong:
      'It gives the newest sample all of the weight': 'That describes the Shewhart chart, which is quick for large shifts.'
      'It takes its limits from the specification': 'Its decision limit is set from the process variation, not from the specification.'
      'It tracks the range instead of the mean': 'A shift in the mean leaves the subgroup range unchanged.'
