skill: Units, forces and moments
problems:
  - stem: >-
      Three forces act at point O as shown. F~1~ = {F1} at α = {al},
      F~2~ = {F2} at β = {be}, and F~3~ = {F3} points straight down. What is
      the magnitude of their resultant?
    figure: concurrent-forces
    cases:
      101: { F1: 600 N, al: 35°, F2: 350 N, be: 50°, F3: 200 N }
      102: { F1: 850 N, al: 40°, F2: 500 N, be: 65°, F3: 450 N }
      103: { F1: 420 N, al: 25°, F2: 300 N, be: 55°, F3: 160 N }
    work:
      Rx: F1 * cos(al) - F2 * cos(be) | N | 5sf
      Ry: F1 * sin(al) + F2 * sin(be) - F3 | N | 5sf
      answer: sqrt(Rx^2 + Ry^2) | N
    explain: |
      Add the components along each axis with their signs, then combine the two sums.
      R~x~ = F~1~ cos α − F~2~ cos β = {F1} × cos {al} − {F2} × cos {be} = {Rx}
      R~y~ = F~1~ sin α + F~2~ sin β − F~3~ = {F1} × sin {al} + {F2} × sin {be} − {F3} = {Ry}
      R = √(R~x~² + R~y~²) = √({Rx}² + {Ry}²) = {answer}
    wrong:
      sqrt((F1 * cos(al) + F2 * cos(be))^2 + Ry^2): 'That takes the horizontal component of F~2~ as positive, but it points left.'
      Rx + Ry: 'That adds the two perpendicular components as plain numbers.'
      F1 + F2 + F3: 'That adds the magnitudes as if all three forces pointed the same way.'

  - stem: >-
      A force F = {F} pulls on the tip of the bracket shown, at θ = {th} above
      the horizontal. The tip is a = {a} to the right of base O and b = {b}
      above it. What is the magnitude of the moment of F about O?
    figure: bracket
    cases:
      104: { F: 400 N, th: 52°, a: 0.9 m, b: 0.35 m }
      105: { F: 650 N, th: 50°, a: 1.2 m, b: 0.45 m }
      106: { F: 280 N, th: 65°, a: 0.75 m, b: 0.6 m }
    work:
      M1: F * sin(th) * a | N·m | 6sf
      M2: F * cos(th) * b | N·m | 6sf
      answer: M1 - M2 | N·m
    explain: |
      By Varignon's theorem, the moment of a force is the signed sum of the moments of its components.
      Counterclockwise: M~1~ = (F sin θ)a = {F} × sin {th} × {a} = {M1}
      Clockwise: M~2~ = (F cos θ)b = {F} × cos {th} × {b} = {M2}
      M = M~1~ − M~2~ = {M1} − {M2} = {answer}
    wrong:
      M1 + M2: 'That adds the two moments, but the components turn the bracket in opposite senses.'
      M1: 'That leaves out the moment of the horizontal component.'
      F * sqrt(a^2 + b^2): 'That takes the distance from O to the tip as the arm, but it is not perpendicular to F.'

  - stem: >-
      Three downward loads act on a beam {L} long: {P1} at the left end, {P2}
      at {a} from the left end, and {P3} at the right end. How far from the
      left end does their resultant act?
    cases:
      107: { L: 7 m, P1: 4 kN, P2: 6 kN, a: 3 m, P3: 11 kN }
      108: { L: 9 m, P1: 5 kN, P2: 8 kN, a: 4 m, P3: 18 kN }
      109: { L: 5 m, P1: 3 kN, P2: 7 kN, a: 2 m, P3: 12 kN }
    work:
      R: P1 + P2 + P3 | kN
      M: P2 * a + P3 * L | kN·m
      answer: M / R | m
    explain: |
      The resultant equals the sum of the loads and has the same moment as they do about any point.
      R = P~1~ + P~2~ + P~3~ = {P1} + {P2} + {P3} = {R}
      About the left end: M = P~2~a + P~3~L = {P2} × {a} + {P3} × {L} = {M}
      x = M / R = {M} / {R} = {answer}
    wrong:
      M / (P2 + P3): 'That leaves the {P1} load out of the resultant; it has no moment, but it is still a force.'
      (a + L) / 3: 'That averages the three positions without weighting them by the loads.'
      L - M / R: 'That is the distance from the right end.'

  - stem: >-
      A guy wire runs from the top of a vertical {h} mast to an anchor on level
      ground, {a} east and {b} north of the base. Its tension is {T}. What is
      the eastward component of its pull on the mast?
    cases:
      110: { h: 12 m, a: 7 m, b: 5 m, T: 8 kN }
      111: { h: 15 m, a: 9 m, b: 7 m, T: 12 kN }
      112: { h: 10 m, a: 6.5 m, b: 4 m, T: 5.5 kN }
    work:
      L: sqrt(a^2 + b^2 + h^2) | m | 6sf
      answer: T * a / L | kN
    explain: |
      A wire pulls along its own length, so each component is the tension times a direction cosine.
      L = √(x² + y² + z²) = √({a}² + {b}² + {h}²) = {L}
      T~x~ = T × x / L = {T} × {a} / {L} = {answer}
    wrong:
      T * a / sqrt(a^2 + h^2): 'That leaves the northward offset out of the length of the wire.'
      T * a / sqrt(a^2 + b^2): 'That resolves the whole tension in the ground plane, as if the wire were horizontal.'
      T * b / L: 'That is the northward component.'

  - id: 113
    stem: >-
      The air drag on a vehicle is modeled as F = kv², where F is a force and v
      is a speed. What is the unit of k in SI base units?
    answer: 'kg/m'
    explain: |
      Both sides of a physical equation must have the same dimensions.
      k = F / v², so its unit is (kg·m/s²) / (m²/s²) = kg/m.
    wrong:
      'kg/s': 'That fits a drag proportional to v, not to v².'
      'kg·m': 'That multiplies by the meter left over after canceling, instead of dividing by it.'
      'kg/m³': 'That is a density; k also contains the frontal area.'

  - id: 114
    stem: >-
      Three forces act at one point, and their directions may be chosen freely.
      Which set of magnitudes can have a zero resultant?
    answer: '40 N, 70 N and 90 N'
    explain: |
      Three forces cancel when, drawn head to tail, they close on the starting point.
      The largest must not exceed the sum of the other two, and 90 N is less than 40 N + 70 N.
    wrong:
      '30 N, 40 N and 80 N': 'The two smaller forces give at most 70 N, which cannot cancel 80 N.'
      '40 N, 40 N and 90 N': 'The two equal forces give at most 80 N, which cannot cancel 90 N.'
      '20 N, 30 N and 60 N': 'The two smaller forces give at most 50 N, which cannot cancel 60 N.'

  - id: 115
    stem: >-
      Two equal and opposite forces act along different parallel lines on a
      free rigid body at rest. No other force acts. How does the body begin to
      move?
    answer: 'It rotates while its center of mass stays at rest'
    explain: |
      The two forces form a couple, which has a moment Fd but no resultant force.
      The net force sets the acceleration of the center of mass, and the net moment sets the angular acceleration.
    wrong:
      'It rotates while its center of mass accelerates': 'The forces sum to zero, so the center of mass cannot accelerate.'
      'It does not rotate, but its center of mass accelerates': 'That needs a net force with no moment about the center of mass, the reverse of a couple.'
      'It does not rotate, and its center of mass stays at rest': 'The forces cancel, but their moments do not, since their lines of action differ.'

  - id: 116
    stem: >-
      A force on a rigid, statically determinate beam is moved to another point
      on its own line of action, keeping its size and direction. What can change
      as a result?
    answer: 'The internal forces in the beam'
    explain: |
      By the principle of transmissibility, sliding a force along its line of action leaves its external effects unchanged.
      It does not hold inside the body: a pull at one end stretches a bar, while the same force pushing at the other end compresses it.
    wrong:
      'The reactions at the supports': 'The equilibrium equations of the whole beam are unchanged, and so are the reactions.'
      'The moment about a support': 'The moment arm is measured to the line of action, which has not moved.'
      'The resultant of the loads': 'The force keeps its size, direction and line, so the resultant is the same.'
