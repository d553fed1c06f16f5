skill: Box fill
problems:
  - id: 701
    stem: >-
      You are counting the fill of a ceiling outlet box. Which of these adds
      nothing to the count?
    answer: 'A pigtail that stays inside the box'
    explain: |
      Box fill keeps free space around wires, so that their insulation is not crushed.
      Wires that come from outside and bulky fittings are counted. A short wire that never leaves the box is not.
    wrong:
      'A wire that passes through uncut': 'An unbroken wire still takes room, and it counts as one.'
      'A fixture stud at the back of the box': 'A stud counts as one of the largest wire in the box.'
      'A cable clamp fixed inside the box': 'Internal clamps together count as one wire.'
    source: 'Based on NEC Article 314'

  - id: 702
    stem: >-
      A surface-mounted square box holds two more spliced wires than its volume
      allows. Which step corrects this?
    answer: 'Add an extension ring to the box'
    explain: |
      The volume of a box includes any ring or raised cover that is marked with its own volume.
      The room needed depends on the number and size of wires, so the cure is more volume or fewer wires.
    wrong:
      'Change to smaller wire connectors': 'Connectors are not part of the count, so the result is the same.'
      'Rewire it with thinner insulation': 'Box allowances go by conductor size, whatever the insulation.'
      'Fit a flat cover that has vent holes': 'A flat cover adds no volume, and holes would let sparks out.'
    source: 'Based on NEC Article 314'

  - id: 703
    stem: >-
      You want to splice small wires inside a conduit body, such as an LB or a
      T. What must be true of the conduit body?
    answer: 'It is marked with a large enough volume'
    explain: |
      Splices need the same free space in a conduit body as in a box.
      The fill can be checked only if the maker has marked the volume. An unmarked body is just for pulling.
    wrong:
      'It is made of metal instead of plastic': 'Either material may hold splices if there is room.'
      'It has a gasket and screws on its cover': 'A gasket keeps water out. It says nothing about room for splices.'
      'It is the same trade size as the conduit': 'A matching trade size does not prove that there is room for splices.'
    source: 'Based on NEC Article 314'

  - stem: >-
      A box holds {n} insulated circuit wires, {g} grounding wires, two internal
      cable clamps and one duplex receptacle. All the wires are {s} and end in
      the box. Assume {v} for each wire allowance. What is the least box volume?
    cases:
      710: { n: 7, g: 3, s: 3.5 mm², v: 36.9 cm³ }
      711: { n: 6, g: 3, s: 2.0 mm², v: 32.8 cm³ }
      712: { n: 8, g: 4, s: 3.5 mm², v: 36.9 cm³ }
    work:
      N: n + 1 + 1 + 2
      answer: N * v | cm³ | 1dp
    explain: |
      Devices and fittings take room from the wires, so they are counted as wires.
      Each circuit wire is 1, all the grounding wires together are 1, all the clamps are 1, and a device is 2.
      Allowances = {n} + 1 + 1 + 2 = {N}
      Volume = {N} × {v} = {answer}
    wrong:
      (N - 1) * v: 'That counts the receptacle as one allowance instead of two.'
      (n + 1) * v: 'That counts the wires but leaves out the clamps and the receptacle.'
      n * v: 'That counts the circuit wires and nothing else.'
    source: 'Based on NEC Article 314'

  - stem: >-
      The junction box shown has no clamps, devices or grounding wires. Wires
      are cut and spliced at each dot, and all are {s}. Assume {v} for each wire allowance.
      What is the least box volume?
    figure: junction-box-wires
    cases:
      713: { s: 3.5 mm², v: 36.9 cm³ }
      714: { s: 5.5 mm², v: 41 cm³ }
      715: { s: 8.0 mm², v: 49.2 cm³ }
    work:
      N: 2 + 2 * 3
      answer: N * v | cm³
    explain: |
      A wire that passes straight through counts once. Every wire that ends in a splice also counts once.
      Allowances = 2 unbroken wires + 2 splices × 3 wires = {N}
      Volume = {N} × {v} = {answer}
    wrong:
      10 * v: 'That counts each unbroken wire twice, going in and coming out.'
      6 * v: 'That leaves out the two unbroken wires.'
      4 * v: 'That counts each splice as one wire, but three wires meet in it.'
    source: 'Based on NEC Article 314'

  - stem: >-
      Spliced in a box are {n1} circuit wires of {s1}, {n2} circuit wires of
      {s2}, and two grounding wires of each size. There are no clamps or
      devices. Assume allowances of {v1} and {v2} for the two sizes. What is the
      least box volume?
    cases:
      716: { n1: 4, s1: 3.5 mm², n2: 6, s2: 8.0 mm², v1: 36.9 cm³, v2: 49.2 cm³ }
      717: { n1: 6, s1: 2.0 mm², n2: 4, s2: 5.5 mm², v1: 32.8 cm³, v2: 41.0 cm³ }
      718: { n1: 6, s1: 3.5 mm², n2: 4, s2: 5.5 mm², v1: 36.9 cm³, v2: 41.0 cm³ }
    work:
      wires: n1 * v1 + n2 * v2 | cm³
      answer: wires + v2 | cm³ | 1dp
    explain: |
      Each circuit wire takes the allowance for its own size. The grounding wires together take one, for the largest of them.
      Circuit wires = {n1} × {v1} + {n2} × {v2} = {wires}
      Volume = {wires} + {v2} = {answer}
    wrong:
      wires + 2 * v1 + 2 * v2: 'That counts all four grounding wires. Together they count as one.'
      wires + v1 + v2: 'That counts one grounding wire of each size. The largest stands for them all.'
      (n1 + n2 + 1) * v2: 'That uses the larger allowance for the {s1} circuit wires too.'
    source: 'Based on NEC Article 314'

  - stem: >-
      A {Vb} box has a plaster ring marked {Vr}. It holds two switches, each on
      its own yoke, and three grounding wires, with no clamps. All wires are
      {s}; assume {v} per allowance. How many insulated circuit wires may end
      in it?
    cases:
      719: { Vb: 344 cm³, Vr: 115 cm³, s: 3.5 mm², v: 36.9 cm³ }
      720: { Vb: 497 cm³, Vr: 105 cm³, s: 3.5 mm², v: 36.9 cm³ }
      721: { Vb: 344 cm³, Vr: 98 cm³, s: 2.0 mm², v: 32.8 cm³ }
    choice: '{answer} wires'
    work:
      q: (Vb + Vr) / v | 2dp
      N: floor(q)
      answer: N - 2 * 2 - 1
    explain: |
      A marked ring adds to the volume. Each yoke then takes two allowances, and the grounding wires take one.
      Allowances = ({Vb} + {Vr}) ÷ {v} = {q}, so {N} whole ones.
      Wires = {N} − 2 × 2 − 1 = {answer}
    wrong:
      N - 2 - 1: 'That counts each switch as one allowance instead of two.'
      floor(Vb / v) - 5: 'That leaves out the volume of the plaster ring.'
      N - 4 - 3: 'That counts all three grounding wires. Together they count as one.'
    source: 'Based on NEC Article 314'
