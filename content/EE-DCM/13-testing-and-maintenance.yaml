skill: Testing and maintenance
problems:
  - stem: >-
      In a Swinburne test, a {V} shunt machine takes {I0} as an unloaded motor,
      including {If} for the field. Its armature circuit has {Ra}. What total
      loss does the test predict when it delivers {IL} as a generator at the
      same voltage and speed?
    cases:
      1301: { V: 230 V, I0: 5.5 A, If: 2 A, Ra: 0.25 Ω, IL: 55 A }
      1302: { V: 440 V, I0: 6.8 A, If: 2.6 A, Ra: 0.28 Ω, IL: 85 A }
      1303: { V: 125 V, I0: 6.2 A, If: 2.4 A, Ra: 0.16 Ω, IL: 48 A }
    work:
      Pc: V * I0 - (I0 - If)^2 * Ra | W | 6sf
      Ia: IL + If | A
      answer: Pc + Ia^2 * Ra | W
    explain: |
      The no-load input, less its small armature copper loss, gives the constant losses, field included.
      P~const~ = VI~0~ − (I~0~ − I~f~)^2^R~a~ = {V} × {I0} − ({I0} − {If})^2^ × {Ra} = {Pc}
      Generating: I~a~ = I~L~ + I~f~ = {IL} + {If} = {Ia}
      Loss = P~const~ + I~a~^2^R~a~ = {Pc} + {Ia}^2^ × {Ra} = {answer}
    wrong:
      Pc + (IL - If)^2 * Ra: 'That subtracts the field current from the line current, as for a motor.'
      Pc + Ia^2 * Ra + V * If: 'That adds the field loss again, although the no-load input includes it.'
      Pc + Ia^2 * Ra - V * If: 'That counts the rotational and armature losses but not the field loss.'

  - stem: >-
      In a brake test on a DC motor, a thin band passes around a pulley {D} in
      diameter. The spring balances on its two ends read {F1} and {F2} at {N}.
      What is the output of the motor?
    cases:
      1304: { D: 0.3 m, F1: 260 N, F2: 55 N, N: 1150 rpm }
      1305: { D: 0.25 m, F1: 135 N, F2: 35 N, N: 1750 rpm }
      1306: { D: 0.4 m, F1: 390 N, F2: 80 N, N: 850 rpm }
    work:
      T: (F1 - F2) * D / 2 | N·m
      w: 2 * pi * N | rad/s | 6sf
      Pw: T * w | W | 6sf
      answer: Pw | hp
    explain: |
      The friction force is the difference of the two pulls, and it acts at the radius of the pulley.
      T = (F~1~ − F~2~)D / 2 = ({F1} − {F2}) × {D} / 2 = {T}
      ω = 2πN / 60 = 2π × {N} / 60 = {w}
      P = Tω = {T} × {w} = {Pw}
      In horsepower: {Pw} / (746 W/hp) = {answer}
    wrong:
      (F1 + F2) * D / 2 * w: 'That adds the two pulls, but they turn the pulley in opposite directions.'
      (F1 - F2) * D * w: 'That uses the diameter as the lever arm.'
      F1 * D / 2 * w: 'That ignores the pull on the slack end.'

  - stem: >-
      Two identical shunt machines are coupled and run back to back on a {V}
      supply in a Hopkinson test. The generator delivers {Ig} to the motor, and
      the supply adds {Is}. Assuming equal efficiencies, what is the efficiency
      of each machine?
    cases:
      1307: { V: 230 V, Ig: 42 A, Is: 15 A }
      1308: { V: 440 V, Ig: 68 A, Is: 19 A }
      1309: { V: 120 V, Ig: 33 A, Is: 14 A }
    work:
      Im: Ig + Is | A
      r: Ig / Im | 6sf
      answer: sqrt(r) | %
    explain: |
      The motor input passes through both machines to become the generator output, so their ratio is η^2^.
      Motor current: I~m~ = I~g~ + I~supply~ = {Ig} + {Is} = {Im}
      η^2^ = VI~g~ / (VI~m~) = {Ig} / {Im} = {r}
      η = √{r} = {answer}
    wrong:
      r: 'That is the efficiency of the two machines together.'
      1 - Is / Ig: 'That charges all the losses to one machine and takes the generator output as its input.'
      sqrt(1 - Is / Ig): 'That takes {Ig} as the motor current, but the motor also gets the supply current.'

  - stem: >-
      In a retardation test, a separately excited machine coasts through a small
      speed range in {t1} with its armature open. With a resistor on the
      armature, an added electrical load averaging {Pe}, it takes {t2}. The
      excitation is the same. What is the rotational loss in that range?
    cases:
      1310: { t1: 26 s, t2: 9 s, Pe: 1500 W }
      1311: { t1: 19 s, t2: 7.5 s, Pe: 2400 W }
      1312: { t1: 13 s, t2: 4 s, Pe: 1100 W }
    work:
      answer: Pe * t2 / (t1 - t2) | W
    explain: |
      Both runs use up the same kinetic energy, so P~rot~t~1~ = (P~rot~ + P~added~)t~2~.
      P~rot~ = P~added~t~2~ / (t~1~ − t~2~) = {Pe} × {t2} / ({t1} − {t2}) = {answer}
    wrong:
      Pe * t2 / t1: 'That forgets that the rotational loss also acts in the second run.'
      Pe * t1 / (t1 - t2): 'That is the whole retarding power in the second run, including the added load.'
      Pe * (t1 - t2) / t2: 'That turns the fraction upside down, multiplying by (t~1~ − t~2~) / t~2~.'

  - id: 1313
    stem: >-
      A Swinburne no-load test, with resistances corrected to working
      temperature, usually predicts a full-load efficiency a little higher than
      a load test shows. Which loss does it miss?
    answer: 'The stray load loss'
    explain: |
      Under load, armature reaction distorts the flux and raises the iron loss, and eddy currents grow in the conductors.
      These extra losses are absent at no load, so the test cannot measure them.
    wrong:
      'The brush friction loss': 'The brushes rub at no load too, so the no-load input includes it.'
      'The shunt field loss': 'The field is fully excited during the test.'
      'The armature copper loss': 'It is calculated for full load from the measured resistance.'

  - id: 1314
    stem: >-
      After a commutator has been turned on a lathe, the mica between its
      segments is cut to just below the copper surface. What trouble does this
      prevent?
    answer: 'Sparking as the mica lifts the brushes'
    explain: |
      Mica wears more slowly than copper under carbon brushes.
      Left flush, it soon stands above the segments and breaks the brush contact, which burns the commutator.
    wrong:
      'Shorts from carbon dust between bars': 'The grooves tend to collect dust, and must be kept clean.'
      'Eddy currents in the copper segments': 'The depth of the mica has no effect on currents within a segment.'
      'Loosening of the bars at high speed': 'The clamping rings hold the bars, whatever the depth of the mica.'

  - id: 1315
    stem: >-
      In a bar-to-bar test, a small direct current is fed through a simplex lap
      armature without equalizers. Along one path, the meter reads zero between
      every pair of adjacent bars but one, where it reads very high. What is the
      fault?
    answer: 'An open coil at the pair that reads high'
    explain: |
      A break stops the current in its whole path, so the sound coils there have no drop.
      The full test voltage appears across the break, between the two bars to which that coil is joined.
    wrong:
      'A shorted coil at the pair that reads high': 'A shorted coil reads low, while its neighbors read normally.'
      'Open coils at the pairs that read zero': 'Those coils are sound, and read zero because no current reaches them.'
      'A reversed coil at the pair that reads high': 'A reversed coil still conducts, so the other pairs in its path would not read zero.'

  - id: 1316
    stem: >-
      An interpole motor is stopped, isolated, locked out and tested for voltage.
      Its shunt field is separated from the armature, and a millivoltmeter is
      connected between brushes of opposite polarity. At each trial position of
      the brushes, a small field current from a test battery is switched on and
      off. What marks the neutral position?
    answer: 'The meter kicks least'
    explain: |
      The changing field flux induces a voltage in the armature coils by transformer action.
      With the brushes on neutral, the armature axis is at right angles to the field, and the coil voltages in each path cancel.
    wrong:
      'The meter kicks hardest': 'The kick grows as the brushes move off neutral.'
      'The field current is lowest': 'The field resistance sets that current, wherever the brushes are.'
      'The field current is highest': 'The brushes are not in the field circuit, so they do not change its current.'
