skill: Steam power plants
problems:
  - stem: >-
      A steam unit generates a steady {P} from coal with a heating value of
      {HV}. Its boiler is {eb} efficient, and its turbine-generator turns {et}
      of the heat given to the steam into electricity. How many metric tons of
      coal does it burn in a day?
    const: { T: 86400 s }
    cases:
      301: { P: 300 MW, HV: 23 MJ/kg, eb: 88%, et: 42% }
      302: { P: 135 MW, HV: 19 MJ/kg, eb: 86%, et: 39% }
      303: { P: 600 MW, HV: 26 MJ/kg, eb: 89%, et: 44% }
    work:
      Q: P / (eb * et) | MW | 6sf
      m: Q / HV | kg/s | 6sf
      M: m * T | kg | 6sf
      answer: M | t | 0dp
    explain: |
      The fuel must supply the output divided by the product of the efficiencies. One megawatt is 1 MJ/s.
      Q = P / (η~b~η~t~) = {P} / ({eb} × {et}) = {Q}
      Coal rate = Q / heating value = {Q} / {HV} = {m}
      Coal in a day = {m} × {T} = {M} = {answer}
    wrong:
      P / et / HV * T: 'That leaves out the losses of the boiler.'
      P / eb / HV * T: 'That allows for the boiler but not for the turbine-generator.'
      P / HV * T: 'That turns all the heat of the coal into electricity.'

  - stem: >-
      A coal-fired unit has a gross heat rate of {HR}, based on its fuel input.
      Its own auxiliaries use {a} of the energy generated. What is its net
      thermal efficiency?
    const: { k: 3600 kJ/kWh }
    cases:
      304: { HR: 9500 kJ/kWh, a: 8% }
      305: { HR: 10400 kJ/kWh, a: 10% }
      306: { HR: 8700 kJ/kWh, a: 6.5% }
    work:
      eg: k / HR | % | 5sf
      answer: eg * (1 - a) | % | 1dp
    explain: |
      Heat rate is the fuel heat used for each kilowatt-hour, and a kilowatt-hour is 3600 kJ. Net figures count just the energy sent out.
      η~gross~ = {k} / {HR} = {eg}
      η~net~ = η~gross~ × (1 − auxiliary share) = {eg} × (1 − {a}) = {answer}
    wrong:
      eg: 'That is the gross efficiency, before the auxiliaries are supplied.'
      eg / (1 - a): 'That lowers the heat rate by the auxiliary share, but auxiliaries raise the net heat rate.'
      eg * 3412 / 3600 * (1 - a): 'That uses 3412, the number of Btu in a kilowatt-hour, with a heat rate in kilojoules.'

  - stem: >-
      A steam plant delivers {P} at an overall efficiency of {eta}. Stack and
      other losses take {s} of the fuel heat, and the remaining waste heat goes
      to the condenser. What flow of cooling water, with c = {c}, holds its
      temperature rise to {dT}?
    const: { c: 4.19 kJ/(kg·°C) }
    cases:
      307: { P: 300 MW, eta: 36%, s: 12%, dT: 8 °C }
      308: { P: 150 MW, eta: 34%, s: 15%, dT: 7 °C }
      309: { P: 500 MW, eta: 41%, s: 11%, dT: 9 °C }
    work:
      Q: P / eta | MW | 5sf
      Qc: Q * (1 - s) - P | MW | 5sf
      Qk: Qc | kW | 5sf
      answer: Qk / (c * dT) | kg/s | 3sf
    explain: |
      The cooling water carries off the fuel heat that is neither delivered as electricity nor lost elsewhere.
      Q~fuel~ = P / η = {P} / {eta} = {Q}
      Q~c~ = {Q} × (1 − {s}) − {P} = {Qc} = {Qk}
      Flow = Q~c~ / (cΔT) = {Qk} / ({c} × {dT}) ≈ {answer}
    wrong:
      (Q - P) / (c * dT): 'That sends the stack and other losses to the condenser too.'
      Q * (1 - s) / (c * dT): 'That does not subtract the heat that became electricity.'
      Q / (c * dT): 'That sends all of the fuel heat to the condenser.'

  - stem: >-
      A boiler burns {mf} of coal with a heating value of {HV}, at an efficiency
      of {eta}. Feedwater enters with an enthalpy of {hw}, and steam leaves with
      {hs}. With no reheater and no blowdown, how much steam does it raise?
    cases:
      310: { mf: 26 t/h, HV: 22500 kJ/kg, eta: 86%, hw: 920 kJ/kg, hs: 3430 kJ/kg }
      311: { mf: 13 t/h, HV: 19800 kJ/kg, eta: 84%, hw: 720 kJ/kg, hs: 3310 kJ/kg }
      312: { mf: 45 t/h, HV: 24600 kJ/kg, eta: 88%, hw: 1010 kJ/kg, hs: 3450 kJ/kg }
    work:
      dh: hs - hw | kJ/kg
      y: eta * HV / dh | 5sf
      answer: y * mf | t/h | 1dp
    explain: |
      The useful part of the fuel heat raises the water from feedwater enthalpy to steam enthalpy.
      Δh = {hs} − {hw} = {dh}
      Steam per unit mass of coal = η × heating value / Δh = {eta} × {HV} / {dh} = {y}
      Steam flow = {y} × {mf} = {answer}
    wrong:
      eta * HV / hs * mf: 'That ignores the enthalpy that the feedwater already has.'
      HV / dh * mf: 'That puts all the heat of the coal into the steam.'
      HV / eta / dh * mf: 'That divides by the boiler efficiency instead of multiplying by it.'

  - id: 313
    stem: >-
      The figure shows the path of the flue gas from the furnace of a drum
      boiler to the stack. What is heat exchanger X?
    figure: flue-gas-path
    answer: 'The economizer'
    explain: |
      An economizer uses flue gas that has left the steam-heating surfaces to warm the feedwater before it enters the drum.
      Heat that would go up the stack is recovered, so less fuel is needed.
    wrong:
      'The superheater': 'A superheater takes steam from the drum and sends it to the turbine, as W does.'
      'The air preheater': 'An air preheater warms the combustion air, as Y does.'
      'The attemperator': 'An attemperator cools superheated steam, usually with a water spray.'

  - id: 314
    stem: >-
      Marine growth fouls the condenser tubes of a coastal steam plant. With the
      same steam flow and inlet conditions, what happens to the absolute
      pressure in the condenser and to the turbine output?
    answer: 'Pressure rises; output falls'
    explain: |
      With poorer heat transfer, the steam must condense at a higher temperature, and so at a higher pressure.
      The steam then expands through a smaller enthalpy drop and does less work.
    wrong:
      'Pressure rises; output rises': 'A higher exhaust pressure shortens the expansion, so each kilogram does less work.'
      'Pressure falls; output falls': 'It is the vacuum that falls, which means a higher absolute pressure.'
      'Pressure falls; output rises': 'That is what cleaning the tubes, or colder seawater, would do.'

  - id: 315
    stem: >-
      On its way to the boiler, condensate is sprayed into a vented vessel and
      heated to saturation by direct contact with steam. Which trouble is this
      chiefly meant to prevent?
    answer: 'Pitting of tubes by dissolved oxygen'
    explain: |
      The vessel is the deaerator. Gases are almost insoluble in water at its boiling point, so they come out and are vented.
      Oxygen left in the feedwater would corrode the economizer and boiler tubes.
    wrong:
      'Scaling of tubes by calcium salts': 'Salts cannot be vented; the demineralizer removes them from the makeup water.'
      'Fouling of blades by dissolved silica': 'Silica is controlled by demineralizing and by blowdown.'
      'Foaming in the drum from solids': 'Solids stay in the water and are removed by blowdown.'

  - id: 316
    stem: >-
      Why is the boiler of a supercritical unit built as a once-through type,
      with no steam drum?
    answer: 'There are no distinct liquid and vapor phases to separate'
    explain: |
      Above the critical pressure of 22.1 MPa, heated water changes smoothly into steam without boiling.
      A drum separates steam from water by their difference in density, so it would have nothing to do.
    wrong:
      'The feedwater is already steam when it leaves the feed pump': 'The feed pump handles liquid water, which is heated in the boiler.'
      'Natural circulation is strong enough without a drum': 'Natural circulation weakens as the pressure nears the critical value.'
      'The feedwater needs no purifying at so high a pressure': 'With no drum to blow down, the feedwater must be purer still.'

  - id: 317
    stem: >-
      In a balanced-draft boiler, why must the induced-draft fans handle a
      larger volume flow than the forced-draft fans?
    answer: 'They move hot flue gas instead of cool air'
    explain: |
      Forced-draft fans push ambient air in, and induced-draft fans pull the combustion products out.
      The flue gas is hotter and less dense, and it also carries the burned fuel and any air that has leaked in.
    wrong:
      'They hold the furnace well above atmospheric pressure': 'A balanced-draft furnace is held slightly below atmospheric pressure.'
      'They blow the pulverized coal into the burners': 'Primary-air fans carry the coal to the burners.'
      'They also draw cooling air through the condenser': 'The condenser has its own cooling system, apart from the boiler draft.'

  - id: 318
    stem: >-
      After a large steam turbine is shut down, a motor keeps its rotor turning
      slowly for many hours. What is the purpose?
    answer: 'To keep the rotor from bowing as it cools'
    explain: |
      In a hot casing at rest, the top stays warmer than the bottom, and a stationary rotor would bend.
      The turning gear evens out its temperature, so that it restarts without rubbing or vibration.
    wrong:
      'To keep the generator in step with the grid': 'The generator is disconnected and turns far below synchronous speed.'
      'To maintain the vacuum in the condenser': 'Vacuum depends on cooling water, gland seals and air removal, not on rotation.'
      'To preserve the residual magnetism of the field': 'Residual magnetism does not depend on the rotor turning.'
