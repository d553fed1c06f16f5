skill: Fire safety
problems:
  - id: 1301
    stem: >-
      A small fire starts in a motor starter that is still live. The extinguishers nearby
      carry the class letters used in the Philippines and the United States. Which letter must
      be on the one that you use?
    answer: 'Class C'
    explain: |
      Class C means that the agent does not conduct, so current cannot follow it back to you.
      Carbon dioxide and dry chemical qualify. Ordinary water and foam do not. Cut the power as soon as you safely can.
    wrong:
      'Class A': 'That is for wood, paper and cloth. The agent may be plain water.'
      'Class B': 'That is for flammable liquids. The agent may be foam, which conducts.'
      'Class D': 'That is for burning metals, such as magnesium.'

  - id: 1302
    stem: >-
      You are choosing an extinguisher for a large room of costly electronic control panels.
      It must be safe on live parts and leave nothing to clean off. Which kind fits?
    answer: 'Carbon dioxide'
    explain: |
      Carbon dioxide does not conduct. It smothers the fire and then drifts away as a gas.
      It also pushes out the air that you breathe, so leave and ventilate the room after use.
    wrong:
      'Dry chemical': 'It is safe on live parts, but its powder coats and corrodes electronics.'
      'Film-forming foam': 'Foam is mostly water. It conducts and leaves a residue.'
      'Water jet': 'A water jet conducts and ruins electronics.'

  - id: 1303
    stem: >-
      A carton of wire scraps is burning on the floor. The alarm has been raised, and the exit
      is behind you. You have pulled the pin of an ABC dry chemical extinguisher. How do you
      apply it?
    answer: 'Aim at the base, and sweep from side to side'
    explain: |
      The agent must cover the fuel, which is at the bottom of the flames.
      Remember PASS: pull the pin, aim low, squeeze the lever and sweep. Then watch in case the fire starts again.
    wrong:
      'Aim at the base, and hold it on one spot': 'The part that you miss will light the rest again.'
      'Aim at the flame tips, and sweep from side to side': 'The powder passes through the flames and misses the fuel.'
      'Aim at the flame tips, and hold it on one spot': 'That misses the fuel and covers just part of the fire.'

  - id: 1304
    stem: >-
      A storeroom is on fire. The alarm is ringing, and the fire service has been called. You
      have emptied one extinguisher, but the flames now reach the ceiling and the smoke is
      getting thick. Nobody else is inside. What should you do?
    answer: 'Get out, close the door behind you and stay out'
    explain: |
      Raise the alarm before you fight any fire. A portable extinguisher is for a small fire that has just started. Beyond that, smoke can overcome you in a few breaths.
      A closed door starves the fire of air and holds back the smoke while everyone escapes.
    wrong:
      'Get out, and leave the door open for the firefighters': 'An open door feeds the fire and lets smoke into the escape route.'
      'Fetch a second extinguisher and go back inside': 'The fire is already too large for a portable extinguisher.'
      'Open the windows to clear the smoke, then get out': 'Fresh air makes the fire grow, and the delay can trap you.'

  - id: 1305
    stem: >-
      A dry chemical extinguisher was used for just two seconds. Most of its powder is left,
      and its gauge still points to the green zone. What should be done with it?
    answer: 'Send it for recharging, and put a spare in its place'
    explain: |
      After any use, powder on the valve seat lets the pressure leak away over hours or days.
      The extinguisher may then fail at the next fire, so it is serviced even after a short burst.
    wrong:
      'Put back the pin, and hang it in its usual place': 'It can lose its pressure while it hangs there.'
      'Shake it well, and test it with another short burst': 'Each burst uses up pressure, and the valve will still leak.'
      'Tag it as partly used until its yearly service': 'It may have no pressure left long before then.'

  - id: 1306
    stem: >-
      An arc sets the shirt of a helper on fire. He is clear of the circuit, and he starts to
      run. There is no water nearby. What should you make him do?
    answer: 'Drop to the ground and roll'
    explain: |
      Running fans the flames, and standing lets them rise to the face.
      Stop, drop and roll smothers them. Afterward, cool the burns with water and call for medical help.
    wrong:
      'Keep running to find a tap': 'Running feeds air to the flames.'
      'Pull the shirt over his head': 'That drags the flames across his face and airway.'
      'Stand still while you fan him': 'Fanning feeds the fire, and the flames rise toward his face.'

  - id: 1307
    stem: >-
      The main fuse of a store keeps blowing, so the owner bridges it with copper wire. The
      meter still records all the energy, and no fire has started. How does the Fire Code
      (RA 9514) treat this?
    answer: 'It is already a prohibited act'
    explain: |
      In the Fire Code, a jumper is metal or wire used to bypass an electrical safety device.
      Using one is prohibited, as is overloading the wiring. With the fuse bridged, nothing stops the wires from overheating.
    wrong:
      'It is an offense once a fire results': 'The Fire Code forbids the hazard itself, before any fire.'
      'It is lawful, as no power is stolen': 'Theft is a matter for another law. The Fire Code forbids bypassing the fuse.'
      'It is allowed as a short-term repair': 'The Fire Code makes no exception for a temporary jumper.'
    source: 'RA 9514, Sections 3 and 8'

  - id: 1308
    stem: >-
      Your crew is pulling cable in a hotel that is full of guests. Which of these acts is
      prohibited under the Fire Code (RA 9514)?
    answer: 'Wedging a self-closing fire door open for easy passage'
    explain: |
      A fire door keeps smoke out of the escape route, but it must be free to close by itself.
      The Fire Code forbids preventing this. It also forbids blocking exit ways and locking fire exits while people are inside.
    wrong:
      'Locking the fire door of the empty electrical room': 'That room is not an exit, and locking it keeps guests away from live parts.'
      'Leaving a fire exit door shut, though it is not locked': 'A door that is shut but not locked still lets people out. The offense is locking it.'
      'Using the fire exit stairs to walk between floors': 'Walking on the stairs does not block them. Storing reels there would.'
    source: 'RA 9514, Section 8'
