skill: Organic chemistry
problems:
  - id: 1401
    stem: >-
      Four gases are found dissolved in the oil of an overheated transformer. Which one
      is unsaturated, and so quickly removes the color of bromine water in the dark?
    answer: 'C₂H₄'
    explain: |
      A saturated open-chain hydrocarbon has the formula C~n~H~2n+2~ and only single bonds.
      Ethylene, C₂H₄, is two hydrogen atoms short of that. It has a double bond, across which bromine adds.
    wrong:
      'C₂H₆': 'Ethane has all the hydrogen that two carbon atoms can hold.'
      'CH₄': 'Methane has a single carbon atom with four single bonds.'
      'C₃H₈': 'Propane fits C~n~H~2n+2~ with n = 3, so it is saturated.'

  - id: 1402
    stem: >-
      The fuel ethanol, CH₃CH₂OH, is a liquid at room temperature, while the fuel dimethyl
      ether, CH₃OCH₃, is a gas. How are the two compounds related?
    answer: 'They are structural isomers'
    explain: |
      Both have the molecular formula C₂H₆O, but their atoms are joined in a different order.
      Ethanol has an O–H group and forms hydrogen bonds, so it boils at a much higher temperature.
    wrong:
      'They are geometric isomers': 'Those have their atoms joined in the same order, and differ in their arrangement in space.'
      'They are resonance forms': 'Those are drawings of one substance, with the atoms in the same places.'
      'They are successive homologs': 'Those have the same functional group and differ by one CH₂ unit.'

  - id: 1403
    stem: >-
      Coconut oil reacts with methanol over an alkaline catalyst to give glycerol and
      biodiesel, whose molecules have the form R–COO–CH₃. To which class of compounds
      does biodiesel belong?
    answer: 'Esters'
    explain: |
      An organic compound is classed by its functional group.
      In an ester, a C=O carbon is also bonded to an oxygen atom that leads to another carbon group. Biodiesel is a mixture of methyl esters of fatty acids.
    wrong:
      'Ethers': 'An ether has an oxygen atom between two carbon groups, with no C=O beside it.'
      'Ketones': 'In a ketone, the C=O carbon is bonded directly to two other carbon atoms.'
      'Alcohols': 'Methanol and glycerol are alcohols, but the fuel has no O–H group.'

  - id: 1404
    stem: >-
      Vinyl chloride, CH₂=CHCl, is polymerized to make PVC insulation. How do its molecules
      join?
    answer: 'Their double bonds open, and nothing is given off'
    explain: |
      In addition polymerization, the second bond of each C=C is used to link the monomer to its neighbors.
      The repeating unit, –CH₂–CHCl–, keeps every atom of the monomer.
    wrong:
      'Their end groups condense, and water is given off': 'That is how polyesters form, but vinyl chloride has no oxygen to make water.'
      'Their chlorine atoms leave, and HCl is given off': 'PVC keeps its chlorine, and releases HCl when it is overheated or burned.'
      'Their dipoles attract, and no new bonds are formed': 'A polymer chain is held together by covalent bonds between its units.'

  - id: 1405
    stem: >-
      A refinery has more heavy oil than it can sell and too little gasoline. Which process
      turns long hydrocarbon molecules into shorter ones?
    answer: 'Catalytic cracking'
    explain: |
      Shortening a chain means breaking carbon-carbon bonds, which is a chemical change.
      Heat and a catalyst split a long alkane into a shorter alkane and an alkene.
    wrong:
      'Fractional distillation': 'That sorts the molecules by boiling point without changing them.'
      'Addition polymerization': 'That joins small molecules into longer ones.'
      'Catalytic isomerization': 'That rearranges a chain into a branched one with the same number of carbon atoms.'
