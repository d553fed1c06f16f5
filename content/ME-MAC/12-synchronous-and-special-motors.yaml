skill: Synchronous and special motors
problems:
  - id: 1201
    stem: >-
      A synchronous motor runs at 900 rpm at half load. The load is raised to full
      load, and the supply voltage sags by 5%. The frequency does not change. What
      is its steady speed now?
    answer: '900 rpm'
    explain: |
      The rotor poles are locked to the rotating field, so there is no slip.
      More load or less voltage makes the rotor trail by a larger angle, but the speed stays the same.
    wrong:
      '870 rpm': 'An induction motor slips under load; a synchronous motor does not.'
      '855 rpm': 'That lowers the speed by 5% with the voltage, as in a permanent-magnet DC motor.'
      '450 rpm': 'Twice the load needs twice the torque, not half the speed.'

  - id: 1202
    stem: >-
      A factory has a low lagging power factor. One compressor is driven by a
      partly loaded synchronous motor, now at unity power factor. How can this
      motor be made to supply reactive power to the factory?
    answer: 'Raise its DC field current'
    explain: |
      With more field current than it needs, a synchronous motor draws a leading current, like a capacitor.
      This cancels part of the lagging current of the induction motors.
    wrong:
      'Reduce its DC field current': 'An underexcited motor draws a lagging current and makes matters worse.'
      'Raise its stator voltage': 'With the same field, a higher voltage leaves the motor underexcited.'
      'Reverse its DC field leads': 'The rotor would lock in one pole farther on and run just as before.'

  - id: 1203
    stem: >-
      The pole faces of a synchronous motor hold copper bars, joined at both ends by
      rings. Besides damping speed swings, what do these bars do?
    answer: 'They give the torque needed for starting'
    explain: |
      The bars form a damper winding, which acts like a squirrel cage.
      It brings the rotor close to synchronous speed. The DC field is then applied and pulls the rotor into step.
    wrong:
      'They carry the DC field current': 'That flows in insulated coils around the poles.'
      'They carry the load at steady speed': 'In step, the bars cut no flux and give no torque.'
      'They generate power for the exciter': 'The bars are shorted on themselves and feed nothing.'

  - id: 1204
    stem: >-
      The universal motor in an electric drill is built much like a DC series
      motor. Why does it keep turning one way on alternating current?
    answer: 'Its field and armature currents reverse together'
    explain: |
      The field and the armature are in series and carry the same current.
      Reversing one of them would reverse the torque. Reversing both at once leaves it in the same direction.
    wrong:
      'Its commutator supplies direct current to the field': 'The field coils carry the alternating line current.'
      'Its carbon brushes pass current in one direction': 'Carbon conducts equally well both ways.'
      'Its field poles keep one polarity, as magnets do': 'The poles reverse in every half cycle, which is why they are laminated.'

  - id: 1205
    stem: >-
      A vacuum cleaner needs a motor that turns at 20,000 rpm straight from a 60 Hz
      outlet, with no gears or electronics. Which type can do this?
    answer: 'A universal motor'
    explain: |
      A motor that follows a rotating field cannot pass 3600 rpm on 60 Hz, even with two poles.
      A universal motor has a commutator, so its speed depends on voltage and load instead.
    wrong:
      'A shaded-pole motor': 'It is an induction motor and stays below 3600 rpm.'
      'A hysteresis motor': 'It runs at synchronous speed, 3600 rpm at most.'
      'A split-phase motor': 'Its cage rotor stays a little behind a field of 3600 rpm or less.'

  - id: 1206
    stem: >-
      A stepper motor moves the table of a labeling machine. The step pulses stop,
      but the driver keeps current in the windings. What does the shaft do?
    answer: 'It holds its last position'
    explain: |
      A stepper motor moves through one fixed angle for each pulse.
      With no pulses, the energized windings hold the rotor where it is. The motor stays warm even at rest.
    wrong:
      'It keeps its last speed': 'The field moves one step for each pulse, so it has stopped.'
      'It returns to its starting point': 'Going back takes the same number of pulses in reverse.'
      'It turns freely by hand': 'The shaft turns easily once the winding current is switched off.'

  - id: 1207
    stem: >-
      The fan of an inverter air conditioner has a brushless DC motor. How is this
      kind of motor built?
    answer: 'Magnets on the rotor, windings on the stator'
    explain: |
      The windings stand still, so no current has to reach the rotor.
      An electronic circuit switches the windings in turn and does the job of a commutator.
    wrong:
      'Windings on the rotor, magnets on the stator': 'That is the ordinary permanent-magnet motor, which needs brushes.'
      'A cage on the rotor, windings on the stator': 'That is an induction motor.'
      'A cage on the rotor, magnets on the stator': 'With no winding to feed, that would be a brake, not a motor.'
