skill: Ratings and markings
problems:
  - id: 601
    stem: >-
      A breaker is marked 100 A, 240 V, 10 kAIC. It will be the only main of a
      230 V panel with a 70 A load. The available fault current there is 14 kA.
      Is it suitable?
    answer: 'No, its interrupting rating is too low'
    explain: |
      The mark 10 kAIC means that the breaker can safely interrupt a fault of up to 10,000 A.
      This rating must at least equal the fault current available at its terminals. Otherwise it may burst or fail to clear the fault.
    wrong:
      'No, its voltage rating is too high': 'A voltage rating may be above the circuit voltage. It must not be below it.'
      'Yes, its ampere rating is above the load': 'That covers normal running. The breaker must also be able to clear a 14 kA fault.'
      'Yes, it trips before a fault reaches 10 kA': 'Fault current rises faster than the contacts can open, so the breaker must be rated for all of it.'
    source: 'Based on NEC Article 110'

  - id: 605
    stem: >-
      The utility replaces the transformer of a factory with a much larger one
      of the same voltage and percent impedance. The load has not changed. What
      must be checked again at the main switchboard?
    answer: 'The interrupting ratings of the breakers'
    explain: |
      A larger transformer can push more current into a short circuit.
      Breakers that were adequate before may now be unable to clear a fault, even though the load is the same.
    wrong:
      'The ampacity of the outgoing feeders': 'The feeders carry the same load and have the same breakers as before.'
      'The voltage ratings of the breakers': 'The system voltage has not changed.'
      'The depth of the working space in front': 'That depends on the voltage to ground and on what faces the board. Neither has changed.'
    source: 'Based on NEC Article 110'

  - id: 606
    stem: >-
      Six identical safety switches are mounted in a row. Each feeds a machine
      in another room, and each has its factory nameplate. What must the
      installer add to each switch?
    answer: 'A durable label naming the load that it feeds'
    explain: |
      A disconnect must be clearly marked with its purpose, unless its position makes that obvious.
      A worker can then open the right switch quickly in an emergency, and lock the right one for repairs.
    wrong:
      'A durable label giving the date of installation': 'A date does not tell anyone which machine the switch cuts off.'
      'A pilot light showing that its load side is live': 'A light is optional, and it does not say which machine is fed.'
      'A tag with the license number of the installer': 'That tells who did the work, not what the switch controls.'
    source: 'Based on NEC Article 110'

  - id: 607
    stem: >-
      A motor control center in a factory is likely to be tested while it is
      live. It must carry a label that warns workers of one hazard before they
      open it. Which hazard?
    answer: 'Arc flash'
    explain: |
      A slip of a tool in live equipment can start an arc that burns a worker who has touched nothing.
      The label must be in plain view, so that he takes precautions and wears the right protective gear first.
    wrong:
      'Magnetic fields': 'The fields around ordinary control gear call for no such label.'
      'Hot surfaces': 'Some parts run warm, but the required warning is about the heat and blast of an arc.'
      'Static charge': 'Static can harm electronic parts, but it is not the danger to the worker here.'
    source: 'Based on NEC Article 110'

  - id: 608
    stem: >-
      A rule requires the breaker for a permanently wired machine to be
      "lockable open". Which arrangement meets it?
    answer: 'A padlock hasp that stays fixed at the handle'
    explain: |
      The means for locking must stay in place whether or not a lock is on it.
      Any worker who arrives with a padlock can then lock the breaker off, before testing for voltage.
    wrong:
      'A clip-on lockout that is kept in the toolbox': 'A portable device leaves with its owner, so it may be missing when it is needed.'
      'A key lock on the door of the electrical room': 'Anyone with a key to the room could still close the breaker.'
      'A danger tag that stays tied to the breaker handle': 'A tag warns, but it does not keep the handle from moving.'
    source: 'Based on NEC Article 110'
