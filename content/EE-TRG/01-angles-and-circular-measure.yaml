skill: Angles and circular measure
problems:
  - stem: >-
      The supplement of an angle is {d} more than {k} times its complement. What
      is the angle?
    cases:
      101: { k: 4, d: 21° }
      102: { k: 5, d: 22° }
      103: { k: 6, d: 20° }
    work:
      answer: (k * 90 * deg + d - 180 * deg) / (k - 1) | °
    explain: |
      Supplementary angles add up to 180°, and complementary angles to 90°.
      180° − x = {k}(90° − x) + {d}
      x = ({k} × 90° + {d} − 180°) / ({k} − 1) = {answer}
    wrong:
      (k * 90 * deg - d - 180 * deg) / (k - 1): 'That adds the {d} to the supplement instead of to {k} times the complement.'
      90 * deg - answer: 'That is the complement of the angle.'
      180 * deg - answer: 'That is the supplement of the angle.'

  - stem: >-
      One angle of a plane triangle measures {g} grads and another measures {r}.
      What is the third angle in degrees?
    cases:
      104: { g: 64, r: 0.86 rad }
      105: { g: 48, r: 1.05 rad }
      106: { g: 82, r: 0.62 rad }
    work:
      A: g * 90 * deg / 100 | °
      B: r | ° | 5sf
      answer: 180 * deg - A - B | °
    explain: |
      A right angle is 90°, 100 grads or π/2 rad, and the angles of a plane triangle add up to 180°.
      A = {g} × 90° / 100 = {A}
      B = {r} × 180° / π = {B}
      C = 180° − A − B = 180° − {A} − {B} = {answer}
    wrong:
      180 * deg - g * deg - B: 'That takes a grad as one degree, but it is 0.9°.'
      180 * deg - g * deg * 100 / 90 - B: 'That converts the grads with 100/90 instead of 90/100.'
      180 * deg - A - 2 * B: 'That takes π rad as 360° instead of 180°.'

  - stem: >-
      A road follows a circular curve {s} long, over which its direction changes
      by {th}. A line is to be strung straight from one end of the curve to the
      other. How long is the span?
    cases:
      107: { s: 150 m, th: 72° }
      108: { s: 240 m, th: 110° }
      109: { s: 95 m, th: 76° }
    work:
      t: th | rad | 6sf
      R: s / t | m | 6sf
      answer: 2 * R * sin(th / 2) | m
    explain: |
      The change of direction equals the central angle. The arc gives the radius, and the span is the chord.
      θ = {th} × π / 180° = {t}
      R = s / θ = {s} / {t} = {R}
      c = 2R sin(θ/2) = 2 × {R} × sin({th} / 2) = {answer}
    wrong:
      R * sin(th): 'That uses R sin θ, as if 2 sin(θ/2) were equal to sin θ.'
      R: 'That is the radius of the curve.'
      R * sin(th / 2): 'That is half of the chord.'

  - stem: >-
      Take the earth as a sphere of radius {R} that turns once in {T}. How fast
      does this rotation carry a point at latitude {lat} N?
    const: { R: 6370 km, T: 24 h }
    cases:
      110: { lat: 18° }
      111: { lat: 35° }
      112: { lat: 52° }
    work:
      r: R * cos(lat) | km | 5sf
      answer: 2 * pi * r / T | km/h
    explain: |
      The point travels around its parallel of latitude, whose radius is its distance from the earth's axis.
      r = R cos φ = {R} × cos {lat} = {r}
      v = 2πr / T = 2π × {r} / {T} = {answer}
    wrong:
      2 * pi * R / T: 'That is the speed of a point on the equator.'
      2 * pi * R * sin(lat) / T: 'That uses R sin φ, the distance from the plane of the equator, as the radius.'
      2 * pi * R / cos(lat) / T: 'That divides by cos φ, which makes the parallel larger than the equator.'

  - id: 113
    stem: >-
      In standard position, which angle has the same terminal side as −17π/6
      rad?
    answer: '7π/6 rad'
    explain: |
      Coterminal angles differ by whole turns of 2π rad.
      Two turns are needed to reach a positive angle: −17π/6 + 24π/6 = 7π/6.
    wrong:
      '5π/6 rad': 'That is coterminal with +17π/6; the clockwise sense was dropped.'
      'π/6 rad': 'That adds 3π, which is not a whole number of turns.'
      '11π/6 rad': 'That has the right reference angle, π/6, but lies in the fourth quadrant.'

  - id: 114
    stem: >-
      An acute angle θ is measured in radians. How do θ, sin θ and tan θ compare
      in size?
    answer: 'sin θ < θ < tan θ'
    explain: |
      In a unit circle, the sector of angle θ has area θ/2.
      It contains the triangle cut off by its chord, of area (sin θ)/2, and lies inside the triangle cut off by the tangent, of area (tan θ)/2.
    wrong:
      'θ < sin θ < tan θ': 'On a unit circle sin θ is the perpendicular to the axis, which is shorter than the arc θ.'
      'sin θ < tan θ < θ': 'Near π/2 the tangent grows without limit, while θ stays below 1.571.'
      'tan θ < θ < sin θ': 'The tangent is the sine divided by a cosine below 1, so it exceeds the sine.'
