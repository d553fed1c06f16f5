skill: Units and prefixes
problems:
  - stem: >-
      A DC control supply feeds one valve that draws {Iv} and {n} relays that
      draw {Ir} each. What is the total current?
    cases:
      201: { Iv: 1.2 A, n: 6, Ir: 45 mA }
      202: { Iv: 0.8 A, n: 4, Ir: 75 mA }
      203: { Iv: 1.5 A, n: 8, Ir: 35 mA }
    work:
      Ia: Ir | A
      answer: Iv + n * Ia | A
    explain: |
      Put all the currents in the same unit before adding. One ampere is 1000 mA.
      I~relay~ = {Ir} ÷ 1000 = {Ia}
      I~T~ = I~valve~ + n × I~relay~ = {Iv} + {n} × {Ia} = {answer}
    wrong:
      bare(Iv + n * Ir / 100): 'That takes 100 mA as one ampere; it takes 1000 mA.'
      n * (Iv + Ia): 'That counts the valve {n} times along with the relays.'
      bare(Iv + n * Ir): 'That adds milliamperes to amperes without converting them.'

  - stem: 'A relay coil has a resistance of {R}. What is its conductance in millisiemens?'
    cases:
      204: { R: 250 Ω }
      205: { R: 400 Ω }
      206: { R: 160 Ω }
    work:
      G: 1 / R | S
      answer: G | mS
    explain: |
      Conductance tells how easily current flows. It is the reciprocal of resistance, in siemens (S).
      G = 1 ÷ R = 1 ÷ {R} = {G}
      In millisiemens, G = {G} × 1000 = {answer}
    wrong:
      bare(1 / R): 'That is the number of siemens, not yet changed to millisiemens.'
      bare(R / 1000): 'That is the resistance in kilohms; the reciprocal was not taken.'
      bare(100 / R): 'That takes 100 mS as one siemens; milli means one thousandth.'

  - stem: >-
      A drying oven uses {W} on one batch. How much energy is this in megajoules?
    const: { hour: 3600 s/h }
    cases:
      207: { W: 5 kWh }
      208: { W: 12 kWh }
      209: { W: 7.5 kWh }
    work:
      Wh: W | Wh
      Wj: Wh * hour | J
      answer: Wj | MJ
    explain: |
      One joule is one watt for one second. Kilo means a thousand and mega means a million.
      Watt-hours = {W} × 1000 = {Wh}
      Joules = {Wh} × {hour} = {Wj}
      Megajoules = {Wj} ÷ 1,000,000 = {answer}
    wrong:
      bare(Wh * 60 / 1000000): 'That uses 60 seconds in an hour instead of 3600.'
      bare(W / 3.6): 'That divides by 3.6 MJ per kWh instead of multiplying.'
      bare(Wj / 1000): 'That is the number of kilojoules; mega means a million.'

  - stem: >-
      An imported solid wire has a bare diameter of {d}. What is its area in
      circular mils?
    cases:
      210: { d: 0.064 in }
      211: { d: 0.081 in }
      212: { d: 0.102 in }
    work:
      dm: d | mil
      answer: bare(dm^2) | cmil
    explain: |
      One mil is 0.001 inch. The area in circular mils is the diameter in mils, squared.
      d = {d} × 1000 = {dm}
      A = d^2^ = {dm}^2^ = {answer}
    wrong:
      bare(pi / 4 * dm^2): 'That is the area in square mils; circular mils need no π/4.'
      bare((dm / 2)^2): 'That squares the radius instead of the diameter.'
      bare(2 * dm): 'That doubles the diameter instead of squaring it.'

  - id: 213
    stem: 'A solar charge controller shows a daily total of 40 ampere-hours. Which quantity is this?'
    answer: 'Electric charge'
    explain: |
      An ampere-hour is a current multiplied by a time, and Q = I × t.
      One ampere for 3600 seconds moves 3600 coulombs.
    wrong:
      'Electric energy': 'Energy is in watt-hours, so the ampere-hours must still be multiplied by the voltage.'
      'Electric power': 'Power is a rate, measured in watts.'
      'Electric current': 'Current is in amperes alone, without the hours.'

  - id: 214
    stem: 'A soldering iron is marked 60 W. What does this mean when it runs at its rated voltage?'
    answer: 'It uses 60 joules each second'
    explain: |
      The watt is the unit of power, which is the rate of using energy.
      One watt is one joule per second, however long the iron stays on.
    wrong:
      'It uses 60 joules each hour': 'In an hour it uses 60 watt-hours, which is 216,000 joules.'
      'It passes 60 coulombs each second': 'Coulombs per second are amperes, not watts.'
      'It uses 60 watt-hours each minute': 'It takes a full hour to use 60 watt-hours.'

  - id: 215
    stem: 'Four resistance readings were written down with different prefixes. Which is the highest?'
    answer: '0.56 MΩ'
    explain: |
      Change each reading to ohms: M is × 1,000,000, k is × 1000 and m is ÷ 1000.
      0.56 MΩ is 560,000 Ω. The others are 470,000 Ω, 82,000 Ω and 0.9 Ω.
    wrong:
      '470 kΩ': 'That is 470,000 Ω, or 0.47 MΩ.'
      '82,000 Ω': 'That is 82 kΩ, or 0.082 MΩ.'
      '900 mΩ': 'A small m means milli, so that is 0.9 Ω.'
