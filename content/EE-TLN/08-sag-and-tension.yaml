skill: Sag and tension
problems:
  - stem: >-
      A conductor of mass {m} and breaking strength {U} spans {L} between level
      supports on flat ground. At greatest sag its horizontal tension is {k} of
      the breaking strength. With g = {g}, how high must it be attached to clear
      the ground by {c}?
    const: { g: 9.81 m/s² }
    cases:
      801: { m: 0.98 kg/m, U: 87 kN, L: 280 m, k: 18%, c: 7.5 m }
      802: { m: 1.63 kg/m, U: 140 kN, L: 350 m, k: 17%, c: 8.5 m }
      803: { m: 0.69 kg/m, U: 63 kN, L: 220 m, k: 15%, c: 6.7 m }
    work:
      w: m * g | N/m | 6sf
      UN: U | N
      T: k * UN | N
      S: w * L^2 / (8 * T) | m | 5sf
      answer: c + S | m
    explain: |
      The attachment height is the clearance plus the midspan sag of the parabola.
      w = mg = {m} × {g} = {w}
      With {U} = {UN}: T = {k} × {UN} = {T}
      S = wL² / (8T) = {w} × {L}² / (8 × {T}) = {S}
      Height = {c} + {S} = {answer}
    wrong:
      c + w * L^2 / (8 * U): 'That takes the full breaking strength as the tension.'
      c + w * (L / 2)^2 / (8 * T): 'That puts the half span into a formula written for the whole span.'
      c + w * L^2 / (2 * T): 'That puts the whole span into wx²/(2T), where x is the half span.'

  - stem: >-
      A conductor {d} in diameter weighs {w} and hangs in a level span of {L}. A
      horizontal crosswind exerts {p} on its projected area, and the tension is
      then {T}. What is the sag, measured in the inclined plane of the
      conductor?
    cases:
      804: { d: 21.8 mm, w: 9.6 N/m, L: 260 m, p: 720 Pa, T: 29000 N }
      805: { d: 28.1 mm, w: 16 N/m, L: 340 m, p: 900 Pa, T: 48000 N }
      806: { d: 18.3 mm, w: 6.8 N/m, L: 190 m, p: 600 Pa, T: 19000 N }
    work:
      dm: d | m
      ww: p * dm | N/m | 5sf
      wr: hypot(w, ww) | N/m | 6sf
      answer: wr * L^2 / (8 * T) | m | 2dp
    explain: |
      Weight and wind act at right angles, and the conductor sags in the direction of their resultant.
      With d = {d} = {dm}: w~w~ = pd = {p} × {dm} = {ww}
      w~r~ = √(w² + w~w~²) = √({w}² + {ww}²) = {wr}
      S = w~r~L² / (8T) = {wr} × {L}² / (8 × {T}) = {answer}
    wrong:
      (w + ww) * L^2 / (8 * T): 'That adds the wind load to the weight as if both acted downward.'
      w * L^2 / (8 * T): 'That is the vertical component of the sag.'
      ww * L^2 / (8 * T): 'That is the horizontal component of the sag.'

  - stem: >-
      In the span shown, L = {L}, and the supports stand h~1~ = {h1} and h~2~ =
      {h2} above level ground. The conductor weighs {w} and has a horizontal
      tension of {T}. Taking the curve as a parabola, what is the least ground
      clearance?
    figure: unequal-supports
    cases:
      807: { L: 360 m, h1: 18 m, h2: 32 m, w: 16 N/m, T: 25000 N }
      808: { L: 300 m, h1: 15 m, h2: 26 m, w: 9.6 N/m, T: 15000 N }
      809: { L: 480 m, h1: 26 m, h2: 48 m, w: 15 N/m, T: 28000 N }
    work:
      x1: L / 2 - T * (h2 - h1) / (w * L) | m | 5sf
      S1: w * x1^2 / (2 * T) | m | 5sf
      answer: h1 - S1 | m | 2dp
    explain: |
      The lowest point lies off center, a distance x~1~ from the lower support.
      x~1~ = L/2 − T(h~2~ − h~1~) / (wL) = {L} / 2 − {T} × ({h2} − {h1}) / ({w} × {L}) = {x1}
      S~1~ = wx~1~² / (2T) = {w} × {x1}² / (2 × {T}) = {S1}
      Clearance = h~1~ − S~1~ = {h1} − {S1} = {answer}
    wrong:
      (h1 + h2) / 2 - w * L^2 / (8 * T): 'That is the clearance at midspan, which is not the lowest point.'
      h1 - w * L^2 / (8 * T): 'That subtracts the sag of a level span from the lower support.'
      h1 - w * x1^2 / (8 * T): 'That divides by 8T, which goes with a whole span and not with the distance to the lowest point.'

  - stem: >-
      A conductor sags {S1} in a level span of {L}. Load current then warms it
      by {dT}. Its coefficient of expansion is {al}. Taking the curve as a
      parabola and neglecting any change in elastic stretch, what is the new
      sag?
    cases:
      810: { S1: 6.2 m, L: 280 m, dT: 40 °C, al: 1.9e-5 °C⁻¹ }
      811: { S1: 3.4 m, L: 160 m, dT: 35 °C, al: 2.3e-5 °C⁻¹ }
      812: { S1: 9.5 m, L: 350 m, dT: 45 °C, al: 1.9e-5 °C⁻¹ }
    work:
      l1: L + 8 * S1^2 / (3 * L) | m | 4dp
      l2: l1 * (1 + al * dT) | m | 4dp
      answer: sqrt(3 * L * (l2 - L) / 8) | m | 2dp
    explain: |
      The conductor is longer than the span by 8S²/(3L), so a small expansion makes a large change in sag.
      l~1~ = L + 8S~1~² / (3L) = {L} + 8 × {S1}² / (3 × {L}) = {l1}
      l~2~ = l~1~(1 + αΔT) = {l1} × (1 + {al} × {dT}) = {l2}
      S~2~ = √[3L(l~2~ − L) / 8] = √[3 × {L} × ({l2} − {L}) / 8] = {answer}
    wrong:
      S1 + l2 - l1: 'That adds the growth in length directly to the sag.'
      sqrt(3 * L * (l2 - l1) / 8): 'That counts the expansion but not the slack that the span already had.'
      S1 + sqrt(3 * L * (l2 - l1) / 8): 'That adds two sags, but it is the extra lengths, and so the squares of the sags, that add.'

  - stem: >-
      A line section between two dead-end towers has level suspension spans of
      {a}, {b} and {c}. What is its ruling span?
    cases:
      813: { a: 190 m, b: 280 m, c: 390 m }
      814: { a: 220 m, b: 310 m, c: 450 m }
      815: { a: 110 m, b: 175 m, c: 245 m }
    work:
      N: a^3 + b^3 + c^3 | m³
      D: a + b + c | m
      answer: sqrt(N / D) | m
    explain: |
      The ruling span is the single span whose tension changes as that of the whole section does. The slack of each span varies as the cube of its length.
      ΣL³ = {a}³ + {b}³ + {c}³ = {N}
      ΣL = {a} + {b} + {c} = {D}
      L~r~ = √(ΣL³ / ΣL) = √({N} / {D}) = {answer}
    wrong:
      D / 3: 'That is the average span, which gives too little weight to the long span.'
      sqrt((a^2 + b^2 + c^2) / 3): 'That is the root mean square of the spans.'
      cbrt(N / 3): 'That takes the cube root of the mean cube instead of dividing by the total length.'

  - stem: >-
      A conductor weighing {w} hangs as a catenary across a strait, between
      level supports {L} apart. The tension at its lowest point is {H}. What is
      the tension at each support?
    cases:
      816: { w: 24 N/m, L: 1100 m, H: 52 kN }
      817: { w: 18 N/m, L: 950 m, H: 32 kN }
      818: { w: 30 N/m, L: 1300 m, H: 68 kN }
    work:
      HN: H | N
      c: HN / w | m | 6sf
      answer: H * cosh(L / (2 * c)) | kN
    explain: |
      The horizontal component of tension is the same everywhere, and the full tension grows toward the supports as cosh(x/c).
      With H = {H} = {HN}: c = H/w = {HN} / {w} = {c}
      T = H cosh[L / (2c)] = {H} × cosh[{L} / (2 × {c})] = {answer}
    wrong:
      H + H * sinh(L / (2 * c)): 'That adds the vertical and horizontal components arithmetically.'
      H * cosh(L / c): 'That uses the whole span, but each support is half a span from the lowest point.'
      H * sinh(L / (2 * c)): 'That is the vertical component, the weight of half the conductor.'

  - id: 819
    stem: >-
      On a tightly strung line over open fields with light, steady crosswinds,
      aluminum strands are found broken by fatigue at the suspension clamps.
      Which remedy fits?
    answer: 'Fit Stockbridge dampers near the clamps'
    explain: |
      Vortices shed in a light, steady wind cause aeolian vibration, which is small in amplitude and high in frequency.
      It bends the strands where the clamp holds them, and tuned dampers absorb its energy.
    wrong:
      'Raise the everyday tension of the conductor': 'Higher tension reduces self-damping and makes the vibration worse.'
      'Fit grading rings above the clamps': 'These shape the electric field and absorb no vibration.'
      'Add discs to the insulator strings': 'More discs add insulation but leave the conductor vibrating as before.'

  - id: 820
    stem: >-
      For a Philippine overhead line, which conditions normally govern the check
      of ground clearance and the check of conductor strength?
    answer: 'Hottest conductor for clearance, peak wind for strength'
    explain: |
      Heat lengthens the conductor, so it sags most and pulls least when hottest.
      With no ice to carry, the greatest load per meter, and so the greatest tension, comes with typhoon wind.
    wrong:
      'Coolest conductor for clearance, peak wind for strength': 'A cool conductor is short and hangs highest.'
      'Hottest conductor for clearance, peak current for strength': 'Heavy current warms and slackens the conductor, which lowers its tension.'
      'Coolest conductor for clearance, peak current for strength': 'Those give the least sag and the least tension, the mildest case for each check.'

  - id: 821
    stem: >-
      A suspension tower stands in a valley, far below the towers on either
      side. On cool nights the conductor pulls its insulator strings upward.
      What does this show about that tower?
    answer: 'Its weight span has become negative'
    explain: |
      The weight span runs between the low points of the two adjacent curves and sets the vertical load on the tower.
      When both spans rise away from the tower it is negative, and the tower needs counterweights or strain strings.
    wrong:
      'Its wind span has become negative': 'The wind span is half the sum of the adjacent spans, which cannot be negative.'
      'Its ruling span has become shorter': 'The ruling span is fixed by the tower positions, not by temperature.'
      'Its conductor has lost tension': 'Cooling raises the tension, and a slacker conductor would hang on the tower again.'
