skill: Inverse transforms and initial values
problems:
  - stem: >-
      A function f(t) has the Laplace transform (s + {c})/[(s + {a})(s + {b})].
      What is f({t})?
    cases:
      1301: { a: 2, b: 5, c: 14, t: 0.3 }
      1302: { a: 3, b: 7, c: 15, t: 0.2 }
      1303: { a: 2, b: 6, c: 22, t: 0.25 }
      1304: { a: 4, b: 7, c: 22, t: 0.15 }
    work:
      A: (c - a) / (b - a)
      B: (c - b) / (a - b)
      Bp: -B
      answer: A * exp(-a * t) + B * exp(-b * t)
    explain: |
      Split the transform into A/(s + {a}) + B/(s + {b}). Cover each factor and evaluate the rest at its root.
      A = ({c} − {a}) / ({b} − {a}) = {A}
      B = ({c} − {b}) / ({a} − {b}) = {B}
      f({t}) = {A}e^−{a}×{t}^ − {Bp}e^−{b}×{t}^ = {answer}
    wrong:
      A * exp(-a * t) - B * exp(-b * t): 'That loses the minus sign in the denominator of B.'
      (c - a) * exp(-a * t) + (c - b) * exp(-b * t): 'That evaluates only the numerator at each root, without dividing by the other factor.'
      A * exp(-a * t): 'That keeps only the slower term, although the faster one has not yet died out.'

  - stem: >-
      The inverse Laplace transform of ({p}s + {q})/(s^2^ + {b}s + {c}) has the
      form e^−at^(A cos ωt + B sin ωt), with ω positive. What is B?
    cases:
      1305: { p: 3, q: 30, b: 8, c: 20 }
      1306: { p: 2, q: 24, b: 4, c: 20 }
      1307: { p: 6, q: 33, b: 4, c: 13 }
    work:
      a: b / 2
      w: sqrt(c - a^2)
      r: q - p * a
      answer: r / w
    explain: |
      Complete the square, and write the numerator with the same shift.
      s^2^ + {b}s + {c} = (s + {a})^2^ + {w}^2^, so ω = {w}.
      {p}s + {q} = {p}(s + {a}) + {r}
      The sine needs ω in its numerator, so B = {r} / {w} = {answer}
    wrong:
      q / w: 'That does not rewrite the numerator in terms of s + {a}.'
      r: 'That is the leftover constant, which must still be divided by ω.'
      (q + p * a) / w: 'That adds {p} × {a} to the constant instead of subtracting it.'

  - id: 1308
    stem: 'What is the inverse Laplace transform of s/(s + 3)^2^?'
    answer: '(1 − 3t)e^−3t^'
    explain: |
      Write the numerator as (s + 3) − 3, which gives 1/(s + 3) − 3/(s + 3)^2^.
      The first term inverts to e^−3t^, and 1/(s + 3)^2^ inverts to te^−3t^.
    wrong:
      '(1 + 3t)e^−3t^': 'That writes s as (s + 3) + 3, and belongs to (s + 6)/(s + 3)^2^.'
      '−3te^−3t^': 'That keeps only the squared factor and drops the term 1/(s + 3).'
      'te^−3t^': 'That inverts 1/(s + 3)^2^, ignoring the s in the numerator.'

  - id: 1309
    stem: >-
      The problem y″ + 5y′ + 4y = 0, with y(0) = 2 and y′(0) = 3, is transformed
      to Y(s) = N(s)/(s^2^ + 5s + 4). What is N(s)?
    answer: '2s + 13'
    explain: |
      Each derivative brings in initial values: ℒ[y″] = s^2^Y − sy(0) − y′(0) and ℒ[y′] = sY − y(0).
      Then (s^2^Y − 2s − 3) + 5(sY − 2) + 4Y = 0.
      The terms without Y move to the right as 2s + 3 + 10.
    wrong:
      '2s + 3': 'That leaves out the initial value that comes from the term 5y′.'
      '3s + 12': 'That exchanges y(0) and y′(0) in the transform of y″.'
      '3s + 2': 'That exchanges y(0) and y′(0), and omits the initial value from 5y′.'

  - stem: >-
      A response has the Laplace transform Y(s) = ({p}s + {q})/(s^2^ + {b}s +
      {c}). What is its slope y′ just after t = 0?
    cases:
      1310: { p: 3, q: 20, b: 4, c: 10 }
      1311: { p: 2, q: 24, b: 5, c: 8 }
      1312: { p: 4, q: 45, b: 6, c: 15 }
    work:
      answer: q - p * b
    explain: |
      Use the initial-value theorem twice: first on Y, then on sY − y(0), the transform of y′.
      As s → ∞, sY → {p}, so y(0) = {p}.
      sY − {p} = [({q} − {p} × {b})s − {p} × {c}]/(s^2^ + {b}s + {c})
      Multiplying by s and letting s → ∞ gives y′(0) = {q} − {p} × {b} = {answer}
    wrong:
      q: 'That reads the constant of the numerator as y′(0), but it also holds {b}y(0).'
      p: 'That is the initial value y(0), not the initial slope.'
      q / c: 'That is Y(0), the area under the response.'

  - id: 1313
    stem: >-
      For which transform does the limit of sF(s) as s → 0 correctly give the
      final value of f(t)?
    answer: '6/(s^2^ + 3s)'
    explain: |
      The final-value theorem holds only when every pole of sF(s) has a negative real part.
      Here sF(s) = 6/(s + 3), and f(t) = 2(1 − e^−3t^) does settle at the limit, 2.
    wrong:
      '6/(s^3^ + 9s)': 'The poles ±3i give an oscillation that never settles.'
      '6/(s^2^ + s − 2)': 'The pole at s = 1 makes f(t) grow, although the limit is 0.'
      '6/(s^2^ − 2s + 5)': 'The poles 1 ± 2i give a growing oscillation, although the limit is 0.'

  - stem: >-
      A linear system at rest has the impulse response h(t) = t^{m}^. The input
      x(t) = t^{n}^ is applied at t = 0. By the convolution theorem, what is the
      output at t = {t}?
    cases:
      1314: { m: 2, n: 3, t: 2 }
      1315: { m: 2, n: 4, t: 3 }
      1316: { m: 3, n: 4, t: 2 }
    work:
      fm: factorial(m)
      fk: factorial(n)
      m1: m + 1
      n1: n + 1
      k: fm * fk
      p: m + n + 1
      q: p + 1
      answer: k * t^p / factorial(p) | fraction
    explain: |
      Convolution in time is multiplication of the transforms.
      Y(s) = ({fm}/s^{m1}^)({fk}/s^{n1}^) = {k}/s^{q}^
      y(t) = {k}t^{p}^/{p}!
      y({t}) = {k} × {t}^{p}^ / {p}! = {answer}
    wrong:
      t^p / p: 'That integrates the plain product h(τ)x(τ), without reversing and shifting either one.'
      t^p / factorial(p): 'That leaves the factorials out of the two forward transforms.'
      k * t^q / factorial(q): 'That inverts 1/s^{q}^ as t^{q}^/{q}!, one power too high.'

  - stem: >-
      A system at rest is struck by an impulse, so that y″ + {b}y = {k}δ(t − {a})
      with y(0) = y′(0) = 0. What is y({t})?
    cases:
      1317: { b: 9, k: 12, a: 2, t: 2.4 }
      1318: { b: 4, k: 10, a: 3, t: 3.7 }
      1319: { b: 16, k: 28, a: 3, t: 3.3 }
    work:
      w: sqrt(b)
      x: w * (t - a)
      answer: k / w * sin(x)
    explain: |
      The impulse transforms to {k}e^−{a}s^, so Y = {k}e^−{a}s^/(s^2^ + {b}). This is a sine wave that starts at t = {a}.
      ω = √{b} = {w}
      ω(t − {a}) = {w} × ({t} − {a}) = {x} rad
      y = ({k} / {w}) × sin({x} rad) = {answer}
    wrong:
      k / w * sin(w * t): 'That starts the sine wave at t = 0, ignoring the delay.'
      k * sin(x): 'That inverts 1/(s^2^ + {b}) without dividing by ω.'
      k / b * (1 - cos(x)): 'That is the response to a delayed step, not to an impulse.'

  - id: 1320
    stem: >-
      A current obeys di/dt + 6i + 25∫i dt = 10, where the integral runs from 0
      to t and i(0) = 0. What is its Laplace transform I(s)?
    answer: '10/(s^2^ + 6s + 25)'
    explain: |
      The derivative becomes sI − i(0), which is sI here. The integral from 0 becomes I/s, and the constant becomes 10/s.
      So (s + 6 + 25/s)I = 10/s. Multiplying through by s clears both fractions.
    wrong:
      '10s/(s^2^ + 6s + 25)': 'That transforms the constant as 10, as if it were an impulse.'
      '10/[s(s^2^ + 6s + 25)]': 'That is the transform of the charge, the integral of the current.'
      '10/[s(26s + 6)]': 'That multiplies by s for the integral, as for a derivative.'
