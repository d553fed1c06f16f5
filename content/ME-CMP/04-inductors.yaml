skill: Inductors
problems:
  - stem: >-
      Three chokes of {L1}, {L2} and {L3} are connected in parallel. Their magnetic
      fields do not link. What is the total inductance?
    cases:
      401: { L1: 20 mH, L2: 40 mH, L3: 50 mH }
      402: { L1: 10 mH, L2: 20 mH, L3: 25 mH }
      403: { L1: 25 mH, L2: 40 mH, L3: 80 mH }
    work:
      s: bare(1 / L1 + 1 / L2 + 1 / L3)
      answer: bare(1 / s) | mH | 3sf
    explain: |
      Separate inductors combine like resistors. In parallel, the total is less than the smallest one.
      1/L~T~ = 1/L~1~ + 1/L~2~ + 1/L~3~ = 1 ÷ {L1} + 1 ÷ {L2} + 1 ÷ {L3} = {s} per mH
      L~T~ = 1 ÷ {s} = {answer}
    wrong:
      L1 + L2 + L3: 'Inductances add in series. It is capacitances that add in parallel.'
      (L1 + L2 + L3) / 3: 'That is the average, but a parallel total is below the smallest value.'
      L1 * L2 / (L1 + L2): 'That combines the first two and leaves out the {L3} choke.'

  - stem: >-
      The two coils shown share one core and are in series. The dots mark ends of
      the same polarity. L~1~ = {L1}, L~2~ = {L2}, and the mutual inductance is
      {M}. What is the inductance between A and B?
    figure: coupled-coils
    cases:
      404: { L1: 40 mH, L2: 90 mH, M: 55 mH }
      405: { L1: 120 mH, L2: 200 mH, M: 140 mH }
      406: { L1: 50 mH, L2: 75 mH, M: 45 mH }
    work:
      extra: 2 * M | mH
      answer: L1 + L2 + extra | mH
    explain: |
      Current from A enters both coils at their dots, so their fields aid. Each coil gains M from the other.
      2M = 2 × {M} = {extra}
      L~T~ = L~1~ + L~2~ + 2M = {L1} + {L2} + {extra} = {answer}
    wrong:
      L1 + L2: 'That ignores the flux that the two coils share.'
      L1 + L2 + M: 'That counts the mutual inductance once, but it acts in both coils.'
      L1 + L2 - extra: 'That is the total with one coil reversed, so that the fields oppose.'

  - stem: >-
      A DC clutch coil has an inductance of {L}. As its switch opens, the current
      falls steadily from {I1} to {I2} in {t}. What voltage is induced in the
      coil?
    cases:
      407: { L: 0.6 H, I1: 2.5 A, I2: 1.1 A, t: 4 ms }
      408: { L: 1.5 H, I1: 2.1 A, I2: 0.9 A, t: 5 ms }
      409: { L: 0.8 H, I1: 3.2 A, I2: 1.4 A, t: 5 ms }
    work:
      dI: I1 - I2 | A
      ts: t | s
      answer: L * dI / ts | V
    explain: |
      A coil opposes a change in its current. The faster the change, the higher the induced voltage.
      ΔI = I~1~ − I~2~ = {I1} − {I2} = {dI}
      In seconds, t = {t} ÷ 1000 = {ts}
      V = L × ΔI ÷ t = {L} × {dI} ÷ {ts} = {answer}
    wrong:
      L * I1 / ts: 'That uses the starting current instead of the change in current.'
      L * (I1 + I2) / ts: 'That adds the two currents instead of subtracting them.'
      L * (I1 + I2) / 2 / ts: 'That uses the average current instead of the change in current.'

  - stem: >-
      A lifting magnet has a resistance of {R} and an inductance of {L}. It has
      been on {V} DC long enough for the current to settle. How much energy is
      stored in its field?
    cases:
      410: { R: 20 Ω, L: 6 H, V: 220 V }
      411: { R: 16 Ω, L: 4 H, V: 240 V }
      412: { R: 22 Ω, L: 8 H, V: 110 V }
    work:
      I: V / R | A
      answer: L * I^2 / 2 | J
    explain: |
      Resistance alone sets a steady direct current. The field stores energy by the square of that current.
      I = V ÷ R = {V} ÷ {R} = {I}
      W = L × I^2^ ÷ 2 = {L} × {I}^2^ ÷ 2 = {answer}
    wrong:
      L * I^2: 'That leaves out the division by 2.'
      bare(L * I / 2): 'That does not square the current.'
      bare(V * I): 'That is the heat made in the winding each second, not the energy in the field.'

  - id: 413
    stem: >-
      A large field coil is switched onto a steady DC supply at time zero. Which
      curve in the graph shows its current?
    figure: current-curves
    answer: 'Curve 3'
    explain: |
      Inductance keeps the current from jumping, so it starts at zero and builds up.
      It levels off at V ÷ R after about five time constants. Each time constant is L ÷ R.
    wrong:
      'Curve 1': 'Current jumps at once to its final value in a plain resistor.'
      'Curve 2': 'A real coil has resistance, which stops the current from rising without limit.'
      'Curve 4': 'A current that starts high and dies away is that of a charging capacitor.'

  - id: 414
    stem: >-
      An iron-core choke is in series between a rectifier and its DC load. What
      does the choke do there?
    answer: 'It opposes the ripple and passes the DC'
    explain: |
      A choke opposes any change in its current, so it smooths the pulses from the rectifier.
      Steady current meets just the low resistance of the wire.
    wrong:
      'It blocks the DC and passes the ripple': 'A capacitor in series would do that.'
      'It raises the DC to the peak of the AC wave': 'A filter capacitor across the load does that; a choke gives about the average.'
      'It stops current from flowing back to the supply': 'That is the job of a diode. A choke conducts both ways.'

  - id: 415
    stem: >-
      A 24 V DC solenoid coil runs too hot at its rated voltage. Removed and
      cooled, it measures 31 Ω. An identical new coil measures 48 Ω. Insulation to
      the frame is good. What is the fault?
    answer: 'Shorted turns'
    explain: |
      When the enamel between turns fails, the current skips part of the winding.
      The resistance falls, so the coil draws more current and gets hotter.
    wrong:
      'A stuck plunger': 'That overheats an AC coil, but it does not change the measured resistance.'
      'A corroded lead': 'Corrosion would raise the reading, not lower it.'
      'A broken turn': 'A break opens the whole winding, so the meter would read infinity.'
