skill: Tests and equivalent circuit
problems:
  - stem: >-
      An open-circuit test on the low-voltage side of a single-phase transformer
      reads {V}, {I0} and {P}. What is the magnetizing reactance of the parallel
      exciting branch, referred to that side?
    cases:
      301: { V: 240 V, I0: 1.6 A, P: 125 W }
      302: { V: 230 V, I0: 2.8 A, P: 190 W }
      303: { V: 480 V, I0: 2.1 A, P: 365 W }
    work:
      Ic: P / V | A | 5sf
      Im: sqrt(I0^2 - Ic^2) | A | 5sf
      answer: V / Im | Ω
    explain: |
      The no-load current has a core-loss part in phase with the voltage and a magnetizing part at right angles to it.
      I~c~ = P / V = {P} / {V} = {Ic}
      I~m~ = √(I~0~² − I~c~²) = √({I0}^2^ − {Ic}^2^) = {Im}
      X~m~ = V / I~m~ = {V} / {Im} = {answer}
    wrong:
      V / I0: 'That takes the whole no-load current as magnetizing current.'
      V / Ic: 'That is the core-loss resistance.'
      V / (I0 - Ic): 'That subtracts the core-loss current arithmetically instead of at right angles.'

  - stem: >-
      In the transformer test shown, the instruments read {V}, {I} and {P}. What
      is the equivalent leakage reactance, referred to the high-voltage side?
    figure: short-circuit-test
    cases:
      304: { V: 62 V, I: 20.8 A, P: 620 W }
      305: { V: 190 V, I: 3.28 A, P: 330 W }
      306: { V: 145 V, I: 24 A, P: 1250 W }
    work:
      Z: V / I | Ω | 5sf
      R: P / I^2 | Ω | 5sf
      answer: sqrt(Z^2 - R^2) | Ω
    explain: |
      With the secondary shorted, the instruments see the series impedance of both windings, and the wattmeter reads its I²R loss.
      Z = V / I = {V} / {I} = {Z}
      R = P / I² = {P} / {I}^2^ = {R}
      X = √(Z² − R²) = √({Z}^2^ − {R}^2^) = {answer}
    wrong:
      Z: 'That is the whole equivalent impedance, resistance included.'
      R: 'That is the equivalent resistance.'
      Z - R: 'That subtracts R from Z directly instead of subtracting their squares.'

  - stem: >-
      A {V1} to {V2} single-phase transformer has a primary resistance of {R1}
      and a secondary resistance of {R2}. What is its equivalent resistance
      referred to the secondary?
    cases:
      307: { V1: 480 V, V2: 120 V, R1: 0.35 Ω, R2: 0.024 Ω }
      308: { V1: 2400 V, V2: 480 V, R1: 1.46 Ω, R2: 0.065 Ω }
      309: { V1: 600 V, V2: 240 V, R1: 0.58 Ω, R2: 0.105 Ω }
    work:
      a: V1 / V2
      Rr: R1 / a^2 | Ω
      answer: R2 + Rr | Ω | 3sf
    explain: |
      A resistance moved to the low-voltage side is divided by the square of the turns ratio, so that its loss stays the same.
      a = V~1~ / V~2~ = {V1} / {V2} = {a}
      R~1~ / a² = {R1} / {a}^2^ = {Rr}
      R~e2~ = R~2~ + R~1~ / a² = {R2} + {Rr} = {answer}
    wrong:
      R2 + R1 / a: 'That divides the primary resistance by the turns ratio instead of its square.'
      R1 + R2: 'That adds the two resistances without referring them to one side.'
      R1 + a^2 * R2: 'That is the equivalent resistance referred to the primary.'

  - stem: >-
      A short-circuit test on the {V} winding of a {S} single-phase transformer
      is run at only {It}, and the wattmeter reads {P}. What is the full-load
      copper loss at the same temperature?
    cases:
      310: { V: 2400 V, S: 50 kVA, It: 15 A, P: 324 W }
      311: { V: 7620 V, S: 75 kVA, It: 8 A, P: 565 W }
      312: { V: 13200 V, S: 167 kVA, It: 10 A, P: 1045 W }
    work:
      Sv: S | VA
      I: Sv / V | A | 5sf
      answer: P * (I / It)^2 | W | 0dp
    explain: |
      Copper loss varies as the square of the current, so the reading must be scaled up to rated current.
      I~rated~ = S / V = {Sv} / {V} = {I}
      P~cu~ = P~test~(I~rated~ / I~test~)² = {P} × ({I} / {It})² = {answer}
    wrong:
      P * I / It: 'That scales the loss by the current ratio instead of its square.'
      P: 'The reading equals the full-load loss only if the test is run at rated current.'
      P * (It / I)^2: 'That inverts the current ratio.'

  - stem: >-
      At {T1}, the load loss of a copper-wound transformer consists of {Pr} of
      I²R loss and {Ps} of stray eddy-current loss. What is the load loss at the
      same current, corrected to {T2}? Take the inferred zero-resistance
      temperature as −{T0}.
    const: { T0: 234.5 °C }
    cases:
      313: { T1: 28 °C, T2: 85 °C, Pr: 7200 W, Ps: 1350 W }
      314: { T1: 30 °C, T2: 75 °C, Pr: 12400 W, Ps: 2850 W }
      315: { T1: 25 °C, T2: 85 °C, Pr: 4150 W, Ps: 720 W }
    work:
      k: (T0 + T2) / (T0 + T1) | 6sf
      answer: Pr * k + Ps / k | W | 0dp
    explain: |
      Higher resistivity raises the I²R loss of a fixed current but lowers the stray loss, whose eddy currents are driven by a fixed emf.
      k = (T~0~ + T~2~) / (T~0~ + T~1~) = ({T0} + {T2}) / ({T0} + {T1}) = {k}
      P = kP~R~ + P~stray~ / k = {k} × {Pr} + {Ps} / {k} = {answer}
    wrong:
      (Pr + Ps) * k: 'That raises the stray loss with temperature too, but it falls.'
      Pr * k + Ps: 'That leaves the stray loss uncorrected.'
      Pr * k: 'That is the corrected I²R loss, without the stray loss.'

  - stem: >-
      A {S} single-phase transformer has a full-load copper loss of {P} and a
      leakage reactance of {x}. What voltage on its {V} winding will circulate
      rated current with the other winding shorted?
    cases:
      316: { S: 50 kVA, P: 700 W, x: 2.3%, V: 2400 V }
      317: { S: 25 kVA, P: 400 W, x: 1.9%, V: 7620 V }
      318: { S: 100 kVA, P: 1200 W, x: 3.1%, V: 13200 V }
    work:
      Sv: S | VA
      r: P / Sv | %
      z: hypot(r, x) | % | 5sf
      answer: z * V | V
    explain: |
      Percent impedance is the share of rated voltage that drives rated current through a short circuit. Percent resistance equals the percent copper loss.
      %R = P~cu~ / S = {P} / {Sv} × 100% = {r}
      %Z = √(%R² + %X²) = √({r}^2^ + {x}^2^) = {z}
      V~sc~ = %Z × V = {z} × {V} = {answer}
    wrong:
      x * V: 'That uses the reactance alone and leaves out the resistance.'
      (r + x) * V: 'That adds resistance and reactance arithmetically instead of at right angles.'
      r * V: 'That is the copper loss divided by rated current, which is just the resistive drop.'

  - id: 319
    stem: >-
      A 2400 V to 240 V transformer is connected for the polarity test shown.
      With 200 V applied between H1 and H2, the voltmeter reads 220 V. What is
      the polarity, and which terminal is X1?
    figure: polarity-test
    answer: 'Additive, and X1 is terminal b'
    explain: |
      The 20 V secondary adds to the applied 200 V, so the jumper joins terminals of opposite instantaneous polarity.
      X1 has the same polarity as H1, so it is the terminal diagonally opposite H1.
    wrong:
      'Additive, and X1 is terminal a': 'With H1 jumpered to X1, the voltages would oppose and the meter would read 180 V.'
      'Subtractive, and X1 is terminal a': 'A subtractive unit would read the difference, 180 V.'
      'Subtractive, and X1 is terminal b': 'X1 diagonally opposite H1 is the arrangement called additive.'

  - id: 320
    stem: >-
      Why may the core loss be neglected in the wattmeter reading of a
      transformer short-circuit test?
    answer: 'The low test voltage sets up very little flux'
    explain: |
      A few percent of rated voltage is enough to circulate rated current through a shorted transformer.
      Core loss varies roughly as voltage squared, so at 5% voltage it is a fraction of 1% of normal.
    wrong:
      'The heavy test current saturates the core': 'The two windings cancel each other’s ampere-turns, and the core is far from saturation.'
      'The core loss is drawn as reactive power': 'Core loss is heat, which is real power that a wattmeter registers.'
      'The shorted winding supplies the core loss itself': 'A shorted winding is no source; every loss comes through the wattmeter.'

  - id: 321
    stem: >-
      Two identical transformers must be heated by their rated core and copper
      losses at the same time, while the supply provides just those losses.
      Which test does this?
    answer: 'The back-to-back test'
    explain: |
      In Sumpner’s test the primaries are paralleled at rated voltage and the secondaries are joined in series opposition.
      A small voltage injected into the secondary loop circulates rated current, so both losses occur with no load.
    wrong:
      'The short-circuit test': 'It gives rated copper loss but almost no core loss.'
      'The open-circuit test': 'It gives rated core loss but almost no copper loss.'
      'The direct-load test': 'It gives both losses, but the supply must also provide the full output.'

  - id: 322
    stem: >-
      The turn insulation of a 60 Hz transformer is proved by inducing twice the
      rated voltage in its windings. Why is this test run at 120 Hz or more?
    answer: 'To keep the core out of saturation'
    explain: |
      Core flux is proportional to V/f.
      Doubling the frequency with the voltage doubles the volts per turn at normal flux, so the exciting current stays small.
    wrong:
      'To imitate the front of a lightning surge': 'That takes an impulse test, with a front of about a microsecond.'
      'To reduce the dielectric heating': 'Dielectric loss rises with frequency.'
      'To reduce the eddy-current loss': 'At a given voltage, eddy-current loss does not fall with frequency.'
