skill: Lamps and control gear
problems:
  - stem: >-
      A discharge lamp runs at {Vl} and {I} in series with a choke on a {V}, {f}
      supply. Treating the lamp as a resistance and the choke as lossless, what
      inductance is needed?
    const: { V: 230 V, f: 60 Hz }
    cases:
      1301: { Vl: 103 V, I: 0.43 A }
      1302: { Vl: 130 V, I: 2.15 A }
      1303: { Vl: 90 V, I: 0.98 A }
    work:
      Vc: sqrt(V^2 - Vl^2) | V | 6sf
      X: Vc / I | Ω | 6sf
      answer: X / (2 * pi * f) | H
    explain: |
      The voltage across the choke is 90° ahead of that across the lamp, so the two add as phasors to the supply voltage.
      V~L~ = √(V² − V~lamp~²) = √({V}² − {Vl}²) = {Vc}
      X~L~ = V~L~ / I = {Vc} / {I} = {X}
      L = X~L~ / (2πf) = {X} / (2π × {f}) = {answer}
    wrong:
      (V - Vl) / I / (2 * pi * f): 'That subtracts the voltages as if they were in phase.'
      V / I / (2 * pi * f): 'That puts the whole supply voltage across the choke.'
      hypot(V, Vl) / I / (2 * pi * f): 'That adds the squares, but the supply voltage is the hypotenuse.'

  - stem: >-
      A halogen lamp has a rated life of {L0}. Its supply is raised until it
      gives {k} of its rated light. Light output varies as V^3.4^ and life as
      V^−13^. What life can be expected?
    cases:
      1304: { L0: 2000 h, k: 115% }
      1305: { L0: 4000 h, k: 125% }
      1306: { L0: 3000 h, k: 110% }
    work:
      r: k
      v: r^(1 / 3.4) | 6sf
      answer: L0 * v^(-13) | h | 0dp
    explain: |
      Both laws are in terms of voltage, so find the voltage ratio first. A slightly hotter filament evaporates much faster.
      V / V~0~ = (Φ / Φ~0~)^1/3.4^ = {r}^1/3.4^ = {v}
      Life = {L0} × {v}^−13^ = {answer}
    wrong:
      L0 * r^(-13): 'That takes the ratio of light output as the voltage ratio.'
      L0 / r: 'That makes life inversely proportional to the light output.'
      L0 / v: 'That makes life inversely proportional to the voltage, without the exponent.'

  - id: 1307
    stem: >-
      Once its arc has been struck, why can a fluorescent tube not be left
      directly across a supply equal to its normal running voltage?
    answer: 'Its arc voltage falls as the current rises'
    explain: |
      More current ionizes more gas, so the arc needs less voltage and draws still more current.
      On a fixed voltage this runs away. The ballast adds the series impedance that holds the current steady.
    wrong:
      'Its arc voltage rises as the current rises': 'A load like that limits its own current, as a filament does.'
      'Its arc conducts in a single direction': 'The two electrodes are alike and take turns as the cathode.'
      'Its phosphor needs a lagging current': 'The phosphor responds to ultraviolet, not to the phase of the current.'

  - id: 1308
    stem: >-
      After a one-second outage, the metal halide lamps of a gymnasium stay dark
      for about ten minutes although the supply is back. Why?
    answer: 'The vapor pressure in the hot arc tubes is too high'
    explain: |
      The voltage needed to strike an arc rises with gas pressure, and a hot arc tube holds several atmospheres.
      An ordinary ignitor cannot restrike it until it cools, so such a hall needs some instant-on lighting too.
    wrong:
      'The vapor pressure in the hot arc tubes is too low': 'The pressure is lowest when the lamp is cold, and it then starts easily.'
      'The capacitors in the control gear recharge slowly': 'They charge within a cycle of the supply.'
      'The electrodes must be preheated before they can emit': 'These lamps strike with cold electrodes and have no preheating circuit.'

  - id: 1309
    stem: >-
      One old high-pressure sodium streetlight starts, brightens for several
      minutes, goes out, and repeats this all night. Its supply and photocontrol
      are sound. What is the usual cause?
    answer: 'The lamp now needs more arc voltage than the ballast gives'
    explain: |
      As the lamp ages it loses sodium, and its running voltage climbs.
      Near full temperature the ballast can no longer sustain the arc. The lamp cools, restrikes and cycles until it is replaced.
    wrong:
      'The ignitor has stopped producing its starting pulses': 'The lamp would then not start at all.'
      'The shunt power factor capacitor has become open': 'That raises the line current but does not affect the lamp.'
      'The winding of the ballast has burned out and is open': 'With an open ballast no lamp current could flow.'

  - id: 1310
    stem: >-
      Red and blue wires both look dark gray under a low-pressure sodium lamp,
      even at a high illuminance. Why?
    answer: 'Its light is nearly all of one wavelength'
    explain: |
      A surface can reflect just the wavelengths that fall on it.
      This lamp emits almost nothing but yellow at 589 nm, which gives it a very high efficacy and no color rendering.
    wrong:
      'Its light pulses at twice the line frequency': 'Flicker affects how motion looks, not color.'
      'Its output is mostly in the ultraviolet band': 'That describes the mercury arc inside a fluorescent tube.'
      'Its color temperature is far above daylight': 'Its light is a deep yellow, at the warm end of the scale.'

  - id: 1311
    stem: >-
      A boutique wants light that looks warm and shows the colors of fabrics
      faithfully. Which lamp specification fits best?
    answer: '3000 K with a CRI of 92'
    explain: |
      Color temperature describes the look of the light: lower values are warmer, and higher ones bluer.
      The color rendering index is separate. The nearer it is to 100, the more faithful the colors of objects.
    wrong:
      '6500 K with a CRI of 92': 'It renders colors well, but a high color temperature looks cool.'
      '3000 K with a CRI of 62': 'It looks warm, but the low index distorts colors.'
      '6500 K with a CRI of 62': 'It looks cool and also renders colors poorly.'

  - id: 1312
    stem: >-
      Why is a string of power LEDs fed from a constant-current driver rather
      than from a fixed DC voltage?
    answer: 'Forward voltage falls with heat, so the current would climb'
    explain: |
      An LED's current changes steeply with voltage, and its forward voltage drops as the junction warms.
      On a fixed voltage, more heat brings more current and still more heat. Regulating the current breaks that loop.
    wrong:
      'Forward voltage rises with heat, so the current would climb': 'A higher forward voltage would lower the current, and it does not rise with heat.'
      'Forward voltage falls with heat, so the current would sag': 'A lower forward voltage on a fixed supply means more current.'
      'Forward voltage rises with heat, so the current would sag': 'That is how a metal filament behaves, not a junction.'

  - id: 1313
    stem: >-
      An LED luminaire's data sheet gives its life as L70 = 50,000 h. What
      should the designer expect at that age?
    answer: 'Its light output has fallen by about 30%'
    explain: |
      LEDs usually fade rather than burn out, so their life is stated as the time to a given lumen maintenance.
      L70 is the time to 70% of the initial flux, and the light loss factor must allow for it.
    wrong:
      'Its light output is about 30% of the original': 'The figure 70 is the percentage that remains, not the percentage lost.'
      'About 70% of the units have stopped working': 'The L rating describes fading, not outright failures.'
      'Its input power has fallen to about 70%': 'The driver keeps the power nearly constant while the light fades.'

  - id: 1314
    stem: >-
      A tungsten-halogen lamp runs its filament hotter than an ordinary
      incandescent lamp, yet its bulb stays clear. What does the halogen do?
    answer: 'It carries evaporated tungsten back to the filament'
    explain: |
      Near the hot wall, tungsten vapor forms a halide that stays a gas instead of blackening the quartz.
      The halide breaks up near the filament, releasing the tungsten there and freeing the halogen for another cycle.
    wrong:
      'It turns the ultraviolet into visible light': 'That is the work of a phosphor, which this lamp does not have.'
      'It forms an arc that shares the filament current': 'There is no discharge; all the light comes from the filament.'
      'It keeps the wall cool by absorbing the infrared': 'The wall has to run hot for the lamp to stay clear.'
