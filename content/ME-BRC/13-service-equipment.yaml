skill: Service equipment
problems:
  - id: 1301
    stem: >-
      One set of service-entrance conductors feeds a group of service switches,
      each in its own enclosure. There is no single main ahead of them. Under the
      PEC, how many such switches may there be, at most?
    answer: '6 switches'
    explain: |
      In an emergency, all power must be cut quickly, with no more than six moves of the hand.
      The switches are grouped in one place, and each is marked with its load. More than six need a main ahead of them.
    wrong:
      '2 switches': 'Two are allowed, but the limit is higher.'
      '4 switches': 'Four are allowed, and two more could still be added.'
      '8 switches': 'That many would need a main disconnect ahead of them.'
    source: 'PEC, Article 2.30'

  - id: 1302
    stem: >-
      The service conductors of a house come down an outside wall. A bathroom is
      just behind that wall. Which place is acceptable for the service
      disconnect?
    answer: 'On that outside wall, in a raintight box at chest height'
    explain: |
      The disconnect must be easy to reach, either outside or just inside where the service conductors enter.
      This keeps unprotected conductors out of the house. A bathroom is ruled out, since it is wet and often locked.
    wrong:
      'In the bathroom, right where the conductors would enter': 'A service disconnect may not be in a bathroom, even at the point of entry.'
      'In a central hallway, 12 m of exposed conduit away': 'That takes unprotected service conductors far into the house.'
      'On that outside wall, under the eave, reached by ladder': 'A disconnect that needs a ladder is not readily accessible.'
    source: 'Based on NEC Article 230'

  - id: 1303
    stem: >-
      Which of these may be connected on the supply side of the service
      disconnect of a store?
    answer: 'The kilowatt-hour meter'
    explain: |
      Anything ahead of the service disconnect stays live when the main is off.
      So just a few special items, such as the meter, may be there. Ordinary loads may not, however useful they are.
    wrong:
      'A fused circuit for a freezer': 'A freezer is an ordinary load and must go off with the main.'
      'A night light for the guard': 'Security lighting is an ordinary load and must go off with the main.'
      'A receptacle for repair tools': 'It would stay live when everyone believes that the store is dead.'
    source: 'Based on NEC Article 230'

  - id: 1304
    stem: >-
      The service shown has one line L and a grounded neutral N, with a fuse in
      each. Fuse F2 blows, and F1 does not. What is the result?
    figure: fused-neutral
    answer: 'The load stops, and its wiring is still live'
    explain: |
      An open neutral stops the current, but the line still reaches the load. The house looks dead when it is not.
      This is why no fuse is allowed in a grounded service conductor.
    wrong:
      'The load stops, and its wiring is dead': 'The line is still connected through F1.'
      'The load keeps running at full voltage': 'The current has no path back to the supply.'
      'The load keeps running at half voltage': 'An open wire in a two-wire circuit stops the current completely.'
    source: 'Based on NEC Article 230'

  - id: 1305
    stem: >-
      You switch off and lock the main breaker in the service panel of a house.
      The house has no other source of power. When you test for voltage, which
      parts should you expect to find live?
    answer: 'The supply terminals of the main breaker'
    explain: |
      The main breaker disconnects what comes after it. The service conductors stay live up to its supply terminals.
      To work on those, have the utility disconnect and secure the supply, then test again.
    wrong:
      'The load terminals of the main breaker': 'These are dead if the breaker has opened properly.'
      'The busbars behind the branch breakers': 'The busbars are fed through the main breaker.'
      'No part that is inside the panel': 'The service conductors end inside the panel, and they are still live.'

  - id: 1306
    stem: >-
      Each of these services is a solidly grounded wye in an office building, with
      one main disconnect. Under the PEC, which one must have ground-fault
      protection of equipment?
    answer: '400/230 V with a 1,200 A main'
    explain: |
      The rule applies when the voltage to ground is over 150 V and the disconnect is rated 1,000 A or more.
      At such a voltage, an arc to ground keeps burning, yet may draw too little current to trip so large a main.
    wrong:
      '400/230 V with an 800 A main': 'The voltage is high enough, but the disconnect is below 1,000 A.'
      '208/120 V with a 1,200 A main': 'The disconnect is large enough, but the voltage to ground is not over 150 V.'
      '208/120 V with an 800 A main': 'Neither the voltage to ground nor the rating reaches the limit.'
    source: 'PEC, Article 2.30'

  - id: 1307
    stem: >-
      Service conductors with an ampacity of 220 A feed three grouped service
      breakers of 100 A each. The calculated load is 190 A, shared about equally.
      None of it is continuous. Is this acceptable?
    answer: 'Yes, the load is within the ampacity'
    explain: |
      With several service breakers, their ratings may add up to more than the ampacity of the service conductors.
      They are not all fully loaded at once. The conductors must still be good for the calculated load.
    wrong:
      'Yes, the wires need to match just one breaker': 'The conductors carry all three loads, so they must cover the whole calculated load.'
      'No, the breakers add up to more than the ampacity': 'That sum may be larger, as long as the calculated load is not.'
      'No, the load is over 80% of the ampacity': 'The 80% limit is for continuous loads; this load may use the full ampacity.'
    source: 'Based on NEC Article 230'

  - id: 1308
    stem: >-
      You are buying a fused safety switch to go right after the utility meter
      of a shop, as its main disconnect. It will be in a dry room, and its
      electrical ratings are correct. Which marking must it also have?
    answer: 'Suitable for use as service equipment'
    explain: |
      A service switch is the first device on the utility supply, and the place where a grounded neutral is bonded to the box.
      The marking shows that the switch was built and tested for this job.
    wrong:
      'Suitable for use as a motor disconnect': 'That concerns opening a motor circuit, not a service.'
      'Suitable for use in outdoor wet locations': 'That describes the enclosure, and this one is in a dry room.'
      'Suitable for continuous use at 100% load': 'That is an option for heavy continuous loads, not a rule for services.'
    source: 'Based on NEC Article 230'

  - id: 1309
    stem: >-
      The main service breaker of a mall is opened and closed by an electric
      motor, from a push button in the security office. What else must be true
      of this breaker?
    answer: 'It can be opened by hand'
    explain: |
      A fire or a fault may cut off the power to the operating motor.
      The service must still be able to be turned off, so the breaker needs a manual means of opening and must be easy to reach.
    wrong:
      'It recloses by itself after a trip': 'Reclosing could put power back onto a fault in the building.'
      'It is in sight of the push button': 'The button may be far away; the breaker stays near the service entrance.'
      'It opens whenever the supply fails': 'A service disconnect does not need an undervoltage trip.'
    source: 'Based on NEC Article 230'
