skill: Alternator windings and emf
problems:
  - stem: >-
      A synchronous motor on a {f1} supply is directly coupled to an alternator
      that must deliver exactly {f2}. What is the highest speed for which the
      set can be built?
    cases:
      101: { f1: 60 Hz, f2: 50 Hz }
      102: { f1: 60 Hz, f2: 25 Hz }
      103: { f1: 60 Hz, f2: 400 Hz }
    work:
      a: bare(f1 / gcd(f1, f2))
      b: bare(f2 / gcd(f1, f2))
      p1: 2 * a
      p2: 2 * b
      answer: 2 * f1 / p1 | rpm
    explain: |
      On one shaft the pole numbers are in the ratio of the frequencies, and the fewest poles give the highest speed.
      p~1~ : p~2~ = {f1} : {f2} = {a} : {b}
      Poles come in pairs, so the least numbers are {p1} and {p2}.
      N = 120f~1~ / p~1~ = 120 × {f1} / {p1} = {answer}
    wrong:
      2 * f1 / a: 'That uses {a} and {b} poles, but a machine cannot have an odd number of poles.'
      f1: 'That is the speed of a two-pole motor, at which no even number of poles gives {f2}.'
      f2: 'That is the speed of a two-pole alternator, which is not a synchronous speed on {f1}.'

  - stem: >-
      The stator of an alternator has {S} slots and is wound for {p} poles. One
      of its identical coils has its sides in slots 1 and {n}. What is the pitch
      factor for the fundamental?
    cases:
      104: { S: 72, p: 6, n: 11 }
      105: { S: 36, p: 4, n: 8 }
      106: { S: 120, p: 8, n: 13 }
    work:
      full: S / p
      span: n - 1
      rho: pi * span / full | °
      answer: sin(rho / 2)
    explain: |
      The two sides of a short-pitched coil are less than 180 electrical degrees apart, so their emfs add as phasors.
      Pole pitch = {S} / {p} = {full} slots
      Coil span = {n} − 1 = {span} slots
      ρ = 180° × {span} / {full} = {rho}
      k~p~ = sin(ρ/2) = sin({rho} / 2) = {answer}
    wrong:
      sin(pi * n / full / 2): 'That counts a span of {n} slots, but slots 1 and {n} are {span} slots apart.'
      cos(pi - rho): 'That takes the cosine of the whole angle by which the coil is short, not of half of it.'
      span / full: 'That is the coil pitch as a fraction of the pole pitch, not the ratio of the emfs.'

  - stem: >-
      A three-phase alternator has {p} poles and {S} stator slots, wound in 60°
      phase belts. What is its distribution factor for the fundamental?
    cases:
      107: { p: 4, S: 36 }
      108: { p: 8, S: 48 }
      109: { p: 6, S: 90 }
    work:
      q: S / (3 * p)
      b: pi * p / S | °
      answer: sin(q * b / 2) / (q * sin(b / 2))
    explain: |
      The coils of a phase belt lie in q adjacent slots, so their emfs differ in phase by the electrical slot angle β.
      q = slots / (3 × poles) = {S} / (3 × {p}) = {q}
      β = 180° × poles / slots = 180° × {p} / {S} = {b}
      k~d~ = sin(qβ/2) / (q sin(β/2)) = sin({q} × {b} / 2) / ({q} × sin({b} / 2)) = {answer}
    wrong:
      sin(3 * q * b / 2) / (3 * q * sin(b / 2)): 'That uses the slots per pole for q, not the slots per pole per phase.'
      sin(q * pi / S) / (q * sin(pi / S)): 'That uses the slot angle in mechanical degrees, 360°/{S}.'
      sin(q * b) / (q * sin(b)): 'That does not halve the two angles.'

  - stem: >-
      A three-phase, wye-connected, {f} alternator has {S} slots with {c}
      conductors in each. All conductors of a phase are in series. The sinusoidal
      flux is {phi} per pole and the winding factor is {kw}. What is the no-load
      line voltage?
    cases:
      110: { f: 60 Hz, S: 72, c: 4, phi: 0.0225 Wb, kw: 0.925 }
      111: { f: 60 Hz, S: 144, c: 10, phi: 0.0415 Wb, kw: 0.925 }
      112: { f: 60 Hz, S: 108, c: 8, phi: 0.038 Wb, kw: 0.945 }
    work:
      N: S * c / 6
      E: 4.44 * kw * f * N * phi | V | 5sf
      answer: sqrt(3) * E | V | 3sf
    explain: |
      Each phase has a third of the conductors, and two conductors make one turn.
      N = {S} × {c} / (3 × 2) = {N} turns per phase
      E = 4.44k~w~fNΦ = 4.44 × {kw} × {f} × {N} × {phi} = {E}
      V~L~ = √3E = √3 × {E} = {answer}
    wrong:
      E: 'That is the emf of one phase; the line voltage of a wye is √3 times as much.'
      sqrt(3) * 4.44 * kw * f * (S * c / 3) * phi: 'That uses conductors per phase with 4.44, which goes with turns.'
      sqrt(3) * E / kw: 'That leaves out the winding factor.'

  - id: 119
    stem: >-
      Which coil span removes the fifth harmonic completely from the emf of an
      alternator?
    answer: '144 electrical degrees'
    explain: |
      For harmonic n, a coil of span ρ has the pitch factor sin(nρ/2).
      Shortening the coil by one fifth of a pole pitch gives sin(5 × 144°/2) = sin 360° = 0.
    wrong:
      '120 electrical degrees': 'A two-thirds pitch removes the third harmonic and its multiples.'
      '150 electrical degrees': 'A five-sixths pitch weakens the fifth and the seventh but removes neither.'
      '162 electrical degrees': 'That shortens the coil by 18°, which is half of the 36° needed.'

  - id: 120
    stem: >-
      Why do large alternators carry the armature winding on the stator and the
      field winding on the rotor?
    answer: 'The high-voltage output then needs no sliding contacts'
    explain: |
      The field takes little power, at low voltage, so it is the easier winding to feed on a moving part.
      A stationary armature is also easier to insulate, brace and cool.
    wrong:
      'The armature reaction then has no effect on the flux': 'Armature reaction is the same whichever member turns.'
      'The armature core then needs no laminations': 'The armature iron still carries alternating flux and must be laminated.'
      'The same flux and speed then induce more emf': 'The emf depends on relative motion, which is the same either way.'

  - id: 121
    stem: >-
      Which rotor suits a 60 Hz alternator coupled directly to a hydraulic
      turbine that runs at 150 rpm?
    answer: 'Salient poles, large diameter, short axial length'
    explain: |
      At 150 rpm the machine needs 120 × 60 / 150 = 48 poles.
      So many poles need a long circumference, and the low speed keeps the centrifugal stress on projecting poles acceptable.
    wrong:
      'Salient poles, small diameter, long axial length': 'A small diameter leaves no room around the rim for 48 poles.'
      'Cylindrical core, small diameter, long axial length': 'That is the two-pole or four-pole rotor of a fast steam or gas turbine.'
      'Cylindrical core, large diameter, short axial length': 'A slotted cylinder is chosen to withstand high speed; many poles are built as separate projecting ones.'

  - id: 122
    stem: >-
      A brushless alternator gets its field current from an AC exciter and a
      rectifier. How are these arranged?
    answer: 'Rotating exciter armature, rectifier on the shaft'
    explain: |
      The exciter is a small alternator with a stationary field and a rotating armature.
      Its output is rectified on the shaft, so the whole path to the main field turns together. The regulator controls the stationary exciter field.
    wrong:
      'Stationary exciter armature, rectifier on the shaft': 'Current from a stationary armature could not reach the shaft without brushes.'
      'Rotating exciter armature, rectifier in a panel': 'Slip rings would be needed to take the current off the shaft and to bring it back.'
      'Stationary exciter armature, rectifier in a panel': 'The direct current would still need slip rings to reach the rotating main field.'
