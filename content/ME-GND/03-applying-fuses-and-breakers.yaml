skill: Applying fuses and breakers
problems:
  - id: 301
    stem: >-
      A 200 A fuse has blown, and only 100 A fuses are in stock. A helper offers
      to clamp two of them side by side. When may fuses be used in parallel?
    answer: 'When they are factory-built and listed as one unit'
    explain: |
      Parallel fuses share current equally only if their paths match closely.
      A pair made up on site has no tested rating, so get the correct fuse.
    wrong:
      'When both have the same make, class and rating': 'Equal fuses still share unequally through contacts made up on site.'
      'When their total is within the wire ampacity': 'The total means little, because the pair has not been tested together.'
      'When they are tagged as a temporary repair': 'A fault can come at any time, and no such exception exists.'
    source: 'Based on NEC Article 240'

  - id: 302
    stem: >-
      You are reconnecting a plug fuseholder on an old 115 V circuit. Which wire
      goes to its screw shell?
    answer: 'The hot wire going to the load'
    explain: |
      The shell is the part that a finger can touch most easily.
      With the supply on the center contact, the shell is cut off from the supply once the fuse is unscrewed.
    wrong:
      'The hot wire coming from the supply': 'The shell would stay live with the fuse removed.'
      'The neutral coming from the supply': 'That is the rule for a lampholder. A fuse belongs in the hot wire.'
      'The grounding wire from the cabinet': 'The shell carries circuit current, so grounding it would make a fault.'
    source: 'Based on NEC Article 240'

  - id: 303
    stem: >-
      A switch was built for current-limiting fuses. An ordinary fuse of the same
      amperes and volts will not go in, because a pin in the clip blocks it. What
      is the pin for?
    answer: 'To keep out fuses that let more fault current through'
    explain: |
      A current-limiting fuse cuts off a heavy fault before the current reaches its peak.
      The equipment depends on this, so its holders must reject other fuses. Never remove the pin.
    wrong:
      'To hold the fuse tight against heavy vibration': 'The spring of the clip holds the fuse. The pin is a rejection feature.'
      'To make sure that the fuse faces toward the supply side': 'A cartridge fuse works the same in either direction.'
      'To trip the switch open as soon as any one fuse has blown': 'That is done by a striker on some fuses, not by a fixed pin in the clip.'
    source: 'Based on NEC Article 240'

  - id: 304
    stem: >-
      A 30 A fuse has blown in a 460 V, three-phase heater circuit with 30 A
      wires. Assume that each spare below fits the holder and has enough
      interrupting rating. Which may you use?
    answer: '30 A, 600 V'
    explain: |
      The voltage rating is the highest voltage at which a fuse can put out its own arc.
      A fuse may be used at or below that voltage. Its ampere rating must still protect the wire.
    wrong:
      '30 A, 250 V': 'It would melt at the right current, but might keep arcing at 460 V.'
      '60 A, 250 V': 'More amperes do not make up for fewer volts. Both ratings are wrong.'
      '60 A, 600 V': 'The voltage rating is enough, but 60 A does not protect 30 A wires.'
    source: 'Based on NEC Article 240'

  - id: 305
    stem: >-
      The only voltage marking on a two-pole breaker is "120/240 V". On which
      230 V supply may it be used?
    answer: 'Single-phase, with the midpoint grounded'
    explain: |
      In a slash rating, the lower number limits the voltage to ground and the higher one limits the voltage between wires.
      The system must also be solidly grounded. A grounded midpoint puts each line at 115 V to ground.
    wrong:
      'Single-phase, with one of two wires grounded': 'The other wire is then 230 V to ground, above the 120 V limit.'
      'Three-phase delta, with one corner grounded': 'Two lines are then 230 V to ground, above the 120 V limit.'
      'Three-phase delta, with no point grounded': 'A slash-rated breaker is only for solidly grounded systems.'
    source: 'Based on NEC Article 240'

  - id: 306
    stem: >-
      A panel is labeled as a series-rated system for 22 kA. Its main breaker is
      rated 22 kA and its branch breakers 10 kA. The available fault current is
      18 kA. The main has failed. What must the new main be?
    answer: 'A type that the panel label names'
    explain: |
      The 10 kA breakers survive an 18 kA fault only with help from the main.
      That help is proved by testing particular types together, so only a marked combination keeps the rating.
    wrong:
      'Any type rated 22 kA or more': 'It would survive the fault itself, but might not protect the 10 kA breakers.'
      'Any type from the same maker': 'Only some of the types from one maker are tested together.'
      'A type rated 10 kA, like the branches': 'The main must be able to interrupt the full 18 kA by itself.'
    source: 'Based on NEC Article 240'

  - id: 307
    stem: >-
      A machine has a small built-in breaker marked "supplementary protector".
      What does this mean for the branch circuit that feeds the machine?
    answer: 'It still needs its own normal fuse or breaker'
    explain: |
      A supplementary protector guards parts inside the equipment.
      It is not tested for branch-circuit duty, and it cannot clear a fault in the wires ahead of it.
    wrong:
      'It needs just an unfused switch at the panel': 'The branch wires would then have no short-circuit protection of their own.'
      'It may use wire one size smaller than normal': 'The load and the branch breaker still set the wire size.'
      'It may have a breaker of twice the normal rating': 'The protector gives no right to oversize the branch breaker.'
    source: 'Based on NEC Article 240'

  - id: 308
    stem: >-
      The metal-halide lamps of a covered court will be switched every day by
      their panel breaker, with no wall switch. Which marking must this breaker
      have?
    answer: 'HID'
    explain: |
      Switching ballasts every day is hard on the contacts of a breaker.
      Metal-halide lamps are high-intensity discharge lamps, so the breaker must be tested and marked for that duty.
    wrong:
      'SWD': 'That marking covers the switching of fluorescent lighting, not metal-halide lamps.'
      'HACR': 'That marking is for heating, air-conditioning and refrigeration equipment.'
      'AIC': 'That goes with the interrupting rating. It says nothing about daily switching.'
    source: 'Based on NEC Article 240'

  - id: 309
    stem: >-
      The breakers shown are selectively coordinated. A short circuit occurs at
      the point marked X. Which loads lose power?
    figure: breaker-tree
    answer: 'Loads 1 and 2'
    explain: |
      With selective coordination, only the nearest breaker on the supply side of a fault opens.
      Here that is CB~2~. Everything it feeds goes dark, while CB~1~ stays closed.
    wrong:
      'Loads 1, 2 and 3': 'That happens if the main opens too, which coordination prevents.'
      'Load 1 alone': 'The fault is ahead of both branch breakers, so both of their loads lose supply.'
      'Load 3 alone': 'No fault current passes through its breaker, and the main stays closed.'
