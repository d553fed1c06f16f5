skill: Splices and terminations
problems:
  - id: 1001
    stem: >-
      Two solid wires in open wiring must be joined end to end. The joint will be under
      some pull. Which splice suits this?
    answer: 'Western Union splice'
    explain: |
      The two ends are crossed and twisted, and each is then wrapped several turns around the other wire.
      The wires stay in line, so a pull tightens the wraps instead of undoing them.
    wrong:
      'Rat-tail (pigtail) splice': 'Its wires lie side by side and untwist under a pull, so it belongs inside a box.'
      'Fixture splice': 'It joins a thin fixture wire to a thicker wire, where there is no pull.'
      'Plain tap splice': 'It joins a branch to the middle of a wire that runs on unbroken.'

  - id: 1002
    stem: >-
      A solid wire is looped under the binding screw of a switch, which has an ordinary
      right-hand thread. The drawing looks down on the screw head. Which loop is correct,
      and why?
    figure: screw-loops
    answer: 'Loop 2, because tightening pulls it closed'
    explain: |
      A screw tightens clockwise, and its head drags the wire the same way.
      A loop that runs clockwise toward its free end is drawn in around the screw. A counterclockwise loop is pushed open.
    wrong:
      'Loop 1, because tightening pulls it closed': 'Loop 1 runs counterclockwise, so the screw pushes it open.'
      'Loop 2, because tightening spreads it wider': 'Loop 2 is right, but it closes; a loop that spreads slips out from under the head.'
      'Loop 1, because tightening spreads it wider': 'It does spread, and that squeezes it out from under the head.'

  - id: 1003
    stem: >-
      A helper solders a copper wire splice with the acid flux used by plumbers. The joint
      looks bright and sound. Why must it be redone with rosin flux?
    answer: 'The flux left behind will corrode the wire'
    explain: |
      Acid flux creeps between the strands and under the insulation, where it goes on eating the copper.
      Rosin cleans the metal while it is hot and is nearly harmless once it has cooled.
    wrong:
      'The flux has lowered the melting point of the solder': 'Flux cleans the surface; it does not become part of the solder.'
      'The flux has left the oxide on the copper': 'Acid flux removes oxide very well, which is why the joint looks good.'
      'The flux left behind will insulate the joint': 'The solder joins the metal directly, and acid residue conducts when damp.'

  - id: 1004
    stem: >-
      A helper melts solder on the tip of his iron and lets it drip onto a clean, fluxed
      splice. It sits there in dull lumps. What should he do instead?
    answer: 'Heat the splice until the wire itself melts the solder'
    explain: |
      Solder bonds to copper that is itself hot enough to melt it, and then flows in between the turns.
      On cold wire it freezes without bonding. This "cold joint" is weak and may have a high resistance.
    wrong:
      'Drip on more solder until the splice is covered': 'More solder on cold copper hides the fault but makes no bond.'
      'Cool the solder quickly with a wet cloth': 'The solder is already freezing too soon.'
      'Twist the splice with pliers while the solder sets': 'Movement while solder freezes cracks it.'

  - id: 1005
    stem: >-
      You are insulating a low-voltage splice with vinyl tape. How should the tape be
      wound?
    answer: 'Half-lapped, with the last turns not stretched'
    explain: |
      When each turn covers half of the one before, every pass gives two layers and no gaps.
      Stretch the tape a little so that it fits the splice, but lay the last turns relaxed, or the end will pull back and lift.
    wrong:
      'Half-lapped, with the last turns stretched hard': 'A stretched end creeps back and comes loose.'
      'Edge to edge, with the last turns not stretched': 'Turns that do not overlap leave gaps for moisture and contact.'
      'Edge to edge, with the last turns stretched hard': 'The turns leave gaps, and the stretched end comes loose.'

  - id: 1010
    stem: >-
      A compression lug with a long barrel needs three crimps. One end of the barrel joins
      the flat bolt pad, and the cable enters the other end. In what order are the crimps
      normally made?
    answer: 'Pad end, then middle, then cable end'
    explain: |
      Each crimp squeezes the metal and makes it a little longer.
      Start at the pad and work toward the cable, so that the metal can move toward the open end. Use the die that matches the lug and the cable.
    wrong:
      'Cable end, then middle, then pad end': 'That locks the open end first and pushes the metal toward the closed end.'
      'Pad end, then cable end, then middle': 'With both ends locked, the metal under the middle crimp has nowhere to go.'
      'Middle, then cable end, then pad end': 'The metal under the last crimp is trapped between the middle crimp and the pad.'

  - id: 1007
    stem: >-
      Before an aluminum cable goes into its lug, the maker says to brush the strands and
      coat them at once with joint compound. Why at once?
    answer: 'An insulating oxide film forms again very quickly'
    explain: |
      Bare aluminum reacts with air almost at once, and its oxide is hard and does not conduct.
      Brushing breaks up the old film. The compound then keeps air and moisture away from the contact.
    wrong:
      'The compound must set while the strands are warm': 'The compound is a grease and does not set.'
      'Brushed aluminum soon turns brittle in the open air': 'Air changes the surface, not the strength of the metal.'
      'The strands spread apart unless they are glued': 'The compound is not a glue; the lug holds the strands.'

  - id: 1008
    stem: >-
      You have crimped the leads of a submersible pump to its drop cable. The splices will
      stay under water. Which covering suits them?
    answer: 'Adhesive-lined heat-shrink tubing'
    explain: |
      Under water, the covering must seal to the wire insulation as well as insulate.
      As this tubing shrinks, its lining melts and fills every gap. Heat it from the middle outward to push out the air.
    wrong:
      'Plain thin-wall heat-shrink tubing': 'It insulates, but water creeps in under its ends.'
      'Cloth friction tape, in four layers': 'Cloth tape guards against rubbing and soaks up water.'
      'Braided fiberglass sleeving': 'It is made for heat, and water passes through the braid.'

  - id: 1009
    stem: >-
      A pendant lampholder hangs by its cord. Why are the two wires tied in an
      underwriter's knot inside the cap?
    answer: 'To keep the pull off the terminal screws'
    explain: |
      The knot is too large to pass through the hole in the cap, so it bears the weight and any tug on the cord.
      Without strain relief, the wires can work out from under the screws and short.
    wrong:
      'To keep the heat of the lamp off the cord': 'A knot does not block heat; that takes a cord with the right temperature rating.'
      'To store spare wire for a later repair': 'The knot must stay tied in service, so its wire is not spare.'
      'To show which wire is the neutral': 'The knot is the same on both wires; the neutral is known by its color or ribs.'
