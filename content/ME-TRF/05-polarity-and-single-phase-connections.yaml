skill: Polarity and single-phase connections
problems:
  - stem: >-
      A {VH} to {VX} transformer, seen from above, is set up for the polarity
      test shown. The test source gives {V}. If the terminal marks are correct,
      what does the voltmeter read?
    figure: polarity-test
    cases:
      501: { VH: 2400 V, VX: 240 V, V: 220 V }
      502: { VH: 4800 V, VX: 240 V, V: 120 V }
      503: { VH: 2400 V, VX: 480 V, V: 115 V }
    work:
      v: V * VX / VH | V
      answer: V + v | V
    explain: |
      X1 is diagonally across from H1, so the polarity is additive. With X1 directly across from H1, it would be subtractive.
      Secondary voltage = {V} × {VX} ÷ {VH} = {v}
      Reading = {V} + {v} = {answer}
    wrong:
      V - v: 'That is the reading for subtractive polarity, with X1 directly across from H1.'
      v: 'That is the voltage from X1 to X2 alone.'
      V: 'That is the voltage from H1 to H2, but the meter spans both windings.'

  - stem: >-
      Each primary coil of the transformer shown is rated {Vp}, and each
      secondary coil is rated {Vs}. The supply measures {V}. What is the output
      voltage at no load?
    figure: dual-voltage-coils
    cases:
      504: { Vp: 120 V, Vs: 12 V, V: 220 V }
      505: { Vp: 240 V, Vs: 48 V, V: 460 V }
      506: { Vp: 120 V, Vs: 16 V, V: 225 V }
    work:
      Vc: V / 2 | V
      answer: Vc * Vs / Vp | V
    explain: |
      The primary coils are in series and share the supply. The secondary coils are in parallel and give the voltage of one coil.
      Voltage on each primary coil = {V} ÷ 2 = {Vc}
      Output = {Vc} × {Vs} ÷ {Vp} = {answer}
    wrong:
      V * Vs / Vp: 'That is the output with the secondary coils in series, but here they are in parallel.'
      Vs: 'That is the rated voltage, but each primary coil gets less than its rated {Vp}.'
      2 * V * Vs / Vp: 'That reads the links backward, as parallel primaries and series secondaries.'

  - stem: >-
      The center-tapped secondary shown gives {V} from each line to the neutral
      N. The loads are heaters: A takes {PA}, B takes {PB} and C takes {PC}.
      What current leaves the transformer on line L1?
    figure: three-wire-secondary
    cases:
      507: { V: 120 V, PA: 1800 W, PB: 600 W, PC: 4800 W }
      508: { V: 115 V, PA: 1500 W, PB: 800 W, PC: 3500 W }
      509: { V: 120 V, PA: 2000 W, PB: 900 W, PC: 4500 W }
    work:
      IA: PA / V | A | 5sf
      IC: PC / (2 * V) | A | 5sf
      answer: IA + IC | A | 3sf
    explain: |
      L1 feeds load A, on half of the winding, and load C, across the whole winding. Load B is fed by L2.
      I~A~ = {PA} ÷ {V} = {IA}
      I~C~ = {PC} ÷ (2 × {V}) = {IC}
      I~L1~ = {IA} + {IC} = {answer}
    wrong:
      (PA + PB + PC) / (2 * V): 'That divides the total power by the full voltage, which works when A and B are equal.'
      (PA + PC) / V: 'That puts load C on {V}, but it is across both halves of the winding.'
      (PA - PB) / V: 'That is the current in the neutral.'

  - id: 511
    stem: >-
      A control transformer has two 230 V primary coils, H1–H2 and H3–H4, with
      standard marks. A 230 V supply will go to H1 and H4. Which links let it
      deliver its full rated load at rated voltage?
    answer: 'H1 to H3, and H2 to H4'
    explain: |
      On the lower of its two voltages, a dual-voltage primary is connected in parallel.
      Join the ends of like polarity, odd to odd and even to even. Each coil then gets the full 230 V.
    wrong:
      'H2 to H3, and no other link': 'That is the series connection for 460 V; on 230 V it gives half the output voltage.'
      'H1 to H2, and H3 to H4': 'That shorts each coil on itself and leaves no path from H1 to H4.'
      'H1 to H3, and no other link': 'The output voltage is right, but just one coil is fed, and it can carry about half of the rated load.'

  - id: 512
    stem: >-
      Two single-phase transformers match in voltage and impedance, but one is
      additive and the other subtractive. Both H1 terminals go to one primary
      line, and both H2 terminals to the other. How are the secondaries put in
      parallel?
    answer: 'Join the terminals that have the same mark'
    explain: |
      Additive and subtractive tell where X1 sits on the tank. On both kinds, X1 is positive whenever H1 is.
      So join X1 to X1 and X2 to X2, even though the leads will cross.
    wrong:
      'Join the terminals that have the same position': 'The same position holds X1 on one tank and X2 on the other, so that is a short circuit.'
      'Join X2 of one to X1 of the other, with one link': 'That puts the secondaries in series and doubles the voltage.'
      'Rewind one unit to match the other first': 'No rewinding is needed; the units differ just in where the leads come out.'

  - id: 513
    stem: >-
      The two transformers shown have the same ratings, and their 240 V
      secondaries have no terminal marks. They are to run in parallel. Which
      voltmeter reading shows that the last connection, at the meter, will be
      correct?
    figure: paralleling-check
    answer: 'About 0 V'
    explain: |
      When the wire joins ends of like polarity, the two equal voltages cancel around the loop. Closing the gap then drives no circulating current.
      A faulty meter or a broken wire can also give 0 V, so rule out both. Isolate, lock out and test for voltage before touching any connection.
    wrong:
      'About 120 V': 'Any large voltage across the gap would drive a heavy circulating current.'
      'About 240 V': 'That is the voltage across one secondary, not across the gap.'
      'About 480 V': 'That shows one secondary reversed; joining them would be a short circuit.'

  - id: 514
    stem: >-
      Two 50 kVA transformers with the same voltage ratio run in parallel. One
      has 2% impedance and the other 4%. Together they carry 90 kVA. What is
      their condition?
    answer: 'The 2% unit is overloaded'
    explain: |
      As with parallel resistors, the path of lower impedance takes more of the current.
      Half the impedance takes twice the load: about 60 kVA against 30 kVA. Parallel units need nearly equal percent impedances.
    wrong:
      'The 4% unit is overloaded': 'The higher impedance takes the smaller share, about 30 kVA.'
      'Each unit carries 45 kVA': 'Equal sharing needs equal impedances as well as equal ratings.'
      'Both are overloaded': 'The 4% unit carries about 30 kVA, well under its rating.'
