skill: Circuit interruption
problems:
  - stem: >-
      A fault has a symmetrical rms current of {I} and an X/R ratio of {k}. It
      begins with the greatest possible DC offset. Neglecting AC decay, what is
      the total rms current when the breaker contacts part, {n} cycles later?
    cases:
      601: { I: 18.4 kA, k: 25, n: 3 }
      602: { I: 26.5 kA, k: 17, n: 2 }
      603: { I: 12.7 kA, k: 30, n: 2.5 }
    work:
      x: 2 * pi * n / k | 5sf
      Idc: sqrt(2) * I * exp(-x) | kA | 5sf
      answer: hypot(I, Idc) | kA
    explain: |
      The DC offset starts at the AC peak and decays with τ = L/R. The AC and DC parts combine as a root sum of squares.
      t/τ = 2πn / (X/R) = 2π × {n} / {k} = {x}
      I~dc~ = √2 I e^−t/τ^ = √2 × {I} × e^−{x}^ = {Idc}
      I~total~ = √(I² + I~dc~²) = √({I}² + {Idc}²) = {answer}
    wrong:
      I + Idc: 'That adds the AC and DC parts directly instead of by their squares.'
      sqrt(3) * I: 'That is the value at the start of the fault, before the offset has decayed.'
      hypot(I, I * exp(-x)): 'That starts the offset at the rms value instead of the peak.'

  - stem: >-
      A breaker must be able to close onto a {S} three-phase fault on a {V} bus.
      Taking the DC offset to raise the first crest by a factor of {k}, what peak
      making current must it withstand?
    const: { k: 1.8 }
    cases:
      604: { S: 500 MVA, V: 13.8 kV }
      605: { S: 1500 MVA, V: 34.5 kV }
      606: { S: 3500 MVA, V: 69 kV }
    work:
      I: S / (sqrt(3) * V) | kA | 6sf
      answer: k * sqrt(2) * I | kA
    explain: |
      The magnetic force on closing depends on the first instantaneous crest, so making current is stated as a peak value.
      I = S / (√3 V) = {S} / (√3 × {V}) = {I}
      i~peak~ = k√2 I = {k} × √2 × {I} = {answer}
    wrong:
      k * I: 'That applies the offset factor to the rms current instead of its crest.'
      sqrt(2) * I: 'That is the crest of the symmetrical current, with no DC offset.'
      I: 'That is the symmetrical rms breaking current.'

  - stem: >-
      A breaker clears a grounded three-phase terminal fault on a solidly
      grounded {V} system. Treat each phase as independent and lossless, with
      {L} of source inductance and {C} to ground. What is the average rate of
      rise of the recovery voltage up to its first peak?
    cases:
      607: { V: 138 kV, L: 12 mH, C: 0.02 μF }
      608: { V: 69 kV, L: 8 mH, C: 0.015 μF }
      609: { V: 230 kV, L: 15 mH, C: 0.04 μF }
    work:
      Vp: 2 * sqrt(2) * V / sqrt(3) | kV | 6sf
      Lh: L | H
      Cf: C | F
      ts: pi * sqrt(Lh * Cf) | s | 6sf
      t: ts | μs | 6sf
      answer: Vp / t | kV/μs
    explain: |
      After current zero, the voltage across the contacts swings to twice the crest phase voltage in half a period of the LC oscillation.
      V~peak~ = 2√2 V / √3 = 2 × √2 × {V} / √3 = {Vp}
      t = π√(LC) = π × √({Lh} × {Cf}) = {ts} = {t}
      Rate = V~peak~ / t = {Vp} / {t} = {answer}
    wrong:
      Vp / 2 / t: 'That takes the peak as the crest phase voltage, without the overshoot to twice that value.'
      2 * V / sqrt(3) / t: 'That doubles the rms phase voltage instead of its crest.'
      2 * sqrt(2) * V / t: 'That uses the line voltage in place of the phase voltage.'

  - stem: >-
      A breaker chops the current of one phase of a shunt reactor at an instant
      when it is {i} and the reactor voltage is {v}. The phase has an inductance
      of {L} and a stray capacitance of {C}. Neglecting losses, what peak voltage
      appears across it?
    cases:
      610: { i: 12 A, v: 26 kV, L: 0.16 H, C: 3.5 nF }
      611: { i: 7 A, v: 55 kV, L: 0.5 H, C: 4.2 nF }
      612: { i: 4 A, v: 11 kV, L: 0.06 H, C: 2.8 nF }
    work:
      Cf: C | F
      Z: sqrt(L / Cf) | Ω | 6sf
      U: i * Z | V | 5sf
      Uk: U | kV | 5sf
      answer: hypot(v, Uk) | kV
    explain: |
      The trapped magnetic energy joins that already in the capacitance: ½CV~peak~² = ½Cv² + ½Li².
      Z = √(L / C) = √({L} / {Cf}) = {Z}
      iZ = {i} × {Z} = {U} = {Uk}
      V~peak~ = √(v² + (iZ)²) = √({v}² + {Uk}²) = {answer}
    wrong:
      Uk: 'That leaves out the energy that the capacitance holds at the instant of chopping.'
      v + Uk: 'That adds the two voltages, but it is their energies that add.'
      hypot(v, sqrt(2) * Uk): 'That multiplies the chopped current by √2, but it is already an instantaneous value.'

  - stem: >-
      The recovery voltage of a breaker oscillates at {fn} in a lossless circuit
      with a source inductance of {L}. What resistance across the contacts would
      damp this oscillation critically?
    cases:
      613: { fn: 8500 Hz, L: 14 mH }
      614: { fn: 12000 Hz, L: 6 mH }
      615: { fn: 4200 Hz, L: 22 mH }
    work:
      Lh: L | H
      Z: 2 * pi * fn * Lh | Ω | 6sf
      answer: Z / 2 | Ω
    explain: |
      The resistor is in parallel with the circuit capacitance, and a parallel RLC circuit is critically damped at R = ½√(L/C).
      √(L/C) = 2πf~n~L = 2π × {fn} × {Lh} = {Z}
      R = ½√(L/C) = {Z} / 2 = {answer}
    wrong:
      2 * Z: 'That uses 2√(L/C), the critical resistance of a series circuit.'
      Z: 'That is √(L/C) itself, which leaves the circuit oscillatory.'
      fn * Lh / 2: 'That takes the frequency in hertz as ω, leaving out 2π.'

  - id: 616
    stem: >-
      Why is an inductive fault current harder for an AC breaker to interrupt
      than a resistive current of the same size?
    answer: 'The source voltage is near its crest at current zero'
    explain: |
      The arc goes out at a current zero, and the gap must then regain strength faster than the voltage across it rises.
      With the current lagging by almost 90°, crest voltage is applied to the hot gap at once.
    wrong:
      'The source voltage is rising fastest at current zero': 'That describes the resistive case, in which the voltage starts from zero and rises slowly at 60 Hz.'
      'The magnetic energy is greatest at current zero': 'The stored energy is ½Li², which is zero at that instant.'
      'The arc column is at its hottest at current zero': 'The arc is coolest near current zero, which is why it can be put out there.'

  - id: 617
    stem: >-
      A breaker disconnects one phase of a grounded-wye capacitor bank at a
      current zero. About what voltage is across its open contacts half a cycle
      later, if there is no restrike?
    answer: 'Twice the crest phase voltage'
    explain: |
      Capacitor current is zero at the voltage crest, so the bank is left charged to that crest.
      Half a cycle later the source is at the opposite crest, and the two voltages add across the gap.
    wrong:
      'The crest phase voltage': 'That ignores the charge trapped on the capacitor.'
      'Three times the crest phase voltage': 'The capacitor can swing to that value if the gap restrikes.'
      'Practically zero voltage': 'That holds just after interruption, before the source has reversed.'

  - id: 618
    stem: >-
      Why can a fault a kilometer or two out on an overhead line be harder for a
      high-voltage breaker to clear than a fault at its terminals?
    answer: 'Waves reflected on the line make the recovery voltage rise very steeply'
    explain: |
      After interruption, the voltage left on the short line travels to and fro as a high-frequency sawtooth.
      The current is still nearly the terminal value, and this steep voltage stresses the gap while it is hot.
    wrong:
      'The line capacitance raises the fault current above its terminal value': 'The line adds impedance, so the current is somewhat lower.'
      'The line resistance makes the DC offset in the current last much longer': 'Resistance shortens the time constant L/R of the offset.'
      'The line inductance doubles the 60 Hz voltage left across the contacts': 'Once the transient ends, the gap has just the source voltage, wherever the fault was.'

  - id: 619
    stem: >-
      A DC fault current has no natural zero. How does an air circuit breaker
      interrupt it?
    answer: 'It drives the arc voltage above the source voltage'
    explain: |
      The arc is stretched, cooled and split in an arc chute, which raises the voltage needed to sustain it.
      Once that voltage exceeds what the source can supply, the current is forced down to zero.
    wrong:
      'It keeps the arc short to hold its resistance low': 'That suits AC breakers, which can wait for a current zero. A DC arc would keep burning.'
      'It parts the contacts before any arc can form': 'Circuit inductance keeps the current flowing, so an arc forms however fast they part.'
      'It waits for the circuit inductance to reverse the current': 'Inductance opposes any change in the current and cannot reverse it.'

  - id: 620
    stem: >-
      What carries the current between the parted contacts of a vacuum
      interrupter until the next current zero?
    answer: 'Ionized metal vapor from the contacts'
    explain: |
      The last point of contact melts, and the metal that boils off forms the arc plasma.
      At current zero the vapor condenses within microseconds, so the gap regains its strength very quickly.
    wrong:
      'Ionized air left inside the bottle': 'Far too little gas remains to support an arc.'
      'Hydrogen released by the insulation': 'Hydrogen comes from decomposed oil, in an oil circuit breaker.'
      'Charging current of the contact gap': 'A few picofarads cannot pass a fault current at 60 Hz.'
