skill: Insulation testing
problems:
  - stem: >-
      During one insulation test, a winding reads {Ra} at 30 seconds, {Rb} at 1 minute and
      {Rc} at 10 minutes. What is its polarization index?
    cases:
      601: { Ra: 160 MΩ, Rb: 240 MΩ, Rc: 780 MΩ }
      602: { Ra: 250 MΩ, Rb: 350 MΩ, Rc: 840 MΩ }
      603: { Ra: 90 MΩ, Rb: 120 MΩ, Rc: 330 MΩ }
    work:
      answer: Rc / Rb | 2dp
    explain: |
      The reading of clean, dry insulation keeps rising for minutes. The polarization index (PI) measures this rise, and 2 or more is usually good.
      PI = 10-minute reading ÷ 1-minute reading = {Rc} ÷ {Rb} = {answer}
    wrong:
      Rb / Ra: 'That is the dielectric absorption ratio, from the 1-minute and 30-second readings.'
      Rc / Ra: 'That divides by the 30-second reading instead of the 1-minute reading.'
      Rb / Rc: 'That turns the ratio upside down.'

  - stem: >-
      The insulation of a winding reads {R} at {T1}. Assume that insulation resistance
      changes by a factor of 2 for each {s}. If the insulation stays sound, what should
      it read at {T2}?
    const: { s: 10 °C }
    cases:
      604: { R: 480 MΩ, T1: 30 °C, T2: 60 °C }
      605: { R: 720 MΩ, T1: 25 °C, T2: 65 °C }
      606: { R: 1200 MΩ, T1: 28 °C, T2: 58 °C }
    work:
      n: (T2 - T1) / s
      k: 2^n
      answer: R / k | MΩ
    explain: |
      Insulation resistance falls as the temperature rises, so compare readings at the same temperature.
      Number of halvings = ({T2} − {T1}) ÷ {s} = {n}
      Factor = 2^{n}^ = {k}
      R = {R} ÷ {k} = {answer}
    wrong:
      R * k: 'That makes the resistance rise with heat, as in copper; in insulation it falls.'
      R / (2 * n): 'That divides by 2 × {n} instead of halving {n} times.'
      R / 2: 'That halves the reading once, but it halves for each {s}.'

  - stem: >-
      A {L1} length of shielded cable has an insulation resistance of {R} from conductor
      to shield. You cut off a {L2} piece. If the insulation is uniform, what should this
      piece read?
    cases:
      607: { L1: 300 m, R: 400 MΩ, L2: 60 m }
      608: { L1: 200 m, R: 600 MΩ, L2: 50 m }
      609: { L1: 450 m, R: 300 MΩ, L2: 75 m }
    work:
      k: L1 / L2
      answer: R * k | MΩ
    explain: |
      Every meter of cable is one more leakage path in parallel. A shorter cable therefore has more insulation resistance.
      Length ratio = {L1} ÷ {L2} = {k}
      R = {R} × {k} = {answer}
    wrong:
      R / k: 'That follows the rule for a conductor, where a shorter piece has less resistance.'
      R: 'The material is the same, but the shorter piece has less area to leak through.'
      R * L1 / (L1 - L2): 'That is the reading of the cable that is left over.'

  - id: 610
    stem: >-
      A 460 V feeder keeps tripping on ground fault. It is locked out and tested dead. On
      its ohms range, a multimeter shows "OL" from each wire to ground. Why may a
      megohmmeter still find the fault?
    answer: 'It tests at a much higher voltage'
    explain: |
      A multimeter tests with a few volts, which a crack or a carbon track can hold back.
      A megohmmeter applies hundreds of volts DC, so weak insulation leaks as it does in service.
    wrong:
      'It tests with the full load current': 'Its output is limited to a few milliamperes.'
      'It tests at a much higher frequency': 'It tests with DC.'
      'It responds to much smaller resistances': 'It is built for very large resistances, in millions of ohms.'

  - id: 611
    stem: >-
      The heater shown is disconnected and tested dead. You must test the insulation
      between its element and its metal case. Where do leads L and E of the megohmmeter go?
    figure: megohmmeter-heater
    answer: 'L to 1 and E to 3'
    explain: |
      The insulation under test must lie between the two leads.
      The line lead L goes to the conductor, and the earth lead E goes to clean, bare metal of the case.
    wrong:
      'L to 1 and E to 2': 'That measures through the element, which reads near zero even in a good heater.'
      'L to 1 and E to 4': 'Paint is an insulator, so a grounded element could still give a high reading.'
      'L to 3 and E to 4': 'That tests the paint on the case and leaves out the element.'

  - id: 613
    stem: >-
      You have just finished a 1000 V insulation test on a long, locked-out feeder cable.
      What must be done before anyone touches its conductors?
    answer: 'Discharge them to ground and test for voltage'
    explain: |
      A long cable is a capacitor, and the DC test charges it to the test voltage.
      Good insulation holds that charge for a long time. Let it drain through the tester or a discharge stick, then keep the cable grounded.
    wrong:
      'Pull off the test leads and wait a few seconds': 'With the leads off, the charge has no path and can stay for many minutes.'
      'Repeat the test with the two leads reversed': 'That just charges the cable the other way.'
      'Check them with a noncontact voltage tester': 'That tester responds to AC and will miss a stored DC charge.'

  - id: 614
    stem: >-
      You check a hand-cranked megohmmeter before use. You crank it first with its leads
      apart and then with them clipped together. It shows infinity both times. What does
      this mean?
    answer: 'One of the leads is broken'
    explain: |
      A good tester reads infinity with its leads apart and zero with them together.
      With an open lead it reads infinity on everything, so even a grounded circuit would pass.
    wrong:
      'The tester is in order': 'With the leads together, a good tester reads zero.'
      'The leads are leaky': 'Leakage would pull the reading below infinity with the leads apart.'
      'The cranking is too fast': 'At any normal or higher speed, joined leads read zero.'

  - id: 615
    stem: >-
      Four similar feeders get an insulation test each year, under the same conditions.
      Each choice gives the last three readings of one feeder, oldest first. Which feeder
      most needs attention?
    answer: '900, 400 and 120 MΩ'
    explain: |
      The trend of the readings tells more than any one value.
      A large fall year after year points to moisture, dirt or damage that is getting worse, even while the value still passes.
    wrong:
      '100, 95 and 100 MΩ': 'These are the lowest values, but they are ample and steady.'
      '600, 570 and 560 MΩ': 'A fall of a few percent is normal aging or test scatter.'
      '150, 300 and 320 MΩ': 'A rising reading usually means that the insulation has dried out.'

  - id: 616
    stem: >-
      You are to test the insulation of new 230 V house wiring, made with 600 V building
      wire. No equipment is connected yet. Which test voltage is normally used?
    answer: '500 V DC'
    explain: |
      The test should stress the insulation above its working voltage without harming it.
      DC is used because the charging current of the wiring then dies away, and just the leakage is left.
    wrong:
      '50 V DC': 'That is far below the working voltage and would miss weak spots.'
      '2500 V DC': 'That setting is meant for medium-voltage equipment.'
      '230 V AC': 'AC keeps a charging current flowing, which hides the leakage, and this gives no margin.'

  - id: 617
    stem: >-
      You start an insulation test on a long cable. The pointer first dips toward zero.
      It then climbs steadily for a minute, to a very high value. What does this show?
    answer: 'Healthy insulation that is charging up'
    explain: |
      At first the tester must charge the capacitance of the cable, and this current looks like a low resistance.
      The charging and absorption currents then die away. With little leakage, the reading keeps rising.
    wrong:
      'Wet insulation that is leaking badly': 'A large, steady leakage keeps the reading low and flat.'
      'Cracked insulation that is arcing over': 'Arcing makes the pointer kick down again and again.'
      'A conductor that is heating up': 'A few milliamperes cannot warm the conductor, and its resistance is not what is read.'

  - id: 618
    stem: >-
      A lighting circuit that was working normally is locked out and tested dead. Its
      neutral is lifted at the panel, and its wall switches are on. A megohmmeter reads
      200 MΩ from each wire to ground, but zero from line to neutral. What is the likely
      cause?
    answer: 'A filament lamp is still in its lampholder'
    explain: |
      A cold filament joins line to neutral through tens or hundreds of ohms, which is zero on a megohm scale.
      Remove all lamps and loads before you test between the wires. Also disconnect dimmers, LED drivers and surge protectors, which the test voltage can damage.
    wrong:
      'The line wire is touching a grounded box': 'Then the reading from line to ground would be near zero too.'
      'The neutral wire is broken at a loose splice': 'A break would raise the reading, and the lights would not have worked.'
      'The two wires are shorted in a conduit': 'A short would have tripped the breaker while the circuit was in use.'

  - id: 619
    stem: >-
      A new switchboard has passed its insulation resistance test. The contract also calls
      for a high-potential (hipot) test. What does this second test prove?
    answer: 'The insulation can withstand a brief overvoltage'
    explain: |
      A hipot test holds a voltage well above the rating on the insulation for a set time. It passes if nothing breaks down.
      It can puncture weak or damp insulation, so the insulation resistance test comes first.
    wrong:
      'The busbars can withstand a short circuit': 'That depends on their bracing; a hipot test passes very little current.'
      'The joints can carry full load without heating': 'Joints are checked with a low-resistance test or a heat scan.'
      'The breakers can trip within their rated time': 'Trip times are checked by injecting current, not by applying high voltage.'
