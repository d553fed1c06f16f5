skill: RMS and average values
problems:
  - stem: >-
      The periodic voltage shown stays at V~1~ = {V1} for t~1~ = {t1}, then
      reverses to a magnitude of V~2~ = {V2} for t~2~ = {t2}. What is its rms
      value?
    figure: two-level-wave
    cases:
      201: { V1: 100 V, t1: 2 ms, V2: 30 V, t2: 5 ms }
      202: { V1: 48 V, t1: 4 ms, V2: 12 V, t2: 7 ms }
      203: { V1: 150 V, t1: 5 ms, V2: 40 V, t2: 8 ms }
    work:
      ms: (V1^2 * t1 + V2^2 * t2) / (t1 + t2) | V² | 5sf
      answer: sqrt(ms) | V
    explain: |
      Square the wave, average over one period, then take the root. Squaring makes the negative part count as positive.
      Mean square = (V~1~²t~1~ + V~2~²t~2~) / (t~1~ + t~2~) = ({V1}² × {t1} + {V2}² × {t2}) / ({t1} + {t2}) = {ms}
      V = √({ms}) = {answer}
    wrong:
      (V1 * t1 + V2 * t2) / (t1 + t2): 'That is the average of the rectified wave, found without squaring.'
      sqrt((V1^2 + V2^2) / 2): 'That gives both levels equal weight, although they last for different times.'
      V1 / sqrt(2): 'That divides the peak by √2, the rule for a sine wave.'

  - stem: >-
      The current pulse shown has a peak of I~m~ = {Im}. Each straight ramp lasts
      t~1~ = {t1}, the flat top lasts t~2~ = {t2}, and the period is T = {T}. What
      is the rms current?
    figure: trapezoid-wave
    cases:
      204: { Im: 20 A, t1: 3 ms, t2: 4 ms, T: 15 ms }
      205: { Im: 50 A, t1: 1.5 ms, t2: 2.5 ms, T: 9 ms }
      206: { Im: 16 A, t1: 6 ms, t2: 5 ms, T: 28 ms }
    work:
      A: Im^2 * (2 * t1 / 3 + t2) | A²·ms
      answer: sqrt(A / T) | A
    explain: |
      Find the area under i² piece by piece. A straight ramp between zero and I~m~ has a mean square of I~m~²/3.
      Area = I~m~²(2t~1~/3 + t~2~) = {Im}² × (2 × {t1} / 3 + {t2}) = {A}
      I = √(Area / T) = √({A} / {T}) = {answer}
    wrong:
      sqrt(A / (2 * t1 + t2)): 'That averages over the pulse alone and leaves out the idle part of the period.'
      Im * sqrt((t1 + t2) / T): 'That gives each ramp a mean square of I~m~²/2, the value for a sine wave.'
      Im * sqrt((2 * t1 + t2) / T): 'That treats the pulse as a rectangle, with full current during the ramps.'

  - stem: >-
      A half-wave rectified sinusoidal current flows in a heater of {R}. A DC
      ammeter in series, which shows the average value, reads {I}. What power
      does the heater take?
    cases:
      207: { R: 25 Ω, I: 4.1 A }
      208: { R: 46 Ω, I: 2.2 A }
      209: { R: 15 Ω, I: 3.5 A }
    work:
      Im: pi * I | A | 6sf
      Ir: Im / 2 | A | 6sf
      answer: Ir^2 * R | W
    explain: |
      Heat depends on the rms current. A half-wave rectified sine has an average of I~m~/π and an rms value of I~m~/2.
      I~m~ = πI~av~ = π × {I} = {Im}
      I = I~m~ / 2 = {Im} / 2 = {Ir}
      P = I²R = {Ir}² × {R} = {answer}
    wrong:
      I^2 * R: 'That uses the average current, which misses the heat of the alternating part.'
      (1.11 * I)^2 * R: 'That uses the form factor 1.11 of a full wave; for a half wave it is 1.57.'
      Im^2 * R / 2: 'That takes the rms value as I~m~/√2, as though both half-cycles conducted.'

  - stem: >-
      A direct current carries a sinusoidal ripple, so that it swings between a
      minimum of {I1} and a maximum of {I2}. What is its rms value?
    cases:
      210: { I1: 2 A, I2: 16 A }
      211: { I1: 5 A, I2: 27 A }
      212: { I1: 8 A, I2: 42 A }
    work:
      I0: (I2 + I1) / 2 | A
      Im: (I2 - I1) / 2 | A
      answer: sqrt(I0^2 + Im^2 / 2) | A
    explain: |
      The DC part and the ripple heat independently, so the squares of their rms values add.
      I~dc~ = ({I2} + {I1}) / 2 = {I0}
      Ripple peak I~m~ = ({I2} − {I1}) / 2 = {Im}
      I = √(I~dc~² + I~m~²/2) = √({I0}² + {Im}² / 2) = {answer}
    wrong:
      I0 + Im / sqrt(2): 'That adds the two rms values directly instead of adding their squares.'
      hypot(I0, Im): 'That uses the peak of the ripple in place of its rms value.'
      sqrt(I0^2 + (I2 - I1)^2 / 2): 'That takes the peak-to-peak swing as the peak of the ripple.'

  - stem: >-
      The voltage shown rises uniformly from zero for t~1~ = {t1}, drops to zero
      and stays there until the period T = {T} ends. What is its form factor?
    figure: sawtooth-wave
    cases:
      213: { t1: 6 ms, T: 10 ms }
      214: { t1: 3 ms, T: 8 ms }
      215: { t1: 14 ms, T: 20 ms }
    work:
      r: sqrt(t1 / (3 * T)) | 5sf
      a: t1 / (2 * T)
      answer: r / a
    explain: |
      Form factor is the rms value divided by the average, both taken over the whole period.
      V~rms~/V~m~ = √(t~1~ / (3T)) = √({t1} / (3 × {T})) = {r}
      V~av~/V~m~ = t~1~ / (2T) = {t1} / (2 × {T}) = {a}
      Form factor = {r} / {a} = {answer}
    wrong:
      1 / r: 'That is the crest factor, the peak divided by the rms value.'
      2 / sqrt(3): 'That is the form factor of a sawtooth with no idle time.'
      sqrt(t1 / (2 * T)) / a: 'That gives the ramp a mean square of V~m~²/2, the value for a sine wave.'

  - id: 216
    stem: >-
      Sine, square and triangular voltages, each symmetrical about zero, have the
      same peak value. Each is applied to the same resistor. Which order runs
      from the most heat to the least?
    answer: 'Square, sine, triangular'
    explain: |
      The longer a wave stays near its peak, the higher its rms value.
      The rms values are V~m~ for the square, V~m~/√2 for the sine and V~m~/√3 for the triangle.
    wrong:
      'Square, triangular, sine': 'A sine bulges above the triangle of the same peak, so it heats more.'
      'Sine, square, triangular': 'The square wave is at its peak all the time, so it heats more than the sine does.'
      'Triangular, sine, square': 'That is the order of their crest factors; a high crest factor means a low rms value.'

  - id: 217
    stem: >-
      A sinusoidal source feeds a resistor. Its frequency is doubled and its peak
      voltage is kept the same. What happens to the rms voltage and to the heat
      produced in one cycle?
    answer: 'Same rms voltage; half the heat per cycle'
    explain: |
      The rms value depends on the height and shape of a wave, not on how fast it repeats.
      The average power is therefore unchanged, and each cycle now lasts half as long.
    wrong:
      'Same rms voltage; the same heat per cycle': 'The heat per second is the same, but it is shared among twice as many cycles.'
      'Higher rms voltage; half the heat per cycle': 'The rms value of a sine is V~m~/√2 at any frequency.'
      'Higher rms voltage; the same heat per cycle': 'Frequency does not enter the rms value, and a shorter cycle holds less energy.'

  - id: 218
    stem: >-
      A sinusoidal voltage passes through an ideal full-wave rectifier with no
      filter. How do its rms value and its full-cycle average change?
    answer: 'The rms stays the same; the average rises'
    explain: |
      Turning the negative half-cycles over does not alter v², so the rms value is still V~m~/√2.
      The two halves no longer cancel, so the average goes from zero to 2V~m~/π.
    wrong:
      'The rms falls; the average rises': 'The rms value falls in half-wave rectification, where half of the wave is removed.'
      'The rms stays the same; so does the average': 'Over a full cycle the original sine averages zero, and the rectified wave does not.'
      'The rms falls; the average stays the same': 'Squaring ignores the sign but averaging does not, so it is the average that changes.'
