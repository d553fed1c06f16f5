skill: Properties of steam
problems:
  - stem: >-
      A {V} vessel holds {m} of wet steam at {p} absolute, where v~f~ = {vf},
      v~g~ = {vg}, h~f~ = {hf} and h~fg~ = {hfg}. What is the specific enthalpy
      of the steam?
    cases:
      801: { V: 1.2 m³, m: 4 kg, p: 500 kPa, vf: 0.0011 m³/kg, vg: 0.3748 m³/kg, hf: 640 kJ/kg, hfg: 2108 kJ/kg }
      802: { V: 0.9 m³, m: 6 kg, p: 1000 kPa, vf: 0.0011 m³/kg, vg: 0.1944 m³/kg, hf: 763 kJ/kg, hfg: 2015 kJ/kg }
      803: { V: 2.1 m³, m: 5 kg, p: 300 kPa, vf: 0.0011 m³/kg, vg: 0.6058 m³/kg, hf: 561 kJ/kg, hfg: 2164 kJ/kg }
    work:
      v: V / m | m³/kg
      x: (v - vf) / (vg - vf) | 5sf
      answer: hf + x * hfg | kJ/kg
    explain: |
      The specific volume gives the quality x, the vapor share of the mass, and x gives every other property.
      v = V / m = {V} / {m} = {v}
      x = (v − v~f~) / (v~g~ − v~f~) = ({v} − {vf}) / ({vg} − {vf}) = {x}
      h = h~f~ + xh~fg~ = {hf} + {x} × {hfg} = {answer}
    wrong:
      x * hfg: 'That is the latent part alone, without the enthalpy of the liquid.'
      hf + (1 - x) * hfg: 'That uses the moisture fraction in place of the quality.'
      hf + x * (hfg - hf): 'That treats h~fg~ as h~g~ and subtracts h~f~ from it again.'

  - stem: >-
      A {V} header is full of superheated steam at {p} absolute, with a specific
      volume of {v} and an enthalpy of {h}. What is the total internal energy of
      the steam?
    cases:
      804: { V: 0.6 m³, p: 1000 kPa, v: 0.2580 m³/kg, h: 3052 kJ/kg }
      805: { V: 0.25 m³, p: 2000 kPa, v: 0.1512 m³/kg, h: 3248 kJ/kg }
      806: { V: 0.24 m³, p: 3000 kPa, v: 0.0906 m³/kg, h: 3116 kJ/kg }
    work:
      m: V / v | kg | 5sf
      u: h - p * v | kJ/kg | 5sf
      answer: m * u | kJ
    explain: |
      Enthalpy is internal energy plus the product pv, and 1 kPa·m³ is 1 kJ.
      u = h − pv = {h} − {p} × {v} = {u}
      m = V / v = {V} / ({v}) = {m}
      U = mu = {m} × {u} = {answer}
    wrong:
      m * h: 'That is the total enthalpy, which includes pV.'
      m * (h + p * v): 'That adds pv to the enthalpy instead of subtracting it.'
      bare(u): 'That is the internal energy of one kilogram, not of all the steam.'

  - stem: >-
      A throttling calorimeter samples wet steam from a main at {p} absolute,
      where h~f~ = {hf} and h~g~ = {hg}. The sample leaves the orifice
      superheated, with an enthalpy of {h}. What is the moisture content of the
      steam in the main?
    cases:
      807: { p: 1.0 MPa, hf: 763 kJ/kg, hg: 2777 kJ/kg, h: 2696 kJ/kg }
      808: { p: 1.5 MPa, hf: 845 kJ/kg, hg: 2791 kJ/kg, h: 2737 kJ/kg }
      809: { p: 2.0 MPa, hf: 909 kJ/kg, hg: 2798 kJ/kg, h: 2706 kJ/kg }
    work:
      hfg: hg - hf | kJ/kg
      x: (h - hf) / hfg | 6sf
      answer: 1 - x | % | 2dp
    explain: |
      Throttling leaves the enthalpy unchanged, so the wet steam in the main has the enthalpy of the sample.
      h~fg~ = h~g~ − h~f~ = {hg} − {hf} = {hfg}
      x = (h − h~f~) / h~fg~ = ({h} − {hf}) / ({hfg}) = {x}
      Moisture = 1 − x = 1 − {x} = {answer}
    wrong:
      x: 'That is the quality, the share of the mass that is vapor.'
      1 - h / hg: 'That takes the quality as h / h~g~, as if the liquid had no enthalpy.'
      1 - (h - hf) / hg: 'That divides by h~g~ instead of h~fg~ in finding the quality.'

  - stem: >-
      A {V} drum holds saturated water and steam at {p} absolute, where
      v~f~ = {vf} and v~g~ = {vg}. The liquid fills {f} of the volume. What is
      the quality of the mixture?
    cases:
      810: { V: 2.5 m³, p: 3.0 MPa, vf: 0.001217 m³/kg, vg: 0.0667 m³/kg, f: 18% }
      811: { V: 1.8 m³, p: 2.0 MPa, vf: 0.001177 m³/kg, vg: 0.0996 m³/kg, f: 6% }
      812: { V: 4.0 m³, p: 1.5 MPa, vf: 0.001154 m³/kg, vg: 0.1317 m³/kg, f: 4% }
    work:
      mf: f * V / vf | kg | 5sf
      mg: (1 - f) * V / vg | kg | 5sf
      answer: mg / (mf + mg) | % | 1dp
    explain: |
      Quality is a fraction by mass, so each volume must first be turned into a mass.
      m~f~ = V~f~ / v~f~ = {f} × {V} / ({vf}) = {mf}
      m~g~ = V~g~ / v~g~ = (1 − {f}) × {V} / ({vg}) = {mg}
      x = m~g~ / (m~f~ + m~g~) = {mg} / ({mf} + {mg}) = {answer}
    wrong:
      1 - f: 'That is the vapor share of the volume, not of the mass.'
      mf / (mf + mg): 'That is the moisture, the liquid share of the mass.'
      mg / mf: 'That divides by the mass of the liquid instead of the total mass.'

  - id: 813
    stem: >-
      Water in a pipe is at 150 °C and 1.0 MPa absolute. The saturation pressure
      at 150 °C is 0.476 MPa. What is the state of the water?
    answer: 'Compressed liquid'
    explain: |
      Water boils at a given temperature only when its pressure falls to the saturation value.
      Above that pressure it is a compressed, or subcooled, liquid; below it, a superheated vapor.
    wrong:
      'Superheated vapor': 'At 150 °C that needs a pressure below 0.476 MPa.'
      'Saturated liquid': 'At 150 °C the liquid is saturated only at 0.476 MPa.'
      'Liquid–vapor mixture': 'The two phases exist together only at the saturation pressure.'

  - id: 814
    stem: >-
      Water is heated at constant pressure from point 1 to point 5 on the
      diagram shown. Which pair of properties is not enough to fix its state
      at point 3?
    figure: steam-dome
    answer: 'Pressure and temperature'
    explain: |
      It takes two independent properties to fix the state of a pure substance.
      Under the dome the pressure sets the temperature, so every point from 2 to 4 shares the same pair of values.
    wrong:
      'Pressure and specific volume': 'Specific volume grows from 2 to 4, so it gives the quality.'
      'Temperature and quality': 'Temperature picks the level line, and quality gives the place along it.'
      'Temperature and specific entropy': 'These are the two axes of the diagram, so they locate one point.'

  - id: 815
    stem: >-
      The pressure at which water boils is raised toward the critical pressure.
      What happens to its saturation temperature and to its latent heat of
      vaporization?
    answer: 'The temperature rises; the latent heat falls'
    explain: |
      A higher pressure needs a hotter liquid before vapor can form, and the two phases grow more alike.
      At the critical point, about 22.1 MPa and 374 °C, they are identical and h~fg~ is zero.
    wrong:
      'The temperature rises; the latent heat rises': 'The enthalpy of the liquid rises, but the gap between liquid and vapor narrows.'
      'The temperature falls; the latent heat falls': 'The boiling point falls under a vacuum, not under pressure.'
      'The temperature falls; the latent heat rises': 'That is what happens when the pressure is lowered.'

  - id: 816
    stem: >-
      The triple point of water is at 0.01 °C and 0.61 kPa. Ice at −40 °C is
      slowly heated at a constant absolute pressure of 0.20 kPa. What happens to
      it?
    answer: 'It turns directly into vapor below 0 °C'
    explain: |
      Liquid water is not stable at any pressure below that of the triple point.
      The ice sublimes when its vapor pressure reaches 0.20 kPa, which happens below the triple-point temperature.
    wrong:
      'It melts at 0 °C and boils at 100 °C': 'Those temperatures belong to atmospheric pressure.'
      'It melts and then boils below 0 °C': 'No stable liquid forms below the triple-point pressure.'
      'It stays solid until well above 0 °C': 'Its vapor pressure is about 0.61 kPa at 0 °C, so it has vaporized before then.'
