skill: Distance and pilot protection
problems:
  - stem: >-
      A line {L} long has a positive-sequence impedance of {z}. Its distance
      relay is fed by {P}:{S} CTs and {nv}:1 voltage transformers. What setting,
      in secondary ohms, makes zone 1 cover {k} of the line?
    const: { S: 5 }
    cases:
      1101: { L: 85 km, z: 0.48 Ω/km, P: 1200, nv: 2000, k: 80% }
      1102: { L: 32 km, z: 0.52 Ω/km, P: 600, nv: 600, k: 85% }
      1103: { L: 58 km, z: 0.46 Ω/km, P: 800, nv: 1200, k: 90% }
    work:
      Zp: k * z * L | Ω | 6sf
      nc: P / S
      answer: Zp * nc / nv | Ω
    explain: |
      The relay divides secondary voltage by secondary current, so it sees primary ohms times the CT ratio over the VT ratio.
      Z~primary~ = reach × z × length = {k} × {z} × {L} = {Zp}
      n~CT~ = {P} / {S} = {nc}
      Z~secondary~ = Z~primary~ × n~CT~ / n~VT~ = {Zp} × {nc} / {nv} = {answer}
    wrong:
      Zp * nv / nc: 'That inverts the conversion, multiplying by the VT ratio over the CT ratio.'
      z * L * nc / nv: 'That reaches to the far end of the line instead of {k} of it.'
      Zp: 'That is the reach in primary ohms.'

  - stem: >-
      In the system shown, line AB has an impedance of {Z1}, and the section from
      B to the three-phase fault F has {Z2} at the same angle. The currents
      I~A~ = {IA} and I~B~ = {IB} are in phase. What primary impedance does
      distance relay R measure?
    figure: infeed
    cases:
      1104: { Z1: 18.5 Ω, Z2: 6.2 Ω, IA: 1200 A, IB: 3000 A }
      1105: { Z1: 24.6 Ω, Z2: 9.5 Ω, IA: 1500 A, IB: 2400 A }
      1106: { Z1: 12.4 Ω, Z2: 4.5 Ω, IA: 2000 A, IB: 2800 A }
    work:
      IF: IA + IB | A
      V: IA * Z1 + IF * Z2 | V
      answer: V / IA | Ω
    explain: |
      The infeed at B adds to the drop beyond B without passing through the relay, so the fault looks farther away than it is.
      I~F~ = I~A~ + I~B~ = {IA} + {IB} = {IF}
      V~A~ = I~A~Z~AB~ + I~F~Z~BF~ = {IA} × {Z1} + {IF} × {Z2} = {V}
      Z = V~A~ / I~A~ = {V} / {IA} = {answer}
    wrong:
      Z1 + Z2: 'That is the true impedance to the fault, which the relay would see with no infeed.'
      Z1 + Z2 * IB / IA: 'That sends I~B~ alone through section BF, but both currents flow there.'
      V / IF: 'That divides by the total fault current, but the relay carries just I~A~.'

  - stem: >-
      The mho characteristic shown has a reach of Z~r~ = {Zr} primary at
      θ = {th}. The line runs at {V}. At what three-phase load, flowing into the
      line at {pf} lagging power factor, would the relay begin to operate?
    figure: mho-circle
    cases:
      1107: { Zr: 120 Ω, th: 75°, V: 230 kV, pf: 0.85 }
      1108: { Zr: 90 Ω, th: 70°, V: 138 kV, pf: 0.90 }
      1109: { Zr: 55 Ω, th: 65°, V: 69 kV, pf: 0.92 }
    work:
      ph: acos(pf) | ° | 5sf
      Z: Zr * cos(th - ph) | Ω | 6sf
      answer: V^2 / Z | MVA
    explain: |
      The reach along the load angle is a chord of the circle, and a load appears to the relay as Z = V²/S.
      φ = cos^−1^ {pf} = {ph}
      Z = Z~r~ cos(θ − φ) = {Zr} × cos({th} − {ph}) = {Z}
      S = V² / Z = {V}² / {Z} = {answer}
    wrong:
      V^2 / Zr: 'That uses the full reach at every angle, as for a plain impedance relay.'
      V^2 / (Zr * pf): 'That multiplies the reach by cos φ instead of cos(θ − φ).'
      V^2 / (3 * Z): 'That is the load of one phase, found from the phase voltage.'

  - stem: >-
      A radial line has a positive-sequence reactance of {x}. During an arcing
      fault between phases b and c, the relay at its source end records
      V~bc~ = {V} and I~b~ = −I~c~ = {I}. Taking the arc as a resistance, how far
      away is the fault?
    cases:
      1110: { x: 0.45 Ω/km, V: 42∠0° kV, I: 1.8∠-52° kA }
      1111: { x: 0.48 Ω/km, V: 86∠0° kV, I: 2.3∠-65° kA }
      1112: { x: 0.42 Ω/km, V: 21∠0° kV, I: 1.6∠-47° kA }
    work:
      Z: V / (2 * I) | Ω | rect | 6sf
      X: im(Z) | Ω | 6sf
      answer: X / x | km
    explain: |
      The fault loop runs out on one phase and back on the other. Arc resistance adds to its real part, so distance is read from the reactance.
      Z = V~bc~ / (I~b~ − I~c~) = {V} / (2 × {I}) = {Z}
      d = X / x = {X} / {x} = {answer}
    wrong:
      2 * X / x: 'That divides V~bc~ by I~b~ alone, which gives the length out and back.'
      abs(Z) / x: 'That uses the magnitude of the impedance, which includes the resistance of the line and arc.'
      2 * X / sqrt(3) / x: 'That divides V~bc~ by √3 I~b~, as for a balanced fault.'

  - stem: >-
      A line has Z~0~ = {r} × Z~1~. For a bolted fault from phase a to ground,
      its relay measures V~a~ = {V}, I~a~ = {Ia} and a residual current
      3I~0~ = {Ir} in phase with I~a~. What is the positive-sequence impedance to
      the fault?
    cases:
      1113: { r: 3.4, V: 52 kV, Ia: 2.6 kA, Ir: 2.2 kA }
      1114: { r: 2.8, V: 27 kV, Ia: 3.1 kA, Ir: 2.7 kA }
      1115: { r: 3.1, V: 95 kV, Ia: 2.9 kA, Ir: 2.4 kA }
    work:
      k: (r - 1) / 3
      I: Ia + k * Ir | kA
      answer: V / I | Ω
    explain: |
      Zero-sequence current meets a higher impedance than the rest, so a ground relay adds a share of the residual current to the phase current.
      k~0~ = (Z~0~/Z~1~ − 1) / 3 = ({r} − 1) / 3 = {k}
      I = I~a~ + k~0~(3I~0~) = {Ia} + {k} × {Ir} = {I}
      Z~1~ = V~a~ / I = {V} / {I} = {answer}
    wrong:
      V / Ia: 'That leaves out the residual compensation, so it includes the earth-return impedance.'
      V / (Ia + (r - 1) * Ir): 'That applies the factor Z~0~/Z~1~ − 1 to 3I~0~, but that factor goes with I~0~.'
      V / (Ia + r / 3 * Ir): 'That takes k~0~ as Z~0~/(3Z~1~), without subtracting Z~1~ from Z~0~.'

  - id: 1116
    stem: >-
      A line fed from both ends has stepped distance protection with no pilot
      channel, and zone 1 at each end covers 80% of it. How is a fault cleared
      that lies 10% of the way from end A to end B?
    answer: 'At once at A, and after the zone 2 delay at B'
    explain: |
      Zone 1 stops short of the far bus so that measuring errors cannot make it trip for faults on the next line.
      This fault is 10% of the line from A but 90% from B, so it is outside zone 1 of B and inside its zone 2.
    wrong:
      'At once at B, and after the zone 2 delay at A': 'It is the end nearer the fault, A, that sees it in zone 1.'
      'At once by zone 1 at both A and B': 'That holds for the middle 60% of the line, where the two zones 1 overlap.'
      'After the zone 2 delay at both A and B': 'Zone 1 starts at the relay, so A trips with no delay.'

  - id: 1117
    stem: >-
      On a short radial line, the resistance of a ground fault can exceed the
      impedance of the line. Which distance characteristic has its reach least
      affected by this?
    answer: 'The reactance type'
    explain: |
      Fault resistance moves the measured impedance to the right on the R-X diagram.
      A reactance boundary is a horizontal line, so that shift does not carry the fault across it.
    wrong:
      'The self-polarized mho type': 'Its circle is small on a short line, so resistance soon moves the fault outside it.'
      'The impedance type': 'It responds to the magnitude of the impedance, which fault resistance increases.'
      'The lenticular type': 'Its narrow lens is made to avoid load and tolerates even less resistance than a circle.'

  - id: 1118
    stem: >-
      How does the power-swing blocking element of a distance relay tell a swing
      from a three-phase fault?
    answer: 'In a swing, the measured impedance moves slowly'
    explain: |
      A fault changes the impedance almost instantly, while a swing follows the motion of heavy rotors.
      The relay times the passage between an outer and an inner boundary, and blocks tripping if it is slow.
    wrong:
      'In a swing, the three currents stay balanced': 'They are balanced in a three-phase fault too.'
      'In a swing, the current stays below full load': 'Swing currents can be as large as fault currents.'
      'In a swing, the line voltage stays near normal': 'Near the electrical center, a swing can pull the voltage almost to zero.'

  - id: 1119
    stem: >-
      In a permissive overreaching transfer trip scheme, what lets one end of a
      line trip at high speed through the pilot logic?
    answer: 'Its forward zone picks up and a signal arrives from the far end'
    explain: |
      Each end sends permission when its overreaching element sees a fault in the direction of the line.
      Both ends see the fault as forward only when it lies between them.
    wrong:
      'Its forward zone picks up and no signal arrives from the far end': 'That is the logic of a directional comparison blocking scheme.'
      'Its reverse zone picks up and a signal arrives from the far end': 'That is an external fault behind this end, which the far end sees by overreaching.'
      'Its reverse zone picks up and no signal arrives from the far end': 'A reverse element shows that the fault is behind the relay, outside the line.'

  - id: 1120
    stem: >-
      A line trap is connected in series at each end of a line that uses
      power-line carrier relaying. What impedance must it present?
    answer: 'High at the carrier frequency and low at 60 Hz'
    explain: |
      The trap is a coil tuned to parallel resonance at the carrier frequency.
      It keeps the signal on the protected line, where an external fault cannot short it out, and passes the load current freely.
    wrong:
      'Low at the carrier frequency and high at 60 Hz': 'That describes the coupling capacitor, which joins the carrier set to the line.'
      'High at the carrier frequency and high at 60 Hz': 'The trap carries the line current, so it must not impede 60 Hz.'
      'Low at the carrier frequency and low at 60 Hz': 'The signal would then drain into the bus and the other lines.'
