skill: Sets and Venn diagrams
problems:
  - stem: >-
      Of {N} homes in a load survey, {a} have an air conditioner, {b} have a
      water heater and {z} have neither. How many have an air conditioner but
      no water heater?
    cases:
      101: { N: 120, a: 74, b: 55, z: 17 }
      102: { N: 200, a: 128, b: 95, z: 26 }
      103: { N: 150, a: 97, b: 71, z: 18 }
    work:
      U: N - z
      both: a + b - U
      answer: a - both
    explain: |
      Adding the air-conditioner set A to the heater set H counts their overlap twice, which lets the overlap be found.
      n(A ∪ H) = all − neither = {N} − {z} = {U}
      n(A ∩ H) = n(A) + n(H) − n(A ∪ H) = {a} + {b} − {U} = {both}
      n(A only) = n(A) − n(A ∩ H) = {a} − {both} = {answer}
    wrong:
      N - b: 'That counts every home with no heater, including the {z} with neither appliance.'
      both: 'That is the number of homes with both appliances.'
      a - b: 'That assumes that every home with a heater also has an air conditioner.'

  - stem: >-
      Of {N} panels, {a} have loose lugs, {b} lack labels and {c} are rusty.
      Also, {ab} are loose and unlabeled, {ac} loose and rusty, and {bc}
      unlabeled and rusty. Each of these counts includes the {t} panels with
      all three defects. How many panels have none of the defects?
    cases:
      104: { N: 150, a: 52, b: 45, c: 38, ab: 17, ac: 14, bc: 11, t: 6 }
      105: { N: 200, a: 81, b: 64, c: 47, ab: 26, ac: 19, bc: 15, t: 9 }
      106: { N: 120, a: 43, b: 39, c: 28, ab: 13, ac: 10, bc: 8, t: 4 }
    work:
      S1: a + b + c
      S2: ab + ac + bc
      U: S1 - S2 + t
      answer: N - U
    explain: |
      By inclusion and exclusion, add the single sets, subtract the pairs, and add back the overlap of all three.
      Singles = {a} + {b} + {c} = {S1}
      Pairs = {ab} + {ac} + {bc} = {S2}
      n(any defect) = singles − pairs + triple = {S1} − {S2} + {t} = {U}
      n(none) = {N} − {U} = {answer}
    wrong:
      N - (S1 - S2): 'That fails to add back the {t} panels with all three defects.'
      N - (S1 - S2 - t): 'That subtracts the triple overlap from the union instead of adding it back.'
      U: 'That is the number of panels with at least one defect.'

  - stem: >-
      Each of {N} technicians holds at least one of three certificates: {a} in
      wiring, {b} in motor control and {c} in solar work. If {t} hold all
      three, how many hold exactly two?
    cases:
      107: { N: 62, a: 41, b: 32, c: 24, t: 7 }
      108: { N: 85, a: 58, b: 44, c: 33, t: 9 }
      109: { N: 48, a: 31, b: 26, c: 18, t: 5 }
    work:
      S: a + b + c
      X: S - N
      answer: X - 2 * t
    explain: |
      The sum of the three sets counts a holder of two certificates one extra time, and a holder of three two extra times.
      Sum = {a} + {b} + {c} = {S}
      Extra counts = sum − people = {S} − {N} = {X}
      n(exactly two) = extra counts − 2 × n(all three) = {X} − 2 × {t} = {answer}
    wrong:
      X - t: 'That is the number who hold at least two, so it includes the {t} who hold all three.'
      X: 'That is the number of extra counts, to which each holder of all three adds two.'
      X - 3 * t: 'A holder of all three is counted three times, but only two of those are extra.'

  - stem: >-
      How many of the integers from 1 to {N} are divisible by {a}, by {b} or by
      both?
    cases:
      110: { N: 500, a: 4, b: 6 }
      111: { N: 1000, a: 6, b: 15 }
      112: { N: 750, a: 8, b: 12 }
    work:
      na: floor(N / a)
      nb: floor(N / b)
      L: lcm(a, b)
      nL: floor(N / L)
      answer: na + nb - nL
    explain: |
      The two sets of multiples overlap in the multiples of the least common multiple, {L}. Each quotient is rounded down.
      n(A) = whole part of {N}/{a} = {na}
      n(B) = whole part of {N}/{b} = {nb}
      n(A ∩ B) = whole part of {N}/{L} = {nL}
      n(A ∪ B) = n(A) + n(B) − n(A ∩ B) = {na} + {nb} − {nL} = {answer}
    wrong:
      na + nb - floor(N / (a * b)): 'The overlap is the multiples of {L}, not just those of the product {a} × {b}.'
      na + nb: 'That counts each multiple of {L} twice.'
      na + nb - 2 * nL: 'That leaves out the integers that are divisible by both.'

  - stem: >-
      Set A has {n} elements, and {k} of them form set B. How many subsets of A
      contain at least one element of B?
    cases:
      113: { n: 8, k: 3 }
      114: { n: 7, k: 4 }
      115: { n: 9, k: 4 }
    work:
      m: n - k
      T: 2^n
      Z: 2^m
      answer: T - Z
    explain: |
      Each element is either in a subset or out of it. Count all the subsets, then remove those that avoid B.
      All subsets = 2^{n}^ = {T}
      Elements outside B = {n} − {k} = {m}
      Subsets that avoid B = 2^{m}^ = {Z}
      N = {T} − {Z} = {answer}
    wrong:
      k * Z: 'That counts the subsets with exactly one element of B.'
      Z: 'That counts the subsets with no element of B.'
      2^k - 1: 'That counts the nonempty subsets of B, and allows no other element of A.'

  - id: 116
    stem: >-
      Which set is the hatched region of the Venn diagram? A prime (′) marks a
      complement.
    figure: venn-three-sets
    answer: '(A ∩ B) ∩ C′'
    explain: |
      An intersection keeps what lies in both sets, and intersecting with a complement cuts that set away.
      The hatching lies inside both A and B, and it stops at the edge of C.
    wrong:
      '(A ∪ B) ∩ C′': 'That also takes in the parts that lie in A alone and in B alone.'
      '(A ∩ B) ∪ C′': 'That takes in everything outside C, and the center as well.'
      '(A ∪ B) ∪ C′': 'That is everything except the part that lies in C alone.'

  - id: 117
    stem: >-
      Among the motors of a plant, V is the set that passed a vibration test
      and T is the set that passed a temperature test. Every motor took both
      tests. Which motors make up the complement of V ∩ T?
    answer: 'Those that failed at least one test'
    explain: |
      By De Morgan's law, (V ∩ T)′ = V′ ∪ T′.
      V ∩ T holds the motors that passed both tests, so one failure is enough to put a motor outside it.
    wrong:
      'Those that failed both of the tests': 'That is V′ ∩ T′, the complement of the union.'
      'Those that failed exactly one test': 'Motors that failed both tests also lie outside V ∩ T.'
      'Those that passed at least one test': 'That is V ∪ T, which contains V ∩ T itself.'

  - id: 118
    stem: >-
      Sets A and B satisfy A ∪ B = B. With a prime (′) marking a complement,
      which set must be empty?
    answer: 'A ∩ B′'
    explain: |
      If joining A to B adds nothing to B, then A is a subset of B.
      No element can then be inside A and outside B.
    wrong:
      'A′ ∩ B': 'B may have elements outside A; it is A that lies within B.'
      'A ∩ B': 'A lies within B, so this intersection is the whole of A.'
      'A′ ∩ B′': 'That is everything outside B, which need not be empty.'
