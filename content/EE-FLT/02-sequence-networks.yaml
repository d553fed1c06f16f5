skill: Sequence networks
problems:
  - stem: >-
      A transposed three-phase line is {L} long. With the earth return included,
      each phase has a self reactance of {Xs}, and the mutual reactance between
      any two phases is {Xm}. What is the zero-sequence reactance of the line?
    cases:
      201: { L: 45 km, Xs: 0.82 Ω/km, Xm: 0.35 Ω/km }
      202: { L: 72 km, Xs: 0.76 Ω/km, Xm: 0.29 Ω/km }
      203: { L: 28 km, Xs: 0.88 Ω/km, Xm: 0.41 Ω/km }
    work:
      x0: Xs + 2 * Xm | Ω/km
      answer: x0 * L | Ω
    explain: |
      Zero-sequence currents are equal and in phase, so both of the other conductors add their mutual drop to the self drop.
      x~0~ = x~s~ + 2x~m~ = {Xs} + 2 × {Xm} = {x0}
      X~0~ = x~0~ × length = {x0} × {L} = {answer}
    wrong:
      (Xs - Xm) * L: 'That uses x~s~ − x~m~, which is the positive-sequence reactance.'
      (Xs + Xm) * L: 'That counts the coupling from just one of the other two phases.'
      (Xs + 3 * Xm) * L: 'That adds 3x~m~ to the self reactance, but 3x~m~ is the excess over the positive-sequence value.'

  - stem: >-
      In the system shown, the zero-sequence reactances on a common base are
      {Xg} for G, {X1} for T~1~, {XL} for the line, {X2} for T~2~ and {Xm} for
      M. What is the zero-sequence Thevenin reactance at bus P?
    figure: grounded-system
    cases:
      204: { Xg: 0.05 pu, X1: 0.10 pu, XL: 0.36 pu, X2: 0.12 pu, Xm: 0.07 pu }
      205: { Xg: 0.06 pu, X1: 0.08 pu, XL: 0.27 pu, X2: 0.11 pu, Xm: 0.09 pu }
      206: { Xg: 0.08 pu, X1: 0.12 pu, XL: 0.45 pu, X2: 0.14 pu, Xm: 0.10 pu }
    work:
      XR: XL + X2 | pu
      answer: parallel(X1, XR) | pu
    explain: |
      Each transformer gives a path to the reference from its grounded-wye side, while its delta cuts off the machine behind it.
      Path through the line: X~R~ = X~line~ + X~T2~ = {XL} + {X2} = {XR}
      X~0~ = X~T1~X~R~ / (X~T1~ + X~R~) = {X1} × {XR} / ({X1} + {XR}) = {answer}
    wrong:
      parallel(Xg + X1, XR + Xm): 'That includes G and M, but zero-sequence current cannot pass through the delta windings to them.'
      X1 + XR: 'That puts the two paths from bus P in series instead of in parallel.'
      parallel(X1 + XL, X2): 'That puts the line in series with T~1~, which gives the reactance at bus Q.'

  - stem: >-
      A generator is rated {S}, {V} when connected in wye. For a test, its three
      phase windings are joined in series, so that they carry the same current
      in the same sense. A single-phase {Vt} at rated frequency drives {It}.
      Neglecting resistance, what is the zero-sequence reactance?
    cases:
      207: { S: 5 MVA, V: 4.16 kV, Vt: 110 V, It: 160 A }
      208: { S: 25 MVA, V: 13.8 kV, Vt: 230 V, It: 140 A }
      209: { S: 12 MVA, V: 6.6 kV, Vt: 120 V, It: 210 A }
    work:
      X: Vt / (3 * It) | Ω | 6sf
      Zb: V^2 / S | Ω | 6sf
      answer: X / Zb | pu
    explain: |
      Equal, in-phase currents are pure zero sequence, and the test voltage is shared by three windings.
      X = V / (3I) = {Vt} / (3 × {It}) = {X}
      Z~base~ = V~L~² / S = {V}² / {S} = {Zb}
      X~0~ = X / Z~base~ = {X} / {Zb} = {answer}
    wrong:
      Vt / It / Zb: 'That is the reactance of all three windings in series.'
      Vt / (sqrt(3) * It) / Zb: 'That divides the test voltage by √3, as if it were a three-phase line voltage.'
      3 * Vt / It / Zb: 'That uses 3V/I, which applies when the windings are tested in parallel.'

  - stem: >-
      A wye load has a resistance of {R} per phase, and its neutral is grounded
      through a reactance of {Xn}. The line-to-ground supply voltages have a
      zero-sequence component of {V0}. What current flows in the neutral reactor?
    cases:
      210: { R: 12 Ω, Xn: 5 Ω, V0: 25 V }
      211: { R: 8 Ω, Xn: 3 Ω, V0: 18 V }
      212: { R: 20 Ω, Xn: 4 Ω, V0: 32 V }
    work:
      X: 3 * Xn | Ω
      Z0: hypot(R, X) | Ω | 6sf
      answer: 3 * V0 / Z0 | A
    explain: |
      The neutral carries 3I~0~, so its reactance appears tripled in the per-phase zero-sequence network.
      X~0~ = 3X~n~ = 3 × {Xn} = {X}
      Z~0~ = √(R² + X~0~²) = √({R}² + {X}²) = {Z0}
      I~n~ = 3V~0~ / Z~0~ = 3 × {V0} / {Z0} = {answer}
    wrong:
      3 * V0 / hypot(R, Xn): 'That puts X~n~ into the zero-sequence network without tripling it.'
      V0 / Z0: 'That is I~0~ in one phase, and the neutral carries all three.'
      3 * V0 / (R + X): 'That adds resistance and reactance as plain numbers.'

  - id: 213
    stem: >-
      The circuit shown is the zero-sequence equivalent of a bank of three
      single-phase transformers between buses H and L. How is the bank connected?
    figure: zero-sequence-transformer
    answer: 'Grounded wye at H, delta at L'
    explain: |
      Zero-sequence current can enter a grounded wye if the other winding can carry the balancing current.
      A delta lets that current circulate but passes none to its lines, so H reaches the reference through Z~0~ and L is open.
    wrong:
      'Delta at H, grounded wye at L': 'That would leave H open and join L to the reference through Z~0~.'
      'Grounded wye at both H and L': 'That would join H to L through Z~0~, with no branch to the reference.'
      'Delta at both H and L': 'That would leave both H and L open to zero-sequence current.'

  - id: 214
    stem: >-
      Why are the negative- and zero-sequence networks of a synchronous generator
      drawn without a voltage source?
    answer: 'Its generated emfs form a balanced set in the normal phase order'
    explain: |
      The rotating field induces three equal emfs 120° apart, which is a pure positive-sequence set.
      Voltages of the other two sequences arise from the unbalance at the fault, not inside the machine.
    wrong:
      'Its damper windings short-circuit the emfs of those two sequences': 'Dampers lower the negative-sequence reactance, but a machine without them has no such emfs either.'
      'Its neutral connection drains the emfs of those sequences to ground': 'The networks have no source whether the neutral is grounded or not.'
      'Its voltage regulator cancels the emfs of those sequences in a fault': 'The regulator changes the field current, which acts on all three phases alike.'

  - id: 215
    stem: >-
      In a delta-wye transformer, the positive-sequence voltages on the high side
      lead those on the low side by 30°. How do the high-side negative-sequence
      voltages and currents compare with those on the low side?
    answer: 'Voltages lag by 30° and currents lag by 30°'
    explain: |
      Reversing the phase order reverses the shift that the delta-wye connection produces.
      Within one sequence, voltage and current shift alike, since the power passing through is unchanged.
    wrong:
      'Voltages lead by 30° and currents lead by 30°': 'That is the shift of the positive-sequence quantities.'
      'Voltages lead by 30° and currents lag by 30°': 'The voltage shift also reverses when the phase order reverses.'
      'Voltages lag by 30° and currents lead by 30°': 'Opposite shifts would change the power factor across an ideal transformer.'

  - id: 216
    stem: >-
      The data sheet of a turbine generator omits its negative-sequence
      reactance. Which listed value is the best estimate of it?
    answer: 'The subtransient reactance'
    explain: |
      Negative-sequence flux sweeps past the rotor at twice synchronous speed.
      Currents induced in the rotor surface keep that flux out, just as in the first cycles of a fault, so X~2~ is near the subtransient value.
    wrong:
      'The synchronous reactance': 'That applies to flux that stands still relative to the rotor and passes freely through it.'
      'The zero-sequence reactance': 'Zero-sequence currents set up almost no air-gap flux, so that value is usually much lower.'
      'The transient reactance': 'That applies once the damper currents have died away, but negative sequence keeps them flowing.'
