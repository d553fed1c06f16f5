skill: Resonance
problems:
  - stem: >-
      A series circuit of {R}, {L} and {C} is driven by {V} rms at its resonant
      frequency. What is the rms voltage across the capacitor?
    cases:
      801: { R: 8 Ω, L: 120 mH, C: 22 μF, V: 24 V }
      802: { R: 15 Ω, L: 250 mH, C: 10 μF, V: 50 V }
      803: { R: 5 Ω, L: 60 mH, C: 47 μF, V: 12 V }
    work:
      I: V / R | A | 5sf
      X: sqrt(L / C) | Ω | 5sf
      answer: I * X | V
    explain: |
      At resonance the reactances cancel, so R alone limits the current, and each reactance equals √(L/C).
      I = V / R = {V} / {R} = {I}
      X~C~ = √(L/C) = √({L} / {C}) = {X}
      V~C~ = IX~C~ = {I} × {X} = {answer}
    wrong:
      V * X / hypot(R, X): 'That finds the current from R and X~C~, forgetting that the inductor cancels X~C~.'
      sqrt(2) * I * X: 'That is the peak voltage of the capacitor.'
      2 * pi * I * X: 'That takes the reactance as 1/(f~0~C), without the 2π.'

  - stem: >-
      A series circuit has R = {R}, L = {L} and C = {C}. What is its exact upper
      half-power frequency?
    cases:
      804: { R: 60 Ω, L: 50 mH, C: 10 μF }
      805: { R: 120 Ω, L: 40 mH, C: 2.2 μF }
      806: { R: 45 Ω, L: 100 mH, C: 33 μF }
    work:
      f0: 1 / (2 * pi * sqrt(L * C)) | Hz | 5sf
      B: R / (2 * pi * L) | Hz | 5sf
      answer: B / 2 + hypot(B / 2, f0) | Hz
    explain: |
      The half-power frequencies differ by the bandwidth B, and f~0~ is their geometric mean.
      f~0~ = 1 / (2π√(LC)) = 1 / (2π × √({L} × {C})) = {f0}
      B = R / (2πL) = {R} / (2π × {L}) = {B}
      f~2~ = B/2 + √((B/2)² + f~0~²) = {B} / 2 + √(({B} / 2)² + {f0}²) = {answer}
    wrong:
      f0 + B / 2: 'That centers the band on f~0~, an approximation that needs a high Q.'
      hypot(B / 2, f0) - B / 2: 'That is the lower half-power frequency.'
      f0: 'That is the resonant frequency, where the power is greatest.'

  - stem: >-
      A series RLC circuit with a total resistance of {R} must resonate at {f0}
      with a bandwidth of {B}. What capacitance is needed?
    cases:
      807: { R: 22 Ω, f0: 5000 Hz, B: 400 Hz }
      808: { R: 12 Ω, f0: 3000 Hz, B: 150 Hz }
      809: { R: 50 Ω, f0: 8000 Hz, B: 500 Hz }
    work:
      Q: f0 / B
      X: Q * R | Ω
      answer: 1 / (2 * pi * f0 * X) | μF
    explain: |
      The bandwidth fixes the quality factor, and at resonance each reactance is Q times the resistance.
      Q = f~0~ / B = {f0} / {B} = {Q}
      X~C~ = QR = {Q} × {R} = {X}
      C = 1 / (2πf~0~X~C~) = 1 / (2π × {f0} × {X}) = {answer}
    wrong:
      1 / (f0 * X): 'That uses the frequency in hertz as ω, without the 2π.'
      Q / (2 * pi * f0 * R): 'That uses Q = R/X, which belongs to a parallel circuit.'
      1 / (2 * pi * f0 * R): 'That makes the reactance equal to R, which gives a Q of 1.'

  - stem: >-
      In the circuit shown, the coil has R = {R} and L = {L}, and C = {C}. At
      what frequency, above zero, is the supply current in phase with V?
    figure: tank
    cases:
      810: { R: 30 Ω, L: 100 mH, C: 25 μF }
      811: { R: 40 Ω, L: 60 mH, C: 10 μF }
      812: { R: 25 Ω, L: 120 mH, C: 50 μF }
    work:
      w0: 1 / sqrt(L * C) | rad/s | 5sf
      a: R / L | rad/s | 5sf
      answer: sqrt(w0^2 - a^2) / (2 * pi) | Hz
    explain: |
      The susceptances of the two branches cancel when ω² = 1/(LC) − (R/L)².
      1/√(LC) = 1 / √({L} × {C}) = {w0}
      R/L = {R} / {L} = {a}
      f = ω / (2π) = √({w0}² − {a}²) / (2π) = {answer}
    wrong:
      w0 / (2 * pi): 'That makes X~L~ equal X~C~, ignoring the effect of R on the coil current.'
      hypot(w0, a) / (2 * pi): 'That adds the resistance term, but coil resistance lowers this frequency.'
      sqrt(w0^2 - a^2 / 4) / (2 * pi): 'That uses R/(2L), which gives the frequency of free oscillation of the loop.'

  - stem: >-
      The tank circuit shown has R = {R}, L = {L} and C = {C}. The source, V =
      {V}, is tuned until it sees unity power factor. What current does it then
      supply?
    figure: tank
    cases:
      813: { R: 12 Ω, L: 35 mH, C: 2.2 μF, V: 10 V }
      814: { R: 18 Ω, L: 70 mH, C: 1.5 μF, V: 15 V }
      815: { R: 35 Ω, L: 45 mH, C: 0.47 μF, V: 24 V }
    work:
      Z: L / (C * R) | Ω | 5sf
      answer: V / Z | mA
    explain: |
      At parallel resonance the tank acts as a high resistance, its dynamic impedance.
      Z~d~ = L / (CR) = {L} / ({C} × {R}) = {Z}
      I = V / Z~d~ = {V} / {Z} = {answer}
    wrong:
      V / R: 'That takes the impedance as R, which is true of series resonance.'
      V / sqrt(L / C): 'That is the current in the coil, most of which circulates through the capacitor.'
      V / sqrt(L / C) + V * C * sqrt(1 / (L * C) - (R / L)^2): 'That adds the magnitudes of the two branch currents, which nearly cancel.'

  - stem: >-
      A tuning capacitor varies from {C1} to {C2} and has {Cs} of stray
      capacitance in parallel with it. With a fixed coil, the lowest resonant
      frequency is {f1}. What is the highest?
    cases:
      816: { C1: 20 pF, C2: 365 pF, Cs: 25 pF, f1: 530 kHz }
      817: { C1: 12 pF, C2: 140 pF, Cs: 18 pF, f1: 800 kHz }
      818: { C1: 30 pF, C2: 500 pF, Cs: 22 pF, f1: 190 kHz }
    work:
      r: (C2 + Cs) / (C1 + Cs) | 5sf
      answer: f1 * sqrt(r) | kHz
    explain: |
      Resonant frequency varies inversely with the square root of the total capacitance.
      C~max~/C~min~ = ({C2} + {Cs}) / ({C1} + {Cs}) = {r}
      f~max~ = f~min~√(C~max~/C~min~) = {f1} × √{r} = {answer}
    wrong:
      f1 * sqrt(C2 / C1): 'That leaves out the stray capacitance, so the range comes out too wide.'
      f1 * r: 'That uses the capacitance ratio without taking its square root.'
      f1 * C2 / C1: 'That leaves out both the stray capacitance and the square root.'

  - stem: >-
      A voltage source with an internal resistance of {Rs} feeds a resistor of
      {R}, an ideal inductor and a capacitor of {C}, all three in parallel. What
      is the half-power bandwidth of the voltage across them?
    cases:
      819: { Rs: 10 kΩ, R: 40 kΩ, C: 2.2 nF }
      820: { Rs: 30 kΩ, R: 20 kΩ, C: 1.5 nF }
      821: { Rs: 5 kΩ, R: 15 kΩ, C: 6.8 nF }
    work:
      Rp: parallel(Rs, R) | kΩ
      answer: 1 / (2 * pi * Rp * C) | kHz
    explain: |
      In Norton form, the source resistance lies in parallel with the tuned circuit and adds to its damping.
      R~p~ = R~s~R / (R~s~ + R) = {Rs} × {R} / ({Rs} + {R}) = {Rp}
      B = 1 / (2πR~p~C) = 1 / (2π × {Rp} × {C}) = {answer}
    wrong:
      1 / (2 * pi * R * C): 'That is the bandwidth of the tuned circuit alone, without the loading of the source.'
      1 / (2 * pi * (R + Rs) * C): 'That adds the two resistances, but the capacitor sees them in parallel.'
      1 / (2 * pi * Rs * C): 'That counts the source resistance and leaves out the parallel resistor.'

  - id: 828
    stem: >-
      A series RLC circuit and a parallel RLC circuit of ideal elements are each
      driven below their resonant frequency. How does each appear to its source?
    answer: 'Series capacitive; parallel inductive'
    explain: |
      Below resonance, X~C~ is larger than X~L~.
      In series the larger reactance takes more voltage and dominates; in parallel the smaller one takes more current and dominates.
    wrong:
      'Series inductive; parallel capacitive': 'That is how they appear above resonance.'
      'Series capacitive; parallel capacitive': 'In parallel, the large capacitive reactance carries the smaller current.'
      'Series inductive; parallel inductive': 'In series, the small inductive reactance is outweighed by that of the capacitor.'

  - id: 829
    stem: >-
      In a series RLC circuit, L is doubled and C is halved, while R is kept the
      same. What happens to the resonant frequency and the bandwidth?
    answer: 'Same frequency; half the bandwidth'
    explain: |
      The resonant frequency depends on the product LC, which has not changed.
      The bandwidth is R/(2πL), so a higher ratio of L to C makes the circuit more selective.
    wrong:
      'Same frequency; twice the bandwidth': 'It is Q that doubles, and a higher Q means a narrower band.'
      'Lower frequency; half the bandwidth': 'The smaller capacitance exactly offsets the larger inductance.'
      'Lower frequency; twice the bandwidth': 'The product LC is unchanged, and more inductance narrows the band.'

  - id: 830
    stem: >-
      A low-loss inductor and capacitor, tuned to one unwanted frequency, must
      keep it from reaching a load while passing frequencies above and below it.
      Which connection does this?
    answer: 'A parallel LC pair in series with the load'
    explain: |
      At resonance a parallel pair has a very high impedance, and a series pair a very low one.
      A trap therefore uses either a parallel pair in the path or a series pair across it.
    wrong:
      'A series LC pair in series with the load': 'That passes the tuned frequency and opposes the others.'
      'A parallel LC pair across the load': 'That diverts the other frequencies and leaves the tuned one at the load.'
      'L in series with the load, C across the load': 'That is a low-pass filter, which does not pass frequencies well above the tuned one.'

  - id: 831
    stem: >-
      A series RLC circuit on a constant voltage is driven at its lower
      half-power frequency. What is its power factor?
    answer: '0.707 leading'
    explain: |
      Half power means 1/√2 of the resonant current, so Z = √2R and the net reactance equals R.
      The angle is 45°, and below resonance the capacitor dominates.
    wrong:
      '0.707 lagging': 'That is the power factor at the upper half-power frequency.'
      '0.500 leading': 'The power is halved because the current and the power factor each fall by √2.'
      '0.500 lagging': 'The ratio R/Z is 1/√2, and the circuit is capacitive below resonance.'
