skill: DC-to-DC converters
problems:
  - stem: >-
      The ideal converter shown switches at {f} and gives V~o~ = {Vo} from V~s~ =
      {Vs}. If L = {L} and its current is continuous, what is the peak-to-peak
      ripple in that current?
    figure: series-switch-converter
    cases:
      1301: { f: 50 kHz, Vo: 12 V, Vs: 42 V, L: 150 μH }
      1302: { f: 100 kHz, Vo: 5 V, Vs: 24 V, L: 47 μH }
      1303: { f: 20 kHz, Vo: 48 V, Vs: 125 V, L: 680 μH }
    work:
      D: Vo / Vs | 5sf
      T: 1 / f | μs
      ton: D * T | μs | 5sf
      answer: (Vs - Vo) * ton / L | A | 3sf
    explain: |
      In a buck converter the inductor has V~s~ − V~o~ across it while the switch is on, and its current rises linearly.
      D = V~o~ / V~s~ = {Vo} / {Vs} = {D}
      T = 1 / f = 1 / {f} = {T}
      t~on~ = DT = {D} × {T} = {ton}
      ΔI = (V~s~ − V~o~)t~on~ / L = ({Vs} − {Vo}) × {ton} / {L} = {answer}
    wrong:
      Vs * ton / L: 'That puts the whole supply voltage across the inductor.'
      (Vs - Vo) * T / L: 'That lets the current rise for the whole period.'
      (Vs - Vo) * (T - ton) / L: 'That pairs the on-state voltage with the off time.'

  - stem: >-
      In the lossless converter shown, V~s~ = {Vs}, R = {R} and switch S is
      closed for {D} of each period. The inductor current is continuous and the
      output ripple is small. What average current does the source supply?
    figure: shunt-switch-converter
    cases:
      1304: { Vs: 12 V, R: 22 Ω, D: 0.6 }
      1305: { Vs: 48 V, R: 75 Ω, D: 0.7 }
      1306: { Vs: 24 V, R: 56 Ω, D: 0.75 }
    work:
      Vo: Vs / (1 - D) | V
      P: Vo^2 / R | W | 5sf
      answer: P / Vs | A | 3sf
    explain: |
      This is a boost converter, and with no losses its input power equals its output power.
      V~o~ = V~s~ / (1 − D) = {Vs} / (1 − {D}) = {Vo}
      P = V~o~² / R = {Vo}^2^ / {R} = {P}
      I~s~ = P / V~s~ = {P} / {Vs} = {answer}
    wrong:
      Vo / R: 'That is the load current, which is smaller than the source current in a boost converter.'
      Vs * (D / (1 - D))^2 / R: 'That uses the buck-boost ratio, D/(1 − D).'
      Vs / (D^2 * R): 'That takes the output as V~s~/D, with the on fraction in place of the off fraction.'

  - stem: >-
      An ideal inverting buck-boost converter switches at {f} with continuous
      inductor current. For how long must its switch be on in each period to
      give −{Vo} from a {Vs} source?
    cases:
      1307: { f: 40 kHz, Vo: 15 V, Vs: 12 V }
      1308: { f: 25 kHz, Vo: 70 V, Vs: 24 V }
      1309: { f: 50 kHz, Vo: 48 V, Vs: 34 V }
    work:
      D: Vo / (Vs + Vo) | 5sf
      T: 1 / f | μs
      answer: D * T | μs | 3sf
    explain: |
      The volt-seconds on the inductor must balance: V~s~D = |V~o~|(1 − D).
      D = |V~o~| / (V~s~ + |V~o~|) = {Vo} / ({Vs} + {Vo}) = {D}
      T = 1 / f = 1 / {f} = {T}
      t~on~ = DT = {D} × {T} = {answer}
    wrong:
      (1 - Vs / Vo) * T: 'That uses the duty cycle of a boost converter, 1 − V~s~/V~o~.'
      (1 - D) * T: 'That is the off time.'
      Vo / Vs * T: 'That uses the buck formula, V~o~/V~s~, and exceeds the whole period.'

  - stem: >-
      An ideal chopper with no filter connects a {R} resistor to a {V} DC source
      for {ton}, then disconnects it for {toff}, over and over. What average
      power does the resistor take?
    cases:
      1310: { R: 12 Ω, V: 220 V, ton: 0.6 ms, toff: 1.4 ms }
      1311: { R: 35 Ω, V: 600 V, ton: 0.9 ms, toff: 1.6 ms }
      1312: { R: 4.5 Ω, V: 125 V, ton: 160 μs, toff: 240 μs }
    work:
      D: ton / (ton + toff) | 2dp
      answer: D * V^2 / R | W | 0dp
    explain: |
      The resistor takes V²/R while the switch is on and nothing while it is off, so its rms voltage is V√D.
      D = t~on~ / (t~on~ + t~off~) = {ton} / ({ton} + {toff}) = {D}
      P = DV² / R = {D} × {V}^2^ / {R} = {answer}
    wrong:
      (D * V)^2 / R: 'That squares the average voltage, but heating depends on the rms voltage.'
      V^2 / R: 'That is the power during the on time.'
      ton / toff * V^2 / R: 'That divides the on time by the off time instead of by the period.'

  - stem: >-
      A flyback converter gives {Vo} from a {Vs} DC bus. Its primary has {Np} and
      its secondary {Ns}. Neglecting the diode drop and leakage spikes, what
      voltage must the switch block while the secondary conducts?
    cases:
      1313: { Vo: 12 V, Vs: 325 V, Np: 72 turns, Ns: 8 turns }
      1314: { Vo: 24 V, Vs: 310 V, Np: 60 turns, Ns: 12 turns }
      1315: { Vo: 15 V, Vs: 156 V, Np: 42 turns, Ns: 7 turns }
    work:
      Vr: Vo * Np / Ns | V
      answer: Vs + Vr | V | 0dp
    explain: |
      While the secondary conducts, the output voltage is reflected into the primary with a polarity that adds to the bus.
      V~r~ = V~o~N~p~ / N~s~ = {Vo} × {Np} / {Ns} = {Vr}
      V~switch~ = V~bus~ + V~r~ = {Vs} + {Vr} = {answer}
    wrong:
      Vs + Vo: 'That adds the output voltage without referring it to the primary.'
      Vs - Vr: 'That subtracts the reflected voltage, but the winding polarity reverses at turn-off.'
      Vr: 'That is the voltage across the primary winding, without the bus voltage.'

  - stem: >-
      An ideal boost converter raises {Vs} to {Vo} at {f} and supplies {Io}. Its
      inductor current is nearly constant. What output capacitance limits the
      peak-to-peak voltage ripple to {dV}?
    cases:
      1316: { Vs: 30 V, Vo: 48 V, f: 40 kHz, Io: 3.5 A, dV: 0.24 V }
      1317: { Vs: 18 V, Vo: 24 V, f: 50 kHz, Io: 4 A, dV: 0.14 V }
      1318: { Vs: 240 V, Vo: 400 V, f: 25 kHz, Io: 5 A, dV: 1.8 V }
    work:
      D: 1 - Vs / Vo | 3dp
      ton: D / f | μs
      answer: Io * ton / dV | μF | 3sf
    explain: |
      While the switch is on, the diode blocks and the capacitor alone supplies the load.
      D = 1 − V~s~ / V~o~ = 1 − {Vs} / {Vo} = {D}
      t~on~ = D / f = {D} / {f} = {ton}
      C = I~o~t~on~ / ΔV = {Io} × {ton} / {dV} = {answer}
    wrong:
      Io * (1 - D) / (f * dV): 'That takes V~s~/V~o~ as the duty cycle, which gives the off time.'
      Io / (f * dV): 'That lets the capacitor supply the load for the whole period.'
      Io / (1 - D) * ton / dV: 'That discharges the capacitor with the input current instead of the load current.'

  - id: 1319
    stem: >-
      A buck converter with a freewheeling diode runs at a fixed duty cycle D.
      Its load is reduced until the inductor current stops for part of each
      period. What does the output voltage do?
    answer: 'It rises toward the input voltage'
    explain: |
      The output is the average of the voltage across the diode.
      While no current flows, that voltage sits at the output level instead of zero, so the average exceeds D times the input.
    wrong:
      'It stays at D times the input': 'That ratio holds only while the inductor current is continuous.'
      'It falls with the load current': 'A lighter load drains the capacitor less, so the voltage cannot fall.'
      'It climbs above the input voltage': 'A buck converter stops delivering current once the output reaches the input.'

  - id: 1320
    stem: >-
      Why does the transformer of a single-switch forward converter have a third
      winding, connected to the input through a diode?
    answer: 'To demagnetize the core during the off time'
    explain: |
      The switch applies voltage in one direction, so the flux would climb in each period until the core saturated.
      The reset winding applies reverse volt-seconds and returns the magnetizing energy to the source.
    wrong:
      'To supply the load during the off time': 'The output inductor does that, through the freewheeling diode.'
      'To cancel leakage flux during the on time': 'Its diode blocks during the on time, so it carries no current then.'
      'To share the load current during the on time': 'It carries just magnetizing current, and only after the switch opens.'
