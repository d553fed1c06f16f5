skill: Switches and manual starters
problems:
  - id: 1301
    stem: >-
      You must order a replacement for the knife switch drawn here. Which type
      is it?
    figure: knife-switch
    answer: 'Double-pole, double-throw'
    explain: |
      Poles are the separate circuits that one handle switches. Throws are the positions in which each blade makes contact.
      This switch has two linked blades, and each can close on either of two terminals.
    wrong:
      'Double-pole, single-throw': 'That has four terminals and just turns two lines on or off.'
      'Single-pole, double-throw': 'That has one blade and three terminals.'
      'Triple-pole, single-throw': 'That also has six terminals, but it has three blades.'

  - id: 1302
    stem: >-
      A cam switch comes with the contact chart shown. What happens when its
      handle is turned from position 2 to position 3?
    figure: cam-switch-chart
    answer: 'Contact 5–6 opens, and 7–8 closes'
    explain: |
      In a contact chart, or target table, an X means that the contact is closed in that position.
      Compare the two columns: 5–6 loses its X and 7–8 gains one. Contact 3–4 stays closed.
    wrong:
      'Contact 5–6 closes, and 7–8 opens': 'That reads an X as an open contact.'
      'Contact 1–2 opens, and 3–4 closes': 'That happens from position 1 to position 2.'
      'Contact 1–2 closes, and 3–4 opens': 'That happens from position 2 back to position 1.'

  - id: 1304
    stem: >-
      A combination starter has a fused switch, with a control transformer fed
      from the load side of the fuses. It has no other source. You turn the
      switch off and lock it. When you test inside, what should you expect to be
      live?
    answer: 'The line terminals of the switch'
    explain: |
      An open switch cuts off only what comes after its blades. The feeder wires still enter the same box.
      To make the whole box dead, lock out the feeder upstream and test again.
    wrong:
      'The line terminals of the contactor': 'They are fed through the switch and the fuses.'
      'The upper clips of the three fuses': 'The fuses come after the blades, so that they can be changed dead.'
      'The primary of the control transformer': 'It is fed through the switch, so it goes dead with the motor circuit.'

  - id: 1305
    stem: >-
      A small manual motor starter looks much like an ordinary toggle switch.
      What does it give the motor that the plain switch does not?
    answer: 'Protection against overload'
    explain: |
      A manual starter is a hand-operated switch with a thermal element chosen for the motor current.
      A lasting overload trips its contacts open, and the handle must then be reset.
    wrong:
      'Protection against surges': 'It has nothing that limits voltage.'
      'A lower starting current': 'It connects the motor straight across the line.'
      'Control from several places': 'That needs a magnetic starter, whose coil can be switched from a distance.'
