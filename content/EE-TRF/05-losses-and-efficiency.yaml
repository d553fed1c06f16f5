skill: Losses and efficiency
problems:
  - stem: >-
      A {S} transformer has a core loss of {Pi} and a full-load copper loss of
      {Pc}. What is its efficiency when it delivers {SL} at {pf} power factor?
    close: true
    cases:
      501: { S: 50 kVA, Pi: 0.24 kW, Pc: 0.75 kW, SL: 30 kVA, pf: 0.8 }
      502: { S: 100 kVA, Pi: 0.38 kW, Pc: 1.4 kW, SL: 70 kVA, pf: 0.85 }
      503: { S: 25 kVA, Pi: 0.15 kW, Pc: 0.45 kW, SL: 10 kVA, pf: 0.75 }
    work:
      x: SL / S
      Po: SL * pf | kW
      Pcu: x^2 * Pc | kW
      answer: Po / (Po + Pi + Pcu) | % | 2dp
    explain: |
      Core loss is the same at any load, while copper loss varies as the square of the kVA.
      x = S / S~rated~ = {SL} / {S} = {x}
      P~out~ = S cos θ = {SL} × {pf} = {Po}
      P~cu~ = x²P~cu,FL~ = {x}^2^ × {Pc} = {Pcu}
      η = P~out~ / (P~out~ + P~core~ + P~cu~) = {Po} / ({Po} + {Pi} + {Pcu}) × 100% = {answer}
    wrong:
      Po / (Po + Pi + x * Pc): 'That scales the copper loss by the load fraction instead of its square.'
      Po / (Po + Pi + Pc): 'That uses the full-load copper loss at part load.'
      SL / (SL + Pi + Pcu): 'That takes the kVA as the output power, leaving out the power factor.'

  - stem: >-
      A {S} transformer takes {Pi} in an open-circuit test at rated voltage and
      {Pc} in a short-circuit test at rated current. At what load is it most
      efficient?
    cases:
      504: { S: 100 kVA, Pi: 420 W, Pc: 1350 W }
      505: { S: 250 kVA, Pi: 780 W, Pc: 2900 W }
      506: { S: 37.5 kVA, Pi: 190 W, Pc: 510 W }
    work:
      x: sqrt(Pi / Pc) | 5sf
      answer: x * S | kVA
    explain: |
      Efficiency peaks at the load fraction x for which the copper loss, x² times the short-circuit reading, equals the core loss.
      x = √(P~core~ / P~cu,FL~) = √({Pi} / {Pc}) = {x}
      S = xS~rated~ = {x} × {S} = {answer}
    wrong:
      S * Pi / Pc: 'That omits the square root, as if copper loss were proportional to load.'
      S / x: 'That inverts the ratio of the losses.'
      S * sqrt(Pi / (Pi + Pc)): 'That divides the core loss by the total loss instead of the copper loss.'

  - stem: >-
      What is the highest efficiency that a {S} transformer can reach with loads
      of {pf} power factor, if its iron loss is {Pi} and its copper loss at
      rated current is {Pc}?
    close: true
    cases:
      507: { S: 75 kVA, pf: 0.8, Pi: 0.35 kW, Pc: 1.1 kW }
      508: { S: 15 kVA, pf: 0.85, Pi: 0.11 kW, Pc: 0.32 kW }
      509: { S: 500 kVA, pf: 0.75, Pi: 1.2 kW, Pc: 5.4 kW }
    work:
      x: sqrt(Pi / Pc) | 5sf
      Po: x * S * pf | kW | 5sf
      answer: Po / (Po + 2 * Pi) | % | 2dp
    explain: |
      At maximum efficiency the copper loss equals the iron loss, so the total loss is twice the iron loss.
      x = √(P~i~ / P~cu,FL~) = √({Pi} / {Pc}) = {x}
      P~out~ = xS cos θ = {x} × {S} × {pf} = {Po}
      η = P~out~ / (P~out~ + 2P~i~) = {Po} / ({Po} + 2 × {Pi}) × 100% = {answer}
    wrong:
      S * pf / (S * pf + 2 * Pi): 'That uses the full-load output, but the losses are equal at part load.'
      Po / (Po + Pi): 'That counts the iron loss and forgets the equal copper loss.'
      x * S / (x * S + 2 * Pi): 'That is the maximum efficiency at unity power factor.'

  - stem: >-
      A {S} transformer has a core loss of {Pi} and a full-load copper loss of
      {Pc}. Each day it carries full load for {t1} and half load for {t2}, both
      at {pf} power factor, and stays energized without load for the rest. What
      is its all-day efficiency?
    close: true
    const: { day: 24 h }
    cases:
      510: { S: 25 kVA, Pi: 0.14 kW, Pc: 0.4 kW, t1: 4 h, t2: 8 h, pf: 0.85 }
      511: { S: 50 kVA, Pi: 0.21 kW, Pc: 0.72 kW, t1: 5 h, t2: 9 h, pf: 0.9 }
      512: { S: 15 kVA, Pi: 0.1 kW, Pc: 0.28 kW, t1: 3 h, t2: 7 h, pf: 0.8 }
    work:
      Wo: S * pf * (t1 + 0.5 * t2) | kWh
      Wi: Pi * day | kWh
      Wc: Pc * (t1 + 0.25 * t2) | kWh
      answer: Wo / (Wo + Wi + Wc) | % | 2dp
    explain: |
      All-day efficiency compares energies. Core loss runs all day, and copper loss follows the square of the load fraction x.
      W~out~ = S cos θ × Σxt = {S} × {pf} × ({t1} + 0.5 × {t2}) = {Wo}
      W~core~ = P~core~t = {Pi} × {day} = {Wi}
      W~cu~ = P~cu~ × Σx²t = {Pc} × ({t1} + 0.25 × {t2}) = {Wc}
      η = W~out~ / (W~out~ + W~core~ + W~cu~) = {Wo} / ({Wo} + {Wi} + {Wc}) × 100% = {answer}
    wrong:
      Wo / (Wo + Pi * (t1 + t2) + Wc): 'That counts core loss during the loaded hours alone.'
      Wo / (Wo + Wi + Pc * (t1 + 0.5 * t2)): 'That halves the copper loss at half load, where it falls to a quarter.'
      Wo / (Wo + pf * (Wi + Wc)): 'That takes the kVA-hours as the output, leaving out the power factor.'

  - stem: >-
      At unity power factor, a {S} transformer is {e1} efficient at full load and
      {e2} efficient at half load. What is its core loss?
    cases:
      513: { S: 100 kVA, e1: 98.0%, e2: 98.3% }
      514: { S: 50 kVA, e1: 97.8%, e2: 98.0% }
      515: { S: 200 kVA, e1: 98.4%, e2: 98.6% }
    work:
      P: S | W
      n1: e1
      n2: e2
      L1: P * (1 / n1 - 1) | W | 6sf
      L2: 0.5 * P * (1 / n2 - 1) | W | 6sf
      Pc: (L1 - L2) / 0.75 | W | 6sf
      answer: L1 - Pc | W | 0dp
    explain: |
      The total loss is P~core~ + P~cu~ at full load and P~core~ + 0.25P~cu~ at half load, so the two differ by 0.75P~cu~.
      L~1~ = P(1/η~1~ − 1) = {P} × (1/{n1} − 1) = {L1}
      L~2~ = 0.5P(1/η~2~ − 1) = 0.5 × {P} × (1/{n2} − 1) = {L2}
      P~cu~ = (L~1~ − L~2~) / 0.75 = ({L1} − {L2}) / 0.75 = {Pc}
      P~core~ = L~1~ − P~cu~ = {L1} − {Pc} = {answer}
    wrong:
      Pc: 'That is the full-load copper loss.'
      L1 / 2: 'That splits the full-load loss equally, which is right only if the efficiency peaks at full load.'
      L2: 'That is the whole loss at half load, copper loss included.'

  - stem: >-
      A substation has two identical {S} transformers, each with a core loss of
      {Pi} and a full-load copper loss of {Pc}. Above what total load is the
      loss smaller with both in parallel than with one switched off?
    cases:
      516: { S: 500 kVA, Pi: 1.1 kW, Pc: 5.2 kW }
      517: { S: 1000 kVA, Pi: 1.7 kW, Pc: 10.2 kW }
      518: { S: 2000 kVA, Pi: 3.2 kW, Pc: 17 kW }
    work:
      x: sqrt(2 * Pi / Pc) | 5sf
      answer: x * S | kVA
    explain: |
      The second unit adds one core loss and halves the total copper loss. With x the load as a fraction of one rating, these balance when P~core~ = x²P~cu~/2.
      x = √(2P~core~ / P~cu~) = √(2 × {Pi} / {Pc}) = {x}
      S = xS~rated~ = {x} × {S} = {answer}
    wrong:
      S * sqrt(Pi / Pc): 'That is the load at which one unit alone is most efficient.'
      S * sqrt(4 * Pi / (3 * Pc)): 'That cuts the total copper loss to a quarter, forgetting that two units each have that quarter.'
      S * 2 * Pi / Pc: 'That omits the square root, as if copper loss were proportional to load.'

  - id: 519
    stem: >-
      A transformer delivers rated kVA at rated voltage, first at unity power
      factor and then at 0.6 lagging. How do its losses and efficiency compare
      in the second case?
    answer: 'About the same losses, lower efficiency'
    explain: |
      Voltage sets the core loss and current sets the copper loss, whatever the angle between them. That is why the rating is in kVA.
      The same losses are now charged against 60% of the output power.
    wrong:
      'About the same losses, the same efficiency': 'Efficiency depends on the kilowatts delivered, which have fallen.'
      'Much higher losses, lower efficiency': 'Losses would rise for the same kilowatts, but at the same kVA the current is unchanged.'
      'Much higher losses, the same efficiency': 'The current and so the losses are unchanged, while the output power has fallen.'

  - id: 520
    stem: >-
      A rural pole transformer stays energized all year but is lightly loaded
      for nearly every hour of it. Which design change saves the most energy?
    answer: 'An amorphous-metal core'
    explain: |
      At light load the copper loss is tiny, while the core loss runs unchanged for 8760 hours a year.
      Thin amorphous ribbon has roughly a third of the no-load loss of silicon steel.
    wrong:
      'Heavier winding conductors': 'That cuts the copper loss, which is already small at light load.'
      'Fewer turns on both windings': 'That raises the flux density, and with it the core loss.'
      'A lower leakage reactance': 'That improves the regulation, but reactance consumes no energy.'
