skill: Mechanical properties and testing
problems:
  - stem: >-
      In a Brinell test, a ball {D} in diameter under a load of {P} kgf leaves
      a dent {d} in diameter. What is the Brinell hardness of the metal?
    const: { D: 10 mm }
    cases:
      201: { P: 3000, d: 4.2 mm }
      202: { P: 1500, d: 4.6 mm }
      203: { P: 500, d: 3.8 mm }
    work:
      h: (D - sqrt(D^2 - d^2)) / 2 | mm | 5sf
      A: pi * D * h | mm² | 5sf
      answer: bare(P / A) | 3sf
    choice: '{answer} HB'
    explain: |
      Brinell hardness is the load in kgf divided by the curved area of the dent, a spherical cap, in mm².
      Depth h = (D − √(D² − d²)) / 2 = ({D} − √({D}² − {d}²)) / 2 = {h}
      A = πDh = π × {D} × {h} = {A}
      HB = P / A = {P} kgf / {A} = {answer}
    wrong:
      bare(P / (pi * d^2 / 4)): 'That divides by the flat circle of the dent instead of its curved surface.'
      bare(P / (2 * pi * D * h)): 'That puts the diameter of the ball in place of its radius in the cap area 2πRh.'
      bare(P / (pi * d * h)): 'That uses the diameter of the dent instead of the ball in the area πDh.'

  - stem: >-
      A tensile specimen {d0} in diameter reaches a maximum load of {Pm}, necks,
      and breaks at {Pf}. The diameter of the neck at fracture is {df}. What is
      the true stress at fracture?
    cases:
      204: { d0: 12.5 mm, Pm: 58 kN, Pf: 46 kN, df: 8.4 mm }
      205: { d0: 10 mm, Pm: 49 kN, Pf: 42 kN, df: 7.6 mm }
      206: { d0: 14 mm, Pm: 47 kN, Pf: 39 kN, df: 10.8 mm }
    work:
      A: pi * df^2 / 4 | mm² | 6sf
      F: Pf | N
      answer: F / A | MPa
    explain: |
      True stress is the load at an instant divided by the actual area at that instant.
      A~f~ = πd~f~² / 4 = π × {df}² / 4 = {A}
      P~f~ = {Pf} = {F}
      σ~true~ = P~f~ / A~f~ = {F} / {A} = {answer}
    wrong:
      Pf / (pi * d0^2 / 4): 'That uses the original area, which gives the engineering stress at fracture.'
      Pm / (pi * d0^2 / 4): 'That is the tensile strength, the maximum load over the original area.'
      Pm / A: 'That pairs the final area with the maximum load, which acted before the neck formed.'

  - stem: >-
      A wide plate with a plane-strain fracture toughness of {K} MPa·√m carries
      a tensile stress of {S}. How deep can a crack at its edge grow before the
      plate breaks suddenly? Take the geometry factor as {Y}.
    const: { Y: 1.12 }
    cases:
      207: { K: 55, S: 380 MPa }
      208: { K: 26, S: 210 MPa }
      209: { K: 82, S: 460 MPa }
    work:
      a: bare((K / (Y * S))^2 / pi) | m
      answer: a | mm
    explain: |
      A crack runs when the stress intensity K = Yσ√(πa) reaches the fracture toughness. For an edge crack, a is its depth.
      a = (K~Ic~ / (Yσ))² / π = ({K} MPa·√m / ({Y} × {S}))² / π = {a} = {answer}
    wrong:
      bare(1000 * (K / S)^2 / pi): 'That leaves out the geometry factor.'
      bare(1000 * (K / (Y * S))^2): 'That leaves out the π under the root in Yσ√(πa).'
      2 * a: 'That reports 2a, as for a crack inside the plate, but an edge crack has depth a.'

  - id: 210
    stem: >-
      A steel for outdoor breaker tanks must not turn brittle in a cold
      climate. Which test, repeated over a range of temperatures, is the usual
      way to find its ductile-to-brittle transition?
    answer: 'Charpy V-notch impact test'
    explain: |
      A notch and a sudden blow are the conditions that most favor brittle fracture.
      The energy that a ferritic steel absorbs from the pendulum drops sharply as it is cooled through the transition.
    wrong:
      'Rockwell C hardness test': 'Indentation measures resistance to plastic flow, not to cracking.'
      'Rotating-beam fatigue test': 'That finds the life under many cycles of low stress.'
      'Constant-load creep rupture test': 'That finds the life under steady load at high temperature.'

  - id: 211
    stem: >-
      A pump shaft breaks after two years, with no visible bending or necking.
      Most of the broken face is smooth, with curved bands spreading from a
      keyway corner. The small remainder is rough. How did the shaft fail?
    answer: 'By fatigue under repeated stress'
    explain: |
      The curved bands are beach marks, each a past position of a slowly growing crack.
      The crack began at a stress raiser, and the rough patch broke last, when too little metal remained.
    wrong:
      'By creep under steady stress': 'Creep needs high temperature and leaves stretching and grain-boundary voids.'
      'By cleavage under one impact': 'One blow leaves a face that is grainy all over, with no bands of slow growth.'
      'By ductile tearing under overload': 'A ductile overload visibly twists, bends or necks the part.'

  - id: 212
    stem: >-
      The figure shows the strain of a boiler-tube steel held at a constant
      load and a high temperature. Which feature of the curve is used to
      predict how fast the tube deforms over most of a long service life?
    figure: creep-curve
    answer: 'The slope from B to C'
    explain: |
      In secondary creep, strain hardening and recovery balance, so strain grows at a steady, minimum rate.
      This stage lasts longest, and its rate rises steeply with stress and temperature.
    wrong:
      'The slope from A to B': 'That is primary creep, a short stage in which the rate is still falling.'
      'The slope from C to D': 'That is tertiary creep, in which internal damage speeds the metal to rupture.'
      'The height of point A': 'That is the immediate strain on loading, which does not depend on time.'

  - id: 213
    stem: >-
      The stress-strain curve of an aluminum alloy has no distinct yield point.
      Which line cuts the curve at the 0.2% offset yield strength?
    answer: 'One parallel to the elastic part, from a strain of 0.002'
    explain: |
      The offset yield strength is the stress that leaves a permanent strain of 0.2%, or 0.002.
      A metal unloads along a line parallel to its elastic line, so that line is drawn from the permanent strain.
    wrong:
      'One parallel to the elastic part, from a strain of 0.02': 'A strain of 0.02 is 2%, ten times the offset.'
      'One parallel to the stress axis, from a strain of 0.002': 'That marks a total strain of 0.2%, which includes the elastic strain that springs back.'
      'One parallel to the stress axis, from a strain of 0.02': 'That marks a total strain of 2%, not a permanent strain of 0.2%.'

  - id: 214
    stem: >-
      A cast aluminum terminal clamp must be checked for fine cracks that are
      open to its surface, and then returned to service. Which method suits
      the job?
    answer: 'Dye penetrant testing'
    explain: |
      Capillary action draws a dye into any crack that reaches the surface, and a developer draws it out again as a visible line.
      The method harms nothing and works on nonmagnetic metals.
    wrong:
      'Magnetic particle testing': 'That needs a ferromagnetic part, and aluminum is not one.'
      'Izod impact testing': 'That breaks a notched specimen and locates no cracks.'
      'Rebound hardness testing': 'That measures hardness at one spot and does not reveal cracks.'
