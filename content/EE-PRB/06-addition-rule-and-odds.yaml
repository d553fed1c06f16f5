skill: Addition rule and odds
problems:
  - stem: >-
      In a storm, feeder A trips with probability {a}, feeder B with
      probability {b}, and both with probability {c}. What is the probability
      that exactly one of them trips?
    cases:
      601: { a: 0.30, b: 0.22, c: 0.09 }
      602: { a: 0.40, b: 0.25, c: 0.18 }
      603: { a: 0.35, b: 0.30, c: 0.16 }
    work:
      A: a - c
      B: b - c
      answer: A + B
    explain: |
      "Exactly one" leaves out the overlap, so the overlap comes off each event.
      P(A alone) = P(A) − P(A ∩ B) = {a} − {c} = {A}
      P(B alone) = P(B) − P(A ∩ B) = {b} − {c} = {B}
      P(exactly one) = {A} + {B} = {answer}
    wrong:
      a + b - c: 'That is the probability that at least one trips, which includes both tripping.'
      a * (1 - b) + b * (1 - a): 'That assumes independence, but {a} × {b} is not the given {c}.'
      a + b: 'That treats the two trips as mutually exclusive.'

  - stem: >-
      A bin holds {a} copper lugs, of which {x} are tarnished, and {b} aluminum
      lugs, of which {y} are tarnished. What is the probability that a lug
      picked at random is copper, tarnished or both?
    cases:
      604: { a: 45, x: 12, b: 75, y: 16 }
      605: { a: 60, x: 14, b: 90, y: 23 }
      606: { a: 32, x: 8, b: 58, y: 17 }
    work:
      N: a + b
      t: x + y
      answer: (a + t - x) / N
    explain: |
      For events that can occur together, P(C ∪ T) = P(C) + P(T) − P(C ∩ T).
      All lugs = {a} + {b} = {N}
      Tarnished lugs = {x} + {y} = {t}
      P(C ∪ T) = ({a} + {t} − {x})/{N} = {answer}
    wrong:
      (a + t) / N: 'That counts the {x} tarnished copper lugs twice.'
      x / N: 'That is the probability that the lug is both copper and tarnished.'
      (a + t - 2 * x) / N: 'That leaves out the {x} lugs that are both copper and tarnished.'

  - stem: >-
      One of several bidders will win a contract. The odds against firm A are
      {a} to {b}, and the odds against firm B are {c} to {d}. What is the
      probability that A or B wins?
    cases:
      607: { a: 7, b: 2, c: 5, d: 2 }
      608: { a: 7, b: 3, c: 9, d: 2 }
      609: { a: 5, b: 3, c: 5, d: 1 }
    work:
      p: b / (a + b) | fraction
      q: d / (c + d) | fraction
      answer: p + q | fraction
    explain: |
      Odds of m to n against an event mean a probability of n/(m + n). Two firms cannot both win, so their probabilities add.
      P(A) = {b}/({a} + {b}) = {p}
      P(B) = {d}/({c} + {d}) = {q}
      P(A or B) = {p} + {q} = {answer}
    wrong:
      b / a + d / c: 'That reads odds of {a} to {b} against as a probability of {b}/{a}, and likewise for B.'
      p + q - p * q: 'That treats the two wins as independent, but they are mutually exclusive.'
      p * q: 'That multiplies the probabilities, which is the rule for "and" with independent events.'

  - stem: >-
      Every outage of a rural line has exactly one of three causes. Trees are
      {k} times as likely a cause as lightning, and lightning is {m} times as
      likely as animals. What is the probability that an outage is caused by
      trees?
    cases:
      610: { k: 3, m: 4 }
      611: { k: 4, m: 2 }
      612: { k: 5, m: 3 }
    work:
      t: k * m
      W: t + m + 1
      answer: t / W | fraction
    explain: |
      The probabilities of exclusive causes that cover every outage add to 1. Let P(animals) = p, so P(lightning) = {m}p.
      P(trees) = {k} × {m}p = {t}p
      {t}p + {m}p + p = 1, so p = 1/{W}
      P(trees) = {t}p = {answer}
    wrong:
      k / (k + m + 1): 'That makes trees {k} times as likely as animals, instead of as lightning.'
      k / (k + 1): 'That shares the outages between trees and lightning, and leaves out animals.'
      m / W: 'That is the probability that lightning is the cause.'

  - id: 613
    stem: >-
      A cable sample passes a voltage test with probability 0.90 and a bending
      test with probability 0.70. Nothing is known about how the results are
      related. What is the least possible probability that it passes both?
    answer: '0.60'
    explain: |
      P(A ∩ B) = P(A) + P(B) − P(A ∪ B), and P(A ∪ B) cannot exceed 1.
      The overlap is least when no sample fails both tests: 0.90 + 0.70 − 1 = 0.60.
    wrong:
      '0.63': 'The product holds for independent tests; related tests can give less.'
      '0.70': 'That is the greatest possible value, reached when one event lies within the other.'
      '0.20': 'That difference is the least probability of passing the voltage test alone.'

  - id: 614
    stem: >-
      A generator is in exactly one of three states: full output, derated or
      shut down. Which could be the probabilities of the three states?
    answer: '0.88, 0.12 and 0.00'
    explain: |
      Each probability must lie from 0 to 1, with both ends allowed.
      The probabilities of states that are exclusive and exhaustive must also add to exactly 1.
    wrong:
      '0.84, 0.15 and 0.06': 'These add to 1.05, but exclusive states cannot total more than 1.'
      '0.78, 0.13 and 0.04': 'These add to 0.95, though the three states cover every possibility.'
      '0.92, 0.11 and −0.03': 'These add to 1, but a probability cannot be negative.'

  - id: 615
    stem: >-
      Three breakers are tested, and any number of them may fail. Which two
      events are mutually exclusive but not complementary?
    answer: '"None fails" and "exactly one fails"'
    explain: |
      Exclusive events cannot occur together. Complementary events are exclusive and also cover every outcome.
      Zero failures and one failure cannot occur together, yet with two or three failures neither event occurs.
    wrong:
      '"None fails" and "at least one fails"': 'They cannot occur together and one of them must occur, so they are complementary.'
      '"All fail" and "at least one fails"': 'Both occur when all three fail, so they are not exclusive.'
      '"All fail" and "at most two fail"': 'Anything short of three failures is at most two, so they are complementary.'
