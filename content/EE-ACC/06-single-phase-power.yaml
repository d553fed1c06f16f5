skill: Single-phase power
problems:
  - stem: >-
      The voltage across a load is {Vm} sin(377t + {a}) V and the current into it
      is {Im} sin(377t − {b}) A. What average power does it take?
    const: { watt: 1 W }
    cases:
      601: { Vm: 325, a: 20°, Im: 12, b: 30° }
      602: { Vm: 170, a: 15°, Im: 8, b: 25° }
      603: { Vm: 340, a: 42°, Im: 5, b: 13° }
    work:
      th: a + b | °
      answer: Vm * Im * watt * cos(th) / 2 | W
    explain: |
      Average power is VI cos θ with rms values, which is half of V~m~I~m~ cos θ.
      θ = θ~v~ − θ~i~ = {a} − (−{b}) = {th}
      P = (V~m~I~m~ / 2) cos θ = ({Vm} V × {Im} A / 2) × cos {th} = {answer}
    wrong:
      Vm * Im * watt * cos(th): 'That uses the peak values as though they were rms values.'
      Vm * Im * watt * cos(a - b) / 2: 'That misses the minus sign of the current angle when finding θ.'
      Vm * Im * watt / 2: 'That is the apparent power, with no power factor applied.'

  - stem: >-
      A load has the rms phasors V = {V} and I = {I}, with the current entering
      its positive terminal. What complex power does it absorb?
    cases:
      604: { V: 230∠20° V, I: 15∠-35° A }
      605: { V: 120∠15° V, I: 25∠50° A }
      606: { V: 400∠-10° V, I: 18∠-42° A }
    work:
      Ic: conj(I) | A | polar
      Sp: V * Ic | kVA | polar
      answer: Sp | kVA | rect
    explain: |
      Complex power is S = VI*. The conjugate makes its angle the difference between the voltage and current angles.
      I* = {Ic}
      S = VI* = {V} × {Ic} = {Sp}
      S = P + jQ = {answer}
    wrong:
      V * I: 'That multiplies by I without taking the conjugate, so the angles add.'
      conj(V) * I: 'That conjugates the voltage instead of the current, which reverses the sign of Q.'
      conj(V * I): 'That conjugates the whole product instead of the current alone.'

  - stem: >-
      One feeder supplies a load of {P1} at {pf1} lagging power factor and
      another of {S2} at {pf2} leading. What is the total apparent power?
    cases:
      607: { P1: 30 kW, pf1: 0.65, S2: 20 kVA, pf2: 0.85 }
      608: { P1: 48 kW, pf1: 0.70, S2: 25 kVA, pf2: 0.92 }
      609: { P1: 15 kW, pf1: 0.60, S2: 12 kVA, pf2: 0.90 }
    work:
      P: P1 + S2 * pf2 | kW
      Q1: P1 * tan(acos(pf1)) | kVAR | 5sf
      Q2: S2 * sin(acos(pf2)) | kVAR | 5sf
      answer: hypot(P, Q1 - Q2) | kVA
    explain: |
      Real and reactive powers are totaled separately, and leading reactive power offsets lagging.
      P = P~1~ + S~2~ cos θ~2~ = {P1} + {S2} × {pf2} = {P}
      Q~1~ = P~1~ tan θ~1~ = {P1} × tan(cos^−1^ {pf1}) = {Q1}
      Q~2~ = S~2~ sin θ~2~ = {S2} × sin(cos^−1^ {pf2}) = {Q2}
      S = √(P² + (Q~1~ − Q~2~)²) = √({P}² + ({Q1} − {Q2})²) = {answer}
    wrong:
      P1 / pf1 + S2: 'That adds the two apparent powers, which have different angles.'
      hypot(P, Q1 + Q2): 'That treats both loads as lagging.'
      P + Q1 - Q2: 'That adds the real and net reactive powers directly instead of at right angles.'

  - stem: >-
      A single-phase motor delivers {Po} at an efficiency of {eff} while drawing
      {I} from a {V} supply. What reactive power does it take? Use 1 hp = 746 W.
    const: { k: 746 W/hp }
    cases:
      610: { Po: 3 hp, eff: 78%, I: 16 A, V: 230 V }
      611: { Po: 2 hp, eff: 75%, I: 11.5 A, V: 230 V }
      612: { Po: 5 hp, eff: 82%, I: 23 A, V: 230 V }
    work:
      P: Po * k / eff | W | 5sf
      S: V * I | VA
      answer: sqrt(S^2 - P^2) | VAR
    explain: |
      The power triangle is drawn with the electrical input, not with the shaft output.
      P = P~out~ / η = {Po} × {k} / {eff} = {P}
      S = VI = {V} × {I} = {S}
      Q = √(S² − P²) = √({S}² − {P}²) = {answer}
    wrong:
      sqrt(S^2 - Po^2): 'That uses the shaft output as the real power, leaving out the losses.'
      S - P: 'That subtracts P from S directly instead of subtracting their squares.'
      sqrt(S^2 - (Po * eff)^2): 'That multiplies the output by the efficiency instead of dividing.'

  - stem: >-
      A single-phase load takes {I} at {pf} lagging power factor from a {V}
      sinusoidal supply. What is the highest value reached by its instantaneous
      power?
    cases:
      613: { I: 10 A, pf: 0.80, V: 230 V }
      614: { I: 15 A, pf: 0.65, V: 120 V }
      615: { I: 20 A, pf: 0.75, V: 240 V }
    work:
      S: V * I | VA
      P: S * pf | W
      answer: P + S | W
    explain: |
      Instantaneous power swings at twice the supply frequency about its average P, with an amplitude equal to S.
      S = VI = {V} × {I} = {S}
      P = S cos θ = {S} × {pf} = {P}
      p~max~ = P + S = {P} + {S} = {answer}
    wrong:
      2 * S: 'That multiplies the peak voltage by the peak current, but they do not occur together.'
      2 * P: 'That doubles the average power, which gives the peak for a purely resistive load.'
      S: 'That is the amplitude of the swing, without the average about which it swings.'

  - stem: >-
      A single-phase load takes {P} at {pf} lagging power factor with {V} at its
      terminals. The supply loop has a total resistance of {R} and an inductive
      reactance of {X}. What reactive power does the source deliver?
    cases:
      619: { P: 12 kW, pf: 0.85, V: 230 V, R: 0.08 Ω, X: 0.18 Ω }
      620: { P: 20 kW, pf: 0.90, V: 240 V, R: 0.05 Ω, X: 0.12 Ω }
      621: { P: 150 kW, pf: 0.82, V: 2400 V, R: 0.9 Ω, X: 2.1 Ω }
    work:
      I: P / (V * pf) | A | 5sf
      Q1: P * tan(acos(pf)) | kVAR | 5sf
      Q2: I^2 * X | kVAR
      answer: Q1 + Q2 | kVAR
    explain: |
      Reactive power is conserved, so the source supplies that of the load plus I²X for the line.
      I = P / (V cos θ) = {P} / ({V} × {pf}) = {I}
      Q~load~ = P tan θ = {P} × tan(cos^−1^ {pf}) = {Q1}
      Q~line~ = I²X = {I}² × {X} = {Q2}
      Q = {Q1} + {Q2} = {answer}
    wrong:
      Q1: 'That leaves out the reactive power absorbed by the line.'
      Q1 - Q2: 'That subtracts the share of the line, but an inductive line absorbs reactive power too.'
      P * sin(acos(pf)) + Q2: 'That takes the reactive power of the load as P sin θ instead of P tan θ.'

  - id: 625
    stem: >-
      The graph shows the instantaneous power flowing into a passive linear load
      on a sinusoidal supply. What do the parts below the axis represent?
    figure: power-wave
    answer: 'Stored energy returning to the source'
    explain: |
      Power is negative while v and i have opposite signs, which happens when they are out of phase.
      In those intervals the magnetic or electric field of the load gives back energy that it took earlier.
    wrong:
      'Energy lost as heat in the resistance': 'Heat is i²R, which is never negative.'
      'The negative half-cycles of the current': 'A negative current with a negative voltage gives positive power.'
      'Energy being stored in the reactance': 'Energy going into storage flows toward the load, so it counts as positive.'

  - id: 626
    stem: >-
      With the current taken as entering its positive terminal, a machine has
      S = VI* = (−40 + j30) kVA. What is the machine doing?
    answer: 'Supplying 40 kW and absorbing 30 kVAR'
    explain: |
      With current entering the positive terminal, positive P or Q is absorbed and negative P or Q is supplied.
      The two signs are independent. An induction generator works in this quadrant.
    wrong:
      'Absorbing 40 kW and supplying 30 kVAR': 'That would be so if the current were taken as leaving the positive terminal.'
      'Supplying 40 kW and supplying 30 kVAR': 'Reactive power need not flow with real power, and here Q is positive.'
      'Absorbing 40 kW and absorbing 30 kVAR': 'A machine that absorbs real power would have a positive P.'

  - id: 627
    stem: >-
      An ideal inductor is connected to a 60 Hz sinusoidal supply. How does its
      instantaneous power behave in the steady state?
    answer: 'It varies at 120 Hz and averages zero'
    explain: |
      With v and i 90° apart, their product is proportional to sin ωt cos ωt, or half of sin 2ωt.
      The field is charged and emptied once in each half-cycle of the current.
    wrong:
      'It varies at 60 Hz and averages zero': 'The field fills for both directions of current, so the power repeats twice per cycle.'
      'It varies at 120 Hz and averages VI': 'That describes a resistor; for an inductor, VI is the peak of the swing.'
      'It varies at 60 Hz and averages VI': 'Multiplying two 60 Hz waves doubles the frequency, and an inductor keeps no net energy.'
