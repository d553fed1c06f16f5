skill: Ladders and site hazards
problems:
  - id: 1001
    stem: >-
      You need a ladder for outdoor work at a building where live wires are nearby. Which one
      is the right choice?
    answer: 'Clean, dry fiberglass'
    explain: |
      The side rails of a ladder used near live parts must not conduct.
      Fiberglass insulates while it is clean and dry. You must still keep a safe distance from the wires.
    wrong:
      'Aluminum with rubber feet': 'The rails still carry current to the person who holds them.'
      'Freshly cut bamboo': 'Green bamboo is full of moisture and conducts.'
      'Painted steel tube': 'Paint is not insulation.'

  - stem: >-
      A ladder will rest on a roof edge {h} above level ground, and extend {x} past it. The
      edge sticks out {o} from the wall. Use the 4-to-1 rule, based on the height of the
      support. How far from the wall should the foot of the ladder be?
    cases:
      1002: { h: 4.4 m, x: 1.2 m, o: 0.5 m }
      1003: { h: 5.6 m, x: 1.2 m, o: 0.8 m }
      1004: { h: 3.8 m, x: 1.0 m, o: 0.4 m }
    work:
      d: h / 4 | m
      answer: d + o | m
    explain: |
      The foot goes 1 m out for every 4 m of height, measured from the point of support. A flatter ladder can slide, and a steeper one can tip back.
      Distance out from the roof edge = height ÷ 4 = {h} ÷ 4 = {d}
      Distance from the wall = that distance + overhang = {d} + {o} = {answer}
    wrong:
      d: 'That leaves out the overhang, so the ladder would be too steep.'
      d - o: 'That subtracts the overhang. The support is farther out than the wall, so add it.'
      (h + x) / 4 + o: 'That counts the part above the roof. The height is taken to the point of support.'

  - id: 1005
    stem: >-
      You stand on the highest step that the label of your stepladder allows. The light
      fixture is still just out of reach. What should you do?
    answer: 'Climb down and get a taller ladder or a platform'
    explain: |
      Above the highest allowed step, your legs have nothing to rest against, and the ladder tips easily.
      Even a short fall can kill. Use equipment that is tall enough for the job.
    wrong:
      'Stand on the top cap while a helper holds the legs': 'A helper can steady the ladder, but he cannot keep you balanced.'
      'Fold the ladder and lean it against the wall': 'The feet of an ordinary stepladder can slide out when it is folded.'
      'Set the ladder on a strong, level workbench': 'A ladder on a raised base can slip off or tip it over.'

  - id: 1006
    stem: >-
      You will install lights 8 m above a warehouse floor, wearing a full-body harness for
      fall arrest. Where should the two ends of the lanyard be attached?
    answer: 'To the back ring and to a rated anchor overhead'
    explain: |
      The ring between the shoulder blades keeps you upright and spreads the force of a fall.
      A high anchor keeps the fall short. It must be made for the load, which conduits and their hangers are not.
    wrong:
      'To the back ring and to a steel conduit overhead': 'A conduit and its straps would tear loose under the force of a fall.'
      'To a hip ring and to a rated anchor overhead': 'Hip rings are for holding a work position. A fall on one can injure the spine.'
      'To a hip ring and to a steel conduit overhead': 'Neither a hip ring nor a conduit is made to stop a fall.'

  - id: 1007
    stem: >-
      You must enter a cable manhole that has been closed for months. Its cables are locked
      out and tested dead. There is no bad smell. How do you learn whether the air is safe?
    answer: 'Sample it from outside with a gas meter, at several depths'
    explain: |
      Low oxygen and some deadly gases have no smell, and gases can settle in layers.
      Test for oxygen, flammable gas and toxic gas before entry. Keep ventilating and testing, with an attendant outside.
    wrong:
      'Lower a lighted candle and see whether it keeps burning': 'A flame can set off flammable gas, and it does not show poisons.'
      'Climb to the bottom with a gas meter and read it there': 'You could collapse before you have read the meter.'
      'Hold a gas meter at the rim just after lifting the cover': 'Heavy gases lie at the bottom, where a reading at the rim misses them.'

  - id: 1008
    stem: >-
      You are the attendant outside a manhole. Your partner inside, who wears a harness and a
      retrieval line, collapses as the gas alarm sounds. You have called for rescue. What do
      you do next?
    answer: 'Winch him out from where you are'
    explain: |
      The air that dropped him will drop you too. Many people who die in confined spaces went in to help.
      Stay outside and use the retrieval line. Entry is for trained rescuers with their own air supply.
    wrong:
      'Hold your breath and go down for him': 'You cannot lift a man out on one breath, and you would be the second victim.'
      'Put on a filter mask and go down': 'A filter mask supplies no oxygen.'
      'Wait for the alarm to stop sounding': 'He can die within minutes, and the line lets you get him out now.'

  - id: 1009
    stem: >-
      During a long outage, a family asks you where to run their portable gasoline generator.
      Which place is safe?
    answer: 'In a dry spot outdoors, far from doors and windows'
    explain: |
      Engine exhaust holds carbon monoxide, a deadly gas with no color or smell.
      It builds up in partly closed spaces and drifts in through openings. Keep the set outside, about 6 m or more from the house.
    wrong:
      'In the attached garage, with its door wide open': 'An open door does not stop the gas from building up and entering the house.'
      'In a spare room, with a fan blowing out of the window': 'A fan cannot clear the gas as fast as the engine makes it.'
      'On the covered porch, just outside a screened window': 'The exhaust drifts in through the window.'

  - id: 1010
    stem: >-
      Floodwater covered the panelboard of a house for two days. Its supply is now isolated,
      locked out and tested dead. The breakers look dry, and their handles move. What should
      be done with them before power returns?
    answer: 'Replace them with new ones'
    explain: |
      Floodwater leaves mud, salt and rust inside a molded breaker, where they cannot be cleaned out.
      The breaker may still switch by hand but fail to trip on a fault. The rest of the flooded wiring must be inspected and tested too.
      An outage is not isolation, because power can return at any time. Lock out and test for voltage before this work.
    wrong:
      'Dry them with a heat gun': 'Drying leaves the mud and rust inside.'
      'Spray them with contact cleaner': 'A spray does not restore the trip mechanism, and it can harm the plastic.'
      'Reuse those that show continuity': 'Continuity does not show that a breaker will trip.'
