skill: Maxwell's equations
problems:
  - stem: >-
      A dielectric heater applies a sinusoidal {V} rms at {f} across a slab {d}
      thick, of relative permittivity {er}. What is the peak displacement current
      density in the slab? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      1301: { V: 2000 V, f: 13.56 MHz, d: 0.025 m, er: 4.5 }
      1302: { V: 1500 V, f: 27.12 MHz, d: 0.012 m, er: 3.2 }
      1303: { V: 3000 V, f: 40.68 MHz, d: 0.04 m, er: 2.6 }
    work:
      fh: f | Hz
      Em: sqrt(2) * V / d | V/m | 6sf
      answer: 2 * pi * fh * er * e0 * Em | A/m²
    explain: |
      Displacement current density is ∂D/∂t, whose peak in a sinusoidal field is ωεE~m~.
      E~m~ = √2 V / d = √2 × {V} / {d} = {Em}
      J~m~ = 2πfε~r~ε~0~E~m~ = 2π × {fh} × {er} × {e0} × {Em} = {answer}
    wrong:
      2 * pi * fh * er * e0 * V / d: 'That is the rms current density.'
      fh * er * e0 * Em: 'That uses f where the derivative gives ω = 2πf.'
      2 * pi * fh * e0 * Em: 'That uses the permittivity of free space for the slab.'

  - stem: >-
      A soil has a conductivity of {sg} and a relative permittivity of {er}, both
      taken as constant. At what frequency is its conduction current {n} times
      its displacement current? Take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      1304: { sg: 0.01 S/m, er: 14, n: 10 }
      1305: { sg: 0.002 S/m, er: 4, n: 20 }
      1306: { sg: 0.005 S/m, er: 12, n: 5 }
    work:
      ep: er * e0 | F/m | 6sf
      f: sg / (2 * pi * n * ep) | Hz
      answer: f | MHz
    explain: |
      The conduction density is σE and the displacement density is ωεE, so their ratio is n = σ / (ωε).
      ε = ε~r~ε~0~ = {er} × {e0} = {ep}
      f = σ / (2πnε) = {sg} / (2π × {n} × {ep}) = {f} = {answer}
    wrong:
      sg / (n * ep): 'That is the angular frequency ω, not yet divided by 2π.'
      sg / (2 * pi * ep): 'That is the frequency at which the two currents are equal.'
      sg / (2 * pi * n * e0): 'That leaves out the relative permittivity of the soil.'

  - stem: >-
      An air capacitor has round plates of radius {a}, spaced {d} apart. Its
      voltage is rising at {k}. What is the magnetic field intensity between the
      plates, {r} from their axis? Ignore fringing and take ε~0~ = {e0}.
    const: { e0: 8.854e-12 F/m }
    cases:
      1307: { a: 0.12 m, d: 4 mm, k: 5e8 V/s, r: 0.08 m }
      1308: { a: 0.2 m, d: 5 mm, k: 8e8 V/s, r: 0.15 m }
      1309: { a: 0.15 m, d: 2.5 mm, k: 3e8 V/s, r: 0.09 m }
    work:
      dm: d | m
      J: e0 * k / dm | A/m² | 6sf
      answer: J * r / 2 | A/m
    explain: |
      Displacement current makes a magnetic field just as conduction current does, so H × 2πr = J~d~ × πr².
      J~d~ = (ε~0~ / d) dV/dt = {e0} × {k} / {dm} = {J}
      H = J~d~r / 2 = {J} × {r} / 2 = {answer}
    wrong:
      J * a^2 / (2 * r): 'That uses the whole displacement current, part of which passes outside the path.'
      J * a / 2: 'That is the field at the rim of the plates.'
      J * r^2 / (2 * a): 'That divides the enclosed current by the circumference of the plates instead of that of the path.'

  - id: 1310
    stem: >-
      Without the displacement current term, Ampère's law reads ∇ × H = J. With
      which principle can this form conflict when the fields vary with time?
    answer: 'The conservation of electric charge'
    explain: |
      The divergence of a curl is zero, so ∇ × H = J would force ∇ · J = 0, and charge could never build up on a capacitor plate.
      Adding ∂D/∂t gives the continuity equation, ∇ · J = −∂ρ~v~/∂t.
    wrong:
      'The continuity of magnetic flux': 'That concerns the divergence of B, which an equation for the curl of H leaves free.'
      'The superposition of fields': 'The equation is linear with or without the extra term.'
      'The inverse-square law of force': 'That is expressed by Gauss’s law, which does not involve H.'

  - id: 1311
    stem: >-
      A closed surface surrounds only the north half of a bar magnet, cutting
      through the magnet at its middle. Which equation fixes the net magnetic
      flux through this surface?
    answer: '∇ · B = 0'
    explain: |
      The net flux through a closed surface is the volume integral of the divergence, and for B that is zero.
      All the flux that leaves the north end enters again through the cut, because there are no isolated poles.
    wrong:
      '∇ × E = −∂B/∂t': 'That relates the emf around a loop to the changing flux through an open surface.'
      '∇ × H = J + ∂D/∂t': 'That gives the circulation of H around a loop, not the flux out of a volume.'
      '∇ · D = ρ~v~': 'That gives the net electric flux, whose source is charge.'

  - id: 1312
    stem: >-
      Two voltmeters are connected to the same two points of a resistive ring
      around an energized transformer leg. Their leads pass on opposite sides of
      the leg, and they read differently. Why?
    answer: 'The induced E is not conservative'
    explain: |
      By Faraday's law, ∮E · dL = −dΦ/dt, which is not zero around the leg.
      The integral of E between two points then depends on the path, and each meter reads it along its own leads.
    wrong:
      'The current varies around the ring': 'At power frequency the same current flows in every part of the ring.'
      'The core flux has a net divergence': 'The divergence of B is zero everywhere, in iron as in air.'
      'The ring no longer obeys Ohm’s law': 'J = σE still holds in the ring; it is the single-valued potential that fails.'

  - id: 1313
    stem: >-
      A high-frequency field exists in the air beside a perfect conductor. Which
      components can be nonzero right at the surface?
    answer: 'Normal E and tangential H'
    explain: |
      No time-varying field exists inside a perfect conductor, and tangential E and normal B are continuous, so both vanish at the surface.
      Surface charge supports a normal E, and surface current supports a tangential H.
    wrong:
      'Tangential E and normal H': 'Those are the two components that must vanish.'
      'Normal E and normal H': 'A normal H would carry changing flux into the conductor, which induced currents prevent.'
      'Tangential E and tangential H': 'A tangential E would drive an infinite current in a perfect conductor.'

  - id: 1314
    stem: >-
      Kirchhoff's laws with lumped elements are an approximation to Maxwell's
      equations. Which condition must an AC circuit meet for them to apply?
    answer: 'It is much smaller than a wavelength'
    explain: |
      Changes in the fields travel at a finite speed, and lumped analysis ignores that delay.
      The delay across the circuit must therefore be a small part of one period.
    wrong:
      'It is much larger than a wavelength': 'The current then differs from point to point along one wire, and the circuit radiates.'
      'Its wires are thinner than a skin depth': 'Skin effect only changes the value of a lumped resistance.'
      'Its elements all have linear behavior': 'Kirchhoff’s laws hold for diodes and saturated cores as well.'

  - id: 1315
    stem: >-
      A coaxial cable with perfect conductors feeds a DC load. According to the
      Poynting vector, where does the power travel?
    answer: 'In the insulation between the conductors'
    explain: |
      Power flows where E × H is not zero, which needs both fields together.
      Between the conductors E is radial and H circles the axis. Their cross product points along the cable, and its integral equals VI.
    wrong:
      'In the metal of the center conductor': 'Current flows there, but E is zero in a perfect conductor, so E × H is zero.'
      'In the metal of both conductors equally': 'The conductors guide the fields, but neither has an electric field inside it.'
      'In the air immediately around the shield': 'The two currents cancel outside the shield, which leaves no H there.'
