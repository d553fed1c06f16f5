skill: Engineering alloys
problems:
  - id: 401
    stem: >-
      Gray iron and ductile iron hold about the same amount of carbon, yet a
      ductile iron insulator cap stretches where a gray iron one would snap.
      What is different in the ductile iron?
    answer: 'Its graphite forms spheres'
    explain: |
      Graphite has almost no tensile strength, so its shape decides how the iron around it behaves.
      A little magnesium in the melt makes it grow as rounded nodules, which concentrate far less stress than sharp-edged flakes.
    wrong:
      'Its graphite forms thin flakes': 'That is gray iron, whose flakes act as ready-made cracks.'
      'Its carbon is bound as cementite': 'That is white iron, which is very hard and brittle.'
      'Its carbon stays dissolved in ferrite': 'Ferrite dissolves about 0.02% carbon at most, and cast iron holds about 3.5%.'

  - id: 402
    stem: >-
      The drawing of a motor shaft calls for AISI 1045 steel. Which stock meets
      this specification?
    answer: 'Plain carbon steel with 0.45% carbon'
    explain: |
      The first two digits name the family of steel, and 10 means plain carbon.
      The last two give the nominal carbon content in hundredths of a percent.
    wrong:
      'Plain carbon steel with 0.10% carbon': 'That is 1010 steel; the leading 10 is the family, not the carbon content.'
      'Chromium steel with 0.45% carbon': 'Chromium steels have numbers that begin with 5.'
      'Chromium steel with 0.10% carbon': 'The leading 10 shows neither chromium nor the carbon content.'

  - id: 403
    stem: >-
      Four thick steel plates are arc welded by the same procedure, with no
      preheat. Which is most likely to crack beside the weld after it cools?
    answer: 'Chromium-molybdenum steel with 0.40% carbon'
    explain: |
      The cold plate quenches the heat-affected zone, where brittle martensite may form and be cracked by hydrogen.
      Carbon and alloying elements both raise this risk, as the carbon equivalent measures. Preheating lowers it.
    wrong:
      'Chromium-molybdenum steel with 0.15% carbon': 'With less carbon, any martensite that forms is softer and tougher.'
      'Plain carbon steel with 0.40% carbon': 'It has the same carbon but lower hardenability, so less martensite forms.'
      'Plain carbon steel with 0.15% carbon': 'That is mild steel, the most weldable of the four.'

  - id: 404
    stem: >-
      Nichrome has a high resistivity. What else makes it better than tungsten
      for a heating element that glows in open air?
    answer: 'A protective skin of oxide'
    explain: |
      The chromium in nichrome forms a tight oxide that keeps air from the metal beneath, even at red heat.
      The oxide of tungsten gives no such protection, so hot tungsten needs a vacuum or an inert gas.
    wrong:
      'A higher melting point': 'Nichrome melts near 1400 °C and tungsten near 3400 °C.'
      'A lower thermal expansion': 'Nichrome expands about three times as much as tungsten.'
      'A steeper rise in resistance': 'Nichrome changes very little with temperature, while tungsten changes greatly.'

  - id: 405
    stem: >-
      Manganin and constantan both have a temperature coefficient of resistance
      near zero. Why is manganin preferred for a precision DC shunt with copper
      terminals?
    answer: 'It has a lower thermal emf against copper'
    explain: |
      Each junction of the alloy with copper is a thermocouple, so unequal terminal temperatures add a false voltage to the millivolt reading.
      Manganin gives about 2 μV per kelvin or less, and constantan about 40.
    wrong:
      'It has nearly the conductivity of copper': 'Its resistivity is about 25 times that of copper.'
      'It resists oxidation better at red heat': 'Manganin oxidizes more readily, and a shunt runs cool anyway.'
      'It has a higher magnetic permeability': 'Manganin is nonmagnetic, and permeability does not affect a DC drop.'

  - id: 406
    stem: >-
      The arcing contacts of a power circuit breaker are made of sintered
      tungsten filled with copper. What does the tungsten contribute?
    answer: 'Less erosion by the arc'
    explain: |
      Tungsten melts near 3400 °C, so its skeleton holds its shape under the root of an arc.
      The copper in its pores carries the current and draws heat away.
    wrong:
      'Lower contact resistance': 'Tungsten is hard and forms resistive films, so it raises contact resistance.'
      'Better heat conduction': 'Copper conducts heat more than twice as well as tungsten.'
      'A lighter moving contact': 'Tungsten is more than twice as dense as copper.'

  - id: 407
    stem: >-
      A current-carrying spring clip must keep its grip through thousands of
      insertions without taking a set. Which material suits it best?
    answer: 'Beryllium copper'
    explain: |
      A spring keeps its force as long as it is stressed below yield and does not fatigue.
      Copper with about 2% beryllium age hardens to the strength of an alloy steel and keeps a useful conductivity.
    wrong:
      'Annealed copper': 'It conducts better but yields at a low stress, so the clip would spread.'
      'Conductor-grade aluminum': 'It is weak, and it relaxes under steady stress.'
      'Tin babbitt': 'That is a soft bearing alloy with almost no spring.'
