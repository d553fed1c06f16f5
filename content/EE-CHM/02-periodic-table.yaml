skill: The periodic table
problems:
  - id: 201
    stem: >-
      A chlorine atom has six more electrons than a sodium atom in the same period,
      yet it is much smaller. Why?
    answer: 'More protons pull on the same outer shell'
    explain: |
      Across a period, each step adds a proton, and an electron to the same shell.
      Electrons in one shell shield each other poorly, so the effective nuclear charge rises and draws the shell in.
    wrong:
      'Its electrons fill fewer main shells': 'Both atoms have electrons in three shells.'
      'Fewer core electrons shield its outer shell': 'Both atoms have the same ten core electrons.'
      'Its extra neutrons draw the electrons inward': 'Neutrons have no charge, so they exert no electric pull on electrons.'

  - id: 202
    stem: >-
      The first four ionization energies of an element in period 3 are about 740,
      1450, 7730 and 10,540 kJ/mol. Which element is it?
    answer: 'Magnesium'
    explain: |
      Ionization energy leaps once the valence electrons are gone and a core electron must be removed.
      The fivefold leap comes after the second electron, so the element has two valence electrons and is in group 2.
    wrong:
      'Aluminum': 'With three valence electrons, its leap comes between the third and fourth energies.'
      'Sodium': 'With one valence electron, its leap comes between the first and second energies.'
      'Silicon': 'With four valence electrons, it shows no such leap until the fifth energy.'

  - id: 203
    stem: >-
      The ions S²⁻, Cl⁻, K⁺ and Ca²⁺ each have 18 electrons. Which has the largest
      radius?
    answer: 'The sulfide ion, S²⁻'
    explain: |
      Among ions with the same electrons, size is set by the charge of the nucleus.
      Sulfur has the fewest protons, 16, so it holds the 18 electrons most loosely.
    wrong:
      'The potassium ion, K⁺': 'Potassium has the largest neutral atom of the four, but the ion has lost its fourth shell.'
      'The calcium ion, Ca²⁺': 'It is the heaviest, but its 20 protons make it the smallest.'
      'The chloride ion, Cl⁻': 'Its 17 protons pull the electrons in more tightly than the 16 of sulfur.'

  - id: 204
    stem: >-
      Silicon has atomic number 14. Which atomic number belongs to an element with
      the same number of valence electrons, and so with similar bonding?
    answer: 'Z = 32'
    explain: |
      Elements of one group have the same outer configuration, and silicon ends in 3s² 3p².
      Reaching 4s² 4p² takes 18 more electrons, because the 3d subshell fills on the way. Element 32 is germanium.
    wrong:
      'Z = 15': 'That is the next element in the period, phosphorus, with five valence electrons.'
      'Z = 31': 'That is gallium, which ends in 4s² 4p¹ and has three valence electrons.'
      'Z = 34': 'That is selenium, which has four 4p electrons but six valence electrons in all.'

  - id: 205
    stem: >-
      Four oxides found in the ash and flue gas of a boiler are each mixed with pure
      water. Which one makes the water basic?
    answer: 'CaO'
    explain: |
      Oxides of the metals at the left of the periodic table are basic, while those of nonmetals are mostly acidic.
      Calcium is in group 2: CaO + H₂O → Ca(OH)₂, which releases hydroxide ions.
    wrong:
      'SO₃': 'Sulfur is a nonmetal, and its trioxide forms sulfuric acid.'
      'CO': 'Carbon monoxide barely dissolves, and it leaves the water neutral.'
      'SiO₂': 'Silica barely dissolves, and it is a weakly acidic oxide.'

  - id: 206
    stem: >-
      Lithium and potassium are both alkali metals. Why does it take less energy to
      remove an electron from a potassium atom?
    answer: 'Its outer electron is farther out and better shielded'
    explain: |
      Each step down a group puts the valence electron in a new shell, outside more core electrons.
      Distance and shielding outweigh the added protons, so ionization energy falls down the group.
    wrong:
      'Its outer shell has more electrons repelling each other': 'Every alkali metal has just one electron in its outer shell.'
      'Its nucleus has less positive charge to hold the electron': 'Potassium has 19 protons, while lithium has 3.'
      'Its electronegativity is higher than lithium''s': 'It is lower, and a higher value would mean a tighter hold on electrons.'
