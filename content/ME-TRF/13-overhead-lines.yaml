skill: Overhead lines
problems:
  - id: 1301
    stem: >-
      An ACSR line conductor has strands of two metals. Where is the steel, and
      what is its job?
    answer: 'In the center, to carry the pull of the span'
    explain: |
      ACSR means aluminum conductor, steel reinforced. Aluminum is light and conducts well, but it is not strong.
      A steel core allows longer spans with less sag, while the aluminum around it carries nearly all the current.
    wrong:
      'In the center, to carry most of the current': 'Steel conducts poorly, so the aluminum carries the current.'
      'On the outside, to carry the pull of the span': 'The job is right, but the steel is the core.'
      'On the outside, to carry most of the current': 'The outer strands do carry the current, but they are aluminum.'

  - stem: >-
      A wire weighing {w} hangs between two supports of equal height, {L} apart.
      Its tension is {T}, and there is no wind. What is the sag at the middle
      of the span?
    cases:
      1302: { w: 2.1 N/m, L: 60 m, T: 1700 N }
      1303: { w: 4.3 N/m, L: 80 m, T: 3600 N }
      1304: { w: 2.7 N/m, L: 90 m, T: 2300 N }
    work:
      answer: w * L^2 / (8 * T) | m | 2dp
    explain: |
      Sag grows with the weight and with the square of the span. Pulling the wire tighter reduces it.
      Sag = w × L^2^ ÷ (8 × T) = {w} × {L}^2^ ÷ (8 × {T}) = {answer}
    wrong:
      w * L^2 / (2 * T): 'That divides by 2T, which goes with half the span, not the whole span.'
      w * (L / 2)^2 / (8 * T): 'That uses half the span, but 8T goes with the whole span.'
      w * L^2 / T: 'That leaves out the 8 in the formula.'

  - stem: >-
      The line shown ends at a pole and pulls on it with a level force
      F = {F}. The guy is attached at the same height, h = {h}, and is anchored
      d = {d} from the pole. If the guy holds all of this pull, what is its
      tension?
    figure: guyed-pole
    cases:
      1305: { F: 6 kN, h: 9 m, d: 5 m }
      1306: { F: 8 kN, h: 10 m, d: 7 m }
      1307: { F: 4 kN, h: 8 m, d: 3 m }
    work:
      L: sqrt(h^2 + d^2) | m | 5sf
      answer: F * L / d | kN | 1dp
    explain: |
      Only the level part of the guy's pull holds the line. The closer the anchor is to the pole, the greater the tension.
      Guy length L = √({h}^2^ + {d}^2^) = {L}
      Tension = F × L ÷ d = {F} × {L} ÷ {d} = {answer}
    wrong:
      F * L / h: 'That divides by the height instead of the distance to the anchor.'
      F * h / d: 'That is the downward push that the guy puts on the pole.'
      F * d / L: 'That turns the ratio upside down; the tension must be more than the pull.'

  - stem: >-
      A pole is {L} long. The utility sets its poles to a depth of {k} of their
      length plus {x}. The crossarm goes {a} below the top. How high above the
      ground is the crossarm?
    const: { k: 10%, x: 0.6 m }
    cases:
      1308: { L: 12 m, a: 0.3 m }
      1309: { L: 9 m, a: 0.4 m }
      1310: { L: 11 m, a: 0.5 m }
    work:
      D: k * L + x | m
      answer: L - D - a | m | 1dp
    explain: |
      The buried part of a pole adds nothing to the height of the line.
      Depth = {k} of {L} + {x} = {D}
      Height = {L} − {D} − {a} = {answer}
    wrong:
      L - k * L - a: 'That leaves the extra {x} out of the depth.'
      L - D: 'That is the height of the top of the pole.'
      L - a: 'That forgets the part of the pole that is in the ground.'

  - id: 1312
    stem: >-
      A primary line ends at a pole, where the insulators must hold the full
      pull of the wires. Which type of insulator is used there?
    answer: 'Strain type, in line with the wire'
    explain: |
      At a dead end or a sharp corner, the pull of the wire is not balanced by a next span.
      Disk or polymer strain insulators are made to take this pull along their length.
    wrong:
      'Pin type, upright on the crossarm': 'A pin carries the weight of the wire on straight runs; the full pull would bend it.'
      'Spool type, on a rack on the pole': 'Spools are for low-voltage secondary and neutral wires.'
      'Post type, upright on the pole top': 'A post supports a passing wire and is not meant for a dead end.'

  - id: 1314
    stem: >-
      On a line beside the sea, the insulators buzz and spark on damp nights
      after weeks without rain. A heavy rain stops this for a while. Which
      change is a lasting cure?
    answer: 'Insulators with a longer surface path'
    explain: |
      Salt settles on the insulators, and dew turns it into a conducting film. Heavy rain washes it off.
      More or deeper skirts lengthen the path along the surface, called the creepage distance, and cut the leakage.
    wrong:
      'Insulators with a higher breaking load': 'Mechanical strength has no effect on surface leakage.'
      'Line wires with a larger cross section': 'The leakage depends on the voltage and the salt, not on the wire size.'
      'Pole grounds with a lower resistance': 'A better ground does nothing to the salt film on the insulators.'
