skill: Protective equipment
problems:
  - id: 901
    stem: >-
      Your rubber insulating gloves passed their laboratory test two months ago. You have
      looked them over for cuts. How do you check them for pinholes before use today?
    answer: 'Trap air in each one, squeeze it and listen'
    explain: |
      A hole too small to see can still let current through.
      Roll the cuff to trap air, then feel and listen for a leak. Do this before each use, and never use a glove that leaks.
    wrong:
      'Put ohmmeter probes on the inside and outside': 'An ohmmeter reads open even on a glove that has a pinhole.'
      'Wear them and briefly touch a live terminal': 'If there is a hole, you find it by getting a shock.'
      'Rub them with oil and look for dark spots': 'Oil attacks the rubber and weakens it.'

  - id: 902
    stem: >-
      You are given a pair of rubber insulating gloves and a pair of matching leather gloves.
      How is the leather pair worn, and why?
    answer: 'Outside, to guard against cuts'
    explain: |
      The rubber gives all the protection from shock, but one wire strand can pierce it.
      Leather protectors go over the rubber and take the wear. Worn alone, they give no protection from shock.
    wrong:
      'Outside, to raise the voltage rating': 'Leather has no voltage rating. The class of the rubber glove sets the limit.'
      'Inside, to guard against cuts': 'It is the rubber that needs guarding, so the leather goes over it.'
      'Inside, to raise the voltage rating': 'Leather adds no rating, and inside it leaves the rubber exposed.'

  - id: 903
    stem: >-
      A pair of rubber insulating gloves is marked Class 0. The test report says that they
      were proof-tested at 5,000 V AC. What is the highest AC voltage on which they may be used?
    answer: '1,000 V'
    explain: |
      Gloves are tested far above their working voltage, to leave a safety margin.
      The highest AC use voltages are 500 V for Class 00, 1,000 V for Class 0, 7,500 V for Class 1 and 17,000 V for Class 2.
    wrong:
      '500 V': 'That is the limit for Class 00.'
      '5,000 V': 'That is the test voltage, which is never a working voltage.'
      '600 V': 'That is the usual rating of building wire. No class of glove has this limit.'

  - id: 904
    stem: >-
      You will wear an arc-rated coverall to test a live switchboard. Which shirt is safe to
      wear under it?
    answer: 'A plain, all-cotton shirt'
    explain: |
      Enough heat can pass through a coverall to melt ordinary synthetic cloth onto the skin.
      Inner clothes must be of a fiber that does not melt, such as cotton. Cotton can burn, so it does not replace the arc-rated layer.
    wrong:
      'A quick-dry polyester shirt': 'Polyester melts and sticks to the skin.'
      'A thick nylon shirt': 'Nylon melts, however thick it is.'
      'A cotton and polyester shirt': 'The polyester in the blend can still melt.'

  - id: 905
    stem: >-
      You are buying hard hats for a crew that works near live conductors. The hats are marked
      by the ANSI system. Which marking shows the best protection from electric shock?
    answer: 'Class E'
    explain: |
      The class of a hard hat shows its electrical protection. The type shows which blows it resists.
      Class E (electrical) is tested at 20,000 V and Class G (general) at 2,200 V. Class C (conductive) has no electrical rating.
    wrong:
      'Class C': 'C stands for conductive. It is not like Class C on a fire extinguisher.'
      'Class G': 'G stands for general. It is tested at a much lower voltage.'
      'Type II': 'That shows protection from blows to the top and sides, not from shock.'

  - id: 906
    stem: >-
      A new helper comes from an electronics factory. His safety shoes are marked ESD, and he
      wants to use them for electrical work. What are the soles of these shoes made to do?
    answer: 'Let charge leak from his body down to the floor'
    explain: |
      Electrostatic discharge (ESD) shoes protect electronic parts by connecting the wearer to the floor.
      An electrician needs the opposite: insulating soles, marked EH for electrical hazard. Even these are just a backup to lockout and a voltage test.
    wrong:
      'Insulate him from the floor at up to 600 V': 'That describes shoes marked EH. ESD soles are made to conduct a little.'
      'Insulate him from step voltage in wet soil': 'That calls for dielectric boots. ESD soles are not made to insulate.'
      'Resist the heat and molten metal of an arc': 'The ESD mark is about static charge. It says nothing about heat.'

  - id: 907
    stem: >-
      You must test for voltage in a 480 V panel where an arc flash is possible. You already
      wear safety glasses. What should you add to protect your face?
    answer: 'An arc-rated shield that wraps around the chin'
    explain: |
      An arc flash throws intense heat as well as molten metal.
      The shield needs an arc rating, in cal/cm², at least as high as the energy expected at that panel. The glasses stay on under it.
      It goes with arc-rated clothing and head cover, and insulating gloves. Where the energy is high, a full arc flash hood must replace the shield.
    wrong:
      'A clear grinding shield rated for high impact': 'It stops chips, but it lets the heat of an arc through and can melt.'
      'A steel mesh visor that covers the whole face': 'Mesh lets heat through, and the metal is a conductor.'
      'A pair of arc-rated goggles over the glasses': 'Goggles cover the eyes but leave the rest of the face bare.'

  - id: 908
    stem: >-
      You will cut grooves for conduit in concrete walls all day with a grinder. It has a dust
      hood, but some fine dust escapes. What should you wear to protect your lungs?
    answer: 'A tight-fitting respirator with particle filters'
    explain: |
      Concrete dust holds fine silica, which scars the lungs for life.
      Catch as much as you can at the tool. For the rest, use a respirator that filters particles and seals against the face.
    wrong:
      'A tight-fitting respirator with vapor cartridges': 'Vapor cartridges absorb solvent fumes. They are not made to stop dust.'
      'A surgical mask worn under a full face shield': 'Neither one seals against the face, so fine dust goes around them.'
      'A damp cotton cloth tied over the nose and mouth': 'Cloth lets through the finest dust, which does the most harm.'
