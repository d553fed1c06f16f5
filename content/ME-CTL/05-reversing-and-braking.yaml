skill: Reversing and braking
problems:
  - id: 501
    stem: >-
      The interlocks of this reversing starter have been removed. What happens
      if contactors F and R close at the same time?
    figure: reversing-power-circuit
    answer: 'L1 is shorted to L3'
    explain: |
      A reversing starter swaps two lines. F joins L1 to T1, while R joins L3 to that same terminal.
      With both closed, those two lines meet with no load between them. Interlocks are there to prevent this.
    wrong:
      'L1 is shorted to L2': 'L2 goes to T2 through both contactors, so it meets no other line.'
      'L2 is shorted to L3': 'The middle line is the one that is not swapped.'
      'The motor just stalls': 'The contactors join two lines ahead of the motor, so a fault current flows.'

  - id: 502
    stem: >-
      The motor controlled by this circuit is running forward. The operator
      presses REV without pressing STOP. What does the motor do?
    figure: reversing-control-circuit
    answer: 'It keeps running forward'
    explain: |
      While coil F is energized, its normally closed contact in the rung of coil R is open.
      This electrical interlock blocks R. Nothing opens the forward rung until STOP is pressed.
    wrong:
      'It reverses at once': 'That needs a second contact on the REV button to break the forward rung.'
      'It coasts to a stop': 'REV has no contact in the forward rung, so coil F stays sealed in.'
      'It reverses when REV is released': 'Coil R never pulls in, so nothing remembers the press.'

  - id: 503
    stem: >-
      A reversing starter already has electrical interlock contacts. Against
      which event does its mechanical interlock add protection?
    answer: 'Someone pushes the idle contactor in by hand'
    explain: |
      An electrical interlock only keeps the second coil from being energized.
      The mechanical interlock is a lever that blocks the second armature, whatever force tries to move it.
    wrong:
      'Someone presses REV while the motor runs forward': 'The electrical interlock already keeps the two coils from being on together then.'
      'Someone swaps two supply lines at the feeder': 'The motor would turn the wrong way, and no interlock can sense that.'
      'Someone reverses the motor while it still coasts': 'The first contactor is open by then, so the lever lets the other one close.'

  - id: 504
    stem: >-
      A forward contactor joins L1 to T1, L2 to T2 and L3 to T3. A helper wires
      the reverse contactor to join L1 to T2, L2 to T3 and L3 to T1. What does
      the motor do when it is started in reverse?
    answer: 'It runs forward at full speed'
    explain: |
      Moving all three lines along by one terminal leaves the phases in the same order, so the field turns the same way.
      To reverse the motor, swap two lines and leave the third where it is.
    wrong:
      'It runs backward at full speed': 'That needs the opposite phase order, which comes from swapping just two lines.'
      'It runs backward at low speed': 'The phase order has not changed, and speed is set by the frequency and poles.'
      'It hums and does not turn': 'That is the sign of a lost phase, but all three reach the motor.'

  - id: 505
    stem: >-
      A roll-up door has a reversing starter with UP and DOWN coils. A limit
      switch must stop the door at the top and still let it come down. Which
      contact is used, and where?
    answer: 'Normally closed, in series with the UP coil'
    explain: |
      The contact must be closed during travel and open when the door strikes it.
      It stays open while the door is at the top, so it must break only the UP circuit.
    wrong:
      'Normally open, in series with the UP coil': 'The UP circuit would be open during travel, so the door could not rise.'
      'Normally closed, in series with the STOP button': 'That cuts off both coils, so the door would be stuck at the top.'
      'Normally open, in series with the STOP button': 'Both coils would be cut off whenever the door was away from the top.'

  - id: 506
    stem: >-
      A three-phase motor is stopped quickly by plugging. The contact of its
      zero-speed switch sticks closed. What happens at the next stop?
    answer: 'The motor stops and then runs backward'
    explain: |
      Plugging brakes a motor by connecting it in reverse while it is still turning.
      The zero-speed switch must drop out the reverse contactor near standstill. If it does not, the reverse torque carries on.
    wrong:
      'The motor coasts to rest with no braking': 'That happens if the contact fails to close.'
      'The motor stops and is held at standstill': 'A reversed field does not hold the rotor; it drives it the other way.'
      'The motor keeps running in the same direction': 'STOP still drops out the forward contactor.'

  - id: 507
    stem: >-
      A brake module stops the squirrel-cage motor of a saw by injection
      braking. What does the module do after the line contactor opens?
    answer: 'It feeds DC into the windings of the stator'
    explain: |
      Direct current in the stator makes a magnetic field that stands still.
      The spinning rotor cuts this field, and the currents induced in it drag it to a stop. It cannot run backward.
    wrong:
      'It feeds DC into the rotor by brushes': 'A squirrel-cage rotor has no brushes or outside connections.'
      'It feeds reversed AC into the stator': 'That is plugging.'
      'It presses shoes against a drum': 'That is a friction brake; injection braking has no rubbing parts.'

  - id: 508
    stem: >-
      The friction brake of a hoist must hold the load even if the power
      fails. How should the brake work?
    answer: 'A spring applies it, and a coil releases it'
    explain: |
      The coil is energized together with the motor and pulls the brake open.
      Any loss of power, or a broken coil wire, lets the spring set the brake. The brake fails to the safe side.
    wrong:
      'A coil applies it, and a spring releases it': 'The brake would let go of the load when the power failed.'
      'One coil applies it, and another releases it': 'With no power, nothing could apply the brake.'
      'Flyweights apply it, and a spring releases it': 'Flyweights act only while the shaft spins, so they cannot hold a load still.'
