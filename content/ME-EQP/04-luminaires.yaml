skill: Luminaires and lampholders
problems:
  - id: 401
    stem: >-
      A screw-shell lampholder is on a circuit with one line and a grounded
      neutral. Which wire goes to the screw shell, and why?
    answer: 'The neutral, because the shell is easier to touch'
    explain: |
      Fingers can touch the shell, or the lamp base in it, while a lamp is being changed.
      The switched line goes to the center contact, deep inside the holder.
    wrong:
      'The neutral, because the shell carries less current': 'The shell and the center contact carry the same current.'
      'The line, because the shell has more contact area': 'A live shell would make the lamp base live as it is screwed in.'
      'The line, because the center contact is easier to touch': 'The center contact is the harder part to reach.'
    source: 'Based on NEC Article 410'

  - id: 402
    stem: >-
      A luminaire is marked "Suitable for Damp Locations" and has no other
      location marking. Where may it be installed?
    answer: 'Under a porch roof, away from the rain'
    explain: |
      A damp location has moisture in the air but is sheltered from rain and spray.
      Where water can strike the luminaire, it must be marked for wet locations.
    wrong:
      'On a gate post, fed through a GFCI': 'A GFCI does not keep rain out of the luminaire.'
      'Under the roof of a car-wash bay': 'Spray makes the bay a wet location, even under a roof.'
      'On an open wall, with its lamp facing down': 'Rain still strikes the luminaire, so the location is wet.'
    source: 'Based on NEC Article 410'

  - id: 403
    stem: >-
      Which luminaire is not allowed in a clothes closet, however far it is from
      the shelves?
    answer: 'A lampholder with a bare incandescent lamp'
    explain: |
      A bare hot lamp can touch stored cloth, and a broken one drops hot pieces on it.
      Enclosed and cooler types are allowed, with a clearance from the storage space.
    wrong:
      'A recessed, fully enclosed incandescent unit': 'The enclosure holds in hot pieces, so it is allowed with clearance.'
      'A surface-mounted fluorescent unit': 'Its lamp runs cool, so it is allowed with clearance.'
      'A surface-mounted, fully enclosed LED unit': 'An enclosed LED unit is allowed with clearance.'
    source: 'Based on NEC Article 410'

  - id: 404
    stem: >-
      After thermal insulation is laid over a ceiling, a recessed downlight
      begins to go off and come back on by itself. It has the correct lamp. What
      is the proper cure?
    answer: 'Replace it with a Type IC luminaire'
    explain: |
      The insulation traps heat, so the thermal protector opens, cools and closes again.
      A Type IC luminaire is built for contact with insulation. Other types must be kept clear of it.
    wrong:
      'Connect a jumper across its thermal protector': 'That removes the device that is preventing a fire.'
      'Rewire it with larger branch-circuit wires': 'The heat comes from the lamp, not from the wires.'
      'Move it to a breaker with a higher rating': 'The breaker is not tripping. A breaker does not reset itself.'
    source: 'Based on NEC Article 410'

  - id: 405
    stem: >-
      An incandescent ceiling luminaire is marked "Use supply wires rated at
      least 90 °C". The room is dry. Which wire may be brought into it?
    answer: '2.0 mm² THHN'
    explain: |
      Heat from the lamp bakes the supply wires, however small their current.
      The insulation type sets the temperature rating. THHN is rated 90 °C.
    wrong:
      '2.0 mm² THW': 'In this use, THW is rated 75 °C.'
      '5.5 mm² TW': 'TW is rated 60 °C in any size.'
      '3.5 mm² THWN': 'Wire marked just THWN is rated 75 °C, and a larger size does not raise that.'
    source: 'PEC 2017, Article 3.10'

  - id: 406
    stem: 'A pendant luminaire hangs on a chain. How should the wires along the chain be installed?'
    answer: 'Stranded, and left slack'
    explain: |
      A hanging luminaire swings, and repeated bending breaks solid wire.
      The chain must carry all the weight, so that no pull reaches the splices.
    wrong:
      'Stranded, and pulled tight': 'Tight wires would share the weight of the luminaire.'
      'Solid, and left slack': 'Solid wire cracks when it is bent again and again.'
      'Solid, and pulled tight': 'Solid wire cracks with movement, and tight wires would carry weight.'
    source: 'Based on NEC Article 410'

  - id: 407
    stem: >-
      Lay-in luminaires will be carried by the grid of a suspended ceiling. The
      grid is well fixed to the building. What else is required?
    answer: 'Fasten each one to the grid with screws or listed clips'
    explain: |
      A luminaire that just rests in the grid can fall in an earthquake or during ceiling work.
      It must be held to the grid by mechanical means.
    wrong:
      'Let each one rest in the grid under its own weight': 'Weight alone does not hold it when the grid shakes or spreads.'
      'Hang each one from its flexible supply conduit': 'A wiring method is not a support for a luminaire.'
      'Glue each one to the ceiling tiles around it': 'The tiles are loose and weak, and glue is not a mechanical fastening.'
    source: 'Based on NEC Article 410'

  - id: 408
    stem: >-
      An owner wants a chain-hung luminaire low over a bathtub, within reach of
      a person standing in the tub. What should you tell him?
    answer: 'A hanging type is not allowed in that space'
    explain: |
      A wet person who slips will grab whatever hangs within reach.
      Pendants, lighting track and ceiling fans are therefore kept out of the zone over and beside a tub.
    wrong:
      'It is allowed if the circuit has GFCI protection': 'A GFCI does not lift the ban on hanging luminaires there.'
      'It is allowed if the chain and body are grounded': 'Grounding is needed anyway, and does not lift the ban.'
      'It is allowed if the switch is outside the room': 'The danger is the luminaire, wherever its switch is.'
    source: 'Based on NEC Article 410'

  - id: 409
    stem: >-
      To save conduit, a helper wants to run a receptacle circuit through a row
      of fluorescent luminaires. When is this allowed?
    answer: 'When the luminaires are listed for use as a raceway'
    explain: |
      An ordinary luminaire is hot inside and has little room for wires.
      It may carry unrelated circuits when it has been tested and marked for that use.
    wrong:
      'When the luminaires are made of grounded sheet steel': 'A grounded steel body is not proof that it suits other wiring.'
      'When both circuits come from the same panelboard': 'The source of the circuits does not make a luminaire a raceway.'
      'When the added wires have no splice in the row': 'Unspliced wires are still exposed to the heat inside.'
    source: 'Based on NEC Article 410'

  - stem: >-
      Each high-bay luminaire has a {P} lamp and a ballast marked {I} input at
      {V}. The lights stay on all day, so assume that they may take {k} of the
      circuit rating. How many may be put on one {B} circuit?
    const: { V: 230 V, k: 80% }
    cases:
      410: { P: 400 W, I: 2.35 A, B: 20 A }
      411: { P: 250 W, I: 1.5 A, B: 20 A }
      412: { P: 175 W, I: 1.05 A, B: 15 A }
    work:
      L: k * B | A
      n: L / I
      answer: floor(n)
    choice: '{answer} luminaires'
    explain: |
      Count the input current of the ballast, because lamp watts leave out its losses and power factor.
      Usable current = {k} × circuit rating = {k} × {B} = {L}
      Number = usable current ÷ I = {L} ÷ {I} = {n}, rounded down to {answer}
    wrong:
      floor(L * V / P): 'That uses the lamp watts instead of the ballast current.'
      floor(B / I): 'That loads the circuit to its full {B}.'
      ceil(n): 'That rounds up, which takes the load above {L}.'
    source: 'Based on NEC Article 220'

  - id: 413
    stem: >-
      A display has 240 W of 12 V lamps, fed by a 230 V transformer. A helper
      wants to use thin bell wire on the 12 V side "because it is low voltage".
      What is the main danger?
    answer: 'Fire, because that wire carries about 20 A'
    explain: |
      For the same power, a lower voltage means a higher current: 240 W ÷ 12 V = 20 A.
      Low voltage reduces the risk of shock, but the wire must still be sized for its current.
    wrong:
      'Shock, because that wire is at 230 V to ground': 'The secondary of a lighting transformer is isolated from the 230 V supply.'
      'Burned lamps, because thin wire raises their voltage': 'Thin wire drops voltage, so the lamps would be dim.'
      'None, because that wire carries about 1 A': 'About 1 A flows on the 230 V side, not on the 12 V side.'

  - id: 414
    stem: >-
      A sealed luminaire made for cooking hoods will be installed in the hood of a
      restaurant. How should its supply wiring be run?
    answer: 'Outside the hood, entering the luminaire from behind'
    explain: |
      Grease collects on anything inside a hood, and it can catch fire.
      Just the smooth, sealed face of the luminaire may be exposed there. Its wiring must stay out.
    wrong:
      'Inside the hood, in rigid conduit with threaded joints': 'Even a tight conduit collects grease and is hard to clean.'
      'Inside the hood, in liquidtight flexible conduit': 'Heat and grease attack its jacket, and no wiring may be exposed there.'
      'Down the exhaust duct, in heat-resistant cable': 'The duct is coated with grease and is the path that a fire takes.'
    source: 'Based on NEC Article 410'
