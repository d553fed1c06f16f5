skill: Overcurrent protection
problems:
  - stem: >-
      A standard-inverse relay follows t = 0.14 × TMS / (M^0.02^ − 1) seconds,
      where M is the multiple of pickup. Its CT ratio is {P}:{S}, and it is set
      to a {Ip} pickup with TMS = {TMS}. How long does it take to operate on a
      {I} fault?
    const: { S: 5 }
    cases:
      801: { P: 400, Ip: 6.25 A, TMS: 0.3, I: 4200 A }
      802: { P: 600, Ip: 7.5 A, TMS: 0.2, I: 5400 A }
      803: { P: 300, Ip: 4 A, TMS: 0.25, I: 3000 A }
      804: { P: 800, Ip: 6 A, TMS: 0.4, I: 7200 A }
    work:
      Is: I * S / P | A
      M: Is / Ip
      answer: bare(0.14 * TMS / (M^0.02 - 1)) | s
    explain: |
      The curve is entered with the secondary fault current as a multiple of the pickup setting.
      I~s~ = I / ratio = {I} × {S} / {P} = {Is}
      M = I~s~ / I~pickup~ = {Is} / {Ip} = {M}
      t = 0.14 × TMS / (M^0.02^ − 1) = 0.14 × {TMS} / ({M}^0.02^ − 1) = {answer}
    wrong:
      bare(0.14 * TMS / ((Is / S)^0.02 - 1)): 'That takes M as a multiple of the CT rating instead of the pickup setting.'
      bare(0.14 / (M^0.02 - 1)): 'That leaves out the time multiplier setting.'
      bare(0.14 * TMS / (Is^0.02 - 1)): 'That uses the secondary current in amperes as M.'

  - stem: >-
      The relays at A and B follow t = 13.5 × TMS / (M − 1) seconds, where M is
      the multiple of pickup. B picks up at {IB} primary, with TMS = {TB}, and A
      at {IA}. What TMS makes A slower than B by {m} for a {I} fault at F?
    figure: radial-relays
    cases:
      805: { IB: 300 A, TB: 0.20, IA: 500 A, m: 0.4 s, I: 3600 A }
      806: { IB: 240 A, TB: 0.35, IA: 400 A, m: 0.3 s, I: 3000 A }
      807: { IB: 400 A, TB: 0.30, IA: 640 A, m: 0.35 s, I: 5600 A }
    work:
      MB: I / IB
      MA: I / IA
      tB: bare(13.5 * TB / (MB - 1)) | s
      tA: tB + m | s
      answer: bare(tA * (MA - 1) / 13.5) | 3dp
    explain: |
      The backup relay must wait for the downstream relay plus the margin, at the largest current that both see.
      M~B~ = {I} / {IB} = {MB}, and M~A~ = {I} / {IA} = {MA}
      t~B~ = 13.5 × TMS~B~ / (M~B~ − 1) = 13.5 × {TB} / ({MB} − 1) = {tB}
      t~A~ = t~B~ + margin = {tB} + {m} = {tA}
      TMS~A~ = t~A~(M~A~ − 1) / 13.5 = {tA} × ({MA} − 1) / 13.5 = {answer}
    wrong:
      bare(tA * (MB - 1) / 13.5): 'That uses the pickup multiple of relay B for relay A.'
      bare(tB * (MA - 1) / 13.5): 'That gives A the same operating time as B, with no margin.'
      bare(m * (MA - 1) / 13.5): 'That makes the whole operating time of A equal to the margin.'

  - stem: >-
      The least three-phase fault current at the end of a feeder is {I}, and
      Z~2~ = Z~1~. The phase relays, on {P}:{S} CTs, must see at least {k} times
      their pickup for a bolted line-to-line fault there. What is the highest
      pickup setting allowed, in secondary amperes?
    const: { S: 5 }
    cases:
      808: { I: 1450 A, P: 600, k: 1.5 }
      809: { I: 980 A, P: 300, k: 2.5 }
      810: { I: 1730 A, P: 800, k: 1.6 }
    work:
      IL: sqrt(3) / 2 * I | A | 6sf
      Is: IL * S / P | A | 6sf
      answer: Is / k | A
    explain: |
      With Z~2~ = Z~1~, a line-to-line fault draws √3/2 of the three-phase current, so it sets the sensitivity needed.
      I~LL~ = (√3 / 2) I~3ph~ = (√3 / 2) × {I} = {IL}
      I~s~ = I~LL~ / ratio = {IL} × {S} / {P} = {Is}
      I~pickup~ = I~s~ / k = {Is} / {k} = {answer}
    wrong:
      I * S / P / k: 'That uses the three-phase current, but the line-to-line current is smaller.'
      Is: 'That sets the pickup at the fault current itself, with no margin.'
      sqrt(3) * I * S / P / k: 'That takes the line-to-line current as √3 times the three-phase current, leaving Z~2~ out of the loop.'

  - stem: >-
      A radial line of {XL} reactance is fed from a source of {Xs} reactance. An
      instantaneous relay at the source end is set at {k} times the current of a
      three-phase fault at the far end. What part of the line does it cover for
      three-phase faults?
    cases:
      811: { XL: 14 Ω, Xs: 3 Ω, k: 1.3 }
      812: { XL: 22 Ω, Xs: 3.5 Ω, k: 1.2 }
      813: { XL: 9 Ω, Xs: 2.6 Ω, k: 1.35 }
    work:
      X: (Xs + XL) / k | Ω | 6sf
      answer: (X - Xs) / XL | %
    explain: |
      Fault current is inversely proportional to the total reactance, so the relay reaches to where that total is 1/k of its far-end value.
      X~reach~ = (X~S~ + X~L~) / k = ({Xs} + {XL}) / {k} = {X}
      Part covered = (X~reach~ − X~S~) / X~L~ = ({X} − {Xs}) / {XL} = {answer}
    wrong:
      1 / k: 'That ignores the source reactance, as if the line were fed from an infinite bus.'
      X / XL: 'That counts the source reactance as part of the line covered.'
      1 - answer: 'That is the far part of the line, which is left to the time-delay relay.'

  - stem: >-
      An induction-disk relay would trip in {T} on a certain fault, but a
      downstream recloser interrupts it after {t1} and stays open for {td}. The
      disk moves uniformly and takes {Tr} to reset from full travel. If the same
      fault current then returns and persists, how soon does the relay trip?
    cases:
      814: { T: 1.3 s, t1: 0.6 s, td: 2 s, Tr: 14 s }
      815: { T: 0.95 s, t1: 0.42 s, td: 1.5 s, Tr: 9 s }
      816: { T: 1.65 s, t1: 0.78 s, td: 5 s, Tr: 23 s }
    work:
      a: t1 / T | 5sf
      b: td / Tr | 5sf
      answer: (1 - a + b) * T | s | 2dp
    explain: |
      The disk resets only partly in the dead time, so it starts the second shot with some travel already made.
      Travel made: a = t~fault~ / T = {t1} / {T} = {a}
      Travel given back: b = t~open~ / T~reset~ = {td} / {Tr} = {b}
      t = (1 − a + b)T = (1 − {a} + {b}) × {T} = {answer}
    wrong:
      T - t1: 'That holds the disk still while the recloser is open.'
      T: 'That lets the disk reset fully, but the dead time is too short for that.'
      (a - b) * T: 'That converts the travel already made into time, instead of the travel that remains.'

  - id: 817
    stem: >-
      Two parallel lines supply a passive load from one source, as shown. Which
      overcurrent relays must be directional, and for which flow must they trip,
      so that a line fault removes just that line?
    figure: parallel-feeders
    answer: '2 and 4, for flow from the bus into the line'
    explain: |
      A fault on one line is also fed through the healthy line and the load bus, so relays 2 and 4 carry the same current.
      Direction tells them apart: the current leaves the load bus on the faulted line alone.
    wrong:
      '2 and 4, for flow from the line into the bus': 'That is the direction in the healthy line, so the wrong line would trip.'
      '1 and 3, for flow from the bus into the line': 'Current at the source end flows that way in both lines, so direction adds nothing there.'
      '1 and 3, for flow from the line into the bus': 'With one source, fault current does not flow that way, so they would not trip.'

  - id: 818
    stem: >-
      Why can the residually connected ground relay of a feeder be set to pick up
      well below the full-load current?
    answer: 'Balanced load currents add to zero in its circuit'
    explain: |
      The relay carries the sum of the three CT currents, which is 3I~0~.
      Its pickup need only exceed the normal unbalance, so it can detect ground faults too small for the phase relays.
    wrong:
      'Its time delay lets it ride through the load current': 'Load is continuous, so it would outlast any delay.'
      'It receives just one third of each phase current': 'It receives the whole of each secondary current, added as phasors.'
      'The phase relays block it until a fault is detected': 'It works independently, and can trip on faults that they do not detect.'

  - id: 819
    stem: >-
      A feeder recloser is set for fuse saving, with two fast trips followed by
      two delayed trips. A permanent fault occurs on a fused lateral beyond it.
      What should happen?
    answer: 'The fuse survives the fast trips, then blows before a delayed trip'
    explain: |
      The fast curve lies below the melting curve of the fuse, so a temporary fault clears with the fuse intact.
      The delayed curve lies above its clearing curve, so a permanent fault takes out just the lateral.
    wrong:
      'The fuse blows before the first fast trip, and the recloser stays closed': 'That is a fuse-blowing scheme, in which even a temporary fault costs a fuse.'
      'The fuse survives all four trips, and then the recloser locks out': 'That would black out the whole feeder for a fault on one lateral.'
      'The fuse blows during the last delayed trip, as the recloser locks out': 'The fuse must clear before the recloser trips on its delayed curve, so that the feeder stays in service.'

  - id: 820
    stem: >-
      How does an automatic sectionalizer isolate a permanent fault on the
      distribution line beyond it?
    answer: 'It counts recloser trips and opens while the line is dead'
    explain: |
      A sectionalizer cannot interrupt fault current and has no time-current curve.
      It opens in the dead time after a set number of interruptions, at least one fewer than the recloser needs to lock out.
    wrong:
      'It breaks the fault current just before the recloser trips': 'It is not rated to interrupt fault current.'
      'It grounds the line so that the upstream fuse will blow': 'That describes a fault-throwing switch.'
      'It waits for the recloser to lock out and then opens': 'It must open before lockout, so that the recloser can restore the healthy sections.'

  - id: 821
    stem: >-
      Two expulsion fuses are in series on a radial feeder. For selectivity,
      which time of the load-side fuse must stay safely below which time of the
      source-side fuse?
    answer: 'Total clearing time below minimum melting time'
    explain: |
      Fault current keeps heating the source-side fuse until the arc in the load-side fuse is out.
      So the load-side fuse must finish clearing before the other starts to melt, usually within 75% of that time.
    wrong:
      'Minimum melting time below total clearing time': 'That compares the fastest time of one with the slowest of the other, so both fuses could blow.'
      'Minimum melting time below minimum melting time': 'That ignores the arcing time, in which the source-side fuse keeps heating.'
      'Total clearing time below total clearing time': 'The source-side fuse is ruined once it melts, well before it would clear.'
