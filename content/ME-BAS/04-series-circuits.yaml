skill: Series circuits
problems:
  - stem: >-
      Three resistors of {R1}, {R2} and {R3} are in series on a DC supply. A
      voltmeter across the {R2} resistor reads {V2}. What is the supply voltage?
    cases:
      401: { R1: 10 Ω, R2: 15 Ω, R3: 35 Ω, V2: 12 V }
      402: { R1: 15 Ω, R2: 25 Ω, R3: 20 Ω, V2: 10 V }
      403: { R1: 12 Ω, R2: 25 Ω, R3: 18 Ω, V2: 50 V }
    work:
      I: V2 / R2 | A
      RT: R1 + R2 + R3 | Ω
      answer: I * RT | V
    explain: |
      The same current flows in every part of a series circuit, so one resistor gives the current for all.
      I = V~2~ ÷ R~2~ = {V2} ÷ {R2} = {I}
      R~T~ = R~1~ + R~2~ + R~3~ = {R1} + {R2} + {R3} = {RT}
      V = I × R~T~ = {I} × {RT} = {answer}
    wrong:
      I * (R1 + R3): 'That adds the other two drops but leaves out the measured one.'
      V2 / R1 * RT: 'That finds the current from the {R1} resistor, which is not the one measured.'
      answer + V2: 'That adds the measured drop again, though the total resistance already includes it.'

  - stem: >-
      A DC relay coil is rated {Vc}, {I}. It must work from a {V} DC supply. What
      series resistance gives the coil its rated voltage?
    cases:
      404: { Vc: 24 V, I: 0.05 A, V: 110 V }
      405: { Vc: 12 V, I: 0.08 A, V: 48 V }
      406: { Vc: 48 V, I: 0.02 A, V: 125 V }
    work:
      Vr: V - Vc | V
      answer: Vr / I | Ω
    explain: |
      The series resistor carries the coil current and must drop the extra voltage.
      V~R~ = V − V~coil~ = {V} − {Vc} = {Vr}
      R = V~R~ ÷ I = {Vr} ÷ {I} = {answer}
    wrong:
      V / I: 'That is the resistance of the whole circuit, coil included.'
      Vc / I: 'That is the resistance of the coil itself.'
      (V + Vc) / I: 'That adds the coil voltage to the supply instead of subtracting it.'

  - stem: >-
      In the voltage divider shown, V = {V}, R~1~ = {R1}, R~2~ = {R2} and
      R~3~ = {R3}. No load is connected. What is the voltage from point A to
      ground?
    figure: tapped-divider
    cases:
      407: { V: 24 V, R1: 100 Ω, R2: 220 Ω, R3: 160 Ω }
      408: { V: 48 V, R1: 200 Ω, R2: 150 Ω, R3: 250 Ω }
      409: { V: 120 V, R1: 600 Ω, R2: 1000 Ω, R3: 800 Ω }
    work:
      RT: R1 + R2 + R3 | Ω
      I: V / RT | A
      answer: I * (R2 + R3) | V
    explain: |
      The voltage from a point to ground is the sum of the drops between that point and ground.
      R~T~ = R~1~ + R~2~ + R~3~ = {R1} + {R2} + {R3} = {RT}
      I = V ÷ R~T~ = {V} ÷ {RT} = {I}
      V~A~ = I × (R~2~ + R~3~) = {I} × ({R2} + {R3}) = {answer}
    wrong:
      I * R1: 'That is the drop across R~1~, between the supply and point A.'
      I * R2: 'That is the voltage from A to B, without the drop across R~3~.'
      I * R3: 'That is the voltage from point B to ground.'

  - stem: >-
      A string of small filament lamps will be wired in series across {V} AC. The
      lamps are all alike, and each is rated {Vl}. What is the smallest number of
      lamps that keeps each one within its rating?
    cases:
      410: { V: 230 V, Vl: 12 V }
      411: { V: 230 V, Vl: 24 V }
      412: { V: 220 V, Vl: 14 V }
    work:
      x: V / Vl
      answer: ceil(x)
    choice: '{answer} lamps'
    explain: |
      Equal lamps in series share the supply voltage equally. Fewer lamps means more voltage on each.
      n = V ÷ V~lamp~ = {V} ÷ {Vl} = {x}
      Round up to the next whole lamp: {answer} lamps.
    wrong:
      floor(x): 'That rounds down, which puts more than {Vl} on each lamp.'
      ceil(x / sqrt(2)): 'That divides the supply by √2 first, but {V} is already the effective value.'
      ceil(sqrt(2) * x): 'That uses the peak voltage, but the supply and the lamps are both rated in effective volts.'

  - stem: >-
      Two heaters are rated {P1} and {P2}, both at {V}. By mistake they are wired
      in series across {V}. Their resistances stay constant. What voltage is
      across the {P1} heater?
    cases:
      416: { P1: 500 W, P2: 2000 W, V: 230 V }
      417: { P1: 600 W, P2: 1200 W, V: 240 V }
      418: { P1: 400 W, P2: 1600 W, V: 220 V }
    work:
      R1: V^2 / P1 | Ω
      R2: V^2 / P2 | Ω
      answer: V * R1 / (R1 + R2) | V
    explain: |
      In series, voltage divides in proportion to resistance. The heater with fewer watts has more resistance.
      R~1~ = V^2^ ÷ P~1~ = {V}^2^ ÷ {P1} = {R1}
      R~2~ = V^2^ ÷ P~2~ = {V}^2^ ÷ {P2} = {R2}
      V~1~ = V × R~1~ ÷ (R~1~ + R~2~) = {V} × {R1} ÷ ({R1} + {R2}) = {answer}
    wrong:
      V * P1 / (P1 + P2): 'That shares the voltage by wattage, which gives the voltage on the other heater.'
      V / 2: 'The voltage splits equally only when the resistances are equal.'
      V: 'Each heater gets the full voltage in parallel, but in series they share it.'

  - id: 419
    stem: >-
      Three resistors of 10 Ω, 20 Ω and 30 Ω are in series across a battery. How
      do their currents compare?
    answer: 'The current is equal in all three'
    explain: |
      A series circuit has a single path, and charge is not used up along it.
      The resistors differ in voltage drop, not in current.
    wrong:
      'The 10 Ω resistor carries the most': 'The lowest resistance takes the most current in parallel, not in series.'
      'The 30 Ω resistor carries the most': 'It has the largest voltage drop, but no more current than the others.'
      'The one nearest the + terminal carries the most': 'Current is not used up as it passes through a resistor.'

  - id: 420
    stem: >-
      Four equal filament lamps are in series across 48 V DC. One filament breaks.
      What are the voltages across the lamps now?
    answer: '48 V on the broken lamp, 0 V on each good one'
    explain: |
      The break stops the current, so each good lamp drops I × R = 0 V.
      The voltages must still add up to the supply, so all 48 V appears across the break.
    wrong:
      '0 V on the broken lamp, 16 V on each good one': 'That is the result of a shorted lamp, not an open one.'
      '0 V on the broken lamp, 0 V on each good one': 'The current is zero, but the supply voltage still reaches both sides of the break.'
      '12 V on the broken lamp, 12 V on each good one': 'The lamps share the voltage equally only while current flows through all four.'

  - id: 421
    stem: >-
      Twenty filament lamps are in series in a decorative string. One lampholder
      becomes short-circuited. What happens to the other lamps?
    answer: 'They all glow a little brighter'
    explain: |
      The short takes one lamp's resistance out of the path, but the path stays closed.
      Nineteen lamps now share the supply, so each gets a little more voltage and current.
    wrong:
      'They all glow a little dimmer': 'The total resistance falls, so the current rises.'
      'They all go out at once': 'That happens when the path opens, not when one lamp is bypassed.'
      'Those after the short go out': 'Current passes through the short and goes on to the rest of the string.'

  - id: 422
    stem: >-
      A heater has a thermostat and a high-limit switch. The heater must turn off
      when either one opens. How should the two switches be wired?
    answer: 'In series with each other and with the heater'
    explain: |
      In a series path, an opening at any point stops the current everywhere.
      That is why switches and safety devices go in series with the load they control.
    wrong:
      'In parallel with each other, then in series with the heater': 'The closed switch would bypass the open one and keep the heater on.'
      'In series with each other, then across the heater': 'With both closed, they would short-circuit the supply.'
      'One in series with the heater, one across the heater': 'The switch across the heater would short-circuit it when closed.'

  - id: 423
    stem: >-
      A 25 W and a 100 W filament lamp are both rated 230 V. They are wired in
      series across 230 V. Which glows brighter, and why?
    answer: 'The 25 W lamp, because it has more resistance'
    explain: |
      At the same rated voltage, the lamp with fewer watts has more resistance.
      In series both carry the same current, so by P = I²R the higher resistance takes more power.
    wrong:
      'The 100 W lamp, because it has more resistance': 'The 100 W lamp has the lower resistance, since R = V² ÷ P.'
      'The 25 W lamp, because it takes more current': 'It does glow brighter, but the current is the same in both lamps.'
      'The 100 W lamp, because it takes more current': 'That is true in parallel, where each lamp gets the full 230 V.'
