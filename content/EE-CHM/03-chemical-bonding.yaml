skill: Chemical bonding
problems:
  - id: 301
    stem: >-
      Iron(III) sulfate is used to clarify the raw water of a power plant. What is
      its formula?
    answer: 'Fe₂(SO₄)₃'
    explain: |
      The Roman numeral gives the charge of the metal ion, Fe³⁺, and sulfate is SO₄²⁻.
      A compound is neutral, so two iron ions (+6) go with three sulfate ions (−6).
    wrong:
      'Fe₃(SO₄)₂': 'That writes the charge of each ion as its own subscript, and +9 does not cancel −4.'
      'Fe₂(SO₃)₃': 'SO₃²⁻ is the sulfite ion, while sulfate has four oxygen atoms.'
      'Fe₃(SO₃)₂': 'That uses the sulfite ion, and the charges do not cancel.'

  - id: 302
    stem: >-
      A brittle solid melts at about 770 °C. It is an insulator while solid, but it
      conducts well when molten or dissolved in water. What kind of solid is it?
    answer: 'An ionic solid'
    explain: |
      Strong attraction between opposite ions gives a high melting point and locks the ions in place.
      Melting or dissolving frees the ions to move and carry current.
    wrong:
      'A metallic solid': 'A metal has mobile electrons, so it conducts while still solid.'
      'A molecular solid': 'Weak forces between its molecules would give a low melting point.'
      'A covalent network solid': 'A network such as diamond or quartz does not dissolve in water to give ions.'

  - id: 303
    stem: >-
      Fluorine is far more electronegative than sulfur. Why does a molecule of the
      insulating gas SF₆ have no dipole moment?
    answer: 'Its six bond dipoles cancel in an octahedral shape'
    explain: |
      The dipole moment of a molecule is the vector sum of its bond dipoles.
      In SF₆ each polar bond points directly opposite an identical one, so the sum is zero.
    wrong:
      'Its six bonds each share their electrons equally': 'The difference in electronegativity makes every S–F bond polar.'
      'Lone pairs on the sulfur offset the bond dipoles': 'All six valence electrons of the sulfur are used in bonds, leaving no lone pair.'
      'Its protons and electrons are equal in number': 'That makes it neutral, but a neutral molecule such as water can still be polar.'

  - id: 304
    stem: >-
      Boron trifluoride, BF₃, and ammonia, NH₃, each have three atoms bonded to a
      central atom. What shapes does electron-pair repulsion give them?
    answer: 'BF₃ is planar and NH₃ is pyramidal'
    explain: |
      Bonds and lone pairs on the central atom all repel one another.
      Boron has three bonds and no lone pair, so they lie flat at 120°. Nitrogen also has a lone pair, which pushes its three bonds into a pyramid.
    wrong:
      'BF₃ is planar and NH₃ is planar': 'That overlooks the lone pair on the nitrogen atom.'
      'BF₃ is pyramidal and NH₃ is planar': 'That puts the lone pair on boron instead of on nitrogen.'
      'BF₃ is pyramidal and NH₃ is pyramidal': 'Boron uses all three valence electrons in bonds, so no lone pair bends them.'

  - id: 305
    stem: >-
      Water boils at 100 °C, while the heavier hydrogen sulfide, H₂S, boils at about
      −60 °C. What accounts for the high boiling point of water?
    answer: 'Hydrogen bonds between its molecules'
    explain: |
      Boiling separates whole molecules, so it depends on the forces between them.
      Hydrogen joined to a small, very electronegative atom (N, O or F) is strongly attracted to a lone pair on a neighboring molecule.
    wrong:
      'Covalent bonds within its molecules': 'Boiling breaks no O–H bond: steam is still H₂O.'
      'Dispersion forces between its molecules': 'Those are stronger in H₂S, which has more electrons.'
      'Ionic bonds between its H⁺ and OH⁻ ions': 'Water is molecular, and only a minute fraction of it is ionized.'

  - id: 306
    stem: >-
      Arcing under transformer oil produces acetylene, C₂H₂. How many sigma (σ) and
      pi (π) bonds does one molecule have?
    answer: '3 σ and 2 π'
    explain: |
      Each carbon atom forms four bonds, so the structure is H–C≡C–H.
      Each C–H bond is one σ bond, and the triple bond is one σ bond plus two π bonds.
    wrong:
      '2 σ and 3 π': 'That counts the whole triple bond as π, but its first bond is σ.'
      '3 σ and 3 π': 'That adds three π bonds to the σ bond between the carbon atoms, making four in all.'
      '2 σ and 2 π': 'That counts the two C–H bonds but leaves out the σ bond within the triple bond.'

  - id: 307
    stem: >-
      A Lewis structure of ozone, O₃, shows one single bond and one double bond, yet
      the two bonds are measured to be equal in length. Why?
    answer: 'The pi electrons are spread over both bonds'
    explain: |
      Two equivalent Lewis structures can be drawn, and the real molecule is one resonance hybrid of them.
      Each bond has an order of about 1.5, with a length between those of a single and a double bond.
    wrong:
      'The double bond flips rapidly from side to side': 'The molecule does not alternate: it has one unchanging, blended structure.'
      'The three atoms close up into a triangular ring': 'Ozone is an open, bent molecule with an angle of about 117°.'
      'Bond length does not depend on bond order': 'Between the same atoms, a double bond is clearly shorter than a single bond.'

  - id: 308
    stem: >-
      Carbon and silicon are in the same group. Why is CO₂ a gas at room temperature,
      while SiO₂ is a solid that melts near 1700 °C?
    answer: 'SiO₂ is one continuous network of covalent bonds'
    explain: |
      In silica each silicon atom is bonded to four oxygen atoms that bridge to other silicon atoms, so melting must break covalent bonds.
      CO₂ consists of separate small molecules with only weak forces between them.
    wrong:
      'SiO₂ molecules have far stronger dispersion forces': 'Solid silica has no separate molecules, and such forces are far too weak.'
      'SiO₂ is held together by a sea of mobile electrons': 'That describes a metal, and silica is an excellent insulator.'
      'SiO₂ has stronger double bonds than CO₂ has': 'The bonds in silica are single; it is CO₂ that has double bonds.'
