skill: Power amplifiers and feedback
problems:
  - stem: >-
      An ideal class B push-pull stage on ±{V} supplies delivers a {P} sine
      wave to a load of {R}. What is its efficiency at this output?
    cases:
      601: { V: 30 V, P: 28 W, R: 8 Ω }
      602: { V: 24 V, P: 45 W, R: 4 Ω }
      603: { V: 35 V, P: 30 W, R: 6 Ω }
    work:
      Ip: sqrt(2 * P / R) | A | 5sf
      Ps: 2 * V * Ip / pi | W | 5sf
      answer: P / Ps | %
    explain: |
      Each of the two supplies delivers half-sine pulses of current, whose average is the peak divided by π.
      I~p~ = √(2P~o~ / R) = √(2 × {P} / {R}) = {Ip}
      P~dc~ = 2V~CC~I~p~ / π = 2 × {V} × {Ip} / π = {Ps}
      η = P~o~ / P~dc~ = {P} / {Ps} = {answer}
    wrong:
      pi / 4: 'That is the class B limit, reached when the output peaks at the full supply voltage.'
      P / (V * Ip): 'That multiplies the supply voltage by the peak current instead of the average.'
      P / (V * Ip / sqrt(2)): 'That uses the rms current, but power from a DC supply follows the average current.'

  - stem: >-
      An amplifier has an open-loop voltage gain of {A} and {D1} distortion.
      What fraction of the output must be returned as negative feedback to cut
      the distortion to {D2} at the same output level?
    cases:
      604: { A: 240, D1: 8%, D2: 1.5% }
      605: { A: 450, D1: 6%, D2: 0.7% }
      606: { A: 360, D1: 5%, D2: 0.6% }
    work:
      F: D1 / D2 | 5sf
      answer: (F - 1) / A | 3sf
    explain: |
      Negative feedback divides both the gain and the distortion by the factor 1 + Aβ.
      1 + Aβ = D / D~f~ = {D1} / {D2} = {F}
      β = (D / D~f~ − 1) / A = ({F} − 1) / {A} = {answer}
    wrong:
      F / A: 'That sets Aβ, instead of 1 + Aβ, equal to the distortion ratio.'
      (F + 1) / A: 'That adds 1 to the distortion ratio instead of subtracting it.'
      D2 / D1: 'That is the fraction of the distortion that remains, not the fraction fed back.'

  - id: 607
    stem: >-
      The output of a complementary push-pull amplifier has a small flat step
      at every zero crossing, and it sounds worst at low volume. Which change
      cures this?
    answer: 'Biasing both transistors slightly on'
    explain: |
      This is crossover distortion: neither transistor conducts until the drive exceeds its base-emitter drop.
      A small idle current, class AB, lets one take over before the other stops.
    wrong:
      'Raising both of the supply voltages': 'That relieves clipping at the peaks and leaves the dead zone as it was.'
      'Matching the two current gains': 'That evens up the half cycles, but both transistors are still off near zero.'
      'Enlarging the output capacitor': 'That extends the bass response and does nothing for the dead zone.'

  - id: 608
    stem: >-
      The transistor of a class C radio-frequency amplifier conducts for much
      less than half of each cycle. Why is the output voltage still nearly
      sinusoidal?
    answer: 'A tuned load selects the fundamental of the pulses'
    explain: |
      The current pulses contain a fundamental and many harmonics.
      A parallel LC tank has a high impedance at the fundamental alone, and its stored energy carries the voltage between pulses.
    wrong:
      'A second transistor supplies the rest of each cycle': 'That describes push-pull class B. Even two class C transistors would leave gaps between their pulses.'
      'Negative feedback fills in the gaps between the pulses': 'Feedback cannot act through a transistor that is cut off.'
      'A standing bias current flows in between the pulses': 'Class C is biased beyond cutoff and has no standing current.'

  - id: 609
    stem: >-
      A transformer-coupled class A amplifier works within its linear range. At
      which signal level does its transistor dissipate the most power?
    answer: 'At zero output'
    explain: |
      A class A stage draws the same average power from its supply at every signal level.
      Whatever does not reach the load heats the transistor, so idling is the worst case.
    wrong:
      'At full output': 'The load then takes its largest share of a fixed input, so the transistor is coolest.'
      'At half of full power': 'Dissipation falls steadily as the output grows, with no peak in between.'
      'At 64% of full swing': 'That is the worst case for class B, whose supply current follows the signal.'

  - id: 610
    stem: >-
      A class D audio amplifier can exceed 90% efficiency. Why do its output
      transistors waste so little power?
    answer: 'They are either fully on or fully off'
    explain: |
      Loss in a transistor is its voltage times its current, and in a switch one of the two is always near zero.
      The audio is carried by the pulse width and recovered by a low-pass filter.
    wrong:
      'They each amplify half of the waveform': 'That is class B, whose efficiency on a sine wave cannot pass 78.5%.'
      'Their supply rails track the signal': 'That is class H; class D works from fixed rails.'
      'They are biased at mid-supply': 'That is class A, the least efficient class.'

  - id: 611
    stem: >-
      A fraction of the output voltage of an amplifier is returned in series
      with its input as negative feedback. What happens to its input and output
      resistances?
    answer: 'Input rises and output falls'
    explain: |
      The series feedback voltage opposes the source, so less input current flows.
      Sampling the output voltage holds it steady under load, as a low source resistance would. Both change by 1 + Aβ.
    wrong:
      'Input falls and output rises': 'That results from sampling the output current and returning it in shunt.'
      'Input and output both rise': 'That results from sampling the output current and returning it in series.'
      'Input and output both fall': 'That results from sampling the output voltage and returning it in shunt.'
