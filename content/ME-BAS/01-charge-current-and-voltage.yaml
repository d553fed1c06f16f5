skill: Charge, current and voltage
problems:
  - stem: >-
      A charge of {Q} passes through a plating tank in {t}. What is the average
      current?
    cases:
      101: { Q: 3600 C, t: 5 min }
      102: { Q: 7200 C, t: 8 min }
      103: { Q: 5400 C, t: 12 min }
    work:
      ts: t | s
      answer: Q / ts | A
    explain: |
      Current is the rate at which charge flows. One ampere is one coulomb per second.
      t = {t} × 60 s/min = {ts}
      I = Q ÷ t = {Q} ÷ {ts} = {answer}
    wrong:
      bare(Q / t): 'That is coulombs per minute; the time must be in seconds.'
      bare(ts / Q): 'That divides the time by the charge, which is upside down.'
      bare(Q / (t * 3600)): 'That multiplies the minutes by 3600, the number of seconds in an hour.'

  - stem: >-
      A DC work lamp draws {I} for {t}. One coulomb is the charge of {k}
      electrons. How many electrons pass through the lamp?
    const: { k: 6.24e18 }
    cases:
      104: { I: 2 A, t: 5 s }
      105: { I: 2.5 A, t: 8 s }
      106: { I: 3 A, t: 20 s }
    work:
      Q: I * t | C
      answer: bare(Q * k)
    explain: |
      Find the charge in coulombs first, then count the electrons in that charge.
      Q = I × t = {I} × {t} = {Q}
      Electrons = {Q} × {k} per coulomb = {answer}
    wrong:
      bare(I * k): 'That is the number that passes in one second.'
      bare(I / t * k): 'That divides the current by the time; charge is current times time.'
      bare(k / Q): 'That divides by the number of coulombs instead of multiplying by it.'

  - stem: >-
      A DC solenoid draws a steady {I} for {t}. In that time it takes {W} of
      energy. What is the voltage across it?
    cases:
      107: { I: 3 A, t: 10 s, W: 720 J }
      108: { I: 2 A, t: 15 s, W: 360 J }
      109: { I: 1.5 A, t: 5 s, W: 360 J }
    work:
      Q: I * t | C
      answer: W / Q | V
    explain: |
      Voltage is energy per unit of charge. One volt is one joule per coulomb.
      Q = I × t = {I} × {t} = {Q}
      V = energy ÷ Q = {W} ÷ {Q} = {answer}
    wrong:
      bare(W / t): 'That is joules per second, which is the power in watts.'
      bare(W / I): 'That divides the energy by the current instead of by the charge.'
      bare(W / t * I): 'That multiplies the power by the current instead of dividing by it.'

  - id: 110
    stem: 'Why does copper carry current so much better than rubber?'
    answer: 'Its outer electrons move easily from atom to atom'
    explain: |
      Current in a solid needs electrons that are free to move.
      A copper atom holds its one outer electron loosely. Rubber holds its electrons tightly.
    wrong:
      'Its protons move easily from atom to atom': 'Protons stay in the nucleus and do not travel along a wire.'
      'Its atoms have outer shells that are full of electrons': 'Full outer shells hold electrons tightly, which makes an insulator.'
      'Its atoms have more electrons than protons': 'Copper is neutral, with equal numbers of electrons and protons.'

  - id: 111
    stem: >-
      A dry conveyor belt rubs on its rollers and builds up a positive static
      charge. What has happened to the belt?
    answer: 'It has lost electrons'
    explain: |
      Rubbing moves electrons from one surface to the other.
      Electrons are negative, so the surface left with too few of them is positive.
    wrong:
      'It has gained electrons': 'Extra electrons would make the belt negative.'
      'It has gained protons': 'Protons are held in the nuclei of atoms, and rubbing does not pull them out.'
      'It has lost neutrons': 'Neutrons have no charge, and they stay in the nucleus.'

  - id: 112
    stem: >-
      A lamp is wired to a battery. In the wires outside the battery, which way
      do the electrons and the conventional current go?
    answer: 'Electrons from − to +, conventional current from + to −'
    explain: |
      Electrons are negative, so the negative terminal pushes them away and the positive terminal attracts them.
      Conventional current is drawn the way a positive charge would move, which is the opposite way.
    wrong:
      'Electrons from + to −, conventional current from − to +': 'That swaps the two directions.'
      'Electrons from + to −, conventional current from + to −': 'Electrons are attracted to the positive terminal, so they move toward it.'
      'Electrons from − to +, conventional current from − to +': 'Conventional current is drawn opposite to the electron flow.'

  - id: 113
    stem: >-
      A healthy DC power supply is switched on, but nothing is connected to its
      output terminals. What is present at the output?
    answer: 'Voltage but no current'
    explain: |
      Voltage is a difference in potential between two points. It needs no path.
      Current is moving charge, so it needs a closed path. Unused terminals can still give a shock.
    wrong:
      'Current but no voltage': 'That is close to a short circuit, the opposite of open terminals.'
      'Voltage and current': 'With no path between the terminals, charge cannot flow.'
      'No voltage and no current': 'The supply keeps its voltage whether or not a load is connected.'

  - id: 114
    stem: >-
      Salty floodwater covers two live DC terminals, and current flows between
      them. What carries the charge through the water?
    answer: 'Positive and negative ions'
    explain: |
      Salt splits in water into charged particles called ions.
      Positive ions move to the negative terminal and negative ions to the positive one. More salt gives more current.
    wrong:
      'Drifting free electrons': 'Free electrons carry the current in the wires, but not through the water.'
      'Neutral water molecules': 'A neutral molecule has no net charge to carry.'
      'Bubbles of hydrogen gas': 'The bubbles are a result of the current, not its carriers.'

  - id: 115
    stem: >-
      An oven sensor is two wires of different metals, welded together at the
      tip. With no battery, it gives a few millivolts when the oven runs. Which
      effect makes this voltage?
    answer: 'Thermoelectric effect'
    explain: |
      Two different metals give a voltage when their joint is hotter than their free ends.
      This sensor is a thermocouple. Its voltage grows with the difference in temperature.
    wrong:
      'Piezoelectric effect': 'That is voltage from pressure on a crystal, as in a gas lighter.'
      'Photovoltaic effect': 'That is voltage from light falling on a solar cell.'
      'Electrochemical effect': 'That needs an electrolyte between the two metals, as in a battery.'

  - id: 116
    stem: >-
      A rubber sheet insulates well at low voltage. At a much higher voltage, a
      spark punches through it. Which property of the rubber was exceeded?
    answer: 'Dielectric strength'
    explain: |
      A strong enough electric field tears electrons loose, even in an insulator.
      Dielectric strength is the voltage per unit of thickness at which this breakdown happens, often given in kV/mm.
    wrong:
      'Tensile strength': 'That is the limit for a mechanical pull, not for voltage.'
      'Dielectric constant': 'That tells how much the material raises capacitance; it is not a voltage limit.'
      'Specific resistance': 'That sets the small leakage current before breakdown; it is not a voltage limit.'

  - id: 117
    stem: >-
      Electrons drift along a DC wire very slowly. Why does a lamp 50 m away
      light as soon as the switch is closed?
    answer: 'Electrons all along the wire start moving almost together'
    explain: |
      The wire and the lamp are already full of free electrons.
      Closing the switch sends an electric field along the circuit at a large fraction of the speed of light, and it pushes them all.
    wrong:
      'A few fast electrons reach the lamp ahead of the rest': 'No electron has to travel from the switch; the lamp already has its own.'
      'The lamp runs on stored charge until electrons arrive': 'The lamp needs no stored charge; the source supplies it from the start.'
      'Protons carry the current until the electrons arrive': 'Protons are fixed in the atoms of the metal.'
