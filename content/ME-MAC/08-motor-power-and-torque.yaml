skill: Motor power and torque
problems:
  - stem: >-
      A {P}, {V} three-phase motor has an efficiency of {eff} and a power factor
      of {pf} at full load. Take 1 hp as 746 W. What line current does it draw at
      full load?
    cases:
      801: { P: 10 hp, V: 230 V, eff: 88%, pf: 0.82 }
      802: { P: 25 hp, V: 400 V, eff: 91%, pf: 0.85 }
      803: { P: 50 hp, V: 460 V, eff: 92%, pf: 0.86 }
    work:
      Po: P | W
      Pi: Po / eff | W | 0dp
      answer: Pi / (sqrt(3) * V * pf) | A | 1dp
    explain: |
      Horsepower is the shaft output. Find the input power first, then the current.
      Output = {P} × 746 = {Po}
      Input = output ÷ efficiency = {Po} ÷ {eff} = {Pi}
      I = input ÷ (√3 × V × pf) = {Pi} ÷ (√3 × {V} × {pf}) = {answer}
    wrong:
      Po / (sqrt(3) * V * pf): 'That leaves out the efficiency, as if the motor had no losses.'
      Pi / (sqrt(3) * V): 'That leaves out the power factor.'
      Pi / (V * pf): 'That is the single-phase formula, without √3.'

  - stem: >-
      A single-phase motor delivers {P} while it draws {I} at {V} and {pf} power
      factor. Take 1 hp as 746 W. What is its efficiency?
    const: { V: 230 V }
    cases:
      804: { P: 2 hp, I: 10.5 A, pf: 0.80 }
      805: { P: 1.5 hp, I: 8.4 A, pf: 0.78 }
      806: { P: 3 hp, I: 14.5 A, pf: 0.84 }
    work:
      Po: P | W
      Pi: V * I * pf | W | 5sf
      answer: Po / Pi | % | 1dp
    explain: |
      Efficiency is the shaft output divided by the real power taken from the line.
      Output = {P} × 746 = {Po}
      Input = V × I × pf = {V} × {I} × {pf} = {Pi}
      Efficiency = output ÷ input × 100% = {Po} ÷ {Pi} × 100% = {answer}
    wrong:
      Po / (V * I): 'That divides by the volt-amperes; the input in watts needs the power factor.'
      Po * pf / (V * I): 'That applies the power factor to the output instead of the input.'
      (Pi - Po) / Pi: 'That is the share of the input that is lost as heat.'

  - stem: >-
      A motor is rated {P} at {N}. Take 1 hp as 746 W. What torque does its shaft
      give at full load?
    cases:
      807: { P: 10 hp, N: 1750 rpm }
      808: { P: 15 hp, N: 1170 rpm }
      809: { P: 25 hp, N: 3520 rpm }
    work:
      Po: P | W
      w: 2 * pi * N | rad/s | 5sf
      answer: Po / w | N·m | 1dp
    explain: |
      Torque is the power in watts divided by the shaft speed in radians per second.
      P = {P} × 746 = {Po}
      Speed = 2 × π × rpm ÷ 60 = 2 × π × {N} ÷ 60 = {w}
      T = P ÷ speed = {Po} ÷ {w} = {answer}
    wrong:
      bare(5252 * P / N): 'The formula 5252 × hp ÷ rpm gives pound-feet, not newton-meters.'
      bare(Po / N): 'That divides watts by rpm without changing the speed to radians per second.'
      bare(9550 * P / N): 'The formula 9550 × power ÷ rpm needs kilowatts, not horsepower.'

  - stem: >-
      A {N1} motor drives a blower at {N2} through a belt. The blower pulley is
      {D} in diameter. You must raise the blower speed to {N3} by changing just
      the motor pulley. Ignore belt slip. What diameter must the new pulley have?
    cases:
      810: { N1: 1750 rpm, N2: 700 rpm, D: 300 mm, N3: 815 rpm }
      811: { N1: 1160 rpm, N2: 580 rpm, D: 280 mm, N3: 725 rpm }
      812: { N1: 3480 rpm, N2: 1450 rpm, D: 240 mm, N3: 1620 rpm }
    work:
      answer: D * N3 / N1 | mm | 0dp
    explain: |
      Both pulleys share one belt, so diameter times speed is the same for both. Use the new blower speed.
      D~motor~ = D~blower~ × N~blower~ ÷ N~motor~ = {D} × {N3} ÷ {N1} = {answer}
    wrong:
      D * N1 / N3: 'That turns the ratio upside down, so the blower would turn faster than the motor.'
      D * N2 / N3: 'That is the size for a new blower pulley, with the old motor pulley kept.'
      D * N3 / N2: 'That enlarges the blower pulley by the ratio of new speed to old, but it is the motor pulley that must grow.'

  - stem: >-
      A motor gives {T} at {N1} to a gearbox. The output shaft of the gearbox turns
      at {N2}. The gearbox is {eff} efficient. What is the output torque?
    cases:
      813: { T: 20 N·m, N1: 1750 rpm, N2: 140 rpm, eff: 91% }
      814: { T: 12 N·m, N1: 1740 rpm, N2: 75 rpm, eff: 78% }
      815: { T: 31 N·m, N1: 1160 rpm, N2: 125 rpm, eff: 94% }
    work:
      r: N1 / N2
      answer: T * r * eff | N·m | 1dp
    explain: |
      A gearbox raises the torque by the same ratio as it lowers the speed, less its own losses.
      Ratio = {N1} ÷ {N2} = {r}
      T~out~ = T~in~ × ratio × efficiency = {T} × {r} × {eff} = {answer}
    wrong:
      T * r: 'That ignores the losses in the gearbox.'
      T * r / eff: 'That divides by the efficiency, so more power would come out than goes in.'
      T / r * eff: 'That lowers the torque along with the speed, but the slower shaft has more torque.'

  - stem: >-
      A centrifugal fan takes {P} from its motor at a fan speed of {N1}. New
      pulleys raise the fan speed to {N2}. The ducts are unchanged. By the fan
      laws, what power must the motor now deliver?
    cases:
      816: { P: 4.2 hp, N1: 800 rpm, N2: 1000 rpm }
      817: { P: 6.4 hp, N1: 900 rpm, N2: 1080 rpm }
      818: { P: 8.6 hp, N1: 600 rpm, N2: 690 rpm }
    work:
      r: N2 / N1
      answer: P * r^3 | hp | 1dp
    explain: |
      The power of a centrifugal fan rises with the cube of its speed, so a small rise in speed can overload the motor.
      Speed ratio = {N2} ÷ {N1} = {r}
      New power = old power × ratio^3^ = {P} × {r}^3^ = {answer}
    wrong:
      P * r: 'It is the air flow that rises in direct proportion to the speed.'
      P * r^2: 'It is the pressure and the torque that rise with the square of the speed.'
      P: 'Pulleys pass power along, but the faster fan moves more air and demands more of it.'

  - stem: >-
      A machine needs {P} at its shaft for {t} each year. Its motor is {e1}
      efficient, and a new one would be {e2} efficient. Energy costs {c}. How much
      would the new motor save in a year?
    cases:
      819: { P: 15 kW, t: 4200 h, e1: 87%, e2: 93%, c: ₱11.40/kWh }
      820: { P: 7.5 kW, t: 3100 h, e1: 84%, e2: 91%, c: ₱12.15/kWh }
      821: { P: 22 kW, t: 5200 h, e1: 89%, e2: 94%, c: ₱10.45/kWh }
    work:
      W: P * t | kWh
      W1: W / e1 | kWh | 2dp
      W2: W / e2 | kWh | 2dp
      answer: (W1 - W2) * c | ₱ | 0dp
    explain: |
      Both motors do the same work. The saving is the difference in the energy that they take from the line.
      Work in a year = {P} × {t} = {W}
      Old input = {W} ÷ {e1} = {W1}
      New input = {W} ÷ {e2} = {W2}
      Saving = ({W1} − {W2}) × {c} = {answer}
    wrong:
      W * (e2 - e1) * c: 'That multiplies the output by the efficiencies; the input is output divided by efficiency.'
      (W1 - W) * c: 'That is the cost of all the losses of the old motor, but the new one has losses too.'
      W1 * (e2 - e1) * c: 'That takes the difference of the two efficiencies as the percent cut in the old bill.'

  - stem: >-
      A pump moves {Q} of water against a total head of {H}. The pump is {eff}
      efficient. Water weighs {w}, and 1 hp is 746 W. What power must the motor
      deliver to the pump?
    const: { w: 9.81 N/L }
    cases:
      822: { Q: 8 L/s, H: 35 m, eff: 62% }
      823: { Q: 15 L/s, H: 42 m, eff: 68% }
      824: { Q: 5 L/s, H: 28 m, eff: 55% }
    work:
      Pw: w * Q * H | W | 5sf
      Ps: Pw / eff | W | 5sf
      answer: Ps | hp | 2dp
    explain: |
      The motor must supply the power that lifts the water, plus the losses in the pump.
      Water power = weight per liter × flow × head = {w} × {Q} × {H} = {Pw}
      Shaft power = water power ÷ efficiency = {Pw} ÷ {eff} = {Ps}
      Horsepower = {Ps} ÷ 746 = {answer}
    wrong:
      Pw: 'That is the power given to the water, without the pump losses.'
      Pw * eff: 'That multiplies by the efficiency instead of dividing by it.'
      bare(Ps / 1000): 'That is the number of kilowatts, not yet changed to horsepower.'

  - id: 825
    stem: >-
      Two motors of the same make and type are both rated 10 hp. One runs at
      3500 rpm and the other at 1160 rpm. How does the slower motor compare?
    answer: 'More torque and a larger frame'
    explain: |
      Power is torque times speed, so one third of the speed needs three times the torque.
      More torque takes more iron and copper, so the slow motor is larger and costs more.
    wrong:
      'More torque and a smaller frame': 'The size of a motor grows with its torque.'
      'Less torque and a smaller frame': 'Less torque at a lower speed could not give the same horsepower.'
      'Less torque and a larger frame': 'The frame is larger because the torque is greater.'
