skill: Contactors and relays
problems:
  - id: 201
    stem: >-
      An AC contactor pulls in fully but buzzes loudly. The coil voltage is
      correct, and the pole faces are clean and meet squarely. What is the
      likely cause?
    answer: 'A broken shading ring'
    explain: |
      The pull of an AC magnet falls to zero twice in every cycle.
      A copper shading ring in the pole face makes a delayed flux that holds the armature at those moments. If the ring cracks, the armature rattles.
    wrong:
      'A cracked arc chute': 'The chute acts only on the arc at opening and has no effect on the magnet.'
      'An open coil winding': 'With an open coil the contactor would not pull in at all.'
      'A weak return spring': 'A weak spring makes the contactor slow to open; it is easier to hold closed.'

  - id: 202
    stem: >-
      A bit of wire keeps the armature of an AC contactor from closing fully.
      The coil soon burns out. Why?
    answer: 'The air gap keeps the coil reactance low'
    explain: |
      The current in an AC coil is limited mostly by its reactance, which is high only when the iron path is closed.
      With a gap left open, the coil keeps drawing a current near its inrush value and overheats.
    wrong:
      'The air gap keeps the coil resistance low': 'Resistance depends on the wire of the coil, not on the position of the armature.'
      'The air gap raises the voltage on the coil': 'The supply fixes the coil voltage; it is the current that stays high.'
      'The motor current passes through the coil': 'The coil is in the control circuit and does not carry the motor current.'

  - id: 203
    stem: >-
      A contactor will start a squirrel-cage pump motor and stop it from full
      speed, a few times an hour. Which of its IEC ratings do you compare with
      the motor current?
    answer: 'AC-3'
    explain: |
      A contactor has a different ampere rating for each kind of duty.
      AC-3 covers closing on the starting current of a cage motor and opening on its running current.
    wrong:
      'AC-1': 'That higher rating is for heaters and other loads with little inductance.'
      'AC-2': 'That rating is for wound-rotor motors.'
      'AC-15': 'That rating is for auxiliary contacts that switch coils and solenoids.'

  - id: 204
    stem: >-
      A starter is locked out and tested dead. Its silver-alloy contacts are
      dark and slightly rough, but still thick. It has shown no sign of
      overheating. What should you do with the contacts?
    answer: 'Leave them in service as they are'
    explain: |
      Dark color and light pitting are normal on silver contacts, and they still conduct well.
      Replace them, as a full set, when the silver is nearly worn away.
    wrong:
      'File them until they are bright and flat': 'Filing removes good silver and shortens the life of the contacts.'
      'Polish them with emery cloth': 'Emery grit sticks in the silver and raises the contact resistance.'
      'Coat them with a thin film of grease': 'Grease collects dust and burns in the arc.'

  - id: 205
    stem: >-
      A large DC contactor has a few turns of heavy copper beside its main
      contacts, in series with the load. What does this coil do?
    answer: 'It drives the arc away from the contacts'
    explain: |
      Direct current has no natural zero, so its arc is hard to put out.
      The field of this blowout coil pushes the arc into the chute, where it stretches until it breaks.
    wrong:
      'It holds the contacts tightly closed': 'The operating coil and the contact springs do that.'
      'It trips the contactor on overload': 'A contactor has no trip of its own; it needs a separate overload relay.'
      'It limits the starting current': 'A few heavy turns have almost no resistance.'

  - id: 206
    stem: >-
      A controller output is rated 24 V DC, 0.1 A. It must operate a large
      contactor that has a 230 V AC coil. What should go between them?
    answer: 'An interposing relay'
    explain: |
      The output works the small 24 V DC coil of a relay.
      A contact of that relay then switches the 230 V AC coil, and the two circuits stay separate.
    wrong:
      'A step-up transformer': 'A transformer cannot step up steady DC.'
      'A bridge rectifier': 'A rectifier changes AC to DC; it does not let a 24 V output switch 230 V.'
      'A dropping resistor': 'The output would still face 230 V AC whenever it was off.'

  - id: 208
    stem: >-
      Warehouse lights are on through a mechanically held contactor, worked by
      momentary ON and OFF buttons. The power fails and later returns. Nobody
      touches the buttons. What does the contactor do?
    answer: 'It stays closed the whole time'
    explain: |
      A latch holds this contactor, and its coils take only a short pulse to close or to open it.
      It keeps its position without power, so the lights come back with the supply. It also makes no hum.
    wrong:
      'It opens and waits for the ON button': 'That is how an electrically held contactor with a holding contact acts.'
      'It opens and then recloses by itself': 'That is how an electrically held contactor on a maintained switch acts.'
      'It opens when the power comes back': 'The latch lets go only when the OFF button sends a pulse.'

  - stem: >-
      A control transformer feeds {n} identical contactors. Each coil takes {H}
      inrush and {S} sealed. At the worst moment, {k} of them pull in together
      while all the rest are already closed. Adding the volt-amperes directly,
      what is the load at that moment?
    cases:
      209: { n: 7, k: 2, H: 190 VA, S: 22 VA }
      210: { n: 9, k: 3, H: 75 VA, S: 9 VA }
      211: { n: 6, k: 2, H: 245 VA, S: 27 VA }
    work:
      m: n - k
      A: k * H | VA
      B: m * S | VA
      answer: A + B | VA
    explain: |
      A coil takes its inrush VA only while it pulls in. Once closed, it takes its sealed VA.
      Coils already closed = {n} − {k} = {m}
      Inrush load = {k} × {H} = {A}
      Sealed load = {m} × {S} = {B}
      Total = {A} + {B} = {answer}
    wrong:
      n * S: 'That is the steady load after all the contactors have closed.'
      H + (n - 1) * S: 'That counts inrush for one coil, but {k} pull in together.'
      k * H: 'That leaves out the coils that are already closed.'
