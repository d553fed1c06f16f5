skill: Surges and insulation coordination
problems:
  - stem: >-
      The surge shown, V = {V}, travels on an overhead line of {Z1} surge
      impedance. The cable has an inductance of {L} and a capacitance of {C}.
      What surge voltage first enters the cable?
    figure: line-cable-junction
    cases:
      1201: { V: 250 kV, Z1: 400 Ω, L: 0.38 mH/km, C: 0.19 μF/km }
      1202: { V: 120 kV, Z1: 450 Ω, L: 0.32 mH/km, C: 0.26 μF/km }
      1203: { V: 500 kV, Z1: 360 Ω, L: 0.45 mH/km, C: 0.16 μF/km }
    work:
      Lh: L | H/km
      Cf: C | F/km
      Z2: sqrt(Lh / Cf) | Ω | 6sf
      answer: 2 * V * Z2 / (Z1 + Z2) | kV
    explain: |
      The voltage at the junction is the incident wave plus its reflection, which is negative where the surge impedance falls.
      Z~2~ = √(L / C) = √({Lh} / {Cf}) = {Z2}
      V~t~ = 2VZ~2~ / (Z~1~ + Z~2~) = 2 × {V} × {Z2} / ({Z1} + {Z2}) = {answer}
    wrong:
      V * Z2 / (Z1 + Z2): 'That uses a plain voltage divider and leaves out the factor 2.'
      V * (Z1 - Z2) / (Z1 + Z2): 'That is the size of the wave reflected back along the overhead line.'
      2 * V * Z1 / (Z1 + Z2): 'That swaps the impedances, as for a surge going from the cable to the line.'

  - stem: >-
      Lightning strikes a phase conductor far from either end of a line. The
      conductor has a radius of {r} and is {h} above perfectly conducting earth,
      so Z = 60 ln(2h/r) ohms. Neglecting corona and the 60 Hz voltage, what
      stroke current just reaches the {U} flashover voltage of the insulators?
    cases:
      1204: { r: 1.2 cm, h: 14 m, U: 750 kV }
      1205: { r: 0.9 cm, h: 11 m, U: 450 kV }
      1206: { r: 1.5 cm, h: 20 m, U: 1200 kV }
    work:
      rm: r | m
      Z: bare(60 * ln(2 * h / rm)) | Ω | 6sf
      answer: 2 * U / Z | kA
    explain: |
      The stroke current splits equally between the two directions, so the conductor rises to V = IZ/2.
      r = {r} = {rm}
      Z = 60 ln(2h / r) = 60 × ln(2 × {h} / {rm}) = {Z}
      I = 2V / Z = 2 × {U} / {Z} = {answer}
    wrong:
      U / Z: 'That is the current that travels in one direction, which is half of the stroke.'
      U / (2 * Z): 'That puts the two directions of the line in series instead of in parallel.'
      bare(2 * U / (60 * ln(2 * h / r))): 'That leaves the radius in centimeters with the height in meters.'

  - stem: >-
      A {V} surge travels along a line of {Z} surge impedance to an arrester at
      its open end. The arrester holds the voltage there to {Va}. What current
      does it discharge?
    cases:
      1207: { V: 900 kV, Z: 380 Ω, Va: 310 kV }
      1208: { V: 480 kV, Z: 420 Ω, Va: 165 kV }
      1209: { V: 1300 kV, Z: 350 Ω, Va: 470 kV }
    work:
      U: 2 * V | kV
      answer: (U - Va) / Z | kA
    explain: |
      Seen from its end, the line is a source of twice the incident voltage behind its surge impedance.
      V~open~ = 2V = 2 × {V} = {U}
      I = (V~open~ − V~arrester~) / Z = ({U} − {Va}) / {Z} = {answer}
    wrong:
      (V - Va) / Z: 'That leaves out the doubling of the surge at the open end.'
      V / Z: 'That is the current of the incident wave, before any reflection.'
      Va / Z: 'That divides the arrester voltage by Z, but the drop across Z is the rest of the doubled surge.'

  - stem: >-
      An arrester with a discharge voltage of {Va} protects a transformer of {B}
      BIL. Its leads total {l} at {Lp}, and the surge current rises at {s}.
      Taking the lead voltage to coincide with the discharge voltage, what is the
      protective margin?
    cases:
      1210: { Va: 38 kV, B: 95 kV, l: 1.8 m, Lp: 1.3 μH/m, s: 8 kA/μs }
      1211: { Va: 96 kV, B: 200 kV, l: 2.5 m, Lp: 1.2 μH/m, s: 12 kA/μs }
      1212: { Va: 175 kV, B: 350 kV, l: 4.5 m, Lp: 1.1 μH/m, s: 10 kA/μs }
    work:
      VL: Lp * l * s | kV
      Vp: Va + VL | kV
      answer: (B - Vp) / Vp | %
    explain: |
      The insulation sees the arrester voltage plus the inductive drop in the leads. The margin is stated as a share of that protective level.
      V~lead~ = L di/dt = {Lp} × {l} × {s} = {VL}
      V~p~ = V~arrester~ + V~lead~ = {Va} + {VL} = {Vp}
      Margin = (BIL − V~p~) / V~p~ = ({B} − {Vp}) / {Vp} = {answer}
    wrong:
      (B - Va) / Va: 'That leaves out the voltage across the leads.'
      (B - Vp) / B: 'That divides by the BIL instead of the protective level.'
      B / Vp: 'That is the protective ratio, and the margin is its excess over 100%.'

  - stem: >-
      A surge rising at {s} passes an arrester that clamps at {Va}, and travels
      on at {v} to a transformer, which acts as an open circuit. What is the
      greatest separation between them that keeps the transformer voltage within
      {Vt}?
    const: { v: 300 m/μs }
    cases:
      1213: { s: 1100 kV/μs, Va: 310 kV, Vt: 460 kV }
      1214: { s: 700 kV/μs, Va: 175 kV, Vt: 290 kV }
      1215: { s: 1300 kV/μs, Va: 480 kV, Vt: 720 kV }
    work:
      T: (Vt - Va) / (2 * s) | μs | 5sf
      answer: v * T | m
    explain: |
      The wave doubles at the transformer, whose voltage overshoots the arrester level by 2ST, where S is the steepness and T the travel time.
      T = (V~T~ − V~A~) / (2S) = ({Vt} − {Va}) / (2 × {s}) = {T}
      D = vT = {v} × {T} = {answer}
    wrong:
      v * (Vt - Va) / s: 'That leaves out the factor 2 that comes from the reflection.'
      v * Vt / (2 * s): 'That uses the whole transformer voltage instead of its excess over the arrester level.'
      2 * v * (Vt - Va) / s: 'That multiplies by the factor 2 instead of dividing by it.'

  - stem: >-
      Lightning drives {I} through the {R} footing of a tower. The shield wire
      couples {k} of the tower voltage onto a phase conductor. At that instant,
      the conductor's 60 Hz voltage is {Vp}, opposite in polarity to the tower.
      Neglecting tower inductance, what voltage appears across that phase's
      insulators?
    cases:
      1216: { I: 45 kA, R: 18 Ω, k: 25%, Vp: 113 kV }
      1217: { I: 32 kA, R: 14 Ω, k: 20%, Vp: 56 kV }
      1218: { I: 65 kA, R: 22 Ω, k: 30%, Vp: 188 kV }
    work:
      Vt: I * R | kV
      answer: (1 - k) * Vt + Vp | kV
    explain: |
      The insulators see the tower voltage minus the conductor voltage. Coupling narrows that difference, and an opposite 60 Hz voltage widens it.
      V~tower~ = IR = {I} × {R} = {Vt}
      V = (1 − k)V~tower~ + V~phase~ = (1 − {k}) × {Vt} + {Vp} = {answer}
    wrong:
      (1 - k) * Vt - Vp: 'That subtracts the phase voltage, as if it had the same polarity as the tower.'
      (1 - k) * Vt: 'That leaves out the 60 Hz voltage of the conductor.'
      k * Vt + Vp: 'That uses the voltage coupled onto the conductor instead of the difference that remains.'

  - id: 1219
    stem: >-
      A traveling wave reaches a bolted short circuit at the end of a lossless
      line. Compared with the incident wave, what are the voltage and current at
      that end?
    answer: 'Zero voltage and double the current'
    explain: |
      The short forces the voltage to zero, so the voltage wave is reflected with its sign reversed.
      The reflected current then adds to the incident current.
    wrong:
      'Double the voltage and zero current': 'That is what happens at an open end.'
      'Zero voltage and the same current': 'That overlooks the current of the reflected wave.'
      'The same voltage and current': 'That needs a resistance equal to the surge impedance, which reflects nothing.'

  - id: 1220
    stem: >-
      The BIL of a transformer is proved with a 1.2/50 μs impulse. What does the
      50 μs describe?
    answer: 'The time from the start until the wave falls to half its crest'
    explain: |
      The standard lightning impulse has a steep front and a long tail, like a real lightning surge.
      The first figure is the front time. The second is the time to half value, counted from the same virtual origin.
    wrong:
      'The time from the start until the wave has fallen to zero': 'The tail dies away gradually and lasts well beyond 50 μs.'
      'The time for which the wave stays above 90% of its crest': 'The wave stays that high for less than 10 μs.'
      'The time from the start until the wave reaches its crest': 'The front is described by the first figure, 1.2 μs.'

  - id: 1221
    stem: >-
      Why can a metal-oxide arrester be built without the series gaps that a
      silicon carbide arrester needs?
    answer: 'Its blocks pass almost no current at normal voltage'
    explain: |
      Zinc oxide is far more nonlinear than silicon carbide.
      It conducts kiloamperes in a surge but about a milliampere at working voltage, so there is no follow current for a gap to interrupt.
    wrong:
      'Its blocks keep a constant resistance at any voltage': 'A linear resistor could not both block normal voltage and clamp a surge.'
      'Its blocks can carry a heavy follow current continuously': 'Sustained heavy current would drive the blocks into thermal runaway.'
      'Its disconnector opens the circuit after every surge': 'A disconnector acts once, to remove an arrester that has failed.'

  - id: 1222
    stem: >-
      An ungrounded 13.8 kV system must be able to run indefinitely with one
      phase grounded. What is the lowest acceptable continuous operating voltage
      rating (MCOV) for its phase-to-ground arresters?
    answer: 'The highest line-to-line voltage'
    explain: |
      With one phase grounded, the other two stand at the full line voltage above ground.
      An arrester tolerates voltage above its MCOV for a limited time, so here the MCOV must cover that voltage.
    wrong:
      'The highest line-to-neutral voltage': 'That suits an effectively grounded system, on which ground faults are cleared quickly.'
      '80% of the highest line-to-line voltage': 'That is the limit of healthy-phase voltage on an effectively grounded system.'
      'Twice the line-to-neutral voltage': 'The healthy phases rise by a factor of √3, not 2.'

  - id: 1223
    stem: >-
      The breakers of a long 500 kV line insert resistors for about half a cycle
      before their main contacts close. What is the purpose?
    answer: 'To reduce the switching surge sent down the line'
    explain: |
      The resistor and the surge impedance of the line divide the closing voltage, so a smaller wave travels out and doubles at the far end.
      At extra-high voltage, such surges largely decide the insulation needed.
    wrong:
      'To reduce the steady voltage rise at the open end': 'The Ferranti rise persists after the resistors are bypassed, and needs shunt reactors.'
      'To share the voltage between the open breaks': 'Grading capacitors do that, and they stay connected while the breaker is open.'
      'To absorb lightning surges that enter the station': 'Lightning can come at any time, and is the duty of surge arresters.'
