skill: Logic gates
problems:
  - id: 301
    stem: >-
      Which expression gives the output Y of the two-level NAND circuit shown?
    figure: two-level-nand
    answer: 'AB + CD'
    explain: |
      G1 gives (AB)′ and G2 gives (CD)′, so Y = [(AB)′(CD)′]′.
      By De Morgan's theorem the last gate ORs the complements of its inputs.
      Two levels of NAND therefore act as AND gates feeding an OR gate.
    wrong:
      '(A + B)(C + D)': 'That is what the same circuit gives with three NOR gates.'
      '(AB + CD)′': 'That misses the inversion at the output of G3.'
      'ABCD': 'That cancels the inversions without changing the last AND to OR.'

  - id: 302
    stem: >-
      Three NOR gates are wired as shown. Which single gate with inputs A and B
      could replace them?
    figure: three-nor
    answer: 'AND'
    explain: |
      A NOR gate with its inputs tied together is an inverter, so the last gate receives A′ and B′.
      By De Morgan's theorem, Y = (A′ + B′)′ = AB.
    wrong:
      'OR': 'Inversions at the inputs and the output do not simply cancel: they change the operation.'
      'NAND': 'That is A′ + B′, which misses the inversion in the last gate.'
      'XNOR': 'XNOR gives 1 when both inputs are 0, but this circuit then gives 0.'

  - id: 303
    stem: >-
      In the network of four NAND gates shown, the inputs AB step through 00,
      01, 10 and 11. What values does Y take, in that order?
    figure: four-nand
    answer: '0, 1, 1, 0'
    explain: |
      The first gate gives N = (AB)′, and the middle gates give (AN)′ and (BN)′.
      Y = AN + BN = (A + B)(AB)′ = AB′ + A′B
      This is the exclusive OR, which is 1 when the inputs differ.
    wrong:
      '1, 0, 0, 1': 'That misses the inversion in the last gate, which would make it XNOR.'
      '1, 1, 1, 0': 'That is the output of the first gate alone.'
      '0, 1, 1, 1': 'With both inputs at 1 the first gate gives 0, both middle gates give 1, and Y is 0.'

  - id: 304
    stem: >-
      The interlock circuit shown permits a breaker to close when Y = 1. Which
      set of inputs gives that permission?
    figure: interlock
    answer: 'A = 1, B = 1, C = 0, D = 0'
    explain: |
      Work back from the output: a NOR gate gives 1 only when both of its inputs are 0.
      The NAND gate gives 0 only for A = B = 1, and the XOR gate gives 0 only when C equals D.
    wrong:
      'A = 1, B = 1, C = 1, D = 0': 'C and D differ, so the XOR gate gives 1 and forces Y to 0.'
      'A = 0, B = 1, C = 0, D = 0': 'With A at 0 the NAND gate gives 1 and forces Y to 0.'
      'A = 0, B = 1, C = 1, D = 0': 'Both first gates then give 1, which would suit a final AND gate but not a NOR gate.'

  - stem: >-
      In the circuit shown, the propagation delays are {tN} for the inverter,
      {tA} for the AND gate, {tX} for the XOR gate and {tO} for the OR gate.
      What is the worst-case delay from an input to Y?
    figure: two-paths
    cases:
      305: { tN: 6 ns, tA: 11 ns, tX: 14 ns, tO: 12 ns }
      306: { tN: 4 ns, tA: 7 ns, tX: 15 ns, tO: 8 ns }
      307: { tN: 9 ns, tA: 15 ns, tX: 18 ns, tO: 13 ns }
    work:
      t1: tN + tA + tO | ns
      t2: tX + tO | ns
      answer: max(t1, t2) | ns
    explain: |
      Delays add along a path, and the slowest path sets the delay of the circuit.
      From A: t~1~ = t~NOT~ + t~AND~ + t~OR~ = {tN} + {tA} + {tO} = {t1}
      From C or D: t~2~ = t~XOR~ + t~OR~ = {tX} + {tO} = {t2}
      The worst case is the larger, {answer}.
    wrong:
      tN + tA + tX + tO: 'That adds all four gates, but no signal passes through them all.'
      min(t1, t2): 'That follows a faster path, and Y can still change after it.'
      max(tN + tA, tX): 'That stops at the inputs of the OR gate and leaves out its delay.'

  - id: 308
    stem: >-
      A data bit must pass through a gate unchanged while a control input is 0,
      and come out inverted while the control input is 1. Which two-input gate
      does this?
    answer: 'XOR'
    explain: |
      An exclusive OR gives 1 when its inputs differ, so D ⊕ 0 = D and D ⊕ 1 = D′.
      It therefore serves as an inverter that can be switched in and out.
    wrong:
      'XNOR': 'It does the reverse, inverting the data while the control is 0.'
      'NAND': 'It inverts while the control is 1, but a control of 0 holds its output at 1.'
      'NOR': 'It inverts while the control is 0, and a control of 1 holds its output at 0.'

  - id: 309
    stem: >-
      The output of a gate is at the high voltage only when both of its inputs
      are high. What function does it perform in negative logic, where the low
      voltage stands for 1 at inputs and output alike?
    answer: 'OR'
    explain: |
      The output is low whenever at least one input is low.
      With low read as 1, the output is 1 whenever at least one input is 1.
      Changing the logic convention turns a function into its dual.
    wrong:
      'AND': 'That is its function in positive logic, where high stands for 1.'
      'NAND': 'That reverses the meaning of the output but not of the inputs.'
      'NOR': 'That reverses the meaning of the inputs but not of the output.'

  - id: 310
    stem: >-
      A technician suspects that the output of gate G1 in the figure is stuck at
      logic 1. Only Y can be observed. Which test pattern ABCD would reveal the
      fault?
    figure: two-level-nand
    answer: '1110'
    explain: |
      A test must try to drive the suspect point to 0, which takes A = B = 1.
      G2 must also give 1, so that G3 passes the result on: C and D cannot both be 1.
      A good circuit then gives Y = 1, and the faulty one gives Y = 0.
    wrong:
      '1111': 'G2 then gives 0, which forces Y to 1 and hides the state of G1.'
      '0110': 'A healthy G1 also gives 1 for this pattern, so Y is 0 either way.'
      '0111': 'G1 should give 1 anyway, and G2 forces Y to 1 with or without the fault.'
