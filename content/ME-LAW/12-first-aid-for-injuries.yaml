skill: First aid for injuries
problems:
  - id: 1201
    stem: >-
      A hot lug burns the forearm of a helper. He had no shock. The skin is red and starting
      to blister. What is the best first aid?
    answer: 'Cool running water for about 20 minutes'
    explain: |
      Heat keeps damaging the skin after the contact ends. Running water draws it out safely.
      Take off any watch or ring before the arm swells, and leave the blisters unbroken.
      After cooling, cover the burn loosely with a clean dressing that does not stick. Have a doctor or nurse check a burn that blisters.
    wrong:
      'Ice held on the skin for about 20 minutes': 'Ice cuts the blood flow and can deepen the injury.'
      'A quick rinse, then a coat of toothpaste': 'A quick rinse cools too little, and toothpaste irritates the wound.'
      'A quick rinse, then a layer of cooking oil': 'A quick rinse cools too little, and oil holds the heat in.'

  - id: 1202
    stem: >-
      After an arc flash, part of a shirt has melted onto the burned arm of a worker. The power
      is off, the burn has been cooled, and an ambulance is coming. What do you do with the burn?
    answer: 'Leave the stuck cloth, and cover the burn loosely'
    explain: |
      Pulling off stuck cloth tears away skin, so leave that to the hospital.
      A loose, clean cover that does not stick, such as plastic food wrap laid on top, keeps out dirt and allows for swelling.
    wrong:
      'Leave the stuck cloth, and bandage the burn tightly': 'A burned arm swells, and a tight bandage can cut off its blood flow.'
      'Peel off the stuck cloth, and cover the burn loosely': 'Peeling off the cloth takes skin with it.'
      'Peel off the stuck cloth, and bandage the burn tightly': 'Peeling tears the skin, and a tight bandage allows no swelling.'

  - id: 1203
    stem: >-
      A worker was held on a 480 V circuit, from hand to hand, for a few seconds. He now has
      one small burn on each palm and says that he feels fine. What should happen next?
    answer: 'He gets emergency care at a hospital right away'
    explain: |
      Current burns tissue along its whole path, so small marks on the skin can hide deep damage.
      A current across the chest can also upset the rhythm of the heart. A doctor must check him, however well he feels.
    wrong:
      'He rests for an hour and works again if still well': 'Rest does not reveal injury to the heart or the deep muscles.'
      'He has the burns dressed and goes home to sleep': 'Dressings treat just the skin, and he could get worse while alone.'
      'He sees a doctor if the burns get infected': 'The main danger is inside the body, and it is there now.'

  - id: 1204
    stem: >-
      The edge of a steel panel cuts deep into the forearm of a helper. The wound bleeds
      heavily, and nothing is stuck in it. Someone is calling 911. What do you do first?
    answer: 'Press hard on the wound with a clean pad'
    explain: |
      Firm, steady pressure right on the wound closes the vessels and lets a clot form. Wear gloves, or put a plastic bag over your hand, if either is within reach.
      Do not lift the pad to look. If life-threatening bleeding from a limb goes on, put a tourniquet 5 to 7 cm above the wound, not on a joint. Tighten it until the bleeding stops.
    wrong:
      'Raise the arm high and wait for it to clot': 'Raising the arm does not stop heavy bleeding.'
      'Press on the artery under his armpit': 'Pressure points are no longer advised. Direct pressure works better.'
      'Wash the wound well with alcohol': 'Cleaning can wait, and alcohol harms the tissue. The blood loss must stop first.'

  - id: 1205
    stem: >-
      Pressure did not stop severe bleeding from the leg of a worker, so you applied a
      tourniquet. The bleeding has stopped, but the leg hurts badly. The ambulance is 40 minutes
      away. What do you do with the tourniquet?
    answer: 'Keep it tight, and note the time it went on'
    explain: |
      A tourniquet that works is painful. Loosening it starts the bleeding again.
      Leave it for the medical team to remove, and tell them when it was applied.
    wrong:
      'Loosen it briefly every 10 minutes': 'That is outdated advice. Each release loses more blood.'
      'Ease it until the pain becomes mild': 'A loose tourniquet lets the artery bleed again.'
      'Take it off, and put on a firm bandage': 'Pressure has already failed on this wound.'

  - id: 1206
    stem: >-
      Battery acid splashes into the eye of a co-worker. A tap with clean water is close by.
      What should be done first?
    answer: 'Flush the open eye with water for at least 15 minutes'
    explain: |
      Acid keeps burning for as long as it is in the eye, so seconds count.
      Hold the lids open under gently running water, draining away from the good eye. Have someone call for medical help meanwhile.
    wrong:
      'Rinse the eye with baking soda solution to cancel the acid': 'That is for spills on equipment. In the eye it can add to the damage.'
      'Cover the eye with a clean pad and drive him to a hospital': 'The acid would keep burning all the way there.'
      'Splash the eye for a few seconds, then put in eye drops': 'A short rinse leaves acid behind, and drops do not remove it.'

  - id: 1207
    stem: >-
      A worker falls 4 m from a ladder. He is awake and breathing normally, but his neck hurts
      and his hands tingle. The area is safe, and 911 has been called. What do you do?
    answer: 'Keep him still, in the position you found him'
    explain: |
      Neck pain and tingling after a fall point to an injured spine. Movement could paralyze him.
      Tell him not to move, and watch his breathing. Move him only to escape danger, to clear his airway or to give CPR.
    wrong:
      'Help him sit up slowly, and give him water': 'Sitting up moves the spine.'
      'Have him turn his head to see how bad it is': 'Turning a broken neck can damage the spinal cord.'
      'Carry him to the gate to meet the ambulance': 'Carrying bends the spine. The ambulance crew has the means to move him.'

  - id: 1208
    stem: >-
      After hours of work above a hot ceiling, a helper is confused and can barely stay awake.
      His skin is very hot. You have moved him to the shade and called 911. What do you do
      while you wait?
    answer: 'Cool his whole body quickly with cold water'
    explain: |
      Confusion with a very hot body means heatstroke, which can kill. The faster he is cooled, the better his chance.
      Remove his outer clothes. A tub of cold water up to the neck cools fastest, but someone must hold his head above the water the whole time. With no tub, keep soaking and fanning him.
      Take him out of the tub after about 15 minutes, or sooner if his mind clears. Never leave him, and start CPR if he stops responding and is not breathing normally.
    wrong:
      'Make him drink plenty of salted water': 'A person who is barely awake can choke, and a drink cools too slowly.'
      'Give him paracetamol to bring down the fever': 'Fever medicine does not work on heatstroke.'
      'Cover him with a blanket to make him sweat': 'A blanket holds in the heat that is harming him.'
