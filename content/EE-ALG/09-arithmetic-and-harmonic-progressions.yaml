skill: Arithmetic and harmonic progressions
problems:
  - stem: >-
      The {m}th term of an arithmetic progression is {A} and the {n}th term is
      {B}. What is the sum of its first {N} terms?
    cases:
      901: { m: 4, A: 17, n: 10, B: 41, N: 20 }
      902: { m: 5, A: 19, n: 12, B: 40, N: 24 }
      903: { m: 6, A: 33, n: 14, B: 73, N: 18 }
    work:
      d: (B - A) / (n - m)
      a: A - (m - 1) * d
      answer: N / 2 * (2 * a + (N - 1) * d)
    explain: |
      Two terms fix the common difference and the first term, which then give the sum.
      d = ({B} − {A}) / ({n} − {m}) = {d}
      a~1~ = {A} − ({m} − 1) × {d} = {a}
      S = (n/2)[2a~1~ + (n − 1)d] = ({N}/2) × [2 × {a} + ({N} − 1) × {d}] = {answer}
    wrong:
      N / 2 * (2 * a + N * d): 'That uses n differences instead of n − 1 in the sum formula.'
      N / 2 * (2 * A + (N - 1) * d): 'That takes {A} as the first term.'
      N * (2 * a + (N - 1) * d): 'That multiplies by n instead of n/2, so every term is counted twice.'

  - stem: >-
      Conduits are stacked in layers, with {a} in the bottom layer and one fewer
      in each layer above. The stack holds {S} conduits. How many layers does it
      have?
    cases:
      904: { a: 24, S: 255 }
      905: { a: 30, S: 374 }
      906: { a: 20, S: 182 }
    work:
      B: 2 * a + 1
      C: 2 * S
      answer: (B - sqrt(B^2 - 4 * C)) / 2
    explain: |
      The layers form an arithmetic progression with d = −1, so (n/2)[2 × {a} − (n − 1)] = {S}.
      This gives n² − {B}n + {C} = 0. There can be at most {a} layers, so take the smaller root.
      n = [{B} − √({B}² − 4 × {C})] / 2 = {answer}
    wrong:
      B - answer: 'That is the larger root, which needs layers with a negative number of conduits.'
      a - answer + 1: 'That is the number of conduits in the top layer.'
      ceil(S / a): 'That divides {S} by {a} and rounds up, as if every layer could hold as many as the bottom one.'

  - stem: >-
      What is the sum of all the multiples of {k} that lie between {A} and {B}?
    cases:
      907: { k: 7, A: 100, B: 320 }
      908: { k: 13, A: 200, B: 600 }
      909: { k: 9, A: 150, B: 410 }
    work:
      p: ceil(A / k)
      q: floor(B / k)
      first: k * p
      last: k * q
      n: q - p + 1
      answer: n * (first + last) / 2
    explain: |
      The multiples form an arithmetic progression, whose sum is the count times the mean of its ends.
      First = {k} × {p} = {first} and last = {k} × {q} = {last}
      n = {q} − {p} + 1 = {n}
      S = {n} × ({first} + {last}) / 2 = {answer}
    wrong:
      (n - 1) * (first + last) / 2: 'That counts the gaps between the multiples, which are one fewer than the multiples.'
      k * q * (q + 1) / 2: 'That includes the multiples below {A}.'
      n * (first + last): 'That does not halve the sum of the first and last terms.'

  - stem: >-
      A truck delivers {n} poles, one per trip, from a yard to holes along a
      straight road. The nearest hole is {a} from the yard, and the rest follow
      at {d} intervals. How far has the truck traveled when it is back at the
      yard after the last delivery?
    cases:
      910: { n: 15, a: 120 m, d: 50 m }
      911: { n: 24, a: 250 m, d: 40 m }
      912: { n: 18, a: 80 m, d: 60 m }
    work:
      far: a + (n - 1) * d | m
      out: n * (a + far) / 2 | m
      both: 2 * out | m
      answer: both | km
    explain: |
      The distances to the holes form an arithmetic progression, and each is driven out and back.
      Farthest hole = {a} + ({n} − 1) × {d} = {far}
      Outward total = {n} × ({a} + {far}) / 2 = {out}
      Whole distance = 2 × {out} = {both} = {answer}
    wrong:
      out: 'That counts the outward trips and none of the returns.'
      both - far: 'That leaves the truck at the last hole, without the final return.'
      n * (n - 1) * d: 'That puts the yard at the first hole, leaving out {a} each way on every trip.'

  - stem: >-
      The first term of a harmonic progression is {a} and the second is {b}. What
      is its {n}th term?
    cases:
      913: { a: 12, b: 8, n: 10 }
      914: { a: 15, b: 12, n: 8 }
      915: { a: 10, b: 6, n: 9 }
    work:
      d: 1 / b - 1 / a | fraction
      t: 1 / a + (n - 1) * d | fraction
      answer: 1 / t | fraction
    explain: |
      The reciprocals of a harmonic progression form an arithmetic progression.
      d = 1/{b} − 1/{a} = {d}
      Reciprocal of the term = 1/{a} + ({n} − 1) × {d} = {t}
      Term = 1 / {t} = {answer}
    wrong:
      t: 'That is the term of the progression of reciprocals, which must be inverted again.'
      1 / (1 / a + n * d): 'That adds {n} differences and so lands one term too far.'
      a + (n - 1) * (b - a): 'That treats the terms themselves as an arithmetic progression.'

  - id: 916
    stem: >-
      For every n, the sum of the first n terms of a sequence is 3n² + 2n. What
      is its nth term?
    answer: '6n − 1'
    explain: |
      A term is the amount by which it raises the running sum: a~n~ = S~n~ − S~n−1~.
      S~n−1~ = 3(n − 1)² + 2(n − 1) = 3n² − 4n + 1
      a~n~ = (3n² + 2n) − (3n² − 4n + 1) = 6n − 1
    wrong:
      '6n + 2': 'That differentiates the sum, but n moves in whole steps.'
      '3n + 2': 'That divides the sum by n, which gives the mean of the terms.'
      '6n + 5': 'That is S~n+1~ − S~n~, the term after the nth.'

  - id: 917
    stem: >-
      Two unequal positive numbers have the arithmetic mean A, the geometric mean
      G and the harmonic mean H. Which relations hold?
    answer: 'A > G > H and G² = AH'
    explain: |
      With A = (a + b)/2 and H = 2ab/(a + b), the product AH is ab, the square of G.
      Also A − G = (√a − √b)²/2 is positive, so H must lie below G.
    wrong:
      'H > G > A and G² = AH': 'The order is reversed: 2 and 8 give A = 5, G = 4 and H = 3.2.'
      'A > G > H and 2G = A + H': 'G is the geometric mean of A and H, not their arithmetic mean.'
      'H > G > A and 2G = A + H': 'The harmonic mean is the least of the three, and G is not midway between the others.'
