skill: Integration by parts
problems:
  - stem: >-
      Evaluate ∫ x e^{k}x^ dx from x = 0 to x = {b}.
    cases:
      301: { k: 2, b: 0.9 }
      302: { k: 3, b: 0.5 }
      303: { k: 4, b: 0.6 }
    work:
      z: k * b
      P: b * exp(z) / k | 6sf
      Q: (exp(z) - 1) / k^2 | 6sf
      answer: P - Q
    explain: |
      In ∫ u dv = uv − ∫ v du, let u be the factor that differentiation simplifies.
      Take u = x and v = e^{k}x^/{k}. At the upper limit the exponent is {k} × {b} = {z}.
      uv = {b} × e^{z}^ / {k} = {P}
      ∫ v du = (e^{z}^ − 1) / {k}² = {Q}
      I = {P} − {Q} = {answer}
    wrong:
      P + Q: 'That adds ∫ v du instead of subtracting it.'
      P: 'That is the term uv alone, without ∫ v du.'
      P - exp(z) / k^2: 'That takes the lower limit to give nothing, but e^0^ is 1.'

  - stem: >-
      Evaluate ∫ x^{n}^ ln x dx from x = 1 to x = {b}.
    cases:
      304: { n: 2, b: 4 }
      305: { n: 3, b: 2 }
      306: { n: 4, b: 3 }
    work:
      m: n + 1
      P: b^m * ln(b) / m | 6sf
      Q: (b^m - 1) / m^2 | 6sf
      answer: P - Q
    explain: |
      Integrate by parts with the logarithm as u, since its derivative is a simple power.
      Take u = ln x and v = x^{m}^/{m}, so v du = x^{n}^ dx/{m}. At x = 1, uv is zero.
      uv = {b}^{m}^ × (ln {b}) / {m} = {P}
      ∫ v du = ({b}^{m}^ − 1) / {m}² = {Q}
      I = uv − ∫ v du = {P} − {Q} = {answer}
    wrong:
      P: 'That integrates the power and carries ln x along as if it were a constant.'
      P + Q: 'That uses uv + ∫ v du, with the wrong sign.'
      b^m * ln(b) - (b^m - 1) / m: 'That takes v as x^{m}^, without dividing by {m}.'

  - stem: >-
      Evaluate ∫ x² cos x dx from x = 0 to x = {b} rad.
    cases:
      307: { b: 1.2 }
      308: { b: 1.4 }
      309: { b: 1.8 }
    work:
      s: sin(b) | 6sf
      c: cos(b) | 6sf
      answer: b^2 * s + 2 * b * c - 2 * s
    explain: |
      Each integration by parts lowers the power of x by one, so x² needs two.
      F = x² sin x − ∫ 2x sin x dx = x² sin x + 2x cos x − 2 sin x, and F(0) = 0.
      sin({b} rad) = {s} and cos({b} rad) = {c}
      I = {b}² × {s} + 2 × {b} × {c} − 2 × {s} = {answer}
    wrong:
      b^2 * s + 2 * b * c: 'That drops the last integral, which gives −2 sin x.'
      b^2 * s - 2 * b * c + 2 * s: 'That adds ∫ 2x sin x dx instead of subtracting it.'
      b^3 / 3 * s: 'That integrates the two factors separately and multiplies the results.'

  - stem: >-
      What is the integral of the damped wave e^−{a}t^ sin {b}t over its first
      half-cycle, from t = 0 to t = π/{b}?
    cases:
      310: { a: 2, b: 5 }
      311: { a: 3, b: 7 }
      312: { a: 2, b: 3 }
    work:
      D: a^2 + b^2
      E: exp(-a * pi / b) | 6sf
      answer: b * (1 + E) / D
    explain: |
      Two integrations by parts bring the original integral back, and it is then solved for.
      F = −e^−at^(a sin bt + b cos bt) / (a² + b²)
      With a = {a} and b = {b}: a² + b² = {a}² + {b}² = {D}
      At the upper limit, sin bt = 0, cos bt = −1 and e^−at^ = e^−{a}π/{b}^ = {E}.
      I = F(π/{b}) − F(0) = {b} × ({E} + 1) / {D} = {answer}
    wrong:
      b * (1 - E) / D: 'That takes cos π as +1 at the upper limit.'
      b / D: 'That is the integral out to infinity, which includes the negative half-cycles.'
      a * (1 + E) / D: 'That uses the antiderivative of the damped cosine.'

  - stem: >-
      A function with a continuous second derivative has f(0) = {p},
      f({b}) = {q} and f′({b}) = {m}. What is ∫ x f″(x) dx from x = 0 to
      x = {b}?
    cases:
      313: { p: 2, b: 4, q: 9, m: 6 }
      314: { p: 5, b: 3, q: 13, m: 9 }
      315: { p: 4, b: 5, q: 15, m: 7 }
    work:
      P: b * m
      Q: q - p
      answer: P - Q
    explain: |
      Integration by parts moves a derivative from one factor to the other, so only end values are needed.
      With u = x and v = f′, uv = {b} × {m} − 0 = {P}
      ∫ v du = f({b}) − f(0) = {q} − {p} = {Q}
      I = {P} − {Q} = {answer}
    wrong:
      P + Q: 'That adds the integral of f′ instead of subtracting it.'
      P - q: 'That leaves out f(0), the lower limit of the integral of f′.'
      P: 'That stops at the term x f′(x).'

  - id: 316
    stem: >-
      What is ∫ tan^−1^ x dx?
    answer: 'x tan^−1^ x − ½ ln(1 + x²) + C'
    explain: |
      A lone inverse function is integrated by parts, with dv = dx.
      That gives x tan^−1^ x − ∫ x dx / (1 + x²), and x dx is half the differential of 1 + x².
    wrong:
      'x tan^−1^ x + ½ ln(1 + x²) + C': 'The integral of v du is subtracted, not added.'
      'x tan^−1^ x − ln(1 + x²) + C': 'The derivative of 1 + x² is 2x, so a factor ½ is needed.'
      'x tan^−1^ x + ln(1 + x²) + C': 'That both adds the integral of v du and drops its factor ½.'

  - id: 317
    stem: >-
      Let I~n~ = ∫ (ln x)^n^ dx. Which reduction formula is correct?
    answer: 'I~n~ = x(ln x)^n^ − nI~n−1~'
    explain: |
      A reduction formula comes from one integration by parts, here with u = (ln x)^n^ and v = x.
      Then v du = x × n(ln x)^n−1^ dx/x, in which x cancels and the power is one lower.
    wrong:
      'I~n~ = x(ln x)^n^ + nI~n−1~': 'Integration by parts subtracts the new integral.'
      'I~n~ = x(ln x)^n^ − I~n−1~': 'Differentiating (ln x)^n^ brings down a factor n.'
      'I~n~ = x(ln x)^n^ + I~n−1~': 'That loses both the minus sign and the factor n from du.'

  - id: 319
    stem: >-
      For x > 0, what is ∫ cos(√x) dx?
    answer: '2√x sin(√x) + 2 cos(√x) + C'
    explain: |
      A substitution can turn an integrand into a product that integration by parts handles.
      With x = w² and dx = 2w dw, the integral is 2 ∫ w cos w dw.
      Take u = w and v = sin w: 2(w sin w − ∫ sin w dw) = 2w sin w + 2 cos w + C, where w = √x.
    wrong:
      '2√x sin(√x) − 2 cos(√x) + C': 'The integral of a sine is minus a cosine, so subtracting it gives a plus sign.'
      '√x sin(√x) + cos(√x) + C': 'With x = w², that writes dx as w dw instead of 2w dw.'
      '√x sin(√x) − cos(√x) + C': 'That loses both the factor 2 in dx and the minus sign in the integral of the sine.'
