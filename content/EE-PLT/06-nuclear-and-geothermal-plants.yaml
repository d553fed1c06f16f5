skill: Nuclear and geothermal plants
problems:
  - stem: >-
      A nuclear plant delivers a steady {P} at {eta} efficiency. Each fission
      yields {Ef}, and one atom of U-235 has a mass of {ma}. If all the heat
      comes from U-235, what mass of it fissions in a day?
    const: { Ef: 3.2e-11 J, ma: 3.9e-25 kg, T: 86400 s }
    cases:
      601: { P: 620 MW, eta: 33% }
      602: { P: 1100 MW, eta: 34% }
      603: { P: 900 MW, eta: 32% }
    work:
      Q: P / eta | MW | 5sf
      E: Q * T | J | 5sf
      n: E / Ef | 5sf
      answer: n * ma | kg | 2dp
    explain: |
      The number of fissions is set by the heat of the reactor, not by the electrical output.
      Q = P / η = {P} / {eta} = {Q}
      Heat in a day = {Q} × 10^6^ W/MW × {T} = {E}
      Fissions = {E} / {Ef} = {n}
      Mass = {n} × {ma} = {answer}
    wrong:
      P * T / Ef * ma: 'That takes the electrical output as the heat of the reactor.'
      P * eta * T / Ef * ma: 'That multiplies by the efficiency instead of dividing by it.'
      (Q - P) * T / Ef * ma: 'That counts just the heat that the plant rejects.'

  - stem: >-
      A nuclear unit rated {P} of electrical output is {eta} efficient and runs
      at a capacity factor of {CF}. Its fuel is discharged at a burnup of {B}.
      How many metric tons of uranium fuel does it use in {T}?
    const: { T: 365 days }
    cases:
      604: { P: 1000 MW, eta: 33%, CF: 88%, B: 45000 MW·day/t }
      605: { P: 620 MW, eta: 32%, CF: 80%, B: 33000 MW·day/t }
      606: { P: 1350 MW, eta: 35%, CF: 90%, B: 50000 MW·day/t }
    work:
      Q: P * CF / eta | MW | 5sf
      answer: Q * T / B | t | 1dp
    explain: |
      Burnup is the heat, not the electricity, obtained from each ton of uranium.
      Average heat output = P × capacity factor / η = {P} × {CF} / {eta} = {Q}
      Fuel = heat / burnup = {Q} × {T} / ({B}) = {answer}
    wrong:
      P * CF * T / B: 'That reads the burnup as electrical energy instead of heat.'
      P / eta * T / B: 'That runs the unit at full power all year.'
      P * CF * eta * T / B: 'That multiplies by the efficiency instead of dividing by it.'

  - stem: >-
      Geothermal wells deliver {m} of fluid with an enthalpy of {h} to a flash
      separator. At its pressure, saturated water has {hf} and saturated steam
      has {hg}. The turbine-generator yields {w} of separated steam. What is the
      output?
    cases:
      607: { m: 420 kg/s, h: 1260 kJ/kg, hf: 697 kJ/kg, hg: 2763 kJ/kg, w: 490 kJ/kg }
      608: { m: 185 kg/s, h: 1380 kJ/kg, hf: 763 kJ/kg, hg: 2777 kJ/kg, w: 530 kJ/kg }
      609: { m: 210 kg/s, h: 1120 kJ/kg, hf: 670 kJ/kg, hg: 2756 kJ/kg, w: 470 kJ/kg }
    work:
      x: (h - hf) / (hg - hf) | 5sf
      ms: x * m | kg/s | 5sf
      P: ms * w | kW | 5sf
      answer: P | MW | 1dp
    explain: |
      Flashing keeps the enthalpy constant, and just the part that becomes steam goes to the turbine.
      x = (h − h~f~) / (h~g~ − h~f~) = ({h} − {hf}) / ({hg} − {hf}) = {x}
      Steam flow = {x} × {m} = {ms}
      P = {ms} × {w} = {P} = {answer}
    wrong:
      (h - hf) / hg * m * w: 'That divides by the enthalpy of the steam instead of by the latent heat.'
      (1 - x) * m * w: 'That uses the fraction that stays liquid.'
      h / hg * m * w: 'That finds the steam fraction as if the separated water carried no enthalpy.'

  - id: 610
    stem: >-
      Why does a reactor fueled with slightly enriched uranium need a moderator?
    answer: 'Slow neutrons are far more likely to split U-235'
    explain: |
      Fission releases fast neutrons, which seldom split the little U-235 in the fuel.
      Collisions with light nuclei, as in water or graphite, slow them to speeds at which the chain reaction can sustain itself.
    wrong:
      'Slow neutrons are far more likely to split U-238': 'Slow neutrons do not split U-238; it merely captures some of them.'
      'Surplus neutrons must be absorbed to hold the power': 'That is the job of the control rods; a good moderator absorbs few neutrons.'
      'Gamma rays must be stopped before they leave the core': 'That is the job of the shielding.'

  - id: 611
    stem: >-
      All the control rods of a reactor have been inserted, and the chain
      reaction has stopped. Why must the core still be cooled for days
      afterward?
    answer: 'Fission products keep decaying'
    explain: |
      The radioactive fragments of earlier fissions release heat, and control rods cannot stop that.
      After a long run, this decay heat is 6% to 7% of full power at shutdown. It drops quickly at first, but about 0.5% remains a day later, enough to melt an uncooled core.
    wrong:
      'Delayed neutrons keep heating the fuel': 'Delayed neutrons die out within minutes of the shutdown.'
      'The control rods react with the coolant': 'The rods absorb neutrons; they do not react chemically with the coolant.'
      'Unused U-235 splits spontaneously': 'Spontaneous fission of uranium is far too rare to give noticeable heat.'

  - id: 612
    stem: >-
      The turbine of a boiling-water reactor needs radiation shielding in
      operation, but that of a pressurized-water reactor does not. What in the
      pressurized-water plant makes the difference?
    answer: 'Its turbine steam is raised in a separate water circuit'
    explain: |
      Water that passes through a core becomes radioactive, and a boiling-water reactor sends it straight to the turbine as steam.
      A pressurized-water reactor keeps that water in a primary loop and boils clean water in steam generators.
    wrong:
      'Its core steam is filtered on the way to the turbine': 'Its core water is kept from boiling and does not go to the turbine.'
      'Its high pressure keeps the coolant from being activated': 'Pressure has no effect on the activation of water by neutrons.'
      'Its fuel is natural uranium instead of enriched': 'Both types use slightly enriched uranium.'

  - id: 613
    stem: >-
      A geothermal field yields plenty of liquid brine at 125 °C and no steam.
      Which type of plant suits it best?
    answer: 'A binary-cycle plant that boils pentane'
    explain: |
      Brine this cool would flash into little steam, at too low a pressure to be economical.
      In a binary plant it heats a second fluid of low boiling point, which drives the turbine in a closed loop.
    wrong:
      'A single-flash condensing plant': 'Flash plants generally need a resource hotter than about 180 °C.'
      'A dry-steam plant fed from the wells': 'That needs a reservoir that produces steam directly.'
      'A flash plant that exhausts to the air': 'Steam flashed from this brine would be barely above atmospheric pressure.'

  - id: 614
    stem: >-
      A flash-steam geothermal plant reinjects its separated brine while it is
      still about 160 °C, although more heat could be taken from it. What
      usually sets this lower limit on its temperature?
    answer: 'Silica would deposit in the pipes and wells'
    explain: |
      Hot reservoir water is rich in dissolved silica, and flashing concentrates it further.
      Silica is less soluble in cooler water, so more cooling would scale the lines and clog the injection wells.
    wrong:
      'The brine would grow too dense to inject': 'Denser brine flows down a well more readily.'
      'The brine would flash again in the pipeline': 'Cooling takes the brine farther from boiling.'
      'Hydrogen sulfide would bubble out of the brine': 'Most of the gas has already left with the steam, and cooling keeps the rest dissolved.'

  - id: 615
    stem: >-
      Why does the condenser of a geothermal steam unit need much larger
      ejectors or vacuum pumps than that of a coal-fired unit of equal rating?
    answer: 'Its steam carries carbon dioxide from the reservoir'
    explain: |
      Geothermal steam brings noncondensable gases with it, chiefly carbon dioxide and some hydrogen sulfide.
      Unless they are removed continuously, they build up, raise the back pressure and cut the output.
    wrong:
      'It must be held at a much deeper vacuum': 'Geothermal condensers usually work at a similar or poorer vacuum.'
      'Its steam arrives far more highly superheated': 'Geothermal steam is close to saturation at the inlet and wet at the exhaust.'
      'Its vacuum must lift the fluid out of the wells': 'The wells flow under the pressure of the reservoir.'
