skill: Reading wiring layouts
problems:
  - id: 1001
    stem: 'On the layout shown, one run ends in two arrowheads and a label. What does this tell you?'
    figure: two-arrowheads
    answer: 'Circuits 1 and 3 go from here to panel LPA'
    explain: |
      An arrow marks a home run: the wiring goes on to the panel, although the whole route is not drawn.
      There is one arrowhead for each circuit. The label names the panel and the circuit numbers.
      The four slashes show four wires, two for each circuit.
    wrong:
      'Circuits 1, 2 and 3 go from here to panel LPA': 'Two arrowheads mean two circuits. The label lists them, and it is not a range.'
      'One circuit of three wires goes to panel LPA': 'The numbers are circuit numbers. Wires are counted by the slashes, and there are four.'
      'Circuits 1 and 3 go from here to more lights': 'The arrow leads to the source of the circuits, not to more loads.'

  - id: 1002
    stem: >-
      The conduit layout shown uses the usual marks for the number of wires.
      Leave out grounding wires. How many wires are in run X, and how many in
      run Y?
    figure: slashed-run
    answer: 'X: two; Y: three'
    explain: |
      Short slashes across a run give the number of wires in it, one slash for each wire.
      A run with no slashes has two wires, the least that a circuit needs.
    wrong:
      'X: one; Y: three': 'One plain line stands for a two-wire run, not for a single wire.'
      'X: two; Y: five': 'The slashes count all the wires. They are not added to the basic two.'
      'X: one; Y: five': 'A plain run has two wires, and three slashes mean three wires.'

  - id: 1003
    stem: >-
      In the lighting layout shown, all six lights are on one circuit. Switch
      S~a~ is on, switch S~b~ is off and switch S~c~ is on. How many lights are
      lit?
    figure: lettered-lights
    answer: '4'
    explain: |
      A small letter beside a light names the switch that controls it.
      Three lights are marked a and one is marked c, so four are lit. The two marked b are off.
    wrong:
      '2': 'That takes one light for each closed switch. A switch controls every light with its letter.'
      '3': 'That counts the lights marked a. The light marked c does not depend on switch b.'
      '6': 'Sharing a circuit does not mean sharing a switch. The lights marked b are off.'

  - id: 1004
    stem: >-
      In the conduit layout shown, the line and neutral enter at the light. Two
      ordinary three-way switches control it. No neutral is taken to the
      switches. Leaving out grounding wires, how many wires are needed in runs X
      and Y?
    figure: three-way-layout
    answer: 'X: two; Y: three'
    explain: |
      Run X takes the line down to the switches and brings the switched wire back to the light.
      Run Y holds the two travelers, plus one wire to the common terminal of the far switch.
    wrong:
      'X: three; Y: three': 'The travelers run between the two switches. They do not go up to the light.'
      'X: two; Y: two': 'The far switch has three terminals, and all three wires must pass through Y.'
      'X: three; Y: two': 'The three wires belong between the switches. Just the feed and the return pass through X.'

  - id: 1005
    stem: >-
      In the conduit layout shown, the line and neutral enter at light a. Each
      light has its own single-pole switch, and the outlet is live all the time.
      Besides the grounding wire, which wires must be in run X?
    figure: lights-and-outlet
    answer: 'The line, the neutral and one switched wire'
    explain: |
      To count the wires in a run, list what the loads beyond it need.
      Light b needs its switched wire and the neutral. The outlet needs the unswitched line and the same neutral.
    wrong:
      'The line, the neutral and two switched wires': 'The switched wire for light a ends at light a. It does not enter run X.'
      'The neutral and one switched wire, but no line': 'The outlet would then go off with light b.'
      'The neutral and two switched wires, but no line': 'The outlet needs an unswitched line, and the switched wire for light a ends at light a.'

  - id: 1007
    stem: >-
      The plan shows a bedroom and the swing of its door. At which numbered spot
      is the light switch best placed?
    figure: door-swing
    answer: 'Spot 2'
    explain: |
      The straight line is the open door, and the arc is the path of its free edge. The arc meets the wall on the latch side.
      A switch on the latch side is within reach as soon as the door starts to open.
    wrong:
      'Spot 1': 'That is on the hinge side, so the open door is in the way.'
      'Spot 3': 'That spot is behind the open door.'
      'Spot 4': 'A person would have to cross the dark room to reach it.'

  - id: 1008
    stem: >-
      You must place recessed lights so that they miss the air diffusers,
      sprinkler heads and ceiling grid. Which drawing shows all of these
      together?
    answer: 'The reflected ceiling plan'
    explain: |
      A reflected ceiling plan shows the ceiling as if it were seen in a mirror on the floor.
      It lines up with the floor plan and shows what each trade puts in the ceiling.
    wrong:
      'The roof framing plan': 'That shows the trusses and purlins, not what is set in the ceiling.'
      'The electrical riser diagram': 'That shows panels and feeders from floor to floor, not the positions of lights.'
      'The power layout plan': 'That shows outlets and their circuits, not the ceiling work of other trades.'
