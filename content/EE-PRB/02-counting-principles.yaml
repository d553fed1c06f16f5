skill: Counting principles
problems:
  - stem: >-
      A pole tag has {r} different letters in a row, taken from a list of {n},
      followed by {d} digits. Digits may repeat, but the first digit is not 0.
      How many tags are possible?
    cases:
      201: { n: 24, r: 2, d: 3 }
      202: { n: 12, r: 3, d: 3 }
      203: { n: 8, r: 2, d: 4 }
    work:
      L: permutations(n, r)
      m: d - 1
      D: 9 * 10^m
      answer: L * D
    explain: |
      Choices made one after another multiply. The first digit has 9 choices, and each of the other {m} has 10.
      Letter parts = P({n}, {r}) = {n}!/({n} − {r})! = {L}
      Digit parts = 9 × 10^{m}^ = {D}
      N = {L} × {D} = {answer}
    wrong:
      L * 10^d: 'That lets the first digit be 0.'
      n^r * D: 'That lets a letter be repeated.'
      n^r * 10^d: 'That ignores both limits: it repeats letters and lets the first digit be 0.'

  - stem: >-
      How many even three-digit numbers can be formed from the digits 0 to {m}
      if no digit is repeated? A number cannot begin with 0.
    cases:
      204: { m: 5 }
      205: { m: 6 }
      206: { m: 8 }
    work:
      k: floor(m / 2)
      u: m - 1
      A: m * u
      B: k * u * u
      answer: A + B
    explain: |
      Split the count by the last digit, because a final 0 leaves more choices for the first digit than another even digit does.
      Ending in 0: first × middle = {m} × {u} = {A}
      Otherwise the last digit has {k} choices, and the first can be neither that digit nor 0.
      Other endings: last × first × middle = {k} × {u} × {u} = {B}
      N = {A} + {B} = {answer}
    wrong:
      (k + 1) * m * u: 'That includes the strings that begin with 0.'
      (k + 1) * u * u: 'When the number ends in 0, the first digit has {m} choices, not {u}.'
      B: 'That leaves out the even numbers that end in 0.'

  - stem: >-
      A relay keypad has 10 digit keys and {b} letter keys. A passcode is a
      sequence of {r} keystrokes, with repeats allowed. How many passcodes
      contain at least one letter?
    cases:
      207: { b: 4, r: 3 }
      208: { b: 6, r: 3 }
      209: { b: 6, r: 4 }
    work:
      n: 10 + b
      T: n^r
      Z: 10^r
      answer: T - Z
    explain: |
      For "at least one", count everything and remove the cases with none.
      All passcodes = (10 + {b})^{r}^ = {T}
      Passcodes with no letter = 10^{r}^ = {Z}
      N = {T} − {Z} = {answer}
    wrong:
      r * b * n^(r - 1): 'Placing one letter and filling the rest freely counts a passcode once for each letter in it.'
      T - b^r: 'That removes the all-letter passcodes, which leaves those with at least one digit.'
      T: 'That includes the passcodes made of digits alone.'

  - stem: >-
      How many different positive integers divide {N} with no remainder?
    cases:
      210: { N: 1800 }
      211: { N: 5400 }
      212: { N: 7200 }
    work:
      a: round(log2(gcd(N, 2^10)))
      b: round(logb(gcd(N, 3^6), 3))
      c: round(logb(gcd(N, 5^5), 5))
      answer: (a + 1) * (b + 1) * (c + 1)
    explain: |
      A divisor takes each prime factor from zero times up to its full exponent, and these choices multiply.
      {N} = 2^{a}^ × 3^{b}^ × 5^{c}^
      Divisors = ({a} + 1)({b} + 1)({c} + 1) = {answer}
    wrong:
      a * b * c: 'That multiplies the exponents, and forgets that a prime may be left out of a divisor.'
      (a + 1) + (b + 1) + (c + 1): 'That adds the choices for the three primes instead of multiplying them.'
      answer - 2: 'That leaves out 1 and {N}, which are both divisors.'

  - stem: >-
      A pouch holds {a} red, {b} yellow and {c} blue wire markers that feel
      alike. What is the least number that must be taken out, without looking,
      to be certain of having at least {m} of every color?
    cases:
      213: { a: 14, b: 11, c: 8, m: 3 }
      214: { a: 20, b: 15, c: 12, m: 4 }
      215: { a: 25, b: 18, c: 10, m: 5 }
    work:
      W: a + b
      answer: W + m
    explain: |
      Certainty must cover the worst order, in which the two largest groups come out completely before any of the smallest.
      Draws before the first blue = red + yellow = {a} + {b} = {W}
      N = {W} + {m} = {answer}
    wrong:
      b + c + m: 'The worst order empties the two largest groups first, not the two smallest.'
      3 * (m - 1) + 1: 'That makes sure of {m} of some one color, not of every color.'
      W + 1: 'That makes sure of just one blue marker, not {m}.'

  - stem: >-
      A barge has {n} flags, all different. A signal is one, two or three flags
      on a single mast, read from top to bottom. How many different signals can
      it show?
    cases:
      219: { n: 5 }
      220: { n: 6 }
      221: { n: 8 }
    work:
      u: n - 1
      v: n - 2
      P2: n * u
      P3: n * u * v
      answer: n + P2 + P3
    explain: |
      Multiply the choices within each length of signal, then add the lengths, since they are separate alternatives.
      One flag: {n} signals
      Two flags: {n} × {u} = {P2}
      Three flags: {n} × {u} × {v} = {P3}
      N = {n} + {P2} + {P3} = {answer}
    wrong:
      n + combinations(n, 2) + combinations(n, 3): 'That ignores the order of the flags on the mast.'
      P3: 'That counts the three-flag signals alone.'
      n + n^2 + n^3: 'That lets one flag appear more than once in a signal.'

  - id: 222
    stem: >-
      Each of 7 different work orders is given to one of 4 crews. A crew may
      get any number of the orders, or none. Which expression counts the
      possible assignments?
    answer: '4^7^'
    explain: |
      Count by the things that must each get exactly one choice: here, the work orders.
      Each of the 7 orders has 4 possible crews, so 4 is taken as a factor 7 times.
    wrong:
      '7^4^': 'That has each crew pick one order, so orders are left out or shared.'
      'P(7, 4)': 'That gives each crew exactly one order and leaves three unassigned.'
      'C(7, 4)': 'That selects four of the orders and assigns them to no crew.'
