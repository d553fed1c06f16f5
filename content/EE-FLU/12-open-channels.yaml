skill: Open channels
problems:
  - stem: >-
      The canal shown has b = {b}, y = {y} and side slopes of z = {z} horizontal
      to 1 vertical. Its bed slope is {S}, and Manning's n is {n}. What is the
      discharge in uniform flow?
    figure: trapezoidal-canal
    cases:
      1201: { b: 3.0 m, y: 1.2 m, z: 1.5, S: 0.0008, n: 0.015 }
      1202: { b: 5.0 m, y: 2.2 m, z: 2, S: 0.0004, n: 0.025 }
      1203: { b: 2.0 m, y: 0.9 m, z: 1.25, S: 0.0012, n: 0.017 }
    work:
      A: (b + z * y) * y | m² | 5sf
      P: b + 2 * y * sqrt(1 + z^2) | m | 6sf
      R: A / P | m | 5sf
      answer: bare(A * R^(2 / 3) * sqrt(S) / n) | m³/s | 2dp
    explain: |
      Manning's formula uses the hydraulic radius: the flow area over the wetted length of the bed and sides.
      A = (b + zy)y = ({b} + {z} × {y}) × {y} = {A}
      P = b + 2y√(1 + z²) = {b} + 2 × {y} × √(1 + {z}²) = {P}
      R = A / P = {A} / {P} = {R}
      Q = AR^2/3^√S / n = {A} × {R}^2/3^ × √{S} / {n} = {answer}
    wrong:
      bare(A * (A / (P + b + 2 * z * y))^(2 / 3) * sqrt(S) / n): 'That counts the free surface as part of the wetted perimeter.'
      bare(A * y^(2 / 3) * sqrt(S) / n): 'That uses the depth as the hydraulic radius, which suits a very wide channel.'
      bare(1.486 * A * R^(2 / 3) * sqrt(S) / n): 'That includes the factor 1.486, which belongs with feet, not meters.'

  - stem: >-
      A rectangular channel {b} wide carries {Q}. With g = {g}, what is the
      least specific energy with which it can pass this flow?
    const: { g: 9.81 m/s² }
    cases:
      1204: { b: 3.5 m, Q: 14 m³/s }
      1205: { b: 2.5 m, Q: 4.5 m³/s }
      1206: { b: 5.0 m, Q: 32 m³/s }
    work:
      q: Q / b | m²/s
      yc: bare((q^2 / g)^(1 / 3)) | m | 5sf
      answer: 1.5 * yc | m | 2dp
    explain: |
      Specific energy is least at critical depth, where the velocity head in a rectangular channel is half the depth.
      q = Q / b = {Q} / {b} = {q}
      y~c~ = (q² / g)^1/3^ = ({q}² / {g})^1/3^ = {yc}
      E~min~ = 1.5y~c~ = 1.5 × {yc} = {answer}
    wrong:
      yc: 'That is the critical depth, without the velocity head.'
      bare(1.5 * (Q^2 / g)^(1 / 3)): 'That uses the whole discharge instead of the discharge per meter of width.'
      yc / 2: 'That is the velocity head at critical flow, without the depth.'

  - stem: >-
      Water leaves a spillway at {v} and {y1} deep, then forms a hydraulic jump
      on a level rectangular apron. With g = {g}, what is the depth just after
      the jump?
    const: { g: 9.81 m/s² }
    cases:
      1207: { v: 9.5 m/s, y1: 0.45 m }
      1208: { v: 12 m/s, y1: 0.70 m }
      1209: { v: 7.2 m/s, y1: 0.30 m }
    work:
      Fr: v / sqrt(g * y1) | 5sf
      answer: y1 / 2 * (sqrt(1 + 8 * Fr^2) - 1) | m | 2dp
    explain: |
      A jump loses energy, so its two depths are related by the momentum equation, through the upstream Froude number.
      Fr = v / √(gy~1~) = {v} / √({g} × {y1}) = {Fr}
      y~2~ = (y~1~ / 2)(√(1 + 8Fr²) − 1) = ({y1} / 2) × (√(1 + 8 × {Fr}²) − 1) = {answer}
    wrong:
      y1 / 2 * sqrt(1 + 8 * Fr^2): 'That forgets to subtract 1 from the square root.'
      y1 * (sqrt(1 + 8 * Fr^2) - 1): 'That leaves out the ½ in the ratio of the depths.'
      y1 + v^2 / (2 * g): 'That turns the whole velocity head into depth, with no loss and no velocity left.'

  - stem: >-
      A circular storm drain with a bore of {D} must carry {Q} in uniform flow
      when half full. Manning's n is {n}. What slope does it need?
    cases:
      1210: { D: 0.90 m, Q: 0.55 m³/s, n: 0.013 }
      1211: { D: 0.60 m, Q: 0.21 m³/s, n: 0.014 }
      1212: { D: 1.5 m, Q: 1.6 m³/s, n: 0.015 }
    work:
      A: pi * D^2 / 8 | m² | 5sf
      R: D / 4 | m
      S: bare((n * Q / (A * R^(2 / 3)))^2) | 5dp
      answer: S | m/km | 2dp
    explain: |
      Half full, a pipe has half the area and half the wetted perimeter, so its hydraulic radius is still D/4. Solve Manning's formula for S.
      A = πD² / 8 = π × {D}² / 8 = {A}
      R = D / 4 = {D} / 4 = {R}
      S = (nQ / (AR^2/3^))² = ({n} × {Q} / ({A} × {R}^2/3^))² = {S} = {answer}
    wrong:
      bare(1000 * (n * Q / (A * (D / 2)^(2 / 3)))^2): 'That uses the radius of the pipe as the hydraulic radius.'
      bare(1000 * (n * Q / (2 * A * R^(2 / 3)))^2): 'That is the slope for the pipe flowing full.'
      bare(1000 * (n * Q / (1.486 * A * R^(2 / 3)))^2): 'That includes the factor 1.486, which belongs with feet, not meters.'

  - id: 1213
    stem: >-
      Subcritical flow in a rectangular channel passes over a low, smooth hump
      in the bed, too low to choke it. What happens to the water surface and to
      the velocity over the hump?
    answer: 'The surface dips and the velocity increases'
    explain: |
      Raising the bed takes away specific energy. In subcritical flow, less specific energy means less depth and more speed.
      The total head is unchanged, so the larger velocity head lowers the surface itself.
    wrong:
      'The surface rises and the velocity decreases': 'That is how supercritical flow responds to a hump.'
      'The surface rises and the velocity increases': 'Both could rise only if the total head increased.'
      'The surface dips and the velocity decreases': 'The same discharge through a smaller depth must move faster.'

  - id: 1214
    stem: >-
      An open rectangular flume has a fixed flow area, slope and roughness.
      Which proportions of the flow section give the greatest discharge?
    answer: 'Width twice the depth'
    explain: |
      For a fixed area, discharge is greatest when the wetted perimeter b + 2y is least.
      With b = A/y, that minimum falls at A = 2y², so the best section is half of a square.
    wrong:
      'Width equal to the depth': 'A square is the best rectangle for a closed duct, but a free surface is not part of the wetted perimeter.'
      'Width half the depth': 'The tall sides make the wetted perimeter 25% longer than the least possible.'
      'Width four times the depth': 'The wide bed makes the wetted perimeter about 6% longer than the least possible.'

  - id: 1215
    stem: >-
      A stick is dipped into a shallow chute. Every wave that it makes is swept
      downstream, and none travels upstream. What does this show about the flow?
    answer: 'Its depth is below the critical depth'
    explain: |
      Small waves in shallow water travel at √(gy) relative to the water.
      If even the upstream edge of a wave is carried downstream, v exceeds √(gy): the Froude number is above 1, and the flow is fast and shallow.
    wrong:
      'Its depth is above the critical depth': 'Such flow is subcritical, and waves can travel upstream in it.'
      'Its depth is equal to the normal depth': 'Normal depth means uniform flow, which can be either slower or faster than the waves.'
      'Its specific energy is at the minimum': 'That is critical flow, in which the upstream edge of a wave stands still.'
