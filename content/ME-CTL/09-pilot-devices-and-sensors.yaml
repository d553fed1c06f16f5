skill: Pilot devices and sensors
problems:
  - id: 901
    stem: >-
      Coil M runs a transfer pump. Float switch FS~1~ is in tank 1, and FS~2~ is
      in tank 2. They are drawn with NEMA symbols. At which water levels does the
      pump run?
    figure: two-float-switches
    answer: 'Tank 1 high, tank 2 low'
    explain: |
      A rising float lifts the arm. That closes FS~1~ and opens FS~2~, and the two are in series.
      So the pump runs when tank 1 has water to give and tank 2 has room for it.
    wrong:
      'Tank 1 low, tank 2 high': 'Both switches are open at those levels.'
      'Tank 1 high, tank 2 high': 'High water lifts the arm of FS~2~ off its terminal.'
      'Tank 1 low, tank 2 low': 'That is the state drawn, in which FS~1~ is open.'

  - stem: >-
      The pressure switch of an air compressor cuts out at {Po}. The tools need
      at least {Pt}, and {d} is lost in the hose between the tank and the tools.
      What is the widest differential that the switch may have?
    cases:
      902: { Po: 125 psi, Pt: 90 psi, d: 8 psi }
      903: { Po: 150 psi, Pt: 100 psi, d: 12 psi }
      904: { Po: 115 psi, Pt: 80 psi, d: 6 psi }
    work:
      Pin: Pt + d | psi
      answer: Po - Pin | psi
    explain: |
      The differential is the cut-out pressure minus the cut-in pressure. The motor must cut in while the tools still have enough.
      Lowest cut-in = {Pt} + {d} = {Pin}
      Differential = {Po} − {Pin} = {answer}
    wrong:
      Po - Pt: 'That leaves out the loss in the hose.'
      Pin: 'That is the cut-in pressure, not the differential.'
      Po - Pt + d: 'That takes the hose loss off the tool pressure instead of adding it.'

  - id: 905
    stem: >-
      A sensor must detect the level of rice through the wall of an opaque
      plastic bin, with no hole in the wall. Which type can do this?
    answer: 'A capacitive proximity sensor'
    explain: |
      A capacitive sensor responds to almost any material that enters its electric field, including grain and liquids.
      Its sensitivity can be set to ignore a thin plastic wall and still notice what is behind it.
    wrong:
      'An inductive proximity sensor': 'It works by eddy currents, so it detects metal but not grain.'
      'A diffuse photoelectric sensor': 'Its light cannot pass through the opaque wall.'
      'A magnetic reed sensor': 'It needs a magnet on the target.'

  - id: 906
    stem: >-
      A photoelectric sensor must detect trucks across a wide, dusty gateway.
      Wires can be run to both sides. Which type keeps the strongest signal?
    answer: 'Through-beam'
    explain: |
      A through-beam sensor has its emitter on one side and its receiver on the other.
      The light crosses the gap once and loses nothing by reflection, so it has the most in reserve for dust.
    wrong:
      'Retroreflective': 'Its light must cross the dust twice and bounce off a dusty reflector.'
      'Diffuse-reflective': 'It relies on the little light that the target scatters back, so its range is short.'
      'Fixed-focus': 'It senses at one short, set distance from its lens.'

  - id: 907
    stem: >-
      A three-wire, 24 V DC proximity sensor has a PNP output. It will work a
      small relay. Where do you connect the relay coil?
    answer: 'Between the output wire and 0 V'
    explain: |
      A PNP sensor is a sourcing device: when it turns on, it joins its output wire to +24 V.
      The other end of the load must therefore go to 0 V.
    wrong:
      'Between the output wire and +24 V': 'That suits an NPN, or sinking, output.'
      'In series with the +24 V wire': 'A load goes in series with the supply on a two-wire sensor.'
      'In series with the 0 V wire': 'That wire carries the small supply current of the sensor, not its switched output.'

  - id: 908
    stem: >-
      A machine was stopped with its latching emergency-stop button. The
      operator now twists the button to release it. What should happen?
    answer: 'The machine waits for a start command'
    explain: |
      The person who releases the button may not see everyone who is near the machine.
      Releasing it must only make a restart possible. Starting takes a separate, deliberate action.
    wrong:
      'The machine goes on from where it stopped': 'A sudden restart could injure someone who is still clearing the trouble.'
      'The machine returns to its home position': 'That is still a movement that nobody has commanded.'
      'The machine restarts after a warning horn': 'A horn does not take the place of a deliberate start.'

  - id: 909
    stem: >-
      A press has two palm buttons and an anti-tie-down control. The operator
      tapes one button down and later presses the other. What does the press
      do?
    answer: 'It makes no stroke at all'
    explain: |
      Two-hand control is meant to keep both hands away from the die.
      The control accepts the buttons only if they are pressed at nearly the same moment, and both must be released before each new stroke.
    wrong:
      'It makes one stroke per press': 'Two plain buttons in series would allow that, which is why anti-tie-down is added.'
      'It makes a stroke at low speed': 'A slow stroke could still crush the free hand.'
      'It repeats strokes by itself': 'The control needs a fresh press of both buttons for every stroke.'

  - id: 910
    stem: >-
      The control panel for two sump pumps has an alternating relay. What does
      this relay do?
    answer: 'It changes which pump starts first each cycle'
    explain: |
      The relay switches over each time the sump is emptied, so the pumps take turns.
      They wear evenly, and neither stands idle long enough to seize.
    wrong:
      'It reverses each pump briefly on every cycle': 'The relay only selects a starter; it does not swap motor lines.'
      'It moves both pumps to a standby supply': 'That is the job of a transfer switch.'
      'It turns DC into AC for the starter coils': 'That is an inverter; "alternating" here means taking turns.'
