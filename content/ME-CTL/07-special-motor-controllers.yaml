skill: DC and special motor controllers
problems:
  - stem: >-
      A {V} DC motor has an armature resistance of {Ra} and a full-load armature
      current of {I}. Its starter must hold the armature current at standstill
      to {k} times that value. How much resistance must the starter add?
    cases:
      701: { V: 240 V, Ra: 0.35 Ω, I: 38 A, k: 1.5 }
      702: { V: 220 V, Ra: 0.6 Ω, I: 21 A, k: 1.75 }
      703: { V: 230 V, Ra: 0.25 Ω, I: 55 A, k: 1.6 }
    work:
      Is: k * I | A
      R: V / Is | Ω
      answer: R - Ra | Ω | 2dp
    explain: |
      At standstill there is no counter-emf, so only resistance limits the armature current.
      I~start~ = {k} × {I} = {Is}
      R~total~ = V ÷ I~start~ = {V} ÷ {Is} = {R}
      R~starter~ = R~total~ − R~a~ = {R} − {Ra} = {answer}
    wrong:
      R: 'That is the total resistance, of which the armature already gives {Ra}.'
      V / I - Ra: 'That holds the current to the full-load value, not {k} times it.'
      R + Ra: 'That adds the armature resistance instead of subtracting it.'

  - id: 704
    stem: >-
      A DC shunt motor has a three-point starter. Whenever the field rheostat is
      turned toward high speed, the starter handle springs back to OFF. Why?
    answer: 'The holding coil is in series with the field'
    explain: |
      High speed needs a weak field current. In a three-point starter the same current works the magnet that holds the handle.
      This guards against an open field, but limits the speed range. A four-point starter feeds the coil separately.
    wrong:
      'The holding coil is in series with the armature': 'It is the overload release coil that carries the load current.'
      'The holding coil is connected across the line': 'That is the four-point starter, whose hold does not depend on the rheostat.'
      'The holding coil has a speed switch in series': 'A three-point starter has nothing that senses shaft speed.'

  - id: 705
    stem: >-
      A wound-rotor crane motor has a controller with several steps. What does
      the controller do as it is moved from the first step to full speed?
    answer: 'It cuts resistance out of the rotor circuit'
    explain: |
      Full resistance at the slip rings gives a high starting torque with a low current.
      It is removed step by step as the motor gains speed, until the rings are shorted together.
    wrong:
      'It adds resistance to the rotor circuit': 'More rotor resistance slows a loaded motor.'
      'It cuts resistance out of the stator circuit': 'That is a primary-resistor starter; this stator gets full voltage from the first step.'
      'It adds resistance to the stator circuit': 'That would lower the motor voltage and weaken the torque.'

  - id: 706
    stem: >-
      The starter of a two-speed mixer has a compelling relay. The mixer is at
      rest, and the operator presses HIGH. What does the motor do?
    answer: 'It stays at rest until LOW is pressed'
    explain: |
      A compelling relay forces every start to be made in low speed.
      The relay picks up with the low-speed contactor. Until then, its open contact blocks the HIGH button.
    wrong:
      'It starts in low and shifts up by itself': 'That is the work of an accelerating relay, which has a timer.'
      'It starts at once in high speed': 'That is selective control, which has no compelling relay.'
      'It starts in high after a delay': 'A compelling relay does no timing.'

  - id: 707
    stem: >-
      While a slip-ring synchronous motor is coming up to speed, what does its
      controller do with the DC field winding?
    answer: 'It connects it across a resistor'
    explain: |
      During the start, the rotating stator field sweeps past the many turns of the field winding and induces a high voltage.
      A discharge resistor keeps that voltage safe. Near full speed, the controller removes the resistor and applies DC.
    wrong:
      'It leaves it open at both ends': 'The induced voltage in an open field winding could puncture its insulation.'
      'It feeds it the full DC excitation': 'Far below synchronous speed, DC gives a pulsing torque that hinders the start.'
      'It connects it across two AC lines': 'The field is never fed from the AC lines; the damper winding gives the starting torque.'

  - id: 708
    stem: >-
      A single-phase compressor has a potential starting relay. What makes this
      relay take the start capacitor out of the circuit?
    answer: 'Rising voltage across the start winding'
    explain: |
      The relay coil is connected across the start winding, whose induced voltage grows with speed.
      At about three quarters of full speed the coil picks up and opens its normally closed contact.
    wrong:
      'Falling current through the run winding': 'That is how a current-type starting relay works.'
      'Rising temperature in a ceramic disk': 'That is how a PTC starting device works.'
      'Weights flying outward on the motor shaft': 'That is a centrifugal switch.'
