skill: Voltage drop and line loss
problems:
  - stem: >-
      A DC pump is {L} from its supply and draws {I} through a two-wire cable.
      Each wire has a resistance of {r}. What is the total voltage drop in the
      cable?
    cases:
      901: { L: 40 m, I: 12 A, r: 3.2 Ω/km }
      902: { L: 60 m, I: 8 A, r: 5.1 Ω/km }
      903: { L: 75 m, I: 20 A, r: 2.2 Ω/km }
    work:
      Lw: 2 * L | km
      R: r * Lw | Ω
      answer: I * R | V
    explain: |
      The current goes out on one wire and back on the other, so both wires drop voltage.
      Wire length = 2 × {L} ÷ 1000 = {Lw}
      R = {r} × {Lw} = {R}
      V~drop~ = I × R = {I} × {R} = {answer}
    wrong:
      I * r * L: 'That is the drop in one wire and leaves out the return.'
      bare(I * r): 'That is the drop in a full kilometer of wire.'
      bare(I^2 * R): 'That is I²R, the power lost in watts.'

  - stem: >-
      A {I} load is {L} from a {V} DC supply. The drop in the two-wire copper
      cable must not exceed {k} of the supply voltage. The resistivity is {rho}.
      What is the least wire area, before choosing a standard size?
    const: { rho: 0.0172 Ω·mm²/m }
    cases:
      904: { I: 10 A, L: 15 m, V: 24 V, k: 3% }
      905: { I: 20 A, L: 25 m, V: 48 V, k: 2% }
      906: { I: 30 A, L: 60 m, V: 110 V, k: 5% }
    work:
      kd: k
      Vd: kd * V | V
      answer: rho * 2 * L * I / Vd | mm² | 3sf
    explain: |
      The drop is I × ρ × 2L ÷ A, counting both wires. Solve this for the area.
      V~drop~ = {k} of {V} = {kd} × {V} = {Vd}
      A = ρ × 2L × I ÷ V~drop~ = {rho} × 2 × {L} × {I} ÷ {Vd} = {answer}
    wrong:
      rho * L * I / Vd: 'That uses the one-way distance and leaves out the return wire.'
      rho * sqrt(3) * L * I / Vd: 'That uses √3, the factor for three-phase lines; a two-wire line needs 2.'
      bare(rho * 2 * L / Vd): 'That leaves out the current, so it sizes the wire for 1 A.'

  - stem: >-
      A heater takes {P} with {V} at its terminals. Each of the two wires that
      feed it has a resistance of {Rw}. How much power is lost in the wires?
    cases:
      907: { P: 4600 W, V: 230 V, Rw: 0.15 Ω }
      908: { P: 3300 W, V: 220 V, Rw: 0.2 Ω }
      909: { P: 6900 W, V: 230 V, Rw: 0.08 Ω }
    work:
      I: P / V | A
      R: 2 * Rw | Ω
      answer: I^2 * R | W
    explain: |
      Line loss is the square of the current times the resistance of both wires.
      I = P ÷ V = {P} ÷ {V} = {I}
      R = 2 × {Rw} = {R}
      P~loss~ = I^2^ × R = {I}^2^ × {R} = {answer}
    wrong:
      I^2 * Rw: 'That is the loss in one of the two wires.'
      bare(I * R): 'That is the voltage drop; the current must be squared to get watts.'
      I^2 * Rw / 2: 'That treats the two wires as parallel, but they are in series with the heater.'

  - stem: >-
      On the DC line shown, load A draws {IA} and load B draws {IB}. Each
      wire up to A has R~1~ = {R1}. Each wire from A to B has R~2~ = {R2}. What is
      the total voltage drop from the source to load B?
    figure: two-load-line
    cases:
      910: { IA: 30 A, IB: 20 A, R1: 0.05 Ω, R2: 0.1 Ω }
      911: { IA: 15 A, IB: 10 A, R1: 0.04 Ω, R2: 0.12 Ω }
      912: { IA: 40 A, IB: 25 A, R1: 0.06 Ω, R2: 0.08 Ω }
    work:
      D1: (IA + IB) * 2 * R1 | V
      D2: IB * 2 * R2 | V
      answer: D1 + D2 | V
    explain: |
      The first section carries both loads and the second carries load B alone. Each section has two wires.
      V~1~ = (I~A~ + I~B~) × 2R~1~ = ({IA} + {IB}) × 2 × {R1} = {D1}
      V~2~ = I~B~ × 2R~2~ = {IB} × 2 × {R2} = {D2}
      V~drop~ = V~1~ + V~2~ = {D1} + {D2} = {answer}
    wrong:
      IA * 2 * R1 + D2: 'That forgets that the current of load B also passes through the first section.'
      (IA + IB) * R1 + IB * R2: 'That counts one wire in each section and leaves out the return.'
      (IA + IB) * 2 * (R1 + R2): 'That sends both currents all the way, but load A takes its share at the first tap.'

  - stem: >-
      An unregulated DC supply gives {E} with no load and {V1} when it delivers
      {I1}. Its internal resistance is constant. What is its terminal voltage when
      it delivers {I2}?
    cases:
      913: { E: 28 V, V1: 26 V, I1: 4 A, I2: 10 A }
      914: { E: 15 V, V1: 14 V, I1: 2.5 A, I2: 8 A }
      915: { E: 56 V, V1: 53 V, I1: 5 A, I2: 12 A }
    work:
      r: (E - V1) / I1 | Ω
      answer: E - I2 * r | V
    explain: |
      A source loses voltage in its own resistance, and this drop grows with the current.
      r = (E − V~1~) ÷ I~1~ = ({E} − {V1}) ÷ {I1} = {r}
      V~2~ = E − I~2~ × r = {E} − {I2} × {r} = {answer}
    wrong:
      V1 - I2 * r: 'That takes the new drop from {V1} instead of from the no-load voltage.'
      E - (I2 - I1) * r: 'That counts the drop for the extra current alone.'
      V1 * I1 / I2: 'That keeps the output power fixed, but it is the internal resistance that is fixed.'

  - stem: >-
      A {V} DC source has an internal resistance of {r}. It feeds a load of {RL}
      through two wires of {Rw} each. A dead short occurs across the load
      terminals. What current flows before the fuse opens?
    cases:
      916: { V: 48 V, r: 0.04 Ω, RL: 8 Ω, Rw: 0.1 Ω }
      917: { V: 24 V, r: 0.02 Ω, RL: 5 Ω, Rw: 0.07 Ω }
      918: { V: 125 V, r: 0.1 Ω, RL: 12 Ω, Rw: 0.2 Ω }
    work:
      R: r + 2 * Rw | Ω
      answer: V / R | A
    explain: |
      The short bypasses the load. The source and the two wires are all that limit the current.
      R = r + 2 × R~wire~ = {r} + 2 × {Rw} = {R}
      I = V ÷ R = {V} ÷ {R} = {answer}
    wrong:
      V / (r + Rw): 'That counts one wire, but the fault current flows through both.'
      V / r: 'That is the current for a short right at the source terminals.'
      V / (2 * Rw): 'That leaves out the internal resistance of the source.'

  - id: 919
    stem: >-
      An outlet close to the panel reads 230 V with nothing plugged in. With a
      flat iron drawing 4 A, it reads 190 V. The panel stays at 230 V.
      What is the likely cause?
    answer: 'A high-resistance joint in the circuit'
    explain: |
      A bad joint drops no voltage until current flows, so a no-load reading looks normal.
      Here 40 V is lost at 4 A, which means 10 Ω in the wiring. That joint gets hot enough to start a fire.
    wrong:
      'A complete break in one circuit wire': 'With a complete break, the iron could draw no current.'
      'A short circuit between the two circuit wires': 'A short would trip the breaker, even with nothing plugged in.'
      'A loose equipment grounding conductor': 'The grounding conductor carries no load current, so it causes no drop.'

  - id: 920
    stem: >-
      A solar installer delivers the same power through the same cable at 48 V
      instead of 24 V. What happens to the power lost in the cable?
    answer: 'It falls to one fourth'
    explain: |
      For the same power, twice the voltage needs half the current.
      Cable loss is I²R, so half the current gives 0.5 × 0.5 = 0.25 of the loss. This is why power is sent at high voltage.
    wrong:
      'It falls to one half': 'The current is halved, but the loss follows the square of the current.'
      'It stays the same': 'The cable has the same resistance, but it now carries less current.'
      'It rises four times': 'That puts the system voltage into V² ÷ R, but only the small drop is across the wires.'

  - id: 921
    stem: >-
      Work lights at the end of a long extension cord get too low a voltage. The
      outlet voltage is normal. Which change raises the voltage at the lights?
    answer: 'Use a cord with a larger wire area'
    explain: |
      The cord drops a voltage of I × R.
      To cut the drop, lower the current, or lower the resistance with a thicker or shorter cord.
    wrong:
      'Use a cord with a higher voltage rating': 'The voltage rating describes the insulation and does not change the resistance.'
      'Use a breaker with a higher rating': 'A larger breaker does not cut the drop in the cord, and it leaves the wires unprotected.'
      'Use lamps with a higher wattage': 'They draw more current, which makes the drop worse.'
