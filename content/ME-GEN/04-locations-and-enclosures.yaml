skill: Locations and enclosures
problems:
  - id: 401
    stem: 'No rain or spray reaches any of these conduit runs. Which one is still in a wet location?'
    answer: 'One in a floor slab poured on the soil'
    explain: |
      Concrete that touches the earth draws water from it, and the water finds its way into conduits.
      Such slabs are classed as wet, as are underground runs, so the wires need a wet-location rating.
    wrong:
      'One in the slab between two office floors': 'That slab does not touch the earth, so it is a dry location.'
      'One under the roof of an open porch': 'A sheltered outdoor place is damp, not wet.'
      'One on the ceiling of a humid basement': 'Moderate moisture without soaking makes a location damp, not wet.'
    source: 'Based on NEC Article 100'

  - id: 402
    stem: >-
      After a storm you find a little water in the bottom of a switch enclosure.
      The live parts are dry, and the switch works. Which rating allows this?
    answer: 'Rainproof, but not raintight'
    explain: |
      Rainproof means that rain does not stop the equipment from working properly. Some water may get in and drain out.
      Raintight is stricter: beating rain must not enter at all.
    wrong:
      'Raintight, but not rainproof': 'That swaps the terms. The ending "tight" means that the water is kept out.'
      'Rainproof and raintight alike': 'A raintight enclosure must keep beating rain from entering.'
      'Neither rainproof nor raintight': 'A rainproof enclosure may let in water that does not affect its working.'
    source: 'Based on NEC Article 100'

  - id: 403
    stem: >-
      A safety switch will go on an outside wall, open to the rain. The supplier
      has it in four NEMA enclosure types. Which one is suitable?
    answer: 'Type 3R'
    explain: |
      Type 3R is the usual outdoor enclosure. It sheds rain and keeps it off the live parts.
      A higher type number does not mean more protection from weather: Types 12 and 13 are for indoors.
    wrong:
      'Type 1': 'That is a general-purpose enclosure for dry indoor places.'
      'Type 2': 'That is an indoor enclosure for light dripping, not for rain.'
      'Type 12': 'That is an indoor enclosure for dust and drips.'
    source: 'Based on NEC Article 110'

  - id: 404
    stem: >-
      A control box in a meat plant is hosed down every night with a corrosive
      cleaner. Which NEMA enclosure type is made for this?
    answer: 'Type 4X'
    explain: |
      Two things attack this box: a stream of water and a chemical.
      Type 4 keeps out water from a hose, and the letter X adds resistance to corrosion.
    wrong:
      'Type 4': 'It keeps out hose water, but it is not rated for corrosive agents.'
      'Type 3RX': 'It resists corrosion and rain, but not water from a hose.'
      'Type 13': 'It keeps out dust and sprayed oil or coolant, but not water from a hose.'
    source: 'Based on NEC Article 110'

  - id: 405
    stem: >-
      A specification calls for a luminaire that is dust-tight and also
      protected against water jets. Which ingress protection (IP) marking meets
      it?
    answer: 'IP65'
    explain: |
      The first digit is for solids: 5 is dust-protected, and 6 is dust-tight.
      The second digit is for water: 4 is splashes, 5 is jets, and 6 is powerful jets.
    wrong:
      'IP56': 'It stands up to jets, but a first digit of 5 lets a little dust in.'
      'IP64': 'It is dust-tight, but a second digit of 4 covers splashes and not jets.'
      'IP54': 'It lets a little dust in, and it covers splashes and not jets.'

  - id: 406
    stem: >-
      A rigid conduit must enter the top of a watertight enclosure in a washdown
      area. How do you keep the enclosure watertight?
    answer: 'Use a sealing hub of the same rating'
    explain: |
      An enclosure is no tighter than its weakest opening.
      Each hole made on the job needs a fitting that is rated for the same conditions as the enclosure.
    wrong:
      'Use two locknuts and a plastic bushing': 'They hold the conduit and protect the wires, but water runs past them.'
      'Use a bonding locknut, then paint the joint': 'That makes an electrical bond. Paint cracks and is not a seal.'
      'Use plain locknuts and drill a drain hole below': 'Water would run over the parts inside, and spray could enter by the hole.'

  - id: 407
    stem: >-
      A sealed outdoor control cabinet has sound gaskets and sealed conduits.
      On cool mornings, drops of water still form on its inside walls. What is
      the usual cure?
    answer: 'Fit a small space heater inside'
    explain: |
      An enclosure rating covers water from outside. It does not stop moisture in the trapped air from condensing on cool metal.
      A small heater keeps the inside above the dew point.
    wrong:
      'Fit a thicker gasket on the door': 'The water is not leaking in. It comes from the humid air that enters whenever the door is opened.'
      'Change to a stainless cabinet': 'Stainless steel resists rust, but water condenses on it just the same.'
      'Caulk the outside seams': 'The seams are not leaking. The moisture is already in the air inside.'

  - id: 408
    stem: >-
      Special wiring rules apply in a "bathroom". Which of these areas is a
      bathroom in the code sense?
    answer: 'A room with a basin and a toilet, but no shower'
    explain: |
      A bathroom is an area with a basin plus at least one fixture such as a toilet, urinal, tub or shower.
      Nobody has to bathe there. Wet hands near grounded plumbing are what raise the risk of shock.
    wrong:
      'A bedroom with a basin, but no other fixture': 'A basin alone does not make a bathroom.'
      'A laundry with a floor drain and a hose faucet': 'It has no basin, and no toilet, bathtub or shower.'
      'A changing room with lockers, beside a pool': 'It has none of the plumbing fixtures that make a bathroom.'
    source: 'Based on NEC Article 100'
