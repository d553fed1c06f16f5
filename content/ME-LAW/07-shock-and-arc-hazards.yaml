skill: Shock and arc hazards
problems:
  - id: 701
    stem: >-
      The same 60 Hz current flows for the same time in four accidents. Which path through
      the body is the most likely to kill?
    answer: 'From one hand to the other hand'
    explain: |
      The harm from a shock depends on the size of the current, its duration and its path.
      A path across the chest passes through the heart and the breathing muscles. This is why the free hand is kept off grounded metal during tests.
    wrong:
      'From one foot to the other foot': 'That can knock a person down, but little of the current reaches the heart.'
      'From one hand to the same elbow': 'That can burn the arm badly, but the current stays away from the chest.'
      'From one knee to the foot below it': 'The current stays in one leg, away from the heart.'

  - id: 702
    stem: >-
      A worker grips a faulty drill, and about 25 mA at 60 Hz flows through his arm. He is
      awake, but he cannot drop the drill. Why?
    answer: 'The current makes his gripping muscles contract'
    explain: |
      Alternating current overrides the nerve signals to the muscles, and those that close the hand are the stronger ones.
      Above about 10 to 16 mA many people cannot let go, so the shock goes on until the power is cut.
    wrong:
      'The magnetic field of the drill holds his hand': 'A magnetic field does not hold flesh.'
      'The current makes his arm muscles go limp': 'Limp muscles would drop the drill. The current tightens them.'
      'The heat of the current sticks his skin to the metal': 'This current makes little heat. The hand is held by its own muscles.'

  - id: 703
    stem: >-
      A current of 100 mA at 60 Hz passes through the chest of a worker for three seconds.
      The 20 A breaker does not trip. What is the greatest danger to him?
    answer: 'His heart may quiver and stop pumping'
    explain: |
      A current far too small to trip a breaker can upset the rhythm of the heart.
      The heart then quivers and pumps no blood. This is ventricular fibrillation, and it kills within minutes without CPR and a defibrillator.
    wrong:
      'His lungs may be burned by the heat': 'Deep burns come from much larger currents. This one makes little heat.'
      'His body may keep a deadly charge': 'The body keeps no dangerous charge once contact is broken.'
      'His ribs may crack from the muscle spasm': 'The chest muscles do tighten, but the threat to life is to the heart.'

  - id: 704
    stem: >-
      A helper once brushed a 230 V terminal with a dry fingertip and was lucky to be unhurt.
      Today he is soaked with sweat. Why is the same contact even more dangerous now?
    answer: 'His skin has less resistance, so more current flows'
    explain: |
      In a light, brief touch, dry skin gives much of the resistance of the body. Salty sweat takes most of that away.
      By I = V ÷ R, the same voltage then drives a larger current, and it is the current that harms.
      Dry skin is not protection: 230 V can break it down and kill.
    wrong:
      'His skin has more resistance, so more heat is made': 'Sweat is a conductor. It lowers the resistance of the skin.'
      'His skin has less resistance, so the voltage rises': 'The supply stays at 230 V. It is the current that rises.'
      'His skin has more resistance, so it takes more voltage': 'Sweat lowers the resistance, and the supply stays at 230 V.'

  - id: 705
    stem: >-
      Two line-to-neutral lighting circuits share one neutral. A worker locks out just one of
      them. The neutral reads about 0 V to ground, so he opens its splice. He gets a shock
      from it. Why?
    answer: 'The other circuit feeds the open neutral through its lamps'
    explain: |
      A neutral that carries current reads near 0 V as long as it is unbroken. Once opened, its load side rises to the full voltage of the live wire.
      Isolate, lock out and test every circuit that shares the neutral before you open it.
    wrong:
      'The lamps of the locked-out circuit have kept their charge': 'Dead lamps cannot keep a wire live. The second circuit was never switched off.'
      'The ground rod sends current back up into the open neutral': 'A ground rod is not a source. The voltage comes from the live circuit.'
      'The locked-out breaker leaks current across its open contacts': 'A sound breaker that is open passes no such current.'

  - id: 706
    stem: >-
      A 13.2 kV line falls to the ground 3 m from where you stand. It does not touch you.
      How should you move away?
    answer: 'Shuffle with your feet close together'
    explain: |
      Current spreads through the soil, so the ground is at a different voltage at each distance from the wire.
      Feet that stay together, and on the ground, bridge very little of this voltage. Keep going until you are over 10 m away.
    wrong:
      'Run with the longest steps you can': 'The longer the step, the greater the voltage between your feet.'
      'Crawl on your hands and knees': 'That spans more ground and sends current through your chest.'
      'Walk normally, keeping to dry ground': 'Ground that looks dry can still put a deadly voltage across a normal step.'

  - id: 707
    stem: >-
      The boom of a truck is stuck against a live overhead line. The driver is in the cab,
      unhurt. There is no fire. What should you tell him, from a safe distance?
    answer: 'Stay inside until the utility says it is safe'
    explain: |
      In the cab, his whole body is at one voltage, so no current flows through him.
      The danger comes from touching the truck and the ground together. Keep everyone over 10 m away, and call 911 and the utility.
      If fire forces him out, he must jump clear, land with his feet together, and shuffle away without touching the truck.
    wrong:
      'Climb down slowly, holding the door handle': 'He would touch the truck and the ground at once and carry the current.'
      'Stay inside until the sparks stop, then climb down': 'The line may still be live, or it may be switched on again automatically.'
      'Jump out at once and run away from the truck': 'Jumping is a last resort in a fire, and running adds the danger of step voltage.'

  - id: 708
    stem: >-
      A helper says that a large 12 V battery bank is too low in voltage to hurt him. He keeps
      his metal watch on while he works at its terminals. What is the main danger?
    answer: 'A deep burn if the watch bridges the terminals'
    explain: |
      A low voltage drives little current through skin, but hundreds of amperes through metal.
      A watch or ring that makes a short circuit gets red hot in a moment. Take off metal jewelry and use insulated tools.
    wrong:
      'A deadly shock if the watch touches one terminal': 'Twelve volts cannot drive a deadly current through the skin.'
      'An arc that jumps several centimeters to the watch': 'Twelve volts cannot jump an air gap. The metal has to touch.'
      'A static charge that builds up slowly on the watch': 'A battery builds up no static charge on nearby metal.'

  - id: 709
    stem: >-
      A wrench falls across live 480 V busbars and starts an arc. A worker standing 1 m away
      touches nothing, but he is knocked back and his eardrums are hurt. What caused these
      injuries?
    answer: 'Sudden expansion of hot air and metal vapor'
    explain: |
      An arc heats the air and boils metal in an instant. The pressure wave that follows is called arc blast.
      Along with the burning heat of the flash, it can injure a person who never touches a live part.
    wrong:
      'The magnetic field of the fault current': 'The field can bend busbars, but it does not push a human body.'
      'Strong ultraviolet light from the arc': 'That light harms the eyes and skin, but it has no such force.'
      'Step voltage in the floor under his feet': 'Step voltage gives a shock through the legs. It does not hurt eardrums.'
