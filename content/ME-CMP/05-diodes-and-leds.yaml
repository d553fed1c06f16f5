skill: Diodes and LEDs
problems:
  - stem: >-
      A pilot light has {n} LEDs and one resistor, all in series on {V} DC. Each
      LED drops {Vf} at the required {I}. What resistance is needed, before
      choosing a standard value?
    cases:
      501: { n: 3, V: 24 V, Vf: 2.2 V, I: 20 mA }
      502: { n: 4, V: 48 V, Vf: 3 V, I: 15 mA }
      503: { n: 3, V: 12 V, Vf: 1.8 V, I: 10 mA }
    work:
      VL: n * Vf | V
      VR: V - VL | V
      Ia: I | A
      answer: VR / Ia | Ω
    explain: |
      LEDs do not limit their own current. The resistor must drop all the voltage that they leave.
      V~LEDs~ = n × V~F~ = {n} × {Vf} = {VL}
      V~R~ = V − V~LEDs~ = {V} − {VL} = {VR}
      In amperes, I = {I} ÷ 1000 = {Ia}
      R = V~R~ ÷ I = {VR} ÷ {Ia} = {answer}
    wrong:
      V / I: 'That puts the whole supply on the resistor and ignores the LEDs.'
      (V - Vf) / I: 'That subtracts the drop of one LED instead of all {n}.'
      (V + VL) / I: 'That adds the LED drops to the supply instead of subtracting them.'

  - stem: >-
      In the regulator shown, V = {V} and R = {R}. The Zener diode Z holds {Vz}
      across the load, which draws {IL}. What current flows in the Zener diode?
    figure: zener-regulator
    cases:
      504: { V: 24 V, R: 150 Ω, Vz: 15 V, IL: 25 mA }
      505: { V: 18 V, R: 120 Ω, Vz: 12 V, IL: 20 mA }
      506: { V: 24 V, R: 200 Ω, Vz: 10 V, IL: 45 mA }
    work:
      VR: V - Vz | V
      Ia: VR / R | A
      IR: Ia | mA
      answer: IR - IL | mA
    explain: |
      The resistor drops the extra voltage. The Zener diode takes the part of its current that the load does not.
      V~R~ = V − V~Z~ = {V} − {Vz} = {VR}
      I~R~ = V~R~ ÷ R = {VR} ÷ {R} = {Ia}, or {IR}
      I~Z~ = I~R~ − I~load~ = {IR} − {IL} = {answer}
    wrong:
      IR: 'That is the resistor current, which the diode and the load share.'
      IR + IL: 'That adds the load current instead of subtracting it.'
      V / R - IL: 'That puts the whole {V} on the resistor, which really drops {VR}.'

  - id: 507
    stem: >-
      The three filament lamps shown are each rated for the voltage of the DC
      source. All the diodes are good. Which lamps light?
    figure: diodes-and-lamps
    answer: 'L~1~ alone'
    explain: |
      A diode passes conventional current the way its triangle points, from anode to cathode.
      Here current must go from the top wire to the bottom one. One reversed diode blocks a whole branch.
    wrong:
      'L~2~ alone': 'Its diode has the cathode toward the positive wire, so it blocks.'
      'L~1~ and L~3~': 'The lower diode in the L~3~ branch is reversed and blocks the current.'
      'L~2~ and L~3~': 'Each of these branches has a diode that points against the current.'

  - id: 508
    stem: >-
      You remove a silicon rectifier diode and test it both ways on the diode
      range of a digital meter. The meter shows OL for an open circuit. Which
      readings show a good diode?
    answer: '0.6 V one way, OL the other'
    explain: |
      The diode range sends a small current and shows the voltage drop.
      A silicon junction drops about 0.5 V to 0.7 V forward, and blocks in reverse.
    wrong:
      '0.6 V in both directions': 'A good diode blocks in one direction.'
      '0 V one way, OL the other way': 'A real junction is not a perfect switch; it drops some voltage when it conducts.'
      'OL in both directions': 'That diode is open and cannot conduct at all.'

  - id: 509
    stem: >-
      A diode will be fitted to absorb the switch-off spike of a 24 V DC relay
      coil. A band marks its cathode. How should it be connected?
    answer: 'In parallel with the coil, band toward positive'
    explain: |
      With its cathode at the positive side, the diode blocks while the coil is on.
      At switch-off the coil voltage reverses, and the coil current dies away safely through the diode.
    wrong:
      'In parallel with the coil, band toward negative': 'It would conduct as soon as the coil was switched on, and short the supply.'
      'In series with the coil, band toward positive': 'It would block the coil current, so the relay could not pull in.'
      'In series with the coil, band toward negative': 'The relay would work, but its current would have no path at switch-off.'

  - id: 510
    stem: >-
      The P side of a junction diode is made negative and its N side positive. The
      voltage is within the rating. What happens to the depletion layer and to the
      current?
    answer: 'The layer widens, and almost no current flows'
    explain: |
      This is reverse bias. It pulls the holes and the free electrons away from the junction.
      The layer with no carriers gets wider and acts as an insulator.
    wrong:
      'The layer widens, and a large current flows': 'A large reverse current needs a voltage above the breakdown rating.'
      'The layer narrows, and a large current flows': 'That is forward bias, with the P side positive.'
      'The layer narrows, and almost no current flows': 'The layer narrows when carriers are pushed toward the junction, not pulled away.'

  - id: 511
    stem: >-
      A rectifier diode is rated 3 A, 400 V PIV. What does the 400 V figure tell
      you?
    answer: 'The highest peak voltage it can block'
    explain: |
      PIV means peak inverse voltage. The diode must hold off this voltage while it is reverse biased.
      The rating must be above the highest reverse voltage in the circuit, with a margin for surges.
      In a half-wave rectifier with a filter capacitor, that voltage is about twice the AC peak.
    wrong:
      'The highest rms voltage it can rectify': 'The rating is a peak value, and a 400 V rms wave peaks at about 566 V.'
      'The voltage needed to make it conduct forward': 'A silicon diode conducts forward at about 0.7 V.'
      'The insulation voltage from its leads to its case': 'PIV is a rating of the junction, between anode and cathode.'

  - id: 512
    stem: >-
      An alarm panel is fed through two diodes as shown. The power supply gives
      15 V, and the battery has 12.6 V. What does the battery do while the power
      supply is on?
    figure: two-diode-supply
    answer: 'It stays idle until the power supply fails'
    explain: |
      The higher source wins. Through D~1~, the supply holds the panel at about 14.3 V.
      That is above 12.6 V, so D~2~ is reverse biased and passes no current either way.
    wrong:
      'It takes a charge from the supply': 'Charging current would have to flow backward through D~2~.'
      'It carries about half of the panel load': 'D~2~ cannot conduct while its cathode is more positive than its anode.'
      'It adds its voltage to that of the supply': 'Voltages add in series, but these sources share the same negative wire.'
