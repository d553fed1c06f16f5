skill: RLC transients
problems:
  - stem: >-
      In the circuit shown, E = {E}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      No energy is stored before S closes. What is the source current just after
      S closes?
    figure: rlc-branches
    cases:
      1301: { E: 60 V, R1: 4 Ω, R2: 6 Ω, R3: 12 Ω }
      1302: { E: 48 V, R1: 5 Ω, R2: 10 Ω, R3: 15 Ω }
      1303: { E: 120 V, R1: 10 Ω, R2: 20 Ω, R3: 30 Ω }
    work:
      R: R1 + R3 | Ω
      answer: E / R | A
    explain: |
      At the first instant, an inductor with no current is an open circuit and an uncharged capacitor is a short circuit.
      R = R~1~ + R~3~ = {R1} + {R3} = {R}
      i = E / R = {E} / {R} = {answer}
    wrong:
      E / (R1 + R2): 'That is the final current, with the inductor as a short and the capacitor as an open.'
      E / (R1 + parallel(R2, R3)): 'That lets both branches conduct, but the inductor current cannot jump.'
      E / R1: 'That lets the capacitor short both branches, but R~3~ is in series with it.'

  - stem: >-
      A series circuit of {R}, {L} and a capacitor is switched onto {V} DC. At
      that instant {I0} is already flowing in the direction in which the source
      drives, and the capacitor holds {V0} opposing the source. What is the
      initial rate of change of the current?
    cases:
      1304: { R: 10 Ω, L: 0.5 H, V: 100 V, I0: 2 A, V0: 35 V }
      1305: { R: 4 Ω, L: 0.2 H, V: 48 V, I0: 1.5 A, V0: 12 V }
      1306: { R: 25 Ω, L: 2 H, V: 220 V, I0: 3 A, V0: 60 V }
    work:
      vL: V - I0 * R - V0 | V
      answer: vL / L | A/s
    explain: |
      The current and the capacitor voltage cannot jump, so the inductor takes whatever voltage KVL leaves.
      v~L~ = V − I~0~R − V~0~ = {V} − {I0} × {R} − {V0} = {vL}
      di/dt = v~L~ / L = {vL} / {L} = {answer}
    wrong:
      V / L: 'That holds only when the circuit starts with no current and no charge.'
      (V - V0) / L: 'That leaves out the drop that the initial current makes in the resistor.'
      (V - I0 * R) / L: 'That treats the capacitor as a short circuit, although it is charged.'

  - stem: >-
      A {C} capacitor is to discharge through a coil of {L} and {r}. What is the
      least resistance that must be added in series to keep the current from
      oscillating?
    cases:
      1307: { C: 100 μF, L: 0.25 H, r: 8 Ω }
      1308: { C: 20 μF, L: 0.5 H, r: 30 Ω }
      1309: { C: 470 μF, L: 0.1 H, r: 3 Ω }
    work:
      F: C | F
      Rc: 2 * sqrt(L / F) | Ω
      answer: Rc - r | Ω
    explain: |
      Oscillation just ceases at critical damping, where R/(2L) = 1/√(LC).
      C = {C} = {F}
      R~c~ = 2√(L / C) = 2 × √({L} / {F}) = {Rc}
      R~added~ = R~c~ − R~coil~ = {Rc} − {r} = {answer}
    wrong:
      Rc: 'That is the total resistance, of which the coil already provides {r}.'
      sqrt(L / F) - r: 'That takes the critical resistance as √(L/C), without the factor 2.'
      sqrt(L / F) / 2 - r: 'That uses ½√(L/C), the critical resistance of a parallel circuit.'

  - stem: >-
      A series circuit with R = {R}, L = {L} and C = {C} is switched onto a DC
      source. At what angular frequency does the transient current oscillate?
    cases:
      1310: { R: 40 Ω, L: 0.1 H, C: 40 μF }
      1311: { R: 60 Ω, L: 0.5 H, C: 100 μF }
      1312: { R: 150 Ω, L: 0.2 H, C: 5 μF }
    work:
      F: C | F
      a: R / (2 * L) | s⁻¹
      w0: 1 / sqrt(L * F) | rad/s
      answer: sqrt(w0^2 - a^2) | rad/s
    explain: |
      Damping makes a circuit ring more slowly than its undamped natural frequency.
      C = {C} = {F}
      ω~0~ = 1 / √(LC) = 1 / √({L} × {F}) = {w0}
      α = R / (2L) = {R} / (2 × {L}) = {a}
      ω~d~ = √(ω~0~² − α²) = √({w0}² − {a}²) = {answer}
    wrong:
      w0: 'That is the undamped frequency, which ignores the resistance.'
      sqrt(w0^2 + a^2): 'That adds α² instead of subtracting it.'
      sqrt(w0^2 - 4 * a^2): 'That takes α as R/L instead of R/(2L).'

  - stem: >-
      A {R} resistor, a {L} inductor and a {C} capacitor are all in parallel.
      What is the damping ratio of the natural response?
    cases:
      1313: { R: 200 Ω, L: 0.1 H, C: 10 μF }
      1314: { R: 500 Ω, L: 0.4 H, C: 10 μF }
      1315: { R: 40 Ω, L: 0.25 H, C: 100 μF }
    work:
      F: C | F
      a: 1 / (2 * R * F) | s⁻¹
      w0: 1 / sqrt(L * F) | rad/s
      answer: a / w0
    explain: |
      The damping ratio is α/ω~0~, and in a parallel circuit α is set by R and C.
      C = {C} = {F}
      α = 1 / (2RC) = 1 / (2 × {R} × {F}) = {a}
      ω~0~ = 1 / √(LC) = 1 / √({L} × {F}) = {w0}
      ζ = α / ω~0~ = {a} / {w0} = {answer}
    wrong:
      R / (2 * L) / w0: 'That uses α = R/(2L), which belongs to the series circuit.'
      2 * a / w0: 'That takes α as 1/(RC), without the factor 2.'
      w0 / (2 * a): 'That is the quality factor, which equals 1/(2ζ).'

  - stem: >-
      An overdamped series circuit with R = {R}, L = {L} and C = {C} holds no
      energy when it is switched onto {V} DC. What current flows {t} later?
    cases:
      1316: { R: 100 Ω, L: 0.4 H, C: 250 μF, V: 120 V, t: 0.01 s }
      1317: { R: 60 Ω, L: 0.5 H, C: 1000 μF, V: 48 V, t: 0.02 s }
      1318: { R: 100 Ω, L: 2 H, C: 1250 μF, V: 240 V, t: 0.06 s }
    work:
      F: C | F
      a: R / (2 * L) | s⁻¹
      b: sqrt(a^2 - 1 / (L * F)) | s⁻¹
      x1: (a - b) * t
      x2: (a + b) * t
      K: V / (2 * b * L) | A
      answer: K * (exp(-x1) - exp(-x2)) | A
    explain: |
      The roots are −α ± β, and the current starts from zero with slope V/L, so i = K(e^−(α−β)t^ − e^−(α+β)t^).
      C = {C} = {F}
      α = R / (2L) = {R} / (2 × {L}) = {a}
      β = √(α² − 1/(LC)) = √({a}² − 1 / ({L} × {F})) = {b}
      K = V / (2βL) = {V} / (2 × {b} × {L}) = {K}
      (α − β)t = ({a} − {b}) × {t} = {x1}
      (α + β)t = ({a} + {b}) × {t} = {x2}
      i = {K} × (e^−{x1}^ − e^−{x2}^) = {answer}
    wrong:
      K * exp(-x1): 'That drops the fast exponential, which has not yet died away.'
      K * (exp(-x1) + exp(-x2)): 'That adds the two exponentials, so the current would not start from zero.'
      V / (b * L) * (exp(-x1) - exp(-x2)): 'That takes K as V/(βL), but the two roots differ by 2β.'

  - stem: >-
      An uncharged {C} capacitor is switched onto {V} DC through a coil of {L}
      and {R}. The circuit is underdamped. What is the highest voltage that the
      capacitor reaches?
    cases:
      1319: { C: 100 μF, V: 100 V, L: 0.04 H, R: 8 Ω }
      1320: { C: 50 μF, V: 250 V, L: 0.02 H, R: 4 Ω }
      1321: { C: 250 μF, V: 48 V, L: 0.1 H, R: 12 Ω }
    work:
      F: C | F
      a: R / (2 * L) | s⁻¹
      wd: sqrt(1 / (L * F) - a^2) | rad/s
      x: pi * a / wd
      answer: V * (1 + exp(-x)) | V
    explain: |
      The capacitor voltage peaks when the current first returns to zero, at t = π/ω~d~.
      C = {C} = {F}
      α = R / (2L) = {R} / (2 × {L}) = {a}
      ω~d~ = √(1/(LC) − α²) = √(1 / ({L} × {F}) − {a}²) = {wd}
      αt = πα / ω~d~ = π × {a} / {wd} = {x}
      v~max~ = V(1 + e^−αt^) = {V} × (1 + e^−{x}^) = {answer}
    wrong:
      V: 'That is the final voltage, which an underdamped circuit overshoots.'
      V * (1 + exp(-2 * x)): 'That lets the overshoot decay for a full period, but the peak comes after half a period.'
      V * exp(-x): 'That is the overshoot alone, without the supply voltage beneath it.'

  - stem: >-
      A capacitor charged to {V} discharges through {R} and {L} in series. The
      circuit is critically damped, and the current starts from zero. What is
      the peak current?
    cases:
      1325: { V: 500 V, R: 20 Ω, L: 0.01 H }
      1326: { V: 2000 V, R: 50 Ω, L: 0.02 H }
      1327: { V: 300 V, R: 8 Ω, L: 0.016 H }
    work:
      tp: 2 * L / R | s
      answer: V / L * tp * exp(-1) | A
    explain: |
      At critical damping i = (V/L)te^−αt^ with α = R/(2L), and this peaks when αt = 1.
      t = 1/α = 2L / R = 2 × {L} / {R} = {tp}
      i~peak~ = (V / L)te^−1^ = ({V} / {L}) × {tp} × e^−1^ = {answer}
    wrong:
      V / R: 'That ignores the inductance, which delays the peak until some charge has gone.'
      V / L * tp: 'That keeps the initial slope V/L up to the peak, without the factor e^−1^.'
      V / R * exp(-1): 'That takes α as R/L instead of R/(2L).'

  - stem: >-
      The current in a ringing series RLC circuit shows two successive positive
      peaks of {I1} and {I2}, which are {T} apart. The inductance is {L}. What
      is the resistance of the circuit?
    cases:
      1328: { I1: 8 A, I2: 5 A, T: 4 ms, L: 0.02 H }
      1329: { I1: 3 A, I2: 1.2 A, T: 10 ms, L: 0.1 H }
      1330: { I1: 12 A, I2: 9 A, T: 2 ms, L: 0.005 H }
    work:
      Ts: T | s
      a: ln(I1 / I2) / Ts | s⁻¹
      answer: 2 * L * a | Ω
    explain: |
      The peaks decay as e^−αt^, and in a series circuit α = R/(2L).
      T = {T} = {Ts}
      α = ln(I~1~ / I~2~) / T = ln({I1} / {I2}) / {Ts} = {a}
      R = 2Lα = 2 × {L} × {a} = {answer}
    wrong:
      L * a: 'That takes the decay rate as R/L, as in a circuit with no capacitor.'
      2 * L * log10(I1 / I2) / Ts: 'That uses the common logarithm instead of the natural logarithm.'
      2 * L * (1 - I2 / I1) / Ts: 'That uses the fractional fall between peaks, as if the decay were a straight line.'

  - id: 1331
    stem: >-
      The current in a source-free circuit obeys d²i/dt² + 6 di/dt + 25i = 0,
      with t in seconds. With A and B as constants, what form does the current
      take?
    answer: 'e^−3t^(A cos 4t + B sin 4t)'
    explain: |
      The characteristic equation s² + 6s + 25 = 0 has the roots s = −3 ± j4.
      The real part is the rate of decay, and the imaginary part is the angular frequency of the ringing.
    wrong:
      'e^−3t^(A cos 5t + B sin 5t)': 'That uses the undamped frequency √25 instead of √(25 − 9).'
      'e^−4t^(A cos 3t + B sin 3t)': 'That exchanges the real and imaginary parts of the roots.'
      'e^−6t^(A cos 5t + B sin 5t)': 'That reads the decay rate and frequency from the coefficients without solving for the roots.'

  - id: 1332
    stem: >-
      A resistor, an inductor and a capacitor in parallel are critically damped.
      Which single change makes the natural response oscillate?
    answer: 'Raising the resistance'
    explain: |
      In a parallel circuit the damping ratio is ζ = √(L/C) / (2R), and the response oscillates when ζ is below 1.
      A larger parallel resistance drains less energy from L and C.
    wrong:
      'Lowering the resistance': 'That makes a series circuit ring, but it damps a parallel one more heavily.'
      'Raising the inductance': 'That raises √(L/C) and makes the parallel circuit overdamped.'
      'Lowering the capacitance': 'That raises α = 1/(2RC) faster than it raises ω~0~, so damping increases.'

  - id: 1333
    stem: >-
      A critically damped series RLC circuit is switched from rest onto a DC
      source. The test is repeated with several times the resistance. How does
      the capacitor voltage now approach its final value?
    answer: 'More slowly, without overshoot'
    explain: |
      Beyond critical damping the two roots are real, and one moves toward zero as R grows.
      That slow root, near −1/(RC), sets the settling time. Critical damping is the fastest response that does not overshoot.
    wrong:
      'More quickly, without overshoot': 'One exponential does die faster, but the other becomes slower and dominates.'
      'More slowly, with some overshoot': 'Overshoot from rest needs complex roots, which come with less resistance.'
      'More quickly, with some overshoot': 'That is the result of slightly lowering the series resistance.'

  - id: 1334
    stem: >-
      An inductor L carries an initial current I~0~ in the reference direction
      of its current i, which enters the positive terminal of its voltage v.
      Which equation represents it in the s-domain?
    answer: 'V(s) = sLI(s) − LI~0~'
    explain: |
      In time, v = L di/dt, and the Laplace transform of di/dt is sI(s) − I~0~.
      The model is an impedance sL in series with a source LI~0~ that aids the initial current.
    wrong:
      'V(s) = sLI(s) + LI~0~': 'The initial value is subtracted in the transform of a derivative.'
      'V(s) = sLI(s) − I~0~/s': 'The term I~0~/s is a current, and belongs in the parallel model.'
      'V(s) = I(s)/(sL) + I~0~/s': 'That copies the form of the capacitor equation, V(s) = I(s)/(sC) + V~0~/s.'
