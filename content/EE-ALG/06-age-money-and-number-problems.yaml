skill: Age, money and number problems
problems:
  - stem: >-
      A transformer is now {n} times as old as the breaker that protects it.
      Exactly {t} years ago it was {m} times as old as that breaker. How old is
      the transformer now?
    cases:
      601: { n: 3, m: 7, t: 8 }
      602: { n: 2, m: 5, t: 12 }
      603: { n: 4, m: 6, t: 4 }
    work:
      x: t * (m - 1) / (m - n)
      answer: n * x
    choice: '{answer} years'
    explain: |
      Let the breaker's present age be x. Going back in time takes the same years off both ages.
      {n}x − {t} = {m}(x − {t})
      x = ({m} × {t} − {t}) / ({m} − {n}) = {x} years
      Transformer's age = {n} × {x} = {answer} years
    wrong:
      x: 'That is the present age of the breaker.'
      n * x - t: 'That was the age of the transformer {t} years ago.'
      n * m * t / (m - n): 'That takes {t} years off the age of the breaker but not off the transformer.'

  - stem: >-
      One order of {a} breakers and {b} outlets costs {T1}. At the same unit
      prices, {c} breakers and {d} outlets cost {T2}. What is the price of one
      outlet?
    cases:
      604: { a: 4, b: 6, T1: ₱2120, c: 3, d: 10, T2: ₱2250 }
      605: { a: 5, b: 10, T1: ₱3000, c: 2, d: 7, T2: ₱1470 }
      606: { a: 6, b: 4, T1: ₱2280, c: 5, d: 10, T2: ₱2900 }
    work:
      top: a * T2 - c * T1 | ₱
      k: a * d - c * b
      answer: top / k | ₱
    explain: |
      Eliminate the breakers: multiply the second order by {a} and the first by {c}, then subtract.
      Outlets left = {a} × {d} − {c} × {b} = {k}
      Cost left = {a} × {T2} − {c} × {T1} = {top}
      Price of an outlet = {top} / {k} = {answer}
    wrong:
      (T1 - b * answer) / a: 'That is the price of one breaker.'
      T1 / (a + b): 'That averages the first order as if breakers and outlets cost the same.'
      T2 / d: 'That charges the whole second order to its outlets, ignoring the breakers.'

  - stem: >-
      A group agrees to share equally the {C} cost of a test set. Then {k}
      members withdraw, and each of the rest must pay {d} more. How many members
      did the group have at first?
    cases:
      607: { C: ₱36000, k: 3, d: ₱1000 }
      608: { C: ₱24000, k: 4, d: ₱500 }
      609: { C: ₱45000, k: 5, d: ₱750 }
    work:
      P: C * k / d
      answer: (k + sqrt(k^2 + 4 * P)) / 2
    explain: |
      With n members at first and a cost C, the two shares differ by the extra payment: C/(n − {k}) − C/n = {d}.
      n(n − {k}) = {k} × {C} / {d} = {P}
      The positive root is n = [{k} + √({k}² + 4 × {P})] / 2 = {answer}
    wrong:
      answer - k: 'That is the number left after {k} withdraw.'
      C / d: 'That treats the extra {d} as the whole share of each member.'
      P: 'That is the product of the two group sizes, n(n − {k}).'

  - stem: >-
      A dealer pays {C} for a generator. What list price lets the dealer give a
      {d} discount and still make a profit equal to {g} of the actual selling
      price?
    cases:
      610: { C: ₱48500, d: 15%, g: 25% }
      611: { C: ₱73200, d: 20%, g: 30% }
      612: { C: ₱31700, d: 25%, g: 18% }
    work:
      S: C / (1 - g) | ₱ | 2dp
      answer: S / (1 - d) | ₱
    explain: |
      Each percentage has its own base: the profit is on the selling price, and the discount is on the list price.
      Selling price = {C} / (1 − {g}) = {S}
      List price = {S} / (1 − {d}) = {answer}
    wrong:
      C * (1 + g) / (1 - d): 'That takes the profit as {g} of the cost instead of the selling price.'
      S * (1 + d): 'That adds {d} of the selling price, but the discount is taken on the list price.'
      S: 'That is what the customer pays after the discount.'

  - stem: >-
      How many minutes after {h} o'clock do the hour hand and the minute hand of
      a clock first make an angle of {a}°?
    cases:
      613: { h: 5, a: 60 }
      614: { h: 4, a: 50 }
      615: { h: 6, a: 80 }
    work:
      lead: 30 * h
      answer: (lead - a) / 5.5 | 2dp
    choice: '{answer} min'
    explain: |
      The minute hand turns 6° a minute and the hour hand 0.5°, so the gap closes at 5.5° a minute.
      Gap at {h} o'clock = {h} × 30° = {lead}°
      t = ({lead} − {a}) / 5.5 = {answer} min
    wrong:
      (lead - a) / 6: 'That holds the hour hand still while the minute hand moves.'
      (lead - a) / 6.5: 'That adds the speeds of the hands, but they turn the same way.'
      a / 5.5: 'That is the time to gain {a}°, not the time to cut the gap down to {a}°.'

  - stem: >-
      Three cable reels are weighed two at a time. The three readings are {p},
      {q} and {r}. What is the mass of the lightest reel?
    cases:
      616: { p: 118 kg, q: 134 kg, r: 158 kg }
      617: { p: 204 kg, q: 236 kg, r: 274 kg }
      618: { p: 86 kg, q: 104 kg, r: 122 kg }
    work:
      T: (p + q + r) / 2 | kg
      answer: T - r | kg
    explain: |
      Each reel is in two readings, so the readings add up to twice the total mass.
      Total = ({p} + {q} + {r}) / 2 = {T}
      The heaviest pair leaves out the lightest reel: {T} − {r} = {answer}
    wrong:
      p / 2: 'That halves the lightest reading, as if those two reels were equal.'
      T - p: 'That takes away the lightest pair, which leaves the heaviest reel.'
      p + q - r: 'That is twice the mass, since the lightest reel is in both of the lighter readings.'

  - id: 619
    stem: >-
      A three-digit meter reading is copied with its digits in reverse order, and
      the copy is 396 less than the true reading. What must be true of the
      digits of the true reading?
    answer: 'The first is 4 more than the last'
    explain: |
      With digits h, t and u, the error is (100h + 10t + u) − (100u + 10t + h) = 99(h − u).
      The middle digit cancels, and h − u = 396 / 99.
    wrong:
      'The first is 4 less than the last': 'Then the reversed copy would be 396 too large.'
      'The first is 4 times the last': 'The error fixes a difference, not a ratio: 451 − 154 is only 297.'
      'The first and the last add up to 4': 'The subtraction leaves 99 times their difference, not 99 times their sum.'

  - id: 620
    stem: >-
      Two numbers x and y must satisfy both 2x + 3y = 7 and 6x + ky = c. In which
      case do no such numbers exist?
    answer: 'k = 9 and c ≠ 21'
    explain: |
      Three times the first equation is 6x + 9y = 21.
      If the second has the same left side but another right side, the two contradict each other.
    wrong:
      'k = 9 and c = 21': 'Then the two equations say the same thing, and infinitely many pairs fit.'
      'k ≠ 9 and c = 21': 'Then exactly one pair fits: x = 3.5 and y = 0.'
      'k ≠ 9 and c ≠ 21': 'When the left sides are not proportional, one pair fits whatever c is.'
