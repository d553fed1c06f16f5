skill: Numerical solution of ODEs
problems:
  - stem: >-
      Given y′ = {a}x + y and y({x0}) = {y0}, what does Euler's method with a
      step of {h} give for y({x2})?
    cases:
      901: { a: 3, x0: 1, y0: 2, h: 0.3 }
      902: { a: 5, x0: 0.5, y0: 3, h: 0.2 }
      903: { a: 4, x0: 2, y0: 1.5, h: 0.4 }
      904: { a: 6, x0: 1.5, y0: 4, h: 0.25 }
    work:
      x1: x0 + h
      x2: x0 + 2 * h
      y1: y0 + h * (a * x0 + y0)
      answer: y1 + h * (a * x1 + y1) | 2dp
    explain: |
      Each step follows the slope at its own starting point: new y = y + h f(x, y). Two steps are needed.
      y({x1}) = {y0} + {h} × ({a} × {x0} + {y0}) = {y1}
      y({x2}) = {y1} + {h} × ({a} × {x1} + {y1}) = {answer}
    wrong:
      y0 + 2 * h * (a * x0 + y0): 'That keeps the starting slope for both steps.'
      y1 + h * (a * x0 + y1): 'That updates y but leaves x at {x0} in the second slope.'
      y1: 'That stops after one step, at x = {x1}.'

  - stem: >-
      Heun's method (improved Euler), with the corrector applied once, takes one
      step of h = {h} on y′ = x + y² from y({x0}) = {y0}. What is the new y?
    cases:
      905: { x0: 1, y0: 1.5, h: 0.2 }
      906: { x0: 2, y0: 0.8, h: 0.3 }
      907: { x0: 0.5, y0: 3, h: 0.1 }
    work:
      x1: x0 + h
      k1: x0 + y0^2
      p: y0 + h * k1
      k2: x1 + p^2 | 6sf
      answer: y0 + h * (k1 + k2) / 2 | 3dp
    explain: |
      An Euler step predicts the end point, and the step is then retaken with the mean of the slopes at its two ends.
      k~1~ = x~0~ + y~0~² = {x0} + {y0}² = {k1}
      Predictor p = y~0~ + hk~1~ = {y0} + {h} × {k1} = {p}
      k~2~ = (x~0~ + h) + p² = {x1} + {p}² = {k2}
      y~1~ = y~0~ + h(k~1~ + k~2~) / 2 = {y0} + {h} × ({k1} + {k2}) / 2 = {answer}
    wrong:
      p: 'That is the Euler predictor, before the correction.'
      y0 + h * k2: 'That uses the end slope alone instead of the mean of the two slopes.'
      p + h * (k1 + k2) / 2: 'That adds the corrected step to the predicted value instead of to {y0}.'

  - stem: >-
      One step of the classical fourth-order Runge-Kutta method, with h = {h}, is
      applied to y′ = x + {a}y from y(0) = {y0}. What is y({h})?
    cases:
      908: { a: 2, y0: 3, h: 0.4 }
      909: { a: 3, y0: 2, h: 0.2 }
      910: { a: 1.5, y0: 4, h: 0.6 }
    close: true
    work:
      g: h / 2
      k1: a * y0
      k2: g + a * (y0 + g * k1) | 6sf
      k3: g + a * (y0 + g * k2) | 6sf
      k4: h + a * (y0 + h * k3) | 6sf
      answer: y0 + h * (k1 + 2 * k2 + 2 * k3 + k4) / 6 | 3dp
    explain: |
      Four slopes are averaged with weights 1, 2, 2, 1: one at the start, two at the half step h/2 = {g} and one at the end.
      k~1~ = f(0, y~0~) = {a} × {y0} = {k1}
      k~2~ = f(h/2, y~0~ + hk~1~/2) = {g} + {a} × ({y0} + {g} × {k1}) = {k2}
      k~3~ = f(h/2, y~0~ + hk~2~/2) = {g} + {a} × ({y0} + {g} × {k2}) = {k3}
      k~4~ = f(h, y~0~ + hk~3~) = {h} + {a} × ({y0} + {h} × {k3}) = {k4}
      y = {y0} + {h} × ({k1} + 2 × {k2} + 2 × {k3} + {k4}) / 6 = {answer}
    wrong:
      y0 + h * (k1 + k2 + k3 + k4) / 4: 'That gives the four slopes equal weights.'
      y0 + h * (k1 + 2 * k2 + 2 * k3 + k4) / 4: 'That divides by the number of slopes, 4, instead of by the sum of the weights, 6.'
      y0 + (k1 + 2 * k2 + 2 * k3 + k4) / 6: 'That adds the mean slope without multiplying it by the step h.'

  - stem: >-
      A coil obeys L di/dt = V − Ri, with L = {L}, R = {R} and V = {V}. The
      current is now {i0}. What current does one backward (implicit) Euler step
      of {h} give?
    cases:
      911: { L: 0.5 H, R: 10 Ω, V: 120 V, i0: 2 A, h: 0.02 s }
      912: { L: 0.2 H, R: 6 Ω, V: 48 V, i0: 2.5 A, h: 0.01 s }
      913: { L: 2.5 H, R: 35 Ω, V: 230 V, i0: 1.2 A, h: 0.05 s }
    work:
      A: h * V / L | A
      r: h * R / L
      answer: (i0 + A) / (1 + r) | A | 2dp
    explain: |
      Backward Euler uses the slope at the end of the step, i~1~ = i~0~ + h(V − Ri~1~) / L, which is solved for i~1~.
      hV / L = {h} × {V} / {L} = {A}
      hR / L = {h} × {R} / {L} = {r}
      i~1~ = (i~0~ + hV/L) / (1 + hR/L) = ({i0} + {A}) / (1 + {r}) = {answer}
    wrong:
      i0 + A - r * i0: 'That is the forward Euler step, which uses the slope at the start.'
      (i0 + A) / (1 - r): 'That moves the term in i~1~ to the left side without changing its sign.'
      (i0 * (1 - r / 2) + A) / (1 + r / 2): 'That is the trapezoidal step, which averages the slopes at the two ends.'

  - stem: >-
      The equation y″ + {a}y′ + {b}y = 0, with time in seconds, is solved as two
      first-order equations by the forward Euler method. Above what step size
      does the numerical solution become unstable?
    cases:
      914: { a: 37, b: 210 }
      915: { a: 69, b: 540 }
      916: { a: 17, b: 42 }
    work:
      fast: (a + sqrt(a^2 - 4 * b)) / 2
      slow: a - fast
      answer: 2 / fast | 3sf
    choice: '{answer} s'
    explain: |
      Each step multiplies a mode e^−λt^ by 1 − λh, so stability needs h ≤ 2/λ for the fastest mode.
      The roots of s² + {a}s + {b} = 0 are s = −λ.
      Fast mode: λ = ({a} + √({a}² − 4 × {b})) / 2 = {fast}
      Slow mode: λ = {a} − {fast} = {slow}
      h = 2 / {fast} = {answer} s
    wrong:
      2 / slow: 'That uses the slow mode, but the fast one becomes unstable first.'
      1 / fast: 'Above that step the fast mode alternates in sign, but it still decays up to twice that step.'
      2 / sqrt(b): 'That uses the undamped natural frequency, √{b}, instead of the decay rate of the fast mode.'

  - stem: >-
      For y′ = x + y, the values y(0) = {y0} and y({h}) = {y1} are known. What
      does the two-step Adams-Bashforth formula predict for y({x2})?
    cases:
      917: { y0: 2, h: 0.3, y1: 2.750 }
      918: { y0: 3, h: 0.25, y1: 3.886 }
      919: { y0: 1.5, h: 0.4, y1: 2.330 }
    work:
      x2: 2 * h
      f1: h + y1
      answer: y1 + h * (3 * f1 - y0) / 2 | 3dp
    explain: |
      The formula extends the last two slopes over the next step: y~2~ = y~1~ + h(3f~1~ − f~0~) / 2.
      f~0~ = x~0~ + y~0~ = 0 + {y0} = {y0}
      f~1~ = x~1~ + y~1~ = {h} + {y1} = {f1}
      y~2~ = {y1} + {h} × (3 × {f1} − {y0}) / 2 = {answer}
    wrong:
      y1 + h * (3 * y0 - f1) / 2: 'That gives the weight 3 to the older slope instead of the newer one.'
      y1 + h * (3 * f1 - y0): 'That leaves out the division by 2.'
      y1 + h * (3 * f1 + y0) / 2: 'That adds the older slope instead of subtracting it.'

  - stem: >-
      The equation y″ + {a}y′ + {b}y = 0 has y(0) = {y0} and y′(0) = {v0}. It is
      written as a system in y and v = y′, and both are advanced together by
      forward Euler with h = {h}. What is y after two steps?
    cases:
      920: { a: 3, b: 8, y0: 2, v0: 5, h: 0.1 }
      921: { a: 2, b: 7, y0: 4, v0: 3, h: 0.2 }
      922: { a: 4, b: 15, y0: 3, v0: 6, h: 0.1 }
    work:
      y1: y0 + h * v0
      v1: v0 - h * (a * v0 + b * y0)
      answer: y1 + h * v1 | 2dp
    explain: |
      The system is y′ = v and v′ = −({a}v + {b}y), and each step uses the old values of both.
      y~1~ = y~0~ + hv~0~ = {y0} + {h} × {v0} = {y1}
      v~1~ = v~0~ + hv~0~′ = {v0} − {h} × ({a} × {v0} + {b} × {y0}) = {v1}
      y~2~ = y~1~ + hv~1~ = {y1} + {h} × {v1} = {answer}
    wrong:
      y0 + 2 * h * v0: 'That leaves v at {v0} for the second step.'
      y1 + h * (v0 + h * (a * v0 + b * y0)): 'That solves for y″ without changing the signs of the other two terms.'
      y1 + h * (v0 - h * b * y0): 'That leaves the damping term out of the equation for v.'

  - id: 923
    stem: >-
      A circuit model has time constants of 1 μs and 5 s. Just the slow response
      is wanted, over 20 s. Which method can follow it with steps of 10 ms
      without blowing up?
    answer: 'The backward Euler method'
    explain: |
      The model is stiff: an explicit method needs a step of the order of the shortest time constant, even after that mode has died out.
      This implicit method multiplies a decaying mode by 1 / (1 + h/τ), which is below 1 for any step.
    wrong:
      'The ordinary forward Euler method': 'It is unstable here for any step above 2 μs.'
      'The classical Runge-Kutta method': 'It is more accurate but still explicit, and is unstable here above about 2.8 μs.'
      "Heun's method with one correction": 'Its single correction leaves it explicit, with a limit of 2 μs here.'

  - id: 924
    stem: >-
      A program solves an initial-value problem with a fourth-order Adams
      predictor-corrector, but takes its first three steps by Runge-Kutta. Why?
    answer: 'The Adams formulas need slopes from earlier points'
    explain: |
      A multistep method is not self-starting: this predictor uses four points, and the initial condition supplies one.
      Once started, it needs about two new slopes a step, against four for Runge-Kutta.
    wrong:
      'Runge-Kutta needs fewer slope evaluations per step': 'It needs more of them, which is why the program changes over.'
      'The Adams formulas are unstable near the initial point': 'Stability depends on the step and the equation, not on the distance from the start.'
      'Runge-Kutta has no truncation error in its first steps': 'It makes a truncation error at every step, the first included.'

  - id: 925
    stem: >-
      The shooting method is used on y″ = f(x, y, y′) with y(0) = 2 and y(3) = 7,
      integrating forward from x = 0. What is guessed anew for each
      trial?
    answer: 'The slope at x = 0'
    explain: |
      An initial-value solver needs both y and y′ at the start, but just y is given there.
      The missing one is guessed, and corrected until the computed curve arrives at y(3) = 7.
    wrong:
      'The value at x = 0': 'That is a boundary condition and stays at 2 in every trial.'
      'The slope at x = 3': 'That comes out of a forward integration and is not an input to it.'
      'The value at x = 3': 'That is the fixed target, 7, against which each trial is judged.'

  - id: 926
    stem: >-
      A smooth problem is solved over a fixed interval by the classical
      fourth-order Runge-Kutta method. If the step is halved, by about what
      factors do the error of one step and the error at the end fall?
    answer: '32 for one step, 16 at the end'
    explain: |
      A fourth-order method makes a local error proportional to h^5^ in each step.
      The number of steps grows as 1/h, so the accumulated error is proportional to h⁴.
    wrong:
      '16 for one step, 16 at the end': 'Twice as many steps are taken, so the two factors cannot be equal.'
      '16 for one step, 32 at the end': 'That is reversed: accumulation makes the final error fall more slowly.'
      '32 for one step, 32 at the end': 'That forgets that the errors of twice as many steps add up.'
