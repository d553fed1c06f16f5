skill: Special protection rules
problems:
  - id: 201
    stem: >-
      An industrial control panel is marked with a short-circuit current rating
      of 10 kA. Its main breaker can interrupt 35 kA, and the feeder breaker
      ahead of it 65 kA. May it be installed where 22 kA is available?
    answer: 'No, since the rating of the whole panel is exceeded'
    explain: |
      An interrupting rating says what a breaker can clear. The contactors, terminals and bars must also survive the current until it clears.
      The marked rating covers the whole assembly, and it must be at least the available fault current.
    source: 'Based on NEC Article 409'
    wrong:
      'Yes, since its main breaker can interrupt the fault': 'The breaker would survive, but weaker parts behind it could burst first.'
      'Yes, since the feeder breaker backs up the main one': 'A high interrupting rating upstream does not raise the marked rating of the panel.'
      'No, since the two breakers have unequal ratings': 'They need not match, and both exceed 22 kA.'

  - id: 202
    stem: >-
      A 65 kA main breaker and 14 kA branch breakers form a tested series-rated
      combination. Why may that rating not be used if large motors are fed from
      the bus between them?
    answer: 'The motors feed fault current that bypasses the main'
    explain: |
      A series rating relies on the main breaker helping to interrupt all the current that the branch breaker sees.
      Spinning motors act briefly as generators, and their current reaches a branch fault without passing through the main.
    source: 'Based on NEC Article 240'
    wrong:
      'The motors draw starting current that trips the main': 'Starting current is a matter of trip settings, not of interrupting rating.'
      'The motors absorb fault current that the main must sense': 'Running motors supply current to a short circuit. They do not absorb it.'
      'The motors produce harmonics that overheat the branches': 'A series rating concerns the first cycles of a fault, not steady heating.'

  - id: 203
    stem: >-
      A main breaker and its feeder breakers have zone-selective interlocking to
      reduce arc energy. A fault above the short-time pickup of the main occurs
      on the bus between them. How does the main respond?
    answer: 'It gets no restraint signal and trips without its set delay'
    explain: |
      A feeder breaker that sees a fault signals the main to wait, which keeps the two selective.
      No feeder sees a bus fault, so no signal comes and the main clears it quickly.
    wrong:
      'It gets no restraint signal and trips after its set delay': 'The delay is kept only while a downstream breaker reports the fault.'
      'It gets a restraint signal and trips after its set delay': 'That is its backup action for a fault beyond a feeder breaker.'
      'It gets a restraint signal and trips without its set delay': 'No feeder carries this fault current, and a restraint signal would make the main wait.'

  - id: 204
    stem: >-
      A circuit supplies the lifting magnet of a crane that carries steel plates
      across a shop. Which protection is mandatory for its conductors?
    answer: 'Short-circuit protection, but not overload protection'
    explain: |
      Opening this circuit drops the load, which is a greater danger than overheated wire.
      Overload protection may be left out where loss of power creates a hazard, but a short circuit must still be cleared.
    source: 'Based on NEC Article 240'
    wrong:
      'Overload protection, but not short-circuit protection': 'That is reversed. An uncleared short circuit starts a fire and loses the magnet anyway.'
      'Both overload protection and short-circuit protection': 'That is the general rule, which is relaxed where an interruption is itself a hazard.'
      'Neither overload protection nor short-circuit protection': 'The relief covers overloads alone.'

  - id: 205
    stem: >-
      Four sites each have a 2000 A service disconnect on a solidly grounded
      480/277 V supply. Which one may omit ground-fault protection of equipment
      from that disconnect?
    answer: 'A continuous chemical process that is hazardous if stopped abruptly'
    explain: |
      This protection trips the whole service to stop an arcing ground fault from burning down the switchboard.
      It is waived for a continuous industrial process in which a disorderly shutdown would add a greater hazard.
    source: 'Based on NEC Article 230'
    wrong:
      'A call center that pays heavy penalties if its service is interrupted': 'The exception rests on added hazard, not on financial loss.'
      'A shopping mall whose grounding electrode measures less than one ohm': 'A good electrode does not clear an arcing fault inside the switchboard.'
      'A garment factory whose receptacle circuits all have GFCI protection': 'Those devices guard people on branch circuits and leave the feeders and bus unprotected.'

  - id: 206
    stem: >-
      A new service switchboard arrives with a factory test report for its
      ground-fault protection. What else is required for that protection?
    answer: 'A recorded performance test once it is installed on site'
    explain: |
      Field errors, such as a reversed neutral sensor or a neutral grounded downstream, can defeat a sound relay.
      The whole system is therefore tested when first installed, and a written record is kept for the inspector.
    source: 'Based on NEC Article 230'
    wrong:
      'A recorded performance test after its first year in service': 'A wiring error would leave the board unprotected for that year.'
      'A recorded resistance test of the grounding electrode': 'That shows nothing about the sensor, the relay or the trip circuit.'
      'A recorded insulation test of the service conductors': 'That checks the cables, not whether a ground fault trips the disconnect.'

  - id: 207
    stem: >-
      A plant is converting its 480/277 V system from solid grounding to
      high-resistance grounding. Which load can no longer be connected directly
      to the system?
    answer: 'Lighting wired from line to neutral'
    explain: |
      The neutral point is now tied to ground through a resistor, and it rises to 277 V during a ground fault.
      An impedance-grounded system may serve no line-to-neutral loads, so these need their own transformer.
    source: 'Based on NEC Article 250'
    wrong:
      'Welders wired from line to line': 'Line-to-line voltages stay the same, even during a ground fault.'
      'Motors with three-wire wye windings': 'Their star points are not joined to the system neutral.'
      'Heaters with elements wired in delta': 'A delta load makes no use of the neutral.'

  - stem: >-
      A zigzag grounding transformer gives a {V} three-wire system a neutral,
      which is grounded through {R}. Neglect all other impedances and the
      charging current. What current must each phase of the zigzag carry during
      a bolted fault from one line to ground?
    cases:
      208: { V: 4160 V, R: 12 Ω }
      209: { V: 13800 V, R: 20 Ω }
      210: { V: 2400 V, R: 14 Ω }
    work:
      Vp: V / sqrt(3) | V | 6sf
      In: Vp / R | A | 5sf
      answer: In / 3 | A
    explain: |
      A grounding transformer has both a neutral and a phase current rating, because the neutral current divides equally among its three phases.
      V~N~ = V / √3 = {V} / √3 = {Vp}
      I~N~ = V~N~ / R = {Vp} / {R} = {In}
      I~phase~ = I~N~ / 3 = {In} / 3 = {answer}
    source: 'Based on NEC Article 450'
    wrong:
      In: 'That is the neutral current, which the three phases share.'
      In / sqrt(3): 'That divides the neutral current by √3, but its three parts are in phase.'
      V / R: 'That puts the line voltage across the resistor and sends all its current through one phase.'

  - id: 211
    stem: >-
      One adjustable-speed drive runs six small fan motors in parallel. The
      drive has electronic overload protection, and the motors have no built-in
      protectors. How must the motors be protected from overload?
    answer: 'By a separate overload device for each motor'
    explain: |
      The drive senses only the total current.
      One small motor can be badly overloaded while that total stays near normal, so each needs its own protection.
    source: 'Based on NEC Article 430'
    wrong:
      'By the drive, set to the sum of the motor currents': 'An overload on one motor is too small a part of the sum to be detected.'
      'By the drive, set to the current of the largest motor': 'The drive would then trip on the normal load of six motors.'
      'By one overload relay ahead of the drive': 'That also sees the combined load and cannot single out a motor.'
