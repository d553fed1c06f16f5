skill: Antennas and propagation
problems:
  - stem: >-
      A transmitter feeds {P} to a short vertical antenna, and the base current
      is {I} rms. The ground and the loading coil account for {RL} of loss
      resistance in all. What is the radiation efficiency?
    cases:
      1501: { P: 1000 W, I: 6.8 A, RL: 7.5 Ω }
      1502: { P: 500 W, I: 5.4 A, RL: 4.5 Ω }
      1503: { P: 250 W, I: 3.7 A, RL: 8 Ω }
    work:
      R: P / I^2 | Ω | 5sf
      Rr: R - RL | Ω | 5sf
      answer: Rr / R | % | 1dp
    explain: |
      The feed resistance is radiation resistance plus loss resistance, and power divides between them in proportion.
      R = P / I^2^ = {P} / {I}^2^ = {R}
      R~rad~ = R − R~loss~ = {R} − {RL} = {Rr}
      η = R~rad~ / R = {Rr} / {R} = {answer}
    wrong:
      R / (R + RL): 'That takes P/I^2^ as the radiation resistance, but it already includes the losses.'
      RL / R: 'That is the share of the power lost as heat.'
      1 - RL / Rr: 'That is 1 − R~loss~/R~rad~, but the loss must be divided by the whole feed resistance.'

  - stem: >-
      A {f} link spans {d} of free space between two antennas, each with a gain
      of {G} over isotropic. The transmitter delivers {Pt}. Neglecting feeder
      losses, what is the received level? Take c = {c}.
    const: { c: 3e8 m/s }
    cases:
      1504: { f: 7 GHz, d: 32 km, G: 36 dB, Pt: 27 dBm }
      1505: { f: 2.4 GHz, d: 8 km, G: 24 dB, Pt: 17 dBm }
      1506: { f: 5.8 GHz, d: 15 km, G: 29 dB, Pt: 20 dBm }
    work:
      fh: f | Hz
      w: c / fh | m | 5sf
      dm: d | m
      L: 20 * log10(4 * pi * dm / w) | dB | 1dp
      answer: Pt + 2 * G - L | dBm | 1dp
    explain: |
      The received level is the transmitted level plus both antenna gains, less the free-space spreading loss.
      f = {f} = {fh}, and d = {d} = {dm}
      λ = c / f = {c} / {fh} = {w}
      L = 20 log(4πd / λ) = 20 log(4π × {dm} / {w}) = {L}
      P~r~ = P~t~ + 2G − L = {Pt} + 2 × {G} − {L} = {answer}
    wrong:
      Pt + G - L: 'That counts the gain of just one antenna.'
      Pt + 2 * G - 20 * log10(dm / w): 'That leaves 4π out of the path loss.'
      2 * G - L: 'That is the net gain of the path, without the transmitter level.'

  - stem: >-
      Over smooth earth, the radio horizon in kilometers is {k}√h for an
      antenna h meters high. One antenna of a {d} km link is {h} m high. How
      high must the other be for the path just to clear the earth?
    const: { k: 4.12 }
    choice: '{answer} m'
    cases:
      1507: { d: 52, h: 60 }
      1508: { d: 45, h: 20 }
      1509: { d: 68, h: 90 }
    work:
      d1: k * sqrt(h) | 5sf
      d2: d - d1 | 5sf
      answer: (d2 / k)^2 | 1dp
    explain: |
      The path just grazes the earth when the two horizon distances add up to its length.
      d~1~ = {k}√h~1~ = {k} × √{h} = {d1} km
      d~2~ = d − d~1~ = {d} km − {d1} km = {d2} km
      h~2~ = (d~2~ / {k})^2^ = ({d2} / {k})^2^ = {answer} m
    wrong:
      (d / k)^2 - h: 'That adds the two heights under one square root, but it is the distances that add.'
      (d / k)^2: 'That makes one antenna cover the whole path, as if the other were on the ground.'
      d2 / k: 'That is √h, which must still be squared.'

  - stem: >-
      A parabolic dish {D} in diameter works at {f} with an aperture efficiency
      of {n}. What is its gain over an isotropic antenna? Take c = {c}.
    const: { c: 3e8 m/s }
    choice: '{answer} dBi'
    cases:
      1510: { D: 1.8 m, f: 7 GHz, n: 0.55 }
      1511: { D: 0.6 m, f: 11 GHz, n: 0.65 }
      1512: { D: 3.7 m, f: 6 GHz, n: 0.6 }
    work:
      fh: f | Hz
      w: c / fh | m | 5sf
      G: n * (pi * D / w)^2 | 0dp
      answer: 10 * log10(G) | 1dp
    explain: |
      The gain of a dish follows its area measured in square wavelengths.
      f = {f} = {fh}
      λ = c / f = {c} / {fh} = {w}
      G = η(πD / λ)^2^ = {n} × (π × {D} / {w})^2^ = {G}
      G~dBi~ = 10 log G = 10 log {G} = {answer} dBi
    wrong:
      10 * log10(n * (pi * D / 2 / w)^2): 'That puts the radius in place of the diameter.'
      10 * log10(n * (D / w)^2): 'That leaves π out of the ratio πD/λ.'
      10 * log10(n * pi * D / w): 'That does not square πD/λ, but gain follows the area.'

  - stem: >-
      A center-fed half-wave dipole resonates at {f1}. Its resonant length is
      {k} of the free-space value. How much must be cut from each end to make
      it resonate at {f2}? Take c = {c}.
    const: { k: 0.95, c: 300 m/μs }
    cases:
      1517: { f1: 6.8 MHz, f2: 7.1 MHz }
      1518: { f1: 13.5 MHz, f2: 14.2 MHz }
      1519: { f1: 89 MHz, f2: 104 MHz }
    work:
      l1: k * c / (4 * f1) | m | 6sf
      l2: k * c / (4 * f2) | m | 6sf
      dl: l1 - l2 | m
      answer: dl | cm
    explain: |
      Each arm is a quarter wavelength, shortened by the factor k. Meters per microsecond divided by megahertz give meters.
      L~1~ = kc / (4f~1~) = {k} × {c} / (4 × {f1}) = {l1}
      L~2~ = kc / (4f~2~) = {k} × {c} / (4 × {f2}) = {l2}
      ΔL = L~1~ − L~2~ = {l1} − {l2} = {dl} = {answer}
    wrong:
      k * c / (2 * f1) - k * c / (2 * f2): 'That is the change in the whole length, which the two ends share.'
      c / (4 * f1) - c / (4 * f2): 'That uses free-space lengths, without the factor of {k}.'
      c / f1 - c / f2: 'That is the change in a whole free-space wavelength.'

  - id: 1513
    stem: >-
      The three-element Yagi antenna is shown from above, with the feed line
      connected to its middle element. Where does it radiate most
      strongly?
    figure: yagi
    answer: 'W, beyond the shortest element'
    explain: |
      The longer parasitic element is inductive and acts as a reflector; the shorter one is capacitive and acts as a director.
      Their reradiated fields reinforce the wave along the boom, toward the director.
    wrong:
      'Y, beyond the longest element': 'The longest element is the reflector, at the back of the antenna.'
      'X and Z, off the element tips': 'A dipole element has a null along its own length.'
      'W and Y, equally along the boom': 'The driven element alone would do that; the other two make the beam one-sided.'

  - id: 1514
    stem: >-
      Medium-wave AM stations 1000 km away can often be heard at night but not
      at noon. What changes after sunset?
    answer: 'The absorbing D layer fades away'
    explain: |
      By day, the low D layer absorbs medium-frequency sky waves, leaving just the ground wave.
      It recombines quickly after dark, so the waves reach the higher layers and are bent back far away.
    wrong:
      'The F layer becomes more strongly ionized': 'Sunlight causes the ionization, so it weakens at night.'
      'The cooler ground conducts much better': 'Ground-wave range is nearly the same by day and by night.'
      'The troposphere starts to duct the waves': 'Ducts guide VHF and shorter waves, and are far too thin for medium waves.'

  - id: 1515
    stem: >-
      An HF station is heard well at 30 km and at 900 km, but not at 250 km in
      the same direction. Which change is most likely to reach the listener at
      250 km?
    answer: 'Using a lower frequency'
    explain: |
      The listener is in the skip zone, beyond the ground wave but short of the first returning sky wave.
      The ionosphere returns a lower frequency at steeper angles, which shortens the skip distance.
    wrong:
      'Using a higher frequency': 'Steep rays then escape even more readily, and the skip zone widens.'
      'Lowering the radiation angle': 'A lower ray comes down farther away.'
      'Doubling the transmitter power': 'Whether a ray returns depends on its frequency and angle, not on its power.'

  - id: 1516
    stem: >-
      A base station replaces its vertical dipole with a passive vertical
      collinear antenna that has 6 dB more gain and still covers all compass
      directions. Where does the gain come from?
    answer: 'A narrower beam in the vertical plane'
    explain: |
      A passive antenna adds no power; it gains in one direction by radiating less in others.
      Stacked elements take energy from high and low angles and concentrate it toward the horizon.
    wrong:
      'A narrower beam in the horizontal plane': 'That would give up the all-around coverage.'
      'A fourfold rise in total radiated power': 'The total is set by the transmitter, and a dipole already radiates nearly all of it.'
      'A change to circular polarization': 'Vertical elements in line still give vertical polarization.'
