skill: Conduit bending
problems:
  - stem: >-
      EMT lying on a floor must turn up to a box, as shown. The box is {B} tall, and its
      center is at H = {H}. The stub ends at the bottom of the box. The bender take-up is
      {T}. How far from the end do you mark for the arrow?
    figure: stub-up
    cases:
      1101: { B: 100 mm, H: 450 mm, T: 125 mm }
      1102: { B: 120 mm, H: 600 mm, T: 150 mm }
      1103: { B: 150 mm, H: 750 mm, T: 200 mm }
    work:
      S: H - B / 2 | mm
      answer: S - T | mm
    explain: |
      The take-up is the height that the bend itself adds, so subtract it from the height of the stub.
      Stub height = {H} − {B} ÷ 2 = {S}
      Mark = stub height − take-up = {S} − {T} = {answer}
    wrong:
      H - T: 'That brings the stub to the center of the box instead of its bottom.'
      S + T: 'That adds the take-up instead of subtracting it.'
      H - B - T: 'That takes off the whole height of the box, but its center is half that above its bottom.'

  - stem: >-
      The offset shown must rise H = {H}, using two bends of θ = {th}. For this angle the
      sine is {s} and the cosine is {c}. What is the distance D between the two bend marks?
    figure: offset
    cases:
      1104: { H: 120 mm, th: 22.5°, s: 0.383, c: 0.924 }
      1105: { H: 164 mm, th: 30°, s: 0.500, c: 0.866 }
      1106: { H: 75 mm, th: 15°, s: 0.259, c: 0.966 }
    work:
      answer: H / s | mm | 0dp
    explain: |
      The conduit between the bends is the long side of a right triangle, and the rise is the side opposite the angle. The "offset multiplier" is 1 ÷ sin θ.
      D = H ÷ sin θ = {H} ÷ {s} = {answer}
    wrong:
      H * c / s: 'That is the level distance that the offset covers, not the length along the conduit.'
      H / c: 'That divides by the cosine, but the rise is opposite the angle.'
      H * s: 'That multiplies by the sine; the sloping part must be longer than the rise.'

  - stem: >-
      A conduit must span L = {L} and cross a duct with the saddle shown, where H = {H}.
      At the angle used, an offset shrinks the run by {k} for each {u} of rise. How long
      must the conduit be before bending?
    figure: four-bend-saddle
    const: { u: 10 mm }
    cases:
      1107: { L: 1500 mm, H: 200 mm, k: 4 mm }
      1108: { L: 1800 mm, H: 240 mm, k: 2.5 mm }
      1109: { L: 2100 mm, H: 300 mm, k: 4 mm }
    work:
      S: H / u * k | mm
      answer: L + 2 * S | mm
    explain: |
      A sloping piece covers less level distance than its own length. A four-bend saddle is two offsets, so add this shrink twice.
      Shrink of one offset = {H} ÷ {u} × {k} = {S}
      Length = {L} + 2 × {S} = {answer}
    wrong:
      L + S: 'That allows for one offset, but the conduit goes up and also comes down.'
      L - 2 * S: 'That subtracts the shrink; the conduit must start longer to make up for it.'
      L + 4 * S: 'That adds the shrink for each of the four bends instead of each of the two offsets.'

  - stem: >-
      One piece of conduit will make the 90° bend shown, with A = {A}, B = {B} and
      R = {R}. All three are measured to its center line. What length of straight conduit
      is needed?
    figure: right-angle-bend
    cases:
      1110: { A: 800 mm, B: 600 mm, R: 180 mm }
      1111: { A: 1200 mm, B: 750 mm, R: 280 mm }
      1112: { A: 1400 mm, B: 900 mm, R: 350 mm }
    work:
      S: A + B - 2 * R | mm
      C: pi * R / 2 | mm | 0dp
      answer: S + C | mm | 0dp
    explain: |
      The bend is a quarter circle, and it replaces one radius of each leg. The length saved is called the gain.
      Straight parts = A + B − 2R = {A} + {B} − 2 × {R} = {S}
      Curved part = π × R ÷ 2 = π × {R} ÷ 2 = {C}
      Length = {S} + {C} = {answer}
    wrong:
      A + B: 'That measures to a square corner, but the curve is a shortcut.'
      A + B + C: 'That adds the curve without taking off the straight lengths that it replaces.'
      A + B - R + C: 'That takes the radius off one leg, but the curve shortens both.'

  - stem: >-
      A conduit must move {a} up and {b} to the side in one rolling offset. You will use
      {th} bends, for which the offset multiplier is {m}. How far apart are the two bend
      marks?
    cases:
      1113: { a: 240 mm, b: 180 mm, th: 30°, m: 2 }
      1114: { a: 150 mm, b: 200 mm, th: 22.5°, m: 2.6 }
      1115: { a: 300 mm, b: 160 mm, th: 30°, m: 2 }
    work:
      T: hypot(a, b) | mm
      answer: m * T | mm
    explain: |
      The rise and the side shift are at right angles, so the true offset is the diagonal between them.
      True offset = √({a}^2^ + {b}^2^) = {T}
      Distance = multiplier × true offset = {m} × {T} = {answer}
    wrong:
      m * (a + b): 'That adds the two shifts directly instead of finding the diagonal.'
      T: 'That is the true offset, before the multiplier is applied.'
      m * a: 'That allows for the rise and leaves out the side shift.'

  - id: 1116
    stem: >-
      The three-bend saddle shown carries EMT over a pipe and back to its first line. The
      center bend B is 45°. What must each of bends A and C be?
    figure: three-bend-saddle
    answer: '22.5°'
    explain: |
      The conduit leaves in the same direction as it came, so the two side bends together must undo the center bend.
      Each side bend = 45° ÷ 2 = 22.5°
    wrong:
      '45°': 'Two 45° side bends need a 90° center bend.'
      '30°': 'Two 30° side bends go with a 60° center bend.'
      '67.5°': 'That makes the three bends add up to 180°, but they are turns, not the corners of a triangle.'

  - id: 1117
    stem: >-
      You bend an offset in EMT and lay it on its side on a level floor. It will not lie
      flat: one end sticks up. What caused this "dog leg"?
    answer: 'The two bends are not in the same plane'
    explain: |
      Between the two bends of an offset, the tubing must be rolled exactly half a turn.
      Any more or less sends the second bend off to one side. Sight along the tubing and the bender before you bend.
    wrong:
      'The two bends are not of the same angle': 'The ends would not be parallel, but the piece would still lie flat.'
      'The two marks were too close together': 'That makes the offset too shallow, but still flat.'
      'The shrink was not allowed for': 'That leaves the piece short, but still flat.'

  - id: 1118
    stem: >-
      Your bends in EMT come out wrinkled and kinked, although the hand bender is the right
      size. What should you change?
    answer: 'Keep more foot pressure on the bender'
    explain: |
      The groove of the shoe supports the thin wall while the tubing is held tightly in it.
      Steady foot pressure does that. If you pull on the handle alone, the tubing lifts out of the groove and buckles.
    wrong:
      'Pull harder on the handle of the bender': 'Bending by the handle alone is the usual cause of kinks.'
      'Make each bend with one quick jerk': 'A jerk gives less control and lets the tubing leave the groove.'
      'Use a hickey in place of the bender': 'A hickey is for rigid conduit; it does not support a thin wall.'

  - id: 1120
    stem: >-
      A helper heats rigid PVC conduit and bends it. It folds at one spot instead of making
      a smooth curve. What is the likely cause?
    answer: 'He heated a short length of the conduit'
    explain: |
      PVC bends where it is soft. If the soft part is short, the whole bend gathers there and the wall folds.
      Heat the full length of the bend evenly, in a heating box or blanket made for PVC. Form the bend, then hold it until it cools.
    wrong:
      'He turned the conduit while heating it': 'Turning is correct; it softens the wall evenly all the way round.'
      'He plugged both ends before heating it': 'The trapped air expands and helps to keep the conduit round.'
      'He cooled the finished bend with a wet rag': 'That just sets the shape sooner, after the bend is already made.'
