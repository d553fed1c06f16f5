skill: Light and illumination
problems:
  - stem: >-
      A small lamp hangs {d1} above a bench and gives {E} directly below it. It is
      raised by {up}. Ignoring reflected light, what is the new illuminance at the
      same spot?
    cases:
      1401: { d1: 1.5 m, E: 500 lx, up: 0.6 m }
      1402: { d1: 1.2 m, E: 650 lx, up: 0.5 m }
      1403: { d1: 2.5 m, E: 320 lx, up: 0.8 m }
    work:
      d2: d1 + up | m
      answer: E * (d1 / d2)^2 | lx | 0dp
    explain: |
      Light from a small source spreads out, so illuminance falls with the square of the distance.
      d~2~ = d~1~ + rise = {d1} + {up} = {d2}
      E~2~ = E~1~ × (d~1~ ÷ d~2~)^2^ = {E} × ({d1} ÷ {d2})^2^ = {answer}
    wrong:
      E * d1 / d2: 'That does not square the ratio of the distances.'
      E * (d2 / d1)^2: 'That turns the ratio upside down, so the farther lamp gives more light.'
      bare(E / d2^2): 'That uses the first reading in lux as if it were the intensity in candelas.'

  - stem: >-
      A shop {L} by {W} needs an average of {E} from {n} equal fixtures. After all
      losses, {k} of their rated light reaches the work surface. How many lumens
      must each fixture be rated for?
    cases:
      1404: { L: 9 m, W: 6 m, E: 300 lx, n: 8, k: 60% }
      1405: { L: 12 m, W: 7 m, E: 500 lx, n: 20, k: 56% }
      1406: { L: 9 m, W: 5 m, E: 200 lx, n: 6, k: 48% }
    work:
      A: L * W | m²
      Fu: E * A | lm
      FT: Fu / k | lm
      answer: FT / n | lm
    explain: |
      One lux is one lumen on each square meter. The fixtures must give more than this, because some light is lost.
      A = length × width = {L} × {W} = {A}
      Φ~useful~ = E × A = {E} × {A} = {Fu}
      Φ~total~ = Φ~useful~ ÷ useful share = {Fu} ÷ {k} = {FT}
      Φ~each~ = Φ~total~ ÷ n = {FT} ÷ {n} = {answer}
    wrong:
      Fu / n: 'That assumes that all the light reaches the work surface.'
      Fu * k / n: 'That multiplies by {k} instead of dividing.'
      FT: 'That is the light of all {n} fixtures together.'

  - stem: >-
      A yard has {n} halogen floodlights of {P} each, with an efficacy of {e1}. They
      will be replaced by {P2} LED floodlights that give {e2}. What is the least
      number of LED floodlights that gives at least as much light?
    cases:
      1407: { n: 6, P: 500 W, e1: 19 lm/W, P2: 50 W, e2: 110 lm/W }
      1408: { n: 8, P: 300 W, e1: 17 lm/W, P2: 30 W, e2: 120 lm/W }
      1409: { n: 5, P: 1000 W, e1: 21 lm/W, P2: 100 W, e2: 125 lm/W }
    work:
      F1: n * P * e1 | lm
      F2: P2 * e2 | lm
      x: F1 / F2
      answer: ceil(x)
    choice: '{answer} floodlights'
    explain: |
      Compare lamps by their lumens, not their watts. Lumens are watts times efficacy.
      Φ~old~ = n × P × efficacy = {n} × {P} × {e1} = {F1}
      Φ~LED~ = P × efficacy = {P2} × {e2} = {F2}
      Number = Φ~old~ ÷ Φ~LED~ = {F1} ÷ {F2} = {x}
      Round up to {answer} floodlights.
    wrong:
      round(n * P / P2): 'That matches the watts, but LEDs give far more light for each watt.'
      floor(x): 'That rounds down, which gives less light than before.'
      n: 'That swaps them one for one, but each of these LED units gives less light than one halogen.'

  - id: 1410
    stem: >-
      A contract states how much light must fall on each square meter of the desks
      in a classroom. You check it with a light meter laid on a desk. In which unit
      is the result?
    answer: 'Lux'
    explain: |
      Light that falls on a surface is illuminance. One lux is one lumen on each square meter.
      It depends on the lamps, their distance and the room, so it is measured at the desk.
    wrong:
      'Lumen': 'That measures the total light that a lamp gives out.'
      'Candela': 'That measures the strength of a source in one direction.'
      'Kelvin': 'That describes how warm or cool the light looks.'

  - id: 1411
    stem: >-
      Two LED bulbs are both marked 9 W, 800 lm. One is also marked 3000 K and the
      other 6500 K. How does the 6500 K bulb differ?
    answer: 'Its light looks more bluish'
    explain: |
      The kelvin figure is the color temperature, which tells how the white light looks.
      About 3000 K is sold as warm white, and 6500 K as cool daylight.
    wrong:
      'Its light looks more yellow': 'Yellowish, warm light has the lower color temperature.'
      'Its body runs much hotter': 'The figure describes the color of the light, not the heat of the bulb.'
      'It gives twice the light': 'Both give the same 800 lumens.'
