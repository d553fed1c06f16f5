skill: Rectifiers
problems:
  - stem: >-
      A six-diode bridge on a {V} three-phase line feeds a lifting magnet whose
      resistance is {R}. Neglecting the diode drops and the supply impedance,
      what is the average magnet current?
    cases:
      1201: { V: 230 V, R: 6.5 Ω }
      1202: { V: 400 V, R: 14 Ω }
      1203: { V: 208 V, R: 4.4 Ω }
    work:
      Vd: 3 * sqrt(2) * V / pi | V | 5sf
      answer: Vd / R | A | 3sf
    explain: |
      The output follows the highest line-to-line voltage, in six pulses a cycle, and averages 3/π of its peak.
      V~d~ = 3√2 V~L~ / π = 3 × √2 × {V} / π = {Vd}
      I~d~ = V~d~ / R = {Vd} / {R} = {answer}
    wrong:
      sqrt(2) * V / R: 'That uses the peak line voltage instead of the average output.'
      Vd / (2 * R): 'That uses 0.675V~L~, the output of a three-diode half-wave rectifier.'
      sqrt(3) * Vd / R: 'That multiplies the line voltage by 2.34, the factor that goes with the phase voltage.'

  - stem: >-
      One SCR feeds a heater of {R} from a {V} rms supply, giving the load
      voltage shown. If the firing angle α is {a}, what does a DC ammeter in
      series with the heater read?
    figure: scr-load-voltage
    cases:
      1204: { R: 12 Ω, V: 230 V, a: 50° }
      1205: { R: 8 Ω, V: 120 V, a: 75° }
      1206: { R: 15 Ω, V: 240 V, a: 110° }
    work:
      Vm: sqrt(2) * V | V | 5sf
      Vd: Vm * (1 + cos(a)) / (2 * pi) | V | 5sf
      answer: Vd / R | A | 3sf
    explain: |
      A DC ammeter reads the average: the area of the pulse from α to π, spread over the whole period of 2π.
      V~m~ = √2 V = √2 × {V} = {Vm}
      V~d~ = V~m~(1 + cos α) / (2π) = {Vm} × (1 + cos {a}) / (2π) = {Vd}
      I~d~ = V~d~ / R = {Vd} / {R} = {answer}
    wrong:
      Vm * (1 + cos(a)) / (pi * R): 'That is for a full-wave circuit, but there is one pulse in each cycle.'
      Vm / (pi * R): 'That ignores the firing delay, as if the SCR were a diode.'
      Vm / (2 * R) * sqrt(1 - a / pi + sin(2 * a) / (2 * pi)): 'That is the rms current, but a DC ammeter reads the average.'

  - stem: >-
      The thyristor bridge shown charges a battery of emf E = {E} through R =
      {R} from a {V} rms supply. The inductor keeps the current ripple-free.
      With ideal devices, what firing angle gives a current of {I}?
    figure: thyristor-bridge
    cases:
      1207: { E: 125 V, R: 0.8 Ω, V: 230 V, I: 25 A }
      1208: { E: 48 V, R: 0.4 Ω, V: 120 V, I: 30 A }
      1209: { E: 110 V, R: 0.6 Ω, V: 208 V, I: 40 A }
    work:
      Vd: E + I * R | V
      V0: 2 * sqrt(2) * V / pi | V | 5sf
      answer: acos(Vd / V0) | ° | 1dp
    explain: |
      With continuous current, a fully controlled bridge gives V~d0~ cos α. The inductor has no average voltage.
      V~d~ = E + IR = {E} + {I} × {R} = {Vd}
      V~d0~ = 2√2 V / π = 2 × √2 × {V} / π = {V0}
      α = cos^−1^(V~d~ / V~d0~) = cos^−1^({Vd} / {V0}) = {answer}
    wrong:
      acos(E / V0): 'That matches the battery emf and leaves nothing for the drop in R.'
      acos((E - I * R) / V0): 'That subtracts the drop in R, as for a discharging battery.'
      acos(2 * Vd / V0 - 1): 'That uses the (1 + cos α) formula of a half-controlled bridge.'

  - stem: >-
      A three-phase fully controlled bridge on a {V}, {f} line delivers a steady
      {I} at a firing angle of {a}. The supply inductance is {L} per phase.
      Allowing for commutation overlap, what is the average output voltage?
    const: { f: 60 Hz }
    cases:
      1210: { V: 460 V, I: 180 A, a: 35°, L: 0.5 mH }
      1211: { V: 400 V, I: 90 A, a: 40°, L: 0.9 mH }
      1212: { V: 230 V, I: 120 A, a: 25°, L: 0.4 mH }
    work:
      V0: 3 * sqrt(2) * V / pi | V | 5sf
      Lh: L | H | 1sf
      dV: 6 * f * Lh * I | V
      answer: V0 * cos(a) - dV | V | 0dp
    explain: |
      Each of the six commutations in a cycle takes LI~d~ volt-seconds from the output.
      V~d0~ = 3√2 V~L~ / π = 3 × √2 × {V} / π = {V0}
      ΔV = 6fLI~d~ = 6 × {f} × {Lh} × {I} = {dV}
      V~d~ = V~d0~ cos α − ΔV = {V0} × cos {a} − {dV} = {answer}
    wrong:
      V0 * cos(a): 'That is the output with no overlap.'
      V0 * cos(a) + dV: 'That adds the overlap term, but overlap takes voltage away.'
      V0 - dV: 'That ignores the firing delay, as for a diode bridge.'

  - stem: >-
      A six-pulse fully controlled bridge on a {V} line is adjusted to give {Vd}
      with a ripple-free current of {I}. Neglecting losses and overlap, what is
      the true power factor at its input?
    cases:
      1213: { V: 460 V, Vd: 500 V, I: 150 A }
      1214: { V: 400 V, Vd: 360 V, I: 80 A }
      1215: { V: 230 V, Vd: 180 V, I: 220 A }
    work:
      P: Vd * I | W
      Is: I * sqrt(2 / 3) | A | 5sf
      S: sqrt(3) * V * Is | VA | 0dp
      answer: P / S | 3sf
    explain: |
      True power factor is real power over total volt-amperes, harmonics included. Each line carries the DC current for two-thirds of the cycle.
      P = V~d~I~d~ = {Vd} × {I} = {P}
      I~L~ = I~d~√(2/3) = {I} × √(2/3) = {Is}
      S = √3 V~L~I~L~ = √3 × {V} × {Is} = {S}
      pf = P / S = {P} / {S} = {answer}
    wrong:
      Vd * pi / (3 * sqrt(2) * V): 'That is the displacement factor, cos α, which ignores the harmonics.'
      3 / pi: 'That is the distortion factor, which ignores the firing delay.'
      Vd / (sqrt(3) * V): 'That takes the rms line current as equal to the DC current.'

  - stem: >-
      A single-phase semiconverter with a freewheeling diode is fed at {V} rms
      and fired at {a}. Its load is a field winding of {R} whose current is
      ripple-free. What is the average current in the freewheeling diode?
    cases:
      1216: { V: 230 V, a: 70°, R: 11 Ω }
      1217: { V: 240 V, a: 105°, R: 5 Ω }
      1218: { V: 400 V, a: 80°, R: 22 Ω }
    work:
      Vd: sqrt(2) * V * (1 + cos(a)) / pi | V | 5sf
      Id: Vd / R | A | 5sf
      answer: Id * a / pi | A | 3sf
    explain: |
      The diode carries the load current from each voltage zero until the next firing, which is α out of every 180°.
      V~d~ = √2 V(1 + cos α) / π = √2 × {V} × (1 + cos {a}) / π = {Vd}
      I~d~ = V~d~ / R = {Vd} / {R} = {Id}
      I~diode~ = I~d~α / 180° = {Id} × {a} / 180° = {answer}
    wrong:
      Id * a / (2 * pi): 'That counts one freewheeling interval in a cycle, but there are two.'
      Id * (pi - a) / (2 * pi): 'That is the average current in one thyristor.'
      Id * sqrt(a / pi): 'That is the rms current in the diode.'

  - id: 1219
    stem: >-
      A fully controlled thyristor bridge changes from rectifying to returning
      power steadily to the AC line. What has happened on its DC side?
    answer: 'The voltage has reversed, but not the current'
    explain: |
      Thyristors conduct one way, so power can reverse only through a change in the sign of the voltage.
      Firing later than 90° makes V~d0~ cos α negative, and an emf on the DC side keeps the current flowing.
    wrong:
      'The current has reversed, but not the voltage': 'Reverse current would need a second, antiparallel bridge.'
      'Both the voltage and the current have reversed': 'With both reversed, the power would still flow toward the DC side.'
      'Neither voltage nor current has reversed': 'The DC power is their product, so one of them must change sign.'

  - id: 1220
    stem: >-
      Two equally loaded six-pulse bridges are fed from the wye and the delta
      secondaries of one transformer. Ideally, which are the lowest harmonics in
      the primary line current?
    answer: 'The 11th and 13th'
    explain: |
      The 30° shift between the secondaries makes the pair a twelve-pulse rectifier.
      A rectifier of p pulses draws harmonics of order kp ± 1, where k is a whole number.
    wrong:
      'The 5th and 7th': 'Each bridge draws these, but they are in antiphase and cancel in the primary.'
      'The 12th and 24th': 'Those are the ripple frequencies on the DC side.'
      'The 17th and 19th': 'Those cancel along with the 5th and 7th.'

  - id: 1221
    stem: >-
      A single-phase diode bridge feeds a large filter capacitor. Its true input
      power factor is 0.6, although the fundamental current is almost in phase
      with the voltage. Which change raises the power factor most?
    answer: 'A boost stage that shapes the line current'
    explain: |
      The diodes conduct in short pulses near the voltage crests, so the low power factor comes from harmonics, not from phase lag.
      An active boost stage makes the input current follow the sine wave of the voltage.
    wrong:
      'A capacitor across the AC input terminals': 'That corrects a lagging fundamental, and there is no lag to correct.'
      'A larger filter capacitor on the DC side': 'That makes the current pulses narrower and taller.'
      'A bridge built of fast-recovery diodes': 'Recovery time has no bearing on the shape of the current at 60 Hz.'
