skill: Motor characteristics
problems:
  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} runs at {N0} at no load,
      with an armature current of {I0}. At full load the armature takes {I1},
      and armature reaction weakens the flux by {x}. What is the full-load
      speed?
    cases:
      801: { V: 230 V, Ra: 0.4 Ω, N0: 1200 rpm, I0: 3 A, I1: 45 A, x: 3% }
      802: { V: 440 V, Ra: 0.7 Ω, N0: 1500 rpm, I0: 4 A, I1: 50 A, x: 4% }
      803: { V: 120 V, Ra: 0.45 Ω, N0: 1800 rpm, I0: 2 A, I1: 24 A, x: 5% }
      804: { V: 250 V, Ra: 0.2 Ω, N0: 900 rpm, I0: 5 A, I1: 82 A, x: 2.5% }
    work:
      E0: V - I0 * Ra | V
      E1: V - I1 * Ra | V
      answer: N0 * E1 / E0 / (1 - x) | rpm
    explain: |
      Speed is proportional to back emf and inversely proportional to flux.
      E~0~ = V − I~0~R~a~ = {V} − {I0} × {Ra} = {E0}
      E~1~ = V − I~1~R~a~ = {V} − {I1} × {Ra} = {E1}
      N~1~ = N~0~(E~1~ / E~0~) / (Φ~1~ / Φ~0~) = {N0} × ({E1} / {E0}) / (1 − {x}) = {answer}
    wrong:
      N0 * E1 / E0: 'That holds the flux constant.'
      N0 * E1 / E0 * (1 - x): 'That multiplies by the flux ratio, but weaker flux raises the speed.'
      N0 / (1 - x): 'That allows for the weaker flux but not for the larger armature drop.'

  - stem: >-
      A {V} series motor whose armature and field total {R} runs at {N1} when
      taking {I1}. With flux proportional to current, how fast does it run when
      the load is lightened until it takes {I2}?
    cases:
      805: { V: 230 V, R: 0.45 Ω, N1: 800 rpm, I1: 50 A, I2: 28 A }
      806: { V: 550 V, R: 0.5 Ω, N1: 650 rpm, I1: 95 A, I2: 54 A }
      807: { V: 120 V, R: 0.4 Ω, N1: 1100 rpm, I1: 32 A, I2: 19 A }
    work:
      E1: V - I1 * R | V
      E2: V - I2 * R | V
      answer: N1 * E2 / E1 * I1 / I2 | rpm
    explain: |
      Speed varies as E / Φ, and in an unsaturated series motor the flux falls with the current.
      E~1~ = V − I~1~R = {V} − {I1} × {R} = {E1}
      E~2~ = V − I~2~R = {V} − {I2} × {R} = {E2}
      N~2~ = N~1~(E~2~ / E~1~)(I~1~ / I~2~) = {N1} × ({E2} / {E1}) × ({I1} / {I2}) = {answer}
    wrong:
      N1 * E2 / E1: 'That holds the flux constant, as in a shunt motor.'
      N1 * I1 / I2: 'That allows for the weaker flux but not for the higher back emf.'
      N1 * E2 / E1 * I2 / I1: 'That inverts the flux ratio, but weaker flux raises the speed.'

  - stem: >-
      An unsaturated series motor develops {T1} when it takes {I1}. What current
      does it take when it develops {T2}?
    cases:
      808: { T1: 180 N·m, I1: 62 A, T2: 110 N·m }
      809: { T1: 420 N·m, I1: 85 A, T2: 250 N·m }
      810: { T1: 65 N·m, I1: 34 A, T2: 45 N·m }
    work:
      r: T2 / T1 | 5sf
      answer: I1 * sqrt(r) | A
    explain: |
      Torque varies as flux times current. Here the flux also follows the current, so torque varies as I^2^.
      T~2~ / T~1~ = {T2} / {T1} = {r}
      I~2~ = I~1~√(T~2~ / T~1~) = {I1} × √{r} = {answer}
    wrong:
      I1 * r: 'That makes current proportional to torque, as in a shunt motor.'
      I1 * r^2: 'That squares the torque ratio instead of taking its square root.'
      I1 / sqrt(r): 'That inverts the torque ratio, but less torque needs less current.'

  - stem: >-
      A {V} shunt motor has an armature circuit of {Ra} and a field current of
      {If}. Its line current is {I0} at no load and {I1} at full load. With
      constant flux, what is its speed regulation?
    cases:
      811: { V: 230 V, Ra: 0.35 Ω, If: 1.5 A, I0: 4.5 A, I1: 41.5 A }
      812: { V: 500 V, Ra: 0.4 Ω, If: 2 A, I0: 6 A, I1: 68 A }
      813: { V: 120 V, Ra: 0.5 Ω, If: 1.2 A, I0: 3.2 A, I1: 23 A }
    work:
      E0: V - (I0 - If) * Ra | V | 5sf
      E1: V - (I1 - If) * Ra | V | 5sf
      answer: (E0 - E1) / E1 | %
    explain: |
      Speed regulation is (N~NL~ − N~FL~) / N~FL~. At constant flux the back emfs can stand in for the speeds.
      E~NL~ = V − I~a~R~a~ = {V} − ({I0} − {If}) × {Ra} = {E0}
      E~FL~ = V − I~a~R~a~ = {V} − ({I1} − {If}) × {Ra} = {E1}
      SR = (E~NL~ − E~FL~) / E~FL~ = ({E0} − {E1}) / {E1} = {answer}
    wrong:
      (E0 - E1) / E0: 'That divides by the no-load speed instead of the full-load speed.'
      (V - E1) / E1: 'That takes the no-load back emf as the full supply voltage.'
      E1 / E0: 'That is the full-load speed as a percentage of the no-load speed.'

  - stem: >-
      An unsaturated long-shunt cumulative compound motor has a constant shunt
      mmf of {Ff} and {Ns} series turns per pole. It develops {T1} with an
      armature current of {I1}. Neglecting armature reaction, what torque does
      it develop with {I2}?
    cases:
      814: { Ff: 1800 At, Ns: 10, T1: 62 N·m, I1: 30 A, I2: 70 A }
      815: { Ff: 2400 At, Ns: 8, T1: 145 N·m, I1: 45 A, I2: 110 A }
      816: { Ff: 1200 At, Ns: 15, T1: 26 N·m, I1: 16 A, I2: 36 A }
    work:
      F1: Ff + Ns * I1 | At
      F2: Ff + Ns * I2 | At
      answer: T1 * F2 / F1 * I2 / I1 | N·m
    explain: |
      Torque varies as flux times armature current, and the flux follows the sum of the two mmfs.
      F~1~ = F~f~ + N~s~I~1~ = {Ff} + {Ns} × {I1} = {F1}
      F~2~ = F~f~ + N~s~I~2~ = {Ff} + {Ns} × {I2} = {F2}
      T~2~ = T~1~(F~2~ / F~1~)(I~2~ / I~1~) = {T1} × ({F2} / {F1}) × ({I2} / {I1}) = {answer}
    wrong:
      T1 * I2 / I1: 'That holds the flux constant, as in a shunt motor.'
      T1 * (I2 / I1)^2: 'That makes all the flux follow the current, as in a series motor.'
      T1 * (Ff - Ns * I2) / (Ff - Ns * I1) * I2 / I1: 'That subtracts the series mmf, as in a differential compound.'

  - id: 817
    stem: >-
      Why is a large DC series motor geared or coupled directly to its load
      instead of driving it through a belt?
    answer: 'It would overspeed if the belt came off'
    explain: |
      With no load the current is small, and in a series motor so is the flux.
      The armature must then spin dangerously fast to generate a back emf near the supply voltage.
    wrong:
      'It would draw excess current if the belt came off': 'The current falls when the load is lost.'
      'It would reverse if the belt came off': 'Neither the flux nor the armature current changes direction.'
      'It would stall against the belt tension at starting': 'A series motor has a very high starting torque.'

  - id: 818
    stem: >-
      The field circuit of an unloaded DC shunt motor opens while it is running,
      leaving just the residual flux. What happens before any protection acts?
    answer: 'The speed rises and the armature current rises'
    explain: |
      The back emf collapses with the flux, so a very large armature current flows.
      Acting on the residual flux, that current accelerates the unloaded armature. A field-loss relay guards against this.
    wrong:
      'The speed rises and the armature current falls': 'With little back emf, almost the whole supply drives current through the armature resistance.'
      'The speed falls and the armature current rises': 'A heavily loaded motor may stall, but an unloaded one still has torque to spare.'
      'The speed falls and the armature current falls': 'That follows an open armature circuit, not an open field.'

  - id: 819
    stem: >-
      The speed–torque curves shown belong to four kinds of DC motor with the
      same rated speed and torque. Which kind has curve B?
    figure: speed-torque
    answer: 'Cumulative compound'
    explain: |
      The more the flux grows with load, the more the speed falls.
      An aiding series field makes curve B droop more than a shunt motor's, while the shunt field keeps its no-load speed finite.
    wrong:
      'Differential compound': 'Its flux falls with load, so its speed can rise, as in D.'
      'Plain series wound': 'Its speed climbs steeply as the torque nears zero, as in A.'
      'Plain shunt wound': 'Its flux is constant, so its speed falls just slightly, as in C.'

  - id: 820
    stem: >-
      A punch press has a flywheel that supplies most of the energy of each
      stroke, and the motor idles between jobs. Why does a cumulative compound
      motor suit it better than a shunt motor?
    answer: 'Its speed droops more, letting the flywheel give up energy'
    explain: |
      A flywheel releases energy by slowing down.
      A shunt motor would try to hold its speed and take the peak from the line. The compound motor yields, yet keeps a safe no-load speed.
    wrong:
      'Its speed is steadier, keeping the flywheel fully charged': 'The shunt motor has the steadier speed, and a flywheel at steady speed delivers nothing.'
      'Its flux weakens under load, speeding up the flywheel': 'A cumulative series field strengthens the flux under load.'
      'Its flux vanishes when idling, saving the core loss': 'The shunt field keeps the flux up at no load, which prevents racing.'

  - id: 821
    stem: >-
      A lightly loaded shunt motor on a constant supply runs about 5% faster
      after two hours than it did when cold. What is the main cause?
    answer: 'The field resistance has risen'
    explain: |
      Copper gains resistance as it warms, so the shunt field takes less current from the same voltage.
      With less flux, the armature must turn faster to generate the same back emf.
    wrong:
      'The armature resistance has risen': 'A larger armature drop lowers the speed, and at light load hardly matters.'
      'The field resistance has fallen': 'Copper gains resistance when warm, and more field current would slow the motor.'
      'The armature resistance has fallen': 'Copper gains resistance when warm, and the drop at light load is far below 5%.'
