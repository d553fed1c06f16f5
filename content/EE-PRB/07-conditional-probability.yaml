skill: Conditional probability
problems:
  - stem: >-
      The day shift wound {a} coils, of which {x} were rejected. The night
      shift wound {b}, of which {y} were rejected. A coil picked at random from
      all of these is a reject. What is the probability that the night shift
      wound it?
    cases:
      701: { a: 240, x: 12, b: 130, y: 17 }
      702: { a: 320, x: 14, b: 150, y: 23 }
      703: { a: 180, x: 9, b: 110, y: 19 }
    work:
      R: x + y
      answer: y / R
    explain: |
      A condition shrinks the sample space, here to the rejected coils alone.
      Rejects = {x} + {y} = {R}
      P(night | reject) = night rejects/all rejects = {y}/{R} = {answer}
    wrong:
      y / b: 'That is P(reject | night), the condition reversed.'
      y / (a + b): 'That is P(night and reject), taken over all the coils.'
      b / (a + b): 'That is P(night) before it is known that the coil is a reject.'

  - stem: >-
      On any day, the probability of an outage is {a}, of a thunderstorm {b},
      and of both {c}. What is the probability of an outage, given that the day
      has no thunderstorm?
    cases:
      704: { a: 0.15, b: 0.22, c: 0.09 }
      705: { a: 0.20, b: 0.35, c: 0.12 }
      706: { a: 0.12, b: 0.28, c: 0.08 }
    work:
      J: a - c
      Q: 1 - b
      answer: J / Q | 3sf
    explain: |
      A conditional probability is the joint probability divided by the probability of the condition.
      P(outage and no storm) = {a} − {c} = {J}
      P(no storm) = 1 − {b} = {Q}
      P(outage | no storm) = {J}/{Q} = {answer}
    wrong:
      J: 'That is the joint probability, not yet divided by P(no storm).'
      1 - c / b: 'That is P(no outage | storm): it complements the event instead of the condition.'
      a / Q: 'That keeps the outages of stormy days in the numerator.'

  - stem: >-
      Of {N} capacitors in a box, {d} are shorted. They are tested one at a
      time in random order, without replacement. What is the probability that
      the first shorted one is found on the third test?
    cases:
      707: { N: 11, d: 3 }
      708: { N: 13, d: 4 }
      709: { N: 16, d: 3 }
    work:
      g: N - d
      g1: g - 1
      N1: N - 1
      N2: N - 2
      answer: (g / N) * (g1 / N1) * (d / N2)
    explain: |
      The tests must run good, good, shorted. Each factor is conditional on what has already left the box.
      Good capacitors = {N} − {d} = {g}
      P = P(G~1~) P(G~2~ | G~1~) P(S~3~ | G~1~, G~2~) = ({g}/{N})({g1}/{N1})({d}/{N2}) = {answer}
    wrong:
      (g / N)^2 * d / N: 'That returns each capacitor to the box after its test.'
      d / N2: 'That takes it as known that the first two are good.'
      3 * (g / N) * (g1 / N1) * (d / N2): 'That is for one shorted capacitor anywhere among the first three tests.'

  - stem: >-
      Two lamps are taken at random from a carton of {N}, of which {d} are open
      circuited. A continuity test on the two in series shows that at least one
      is open. What is the probability that both are open?
    cases:
      710: { N: 12, d: 4 }
      711: { N: 10, d: 3 }
      712: { N: 15, d: 5 }
    work:
      g: N - d
      B: combinations(d, 2)
      O: d * g
      answer: B / (B + O) | fraction
    explain: |
      The test rules out the pairs of two good lamps, and the remaining pairs stay equally likely.
      Pairs with both open = C({d}, 2) = {B}
      Pairs with exactly one open = {d} × ({N} − {d}) = {O}
      P(both | at least one) = {B}/({B} + {O}) = {answer}
    wrong:
      (d - 1) / (N - 1): 'That would hold if one particular lamp were known to be open.'
      B / combinations(N, 2): 'That is the probability before the test result is known.'
      B / O: 'That leaves the pairs with both lamps open out of the denominator.'

  - stem: >-
      A new wooden pole lasts at least {t1} years with probability {a}, and at
      least {t2} years with probability {b}. What is the probability that a
      pole still sound at {t1} years fails before it is {t2} years old?
    cases:
      713: { t1: 15, t2: 25, a: 0.85, b: 0.32 }
      714: { t1: 20, t2: 30, a: 0.72, b: 0.25 }
      715: { t1: 10, t2: 25, a: 0.92, b: 0.38 }
    work:
      J: a - b
      answer: J / a | 2dp
    explain: |
      Only the poles that reach {t1} years count, so divide by the probability of reaching that age.
      P(fails between the two ages) = {a} − {b} = {J}
      P(fails | reached {t1} years) = {J}/{a} = {answer}
    wrong:
      J: 'That is the probability for a new pole, not for one known to have reached {t1} years.'
      b / a: 'That is the probability that this pole survives to {t2} years.'
      1 - b: 'That is for a new pole, and includes failures before {t1} years.'

  - stem: >-
      A lightning stroke to a line causes a flashover with probability {p}.
      Given a flashover, the breaker trips with probability {q}; otherwise the
      arc dies out and the line stays in service. Given a trip, reclosing
      restores the line with probability {r}. What is the probability that a
      stroke leaves the line out of service?
    cases:
      716: { p: 0.30, q: 0.85, r: 0.80 }
      717: { p: 0.25, q: 0.80, r: 0.88 }
      718: { p: 0.40, q: 0.90, r: 0.85 }
    work:
      T: p * q
      F: 1 - r
      answer: T * F
    explain: |
      Along one branch of an event tree, the conditional probabilities multiply.
      P(trip) = P(flashover) P(trip | flashover) = {p} × {q} = {T}
      P(reclosing fails | trip) = 1 − {r} = {F}
      P(out of service) = {T} × {F} = {answer}
    wrong:
      T * r: 'That is the probability of a trip followed by successful reclosing.'
      T: 'That is the probability of a trip, whether or not reclosing succeeds.'
      q * F: 'That takes the flashover as certain.'

  - id: 719
    stem: >-
      Five apprentices draw in turn, without replacement, from five folded
      slips. One slip is marked for night duty. Before the drawing starts, how
      does the chance of getting that slip depend on the place in line?
    answer: 'It is the same for every place'
    explain: |
      A later drawer faces fewer slips, but gets the marked one only if all those ahead miss it.
      For the second, (4/5)(1/4) = 1/5. For the third, (4/5)(3/4)(1/3) = 1/5, and so on.
    wrong:
      'It is greatest for the first place': 'The slip is sure to be there for the first drawer, but it is one among five.'
      'It is greatest for the last place': 'The last drawer gets it only if four others miss, which has probability 1/5.'
      'It is greatest in the middle': 'The third drawer has 1/3 only after two misses, which have probability 3/5.'

  - id: 720
    stem: >-
      A utility finds that 80% of its failed transformers had been overloaded.
      In its whole fleet, overloaded transformers are ten times as common as
      failed ones. What share of the overloaded transformers failed?
    answer: '8%'
    explain: |
      P(F | O) and P(O | F) have the same numerator, P(F ∩ O), but different denominators.
      P(F | O) = P(O | F) × P(F)/P(O) = 80% × 1/10 = 8%.
    wrong:
      '80%': 'That is the share of failed units that were overloaded, the condition reversed.'
      '20%': 'That is the share of failed units that were not overloaded.'
      '10%': 'That would hold if every failed unit had been overloaded.'
