skill: Construction and windings
problems:
  - stem: >-
      A {Po}, {V} separately excited DC generator has {P} poles and a duplex lap
      winding. What current flows in each armature conductor at full load?
    cases:
      101: { Po: 330 kW, V: 250 V, P: 6 }
      102: { Po: 480 kW, V: 250 V, P: 8 }
      103: { Po: 1800 kW, V: 600 V, P: 10 }
    work:
      Pw: Po | W
      Ia: Pw / V | A
      a: 2 * P
      answer: Ia / a | A
    explain: |
      Each conductor carries the current of one parallel path. A lap winding of multiplicity m has mP paths.
      I~a~ = P~out~ / V = {Pw} / {V} = {Ia}
      a = mP = 2 × {P} = {a}
      I~c~ = I~a~ / a = {Ia} / {a} = {answer}
    wrong:
      Ia / P: 'That uses one path per pole, as in a simplex lap winding.'
      Ia / 4: 'That uses four paths, as in a duplex wave winding.'
      Ia / 2: 'That reads duplex as two paths in all, but it means two paths per pole.'

  - stem: >-
      The simplex lap armature of a DC machine with {P} poles has {T} turns in
      all. Each turn is {l} long and {A} in cross section. With a resistivity of
      {rho}, what is the resistance of the winding between the positive and
      negative brushes?
    const: { rho: 0.021 Ω·mm²/m }
    cases:
      104: { P: 6, T: 330, l: 1.6 m, A: 13 mm² }
      105: { P: 8, T: 480, l: 2.1 m, A: 29 mm² }
      106: { P: 6, T: 432, l: 1.3 m, A: 8 mm² }
    work:
      R: rho * T * l / A | Ω | 6sf
      Rp: R / P | Ω | 6sf
      answer: Rp / P | Ω
    explain: |
      The brushes divide a simplex lap winding into a = P equal paths, which are then in parallel.
      Whole wire: R = ρl / A = {rho} × {T} × {l} / {A} = {R}
      One path: R~p~ = R / a = {R} / {P} = {Rp}
      R~a~ = R~p~ / a = {Rp} / {P} = {answer}
    wrong:
      Rp: 'That is one path, but {P} such paths are in parallel.'
      R / 4: 'That uses two paths, as in a wave winding.'
      R: 'That puts all the turns in series.'

  - stem: >-
      A four-pole DC armature with {C} commutator segments is to have a simplex
      progressive wave winding. What is the commutator pitch, in segments?
    const: { P: 4 }
    cases:
      107: { C: 35 }
      108: { C: 43 }
      109: { C: 63 }
    work:
      pairs: P / 2
      answer: (C + 1) / pairs
    explain: |
      A progressive wave winding passes through one coil per pair of poles and arrives one segment beyond its start.
      Coils in one trip around = P / 2 = {P} / 2 = {pairs}
      y~c~ = (C + 1) / (P / 2) = ({C} + 1) / {pairs} = {answer}
    wrong:
      (C - 1) / pairs: 'That arrives one segment short of the start, which makes the winding retrogressive.'
      (C + 1) / P: 'That divides by the poles instead of the pairs of poles.'
      '1': 'That is the commutator pitch of a simplex lap winding.'

  - stem: >-
      A {V} DC generator has {P} poles and a simplex lap winding in {S} slots,
      with {u} coil sides in each slot. What is the average voltage between
      adjacent commutator segments?
    cases:
      110: { V: 500 V, P: 4, S: 50, u: 6 }
      111: { V: 600 V, P: 8, S: 108, u: 6 }
      112: { V: 250 V, P: 6, S: 69, u: 4 }
    work:
      C: S * u / 2
      n: C / P
      answer: V / n | V
    explain: |
      There is one segment per coil, and the full voltage appears between brushes one pole pitch apart.
      C = coil sides / 2 = {S} × {u} / 2 = {C}
      Segments between brushes: n = C / P = {C} / {P} = {n}
      V~seg~ = V / n = {V} / {n} = {answer}
    wrong:
      V / C: 'That spreads the voltage around the whole commutator instead of over one pole pitch.'
      V * P / (S * u): 'That counts a segment for every coil side instead of every coil.'
      V * P / S: 'That counts one segment per slot, which holds for two coil sides per slot.'

  - stem: >-
      A DC armature has {S} slots and runs between {P} poles. One coil has its
      sides in slots 1 and {k}. What is the span of the coil in electrical
      degrees?
    cases:
      113: { S: 38, P: 4, k: 10 }
      114: { S: 52, P: 6, k: 9 }
      115: { S: 92, P: 8, k: 12 }
    work:
      y: k - 1
      tau: S / P | 6sf
      answer: 180 * deg * y / tau | °
    explain: |
      One pole pitch is 180 electrical degrees, whatever the number of poles.
      Coil pitch: y = {k} − 1 = {y} slots
      Pole pitch: τ = S / P = {S} / {P} = {tau} slots
      Span = 180° × y / τ = 180° × {y} / {tau} = {answer}
    wrong:
      180 * deg * k / tau: 'That takes the pitch as {k} slots, but slot {k} is {y} slots from slot 1.'
      360 * deg * y / S: 'That is the span in mechanical degrees.'
      360 * deg * y / tau: 'That counts 360° per pole, but it takes a pair of poles to make 360°.'

  - id: 116
    stem: >-
      The commutator of a separately excited two-pole DC generator is replaced
      by two slip rings, tapped to opposite points of the armature winding. What
      appears at the brushes when the machine runs?
    answer: 'An alternating voltage'
    explain: |
      Each conductor passes north and south poles in turn, so the emf inside any DC armature alternates.
      The commutator rectifies it by changing the connections to the brushes. Slip rings pass it on unchanged.
    wrong:
      'A steady direct voltage': 'That needs a commutator with many segments.'
      'A pulsating direct voltage': 'That comes from a single coil on a split ring, which is a commutator.'
      'Practically no voltage': 'The emfs cancel around the whole closed winding, but not between opposite taps.'

  - id: 117
    stem: >-
      In a DC motor fed from a battery, the armature core must be laminated, but
      the yoke may be solid steel. Why may the yoke be solid?
    answer: 'The flux in it is steady'
    explain: |
      Eddy currents are induced where flux changes with time.
      The armature iron turns past north and south poles, so its flux alternates. The yoke stands still with the poles.
    wrong:
      'Very little flux passes through it': 'The yoke is the return path for all the pole flux.'
      'Its outer surface cools it well': 'Cooling would not remove a loss, and the yoke has practically no core loss.'
      'Its steel has a high resistivity': 'Yoke steel conducts better than the silicon steel of the armature.'

  - id: 118
    stem: >-
      Worn bearings leave unequal air gaps under the poles of a large lap-wound
      generator. What do the equalizer rings on its armature do about the
      result?
    answer: 'They keep circulating currents out of the brushes'
    explain: |
      Each lap path lies under one pair of adjacent poles, so unequal gaps give the paths unequal emfs.
      Equalizers join points two pole pitches apart. The resulting currents then circulate through copper instead of overloading the brushes.
    wrong:
      'They cancel the cross flux of the armature current': 'That is the work of a compensating winding.'
      'They share the load with generators on the same bus': 'That is the equalizer bus, which joins the series fields of separate machines.'
      'They induce the emf that reverses each coil current': 'Interpoles supply the commutating emf.'

  - id: 119
    stem: >-
      A wave-wound armature has one coil whose ends are taped up and not joined
      to the commutator. Why did the maker put it in the slots?
    answer: 'To keep the rotor in mechanical balance'
    explain: |
      A wave winding closes for certain numbers of coils, and a standard core may have room for one more.
      A dummy coil fills the spare space so that the mass is even. It has no electrical function.
    wrong:
      'To damp sudden swings in the speed': 'An open coil carries no current, so it gives no damping torque.'
      'To equalize the emfs of the two paths': 'Each wave path passes under every pole, so their emfs already match.'
      'To absorb the commutation voltage': 'A coil that is not connected takes no part in commutation.'

  - id: 120
    stem: >-
      A six-pole generator for electroplating must deliver 3000 A at 12 V. Which
      simplex armature winding suits it, and how many parallel paths will it
      have?
    answer: 'Lap, with six paths'
    explain: |
      A heavy current at low voltage calls for many short paths in parallel.
      A simplex lap winding has as many paths as poles. A simplex wave winding has two long paths, which suits high voltage and low current.
    wrong:
      'Lap, with two paths': 'A simplex lap winding has one path for each pole.'
      'Wave, with six paths': 'A simplex wave winding has two paths, whatever the number of poles.'
      'Wave, with two paths': 'Each conductor would have to carry 1500 A.'
