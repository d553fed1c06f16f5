skill: Total probability and Bayes' theorem
problems:
  - stem: >-
      A utility buys {wa} of its insulators from plant A, {wb} from plant B and
      the rest from plant C. The plants ship {a}, {b} and {c} defective,
      respectively. What is the probability that an insulator picked at random
      is defective?
    cases:
      901: { wa: 55%, wb: 30%, a: 1.5%, b: 4%, c: 6% }
      902: { wa: 60%, wb: 25%, a: 2%, b: 3%, c: 8% }
      903: { wa: 45%, wb: 35%, a: 1.2%, b: 2.5%, c: 7% }
    work:
      wc: 1 - wa - wb | %
      answer: wa * a + wb * b + wc * c | %
    explain: |
      By total probability, weight each plant's defect rate by its share of the supply.
      P(C) = 100% − {wa} − {wb} = {wc}
      P(D) = Σ P(plant) P(D | plant) = {wa} × {a} + {wb} × {b} + {wc} × {c} = {answer}
    wrong:
      (a + b + c) / 3: 'That averages the rates as if the plants had equal shares.'
      a + b + c: 'That adds the three rates without weighting them.'
      wa * a + wb * b: 'That leaves out the defective insulators from plant C.'

  - stem: >-
      Of the meters in a district, {p} are tampered with. A screening program
      flags {s} of tampered meters and {f} of the others. What is the
      probability that a flagged meter has been tampered with?
    cases:
      904: { p: 2%, s: 90%, f: 5% }
      905: { p: 4%, s: 95%, f: 8% }
      906: { p: 5%, s: 85%, f: 3% }
    work:
      T: p * s
      F: (1 - p) * f
      answer: T / (T + F) | 2dp
    explain: |
      By Bayes' theorem, divide the probability of a true flag by the probability of any flag.
      P(tampered and flagged) = {p} × {s} = {T}
      P(sound and flagged) = (100% − {p}) × {f} = {F}
      P(tampered | flagged) = {T}/({T} + {F}) = {answer}
    wrong:
      s: 'That is P(flagged | tampered), the condition reversed.'
      1 - f: 'That is the probability that a sound meter is not flagged.'
      F / (T + F): 'That is the probability that a flagged meter is sound.'

  - stem: >-
      Box A holds {a} good and {b} blown fuses. Box B holds {c} good and {d}
      blown fuses. One fuse is moved at random from A to B, and then one is
      drawn at random from B. What is the probability that the fuse drawn is
      good?
    cases:
      907: { a: 7, b: 3, c: 2, d: 4 }
      908: { a: 5, b: 2, c: 3, d: 6 }
      909: { a: 7, b: 2, c: 4, d: 6 }
    work:
      p: a / (a + b) | fraction
      q: 1 - p | fraction
      n: c + d + 1
      c1: c + 1
      answer: p * c1 / n + q * c / n | 3dp
    explain: |
      Condition on the fuse that was moved, and add the two branches.
      P(good moved) = {a}/({a} + {b}) = {p}, so P(blown moved) = {q}
      Fuses now in B = {c} + {d} + 1 = {n}, of which {c1} or {c} are good
      P(good drawn) = ({p})({c1}/{n}) + ({q})({c}/{n}) = {answer}
    wrong:
      (a + c) / (a + b + c + d): 'That pools both boxes, though just one fuse of A reaches B.'
      c1 / n: 'That takes the fuse moved to be good for certain.'
      (p * c1 + q * c) / (c + d): 'That forgets that box B now holds one more fuse in all.'

  - stem: >-
      A noisy channel inverts each bit, whether 0 or 1, with probability {f}.
      The probability that a received bit is 1 is {r}. What is the probability
      that a transmitted bit is 1?
    cases:
      910: { f: 0.10, r: 0.67 }
      911: { f: 0.08, r: 0.74 }
      912: { f: 0.12, r: 0.63 }
    work:
      k: 1 - 2 * f
      answer: (r - f) / k | 2dp
    explain: |
      A received 1 is either a 1 that came through or a 0 that was inverted. Let x be the probability of sending a 1.
      By total probability, {r} = (1 − {f})x + {f}(1 − x) = {f} + {k}x
      x = ({r} − {f})/{k} = {answer}
    wrong:
      r * (1 - f) + (1 - r) * f: 'That passes the received bits through the channel again instead of working backward.'
      r - f: 'That treats every error as a 0 turned into a 1.'
      (r - f) / (1 - f): 'That allows for inverted 0s, but lets every 1 come through.'

  - stem: >-
      Of the large lots of lamps that a store receives, {p} are poor and the
      rest are normal. Lamps are defective independently, with probability {a}
      in a poor lot and {b} in a normal one. Two lamps from one lot are tested,
      and both are defective. What is the probability that the lot is poor?
    cases:
      913: { p: 10%, a: 0.30, b: 0.04 }
      914: { p: 5%, a: 0.25, b: 0.04 }
      915: { p: 15%, a: 0.20, b: 0.05 }
    work:
      A: p * a^2
      B: (1 - p) * b^2
      answer: A / (A + B) | 2dp
    explain: |
      In Bayes' theorem, weight each kind of lot by the probability that it gives all the evidence seen.
      P(poor and two defective) = {p} × {a}² = {A}
      P(normal and two defective) = (100% − {p}) × {b}² = {B}
      P(poor | two defective) = {A}/({A} + {B}) = {answer}
    wrong:
      p * a / (p * a + (1 - p) * b): 'That uses the evidence of just one defective lamp.'
      a^2 / (a^2 + b^2): 'That treats poor and normal lots as equally common.'
      B / (A + B): 'That is the probability that the lot is normal.'

  - stem: >-
      At a solar farm, each day is sunny or cloudy, depending only on the day
      before. A sunny day follows a sunny day with probability {a}, and follows
      a cloudy day with probability {b}. Monday is sunny. What is the
      probability that Wednesday is sunny?
    cases:
      916: { a: 0.8, b: 0.3 }
      917: { a: 0.7, b: 0.4 }
      918: { a: 0.85, b: 0.45 }
    work:
      S: a * a
      C: (1 - a) * b
      answer: S + C | 2dp
    explain: |
      Tuesday is unknown, so add the probabilities of the two routes through it.
      Sunny Tuesday, then sunny Wednesday: {a} × {a} = {S}
      Cloudy Tuesday, then sunny Wednesday: (1 − {a}) × {b} = {C}
      P = {S} + {C} = {answer}
    wrong:
      S: 'That leaves out the route through a cloudy Tuesday.'
      (a + b) / 2: 'That treats Tuesday as equally likely to be sunny or cloudy.'
      a: 'That is the probability for Tuesday, one day ahead.'

  - id: 919
    stem: >-
      A cable test keeps the same detection rate and the same false-alarm rate,
      neither of them perfect. It is moved from old cables to new ones, where
      defects are much rarer. What happens to the chance that an alarm is
      right, and to the chance that an all-clear is right?
    answer: 'It falls for an alarm and rises for an all-clear'
    explain: |
      By Bayes' theorem, the meaning of a result depends on how common the defect is.
      With fewer defects, there are fewer true alarms among the false ones, and fewer missed defects among the all-clears.
    wrong:
      'It rises for an alarm and falls for an all-clear': 'That happens when defects become more common.'
      'It falls for both an alarm and an all-clear': 'With fewer defects to miss, an all-clear is more often right.'
      'It rises for both an alarm and an all-clear': 'Sound cables now raise a larger share of the alarms.'

  - id: 920
    stem: >-
      A single fault is equally likely to be in section A, B or C of a line. A
      patrol of the faulted section finds it half the time. Section A is
      patrolled once, and nothing is found. What is now the probability that
      the fault is in A?
    answer: '1/5'
    explain: |
      An imperfect search lowers the probability of a section without ruling it out.
      P(in A and missed) = (1/3)(1/2) = 1/6, and P(nothing found) = 1/6 + 2/3 = 5/6.
      By Bayes' theorem, P(in A | nothing found) = (1/6)/(5/6) = 1/5.
    wrong:
      '1/6': 'That is the joint probability, not yet divided by the probability of finding nothing.'
      '1/3': 'That is the probability before the patrol, whose result is evidence against A.'
      '1/2': 'That is the probability of a miss, given that the fault is in A.'
