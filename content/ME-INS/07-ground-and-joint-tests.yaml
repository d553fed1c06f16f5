skill: Ground, joint and cable tests
problems:
  - stem: >-
      For a soil test, four stakes stand equally spaced in a straight line. The two outer
      stakes are {L} apart. The tester reads {R}. The resistivity is ρ = 2πaR, where a is
      the stake spacing. What is ρ?
    cases:
      701: { L: 12 m, R: 6.5 Ω }
      702: { L: 18 m, R: 2.4 Ω }
      703: { L: 15 m, R: 8.2 Ω }
    work:
      a: L / 3 | m
      answer: 2 * pi * a * R | Ω·m | 0dp
    explain: |
      In this four-stake (Wenner) test, a is the distance between neighboring stakes. Four stakes make three equal gaps.
      a = {L} ÷ 3 = {a}
      ρ = 2πaR = 2 × π × {a} × {R} = {answer}
    wrong:
      2 * pi * L * R: 'That uses the whole length of the line as the spacing.'
      2 * pi * L / 4 * R: 'That divides the length by the four stakes instead of the three gaps.'
      2 * pi * L / 2 * R: 'That takes a as the distance from the middle of the line to an outer stake.'

  - stem: >-
      A test set passes {It} DC through an isolated busbar joint, and the drop across the
      joint is {v}. If its resistance stays the same, how much heat will the joint make
      at a load of {I}?
    cases:
      704: { It: 100 A, v: 12 mV, I: 600 A }
      705: { It: 200 A, v: 17 mV, I: 800 A }
      706: { It: 50 A, v: 9 mV, I: 400 A }
    work:
      R: v / It | mΩ
      answer: I^2 * R | W
    explain: |
      The millivolt drop gives the resistance of the joint. Its heat grows with the square of the current.
      R = V ÷ I~test~ = {v} ÷ {It} = {R}
      P = I^2^ × R = {I}^2^ × {R} ÷ 1000 = {answer}
    wrong:
      v * I: 'That keeps the drop at {v}, but the drop rises with the current too.'
      v * It: 'That is the heat at the test current.'
      bare(I * R / 1000): 'That is I × R, the drop in volts; the current must be squared to get watts.'

  - id: 707
    stem: >-
      The fall-of-potential test shown is made on one ground rod E in uniform soil.
      Current stake C is 30 m from the rod. About how far from the rod should potential
      stake P be?
    figure: fall-of-potential
    answer: '18.6 m'
    explain: |
      P must stand outside the zones of soil around E and C where the voltage changes quickly.
      In uniform soil the reading equals the true resistance at about 62% of the way from the rod to C: 0.62 × 30 m = 18.6 m.
    wrong:
      '11.4 m': 'That measures the 62% from stake C instead of from the rod.'
      '3.0 m': 'That is inside the zone of the rod, so the reading would be too low.'
      '28.5 m': 'That is inside the zone of stake C, so the reading would be too high.'

  - id: 708
    stem: >-
      In a fall-of-potential test on a ground grid, you move the potential stake a few
      meters each way from its planned spot. The readings are 2 Ω, 4 Ω and 7 Ω. What
      should you do?
    answer: 'Move the current stake farther out and repeat'
    explain: |
      A valid test has a flat part, where moving the potential stake hardly changes the reading.
      Readings that climb steeply mean that the zones of the grid and the current stake overlap.
    wrong:
      'Move the current stake closer in and repeat': 'That makes the two zones overlap even more.'
      'Record the average of the three readings': 'An average is useful when the readings agree closely, and these do not.'
      'Record the lowest of the three readings': 'The reading falls toward zero near the grid, so the lowest one proves nothing.'

  - id: 709
    stem: >-
      A rod is tested with a three-terminal earth tester while it is still bonded to the
      utility neutral and a buried water pipe. How does the reading compare with the
      resistance of the rod alone?
    answer: 'Lower, as the other grounds are in parallel'
    explain: |
      The test current enters the earth through every electrode that is joined to the rod.
      The tester reads the whole system, which can hide a poor rod. Test a new rod before you connect it.
    wrong:
      'Higher, as the other grounds are in series': 'Each electrode is its own path into the earth, so they are in parallel.'
      'The same, as the test lead is on the rod itself': 'The bonding wires carry the test current on to the other electrodes.'
      'Higher, as the bonding wires add their resistance': 'The bonding wires are extra paths; they are not in the path through the rod.'

  - id: 710
    stem: >-
      A clamp-on ground resistance tester needs no test stakes. On which of these can it
      measure the resistance to earth of the rod?
    answer: 'A pole rod tied to a multigrounded neutral'
    explain: |
      The clamp induces a small current, which must go down the rod and return through the earth by another path.
      The many other grounds on the neutral make a return of very low resistance, so the reading is nearly that of the one rod.
    wrong:
      'A new rod not yet connected to anything': 'There is no loop for the test current, so the tester shows an open circuit.'
      'The single rod of an isolated generator': 'With no second ground, the test current has no way back.'
      'The single rod of a stand-alone lightning mast': 'The mast ends in the air, so there is no loop through the earth.'

  - id: 711
    stem: >-
      An earth tester sends AC or reversing DC through the soil. Why would the steady DC
      of an ordinary ohmmeter give a false reading?
    answer: 'Chemical voltages build up at the rods'
    explain: |
      Moist soil is an electrolyte, so metal rods in it act like a weak cell, and steady DC polarizes them further.
      These voltages upset a DC reading. With a reversing current their effect cancels.
    wrong:
      'Moist soil does not conduct direct current': 'Soil conducts DC well enough to corrode buried pipes.'
      'Skin effect keeps the current near the surface': 'Skin effect belongs to AC, not to steady DC.'
      'The steel rods become magnetized': 'Magnetism in a rod does not change its resistance to earth.'

  - id: 712
    stem: >-
      A ground rod must stay below a set resistance all year. You can test it once a year.
      Which time gives the worst-case reading?
    answer: 'Late in the dry season'
    explain: |
      Soil conducts through the water and dissolved salts that it holds.
      The resistance of a rod is highest when the soil has dried the deepest, so a rod that passes then will pass all year.
    wrong:
      'Early in the dry season': 'The deeper soil still holds water from the rains.'
      'Late in the rainy season': 'The soil is soaked then, which gives about the best reading of the year.'
      'Just after a strong typhoon': 'Heavy rain lowers the reading and can hide a poor rod.'

  - id: 713
    stem: >-
      A micro-ohmmeter for testing breaker contacts has four leads instead of two. What
      is gained by the extra pair?
    answer: 'Lead resistance is left out of the reading'
    explain: |
      One pair carries the test current. The other pair senses the voltage right at the contacts and carries almost no current.
      The drop in the current leads and clips, often far more than that in the contacts, is then not measured.
    wrong:
      'Two poles can be tested at the same time': 'All four leads go to the one pole under test.'
      'The test current is shared by more wires': 'The extra pair senses voltage and carries almost no current.'
      'Surface leakage is drained away to ground': 'That is a concern in insulation tests, not at a few micro-ohms.'

  - id: 714
    stem: >-
      One conductor of a long buried cable has broken cleanly, and its insulation still
      tests good. Which instrument tells you the distance to the break from one end?
    answer: 'A time-domain reflectometer'
    explain: |
      A reflectometer (TDR) sends a pulse along the cable and times the echo from the break.
      The speed of the pulse in that cable is known, so the time gives the distance. No closed loop is needed.
    wrong:
      'A Murray loop resistance bridge': 'A loop test needs an unbroken conductor with a fault to ground or to another wire.'
      'A four-lead micro-ohmmeter': 'It shows an open circuit wherever the break is.'
      'An insulation resistance tester': 'It can show that the insulation is good, but it gives no distance.'
