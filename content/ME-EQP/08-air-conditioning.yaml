skill: Air conditioning and refrigeration
problems:
  - stem: >-
      A hermetic compressor on its own circuit is marked with a rated-load
      current of {R} and a branch-circuit selection current of {S}. It starts
      easily. What is the calculated maximum for its branch breaker, before a
      standard size is chosen?
    const: { k: 175% }
    cases:
      804: { R: 19 A, S: 23 A }
      805: { R: 27 A, S: 31 A }
      806: { R: 38 A, S: 45 A }
    work:
      answer: k * max(R, S) | A
    explain: |
      The breaker may be {k} of the larger of the two marked currents, so that the compressor can start.
      Limit = {k} × selection current = {k} × {S} = {answer}
    wrong:
      k * R: 'That uses the rated-load current, although the selection current is larger.'
      2.5 * S: 'That uses 250%, the figure for an ordinary motor.'
      2.25 * S: 'That uses 225%, which is for a compressor that trips the normal size.'
    source: 'PEC 2017, Article 4.40'

  - stem: |
      A sound hermetic compressor has a rated-load current of {R}, with no selection current or breaker size marked. A breaker of the normal size trips at starting. What is the largest breaker that may be used?
      Standard ratings: 40, 45, 50, 60, 70, 80, 90, 100, 110, 125, 150 A.
    const: { k: 225% }
    cases:
      807: { R: 24 A }
      808: { R: 33 A }
      809: { R: 38 A }
    work:
      L: k * R | A
      answer: breakerBelow(L) | A
    explain: |
      To let a hermetic compressor start, its breaker may be raised, but it must not pass {k}.
      Ceiling = {k} × rated-load current = {k} × {R} = {L}
      Largest standard rating within the ceiling = {answer}
    wrong:
      breaker(L): 'That rounds up, past the ceiling of {L}.'
      breakerBelow(4 * R): 'That uses 400%, the ceiling for an ordinary motor of up to 100 A.'
      breakerBelow(3 * R): 'That uses 300%, the ceiling for an ordinary motor above 100 A.'
    source: 'PEC 2017, Article 4.40'

  - id: 810
    stem: >-
      A condensing unit is marked "Minimum circuit ampacity 28 A" and "Maximum
      fuse or breaker 45 A". No derating applies. Which wire ampacity and
      breaker meet the nameplate?
    answer: '30 A wire, 45 A breaker'
    explain: |
      The wire must meet the minimum, and the breaker must not pass the maximum. Both marked values already include their margins.
      The breaker may exceed the wire's ampacity because the unit has its own overload protection.
    wrong:
      '25 A wire, 30 A breaker': 'The wire is below the marked minimum of 28 A.'
      '50 A wire, 50 A breaker': 'A larger wire does not allow a breaker above the marked 45 A.'
      '35 A wire, 60 A breaker': 'That adds 25% to both values, which takes the breaker past the maximum.'
    source: 'Based on NEC Article 440'

  - id: 811
    stem: 'Where should the disconnect for the rooftop air-conditioning unit of a store be placed?'
    answer: 'On a stand beside the unit, in plain view'
    explain: |
      The disconnect must be within sight of the unit and readily accessible from it.
      The technician can then reach it quickly, and can see that nobody turns it on.
    wrong:
      'On the removable service panel of the unit': 'It would keep the panel from being taken off for service.'
      'Behind the roof door, with a padlock hasp': 'In a store, a lock does not replace a disconnect in sight of the unit.'
      'Beside the thermostat, on the floor below': 'It cannot be seen or quickly reached from the roof.'
    source: 'Based on NEC Article 440'

  - stem: >-
      Assume that a plug-in room air conditioner may take {a} of a circuit that
      feeds nothing else, or {b} of a circuit shared with other loads. A {B},
      {V} circuit also feeds bedroom lights. What is the largest air-conditioner
      input allowed on it?
    const: { a: 80%, b: 50% }
    cases:
      812: { B: 20 A, V: 230 V }
      813: { B: 15 A, V: 230 V }
      814: { B: 20 A, V: 220 V }
    work:
      I: b * B | A
      answer: V * I | VA
    explain: |
      The circuit is shared, so the lower limit applies and leaves room for the lights.
      I = {b} × circuit rating = {b} × {B} = {I}
      S = V × I = {V} × {I} = {answer}
    wrong:
      a * B * V: 'That uses {a}, the limit for a circuit that feeds nothing else.'
      B * V: 'That gives the whole circuit to the air conditioner.'
      a * b * B * V: 'That applies both limits, one after the other.'

  - id: 815
    stem: >-
      A 230 V single-phase window air conditioner has a factory cord and plug.
      Its controls are low and easy to reach. What may serve as its
      disconnecting means?
    answer: 'Its plug and receptacle'
    explain: |
      Pulling the plug separates every supply wire from the unit, and the worker can see that it is out.
      No separate safety switch is needed for such a unit.
    wrong:
      'Its thermostat knob': 'A thermostat stops the compressor but leaves the unit live.'
      'Its remote control': 'The circuit board stays powered so that it can receive the next signal.'
      'Its overload protector': 'A protector opens on heat and closes again by itself.'
    source: 'Based on NEC Article 440'

  - id: 816
    stem: >-
      A hermetic compressor shows no horsepower on its nameplate. Which two
      marked values are used to choose a horsepower-rated disconnect for it?
    answer: 'Rated-load current and locked-rotor current'
    explain: |
      The switch must carry the running current and also break the current of a stalled compressor.
      Each current is converted to horsepower from the motor tables, and the larger result is used.
    wrong:
      'Rated-load current and cooling capacity': 'Cooling capacity does not show the current that the switch must break.'
      'Maximum fuse size and locked-rotor current': 'The fuse size is a limit on protection, not the running current.'
      'Maximum fuse size and cooling capacity': 'Neither is a current that the compressor draws.'
    source: 'Based on NEC Article 440'

  - id: 817
    stem: >-
      The nameplate of a condensing unit reads "Maximum fuse size 40 A" and does
      not mention breakers. Which arrangement follows the nameplate?
    answer: 'A 40 A breaker, then a disconnect with 40 A fuses'
    explain: |
      Equipment must be installed as its marking says, because that is how it was tested.
      When the nameplate names fuses alone, fuses must be in the circuit. A breaker may still be ahead of them.
    wrong:
      'A 40 A breaker, then an unfused 60 A disconnect': 'The rating is right, but the circuit has no fuse.'
      'A 35 A breaker, then a disconnect with 60 A fuses': 'A smaller breaker does not allow fuses above the marked 40 A.'
      'A 40 A breaker, then a disconnect with 50 A fuses': 'The fuses are above the marked maximum, and the breaker does not make up for that.'
    source: 'Based on NEC Articles 110 and 440'
