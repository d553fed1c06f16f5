skill: Scales, layout and takeoffs
problems:
  - stem: >-
      A conduit rises from a panel, crosses the ceiling and drops to an outlet,
      as shown. On a 1:{n} floor plan, the level part measures {d}. The heights
      are H = {H}, p = {p} and q = {q}. Ignoring bends, how long is the conduit?
    figure: conduit-elevation
    cases:
      1301: { n: 50, d: 148 mm, H: 3.0 m, p: 1.8 m, q: 0.4 m }
      1302: { n: 100, d: 93 mm, H: 3.2 m, p: 1.7 m, q: 0.3 m }
      1303: { n: 200, d: 62 mm, H: 3.6 m, p: 1.9 m, q: 0.5 m }
    work:
      run: d * n | m
      up: H - p | m
      down: H - q | m
      answer: run + up + down | m
    explain: |
      A floor plan shows just the level part of a run. The rise and the drop must be added.
      Level part = plan length × scale = {d} × {n} ÷ 1,000 mm/m = {run}
      Rise = H − p = {H} − {p} = {up}
      Drop = H − q = {H} − {q} = {down}
      Length = {run} + {up} + {down} = {answer}
    wrong:
      run: 'That is the level part alone. The rise and the drop do not show on a floor plan.'
      run + down: 'That leaves out the rise from the panel to the ceiling.'
      run + up: 'That leaves out the drop from the ceiling to the outlet.'

  - stem: >-
      A plan marked 1:{n} was printed on smaller paper. A wall dimensioned as {D}
      measures {a} on this print. A straight cable tray measures {b} on the same
      print. How long is the real tray?
    cases:
      1304: { n: 100, D: 6 m, a: 40 mm, b: 94 mm }
      1305: { n: 50, D: 4 m, a: 50 mm, b: 140 mm }
      1306: { n: 100, D: 7 m, a: 50 mm, b: 115 mm }
    work:
      k: D / a | m/mm
      answer: b * k | m | 1dp
    explain: |
      The stated scale is wrong on a reduced print. Find the true scale from a written dimension.
      True scale = real length ÷ print length = {D} ÷ {a} = {k}
      Tray = print length × true scale = {b} × {k} = {answer}
    wrong:
      b * n: 'That uses the marked scale, which no longer holds on a reduced print.'
      b * n + (D - a * n): 'That uses the marked scale, then adds the amount by which the wall scales short. The error grows with length.'
      D * a / b: 'That turns the ratio of the two print lengths upside down.'

  - stem: >-
      A conduit run joins {b} boxes in one row, with a box at each end. The
      conduit totals {L} and holds {n} wires throughout. Every wire is cut at
      every box, with {t} left free at each cut end. How much wire is needed?
    cases:
      1307: { b: 7, L: 11 m, n: 3, t: 0.2 m }
      1308: { b: 6, L: 14 m, n: 4, t: 0.25 m }
      1309: { b: 4, L: 9 m, n: 3, t: 0.2 m }
    work:
      s: b - 1
      ends: s * 2 * t | m
      answer: n * (L + ends) | m
    explain: |
      In each section of conduit, a wire needs a free end at both boxes.
      Sections = boxes − 1 = {b} − 1 = {s}
      Free ends for one wire = sections × 2 × free length = {s} × 2 × {t} = {ends}
      Total = wires × (conduit + free ends) = {n} × ({L} + {ends}) = {answer}
    wrong:
      n * (L + b * t): 'That allows one free end at each box. A middle box has two, one in and one out.'
      n * L: 'That is the wire inside the conduit, with nothing left for the joints.'
      n * (L + 2 * b * t): 'That allows two free ends at every box, but each end box has just one.'

  - stem: >-
      A takeoff shows {L} of conduit in each of {r} identical classrooms. Add {w}
      to the total for waste. Conduit is sold in {u} lengths, and offcuts can be
      used in any room. How many lengths should you order?
    const: { u: 3 m }
    cases:
      1310: { L: 22 m, r: 8, w: 10% }
      1311: { L: 29 m, r: 6, w: 5% }
      1312: { L: 17 m, r: 12, w: 10% }
    work:
      net: L * r | m
      gross: net * (1 + w) | m
      pieces: gross / u
      answer: ceil(pieces)
    choice: '{answer} lengths'
    explain: |
      Add up the whole job, add the waste, and round up once at the end.
      Net length = {L} × {r} = {net}
      With waste = {net} × (100% + {w}) = {gross}
      Lengths = {gross} ÷ {u} = {pieces}, rounded up to {answer}
    wrong:
      ceil(net / u): 'That leaves out the allowance for waste.'
      ceil(L * (1 + w) / u) * r: 'That rounds up for each room, although offcuts can be used in the other rooms.'
      bare(ceil(gross)): 'That is the number of meters, not the number of {u} lengths.'

  - stem: >-
      A plan puts the center of each switch {h} above the finished floor. The
      builder has marked a level line {d} above the finished floor. The floor
      finish will be {f} thick. A switch box is {b} tall. How far above the line
      is its bottom edge?
    const: { d: 1000 mm }
    cases:
      1313: { h: 1370 mm, f: 40 mm, b: 100 mm }
      1314: { h: 1200 mm, f: 30 mm, b: 100 mm }
      1315: { h: 1300 mm, f: 60 mm, b: 100 mm }
    work:
      c: h - d | mm
      answer: c - b / 2 | mm
    explain: |
      The switch height and the line are both measured from the finished floor, so the thickness of the finish does not enter.
      Center above the line = {h} − {d} = {c}
      Bottom edge = center − half the box = {c} − {b} ÷ 2 = {answer}
    wrong:
      c - b / 2 + f: 'That adds the floor finish, which the level line already allows for.'
      c: 'That is the center of the box, not its bottom edge.'
      c + b / 2: 'That adds half the box, which gives its top edge.'

  - stem: >-
      A small rectangular room has no written dimensions. On a full-size print at
      a scale of 1:{n}, it measures {a} by {b}. What floor area do you use for
      its lighting load?
    cases:
      1316: { n: 50, a: 72 mm, b: 56 mm }
      1317: { n: 50, a: 86 mm, b: 52 mm }
      1318: { n: 50, a: 68 mm, b: 62 mm }
    work:
      L: a * n | m
      W: b * n | m
      answer: L * W | m²
    explain: |
      A scale applies to lengths. Change each side to its real length first, and then multiply.
      Length = {a} × {n} ÷ 1,000 mm/m = {L}
      Width = {b} × {n} ÷ 1,000 mm/m = {W}
      Area = length × width = {L} × {W} = {answer}
    wrong:
      a * 100 * b * 100: 'That reads the print at 1:100, where 10 mm stands for one meter.'
      a * 100 * b * 100 / 2: 'That finds the area at 1:100 and halves it once. Each of the two sides must be halved.'
      bare(2 * (L + W)): 'That adds the four sides, which gives the perimeter and not the area.'

  - stem: >-
      A plan calls for {n} lights, equally spaced in one row along a room {L}
      long. A note says that each end light is half a spacing from its wall. How
      far from the end wall is the center of the first light?
    cases:
      1319: { n: 4, L: 10.8 m }
      1320: { n: 5, L: 13.2 m }
      1321: { n: 6, L: 16.8 m }
    work:
      s: L / n | m
      answer: s / 2 | m
    explain: |
      The two half spacings at the ends add up to one full spacing, so there are as many spacings as lights.
      Spacing = length ÷ lights = {L} ÷ {n} = {s}
      Distance from the wall = spacing ÷ 2 = {s} ÷ 2 = {answer}
    wrong:
      s: 'That is the spacing between lights. The end distance is half of it.'
      L / (n + 1): 'That makes the gap at each wall as large as the gap between lights.'
      L / (n - 1) / 2: 'That finds the spacing as if the end lights were at the walls, and then halves it.'
