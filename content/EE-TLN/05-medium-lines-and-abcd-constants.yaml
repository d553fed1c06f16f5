skill: Medium lines and ABCD constants
problems:
  - stem: >-
      One phase of a three-phase line is modeled by the nominal π shown, with Z
      = {Z} and Y = j{B}. The load draws {I} at unity power factor and {V} line
      to line. What is the sending-end line voltage?
    figure: nominal-pi
    cases:
      501: { Z: 18 + j98 Ω, B: 680 μS, I: 320 A, V: 220 kV }
      502: { Z: 32 + j92 Ω, B: 630 μS, I: 170 A, V: 132 kV }
      503: { Z: 11 + j84 Ω, B: 1020 μS, I: 450 A, V: 225 kV }
    work:
      Vv: V | V
      Bs: B | S
      Vp: Vv / sqrt(3) | V | 6sf
      Ic: Bs / 2 * Vp | A | 5sf
      Vs: Vp + Z * (I + j * Ic) | V | polar | 6sf
      Vk: abs(Vs) | kV | 6sf
      answer: sqrt(3) * Vk | kV
    explain: |
      The series branch carries the load current plus the leading current of the receiving-end half of Y.
      V~R~ = {Vv} / √3 = {Vp}, and |Y| = {B} = {Bs}
      I~C~ = V~R~|Y|/2 = {Vp} × {Bs} / 2 = {Ic}
      V~S~ = V~R~ + Z(I~R~ + jI~C~) = {Vp} + {Z} × ({I} + j{Ic}) = {Vs}
      Line voltage = √3 |V~S~| = √3 × {Vk} = {answer}
    wrong:
      sqrt(3) * abs(Vp + Z * I): 'That is the short-line result, with no charging current.'
      sqrt(3) * abs(Vp + Z * (I + 2 * j * Ic)): 'That places the whole of Y at the receiving end.'
      sqrt(3) * abs(Vp + Z * (I - j * Ic)): 'That makes the charging current lag the voltage.'

  - stem: >-
      In the nominal T shown, the total series impedance is Z = j{X}, with
      resistance neglected, and Y = j{B}. The load draws I~R~ = {I} at V~R~ =
      {V} to neutral. What is the magnitude of the sending-end current?
    figure: nominal-t
    cases:
      504: { X: 88 Ω, B: 600 μS, I: 200 - j120 A, V: 127∠0° kV }
      505: { X: 72 Ω, B: 510 μS, I: 130 - j85 A, V: 76∠0° kV }
      506: { X: 76 Ω, B: 920 μS, I: 310 - j190 A, V: 130∠0° kV }
    work:
      Vv: abs(V) | V
      Bs: B | S
      Vm: Vv + I * j * X / 2 | V | rect | 6sf
      Ic: j * B * Vm | A | rect | 5sf
      answer: abs(I + Ic) | A
    explain: |
      The whole shunt admittance sees the midpoint voltage, and its current adds to the load current as a phasor.
      V~R~ = {V} = {Vv}, and Y = j{B} = j{Bs}
      V~M~ = V~R~ + I~R~Z/2 = {Vv} + {I} × j{X} / 2 = {Vm}
      I~C~ = YV~M~ = j{Bs} × {Vm} = {Ic}
      I~S~ = |I~R~ + I~C~| = |{I} + {Ic}| = {answer}
    wrong:
      abs(I) + abs(Ic): 'That adds the magnitudes of the two currents, although they are far out of phase.'
      abs(I + Ic / 2): 'That uses Y/2 at the midpoint, but the T splits the impedance instead.'
      abs(I): 'That is the load current, whose lagging part is partly supplied by the line capacitance.'

  - stem: >-
      A uniform transmission line has A = {A} and B = {B}. What is its constant
      C?
    cases:
      507: { A: 0.96∠0.5°, B: 105∠78° Ω }
      508: { A: 0.94∠0.7°, B: 132∠79° Ω }
      509: { A: 0.975∠0.4°, B: 88∠75° Ω }
    work:
      N: A^2 - 1 | rect | 6sf
      Cs: N / B | S | polar
      answer: N / B | μS | polar
    explain: |
      A line is reciprocal, so AD − BC = 1, and it looks the same from both ends, so D = A.
      A² − 1 = {A}² − 1 = {N}
      C = (A² − 1) / B = {N} / ({B}) = {Cs} = {answer}
    wrong:
      (1 - A^2) / B: 'That starts from AD + BC = 1, with the wrong sign.'
      (A - 1) / B: 'That takes D as 1, which gives one shunt arm of the equivalent π.'
      (1 - A) / B: 'That takes D as 1 and also starts from AD + BC = 1.'

  - stem: >-
      A line has A = {A}. At full load its sending-end voltage is {Vs} and its
      receiving-end voltage is {Vr}. With the sending-end voltage held constant,
      what is its voltage regulation?
    cases:
      510: { A: 0.962∠0.4°, Vs: 238 kV, Vr: 221 kV }
      511: { A: 0.978∠0.3°, Vs: 143 kV, Vr: 132 kV }
      512: { A: 0.951∠0.2°, Vs: 515 kV, Vr: 492 kV }
    work:
      a: abs(A)
      V0: Vs / a | kV | 6sf
      answer: (V0 - Vr) / Vr | % | 2dp
    explain: |
      With the load removed, V~S~ = AV~R~ + BI~R~ reduces to V~S~ = AV~R~.
      V~NL~ = V~S~/|A| = {Vs} / {a} = {V0}
      VR = (V~NL~ − V~FL~) / V~FL~ = ({V0} − {Vr}) / {Vr} × 100% = {answer}
    wrong:
      (Vs - Vr) / Vr: 'That takes the no-load voltage as the sending voltage, which holds for a short line.'
      (Vs * a - Vr) / Vr: 'That multiplies the sending voltage by |A| instead of dividing.'
      (V0 - Vr) / V0: 'That divides by the no-load voltage instead of the full-load voltage.'

  - stem: >-
      In the diagram, the transformer is a series reactance of {X}, and the
      lossless line has A = {A} and C = j{C}. Bus 1 is held at {V}. All values
      are referred to the line side. What is the voltage at the open end, bus 3?
    figure: transformer-and-open-line
    cases:
      513: { X: 53 Ω, A: 0.960, C: 740 μS, V: 225 kV }
      514: { X: 48 Ω, A: 0.974, C: 590 μS, V: 136 kV }
      515: { X: 42 Ω, A: 0.955, C: 1130 μS, V: 490 kV }
    work:
      Cs: C | S
      A0: A - X * Cs | 6sf
      answer: V / A0 | kV
    explain: |
      Networks in cascade multiply their ABCD matrices in order, and with the far end open V~1~ = A~0~V~3~.
      C = j{C} = j{Cs}
      A~0~ = A + Z~T~C = {A} + j{X} × j{Cs} = {A0}
      V~3~ = V~1~/A~0~ = {V} / {A0} = {answer}
    wrong:
      V / A: 'That ignores the rise caused by the charging current in the transformer reactance.'
      V / (A + X * C): 'That loses the minus sign of j × j.'
      V * A0: 'That multiplies by the overall constant A instead of dividing.'

  - stem: >-
      A {len}, {f} line has a series impedance of {z} and a capacitance to
      neutral of {c}. What is the constant A of its nominal π model?
    close: true
    const: { f: 60 Hz }
    cases:
      516: { len: 180 km, z: 0.09 + j0.48 Ω/km, c: 9.1 nF/km }
      517: { len: 220 km, z: 0.05 + j0.36 Ω/km, c: 12.1 nF/km }
      518: { len: 140 km, z: 0.17 + j0.49 Ω/km, c: 8.9 nF/km }
    work:
      Z: z * len | Ω | rect
      cF: c | F/km
      B: 2 * pi * f * cF * len | S | 5sf
      answer: 1 + Z * j * B / 2 | polar
    explain: |
      With no load, Z and the far shunt arm Y/2 form a voltage divider, so A = V~S~/V~R~ = 1 + ZY/2.
      Z = zl = {z} × {len} = {Z}
      Y = j2πfCl = j2π × {f} × {cF} × {len} = j{B}
      A = 1 + {Z} × j{B} / 2 = {answer}
    wrong:
      1 + Z * j * B: 'That places the whole shunt admittance at the receiving end.'
      1 + Z * B / 2: 'That leaves the j out of the shunt admittance.'
      1 + Z * B: 'That uses the whole shunt admittance and also leaves out its j.'

  - id: 519
    stem: >-
      A 60 Hz overhead line is 120 km long. By the usual classification, which
      is the simplest model accurate enough for its steady-state performance?
    answer: 'The nominal π circuit'
    explain: |
      Up to about 80 km the capacitance of an overhead line can be neglected.
      From there to about 250 km it is lumped in a nominal π or T, and beyond that its distribution matters.
      Texts differ on these limits, and some end the medium range near 150 km, but 120 km lies within it either way.
    wrong:
      'The series impedance alone': 'That is the short-line model; at 120 km the charging current is too large to omit.'
      'The exact hyperbolic equations': 'That is exact, but at this length a lumped model gives nearly the same result.'
      'The series reactance alone': 'That omits both the loss and the charging current, which matter at this length.'

  - id: 520
    stem: >-
      A line obeys V~S~ = AV~R~ + BI~R~ and I~S~ = CV~R~ + DI~R~. Which
      measurement gives the constant B directly?
    answer: 'V~S~/I~R~ with the receiving end shorted'
    explain: |
      A short circuit at the receiving end makes V~R~ zero, which leaves V~S~ = BI~R~.
      B is therefore a transfer impedance, relating the voltage at one end to the current at the other.
    wrong:
      'V~S~/I~S~ with the receiving end shorted': 'That is the short-circuit input impedance, B/D.'
      'V~S~/I~S~ with the receiving end left open': 'That is the open-circuit input impedance, A/C.'
      'V~R~/I~S~ with the receiving end left open': 'That ratio is 1/C.'

  - id: 521
    stem: >-
      The breaker at the far end of a 220 km line opens, and the steady voltage
      there settles above the sending-end voltage. What causes this?
    answer: 'Charging current flowing through the series inductance'
    explain: |
      This is the Ferranti effect. The unloaded line draws a current that leads the voltage by 90°.
      Its drop in the series reactance is opposite in phase to the voltage, so the voltage climbs toward the open end.
    wrong:
      'Charging current flowing through the conductor resistance': 'That drop is at right angles to the voltage and hardly changes its size.'
      'Leakage current flowing through the series inductance': 'Insulator leakage is tiny and in phase with the voltage, so it causes no rise.'
      'Leakage current flowing through the conductor resistance': 'An in-phase current in a resistance lowers the far-end voltage.'
