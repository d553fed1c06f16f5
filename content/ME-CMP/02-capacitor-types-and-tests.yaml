skill: Capacitor types and tests
problems:
  - stem: >-
      A small film capacitor on a control board is marked with the standard
      three-digit code {code}. What is its capacitance in microfarads?
    cases:
      201: { code: 473 }
      202: { code: 224 }
      203: { code: 683 }
    work:
      d: floor(code / 10)
      z: mod(code, 10)
      C: bare(d * 10^z) | pF
      answer: C | μF
    explain: |
      The code gives picofarads: two digits, then the number of zeros. One microfarad is a million picofarads.
      C = digits × multiplier = {d} × 10^{z}^ = {C}
      In microfarads, C = {C} ÷ 1,000,000 = {answer}
    wrong:
      bare(code): 'That reads the code as plain microfarads, but its last digit counts zeros and its unit is the picofarad.'
      bare(C / 1000): 'That divides the picofarads by 1000, which gives nanofarads.'
      bare(code * 10^z / 1000000): 'That keeps all three digits and then adds the zeros, so the last digit is used twice.'

  - stem: >-
      A capacitor has {C} with air between its two plates. The gap is widened from
      {d1} to {d2} and then filled with a sheet whose dielectric constant is {k}.
      What is the new capacitance?
    cases:
      204: { C: 120 pF, d1: 2 mm, d2: 3 mm, k: 4 }
      205: { C: 180 pF, d1: 1.5 mm, d2: 2.5 mm, k: 6 }
      206: { C: 240 pF, d1: 3 mm, d2: 4 mm, k: 5 }
    work:
      Ca: C * d1 / d2 | pF
      answer: Ca * k | pF
    explain: |
      Capacitance falls as the plates move apart, and rises with the dielectric constant.
      With the wider gap, C~air~ = C × d~1~ ÷ d~2~ = {C} × {d1} ÷ {d2} = {Ca}
      With the sheet, C~new~ = k × C~air~ = {k} × {Ca} = {answer}
    wrong:
      C * k * d2 / d1: 'That lets the wider gap raise the capacitance, but it lowers it.'
      C * k: 'That allows for the sheet but not for the wider gap.'
      Ca: 'That allows for the wider gap but not for the sheet.'

  - id: 207
    stem: >-
      A helper solders a new aluminum electrolytic capacitor into a 24 V DC power
      supply with its + and − leads swapped. What is likely when the power is
      turned on?
    answer: 'It leaks heavily, heats up and may burst'
    explain: |
      The dielectric is a thin oxide film that insulates in just one direction.
      Reverse voltage breaks the film down. The current then heats the electrolyte and makes gas.
    wrong:
      'It works, but with half of its capacitance': 'Half the value comes from two equal capacitors in series, not from reversing one.'
      'It reverses the polarity of the output': 'The rectifier sets the polarity, and a capacitor cannot change it.'
      'It blocks the current and stays cool': 'It blocks DC when the polarity is right; reversed, its oxide film conducts.'

  - id: 208
    stem: >-
      The 35 μF, 370 V AC run capacitor of an air conditioner has failed. The store
      has these four run capacitors. Which is a proper replacement?
    answer: '35 μF, 440 V'
    explain: |
      The capacitance sets the current in the motor winding, so it must match.
      The voltage rating is a limit. It may be higher than the old one, but not lower.
    wrong:
      '35 μF, 250 V': 'A run capacitor can get well over the line voltage, so this one would break down.'
      '45 μF, 440 V': 'The voltage rating is fine, but the extra capacitance would overheat the winding.'
      '45 μF, 250 V': 'More capacitance cannot make up for a lower voltage rating.'

  - id: 209
    stem: >-
      An electrolytic motor-start capacitor has the same microfarads and voltage
      rating as a failed run capacitor. Why must it not be used in its place?
    answer: 'It overheats if it is left in the circuit for long'
    explain: |
      A start capacitor has high losses and is built for a few seconds of current at each start.
      A run capacitor uses low-loss film, so it can carry current all day.
    wrong:
      'It is polarized and cannot be connected to AC': 'Start capacitors are non-polarized and are made for AC.'
      'It makes the motor turn the other way': 'The winding connections set the direction, not the kind of capacitor.'
      'It stores too little charge at that voltage': 'Equal capacitances store equal charge at the same voltage.'

  - id: 210
    stem: >-
      A 40 μF capacitor is removed from its circuit and discharged. You connect an
      analog ohmmeter to it, on the R × 1k range. What does the pointer do if the
      capacitor is good?
    answer: 'It swings toward zero, then returns to infinity'
    explain: |
      The battery in the ohmmeter charges the capacitor.
      The current is high at first, which looks like a low resistance. It dies away as the capacitor charges.
    wrong:
      'It swings all the way to zero and then stays there': 'A steady zero shows a shorted capacitor.'
      'It stays at infinity and does not move at all': 'No charging current means that the capacitor is open.'
      'It swings toward zero, then settles at midscale': 'A steady reading at midscale shows a leaky dielectric.'

  - id: 211
    stem: >-
      A large oil-filled capacitor is removed and briefly discharged to 0 V. An
      hour later, with nothing connected, it reads 40 V. Where did this voltage
      come from?
    answer: 'Charge held in the dielectric came back out'
    explain: |
      A dielectric soaks up some charge and gives it back slowly. This is dielectric absorption.
      Keep a shorting wire on a large stored capacitor, and test it before you touch it.
    wrong:
      'The oil and the plates began to act as a cell': 'The oil is an insulator, not an electrolyte.'
      'Magnetism left in the plates induced a voltage': 'The foil is not magnetic, and a steady field induces nothing.'
      'Leakage between the plates built up a charge': 'Leakage drains a capacitor; it cannot charge one.'

  - stem: >-
      An electrolytic capacitor is rated to last {L} at {T1}. Assume that its life
      doubles for each {step} that it runs cooler. How long should it last if it
      runs at {T2}?
    const: { step: 10 °C }
    cases:
      212: { L: 3000 h, T1: 85 °C, T2: 55 °C }
      213: { L: 2000 h, T1: 105 °C, T2: 55 °C }
      214: { L: 5000 h, T1: 105 °C, T2: 75 °C }
    work:
      n: (T1 - T2) / step
      answer: L * 2^n | h
    explain: |
      Heat dries out the liquid electrolyte, so these capacitors last longer in a cool, ventilated cabinet.
      Doublings, n = (T~rated~ − T) ÷ {step} = ({T1} − {T2}) ÷ {step} = {n}
      Life = rated life × 2^n^ = {L} × 2^{n}^ = {answer}
    wrong:
      L * 2 * n: 'That multiplies the life by 2 × {n} instead of doubling it {n} times.'
      L * n: 'That multiplies the life by {n}, which is the number of doublings.'
      L * 2: 'That doubles the life just once, but it doubles again for each {step}.'
      L * (1 + n): 'That adds {L} for each {step} instead of doubling the life each time.'
