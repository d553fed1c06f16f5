skill: Trigonometric equations
problems:
  - stem: >-
      Solve tan({a}x + {p}) = cot({b}x − {q}) for x, given that both angles in
      parentheses are acute.
    cases:
      501: { a: 2, b: 3, p: 21°, q: 7° }
      502: { a: 3, b: 5, p: 27°, q: 13° }
      503: { a: 4, b: 6, p: 31°, q: 4° }
    work:
      answer: (90 * deg - p + q) / (a + b) | °
    explain: |
      The tangent of one acute angle equals the cotangent of another when the two are complementary.
      ({a}x + {p}) + ({b}x − {q}) = 90°
      x = (90° − {p} + {q}) / ({a} + {b}) = {answer}
    wrong:
      (p + q) / (b - a): 'That sets the two angles equal, as if both sides were tangents.'
      (180 * deg - p + q) / (a + b): 'That makes the two angles supplementary instead of complementary.'
      (90 * deg + p - q) / (a + b): 'That moves the constants across the equation without changing their signs.'

  - stem: >-
      Which angle between 90° and 180° satisfies {a} cos²x + {b} sin x = {c}?
    cases:
      504: { a: 3, b: 7, c: 5 }
      505: { a: 5, b: 12, c: 9 }
      506: { a: 4, b: 9, c: 6 }
    work:
      k: c - a
      s: (b - sqrt(b^2 - 4 * a * k)) / (2 * a)
      answer: 180 * deg - asin(s) | ° | 1dp
    explain: |
      Replace cos²x by 1 − sin²x to get a quadratic in sin x. Its larger root exceeds 1 and is rejected.
      {a} sin²x − {b} sin x + {k} = 0
      sin x = [{b} − √({b}^2^ − 4 × {a} × {k})] / (2 × {a}) = {s}
      x = 180° − sin^−1^ {s} = {answer}
    wrong:
      90 * deg + asin(s): 'That adds the reference angle to 90° instead of subtracting it from 180°.'
      180 * deg - asin(2 * s): 'That divides by {a} instead of 2 × {a} in the quadratic formula.'
      180 * deg - asin(k / (b - a)): 'That replaces cos²x by 1 − sin x, without the square.'

  - stem: >-
      What is the smallest positive angle x for which {a} sin x + {b} cos x =
      {c}?
    cases:
      507: { a: 5, b: 8, c: 6 }
      508: { a: 2, b: 12, c: 11 }
      509: { a: 6, b: 11, c: 8 }
    work:
      R: hypot(a, b) | 6sf
      phi: atan(b / a) | ° | 5sf
      al: asin(c / R) | ° | 5sf
      answer: 180 * deg - al - phi | °
    explain: |
      Write the left side as the single sinusoid R sin(x + φ).
      R = √({a}^2^ + {b}^2^) = {R}
      φ = tan^−1^({b} / {a}) = {phi}
      α = sin^−1^({c} / {R}) = {al}
      Setting x + φ = α makes x negative, so take x + φ = 180° − α.
      x = 180° − {al} − {phi} = {answer}
    wrong:
      phi - al: 'That drops the minus sign from the negative root, α − φ.'
      al - atan(a / b): 'That inverts the ratio for the phase angle, using tan φ = {a}/{b}.'
      al: 'That solves R sin x = {c}, without the phase angle.'

  - stem: >-
      What is the largest solution of sin {n}x = {k} in the interval 0° ≤ x <
      360°?
    cases:
      510: { n: 3, k: 0.4 }
      511: { n: 4, k: 0.7 }
      512: { n: 5, k: 0.8 }
    work:
      al: asin(k) | °
      m: n - 1
      answer: (180 * deg - al + m * 360 * deg) / n | ° | 1dp
    explain: |
      As x makes one turn, {n}x makes {n} turns, each with the solutions α and 180° − α. The last comes after {m} whole turns.
      α = sin^−1^ {k} = {al}
      x = (180° − {al} + {m} × 360°) / {n} = {answer}
    wrong:
      (al + m * 360 * deg) / n: 'That adds whole turns to α but overlooks the later solution, 180° − α.'
      (180 * deg - al) / n: 'That keeps {n}x below 360°, but the limit applies to x.'
      360 * deg - al / n: 'That subtracts the first solution from 360°, which works for a cosine but makes this sine negative.'

  - stem: >-
      Using principal values, solve tan^−1^({a}x) + tan^−1^({b}x) = 45° for x.
    cases:
      513: { a: 2, b: 7 }
      514: { a: 3, b: 4 }
      515: { a: 5, b: 6 }
    work:
      P: a * b
      S: a + b
      answer: (sqrt(S^2 + 4 * P) - S) / (2 * P)
    explain: |
      Take the tangent of both sides, with tan(A + B) = (tan A + tan B)/(1 − tan A tan B).
      ({a}x + {b}x) / (1 − {P}x²) = 1, so {P}x² + {S}x − 1 = 0
      A negative x makes both angles negative, so keep the positive root.
      x = [√({S}^2^ + 4 × {P}) − {S}] / (2 × {P}) = {answer}
    wrong:
      1 / S: 'That takes the tangent of a sum as the sum of the tangents.'
      (-sqrt(S^2 + 4 * P) - S) / (2 * P): 'That root is extraneous: it makes the two angles add up to −135°.'
      (sqrt(S^2 + 4 * P) + S) / (2 * P): 'That uses +{S} instead of −{S} in the quadratic formula.'

  - id: 517
    stem: >-
      Squaring both sides of sin x − cos x = 1 gives the candidates 0°, 90°,
      180° and 270°. Which of them solve the original equation?
    answer: '90° and 180°'
    explain: |
      Squaring also admits the roots of sin x − cos x = −1, so each candidate must be tested.
      At 0°, 90°, 180° and 270° the left side is −1, 1, 1 and −1.
    wrong:
      '0° and 90°': 'Those solve sin x + cos x = 1.'
      '0° and 270°': 'Those are the extraneous roots, which make the left side −1.'
      '180° and 270°': 'Those solve sin x + cos x = −1.'
