skill: Light and optics
problems:
  - stem: >-
      A ray in a liquid of refractive index {n1} strikes flat glass of index
      {n2} at α = {al} to the surface, as shown. What angle θ does the refracted
      ray make with the normal?
    figure: refraction
    cases:
      1501: { n1: 1.33, n2: 1.62, al: 35° }
      1502: { n1: 1.36, n2: 1.52, al: 28° }
      1503: { n1: 1.47, n2: 1.75, al: 32° }
    work:
      i: pi / 2 - al | °
      answer: asin(n1 * sin(i) / n2) | °
    explain: |
      Snell's law, n~1~ sin θ~1~ = n~2~ sin θ, measures both angles from the normal.
      θ~1~ = 90° − α = 90° − {al} = {i}
      θ = sin^−1^(n~1~ sin θ~1~ / n~2~) = sin^−1^({n1} × sin {i} / {n2}) = {answer}
    wrong:
      asin(n1 * sin(al) / n2): 'That uses the angle to the surface as the angle of incidence.'
      asin(sin(i) / n2): 'That has the ray arriving from air instead of from the liquid.'
      i * n1 / n2: 'That scales the angle itself by the ratio of the indices, instead of its sine.'

  - stem: >-
      A small lamp lies {h} below the calm surface of a wide pool. The water has
      a refractive index of {n}. What is the diameter of the circle at the
      surface through which its light escapes directly into the air?
    const: { n: 1.33 }
    cases:
      1504: { h: 1.4 m }
      1505: { h: 2.3 m }
      1506: { h: 0.85 m }
    work:
      c: asin(1 / n) | ° | 6sf
      answer: 2 * h * tan(c) | m
    explain: |
      Rays that meet the surface beyond the critical angle are totally reflected, so the escaping light fills a cone.
      θ~c~ = sin^−1^(1 / n) = sin^−1^(1 / {n}) = {c}
      D = 2h tan θ~c~ = 2 × {h} × tan {c} = {answer}
    wrong:
      h * tan(c): 'That is the radius of the circle.'
      2 * h * sin(c): 'That uses the sine of the critical angle, taking the depth as the slant length of the ray.'
      2 * h / tan(c): 'That measures the critical angle from the surface instead of from the normal.'

  - stem: >-
      A lamp filament {h} tall stands {p} from a thin converging lens of focal
      length {f}. How tall is its sharp image on a screen?
    cases:
      1507: { h: 8 mm, p: 22 cm, f: 15 cm }
      1508: { h: 5 mm, p: 26 cm, f: 20 cm }
      1509: { h: 14 mm, p: 18.5 cm, f: 12 cm }
    work:
      q: p * f / (p - f) | cm | 6sf
      answer: h * q / p | mm
    explain: |
      The lens equation 1/f = 1/p + 1/q locates the image, and heights are in the ratio of the distances.
      q = pf / (p − f) = {p} × {f} / ({p} − {f}) = {q}
      h~i~ = hq / p = {h} × {q} / {p} = {answer}
    wrong:
      h * p / q: 'That inverts the magnification, using p/q for q/p.'
      h * f / (p + f): 'That adds 1/p to 1/f instead of subtracting it.'
      h * q / f: 'That divides the image distance by the focal length instead of by the object distance.'

  - stem: >-
      A worker stands {p} in front of a convex safety mirror whose radius of
      curvature is {R}. How far behind the mirror is the worker's image?
    cases:
      1510: { p: 250 cm, R: 90 cm }
      1511: { p: 400 cm, R: 140 cm }
      1512: { p: 180 cm, R: 76 cm }
    work:
      f: R / 2 | cm
      answer: p * f / (p + f) | cm
    explain: |
      The focus and the image both lie behind a convex mirror. Taking all distances as positive, 1/q = 1/f + 1/p.
      f = R / 2 = {R} / 2 = {f}
      q = pf / (p + f) = {p} × {f} / ({p} + {f}) = {answer}
    wrong:
      p * f / (p - f): 'That is the image distance for a concave mirror.'
      p * R / (p + R): 'That uses the radius of curvature as the focal length.'
      p * R / (p - R): 'That treats the mirror as concave and also uses its radius as the focal length.'

  - stem: >-
      A thin double-convex lens is ground from glass of refractive index {n}.
      Its faces have radii of curvature of {R1} and {R2}. What is its focal
      length in air?
    cases:
      1513: { n: 1.52, R1: 15 cm, R2: 40 cm }
      1514: { n: 1.62, R1: 12 cm, R2: 28 cm }
      1515: { n: 1.58, R1: 22 cm, R2: 60 cm }
    work:
      P: (n - 1) * (1 / R1 + 1 / R2) | cm⁻¹ | 5sf
      answer: 1 / P | cm
    explain: |
      Both convex faces converge the light, so their curvatures add in the lensmaker's equation.
      1/f = (n − 1)(1/R~1~ + 1/R~2~) = ({n} − 1) × (1 / {R1} + 1 / {R2}) = {P}
      f = 1 / ({P}) = {answer}
    wrong:
      1 / ((n - 1) * (1 / R1 - 1 / R2)): 'That subtracts the curvatures, as for a lens with one concave face.'
      1 / (n * (1 / R1 + 1 / R2)): 'That uses n in place of n − 1.'
      R1 / (n - 1): 'That counts one curved face, as if the other were flat.'

  - stem: >-
      Light of wavelength {la} falls normally on a diffraction grating with {N}
      lines per millimeter. At what angle from the central maximum is the bright
      line of order {m}?
    cases:
      1516: { la: 589 nm, N: 400, m: 2 }
      1517: { la: 436 nm, N: 500, m: 3 }
      1518: { la: 633 nm, N: 600, m: 2 }
    work:
      d: bare(1e6 / N) | nm | 6sf
      answer: asin(m * la / d) | °
    explain: |
      A bright line appears where the paths from neighboring slits differ by whole wavelengths: d sin θ = mλ.
      d = 1 mm / N = 10^6^ nm / {N} = {d}
      θ = sin^−1^(mλ / d) = sin^−1^({m} × {la} / {d}) = {answer}
    wrong:
      m * asin(la / d): 'That multiplies the first-order angle by {m}, but it is the sine that grows with the order.'
      asin(la / d): 'That is the angle of the first-order line.'
      asin((m + 0.5) * la / d): 'That adds half a wavelength to the path difference, which puts neighboring slits out of phase.'

  - id: 1519
    stem: >-
      An optical fiber guides light along its core by total internal reflection.
      What must be true of the cladding's refractive index, compared with the
      core's, and of the angle of incidence on the cladding?
    answer: 'Lower index; above the critical angle'
    explain: |
      Light bends away from the normal on entering a medium of lower index.
      Beyond the critical angle, measured from the normal, no refracted ray is possible and all the light stays in the core.
    wrong:
      'Lower index; less than the critical angle': 'Such a ray is partly refracted into the cladding and soon leaks away.'
      'Higher index; above the critical angle': 'There is no critical angle for light going into a higher index.'
      'Higher index; less than the critical angle': 'Light passes into a medium of higher index at any angle of incidence.'

  - id: 1520
    stem: >-
      A converging lens forms a sharp image of a lamp on a screen. A card is
      then placed against the lens, covering its upper half. What happens to the
      image?
    answer: 'It stays whole but dims'
    explain: |
      Every part of the lens receives light from every point of the lamp and sends it to the matching image point.
      Covering half the lens removes half the light from each point, but removes no point.
    wrong:
      'It loses its upper half': 'The uncovered part still sends light to every point of the image.'
      'It loses its lower half': 'The image is inverted, but no half of the lens belongs to one half of the image.'
      'It shrinks to half its size': 'The size depends on the object and image distances, which are unchanged.'

  - id: 1521
    stem: >-
      A technician reads fine print easily but sees distant signs blurred. Where
      do the relaxed eyes focus light from distant objects, and what kind of
      lens corrects this?
    answer: 'In front of the retina; diverging'
    explain: |
      A nearsighted eye converges light too strongly for its length, so parallel rays meet before the retina.
      A diverging lens spreads them slightly, which moves the focus back onto the retina.
    wrong:
      'In front of the retina; converging': 'More convergence would pull the focus still farther forward.'
      'Behind the retina; converging': 'That describes farsightedness, in which near objects are the harder to see.'
      'Behind the retina; diverging': 'A diverging lens would push such a focus still farther back.'

  - id: 1522
    stem: >-
      Green light passing through two narrow slits forms interference fringes on
      a screen. Which change spreads the fringes farther apart?
    answer: 'Moving the two slits closer together'
    explain: |
      The fringe spacing is λL/d, for a slit separation d and a screen distance L.
      With a smaller d, it takes a larger angle to build up a path difference of one wavelength.
    wrong:
      'Moving the screen nearer the slits': 'The spacing is proportional to the screen distance, so it shrinks.'
      'Changing from green to blue light': 'Blue light has a shorter wavelength, so the fringes crowd together.'
      'Immersing the apparatus in water': 'The wavelength is shorter in water, so the fringes crowd together.'

  - id: 1523
    stem: 'A glass prism bends violet light more than red light. What is the reason?'
    answer: 'Violet travels slower than red in the glass'
    explain: |
      The refractive index n = c/v of glass rises toward the short-wavelength end of the spectrum.
      The color that slows most has the highest index and is refracted most. This is dispersion.
    wrong:
      'Violet travels faster than red in the glass': 'A higher speed would mean a lower index and less bending.'
      'Violet drops in frequency inside the glass': 'No color changes frequency at a boundary; its speed and wavelength change.'
      'Violet has a longer wavelength than red': 'Violet has the shortest wavelength of the visible colors.'

  - id: 1524
    stem: >-
      A nameplate is 6 cm from a converging lens whose focal length is 10 cm.
      What kind of image does the lens form?
    answer: 'Virtual and enlarged'
    explain: |
      With the object inside the focal length, the rays still diverge after passing through the lens.
      They seem to come from a larger, upright image on the object's side: this is the magnifying glass.
    wrong:
      'Real and enlarged': 'That needs the object between one and two focal lengths from the lens.'
      'Real and reduced': 'That needs the object more than two focal lengths from the lens.'
      'Virtual and reduced': 'That is the image formed by a diverging lens.'
