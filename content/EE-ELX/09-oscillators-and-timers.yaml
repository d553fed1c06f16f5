skill: Oscillators and timers
problems:
  - stem: >-
      The tank of a Colpitts oscillator has a {L} coil and capacitors of {C1}
      and {C2}. Neglecting loading and stray capacitance, at what frequency
      does it oscillate?
    cases:
      901: { L: 47 μH, C1: 330 pF, C2: 1000 pF }
      902: { L: 10 μH, C1: 220 pF, C2: 820 pF }
      903: { L: 3.3 μH, C1: 150 pF, C2: 680 pF }
    work:
      C: C1 * C2 / (C1 + C2) | pF | 5sf
      F: C | F | 5sf
      H: L | H
      f: 1 / (2 * pi * sqrt(H * F)) | Hz | 0dp
      answer: f | MHz
    explain: |
      The tank current circulates through both capacitors, so they act in series across the coil.
      C = C~1~C~2~ / (C~1~ + C~2~) = {C1} × {C2} / ({C1} + {C2}) = {C} = {F}
      L = {L} = {H}
      f = 1 / (2π√(LC)) = 1 / (2π√({H} × {F})) = {f} = {answer}
    wrong:
      1 / (2 * pi * sqrt(L * (C1 + C2))): 'That adds the capacitors as if they were in parallel.'
      1 / (2 * pi * sqrt(L * C1)): 'That resonates the coil with the {C1} capacitor alone.'
      1 / (2 * pi * sqrt(L * C2)): 'That resonates the coil with the {C2} capacitor alone.'

  - stem: >-
      The 555 timer shown runs as an astable with R~A~ = {RA}, R~B~ = {RB} and
      C = {C}. What is its output frequency?
    figure: astable-timer
    cases:
      904: { RA: 4.7 kΩ, RB: 10 kΩ, C: 0.1 μF }
      905: { RA: 6.8 kΩ, RB: 33 kΩ, C: 0.047 μF }
      906: { RA: 2.2 kΩ, RB: 15 kΩ, C: 0.22 μF }
    work:
      t1: ln(2) * (RA + RB) * C | ms
      t2: ln(2) * RB * C | ms
      T: t1 + t2 | ms | 5sf
      Ts: T | s | 5sf
      answer: 1 / Ts | Hz | 0dp
    explain: |
      C swings between one third and two thirds of the supply, charging through both resistors and discharging through R~B~ alone.
      t~H~ = (ln 2)(R~A~ + R~B~)C = (ln 2) × ({RA} + {RB}) × {C} = {t1}
      t~L~ = (ln 2)R~B~C = (ln 2) × {RB} × {C} = {t2}
      T = t~H~ + t~L~ = {t1} + {t2} = {T} = {Ts}
      f = 1 / T = 1 / {Ts} = {answer}
    wrong:
      1 / t1: 'That takes the charging time as the whole period.'
      1 / ((RA + 2 * RB) * C): 'That leaves out the factor ln 2, or 0.693.'
      1 / (1.1 * (RA + 2 * RB) * C): 'That uses the factor 1.1, which belongs to the monostable circuit.'

  - stem: >-
      In a phase-locked synthesizer, a {fx} crystal signal is divided by {M}
      for one input of the phase detector. The VCO reaches the other input
      through a fixed divide-by-{P} prescaler and then a divide-by-N counter.
      How far does the VCO frequency rise when N goes from {N1} to {N2}?
    cases:
      907: { fx: 6.4 MHz, M: 512, P: 8, N1: 973, N2: 979 }
      908: { fx: 10.24 MHz, M: 2048, P: 10, N1: 2915, N2: 2922 }
      909: { fx: 12.8 MHz, M: 640, P: 16, N1: 1347, N2: 1359 }
    work:
      fm: fx / M | MHz
      fr: fm | kHz
      answer: P * (N2 - N1) * fr | kHz
    explain: |
      The loop steers the VCO until its divided frequency equals the reference, so f~VCO~ = PNf~ref~.
      f~ref~ = f~xtal~ / M = {fx} / {M} = {fm} = {fr}
      Δf = P(N~2~ − N~1~)f~ref~ = {P} × ({N2} − {N1}) × {fr} = {answer}
    wrong:
      (N2 - N1) * fr: 'That is the change after the prescaler, not at the VCO.'
      P * fr: 'That is the step for a change of one in N.'
      (N2 - N1) * fr / P: 'That divides by {P}, but a divider in the feedback path multiplies the output.'

  - id: 910
    stem: >-
      The three-section RC network of a phase-shift oscillator returns 1/29 of
      the output, shifted by 180°. Which amplifier lets oscillation build up at
      that frequency?
    answer: 'Inverting, with a gain of 33'
    explain: |
      Oscillation builds when the phase shift around the loop is 360° and the loop gain exceeds one.
      The amplifier must add the other 180° and have a gain above 29.
    wrong:
      'Inverting, with a gain of 25': 'The phase is right, but a loop gain of 25/29 lets any oscillation die away.'
      'Noninverting, with a gain of 33': 'The loop shift is then 180°, which is negative feedback.'
      'Noninverting, with a gain of 25': 'The feedback is negative, and the loop gain is below one as well.'

  - id: 911
    stem: >-
      A Wien-bridge oscillator has a small tungsten lamp as the grounded arm of
      its negative-feedback divider. How does the lamp respond if the output
      amplitude starts to grow?
    answer: 'Its resistance rises and lowers the gain'
    explain: |
      A larger output warms the filament, and tungsten has a positive temperature coefficient.
      The gain 1 + R~f~/R~lamp~ falls back to 3, the value that just sustains a sine wave without clipping.
    wrong:
      'Its resistance rises and raises the gain': 'A larger grounded arm returns more negative feedback, which lowers the gain.'
      'Its resistance falls and lowers the gain': 'That describes an NTC thermistor placed in the other arm of the divider.'
      'Its resistance falls and raises the gain': 'Tungsten gains resistance as it warms, and more gain would drive the output into clipping.'

  - id: 912
    stem: >-
      Why does a quartz-crystal oscillator hold its frequency far better than
      an LC oscillator when its transistor and supply voltage drift?
    answer: 'The crystal has a very high Q'
    explain: |
      An oscillator runs where its loop phase shift is zero, so any phase drift in the amplifier moves the frequency.
      With a Q of tens of thousands, the phase of a crystal changes so steeply that a tiny shift restores the balance.
    wrong:
      'The crystal has a very wide passband': 'Its passband is extremely narrow; a wide one would let the frequency wander.'
      'The crystal generates its own signal power': 'It is a passive resonator, and the amplifier makes up its losses.'
      'The crystal regulates the bias voltage': 'Quartz is an insulator and has no effect on the DC bias.'

  - id: 913
    stem: >-
      A shaft sensor gives a pulse every 20 ms. An output must stay high while
      the pulses keep coming, and go low if none arrives for 50 ms. Which
      circuit does this by itself?
    answer: 'A retriggerable 50 ms one-shot'
    explain: |
      Each pulse restarts the timing period of a retriggerable monostable.
      Pulses 20 ms apart keep it from timing out, and its output falls 50 ms after the last one.
    wrong:
      'A nonretriggerable 50 ms one-shot': 'It ignores pulses while timing, so its output drops even though they keep coming.'
      'An astable with a 50 ms period': 'It switches continuously, with or without pulses.'
      'A flip-flop set by each pulse': 'It has no timing of its own and stays high after the pulses stop.'
