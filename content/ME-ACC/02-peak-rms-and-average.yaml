skill: Peak, rms and average values
problems:
  - stem: >-
      A voltmeter reads {V} between two wires on a sine-wave supply. What is the
      highest voltage across the insulation between them during a cycle?
    cases:
      201: { V: 234 V }
      202: { V: 396 V }
      203: { V: 457 V }
    work:
      answer: 1.414 * V | V | 0dp
    explain: |
      An AC voltmeter shows the rms value. The peak of a sine wave is √2, or 1.414, times as high.
      V~peak~ = 1.414 × V~rms~ = 1.414 × {V} = {answer}
    wrong:
      0.707 * V: 'That multiplies by 0.707, which changes peak to rms; the reading is already rms.'
      2 * 1.414 * V: 'That is the peak-to-peak value, but the two peaks do not occur at the same time.'
      1.11 * V: 'That multiplies by the form factor, 1.11, which changes average to rms.'

  - stem: >-
      An oscilloscope shows the output of a control transformer as a sine wave of
      {Vpp} from peak to peak. What will an AC voltmeter read there?
    cases:
      204: { Vpp: 70 V }
      205: { Vpp: 36 V }
      206: { Vpp: 330 V }
    work:
      Vp: Vpp / 2 | V
      answer: 0.7071 * Vp | V | 1dp
    explain: |
      Peak to peak is twice the peak. A voltmeter shows the rms value, which is 0.7071 of the peak.
      V~peak~ = V~pp~ ÷ 2 = {Vpp} ÷ 2 = {Vp}
      V~rms~ = 0.7071 × V~peak~ = 0.7071 × {Vp} = {answer}
    wrong:
      0.7071 * Vpp: 'That applies 0.7071 to the peak-to-peak value without halving it first.'
      Vp: 'That is the peak value; the meter shows rms.'
      Vpp: 'A voltmeter shows the rms value, not the full swing seen on the screen.'

  - stem: >-
      A sine-wave current measures {I} rms. Its cycle starts as it rises through
      zero. What is the current {a} into the cycle? For {a}, the sine is {s} and
      the cosine is {c}.
    cases:
      207: { I: 12 A, a: 60°, s: 0.866, c: 0.5 }
      208: { I: 25 A, a: 70°, s: 0.940, c: 0.342 }
      209: { I: 16 A, a: 65°, s: 0.906, c: 0.423 }
    work:
      Ip: 1.414 * I | A
      answer: Ip * s | A | 1dp
    explain: |
      The value at any instant is the peak value times the sine of the angle.
      I~peak~ = 1.414 × I~rms~ = 1.414 × {I} = {Ip}
      i = I~peak~ × sin θ = {Ip} × {s} = {answer}
    wrong:
      I * s: 'That multiplies the rms value by the sine; change it to the peak value first.'
      Ip * c: 'That uses the cosine, which fits a wave that starts at its peak.'
      Ip * a / (90 * deg): 'That has the current rise in a straight line to its peak at 90°.'

  - stem: >-
      A sine-wave supply measures {V} rms. What is the average voltage over one
      positive half-cycle?
    cases:
      210: { V: 230 V }
      211: { V: 120 V }
      212: { V: 440 V }
    work:
      Vp: 1.414 * V | V
      answer: 0.637 * Vp | V | 0dp
    explain: |
      The average of one half of a sine wave is 0.637 of its peak, or about 0.9 of its rms value.
      V~peak~ = 1.414 × V~rms~ = 1.414 × {V} = {Vp}
      V~avg~ = 0.637 × V~peak~ = 0.637 × {Vp} = {answer}
    wrong:
      0.637 * V: 'That applies 0.637 to the rms value instead of the peak.'
      1.11 * V: 'That multiplies by the form factor, 1.11, instead of dividing by it.'
      Vp / 2: 'Half the peak is the average of a triangle; a sine wave is fuller than that.'

  - stem: >-
      A heating element of {R} is on a sine-wave supply that has a peak of {Vp}.
      What average power does it take?
    cases:
      213: { R: 22 Ω, Vp: 325 V }
      214: { R: 35 Ω, Vp: 311 V }
      215: { R: 18 Ω, Vp: 340 V }
    work:
      V: 0.7071 * Vp | V | 5sf
      answer: V^2 / R | W | 0dp
    explain: |
      Heating power comes from the rms voltage, not from the peak.
      V~rms~ = 0.7071 × V~peak~ = 0.7071 × {Vp} = {V}
      P = V~rms~² ÷ R = {V}^2^ ÷ {R} = {answer}
    wrong:
      Vp^2 / R: 'That uses the peak voltage, which gives the power at the top of the wave.'
      (0.637 * Vp)^2 / R: 'That uses the average voltage, 0.637 of the peak, instead of the rms voltage.'
      0.7071 * Vp^2 / R: 'That applies 0.7071 once, but both the voltage and the current must be rms.'

  - id: 216
    stem: >-
      A plain heating element is tested on 230 V DC, and then on 230 V rms AC.
      How much heat does it give on AC, compared with DC?
    answer: 'The same amount'
    explain: |
      The rms value of an AC voltage is the DC voltage that would heat a resistor equally.
      That is why rms is also called the effective value, and why nameplates and meters use it.
    wrong:
      'About 71% as much': 'The factor 0.707 changes peak to rms, and 230 V is already rms.'
      'Half as much': 'That would be true if 230 V were the peak of the AC wave.'
      'Twice as much': 'The power is double at the instant of the peak, but not on average.'

  - id: 217
    stem: >-
      A power analyzer shows that a load current is 10 A rms and has a peak of
      28 A. What is the shape of this current?
    answer: 'Narrow pulses'
    explain: |
      Peak divided by rms is the crest factor. Here it is 28 ÷ 10 = 2.8, against 1.414 for a sine wave.
      So high a value means that the current flows in short, tall bursts, as in many electronic power supplies.
    wrong:
      'A clean sine wave': 'A 10 A sine wave peaks at 14.1 A; 28 A would be its peak-to-peak value.'
      'A square wave': 'The peak of a square wave equals its rms value.'
      'A triangular wave': 'A 10 A triangular wave peaks at about 17 A.'
