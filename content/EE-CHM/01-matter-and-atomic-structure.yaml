skill: Matter and atomic structure
problems:
  - stem: >-
      Natural {el} has an atomic mass of {M} u. It consists of two isotopes, with
      masses of {m1} u and {m2} u. What percentage of its atoms are the lighter
      isotope?
    cases:
      101: { el: copper, M: 63.546, m1: 62.930, m2: 64.928 }
      102: { el: gallium, M: 69.723, m1: 68.926, m2: 70.925 }
      103: { el: chlorine, M: 35.453, m1: 34.969, m2: 36.966 }
    work:
      x: (m2 - M) / (m2 - m1)
      answer: x | % | 2dp
    explain: |
      The atomic mass is the average of the isotope masses, weighted by abundance.
      With x as the fraction of the lighter isotope, M = xm~1~ + (1 − x)m~2~.
      x = (m~2~ − M) / (m~2~ − m~1~) = ({m2} − {M}) / ({m2} − {m1}) = {x} = {answer}
    wrong:
      (M - m1) / (m2 - m1): 'That is the share of the heavier isotope.'
      m1 / (m1 + m2): 'That compares the two isotope masses, which says nothing of how common each is.'
      m1 / M: 'That divides the lighter mass by the atomic mass, which compares masses instead of counting atoms.'

  - stem: >-
      The energy levels of the hydrogen atom are E = −{E0} / n². What is the
      wavelength of the photon emitted when the electron falls from n = {n2} to
      n = {n1}? Use hc = {hc}.
    const: { E0: 13.6 eV, hc: 1240 eV·nm }
    cases:
      104: { n2: 3, n1: 2 }
      105: { n2: 5, n1: 2 }
      106: { n2: 5, n1: 3 }
    work:
      dE: E0 * (1 / n1^2 - 1 / n2^2) | eV | 5sf
      answer: hc / dE | nm | 0dp
    explain: |
      The photon carries away the difference in energy between the two levels.
      ΔE = E~upper~ − E~lower~ = {E0} × (1/{n1}² − 1/{n2}²) = {dE}
      λ = hc / ΔE = {hc} / {dE} = {answer}
    wrong:
      hc / (E0 * (1 / n1 - 1 / n2)): 'That does not square the level numbers.'
      hc / (E0 / n1^2): 'That uses the energy of the lower level alone, as if a free electron fell into it.'
      hc / (E0 * (1 / n1^2 + 1 / n2^2)): 'That adds the sizes of the two level energies instead of subtracting them.'

  - id: 107
    stem: >-
      Four changes are noticed during the inspection of a substation. Which one is
      a chemical change?
    answer: 'A silver contact turns black'
    explain: |
      A chemical change makes a new substance, while a physical change alters only state or form.
      Silver reacts with sulfur compounds in the air to form black silver sulfide, Ag₂S.
    wrong:
      'A tin fuse element melts apart': 'Molten tin is still tin, so melting is a physical change.'
      'Dew forms on a porcelain bushing': 'Water vapor condenses to liquid water, which is the same substance.'
      'A steel bolt becomes magnetized': 'Its magnetic domains line up, but its composition stays the same.'

  - id: 108
    stem: >-
      Zinc has atomic number 30. How many neutrons and electrons are in a Zn²⁺ ion
      of the isotope zinc-66?
    answer: '36 neutrons and 28 electrons'
    explain: |
      The mass number counts protons and neutrons together, so there are 66 − 30 = 36 neutrons.
      A charge of 2+ means that the atom has lost two of its 30 electrons, leaving 28.
    wrong:
      '36 neutrons and 32 electrons': 'A positive ion has lost electrons, not gained them.'
      '66 neutrons and 28 electrons': 'The mass number, 66, includes the 30 protons.'
      '66 neutrons and 32 electrons': 'The mass number includes the protons, and a positive ion has lost electrons.'

  - id: 109
    stem: >-
      When alpha particles are fired at thin gold foil, nearly all pass straight
      through, but a very few bounce back. What does this show about the atom?
    answer: 'Its positive charge and mass lie in a tiny core'
    explain: |
      Most of the particles meet nothing, so the atom is mostly empty space.
      Turning a fast, positive alpha particle around takes something small, massive and positive: the nucleus.
    wrong:
      'Its electrons are confined to fixed energy levels': 'Energy levels were inferred from line spectra, not from scattering.'
      'Its positive charge is spread through its volume': 'A thinly spread charge could deflect an alpha particle only slightly.'
      'Its nucleus holds neutrons as well as protons': 'The scattering is caused by charge, and gives no sign of neutral particles.'

  - id: 110
    stem: >-
      For each gram of oxygen, black copper oxide holds 3.97 g of copper and red
      copper oxide holds 7.94 g. Which law does the comparison of these two figures
      illustrate?
    answer: 'The law of multiple proportions'
    explain: |
      When two elements form several compounds, the masses of one that join a fixed mass of the other are in a small whole-number ratio.
      Here 3.97 : 7.94 is 1 : 2, because atoms combine whole, as CuO and Cu₂O.
    wrong:
      'The law of definite proportions': 'That says that all samples of one compound have the same composition.'
      'The law of conservation of mass': 'That compares the total mass before and after a reaction.'
      'The law of combining volumes': 'That concerns the volumes of reacting gases, not the masses in solids.'

  - id: 111
    stem: >-
      Which set of principal (n), angular momentum (ℓ) and magnetic (m) quantum
      numbers is impossible for an electron in an atom?
    answer: 'n = 2, ℓ = 2, m = −1'
    explain: |
      In shell n, ℓ runs from 0 to n − 1, and m runs from −ℓ to +ℓ.
      With n = 2, ℓ can be 0 or 1 but not 2: there is no 2d subshell.
    wrong:
      'n = 3, ℓ = 2, m = −2': 'This is a 3d orbital, since m may be as low as −ℓ.'
      'n = 4, ℓ = 0, m = 0': 'This is the 4s orbital, since ℓ may be 0 in any shell.'
      'n = 4, ℓ = 3, m = +3': 'This is a 4f orbital, since ℓ may be as high as n − 1.'

  - id: 112
    stem: >-
      A nickel atom has the electron configuration [Ar] 3d⁸ 4s². What is the
      ground-state configuration of the Ni²⁺ ion?
    answer: '[Ar] 3d⁸ 4s⁰'
    explain: |
      A transition metal loses electrons from its outermost shell first.
      The two 4s electrons leave before any 3d electron, although 4s comes earlier in the filling order.
    wrong:
      '[Ar] 3d⁶ 4s²': 'That reverses the filling order, but the outer 4s electrons leave first.'
      '[Ar] 3d⁷ 4s¹': 'That takes one electron from each subshell, but 4s empties first.'
      '[Ar] 3d¹⁰ 4s²': 'That adds two electrons, which would make a negative ion.'

  - id: 113
    stem: >-
      In its ground state, a phosphorus atom has one electron in each of its three
      3p orbitals, with no pair in any of them. Which rule calls for this
      arrangement?
    answer: 'Hund''s rule of maximum multiplicity'
    explain: |
      Orbitals of equal energy each take one electron, with parallel spins, before any takes a second.
      Spreading out in this way gives the atom a lower energy than pairing does.
    wrong:
      'Pauli''s exclusion principle': 'That would allow a pair in one orbital, provided that the spins were opposite.'
      'Heisenberg''s uncertainty principle': 'That limits how well position and momentum can be known together.'
      'Lewis''s octet rule of valence': 'That concerns the eight outer electrons reached by bonding, not the filling of orbitals.'
