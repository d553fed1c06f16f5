skill: Rules of differentiation
problems:
  - stem: >-
      What is the derivative of y = {a}√x − {b}/x² at x = {x}?
    cases:
      301: { a: 6, b: 40, x: 4 }
      302: { a: 10, b: 81, x: 9 }
      303: { a: 7, b: 30, x: 5 }
    work:
      p: a / (2 * sqrt(x)) | 5sf
      q: 2 * b / x^3 | 5sf
      answer: p + q
    explain: |
      Write each term as a power, then multiply by the exponent and lower it by one.
      y = {a}x^1/2^ − {b}x^−2^, so y′ = {a} / (2√x) + 2 × {b}/x³
      First term: {a} / (2 × √{x}) = {p}
      Second term: 2 × {b} / {x}³ = {q}
      y′ = {p} + {q} = {answer}
    wrong:
      p - q: 'That keeps the second term negative, but its exponent −2 reverses the sign.'
      a / sqrt(x) + q: 'That omits the factor 1/2 in the derivative of √x.'
      p + 2 * b / x: 'That changes the exponent −2 to −1 instead of −3.'

  - stem: >-
      At one instant the voltage across a DC load is {v} and rising at {dv},
      while its current is {i} and falling at {di}. What is the rate of change
      of the power p = vi?
    cases:
      304: { v: 230 V, dv: 4 V/s, i: 20 A, di: 0.5 A/s }
      305: { v: 120 V, dv: 5 V/s, i: 14 A, di: 0.8 A/s }
      306: { v: 48 V, dv: 2 V/s, i: 15 A, di: 1.5 A/s }
    work:
      p: i * dv | W/s
      q: -v * di | W/s
      answer: p + q | W/s
    explain: |
      By the product rule, each factor's rate is multiplied by the other factor. A falling quantity has a negative rate.
      i dv/dt = {i} × {dv} = {p}
      v di/dt = {v} × (−{di}) = {q}
      dp/dt = i dv/dt + v di/dt = {p} + {q} = {answer}
    wrong:
      p - q: 'That takes the rate of the falling current as positive.'
      bare(-dv * di): 'That multiplies the two rates, which is not the derivative of a product.'
      p: 'That treats the current as constant.'

  - stem: >-
      If y = (x² + {a}) / ({b}x − {c}), what is dy/dx at x = {x}?
    cases:
      307: { a: 7, b: 3, c: 1, x: 2 }
      308: { a: 4, b: 4, c: 5, x: 3 }
      309: { a: 3, b: 2, c: 5, x: 4 }
    work:
      u: x^2 + a
      du: 2 * x
      v: b * x - c
      answer: (v * du - u * b) / v^2 | fraction
    explain: |
      By the quotient rule, the derivative of u/v is (vu′ − uv′) / v².
      u = {x}² + {a} = {u}, and u′ = 2x = 2 × {x} = {du}
      v = {b} × {x} − {c} = {v}, and v′ = {b}
      dy/dx = ({v} × {du} − {u} × {b}) / {v}² = {answer}
    wrong:
      (u * b - v * du) / v^2: 'That reverses the numerator, using uv′ − vu′.'
      du / b: 'That divides the derivative of the numerator by that of the denominator.'
      (v * du - u * b) / v: 'That divides by v instead of v².'
      (v * du + u * b) / v^2: 'That adds the two terms, as in the product rule.'

  - stem: >-
      Let h(x) = f(g(x)), where g({a}) = {b}, g′({a}) = {p}, f({b}) = {s},
      f′({a}) = {q} and f′({b}) = {r}. What is h′({a})?
    cases:
      310: { a: 2, b: 5, p: 3, q: 7, r: 4, s: 6 }
      311: { a: 1, b: 3, p: 4, q: 2, r: 7, s: 9 }
      312: { a: 4, b: 2, p: 5, q: 8, r: 6, s: 3 }
    work:
      answer: r * p
    explain: |
      By the chain rule, the outer derivative is taken at the value of the inner function, then multiplied by the inner derivative.
      h′({a}) = f′(g({a})) × g′({a}) = f′({b}) × g′({a}) = {r} × {p} = {answer}
    wrong:
      q * p: 'That takes f′ at {a} instead of at g({a}) = {b}.'
      r: 'That omits the inner derivative, g′({a}).'
      s * p: 'That uses the value f({b}) in place of the derivative f′({b}).'

  - stem: >-
      The function g is the inverse of f(x) = x³ + {a}x + {b}. What is g′({y})?
    cases:
      313: { a: 3, b: 5, y: 19 }
      314: { a: 2, b: 4, y: 37 }
      315: { a: 5, b: 2, y: 20 }
    work:
      x: round(root(fn(u) = u^3 + a * u + b - y, 0, 10))
      m: 3 * x^2 + a
      answer: 1 / m | fraction
    explain: |
      The slope of an inverse function is the reciprocal of the slope of f at the matching point.
      By trial, f({x}) = {x}³ + {a} × {x} + {b} = {y}, so g({y}) = {x}.
      f′(x) = 3x² + {a}, so f′({x}) = 3 × {x}² + {a} = {m}
      g′({y}) = 1 / f′({x}) = {answer}
    wrong:
      1 / (3 * y^2 + a): 'That takes f′ at {y}, which is the output of f, instead of at the input {x}.'
      m: 'That is the slope of f; the slope of its inverse is the reciprocal.'
      x: 'That is the value g({y}), not the derivative.'

  - stem: >-
      What is the slope of the curve y = x√({a}x² + {b}) where x = {x}?
    cases:
      316: { a: 4, b: 9, x: 2 }
      317: { a: 2, b: 7, x: 3 }
      318: { a: 7, b: 37, x: 3 }
    work:
      r: sqrt(a * x^2 + b)
      dr: a * x / r
      answer: r + x * dr
    explain: |
      Use the product rule on y = xu, and the chain rule on the radical u.
      u = √({a} × {x}² + {b}) = {r}
      u′ = 2 × {a}x / (2u) = {a} × {x} / {r} = {dr}
      y′ = u + xu′ = {r} + {x} × {dr} = {answer}
    wrong:
      r + x / (2 * r): 'That omits the derivative of the expression inside the radical.'
      dr: 'That multiplies the derivatives of the two factors.'
      x * dr: 'That treats the leading factor x as a constant.'

  - id: 319
    stem: >-
      What is the derivative of 1 / (4 − x²)³?
    answer: '6x / (4 − x²)⁴'
    explain: |
      Write the function as (4 − x²)^−3^ and use the chain rule.
      The outer derivative is −3(4 − x²)^−4^ and the inner one is −2x, so the two minus signs cancel.
    wrong:
      '−6x / (4 − x²)⁴': 'That takes the inner derivative as 2x instead of −2x.'
      '6x / (4 − x²)²': 'That changes the exponent −3 to −2 instead of −4.'
      '−6x / (4 − x²)²': 'That loses the sign of the inner derivative and raises the exponent −3 to −2.'

  - id: 320
    stem: >-
      A differentiable function is even, with f(3) = 5 and f′(3) = 2. What are
      its value and its slope at x = −3?
    answer: 'Value 5, slope −2'
    explain: |
      An even function satisfies f(−x) = f(x). The chain rule then gives −f′(−x) = f′(x).
      So the derivative of an even function is odd: a mirror image keeps heights and reverses slopes.
    wrong:
      'Value 5, slope 2': 'Reflection in the y-axis turns a rising graph into a falling one.'
      'Value −5, slope 2': 'That would hold for an odd function, whose derivative is even.'
      'Value −5, slope −2': 'An even function has the same value at x and −x.'

  - id: 321
    stem: >-
      For x > 0, what is the derivative of x⁶ with respect to x²?
    answer: '3x⁴'
    explain: |
      The derivative of y with respect to u is (dy/dx) / (du/dx), here 6x⁵ / (2x).
      As a check, put u = x². Then y = u³, whose derivative is 3u².
    wrong:
      '6x⁵': 'That is the derivative with respect to x.'
      '30x⁴': 'That is the second derivative with respect to x.'
      '6x³': 'That divides 6x⁵ by x² itself instead of by its derivative.'
