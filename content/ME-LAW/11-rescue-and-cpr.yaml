skill: Rescue and CPR
problems:
  - id: 1101
    stem: >-
      A co-worker is being shocked by a 230 V machine and cannot let go. Its disconnect switch
      is on the wall, two steps from you. What do you do first?
    answer: 'Open the disconnect switch'
    explain: |
      His body is live while he is in contact, and each second of current adds to the harm.
      Cutting the power frees him without making you a second victim. Do not touch him until you are sure that the power is off, and let nobody switch it back on.
      Then have 911 called, and check him. If he does not respond and is not breathing normally, start CPR.
    wrong:
      'Pull him away by the arm': 'The current could pass through you too.'
      'Call 911 for an ambulance': 'The call comes next. The current must be stopped first, and the switch is close.'
      'Look for a dry wooden pole': 'That is a last resort at low voltage, when the power cannot be cut quickly.'

  - id: 1102
    stem: >-
      A man lies still on the road with a fallen 13.2 kV wire across his legs. The wire is not
      sparking. What should you do?
    answer: 'Keep everyone far back, and call 911 and the utility'
    explain: |
      A quiet wire can be live, or be switched on again automatically. The ground around it can kill too.
      Stay over 10 m away until the utility says that the line is safe. Then give first aid at once.
    wrong:
      'Lift the wire off him with a long, dry bamboo pole': 'At this voltage, wood and bamboo can conduct enough to kill.'
      'Put on rubber boots, and drag him clear by his clothes': 'Ordinary boots and clothing do not insulate against this voltage.'
      'Check the wire with a test pen, and then start CPR': 'Walking up to the wire exposes you to a deadly voltage in the ground.'

  - id: 1103
    stem: >-
      A shock victim is clear of the circuit. He does not respond, and he gives just a slow,
      noisy gasp now and then. A helper is calling 911. What do you do?
    answer: 'Start chest compressions at once'
    explain: |
      Gasping is not normal breathing. In a person who does not respond, it is a sign of cardiac arrest.
      Start CPR without delay, and send someone for an automated external defibrillator (AED).
    wrong:
      'Roll him onto his side and watch him': 'That is for a person who is breathing normally.'
      'Feel for a pulse for a full minute': 'That wastes time. The whole check should take no more than 10 seconds.'
      'Wait for the gasps to stop, then act': 'His heart has probably stopped pumping already.'

  - id: 1104
    stem: >-
      You are giving CPR to an adult co-worker. How deep and how fast should you press on his
      chest?
    answer: '5 to 6 cm, 100 to 120 times a minute'
    explain: |
      Compressions pump blood to the brain, so they must be hard and fast.
      Press on the center of the chest, with the victim on a firm surface. Let the chest rise fully after each push.
    wrong:
      '5 to 6 cm, 60 to 80 times a minute': 'That is like a resting pulse, but it is too slow for CPR.'
      '2 to 3 cm, 100 to 120 times a minute': 'That is too shallow to pump enough blood.'
      '2 to 3 cm, 60 to 80 times a minute': 'That is both too shallow and too slow.'

  - id: 1105
    stem: >-
      You are trained in CPR with rescue breaths. An adult shock victim is clear of the
      circuit and in cardiac arrest. Which cycle do you repeat?
    answer: '30 compressions, then 2 breaths'
    explain: |
      Long runs of compressions keep the blood moving, and two short breaths add oxygen. Keep each pause under 10 seconds.
      A rescuer who cannot give breaths should give compressions without stopping.
    wrong:
      '15 compressions, then 2 breaths': 'That is for a child with two trained rescuers. For an adult it pauses too often.'
      '30 compressions, then 5 breaths': 'Five breaths in each cycle stop the blood flow for too long.'
      '15 compressions, then 5 breaths': 'That gives too few compressions and pauses that are too long.'

  - id: 1106
    stem: >-
      During CPR, you give a rescue breath with a good seal, but the chest of the victim does
      not rise. You see nothing in his mouth. What do you do before the second breath?
    answer: 'Tilt his head back and lift his chin again'
    explain: |
      In an unconscious person, the tongue falls back and blocks the airway. Tilting the head and lifting the chin opens it.
      Try the second breath, then go straight back to compressions even if it fails.
    wrong:
      'Sweep deep in his throat with your finger': 'A blind sweep can push an object deeper. Remove just what you can see.'
      'Put a folded jacket under his head': 'That bends the neck forward and closes the airway further.'
      'Press on his stomach to push out the air': 'That can make him vomit and block the airway.'

  - id: 1107
    stem: >-
      A helper brings an automated external defibrillator (AED) while you give CPR to an adult.
      His chest is bare and dry. Where do the two pads go?
    answer: 'Below his right collarbone, and on his left side below the armpit'
    explain: |
      The shock must pass through the heart, so the heart has to lie between the pads.
      Switch on the AED as soon as it arrives, and follow the pictures on the pads. Nobody may touch him while it analyzes or shocks.
    wrong:
      'Below his left collarbone, and on his right side below the armpit': 'That is the mirror image. The heart lies toward his left side.'
      'Below his right collarbone, and level with it below his left one': 'The current would pass above the heart.'
      'On the middle of his breastbone, and on his belly above the navel': 'The heart would not lie between the pads.'

  - id: 1108
    stem: >-
      An automated external defibrillator (AED) has just given one shock to a co-worker. He
      does not move. What do you do next?
    answer: 'Restart CPR, leaving the pads on'
    explain: |
      Even after a shock that works, the heart needs time before it pumps well.
      Go straight back to compressions. The AED will check the rhythm again after about 2 minutes.
    wrong:
      'Take off the pads, then restart CPR': 'The AED needs the pads in place to check him and to shock again.'
      'Stand clear until it checks him again': 'That leaves the brain without blood for about 2 minutes.'
      'Press the shock button twice more': 'An AED gives one shock at a time, with CPR in between.'

  - id: 1109
    stem: >-
      A shock victim is clear of the circuit. He does not respond, but he is breathing
      normally. He did not fall and has no sign of injury. An ambulance is coming. How do you
      place him?
    answer: 'On his side, with his mouth tilted downward'
    explain: |
      The recovery position keeps the tongue from blocking the airway and lets vomit drain out.
      Stay and watch his breathing. If it stops or turns to gasps, roll him onto his back and start CPR.
    wrong:
      'On his back, with a pillow under his head': 'His tongue or vomit could block the airway.'
      'Seated, with his back against a wall': 'His head would drop forward and close the airway.'
      'Face down, with his arms above his head': 'That hinders his breathing, and you cannot watch it.'
