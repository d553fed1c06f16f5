skill: Nonhomogeneous linear equations
problems:
  - stem: >-
      The equation y″ + {a}y′ − {b}y = {k}e^{r}x^ has a particular solution of the
      form Axe^{r}x^. What is A?
    cases:
      901: { a: 3, r: 2, k: 11 }
      902: { a: 2, r: 3, k: 7 }
      903: { a: 5, r: 2, k: 13 }
    work:
      b: r^2 + a * r
      d: 2 * r + a
      answer: k / d | fraction
    explain: |
      The exponent {r} is a simple root of P(m) = m^2^ + {a}m − {b}. On substituting, the terms in xe^{r}x^ cancel and leave A × P′({r}) = {k}.
      P′({r}) = 2m + {a} = 2 × {r} + {a} = {d}
      A = {k} / P′({r}) = {answer}
    wrong:
      k / (r + a): 'That counts the cross term in the second derivative of xe^{r}x^ once instead of twice.'
      k / (2 * r): 'That leaves out what the term {a}y′ contributes.'
      k / 2: 'That divides by P″ = 2, which is the rule for a double root.'

  - stem: >-
      The polynomial Ax^2^ + Bx + C satisfies y″ − {a}y′ + {b}y = {k}x^2^. What is
      its constant term C?
    cases:
      904: { a: 3, b: 2, k: 8 }
      905: { a: 5, b: 2, k: 6 }
      906: { a: 6, b: 3, k: 18 }
    work:
      A: k / b
      B: 2 * a * A / b
      answer: (a * B - 2 * A) / b
    explain: |
      Substitute y′ = 2Ax + B and y″ = 2A, then match each power of x, starting with the highest.
      Terms in x^2^: A = {k} / {b} = {A}
      Terms in x: B = {a} × 2A / {b} = {a} × 2 × {A} / {b} = {B}
      Constants: C = ({a}B − 2A) / {b} = ({a} × {B} − 2 × {A}) / {b} = {answer}
    wrong:
      a * B / b: 'That leaves y″ = 2A out of the constant terms.'
      (a * B / 2 - 2 * A) / b: 'That takes y′ as Ax + B, which halves B.'
      a * B - 2 * A: 'That is {b}C; it must still be divided by {b}.'

  - stem: >-
      A system at rest, with y(0) = y′(0) = 0, obeys y″ + {b}y = {k}t. What is y
      at t = {t}?
    cases:
      907: { b: 4, k: 12, t: 2.3 }
      908: { b: 9, k: 54, t: 1.4 }
      909: { b: 16, k: 128, t: 1.3 }
    work:
      w: sqrt(b)
      A: k / b
      B: A / w
      x: w * t
      answer: A * t - B * sin(x) | 1dp
    explain: |
      Add the particular solution At to C~1~ cos {w}t + C~2~ sin {w}t, and only then apply the initial values.
      A = {k} / {b} = {A}
      y(0) = 0 gives C~1~ = 0, and y′(0) = 0 gives C~2~ = −{A}/{w} = −{B}.
      Angle = {w} × {t} = {x} rad
      y = {A} × {t} − {B} sin({x} rad) = {answer}
    wrong:
      A * t: 'That applies the initial values before adding the particular solution, so the sine term is lost.'
      A * t + B * sin(x): 'That gives C~2~ the wrong sign, so y′(0) is not zero.'
      A * (1 - cos(x)): 'That is the response to a constant input of {k}, not to a ramp.'

  - stem: >-
      The steady-state solution of y″ + {a}y′ + {b}y = {k} cos {w}t is written as
      A cos {w}t + B sin {w}t. What is B?
    cases:
      910: { a: 3, b: 8, k: 20, w: 2 }
      911: { a: 2, b: 14, k: 30, w: 3 }
      912: { a: 4, b: 7, k: 25, w: 2 }
    work:
      p: b - w^2
      q: a * w
      answer: k * q / (p^2 + q^2)
    explain: |
      With ω = {w}, substituting and matching the cosine and sine terms gives pA + qB = {k} and pB − qA = 0.
      p = {b} − ω^2^ = {b} − {w}^2^ = {p}
      q = {a}ω = {a} × {w} = {q}
      B = {k}q / (p^2^ + q^2^) = {k} × {q} / ({p}^2^ + {q}^2^) = {answer}
    wrong:
      k * p / (p^2 + q^2): 'That is A, the coefficient of the cosine.'
      k * q / ((b + w^2)^2 + q^2): 'That takes y″ as +ω^2^y instead of −ω^2^y.'
      k * q / (b^2 + q^2): 'That leaves out the term y″.'

  - id: 913
    stem: >-
      In the method of undetermined coefficients, which trial form gives a
      particular solution of y″ + 4y′ = 3x^2^?
    answer: 'Ax^3^ + Bx^2^ + Cx'
    explain: |
      The usual trial for x^2^ is a full quadratic, but its constant term already solves y″ + 4y′ = 0.
      Zero is a simple root of the auxiliary equation, so the whole trial is multiplied by x once.
    wrong:
      'Ax^2^ + Bx + C': 'With no term in y on the left, a quadratic cannot produce x^2^.'
      'Ax^4^ + Bx^3^ + Cx^2^': 'Multiplying by x^2^ suits a double root; here it loses the needed term in x.'
      'Ax^2^ + Bx + Ce^−4x^': 'The exponential solves the homogeneous equation, and the rest cannot produce x^2^.'

  - id: 914
    stem: >-
      For which right side f(x) does y″ + 5y = f(x) call for variation of
      parameters, because undetermined coefficients cannot handle it?
    answer: 'f(x) = x^−1^e^2x^'
    explain: |
      Undetermined coefficients needs a function whose derivatives produce only finitely many kinds of term.
      Polynomials, exponentials, sines, cosines and their products qualify. A negative power of x gives a new power at every differentiation.
    wrong:
      'f(x) = x^3^/e^2x^': 'That is x^3^e^−2x^, a polynomial times an exponential.'
      'f(x) = cos^2^ 3x': 'That equals ½ + ½ cos 6x, which the method handles.'
      'f(x) = x sinh x': 'That equals x(e^x^ − e^−x^)/2, which the method handles.'

  - id: 915
    stem: >-
      Variation of parameters is applied to y″ + 4y = 8 csc 2x, with y~p~ = u cos
      2x + v sin 2x. Apart from a constant of integration, what is u?
    answer: 'u = −4x'
    explain: |
      With y~1~ = cos 2x and y~2~ = sin 2x, the method gives u′ = −y~2~f/W.
      W = 2 cos^2^ 2x + 2 sin^2^ 2x = 2
      u′ = −(sin 2x)(8 csc 2x)/2 = −4
    wrong:
      'u = −8x': 'That takes the Wronskian as 1, missing the chain-rule factor 2.'
      'u = 4x': 'That drops the minus sign from u′ = −y~2~f/W.'
      'u = 8x': 'That drops the minus sign and also takes the Wronskian as 1.'

  - id: 916
    stem: >-
      L is a linear differential operator. The function u satisfies L(u) = 2x,
      and v satisfies L(v) = x + sin x. Which function satisfies L(y) = 4 sin x?
    answer: 'y = 4v − 2u'
    explain: |
      For a linear operator, a combination of inputs is met by the same combination of responses.
      Here 4 sin x = 4(x + sin x) − 2(2x).
    wrong:
      'y = 4v − 4u': 'That removes 8x where only 4x is present, giving 4 sin x − 4x.'
      'y = 2v − u': 'That cancels the terms in x but gives only 2 sin x.'
      'y = 4v': 'That leaves an unwanted term, giving 4x + 4 sin x.'

  - id: 917
    stem: >-
      Using the exponential shift, with D = d/dx, find a particular solution of
      (D − 2)^3^y = 48xe^2x^.
    answer: 'y = 2x^4^e^2x^'
    explain: |
      The shift rule says that (D − 2)^3^(ue^2x^) = e^2x^D^3^u, so u‴ = 48x.
      Three integrations give 24x^2^, then 8x^3^, then 2x^4^.
    wrong:
      'y = 8x^3^e^2x^': 'That integrates 48x twice, but the operator is cubed.'
      'y = 8x^4^e^2x^': 'That multiplies by x^3^/3!, a rule that holds only for a constant times e^2x^.'
      'y = 24x^2^e^2x^': 'That integrates once; the operator turns this function into zero.'

  - id: 918
    stem: >-
      The equation y″ + 2y′ + 10y = f(x) is solved by undetermined coefficients.
      For which f(x) must the usual trial form be multiplied by x?
    answer: 'f(x) = e^−x^ sin 3x'
    explain: |
      The extra x is needed when any term of the usual trial form already solves the homogeneous equation.
      The roots of m^2^ + 2m + 10 = 0 are −1 ± 3i, so both the decay rate and the frequency must match.
    wrong:
      'f(x) = e^−x^ + sin 3x': 'These terms correspond to m = −1 and m = ±3i, none of which is a root here.'
      'f(x) = e^x^ sin 3x': 'That corresponds to m = 1 ± 3i, whose real part has the wrong sign.'
      'f(x) = e^x^ + sin 3x': 'These terms correspond to m = 1 and m = ±3i, none of which is a root here.'
