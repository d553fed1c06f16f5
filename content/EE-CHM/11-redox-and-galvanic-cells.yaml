skill: Redox and galvanic cells
problems:
  - stem: >-
      The standard reduction potentials are +{Ec} for Ag⁺/Ag and −{Ea} for {X}²⁺/{X}.
      What is the standard emf of a cell whose reaction is
      {X} + 2Ag⁺ → {X}²⁺ + 2Ag?
    const: { Ec: 0.80 V }
    cases:
      1101: { X: Ni, Ea: 0.26 V }
      1102: { X: Fe, Ea: 0.44 V }
      1103: { X: Pb, Ea: 0.13 V }
    work:
      answer: Ec + Ea | V | 2dp
    explain: |
      A potential is energy per unit charge, so it is not multiplied when a half-reaction is doubled.
      Silver ions are reduced at the cathode, and {X} is oxidized at the anode.
      E° = E°~cathode~ − E°~anode~ = {Ec} − (−{Ea}) = {answer}
    wrong:
      2 * Ec + Ea: 'That doubles the silver potential to match its coefficient.'
      Ec - Ea: 'That adds the two reduction potentials without reversing the sign for the anode.'
      2 * (Ec + Ea): 'That multiplies the emf by the two electrons transferred.'

  - stem: >-
      A cell with the reaction Zn + Cu²⁺ → Zn²⁺ + Cu has a standard emf of {E0}. What is
      its emf at 25 °C when [Zn²⁺] = {z} and [Cu²⁺] = {c}? Take 2.303RT/F as {k}.
    const: { E0: 1.100 V, k: 0.0592 V }
    cases:
      1104: { z: 1.5 mol/L, c: 0.004 mol/L }
      1105: { z: 1.2 mol/L, c: 0.025 mol/L }
      1106: { z: 1.8 mol/L, c: 0.0005 mol/L }
    work:
      Q: z / c
      answer: E0 - k / 2 * log10(Q) | V | 3dp
    explain: |
      By the Nernst equation, the emf falls as product builds up and reactant runs out. This reaction transfers n = 2 electrons.
      Q = [Zn²⁺] / [Cu²⁺] = {z} / {c} = {Q}
      E = E° − ({k} / n) log Q = {E0} − ({k} / 2) × log {Q} = {answer}
    wrong:
      E0 + k / 2 * log10(Q): 'That inverts Q, putting the reactant over the product.'
      E0 - k * log10(Q): 'That takes n as 1, but each zinc atom gives up two electrons.'
      E0 - k / 2 * ln(Q): 'That uses the natural logarithm, but {k} goes with the logarithm to base 10.'

  - stem: >-
      In a fuel cell, one mole of {fuel} reacts completely with {x} of O₂. For this
      reaction, ΔH = −{H} and ΔG = −{G}. What is the reversible emf of the cell? Use
      F = {F}.
    const: { F: 96485 C/mol }
    cases:
      1107: { fuel: hydrogen, x: 0.5 mol, H: 285.8 kJ, G: 237.1 kJ }
      1108: { fuel: methanol, x: 1.5 mol, H: 726.5 kJ, G: 702.4 kJ }
      1109: { fuel: propane, x: 5 mol, H: 2220 kJ, G: 2108 kJ }
    work:
      n: 4 * x | mol
      W: G | J
      answer: W / (n * F) | V | 2dp
    explain: |
      The most electrical work that a cell can do is the fall in free energy, so −ΔG = nFE.
      Each O₂ accepts four electrons: n = 4 × {x} = {n}
      −ΔG = {G} = {W}
      E = −ΔG / (nF) = {W} / ({n} × {F}) = {answer}
    wrong:
      H / (n * F): 'That uses ΔH, part of which leaves as heat even in a reversible cell.'
      W / (2 * x * F): 'That counts two electrons for each O₂, but each of its two atoms takes two.'
      W / (x * F): 'That takes n as the moles of oxygen instead of the moles of electrons.'

  - id: 1110
    stem: >-
      Sodium dichromate, Na₂Cr₂O₇, was once a common additive in cooling water. What is
      the oxidation number of chromium in it?
    answer: '+6'
    explain: |
      The oxidation numbers in a neutral compound add to zero, with sodium at +1 and oxygen at −2.
      2 + 2x − 14 = 0, so x = +6.
    wrong:
      '+12': 'That is the total for both chromium atoms.'
      '+7': 'That balances the oxygen but leaves out the two sodium ions.'
      '+3': 'That is its state in Cr₂O₃, which has far less oxygen to balance.'

  - id: 1111
    stem: >-
      A lead-acid cell discharges by the reaction Pb + PbO₂ + 2H₂SO₄ → 2PbSO₄ + 2H₂O.
      Which substance is the oxidizing agent, and why?
    answer: 'PbO₂, because it gains electrons'
    explain: |
      An oxidizing agent takes electrons from another substance, and is itself reduced.
      The lead in PbO₂ falls from +4 to +2, while metallic lead rises from 0 to +2.
    wrong:
      'PbO₂, because it loses electrons': 'Its lead goes from +4 to +2, which is a gain of two electrons.'
      'Pb, because it loses electrons': 'It does lose electrons, but that makes it the reducing agent.'
      'Pb, because it gains electrons': 'Metallic lead goes from 0 to +2, which is a loss of two electrons.'

  - id: 1112
    stem: >-
      A zinc half-cell and a copper half-cell are joined by a KNO₃ salt bridge, and the
      cell supplies a load. What moves through the bridge?
    answer: 'NO₃⁻ toward the zinc, and K⁺ toward the copper'
    explain: |
      Zinc dissolves and adds positive ions to its solution, while copper plates out and removes them from the other.
      Ions from the bridge keep both solutions neutral: anions go to the anode and cations to the cathode.
    wrong:
      'K⁺ toward the zinc, and NO₃⁻ toward the copper': 'The zinc solution is already gaining positive ions, so it needs negative ones.'
      'Electrons, from the zinc side to the copper side': 'Electrons go that way through the wire, but the bridge conducts by ions.'
      'Electrons, from the copper side to the zinc side': 'Electrons do not return through the solution; ions complete the circuit.'

  - id: 1113
    stem: >-
      The standard reduction potentials are Ag⁺/Ag +0.80 V, Cu²⁺/Cu +0.34 V, Ni²⁺/Ni
      −0.26 V and Zn²⁺/Zn −0.76 V. With no source connected, which strip can become
      coated with the metal from its solution?
    answer: 'Nickel in copper nitrate solution'
    explain: |
      A metal gives its electrons to the ions of any metal with a higher reduction potential.
      For Ni + Cu²⁺ → Ni²⁺ + Cu, E° = 0.34 V − (−0.26 V) = +0.60 V, and a positive emf means a spontaneous reaction.
    wrong:
      'Silver in zinc nitrate solution': 'The gap is the widest, but the emf would be −1.56 V: it is zinc that displaces silver.'
      'Silver in copper nitrate solution': 'The emf would be −0.46 V, so silver cannot displace copper.'
      'Nickel in zinc nitrate solution': 'The emf would be −0.50 V, so nickel cannot displace zinc.'

  - id: 1114
    stem: >-
      A lithium-ion cell has one graphite electrode and one metal oxide electrode. What
      crosses its electrolyte while it discharges?
    answer: 'Lithium ions, from the graphite to the oxide'
    explain: |
      A charged cell stores lithium between the layers of its graphite, the negative electrode.
      On discharge, electrons leave through the load while Li⁺ ions cross the electrolyte, and both enter the oxide.
    wrong:
      'Lithium ions, from the oxide to the graphite': 'That is the direction in which a charger drives them.'
      'Oxygen ions, from the oxide to the graphite': 'The oxygen stays bound in the oxide, which acts as a host for lithium.'
      'Electrons, from the graphite to the oxide': 'They go that way through the load, since the electrolyte blocks electrons.'

  - id: 1115
    stem: >-
      Two identical copper strips stand in dilute and in concentrated copper sulfate
      solutions, which are joined by a salt bridge. What happens when the strips are
      connected by a wire?
    answer: 'The strip in the dilute solution loses mass'
    explain: |
      A concentration cell runs in the direction that evens out the two concentrations.
      Copper dissolves on the dilute side, which is the anode, and plates out on the concentrated side.
    wrong:
      'The strip in the concentrated solution loses mass': 'That would make the stronger solution stronger still.'
      'Both strips lose mass at about the same rate': 'The electrons released at one strip must be used to deposit copper on the other.'
      'Neither strip changes, as the metals are alike': 'The standard emf is zero, but electrode potential also depends on concentration.'
