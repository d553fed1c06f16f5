skill: General conics and change of axes
problems:
  - stem: >-
      Through what acute angle must the axes be turned counterclockwise to
      remove the xy term from {A}x² + {B}xy + {C}y² = {F}?
    cases:
      801: { A: 7, B: 3, C: 2, F: 20 }
      802: { A: 12, B: 4, C: 3, F: 36 }
      803: { A: 11, B: 5, C: 4, F: 30 }
    work:
      T: B / (A - C) | 5sf
      answer: atan(T) / 2 | °
    explain: |
      The xy term of Ax² + Bxy + Cy² vanishes when the axes are turned to lie along those of the conic.
      tan 2θ = B / (A − C) = {B} / ({A} − {C}) = {T}
      θ = (tan^−1^ {T}) / 2 = {answer}
    wrong:
      atan(T): 'That is 2θ, which must still be halved.'
      atan(1 / T) / 2: 'That takes (A − C)/B as tan 2θ, although it is cot 2θ.'
      (pi - atan(T)) / 2: 'That uses C − A in the denominator, which makes 2θ obtuse.'

  - stem: >-
      The axes are turned counterclockwise through θ = {th}, as shown, while a
      point P stays at x = {x}, y = {y}. What are its new coordinates (x′, y′)?
    figure: rotated-axes
    cases:
      804: { th: 30°, x: 7, y: 10 }
      805: { th: 25°, x: 5, y: 8 }
      806: { th: 20°, x: 8, y: 11 }
    work:
      xp: x * cos(th) + y * sin(th) | 4dp
      yp: y * cos(th) - x * sin(th) | 4dp
      answer: '[xp, yp] | 2dp'
    choice: '({answer})'
    explain: |
      Each new coordinate is the projection of the line from the origin to P on one of the new axes.
      x′ = x cos θ + y sin θ = {x} cos {th} + {y} sin {th} = {xp}
      y′ = y cos θ − x sin θ = {y} cos {th} − {x} sin {th} = {yp}
      To two decimals, (x′, y′) = ({answer})
    wrong:
      '[x * cos(th) - y * sin(th), y * cos(th) + x * sin(th)]': 'That turns the point counterclockwise instead of the axes.'
      '[xp, y * cos(th) + x * sin(th)]': 'That adds x sin θ in y′, where it must be subtracted.'
      '[x * cos(th) - y * sin(th), yp]': 'That subtracts y sin θ in x′, where it must be added.'

  - stem: >-
      The origin is moved to (h, k) so that the conic
      {A}x² + {B}xy + {C}y² − {D}x − {E}y = {F} loses both of its first-degree
      terms. What is h?
    cases:
      807: { A: 2, B: 3, C: 4, D: 38, E: 63, F: 10 }
      808: { A: 3, B: 2, C: 5, D: 42, E: 98, F: 15 }
      809: { A: 5, B: 4, C: 2, D: 70, E: 52, F: 12 }
    work:
      A2: 2 * A
      C2: 2 * C
      M: A2 * C2 - B^2
      N: D * C2 - B * E
      answer: N / M
    explain: |
      Substitute x = x′ + h and y = y′ + k, then set the coefficients of x′ and y′ to zero. The new origin is the center of the conic.
      From x′: {A2}h + {B}k = {D}
      From y′: {B}h + {C2}k = {E}
      By Cramer’s rule, Δ = {A2} × {C2} − {B} × {B} = {M}
      Δ~h~ = {D} × {C2} − {B} × {E} = {N}
      h = Δ~h~ / Δ = {N} / {M} = {answer}
    wrong:
      D / (2 * A): 'That completes the square in x alone, ignoring the xy term.'
      (2 * A * E - B * D) / M: 'That is k, the y-coordinate of the new origin.'
      -N / M: 'That substitutes x′ − h and y′ − k, which moves the origin the opposite way.'

  - stem: >-
      The curve {A}x² + {B}xy + {C}y² = {F} is a tilted ellipse. How long is its
      semi-major axis?
    cases:
      810: { A: 8, B: 4, C: 5, F: 60 }
      811: { A: 6, B: 4, C: 3, F: 22 }
      812: { A: 12, B: 6, C: 4, F: 54 }
    work:
      R: hypot(A - C, B)
      lo: (A + C - R) / 2
      answer: sqrt(F / lo)
    explain: |
      Turning the axes removes the xy term and leaves the coefficients (A + C ± R)/2. The smaller one belongs to the major axis.
      R = √[(A − C)² + B²] = √[({A} − {C})² + {B}²] = {R}
      Smaller coefficient = (A + C − R) / 2 = ({A} + {C} − {R}) / 2 = {lo}
      a = √({F} / {lo}) = {answer}
    wrong:
      sqrt(F / C): 'That ignores the xy term and finds where the curve crosses the y-axis.'
      sqrt(2 * F / (A + C + R)): 'That uses the larger coefficient, which gives the semi-minor axis.'
      2 * sqrt(F / lo): 'That is 2a, the whole major axis.'

  - id: 813
    stem: >-
      What kind of curve is 2x² + 5xy + 2y² = 9?
    answer: 'A hyperbola'
    explain: |
      Unless it is degenerate, a conic is an ellipse if B² − 4AC is negative, a parabola if it is zero, and a hyperbola if it is positive.
      Here B² − 4AC = 5² − 4 × 2 × 2 = 9, which is positive.
      The equation is (2x + y)(x + 2y) = 9. It would degenerate into two lines only if the right side were 0.
    wrong:
      'A circle': 'Equal coefficients of x² and y² give a circle only when there is no xy term.'
      'An ellipse': 'Like signs on x² and y² are not enough; B² − 4AC would have to be negative.'
      'A parabola': 'That needs B² = 4AC, but here B² is 25 and 4AC is 16.'

  - id: 814
    stem: >-
      What is the graph of 4x² − y² − 8x − 4y = 0?
    answer: 'Two intersecting lines'
    explain: |
      Completing the squares gives 4(x − 1)² − (y + 2)² = 0, with nothing left on the right side.
      This difference of squares factors into y + 2 = ±2(x − 1): a hyperbola that has degenerated into its asymptotes.
    wrong:
      'A hyperbola opening sideways': 'That needs a positive constant on the right after the squares are completed.'
      'A hyperbola opening vertically': 'That needs a negative constant on the right after the squares are completed.'
      'Two separate parallel lines': 'The two factors have slopes of 2 and −2, so they meet, at (1, −2).'

  - id: 815
    stem: >-
      The sides of an endless double cone make 30° with its axis. A plane that
      misses the vertex cuts the cone at 20° to the axis. What is the section?
    answer: 'A hyperbola'
    explain: |
      The type of section depends on how the plane is tilted compared with the sides of the cone.
      At a smaller angle to the axis than the sides, it cuts both halves of the cone, so the curve has two branches.
    wrong:
      'A parabola': 'That needs the plane parallel to a side of the cone, at 30° to the axis.'
      'An ellipse': 'That needs the plane at more than 30° to the axis, so that it cuts right across one half.'
      'A circle': 'That needs the plane at 90° to the axis.'

  - id: 816
    stem: >-
      The origin is moved to the point (2, −1) without turning the axes. What
      does the line 3x + 4y = 12 become in the new coordinates?
    answer: '3x′ + 4y′ = 10'
    explain: |
      Each old coordinate is the new one plus that of the new origin: x = x′ + 2 and y = y′ − 1.
      So 3x′ + 6 + 4y′ − 4 = 12. A translation changes the constant but not the slope.
    wrong:
      '3x′ + 4y′ = 14': 'That substitutes x′ − 2 and y′ + 1, which moves the origin to (−2, 1).'
      '3x′ + 4y′ = 2': 'That substitutes y′ + 1 for y, which moves the origin to (2, 1).'
      '3x′ + 4y′ = 7': 'That swaps the two shifts, which moves the origin to (−1, 2).'
