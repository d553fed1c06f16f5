skill: Breakers and protective relays
problems:
  - id: 1201
    stem: >-
      A 30 A thermal-magnetic breaker trips one day on a steady 55 A. On another
      day it trips on a 900 A fault. Which part tripped it each time?
    answer: 'The bimetal at 55 A, the magnet at 900 A'
    explain: |
      The bimetal strip bends as it warms, so it trips after a delay that gets shorter as the current rises.
      The magnet trips with no delay, but only at many times the rated current.
    wrong:
      'The magnet at 55 A, the bimetal at 900 A': 'That is backward: the slow part handles overloads and the fast part handles faults.'
      'The bimetal at 55 A, the bimetal at 900 A': 'At thirty times the rating, the magnet acts before the strip can bend.'
      'The magnet at 55 A, the magnet at 900 A': 'Less than twice the rating is too little to work the magnet.'

  - id: 1202
    stem: >-
      An operator closes a trip-free breaker onto a short circuit and keeps the
      handle pressed to ON. What do its contacts do?
    answer: 'They open and stay open'
    explain: |
      In a trip-free breaker, tripping unlatches the contacts from the handle.
      Holding or locking the handle in the ON position cannot defeat the protection.
    wrong:
      'They stay closed until he lets go': 'That is the danger that the trip-free design removes.'
      'They open and reclose over and over': 'They cannot close again until the mechanism is reset.'
      'They open after an added delay': 'The handle has no effect on the tripping time.'

  - id: 1203
    stem: >-
      The handle of a molded-case breaker sits midway between ON and OFF. The
      fault has been repaired, and the breaker is cool. Pushed toward ON, the
      handle springs back. What should you do?
    answer: 'Push it fully to OFF, and then to ON'
    explain: |
      The middle position shows that the breaker has tripped and its mechanism is unlatched.
      Moving the handle firmly to the OFF end resets the latch. Only then can the contacts close.
    wrong:
      'Hold it at ON for several seconds': 'The latch is reset at the OFF end of the travel.'
      'Press the test button, and then try ON': 'The test button trips the mechanism; it does not reset it.'
      'Replace it, as its spring is broken': 'This is how a sound breaker behaves after a trip.'

  - id: 1204
    stem: >-
      A fire alarm contact will close to send a voltage to a kitchen breaker,
      which must then open. The breaker must stay closed through ordinary power
      outages. Which accessory does it need?
    answer: 'A shunt trip coil'
    explain: |
      A shunt trip is a small solenoid that unlatches the breaker when voltage is applied to it.
      It does nothing while it has no voltage, so an outage leaves the breaker closed.
    wrong:
      'An undervoltage release': 'It trips when its voltage is lost, so every outage would open the breaker.'
      'An auxiliary switch': 'It reports whether the breaker is open or closed, and cannot trip it.'
      'A bell alarm switch': 'It signals that the breaker has tripped, and cannot trip it.'

  - stem: >-
      A machine runs on {I} but has a brief inrush of {H} rms. A Type C
      miniature breaker trips instantly somewhere between {lo} and {hi} times its
      rating. Before a standard size is chosen, what is the least rating that is
      sure to hold on the inrush?
    const: { lo: 5, hi: 10 }
    cases:
      1205: { I: 6 A, H: 90 A }
      1206: { I: 9 A, H: 120 A }
      1207: { I: 11 A, H: 150 A }
    work:
      answer: H / lo | A
    explain: |
      A given breaker may trip anywhere in its band. It is sure to hold only up to the low end of the band.
      Least rating = inrush ÷ {lo} = {H} ÷ {lo} = {answer}
      The wires must also suit the size that is chosen.
    wrong:
      H / hi: 'That puts the inrush at the top of the band, where the breaker is sure to trip.'
      I: 'That covers the running current and ignores the inrush.'
      H / ((lo + hi) / 2): 'That uses the middle of the band, where some breakers will trip.'

  - stem: >-
      A main breaker is right at the {V} secondary of a {S} three-phase
      transformer with {Z} impedance. Assume an unlimited primary supply and no
      motor load. What three-phase fault current must the breaker be able to
      interrupt?
    cases:
      1208: { S: 300 kVA, V: 230 V, Z: 4% }
      1209: { S: 500 kVA, V: 400 V, Z: 5% }
      1210: { S: 750 kVA, V: 460 V, Z: 4.5% }
    work:
      I: S / (sqrt(3) * V) | A
      z: Z
      answer: I / z | kA | 3sf
    explain: |
      The interrupting rating (kAIC) of a breaker must be at least the fault current. Here only the transformer impedance limits that current.
      I~rated~ = S ÷ (√3 × V) = {S} × 1000 ÷ (√3 × {V}) = {I}
      Z = {Z} = {z}
      I~fault~ = I~rated~ ÷ Z = {I} ÷ {z} ÷ 1000 = {answer}
    wrong:
      S / V / z: 'That leaves out √3, as for a single-phase transformer.'
      I: 'That is the full-load current of the transformer.'
      S / (3 * V) / z: 'That divides by 3 instead of √3, although {V} is the line voltage.'

  - id: 1211
    stem: >-
      A breaker has a stack of spaced steel plates beside its contacts. What do
      these plates do when it opens under load?
    answer: 'They split and cool the arc'
    explain: |
      The plates form the arc chute. The arc is drawn into the steel and cut into many short arcs.
      Together these need more voltage than the supply can give, so the arc goes out.
    wrong:
      'They lead the arc to ground': 'The plates are insulated; an arc to ground would be a new fault.'
      'They bend and free the latch': 'That is the bimetal strip of the thermal trip.'
      'They cushion the contact arm': 'The arm moves past the plates without touching them.'

  - id: 1212
    stem: >-
      A helper wants to protect a three-phase motor with three separate
      single-pole breakers instead of one three-pole breaker. What is the danger
      to the motor?
    answer: 'It may be left running on only two lines'
    explain: |
      A three-pole breaker has a common trip bar, so a fault on any pole opens all three.
      Separate breakers can open just one line. The motor may then go on running single-phased and overheat.
    wrong:
      'It may get too high a voltage if one trips': 'Opening one line does not raise the voltage; it is the current in the other two that rises.'
      'It may race to a high speed if one trips': 'A DC shunt motor can race if it loses its field, but losing a line cannot speed up this motor.'
      'It may reverse if they are closed out of order': 'Direction depends on how the lines are connected, not on which closes first.'

  - id: 1213
    stem: >-
      A large transformer has a differential relay, with current transformers on
      both sides. For which event should this relay trip?
    answer: 'A short circuit inside the transformer'
    explain: |
      The relay compares the current going in with the current coming out, allowing for the turns ratio.
      They fail to match when a fault lies between the two sets of current transformers, so the relay can trip with no delay.
    wrong:
      'A short circuit far out on a feeder': 'That current passes in and out again, so the two sides still match.'
      'A long overload on the secondary': 'Both sides rise together; an overcurrent or thermal relay handles this.'
      'A deep dip in the supply voltage': 'That is for an undervoltage relay; this one compares currents.'
