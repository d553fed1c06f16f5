skill: Bearings and navigation
problems:
  - stem: >-
      A ship sails {d1} from P to Q on a bearing of N {a} E, then {d2} to R on a
      bearing of S {b} E. Treating the sea as flat, how far is R from P?
    figure: two-legs
    cases:
      801: { d1: 40 km, a: 35°, d2: 55 km, b: 28° }
      802: { d1: 32 km, a: 48°, d2: 45 km, b: 24° }
      803: { d1: 60 km, a: 26°, d2: 42 km, b: 41° }
    work:
      Q: a + b | °
      answer: sqrt(d1^2 + d2^2 - 2 * d1 * d2 * cos(Q)) | km
    explain: |
      From Q, the start bears S {a} W, so the two legs lie on opposite sides of south. Use the law of cosines with the angle between them.
      Q = {a} + {b} = {Q}
      PR = √(PQ² + QR² − 2 PQ × QR cos Q) = √({d1}^2^ + {d2}^2^ − 2 × {d1} × {d2} × cos {Q}) = {answer}
    wrong:
      sqrt(d1^2 + d2^2 + 2 * d1 * d2 * cos(Q)): 'That uses the change of course, which is the supplement of the angle inside the triangle.'
      sqrt(d1^2 + d2^2 - 2 * d1 * d2 * cos(a - b)): 'That subtracts the two bearing angles, although they lie on opposite sides of south.'
      hypot(d1, d2): 'That treats the two legs as perpendicular.'

  - stem: >-
      A boat makes {V} through the water. A current of {w} flows toward S {b} E,
      and the boat is steered so that it actually travels due north. What is its
      speed over the ground?
    cases:
      804: { V: 14 km/h, w: 6 km/h, b: 55° }
      805: { V: 12 km/h, w: 5 km/h, b: 68° }
      806: { V: 16 km/h, w: 7 km/h, b: 40° }
    work:
      wx: w * sin(b) | km/h | 5sf
      wy: w * cos(b) | km/h | 5sf
      answer: sqrt(V^2 - wx^2) - wy | km/h
    explain: |
      Part of the boat's velocity must cancel the eastward drift. The southward part of the current then slows what is left.
      w~E~ = w sin θ = {w} × sin {b} = {wx}
      w~S~ = w cos θ = {w} × cos {b} = {wy}
      v = √(V² − w~E~²) − w~S~ = √({V}^2^ − {wx}^2^) − {wy} = {answer}
    wrong:
      V - wy: 'That ignores the speed spent in canceling the eastward drift.'
      hypot(V - wy, wx): 'That points the bow due north, so the boat would be carried east of its track.'
      sqrt(V^2 - w^2): 'That treats the current as flowing due east.'

  - stem: >-
      From a substation, the center of a typhoon bears S {a} E and is {D} away.
      The center moves N {b} W at {v}, and damaging winds extend {R} around
      it. On a flat map, how soon do they reach the substation?
    cases:
      807: { D: 400 km, a: 70°, b: 52°, v: 20 km/h, R: 160 km }
      808: { D: 350 km, a: 48°, b: 63°, v: 18 km/h, R: 120 km }
      809: { D: 480 km, a: 78°, b: 58°, v: 25 km/h, R: 200 km }
    work:
      th: abs(a - b) | °
      p: D * sin(th) | km | 5sf
      s: D * cos(th) - sqrt(R^2 - p^2) | km | 5sf
      answer: s / v | h | 1dp
    explain: |
      From the center, the substation bears N {a} W, which is θ = {th} off the track. Drop a perpendicular p from the substation to the track.
      p = D sin θ = {D} × sin {th} = {p}
      s = D cos θ − √(R² − p²) = {D} × cos {th} − √({R}^2^ − {p}^2^) = {s}
      t = s / v = {s} / {v} = {answer}
    wrong:
      (D - R) / v: 'That assumes that the center heads straight for the substation.'
      D * cos(th) / v: 'That is when the center passes closest; the winds arrive earlier.'
      (D * cos(th) + sqrt(R^2 - p^2)) / v: 'That is when the damaging winds leave the substation.'

  - stem: >-
      A line route runs {d1} from A to B on an azimuth of {z1}, then {d2} to C
      on an azimuth of {z2}. Azimuths are clockwise from north. What is the
      azimuth of the direct line from A to C?
    cases:
      810: { d1: 180 m, z1: 50°, d2: 520 m, z2: 172° }
      811: { d1: 600 m, z1: 105°, d2: 220 m, z2: 170° }
      812: { d1: 240 m, z1: 115°, d2: 560 m, z2: 168° }
    work:
      E: d1 * sin(z1) + d2 * sin(z2) | m | 5sf
      N: d1 * cos(z1) + d2 * cos(z2) | m | 5sf
      answer: 180 * deg + atan(E / N) | ° | 1dp
    explain: |
      Add the eastward and the northward parts of the legs. With azimuths, the sine gives east and the cosine north.
      E = {d1} × sin {z1} + {d2} × sin {z2} = {E}
      N = {d1} × cos {z1} + {d2} × cos {z2} = {N}
      C lies to the south and east, so add 180° to the inverse tangent.
      Azimuth = 180° + tan^−1^(E / N) = 180° + tan^−1^({E} / {N}) = {answer}
    wrong:
      180 * deg + atan(N / E): 'That uses N/E, which gives the angle from the east-west line instead of from the meridian.'
      (z1 + z2) / 2: 'That averages the two azimuths, which needs legs of equal length.'
      atan(-E / N): 'That is the angle east of south, not the azimuth from north.'

  - stem: >-
      A ferry holds a course of N {c} E at {v}. A lighthouse bears N {a} W from
      it, and {t} minutes later bears S {b} W. How far is the ferry from the
      lighthouse at the second sighting?
    cases:
      813: { c: 20°, v: 24 km/h, a: 27°, t: 25, b: 78° }
      814: { c: 15°, v: 30 km/h, a: 23°, t: 18, b: 39° }
      815: { c: 28°, v: 27 km/h, a: 49°, t: 20, b: 86° }
    const: { hour: 1 h }
    work:
      s: v * t / 60 * hour | km
      A: c + a | °
      L: 180 * deg - a - b | °
      answer: s * sin(A) / sin(L) | km
    explain: |
      The run and the two sight lines form a triangle. The distance wanted is opposite the angle A at the first position.
      s = vt = {v} × ({t} / 60) h = {s}
      A = {c} + {a} = {A}
      At the lighthouse, L = 180° − {a} − {b} = {L}
      d = s sin A / sin L = {s} × sin {A} / sin {L} = {answer}
    wrong:
      s * sin(b - c) / sin(L): 'That is the distance at the first sighting.'
      s * sin(a) / sin(L): 'That ignores the course, as if the ferry sailed due north.'
      s * sin(L) / sin(A): 'That inverts the ratio of the sines.'

  - id: 816
    stem: >-
      The azimuth of tower B from tower A is 245°, measured clockwise from
      north. What is the bearing of A from B?
    answer: 'N 65° E'
    explain: |
      Sighting back along a line changes its azimuth by 180°.
      The back azimuth is 245° − 180° = 65°, which is measured from north toward east.
    wrong:
      'S 65° W': 'That is the bearing of B from A.'
      'N 25° E': 'That measures the angle from the east-west line instead of from the meridian.'
      'S 25° W': 'That keeps the direction from A to B, and measures it from the west.'

  - id: 817
    stem: >-
      An old survey gives a boundary a magnetic bearing of S 40° E. At that time
      the compass needle pointed 2° east of true north. What is the true bearing
      of the boundary?
    answer: 'S 38° E'
    explain: |
      An east declination is added to a magnetic azimuth, measured clockwise from north.
      The magnetic azimuth is 140°, so the true azimuth is 142°, which is 38° short of due south.
    wrong:
      'S 42° E': 'That adds 2° to the bearing angle, which in this quadrant runs counterclockwise.'
      'S 48° E': 'That subtracts the declination from the azimuth, and then measures from the east.'
      'S 52° E': 'That measures the true direction from the east instead of from the south.'
