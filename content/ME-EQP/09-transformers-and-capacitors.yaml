skill: Transformers, capacitors and batteries
problems:
  - stem: |
      A {S} three-phase transformer steps {V1} down to {V2}. The transformer is protected on its primary side alone. Rounding up as the Code permits, what is the largest primary breaker?
      Standard ratings: 50, 60, 70, 80, 90, 100, 110, 125, 150, 175, 200, 225, 250, 300 A.
    const: { V1: 400 V, V2: 230 V, k: 125% }
    cases:
      901: { S: 30 kVA }
      902: { S: 45 kVA }
      903: { S: 75 kVA }
    work:
      W: S | VA
      I: W / (sqrt(3) * V1) | A
      L: k * I | A
      answer: breaker(L) | A
    explain: |
      With no secondary device, the primary breaker must guard against overload. From 9 A up, its limit is {k}.
      S = {S} = {W}
      I = S ÷ (√3 × V) = {W} ÷ (√3 × {V1}) = {I}
      Limit = {k} × I = {k} × {I} = {L}
      Next standard rating = {answer}
    wrong:
      breaker(k * W / V1): 'That leaves out √3 in finding the primary current.'
      breaker(2.5 * I): 'That rounds up from 250%, a figure that needs secondary protection too.'
      breakerBelow(L): 'That rounds {L} down, although the next higher rating is allowed.'
    source: 'PEC, Article 4.50'

  - stem: |
      A {S} single-phase transformer has a {V1} primary. Its secondary has its own breaker, rated 125% of the secondary current. What is the largest primary breaker allowed?
      Standard ratings: 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125, 150, 175 A.
    const: { V1: 460 V, k: 250% }
    cases:
      904: { S: 10 kVA }
      905: { S: 15 kVA }
      906: { S: 25 kVA }
    work:
      W: S | VA
      I: W / V1 | A
      L: k * I | A
      answer: breakerBelow(L) | A
    explain: |
      The secondary breaker handles overloads, so the primary one may be up to {k}, but no higher.
      S = {S} = {W}
      I = S ÷ V = {W} ÷ {V1} = {I}
      Ceiling = {k} × I = {k} × {I} = {L}
      Largest standard rating within the ceiling = {answer}
    wrong:
      breaker(1.25 * I): 'That uses 125%, the limit when the secondary has no protection.'
      breaker(L): 'That rounds up, past the ceiling of {L}.'
      breaker(3 * I): 'That rounds up from 300%, a figure for primary currents under 2 A.'
    source: 'PEC, Article 4.50'

  - stem: >-
      A {S} single-phase lighting transformer has a {V} primary. It is protected
      by primary fuses alone. What is the calculated maximum fuse rating, before
      a standard size is chosen?
    const: { k: 167% }
    cases:
      907: { S: 1500 VA, V: 230 V }
      908: { S: 2000 VA, V: 460 V }
      909: { S: 750 VA, V: 230 V }
    work:
      I: S / V | A | 5sf
      answer: k * I | A | 2dp
    explain: |
      Small transformers get a higher percentage, so that the switching surge does not blow the fuse.
      I = S ÷ V = {S} ÷ {V} = {I}
      For a primary current from 2 A to under 9 A, the limit is {k}.
      Limit = {k} × I = {k} × {I} = {answer}
    wrong:
      1.25 * I: 'That uses 125%, which is for primary currents of 9 A or more.'
      3 * I: 'That uses 300%, which is for primary currents under 2 A.'
      2.5 * I: 'That uses 250%, which needs secondary protection too.'
    source: 'PEC, Article 4.50'

  - id: 910
    stem: 'Why does the doorway of a vault for oil-filled transformers have a raised sill?'
    answer: 'To hold in the oil of the largest transformer'
    explain: |
      A failed tank can spill burning oil over the floor.
      The sill keeps that oil inside the fire-resistant vault, away from the rest of the building.
    wrong:
      'To keep rats from passing under the door': 'A close-fitting door does that. Rats can climb a sill.'
      'To mark the edge of the required working space': 'Working space is measured from the equipment and needs no sill.'
      'To stop cooling air from leaking out of the vault': 'A vault is cooled through its vents, and the sill plays no part in that.'
    source: 'Based on NEC Article 450'

  - id: 911
    stem: 'Which of these may be inside a transformer vault?'
    answer: 'A sprinkler pipe that protects the vault'
    explain: |
      Pipes and ducts that serve other areas can leak, spread fire and bring untrained people in.
      Piping for the vault's own fire protection or cooling is allowed. Storage is not.
    wrong:
      'A drain pipe from the toilets on the next floor': 'It has nothing to do with the vault, and it could leak on the equipment.'
      'An air duct that passes through to the lobby': 'It could carry smoke and fire from the vault into the building.'
      'A steel rack that holds spare lamps and wire': 'A vault may not be used for storage, even of electrical supplies.'
    source: 'Based on NEC Article 450'

  - id: 912
    stem: 'How should the personnel door of a transformer vault be arranged?'
    answer: 'Swinging outward, and locked against entry'
    explain: |
      The lock keeps unqualified people out.
      From inside, the door must open with a simple push, so that a worker with burned hands can escape.
    wrong:
      'Swinging inward, and locked against entry': 'A worker fleeing an arc would have to stop and pull the door.'
      'Swinging outward, and unlocked for quick entry': 'Unqualified people could walk in among live parts.'
      'Swinging inward, and unlocked for quick entry': 'That lets anyone in and also slows an escape.'
    source: 'Based on NEC Article 450'

  - id: 913
    stem: >-
      A ventilated dry-type transformer has vents at the back. It will stand near
      a concrete wall. What sets the least gap between the vents and the wall?
    answer: 'The clearance marked on the transformer'
    explain: |
      A dry-type transformer is cooled by air that flows through its vents.
      The maker marks the gap needed for that airflow. A smaller gap overheats the windings.
    wrong:
      'The fire rating of the concrete wall': 'A wall that cannot burn still blocks the cooling air.'
      'The bending radius of the supply conduit': 'Room for the conduit does not ensure enough airflow.'
      'The voltage of the primary winding': 'Voltage sets the working space, not the gap for cooling.'
    source: 'Based on NEC Article 450'

  - stem: >-
      A {Q}, {V} three-phase capacitor bank is fed by its own circuit from a
      switchboard. What is the minimum ampacity of its conductors?
    const: { k: 135% }
    cases:
      914: { Q: 25 kVAR, V: 230 V }
      915: { Q: 60 kVAR, V: 400 V }
      916: { Q: 40 kVAR, V: 460 V }
    work:
      W: Q | VAR
      I: W / (sqrt(3) * V) | A | 5sf
      answer: k * I | A
    explain: |
      High voltage and harmonics make a capacitor draw more than its rating, so its wires are sized at {k}.
      Q = {Q} = {W}
      I = Q ÷ (√3 × V) = {W} ÷ (√3 × {V}) = {I}
      Ampacity = {k} × I = {k} × {I} = {answer}
    wrong:
      1.25 * I: 'That uses 125%, the figure for a motor or a continuous load.'
      I: 'That is the rated current, with no margin.'
      k * W / (3 * V): 'That divides by 3 instead of √3 to find the current.'
    source: 'PEC 2017, Article 4.60'

  - id: 917
    stem: >-
      A power-factor capacitor is added to a motor circuit as in this one-line
      diagram. What should be done about the overload setting and the size of the motor
      circuit wires?
    figure: motor-with-capacitor
    answer: 'Lower the setting, and keep the wire size'
    explain: |
      The capacitor supplies part of the motor current, so the overload relay now senses less than the motor takes.
      The setting must come down to match. The wires are sized as if there were no capacitor, since it may fail.
    wrong:
      'Lower the setting, and reduce the wire size': 'The wires must still carry the full current if the capacitor fails.'
      'Raise the setting, and keep the wire size': 'The current through the relay falls, so a higher setting would not protect the motor.'
      'Raise the setting, and reduce the wire size': 'The relay current falls rather than rises, and the wires get no credit for the capacitor.'
    source: 'Based on NEC Article 460'

  - id: 918
    stem: 'Which is an acceptable built-in means of draining a 400 V capacitor bank after it is switched off?'
    answer: 'Resistors wired permanently across its terminals'
    explain: |
      A capacitor holds a dangerous charge after it is disconnected.
      The discharge path must be permanent or automatic, so that it does not depend on anyone's memory.
      Before work, still lock out, wait and test for voltage.
    wrong:
      'Resistors switched in by a hand-operated button': 'A manual means can be forgotten, so it is not allowed.'
      'Resistors wired on the supply side of its switch': 'The open switch separates them from the capacitors.'
      'A grounding wire bolted to its metal case': 'The charge is between the terminals, which are insulated from the case.'
    source: 'Based on NEC Article 460'

  - id: 919
    stem: >-
      A room holds vented lead-acid batteries on charge. Where should its
      exhaust opening be, and why?
    answer: 'Near the ceiling, to remove hydrogen'
    explain: |
      Charging gives off hydrogen, which is lighter than air and collects at the highest point.
      The room must be ventilated so that an explosive mixture cannot build up.
    wrong:
      'Near the floor, to remove hydrogen': 'Hydrogen rises, so it would stay trapped under the ceiling.'
      'Near the ceiling, to remove carbon monoxide': 'Carbon monoxide comes from engines and fires, not from batteries.'
      'Near the floor, to remove carbon monoxide': 'Batteries give off no carbon monoxide, and their hydrogen rises.'

  - stem: |
      A {S} single-phase transformer steps {V1} down to {V2}. Its primary breaker is near 250%, so it needs a secondary breaker too. Rounding up as the Code permits, what is the largest secondary breaker?
      Standard ratings: 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125, 150, 175 A.
    const: { V1: 460 V, V2: 230 V, k: 125% }
    cases:
      920: { S: 10 kVA }
      921: { S: 15 kVA }
      922: { S: 25 kVA }
    work:
      W: S | VA
      I: W / V2 | A
      L: k * I | A
      answer: breaker(L) | A
    explain: |
      The secondary breaker guards the transformer against overload. From 9 A up, its limit is {k}.
      S = {S} = {W}
      I = S ÷ secondary voltage = {W} ÷ {V2} = {I}
      Limit = {k} × I = {k} × {I} = {L}
      Next standard rating = {answer}
    wrong:
      breaker(k * W / V1): 'That finds the current from the primary voltage.'
      breaker(I): 'That is the first rating above {I}, without the {k}.'
      breakerBelow(L): 'That rounds {L} down, although the next higher rating is allowed.'
    source: 'PEC 2017, Article 4.50'
