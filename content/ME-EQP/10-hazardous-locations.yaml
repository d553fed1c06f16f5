skill: Hazardous locations
problems:
  - id: 1003
    stem: 'Which of these work areas is a Class III hazardous location?'
    answer: 'A weaving room with loose cotton lint'
    explain: |
      Class III covers fibers and flyings that catch fire easily but are too large to hang in the air as a cloud.
      They settle on equipment in a layer, which a spark or a hot surface can set on fire.
    wrong:
      'A crusher room with fine coal dust': 'Combustible dust makes a Class II location.'
      'A filling shed for LPG cylinders': 'Flammable gas makes a Class I location.'
      'A booth for spraying lacquer': 'Solvent vapor makes a Class I location.'
    source: 'Based on NEC Article 100'

  - id: 1005
    stem: 'How does an explosionproof enclosure make a switch safe to use where there is gasoline vapor?'
    answer: 'It contains an explosion that occurs inside it'
    explain: |
      Vapor can seep in, and the switch can ignite it.
      The case withstands the blast, and its joints cool the escaping gas so that the vapor outside does not ignite.
    wrong:
      'It is sealed so that no vapor can get inside it': 'Its joints are not gastight. The design expects vapor to enter.'
      'It shields the switch from an explosion outside it': 'Its job is to keep an explosion from starting outside.'
      'It makes the sparks too weak to ignite vapor': 'That is intrinsic safety. This switch sparks as usual.'
    source: 'Based on NEC Article 100'

  - id: 1006
    stem: >-
      A sealing fitting is installed in the conduit next to an explosionproof
      starter, and filled with compound. What is its main purpose?
    answer: 'To keep flame and gases from passing along the conduit'
    explain: |
      An open conduit would carry an explosion from one enclosure to the next, with rising pressure.
      The hardened compound closes that path. A fitting left empty gives no protection.
    wrong:
      'To keep the wires from pulling on the starter terminals': 'The compound is a barrier, not a support for wires.'
      'To insulate the conduit from the starter enclosure': 'The metal fitting keeps the two bonded, as it must.'
      'To let the conduit expand as the starter warms up': 'That is the job of an expansion fitting. A seal is rigid.'

  - id: 1007
    stem: >-
      You are closing an explosionproof box that has a flat, machined cover joint
      with twelve bolts. What is the right practice?
    answer: 'Wipe the faces clean and tighten every bolt'
    explain: |
      The narrow gap between the metal faces cools hot gas as it escapes.
      Dirt, scratches, an added gasket or a missing bolt can widen the gap enough to let flame out.
    wrong:
      'Add a rubber gasket and tighten every bolt': 'A gasket that the maker did not supply holds the faces apart and can blow out.'
      'File the faces bright and tighten every bolt': 'File marks leave channels through which flame can pass.'
      'Paint the faces well and tighten every bolt': 'Paint makes the gap uneven and spoils the flame path.'

  - id: 1009
    stem: >-
      A level sensor in a fuel tank has a light plastic case. It is wired through
      a barrier that keeps every spark and hot spot too weak to ignite the vapor,
      even during a fault. What is this method called?
    answer: 'Intrinsic safety'
    explain: |
      A vapor needs a certain least energy to ignite, and the barrier keeps the circuit below it.
      The method suits instruments and signals. It cannot supply motors or other power loads.
    wrong:
      'Hermetic sealing': 'That seals contacts away from the vapor and does not limit their energy.'
      'Double insulation': 'That protects people from shock and does not prevent ignition.'
      'Encapsulation': 'That buries the parts in resin and does not limit their energy.'
    source: 'Based on NEC Article 100'

  - id: 1010
    stem: >-
      A purged and pressurized control cabinet in a gas area was opened for
      repair. It is now closed again. What must happen before its power is turned
      on?
    answer: 'Flush it with clean air, then hold it above room pressure'
    explain: |
      Gas may have entered while the door was open, so it must be swept out first.
      A steady higher pressure inside then makes every leak flow outward.
    wrong:
      'Flush it with clean air, then hold it below room pressure': 'A lower pressure would draw gas back in through every gap.'
      'Flush it with room air, then hold it above room pressure': 'The air of the room may hold the gas that must be kept out.'
      'Flush it with room air, then hold it below room pressure': 'Both steps bring the hazardous air into the cabinet.'
    source: 'Based on NEC Article 100'

  - id: 1011
    stem: >-
      A vapor in a plant ignites at 175 °C. Luminaires of the right class and
      group are offered in temperature classes T2 (300 °C), T3 (200 °C), T4
      (135 °C) and T5 (100 °C). Which of them are safe to use?
    answer: 'T4 and T5'
    explain: |
      The temperature class gives the hottest that the surface of the equipment can get.
      That must be below the ignition temperature of the vapor. A higher T number means a cooler surface.
    wrong:
      'T2 and T3': 'That reads the class as heat that the luminaire can withstand. Both can run above 175 °C.'
      'T3 and T4': 'These are the nearest values, but a T3 surface can reach 200 °C.'
      'T3, T4 and T5': 'That rounds 175 °C up to T3, whose surface could ignite the vapor.'

  - id: 1012
    stem: >-
      A garage repairs gasoline vehicles and has no mechanical ventilation. Where
      would an ordinary receptacle be most likely to ignite fuel vapor?
    answer: 'Inside the service pit'
    explain: |
      Gasoline vapor is heavier than air.
      It spreads along the floor and collects in low places, where still air does not clear it.
    wrong:
      'Under the roof ridge': 'Light gases such as hydrogen collect there, but gasoline vapor sinks.'
      'Above the workbench': 'The vapor is much thinner at that height than below the floor level.'
      'Beside a high window': 'The vapor stays low, and outside air thins what reaches a window.'

  - id: 1013
    stem: >-
      A steel conduit serving a hazardous location enters a sheet-metal box with
      two ordinary locknuts. Why should a bonding bushing and jumper be added?
    answer: 'Fault current could spark at a loose locknut'
    explain: |
      The conduit carries the current of a ground fault, and locknuts can loosen or sit on paint.
      A jumper gives that current a solid path, so no arc forms where it could ignite vapor.
    wrong:
      'Vapor could leak into the box past a loose locknut': 'A bonding bushing does not seal against vapor.'
      'Load current needs the conduit as its return path': 'Load current returns on the circuit wires, not on the conduit.'
      'The bushing makes the box explosionproof': 'No fitting can make a sheet-metal box hold an explosion.'

  - id: 1014
    stem: 'Where should the emergency shutoff for the dispensers of a gasoline station be, and what should it cut off?'
    answer: 'Away from the dispensers, cutting power to all of them'
    explain: |
      In a spill or a fire, nobody can safely walk up to a dispenser.
      One marked control at a safe distance must stop all fuel flow and remove the sources of sparks.
    wrong:
      'Away from the dispensers, cutting power to the nearest one': 'The others could keep pumping, or ignite the spreading vapor.'
      'Inside a dispenser, cutting power to all of them': 'A fire at that dispenser would put the shutoff out of reach.'
      'Inside each dispenser, cutting power to that one': 'It could not be reached in a fire, and the others would stay live.'

  - id: 1015
    stem: >-
      A dust-ignitionproof motor in a feed mill is buried under a thick layer of
      grain dust. Its case is tight and undamaged. Why must it still be cleaned?
    answer: 'The layer traps heat and can begin to smolder'
    explain: |
      The case keeps dust out, but the motor must still lose its heat through that case.
      Dust acts as a blanket. It dries and chars on the hot surface until it ignites.
    wrong:
      'The layer conducts and can short the windings': 'Grain dust is a poor conductor, and the tight case keeps it from the windings.'
      'The layer cuts the frame off from ground': 'The frame is grounded through its wiring, not through its outer surface.'
      'The layer can be lit by sparks from inside': 'A sound case of this type keeps sparks in.'
