skill: Related rates
problems:
  - stem: >-
      A ladder {L} long leans on a vertical wall. Its foot slides away along
      level ground at {v}. How fast is its top descending when the foot is {x}
      from the wall?
    cases:
      1101: { L: 6 m, x: 2.5 m, v: 0.4 m/s }
      1102: { L: 7 m, x: 3 m, v: 0.6 m/s }
      1103: { L: 4.5 m, x: 2.2 m, v: 0.3 m/s }
    work:
      y: sqrt(L^2 - x^2) | m | 6sf
      answer: x * v / y | m/s
    explain: |
      The length is fixed, so differentiating x² + y² = L² gives x dx/dt + y dy/dt = 0.
      y = √(L² − x²) = √({L}² − {x}²) = {y}
      −dy/dt = (x/y) dx/dt = ({x} / {y}) × {v} = {answer}
    wrong:
      y * v / x: 'That inverts the ratio, using y/x for x/y.'
      x * v / L: 'That divides by the length of the ladder instead of the height of its top.'
      2 * x * v / y: 'That keeps the factor 2 from the derivative of x² but not from that of y².'

  - stem: >-
      Water enters a conical tank, vertex down, at {Q}. The tank is {H} deep and
      {D} across the top. How fast is the level rising when the water is {h}
      deep?
    figure: conical-tank
    cases:
      1104: { Q: 0.5 m³/min, H: 5 m, D: 4 m, h: 3.5 m }
      1105: { Q: 0.2 m³/min, H: 4 m, D: 3 m, h: 1.6 m }
      1106: { Q: 0.8 m³/min, H: 6 m, D: 5 m, h: 4.5 m }
    work:
      r: D / 2 * h / H | m
      A: pi * r^2 | m² | 6sf
      answer: Q / A | m/min
    explain: |
      By similar triangles r is proportional to h, so differentiating V = πr²h/3 gives dV/dt = πr² dh/dt.
      r = (D/2)(h/H) = ({D} / 2) × ({h} / {H}) = {r}
      A = πr² = π × {r}² = {A}
      dh/dt = (dV/dt) / A = {Q} / {A} = {answer}
    wrong:
      3 * Q / A: 'That differentiates πr²h/3 with r held constant, but r grows with h.'
      Q / (pi * (D / 2)^2): 'That uses the area of the top of the tank instead of the water surface.'
      Q / (pi * (D * h / H)^2): 'That uses the diameter of the tank as its radius.'

  - stem: >-
      A lineman {h} tall walks on level ground at {v}, directly away from a
      street lamp {H} high. How fast does the tip of his shadow move along the
      ground?
    cases:
      1107: { h: 1.7 m, H: 6 m, v: 1.4 m/s }
      1108: { h: 1.6 m, H: 7.5 m, v: 1.2 m/s }
      1109: { h: 1.8 m, H: 7 m, v: 1.5 m/s }
    work:
      k: H / (H - h) | 6sf
      answer: k * v | m/s
    explain: |
      With the man at x and the tip at s from the post, similar triangles give s/H = (s − x)/h.
      s/x = H / (H − h) = {H} / ({H} − {h}) = {k}
      ds/dt = {k} × dx/dt = {k} × {v} = {answer}
    wrong:
      v * h / (H - h): 'That is how fast the shadow lengthens, without the motion of the man himself.'
      v * H / h: 'That uses s/H = x/h, pairing his height with his distance from the post instead of with his shadow.'
      v * (H - h) / H: 'That inverts the ratio of the similar triangles.'

  - stem: >-
      One ship is {x} west of a buoy and sailing toward it at {u}. Another is
      {y} north of the buoy and sailing north at {v}. How fast is the distance
      between them increasing at this instant?
    cases:
      1110: { x: 30 km, y: 20 km, u: 12 km/h, v: 28 km/h }
      1111: { x: 14 km, y: 11 km, u: 15 km/h, v: 32 km/h }
      1112: { x: 25 km, y: 18 km, u: 10 km/h, v: 26 km/h }
    work:
      s: hypot(x, y) | km | 6sf
      answer: (y * v - x * u) / s | km/h
    explain: |
      Differentiating s² = x² + y² gives s ds/dt = x dx/dt + y dy/dt, where a shrinking distance has a negative rate.
      s = √({x}² + {y}²) = {s}
      ds/dt = ({x} × (−{u}) + {y} × {v}) / {s} = {answer}
    wrong:
      (y * v + x * u) / s: 'That takes the rate of the approaching ship as positive.'
      hypot(u, v): 'That is the size of the relative velocity, only part of which lies along the line between the ships.'
      (x * v - y * u) / s: 'That pairs the speed of each ship with the distance of the other.'

  - stem: >-
      Gas enters a spherical balloon so that its volume grows at {Q}. How fast
      is its surface area growing when its radius is {r}?
    cases:
      1113: { Q: 500 cm³/s, r: 14 cm }
      1114: { Q: 800 cm³/s, r: 18 cm }
      1115: { Q: 300 cm³/s, r: 11 cm }
    work:
      dr: Q / (4 * pi * r^2) | cm/s | 6sf
      answer: 8 * pi * r * dr | cm²/s
    explain: |
      The radius links the two rates, through V = 4πr³/3 and S = 4πr².
      dr/dt = (dV/dt) / (4πr²) = {Q} / (4π × {r}²) = {dr}
      dS/dt = 8πr dr/dt = 8π × {r} × {dr} = {answer}
    wrong:
      4 * pi * r * dr: 'That differentiates 4πr² as 4πr.'
      3 * Q / r: 'That lets the area grow by the same percentage as the volume.'
      8 * pi * r * Q / (4 / 3 * pi * r^2): 'That differentiates 4πr³/3 as 4πr²/3.'

  - stem: >-
      A beacon {d} from a straight seawall turns at {n}. How fast does its spot
      of light move along the wall at a point {x} from the point nearest the
      beacon?
    cases:
      1116: { d: 200 m, x: 150 m, n: 3 rpm }
      1117: { d: 120 m, x: 180 m, n: 2 rpm }
      1118: { d: 250 m, x: 100 m, n: 4 rpm }
    work:
      w: 2 * pi * n | rad/s | 6sf
      k: 1 + (x / d)^2 | 6sf
      answer: d * k * w | m/s
    explain: |
      With the beacon a distance D from the wall, the spot is at x = D tan θ, so dx/dt = D sec² θ × ω.
      ω = 2πn/60 = 2π × {n} / 60 = {w}
      sec² θ = 1 + (x/D)² = 1 + ({x} / {d})² = {k}
      dx/dt = {d} × {k} × {w} = {answer}
    wrong:
      hypot(d, x) * w: 'That is the speed at right angles to the beam, but the wall is oblique to the beam.'
      d * w: 'That is the speed of the spot at the point nearest the beacon.'
      d * k * n: 'That uses revolutions per second in place of radians per second.'

  - stem: >-
      Air in a cylinder is compressed so that pV^1.4^ stays constant. At one
      instant its absolute pressure is {p}, and its volume is {V} and decreasing
      at {q}. How fast is the pressure rising?
    cases:
      1119: { p: 250 kPa, V: 900 cm³, q: 40 cm³/s }
      1120: { p: 400 kPa, V: 650 cm³, q: 30 cm³/s }
      1121: { p: 170 kPa, V: 1200 cm³, q: 50 cm³/s }
    work:
      k: 1.4 * p / V | kPa/cm³ | 6sf
      answer: k * q | kPa/s
    explain: |
      Differentiating the constant product gives V^1.4^ dp + 1.4pV^0.4^ dV = 0.
      dp/dV = −1.4p/V = −1.4 × {p} / {V} = −{k}
      dp/dt = (dp/dV)(dV/dt) = (−{k}) × (−{q}) = {answer}
    wrong:
      p * q / V: 'That omits the factor 1.4, as though pV were constant.'
      0.4 * p * q / V: 'That brings down the reduced exponent, 0.4, instead of 1.4.'
      p * q / (1.4 * V): 'That divides by the exponent instead of multiplying by it.'

  - stem: >-
      Two arms, {a} and {b} long, are hinged together at one end. The angle
      between them opens at {w}. How fast are their free ends separating when
      the angle is {th}?
    cases:
      1122: { a: 50 cm, b: 80 cm, w: 3°/s, th: 40° }
      1123: { a: 40 cm, b: 90 cm, w: 5°/s, th: 35° }
      1124: { a: 60 cm, b: 75 cm, w: 4°/s, th: 25° }
    work:
      wr: w | rad/s | 6sf
      c: sqrt(a^2 + b^2 - 2 * a * b * cos(th)) | cm | 6sf
      answer: a * b * sin(th) * wr / c | cm/s
    explain: |
      Differentiating the law of cosines, c² = a² + b² − 2ab cos θ, gives c dc/dt = ab sin θ × ω, with ω in radians per second.
      ω = {w} × π/180° = {wr}
      c = √({a}² + {b}² − 2 × {a} × {b} × cos {th}) = {c}
      dc/dt = {a} × {b} × sin {th} × {wr} / {c} = {answer}
    wrong:
      a * b * sin(th) * wr / c / deg: 'That leaves the angular rate in degrees per second.'
      2 * a * b * sin(th) * wr / c: 'That differentiates c² as c dc/dt, without its factor 2.'
      a * b * cos(th) * wr / c: 'That keeps cos θ where the derivative has sin θ.'

  - id: 1125
    stem: >-
      A circular oil slick spreads so that its area grows at a constant rate.
      When the radius has doubled, what has happened to the rate at which the
      radius grows?
    answer: 'It has fallen to one half'
    explain: |
      From A = πr², dA/dt = 2πr dr/dt.
      With dA/dt fixed, dr/dt is inversely proportional to r: the same new area is spread around a longer rim.
    wrong:
      'It has fallen to one quarter': 'That would hold for a sphere whose volume grows at a constant rate.'
      'It has stayed the same': 'A steady growth in radius would make the area grow faster and faster.'
      'It has risen to double': 'It is the rate of the area that would double if the radius grew steadily.'
