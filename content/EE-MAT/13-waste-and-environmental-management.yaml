skill: Waste and environmental management
problems:
  - stem: >-
      A city of {N} people generates {g} of solid waste per person, and {r} of
      it is recycled or composted. The rest is compacted to {rho} in a landfill.
      Cover soil adds {c} to the compacted volume. What landfill space is used
      in {t}?
    const: { t: 365 days }
    cases:
      1301: { N: 125000, g: 0.55 kg/day, r: 30%, rho: 650 kg/m³, c: 20% }
      1302: { N: 240000, g: 0.62 kg/day, r: 35%, rho: 700 kg/m³, c: 25% }
      1303: { N: 86000, g: 0.45 kg/day, r: 25%, rho: 580 kg/m³, c: 15% }
    work:
      rd: r
      cd: c
      m: N * g * (1 - rd) | kg/day
      Vw: m * t / rho | m³ | 6sf
      answer: Vw * (1 + cd) | m³ | 0dp
    explain: |
      A landfill must hold the compacted waste that is not diverted, together with the soil that covers it.
      Waste buried = people × rate × share = {N} × {g} × (1 − {rd}) = {m}
      Compacted volume = mass / density = {m} × {t} / {rho} = {Vw}
      With cover, V = {Vw} × (1 + {cd}) = {answer}
    wrong:
      Vw: 'That leaves out the cover soil.'
      N * g * r * t / rho * (1 + c): 'That buries the diverted share instead of the remainder.'
      Vw * (1 - c): 'That subtracts the allowance for cover soil instead of adding it.'

  - stem: >-
      A filter press takes {m} of sludge that is {w1} water by mass and makes a
      cake that is {w2} water. All the solids stay in the cake. What mass of
      cake must be hauled away?
    cases:
      1304: { m: 46 t, w1: 96%, w2: 72% }
      1305: { m: 83 t, w1: 97%, w2: 65% }
      1306: { m: 29 t, w1: 94%, w2: 68% }
    work:
      a: w1
      b: w2
      S: m * (1 - a) | t
      answer: S / (1 - b) | t
    explain: |
      Dewatering leaves the mass of dry solids unchanged, so the balance is made on the solids.
      Solids = m(1 − w~1~) = {m} × (1 − {a}) = {S}
      Cake = solids / (1 − w~2~) = {S} / (1 − {b}) = {answer}
    wrong:
      m * (1 - (w1 - w2)): 'That subtracts the two percentages, although they refer to different total masses.'
      m * (1 - w2): 'That applies the solid fraction of the cake to the mass of the wet sludge.'
      S / w2: 'That divides the solids by the water fraction of the cake instead of its solid fraction.'

  - id: 1307
    stem: >-
      A panel shop discards large amounts of plastic packing film. Which measure
      ranks highest in the waste management hierarchy?
    answer: 'Redesigning the packs to need less film'
    explain: |
      The order of preference is prevention, reuse, recycling, energy recovery and, last, disposal.
      Waste that is never made needs no raw material, transport or treatment.
    wrong:
      'Recycling the film into new pellets': 'Recycling is useful, but it takes energy and ranks below prevention and reuse.'
      'Burning the film to recover energy': 'Energy recovery destroys the material and ranks just above disposal.'
      'Reusing the film as box filler': 'Reuse ranks second, since the film must still be made and finally discarded.'

  - id: 1308
    stem: >-
      A pump house is planned beside a municipal landfill that was capped five
      years ago. Which two gases make up most of what the buried waste now
      gives off?
    answer: 'Methane and carbon dioxide'
    explain: |
      Buried waste soon uses up its oxygen, and anaerobic microbes then yield these two gases in roughly equal parts for decades.
      The methane can travel through soil and ducts and explode in a closed building.
    wrong:
      'Hydrogen and carbon monoxide': 'That mixture comes from gasifying fuel at high temperature, not from decay.'
      'Methane and carbon monoxide': 'Much carbon monoxide in landfill gas is a sign of a buried fire, not of normal decay.'
      'Hydrogen and carbon dioxide': 'Hydrogen appears in the early acid stage, before the methane formers take over.'

  - id: 1309
    stem: >-
      A sanitary landfill is built on a plastic membrane over compacted clay,
      with gravel and perforated pipes laid just above the membrane. What is
      this system mainly for?
    answer: 'Keeping leachate out of the groundwater'
    explain: |
      Water that seeps through waste picks up organic matter, ammonia and metals.
      The liner holds this liquid back, and the pipes drain it to treatment before it builds up enough head to leak.
    wrong:
      'Collecting landfill gas for use as a fuel': 'Gas for fuel is drawn mainly from wells sunk into the waste from above.'
      'Letting rainwater soak into the subsoil': 'The membrane and the clay are there to stop that very seepage.'
      'Keeping rats and flies from the waste': 'That is the job of the daily soil cover on top.'

  - id: 1310
    stem: >-
      Scrapped power capacitors are found to be filled with polychlorinated
      biphenyls (PCBs). Which property, once valued in service, makes a spill of
      this liquid a hazard for decades?
    answer: 'Its great chemical stability'
    explain: |
      PCBs were chosen because they resist heat, oxidation and fire, and they resist natural breakdown just as well.
      They stay in soil and build up in body fat, so the units must be kept sealed and sent for special treatment.
    wrong:
      'Its high solubility in water': 'PCBs barely dissolve in water; they collect in fat and sediment.'
      'Its very low boiling point': 'PCBs are heavy liquids that boil at high temperatures.'
      'Its high permittivity': 'That made capacitors compact but has no bearing on the harm of a spill.'

  - id: 1311
    stem: >-
      A plating shop's sludge fails a leaching test because of the lead and
      cadmium in it. Which treatment best prepares it for a secure landfill?
    answer: 'Stabilizing it with cement'
    explain: |
      Toxic metals are elements, so no process can destroy them. They must be recovered or immobilized.
      A cement binder turns them into poorly soluble forms and locks them in a solid that water hardly enters.
    wrong:
      'Burning it in a rotary kiln': 'Burning destroys organic matter, but the metals pass into the ash and the fumes.'
      'Composting it with straw': 'Microbes cannot break down a metal.'
      'Mixing it with waste acid': 'Acid dissolves the metals and makes them leach more readily.'

  - id: 1312
    stem: >-
      An environmental impact assessment is to be made for a new transmission
      line. At what stage of the project does it best serve its purpose?
    answer: 'During the feasibility study'
    explain: |
      An assessment predicts the effects of a project so that they can shape the decision.
      Harm is avoided most cheaply at the feasibility stage, while routes are being compared and the project can still be changed or dropped.
    wrong:
      'During the detailed design': 'By then the route is chosen, so harm can be reduced but seldom avoided.'
      'During right-of-way purchase': 'Buying the land commits the project to one route before its effects are known.'
      'During construction bidding': 'The bid documents should already hold the safeguards that the assessment calls for.'

  - id: 1313
    stem: >-
      A utility wants to compare the total environmental burden of wood, steel
      and concrete poles, from raw materials through manufacture and service to
      disposal. Which tool is made for this?
    answer: 'Life-cycle assessment'
    explain: |
      The method adds up the resources used and the emissions released at every stage, for the same service delivered.
      It reveals when a choice merely shifts the burden from one stage to another.
    wrong:
      'Life-cycle costing': 'That totals the money spent over the life of an asset, not its environmental effects.'
      'Compliance auditing': 'That checks whether one facility meets its permits and rules.'
      'Health risk assessment': 'That estimates the chance of harm to people from a given exposure.'
