skill: Relaying principles and inputs
problems:
  - stem: >-
      A current transformer of ratio {P}:{S} and winding resistance {Rs} feeds a
      {Rr} relay through two leads of {Rl} each. Treating the burden as
      resistive, what emf must the CT develop to reproduce a symmetrical fault
      current of {I}?
    const: { S: 5 }
    cases:
      701: { P: 600, Rs: 0.31 Ω, Rr: 0.45 Ω, Rl: 0.38 Ω, I: 9200 A }
      702: { P: 1200, Rs: 0.62 Ω, Rr: 0.25 Ω, Rl: 0.54 Ω, I: 17500 A }
      703: { P: 800, Rs: 0.43 Ω, Rr: 0.6 Ω, Rl: 0.27 Ω, I: 13400 A }
    work:
      Is: I * S / P | A | 6sf
      R: Rs + 2 * Rl + Rr | Ω
      answer: Is * R | V
    explain: |
      The secondary emf drives the current around the whole loop, including the CT's own winding.
      I~s~ = I / ratio = {I} × {S} / {P} = {Is}
      R = R~CT~ + 2R~lead~ + R~relay~ = {Rs} + 2 × {Rl} + {Rr} = {R}
      E = I~s~R = {Is} × {R} = {answer}
    wrong:
      Is * (Rs + Rl + Rr): 'That counts one lead, but the current goes out and back.'
      Is * (2 * Rl + Rr): 'That is the terminal voltage, without the drop inside the CT winding.'
      Is * Rr: 'That is the voltage across the relay alone.'

  - stem: >-
      A {P}:{S} multiratio CT can deliver {V} from its full winding without
      saturating. It is used on its {T}:{S} tap. Neglecting winding resistance,
      what is the largest burden for which a symmetrical fault of {I} does not
      saturate it?
    const: { S: 5 }
    cases:
      704: { P: 1200, V: 400 V, T: 800, I: 14000 A }
      705: { P: 2000, V: 800 V, T: 1200, I: 21000 A }
      706: { P: 600, V: 200 V, T: 450, I: 7600 A }
    work:
      Vt: V * T / P | V | 6sf
      Is: I * S / T | A | 6sf
      answer: Vt / Is | Ω
    explain: |
      The core saturates at a fixed flux, so the voltage available is proportional to the turns in use.
      V~tap~ = V × tap / full ratio = {V} × {T} / {P} = {Vt}
      I~s~ = I / ratio = {I} × {S} / {T} = {Is}
      Z~B~ = V~tap~ / I~s~ = {Vt} / {Is} = {answer}
    wrong:
      V / Is: 'That allows the full-winding voltage on a tap that has fewer turns.'
      V / (I * S / P): 'That is the burden allowed with the full winding in use.'
      bare(Vt / S): 'That divides by the rated secondary current instead of the secondary fault current.'

  - stem: >-
      A ground relay that picks up at {Ip} is in the residual circuit of three
      {P}:{S} CTs. At the relay's pickup voltage, each CT takes {Ie} of exciting
      current. Taking all currents as in phase and neglecting CT and lead
      resistance, what least primary current in a one-phase ground fault
      operates the relay?
    const: { S: 5 }
    cases:
      707: { Ip: 0.5 A, P: 400, Ie: 0.09 A }
      708: { Ip: 0.8 A, P: 600, Ie: 0.07 A }
      709: { Ip: 0.6 A, P: 300, Ie: 0.13 A }
    work:
      Is: Ip + 3 * Ie | A
      answer: Is * P / S | A
    explain: |
      All three CTs are in parallel with the relay, so the one on the faulted phase must also excite the two idle ones.
      I~s~ = I~pickup~ + 3I~e~ = {Ip} + 3 × {Ie} = {Is}
      I~primary~ = I~s~ × ratio = {Is} × {P} / {S} = {answer}
    wrong:
      (Ip + Ie) * P / S: 'That counts the exciting current of the faulted-phase CT alone.'
      Ip * P / S: 'That treats the CTs as ideal, with no exciting current.'
      (Ip + 2 * Ie) * P / S: 'That counts the two idle CTs but not the exciting current of the active one.'

  - stem: >-
      Three voltage transformers of ratio {n}:1 are connected from line to ground
      on an ungrounded {V} three-phase system. Their secondaries form a broken
      delta. What voltage appears across the break during a bolted fault from
      one line to ground?
    cases:
      710: { n: 35, V: 4160 V }
      711: { n: 120, V: 13800 V }
      712: { n: 60, V: 6600 V }
    work:
      E: V / sqrt(3) | V | 6sf
      answer: 3 * E / n | V
    explain: |
      A broken delta adds the three line-to-ground voltages, giving 3V~0~. The fault shifts the neutral by the whole phase voltage.
      V~0~ = V / √3 = {V} / √3 = {E}
      V~break~ = 3V~0~ / n = 3 × {E} / {n} = {answer}
    wrong:
      E / n: 'That is V~0~ in one secondary, and the broken delta adds three of them.'
      V / n: 'That is the voltage of one healthy-phase secondary during the fault.'
      2 * V / n: 'That adds the two healthy-phase voltages as plain numbers, but they are 60° apart.'

  - id: 713
    stem: >-
      The zones of bus protection and line protection overlap around a breaker.
      What happens for a fault inside the overlap?
    answer: 'The breakers of both zones are tripped at once'
    explain: |
      The CTs of each zone lie on the far side of the breaker, so that no point is left unprotected.
      A fault between the two sets of CTs is internal to both zones. The overlap is kept small to make this rare.
    wrong:
      'The bus zone trips and blocks the line zone': 'The zones act independently, and the far end of the line may still be feeding the fault.'
      'The line zone trips and blocks the bus zone': 'The zones act independently, and the bus may still be feeding the fault.'
      'Both zones restrain until the backup relays trip': 'That would happen in a gap between zones, which the overlap is there to prevent.'

  - id: 714
    stem: >-
      For the fault at F in the system shown, breaker 4 opens but breaker 3 fails
      to open. Which breakers must the local breaker-failure scheme trip?
    figure: breaker-failure
    answer: 'Breakers 2 and 5'
    explain: |
      With breaker 3 stuck, every other circuit on its bus keeps feeding the fault.
      After a short delay, local backup trips all the other breakers on that bus.
    wrong:
      'Breakers 1 and 6': 'Those are the remote backup, which their own relays would trip after a longer delay.'
      'Breakers 1 and 2': 'The lower source would still feed the fault through breakers 6 and 5.'
      'Breakers 5 and 6': 'The left source would still feed the fault through breakers 1 and 2.'

  - id: 715
    stem: >-
      The trip contacts of two independent relays are rewired from parallel to
      series, so that both must operate to trip the breaker. How does this change
      the protection?
    answer: 'More secure and less dependable'
    explain: |
      Dependability is the certainty of tripping when required. Security is the certainty of not tripping otherwise.
      In series, one relay that operates falsely cannot trip, but one that fails prevents a needed trip.
    wrong:
      'Less secure and more dependable': 'That is the effect of going from series to parallel contacts.'
      'More secure and more dependable': 'A failure of either relay now blocks a needed trip, so dependability falls.'
      'Less secure and less dependable': 'A false trip now needs both relays to err together, so security rises.'

  - id: 716
    stem: >-
      On a transformer protection diagram, device 87T operates device 86. What
      does device 86 do?
    answer: 'Trips the breakers and blocks closing until it is reset'
    explain: |
      Device 87T is the transformer differential relay, and device 86 is a lockout relay.
      A fault inside a transformer is permanent, so the unit must be inspected before anyone can energize it again.
    wrong:
      'Recloses the breakers after a preset dead time': 'That is device 79, which is not used after an internal transformer fault.'
      'Checks for synchronism before the breakers close': 'That is device 25.'
      'Sends a transfer-trip signal over a pilot channel': 'Pilot communication is the work of device 85.'

  - id: 717
    stem: >-
      Why are the trip coils of substation breakers supplied from a battery
      rather than from the station service transformer?
    answer: 'A nearby fault can collapse the AC voltage'
    explain: |
      Tripping energy is needed just when the system voltage is least reliable.
      A station battery is independent of the power system, so it works in a fault or a blackout.
    wrong:
      'A solenoid cannot develop a pull on AC': 'AC solenoids work well, as in ordinary contactors.'
      'Relay contacts break DC more easily than AC': 'DC is harder to break, since it has no current zero.'
      'A DC coil opens the breaker at a current zero': 'The contacts part at any point of the wave, and the arc lasts until a current zero.'

  - id: 718
    stem: >-
      A protective CT reproduces a symmetrical fault current well, yet saturates
      when a fault of the same AC value has a full DC offset. Why?
    answer: 'The offset keeps building core flux in one direction'
    explain: |
      Core flux is the time integral of the secondary voltage.
      The AC part reverses every half cycle, but the DC part accumulates and can raise the flux to about 1 + X/R times its symmetrical peak.
    wrong:
      'The offset raises the reactance of the connected burden': 'Reactance is a property of the burden, and it presents none to DC.'
      'The offset multiplies the eddy currents in the core steel': 'Eddy currents come from rapid changes of flux, and the offset changes slowly.'
      'The offset heats the core and lowers its permeability': 'Saturation comes within a few cycles, long before the core can warm.'
