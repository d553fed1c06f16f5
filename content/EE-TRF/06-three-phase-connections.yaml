skill: Three-phase connections
problems:
  - stem: >-
      Three single-phase transformers, each with a step-down turns ratio of
      {a}:1, are connected as shown. The primary line voltage is {V}. What is
      the no-load voltage between secondary lines a and b?
    figure: three-phase-bank
    cases:
      601: { a: 60, V: 13800 V }
      602: { a: 15, V: 4160 V }
      603: { a: 55, V: 13200 V }
    work:
      Vp: V / a | V | 5sf
      answer: sqrt(3) * Vp | V | 0dp
    explain: |
      The turns ratio relates winding voltages. Each delta primary has the full line voltage, and the wye secondary multiplies its winding voltage by √3.
      V~an~ = V~AB~ / ratio = {V} / {a} = {Vp}
      V~ab~ = √3 V~an~ = √3 × {Vp} = {answer}
    wrong:
      Vp: 'That is the voltage of one secondary winding, from line to neutral.'
      Vp / sqrt(3): 'That treats the bank as wye-delta instead of delta-wye.'
      2 * Vp: 'That adds two winding voltages arithmetically, although they are 120° apart.'

  - stem: >-
      Two identical single-phase transformers, with secondaries connected as
      shown, supply a balanced three-phase load of {P} at {pf} power factor.
      What is the least rating that each must have?
    figure: two-unit-bank
    cases:
      607: { P: 68 kW, pf: 0.8 }
      608: { P: 96 kW, pf: 0.75 }
      609: { P: 33 kW, pf: 0.78 }
    work:
      S: P / pf | kVA | 5sf
      answer: S / sqrt(3) | kVA
    explain: |
      In an open delta each winding has the line voltage and carries the full line current, while the load is √3 times their product.
      S = P / cos θ = {P} / {pf} = {S}
      S~unit~ = V~L~I~L~ = S / √3 = {S} / √3 = {answer}
    wrong:
      S / 2: 'That halves the load, but an open delta delivers just 86.6% of its two ratings.'
      P / sqrt(3): 'That sizes the units on kilowatts instead of kVA.'
      S / 3: 'That is the share of each unit in a closed delta of three.'

  - stem: >-
      An open-delta bank supplies a balanced {S} load at {pf} lagging power
      factor. Its two transformers deliver unequal real powers. What is the
      larger of the two?
    cases:
      610: { S: 120 kVA, pf: 0.7 }
      611: { S: 75 kVA, pf: 0.65 }
      612: { S: 165 kVA, pf: 0.72 }
    work:
      Su: S / sqrt(3) | kVA | 5sf
      th: acos(pf) | ° | 5sf
      answer: Su * cos(th - 30 * deg) | kW | 1dp
    explain: |
      Each unit carries a line current at a line voltage, so their power factors are cos(θ − 30°) and cos(θ + 30°).
      S~unit~ = S / √3 = {S} / √3 = {Su}
      θ = cos^−1^ {pf} = {th}
      P = S~unit~ cos(θ − 30°) = {Su} × cos({th} − 30°) = {answer}
    wrong:
      Su * pf: 'That gives the transformer the power factor of the load, without the 30° shift.'
      Su * cos(th + 30 * deg): 'That is the smaller of the two powers.'
      S / 2 * cos(th - 30 * deg): 'That gives each unit half the load kVA instead of 1/√3 of it.'

  - stem: >-
      The Scott connection shown converts a {V1} three-phase supply to {V2}
      two-phase. Each secondary has {N2}. How many turns must the teaser primary
      have between A and the center tap M?
    figure: scott-connection
    cases:
      613: { V1: 4160 V, V2: 240 V, N2: 39 turns }
      614: { V1: 2400 V, V2: 120 V, N2: 26 turns }
      615: { V1: 13200 V, V2: 240 V, N2: 32 turns }
    work:
      VT: V1 * sqrt(3) / 2 | V | 5sf
      answer: N2 * VT / V2 | turns | 0dp
    explain: |
      The teaser spans the altitude of the voltage triangle, which is √3/2 of the line voltage.
      V~AM~ = V~L~ × √3 / 2 = {V1} × √3 / 2 = {VT}
      N~AM~ = N~2~V~AM~ / V~2~ = {N2} × {VT} / {V2} = {answer}
    wrong:
      N2 * V1 / V2: 'That is the main primary, which has the full line voltage.'
      N2 * V1 / V2 / sqrt(3): 'That uses the line-to-neutral voltage, but M is not the neutral point.'
      N2 * V1 / V2 * 2 / sqrt(3): 'That divides the main primary turns by 0.866 instead of multiplying.'

  - stem: >-
      The {V} winding of a {S} three-phase transformer is connected in delta. A
      bridge reads {R} between any two of its terminals. What is the total I²R
      loss of this winding at rated load and the same temperature?
    cases:
      616: { V: 13200 V, S: 1000 kVA, R: 1.62 Ω }
      617: { V: 4160 V, S: 500 kVA, R: 0.37 Ω }
      618: { V: 34500 V, S: 2000 kVA, R: 4.9 Ω }
    work:
      Sv: S | VA
      Rp: 1.5 * R | Ω
      Ip: Sv / (3 * V) | A | 6sf
      answer: 3 * Ip^2 * Rp | W | 0dp
    explain: |
      The bridge sees one phase in parallel with the other two in series, which is 2/3 of the phase resistance.
      R~ph~ = 1.5R = 1.5 × {R} = {Rp}
      I~ph~ = S / (3V) = {Sv} / (3 × {V}) = {Ip}
      P = 3I~ph~²R~ph~ = 3 × {Ip}^2^ × {Rp} = {answer}
    wrong:
      3 * Ip^2 * R: 'That takes the bridge reading as the resistance of one phase.'
      9 * Ip^2 * Rp: 'That puts the line current through each phase of the delta.'
      Ip^2 * Rp: 'That is the loss in one of the three phases.'

  - id: 619
    stem: >-
      Why is a large wye-wye transformer often given a delta tertiary winding,
      even when no load is connected to it?
    answer: 'To give third-harmonic currents a closed path'
    explain: |
      A sinusoidal flux needs a third harmonic in the exciting current, and that harmonic is in phase in all three windings.
      It cannot flow in three line wires but can circulate in a delta, which keeps the phase voltages sinusoidal and the neutral stable.
    wrong:
      'To shift the secondary voltages by 30°': 'The two wye windings keep their phase relation, whatever the tertiary.'
      'To reduce the current in a line-to-ground fault': 'A delta lowers the zero-sequence impedance, which raises that current.'
      'To trap the fifth and seventh harmonic currents': 'Those form balanced three-phase sets, which do not circulate in a delta.'

  - id: 620
    stem: >-
      A transformer nameplate shows the vector group Dyn11. How is its
      low-voltage winding connected, and how is it displaced from the
      high-voltage side?
    answer: 'In wye, leading by 30°'
    explain: |
      The capital letter is the high-voltage winding, and yn is a low-voltage wye with its neutral brought out.
      With the high-voltage phasor at 12 o’clock, each hour is a lag of 30°. Eleven hours is a lag of 330°, or a lead of 30°.
    wrong:
      'In wye, lagging by 30°': 'That is Dyn1.'
      'In delta, leading by 30°': 'That is Yd11: the lowercase letter names the low-voltage winding.'
      'In delta, lagging by 30°': 'That is Yd1, with both the letters and the clock number misread.'

  - id: 621
    stem: >-
      A delta-delta bank with three 240 V secondaries is energized for a test,
      with the last corner of the secondary delta left open. A voltmeter across
      the gap reads 480 V. What does this show?
    answer: 'One of the secondaries is reversed'
    explain: |
      Three equal voltages 120° apart sum to zero, so a correct delta-delta bank shows almost nothing across the gap.
      Turning one phasor around changes the sum by twice its length. Closing that corner would be a short circuit.
    wrong:
      'The delta is correct and may be closed': 'Correctly connected, this bank would read near zero across the gap.'
      'The supply phase sequence is reversed': 'A balanced set sums to zero in either sequence.'
      'One secondary is producing no voltage': 'The other two would then sum to 240 V.'

  - id: 622
    stem: >-
      Each limb of a zigzag grounding transformer carries two half-windings from
      different phases. What impedance does it present to balanced line voltages
      and to ground-fault current?
    answer: 'High to balanced voltages, low to ground current'
    explain: |
      Balanced voltages magnetize the core normally, so just the exciting current flows.
      Ground current divides equally and in phase among the three legs. The opposed half-windings then cancel on each limb, leaving the leakage impedance.
    wrong:
      'Low to balanced voltages, high to ground current': 'That would short the lines and leave the system ungrounded.'
      'High to balanced voltages, high to ground current': 'That describes three separate unloaded cores in wye, whose ampere-turns do not cancel.'
      'Low to balanced voltages, low to ground current': 'The half-windings cancel for currents in phase, not for those 120° apart.'
