skill: Overhead services
problems:
  - id: 1101
    stem: >-
      A 230 V service drop crosses a public street. Under the PEC, what is the
      least height of its lowest point above the street?
    answer: '5,500 mm'
    explain: |
      Wires over public streets must clear loaded trucks and buses, so they are kept at least 5,500 mm up.
      The height is taken at the bottom of the sag, not at the supports.
    wrong:
      '3,700 mm': 'That is for a residential driveway, where trucks are not expected.'
      '7,500 mm': 'That much is needed over railway tracks, not streets.'
      '6,100 mm': 'That height is allowed, but it is more than the minimum.'
    source: 'PEC, Article 2.30'

  - id: 1102
    stem: >-
      A service drop, 230 V to ground, passes over the private driveway of a
      house. No trucks use the driveway. What is the least clearance that the PEC
      allows above it?
    answer: '3,700 mm'
    explain: |
      Over residential driveways, wires of up to 300 V to ground must be at least 3,700 mm high.
      This clears cars, vans and people carrying long objects.
    wrong:
      '5,500 mm': 'That is for public streets and other places with truck traffic.'
      '2,700 mm': 'A person with a ladder, or a load on a van, could hit wires this low.'
      '4,200 mm': 'That height is allowed, but it is more than the minimum.'
    source: 'PEC, Article 2.30'

  - id: 1103
    stem: >-
      Insulated service wires, with no raceway or outer jacket, pass beside a
      bedroom window that can be opened. Under the PEC, how far from the side of
      the window must they be, at least?
    answer: '900 mm'
    explain: |
      Open service wires are kept at least 900 mm from windows that open, so that they are beyond easy reach.
      Their insulation weathers with age, and no breaker in the house can turn them off.
    wrong:
      '300 mm': 'A person at the window could easily touch wires this close.'
      '600 mm': 'That is still within the reach of an arm.'
      '1,800 mm': 'That distance is allowed, but it is twice the minimum.'
    source: 'PEC, Article 2.30'

  - id: 1104
    stem: >-
      A small house has three branch circuits and a calculated load of just 18 A.
      What is the smallest copper service-drop wire that the PEC allows?
    answer: '8.0 mm²'
    explain: |
      An overhead wire must hold its own weight and stand up to wind, as well as carry the load.
      So the copper drop to this house is at least 8.0 mm², although a smaller wire would carry the current.
      A smaller, hard-drawn wire is allowed only for a limited load on a single branch circuit.
    wrong:
      '3.5 mm²': 'That wire could carry 18 A, but it is too weak for this service drop.'
      '5.5 mm²': 'That has enough ampacity, but it is below the minimum size.'
      '14 mm²': 'That size is allowed, but it is larger than the minimum for copper.'
    source: 'PEC, Article 2.30'

  - stem: >-
      A service drop must clear a road by {C}. Its two ends will be level with
      each other, and it sags {s} at its lowest point, over the road. The
      service pole of the house stands in a yard {d} lower than the road. How
      high above the yard must the drop be attached, at least?
    const: { C: 5.5 m }
    cases:
      1105: { s: 0.45 m, d: 0.8 m }
      1106: { s: 0.35 m, d: 1.2 m }
      1107: { s: 0.65 m, d: 0.4 m }
    work:
      H: C + s | m
      answer: H + d | m | 2dp
    explain: |
      The bottom of the sag must clear the traffic, and the clearance is measured from the road surface.
      Height above the road = clearance + sag = {C} + {s} = {H}
      Height above the yard = {H} + {d} = {answer}
    wrong:
      H: 'That is the height above the road, but the yard is lower.'
      C + d: 'That leaves out the sag.'
      H - d: 'That subtracts the difference in level, but a lower yard needs a taller pole.'
    source: 'PEC, Article 2.30'

  - id: 1108
    stem: >-
      At the overhead service shown, the wires hang in a curve at X before they
      enter the service head. What is the main purpose of this curve?
    figure: service-head
    answer: 'To keep rainwater out of the conduit'
    explain: |
      Rain runs along a wire to its lowest point and falls off there. This curve is called a drip loop.
      Without it, water would follow the wires down the conduit into the meter and the main breaker.
    wrong:
      'To take up the pull of the service drop': 'The insulator takes the pull; the curve hangs slack.'
      'To slow down a lightning surge': 'A slack curve gives no useful surge protection.'
      'To leave spare wire for a new splice': 'Slack may be handy later, but that is not why the curve is required.'
    source: 'Based on NEC Article 230'

  - id: 1109
    stem: >-
      You are mounting a service head on a tall wall with plenty of room. Where
      should the drop be attached, and where should the splices to the drop be?
    answer: 'Both below the level of the head'
    explain: |
      Water runs downhill along a wire, and even between its strands.
      With the head above both the attachment and the splices, water would have to climb to get in.
    wrong:
      'Both above the level of the head': 'Water could enter at the splices and run down inside the wires.'
      'Attachment above the head, splices below': 'The head belongs above the attachment wherever there is room for it.'
      'Attachment below the head, splices above': 'Water could get between the strands at the splices and run into the conduit.'
    source: 'Based on NEC Article 230'

  - id: 1110
    stem: >-
      A strong, guyed steel mast holds the power service drop of a house. An
      internet installer asks to hang his fiber cable on the same mast. What is
      the correct answer?
    answer: 'No, the mast is reserved for the power drop'
    explain: |
      A service mast may carry the power service wires and nothing else.
      Other cables add pull, and they bring other workers close to wires that the main breaker cannot turn off.
    wrong:
      'Yes, if the cable has no metal parts in it': 'A cable with no metal still pulls on the mast and brings its installer near live wires.'
      'Yes, if it hangs well below the power drop': 'That is the practice on utility poles, not on a service mast.'
      'No, unless a second guy wire is added': 'More strength does not make other cables acceptable on the mast.'
    source: 'Based on NEC Article 230'

  - id: 1111
    stem: >-
      The overhead service wires to a farmhouse sag too low over a long span. A
      large, healthy mango tree stands near the middle. May its trunk be used to
      hold the wires higher?
    answer: 'No, they need a support such as a pole'
    explain: |
      Trees may not support overhead service wires, however the wires are attached.
      They sway, grow and drop branches, which wears the insulation and can pull the wires down.
    wrong:
      'Yes, if they rest on porcelain insulators': 'An insulator does not stop the tree from moving or falling.'
      'No, unless its branches are cut back': 'A trimmed tree still sways and grows, so it may not be the support.'
      'Yes, if a steel messenger takes the pull': 'The messenger would still depend on the tree.'
    source: 'Based on NEC Article 230'

  - id: 1112
    stem: >-
      Open overhead service wires will be attached to a rice mill. Each of these
      places is high enough above the ground. Which one is not allowed?
    answer: 'Two meters below an upper loading door'
    explain: |
      Service wires may not run beneath an opening through which goods are moved, even at a distance.
      A sack, a hook or a hoist rope could strike them.
    wrong:
      'Half a meter above a sliding window': 'Wires above the top of a window may be closer than wires beside or below it.'
      'Two meters to the side of a window that opens': 'That is well out of the reach of a person at the window.'
      'Half a meter to the side of a fixed glass pane': 'Nobody can reach out through a window that does not open.'
    source: 'Based on NEC Article 230'
