skill: Plastic and flexible raceways
problems:
  - id: 1001
    stem: >-
      Rigid PVC conduit leaves a junction box and runs along a wall. Under the
      general PEC rule, how far from the box may the first strap be, at most?
    answer: '900 mm'
    explain: |
      A strap near each box keeps the weight and movement of the run off the adapter.
      Without it, the conduit can pull out of the box and expose the wires.
    wrong:
      '300 mm': 'A strap this close is allowed, but the limit is farther out.'
      '1,500 mm': 'That leaves too much unsupported conduit hanging on the box.'
      '3,000 mm': 'That is the spacing between supports for rigid metal conduit.'
    source: 'PEC, Article 3.52'

  - id: 1002
    stem: >-
      A rusted steel conduit holds just the three phase wires of a motor. You
      replace it with PVC conduit. What must you add?
    answer: 'A grounding wire inside the conduit'
    explain: |
      The steel conduit was the path for fault current from the motor frame back to the panel.
      PVC does not conduct, so a wire run with the phase wires must take over that job.
    wrong:
      'A ground rod driven in beside the motor': 'The earth passes too little current to trip the breaker on a fault.'
      'A neutral wire to the motor star point': 'A three-phase motor needs no neutral, and a neutral there would not ground the frame.'
      'A bonding bushing at each conduit end': 'There is no metal conduit left for a bushing to bond.'
    source: 'Based on NEC Article 352'

  - id: 1003
    stem: 'Which of these uses of rigid PVC conduit is not allowed?'
    answer: 'Holding up a small garden light'
    explain: |
      PVC protects wires, but it bends under a steady load and can crack when knocked.
      It must not support a light fixture, which needs its own firm mounting.
    wrong:
      'Holding up a PVC conduit body of its size': 'PVC may support a plastic conduit body of its own size that holds no device or light.'
      'Running under a lawn with no concrete': 'PVC may be buried without concrete if it has enough cover.'
      'Running high on a laundry wall': 'PVC suits wet places, and exposed work where it will not be struck.'
    source: 'Based on NEC Article 352'

  - id: 1004
    stem: >-
      A long outdoor PVC run has expansion fittings and the right number of
      straps. It still bows sideways between the straps every hot afternoon.
      What is the likely cause?
    answer: 'The straps grip it too tightly'
    explain: |
      PVC grows about five times as much as steel when it warms.
      It must slide through its straps, so that the growth reaches the expansion fittings.
    wrong:
      'The couplings were cemented': 'Ordinary couplings should be cemented. The expansion fittings take the movement.'
      'The wires inside are too heavy': 'Weight would make it sag downward at all hours.'
      'The air inside cannot escape': 'A conduit is not airtight at its boxes, and warm air could not bend it.'
    source: 'Based on NEC Article 352'

  - id: 1005
    stem: >-
      The walls of a fish plant are washed with salt water every day. A raceway
      will run high on one wall, safe from impact. Which type will last longest?
    answer: 'Rigid PVC conduit'
    explain: |
      Salt water soon eats through zinc and then rusts the steel under it.
      PVC does not corrode. Its straps and screws must resist corrosion too.
    wrong:
      'Galvanized EMT': 'Its thin zinc coat and thin wall soon rust through in salt water.'
      'Enameled steel conduit': 'Steel protected by enamel alone is for indoor places without severe corrosion.'
      'Galvanized IMC': 'Its wall is thicker than that of EMT, but salt water still attacks it.'
    source: 'Based on NEC Article 352'

  - id: 1006
    stem: >-
      An outdoor pump motor vibrates and is open to the rain. Which raceway
      suits the last short length into its terminal box?
    answer: 'Liquidtight flexible metal conduit'
    explain: |
      A flexible length keeps vibration from loosening the conduit joints and the terminals.
      Outdoors it also needs a plastic jacket and matching fittings to keep water out.
    wrong:
      'Unjacketed flexible aluminum conduit': 'Water passes between its turns, so it is not for wet locations.'
      'Threaded intermediate metal conduit': 'It keeps rain out, but it passes the vibration to every joint.'
      'Rigid PVC conduit with cemented joints': 'It keeps rain out, but steady vibration cracks it at the fittings.'
    source: 'Based on NEC Article 350'

  - id: 1007
    stem: 'Where may flexible metal conduit (FMC) with no outer jacket be installed?'
    answer: 'Hidden above an office ceiling'
    explain: |
      FMC is a wound metal strip with open seams, so liquids and fumes pass into it.
      It is for places that are not wet or corrosive, and where it will not be struck.
    wrong:
      'Inside a poured concrete slab': 'Wet concrete would enter through the seams.'
      'Exposed in a dry storage battery room': 'FMC is not allowed there even if the room is dry. Acid fumes attack the thin metal strip.'
      'Under the soil of a garden': 'Ground water would fill it and rust it.'
    source: 'Based on NEC Article 348'

  - id: 1008
    stem: >-
      Electrical nonmetallic tubing (ENT) is the corrugated plastic raceway that
      bends by hand. In a two-story house, which use of it is not allowed?
    answer: 'Buried directly in garden soil'
    explain: |
      The thin wall of ENT relies on a wall, a ceiling or hardened concrete to protect it.
      Loose soil gives no such protection, and stones or a shovel can crush it.
    wrong:
      'Cast in a concrete floor': 'ENT may be encased in poured concrete, with fittings made for that use.'
      'Hidden inside a hollow wall': 'Concealed work in walls is a normal use of ENT.'
      'Run above a closed ceiling': 'ENT may be concealed in a ceiling if it is properly supported.'
    source: 'Based on NEC Article 362'

  - id: 1009
    stem: >-
      A contractor has a reel of high-density polyethylene (HDPE) conduit. For
      which run may it be used?
    answer: 'An underground run to street lights'
    explain: |
      HDPE is tough and comes in long lengths with no joints, which suits underground work.
      It burns readily, so it may not be left exposed or be used inside a building.
    wrong:
      'A riser inside a building shaft': 'HDPE would carry a fire from floor to floor.'
      'An exposed run along a fence': 'HDPE may not be installed exposed, even outdoors.'
      'A run above an office ceiling': 'Hiding it does not help. HDPE is not for use inside buildings.'
    source: 'Based on NEC Article 353'

  - stem: >-
      A straight PVC conduit on a wall is {L} long. It is at {T1} at night and
      {T2} in the afternoon sun. PVC grows 0.06 mm per meter for each °C. How
      much movement must its expansion fitting take?
    const: { k: 0.06 mm/(m·°C) }
    cases:
      1010: { L: 30 m, T1: 22 °C, T2: 48 °C }
      1011: { L: 42 m, T1: 19 °C, T2: 47 °C }
      1012: { L: 24 m, T1: 26 °C, T2: 44 °C }
    work:
      dT: T2 - T1 | °C
      answer: k * L * dT | mm | 1dp
    explain: |
      Movement depends on the length of the run and on the change in temperature.
      Change = {T2} − {T1} = {dT}
      Movement = rate × length × change = {k} × {L} × {dT} = {answer}
    wrong:
      k * L * T2: 'That uses the highest temperature instead of the change.'
      k * L * (T1 + T2) / 2: 'That uses the average temperature instead of the change.'
      2 * k * L * dT: 'That adds the growing and the shrinking, but they cover the same distance.'
