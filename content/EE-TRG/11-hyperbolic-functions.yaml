skill: Hyperbolic functions
problems:
  - stem: >-
      Given that tanh x = {t}, what is sinh 2x?
    cases:
      1101: { t: 0.45 }
      1102: { t: 0.7 }
      1103: { t: 0.55 }
    work:
      c: 1 / sqrt(1 - t^2) | 6sf
      s: t * c | 6sf
      answer: 2 * s * c
    explain: |
      The identity 1 − tanh²x = sech²x gives cosh x, and the double-argument formula does the rest.
      cosh x = 1 / √(1 − tanh²x) = 1 / √(1 − {t}^2^) = {c}
      sinh x = tanh x cosh x = {t} × {c} = {s}
      sinh 2x = 2 sinh x cosh x = 2 × {s} × {c} = {answer}
    wrong:
      2 * t / (1 + t^2): 'That uses 1 + tanh²x for sech²x, copying the sign of the circular identity.'
      2 * s: 'That takes sinh 2x as 2 sinh x.'
      c^2 + s^2: 'That is cosh²x + sinh²x, which is cosh 2x.'

  - stem: >-
      What positive value of x satisfies {a} cosh x + {b} sinh x = {c}?
    cases:
      1104: { a: 5, b: 2, c: 9 }
      1105: { a: 7, b: 4, c: 12 }
      1106: { a: 6, b: 2, c: 17 }
    work:
      P: a + b
      Q: a - b
      M: 2 * c
      u: (M + sqrt(M^2 - 4 * P * Q)) / (2 * P) | 6sf
      answer: ln(u)
    explain: |
      Put u = e^x^, so that cosh x = (u + 1/u)/2 and sinh x = (u − 1/u)/2. Multiplying by 2u gives a quadratic.
      {P}u² − {M}u + {Q} = 0, and a positive x needs the root above 1.
      u = [{M} + √({M}^2^ − 4 × {P} × {Q})] / (2 × {P}) = {u}
      x = ln u = ln {u} = {answer}
    wrong:
      u: 'That is e^x^; its natural logarithm has yet to be taken.'
      log10(u): 'That takes the common logarithm of e^x^ instead of the natural one.'
      ln(c / P): 'That treats the left side as {P}e^x^, as if cosh x and sinh x were each e^x^.'

  - stem: >-
      A chain hangs between two posts of equal height along the curve y = c
      cosh(x/c), with c = {c}. Its lowest point is {s} below its ends. How far
      apart are the posts?
    cases:
      1107: { c: 1.5 m, s: 0.75 m }
      1108: { c: 2.5 m, s: 1.1 m }
      1109: { c: 1.2 m, s: 0.9 m }
    work:
      k: (c + s) / c
      answer: 2 * c * acosh(k) | m
    explain: |
      The lowest point is at x = 0, where y = c. Each end is higher by the sag s, and lies half of the span L away.
      cosh[L / (2c)] = (c + s) / c = ({c} + {s}) / {c} = {k}
      L = 2c cosh^−1^ {k} = 2 × {c} × cosh^−1^ {k} = {answer}
    wrong:
      c * acosh(k): 'That is the horizontal distance from the lowest point to one post.'
      2 * sqrt(2 * c * s): 'That treats the curve as a parabola, which needs a much shallower sag.'
      2 * c * sqrt(k^2 - 1): 'That is the length of the chain, measured along the curve.'

  - id: 1110
    stem: >-
      Which expression equals (cosh x − sinh x)³ for every real x?
    answer: 'cosh 3x − sinh 3x'
    explain: |
      From the definitions, cosh x − sinh x = e^−x^.
      Its cube is e^−3x^, which is the same difference with 3x as the argument.
    wrong:
      'cosh 3x + sinh 3x': 'That is e^3x^, the cube of cosh x + sinh x.'
      'cosh³x − sinh³x': 'That cubes each term and leaves out the cross terms.'
      'cosh³x + sinh³x': 'That grows with a large x, while the given cube decays to zero.'

  - id: 1111
    stem: >-
      With a and b real and j = √(−1), how does cosh(a + jb) expand?
    answer: 'cosh a cos b + j sinh a sin b'
    explain: |
      The hyperbolic sum formula is cosh(u + v) = cosh u cosh v + sinh u sinh v.
      For an imaginary argument, cosh jb = cos b and sinh jb = j sin b.
    wrong:
      'cosh a cos b − j sinh a sin b': 'That copies the minus sign of the circular formula, and equals cosh(a − jb).'
      'sinh a cos b + j cosh a sin b': 'That is sinh(a + jb).'
      'sinh a cos b − j cosh a sin b': 'That is sinh(a − jb).'

  - id: 1112
    stem: >-
      The graph of a function passes through the origin, rises everywhere, and
      levels off toward a horizontal asymptote at each end. Which function can
      it be?
    answer: 'y = tanh x'
    explain: |
      By definition, tanh x = (e^x^ − e^−x^)/(e^x^ + e^−x^), which is zero at x = 0 and rises with x.
      Far from the origin one exponential dominates both parts, so the ratio tends to 1 or −1.
    wrong:
      'y = sinh x': 'It rises through the origin, but grows without limit like e^x^/2.'
      'y = coth x': 'It tends to 1 and −1, but it falls on both branches and is undefined at x = 0.'
      'y = sech x': 'It peaks at 1 when x = 0, and tends to zero at both ends.'
