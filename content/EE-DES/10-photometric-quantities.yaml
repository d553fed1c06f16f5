skill: Photometric quantities
problems:
  - stem: >-
      A lamp with its control gear draws {I} from a {V} supply at a power factor
      of {pf}. Its mean spherical intensity is {Iv}. What is its overall
      luminous efficacy?
    const: { V: 230 V }
    cases:
      1001: { I: 1.35 A, pf: 0.90, Iv: 2150 cd }
      1002: { I: 0.42 A, pf: 0.48, Iv: 230 cd }
      1003: { I: 2.2 A, pf: 0.87, Iv: 2800 cd }
    work:
      F: 4 * pi * Iv | lm | 6sf
      P: V * I * pf | W | 5sf
      answer: F / P | lm/W
    explain: |
      Efficacy is lumens out per watt in, and a whole sphere holds 4π steradians.
      Φ = 4π × mean spherical intensity = 4π × {Iv} = {F}
      P = VI × pf = {V} × {I} × {pf} = {P}
      Efficacy = Φ / P = {F} / {P} = {answer}
    wrong:
      F / (V * I): 'That divides by volt-amperes instead of watts.'
      2 * pi * Iv / P: 'That uses 2π steradians, which is only a hemisphere.'
      Iv / P: 'That is candelas per watt, without the 4π that turns intensity into flux.'

  - stem: >-
      A spotlight spreads {F} evenly through a cone whose full angle, from edge
      to edge, is {b}. What is the luminous intensity within the beam?
    cases:
      1004: { F: 900 lm, b: 36° }
      1005: { F: 1400 lm, b: 24° }
      1006: { F: 2600 lm, b: 50° }
    work:
      a: b / 2 | °
      W: 2 * pi * (1 - cos(a)) | sr | 6sf
      answer: F / W | cd | 0dp
    explain: |
      Intensity is flux per unit solid angle, and the solid angle of a cone depends on its half angle.
      α = {b} / 2 = {a}
      ω = 2π(1 − cos α) = 2π × (1 − cos {a}) = {W}
      I = Φ / ω = {F} / {W} = {answer}
    wrong:
      F / (2 * pi * (1 - cos(b))): 'That uses the full angle of the cone where the half angle belongs.'
      F / (4 * pi): 'That spreads the flux over a whole sphere.'
      F / b: 'That divides by the plane angle in radians instead of by the solid angle.'

  - stem: >-
      A matte signboard {w} by {h} receives {F}, evenly spread. Its reflectance
      is {rho}. What is its luminance?
    cases:
      1007: { w: 3.5 m, h: 1.8 m, F: 2400 lm, rho: 0.40 }
      1008: { w: 6.5 m, h: 2.4 m, F: 8200 lm, rho: 0.45 }
      1009: { w: 2.4 m, h: 1.2 m, F: 950 lm, rho: 0.36 }
    work:
      E: F / (w * h) | lx | 5sf
      answer: rho * E / pi | cd/m²
    explain: |
      A matte surface sends back ρE lumens per square meter, and its luminance is that exitance divided by π.
      E = Φ / A = {F} / ({w} × {h}) = {E}
      L = ρE / π = {rho} × {E} / π = {answer}
    wrong:
      rho * E: 'That is the exitance in lumens per square meter, not yet divided by π.'
      E / pi: 'That leaves out the reflectance, as if the board reflected everything.'
      (1 - rho) * E / pi: 'That uses the share of the light that is absorbed.'

  - stem: >-
      A {Is} standard lamp and a test lamp stand {D} apart on a photometer
      bench. A screen between them is lit equally on both sides when it is {x}
      from the standard lamp. What is the intensity of the test lamp?
    cases:
      1010: { Is: 45 cd, D: 3.0 m, x: 1.1 m }
      1011: { Is: 60 cd, D: 2.5 m, x: 0.95 m }
      1012: { Is: 32 cd, D: 4.0 m, x: 1.4 m }
    work:
      y: D - x | m
      answer: Is * (y / x)^2 | cd
    explain: |
      At balance I / d² is the same for both lamps, so their intensities are as the squares of their distances.
      d~t~ = {D} − {x} = {y}
      I~t~ = I~s~(d~t~ / d~s~)² = {Is} × ({y} / {x})² = {answer}
    wrong:
      Is * y / x: 'That uses the ratio of the distances without squaring it.'
      Is * (x / y)^2: 'That inverts the ratio, but the farther lamp must be the stronger.'
      Is * (D / x)^2: 'That takes the whole bench as the distance from the screen to the test lamp.'

  - stem: >-
      A {F} lamp is enclosed in an opal sphere {d} in diameter, which absorbs
      {ab} of the light and diffuses the rest evenly in all directions. What is
      the luminance of the sphere?
    cases:
      1013: { F: 2400 lm, d: 0.30 m, ab: 22% }
      1014: { F: 1500 lm, d: 0.20 m, ab: 18% }
      1015: { F: 6200 lm, d: 0.40 m, ab: 30% }
    work:
      I: F * (1 - ab) / (4 * pi) | cd | 6sf
      A: pi * d^2 / 4 | m² | 6sf
      answer: I / A | cd/m²
    explain: |
      Luminance is intensity per unit of projected area, and a sphere is seen as a disk.
      I = Φ(1 − absorbed share) / (4π) = {F} × (1 − {ab}) / (4π) = {I}
      A = πd² / 4 = π × {d}² / 4 = {A}
      L = I / A = {I} / {A} = {answer}
    wrong:
      I / (pi * d^2): 'That divides by the whole surface of the sphere instead of its projected area.'
      F / (4 * pi * A): 'That leaves out the light absorbed by the sphere.'
      F * (1 - ab) / (pi * d^2): 'That is the flux leaving each square meter, which is π times the luminance.'

  - stem: >-
      A source takes {P} and radiates {eff} of it at a single wavelength of
      {lam}, where the eye's relative sensitivity is {Vl}. At the peak of
      sensitivity, one radiated watt gives 683 lm. What is the luminous flux?
    const: { K: 683 lm/W }
    cases:
      1016: { P: 55 W, eff: 28%, lam: 589 nm, Vl: 0.77 }
      1017: { P: 12 W, eff: 42%, lam: 630 nm, Vl: 0.265 }
      1018: { P: 8 W, eff: 22%, lam: 530 nm, Vl: 0.862 }
    work:
      Pr: P * eff | W
      answer: K * Vl * Pr | lm | 0dp
    explain: |
      Luminous flux is radiant power weighted by the eye's sensitivity at its wavelength.
      Radiant power = {eff} × {P} = {Pr}
      Φ = K × V(λ) × radiant power = {K} × {Vl} × {Pr} = {answer}
    wrong:
      K * Pr: 'That treats the light as if it were at the peak of sensitivity, 555 nm.'
      K * Vl * P: 'That counts all the input power as radiation.'
      K * Pr / Vl: 'That divides by the relative sensitivity instead of multiplying.'

  - id: 1019
    stem: >-
      A small, evenly glowing panel is measured head-on from 3 m and then from
      6 m, in clear air. It fills the luminance meter's measuring spot both
      times. What happens to its luminance, and to the illuminance that it gives
      at the meter?
    answer: 'Luminance is unchanged; illuminance falls to a quarter'
    explain: |
      Illuminance from a small source falls with the square of the distance.
      The solid angle that the source fills shrinks in the same ratio, so the light per unit solid angle, its luminance, stays the same.
    wrong:
      'Luminance is unchanged; illuminance falls to a half': 'Illuminance from a small source follows the square of the distance.'
      'Luminance falls to a quarter; illuminance falls to a quarter': 'Luminance belongs to the surface and does not depend on the viewing distance.'
      'Luminance falls to a quarter; illuminance falls to a half': 'It is illuminance that follows the inverse square, and luminance does not change.'

  - id: 1020
    stem: >-
      A floodlight's wide reflector is exchanged for an equally efficient
      narrow one. The lamp is the same. Which quantity rises?
    answer: 'The candelas along the axis'
    explain: |
      A reflector makes no light; it redirects the lamp's flux.
      The same lumens in a smaller solid angle give a greater intensity, I = Φ / ω.
    wrong:
      'The lumens leaving the unit': 'With the same lamp and reflector efficiency, the flux is the same.'
      'The lumens per watt of input': 'Neither the flux nor the power has changed.'
      'The steradians in the beam': 'A narrower beam fills a smaller solid angle.'

  - id: 1021
    stem: >-
      A cool white lamp and a high-pressure sodium lamp give the same very low
      lux reading on a footpath. Why does the white light seem brighter to
      dark-adapted eyes?
    answer: 'Rod vision shifts peak sensitivity toward blue-green'
    explain: |
      A lux meter follows the daytime response of the cones, which peaks at 555 nm.
      In dim light the rods contribute, with a peak near 507 nm, so a source rich in short wavelengths looks brighter than it measures.
    wrong:
      'Rod vision shifts peak sensitivity toward orange-red': 'Rods are nearly blind to red, and such a shift would favor sodium.'
      'Cone vision shifts peak sensitivity toward blue-green': 'The cones give the daytime response that the meter already follows.'
      'Cone vision shifts peak sensitivity toward orange-red': 'The cones contribute less in dim light, and the shift is toward shorter wavelengths.'
