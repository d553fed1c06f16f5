skill: Systems of differential equations
problems:
  - id: 1404
    stem: >-
      The equation 2y″ + 6y′ − 10y = 0 is rewritten as a first-order system with
      u = y and v = y′. One equation is u′ = v. What is the other?
    answer: 'v′ = 5u − 3v'
    explain: |
      Since v′ = y″, solve the original equation for its highest derivative.
      Moving the other terms across and dividing by 2 gives y″ = 5y − 3y′.
    wrong:
      'v′ = −5u + 3v': 'That moves the terms to the right side without changing their signs.'
      'v′ = 10u − 6v': 'That is 2y″; it must be divided by the leading coefficient.'
      'v′ = −10u + 6v': 'That copies the coefficients, with no change of sign and no division by 2.'

  - id: 1405
    stem: >-
      Eliminating y from the system x′ = 2x + y, y′ = 5x − 2y + t leaves which
      equation for x?
    answer: 'x″ − 9x = t'
    explain: |
      The first equation gives y = x′ − 2x, and so y′ = x″ − 2x′.
      The second then reads x″ − 2x′ = 5x − 2(x′ − 2x) + t, in which the terms in x′ cancel.
    wrong:
      'x″ + 2x′ − 9x = t': 'That takes y′ as x″, dropping the derivative of −2x.'
      'x″ − x = t': 'That expands −2(x′ − 2x) as −2x′ − 4x, with the wrong sign on the last term.'
      'x″ + 4x′ − x = t': 'That solves the first equation as y = x′ + 2x.'

  - id: 1406
    stem: >-
      The figure shows trajectories of a linear system of two first-order
      equations with constant coefficients. What are the eigenvalues of its
      matrix?
    figure: phase-portrait
    answer: 'Real, with opposite signs'
    explain: |
      Each straight trajectory lies along a real eigenvector.
      Motion toward the origin means a negative eigenvalue, and motion away means a positive one. With one of each, the origin is a saddle point.
    wrong:
      'Real, and both negative': 'Then every trajectory would run into the origin, forming a stable node.'
      'Real, and both positive': 'Then every trajectory would run out from the origin, forming an unstable node.'
      'A complex conjugate pair': 'Complex eigenvalues give spirals or closed loops, with no straight trajectories.'

  - id: 1407
    stem: >-
      How does a point that obeys x′ = −x + 4y, y′ = −4x − y move in the usual
      xy-plane as t increases, if it does not start at the origin?
    answer: 'It spirals inward, clockwise'
    explain: |
      The eigenvalues are −1 ± 4i. The imaginary part gives rotation, and the negative real part shrinks the radius.
      For the sense, test one point: at (1, 0), y′ = −4, so the point moves downward.
    wrong:
      'It spirals inward, counterclockwise': 'That would need y′ to be positive on the positive x-axis.'
      'It spirals outward, clockwise': 'A growing spiral needs a positive trace, but the trace is −2.'
      'It spirals outward, counterclockwise': 'That is the motion with time running backward.'

  - stem: >-
      Two stirred tanks, A of {VA} and B of {VB}, are in series. Fresh water flows
      into A, and the mixture flows from A into B and out of B, all at {q}. At
      first only A holds dye. When does the amount of dye in B peak?
    cases:
      1408: { VA: 100 L, VB: 250 L, q: 15 L/min }
      1409: { VA: 200 L, VB: 600 L, q: 18 L/min }
      1410: { VA: 150 L, VB: 500 L, q: 45 L/min }
    work:
      a: q / VA | min⁻¹
      b: q / VB | min⁻¹
      answer: ln(a / b) / (a - b) | min
    explain: |
      The amounts x in A and y in B obey x′ = −ax and y′ = ax − by, so y is proportional to e^−bt^ − e^−at^. It peaks when ae^−at^ = be^−bt^.
      a = q / V~A~ = ({q}) / {VA} = {a}
      b = q / V~B~ = ({q}) / {VB} = {b}
      t = ln(a/b) / (a − b) = ln({a} / {b}) / ({a} − {b}) = {answer}
    wrong:
      1 / a: 'That is the time constant of A, which gives the peak only for equal tanks.'
      ln(2) / a: 'That is when half the dye has left A; the amount in B is still rising then.'
      1 / a + 1 / b: 'That is the average time that the dye spends in the two tanks.'

  - stem: >-
      Two coupled temperature rises obey x′ = −{a}x + {b}y + {f} and y′ = {c}x −
      {d}y. What value does x approach after a long time?
    cases:
      1411: { a: 7, b: 2, c: 3, d: 5, f: 120 }
      1412: { a: 9, b: 4, c: 2, d: 3, f: 200 }
      1413: { a: 11, b: 3, c: 4, d: 7, f: 250 }
    work:
      D: a * d - b * c
      answer: f * d / D
    explain: |
      The matrix has a negative trace and a positive determinant, so the transients die out and both derivatives tend to zero.
      Solve {a}x − {b}y = {f} together with {c}x = {d}y.
      Determinant = {a} × {d} − {b} × {c} = {D}
      x = {f} × {d} / {D} = {answer}
    wrong:
      f / a: 'That ignores the coupling, as if y stayed at zero.'
      f * c / D: 'That is the final value of y.'
      f * d / (a * d + b * c): 'That adds the two products in the determinant instead of subtracting.'

  - stem: >-
      The two equal masses shown slide without friction. Each has m = {m}, each
      outer spring has k~1~ = {k1}, and the middle spring has k~2~ = {k2}. What is
      the higher natural angular frequency of the system?
    figure: coupled-masses
    cases:
      1414: { m: 2 kg, k1: 300 N/m, k2: 120 N/m }
      1415: { m: 5 kg, k1: 400 N/m, k2: 250 N/m }
      1416: { m: 3 kg, k1: 600 N/m, k2: 450 N/m }
    work:
      k: k1 + 2 * k2 | N/m
      answer: sqrt(k / m) | rad/s
    explain: |
      The first mass obeys mx~1~″ = −k~1~x~1~ − k~2~(x~1~ − x~2~). In the faster mode the masses move oppositely, so x~2~ = −x~1~.
      Effective stiffness k = k~1~ + 2k~2~ = {k1} + 2 × {k2} = {k}
      ω = √(k / m) = √[({k}) / {m}] = {answer}
    wrong:
      sqrt((k1 + k2) / m): 'That holds the other mass still, but both ends of the middle spring move.'
      sqrt(k1 / m): 'That is the lower mode, in which the masses move together.'
      sqrt((2 * k1 + k2) / (2 * m)): 'That lumps the three springs into one and the two masses into one.'

  - id: 1417
    stem: >-
      A linear system in x and y has the eigenvalue −1 with eigenvector (1, 2),
      and the eigenvalue −5 with eigenvector (3, 1). The solution that starts at
      (4, 3) approaches the origin tangent to which line?
    answer: 'y = 2x'
    explain: |
      The start is the sum of the two eigenvectors, so (x, y) = (1, 2)e^−t^ + (3, 1)e^−5t^.
      The second term dies out much sooner, leaving motion along the eigenvector of the slower mode.
    wrong:
      'y = x/3': 'That is the direction of the fast mode, which is the first to vanish.'
      'y = 3x/4': 'A solution runs straight to the origin only if it starts on an eigenvector.'
      'y = x/2': 'That picks the slow mode but exchanges the components of its eigenvector.'

  - id: 1418
    stem: >-
      With D = d/dt, how many independent arbitrary constants are in the general
      solution of the system (D + 2)x + Dy = 0, (D − 1)x + (D + 3)y = 0?
    answer: 'One'
    explain: |
      The number of constants equals the degree in D of the determinant of the operators.
      Here (D + 2)(D + 3) − D(D − 1) = 6D + 6, because the terms in D^2^ cancel.
      The solution is x = y = Ce^−t^.
    wrong:
      'Two': 'That is usual for two first-order equations, but here the determinant loses its D^2^ term.'
      'Three': 'The determinant of these two first-order equations cannot exceed degree 2.'
      'Four': 'That gives x and y two constants each, without using the equations that link them.'
