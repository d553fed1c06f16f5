skill: Entropy and available energy
problems:
  - stem: >-
      Air goes from {p1} and {t1} to {p2} and {t2}. The pressures are absolute.
      With c~p~ = {cp} and R = {R}, what is the change in its specific entropy?
    const: { cp: 1005 J/(kg·K), R: 287 J/(kg·K), K0: 273 K }
    cases:
      701: { p1: 105 kPa, t1: 30 °C, p2: 400 kPa, t2: 235 °C }
      702: { p1: 150 kPa, t1: 60 °C, p2: 360 kPa, t2: 250 °C }
      703: { p1: 120 kPa, t1: 45 °C, p2: 650 kPa, t2: 310 °C }
    work:
      T1: t1 + K0 | K
      T2: t2 + K0 | K
      a: cp * ln(T2 / T1) | J/(kg·K) | 6sf
      b: R * ln(p2 / p1) | J/(kg·K) | 6sf
      answer: a - b | J/(kg·K)
    explain: |
      The entropy of an ideal gas rises with temperature and falls with pressure, whatever the path.
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      c~p~ ln(T~2~ / T~1~) = {cp} × ln({T2} / {T1}) = {a}
      R ln(p~2~ / p~1~) = {R} × ln({p2} / {p1}) = {b}
      Δs = {a} − {b} = {answer}
    wrong:
      a + b: 'That adds the pressure term, but a rise in pressure lowers entropy.'
      a: 'That leaves out the pressure term, as if the pressure were constant.'
      cp * ln(t2 / t1) - b: 'That takes the ratio of the Celsius temperatures.'

  - stem: >-
      A {m} steel forging at {t1} is quenched in a large pond that stays at
      {t0}. The specific heat of the steel is {c}. How much entropy is generated
      in all, counting both the forging and the pond?
    const: { c: 0.50 kJ/(kg·K), K0: 273 K }
    cases:
      704: { m: 32 kg, t1: 450 °C, t0: 28 °C }
      705: { m: 12 kg, t1: 380 °C, t0: 26 °C }
      706: { m: 64 kg, t1: 290 °C, t0: 30 °C }
    work:
      T1: t1 + K0 | K
      T0: t0 + K0 | K
      Q: m * c * (T1 - T0) | kJ | 6sf
      Sp: Q / T0 | kJ/K | 6sf
      Sf: m * c * ln(T1 / T0) | kJ/K | 6sf
      answer: Sp - Sf | kJ/K
    explain: |
      The entropy generated is what the pond gains at its fixed temperature less what the forging loses as it cools.
      T~1~ = {t1} + 273 = {T1} and T~0~ = {t0} + 273 = {T0}
      Q = mc(T~1~ − T~0~) = {m} × {c} × ({T1} − {T0}) = {Q}
      Gain = Q / T~0~ = {Q} / {T0} = {Sp}
      Loss = mc ln(T~1~ / T~0~) = {m} × {c} × ln({T1} / {T0}) = {Sf}
      S~gen~ = {Sp} − {Sf} = {answer}
    wrong:
      Sp: 'That is the gain of the pond alone.'
      Sp + Sf: 'That counts the change of the forging as a gain, but it loses entropy as it cools.'
      Sp - Q / T1: 'That treats the forging as staying at {t1} while it gives up its heat.'

  - stem: >-
      Heat flows at {Q} from a reservoir at {T1} straight into one at {T2}. The
      surroundings are at {T0}. At what rate is available energy (exergy)
      destroyed by this transfer?
    cases:
      707: { Q: 520 kW, T1: 1300 K, T2: 540 K, T0: 301 K }
      708: { Q: 180 kW, T1: 850 K, T2: 470 K, T0: 298 K }
      709: { Q: 750 kW, T1: 1100 K, T2: 620 K, T0: 303 K }
    work:
      A1: Q * (1 - T0 / T1) | kW | 6sf
      A2: Q * (1 - T0 / T2) | kW | 6sf
      answer: A1 - A2 | kW
    explain: |
      The available part of heat is the work that a Carnot engine could get from it with the surroundings as its sink.
      A~1~ = Q(1 − T~0~ / T~1~) = {Q} × (1 − {T0} / {T1}) = {A1}
      A~2~ = Q(1 − T~0~ / T~2~) = {Q} × (1 − {T0} / {T2}) = {A2}
      A~destroyed~ = A~1~ − A~2~ = {A1} − {A2} = {answer}
    wrong:
      Q * (1 - T2 / T1): 'That takes the second reservoir as the sink, but availability is measured from the surroundings.'
      A1: 'That is all the available energy at {T1}; part of it survives the transfer.'
      A2: 'That is the available energy that remains after the transfer.'

  - stem: >-
      At atmospheric pressure, {m} of water at {t1} is heated to {t2} and boiled
      into dry saturated steam. Its specific heat is {c} and its heat of
      vaporization is {L}. By how much does its entropy rise?
    const: { t2: 100 °C, c: 4.19 kJ/(kg·K), L: 2257 kJ/kg, K0: 273 K }
    cases:
      710: { m: 2.5 kg, t1: 25 °C }
      711: { m: 6 kg, t1: 32 °C }
      712: { m: 1.4 kg, t1: 18 °C }
    work:
      T1: t1 + K0 | K
      T2: t2 + K0 | K
      Sa: m * c * ln(T2 / T1) | kJ/K | 4dp
      Sb: m * L / T2 | kJ/K | 4dp
      answer: Sa + Sb | kJ/K
    explain: |
      Entropy change is the sum of dQ / T: a logarithm while the temperature rises, and Q / T while it holds steady.
      T~1~ = {t1} + 273 = {T1} and T~2~ = {t2} + 273 = {T2}
      ΔS~warm~ = mc ln(T~2~ / T~1~) = {m} × {c} × ln({T2} / {T1}) = {Sa}
      ΔS~boil~ = mh~fg~ / T~2~ = {m} × {L} / {T2} = {Sb}
      ΔS = {Sa} + {Sb} = {answer}
    wrong:
      Sb: 'That is the boiling alone, without the warming of the liquid.'
      Sa: 'That assumes no change during boiling, but heat added at constant temperature raises entropy too.'
      m * c * log10(T2 / T1) + Sb: 'That uses the common logarithm for the warming instead of the natural one.'

  - stem: >-
      A reversible engine follows the triangular cycle 1–2–3–1 on the
      temperature–entropy diagram shown, with T~1~ = {T1} and T~2~ = {T2}. What
      is its thermal efficiency?
    figure: ts-triangle
    cases:
      713: { T1: 310 K, T2: 820 K }
      714: { T1: 340 K, T2: 720 K }
      715: { T1: 305 K, T2: 540 K }
    work:
      Tm: (T1 + T2) / 2 | K
      answer: 1 - T1 / Tm | % | 1dp
    explain: |
      Heat is the area under a reversible path on a T–S diagram: it enters along 1–2 and leaves along 3–1.
      Both paths span the same ΔS, so their heats are in the ratio of their mean temperatures.
      T~mean~ = (T~1~ + T~2~) / 2 = ({T1} + {T2}) / 2 = {Tm}
      η = 1 − T~1~ / T~mean~ = 1 − {T1} / {Tm} = {answer}
    wrong:
      1 - T1 / T2: 'That is the Carnot efficiency, which needs all the heat to enter at T~2~.'
      (T2 - T1) / (2 * T2): 'That divides the net work by T~2~ΔS, but the heat added is the smaller area under 1–2.'
      (T2 - T1) / (2 * T1): 'That divides the net work by the heat rejected instead of the heat added.'

  - id: 716
    stem: >-
      A tray of water freezes in a cold room. Which statement about entropy is
      true of this process?
    answer: 'The water loses entropy; the surroundings gain more than that'
    explain: |
      The entropy of a body can fall when heat leaves it; the second law limits only the total.
      The same heat enters the surroundings at a lower temperature, so their gain Q / T is larger than the loss.
    wrong:
      'The water loses entropy; the surroundings gain just as much': 'That holds only in the reversible limit, with no temperature difference to drive the heat.'
      'The water gains entropy; the surroundings lose less than that': 'Heat leaves the water as it freezes, and entropy leaves with it.'
      'The water gains entropy; the surroundings lose just as much': 'Ice has less entropy than the liquid, and total entropy is not conserved in a real process.'

  - id: 717
    stem: >-
      A real adiabatic turbine and an isentropic one take steam in the same
      state and exhaust at the same pressure. How does the exhaust of the real
      turbine compare?
    answer: 'Higher entropy and higher enthalpy'
    explain: |
      Friction generates entropy, and with no heat transfer the steam must carry it out.
      The work that is lost stays in the steam, so its enthalpy falls by less than in the ideal turbine.
    wrong:
      'Higher entropy and lower enthalpy': 'A lower exhaust enthalpy would mean more work than the ideal turbine gives.'
      'Equal entropy and higher enthalpy': 'At one pressure, equal entropy would mean the same state and so the same enthalpy.'
      'Equal entropy and lower enthalpy': 'Adiabatic does not mean isentropic, and friction removes no energy from the steam.'

  - id: 718
    stem: >-
      Summing dQ / T along a reversible path gives only a change in entropy, yet
      chemical tables list absolute entropies. Which principle supplies their
      starting point?
    answer: 'A pure, perfect crystal has zero entropy at 0 K'
    explain: |
      This is the third law of thermodynamics: a pure, perfect crystal at 0 K has only one possible arrangement.
      Summing dQ / T from there gives the absolute entropy at any other state.
    wrong:
      'An isolated system has zero entropy at equilibrium': 'At equilibrium its entropy is at a maximum, not zero.'
      'A pure substance has zero entropy at its triple point': 'Steam tables choose such a reference for convenience, but their values are not absolute.'
      'An element has zero entropy at 25 °C and 1 atm': 'That convention is for the enthalpy of formation; elements have positive entropy there.'
