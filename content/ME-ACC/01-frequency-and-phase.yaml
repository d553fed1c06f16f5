skill: Frequency and phase
problems:
  - stem: >-
      A data sheet says that a circuit breaker clears a fault in {n} cycles. How
      long is that on a {f} system?
    const: { f: 60 Hz }
    cases:
      101: { n: 5 }
      102: { n: 8 }
      103: { n: 4 }
    work:
      T: 1 / f | ms | 5sf
      answer: n * T | ms | 1dp
    explain: |
      The period T is the time of one cycle. One second, or 1000 ms, holds f cycles.
      T = 1000 ÷ f = 1000 ÷ {f} = {T}
      t = cycles × T = {n} × {T} = {answer}
    wrong:
      bare(f / n): 'That divides the frequency by the cycles; time is cycles divided by frequency.'
      n * T / 2: 'That counts half-cycles. A full cycle has both a positive and a negative half.'
      T: 'That is the time of one cycle, not of {n} cycles.'

  - stem: >-
      An oscilloscope shows the voltage wave drawn here. Each division across the
      screen stands for {d}. What is the frequency?
    figure: scope-screen
    cases:
      104: { d: 5 ms }
      105: { d: 2 ms }
      106: { d: 10 ms }
    work:
      T: 4 * d | ms
      Ts: T | s
      answer: 1 / Ts | Hz
    explain: |
      One cycle runs from one positive peak to the next. Here that is 4 divisions.
      T = 4 × {d} = {T} = {Ts}
      f = 1 ÷ T = 1 ÷ {Ts} = {answer}
    wrong:
      1 / (2 * d): 'That takes one hump, 2 divisions wide, as a full cycle; it is half a cycle.'
      1 / d: 'That takes the time of one division as the period.'
      1 / (10 * d): 'That takes the whole screen as one cycle, but it holds two and a half.'

  - stem: >-
      On a {f} supply, the current of a motor reaches its positive peak {t} after
      the voltage does. By what angle does the current lag?
    const: { f: 60 Hz }
    cases:
      107: { t: 2 ms }
      108: { t: 1.5 ms }
      109: { t: 2.4 ms }
    work:
      T: 1 / f | ms | 5sf
      answer: 360 * deg * t / T | ° | 1dp
    explain: |
      One cycle is 360°. The angle is the same share of 360° as the delay is of one period.
      T = 1000 ÷ f = 1000 ÷ {f} = {T}
      θ = 360° × t ÷ T = 360° × {t} ÷ {T} = {answer}
    wrong:
      180 * deg * t / T: 'That takes a cycle as 180°, which is half a cycle.'
      bare(100 * t / T): 'That is the delay as a percentage of one cycle, not in degrees.'
      bare(2 * pi * t / T): 'That is 2πft, which gives the angle in radians, not in degrees.'

  - id: 110
    stem: 'The graphs show four currents against time. Which one is an alternating current?'
    figure: four-currents
    answer: 'Current Y'
    explain: |
      An alternating current reverses its direction again and again, so its graph crosses the zero line.
      It need not be a sine wave. A current that varies but stays on one side of zero is still DC.
    wrong:
      'Current W': 'These humps touch zero but do not reverse. This is pulsating DC.'
      'Current X': 'It has a sine shape but stays above zero. This is DC with ripple.'
      'Current Z': 'It switches on and off, but it flows in one direction.'

  - id: 111
    stem: >-
      A heater runs on a 60 Hz supply. How often does the current in its element
      change direction?
    answer: '120 times a second'
    explain: |
      Each cycle has a positive half and a negative half, so the current reverses twice in every cycle.
      60 cycles a second × 2 = 120 reversals a second.
    wrong:
      '60 times a second': 'That is the number of full cycles, and each cycle has two reversals.'
      '240 times a second': 'That counts the peaks too, but the current does not reverse at a peak.'
      '377 times a second': 'That is 2πf, in radians a second, not a count of reversals.'

  - id: 112
    stem: >-
      The graph shows the voltage v across a load and the current i in it. How is
      the current related to the voltage?
    figure: shifted-waves
    answer: 'It lags by 45°'
    explain: |
      Time runs to the right, so the wave that is shifted to the right comes later. It lags.
      Compare like points: v rises through zero at 0°, and i does so halfway between 0° and 90°.
    wrong:
      'It leads by 45°': 'A wave that is farther to the right happens later, not earlier.'
      'It lags by 90°': 'At 90° of lag, i would be crossing zero just as v is at its peak.'
      'It leads by 90°': 'At 90° of lead, i would already be at its positive peak at 0°.'

  - id: 113
    stem: >-
      A switch is rated 10 A at 250 V AC, but just 0.5 A at 250 V DC. Why can it
      break so much more AC?
    answer: 'The arc dies as the AC passes through zero'
    explain: |
      Opening a loaded switch draws an arc. AC falls to zero twice in each cycle, which lets the arc cool and go out.
      DC has no such zero, so its arc keeps burning. Use a switch on DC within its DC rating.
    wrong:
      'The AC has a lower peak voltage than the DC': 'The AC peak is higher: 250 V rms reaches about 354 V.'
      'The AC makes less heat in the closed contacts': 'Equal rms and DC currents make the same heat.'
      'The reactance of the contacts limits the AC': 'Contacts have almost no reactance; the load sets the current.'

  - id: 114
    stem: 'What is the main reason that utilities distribute power as AC and not as DC?'
    answer: 'Its voltage is easy to step up and down'
    explain: |
      A transformer needs a changing current, so it works on AC.
      Power can then travel at high voltage with little loss, and be lowered near the customer.
    wrong:
      'It meets less resistance in the same wire': 'The AC resistance of a wire is slightly higher than its DC resistance.'
      'It needs less insulation at the same voltage': 'AC peaks above its rms value, so it does not ease the insulation.'
      'It is easy to store for the evening peak': 'Batteries store DC; AC must be converted first.'
