skill: Permutations
problems:
  - stem: >-
      A safety committee of {n} members, {k} of them engineers, elects a chair,
      a secretary and a treasurer. The chair must be an engineer, and nobody
      holds two posts. In how many ways can the posts be filled?
    cases:
      301: { n: 10, k: 4 }
      302: { n: 12, k: 5 }
      303: { n: 15, k: 7 }
    work:
      u: n - 1
      v: n - 2
      R: u * v
      answer: k * R
    explain: |
      Fill the restricted post first. The chair has {k} choices, and the other {u} members may all take the remaining posts.
      Secretary and treasurer = P({u}, 2) = {u} × {v} = {R}
      N = {k} × {R} = {answer}
    wrong:
      permutations(n, 3): 'That lets any member be the chair.'
      k * n * u: 'That leaves the chair among the candidates for the other two posts.'
      k * u^2: 'That lets one member be both secretary and treasurer.'

  - stem: >-
      A panel has one row of pilot lamps: {a} red, {b} green and {c} amber.
      Lamps of one color are identical. How many different color patterns can
      be made by rearranging all the lamps?
    cases:
      304: { a: 4, b: 3, c: 2 }
      305: { a: 5, b: 3, c: 2 }
      306: { a: 4, b: 3, c: 3 }
    work:
      n: a + b + c
      T: factorial(n)
      D: factorial(a) * factorial(b) * factorial(c)
      answer: T / D
    explain: |
      Swapping identical lamps changes nothing, so divide all the orders by the orders within each color.
      All orders = ({a} + {b} + {c})! = {n}! = {T}
      Orders within the colors = {a}! × {b}! × {c}! = {D}
      N = {T}/{D} = {answer}
    wrong:
      T / (a * b * c): 'That divides by the numbers of lamps instead of by their factorials.'
      T: 'That treats all {n} lamps as different.'
      T / (factorial(a) * factorial(b)): 'That allows for the red and green lamps, but treats the amber ones as different.'

  - stem: >-
      In how many orders can {n} different meters be mounted in one row if {k}
      particular meters must stay side by side, in any order among themselves?
    cases:
      307: { n: 9, k: 4 }
      308: { n: 8, k: 4 }
      309: { n: 9, k: 3 }
    work:
      m: n - k + 1
      A: factorial(m)
      B: factorial(k)
      answer: A * B
    explain: |
      Treat the meters that stay together as one block, arrange the row, then arrange the inside of the block.
      Units in the row = {n} − {k} + 1 = {m}
      N = {m}! × {k}! = {A} × {B} = {answer}
    wrong:
      A: 'That forgets that the {k} meters can be rearranged within their block.'
      factorial(n - k) * B: 'That holds the block in one place instead of counting it as a unit to arrange.'
      2 * factorial(n - k) * B: 'That puts the block at either end of the row, but never between other meters.'

  - stem: >-
      A row of cubicles will house {a} different starters and {b} different
      drives, one to a cubicle with none spare. To limit heating, no two drives
      may be next to each other. How many arrangements are possible?
    cases:
      310: { a: 5, b: 3 }
      311: { a: 4, b: 3 }
      312: { a: 6, b: 4 }
    work:
      A: factorial(a)
      g: a + 1
      B: permutations(g, b)
      answer: A * B
    explain: |
      Arrange the starters first, then put each drive in a different gap between them or at an end.
      Orders of the starters = {a}! = {A}
      Gaps = {a} + 1 = {g}
      Placings of the drives = P({g}, {b}) = {B}
      N = {A} × {B} = {answer}
    wrong:
      factorial(a + b) - factorial(g) * factorial(b): 'That removes only the rows with all {b} drives together, so two may still be neighbors.'
      A * combinations(g, b): 'That picks the gaps but treats the drives as identical.'
      A * permutations(a - 1, b): 'That forgets the two places at the ends of the row.'

  - stem: >-
      In how many ways can {n} bidders sit at a round table with {n} seats if
      two particular rivals must not be next to each other? Seatings that
      differ only by a rotation count as one.
    cases:
      313: { n: 6 }
      314: { n: 7 }
      315: { n: 8 }
    work:
      T: factorial(n - 1)
      A: 2 * factorial(n - 2)
      answer: T - A
    explain: |
      Count all the circular seatings, then remove those in which the rivals form one block, in either of its 2 orders.
      All seatings = (n − 1)! = ({n} − 1)! = {T}
      Rivals together = 2(n − 2)! = 2 × ({n} − 2)! = {A}
      N = {T} − {A} = {answer}
    wrong:
      T - factorial(n - 2): 'That forgets that the two rivals can swap places within their block.'
      factorial(n) - 2 * factorial(n - 1): 'That is the count for a straight row of seats.'
      A: 'That counts the seatings in which the rivals are next to each other.'

  - stem: >-
      A bracelet is made by choosing {r} of {n} round beads, all of different
      colors, and threading them on a loop with no clasp. It can be rotated and
      turned over. How many different bracelets are possible?
    cases:
      316: { n: 8, r: 5 }
      317: { n: 9, r: 6 }
      318: { n: 10, r: 4 }
    work:
      C: combinations(n, r)
      R: factorial(r - 1) / 2
      answer: C * R
    explain: |
      A ring of r different things has (r − 1)! orders. Turning it over makes each order the same as its mirror image.
      Choices of beads = C({n}, {r}) = {C}
      Rings for each choice = (r − 1)!/2 = ({r} − 1)!/2 = {R}
      N = {C} × {R} = {answer}
    wrong:
      C * factorial(r - 1): 'That counts a bracelet and its turned-over view as different.'
      C * factorial(r) / 2: 'That allows for turning over, but counts the {r} rotations as different.'
      permutations(n, r): 'That arranges the beads in a straight row.'

  - stem: >-
      Each of {n} control wires has its own correct terminal. All are removed
      and then reconnected to the same {n} terminals, one wire to each. In how
      many ways can exactly 4 of the wires end up on wrong terminals?
    cases:
      319: { n: 6 }
      320: { n: 7 }
      321: { n: 10 }
    work:
      C: combinations(n, 4)
      D: round(24 * (1 / 2 - 1 / 6 + 1 / 24))
      answer: C * D
    explain: |
      Choose the misplaced wires, then count their derangements: the orders that leave none of them in its own place.
      Choices of wires = C({n}, 4) = {C}
      D~4~ = 4! × (1 − 1/1! + 1/2! − 1/3! + 1/4!) = {D}
      N = {C} × {D} = {answer}
    wrong:
      C * factorial(4): 'Many of the 4! orders leave some of the four wires on their correct terminals.'
      C * (factorial(4) - 1): 'That removes the fully correct order, but keeps those with one or two of the four correct.'
      C: 'That chooses the four wires but does not count the ways to misplace them.'

  - stem: >-
      A transformer gets {n} different tests, one at a time. Of these, {k}
      particular tests must come in one fixed order, though other tests may
      come between them. How many test sequences are possible?
    cases:
      322: { n: 7, k: 3 }
      323: { n: 8, k: 3 }
      324: { n: 9, k: 4 }
    work:
      T: factorial(n)
      K: factorial(k)
      answer: T / K
    explain: |
      Among all sequences, the {k} particular tests appear equally often in each of their {k}! orders, and just one order is allowed.
      All sequences = {n}! = {T}
      Orders of the particular tests = {k}! = {K}
      N = {T}/{K} = {answer}
    wrong:
      factorial(n - k + 1): 'That ties the {k} tests into one block, with no other test between them.'
      combinations(n, k): 'That picks the places of the {k} tests but does not arrange the other tests.'
      permutations(n, k): 'That divides by the orders of the free tests instead of those of the {k} fixed ones.'

  - id: 325
    stem: >-
      A store has 9 different current transformers. Which task can be done in
      exactly P(9, 3) ways?
    answer: 'Fitting one to each of phases A, B and C'
    explain: |
      P(n, r) counts selections in which order or role matters and nothing is used twice.
      The three phases are distinct roles, filled in 9 × 8 × 7 ways.
    wrong:
      'Picking three to send out for calibration': 'The three have no separate roles, so the count is C(9, 3).'
      'Sending each one to site X, site Y or site Z': 'Each of the nine has three choices, so the count is 3^9^.'
      'Picking one on each of three days, with repeats': 'With repeats, each day has nine choices, so the count is 9^3^.'
