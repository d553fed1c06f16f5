skill: Power and efficiency
problems:
  - stem: >-
      A water heater element is marked {P}, {V}. What is its resistance at working
      temperature?
    cases:
      1001: { P: 2 kW, V: 230 V }
      1002: { P: 1.5 kW, V: 240 V }
      1003: { P: 2.5 kW, V: 220 V }
    work:
      Pw: P | W
      answer: V^2 / Pw | Ω
    explain: |
      Since P = V^2^ ÷ R, the resistance is the voltage squared divided by the power in watts.
      P = {P} × 1000 = {Pw}
      R = V^2^ ÷ P = {V}^2^ ÷ {Pw} = {answer}
    wrong:
      bare(Pw / V): 'That is the current in amperes, not the resistance.'
      bare(V / Pw): 'That forgets to square the voltage.'
      bare(V / P): 'That divides the volts by the kilowatts as if they were amperes.'

  - stem: >-
      A heater is rated {P} at {V1}. At the end of a long line it gets {V2}. If
      its resistance stays the same, what power does it take?
    cases:
      1004: { P: 2000 W, V1: 230 V, V2: 207 V }
      1005: { P: 1600 W, V1: 240 V, V2: 204 V }
      1006: { P: 1000 W, V1: 220 V, V2: 198 V }
    work:
      R: V1^2 / P | Ω
      answer: V2^2 / R | W
    explain: |
      A lower voltage also lowers the current, so the power falls with the square of the voltage.
      R = V~1~^2^ ÷ P~1~ = {V1}^2^ ÷ {P} = {R}
      P~2~ = V~2~^2^ ÷ R = {V2}^2^ ÷ {R} = {answer}
    wrong:
      P * V2 / V1: 'That lowers the voltage but keeps the rated current.'
      P: 'A heater takes its rated power only at its rated voltage.'
      P * (V1 / V2)^2: 'That turns the voltage ratio upside down.'

  - stem: >-
      A DC motor delivers {P} at an efficiency of {eff}. It runs on {V}. Take 1 hp
      as 746 W. What current does it draw?
    cases:
      1007: { P: 5 hp, eff: 85%, V: 230 V }
      1008: { P: 2 hp, eff: 80%, V: 115 V }
      1009: { P: 10 hp, eff: 88%, V: 240 V }
    work:
      Po: P | W
      ed: eff
      Pin: Po / ed | W
      answer: Pin / V | A | 1dp
    explain: |
      The supply must provide the output plus the losses, so find the input power first.
      P~out~ = {P} × 746 W/hp = {Po}
      P~in~ = P~out~ ÷ efficiency = {Po} ÷ {ed} = {Pin}
      I = P~in~ ÷ V = {Pin} ÷ {V} = {answer}
    wrong:
      Po / V: 'That uses the output power and ignores the losses.'
      Po * eff / V: 'That multiplies by the efficiency, which makes the input less than the output.'
      bare(P * 1000 / (eff / 100) / V): 'That takes one horsepower as 1000 W.'

  - stem: >-
      A load resistor of {R} is rated {P}. What is the largest steady current it can
      carry within its rating?
    cases:
      1010: { R: 8 Ω, P: 200 W }
      1011: { R: 40 Ω, P: 250 W }
      1012: { R: 50 Ω, P: 450 W }
    work:
      x: P / R | A²
      answer: sqrt(x) | A
    explain: |
      The heat in a resistor is P = I^2^R, so the current is the square root of P ÷ R.
      I^2^ = P ÷ R = {P} ÷ {R} = {x}
      I = √({x}) = {answer}
    wrong:
      bare(P / R): 'That is the current squared; the square root is still needed.'
      bare(P / R / 2): 'That halves P ÷ R instead of taking its square root.'
      bare(sqrt(P * R)): 'That is the largest voltage, in volts.'

  - stem: >-
      A {V} DC power supply can deliver {I} continuously. It already feeds {P0} of
      controls. How many {P} lamps can be added without overloading it?
    cases:
      1013: { V: 24 V, I: 10 A, P0: 70 W, P: 18 W }
      1014: { V: 12 V, I: 15 A, P0: 45 W, P: 10 W }
      1015: { V: 48 V, I: 12 A, P0: 150 W, P: 40 W }
    work:
      PT: V * I | W
      x: (PT - P0) / P
      answer: floor(x)
    choice: '{answer} lamps'
    explain: |
      The powers of all the loads add up, and the total must stay within what the supply can give.
      P~max~ = V × I = {V} × {I} = {PT}
      n = (P~max~ − P~controls~) ÷ P~lamp~ = ({PT} − {P0}) ÷ {P} = {x}
      Round down to whole lamps: {answer} lamps.
    wrong:
      floor(PT / P): 'That leaves no power for the controls.'
      ceil(x): 'That rounds up, and the last lamp overloads the supply.'
      floor((PT + P0) / P): 'That adds the control load to the capacity instead of subtracting it.'

  - stem: >-
      A motor drives a DC generator that delivers {P}. The motor is {e1}
      efficient and the generator is {e2} efficient. What power does the motor
      take from its supply?
    cases:
      1016: { P: 9 kW, e1: 90%, e2: 80% }
      1017: { P: 15 kW, e1: 88%, e2: 85% }
      1018: { P: 5 kW, e1: 85%, e2: 82% }
    work:
      d1: e1
      d2: e2
      eff: d1 * d2
      answer: P / eff | kW
    explain: |
      When one machine drives another, their efficiencies multiply.
      Overall efficiency = {d1} × {d2} = {eff}
      P~in~ = P~out~ ÷ efficiency = {P} ÷ {eff} = {answer}
    wrong:
      P / ((e1 + e2) / 2): 'That averages the two efficiencies instead of multiplying them.'
      P / e2: 'That is the shaft power into the generator, without the losses of the motor.'
      P * eff: 'That multiplies by the efficiency, but the input must be more than the output.'

  - stem: >-
      An electric hoist lifts {m} through {h} in {t} at a steady speed. Take g as
      {g} and 1 hp as 746 W. Ignoring losses, what power does the lift take?
    const: { g: 9.81 m/s² }
    cases:
      1019: { m: 500 kg, h: 12 m, t: 30 s }
      1020: { m: 250 kg, h: 18 m, t: 45 s }
      1021: { m: 1000 kg, h: 8 m, t: 20 s }
    work:
      W: m * g * h | J
      P: W / t | W
      answer: P | hp | 3sf
    explain: |
      Work is weight times height, and power is the work done each second.
      Work = m × g × h = {m} × {g} × {h} = {W}
      P = work ÷ t = {W} ÷ {t} = {P}
      In horsepower, P = {P} ÷ 746 W/hp = {answer}
    wrong:
      bare(m * h / t / 746): 'That leaves out g, which turns kilograms into newtons of weight.'
      bare(P / 1000): 'That is the power in kilowatts, not in horsepower.'
      bare(W / 746): 'That never divides the work by the time.'

  - stem: >-
      A {R1} rheostat is in series with a {R2} coil across {V} DC. How much power
      does the rheostat turn into heat?
    cases:
      1022: { R1: 30 Ω, R2: 50 Ω, V: 120 V }
      1023: { R1: 22 Ω, R2: 70 Ω, V: 230 V }
      1024: { R1: 6 Ω, R2: 10 Ω, V: 48 V }
    work:
      I: V / (R1 + R2) | A
      answer: I^2 * R1 | W
    explain: |
      The whole circuit sets the current. The power in one part is I^2^ times that part's resistance.
      I = V ÷ R~T~ = {V} ÷ ({R1} + {R2}) = {I}
      P = I^2^ × R = {I}^2^ × {R1} = {answer}
    wrong:
      V^2 / R1: 'That puts the whole supply voltage across the rheostat.'
      V * I: 'That is the power of the rheostat and the coil together.'
      bare(I * R1): 'That is the voltage across the rheostat; the current was not squared.'

  - id: 1025
    stem: >-
      A stove plate has two equal elements. Its switch changes them from parallel
      to series on the same supply. Their resistances stay constant. What happens
      to the total heat output?
    answer: 'It drops to one fourth'
    explain: |
      Two elements of resistance R give R ÷ 2 in parallel and 2R in series, which is four times as much.
      At a fixed voltage P = V² ÷ R, so four times the resistance gives one fourth of the power.
    wrong:
      'It drops to one half': 'That is the output with one element working alone.'
      'It rises to double': 'More resistance on the same voltage gives less heat, not more.'
      'It rises four times': 'That is the change from series to parallel.'

  - id: 1026
    stem: >-
      The coil of a hot plate breaks near one end. Someone throws away the short
      piece and connects the rest to the same supply. What is the result?
    answer: 'It draws more current and runs hotter'
    explain: |
      A shorter wire has less resistance. On the same voltage, both I = V ÷ R and P = V² ÷ R rise.
      More power in less wire overheats the coil, so it should be replaced instead.
    wrong:
      'It draws less current and runs cooler': 'Less wire means less resistance, so the current goes up.'
      'It draws more current but runs cooler': 'More current at the same voltage is more power, so more heat.'
      'It draws less current but runs hotter': 'It does run hotter, but that is because the current rises.'

  - id: 1027
    stem: >-
      A 115 V, 500 W flat iron from abroad is plugged into a 230 V outlet by
      mistake. What does it draw in the moments before it cuts out?
    answer: 'Twice the current, four times the power'
    explain: |
      The resistance of the element is about the same, so twice the voltage drives twice the current.
      P = V × I, so the power is 2 × 2 = 4 times the rating, about 2000 W.
    wrong:
      'Twice the current, twice the power': 'Both the voltage and the current double, so the power more than doubles.'
      'Half the current, the same power': 'That describes a different iron, built for 500 W at 230 V.'
      'The same current, twice the power': 'The current cannot stay the same when the voltage on a resistance doubles.'

  - id: 1028
    stem: >-
      A DC motor takes 1000 W from the line and delivers 800 W at its shaft. What
      becomes of the other 200 W?
    answer: 'It turns into heat in the motor'
    explain: |
      Energy is not destroyed: input = output + losses.
      Winding resistance, iron losses and friction all make heat. This motor is 80% efficient.
    wrong:
      'It flows back to the supply': 'The current returns to the supply, but the energy does not.'
      'It builds up in the magnetic field': 'A steady field holds a fixed amount of energy and stores no more.'
      'It drains off in the grounding wire': 'The grounding wire of a healthy motor carries no load current.'
