skill: Motor starting
problems:
  - stem: >-
      A {Po}, {V} shunt motor is {eff} efficient at full load. Its armature
      circuit has {Ra} and its field takes {If}. What starter resistance limits
      the armature current at standstill to {k} times its full-load value?
    cases:
      901: { Po: 10 hp, V: 230 V, eff: 85%, Ra: 0.35 Ω, If: 1.4 A, k: 1.5 }
      902: { Po: 40 hp, V: 440 V, eff: 89%, Ra: 0.28 Ω, If: 1.8 A, k: 1.75 }
      903: { Po: 5 hp, V: 120 V, eff: 82%, Ra: 0.24 Ω, If: 1.6 A, k: 1.6 }
    work:
      Pw: Po | W
      Ia: Pw / (eff * V) - If | A | 6sf
      Is: k * Ia | A | 6sf
      answer: V / Is - Ra | Ω
    explain: |
      At standstill there is no back emf, so the starter and the armature resistance alone limit the current.
      P~out~ = {Po} × 746 W/hp = {Pw}
      I~a~ = P~out~ / (ηV) − I~f~ = {Pw} / ({eff} × {V}) − {If} = {Ia}
      I~start~ = {k} × {Ia} = {Is}
      R = V / I~start~ − R~a~ = {V} / {Is} − {Ra} = {answer}
    wrong:
      V / Is: 'That is the whole circuit resistance, including the armature.'
      V / (k * (Pw / V - If)) - Ra: 'That treats the horsepower rating as the input, but it is the shaft output.'
      V / Ia - Ra: 'That holds the starting current to the full-load value.'

  - stem: >-
      The starter of a {V} shunt motor lets the armature current begin at {Imax}.
      When the current has fallen to {Imin}, the first section is shorted out
      and the current jumps back to {Imax}. What is the resistance of that
      section?
    cases:
      904: { V: 230 V, Imax: 75 A, Imin: 48 A }
      905: { V: 440 V, Imax: 130 A, Imin: 90 A }
      906: { V: 125 V, Imax: 60 A, Imin: 43 A }
    work:
      R1: V / Imax | Ω | 6sf
      E: V - Imin * R1 | V | 6sf
      R2: (V - E) / Imax | Ω | 6sf
      answer: R1 - R2 | Ω
    explain: |
      The speed, and so the back emf, cannot change during the instant of switching.
      Circuit at standstill: R~1~ = V / I~max~ = {V} / {Imax} = {R1}
      At switching: E = V − I~min~R~1~ = {V} − {Imin} × {R1} = {E}
      Just after: R~2~ = (V − E) / I~max~ = ({V} − {E}) / {Imax} = {R2}
      Section = R~1~ − R~2~ = {R1} − {R2} = {answer}
    wrong:
      R2: 'That is the resistance left in the circuit, not the part removed.'
      V / Imin - V / Imax: 'That finds both resistances from V / I, ignoring the back emf.'
      R1: 'That is the resistance of the whole circuit at standstill.'

  - stem: >-
      A starter for a {V} shunt motor with an armature circuit of {Ra} must keep
      the armature current between {Imin} and {Imax} until the last section is
      cut out. What is the least number of resistor sections?
    cases:
      907: { V: 230 V, Ra: 0.25 Ω, Imin: 50 A, Imax: 75 A }
      908: { V: 440 V, Ra: 0.3 Ω, Imin: 70 A, Imax: 120 A }
      909: { V: 250 V, Ra: 0.12 Ω, Imin: 100 A, Imax: 160 A }
    work:
      R1: V / Imax | Ω | 5sf
      g: Imax / Imin | 5sf
      n: ln(R1 / Ra) / ln(g) | 3sf
      answer: ceil(n)
    explain: |
      Each step can divide the circuit resistance by at most I~max~ / I~min~, until R~a~ alone remains.
      R~1~ = V / I~max~ = {V} / {Imax} = {R1}
      r = I~max~ / I~min~ = {Imax} / {Imin} = {g}
      n = ln(R~1~ / R~a~) / ln r = ln({R1} / {Ra}) / ln {g} = {n}
      Rounding up gives {answer} sections.
    wrong:
      floor(n): 'That rounds {n} down, so the current would overshoot the upper limit.'
      answer + 1: 'That counts the contact studs, which number one more than the sections.'
      ceil((R1 - Ra) / (R1 - R1 / g)): 'That makes every section as large as the first, but each must be smaller than the one before.'

  - stem: >-
      A {V} shunt motor with an armature circuit of {Ra} runs at {Nr} with an
      armature current of {Ir}. It is started at the same flux through a {Rs}
      resistor. What speed has it reached, still on that resistor, when the
      armature current has fallen to {I}?
    cases:
      910: { V: 230 V, Ra: 0.4 Ω, Nr: 1150 rpm, Ir: 38 A, Rs: 2.6 Ω, I: 46 A }
      911: { V: 440 V, Ra: 0.35 Ω, Nr: 1750 rpm, Ir: 72 A, Rs: 2.8 Ω, I: 88 A }
      912: { V: 120 V, Ra: 0.25 Ω, Nr: 850 rpm, Ir: 36 A, Rs: 1.5 Ω, I: 42 A }
    work:
      Er: V - Ir * Ra | V
      E: V - I * (Ra + Rs) | V
      answer: Nr * E / Er | rpm
    explain: |
      At constant flux, speed is proportional to back emf.
      Running: E~1~ = V − I~1~R~a~ = {V} − {Ir} × {Ra} = {Er}
      Starting: E~2~ = V − I~2~(R~a~ + R) = {V} − {I} × ({Ra} + {Rs}) = {E}
      N~2~ = N~1~E~2~ / E~1~ = {Nr} × {E} / {Er} = {answer}
    wrong:
      Nr * (V - I * Rs) / Er: 'That leaves the armature resistance out of the starting circuit.'
      Nr * E / V: 'That takes the supply voltage as the back emf at {Nr}.'
      Nr * (V - I * Ra) / Er: 'That is the speed at this current with the resistor cut out.'

  - id: 916
    stem: >-
      The arm of the three-point starter shown keeps dropping back to OFF when
      the field rheostat is set for high speed. How does a four-point starter
      avoid this?
    figure: three-point-starter
    answer: 'Its holding coil has its own branch across the line'
    explain: |
      In a three-point starter the holding coil carries the field current, so a weak field lets the spring win.
      A four-point starter feeds the coil from the line through a resistor. It still releases on loss of supply, but not on loss of field.
    wrong:
      'Its holding coil is in series with the armature': 'Such a coil would let go whenever the load was light.'
      'Its holding coil is replaced by a mechanical latch': 'A latch would not release on loss of supply, so the motor would restart with no resistance.'
      'Its holding coil is in parallel with the starting resistor': 'That resistor has almost no voltage across it in the running position.'

  - id: 917
    stem: >-
      A shunt motor has a variable starting resistor in its armature circuit and
      a rheostat in its field circuit. How should their resistances be set before
      the line switch is closed?
    answer: 'Starter at maximum, field rheostat at minimum'
    explain: |
      With no back emf at standstill, the armature needs all the starting resistance to limit its current.
      Full field current gives the most torque per ampere and builds the back emf soonest.
    wrong:
      'Starter at maximum, field rheostat at maximum': 'A weak field gives poor starting torque and a long, hot start.'
      'Starter at minimum, field rheostat at minimum': 'The armature resistance alone would admit many times the rated current.'
      'Starter at minimum, field rheostat at maximum': 'That gives the largest inrush with the least torque per ampere.'

  - id: 918
    stem: >-
      By mistake, the shunt field of a motor is wired directly across the
      armature terminals, on the motor side of the starting resistor. What
      happens when the motor is started under load?
    answer: 'The torque is low because the field voltage is low'
    explain: |
      At standstill nearly all the supply voltage is dropped in the starting resistor.
      A field across the armature gets just the small I~a~R~a~ drop, so there is little flux and the motor may not turn.
    wrong:
      'The torque is low because the armature current is low': 'The resistor sets the armature current, which is about the usual starting value.'
      'The torque is high because the field current is high': 'The field has a small fraction of its normal voltage, and so of its current.'
      'The torque is high because the resistor is bypassed': 'The resistor is still in series with the armature.'

  - id: 919
    stem: >-
      In an automatic DC starter, the coils of the contactors that short out the
      resistor sections are connected across the armature. The motor is started
      with its shaft jammed. What do these contactors do?
    answer: 'They stay open, so the resistors remain in circuit'
    explain: |
      This is a counter-emf starter: each contactor picks up when the rising back emf reaches its setting.
      A stalled armature generates no emf. The resistors are rated for brief use, so overload protection must end the start.
    wrong:
      'They close together, so the armature gets full voltage': 'The stalled armature has just its small resistance drop across it, too little to pick them up.'
      'They close one by one, after their usual delays': 'That is a definite-time starter, which takes no account of speed.'
      'They close one by one, sooner than usual': 'They respond to armature voltage, which stays low, not to the high current.'
