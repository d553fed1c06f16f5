skill: Point-by-point illuminance
problems:
  - stem: >-
      A lamp of {I} in all downward directions hangs h = {h} above a level
      floor, as shown. What is the direct illuminance on the floor at P, where
      x = {x}?
    figure: lamp-over-floor
    cases:
      1101: { I: 1850 cd, h: 4.5 m, x: 3.2 m }
      1102: { I: 5200 cd, h: 7.0 m, x: 4.5 m }
      1103: { I: 950 cd, h: 2.8 m, x: 3.6 m }
    work:
      d: hypot(h, x) | m | 6sf
      c: h / d | 5sf
      answer: I * c / d^2 | lx
    explain: |
      Illuminance falls with the square of the slant distance and with the cosine of the angle of incidence.
      d = √(h² + x²) = √({h}² + {x}²) = {d}
      cos θ = h / d = {h} / {d} = {c}
      E = I cos θ / d² = {I} × {c} / {d}² = {answer}
    wrong:
      I / d^2: 'That leaves out the cosine, as if the floor faced the lamp squarely.'
      I * c / h^2: 'That uses the mounting height in place of the slant distance.'
      I / h^2: 'That is the illuminance directly below the lamp.'

  - stem: >-
      Lamps A and B, each {I} in all downward directions, are mounted h = {h}
      high and s = {s} apart, as shown. What is the horizontal illuminance at P,
      where x = {x}?
    figure: two-lamps
    cases:
      1104: { I: 1600 cd, h: 7 m, s: 20 m, x: 6 m }
      1105: { I: 2800 cd, h: 9 m, s: 26 m, x: 10 m }
      1106: { I: 750 cd, h: 5 m, s: 13 m, x: 4 m }
    work:
      y: s - x | m
      Ea: I * h / hypot(h, x)^3 | lx | 5sf
      Eb: I * h / hypot(h, y)^3 | lx | 5sf
      answer: Ea + Eb | lx
    explain: |
      Illuminances from separate lamps add. On level ground each gives E = I cos θ / d² = Ih / (h² + x²)^1.5^.
      E~A~ = {I} × {h} / ({h}² + {x}²)^1.5^ = {Ea}
      Distance from the foot of B = {s} − {x} = {y}
      E~B~ = {I} × {h} / ({h}² + {y}²)^1.5^ = {Eb}
      E = {Ea} + {Eb} = {answer}
    wrong:
      I / (h^2 + x^2) + I / (h^2 + y^2): 'That leaves out the cosine of the angle of incidence for both lamps.'
      Ea: 'That counts the nearer lamp alone.'
      2 * Ea: 'That doubles the light of lamp A, but P is not midway between the lamps.'

  - stem: >-
      A luminaire hangs {x} out from a wall. A switchboard meter on that wall,
      directly opposite it in plan, is {h} lower. The intensity toward the meter is
      {I}. What is the direct illuminance on the meter's vertical face?
    cases:
      1107: { x: 1.2 m, h: 1.9 m, I: 1450 cd }
      1108: { x: 1.8 m, h: 2.7 m, I: 3100 cd }
      1109: { x: 0.9 m, h: 1.4 m, I: 980 cd }
    work:
      d: hypot(h, x) | m | 6sf
      c: x / d | 5sf
      answer: I * c / d^2 | lx
    explain: |
      The angle of incidence is measured from the normal to the surface, and the normal to a wall is horizontal.
      d = √({x}² + {h}²) = {d}
      cos θ = horizontal distance / d = {x} / {d} = {c}
      E = I cos θ / d² = {I} × {c} / {d}² = {answer}
    wrong:
      I * h / d^3: 'That is the illuminance on a horizontal surface at the same point.'
      I / d^2: 'That is the illuminance on a surface turned to face the luminaire.'
      I * c / x^2: 'That uses the distance to the wall in place of the slant distance.'

  - stem: >-
      A lamp of {I} in all directions hangs over the center of a round work
      area of radius {r}. Its height can be adjusted. What is the greatest
      direct horizontal illuminance that it can give at the edge?
    cases:
      1110: { I: 620 cd, r: 1.5 m }
      1111: { I: 1750 cd, r: 3.6 m }
      1112: { I: 4300 cd, r: 6.5 m }
    work:
      h: r / sqrt(2) | m | 6sf
      d: hypot(h, r) | m | 6sf
      answer: I * h / d^3 | lx
    explain: |
      Raising the lamp improves the angle but adds distance. E = Ih / (h² + r²)^1.5^ is greatest where dE/dh = 0, which gives r² = 2h².
      h = r / √2 = {r} / √2 = {h}
      d = √({h}² + {r}²) = {d}
      E = Ih / d³ = {I} × {h} / {d}³ = {answer}
    wrong:
      I * r / hypot(r, r)^3: 'That sets the height equal to the radius, for light at 45°.'
      I * sqrt(2) * r / hypot(sqrt(2) * r, r)^3: 'That multiplies the radius by √2 instead of dividing.'
      I / d^2: 'That finds the best height but leaves out the cosine of the angle of incidence.'

  - stem: >-
      A yard lamp of uniform intensity is {h} above level ground and gives {E0}
      directly below. How far along the ground from that point does the
      horizontal illuminance fall to {E}?
    cases:
      1113: { h: 6 m, E0: 48 lx, E: 10 lx }
      1114: { h: 9 m, E0: 35 lx, E: 5 lx }
      1115: { h: 7.5 m, E0: 64 lx, E: 20 lx }
    work:
      d: h * cbrt(E0 / E) | m | 6sf
      answer: sqrt(d^2 - h^2) | m
    explain: |
      For a uniform source E = E~0~ cos³θ, where cos θ = h / d and d is the slant distance.
      d = h(E~0~ / E)^1/3^ = {h} × ({E0} / {E})^1/3^ = {d}
      x = √(d² − h²) = √({d}² − {h}²) = {answer}
    wrong:
      h * sqrt(E0 / E - 1): 'That uses the inverse-square law without the cosine law.'
      d: 'That is the slant distance from the lamp, not the distance along the ground.'
      h * sqrt((E0 / E)^2 - 1): 'That uses the cosine law without the inverse-square law.'

  - stem: >-
      A luminaire with a {F} lamp is {H} above the floor. For each {F0} of lamp
      flux, its polar curve reads {C0} straight down and {Ca} at {a} from the
      vertical. What direct illuminance does the ray at {a} give on a level
      bench {b} high?
    const: { F0: 1000 lm }
    cases:
      1116: { F: 21000 lm, H: 6.5 m, b: 0.9 m, C0: 380 cd, Ca: 270 cd, a: 30° }
      1117: { F: 36000 lm, H: 9.0 m, b: 0.8 m, C0: 420 cd, Ca: 310 cd, a: 25° }
      1118: { F: 14000 lm, H: 5.0 m, b: 0.85 m, C0: 330 cd, Ca: 230 cd, a: 40° }
    work:
      I: Ca * F / F0 | cd
      h: H - b | m
      answer: I * cos(a)^3 / h^2 | lx
    explain: |
      Read the curve in the direction of the point, scale it to the lamp, and measure height from the surface being lit.
      I = {Ca} × {F} / {F0} = {I}
      h = {H} − {b} = {h}
      E = I cos³θ / h² = {I} × (cos {a})³ / {h}² = {answer}
    wrong:
      I * cos(a) / h^2: 'That takes the cosine once, but with the height in place of the slant distance it must be cubed.'
      I * cos(a)^3 / H^2: 'That measures the height from the floor instead of from the bench.'
      C0 * F / F0 * cos(a)^3 / h^2: 'That uses the intensity straight down instead of that toward the point.'

  - stem: >-
      A round, perfectly diffusing ceiling panel {D} in diameter has a luminance
      of {L}. What direct illuminance does it give on a table {h} below its
      center?
    cases:
      1119: { D: 2.4 m, L: 650 cd/m², h: 1.9 m }
      1120: { D: 1.8 m, L: 1500 cd/m², h: 2.1 m }
      1121: { D: 3.2 m, L: 420 cd/m², h: 2.3 m }
    work:
      r: D / 2 | m
      k: r^2 / (r^2 + h^2) | 5sf
      answer: pi * L * k | lx
    explain: |
      The panel is too large to be a point source. Summing its rings gives E = πL sin²α, where α is the half angle that it subtends.
      r = {D} / 2 = {r}
      sin²α = r² / (r² + h²) = {r}² / ({r}² + {h}²) = {k}
      E = π × {L} × {k} = {answer}
    wrong:
      pi * L * r^2 / h^2: 'That treats the panel as a point source at its center.'
      L * k: 'That leaves out the factor π.'
      pi * L * D^2 / (D^2 + h^2): 'That uses the diameter in place of the radius.'

  - id: 1122
    stem: >-
      A very long, continuous row of diffusing luminaires runs above a bench.
      Its height above the bench is doubled. Ignoring reflections, what happens
      to the illuminance directly below the middle of the row?
    answer: 'It falls to one half'
    explain: |
      Light from a long line spreads over a cylinder, whose area grows in proportion to the distance.
      Illuminance therefore varies as 1/h. The inverse-square law needs a source that is small compared with the distance.
    wrong:
      'It falls to one quarter': 'That is the inverse-square law, which holds for a point source.'
      'It falls to one eighth': 'That takes E = Ih / d³ as an inverse cube and forgets the h in the numerator.'
      'It does not change': 'That holds under a luminous ceiling that is very large in both directions.'

  - id: 1123
    stem: >-
      The polar intensity curve of a ceiling luminaire is shown, with 0°
      straight down. What is this distribution best suited to?
    figure: polar-curve
    answer: 'Even lighting from widely spaced rows'
    explain: |
      Horizontal illuminance falls as cos³θ, so even lighting needs more intensity at an angle than straight down.
      This batwing curve throws its strongest light between the rows, which lets them stand farther apart.
    wrong:
      'Accent lighting of an object right below': 'That needs one narrow lobe with its peak at 0°.'
      'Indirect lighting from the ceiling': 'That needs light above 90°, and this curve has none.'
      'Washing one wall from a single row': 'That needs an asymmetric curve, with the light thrown to one side.'
