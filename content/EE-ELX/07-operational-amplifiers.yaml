skill: Operational amplifiers
problems:
  - stem: >-
      In the circuit shown, V~1~ = +{V1}, V~2~ = −{V2}, R~1~ = {R1}, R~2~ =
      {R2} and R~f~ = {Rf}. The op-amp is ideal and does not saturate. What is
      V~o~?
    figure: two-input-amplifier
    cases:
      701: { V1: 1.2 V, V2: 0.8 V, R1: 10 kΩ, R2: 22 kΩ, Rf: 47 kΩ }
      702: { V1: 0.5 V, V2: 0.9 V, R1: 33 kΩ, R2: 15 kΩ, Rf: 100 kΩ }
      703: { V1: 1.5 V, V2: 0.7 V, R1: 12 kΩ, R2: 18 kΩ, Rf: 68 kΩ }
    work:
      I: V1 / R1 - V2 / R2 | mA | 5sf
      answer: -Rf * I | V
    explain: |
      The inverting input is a virtual ground, so the input currents add with their signs and flow on through R~f~.
      I = V~1~ / R~1~ + V~2~ / R~2~ = {V1} / {R1} − {V2} / {R2} = {I}
      V~o~ = −R~f~I = −{Rf} × {I} = {answer}
    wrong:
      Rf * I: 'That leaves out the inversion of the summing amplifier.'
      -Rf * (V1 / R1 + V2 / R2): 'That treats V~2~ as positive.'
      Rf * (V1 / R1 + V2 / R2): 'That adds the magnitudes, ignoring both the sign of V~2~ and the inversion.'

  - stem: >-
      The ideal op-amp shown works in its linear range with R~1~ = {R1}, R~2~ =
      {R2}, R~3~ = {R3} and R~4~ = {R4}. What output results from inputs of
      V~1~ = {V1} and V~2~ = {V2}?
    figure: four-resistor-amplifier
    cases:
      704: { R1: 10 kΩ, R2: 33 kΩ, R3: 6.8 kΩ, R4: 47 kΩ, V1: 0.85 V, V2: 2.25 V }
      705: { R1: 15 kΩ, R2: 47 kΩ, R3: 10 kΩ, R4: 68 kΩ, V1: 1.1 V, V2: 3.4 V }
      706: { R1: 22 kΩ, R2: 56 kΩ, R3: 18 kΩ, R4: 100 kΩ, V1: 0.6 V, V2: 1.8 V }
    work:
      Vp: V2 * R4 / (R3 + R4) | V | 5sf
      k: R2 / R1 | 5sf
      answer: (1 + k) * Vp - k * V1 | V
    explain: |
      By superposition, V~1~ sees an inverting gain and the divided V~2~ sees a noninverting gain.
      V~+~ = V~2~R~4~ / (R~3~ + R~4~) = {V2} × {R4} / ({R3} + {R4}) = {Vp}
      k = R~2~ / R~1~ = {R2} / {R1} = {k}
      V~o~ = (1 + k)V~+~ − kV~1~ = (1 + {k}) × {Vp} − {k} × {V1} = {answer}
    wrong:
      k * (V2 - V1): 'That uses (R~2~/R~1~)(V~2~ − V~1~), which needs R~4~/R~3~ to equal R~2~/R~1~.'
      k * (Vp - V1): 'That leaves the 1 out of the noninverting gain.'
      (1 + k) * V2 - k * V1: 'That applies all of V~2~ to the op-amp, ignoring the divider R~3~ and R~4~.'

  - stem: >-
      An ideal inverting op-amp integrator has an input resistor of {R} and a
      feedback capacitor of {C}. Its output stands at +{V0} when a steady
      +{Vi} is applied. How long does the output take to reach −{V1}?
    cases:
      707: { R: 47 kΩ, C: 0.22 μF, V0: 3 V, Vi: 1.5 V, V1: 8 V }
      708: { R: 33 kΩ, C: 0.47 μF, V0: 4 V, Vi: 2.4 V, V1: 9 V }
      709: { R: 68 kΩ, C: 0.33 μF, V0: 2.5 V, Vi: 1.8 V, V1: 10 V }
    work:
      tau: R * C | ms
      dV: V0 + V1 | V
      answer: tau * dV / Vi | ms
    explain: |
      A constant current V~in~/R charges the capacitor, so the output ramps down at V~in~/(RC). Kilohms times microfarads give milliseconds.
      RC = {R} × {C} = {tau}
      Total fall: ΔV = {V0} + {V1} = {dV}
      t = RC ΔV / V~in~ = {tau} × {dV} / {Vi} = {answer}
    wrong:
      tau * V1 / Vi: 'That starts the ramp from zero instead of from +{V0}.'
      tau * (V1 - V0) / Vi: 'That subtracts the two magnitudes, but they lie on opposite sides of zero.'
      tau: 'That is RC, the time in which the output moves by just {Vi}.'

  - stem: >-
      An op-amp has a slew rate of {S}. What is the highest frequency at which
      it can deliver a sine wave of {V} rms without slew-rate distortion?
    cases:
      710: { S: 0.5 V/μs, V: 6 V }
      711: { S: 3 V/μs, V: 8 V }
      712: { S: 1.6 V/μs, V: 5 V }
    work:
      Vp: sqrt(2) * V | V | 5sf
      Ss: S | V/s
      f: Ss / (2 * pi * Vp) | Hz | 0dp
      answer: f | kHz
    explain: |
      A sine wave is steepest at its zero crossing, where its slope 2πfV~p~ must not exceed the slew rate.
      V~p~ = √2 V = √2 × {V} = {Vp}
      SR = {S} = {Ss}
      f = SR / (2πV~p~) = {Ss} / (2π × {Vp}) = {f} = {answer}
    wrong:
      S / (2 * pi * V): 'That uses the rms voltage instead of the peak.'
      S / (2 * pi * 2 * Vp): 'That uses the peak-to-peak voltage instead of the peak.'
      S / Vp: 'That leaves out 2π, which gives the angular frequency.'

  - stem: >-
      A differential amplifier has a differential gain of {A} and a CMRR of
      {M}. Both of its input leads pick up the same {V} of hum. How much hum
      appears at the output?
    cases:
      713: { A: 50, M: 65 dB, V: 1.5 V }
      714: { A: 120, M: 70 dB, V: 0.8 V }
      715: { A: 40, M: 56 dB, V: 0.6 V }
    work:
      r: 10^(M / 20) | 5sf
      Ac: A / r | 5sf
      Vo: Ac * V | V
      answer: Vo | mV
    explain: |
      CMRR is the differential gain divided by the common-mode gain, a ratio of voltages.
      CMRR = antilog({M} / 20) = {r}
      A~cm~ = A~d~ / CMRR = {A} / {r} = {Ac}
      V~o~ = A~cm~V~cm~ = {Ac} × {V} = {Vo} = {answer}
    wrong:
      V / r: 'That is the equivalent hum at the input, before the gain of {A}.'
      A * V / M: 'That uses the decibel figure as a plain ratio.'
      A * V / 10^(M / 10): 'That converts the decibels as a power ratio, dividing by 10 instead of 20.'

  - stem: >-
      The output of the Schmitt trigger shown saturates at ±{V}. With R~1~ =
      {R1} and R~2~ = {R2}, how far apart are its two input switching
      thresholds?
    figure: schmitt-trigger
    cases:
      716: { V: 13 V, R1: 47 kΩ, R2: 10 kΩ }
      717: { V: 10.5 V, R1: 68 kΩ, R2: 18 kΩ }
      718: { V: 14 V, R1: 33 kΩ, R2: 4.7 kΩ }
    work:
      Vt: V * R2 / (R1 + R2) | V | 5sf
      answer: 2 * Vt | V
    explain: |
      The output switches when the input crosses the divider voltage, which changes sign with the output.
      V~T~ = V~sat~R~2~ / (R~1~ + R~2~) = {V} × {R2} / ({R1} + {R2}) = {Vt}
      The thresholds are +V~T~ and −V~T~, so V~H~ = 2V~T~ = 2 × {Vt} = {answer}
    wrong:
      Vt: 'That is the distance from zero to one threshold.'
      2 * V * R2 / R1: 'That uses the ratio R~2~/R~1~, which belongs to the noninverting form of the circuit.'
      2 * V * R1 / (R1 + R2): 'That takes the voltage across R~1~, but the op-amp senses the voltage across R~2~.'

  - id: 719
    stem: >-
      An inverting op-amp stage with a gain of −10 runs on ±15 V supplies, with
      a steady input of +0.2 V. Its feedback resistor fails open. Where does
      the output settle?
    answer: 'Near the negative supply'
    explain: |
      Without feedback there is no virtual ground, and the whole 0.2 V reaches the inverting input.
      The very large open-loop gain then drives the output as far negative as it can go.
    wrong:
      'Near the positive supply': 'A positive voltage on the inverting input drives the output down.'
      'Near ground potential': 'An open feedback path raises the gain; it does not remove the signal.'
      'Near the input voltage': 'That describes a voltage follower, which has full feedback instead of none.'

  - id: 720
    stem: >-
      One op-amp with a 1 MHz gain-bandwidth product has a noninverting gain of 100.
      Its response to very small signals falls off well before the required 40
      kHz. Using the same type of op-amp, which change keeps the gain and meets
      the bandwidth?
    answer: 'Cascading two stages, each with a gain of 10'
    explain: |
      Bandwidth is the gain-bandwidth product divided by the gain, so one stage reaches just 10 kHz.
      At a gain of 10 each stage reaches 100 kHz, and the pair about 64 kHz.
    wrong:
      'Making both gain resistors ten times smaller': 'Their ratio is unchanged, so the gain and the 10 kHz limit are too.'
      'Adding a voltage follower after the stage': 'The first stage still cuts off at 10 kHz.'
      'Cascading stages with gains of 50 and 2': 'The stage with a gain of 50 cuts off at 20 kHz.'

  - id: 721
    stem: >-
      A silicon diode alone cannot rectify a 50 mV signal, but it does so
      accurately inside the feedback loop of an op-amp. Why?
    answer: 'The op-amp output rises enough to cover the diode drop'
    explain: |
      Feedback is taken after the diode, so the op-amp drives it as hard as needed for the load voltage to follow the signal.
      Seen from the input, the diode drop is divided by the open-loop gain.
    wrong:
      'The op-amp holds the diode in reverse breakdown': 'The diode still conducts forward and blocks in reverse.'
      'The input offset voltage cancels the diode drop': 'The offset is far smaller than a diode drop, and is an error of either sign.'
      'The feedback keeps the diode on for the whole cycle': 'A diode that never turned off would not rectify.'
