skill: Right triangles and heights
problems:
  - stem: >-
      From point A on level ground, the top of a tower has an angle of elevation
      α = {al}. From B, which is d = {d} directly nearer to the tower, the angle
      is β = {be}. How tall is the tower?
    figure: two-elevations
    cases:
      601: { al: 28°, be: 52°, d: 30 m }
      602: { al: 33°, be: 56°, d: 40 m }
      603: { al: 22°, be: 51°, d: 55 m }
    work:
      k: cot(al) - cot(be) | 6sf
      answer: d / k | m
    explain: |
      Each point is h cot(elevation) from the foot of the tower, and the two distances differ by d.
      d / h = cot α − cot β = cot {al} − cot {be} = {k}
      h = {d} / {k} = {answer}
    wrong:
      d * tan(al): 'That takes {d} as the whole distance from A to the tower.'
      d / (cot(al) + cot(be)): 'That adds the cotangents, as if A and B were on opposite sides of the tower.'
      d / k * cot(be): 'That is the distance from B to the foot of the tower.'

  - stem: >-
      An antenna mast {L} tall stands at the edge of a roof, directly above the
      wall. From a point on level ground, the foot of the mast has an elevation
      of {al} and its tip {be}. How high is the roof?
    cases:
      604: { L: 6 m, al: 34°, be: 41° }
      605: { L: 9 m, al: 38°, be: 47° }
      606: { L: 12 m, al: 29°, be: 36° }
    work:
      x: L / (tan(be) - tan(al)) | m | 6sf
      answer: x * tan(al) | m
    explain: |
      Both right triangles have the same base x, and their heights differ by the length L of the mast.
      x = L / (tan β − tan α) = {L} / (tan {be} − tan {al}) = {x}
      h = x tan α = {x} × tan {al} = {answer}
    wrong:
      L / tan(be - al) * tan(al): 'That takes the difference of the tangents as the tangent of the difference.'
      x * tan(be): 'That is the height of the tip of the mast.'
      x: 'That is the distance from the observer to the wall.'

  - stem: >-
      On level ground, A is due south of a chimney and B is d = {d} due east of
      A. The top of the chimney has an elevation α = {al} from A and β = {be}
      from B. What is its height?
    figure: chimney
    cases:
      607: { d: 80 m, al: 42°, be: 27° }
      608: { d: 120 m, al: 38°, be: 24° }
      609: { d: 65 m, al: 48°, be: 31° }
    work:
      k: sqrt(cot(be)^2 - cot(al)^2) | 6sf
      answer: d / k | m
    explain: |
      The ground triangle has its right angle at A. Its legs are h cot α and d, and its hypotenuse is h cot β.
      d / h = √(cot²β − cot²α) = √(cot² {be} − cot² {al}) = {k}
      h = {d} / {k} = {answer}
    wrong:
      d / (cot(be) - cot(al)): 'That puts A and B in one line with the foot of the chimney.'
      d / sqrt(cot(be)^2 + cot(al)^2): 'That puts the right angle of the ground triangle at the chimney instead of at A.'
      d * tan(be): 'That takes {d} as the distance from B to the chimney.'

  - stem: >-
      A typhoon snaps a pole that stood {H} above level ground. The upper part
      stays attached to the upright stump, and its tip rests on the ground at
      {th} to the horizontal. How tall is the stump?
    cases:
      610: { H: 12 m, th: 35° }
      611: { H: 9 m, th: 26° }
      612: { H: 10.5 m, th: 40° }
    work:
      L: H / (1 + sin(th)) | m | 5sf
      answer: H - L | m
    explain: |
      The fallen part L is the hypotenuse and the stump is L sin θ. Together they make the original height H.
      L = H / (1 + sin θ) = {H} / (1 + sin {th}) = {L}
      Stump = H − L = {H} − {L} = {answer}
    wrong:
      H * sin(th): 'That takes the whole pole as the hypotenuse.'
      L: 'That is the length of the fallen part.'
      H * tan(th) / (1 + tan(th)): 'That uses the tangent for the ratio of the stump to the fallen part, which is the sine.'

  - stem: >-
      The altitude to the hypotenuse of a right triangle divides the hypotenuse
      into segments of {p} and {q}. How long is the shorter leg?
    cases:
      613: { p: 5 cm, q: 12 cm }
      614: { p: 8 cm, q: 14 cm }
      615: { p: 7 cm, q: 18 cm }
    work:
      c: p + q | cm
      answer: sqrt(p * c) | cm
    explain: |
      The altitude forms similar triangles, so each leg is the geometric mean of the hypotenuse and the segment next to that leg.
      c = p + q = {p} + {q} = {c}
      a = √(pc) = √({p} × {c}) = {answer}
    wrong:
      sqrt(p * q): 'That is the altitude, the geometric mean of the two segments.'
      sqrt(q * c): 'That is the longer leg, which lies next to the longer segment.'
      c * p / hypot(p, q): 'That puts the legs in the ratio of the segments, but it is their squares that have this ratio.'

  - stem: >-
      A straight penstock is {L} long, measured along the pipe, and is laid on a
      grade of {g}%. What is the vertical drop between its ends?
    cases:
      616: { L: 250 m, g: 38 }
      617: { L: 180 m, g: 55 }
      618: { L: 420 m, g: 32 }
    work:
      th: atan(g / 100) | ° | 6sf
      answer: L * sin(th) | m
    explain: |
      A grade is rise over horizontal run, so it is the tangent of the slope angle. The pipe is the hypotenuse.
      θ = tan^−1^({g} / 100) = {th}
      h = L sin θ = {L} × sin {th} = {answer}
    wrong:
      L * g / 100: 'That applies the grade to the sloping length instead of the horizontal run.'
      L * sin(g * deg): 'That reads the grade as an angle of {g}°.'
      L * cos(th): 'That is the horizontal run.'

  - id: 619
    stem: >-
      During an afternoon the sun's elevation falls from 60° to 30°. What
      happens to the shadow of a vertical pole on level ground?
    answer: 'It becomes three times as long'
    explain: |
      A pole of height h casts a shadow of length h cot θ.
      That is h/√3 at 60° and h√3 at 30°, so the ratio is √3 × √3.
    wrong:
      'It becomes twice as long': 'The shadow follows the cotangent; it is not inversely proportional to the angle.'
      'It becomes √3 times as long': 'That compares the final shadow with the pole, not with the first shadow.'
      'It becomes half as long': 'That makes the shadow proportional to the angle, but a lower sun casts a longer one.'

  - id: 620
    stem: >-
      Two points on level ground are at different distances a and b from the
      foot of a tower. The angles of elevation of its top from them are
      complementary. What is the height of the tower?
    answer: '√(ab)'
    explain: |
      The tangents of complementary angles are reciprocals, so their product is 1.
      Here the tangents are h/a and h/b, which gives h² = ab.
    wrong:
      '(a + b)/2': 'That is the arithmetic mean, which exceeds the height when a and b differ.'
      '√(a² + b²)': 'That treats a and b as the legs of a right triangle with the tower as hypotenuse.'
      'ab/(a + b)': 'That makes the sum of the two tangents 1, instead of their product.'
