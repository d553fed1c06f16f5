skill: Feed lines and optical fiber
problems:
  - stem: >-
      A directional wattmeter in an antenna feed line reads {Pf} forward and
      {Pr} reflected. What is the voltage standing-wave ratio at the meter?
    cases:
      1401: { Pf: 100 W, Pr: 7 W }
      1402: { Pf: 45 W, Pr: 5.5 W }
      1403: { Pf: 250 W, Pr: 12 W }
    work:
      g: sqrt(Pr / Pf) | 5sf
      answer: (1 + g) / (1 - g) | 2dp
    explain: |
      The forward and reflected voltages add at the maxima and subtract at the minima, and voltage follows the square root of power.
      |Γ| = √(P~r~ / P~f~) = √({Pr} / {Pf}) = {g}
      VSWR = (1 + |Γ|) / (1 − |Γ|) = (1 + {g}) / (1 − {g}) = {answer}
    wrong:
      (Pf + Pr) / (Pf - Pr): 'That uses the power ratio as the reflection coefficient, without its square root.'
      1 / g: 'That is forward voltage over reflected voltage, not maximum over minimum.'
      1 + g: 'That compares the maximum with the forward voltage instead of with the minimum.'

  - stem: >-
      A pulse sent into a coaxial cable returns from a break {t} later. The
      solid dielectric has a relative permittivity of {er}. How far away is the
      break? Take the speed of light as {c}.
    const: { c: 300 m/μs }
    cases:
      1404: { t: 1.35 μs, er: 2.3 }
      1405: { t: 0.67 μs, er: 2.1 }
      1406: { t: 2.45 μs, er: 2.26 }
    work:
      v: c / sqrt(er) | m/μs | 6sf
      answer: v * t / 2 | m
    explain: |
      The dielectric slows the pulse, and the measured time covers the trip out and back.
      v = c / √ε~r~ = {c} / √{er} = {v}
      d = vt / 2 = {v} × {t} / 2 = {answer}
    wrong:
      v * t: 'That is the length of the round trip.'
      c * t / 2: 'That lets the pulse travel at its free-space speed.'
      c * sqrt(er) * t / 2: 'That multiplies the speed of light by √ε~r~ instead of dividing it.'

  - stem: >-
      An optical transmitter launches {Pt}, and its receiver needs {Pr}.
      Connectors and splices lose {Lc} in all, and a {M} margin must be kept.
      If loss is the only limit, what is the longest run of {a} fiber?
    cases:
      1407: { Pt: -3 dBm, Pr: -28 dBm, Lc: 2.4 dB, M: 4 dB, a: 0.35 dB/km }
      1408: { Pt: -2 dBm, Pr: -31 dBm, Lc: 3.2 dB, M: 6 dB, a: 0.23 dB/km }
      1409: { Pt: -8 dBm, Pr: -24 dBm, Lc: 1.8 dB, M: 3 dB, a: 0.38 dB/km }
    work:
      B: Pt - Pr | dB
      A: B - Lc - M | dB
      answer: A / a | km
    explain: |
      The fiber may use whatever is left of the power budget after the fixed losses and the margin.
      Budget = P~t~ − P~r~ = {Pt} − {Pr} = {B}
      Left for the fiber: A = {B} − {Lc} − {M} = {A}
      L = A / α = {A} / ({a}) = {answer}
    wrong:
      (B - Lc) / a: 'That keeps no margin for aging and repairs.'
      (B - M) / a: 'That leaves out the connectors and splices.'
      (-Pr - Lc - M) / a: 'That takes the receiver sensitivity as the whole budget, as if 0 dBm were launched.'

  - stem: >-
      An array joins {n} feeds in parallel, each presenting {R} of pure
      resistance. A quarter-wave section must match the junction to a {Z} line.
      What characteristic impedance must the section have?
    cases:
      1410: { n: 4, R: 73 Ω, Z: 50 Ω }
      1411: { n: 3, R: 50 Ω, Z: 75 Ω }
      1412: { n: 2, R: 295 Ω, Z: 50 Ω }
    work:
      RL: R / n | Ω | 5sf
      answer: sqrt(Z * RL) | Ω
    explain: |
      A quarter-wave section of impedance Z~T~ turns a load R~L~ into Z~T~^2^/R~L~, so Z~T~ must be the geometric mean of line and load.
      R~L~ = R / n = {R} / {n} = {RL}
      Z~T~ = √(Z~0~R~L~) = √({Z} × {RL}) = {answer}
    wrong:
      sqrt(Z * R): 'That matches one feed instead of {n} in parallel.'
      (Z + RL) / 2: 'That takes the arithmetic mean instead of the geometric mean.'
      RL: 'A section equal to its load transforms nothing, so the line would still see {RL}.'

  - id: 1413
    stem: >-
      A lossless 50 Ω stub is one quarter of a wavelength long and is shorted
      at its far end. What does it look like at its input?
    answer: 'An open circuit'
    explain: |
      The short forces a voltage null and a current maximum at the far end.
      A quarter wavelength back, the voltage is greatest and the current is zero, as in a parallel resonant circuit.
    wrong:
      'A short circuit': 'A short repeats itself every half wavelength, not every quarter.'
      'A 50 Ω resistor': 'That needs a matched load, and a short absorbs no power.'
      'A small inductor': 'A shorted stub looks like that when it is much less than a quarter wave long.'

  - id: 1414
    stem: >-
      An antenna has a VSWR of 3 at its terminals, but a meter at the
      transmitter end of its long coaxial feeder reads 1.4. What explains the
      lower reading?
    answer: 'Cable loss weakens the reflected wave'
    explain: |
      The reflected wave has been through the cable twice by the time it reaches the meter, while the forward wave is measured at full strength.
      A lossy feeder can therefore hide a badly matched antenna.
    wrong:
      'The cable is an odd number of quarter waves': 'Length changes the input impedance, but on a lossless line the VSWR is the same everywhere.'
      'The transmitter is matched to the cable': 'The load sets the ratio of reflected to forward wave; the source does not.'
      'The dielectric slows the reflected wave': 'Both waves travel at the same speed, and speed does not change their sizes.'

  - id: 1415
    stem: >-
      Why can single-mode fiber carry a much higher bit rate over a long route
      than step-index multimode fiber?
    answer: 'Its pulses are not spread by unequal ray paths'
    explain: |
      In a wide core, light takes many paths with different travel times, so each pulse spreads into the next.
      A core about 9 μm across guides just one mode and removes this modal dispersion.
    wrong:
      'Its larger core accepts more of the light': 'Its core is much smaller, which makes launching light harder.'
      'Its glass carries all wavelengths at the same speed': 'Chromatic dispersion remains in single-mode fiber.'
      'Its numerical aperture is much wider': 'Its aperture is narrower; a wide one admits more modes.'
