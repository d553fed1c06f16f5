skill: Volumes
problems:
  - stem: >-
      The region between y = x² + {a} and the x-axis, from x = 0 to x = {b}, is
      revolved about the x-axis. What is the volume, in cubic units?
    cases:
      901: { a: 3, b: 2 }
      902: { a: 2, b: 3 }
      903: { a: 5, b: 2 }
    work:
      J: b^5 / 5 + 2 * a * b^3 / 3 + a^2 * b | 6sf
      answer: pi * J
    explain: |
      Each strip at right angles to the axis sweeps a disk of volume πy² dx.
      y² = x⁴ + 2 × {a}x² + {a}²
      ∫ y² dx = {b}⁵/5 + 2 × {a} × {b}³/3 + {a}² × {b} = {J}
      V = π × {J} = {answer}
    wrong:
      pi * (b^5 / 5 + a^2 * b): 'That squares the radius term by term and loses the middle term.'
      pi * (b^3 / 3 + a * b): 'That integrates πy, without squaring the radius.'
      J: 'That leaves out the π in the area of each disk.'

  - stem: >-
      The region enclosed by the line y = {m}x and the parabola y = x² is
      revolved about the x-axis. How many cubic units does it sweep out?
    cases:
      904: { m: 3 }
      905: { m: 4 }
      906: { m: 2.5 }
    work:
      P: m^5 / 3 | 6sf
      Q: m^5 / 5 | 6sf
      answer: pi * (P - Q)
    explain: |
      A strip that does not reach the axis sweeps a washer of volume π(R² − r²) dx.
      The curves meet at x = 0 and x = {m}. Between them, R = {m}x and r = x².
      ∫ R² dx = {m}² × {m}³/3 = {P}
      ∫ r² dx = {m}⁵/5 = {Q}
      V = π × ({P} − {Q}) = {answer}
    wrong:
      pi * m^5 / 30: 'That uses (R − r)² in place of R² − r².'
      pi * P: 'That is the solid cone swept by the line, with no hollow removed.'
      pi * m^4 / 6: 'That revolves the region about the y-axis.'

  - stem: >-
      The region shown, between y = {a}x² − x³ and the x-axis, is revolved about
      the y-axis. What is the volume, in cubic units?
    figure: arch-about-y-axis
    cases:
      907: { a: 3 }
      908: { a: 4 }
      909: { a: 6 }
    work:
      J: a^5 / 4 - a^5 / 5 | 6sf
      answer: 2 * pi * J
    explain: |
      A strip parallel to the axis sweeps a thin shell of volume 2πxy dx.
      The curve meets the x-axis at x = 0 and x = {a}.
      ∫ xy dx = ∫ ({a}x³ − x⁴) dx = {a} × {a}⁴/4 − {a}⁵/5 = {J}
      V = 2π × {J} = {answer}
    wrong:
      pi * J: 'That takes the circumference of a shell as πx instead of 2πx.'
      2 * pi * a^4 / 12: 'That integrates 2πy, leaving out the radius x of the shell.'
      2 * pi * (a / 2) * a^4 / 12: 'That gives every shell the radius of the middle of the base, but the region is not symmetric.'

  - stem: >-
      The first-quadrant region bounded by y² = {a}x, the x-axis and the line
      x = {b} is revolved about that line, x = {b}. What is the volume, in cubic
      units?
    cases:
      910: { a: 12, b: 3 }
      911: { a: 9, b: 4 }
      912: { a: 20, b: 5 }
    work:
      h: sqrt(a * b)
      J: b^2 * h - 2 * b * h^3 / (3 * a) + h^5 / (5 * a^2) | 6sf
      answer: pi * J
    explain: |
      Measure each radius from the axis of revolution, not from a coordinate axis.
      Horizontal disks have r = {b} − y²/{a}, from y = 0 to √({a} × {b}) = {h}.
      ∫ r² dy = {b}² × {h} − 2 × {b} × {h}³ / (3 × {a}) + {h}⁵ / (5 × {a}²) = {J}
      V = π × {J} = {answer}
    wrong:
      pi * (b^2 * h - h^5 / (5 * a^2)): 'That uses {b}² − x² for r², which revolves the region about the y-axis.'
      pi * h^5 / (5 * a^2): 'That takes x, the distance from the y-axis to the curve, as the radius.'
      pi * a * b^2 / 2: 'That uses disks of radius y, which revolves the region about the x-axis.'

  - stem: >-
      A solid has a circular base of radius {r}. Every section perpendicular to
      one fixed diameter is an equilateral triangle standing on a chord of the
      base. What is its volume?
    cases:
      913: { r: 5 cm }
      914: { r: 7 cm }
      915: { r: 10 cm }
    work:
      J: 4 * r^3 / 3 | cm³ | 6sf
      answer: sqrt(3) * J | cm³
    explain: |
      The volume of any solid is the integral of its cross-sectional area.
      The chord at x is s = 2√(r² − x²), so A = (√3/4)s² = √3 × (r² − x²).
      From −r to r: ∫ (r² − x²) dx = 4r³/3 = 4 × {r}³/3 = {J}
      V = √3 × {J} = {answer}
    wrong:
      sqrt(3) * J / 4: 'That takes half the chord as the side of each triangle.'
      2 * J: 'That takes the height of each triangle as equal to its base.'
      2 * sqrt(3) * J: 'That multiplies the base of each triangle by its height and omits the ½.'

  - stem: >-
      A wedge is cut from an upright round post of radius {r} by two planes. One
      is horizontal, and the other meets it at {th} along a diameter of the
      post. What is the volume of the wedge?
    cases:
      916: { r: 12 cm, th: 30° }
      917: { r: 15 cm, th: 40° }
      918: { r: 10 cm, th: 35° }
    work:
      J: 4 * r^3 / 3 | cm³ | 6sf
      answer: J * tan(th) / 2 | cm³
    explain: |
      Slices at right angles to the edge of the wedge are right triangles of base y and height y tan α.
      With x along the edge, A = ½y² tan α, where y² = r² − x².
      From −r to r: ∫ y² dx = 4r³/3 = 4 × {r}³/3 = {J}
      V = ½ × {J} × tan {th} = {answer}
    wrong:
      J * tan(th) / 4: 'That integrates from 0 to r, which covers half of the wedge.'
      J * tan(th): 'That treats each slice as a rectangle instead of a triangle.'
      pi * r^3 * tan(th) / 4: 'That multiplies the semicircular base by half the greatest height, which is above the mean height.'

  - stem: >-
      A basin is a paraboloid of revolution, vertex down, {H} deep with a rim
      radius of {R}. How deep is the water at the center when it holds {V}?
    cases:
      919: { H: 1.5 m, R: 2 m, V: 3.5 m³ }
      920: { H: 2 m, R: 3 m, V: 18 m³ }
      921: { H: 1.2 m, R: 1.6 m, V: 1.8 m³ }
    work:
      k: R^2 / H | m | 6sf
      answer: sqrt(2 * V / (pi * k)) | m
    explain: |
      Add up horizontal disks as far as the unknown depth h, then solve for h.
      The wall is x² = ky, with k = R²/H = {R}² / {H} = {k}.
      V = ∫ πky dy = πkh²/2
      h = √(2V / (πk)) = √(2 × {V} / (π × {k})) = {answer}
    wrong:
      2 * V / (pi * R^2): 'That makes the depth proportional to the volume, but the basin narrows toward the bottom.'
      V / (pi * R^2): 'That treats the basin as a cylinder with the radius of the rim.'
      sqrt(V / (pi * k)): 'That integrates y dy as h², without the divisor 2.'

  - stem: >-
      A float is shaped by revolving an ellipse about its major axis. The major
      axis is {A} long and the minor axis {B}. What is the volume of the float?
    cases:
      922: { A: 10 cm, B: 6 cm }
      923: { A: 14 cm, B: 8 cm }
      924: { A: 16 cm, B: 6 cm }
    work:
      a: A / 2 | cm
      b: B / 2 | cm
      answer: 4 / 3 * pi * a * b^2 | cm³
    explain: |
      Disks along the major axis have y² = b²(1 − x²/a²), where a and b are the semi-axes.
      a = {A} / 2 = {a} and b = {B} / 2 = {b}
      From −a to a: ∫ (1 − x²/a²) dx = 4a/3
      V = (4/3)πab² = (4/3) × π × {a} × {b}² = {answer}
    wrong:
      4 / 3 * pi * a^2 * b: 'That revolves the ellipse about its minor axis.'
      4 / 3 * pi * A * B^2: 'That uses the full axes in place of the semi-axes.'
      8 / 3 * pi * a * b^2: 'That doubles for the lower half of the ellipse, but the upper half already sweeps the whole solid.'

  - id: 925
    stem: >-
      The region between a positive curve y = f(x) and the x-axis, for
      a ≤ x ≤ b, is revolved about the line y = −3. What is the area of a cross
      section perpendicular to that line?
    answer: 'π[(f + 3)² − 9]'
    explain: |
      Both radii of a washer are distances from the axis of revolution.
      The curve is f + 3 from the line, and the x-axis, which bounds the hole, is 3 from it.
    wrong:
      'π(f + 3)²': 'That fills the hole between the line and the x-axis.'
      'π[(f − 3)² − 9]': 'The distance from y = −3 up to the curve is f − (−3), not f − 3.'
      'π(f − 3)²': 'That measures from y = +3 and leaves no hole.'

  - id: 926
    stem: >-
      Two solids of equal height stand on a table. Which further fact
      guarantees that their volumes are equal?
    answer: 'Their sections at each level have equal areas'
    explain: |
      Volume is ∫ A(z) dz, so it depends on how large each slice is and not on its shape or position.
      This is Cavalieri's principle, by which a leaning stack of coins keeps its volume.
    wrong:
      'Their sections at each level have equal perimeters': 'A circle and a square of equal perimeter enclose different areas.'
      'Their bases match in size, and so do their tops': 'A barrel bulges between its ends and holds more than a cylinder with the same ends.'
      'Their outlines seen from the front are identical': 'A cylinder and a square prism can share an outline and differ in volume.'

  - id: 927
    stem: >-
      The region between a positive curve y = f(x) and the x-axis, for
      1 ≤ x ≤ 4, sweeps volumes V~x~ about the x-axis and V~y~ about the
      y-axis. By what factors do they grow if f is tripled?
    answer: 'V~x~ by 9 and V~y~ by 3'
    explain: |
      About the x-axis, f is the radius of a disk and is squared: π ∫ f² dx.
      About the y-axis, f is the height of a shell and enters once: 2π ∫ x f dx.
    wrong:
      'V~x~ by 3 and V~y~ by 9': 'That exchanges the axes; f is a radius when the region turns about the x-axis.'
      'V~x~ by 9 and V~y~ by 9': 'The shells about the y-axis become taller but no wider.'
      'V~x~ by 3 and V~y~ by 3': 'The area triples, but it also moves three times as far from the x-axis.'
