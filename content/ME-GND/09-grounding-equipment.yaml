skill: Grounding equipment
problems:
  - id: 901
    stem: >-
      While pulling a 230 V lighting circuit in conduit, you run out of black
      wire. You still have green wire of the same size. May it be used as a switch
      leg?
    answer: 'No, even if it is taped another color'
    explain: |
      Workers trust a green wire to be a grounding wire, and connect it to metal boxes and frames.
      So green is not used for any live or neutral wire of a power circuit.
    wrong:
      'Yes, if its ends are taped black': 'Green wire may not be re-marked for use as a live wire.'
      'Yes, if the panel directory says so': 'A note at the panel does not warn someone working in a box.'
      'No, but it may serve as the neutral': 'A neutral carries load current, so it may not be green either.'
    source: 'Based on NEC Article 250'

  - id: 902
    stem: >-
      A branch circuit feeds a fixed machine in an ordinary dry workshop. Which of
      these may serve as its equipment grounding conductor?
    answer: 'The tightly joined EMT around its wires'
    explain: |
      The fault path must be continuous and must run with the circuit wires.
      Rigid metal conduit, IMC and EMT qualify when all their fittings are made up tight.
    wrong:
      'The bonded steel frame of the building': 'The frame must be bonded, but it may not be the grounding conductor of a circuit.'
      'A metal cold-water pipe beside it': 'A water pipe does not run with the circuit and may be cut at any time.'
      'A bolted metal air duct above it': 'Duct joints are not made to carry fault current.'
    source: 'Based on NEC Article 250'

  - id: 903
    stem: >-
      A short piece of flexible metal conduit joins a rigid conduit to a
      compressor motor, to absorb its vibration. What is needed to ground the
      motor?
    answer: 'A grounding wire along the flexible part'
    explain: |
      Constant movement loosens the spiral and the fittings of flexible conduit.
      Where the conduit is there to flex, a wire must carry the fault current across it.
    wrong:
      'A second locknut on each end fitting': 'More locknuts do not improve the path along the moving spiral.'
      'A ground rod driven beside the motor': 'The soil cannot pass enough current to trip the breaker.'
      'A flexible conduit one size larger': 'A larger size still loosens with vibration.'
    source: 'Based on NEC Article 250'

  - id: 904
    stem: >-
      Why is the grounding pin of a three-prong plug longer than its two blades?
    answer: 'So that it connects first and parts last'
    explain: |
      A tool may already have a fault to its case when you plug it in.
      The case must therefore be grounded for the whole time that the blades are live.
    wrong:
      'So that it carries more current than the blades': 'Extra length does not raise the current that a pin can carry.'
      'So that it holds the weight of the cord': 'The grip of all the contacts holds the plug. The length is for safety.'
      'So that it takes the arc when the load is cut': 'The grounding pin carries no load current, so it breaks none.'
    source: 'Based on NEC Article 250'

  - id: 905
    stem: >-
      A listed electric drill came with a two-prong plug. Its nameplate shows one
      square inside another. Why does it need no grounding wire?
    answer: 'It has two separate layers of insulation'
    explain: |
      The two squares mark a double-insulated tool.
      If the working insulation fails, a second barrier still keeps the parts that you touch from becoming live.
    wrong:
      'It has its case connected to the neutral': 'The case would become live if the neutral broke or the plug were reversed.'
      'It has a ground-fault device in its handle': 'The mark describes the insulation, not a tripping device.'
      'It has an isolating transformer built inside': 'The motor runs directly from the supply. The mark is not for a transformer.'
    source: 'Based on NEC Article 250'

  - id: 906
    stem: >-
      Two nonmetallic cables are spliced in a metal box, and their grounding wires
      are joined with a pigtail. How should the pigtail be attached to the box?
    answer: 'With a machine screw used for nothing else'
    explain: |
      The box must stay grounded while covers, clamps and devices are loosened or removed.
      So the connection has its own screw in a tapped hole, or a listed grounding clip.
    wrong:
      'Under a screw that holds the cover on': 'The box would lose its ground whenever it was opened.'
      'Under the wood screw that mounts the box': 'Wood shrinks and the screw loosens. It also has another job.'
      'Under the clamp that grips the cables': 'A cable clamp has another job and is not a grounding terminal.'
    source: 'Based on NEC Article 250'

  - id: 907
    stem: >-
      A grounded metal box sits slightly behind the finished wall. You are fitting
      an ordinary three-slot receptacle, not a self-grounding type. What grounds
      the receptacle properly?
    answer: 'A jumper from its green screw to the box'
    explain: |
      The yoke rests on the wall finish, so it is not pressed against the metal box.
      A bonding jumper gives fault current a firm path that does not depend on loose screw threads.
    wrong:
      'A jumper from its green screw to the neutral': 'Appliance cases would become live if that neutral ever opened.'
      'The two mounting screws that hold it to the box': 'Plain mounting screws are not a reliable bond when the yoke is off the box.'
      'A metal cover plate screwed to its yoke': 'The plate takes its ground from the yoke. It does not touch the box.'
    source: 'Based on NEC Article 250'

  - id: 908
    stem: >-
      To cut electrical noise, a technician wants a CNC machine to have its own
      ground rod. The machine already has an equipment grounding wire. What is
      allowed?
    answer: 'Add the rod and keep the grounding wire'
    explain: |
      An extra rod may be connected to the frame of a machine.
      It can never replace the grounding wire, because the earth is not an effective path for fault current.
    wrong:
      'Add the rod and remove the grounding wire': 'A fault would then leave the frame live, with no breaker tripping.'
      'Add the rod and put a switch in the grounding wire': 'With that switch open, the running machine would have no fault path.'
      'Add the rod and connect it to the machine neutral': 'The neutral may not be grounded again on the load side of the service.'
    source: 'Based on NEC Article 250'
