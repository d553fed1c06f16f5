skill: Generator characteristics
problems:
  - stem: >-
      A {Po}, {V} separately excited generator has an armature circuit of {Ra}.
      At full load, armature reaction lowers its emf by {Var}. What is its
      voltage regulation at constant speed and field current?
    cases:
      401: { Po: 50 kW, V: 240 V, Ra: 0.06 Ω, Var: 5 V }
      402: { Po: 15 kW, V: 120 V, Ra: 0.056 Ω, Var: 3 V }
      403: { Po: 110 kW, V: 440 V, Ra: 0.07 Ω, Var: 8 V }
    work:
      Pw: Po | W
      Ia: Pw / V | A | 5sf
      Vnl: V + Ia * Ra + Var | V
      answer: (Vnl - V) / V | %
    explain: |
      Regulation is the rise in voltage when full load is removed, as a fraction of the full-load voltage.
      I~a~ = P / V = {Pw} / {V} = {Ia}
      V~NL~ = V + I~a~R~a~ + reaction drop = {V} + {Ia} × {Ra} + {Var} = {Vnl}
      VR = (V~NL~ − V) / V = ({Vnl} − {V}) / {V} = {answer}
    wrong:
      (Vnl - V) / Vnl: 'That divides by the no-load voltage instead of the full-load voltage.'
      Ia * Ra / V: 'That leaves out armature reaction, which also vanishes with the load.'
      Var / V: 'That counts armature reaction but not the resistance drop.'

  - stem: >-
      The magnetization curve shown was taken at {N}. Point A, on its straight
      part, is {E} at {If}. The machine is connected as a shunt generator with a
      field circuit of {Rf}. What is the critical speed, below which it cannot
      build up?
    figure: magnetization
    cases:
      404: { N: 1200 rpm, E: 96 V, If: 0.6 A, Rf: 115 Ω }
      405: { N: 1800 rpm, E: 54 V, If: 0.4 A, Rf: 85 Ω }
      406: { N: 900 rpm, E: 126 V, If: 1.5 A, Rf: 58 Ω }
    work:
      Rc: E / If | Ω
      answer: N * Rf / Rc | rpm
    explain: |
      The slope of the curve is proportional to speed. Buildup fails once that slope falls to the field resistance.
      Critical resistance at {N}: R~c~ = E / I~f~ = {E} / {If} = {Rc}
      N~c~ = NR~f~ / R~c~ = {N} × {Rf} / {Rc} = {answer}
    wrong:
      N * Rc / Rf: 'That inverts the ratio, although the machine already builds up at {N}.'
      N * (1 - Rf / Rc): 'That is how far the speed may fall, not the speed itself.'
      N: 'That would be the critical speed if the field circuit had {Rc}.'

  - stem: >-
      At rated speed, a shunt generator's magnetization curve passes through {E1}
      at {I1} and {E2} at {I2}, and is straight between these points. The field
      circuit has {Rf}. Neglecting armature resistance, to what voltage does it
      build up at no load?
    cases:
      407: { E1: 204 V, I1: 1.4 A, E2: 255 V, I2: 2.6 A, Rf: 106 Ω }
      408: { E1: 104 V, I1: 2 A, E2: 131 V, I2: 3.5 A, Rf: 40 Ω }
      409: { E1: 410 V, I1: 2.4 A, E2: 495 V, I2: 4 A, Rf: 131 Ω }
    work:
      m: (E2 - E1) / (I2 - I1) | V/A | 5sf
      E0: E1 - m * I1 | V
      If: E0 / (Rf - m) | A | 6sf
      answer: If * Rf | V
    explain: |
      Buildup stops where the field resistance line, V = I~f~R~f~, crosses the curve, here E = E~0~ + mI~f~.
      m = ({E2} − {E1}) / ({I2} − {I1}) = {m}
      E~0~ = {E1} − {m} × {I1} = {E0}
      I~f~ = E~0~ / (R~f~ − m) = {E0} / ({Rf} − {m}) = {If}
      V = I~f~R~f~ = {If} × {Rf} = {answer}
    wrong:
      (E1 + E2) / 2: 'That averages the two points without using the field resistance.'
      I2 * Rf: 'That voltage would drive {I2} through the field, but {I2} generates just {E2}.'
      Rf * E1 / (Rf - m): 'That takes {E1} as the intercept of the straight piece at zero field current.'

  - stem: >-
      A long-shunt generator has {Nf} shunt turns and {Ns} series turns per pole.
      With the shunt field alone, rated voltage needs {I0} at no load and {I1} at
      the full-load armature current of {Ia}. The series field has {Rs}. What
      diverter resistance across it gives flat compounding?
    cases:
      410: { Nf: 1200, Ns: 8, I0: 2.4 A, I1: 2.9 A, Ia: 105 A, Rs: 0.03 Ω }
      411: { Nf: 1000, Ns: 5, I0: 4.2 A, I1: 4.9 A, Ia: 220 A, Rs: 0.012 Ω }
      412: { Nf: 1500, Ns: 15, I0: 1.4 A, I1: 1.8 A, Ia: 62 A, Rs: 0.05 Ω }
    work:
      F: Nf * (I1 - I0) | At
      Is: F / Ns | A
      answer: Rs * Is / (Ia - Is) | Ω
    explain: |
      The series field must supply the extra mmf needed at full load. The diverter takes the rest of the current.
      Extra mmf: F = N~f~ΔI~f~ = {Nf} × ({I1} − {I0}) = {F}
      I~s~ = F / N~s~ = {F} / {Ns} = {Is}
      R~d~ = I~s~R~s~ / (I~a~ − I~s~) = {Is} × {Rs} / ({Ia} − {Is}) = {answer}
    wrong:
      Rs * (Ia - Is) / Is: 'That swaps the currents of the diverter and the series field.'
      Rs * Is / Ia: 'That passes the whole armature current through the diverter.'
      Rs * Ia / (Ia - Is): 'That finds the series field drop from the whole armature current.'

  - stem: >-
      A cumulative compound generator has {Nf} shunt turns per pole carrying {If}
      and {Ns} series turns carrying {Is}. Armature reaction demagnetizes each
      pole by {Far}. At what equivalent shunt field current should its emf be
      read from the magnetization curve?
    cases:
      413: { Nf: 1200, If: 3.5 A, Ns: 6, Is: 150 A, Far: 360 At }
      414: { Nf: 800, If: 5.2 A, Ns: 4, Is: 320 A, Far: 440 At }
      415: { Nf: 1500, If: 1.6 A, Ns: 12, Is: 55 A, Far: 240 At }
    work:
      F: Nf * If + Ns * Is - Far | At
      answer: F / Nf | A
    explain: |
      The net mmf sets the flux. Find the shunt current that would give the same mmf by itself.
      F = N~f~I~f~ + N~s~I~s~ − F~AR~ = {Nf} × {If} + {Ns} × {Is} − {Far} = {F}
      I~eq~ = F / N~f~ = {F} / {Nf} = {answer}
    wrong:
      If + Ns * Is / Nf: 'That leaves out armature reaction.'
      If + (Ns * Is + Far) / Nf: 'That adds the armature reaction, which opposes the field.'
      If - (Ns * Is + Far) / Nf: 'That subtracts the series mmf, as in a differential compound.'

  - id: 416
    stem: >-
      A shunt generator, driven at rated speed in its proper direction, shows 8 V
      with its field circuit open. When the field circuit is closed, the reading
      falls to 3 V. What is wrong?
    answer: 'The field leads are reversed at the armature'
    explain: |
      The 8 V comes from residual flux. For buildup, the current that it drives through the field must add to that flux.
      A falling reading shows that the field mmf opposes the residual flux. Either wrong rotation or reversed field leads can do this, and here the rotation is right.
    wrong:
      'The poles have lost their residual flux': 'Without residual flux there would be no 8 V to begin with.'
      'The field resistance is above critical': 'The voltage would then rise slightly, not fall.'
      'The field winding has an open coil': 'Closing an open winding onto the armature would change nothing.'

  - id: 417
    stem: >-
      A fault reverses the residual magnetism of a shunt generator. It is
      restarted off the bus, with the same connections and rotation as before.
      What does its voltage do?
    answer: 'It builds up fully, with reversed polarity'
    explain: |
      Reversed residual flux gives a reversed emf, which drives a reversed field current.
      That current aids the reversed flux, so buildup goes on as usual. Flashing the field from a DC source restores the old polarity.
    wrong:
      'It builds up fully, with the original polarity': 'The residual flux decides the polarity, and it has reversed.'
      'It stays low, with reversed polarity': 'The field current reverses along with the flux, so it still aids it.'
      'It stays low, with the original polarity': 'That is the sign of reversed field leads, not of reversed residual flux.'

  - id: 418
    stem: >-
      One DC generator is tested at constant speed with four field connections,
      each set to the same no-load voltage. The results are shown. Which
      connection gives curve C?
    figure: external-curves
    answer: 'Self-excited shunt'
    explain: |
      Armature resistance and armature reaction make even a separately excited generator droop, as in B.
      In a shunt generator that droop also lowers the field current, so the voltage falls further, as in C.
    wrong:
      'Separate excitation': 'Its field current stays constant, so it droops less, as in B.'
      'Cumulative compound': 'Its series field adds flux with load and holds the voltage up, as in A.'
      'Differential compound': 'Its series field removes flux with load, which gives the steep fall of D.'

  - id: 419
    stem: >-
      The load resistance on a self-excited shunt generator is lowered gradually
      until the terminals are short-circuited. How does the load current behave?
    answer: 'It peaks, then falls to a small value'
    explain: |
      The field is fed from the terminals. Past the breakdown point, the emf collapses faster than the load resistance falls.
      At short circuit the field has no voltage, and residual flux alone drives the current.
    wrong:
      'It keeps rising, to many times rated': 'That needs a field that stays excited, as in a separately excited generator.'
      'It rises, then holds at its highest value': 'The field current keeps falling with the terminal voltage, so the current cannot hold.'
      'It peaks, then reverses its direction': 'The residual emf keeps its polarity, and a resistor cannot drive current back.'

  - id: 420
    stem: >-
      A DC generator for manual arc welding must hold its current within bounds
      each time the electrode touches the work. Which compounding does this?
    answer: 'Differential compounding'
    explain: |
      A welder needs a high open-circuit voltage to strike the arc and a steep droop to limit the current.
      A series field that opposes the main field cuts the flux as the current rises, which gives that droop.
    wrong:
      'Flat compounding': 'A constant voltage would drive a huge current through the short circuit.'
      'Overcompounding': 'A voltage that rises with load would feed the short circuit still harder.'
      'Slight undercompounding': 'The series field still aids the main field, so the droop is far too small.'
