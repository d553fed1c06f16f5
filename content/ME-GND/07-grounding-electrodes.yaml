skill: Grounding electrodes
problems:
  - id: 701
    stem: >-
      You are driving a ground rod for a new service. Under the PEC, what is the
      least length of rod that must be in contact with the soil?
    answer: '2.4 m'
    explain: |
      A long rod reaches soil that stays moist, which keeps its resistance low all year.
      Only the buried part counts, so a rod of the least length must be driven all the way in.
    wrong:
      '1.5 m': 'That is too short. The upper soil dries out in summer.'
      '2.0 m': 'That is 0.4 m short of the required contact.'
      '1.2 m': 'That is only half of the required contact.'
    source: 'PEC, Article 2.50'

  - id: 702
    stem: >-
      A zinc-coated steel rod has no special listing. Under the PEC, what is the
      least diameter at which it may serve as a ground rod?
    answer: '16 mm'
    explain: |
      A rod must be stiff enough to drive, and thick enough to last for years in the soil.
      The minimum is for strength and corrosion. Diameter has little effect on resistance.
    wrong:
      '10 mm': 'A steel rod this thin bends when driven and soon rusts through.'
      '12 mm': 'That is a common rebar size, but it is too thin for a steel ground rod.'
      '20 mm': 'That is the least trade size for a pipe electrode, not for a solid rod.'
    source: 'PEC, Article 2.50'

  - id: 703
    stem: >-
      One driven rod is the only electrode of a small store. Under the PEC, above
      what resistance to earth is it not enough, and what must you then do?
    answer: 'Above 25 Ω; add another electrode'
    explain: |
      A rod with high resistance drains surges poorly, so it may not stand alone.
      Nearly all of that resistance is in the soil. A second electrode, bonded to the first, opens another path through it.
    wrong:
      'Above 25 Ω; run a larger wire to it': 'The wire has a tiny fraction of an ohm, so a larger one changes almost nothing.'
      'Above 5 Ω; add another electrode': 'Some job specifications ask for 5 Ω, but that is not the limit for a lone rod.'
      'Above 5 Ω; run a larger wire to it': 'The limit is 25 Ω, and a larger wire does not lower the resistance of the soil.'
    source: 'PEC, Article 2.50'

  - id: 704
    stem: >-
      You find four buried steel items beside a building. Which one must NOT be
      used as a grounding electrode?
    answer: 'A gas supply pipe'
    explain: |
      An electrode may have to carry lightning or fault current into the soil.
      On a fuel line, that current could arc or eat through the wall and start a fire.
    wrong:
      'A well casing': 'A metal well casing goes deep into moist soil and is permitted.'
      'A water supply pipe': 'A buried metal water pipe is permitted, with another electrode to back it up.'
      'A foundation pile': 'Structural metal set deep in the earth is a permitted electrode.'
    source: 'Based on NEC Article 250'

  - id: 705
    stem: >-
      A long, buried metal water pipe tests at only 3 Ω to earth. Why must it
      still be backed up by another electrode?
    answer: 'It may later be replaced with plastic'
    explain: |
      Plumbers change pipes without thinking about the electrical system.
      A second electrode keeps the service grounded if the metal path is ever cut.
    wrong:
      'Its resistance is too high for a service': 'A reading of 3 Ω is far better than most rods give.'
      'It stops conducting when it is empty': 'The metal wall carries the current, with or without water.'
      'It cannot carry the normal load current': 'No electrode is meant to carry load current. The neutral does that.'
    source: 'Based on NEC Article 250'

  - id: 706
    stem: >-
      A new building has a buried metal water pipe, footing rebar and a ground
      ring. Each one qualifies as a grounding electrode. Which must be connected
      to the service?
    answer: 'All three, bonded together'
    explain: |
      Every qualifying electrode present at a building is joined into one grounding electrode system.
      Electrodes left apart can be at very different voltages during a surge or a fault.
    wrong:
      'The one with the least resistance': 'The others could then differ from it in voltage during a surge.'
      'Any two, bonded together': 'The rule covers every electrode that is present, not just two.'
      'The one nearest the meter': 'The wire may go to the nearest one, but the others must be bonded to it.'
    source: 'Based on NEC Article 250'

  - id: 707
    stem: >-
      Each footing below holds a long, continuous run of 16 mm rebar. Which one
      can serve as a concrete-encased electrode?
    answer: 'Bare bars, with concrete poured against the soil'
    explain: |
      Current must pass from the steel into the damp concrete, and from the concrete into the earth.
      An insulating layer at either step spoils the electrode.
    wrong:
      'Bare bars, with concrete wrapped in plastic': 'The plastic sheet insulates the concrete from the earth.'
      'Epoxy-coated bars, with concrete poured against the soil': 'The epoxy insulates the steel from the concrete.'
      'Epoxy-coated bars, with concrete wrapped in plastic': 'Both the epoxy and the plastic block the current.'
    source: 'Based on NEC Article 250'

  - id: 708
    stem: >-
      A ground rod of the minimum length hits a wide layer of rock when it is
      three-quarters of the way in. What should you try next?
    answer: 'Drive it again at a slant'
    explain: |
      The full length of the rod must touch the soil.
      Over rock it may be driven at an angle. If that also fails, it may be laid in a trench of the required depth.
    wrong:
      'Cut it off level with the soil': 'That leaves too little rod in contact with the soil.'
      'Bend the top over on the surface': 'The part lying on the surface does not count as buried.'
      'Pour salt water around it': 'Salt washes away and corrodes the rod, and the rod is still too shallow.'
    source: 'Based on NEC Article 250'

  - id: 709
    stem: >-
      A second ground rod is driven just 300 mm from the first and bonded to it.
      The resistance falls much less than expected. Why?
    answer: 'Both rods send current through the same soil'
    explain: |
      Most of the resistance of a rod lies in the soil close around it.
      Rods set well apart each use their own soil, and then act like resistors in parallel.
    wrong:
      'The bonding wire puts the two rods in series': 'Bonded rods are in parallel at any spacing.'
      'The short bonding wire adds too much resistance': 'A short copper wire adds only a tiny fraction of an ohm.'
      'The currents in the two rods cancel out': 'Both rods carry current in the same direction, so the currents add.'

  - id: 710
    stem: >-
      A ground rod in deep, uniform soil has too much resistance. Which change
      lowers it the most?
    answer: 'Doubling the driven length of the rod'
    explain: |
      The resistance is in the soil, so what counts is how much soil the current spreads into.
      Twice the length cuts the resistance by about 40%.
    wrong:
      'Doubling the diameter of the rod': 'Twice the diameter cuts the resistance by only about 10%.'
      'Doubling the size of the wire to it': 'The wire is a tiny part of the total resistance.'
      'Changing from steel to solid copper': 'Either metal conducts far better than the soil, so little changes.'

  - stem: >-
      Tested one at a time, two ground rods read {R1} and {R2}. They are then
      bonded together. Assume that their closeness makes the result {k} higher than
      for rods far apart. What is the resistance of the pair?
    cases:
      711: { R1: 34 Ω, R2: 52 Ω, k: 15% }
      712: { R1: 29 Ω, R2: 43 Ω, k: 12% }
      713: { R1: 41 Ω, R2: 68 Ω, k: 18% }
    work:
      Rp: R1 * R2 / (R1 + R2) | Ω
      f: 1 + k
      answer: Rp * f | Ω | 1dp
    explain: |
      Bonded rods are in parallel, but rods that share soil do not give the full benefit.
      R~parallel~ = R~1~ × R~2~ ÷ (R~1~ + R~2~) = {R1} × {R2} ÷ ({R1} + {R2}) = {Rp}
      R~pair~ = R~parallel~ × (1 + {k}) = {Rp} × {f} = {answer}
    wrong:
      Rp: 'That is the value for rods far apart. It leaves out the {k}.'
      Rp * (1 - k): 'That takes off {k}, but sharing soil raises the resistance.'
      (R1 + R2) / 2 * f: 'That averages the two readings and adds {k}. Rods in parallel read less than either one alone.'
