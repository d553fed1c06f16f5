skill: Air and noise pollution
problems:
  - stem: >-
      Air at {T} and {p} contains {c} ppm of {gas} by volume. The molar mass of
      this gas is {M}. With R = {R}, what is its mass concentration?
    const: { R: 8.314 J/(mol·K), T0: 273 K }
    cases:
      1101: { T: 32 °C, p: 100.8 kPa, c: 0.07, gas: sulfur dioxide, M: 64 g/mol }
      1102: { T: 35 °C, p: 99.5 kPa, c: 0.08, gas: nitrogen dioxide, M: 46 g/mol }
      1103: { T: 30 °C, p: 98.6 kPa, c: 0.06, gas: ozone, M: 48 g/mol }
    work:
      Tk: T + T0 | K
      Vm: R * Tk / p | L/mol | 6sf
      Vc: Vm | m³/mol | 6sf
      answer: bare(c * M / Vc) | μg/m³
    explain: |
      One ppm by volume is one micromole of the gas in each mole of air.
      T = {T} + {T0} = {Tk}
      V~m~ = RT / p = {R} × {Tk} / {p} = {Vm} = {Vc}
      C = ppm × M / V~m~ = {c} μmol/mol × {M} / {Vc} = {answer}
    wrong:
      bare(c * M / 0.0224): 'That uses 22.4 L/mol, the molar volume at 0 °C and one atmosphere.'
      bare(1000 * c * M * p / (R * T)): 'That leaves the temperature in degrees Celsius.'
      bare(c * M / 0.0224 * Tk / T0 * p / 101.325): 'That corrects 22.4 L/mol with the temperature ratio upside down.'

  - stem: >-
      A boiler burns {m} of coal that is {s} sulfur by mass. All the sulfur
      leaves the furnace as SO₂, and a scrubber removes {eta} of that. With
      atomic masses of 32 for sulfur and 16 for oxygen, how much SO₂ goes up
      the stack?
    cases:
      1104: { m: 118 t/h, s: 0.8%, eta: 88% }
      1105: { m: 64 t/h, s: 1.3%, eta: 92% }
      1106: { m: 235 t/h, s: 0.7%, eta: 85% }
    work:
      mk: m | kg/h
      sd: s
      ed: eta
      S: mk * sd | kg/h
      G: S * 64 / 32 | kg/h
      answer: G * (1 - ed) | kg/h
    explain: |
      Each 32 kg of sulfur burns to 64 kg of SO₂, and the stack emits what the scrubber misses.
      Sulfur burned = {sd} × {mk} = {S}
      SO₂ formed = {S} × 64 / 32 = {G}
      SO₂ emitted = formed × (1 − η) = {G} × (1 − {ed}) = {answer}
    wrong:
      S * (1 - ed): 'That is the mass of sulfur emitted, without its oxygen.'
      G * ed: 'That is the SO₂ that the scrubber captures.'
      S * 48 / 32 * (1 - ed): 'That counts one oxygen atom instead of two, for a molar mass of 48.'

  - stem: >-
      An electrostatic precipitator with {A} of collecting plates removes {e1}
      of the fly ash. By the Deutsch equation, what total plate area would
      remove {e2}, with the same gas flow and particle drift velocity?
    cases:
      1107: { A: 4250 m², e1: 94%, e2: 99.2% }
      1108: { A: 6180 m², e1: 92%, e2: 98.6% }
      1109: { A: 2740 m², e1: 95%, e2: 99.3% }
    work:
      d1: e1
      d2: e2
      n1: -ln(1 - d1) | 6sf
      n2: -ln(1 - d2) | 6sf
      answer: A * n2 / n1 | m² | 0dp
    explain: |
      The fraction that escapes is 1 − η = e^−wA/Q^, so the plate area is proportional to −ln(1 − η).
      wA~1~/Q = −ln(1 − {d1}) = {n1}
      wA~2~/Q = −ln(1 − {d2}) = {n2}
      A~2~ = {A} × {n2} / {n1} = {answer}
    wrong:
      A * e2 / e1: 'That makes the efficiency proportional to the area.'
      A * (1 - e1) / (1 - e2): 'That makes the escaping fraction inversely proportional to the area.'
      A * (n2 / n1 - 1): 'That is the area to be added, not the total.'

  - id: 1113
    stem: >-
      On a hot, sunny day, one pollutant peaks in the afternoon downwind of a
      city, although practically none of it comes out of tailpipes or stacks.
      Which is it?
    answer: 'Ground-level ozone'
    explain: |
      A secondary pollutant forms in the air from other emissions.
      Sunlight acts on nitrogen oxides and volatile organic compounds for some hours to make the ozone of photochemical smog.
    wrong:
      'Carbon monoxide': 'Engines emit it directly, and it peaks near heavy traffic.'
      'Black carbon particles': 'Soot is emitted directly, mainly by diesel engines and fires.'
      'Unburned hydrocarbons': 'They are emitted directly and are a raw material of smog.'

  - id: 1114
    stem: >-
      On a calm, clear night, the air temperature rises with height from the
      ground to well above the top of a stack. What does this do to the plume?
    answer: 'It stays in a thin, flat layer'
    explain: |
      In an inversion, air that is pushed up becomes cooler and denser than its surroundings and sinks back.
      Vertical mixing almost stops, so the plume fans out sideways and stays concentrated.
    wrong:
      'It loops widely up and down': 'Looping needs unstable air, in which temperature falls quickly with height.'
      'It keeps rising to a great height': 'The plume soon meets air as warm as itself and loses its buoyancy.'
      'It mixes quickly down to the ground': 'That is fumigation, which needs unstable air beneath the plume.'

  - id: 1115
    stem: >-
      A boiler that burns natural gas returns some of its cooled flue gas to the
      burners. What is the main way that this cuts its emission of nitrogen
      oxides?
    answer: 'It lowers the peak flame temperature'
    explain: |
      Thermal NO~x~ forms from the nitrogen and oxygen of the air at a rate that climbs steeply with temperature.
      The nearly inert flue gas absorbs heat and dilutes the oxygen, so less is formed.
    wrong:
      'It makes the fuel burn more completely': 'More complete burning cuts carbon monoxide and soot, but nitrogen oxides are not unburned fuel.'
      'It strips the bound nitrogen from the fuel': 'Natural gas has almost no bound nitrogen; the oxides come from the air.'
      'It raises the oxygen level in the flame': 'Flue gas is poor in oxygen, so it lowers that level.'

  - id: 1116
    stem: >-
      A dry, cooled exhaust carries metal fume, most of it finer than 1 μm. Over
      99% of the fume must be removed. Which device is suitable?
    answer: 'A fabric filter baghouse'
    explain: |
      Such small particles have too little mass to settle or to be flung out of a gas stream.
      The cake of dust on a filter bag catches them by interception and diffusion.
    wrong:
      'A cyclone separator': 'A cyclone relies on inertia and catches little below a few micrometers.'
      'A settling chamber': 'Gravity settling is useful for particles of about 50 μm and larger.'
      'A catalytic oxidizer': 'That destroys organic vapors and carbon monoxide, not metal particles.'
