skill: Hyperbolas
problems:
  - stem: >-
      How far apart are the foci of the hyperbola {A}x² − {B}y² = {C}?
    cases:
      701: { A: 4, B: 9, C: 72 }
      702: { A: 3, B: 7, C: 84 }
      703: { A: 5, B: 8, C: 200 }
    work:
      a2: C / A
      b2: C / B
      answer: 2 * sqrt(a2 + b2)
    explain: |
      In the standard form x²/a² − y²/b² = 1, each focus is c from the center, where c² = a² + b².
      a² = {C} / {A} = {a2} and b² = {C} / {B} = {b2}
      2c = 2√(a² + b²) = 2 × √({a2} + {b2}) = {answer}
    wrong:
      2 * sqrt(a2 - b2): 'That uses c² = a² − b², which belongs to the ellipse.'
      sqrt(a2 + b2): 'That is c, the distance from the center to one focus.'
      2 * sqrt(a2): 'That is 2a, the distance between the vertices.'

  - stem: >-
      One asymptote of (y − {k})²/{a2} − (x + {p})²/{b2} = 1 has a positive
      slope. What is the y-intercept of that asymptote?
    cases:
      704: { k: 2, a2: 25, p: 3, b2: 4 }
      705: { k: 3, a2: 16, p: 6, b2: 25 }
      706: { k: 5, a2: 36, p: 12, b2: 16 }
    work:
      h: -p
      m: sqrt(a2 / b2)
      answer: k - m * h
    explain: |
      The asymptotes pass through the center. Replacing the 1 by 0 gives their equations, y − k = ±m(x − h).
      The center is (h, k) = ({h}, {k}).
      m = √({a2} / {b2}) = {m}
      At x = 0, y = k − mh = {k} − {m} × {h} = {answer}
    wrong:
      k - h / m: 'That inverts the slope; the rise comes from the denominator under the y term.'
      k - h * a2 / b2: 'That uses {a2}/{b2} as the slope without taking its square root.'
      k + m * h: 'That puts the center at x = {p} instead of x = {h}.'

  - stem: >-
      The asymptotes of a hyperbola cross at {phi}, and each branch lies within
      one of the two angles of that size. What is the eccentricity?
    cases:
      707: { phi: 50° }
      708: { phi: 70° }
      709: { phi: 64° }
    work:
      al: phi / 2 | °
      m: tan(al) | 5sf
      answer: sqrt(1 + m^2)
    explain: |
      The transverse axis bisects the angle that holds the branches, and each asymptote makes an angle α with it, where tan α = b/a.
      α = {phi} / 2 = {al}
      b/a = tan {al} = {m}
      e = c/a = √[1 + (b/a)²] = √(1 + {m}²) = {answer}
    wrong:
      sqrt(1 + tan(phi)^2): 'That uses the whole {phi} as the angle between an asymptote and the axis.'
      sqrt(1 + 1 / m^2): 'That uses a/b for b/a, which puts the branches in the obtuse angles.'
      1 + m^2: 'That is e², before the square root is taken.'

  - stem: >-
      Two lightning sensors stand on the x-axis, each {c} from the origin. The
      radio pulse from a strike, traveling at {v}, reaches the sensor on the
      positive side {t} before the other. The strike hit a power line that runs
      along y = {y}. What is the x-coordinate of the strike?
    const: { v: 0.3 km/μs }
    cases:
      710: { c: 100 km, t: 280 μs, y: 80 km }
      711: { c: 150 km, t: 400 μs, y: 120 km }
      712: { c: 60 km, t: 160 μs, y: 70 km }
    work:
      a: v * t / 2 | km
      b2: c^2 - a^2 | km²
      answer: a * sqrt(1 + y^2 / b2) | km
    explain: |
      A fixed difference of distances, 2a, puts the strike on the hyperbola x²/a² − y²/b² = 1 whose foci are the sensors.
      a = vt / 2 = {v} × {t} / 2 = {a}
      b² = c² − a² = {c}² − {a}² = {b2}
      x = a√(1 + y²/b²) = {a} × √[1 + {y}² / {b2}] = {answer}
    wrong:
      v * t * sqrt(1 + y^2 / (c^2 - (v * t)^2)): 'That takes the difference of the distances as a instead of 2a.'
      a * sqrt(1 + y^2 / (c^2 + a^2)): 'That takes b² as c² + a², although c is the longest of the three.'
      a * (1 + y^2 / b2): 'That omits the square root of 1 + y²/b².'

  - stem: >-
      The sides of the cooling tower shown form a hyperbola. The radius is
      a = {a} at the narrowest level and R = {R} at the base, h~1~ = {h1} below
      that level. What is the radius r at the top, h~2~ = {h2} above that level?
    figure: cooling-tower
    cases:
      713: { a: 25 m, R: 45 m, h1: 80 m, h2: 35 m }
      714: { a: 20 m, R: 34 m, h1: 65 m, h2: 28 m }
      715: { a: 30 m, R: 52 m, h1: 100 m, h2: 40 m }
    work:
      b2: h1^2 / ((R / a)^2 - 1) | m² | 5sf
      answer: a * sqrt(1 + h2^2 / b2) | m
    explain: |
      With the origin at the center of the narrowest level, the sides are x²/a² − y²/b² = 1. The base fixes b².
      b² = h~1~² / [(R / a)² − 1] = {h1}² / [({R} / {a})² − 1] = {b2}
      r = a√(1 + h~2~² / b²) = {a} × √[1 + {h2}² / {b2}] = {answer}
    wrong:
      a + (R - a) * h2 / h1: 'That widens the tower in proportion to the height, as if its sides were straight.'
      a * h2 / sqrt(b2): 'That drops the 1 under the root, which gives a point on the asymptote.'
      a * (1 + h2^2 / b2): 'That multiplies a by (r/a)², omitting the square root in the last step.'

  - id: 716
    stem: >-
      What do the hyperbolas x²/16 − y²/9 = 1 and y²/9 − x²/16 = 1 have in
      common?
    answer: 'Their asymptotes'
    explain: |
      These are conjugate hyperbolas: the transverse axis of each is the conjugate axis of the other.
      Replacing the 1 by 0 in either equation gives the same pair of lines, y = ±3x/4.
    wrong:
      'Their eccentricity': 'Both have c = 5, but e is 5/4 for the first and 5/3 for the second.'
      'Their foci': 'Both have c = 5, but the foci are (±5, 0) for the first and (0, ±5) for the second.'
      'Their vertices': 'The vertices are (±4, 0) for the first and (0, ±3) for the second.'

  - id: 717
    stem: >-
      Which lines are the asymptotes of the rectangular hyperbola
      xy − 2x + 3y = 10?
    answer: 'x = −3 and y = 2'
    explain: |
      Subtracting 6 from both sides lets the left side factor: (x + 3)(y − 2) = 4.
      As either factor grows without limit the other tends to zero, so the curve approaches x + 3 = 0 and y − 2 = 0.
    wrong:
      'x = 3 and y = −2': 'That copies the signs inside the factors instead of setting each factor to zero.'
      'x = 2 and y = −3': 'That factors it as (x − 2)(y + 3), whose linear terms are 3x − 2y.'
      'x = −2 and y = 3': 'That reads the coefficients of x and y as the asymptotes, without factoring.'

  - id: 718
    stem: >-
      A hyperbola has its vertices at (0, ±3) and an eccentricity of 5/3. What
      is its equation?
    answer: 'y²/9 − x²/16 = 1'
    explain: |
      The vertices are on the y-axis, so the y² term is the positive one and has a² = 9 beneath it.
      c = ae = 5, so b² = c² − a² = 16. In a hyperbola, b may be larger than a.
    wrong:
      'x²/9 − y²/16 = 1': 'The eccentricity is right, but the vertices of that curve are (±3, 0).'
      'y²/16 − x²/9 = 1': 'That takes the larger denominator as a², which puts the vertices at (0, ±4).'
      'x²/16 − y²/9 = 1': 'That is the conjugate hyperbola, with vertices at (±4, 0).'
