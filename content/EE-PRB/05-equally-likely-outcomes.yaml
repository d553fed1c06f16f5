skill: Equally likely outcomes
problems:
  - stem: >-
      Two fair dice, each with faces numbered 1 to {n}, are rolled. What is the
      probability that their total is at least {s}?
    cases:
      501: { n: 6, s: 9 }
      502: { n: 8, s: 12 }
      503: { n: 10, s: 15 }
    work:
      T: n^2
      top: 2 * n
      u: top - 1
      k: top - s + 1
      F: k * (k + 1) / 2
      answer: F / T | fraction
    explain: |
      The {n} × {n} = {T} ordered pairs of faces are equally likely, but the totals are not.
      A total of {top} comes from 1 pair, {u} from 2 pairs, and so on to {s}, from {k} pairs.
      Favorable pairs = 1 + 2 + … + {k} = {F}
      P = favorable/all = {F} ÷ {T} = {answer}
    wrong:
      (F - k) / T: 'That leaves out a total of exactly {s}, which "at least" includes.'
      k / T: 'That is the probability of a total of exactly {s}.'
      k / u: 'That treats the {u} totals from 2 to {top} as equally likely.'

  - stem: >-
      A box holds {a} red, {b} yellow and {c} blue rolls of tape. Three rolls
      are taken at random without replacement. What is the probability of
      getting one of each color?
    cases:
      504: { a: 6, b: 4, c: 3 }
      505: { a: 7, b: 5, c: 2 }
      506: { a: 8, b: 6, c: 5 }
    work:
      n: a + b + c
      T: combinations(n, 3)
      F: a * b * c
      answer: F / T
    explain: |
      Every set of three rolls is equally likely, so divide the favorable sets by all the sets.
      Rolls = {a} + {b} + {c} = {n}
      All sets = C({n}, 3) = {T}
      Sets with one of each color = {a} × {b} × {c} = {F}
      P = {F}/{T} = {answer}
    wrong:
      F / permutations(n, 3): 'That is for one order of the colors, but any of 3! orders will do.'
      6 * F / n^3: 'That puts each roll back before the next is taken.'
      F / n^3: 'That puts each roll back, and also counts just one order of the colors.'

  - stem: >-
      Each of {k} wireless sensors picks one of {n} channels at random,
      independently of the others. What is the probability that at least two
      sensors pick the same channel?
    cases:
      507: { k: 4, n: 16 }
      508: { k: 5, n: 12 }
      509: { k: 5, n: 14 }
    work:
      T: n^k
      D: permutations(n, k)
      answer: 1 - D / T
    explain: |
      A shared channel is the complement of all the sensors picking different channels.
      All outcomes = {n}^{k}^ = {T}
      Outcomes with no sharing = {n}!/({n} − {k})! = {D}
      P = 1 − {D}/{T} = {answer}
    wrong:
      1 - ((n - 1) / n)^(k - 1): 'That is the probability that one particular sensor shares its channel.'
      D / T: 'That is the probability that all the channels picked are different.'
      combinations(k, 2) / n: 'That adds 1/{n} for every pair of sensors, though several pairs can match at once.'

  - stem: >-
      Two pumps each start once, at independent times spread uniformly over the
      same {T}-minute period. Once started, pump A runs for {a} minutes and
      pump B for {b} minutes. What is the probability that their runs overlap?
    cases:
      516: { T: 60, a: 10, b: 15 }
      517: { T: 90, a: 12, b: 20 }
      518: { T: 45, a: 5, b: 8 }
    work:
      A: (T - a)^2 / 2 | 6sf
      B: (T - b)^2 / 2 | 6sf
      answer: 1 - (A + B) / T^2
    explain: |
      The two start times are a random point in a square of side {T}. The runs miss each other in two corner triangles.
      Area where A ends before B starts = ({T} − {a})²/2 = {A}
      Area where B ends before A starts = ({T} − {b})²/2 = {B}
      P = 1 − triangles/square = 1 − ({A} + {B})/{T}² = {answer}
    wrong:
      (a + b) / T: 'That ignores the ends of the period, where the range of overlapping starts is cut short.'
      (A + B) / T^2: 'That is the probability that the runs do not overlap.'
      a * b / T^2: 'That is the chance that both are running at one given instant in mid-period.'

  - stem: >-
      A coin of diameter {d} lands flat at a random place on a large board
      ruled with thin lines into squares of side {s}. What is the probability
      that it touches no line?
    cases:
      519: { d: 23 mm, s: 60 mm }
      520: { d: 25 mm, s: 90 mm }
      521: { d: 27 mm, s: 48 mm }
    work:
      u: s - d | mm
      answer: (u / s)^2
    explain: |
      The coin is clear when its center is more than one radius from all four sides, that is, inside a smaller square.
      Inner side = s − 2r = s − d = {s} − {d} = {u}
      P = inner area/whole area = ({u}/{s})² = {answer}
    wrong:
      ((s - d / 2) / s)^2: 'That takes one radius off the side, but a radius is lost at each end.'
      u / s: 'That is a ratio of lengths, which clears the lines in one direction only.'
      1 - pi * d^2 / (4 * s^2): 'That is the share of a square that the coin leaves uncovered.'

  - id: 522
    stem: >-
      A student argues that three fair coins can show 0, 1, 2 or 3 heads, so
      the probability of exactly 2 heads is 1/4. What is wrong with the
      argument?
    answer: 'The four results are not equally likely'
    explain: |
      Favorable over total holds only when the outcomes counted are equally likely.
      Three coins have 2³ = 8 equally likely ordered outcomes. Of these, HHT, HTH and THH give exactly 2 heads, so the probability is 3/8.
    wrong:
      'The four results are not mutually exclusive': 'They are exclusive: one toss cannot give two different numbers of heads.'
      'The four results do not cover every case': 'They are exhaustive: three coins can show no other number of heads.'
      'The three coins do not fall independently': 'One coin does not affect another, even when they are tossed together.'

  - id: 523
    stem: >-
      A simulation of fair coin tosses is lengthened from 100 tosses to 10,000.
      What typically happens to the distance of the proportion of heads from
      0.5, and to the gap between the counts of heads and tails?
    answer: 'The distance shrinks, and the gap grows'
    explain: |
      The law of large numbers is about proportions, not counts.
      The typical gap between the counts grows as √n, so the gap divided by n shrinks as 1/√n.
    wrong:
      'The distance shrinks, and the gap shrinks': 'Nothing pulls the counts together; an early surplus is diluted, not repaid.'
      'The distance grows, and the gap grows': 'The gap grows more slowly than the number of tosses, so the proportion settles.'
      'The distance grows, and the gap shrinks': 'A smaller gap over more tosses would bring the proportion nearer to 0.5.'
