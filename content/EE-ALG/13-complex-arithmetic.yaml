skill: Complex arithmetic
problems:
  - stem: >-
      What is ({a} + {b}i) / ({c} − {d}i) in rectangular form?
    cases:
      1301: { a: 7, b: 4, c: 3, d: 4 }
      1302: { a: 9, b: 5, c: 4, d: 2 }
      1303: { a: 5, b: 8, c: 2, d: 6 }
    work:
      x: a * c - b * d
      y: a * d + b * c
      N: c^2 + d^2
      answer: (x + j * y) / N | complex
    explain: |
      Multiply above and below by the conjugate of the denominator, {c} + {d}i, and use i² = −1.
      Real part above = {a} × {c} − {b} × {d} = {x}
      Imaginary part above = {a} × {d} + {b} × {c} = {y}
      Denominator = {c}² + {d}² = {N}
      Quotient = ({x} + {y}i) / {N} = {answer}
    wrong:
      (a + j * b) * (c - j * d) / N: 'That multiplies the numerator by {c} − {d}i instead of by its conjugate.'
      (a * c + b * d + j * y) / N: 'That takes i² as +1 in the numerator.'
      a / c - j * b / d: 'That divides the real parts and the imaginary parts separately.'

  - stem: >-
      The complex number z has the conjugate z*. If {a}z + {b}iz* = {p} + {q}i,
      what is z?
    cases:
      1304: { a: 3, b: 2, p: 14, q: 6 }
      1305: { a: 4, b: 2, p: 26, q: 22 }
      1306: { a: 5, b: 3, p: 31, q: 41 }
    work:
      x: (a * p - b * q) / (a^2 - b^2)
      y: (a * q - b * p) / (a^2 - b^2)
      answer: x + j * y | complex
    explain: |
      Put z = x + yi, so that iz* = y + xi. Equal complex numbers have equal real parts and equal imaginary parts.
      {a}x + {b}y = {p} and {b}x + {a}y = {q}
      x = ({a} × {p} − {b} × {q}) / ({a}² − {b}²) = {x}
      y = ({a} × {q} − {b} × {p}) / ({a}² − {b}²) = {y}
      z = {answer}
    wrong:
      (p + j * q) / (a + j * b): 'That treats z* as z and divides by {a} + {b}i.'
      x - j * y: 'That is the conjugate z*, not z.'
      y + j * x: 'That equates the real part to {q} and the imaginary part to {p}.'

  - stem: >-
      What is the polar form of −{a} + {b}i?
    cases:
      1307: { a: 5, b: 12 }
      1308: { a: 15, b: 8 }
      1309: { a: 7, b: 24 }
    work:
      r: hypot(a, b)
      ref: atan(b / a) | ° | 2dp
      th: 180 * deg - ref | ° | 2dp
      answer: polar(r, th) | polar
    explain: |
      A negative real part and a positive imaginary part put the number in the second quadrant.
      r = √({a}² + {b}²) = {r}
      Reference angle = tan^−1^({b} / {a}) = {ref}
      θ = 180° − {ref} = {th}, so the number is {answer}
    wrong:
      polar(r, -ref): 'That is the inverse tangent as a calculator gives it, in the fourth quadrant.'
      polar(r, ref): 'That is the reference angle, which ignores the negative real part.'
      polar(r, 180 * deg + ref): 'That is {ref} − 180°, a third-quadrant angle, which belongs to −{a} − {b}i.'

  - stem: >-
      What is the sum of {A} and {B}, in polar form?
    cases:
      1310: { A: 10∠20°, B: 6∠80° }
      1311: { A: 8∠-30°, B: 15∠45° }
      1312: { A: 12∠35°, B: 7∠140° }
    work:
      Ar: A | complex | 4dp
      Br: B | complex | 4dp
      S: Ar + Br | complex | 4dp
      x: re(S) | 4dp
      y: im(S) | 4dp
      answer: S | polar
    explain: |
      Complex numbers add by their rectangular parts, so convert with r cos θ + ir sin θ, add and convert back.
      {A} = {Ar}
      {B} = {Br}
      Sum = {S}
      Polar form = √({x}² + {y}²) ∠ tan^−1^({y} / {x}) = {answer}
    wrong:
      polar(abs(A) + abs(B), arg(A) + arg(B)): 'That adds the moduli and adds the angles, but polar parts do not add.'
      polar(abs(A) + abs(B), (arg(A) + arg(B)) / 2): 'That adds the moduli and averages the angles, which works only when the angles are equal.'
      y + j * x: 'That finds the angle from the real part over the imaginary part.'

  - stem: >-
      What is the modulus of ({a} + {b}i)³ / ({c} − {d}i)?
    cases:
      1313: { a: 2, b: 3, c: 4, d: 5 }
      1314: { a: 5, b: 2, c: 3, d: 7 }
      1315: { a: 4, b: 6, c: 5, d: 3 }
    work:
      r1: hypot(a, b) | 6sf
      r2: hypot(c, d) | 6sf
      answer: r1^3 / r2
    explain: |
      Moduli follow products, powers and quotients, so nothing needs to be expanded.
      |{a} + {b}i| = √({a}² + {b}²) = {r1}
      |{c} − {d}i| = √({c}² + {d}²) = {r2}
      Modulus = {r1}³ / {r2} = {answer}
    wrong:
      (a^2 + b^2)^3 / (c^2 + d^2): 'That leaves out the square roots, so it is the square of the modulus.'
      r1^3 - r2: 'That subtracts the moduli, but in a quotient it is the angles that subtract.'
      r1^3 * r2: 'That multiplies the numerator by the conjugate and then does not divide by {c}² + {d}².'

  - id: 1316
    stem: >-
      With i² = −1, what is the sum i + i^2^ + i^3^ + … + i^102^?
    answer: '−1 + i'
    explain: |
      The powers of i repeat as i, −1, −i, 1, and each full cycle adds up to zero.
      The first 100 terms cancel, leaving i^101^ + i^102^, which equals i + i².
    wrong:
      '−1': 'That is the last term alone.'
      '0': 'The sum is zero when the number of terms is a multiple of 4, and 102 is not.'
      '1 + i': 'That starts the cycle at 1, but the first term is i.'

  - id: 1317
    stem: >-
      Using principal square roots, what is the product √(−8) × √(−18)?
    answer: '−12'
    explain: |
      Write each root with i before multiplying: i√8 × i√18 = i²√144.
      The rule √a × √b = √(ab) fails when both a and b are negative.
    wrong:
      '12': 'That multiplies the two negative numbers under one radical, which loses i².'
      '12i': 'That keeps one factor i, but each root supplies one.'
      '−12i': 'That uses i² = −1 and then keeps a factor i as well.'

  - id: 1318
    stem: >-
      A nonzero complex number is divided by i. What happens to its point on the
      Argand diagram?
    answer: 'It turns 90° clockwise about the origin'
    explain: |
      In polar form i is 1∠90°.
      Division divides the moduli and subtracts the angles, so the distance stays the same and the angle falls by 90°.
    wrong:
      'It turns 90° counterclockwise about the origin': 'That is the effect of multiplying by i.'
      'It is reflected across the horizontal axis': 'That is the effect of taking the conjugate.'
      'It is reflected across the vertical axis': 'That is the effect of reversing the sign of the real part alone.'
