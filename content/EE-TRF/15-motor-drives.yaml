skill: Motor drives
problems:
  - stem: >-
      A three-phase full converter on a {V} line, fired at {a}, feeds a
      separately excited DC motor with an armature resistance of {R} and a motor
      constant of {K}. With continuous current, at what speed does the motor
      develop {T}?
    cases:
      1501: { V: 460 V, a: 40°, R: 0.25 Ω, K: 2.6 V·s/rad, T: 260 N·m }
      1502: { V: 230 V, a: 50°, R: 0.3 Ω, K: 1.25 V·s/rad, T: 60 N·m }
      1503: { V: 400 V, a: 55°, R: 0.18 Ω, K: 2.4 V·s/rad, T: 300 N·m }
    work:
      Vd: 3 * sqrt(2) * V * cos(a) / pi | V | 5sf
      I: T / K | A
      w: (Vd - I * R) / K | rad/s | 5sf
      answer: w / (2 * pi) | rpm | 0dp
    explain: |
      The firing angle sets the armature voltage and the torque sets the current. The emf that remains fixes the speed.
      V~a~ = (3√2 / π)V~L~ cos α = (3√2 / π) × {V} × cos {a} = {Vd}
      I~a~ = T / K = {T} / ({K}) = {I}
      ω = (V~a~ − I~a~R~a~) / K = ({Vd} − {I} × {R}) / ({K}) = {w}
      n = 60ω / (2π) = 60 × {w} / (2π) = {answer}
    wrong:
      Vd / (2 * pi * K): 'That ignores the drop in the armature resistance.'
      (Vd + I * R) / (2 * pi * K): 'That adds the armature drop, as for a generator.'
      (3 * sqrt(2) * V * (1 + cos(a)) / (2 * pi) - I * R) / (2 * pi * K): 'That uses the (1 + cos α) formula of a semiconverter.'

  - stem: >-
      A {p}-pole, {f} induction motor runs at {n1} under rated torque. Its
      variable-frequency drive holds the air-gap flux constant. What output
      frequency makes it run at {n2} under the same torque?
    const: { f: 60 Hz }
    cases:
      1504: { p: 4, n1: 1730 rpm, n2: 700 rpm }
      1505: { p: 6, n1: 1145 rpm, n2: 450 rpm }
      1506: { p: 4, n1: 1745 rpm, n2: 500 rpm }
    work:
      ns: 2 * f / p | rpm
      ns2: n2 + ns - n1 | rpm
      answer: ns2 * p / 2 | Hz | 2dp
    explain: |
      At constant flux, a given torque needs the same slip in rpm at any supply frequency.
      n~s1~ = 120f / p = 120 × {f} / {p} = {ns}
      n~s2~ = n~2~ + (n~s1~ − n~1~) = {n2} + ({ns} − {n1}) = {ns2}
      f~2~ = pn~s2~ / 120 = {p} × {ns2} / 120 = {answer}
    wrong:
      f * n2 / n1: 'That keeps the percent slip constant instead of the slip in rpm.'
      n2 * p / 2: 'That takes the wanted speed as synchronous, leaving no slip to produce torque.'
      (n2 - ns + n1) * p / 2: 'That subtracts the slip, but the field must turn faster than the rotor.'

  - stem: >-
      A fan drive takes {P} at {n1}. It is slowed to {n2} for {t} a year. The
      fan laws apply, the efficiencies stay constant and energy costs {c}. What
      is the yearly saving?
    cases:
      1507: { P: 37 kW, n1: 1750 rpm, n2: 1300 rpm, t: 3200 h, c: ₱10.50/kWh }
      1508: { P: 15 kW, n1: 1160 rpm, n2: 820 rpm, t: 4500 h, c: ₱11.20/kWh }
      1509: { P: 55 kW, n1: 1770 rpm, n2: 1350 rpm, t: 2600 h, c: ₱9.80/kWh }
    work:
      P2: P * (n2 / n1)^3 | kW | 6sf
      W: (P - P2) * t | kWh | 0dp
      answer: W * c | ₱ | 4sf
    explain: |
      Fan torque varies as the square of the speed, so the power varies as its cube.
      P~2~ = P~1~(n~2~ / n~1~)³ = {P} × ({n2} / {n1})³ = {P2}
      W = (P~1~ − P~2~)t = ({P} − {P2}) × {t} = {W}
      Saving = {W} × {c} ≈ {answer}
    wrong:
      P * (1 - n2 / n1) * t * c: 'That makes power proportional to speed, as for a constant-torque load.'
      P * (1 - (n2 / n1)^2) * t * c: 'That uses the square law, which gives the torque, not the power.'
      P2 * t * c: 'That is the cost of the energy still used at the lower speed.'

  - stem: >-
      A drive must stop an inertia of {J} from {n} in {t} at constant torque.
      Its braking chopper holds the DC bus at {V}. Neglecting losses and load
      torque, what is the largest braking resistance that can absorb the peak
      power?
    cases:
      1510: { J: 4.5 kg·m², n: 1750 rpm, t: 6 s, V: 750 V }
      1511: { J: 12 kg·m², n: 1160 rpm, t: 10 s, V: 680 V }
      1512: { J: 0.8 kg·m², n: 1740 rpm, t: 4 s, V: 380 V }
    work:
      w: 2 * pi * n | rad/s | 5sf
      T: J * w / t | N·m | 5sf
      P: T * w | W | 0dp
      answer: V^2 / P | Ω | 3sf
    explain: |
      At constant torque the regenerated power is greatest at the start of the stop, and V²/R must at least match it.
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      T = Jω / t = {J} × {w} / {t} = {T}
      P~peak~ = Tω = {T} × {w} = {P}
      R = V² / P~peak~ = {V}^2^ / {P} = {answer}
    wrong:
      2 * V^2 / P: 'That uses the stored energy divided by the time, which is the average power, half the peak.'
      V^2 * t / (J * n^2): 'That uses revolutions per second for ω, leaving out 2π.'
      V^2 / (2 * P): 'That divides the bus voltage by √2, as if it were the peak of a sine wave.'

  - stem: >-
      A constant-speed motor repeats the load cycle shown: P~1~ = {P1} for
      {t1}, P~2~ = {P2} for {t2}, then running unloaded for {t3}. By the rms
      method, what continuous rating does it need?
    figure: load-cycle
    cases:
      1513: { P1: 60 hp, t1: 20 s, P2: 25 hp, t2: 45 s, t3: 30 s }
      1514: { P1: 150 hp, t1: 15 s, P2: 70 hp, t2: 40 s, t3: 25 s }
      1515: { P1: 40 hp, t1: 25 s, P2: 18 hp, t2: 60 s, t3: 45 s }
    work:
      T: t1 + t2 + t3 | s
      answer: sqrt((P1^2 * t1 + P2^2 * t2) / T) | hp | 3sf
    explain: |
      Heating follows the square of the load, averaged over the whole cycle. The motor keeps its normal cooling while it runs unloaded.
      T = t~1~ + t~2~ + t~3~ = {t1} + {t2} + {t3} = {T}
      P~rms~ = √(ΣP²t / T) = √(({P1}^2^ × {t1} + {P2}^2^ × {t2}) / {T}) = {answer}
    wrong:
      (P1 * t1 + P2 * t2) / T: 'That is the average load, which understates the heating by the peak.'
      sqrt((P1^2 * t1 + P2^2 * t2) / (t1 + t2)): 'That leaves the unloaded time out of the cycle.'
      sqrt((P1^2 * t1 + P2^2 * t2) / (t1 + t2 + t3 / 3)): 'That counts a third of the idle time, as for a motor that stops and loses its fan.'

  - stem: >-
      A motor of inertia {Jm} drives a load of inertia {JL} through a lossless
      {G}:1 speed reducer. The load resists with a steady {TL} at its own shaft.
      With a constant motor torque of {Tm}, how long does the motor take to
      reach {n} from rest?
    cases:
      1516: { Jm: 0.4 kg·m², JL: 30 kg·m², G: 5, TL: 300 N·m, Tm: 140 N·m, n: 1750 rpm }
      1517: { Jm: 0.15 kg·m², JL: 12 kg·m², G: 4, TL: 120 N·m, Tm: 75 N·m, n: 1160 rpm }
      1518: { Jm: 0.9 kg·m², JL: 160 kg·m², G: 8, TL: 1400 N·m, Tm: 320 N·m, n: 1770 rpm }
    work:
      J: Jm + JL / G^2 | kg·m²
      Ta: Tm - TL / G | N·m
      w: 2 * pi * n | rad/s | 5sf
      answer: J * w / Ta | s | 3sf
    explain: |
      Referred to the motor shaft, the load torque is divided by the gear ratio and the load inertia by its square.
      J = J~m~ + J~L~ / G² = {Jm} + {JL} / {G}^2^ = {J}
      T~acc~ = T~m~ − T~L~ / G = {Tm} − {TL} / {G} = {Ta}
      ω = 2πn / 60 = 2π × {n} / 60 = {w}
      t = Jω / T~acc~ = {J} × {w} / {Ta} = {answer}
    wrong:
      (Jm + JL / G) * w / Ta: 'That divides the load inertia by the gear ratio instead of its square.'
      J * w / Tm: 'That uses the whole motor torque for acceleration, ignoring the load torque.'
      JL / G^2 * w / Ta: 'That leaves out the inertia of the motor itself.'

  - id: 1519
    stem: >-
      A drive runs a 60 Hz induction motor at 80 Hz, with its voltage held at the
      rated value. At rated current, how do the available torque and power
      compare with their rated values?
    answer: 'Less torque, about the same power'
    explain: |
      Above base speed the voltage cannot follow the frequency, so the flux weakens as 1/f.
      Torque per ampere falls as fast as the speed rises, which makes this the constant-power range.
    wrong:
      'About the same torque, more power': 'That would need the voltage to rise with the frequency, to keep the flux.'
      'Less torque, but more power': 'With the voltage and current both at their rated values, the power cannot rise.'
      'About the same torque and power': 'Power is torque times speed, so both cannot hold while the speed rises.'

  - id: 1520
    stem: >-
      A motor fed by a PWM drive through 120 m of cable suffers repeated
      insulation failures in the first turns of its winding. What is the most
      likely cause?
    answer: 'Reflection of steep pulses at the motor terminals'
    explain: |
      On a long cable, a fast pulse meets the high surge impedance of the motor and reflects, nearly doubling the peak voltage.
      The steep front stresses the first turns most. A dv/dt filter at the drive output is the usual cure.
    wrong:
      'Voltage drop along the resistance of the cable': 'Low voltage would overheat the whole winding, not puncture its first turns.'
      'Weak cooling by the shaft fan at low speed': 'That ages the whole winding, whatever the length of the cable.'
      'Fifth-harmonic current drawn by the rectifier': 'That flows on the supply side and does not pass through the DC link.'

  - id: 1521
    stem: >-
      In the speed-torque plane shown, positive speed and positive motor torque
      both act to raise the hook of a hoist. In which quadrant does the drive
      work while it lowers a heavy load at steady speed?
    figure: drive-quadrants
    answer: 'Quadrant IV'
    explain: |
      The motor must still pull upward to hold the load against gravity, so its torque is positive while its speed is negative.
      Their product is negative: the machine brakes and sends power back to the drive.
    wrong:
      'Quadrant III': 'That is driving downward, as for an empty hook too light to overcome friction.'
      'Quadrant II': 'That is braking while the hook still moves upward.'
      'Quadrant I': 'That is raising the load, with both torque and speed positive.'

  - id: 1522
    stem: >-
      What does field-oriented control do that gives an induction motor a faster
      torque response than plain volts-per-hertz control?
    answer: 'It regulates flux current and torque current separately'
    explain: |
      The controller resolves the stator current along and across the rotor flux.
      One part acts like the field current of a DC motor and the other like its armature current, so torque can change without disturbing the flux.
    wrong:
      'It holds the rotor at synchronous speed, with no slip': 'An induction motor needs slip to make torque under any control.'
      'It adds a fixed voltage boost at the lowest frequencies': 'Boost is a feature of scalar control that just offsets the stator resistance.'
      'It raises the carrier frequency as the load torque rises': 'The carrier affects ripple, noise and losses, not the position of the flux.'
