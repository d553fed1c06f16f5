skill: Lumen method and layouts
problems:
  - stem: >-
      A room {L} by {W} needs a maintained average of {E}. Each luminaire holds
      {n} lamps of {F} each. The coefficient of utilization is {CU} and the
      light loss factor is {LLF}. What is the least number of luminaires?
    cases:
      1201: { L: 18 m, W: 12 m, E: 500 lx, n: 3, F: 2600 lm, CU: 0.62, LLF: 0.75 }
      1202: { L: 14 m, W: 9 m, E: 300 lx, n: 2, F: 2100 lm, CU: 0.58, LLF: 0.80 }
      1203: { L: 24 m, W: 15 m, E: 750 lx, n: 4, F: 4450 lm, CU: 0.66, LLF: 0.72 }
    work:
      Fw: E * L * W | lm
      F1: n * F * CU * LLF | lm | 5sf
      x: Fw / F1
      answer: ceil(x)
    choice: '{answer} luminaires'
    explain: |
      The work plane needs E × A lumens, and each luminaire delivers its lamp flux reduced by both factors.
      Flux needed = {E} × {L} × {W} = {Fw}
      From one luminaire = lamps × Φ × CU × LLF = {n} × {F} × {CU} × {LLF} = {F1}
      N = {Fw} / {F1} = {x}, rounded up to {answer}
    wrong:
      ceil(Fw / (n * F * CU)): 'That leaves out the light loss factor, so it reaches {E} only when new.'
      ceil(Fw / (n * F * LLF)): 'That leaves out the coefficient of utilization.'
      ceil(Fw * CU * LLF / (n * F)): 'That multiplies the flux needed by the two factors instead of dividing.'

  - stem: >-
      A workshop is {L} by {W}. In the section shown, the ceiling height H is
      {H}, the luminaires hang a = {a} below the ceiling, and the work plane is
      b = {b} above the floor. What is the room cavity ratio?
    figure: room-section
    cases:
      1204: { L: 14 m, W: 9 m, H: 4.3 m, a: 0.6 m, b: 0.85 m }
      1205: { L: 42 m, W: 23 m, H: 8.5 m, a: 1.5 m, b: 0.9 m }
      1206: { L: 8.5 m, W: 5.5 m, H: 3.6 m, a: 0.45 m, b: 0.75 m }
    work:
      h: H - a - b | m
      answer: 5 * h * (L + W) / (L * W) | 2dp
    explain: |
      The room cavity is the space between the plane of the luminaires and the work plane.
      h = H − a − b = {H} − {a} − {b} = {h}
      RCR = 5h(L + W) / (LW) = 5 × {h} × ({L} + {W}) / ({L} × {W}) = {answer}
    wrong:
      5 * (H - b) * (L + W) / (L * W): 'That measures from the ceiling instead of from the luminaires.'
      5 * (H - a) * (L + W) / (L * W): 'That measures down to the floor instead of to the work plane.'
      5 * H * (L + W) / (L * W): 'That uses the whole height of the room.'

  - stem: >-
      A room of {A} has a room cavity ratio of {R} and {N} luminaires of {F}
      each. Their table lists a coefficient of utilization of {C1} at a ratio of
      {R1} and {C2} at {R2}. Lamp depreciation leaves {LLD} of the light and
      dirt leaves {LDD}. Interpolating, what is the maintained illuminance?
    cases:
      1207: { A: 96 m², R: 2.3, N: 16, F: 5200 lm, C1: 0.68, C2: 0.60, LLD: 0.88, LDD: 0.85 }
      1208: { A: 54 m², R: 3.2, N: 9, F: 4100 lm, C1: 0.63, C2: 0.55, LLD: 0.90, LDD: 0.82 }
      1209: { A: 280 m², R: 1.25, N: 42, F: 6400 lm, C1: 0.79, C2: 0.70, LLD: 0.85, LDD: 0.80 }
    work:
      R1: floor(R)
      R2: R1 + 1
      CU: C1 - (R - R1) * (C1 - C2)
      LLF: LLD * LDD
      answer: N * F * CU * LLF / A | lx | 0dp
    explain: |
      Maintained illuminance is the flux that still reaches the work plane, divided by its area. Separate losses multiply.
      CU = {C1} − ({R} − {R1}) × ({C1} − {C2}) = {CU}
      LLF = {LLD} × {LDD} = {LLF}
      E = NΦ × CU × LLF / A = {N} × {F} × {CU} × {LLF} / {A} = {answer}
    wrong:
      N * F * CU / A: 'That is the initial illuminance, with new lamps and clean luminaires.'
      N * F * (C2 + (R - R1) * (C1 - C2)) * LLF / A: 'That interpolates from the wrong end of the interval.'
      N * F * CU * (LLD + LDD) / 2 / A: 'That averages the two loss factors instead of multiplying them.'

  - stem: >-
      Luminaires are {H} above the floor of a hall {L} by {W}, whose work plane
      is {b} high. Their spacing criterion is {SC} in both directions. They form
      a regular grid, with the outer rows half a spacing from the walls. What is
      the least number that gives even lighting?
    const: { b: 0.8 m }
    cases:
      1210: { H: 3.0 m, L: 18 m, W: 10 m, SC: 1.3 }
      1211: { H: 6.0 m, L: 32 m, W: 14 m, SC: 1.2 }
      1212: { H: 2.8 m, L: 12 m, W: 8.5 m, SC: 1.25 }
    work:
      S: SC * (H - b) | m
      x: L / S | 3sf
      y: W / S | 3sf
      nx: ceil(x)
      ny: ceil(y)
      answer: nx * ny
    choice: '{answer} luminaires'
    explain: |
      The greatest spacing is the spacing criterion times the mounting height above the work plane.
      S = {SC} × ({H} − {b}) = {S}
      Along the hall: {L} / {S} = {x}, rounded up to {nx}
      Across it: {W} / {S} = {y}, rounded up to {ny}
      N = {nx} × {ny} = {answer}
    wrong:
      ceil(L / (SC * H)) * ceil(W / (SC * H)): 'That measures the mounting height from the floor.'
      (nx + 1) * (ny + 1): 'That adds a row each way, as if the outer rows stood on the walls.'
      ceil(L * SC / (H - b)) * ceil(W * SC / (H - b)): 'That divides the mounting height by the spacing criterion instead of multiplying.'

  - stem: >-
      A new lighting system gives {E0} and must not fall below {Em}. Aging can
      bring the lamp lumen depreciation factor down to {LLD}. The dirt
      depreciation factor is 1 after each cleaning and falls by {r} a month, in
      a straight line. With fully aged lamps, what is the longest interval
      between cleanings?
    cases:
      1213: { E0: 720 lx, Em: 500 lx, LLD: 0.85, r: 0.012 }
      1214: { E0: 460 lx, Em: 300 lx, LLD: 0.80, r: 0.022 }
      1215: { E0: 295 lx, Em: 200 lx, LLD: 0.88, r: 0.018 }
    work:
      Ea: E0 * LLD | lx
      k: Em / Ea | 5sf
      answer: (1 - k) / r | 1dp
    choice: '{answer} months'
    explain: |
      Lamp and dirt depreciation multiply, so dirt may take only the margin that the aged lamps leave.
      Aged but clean: {E0} × {LLD} = {Ea}
      Lowest dirt factor = {Em} / {Ea} = {k}
      Interval = (1 − {k}) / {r} = {answer} months
    wrong:
      (1 - Em / E0) / r: 'That gives the whole margin to dirt and ignores the aging of the lamps.'
      (LLD - Em / E0) / r: 'That adds the two losses instead of multiplying their factors.'
      (Ea / Em - 1) / r: 'That takes the margin as a share of the minimum level instead of the clean level.'

  - stem: >-
      Lamps release {F} into a closed room {L} by {W} and {H} high. Every
      surface is matte, with a reflectance of {rho}. Counting all the
      interreflections, what is the average illuminance over the walls, floor
      and ceiling?
    cases:
      1216: { F: 13500 lm, L: 6 m, W: 4.5 m, H: 2.8 m, rho: 0.60 }
      1217: { F: 30000 lm, L: 10 m, W: 7 m, H: 3.2 m, rho: 0.45 }
      1218: { F: 4800 lm, L: 4 m, W: 3 m, H: 2.7 m, rho: 0.70 }
    work:
      A: 2 * (L * W + L * H + W * H) | m²
      answer: F / (A * (1 - rho)) | lx
    explain: |
      Light builds up until the surfaces absorb it as fast as the lamps supply it: Φ = (1 − ρ)EA.
      A = 2 × ({L} × {W} + {L} × {H} + {W} × {H}) = {A}
      E = Φ / (A(1 − ρ)) = {F} / ({A} × (1 − {rho})) = {answer}
    wrong:
      F / A: 'That is the direct light alone.'
      F * (1 + rho) / A: 'That stops after the first reflection.'
      F * rho / (A * (1 - rho)): 'That is the reflected light alone, without the direct light.'

  - id: 1219
    stem: >-
      The same luminaire is used in four rooms. In which is its coefficient of
      utilization lowest?
    answer: 'A tall, narrow room with dark walls'
    explain: |
      The coefficient of utilization is the share of the lamp flux that reaches the work plane.
      In a tall, narrow room, with a high cavity ratio, most light strikes the walls first, and dark walls return little of it.
    wrong:
      'A tall, narrow room with white walls': 'Much light strikes the walls, but white walls pass most of it on.'
      'A low, wide room with dark walls': 'Most light reaches the work plane without touching a wall.'
      'A low, wide room with white walls': 'This room has the highest coefficient of the four.'

  - id: 1220
    stem: >-
      An old fluorescent installation is relamped, its luminaires are washed and
      the room is repainted. Which part of its light loss factor is not
      recovered?
    answer: 'The ballast factor'
    explain: |
      Recoverable losses build up with time and are undone by maintenance.
      A ballast that drives its lamps below their rated output does so from the first day, until it is replaced by another type.
    wrong:
      'The lamp burnout factor': 'Relamping replaces the failed lamps.'
      'Lamp lumen depreciation': 'New lamps restore the initial output.'
      'Room surface depreciation': 'Repainting restores the reflectances.'

  - id: 1221
    stem: >-
      An office layout is already at its greatest allowed spacing. To save
      money, half as many luminaires are installed, each with twice the lumens
      and the same light distribution. What happens on the work plane?
    answer: 'About the same average, with poorer uniformity'
    explain: |
      The lumen method fixes just the average, which depends on the total flux.
      Uniformity depends on spacing against mounting height, so the wider grid leaves dim patches between bright ones.
    wrong:
      'About the same average, with the same uniformity': 'More lumens do not widen the beam, so the spacing limit is exceeded.'
      'About half the average, with poorer uniformity': 'The total flux, and so the average, is unchanged.'
      'About half the average, with equal uniformity': 'The total flux is unchanged, and it is the uniformity that suffers.'

  - id: 1222
    stem: >-
      A restaurant's white ceiling is repainted dark gray. Which lighting system
      loses the largest share of its illuminance on the tables?
    answer: 'Indirect lighting'
    explain: |
      An indirect system sends 90% or more of its light upward, and the ceiling acts as the source.
      Nearly all its useful light is therefore multiplied by the reflectance of the ceiling.
    wrong:
      'Direct lighting': 'It sends 90% or more downward and hardly uses the ceiling.'
      'Semi-direct lighting': 'Most of its light goes straight down.'
      'General diffuse lighting': 'About half of its light still goes down without touching the ceiling.'
