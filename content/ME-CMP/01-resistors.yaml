skill: Resistors
problems:
  - stem: >-
      The four bands of a resistor are {b1}, {b2}, {b3} and gold, in that order.
      What is its marked resistance?
    cases:
      101: { b1: yellow, b2: violet, b3: red }
      102: { b1: blue, b2: gray, b3: orange }
      103: { b1: brown, b2: green, b3: red }
    work:
      d1: '{brown: 1, yellow: 4, blue: 6}[b1]'
      d2: '{green: 5, violet: 7, gray: 8}[b2]'
      z: '{red: 2, orange: 3}[b3]'
      d: 10 * d1 + d2
      answer: bare(d * 10^z) | Ω
    explain: |
      The first two bands are digits, and the third is the number of zeros. The fourth is the tolerance.
      From 0 to 9, the colors are black, brown, red, orange, yellow, green, blue, violet, gray and white.
      Here {b1} is {d1}, {b2} is {d2}, and {b3} adds {z} zeros.
      R = digits × multiplier = {d} × 10^{z}^ = {answer}
    wrong:
      bare(10 * d + z): 'That reads the {b3} band as a third digit, but it gives the number of zeros.'
      bare((10 * d2 + d1) * 10^z): 'That swaps the digits of the {b1} and {b2} bands.'
      bare(d * z): 'That multiplies {d} by {z} instead of adding {z} zeros.'

  - stem: >-
      A resistor is color coded {R}, and its tolerance band is {band}. You measure
      it out of the circuit. What is the lowest reading that is still within
      tolerance?
    cases:
      104: { R: 820 Ω, band: gold }
      105: { R: 560 Ω, band: silver }
      106: { R: 680 Ω, band: gold }
    work:
      t: '{gold: 0.05, silver: 0.10}[band] | %'
      other: '{gold: 0.10, silver: 0.05}[band] | %'
      dR: R * t | Ω
      answer: R - dR | Ω
    explain: |
      Tolerance is a percentage above or below the marked value. Gold means ±5%, and silver means ±10%.
      ΔR = R × tolerance = {R} × {t} = {dR}
      R~min~ = R − ΔR = {R} − {dR} = {answer}
    wrong:
      R * (1 - other): 'That takes {band} as {other}, but it means {t}.'
      bare(R - t): 'That subtracts the tolerance as ohms, but it is a percentage of {R}.'
      R + dR: 'That is the highest reading within tolerance.'

  - stem: >-
      A resistor of {R} in a control panel has a steady {V} across it. To keep it
      cool, it may work at no more than {k} of its power rating. What is the
      least rating, before choosing a standard size?
    cases:
      107: { R: 220 Ω, V: 24 V, k: 60% }
      108: { R: 560 Ω, V: 48 V, k: 70% }
      109: { R: 3300 Ω, V: 110 V, k: 40% }
    work:
      P: V^2 / R | W | 5sf
      answer: P / k | W | 2dp
      rest: 1 - k | %
    explain: |
      The heat made in the resistor must be only a part of its rating, so the rating is higher than the heat.
      P = V^2^ ÷ R = {V}^2^ ÷ {R} = {P}
      Rating = P ÷ allowed share = {P} ÷ {k} = {answer}
    wrong:
      P: 'That is the heat itself, so the resistor would work at its full rating.'
      P * k: 'That multiplies by {k} instead of dividing, so the resistor would be overloaded.'
      P * (1 + rest): 'That adds {rest} to the heat, which is less than dividing by {k}.'

  - stem: >-
      An evenly wound rheostat is rated {R}, {P} for its whole winding. It is set
      so that only {r} is in the circuit. How much power can it take at this
      setting without going over its rated current?
    cases:
      110: { R: 100 Ω, P: 25 W, r: 20 Ω }
      111: { R: 12 Ω, P: 300 W, r: 4 Ω }
      112: { R: 80 Ω, P: 500 W, r: 32 Ω }
    work:
      I: sqrt(P / R) | A
      answer: I^2 * r | W
    explain: |
      The wire has the same current limit at every setting. Fewer turns in use can shed less heat.
      I = √(P ÷ R) = √({P} ÷ {R}) = {I}
      P~set~ = I^2^ × R~set~ = {I}^2^ × {r} = {answer}
    wrong:
      P: 'The full rating applies when the heat is spread over the whole winding.'
      I^2 * (R - r): 'That uses the part of the winding that is out of the circuit.'
      P * R / r: 'That keeps the voltage of the whole winding across the smaller resistance.'

  - id: 113
    stem: >-
      The potentiometer shown feeds a controller input that draws almost no
      current. The wiper W is moved toward end B. What happens to the output
      voltage and to the current from the supply?
    figure: potentiometer
    answer: 'The voltage falls; the current is unchanged'
    explain: |
      A potentiometer is a voltage divider. The output is the drop between the wiper and B, which shrinks as W nears B.
      The whole track stays across the supply, so the supply current does not depend on the wiper.
    wrong:
      'The voltage falls; the current increases': 'The current changes in a rheostat, but here the whole track stays in the circuit.'
      'The voltage increases; the current is unchanged': 'The output rises when the wiper moves toward A, the positive end.'
      'The voltage increases; the current increases': 'Less of the track lies between W and B, and the supply still feeds the whole track.'

  - id: 114
    stem: >-
      Two carbon-film resistors have the same four color bands. One is much longer
      and thicker than the other. What does the larger body usually mean?
    answer: 'A higher power rating'
    explain: |
      A resistor must pass its heat to the air around it.
      A larger body has more surface, so it can take more watts without overheating.
    wrong:
      'A higher resistance': 'The first three bands give the resistance, and they are the same.'
      'A closer tolerance': 'The fourth band gives the tolerance, and it is the same.'
      'A smaller voltage drop': 'Equal resistances drop equal voltages at the same current.'

  - id: 115
    stem: >-
      You connect two 100 Ω, 10 W resistors in parallel, with free air around
      each. What single resistor can this pair replace at full load?
    answer: '50 Ω, 20 W'
    explain: |
      Two equal resistors in parallel have half the resistance of one.
      They share the heat equally, and each can still shed 10 W, so their power ratings add.
    wrong:
      '50 Ω, 40 W': 'The current doubles but the resistance halves, so the power doubles and no more.'
      '200 Ω, 20 W': 'That is what the two resistors give in series.'
      '200 Ω, 40 W': 'Resistances add in series, not in parallel, and each part can shed just 10 W.'

  - id: 116
    stem: >-
      The braking resistor of a hoist drive must turn 800 W into heat and run very
      hot. Which kind of resistor suits this job?
    answer: 'Wire-wound'
    explain: |
      Resistance-alloy wire on a ceramic tube keeps its value and its strength at high temperature.
      This build is used for braking, motor starting and load banks.
    wrong:
      'Carbon-film': 'Its thin film is made for a few watts at most.'
      'Carbon-composition': 'It takes short pulses well, but only a few watts of steady heat.'
      'Precision metal-film': 'It is made for accuracy in low-power circuits.'
