skill: Discharge and LED lamps
problems:
  - stem: >-
      An LED strip takes {p} at {V} DC. Its power supply is rated {V}, {I}, and
      should be loaded to no more than {k} of that rating. What is the greatest
      total length of strip that it may feed?
    cases:
      1301: { p: 7.2 W/m, V: 12 V, I: 8.5 A, k: 80% }
      1302: { p: 14.4 W/m, V: 24 V, I: 10 A, k: 80% }
      1303: { p: 11 W/m, V: 12 V, I: 5 A, k: 75% }
    work:
      P: V * I | W
      Pu: P * k | W
      answer: Pu / p | m | 2dp
    explain: |
      The sections of a strip are in parallel, so every meter adds the same number of watts.
      P~rated~ = V × I = {V} × {I} = {P}
      P~usable~ = P~rated~ × allowed share = {P} × {k} = {Pu}
      Length = P~usable~ ÷ watts per meter = {Pu} ÷ {p} = {answer}
    wrong:
      P / p: 'That loads the supply to its full rating.'
      P / k / p: 'That divides by {k} instead of multiplying, which overloads the supply.'
      P * (1 - k) / p: 'That takes {k} off the rating instead of using {k} of it.'

  - stem: >-
      A constant-current LED driver is marked {I}, {Vlo} to {Vhi}. It feeds {n} LED
      modules in series. Each module drops {Vf} at that current. What power does
      the driver deliver?
    cases:
      1304: { I: 700 mA, Vlo: 24 V, Vhi: 42 V, n: 4, Vf: 9 V }
      1305: { I: 350 mA, Vlo: 40 V, Vhi: 80 V, n: 3, Vf: 18 V }
      1306: { I: 1400 mA, Vlo: 27 V, Vhi: 54 V, n: 4, Vf: 12 V }
    work:
      V: n * Vf | V
      Ia: I | A
      answer: V * Ia | W
    explain: |
      The driver fixes the current. The LEDs set the voltage, which must lie within the marked range.
      V = n × V~module~ = {n} × {Vf} = {V}
      In amperes, I = {I} ÷ 1000 = {Ia}
      P = V × I = {V} × {Ia} = {answer}
    wrong:
      Vhi * I: 'That is the most that the driver can deliver, at the top of its range.'
      Vf * I: 'That is the power of one module.'
      Vlo * I: 'That uses the bottom of the range, but the modules need {V}.'

  - id: 1307
    stem: >-
      You must order lamps for some old streetlights. They take a few minutes to
      warm up and then give a golden-orange light. Which kind are they?
    answer: 'High-pressure sodium'
    explain: |
      A discharge lamp brightens slowly as the metal in its arc tube turns to vapor.
      The metal sets the color, and sodium gives yellow to golden light.
    wrong:
      'High-pressure mercury': 'It also warms up slowly, but its light is bluish white.'
      'Quartz metal halide': 'It also warms up slowly, but its light is white.'
      'Tungsten halogen': 'It is a filament lamp and gives full light at once.'

  - id: 1308
    stem: >-
      A 250 W high-pressure sodium fixture with a choke ballast stays dark, even
      with a lamp that is known to be good. Full line voltage reaches the
      lampholder, and its contacts are sound. Which part has most likely failed?
    answer: 'The pulse ignitor'
    explain: |
      Line voltage can keep this lamp running, but it takes pulses of a few thousand volts to strike it.
      The ignitor makes those pulses. Take care: a working ignitor can ruin an ordinary meter.
    wrong:
      'The photocontrol': 'An open photocontrol would keep all voltage from the lampholder.'
      'The line capacitor': 'It corrects the power factor, and the lamp can start without it.'
      'The thermal fuse': 'An open fuse would keep all voltage from the lampholder.'

  - id: 1310
    stem: >-
      A 250 W metal halide lamp fits the holder of a fixture that has a 400 W
      magnetic ballast. What happens if it is used there?
    answer: 'It gets too much current and may burst'
    explain: |
      A discharge lamp cannot set its own current. The ballast sets it.
      The lamp must match the ballast in both type and wattage, even when the base fits.
    wrong:
      'It takes just 250 W and saves energy': 'That is true of a filament lamp, whose own resistance sets its current.'
      'It gets too little current and stays dim': 'A 400 W ballast passes more current than this lamp needs, not less.'
      'It runs cooler and lasts much longer': 'The extra current overheats the arc tube and shortens its life.'

  - id: 1311
    stem: >-
      A new LED tube is marked "230 V AC, direct wire only". The old fixture has an
      electronic ballast. The circuit is locked out and tested dead. How should you
      wire the lampholders?
    answer: 'To the supply, with the ballast taken out'
    explain: |
      A direct-wire tube has its own driver, made for line voltage at 60 Hz.
      Follow its diagram for which pins to feed. Label the fixture so that no one fits a fluorescent tube again.
    wrong:
      'To the ballast output, as they are now': 'The high-frequency output of the ballast can destroy the driver in the tube.'
      'To the ballast output, with a starter added': 'An LED tube needs no starting pulse, and this one cannot use a ballast.'
      'To the supply, through a 12 V LED driver': 'The tube already has a driver inside and needs 230 V.'

  - id: 1312
    stem: >-
      The filament lamps on an old wall dimmer are replaced by ordinary LED bulbs
      of the same brightness. The bulbs flicker and buzz when dimmed, but work well
      on a plain switch. What is the likely cause?
    answer: 'The bulbs are not made for a chopped wave'
    explain: |
      The dimmer cuts out part of each half cycle, but the driver in an ordinary LED bulb needs the whole wave.
      Use bulbs marked dimmable, with a dimmer made for LEDs. An old dimmer may need more load than LEDs give.
    wrong:
      'The bulbs take too many watts for the dimmer': 'LED bulbs take far fewer watts than filament lamps of the same brightness.'
      'The dimmer gives the bulbs DC instead of AC': 'A wall dimmer passes part of both half cycles, so its output is still AC.'
      'The dimmer has its two wires swapped': 'The dimmer works the same way in either direction.'

  - id: 1313
    stem: >-
      A 12 V LED strip 10 m long is fed at one end. It is bright there but fades
      gradually toward the far end. The power supply holds a steady 12 V. Which
      change evens out the light?
    answer: 'Feed both ends with heavy wire'
    explain: |
      The thin copper tracks drop voltage along the strip, so the far LEDs get less.
      Feeding both ends from the same supply shortens the path and cuts the current in the tracks.
    wrong:
      'Fit a 12 V supply of more watts': 'The supply already holds 12 V; the loss is in the strip.'
      'Move the supply to the far end': 'That just moves the dim part to the other end.'
      'Add a resistor at the near end': 'That dims the whole strip, and the far end is still the dimmest.'
