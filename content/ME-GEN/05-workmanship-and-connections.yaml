skill: Workmanship and connections
problems:
  - id: 501
    stem: 'You are mounting a panelboard on a concrete wall. Which way of fastening it is NOT allowed?'
    answer: 'Screws in hardwood plugs driven into holes'
    explain: |
      Equipment must stay firmly fixed for its whole life.
      Wood shrinks and rots in masonry. The plugs come loose and leave the panel hanging on its conduits.
    wrong:
      'Bolts in steel expansion anchors': 'These grip the concrete and stay tight, so they are allowed.'
      'Threaded studs set in holes with anchoring epoxy': 'Bonded studs make a firm and lasting fixing.'
      'Bolts in steel channel anchored to the wall': 'Anchored channel is a common and sound support.'
    source: 'Based on NEC Article 110'

  - id: 502
    stem: 'An inspector finds four open holes in an outdoor switch enclosure. Which one may stay open?'
    answer: 'A drain hole made by the factory'
    explain: |
      Unused openings must be closed about as well as the wall of the enclosure, to keep sparks in and pests and fingers out.
      Holes that are part of the listed design, such as drains, are meant to stay open.
    wrong:
      'A knockout removed by mistake': 'It is an unused opening and needs a knockout seal.'
      'A conduit hole saved for a future run': 'It must be closed until the conduit is installed.'
      'A vent hole drilled by the installer': 'It is not part of the tested design, so it must be closed.'
    source: 'Based on NEC Article 110'

  - id: 503
    stem: >-
      Painters sprayed a room while a new, dead panelboard stood open. Paint now
      coats its busbars and their plastic supports. What should be done?
    answer: 'Replace the busbars and their supports'
    explain: |
      The inside of electrical equipment must be free of paint, plaster, cleaners and abrasives.
      Paint spoils contact at the busbars, and makeshift cleaning does more damage. Get new parts from the maker.
      To prevent this, cover open panels before other trades start.
    wrong:
      'Polish the busbars with fine sandpaper': 'Sanding removes the plating and leaves metal dust on the insulation.'
      'Clean all the parts with thinner, then dry them': 'Solvents can crack or weaken the plastic supports.'
      'Use it as it is, if it passes an insulation test': 'That test does not check contacts. Paint under a breaker clip adds resistance, and the joint overheats.'
    source: 'Based on NEC Article 110'

  - id: 504
    stem: >-
      An open-type contactor sparks in normal use. It is mounted high on a
      plywood wall, above stacked cartons, where nobody can touch it. Which
      addition makes this acceptable?
    answer: 'A steel cabinet around it'
    explain: |
      Parts that arc in normal use must be enclosed, or else kept well apart from anything that burns.
      Height may prevent shock, but hot particles still reach the wall and fall on the cartons.
    wrong:
      'A steel sheet behind it': 'That shields the plywood, but hot particles can still fall on the cartons.'
      'A wire cage around it': 'A cage keeps hands out, but sparks pass through its openings.'
      'A fast fuse ahead of it': 'The contacts spark at normal current, which blows no fuse.'
    source: 'Based on NEC Article 110'

  - id: 505
    stem: 'You must join a copper wire to an aluminum wire in a dry junction box. The joint will then be insulated. Which method is acceptable?'
    answer: 'A split bolt marked AL/CU, with its spacer between the wires'
    explain: |
      Aluminum can corrode where it touches copper, and the two expand by different amounts. The joint loosens and heats.
      The connector must be marked for both metals. The wires must not touch unless it is also identified for that contact.
      In a split bolt made for the pair, the spacer goes between the wires to keep them apart.
    wrong:
      'A split bolt marked AL/CU, with both wires under its spacer': 'The marking is right, but the two metals touch. The spacer is there to separate them.'
      'A split bolt marked CU, with oxide inhibitor on both wires': 'Inhibitor does not make a connector for copper suitable for aluminum.'
      'A tight Western Union splice, with oxide inhibitor on both wires': 'The two metals touch directly, and the twist loosens as they heat and cool.'
    source: 'Based on NEC Article 110'

  - id: 506
    stem: 'Two copper branch-circuit wires will be joined by soldering. What must be true before the solder is applied?'
    answer: 'The splice is already strong and conducts well'
    explain: |
      A soldered splice must be sound, both mechanically and electrically, without its solder.
      Solder is weak and melts at a low temperature. A joint that depends on it can fall apart during a fault.
    wrong:
      'The splice is left loose so that solder can fill it': 'The solder would then carry both the pull and the current.'
      'The wires lie side by side without any twist': 'Nothing but solder would hold such a joint together.'
      'The wires are well coated with plumbing acid flux': 'Acid flux keeps corroding the copper. The flux must not harm the wire.'
    source: 'Based on NEC Article 110'

  - id: 507
    stem: >-
      A wall light is removed for some months. Its wires stay in the box and
      will be live again when the circuit is restored. The circuit is now locked
      out and tested dead. What do the free ends need before the blank cover
      goes on?
    answer: 'An insulating cap on each separate wire'
    explain: |
      Free wire ends, like splices, must be insulated as well as the wire itself.
      A bare end can shift and touch the box, the cover or the hand of the next worker.
    wrong:
      'One insulating cap over both wires together': 'Joining the two circuit wires makes a short circuit.'
      'A clean cut, flush with the insulation': 'The copper is still bare at the cut and can touch the box.'
      'A connection to the grounding screw': 'That makes a ground fault as soon as the circuit is restored.'
    source: 'Based on NEC Article 110'

  - id: 508
    stem: >-
      The label of a breaker gives a torque for its lugs. A helper wants to go
      well past that value "to be safe". What is the risk?
    answer: 'Damaged strands and threads make the joint run hot'
    explain: |
      The marked torque gives the contact pressure at which the lug was tested. Set it with a torque tool.
      Too little leaves a loose joint. Too much cuts strands or strips the lug, and the pressure is lost.
    wrong:
      'Lower joint resistance lets the load draw too much': 'The load sets the current. The resistance of a good joint is far too small to matter.'
      'The extra pressure raises the trip rating of the breaker': 'The trip rating is set inside the breaker, not by the lug screw.'
      'There is none, as long as the screw does not snap': 'Strands and threads are damaged long before the screw breaks.'

  - id: 509
    stem: >-
      A very flexible cable with hundreds of fine strands will end on a switch.
      Its size in mm² is within the range of the ordinary set-screw lug there.
      What else must you check?
    answer: 'That the lug is identified for that stranding'
    explain: |
      Ordinary lugs are tested with the coarse strands of building wire.
      Fine strands squeeze out around the screw or break under it, and the joint overheats. They need a terminal made for them.
    wrong:
      'That the strands are tinned solid with solder first': 'Solder flows slowly under the pressure of a screw, so the joint loosens.'
      'That the screw is set above its marked torque': 'More torque cuts more of the fine strands.'
      'That the strands are folded double in the lug': 'Folding does not make the lug suitable for fine strands.'
    source: 'Based on NEC Article 110'

  - id: 510
    stem: >-
      To feed a second load, a helper wants to put two wires in one lug of a
      safety switch. Both wires would be properly protected. When is this
      acceptable?
    answer: 'When the lug is marked for two wires'
    explain: |
      A terminal takes one wire unless it is identified for more.
      In a lug made for one, the screw may grip one wire and leave the other loose. Splice the two to a single lead instead.
    wrong:
      'When the two wires are of the same size': 'Equal wires can still shift and loosen in a lug made for one.'
      'When the two wires are twisted together': 'Twisting does not change what the lug was tested to hold.'
      'When both wires fit without being forced': 'Room in the lug does not prove that both wires will stay tight.'
    source: 'Based on NEC Article 110'
