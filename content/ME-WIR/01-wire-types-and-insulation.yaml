skill: Wire types and insulation
problems:
  - id: 101
    stem: >-
      A conduit runs along an outside wall, open to the rain. Each wire in
      stock has just one type marking. Which type must not be pulled into this
      conduit?
    answer: 'THHN'
    explain: |
      Water collects in an outdoor conduit, so its inside counts as a wet location.
      Building wire for wet locations has a W in its type letters. THHN has none.
    wrong:
      'THWN': 'The W shows that this nylon-jacketed wire suits wet locations.'
      'THW': 'THW has no nylon jacket, but its insulation resists moisture.'
      'XHHW': 'This cross-linked insulation is made for both dry and wet locations.'
    source: 'Based on NEC Articles 300 and 310'

  - id: 102
    stem: >-
      Which list puts these wire types in order, from the lowest temperature
      rating to the highest?
    answer: 'TW, THW, THHN'
    explain: |
      In these type letters, each H marks a step up in heat resistance.
      No H is 60 °C, one H is 75 °C, and HH is 90 °C.
    wrong:
      'TW, THHN, THW': 'THHN is rated 90 °C, above the 75 °C of THW.'
      'THW, TW, THHN': 'TW is rated 60 °C, below the 75 °C of THW.'
      'THHN, THW, TW': 'THHN has the thinnest insulation, but the highest rating of the three.'
    source: 'PEC 2017, Article 3.10'

  - id: 103
    stem: >-
      One reel of wire is marked THWN and another THWN-2. What is different
      about the THWN-2 wire?
    answer: 'It is rated for 90 °C'
    explain: |
      Plain THWN belongs in the 75 °C column of the ampacity table.
      The ending -2 moves a wire to the 90 °C column, as with THW-2 and XHHW-2.
    wrong:
      'It is rated for 2 kV': 'The voltage rating is printed separately, in volts.'
      'It has two nylon jackets': 'Both wires have one jacket. The ending does not count layers.'
      'It is size No. 2 AWG': 'The size is printed separately. THWN-2 comes in many sizes.'
    source: 'PEC 2017, Article 3.10'

  - id: 104
    stem: >-
      As you strip a THHN wire, a thin, clear skin peels away from the colored
      insulation. What is this skin for?
    answer: 'To resist scraping and oil'
    explain: |
      The N in THHN stands for a nylon jacket over the thermoplastic insulation.
      Nylon is tough and smooth, so it protects the thin insulation during a pull.
    wrong:
      'To screen out electrical noise': 'A noise shield must conduct, and this skin is plastic.'
      'To allow burial without conduit': 'THHN is not a direct-burial wire, with or without its jacket.'
      'To keep it clean until it is pulled': 'The skin is not packaging. It stays on the installed wire.'

  - id: 105
    stem: >-
      A box of solid copper wire is labeled "2.0 mm diameter". Which row of the
      PEC ampacity table applies to it?
    answer: '3.5 mm²'
    explain: |
      Solid wire is often sold by diameter, but the table goes by area.
      Diameters of 1.6 mm, 2.0 mm and 2.6 mm go with the 2.0 mm², 3.5 mm² and 5.5 mm² rows.
    wrong:
      '2.0 mm²': 'That reads the diameter as an area. This row is for 1.6 mm solid wire.'
      '5.5 mm²': 'This row is for solid wire 2.6 mm in diameter.'
      '14 mm²': 'That takes 2.0 mm as the radius, which gives four times the true area.'
    source: 'PEC 2017, Article 3.10'

  - id: 106
    stem: >-
      The manual of an imported machine calls for No. 6 AWG copper supply
      wires. Which Philippine wire size is the nearest match?
    answer: '14 mm²'
    explain: |
      An AWG number is a gauge, not an area. A smaller number means a thicker wire.
      Nos. 10, 8, 6 and 4 AWG are nearest to 5.5 mm², 8.0 mm², 14 mm² and 22 mm².
    wrong:
      '5.5 mm²': 'That reads the gauge number as an area. This size matches No. 10 AWG.'
      '8.0 mm²': 'This size matches No. 8 AWG, which is thinner than No. 6.'
      '22 mm²': 'This size matches No. 4 AWG, which is thicker than No. 6.'

  - id: 107
    stem: >-
      Small wires in conduit may be solid, but large ones must be stranded.
      What is the reason?
    answer: 'Stranded wire bends more easily in a pull'
    explain: |
      A thick solid conductor is as stiff as a rod. Forcing it around bends damages its insulation.
      Thin strands slide over one another, so the same area of copper can follow the conduit.
    wrong:
      'Stranded wire has much lower resistance': 'For the same area of copper, the resistance is almost the same.'
      'Stranded wire takes up less conduit space': 'The gaps between strands make it slightly thicker than solid wire.'
      'Stranded wire resists corrosion better': 'Strands expose more surface to moisture, not less.'
    source: 'Based on NEC Article 310'

  - id: 108
    stem: >-
      XHHW wire has thermoset insulation, and THW wire has thermoplastic
      insulation. How does the thermoset kind behave in a short, heavy
      overload?
    answer: 'It keeps its shape and does not melt'
    explain: |
      The molecules of a thermoset are cross-linked, so heat cannot make it flow.
      A thermoplastic softens when hot, and the conductor can press through it at a bend.
    wrong:
      'It melts, then hardens as it cools': 'That is how a thermoplastic such as PVC behaves.'
      'It softens sooner than thermoplastic': 'Cross-linking makes it hold up better in heat, not worse.'
      'It limits the current until it cools': 'Insulation does not control the current. A fuse or breaker must open the circuit.'

  - id: 109
    stem: >-
      To cut cost, a copper THW feeder is redesigned in aluminum THW. It must
      keep the same ampacity. What changes?
    answer: 'The wires get larger, and lighter'
    explain: |
      Aluminum has more resistance than copper, so each size carries less current.
      At 75 °C, 60 mm² copper carries 155 A, and aluminum needs 100 mm² to reach that.
      Aluminum has under a third of the density of copper, so the larger wire still weighs less.
    wrong:
      'The wires get larger, and heavier': 'Aluminum is so light that even the larger wire weighs less.'
      'The wires get smaller, and lighter': 'Aluminum conducts less well than copper, so it needs more area.'
      'The wires get smaller, and heavier': 'That describes a change from aluminum to copper.'
    source: 'PEC 2017, Article 3.10'

  - id: 110
    stem: >-
      Insulated wires cross an open yard overhead. They are lightly loaded, yet
      after two years their insulation is faded and cracked on the upper side.
      Which marking should the new wires have?
    answer: 'Sunlight resistant'
    explain: |
      Ultraviolet rays make ordinary insulation brittle, starting on the side that faces the sky.
      Wire in direct sun must be made for it, or be covered with a material that is.
    wrong:
      'Flame retardant': 'That limits the spread of fire. It says nothing about weathering.'
      'Gasoline resistant': 'That is for contact with fuel, which these wires do not have.'
      'Moisture resistant': 'A wet-location rating covers water, but not ultraviolet rays.'
    source: 'Based on NEC Article 310'

  - id: 111
    stem: >-
      A 230 V lighting circuit and a 460 V motor circuit will share one
      conduit. What is the least insulation rating that the lighting wires
      need?
    answer: 'The voltage of the motor circuit'
    explain: |
      Wires in one raceway touch each other, so any of them may meet the highest voltage present.
      Every wire must be insulated for at least that voltage. Common 600 V building wire is enough here.
    wrong:
      'The voltage of their own circuit': 'That would be enough in a conduit of their own, but not beside 460 V wires.'
      'The sum of the two voltages': 'The rule uses the highest circuit voltage. The voltages are not added.'
      'The average of the two voltages': 'The average is below the 460 V of the wires beside them.'
    source: 'Based on NEC Article 300'
