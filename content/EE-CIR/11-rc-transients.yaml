skill: RC transients
problems:
  - stem: >-
      An uncharged {C} capacitor is connected through {R} to a {V} DC supply.
      What is the capacitor voltage {t} later?
    cases:
      1101: { C: 100 μF, R: 20 kΩ, V: 120 V, t: 3 s }
      1102: { C: 220 μF, R: 50 kΩ, V: 48 V, t: 4.4 s }
      1103: { C: 470 μF, R: 10 kΩ, V: 24 V, t: 10 s }
      1104: { C: 150 μF, R: 40 kΩ, V: 250 V, t: 1.5 s }
    work:
      Ro: R | Ω
      F: C | F
      tau: Ro * F | s
      x: t / tau
      answer: V * (1 - exp(-x)) | V
    explain: |
      The capacitor voltage rises exponentially toward the supply voltage.
      τ = RC = {R} × {C} = {Ro} × {F} = {tau}
      t/τ = {t} / {tau} = {x}
      v = V(1 − e^−t/τ^) = {V} × (1 − e^−{x}^) = {answer}
    wrong:
      V * exp(-x): 'That is the voltage across the resistor at that instant.'
      V * (1 - exp(-1 / x)): 'That inverts the exponent, using τ/t for t/τ.'
      V * (1 - exp(-1)): 'That is the voltage after exactly one time constant, {tau}.'

  - stem: >-
      A {C} DC-link capacitor must fall from {V0} to {V1} within {t} after its
      supply is removed. What is the highest bleeder resistance that will do
      this?
    cases:
      1105: { C: 1000 μF, V0: 560 V, V1: 50 V, t: 60 s }
      1106: { C: 470 μF, V0: 325 V, V1: 50 V, t: 30 s }
      1107: { C: 4700 μF, V0: 750 V, V1: 50 V, t: 300 s }
    work:
      F: C | F
      x: ln(V0 / V1)
      R: t / (x * F) | Ω
      answer: R | kΩ
    explain: |
      The voltage decays as V~0~e^−t/RC^, so the voltage ratio fixes the number n of time constants.
      n = ln(V~0~ / v) = ln({V0} / {V1}) = {x}
      C = {C} = {F}
      R = t / (nC) = {t} / ({x} × {F}) = {R} = {answer}
    wrong:
      t / F: 'That makes {t} one time constant, which leaves 36.8% of the voltage.'
      t / (log10(V0 / V1) * F): 'That uses the common logarithm instead of the natural logarithm.'
      t / (5 * F): 'That allows five time constants, more than is needed to reach {V1}.'

  - stem: >-
      In a timer, a {C} capacitor charges through {R} from a {V} supply. How
      long does its voltage take to rise from {V0} to {V1}?
    cases:
      1108: { C: 100 μF, R: 47 kΩ, V: 12 V, V0: 2 V, V1: 8 V }
      1109: { C: 220 μF, R: 100 kΩ, V: 24 V, V0: 6 V, V1: 20 V }
      1110: { C: 330 μF, R: 22 kΩ, V: 15 V, V0: 3 V, V1: 10 V }
    work:
      Ro: R | Ω
      F: C | F
      tau: Ro * F | s
      answer: tau * ln((V - V0) / (V - V1)) | s
    explain: |
      It is the gap between the supply voltage and the capacitor voltage that decays exponentially.
      τ = RC = {R} × {C} = {Ro} × {F} = {tau}
      t = τ ln((V − V~0~) / (V − V~1~)) = {tau} × ln(({V} − {V0}) / ({V} − {V1})) = {answer}
    wrong:
      tau * ln(V / (V - V1)): 'That starts from zero volts instead of from {V0}.'
      tau * ln(V / (V - V1 + V0)): 'That times an equal rise from zero, where the capacitor charges faster.'
      tau * (V1 - V0) / (V - V0): 'That keeps the starting current flowing, but the current falls as the capacitor charges.'

  - stem: >-
      In the circuit shown, E = {E}, R~1~ = {R1}, R~2~ = {R2} and C = {C}. The
      capacitor is uncharged when S closes. What is its voltage {t} later?
    figure: rc-divider
    cases:
      1111: { E: 60 V, R1: 30 kΩ, R2: 20 kΩ, C: 100 μF, t: 1.5 s }
      1112: { E: 24 V, R1: 6 kΩ, R2: 12 kΩ, C: 500 μF, t: 1.6 s }
      1113: { E: 120 V, R1: 10 kΩ, R2: 15 kΩ, C: 250 μF, t: 2.1 s }
    work:
      Vt: E * R2 / (R1 + R2) | V
      Rk: parallel(R1, R2) | kΩ
      Ro: Rk | Ω
      F: C | F
      tau: Ro * F | s
      x: t / tau
      answer: Vt * (1 - exp(-x)) | V
    explain: |
      The capacitor charges from the Thévenin equivalent of the rest of the circuit.
      V~Th~ = ER~2~ / (R~1~ + R~2~) = {E} × {R2} / ({R1} + {R2}) = {Vt}
      R~Th~ = R~1~R~2~ / (R~1~ + R~2~) = {R1} × {R2} / ({R1} + {R2}) = {Rk}
      τ = R~Th~C = {Rk} × {C} = {Ro} × {F} = {tau}
      t/τ = {t} / {tau} = {x}
      v = V~Th~(1 − e^−t/τ^) = {Vt} × (1 − e^−{x}^) = {answer}
    wrong:
      Vt * (1 - exp(-t / (R1 * C))): 'That takes the time constant from R~1~ alone, but the capacitor also sees R~2~.'
      Vt * (1 - exp(-t / ((R1 + R2) * C))): 'That adds R~1~ and R~2~, which are in parallel as seen from the capacitor.'
      E * (1 - exp(-x)): 'That charges toward the full {E}, but the divider limits the final voltage to {Vt}.'

  - stem: >-
      A {C} capacitor holds {V0}. It is switched through {R} onto a {V} DC
      source, with its negative plate toward the positive terminal of the
      source. What current flows {t} later?
    cases:
      1114: { C: 300 μF, V0: 40 V, R: 5 kΩ, V: 100 V, t: 0.75 s }
      1115: { C: 500 μF, V0: 12 V, R: 4 kΩ, V: 48 V, t: 0.6 s }
      1116: { C: 150 μF, V0: 50 V, R: 20 kΩ, V: 125 V, t: 1.8 s }
    work:
      Ro: R | Ω
      F: C | F
      I0: (V + V0) / R | mA
      tau: Ro * F | s
      x: t / tau
      answer: I0 * exp(-x) | mA
    explain: |
      The reversed capacitor aids the source at first, and the current then decays exponentially.
      I~0~ = (V + V~0~) / R = ({V} + {V0}) / {R} = {I0}
      τ = RC = {R} × {C} = {Ro} × {F} = {tau}
      t/τ = {t} / {tau} = {x}
      i = I~0~e^−t/τ^ = {I0} × e^−{x}^ = {answer}
    wrong:
      (V - V0) / R * exp(-x): 'That has the capacitor opposing the source, but its reversed voltage aids the source.'
      V / R * exp(-x): 'That treats the capacitor as uncharged at the start.'
      I0 * (1 - exp(-x)): 'That makes the current grow, as in an inductor, when it really decays.'

  - stem: >-
      A {C} capacitor charged to {V} discharges through {R}. How much heat does
      the resistor produce in the first {t}?
    cases:
      1117: { C: 1000 μF, V: 200 V, R: 500 Ω, t: 0.4 s }
      1118: { C: 2200 μF, V: 300 V, R: 1000 Ω, t: 1.32 s }
      1119: { C: 500 μF, V: 400 V, R: 2500 Ω, t: 1.5 s }
    work:
      F: C | F
      tau: R * F | s
      x: t / tau
      v: V * exp(-x) | V
      answer: F * (V^2 - v^2) / 2 | J
    explain: |
      The heat equals the fall in the energy stored in the capacitor.
      τ = RC = {R} × {C} = {R} × {F} = {tau}
      t/τ = {t} / {tau} = {x}
      v = V~0~e^−t/τ^ = {V} × e^−{x}^ = {v}
      W = ½C(V~0~² − v²) = 0.5 × {F} × ({V}² − {v}²) = {answer}
    wrong:
      F * V^2 / 2 * (1 - exp(-x)): 'That lets the energy decay as e^−t/τ^, but it follows v² and decays twice as fast.'
      F * v^2 / 2: 'That is the energy still left in the capacitor.'
      F * (V - v)^2 / 2: 'That squares the fall in voltage instead of subtracting the squares.'

  - stem: >-
      A {C} capacitor is charging from zero through {R} from a {V} source. How
      fast is its voltage rising at the instant when it reaches {v}?
    cases:
      1120: { C: 100 μF, R: 5 kΩ, V: 120 V, v: 90 V }
      1121: { C: 250 μF, R: 8 kΩ, V: 48 V, v: 40 V }
      1122: { C: 200 μF, R: 2 kΩ, V: 24 V, v: 14 V }
    work:
      Ro: R | Ω
      F: C | F
      I: (V - v) / Ro | A
      answer: I / F | V/s
    explain: |
      The voltage left across the resistor sets the current, and the current sets the rate of rise.
      R = {R} = {Ro} and C = {C} = {F}
      i = (V − v) / R = ({V} − {v}) / {Ro} = {I}
      dv/dt = i / C = {I} / {F} = {answer}
    wrong:
      V / (R * C): 'That is the rate at the start, when the whole supply is across the resistor.'
      v / (R * C): 'That finds the current from the capacitor voltage instead of the resistor voltage.'
      v / (R * C * ln(V / (V - v))): 'That is the average rate since the start, not the rate at that instant.'

  - stem: >-
      A {C1} capacitor charged to {V} is switched into a loop with a {R}
      resistor and an uncharged {C2} capacitor. What current flows {t} after
      the switch closes?
    cases:
      1123: { C1: 300 μF, C2: 600 μF, V: 100 V, R: 4 kΩ, t: 1.2 s }
      1124: { C1: 200 μF, C2: 300 μF, V: 240 V, R: 10 kΩ, t: 0.9 s }
      1125: { C1: 1000 μF, C2: 250 μF, V: 60 V, R: 2 kΩ, t: 0.5 s }
    work:
      Cs: parallel(C1, C2) | μF
      F: Cs | F
      Ro: R | Ω
      tau: Ro * F | s
      x: t / tau
      answer: V / R * exp(-x) | mA
    explain: |
      Around the loop the two capacitors are in series, so their series value sets the time constant.
      C = C~1~C~2~ / (C~1~ + C~2~) = {C1} × {C2} / ({C1} + {C2}) = {Cs}
      τ = RC = {R} × {Cs} = {Ro} × {F} = {tau}
      t/τ = {t} / {tau} = {x}
      i = (V~0~ / R)e^−t/τ^ = ({V} / {R}) × e^−{x}^ = {answer}
    wrong:
      V / R * exp(-t / (R * (C1 + C2))): 'That adds the capacitances, but the same current passes through both in series.'
      V / R * exp(-t / (R * C1)): 'That ignores the second capacitor, whose rising voltage also cuts the current.'
      V / R: 'That is the current at the instant of closing.'

  - id: 1126
    stem: >-
      An uncharged capacitor is charged fully from a constant-voltage source
      through a resistor. If the resistance is doubled, what happens to the
      total heat produced in the resistor?
    answer: 'It stays the same'
    explain: |
      The source delivers a charge CV at the voltage V, which is an energy of CV².
      The capacitor keeps ½CV², so the resistor takes the other ½CV² whatever its value.
    wrong:
      'It is doubled': 'Charging takes twice as long, but at half the power.'
      'It is halved': 'The power is halved, but it lasts twice as long.'
      'It is quartered': 'The square of the current is quartered, but both the resistance and the time double.'

  - id: 1127
    stem: >-
      A square wave drives a series RC circuit whose time constant is much
      shorter than half of the period. What is the shape of the voltage across
      the resistor?
    answer: 'Narrow spikes of alternating polarity'
    explain: |
      The capacitor voltage cannot jump, so each edge of the input appears at once across the resistor.
      The capacitor soon reaches the new level and the current dies away, so the circuit acts as a differentiator.
    wrong:
      'A square wave with rounded corners': 'That is the voltage across the capacitor in this circuit.'
      'A small, nearly triangular wave': 'That is the capacitor voltage when the time constant is long.'
      'A square wave with a slight droop': 'That is the resistor voltage when the time constant is long.'

  - id: 1128
    stem: >-
      An RC delay circuit starts from zero and trips when its capacitor reaches
      a fixed 6 V. The supply is raised from 12 V to 24 V. What happens to the
      time constant and to the delay?
    answer: 'The time constant is unchanged; the delay shortens'
    explain: |
      The time constant is RC and does not depend on the supply.
      The fixed threshold is now one-fourth of the final voltage instead of one-half, so the delay falls from 0.693τ to 0.288τ.
    wrong:
      'The time constant and the delay are both unchanged': 'The delay would hold if the threshold were a fixed fraction of the supply.'
      'The time constant and the delay are both halved': 'The time constant is set by R and C, and neither has changed.'
      'The time constant is unchanged; the delay lengthens': 'The capacitor needs the same charge to reach 6 V, and more current now brings it.'
