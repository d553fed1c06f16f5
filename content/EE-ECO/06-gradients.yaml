skill: Gradients
problems:
  - stem: >-
      Maintenance of a generator costs A = {A} at the end of year 1 and rises by
      G = {G} each year through year 5, as shown. At {i} a year, what is the
      present worth of these costs?
    figure: rising-costs
    cases:
      601: { A: ₱42000, G: ₱6500, i: 10% }
      602: { A: ₱75000, G: ₱9000, i: 8% }
      603: { A: ₱28000, G: ₱4800, i: 12% }
    work:
      d: i
      q: 1 + i
      f: (1 - q^-5) / d | 8sf
      g: (f - 5 * q^-5) / d | 7sf
      answer: A * f + G * g | ₱
    explain: |
      Split the costs into a level series A and a gradient 0, G, 2G and so on, whose first step falls in year 2.
      (P/A) = [1 − (1 + i)^−n^] / i = (1 − {q}^−5^) / {d} = {f}
      (P/G) = [(P/A) − n(1 + i)^−n^] / i = ({f} − 5 × {q}^−5^) / {d} = {g}
      P = A(P/A) + G(P/G) = {A} × {f} + {G} × {g} = {answer}
    wrong:
      (A + G) * f + G * g: 'That starts the increases in year 1 instead of year 2.'
      A * f: 'That is the level series alone, without the gradient.'
      (A * f + G * g) * q: 'That places each cost at the beginning of its year.'

  - stem: >-
      A lighting retrofit saves {A} at the end of year 1, and the saving falls by
      {G} each year through year {n}. At {i} a year, what is the equivalent
      uniform annual saving?
    cases:
      604: { A: ₱180000, G: ₱14500, n: 8, i: 12% }
      605: { A: ₱95000, G: ₱6300, n: 10, i: 9% }
      606: { A: ₱260000, G: ₱27500, n: 6, i: 14% }
    work:
      d: i
      q: 1 + i
      g: 1 / d - n / (q^n - 1) | 7sf
      answer: A - G * g | ₱
    explain: |
      A falling series is its first amount less a gradient, which the factor (A/G) turns into a level series.
      (A/G) = 1 / i − n / [(1 + i)^n^ − 1] = 1 / {d} − {n} / ({q}^{n}^ − 1) = {g}
      A = A~1~ − G(A/G) = {A} − {G} × {g} = {answer}
    wrong:
      A - G * (n - 1) / 2: 'That is the plain average, but the early, larger savings carry more weight.'
      A + G * g: 'That adds the gradient, as if the savings were rising.'
      A - G - G * g: 'That starts the decline in year 1 instead of year 2.'

  - stem: >-
      The losses in a feeder cost {A} at the end of year 1, and this cost grows
      {g} a year. At an interest rate of {i} a year, what is the present worth of
      the losses over {n} years?
    cases:
      607: { A: ₱64000, g: 6%, i: 10%, n: 12 }
      608: { A: ₱38000, g: 5%, i: 12%, n: 15 }
      609: { A: ₱85000, g: 7%, i: 11%, n: 10 }
    work:
      d: i
      h: g
      q: 1 + i
      u: 1 + g
      x: (u / q)^n | 8sf
      f: (1 - q^-n) / i
      answer: A * (1 - x) / (d - h) | ₱
    explain: |
      A cost that grows by a fixed percentage is a geometric gradient, so its discounted terms form a geometric series.
      x = [(1 + g) / (1 + i)]^n^ = ({u} / {q})^{n}^ = {x}
      P = A~1~(1 − x) / (i − g) = {A} × (1 − {x}) / ({d} − {h}) = {answer}
    wrong:
      A * u * (1 - x) / (i - g): 'That applies the growth to year 1 too, though its cost is already given.'
      A * f: 'That holds the cost level and ignores its growth.'
      A * f + A * g * (f - n * q^-n) / i: 'That adds the same peso increase each year, which is an arithmetic gradient.'

  - stem: >-
      A right-of-way fee is {A}, due one year from now, and it rises {g} every
      year forever. What fund, earning {i} a year, will pay all the fees?
    cases:
      610: { A: ₱47000, g: 3%, i: 8.5% }
      611: { A: ₱25000, g: 2.5%, i: 7% }
      612: { A: ₱62000, g: 4%, i: 11% }
    work:
      d: i
      h: g
      answer: A / (d - h) | ₱
    explain: |
      The fund must grow as fast as the fee, so it keeps g of its return and can pay out just i − g.
      P = A~1~ / (i − g) = {A} / ({d} − {h}) = {answer}
    wrong:
      A / i: 'That fund pays a level fee and cannot meet the increases.'
      A / (i + g): 'That adds the growth rate, which suits a fee that shrinks each year.'
      A * (1 + g) / (i - g): 'That raises the first fee by {g}, though it is already the amount due in a year.'

  - id: 613
    stem: >-
      A series of n year-end payments starts at A and grows each year at a rate
      exactly equal to the interest rate i. What is its present worth?
    answer: 'nA / (1 + i)'
    explain: |
      Payment k is A(1 + i)^k−1^, and it is discounted by (1 + i)^k^.
      Growth cancels all but one year of discounting, so each of the n payments is worth A / (1 + i) today.
    wrong:
      'nA': 'That would hold if the first payment were made today.'
      'nA(1 + i)': 'That compounds for the first year instead of discounting for it.'
      'nA / (1 + i)^n^': 'That ignores the growth and moves every payment to year n.'
