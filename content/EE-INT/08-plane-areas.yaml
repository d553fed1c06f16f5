skill: Plane areas
problems:
  - stem: >-
      What is the area, in square units, of the region R enclosed by the
      parabola y = x² and the line y = {m}x + {c}?
    figure: parabola-and-line
    cases:
      801: { m: 3, c: 10 }
      802: { m: 2, c: 15 }
      803: { m: 4, c: 21 }
    work:
      x1: (m - sqrt(m^2 + 4 * c)) / 2
      x2: m - x1
      P: m * (x2^2 - x1^2) / 2 + c * (x2 - x1) | 6sf
      Q: (x2^3 - x1^3) / 3 | 6sf
      answer: P - Q
    explain: |
      Integrate the upper curve minus the lower one between their crossings.
      x² = {m}x + {c} gives x = {x1} and x = {x2}.
      Under the line: {m} × ({x2}² − {x1}²)/2 + {c} × ({x2} − {x1}) = {P}
      Under the parabola: ({x2}³ − {x1}³)/3 = {Q}
      A = {P} − {Q} = {answer}
    wrong:
      m * x2^2 / 2 + c * x2 - x2^3 / 3: 'That starts at x = 0 and misses the part to the left of the y-axis.'
      P: 'That is all the area under the line, down to the x-axis.'
      Q: 'That is the area between the parabola and the x-axis.'

  - stem: >-
      How many square units lie above the x-axis and below both y = {m}x and
      y = {k}/x, from x = 0 to x = {b}?
    cases:
      804: { m: 5, k: 20, b: 9 }
      805: { m: 4, k: 36, b: 11 }
      806: { m: 3, k: 48, b: 15 }
    work:
      X: sqrt(k / m)
      P: m * X^2 / 2
      Q: k * ln(b / X) | 6sf
      answer: P + Q
    explain: |
      Where the upper boundary changes from one curve to another, split the integral.
      The line is the lower graph until they cross at x = √({k}/{m}) = {X}.
      From 0 to {X}: ∫ {m}x dx = {m} × {X}²/2 = {P}
      From {X} to {b}: ∫ {k} dx/x = {k} × ln({b}/{X}) = {Q}
      A = {P} + {Q} = {answer}
    wrong:
      m * (b^2 - X^2) / 2 - Q: 'That is the area between the two graphs beyond their crossing, not the area below both.'
      m * b^2 / 2: 'That follows the line all the way, although the hyperbola is lower beyond x = {X}.'
      2 * P + Q: 'That takes the part before the crossing as a rectangle instead of a triangle.'

  - stem: >-
      What is the area, in square units, bounded by the curve y = ln({k}x), the
      y-axis and the lines y = {a} and y = {b}?
    cases:
      807: { k: 2, a: 1.5, b: 3 }
      808: { k: 4, a: 2, b: 3 }
      809: { k: 3, a: 2, b: 4 }
    work:
      D: exp(b) - exp(a) | 6sf
      answer: D / k
    explain: |
      A region that rests on the y-axis is cut into horizontal strips of area x dy.
      Solving the curve for x gives x = e^y^/{k}.
      ∫ e^y^ dy = e^{b}^ − e^{a}^ = {D}
      A = ∫ x dy = {D} / {k} = {answer}
    wrong:
      ((b - 1) * exp(b) - (a - 1) * exp(a)) / k: 'That is ∫ y dx, the area between the same arc and the x-axis.'
      D: 'That solves the curve as x = e^y^, losing the {k}.'
      (exp(b) - 1) / k: 'That starts the strips at y = 0 instead of at y = {a}.'

  - stem: >-
      What area, in square units, does the limaçon r = {a} + {b} cos θ enclose?
    cases:
      810: { a: 5, b: 3 }
      811: { a: 3, b: 2 }
      812: { a: 7, b: 4 }
    work:
      S: 2 * pi * a^2 + pi * b^2 | 6sf
      answer: S / 2
    explain: |
      A polar area is a sum of thin sectors, A = ½ ∫ r² dθ, here from 0 to 2π.
      r² = {a}² + 2 × {a} × {b} cos θ + {b}² cos² θ
      Over a full turn, cos θ integrates to 0 and cos² θ to π.
      ∫ r² dθ = 2π × {a}² + π × {b}² = {S}
      A = {S} / 2 = {answer}
    wrong:
      S: 'That omits the factor ½ in the area of a sector.'
      pi * a^2: 'That lets cos² θ integrate to zero, as cos θ does.'
      S / 4: 'That runs θ from 0 to π, which sweeps just the upper half.'

  - stem: >-
      What is the area, in square units, of one petal of the rose
      r = {a} sin {n}θ?
    cases:
      813: { a: 4, n: 3 }
      814: { a: 6, n: 7 }
      815: { a: 8, n: 5 }
    work:
      T: pi / n | 6sf
      answer: a^2 * T / 4
    explain: |
      One petal is swept between two successive angles at which r is zero.
      θ runs from 0 to π/{n} = {T} rad, over which sin² {n}θ averages ½.
      A = ½ ∫ r² dθ = ½ × {a}² × ½ × {T} = {answer}
    wrong:
      a^2 * T / 2: 'That runs θ from 0 to 2π/{n}, which sweeps two petals.'
      pi * a^2 / 4: 'That runs θ from 0 to π, which sweeps {n} petals.'
      a^2 * T: 'That drops both the ½ of the area formula and the ½ of the double-angle identity.'

  - stem: >-
      What is the area, in square units, between the x-axis and one arch of the
      cycloid x = {a}(t − sin t), y = {a}(1 − cos t)?
    cases:
      816: { a: 4 }
      817: { a: 5 }
      818: { a: 2.5 }
    work:
      J: 3 * pi | 6sf
      answer: a^2 * J
    explain: |
      For a parametric curve, A = ∫ y (dx/dt) dt. One arch takes t from 0 to 2π.
      dx/dt = {a}(1 − cos t), so A = {a}² ∫ (1 − cos t)² dt.
      ∫ (1 − 2 cos t + cos² t) dt = 2π − 0 + π = {J}
      A = {a}² × {J} = {answer}
    wrong:
      2 * pi * a: 'That integrates y dt, without the factor dx/dt.'
      2 * pi * a^2: 'That lets cos² t integrate to zero over the arch.'
      1.5 * pi * a^2: 'That stops at t = π, the top of the arch.'

  - stem: >-
      The region between the parabola y = x² and the line y = {h} is cut into
      two equal areas by the line y = k. What is k?
    cases:
      819: { h: 9 }
      820: { h: 13 }
      821: { h: 7 }
    work:
      A: 4 / 3 * h^1.5 | 6sf
      answer: (3 * A / 8)^(2 / 3)
    explain: |
      Write the area as a function of its upper limit, then solve for that limit.
      A strip at height y is 2√y wide, so the area up to y = k is (4/3)k^3/2^.
      Whole region: A = (4/3) × {h}^3/2^ = {A}
      (4/3)k^3/2^ = A/2, so k = (3 × {A} / 8)^2/3^ = {answer}
    wrong:
      h / 2: 'That halves the height, but the region is wider at the top.'
      0.6 * h: 'That is the height of the centroid, which balances moments rather than areas.'
      h / 2^1.5: 'That raises the area ratio ½ to the power 3/2 instead of 2/3.'

  - stem: >-
      A tangent is drawn to y = {a}x² at x = {b}. What area, in square units, is
      bounded by the curve, this tangent and the x-axis?
    cases:
      822: { a: 2, b: 5 }
      823: { a: 5, b: 4 }
      824: { a: 2, b: 7 }
    work:
      h: a * b^2
      m: 2 * a * b
      w: h / m
      P: a * b^3 / 3 | 6sf
      T: w * h / 2 | 6sf
      answer: P - T
    explain: |
      Take the area under the curve and remove the triangle under the tangent.
      At x = {b}: y = {a} × {b}² = {h} and y′ = 2 × {a} × {b} = {m}
      Base of the triangle: y/y′ = {h} / {m} = {w}
      Under the curve: ∫ {a}x² dx = {a} × {b}³/3 = {P}
      Triangle: ½ × {w} × {h} = {T}
      A = {P} − {T} = {answer}
    wrong:
      P: 'That integrates curve minus tangent from x = 0, which takes in a triangle below the x-axis.'
      T: 'That is the triangle under the tangent, the part to be removed.'
      b * h / 2 - P: 'That uses the chord from the origin in place of the tangent.'

  - id: 825
    stem: >-
      In the graph of y = f(x) shown, regions P, Q and R have areas of 9, 4 and
      2. What is ∫ f(x) dx taken from x = c back to x = 0?
    figure: signed-areas
    answer: '−7'
    explain: |
      From left to right, area above the axis counts as positive and area below it as negative: 9 − 4 + 2 = 7.
      Exchanging the limits reverses the sign.
    wrong:
      '+7': 'That is the integral from 0 to c; the limits here run the other way.'
      '+15': 'That is the total area, which ignores both the side of the axis and the direction.'
      '−15': 'That reverses the limits but counts Q with the same sign as P and R.'

  - id: 826
    stem: >-
      A student finds the area inside r = 6 cos θ from ½ ∫ r² dθ, taken from 0
      to 2π. How does the result compare with the true area?
    answer: 'It is double, as the circle is traced twice'
    explain: |
      Polar limits must sweep the region exactly once.
      This circle is complete after θ goes from 0 to π, so a full turn gives 18π instead of 9π.
    wrong:
      'It is equal, as any circle needs a full turn': 'A circle centered on the pole does, but this one passes through the pole.'
      'It is zero, as negative r cancels positive r': 'The integrand is r², which is never negative.'
      'It is half, as the factor ½ is not needed here': 'The ½ belongs to the area of every thin sector.'

  - id: 827
    stem: >-
      Between two rays from the pole, a region lies outside the polar curve
      r = g(θ) and inside r = f(θ), where f > g > 0. Which integral gives its
      area?
    answer: '½ ∫ (f² − g²) dθ'
    explain: |
      Each element is an outer sector with an inner sector removed.
      A sector of radius r and angle dθ has an area of ½r² dθ, so the radii are squared before subtracting.
    wrong:
      '½ ∫ (f − g)² dθ': 'That treats the gap f − g as the radius of a sector with its tip at the pole.'
      'π ∫ (f² − g²) dθ': 'The factor π belongs to a whole ring; the element is the fraction dθ/(2π) of one.'
      'π ∫ (f − g)² dθ': 'That adds up whole circles whose radius is the gap between the curves.'
