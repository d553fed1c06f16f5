skill: Capacitive reactance
problems:
  - stem: 'The run capacitor of an air conditioner is marked {C}. What is its reactance at {f}?'
    const: { f: 60 Hz }
    cases:
      401: { C: 35 μF }
      402: { C: 25 μF }
      403: { C: 55 μF }
    work:
      answer: 1 / (2 * pi * f * C) | Ω | 3sf
    explain: |
      A larger capacitor has less reactance: X~C~ = 1 ÷ (2πfC). With C in microfarads, put 1,000,000 on top.
      X~C~ = 1,000,000 ÷ (2 × 3.1416 × {f} × {C}) = {answer}
    wrong:
      bare(2 * pi * f * C / 1000000): 'That is 2πfC; the last step is to divide 1 by it.'
      1 / (f * C): 'That leaves 2π out of the formula.'
      1 / (pi * f * C): 'That uses π in place of 2π.'

  - stem: >-
      Capacitors of {C1} and {C2} are connected in parallel across {V}, {f}. What
      does a clamp meter read on their common supply wire?
    const: { f: 60 Hz }
    cases:
      404: { C1: 20 μF, C2: 30 μF, V: 230 V }
      405: { C1: 25 μF, C2: 45 μF, V: 220 V }
      406: { C1: 15 μF, C2: 25 μF, V: 240 V }
    work:
      C: C1 + C2 | μF
      X: 1 / (2 * pi * f * C) | Ω
      answer: V / X | A | 2dp
    explain: |
      Parallel capacitors add, and their reactance sets the current. At {f}, 2πf is 377.
      C = C~1~ + C~2~ = {C1} + {C2} = {C}
      With C in μF, X~C~ = 1,000,000 ÷ (2πfC) = 1,000,000 ÷ (377 × {C}) = {X}
      I = V ÷ X~C~ = {V} ÷ {X} = {answer}
    wrong:
      V * 2 * pi * f * parallel(C1, C2): 'That uses product over sum, which is for capacitors in series.'
      V * f * C: 'That leaves 2π out of the reactance.'
      V * 2 * pi * f * hypot(C1, C2): 'That combines the two currents at right angles, but they are in phase with each other.'

  - stem: >-
      One circuit feeds {n} computers. The filter in each has {C} from the line
      wire to ground. The line is at {V}, {f} to ground. What total current leaks
      to ground through these capacitors?
    const: { f: 60 Hz, V: 230 V }
    cases:
      407: { n: 12, C: 0.01 μF }
      408: { n: 15, C: 0.0047 μF }
      409: { n: 8, C: 0.022 μF }
    work:
      Ct: n * C | μF
      Iu: bare(V * 377 * Ct) | μA | 0dp
      answer: Iu | mA | 1dp
    explain: |
      A capacitor passes some AC even when its insulation is perfect. Enough of it can trip a ground-fault device.
      The filters are in parallel: C = {n} × {C} = {Ct}
      With C in μF, the current comes out in μA. At {f}, 2πf is 377.
      I = V ÷ X~C~ = V × 2πfC = {V} × 377 × {Ct} = {Iu} = {answer}
    wrong:
      V * 2 * pi * f * C: 'That is the leakage of one computer; all {n} add together.'
      V * f * Ct: 'That leaves 2π out of the formula.'
      0 * Iu: 'A good capacitor blocks steady DC, but it does pass AC.'

  - id: 410
    stem: >-
      All three lamps in the circuit shown are glowing. The frequency is raised
      while the voltage stays the same. What happens to the lamps?
    figure: three-lamp-branches
    answer: 'Lamp 2 dims and lamp 3 brightens'
    explain: |
      A higher frequency raises the reactance of a coil and lowers the reactance of a capacitor.
      So the coil branch takes less current and the capacitor branch takes more. Lamp 1, behind a resistor, does not change.
    wrong:
      'Lamp 2 brightens and lamp 3 dims': 'That is what a lower frequency would do.'
      'Lamp 2 and lamp 3 both get dimmer': 'The reactance of the capacitor falls, so lamp 3 gets more current.'
      'Lamp 2 and lamp 3 both get brighter': 'The reactance of the coil rises, so lamp 2 gets less current.'

  - id: 411
    stem: >-
      A small heater is fed from AC through a 6 μF series capacitor. The capacitor
      fails, and a 4 μF one is fitted in its place. What is the result?
    answer: 'More reactance, so less heat'
    explain: |
      A smaller capacitor moves less charge in each half-cycle, so it opposes AC more: X~C~ = 1 ÷ (2πfC).
      The series current falls. Capacitor-type fan speed controls use the same idea.
    wrong:
      'Less reactance, so more heat': 'Fewer henries mean less reactance in a coil, but fewer microfarads mean more in a capacitor.'
      'More reactance, so more heat': 'Reactance makes no heat itself; more of it cuts the heater current.'
      'Less reactance, so less heat': 'Less reactance would pass more current, and a smaller capacitor has more reactance.'

  - id: 412
    stem: >-
      The plates of a good capacitor are insulated from each other. Why does an
      ammeter in its lead still show a steady reading on AC?
    answer: 'The plates charge and discharge every half-cycle'
    explain: |
      The supply voltage keeps changing, so charge keeps flowing onto the plates and off again.
      That flow is a real current in the leads, although no charge crosses the insulation.
    wrong:
      'The insulation breaks down at each voltage peak': 'A breakdown is a failure; it does not happen in normal use.'
      'The insulation conducts once it has warmed up': 'Leakage in a good capacitor is far too small to explain the reading.'
      'The metal case carries current around the plates': 'The case is insulated from the plates and carries no load current.'

  - id: 413
    stem: >-
      An LED lamp glows faintly when it is switched off. Its plain switch opens the
      live wire through a long two-wire cable. The insulation tests good. What
      feeds the lamp?
    answer: 'Capacitance between the two switch wires'
    explain: |
      Two wires side by side act as the plates of a small capacitor, here connected across the open switch.
      A longer cable has more capacitance and passes more AC. Even this tiny current can make an LED glow.
    wrong:
      'Self-inductance of the two switch wires': 'That inductance is in series with the open switch, so it gives no path around it.'
      'Skin effect along the two switch wires': 'Skin effect changes the resistance of a wire; it cannot bridge an open switch.'
      'Eddy currents in the metal switch box': 'Eddy currents need a load current nearby, and they stay inside the metal.'
