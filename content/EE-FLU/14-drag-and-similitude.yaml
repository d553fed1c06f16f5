skill: Drag and similitude
problems:
  - stem: >-
      A wind of {V} blows at right angles to a conductor {d} in diameter and {L}
      long. The drag coefficient is {CD}, and the air density is {rho}. What is
      the wind force on the conductor?
    const: { rho: 1.18 kg/m³ }
    cases:
      1401: { V: 180 km/h, d: 28 mm, L: 300 m, CD: 1.1 }
      1402: { V: 135 km/h, d: 18 mm, L: 120 m, CD: 1.2 }
      1403: { V: 225 km/h, d: 22 mm, L: 260 m, CD: 1.1 }
    work:
      v: V | m/s
      dm: d | m
      A: dm * L | m²
      F: CD * rho * v^2 / 2 * A | N | 0dp
      answer: F | kN | 1dp
    explain: |
      Drag is the drag coefficient times the dynamic pressure times the area seen by the wind.
      v = {V} = {v}
      A = dL = {dm} × {L} = {A}
      F = C~D~Aρv² / 2 = {CD} × {A} × {rho} × {v}² / 2 = {F} = {answer}
    wrong:
      CD * rho * v^2 * A: 'That leaves out the ½ in the dynamic pressure.'
      CD * rho * v^2 / 2 * pi * A: 'That uses the whole surface πdL instead of the projected area.'
      CD * rho * v^2 / 2 * pi * A / 2: 'That uses the curved windward half of the surface instead of the projected area.'

  - stem: >-
      A spherical particle {d} in diameter, with a density of {rs}, settles in
      still oil of {rho} and viscosity {mu}. With g = {g}, what is its terminal
      velocity by Stokes' law?
    const: { g: 9.81 m/s² }
    cases:
      1404: { d: 0.20 mm, rs: 2650 kg/m³, rho: 880 kg/m³, mu: 0.018 Pa·s }
      1405: { d: 0.35 mm, rs: 2700 kg/m³, rho: 900 kg/m³, mu: 0.075 Pa·s }
      1406: { d: 0.50 mm, rs: 1500 kg/m³, rho: 860 kg/m³, mu: 0.024 Pa·s }
    work:
      dm: d | m
      dr: rs - rho | kg/m³
      v: g * dm^2 * dr / (18 * mu) | m/s | 5dp
      answer: v | mm/s | 2dp
    explain: |
      At terminal velocity the viscous drag 3πμvd equals the weight less the buoyancy, Δρgπd³/6.
      Δρ = {rs} − {rho} = {dr}
      v = gd²Δρ / (18μ) = {g} × {dm}² × {dr} / (18 × {mu}) = {v} = {answer}
    wrong:
      g * dm^2 * rs / (18 * mu): 'That ignores the buoyancy of the oil.'
      g * (dm / 2)^2 * dr / (18 * mu): 'That puts the radius into the formula written for the diameter.'
      g * dm^2 * (rs + rho) / (18 * mu): 'That adds the buoyancy to the weight instead of subtracting it.'

  - stem: >-
      A spillway is tested with water on an undistorted 1:{k} scale model. Under
      dynamically similar conditions, the model passes {Q}. What is the matching
      discharge of the real spillway?
    cases:
      1407: { k: 30, Q: 0.085 m³/s }
      1408: { k: 20, Q: 0.14 m³/s }
      1409: { k: 45, Q: 0.062 m³/s }
    work:
      kv: sqrt(k) | 5sf
      ka: k^2
      answer: Q * kv * ka | m³/s | 0dp
    explain: |
      Gravity governs a spillway, so the Froude numbers must match and velocity scales as the square root of length.
      Velocity ratio = √{k} = {kv}
      Area ratio = {k}² = {ka}
      Q = Q~model~ × velocity ratio × area ratio = {Q} × {kv} × {ka} = {answer}
    wrong:
      Q * k^3: 'That scales the flow like a volume, forgetting that time is scaled too.'
      Q * ka: 'That scales the area but keeps the velocity of the model.'
      Q * k^1.5: 'That is the scaling for discharge per meter of width, not for the whole discharge.'

  - stem: >-
      A valve with a bore of {Dp} will run full of oil at {vp}. A similar model
      with a bore of {Dm} is tested with water. The kinematic viscosities are
      {np} for the oil and {nm} for the water. What water velocity gives dynamic
      similarity?
    cases:
      1410: { Dp: 600 mm, vp: 2.2 m/s, Dm: 100 mm, np: 9.5 mm²/s, nm: 0.80 mm²/s }
      1411: { Dp: 400 mm, vp: 1.8 m/s, Dm: 75 mm, np: 6.5 mm²/s, nm: 0.89 mm²/s }
      1412: { Dp: 750 mm, vp: 2.6 m/s, Dm: 200 mm, np: 4.6 mm²/s, nm: 0.85 mm²/s }
    work:
      kd: Dp / Dm | 5sf
      kn: nm / np | 5sf
      answer: vp * kd * kn | m/s | 2dp
    explain: |
      With no free surface, viscosity and inertia govern, so the Reynolds numbers vD/ν must match.
      D~valve~ / D~model~ = {Dp} / {Dm} = {kd}
      ν~water~ / ν~oil~ = {nm} / {np} = {kn}
      v~model~ = v~valve~ × size ratio × viscosity ratio = {vp} × {kd} × {kn} = {answer}
    wrong:
      vp / sqrt(kd): 'That matches the Froude numbers, which matter for flow with a free surface.'
      vp * kd: 'That allows for the size but not for the difference in viscosity.'
      vp / (kd * kn): 'That inverts both ratios, swapping the model and the real valve.'

  - id: 1413
    stem: >-
      In a light, steady crosswind, a taut, dry overhead conductor vibrates up
      and down at about 30 Hz with a small amplitude. What drives the motion?
    answer: 'Vortices shed in turn from its top and bottom'
    explain: |
      The wake of a cylinder sheds vortices alternately from each side, at a frequency of about 0.2v/d.
      Each one gives a push across the wind. Dampers are fitted so that this aeolian vibration does not fatigue the strands.
    wrong:
      'Gusts that vary the drag on its windward side': 'Gusts swing a conductor slowly along the wind, and this wind is steady.'
      'Lift from a lopsided section, as in galloping': 'Galloping is a large, slow motion of about 1 Hz or less, in stronger wind.'
      'Skin friction along the spiral of its outer strands': 'Skin friction is a small, steady force, and smooth tubes vibrate in the same way.'

  - id: 1414
    stem: >-
      Over a certain range of speeds, roughening a smooth sphere sharply lowers
      its drag. What does the roughness do to the boundary layer?
    answer: 'Makes it turbulent, so it separates later'
    explain: |
      Most of the drag on a blunt body comes from the low pressure in its wake.
      A turbulent layer has more momentum near the wall and clings farther around, which narrows the wake.
    wrong:
      'Makes it turbulent, so it separates sooner': 'Earlier separation would widen the wake and raise the drag.'
      'Keeps it laminar, so it separates later': 'Roughness disturbs a laminar layer instead of preserving it.'
      'Keeps it laminar, so it separates sooner': 'That is the high-drag condition of the smooth sphere.'

  - id: 1415
    stem: >-
      The pressure drop in a pipe depends on its length, its diameter and its
      roughness height, and on the fluid's velocity, density and viscosity. By
      the Buckingham π theorem, how many independent dimensionless groups does
      the whole relation contain?
    answer: 'Four'
    explain: |
      There are seven variables, counting the pressure drop, and three basic dimensions: mass, length and time.
      That leaves 7 − 3 groups: Δp/(ρv²), the Reynolds number, L/D and the relative roughness.
    wrong:
      'Three': 'That leaves the pressure drop itself out of the count of variables.'
      'Five': 'That subtracts two basic dimensions, but mass, length and time all appear.'
      'Six': 'That counts the variables on which the pressure drop depends, without combining them.'
