skill: Ambient temperature
problems:
  - stem: >-
      Two {s} TW copper wires run in conduit through a ceiling space at {T}.
      Their table ampacity is {A}. The correction factors there are {f60} for
      60 °C wire, {f75} for 75 °C wire and {f90} for 90 °C wire. What is their
      corrected ampacity?
    cases:
      301: { s: 5.5 mm², T: 43 °C }
      302: { s: 14 mm², T: 38 °C }
      303: { s: 22 mm², T: 47 °C }
    work:
      A: ampacity(s, 60) | A
      f60: ambientFactor(T, 60)
      f75: ambientFactor(T, 75)
      f90: ambientFactor(T, 90)
      answer: A * f60 | A | 1dp
    explain: |
      Hot air takes less heat from a wire, so its current must be cut. TW is a 60 °C wire.
      Table rows: {s} TW carries {A}, and 60 °C wire at {T} has a factor of {f60}.
      Ampacity = table value × factor = {A} × {f60} = {answer}
    wrong:
      A * f75: 'That uses the factor for 75 °C wire, such as THW.'
      A * f90: 'That uses the factor for 90 °C wire, such as THHN.'
      A / f60: 'That divides by the factor. Heat lowers the ampacity, so multiply.'
    source: 'PEC 2017, Article 3.10'

  - stem: >-
      A three-wire THW feeder must carry a noncontinuous load of {I} through a
      boiler room at {T}. The correction factor there is {f}. What is the least
      ampacity to look for in the 30 °C table?
    cases:
      304: { I: 78 A, T: 44 °C }
      305: { I: 96 A, T: 48 °C }
      306: { I: 62 A, T: 52 °C }
    work:
      f: ambientFactor(T, 75)
      answer: I / f | A | 1dp
    explain: |
      The wire keeps only part of its table ampacity in the heat, and that part must cover the load.
      Table row: 75 °C wire at {T} has a factor of {f}.
      Table ampacity = load ÷ factor = {I} ÷ {f} = {answer}
    wrong:
      I * f: 'That multiplies the load by the factor, as if heat allowed a smaller wire.'
      I * (2 - f): 'That adds the lost percentage to the load. The loss is a share of the table value, so divide.'
      I: 'That makes no correction. Such a wire could carry the load at 30 °C, but not at {T}.'
    source: 'PEC 2017, Article 3.10'

  - stem: >-
      A {s} THW copper feeder has a table ampacity of {A}. It runs {L1} through
      a store at {T1} (factor {f1}), then {L2} through a drying room at {T2}
      (factor {f2}). What is the ampacity of the feeder?
    cases:
      307: { s: 22 mm², L1: 30 m, T1: 33 °C, L2: 12 m, T2: 48 °C }
      308: { s: 50 mm², L1: 40 m, T1: 34 °C, L2: 15 m, T2: 44 °C }
      309: { s: 38 mm², L1: 25 m, T1: 37 °C, L2: 10 m, T2: 53 °C }
    work:
      A: ampacity(s, 75) | A
      f1: ambientFactor(T1, 75)
      f2: ambientFactor(T2, 75)
      answer: A * f2 | A
    explain: |
      The same current flows along the whole run, so a long hot section sets the limit for all of it.
      Table rows: {s} THW carries {A}, and the factor at {T2} is {f2}.
      Ampacity = table value × lowest factor = {A} × {f2} = {answer}
    wrong:
      A * (f1 * L1 + f2 * L2) / (L1 + L2): 'That averages the factors by length. The cool part cannot protect the hot part.'
      A * f1: 'That uses the longer, cooler section. The wire would overheat in the drying room.'
      A * f1 * f2: 'That applies both factors, but no part of the wire is in both rooms.'
    source: 'Based on NEC Article 310'

  - stem: |
      A {s} THW copper wire has a table ampacity of {A} and must carry {I}, noncontinuous. Using these correction factors, what is the highest ambient temperature allowed?
      Up to 35 °C, {f35}; 40 °C, {f40}; 45 °C, {f45}; 50 °C, {f50}; 55 °C, {f55}.
    const: { T0: 30 °C, band: 5 °C, rated: 75 °C }
    cases:
      310: { s: 14 mm², I: 55 A }
      311: { s: 50 mm², I: 108 A }
      312: { s: 22 mm², I: 59 A }
    work:
      A: ampacity(s, 75) | A
      f35: ambientFactor(T0 + band, 75)
      f40: ambientFactor(T0 + 2 * band, 75)
      f45: ambientFactor(T0 + 3 * band, 75)
      f50: ambientFactor(T0 + 4 * band, 75)
      f55: ambientFactor(T0 + 5 * band, 75)
      need: I / A | 3dp
      answer: 'T0 + band * (f50 >= need ? 4 : f45 >= need ? 3 : f40 >= need ? 2 : 1) | °C'
      f: ambientFactor(answer, 75)
      next: ambientFactor(answer + band, 75)
    explain: |
      The corrected ampacity must not fall below the load.
      Least factor = load ÷ table value = {I} ÷ {A} = {need}
      The last row that reaches it is {f}, for air up to {answer}.
    wrong:
      answer + band: 'That takes the nearest factor, {next}, which is below the {need} needed.'
      T0: 'That is the basis of the table. A wire below full load can work in hotter air.'
      rated: 'That is the limit for the insulation. The air must be cooler, because current adds heat.'
    source: 'PEC 2017, Article 3.10'

  - stem: >-
      Three {s} THHN copper wires pass through a {T} area, where the factor for
      90 °C wire is {f}. They end on 75 °C terminals in a cool room. The table
      gives {A75} at 75 °C and {A90} at 90 °C. What is the most current
      allowed?
    cases:
      313: { s: 50 mm², T: 43 °C }
      314: { s: 30 mm², T: 38 °C }
      315: { s: 38 mm², T: 48 °C }
    work:
      A75: ampacity(s, 75) | A
      A90: ampacity(s, 90) | A
      f: ambientFactor(T, 90)
      hot: A90 * f | A | 5sf
      answer: min(hot, A75) | A | 5sf
    explain: |
      Correct the wire from its own 90 °C column. Then compare with the terminal limit and use the lower.
      Wire limit = 90 °C value × factor = {A90} × {f} = {hot}
      Terminal limit = 75 °C value for {s} = {A75}
      The lower of the two is {answer}.
    wrong:
      A75 * f: 'That corrects the 75 °C value. THHN may be corrected from its 90 °C value.'
      A75: 'That suits the terminals, but it would overheat the wire in the {T} area.'
      hot: 'That suits the insulation, but it is above the {A75} that the terminals allow.'
      A90: 'That ignores both the hot area and the terminals.'
    source: 'Based on NEC Articles 110 and 310'

  - id: 316
    stem: >-
      In a 45 °C roof space, TW wire keeps 71% of its table ampacity, but THHN
      keeps 87%. Why does TW lose more?
    answer: 'The hot air uses up more of its allowed temperature rise'
    explain: |
      A wire may warm up from the air temperature to its insulation rating.
      Going from 30 °C to 45 °C takes half of the 30 °C rise of TW, but a quarter of the 60 °C rise of THHN.
    wrong:
      'Its copper gains resistance faster as the air gets hot': 'Both wires have the same copper, which responds to heat in the same way.'
      'Its table ampacity is based on a cooler ambient': 'All three columns of the table are based on 30 °C.'
      'It has no nylon jacket to keep the hot air out': 'Nylon protects against scraping. It does not keep a wire cool.'

  - id: 317
    stem: >-
      A feeder conduit lies flat on a concrete roof in full sun. Its wires run
      far hotter than the same load makes them indoors. Which change cools them
      most?
    answer: 'Raise the conduit off the roof and shade it'
    explain: |
      Sunlight and the hot roof make the inside of the conduit much hotter than the outdoor air.
      Shade and an air gap remove that extra heat. Otherwise the wires must be sized for it.
    wrong:
      'Wrap the conduit in thick thermal insulation': 'That also traps the heat that the wires make themselves.'
      'Paint the conduit black so that it sheds heat': 'A black surface absorbs more sunlight and gets hotter.'
      'Seal both ends of the conduit against hot air': 'The heat comes through the conduit wall, not through its ends.'
