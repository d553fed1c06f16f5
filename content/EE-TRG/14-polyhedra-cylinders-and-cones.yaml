skill: Polyhedra, cylinders and cones
problems:
  - stem: >-
      A concrete tower footing is a frustum of a square pyramid. It is {a} on a
      side at the bottom, {b} on a side at the top, and {h} high. What is its
      volume?
    cases:
      1401: { a: 2.2 m, b: 0.8 m, h: 1.6 m }
      1402: { a: 1.8 m, b: 0.5 m, h: 1.4 m }
      1403: { a: 2.6 m, b: 0.9 m, h: 2.3 m }
    work:
      A1: a^2 | m²
      A2: b^2 | m²
      answer: h * (A1 + A2 + sqrt(A1 * A2)) / 3 | m³
    explain: |
      The volume of a frustum is its height times the average of three areas: the two bases and their geometric mean.
      A~1~ = {a}^2^ = {A1}
      A~2~ = {b}^2^ = {A2}
      V = h[A~1~ + A~2~ + √(A~1~A~2~)] / 3 = {h} × [{A1} + {A2} + √({A1} × {A2})] / 3 = {answer}
    wrong:
      h * (A1 + A2) / 2: 'That averages the two end areas, but the area does not change linearly with height.'
      h * ((a + b) / 2)^2: 'That treats the footing as a prism with the section at mid-height.'
      h * (A1 + A2) / 3: 'That leaves out the geometric mean of the two bases.'

  - stem: >-
      A sheet-metal sector of radius {L} and central angle {th} is rolled into a
      cone, with its straight edges meeting. What is the volume of the cone?
    cases:
      1404: { L: 20 cm, th: 234° }
      1405: { L: 24 cm, th: 150° }
      1406: { L: 18 cm, th: 280° }
    work:
      r: L * th / (360 * deg) | cm
      h: sqrt(L^2 - r^2) | cm | 6sf
      answer: pi * r^2 * h / 3 | cm³
    explain: |
      The sector's arc becomes the circumference of the base, and its radius L becomes the slant height.
      r = Lθ / 360° = {L} × {th} / 360° = {r}
      h = √(L² − r²) = √({L}^2^ − {r}^2^) = {h}
      V = πr²h / 3 = π × {r}^2^ × {h} / 3 = {answer}
    wrong:
      pi * r^2 * L / 3: 'That uses the slant height as the altitude.'
      pi * r^2 * h: 'That leaves out the division by 3, which gives a cylinder.'
      pi * r^2 * hypot(L, r) / 3: 'That adds the squares for the altitude, although the slant height is the hypotenuse.'

  - stem: >-
      The roof of a guardhouse is a regular pyramid with a square base {a} on a
      side. Its apex is {h} above the base. What is the total area of the four
      sloping faces?
    cases:
      1407: { a: 4.8 m, h: 1.5 m }
      1408: { a: 3.6 m, h: 1.3 m }
      1409: { a: 5.4 m, h: 2.2 m }
    work:
      s: hypot(h, a / 2) | m | 6sf
      answer: 4 * a * s / 2 | m²
    explain: |
      Each face is a triangle whose height is the slant height s, from the apex to the middle of a base edge.
      s = √[h² + (a/2)²] = √[{h}^2^ + ({a} / 2)²] = {s}
      A = 4 × a × s / 2 = 4 × {a} × {s} / 2 = {answer}
    wrong:
      2 * a * sqrt(h^2 + a^2 / 2): 'That uses the edge from the apex to a corner as the height of each face.'
      2 * a * hypot(h, a): 'That uses the whole side of the base, instead of half, to find the slant height.'
      2 * a * h: 'That uses the altitude of the pyramid as the height of each face.'

  - stem: >-
      Three faces of a rectangular box that meet at one corner have areas of
      {A1}, {A2} and {A3}. How long is the diagonal that joins opposite corners
      through the inside of the box?
    cases:
      1410: { A1: 180 cm², A2: 264 cm², A3: 330 cm² }
      1411: { A1: 140 cm², A2: 180 cm², A3: 252 cm² }
      1412: { A1: 500 cm², A2: 700 cm², A3: 875 cm² }
    work:
      V: sqrt(A1 * A2 * A3) | cm³ | 5sf
      a: V / A1 | cm
      b: V / A2 | cm
      c: V / A3 | cm
      answer: hypot(a, b, c) | cm
    explain: |
      The product of the three face areas is the square of the volume. Each edge is the volume divided by the face perpendicular to it.
      V = √({A1} × {A2} × {A3}) = {V}
      a = {V} / {A1} = {a}
      b = {V} / {A2} = {b}
      c = {V} / {A3} = {c}
      d = √(a² + b² + c²) = √({a}^2^ + {b}^2^ + {c}^2^) = {answer}
    wrong:
      sqrt(A1 + A2 + A3): 'That adds the face areas under the root, instead of the squares of the edges.'
      hypot(a, b): 'That is the diagonal of the largest face.'
      hypot(b, c): 'That is the diagonal of the smallest face.'

  - stem: >-
      The hip roof shown covers a rectangle L = {L} by W = {W}. Its level ridge,
      r = {r} long, is centered h = {h} above the rectangle and parallel to the
      long sides. What volume does the roof enclose?
    figure: hip-roof
    cases:
      1413: { L: 14 m, W: 8 m, r: 6 m, h: 2.5 m }
      1414: { L: 12 m, W: 7 m, r: 5 m, h: 2.2 m }
      1415: { L: 18 m, W: 11 m, r: 7 m, h: 3.4 m }
    work:
      A1: L * W | m²
      Am: (L + r) / 2 * W / 2 | m²
      answer: h * (A1 + 4 * Am) / 6 | m³ | 1dp
    explain: |
      Use the prismoidal formula. The top is a line with no area, and each side of the midsection is the average of the top and bottom.
      A~1~ = LW = {L} × {W} = {A1}
      A~m~ = [(L + r)/2](W/2) = [({L} + {r}) / 2] × ({W} / 2) = {Am}
      V = h(A~1~ + 4A~m~ + A~2~) / 6 = {h} × ({A1} + 4 × {Am} + 0) / 6 = {answer}
    wrong:
      A1 * h / 2: 'That is a gable roof, whose ridge runs the whole length.'
      A1 * h / 3: 'That is a pyramid, whose ridge has shrunk to a point.'
      Am * h: 'That treats the roof as a prism with the area of the midsection.'

  - stem: >-
      A thin heating cable is wound evenly around a pipe of outside diameter
      {D}. It makes {n} turns over {H} of pipe. How long is the cable?
    cases:
      1416: { D: 0.22 m, n: 12, H: 6 m }
      1417: { D: 0.17 m, n: 15, H: 5 m }
      1418: { D: 0.27 m, n: 18, H: 8 m }
    work:
      w: n * pi * D | m | 5sf
      answer: hypot(w, H) | m
    explain: |
      Unroll the surface of the pipe. The helix becomes the hypotenuse of a right triangle whose legs run around and along the pipe.
      w = nπD = {n} × π × {D} = {w}
      L = √(w² + H²) = √({w}^2^ + {H}^2^) = {answer}
    wrong:
      w: 'That treats each turn as a closed ring, with no advance along the pipe.'
      w + H: 'That adds the distances around and along the pipe, although they are perpendicular.'
      hypot(2 * w, H): 'That takes the diameter as the radius in 2πr.'

  - id: 1419
    stem: >-
      A regular icosahedron has 20 triangular faces. How many edges and vertices
      does it have?
    answer: '30 edges and 12 vertices'
    explain: |
      Each edge is shared by two faces, so E = 20 × 3 / 2.
      Euler's formula for a convex polyhedron, V − E + F = 2, then gives the vertices.
    wrong:
      '30 edges and 20 vertices': 'Those belong to the dodecahedron, which has 12 faces.'
      '60 edges and 12 vertices': 'That counts each edge twice, once for each face that it borders.'
      '60 edges and 20 vertices': 'That counts each edge twice, and has three faces at a vertex instead of five.'

  - id: 1420
    stem: >-
      The top of a cube is slid sideways, parallel to one edge and at the same
      height, to form an oblique prism. What happens to the volume and the total
      surface area?
    answer: 'Same volume, larger area'
    explain: |
      Every level section keeps its area, so by Cavalieri's principle the volume is unchanged.
      Two side faces become parallelograms of the same area, but the two that lean become longer.
    wrong:
      'Same volume, unchanged area': 'The two leaning faces keep their width and gain in length.'
      'Smaller volume, larger area': 'The volume is the base times the vertical height, and neither has changed.'
      'Smaller volume, unchanged area': 'The height is kept, so the volume stays, and the leaning edges must lengthen.'
