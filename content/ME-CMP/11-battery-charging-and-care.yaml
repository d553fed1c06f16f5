skill: Battery charging and care
problems:
  - stem: >-
      A standby bank has {n} lead-acid batteries in series, each of {Vb} nominal.
      The maker lists {Vf} per cell for float and {Ve} per cell for equalizing. What
      charger voltage should stay on the bank from day to day?
    const: { Vc: 2 V }
    cases:
      1101: { n: 4, Vb: 12 V, Vf: 2.23 V, Ve: 2.40 V }
      1102: { n: 9, Vb: 12 V, Vf: 2.25 V, Ve: 2.35 V }
      1103: { n: 4, Vb: 6 V, Vf: 2.20 V, Ve: 2.35 V }
    work:
      N: n * Vb / Vc
      answer: N * Vf | V | 1dp
    explain: |
      A standby bank stays on float, which just makes up for self-discharge. A lead-acid cell is {Vc} nominal.
      Cells = n × V~battery~ ÷ V~cell~ = {n} × {Vb} ÷ {Vc} = {N}
      V = cells × V~float~ = {N} × {Vf} = {answer}
    wrong:
      N * Ve: 'That is the equalizing voltage, which is used only now and then, for a limited time.'
      n * Vb: 'That is the nominal voltage, which is too low to keep the bank charged.'
      n * Vf: 'That counts each battery as one cell.'

  - stem: >-
      A battery has an emf of {E} and an internal resistance of {r}. Each of its
      two charging leads has {Rw}. What voltage must the charger give to send {I}
      into the battery?
    cases:
      1104: { E: 12.2 V, r: 0.03 Ω, Rw: 0.02 Ω, I: 20 A }
      1105: { E: 12.1 V, r: 0.04 Ω, Rw: 0.03 Ω, I: 12 A }
      1106: { E: 24.4 V, r: 0.05 Ω, Rw: 0.02 Ω, I: 30 A }
    work:
      RT: r + 2 * Rw | Ω
      drop: I * RT | V
      answer: E + drop | V | 1dp
    explain: |
      The charger must overcome the emf of the battery and also every voltage drop in the loop.
      R~T~ = r + 2 × R~lead~ = {r} + 2 × {Rw} = {RT}
      V~drop~ = I × R~T~ = {I} × {RT} = {drop}
      V = E + V~drop~ = {E} + {drop} = {answer}
    wrong:
      E - drop: 'That subtracts the drops, which is right for discharging but not for charging.'
      E + I * r: 'That is the voltage at the battery posts, without the drop in the leads.'
      E + I * (r + Rw): 'That counts one lead, but the current flows in both.'

  - id: 1107
    stem: >-
      The liquid in a vented lead-acid battery has dropped near the low mark after
      months of normal use. None was spilled. What should you add?
    answer: 'Distilled water'
    explain: |
      Charging splits water into gas, and some water evaporates. The acid stays in the cell.
      Replace just what was lost, with water that has no minerals.
    wrong:
      'Diluted acid': 'No acid was lost, so adding more makes the electrolyte too strong.'
      'Boiled tap water': 'Boiling kills germs but leaves minerals that harm the plates.'
      'Mineral water': 'Its dissolved minerals harm the plates and raise self-discharge.'

  - id: 1108
    stem: >-
      A lead-acid battery was stored for six months while discharged. Its liquid
      level is normal, but now it takes very little charge. What has most likely
      happened?
    answer: 'Hard sulfate has formed on the plates'
    explain: |
      Discharge turns both plates into lead sulfate. If it is left there, it grows into hard crystals that charging cannot undo.
      Store these batteries full, and recharge them every few months.
    wrong:
      'The cells have developed a charge memory': 'Memory is linked with nickel-cadmium cells, not lead-acid ones.'
      'The acid has become too strong to conduct': 'The acid of a discharged battery is weak, not strong.'
      'Hydrogen bubbles have covered the plates': 'Gas forms mainly near the end of a charge, and it soon leaves the plates.'

  - id: 1109
    stem: >-
      After a full equalizing charge, five cells of a 12 V lead-acid battery have a
      specific gravity near 1.265. The sixth reads 1.140. No water was added
      lately. What does this show?
    answer: 'The sixth cell has failed'
    explain: |
      Specific gravity rises as a lead-acid cell charges. Healthy cells read nearly alike after equalizing.
      A cell that stays far below the others cannot hold a charge, so the battery needs replacing.
    wrong:
      'The sixth cell is overcharged': 'Charging raises the specific gravity; it does not lower it.'
      'The other five are sulfated': 'Sulfated cells read low, and 1.265 is normal for a full cell.'
      'The charger is set too low': 'The same current passes through all six cells, and five of them are full.'

  - id: 1110
    stem: >-
      A generator set is locked out, and its charger is off. The negative post of
      its starting battery is connected to the frame. In what order should you
      handle the cables when you change the battery?
    answer: 'Negative off first, and negative back on last'
    explain: |
      With the negative cable off, the frame is no longer part of the battery circuit.
      A wrench that touches the positive post and the frame then cannot make a short circuit.
    wrong:
      'Negative off first, and negative back on first': 'You would then tighten the positive clamp with the frame already connected.'
      'Positive off first, and positive back on last': 'Both times, a wrench from the positive post to the frame would short the battery.'
      'Positive off first, and positive back on first': 'You would loosen the positive clamp with the frame still connected.'

  - id: 1111
    stem: >-
      A little electrolyte from a lead-acid battery has spilled on its rack. You
      are wearing goggles and gloves. What should you use to neutralize it?
    answer: 'Baking soda solution'
    explain: |
      The electrolyte is sulfuric acid, so it takes a mild base to neutralize it.
      Apply baking soda until the fizzing stops, then rinse. Keep it out of the cells.
    wrong:
      'Boric acid solution': 'That is used for the alkaline electrolyte of nickel-cadmium cells.'
      'Table salt solution': 'Salt does not neutralize acid, and it adds to corrosion.'
      'Household bleach': 'Bleach and acid give off poisonous chlorine gas.'

  - id: 1112
    stem: >-
      A vented lead-acid battery is bubbling at the end of a bench charge. Why must
      you switch the charger off before you remove its clips?
    answer: 'A spark could ignite the hydrogen gas'
    explain: |
      Near full charge, the current splits water into hydrogen and oxygen.
      A clip that breaks a current makes a spark right beside the vents, and the battery can explode.
    wrong:
      'The sulfuric acid could catch fire': 'Sulfuric acid burns the skin, but it does not catch fire.'
      'The cells could reverse polarity': 'Stopping the charge current cannot reverse a cell.'
      'The plates could lose their charge': 'The charge is stored chemically and stays when the clips come off.'

  - id: 1113
    stem: >-
      A sealed lead-acid UPS battery is on a fixed float voltage in a hot room. It
      is hot and swollen, and its charging current keeps rising. What is
      happening?
    answer: 'Thermal runaway'
    explain: |
      A warmer battery takes more current at the same voltage, and more current makes it warmer still.
      Turn the charger off, ventilate the room, and replace the battery after it cools.
    wrong:
      'Normal equalizing': 'Equalizing uses a raised voltage for a set time, and it must not swell the case.'
      'Plate sulfation': 'Sulfation makes a battery take less current, not more and more.'
      'Acid stratification': 'That is heavy acid settling at the bottom, which does not make the current climb.'

  - id: 1114
    stem: >-
      You want to judge the charge of a 12 V lead-acid battery from its voltage.
      When does a voltmeter give the most reliable result?
    answer: 'After some hours with no load or charger'
    explain: |
      Charging leaves a surface charge that lifts the voltage, and a load pulls the voltage down.
      At rest the acid evens out. A full battery then reads about 12.6 V to 12.8 V.
    wrong:
      'Just after the charger is switched off': 'Surface charge makes the battery look fuller than it is.'
      'While the charger is still running': 'The meter then shows mostly the setting of the charger.'
      'Just after it has cranked an engine': 'The voltage is still recovering, so it reads too low.'
