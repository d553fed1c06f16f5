skill: Rotor dynamics and stability limits
problems:
  - stem: >-
      A {f} generator with {p} poles is rated {P} at {pf} power factor. With its
      turbine, it has a moment of inertia of {J}. What is its inertia constant H
      on its own MVA rating?
    const: { f: 60 Hz }
    cases:
      1301: { p: 4, P: 40 MW, pf: 0.80, J: 11500 kg·m² }
      1302: { p: 12, P: 27 MW, pf: 0.90, J: 46000 kg·m² }
      1303: { p: 8, P: 17 MW, pf: 0.85, J: 12000 kg·m² }
    work:
      w: 4 * pi * f / p | rad/s | 6sf
      Wj: J * w^2 / 2 | J | 6sf
      W: Wj | MJ | 6sf
      S: P / pf | MVA
      answer: W / S | MJ/MVA
    explain: |
      H is the kinetic energy stored at synchronous speed per unit of the MVA rating.
      ω~m~ = 4πf / p = 4π × {f} / {p} = {w}
      W = ½Jω~m~² = ½ × {J} × {w}² = {Wj} = {W}
      S = P / pf = {P} / {pf} = {S}
      H = W / S = {W} / {S} = {answer}
    wrong:
      W / P: 'That divides by the megawatt rating instead of the MVA rating.'
      2 * W / S: 'That leaves the ½ out of the kinetic energy.'
      J * (2 * pi * f)^2 / 2 / S: 'That uses the electrical speed 2πf in place of the shaft speed.'
      W / (P * pf): 'That multiplies the megawatts by the power factor to get MVA, instead of dividing.'

  - stem: >-
      A {f}, {S} generator with H = {H} is delivering {Pm} when a fault cuts its
      electrical output to {Pe}. Neglecting losses, what is the initial
      acceleration of its rotor, in electrical degrees per second squared?
    const: { f: 60 Hz }
    cases:
      1304: { S: 150 MVA, H: 4.6 MJ/MVA, Pm: 120 MW, Pe: 36 MW }
      1305: { S: 80 MVA, H: 3.4 MJ/MVA, Pm: 68 MW, Pe: 20 MW }
      1306: { S: 250 MVA, H: 5.2 MJ/MVA, Pm: 210 MW, Pe: 130 MW }
    work:
      Pa: (Pm - Pe) / S | pu
      answer: bare(180 * f * Pa / H) | °/s²
    explain: |
      By the swing equation, with δ in electrical degrees, (H / 180f) d²δ/dt² equals the per-unit accelerating power.
      P~a~ = (P~m~ − P~e~) / S = ({Pm} − {Pe}) / {S} = {Pa}
      d²δ/dt² = 180fP~a~ / H = 180 × {f} × {Pa} / {H} = {answer}
    wrong:
      bare(360 * f * Pa / H): 'That uses 360f with H, but the synchronous speed of 360f goes with 2H.'
      bare(180 * f * Pm / S / H): 'That lets the whole input accelerate the rotor, as if the output fell to zero.'
      bare(pi * f * Pa / H): 'That is the acceleration in electrical radians per second squared.'

  - stem: >-
      Two units in one plant swing together. One is rated {S1} with H = {H1}, and
      the other {S2} with H = {H2}. What is the inertia constant of the single
      equivalent machine on a {Sb} base?
    const: { Sb: 100 MVA }
    cases:
      1307: { S1: 350 MVA, H1: 3.7 MJ/MVA, S2: 160 MVA, H2: 5.2 MJ/MVA }
      1308: { S1: 125 MVA, H1: 5.6 MJ/MVA, S2: 220 MVA, H2: 4.1 MJ/MVA }
      1309: { S1: 180 MVA, H1: 4.6 MJ/MVA, S2: 410 MVA, H2: 3.3 MJ/MVA }
    work:
      W: H1 * S1 + H2 * S2 | MJ | 6sf
      answer: W / Sb | MJ/MVA
    explain: |
      Machines that swing together act as one rotor that stores the sum of their kinetic energies.
      W = H~1~S~1~ + H~2~S~2~ = {H1} × {S1} + {H2} × {S2} = {W}
      H = W / S~base~ = {W} / {Sb} = {answer}
    wrong:
      H1 + H2: 'That adds the constants without converting them to the common base.'
      W / (S1 + S2): 'That is H on the combined rating of the units, not on {Sb}.'
      parallel(H1 * S1, H2 * S2) / Sb: 'That uses product over sum, which applies to two machines swinging against each other.'

  - stem: >-
      In the system shown, G has an emf of {E} behind a synchronous reactance of
      {Xg}. The reactance of T is {Xt}, and that of each line is {XL}. The
      infinite bus is at {V}. With the excitation fixed, what is the steady-state
      stability limit?
    figure: double-circuit
    cases:
      1310: { E: 1.65 pu, Xg: 0.95 pu, Xt: 0.12 pu, XL: 0.46 pu, V: 1.03 pu }
      1311: { E: 1.80 pu, Xg: 1.10 pu, Xt: 0.10 pu, XL: 0.56 pu, V: 0.97 pu }
      1312: { E: 2.10 pu, Xg: 1.25 pu, Xt: 0.14 pu, XL: 0.38 pu, V: 1.04 pu }
    work:
      X: Xg + Xt + XL / 2 | pu
      answer: E * V / X | pu
    explain: |
      The power transferred is (EV/X) sin δ, which is greatest at δ = 90°. X is the whole reactance between the two voltages.
      X = X~G~ + X~T~ + X~L~ / 2 = {Xg} + {Xt} + {XL} / 2 = {X}
      P~max~ = EV / X = {E} × {V} / {X} = {answer}
    wrong:
      E * V / (Xg + Xt + XL): 'That is the limit with one line out of service.'
      E * V / (Xg + Xt + 2 * XL): 'That adds the two lines in series.'
      V^2 / X: 'That uses the bus voltage at both ends, in place of the emf at one.'

  - stem: >-
      A {f} generator with H = {H} delivers {P} to an infinite bus. Its transient
      power-angle curve is a sine wave with a peak of {Pmax}. Neglecting damping,
      at what frequency does its rotor oscillate after a small disturbance?
    const: { f: 60 Hz }
    cases:
      1313: { H: 5.5 MJ/MVA, P: 0.90 pu, Pmax: 1.7 pu }
      1314: { H: 3.5 MJ/MVA, P: 0.85 pu, Pmax: 1.5 pu }
      1315: { H: 4.2 MJ/MVA, P: 0.95 pu, Pmax: 2.1 pu }
    work:
      d: asin(P / Pmax) | ° | 5sf
      Ps: Pmax * cos(d) | pu/rad | 5sf
      w: sqrt(pi * f * Ps / H) | rad/s | 5sf
      answer: w / (2 * pi) | Hz
    explain: |
      The slope of the power-angle curve at the operating point acts as a spring on the inertia of the rotor.
      δ~0~ = sin^−1^(P / P~max~) = sin^−1^({P} / {Pmax}) = {d}
      P~s~ = P~max~ cos δ~0~ = {Pmax} × cos {d} = {Ps}
      ω~n~ = √(πfP~s~ / H) = √(π × {f} × {Ps} / {H}) = {w}
      f~n~ = ω~n~ / (2π) = {w} / (2π) = {answer}
    wrong:
      sqrt(pi * f * Pmax / H) / (2 * pi): 'That uses P~max~ as the slope, which holds at no load.'
      sqrt(2 * pi * f * Ps / H) / (2 * pi): 'That divides ω~s~P~s~ by H instead of 2H.'
      w: 'That is the angular frequency in radians per second.'

  - stem: >-
      An island grid at {f} suddenly loses {dP} of generation. The units still
      running total {S}, with H = {H} on that base. If the frequency keeps
      falling at its initial rate, how soon does it reach the {f2} setting of the
      first load-shedding relay?
    const: { f: 60 Hz }
    cases:
      1316: { dP: 150 MW, S: 2200 MVA, H: 4.2 MJ/MVA, f2: 59.2 Hz }
      1317: { dP: 35 MW, S: 380 MVA, H: 3.4 MJ/MVA, f2: 58.8 Hz }
      1318: { dP: 600 MW, S: 11000 MVA, H: 4.6 MJ/MVA, f2: 59.1 Hz }
    work:
      W: H * S | MJ
      r: f * dP / (2 * W) | Hz/s | 5sf
      answer: (f - f2) / r | s
    explain: |
      Until the governors respond, the deficit is drawn from the kinetic energy of the rotors, which varies as the square of frequency.
      W = HS = {H} × {S} = {W}
      Rate of fall = fΔP / (2W) = {f} × {dP} / (2 × {W}) = {r}
      t = Δf / rate = ({f} − {f2}) / {r} = {answer}
    wrong:
      (f - f2) * W / (f * dP): 'That leaves out the factor 2, as if kinetic energy were proportional to speed.'
      (f - f2) / (2 * pi * r): 'That divides the fall in hertz by a rate in radians per second squared.'
      W / dP: 'That is the time in which the deficit would use up all the stored energy.'

  - id: 1319
    stem: >-
      On the power-angle curve shown, the output of a generator equals its
      mechanical input at both A and B. What follows a small increase in rotor
      angle from point B?
    figure: two-equilibria
    answer: 'Output falls, so the rotor speeds up and moves farther away'
    explain: |
      The rotor accelerates whenever the input exceeds the electrical output.
      Beyond 90° the slope dP/dδ is negative, so any advance leaves a surplus that advances the rotor still more.
    wrong:
      'Output rises, so the rotor slows down and returns to B': 'A rising output restores the rotor at A, where the slope is positive.'
      'Output falls, so the rotor slows down and returns to B': 'Less electrical output means less braking torque, so the rotor speeds up.'
      'Output rises, so the rotor speeds up and moves farther away': 'The curve slopes downward at B, and a rising output would slow the rotor.'

  - id: 1320
    stem: >-
      A generator with a fast, high-gain voltage regulator shows poorly damped
      power oscillations near 1 Hz. How does a power system stabilizer damp them?
    answer: 'It varies the field to give torque in phase with speed deviation'
    explain: |
      Damping needs a braking torque that grows when the rotor runs fast and shrinks when it runs slow.
      The stabilizer adds a phase-compensated signal to the voltage regulator to produce that electrical torque.
    wrong:
      'It varies the field to give torque in phase with angle deviation': 'That is synchronizing torque, which changes the frequency of the swing without damping it.'
      'It varies the steam flow to give torque opposing speed deviation': 'The stabilizer acts through the exciter, not through the turbine valves.'
      'It varies the steam flow to give torque opposing angle deviation': 'The stabilizer acts through the exciter, and torque tied to the angle gives no damping.'

  - id: 1321
    stem: >-
      After a line trips, the voltage of a heavily loaded area sinks over several
      minutes while all generators stay in step. Which automatic action tends to
      push the area closer to voltage collapse?
    answer: 'Tap changers raising the distribution voltage'
    explain: |
      Voltage collapse comes when the network cannot deliver the reactive power that the load demands.
      Restoring the load-side voltage restores the load, which draws more current through the weakened lines.
    wrong:
      'Undervoltage relays shedding some feeders': 'Less load means less reactive loss in the lines, which helps the voltage recover.'
      'Shunt capacitors switching in near the load': 'They supply reactive power locally and relieve the lines.'
      'Shunt reactors switching out at substations': 'That frees reactive power and raises the transmission voltage.'
