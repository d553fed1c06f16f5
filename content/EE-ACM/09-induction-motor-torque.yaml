skill: Induction motor torque
problems:
  - stem: >-
      The rotor of a {p}-pole, {f} induction motor has a resistance of {R} and a
      standstill reactance of {X} per phase. Neglecting stator impedance, at what
      speed is the torque greatest?
    cases:
      901: { p: 4, f: 60 Hz, R: 0.12 Ω, X: 0.55 Ω }
      902: { p: 6, f: 60 Hz, R: 0.05 Ω, X: 0.28 Ω }
      903: { p: 10, f: 60 Hz, R: 0.08 Ω, X: 0.42 Ω }
    work:
      sm: R / X
      Ns: 2 * f / p | rpm
      answer: Ns * (1 - sm) | rpm | 0dp
    explain: |
      Torque peaks at the slip for which the rotor reactance sX~2~ equals the rotor resistance.
      s~m~ = R~2~ / X~2~ = {R} / {X} = {sm}
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      N = N~s~(1 − s~m~) = {Ns} × (1 − {sm}) = {answer}
    wrong:
      Ns * sm: 'That is the slip speed at maximum torque, not the rotor speed.'
      Ns * (1 - sm^2): 'That takes the slip as R~2~²/X~2~², without the square root.'
      Ns / 2 * (1 - sm): 'That finds the synchronous speed as 60f/p, which needs pole pairs, not poles.'

  - stem: >-
      An induction motor has a full-load slip of {s}. Its rotor resistance is {R}
      and its standstill rotor reactance is {X} per phase. Neglecting stator
      impedance, what is its breakdown torque as a percentage of full-load
      torque?
    cases:
      904: { s: 4%, R: 0.06 Ω, X: 0.35 Ω }
      905: { s: 3%, R: 0.04 Ω, X: 0.29 Ω }
      906: { s: 5%, R: 0.14 Ω, X: 0.73 Ω }
    work:
      sm: R / X | 5sf
      answer: (s / sm + sm / s) / 2 | % | 0dp
    explain: |
      At any slip s, T/T~max~ = 2 / (s/s~m~ + s~m~/s), where s~m~ is the slip at breakdown.
      s~m~ = R~2~ / X~2~ = {R} / {X} = {sm}
      T~max~/T~fl~ = (s/s~m~ + s~m~/s) / 2 = ({s} / {sm} + {sm} / {s}) / 2 = {answer}
    wrong:
      sm / s: 'That keeps torque proportional to slip all the way to breakdown.'
      s / sm + sm / s: 'That leaves out the factor of 2.'
      (1 / sm + sm) / 2: 'That puts s = 1, which compares breakdown torque with starting torque.'

  - stem: >-
      Per phase and referred to the stator, a wound-rotor motor has R~1~ = {R1},
      X~1~ = {X1}, R~2~ = {R2} and X~2~ = {X2}. Neglect the magnetizing branch.
      What added rotor resistance, referred to the stator, gives maximum torque
      at starting?
    cases:
      907: { R1: 0.25 Ω, X1: 0.68 Ω, R2: 0.18 Ω, X2: 0.55 Ω }
      908: { R1: 0.17 Ω, X1: 0.32 Ω, R2: 0.12 Ω, X2: 0.36 Ω }
      909: { R1: 0.55 Ω, X1: 1.1 Ω, R2: 0.35 Ω, X2: 0.9 Ω }
    work:
      Z: hypot(R1, X1 + X2) | Ω | 5sf
      answer: Z - R2 | Ω | 2dp
    explain: |
      Torque peaks when the total rotor resistance over the slip equals the rest of the series impedance. At starting the slip is 1.
      R~total~ = √(R~1~² + (X~1~ + X~2~)²) = √({R1}² + ({X1} + {X2})²) = {Z}
      R~ext~ = R~total~ − R~2~ = {Z} − {R2} = {answer}
    wrong:
      X2 - R2: 'That matches the rotor reactance alone and ignores the stator impedance.'
      Z: 'That is the whole rotor-circuit resistance, including the {R2} already there.'
      X1 + X2 - R2: 'That matches the two reactances but leaves out the stator resistance.'

  - stem: >-
      At its rated {V}, a squirrel-cage motor has a starting torque of {Ts} of
      full-load torque. Its load needs {TL} of full-load torque to break away.
      What is the lowest terminal voltage at which the motor starts to turn?
    cases:
      910: { V: 460 V, Ts: 170%, TL: 90% }
      911: { V: 230 V, Ts: 190%, TL: 120% }
      912: { V: 400 V, Ts: 150%, TL: 70% }
    work:
      k: TL / Ts | 5sf
      answer: V * sqrt(k) | V | 0dp
    explain: |
      At a given slip, torque is proportional to the square of the voltage.
      T~2~/T~1~ = {TL} / {Ts} = {k}
      V~2~ = V~1~√(T~2~/T~1~) = {V} × √{k} = {answer}
    wrong:
      V * k: 'That makes the torque proportional to the voltage.'
      V * k^2: 'That squares the torque ratio instead of taking its square root.'
      V / sqrt(Ts): 'That gives a starting torque equal to full-load torque, but this load needs {TL} of it.'

  - stem: >-
      A {p}-pole, {f} induction motor drives a constant-torque load at {N} on
      {V1}. Take torque as proportional to slip in the working range. At what
      speed does it run when the supply sags to {V2}?
    close: true
    cases:
      913: { p: 4, f: 60 Hz, N: 1746 rpm, V1: 460 V, V2: 400 V }
      914: { p: 6, f: 60 Hz, N: 1152 rpm, V1: 230 V, V2: 200 V }
      915: { p: 2, f: 60 Hz, N: 3510 rpm, V1: 400 V, V2: 355 V }
    work:
      Ns: 2 * f / p | rpm
      n2: (Ns - N) * (V1 / V2)^2 | rpm
      answer: Ns - n2 | rpm | 0dp
    explain: |
      Torque varies as sV², so at constant torque the slip speed varies as 1/V².
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      New slip speed = ({Ns} − {N}) × ({V1} / {V2})² = {n2}
      N~2~ = {Ns} − {n2} = {answer}
    wrong:
      Ns - (Ns - N) * V1 / V2: 'That does not square the voltage ratio.'
      Ns - (Ns - N) * (V2 / V1)^2: 'That inverts the voltage ratio, so the slip falls when it should rise.'
      N: 'That holds the speed fixed, but a weaker field needs more slip for the same torque.'

  - stem: >-
      A {p}-pole, {f} squirrel-cage motor takes {If} at its full-load speed of
      {N} and {Is} at standstill on full voltage. Neglect magnetizing current and
      take the rotor resistance as constant. What is its starting torque as a
      percentage of full-load torque?
    cases:
      916: { p: 4, f: 60 Hz, If: 27 A, N: 1728 rpm, Is: 160 A }
      917: { p: 6, f: 60 Hz, If: 42 A, N: 1146 rpm, Is: 245 A }
      918: { p: 2, f: 60 Hz, If: 65 A, N: 3492 rpm, Is: 420 A }
    work:
      Ns: 2 * f / p | rpm
      s: (Ns - N) / Ns
      answer: (Is / If)^2 * s | % | 0dp
    explain: |
      Torque is proportional to I²R~2~/s, and the slip at starting is 1.
      N~s~ = 120f / p = 120 × {f} / {p} = {Ns}
      s~fl~ = ({Ns} − {N}) / {Ns} = {s}
      T~st~/T~fl~ = (I~st~/I~fl~)²s~fl~ = ({Is} / {If})² × {s} = {answer}
    wrong:
      Is / If * s: 'That does not square the current ratio.'
      Is / If: 'That makes torque proportional to current, ignoring the poor rotor power factor at standstill.'
      (Is / If)^2 * (Ns - N) / N: 'That finds the slip by dividing by the rotor speed instead of the synchronous speed.'

  - stem: >-
      At rated voltage, an induction motor has a starting torque of {Ts} and a
      breakdown torque of {Tm} of full-load torque. Neglect stator impedance and
      take the rotor resistance as constant. At what slip does breakdown occur?
    cases:
      919: { Ts: 150%, Tm: 270% }
      920: { Ts: 120%, Tm: 250% }
      921: { Ts: 125%, Tm: 285% }
    work:
      k: Tm / Ts | 5sf
      answer: k - sqrt(k^2 - 1) | % | 1dp
    explain: |
      At standstill T~st~/T~max~ = 2s~m~ / (1 + s~m~²), so s~m~² − 2ks~m~ + 1 = 0 with k = T~max~/T~st~.
      k = {Tm} / {Ts} = {k}
      The root below 1 is s~m~ = k − √(k² − 1) = {k} − √({k}² − 1) = {answer}
    wrong:
      1 / (2 * k): 'That drops s~m~² from 1 + s~m~², but this slip is too large to neglect.'
      (k - sqrt(k^2 - 1)) * (Tm - sqrt(Tm^2 - 1)): 'That is the slip at full load, not at breakdown.'
      Tm - sqrt(Tm^2 - 1): 'That uses breakdown torque over full-load torque for k, instead of over starting torque.'

  - id: 922
    stem: >-
      Curve 1 is the normal torque-speed curve of an induction motor. Which
      change turns it into curve 2?
    figure: torque-curves
    answer: 'Adding resistance to the rotor circuit'
    explain: |
      The slip at maximum torque is proportional to rotor resistance, but the maximum torque does not depend on it.
      The peak therefore moves toward standstill at the same height, and synchronous speed is unchanged.
    wrong:
      'Adding resistance to the stator circuit': 'Stator resistance lowers the peak torque.'
      'Reducing the voltage applied to the stator': 'That lowers the whole curve and leaves the peak at the same speed.'
      'Reducing voltage and frequency together': 'That lowers the synchronous speed, but both curves end at the same point.'

  - id: 923
    stem: >-
      In a double-cage rotor, how does the outer cage compare with the inner
      cage?
    answer: 'Higher resistance, lower leakage reactance'
    explain: |
      At standstill the rotor frequency is high, so reactance forces the current into the outer cage, whose resistance gives good starting torque.
      At small slip, resistance decides the split and the efficient inner cage takes over.
    wrong:
      'Higher resistance, higher leakage reactance': 'Bars close to the air gap link less leakage flux, not more.'
      'Lower resistance, lower leakage reactance': 'Such a cage would carry most of the current at every speed and add no starting torque.'
      'Lower resistance, higher leakage reactance': 'That describes the deeply buried inner cage.'

  - id: 924
    stem: >-
      A punch press has a large flywheel that must give up energy at each stroke.
      Which squirrel-cage motor suits it best?
    answer: 'NEMA Design D, for its high running slip'
    explain: |
      A flywheel releases energy only by slowing down.
      The high-resistance rotor of Design D lets the speed drop during the stroke, so the flywheel rather than the line supplies the peak.
    wrong:
      'NEMA Design A, for its high peak torque': 'Its slip is so low that the motor, not the flywheel, would take each peak.'
      'NEMA Design B, for its steady speed': 'A nearly constant speed keeps the flywheel from giving up its energy.'
      'NEMA Design C, for its double cage': 'It starts heavy loads well but runs at low slip, so the flywheel does little.'

  - id: 925
    stem: >-
      The torque-speed curve of an induction motor crosses the line of a
      constant-torque load at A and B, as shown. Where can the motor run
      steadily?
    figure: operating-points
    answer: 'At B but not at A'
    explain: |
      At B a small drop in speed raises the motor torque above the load, so the speed recovers.
      At A the same drop lowers the motor torque, and the motor slows further until it stalls.
    wrong:
      'At A but not at B': 'At A any change of speed grows, while at B it dies out.'
      'At A as well as at B': 'The torques balance at both points, but the balance at A is unstable.'
      'At the peak between A and B': 'At the peak the motor torque exceeds the load, so the motor accelerates.'
