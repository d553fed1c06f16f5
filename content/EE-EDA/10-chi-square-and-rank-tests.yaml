skill: Chi-square and nonparametric tests
problems:
  - stem: >-
      Three districts have {p1}, {p2} and {p3} of a utility's transformers. Last
      year they had {o1}, {o2} and {o3} failures, respectively. What is the
      chi-square statistic for testing that failures are proportional to the
      number of transformers?
    cases:
      1001: { p1: 50%, p2: 30%, p3: 20%, o1: 48, o2: 37, o3: 35 }
      1002: { p1: 45%, p2: 35%, p3: 20%, o1: 62, o2: 53, o3: 45 }
      1003: { p1: 60%, p2: 25%, p3: 15%, o1: 73, o2: 36, o3: 31 }
    work:
      N: o1 + o2 + o3
      e1: N * p1
      e2: N * p2
      e3: N * p3
      answer: (o1 - e1)^2 / e1 + (o2 - e2)^2 / e2 + (o3 - e3)^2 / e3 | 2dp
    explain: |
      A goodness-of-fit test compares each observed count O with the count E = Np that H₀ predicts.
      N = {o1} + {o2} + {o3} = {N}
      E~1~ = {N} × {p1} = {e1}; E~2~ = {N} × {p2} = {e2}; E~3~ = {N} × {p3} = {e3}
      χ² = Σ(O − E)²/E = ({o1} − {e1})²/{e1} + ({o2} − {e2})²/{e2} + ({o3} − {e3})²/{e3} = {answer}
    wrong:
      (o1 - e1)^2 / o1 + (o2 - e2)^2 / o2 + (o3 - e3)^2 / o3: 'That divides by the observed counts instead of the expected counts.'
      (abs(o1 - e1) / e1 + abs(o2 - e2) / e2 + abs(o3 - e3) / e3): 'That uses the sizes of the differences without squaring them.'
      ((o1 - e1)^2 + (o2 - e2)^2 + (o3 - e3)^2) / N: 'That adds the squares first and divides once by the total count.'

  - stem: >-
      A contingency table classifies {N} insulators by location and condition.
      In all, {R} are coastal and {C} are damaged, and {O} are both. In a test of
      independence, what does the coastal-and-damaged cell add to chi-square,
      with no continuity correction?
    cases:
      1004: { N: 400, R: 120, C: 60, O: 29 }
      1005: { N: 500, R: 150, C: 90, O: 38 }
      1006: { N: 300, R: 80, C: 45, O: 20 }
    work:
      E: R * C / N
      answer: (O - E)^2 / E | 2dp
    explain: |
      Under independence, a cell expects its row total times its column total, divided by the grand total.
      E = {R} × {C} / {N} = {E}
      Contribution = (O − E)² / E = ({O} − {E})² / {E} = {answer}
    wrong:
      (O - E)^2 / O: 'That divides by the observed count.'
      (O - E) / E: 'That does not square the difference.'
      (O - E) / sqrt(E): 'That is the Pearson residual, whose square is the contribution.'

  - stem: >-
      After {N} buildings were retrofitted, energy use fell in {a}, rose in 2 and
      was unchanged in {t}. Ties are discarded. What is the exact P-value of the
      one-sided sign test that the retrofit tends to lower energy use?
    cases:
      1007: { a: 8, t: 2 }
      1008: { a: 10, t: 3 }
      1009: { a: 7, t: 3 }
    work:
      n: a + 2
      N: n + t
      C: combinations(n, 2)
      answer: (1 + n + C) / 2^n | 4dp
    explain: |
      Under H₀ a rise and a fall are equally likely, so the number of rises is binomial with p = 0.5.
      Without the ties, n = {a} + 2 = {n}
      P(2 or fewer rises) = (C(n, 0) + C(n, 1) + C(n, 2)) / 2^n^ = (1 + {n} + {C}) / 2^{n}^ = {answer}
    wrong:
      C / 2^n: 'That is exactly 2 rises; a P-value includes the more extreme results too.'
      binomialCdf(2, N, 0.5): 'That keeps the ties and counts them as falls.'
      (1 + n) / 2^n: 'That counts 0 or 1 rise and leaves out the observed result itself.'

  - stem: >-
      Three type A joints fail after {a1}, {a2} and {a3} heat cycles. Five type B
      joints fail after {B} cycles. For a Wilcoxon rank-sum test, with rank 1 for the
      shortest life, what is the rank sum of type A?
    cases:
      1010: { a1: 310, a2: 420, a3: 480, B: [350, 420, 510, 560, 640] }
      1011: { a1: 260, a2: 330, a3: 450, B: [210, 290, 380, 450, 520] }
      1012: { a1: 590, a2: 710, a3: 890, B: [540, 620, 660, 710, 780] }
    work:
      L: '[a1, a2, a3, B[1], B[2], B[3], B[4], B[5]]'
      S: sort(L)
      r1: sum(1 * (L < a1)) + (sum(1 * (L == a1)) + 1) / 2
      r2: sum(1 * (L < a2)) + (sum(1 * (L == a2)) + 1) / 2
      r3: sum(1 * (L < a3)) + (sum(1 * (L == a3)) + 1) / 2
      answer: r1 + r2 + r3 | 1dp
    explain: |
      Rank both samples together, and give tied values the mean of the ranks that they occupy.
      In order: {S}
      {a1} has rank {r1}, {a2} has rank {r2}, and {a3} has rank {r3}.
      W~A~ = {r1} + {r2} + {r3} = {answer}
    wrong:
      36 - answer: 'That is the rank sum of type B.'
      27 - answer: 'That gives rank 1 to the longest life.'
      answer + 0.5: 'That gives the tied joint the higher of its two ranks instead of their mean.'

  - id: 1013
    stem: >-
      To test 200 readings for normality, an engineer groups them into 9 classes,
      each with an adequate expected count. The mean and standard deviation are
      estimated from the grouped data. How many degrees of freedom does the
      chi-square test have?
    answer: '6'
    explain: |
      The classes lose one degree of freedom for the fixed total and one for each parameter estimated from the data.
      df = 9 − 1 − 2 = 6
    wrong:
      '8': 'That holds when μ and σ are specified in advance.'
      '7': 'That subtracts the two estimates but not the constraint of the fixed total.'
      '9': 'That is the number of classes, with no constraint subtracted.'

  - id: 1014
    stem: >-
      In a chi-square test of a Poisson model for daily faults, the last three
      classes have expected counts of 3.9, 1.2 and 0.4. What is the usual remedy?
    answer: 'Merge them, and reduce the degrees of freedom'
    explain: |
      A tiny expected count in the denominator lets one observation dominate χ², so the usual rule asks for about 5 in each class.
      Merging these gives 5.5. The degrees of freedom follow the number of classes that remain.
    wrong:
      'Merge them, and keep the degrees of freedom': 'Two fewer classes mean two fewer degrees of freedom.'
      'Discard them, and reduce the degrees of freedom': 'That throws away the tail, where a poor fit may show.'
      'Discard them, and keep the degrees of freedom': 'That loses data and counts classes that are no longer in the sum.'

  - id: 1015
    stem: >-
      Defects are tabulated by 3 shifts and 4 defect types, and the test of
      independence gives χ² = 15.2. Upper 5% points of χ² are 12.59 for 6 degrees
      of freedom (df) and 19.68 for 11. What is the conclusion at α = 0.05?
    answer: 'With 6 df, an association is shown'
    explain: |
      A table with r rows and c columns has (r − 1)(c − 1) = 2 × 3 = 6 degrees of freedom.
      Since 15.2 exceeds 12.59, independence is rejected: the mix of defects differs among the shifts.
    wrong:
      'With 6 df, no association is shown': 'H₀ is independence, and a statistic above the critical value rejects it.'
      'With 11 df, no association is shown': 'That uses the 12 cells minus 1, ignoring that the row and column shares are estimated.'
      'With 11 df, an association is shown': 'The table has 6 degrees of freedom, and 15.2 would not reach 19.68.'

  - id: 1016
    stem: >-
      Repair times from four crews form small, independent samples that are
      strongly skewed and have outliers. Which rank test checks whether some
      crews tend to take longer than others?
    answer: 'The Kruskal-Wallis test'
    explain: |
      It is the rank counterpart of one-way analysis of variance, for three or more independent groups.
      Ranks need no normal population, and they limit the pull of an outlier.
    wrong:
      'The signed-rank test': 'That is for one sample or for paired differences.'
      'The Friedman test': 'That needs blocks, such as every crew doing the same set of jobs.'
      'The Spearman test': 'That tests for association between two ranked variables.'
