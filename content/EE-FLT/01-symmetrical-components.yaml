skill: Symmetrical components
problems:
  - stem: >-
      The line currents of a four-wire feeder are I~a~ = {Ia}, I~b~ = {Ib} and
      I~c~ = {Ic}. What is the magnitude of the zero-sequence current in each line?
    cases:
      101: { Ia: 150∠-20° A, Ib: 90∠-130° A, Ic: 60∠70° A }
      102: { Ia: 240∠-35° A, Ib: 110∠-115° A, Ic: 130∠80° A }
      103: { Ia: 85∠-10° A, Ib: 200∠-160° A, Ic: 110∠135° A }
    work:
      In: Ia + Ib + Ic | A | rect | 5sf
      M: abs(In) | A | 5sf
      a: polar(1, 120 * deg) | rect
      answer: M / 3 | A
    explain: |
      The zero-sequence current is one third of the phasor sum of the line currents.
      I~n~ = I~a~ + I~b~ + I~c~ = {Ia} + {Ib} + {Ic} = {In}
      I~0~ = |I~n~| / 3 = {M} / 3 = {answer}
    wrong:
      M: 'That is the neutral current, which is three times the zero-sequence current.'
      (abs(Ia) + abs(Ib) + abs(Ic)) / 3: 'That averages the magnitudes and ignores the angles.'
      abs(Ia + a^2 * Ib + a * Ic) / 3: 'That multiplies I~b~ by a² and I~c~ by a, which gives the negative-sequence current.'

  - stem: >-
      A three-wire load on a supply of sequence abc draws I~a~ = {Ia} and
      I~b~ = {Ib}. What is the magnitude of its negative-sequence current?
    cases:
      104: { Ia: 100∠0° A, Ib: 70∠-150° A }
      105: { Ia: 60∠-20° A, Ib: 90∠-165° A }
      106: { Ia: 220∠-30° A, Ib: 130∠-170° A }
    work:
      a: polar(1, 120 * deg) | rect
      Ic: -(Ia + Ib) | A | rect | 5sf
      B: a^2 * Ib | A | polar
      C: a * Ic | A | rect | 5sf
      answer: abs(Ia + B + C) / 3 | A
    explain: |
      The three currents add to zero, and I~2~ = (I~a~ + a²I~b~ + aI~c~) / 3, where a = 1∠120°.
      I~c~ = −(I~a~ + I~b~) = −({Ia} + {Ib}) = {Ic}
      a²I~b~ = 1∠240° × {Ib} = {B}
      aI~c~ = 1∠120° × {Ic} = {C}
      |I~2~| = |{Ia} + {B} + {C}| / 3 = {answer}
    wrong:
      abs(Ia + a * Ib + a^2 * Ic) / 3: 'That swaps a and a², which gives the positive-sequence current.'
      abs(Ia + B + C): 'That leaves out the division by 3.'
      abs(Ia + B) / 3: 'That takes I~c~ as zero, but line c returns the sum of the other two currents.'

  - stem: >-
      In a system of sequence abc, the zero-, positive- and negative-sequence
      currents of phase a are I~0~ = {I0}, I~1~ = {I1} and I~2~ = {I2}. What is
      the magnitude of the current in phase b?
    cases:
      107: { I0: 20∠-60° A, I1: 100∠-10° A, I2: 35∠80° A }
      108: { I0: 45∠-130° A, I1: 180∠-30° A, I2: 60∠50° A }
      109: { I0: 50∠170° A, I1: 250∠-25° A, I2: 80∠110° A }
    work:
      a: polar(1, 120 * deg) | rect
      B1: a^2 * I1 | A | polar
      B2: a * I2 | A | polar
      answer: abs(I0 + B1 + B2) | A
    explain: |
      Phase b lags phase a by 120° in positive sequence, leads it by 120° in negative sequence and matches it in zero sequence.
      a²I~1~ = 1∠240° × {I1} = {B1}
      aI~2~ = 1∠120° × {I2} = {B2}
      |I~b~| = |I~0~ + a²I~1~ + aI~2~| = |{I0} + {B1} + {B2}| = {answer}
    wrong:
      abs(I0 + a * I1 + a^2 * I2): 'That swaps a and a², which gives the current in phase c.'
      abs(I0 + I1 + I2): 'That adds the components without rotating them, which gives the current in phase a.'
      abs(B1 + B2): 'That leaves out the zero-sequence current, which flows in every phase.'

  - stem: >-
      One fuse blows in the three-wire supply to a motor rated {Ir}. The other
      two lines then carry {I} each. What is the negative-sequence current, as a
      percentage of the rated current?
    cases:
      110: { Ir: 52 A, I: 68 A }
      111: { Ir: 124 A, I: 175 A }
      112: { Ir: 77 A, I: 86 A }
    work:
      I2: I / sqrt(3) | A | 5sf
      answer: I2 / Ir | %
    explain: |
      With line a open, I~c~ = −I~b~, so I~2~ = (a² − a)I~b~ / 3, and the magnitude of a² − a is √3.
      I~2~ = √3 I / 3 = √3 × {I} / 3 = {I2}
      I~2~ / I~rated~ = {I2} / {Ir} = {answer}
    wrong:
      I / 2 / Ir: 'That gives half the line current to each sequence, but the two components are 60° apart in the live lines.'
      2 * I / 3 / Ir: 'That adds the two line currents as plain numbers before dividing by 3.'
      sqrt(3) * I / Ir: 'That leaves out the division by 3.'

  - stem: >-
      At an unbalanced three-wire load, phase a has the line-to-neutral sequence
      voltages V~1~ = {V1} and V~2~ = {V2}, and the sequence currents
      I~1~ = {I1} and I~2~ = {I2}. What total real power does the load take?
    cases:
      113: { V1: 200∠0° V, V2: 40∠50° V, I1: 60∠-30° A, I2: 25∠10° A }
      114: { V1: 220∠0° V, V2: 35∠-20° V, I1: 90∠-40° A, I2: 40∠-55° A }
      115: { V1: 250∠0° V, V2: 45∠80° V, I1: 120∠-25° A, I2: 55∠35° A }
    work:
      v1: abs(V1) | V
      v2: abs(V2) | V
      i1: abs(I1) | A
      i2: abs(I2) | A
      t1: arg(V1) - arg(I1) | °
      t2: arg(V2) - arg(I2) | °
      P1: 3 * v1 * i1 * cos(t1) | W | 6sf
      P2: 3 * v2 * i2 * cos(t2) | W | 5sf
      P: P1 + P2 | W | 6sf
      answer: P | kW
    explain: |
      Over the three phases, each sequence voltage gives net power only with the current of its own sequence.
      Each current lags its voltage: θ~1~ = {t1} and θ~2~ = {t2}.
      P~1~ = 3V~1~I~1~ cos θ~1~ = 3 × {v1} × {i1} × cos {t1} = {P1}
      P~2~ = 3V~2~I~2~ cos θ~2~ = 3 × {v2} × {i2} × cos {t2} = {P2}
      P = P~1~ + P~2~ = {P1} + {P2} = {P} = {answer}
    wrong:
      P / 3: 'That leaves out the factor 3, although each sequence set flows in all three phases.'
      P1: 'That counts the positive-sequence power alone.'
      P / sqrt(3): 'That uses √3 in place of 3, but these are line-to-neutral voltages.'

  - id: 116
    stem: >-
      With the symmetrical-component operator a = 1∠120°, what is the value of
      1 − a²?
    answer: '√3∠30°'
    explain: |
      Squaring the operator doubles its angle: a² = 1∠240° = −0.5 − j0.866.
      1 − a² = 1.5 + j0.866 = √3∠30°
    wrong:
      '√3∠−30°': 'That is 1 − a.'
      '1∠−60°': 'That is 1 + a².'
      '1∠60°': 'That is 1 + a, which equals −a².'

  - id: 117
    stem: >-
      Which set of quantities can have no zero-sequence component, however
      unbalanced a three-phase system becomes?
    answer: 'The line-to-line voltages of a grounded system'
    explain: |
      The zero-sequence component is one third of the sum of the three phasors.
      V~ab~, V~bc~ and V~ca~ form a closed loop, so their sum is zero whatever the grounding.
    wrong:
      'The line-to-ground voltages of an ungrounded system': 'A ground fault shifts the neutral, and that shift is a zero-sequence voltage.'
      'The winding currents of a delta-connected transformer': 'Zero-sequence current can circulate inside a delta, though it cannot leave by the lines.'
      'The line currents of a four-wire, wye-connected load': 'Any current in the neutral is three times their zero-sequence component.'

  - id: 118
    stem: >-
      A relay set for sequence abc meters a healthy feeder with a balanced load.
      It shows almost pure negative-sequence current, with the other two
      sequences near zero. Which wiring error explains this?
    answer: 'Two of the current inputs are interchanged'
    explain: |
      Exchanging any two phases turns a balanced abc set into a balanced acb set.
      A balanced acb set is pure negative sequence, and its sum is still zero.
    wrong:
      'One current input has its polarity reversed': 'That would show a zero-sequence current of two thirds of the load current.'
      'All three current inputs have reversed polarity': 'That turns every phasor by 180° and leaves the set in positive sequence.'
      'One current input is shorted at the test block': 'That would leave positive sequence the largest, at two thirds of the load current.'

  - id: 119
    stem: >-
      During a fault on an unloaded system, a recorder gives these sequence
      currents for phase a: I~1~ = −j5 pu, I~2~ = j2 pu and I~0~ = j3 pu. What
      kind of fault is it?
    answer: 'Phases b and c to ground'
    explain: |
      I~a~ = I~0~ + I~1~ + I~2~ = 0, so phase a is not faulted.
      Zero-sequence current is present, so the fault on the other two phases involves ground.
    wrong:
      'Phase a alone to ground': 'That would make the three sequence currents equal in size and angle.'
      'Phase b to c, clear of ground': 'That would give I~2~ = −I~1~ and no zero-sequence current.'
      'All three phases to ground': 'A balanced fault draws positive-sequence current alone.'
