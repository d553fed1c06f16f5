skill: Filament and fluorescent lamps
problems:
  - stem: >-
      A fluorescent fixture has {n} tubes. Each takes {P} and gives {F}. The one
      ballast that feeds them all wastes another {Pb}. What is the efficacy of the
      tubes and ballast together?
    cases:
      1201: { n: 2, P: 36 W, F: 2850 lm, Pb: 14 W }
      1202: { n: 3, P: 32 W, F: 2750 lm, Pb: 9 W }
      1203: { n: 4, P: 18 W, F: 1300 lm, Pb: 10 W }
    work:
      FT: n * F | lm
      PT: n * P + Pb | W
      answer: FT / PT | lm/W | 1dp
    explain: |
      Efficacy is the light given for each watt taken. The ballast adds watts but no light.
      Φ = n × Φ~tube~ = {n} × {F} = {FT}
      P = n × P~tube~ + P~ballast~ = {n} × {P} + {Pb} = {PT}
      Efficacy = Φ ÷ P = {FT} ÷ {PT} = {answer}
    wrong:
      F / P: 'That is for the tubes alone, without the ballast loss.'
      F / (P + Pb): 'That charges the whole ballast loss to each tube.'
      F / PT: 'That divides the light of one tube by the power of the whole fixture.'

  - id: 1204
    stem: >-
      The bulb of an ordinary filament lamp is filled with argon and nitrogen
      instead of being left as a vacuum. What does the gas do?
    answer: 'It slows the evaporation of the tungsten'
    explain: |
      Hot tungsten slowly boils away, which thins the filament and blackens the glass.
      The pressure of an inactive gas slows this, so the filament can run hotter for the same life.
    wrong:
      'It glows and adds to the light output': 'All the light comes from the hot filament; no current flows in the gas.'
      'It keeps heat from leaving the filament': 'Gas carries away more heat than a vacuum does.'
      'It limits the current at switch-on': 'The resistance of the cold filament sets that current.'

  - id: 1205
    stem: >-
      A helper touches the quartz tube of a new, cold halogen floodlight lamp with
      bare fingers. What should be done before the lamp is used?
    answer: 'Wipe it with alcohol and let it dry'
    explain: |
      The quartz runs very hot. Oil and salt from the skin burn into it and leave a weak spot.
      The tube may then blister or burst, so clean it while it is cold.
    wrong:
      'Run it briefly to burn the marks off': 'Heat is what makes the marks damage the quartz.'
      'Coat it thinly with silicone grease': 'Any grease burns onto the hot tube, as skin oil does.'
      'Touch it to ground to drain static': 'A filament lamp is not harmed by static charge.'

  - id: 1206
    stem: >-
      The filament lamps in a poultry house are rated 220 V, but the supply there
      stays near 240 V. How do they compare with the same lamps on 220 V?
    answer: 'Whiter light and a much shorter life'
    explain: |
      More voltage makes the filament hotter, so the light is brighter and whiter.
      Tungsten evaporates far faster when hotter. This much extra voltage cuts the life by more than half.
    wrong:
      'Whiter light and nearly the same life': 'Filament life is very sensitive to voltage; even 5% more about halves it.'
      'Redder light and a much shorter life': 'A filament looks redder when it is cooler, on low voltage.'
      'Redder light and nearly the same life': 'The filament runs hotter, which makes it whiter and wears it out faster.'

  - id: 1207
    stem: >-
      The fluorescent lamp shown has a choke ballast and a glow starter S. The tube
      is lit and steady. What happens if the starter is now taken out?
    figure: preheat-circuit
    answer: 'The tube stays lit, but it cannot start again'
    explain: |
      The starter closes to heat the filaments, then opens so that the choke gives a voltage kick.
      Once the arc is struck, the starter stays open and does nothing until the next start.
    wrong:
      'The tube goes out, because its circuit is broken': 'The running current flows through the gas, not through the starter.'
      'The tube gets brighter and overheats': 'The ballast limits the current, with or without the starter.'
      'The tube dims, and just its two ends glow': 'The ends glow alone when the starter is closed, not when it is missing.'

  - id: 1208
    stem: >-
      In a fluorescent fixture with a choke and a starter, both ends of the tube
      glow steadily. The tube does not flash or light along its length. What is
      the likely fault?
    answer: 'A shorted starter'
    explain: |
      Glowing ends show that current passes through the choke, both filaments and the starter.
      The starter must open to strike the arc. If it is stuck or its capacitor is shorted, the tube just keeps preheating.
    wrong:
      'An open ballast': 'No current would flow, so the ends would be dark.'
      'A broken filament': 'The two filaments preheat in series, so neither would glow.'
      'A loose lampholder': 'That breaks the preheat path, so the ends could not glow steadily.'

  - id: 1209
    stem: >-
      The inside of a fluorescent tube is coated with a white powder. What is the
      main job of this coating?
    answer: 'To turn ultraviolet into visible light'
    explain: |
      The arc in the mercury vapor gives mostly ultraviolet, which the eye cannot see.
      The phosphor powder absorbs it and glows. The mix of phosphors sets the color of the light.
    wrong:
      'To carry current from one end to the other': 'The current flows through the ionized gas.'
      'To give off electrons when it is heated': 'That is done by a different coating, on the filaments.'
      'To soften the white light of the filaments': 'The filaments give almost no light; they supply electrons.'

  - id: 1211
    stem: >-
      Fluorescent fixtures in a library hum and flicker slightly. Both problems
      stop when the chokes are replaced by electronic ballasts. How do these
      ballasts feed the tubes?
    answer: 'With AC at over 20 kHz'
    explain: |
      An electronic ballast rectifies the supply and then makes high-frequency AC.
      The light has no time to fade between pulses, and the frequency is too high to hear.
    wrong:
      'With smooth, filtered DC': 'DC would drive the mercury to one end of the tube.'
      'With AC at exactly 120 Hz': 'That is the frequency of the old hum and flicker. A ballast working at 120 Hz would still hum.'
      'With 60 Hz at a higher voltage': 'The light would still dip 120 times each second.'

  - id: 1212
    stem: >-
      After relamping an office, you have 200 used fluorescent tubes. Why should
      they go unbroken to a hazardous-waste handler?
    answer: 'They contain mercury'
    explain: |
      Every fluorescent tube, compact types included, needs a little mercury for its arc.
      Breaking the tubes releases this poison as vapor and dust.
    wrong:
      'They contain asbestos': 'The white powder is phosphor, not asbestos.'
      'They contain PCB oil': 'PCB oil is found in some very old ballasts, not in tubes.'
      'They contain chlorine': 'The filling gas is argon or krypton, which is not poisonous.'
