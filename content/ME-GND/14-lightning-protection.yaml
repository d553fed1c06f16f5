skill: Lightning protection
problems:
  - id: 1401
    stem: >-
      A school has air terminals (lightning rods) on its roof, with down
      conductors and ground rods. How does this system protect the building?
    answer: 'It takes the strike and leads the current to earth'
    explain: |
      A lightning system does not prevent strikes.
      It offers a metal path, so that the current does not pass through wood or concrete, which could burn or burst.
    wrong:
      'It drains the cloud so that no strike can form': 'The tiny discharge from a rod cannot empty a storm cloud.'
      'It repels the strike toward the open ground': 'An air terminal is there to be struck. It repels nothing.'
      'It stores the charge and releases it slowly': 'The system stores nothing. The current passes straight through.'

  - id: 1402
    stem: >-
      A building has a lightning protection system with its own ground rods. How
      should the electric service of this building be grounded?
    answer: 'To its own electrode, bonded to the lightning ground'
    explain: |
      Each system needs its own electrode, so that neither depends on the other.
      The two are bonded so that they rise together in a strike, with no flashover between them.
    wrong:
      'To its own electrode, isolated from the lightning ground': 'A strike could put many thousands of volts between the two systems.'
      'To the lightning ground, with no electrode of its own': 'The lightning electrodes may not take the place of the service electrode.'
      'To the nearest down conductor, at the roof level': 'A down conductor is no electrode, and is at a very high voltage in a strike.'
    source: 'Based on NEC Article 250'

  - id: 1403
    stem: >-
      A lightning down conductor must get past a concrete ledge. Why should it
      take wide, gentle bends instead of a tight U around the ledge?
    answer: 'The current could arc across a tight loop'
    explain: |
      Lightning current rises in microseconds, so the inductance of a loop builds a very high voltage across its opening.
      The path should be as straight as possible and keep heading down.
    wrong:
      'A tight bend adds much DC resistance': 'A bend hardly changes the resistance. The trouble is inductance.'
      'A tight loop would draw strikes from the roof rods': 'Strikes go to high, exposed points, not to bends in a wire.'
      'A tight loop would hold charge after a strike': 'A grounded conductor holds no charge afterward.'

  - id: 1404
    stem: >-
      A grounded steel water pipe runs very close to a lightning down conductor.
      Neither can be moved. What prevents a side flash between them?
    answer: 'Bonding the pipe to the conductor there'
    explain: |
      In a strike, the down conductor rises far above the voltage of nearby grounded metal.
      A bond at the close point removes the difference, so no spark jumps the gap.
    wrong:
      'Wrapping the conductor in electrical tape': 'Tape is made for hundreds of volts, and lightning punctures it.'
      'Giving the pipe a separate ground rod': 'The pipe would stay near earth voltage while the conductor rose.'
      'Putting a fuse in the down conductor': 'The path must be unbroken. Lightning would arc across a blown fuse.'

  - id: 1405
    stem: >-
      A warehouse has bare aluminum roofing. Why should the lightning conductors
      laid on it be aluminum instead of bare copper?
    answer: 'Copper would corrode the roof in wet weather'
    explain: |
      Two different metals and rainwater form a small battery.
      In a copper and aluminum pair, the aluminum is eaten away. Where the two must join, use a bimetal connector.
    wrong:
      'Copper would be eaten away by the roofing': 'It is the aluminum that corrodes in this pair.'
      'Copper would melt sooner in a heavy strike': 'Copper melts at a much higher temperature than aluminum.'
      'Copper would draw more strikes to the roof': 'Height and shape decide where lightning strikes, not the kind of metal.'

  - stem: >-
      The lightning mast shown must protect a rooftop unit of height y = {y}. The
      far top corner of the unit is d = {d} from the mast. Assume that the
      protected cone spreads {k} sideways for each meter below the tip. What is the
      least mast height h?
    figure: protective-cone
    const: { one: 1 m }
    cases:
      1406: { y: 1.8 m, d: 3.3 m, k: 0.7 m }
      1407: { y: 1.4 m, d: 2.6 m, k: 0.6 m }
      1408: { y: 2.2 m, d: 4.3 m, k: 0.75 m }
    work:
      slope: k / one
      x: d / slope | m
      answer: y + x | m | 2dp
    explain: |
      The cone must be wide enough at the top of the unit, not just at the roof.
      Height of tip above unit = d ÷ spread per meter = {d} ÷ {slope} = {x}
      h = y + height above unit = {y} + {x} = {answer}
    wrong:
      x: 'That covers the distance at roof level, but leaves out the height of the unit.'
      y + d * slope: 'That multiplies the distance by the spread instead of dividing.'
      y + d: 'That assumes a 45° cone, which is wider than the one given.'

  - stem: >-
      A rectangular building is {a} long and {b} wide. Its lightning plan calls for
      down conductors all around it, at an average spacing of not more than {s}.
      What is the least number of down conductors?
    cases:
      1409: { a: 48 m, b: 26 m, s: 20 m }
      1410: { a: 62 m, b: 35 m, s: 30 m }
      1411: { a: 44 m, b: 25 m, s: 15 m }
    work:
      P: 2 * (a + b) | m
      x: P / s | 3sf
      answer: ceil(x)
    explain: |
      Down conductors spread around the building share the current and keep each path short. On a closed loop, there is one for each space.
      Perimeter = 2 × (length + width) = 2 × ({a} + {b}) = {P}
      Number = perimeter ÷ spacing = {P} ÷ {s} = {x}, rounded up to {answer}
    wrong:
      floor(x): 'That rounds down, which makes the average spacing more than {s}.'
      ceil((a + b) / s): 'That uses one length and one width, which is half of the perimeter.'
      ceil(2 * a / s): 'That counts the two long walls and leaves out the ends.'
