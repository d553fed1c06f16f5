skill: Control symbols and diagrams
problems:
  - id: 101
    stem: >-
      A machine must not run unless cooling water is moving through its pipe.
      Which of the switches shown is made to sense this?
    figure: pilot-switch-symbols
    answer: 'Switch S~3~'
    explain: |
      The shape that hangs under the switch arm shows what moves the switch.
      A flag stands for the paddle of a flow switch, which moving water or air pushes aside.
    wrong:
      'Switch S~1~': 'The half circle marks a pressure switch, and a blocked pipe can have pressure with no flow.'
      'Switch S~2~': 'The ball marks a float switch, which senses the level of a liquid.'
      'Switch S~4~': 'The square zigzag marks a temperature switch.'

  - id: 102
    stem: >-
      You find this NEMA symbol on a control diagram. How does the device act?
    figure: switch-with-half-circle
    answer: 'It opens when the pressure rises'
    explain: |
      The half circle stands for the diaphragm of a pressure switch.
      Read such symbols as if a rise pushes the arm upward.
      This arm rests on top of its terminal, so a rise lifts it off and breaks the circuit.
    wrong:
      'It closes when the pressure rises': 'That switch is drawn open, with the arm below its terminal.'
      'It opens when the level rises': 'A level switch is drawn with a full circle, for the float.'
      'It closes when the level rises': 'That switch has a full circle, with the arm below its terminal.'

  - id: 103
    stem: >-
      The drawing shows the power circuit of a full-voltage motor starter. What
      is the job of the three parts marked X?
    figure: starter-power-circuit
    answer: 'To sense an overload that lasts too long'
    explain: |
      Two hooks back to back are the symbol for the heater of a thermal overload relay.
      Each heater carries the current of one motor line, so it warms up as the winding does.
    wrong:
      'To clear a short circuit': 'The fuses do that; they are the rectangles near the supply.'
      'To lower the starting current': 'A full-voltage starter has no starting resistors or reactors.'
      'To switch the motor on and off': 'The main contacts do that; each is drawn as two short parallel lines.'

  - id: 104
    stem: >-
      A relay is energized all day while a machine runs. The ladder diagram
      shows one of its contacts as normally closed. What is the state of this
      contact?
    answer: 'Open while running, closed with the power off'
    explain: |
      A diagram shows every relay contact as it sits with the coil de-energized.
      "Normal" means this resting state, not the state in which the machine spends most of its time.
    wrong:
      'Closed while running, open with the power off': 'That takes "normal" to mean running; it describes a normally open contact.'
      'Closed while running, closed with the power off': 'The contact changes state when the coil is energized.'
      'Open while running, open with the power off': 'The spring closes this contact again when the coil loses power.'

  - id: 105
    stem: >-
      You need to see where each terminal sits on a starter, and which wire
      lands on it. Which drawing is made for this?
    answer: 'The wiring diagram'
    explain: |
      A wiring diagram keeps the parts of each device together, about where they really are.
      That makes it good for connecting and tracing wires, but poor for following the order of operation.
    wrong:
      'The ladder diagram': 'It shows the logic, with the coil and contacts of one device spread over several rungs.'
      'The one-line diagram': 'It shows the path of power with one line for all phases, and no terminals.'
      'The block diagram': 'It shows the main sections as boxes, without single wires.'

  - id: 106
    stem: >-
      What does the dashed line in this control diagram tell you?
    figure: buttons-with-dashed-line
    answer: 'One push moves both contacts together'
    explain: |
      A dashed line between contacts is a mechanical link. It carries no current.
      Here one button opens the circuit of CR~1~ and closes the circuit of CR~2~ in the same stroke.
    wrong:
      'A jumper wire joins the two contacts': 'A wire would run between terminals; this line joins the moving parts.'
      'The two contacts share a ground wire': 'Grounding has its own symbol and is not drawn to the moving parts.'
      'The lower contact acts after a delay': 'A timed contact is marked with an arrowhead under its arm.'

  - id: 107
    stem: >-
      You are wiring an IEC contactor and its overload relay. You need a
      normally open auxiliary contact to hold the coil in. Which terminals do
      you use?
    answer: '13 and 14'
    explain: |
      On an IEC auxiliary contact, the first digit is its position and the last digit is its function.
      Endings 3 and 4 mean normally open. Endings 1 and 2 mean normally closed.
    wrong:
      '21 and 22': 'These belong to a normally closed auxiliary contact.'
      'A1 and A2': 'These are the two ends of the coil.'
      '95 and 96': 'These belong to the normally closed trip contact of the overload relay.'

  - id: 108
    stem: >-
      A helper wants one switch to work two identical contactors with 230 V
      coils. He wires them to a 230 V supply as shown. What happens when S is
      closed?
    figure: two-coils-one-rung
    answer: 'Neither contactor pulls in reliably'
    explain: |
      Loads in series share the supply, so each coil starts with only about 115 V.
      A coil needs about 85% of its rated voltage to be sure of closing. Coils that work together go in parallel.
    wrong:
      'Both contactors pull in normally': 'That needs the full 230 V across each coil, as in a parallel connection.'
      'M~1~ pulls in first, and then M~2~ follows': 'The same current flows in both coils at once; their order on the rung sets no sequence.'
      'The control fuse blows at once': 'Two coils in series draw less current than one coil does as it pulls in.'

  - id: 109
    stem: >-
      The contacts shown belong to four control relays. Which relays, energized
      with all the others off, will light the lamp?
    figure: relay-logic-rung
    answer: 'CR~1~ and CR~3~'
    explain: |
      Contacts in series must all be closed. Of contacts in parallel, one is enough.
      The lamp needs CR~1~ on, and either CR~2~ or CR~3~ on.
      The CR~4~ contact is normally closed, so that relay must stay off.
    wrong:
      'CR~2~ and CR~3~': 'The CR~1~ contact is still open, and it is in series with both.'
      'CR~1~ and CR~4~': 'Both parallel contacts are still open, and energizing CR~4~ opens its contact too.'
      'CR~1~, CR~2~ and CR~4~': 'Energizing CR~4~ opens its normally closed contact and breaks the rung.'
