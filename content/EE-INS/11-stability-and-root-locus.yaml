skill: Stability and root locus
problems:
  - stem: >-
      A unity negative feedback system has G(s) = K/((s + {a})(s + {b})(s + {c})).
      At what positive gain K does it reach the limit of stability?
    cases:
      1101: { a: 2, b: 3, c: 5 }
      1102: { a: 2, b: 4, c: 10 }
      1103: { a: 3, b: 5, c: 8 }
      1104: { a: 2, b: 6, c: 7 }
    work:
      p: a + b + c
      q: a * b + b * c + a * c
      r: a * b * c
      answer: p * q - r
    explain: |
      The characteristic equation is s³ + ps² + qs + (r + K) = 0. By Routh's test, a cubic is at its limit when pq = r + K.
      p = {a} + {b} + {c} = {p}
      q = {a} × {b} + {b} × {c} + {a} × {c} = {q}
      r = {a} × {b} × {c} = {r}
      K = pq − r = {p} × {q} − {r} = {answer}
    wrong:
      p * q: 'That is the limit of the whole constant term, r + K.'
      p * q + r: 'That adds the product of the pole factors instead of subtracting it.'
      r: 'That gain makes the DC loop gain 1, which is not the stability limit.'

  - stem: >-
      A loop has the characteristic equation s⁴ + {a}s³ + {b}s² + {c}s + K = 0. The
      gain K is raised until the loop oscillates steadily. What is the angular
      frequency of the oscillation?
    cases:
      1105: { a: 9, b: 26, c: 24 }
      1106: { a: 14, b: 56, c: 64 }
      1107: { a: 17, b: 80, c: 100 }
    work:
      w2: c / a | 6sf
      answer: bare(sqrt(w2)) | rad/s
    explain: |
      Steady oscillation means a root at s = jω. The real and imaginary parts of the equation must each vanish.
      The odd powers give the imaginary part: −{a}ω³ + {c}ω = 0.
      ω² = {c} / {a} = {w2}
      ω = √{w2} = {answer}
    wrong:
      bare(w2): 'That is ω²; the square root is still to be taken.'
      bare(sqrt(b)): 'That sets the even powers to zero while leaving out K.'
      bare(sqrt(c)): 'That takes the root of the s coefficient without dividing by that of s³.'

  - stem: >-
      A negative feedback loop has G(s)H(s) = K(s + {z})/(s(s + {a})(s² + {b}s +
      {c})). Where do the asymptotes of its root locus meet the real axis?
    cases:
      1108: { z: 2, a: 9, b: 4, c: 13 }
      1109: { z: 3, a: 10, b: 6, c: 25 }
      1110: { z: 5, a: 13, b: 8, c: 20 }
    work:
      sp: -(a + b)
      sz: -z
      answer: (sp - sz) / 3 | 2dp
    choice: 's = {answer}'
    explain: |
      The centroid is the sum of the poles minus the sum of the zeros, over the excess of poles. The roots of the quadratic add to −{b}.
      Σ poles = 0 − {a} − {b} = {sp}
      σ = (Σ poles − Σ zeros) / (n − m) = ({sp} − {sz}) / (4 − 1) = {answer}
    wrong:
      (sp + sz) / 3: 'That adds the zero to the poles instead of subtracting it.'
      (sp - sz) / 2: 'That misses the pole at the origin when counting the poles.'
      sp / 3: 'That leaves the zero out of the numerator.'

  - stem: >-
      A negative feedback loop has G(s)H(s) = K/(s(s + {a})(s + {b})), with K
      positive. Where does its root locus break away from the real axis?
    cases:
      1111: { a: 2, b: 5 }
      1112: { a: 4, b: 6 }
      1113: { a: 3, b: 8 }
    work:
      p: a + b
      q: a * b
      answer: (-p + sqrt(p^2 - 3 * q)) / 3 | 2dp
    choice: 's = {answer}'
    explain: |
      Breakaway is where dK/ds = 0 on the locus, here between the poles at 0 and −{a}.
      K = −(s³ + ps² + qs), with p = {a} + {b} = {p} and q = {a} × {b} = {q}.
      So 3s² + 2ps + q = 0.
      s = (−p + √(p² − 3q)) / 3 = (−{p} + √({p}² − 3 × {q})) / 3 = {answer}
    wrong:
      (-p - sqrt(p^2 - 3 * q)) / 3: 'That root of dK/ds = 0 lies between −{a} and −{b}, off the locus.'
      -a / 2: 'The midpoint would be right only without the third pole.'
      -p / 3: 'That is the centroid of the asymptotes.'

  - id: 1114
    stem: >-
      The first column of the Routh array of a fourth-order characteristic equation
      reads 1, 3, −2, 5, 8 from the top. How many roots lie in the right half-plane?
    answer: 'Two'
    explain: |
      Each change of sign down the first column marks one root in the right half-plane.
      The sign changes from 3 to −2, and again from −2 to 5.
    wrong:
      'One': 'That counts the negative entries instead of the changes of sign.'
      'Three': 'An odd count needs the first and last entries to differ in sign.'
      'Four': 'That is the total number of roots; two of them lie in the left half-plane.'

  - id: 1115
    stem: >-
      A closed loop has the characteristic equation s³ + 3s² + 4s + 12 = 0. What does
      its natural response do in the long run?
    answer: 'It oscillates with a constant amplitude'
    explain: |
      Since 3 × 4 = 12, the s row of the Routh array is zero. The auxiliary equation 3s² + 12 = 0 gives s = ±j2.
      The third root is −3, so the loop is marginally stable.
    wrong:
      'It oscillates with a growing amplitude': 'That needs roots in the right half-plane, as with a constant term above 12.'
      'It oscillates with a shrinking amplitude': 'Positive coefficients are necessary for stability, but not enough in a cubic.'
      'It grows steadily without any oscillation': 'A polynomial with all coefficients positive has no positive real root.'

  - id: 1116
    stem: >-
      The plot shows the open-loop poles (crosses) and zero (circle) of a negative
      feedback system. For positive gain, which parts of the real axis belong to
      the root locus?
    figure: pole-zero
    answer: 'From 0 to −2, and from −4 to −6'
    explain: |
      A point on the real axis is on the locus when an odd number of real poles and zeros lie to its right.
      Each of them contributes 180°, so an odd count meets the angle condition.
    wrong:
      'From −2 to −4, and from −6 to −∞': 'Those parts have two and four to their right, which suits negative gain.'
      'From 0 to −2, and from −6 to −∞': 'That counts the poles alone, but the zero counts as well.'
      'From −2 to −4, and from −4 to −6': 'The count changes by one at the zero, so both sides of it cannot be odd.'

  - id: 1117
    stem: >-
      A negative feedback loop has G(s)H(s) = K/s². Which factor, placed in cascade,
      makes the closed loop stable for every positive K?
    answer: '(s + 2) / (s + 8)'
    explain: |
      With (s + z)/(s + p), the characteristic equation is s³ + ps² + Ks + Kz = 0.
      Routh's test needs pK > Kz, so the zero must be nearer the origin than the pole. It pulls the locus to the left.
    wrong:
      '(s + 8) / (s + 2)': 'A lag pushes the two branches from the origin into the right half-plane.'
      '(s + 2) / s': 'A third integrator gives s³ + Ks + 2K, which lacks an s² term.'
      '8 / (s + 8)': 'An added pole gives s³ + 8s² + 8K, which lacks an s term.'

  - id: 1118
    stem: >-
      A digital control loop has two closed-loop poles in the z-plane. Which pair
      makes it stable?
    answer: 'z = 0.6 ± j0.5'
    explain: |
      A pole at z contributes a term in z^k^, which dies away when |z| < 1.
      Here |z| = √(0.36 + 0.25) = 0.78. The left half-plane rule belongs to the s-plane.
    wrong:
      'z = −0.8 ± j0.9': 'The real part is negative, but |z| = 1.2 lies outside the unit circle.'
      'z = 0.9 ± j0.7': 'Each part is below 1, but the magnitude is 1.14.'
      'z = −0.4 and −1.5': 'The pole at −1.5 gives an alternating term that grows.'
