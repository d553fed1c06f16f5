skill: AC network theorems
problems:
  - stem: >-
      In the circuit shown, E~1~ = {E1}, E~2~ = {E2}, R = {R}, X~L~ = {XL} and
      X~C~ = {XC}. What is the magnitude of the voltage from node a to ground?
    figure: two-sources
    cases:
      501: { E1: 120∠0° V, E2: 100∠30° V, R: 10 Ω, XL: 8 Ω, XC: 25 Ω }
      502: { E1: 230∠0° V, E2: 200∠10° V, R: 20 Ω, XL: 10 Ω, XC: 40 Ω }
      503: { E1: 48∠0° V, E2: 60∠20° V, R: 4 Ω, XL: 5 Ω, XC: 20 Ω }
    work:
      I: E1 / R + E2 / (j * XL) | A | rect | 5sf
      Y: 1 / R - j / XL + j / XC | S | rect
      answer: abs(I / Y) | V
    explain: |
      By nodal analysis, V~a~ is the sum of the short-circuit currents of the sources divided by the total admittance at the node.
      I = E~1~/R + E~2~/(jX~L~) = {E1} / {R} + {E2} / (j{XL}) = {I}
      Y = 1/R − j/X~L~ + j/X~C~ = 1 / {R} − j / {XL} + j / {XC} = {Y}
      V~a~ = |I / Y| = |{I} / {Y}| = {answer}
    wrong:
      abs(I / (1 / R - j / XL - j / XC)): 'That gives the capacitor a negative susceptance, like an inductor.'
      abs((E1 / R + E2 / XL) / Y): 'That divides E~2~ by X~L~ without the j, losing a 90° shift.'
      abs(E1 / R / Y): 'That is the part due to E~1~ alone, with E~2~ shorted.'

  - stem: >-
      The network shown has R = {R}, X~C~ = {XC} and X~L~ = {XL}, and its source
      is ideal. What load impedance across a and b takes the greatest average
      power?
    figure: open-terminals
    cases:
      504: { R: 10 Ω, XC: 20 Ω, XL: 15 Ω }
      505: { R: 30 Ω, XC: 40 Ω, XL: 9 Ω }
      506: { R: 60 Ω, XC: 20 Ω, XL: 32 Ω }
    work:
      Zp: parallel(R, -j * XC) | Ω | rect
      Zt: Zp + j * XL | Ω | rect
      answer: conj(Zt) | Ω | rect
    explain: |
      The best load is the conjugate of the Thévenin impedance, which is found with the source shorted.
      Z~p~ = R(−jX~C~) / (R − jX~C~) = {R} × (−j{XC}) / ({R} − j{XC}) = {Zp}
      Z~Th~ = Z~p~ + jX~L~ = {Zp} + j{XL} = {Zt}
      Z~load~ = Z~Th~* = {answer}
    wrong:
      Zt: 'That is the Thévenin impedance itself, which doubles the reactance instead of canceling it.'
      R - j * (XL - XC): 'That takes the conjugate, but of all three elements in series; R and X~C~ are in parallel.'
      R + j * (XL - XC): 'That puts all three elements in series and also omits the conjugate.'

  - stem: >-
      Terminals a and b of the circuit shown are shorted to find its Norton
      current. With E = {E}, R = {R}, X~C~ = {XC} and X~L~ = {XL}, what is the
      magnitude of that current?
    figure: open-terminals
    cases:
      507: { E: 120 V, R: 10 Ω, XC: 20 Ω, XL: 12 Ω }
      508: { E: 230 V, R: 30 Ω, XC: 40 Ω, XL: 15 Ω }
      509: { E: 48 V, R: 14 Ω, XC: 24 Ω, XL: 6 Ω }
    work:
      Xp: XL * XC / (XC - XL) | Ω
      I: E / hypot(R, Xp) | A | 5sf
      answer: I * Xp / XL | A
    explain: |
      The short puts the inductor in parallel with the capacitor, and the Norton current is the inductor current.
      X~p~ = X~L~X~C~ / (X~C~ − X~L~) = {XL} × {XC} / ({XC} − {XL}) = {Xp}
      I = E / √(R² + X~p~²) = {E} / √({R}² + {Xp}²) = {I}
      I~N~ = IX~p~ / X~L~ = {I} × {Xp} / {XL} = {answer}
    wrong:
      E / hypot(R, XL): 'That assumes that the short bypasses the capacitor, but the inductor lies between them.'
      I: 'That is the source current, which is the inductor current less the opposing capacitor current.'
      E / abs(parallel(R, -j * XC) + j * XL): 'That divides E, instead of the open-circuit voltage, by the Thévenin impedance.'

  - stem: >-
      A source has an open-circuit voltage of {Vm} sin ωt volts and an internal
      impedance of {Z}. What is the greatest average power that it can deliver to
      a load whose resistance and reactance are both adjustable?
    const: { volt: 1 V }
    cases:
      510: { Vm: 60, Z: 8 + j6 Ω }
      511: { Vm: 170, Z: 25 + j40 Ω }
      512: { Vm: 36, Z: 5 - j9 Ω }
    work:
      R: re(Z) | Ω
      V: Vm * volt / sqrt(2) | V | 6sf
      answer: V^2 / (4 * R) | W
    explain: |
      A conjugate load cancels the reactance and receives half of the rms source voltage across its resistance.
      V = V~m~ / √2 = {Vm} V / √2 = {V}
      P = V² / (4R~Th~) = {V}² / (4 × {R}) = {answer}
    wrong:
      (Vm * volt)^2 / (4 * R): 'That puts the peak voltage into a formula meant for the rms value.'
      V^2 / (4 * abs(Z)): 'That uses the magnitude of the impedance, although the load cancels its reactance.'
      V^2 / R: 'That puts the whole source voltage across the load resistance.'

  - stem: >-
      A generator with an emf of {V} rms has an internal resistance of {R} and an
      internal reactance of {X}. Its load is a plain variable resistor. What is
      the most power that this resistor can take?
    cases:
      513: { V: 100 V, R: 6 Ω, X: 13 Ω }
      514: { V: 48 V, R: 3.5 Ω, X: 9 Ω }
      515: { V: 230 V, R: 12 Ω, X: 28 Ω }
    work:
      RL: hypot(R, X) | Ω | 5sf
      I: V / hypot(R + RL, X) | A | 5sf
      answer: I^2 * RL | W
    explain: |
      When the reactance cannot be canceled, the best resistance equals the magnitude of the source impedance.
      R~L~ = √(R² + X²) = √({R}² + {X}²) = {RL}
      I = E / √((R + R~L~)² + X²) = {V} / √(({R} + {RL})² + {X}²) = {I}
      P = I²R~L~ = {I}² × {RL} = {answer}
    wrong:
      V^2 / (4 * R): 'That needs a conjugate match, but a resistor cannot cancel the reactance.'
      V^2 * R / (4 * R^2 + X^2): 'That sets the load equal to the internal resistance alone.'
      V^2 / (4 * RL): 'That adds the load to the magnitude of the source impedance, as though both were resistances.'

  - stem: >-
      The two sources shown have the same frequency, with E = {E} and I~s~ =
      {Is}. If R = {R} and X~L~ = {X}, what is the magnitude of the current I?
    figure: mixed-sources
    cases:
      516: { E: 100∠0° V, Is: 6∠90° A, R: 10 Ω, X: 14 Ω }
      517: { E: 60∠0° V, Is: 4∠60° A, R: 12 Ω, X: 7 Ω }
      518: { E: 120∠0° V, Is: 5∠-75° A, R: 16 Ω, X: 22 Ω }
    work:
      I1: E / (R + j * X) | A | rect | 5sf
      I2: Is * R / (R + j * X) | A | rect | 5sf
      answer: abs(I1 + I2) | A
    explain: |
      By superposition, find the current due to each source alone and add the two as phasors.
      With I~s~ open: I′ = E / (R + jX~L~) = {E} / ({R} + j{X}) = {I1}
      With E shorted: I″ = I~s~R / (R + jX~L~) = {Is} × {R} / ({R} + j{X}) = {I2}
      I = |I′ + I″| = |{I1} + {I2}| = {answer}
    wrong:
      abs(I1) + abs(I2): 'That adds the magnitudes of the two parts, which are not in phase.'
      abs(I1): 'That is the part due to the voltage source alone.'
      abs(E + Is * R) / (R + X): 'That adds R and X~L~ directly instead of as R + jX~L~.'

  - stem: >-
      In the AC loop shown, E = {E}, R = {R} and X~C~ = {X}. The dependent source
      has k = {k}. What is the magnitude of the loop current?
    figure: dependent-loop
    cases:
      519: { E: 120 V, R: 30 Ω, X: 12 Ω, k: 3 }
      520: { E: 48 V, R: 18 Ω, X: 5 Ω, k: 4 }
      521: { E: 24 V, R: 10 Ω, X: 8 Ω, k: 1.5 }
    work:
      Xe: (1 + k) * X | Ω
      answer: E / hypot(R, Xe) | A
    explain: |
      Around the loop, E = IR + V~x~ + kV~x~ with V~x~ = −jX~C~I, so the dependent source acts as extra capacitive reactance.
      X = (1 + k)X~C~ = (1 + {k}) × {X} = {Xe}
      I = E / √(R² + X²) = {E} / √({R}² + {Xe}²) = {answer}
    wrong:
      E / hypot(R, (1 - k) * X): 'That takes the dependent source as a rise, but the current enters its positive terminal.'
      E / hypot(R, X): 'That treats the dependent source as a short circuit.'
      E / hypot(R, k * X): 'That counts the dependent source but leaves out the drop across the capacitor itself.'

  - stem: >-
      In the bridge shown, E = {E}, R~1~ = {R1}, R~2~ = {R2}, R~3~ = {R3} and
      X~C~ = {X}. What does an ideal AC voltmeter between a and b read?
    figure: rc-bridge
    cases:
      522: { E: 120 V, R1: 60 Ω, R2: 40 Ω, R3: 25 Ω, X: 45 Ω }
      523: { E: 230 V, R1: 700 Ω, R2: 300 Ω, R3: 400 Ω, X: 500 Ω }
      524: { E: 48 V, R1: 150 Ω, R2: 50 Ω, R3: 120 Ω, X: 100 Ω }
    work:
      Va: E * R2 / (R1 + R2) | V
      Vb: E * (-j * X) / (R3 - j * X) | V | rect | 5sf
      answer: abs(Va - Vb) | V
    explain: |
      Each side is a voltage divider, and the meter reads the phasor difference of their outputs. Take E at 0°.
      V~a~ = ER~2~ / (R~1~ + R~2~) = {E} × {R2} / ({R1} + {R2}) = {Va}
      V~b~ = E(−jX~C~) / (R~3~ − jX~C~) = {E} × (−j{X}) / ({R3} − j{X}) = {Vb}
      V~ab~ = |V~a~ − V~b~| = |{Va} − {Vb}| = {answer}
    wrong:
      abs(abs(Vb) - Va): 'That subtracts the magnitudes of two voltages that are not in phase.'
      abs(E * X / (R3 + X) - Va): 'That treats the capacitor as a resistor in its divider.'
      abs(Vb): 'That is the voltage from b to the bottom rail, not from b to a.'

  - id: 526
    stem: >-
      A source of 100∠0° V in series with an impedance of j20 Ω is converted to
      its Norton equivalent. What is the result?
    answer: '5∠−90° A in parallel with +j20 Ω'
    explain: |
      The Norton current is the short-circuit current V/Z, and dividing by j turns a phasor back by 90°.
      The impedance keeps its value and only moves from series to parallel.
    wrong:
      '5∠90° A in parallel with +j20 Ω': 'The short-circuit current through an inductor lags the voltage.'
      '5∠−90° A in parallel with −j20 Ω': 'The conjugate belongs to maximum power transfer, not to source conversion.'
      '5∠90° A in parallel with −j20 Ω': 'That gives the right open-circuit voltage but the wrong internal impedance.'
