skill: Newton, secant and fixed-point methods
problems:
  - stem: >-
      One Newton-Raphson iteration is applied to f(x) = xe^x^ − {k}, starting
      from x~0~ = {x0}. What is x~1~?
    cases:
      301: { k: 4, x0: 1.5 }
      302: { k: 3, x0: 0.8 }
      303: { k: 12, x0: 1.6 }
      304: { k: 2, x0: 1.2 }
    work:
      f: x0 * exp(x0) - k | 6sf
      d: (1 + x0) * exp(x0) | 6sf
      answer: x0 - f / d | 3dp
    explain: |
      The method follows the tangent at x~0~ to the x-axis.
      f(x~0~) = {x0} × e^{x0}^ − {k} = {f}
      f′(x~0~) = (1 + x)e^x^ = (1 + {x0}) × e^{x0}^ = {d}
      x~1~ = x~0~ − f / f′ = {x0} − {f} / {d} = {answer}
    wrong:
      x0 + f / d: 'That adds the correction f/f′ instead of subtracting it.'
      x0 - f / exp(x0): 'That takes the derivative as e^x^, missing the term xe^x^ of the product rule.'
      x0 - f / (x0 * exp(x0)): 'That treats the factor x as a constant, so that the derivative is xe^x^.'

  - stem: >-
      The secant method is used on f(x) = x ln x − {k} with x~0~ = {x0} and
      x~1~ = {x1}. What is x~2~?
    cases:
      308: { k: 6, x0: 2, x1: 3.5 }
      309: { k: 12, x0: 3, x1: 5.5 }
      310: { k: 4, x0: 7, x1: 4.5 }
    work:
      f0: x0 * ln(x0) - k | 6sf
      f1: x1 * ln(x1) - k | 6sf
      s: (f1 - f0) / (x1 - x0) | 6sf
      answer: x1 - f1 / s | 3dp
    explain: |
      The secant method is Newton's step with the slope taken from the last two points.
      f~0~ = {x0} × ln {x0} − {k} = {f0}
      f~1~ = {x1} × ln {x1} − {k} = {f1}
      m = (f~1~ − f~0~) / (x~1~ − x~0~) = ({f1} − {f0}) / ({x1} − {x0}) = {s}
      x~2~ = x~1~ − f~1~ / m = {x1} − {f1} / {s} = {answer}
    wrong:
      x1 - f0 / s: 'That steps from x~1~ with the function value that belongs to x~0~.'
      x1 - f1 * s: 'That multiplies f~1~ by the slope instead of dividing by it.'
      x1 + f1 / s: 'That takes the two differences in opposite orders, which reverses the slope.'

  - stem: >-
      The fixed-point iteration x~n+1~ = √({a}x~n~ + {b}) starts from
      x~0~ = {x0}. What is the approximate percent relative error after the
      second iteration, referred to the newest estimate?
    cases:
      311: { a: 3, b: 7, x0: 2 }
      312: { a: 5, b: 8, x0: 3 }
      313: { a: 6, b: 11, x0: 2 }
    work:
      x1: sqrt(a * x0 + b) | 6sf
      x2: sqrt(a * x1 + b) | 6sf
      answer: (x2 - x1) / x2 | % | 1dp
    explain: |
      With the true root unknown, the error is judged from the change between the last two estimates.
      x~1~ = √({a} × {x0} + {b}) = {x1}
      x~2~ = √({a} × {x1} + {b}) = {x2}
      ε~a~ = (x~2~ − x~1~) / x~2~ × 100% = ({x2} − {x1}) / {x2} × 100% = {answer}
    wrong:
      (x2 - x1) / x1: 'That divides the change by the older estimate, x~1~.'
      (x1 - x0) / x1: 'That is the approximate error after the first iteration.'
      (x2 - x0) / x2: 'That measures the change from the starting guess instead of from x~1~.'

  - stem: >-
      Close to a simple root, two successive Newton-Raphson estimates have errors
      of {E1} and {E2}. The method is converging at its usual order. About what
      error will the next estimate have?
    cases:
      314: { E1: 0.08, E2: 0.0023 }
      315: { E1: 0.06, E2: 0.0011 }
      316: { E1: 0.14, E2: 0.0036 }
    work:
      C: E2 / E1^2 | 5sf
      answer: C * E2^2 | 2sf
    explain: |
      Convergence at a simple root is quadratic: each error is a constant C times the square of the one before.
      C = E~2~ / E~1~² = {E2} / {E1}² = {C}
      E~3~ = C E~2~² = {C} × {E2}² = {answer}
    wrong:
      E2^2 / E1: 'That shrinks the error by the same ratio again, which is linear convergence.'
      E2^2: 'That squares the error but leaves out the constant C.'
      E2^2 / C: 'That inverts the constant, taking C as E~1~² / E~2~.'

  - stem: >-
      Newton's method for systems is applied to f = x² + y² − {a} = 0 and
      g = xy − {b} = 0, starting from x = {x} and y = {y}. What is x after one
      iteration?
    cases:
      317: { a: 37, b: 11, x: 5, y: 2 }
      318: { a: 54, b: 25, x: 7, y: 3 }
      319: { a: 47, b: 10, x: 6, y: 2 }
    work:
      f: x^2 + y^2 - a
      g: x * y - b
      fx: 2 * x
      fy: 2 * y
      D: fx * x - fy * y
      dx: (g * fy - f * x) / D | 5sf
      answer: x + dx | 3dp
    explain: |
      The corrections solve the linear equations f~x~Δx + f~y~Δy = −f and g~x~Δx + g~y~Δy = −g.
      f = {x}² + {y}² − {a} = {f} and g = {x} × {y} − {b} = {g}
      f~x~ = 2x = {fx}, f~y~ = 2y = {fy}, g~x~ = y = {y}, g~y~ = x = {x}
      J = f~x~g~y~ − f~y~g~x~ = {fx} × {x} − {fy} × {y} = {D}
      Δx = (g f~y~ − f g~y~) / J = ({g} × {fy} − {f} × {x}) / {D} = {dx}
      New x = x + Δx = {x} + {dx} = {answer}
    wrong:
      x - dx: 'That solves with f and g on the right side instead of −f and −g.'
      y + (f * y - g * fx) / D: 'That is the new value of y.'
      x - f / fx: 'That uses the first equation alone, with y held fixed.'
      x + (g * fy - f * x) / (fx * x + fy * y): 'That adds the two products in the Jacobian determinant instead of subtracting.'

  - id: 320
    stem: >-
      The figure shows how a root-finding method obtains the estimate x~2~ from
      the earlier estimates x~0~ and x~1~. Which method is it?
    figure: root-step
    answer: 'The secant method'
    explain: |
      A straight line is drawn through the curve at the last two estimates and extended to the axis.
      Both function values are positive, so this method needs no bracket, and it uses no derivative.
    wrong:
      'The false-position method': 'Its two points must lie on opposite sides of the axis, and these do not.'
      'The Newton-Raphson method': 'That draws a tangent at one point, not a line that cuts the curve at two.'
      'The bisection method': 'That would put the new estimate midway between two points that bracket the root.'

  - id: 321
    stem: >-
      The equation x³ + x − 10 = 0 has a root at x = 2. Which rearrangement
      converges to it under fixed-point iteration from a nearby guess?
    answer: 'x = (10 − x)^1/3^'
    explain: |
      Iteration of x = g(x) multiplies the error by about g′ at each step, so it converges where |g′| < 1.
      For the cube root, g′(2) = −(1/3) × 8^−2/3^ = −1/12.
    wrong:
      'x = 10 − x³': 'Here g′(2) = −12, so the error grows twelvefold at each step.'
      'x = 10/(x² + 1)': 'Here g′(2) = −1.6, so the estimates swing away from the root.'
      'x = (10 − x)/x²': 'Here g′(2) = −2.25, so the error more than doubles at each step.'

  - id: 322
    stem: >-
      A processor with no divide instruction finds 1/N by applying Newton's
      method to f(x) = 1/x − N. Which iteration results?
    answer: 'x~n+1~ = x~n~(2 − Nx~n~)'
    explain: |
      The derivative is f′ = −1/x², so f/f′ = −x + Nx².
      Then x − f/f′ = 2x − Nx², which needs just multiplication and subtraction.
    wrong:
      'x~n+1~ = x~n~(2 + Nx~n~)': 'That loses the sign of N, and converges to −1/N if it converges.'
      'x~n+1~ = x~n~(1 − Nx~n~)': 'That is the correction −f/f′ alone, not yet added to x~n~.'
      'x~n+1~ = x~n~(3 − Nx~n~²)/2': 'That comes from f = 1/x² − N and gives 1/√N.'

  - id: 323
    stem: >-
      The ordinary Newton-Raphson method is started close to a double root. How
      does the error behave from one iteration to the next?
    answer: 'It is roughly halved each time'
    explain: |
      Near a double root r, f is about C(x − r)², so the step f/f′ is (x − r)/2.
      Convergence is then linear. Doubling the step, to 2f/f′, makes it quadratic again.
    wrong:
      'It is roughly squared each time': 'Quadratic convergence needs a slope that is not zero at the root.'
      'It is roughly doubled each time': 'The slope tends to zero, but f does so faster, and the method still converges.'
      'It keeps its size and changes sign': 'The estimates approach a double root steadily from one side.'

  - id: 324
    stem: >-
      A polynomial with real coefficients has a pair of complex roots. Which
      method can reach one of them even though all its starting guesses are real?
    answer: "Muller's method, which fits a parabola to three points"
    explain: |
      The next estimate is a zero of the fitted parabola, found by the quadratic formula.
      A negative discriminant makes that estimate complex, while a line through real points has a real zero.
    wrong:
      "Newton's method, which follows a tangent line": 'With a real guess, f and f′ are real, so every later estimate is real.'
      'The secant method, which fits a line to two points': 'A line through two real points cuts the axis at a real value.'
      'Bisection, which halves a bracketing interval': 'Every midpoint of a real interval is real.'

  - id: 325
    stem: >-
      A root of f(x) = x³ − 12x + 5 is sought by the Newton-Raphson method. From
      which starting guess does the very first step break down?
    answer: 'x~0~ = 2'
    explain: |
      The step divides by f′(x) = 3x² − 12, which is zero at x = ±2.
      The tangent there is horizontal and does not meet the axis. A guess near such a point is thrown far away.
    wrong:
      'x~0~ = 0': 'The second derivative is zero there, but the slope is −12 and the step is sound.'
      'x~0~ = 3': 'The slope there is 15, so the step is well defined though f is negative.'
      'x~0~ = 4': 'The slope vanishes where x² = 4; at x = 4 it is 36.'
