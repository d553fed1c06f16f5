skill: Complex variables and special functions
problems:
  - stem: >-
      An analytic function f(z) of z = x + iy has the real part
      u = {a}(x² − y²) + {b}xy. What is f′(z) at x = {x}, y = {y}?
    cases:
      1501: { a: 3, b: 5, x: 2, y: 4 }
      1502: { a: 2, b: 7, x: 3, y: 4 }
      1503: { a: 4, b: 3, x: 2, y: 5 }
    work:
      a2: 2 * a
      ux: 2 * a * x + b * y
      uy: b * x - 2 * a * y
      answer: ux - j * uy | complex
    explain: |
      The derivative is u~x~ + iv~x~, and the Cauchy-Riemann equations give v~x~ = −u~y~.
      u~x~ = {a2}x + {b}y = {a2} × {x} + {b} × {y} = {ux}
      u~y~ = {b}x − {a2}y = {b} × {x} − {a2} × {y} = {uy}
      f′(z) = u~x~ − iu~y~ = {answer}
    wrong:
      ux + j * uy: 'That takes v~x~ = u~y~, missing the minus sign in the Cauchy-Riemann equations.'
      uy + j * ux: 'That is ∂f/∂y, which must still be divided by i.'
      uy - j * ux: 'That exchanges the two partial derivatives of u.'

  - stem: >-
      What is the integral of (z² + {k}) / ((z − {a})(z − {b})) taken once
      counterclockwise around the circle |z| = {R}?
    cases:
      1504: { k: 8, a: 2, b: 5, R: 3 }
      1505: { k: 11, a: 3, b: 7, R: 5 }
      1506: { k: 14, a: 2, b: 8, R: 4 }
    work:
      res: (a^2 + k) / (a - b)
      answer: 2 * res
    choice: '{answer}πi'
    explain: |
      The integral is 2πi times the sum of the residues at the poles inside the contour.
      The pole z = {a} lies inside |z| = {R}, and z = {b} lies outside.
      Residue = ({a}² + {k}) / ({a} − {b}) = {res}
      Integral = 2πi × {res} = {answer}πi
    wrong:
      2 * (a + b): 'That includes the residue at z = {b}, which lies outside the circle.'
      2 * (a^2 + k) / (b - a): 'That evaluates the other factor as {b} − {a} instead of {a} − {b}.'
      res: 'That multiplies the residue by πi instead of 2πi.'

  - stem: >-
      A table of the gamma function gives Γ({x}) = {G}. What is Γ({x3})?
    cases:
      1507: { x: 1.3, G: 0.8975 }
      1508: { x: 1.6, G: 0.8935 }
      1509: { x: 1.8, G: 0.9314 }
    work:
      x1: x + 1
      x2: x + 2
      x3: x + 3
      G1: x * G | 6sf
      G2: x1 * G1 | 6sf
      answer: x2 * G2 | 2dp
    explain: |
      The recurrence Γ(x + 1) = xΓ(x) raises the argument by one at a time.
      Γ({x1}) = {x} × {G} = {G1}
      Γ({x2}) = {x1} × {G1} = {G2}
      Γ({x3}) = {x2} × {G2} = {answer}
    wrong:
      x3 * x2 * x1 * G: 'That multiplies by the new argument each time, as for a factorial.'
      x2 * x1 * G: 'That leaves out the first factor, {x}.'
      G2: 'That is Γ({x2}), one step short.'

  - id: 1510
    stem: >-
      What kind of singularity does f(z) = (sin z) / z³ have at z = 0?
    answer: 'A pole of order two'
    explain: |
      The Laurent series is (z − z³/3! + …) / z³ = 1/z² − 1/6 + …
      Its most negative power is z^−2^, and that power gives the order of the pole.
    wrong:
      'A pole of order three': 'The sine has a simple zero at the origin, which cancels one factor of z.'
      'A removable singularity': 'That is true of (sin z) / z, which has a finite limit at the origin.'
      'An essential singularity': 'That needs infinitely many negative powers, as in sin(1/z).'
