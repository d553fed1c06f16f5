skill: Armature reaction and commutation
problems:
  - stem: >-
      A simplex lap generator with {P} poles and {Z} conductors has an armature
      current of {Ia}. Its brushes are advanced {th} (mechanical) from the
      geometric neutral. What is the demagnetizing mmf per pole?
    cases:
      501: { P: 4, Z: 480, Ia: 140 A, th: 6° }
      502: { P: 6, Z: 720, Ia: 330 A, th: 4° }
      503: { P: 8, Z: 864, Ia: 600 A, th: 5° }
    work:
      Ic: Ia / P | A
      answer: Z * Ic * th / (360 * deg) | At
    explain: |
      The conductors within the angle θ on each side of every neutral oppose the field. They make Zθ / 360° turns per pole.
      I~c~ = I~a~ / a = {Ia} / {P} = {Ic}
      F~d~ = ZI~c~θ / 360° = {Z} × {Ic} × {th} / 360° = {answer}
    wrong:
      Z * Ia * th / (360 * deg): 'That gives each conductor the whole armature current.'
      Z * Ic * (1 / (2 * P) - th / (360 * deg)): 'That is the cross-magnetizing mmf per pole.'
      Z * Ic * 2 * th / (360 * deg): 'That counts ampere-conductors, but it takes two conductors to make a turn.'

  - stem: >-
      A simplex wave generator with {P} poles and {Z} conductors has an armature
      current of {Ia}. Its brushes are advanced {te} (electrical) from the
      geometric neutral. What is the cross-magnetizing mmf per pole?
    cases:
      504: { P: 4, Z: 450, Ia: 96 A, te: 15° }
      505: { P: 6, Z: 488, Ia: 150 A, te: 18° }
      506: { P: 4, Z: 378, Ia: 120 A, te: 20° }
    work:
      Ic: Ia / 2 | A
      tm: te / (P / 2) | °
      Fa: Z * Ic / (2 * P) | At
      Fd: Z * Ic * tm / (360 * deg) | At
      answer: Fa - Fd | At
    explain: |
      Whatever part of the armature mmf does not demagnetize acts across the main field.
      I~c~ = I~a~ / a = {Ia} / 2 = {Ic}
      θ~m~ = 2θ~e~ / P = 2 × {te} / {P} = {tm}
      F~a~ = ZI~c~ / (2P) = {Z} × {Ic} / (2 × {P}) = {Fa}
      F~d~ = ZI~c~θ~m~ / 360° = {Z} × {Ic} × {tm} / 360° = {Fd}
      F~c~ = F~a~ − F~d~ = {Fa} − {Fd} = {answer}
    wrong:
      Fa - Z * Ic * te / (360 * deg): 'That uses the electrical angle as if it were mechanical.'
      Fa: 'That is the whole armature mmf per pole, including the demagnetizing part.'
      Fd: 'That is the demagnetizing mmf per pole.'

  - stem: >-
      A DC mill motor with {P} poles has a simplex lap armature of {Z}
      conductors. The pole arc is {k} of the pole pitch. How many compensating
      conductors, each carrying the full armature current, are needed in each
      pole face?
    cases:
      507: { P: 6, Z: 720, k: 70% }
      508: { P: 8, Z: 1024, k: 75% }
      509: { P: 6, Z: 864, k: 75% }
    work:
      Zp: k * Z / P
      answer: Zp / P
    explain: |
      The pole-face conductors must match the ampere-conductors of the armature under that face.
      Under one face: Z~p~ = {k} × {Z} / {P} = {Zp}
      Each of these carries I~a~ / a, and a = P in a simplex lap winding.
      Z~c~ = Z~p~ / a = {Zp} / {P} = {answer}
    wrong:
      Zp: 'That matches the armature conductor for conductor, although each of those carries just one path current.'
      Z / P^2: 'That also compensates the conductors that lie between the poles.'
      Zp / (2 * P): 'That is the number of turns per pole, and each turn has two conductors.'

  - stem: >-
      An uncompensated simplex lap generator with {P} poles, {P} interpoles and
      {Z} conductors has an armature current of {Ia}. Each interpole must set up
      {B} across an effective gap of {g}. Neglecting the reluctance of the iron,
      about how many turns does each interpole need?
    const: { mu0: 1.2566e-6 H/m }
    cases:
      510: { P: 4, Z: 480, Ia: 200 A, B: 0.2 T, g: 7.5 mm }
      511: { P: 6, Z: 648, Ia: 500 A, B: 0.25 T, g: 10 mm }
      512: { P: 4, Z: 640, Ia: 120 A, B: 0.18 T, g: 6 mm }
    work:
      gm: g | m
      Fa: Z * Ia / (2 * P * P) | At
      Fg: B * gm / mu0 | At
      answer: (Fa + Fg) / Ia | 0dp
    explain: |
      An interpole carries the armature current. It must cancel the armature mmf and also drive flux across its own gap.
      F~a~ = ZI~a~ / (2aP) = {Z} × {Ia} / (2 × {P} × {P}) = {Fa}
      F~g~ = Bg / μ~0~ = {B} × {gm} / {mu0} = {Fg}
      Turns = (F~a~ + F~g~) / I~a~ = ({Fa} + {Fg}) / {Ia} ≈ {answer}
    wrong:
      Fg / Ia: 'That supplies the gap but does not cancel the armature mmf.'
      Fa / Ia: 'That cancels the armature mmf but leaves no commutating flux.'
      (Fa - Fg) / Ia: 'That subtracts the gap mmf, but the interpole must supply both.'

  - stem: >-
      A simplex lap machine with {P} poles carries an armature current of {Ia} at
      {N}. Its commutator has {C} segments, and each brush spans {w} segment
      pitches. Each coil has an effective inductance of {L}. With linear
      commutation and negligible mica, what is the reactance voltage?
    cases:
      513: { P: 4, Ia: 160 A, N: 1200 rpm, C: 96, w: 1.5, L: 22 μH }
      514: { P: 6, Ia: 420 A, N: 900 rpm, C: 162, w: 2.5, L: 18 μH }
      515: { P: 8, Ia: 960 A, N: 600 rpm, C: 288, w: 3, L: 14 μH }
    work:
      Ic: Ia / P | A
      Lh: L | H
      Tc: w / (C * N) | s | 6sf
      answer: Lh * 2 * Ic / Tc | V
    explain: |
      While a brush shorts a coil, the coil current swings from +I~c~ to −I~c~, a change of 2I~c~.
      I~c~ = I~a~ / a = {Ia} / {P} = {Ic}
      t~c~ = 60 × span / (CN) = 60 × {w} / ({C} × {N}) = {Tc}
      e = 2I~c~L / t~c~ = 2 × {Ic} × {Lh} / {Tc} = {answer}
    wrong:
      Lh * Ic / Tc: 'That lets the current fall to zero, but it must go on to its full reverse value.'
      Lh * 2 * Ia / Tc: 'That uses the whole armature current instead of the current of one path.'
      Lh * 2 * Ic * C * N: 'That uses the time for one segment to pass, but the brush spans {w}.'

  - id: 516
    stem: >-
      The brushes of an uncompensated DC generator sit on the geometric neutral,
      so the armature mmf acts purely across the main field. Why does the flux
      per pole still fall at heavy load?
    answer: 'One pole tip saturates and gains less than the other loses'
    explain: |
      The cross mmf adds to the field under one half of each pole and subtracts equally under the other.
      In unsaturated iron the changes would cancel. Saturation limits the gain, so the total flux falls.
    wrong:
      'Eddy currents in the yoke oppose the main flux': 'The yoke flux is steady, so it induces no eddy currents.'
      'The cross mmf weakens both tips of every pole alike': 'It weakens one tip and strengthens the other.'
      'The brush contact drop absorbs part of the field mmf': 'The brush drop costs voltage in the armature circuit, not mmf.'

  - id: 517
    stem: >-
      A DC machine without interpoles sparks under load with its brushes on the
      geometric neutral. Taking forward as the direction of rotation, which way
      should the brushes be shifted?
    answer: 'Forward as a generator, backward as a motor'
    explain: |
      The brushes must follow the magnetic neutral, which armature reaction drags forward in a generator.
      For the same field and rotation, a motor has the opposite armature current, so its neutral moves backward.
    wrong:
      'Backward as a generator, forward as a motor': 'Both shifts would take the brushes farther from the magnetic neutral.'
      'Forward as a generator, forward as a motor': 'Motor current distorts the field the opposite way.'
      'Backward as a generator, backward as a motor': 'In a generator the neutral moves with the rotation.'

  - id: 518
    stem: >-
      Part of a DC generator is shown laid flat, with the armature moving as the
      arrow shows. What polarities must the interpoles X and Y have?
    figure: interpoles
    answer: 'X south and Y north'
    explain: |
      An interpole must start the coil current in the direction that it will have under the next main pole.
      In a generator the current follows the emf, so each interpole has the polarity of the main pole ahead of it.
    wrong:
      'X north and Y south': 'That matches each interpole to the main pole behind it, which is right for a motor.'
      'X north and Y north': 'Interpoles alternate, and X comes just before a south pole.'
      'X south and Y south': 'Interpoles alternate, and Y comes just before a north pole.'

  - id: 519
    stem: >-
      Why are the interpole coils of a DC machine connected in series with the
      armature instead of across the supply?
    answer: 'The reactance voltage grows with the load current'
    explain: |
      The voltage of self-induction in a commutated coil is proportional to the current being reversed.
      Unsaturated interpoles carrying that current induce an opposing emf that matches it at every load.
    wrong:
      'The main flux must be made to grow with the load current': 'That is the work of a series field on the main poles.'
      'Their resistance is needed to limit the starting current': 'Their few heavy turns have far too little resistance for that.'
      'Their cores must be kept saturated at full load': 'They must stay unsaturated, so that their flux keeps following the current.'

  - id: 520
    stem: >-
      A large reversing mill motor has correctly adjusted interpoles. On sudden
      overloads, flux distortion under the main poles still raises the voltage
      between some segments enough to cause flashover. What design feature
      prevents this?
    answer: 'A compensating winding in the pole faces'
    explain: |
      Interpoles act in the narrow commutating zone and leave the flux under the main poles distorted.
      Pole-face conductors carrying the armature current in the opposite direction cancel the armature mmf there at every load.
    wrong:
      'A series winding on the main poles': 'It changes the total flux but not its distortion.'
      'Equalizer rings on the armature': 'They deal with unequal path emfs, not with the armature mmf.'
      'Brushes of higher contact resistance': 'They help the shorted coil to reverse, but leave the flux under the poles as it is.'
