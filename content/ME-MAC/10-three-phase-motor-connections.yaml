skill: Three-phase motor connections
problems:
  - stem: >-
      The nine-lead motor shown has six equal coils. It is connected in series wye
      and runs on a {V} three-phase line. What voltage is across the coil from T1
      to T4?
    figure: nine-lead-wye
    cases:
      1004: { V: 460 V }
      1005: { V: 440 V }
      1006: { V: 480 V }
    work:
      Vp: V / sqrt(3) | V
      answer: Vp / 2 | V | 0dp
    explain: |
      In wye, each phase gets the line voltage divided by √3. The two coils of a phase share that equally.
      V~phase~ = {V} ÷ √3 = {Vp}
      V~coil~ = {Vp} ÷ 2 = {answer}
    wrong:
      V / 2: 'That halves the line voltage, which is right for series delta.'
      V / 4: 'That shares the line voltage among four coils, but the voltages of two phases do not add directly.'
      V / 6: 'That shares the line voltage among all six coils, as if they were in one string.'

  - id: 1007
    stem: >-
      A six-terminal motor is marked 230 V Δ / 400 V Y. It will start directly on a
      400 V line, with the supply on U1, V1 and W1. Which of the link positions
      shown is correct, and which connection is it?
    figure: terminal-links
    answer: 'Position 2, which is wye'
    explain: |
      Each winding is built for 230 V. In wye on 400 V, it gets 400 V ÷ √3, or about 230 V.
      Wye needs the three ends W2, U2 and V2 joined together as the star point.
    wrong:
      'Position 1, which is delta': 'That is delta, but it puts 400 V on windings built for 230 V.'
      'Position 1, which is wye': 'Wye is needed, but three side-by-side links join the windings end to start, in delta.'
      'Position 2, which is delta': 'Joining three winding ends at one point makes a wye.'

  - id: 1008
    stem: >-
      The 230/460 V motor shown will run on 460 V. The three lines go to T1, T2 and
      T3. How must the other six leads be joined?
    figure: nine-lead-wye
    answer: 'T4 to T7, T5 to T8, T6 to T9'
    explain: |
      For the higher voltage, the two coils of each phase go in series and share the voltage.
      Join the end of each outer coil to the inner coil of the same phase, and insulate each joint separately.
    wrong:
      'T4 to T8, T5 to T9, T6 to T7': 'That puts coils of different phases in series.'
      'T4 to T9, T5 to T7, T6 to T8': 'Each outer coil must continue into the inner coil that is in line with it.'
      'T4 to T5 to T6, T7 to T8 to T9': 'That puts 460 V on the outer coils alone and short-circuits the inner ones.'

  - id: 1009
    stem: >-
      You are connecting the 230/460 V motor shown for 230 V. L1 goes to T1 and T7,
      L2 to T2 and T8, and L3 to T3 and T9. What must be done with T4, T5 and T6?
    figure: nine-lead-wye
    answer: 'Join them together and insulate the joint'
    explain: |
      For the lower voltage, the motor needs two wyes in parallel.
      The inner coils already have a star point. Joining T4, T5 and T6 makes the star point of the outer coils.
    wrong:
      'Insulate each one and leave them apart': 'The outer coils would carry no current, and the inner ones would overheat under load.'
      'Join them to the grounding screw': 'They are live winding leads and must be insulated from the frame.'
      'Join T4 to L1, T5 to L2 and T6 to L3': 'Both ends of each outer coil would be on one line, which short-circuits the coil.'

  - id: 1010
    stem: >-
      The nine-lead delta motor shown is rated 230/460 V. For 230 V, the two coils
      on each side of the triangle go in parallel. Which leads are joined to line
      L1?
    figure: nine-lead-delta
    answer: 'T1, T6 and T7'
    explain: |
      Each coil must reach across its whole side of the triangle, from corner to corner.
      The coil from T2 ends at T7, and the coil from T3 ends at T6. Both of these leads go to the T1 corner.
      In the same way, L2 takes T2, T4 and T8, and L3 takes T3, T5 and T9.
    wrong:
      'T1, T4 and T9': 'Those are the ends of the two coils that meet at T1, so both coils would be shorted.'
      'T1, T4 and T7': 'That shorts the coil from T1 to T4; T4 belongs on L2.'
      'T1, T6 and T9': 'That shorts the coil from T1 to T9; T9 belongs on L3.'

  - id: 1011
    stem: >-
      A healthy nine-lead, dual-voltage motor is on the bench with all its leads
      apart. Which result of a continuity test shows that it is wye-connected
      inside?
    answer: 'One group of three leads and three pairs'
    explain: |
      In a nine-lead wye motor, T7, T8 and T9 meet at the star point inside.
      The other three coils are separate, so they give the pairs T1 and T4, T2 and T5, T3 and T6.
    wrong:
      'Three groups of three leads each': 'That is a delta motor, with two coils meeting at each corner.'
      'One group that includes all nine of the leads': 'The outer coils do not touch the inner wye until you join their leads.'
      'One group of six leads and one group of three': 'The three outer coils are separate from each other.'

  - id: 1012
    stem: >-
      A motor marked 230 V Δ / 400 V Y is left connected in wye on a 230 V
      three-phase line. How does it behave?
    answer: 'It runs unloaded but slows badly at full load'
    explain: |
      In wye on 230 V, each winding gets about 133 V instead of 230 V.
      Torque follows the square of the voltage, so just one third is left. At full load the motor slows or stalls, and overheats.
    wrong:
      'It overheats within seconds, even with no load': 'That follows from the opposite error, delta on 400 V.'
      'It runs at 58% of its speed, even with no load': 'Frequency and poles set the speed; unloaded, it still comes close to synchronous speed.'
      'It carries its full load on one third of the current': 'The same power from the same line cannot come with less current.'

  - id: 1013
    stem: >-
      A six-lead motor is connected in wye, but the two leads of one phase winding
      are swapped by mistake. What happens when it is switched on?
    answer: 'It growls, with high and unequal currents'
    explain: |
      The reversed winding works against the other two, so the field no longer rotates evenly.
      The motor is weak and noisy, and it heats quickly.
    wrong:
      'It runs backward, with its normal currents': 'That comes from swapping two supply lines, not the two ends of one winding.'
      'It runs forward, with its normal currents': 'The direction of each winding compared with the others still matters on AC.'
      'It growls, with no current in one line': 'That shows an open line or winding; a reversed winding still carries current.'

  - id: 1014
    stem: >-
      The delta motor shown used to read 4 Ω between any two terminals. On the
      bench it now reads 6 Ω from T1 to T2, 6 Ω from T2 to T3, and 12 Ω from T1 to
      T3. What is the fault?
    figure: delta-windings
    answer: 'Winding Z is open'
    explain: |
      Each winding is 6 Ω. With one open, the other two lose their parallel path and read 6 Ω each.
      Across the open winding, the meter sees the two good windings in series: 12 Ω.
    wrong:
      'Winding Z is shorted': 'A short would lower the reading from T1 to T3, not raise it.'
      'Winding Y is open': 'The 12 Ω reading would then be from T2 to T3.'
      'Winding Y is shorted': 'A short would bring readings below 4 Ω, but all three have risen.'

  - id: 1015
    stem: >-
      A 60 Hz two-speed motor has a single winding with six leads, in the Dahlander
      (consequent-pole) connection. Which pair of speeds could be on its nameplate?
    answer: '1750 and 870 rpm'
    explain: |
      Reconnecting a Dahlander winding doubles its number of poles, so the two speeds are in a ratio of about 2 to 1.
      Here the winding changes from four poles to eight.
    wrong:
      '1750 and 1160 rpm': 'That is four poles and six, which is usually done with two separate windings.'
      '1160 and 870 rpm': 'That is six poles and eight, which is not a doubling.'
      '3500 and 1160 rpm': 'That is two poles and six, a ratio of 3 to 1.'
