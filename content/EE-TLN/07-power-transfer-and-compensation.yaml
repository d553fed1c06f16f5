skill: Power transfer and compensation
problems:
  - stem: >-
      Series capacitors give {k} compensation to a line whose own reactance is
      {X} per phase. The line voltages at its ends are {Vs} and {Vr}, and the
      power angle is {d}. Neglecting resistance and charging, what power is
      transferred?
    cases:
      701: { k: 40%, X: 125 Ω, Vs: 236 kV, Vr: 226 kV, d: 22° }
      702: { k: 35%, X: 110 Ω, Vs: 510 kV, Vr: 495 kV, d: 25° }
      703: { k: 30%, X: 84 Ω, Vs: 141 kV, Vr: 135 kV, d: 16° }
    work:
      Xn: X * (1 - k) | Ω
      answer: Vs * Vr * sin(d) / Xn | MW
    explain: |
      A series capacitor cancels part of the line reactance. Line-to-line voltages give the three-phase power directly.
      X~net~ = X(1 − k) = {X} × (1 − {k}) = {Xn}
      P = V~S~V~R~ sin δ / X~net~ = {Vs} × {Vr} × sin {d} / {Xn} = {answer}
    wrong:
      Vs * Vr * sin(d) / X: 'That is the transfer without the capacitors.'
      Vs * Vr * sin(d) / X * (1 + k): 'That raises the power by {k} instead of lowering the reactance by {k}.'
      Vs * Vr * sin(d) / (X * k): 'That divides by the reactance of the capacitors instead of the net reactance.'

  - stem: >-
      The line shown has X = {X} per phase, with negligible resistance and
      charging. Bus S is at {Vs}. The load takes {P} and {Q} lagging. What must
      the capacitor bank supply to hold bus R at {Vr}?
    figure: compensated-load
    cases:
      704: { X: 42 Ω, Vs: 144 kV, Vr: 136 kV, P: 90 MW, Q: 55 MVAR }
      705: { X: 55 Ω, Vs: 240 kV, Vr: 226 kV, P: 190 MW, Q: 110 MVAR }
      706: { X: 19 Ω, Vs: 72 kV, Vr: 68 kV, P: 42 MW, Q: 28 MVAR }
    work:
      d: asin(P * X / (Vs * Vr)) | ° | 6sf
      Qr: (Vs * Vr * cos(d) - Vr^2) / X | MVAR | 5sf
      answer: Q - Qr | MVAR
    explain: |
      With both voltages and the real power fixed, the line delivers a definite reactive power, and the bank supplies the rest.
      δ = sin^−1^[PX / (V~S~V~R~)] = sin^−1^[{P} × {X} / ({Vs} × {Vr})] = {d}
      Q~R~ = (V~S~V~R~ cos δ − V~R~²) / X = ({Vs} × {Vr} × cos {d} − {Vr}²) / {X} = {Qr}
      Q~C~ = Q~load~ − Q~R~ = {Q} − {Qr} = {answer}
    wrong:
      Q - Vr * (Vs - Vr) / X: 'That takes cos δ as 1, ignoring the reactive power used in moving the real power.'
      Qr: 'That is the reactive power arriving over the line.'
      Q + Qr: 'That adds the reactive power delivered by the line instead of subtracting it.'

  - stem: >-
      A three-phase line has A = {A} and B = {B}. Its sending and receiving line
      voltages are held at {Vs} and {Vr}. What is the theoretical maximum power
      at the receiving end?
    cases:
      707: { A: 0.93∠1°, B: 142∠77° Ω, Vs: 238 kV, Vr: 225 kV }
      708: { A: 0.97∠0.6°, B: 98∠71° Ω, Vs: 142 kV, Vr: 134 kV }
      709: { A: 0.89∠0.6°, B: 124∠85° Ω, Vs: 515 kV, Vr: 490 kV }
    work:
      a: abs(A)
      b: abs(B) | Ω
      be: arg(B) | °
      al: arg(A) | °
      P1: Vs * Vr / b | MW | 6sf
      P2: a * Vr^2 / b * cos(be - al) | MW | 5sf
      answer: P1 - P2 | MW
    explain: |
      The received power peaks when the power angle equals β, the angle of B. It is then the radius of the power circle less the offset of its center along the P axis.
      Radius = V~S~V~R~/|B| = {Vs} × {Vr} / {b} = {P1}
      Offset = |A|V~R~² cos(β − α) / |B| = {a} × {Vr}² × cos({be} − {al}) / {b} = {P2}
      P~max~ = {P1} − {P2} = {answer}
    wrong:
      P1: 'That is V~S~V~R~/|B| alone, which is the limit of a lossless line.'
      P1 + P2: 'That adds the term in cos(β − α) instead of subtracting it.'
      3 * (P1 - P2): 'That multiplies by 3, although line voltages already give the three-phase power.'

  - stem: >-
      A lossless line has A = {A} and B = j{B}, and is energized at {Vs} with no
      load. What reactance per phase must a wye-connected shunt reactor at the
      far end have to hold that end at {Vr}?
    cases:
      710: { A: 0.89, B: 122 Ω, Vs: 500 kV, Vr: 520 kV }
      711: { A: 0.92, B: 148 Ω, Vs: 232 kV, Vr: 238 kV }
      712: { A: 0.86, B: 136 Ω, Vs: 505 kV, Vr: 515 kV }
    work:
      k: Vs / Vr | 6sf
      answer: B / (k - A) | Ω
    explain: |
      The reactor draws I~R~ = V~R~/(jX~L~), so V~S~ = AV~R~ + BI~R~ becomes V~S~/V~R~ = A + |B|/X~L~.
      V~S~/V~R~ = {Vs} / {Vr} = {k}
      X~L~ = |B| / (V~S~/V~R~ − A) = {B} / ({k} − {A}) = {answer}
    wrong:
      B / (1 - A): 'That brings the far end all the way down to {Vs}.'
      B / (1 / k - A): 'That inverts the voltage ratio.'
      3 * B / (k - A): 'That is the reactance of each branch of a delta-connected reactor.'

  - stem: >-
      Two lines of equal X/R ratio join the buses shown. Line 1 has a reactance
      of {X1} and is rated {S1}; line 2 has {X2} and is rated {S2}. What is the
      greatest total transfer that overloads neither?
    figure: parallel-lines
    cases:
      713: { X1: 18 Ω, S1: 150 MVA, X2: 30 Ω, S2: 120 MVA }
      714: { X1: 24 Ω, S1: 300 MVA, X2: 36 Ω, S2: 340 MVA }
      715: { X1: 12 Ω, S1: 60 MVA, X2: 16 Ω, S2: 72 MVA }
    work:
      Sb: S1 * X1 / X2 | MVA
      answer: S1 + Sb | MVA
    explain: |
      Parallel lines have the same voltage drop, so they share the load inversely as their impedances, whatever their ratings.
      With line 1 at its rating: S~2~ = S~1~X~1~/X~2~ = {S1} × {X1} / {X2} = {Sb}, which is within {S2}
      Total = S~1~ + S~2~ = {S1} + {Sb} = {answer}
    wrong:
      S1 + S2: 'That adds the ratings, but the lines do not reach them together.'
      S2 + S2 * X2 / X1: 'That loads line 2 to its rating, which overloads line 1.'
      S1 + S1 * X2 / X1: 'That shares the load in direct proportion to the reactances.'

  - id: 716
    stem: >-
      A short line of nearly pure reactance joins bus A, at 0.97∠6° pu, to bus
      B, at 1.04∠0° pu. In which directions do the real and reactive power flow?
    answer: 'Real from A to B; reactive from B to A'
    explain: |
      Across a reactance, real power flows from the bus that leads in angle to the bus that lags.
      At small angles, reactive power flows from the higher voltage magnitude to the lower.
    wrong:
      'Real from B to A; reactive from B to A': 'Real power follows the angle, and A leads although its voltage is lower.'
      'Real from A to B; reactive from A to B': 'Reactive power need not follow real power; it leaves the bus of higher voltage.'
      'Real from B to A; reactive from A to B': 'That ties real power to magnitude and reactive power to angle, the wrong way around.'

  - id: 717
    stem: >-
      Series capacitors are planned for a long line that leaves a steam power
      plant. Which risk to the turbine-generators must be studied because of
      them?
    answer: 'Shaft oscillation from resonance below 60 Hz'
    explain: |
      The capacitors and the system inductance resonate at f√(X~C~/X~L~), which is below 60 Hz because X~C~ is less than X~L~.
      If 60 Hz minus that frequency matches a torsional mode of the shaft, this subsynchronous resonance can crack it.
    wrong:
      'Stator heating from resonance at the fifth harmonic': 'Partial compensation puts the series resonance below the power frequency.'
      'Loss of synchronism from a higher transfer reactance': 'Series capacitors lower the transfer reactance and widen the stability margin.'
      'Core overfluxing from added MVAR at no load': 'A series capacitor generates I²X~C~, which nearly vanishes at no load.'

  - id: 718
    stem: >-
      A STATCOM and a static VAR compensator (SVC) have equal capacitive ratings
      at 1.0 pu. The bus voltage sags to 0.8 pu and drives both to their
      continuous limits. About what share of rated reactive power does each
      supply?
    answer: 'STATCOM 80%, SVC 64%'
    explain: |
      At its limit an SVC is a fixed capacitor, so its output varies as V².
      A STATCOM is a converter that can keep its rated current, so its output varies as V.
    wrong:
      'STATCOM 64%, SVC 80%': 'That swaps them; it is the SVC that becomes a fixed susceptance.'
      'STATCOM 80%, SVC 80%': 'The current of the capacitors in an SVC falls with the voltage too.'
      'STATCOM 64%, SVC 64%': 'A STATCOM can hold its rated current at reduced voltage.'

  - id: 719
    stem: >-
      In a meshed 230 kV grid, one path carries too much real power while a
      parallel path is lightly loaded. Which device is meant to move real power
      from one to the other?
    answer: 'A phase-shifting transformer'
    explain: |
      In a mainly reactive loop, a voltage inserted in quadrature drives a circulating current in phase with the system voltage.
      That current takes real power off one path and adds it to the other.
    wrong:
      'An in-phase tap changer': 'A change of voltage magnitude circulates mainly reactive power.'
      'A synchronous condenser': 'It supplies or absorbs reactive power at one bus and hardly alters the sharing.'
      'A switched shunt reactor': 'It lowers the bus voltage but leaves the ratio of the path reactances as it was.'
