skill: Sampling and data collection
problems:
  - stem: >-
      An electric cooperative has {N1} residential, {N2} commercial and {N3}
      industrial meters. It will test a stratified sample of {n} meters, with
      proportional allocation. How many commercial meters are tested?
    cases:
      101: { N1: 9000, N2: 2400, N3: 600, n: 165 }
      102: { N1: 14000, N2: 4800, N3: 1200, n: 225 }
      103: { N1: 6200, N2: 1200, N3: 600, n: 240 }
    work:
      N: N1 + N2 + N3
      answer: n * N2 / N | 0dp
    explain: |
      Under proportional allocation, each stratum has the same share of the sample as of the population.
      N = {N1} + {N2} + {N3} = {N}
      n~c~ = nN~c~ / N = {n} × {N2} / {N} = {answer}
    wrong:
      n / 3: 'That is equal allocation, which ignores the sizes of the strata.'
      n * N2 / (N1 + N3): 'That divides by the other two strata instead of by the whole population.'
      n * N2 / (N1 + N2): 'That leaves the industrial meters out of the population.'

  - stem: >-
      A utility will survey a simple random sample of its {N} customers in one
      town. By Slovin's formula, what sample size is needed for a margin of
      error of {E}?
    cases:
      104: { N: 2500, E: 5% }
      105: { N: 1200, E: 4% }
      106: { N: 4500, E: 3% }
    work:
      d: E
      x: N / (1 + N * d^2) | 2dp
      answer: ceil(x)
    explain: |
      Slovin's formula sizes a survey of a proportion in a finite population, at about 95% confidence.
      e = {E} = {d}
      n = N / (1 + Ne²) = {N} / (1 + {N} × {d}²) = {x}
      Rounded up, n = {answer}
    wrong:
      ceil(N / (1 + N * d)): 'That does not square the margin of error.'
      ceil(1 / d^2): 'That drops the 1 from the denominator, so the population size cancels.'
      ceil(N / (1 + N * (2 * d)^2)): 'That takes e as the full width of the interval, twice the margin.'

  - stem: >-
      The poles of a line are numbered 1 to {N}. A systematic sample of {n} poles
      is inspected, and the random start is pole {r}. Which pole is the {m}th in
      the sample?
    cases:
      107: { N: 1200, n: 40, r: 7, m: 12 }
      108: { N: 900, n: 25, r: 14, m: 9 }
      109: { N: 1440, n: 32, r: 19, m: 15 }
    work:
      k: N / n
      answer: r + (m - 1) * k
    choice: 'Pole {answer}'
    explain: |
      A systematic sample takes the random start and then steps through the list at a fixed interval k.
      k = N / n = {N} / {n} = {k}
      Pole number = start + (position − 1)k = {r} + ({m} − 1) × {k} = {answer}
    wrong:
      r + m * k: 'That takes one step too many: the starting pole is already the first in the sample.'
      r + (m - 1) * n: 'That steps by the sample size instead of by the interval N/n.'
      m * k: 'That counts multiples of {k} and ignores the random start.'

  - id: 110
    stem: >-
      To estimate pilferage, a cooperative picks 8 of its 120 barangays at random
      and inspects every service in those 8. Which sampling method is this?
    answer: 'Cluster sampling'
    explain: |
      The units drawn at random are whole groups, and the groups not drawn contribute nothing.
      This saves travel, but it is less precise when neighbors resemble one another.
    wrong:
      'Stratified sampling': 'A stratified sample would take some services from every one of the 120 barangays.'
      'Quota sampling': 'A quota sample fills set counts by the choice of the field worker, with no random draw.'
      'Simple random sampling': 'That would draw individual services from one list of the whole franchise.'

  - id: 111
    stem: >-
      Customers are divided into strata to estimate their mean consumption. When
      does stratifying gain the most precision over a simple random sample of
      the same size?
    answer: 'Spread within strata is small, and their means differ'
    explain: |
      Every stratum is sampled, so differences between strata add nothing to the sampling error.
      Only the variation inside the strata remains, and good strata make it small.
    wrong:
      'Spread within strata is large, and their means differ': 'The large spread inside each stratum stays in the sampling error.'
      'Spread within strata is small, and their means are equal': 'With equal means, there is no variation between strata to remove.'
      'Spread within strata is large, and their means are equal': 'Groups that each mirror the population make good clusters but useless strata.'

  - id: 112
    stem: >-
      A machine with 8 heads caps fuses in strict rotation. After a random start,
      an inspector takes every 40th fuse off the line. What is the main flaw in
      this plan?
    answer: 'Every fuse sampled comes from the same head'
    explain: |
      A systematic sample fails when its interval is a multiple of a cycle in the process.
      Here 40 fuses are exactly 5 rotations, so a fault in any of the other 7 heads goes unseen.
    wrong:
      'The fuses made early in the shift are favored': 'A fixed interval spreads the sample evenly over the shift.'
      'A slow drift of the machine cannot be seen': 'Evenly spaced samples, kept in order, show a drift well.'
      'The random start biases the sample mean': 'The random start is what gives each fuse the same chance of selection.'

  - id: 113
    stem: >-
      A utility estimates customer satisfaction from a web poll that anyone may
      choose to answer. What happens as the replies grow from 500 to 5000?
    answer: 'Random error falls, and selection bias stays'
    explain: |
      A larger sample averages out chance variation but does not change who chooses to reply.
      The poll becomes a more precise estimate for volunteers, who may differ from the other customers.
    wrong:
      'Random error falls, and selection bias falls': 'More volunteers are still volunteers; random selection is what removes this bias.'
      'Random error stays, and selection bias falls': 'That reverses them: sample size acts on chance variation.'
      'Random error stays, and selection bias stays': 'Chance variation does shrink as the replies increase.'

  - id: 114
    stem: >-
      From a shipment of 5000 lamps, 50 are drawn at random and burned until they
      fail. Which of these quantities is a parameter?
    answer: 'The mean life of the lamps in the shipment'
    explain: |
      A parameter is a fixed, usually unknown, number that describes the population.
      A statistic is computed from the sample and changes from one sample to the next.
    wrong:
      'The mean life of the lamps that were burned': 'That is the statistic used to estimate the population mean.'
      'The variance of the 50 recorded lives': 'It is computed from the sample, so it is a statistic.'
      'The share of tested lamps that failed early': 'A sample proportion is a statistic; another 50 lamps would give another value.'

  - id: 115
    stem: >-
      An engineer wants to show that curing temperature causes a change in the
      dielectric strength of an epoxy. Which source of data supports that
      conclusion best?
    answer: 'Batches cured at temperatures assigned at random'
    explain: |
      In a designed experiment the engineer sets the factor and assigns its levels by chance.
      That breaks the link between temperature and other influences, such as the resin lot or the humidity.
    wrong:
      'Batches drawn at random from past plant records': 'In a retrospective study, other conditions may have changed along with the temperature.'
      'Batches watched closely in normal production': 'An observational study shows association but does not rule out other causes.'
      'Batches cured hot in May and cool in August': 'Temperature is then confounded with everything else that changed between those months.'
