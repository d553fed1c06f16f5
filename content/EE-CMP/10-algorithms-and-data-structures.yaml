skill: Algorithms and data structures
problems:
  - stem: >-
      A sorted list holds {N} meter numbers. In the worst case, how many entries
      does a binary search examine to find one of them?
    cases:
      1001: { N: 5000 }
      1002: { N: 600 }
      1003: { N: 42000 }
    work:
      x: log2(N)
      w: floor(x)
      answer: w + 1
    explain: |
      Each entry examined halves the part of the list that is left, so k looks can cover up to 2^k^ − 1 entries.
      log~2~ N = log {N} / log 2 = {x}
      k = whole part + 1 = {w} + 1 = {answer}
    wrong:
      w: 'That rounds the logarithm down, and {w} looks cover fewer than {N} entries.'
      N / 2: 'That halves the list just once and then checks every entry left.'
      N: 'That is the worst case of a sequential search.'

  - stem: >-
      A selection sort takes {t} to sort {n1} records. Going by how its number
      of comparisons grows, about how long will it take for {n2} records on the
      same computer?
    cases:
      1004: { t: 12 ms, n1: 2000, n2: 7300 }
      1005: { t: 47 ms, n1: 3000, n2: 13000 }
      1006: { t: 7 ms, n1: 1500, n2: 8000 }
    work:
      r: n2 / n1 | 6sf
      answer: t * r ^ 2 | ms
    explain: |
      Selection sort makes about n² / 2 comparisons, so its time grows with the square of the list size.
      r = n~2~ / n~1~ = {n2} / {n1} = {r}
      t~2~ = t~1~r² = {t} × {r}² = {answer}
    wrong:
      t * r: 'That takes the time as proportional to the number of records.'
      t * r * ln(n2) / ln(n1): 'That uses n log n growth, which belongs to merge sort.'
      t * r ^ 2 / 2: 'That applies the half in n² / 2 again, but it cancels in the ratio.'

  - stem: >-
      An array of {R} rows and {C} columns is stored row by row, starting at the
      decimal byte address {B}. Each element takes {w} bytes, and both indexes
      start at 0. What is the address of the element in row {r}, column {c}?
    cases:
      1007: { R: 8, C: 12, B: 2000, w: 4, r: 5, c: 3 }
      1008: { R: 6, C: 15, B: 1200, w: 8, r: 4, c: 7 }
      1009: { R: 10, C: 24, B: 3000, w: 4, r: 7, c: 9 }
    close: true
    work:
      k: r * C + c
      answer: B + k * w
    explain: |
      Count the elements stored ahead of it: {r} full rows, then {c} more in its own row.
      k = row × columns + column = {r} × {C} + {c} = {k}
      Address = base + k × size = {B} + {k} × {w} = {answer}
    wrong:
      B + (c * R + r) * w: 'That stores the array column by column.'
      B + ((r - 1) * C + c - 1) * w: 'That takes the indexes as starting at 1.'
      B + k: 'That allows one byte for each element instead of {w}.'

  - id: 1010
    stem: >-
      A stack and a queue both start empty. Each receives the same operations:
      add P, add Q, add R, remove one, add S, remove one. Which items are left
      in each?
    answer: 'Stack: P and Q; queue: R and S'
    explain: |
      A stack is last in, first out, so it gives up R and then S.
      A queue is first in, first out, so it gives up P and then Q.
    wrong:
      'Stack: R and S; queue: P and Q': 'That swaps the rules: it is the stack that removes the newest item.'
      'Stack: P and Q; queue: P and Q': 'A queue removes its oldest item, not its newest.'
      'Stack: R and S; queue: R and S': 'A stack removes its newest item, not its oldest.'

  - id: 1011
    stem: >-
      A bubble sort is putting the list 6, 3, 8, 2, 5 in ascending order,
      comparing neighbors from left to right. What is the list after the first
      complete pass?
    answer: '3, 6, 2, 5, 8'
    explain: |
      Each pair of neighbors is swapped if it is out of order.
      The 6 passes the 3 and stops at the 8, which then passes the 2 and the 5.
      One pass is sure to place only the largest item.
    wrong:
      '2, 3, 8, 6, 5': 'That swaps the smallest item with the first, as selection sort does.'
      '3, 6, 2, 8, 5': 'That stops before the last pair, 8 and 5, is compared.'
      '2, 6, 3, 8, 5': 'That makes the pass from right to left.'

  - id: 1012
    stem: |
      A stack calculator evaluates this postfix (reverse Polish) expression, in which commas separate the entries. What is the result?
      20, 7, 3, −, 2, ×, +
    answer: '28'
    explain: |
      Each number is pushed. Each operator pops two values and pushes its result, with the earlier value on the left.
      So 7 − 3 = 4, then 4 × 2 = 8, then 20 + 8.
    wrong:
      '12': 'That subtracts in the wrong order, as 3 − 7.'
      '48': 'That adds the 20 before multiplying by 2.'
      '29': 'That applies the minus sign to the first two numbers, giving (20 − 7) × 2 + 3.'

  - id: 1013
    stem: >-
      A long ordered sequence of records can be kept in an array or in a singly
      linked list. Which task is much quicker with the linked list?
    answer: 'Inserting a new record at the front'
    explain: |
      A list node is inserted by changing two links, while an array must shift every later record along.
      In exchange, a list must be walked from its head, whereas an array computes the address of any element.
    wrong:
      'Reading the record at a given index': 'The array does that in one step, while the list follows every link up to it.'
      'Finding a record by binary search': 'That needs quick access to the middle, which a list lacks.'
      'Reading the records in reverse': 'The links point forward only, so the array does that more easily.'
