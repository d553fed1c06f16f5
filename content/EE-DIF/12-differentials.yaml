skill: Differentials and approximation
problems:
  - stem: >-
      For y = {a}x³, x increases from {x} by {h}. By how much does the true
      increase Δy exceed the differential dy?
    cases:
      1201: { a: 2, x: 4, h: 0.3 }
      1202: { a: 4, x: 5, h: 0.2 }
      1203: { a: 3, x: 2, h: 0.4 }
    work:
      D: a * ((x + h)^3 - x^3) | 6sf
      d: 3 * a * x^2 * h | 6sf
      answer: D - d
    explain: |
      The increment Δy follows the curve, while the differential dy follows the tangent at the starting point.
      Δy = {a} × (({x} + {h})³ − {x}³) = {D}
      dy = y′ dx = 3 × {a} × {x}² × {h} = {d}
      Δy − dy = {D} − {d} = {answer}
    wrong:
      d: 'That is the differential dy itself.'
      D: 'That is the whole increase Δy.'
      a * h^3: 'That keeps only the term in (Δx)³ and misses the larger one in (Δx)².'

  - stem: >-
      A function has f({a}) = {v} and f′({a}) = {m}. Let g(x) = x f(x). What
      estimate of g({x}) does the tangent to g at x = {a} give?
    cases:
      1204: { a: 3, v: 7, m: 4, x: 3.2 }
      1205: { a: 4, v: 9, m: 3, x: 4.1 }
      1206: { a: 6, v: 8, m: 3, x: 5.8 }
    work:
      g: a * v
      s: v + a * m
      answer: g + s * (x - a)
    explain: |
      Near a known point, a function is close to its value there plus its slope times the step.
      g({a}) = {a} × {v} = {g}
      g′ = f + xf′, so g′({a}) = {v} + {a} × {m} = {s}
      Estimate = {g} + {s} × ({x} − {a}) = {answer}
    wrong:
      g + m * (x - a): 'That uses the slope of f instead of the slope of g.'
      g + a * m * (x - a): 'That takes g′ as xf′, treating the factor x as a constant.'
      g + v * (x - a): 'That holds f at {v} while x changes.'

  - stem: >-
      The curved surface of a hemispherical dome {D} in diameter gets a coating
      {t} thick. By differentials, what volume of coating is needed?
    cases:
      1207: { D: 12 m, t: 0.5 mm }
      1208: { D: 18 m, t: 0.4 mm }
      1209: { D: 7 m, t: 1.5 mm }
    work:
      r: D / 2 | m
      dr: t | m
      dV: 2 * pi * r^2 * dr | m³
      answer: dV | L
    explain: |
      A thin coat is the differential of the volume V = 2πr³/3, with the thickness as dr.
      r = {D} / 2 = {r}, and dr = {t} = {dr}
      dV = 2πr² dr = 2π × {r}² × {dr} = {dV}
      In liters: {dV} × 1000 L/m³ = {answer}
    wrong:
      4 * pi * r^2 * dr: 'That coats a whole sphere.'
      2 * pi * D^2 * dr: 'That uses the diameter as the radius.'
      2 / 3 * pi * r^2 * dr: 'That differentiates r³ as r², without the factor 3.'

  - stem: >-
      The volume of a steel ball about {D} in diameter is to be computed to
      within {p}. By differentials, what error can be allowed in measuring the
      diameter?
    cases:
      1210: { D: 40 mm, p: 1.5% }
      1211: { D: 75 mm, p: 2.4% }
      1212: { D: 60 mm, p: 1.2% }
    work:
      k: p / 3 | %
      answer: k * D | mm
    explain: |
      Since V = πD³/6, dV/V = 3 dD/D: a cube triples a relative error.
      dD/D = {p} / 3 = {k}
      dD = {k} × {D} = {answer}
    wrong:
      p * D: 'That allows the diameter the same percentage error as the volume.'
      3 * p * D: 'That multiplies the percentage by 3 instead of dividing it.'
      k * D / 2: 'That is the error allowed in the radius.'

  - id: 1213
    stem: >-
      The tangent at x = a is used to estimate f(x) close to a. Which condition
      near a ensures that the estimates are too high on both sides of a?
    answer: 'The second derivative is negative'
    explain: |
      The tangent already matches the value and the slope, so its error comes from the bending of the graph.
      A graph that is concave downward, such as that of √x, lies below its tangents.
    wrong:
      'The second derivative is positive': 'A graph that is concave upward lies above its tangent, so the estimates are too low.'
      'The first derivative is negative': 'A falling graph may bend either way from its tangent.'
      'The first derivative is positive': 'Both e^x^ and ln x rise, yet one lies above its tangents and the other below.'
