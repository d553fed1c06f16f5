skill: Branch circuits and load schedules
problems:
  - stem: >-
      A {In}, {V} branch circuit with an ordinary breaker, not 100%-rated,
      feeds LED luminaires that stay on all day. Each takes {P} at a power
      factor of {pf}. Ignoring inrush, how many may the circuit supply?
    const: { V: 230 V }
    cases:
      101: { In: 20 A, P: 145 W, pf: 0.90 }
      102: { In: 15 A, P: 72 W, pf: 0.92 }
      103: { In: 20 A, P: 105 W, pf: 0.88 }
    work:
      Smax: 0.8 * V * In | VA
      S: P / pf | VA | 5sf
      x: Smax / S
      answer: floor(x)
    choice: '{answer} luminaires'
    explain: |
      A continuous load counts at 125% because hours of current heat the breaker, so it may use only 80% of the rating.
      S~max~ = 0.8VI = 0.8 × {V} × {In} = {Smax}
      Each luminaire: S = P / pf = {P} / {pf} = {S}
      N = S~max~ / S = {Smax} / {S} = {x}, rounded down to {answer}
    wrong:
      floor(V * In / S): 'That loads the breaker to its full rating, although the load is continuous.'
      floor(Smax / P): 'That counts watts, but the current depends on volt-amperes.'
      floor(V * In / P): 'That ignores both the power factor and the limit on continuous load.'
    source: 'PEC 2017, Article 2.10'

  - stem: >-
      The general lighting of {A} of {occ} space is a continuous load, taken at
      the Code's unit load of {u}. What is the least number of {In}, {V}
      two-wire circuits for it? The breakers are not 100%-rated.
    const: { V: 230 V }
    cases:
      104: { A: 1500 m², occ: office, In: 20 A }
      105: { A: 2200 m², occ: store, In: 20 A }
      106: { A: 820 m², occ: bank, In: 15 A }
    work:
      u: lightingLoad(occ) | VA/m²
      S: 1.25 * u * A | VA
      Sc: V * In | VA
      x: S / Sc
      answer: ceil(x)
    choice: '{answer} circuits'
    explain: |
      The circuits together must be rated for 125% of a continuous load, so that no breaker runs fully loaded for hours.
      S = 1.25 × unit load × area = 1.25 × {u} × {A} = {S}
      One circuit: S~c~ = VI = {V} × {In} = {Sc}
      N = S / S~c~ = {S} / {Sc} = {x}, rounded up to {answer}
    wrong:
      ceil(u * A / Sc): 'That leaves out the 125% for continuous load.'
      floor(x): 'That rounds down, which leaves part of the load without a circuit.'
      ceil(x / 0.8): 'That takes the load at 125% and the breaker at 80%, which is the same allowance twice.'
    source: 'PEC 2017, Articles 2.10 and 2.20'

  - stem: >-
      The schedule of a {V}, three-phase, three-wire panel totals {Sab} across
      lines A and B, {Sbc} across B and C, and {Sca} across C and A, as shown.
      All the loads have the same power factor. What current flows in line A?
    figure: three-wire-panel
    const: { V: 230 V }
    cases:
      107: { Sab: 14000 VA, Sbc: 7500 VA, Sca: 10000 VA }
      108: { Sab: 22000 VA, Sbc: 12500 VA, Sca: 17500 VA }
      109: { Sab: 9600 VA, Sbc: 4800 VA, Sca: 6500 VA }
    work:
      Iab: Sab / V | A | 5sf
      Ica: Sca / V | A | 5sf
      answer: sqrt(Iab^2 + Ica^2 + Iab * Ica) | A
    explain: |
      Line A carries the phasor difference of the two load currents that meet on it, and they are 120° apart.
      I~AB~ = S~AB~ / V = {Sab} / {V} = {Iab}
      I~CA~ = S~CA~ / V = {Sca} / {V} = {Ica}
      I~A~ = √(I~AB~² + I~CA~² + I~AB~I~CA~) = √({Iab}² + {Ica}² + {Iab} × {Ica}) = {answer}
    wrong:
      Iab + Ica: 'That adds the two load currents as if they were in phase.'
      (Sab + Sbc + Sca) / (sqrt(3) * V): 'That spreads the total evenly, as if the panel were balanced.'
      sqrt(3) * Iab: 'That would be the line current if every pair of lines carried the heaviest load.'

  - id: 113
    stem: >-
      A load schedule lists a feeder breaker as 150 AT, 250 AF, 3P, 25 kAIC.
      What does the entry 250 AF tell the designer?
    answer: 'The largest trip rating that its frame accepts'
    explain: |
      AF is the ampere frame: the physical size of the breaker, which takes trip ratings up to that value.
      The conductors are matched to the trip rating, AT, and the available fault current to the kAIC.
    wrong:
      'The current above which it trips with no delay at all': 'The instantaneous pickup is a separate figure, several times the trip rating.'
      'The ampacity that the feeder conductors must have': 'The conductors are matched to the 150 A trip rating.'
      'The largest fault current that it can safely interrupt': 'That is the interrupting rating, 25 kA.'

  - id: 114
    stem: >-
      Three 230 V heater circuits, each drawing 14 A, share one neutral from a
      400/230 V panel. By mistake, all three 20 A breakers are placed on the
      same phase. What is the result?
    answer: 'The neutral carries 42 A, and no breaker trips'
    explain: |
      A shared neutral relies on currents 120° apart, which cancel. Currents from one phase add instead: 3 × 14 A = 42 A.
      Each breaker sees just its own 14 A, so nothing protects the overheating neutral.
    wrong:
      'The neutral carries 42 A, and the breakers trip': 'The breakers are in the lines, and each still carries its normal 14 A.'
      'The neutral carries 24 A, and no breaker trips': 'The factor √3 belongs to currents 120° apart, and these are in phase.'
      'The neutral carries 24 A, and the breakers trip': 'Currents in phase add directly, and no breaker senses the neutral.'

  - id: 115
    stem: >-
      The neutral of the feeder to a 400/230 V lighting panel breaks while the
      phases are unequally loaded. What happens to the voltage across the loads?
    answer: 'It rises on the most lightly loaded phase'
    explain: |
      Without the neutral, the star point of the loads floats toward the phase with the lowest impedance, which is the heaviest load.
      That phase loses voltage, while the lightest can approach 400 V and burn out its equipment.
    wrong:
      'It rises on the most heavily loaded phase': 'The heaviest load has the lowest impedance, so it takes the smallest share.'
      'It falls to zero on all three phases': 'Current still flows from phase to phase through the loads.'
      'It falls equally on all three phases': 'Unequal impedances divide the line voltages unequally.'

  - id: 116
    stem: >-
      A 230 V branch circuit is taken from the two outer lines of a
      single-phase transformer whose midpoint is grounded. Why does the schedule
      call for a two-pole breaker?
    answer: 'Both wires are live to ground'
    explain: |
      Each outer line stands at 115 V to ground, so either can feed a ground fault or give a shock.
      Every ungrounded conductor therefore needs overcurrent protection, and the breaker opens them together.
    wrong:
      'Each pole takes half the current': 'The poles are in series with the load, so each carries the whole current.'
      'The neutral has to be switched': 'This circuit does not use the midpoint, so it has no neutral.'
      'One pole opens the grounding wire': 'The equipment grounding conductor does not pass through the breaker.'
    source: 'Based on NEC Article 240'
