skill: Oblique triangles
problems:
  - stem: >-
      A line must cross a river from pole A to pole C. A surveyor lays out a
      baseline AB = {c} along the near bank, and measures angle CAB = {A} and
      angle ABC = {B}. How long is the span AC?
    cases:
      701: { c: 120 m, A: 58°, B: 76° }
      702: { c: 85 m, A: 61°, B: 82° }
      703: { c: 150 m, A: 49°, B: 104° }
    work:
      C: 180 * deg - A - B | °
      answer: c * sin(B) / sin(C) | m
    explain: |
      By the law of sines, each side is proportional to the sine of the opposite angle. The baseline is opposite C.
      C = 180° − A − B = 180° − {A} − {B} = {C}
      AC = AB sin B / sin C = {c} × sin {B} / sin {C} = {answer}
    wrong:
      c * sin(A) / sin(C): 'That is BC, the side opposite the angle at A.'
      c * sin(C) / sin(B): 'That inverts the ratio of the sines.'
      c * sin(B) / sin(A): 'That pairs the baseline with the angle at A, which is not opposite it.'

  - stem: >-
      Three members of a truss form a triangle with sides of {a}, {b} and {c}.
      What is its largest angle?
    cases:
      704: { a: 4 m, b: 5 m, c: 7 m }
      705: { a: 2.5 m, b: 3.5 m, c: 5 m }
      706: { a: 3 m, b: 6 m, c: 7.5 m }
    work:
      k: (a^2 + b^2 - c^2) / (2 * a * b)
      answer: acos(k) | ° | 1dp
    explain: |
      The largest angle is opposite the longest side. The law of cosines finds it and shows whether it is obtuse.
      cos C = (a² + b² − c²) / (2ab) = ({a}^2^ + {b}^2^ − {c}^2^) / (2 × {a} × {b}) = {k}
      C = cos^−1^({k}) = {answer}
    wrong:
      acos(-k): 'That drops the minus sign of the cosine, which gives the supplement.'
      acos(2 * k): 'That divides by ab instead of 2ab.'
      acos((a^2 + c^2 - b^2) / (2 * a * c)): 'That is the angle opposite the side of {b}.'

  - stem: >-
      Two different triangles ABC have A = {A}, side a = {a} opposite A, and
      side b = {b} opposite B. How long is side c in the smaller triangle?
    cases:
      707: { A: 35°, a: 14 cm, b: 20 cm }
      708: { A: 28°, a: 13 cm, b: 24 cm }
      709: { A: 42°, a: 25 cm, b: 32 cm }
    work:
      B: 180 * deg - asin(b * sin(A) / a) | ° | 7sf
      C: 180 * deg - A - B | ° | 6sf
      answer: a * sin(C) / sin(A) | cm
    explain: |
      The law of sines allows an acute and an obtuse angle B. The obtuse one leaves the smaller angle C, and so the shorter side c.
      B = 180° − sin^−1^(b sin A / a) = 180° − sin^−1^({b} × sin {A} / {a}) = {B}
      C = 180° − {A} − {B} = {C}
      c = a sin C / sin A = {a} × sin {C} / sin {A} = {answer}
    wrong:
      a * sin(B - A) / sin(A): 'That uses the acute value of B, which gives the larger triangle.'
      sqrt(a^2 + b^2 - 2 * a * b * cos(A)): 'That treats A as the angle between sides a and b.'
      b * cos(A): 'That is b cos A, which assumes a right angle at B.'

  - stem: >-
      A vertical pole stands on a hillside that slopes at θ = {th}. A guy runs
      from a point h = {h} up the pole to an anchor d = {d} straight downhill,
      measured along the ground. How long is the guy?
    figure: guy-on-slope
    cases:
      710: { th: 15°, h: 9 m, d: 7 m }
      711: { th: 22°, h: 10 m, d: 6 m }
      712: { th: 12°, h: 12 m, d: 8.5 m }
    work:
      C: 90 * deg + th | °
      answer: sqrt(h^2 + d^2 - 2 * h * d * cos(C)) | m
    explain: |
      On the downhill side, the pole and the ground enclose an obtuse angle C. The law of cosines gives the side opposite it.
      C = 90° + θ = 90° + {th} = {C}
      L = √(h² + d² − 2hd cos C) = √({h}^2^ + {d}^2^ − 2 × {h} × {d} × cos {C}) = {answer}
    wrong:
      sqrt(h^2 + d^2 - 2 * h * d * sin(th)): 'That uses 90° − θ, the angle on the uphill side.'
      hypot(h, d): 'That takes the pole as perpendicular to the hillside.'
      sqrt(h^2 + d^2 - h * d * cos(C)): 'That leaves the factor 2 out of the term 2hd cos C.'

  - id: 716
    stem: >-
      Which data fix one plane triangle, yet give no known ratio with which to
      start the law of sines, even after the angle sum of 180° is used?
    answer: 'Two sides and the angle between them'
    explain: |
      The law of sines needs one side together with its opposite angle.
      An included angle faces the unknown side, and the angle sum cannot give either of the other two angles. The usual start is to find that side by the law of cosines.
    wrong:
      'Two angles and the side joining them': 'The third angle follows from the sum of 180°, and it faces the known side.'
      'Two angles and a side opposite one': 'That side and its opposite angle give the ratio at once.'
      'Three angles and none of the sides': 'Those fix the shape but not the size, so they give no single triangle.'

  - id: 717
    stem: >-
      The angles of a plane triangle are in the ratio 1 : 2 : 3. In what ratio
      are the opposite sides?
    answer: '1 : √3 : 2'
    explain: |
      The angles share 180°, so they are 30°, 60° and 90°.
      Sides are proportional to the sines of the opposite angles: 1/2, √3/2 and 1.
    wrong:
      '1 : 2 : 3': 'Sides follow the sines, not the angles; these lengths would lie flat.'
      '1 : √2 : √3': 'That is a right triangle, but its acute angles are about 35° and 55°.'
      '3 : 4 : 5': 'That is a right triangle, but its acute angles are about 37° and 53°.'

  - id: 718
    stem: >-
      In a plane triangle ABC, sin²A + sin²B is less than sin²C. What follows
      about the triangle?
    answer: 'Angle C is obtuse'
    explain: |
      The sines are proportional to the opposite sides, so a² + b² is less than c².
      The law of cosines then makes cos C = (a² + b² − c²)/(2ab) negative.
    wrong:
      'Angle C is a right angle': 'That needs sin²A + sin²B to equal sin²C.'
      'Angle A or B is obtuse': 'Side c is the longest, so no angle exceeds C.'
      'Every angle is acute': 'In an acute triangle, any two squared sines add up to more than the third.'
