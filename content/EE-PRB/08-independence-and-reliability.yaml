skill: Independence and reliability
problems:
  - stem: >-
      Three generators are out of service independently, with probabilities
      {a}, {b} and {c}. What is the probability that exactly one is out?
    cases:
      801: { a: 0.10, b: 0.15, c: 0.20 }
      802: { a: 0.05, b: 0.10, c: 0.18 }
      803: { a: 0.08, b: 0.10, c: 0.20 }
    work:
      A: a * (1 - b) * (1 - c)
      B: (1 - a) * b * (1 - c)
      C: (1 - a) * (1 - b) * c
      answer: A + B + C | 2dp
    explain: |
      Exactly one out means that the other two are in. Multiply within each such case, then add the three cases.
      First alone = {a} × (1 − {b})(1 − {c}) = {A}
      Second alone = {b} × (1 − {a})(1 − {c}) = {B}
      Third alone = {c} × (1 − {a})(1 − {b}) = {C}
      P = {A} + {B} + {C} = {answer}
    wrong:
      a + b + c: 'That adds the three probabilities without requiring the other two units to be in service.'
      1 - (1 - a) * (1 - b) * (1 - c): 'That is the probability that at least one is out.'
      A + B + C + (1 - a) * (1 - b) * (1 - c): 'That is the probability that at most one is out.'

  - stem: >-
      Each copy of a radio alarm gets through with probability {p},
      independently of the others. What is the least number of copies to send
      so that the probability of at least one getting through exceeds {R}?
    cases:
      804: { p: 0.30, R: 0.95 }
      805: { p: 0.40, R: 0.98 }
      806: { p: 0.35, R: 0.99 }
    work:
      q: 1 - p
      F: 1 - R
      x: ln(F) / ln(q)
      answer: ceil(x)
    explain: |
      The alarm is lost only if all n copies are lost, which has probability q^n^.
      q = 1 − {p} = {q}, and q^n^ must be below 1 − {R} = {F}
      n > (ln {F})/(ln {q}) = {x}
      Rounding up, n = {answer}
    wrong:
      floor(x): 'That rounds down, which leaves the probability short of {R}.'
      ceil(R / p): 'That adds {p} for each copy, as if the successes were mutually exclusive.'
      ceil(ln(F) / ln(p)): 'That uses {p} as the probability of losing a copy.'

  - stem: >-
      The system shown works if there is a path of working blocks from X to Y.
      Blocks A, B, C and D work independently, with probabilities {a}, {b}, {c}
      and {d}, respectively. What is the reliability of the system?
    figure: series-parallel-blocks
    cases:
      807: { a: 0.95, b: 0.70, c: 0.85, d: 0.80 }
      808: { a: 0.90, b: 0.75, c: 0.80, d: 0.92 }
      809: { a: 0.96, b: 0.82, c: 0.90, d: 0.75 }
    work:
      S: c * d
      P: 1 - (1 - b) * (1 - S)
      answer: a * P | 3dp
    explain: |
      Blocks in series multiply their reliabilities. Paths in parallel multiply their probabilities of failure.
      R~CD~ = R~C~ R~D~ = {c} × {d} = {S}
      R~P~ = 1 − (1 − R~B~)(1 − R~CD~) = 1 − (1 − {b})(1 − {S}) = {P}
      R = R~A~ R~P~ = {a} × {P} = {answer}
    wrong:
      1 - (1 - a * b) * (1 - a * S): 'That treats paths AB and ACD as independent, though both rely on A.'
      a * b * c * d: 'That requires all four blocks to work, as in a series system.'
      a * (1 - (1 - b) * (1 - c) * (1 - d)): 'That puts C and D in parallel, but their path needs both.'

  - stem: >-
      The five links of the network shown work independently, each with
      probability {p}. Each carries signals in either direction. What is the
      probability that X can reach Y?
    figure: bridge-network
    close: true
    cases:
      810: { p: 0.70 }
      811: { p: 0.75 }
      812: { p: 0.80 }
    work:
      q: 1 - p
      R1: (1 - q^2)^2 | 5sf
      R2: 1 - (1 - p^2)^2 | 5sf
      answer: p * R1 + q * R2 | 3dp
    explain: |
      A bridge is neither series nor parallel, so condition on link E. Each link fails with probability q = {q}.
      If E works, two parallel pairs are in series: R~1~ = (1 − q²)² = (1 − {q}²)² = {R1}
      If E fails, two series paths are in parallel: R~2~ = 1 − (1 − p²)² = 1 − (1 − {p}²)² = {R2}
      R = pR~1~ + qR~2~ = {p} × {R1} + {q} × {R2} = {answer}
    wrong:
      R2: 'That ignores the two paths through link E.'
      R1: 'That treats link E as one that cannot fail.'
      p * R1: 'That leaves out the cases in which E fails but the top or bottom path works.'

  - stem: >-
      Ana and Ben take turns throwing a pilot rope over a crossarm until one
      succeeds. Ana goes first. Each throw succeeds independently, with
      probability {a} for Ana and {b} for Ben. What is the probability that Ana
      is the one who succeeds?
    cases:
      813: { a: 2/5, b: 3/10 }
      814: { a: 1/4, b: 2/5 }
      815: { a: 2/5, b: 1/4 }
    work:
      r: (1 - a) * (1 - b) | fraction
      answer: a / (1 - r) | fraction
    explain: |
      Ana can succeed at once or after any number of rounds in which both miss. These cases form a geometric series.
      r = P(both miss) = (1 − {a})(1 − {b}) = {r}
      P = p~A~(1 + r + r² + …) = p~A~/(1 − r) = ({a})/(1 − {r}) = {answer}
    wrong:
      a / (a + b): 'That shares the chances by skill alone, and ignores the advantage of going first.'
      a: 'That is the probability that Ana succeeds on her first throw.'
      a * (1 - b) / (1 - r): 'That would be the probability for Ana if Ben threw first.'

  - id: 819
    stem: >-
      Events A and B have P(A) = 0.5, P(B) = 0.4 and P(A ∪ B) = 0.9. How are
      the two events related?
    answer: 'Mutually exclusive and dependent'
    explain: |
      P(A ∩ B) = 0.5 + 0.4 − 0.9 = 0, so the events do not occur together.
      Independence would need P(A ∩ B) = 0.5 × 0.4 = 0.2. Here, knowing that A occurred rules B out.
    wrong:
      'Mutually exclusive and independent': 'Exclusive events with nonzero probabilities cannot be independent.'
      'Overlapping and independent': 'Independence would make the union 0.5 + 0.4 − 0.2 = 0.7.'
      'Overlapping and dependent': 'The union equals the sum of the two probabilities, which leaves none for an overlap.'

  - id: 820
    stem: >-
      Each of two standby generators fails to start with probability 0.05,
      counting all causes. One cause is bad fuel in their shared tank, which
      stops both; the other causes act independently. What is the probability
      that both fail to start?
    answer: 'Between 0.0025 and 0.05'
    explain: |
      P(both) = P(first fails) × P(second fails | first fails).
      One failure makes bad fuel more likely, so the second factor is above 0.05, though below 1.
      A common cause makes redundancy worth less than the product rule suggests.
    wrong:
      'Equal to 0.0025': 'The product 0.05 × 0.05 needs independence, which the shared tank removes.'
      'Between 0 and 0.0025': 'A shared cause makes the failures coincide more often, not less often.'
      'Between 0.05 and 0.10': 'That is the range for at least one failing; both failing cannot exceed 0.05.'

  - id: 821
    stem: >-
      In the long run, a substation site floods in one year out of 50. The
      chance is the same each year, independently of other years. The site has
      gone 49 years without a flood. What is the probability that it floods
      next year?
    answer: '2%'
    explain: |
      For independent events, the past does not change the probability.
      P(flood | 49 dry years) = P(flood) = 1/50 = 2%
    wrong:
      '100%': 'One year in 50 is a long-run average, not a schedule, so a flood does not become due.'
      '64%': 'That is 1 − (49/50)^50^, the chance of at least one flood in 50 years still to come.'
      '0.74%': 'That is (49/50)^49^ × (1/50), which treats the 49 dry years as still uncertain.'
