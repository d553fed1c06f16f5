skill: Replacement and risk
problems:
  - stem: >-
      A welding machine bought {k} years ago for {C} has been depreciated by
      straight line toward a salvage value of {S} at {n} years. It is now replaced
      and sold for {M}. How much of its book value is left unrecovered, as a sunk
      cost?
    cases:
      1101: { k: 4, C: ₱260000, S: ₱30000, n: 10, M: ₱95000 }
      1102: { k: 5, C: ₱420000, S: ₱48000, n: 12, M: ₱140000 }
      1103: { k: 3, C: ₱184000, S: ₱24000, n: 8, M: ₱78000 }
    work:
      B: C - k * (C - S) / n | ₱
      answer: B - M | ₱
    explain: |
      Book value that the sale does not recover is a loss from a past decision, and is not charged to the replacement.
      Book value = C − k(C − S) / n = {C} − {k} × ({C} − {S}) / {n} = {B}
      Loss = book value − resale = {B} − {M} = {answer}
    wrong:
      C - M: 'That ignores the part of the cost already written off as depreciation.'
      B: 'That is the whole book value, though the sale recovers part of it.'
      C - k * C / n - M: 'That finds the book value without allowing for the salvage value.'

  - stem: >-
      An old line truck can be sold now for {V0}, or a year from now for {V1}.
      Running it for that year costs {M}, paid at year-end. At {i} a year, what is
      the total cost, at year-end, of keeping it one more year?
    cases:
      1104: { V0: ₱640000, V1: ₱510000, M: ₱185000, i: 12% }
      1105: { V0: ₱385000, V1: ₱290000, M: ₱224000, i: 10% }
      1106: { V0: ₱870000, V1: ₱705000, M: ₱148000, i: 14% }
    work:
      d: i
      L: V0 - V1 | ₱
      I: V0 * d | ₱
      answer: L + I + M | ₱
    explain: |
      The marginal cost of a year is the fall in market value, the interest forgone by not selling now, and the running cost.
      Fall in value = {V0} − {V1} = {L}
      Interest forgone = {V0} × {d} = {I}
      Cost = {L} + {I} + {M} = {answer}
    wrong:
      L + M: 'That leaves out the interest that the sale price could have earned.'
      I + M: 'That leaves out the fall in market value.'
      L * (1 + i) + M: 'That charges interest on the fall in value instead of on the whole market value.'

  - stem: >-
      An old compressor has a book value of {B}, would sell for {V}, and costs
      {M1} a year to run. A new one costs {C} and {M2} a year. Either would serve
      {n} more years, with no salvage value. At {i} and ignoring tax, what is the
      equivalent annual saving from replacing it?
    cases:
      1107: { B: ₱260000, V: ₱150000, M1: ₱412500, C: ₱720000, M2: ₱208000, n: 6, i: 12% }
      1108: { B: ₱145000, V: ₱90000, M1: ₱296400, C: ₱480000, M2: ₱152000, n: 5, i: 10% }
      1109: { B: ₱390000, V: ₱220000, M1: ₱655800, C: ₱1100000, M2: ₱371000, n: 8, i: 14% }
    work:
      d: i
      q: 1 + i
      f: d / (1 - q^-n) | 7sf
      A1: V * f + M1 | ₱ | 2dp
      A2: C * f + M2 | ₱ | 2dp
      answer: A1 - A2 | ₱
    explain: |
      Keeping the old unit gives up its market value, so that is its first cost. Its book value plays no part.
      (A/P) = i / [1 − (1 + i)^−n^] = {d} / (1 − {q}^−{n}^) = {f}
      Keep: {V} × {f} + {M1} = {A1}
      Replace: {C} × {f} + {M2} = {A2}
      Saving = {A1} − {A2} = {answer}
    wrong:
      B * f + M1 - A2: 'That values the old unit at its book value instead of its market value.'
      M1 - A2: 'That treats the old unit as free to keep, though it could be sold.'
      A1 - A2 + V * f: 'That counts the resale twice: as a cost of keeping and as a discount on the new unit.'

  - stem: >-
      A machine costs {C} and has no resale value at any age. Its upkeep is {M} in
      the first year and rises by {G} each year. Ignoring interest, what is its
      average yearly cost when it is kept for its economic life?
    cases:
      1110: { C: ₱360000, M: ₱35000, G: ₱20000 }
      1111: { C: ₱480000, M: ₱42000, G: ₱15000 }
      1112: { C: ₱294000, M: ₱26000, G: ₱12000 }
    work:
      n: sqrt(2 * C / G)
      U: M + G * (n - 1) / 2 | ₱
      answer: C / n + U | ₱
    explain: |
      A longer life spreads the first cost but raises the average upkeep. The economic life n minimizes C / n + M + G(n − 1) / 2.
      n = √(2C / G) = √(2 × {C} / {G}) = {n} years
      Average upkeep = M + G(n − 1) / 2 = {M} + {G} × ({n} − 1) / 2 = {U}
      Average cost = {C} / {n} + {U} = {answer}
    wrong:
      C / n + M + G * (n - 1): 'That uses the upkeep of the last year instead of the average upkeep.'
      C / n + U + G: 'That starts the increases in the first year instead of the second.'
      C / n + M: 'That holds the upkeep at its first-year level.'

  - stem: >-
      Each year a substation has a {p1} chance of a flood that does {L} of damage.
      A wall costing {C} would cut the chance to {p2}. It lasts {n} years, with no
      upkeep or salvage value. At {i} a year, what is its expected net annual
      benefit?
    cases:
      1113: { p1: 10%, L: ₱8500000, C: ₱3200000, p2: 2%, n: 30, i: 10% }
      1114: { p1: 5%, L: ₱14600000, C: ₱2750000, p2: 1%, n: 24, i: 9% }
      1115: { p1: 20%, L: ₱4700000, C: ₱2450000, p2: 4%, n: 15, i: 12% }
    work:
      d: i
      q: 1 + i
      B: (p1 - p2) * L | ₱
      R: C * d / (1 - q^-n) | ₱
      answer: B - R | ₱
    explain: |
      Expected damage is probability times loss. The wall's benefit is the fall in that figure, set against its annual cost.
      Damage avoided = ({p1} − {p2}) × {L} = {B} a year
      Annual cost = Ci / [1 − (1 + i)^−n^] = {C} × {d} / (1 − {q}^−{n}^) = {R}
      Net benefit = {B} − {R} = {answer}
    wrong:
      p1 * L - R: 'That assumes the wall removes all the risk, but a {p2} chance remains.'
      B - C / n: 'That spreads the cost of the wall over its life with no interest.'
      B - C * i / (q^n - 1): 'That uses the sinking fund factor, as if the wall were paid for at the end of its life.'

  - id: 1116
    stem: >-
      An analyst recomputes a project's present worth with the fuel price 20%
      higher and 20% lower, then does the same for each other estimate in turn.
      What does this study reveal?
    answer: 'Which estimates most affect the result'
    explain: |
      Sensitivity analysis varies one input while the rest are held at their best estimates.
      An input that swings the present worth widely, or changes its sign, deserves the most careful forecast.
    wrong:
      'How likely the project is to lose money': 'That needs probabilities for the estimates, and none were assigned.'
      'Which estimates are most likely wrong': 'Every input is moved by the same 20%, however reliable it is.'
      'What happens if all estimates go wrong': 'The inputs are changed one at a time, not together.'

  - id: 1117
    stem: >-
      Under low and high demand, four plant designs would earn these profits, in
      millions of pesos: W, 2 and 15; X, 5 and 8; Y, −3 and 18; Z, 4 and 14. Which
      design does the maximin rule select?
    answer: 'Design X'
    explain: |
      Maximin is the cautious rule: find the worst outcome of each choice, then take the best of those.
      The worst outcomes of W, X, Y and Z are 2, 5, −3 and 4, and the greatest is 5.
    wrong:
      'Design W': 'W has the smallest maximum regret, 3, which is a different rule.'
      'Design Y': 'Y has the best possible outcome, so it is the maximax choice.'
      'Design Z': 'Z has the best average, so it wins if both demands are taken as equally likely.'

  - id: 1118
    stem: >-
      Keeping an old machine will cost ₱70,000, ₱85,000, ₱105,000 and ₱130,000 in
      the next four years, including lost value and interest. The best
      replacement, available at any time, has a minimum equivalent annual cost of
      ₱92,000. When should the old machine be replaced?
    answer: 'After two more years'
    explain: |
      When the yearly costs of an old asset keep rising, keep it as long as its next year costs less than the challenger's annual cost.
      Years 1 and 2 cost less than ₱92,000, and year 3 is the first to cost more.
    wrong:
      'After three more years': 'Its three-year average is below ₱92,000, but the third year alone costs more than replacing.'
      'After one more year': 'Its second year, at ₱85,000, is still cheaper than the replacement.'
      'After four more years': 'Its third and fourth years each cost more than the replacement.'
