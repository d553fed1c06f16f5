skill: Complex powers and roots
problems:
  - stem: >-
      What is ({a} + {b}i)^{n}^ in polar form, with its angle between −180° and
      180°?
    cases:
      1401: { a: 2, b: 3, n: 5 }
      1402: { a: 3, b: 4, n: 4 }
      1403: { a: 3, b: 2, n: 6 }
    work:
      r: hypot(a, b) | 7sf
      th: atan(b / a) | ° | 4dp
      R: r^n | 4sf
      ang: n * th - 360 * deg | ° | 2dp
      answer: polar(R, ang) | polar
    explain: |
      By De Moivre's theorem, raise the modulus to the power and multiply the angle by it.
      r = √({a}² + {b}²) = {r} and θ = tan^−1^({b} / {a}) = {th}
      Modulus = {r}^{n}^ = {R}
      Angle, less one full turn = {n} × {th} − 360° = {ang}
      The power is {answer}
    wrong:
      polar(n * r, ang): 'That multiplies the modulus by {n} instead of raising it to that power.'
      polar(R, th): 'That raises the modulus but leaves the angle unchanged.'
      polar(n * r, th): 'That is {n} times the number, not its power.'

  - stem: >-
      Which cube root of {R}∠{th} lies in the second quadrant?
    cases:
      1404: { R: 216, th: 150° }
      1405: { R: 729, th: 105° }
      1406: { R: 1728, th: 135° }
    work:
      r: cbrt(R)
      first: th / 3 | °
      ang: first + 120 * deg | °
      answer: polar(r, ang) | polar
    explain: |
      The three cube roots share one modulus and lie 360° / 3 = 120° apart.
      Modulus = ∛{R} = {r}
      Angle of the first root = {th} / 3 = {first}
      Angle of the next = {first} + 120° = {ang}, so that root is {answer}
    wrong:
      polar(r, th): 'That takes the cube root of the modulus but leaves the angle unchanged.'
      polar(R / 3, ang): 'That divides the modulus by 3 instead of taking its cube root.'
      polar(R / 3, th): 'That is one third of the number, not its cube root.'

  - stem: >-
      What is the principal value of ln({a} + {b}i)?
    cases:
      1407: { a: 3, b: 4 }
      1408: { a: 12, b: 5 }
      1409: { a: 8, b: 15 }
    work:
      r: hypot(a, b)
      th: atan(b / a)
      answer: ln(r) + j * th | complex
    explain: |
      Write the number as re^iθ^. Its logarithm is ln r + iθ, with θ in radians.
      r = √({a}² + {b}²) = {r}
      θ = tan^−1^({b} / {a}) = {th} rad
      Logarithm = ln {r} + {th}i = {answer}
    wrong:
      ln(r) + j * atan(b / a) / deg: 'That leaves the angle in degrees.'
      log10(r) + j * th: 'That takes the common logarithm of the modulus.'
      log10(r) + j * atan(b / a) / deg: 'That uses the common logarithm and also leaves the angle in degrees.'

  - stem: >-
      What is the square root of {a} + {b}i that has a positive real part?
    cases:
      1410: { a: 9, b: 14 }
      1411: { a: 11, b: 6 }
      1412: { a: 7, b: 18 }
    work:
      r: hypot(a, b) | 6sf
      x: sqrt((r + a) / 2)
      y: sqrt((r - a) / 2)
      answer: x + j * y | complex
    explain: |
      If the root is x + yi, then x² − y² = {a} and x² + y² equals the modulus r. Since 2xy = {b}, y has the sign of x.
      r = √({a}² + {b}²) = {r}
      x = √[({r} + {a}) / 2] = {x}
      y = √[({r} − {a}) / 2] = {y}
      The root is {answer}
    wrong:
      sqrt(a) + j * sqrt(b): 'That takes the square roots of the two parts separately.'
      polar(sqrt(r), atan(b / a)): 'That takes the root of the modulus but does not halve the angle.'
      polar(r, atan(b / a) / 2): 'That halves the angle but does not take the root of the modulus.'

  - id: 1413
    stem: >-
      The number ω is a nonreal cube root of 1. What does (1 + ω)^4^ equal?
    answer: 'ω²'
    explain: |
      The three cube roots of 1 add up to zero, so 1 + ω = −ω².
      The fourth power is ω^8^, and ω³ = 1 removes six of the eight factors.
    wrong:
      '−ω²': 'That is 1 + ω itself; an even power removes the minus sign.'
      'ω': 'That takes 1 + ω as −ω, but it equals −ω².'
      '−1': 'That is the cube of 1 + ω, one factor short.'

  - id: 1414
    stem: >-
      By Euler's formula, what does e^iθ^ − e^−iθ^ equal for every real θ?
    answer: '2i sin θ'
    explain: |
      The two terms are the conjugates cos θ + i sin θ and cos θ − i sin θ.
      Subtracting cancels the real parts and doubles the imaginary part.
    wrong:
      '2 cos θ': 'That is the sum of the two exponentials, not their difference.'
      '2 sin θ': 'That drops the factor i, but a number less its conjugate has no real part.'
      '2 sinh θ': 'That is the difference when the exponents are the real numbers θ and −θ.'

  - id: 1415
    stem: >-
      A polynomial with real coefficients has 4, 2 − i and 3i among its roots.
      What is the lowest degree it can have?
    answer: 'Degree 5'
    explain: |
      With real coefficients, each nonreal root comes with its conjugate.
      So 2 + i and −3i are roots too, while the real root needs no partner.
    wrong:
      'Degree 3': 'A cubic with just those three roots has nonreal coefficients.'
      'Degree 4': 'That pairs 2 − i but not 3i, which also needs its conjugate.'
      'Degree 6': 'That gives 4 a partner too, but a real number is its own conjugate.'
