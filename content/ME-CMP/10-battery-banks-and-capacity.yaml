skill: Battery banks and capacity
problems:
  - stem: >-
      A solar system needs a {V}, {Q} battery bank. The supplier has {Vb}, {Qb}
      batteries. How many of them are needed?
    cases:
      1001: { V: 48 V, Q: 300 Ah, Vb: 12 V, Qb: 100 Ah }
      1002: { V: 48 V, Q: 600 Ah, Vb: 6 V, Qb: 200 Ah }
      1003: { V: 24 V, Q: 450 Ah, Vb: 6 V, Qb: 225 Ah }
    work:
      s: V / Vb
      p: Q / Qb
      answer: s * p
    choice: '{answer} batteries'
    explain: |
      Batteries in series add volts. Whole strings in parallel add ampere-hours.
      Batteries in each string = V~bank~ ÷ V~battery~ = {V} ÷ {Vb} = {s}
      Strings = Q~bank~ ÷ Q~battery~ = {Q} ÷ {Qb} = {p}
      Total = batteries in each string × strings = {s} × {p} = {answer}
    wrong:
      s + p: 'That adds the two counts, but each of the {p} strings needs {s} batteries.'
      s: 'One string gives {V}, but just {Qb}.'
      p: 'That many in parallel give {Q}, but at just {Vb}.'

  - stem: >-
      An inverter runs a 230 V load of {P} from a battery at {V}. The inverter is
      {eff} efficient. How many ampere-hours does it take from the battery in {t}?
    const: { Vac: 230 V }
    cases:
      1004: { P: 350 W, V: 12 V, eff: 85%, t: 4 h }
      1005: { P: 800 W, V: 24 V, eff: 90%, t: 5 h }
      1006: { P: 1400 W, V: 48 V, eff: 92%, t: 3 h }
    work:
      Pin: P / eff | W | 5sf
      I: Pin / V | A | 5sf
      answer: I * t | Ah | 1dp
    explain: |
      The battery supplies the load and the inverter loss, at its own low voltage.
      P~in~ = P ÷ efficiency = {P} ÷ {eff} = {Pin}
      I = P~in~ ÷ V = {Pin} ÷ {V} = {I}
      Q = I × t = {I} × {t} = {answer}
    wrong:
      P / V * t: 'That leaves out the loss in the inverter.'
      P * eff / V * t: 'That multiplies by the efficiency, but the input must be more than the output.'
      Pin / Vac * t: 'That divides by {Vac}, but the battery delivers its current at {V}.'

  - stem: >-
      A {Q} battery is at {s1} of full charge. It must not go below {s2}. Assume
      that it has its rated capacity at this load. How long can it supply {I}?
    cases:
      1007: { Q: 200 Ah, s1: 75%, s2: 40%, I: 5 A }
      1008: { Q: 120 Ah, s1: 80%, s2: 45%, I: 6 A }
      1009: { Q: 150 Ah, s1: 90%, s2: 60%, I: 7.5 A }
    work:
      Qu: Q * (s1 - s2) | Ah
      answer: Qu / I | h
    explain: |
      The usable charge is the part between the present level and the lowest allowed level.
      Q~usable~ = Q × (start − limit) = {Q} × ({s1} − {s2}) = {Qu}
      t = Q~usable~ ÷ I = {Qu} ÷ {I} = {answer}
    wrong:
      Q * s1 / I: 'That runs the battery to empty instead of stopping at {s2}.'
      Q * (1 - s2) / I: 'That starts from a full battery instead of from {s1}.'
      Q * s2 / I: 'That uses the {s2} that must be left in the battery.'

  - stem: >-
      A {Q} battery has {s} of its charge left. Its charger gives a steady {I},
      and the battery stores {eff} of the ampere-hours put in. How long does a full
      charge take, if the current stays the same?
    cases:
      1010: { Q: 100 Ah, s: 30%, I: 8 A, eff: 85% }
      1011: { Q: 200 Ah, s: 35%, I: 15 A, eff: 90% }
      1012: { Q: 70 Ah, s: 25%, I: 6 A, eff: 80% }
    work:
      Qm: Q * (1 - s) | Ah
      Qin: Qm / eff | Ah | 5sf
      answer: Qin / I | h | 1dp
    explain: |
      The charger must replace the missing charge and also the part that is lost in charging.
      Q~missing~ = Q × (100% − charge left) = {Q} × (100% − {s}) = {Qm}
      Q~in~ = Q~missing~ ÷ efficiency = {Qm} ÷ {eff} = {Qin}
      t = Q~in~ ÷ I = {Qin} ÷ {I} = {answer}
    wrong:
      Qm / I: 'That leaves out the charge that is lost in charging.'
      Q / eff / I: 'That charges the battery from empty, but {s} is still in it.'
      Q * s / eff / I: 'That uses the charge that is left instead of the charge that is missing.'

  - id: 1013
    stem: >-
      Each of the six batteries shown is rated 12 V, 100 Ah. What is the rating of
      the bank between its + and − terminals?
    figure: battery-bank
    answer: '36 V, 200 Ah'
    explain: |
      Each row is three batteries in series: 3 × 12 V = 36 V, still at 100 Ah.
      The two rows are in parallel: 2 × 100 Ah = 200 Ah, still at 36 V.
    wrong:
      '36 V, 600 Ah': 'Ampere-hours add between parallel rows, but not along a series row.'
      '72 V, 200 Ah': 'Volts add along a series row, but not between parallel rows.'
      '72 V, 600 Ah': 'That counts all six batteries as in series and in parallel at once.'

  - id: 1014
    stem: >-
      A full lead-acid battery is rated 100 Ah at the 20-hour rate. It is put on a
      steady 50 A load. How long should you expect it to last?
    answer: 'Well under 2 hours'
    explain: |
      The rating promises 5 A for 20 hours.
      At a much higher current, acid cannot reach the inside of the plates fast enough, so fewer ampere-hours come out.
    wrong:
      'Very close to 2 hours': 'That assumes the full 100 Ah, which applies at 5 A.'
      'Well over 2 hours': 'A lead-acid battery gives extra ampere-hours at light loads, not heavy ones.'
      'Close to 20 hours': 'The 20 hours apply to a load of 5 A.'

  - id: 1015
    stem: >-
      Four equal batteries stand in a row, linked in parallel. Both inverter
      cables go to the first battery, which wears out early. Which change shares
      the current more evenly?
    answer: 'Move one inverter cable to the last battery'
    explain: |
      Each link has some resistance, so the battery nearest the cables works hardest.
      Taking + from one end of the row and − from the other makes the paths more nearly equal.
    wrong:
      'Move both inverter cables to the last battery': 'The last battery would then be the one that works hardest.'
      'Use thinner links between the batteries': 'More link resistance makes the sharing worse.'
      'Use thicker cables to the inverter': 'Those cables carry the total current and do not affect how it divides.'

  - id: 1016
    stem: >-
      Two 12 V lead-acid batteries are in series on one 24 V charger. Someone
      connects a 12 V radio across battery A and leaves it on. What happens over
      the next weeks?
    answer: 'A is undercharged, and the other is overcharged'
    explain: |
      The radio drains battery A, but the charger sees just the total voltage.
      As A sinks, the other battery is pushed too high. Feed such a load from a 24 V to 12 V converter.
    wrong:
      'A is overcharged, and the other is undercharged': 'The radio takes current away from A, so A is the low one.'
      'Both are undercharged by about the same amount': 'The radio is across A alone, so the two cannot stay equal.'
      'Both stay full, as the charger makes up the loss': 'The charger cannot send extra current to A without sending it through the other too.'
