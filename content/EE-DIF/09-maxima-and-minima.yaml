skill: Applied maxima and minima
problems:
  - stem: >-
      Equal squares of side x are cut from the corners of a steel sheet
      measuring {L} by {W}, and the edges are folded up to form an open box.
      What x gives the greatest volume?
    figure: open-box
    cases:
      901: { L: 70 cm, W: 40 cm }
      902: { L: 90 cm, W: 50 cm }
      903: { L: 60 cm, W: 32 cm }
    work:
      b: 4 * (L + W) | cm
      c: L * W | cm²
      d: sqrt(b^2 - 48 * c) | cm | 6sf
      answer: (b - d) / 24 | cm
    explain: |
      The volume V = x(L − 2x)(W − 2x) is greatest at the smaller root of dV/dx = 12x² − bx + c = 0.
      b = 4(L + W) = 4 × ({L} + {W}) = {b}
      c = LW = {L} × {W} = {c}
      √(b² − 48c) = √({b}² − 48 × {c}) = {d}
      x = ({b} − {d}) / 24 = {answer}
    wrong:
      (b + d) / 24: 'That is the larger root, which exceeds half the width of the sheet.'
      (b - d) / 12: 'That shortens each side by x instead of by 2x.'
      W / 6: 'That takes one sixth of the width, a rule that holds only for a square sheet.'

  - stem: >-
      A rectangular switchyard of {A} is to be built against an existing wall,
      which needs no fence. The front fence, parallel to the wall, costs {c1},
      and each side fence costs {c2}. How long is the front in the cheapest
      layout?
    cases:
      904: { A: 500 m², c1: ₱2400/m, c2: ₱900/m }
      905: { A: 750 m², c1: ₱3500/m, c2: ₱1200/m }
      906: { A: 1200 m², c1: ₱2800/m, c2: ₱1100/m }
    work:
      k: 2 * c2 * A / c1 | m² | 6sf
      answer: sqrt(k) | m
    explain: |
      Use the fixed area to write the cost in one variable. With a front x, each side is A/x.
      C = c~1~x + 2c~2~A/x, so dC/dx = c~1~ − 2c~2~A/x² = 0
      x² = 2c~2~A / c~1~ = 2 × {c2} × {A} / ({c1}) = {k}
      x = √({k}) = {answer}
    wrong:
      sqrt(A): 'That makes the yard square, which suits four fences of one price.'
      sqrt(2 * A): 'That gives the shortest fence, ignoring the difference in price.'
      sqrt(c1 * A / (2 * c2)): 'That is the length of each side fence in the cheapest layout.'

  - stem: >-
      A cable runs under a straight river of width w = {w} from A to a point P,
      then along the far bank to B. B is L = {L} from the point opposite A.
      Laying costs {c1} under water and {c2} on land. How long is PB on the
      cheapest route?
    figure: river-cable
    cases:
      907: { w: 400 m, L: 900 m, c1: ₱9000/m, c2: ₱5000/m }
      908: { w: 250 m, L: 800 m, c1: ₱7000/m, c2: ₱4500/m }
      909: { w: 320 m, L: 600 m, c1: ₱11000/m, c2: ₱6000/m }
    work:
      k: c2 / c1 | 6sf
      x: w * k / sqrt(1 - k^2) | m | 6sf
      answer: L - x | m
    explain: |
      Let P be x from the point opposite A, and minimize the cost C = c~1~√(w² + x²) + c~2~(L − x).
      dC/dx = 0 gives x / √(w² + x²) = k, where k = c~2~/c~1~ = ({c2}) / ({c1}) = {k}
      x = wk / √(1 − k²) = {w} × {k} / √(1 − {k}²) = {x}
      PB = L − x = {L} − {x} = {answer}
    wrong:
      x: 'That is the distance to P from the point opposite A.'
      L - w * k: 'That equates the cost ratio to x/w instead of to x/AP.'
      hypot(w, x): 'That is the length AP under water.'

  - stem: >-
      A closed cylindrical can must hold {V}. Its top and bottom cost {k} times
      as much per unit area as its side. What radius makes the can cheapest?
    cases:
      910: { V: 1000 cm³, k: 3 }
      911: { V: 750 cm³, k: 1.5 }
      912: { V: 4000 cm³, k: 2.5 }
    work:
      c: V / (2 * pi * k) | cm³ | 6sf
      answer: cbrt(c) | cm
    explain: |
      Eliminate the height with h = V/(πr²), and weight the two ends by their cost ratio k.
      C = 2kπr² + 2V/r, so dC/dr = 4kπr − 2V/r² = 0
      r³ = V / (2πk) = {V} / (2π × {k}) = {c}
      r = ∛({c}) = {answer}
    wrong:
      cbrt(V / (2 * pi)): 'That gives the least area, ignoring the higher cost of the ends.'
      cbrt(V / (pi * k)): 'That pays for only one end, as for an open can.'
      2 * cbrt(c): 'That is the diameter of the cheapest can.'

  - stem: >-
      The right circular cylinder of greatest volume is turned from a solid
      sphere of radius {R}. What is its height?
    cases:
      913: { R: 10 cm }
      914: { R: 14 cm }
      915: { R: 25 cm }
    work:
      k: 4 * R^2 / 3 | cm² | 6sf
      answer: sqrt(k) | cm
    explain: |
      The rims of the cylinder lie on the sphere, so r² = R² − (h/2)².
      V = πr²h = π(R²h − h³/4), so dV/dh = π(R² − 3h²/4) = 0
      h² = 4R²/3 = 4 × {R}² / 3 = {k}
      h = √({k}) = {answer}
    wrong:
      R * sqrt(2): 'That makes the height equal to the diameter, which gives the greatest lateral area.'
      4 * R / 3: 'That is the height of the largest inscribed cone, 4R/3.'
      2 * R * sqrt(2 / 3): 'That is the diameter of the largest cylinder.'

  - stem: >-
      What is the shortest distance from the point ({p}, 0) to the parabola
      y² = {a}x?
    cases:
      916: { a: 6, p: 7 }
      917: { a: 4, p: 6 }
      918: { a: 8, p: 9 }
    work:
      x: p - a / 2
      answer: sqrt((x - p)^2 + a * x)
    explain: |
      A distance is least where its square is least, and the square is easier to differentiate.
      D² = (x − {p})² + y² = (x − {p})² + {a}x
      2(x − {p}) + {a} = 0, so x = {p} − {a} / 2 = {x}
      D = √(({x} − {p})² + {a} × {x}) = {answer}
    wrong:
      p: 'That is the distance to the vertex, which is not the nearest point.'
      sqrt(a * p): 'That is the distance measured straight up to the curve.'
      sqrt(a * x): 'That is only the vertical part of the distance to the nearest point.'

  - stem: >-
      A vertical billboard is {H} tall, and its lower edge is {a} above eye
      level. At what horizontal distance does it subtend the greatest angle at
      the eye?
    cases:
      919: { H: 6 m, a: 4 m }
      920: { H: 10 m, a: 7 m }
      921: { H: 9 m, a: 5 m }
    work:
      b: a + H | m
      answer: sqrt(a * b) | m
    explain: |
      The angle is the difference between the elevations of the upper edge, at height b, and the lower edge, at height a.
      θ = tan^−1^(b/x) − tan^−1^(a/x)
      dθ/dx = a/(x² + a²) − b/(x² + b²) = 0 gives x² = ab.
      b = {a} + {H} = {b}
      x = √(ab) = √({a} × {b}) = {answer}
    wrong:
      sqrt(a * H): 'That takes {H} as the height of the upper edge above the eye.'
      (a + b) / 2: 'That is the arithmetic mean of the heights of the edges, not their geometric mean.'
      b: 'That puts the upper edge at 45° of elevation, which is not the condition for a maximum.'

  - stem: >-
      A fence {h} high stands on level ground, {d} from a tall wall. How long is
      the shortest straight ladder that reaches from the ground outside, over
      the fence, to the wall?
    figure: ladder-over-fence
    cases:
      922: { h: 3 m, d: 1.2 m }
      923: { h: 2.4 m, d: 0.8 m }
      924: { h: 2.7 m, d: 0.6 m }
    work:
      th: atan(cbrt(h / d)) | °
      answer: h / sin(th) + d / cos(th) | m
    explain: |
      A ladder that touches the fence at an angle θ to the ground has length L = h/sin θ + d/cos θ.
      dL/dθ = −h cos θ/sin² θ + d sin θ/cos² θ = 0 gives tan³ θ = h/d.
      θ = tan^−1^ ∛({h} / {d}) = {th}
      L = {h} / sin {th} + {d} / cos {th} = {answer}
    wrong:
      sqrt(2) * (h + d): 'That sets the ladder at 45°, which is best only when h equals d.'
      2 * hypot(h, d): 'That uses tan θ = h/d, without the cube root.'
      h / sin(th): 'That is only the part from the ground to the top of the fence.'

  - stem: >-
      A supplier sells {N} lamps a month at {p} each and pays {c} for each one.
      Every {s} added to the price loses {m} sales a month. What price gives the
      greatest monthly profit?
    cases:
      925: { N: 900, p: ₱250, c: ₱160, s: ₱10, m: 20 }
      926: { N: 600, p: ₱400, c: ₱260, s: ₱20, m: 25 }
      927: { N: 1200, p: ₱180, c: ₱110, s: ₱5, m: 24 }
    work:
      z: p + N * s / m | ₱
      answer: (z + c) / 2 | ₱
    explain: |
      Profit is the margin on each lamp times the number sold, and sales fall linearly to zero at some price z.
      z = {p} + {N} × {s} / {m} = {z}
      At price x and unit cost c, profit is proportional to (x − c)(z − x), whose derivative is z + c − 2x.
      x = (z + c) / 2 = ({z} + {c}) / 2 = {answer}
    wrong:
      z / 2: 'That gives the greatest revenue, ignoring the cost of the lamps.'
      (z + c) / 2 - p: 'That is the increase in price, not the new price.'
      (z - c) / 2: 'That is the margin on each lamp at the best price.'

  - stem: >-
      A cable tunnel has the cross section of a rectangle topped by a
      semicircle. Its perimeter, including the floor, is {P}. What floor width
      gives the greatest area?
    cases:
      928: { P: 9.5 m }
      929: { P: 12.5 m }
      930: { P: 10.7 m }
    work:
      r: P / (4 + pi) | m | 6sf
      answer: 2 * r | m
    explain: |
      With roof radius r and wall height h, use the perimeter P = 2r + 2h + πr to eliminate h.
      A = 2rh + πr²/2 = Pr − 2r² − πr²/2
      dA/dr = P − 4r − πr = 0, so r = {P} / (4 + π) = {r}
      Width = 2r = 2 × {r} = {answer}
    wrong:
      r: 'That is the radius of the roof, half the width.'
      P / 4: 'That is the side of a square, the best shape when the roof is flat.'
      2 * P / (8 + pi): 'That counts the top of the rectangle as part of the perimeter.'

  - stem: >-
      A voltage pulse is proportional to e^−{a}t^ − e^−{b}t^, with t in
      milliseconds. When does it reach its peak?
    cases:
      931: { a: 0.25, b: 1.6 }
      932: { a: 0.6, b: 3.5 }
      933: { a: 0.15, b: 0.9 }
    work:
      k: ln(b / a) | 6sf
      answer: bare(k / (b - a)) | ms
    explain: |
      The pulse peaks when its derivative is zero, that is, when the two exponentials fall equally fast.
      With a = {a} and b = {b}, −ae^−at^ + be^−bt^ = 0 gives e^(b−a)t^ = b/a.
      ln(b/a) = ln({b} / {a}) = {k}
      t = ln(b/a) / (b − a) = {k} / ({b} − {a}) = {answer}
    wrong:
      bare(log10(b / a) / (b - a)): 'That uses the common logarithm instead of the natural logarithm.'
      bare(k / (b + a)): 'That adds the exponents when dividing one exponential by the other.'
      bare(1 / b): 'That is the time constant of the faster exponential.'

  - id: 934
    stem: >-
      A factory's total cost C(x) is a smooth function of its output x. Its
      average cost, C/x, has a minimum inside the range of possible outputs.
      What must hold at that output?
    answer: 'Marginal cost equals average cost'
    explain: |
      By the quotient rule, the derivative of C/x is (xC′ − C)/x², which is zero when C′ = C/x.
      The average falls while one more unit costs less than the average, and rises once it costs more.
    wrong:
      'Marginal cost equals marginal revenue': 'That comes from maximizing profit, not from minimizing average cost.'
      'Marginal cost is at its minimum': 'That sets C″ = 0, which locates an inflection of the total cost.'
      'Selling price equals average cost': 'That is the break-even condition; the least average cost does not depend on the price.'

  - id: 935
    stem: >-
      A wire may be bent into a circle, bent into a square, or cut in two to
      make one of each. Which plan encloses the greatest total area?
    answer: 'Use all of it for the circle'
    explain: |
      The total area is a quadratic in the length given to the circle, and it is concave upward.
      Its stationary point is thus a minimum, and the maximum is at an end: L²/(4π) for a circle against L²/16 for a square.
    wrong:
      'Cut it so that side equals diameter': 'That is where the derivative is zero, but it gives the least total area.'
      'Use all of it for the square': 'A square encloses less than a circle of the same perimeter.'
      'Cut it into two equal lengths': 'Halving a perimeter quarters its area, so the total is well below that of one circle.'
