skill: Lighting quality and energy
problems:
  - stem: >-
      An office needs a maintained {E} within a lighting power density of {p},
      driver losses included. The coefficient of utilization is {CU}, the light
      loss factor is {LLF} and the drivers are {eff} efficient. What least
      efficacy must the LED modules themselves have?
    cases:
      1501: { E: 500 lx, p: 8.5 W/m², CU: 0.68, LLF: 0.80, eff: 90% }
      1502: { E: 300 lx, p: 6.5 W/m², CU: 0.62, LLF: 0.75, eff: 88% }
      1503: { E: 400 lx, p: 5.5 W/m², CU: 0.72, LLF: 0.82, eff: 92% }
    work:
      F: E / (CU * LLF) | lm/m² | 5sf
      pm: p * eff | W/m²
      answer: F / pm | lm/W
    explain: |
      For each square meter, compare the lumens that the modules must emit with the watts that reach them.
      Flux = E / (CU × LLF) = {E} / ({CU} × {LLF}) = {F}
      Power to the modules = {p} × {eff} = {pm}
      Efficacy = ({F}) / ({pm}) = {answer}
    wrong:
      F / p: 'That gives the modules all the power and leaves none for the driver losses.'
      E / (CU * pm): 'That leaves out the light loss factor.'
      E / (LLF * pm): 'That leaves out the coefficient of utilization.'

  - stem: >-
      Replacing a {P1} luminaire with a {P2} LED unit costs {C}. It runs {t} a
      year in a room where all its heat is removed by air conditioning with a
      coefficient of performance of {COP}. At {r}, what is the simple payback
      period, counting the cooling saved?
    cases:
      1504: { P1: 92 W, P2: 36 W, C: ₱3400, t: 2800 h, COP: 3.2, r: ₱11.50/kWh }
      1505: { P1: 132 W, P2: 54 W, C: ₱5200, t: 4200 h, COP: 2.8, r: ₱10.20/kWh }
      1506: { P1: 64 W, P2: 30 W, C: ₱3100, t: 2400 h, COP: 3.6, r: ₱12.40/kWh }
    work:
      dP: (P1 - P2) * (1 + 1 / COP) | W | 5sf
      dk: dP | kW | 5sf
      S: dk * t * r | ₱ | 2dp
      answer: C / S | 2dp
    choice: '{answer} years'
    explain: |
      Each watt of lighting removed also saves 1/COP watt at the air conditioner.
      ΔP = ({P1} − {P2}) × (1 + 1 / {COP}) = {dP} = {dk}
      Yearly saving = {dk} × {t} × {r} = {S}
      Payback = cost / yearly saving = {C} / {S} = {answer} years
    wrong:
      C / ((P1 - P2) * t * r): 'That counts the lighting energy but not the cooling saved.'
      C / ((P1 - P2) * (1 - 1 / COP) * t * r): 'That subtracts the cooling energy from the saving instead of adding it.'
      C / ((P1 - P2) / COP * t * r): 'That counts the cooling saved but not the lighting energy.'

  - stem: >-
      A work area has a daylight factor of {DF}, and the overcast sky gives {Eo}
      outdoors. Its luminaires alone give the required {E} at their full {P}.
      They dim to hold the total at {E}, with power proportional to light. What
      power do they take?
    cases:
      1507: { DF: 2.6%, Eo: 12000 lx, E: 500 lx, P: 1840 W }
      1508: { DF: 1.4%, Eo: 15500 lx, E: 300 lx, P: 960 W }
      1509: { DF: 3.2%, Eo: 14000 lx, E: 750 lx, P: 4200 W }
    work:
      Ed: DF * Eo | lx
      En: E - Ed | lx
      answer: P * En / E | W | 0dp
    explain: |
      The daylight factor is the indoor illuminance as a share of that outdoors, and the luminaires supply the shortfall.
      Daylight indoors = {DF} × {Eo} = {Ed}
      Shortfall = {E} − {Ed} = {En}
      P = {P} × {En} / {E} = {answer}
    wrong:
      P * Ed / E: 'That is the power saved, not the power still taken.'
      P * (1 - DF): 'That takes the daylight factor as the share of the power saved.'
      P * E / (E + Ed): 'That scales by the undimmed total, as if dimming reduced the daylight too.'

  - id: 1510
    stem: >-
      Glossy pages lying flat on a desk look washed out, although the
      illuminance is ample. The light comes from a luminaire above and just in
      front of the reader. Which change helps most?
    answer: 'Bringing the light in from the side'
    explain: |
      This is a veiling reflection: the page mirrors the luminaire into the eye and brightens ink and paper alike, so contrast is lost.
      Light from the side is mirrored away from the reader.
    wrong:
      'Raising the output of the luminaire': 'The reflection grows with the light, so the contrast is no better.'
      'Fitting lamps of better color rendering': 'The loss of contrast comes from geometry, not from the spectrum.'
      'Shading the eyes from the luminaire itself': 'That stops direct glare, but this light arrives by way of the page.'

  - id: 1511
    stem: >-
      Under fluorescent lamps on magnetic ballasts, a spinning lathe chuck
      appears to stand still. Which change removes this hazard?
    answer: 'Fitting high-frequency electronic ballasts'
    explain: |
      On a 60 Hz magnetic ballast the light pulses 120 times a second and can freeze a rotating part, like a stroboscope.
      At tens of kilohertz the phosphor cannot follow, and the light is practically steady.
    wrong:
      'Putting all the lamps on the same phase': 'They then pulse together; it is spreading them over three phases that smooths the light.'
      'Adding a shunt capacitor to each ballast': 'That improves the power factor and leaves the lamp current as it was.'
      'Adding more luminaires to the circuit': 'The light is brighter but pulses just as deeply.'

  - id: 1512
    stem: >-
      Staff complain of discomfort glare from small, bright downlights in a dark
      ceiling. With the same illuminance on the desks, which change reduces it most?
    answer: 'Larger luminous surfaces and a lighter ceiling'
    explain: |
      Discomfort glare grows with the luminance of the source and falls as its background gets brighter.
      The same flux from a larger surface has a lower luminance, and a light ceiling softens the contrast.
    wrong:
      'Smaller luminous surfaces and a lighter ceiling': 'The same flux from a smaller surface has a higher luminance.'
      'Larger luminous surfaces and a darker ceiling': 'A darker background works against the gain from the larger surfaces.'
      'Smaller luminous surfaces and a darker ceiling': 'Both changes sharpen the contrast and add to the glare.'

  - id: 1513
    stem: >-
      A passive infrared sensor keeps switching off the lights of a restroom
      while people are behind the stall partitions. Which replacement solves
      this and still saves energy?
    answer: 'An ultrasonic sensor'
    explain: |
      A passive infrared sensor needs a line of sight to a moving warm body.
      Ultrasound reflects around partitions, and its Doppler shift reveals small movements that are out of view.
    wrong:
      'A daylight photosensor': 'It measures light and cannot tell whether anyone is present.'
      'A longer-range infrared sensor': 'More range does not let infrared pass through a partition.'
      'A wider-angle infrared sensor': 'A wider view is still blocked by the partitions.'

  - id: 1514
    stem: >-
      Inspectors must find shallow dents and ridges in sheets of matte board.
      Which lighting shows these best?
    answer: 'A directional beam at a grazing angle'
    explain: |
      Relief is seen by the highlights and shadows that it casts.
      Light that skims the surface from one side turns a tiny slope into a large change of illuminance.
    wrong:
      'A directional beam square to the sheet': 'Near normal incidence a small slope hardly changes the cosine, so the relief vanishes.'
      'A large diffuse panel above the sheet': 'Light from many directions fills in the shadows.'
      'Indirect light from white walls all around': 'Shadowless light flattens the texture.'
