skill: Cables and cords
problems:
  - id: 1101
    stem: >-
      You are wiring a house with ordinary nonmetallic-sheathed cable, Type NM.
      Where may it be run?
    answer: 'Inside a wooden bedroom partition'
    explain: |
      The light plastic sheath of Type NM is made for places that are normally dry.
      It may be exposed or concealed there, but it may not be embedded in masonry or used where it is damp.
    wrong:
      'Plastered into a dry block wall': 'Type NM may not be embedded in masonry or plaster, even in a dry wall.'
      'Along an open garden wall': 'Rain makes this a wet location.'
      'In a conduit under the yard': 'The inside of a buried conduit is a wet location.'
    source: 'Based on NEC Article 334'

  - id: 1102
    stem: >-
      You have just cut the armor of a Type AC (BX) cable. What must you do
      before you fit the box connector?
    answer: 'Push an insulating bushing under the armor'
    explain: |
      Cut armor has a sharp edge that can slice into the wires and cause a ground fault.
      A small anti-short bushing goes between the wires and the armor, where an inspector can see it.
    wrong:
      'Wrap rubber tape over the end of the armor': 'Tape on the outside leaves the inner edge bare and insulates the armor from the connector.'
      'Crimp the end of the armor onto the wires': 'That drives the sharp edge into the insulation.'
      'Solder the last turns of the armor together': 'The heat would damage the insulation, and the edge would stay sharp.'
    source: 'Based on NEC Article 320'

  - id: 1103
    stem: >-
      Type AC armored cable has a thin bare metal strip that touches the armor
      along its whole length. What is the strip for?
    answer: 'To help the armor carry fault current'
    explain: |
      Spiral armor alone is a long path with poor contact between its turns.
      The bonding strip joins the turns, so that enough fault current flows to trip the breaker.
    wrong:
      'To serve as the neutral of the circuit': 'The strip is bare and thin. It must carry no load current.'
      'To rip the armor open for stripping': 'Armor is opened with a cutter. The strip is not a rip cord.'
      'To take the strain when pulling cable': 'The soft strip is far too weak for pulling.'
    source: 'Based on NEC Article 320'

  - id: 1104
    stem: >-
      A mineral-insulated (MI) cable was stripped and left with its ends open
      for a week. Its insulation resistance is now very low. What is the likely
      cause?
    answer: 'The powder has absorbed moisture'
    explain: |
      MI cable is insulated with packed mineral powder, which draws water from the air.
      Each end must be sealed as soon as it is stripped.
    wrong:
      'The powder has dried out in the air': 'Dry powder is the best insulator. Drying would raise the reading.'
      'The bare copper ends have oxidized': 'Oxide adds contact resistance. It makes no leakage path to the sheath.'
      'Daylight has aged the insulation': 'Light ages plastics, but it does not affect a mineral.'
    source: 'Based on NEC Article 332'

  - id: 1105
    stem: >-
      A circuit must keep working for as long as possible while a fire burns
      around it. Which cable is the best choice?
    answer: 'Type MI'
    explain: |
      Mineral-insulated cable is made of metal conductors, mineral powder and a metal sheath.
      None of these burns, so the conductors stay apart long after plastic would have melted.
    wrong:
      'Type AC': 'Its armor does not burn, but the plastic insulation inside soon fails.'
      'Type UF': 'Its solid plastic jacket resists water, not fire.'
      'Type SE': 'A flame-retardant jacket slows the spread of fire but does not keep the circuit working.'

  - id: 1106
    stem: >-
      Metal-clad (Type MC) cable runs exposed across the underside of a concrete
      floor. What is the greatest spacing that the PEC allows between its
      supports?
    answer: '1,800 mm'
    explain: |
      A sagging cable is easily snagged, and its weight pulls the armor out of the connectors.
      MC cable is flexible, so it needs supports closer together than rigid conduit does.
    wrong:
      '900 mm': 'That is the distance from a box to the first strap on rigid conduit.'
      '1,500 mm': 'That is the spacing for a horizontal metal wireway.'
      '3,000 mm': 'That is the spacing for rigid metal conduit, which is much stiffer.'
    source: 'PEC, Article 3.30'

  - id: 1107
    stem: >-
      An NM cable passes through a hole bored very near the front edge of a
      wooden stud. Wallboard will be screwed to that edge. What does the cable
      need?
    answer: 'A steel plate on the stud edge'
    explain: |
      A screw or nail can reach a cable near the edge, and the damage stays hidden in the wall.
      Where the hole cannot be set far enough back, steel must cover the place where the cable crosses.
    wrong:
      'A plastic grommet in the hole': 'A screw goes straight through plastic.'
      'Extra tape around its sheath': 'Tape cannot stop a screw.'
      'A staple on each side of the stud': 'Staples hold the cable still, but it remains within reach of a screw.'
    source: 'Based on NEC Article 300'

  - id: 1108
    stem: >-
      Which of these is a permitted use of flexible cord?
    answer: 'Hanging a pendant lamp from its box'
    explain: |
      Cord is for pendants and for equipment that moves or is often changed.
      It must stay in view, where wear can be seen, and it must not replace fixed wiring.
    wrong:
      'Feeding a new wall outlet, stapled in place': 'That uses cord as fixed wiring, and staples can crush it.'
      'Reaching a fan through a hole in a wall': 'Cord may not pass through walls, where damage cannot be seen.'
      'Linking two boxes above a closed ceiling': 'Cord may not be concealed above a ceiling.'
    source: 'Based on NEC Article 400'

  - id: 1109
    stem: >-
      The outer jacket of a drill cord has slipped out of its plug. The colored
      wires show, but they are not damaged. With the cord unplugged, what is the
      proper repair?
    answer: 'Refit the plug with its clamp on the jacket'
    explain: |
      A pull on a cord must be taken by its jacket, not by the terminals.
      Without this strain relief, a wire can pull loose and cause a short circuit or a lost ground.
    wrong:
      'Cover the colored wires with a loose sleeve': 'That hides the gap, but every pull still reaches the terminals.'
      'Tighten the plug clamp on the colored wires': 'The clamp would crush their thin insulation.'
      'Solder the wires to the plug terminals': 'The strands would still take every pull, and soon break.'
    source: 'Based on NEC Article 400'

  - id: 1110
    stem: >-
      An extension cord stays cool when laid out. With the same load, it
      overheats when left wound on its reel. Why?
    answer: 'The inner turns cannot shed their heat'
    explain: |
      The rating of a cord assumes open air around it.
      On a reel, each layer warms and covers the next. Unwind the cord fully for a heavy load.
    wrong:
      'The coil acts as a large inductor': 'The two wires carry opposite currents, so their fields cancel.'
      'Bending raises the resistance of the copper': 'Winding a cord on a reel makes no real change in its resistance.'
      'Current leaks from one turn to the next': 'The turns are fully insulated from each other.'

  - id: 1111
    stem: >-
      An office will feed its desks with flat conductor cable, Type FCC, laid on
      the concrete floor. Which floor covering is this system made for?
    answer: 'Carpet squares'
    explain: |
      FCC is a thin ribbon of flat copper conductors, laid under a grounded metal shield.
      Its covering must lift easily, so that the cable can be inspected or moved.
    wrong:
      'Ceramic tiles': 'Tiles set in mortar would seal the cable in for good.'
      'Nailed hardwood': 'Nails could pierce the cable, and the boards do not lift.'
      'Cement topping': 'FCC lies on a finished floor. It is not made to be embedded.'
    source: 'Based on NEC Article 324'

  - id: 1112
    stem: >-
      On a line-to-neutral lighting circuit, a cable with one black and one white
      wire drops to a single-pole switch. How may the white wire be used?
    answer: 'Marked as hot, bringing supply to the switch'
    explain: |
      White normally means neutral, so a white cable wire used as a hot wire must be marked another color wherever it shows.
      It carries the supply down, so that the lamp is left with a black switched wire and a true white neutral.
    wrong:
      'Marked as hot, returning power to the lamp': 'The return to the lamp must be the black wire.'
      'Left white, bringing supply to the switch': 'The next worker could take this live wire for a neutral.'
      'Left white, returning power to the lamp': 'The lamp would have two white wires, and one of them would be live.'
    source: 'Based on NEC Article 200'

  - id: 1113
    stem: >-
      NM cable will be pulled through the factory-punched holes in a row of
      steel wall studs. What must be done first?
    answer: 'Fit a grommet all around each hole'
    explain: |
      The edge of thin steel can slice a plastic sheath and make the whole wall frame live.
      A bushing or grommet must cover the entire edge, and be fixed in place before the pull.
    wrong:
      'File the edge of each hole smooth': 'Even a filed edge of thin steel can wear through the sheath.'
      'Tape the lower edge of each hole': 'Tape slips off, and the cable can touch any side of the hole.'
      'Coat the cable with lubricant': 'Lubricant lowers friction, but it does not stop a sharp edge.'
    source: 'Based on NEC Article 300'

  - stem: >-
      A wooden stud is {W} from front edge to back edge. A cable hole must stay
      at least {m} from both edges, unless steel plates are fitted. What is the
      largest hole diameter that needs no plate?
    const: { m: 32 mm }
    cases:
      1120: { W: 90 mm }
      1121: { W: 84 mm }
      1122: { W: 92 mm }
    work:
      answer: W - 2 * m | mm
    explain: |
      Nails can come from either face of the wall, so a centered hole needs solid wood on both sides.
      Diameter = stud depth − 2 × margin = {W} − 2 × {m} = {answer}
    wrong:
      W - m: 'That keeps the margin on one side, but leaves none on the other.'
      W / 2 - m: 'That is the radius of the hole, not its diameter.'
      W / 2: 'That is the distance from an edge to the center of the hole.'
    source: 'PEC, Article 3.0'

  - stem: >-
      An armored cable is {d} in outside diameter. Its maker requires a bend
      radius of at least {k} diameters, measured to the inner edge of the bend.
      The cable must make a U-turn. What is the least width of the U, outside
      to outside?
    cases:
      1123: { d: 22 mm, k: 7 }
      1124: { d: 28 mm, k: 12 }
      1125: { d: 34 mm, k: 8 }
    work:
      R: k * d | mm
      answer: 2 * R + 2 * d | mm
    explain: |
      Too tight a bend opens the armor and crushes the insulation. A U spans two radii and two thicknesses of cable.
      Radius = {k} × {d} = {R}
      Width = 2 × {R} + 2 × {d} = {answer}
    wrong:
      2 * R: 'That is the gap inside the U. It leaves out the cable on both sides.'
      R: 'That is the radius. A U-turn spans two of them, plus the cable.'
      2 * R + d: 'That is the width from center to center of the cable.'
