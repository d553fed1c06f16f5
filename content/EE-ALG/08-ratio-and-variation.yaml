skill: Ratio and variation
problems:
  - stem: >-
      The safe load of a beam varies jointly as its width and the square of its
      depth, and inversely as its span. A beam {w1} wide and {d1} deep carries
      {P} over {L1}. What can a beam of the same timber, {w2} wide and {d2} deep,
      carry over {L2}?
    cases:
      801: { w1: 50 mm, d1: 100 mm, P: 1.4 kN, L1: 4 m, w2: 75 mm, d2: 175 mm, L2: 3 m }
      802: { w1: 75 mm, d1: 150 mm, P: 3.7 kN, L1: 5 m, w2: 100 mm, d2: 250 mm, L2: 4 m }
      803: { w1: 100 mm, d1: 200 mm, P: 7.4 kN, L1: 6 m, w2: 125 mm, d2: 300 mm, L2: 5.5 m }
    work:
      kw: w2 / w1 | 6sf
      kd: (d2 / d1)^2 | 6sf
      kL: L1 / L2 | 6sf
      answer: P * kw * kd * kL | kN
    explain: |
      In P = kwd²/L the constant k is the same for both beams, so each change multiplies the load by its own factor.
      Width factor = {w2} / {w1} = {kw}
      Depth factor = ({d2} / {d1})² = {kd}
      Span factor = {L1} / {L2} = {kL}
      P~2~ = {P} × {kw} × {kd} × {kL} = {answer}
    wrong:
      P * kw * d2 / d1 * kL: 'That does not square the ratio of the depths.'
      P * kw * kd / kL: 'That makes the load vary directly as the span.'
      P * kw^2 * d2 / d1 * kL: 'That squares the width instead of the depth.'

  - stem: >-
      The loss in a machine is partly constant and partly proportional to the
      square of the current. It is {P1} at {I1} and {P2} at {I2}. What is the
      loss at {I3}?
    cases:
      804: { P1: 380 W, I1: 20 A, P2: 605 W, I2: 30 A, I3: 50 A }
      805: { P1: 690 W, I1: 30 A, P2: 1170 W, I2: 50 A, I3: 80 A }
      806: { P1: 230 W, I1: 10 A, P2: 650 W, I2: 25 A, I3: 35 A }
    work:
      k: (P2 - P1) / (I2^2 - I1^2) | W/A²
      P0: P1 - k * I1^2 | W
      answer: P0 + k * I3^2 | W
    explain: |
      Write P = P~0~ + kI². Subtracting the two readings removes the constant part.
      k = ({P2} − {P1}) / [{I2}² − {I1}²] = {k}
      P~0~ = {P1} − {k} × {I1}² = {P0}
      P = {P0} + {k} × {I3}² = {answer}
    wrong:
      P2 * (I3 / I2)^2: 'That scales the whole loss by the square of the current, including the constant part.'
      k * I3^2: 'That is the variable part, without the constant {P0}.'
      P2 + (P2 - P1) * (I3 - I2) / (I2 - I1): 'That extends the two readings in a straight line, as if the loss rose with I instead of I².'

  - stem: >-
      Three tenants share an electric bill of {T}. The shares of A and B are in
      the ratio {a} : {b}, and the shares of B and C are in the ratio {c} : {d}.
      How much does C pay?
    cases:
      807: { T: ₱18640, a: 2, b: 3, c: 4, d: 7 }
      808: { T: ₱25300, a: 3, b: 4, c: 2, d: 5 }
      809: { T: ₱41750, a: 6, b: 5, c: 3, d: 4 }
    work:
      A: a * c
      B: b * c
      C: b * d
      answer: T * C / (A + B + C) | ₱
    explain: |
      Scale the two ratios until B has the same number of parts in both.
      A : B = ({a} × {c}) : ({b} × {c}) = {A} : {B}
      B : C = ({c} × {b}) : ({d} × {b}) = {B} : {C}
      Share of C = {T} × {C} / ({A} + {B} + {C}) = {answer}
    wrong:
      T * d / (a + b + d): 'That joins the ratios as {a} : {b} : {d} without matching the parts of B.'
      T * B / (A + B + C): 'That is the share of B.'
      T * d / (a + b + c + d): 'That adds all four ratio numbers, so B is counted twice.'

  - id: 810
    stem: >-
      The quantity y varies directly as the square of x, and x varies inversely
      as the cube of z. How does y vary with z?
    answer: 'Inversely as z^6^'
    explain: |
      Substitute one law into the other: y = ax² and x = b/z³ give y = a(b/z³)².
      The exponents multiply, and z stays in the denominator.
    wrong:
      'Inversely as z^5^': 'That adds the exponents 2 and 3, but a power of a power multiplies them.'
      'Directly as z^6^': 'Squaring 1/z³ does not bring z out of the denominator.'
      'Directly as z^5^': 'That adds the exponents and also overlooks the inverse variation.'

  - id: 811
    stem: >-
      A test gives y = 72, 32 and 8 at x = 2, 3 and 6, in that order. Which law of
      variation fits all three readings?
    answer: 'y varies inversely as x²'
    explain: |
      If y varies inversely as a power of x, the product of y and that power is constant.
      Here 72 × 4, 32 × 9 and 8 × 36 all equal 288.
    wrong:
      'y varies inversely as x': 'The products xy are 144, 96 and 48, which are not constant.'
      'y varies inversely as x³': 'Tripling x would then divide y by 27, but it divides y by 9.'
      'y varies inversely as 2^x^': 'Going from x = 2 to x = 3 would then halve y, to 36.'
