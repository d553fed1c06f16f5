skill: Alternators
problems:
  - stem: >-
      An alternator rated for {fr} has {p} poles. A tachometer shows that its shaft
      turns at {N}. What frequency is it generating?
    const: { fr: 60 Hz }
    cases:
      401: { p: 4, N: 1735 rpm }
      402: { p: 6, N: 1168 rpm }
      403: { p: 8, N: 928 rpm }
    work:
      answer: bare(p * N / 120) | Hz | 1dp
    explain: |
      Each pair of poles gives one cycle per turn. The 120 in the formula is 2 poles per pair times 60 seconds per minute.
      f = poles × rpm ÷ 120 = {p} × {N} ÷ 120 = {answer}
    wrong:
      fr: 'That is the rated frequency, which the machine gives at its rated speed alone.'
      bare(p * N / 60): 'That counts one cycle for each pole instead of each pair of poles.'
      bare(p / 2 * N / 120): 'That puts pairs of poles into a formula that is written for poles.'

  - stem: >-
      A three-phase generator is rated {P} at {V} and {pf} power factor. What
      should each line ammeter read at this full rating?
    const: { pf: 0.8 }
    cases:
      404: { P: 100 kW, V: 400 V }
      405: { P: 60 kW, V: 230 V }
      406: { P: 250 kW, V: 460 V }
    work:
      S: P / pf | kVA
      Sv: S | VA
      answer: Sv / (sqrt(3) * V) | A
    explain: |
      The current of a generator follows from its kVA, not from its kW alone.
      S = P ÷ pf = {P} ÷ {pf} = {S} = {Sv}
      I = S ÷ (√3 × V) = {Sv} ÷ (√3 × {V}) = {answer}
    wrong:
      P / (sqrt(3) * V): 'That leaves out the power factor and treats kW as kVA.'
      P * pf / (sqrt(3) * V): 'That multiplies by the power factor instead of dividing by it.'
      S / (3 * V): 'That divides by 3, but the line voltage goes with √3.'

  - stem: >-
      An alternator gives its rated {V} at full load. The load is switched off,
      with the speed and field current held constant. The voltage rises to {V0}.
      What is the voltage regulation?
    cases:
      407: { V: 230 V, V0: 285 V }
      408: { V: 400 V, V0: 515 V }
      409: { V: 460 V, V0: 610 V }
    work:
      dV: V0 - V | V
      answer: dV / V | %
    explain: |
      Regulation is the rise in voltage when the load is removed, as a percentage of the full-load voltage.
      Rise = {V0} − {V} = {dV}
      Regulation = rise ÷ full-load voltage × 100% = {dV} ÷ {V} × 100% = {answer}
    wrong:
      dV / V0: 'That divides by the no-load voltage instead of the full-load voltage.'
      V / V0: 'That is the full-load voltage as a percentage of the no-load voltage.'
      V0 / V: 'That compares the whole no-load voltage, not just the rise.'

  - stem: >-
      A 12-lead alternator has two equal coils in each phase. Connected in series
      wye, it gives {V} between lines. It is reconnected in series delta, with the
      same voltage in each coil. What is the new line voltage?
    cases:
      410: { V: 400 V }
      411: { V: 416 V }
      412: { V: 380 V }
    work:
      answer: V / sqrt(3) | V | 0dp
    explain: |
      The two coils of each phase stay in series, so the phase voltage does not change.
      In wye the line voltage is √3 times the phase voltage. In delta it equals the phase voltage.
      V~delta~ = V~wye~ ÷ √3 = {V} ÷ √3 = {answer}
    wrong:
      V / 2: 'That is the line voltage in parallel wye.'
      V / (2 * sqrt(3)): 'That is the voltage of one coil, which parallel delta would give.'
      V / 3: 'That divides by 3 instead of √3.'

  - id: 413
    stem: >-
      A three-phase alternator has a rotating field and two slip rings on its
      shaft. What passes through the slip rings?
    answer: 'Direct current going to the rotor'
    explain: |
      The rotor is an electromagnet. It needs a small direct current, which the exciter supplies through the two rings.
      The large AC output comes straight from the stator, with no sliding contacts.
    wrong:
      'Alternating current going to the rotor': 'The rotor poles must keep a fixed polarity, which needs direct current.'
      'Alternating current going to the load': 'The load is fed from the stator, and two rings could not carry three phases.'
      'Direct current going to the load': 'The load gets alternating current from the stator.'

  - id: 414
    stem: >-
      A large load is switched onto a standby generator and the voltage dips. How
      does the automatic voltage regulator (AVR) bring the voltage back?
    answer: 'It raises the field current'
    explain: |
      The voltage of an alternator depends on its speed and its field strength.
      Speed must stay fixed to hold the frequency, so the AVR works on the excitation.
    wrong:
      'It raises the engine speed': 'The governor controls speed, and a higher speed would raise the frequency.'
      'It changes taps on the stator': 'The stator connections stay fixed while the set runs.'
      'It switches in capacitors': 'An AVR has no capacitor bank; it feeds the field or the exciter.'

  - id: 416
    stem: >-
      The shaft of a brushless alternator also carries a much smaller generator
      and a ring of diodes. All these diodes fail open. What do the output meters
      show at rated speed?
    answer: 'A very low AC voltage'
    explain: |
      The small generator is the exciter. The rotating diodes turn its output into DC for the main field.
      With the diodes open, the main field has no current, and just its residual magnetism generates a voltage.
    wrong:
      'A very high AC voltage': 'That needs too much field current, but the open diodes pass none.'
      'Rated voltage at half frequency': 'Speed and poles set the frequency, and neither has changed.'
      'Rated voltage on two phases': 'One field serves all three phases, so they all lose voltage together.'

  - id: 417
    stem: >-
      The stator of a three-phase alternator has three equal windings. What makes
      their voltages reach their peaks one after another?
    answer: 'The windings are spaced apart around the stator'
    explain: |
      The three windings are set 120 electrical degrees apart in the slots.
      Each rotor pole passes them in turn, so their voltages are one third of a cycle apart.
    wrong:
      'The windings have different numbers of poles': 'All three are wound for the same poles, or their frequencies would differ.'
      'The rotor has three fields that are fed in turn': 'There is one field winding, and it carries steady direct current.'
      'The regulator switches the windings on in turn': 'The regulator sets the size of the voltage and switches no stator winding.'
