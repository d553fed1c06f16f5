skill: Connecting meters
problems:
  - id: 101
    stem: >-
      Four meters are connected in the DC circuit shown. Which two readings do you
      multiply to get the power taken by R~2~ alone?
    figure: four-meters
    answer: 'A~2~ and V~2~'
    explain: |
      The power of one part is its own current times its own voltage.
      A~2~ is in series with R~2~ alone, and V~2~ is across the branch that holds R~2~.
    wrong:
      'A~1~ and V~2~': 'A~1~ carries the current of both branches, so this is the power of R~2~ and R~3~ together.'
      'A~2~ and V~1~': 'The current is right, but V~1~ reads the voltage across R~1~.'
      'A~1~ and V~1~': 'These two readings give the power of R~1~.'

  - id: 102
    stem: >-
      A helper connects a digital voltmeter as shown. The supply is 230 V, and the
      lamp is a good 100 W incandescent type. What happens?
    figure: voltmeter-in-line
    answer: 'The lamp stays dark, and the meter reads about 230 V'
    explain: |
      A digital voltmeter usually has millions of ohms, so in series it lets almost no current through.
      In a series circuit the largest resistance takes the largest voltage. Here the meter takes nearly all of it.
    wrong:
      'The lamp lights fully, and the meter reads about 0 V': 'An ammeter in this place would let the lamp light, but a voltmeter has a very high resistance.'
      'The lamp lights fully, and the meter reads about 230 V': 'That happens when the voltmeter is across the lamp, not in series with it.'
      'The lamp stays dark, and the meter reads about 0 V': 'The filament completes the path to the meter, so the meter sees the supply.'

  - id: 103
    stem: >-
      After a current test, a multimeter is left on its 10 A range with the red lead
      in the 10 A jack. Its probes are then put across a live 230 V outlet. What happens?
    answer: 'The meter short-circuits the outlet'
    explain: |
      Between the current jack and COM there is just a fuse and a shunt of a small fraction of an ohm.
      An ammeter depends on a load in series to limit its current. Check the jacks and the dial before each voltage test.
    wrong:
      'The meter limits the current to 10 A': '10 A is the most that the meter can measure; it does not hold the current to that value.'
      'The meter shows the load on the circuit': 'To show a load current, the meter must be in series with that load.'
      'The meter draws no current and shows zero': 'The voltage input has a high resistance, but the current input has almost none.'

  - id: 104
    stem: >-
      The wattmeter shown has a current coil CC and a voltage coil VC. It must read
      the total power of heaters R~1~ and R~2~. To which point do you connect lead X?
    figure: wattmeter-lead
    answer: 'Point 4'
    explain: |
      The current coil goes in series with the load, and the voltage coil goes across the whole load.
      One end of VC is already on the upper line, so its other end belongs on the return line.
    wrong:
      'Point 1': 'Both ends of VC would be on the same wire, so the meter would read zero.'
      'Point 2': 'VC would get just the tiny drop across the current coil.'
      'Point 3': 'VC would get the voltage of R~1~, so the power of R~2~ would be left out.'

  - id: 105
    stem: >-
      You touch the probes of an analog DC voltmeter to a battery bank. The pointer
      pushes to the left, below zero. What should you do?
    answer: 'Swap the two probes'
    explain: |
      A moving coil turns one way or the other, following the direction of its current.
      It moves up the scale when the red probe is on the positive terminal and the black probe is on the negative one.
    wrong:
      'Select a higher range': 'A range that is too low drives the pointer past the right end, not the left.'
      'Change to an AC range': 'An AC range is scaled for a sine wave and gives a false reading on DC.'
      'Turn the zero screw': 'That screw sets the rest position, with nothing connected.'

  - id: 106
    stem: >-
      A 300 V moving-coil panel voltmeter, with no rectifier, is taken from a DC board.
      It is connected to 230 V, 60 Hz. Where does its pointer settle?
    answer: 'Near 0 V'
    explain: |
      A permanent-magnet moving-coil meter shows the average of its current.
      On AC the push reverses every half cycle, too fast for the pointer, and the average is zero. The circuit looks dead but is live.
    wrong:
      'Near 230 V': 'A moving-iron meter would show the rms value, but a plain moving coil cannot.'
      'Near 207 V': 'That is the average after full-wave rectifying, and this meter has no rectifier.'
      'Near 104 V': 'That is the average after half-wave rectifying, but here both halves pass through the coil.'

  - id: 107
    stem: >-
      An analog meter has a strip of mirror along its scale. How do you use the mirror
      when you take a reading?
    answer: 'Move your eye until the pointer hides its image'
    explain: |
      The pointer stands a little above the scale, so from one side it seems to be over the wrong mark. This is parallax error.
      When the pointer covers its own image, you are looking straight down on the scale.
    wrong:
      'Read the mark that lies under the image': 'Seen from one side, the image is displaced too, so it lines up with a wrong mark.'
      'Tilt the meter until the mirror lights up the scale': 'The mirror is there to line up your eye, not to light the scale.'
      'Turn the zero screw until the image is hidden': 'That moves the pointer off its true zero and adds an error.'

  - id: 108
    stem: >-
      A three-phase, four-wire feeder supplies unequal line-to-neutral loads. You must
      read its total power at one moment with single-phase wattmeters. What is the least
      number of wattmeters?
    answer: 'Three'
    explain: |
      A system needs one wattmeter fewer than it has current-carrying wires.
      Put a current coil in each line, connect each voltage coil from that line to the neutral, and add the readings.
    wrong:
      'Two': 'Two are enough for three wires, but here the neutral carries current too.'
      'One': 'One reading times three is right for a balanced load, and this one is not balanced.'
      'Four': 'The neutral is the common point of the voltage coils and needs no meter of its own.'
