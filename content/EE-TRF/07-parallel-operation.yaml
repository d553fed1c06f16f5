skill: Parallel operation
problems:
  - stem: >-
      Transformer A is rated {SA} with {zA} impedance, and transformer B is
      rated {SB} with {zB}. Their voltage ratios and X/R ratios are equal. In
      parallel, how much of a {S} load does A carry?
    cases:
      701: { SA: 500 kVA, zA: 4.2%, SB: 300 kVA, zB: 5.1%, S: 690 kVA }
      702: { SA: 1000 kVA, zA: 5.0%, SB: 750 kVA, zB: 5.75%, S: 1500 kVA }
      703: { SA: 167 kVA, zA: 2.4%, SB: 100 kVA, zB: 2.9%, S: 230 kVA }
    work:
      zn: zB * SA / SB | % | 5sf
      answer: S * zn / (zA + zn) | kVA
    explain: |
      Paralleled transformers share a load inversely as their impedances, once these are on a common kVA base.
      Z~B~ on the base of A = {zB} × {SA} / {SB} = {zn}
      S~A~ = SZ~B~ / (Z~A~ + Z~B~) = {S} × {zn} / ({zA} + {zn}) = {answer}
    wrong:
      S * SA / (SA + SB): 'That shares the load by rating, which needs equal percent impedances.'
      S * zB / (zA + zB): 'That uses the percent impedances without bringing them to a common base.'
      S * zA / (zA + zn): 'That is the share of transformer B.'

  - stem: >-
      A {SA} transformer of {zA} impedance is paralleled with a {SB} transformer
      of {zB} impedance. They have the same turns ratio and impedance angle.
      What is the greatest total load that overloads neither?
    cases:
      704: { SA: 300 kVA, zA: 4.0%, SB: 500 kVA, zB: 5.3% }
      705: { SA: 1500 kVA, zA: 5.2%, SB: 1000 kVA, zB: 6.3% }
      706: { SA: 75 kVA, zA: 2.1%, SB: 167 kVA, zB: 2.6% }
    work:
      LB: SB * zA / zB | kVA | 5sf
      answer: SA + LB | kVA | 0dp
    explain: |
      Both have the same voltage drop, so the unit of lower percent impedance reaches its rating first.
      Load on the other = S~2~ × %Z~1~ / %Z~2~ = {SB} × {zA} / {zB} = {LB}
      S~total~ = {SA} + {LB} = {answer}
    wrong:
      SA + SB: 'That adds the ratings, which would overload the {SA} unit.'
      SB + SA * zB / zA: 'That loads the higher-impedance unit fully, by which point the other is overloaded.'
      (SA + SB) * zA / zB: 'That derates both units, but the lower-impedance one can carry its full rating.'

  - stem: >-
      The circuit shown models two paralleled transformers, referred to their
      secondaries. Unequal taps give in-phase emfs E~A~ = {EA} and E~B~ = {EB}.
      If Z~A~ = {ZA} and Z~B~ = {ZB}, what current flows in the secondaries with
      switch S open?
    figure: paralleled-secondaries
    cases:
      707: { EA: 246 V, EB: 240 V, ZA: 0.015 + j0.035 Ω, ZB: 0.025 + j0.05 Ω }
      708: { EA: 492 V, EB: 480 V, ZA: 0.03 + j0.09 Ω, ZB: 0.04 + j0.12 Ω }
      709: { EA: 240 V, EB: 234 V, ZA: 0.02 + j0.04 Ω, ZB: 0.035 + j0.06 Ω }
    work:
      Z: ZA + ZB | Ω | rect | 3dp
      Zm: abs(Z) | Ω | 5sf
      answer: (EA - EB) / Zm | A
    explain: |
      The difference between the emfs drives a circulating current through the two impedances in series.
      Z = Z~A~ + Z~B~ = {ZA} + {ZB} = {Z}
      |Z| = |{Z}| = {Zm}
      I = (E~A~ − E~B~) / |Z| = ({EA} − {EB}) / {Zm} = {answer}
    wrong:
      (EA - EB) / abs(parallel(ZA, ZB)): 'That puts the impedances in parallel, but around this loop they are in series.'
      (EA - EB) / abs(ZA): 'That leaves the impedance of transformer B out of the loop.'
      (EA - EB) / re(Z): 'That uses the resistances and ignores the leakage reactances.'

  - stem: >-
      Two paralleled transformers with equal turns ratios have per-unit
      impedances Z~A~ = {ZA} and Z~B~ = {ZB} on a common base. They supply {S} at
      {pf} lagging power factor. What real power does A deliver?
    cases:
      710: { ZA: 0.015 + j0.04, ZB: 0.01 + j0.06, S: 750 kVA, pf: 0.8 }
      711: { ZA: 0.018 + j0.035, ZB: 0.012 + j0.05, S: 320 kVA, pf: 0.85 }
      712: { ZA: 0.014 + j0.045, ZB: 0.008 + j0.065, S: 1400 kVA, pf: 0.75 }
    work:
      Zs: ZA + ZB | rect
      k: ZB / Zs | polar | 5sf
      km: abs(k) | 5sf
      ka: arg(k) | ° | 2dp
      SA: km * S | kVA | 5sf
      th: acos(pf) - ka | °
      answer: SA * cos(th) | kW | 0dp
    explain: |
      The load current divides by the complex impedances, so the share of A differs from the load in angle as well as in size.
      I~A~ / I = Z~B~ / (Z~A~ + Z~B~) = {ZB} / {Zs} = {k}
      S~A~ = {km} × {S} = {SA}
      θ~A~ = cos^−1^ {pf} − {ka} = {th} lagging
      P~A~ = S~A~ cos θ~A~ = {SA} × cos {th} = {answer}
    wrong:
      SA * pf: 'That gives A the power factor of the load, which needs equal X/R ratios.'
      S * pf - answer: 'That is the power delivered by B.'
      SA * cos(acos(pf) + ka): 'That adds the {ka} to the lag, but the current in A leads the load current.'

  - id: 713
    stem: >-
      A delta-wye transformer is to share a secondary bus with a second unit on
      the same supply. Both have the same line-voltage ratio and percent
      impedance. With suitable lead connections, which second unit can be used?
    answer: 'A wye-delta unit'
    explain: |
      Paralleled secondaries must be in phase. Rearranging the leads can turn a 30° lag into a 30° lead, but cannot remove the shift.
      So units with a 30° shift can be paralleled with each other, but not with those of 0° or 180°.
    wrong:
      'A wye-wye unit': 'Its secondary is also a wye, but its voltages would be at least 30° out of phase.'
      'A delta-delta unit': 'Its primary is also a delta, but it has no 30° shift.'
      'A V-V bank': 'With an open delta on both sides, it has the displacement of a delta-delta bank, 0° or 180°.'

  - id: 714
    stem: >-
      Two identical power transformers run in parallel. A control fault leaves
      their tap changers several steps apart. What is the main result?
    answer: 'Reactive power circulates between the two units'
    explain: |
      The difference in ratio puts an in-phase voltage around a loop that is almost all leakage reactance.
      The resulting current lags by nearly 90°, heating both units without serving any load.
    wrong:
      'Real power circulates between the two units': 'Driving real power around a reactive loop takes a difference in phase angle, not in magnitude.'
      'The two secondaries drift out of synchronism': 'Both are fed at one frequency, and taps change just the magnitude.'
      'Zero-sequence current flows in their neutrals': 'The mismatch is the same in all three phases, so the currents stay balanced.'
