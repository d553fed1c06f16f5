skill: Polymers, ceramics and composites
problems:
  - stem: >-
      An insulator core rod is {w} glass fiber by mass, and the rest is epoxy.
      The fibers are continuous and run along the rod. The glass has E = {Ef}
      and a density of {rf}; the epoxy has {Em} and {rm}. What is the rod's
      lengthwise modulus?
    cases:
      501: { w: 78%, Ef: 72 GPa, rf: 2.55 g/cm³, Em: 3.5 GPa, rm: 1.20 g/cm³ }
      502: { w: 75%, Ef: 86 GPa, rf: 2.49 g/cm³, Em: 3.2 GPa, rm: 1.18 g/cm³ }
      503: { w: 80%, Ef: 80 GPa, rf: 2.62 g/cm³, Em: 2.9 GPa, rm: 1.15 g/cm³ }
    work:
      wf: w
      wm: 1 - w
      Vf: (wf / rf) / (wf / rf + wm / rm) | 5sf
      answer: Ef * Vf + Em * (1 - Vf) | GPa
    explain: |
      Along the fibers both materials strain equally, so their moduli are averaged by volume, not by mass.
      V~f~ = (w~f~/ρ~f~) / (w~f~/ρ~f~ + w~m~/ρ~m~) = ({wf} / {rf}) / ({wf} / {rf} + {wm} / {rm}) = {Vf}
      E = E~f~V~f~ + E~m~(1 − V~f~) = {Ef} × {Vf} + {Em} × (1 − {Vf}) = {answer}
    wrong:
      Ef * wf + Em * wm: 'That averages by mass fraction instead of volume fraction.'
      1 / (Vf / Ef + (1 - Vf) / Em): 'That is the equal-stress formula, for loading across the fibers.'
      Ef * (1 - Vf) + Em * Vf: 'That gives each material the volume fraction of the other.'

  - stem: >-
      A polyvinyl chloride resin for wire insulation has a number-average molar
      mass of {M}. What is its degree of polymerization? Take the atomic masses
      as {C} for carbon, {H} for hydrogen and {Cl} for chlorine.
    const: { C: 12.01, H: 1.008, Cl: 35.45 }
    cases:
      504: { M: 58100 g/mol }
      505: { M: 46300 g/mol }
      506: { M: 71200 g/mol }
    work:
      m: bare(2 * C + 3 * H + Cl) | g/mol | 5sf
      answer: M / m | 0dp
    explain: |
      The degree of polymerization is the number of repeat units in an average chain. The repeat unit of PVC is C₂H₃Cl.
      m = 2 × {C} + 3 × {H} + {Cl} = {m}
      DP = M / m = {M} / {m} = {answer}
    wrong:
      bare(M / (2 * C + 4 * H)): 'That uses C₂H₄, the repeat unit of polyethylene.'
      bare(M / (C + H + Cl)): 'That builds the repeat unit from one atom of each element.'
      2 * M / m: 'That counts the carbon atoms of the chain, two for each repeat unit.'

  - id: 507
    stem: >-
      Cross-linked polyethylene (XLPE) cable is allowed a much higher
      short-circuit temperature than plain polyethylene cable. What does
      cross-linking do to permit this?
    answer: 'It ties the chains together so they cannot flow'
    explain: |
      Plain polyethylene is a thermoplastic: once its crystals melt, its separate chains slide and the conductor can sink through it.
      Covalent links make the chains one network, which turns rubbery when hot but keeps its shape.
    wrong:
      'It packs more of the chains into crystals': 'Cross-links hinder crystallization, and the crystals still melt near 110 °C.'
      'It adds halogen atoms that smother a flame': 'Cross-linking adds no halogen, and plain XLPE burns readily.'
      'It shortens the chains so they shed heat': 'It joins chains, and it hardly changes the thermal conductivity.'

  - id: 508
    stem: >-
      A PVC cord is flexible at room temperature but cracks when it is bent
      inside a blast freezer. Its uncracked parts are flexible again once they
      warm up. What happened to the PVC in the freezer?
    answer: 'It cooled below its glass transition'
    explain: |
      Above the glass transition temperature, segments of the polymer chains can move, and the material is pliable.
      Below it they are frozen in place, and the material is stiff and brittle. The change is reversible.
    wrong:
      'It lost its plasticizer by evaporation': 'That happens with heat and age, and warming would not undo it.'
      'It cooled below its Curie temperature': 'The Curie temperature concerns magnetic or ferroelectric order, not flexibility.'
      'It formed cross-links between its chains': 'Cross-links are permanent and would remain after warming.'

  - id: 509
    stem: >-
      Polyethylene for overhead service-drop cable is compounded with about
      2.5% of finely dispersed carbon black. What is this mainly for?
    answer: 'To absorb ultraviolet light'
    explain: |
      Sunlight breaks polymer chains and starts oxidation, so unprotected polyethylene cracks outdoors.
      Carbon black stops the light in a thin surface layer and turns it into heat.
    wrong:
      'To raise dielectric strength': 'Carbon black does not improve it, and a large loading makes the compound conduct.'
      'To stop the spread of flame': 'Black polyethylene still burns; flame retardants are separate additives.'
      'To keep it cooler in sunlight': 'A black surface absorbs more solar heat, not less.'

  - id: 510
    stem: >-
      Electrical porcelain is about ten times as strong in compression as in
      tension. What causes its weakness in tension?
    answer: 'Tiny flaws open and cannot be blunted by yielding'
    explain: |
      Every pore or scratch concentrates stress, and a ceramic has almost no plastic flow to relieve it.
      Tension drives a crack from the worst flaw, while compression tends to press flaws shut.
    wrong:
      'Dislocations glide too easily when it is stretched': 'Dislocations can hardly move in a ceramic, which is why it is brittle.'
      'Its grains are held by weak van der Waals bonds': 'Its bonds are strong ionic and covalent ones.'
      'It necks early and loses load-bearing area': 'Porcelain breaks while still elastic, with no necking.'

  - id: 511
    stem: >-
      To make concrete for a transformer pad easier to pour, a crew adds extra
      water and no extra cement. What happens to the strength and the
      permeability of the hardened concrete?
    answer: 'Strength falls and permeability rises'
    explain: |
      Cement can combine with only a limited amount of water, and the excess leaves a network of capillary pores.
      A higher water-cement ratio thus leaves less solid to carry load and more paths for moisture and salt.
    wrong:
      'Strength rises and permeability falls': 'That is the effect of lowering the water-cement ratio.'
      'Strength falls and permeability falls': 'The same pores that weaken the concrete let water through.'
      'Strength rises and permeability rises': 'A normal mix already has enough water for hydration, so more adds no strength.'

  - id: 512
    stem: >-
      PVC resists burning, yet the specification for a subway tunnel bans PVC
      cable jackets. Which product of PVC in a fire is the reason, along with
      its dense smoke?
    answer: 'Hydrogen chloride'
    explain: |
      Chlorine makes up over half the mass of PVC resin, and heat drives it off as an acid gas.
      In a closed space the gas chokes people and corrodes equipment, so low-smoke, halogen-free jackets are used.
    wrong:
      'Hydrogen cyanide': 'That comes from polymers that contain nitrogen, such as polyurethane.'
      'Hydrogen fluoride': 'That comes from fluoropolymers such as PTFE.'
      'Hydrogen sulfide': 'The PVC chain contains no sulfur.'
