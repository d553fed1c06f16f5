skill: Combinations
problems:
  - stem: >-
      A commissioning team of 4 is chosen from {a} engineers and {b}
      electricians. How many different teams include at least 2 engineers?
    cases:
      401: { a: 5, b: 7 }
      402: { a: 6, b: 8 }
      403: { a: 5, b: 9 }
    work:
      N2: combinations(a, 2) * combinations(b, 2)
      N3: combinations(a, 3) * b
      N4: combinations(a, 4)
      answer: N2 + N3 + N4
    explain: |
      Split "at least 2" into exact makeups that do not overlap, and add their counts.
      Two engineers: C({a}, 2) × C({b}, 2) = {N2}
      Three engineers: C({a}, 3) × {b} = {N3}
      Four engineers: C({a}, 4) = {N4}
      N = {N2} + {N3} + {N4} = {answer}
    wrong:
      combinations(a, 2) * combinations(a + b - 2, 2): 'Picking 2 engineers and then any 2 people counts teams with 3 or 4 engineers several times.'
      N2: 'That counts the teams with exactly 2 engineers.'
      N3 + N4: 'That counts the teams with more than 2 engineers.'

  - stem: >-
      An operator must choose {r} of {n} feeders for load shedding. Two of the
      feeders serve the same water plant and must not both be chosen. How many
      selections are allowed?
    cases:
      404: { n: 10, r: 4 }
      405: { n: 12, r: 5 }
      406: { n: 11, r: 4 }
    work:
      T: combinations(n, r)
      m: n - 2
      s: r - 2
      B: combinations(m, s)
      answer: T - B
    explain: |
      Remove the barred selections from the total. A barred one has both plant feeders and {s} of the other {m}.
      All selections = C({n}, {r}) = {T}
      Barred selections = C({m}, {s}) = {B}
      N = {T} − {B} = {answer}
    wrong:
      combinations(m, r): 'That bars both plant feeders, though either one alone may be chosen.'
      2 * combinations(m, r - 1): 'That leaves out the selections with neither plant feeder.'
      B: 'That counts the barred selections, which have both plant feeders.'

  - stem: >-
      Every pair among {n} substations is joined by one direct two-way link.
      When {k} more substations are built, how many links must be added so that
      every pair is again joined directly?
    cases:
      407: { n: 8, k: 3 }
      408: { n: 10, k: 4 }
      409: { n: 9, k: 5 }
    work:
      m: n + k
      A: combinations(m, 2)
      B: combinations(n, 2)
      answer: A - B
    explain: |
      A link is an unordered pair, so n substations need C(n, 2) = n(n − 1)/2 links.
      Substations afterward = {n} + {k} = {m}
      Links afterward = C({m}, 2) = {A}
      Links before = C({n}, 2) = {B}
      Links added = {A} − {B} = {answer}
    wrong:
      n * k: 'That joins new substations to old ones, but not to one another.'
      k * (m - 1): 'That counts each link between two new substations twice.'
      A: 'That includes the {B} links already in place.'

  - stem: >-
      Of {n} survey points on a flat site, {k} lie on one straight line. No
      other line passes through three of the points. How many triangles have
      all their vertices among the points?
    cases:
      410: { n: 12, k: 5 }
      411: { n: 11, k: 5 }
      412: { n: 14, k: 6 }
    work:
      T: combinations(n, 3)
      L: combinations(k, 3)
      answer: T - L
    explain: |
      Any three points make a triangle unless all three lie on one line.
      All sets of three = C({n}, 3) = {T}
      Collinear sets = C({k}, 3) = {L}
      N = {T} − {L} = {answer}
    wrong:
      T: 'That includes the sets of three collinear points, which make no triangle.'
      combinations(n - k, 3): 'That uses none of the {k} collinear points, though one or two of them may be vertices.'
      combinations(n - k, 3) + k * combinations(n - k, 2): 'That leaves out the triangles with two vertices on the line.'

  - stem: >-
      In how many ways can {n} identical spare fuses be shared among {k}
      different substations so that each substation gets at least one?
    cases:
      413: { n: 10, k: 4 }
      414: { n: 12, k: 3 }
      415: { n: 13, k: 5 }
    work:
      g: n - 1
      d: k - 1
      answer: combinations(g, d)
    explain: |
      Lay the fuses in a row and cut it into {k} nonempty parts, by putting dividers in different gaps between fuses.
      Gaps = {n} − 1 = {g}
      Dividers = {k} − 1 = {d}
      N = C({g}, {d}) = {answer}
    wrong:
      combinations(n + k - 1, d): 'That allows a substation to get no fuse.'
      combinations(n, k): 'That picks {k} fuses out of {n} as if the fuses were different.'
      combinations(g, k): 'That uses {k} dividers, but {d} are enough to make {k} parts.'

  - stem: >-
      In how many ways can {n} trainees be split into {k} groups of equal size?
      The groups have no names, order or separate tasks.
    cases:
      416: { n: 12, k: 3 }
      417: { n: 8, k: 4 }
      418: { n: 12, k: 4 }
    work:
      m: n / k
      L: factorial(n) / factorial(m)^k
      answer: L / factorial(k)
    explain: |
      Count the splits as if the groups had names, then divide by the {k}! ways of naming them.
      Group size = {n}/{k} = {m}
      Splits into named groups = {n}!/({m}!)^{k}^ = {L}
      N = {L}/{k}! = {answer}
    wrong:
      L: 'That treats the groups as named, so it counts each split {k}! times.'
      L / k: 'That divides by {k}, but the groups can be ordered in {k}! ways.'
      combinations(n, m): 'That chooses one group and does not split the other trainees.'

  - stem: >-
      On a square street grid, a fault lies {a} blocks east and {b} blocks
      north of a depot. A truck drives only east or north. How many routes from
      the depot to the fault pass the corner {c} blocks east and {d} blocks
      north of the depot?
    cases:
      422: { a: 7, b: 5, c: 3, d: 2 }
      423: { a: 6, b: 5, c: 2, d: 3 }
      424: { a: 8, b: 6, c: 5, d: 2 }
    work:
      s: c + d
      u: a - c
      t: a + b - s
      A: combinations(s, c)
      B: combinations(t, u)
      answer: A * B
    explain: |
      A route is fixed by choosing which of its blocks run east. The counts for the two legs multiply.
      First leg, {s} blocks with {c} east: C({s}, {c}) = {A}
      Blocks left = {a} + {b} − {s} = {t}, of which {a} − {c} = {u} run east
      Second leg: C({t}, {u}) = {B}
      N = {A} × {B} = {answer}
    wrong:
      A + B: 'That adds the two legs, though each first leg pairs with each second leg.'
      combinations(a + b, a): 'That counts every route to the fault, whether or not it passes the corner.'
      B: 'That counts the routes from the corner onward, and ignores the ways to reach it.'

  - id: 425
    stem: >-
      From a pool of 12 linemen that includes Ben, C(12, 5) different crews of
      5 can be formed. If the crews with Ben and the crews without him are
      counted separately, which sum results?
    answer: 'C(11, 4) + C(11, 5)'
    explain: |
      A crew with Ben needs 4 of the other 11, and a crew without him needs 5 of them.
      C(11, 4) + C(11, 5) = 330 + 462 = 792 = C(12, 5)
      This is Pascal's rule: C(n, r) = C(n − 1, r − 1) + C(n − 1, r).
    wrong:
      'C(12, 4) + C(11, 5)': 'Once Ben is on the crew, his 4 mates come from the other 11, not from 12.'
      'C(11, 4) + C(11, 4)': 'A crew without Ben still has 5 places to fill, not 4.'
      'C(12, 4) + C(11, 4)': 'Both counts draw on the other 11, and a crew without Ben needs 5 of them.'
