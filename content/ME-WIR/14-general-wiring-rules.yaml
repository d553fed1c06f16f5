skill: General wiring rules
problems:
  - id: 1401
    stem: >-
      During a pull, the wire on the reel runs out 3 m short of the next box.
      Which solution is acceptable?
    answer: 'Add an accessible box and splice there'
    explain: |
      A splice inside a conduit cannot be found or inspected, and pulling can tear it open.
      Wires must be unbroken from box to box. Either pull a full length or add a box for the joint.
    wrong:
      'Solder and tape a joint, then pull it in': 'Even a well-made joint may not be hidden in a conduit.'
      'Crimp and sleeve a joint, then pull it in': 'A slim joint passes easily, but it is still inside the conduit.'
      'Make a splice inside a conduit coupling': 'A coupling is part of the conduit and gives no access.'
    source: 'Based on NEC Article 300'

  - id: 1402
    stem: >-
      A crew is installing a PVC conduit run between two boxes. When should the
      wires go in?
    answer: 'After the run is complete, box to box'
    explain: |
      Wires in an unfinished raceway can be harmed by cutting, heating and solvent cement.
      Pulling them through the finished run also proves that they can be replaced later.
    wrong:
      'As each length is added to the run': 'Sliding conduit over the wires scrapes them and smears them with cement.'
      'After dry fitting, before cementing': 'The joints would then be cemented around the wires, and solvent attacks insulation.'
      'While it is straight, before heat bending': 'The heat that softens the conduit also softens the insulation.'
    source: 'Based on NEC Article 300'

  - id: 1403
    stem: >-
      A mechanic asks to run a small plastic air tube in a half-empty power
      cable tray. What is the correct answer?
    answer: 'No; the tray is for electrical use alone'
    explain: |
      A leaking pipe can damage cables, and its repair brings other trades among live wiring.
      No tube for air, water, gas or steam may share a tray or raceway with electrical conductors.
    wrong:
      'No; but a bonded copper tube would be fine': 'The rule covers tubes of every material.'
      'Yes; if the tray stays within its fill limit': 'Spare room does not make a nonelectrical service acceptable.'
      'Yes; if it is tied away from the cables': 'The tube would still be in the tray.'
    source: 'Based on NEC Article 300'

  - id: 1404
    stem: >-
      MC cable must cross the space above a suspended T-bar ceiling. Which way
      of supporting it is correct?
    answer: 'Fix it to the slab on its own hangers'
    explain: |
      Wiring needs its own support from the building structure.
      A ceiling grid or another raceway is not built for the extra load, and may be moved or taken down.
    wrong:
      'Lay it across the top of the ceiling grid': 'The grid is made to carry tiles, not wiring.'
      'Tie it along a nearby steel conduit': 'An ordinary conduit may not serve as the support for a power cable.'
      'Strap it to another well-fixed cable': 'One cable may not be used to hold up another.'
    source: 'Based on NEC Article 300'

  - id: 1406
    stem: >-
      You are wiring a restaurant with rigid steel conduit. Which of these runs
      is not allowed?
    answer: 'In the range hood exhaust duct, to its fan'
    explain: |
      Grease collects in a cooking exhaust duct and can catch fire. Wiring there would also hinder cleaning.
      No wiring method of any type may be run inside such a duct, so the fan must be fed by another route.
    wrong:
      'In a supply air duct, to its damper motor': 'Metal conduit may enter an air duct to feed equipment that acts directly on that air.'
      'In a return-air ceiling space, to the lights': 'Metal conduit is allowed in a ceiling space that carries room air.'
      'In the walk-in cold room, to its cooling fan': 'That is allowed. The conduit is sealed inside to keep warm, moist air out.'
    source: 'Based on NEC Article 300'

  - id: 1407
    stem: >-
      The space above an office ceiling carries return air to the air
      conditioner. EMT is allowed there, but PVC conduit is not. Why?
    answer: 'Its smoke would spread to the rooms in a fire'
    explain: |
      Whatever burns in an air-handling space is blown through the building.
      Wiring there must be enclosed in metal, or be tested for low smoke and flame spread.
    wrong:
      'It would turn brittle in the cool moving air': 'Return air is near room temperature, which does not harm PVC.'
      'It would build up static charge from the airflow': 'Static is no hazard in ordinary room air.'
      'Its joints would leak air out of the ceiling space': 'Cemented PVC joints are tighter than most EMT joints.'
    source: 'Based on NEC Article 300'

  - id: 1408
    stem: >-
      A conduit runs from a warm kitchen into a cold storage room. Water keeps
      collecting in the light fixture inside the cold room. What stops this?
    answer: 'Sealing the inside of the conduit at the wall'
    explain: |
      Warm, moist air travels through the conduit and condenses where it is cold.
      A plug of sealing compound around the wires stops that flow of air.
    wrong:
      'Caulking around the conduit at the wall': 'That closes the hole in the wall, but the moist air moves inside the conduit.'
      'Fitting a tighter gasket on the fixture': 'The moisture comes in through the conduit, behind the gasket.'
      'Changing to a larger size of conduit': 'A larger conduit lets in even more moist air.'
    source: 'Based on NEC Article 300'

  - id: 1409
    stem: >-
      Heavy feeder wires rise 20 floors in a well-strapped vertical conduit.
      What keeps their weight off the terminals at the top?
    answer: 'Wedges or cleats that grip the wires'
    explain: |
      In a tall riser, the wires hang freely inside the conduit.
      They need their own supports at the top and at intervals below, or they can pull out of their lugs.
    wrong:
      'Extra clamps that grip the conduit': 'Those hold the conduit, but the wires still hang inside it.'
      'Slack wire coiled in the bottom box': 'Slack at the bottom does not lift the weight that hangs from the top.'
      'An expansion fitting at every floor': 'That lets the conduit change length. It does not hold the wires.'
    source: 'Based on NEC Article 300'

  - id: 1410
    stem: >-
      Two hot wires share one neutral in a multiwire circuit. The neutral feeds
      a receptacle and continues to other outlets. How must it be connected in
      this box?
    answer: 'Spliced, with a pigtail to the receptacle'
    explain: |
      If a shared neutral opens, the loads beyond it are left in series between the two hot wires, and some get too much voltage.
      The neutral must therefore stay whole when a device is taken out.
    wrong:
      'In and out on the two receptacle screws': 'Removing the receptacle would then open the neutral of the other outlets.'
      'In and out through the push-in terminals': 'The neutral would still depend on the receptacle being in place.'
      'Spliced, with a jumper to the metal box': 'That puts load current on the box and the grounding path.'
    source: 'Based on NEC Article 300'
