skill: Transfer functions and system models
problems:
  - stem: >-
      A force acts on a mass of {m} that is restrained by a spring of {k} and a
      viscous damper of {b}. What is the damping ratio of the transfer function
      from force to displacement?
    cases:
      801: { m: 3 kg, k: 140 N/m, b: 7 N·s/m }
      802: { m: 5 kg, k: 90 N/m, b: 6 N·s/m }
      803: { m: 2.5 kg, k: 60 N/m, b: 8 N·s/m }
    work:
      wn: sqrt(k / m) | rad/s | 5sf
      answer: b / (2 * m * wn) | 3sf
    explain: |
      X/F = 1/(ms² + bs + k). Divide by m and match the denominator to s² + 2ζω~n~s + ω~n~².
      ω~n~ = √(k / m) = √({k} / {m}) = {wn}
      ζ = b / (2mω~n~) = {b} / (2 × {m} × {wn}) = {answer}
    wrong:
      b / (m * wn): 'That matches b/m to ζω~n~, dropping the 2.'
      bare(b / (2 * wn)): 'That matches b to 2ζω~n~ without dividing it by the mass.'
      bare(b / (2 * m)): 'That is the decay rate ζω~n~, not the damping ratio.'

  - stem: >-
      An armature-controlled DC servomotor has R~a~ = {R}, K~t~ = {Kt} and K~b~ =
      {Kb}. The total inertia is {J} and the viscous friction is {B}. Neglecting
      inductance, what is the time constant from armature voltage to speed?
    cases:
      804: { R: 4 Ω, Kt: 0.2 N·m/A, Kb: 0.2 V·s/rad, J: 0.0014 kg·m², B: 0.0015 N·m·s/rad }
      805: { R: 2.5 Ω, Kt: 0.3 N·m/A, Kb: 0.3 V·s/rad, J: 0.0032 kg·m², B: 0.003 N·m·s/rad }
      806: { R: 6 Ω, Kt: 0.12 N·m/A, Kb: 0.12 V·s/rad, J: 0.00016 kg·m², B: 0.0003 N·m·s/rad }
    work:
      Be: Kt * Kb / R | N·m·s/rad
      answer: J / (B + Be) | s | 3sf
    explain: |
      Back emf cuts the current as the speed rises, so it acts as extra viscous friction.
      B~e~ = K~t~K~b~ / R~a~ = {Kt} × {Kb} / {R} = {Be}
      τ = J / (B + B~e~) = {J} / ({B} + {Be}) = {answer}
    wrong:
      J / B: 'That ignores the back emf, as if the armature current were held constant.'
      J / Be: 'That leaves out the viscous friction.'
      bare(J / (B + Kt * Kb)): 'That forgets to divide K~t~K~b~ by the armature resistance.'

  - stem: >-
      A servomotor with an inertia of {Jm} has a pinion of {N1} teeth. It drives a
      gear of {N2} teeth on a load with an inertia of {JL}. Neglecting the inertia
      of the gears, what total inertia appears at the motor shaft?
    cases:
      807: { Jm: 0.02 kg·m², N1: 20, N2: 100, JL: 0.8 kg·m² }
      808: { Jm: 0.005 kg·m², N1: 18, N2: 72, JL: 0.144 kg·m² }
      809: { Jm: 0.012 kg·m², N1: 24, N2: 144, JL: 0.9 kg·m² }
    work:
      Jr: JL * (N1 / N2)^2 | kg·m²
      answer: Jm + Jr | kg·m²
    explain: |
      Kinetic energy varies as speed squared, so inertia is reflected by the square of the speed ratio.
      J~reflected~ = J~L~(N~1~/N~2~)² = {JL} × ({N1} / {N2})² = {Jr}
      J = J~m~ + J~reflected~ = {Jm} + {Jr} = {answer}
    wrong:
      Jm + JL * N1 / N2: 'That uses the gear ratio once, as for torque, instead of squaring it.'
      Jm + JL: 'That adds the inertias as if both turned at the same speed.'
      JL + Jm * (N2 / N1)^2: 'That is the total referred to the load shaft.'

  - id: 813
    stem: >-
      The output of the network shown is unloaded. What is its transfer function
      V~o~(s)/V~i~(s)?
    figure: rc-network
    answer: '(1 + sR~2~C) / (1 + s(R~1~ + R~2~)C)'
    explain: |
      The network is a voltage divider whose lower arm is R~2~ + 1/(sC).
      V~o~/V~i~ = (R~2~ + 1/(sC)) / (R~1~ + R~2~ + 1/(sC)); multiply above and below by sC.
      The pole is nearer the origin than the zero, so this is a lag network.
    wrong:
      '(1 + sR~1~C) / (1 + s(R~1~ + R~2~)C)': 'The output is taken across R~2~ and C, so R~2~ sets the zero.'
      '(1 + s(R~1~ + R~2~)C) / (1 + sR~2~C)': 'That is input over output.'
      '(1 + sR~2~C) / (1 + sR~1~C)': 'The denominator must hold the whole series impedance, R~2~ included.'

  - id: 814
    stem: >-
      A linear system at rest responds to a unit step with c(t) = 3(1 − e^−4t^).
      What is its transfer function?
    answer: '12 / (s + 4)'
    explain: |
      The transfer function is the transform of the impulse response, which is the derivative of the step response.
      dc/dt = 12e^−4t^, which transforms to 12/(s + 4). Its DC gain, 12/4, matches the final value of 3.
    wrong:
      '3 / (s + 4)': 'That has a DC gain of 3/4, but the response settles at 3.'
      '12 / (s(s + 4))': 'That is C(s), which still includes the 1/s of the step.'
      '3 / (4s + 1)': 'That takes 4 as the time constant, which is really 1/4.'

  - id: 815
    stem: >-
      In each of these models, u is the input and y is the output. Which one can be
      written as a transfer function with no approximation?
    answer: 'dy/dt + 3y = 2u(t − 4)'
    explain: |
      A transfer function exists for a system that is linear and time-invariant.
      A fixed delay keeps both properties. Here Y/U = 2e^−4s^/(s + 3).
    wrong:
      'dy/dt + 3ty = 2u(t)': 'A coefficient that changes with t makes the system time-varying.'
      'dy/dt + 3 sin y = 2u(t)': 'The sine of the output is nonlinear and must first be linearized.'
      'y(dy/dt) + 3y = 2u(t)': 'The product of the output and its derivative is nonlinear.'
