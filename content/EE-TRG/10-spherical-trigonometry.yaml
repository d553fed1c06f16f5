skill: Spherical trigonometry
problems:
  - stem: >-
      A spherical triangle has angles of {A}, {B} and {C}, on a sphere of radius
      {R}. What is its area?
    cases:
      1001: { A: 78°, B: 95°, C: 62°, R: 12 m }
      1002: { A: 105°, B: 88°, C: 71°, R: 8 m }
      1003: { A: 66°, B: 73°, C: 82°, R: 15 m }
    work:
      E: A + B + C - 180 * deg | °
      answer: pi * R^2 * E / (180 * deg) | m²
    explain: |
      The area of a spherical triangle is proportional to its spherical excess, the amount by which the sum of its angles exceeds 180°.
      E = {A} + {B} + {C} − 180° = {E}
      Area = πR²E / 180° = π × {R}^2^ × {E} / 180° = {answer}
    wrong:
      pi * R^2 * (A + B + C) / (180 * deg): 'That uses the whole sum of the angles instead of its excess over 180°.'
      pi * R^2 * E / (360 * deg): 'That divides by 360°, as for a plane sector.'
      4 * pi * R^2 * E / (360 * deg): 'That takes E/360° of the sphere, which is a lune; the triangle covers E/720°.'

  - stem: >-
      A spherical triangle ABC has a right angle at C. The sides opposite A and
      B are a = {a} and b = {b}. What is angle A?
    cases:
      1004: { a: 47°, b: 56° }
      1005: { a: 35°, b: 50° }
      1006: { a: 64°, b: 41° }
    work:
      t: tan(a) / sin(b) | 6sf
      answer: atan(t) | °
    explain: |
      By Napier's rules, the sine of a middle part is the product of the tangents of the adjacent parts: sin b = tan a cot A.
      tan A = tan a / sin b = tan {a} / sin {b} = {t}
      A = tan^−1^ {t} = {answer}
    wrong:
      atan(a / b): 'That uses tan A = a/b, as in a plane triangle.'
      atan(tan(a) * sin(b)): 'That multiplies tan a by sin b instead of dividing.'
      atan(sin(a) / tan(b)): 'That interchanges the functions, using sin a / tan b.'

  - stem: >-
      Take the earth as a sphere of radius {R}. What is the great-circle
      distance from Manila ({p1} N, {l1} E) to {city} ({p2} N, {l2} W)?
    const: { R: 6370 km, p1: 14.6°, l1: 121.0° }
    cases:
      1007: { city: Los Angeles, p2: 34.1°, l2: 118.2° }
      1008: { city: Honolulu, p2: 21.3°, l2: 157.9° }
      1009: { city: Vancouver, p2: 49.3°, l2: 123.1° }
    work:
      dl: 360 * deg - l1 - l2 | °
      k: sin(p1) * sin(p2) + cos(p1) * cos(p2) * cos(dl) | 5sf
      c: acos(k) | ° | 6sf
      answer: R * c | km | 0dp
    explain: |
      Apply the law of cosines for sides to the triangle formed by the two places and the North Pole.
      Δλ = 360° − {l1} − {l2} = {dl}
      cos c = sin φ~1~ sin φ~2~ + cos φ~1~ cos φ~2~ cos Δλ = sin {p1} × sin {p2} + cos {p1} × cos {p2} × cos {dl} = {k}
      c = cos^−1^({k}) = {c}
      d = πRc / 180° = π × {R} × {c} / 180° = {answer}
    wrong:
      R * hypot(dl, p2 - p1): 'That treats the differences in latitude and longitude as the legs of a plane right triangle.'
      R * acos(sin(p1) * sin(p2) + cos(p1) * cos(p2) * cos(l1 - l2)): 'That subtracts the longitudes, as if both were east.'
      R * acos(cos(p1) * cos(p2) + sin(p1) * sin(p2) * cos(dl)): 'That takes the latitudes as the sides from the pole, but the sides are their complements.'

  - stem: >-
      The angles of a spherical triangle are A = {A}, B = {B} and C = {C}. How
      many degrees of arc is side a, opposite A?
    cases:
      1010: { A: 80°, B: 62°, C: 68° }
      1011: { A: 72°, B: 58°, C: 77° }
      1012: { A: 84°, B: 66°, C: 53° }
    work:
      k: (cos(A) + cos(B) * cos(C)) / (sin(B) * sin(C)) | 5sf
      answer: acos(k) | °
    explain: |
      Use the law of cosines for angles: cos A = −cos B cos C + sin B sin C cos a.
      cos a = (cos A + cos B cos C) / (sin B sin C) = (cos {A} + cos {B} × cos {C}) / (sin {B} × sin {C}) = {k}
      a = cos^−1^ {k} = {answer}
    wrong:
      acos((cos(A) - cos(B) * cos(C)) / (sin(B) * sin(C))): 'That subtracts cos B cos C, copying the sign from the law of cosines for sides.'
      acos(-k): 'That is the matching angle of the polar triangle; side a is its supplement.'
      acos(cos(A) + cos(B) * cos(C)): 'That leaves out the division by sin B sin C.'

  - stem: >-
      Philippine Standard Time is the mean solar time of the meridian {L} E. A
      navigator finds that the ship's local mean time is {t} ahead of it. What
      is the ship's longitude?
    const: { L: 120°, hour: 60 min }
    cases:
      1013: { t: 74 min }
      1014: { t: 38 min }
      1015: { t: 106 min }
    choice: '{answer} E'
    work:
      dl: 15 * deg * t / hour | °
      answer: L + dl | ° | 1dp
    explain: |
      The earth turns 15° in an hour, and places farther east reach each hour of the day earlier.
      Δλ = 15° × {t} / {hour} = {dl}
      λ = {L} + {dl} = {answer} E
    wrong:
      L - dl: 'That places the ship west of the meridian, where local time is behind.'
      L + deg * t / hour: 'That takes a minute of time as one minute of arc, but it is 15 minutes of arc.'
      L + 30 * deg * t / hour: 'That uses 30° an hour, the rate of an hour hand; the earth takes 24 hours to turn.'

  - id: 1016
    stem: >-
      Which set of arcs can be the sides of a spherical triangle?
    answer: '70°, 100° and 130°'
    explain: |
      Each side must be less than the sum of the other two, and the three must total less than 360°.
      Here 130° is less than 70° + 100°, and the total is 300°.
    wrong:
      '30°, 50° and 100°': 'The two shorter sides add up to less than the third; a total of 180° is no test for sides.'
      '110°, 120° and 140°': 'These total 370°, which is more than a great circle.'
      '60°, 80° and 150°': 'The two shorter sides add up to 140°, which is less than the third.'

  - id: 1017
    stem: >-
      A spherical triangle has sides of 50°, 70° and 80°. What does this tell
      about its polar triangle?
    answer: 'Its angles are 130°, 110° and 100°'
    explain: |
      Each vertex of the polar triangle is a pole of one side of the original.
      This exchanges sides and angles: each angle of one triangle is the supplement of the matching side of the other.
    wrong:
      'Its sides are 130°, 110° and 100°': 'Its sides are the supplements of the original angles, not of the original sides.'
      'Its angles are 40°, 20° and 10°': 'Those are complements, and spherical angles must total more than 180°.'
      'Its sides are 40°, 20° and 10°': 'The relation uses supplements, and it pairs sides with angles.'

  - id: 1018
    stem: >-
      Two airports are both at latitude 40° N, and 90° of longitude apart. On a
      spherical earth, how does the shortest route between them run?
    answer: 'It bows north of the 40° parallel'
    explain: |
      The shortest route is an arc of a great circle, whose plane passes through the center of the earth.
      Between two points of one parallel, that arc lies on the side of the nearer pole.
    wrong:
      'It bows toward the equator': 'The meridians spread apart toward the equator, so that route is longer.'
      'It follows the 40° parallel throughout': 'A parallel other than the equator is a small circle, and its arc is longer.'
      'It crosses the 40° parallel halfway': 'A great circle meets this parallel at no more than two points, here the airports.'
