skill: Power semiconductor devices
problems:
  - stem: >-
      An SCR with a latching current of {IL} and a holding current of {IH}
      switches {V} DC onto a coil of {R} and {L}. Neglecting its forward drop,
      what is the shortest gate pulse that will leave it conducting?
    cases:
      1101: { IL: 60 mA, IH: 25 mA, V: 48 V, R: 160 Ω, L: 500 mH }
      1102: { IL: 80 mA, IH: 30 mA, V: 110 V, R: 220 Ω, L: 900 mH }
      1103: { IL: 50 mA, IH: 20 mA, V: 24 V, R: 130 Ω, L: 360 mH }
    work:
      If: V / R | mA | 5sf
      tau: L / R | ms | 5sf
      answer: tau * ln(If / (If - IL)) | ms | 3sf
    explain: |
      The gate must be driven until the anode current, rising as I~f~(1 − e^−t/τ^), reaches the latching current.
      I~f~ = V / R = {V} / {R} = {If}
      τ = L / R = {L} / {R} = {tau}
      t = τ ln(I~f~ / (I~f~ − I~L~)) = {tau} × ln({If} / ({If} − {IL})) = {answer}
    wrong:
      tau * ln(If / (If - IH)): 'That uses the holding current, which applies to an SCR that is already fully on.'
      L * IL / V: 'That ignores the resistance and keeps the initial rate of rise.'
      tau: 'That is one time constant, but the current reaches the latching value sooner.'

  - stem: >-
      A power transistor carries a steady {I} with a drop of {V}. Its thermal
      resistances are {Rjc} from junction to case and {Rcs} from case to sink.
      What is the largest sink-to-air thermal resistance that holds the junction
      to {Tj} in {Ta} air?
    cases:
      1104: { I: 30 A, V: 1.8 V, Rjc: 0.5 °C/W, Rcs: 0.2 °C/W, Tj: 125 °C, Ta: 40 °C }
      1105: { I: 55 A, V: 2.1 V, Rjc: 0.3 °C/W, Rcs: 0.1 °C/W, Tj: 150 °C, Ta: 45 °C }
      1106: { I: 14 A, V: 1.6 V, Rjc: 1.1 °C/W, Rcs: 0.5 °C/W, Tj: 125 °C, Ta: 50 °C }
    work:
      P: V * I | W
      Rt: (Tj - Ta) / P | °C/W
      answer: Rt - Rjc - Rcs | °C/W | 3sf
    explain: |
      The heat flows from junction to air through three thermal resistances in series.
      P = VI = {V} × {I} = {P}
      θ~ja~ = (T~j~ − T~a~) / P = ({Tj} − {Ta}) / {P} = {Rt}
      θ~sa~ = θ~ja~ − θ~jc~ − θ~cs~ = {Rt} − {Rjc} − {Rcs} = {answer}
    wrong:
      Rt: 'That is the whole resistance from junction to air.'
      Tj / P - Rjc - Rcs: 'That uses the junction temperature instead of its rise above the air.'
      Rt - Rjc: 'That leaves out the resistance from case to sink.'

  - stem: >-
      A string of {n} SCRs in series must block {Vs} DC, with no more than {Vd}
      on any one. Their leakage currents differ by up to {dI}. In the worst
      case, what is the largest equalizing resistor that may be placed across
      each?
    cases:
      1107: { n: 5, Vs: 6400 V, Vd: 1500 V, dI: 12 mA }
      1108: { n: 4, Vs: 4000 V, Vd: 1200 V, dI: 7 mA }
      1109: { n: 8, Vs: 11000 V, Vd: 1600 V, dI: 14 mA }
    work:
      Vo: (Vs - Vd) / (n - 1) | V | 6sf
      answer: (Vd - Vo) / dI | kΩ | 3sf
    explain: |
      At worst, one SCR has the least leakage and all the others the most. Its resistor carries the difference, which gives it the highest voltage.
      V~others~ = (V~s~ − V~max~) / (n − 1) = ({Vs} − {Vd}) / ({n} − 1) = {Vo}
      R = (V~max~ − V~others~) / ΔI = ({Vd} − {Vo}) / {dI} = {answer}
    wrong:
      (n * Vd - Vs) / dI: 'That uses the spare voltage of the whole string without dividing it by n − 1.'
      (Vd - Vs / n) / dI: 'That gives the other SCRs the average voltage, but they have less when one has more.'
      Vd / dI: 'That uses the whole blocking voltage instead of the difference between devices.'

  - stem: >-
      A MOSFET with an on-resistance of {R} switches a clamped inductive load of
      {I} from a {V} bus at {f} and {D} duty cycle. Its turn-on and turn-off
      transitions are linear and total {t} per cycle. What power does it
      dissipate?
    cases:
      1110: { R: 0.08 Ω, I: 12 A, V: 310 V, f: 50 kHz, D: 40%, t: 110 ns }
      1111: { R: 0.015 Ω, I: 25 A, V: 48 V, f: 100 kHz, D: 60%, t: 95 ns }
      1112: { R: 0.19 Ω, I: 8 A, V: 400 V, f: 65 kHz, D: 45%, t: 80 ns }
    work:
      Pc: D * I^2 * R | W
      ts: t | s | 2sf
      fh: f | Hz
      Ps: V * I * ts * fh / 2 | W
      answer: Pc + Ps | W | 3sf
    explain: |
      Conduction loss occurs during the on time. With a clamped inductive load, each transition also dissipates an average of VI/2 while it lasts.
      P~on~ = DI²R = {D} × {I}^2^ × {R} = {Pc}
      P~sw~ = VItf / 2 = {V} × {I} × {ts} × {fh} / 2 = {Ps}
      P = P~on~ + P~sw~ = {Pc} + {Ps} = {answer}
    wrong:
      Pc: 'That is the conduction loss, without the switching loss.'
      I^2 * R + Ps: 'That leaves the duty cycle out of the conduction loss.'
      Pc + 2 * Ps: 'That takes full voltage and full current throughout each transition.'

  - stem: >-
      Each thyristor of a three-phase bridge is modeled as a {V0} threshold in
      series with {r}. The bridge delivers a ripple-free {I}. What is the
      average conduction loss of one thyristor?
    cases:
      1113: { V0: 0.9 V, r: 0.002 Ω, I: 250 A }
      1114: { V0: 0.85 V, r: 0.0045 Ω, I: 110 A }
      1115: { V0: 0.95 V, r: 0.0007 Ω, I: 640 A }
    work:
      Ia: I / 3 | A | 5sf
      Ir: I / sqrt(3) | A | 5sf
      answer: V0 * Ia + r * Ir^2 | W
    explain: |
      Each thyristor conducts for 120°. The threshold loss depends on its average current, and the resistive loss on its rms current.
      I~avg~ = I~d~ / 3 = {I} / 3 = {Ia}
      I~rms~ = I~d~ / √3 = {I} / √3 = {Ir}
      P = V~0~I~avg~ + rI~rms~² = {V0} × {Ia} + {r} × {Ir}^2^ = {answer}
    wrong:
      V0 * Ia + r * Ia^2: 'That uses the average current for the resistive loss too.'
      V0 * I + r * I^2: 'That is the loss while it conducts, not averaged over the cycle.'
      (V0 * I + r * I^2) / 2: 'That assumes conduction for 180°, as in a single-phase bridge.'

  - stem: >-
      An SCR is fired by a UJT relaxation oscillator with a timing resistor of
      {R}, a capacitor of {C} and an intrinsic standoff ratio of {eta}.
      Neglecting the emitter diode drop, the valley voltage and the discharge
      time, what is the pulse frequency?
    cases:
      1116: { R: 47 kΩ, C: 0.1 μF, eta: 0.72 }
      1117: { R: 22 kΩ, C: 0.22 μF, eta: 0.74 }
      1118: { R: 33 kΩ, C: 0.047 μF, eta: 0.7 }
    work:
      tau: R * C | ms
      T: tau * ln(1 / (1 - eta)) | ms | 5sf
      Ts: T | s | 5sf
      answer: 1 / Ts | Hz
    explain: |
      The UJT fires each time the capacitor has charged to the fraction η of the supply voltage.
      τ = RC = {R} × {C} = {tau}
      T = τ ln(1 / (1 − η)) = {tau} × ln(1 / (1 − {eta})) = {T} = {Ts}
      f = 1 / T = 1 / {Ts} = {answer}
    wrong:
      1 / tau: 'That takes the period as RC, which holds only for a standoff ratio of 0.632.'
      1 / (tau * ln(1 / eta)): 'That puts η in place of 1 − η, as for a discharging capacitor.'
      1 / (2 * pi * tau): 'That uses 1/(2πRC), which belongs to sine-wave circuits.'

  - id: 1119
    stem: >-
      An ordinary SCR is conducting a steady direct current. Which action turns
      it off?
    answer: 'Bringing the anode current below the holding value'
    explain: |
      Once latched, the two transistors within an SCR supply each other’s base current, and the gate loses control.
      The feedback stops when the anode current is interrupted or diverted for long enough, which is the job of a commutation circuit.
    wrong:
      'Bringing the gate current below the trigger value': 'A latched SCR stays on with no gate current at all.'
      'Applying a negative current pulse to the gate': 'That turns off a GTO, whose gate is built for it, but not an ordinary SCR.'
      'Keeping the anode below the breakover voltage': 'A conducting SCR already has just a volt or two across it.'

  - id: 1120
    stem: >-
      An SCR with no gate signal sometimes turns on when its supply is switched
      in, although the voltage stays well below its blocking rating. Which
      addition prevents this?
    answer: 'An RC snubber across the SCR'
    explain: |
      A fast-rising anode voltage drives a current C dv/dt through the junction capacitance, and this acts like gate current.
      The snubber capacitor slows the rise, and its resistor limits the discharge at turn-on.
    wrong:
      'A varistor across the SCR': 'A varistor clamps the size of a surge, not its rate of rise below the clamping level.'
      'A fast fuse in series with the SCR': 'A fuse acts on overcurrent, after the SCR has already turned on.'
      'A reverse diode across the SCR': 'That removes reverse voltage and does nothing to a rising forward voltage.'

  - id: 1121
    stem: >-
      Why is an IGBT usually preferred to a silicon power MOSFET in a 460 V,
      100 hp motor drive?
    answer: 'It has a lower on-state drop at that voltage rating'
    explain: |
      The on-resistance of a silicon MOSFET climbs steeply with its voltage rating.
      An IGBT floods its drift region with minority carriers, which cuts the drop at the price of slower turn-off.
    wrong:
      'It turns off faster, since it has no tail current': 'The tail current belongs to the IGBT, and makes it the slower device.'
      'It avoids the steady gate current that a MOSFET needs': 'Both have insulated gates and take no steady gate current.'
      'It stays latched on after its gate signal is removed': 'That describes a thyristor; an IGBT conducts only while its gate is driven.'

  - id: 1122
    stem: >-
      Why do fully-on power MOSFETs in parallel tend to share current evenly?
    answer: 'On-resistance rises as a device heats up'
    explain: |
      Carrier mobility falls with temperature, so the device that takes too much current becomes more resistive.
      Current then shifts to the cooler devices, a negative feedback that bipolar transistors lack.
    wrong:
      'On-resistance falls as a device gets hotter': 'That would make the hottest device take still more current.'
      'Threshold voltage rises as a device heats up': 'The threshold voltage falls with temperature.'
      'Gate current falls as a device heats up': 'The insulated gate takes no steady current at any working temperature.'
