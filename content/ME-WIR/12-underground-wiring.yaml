skill: Underground wiring
problems:
  - id: 1201
    stem: >-
      A 230 V, 60 A feeder cable will be buried directly under a factory lawn,
      with no conduit or concrete. What is the least cover that the PEC
      requires?
    answer: '600 mm'
    explain: |
      A cable with no raceway has nothing but soil between it and a shovel.
      It therefore needs more cover than a conduit in the same ground.
    wrong:
      '450 mm': 'That is the cover for PVC conduit, which gives the wires some protection.'
      '150 mm': 'That is the cover for rigid metal conduit.'
      '900 mm': 'That depth is allowed, but it is more than the minimum.'
    source: 'PEC, Article 3.0'

  - id: 1202
    stem: >-
      Old drain pipes under a lawn leave room for just 200 mm of soil over a new
      230 V, 60 A feeder. No concrete will be used. Which wiring method does the
      PEC allow?
    answer: 'Intermediate metal conduit'
    explain: |
      The stronger the wiring method, the less soil it needs over it.
      Rigid and intermediate metal conduit can stop a shovel, so 150 mm of cover is enough under a lawn.
    wrong:
      'Schedule 80 PVC conduit': 'Even thick-wall PVC needs 450 mm of cover here.'
      'Type UF direct-burial cable': 'A directly buried cable needs 600 mm of cover here.'
      'Jointless HDPE plastic conduit': 'Like other plastic conduit, it needs far more cover than this.'
    source: 'PEC, Article 3.0'

  - id: 1203
    stem: >-
      A branch circuit to a gate light will be laid straight in the soil, with
      no conduit. Which cable type is made for this?
    answer: 'Type UF'
    explain: |
      Soil keeps a cable wet and exposes it to fungus and chemicals.
      Underground feeder cable has its wires molded into a solid jacket that resists all three.
    wrong:
      'Type NMC': 'It suits damp or corrosive places in buildings, but not burial.'
      'Type AC': 'Water passes through its armor. It is for dry places.'
      'Type SE': 'This service cable is for use above ground. The buried kind is Type USE.'
    source: 'Based on NEC Article 340'

  - id: 1205
    stem: >-
      You are backfilling the trench of a directly buried service cable. Where
      does the warning ribbon go?
    answer: 'In the fill, well above the cable'
    explain: |
      The ribbon is there to stop a person who digs in this place years later.
      It must be uncovered while there is still a safe depth of soil over the cable.
    wrong:
      'Directly on top of the cable jacket': 'A digger would strike the cable at the same moment as the ribbon.'
      'On the trench floor, under the cable': 'A digger would reach the cable first.'
      'On the surface, pegged to the soil': 'It would soon be torn away or destroyed by the sun.'
    source: 'Based on NEC Article 300'

  - id: 1206
    stem: >-
      A direct-burial cable comes out of the ground and climbs a pole. What does
      it need at the foot of the pole?
    answer: 'A raceway that starts below ground'
    explain: |
      As the cable rises, it loses the soil that protected it from tools and vehicles.
      A strong raceway must take over underground and continue up the pole, beyond easy reach.
    wrong:
      'A raceway that starts at knee height': 'That leaves the cable bare at ground level, where it is most often struck.'
      'A wrap of sunlight-resistant tape': 'Tape does not stop a grass cutter or a bumper.'
      'Closely spaced straps on the pole': 'Straps hold the cable but do not shield it.'
    source: 'Based on NEC Article 300'

  - id: 1207
    stem: >-
      After heavy rain, water runs out of an underground conduit into a basement
      panel. What should be done to the conduit?
    answer: 'Seal around the wires with duct compound'
    explain: |
      Buried conduits collect water and lead it to their lowest end.
      Where it could reach live parts, the conduit is plugged with a sealant that does not harm insulation.
      Switch off, lock out and test for voltage before working in the panel.
    wrong:
      'Pack the open end with cement mortar': 'Mortar cracks, lets water through and can damage the insulation.'
      'Pull in new wires rated for wet locations': 'The wires must have that rating anyway, and it does not stop the water.'
      'Fit a plastic bushing on the end in the panel': 'A bushing is open in the middle, so the water still flows.'
    source: 'Based on NEC Article 300'

  - id: 1208
    stem: >-
      On newly filled land, an installer leaves an S-shaped loop in a buried
      cable just before it enters a riser conduit. What is the loop for?
    answer: 'To allow for later settling of the soil'
    explain: |
      Loose fill sinks over time and drags a buried cable down, while the riser stays fixed.
      Slack lets the cable move without tearing at the conduit end or at its terminals.
    wrong:
      'To slow down lightning surges': 'A loose loop gives no surge protection. That needs an arrester.'
      'To keep water out of the conduit': 'A drip loop works in open air, not in wet soil.'
      'To spread out the heat of the cable': 'Extra cable in one place adds heat there.'
    source: 'Based on NEC Article 300'

  - id: 1209
    stem: >-
      Each of these splices uses connectors listed for its location. Which one
      is allowed without a box?
    answer: 'In UF cable buried directly in a lawn'
    explain: |
      Most splices need a box, but a direct-burial cable may be spliced in the ground without one.
      The splice must be listed for burial, because any water that gets in corrodes it and leaks current.
    wrong:
      'In THW wires inside a buried conduit': 'No splice may be inside a conduit, even a waterproof splice.'
      'In MC cable above a lift-out ceiling': 'Easy access is not enough. A box must enclose the splice and join the armor.'
      'In AC cable on a dry bedroom wall': 'The wires lose their armor at a splice, so they need a box even in a dry room.'
    source: 'Based on NEC Articles 110 and 300'

  - stem: >-
      A PVC conduit, {d} in outside diameter, will rest on a sand bed {b} thick,
      as shown. Assume that it needs {c} of cover. What is the least trench
      depth D?
    figure: trench-section
    cases:
      1210: { d: 60 mm, b: 75 mm, c: 450 mm }
      1211: { d: 110 mm, b: 80 mm, c: 600 mm }
      1212: { d: 90 mm, b: 100 mm, c: 450 mm }
    work:
      answer: c + d + b | mm
    explain: |
      Cover is the soil that protects a conduit, so it is measured from finished grade to the top of the conduit.
      D = cover + conduit + bed = {c} + {d} + {b} = {answer}
    wrong:
      c + b: 'That measures the cover to the bottom of the conduit.'
      c + d / 2 + b: 'That measures the cover to the center of the conduit.'
      c + d: 'That leaves no room for the sand bed.'
    source: 'Based on NEC Article 300'
