skill: Explosive atmospheres
problems:
  - id: 401
    stem: >-
      A ventilated room handles a volatile flammable solvent in closed pumps and
      piping. Vapor can reach an ignitable level only if a seal or gasket fails.
      In the class and division system, how is the room classified?
    answer: 'Class I, Division 2'
    explain: |
      The class names the fuel: Class I for gases and vapors, Class II for combustible dusts.
      The division gives the likelihood: Division 1 in normal operation, Division 2 only in abnormal conditions.
    wrong:
      'Class I, Division 1': 'Division 1 is for places where ignitable vapor can exist in normal operation.'
      'Class II, Division 2': 'The division is right, but Class II is for dust.'
      'Class II, Division 1': 'That describes a place with combustible dust in the air in normal operation.'

  - id: 402
    stem: >-
      A transmitter will sit in the vapor space of a vented solvent tank, where
      an explosive mixture is present most of the time. In the IEC zone system,
      which zone is this, and which type of protection suits it?
    answer: 'Zone 0; intrinsic safety, Ex ia'
    explain: |
      Zone 0 has an explosive gas atmosphere continuously or for long periods, Zone 1 occasionally, and Zone 2 rarely and briefly.
      Zone 0 equipment must stay safe even when faulty. An Ex ia circuit cannot ignite the gas with two faults applied.
    wrong:
      'Zone 0; nonsparking design, Ex nA': 'Nonsparking equipment is safe in normal operation alone, which limits it to Zone 2.'
      'Zone 2; intrinsic safety, Ex ia': 'The protection suits, but Zone 2 is the least hazardous zone, not the most.'
      'Zone 2; nonsparking design, Ex nA': 'That pair belongs where gas appears rarely and briefly.'

  - id: 403
    stem: >-
      A flameproof enclosure is certified for the propane gas group alone. Why
      is it unsafe in a hydrogen atmosphere?
    answer: 'A hydrogen flame passes through narrower gaps'
    explain: |
      The joints of a flameproof enclosure must quench an internal explosion before it reaches the gas outside.
      Gases are grouped by the widest gap that does so, and the safe gap for hydrogen is about a third of that for propane.
    wrong:
      'Hydrogen ignites on much cooler surfaces': 'Its autoignition temperature is in fact higher than that of propane.'
      'Hydrogen sinks and collects inside the enclosure': 'Hydrogen is far lighter than air. It is propane that sinks.'
      'Hydrogen conducts between the live terminals': 'Hydrogen is an insulating gas, and it is even used to cool generators.'

  - id: 404
    stem: >-
      Increased safety (Ex e) relies on generous clearances, secure connections
      and limited temperatures. Its enclosure neither keeps gas out nor contains
      an explosion. Which item can be protected by this method alone?
    answer: 'A box of screw terminals'
    explain: |
      Gas can get into an Ex e enclosure, so nothing inside may arc or spark in normal service.
      Parts that do spark need another method, such as a flameproof enclosure.
    wrong:
      'An air-break contactor': 'Its contacts draw an arc every time they open under load.'
      'A small commutator motor': 'Its brushes spark in normal running.'
      'An open-contact thermostat': 'Its contacts spark each time they switch the load.'

  - stem: >-
      An intrinsic safety barrier may be connected to at most {Co} and {Lo}. Its
      transmitter has an internal capacitance of {Ci} and negligible inductance.
      The cable has {c} and {l}. What is the longest cable that keeps the loop
      intrinsically safe?
    cases:
      405: { Co: 83 nF, Lo: 4.2 mH, Ci: 22 nF, c: 140 nF/km, l: 0.9 mH/km }
      406: { Co: 106 nF, Lo: 2.5 mH, Ci: 15 nF, c: 120 nF/km, l: 0.7 mH/km }
      407: { Co: 90 nF, Lo: 1.9 mH, Ci: 33 nF, c: 180 nF/km, l: 0.65 mH/km }
    work:
      Lc: (Co - Ci) / c | km
      Ll: Lo / l | km
      answer: min(Lc, Ll) | m
    explain: |
      Energy stored in the cable and the device can feed a spark, so together they must stay within both limits of the barrier.
      Length by capacitance = ({Co} − {Ci}) / {c} = {Lc}
      Length by inductance = {Lo} / {l} = {Ll}
      The shorter length governs: {Lc} = {answer}
    wrong:
      Co / c: 'That leaves out the capacitance of the transmitter.'
      Ll: 'That is the limit set by inductance, but the capacitance limit is reached first.'
      (Co + Ci) / c: 'That adds the capacitance of the transmitter to the allowance instead of deducting it.'

  - stem: >-
      A fully charged battery of {n} vented cells in series takes {I} on
      equalizing charge. Each cell releases {g} of hydrogen, whose lower
      flammable limit is {LFL} by volume. The room must stay at or below {f} of
      that limit. With perfect mixing, what is the least exhaust airflow?
    const: { g: 0.45 L/Ah, LFL: 4% }
    cases:
      408: { n: 60, I: 14 A, f: 20% }
      409: { n: 120, I: 22 A, f: 25% }
      410: { n: 24, I: 35 A, f: 10% }
    work:
      q: n * I * g | L/h
      qm: q | m³/h
      x: f * LFL | %
      answer: qm / x | m³/h
    explain: |
      The same current makes gas in every cell, and the airflow must dilute all of it to the allowed concentration.
      Hydrogen = cells × current × rate = {n} × {I} × {g} = {q} = {qm}
      Allowed concentration = {f} × {LFL} = {x}
      Airflow = hydrogen / concentration = {qm} / {x} = {answer}
    wrong:
      qm / LFL: 'That lets the room reach the flammable limit itself.'
      qm / f: 'That reads {f} as the share of hydrogen in the air, not as a share of the limit.'
      qm / ((1 - f) * LFL): 'That stays {f} below the limit instead of at {f} of it.'

  - stem: >-
      A metal drum on an insulating pallet has {C} to ground and gains static
      charge as it is filled. The vapor around it has a minimum ignition energy
      of {W}. At what voltage does the drum store enough energy to ignite the
      vapor?
    cases:
      411: { C: 150 pF, W: 0.24 mJ }
      412: { C: 220 pF, W: 0.14 mJ }
      413: { C: 110 pF, W: 0.65 mJ }
    work:
      Cf: C | F
      Wj: W | J
      answer: sqrt(2 * Wj / Cf) | V
    explain: |
      An insulated conductor can release all its stored energy, W = CV²/2, in one spark. That is why drums are bonded and grounded before filling.
      W = {W} = {Wj} and C = {C} = {Cf}
      V = √(2W / C) = √(2 × {Wj} / {Cf}) = {answer}
    wrong:
      sqrt(W / C): 'That takes the energy as CV², without the half.'
      sqrt(W / (2 * C)): 'That divides by 2 instead of multiplying when solving for V.'
      2 * sqrt(W / C): 'That leaves the 2 outside the square root.'

  - id: 414
    stem: >-
      A pump room handles fuel oil with a flash point of 66 °C, at 35 °C and low
      pressure. It is not classified as a hazardous area. Which change most
      calls for that decision to be reviewed?
    answer: 'Preheating the oil to 90 °C'
    explain: |
      Below its flash point, a liquid gives off too little vapor to form an ignitable mixture.
      Once it is handled above that point, a leak releases ignitable vapor just as a volatile fuel does.
    wrong:
      'Doubling the volume of oil stored': 'That adds fuel for a fire, but cool oil still gives off too little vapor to ignite.'
      'Letting the room warm up to 42 °C': 'That is still far below the flash point.'
      'Raising the motor voltage to 460 V': 'Classification depends on the atmosphere, not on the voltage of the equipment.'
