skill: Spheres and similar solids
problems:
  - stem: >-
      A spherical water tank has an inside radius of {R}. The water in it is {h}
      deep at the center. What volume of water does it hold?
    cases:
      1501: { R: 3 m, h: 1.9 m }
      1502: { R: 4.5 m, h: 2.6 m }
      1503: { R: 2.5 m, h: 1.7 m }
    work:
      answer: pi * h^2 * (3 * R - h) / 3 | m³
    explain: |
      The water forms a spherical segment of one base, whose volume depends on its depth and on the radius of the sphere.
      V = πh²(3R − h) / 3 = π × {h}^2^ × (3 × {R} − {h}) / 3 = {answer}
    wrong:
      4 / 3 * pi * R^3 * h / (2 * R): 'That takes the volume as proportional to the depth, but the tank narrows toward the bottom.'
      pi * h * (2 * R - h) * h / 3: 'That treats the water as a cone under its surface.'
      2 / 3 * pi * h^3: 'That treats the water as a hemisphere whose radius is the depth.'

  - stem: >-
      A satellite is {H} above the earth, taken as a sphere of radius {R}. What
      percentage of the whole surface of the earth is within its horizon?
    const: { R: 6370 km }
    cases:
      1504: { H: 800 km }
      1505: { H: 1400 km }
      1506: { H: 550 km }
    work:
      k: R / (R + H) | 6sf
      h: R * (1 - k) | km | 5sf
      answer: h / (2 * R) | %
    explain: |
      The tangents from the satellite bound a zone of height h. Its area is 2πRh, out of 4πR² for the sphere.
      At the earth's center, cos θ = R / (R + H) = {R} / ({R} + {H}) = {k}
      h = R(1 − cos θ) = {R} × (1 − {k}) = {h}
      Share = h / (2R) = {h} / (2 × {R}) × 100% = {answer}
    wrong:
      H / (2 * R): 'That uses the altitude of the satellite as the height of the zone.'
      h / R: 'That is the share of one hemisphere.'
      acos(k) / pi: 'That is the share of a great circle that is in view, not of the surface.'

  - stem: >-
      A conical hopper {H} deep stands with its vertex down. It is filled level
      to {p} of its capacity. How deep are the contents?
    cases:
      1507: { H: 3.5 m, p: 40% }
      1508: { H: 2.4 m, p: 65% }
      1509: { H: 4.2 m, p: 30% }
    work:
      f: p
      k: cbrt(f) | 5sf
      answer: k * H | m | 2dp
    explain: |
      The contents form a cone similar to the hopper, and volumes of similar solids vary as the cubes of their heights.
      h / H = (v / V)^1/3^ = {f}^1/3^ = {k}
      h = {k} × {H} = {answer}
    wrong:
      p * H: 'That takes the volume as proportional to the depth, as in a cylinder.'
      sqrt(p) * H: 'That takes a square root, which applies to a ratio of areas.'
      (1 - cbrt(1 - p)) * H: 'That is the depth in a cone that stands with its vertex up.'

  - stem: >-
      A solid metal ball of diameter {d} is melted and recast, without loss, as
      a hollow sphere of outside diameter {D}. How thick is the wall?
    cases:
      1510: { d: 12 cm, D: 16 cm }
      1511: { d: 18 cm, D: 22 cm }
      1512: { d: 14 cm, D: 24 cm }
    work:
      di: cbrt(D^3 - d^3) | cm | 6sf
      answer: (D - di) / 2 | cm
    explain: |
      The volume of metal is unchanged. Every sphere has a volume of π/6 times its diameter cubed, so the cubes subtract.
      D~i~ = (D³ − d³)^1/3^ = ({D}^3^ − {d}^3^)^1/3^ = {di}
      t = (D − D~i~) / 2 = ({D} − {di}) / 2 = {answer}
    wrong:
      D - di: 'That is the difference of the diameters, which spans two walls.'
      (D - sqrt(D^2 - d^2)) / 2: 'That subtracts squares, which keeps the area of the section instead of the volume.'
      d^3 / (6 * D^2): 'That divides the volume by the outer surface, which suits a much thinner wall.'

  - id: 1513
    stem: >-
      A transformer tank is scaled up so that every length is doubled. What
      happens to its cooling surface per unit of volume?
    answer: 'It is halved'
    explain: |
      In similar solids, areas vary as the square of the scale and volumes as its cube.
      The surface grows 4 times while the volume grows 8 times, which is why large units need radiators.
    wrong:
      'It is doubled': 'That is the change in the volume per unit of surface.'
      'It is unchanged': 'The shape is kept, but area and volume scale by different powers.'
      'It is quartered': 'That lets the surface grow in proportion to the length instead of its square.'

  - id: 1514
    stem: >-
      Equally spaced horizontal planes divide the outside of a spherical tank
      into five zones of equal height. What is the ratio of the curved area of
      the middle zone to that of the top zone?
    answer: '1 : 1'
    explain: |
      A zone of height h has an area of 2πRh, wherever it lies on the sphere.
      Nearer a pole the circles are smaller, but the surface is closer to level, so the same height spans a wider band. The two effects cancel exactly.
    wrong:
      '5 : 4': 'That compares the greatest radii of the zones, R and 0.8R, and ignores their widths.'
      '37 : 13': 'That compares the volumes of the two slices, not their curved areas.'
      '3 : 2': 'That compares the flat circles that bound the zones, of areas 0.96πR² and 0.64πR².'
