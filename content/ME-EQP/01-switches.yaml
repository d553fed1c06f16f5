skill: Switches and their wiring
problems:
  - id: 101
    stem: >-
      A lamp is wired as shown on a 230 V circuit. N is the grounded neutral.
      What is the result when switch S is open?
    figure: lamp-and-switch
    answer: 'The lamp is off, and its holder is live'
    explain: |
      Opening either wire stops the current, so the lamp goes out.
      Here S is in the neutral, so line L still reaches the holder and can shock a person changing the lamp.
      A single-pole switch belongs in the ungrounded wire.
    wrong:
      'The lamp is off, and its holder is dead': 'That is true when the switch is in line L. Here L runs straight to the holder.'
      'The lamp is on, and its holder is live': 'The holder is live, but the open neutral lets no current flow.'
      'The lamp is dim, and the neutral is hot': 'An open switch passes no current, so nothing glows or heats.'
    source: 'Based on NEC Article 404'

  - id: 102
    stem: >-
      After three-way switch S₁ is replaced, a stair light is connected as
      shown. C marks each common terminal. How does the light behave?
    figure: three-way-replaced
    answer: 'It lights in just one of the four switch combinations'
    explain: |
      Line L is on a traveler terminal of S₁, so power passes S₁ in one position only.
      S₂ must then also select the live wire. In the other three combinations the lamp is off.
      The line belongs on the common terminal.
    wrong:
      'It turns on and off normally from either of the switches': 'That needs line L on the common terminal of S₁.'
      'It stays lit in all four switch combinations': 'When the blade of S₁ moves down, line L connects to nothing.'
      'It trips the breaker in one switch combination': 'Every path from L to N passes through the lamp, so there is no short circuit.'

  - id: 103
    stem: >-
      A corridor lamp has three switches, set as shown. Someone then flips S₁,
      and another person flips S₃. S₂ is not touched. What is the state of the
      lamp before and after these two moves?
    figure: three-locations
    answer: 'Off before, off after'
    explain: |
      Before: S₁ feeds the upper wire and S₂ crosses it to the lower one, but S₃ is on the upper one.
      After: S₁ feeds the lower wire and S₂ crosses it to the upper one, but S₃ is now on the lower one.
      Each flip changes the state of the lamp, so two flips cancel.
    wrong:
      'Off before, on after': 'The first flip lights the lamp, but the second turns it off again.'
      'On before, off after': 'As drawn, S₂ sends the power to the terminal that S₃ does not touch.'
      'On before, on after': 'That reads S₂ as straight through, but it crosses the two travelers.'

  - id: 104
    stem: >-
      The lights of a hall must be turned on and off at each of its five doors,
      without relays. Which switches are needed?
    answer: 'Two three-way and three four-way'
    explain: |
      A three-way switch goes at each end of the pair of travelers.
      Every location between the ends needs a four-way switch, which swaps the two travelers.
    wrong:
      'Three three-way and two four-way': 'A run of travelers has just two ends, so it takes two three-way switches.'
      'Two single-pole and three four-way': 'A single-pole switch cannot choose between two travelers.'
      'Two three-way and three single-pole': 'Any open single-pole switch would stop the other doors from working normally.'

  - id: 105
    stem: >-
      The heater shown is fed by two ungrounded lines, 230 V apart. Each line
      is 115 V to ground. With switch S open, what does a voltmeter read from
      point X to ground?
    figure: heater-two-lines
    answer: '115 V'
    explain: |
      With S open no current flows, so there is no voltage drop in the heater.
      Point X is therefore at the voltage of L₂, which is 115 V to ground.
      A disconnect for this heater must open both lines.
    wrong:
      '0 V': 'The heater is off, but X is still joined to L₂ through the element.'
      '230 V': 'That is the voltage across the open switch, from L₁ to X.'
      '57.5 V': 'The element does not divide the voltage, because it carries no current.'

  - id: 106
    stem: >-
      A single-throw knife switch is mounted upright on a wall. It has no catch
      to hold it open. How should it be placed and connected?
    answer: 'Hinge at the bottom, supply on the fixed jaws'
    explain: |
      With the hinge at the bottom, gravity pulls the blades away from the jaws and cannot close the switch.
      With the supply on the jaws, the exposed blades are dead when the switch is open.
    wrong:
      'Hinge at the bottom, supply on the moving blades': 'The blades would stay live when the switch is open.'
      'Hinge at the top, supply on the fixed jaws': 'The open blades could fall and close the circuit.'
      'Hinge at the top, supply on the moving blades': 'The blades would stay live, and they could also fall closed.'
    source: 'Based on NEC Article 404'

  - id: 107
    stem: >-
      A circuit breaker is to be mounted in its own enclosure so that the handle
      moves up and down. Which rule applies to the handle?
    answer: 'Up must be ON'
    explain: |
      One fixed direction lets anyone cut the power quickly, without reading the handle.
      A handle that is knocked down, or that falls, then opens the circuit.
    wrong:
      'Up must be OFF': 'An object falling on the handle could then turn the circuit on.'
      'ON must face the supply wires': 'The rule is the same for top feed and for bottom feed.'
      'Either way, if it is labeled': 'The positions must be marked, but a label does not allow down to be ON.'
    source: 'Based on NEC Article 404'

  - id: 108
    stem: >-
      A customer wants an ordinary wall dimmer to control a general-use
      receptacle, so that she can dim a table lamp. Why should you refuse?
    answer: 'Another appliance plugged in there could be damaged'
    explain: |
      An ordinary dimmer is meant for permanently connected lighting of a known type.
      Anyone can plug a fan, a charger or a flatiron into a receptacle, and overheat the appliance or the dimmer.
    wrong:
      'The dimmer would raise the voltage at the receptacle': 'A dimmer cuts out part of each cycle, which lowers the voltage.'
      'The table lamp would draw more current when it is dimmed': 'A dimmed lamp draws less current than at full brightness.'
      'The dimmer would interrupt the equipment grounding wire': 'A dimmer is in the line wire and leaves the grounding wire alone.'
    source: 'Based on NEC Article 404'

  - id: 109
    stem: >-
      A wall switch with a metal cover plate is installed in a PVC box. What
      keeps the plate from staying live if the line wire touches it?
    answer: 'An equipment grounding wire connected to the switch yoke'
    explain: |
      The plate screws join the metal plate to the yoke, the mounting strap of the switch.
      With the yoke on the equipment grounding wire, a fault draws enough current to trip the breaker.
    wrong:
      'A jumper from the circuit neutral to the switch yoke': 'The neutral carries load current, and a break in it would make the plate live.'
      'The mounting screws that hold the yoke to the box': 'PVC is an insulator, so the screws lead to no grounding path.'
      'The contact of the plate with the concrete wall': 'Concrete passes far too little current to trip a breaker.'
    source: 'Based on NEC Article 404'

  - stem: >-
      An AC snap switch will control a {P}, {V} single-phase motor. The table
      full-load current is {I}. Assume that a motor may take at most {k} of the
      ampere rating of such a switch. What is the calculated minimum switch
      rating, before a standard size is chosen?
    const: { V: 230 V, k: 80% }
    cases:
      110: { P: 1/4 hp }
      111: { P: 1/2 hp }
      112: { P: 3/4 hp }
    work:
      I: motorCurrent(P, "1ph230") | A
      answer: I / k | A
    explain: |
      A motor is harder on switch contacts than a lamp, so the switch must be rated above the motor current.
      Table row: {P} at {V}, I = {I}
      Rating = I ÷ {k} = {I} ÷ {k} = {answer}
    wrong:
      I * k: 'That multiplies by {k} instead of dividing, and gives less than the motor current.'
      1.2 * I: 'That adds 20% to the current. The motor would still take more than {k} of that rating.'
      1.15 * I: 'That uses 115%, the general figure for a motor disconnect, instead of the rule given.'

  - id: 113
    stem: >-
      You are replacing a 15 A wall switch and find solid aluminum circuit wires.
      They will go directly on the new switch. What must the switch have?
    answer: 'Screw terminals that are marked CO/ALR'
    explain: |
      Aluminum oxidizes and creeps under pressure, so an ordinary terminal loosens and overheats.
      The CO/ALR mark shows that the terminals are made and tested for aluminum wire.
    wrong:
      'Push-in terminals with spring grips': 'Push-in terminals are for solid copper wire.'
      'Brass terminals that are marked CU': 'CU means that the terminals are made for copper wire.'
      'A rating of 20 A instead of 15 A': 'A higher rating does not make the terminals suit aluminum.'
    source: 'Based on NEC Article 404'
