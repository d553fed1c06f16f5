skill: Buoyancy and stability
problems:
  - stem: >-
      A glass sinker weighs {Wa} in air, {Ww} when immersed in water and {Wl}
      when immersed in an unknown liquid. What is the specific gravity of the
      liquid?
    cases:
      401: { Wa: 4.62 N, Ww: 2.79 N, Wl: 2.33 N }
      402: { Wa: 3.15 N, Ww: 1.92 N, Wl: 1.71 N }
      403: { Wa: 6.48 N, Ww: 3.91 N, Wl: 2.96 N }
    work:
      Bw: Wa - Ww | N
      Bl: Wa - Wl | N
      answer: Bl / Bw | 2dp
    explain: |
      The weight lost equals the weight of the liquid displaced, and the sinker displaces the same volume both times.
      Loss in water = {Wa} − {Ww} = {Bw}
      Loss in the liquid = {Wa} − {Wl} = {Bl}
      S = loss in the liquid / loss in water = {Bl} / {Bw} = {answer}
    wrong:
      Wl / Ww: 'That compares the apparent weights instead of the losses of weight.'
      Wa / Bw: 'That is the specific gravity of the glass.'
      Bl / Wa: 'That compares the liquid with the glass instead of with water.'

  - stem: >-
      A box-shaped barge, {L} by {B}, has a draft of {d0} when empty in seawater
      of {rs}. It takes on a transformer of {m} and sails into a river of {rf}.
      What is its draft in the river?
    const: { rs: 1025 kg/m³, rf: 1000 kg/m³ }
    cases:
      404: { L: 24 m, B: 8 m, d0: 0.65 m, m: 95000 kg }
      405: { L: 30 m, B: 9 m, d0: 0.72 m, m: 140000 kg }
      406: { L: 18 m, B: 7 m, d0: 0.52 m, m: 86000 kg }
    work:
      A: L * B | m²
      mb: rs * A * d0 | kg
      answer: (mb + m) / (rf * A) | m | 3dp
    explain: |
      A floating body displaces its own mass of whatever water it floats in.
      A = LB = {L} × {B} = {A}
      m~barge~ = ρ~sea~Ad~0~ = {rs} × {A} × {d0} = {mb}
      d = total mass / (ρ~river~A) = ({mb} + {m}) / ({rf} × {A}) = {answer}
    wrong:
      (mb + m) / (rs * A): 'That is the loaded draft at sea, before the barge reaches the lighter river water.'
      m / (rf * A): 'That is the extra draft due to the transformer, without the mass of the barge.'
      mb / (rf * A): 'That is the draft of the empty barge in the river.'

  - stem: >-
      A sealed float has a volume of {V} and weighs {W}. A cable ties it to a
      concrete block on the seabed. Concrete weighs {wc} and seawater {w}. What
      is the least weight in air of a block that holds the float fully under
      water?
    const: { wc: 23.5 kN/m³, w: 10.05 kN/m³ }
    cases:
      407: { V: 1.4 m³, W: 2.6 kN }
      408: { V: 2.2 m³, W: 3.8 kN }
      409: { V: 0.9 m³, W: 1.5 kN }
    work:
      T: w * V - W | kN
      k: 1 - w / wc | 5sf
      answer: T / k | kN | 1dp
    explain: |
      The net lift of the float must be met by the submerged weight of the block, a fraction k of its weight in air.
      Lift = γV − W~float~ = {w} × {V} − {W} = {T}
      k = 1 − γ / γ~c~ = 1 − {w} / {wc} = {k}
      W~block~ = lift / k = {T} / {k} = {answer}
    wrong:
      T: 'That ignores the buoyancy of the block itself.'
      w * V / k: 'That ignores the weight of the float, which helps to hold it down.'
      T * wc / w: 'That sizes the block from the weight of water it displaces instead of from its submerged weight.'

  - stem: >-
      A box-shaped power barge {B} wide floats level at a draft of {d}. Its
      center of gravity is {KG} above the bottom. What is its metacentric height
      for rolling?
    cases:
      410: { B: 14 m, d: 2.6 m, KG: 4.5 m }
      411: { B: 16 m, d: 3.4 m, KG: 5.2 m }
      412: { B: 11 m, d: 2.2 m, KG: 3.9 m }
    work:
      KB: d / 2 | m
      BM: B^2 / (12 * d) | m | 5sf
      answer: KB + BM - KG | m | 2dp
    explain: |
      The metacenter M lies I/V above the center of buoyancy B. For a box of width b, I/V = b²/(12d). Heights start at the bottom, K.
      KB = d / 2 = {d} / 2 = {KB}
      BM = b² / (12d) = {B}² / (12 × {d}) = {BM}
      GM = KB + BM − KG = {KB} + {BM} − {KG} = {answer}
    wrong:
      BM: 'That is the height of the metacenter above the center of buoyancy, not above the center of gravity.'
      d + BM - KG: 'That puts the center of buoyancy at the waterline instead of at half the draft.'
      KB + BM: 'That is the height of the metacenter above the bottom of the barge.'

  - stem: >-
      A hydrometer has a mass of {m} and a stem with a cross section of {a}. It
      floats {h} deeper in an unknown liquid than in water of {rho}. What is the
      specific gravity of the liquid?
    const: { rho: 1.00 g/cm³ }
    cases:
      413: { m: 22 g, a: 0.52 cm², h: 8.5 cm }
      414: { m: 25 g, a: 0.64 cm², h: 9.5 cm }
      415: { m: 16 g, a: 0.39 cm², h: 7.2 cm }
    work:
      Vw: m / rho | cm³
      Vo: Vw + a * h | cm³ | 5sf
      answer: Vw / Vo | 3dp
    explain: |
      The hydrometer displaces its own mass in each liquid, so density varies inversely with the volume displaced.
      V~water~ = m / ρ = {m} / {rho} = {Vw}
      V~liquid~ = V~water~ + AΔh = {Vw} + {a} × {h} = {Vo}
      S = V~water~ / V~liquid~ = {Vw} / {Vo} = {answer}
    wrong:
      1 - a * h / Vw: 'That takes the fractional gain in volume as an equal fractional loss of density.'
      Vo / Vw: 'That inverts the ratio, but a hydrometer sinks deeper in the lighter liquid.'
      Vw / (Vw - a * h): 'That subtracts the stem volume, as if the hydrometer floated higher.'

  - id: 416
    stem: >-
      A boat carrying a solid steel shaft floats in a small closed basin. The
      shaft is dropped overboard and sinks to the bottom. Once the water is
      still, what has happened to its level on the basin wall?
    answer: 'It is lower, as less water is displaced'
    explain: |
      Aboard, the shaft displaces its weight of water, nearly eight times its own volume.
      On the bottom it displaces just its volume, and the floor carries the rest of its weight.
    wrong:
      'It is higher, as the shaft takes up room': 'The sunken shaft displaces less water than it made the boat displace.'
      'It is the same, as no weight left the basin': 'That would be true of cargo that floats, such as a log.'
      'It is higher, as the boat now floats higher': 'A boat that rides higher displaces less water, which lowers the level.'

  - id: 417
    stem: >-
      A cable-inspection robot hovers fully submerged with its thrusters off.
      Where must its center of gravity be for it to right itself after a small
      tilt?
    answer: 'Below the center of buoyancy'
    explain: |
      A submerged body has no waterline, so its center of buoyancy does not shift as it tilts.
      It is stable when its weight hangs beneath that point, like a pendulum.
    wrong:
      'Above the center of buoyancy': 'A surface ship can be stable that way, but a submerged body would turn over.'
      'At the center of buoyancy': 'That gives neutral stability: the robot would stay tilted.'
      'Beside the center of buoyancy': 'Weight and buoyancy would form a couple that tips the robot even when level.'

  - id: 418
    stem: >-
      A barge carries fuel in one wide, half-full tank. Which change to the tank
      most improves the barge's stability in roll, with the same fuel at the
      same level?
    answer: 'Adding a tight lengthwise wall'
    explain: |
      Liquid with a free surface runs to the low side and reduces the effective metacentric height.
      The loss varies as the cube of the surface's width, so two half-width tanks cause a quarter as much.
    wrong:
      'Adding a tight side-to-side wall': 'That limits fore-and-aft movement but leaves the surface as wide as before.'
      'Sealing the vents on the tank top': 'The fuel still runs to the low side under the trapped air.'
      'Pressurizing the space above the fuel': 'Gas presses equally on the whole surface and cannot stop it from shifting.'
