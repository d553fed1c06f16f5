skill: Feeder voltage drop and losses
problems:
  - stem: >-
      The two-wire distributor shown is fed at A. Sections AB, BC and CD are
      {L1}, {L2} and {L3} long, and each wire has a resistance of {r}.
      The loads, all at unity
      power factor, are I~1~ = {I1}, I~2~ = {I2} and I~3~ = {I3}. Neglecting
      reactance, what is the voltage drop from A to D?
    figure: radial-distributor
    cases:
      1201: { L1: 60 m, L2: 80 m, L3: 50 m, r: 0.55 Ω/km, I1: 35 A, I2: 24 A, I3: 18 A }
      1202: { L1: 90 m, L2: 45 m, L3: 70 m, r: 0.34 Ω/km, I1: 48 A, I2: 32 A, I3: 25 A }
      1203: { L1: 40 m, L2: 55 m, L3: 65 m, r: 0.87 Ω/km, I1: 22 A, I2: 16 A, I3: 12 A }
    work:
      M: (I1 + I2 + I3) * L1 + (I2 + I3) * L2 + I3 * L3 | A·m
      rk: 2 * r | Ω/km
      rm: rk | Ω/m
      answer: M * rm | V | 2dp
    explain: |
      Each section carries all the loads beyond it, out along one wire and back along the other.
      ΣIL = ({I1} + {I2} + {I3}) × {L1} + ({I2} + {I3}) × {L2} + {I3} × {L3} = {M}
      Loop resistance = 2 × {r} = {rk} = {rm}
      Drop = {M} × {rm} = {answer}
    wrong:
      M * r: 'That counts one wire and leaves out the return.'
      (I1 * L1 + I2 * L2 + I3 * L3) * rm: 'That lets each section carry just the load at its own end.'
      I3 * (L1 + L2 + L3) * rm: 'That counts the drop caused by the last load alone.'

  - stem: >-
      The DC distributor shown is fed at {Va} at A and {Vb} at B. The loop
      resistances of its sections are R~1~ = {R1}, R~2~ = {R2} and R~3~ = {R3}.
      The loads are I~1~ = {I1} and I~2~ = {I2}. What current enters at A?
    figure: doubly-fed-distributor
    cases:
      1204: { Va: 235 V, Vb: 232 V, R1: 0.04 Ω, R2: 0.07 Ω, R3: 0.06 Ω, I1: 90 A, I2: 65 A }
      1205: { Va: 254 V, Vb: 250 V, R1: 0.05 Ω, R2: 0.06 Ω, R3: 0.08 Ω, I1: 70 A, I2: 110 A }
      1206: { Va: 760 V, Vb: 750 V, R1: 0.03 Ω, R2: 0.045 Ω, R3: 0.055 Ω, I1: 520 A, I2: 380 A }
    work:
      R: R1 + R2 + R3 | Ω
      U: I1 * (R2 + R3) + I2 * R3 | V
      answer: (Va - Vb + U) / R | A | 1dp
    explain: |
      The drops along the three sections must add up to the difference between the feeding voltages.
      V~A~ − V~B~ = I~A~R~1~ + (I~A~ − I~1~)R~2~ + (I~A~ − I~1~ − I~2~)R~3~
      ΣR = {R1} + {R2} + {R3} = {R}
      I~1~(R~2~ + R~3~) + I~2~R~3~ = {I1} × ({R2} + {R3}) + {I2} × {R3} = {U}
      I~A~ = ({Va} − {Vb} + {U}) / {R} = {answer}
    wrong:
      U / R: 'That treats the two ends as being at the same voltage.'
      (Vb - Va + U) / R: 'That sends the circulating current from the lower voltage toward the higher.'
      (Va - Vb) / R: 'That is the circulating current alone, with no share of the loads.'

  - stem: >-
      A {V} three-phase feeder {len} long has a resistance of {r} and a
      reactance of {x}. A total of {S} at {pf} lagging power factor is spread
      uniformly along it. What is the approximate percent voltage drop at its
      far end?
    cases:
      1207: { V: 13.2 kV, len: 9 km, r: 0.34 Ω/km, x: 0.42 Ω/km, S: 3.6 MVA, pf: 0.90 }
      1208: { V: 34.5 kV, len: 14 km, r: 0.19 Ω/km, x: 0.39 Ω/km, S: 15 MVA, pf: 0.85 }
      1209: { V: 13.8 kV, len: 12 km, r: 0.55 Ω/km, x: 0.45 Ω/km, S: 2.4 MVA, pf: 0.88 }
    work:
      sn: sqrt(1 - pf^2)
      z: r * pf + x * sn | Ω/km | 5sf
      Z: z * len / 2 | Ω | 5sf
      answer: S * Z / V^2 | % | 2dp
    explain: |
      For voltage drop, a uniformly spread load acts as if it were all at the middle of the feeder.
      sin θ = √(1 − {pf}²) = {sn}
      r cos θ + x sin θ = {r} × {pf} + {x} × {sn} = {z}
      To the midpoint, Z = {z} × {len} / 2 = {Z}
      Drop = SZ / V² = {S} × {Z} / {V}² = {answer}
    wrong:
      S * z * len / V^2: 'That places the whole load at the far end.'
      S * z * len / 3 / V^2: 'That lumps the load at one-third of the length, which is the rule for loss.'
      S * r * pf * len / 2 / V^2: 'That leaves out the drop in the reactance.'

  - stem: >-
      A three-phase feeder has a total resistance of {R} per conductor. Its
      balanced load is spread uniformly along it, and it draws {S} at {V} from
      the substation. What is its total I²R loss?
    cases:
      1210: { R: 2.8 Ω, S: 4200 kVA, V: 13.8 kV }
      1211: { R: 4.5 Ω, S: 2600 kVA, V: 13.2 kV }
      1212: { R: 2.2 Ω, S: 14000 kVA, V: 34.5 kV }
    work:
      I: S / (sqrt(3) * V) | A | 5sf
      Re: R / 3 | Ω | 5sf
      P: 3 * I^2 * Re | W | 5sf
      answer: P | kW | 1dp
    explain: |
      The current falls linearly to zero, so its mean square is one-third of the square of the sending current.
      I = S / (√3V) = {S} / (√3 × {V}) = {I}
      Equivalent resistance R~e~ = R / 3 = {R} / 3 = {Re}
      Loss = 3I²R~e~ = 3 × {I}² × {Re} = {P} = {answer}
    wrong:
      3 * I^2 * R / 2: 'That lumps the load at the midpoint, which is the rule for voltage drop.'
      3 * I^2 * R: 'That carries the full current to the far end.'
      3 * (I / 2)^2 * R: 'That squares the average current instead of averaging the square.'

  - stem: >-
      A feeder has an I²R loss of {P} at its annual peak, and an annual load
      factor of F = {LF}. The utility estimates the loss factor as 0.3F + 0.7F².
      How much energy does the feeder lose in a year of {T}?
    const: { T: 8760 h }
    cases:
      1213: { P: 145 kW, LF: 0.58 }
      1214: { P: 82 kW, LF: 0.45 }
      1215: { P: 230 kW, LF: 0.66 }
    work:
      F: 0.3 * LF + 0.7 * LF^2 | 5sf
      E: P * F * T | kWh | 6sf
      answer: E | MWh | 1dp
    explain: |
      The loss factor is average loss over peak loss. It is below the load factor because loss varies as the square of the load.
      Loss factor = 0.3 × {LF} + 0.7 × {LF}² = {F}
      E = peak loss × loss factor × T = {P} × {F} × {T} = {E} = {answer}
    wrong:
      P * LF * T: 'That uses the load factor, as if loss were proportional to load.'
      P * T: 'That keeps the loss at its peak value all year.'
      P * (0.7 * LF + 0.3 * LF^2) * T: 'That exchanges the coefficients 0.3 and 0.7.'

  - stem: >-
      A two-wire DC ring main, {len} around, is fed at one point. It is loaded
      uniformly at {i}, and the two wires together have a resistance of {r}.
      What is the greatest voltage drop on the ring?
    cases:
      1216: { len: 600 m, i: 0.45 A/m, r: 0.38 Ω/km }
      1217: { len: 840 m, i: 0.35 A/m, r: 0.30 Ω/km }
      1218: { len: 460 m, i: 0.40 A/m, r: 0.62 Ω/km }
    work:
      h: len / 2 | m
      hk: h | km
      I: i * h | A
      R: r * hk | Ω
      answer: I * R / 2 | V | 2dp
    explain: |
      By symmetry, each half of the ring is a uniformly loaded line that ends opposite the feeding point.
      Half length = {len} / 2 = {h} = {hk}
      Current into each half, I = {i} × {h} = {I}
      Resistance of each half, R = {r} × {hk} = {R}
      The current tapers to zero, so drop = IR / 2 = {I} × {R} / 2 = {answer}
    wrong:
      i * r * len^2 / 2: 'That feeds the whole length from one end, as if the ring were open.'
      I * R: 'That places the load of each half at its far end.'
      i * r * len^2: 'That sends the total current through the whole resistance of the ring.'

  - id: 1219
    stem: >-
      A long rural feeder carries just 40% of the ampacity of its conductors at
      peak, yet the planner will not add load at its far end. Which limit has it
      most likely reached?
    answer: 'The allowed voltage drop along the line'
    explain: |
      Voltage drop grows with both current and distance, while conductor heating depends on current alone.
      Long rural feeders therefore run out of voltage first, and short urban feeders run out of ampacity first.
    wrong:
      'The allowed sag of the heated conductors': 'At 40% of ampacity, the conductors are well below their design temperature.'
      'The interrupting rating of its breaker': 'That rating concerns fault current, which is set by the source.'
      'The steady-state stability of the line': 'A feeder breaks its voltage limits long before it nears its maximum power transfer.'
