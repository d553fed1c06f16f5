skill: Device location and feeder taps
problems:
  - id: 201
    stem: >-
      In the indoor run shown, 50 A wires leave a 400 A feeder and go 40 m to a
      heater. No tap rule applies. At which point does their 50 A breaker belong?
    figure: breaker-position
    answer: 'Point 2'
    explain: |
      A breaker senses only the current that passes through it, so it cannot clear a fault ahead of itself.
      It therefore goes where the smaller wire receives its supply.
    wrong:
      'Point 1': 'There it would limit the whole 400 A feeder to 50 A.'
      'Point 3': 'A fault in the first half of the small wire would be left to the 400 A breaker.'
      'Point 4': 'That stops an overload of the heater, but not a fault along the small wire.'
    source: 'Based on NEC Article 240'

  - id: 202
    stem: >-
      The owner of a house suggests four places for the breaker panel. Each has
      enough clear space in front. Which place is acceptable?
    answer: 'On a hallway wall near the bedrooms'
    explain: |
      Breakers must be quick and safe to reach, with a dry, level place to stand.
      They can throw sparks, so they are also kept away from things that catch fire easily.
    wrong:
      'Inside a walk-in clothes closet': 'Clothes catch fire easily, so breakers are not allowed near them.'
      'On a bathroom wall far from the shower': 'Branch breakers are not allowed anywhere in the bathroom of a dwelling.'
      'On the wall over the stairway steps': 'Steps give no level footing, so breakers are not allowed over them.'
    source: 'Based on NEC Article 240'

  - id: 203
    stem: >-
      A landlord keeps the branch breakers of four apartments in a locked room.
      He lives in another town, and the building has no maintenance staff. What
      must change?
    answer: 'Each tenant must be able to reach his own breakers'
    explain: |
      An occupant must be able to cut off or restore his own circuits without delay.
      The exceptions need building management that supervises and maintains the wiring at all times.
    wrong:
      'The door must show an emergency phone number': 'Waiting for a key is not ready access.'
      'The breakers must be changed to cartridge fuses': 'The access rule covers fuses and breakers alike.'
      'The utility must be given a key to the room': 'It is the occupants who need to reach the branch breakers.'
    source: 'Based on NEC Article 240'

  - id: 204
    stem: >-
      A lighting circuit has one line wire and a grounded neutral. When may an
      overcurrent device be placed in the neutral?
    answer: 'When it opens both wires together'
    explain: |
      If the neutral opens alone, the lamps go out but the whole circuit stays live.
      So a device in the neutral must open every wire of the circuit, with no pole able to act alone.
    wrong:
      'When the line has a fuse of equal rating': 'The neutral fuse may blow first and leave the circuit live.'
      'When it is rated above the line fuse': 'A larger fuse can still open, or be pulled, by itself.'
      'When the circuit has a grounding wire': 'A grounding wire does not make the circuit dead when the neutral opens.'
    source: 'Based on NEC Article 240'

  - stem: >-
      The tap shown is {L} long. Breaker CB~1~ is rated {B}, and CB~2~ is rated
      {b}. Assume the one-tenth rule for taps up to 3 m, and the one-third rule for
      taps up to 7.5 m. What is the least ampacity of the tap wires?
    figure: feeder-tap
    cases:
      205: { L: 6 m, B: 300 A, b: 60 A }
      206: { L: 5 m, B: 450 A, b: 90 A }
      207: { L: 7 m, B: 600 A, b: 150 A }
    work:
      answer: max(B / 3, b) | A
    explain: |
      A short circuit on the tap must be cleared by the feeder breaker, so the fraction is taken of that rating.
      The tap is {L} long, which is over 3 m, so the one-third rule applies.
      Least ampacity = CB~1~ rating ÷ 3 = {B} ÷ 3 = {answer}
      This also covers the {b} breaker at the end of the tap.
    wrong:
      b: 'That matches the end breaker, but it is less than one-third of the feeder breaker.'
      B / 10: 'That uses the one-tenth rule, but this tap is longer than 3 m.'
      b / 3: 'That takes one-third of the end breaker instead of the feeder breaker.'
    source: 'Based on NEC Article 240'

  - id: 208
    stem: >-
      Tap wires with an ampacity of 85 A leave a feeder protected at 225 A. They
      meet the tap rule for their length and end in one breaker. What is the
      largest standard rating for that breaker?
    answer: '80 A'
    explain: |
      The breaker at the end is the only overload protection that a tap has.
      It must not exceed the ampacity of the tap, so round down from 85 A.
    wrong:
      '90 A': 'The next-higher-rating rule does not apply to tap wires.'
      '70 A': 'That rounds down from one-third of 225 A. The fraction sizes the wire, not this breaker.'
      '60 A': 'That rounds down from 80% of the ampacity. No such cut is required.'
    source: 'Based on NEC Article 240'

  - id: 209
    stem: >-
      A 50 mm² tap runs from a 400 A feeder to a fused switch. A helper wants to
      splice 14 mm² wires onto this tap, ahead of the fuses, to feed a second
      fused switch. Is this allowed?
    answer: 'No, a tap may not supply another tap'
    explain: |
      A tap is protected from overload only by the one device at its end.
      Wires spliced on ahead of that device add current that it cannot sense.
    wrong:
      'No, a feeder may have just one tap on it': 'A feeder may have many taps, if each one starts at the feeder itself.'
      'Yes, if the new wires are in conduit': 'Conduit guards against damage, but the first tap could still be overloaded.'
      'Yes, if the new wires are kept very short': 'Short wires still add their load to the first tap, ahead of its fuses.'
    source: 'Based on NEC Article 240'

  - id: 210
    stem: >-
      A transformer has a 115/230 V, three-wire secondary. Why can its primary
      fuses not be counted on to protect the secondary wires?
    answer: 'One half can be overloaded while the primary current looks normal'
    explain: |
      The primary fuses sense only the total load on the transformer.
      With the full load on one 115 V half, that half carries twice its rated current, yet the primary current is normal.
    wrong:
      'The primary current stays the same when secondary load is added': 'The primary current does rise with the total secondary load.'
      'The neutral carries the sum of the two outer-wire currents': 'The neutral of a three-wire circuit carries their difference.'
      'The primary fuses act on short circuits but not on overloads': 'A fuse opens on any lasting overcurrent that passes through it.'
    source: 'Based on NEC Article 240'
