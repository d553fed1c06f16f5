skill: Resonance
problems:
  - stem: >-
      A filter has a reactor of {L} in series with a capacitor of {C}. At what
      frequency does it resonate?
    cases:
      701: { L: 4 mH, C: 80 μF }
      702: { L: 2.5 mH, C: 60 μF }
      703: { L: 5 mH, C: 100 μF }
    work:
      Lh: L | H
      Cf: C | F | 5dp
      r: sqrt(Lh * Cf) | s
      answer: 1 / (2 * pi * r) | Hz | 0dp
    explain: |
      Resonance is the frequency at which X~L~ equals X~C~. Work in henries and farads.
      L = {L} = {Lh}, and C = {C} = {Cf}
      √(LC) = √({Lh} × {Cf}) = {r}
      f = 1 ÷ (2π√(LC)) = 1 ÷ (2 × 3.1416 × {r}) = {answer}
    wrong:
      1 / r: 'That leaves out 2π.'
      1 / (pi * r): 'That uses π in place of 2π.'
      1 / (2 * pi * sqrt(1000 * Lh * Cf)): 'That enters the millihenries as henries.'

  - stem: >-
      A coil of {L} is in series with a capacitor on a {f} supply. What
      capacitance would put the circuit in resonance?
    const: { f: 60 Hz }
    cases:
      704: { L: 0.2 H }
      705: { L: 0.35 H }
      706: { L: 0.6 H }
    work:
      X: 2 * pi * f * L | Ω
      answer: 1 / (2 * pi * f * X) | μF | 1dp
    explain: |
      At resonance the capacitor has the same reactance as the coil. At {f}, 2πf is 377.
      X~C~ = X~L~ = 2πfL = 377 × {L} = {X}
      In μF, C = 1,000,000 ÷ (2πf × X~C~) = 1,000,000 ÷ (377 × {X}) = {answer}
    wrong:
      bare(X): 'That is the reactance needed, in ohms; it must still be changed to microfarads.'
      1 / (f * X): 'That leaves out 2π in the last step.'
      1 / (f^2 * L): 'That leaves out 2π in both steps.'

  - stem: >-
      A series circuit has R = {R}, X~L~ = {X} and X~C~ = {X}. What current does
      it draw from a {V} AC supply?
    cases:
      707: { R: 7 Ω, X: 22 Ω, V: 24 V }
      708: { R: 18 Ω, X: 42 Ω, V: 230 V }
      709: { R: 14 Ω, X: 35 Ω, V: 120 V }
    work:
      answer: V / R | A | 2dp
    explain: |
      Equal reactances in series cancel each other. The circuit is in resonance, and its impedance is just R.
      I = V ÷ R = {V} ÷ {R} = {answer}
    wrong:
      V / (R + 2 * X): 'That adds all three values like resistors.'
      V / hypot(R, 2 * X): 'That adds the two reactances, but they cancel.'
      V / hypot(R, X): 'That keeps one reactance, but the other one cancels it.'

  - id: 710
    stem: >-
      A reactor and a capacitor are in series on a 230 V AC supply. A good meter
      shows a steady 900 V across the capacitor. What explains this?
    answer: 'The two reactances are nearly equal'
    explain: |
      Near series resonance the reactances almost cancel, so a large current flows.
      That current times each reactance can be far above the supply voltage, which endangers both insulation and people.
    wrong:
      'The capacitor has shorted inside': 'A shorted capacitor would have almost no voltage across it.'
      'The reactor winding has burned open': 'With the path open, no current would flow to build up this voltage.'
      'The capacitor charges to the supply peak': 'The peak of 230 V is just 325 V.'

  - id: 711
    stem: >-
      A low-loss coil and a capacitor are in parallel on an AC supply, and they are
      in resonance. How does the line current compare with the current in the coil?
    answer: 'It is much smaller'
    explain: |
      The lagging coil current and the leading capacitor current almost cancel in the line.
      A large current circulates between the two branches, while the supply makes up just the losses.
    wrong:
      'It is many times larger': 'The line current is at its highest in series resonance, not in parallel resonance.'
      'It is about double': 'That adds the two branch currents, but they flow in opposite directions.'
      'It is about equal': 'It is the capacitor current that about equals the coil current.'

  - id: 712
    stem: >-
      A filter is a reactor in series with a bank of parallel capacitors. One of
      the capacitors fails open. What happens to the bank's capacitance and to the
      resonant frequency?
    answer: 'Capacitance falls and frequency rises'
    explain: |
      Parallel capacitors add, so losing one lowers the total.
      Since f = 1 ÷ (2π√(LC)), less capacitance tunes the filter to a higher frequency than it was built for.
    wrong:
      'Capacitance falls and frequency falls': 'C is below the line in the formula, so less of it raises the frequency.'
      'Capacitance rises and frequency falls': 'Losing a parallel branch raises a resistance, but it lowers a capacitance.'
      'Capacitance rises and frequency rises': 'The reactance of the bank rises, but its capacitance falls.'

  - id: 713
    stem: >-
      You adjust the capacitor of a series RLC circuit while the supply voltage and
      frequency stay fixed. Which sign tells you that it has reached resonance?
    answer: 'The current is in phase with the supply'
    explain: |
      At resonance X~L~ and X~C~ cancel, so the supply sees just the resistance.
      The power factor is then 1, and the current and the power are at their highest.
    wrong:
      'The current has dropped to its lowest value': 'That is the sign of parallel resonance; in series the current is highest.'
      'The capacitor voltage has dropped to zero': 'The coil and capacitor voltages cancel each other, but each one is still there.'
      'The wattmeter in the supply line reads zero': 'The net reactive power is zero, but the real power is at its highest.'
