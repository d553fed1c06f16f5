skill: Electromagnetic waves
problems:
  - stem: >-
      A {f} plane wave in a lossless, nonmagnetic dielectric has a phase constant
      of {b}. What is the relative permittivity of the dielectric? Take c = {c}.
    const: { c: 3e8 m/s }
    cases:
      1401: { f: 150 MHz, b: 4.8 rad/m }
      1402: { f: 400 MHz, b: 18 rad/m }
      1403: { f: 90 MHz, b: 3.4 rad/m }
    work:
      fh: f | Hz
      b0: 2 * pi * fh / c | rad/m | 6sf
      answer: (b / b0)^2
    explain: |
      The phase constant is β = ω√(με), which is √ε~r~ times its value in free space.
      β~0~ = 2πf / c = 2π × {fh} / {c} = {b0}
      ε~r~ = (β / β~0~)² = ({b} / {b0})² = {answer}
    wrong:
      b / b0: 'That is the refractive index √ε~r~, which still has to be squared.'
      (b0 / b)^2: 'That inverts the ratio, as if the wave were faster in the dielectric.'
      sqrt(b / b0): 'That takes the square root of β / β~0~ instead of its square.'

  - stem: >-
      A sinusoidal plane wave has a peak electric field of {E} in a lossless,
      nonmagnetic medium of relative permittivity {er}. What average power
      crosses {A} at right angles to its travel? Take η~0~ = {h0}.
    const: { h0: 377 Ω }
    cases:
      1404: { E: 60 V/m, er: 2.3, A: 1.5 m² }
      1405: { E: 140 V/m, er: 6, A: 0.4 m² }
      1406: { E: 25 V/m, er: 2.8, A: 3 m² }
    work:
      h: h0 / sqrt(er) | Ω | 6sf
      S: E^2 / (2 * h) | W/m² | 6sf
      answer: S * A | W
    explain: |
      The average of the Poynting vector E × H is E~m~² / (2η), where η is the intrinsic impedance.
      η = η~0~ / √ε~r~ = {h0} / √{er} = {h}
      S = E~m~² / (2η) = {E}² / (2 × {h}) = {S}
      P = SA = {S} × {A} = {answer}
    wrong:
      E^2 / h * A: 'That treats the peak field as an rms value, which gives the peak power.'
      E^2 / (2 * h0) * A: 'That uses the intrinsic impedance of free space.'
      E^2 / (2 * h0 * sqrt(er)) * A: 'That multiplies η~0~ by √ε~r~, but a higher permittivity lowers the impedance.'

  - stem: >-
      A {f} field enters a thick, nonmagnetic metal wall of conductivity {sg}. At
      what depth has the current density fallen to {p} of its value at the
      surface? Take μ~0~ = 4π × 10^−7^ H/m.
    const: { mu0: 1.25663706144e-6 H/m }
    cases:
      1407: { f: 400 Hz, sg: 5.8e7 S/m, p: 5% }
      1408: { f: 10000 Hz, sg: 3.5e7 S/m, p: 2% }
      1409: { f: 3000 Hz, sg: 1.5e7 S/m, p: 4% }
    work:
      pf: p
      al: sqrt(pi * f * mu0 * sg) | Np/m | 6sf
      x: ln(1 / pf) / al | m
      answer: x | mm
    explain: |
      In a good conductor the amplitude decays as e^−αx^, where α is the reciprocal of the skin depth.
      α = √(πfμσ) = √(π × {f} × 4π × 10^−7^ H/m × {sg}) = {al}
      x = ln(J~0~ / J) / α = ln(1 / {pf}) / {al} = {x} = {answer}
    wrong:
      1 / al: 'That is one skin depth, where about 37% of the surface value remains.'
      ln(1 / pf) / (2 * al): 'That is where the power density, which decays twice as fast, falls to {p}.'
      ln(1 / pf) / sqrt(2 * pi * f * mu0 * sg): 'That takes α as √(ωμσ) instead of √(ωμσ / 2).'

  - stem: >-
      A plane wave in air strikes a very thick, lossless, nonmagnetic dielectric
      of relative permittivity {er} at normal incidence. What share of the
      incident power enters the dielectric?
    cases:
      1410: { er: 5 }
      1411: { er: 2.6 }
      1412: { er: 7.5 }
    work:
      n: sqrt(er) | 6sf
      G: (1 - n) / (1 + n) | 5sf
      answer: 1 - G^2 | % | 1dp
    explain: |
      The power that is not reflected is transmitted. With η~2~ = η~0~ / n, the reflection coefficient is (1 − n) / (1 + n).
      n = √ε~r~ = √{er} = {n}
      Γ = (1 − {n}) / (1 + {n}) = {G}
      Share transmitted = 1 − Γ² = 1 − {G}² = {answer}
    wrong:
      1 + G: 'That is the transmission coefficient of the electric field, not of the power.'
      (1 + G)^2: 'That squares the field ratio but ignores the lower impedance of the dielectric.'
      G^2: 'That is the share of the power that is reflected.'

  - stem: >-
      An air-filled rectangular waveguide measures {a} by {b} inside. What is the
      guide wavelength of its dominant mode at {f}? Take c = {c}.
    const: { c: 3e8 m/s }
    cases:
      1413: { a: 22.86 mm, b: 10.16 mm, f: 10 GHz }
      1414: { a: 86.36 mm, b: 43.18 mm, f: 2.2 GHz }
      1415: { a: 34.85 mm, b: 15.8 mm, f: 7.2 GHz }
    work:
      fh: f | Hz
      lm: c / fh | m | 6sf
      l0: lm | mm | 6sf
      lc: 2 * a | mm | 2dp
      answer: l0 / sqrt(1 - (l0 / lc)^2) | mm | 1dp
    explain: |
      The dominant TE~10~ mode cuts off where the broad wall is half a wavelength, and λ~g~ = λ / √(1 − (λ / λ~c~)²).
      λ = c / f = {c} / {fh} = {lm} = {l0}
      λ~c~ = 2a = 2 × {a} = {lc}
      λ~g~ = {l0} / √(1 − ({l0} / {lc})²) = {answer}
    wrong:
      l0: 'That is the wavelength in open air, which is shorter than in the guide.'
      lc: 'That is the cutoff wavelength.'
      l0 * sqrt(1 - (l0 / lc)^2): 'That uses the group velocity, but the wavelength follows the phase velocity.'

  - id: 1416
    stem: >-
      A uniform plane wave in free space travels along +y. At a certain point and
      instant, its electric field points along +x. Which way does its magnetic
      field point?
    answer: 'Along −z'
    explain: |
      E, H and the direction of travel are mutually perpendicular, and E × H points the way the wave goes.
      Here a~x~ × (−a~z~) = a~y~.
    wrong:
      'Along +z': 'Since a~x~ × a~z~ = −a~y~, that wave would travel along −y.'
      'Along −x': 'H is perpendicular to E; antiparallel fields would carry no power.'
      'Along +y': 'A uniform plane wave has no field component along its direction of travel.'

  - id: 1417
    stem: >-
      A plane wave has E = 30 cos(ωt − βz)a~x~ + 40 sin(ωt − βz)a~y~ V/m. How is
      it polarized?
    answer: 'Elliptically, with the major axis along y'
    explain: |
      The components are 90° apart in time, so the tip of E rotates instead of moving along a line.
      It reaches 30 V/m along x and 40 V/m along y, and so traces an ellipse.
    wrong:
      'Linearly, at about 53° from the x axis': 'That would need the two components to be in phase.'
      'Circularly, with a magnitude of 50 V/m': 'That would need equal amplitudes, and these two never peak together to give 50 V/m.'
      'Elliptically, with the major axis at 45°': 'Components in exact quadrature give an ellipse whose axes lie along x and y.'

  - id: 1418
    stem: >-
      A sinusoidal plane wave travels inside a good conductor. How is its
      magnetic field related in time to its electric field?
    answer: 'H lags E by 45°'
    explain: |
      When σ is far greater than ωε, the intrinsic impedance is η = E / H = √(jωμ / σ).
      The square root of j has an angle of 45°, so the conductor acts like equal resistance and inductive reactance.
    wrong:
      'H leads E by 45°': 'That would make the impedance capacitive, but a conductor stores mostly magnetic energy.'
      'H lags E by 90°': 'That takes the angle of jωμ / σ without its square root.'
      'H leads E by 90°': 'Fields in quadrature carry no average power, yet the conductor absorbs power as heat.'

  - id: 1419
    stem: >-
      A plane wave of wavelength λ in air strikes a perfectly conducting wall at
      normal incidence. How far from the wall is the nearest maximum of the
      electric field?
    answer: 'λ/4'
    explain: |
      The reflected wave cancels E at the wall, so the standing wave has a node there and at every λ/2 in front of it.
      The maxima of E lie midway between those nodes.
    wrong:
      'λ/2': 'That is the next node of the electric field.'
      'Zero': 'It is the magnetic field that peaks at the wall.'
      'λ/8': 'The electric field there is only about 71% of its maximum.'

  - id: 1420
    stem: >-
      A radio wave passes from air into a lossless, nonmagnetic dielectric of
      relative permittivity 9. What happens to its frequency and its wavelength?
    answer: 'Same frequency; one third the wavelength'
    explain: |
      The fields on both sides must match at the boundary at every instant, so the frequency cannot change.
      The speed falls to c / √ε~r~, and the wavelength v / f falls with it.
    wrong:
      'Same frequency; one ninth the wavelength': 'That divides the speed by ε~r~ instead of by its square root.'
      'One third the frequency; same wavelength': 'The speed does fall to a third, but the source sets the frequency.'
      'One ninth the frequency; same wavelength': 'As many cycles must leave the boundary each second as arrive at it.'
