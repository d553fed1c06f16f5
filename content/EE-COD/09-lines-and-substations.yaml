skill: Safety on lines and in substations
problems:
  - id: 904
    stem: >-
      Safety codes for overhead lines call for a higher grade of construction
      where a line crosses a railway or an expressway. What does the higher
      grade provide?
    answer: 'Larger margins of mechanical strength'
    explain: |
      A grade of construction sets the load and strength factors for poles, crossarms and guys.
      The highest grade is used where a falling line would do the most harm.
    wrong:
      'Larger margins of conductor ampacity': 'The crossing span carries the same current as the rest of the line.'
      'Faster clearing of faults on the span': 'Relay times are not part of a grade of construction.'
      'Better shielding against lightning': 'Shielding is a matter of insulation design, not of construction grade.'

  - id: 905
    stem: >-
      The minimum approach distance for live work on a 230 kV line is an air gap
      plus an allowance for unintended movement. Work stops when thunderstorms
      are near. Which voltage sets the air gap?
    answer: 'The peak of the highest expected switching surge'
    explain: |
      Air breaks down on the highest instantaneous voltage across it.
      A breaker operation can send a surge of two or three times the normal peak past the work site without warning.
    wrong:
      'The peak of the normal line-to-ground voltage': 'A gap sized for that could flash over during a switching operation.'
      'The rms value of the highest line-to-line voltage': 'Transients go well above any steady voltage of the system.'
      'The crest of a direct lightning stroke to the line': 'That risk is controlled by stopping the work, not by distance.'

  - id: 906
    stem: >-
      Before a crew starts live-line work on a feeder, the control center
      changes a setting on its breaker and tags it. Which change protects the
      crew?
    answer: 'Blocking the automatic reclosing'
    explain: |
      If the feeder trips during live work, the cause may be an accident at the work site.
      It must then stay off until the crew has been contacted, while all its tripping functions remain in service.
    wrong:
      'Blocking the instantaneous trip': 'That would make an arc at the work site last longer.'
      'Raising the ground relay pickup': 'That would make a contact to ground harder to detect.'
      'Shortening the reclosing interval': 'That would energize the accident a second time, and sooner.'

  - stem: >-
      A lineworker of {Rb} is in parallel with a protective grounding jumper. If
      the line is energized by accident, the jumper carries {If}, and the body
      current must not exceed {Ib}. The cable has {r}, and each of its two
      clamps has {Rc}. Neglecting reactance, what is the longest jumper allowed?
    const: { Rb: 1000 Ω }
    cases:
      907: { If: 25 kA, Ib: 75 mA, r: 0.27 mΩ/m, Rc: 0.32 mΩ }
      908: { If: 20 kA, Ib: 50 mA, r: 0.34 mΩ/m, Rc: 0.25 mΩ }
      909: { If: 40 kA, Ib: 70 mA, r: 0.17 mΩ/m, Rc: 0.16 mΩ }
    work:
      V: Ib * Rb | V
      R: V / If | mΩ
      answer: (R - 2 * Rc) / r | m | 3sf
    explain: |
      The worker feels the voltage drop across the whole jumper, clamps included, so it must be short and tightly clamped.
      V = I~body~ R~body~ = {Ib} × {Rb} = {V}
      R~jumper~ = V / I~fault~ = {V} / {If} = {R}
      Length = (R~jumper~ − 2R~clamp~) / r = ({R} − 2 × {Rc}) / {r} = {answer}
    wrong:
      R / r: 'That leaves out the resistance of the clamps.'
      (R - Rc) / r: 'That counts one clamp, but the current passes through both.'
      (R + 2 * Rc) / r: 'That adds the clamps to the allowed resistance instead of deducting them.'

  - id: 910
    stem: >-
      A switching order isolates a 13.8 kV bus for cleaning. Before the bus is
      tested and grounded, the order also has the secondary circuits of its
      voltage transformers opened and locked out. Why?
    answer: 'A low-voltage source could feed back and energize the bus'
    explain: |
      A voltage transformer works in both directions.
      A test set or a crossed circuit that puts 115 V on its secondary raises the bus to full voltage, so it counts as a source to isolate.
    wrong:
      'A closed secondary would keep a trapped charge on the bus': 'A connected winding tends to drain trapped charge, not to hold it.'
      'Grounding the dead bus would burn out the connected meters': 'A dead, grounded bus applies no voltage to the meters.'
      'The cores would stay magnetized and lose their accuracy': 'The step protects people, and opening the secondary does not demagnetize a core.'

  - id: 911
    stem: >-
      After a DC high-voltage test, a long cable is grounded for a few seconds
      and reads zero. The ground is removed. Minutes later the cable, still
      isolated and far from live circuits, has a dangerous voltage. Why?
    answer: 'Charge absorbed in the insulation has been released'
    explain: |
      A brief short empties the capacitance, but the slow polarization of the dielectric relaxes later and recharges it.
      A tested cable is therefore left grounded for several times the length of the test.
    wrong:
      'Energy stored in the inductance has been released': 'Magnetic energy vanishes with the current, in a fraction of a second.'
      'The test surge is still reflecting between the ends': 'Traveling waves die out within milliseconds.'
      'The cooling conductor has acted as a thermocouple': 'Thermoelectric voltages are a few millivolts at most.'

  - id: 912
    stem: >-
      A power transformer was shipped without oil, filled with dry nitrogen. Its
      pressure has been released and a manhole opened for an internal
      inspection. What must be done before anyone enters?
    answer: 'Ventilate with dry air and measure the oxygen inside'
    explain: |
      Nitrogen has no smell and gives no feeling of suffocation, so a person can collapse after a few breaths.
      The tank is a confined space: it needs ventilation, a gas test, an entry permit and an attendant outside.
    wrong:
      'Wait an hour for the nitrogen to rise out of the tank': 'Nitrogen is almost as dense as air and does not clear by itself.'
      'Issue cartridge respirators to those who will go inside': 'A cartridge filters the air but adds no oxygen.'
      'Check at the manhole for any smell of gas or oil vapor': 'A lack of oxygen cannot be smelled, and leaning in can be fatal.'

  - id: 913
    stem: >-
      An SF~6~ switchgear compartment is isolated, locked out, tested dead and
      grounded after an internal arc. Its gas is recovered, and the crew finds a
      white powder inside. How should the powder be treated?
    answer: 'As toxic and corrosive, to be removed with a filtered vacuum'
    explain: |
      Pure SF~6~ is inert, but an arc breaks it down into reactive gases and metal fluoride dust.
      These form acid with moisture on the skin and in the lungs, so the crew needs respirators and protective clothing, and must not scatter the dust.
    wrong:
      'As toxic and corrosive, to be blown out with compressed air': 'Blowing spreads the dust into the air that the crew breathes.'
      'As inert and harmless, to be removed with a filtered vacuum': 'The new gas is inert, but its arc products burn the skin and lungs.'
      'As inert and harmless, to be blown out with compressed air': 'The powder is harmful, and blowing it about makes the exposure worse.'
