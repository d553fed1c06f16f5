skill: Trigonometric integrals
problems:
  - stem: >-
      Evaluate ∫ sin² {k}x dx from x = 0 to x = {b} rad.
    cases:
      401: { k: 3, b: 0.7 }
      402: { k: 2, b: 1.1 }
      403: { k: 4, b: 0.5 }
    work:
      w: 2 * k
      s: sin(w * b) | 6sf
      answer: b / 2 - s / (2 * w)
    explain: |
      An even power of a sine is lowered with the double-angle identity.
      sin² {k}x = ½(1 − cos {w}x), so F = x/2 − (sin {w}x) / (2 × {w}), and F(0) = 0.
      sin({w} × {b} rad) = {s}
      I = {b}/2 − {s} / (2 × {w}) = {answer}
    wrong:
      b / 2 + s / (2 * w): 'That uses ½(1 + cos {w}x), the identity for the cosine squared.'
      b / 2: 'That uses a mean value of ½, but the cosine term does not cancel over this interval.'
      sin(k * b)^3 / (3 * k): 'That uses the power rule, which needs a factor cos {k}x in the integrand.'

  - stem: >-
      Evaluate ∫ cos³ x dx from x = 0 to x = π/{n}.
    cases:
      404: { n: 6 }
      405: { n: 5 }
      406: { n: 4 }
    work:
      s: sin(pi / n) | 6sf
      answer: s - s^3 / 3
    explain: |
      From an odd power of the cosine, save one factor for du and turn the rest into sines.
      With u = sin x, cos³ x dx = (1 − u²) du.
      u runs from 0 to sin(π/{n}) = {s}
      I = u − u³/3 = {s} − {s}³/3 = {answer}
    wrong:
      (1 - cos(pi / n)^4) / 4: 'That takes u = cos x, although the factor sin x that du needs is missing.'
      s + s^3 / 3: 'That writes cos² x as 1 + sin² x.'
      s^3 / 3: 'That replaces cos² x by u² instead of by 1 − u².'

  - stem: >-
      Use Wallis' formula to evaluate ∫ sin^{m}^ x cos^{n}^ x dx from x = 0 to
      x = π/2.
    cases:
      407: { m: 6, n: 4 }
      408: { m: 4, n: 2 }
      409: { m: 6, n: 2 }
    work:
      t: m + n
      sines: 'm == 4 ? "3 × 1" : "5 × 3 × 1"'
      cosines: 'n == 2 ? "1" : "3 × 1"'
      evens: 't == 6 ? "6 × 4 × 2" : t == 8 ? "8 × 6 × 4 × 2" : "10 × 8 × 6 × 4 × 2"'
      Em: 2^(m / 2) * factorial(m / 2)
      En: 2^(n / 2) * factorial(n / 2)
      N: factorial(m) / Em * factorial(n) / En
      D: 2^(t / 2) * factorial(t / 2)
      answer: N / D * pi / 2
    explain: |
      Count down by twos: from one below each exponent in the numerator, and from their sum in the denominator.
      N = ({sines}) × ({cosines}) = {N}
      D = {evens} = {D}
      Both exponents are even, so the factor π/2 applies.
      I = (N/D)(π/2) = ({N}/{D}) × π/2 = {answer}
    wrong:
      N / D: 'That omits π/2, which is dropped only when an exponent is odd.'
      N / (Em * En) * pi / 2: 'That counts the denominator down from each exponent instead of from their sum.'
      N / (Em * En) * (pi / 2)^2: 'That integrates the two powers separately and multiplies the results.'

  - stem: >-
      Evaluate ∫ tan^{n}^ x sec⁴ x dx from x = 0 to x = {b} rad.
    cases:
      410: { n: 2, b: 0.7 }
      411: { n: 3, b: 0.65 }
      412: { n: 4, b: 0.75 }
    work:
      t: tan(b) | 6sf
      p: n + 1
      q: n + 3
      answer: t^p / p + t^q / q
    explain: |
      From an even power of the secant, save sec² x for du and use sec² x = 1 + tan² x on the rest.
      With u = tan x, the integral is ∫ u^{n}^(1 + u²) du.
      u runs from 0 to tan({b} rad) = {t}
      I = {t}^{p}^/{p} + {t}^{q}^/{q} = {answer}
    wrong:
      t^p / p: 'That takes all of sec⁴ x dx as du, which holds just sec² x dx.'
      t^p / p - t^q / q: 'That writes sec² x as 1 − tan² x.'
      t^q / q: 'That replaces the spare sec² x by u² instead of by 1 + u².'

  - stem: >-
      Evaluate ∫ sin {m}x cos {n}x dx from x = 0 to x = π.
    cases:
      413: { m: 5, n: 2 }
      414: { m: 7, n: 2 }
      415: { m: 7, n: 4 }
    work:
      s: m + n
      d: m - n
      answer: 1 / s + 1 / d | fraction
    explain: |
      Turn the product into a sum: sin A cos B = ½[sin(A + B) + sin(A − B)].
      The integrand is ½(sin {s}x + sin {d}x).
      From 0 to π, ∫ sin kx dx = (1 − cos kπ)/k, which is 2/k for odd k.
      I = ½ × (2/{s} + 2/{d}) = {answer}
    wrong:
      2 / s + 2 / d: 'That omits the factor ½ in the product-to-sum identity.'
      1 / d - 1 / s: 'That subtracts the sum-angle term, as the identity for two sines does.'
      1 / s: 'That keeps the sum-angle term and loses the difference-angle term.'

  - id: 416
    stem: >-
      What is ∫ tan² x dx?
    answer: 'tan x − x + C'
    explain: |
      There is no basic formula for tan² x, but there is one for sec² x.
      Write tan² x = sec² x − 1 and integrate term by term.
    wrong:
      'tan x + x + C': 'That writes tan² x as sec² x + 1.'
      '⅓ tan³ x + C': 'The power rule needs a factor sec² x in the integrand.'
      '(ln |sec x|)² + C': 'That squares the integral of tan x, which is not the integral of its square.'

  - id: 417
    stem: >-
      Which product has a nonzero integral over the full cycle from x = 0 to
      x = 2π?
    answer: 'sin 3x cos(3x − π/4)'
    explain: |
      Over a full cycle, different harmonics integrate to zero, and so do equal harmonics that are 90° apart.
      Since cos(3x − π/4) = (cos 3x + sin 3x)/√2, its product with sin 3x holds a sin² 3x term, which gives π/√2.
    wrong:
      'sin 3x cos(2x − π/4)': 'The harmonics differ, so the integral is zero whatever the phase.'
      'sin 3x sin(3x − π/2)': 'The two waves are 90° apart, so their product is −½ sin 6x.'
      'sin 3x sin(2x − π/2)': 'That is −sin 3x cos 2x, a sum of sine waves that each complete whole cycles.'

  - id: 418
    stem: >-
      A student rewrites √(1 − cos 2x) as √2 sin x and finds that its integral
      from 0 to 2π is zero. What is the true value?
    answer: '4√2'
    explain: |
      A square root is never negative, so √(2 sin² x) is √2 |sin x|.
      Each of the two arches of |sin x| has an area of 2, and they add instead of canceling.
    wrong:
      '2√2': 'That counts just the arch from 0 to π.'
      'π√2': 'That integrates √2 sin² x, taking the root of the 2 alone.'
      '2π': 'That integrates 1 − cos 2x without the square root.'
