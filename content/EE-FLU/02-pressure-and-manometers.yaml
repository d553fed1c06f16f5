skill: Pressure and manometers
problems:
  - stem: >-
      A closed tank holds {h1} of oil of specific gravity {S} on top of {h2} of
      water, which weighs {w}. The air above the oil is under a vacuum of {pv},
      and the barometer reads {pa}. What is the absolute pressure at the bottom?
    const: { w: 9.81 kN/m³ }
    cases:
      201: { h1: 3.2 m, S: 0.82, h2: 1.5 m, pv: 18 kPa, pa: 101 kPa }
      202: { h1: 4.5 m, S: 0.86, h2: 2.4 m, pv: 25 kPa, pa: 100 kPa }
      203: { h1: 2.6 m, S: 0.78, h2: 0.8 m, pv: 12 kPa, pa: 98 kPa }
    work:
      p0: pa - pv | kPa
      pl: w * (S * h1 + h2) | kPa | 5sf
      answer: p0 + pl | kPa | 1dp
    explain: |
      A vacuum is measured down from atmospheric pressure, and each layer of liquid adds its specific weight times its depth.
      p~air~ = p~atm~ − vacuum = {pa} − {pv} = {p0}
      Δp = γ(Sh~oil~ + h~water~) = {w} × ({S} × {h1} + {h2}) = {pl}
      p = p~air~ + Δp = {p0} + {pl} = {answer}
    wrong:
      pa + pv + pl: 'That adds the vacuum as if it were a pressure above atmospheric.'
      p0 + w * (h1 + h2): 'That treats the oil as if it were as heavy as water.'
      pa + pl: 'That ignores the vacuum, as if the tank were vented.'

  - stem: >-
      The open manometer shown is connected to water pipe A. Its mercury has a
      specific gravity of {S}, and water weighs {w}. If y = {y} and h = {h},
      what is the gauge pressure at the center of the pipe?
    figure: open-manometer
    const: { w: 9.81 kN/m³, S: 13.6 }
    cases:
      204: { y: 0.28 m, h: 0.45 m }
      205: { y: 0.35 m, h: 0.62 m }
      206: { y: 0.20 m, h: 0.34 m }
    work:
      pm: S * w * h | kPa | 3dp
      pw: w * y | kPa | 3dp
      answer: pm - pw | kPa | 1dp
    explain: |
      Pressure is equal in both legs at the level where the water meets the mercury.
      Open leg: p = Sγh = {S} × {w} × {h} = {pm}
      Water column: γy = {w} × {y} = {pw}
      p~A~ = p − γy = {pm} − {pw} = {answer}
    wrong:
      pm: 'That is the pressure where the water meets the mercury, {y} below the center of the pipe.'
      pm + pw: 'That adds the water column, but pressure falls on the way up to the pipe.'
      (S - 1) * w * h: 'That is the differential-gauge formula, which takes the water column as h instead of y.'

  - stem: >-
      A hydraulic jack has a plunger {d} in diameter and a ram {D} in diameter.
      The plunger is pinned to the handle {b} from its pivot, and a force of {F}
      is applied {a} from the pivot. Neglecting friction, what load can the ram
      lift?
    cases:
      207: { d: 18 mm, D: 75 mm, b: 45 mm, a: 400 mm, F: 220 N }
      208: { d: 14 mm, D: 60 mm, b: 35 mm, a: 450 mm, F: 180 N }
      209: { d: 22 mm, D: 125 mm, b: 55 mm, a: 600 mm, F: 250 N }
    work:
      Fp: F * a / b | N | 6sf
      k: (D / d)^2 | 6sf
      W: Fp * k | N | 4sf
      answer: W | kN | 2dp
    explain: |
      The handle multiplies the force by its lever ratio. The oil carries one pressure to both pistons, which multiplies it again by their area ratio k.
      F~plunger~ = F × lever ratio = {F} × {a} / {b} = {Fp}
      k = (D / d)² = ({D} / {d})² = {k}
      W = kF~plunger~ = {k} × {Fp} = {W} = {answer}
    wrong:
      Fp * D / d: 'That uses the ratio of the diameters instead of the ratio of the areas.'
      F * k: 'That applies the hand force straight to the plunger, without the lever.'
      F * (a - b) / b * k: 'That measures the arm of the hand force from the plunger instead of from the pivot.'

  - stem: >-
      A draft gauge has a well joined to a tube inclined {th} above the
      horizontal. The well's surface has {k} times the area of the bore, and the
      liquid weighs {w}. What pressure on the well moves the liquid {L} up along
      the tube from its rest position?
    cases:
      210: { th: 15°, k: 40, w: 8100 N/m³, L: 0.12 m }
      211: { th: 20°, k: 25, w: 7750 N/m³, L: 0.085 m }
      212: { th: 12°, k: 50, w: 8250 N/m³, L: 0.11 m }
    work:
      h1: L * sin(th) | m | 5sf
      h2: L / k | m
      answer: w * (h1 + h2) | Pa | 0dp
    explain: |
      Pressure is set by the vertical distance between the two surfaces: the rise in the tube plus the fall in the well.
      Rise = L sin θ = {L} × sin {th} = {h1}
      Fall = L / area ratio = {L} / {k} = {h2}
      p = γ(rise + fall) = {w} × ({h1} + {h2}) = {answer}
    wrong:
      w * h1: 'That leaves out the fall of the level in the well.'
      w * (L + h2): 'That treats the distance along the tube as a vertical rise.'
      w * (L * cos(th) + h2): 'That uses cos θ, which gives the horizontal travel instead of the rise.'

  - stem: >-
      An upright U-tube of uniform bore, open at both ends, is partly filled
      with water. Oil of specific gravity {S} is poured into one leg, where it
      forms a column {L} tall. How far does the water in the other leg rise
      above its original level?
    cases:
      213: { S: 0.82, L: 186 mm }
      214: { S: 0.88, L: 254 mm }
      215: { S: 0.79, L: 144 mm }
    work:
      h: S * L | mm | 5sf
      answer: h / 2 | mm | 0dp
    explain: |
      The oil is balanced by the water that stands above the interface level in the other leg.
      h = SL = {S} × {L} = {h}
      One water surface falls as far as the other rises, so each moves half of h.
      Rise = h / 2 = {h} / 2 = {answer}
    wrong:
      h: 'That is the height above the interface, which has itself moved down.'
      L / 2: 'That treats the oil as if it were as dense as water.'
      L / (2 * S): 'That divides by the specific gravity, but the water column must be shorter than the oil column.'

  - id: 216
    stem: >-
      The three open vessels shown have flat bottoms of equal area and hold
      water to the same depth. How does the force of the water on the bottom
      compare among them?
    figure: three-vessels
    answer: 'It is the same in all three'
    explain: |
      Pressure at the bottom is γh whatever the shape, so equal depths and areas give equal forces.
      Flaring walls carry the extra water in A, and the walls of C push down to make up for the water it lacks.
    wrong:
      'It is greatest in flaring A': 'A holds the most water, but its sloping walls carry the extra weight.'
      'It is greatest in straight B': 'In B the force equals the weight of the water, but it is no greater than in the others.'
      'It is greatest in tapering C': 'A narrow top does not concentrate the pressure, which depends on depth.'

  - id: 217
    stem: >-
      The long tube of a mercury barometer is tilted 20° from the vertical, and
      a vacuum space remains at its top. What happens to the length of the
      mercury column along the tube, and to its vertical height?
    answer: 'It gets longer and keeps its height'
    explain: |
      The atmosphere balances γh, where h is measured vertically, so the height cannot change.
      More mercury enters the tube until its length is h / cos 20°.
    wrong:
      'It keeps its length and gets lower': 'A lower column could not balance the atmosphere, so more mercury flows in.'
      'It gets longer and gets lower': 'The air pressure is unchanged, so the vertical height must be too.'
      'It keeps both its length and its height': 'A slanted column must be longer than an upright one of the same height.'

  - id: 218
    stem: >-
      A rigid, sealed tank of nitrogen with an ordinary Bourdon gauge is trucked
      from Manila up to Baguio. Nothing leaks. At the same gas temperature, what
      has happened to the gauge reading and to the absolute pressure inside?
    answer: 'Reading higher, absolute pressure unchanged'
    explain: |
      The same mass of gas in the same volume at the same temperature has the same absolute pressure.
      A Bourdon gauge shows the excess over the surrounding air, whose pressure is lower at altitude.
    wrong:
      'Reading unchanged, absolute pressure unchanged': 'The gauge measures against the local atmosphere, which has fallen.'
      'Reading unchanged, absolute pressure lower': 'The outside air cannot change the pressure within a rigid, sealed tank.'
      'Reading higher, absolute pressure lower': 'The reading does rise, but the state of the sealed gas has not changed.'
