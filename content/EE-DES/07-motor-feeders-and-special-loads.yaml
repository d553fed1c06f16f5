skill: Motor feeders and special loads
problems:
  - stem: >-
      A 230 V three-phase feeder supplies continuous-duty motors of {P1}, {P2}
      and {P3}, whose Code table currents are {I1}, {I2} and {I3}. It also
      supplies {S} of balanced continuous lighting. What is the least ampacity
      of the feeder?
    const: { V: 230 V }
    cases:
      701: { P1: 30 hp, P2: 15 hp, P3: 5 hp, S: 18000 VA }
      702: { P1: 50 hp, P2: 20 hp, P3: 10 hp, S: 27000 VA }
      703: { P1: 20 hp, P2: 10 hp, P3: 3 hp, S: 33000 VA }
    work:
      I1: motorCurrent(P1, "3ph230") | A
      I2: motorCurrent(P2, "3ph230") | A
      I3: motorCurrent(P3, "3ph230") | A
      Im: 1.25 * I1 + I2 + I3 | A
      IL: S / (sqrt(3) * V) | A | 5sf
      answer: Im + 1.25 * IL | A
    explain: |
      The motors are unlikely to be overloaded together, so only the largest takes 125%. Continuous lighting takes its own 125%.
      Motors = 1.25 × {I1} + {I2} + {I3} = {Im}
      Lighting = S / (√3 V) = {S} / (√3 × {V}) = {IL}
      Ampacity = {Im} + 1.25 × {IL} = {answer}
    wrong:
      Im + IL: 'That takes the continuous lighting at only 100%.'
      I1 + I2 + I3 + 1.25 * IL: 'That leaves out the extra 25% of the largest motor.'
      1.25 * (I1 + I2 + I3 + IL): 'That takes every motor at 125%, not just the largest.'
    source: 'PEC 2017, Article 4.30'

  - stem: |-
      Motors M~1~, M~2~ and M~3~ have table currents of {I1}, {I2} and {I3}. Breaker B~1~ is {B}, the largest normally allowed for M~1~. All the breakers are inverse-time, and the feeder has the minimum ampacity. What is the largest rating for feeder breaker F?
      Standard ratings: 150, 175, 200, 225, 250, 300, 350, 400, 450, 500 and 600 A.
    figure: motor-feeder
    cases:
      704: { I1: 80 A, I2: 42 A, I3: 28 A }
      705: { I1: 68 A, I2: 42 A, I3: 22 A }
      706: { I1: 130 A, I2: 54 A, I3: 42 A }
    work:
      B: breaker(2.5 * I1) | A
      top: B + I2 + I3 | A
      answer: breakerBelow(top) | A
    explain: |
      The feeder breaker need only let the largest motor start while the others run.
      Limit = largest branch device + other motor currents = {B} + {I2} + {I3} = {top}
      This is a maximum, so take the standard rating below it, {answer}.
    wrong:
      breaker(top): 'That rounds up, which is allowed for a motor branch circuit but not for its feeder.'
      breaker(2.5 * (I1 + I2 + I3)): 'That takes 250% of all three currents and rounds up, as for one large motor.'
      breaker(1.25 * I1 + I2 + I3): 'That matches the breaker to the conductor ampacity, which is well below the limit.'
    source: 'Based on NEC Article 430'

  - stem: >-
      A hermetic compressor is marked with a rated-load current of {Ir} and a
      branch-circuit selection current of {Is}, but no maximum fuse size. It
      will not start on protection sized by the usual percentage. What ceiling
      does the Code put on the rating of its branch-circuit fuses?
    cases:
      707: { Ir: 33 A, Is: 37 A }
      708: { Ir: 49 A, Is: 57 A }
      709: { Ir: 19 A, Is: 23 A }
    work:
      I: max(Ir, Is) | A
      answer: 2.25 * I | A | 5sf
    explain: |
      A refrigerant-cooled motor can run steadily above its rated load, so a marked selection current, here {I}, is used instead.
      Its fuses are normally limited to 175%, and to 225% where needed for starting.
      Ceiling = 2.25 × {I} = {answer}
    wrong:
      2.25 * Ir: 'That uses the rated-load current, although the selection current is greater.'
      1.75 * Is: 'That is the usual 175%, which may be exceeded when the compressor will not start.'
      1.75 * Ir: 'That is the usual 175%, and of the smaller of the two currents.'
    source: 'PEC 2017, Article 4.40; selection current based on NEC Article 440'

  - stem: >-
      A {Q}, {V} three-phase capacitor bank is fed from a switchboard by its own
      circuit. What is the least ampacity that the Code allows for the
      conductors?
    cases:
      710: { Q: 75 kVAR, V: 400 V }
      711: { Q: 50 kVAR, V: 230 V }
      712: { Q: 150 kVAR, V: 460 V }
    work:
      Qv: Q | VAR
      I: Qv / (sqrt(3) * V) | A | 5sf
      answer: 1.35 * I | A
    explain: |
      Overvoltage, harmonics and manufacturing tolerance all raise a capacitor's current, so its conductors are sized at 135%.
      I = Q / (√3 V) = {Qv} / (√3 × {V}) = {I}
      Ampacity = 1.35 × {I} = {answer}
    wrong:
      1.25 * I: 'That uses the 125% of an ordinary continuous load.'
      I: 'That is the rated current, with no margin.'
      1.35 * Qv / (3 * V): 'That uses the current in one leg of the delta instead of the line current.'
    source: 'PEC 2017, Article 4.60'

  - stem: >-
      A spot welder on a {f} supply draws {I} during each weld and almost
      nothing between welds. It makes {n} welds a minute, each lasting {c}
      cycles. What steady current would heat its supply conductors equally?
    const: { f: 60 Hz, T: 60 s }
    cases:
      713: { I: 245 A, n: 24, c: 18 }
      714: { I: 184 A, n: 20, c: 15 }
      715: { I: 326 A, n: 45, c: 12 }
    work:
      t: n * c / f | s
      D: t / T | 5sf
      answer: I * sqrt(D) | A | 0dp
    explain: |
      Heating follows I²t, so a pulsed load acts like its rms value: the current times the square root of the duty cycle.
      Time on in each minute = {n} × {c} / {f} = {t}
      Duty cycle D = {t} / {T} = {D}
      I~rms~ = I√D = {I} × √{D} ≈ {answer}
    wrong:
      I * D: 'That is the average current, but heating depends on the rms value.'
      I * sqrt(1 - D): 'That uses the fraction of time for which the welder is idle.'
      bare(I * sqrt(c / f)): 'That takes the length of one weld, in seconds, as the duty cycle.'

  - stem: >-
      A solar array has {np} parallel strings, each of {ns} modules in series.
      A module has a short-circuit current of {Isc} and a maximum-power current
      of {Imp}. With no derating, what least ampacity does the Code require for
      the conductors that carry the combined output?
    cases:
      716: { np: 4, ns: 12, Isc: 11.4 A, Imp: 10.7 A }
      717: { np: 3, ns: 14, Isc: 13.9 A, Imp: 13.0 A }
      718: { np: 6, ns: 10, Isc: 9.3 A, Imp: 8.7 A }
    work:
      I: np * Isc | A
      answer: 1.25 * 1.25 * I | A | 0dp
    explain: |
      Parallel strings add their currents; modules in series do not.
      I~sc~ = {np} × {Isc} = {I}
      One factor of 1.25 covers sunlight stronger than the test level, and a second covers continuous duty.
      Ampacity = 1.25 × 1.25 × {I} ≈ {answer}
    wrong:
      1.25 * I: 'That applies only one of the two factors of 1.25.'
      1.25 * 1.25 * np * Imp: 'That starts from the maximum-power current instead of the short-circuit current.'
      1.25 * np * Imp: 'That treats the maximum-power current as an ordinary continuous load.'
    source: 'PEC 2017, Article 6.90'

  - id: 719
    stem: >-
      How does the overcurrent protection of a fire pump's supply conductors
      differ from that of an ordinary pump circuit?
    answer: 'It clears short circuits but does not trip on overload'
    explain: |
      Stopping the pump during a fire is a greater hazard than damaging its motor or wiring.
      Overload protection is therefore left out, while a short circuit, which stops the pump anyway, is still cleared.
    wrong:
      'It trips on overload but does not clear short circuits': 'An uncleared short circuit stops the pump and can start a second fire.'
      'It trips sooner on overload, to preserve the motor': 'The water supply matters more than the motor.'
      'It trips on a few milliamperes of leakage to ground': 'Leakage in a wet pump room would then shut off the water during a fire.'
    source: 'Based on NEC Article 240'

  - id: 720
    stem: >-
      A designer is finding how many silicon solar modules may be connected in
      series without exceeding an inverter's maximum input voltage. Which module
      voltage governs?
    answer: 'Open-circuit voltage on the coldest morning'
    explain: |
      A module's voltage is highest with no load, as before the inverter starts, and it rises as the cells get colder.
      The string must stay within the limit when both happen together.
    wrong:
      'Open-circuit voltage at the hottest midday': 'Heat lowers the voltage of a silicon cell.'
      'Maximum-power voltage on the coldest morning': 'The string rises above this whenever the inverter stops drawing current.'
      'Maximum-power voltage at the hottest midday': 'That is the lowest working voltage, which sets the least number of modules.'
