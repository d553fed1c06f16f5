skill: Series and parallel circuits
problems:
  - stem: >-
      A DC relay coil rated {Vc}, {P} must work from a {V} station battery. What
      series resistance gives the coil its rated voltage?
    cases:
      301: { Vc: 48 V, P: 6 W, V: 125 V }
      302: { Vc: 24 V, P: 4.8 W, V: 110 V }
      303: { Vc: 12 V, P: 1.8 W, V: 48 V }
    work:
      I: P / Vc | A
      answer: (V - Vc) / I | Ω
    explain: |
      The resistor carries the rated current of the coil and drops the surplus voltage.
      I = P / V~coil~ = {P} / {Vc} = {I}
      R = (V − V~coil~) / I = ({V} − {Vc}) / {I} = {answer}
    wrong:
      V / I: 'That is the resistance of the whole circuit, coil included.'
      Vc / I: 'That is the resistance of the coil itself.'
      (V - Vc) * V / P: 'That finds the current from the battery voltage instead of from the coil voltage.'

  - stem: >-
      Two heating elements, rated {P1} and {P2} at {V}, are connected in series
      across {V}. What power does the {P1} element dissipate? Assume constant
      resistances.
    cases:
      304: { P1: 500 W, P2: 1000 W, V: 230 V }
      305: { P1: 600 W, P2: 1500 W, V: 240 V }
      306: { P1: 800 W, P2: 1200 W, V: 240 V }
    work:
      R1: V^2 / P1 | Ω
      R2: V^2 / P2 | Ω
      I: V / (R1 + R2) | A | 5sf
      answer: I^2 * R1 | W
    explain: |
      Series elements share one current, so the lower-rated element, with more resistance, takes more power.
      R~1~ = V² / P~1~ = {V}² / {P1} = {R1}
      R~2~ = V² / P~2~ = {V}² / {P2} = {R2}
      I = V / (R~1~ + R~2~) = {V} / ({R1} + {R2}) = {I}
      P = I²R~1~ = {I}² × {R1} = {answer}
    wrong:
      P1 / 4: 'That gives each element half the voltage, which needs equal resistances.'
      I^2 * R2: 'That is the power in the {P2} element.'
      V * I: 'That is the power in both elements together.'

  - stem: >-
      In the circuit shown, I = {I}, R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      What current flows in R~1~?
    figure: three-branches
    cases:
      307: { I: 12 A, R1: 20 Ω, R2: 6 Ω, R3: 12 Ω }
      308: { I: 9 A, R1: 30 Ω, R2: 10 Ω, R3: 15 Ω }
      309: { I: 15 A, R1: 22 Ω, R2: 4 Ω, R3: 12 Ω }
    work:
      Rp: parallel(R2, R3) | Ω
      answer: I * Rp / (R1 + Rp) | A
    explain: |
      Combine the other branches into one. A branch's share of the current then follows the opposite resistance.
      R~p~ = R~2~R~3~ / (R~2~ + R~3~) = {R2} × {R3} / ({R2} + {R3}) = {Rp}
      I~1~ = IR~p~ / (R~1~ + R~p~) = {I} × {Rp} / ({R1} + {Rp}) = {answer}
    wrong:
      I * R1 / (R1 + R2 + R3): 'That uses the voltage-divider ratio, giving the largest resistor the most current.'
      I * (R2 + R3) / (R1 + R2 + R3): 'That adds R~2~ and R~3~ as if they were in series.'
      I * R1 / (R1 + Rp): 'That is the current in R~2~ and R~3~ together.'

  - stem: >-
      The voltage divider shown has E = {E}, R~1~ = {R1} and R~2~ = {R2}. What
      voltage does it give a load R~L~ = {RL}?
    figure: loaded-divider
    cases:
      310: { E: 24 V, R1: 4.7 kΩ, R2: 3 kΩ, RL: 6 kΩ }
      311: { E: 48 V, R1: 22 kΩ, R2: 10 kΩ, RL: 15 kΩ }
      312: { E: 125 V, R1: 33 kΩ, R2: 30 kΩ, RL: 20 kΩ }
    work:
      Rp: parallel(R2, RL) | kΩ
      answer: E * Rp / (R1 + Rp) | V
    explain: |
      The load is in parallel with R~2~, so it pulls the output below its no-load value.
      R~p~ = R~2~R~L~ / (R~2~ + R~L~) = {R2} × {RL} / ({R2} + {RL}) = {Rp}
      V~L~ = ER~p~ / (R~1~ + R~p~) = {E} × {Rp} / ({R1} + {Rp}) = {answer}
    wrong:
      E * R2 / (R1 + R2): 'That is the output before the load is connected.'
      E * RL / (R1 + RL): 'That puts the load in place of R~2~ instead of in parallel with it.'
      E * R1 / (R1 + Rp): 'That is the voltage across R~1~.'

  - stem: >-
      In the ladder shown, E = {E}, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      R~4~ = {R4}. What is the voltage across R~4~?
    figure: ladder
    cases:
      313: { E: 60 V, R1: 8 Ω, R2: 30 Ω, R3: 5 Ω, R4: 15 Ω }
      314: { E: 36 V, R1: 10 Ω, R2: 24 Ω, R3: 3 Ω, R4: 9 Ω }
      315: { E: 120 V, R1: 12 Ω, R2: 60 Ω, R3: 14 Ω, R4: 26 Ω }
    work:
      Rs: R3 + R4 | Ω
      Rp: parallel(R2, Rs) | Ω
      Va: E * Rp / (R1 + Rp) | V
      answer: Va * R4 / Rs | V
    explain: |
      Reduce a ladder from its far end, then divide the voltage outward from the source.
      R~s~ = R~3~ + R~4~ = {R3} + {R4} = {Rs}
      R~p~ = R~2~R~s~ / (R~2~ + R~s~) = {R2} × {Rs} / ({R2} + {Rs}) = {Rp}
      V~a~ = ER~p~ / (R~1~ + R~p~) = {E} × {Rp} / ({R1} + {Rp}) = {Va}
      V~4~ = V~a~R~4~ / R~s~ = {Va} × {R4} / {Rs} = {answer}
    wrong:
      E * R2 / (R1 + R2) * R4 / Rs: 'That multiplies two unloaded divider ratios, but the second section loads the first.'
      Va: 'That is the voltage across R~2~, before the drop in R~3~.'
      Va * R3 / Rs: 'That is the voltage across R~3~.'

  - stem: >-
      A {R1}, {P1} resistor is in series with a {R2}, {P2} resistor. What is the
      highest voltage that the pair can take without overloading either one?
    cases:
      316: { R1: 100 Ω, P1: 4 W, R2: 400 Ω, P2: 1 W }
      317: { R1: 220 Ω, P1: 2 W, R2: 150 Ω, P2: 5 W }
      318: { R1: 47 Ω, P1: 10 W, R2: 120 Ω, P2: 5 W }
    work:
      I1: sqrt(P1 / R1) | A
      I2: sqrt(P2 / R2) | A
      I: min(I1, I2) | A
      answer: I * (R1 + R2) | V
    explain: |
      One current flows in both resistors, so the one with the lower current rating sets the limit.
      I~1~ = √(P~1~ / R~1~) = √({P1} / {R1}) = {I1}
      I~2~ = √(P~2~ / R~2~) = √({P2} / {R2}) = {I2}
      V = I(R~1~ + R~2~) = {I} × ({R1} + {R2}) = {answer}
    wrong:
      sqrt((P1 + P2) * (R1 + R2)): 'That adds the wattages, but the two resistors do not reach their ratings together.'
      I1 * R1 + I2 * R2: 'That adds the two separate voltage limits, which need different currents.'
      max(I1, I2) * (R1 + R2): 'That uses the higher current rating, which overloads the other resistor.'

  - stem: >-
      Two coils measure {Rs} when joined in series and {Rp} when joined in
      parallel. What is the higher of the two resistances?
    cases:
      319: { Rs: 45 Ω, Rp: 8.8 Ω }
      320: { Rs: 80 Ω, Rp: 16.8 Ω }
      321: { Rs: 50 Ω, Rp: 10.5 Ω }
    work:
      p: Rs * Rp | Ω²
      d: sqrt(Rs^2 - 4 * p) | Ω
      answer: (Rs + d) / 2 | Ω
    explain: |
      The series value is the sum, and the parallel value is the product over the sum.
      R~1~R~2~ = R~s~R~p~ = {Rs} × {Rp} = {p}
      R~1~ − R~2~ = √(R~s~² − 4R~1~R~2~) = √({Rs}² − 4 × {p}) = {d}
      R~1~ = (sum + difference) / 2 = ({Rs} + {d}) / 2 = {answer}
    wrong:
      Rs - Rp: 'That takes the parallel value as the resistance of the smaller coil.'
      (Rs - d) / 2: 'That is the lower of the two resistances.'
      d: 'That is the difference between the two resistances.'

  - stem: >-
      A {R1} resistor is in series with a parallel pair made of {R2} and an
      unknown resistor. The whole circuit takes {P} from a {V} supply. What is
      the unknown resistance?
    cases:
      322: { R1: 4 Ω, R2: 30 Ω, P: 600 W, V: 120 V }
      323: { R1: 3 Ω, R2: 12 Ω, P: 192 W, V: 48 V }
      324: { R1: 7 Ω, R2: 20 Ω, P: 2300 W, V: 230 V }
    work:
      Rt: V^2 / P | Ω
      Rp: Rt - R1 | Ω
      answer: R2 * Rp / (R2 - Rp) | Ω
    explain: |
      The power gives the total resistance. Remove the series part, then the known parallel branch.
      R~T~ = V² / P = {V}² / {P} = {Rt}
      R~p~ = R~T~ − R~1~ = {Rt} − {R1} = {Rp}
      R~x~ = R~2~R~p~ / (R~2~ − R~p~) = {R2} × {Rp} / ({R2} − {Rp}) = {answer}
    wrong:
      Rp: 'That is the resistance of the parallel pair, not of the unknown branch.'
      R2 - Rp: 'That subtracts resistances, but in parallel it is the conductances that subtract.'
      R2 * Rp / (R2 + Rp): 'That puts the {R2} in parallel a second time instead of removing it.'

  - id: 325
    stem: >-
      Four identical lamps are in series across a 48 V DC supply, and one
      filament burns open. What does a high-resistance voltmeter read across the
      failed lamp, and then across a good one?
    answer: 'About 48 V, then 0 V'
    explain: |
      The break stops the current, so the good lamps have no IR drop.
      The voltages around the loop must still add up to the supply, so all of it appears across the break.
    wrong:
      'About 0 V, then 16 V': 'Those readings belong to a shorted lamp, with the other three sharing the supply.'
      'About 0 V, then 0 V': 'No current means no drop across a resistance, but an open circuit can still hold a voltage.'
      'About 48 V, then 12 V': 'A good lamp drops 12 V when its normal current flows, and none flows now.'

  - id: 326
    stem: >-
      The three lamps shown are identical, and the source voltage is constant.
      What happens when the filament of lamp C burns open?
    figure: three-lamps
    answer: 'A dims and B brightens'
    explain: |
      Losing a parallel branch raises the total resistance, so the current through A falls.
      A then drops less voltage and leaves more for B, whose share rises to half of the supply.
    wrong:
      'A brightens and B dims': 'That needs a greater source current, but removing a branch reduces it.'
      'A dims and B is unchanged': 'B would keep its voltage if it were straight across the source, but A is in series.'
      'A and B both brighten': 'That assumes a fixed total power, now shared between fewer lamps.'

  - id: 327
    stem: >-
      One resistor in the ladder shown has failed, while E is unchanged. The
      voltage across R~2~ is higher than normal, and the voltage across R~4~ is
      zero. What is the fault?
    figure: ladder
    answer: 'R~3~ is open'
    explain: |
      Zero volts across R~4~ means that it is either shorted or cut off from the source.
      A higher voltage at node a shows that less current flows in R~1~, so a branch beyond a has opened.
    wrong:
      'R~4~ is shorted': 'That would draw more current through R~1~ and lower the voltage across R~2~.'
      'R~2~ is open': 'That would raise the voltage across R~4~ as well.'
      'R~1~ is open': 'That would leave no voltage across R~2~ either.'
